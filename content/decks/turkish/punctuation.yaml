title: Noktalama İşaretleri
icon: red-question-mark
levels: [P3, P93, P94]
sortIndex: 100
sharedVisuals:
  forbidden-commas:
    kind: table
    headers: [Virgül konmaz, Doğru örnek]
    rows:
      - [Şart ekinden sonra, Gelirsen konuşuruz.]
      - [Tek zarf-fiilden sonra, Kapıyı açıp girdi.]
      - [Tekrarlı bağlaçlarda, Hem okur hem çalışır.]
      - [“Ve” ile yan yana, Elma ve armut aldı.]
      - [İkilemelerde, Yavaş yavaş yürüdü.]
  period-usage:
    kind: table
    headers: [Noktanın görevi, Örnek]
    rows:
      - [Sıra bildirme, 3. kat]
      - [Saat ve dakika, '09.15']
      - [Basamak ayırma, '1.250.000']
      - [Kısaltma, 'Dr., Prof., vb.']
cards:
  - id: v2fpmgxo
    front: “Pazardan elma, armut ( ) pırasa, lahana aldım.” cümlesinde meyvelerle sebzeleri ayırmak için hangi işaret konur?
    back: Noktalı virgül (türleri ayırır)
    explanation: Meyveler ve sebzeler kendi içinde virgülle sıralanmıştır. İki takım arasına daha güçlü bir durak gerekir.
    trueStatement: Virgülle sıralanmış farklı türler birbirinden noktalı virgülle ayrılır.
    falseStatement: Virgülle sıralanmış farklı türler birbirinden iki noktayla ayrılır.
    visual: { kind: sentence, parts: [{ text: Pazardan }, { text: 'elma, armut;', label: meyveler }, { text: 'pırasa, lahana', label: sebzeler }, { text: aldım. }] }
  - id: qb6y4cm7
    front: “Tek bir isteğim var ( ) Biraz dinlenmek istiyorum.” sözünde açıklamadan önce hangi işaret kullanılır?
    back: İki nokta
    explanation: Kendisiyle ilgili açıklama ya da örnek verilecek cümlenin sonuna konur.
    trueStatement: Ardından açıklama yapılacak cümlenin sonuna iki nokta konur.
    falseStatement: Ardından açıklama yapılacak cümlenin sonuna kısa çizgi konur.
    visual: { kind: sentence, parts: [{ text: 'Tek bir isteğim var:', label: açıklanacak yargı }, { text: Biraz dinlenmek istiyorum., label: açıklama }] }
  - id: i9oz4q3x
    front: “Sessiz ( ) serin ( ) gölgeli bir avluydu.” cümlesinde boşluklara hangi işaret konur?
    back: Virgül (eş görevli sözcükler)
    explanation: Aynı adı niteleyen sıfatlar art arda sıralanmıştır. Son sıfat ile ad arasına işaret konmaz.
    trueStatement: Art arda sıralanan eş görevli sözcükler virgülle ayrılır.
    falseStatement: Art arda sıralanan eş görevli sözcükler iki noktayla ayrılır.
    visual: { kind: sentence, parts: [{ text: 'Sessiz,', label: sıfat }, { text: 'serin,', label: sıfat }, { text: gölgeli, label: sıfat }, { text: bir avluydu. }] }
  - id: mt4hei4w
    front: “Zil çaldı, öğrenciler sınıfa girdi.” cümlesinde virgül hangi görevle kullanılmıştır?
    back: Sıralı cümleleri ayırmak
    explanation: İşaretin iki yanında da kendi yüklemi olan birer yargı vardır.
    trueStatement: “Zil çaldı, ders başladı.” cümlesinde virgül sıralı cümleleri ayırır.
    falseStatement: “Zil çaldı, ders başladı.” cümlesinde virgül ara sözü ayırır.
    visual: { kind: sentence, parts: [{ text: 'Zil çaldı,', label: 1. cümle }, { text: öğrenciler sınıfa girdi., label: 2. cümle }] }
  - id: qtsibyal
    front: “Dedem, yıllar önce ayrıldığı köyün dar sokaklarını hiç unutmadı.” cümlesinde virgül neden konmuştur?
    back: Yüklemden uzak düşen özneyi belirtmek için
    explanation: Uzun cümlelerde bu durak, işi yapanın sonraki öbeğe karışmasını önler.
    trueStatement: Uzun cümlede yüklemden uzak kalan özneden sonra virgül konur.
    falseStatement: Uzun cümlede yüklemden uzak kalan özneden sonra iki nokta konur.
    visual: { kind: sentence, parts: [{ text: 'Dedem,', label: özne }, { text: yıllar önce ayrıldığı köyün dar sokaklarını hiç }, { text: unutmadı., label: yüklem }], highlight: ['Dedem,'] }
  - id: ew10r65x
    front: “Ablam, evin en büyüğü, bize hep yol gösterdi.” cümlesinde iki virgülün işlevi nedir?
    back: Ara sözü ayırmak
    explanation: İki işaret arasındaki bölüm çıkarıldığında cümle bozulmaz. Aynı iş kısa çizgiyle de yapılabilir.
    trueStatement: Ara sözün başına ve sonuna virgül konabilir.
    falseStatement: Ara sözün başına ve sonuna noktalı virgül konabilir.
    visual: { kind: sentence, parts: [{ text: 'Ablam,' }, { text: 'evin en büyüğü,', label: ara söz }, { text: bize hep yol gösterdi. }] }
  - id: u2fwum5b
    front: “Erken kalkarsan, otobüse yetişirsin.” cümlesindeki virgül neden yanlıştır?
    back: Şart ekinden sonra konduğu için
    explanation: “-sa, -se” yan cümleyi temel cümleye zaten bağlar. Konuşmadaki duraklama yazıda gösterilmez.
    trueStatement: “Erken kalkarsan yetişirsin.” cümlesinde virgül gerekmez.
    falseStatement: “Erken kalkarsan yetişirsin.” cümlesinde şart ekinden sonra virgül gerekir.
    visual: { shared: forbidden-commas, highlight: [Şart ekinden sonra] }
  - id: inszn8o1
    front: “Kapıyı açıp, içeri girdi.” cümlesinde virgül hangi kurala aykırıdır?
    back: Tek zarf-fiilden sonra virgül konmaz
    explanation: Cümlede art arda sıralanmış birden çok zarf-fiil bulunsaydı aralarına virgül konurdu.
    trueStatement: “Kapıyı açıp içeri girdi.” cümlesinin noktalaması doğrudur.
    falseStatement: “Kapıyı açıp, içeri girdi.” cümlesinin noktalaması doğrudur.
    visual: { shared: forbidden-commas, highlight: [Tek zarf-fiilden sonra] }
  - id: y6awggan
    front: “Hem çalışıyor, hem okuyor.” cümlesindeki noktalama yanlışı nasıl giderilir?
    back: Tekrarlı bağlaç arasındaki virgül silinir
    explanation: “Hem … hem, ne … ne, ya … ya” bağlaçlarından önce de sonra da virgül kullanılmaz.
    trueStatement: “Hem çalışıyor hem okuyor.” cümlesinin noktalaması doğrudur.
    falseStatement: “Hem çalışıyor, hem okuyor.” cümlesinin noktalaması doğrudur.
    visual: { shared: forbidden-commas, highlight: [Tekrarlı bağlaçlarda] }
  - id: lrvzlofi
    front: “Defter, kalem, ve silgi aldım.” cümlesinde hangi virgül gereksizdir?
    back: “Ve”den önceki virgül
    explanation: “Ve, veya, yahut” bağlaçları sıralama işini kendileri yapar. Yanlarına virgül almazlar.
    trueStatement: “Defter, kalem ve silgi aldım.” cümlesinin noktalaması doğrudur.
    falseStatement: “Defter, kalem, ve silgi aldım.” cümlesinin noktalaması doğrudur.
    visual: { shared: forbidden-commas, highlight: [“Ve” ile yan yana] }
  - id: h4g5z2j4
    front: “Güneş doğdu, kuşlar öttü ( ) dükkânlar açıldı, sokak canlandı.” cümlesinde doğayı ve kenti anlatan iki bölümü hangi işaret ayırır?
    back: Noktalı virgül (cümle grupları)
    explanation: İçinde zaten virgül bulunan sıralı cümleler, bir üst düzeydeki durakla birbirinden ayrılır.
    trueStatement: Ögeleri arasında virgül bulunan sıralı cümleler noktalı virgülle ayrılır.
    falseStatement: Ögeleri arasında virgül bulunan sıralı cümleler eğik çizgiyle ayrılır.
    visual: { kind: sentence, parts: [{ text: 'Güneş doğdu, kuşlar öttü;', label: doğa }, { text: 'dükkânlar açıldı, sokak canlandı.', label: kent }] }
  - id: i95wh4xm
    front: “Selin; Ece, Can ve Mert’ten daha hızlı koştu.” cümlesinde noktalı virgül hangi ögeyi ayırır?
    back: Özneyi
    explanation: Virgül konsaydı ilk ad da sıralanan adlardan biri sanılırdı.
    trueStatement: Ardından virgüllü eş ögeler gelen özne noktalı virgülle ayrılabilir.
    falseStatement: Ardından virgüllü eş ögeler gelen özne üç noktayla ayrılır.
    visual: { kind: sentence, parts: [{ text: 'Selin;', label: özne }, { text: 'Ece, Can ve Mert’ten', label: sıralanan adlar }, { text: daha hızlı koştu. }], highlight: ['Selin;'] }
  - id: d97t72f7
    front: İki noktadan sonra tam bir cümle geliyorsa bu cümle hangi harfle başlar?
    back: Büyük harfle
    explanation: Yalnızca örnekler sıralanıyorsa ve bunlar özel ad değilse küçük harf kullanılır.
    trueStatement: İki noktadan sonra gelen tam cümle büyük harfle başlar.
    falseStatement: İki noktadan sonra gelen tam cümle küçük harfle başlar.
    visual: { kind: comparison, columns: [{ title: Cümle gelirse, items: ['Kararım şu: Yarın gidiyorum.'] }, { title: Örnek gelirse, items: ['Üç şey aldım: un, süt, tuz.'] }], highlight: [Cümle gelirse] }
  - id: r6mlw2gk
    front: “Önümüzde göz alabildiğine uzanan bir bozkır ( )” sözü yüklemsiz bırakıldığına göre sonuna ne konur?
    back: Üç nokta
    explanation: Anlatım olarak tamamlanmamış cümlelerde sözün devamı okurun hayaline bırakılır.
    trueStatement: Tamamlanmamış cümlenin sonuna üç nokta konur.
    falseStatement: Tamamlanmamış cümlenin sonuna noktalı virgül konur.
    visual: { kind: sentence, parts: [{ text: Önümüzde göz alabildiğine uzanan }, { text: bir bozkır…, label: yüklem yok }] }
  - id: qj1zf4xe
    front: “Olayı K… adlı bir tanık anlattı.” cümlesinde üç nokta hangi amaçla kullanılmıştır?
    back: Açıklanmak istenmeyen sözü gizlemek
    explanation: Kaba sayılan ya da saklı tutulan sözcüklerin yerine de bu işaret konur.
    trueStatement: Açık yazılmak istenmeyen bir adın yerine üç nokta konur.
    falseStatement: Açık yazılmak istenmeyen bir adın yerine iki nokta konur.
    visual: { kind: sentence, parts: [{ text: Olayı }, { text: K…, label: gizlenen ad }, { text: adlı bir tanık anlattı. }] }
  - id: q4z6itc1
    front: “Neden geç kaldığını sordum ( )” cümlesinin sonuna hangi işaret konmalıdır?
    back: Nokta
    explanation: Cümle soru sormaz, bir sorunun sorulduğunu bildirir. Soru sözcüğü yan cümlede kalmıştır.
    trueStatement: “Neden geç kaldığını sordum” cümlesi noktayla biter.
    falseStatement: “Neden geç kaldığını sordum” cümlesi soru işaretiyle biter.
    visual: { kind: comparison, columns: [{ title: Nokta, items: [Neden geç kaldığını sordum.] }, { title: Soru işareti, items: ['Neden geç kaldın?'] }], highlight: [Nokta] }
  - id: xm6cz1b9
    front: “Çay mı istersin, kahve mi” gibi sıralı sorularda soru işareti nereye konur?
    back: Yalnızca en sona
    explanation: Soru bildiren sıralı ve bağlı cümleler tek bir bütün sayılır. Aradaki durak virgülle gösterilir.
    trueStatement: “Çay mı istersin, kahve mi?” cümlesinin noktalaması doğrudur.
    falseStatement: “Çay mı? istersin, kahve mi.” cümlesinin noktalaması doğrudur.
    visual: { kind: sentence, parts: [{ text: 'Çay mı istersin,', label: virgül }, { text: 'kahve mi?', label: soru işareti }] }
  - id: vs025bd5
    front: “Şair 1240 (?) yılında doğmuştur.” cümlesinde ayraç içindeki işaret neyi belirtir?
    back: Bilginin kesin olmadığını
    explanation: Bilinmeyen ya da kuşkuyla karşılanan yer ve tarih bilgileri böyle gösterilir.
    trueStatement: Ayraç içindeki soru işareti bilginin şüpheli olduğunu gösterir.
    falseStatement: Ayraç içindeki soru işareti bilginin alıntı olduğunu gösterir.
    visual: { kind: sentence, parts: [{ text: Şair }, { text: '1240 (?)', label: şüpheli tarih }, { text: yılında doğmuştur. }] }
  - id: nsyjs8ix
    front: “Çok çalışkan (!) olduğu için yine ödevini yapmamış.” cümlesinde ayraçlı ünlem ne anlatır?
    back: Alay (kinaye)
    explanation: İşaret, önündeki sözün tersinin kastedildiğini ya da küçümsendiğini gösterir.
    trueStatement: Ayraç içindeki ünlem işareti söze alay anlamı katar.
    falseStatement: Ayraç içindeki ünlem işareti söze içten bir övgü katar.
    visual: { kind: sentence, parts: [{ text: Çok }, { text: çalışkan (!), label: aslında tembel }, { text: olduğu için yine ödevini yapmamış. }] }
  - id: aldx5wpm
    front: “Eyvah, treni kaçırdık ( )” cümlesinin sonuna hangi işaret uygundur?
    back: Ünlem işareti
    explanation: Sevinç, korku, acı ve şaşma bildiren cümlelerde kullanılır. Ünlem sözünün hemen ardına da konabilir.
    trueStatement: Korku ya da şaşma bildiren cümlenin sonuna ünlem işareti konur.
    falseStatement: Korku ya da şaşma bildiren cümlenin sonuna iki nokta konur.
    visual: { kind: sentence, parts: [{ text: 'Eyvah,', label: duygu sözü }, { text: treni kaçırdık! }] }
  - id: a9gu7iy6
    front: “Ofisimiz 3. kattadır.” cümlesinde rakamdan sonraki nokta hangi ekin yerini tutar?
    back: Sıra bildiren “-üncü” ekinin
    explanation: Nokta ile ek aynı işi gördüğünden ikisi birlikte kullanılmaz.
    trueStatement: Sayıdan sonra konan nokta sıra bildirir.
    falseStatement: Sayıdan sonra konan nokta üleştirme bildirir.
    visual: { shared: period-usage, highlight: [Sıra bildirme] }
  - id: ygyw6doc
    front: TDK kurallarına göre saat ile dakikayı gösteren sayılar arasına hangi işaret konur?
    back: Nokta (09.15)
    explanation: Dijital saatlerde görülen iki nokta, yazım kurallarında bu görevle yer almaz.
    trueStatement: TDK’ye göre “Tren 09.15’te kalktı.” yazımı doğrudur.
    falseStatement: TDK’ye göre “Tren 09,15’te kalktı.” yazımı doğrudur.
    visual: { shared: period-usage, highlight: [Saat ve dakika] }
  - id: n9crr0hz
    front: Türkçede “otuz sekiz tam onda altı” sayısı rakamla yazılırken kesir hangi işaretle ayrılır?
    back: Virgül (38,6)
    explanation: Nokta ise büyük sayılarda basamakları üçerli gruplamak için kullanılır.
    trueStatement: Türkçede ondalık kesirler “38,6” biçiminde virgülle ayrılır.
    falseStatement: Türkçede ondalık kesirler “38.6” biçiminde noktayla ayrılır.
    visual: { kind: comparison, columns: [{ title: Virgül, items: ['38,6', Kesri ayırır] }, { title: Nokta, items: ['1.250.000', Basamakları gruplar] }], highlight: [Virgül] }
  - id: d34s6gq0
    front: “Elmalar, armutlar vb.” gibi bir kısaltmayla biten cümlenin sonunda kaç nokta bulunur?
    back: Bir
    explanation: Kısaltmanın noktası cümleyi de bitirir. Yanına ikincisi eklenmez.
    trueStatement: Noktalı kısaltmayla biten cümleye ikinci bir nokta konmaz.
    falseStatement: Noktalı kısaltmayla biten cümleye ikinci bir nokta eklenir.
    visual: { shared: period-usage, highlight: [Kısaltma] }
  - id: l6vv82wc
    front: Mektuba başlarken yazılan “Sevgili Kardeşim” hitabından sonra hangi işaret konur?
    back: Virgül (hitaptan sonra)
    explanation: Hitap sözü cümleyi bitirmez. Dilekçedeki “Sayın Başkan,” da böyle yazılır.
    trueStatement: Mektupta hitap sözünden sonra virgül konur.
    falseStatement: Mektupta hitap sözünden sonra noktalı virgül konur.
    visual: { kind: sentence, parts: [{ text: 'Sevgili Kardeşim,', label: hitap }, { text: Mektubunu dün aldım. }] }
  - id: ntttro6a
    front: “Evet ( ) bu öneriye katılıyorum.” cümlesinde ilk sözcükten sonra ne kullanılır?
    back: Virgül (onay sözünden sonra)
    explanation: “Hayır, peki, elbette, haydi” gibi ret, kabul ve teşvik sözleri de aynı biçimde ayrılır.
    trueStatement: Cümle başındaki “evet” ve “hayır” sözlerinden sonra virgül konur.
    falseStatement: Cümle başındaki “evet” ve “hayır” sözlerinden sonra kısa çizgi konur.
    visual: { kind: sentence, parts: [{ text: 'Evet,', label: kabul sözü }, { text: bu öneriye katılıyorum. }] }
  - id: qkb3ttae
    front: “Yarın döneceğim, dedi.” cümlesinde virgül hangi işaretin yerini tutar?
    back: Tırnak işaretinin
    explanation: Aktarılan cümle tırnağa alınmamışsa bittiği yer virgülle gösterilir.
    trueStatement: Tırnak içine alınmayan alıntı cümleden sonra virgül konur.
    falseStatement: Tırnak içine alınmayan alıntı cümleden sonra iki nokta konur.
    visual: { kind: comparison, columns: [{ title: Virgülle, items: ['Yarın döneceğim, dedi.'] }, { title: Tırnakla, items: [“Yarın döneceğim.” dedi.] }] }
  - id: vrv2a531
    front: “O, eski evi satmak istemiyor.” cümlesinde virgül kaldırılırsa “o” hangi türe dönüşür?
    back: İşaret sıfatına
    explanation: Özne olan “bu, şu, o” zamirleri, sonraki adı belirtiyor sanılmasın diye virgülle ayrılır.
    trueStatement: “O, eski evi sattı.” cümlesinde virgül “o”nun özne olduğunu gösterir.
    falseStatement: “O, eski evi sattı.” cümlesinde virgül “o”nun sıfat olduğunu gösterir.
    visual: { kind: comparison, columns: [{ title: Virgülle, items: ['O, eski evi sattı.', Zamir] }, { title: Virgülsüz, items: [O eski evi sattı., Sıfat] }], highlight: [Virgülsüz] }
  - id: pkmu8en7
    front: Tırnak içine alınmış tam bir cümlenin kendi noktası ya da soru işareti nereye yazılır?
    back: Tırnağın içine
    explanation: İşaret aktarılan söze aittir. Dıştaki cümle kendi işaretini ayrıca alır.
    trueStatement: Alıntı cümlenin sonundaki işaret tırnak kapanmadan önce konur.
    falseStatement: Alıntı cümlenin sonundaki işaret tırnak kapandıktan sonra konur.
    visual: { kind: sentence, parts: [{ text: Annem }, { text: '“Geliyor musun?”', label: işaret tırnak içinde }, { text: diye sordu. }] }
  - id: xuryl18e
    front: Tırnak içindeki bir cümlede yeniden tırnağa alınması gereken söz hangi işaretle gösterilir?
    back: Tek tırnak işareti
    explanation: Böylece içteki alıntı ile dıştaki alıntının sınırları karışmaz.
    trueStatement: Alıntı içindeki ikinci alıntı tek tırnakla gösterilir.
    falseStatement: Alıntı içindeki ikinci alıntı eğik çizgiyle gösterilir.
    visual: { kind: sentence, parts: [{ text: Öğretmen “Yarın }, { text: ‘Kaşağı’, label: tek tırnak }, { text: öyküsünü okuyacağız.” dedi. }] }
  - id: jt4ys191
    front: Cümle içinde geçen bir kitap ya da şiir adı, eğik yazılmıyorsa hangi işaretle belirtilir?
    back: Tırnak işareti (eser adı)
    explanation: Özellikle vurgulanmak istenen sözler de aynı yolla gösterilir.
    trueStatement: Cümle içindeki eser adları tırnak içine alınabilir.
    falseStatement: Cümle içindeki eser adları iki eğik çizgi arasına alınır.
    visual: { kind: sentence, parts: [{ text: Dün }, { text: “Çalıkuşu”, label: eser adı }, { text: romanını bitirdim. }] }
  - id: uyqy7ebo
    front: Tırnak içine alınmış bir eser adına ek getirilirken hangi işaret ayrıca kullanılmaz?
    back: Kesme işareti
    explanation: Kapanan tırnak, adı ekten zaten ayırır. Ek doğrudan tırnağın ardına yazılır.
    trueStatement: Tırnak içindeki sözden sonra gelen ek kesmeyle ayrılmaz.
    falseStatement: Tırnak içindeki sözden sonra gelen ek ayrıca kesmeyle ayrılır.
    visual: { kind: sentence, parts: [{ text: “Çalıkuşu”nu, label: ek tırnağa bitişir }, { text: iki kez okudum. }] }
  - id: jdj9yfpy
    front: Satır başında, bir kişinin konuşmasını göstermek için hangi işaret kullanılır?
    back: Uzun çizgi
    explanation: Konuşma çizgisi de denir. Konuşma tırnak içinde verilmişse bu işarete gerek kalmaz.
    trueStatement: Satır başına alınan konuşmalar uzun çizgiyle başlar.
    falseStatement: Satır başına alınan konuşmalar eğik çizgiyle başlar.
    visual: { kind: sentence, parts: [{ text: —, label: uzun çizgi }, { text: 'Nereden geliyorsun?' }] }
  - id: h6gse2qm
    front: “Ankara ( ) İzmir yolu” sözünde iki ad arasına “arasında” anlamı için hangi işaret konur?
    back: Kısa çizgi
    explanation: Bu işaret sözcükler ve sayılar arasında “ve, ile, ila, …-den …-e” anlamlarını verir.
    trueStatement: “Ankara-İzmir yolu” sözünde kısa çizgi doğru kullanılmıştır.
    falseStatement: “Ankara;İzmir yolu” sözünde noktalı virgül doğru kullanılmıştır.
    visual: { kind: table, headers: [Örnek, Anlam], rows: [[Ankara-İzmir yolu, arasında], [Türk-Alman ilişkileri, ile], [1914-1918, '…-den …-e']], highlight: [Ankara-İzmir yolu] }
  - id: rn7d4f6z
    front: Dil bilgisinde “oku-” yazımında sondaki kısa çizgi neyi gösterir?
    back: Fiil kökü ya da gövdesi olduğunu
    explanation: Çizgi başa gelirse “-lık” örneğindeki gibi o parçanın ek olduğunu gösterir.
    trueStatement: Dil bilgisinde fiil köklerinin sonuna kısa çizgi konur.
    falseStatement: Dil bilgisinde fiil köklerinin sonuna kesme işareti konur.
    visual: { kind: comparison, columns: [{ title: Çizgi sonda, items: ['oku-, gel-', Fiil] }, { title: Çizgi başta, items: ['-lık, -den', Ek] }], highlight: [Çizgi sonda] }
  - id: dkw98pio
    front: Yan yana yazılan şiir dizelerinin arasına hangi işaret konur?
    back: Eğik çizgi
    explanation: Aynı işaret adreste kapı ile daire numarasını, semt ile şehri de ayırır.
    trueStatement: Yan yana yazılan dizeler eğik çizgiyle ayrılır.
    falseStatement: Yan yana yazılan dizeler uzun çizgiyle ayrılır.
    visual: { kind: sentence, parts: [{ text: Yağmur indi ovaya, label: 1. dize }, { text: / }, { text: Kuşlar döndü yuvaya, label: 2. dize }], highlight: [/] }
  - id: v2b5ni0j
    front: Tiyatro metninde oyuncunun hareketini anlatan açıklamalar hangi işaret içinde verilir?
    back: Yay ayraç
    explanation: Bu bölümler sahnede söylenmez. Cümlenin yapısı dışında kalan ek bilgiler de böyle gösterilir.
    trueStatement: Tiyatro metninde hareket açıklamaları yay ayraç içine alınır.
    falseStatement: Tiyatro metninde hareket açıklamaları tek tırnak içine alınır.
    visual: { kind: sentence, parts: [{ text: Hasan — }, { text: (Ayağa kalkar.), label: hareket açıklaması }, { text: Ben gidiyorum. }] }
  - id: dqx3igb7
    front: Ayraç içinde ikinci bir ayraç gerektiğinde dışta hangi işaret kullanılır?
    back: Köşeli ayraç
    explanation: Yay ayraç içte kalır. Böylece iki açıklamanın sınırı birbirine karışmaz.
    trueStatement: İç içe ayraçlarda dışta köşeli ayraç, içte yay ayraç bulunur.
    falseStatement: İç içe ayraçlarda dışta tek tırnak, içte eğik çizgi bulunur.
    visual: { kind: sentence, parts: [{ text: Halikarnas Balıkçısı }, { text: '[Cevat Şakir (Kabaağaçlı)]', label: dışta köşeli ayraç }, { text: Bodrum’u anlattı. }] }
  - id: rd1qcvxf
    front: “Yunus Emre (1240?-1320)” adına ilgi eki getirilecekse ek nereye yazılır?
    back: Ayraçtan önce, ada
    explanation: Ek açıklamaya değil özel ada aittir. Ayraç, ekli sözcükten sonra açılır.
    trueStatement: Özel ada gelen ek, ayraçlı açıklamadan önce yazılır.
    falseStatement: Özel ada gelen ek, ayraçlı açıklamadan sonra yazılır.
    visual: { kind: sentence, parts: [{ text: Yunus Emre’nin, label: ek ayraçtan önce }, { text: '(1240?-1320)' }, { text: şiirleri }] }
  - id: wn47rubz
    front: “N’oldu sana böyle?” cümlesinde kesme işareti hangi görevdedir?
    back: Düşen sesi göstermek
    explanation: Şiirde ve konuşma aktarımında “ne oldu” gibi sözlerden atılan ünlünün yerine konur.
    trueStatement: “N’oldu” sözündeki kesme işareti ses düşmesini gösterir.
    falseStatement: “N’oldu” sözündeki kesme işareti özel ada gelen eki ayırır.
    visual: { kind: steps, steps: [ne oldu, e sesi düşer, n’oldu] }
  - id: bhztzfjh
    front: Bir listede üst satırdaki sözü yinelememek için altına konan işaretin adı nedir?
    back: Denden işareti
    explanation: Alt alta gelen aynı sözcük ya da sayıların yerine kullanılır. Tırnağa benzer ama tek başına yazılır.
    trueStatement: Alt alta yinelenen sözlerin yerine denden işareti konur.
    falseStatement: Alt alta yinelenen sözlerin yerine düzeltme işareti konur.
    visual: { kind: table, headers: [İlk sözcük, İkinci sözcük], rows: [[Etken, fiil], [Edilgen, '"'], [Dönüşlü, '"']] }
  - id: oht1bqh7
    front: “Merdivenleri ağır, ağır çıktı.” cümlesinde virgül neden kullanılmamalıdır?
    back: İkilemenin arasına girdiği için
    explanation: İkileme tek bir anlam birimidir. Sözcükleri yalnızca boşlukla ayrılır.
    trueStatement: İkilemeyi oluşturan sözcüklerin arasına noktalama işareti konmaz.
    falseStatement: İkilemeyi oluşturan sözcüklerin arasına kısa çizgi konur.
    visual: { shared: forbidden-commas, highlight: [İkilemelerde] }
  - id: pj6hnuax
    front: “Ankara’-” biçiminde satır sonuna gelen özel adda hangi işaret fazladır?
    back: Kısa çizgi (kesme yeterlidir)
    explanation: Kesme işareti satır sonuna denk gelirse sözcüğün bölündüğünü de gösterir.
    trueStatement: Satır sonuna gelen kesme işaretinden sonra kısa çizgi konmaz.
    falseStatement: Satır sonuna gelen kesme işaretinden sonra kısa çizgi de konur.
    visual: { kind: sentence, parts: [{ text: Ankara’, label: satır sonu }, { text: dan, label: yeni satır }] }
