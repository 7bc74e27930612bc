title: Sözcükte Anlam
icon: open-book
levels: [P3, P93, P94]
sortIndex: 10
sharedVisuals:
  meaning-layers:
    kind: table
    headers: [Anlam, Örnek]
    rows:
      - [Temel anlam, Çocuğun ayağı burkuldu.]
      - [Yan anlam, Masanın ayağı kırıldı.]
      - [Mecaz anlam, Ayağını denk al.]
      - [Terim anlam, Âşık koşmaya uygun bir ayak buldu.]
  word-relations:
    kind: table
    headers: [İlişki, Örnek]
    rows:
      - [Eş anlam, yanıt / cevap]
      - [Karşıt anlam, cömert / cimri]
      - [Olumsuzluk, gelmek / gelmemek]
      - [Eş seslilik, yüz (sayı) / yüz (çehre)]
      - [Yakın anlam, küsmek / gücenmek]
  indirect-expressions:
    kind: table
    headers: [Anlam olayı, Örnek]
    rows:
      - [Dolaylama, kömür → kara elmas]
      - [Güzel adlandırma, verem → ince hastalık]
      - [Ad aktarması, seyirciler → salon]
  attention-idioms:
    kind: table
    headers: [Deyim, Anlamı]
    rows:
      - [göz yummak, Kusuru görmezden gelmek]
      - [göze almak, Doğabilecek zararı baştan kabullenmek]
      - [gözden düşmek, Sevgi ve itibarını yitirmek]
      - [göze girmek, İlgi ve beğeni kazanmak]
      - [kulak kabartmak, Belli etmeden dinlemeye çalışmak]
      - [kulak ardı etmek, Söyleneni dikkate almamak]
      - [kulak misafiri olmak, Yanında konuşulanı istemeden duymak]
  emotion-idioms:
    kind: table
    headers: [Deyim, Duygu]
    rows:
      - [etekleri zil çalmak, Sevinç]
      - [etekleri tutuşmak, Telaş]
      - [küplere binmek, Öfke]
      - [yerin dibine geçmek, Utanç]
  criticism-terms:
    kind: table
    headers: [Sözcük, Anlamı]
    rows:
      - [yadsımak, İnkâr etmek]
      - [yadırgamak, Alışamayıp tuhaf bulmak]
      - [kanıksamak, Çok yinelendiği için etkilenmez olmak]
      - [öykünmek, Taklit etmek]
      - [irdelemek, Bütün yönleriyle incelemek]
      - [özümsemek, Edindiği bilgiyi kendine mal etmek]
cards:
  - id: k7bphnc1
    front: “Bu soğuk karşılama hepimizi üzdü.” cümlesinde “soğuk” sözcüğü gerçek, mecaz ve terim anlamlardan hangisiyle kullanılmıştır?
    back: Mecaz anlam
    explanation: Sözcük sıcaklıkla ilgili anlamından kopmuş, “ilgisiz, sevgisiz” anlamını kazanmıştır.
    trueStatement: “Soğuk karşılama” sözünde “soğuk” mecaz anlamlıdır.
    falseStatement: “Soğuk karşılama” sözünde “soğuk” terim anlamlıdır.
    visual: { kind: sentence, parts: [{ text: Bu }, { text: soğuk, label: 'mecaz: ilgisiz' }, { text: karşılama hepimizi üzdü. }] }
  - id: fbj47c9w
    front: “Masanın ayağı kırıldı.” cümlesinde “ayak”, temel anlamıyla benzerlik bağını koruyarak hangi tür anlam kazanmıştır?
    back: Yan anlam
    explanation: Masanın ayağı da gövdeyi taşır. Biçim veya işlev benzerliği sürdüğü için sözcük mecazlaşmamıştır.
    trueStatement: “Masanın ayağı” sözünde “ayak” yan anlamıyla kullanılmıştır.
    falseStatement: “Masanın ayağı” sözünde “ayak” temel anlamıyla kullanılmıştır.
    visual: { shared: meaning-layers, highlight: [Yan anlam] }
  - id: mwxnyev1
    front: “Oyunun ikinci perdesi kısaydı.” cümlesinde “perde”, bir sanat dalına özgü kavramı karşıladığı için hangi tür anlam taşır?
    back: Terim anlam
    explanation: Bilim, sanat, spor ve meslek kavramları bu gruptadır. Penceredeki perde ise günlük dilin sözcüğüdür.
    trueStatement: “Oyunun ikinci perdesi” sözünde “perde” terim anlamlıdır.
    falseStatement: “Oyunun ikinci perdesi” sözünde “perde” mecaz anlamlıdır.
    visual: { kind: sentence, parts: [{ text: Oyunun ikinci }, { text: perdesi, label: tiyatro terimi }, { text: kısaydı. }] }
  - id: a1h9wauv
    front: Bir sözcüğün tek başına söylendiğinde akla gelen ilk anlamına ne denir?
    back: Temel anlam
    explanation: Sözlükte genellikle ilk sırada verilir. Sözcüğün öteki anlamları zamanla bundan doğar.
    trueStatement: “Çocuğun ayağı burkuldu.” cümlesinde “ayak” temel anlamındadır.
    falseStatement: “Çocuğun ayağı burkuldu.” cümlesinde “ayak” mecaz anlamındadır.
    visual: { shared: meaning-layers, highlight: [Temel anlam] }
  - id: yigek648
    front: “Bütün salon sanatçıyı ayakta alkışladı.” cümlesinde “salon” sözcüğünde hangi anlam olayı vardır?
    back: Ad aktarması (mecazımürsel)
    explanation: Benzetme amacı olmadan yer söylenmiş, içindeki insanlar kastedilmiştir. İlgi, iç-dış ilgisidir.
    trueStatement: “Bütün salon alkışladı.” cümlesinde ad aktarması vardır.
    falseStatement: “Bütün salon alkışladı.” cümlesinde duyu aktarması vardır.
    visual: { kind: sentence, parts: [{ text: Bütün }, { text: salon, label: salondaki insanlar }, { text: sanatçıyı ayakta alkışladı. }] }
  - id: j74impu4
    front: “Tatilde hep Sait Faik okudum.” cümlesindeki ad aktarması hangi ilgiye dayanır?
    back: Sanatçı-eser ilgisi
    explanation: Okunan, yazarın kendisi değil kitaplarıdır. Üreten söylenip ürün anlatılmıştır.
    trueStatement: “Sait Faik okudum.” cümlesinde yazar söylenip eseri kastedilir.
    falseStatement: “Sait Faik okudum.” cümlesinde parça söylenip bütün kastedilir.
    visual: { kind: sentence, parts: [{ text: Tatilde hep }, { text: Sait Faik, label: yazarın kitapları }, { text: okudum. }] }
  - id: h54mqqoi
    front: “Tatlı sesiyle bir ninni söyledi.” cümlesindeki aktarma hangi duyudan hangisine yapılmıştır?
    back: Tatmadan işitmeye
    explanation: “Tatlı” dille, “ses” kulakla algılanır. Aktarmanın yönü niteleyen sözcükten nitelenene doğrudur.
    trueStatement: “Tatlı ses” sözünde tatmadan işitmeye aktarma vardır.
    falseStatement: “Tatlı ses” sözünde dokunmadan işitmeye aktarma vardır.
    visual: { kind: sentence, parts: [{ text: Tatlı, label: tatma }, { text: sesiyle, label: işitme }, { text: bir ninni söyledi. }] }
  - id: dikfp0q7
    front: Kömürden “kara elmas” diye söz etmek gibi, tek sözcüklük kavramı birkaç sözcükle anlatmaya ne denir?
    back: Dolaylama
    explanation: Amaç anlatımı etkili kılmaktır. Kaleciye “file bekçisi”, pamuğa “beyaz altın” denmesi de böyledir.
    trueStatement: Kömür için “kara elmas” denmesi dolaylamadır.
    falseStatement: Kömür için “kara elmas” denmesi yansımadır.
    visual: { shared: indirect-expressions, highlight: [Dolaylama] }
  - id: limu0lcf
    front: Vereme “ince hastalık” demek gibi, ürkütücü bir kavramı yumuşatarak söylemeye ne denir?
    back: Güzel adlandırma
    explanation: Korku veya üzüntü uyandıran çağrışım örtülür. “Öldü” yerine “hayata gözlerini yumdu” denmesi de böyledir.
    trueStatement: Vereme “ince hastalık” denmesi güzel adlandırmadır.
    falseStatement: Vereme “ince hastalık” denmesi kişileştirmedir.
    visual: { shared: indirect-expressions, highlight: [Güzel adlandırma] }
  - id: ntf30zmn
    front: “Yaşlı çınar, giden kuşlara küsmüştü.” cümlesinde ağaca insan özelliği verilmesi hangi söz sanatıdır?
    back: Kişileştirme (teşhis)
    explanation: Küsmek insana özgüdür. Ağaç ayrıca konuşturulsaydı intak da olurdu.
    trueStatement: “Çınar kuşlara küsmüştü.” cümlesinde kişileştirme vardır.
    falseStatement: “Çınar kuşlara küsmüştü.” cümlesinde konuşturma vardır.
    visual: { kind: sentence, parts: [{ text: 'Yaşlı çınar,', label: insan dışı varlık }, { text: giden kuşlara }, { text: küsmüştü., label: insana özgü }] }
  - id: jc2pml3c
    front: “Müdür toplantıda kükredi.” cümlesindeki deyim aktarmasının yönü nedir?
    back: Doğadan insana
    explanation: Aslana özgü bir eylem, öfkeyle bağıran kişi için kullanılmıştır. Kişileştirmede yön bunun tersidir.
    trueStatement: “Müdür kükredi.” cümlesinde doğadan insana aktarma vardır.
    falseStatement: “Müdür kükredi.” cümlesinde insandan doğaya aktarma vardır.
    visual: { kind: sentence, parts: [{ text: Müdür, label: insan }, { text: toplantıda }, { text: kükredi., label: aslana özgü }] }
  - id: cudn9use
    front: “Umutları bir bir kırıldı.” cümlesinde duyularla algılanamayan bir kavramın nesne gibi anlatılmasına ne denir?
    back: Somutlama
    explanation: Soyut olan umut, kırılabilen bir eşya gibi gösterilerek zihinde canlandırılmıştır.
    trueStatement: “Umutları kırıldı.” cümlesinde soyut bir kavram somutlanmıştır.
    falseStatement: “Umutları kırıldı.” cümlesinde bir ses taklit edilmiştir.
    visual: { kind: sentence, parts: [{ text: Umutları, label: soyut kavram }, { text: bir bir }, { text: kırıldı., label: somut eylem }] }
  - id: clsd9hkg
    front: “Bunu söylemek yürek ister.” cümlesinde “yürek” hangi soyut kavramın yerine kullanılmıştır?
    back: Cesaret
    explanation: Bir organın adı olan somut sözcük, bu cümlede soyut anlam kazanmıştır.
    trueStatement: “Bu iş yürek ister.” cümlesinde “yürek” soyut anlamlıdır.
    falseStatement: “Bu iş yürek ister.” cümlesinde “yürek” somut anlamlıdır.
    visual: { kind: comparison, columns: [{ title: Somut, items: [Yüreği hızla çarpıyor., Organ] }, { title: Soyut, items: [Bu iş yürek ister., Cesaret] }], highlight: [Soyut] }
  - id: pstsfinr
    front: “Geniş bahçede güzel güller açmış.” cümlesinde hangi sözcük ölçülebilir (nicel) bir özellik bildirir?
    back: Geniş
    explanation: Bahçenin alanı metrekareyle ölçülebilir. Güzellik ölçülemediği için niteldir.
    trueStatement: “Geniş bahçe” sözünde “geniş” nicel anlamlıdır.
    falseStatement: “Güzel güller” sözünde “güzel” nicel anlamlıdır.
    visual: { kind: sentence, parts: [{ text: Geniş, label: nicel }, { text: bahçede }, { text: güzel, label: nitel }, { text: güller açmış. }], highlight: [Geniş] }
  - id: gantk7qs
    front: “Ağaç, varlık, çam, bitki” sözcükleri genelden özele nasıl sıralanır?
    back: Varlık, bitki, ağaç, çam
    explanation: Kapsamı en geniş olan başa gelir. Her basamak, kendinden sonrakini içine alır.
    trueStatement: “Bitki” sözcüğü “ağaç” sözcüğüne göre daha genel anlamlıdır.
    falseStatement: “Çam” sözcüğü “ağaç” sözcüğüne göre daha genel anlamlıdır.
    visual: { kind: steps, steps: [Varlık, Bitki, Ağaç, Çam], caption: Kapsam giderek daralır. }
  - id: rlyrkd1i
    front: “Yüz lira verdi.” ve “Yüzünü yıkadı.” cümlelerindeki “yüz” sözcükleri arasında hangi ilişki vardır?
    back: Eş seslilik (sesteşlik)
    explanation: Yazılış ve okunuş aynıdır ama anlamlar arasında hiçbir bağ yoktur.
    trueStatement: Sayı olan “yüz” ile çehre anlamındaki “yüz” eş seslidir.
    falseStatement: Sayı olan “yüz” ile çehre anlamındaki “yüz” eş anlamlıdır.
    visual: { shared: word-relations, highlight: [Eş seslilik] }
  - id: yiv6jddh
    front: “Kar” ile “kâr” sözcükleri neden sesteş sayılmaz?
    back: Yazılışları ve okunuşları farklıdır
    explanation: Düzeltme işareti söyleyişi değiştirir. “Hala” ile “hâlâ” da bu yüzden sesteş değildir.
    trueStatement: “Kar” ile “kâr”, söyleyişleri ayrıldığı için sesteş sayılmaz.
    falseStatement: “Kar” ile “kâr”, anlamları aynı olduğu için sesteş sayılmaz.
    visual: { kind: comparison, columns: [{ title: kar, items: [Kalın k ile okunur, Yağış türü] }, { title: kâr, items: [İnce k ile okunur, Kazanç] }] }
  - id: v9firtxg
    front: Olumsuzu “gelmemek” olan “gelmek” fiilinin karşıt anlamlısı nedir?
    back: Gitmek
    explanation: Olumsuzluk, eylemin yapılmadığını bildirir. Karşıtlık için ters yönde başka bir kavram gerekir.
    trueStatement: “Gelmek” ile “gitmek” karşıt anlamlı sözcüklerdir.
    falseStatement: “Gelmek” ile “gelmemek” karşıt anlamlı sözcüklerdir.
    visual: { kind: comparison, columns: [{ title: Karşıtlık, items: [gelmek / gitmek, almak / vermek] }, { title: Olumsuzluk, items: [gelmek / gelmemek, almak / almamak] }], highlight: [Karşıtlık] }
  - id: vokilfmg
    front: “Küsmek” ve “gücenmek” gibi, anlamca çok benzeyen ama tam örtüşmeyen sözcüklere ne denir?
    back: Yakın anlamlı sözcükler
    explanation: Aralarında ince bir fark vardır. Gücenen içten kırılır, küsen ise konuşmayı da keser.
    trueStatement: “Küsmek” ile “gücenmek” yakın anlamlı sözcüklerdir.
    falseStatement: “Küsmek” ile “gücenmek” karşıt anlamlı sözcüklerdir.
    visual: { shared: word-relations, highlight: [Yakın anlam] }
  - id: bk8eidqk
    front: “Suyun parıltısı ve şırıltısı içimi açtı.” cümlesinde hangi sözcük yansımadan türemiştir?
    back: Şırıltısı
    explanation: Yansıma, sesin taklididir. Parıltı kulakla değil gözle algılandığı için yansıma sayılmaz.
    trueStatement: “Şırıltı” bir sesin taklidinden türemiş bir sözcüktür.
    falseStatement: “Parıltı” bir sesin taklidinden türemiş bir sözcüktür.
    visual: { kind: sentence, parts: [{ text: Suyun }, { text: parıltısı, label: görüntü }, { text: ve }, { text: şırıltısı, label: ses taklidi }, { text: içimi açtı. }], highlight: [şırıltısı] }
  - id: kphl2pds
    front: “Er geç gerçeği öğrenecek.” cümlesindeki ikileme hangi anlam ilişkisiyle kurulmuştur?
    back: Karşıt anlamlı sözcüklerle
    explanation: Buradaki “er”, “erken” demektir. “Aşağı yukarı” ve “irili ufaklı” da aynı yolla kurulur.
    trueStatement: “Er geç” ikilemesi karşıt anlamlı sözcüklerden oluşur.
    falseStatement: “Er geç” ikilemesi eş anlamlı sözcüklerden oluşur.
    visual: { kind: table, headers: [İkileme, Kuruluşu], rows: [[er geç, Karşıt anlamlı], [ses seda, Eş anlamlı], [ağır ağır, Aynı sözcük], [abur cubur, İkisi de anlamsız]], highlight: [er geç] }
  - id: vvcs9huf
    front: “İşleyen demir ışıldar.” gibi, deneyime dayalı genel bir yargı veya öğüt bildiren anonim sözlere ne denir?
    back: Atasözü
    explanation: Deyim yalnızca bir durumu anlatır, ders vermez. Özdeyişin ise söyleyeni bellidir.
    trueStatement: “İşleyen demir ışıldar.” genel yargı bildiren bir atasözüdür.
    falseStatement: “İşleyen demir ışıldar.” anlık durum bildiren bir deyimdir.
    visual: { kind: comparison, columns: [{ title: Atasözü, items: [Genel yargı bildirir, İşleyen demir ışıldar.] }, { title: Deyim, items: [Bir durumu anlatır, ipe un sermek] }], highlight: [Atasözü] }
  - id: xgx2iqq5
    front: “Pamuk gibi elleri vardı.” cümlesindeki benzetmede kendisine benzetilen öge hangisidir?
    back: Pamuk
    explanation: Özelliği güçlü olan varlık kendisine benzetilendir. Benzetme yönü olan yumuşaklık söylenmemiştir.
    trueStatement: “Pamuk gibi eller” sözünde kendisine benzetilen “pamuk”tur.
    falseStatement: “Pamuk gibi eller” sözünde kendisine benzetilen “eller”dir.
    visual: { kind: sentence, parts: [{ text: Pamuk, label: kendisine benzetilen }, { text: gibi, label: benzetme edatı }, { text: elleri, label: benzeyen }, { text: vardı. }], highlight: [Pamuk] }
  - id: skgagzpw
    front: İki saat geciken arkadaşına “Ne kadar da erkencisin!” diyen biri hangi söz sanatına başvurur?
    back: Tariz (iğneleme)
    explanation: Sözün tersi kastedilerek karşıdaki kişi alaylı biçimde eleştirilir.
    trueStatement: Geç kalana “Ne kadar erkencisin!” demek tariz örneğidir.
    falseStatement: Geç kalana “Ne kadar erkencisin!” demek teşhis örneğidir.
    visual: { kind: comparison, columns: [{ title: Söylenen, items: [Ne kadar da erkencisin!] }, { title: Kastedilen, items: [Çok geç kaldın.] }], highlight: [Kastedilen] }
  - id: wc8s4vrq
    front: “Ateş düştüğü yeri yakar.” sözündeki gibi, gerçek anlamı da doğru olan bir sözle mecaz anlamı kastetmeye ne denir?
    back: Kinaye (değinmece)
    explanation: Ateş gerçekten düştüğü yeri yakar ama asıl anlatılan, acıyı onu yaşayanın çektiğidir.
    trueStatement: Kinayede asıl anlatılmak istenen, sözün mecaz anlamıdır.
    falseStatement: Kinayede asıl anlatılmak istenen, sözün terim anlamıdır.
    visual: { kind: comparison, columns: [{ title: Gerçek anlam, items: [Ateş değdiği yeri yakar.] }, { title: Kastedilen anlam, items: [Acıyı en çok yaşayan duyar.] }], highlight: [Kastedilen anlam] }
  - id: fgo43aza
    front: “Öyle ağladı ki gözyaşları şehri sele verdi.” cümlesinde hangi söz sanatı öne çıkar?
    back: Abartma (mübalağa)
    explanation: Bir durum, gerçekte olamayacak ölçüde büyük ya da küçük gösterilmiştir.
    trueStatement: “Gözyaşları şehri sele verdi.” cümlesinde abartma vardır.
    falseStatement: “Gözyaşları şehri sele verdi.” cümlesinde konuşturma vardır.
    visual: { kind: sentence, parts: [{ text: Öyle ağladı ki gözyaşları }, { text: şehri sele verdi., label: gerçeği aşan ölçü }] }
  - id: izxeqxvc
    front: “Yazar bu romanıyla çığır açtı.” cümlesindeki deyim ne anlatır?
    back: Yeni bir yol, yöntem başlatmayı
    explanation: Çığır, çığın karda açtığı izdir. Deyim, başkalarının izleyeceği öncü işler için kullanılır.
    trueStatement: “Çığır açmak” bir alanda yeni bir yol başlatmaktır.
    falseStatement: “Çığır açmak” bir alanda eski ustaları izlemektir.
    visual: { kind: sentence, parts: [{ text: Yazar bu romanıyla }, { text: çığır açtı., label: öncü oldu }] }
  - id: aocq6rnv
    front: “Şair, sözcük seçerken kılı kırk yarar.” cümlesi şairin hangi özelliğini anlatır?
    back: Titizliğini
    explanation: Deyim, en küçük ayrıntıyı bile incelemeyi anlatır. “İnce eleyip sık dokumak” ile yakın anlamlıdır.
    trueStatement: “Kılı kırk yarmak” çok titiz davranmayı anlatır.
    falseStatement: “Kılı kırk yarmak” çok aceleci davranmayı anlatır.
    visual: { kind: sentence, parts: [{ text: 'Şair, sözcük seçerken' }, { text: kılı kırk yarar., label: çok titiz davranır }] }
  - id: tvoulcdk
    front: “Usta, çırağın hatalarına göz yumdu.” cümlesindeki deyim ne demektir?
    back: Görmezden gelmek
    explanation: Kusur fark edilir ama bilerek tepki gösterilmez. “Gözden kaçırmak”ta ise hiç fark edilmez.
    trueStatement: “Göz yummak” bir kusuru bilerek görmezden gelmektir.
    falseStatement: “Göz yummak” bir kusuru dalgınlıkla fark edememektir.
    visual: { shared: attention-idioms, highlight: [göz yummak] }
  - id: nw23zoqo
    front: “İşsiz kalmayı göze aldı.” cümlesindeki deyim hangi tutumu anlatır?
    back: Olası zararı baştan kabullenmeyi
    explanation: Kişi tehlikeyi bilir, yine de kararından dönmez. “Göze girmek” ise beğeni kazanmaktır.
    trueStatement: “Göze almak” doğabilecek zararı önceden kabul etmektir.
    falseStatement: “Göze almak” çevresinin beğenisini kazanmaktır.
    visual: { shared: attention-idioms, highlight: [göze almak] }
  - id: qjcwlf3a
    front: “Yan masadaki konuşmaya kulak kabarttı.” cümlesindeki kişi ne yapmıştır?
    back: Belli etmeden dinlemiştir
    explanation: Bu deyimde dinleme isteklidir ama gizlenir. “Kulak ardı etmek” söyleneni önemsememektir.
    trueStatement: “Kulak kabartmak” belli etmeden dinlemeye çalışmaktır.
    falseStatement: “Kulak kabartmak” söylenenleri duymazdan gelmektir.
    visual: { kind: sentence, parts: [{ text: Yan masadaki konuşmaya }, { text: kulak kabarttı., label: gizlice dinledi }] }
  - id: btcm5ci3
    front: “Haberi alınca etekleri tutuştu.” cümlesindeki deyim hangi duyguyu anlatır?
    back: Telaş
    explanation: Çok karıştırılan “etekleri zil çalmak” deyimi ise büyük sevinci anlatır.
    trueStatement: “Etekleri tutuşmak” çok telaşlanmak demektir.
    falseStatement: “Etekleri tutuşmak” çok sevinmek demektir.
    visual: { shared: emotion-idioms, highlight: [etekleri tutuşmak] }
  - id: v6gv2n96
    front: “Sıra çalışmaya gelince ipe un serdi.” cümlesindeki deyimin anlamı nedir?
    back: Bahanelerle işten kaçmak
    explanation: Deyim, ipini ödünç vermek istemeyen Nasrettin Hoca’nın fıkrasıyla hatırlanabilir.
    trueStatement: “İpe un sermek” geçersiz bahanelerle işten kaçınmaktır.
    falseStatement: “İpe un sermek” bir iş için özenle hazırlık yapmaktır.
    visual: { kind: sentence, parts: [{ text: Sıra çalışmaya gelince }, { text: ipe un serdi., label: bahane uydurdu }] }
  - id: wfws85ra
    front: “Onu ikna etmeye çalışırken akıntıya kürek çektik.” cümlesinde çabanın hangi yönü vurgulanır?
    back: Boşuna oluşu
    explanation: Deyim, olmayacak bir iş için uğraşmayı anlatır. “Havanda su dövmek” de benzer anlamdadır.
    trueStatement: “Akıntıya kürek çekmek” olmayacak bir iş için boşuna uğraşmaktır.
    falseStatement: “Akıntıya kürek çekmek” fırsatı değerlendirip hızla ilerlemektir.
    visual: { kind: sentence, parts: [{ text: Onu ikna etmeye çalışırken }, { text: akıntıya kürek çektik., label: boşuna uğraştık }] }
  - id: zrqdvtm3
    front: “Yazılarında suya sabuna dokunmaz.” cümlesi yazarın neyden kaçındığını anlatır?
    back: Sakıncalı konulara girmekten
    explanation: Böyle biri, kimseyi rahatsız etmemek ve başını derde sokmamak için tavır almaz.
    trueStatement: “Suya sabuna dokunmamak” sakıncalı konulardan uzak durmaktır.
    falseStatement: “Suya sabuna dokunmamak” sakıncalı konuları cesurca işlemektir.
    visual: { kind: sentence, parts: [{ text: Yazılarında }, { text: suya sabuna dokunmaz., label: riskli konuya girmez }] }
  - id: suck0iso
    front: “Genç öykücü sonunda kendi sesini buldu.” cümlesinde “kendi sesini bulmak” ne anlatır?
    back: Özgün bir anlatıma ulaşmayı
    explanation: Sanat yazılarında “ses”, sanatçıyı başkalarından ayıran söyleyişin mecazıdır.
    trueStatement: Kendi sesini bulan sanatçı, özgün bir anlatıma ulaşmıştır.
    falseStatement: Kendi sesini bulan sanatçı, ustalarını taklide başlamıştır.
    visual: { kind: sentence, parts: [{ text: Genç öykücü sonunda }, { text: kendi sesini buldu., label: özgünleşti }] }
  - id: b81rhaqe
    front: “Roman, yazıldığı döneme ayna tutuyor.” cümlesinde “ayna tutmak” hangi anlamdadır?
    back: Olduğu gibi yansıtmak
    explanation: Ayna, karşısındakini değiştirmeden gösterir. Söz, gerçekçi eserler için kullanılır.
    trueStatement: Dönemine ayna tutan eser, o dönemin gerçeklerini yansıtır.
    falseStatement: Dönemine ayna tutan eser, o dönemin gerçeklerini gizler.
    visual: { kind: sentence, parts: [{ text: 'Roman, yazıldığı döneme' }, { text: ayna tutuyor., label: dönemi yansıtıyor }] }
  - id: k5cs8z7m
    front: “İyi okur, satır aralarını da okur.” cümlesinde okurun neyi kavradığı anlatılır?
    back: Açıkça söylenmeyen anlamları
    explanation: Satır arası, yazarın doğrudan yazmayıp sezdirdiği iletilerin mecazıdır.
    trueStatement: “Satır aralarını okumak” örtük anlamları kavramaktır.
    falseStatement: “Satır aralarını okumak” metne hızlıca göz gezdirmektir.
    visual: { kind: sentence, parts: [{ text: 'İyi okur,' }, { text: satır aralarını, label: örtük anlamları }, { text: da okur. }] }
  - id: raf1nl1g
    front: “Ressam son yıllarda yerinde sayıyor.” cümlesinde ressamın hangi yönü eleştirilir?
    back: İlerleme göstermemesi
    explanation: Yerinde sayan, adım atar ama yol almaz. Üretim sürse de gelişme yoktur.
    trueStatement: “Yerinde saymak” hiçbir ilerleme gösterememektir.
    falseStatement: “Yerinde saymak” her işi tam zamanında yapmaktır.
    visual: { kind: sentence, parts: [{ text: Ressam son yıllarda }, { text: yerinde sayıyor., label: gelişmiyor }] }
  - id: ytyhewti
    front: “Ailenin etkisini kimse yadsıyamaz.” cümlesindeki “yadsımak” ne demektir?
    back: İnkâr etmek
    explanation: “Yadsınamaz bir gerçek”, yok sayılamayan gerçektir. “Yadırgamak” ile karıştırılmamalıdır.
    trueStatement: “Yadsımak” bir gerçeği inkâr etmek anlamına gelir.
    falseStatement: “Yadsımak” bir gerçeği kanıtlamak anlamına gelir.
    visual: { shared: criticism-terms, highlight: [yadsımak] }
  - id: wz87s45a
    front: “Kentliler gürültüyü artık kanıksadı.” cümlesindeki “kanıksamak” ne anlatır?
    back: Alışıp etkilenmez olmayı
    explanation: Sık yinelenen şey tepki uyandırmaz olur. Sözcüğün “kanıt” ile ilgisi yoktur.
    trueStatement: “Kanıksamak” çok yinelenen bir şeyden etkilenmez olmaktır.
    falseStatement: “Kanıksamak” ilk kez görülen bir şeyi tuhaf bulmaktır.
    visual: { shared: criticism-terms, highlight: [kanıksamak] }
  - id: hchtxsa7
    front: “İlk şiirlerinde ustasına öykünür.” cümlesindeki “öykünmek” fiilinin anlamı nedir?
    back: Taklit etmek
    explanation: Eleştiri yazılarında özgünlüğün karşıtı olarak geçer. Öykü yazmakla ilgisi yoktur.
    trueStatement: Ustasına öykünen şair, onu taklit ediyor demektir.
    falseStatement: Ustasına öykünen şair, onu eleştiriyor demektir.
    visual: { shared: criticism-terms, highlight: [öykünmek] }
  - id: bzi4d7kw
    front: “Makale, göç sorununu irdeliyor.” cümlesinde “irdelemek” hangi anlamda kullanılmıştır?
    back: Bütün yönleriyle incelemek
    explanation: “Değinmek” konuya kısaca dokunmaktır. Bu fiilde ise ayrıntıya inilir.
    trueStatement: Bir konuyu irdeleyen, onu ayrıntılarıyla inceler.
    falseStatement: Bir konuyu irdeleyen, ona şöyle bir değinip geçer.
    visual: { shared: criticism-terms, highlight: [irdelemek] }
  - id: vz17rt0v
    front: “Yazarın son kitabı epeyce oylumlu.” cümlesindeki “oylumlu” ne demektir?
    back: Hacimli
    explanation: Kitap için kullanıldığında sayfa sayısının çokluğunu, kapsamın genişliğini anlatır.
    trueStatement: “Oylumlu kitap” sözü hacimli bir kitabı anlatır.
    falseStatement: “Oylumlu kitap” sözü ödüllü bir kitabı anlatır.
    visual: { kind: sentence, parts: [{ text: Yazarın son kitabı epeyce }, { text: oylumlu., label: 'oylum: hacim' }] }
  - id: rxe6oa1f
    front: “Konuya sığ bir bakışla yaklaşmış.” cümlesinde “sığ” hangi anlamı kazanmıştır?
    back: Yüzeysel
    explanation: Derinliği az olan su için kullanılan sözcük, ayrıntıya inmeyen düşünceye aktarılmıştır.
    trueStatement: “Sığ bakış” sözü yüzeysel bir yaklaşımı anlatır.
    falseStatement: “Sığ bakış” sözü tarafsız bir yaklaşımı anlatır.
    visual: { kind: comparison, columns: [{ title: Gerçek, items: [sığ göl, Derinliği az] }, { title: Mecaz, items: [sığ bakış, Yüzeysel] }], highlight: [Mecaz] }
  - id: wqtdo6qa
    front: “Sanatçı en yetkin eserini altmışında verdi.” cümlesindeki “yetkin” ne anlama gelir?
    back: Olgun, mükemmel
    explanation: “Yetkili” karar verme hakkı olandır. “Yetkin” ise gerekli olgunluğa erişmiş olanı niteler.
    trueStatement: “Yetkin eser” olgunluğa erişmiş eser demektir.
    falseStatement: “Yetkin eser” resmî izin almış eser demektir.
    visual: { kind: table, headers: [Sözcük, Anlamı], rows: [[yetkin, Olgunluğa erişmiş], [yetkili, Karar verme hakkı olan], [yetişkin, Gelişimini tamamlamış kişi]], highlight: [yetkin] }
  - id: n40cii9y
    front: “Şiir salt duyguyla yazılmaz.” cümlesinde “salt” yerine hangi sözcük getirilebilir?
    back: Yalnızca
    explanation: Sözcük cümleye sınırlama katar. Şiir için duygudan başka şeylerin de gerektiği anlatılır.
    trueStatement: “Salt duyguyla” sözü “yalnızca duyguyla” demektir.
    falseStatement: “Salt duyguyla” sözü “çoğunlukla duyguyla” demektir.
    visual: { kind: sentence, parts: [{ text: Şiir }, { text: salt, label: sadece }, { text: duyguyla yazılmaz. }] }
  - id: xq3ekp25
    front: “Bu kumaş yıkanınca çekti.” cümlesinde “çekmek” hangi anlamdadır?
    back: Daralıp kısalmak
    explanation: Çok anlamlı bir sözcüğün hangi anlamda olduğunu cümledeki öteki sözcükler, yani bağlam belirler.
    trueStatement: “Kumaş yıkanınca çekti.” cümlesinde kumaşın küçüldüğü anlatılır.
    falseStatement: “Kumaş yıkanınca çekti.” cümlesinde kumaşın solduğu anlatılır.
    visual: { kind: table, headers: [Kullanım, Anlam], rows: [[Kumaş çekti., Daralıp kısalmak], [Dayısına çekmiş., Benzemek], [Yol üç saat çeker., Sürmek], [Çok acı çekti., Katlanmak]], highlight: [Kumaş çekti.] }
  - id: p2tdn47i
    front: “Ağaç yaşken eğilir.” atasözü eğitimle ilgili hangi düşünceyi savunur?
    back: İnsan küçük yaşta kolay eğitilir
    explanation: Buradaki “yaş”, taze ve kurumamış demektir. Fidan çocuğu, eğilmek de biçim almayı simgeler.
    trueStatement: “Ağaç yaşken eğilir.” eğitimin çocuklukta kolay olduğunu anlatır.
    falseStatement: “Ağaç yaşken eğilir.” insanın yaşlandıkça uysallaştığını anlatır.
    visual: { kind: sentence, parts: [{ text: Ağaç, label: insan }, { text: yaşken, label: küçükken }, { text: eğilir., label: eğitilir }] }
  - id: q1p33jmb
    front: “Mum dibine ışık vermez.” atasözü hangi durumu anlatır?
    back: Kişinin yakınlarına yararının dokunmamasını
    explanation: Mum çevresini aydınlatırken kendi altı gölgede kalır. Başkalarına yardım eden de yakınını ihmal edebilir.
    trueStatement: “Mum dibine ışık vermez.” yakınlarına yararı dokunmayanı anlatır.
    falseStatement: “Mum dibine ışık vermez.” yalanı çabuk ortaya çıkanı anlatır.
    visual: { kind: sentence, parts: [{ text: Mum, label: etkili kişi }, { text: dibine, label: yakınlarına }, { text: ışık vermez., label: yarar sağlamaz }] }
