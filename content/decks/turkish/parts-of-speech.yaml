title: Sözcük Türleri
icon: card-index-dividers
levels: [P3, P93, P94]
sortIndex: 60
sharedVisuals:
  determiners:
    kind: table
    headers: [Belirtme sıfatı, Örnek]
    rows:
      - [İşaret, şu ev]
      - [Sayı, üç ev]
      - [Belgisiz, bazı evler]
      - [Soru, hangi ev]
  pronouns:
    kind: table
    headers: [Zamir, Örnek]
    rows:
      - [Kişi, 'ben, sen, biz']
      - [Dönüşlülük, kendim]
      - [İşaret, 'bunu, şunlar']
      - [Belgisiz, 'biri, herkes, bazıları']
      - [Soru, 'kim, hangisi']
  adverbs:
    kind: table
    headers: [Zarf, Örnek]
    rows:
      - [Durum, Yavaş konuştu.]
      - [Zaman, Dün geldi.]
      - [Yer-yön, Aşağı indi.]
      - [Miktar, Çok yoruldu.]
      - [Soru, 'Niçin sustu?']
  noun-phrases:
    kind: table
    headers: [Tamlama, Örnek]
    rows:
      - [Belirtili, bahçenin kapısı]
      - [Belirtisiz, bahçe kapısı]
      - [Zincirleme, okul bahçesinin kapısı]
  verbals:
    kind: hierarchy
    root: Fiilimsiler
    children:
      - { label: İsim-fiil, detail: '-ma, -ış, -mak' }
      - { label: Sıfat-fiil, detail: '-an, -ası, -mez, -ar, -dik, -ecek, -miş' }
      - { label: Zarf-fiil, detail: '-ip, -erek, -ince, -ken, -meden, -dikçe' }
  subject-voice:
    kind: table
    headers: [Öznesine göre, Örnek]
    rows:
      - [Etken, Annem perdeyi yıkadı.]
      - [Edilgen, Perdeler yıkandı.]
      - [Dönüşlü, Çocuk kalkıp giyindi.]
      - [İşteş, İki dost kucaklaştı.]
  object-voice:
    kind: table
    headers: [Nesnesine göre, Örnek]
    rows:
      - [Geçişli, (onu) okudu]
      - [Geçişsiz, uyudu]
      - [Oldurgan, uyumak → uyutmak]
      - [Ettirgen, yıkamak → yıkatmak]
cards:
  - id: bu6rt9x3
    front: “Güzel konuşan insanları dinlerim.” cümlesinde “güzel” sözcüğünün türü nedir?
    back: Zarf (belirteç)
    explanation: Sözcük insanları değil, konuşma eylemini niteler. Fiilimsiyi niteleyen sözcük de bu türdendir.
    trueStatement: “Güzel konuşan insan” sözünde konuşmayı niteleyen “güzel” zarftır.
    falseStatement: “Güzel konuşan insan” sözünde konuşmayı niteleyen “güzel” zamirdir.
    visual: { kind: sentence, parts: [{ text: Güzel, label: zarf }, { text: konuşan, label: fiilimsi }, { text: insanları dinlerim. }], highlight: [Güzel] }
  - id: jc9jem93
    front: “Dar sokaklardan geçtik.” cümlesinde “dar” hangi tür sıfattır?
    back: Niteleme sıfatı
    explanation: Ada sorulan “Nasıl?” sorusunu yanıtlar. Renk, biçim ve durum bildiren sıfatlar böyledir.
    trueStatement: “Dar sokak” sözünde “dar” niteleme sıfatıdır.
    falseStatement: “Dar sokak” sözünde “dar” belirtme sıfatıdır.
    visual: { kind: sentence, parts: [{ text: Dar, label: 'nasıl?' }, { text: sokaklardan, label: isim }, { text: geçtik. }], highlight: [Dar] }
  - id: gdnuw5uw
    front: “Şu dosyayı uzatır mısın?” cümlesinde “şu” sözcüğünün türü nedir?
    back: İşaret sıfatı
    explanation: Önüne geldiği adı gösterir. Ad düşüp “şunu” denseydi zamir olurdu.
    trueStatement: “Şu dosyayı uzat.” cümlesinde “şu” işaret sıfatıdır.
    falseStatement: “Şu dosyayı uzat.” cümlesinde “şu” işaret zamiridir.
    visual: { shared: determiners, highlight: [İşaret] }
  - id: xtlb7rrj
    front: “Vazo çatlamış, onu rafa koyma.” cümlesinde “onu” hangi tür zamirdir?
    back: İşaret zamiri
    explanation: “O” bir insanın yerini tutarsa kişi zamiri olur. Burada bir eşyanın yerini tutmuştur.
    trueStatement: Bir vazonun yerine kullanılan “o” işaret zamiridir.
    falseStatement: Bir vazonun yerine kullanılan “o” kişi zamiridir.
    visual: { kind: comparison, columns: [{ title: İşaret zamiri, items: [Onu rafa koyma., İnsan dışı varlık] }, { title: Kişi zamiri, items: [Onu yemeğe çağır., İnsan] }], highlight: [İşaret zamiri] }
  - id: q6ltazzz
    front: “Bazıları toplantıdan erken ayrıldı.” cümlesinde ilk sözcüğün türü nedir?
    back: Belgisiz zamir
    explanation: Kim olduğu belirtilmeyen kişilerin yerini tutar. “Bazı üyeler” denseydi “bazı” sıfat olurdu.
    trueStatement: “Bazıları ayrıldı.” cümlesinde “bazıları” belgisiz zamirdir.
    falseStatement: “Bazıları ayrıldı.” cümlesinde “bazıları” belgisiz sıfattır.
    visual: { shared: pronouns, highlight: [Belgisiz] }
  - id: ulrmt6tp
    front: “Bir gün yine karşılaşırız.” cümlesinde “bir” hangi tür sıfattır?
    back: Belgisiz sıfat
    explanation: Sözcük “herhangi bir” anlamındadır. “Yalnızca bir gün kaldı.” cümlesinde ise sayı bildirir.
    trueStatement: “Bir gün yine karşılaşırız.” cümlesinde “bir” belgisiz sıfattır.
    falseStatement: “Bir gün yine karşılaşırız.” cümlesinde “bir” sayı sıfatıdır.
    visual: { kind: comparison, columns: [{ title: Belgisiz sıfat, items: [Bir gün karşılaşırız., Herhangi bir] }, { title: Sayı sıfatı, items: [Sınava bir gün kaldı., Tek] }], highlight: [Belgisiz sıfat] }
  - id: fo46yrw5
    front: “Çocuklara ikişer elma verdi.” cümlesinde hangi tür sayı sıfatı vardır?
    back: Üleştirme sayı sıfatı
    explanation: “-er, -şer” eki paylaştırma bildirir ve “Kaçar?” sorusunu yanıtlar.
    trueStatement: “İkişer elma” sözünde üleştirme sayı sıfatı vardır.
    falseStatement: “İkişer elma” sözünde sıra sayı sıfatı vardır.
    visual: { kind: table, headers: [Sayı sıfatı, Örnek], rows: [[Asıl, iki elma], [Sıra, ikinci elma], [Üleştirme, ikişer elma], [Kesir, yarım elma]], highlight: [Üleştirme] }
  - id: dlxxw5ei
    front: “Nasıl bir ev arıyorsunuz?” cümlesinde soru anlamını hangi türden sözcük sağlar?
    back: Soru sıfatı
    explanation: Soru ada yöneliktir, yanıtı da “geniş bir ev” gibi bir niteleme olur.
    trueStatement: “Nasıl bir ev arıyorsunuz?” cümlesinde “nasıl” sıfattır.
    falseStatement: “Nasıl bir ev arıyorsunuz?” cümlesinde “nasıl” zarftır.
    visual: { kind: sentence, parts: [{ text: Nasıl, label: soru sıfatı }, { text: bir ev, label: sorulan isim }, { text: 'arıyorsunuz?' }], highlight: [Nasıl] }
  - id: u814vntl
    front: “Ne ağlıyorsun, her şey düzelecek.” cümlesinde “ne” sözcüğünün türü nedir?
    back: Soru zarfı
    explanation: Yerine “niçin” getirilebilir. Sözcük bir varlığı değil, eylemin nedenini sorar.
    trueStatement: “Ne ağlıyorsun?” cümlesinde “ne” soru zarfıdır.
    falseStatement: “Ne ağlıyorsun?” cümlesinde “ne” soru zamiridir.
    visual: { kind: table, headers: [Cümle, Tür], rows: [['Ne ağlıyorsun?', Zarf], ['Ne aldın?', Zamir], ['Ne renk istersin?', Sıfat]], highlight: ['Ne ağlıyorsun?'] }
  - id: rd16qii8
    front: “Bu haberi kimden duydun?” cümlesinde soru anlamı hangi tür sözcükle sağlanmıştır?
    back: Soru zamiri
    explanation: Sözcük bir adın yerini tutar ve durum eki alır. Yanıtı da bir ad olur.
    trueStatement: “Kimden duydun?” cümlesinde “kimden” soru zamiridir.
    falseStatement: “Kimden duydun?” cümlesinde “kimden” soru sıfatıdır.
    visual: { shared: pronouns, highlight: [Soru] }
  - id: v4ctw6sc
    front: “Bu rafı kendim yaptım.” cümlesindeki “kendim” hangi tür zamirdir?
    back: Dönüşlülük zamiri
    explanation: “Kendi” sözcüğü iyelik eki alarak her kişinin yerini tutabilir, özneyi de pekiştirir.
    trueStatement: “Kendim yaptım.” cümlesinde dönüşlülük zamiri vardır.
    falseStatement: “Kendim yaptım.” cümlesinde belgisiz zamir vardır.
    visual: { shared: pronouns, highlight: [Dönüşlülük] }
  - id: oec5rf69
    front: “Kalemim kırıldı, seninkini alayım.” cümlesindeki “-ki” ekinin görevi nedir?
    back: İlgi zamiri
    explanation: Ek, tamlamada düşen adın yerini tutar. “Seninki”, “senin kalemin” demektir.
    trueStatement: “Seninki” sözcüğündeki “-ki” bir adın yerini tutar.
    falseStatement: “Seninki” sözcüğündeki “-ki” iki cümleyi birbirine bağlar.
    visual: { kind: table, headers: [Örnek, Görev], rows: [[seninki, İlgi zamiri], [evdeki hesap, Sıfat yapan ek], [Duydum ki gitmiş., Bağlaç]], highlight: [seninki] }
  - id: tetn834x
    front: “Yaşlılara yer verelim.” cümlesinde nitelediği ad düşen “yaşlı” sözcüğü neye dönüşmüştür?
    back: Adlaşmış sıfata
    explanation: “Yaşlı insanlara” sözündeki ad atılmış, onun ekleri niteleyen sözcüğe geçmiştir.
    trueStatement: “Yaşlılara yer verelim.” cümlesinde adlaşmış sıfat vardır.
    falseStatement: “Yaşlı yolculara yer verelim.” cümlesinde adlaşmış sıfat vardır.
    visual: { kind: steps, steps: [yaşlı insanlara, Ad düşer ve ekleri sıfata geçer, yaşlılara] }
  - id: mgxb652z
    front: “Aşağı indi.” ve “Aşağıya indi.” cümlelerinden hangisinde yer-yön zarfı vardır?
    back: “Aşağı indi.” cümlesinde
    explanation: Yön bildiren sözcük, çekim eki almadan fiili belirtirse zarftır. Durum eki alınca ad olur.
    trueStatement: “Aşağı indi.” cümlesinde “aşağı” yer-yön zarfıdır.
    falseStatement: “Aşağı mahalle” sözünde “aşağı” yer-yön zarfıdır.
    visual: { kind: table, headers: [Kullanım, Tür], rows: [[Aşağı indi., Zarf], [Aşağıya indi., İsim], [aşağı mahalle, Sıfat]], highlight: [Aşağı indi.] }
  - id: xwpn5pzb
    front: “Oldukça zor bir soruydu.” cümlesinde “oldukça” hangi tür zarftır?
    back: Miktar (azlık-çokluk) zarfı
    explanation: Zarflar yalnız fiilleri değil, sıfatları ve başka zarfları da derecelendirir.
    trueStatement: “Oldukça zor soru” sözünde “oldukça” bir sıfatı derecelendirir.
    falseStatement: “Oldukça zor soru” sözünde “oldukça” bir adın yerini tutar.
    visual: { kind: sentence, parts: [{ text: Oldukça, label: miktar zarfı }, { text: zor, label: sıfat }, { text: bir soruydu. }], highlight: [Oldukça] }
  - id: j4jwjoxl
    front: “Akşam seni ararım.” cümlesinde “akşam” sözcüğü hangi türde kullanılmıştır?
    back: Zaman zarfı
    explanation: Fiile sorulan “Ne zaman?” sorusunu yanıtlar. “Akşam oldu.” cümlesinde ise addır.
    trueStatement: “Akşam seni ararım.” cümlesinde “akşam” zarftır.
    falseStatement: “Akşam seni ararım.” cümlesinde “akşam” sıfattır.
    visual: { shared: adverbs, highlight: [Zaman] }
  - id: rdkpaul0
    front: “Merdivenleri ağır ağır çıktı.” cümlesindeki ikileme hangi görevdedir?
    back: Durum zarfı
    explanation: Eylemin nasıl yapıldığını bildirir. Bir adın önüne gelip onu niteleseydi sıfat olurdu.
    trueStatement: “Ağır ağır çıktı.” cümlesinde ikileme zarf görevindedir.
    falseStatement: “Ağır ağır çıktı.” cümlesinde ikileme sıfat görevindedir.
    visual: { kind: sentence, parts: [{ text: Merdivenleri }, { text: ağır ağır, label: 'nasıl?' }, { text: çıktı., label: fiil }], highlight: [ağır ağır] }
  - id: mtjymz0t
    front: “Ankara’ya tren ile gittik.” cümlesinde “ile” sözcüğünün türü nedir?
    back: Edat (ilgeç)
    explanation: Yerine “ve” konamaz. Sözcük burada araç ilgisi kurar.
    trueStatement: “Tren ile gittik.” cümlesinde “ile” edattır.
    falseStatement: “Tren ile gittik.” cümlesinde “ile” bağlaçtır.
    visual: { kind: comparison, columns: [{ title: Edat, items: [Tren ile gittik., “ve” konamaz] }, { title: Bağlaç, items: [Çay ile simit aldık., “ve” konabilir] }], highlight: [Edat] }
  - id: s7yh3d07
    front: “Gelirim, yalnız fazla kalamam.” cümlesinde “yalnız” hangi türdendir?
    back: Bağlaç
    explanation: Yerine “ama” getirilebilir. “Sadece” anlamındaki kullanımı ise okul dil bilgisinde edat kabul edilir.
    trueStatement: “Gelirim, yalnız geç kalırım.” cümlesinde “yalnız” bağlaçtır.
    falseStatement: “Gelirim, yalnız geç kalırım.” cümlesinde “yalnız” sıfattır.
    visual: { kind: table, headers: [Kullanım, Tür], rows: [['Gelirim, yalnız geç kalırım.', Bağlaç], [Yalnız sana söyledim., Edat], [yalnız adam, Sıfat], [Yalnız yaşıyor., Zarf]], highlight: ['Gelirim, yalnız geç kalırım.'] }
  - id: k63lqtl1
    front: “Bu kapıyı ancak bir usta açar.” cümlesinde “ancak” sözcüğü hangi anlamı katar?
    back: Sınırlama (sadece)
    explanation: Sözcük “fakat” anlamıyla iki yargıyı bağlasaydı bağlaç olurdu.
    trueStatement: “Bunu ancak usta açar.” cümlesinde “ancak”, “sadece” demektir.
    falseStatement: “Bunu ancak usta açar.” cümlesinde “ancak”, “fakat” demektir.
    visual: { kind: sentence, parts: [{ text: Bu kapıyı }, { text: ancak, label: sadece }, { text: bir usta açar. }] }
  - id: w1yqyhws
    front: “Sabaha doğru yağmur dindi.” cümlesinde “doğru” sözcüğü hangi türdendir?
    back: Zaman ilgisi kuran edat
    explanation: Yönelme ekli sözcükle öbekleşmiştir. “Doğru söz”de sıfat, “Doğru söyle.”de zarf olur.
    trueStatement: “Sabaha doğru” sözünde “doğru” edattır.
    falseStatement: “Sabaha doğru” sözünde “doğru” sıfattır.
    visual: { kind: table, headers: [Kullanım, Tür], rows: [[sabaha doğru, Edat], [doğru söz, Sıfat], [Doğru söyle., Zarf], [Doğruyu buldu., İsim]], highlight: [sabaha doğru] }
  - id: da31cqsr
    front: “Buz gibi su içtik.” cümlesinde “buz gibi” edat öbeği hangi görevdedir?
    back: Sıfat görevinde
    explanation: Öbek “su” adını niteler. “Buz gibi davrandı.” cümlesinde ise fiili niteleyip zarf olur.
    trueStatement: “Buz gibi su” sözünde edat öbeği sıfat görevindedir.
    falseStatement: “Buz gibi su” sözünde edat öbeği zarf görevindedir.
    visual: { kind: sentence, parts: [{ text: Buz gibi, label: sıfat görevli öbek }, { text: su, label: isim }, { text: içtik. }], highlight: [Buz gibi] }
  - id: h9hgo209
    front: “Eyvah, anahtarı içeride unuttum!” cümlesinde ilk sözcüğün türü nedir?
    back: Ünlem
    explanation: Korku, sevinç, şaşma gibi ani duyguları ya da seslenmeyi anlatan sözcükler bu türdendir.
    trueStatement: “Eyvah” ani bir duyguyu anlatan ünlemdir.
    falseStatement: “Eyvah” iki yargıyı birleştiren bağlaçtır.
    visual: { kind: sentence, parts: [{ text: 'Eyvah,', label: ünlem }, { text: anahtarı içeride unuttum! }] }
  - id: mu12tx2p
    front: “Bahçenin kapısı” sözü hangi tür isim tamlamasıdır?
    back: Belirtili isim tamlaması
    explanation: Tamlayan ilgi ekini, tamlanan iyelik ekini almıştır. Belli bir bahçeden söz edilir.
    trueStatement: “Bahçenin kapısı” belirtili isim tamlamasıdır.
    falseStatement: “Bahçenin kapısı” belirtisiz isim tamlamasıdır.
    visual: { shared: noun-phrases, highlight: [Belirtili] }
  - id: dq0t7c6y
    front: “Çay bardağı” gibi, yalnızca ikinci sözcüğü ek alan tamlamalara ne denir?
    back: Belirtisiz isim tamlaması
    explanation: Tamlayan eksizdir, belli bir varlığı değil tamlananın türünü gösterir.
    trueStatement: “Çay bardağı” belirtisiz isim tamlamasıdır.
    falseStatement: “Çay bardağı” bir sıfat tamlamasıdır.
    visual: { kind: sentence, parts: [{ text: çay, label: eksiz tamlayan }, { text: bardağı, label: iyelik ekli tamlanan }] }
  - id: w640az7j
    front: “Okul bahçesinin kapısı” sözündeki tamlamanın türü nedir?
    back: Zincirleme isim tamlaması
    explanation: Tamlayanı da bir isim tamlamasıdır. Böyle yapılarda en az üç ad birbirine bağlanır.
    trueStatement: “Okul bahçesinin kapısı” zincirleme isim tamlamasıdır.
    falseStatement: “Okul bahçesinin kapısı” bir sıfat tamlamasıdır.
    visual: { shared: noun-phrases, highlight: [Zincirleme] }
  - id: hjnzqk3o
    front: “Evin küçük odası” tamlamasında tamlayan ile tamlanan arasına hangi türden sözcük girmiştir?
    back: Bir sıfat
    explanation: “Küçük” bir ad değildir, “oda”yı niteler. Tamlama yine iki addan oluşur.
    trueStatement: “Evin küçük odası” araya sıfat almış belirtili tamlamadır.
    falseStatement: “Evin küçük odası” üç addan oluşan zincirleme tamlamadır.
    visual: { kind: sentence, parts: [{ text: evin, label: tamlayan }, { text: küçük, label: sıfat }, { text: odası, label: tamlanan }], highlight: [küçük] }
  - id: oynp7gdr
    front: “Öğrencilerden biri” tamlamasında “-den” eki hangi ekin yerini tutar?
    back: İlgi (tamlayan) ekinin
    explanation: Söz “öğrencilerin biri” biçiminde de söylenebilir. Parça-bütün ilişkisinde bu kullanım yaygındır.
    trueStatement: “Öğrencilerden biri” sözünde “-den”, ilgi ekinin yerini tutar.
    falseStatement: “Öğrencilerden biri” sözünde “-den”, iyelik ekinin yerini tutar.
    visual: { kind: comparison, columns: [{ title: Ayrılma ekiyle, items: [öğrencilerden biri] }, { title: İlgi ekiyle, items: [öğrencilerin biri] }] }
  - id: kultmphi
    front: “Tadı kalmadı sohbetin.” cümlesindeki isim tamlamasının dizilişinde nasıl bir değişiklik vardır?
    back: Tamlayan ile tamlanan yer değiştirmiştir
    explanation: Olağan diziliş “sohbetin tadı”dır. Şiirde ve konuşma dilinde sıra bozulabilir.
    trueStatement: “Tadı kalmadı sohbetin.” cümlesinde tamlayan “sohbetin”dir.
    falseStatement: “Tadı kalmadı sohbetin.” cümlesinde tamlayan “tadı”dır.
    visual: { kind: sentence, parts: [{ text: Tadı, label: tamlanan }, { text: kalmadı }, { text: sohbetin., label: tamlayan }] }
  - id: szoktlux
    front: “Erken kalkmak bana iyi geliyor.” cümlesindeki fiilimsinin türü nedir?
    back: İsim-fiil
    explanation: Eylemin adı olan bu sözcüklerin ekleri “mayışmak” sözüyle hatırlanır.
    trueStatement: “Erken kalkmak iyidir.” cümlesinde isim-fiil vardır.
    falseStatement: “Erken kalkmak iyidir.” cümlesinde zarf-fiil vardır.
    visual: { shared: verbals, highlight: [İsim-fiil] }
  - id: zao1orrf
    front: “Sararmış yapraklar yolu örttü.” cümlesinde “sararmış” hangi tür fiilimsidir?
    back: Sıfat-fiil (ortaç)
    explanation: Sözcük bir adı niteler. “Yapraklar sararmış.” cümlesinde ise aynı ek kip ekidir.
    trueStatement: “Sararmış yapraklar” sözünde “sararmış” sıfat-fiildir.
    falseStatement: “Yapraklar sararmış.” cümlesinde “sararmış” sıfat-fiildir.
    visual: { shared: verbals, highlight: [Sıfat-fiil] }
  - id: o06fa1x4
    front: “Zil çalınca herkes dağıldı.” cümlesinde hangi tür fiilimsi kullanılmıştır?
    back: Zarf-fiil (ulaç)
    explanation: “-ınca” eki, asıl eylemin zamanını bildirir. Bu fiilimsiler yüklemi zaman ya da durum yönünden tamamlar.
    trueStatement: “Zil çalınca” sözündeki “çalınca” zarf-fiildir.
    falseStatement: “Zil çalınca” sözündeki “çalınca” sıfat-fiildir.
    visual: { shared: verbals, highlight: [Zarf-fiil] }
  - id: kbcalual
    front: “Dondurma yemeyi çok sever.” cümlesinde fiilimsi olan sözcük hangisidir?
    back: Yemeyi
    explanation: “Dondurma” eylem anlamını yitirip bir yiyeceğin kalıcı adı olmuştur.
    trueStatement: Yiyecek adı olan “dondurma” kalıcı addır.
    falseStatement: Yiyecek adı olan “dondurma” isim-fiildir.
    visual: { kind: sentence, parts: [{ text: Dondurma, label: kalıcı ad }, { text: yemeyi, label: isim-fiil }, { text: çok sever. }], highlight: [yemeyi] }
  - id: ouwmvidg
    front: “Koşarak gelen çocuk, konuşmaya başladı.” cümlesinde kaç fiilimsi vardır?
    back: Üç
    explanation: Her türden birer tane bulunur. “Başladı” kip eki aldığı için çekimli fiildir.
    trueStatement: “Koşarak gelen çocuk konuşmaya başladı.” cümlesinde üç fiilimsi vardır.
    falseStatement: “Koşarak gelen çocuk konuşmaya başladı.” cümlesinde dört fiilimsi vardır.
    visual: { kind: sentence, parts: [{ text: Koşarak, label: zarf-fiil }, { text: gelen, label: sıfat-fiil }, { text: 'çocuk,' }, { text: konuşmaya, label: isim-fiil }, { text: başladı. }] }
  - id: um2y7lb8
    front: “Çocukken burada oynardık.” cümlesindeki “çocukken” neden fiilimsi değildir?
    back: Ek, fiile değil isme gelmiştir
    explanation: Fiilimsi olmanın ilk koşulu bir fiil tabanıdır. “Oynarken” bu koşulu sağlar.
    trueStatement: “Oynarken” sözcüğü fiilimsidir, “çocukken” değildir.
    falseStatement: “Çocukken” sözcüğü fiilimsidir, “oynarken” değildir.
    visual: { kind: comparison, columns: [{ title: çocukken, items: [İsim + iken, Fiilimsi değil] }, { title: oynarken, items: [Fiil tabanlı, Zarf-fiil] }], highlight: [çocukken] }
  - id: yi9xnh9v
    front: “Eve varır varmaz uyudu.” cümlesinde “varır varmaz” yapısı eyleme hangi anlamı katar?
    back: Hemen ardından olma (zaman)
    explanation: “-r … -mez” kalıbı tek bir zarf-fiil sayılır. İki eylem arasında süre geçmediğini bildirir.
    trueStatement: “Varır varmaz” zaman bildiren bir zarf-fiildir.
    falseStatement: “Varır varmaz” adı niteleyen bir sıfat-fiildir.
    visual: { kind: sentence, parts: [{ text: Eve }, { text: varır varmaz, label: vardığı anda }, { text: uyudu. }] }
  - id: d8ounmby
    front: “Perdeler dün yıkandı.” cümlesinin yüklemi öznesine göre hangi çatıdadır?
    back: Edilgen
    explanation: İşi yapan belli değildir. Cümleye “biri tarafından” sözü eklenebilir.
    trueStatement: “Perdeler yıkandı.” cümlesinin yüklemi edilgen çatılıdır.
    falseStatement: “Perdeler yıkandı.” cümlesinin yüklemi dönüşlü çatılıdır.
    visual: { shared: subject-voice, highlight: [Edilgen] }
  - id: vdtt6kjj
    front: “Ablam düğün için aynanın karşısında süslendi.” cümlesinde özne-yüklem ilişkisine göre çatı nedir?
    back: Dönüşlü
    explanation: Özne işi hem yapar hem de ondan etkilenir. “Salon süslendi.” cümlesi ise edilgendir.
    trueStatement: “Ablam düğün için süslendi.” cümlesinin yüklemi dönüşlüdür.
    falseStatement: “Salon balonlarla süslendi.” cümlesinin yüklemi dönüşlüdür.
    visual: { kind: comparison, columns: [{ title: Dönüşlü, items: [Ablam süslendi., Kendini süsledi] }, { title: Edilgen, items: [Salon süslendi., Başkası süsledi] }], highlight: [Dönüşlü] }
  - id: ccj1rcy1
    front: “İki eski dost garda kucaklaştı.” cümlesindeki fiil, öznesine göre hangi çatıdadır?
    back: İşteş
    explanation: Eylem en az iki kişi tarafından karşılıklı yapılır. “Uçuşmak”ta ise birlikte yapılır.
    trueStatement: “Kucaklaşmak” karşılıklı yapılan işteş bir fiildir.
    falseStatement: “Güzelleşmek” karşılıklı yapılan işteş bir fiildir.
    visual: { shared: subject-voice, highlight: [İşteş] }
  - id: t3ojp1q0
    front: “Annem perdeyi yıkadı.” cümlesindeki gibi, işi yapanı belli olan ve çatı eki almayan fiillere ne denir?
    back: Etken fiil
    explanation: Cümlenin gerçek öznesi vardır. Özne gizli olsa da çatı değişmez.
    trueStatement: “Perdeyi yıkadım.” cümlesinin yüklemi etken çatılıdır.
    falseStatement: “Perdeyi yıkadım.” cümlesinin yüklemi edilgen çatılıdır.
    visual: { shared: subject-voice, highlight: [Etken] }
  - id: pdvwov2w
    front: “Bütün gece okudu.” cümlesinde nesne yoktur. Yüklem, nesnesine göre hangi çatıdadır?
    back: Geçişli
    explanation: Ölçüt nesnenin bulunması değil, alınabilmesidir. “Onu okudu.” denebilir.
    trueStatement: “Okumak” cümlede nesne bulunmasa da geçişli bir fiildir.
    falseStatement: “Okumak” cümlede nesne bulunmayınca geçişsiz bir fiildir.
    visual: { shared: object-voice, highlight: [Geçişli] }
  - id: vkefrxu6
    front: “Sevmek, bilmek, gülmek” fiillerinden hangisi geçişsizdir?
    back: Gülmek
    explanation: Fiilin önüne “onu” getirin. “Onu sevdi” ve “onu bildi” olur, “onu güldü” olmaz.
    trueStatement: “Gülmek” nesne alamayan geçişsiz bir fiildir.
    falseStatement: “Sevmek” nesne alamayan geçişsiz bir fiildir.
    visual: { kind: comparison, columns: [{ title: Geçişli, items: [onu sevdi, onu bildi] }, { title: Geçişsiz, items: [güldü, “onu güldü” denmez] }], highlight: [Geçişsiz] }
  - id: p7qmt993
    front: “Uyumak → uyutmak” örneğindeki gibi, geçişsizken ek alarak geçişli olan fiillere ne denir?
    back: Oldurgan fiil
    explanation: “-t, -r, -dır” ekleri fiile nesne alma gücü kazandırır. Artık “Bebeği uyuttu.” denebilir.
    trueStatement: “Uyutmak” geçişsiz fiilden yapılmış oldurgan bir fiildir.
    falseStatement: “Uyutmak” geçişli fiilden yapılmış edilgen bir fiildir.
    visual: { shared: object-voice, highlight: [Oldurgan] }
  - id: pw16nsuy
    front: “Arabasını yıkattı.” cümlesindeki gibi, geçişli bir işin başkasına yaptırıldığını bildiren çatı hangisidir?
    back: Ettirgen
    explanation: Zaten nesne alan fiilin geçişlilik derecesi artırılır. Özne işi yapan değil, yaptırandır.
    trueStatement: “Arabasını yıkattı.” cümlesinin yüklemi ettirgen çatılıdır.
    falseStatement: “Arabasını yıkattı.” cümlesinin yüklemi dönüşlü çatılıdır.
    visual: { shared: object-voice, highlight: [Ettirgen] }
  - id: x28w2ylr
    front: “Bugün hava çok serindi.” cümlesinde neden çatı özelliği aranmaz?
    back: Yüklemi isim soylu olduğu için
    explanation: Çatı, fiilin özne ve nesneyle ilişkisidir. Ek fiil almış adlarda bu ilişki incelenmez.
    trueStatement: “Hava serindi.” cümlesinin yükleminde çatı aranmaz.
    falseStatement: “Hava serinledi.” cümlesinin yükleminde çatı aranmaz.
    visual: { kind: comparison, columns: [{ title: serindi, items: [İsim + ek fiil, Çatı aranmaz] }, { title: serinledi, items: [Çekimli fiil, Çatı aranır] }], highlight: [serindi] }
  - id: vlqt98np
    front: “Paslanmak” fiili anlamına göre iş, oluş ve durum fiillerinden hangisidir?
    back: Oluş fiili
    explanation: Öznenin isteği dışında, zamanla gerçekleşen bir değişimi anlatır. “Sararmak” da böyledir.
    trueStatement: “Paslanmak” kendiliğinden değişim bildiren bir oluş fiilidir.
    falseStatement: “Paslanmak” bir nesneyi etkileyen bir iş fiilidir.
    visual: { kind: table, headers: [Fiil türü, Örnek], rows: [[İş (kılış), 'kırmak, taşımak'], [Oluş, 'paslanmak, sararmak'], [Durum, 'oturmak, uyumak']], highlight: [Oluş] }
  - id: a1mhwla9
    front: “Sürü, ordu, orman” gibi, çoğul eki almadan birden çok varlığı anlatan adlara ne denir?
    back: Topluluk adı
    explanation: Biçimce tekildirler. “Sürüler” gibi çoğul eki de alabilirler.
    trueStatement: “Sürü” biçimce tekil olan bir topluluk adıdır.
    falseStatement: “Koyunlar” biçimce tekil olan bir topluluk adıdır.
    visual: { kind: table, headers: [Ad türü, Örnek], rows: [[Tekil, koyun], [Çoğul, koyunlar], [Topluluk, sürü]], highlight: [Topluluk] }
  - id: rocz2mhp
    front: “Rüzgâr, ses, özlem” adlarından hangisi soyuttur?
    back: Özlem
    explanation: Görülmeyen her şey soyut değildir. Beş duyudan biriyle algılanan varlık somut sayılır.
    trueStatement: “Rüzgâr” duyularla algılandığı için somut bir addır.
    falseStatement: “Rüzgâr” gözle görülmediği için soyut bir addır.
    visual: { kind: comparison, columns: [{ title: Somut, items: [rüzgâr (dokunma), ses (işitme)] }, { title: Soyut, items: [özlem, adalet] }], highlight: [Soyut] }
  - id: lafezvy8
    front: “Tertemiz bir oda” sözündeki sıfatın anlamı hangi yolla güçlendirilmiştir?
    back: Pekiştirme
    explanation: Sözcüğün ilk ünlüsüne kadarki bölümüne m, p, r, s seslerinden biri eklenip başa getirilir.
    trueStatement: “Tertemiz oda” sözünde pekiştirilmiş bir sıfat vardır.
    falseStatement: “Tertemiz oda” sözünde küçültülmüş bir sıfat vardır.
    visual: { kind: table, headers: [Ses, Örnek], rows: [[m, bembeyaz], [p, sapsarı], [r, tertemiz], [s, masmavi]], highlight: [r] }
  - id: chg7jic4
    front: “Ekşimsi bir tadı var.” cümlesinde “-msi” eki sıfata hangi anlamı katar?
    back: Küçültme (ekşiye yakın)
    explanation: Niteliğin tam değil, az bulunduğu anlatılır. “Büyükçe” ve “sarımtırak” da böyledir.
    trueStatement: “Ekşimsi” niteliğin az olduğunu bildiren bir sıfattır.
    falseStatement: “Ekşimsi” niteliğin aşırı olduğunu bildiren bir sıfattır.
    visual: { kind: steps, steps: ['ekşimsi: biraz ekşi', 'ekşi: olağan derece', 'çok ekşi: yüksek derece'], highlight: ['ekşimsi: biraz ekşi'] }
  - id: vd1wmc30
    front: “Duvardaki saat durmuş.” cümlesinde “-ki” eki, geldiği sözcüğe hangi görevi kazandırır?
    back: Adı belirten sıfat görevi
    explanation: Sözcük “Hangi saat?” sorusunu yanıtlar. Ek, varlığın yerini ya da zamanını belirtir.
    trueStatement: “Duvardaki saat” sözündeki “-ki” sıfat yapan ektir.
    falseStatement: “Duvardaki saat” sözündeki “-ki” bir bağlaçtır.
    visual: { kind: sentence, parts: [{ text: Duvardaki, label: sıfat }, { text: saat, label: isim }, { text: durmuş. }], highlight: [Duvardaki] }
  - id: t7bcp94g
    front: “Bahçesi geniş ev” sözünde “bahçesi geniş” bölümü yapıca ne tür bir sıfattır?
    back: Kurallı birleşik sıfat
    explanation: Sıfat tamlaması ters çevrilip ada iyelik eki getirilmiştir. “Geniş bahçeli ev” de aynı türdendir.
    trueStatement: “Bahçesi geniş ev” sözünde birleşik sıfat vardır.
    falseStatement: “Bahçesi geniş ev” sözünde pekiştirilmiş sıfat vardır.
    visual: { kind: sentence, parts: [{ text: bahçesi geniş, label: birleşik sıfat }, { text: ev, label: isim }] }
  - id: mi8abgja
    front: “Dar, karanlık sokakta yürüdük.” cümlesinde “sokak” adı kaç sıfat almıştır?
    back: İki
    explanation: Bir ad birden çok sıfatla nitelenebilir. Eş görevli bu sözcükler virgülle ayrılır.
    trueStatement: “Dar, karanlık sokak” sözünde bir ad birden çok sıfat almıştır.
    falseStatement: “Dar, karanlık sokak” sözünde bir sıfat birden çok adı nitelemiştir.
    visual: { kind: sentence, parts: [{ text: 'Dar,', label: sıfat }, { text: karanlık, label: sıfat }, { text: sokakta, label: isim }, { text: yürüdük. }] }
  - id: aonrqb50
    front: “Biz bu mahallede büyüdük.” cümlesinde zamir olan sözcük hangisidir?
    back: Biz
    explanation: İnsan adlarının yerini tutan kişi zamiridir. “Bu” ise bir adı belirttiği için sıfattır.
    trueStatement: “Biz bu mahallede büyüdük.” cümlesinde “biz” kişi zamiridir.
    falseStatement: “Biz bu mahallede büyüdük.” cümlesinde “bu” kişi zamiridir.
    visual: { shared: pronouns, highlight: [Kişi] }
  - id: vmmay690
    front: “Senin için bir atkı ördüm.” cümlesinde edat olan sözcük hangisidir?
    back: İçin
    explanation: Tek başına anlamı yoktur, önceki sözcükle öbekleşir. Cümleden çıkarılırsa yapı bozulur.
    trueStatement: “Senin için ördüm.” cümlesinde “için” edattır.
    falseStatement: “Senin için ördüm.” cümlesinde “için” zamirdir.
    visual: { kind: sentence, parts: [{ text: Senin, label: zamir }, { text: için, label: edat }, { text: bir atkı ördüm. }], highlight: [için] }
  - id: lliroi4e
    front: “Hem çalışıyor hem okuyor.” cümlesinde yinelenen sözcük hangi türdendir?
    back: Tekrarlı bağlaç
    explanation: Eş görevli iki yüklemi birbirine bağlar. “Ya … ya” ve “ne … ne” de aynı gruptadır.
    trueStatement: “Hem … hem” eş görevli ögeleri birleştiren bir bağlaçtır.
    falseStatement: “Hem … hem” eylemin zamanını bildiren bir zarftır.
    visual: { kind: sentence, parts: [{ text: Hem, label: bağlaç }, { text: çalışıyor }, { text: hem, label: bağlaç }, { text: okuyor. }] }
  - id: ubewd19h
    front: “Güneş battı mı hava soğur.” cümlesine “mı” hangi anlamı katmıştır?
    back: Zaman (batınca)
    explanation: Sözcük burada soru sormaz, “-ınca” eki gibi iki eylemi birbirine bağlar.
    trueStatement: “Güneş battı mı hava soğur.” cümlesinde “mı” zaman anlamı katar.
    falseStatement: “Güneş battı mı hava soğur.” cümlesinde “mı” rica anlamı katar.
    visual: { kind: table, headers: [Kullanım, Anlam], rows: [[Güneş battı mı hava soğur., Zaman], [tatlı mı tatlı bir bebek, Pekiştirme], ['Tuzu uzatır mısın?', Rica]], highlight: [Güneş battı mı hava soğur.] }
  - id: qhqhaem5
    front: “Çok insan geldi, çok eğlendik.” cümlesindeki “çok” sözcüklerinin türleri sırasıyla nedir?
    back: Sıfat, zarf
    explanation: İlki bir adı, ikincisi bir fiili belirtir. Türü, sözcüğün bağlandığı öge belirler.
    trueStatement: “Çok insan” sözünde “çok” sıfat, “çok eğlendik” sözünde zarftır.
    falseStatement: “Çok insan” sözünde “çok” zarf, “çok eğlendik” sözünde sıfattır.
    visual: { kind: sentence, parts: [{ text: Çok, label: sıfat }, { text: 'insan geldi,' }, { text: çok, label: zarf }, { text: eğlendik. }] }
  - id: yyq3sotx
    front: “Gelenleri kapıda karşıladı.” cümlesindeki “gelenleri” nasıl bir fiilimsidir?
    back: Adlaşmış sıfat-fiil
    explanation: “Gelen konukları” sözündeki ad düşmüştür. Eylem anlamı sürdüğü için sözcük hâlâ fiilimsidir.
    trueStatement: “Gelenleri karşıladı.” cümlesinde adlaşmış sıfat-fiil vardır.
    falseStatement: “Gelenleri karşıladı.” cümlesinde ek almış isim-fiil vardır.
    visual: { kind: steps, steps: [gelen konukları, Nitelenen ad düşer, gelenleri] }
  - id: jaii4eig
    front: “Bu konuyu açma.” cümlesindeki “-ma” ekinin görevi nedir?
    back: Olumsuzluk bildirmek
    explanation: Sözcük emir kipinde çekimli bir fiildir. “Kapıyı açma işi” sözünde ise aynı biçim fiilimsidir.
    trueStatement: “Bu konuyu açma.” cümlesindeki “-ma” olumsuzluk ekidir.
    falseStatement: “Bu konuyu açma.” cümlesindeki “-ma” isim-fiil ekidir.
    visual: { kind: table, headers: [Kullanım, Görev], rows: [[Konuyu açma., Olumsuzluk eki], [Kapıyı açmayı dene., İsim-fiil eki], [Fırından açma aldı., Kalıcı ad]], highlight: [Konuyu açma.] }
  - id: mnvf4kih
    front: “En hızlı koşan kazanır.” cümlesinde “en” sözcüğü hangi türden bir sözcüğü derecelendirir?
    back: Bir zarfı (hızlı)
    explanation: “Hızlı” koşma eyleminin nasıl yapıldığını bildirir. “En hızlı araba” sözünde ise derecelendirilen sözcük sıfattır.
    trueStatement: “En hızlı koşan kazanır.” cümlesinde “en” bir zarfı derecelendirir.
    falseStatement: “En hızlı koşan kazanır.” cümlesinde “en” bir zamiri derecelendirir.
    visual: { kind: sentence, parts: [{ text: En, label: miktar zarfı }, { text: hızlı, label: durum zarfı }, { text: koşan, label: fiilimsi }, { text: kazanır. }], highlight: [hızlı] }
  - id: vgut8ev5
    front: “Burası yazın çok kalabalık olur.” cümlesinde “burası” sözcüğü neyin yerini tutan bir zamirdir?
    back: Bir yer adının
    explanation: “Bura, şura, ora” sözcükleri yön zarfı değil, gösterme yoluyla adı karşılayan zamirlerdir.
    trueStatement: “Burası çok kalabalık.” cümlesinde “burası” zamirdir.
    falseStatement: “Burası çok kalabalık.” cümlesinde “burası” yer-yön zarfıdır.
    visual: { kind: sentence, parts: [{ text: Burası, label: 'zamir: bu kasaba' }, { text: yazın çok kalabalık olur. }] }
  - id: xl28tj5e
    front: “Kitabım masada kalmış.” cümlesinde “kitabım” sözcüğünün düşmüş tamlayanı nedir?
    back: Benim
    explanation: İyelik eki sahibi zaten gösterdiği için tamlayan olan zamir söylenmeyebilir.
    trueStatement: “Kitabım” tamlayanı düşmüş bir isim tamlaması sayılır.
    falseStatement: “Kitabım” tamlananı düşmüş bir sıfat tamlaması sayılır.
    visual: { kind: sentence, parts: [{ text: (Benim), label: düşen tamlayan }, { text: kitabım, label: tamlanan }, { text: masada kalmış. }], highlight: [(Benim)] }
  - id: hy9jsmva
    front: “Dayanılmaz bir ağrı başladı.” cümlesinde “-maz” eki hangi görevdedir?
    back: Sıfat-fiil eki
    explanation: Sözcük yüklem değildir, “ağrı” adını niteler. “Bu ağrıya dayanılmaz.” cümlesinde ek zaman bildirir.
    trueStatement: “Dayanılmaz ağrı” sözünde “-maz” fiilimsi ekidir.
    falseStatement: “Dayanılmaz ağrı” sözünde “-maz” yüklem kuran kip ekidir.
    visual: { kind: comparison, columns: [{ title: Sıfat-fiil, items: [dayanılmaz bir ağrı, Adı niteler] }, { title: Çekimli fiil, items: [Bu ağrıya dayanılmaz., Yüklem olur] }], highlight: [Sıfat-fiil] }
  - id: hlf3lpnu
    front: “Bu yoldan köye gidilmez.” cümlesinin yüklemi öznesine ve nesnesine göre hangi çatılardadır?
    back: Edilgen ve geçişsiz
    explanation: “-il” eki işi yapanı belirsizleştirir. Fiil “Neyi?” sorusuna da yanıt vermez.
    trueStatement: “Gidilmez” hem edilgen hem geçişsiz bir fiildir.
    falseStatement: “Gidilmez” hem etken hem geçişli bir fiildir.
    visual:
      kind: sentence
      parts: [{ text: gid, label: geçişsiz kök }, { text: -il, label: edilgenlik eki }, { text: -mez }]
      caption: gidilmez
