title: Sözcükte Yapı
icon: puzzle-piece
levels: [P3, P93, P94]
sortIndex: 50
sharedVisuals:
  structures:
    kind: hierarchy
    root: Yapısına göre sözcükler
    children:
      - { label: Basit, detail: 'Yapım eki almaz: evlerimizden' }
      - { label: Türemiş, detail: 'Yapım eki alır: evli' }
      - { label: Birleşik, detail: 'En az iki sözcük: yayınevi' }
  derivations:
    kind: table
    headers: [Yapım eki, Örnek]
    rows:
      - [İsimden isim, göz → gözlük]
      - [İsimden fiil, su → sulamak]
      - [Fiilden isim, sevmek → sevgi]
      - [Fiilden fiil, gülmek → güldürmek]
  cases:
    kind: table
    headers: [Durum, Örnek]
    rows:
      - [Belirtme, Evi boyadık.]
      - [Yönelme, Eve döndük.]
      - [Bulunma, Evde kaldık.]
      - [Ayrılma, Evden çıktık.]
  moods:
    kind: comparison
    columns:
      - { title: Haber kipleri, items: ['geldi, gelmiş', 'geliyor, gelecek', gelir] }
      - { title: Dilek kipleri, items: [gelmeli (gereklilik), gelse (şart), gele (istek), gel (emir)] }
  compound-verbs:
    kind: table
    headers: [Birleşik fiil, Örnek]
    rows:
      - [Yeterlik, yazabilmek]
      - [Tezlik, yazıvermek]
      - [Sürerlik, bakakalmak]
      - [Yaklaşma, düşeyazmak]
      - [Yardımcı fiilli, yardım etmek]
  roots:
    kind: comparison
    columns:
      - { title: Ortak (kökteş) kök, items: [boya / boyamak, Anlam bağı var] }
      - { title: Sesteş kök, items: [gül / gülmek, Anlam bağı yok] }
cards:
  - id: wlpu838g
    front: “Evlerimizden” sözcüğü yapısı bakımından hangi gruba girer?
    back: Basit sözcük
    explanation: Çoğul, iyelik ve durum ekleri çekim ekidir. Sayıları kaç olursa olsun yapıyı değiştirmez.
    trueStatement: “Evlerimizden” yalnızca çekim eki almış basit bir sözcüktür.
    falseStatement: “Evlerimizden” üç yapım eki almış türemiş bir sözcüktür.
    visual: { shared: structures, highlight: [Basit] }
  - id: ehov2r36
    front: “Gözlükçüler” sözcüğünde kaç yapım eki vardır?
    back: İki
    explanation: “-lük” bir araç, “-çü” bir meslek adı türetir. “-ler” yeni bir kavram oluşturmaz.
    trueStatement: “Gözlükçüler” sözcüğünde iki yapım eki, bir çekim eki vardır.
    falseStatement: “Gözlükçüler” sözcüğünde bir yapım eki, iki çekim eki vardır.
    visual:
      kind: sentence
      parts: [{ text: göz, label: kök }, { text: -lük, label: yapım eki }, { text: -çü, label: yapım eki }, { text: -ler, label: çekim eki }]
      caption: gözlükçüler
  - id: tgg0hbeu
    front: “Balıkçılık” sözcüğünün kökü nedir?
    back: Balık
    explanation: Kök ile sözcük arasında anlam bağı bulunmalıdır. “Bal” anlamlı olsa da bu sözcükle ilgisizdir.
    trueStatement: “Balıkçılık” sözcüğünün kökü “balık”tır.
    falseStatement: “Balıkçılık” sözcüğünün kökü “bal”dır.
    visual:
      kind: sentence
      parts: [{ text: balık, label: kök }, { text: -çı, label: yapım eki }, { text: -lık, label: yapım eki }]
      highlight: [balık]
      caption: balıkçılık
  - id: k5et3bnl
    front: Kökün en az bir yapım eki almasıyla oluşan biçime ne denir?
    back: Gövde
    explanation: “Bil-” köktür. “Bilgi” ise yeni ekler alabilen türemiş bir tabandır.
    trueStatement: Köke yapım eki getirilince gövde oluşur.
    falseStatement: Köke yalnızca çekim eki getirilince gövde oluşur.
    visual: { kind: steps, steps: ['Kök: bil-', 'Gövde: bilgi', 'Gövdeden türeme: bilgili'], highlight: ['Gövde: bilgi'] }
  - id: h6ents4n
    front: “Sevgi” sözcüğündeki “-gi” hangi tür yapım ekidir?
    back: Fiilden isim yapım eki
    explanation: Kök “-mek” alabilir, türeyen sözcük alamaz. “Sevmek” denir ama “sevgimek” denmez.
    trueStatement: “Sevgi” fiil kökünden türemiş bir isimdir.
    falseStatement: “Sevgi” isim kökünden türemiş bir isimdir.
    visual: { shared: derivations, highlight: [Fiilden isim] }
  - id: vljwnuf9
    front: “Çiçekleri suladı.” cümlesinin yüklemindeki “-la” eki hangi türden hangi türe sözcük yapar?
    back: İsimden fiil
    explanation: Varlık adı olan “su” eyleme dönüşmüştür. “Başlamak” ve “tuzlamak” da aynı ekle kurulur.
    trueStatement: “Sulamak” isim kökünden türemiş bir fiildir.
    falseStatement: “Sulamak” fiil kökünden türemiş bir fiildir.
    visual: { shared: derivations, highlight: [İsimden fiil] }
  - id: sr47ynii
    front: “Güldürmek” sözcüğündeki “-dür”, dört yapım eki grubundan hangisine girer?
    back: Fiilden fiil yapım eki
    explanation: Hem taban hem türeyen sözcük eylemdir. Çatı ekleri bu grupta yer alır.
    trueStatement: “Güldürmek” fiil kökünden türemiş bir fiildir.
    falseStatement: “Güldürmek” isim kökünden türemiş bir fiildir.
    visual: { shared: derivations, highlight: [Fiilden fiil] }
  - id: qblitzs6
    front: “Yolcu, yazıcı, koşucu” sözcüklerinden hangisi isim kökünden türemiştir?
    back: Yolcu
    explanation: Ötekilerin kökü “yaz-” ve “koş-” fiilleridir. “Yolmak” fiilinin bu sözcükle anlam bağı yoktur.
    trueStatement: “Yolcu” isimden isim yapım eki almış bir sözcüktür.
    falseStatement: “Yolcu” fiilden isim yapım eki almış bir sözcüktür.
    visual: { kind: table, headers: [Sözcük, Kök, Kökün türü], rows: [[yolcu, yol, İsim], [yazıcı, yaz-, Fiil], [koşucu, koş-, Fiil]], highlight: [yolcu] }
  - id: zytqvqo9
    front: “Boya” gibi, anlam bağını koruyarak hem isim hem fiil olabilen köklere ne denir?
    back: Ortak (kökteş) kök
    explanation: Ad ile eylem aynı kavrama dayanır. “Barış” ve “güven” de iki türde kullanılır.
    trueStatement: “Boya” ile “boyamak” arasındaki ilişki kökteşliktir.
    falseStatement: “Gül” çiçeği ile “gülmek” arasındaki ilişki kökteşliktir.
    visual: { shared: roots, highlight: [Ortak (kökteş) kök] }
  - id: wtgp2zhk
    front: “Yazlık” ve “yazar” sözcüklerinin kökleri, aralarında anlam bağı olmadığına göre ne tür köklerdir?
    back: Sesteş kök
    explanation: İlkinin kökü mevsim adı, ikincisinin kökü bir eylemdir. Yalnızca sesleri aynıdır.
    trueStatement: “Yazlık” isim kökünden, “yazar” fiil kökünden türemiştir.
    falseStatement: “Yazlık” fiil kökünden, “yazar” isim kökünden türemiştir.
    visual: { kind: comparison, columns: [{ title: yazlık, items: ['Kök: yaz (mevsim)', İsim kökü] }, { title: yazar, items: ['Kök: yaz- (eylem)', Fiil kökü] }] }
  - id: e79q3mqi
    front: “Kalemi kırılmış.” cümlesinde “kalemi” sözcüğündeki “-i” hangi ektir?
    back: İyelik eki
    explanation: Sözcüğün başına “onun” getirilebilir. Ek, kalemin kime ait olduğunu bildirir.
    trueStatement: “Kalemi kırılmış.” cümlesindeki “-i” iyelik ekidir.
    falseStatement: “Kalemi kırılmış.” cümlesindeki “-i” belirtme ekidir.
    visual: { kind: sentence, parts: [{ text: (Onun), label: tamlayan }, { text: kalemi, label: iyelik ekli }, { text: kırılmış. }], highlight: [kalemi] }
  - id: ek0cid1z
    front: “Bu evi geçen yaz boyadık.” cümlesinde “evi” sözcüğü hangi çekim ekini almıştır?
    back: Belirtme durumu eki
    explanation: Sözcük “Neyi?” sorusunu yanıtlar. İyelik eki de olsaydı biçim “evini” olurdu.
    trueStatement: “Bu evi boyadık.” cümlesindeki “-i” belirtme durumu ekidir.
    falseStatement: “Bu evi boyadık.” cümlesindeki “-i” üçüncü kişi iyelik ekidir.
    visual: { shared: cases, highlight: [Belirtme] }
  - id: d9bpnt8s
    front: “Sıradan bir gündü.” cümlesinde “-dan” eki yapım eki mi, çekim eki mi olarak kullanılmıştır?
    back: Yapım eki
    explanation: Ek ayrılma bildirmez, “olağan” anlamında yeni bir sıfat türetir. “Candan dost” da böyledir.
    trueStatement: “Sıradan bir gün” sözündeki “-dan” yapım eki görevindedir.
    falseStatement: “Sıradan çıktı.” cümlesindeki “-dan” yapım eki görevindedir.
    visual: { kind: comparison, columns: [{ title: Yapım eki, items: [sıradan bir gün, gözde öğrenci] }, { title: Çekim eki, items: [Sıradan çıktı., Gözde leke var.] }], highlight: [Yapım eki] }
  - id: x0xg6ed8
    front: “Soğuktan titriyordu.” cümlesinde ayrılma durumu eki hangi anlamı katmıştır?
    back: Neden
    explanation: Ek burada çıkış yeri göstermez. Yerine “yüzünden” sözü getirilebilir.
    trueStatement: “Soğuktan titriyordu.” cümlesinde “-tan” eki neden bildirir.
    falseStatement: “Soğuktan titriyordu.” cümlesinde “-tan” eki karşılaştırma bildirir.
    visual: { kind: table, headers: [Örnek, Ekin anlamı], rows: [[soğuktan titremek, Neden], [baldan tatlı, Karşılaştırma], [taştan duvar, Malzeme], [okuldan çıkmak, Ayrılma]], highlight: [soğuktan titremek] }
  - id: ge1tk8p3
    front: “Akşam dayımlar bize gelecek.” cümlesinde “-lar” eki hangi anlamı katar?
    back: Aile anlamı
    explanation: İyelik ekinden sonra gelen “-lar”, kişiyi yakınlarıyla birlikte anlatır. “Dayılarım” ise çokluk bildirir.
    trueStatement: “Dayımlar” sözcüğü dayı ile ailesini anlatır.
    falseStatement: “Dayılarım” sözcüğü tek bir dayı ile ailesini anlatır.
    visual: { kind: comparison, columns: [{ title: dayı-m-lar, items: [Önce iyelik eki, Dayım ve ailesi] }, { title: dayı-lar-ım, items: [Önce çoğul eki, Birden çok dayı] }], highlight: [dayı-m-lar] }
  - id: pnzx4b59
    front: “Okulun bahçesi” sözünde ilk sözcükteki “-un” ekinin adı nedir?
    back: İlgi (tamlayan) eki
    explanation: Adı başka bir ada bağlar. “Senin okulun” sözündeki “-un” ise ikinci kişi iyelik ekidir.
    trueStatement: “Okulun bahçesi” sözündeki “-un” ilgi ekidir.
    falseStatement: “Okulun bahçesi” sözündeki “-un” iyelik ekidir.
    visual:
      kind: sentence
      parts: [{ text: okul }, { text: -un, label: ilgi eki }, { text: bahçe }, { text: -si, label: iyelik eki }]
      highlight: [-un]
      caption: okulun bahçesi
  - id: zxg2zi4p
    front: “Defterimiz” sözcüğündeki iyelik eki hangi kişiyi gösterir?
    back: Birinci çoğul kişi
    explanation: Sözcüğün başına uygun zamiri koyun. Burada yalnızca “bizim” uyar.
    trueStatement: “Defterimiz” sözcüğünde birinci çoğul kişi iyelik eki vardır.
    falseStatement: “Defterimiz” sözcüğünde ikinci çoğul kişi iyelik eki vardır.
    visual: { kind: table, headers: [Kişi, Tekil, Çoğul], rows: [[Birinci, defterim, defterimiz], [İkinci, defterin, defteriniz], [Üçüncü, defteri, defterleri]], highlight: [Birinci] }
  - id: r94jruaw
    front: “Ben öğretmenim.” cümlesinde yüklemdeki “-im” hangi görevdedir?
    back: Ek fiilin kişi eki
    explanation: Ek, adı yüklem yapar ve olumsuzu “değilim” olur. “Benim öğretmenim” sözünde ise sahiplik bildirir.
    trueStatement: “Ben öğretmenim.” cümlesindeki “-im” adı yüklem yapar.
    falseStatement: “Ben öğretmenim.” cümlesindeki “-im” sahiplik bildirir.
    visual: { kind: comparison, columns: [{ title: Ek fiil, items: [Ben öğretmenim., Öğretmen değilim.] }, { title: İyelik, items: [Öğretmenim geldi., benim öğretmenim] }], highlight: [Ek fiil] }
  - id: e8jrusda
    front: “Hanımeli” sözcüğü yapısına göre hangi türdendir?
    back: Birleşik sözcük
    explanation: İki sözcük kendi anlamlarından uzaklaşıp yeni bir kavramın, bir bitkinin adı olmuştur.
    trueStatement: “Hanımeli” iki sözcüğün kaynaşmasıyla oluşmuş birleşik bir addır.
    falseStatement: “Hanımeli” yalnızca çoğul eki almış basit bir addır.
    visual:
      kind: sentence
      parts: [{ text: hanım, label: birinci sözcük }, { text: eli, label: ikinci sözcük }]
      caption: 'Bitişik yazılır: hanımeli'
  - id: dpl5ixm9
    front: “Biçerdöver” birleşik adı hangi türden sözcüklerin birleşmesiyle oluşmuştur?
    back: İki fiil kökenli sözcüğün
    explanation: “Biçmek” ve “dövmek” eylemleri kalıplaşıp bir makinenin adı olmuştur. “Gelgit” de böyledir.
    trueStatement: “Biçerdöver” sözcüğünün iki parçası da fiil köklüdür.
    falseStatement: “Biçerdöver” sözcüğünün iki parçası da isim köklüdür.
    visual: { kind: table, headers: [Sözcük, Kuruluşu], rows: [[biçerdöver, Fiil + fiil], [bilgisayar, İsim + fiil], [aslanağzı, İsim tamlaması], [sivrisinek, Sıfat tamlaması]], highlight: [biçerdöver] }
  - id: bnekwyhv
    front: “Sivrisinek” birleşik adı hangi tamlamanın kalıplaşmasıyla oluşmuştur?
    back: Sıfat tamlamasının
    explanation: İlk parça “Nasıl?” sorusunu yanıtlar, ikincisinde iyelik eki yoktur. “Karabiber” de böyledir.
    trueStatement: “Sivrisinek” sıfat tamlaması biçiminde kurulmuş birleşik addır.
    falseStatement: “Sivrisinek” isim tamlaması biçiminde kurulmuş birleşik addır.
    visual:
      kind: sentence
      parts: [{ text: sivri, label: sıfat }, { text: sinek, label: isim }]
      caption: 'Bitişik yazılır: sivrisinek'
  - id: c37x5sxh
    front: “Soruyu çözemedim.” cümlesinin yüklemi hangi kurallı birleşik fiilin olumsuzudur?
    back: Yeterlik fiilinin
    explanation: Olumlusu “çözebildim”dir. Gücün yetmediği anlatılırken “bilmek” yardımcı fiili görünmez.
    trueStatement: “Çözemedim” fiili “çözebildim” fiilinin olumsuzudur.
    falseStatement: “Çözemedim” fiili “çözüverdim” fiilinin olumsuzudur.
    visual: { kind: comparison, columns: [{ title: Yeterlik, items: [çözebildim, çözemedim] }, { title: Basit fiil, items: [çözdüm, çözmedim] }], highlight: [Yeterlik] }
  - id: lhivdqef
    front: “Dilekçeyi hemen yazıverdi.” cümlesinde hangi kurallı birleşik fiil vardır?
    back: Tezlik fiili
    explanation: “-ıvermek” yapısı, işin çabucak ve kolayca yapıldığını anlatır.
    trueStatement: “Yazıverdi” çabukluk bildiren bir tezlik fiilidir.
    falseStatement: “Yazıverdi” devamlılık bildiren bir sürerlik fiilidir.
    visual: { shared: compound-verbs, highlight: [Tezlik] }
  - id: l2x43s9v
    front: “Giden trenin ardından bakakaldı.” cümlesinin yüklemi ne tür bir kurallı birleşik fiildir?
    back: Sürerlik fiili
    explanation: “-ekalmak, -edurmak, -egelmek” yapıları eylemin bir süre devam ettiğini gösterir.
    trueStatement: “Bakakaldı” sürerlik bildiren bir birleşik fiildir.
    falseStatement: “Bakakaldı” yeterlik bildiren bir birleşik fiildir.
    visual: { shared: compound-verbs, highlight: [Sürerlik] }
  - id: gatz50lc
    front: “Buzda düşeyazdım.” cümlesindeki birleşik fiil hangi anlamı verir?
    back: Az kalsın düşüyordum
    explanation: “-eyazmak” ile kurulan yaklaşma fiili, eylemin gerçekleşmesine ramak kaldığını bildirir.
    trueStatement: “Düşeyazdım” diyen kişi düşmekten son anda kurtulmuştur.
    falseStatement: “Düşeyazdım” diyen kişi art arda birkaç kez düşmüştür.
    visual: { shared: compound-verbs, highlight: [Yaklaşma] }
  - id: xqb2nvw7
    front: “Komşusuna yardım etti.” cümlesindeki birleşik fiil hangi yolla kurulmuştur?
    back: İsim + yardımcı fiil
    explanation: Anlamı ad taşır. “Etmek, olmak, kılmak, eylemek” onu eyleme dönüştürür.
    trueStatement: “Yardım etmek” yardımcı fiille kurulmuş bir birleşik fiildir.
    falseStatement: “Yardım etmek” iki fiille kurulmuş kurallı bir birleşik fiildir.
    visual: { shared: compound-verbs, highlight: [Yardımcı fiilli] }
  - id: fhfvbad4
    front: “Daha erken kalkmalısın.” cümlesinin yüklemi hangi kiple çekimlenmiştir?
    back: Gereklilik kipi
    explanation: “-malı” eki zaman bildirmez, eylemin yapılması gerektiğini anlatır. Bu yüzden dilek kiplerindendir.
    trueStatement: “Kalkmalısın” fiili bir dilek kipiyle çekimlenmiştir.
    falseStatement: “Kalkmalısın” fiili bir haber kipiyle çekimlenmiştir.
    visual: { shared: moods, highlight: [Dilek kipleri] }
  - id: qc3jtazf
    front: “Biraz dinlenelim.” cümlesindeki fiil hangi kiptedir?
    back: İstek kipi
    explanation: Kipin eki “-e, -a”dır. Günlük dilde en çok “-eyim” ve “-elim” biçimleriyle görülür.
    trueStatement: “Dinlenelim” fiili istek kipinin birinci çoğul kişisidir.
    falseStatement: “Dinlenelim” fiili şart kipinin birinci çoğul kişisidir.
    visual:
      kind: sentence
      parts: [{ text: dinlen, label: gövde }, { text: -e, label: istek kipi }, { text: -lim, label: kişi eki }]
      highlight: [-e]
      caption: dinlenelim
  - id: ygddoq4b
    front: Türkçede emir kipinin hangi kişilerde çekimi yoktur?
    back: Birinci tekil ve çoğul kişilerde
    explanation: İnsan kendine buyruk vermez. “Geleyim” ve “gelelim” istek kipidir.
    trueStatement: Emir kipinin “ben” ve “biz” kişileri için çekimi yoktur.
    falseStatement: Emir kipinin “o” ve “onlar” kişileri için çekimi yoktur.
    visual: { kind: table, headers: [Kişi, Tekil, Çoğul], rows: [[Birinci, Yok, Yok], [İkinci, gel, gelin], [Üçüncü, gelsin, gelsinler]], highlight: [Birinci] }
  - id: kc9n15hi
    front: “Otobüste uyuyakalmışım.” cümlesinde “-mış” eki, başkasından duyma yerine hangi anlamı verir?
    back: Sonradan fark etme
    explanation: Öğrenilen geçmiş zaman eki, kişinin o sırada bilincinde olmadığı kendi eylemi için de kullanılır.
    trueStatement: “Uyuyakalmışım.” cümlesi sonradan fark edilen bir durumu anlatır.
    falseStatement: “Uyuyakalmışım.” cümlesi gelecekte tasarlanan bir durumu anlatır.
    visual: { kind: comparison, columns: [{ title: Sonradan fark etme, items: [Uyuyakalmışım.] }, { title: Başkasından duyma, items: [Dün köye kar yağmış.] }], highlight: [Sonradan fark etme] }
  - id: go4x4jyh
    front: “Haftaya İzmir’e taşınıyoruz.” cümlesinde şimdiki zaman eki hangi zamanın yerine kullanılmıştır?
    back: Gelecek zamanın
    explanation: Ekin gösterdiği zaman ile anlatılan zaman farklıysa kip (anlam) kayması vardır.
    trueStatement: “Haftaya taşınıyoruz.” cümlesinde kip kayması vardır.
    falseStatement: “Şu anda taşınıyoruz.” cümlesinde kip kayması vardır.
    visual: { kind: sentence, parts: [{ text: Haftaya, label: gelecek }, { text: İzmir’e }, { text: taşınıyoruz., label: taşınacağız }] }
  - id: af13as9f
    front: “Okuyordu” fiilinin birleşik zamanlı çekimi nasıl adlandırılır?
    back: Şimdiki zamanın hikâyesi
    explanation: Önce asıl kip söylenir. Ek fiilin “idi” biçimi hikâye, “imiş” rivayet, “ise” şart kurar.
    trueStatement: “Okuyordu” şimdiki zamanın hikâyesiyle çekimlenmiştir.
    falseStatement: “Okuyordu” şimdiki zamanın rivayetiyle çekimlenmiştir.
    visual:
      kind: sentence
      parts: [{ text: oku, label: kök }, { text: -yor, label: şimdiki zaman }, { text: -du, label: hikâye (idi) }]
      caption: okuyordu
  - id: vfrwhu55
    front: “Gelecekmiş” fiilindeki iki kip eki birlikte hangi çekimi oluşturur?
    back: Gelecek zamanın rivayeti
    explanation: Açılımı “gelecek imiş”tir. İleride olacak iş, başkasından duyulmuş olarak aktarılır.
    trueStatement: “Gelecekmiş” gelecek zamanın rivayetiyle çekimlenmiştir.
    falseStatement: “Gelecekmiş” geniş zamanın hikâyesiyle çekimlenmiştir.
    visual: { kind: table, headers: [Çekim, Ek fiil, Adı], rows: [[gelecekti, idi, Hikâye], [gelecekmiş, imiş, Rivayet], [gelecekse, ise, Şart]], highlight: [gelecekmiş] }
  - id: r9esbu1c
    front: “Hava çok güzeldi.” cümlesinde ek fiil hangi görevi üstlenmiştir?
    back: İsim soylu sözcüğü yüklem yapma
    explanation: Ek fiilin iki işi vardır. Çekimli bir fiile gelseydi birleşik zaman kuracaktı.
    trueStatement: “Güzeldi” sözcüğünde ek fiil, isim soylu sözcüğü yüklem yapmıştır.
    falseStatement: “Güzeldi” sözcüğünde ek fiil, birleşik zamanlı bir fiil kurmuştur.
    visual: { kind: hierarchy, root: Ek fiilin görevleri, children: [{ label: Yüklem yapma, detail: güzel idi → güzeldi }, { label: Birleşik zaman kurma, detail: gelir idi → gelirdi }], highlight: [Yüklem yapma] }
  - id: wtdj7372
    front: “O hiç kahve içmez.” cümlesinin yüklemi hangi zamanın olumsuzudur?
    back: Geniş zamanın
    explanation: Olumludaki “-er” eki olumsuzda görünmez. Üçüncü kişide yerini “-mez” alır.
    trueStatement: “İçmez” fiili “içer” fiilinin olumsuzudur.
    falseStatement: “İçmez” fiili “içiyor” fiilinin olumsuzudur.
    visual: { kind: table, headers: [Olumlu, Olumsuz], rows: [[içerim, içmem], [içersin, içmezsin], [içer, içmez]], highlight: [içer] }
  - id: brpnxvkx
    front: “Bence bu karar doğru.” cümlesinde “-ce” eşitlik eki hangi anlamı katar?
    back: Görelik
    explanation: Sözcük “bana göre” diye açılabilir. Aynı ek “sınıfça” sözcüğünde birliktelik bildirir.
    trueStatement: “Bence” sözcüğündeki “-ce” eki “göre” anlamı katar.
    falseStatement: “Bence” sözcüğündeki “-ce” eki küçültme anlamı katar.
    visual: { kind: table, headers: [Örnek, Anlam], rows: [[bence, Görelik], [sınıfça, Birliktelik], [saatlerce, Süre ve çokluk], [bakanlıkça, Tarafından]], highlight: [bence] }
  - id: ro34nldo
    front: “Kadıncağız sabahtan beri bekliyor.” cümlesinde “-cağız” eki hangi duyguyu katar?
    back: Acıma
    explanation: Küçültme ekleri yalnız boyut bildirmez. “Anneciğim” sözcüğünde de sevgi anlatır.
    trueStatement: “Kadıncağız” sözcüğündeki ek acıma anlamı katar.
    falseStatement: “Kadıncağız” sözcüğündeki ek abartma anlamı katar.
    visual: { kind: table, headers: [Sözcük, Ekin anlamı], rows: [[kadıncağız, Acıma], [anneciğim, Sevgi], [tepecik, Küçüklük]], highlight: [kadıncağız] }
  - id: idnokxzs
    front: “Meslektaş” sözcüğünü türeten ek, köke hangi anlamı katmıştır?
    back: Ortaklık
    explanation: “-daş” aynı şeyi paylaşanları adlandırır. “Yurttaş” ve “sırdaş” da böyle türemiştir.
    trueStatement: “Meslektaş” sözcüğündeki ek ortaklık bildirir.
    falseStatement: “Meslektaş” sözcüğündeki ek yoksunluk bildirir.
    visual:
      kind: sentence
      parts: [{ text: meslek, label: kök }, { text: -taş, label: ortaklık eki }]
      highlight: [-taş]
      caption: meslektaş
  - id: tiw6y2yc
    front: “Tuzluk, zeytinlik, iyilik” sözcüklerinden hangisinde “-lik” eki soyut ad türetmiştir?
    back: İyilik
    explanation: Aynı yapım eki, geldiği köke göre araç, yer, meslek ya da nitelik adı yapabilir.
    trueStatement: “İyilik” sözcüğünde “-lik” eki soyut bir ad türetmiştir.
    falseStatement: “Zeytinlik” sözcüğünde “-lik” eki soyut bir ad türetmiştir.
    visual: { kind: table, headers: [Sözcük, Türeyen ad], rows: [[tuzluk, Araç adı], [zeytinlik, Yer adı], [iyilik, Soyut ad], [hekimlik, Meslek adı]], highlight: [iyilik] }
  - id: ryc8ks1c
    front: “Silgi, saygılı, taşlık” sözcüklerinden hangisi gövdeden türemiştir?
    back: Saygılı
    explanation: Gövdeden türeyen sözcükte en az iki yapım eki bulunur. Ötekiler tek ekle doğrudan kökten türemiştir.
    trueStatement: “Saygılı” iki yapım eki almış, gövdeden türemiş bir sözcüktür.
    falseStatement: “Silgi” iki yapım eki almış, gövdeden türemiş bir sözcüktür.
    visual:
      kind: sentence
      parts: [{ text: say, label: kök }, { text: -gı, label: 1. yapım eki }, { text: -lı, label: 2. yapım eki }]
      caption: saygılı
  - id: aodlsdr0
    front: “Başlangıç” sözcüğü tür bakımından nasıl bir kökten gelir?
    back: İsim kökünden (baş)
    explanation: Arada “başlamak” fiili bulunsa da en küçük anlamlı parça bir addır.
    trueStatement: “Başlangıç” sözcüğünün kökü bir isimdir.
    falseStatement: “Başlangıç” sözcüğünün kökü bir fiildir.
    visual: { kind: steps, steps: [baş (isim kökü), başla- (fiil gövdesi), başlan- (fiil gövdesi), başlangıç (isim gövdesi)], highlight: [baş (isim kökü)] }
  - id: jov8n3jx
    front: “Kitapçılarda” sözcüğündeki üç ekin türleri sırasıyla nelerdir?
    back: Yapım, çoğul ve durum eki
    explanation: Kural olarak önce sözcük türetilir, sonra çekimlenir. Durum eki çoğul ekinin ardından gelir.
    trueStatement: Türkçede yapım ekleri kural olarak çekim eklerinden önce gelir.
    falseStatement: Türkçede yapım ekleri kural olarak çekim eklerinden sonra gelir.
    visual:
      kind: sentence
      parts: [{ text: kitap, label: kök }, { text: -çı, label: yapım }, { text: -lar, label: çoğul }, { text: -da, label: durum }]
      caption: kitapçılarda
  - id: bnvw0ps4
    front: “Çocuklar geldiler.” cümlesinde yüklemdeki “-ler” hangi ektir?
    back: Üçüncü çoğul kişi eki
    explanation: Ada gelen “-lar” varlığın sayısını, çekimli fiile gelen ise eylemi yapanı gösterir.
    trueStatement: “Geldiler” sözcüğündeki “-ler” kişi ekidir.
    falseStatement: “Geldiler” sözcüğündeki “-ler” iyelik ekidir.
    visual:
      kind: sentence
      parts: [{ text: Çocuk }, { text: -lar, label: çoğul eki }, { text: geldi }, { text: -ler., label: kişi eki }]
      highlight: [-ler.]
      caption: Çocuklar geldiler.
  - id: u9awfjgl
    front: “Okula trenle gidiyor.” cümlesinde “okula” sözcüğü adın hangi durumundadır?
    back: Yönelme durumu
    explanation: “-e, -a” eki eylemin yöneldiği yeri gösterir ve “Nereye?” sorusunu yanıtlar.
    trueStatement: “Okula” sözcüğü yönelme durumu eki almıştır.
    falseStatement: “Okula” sözcüğü bulunma durumu eki almıştır.
    visual: { shared: cases, highlight: [Yönelme] }
  - id: wavq2upo
    front: “Onun evini buldum.” cümlesindeki “evini” sözcüğü hangi iki çekim ekini taşır?
    back: İyelik ve belirtme eklerini
    explanation: İlk “-i” sahibi gösterir, ikincisi sözcüğü nesne yapar. Aralarına “n” sesi girer.
    trueStatement: “Onun evini” sözünde iyelik ekinden sonra belirtme eki gelir.
    falseStatement: “Onun evini” sözünde belirtme ekinden sonra iyelik eki gelir.
    visual:
      kind: sentence
      parts: [{ text: ev, label: kök }, { text: -i, label: iyelik }, { text: -n }, { text: -i, label: belirtme }]
      caption: evini
