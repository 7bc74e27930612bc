title: Tarım, Hayvancılık ve Ormancılık
icon: tractor
levels: [P3, P93, P94]
sortIndex: 90
sharedVisuals:
  methods:
    kind: comparison
    columns:
      - { title: İntansif tarım, items: [Sulama ve gübre yoğun, Verim yüksek, İklime bağımlılık az] }
      - { title: Ekstansif tarım, items: [Girdi kullanımı az, Verim düşük, Üretim yağışa bağlı] }
  practices:
    kind: table
    headers: [Uygulama, Anlamı]
    rows:
      - [Nadas, Tarlayı bir yıl boş bırakma]
      - [Nöbetleşe ekim, Ürünleri sırayla değiştirme]
      - [Toplulaştırma, Dağınık parselleri birleştirme]
      - [Organik tarım, Sentetik gübre ve ilaçsız üretim]
      - [Turfandacılık, Mevsiminden önce ürün alma]
  controlledCrops:
    kind: table
    headers: [Ürün, Sınırlama nedeni]
    rows:
      - [Haşhaş, Uyuşturucu elde edilebilmesi]
      - [Kenevir, Esrar elde edilebilmesi]
      - [Çeltik, Sivrisinek ve sıtma]
      - [Tütün, Kaliteyi koruma]
      - [Şeker pancarı, Üretim kotası]
  cropGroups:
    kind: table
    headers: [Ürün grubu, Örnekler]
    rows:
      - [Tahıllar, 'Buğday, arpa, mısır, çeltik']
      - [Baklagiller, 'Nohut, mercimek, fasulye']
      - [Sanayi bitkileri, 'Pamuk, tütün, şeker pancarı']
      - [Yağ bitkileri, 'Ayçiçeği, soya, kanola']
      - [Yem bitkileri, 'Yonca, korunga, fiğ']
  husbandry:
    kind: comparison
    columns:
      - { title: Mera hayvancılığı, items: [Doğal otlağa dayanır, İklimden çok etkilenir, Verim düşük] }
      - { title: Ahır hayvancılığı, items: [Yeme dayanır, İklimden az etkilenir, Verim yüksek] }
  animals:
    kind: table
    headers: [Hayvan, Uygun ortam]
    rows:
      - [Koyun, Düz bozkırlar]
      - [Kıl keçisi, Engebeli çalılıklar]
      - [Sığır, Gür çayırlar]
      - [Manda, Sulak alanlar]
  institutions:
    kind: table
    headers: [Kuruluş, Alanı]
    rows:
      - [TMO, Tahıl alımı ve depolama]
      - [Çaykur, Çay]
      - [Fiskobirlik, Fındık]
      - [Tariş, 'İncir, üzüm, zeytin, pamuk']
      - [TİGEM, Tohumluk ve damızlık]
cards:
  - id: we6u3fgw
    front: Türkiye’nin kurak iç kesimlerinde tarımsal verimi artırmanın en öncelikli yolu nedir?
    back: Sulama
    explanation: Su yetersizse gübre ve iyi tohum da etkisiz kalır; su gelince ürün çeşidi de artar.
    trueStatement: İç kesimlerde tarımsal verimi en çok su yetersizliği sınırlar.
    falseStatement: İç kesimlerde tarımsal verimi en çok güneşlenme azlığı sınırlar.
    visual: { kind: hierarchy, root: Sulamanın sonuçları, children: [{ label: Verim artar }, { label: Nadas azalır }, { label: Ürün çeşitlenir }, { label: Dalgalanma azalır }], highlight: [Verim artar] }
  - id: kr78ykbe
    front: Toprağın su biriktirmesi için tarlanın sürülüp bir yıl boş bırakılmasına ne denir?
    back: Nadas
    explanation: Kuru tarım yapılan İç Anadolu’da yaygındır; çıplak kalan toprak erozyona açılır.
    trueStatement: Nadas, yağışın yetersiz olduğu yerlerde yaygındır.
    falseStatement: Nadas, her mevsim yağışlı yerlerde yaygındır.
    visual: { shared: practices, highlight: [Nadas] }
  - id: jd87a0ip
    front: Aynı tarlaya her yıl farklı ürün ekerek toprağı boş bırakmadan koruma yöntemine ne denir?
    back: Nöbetleşe ekim (münavebe)
    explanation: Ürünler farklı besinleri kullanır; hastalık döngüsü kırılır ve toprak tek yönlü yorulmaz.
    trueStatement: Nöbetleşe ekim nadas alanlarını azaltır.
    falseStatement: Nöbetleşe ekim nadas alanlarını artırır.
    visual: { shared: practices, highlight: [Nöbetleşe ekim] }
  - id: kbphza8o
    front: Sulama, gübre ve nitelikli tohumla birim alandan yüksek verim alınan tarım yöntemi hangisidir?
    back: İntansif (yoğun) tarım
    explanation: Akdeniz, Ege ve Marmara ovalarında yaygındır; sermaye ve bilgi gerektirir.
    trueStatement: İntansif tarımda birim alandan alınan verim yüksektir.
    falseStatement: Ekstansif tarımda birim alandan alınan verim yüksektir.
    visual: { shared: methods, highlight: [İntansif tarım] }
  - id: c72osre7
    front: Türkiye’de buğday üretiminin yıldan yıla belirgin dalgalanmasının temel nedeni nedir?
    back: Üretimin yağışa bağlı olması
    explanation: Ekim alanlarının çoğu sulanmaz; kurak geçen ilkbahar rekolteyi düşürür.
    trueStatement: Kuru tarımda üretim yıllık yağışa göre dalgalanır.
    falseStatement: Sulu tarımda üretim yağışa kuru tarımdan daha bağımlıdır.
    visual: { shared: methods, highlight: [Ekstansif tarım] }
  - id: gcxd1gz0
    front: Türkiye’de çok çeşitli tarım ürünlerinin yetişebilmesinin temel nedeni nedir?
    back: İklim çeşitliliği
    explanation: Aynı ülkede nemli, kurak, ılık ve soğuk ortamlar bulunduğu için çay da muz da arpa da yetişir.
    trueStatement: Tarımsal ürün çeşitliliğimiz iklim çeşitliliğinin sonucudur.
    falseStatement: Tarımsal ürün çeşitliliğimiz nadasın yaygınlığının sonucudur.
    visual: { kind: map, markers: [{ label: Çay, lat: 41.02, lon: 40.52 }, { label: Muz, lat: 36.08, lon: 32.84 }, { label: Tahıl, lat: 39.0, lon: 33.0 }, { label: Pamuk, lat: 37.0, lon: 39.0 }, { label: Zeytin, lat: 39.3, lon: 26.8 }] }
  - id: p2k976da
    front: Doğu Karadeniz’de tarımda makine kullanımını sınırlayan temel etken nedir?
    back: Arazinin eğimli ve engebeli olması
    explanation: Küçük ve dik bahçelere traktör giremez; işler büyük ölçüde insan gücüyle yapılır.
    trueStatement: Makineli tarım Konya’da Rize’dekinden yaygındır.
    falseStatement: Makineli tarım Rize’de Konya’dakinden yaygındır.
    visual: { kind: map, provinces: [Giresun, Trabzon, Rize, Artvin], caption: Makineli tarımın güç olduğu kıyı illeri }
  - id: rqalqojz
    front: Aynı ürünün Çukurova’da Erzurum’dakinden çok daha erken hasat edilmesinin nedeni nedir?
    back: Sıcaklığın daha yüksek olması
    explanation: Alçak ve güneydeki ovada bitki gereken ısıyı erken toplar; yükseklerde olgunlaşma gecikir.
    trueStatement: Buğday hasadı Adana’da Erzurum’dakinden önce başlar.
    falseStatement: Buğday hasadı Erzurum’da Adana’dakinden önce başlar.
    visual: { kind: map, markers: [{ label: Adana (mayıs sonu), lat: 37.0, lon: 35.32 }, { label: Konya (temmuz), lat: 38.3, lon: 32.5 }, { label: Erzurum (ağustos), lat: 39.9, lon: 41.27 }], caption: Yaklaşık buğday hasadı zamanları }
  - id: f0kaeuss
    front: Seracılığın Antalya ve Mersin kıyılarında toplanmasının temel nedeni nedir?
    back: Kışların ılık ve güneşli olması
    explanation: Isıtma gideri düşük kalır; kışın yetiştirilen sebze yüksek fiyatla satılır.
    trueStatement: Seracılık en çok Akdeniz kıyılarında gelişmiştir.
    falseStatement: Seracılık en çok Karadeniz kıyılarında gelişmiştir.
    visual: { kind: map, provinces: [Antalya, Mersin] }
  - id: aqmhmol7
    front: Kışı soğuk olan Afyonkarahisar ve Kütahya’da seracılığı kârlı kılan kaynak hangisidir?
    back: Jeotermal (sıcak) sular
    explanation: Sandıklı ve Simav’da seralar yer altından gelen ucuz ısıyla ısıtılır.
    trueStatement: Sandıklı’da seralar jeotermal suyla ısıtılır.
    falseStatement: Sandıklı’da seralar ılık deniz etkisiyle ısınır.
    visual: { kind: map, markers: [{ label: Simav, lat: 39.09, lon: 28.98 }, { label: Sandıklı, lat: 38.46, lon: 30.27 }] }
  - id: apyivbii
    front: Türkiye’de ekim alanı en geniş olan tarım ürünü hangisidir?
    back: Buğday
    explanation: Temel besindir ve karasal iklime uyumludur; üretimde İç Anadolu başta gelir.
    trueStatement: Türkiye’de en geniş alana buğday ekilir.
    falseStatement: Türkiye’de en geniş alana mısır ekilir.
    visual: { kind: map, provinces: [Konya, Ankara, Şanlıurfa, Diyarbakır, Tekirdağ, Yozgat, Sivas], caption: Başlıca buğday üreticisi iller }
  - id: hcri6jdz
    front: Buğdayın Doğu Karadeniz kıyılarında yetişmemesinin iklimle ilgili nedeni nedir?
    back: Yazların yağışlı geçmesi
    explanation: Başak olgunlaşırken kuru ve güneşli hava ister; yörede onun yerini mısır almıştır.
    trueStatement: Buğday olgunlaşma döneminde kuraklık ister.
    falseStatement: Buğday olgunlaşma döneminde bol yağış ister.
    visual: { kind: comparison, columns: [{ title: Yaz kuraklığı ister, items: [Buğday, Arpa, Mercimek] }, { title: Yazın su ister, items: [Mısır, Çay, Fındık] }], highlight: [Yaz kuraklığı ister] }
  - id: mmp13mgp
    front: Buğdaydan daha yükseklerde yetişebilen, yem ve malt üretiminde kullanılan tahıl hangisidir?
    back: Arpa
    explanation: Yetişme süresi kısadır; ekim alanı bakımından tahıllar içinde ikinci sıradadır.
    trueStatement: Arpa, buğdaydan daha yükseklerde yetişebilir.
    falseStatement: Çeltik, buğdaydan daha yükseklerde yetişebilir.
    visual: { kind: table, headers: [Tahıl, Başlıca kullanım], rows: [[Buğday, 'Ekmek, makarna'], [Arpa, 'Yem, malt'], [Mısır, 'Yem, nişasta, yağ'], [Çeltik, Pirinç]], highlight: [Arpa] }
  - id: y0ns349n
    front: Karadeniz kıyılarında sulanmadan yetişen, Konya ve Çukurova’da ise sulamayla üretilen tahıl hangisidir?
    back: Mısır
    explanation: Yazın bol su ister. Karadeniz’de daha çok aile tüketimi için ekilir; ticari üretim sulanan ovalardadır.
    trueStatement: Mısır Doğu Karadeniz’de sulanmadan yetişebilir.
    falseStatement: Mısır Konya Ovası’nda çoğunlukla sulanmadan yetişir.
    visual: { kind: map, provinces: [Konya, Adana, Şanlıurfa, Mardin], caption: Sulamayla mısır üreten başlıca iller }
  - id: shj6dn2d
    front: Türkiye’de çeltik üretiminde ilk sırada hangi il yer alır (2023)?
    back: Edirne
    explanation: Meriç ve Ergene boylarındaki düz, sulak tarlalar uygundur; Samsun ve Balıkesir de önemlidir.
    trueStatement: 2023’te en çok çeltik Edirne’de üretildi.
    falseStatement: 2023’te en çok çeltik Konya’da üretildi.
    visual: { kind: map, provinces: [Edirne], markers: [{ label: İpsala, lat: 40.92, lon: 26.38 }] }
  - id: ilg8bv3r
    front: Çeltik ekiminin yerleşmelerin yakınında sınırlandırılmasının nedeni nedir?
    back: Sivrisinek ve sıtma tehlikesi
    explanation: Bitki su dolu tavalarda büyür; durgun su halk sağlığı için risk oluşturur.
    trueStatement: Çeltik ekimi halk sağlığı nedeniyle izne bağlıdır.
    falseStatement: Çeltik ekimi uyuşturucu üretimi nedeniyle izne bağlıdır.
    visual: { shared: controlledCrops, highlight: [Çeltik] }
  - id: md1bhiec
    front: Türkiye’de çay tarımı hangi coğrafi bölümde toplanmıştır?
    back: Doğu Karadeniz
    explanation: Bitki bol yağış, ılık kış ve kireçsiz toprak ister; üretimin yaklaşık üçte ikisi Rize’dedir.
    trueStatement: Çay üretimi Doğu Karadeniz kıyılarında toplanır.
    falseStatement: Çay üretimi Batı Karadeniz kıyılarında toplanır.
    visual: { kind: map, provinces: [Rize, Trabzon, Artvin, Giresun] }
  - id: hne5wuib
    front: Türkiye’nin dünya üretiminde birinci olduğu (2023), Ordu ve Giresun’la özdeşleşen ürün hangisidir?
    back: Fındık
    explanation: Nemli yaz ve ılık kış ister; Samsun, Sakarya ve Düzce de büyük üreticidir.
    trueStatement: 2023’te Türkiye dünya fındık üretiminde birinciydi.
    falseStatement: 2023’te Türkiye dünya çay üretiminde birinciydi.
    visual: { kind: map, provinces: [Ordu, Giresun, Samsun, Trabzon, Sakarya, Düzce], caption: Başlıca fındık üreticileri }
  - id: aw3xwgp1
    front: Karadeniz Bölgesi’nden sonra en çok fındık hangi coğrafi bölgede üretilir?
    back: Marmara
    explanation: Sakarya ve Kocaeli’nin kuzeyinde Karadeniz iklimi sürer; düz arazide verim yüksektir.
    trueStatement: Fındık üretiminde ikinci bölge Marmara’dır.
    falseStatement: Fındık üretiminde ikinci bölge Ege’dir.
    visual: { kind: map, provinces: [Sakarya, Kocaeli] }
  - id: a1610r8x
    front: Türkiye’de pamuk üretiminde ilk sırada hangi il yer alır (2020)?
    back: Şanlıurfa
    explanation: Sulama yaygınlaşınca üretimin ağırlığı Çukurova ve Ege’den Güneydoğu’ya kaymıştır.
    trueStatement: 2020’de en çok pamuk Şanlıurfa’da üretildi.
    falseStatement: 2020’de en çok pamuk Adana’da üretildi.
    visual: { kind: map, provinces: [Şanlıurfa, Diyarbakır, Aydın, Hatay], caption: Başlıca pamuk üreticileri }
  - id: leupg09l
    front: Pamuk, kozaların açıldığı hasat döneminde nasıl bir hava ister?
    back: Sıcak ve kurak
    explanation: Büyürken bol su ister ama yağmur açılmış lifi bozar; bu yüzden Karadeniz kıyısında ekilmez.
    trueStatement: Hasat dönemindeki yağış pamuğun kalitesini düşürür.
    falseStatement: Hasat dönemindeki yağış pamuğun kalitesini yükseltir.
    visual: { kind: steps, steps: [İlkbaharda ekim, Yazın sıcak ve bol sulama, Sonbaharda kuru havada hasat], highlight: [Sonbaharda kuru havada hasat] }
  - id: cfgxegbr
    front: Iğdır Ovası’nın sıcak yazları sayesinde Doğu Anadolu’da yetişebilen lif bitkisi hangisidir?
    back: Pamuk
    explanation: Ova alçak ve korunaklıdır; çevredeki yüksek platolarda bu bitki olgunlaşamaz.
    trueStatement: Iğdır Ovası’nın iklimi pamuk yetişmesine uygundur.
    falseStatement: Iğdır Ovası’nın iklimi çay yetişmesine uygundur.
    visual: { kind: map, provinces: [Iğdır] }
  - id: nlj2xggo
    front: Türkiye’de şeker pancarı üretiminde ilk sırada hangi il yer alır (2020)?
    back: Konya
    explanation: Bitki sulanan karasal ovalarda iyi yetişir; ilde birden çok şeker fabrikası vardır.
    trueStatement: 2020’de en çok şeker pancarı Konya’da üretildi.
    falseStatement: 2020’de en çok şeker pancarı Antalya’da üretildi.
    visual: { kind: map, provinces: [Konya] }
  - id: mg92v835
    front: Burdur ve Denizli’de yetiştirilen, kokulu tohumu içki ve ilaç sanayisinde kullanılan bitki hangisidir?
    back: Anason
    explanation: Tohumundaki uçucu yağ için ekilir; olgunlaşırken sıcak ve kuru hava ister.
    trueStatement: Burdur ve Denizli önemli anason üreticileridir.
    falseStatement: Rize ve Trabzon önemli anason üreticileridir.
    visual: { kind: map, provinces: [Burdur, Denizli] }
  - id: lbho0216
    front: Yetişebildiği hâlde şeker pancarının Ege ve Akdeniz kıyı ovalarında pek ekilmemesinin nedeni nedir?
    back: Daha kârlı ürünlerin tercih edilmesi
    explanation: Ilık kıyılarda sebze, turunçgil ve pamuk aynı araziden daha çok gelir getirir.
    trueStatement: Kıyı ovalarında pancar yerine geliri yüksek ürünler seçilir.
    falseStatement: Kıyı ovalarında pancar şiddetli kış donları yüzünden ekilmez.
    visual: { kind: comparison, columns: [{ title: Kıyı ovaları, items: [Sebze, Turunçgil, Pamuk] }, { title: Sulanan iç ovalar, items: [Şeker pancarı, Patates, Mısır] }], highlight: [Kıyı ovaları] }
  - id: y540pht2
    front: Trakya’da buğdayla dönüşümlü ekilen, Türkiye’nin başlıca yağlı tohum bitkisi hangisidir?
    back: Ayçiçeği
    explanation: Tekirdağ ve Edirne’nin yanında Konya ve Adana’da da ekilir; üretim yağ ihtiyacına yetmez.
    trueStatement: Trakya’nın başlıca yağ bitkisi ayçiçeğidir.
    falseStatement: Trakya’nın başlıca yağ bitkisi yer fıstığıdır.
    visual: { kind: map, provinces: [Tekirdağ, Edirne, Kırklareli, Konya, Adana], caption: Başlıca ayçiçeği üreticileri }
  - id: n4e323v9
    front: Yağlık zeytin üretiminin en fazla olduğu coğrafi bölge hangisidir?
    back: Ege
    explanation: Ilık kışlı yamaçlar Edremit Körfezi’nden Muğla’ya kadar zeytinliklerle kaplıdır.
    trueStatement: Yağlık zeytin en çok Ege Bölgesi’nde üretilir.
    falseStatement: Yağlık zeytin en çok İç Anadolu’da üretilir.
    visual: { kind: map, provinces: [Balıkesir, Manisa, İzmir, Aydın, Muğla], caption: Batıdaki başlıca zeytin üreticileri }
  - id: m7blz2q0
    front: Bursa’nın Gemlik, Mudanya ve İznik çevresi hangi ürünün sofralık çeşidiyle tanınır?
    back: Zeytin
    explanation: Güney Marmara’nın ılık kıyılarında yetişen etli taneler daha çok salamuraya ayrılır.
    trueStatement: Gemlik çevresi sofralık zeytiniyle tanınır.
    falseStatement: Gemlik çevresi kuru inciriyle tanınır.
    visual: { kind: map, provinces: [Bursa], markers: [{ label: Gemlik, lat: 40.43, lon: 29.16 }] }
  - id: toaxuzkd
    front: Zeytin ve Antep fıstığında bir yıl bol, ertesi yıl az ürün alınmasına ne denir?
    back: Periyodisite (var yılı–yok yılı)
    explanation: Bol meyve veren ağaç ertesi yıl için yeterli çiçek gözü besleyemez.
    trueStatement: Zeytin üretimi ağacın yapısı gereği yıldan yıla dalgalanır.
    falseStatement: Zeytin üretimi ağaçlar her yıl yeniden dikildiği için dalgalanır.
    visual: { kind: steps, steps: [Ağaç bol ürün verir, Besin deposu azalır, Ertesi yıl ürün düşer], highlight: [Ertesi yıl ürün düşer] }
  - id: h9u54c66
    front: Zeytin, incir ve turunçgillerin İç Anadolu’da yetişmesini engelleyen iklim özelliği nedir?
    back: Şiddetli kış donları
    explanation: Bu ağaçlar kış ılıklığı ister; sulama yapmak soğuğun zararını gidermez.
    trueStatement: Turunçgillerin yayılışını kış sıcaklığı sınırlar.
    falseStatement: Turunçgillerin yayılışını yaz sıcaklığının fazlalığı sınırlar.
    visual: { kind: comparison, columns: [{ title: Kış ılıklığı ister, items: [Zeytin, Turunçgil, İncir, Muz] }, { title: Kış soğuğuna dayanır, items: [Elma, Üzüm, Buğday, Arpa] }], highlight: [Kış ılıklığı ister] }
  - id: hsdeptxd
    front: Turunçgil üretiminin büyük bölümü hangi coğrafi bölgeden sağlanır?
    back: Akdeniz
    explanation: Don olayının çok seyrek olduğu Adana, Mersin, Hatay ve Antalya kıyıları öne çıkar.
    trueStatement: Turunçgiller en çok Akdeniz Bölgesi’nde üretilir.
    falseStatement: Turunçgiller en çok Marmara Bölgesi’nde üretilir.
    visual: { kind: map, provinces: [Adana, Mersin, Hatay, Antalya] }
  - id: g6ilbn7a
    front: Karadeniz kıyısında, ılık kışları sayesinde mandalina yetiştirilmesiyle tanınan il hangisidir?
    back: Rize
    explanation: Dağların koruduğu kıyıda don seyrektir; üretim azdır ama mikroklimanın tipik örneğidir.
    trueStatement: Rize kıyılarında mandalina yetişir.
    falseStatement: Bayburt Ovası’nda mandalina yetişir.
    visual: { kind: map, provinces: [Rize] }
  - id: k7qt9hjk
    front: Anamur, Gazipaşa ve Alanya kıyılarıyla özdeşleşen tropikal meyve hangisidir?
    back: Muz
    explanation: Toroslar kuzey rüzgârlarını keser; üretimin önemli bölümü artık örtü altında yapılır.
    trueStatement: Anamur ve Alanya muz üretimiyle tanınır.
    falseStatement: Anamur ve Alanya fındık üretimiyle tanınır.
    visual: { kind: map, markers: [{ label: Alanya, lat: 36.54, lon: 32.0 }, { label: Anamur, lat: 36.08, lon: 32.84 }] }
  - id: b6wn56h5
    front: İncir üretiminde Türkiye’de ilk sırada hangi il yer alır (2024)?
    back: Aydın
    explanation: Büyük Menderes havzasının ılık kışı ve kuru yazı, ihraç edilen sarılop çeşidine uygundur.
    trueStatement: 2024’te en çok incir Aydın’da üretildi.
    falseStatement: 2024’te en çok incir Malatya’da üretildi.
    visual: { kind: map, provinces: [Aydın] }
  - id: z1io9tl8
    front: Çekirdeksiz kuru üzüm üretiminin merkezi olan il hangisidir?
    back: Manisa
    explanation: Gediz Ovası’ndaki Alaşehir, Salihli ve Turgutlu bağlarının ürünü büyük ölçüde ihraç edilir.
    trueStatement: Çekirdeksiz kuru üzümün merkezi Manisa’dır.
    falseStatement: Çekirdeksiz kuru üzümün merkezi Ordu’dur.
    visual: { kind: map, provinces: [Manisa], markers: [{ label: Alaşehir, lat: 38.35, lon: 28.52 }] }
  - id: znfgb4gd
    front: Üzüm ve elmanın Türkiye’de çok geniş bir alana yayılabilmesini hangi ortak özellikleri sağlar?
    back: Kış soğuğuna dayanıklı olmaları
    explanation: İklim seçicilikleri azdır; kıyılarda da karasal iç kesimlerde de yetişirler.
    trueStatement: Üzümün yetişme alanı zeytininkinden geniştir.
    falseStatement: Muzun yetişme alanı üzümünkinden geniştir.
    visual: { kind: map, provinces: [Tekirdağ, Manisa, Nevşehir, Tokat, Elazığ, Mardin], caption: Farklı iklimlerde bağcılık yapılan iller }
  - id: ofl96hbk
    front: Türkiye’nin kuru kayısı üretiminin büyük bölümünü hangi il sağlar?
    back: Malatya
    explanation: Kuru ve güneşli yazlar meyveyi kurutmaya elverir; ürün önemli bir ihraç malıdır.
    trueStatement: Kuru kayısı üretiminin merkezi Malatya’dır.
    falseStatement: Kuru kayısı üretiminin merkezi Muğla’dır.
    visual: { kind: map, provinces: [Malatya] }
  - id: mefcy91b
    front: Kayısı ve fındıkta bazı yıllar rekoltenin birden düşmesine en çok hangi hava olayı yol açar?
    back: İlkbahar geç donları
    explanation: Erken uyanan ağaçların çiçek ve sürgünleri birkaç soğuk gecede zarar görür.
    trueStatement: Çiçeklenme dönemindeki don kayısı rekoltesini düşürür.
    falseStatement: Çiçeklenme dönemindeki don kayısı rekoltesini artırır.
    visual: { kind: steps, steps: [Ilık hava ağaçları uyandırır, Çiçekler açar, Geç don çiçekleri öldürür, Rekolte düşer], highlight: [Geç don çiçekleri öldürür] }
  - id: wl9rfg47
    front: Türkiye’deki elma üretiminin yaklaşık dörtte birini tek başına hangi il sağlar (2021)?
    back: Isparta
    explanation: Eğirdir çevresinin serin iklimi uygundur; Karaman ve Niğde de büyük üreticidir.
    trueStatement: 2021’de elmanın yaklaşık dörtte biri Isparta’da üretildi.
    falseStatement: 2021’de elmanın yaklaşık dörtte biri Şanlıurfa’da üretildi.
    visual: { kind: map, provinces: [Isparta], markers: [{ label: Eğirdir, lat: 37.87, lon: 30.85 }] }
  - id: h0wqwezq
    front: Şanlıurfa, Gaziantep ve Siirt’in kıraç arazilerinde yetişen, kuraklığa dayanıklı sert kabuklu meyve hangisidir?
    back: Antep fıstığı
    explanation: Uzun ve sıcak yaz ister; taşlı, kireçli topraklarda da ürün verir.
    trueStatement: Antep fıstığı en çok Güneydoğu Anadolu’da üretilir.
    falseStatement: Antep fıstığı en çok Doğu Karadeniz’de üretilir.
    visual: { kind: map, provinces: [Şanlıurfa, Gaziantep, Siirt, Adıyaman] }
  - id: w63g9a57
    front: Kırmızı mercimek üretimi hangi coğrafi bölgede toplanmıştır?
    back: Güneydoğu Anadolu
    explanation: Kuraklığa dayanır; kış yağışlarıyla büyür ve yaz sıcakları bastırmadan olgunlaşır.
    trueStatement: Kırmızı mercimek en çok Güneydoğu Anadolu’da üretilir.
    falseStatement: Kırmızı mercimek en çok Marmara’da üretilir.
    visual: { kind: map, provinces: [Şanlıurfa, Diyarbakır, Mardin, Batman] }
  - id: za0jas77
    front: Nohut ve yeşil mercimek üretimi hangi coğrafi bölgede yoğunlaşır?
    back: İç Anadolu
    explanation: Az suyla yetişen bu baklagiller Ankara, Yozgat ve Konya’da tahılla dönüşümlü ekilir.
    trueStatement: Nohut ve yeşil mercimek üretimi İç Anadolu’da yoğunlaşır.
    falseStatement: Nohut ve yeşil mercimek üretimi Ege’de yoğunlaşır.
    visual: { kind: map, provinces: [Ankara, Yozgat, Konya, Kırşehir] }
  - id: pd26fzjw
    front: Baklagiller, köklerindeki bakteriler sayesinde toprağı hangi element bakımından zenginleştirir?
    back: Azot
    explanation: Bu yüzden ardından ekilen tahılın verimi artar ve gübre ihtiyacı azalır.
    trueStatement: Baklagiller toprağı azotça zenginleştirir.
    falseStatement: Baklagiller toprağı demirce zenginleştirir.
    visual: { kind: steps, steps: [Nohut ya da mercimek ekilir, Kök bakterileri azot bağlar, Sonraki tahılın verimi artar], highlight: [Kök bakterileri azot bağlar] }
  - id: d9zwheo1
    front: Kapsülleri Bolvadin’deki alkaloit fabrikasında işlenen, ekimi devlet iznine bağlı bitki hangisidir?
    back: Haşhaş
    explanation: İlaç ham maddesi verir; uyuşturucu da elde edilebildiği için sıkı denetlenir.
    trueStatement: Haşhaş tarımı Afyonkarahisar çevresinde yoğunlaşır.
    falseStatement: Haşhaş tarımı Rize çevresinde yoğunlaşır.
    visual: { kind: map, provinces: [Afyonkarahisar], markers: [{ label: Bolvadin, lat: 38.71, lon: 31.05 }] }
  - id: megtxu5v
    front: Lifinden halat yapılan, Samsun Vezirköprü’yle anılan ve ekimi izne bağlı olan bitki hangisidir?
    back: Kenevir (kendir)
    explanation: Dokuma ve kâğıt için değerlidir; esrar elde edilebildiğinden üretimi denetlenir.
    trueStatement: Kenevir ekimi uyuşturucu riski nedeniyle izne bağlıdır.
    falseStatement: Keten ekimi uyuşturucu riski nedeniyle izne bağlıdır.
    visual: { shared: controlledCrops, highlight: [Kenevir] }
  - id: fmjqcqkh
    front: Denizli, Manisa, Adıyaman ve Samsun’da yaprağı için yetiştirilen, ekimi denetimli sanayi bitkisi hangisidir?
    back: Tütün
    explanation: Şark tipi, kıraç yamaçlarda kaliteli olur; ekim alanları niteliği korumak için sınırlanmıştır.
    trueStatement: Denizli ve Adıyaman önemli tütün üreticileridir.
    falseStatement: Kars ve Ardahan önemli tütün üreticileridir.
    visual: { kind: map, provinces: [Denizli, Manisa, Adıyaman, Samsun] }
  - id: j17jglcv
    front: Isparta ve Burdur’da yağı parfüm sanayisi için çıkarılan başlıca çiçek hangisidir?
    back: Gül
    explanation: Çiçekler mayıs ve haziranda sabah erken toplanır; elde edilen yağın çoğu ihraç edilir.
    trueStatement: Yağ gülü üretimi Göller Yöresi’nde toplanır.
    falseStatement: Yağ gülü üretimi Ergene Havzası’nda toplanır.
    visual: { kind: map, provinces: [Isparta, Burdur] }
  - id: i1tb6ypy
    front: Niğde ve Nevşehir’in gevşek volkanik topraklarında yoğun üretilen yumru bitki hangisidir?
    back: Patates
    explanation: Kumlu toprakta yumru kolay büyür; ürün tüfe oyulmuş serin depolarda saklanır.
    trueStatement: Niğde önemli bir patates üreticisidir.
    falseStatement: Niğde önemli bir yer fıstığı üreticisidir.
    visual: { kind: map, provinces: [Niğde, Nevşehir, Kayseri] }
  - id: mn5xn40z
    front: Adana ve Osmaniye’de yoğunlaşan, meyvesi toprağın içinde gelişen yağlı tohum bitkisi hangisidir?
    back: Yer fıstığı
    explanation: Sıcak iklim ve gevşek toprak ister; Türkiye’de daha çok çerez olarak tüketilir.
    trueStatement: Yer fıstığı üretimi Çukurova çevresinde yoğunlaşır.
    falseStatement: Yer fıstığı üretimi Erzurum çevresinde yoğunlaşır.
    visual: { kind: map, provinces: [Adana, Osmaniye] }
  - id: uephq6wb
    front: Çukurova’da buğdaydan sonra ikinci ürün olarak da ekilen, yem sanayisinin çokça ithal ettiği yağlı baklagil hangisidir?
    back: Soya
    explanation: Protein oranı çok yüksektir; yerli üretim ihtiyacın küçük bir bölümünü karşılar.
    trueStatement: Soya üretimi Adana ve Mersin’de yoğunlaşır.
    falseStatement: Soya üretimi Van ve Ağrı’da yoğunlaşır.
    visual: { kind: map, provinces: [Adana, Mersin] }
  - id: zsz19mg7
    front: Trakya’da ilkbaharda tarlaları sarıya boyayan, kolza adıyla da bilinen yağ bitkisi hangisidir?
    back: Kanola
    explanation: Kışlık ekilir; tohumundan yemeklik yağ ve biyodizel elde edilir.
    trueStatement: Kanola, Trakya’da yaygın bir yağ bitkisidir.
    falseStatement: Kanola, Trakya’da yaygın bir lif bitkisidir.
    visual: { shared: cropGroups, highlight: [Yağ bitkileri] }
  - id: t0oxsy32
    front: Yalova ile Doğu Karadeniz kıyılarında üretimi yaygınlaşan, nem seven sarılıcı meyve hangisidir?
    back: Kivi
    explanation: Ilık kış ve bol su ister; Karadeniz’de çay ve fındığa ek gelir sağlar.
    trueStatement: Yalova ve Rize kivi üreten illerdendir.
    falseStatement: Konya ve Sivas başlıca kivi üreticileridir.
    visual: { kind: map, provinces: [Yalova, Bursa, Ordu, Rize] }
  - id: b911za7i
    front: Çukurova’da aynı tarladan yılda birden çok ürün alınmasını sulamayla birlikte hangi koşul sağlar?
    back: Yetişme döneminin uzun olması
    explanation: Kış ılık geçtiği için buğday erken kalkar; ardından mısır ya da soya olgunlaşabilir.
    trueStatement: Çukurova’da aynı tarladan yılda iki ürün alınabilir.
    falseStatement: Ardahan’da aynı tarladan yılda üç ürün alınabilir.
    visual: { kind: timeline, events: [{ date: Kasım, label: Buğday ekimi }, { date: Haziran, label: Hasat ve mısır ekimi }, { date: Ekim, label: İkinci ürün hasadı }], highlight: [İkinci ürün hasadı] }
  - id: o7r0qjtb
    front: Sebze ve meyvenin mevsiminden önce yetiştirilip pazara sunulmasına ne denir?
    back: Turfandacılık
    explanation: Baharın erken geldiği Akdeniz kıyıları, ürünü fiyatlar yüksekken satabilir.
    trueStatement: Turfanda sebzecilik Akdeniz kıyılarında gelişmiştir.
    falseStatement: Turfanda sebzecilik Erzurum-Kars’ta gelişmiştir.
    visual: { shared: practices, highlight: [Turfandacılık] }
  - id: uowkcmvz
    front: Bir çiftçinin küçük ve dağınık parsellerinin bir araya getirilmesine ne denir?
    back: Arazi toplulaştırması
    explanation: Mirasla bölünen tarlalar birleşince yakıt, zaman ve sulama giderleri azalır.
    trueStatement: Toplulaştırma makine kullanımını kolaylaştırır.
    falseStatement: Toplulaştırma parsel sayısını artırır.
    visual: { shared: practices, highlight: [Toplulaştırma] }
  - id: ipjtvj9d
    front: Sentetik gübre ve ilaç kullanılmadan, sertifikalı olarak yapılan üretime ne denir?
    back: Organik (ekolojik) tarım
    explanation: Türkiye’de 1980’lerde Ege’nin kuru üzüm ve incirine gelen dış taleple başlamıştır.
    trueStatement: Organik tarımda sentetik gübre kullanılmaz.
    falseStatement: Organik tarımda hayvan gübresi kullanılmaz.
    visual: { shared: practices, highlight: [Organik tarım] }
  - id: qyr77w14
    front: Suyu borularla doğrudan bitkinin köküne azar azar vererek en çok tasarruf sağlayan yöntem hangisidir?
    back: Damla sulama
    explanation: Buharlaşma ve sızma kaybı azalır; salma sulamada suyun büyük kısmı boşa gider.
    trueStatement: Damla sulama, salma sulamadan az su harcar.
    falseStatement: Salma sulama, damla sulamadan az su harcar.
    visual: { kind: table, headers: [Yöntem, Su kaybı], rows: [[Salma, Çok], [Yağmurlama, Orta], [Damla, Az]], highlight: [Damla] }
  - id: sl86rdty
    front: Tahıl piyasasını düzenlemek için alım ve depolama yapan kamu kuruluşu hangisidir?
    back: Toprak Mahsulleri Ofisi (TMO)
    explanation: 1938’de kurulmuştur; hasatta fiyatların aşırı düşmesini önleyerek üreticiyi korur.
    trueStatement: Tahılda müdahale alımlarını TMO yapar.
    falseStatement: Tahılda müdahale alımlarını DSİ yapar.
    visual: { shared: institutions, highlight: [TMO] }
  - id: smc2o1s8
    front: Ege’nin incir, üzüm, pamuk ve zeytin üreticilerini örgütleyen kooperatif birlikleri hangi adla bilinir?
    back: Tariş
    explanation: Merkezi İzmir’dir; kooperatifler küçük üreticinin ürününü işleyip pazarlamasını sağlar.
    trueStatement: Tariş, Ege’deki üreticilerin kooperatif örgütüdür.
    falseStatement: Fiskobirlik, Ege’deki incir üreticilerinin örgütüdür.
    visual: { shared: institutions, highlight: [Tariş] }
  - id: mcnmoptp
    front: Artvin’in Yusufeli çevresinde, korunaklı Çoruh Vadisi’nde yetişen yağlık Akdeniz meyvesi hangisidir?
    back: Zeytin
    explanation: Derin vadinin tabanında kış, çevredeki dağlara göre çok daha ılık geçer.
    trueStatement: Çoruh Vadisi’nde zeytin yetişir.
    falseStatement: Çoruh Vadisi’nde muz yetişir.
    visual: { kind: map, provinces: [Artvin], markers: [{ label: Yusufeli, lat: 40.82, lon: 41.54 }] }
  - id: gb95c7ae
    front: Adını Karabük’ün bir ilçesine veren, çiçeğinin tepeciklerinden çok pahalı bir baharat elde edilen bitki hangisidir?
    back: Safran
    explanation: Sonbaharda açan çiçekler elle toplanır; boya, ilaç ve gıdada kullanılır.
    trueStatement: Karabük çevresi safran üretimiyle tanınır.
    falseStatement: Karabük çevresi susam üretimiyle tanınır.
    visual: { kind: map, provinces: [Karabük], markers: [{ label: Safranbolu, lat: 41.25, lon: 32.69 }] }
  - id: bvmeqb1z
    front: Mersin’in Erdemli ilçesiyle özdeşleşen, dona çok duyarlı turunçgil hangisidir?
    back: Limon
    explanation: Portakal ve mandalinadan daha az soğuğa dayandığı için en korunaklı kıyılarda yetiştirilir.
    trueStatement: Erdemli limon üretimiyle tanınır.
    falseStatement: Erdemli şeker pancarı üretimiyle tanınır.
    visual: { kind: map, provinces: [Mersin], markers: [{ label: Erdemli, lat: 36.61, lon: 34.31 }] }
  - id: av6dp58a
    front: Güneydoğu Anadolu’nun sıcak ve kuru ikliminde kaliteli yetişen, makarna ve bulgur yapılan buğday türü hangisidir?
    back: Durum (sert) buğdayı
    explanation: Kuru olgunlaşma dönemi taneyi camsı ve proteinli yapar.
    trueStatement: Makarnalık buğday Güneydoğu Anadolu’da yaygındır.
    falseStatement: Makarnalık buğday Doğu Karadeniz kıyısında yaygındır.
    visual: { kind: map, provinces: [Şanlıurfa, Mardin, Diyarbakır, Gaziantep] }
  - id: drvwqx9n
    front: Türkiye’de sayısı en fazla olan küçükbaş hayvan hangisidir?
    back: Koyun
    explanation: Bozkırın kısa otlarını iyi değerlendirir; Van, Konya ve Şanlıurfa’da büyük sürüler vardır.
    trueStatement: Türkiye’de koyun sayısı keçi sayısından fazladır.
    falseStatement: Türkiye’de keçi sayısı koyun sayısından fazladır.
    visual: { kind: map, provinces: [Van, Konya, Şanlıurfa, Diyarbakır], caption: Koyun varlığı yüksek iller }
  - id: ii4bucgd
    front: İç Anadolu’da küçükbaş hayvancılığın yaygın olmasını hangi doğal bitki örtüsü sağlar?
    back: Bozkır
    explanation: Kısa ve seyrek otlar sığırı doyurmaz ama koyun için yeterlidir.
    trueStatement: Bozkırlar koyun yetiştiriciliğine elverişlidir.
    falseStatement: Bozkırlar manda yetiştiriciliğine en elverişli ortamdır.
    visual: { shared: animals, highlight: [Koyun] }
  - id: t04k596r
    front: Erzurum-Kars’ta yaz boyunca yeşil kalan gür otlaklar hangi hayvancılık türünü geliştirmiştir?
    back: Büyükbaş mera hayvancılığı
    explanation: Uzun boylu otlar sığıra uygundur; süt, kaşar ve gravyer üretiminde değerlendirilir.
    trueStatement: Kars’ta meraya dayalı sığır yetiştiriciliği yaygındır.
    falseStatement: Kars’ta makiye dayalı kıl keçisi yetiştiriciliği yaygındır.
    visual: { kind: map, provinces: [Erzurum, Kars, Ardahan] }
  - id: ybba8muv
    front: Torosların engebeli ve çalılık arazisine en iyi uyum sağlayan çiftlik hayvanı hangisidir?
    back: Kıl keçisi
    explanation: Dik kayalıklara tırmanır ve çalı yapraklarıyla beslenir; Mersin ve Antalya’da çok yaygındır.
    trueStatement: Kıl keçisi en çok Toroslar çevresinde yetiştirilir.
    falseStatement: Kıl keçisi en çok Ergene düzlüğünde yetiştirilir.
    visual: { kind: map, provinces: [Mersin, Antalya], paths: [{ label: Toroslar, style: range, points: [[36.7, 29.9], [37.5, 31.3], [36.8, 32.8], [37.8, 35.2]] }] }
  - id: olkqwakq
    front: Kıl keçilerinin genç orman alanlarında otlatılmasının sınırlanmasının nedeni nedir?
    back: Fidan ve sürgünleri yemeleri
    explanation: Tepe sürgününü yitiren ağaç boylanamaz; denetimsiz otlatma ormanın yenilenmesini durdurur.
    trueStatement: Denetimsiz keçi otlatma ormanın gençleşmesini engeller.
    falseStatement: Denetimsiz keçi otlatma ormanın gençleşmesini hızlandırır.
    visual: { kind: steps, steps: [Keçi sürgünleri yer, Fidanlar boylanamaz, Orman yenilenemez], highlight: [Keçi sürgünleri yer] }
  - id: lpmhup65
    front: Parlak ve yumuşak kılından moher elde edilen, Ankara çevresiyle özdeşleşen hayvan hangisidir?
    back: Tiftik keçisi
    explanation: Kurak bozkır iklimine uyumludur; etinden çok dokumada kullanılan lifi için beslenir.
    trueStatement: Tiftik keçisi Ankara çevresinde yoğunlaşır.
    falseStatement: Tiftik keçisi Trabzon çevresinde yoğunlaşır.
    visual: { kind: map, provinces: [Ankara] }
  - id: u1gyjz3q
    front: Kızılırmak Deltası gibi sulak alanlarda yetiştirilen, sütünden kaymak yapılan büyükbaş hayvan hangisidir?
    back: Manda
    explanation: Serinlemek için suya ve çamura girer; Samsun başlıca yetiştirme merkezidir.
    trueStatement: Manda sulak alanların çevresinde yetiştirilir.
    falseStatement: Manda kurak ve kayalık yamaçlarda yetiştirilir.
    visual: { shared: animals, highlight: [Manda] }
  - id: uleo4ebn
    front: İnce yapağısı için Güney Marmara’da yetiştirilmeye başlanan koyun ırkı hangisidir?
    back: Merinos
    explanation: Karacabey’de yerli koyunlarla melezlenmiş, Bursa’nın yünlü dokumasına ham madde sağlamıştır.
    trueStatement: Merinos ince yünü için yetiştirilen bir koyundur.
    falseStatement: Merinos tiftiği için yetiştirilen bir keçidir.
    visual: { kind: table, headers: [Koyun ırkı, Tipik yöre], rows: [[Merinos, Güney Marmara], [Akkaraman, İç Anadolu], [Morkaraman, Doğu Anadolu], [İvesi, Güneydoğu Anadolu], [Karayaka, Karadeniz]], highlight: [Merinos] }
  - id: enskmx8f
    front: Hayvanların kapalı işletmelerde yemle beslendiği, verimi iklime pek bağlı olmayan yöntem hangisidir?
    back: Ahır (besi) hayvancılığı
    explanation: Kültür ırkları kullanılır; Marmara ve Ege’de, büyük pazarların yakınında gelişmiştir.
    trueStatement: Ahır hayvancılığında verim mera hayvancılığındakinden yüksektir.
    falseStatement: Mera hayvancılığında verim ahır hayvancılığındakinden yüksektir.
    visual: { shared: husbandry, highlight: [Ahır hayvancılığı] }
  - id: f7mcmo78
    front: Mera hayvancılığında et ve süt üretiminin yıldan yıla değişmesinin temel nedeni nedir?
    back: Ot veriminin yağışa bağlı olması
    explanation: Kurak yılda otlak erken kurur ve hayvanlar yeterince beslenemez.
    trueStatement: Mera hayvancılığı kuraklıktan doğrudan etkilenir.
    falseStatement: Mera hayvancılığı iklim koşullarından bağımsızdır.
    visual: { shared: husbandry, highlight: [Mera hayvancılığı] }
  - id: nzo8sj1z
    front: Şeker fabrikalarının çevresinde besiciliği geliştiren pancar artığı nedir?
    back: Küspe
    explanation: Şekeri alınan posa ucuz bir yemdir; yaş hâlde uzağa taşınması ekonomik değildir.
    trueStatement: Pancar küspesi şeker fabrikaları çevresinde besiciliği geliştirir.
    falseStatement: Pancar küspesi şeker fabrikaları çevresinde arıcılığı geliştirir.
    visual: { kind: steps, steps: [Pancar fabrikada işlenir, Geriye küspe kalır, Sığır yemi olur, Besicilik gelişir], highlight: [Geriye küspe kalır] }
  - id: j609my8z
    front: Kümes hayvancılığının büyük kentlere yakın illerde yoğunlaşmasının temel nedeni nedir?
    back: Tüketim pazarına yakınlık
    explanation: Üretim kapalı tesiste yapıldığından iklime pek bağlı değildir; ürünün hızla satılması gerekir.
    trueStatement: Tavukçuluğun dağılışında pazara yakınlık belirleyicidir.
    falseStatement: Tavukçuluğun dağılışında doğal çayırlar belirleyicidir.
    visual: { kind: map, provinces: [Manisa, Balıkesir, Sakarya, Bolu], caption: Etlik piliç üretiminin başlıca merkezleri }
  - id: g01540e9
    front: Türkiye’de arıcılığın çok yaygın olmasını sağlayan temel doğal özellik nedir?
    back: Zengin ve çeşitli bitki örtüsü
    explanation: Yükselti farkları çiçeklenmeyi aylara yayar; Ordu, Adana ve Muğla başlıca bal üreticileridir.
    trueStatement: Bitki çeşitliliği Türkiye’de arıcılığı destekler.
    falseStatement: Yoğun tarım ilacı kullanımı Türkiye’de arıcılığı destekler.
    visual: { kind: map, provinces: [Ordu, Adana, Muğla, Sivas], caption: Başlıca bal üreticileri }
  - id: lbq836uu
    front: Türkiye’nin çam balı üretiminin büyük bölümü hangi ilde yapılır?
    back: Muğla
    explanation: Arılar bu balı çiçekten değil, kızılçamda yaşayan basra böceğinin salgısından yapar.
    trueStatement: Çam balı üretiminin merkezi Muğla’dır.
    falseStatement: Çam balı üretiminin merkezi Kars’tır.
    visual: { kind: map, provinces: [Muğla] }
  - id: h0lwq2uv
    front: Yüksek dağ çiçeklerinden elde edilen Anzer balı hangi ilin yaylasında üretilir?
    back: Rize
    explanation: İkizdere’deki yayla çok sayıda çiçek türü barındırır; üretim az, fiyat yüksektir.
    trueStatement: Anzer balı Rize’de üretilir.
    falseStatement: Anzer balı Aydın’da üretilir.
    visual: { kind: map, provinces: [Rize], markers: [{ label: Anzer, lat: 40.6, lon: 40.53 }] }
  - id: nx3zazeh
    front: İpek böcekçiliğinin yapılabilmesi hangi ağacın yetişmesine bağlıdır?
    back: Dut
    explanation: Tırtıl bu ağacın taze yapraklarıyla beslenir ve ardından koza örer.
    trueStatement: İpek böceği dut yaprağıyla beslenir.
    falseStatement: İpek böceği zeytin yaprağıyla beslenir.
    visual: { kind: steps, steps: [Tırtıl dut yaprağı yer, Koza örer, Kozadan ipek çekilir], highlight: [Tırtıl dut yaprağı yer] }
  - id: y51d9d3e
    front: Geleneksel merkezi Bursa olan ipek böceği kozası üretiminde 2017’de hangi il ilk sıradaydı?
    back: Diyarbakır
    explanation: Üretim Kulp ilçesinde yoğunlaşır; Bursa’da sanayileşme ve yapay ipek kozacılığı geriletmiştir.
    trueStatement: 2017’de en çok yaş koza Diyarbakır’da üretildi.
    falseStatement: 2017’de en çok yaş koza Erzurum’da üretildi.
    visual: { kind: map, provinces: [Diyarbakır], markers: [{ label: Kulp, lat: 38.5, lon: 41.01 }] }
  - id: zv4725fq
    front: Türkiye’de avlanan deniz balıklarının en büyük bölümü hangi denizden çıkar?
    back: Karadeniz
    explanation: Akarsuların getirdiği besinler yüzey suyunu planktonca zenginleştirir.
    trueStatement: Deniz balığı avcılığında ilk sırada Karadeniz gelir.
    falseStatement: Deniz balığı avcılığında ilk sırada Akdeniz gelir.
    visual: { kind: map, provinces: [Sinop, Samsun, Ordu, Giresun, Trabzon, Rize], caption: Avcılığın yoğun olduğu kıyılar }
  - id: xp49396d
    front: Türkiye denizlerinde miktarca en çok avlanan balık hangisidir (2023)?
    back: Hamsi
    explanation: Sonbahar ve kışın büyük sürüler oluşturur; bir bölümü balık unu ve yağına işlenir.
    trueStatement: 2023’te en çok avlanan deniz balığımız hamsiydi.
    falseStatement: 2023’te en çok avlanan deniz balığımız levrekti.
    visual: { kind: comparison, columns: [{ title: Avcılıkta öne çıkan, items: [Hamsi, Çaça, Sardalya] }, { title: Çiftlikte öne çıkan, items: [Levrek, Çipura, Alabalık] }], highlight: [Avcılıkta öne çıkan] }
  - id: omvgutgn
    front: Çipura ve levrek çiftliklerinin Muğla ve İzmir kıyılarında toplanmasını hangi kıyı özelliği kolaylaştırmıştır?
    back: Korunaklı koy ve körfezlerin çokluğu
    explanation: Girintili kıyı kafesleri fırtınadan korur; ılık su da balıkların büyümesini hızlandırır.
    trueStatement: Çipura ve levrek yetiştiriciliği Ege’de yoğunlaşır.
    falseStatement: Çipura ve levrek yetiştiriciliği Van Gölü’nde yoğunlaşır.
    visual: { kind: map, provinces: [Muğla, İzmir] }
  - id: hpqu8hze
    front: Türkiye’nin iç sularındaki çiftliklerde en çok hangi balık yetiştirilir?
    back: Alabalık
    explanation: Serin ve bol oksijenli su ister; Keban gibi baraj göllerinde kafeslerde büyütülür.
    trueStatement: İç su yetiştiriciliğimizde alabalık başta gelir.
    falseStatement: İç su yetiştiriciliğimizde çipura başta gelir.
    visual: { kind: map, provinces: [Elazığ], markers: [{ label: Keban Baraj Gölü, lat: 38.85, lon: 39.0, shape: lake }] }
  - id: e5hmfhk6
    front: Denizlerimizde gırgır ve trolle avın nisan ortasından eylüle kadar yasaklanmasının amacı nedir?
    back: Balıkların üremesini korumak
    explanation: Birçok tür bu aylarda yumurtlar; aşırı ve zamansız av stokları tüketir.
    trueStatement: Av yasağı balıkların üreme dönemini kapsar.
    falseStatement: Gırgır ve trol yasağı esas olarak kış aylarını kapsar.
    visual: { kind: steps, steps: [Üreme döneminde av durur, Yavrular büyür, Stok yenilenir], highlight: [Üreme döneminde av durur] }
  - id: f3rl90k4
    front: İstanbul ve Çanakkale boğazlarının balıkçılıkta verimli olmasının nedeni nedir?
    back: Balıkların göç yolu üzerinde olmaları
    explanation: Palamut ve lüfer ilkbaharda Karadeniz’e çıkar, sonbaharda dar sulardan güneye döner.
    trueStatement: Boğazlar palamut ve lüferin göç yoludur.
    falseStatement: Boğazlar inci kefalinin göç yoludur.
    visual: { kind: map, paths: [{ label: Balık göç yolu, style: route, points: [[41.7, 29.6], [41.0, 29.0], [40.7, 27.9], [40.4, 26.7], [39.9, 26.0]] }] }
  - id: n639erh8
    front: Yerli hayvanların yüksek verimli ırklarla melezlenerek iyileştirilmesine ne denir?
    back: Irk (soy) ıslahı
    explanation: Amaç sürüyü büyütmek değil, hayvan başına et ve süt verimini yükseltmektir.
    trueStatement: Kültür ırkı ineklerin süt verimi yerli ırklarınkinden yüksektir.
    falseStatement: Yerli ırk ineklerin süt verimi kültür ırklarınınkinden yüksektir.
    visual: { kind: hierarchy, root: Hayvancılıkta verim artışı, children: [{ label: Irk ıslahı }, { label: Yem bitkisi ekimi }, { label: Mera ıslahı }, { label: Veteriner hizmeti }], highlight: [Irk ıslahı] }
  - id: myt3iovx
    front: Yonca, korunga ve fiğ hangi tarım ürünü grubuna girer?
    back: Yem bitkileri
    explanation: Ekimleri arttıkça meraların yükü azalır ve hayvanlar kışın daha iyi beslenir.
    trueStatement: Yonca ve korunga yem bitkileridir.
    falseStatement: Yonca ve korunga lif bitkileridir.
    visual: { shared: cropGroups, highlight: [Yem bitkileri] }
  - id: otf1zuw3
    front: Meraların ilkbaharda erken ve kapasitesinin üzerinde otlatılması ot verimini nasıl etkiler?
    back: Düşürür
    explanation: Otlar tohum bağlayamadan yenir; yerlerini hayvanların yemediği dikenli türler alır.
    trueStatement: Erken ve aşırı otlatma meraları zayıflatır.
    falseStatement: Erken ve aşırı otlatma meraları gürleştirir.
    visual: { kind: steps, steps: [Otlar tohum vermeden yenir, Bitki örtüsü seyrelir, Mera verimi düşer], highlight: [Mera verimi düşer] }
  - id: eo282sff
    front: Türkiye’deki ormanların neredeyse tamamı kimin mülkiyetindedir?
    back: Devletin
    explanation: Koruma, ağaçlandırma ve odun üretimini Orman Genel Müdürlüğü yürütür.
    trueStatement: Türkiye ormanlarının neredeyse tamamı devlete aittir.
    falseStatement: Türkiye ormanlarının neredeyse tamamı özel kişilere aittir.
    visual: { kind: table, headers: [Mülkiyet, Pay], rows: [[Devlet, Yüzde 99’dan fazla], [Özel ve diğer, Yüzde 1’den az]], highlight: [Devlet] }
  - id: gmmvxj3g
    front: Reçine, defne yaprağı, kekik ve ıhlamur çiçeği hangi orman ürünü grubuna girer?
    back: Odun dışı (ikincil) orman ürünleri
    explanation: Ağaç kesmeden elde edilir ve orman köylüsüne ek gelir sağlar.
    trueStatement: Reçine ve defne yaprağı odun dışı orman ürünleridir.
    falseStatement: Tomruk ve maden direği odun dışı orman ürünleridir.
    visual: { kind: comparison, columns: [{ title: Odun ürünleri, items: [Tomruk, Maden direği, Kâğıtlık odun] }, { title: Odun dışı ürünler, items: [Reçine, Defne yaprağı, Çam fıstığı] }], highlight: [Odun dışı ürünler] }
  - id: l9vv8e51
    front: Kastamonu, Bolu ve Karabük’ün dağ köylerinde doğal örtüye bağlı olarak öne çıkan ekonomik faaliyet nedir?
    back: Ormancılık
    explanation: Verimli göknar, kayın ve çam toplulukları kereste ve levha üretimini besler.
    trueStatement: Batı Karadeniz’in dağ köylerinde ormancılık önemli bir geçim kaynağıdır.
    falseStatement: Tuz Gölü çevresindeki köylerde ormancılık önemli bir geçim kaynağıdır.
    visual: { kind: map, provinces: [Kastamonu, Bolu, Karabük] }
  - id: yjo9c81n
    front: Tohumdan yetişmiş, uzun sürede kalın ve düzgün gövde veren ormanlara ne denir?
    back: Koru ormanı
    explanation: Kerestelik odun buradan sağlanır; kesilen kütüğün sürgünlerinden oluşan orman baltalıktır.
    trueStatement: Koru ormanları tohumdan yetişen ağaçlardan oluşur.
    falseStatement: Baltalık ormanlar tohumdan yetişen ağaçlardan oluşur.
    visual: { kind: comparison, columns: [{ title: Koru, items: [Tohumdan yetişir, Kerestelik odun] }, { title: Baltalık, items: [Sürgünden yetişir, Yakacak odun] }], highlight: [Koru] }
  - id: qfo3vd3a
    front: Akarsu boylarında dikilen, hızlı büyüdüğü için sandık ve kontrplak yapımında kullanılan ağaç hangisidir?
    back: Kavak
    explanation: On–on beş yılda kesime gelir; tarla kenarındaki üretim doğal ormanların yükünü azaltır.
    trueStatement: Kavak hızlı büyüdüğü için odun üretmek amacıyla dikilir.
    falseStatement: Ardıç hızlı büyüdüğü için odun üretmek amacıyla dikilir.
    visual: { kind: steps, steps: [Sulak araziye kavak dikilir, Kısa sürede odun alınır, Ormanlara baskı azalır], highlight: [Sulak araziye kavak dikilir] }
  - id: wlowpnxq
    front: Verimli ovaların konut ve fabrikalarla kaplanması hangi arazi kullanımı sorununa örnektir?
    back: Tarım arazisinin amaç dışı kullanımı
    explanation: Bursa, Adapazarı ve Çukurova’da yapılaşan topraklar üretime bir daha kazandırılamaz.
    trueStatement: Ovalardaki yapılaşma verimli tarım alanlarını daraltır.
    falseStatement: Ovalardaki yapılaşma verimli tarım alanlarını genişletir.
    visual: { kind: map, markers: [{ label: Bursa Ovası, lat: 40.23, lon: 29.08 }, { label: Çukurova, lat: 36.95, lon: 35.3 }], caption: Yapılaşma baskısı altındaki iki ova }
