title: Cümlenin Ögeleri
icon: link
levels: [P3, P93, P94]
sortIndex: 70
sharedVisuals:
  element-questions:
    kind: table
    headers: [Öge, Yükleme sorulan]
    rows:
      - [Özne, 'Kim? Ne?']
      - [Belirtili nesne, 'Kimi? Neyi?']
      - [Dolaylı tümleç, 'Kime? Nerede? Nereden?']
      - [Zarf tümleci, 'Nasıl? Ne zaman? Niçin? Ne kadar?']
  analysis-order:
    kind: steps
    steps: [Yüklem, Özne, Nesne, Tümleçler]
cards:
  - id: sw5xbotx
    front: Bir cümle ögelerine ayrılırken ilk olarak hangi öge bulunur?
    back: Yüklem
    explanation: Öteki ögeleri bulduran bütün sorular ona sorulur. Ardından özne aranır.
    trueStatement: Öge çözümlemesine yüklem bulunarak başlanır.
    falseStatement: Öge çözümlemesine nesne bulunarak başlanır.
    visual: { shared: analysis-order, highlight: [Yüklem] }
  - id: glxk253x
    front: “Mahallenin yaşlı bakkalı dükkânını erken kapattı.” cümlesinin öznesi nedir?
    back: Mahallenin yaşlı bakkalı
    explanation: Tamlamalar ögelere ayrılırken bölünmez. “Kapatan kim?” sorusunu üç sözcük birlikte yanıtlar.
    trueStatement: “Mahallenin bakkalı geldi.” cümlesinde özne “mahallenin bakkalı”dır.
    falseStatement: “Mahallenin bakkalı geldi.” cümlesinde özne yalnızca “bakkalı”dır.
    visual: { kind: sentence, parts: [{ text: Mahallenin yaşlı bakkalı, label: özne }, { text: dükkânını, label: nesne }, { text: erken, label: zarf tümleci }, { text: kapattı., label: yüklem }], highlight: [Mahallenin yaşlı bakkalı] }
  - id: rkrla2mf
    front: “Burası kentin en eski çarşısıdır.” cümlesinde yüklem hangi sözcüklerden oluşur?
    back: Kentin en eski çarşısıdır
    explanation: Ek fiil bir tamlamaya gelmişse tamlamanın tamamı yüklem olur.
    trueStatement: “Burası kentin en eski çarşısıdır.” cümlesi iki ögelidir.
    falseStatement: “Burası kentin en eski çarşısıdır.” cümlesi dört ögelidir.
    visual: { kind: sentence, parts: [{ text: Burası, label: özne }, { text: kentin en eski çarşısıdır., label: yüklem }], highlight: [kentin en eski çarşısıdır.] }
  - id: b7oz2ajw
    front: “Deniz, mektubu çekmeceye koydu.” cümlesinde “mektubu” hangi ögedir?
    back: Belirtili nesne
    explanation: Belirtme eki almıştır ve yükleme sorulan “Neyi?” sorusunu yanıtlar.
    trueStatement: “Mektubu çekmeceye koydu.” cümlesinde “mektubu” belirtili nesnedir.
    falseStatement: “Mektubu çekmeceye koydu.” cümlesinde “mektubu” öznedir.
    visual: { shared: element-questions, highlight: [Belirtili nesne] }
  - id: yq3crrw3
    front: “Babam pazardan taze balık aldı.” cümlesinde “taze balık” hangi ögedir?
    back: Belirtisiz nesne
    explanation: Özne bulunduktan sonra sorulan “Ne?” sorusunu yanıtlar ve durum eki almaz.
    trueStatement: “Babam balık aldı.” cümlesinde “balık” belirtisiz nesnedir.
    falseStatement: “Babam balık aldı.” cümlesinde “balık” belirtili nesnedir.
    visual: { kind: sentence, parts: [{ text: Babam, label: özne }, { text: pazardan, label: dolaylı tümleç }, { text: taze balık, label: belirtisiz nesne }, { text: aldı., label: yüklem }], highlight: [taze balık] }
  - id: alztgfny
    front: “Çocuklar parkta oynuyor.” cümlesinde “parkta” sözcüğü hangi ögeyi oluşturur?
    back: Dolaylı tümleç (yer tamlayıcısı)
    explanation: Bu öge “-e, -de, -den” eklerinden birini alır. Yönelme, bulunma ya da ayrılma bildirir.
    trueStatement: “Parkta oynuyor.” cümlesinde “parkta” dolaylı tümleçtir.
    falseStatement: “Parkta oynuyor.” cümlesinde “parkta” zarf tümlecidir.
    visual: { shared: element-questions, highlight: [Dolaylı tümleç] }
  - id: t0ix9dni
    front: “Toplantı saat üçte başlayacak.” cümlesinde “saat üçte” hangi ögedir?
    back: Zaman bildiren zarf tümleci
    explanation: “-de” eki yanıltmasın. Söz “Nerede?” değil, “Ne zaman?” sorusunu yanıtlar.
    trueStatement: “Saat üçte başlayacak.” cümlesinde “saat üçte” zarf tümlecidir.
    falseStatement: “Saat üçte başlayacak.” cümlesinde “saat üçte” dolaylı tümleçtir.
    visual: { kind: sentence, parts: [{ text: Toplantı, label: özne }, { text: saat üçte, label: zarf tümleci }, { text: başlayacak., label: yüklem }], highlight: [saat üçte] }
  - id: vm1dyjgl
    front: “Çocuk, korkudan ağladı.” cümlesinde “korkudan” sözcüğünün öge görevi nedir?
    back: Neden bildiren zarf tümleci
    explanation: Ayrılma eki almış olsa da çıkış yeri göstermez, “Niçin?” sorusunu yanıtlar.
    trueStatement: “Korkudan ağladı.” cümlesinde “korkudan” zarf tümlecidir.
    falseStatement: “Korkudan ağladı.” cümlesinde “korkudan” yer tamlayıcısıdır.
    visual: { kind: comparison, columns: [{ title: Zarf tümleci, items: [Korkudan ağladı., 'Niçin?'] }, { title: Dolaylı tümleç, items: [Köpekten korktu., 'Neyden?'] }], highlight: [Zarf tümleci] }
  - id: arcvb64n
    front: “Sınav sonuçları dün açıklandı.” cümlesinde “sınav sonuçları” ne tür bir öznedir?
    back: Sözde özne
    explanation: Yüklem edilgendir. İşi yapan söylenmemiş, işten etkilenen varlık özne konumuna geçmiştir.
    trueStatement: “Sonuçlar açıklandı.” cümlesinde “sonuçlar” sözde öznedir.
    falseStatement: “Sonuçlar açıklandı.” cümlesinde “sonuçlar” belirtisiz nesnedir.
    visual: { kind: sentence, parts: [{ text: Sınav sonuçları, label: sözde özne }, { text: dün }, { text: açıklandı., label: edilgen yüklem }], highlight: [Sınav sonuçları] }
  - id: xvys6zl2
    front: “Yarın erkenden yola çıkacağız.” cümlesinde yazılmayıp kişi ekinden anlaşılan özneye ne denir?
    back: Gizli özne
    explanation: Yüklemdeki “-ız” eki işi yapanın “biz” olduğunu gösterir.
    trueStatement: “Yarın yola çıkacağız.” cümlesinin gizli öznesi “biz”dir.
    falseStatement: “Yarın yola çıkacağız.” cümlesinin öznesi “yarın”dır.
    visual: { kind: sentence, parts: [{ text: (Biz), label: gizli özne }, { text: yarın erkenden }, { text: yola çıkacağız., label: yüklem }], highlight: [(Biz)] }
  - id: hagtixhb
    front: “Bu havada denize girilmez.” cümlesinde temel ögelerden hangisi gizli olarak bile yoktur?
    back: Özne
    explanation: Geçişsiz bir fiil edilgen yapılınca “Girilmeyen ne?” sorusu yanıtsız kalır.
    trueStatement: “Bu havada denize girilmez.” öznesiz bir cümledir.
    falseStatement: “Bu havada denize girilmez.” gizli özneli bir cümledir.
    visual: { kind: sentence, parts: [{ text: Bu havada, label: zarf tümleci }, { text: denize, label: dolaylı tümleç }, { text: girilmez., label: edilgen yüklem }] }
  - id: ox7is3v4
    front: “Müdür birden küplere bindi.” cümlesinin yüklemi nedir?
    back: Küplere bindi
    explanation: Deyimler ögelere ayrılırken bölünmez. “Küplere” burada bir yer bildirmez.
    trueStatement: “Müdür küplere bindi.” cümlesinde deyimin tamamı yüklemdir.
    falseStatement: “Müdür küplere bindi.” cümlesinde “küplere” dolaylı tümleçtir.
    visual: { kind: sentence, parts: [{ text: Müdür, label: özne }, { text: birden, label: zarf tümleci }, { text: küplere bindi., label: yüklem }], highlight: [küplere bindi.] }
  - id: tmz0tbta
    front: “Ayşe dün bu kitabı kütüphaneden aldı.” cümlesinde hangi sözcük vurgulanmıştır?
    back: Kütüphaneden
    explanation: Fiil cümlelerinde vurgu, kural olarak yüklemden hemen önceki ögededir.
    trueStatement: “Kitabı kütüphaneden aldı.” cümlesinde dolaylı tümleç vurgulanır.
    falseStatement: “Kitabı kütüphaneden aldı.” cümlesinde nesne vurgulanır.
    visual: { kind: sentence, parts: [{ text: Ayşe dün bu kitabı }, { text: kütüphaneden, label: vurgulu öge }, { text: aldı., label: yüklem }], highlight: [kütüphaneden] }
  - id: m2baey9y
    front: “Sen mi dün beni aradın?” cümlesinde soru hangi ögeye yöneliktir?
    back: Özneye
    explanation: “Mi” hangi ögeden sonra gelirse onu sorar ve vurgular. Burada arayanın kim olduğu merak edilir.
    trueStatement: “Sen mi dün beni aradın?” cümlesinde özne vurgulanır.
    falseStatement: “Sen mi dün beni aradın?” cümlesinde nesne vurgulanır.
    visual: { kind: sentence, parts: [{ text: Sen mi, label: sorulan özne }, { text: dün, label: zarf tümleci }, { text: beni, label: nesne }, { text: 'aradın?', label: yüklem }], highlight: [Sen mi] }
  - id: ybaedykn
    front: “Bu çiçekleri kime verdin?” sorusu hangi ögeyi buldurmaya yöneliktir?
    back: Dolaylı tümleci
    explanation: Soru sözcüğü, yanıtın ögesiyle aynı görevdedir. “Anneme” yanıtı yönelme eki taşır.
    trueStatement: “Kime verdin?” sorusunun yanıtı dolaylı tümleç olur.
    falseStatement: “Kime verdin?” sorusunun yanıtı belirtili nesne olur.
    visual: { kind: sentence, parts: [{ text: Bu çiçekleri, label: nesne }, { text: kime, label: dolaylı tümleç }, { text: 'verdin?', label: yüklem }], highlight: [kime] }
  - id: pezso2vi
    front: “Doğduğu kenti, Sinop’u, hiç unutmadı.” cümlesindeki ara söz hangi ögeyi açıklar?
    back: Nesneyi
    explanation: Ara söz, açıkladığı ögenin ardından gelir ve onunla aynı durum ekini alır.
    trueStatement: “Kentini, Sinop’u, unutmadı.” cümlesinde ara söz nesneyi açıklar.
    falseStatement: “Kentini, Sinop’u, unutmadı.” cümlesinde ara söz özneyi açıklar.
    visual: { kind: sentence, parts: [{ text: 'Doğduğu kenti,', label: nesne }, { text: 'Sinop’u,', label: ara söz }, { text: hiç unutmadı. }], highlight: ['Sinop’u,'] }
  - id: liahx0u4
    front: “Arkadaşlar, ders başladı.” cümlesinde seslenme sözü öge çözümlemesinde ne sayılır?
    back: Cümle dışı unsur
    explanation: Hitaplar ve ünlemler yükleme sorulan soruları yanıtlamaz. Başlayan “ders”tir.
    trueStatement: “Arkadaşlar, ders başladı.” cümlesinin öznesi “ders”tir.
    falseStatement: “Arkadaşlar, ders başladı.” cümlesinin öznesi “arkadaşlar”dır.
    visual: { kind: sentence, parts: [{ text: 'Arkadaşlar,', label: cümle dışı unsur }, { text: ders, label: özne }, { text: başladı., label: yüklem }], highlight: ['Arkadaşlar,'] }
  - id: ijzcm5k9
    front: “Yağmur dinince çocuklar bahçeye koştu.” cümlesinin ögeleri sırasıyla nelerdir?
    back: Zarf tümleci, özne, dolaylı tümleç, yüklem
    explanation: Fiilimsi öbeği bölünmez. “Yağmur” koşma eyleminin değil, dinme eyleminin öznesidir.
    trueStatement: “Yağmur dinince çocuklar koştu.” cümlesinin öznesi “çocuklar”dır.
    falseStatement: “Yağmur dinince çocuklar koştu.” cümlesinin öznesi “yağmur”dur.
    visual: { kind: sentence, parts: [{ text: Yağmur dinince, label: zarf tümleci }, { text: çocuklar, label: özne }, { text: bahçeye, label: dolaylı tümleç }, { text: koştu., label: yüklem }] }
  - id: hhse57xh
    front: “Deniz kıyısında yavaş yavaş yürümek beni dinlendirir.” cümlesinde özne hangi sözdür?
    back: Deniz kıyısında yavaş yavaş yürümek
    explanation: İsim-fiil, kendisine bağlı sözcüklerle birlikte tek öge olur.
    trueStatement: “Kıyıda yürümek beni dinlendirir.” cümlesinde özne bir fiilimsi öbeğidir.
    falseStatement: “Kıyıda yürümek beni dinlendirir.” cümlesinde özne “beni” sözcüğüdür.
    visual: { kind: sentence, parts: [{ text: Deniz kıyısında yavaş yavaş yürümek, label: özne }, { text: beni, label: nesne }, { text: dinlendirir., label: yüklem }], highlight: [Deniz kıyısında yavaş yavaş yürümek] }
  - id: bdkd65as
    front: “Onun bu işi başaracağını biliyordum.” cümlesinde nesne hangi sözcüklerden oluşur?
    back: Onun bu işi başaracağını
    explanation: “Neyi biliyordum?” sorusunu öbeğin tamamı yanıtlar. “Bu işi” yalnızca fiilimsiye bağlıdır.
    trueStatement: “Onun başaracağını biliyordum.” cümlesi nesne ve yüklemden oluşur.
    falseStatement: “Onun başaracağını biliyordum.” cümlesinin öznesi “onun”dur.
    visual: { kind: sentence, parts: [{ text: Onun bu işi başaracağını, label: belirtili nesne }, { text: biliyordum., label: yüklem }] }
  - id: gy10e9ar
    front: “Öğretmen ‘Yarın sınav var.’ dedi.” cümlesinde aktarılan söz hangi ögedir?
    back: Nesne
    explanation: Alıntı kendi içinde cümle olsa da “Ne dedi?” sorusunu yanıtlayan tek bir ögedir.
    trueStatement: “Dedi” yüklemine bağlanan alıntı cümle, nesne görevindedir.
    falseStatement: “Dedi” yüklemine bağlanan alıntı cümle, özne görevindedir.
    visual: { kind: sentence, parts: [{ text: Öğretmen, label: özne }, { text: “Yarın sınav var.”, label: nesne }, { text: dedi., label: yüklem }], highlight: [“Yarın sınav var.”] }
  - id: vd9gsltm
    front: “Masada üç kitap var.” cümlesinde “üç kitap” hangi ögedir?
    back: Özne (var olan)
    explanation: “Var” isim soylu bir yüklemdir. “Var olan ne?” sorusu nesneyi buldurmaz.
    trueStatement: “Masada üç kitap var.” cümlesinde “üç kitap” öznedir.
    falseStatement: “Masada üç kitap var.” cümlesinde “üç kitap” nesnedir.
    visual: { kind: sentence, parts: [{ text: Masada, label: dolaylı tümleç }, { text: üç kitap, label: özne }, { text: var., label: yüklem }], highlight: [üç kitap] }
  - id: oygjigh6
    front: “Konuklar içeri girdi.” cümlesinde durum eki almayan “içeri” hangi ögedir?
    back: Yön bildiren zarf tümleci
    explanation: Sözcük “içeriye” biçiminde yönelme eki alsaydı dolaylı tümleç olurdu.
    trueStatement: “İçeri girdi.” cümlesinde “içeri” zarf tümlecidir.
    falseStatement: “İçeriye girdi.” cümlesinde “içeriye” zarf tümlecidir.
    visual: { kind: comparison, columns: [{ title: Zarf tümleci, items: [İçeri girdi., Durum eki yok] }, { title: Dolaylı tümleç, items: [İçeriye girdi., Yönelme eki var] }], highlight: [Zarf tümleci] }
  - id: ex1e7rqc
    front: “Köyün üstündeki kara bulutlar dağıldı.” cümlesi kaç ögeden oluşur?
    back: İki
    explanation: Yüklemden önceki bütün sözcükler tek bir sıfat tamlamasıdır. Sözcük sayısı öge sayısını göstermez.
    trueStatement: “Köyün üstündeki bulutlar dağıldı.” yalnızca özne ve yüklemden oluşur.
    falseStatement: “Köyün üstündeki bulutlar dağıldı.” cümlesinde dolaylı tümleç vardır.
    visual: { kind: sentence, parts: [{ text: Köyün üstündeki kara bulutlar, label: özne }, { text: dağıldı., label: yüklem }] }
  - id: c5he9inp
    front: “Çocukluğumun geçtiği küçük bir kasabaydı.” cümlesinde açıkça yazılmış tek öge hangisidir?
    back: Yalnızca yüklem
    explanation: Sözcüklerin tümü, ek fiil almış bir sıfat tamlamasıdır. Özne olan “orası” söylenmemiştir.
    trueStatement: “Çocukluğumun geçtiği bir kasabaydı.” cümlesinin tamamı yüklemdir.
    falseStatement: “Çocukluğumun geçtiği bir kasabaydı.” cümlesinin öznesi “çocukluğumun”dur.
    visual: { kind: sentence, parts: [{ text: (Orası), label: gizli özne }, { text: çocukluğumun geçtiği küçük bir kasabaydı., label: yüklem }] }
  - id: bzh0gt35
    front: “Uzaktan duyuluyordu trenin sesi.” devrik cümlesinde özne hangisidir?
    back: Trenin sesi
    explanation: Ögeler yerlerine göre değil, yükleme sorulan sorulara göre bulunur.
    trueStatement: “Duyuluyordu trenin sesi.” cümlesinde özne yüklemden sonra gelmiştir.
    falseStatement: “Duyuluyordu trenin sesi.” cümlesinde nesne yüklemden sonra gelmiştir.
    visual: { kind: sentence, parts: [{ text: Uzaktan }, { text: duyuluyordu, label: yüklem }, { text: trenin sesi., label: özne }], highlight: [trenin sesi.] }
  - id: ho03gy7m
    front: “Selin kapıyı açtı, içeri girdi.” cümlesinde iki yüklemin ortak ögesi hangisidir?
    back: Özne (Selin)
    explanation: Açan da giren de aynı kişidir. “Kapıyı” ise yalnızca ilk yükleme bağlanır.
    trueStatement: “Selin kapıyı açtı, içeri girdi.” cümlesinde özne ortaktır.
    falseStatement: “Selin kapıyı açtı, içeri girdi.” cümlesinde nesne ortaktır.
    visual: { kind: sentence, parts: [{ text: Selin, label: ortak özne }, { text: kapıyı }, { text: 'açtı,', label: 1. yüklem }, { text: içeri }, { text: girdi., label: 2. yüklem }], highlight: [Selin] }
  - id: tnokb75r
    front: “Elmaları annem yıkadı, babam doğradı.” cümlesinde hangi öge iki yargı için de geçerlidir?
    back: Nesne (elmaları)
    explanation: Özneler farklıdır ama yıkanan da doğranan da aynı şeydir.
    trueStatement: “Elmaları annem yıkadı, babam doğradı.” cümlesinde nesne ortaktır.
    falseStatement: “Elmaları annem yıkadı, babam doğradı.” cümlesinde özne ortaktır.
    visual: { kind: sentence, parts: [{ text: Elmaları, label: ortak nesne }, { text: annem, label: 1. özne }, { text: 'yıkadı,' }, { text: babam, label: 2. özne }, { text: doğradı. }], highlight: [Elmaları] }
  - id: ts6jbvf9
    front: “Vaktin olursa bize uğra.” cümlesinde koşul bildiren “vaktin olursa” bölümü hangi ögedir?
    back: Koşul bildiren zarf tümleci
    explanation: Şart ekli yan cümle, temel yargının hangi durumda gerçekleşeceğini belirtir.
    trueStatement: “Vaktin olursa uğra.” cümlesinde yan cümle zarf tümlecidir.
    falseStatement: “Vaktin olursa uğra.” cümlesinde yan cümle nesnedir.
    visual: { kind: sentence, parts: [{ text: Vaktin olursa, label: zarf tümleci }, { text: bize, label: dolaylı tümleç }, { text: uğra., label: yüklem }], highlight: [Vaktin olursa] }
  - id: r9eqe89o
    front: “Hakem, oyuncuya sessizce yaklaştı.” cümlesinde zarf tümleci hangi sözcüktür?
    back: Sessizce
    explanation: Yükleme sorulan “Nasıl?” sorusunu yanıtlar. “Oyuncuya” ise “Kime?” sorusunun yanıtıdır.
    trueStatement: “Oyuncuya sessizce yaklaştı.” cümlesinde “sessizce” zarf tümlecidir.
    falseStatement: “Oyuncuya sessizce yaklaştı.” cümlesinde “oyuncuya” zarf tümlecidir.
    visual: { shared: element-questions, highlight: [Zarf tümleci] }
  - id: rcxjskpb
    front: “Kurul, önerimizi kabul etti.” cümlesinde yüklem hangi sözdür?
    back: Kabul etti
    explanation: Yardımcı fiille kurulan birleşik fiiller tek ögedir. İçindeki ad, nesne sayılmaz.
    trueStatement: “Önerimizi kabul etti.” cümlesinde tek bir nesne vardır.
    falseStatement: “Önerimizi kabul etti.” cümlesinde “kabul” belirtisiz nesnedir.
    visual: { kind: sentence, parts: [{ text: 'Kurul,', label: özne }, { text: önerimizi, label: nesne }, { text: kabul etti., label: yüklem }], highlight: [kabul etti.] }
  - id: f4j6dfh4
    front: Bir cümlenin temel ögeleri hangileridir?
    back: Yüklem ve özne
    explanation: Nesne ve tümleçler anlamı tamamlayan yardımcı ögelerdir. Cümle onlarsız da kurulabilir.
    trueStatement: Cümlenin temel ögeleri yüklem ile öznedir.
    falseStatement: Cümlenin temel ögeleri nesne ile tümleçtir.
    visual: { kind: comparison, columns: [{ title: Temel ögeler, items: [Yüklem, Özne] }, { title: Yardımcı ögeler, items: [Nesne, Dolaylı tümleç, Zarf tümleci] }], highlight: [Temel ögeler] }
  - id: gnodbzwg
    front: “Komşumuzun kedisi kayboldu.” cümlesinde “kedisi” sözcüğündeki ek neden nesne belirtisi değildir?
    back: İyelik eki olduğu için
    explanation: Belirtili nesne belirtme eki ister. Buradaki tamlama yalın durumdadır ve öznedir.
    trueStatement: “Komşumuzun kedisi kayboldu.” cümlesinde tamlama öznedir.
    falseStatement: “Komşumuzun kedisi kayboldu.” cümlesinde tamlama belirtili nesnedir.
    visual: { kind: comparison, columns: [{ title: Özne, items: [Kedisi kayboldu., Yalnız iyelik eki] }, { title: Nesne, items: [Kedisini buldu., İyelik ve belirtme eki] }], highlight: [Özne] }
  - id: ygocy1fd
    front: “Bu resmi kim yaptı?” sorusuna verilen “Kardeşim.” yanıtı hangi ögedir?
    back: Özne (işi yapan)
    explanation: Yanıtı tamamlayın. “Bu resmi kardeşim yaptı.” cümlesinde sözcüğün görevi ortaya çıkar.
    trueStatement: “Kim yaptı?” sorusuna verilen “Kardeşim.” yanıtı öznedir.
    falseStatement: “Kim yaptı?” sorusuna verilen “Kardeşim.” yanıtı nesnedir.
    visual: { shared: element-questions, highlight: [Özne] }
  - id: u0w8bu4m
    front: “Dedem bize her akşam masal anlatırdı.” cümlesinde özneden sonraki üç öge sırasıyla nedir?
    back: Dolaylı tümleç, zarf tümleci, nesne
    explanation: Sorular sırasıyla “Kime?”, “Ne zaman?” ve “Ne?” olur.
    trueStatement: “Dedem bize masal anlatırdı.” cümlesinde “bize” dolaylı tümleçtir.
    falseStatement: “Dedem bize masal anlatırdı.” cümlesinde “bize” belirtili nesnedir.
    visual: { kind: sentence, parts: [{ text: Dedem, label: özne }, { text: bize, label: dolaylı tümleç }, { text: her akşam, label: zarf tümleci }, { text: masal, label: belirtisiz nesne }, { text: anlatırdı., label: yüklem }] }
  - id: x7763r9c
    front: “Kitapları, defterleri ve kalemleri çantaya koydu.” cümlesinde sıralanan üç ad hangi görevi paylaşır?
    back: Belirtili nesne görevini
    explanation: Virgül ve bağlaçla birbirine bağlanan eş görevli sözcükler aynı soruyu birlikte yanıtlar.
    trueStatement: “Kitapları ve defterleri koydu.” cümlesinde bağlanan adlar nesnedir.
    falseStatement: “Kitapları ve defterleri koydu.” cümlesinde bağlanan adlar öznedir.
    visual: { kind: sentence, parts: [{ text: 'Kitapları, defterleri ve kalemleri', label: belirtili nesne }, { text: çantaya, label: dolaylı tümleç }, { text: koydu., label: yüklem }] }
  - id: cjdkyer3
    front: “Yardım isteyen herkese kapısını açtı.” cümlesinde dolaylı tümleç hangi sözdür?
    back: Yardım isteyen herkese
    explanation: Sıfat-fiil öbeği, nitelediği sözcükten ayrılmaz. Durum eki öbeğin sonuna gelir.
    trueStatement: “Yardım isteyen herkese yazdı.” cümlesinde ilk üç sözcük tek ögedir.
    falseStatement: “Yardım isteyen herkese yazdı.” cümlesinin öznesi “yardım isteyen”dir.
    visual: { kind: sentence, parts: [{ text: Yardım isteyen herkese, label: dolaylı tümleç }, { text: kapısını açtı. }] }
  - id: bbkjkzsj
    front: “En büyük hayali dünyayı gezmekti.” cümlesinin yüklemi nedir?
    back: Dünyayı gezmekti
    explanation: Ek fiil, isim-fiil öbeğinin tamamını yüklem yapar. “Dünyayı” cümlenin nesnesi değildir.
    trueStatement: “Hayali dünyayı gezmekti.” cümlesi özne ve yüklemden oluşur.
    falseStatement: “Hayali dünyayı gezmekti.” cümlesinde “hayali” belirtili nesnedir.
    visual: { kind: sentence, parts: [{ text: En büyük hayali, label: özne }, { text: dünyayı gezmekti., label: yüklem }], highlight: [dünyayı gezmekti.] }
  - id: dg0qlb0n
    front: “Bu yolculuk bizi epey yordu.” cümlesinde “Ne kadar?” sorusunun yanıtı hangi ögedir?
    back: Miktar bildiren zarf tümleci
    explanation: “Epey” doğrudan yüklemi derecelendirdiği için ayrı bir öge olur.
    trueStatement: “Yolculuk bizi epey yordu.” cümlesinde “epey” zarf tümlecidir.
    falseStatement: “Yolculuk bizi epey yordu.” cümlesinde “epey” belirtisiz nesnedir.
    visual: { kind: sentence, parts: [{ text: Bu yolculuk, label: özne }, { text: bizi, label: nesne }, { text: epey, label: zarf tümleci }, { text: yordu., label: yüklem }], highlight: [epey] }
  - id: chr602ku
    front: “Çok eski bir radyo buldum.” cümlesinde “çok” sözcüğü hangi ögenin içinde yer alır?
    back: Belirtisiz nesnenin
    explanation: Sözcük yüklemi değil “eski” sıfatını derecelendirir. Her zarf, zarf tümleci olmaz.
    trueStatement: “Çok eski bir radyo buldum.” cümlesinde “çok” nesnenin parçasıdır.
    falseStatement: “Çok eski bir radyo buldum.” cümlesinde “çok” zarf tümlecidir.
    visual: { kind: sentence, parts: [{ text: Çok eski bir radyo, label: belirtisiz nesne }, { text: buldum., label: yüklem }] }
  - id: d2ci0ax2
    front: “Bu yıl, sen de bilirsin, işler durgun.” cümlesinde hiçbir ögeyi açıklamayan bölüme ne denir?
    back: Ara cümle
    explanation: Kendi yüklemi vardır ama asıl cümlenin ögesi değildir. Çıkarıldığında yapı bozulmaz.
    trueStatement: “İşler, sen de bilirsin, durgun.” cümlesindeki ara cümle öge değildir.
    falseStatement: “İşler, sen de bilirsin, durgun.” cümlesindeki ara cümle nesnedir.
    visual: { kind: sentence, parts: [{ text: 'Bu yıl,', label: zarf tümleci }, { text: 'sen de bilirsin,', label: ara cümle }, { text: işler, label: özne }, { text: durgun., label: yüklem }], highlight: ['sen de bilirsin,'] }
  - id: ifbv1vu3
    front: “Bu evin sahibi kimdir?” cümlesinde soru sözcüğü hangi öge görevindedir?
    back: Yüklem görevinde
    explanation: Ek fiil alan soru zamiri yargıyı üstlenir. “Kim” her zaman özneyi buldurmaz.
    trueStatement: “Bu evin sahibi kimdir?” cümlesinde “kimdir” yüklemdir.
    falseStatement: “Bu evin sahibi kimdir?” cümlesinde “kimdir” nesnedir.
    visual: { kind: sentence, parts: [{ text: Bu evin sahibi, label: özne }, { text: 'kimdir?', label: yüklem }], highlight: ['kimdir?'] }
