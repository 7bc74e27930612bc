title: Sanayi ve Ticaret
icon: factory
levels: [P3, P93, P94]
sortIndex: 110
sharedVisuals:
  location-factors:
    kind: table
    headers: [Tesis, Yer seçimi etkeni]
    rows:
      - [Karabük demir-çelik, Enerji kaynağı]
      - [Samsun bakır, Ulaşım]
      - [Rize çay, Ham madde]
      - [İstanbul hazır giyim, Pazar ve iş gücü]
      - [İzmit rafinerisi, Ulaşım ve pazar]
  trade-terms:
    kind: table
    headers: [Kavram, Anlamı]
    rows:
      - [Dış ticaret hacmi, İhracat ile ithalatın toplamı]
      - [Dış ticaret açığı, İthalatın ihracatı aşan bölümü]
      - [Transit ticaret, Malın üçüncü bir ülke üzerinden geçmesi]
      - [Serbest bölge, Gümrük hattı dışında sayılan alan]
      - [İç ticaret, Ülke sınırları içindeki alım satım]
  sectors:
    kind: table
    headers: [Faaliyet, Kapsamı]
    rows:
      - [Birincil, 'Tarım, ormancılık, madencilik']
      - [İkincil, İmalat ve inşaat]
      - [Üçüncül, 'Ticaret, ulaşım, turizm']
      - [Dördüncül, Bilgi işleme ve araştırma]
      - [Beşincil, Üst düzey karar verme]
  milestones:
    kind: timeline
    events:
      - { date: 1926, label: Alpullu ve Uşak şeker fabrikaları }
      - { date: 1963, label: Planlı kalkınma dönemi }
      - { date: 1980, label: İhracata dayalı büyümeye geçiş }
      - { date: 1996, label: AB ile Gümrük Birliği }
  raw-materials:
    kind: table
    headers: [Sanayi kolu, Ham maddesi]
    rows:
      - [Çimento, Kireç taşı ve kil]
      - [Cam, Kuvars kumu ve soda]
      - [Kâğıt, Selüloz]
      - [Petrokimya, Petrol türevleri]
      - [Porselen, Kaolin ve feldspat]
  import-groups:
    kind: table
    headers: [Mal grubu, Örnek]
    rows:
      - [Ara malı, 'Ham petrol, çelik sac, iplik']
      - [Yatırım malı, Fabrika makinesi]
      - [Tüketim malı, Ayakkabı ve ev eşyası]
cards:
  - id: dawow1a2
    front: Demir-çelik fabrikalarının Karabük ve Ereğli’de kurulmasındaki ortak etken nedir?
    back: Enerji kaynağına (taş kömürüne) yakınlık
    explanation: Yakınlarında önemli demir yatağı yoktur; cevher başka yerlerden, kömür Zonguldak havzasından gelir.
    trueStatement: Karabük demir-çelik fabrikasının yer seçiminde taş kömürü etkilidir.
    falseStatement: Karabük demir-çelik fabrikasının yer seçiminde yerel demir yatakları etkilidir.
    visual: { kind: map, provinces: [Zonguldak], markers: [{ label: Ereğli, lat: 41.28, lon: 31.42 }, { label: Karabük, lat: 41.2, lon: 32.63 }] }
  - id: kc4sprdy
    front: Yakınında taş kömürü havzası bulunmayan İskenderun’da demir-çelik fabrikası kurulmasının başlıca nedeni nedir?
    back: Ulaşım kolaylığı (liman)
    explanation: Kömür ve cevher gemiyle ya da trenle getirilir; ağır ürünler yine deniz yoluyla gönderilir.
    trueStatement: İskenderun’da demir-çelik sanayisi ulaşım kolaylığıyla gelişmiştir.
    falseStatement: İskenderun’da demir-çelik sanayisi yerel taş kömürüyle gelişmiştir.
    visual: { kind: map, provinces: [Hatay], markers: [{ label: İskenderun, lat: 36.59, lon: 36.17 }] }
  - id: glw7qd6s
    front: Murgul ve Küre’den gelen bakırı işleyen tesisin Samsun’da kurulmasında hangi etken belirleyicidir?
    back: Ulaşım
    explanation: Samsun’un limanı ve iç kesimlere demir yolu bağlantısı vardır; cevher başka illerden getirilir.
    trueStatement: Samsun’daki bakır işletmesinin yerini ulaşım olanakları belirlemiştir.
    falseStatement: Samsun’daki bakır işletmesinin yerini ildeki zengin yataklar belirlemiştir.
    visual: { shared: location-factors, highlight: [Samsun bakır] }
  - id: rr7ipwim
    front: Çay ve şeker fabrikaları neden tarım alanlarının hemen yakınına kurulur?
    back: Ham madde çabuk bozulduğu için
    explanation: Yaş çay yaprağı bekleyince kalitesini, pancar ise şeker oranını yitirir; ikisi de hızla işlenmelidir.
    trueStatement: Çay fabrikalarının yerini ham maddeye yakınlık belirler.
    falseStatement: Çay fabrikalarının yerini büyük pazarlara yakınlık belirler.
    visual: { kind: steps, steps: [Ürün hasat edilir, Bekledikçe bozulur, Uzağa taşınamaz, Fabrika tarlanın yakınına kurulur], highlight: [Bekledikçe bozulur] }
  - id: dtb3bbj6
    front: Türkiye’de sanayinin en yoğun olduğu coğrafi bölüm hangisidir?
    back: Çatalca-Kocaeli Bölümü
    explanation: Sermaye, iş gücü, geniş pazar ve ulaşım olanakları İstanbul-İzmit hattında bir araya gelir.
    trueStatement: Sanayinin en yoğun olduğu bölüm Çatalca-Kocaeli’dir.
    falseStatement: Sanayinin en yoğun olduğu bölüm Yıldız Dağları’dır.
    visual: { kind: map, caption: Sanayinin en çok toplandığı kuşak, provinces: [İstanbul, Kocaeli] }
  - id: beakb8d7
    front: 2024 verilerine göre Türkiye’nin en çok ihracat yaptığı ülke hangisidir?
    back: Almanya
    explanation: Otomotiv, makine ve hazır giyim başlıca ürünlerdir. Bu ülke uzun yıllardır ilk sıradadır.
    trueStatement: Türkiye 2024’te en çok Almanya’ya ihracat yapmıştır.
    falseStatement: Türkiye 2024’te en çok Çin’e ihracat yapmıştır.
    visual: { kind: table, caption: İhracatta ilk üç ülke (2024), headers: [Ülke, Sıra], rows: [[Almanya, '1'], [ABD, '2'], [Birleşik Krallık, '3']], highlight: [Almanya] }
  - id: vmnhahzi
    front: 2024 verilerine göre Türkiye’nin en çok ithalat yaptığı iki ülke hangisidir?
    back: Çin ve Rusya
    explanation: Çin’den ağırlıkla elektronik ve makine, Rusya’dan ise doğal gaz, petrol ve kömür alınır.
    trueStatement: 2024’te Türkiye’nin ithalatında ilk iki ülke Çin ve Rusya’dır.
    falseStatement: 2024’te Türkiye’nin ithalatında ilk iki ülke Irak ve Fransa’dır.
    visual: { kind: table, caption: İthalatta ilk üç ülke (2024), headers: [Ülke, Başlıca ürünler], rows: [[Çin, Elektronik ve makine], [Rusya, Enerji ürünleri], [Almanya, Taşıt ve makine]], highlight: [Çin, Rusya] }
  - id: ipxw7yyh
    front: 2024’te Türkiye’nin ihracatında ilk sırayı alan sanayi kolu hangisidir?
    back: Otomotiv
    explanation: Üretim Bursa, Kocaeli ve Sakarya’da toplanır; araçların büyük bölümü Avrupa’ya satılır.
    trueStatement: 2024’te en çok ihracat yapan sektör otomotivdir.
    falseStatement: 2024’te en çok ihracat yapan sektör mobilyadır.
    visual: { kind: map, caption: Otomotiv üretiminin başlıca illeri, provinces: [Bursa, Kocaeli, Sakarya] }
  - id: nlxxyl8x
    front: Günümüzde Türkiye’nin ihracatında en büyük pay tarım, madencilik ve sanayi ürünlerinden hangisine aittir?
    back: Sanayi ürünlerine
    explanation: Cumhuriyet’in ilk yıllarında tarım ürünleri öndeydi; sıralama 1980’lerde değişti.
    trueStatement: Günümüzde ihracatımızın çoğunu sanayi ürünleri oluşturur.
    falseStatement: Günümüzde ihracatımızın çoğunu tarım ürünleri oluşturur.
    visual: { kind: comparison, caption: İhracatın yapısı, columns: [{ title: 1980 öncesi, items: [Tarım ürünleri ağırlıklı, 'Pamuk, tütün, fındık'] }, { title: Günümüz, items: [Sanayi ürünleri ağırlıklı, 'Taşıt, makine, giyim'] }], highlight: [Günümüz] }
  - id: zqoeq1a8
    front: Türkiye’nin ithalatında en büyük payı tüketim, yatırım ve ara mallarından hangisi alır?
    back: Ara malları (ham maddeler)
    explanation: Sanayi, ithal enerjiye ve girdilere bağımlıdır; üretim arttıkça bu malların alımı da artar.
    trueStatement: İthalatımızda en büyük pay ara mallarınındır.
    falseStatement: İthalatımızda en büyük pay tüketim mallarınındır.
    visual: { shared: import-groups, highlight: [Ara malı] }
  - id: fhaoftej
    front: Bir ülkenin bir yıldaki ihracatı ile ithalatının toplamına ne denir?
    back: Dış ticaret hacmi
    explanation: Toplam, ticaretin büyüklüğünü gösterir. İhracattan ithalat çıkarılırsa dış ticaret dengesi bulunur.
    trueStatement: İhracat ile ithalatın toplamı dış ticaret hacmidir.
    falseStatement: İhracat ile ithalatın toplamı dış ticaret dengesidir.
    visual: { shared: trade-terms, highlight: [Dış ticaret hacmi] }
  - id: xrgatpkn
    front: İhracatın ithalatı karşılama oranının %100’ün altında olması neyi gösterir?
    back: Dış ticaret açığı verildiğini
    explanation: Satılan malların geliri alınanların bedeline yetmez. Türkiye’de bu durum 1947’den beri sürer.
    trueStatement: Karşılama oranı %100’ün altındaysa dış ticaret açığı vardır.
    falseStatement: Karşılama oranı %100’ün altındaysa dış ticaret fazlası vardır.
    visual: { kind: formula, caption: Örnek olarak ihracat 75 ve ithalat 100 birim, lines: ['\frac{ihracat}{ithalat} = \frac{75}{100}', 'Açık = 100 − 75 = 25'] }
  - id: v6uidbol
    front: Türkiye’nin ihracatında en büyük paya sahip ülke grubu hangisidir?
    back: Avrupa Birliği
    explanation: Coğrafi yakınlık, yüksek alım gücü ve Gümrük Birliği bu pazarı öne çıkarır.
    trueStatement: Türkiye’nin en büyük ihracat pazarı Avrupa Birliği’dir.
    falseStatement: Türkiye’nin en büyük ihracat pazarı Türk cumhuriyetleridir.
    visual: { kind: hierarchy, root: Avrupa Birliği pazarı, children: [{ label: Yakınlık, detail: Taşıma süresi kısa }, { label: Alım gücü, detail: Talep yüksek }, { label: Gümrük Birliği, detail: Sanayi ürünlerinde vergi yok }], highlight: [Avrupa Birliği pazarı] }
  - id: zhet2ydu
    front: Ülke sınırları içinde olduğu hâlde gümrük hattı dışında sayılan, ihracatı özendiren alanlara ne denir?
    back: Serbest bölge
    explanation: Vergi kolaylıklarıyla yabancı sermaye çekilir. İlk örnekleri 1987’de Mersin ve Antalya’da açılmıştır.
    trueStatement: Serbest bölgeler gümrük hattının dışında sayılır.
    falseStatement: Organize sanayi bölgeleri gümrük hattının dışında sayılır.
    visual: { shared: trade-terms, highlight: [Serbest bölge] }
  - id: ayc974bl
    front: İran’ın Avrupa’dan aldığı malların Türkiye üzerinden geçirilmesi hangi ticaret türüne örnektir?
    back: Transit ticaret
    explanation: Türkiye malın alıcısı değildir; köprü konumu sayesinde taşıma ve liman hizmetlerinden gelir sağlar.
    trueStatement: Avrupa mallarının Türkiye’den geçip İran’a gitmesi transit ticarettir.
    falseStatement: Avrupa mallarının Türkiye’den geçip İran’a gitmesi iç ticarettir.
    visual: { kind: steps, steps: [Satıcı ülke Avrupa’dadır, Mal Türkiye’den geçer, Alıcı ülke İran’dır], highlight: [Mal Türkiye’den geçer] }
  - id: po6065ue
    front: Türkiye’de bölgelerin farklı ürünler yetiştirip üretmesi, ülke içinde en çok hangi ekonomik etkinliği canlandırır?
    back: İç ticareti
    explanation: Her yöre kendinde olmayanı diğerinden alır. Nüfusun dengesiz dağılması da mal akışını artırır.
    trueStatement: Bölgeler arasındaki üretim farklılıkları iç ticareti artırır.
    falseStatement: Bölgeler arasındaki üretim farklılıkları iç ticareti azaltır.
    visual: { kind: steps, steps: [İklim ve kaynaklar farklıdır, Bölgeler farklı ürünler üretir, Bölgeler arasında alım satım artar], highlight: [Bölgeler arasında alım satım artar] }
  - id: gpvdjiwq
    front: Havlu, bornoz ve ev tekstili ihracatıyla tanınan Ege ili hangisidir?
    back: Denizli
    explanation: Buldan ve Babadağ’daki dokuma geleneği, çevredeki pamuk üretimiyle birleşerek sanayiye dönüşmüştür.
    trueStatement: Denizli, havlu ve bornoz üretimiyle tanınır.
    falseStatement: Muğla, havlu ve bornoz üretimiyle tanınır.
    visual: { kind: map, caption: Ev tekstili merkezi, provinces: [Denizli] }
  - id: pbfkji46
    front: Türkiye’de makine halısı üretimi ve ihracatının merkezi olan il hangisidir?
    back: Gaziantep
    explanation: Güneydoğu Anadolu’nun en gelişmiş sanayi kentidir; iplik ve gıda sanayisi de güçlüdür.
    trueStatement: Makine halısı üretiminin merkezi Gaziantep’tir.
    falseStatement: Makine halısı üretiminin merkezi Trabzon’dur.
    visual: { kind: map, caption: Makine halısı merkezi, provinces: [Gaziantep] }
  - id: ucrbwxpe
    front: Adana’da dokuma sanayisinin erken gelişmesini sağlayan tarımsal ham madde hangisidir?
    back: Pamuk
    explanation: Çukurova’nın ürünü önce çırçır, ardından iplik ve kumaş fabrikalarının kurulmasını sağlamıştır.
    trueStatement: Adana’da dokuma sanayisi pamuğa dayalı olarak gelişmiştir.
    falseStatement: Adana’da dokuma sanayisi tiftiğe dayalı olarak gelişmiştir.
    visual: { kind: steps, steps: [Çukurova’da pamuk tarımı, Çırçır fabrikaları, İplik üretimi, Dokuma sanayisi], highlight: [Çukurova’da pamuk tarımı] }
  - id: m7r2jkzg
    front: Çini ve porselen sanayisiyle özdeşleşen İç Batı Anadolu ili hangisidir?
    back: Kütahya
    explanation: Çevredeki kil ve kaolin yatakları ile yüzyıllara dayanan ustalık, üretimi burada toplamıştır.
    trueStatement: Kütahya, çini ve porselen üretimiyle tanınır.
    falseStatement: Afyonkarahisar, çini ve porselen üretimiyle tanınır.
    visual: { kind: map, caption: Çini ve porselen merkezi, provinces: [Kütahya] }
  - id: uqr7oc1l
    front: Çimento fabrikalarının Türkiye’nin her bölgesine yayılmasını sağlayan, doğada bol bulunan iki ham madde nedir?
    back: Kireç taşı (kalker) ve kil
    explanation: Ürün ağır olduğundan uzağa taşınması pahalıdır; inşaat talebi de her bölgede vardır.
    trueStatement: Çimentonun temel ham maddeleri kireç taşı ve kildir.
    falseStatement: Çimentonun temel ham maddeleri trona ve selülozdur.
    visual: { shared: raw-materials, highlight: [Çimento] }
  - id: get42pgm
    front: PETKİM’in büyük petrokimya kompleksi hangi ilçededir?
    back: Aliağa (İzmir)
    explanation: Yanı başındaki rafinerilerden aldığı naftayı plastik ve sentetik lif ham maddelerine dönüştürür.
    trueStatement: PETKİM’in petrokimya kompleksi Aliağa’dadır.
    falseStatement: PETKİM’in petrokimya kompleksi Soma’dadır.
    visual: { kind: map, provinces: [İzmir], markers: [{ label: Aliağa, lat: 38.8, lon: 26.97 }] }
  - id: tdb4l9ln
    front: Çaycuma, Dalaman ve Taşköprü’de orman ve bitki varlığına dayalı olarak kurulan ortak sanayi kolu hangisidir?
    back: Kâğıt sanayisi
    explanation: Selüloz ve bol su gerektirir. Cumhuriyet’in bu alandaki ilk fabrikası 1936’da İzmit’te açılmıştır.
    trueStatement: Çaycuma ve Dalaman’da kâğıt fabrikaları kurulmuştur.
    falseStatement: Çaycuma ve Dalaman’da petrol rafinerileri kurulmuştur.
    visual: { kind: map, markers: [{ label: Çaycuma, lat: 41.43, lon: 32.08 }, { label: Dalaman, lat: 36.77, lon: 28.8 }, { label: Taşköprü, lat: 41.51, lon: 34.21 }] }
  - id: yklhryd0
    front: Bursa’nın İnegöl ilçesi ile Ankara’nın Siteler semti hangi sanayi koluyla tanınır?
    back: Mobilya
    explanation: İnegöl’de çevredeki ormanlar, Siteler’de büyük kent pazarı etkilidir. Kayseri de önemli bir merkezdir.
    trueStatement: İnegöl ve Siteler mobilya üretimiyle tanınır.
    falseStatement: İnegöl ve Siteler cam üretimiyle tanınır.
    visual: { kind: map, caption: Mobilya merkezleri, markers: [{ label: İnegöl, lat: 40.08, lon: 29.51 }, { label: Siteler, lat: 39.96, lon: 32.9 }, { label: Kayseri, lat: 38.73, lon: 35.48 }] }
  - id: tnvckx48
    front: Yerli elektrikli otomobil Togg’un fabrikası hangi ilçededir?
    back: Gemlik (Bursa)
    explanation: 2022’de açılan tesis, limanlara ve gelişmiş otomotiv yan sanayisine yakındır.
    trueStatement: Togg otomobilleri Gemlik’te üretilir.
    falseStatement: Togg otomobilleri Gölcük’te üretilir.
    visual: { kind: map, provinces: [Bursa], markers: [{ label: Gemlik, lat: 40.43, lon: 29.16 }] }
  - id: d2s8dpj7
    front: İstanbul’da özel tersanelerin toplandığı, gemi yapımının merkezi olan ilçe hangisidir?
    back: Tuzla
    explanation: Korunaklı koyu ve yan sanayiye yakınlığı etkilidir. Yalova’nın Altınova ilçesi de önemli bir merkezdir.
    trueStatement: İstanbul’da özel tersaneler Tuzla’da yoğunlaşır.
    falseStatement: İstanbul’da özel tersaneler Şile’de yoğunlaşır.
    visual: { kind: map, provinces: [İstanbul], markers: [{ label: Tuzla, lat: 40.83, lon: 29.28 }] }
  - id: bjtwvcb6
    front: Eskişehir, Sivas ve Adapazarı’ndaki TÜRASAŞ fabrikalarında ne üretilir?
    back: Demir yolu araçları
    explanation: Eskişehir lokomotif, Sivas yük vagonu, Adapazarı ise yolcu vagonu ve tren setiyle öne çıkar.
    trueStatement: Eskişehir, Sivas ve Adapazarı demir yolu aracı üretim merkezleridir.
    falseStatement: Eskişehir, Sivas ve Adapazarı yük gemisi üretim merkezleridir.
    visual: { kind: map, caption: Lokomotif ve vagon fabrikaları, provinces: [Eskişehir, Sivas, Sakarya] }
  - id: n2jjq9oj
    front: ASELSAN, TUSAŞ ve ROKETSAN’ın merkezlerinin bulunduğu, savunma sanayisinin toplandığı il hangisidir?
    back: Ankara
    explanation: Kamu kurumlarına yakınlık, üniversiteler ve nitelikli iş gücü bu kümelenmeyi desteklemiştir.
    trueStatement: ASELSAN ve TUSAŞ’ın merkezleri Ankara’dadır.
    falseStatement: ASELSAN ve TUSAŞ’ın merkezleri İzmir’dedir.
    visual: { kind: map, caption: Savunma ve havacılık sanayisinin merkezi, provinces: [Ankara] }
  - id: phtp792e
    front: Makine ve Kimya Endüstrisinin silah ve mühimmat fabrikalarıyla büyüyen, Ankara’nın doğu komşusu olan il hangisidir?
    back: Kırıkkale
    explanation: Fabrikalar güvenlik kaygısıyla iç kesimde kurulmuş, küçük bir köy zamanla sanayi kentine dönüşmüştür.
    trueStatement: Kırıkkale, silah ve mühimmat fabrikalarıyla büyümüştür.
    falseStatement: Kırşehir, silah ve mühimmat fabrikalarıyla büyümüştür.
    visual: { kind: map, caption: Silah sanayisiyle büyüyen kent, provinces: [Kırıkkale] }
  - id: dzqr6cla
    front: 1926’da üretime geçen ilk iki şeker fabrikamız nerelerde kurulmuştur?
    back: Alpullu (Kırklareli) ve Uşak
    explanation: Bunları 1930’larda Eskişehir ve Turhal izlemiş, fabrikalar pancar tarımıyla birlikte yayılmıştır.
    trueStatement: İlk şeker fabrikalarımız Alpullu ve Uşak’ta kurulmuştur.
    falseStatement: İlk şeker fabrikalarımız Turhal ve Erzurum’da kurulmuştur.
    visual: { kind: map, markers: [{ label: Alpullu, lat: 41.37, lon: 27.14 }, { label: Uşak, lat: 38.68, lon: 29.41 }] }
  - id: hwb9pjyf
    front: Kocaeli’de Osmanlı sarayı için kurulan dokuma fabrikasıyla gelişen, ipek halılarıyla ünlü yer neresidir?
    back: Hereke
    explanation: Çok sık düğümlü halıları elde dokunur. Milas, Bünyan ve Isparta da geleneksel el halıcılığı merkezleridir.
    trueStatement: Kocaeli’nin ipek halılarıyla ünlü yeri Hereke’dir.
    falseStatement: Kocaeli’nin ipek halılarıyla ünlü yeri Dilovası’dır.
    visual: { kind: map, provinces: [Kocaeli], markers: [{ label: Hereke, lat: 40.79, lon: 29.62 }] }
  - id: lfygvg8f
    front: Ayvalık ve Edremit çevresinde ham maddeye bağlı olarak gelişen başlıca gıda sanayisi hangisidir?
    back: Zeytinyağı sanayisi
    explanation: Meyve toplandıktan kısa süre sonra sıkılmalıdır. Yörede sabun üretimi de buna bağlı gelişmiştir.
    trueStatement: Ayvalık ve Edremit’te zeytinyağı sanayisi gelişmiştir.
    falseStatement: Ayvalık ve Edremit’te çay sanayisi gelişmiştir.
    visual: { kind: map, provinces: [Balıkesir], markers: [{ label: Ayvalık, lat: 39.32, lon: 26.69 }, { label: Edremit, lat: 39.6, lon: 27.02 }] }
  - id: tkm1467a
    front: Konya ve Karaman’da un, makarna ve bisküvi sanayisinin gelişmesini sağlayan ham madde nedir?
    back: Buğday
    explanation: Geniş tahıl alanları fabrikalara yakın ve ucuz girdi sağlar; ürünler ihraç da edilir.
    trueStatement: Karaman’da bisküvi sanayisi buğday üretimine dayanır.
    falseStatement: Karaman’da bisküvi sanayisi çeltik üretimine dayanır.
    visual: { kind: map, caption: Unlu ürünler sanayisinin geliştiği iller, provinces: [Konya, Karaman] }
  - id: d64s0xyw
    front: Erzurum ve Kars’ta et ve süt ürünleri tesislerinin kurulmasında hangi sanayi yer seçimi etkeni öne çıkar?
    back: Ham maddeye yakınlık
    explanation: Yaz yağışlarıyla yeşeren çayırlar büyükbaş hayvancılığı, hayvancılık da bu tesisleri besler.
    trueStatement: Kars’ta süt ürünleri sanayisi ham maddeye bağlı olarak gelişmiştir.
    falseStatement: Kars’ta süt ürünleri sanayisi büyük bir yerel pazara bağlı olarak gelişmiştir.
    visual: { kind: steps, steps: [Gür çayırlar, Büyükbaş hayvancılık, Bol et ve süt, Mandıra ve et tesisleri], highlight: [Bol et ve süt] }
  - id: hpzacnsu
    front: Pamuk yetiştirilmeyen İstanbul’da hazır giyim sanayisinin gelişmesi en çok hangi iki etkenle açıklanır?
    back: Geniş pazar ve bol iş gücü
    explanation: Kumaş ve iplik kolay taşınır, bozulmaz; bu yüzden üretimin tarlaya yakın olması gerekmez.
    trueStatement: İstanbul’da hazır giyim, pazar ve iş gücü sayesinde gelişmiştir.
    falseStatement: İstanbul’da hazır giyim, pamuk tarlalarına yakınlık sayesinde gelişmiştir.
    visual: { shared: location-factors, highlight: [İstanbul hazır giyim] }
  - id: rtclfcmm
    front: İzmit Körfezi’nin güney kıyısında, denizaltı da yapılan askerî tersanesiyle tanınan ilçe hangisidir?
    back: Gölcük (Kocaeli)
    explanation: Korunaklı körfez, donanma üssü ve gemi yapımı için elverişlidir; özel tersaneler ise Tuzla ve Yalova’da toplanır.
    trueStatement: Gölcük, askerî tersanesiyle tanınır.
    falseStatement: Kandıra, askerî tersanesiyle tanınır.
    visual: { kind: map, provinces: [Kocaeli], markers: [{ label: Gölcük, lat: 40.71, lon: 29.82 }] }
  - id: dlfjcojn
    front: Paşabahçe, Lüleburgaz ve Mersin’de fabrikaları kurulan, kuvars kumu ile soda kullanan sanayi kolu hangisidir?
    back: Cam sanayisi
    explanation: Taşa ve toprağa dayalı sanayi grubundadır; ürünleri inşaat, otomotiv ve ambalajda kullanılır.
    trueStatement: Kuvars kumu ve soda, cam sanayisinin ham maddeleridir.
    falseStatement: Kuvars kumu ve soda, lastik sanayisinin ham maddeleridir.
    visual: { shared: raw-materials, highlight: [Cam] }
  - id: xfe2qdkg
    front: Turgutlu, Çorum ve Boyabat’ta killi topraklara dayalı olarak gelişen ortak sanayi kolu hangisidir?
    back: Tuğla ve kiremit sanayisi
    explanation: Ağır ve ucuz olan ham maddeyi taşımak kârlı değildir; fabrikalar kil yataklarının yanına kurulur.
    trueStatement: Turgutlu ve Boyabat, tuğla ve kiremit üretimiyle tanınır.
    falseStatement: Turgutlu ve Boyabat, demir ve çelik üretimiyle tanınır.
    visual: { kind: map, markers: [{ label: Turgutlu, lat: 38.5, lon: 27.7 }, { label: Çorum, lat: 40.55, lon: 34.95 }, { label: Boyabat, lat: 41.47, lon: 34.77 }] }
  - id: vvmqeudb
    front: İzmir Limanı’na yakınlığından yararlanarak televizyon ve beyaz eşya üretim merkezi olan komşu il hangisidir?
    back: Manisa
    explanation: Büyük organize sanayi bölgesinde üretilen ürünlerin önemli bölümü Avrupa’ya satılır.
    trueStatement: Manisa, elektronik ve beyaz eşya üretiminde öne çıkar.
    falseStatement: Muğla, elektronik ve beyaz eşya üretiminde öne çıkar.
    visual: { kind: map, provinces: [Manisa], markers: [{ label: İzmir Limanı, lat: 38.44, lon: 27.15 }] }
  - id: bvwxs2lf
    front: Türkiye’nin ilk organize sanayi bölgesi 1960’ların başında hangi ilde kurulmuştur?
    back: Bursa
    explanation: Bu bölgeler fabrikalara ortak altyapı sunar ve sanayinin kent içinde plansız yayılmasını önler.
    trueStatement: İlk organize sanayi bölgemiz Bursa’da kurulmuştur.
    falseStatement: İlk organize sanayi bölgemiz Adana’da kurulmuştur.
    visual: { kind: map, caption: İlk organize sanayi bölgesi, provinces: [Bursa] }
  - id: u83d1wa0
    front: Üniversite ile sanayiyi buluşturup araştırma ve yazılım şirketlerini barındıran alanlara ne denir?
    back: Teknopark (teknokent)
    explanation: Resmî adı teknoloji geliştirme bölgesidir. Amaç bilimsel bilgiyi katma değeri yüksek ürüne dönüştürmektir.
    trueStatement: Teknoparklar üniversite-sanayi iş birliği için kurulur.
    falseStatement: Antrepolar üniversite-sanayi iş birliği için kurulur.
    visual: { kind: table, headers: [Alan, Amacı], rows: [[Teknopark, Araştırma ve yenilik], [Organize sanayi bölgesi, Ortak altyapıyla planlı üretim], [Antrepo, Gümrüklü malı depolama]], highlight: [Teknopark] }
  - id: geslp41t
    front: Ham maddenin fabrikada işlenerek ürüne dönüştürülmesi hangi ekonomik faaliyet grubuna girer?
    back: İkincil faaliyetler
    explanation: Pamuğu yetiştirmek birincil, kumaşa dönüştürmek ikincil, mağazada satmak üçüncül faaliyettir.
    trueStatement: İmalat sanayisi ikincil bir ekonomik faaliyettir.
    falseStatement: İmalat sanayisi birincil bir ekonomik faaliyettir.
    visual: { shared: sectors, highlight: [İkincil] }
  - id: k19283ke
    front: Türkiye’nin millî gelirinde en büyük pay hangi ana sektöre aittir?
    back: Hizmet sektörüne
    explanation: Ticaret, ulaşım, turizm ve finans bu gruptadır. Ardından sanayi, sonra tarım gelir.
    trueStatement: Türkiye’nin millî gelirinde en büyük pay hizmet sektörünündür.
    falseStatement: Türkiye’nin millî gelirinde en büyük pay sanayi sektörünündür.
    visual: { kind: table, caption: Millî gelirdeki paya göre (2024), headers: [Sektör, Sıra], rows: [[Hizmet, '1'], [Sanayi, '2'], [Tarım, '3']], highlight: [Hizmet] }
  - id: vvw3cr9e
    front: 1996’dan itibaren Türkiye ile AB arasında sanayi ürünlerinin vergisiz dolaşmasını sağlayan düzenleme nedir?
    back: Gümrük Birliği
    explanation: Sanayi ürünlerini ve işlenmiş tarım ürünlerini kapsar; kişilerin serbest dolaşımını içermez.
    trueStatement: Sanayi ürünlerimiz AB’ye Gümrük Birliği sayesinde vergisiz girer.
    falseStatement: Sanayi ürünlerimiz AB’ye Schengen Anlaşması sayesinde vergisiz girer.
    visual: { shared: milestones, highlight: [AB ile Gümrük Birliği] }
  - id: egk9y7rh
    front: Türkiye’nin en köklü uluslararası genel ticaret fuarı hangi kentte düzenlenir?
    back: İzmir
    explanation: Kültürpark’la özdeşleşen fuarın kökeni, 1923’teki İktisat Kongresi sırasında açılan sergiye uzanır.
    trueStatement: En köklü uluslararası fuarımız İzmir’de düzenlenir.
    falseStatement: En köklü uluslararası fuarımız Antalya’da düzenlenir.
    visual: { kind: map, caption: Enternasyonal fuarın kenti, provinces: [İzmir] }
  - id: shmz09z9
    front: Çin’den başlayıp Anadolu üzerinden Avrupa’ya ulaşan tarihî ticaret yolu hangisidir?
    back: İpek Yolu
    explanation: Baharat Yolu Hindistan’dan başlar; Kral Yolu ise Batı Anadolu’yu Mezopotamya ve İran’a bağlar.
    trueStatement: İpek Yolu, Çin’i Anadolu üzerinden Avrupa’ya bağlardı.
    falseStatement: Kral Yolu, Çin’i Anadolu üzerinden Avrupa’ya bağlardı.
    visual: { kind: table, headers: [Yol, Bağladığı yerler], rows: [[İpek Yolu, Çin ile Avrupa], [Baharat Yolu, Hindistan ile Akdeniz], [Kral Yolu, Sardes ile Susa]], highlight: [İpek Yolu] }
  - id: q6e5547y
    front: Hakkâri yöresinde ulaşımı pahalılaştırarak sanayinin gelişmesini engelleyen temel yer şekli özelliği nedir?
    back: Arazinin dağlık ve engebeli olması
    explanation: Yol yapımı zordur, büyük pazarlar uzaktır; yatırımcı için taşıma giderleri yükselir.
    trueStatement: Hakkâri’de sanayiyi sınırlayan başlıca doğal etken engebedir.
    falseStatement: Hakkâri’de sanayiyi sınırlayan başlıca doğal etken bataklıklardır.
    visual: { kind: steps, steps: [Dağlık ve engebeli arazi, Zor ve pahalı ulaşım, Pazara erişim güçlüğü, Az sanayi yatırımı], highlight: [Dağlık ve engebeli arazi] }
  - id: vdazjc0t
    front: Bir fabrikanın üretimde kullanmak üzere yurt dışından aldığı dokuma makinesi hangi mal grubuna girer?
    back: Yatırım (sermaye) malı
    explanation: Makine yıllarca üretimde kullanılır. Ürünün içine girip tükenen iplik ise ara malıdır.
    trueStatement: Fabrika için ithal edilen dokuma makinesi yatırım malıdır.
    falseStatement: Fabrika için ithal edilen dokuma makinesi tüketim malıdır.
    visual: { shared: import-groups, highlight: [Yatırım malı] }
