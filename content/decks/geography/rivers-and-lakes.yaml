title: Akarsular, Göller ve Denizler
icon: water-wave
levels: [P3, P93, P94]
sortIndex: 40
sharedVisuals:
  kizilirmak:
    kind: map
    paths: [{ label: Kızılırmak, style: river, points: [[39.8, 38.3], [39.7, 37.0], [39.1, 35.95], [38.72, 34.85], [39.2, 33.5], [39.9, 33.45], [40.5, 34.3], [41.1, 34.5], [41.4, 35.6], [41.73, 35.95]] }]
  firatDicle:
    kind: map
    paths:
      - { label: Fırat, style: river, points: [[40.1, 41.4], [39.7, 39.5], [39.3, 38.5], [38.8, 38.75], [38.45, 38.45], [38.2, 39.15], [37.48, 38.32], [37.3, 37.85], [36.83, 38.02]] }
      - { label: Dicle, style: river, points: [[38.45, 39.5], [38.3, 40.15], [37.85, 40.27], [37.8, 41.0], [37.55, 41.85], [37.3, 42.2], [37.1, 42.35]] }
  arasKura:
    kind: map
    paths:
      - { label: Aras, style: river, points: [[39.4, 41.4], [40.03, 42.17], [40.15, 43.1], [40.03, 44.3], [39.65, 44.8]] }
      - { label: Kura, style: river, points: [[40.75, 42.6], [41.1, 42.7], [41.28, 43.15]] }
  riverTraits:
    kind: table
    headers: [Özellik, Nedeni]
    rows:
      - [Düzensiz rejim, Yağışın mevsimlere göre değişmesi]
      - [Yüksek enerji gücü, Yatak eğiminin fazla olması]
      - [Kısa boy, Yarımada yapısı ve kıyı dağları]
      - [Bol alüvyon, Şiddetli erozyon]
  damLakes:
    kind: table
    headers: [Set türü, Örnek göller]
    rows:
      - [Heyelan seti, 'Tortum, Sera, Abant, Yedigöller']
      - [Alüvyal set, 'Eymir, Mogan, Bafa, Köyceğiz']
      - [Volkanik set, 'Erçek, Nazik, Balık, Çıldır']
      - [Kıyı seti, 'Terkos, Büyükçekmece, Küçükçekmece']
  springs:
    kind: table
    headers: [Kaynak, Ayırt edici özellik]
    rows:
      - [Fay, Sıcak ve mineralli]
      - [Karstik (voklüz), Gür ve kireçli]
      - [Artezyen, Basınçla fışkırır]
      - [Yamaç (vadi), Soğuk ve yağışa bağlı]
  salinity:
    kind: barChart
    unit: '‰'
    bars: [{ label: Karadeniz, value: 18 }, { label: Marmara, value: 23 }, { label: Akdeniz, value: 39 }]
    caption: Yüzey suyunda yaklaşık tuzluluk (uzun yıllar ortalaması)
cards:
  - id: kk805a18
    front: Türkiye’de doğup yine Türkiye’de denize dökülen en uzun akarsu hangisidir?
    back: Kızılırmak
    explanation: Sivas’tan doğar, İç Anadolu’da geniş bir yay çizer ve yaklaşık 1.355 km sonra Karadeniz’e ulaşır.
    trueStatement: Tamamı Türkiye’de kalan en uzun akarsu Kızılırmak’tır.
    falseStatement: Tamamı Türkiye’de kalan en uzun akarsu Sakarya’dır.
    visual: { shared: kizilirmak }
  - id: y1yhc6tc
    front: Türkiye akarsularının çoğunda rejimin düzensiz olmasının temel nedeni nedir?
    back: Yağışın yıl içinde düzensiz dağılması
    explanation: Yaz kuraklığında sular çekilir; yağışlı dönemde ve kar erirken kabarır.
    trueStatement: Akarsularımızın düzensiz rejimi esas olarak iklimin sonucudur.
    falseStatement: Akarsularımızın düzensiz rejimi esas olarak boylarının sonucudur.
    visual: { shared: riverTraits, highlight: [Düzensiz rejim] }
  - id: mdxw8xkp
    front: Türkiye akarsularının hidroelektrik potansiyelinin yüksek olması hangi yatak özelliğinin sonucudur?
    back: Eğimin fazla olması
    explanation: Yüksek ve engebeli arazide su hızlı akar; aynı özellik taşımacılığı engeller.
    trueStatement: Yatak eğimi, akarsularımızın enerji potansiyelini artırır.
    falseStatement: Yatak eğimi, akarsularımızın taşımacılığa uygunluğunu artırır.
    visual: { shared: riverTraits, highlight: [Yüksek enerji gücü] }
  - id: nf0nkwag
    front: Türkiye akarsularının denge profiline ulaşmamış olmasının jeolojik nedeni nedir?
    back: Arazinin yakın dönemde yükselmesi
    explanation: Yükselme aşındırmayı yeniden başlatmış, yataklar deniz seviyesine yaklaşacak zamanı bulamamıştır.
    trueStatement: Türkiye akarsuları genellikle denge profilinden uzaktır.
    falseStatement: Türkiye akarsuları genellikle denge profiline ulaşmıştır.
    visual: { kind: comparison, columns: [{ title: Dengeye ulaşmış, items: [Eğim az, Akış yavaş, Ulaşıma uygun] }, { title: Dengeye ulaşmamış, items: [Eğim fazla, Akış hızlı, Enerji üretimine uygun] }], highlight: [Dengeye ulaşmamış] }
  - id: vdrl3hpy
    front: Karadeniz ve Akdeniz’e dökülen akarsuların çoğunun kısa olmasının nedeni nedir?
    back: Dağların kıyıya yakın ve paralel uzanması
    explanation: Denize bakan yamaçlardan doğan sular kısa bir yol alarak kıyıya varır.
    trueStatement: Kıyıya paralel dağlar Doğu Karadeniz derelerinin boyunu kısaltır.
    falseStatement: Yaz kuraklığı Doğu Karadeniz derelerinin boyunu kısaltır.
    visual: { shared: riverTraits, highlight: [Kısa boy] }
  - id: h9wyjuye
    front: Fırat ve Dicle’nin suları sonunda hangi körfeze ulaşır?
    back: Basra Körfezi
    explanation: Irak’ta birleşip Şattülarap adını alırlar; okyanusa ulaştıkları için açık havzadırlar.
    trueStatement: Fırat ve Dicle’nin suları Basra Körfezi’ne ulaşır.
    falseStatement: Fırat ve Dicle’nin suları İskenderun Körfezi’ne ulaşır.
    visual: { shared: firatDicle }
  - id: liu713ft
    front: Türkiye’de doğan Aras ve Kura nehirleri hangi kapalı havzaya akar?
    back: Hazar Denizi havzası
    explanation: Hazar’ın okyanuslarla doğal bağlantısı yoktur; bu iki nehir Azerbaycan’da birleşir.
    trueStatement: Aras ve Kura’nın suları Hazar Denizi’ne ulaşır.
    falseStatement: Aras ve Kura’nın suları Karadeniz’e ulaşır.
    visual: { shared: arasKura }
  - id: we9x63k2
    front: Türkiye’de doğup Gürcistan’ın Batum kenti yakınında denize dökülen akarsu hangisidir?
    back: Çoruh
    explanation: Bayburt ve Artvin’den geçer; dik yatağı barajlara ve raftinge elverişlidir.
    trueStatement: Çoruh, Gürcistan’dan Karadeniz’e dökülür.
    falseStatement: Kura, Gürcistan’dan Karadeniz’e dökülür.
    visual: { kind: map, paths: [{ label: Çoruh, style: river, points: [[40.3, 41.1], [40.25, 40.23], [40.48, 41.0], [40.8, 41.55], [41.18, 41.83], [41.6, 41.57]] }] }
  - id: dn7fnasf
    front: Lübnan’dan doğup Suriye’den geçerek Türkiye’de Akdeniz’e dökülen akarsu hangisidir?
    back: Asi
    explanation: Önce kuzeye akar, Amik Ovası’nda güneybatıya döner ve Samandağ’da denize ulaşır.
    trueStatement: Asi, yurt dışında doğup Türkiye’de denize dökülür.
    falseStatement: Ceyhan, yurt dışında doğup Türkiye’de denize dökülür.
    visual: { kind: map, provinces: [Hatay], paths: [{ label: Asi, style: river, points: [[35.6, 36.35], [36.0, 36.37], [36.27, 36.3], [36.2, 36.16], [36.05, 35.96]] }] }
  - id: bd6j8i38
    front: Bulgaristan’da doğup Türkiye–Yunanistan sınırını çizen akarsu hangisidir?
    back: Meriç
    explanation: Enez yakınında Ege’ye dökülür; Edirne çevresinde sık sık taşar.
    trueStatement: Türkiye–Yunanistan sınırının büyük kısmını Meriç çizer.
    falseStatement: Türkiye–Yunanistan sınırının büyük kısmını Ergene çizer.
    visual: { kind: map, paths: [{ label: Meriç, style: river, points: [[42.0, 25.6], [41.66, 26.55], [41.35, 26.62], [41.2, 26.33], [40.95, 26.35], [40.73, 26.04]] }] }
  - id: aldyj8y1
    front: Karasu ve Murat ırmaklarının birleşmesiyle hangi nehir oluşur?
    back: Fırat
    explanation: İki kol bugün Keban Baraj Gölü’nde buluşur; nehir ülkenin en çok su taşıyan akarsuyudur.
    trueStatement: Karasu ve Murat, Fırat’ın ana kollarıdır.
    falseStatement: Karasu ve Murat, Dicle’nin ana kollarıdır.
    visual: { kind: map, markers: [{ label: Keban, lat: 38.8, lon: 38.75 }], paths: [{ label: Karasu, style: river, points: [[40.1, 41.4], [39.7, 39.5], [39.3, 38.5], [38.8, 38.75]] }, { label: Murat, style: river, points: [[39.4, 43.6], [39.7, 43.0], [39.15, 42.5], [38.8, 41.5], [38.7, 39.9], [38.8, 38.75]] }] }
  - id: jbjk07dh
    front: Batman, Garzan, Botan ve Büyük Zap hangi nehrin kollarıdır?
    back: Dicle
    explanation: Bu kollar Güneydoğu Torosların bol kar ve yağmur sularını toplar; Zap ana nehre Irak’ta katılır.
    trueStatement: Botan ve Büyük Zap, Dicle’nin kollarıdır.
    falseStatement: Botan ve Büyük Zap, Aras’ın kollarıdır.
    visual: { shared: firatDicle }
  - id: plnm9y62
    front: Porsuk ve Ankara çayları hangi nehre katılır?
    back: Sakarya
    explanation: Nehir İç Anadolu’nun sularını Adapazarı Ovası’ndan geçirerek Karasu’da Karadeniz’e ulaştırır.
    trueStatement: Porsuk Çayı Sakarya’nın koludur.
    falseStatement: Porsuk Çayı Kızılırmak’ın koludur.
    visual: { kind: map, paths: [{ label: Sakarya, style: river, points: [[39.35, 31.05], [39.2, 31.7], [39.68, 31.98], [40.05, 31.6], [40.05, 30.6], [40.35, 30.02], [40.75, 30.42], [41.12, 30.65]] }, { label: Porsuk, style: river, points: [[39.1, 29.9], [39.77, 30.5], [39.68, 31.98]] }] }
  - id: f98b2i0q
    front: Kuzey Anadolu Fayı boyunca akan Kelkit Çayı hangi nehrin en büyük koludur?
    back: Yeşilırmak
    explanation: Kelkit, Erbaa yakınında ana nehre katılır; öteki önemli kol Çekerek’tir.
    trueStatement: Kelkit Çayı Yeşilırmak’a katılır.
    falseStatement: Kelkit Çayı Çoruh’a katılır.
    visual: { kind: map, paths: [{ label: Yeşilırmak, style: river, points: [[40.2, 37.6], [40.33, 36.55], [40.39, 36.08], [40.65, 35.83], [40.76, 36.5], [41.38, 36.66]] }, { label: Kelkit, style: river, points: [[40.13, 39.45], [40.2, 38.3], [40.4, 37.3], [40.76, 36.5]] }] }
  - id: qyxtxejh
    front: Marmara Denizi’ne dökülen en büyük akarsu hangisidir?
    back: Susurluk (Simav) Çayı
    explanation: Nilüfer Çayı’nı, Manyas ve Uluabat göllerinin fazla sularını toplar.
    trueStatement: Susurluk Çayı Marmara Denizi’ne dökülür.
    falseStatement: Sakarya Nehri Marmara Denizi’ne dökülür.
    visual: { kind: map, paths: [{ label: Susurluk, style: river, points: [[39.1, 29.0], [39.25, 28.2], [39.9, 28.17], [40.2, 28.4], [40.39, 28.51]] }] }
  - id: hcrcdz2g
    front: Trakya’nın iç kesimindeki suları toplayıp Meriç’e ulaştıran akarsu hangisidir?
    back: Ergene
    explanation: Yıldız Dağları’ndan doğar; Çorlu ve Çerkezköy sanayisinin atıkları suyunu kirletmiştir.
    trueStatement: Ergene, Meriç’e katılarak Ege’ye ulaşır.
    falseStatement: Ergene, Sakarya’ya katılarak Karadeniz’e ulaşır.
    visual: { kind: map, paths: [{ label: Ergene, style: river, points: [[41.5, 27.95], [41.2, 27.55], [41.33, 27.0], [41.27, 26.68], [41.02, 26.36]] }] }
  - id: vt74iidw
    front: Türkiye–Ermenistan sınırını Aras ile birlikte hangi akarsu çizer?
    back: Arpaçay
    explanation: Kars’ın doğusunda Ani kalıntılarının önünden geçer ve Aras’a katılır.
    trueStatement: Arpaçay, Türkiye–Ermenistan sınırının bir kısmını oluşturur.
    falseStatement: Arpaçay, Türkiye–Irak sınırının bir kısmını oluşturur.
    visual: { kind: map, provinces: [Kars], paths: [{ label: Arpaçay, style: river, points: [[40.85, 43.68], [40.7, 43.74], [40.5, 43.57], [40.13, 43.65]] }] }
  - id: enuucnmh
    front: Aşağı çığırında gemilerin girebildiği, ulaşıma elverişliliğiyle bilinen Batı Karadeniz akarsuyu hangisidir?
    back: Bartın Çayı
    explanation: Ağza yakın kesimde eğim çok az, su derindir; bu durum Türkiye akarsularında istisnadır.
    trueStatement: Bartın Çayı’nın aşağı çığırı ulaşıma elverişlidir.
    falseStatement: Fırtına Deresi’nin aşağı çığırı gemi ulaşımına elverişlidir.
    visual: { kind: map, provinces: [Bartın], markers: [{ label: Bartın Çayı, lat: 41.67, lon: 32.26 }] }
  - id: jn021qcz
    front: Akdeniz iklimindeki Manavgat Çayı’nın yazın da bol su taşımasının nedeni nedir?
    back: Karstik kaynaklarla beslenmesi
    explanation: Kışın kalker içinde depolanan su yıl boyunca boşalır ve yaz çekilmesini azaltır.
    trueStatement: Manavgat’ın yazın gür akmasını karstik kaynaklar sağlar.
    falseStatement: Manavgat’ın yazın gür akmasını yaz yağmurları sağlar.
    visual: { kind: map, provinces: [Antalya], paths: [{ label: Manavgat, style: river, points: [[37.25, 31.65], [36.95, 31.55], [36.74, 31.49]] }] }
  - id: lc5v04u6
    front: Doğu Anadolu akarsularının ilkbahar sonunda kabarmasının temel nedeni nedir?
    back: Karların erimesi
    explanation: Kışın yağış kar olarak yerde kaldığı için akım düşüktür; hava ısınınca hızla artar.
    trueStatement: Doğu Anadolu akarsuları en çok suyu ilkbaharda taşır.
    falseStatement: Doğu Anadolu akarsuları en çok suyu kışın taşır.
    visual: { kind: steps, steps: [Kışın yağış kar olarak birikir, İlkbaharda karlar erir, Akım en yüksek düzeye çıkar], highlight: [İlkbaharda karlar erir] }
  - id: moy0mr5x
    front: Kıyı Ege’nin yağmurla beslenen akarsuları en çok suyu hangi mevsimde taşır?
    back: Kış
    explanation: Akdeniz ikliminde yağış soğuk dönemde toplanır; yazın küçük dereler kuruyabilir.
    trueStatement: Küçük Menderes’in akımı kışın yükselir.
    falseStatement: Küçük Menderes’in akımı yazın yükselir.
    visual: { kind: comparison, columns: [{ title: Ege’de kış, items: [Yağış bol, Buharlaşma az, Akım yüksek] }, { title: Ege’de yaz, items: [Yağış çok az, Buharlaşma şiddetli, Akım düşük] }], highlight: [Ege’de kış] }
  - id: ub9vztey
    front: Yağmur, kar ve kaynak sularıyla birlikte beslenen Kızılırmak ve Fırat’ın rejim tipi nedir?
    back: Karma rejim
    explanation: Uzun akarsular farklı iklim alanlarından kol aldığı için birden çok kaynaktan beslenir.
    trueStatement: Kızılırmak karma rejimli bir akarsudur.
    falseStatement: Kızılırmak buzul rejimli bir akarsudur.
    visual: { kind: hierarchy, root: Karma rejim, children: [{ label: Yağmur suları }, { label: Kar suları }, { label: Kaynak suları }], highlight: [Karma rejim] }
  - id: eac2mx95
    front: Bir akarsuyun belirli bir kesitinden bir saniyede geçen su miktarına ne denir?
    back: Debi (akım)
    explanation: Metreküp/saniye ile ölçülür; bu miktarın yıl içindeki değişimine rejim denir.
    trueStatement: Bir kesitten saniyede geçen su miktarı debidir.
    falseStatement: Bir kesitten saniyede geçen su miktarı rejimdir.
    visual: { kind: formula, lines: ['Debi = kesit alanı · hız', '20 m^{2} · 2 m/s = 40 m^{3}/s'] }
  - id: s7h45s5f
    front: Sularını denize ulaştıramayan Konya ve Van Gölü çevresi gibi alanlara ne denir?
    back: Kapalı havza
    explanation: Çevredeki dağlar ve kuraklık, suyun dışarı akmasını engeller.
    trueStatement: Konya ve Van Gölü çevresi kapalı havzadır.
    falseStatement: Sakarya ve Seyhan çevresi kapalı havzadır.
    visual: { kind: map, markers: [{ label: Konya, lat: 37.8, lon: 32.9 }, { label: Van Gölü, lat: 38.63, lon: 42.9, shape: lake }, { label: Burdur Gölü, lat: 37.73, lon: 30.18, shape: lake }, { label: Tuz Gölü, lat: 38.8, lon: 33.4, shape: lake }], caption: Başlıca kapalı havzalar }
  - id: zqy88c06
    front: Komşu iki akarsu havzasını ayıran ve genellikle doruklardan geçen sınıra ne denir?
    back: Su bölümü çizgisi
    explanation: Bu sınırın iki yanına düşen yağış farklı akarsulara gider.
    trueStatement: Akarsu havzalarını su bölümü çizgisi ayırır.
    falseStatement: Akarsu havzalarını denge profili ayırır.
    visual: { kind: figure, description: Dağın doruğu iki yamaçtaki havzaları ayırır, points: [{ name: _A, x: 0, y: 0 }, { name: _B, x: 4, y: 3 }, { name: _C, x: 8, y: 0 }, { name: _D, x: 4, y: 0 }], polygons: [[_A, _B, _C]], segments: [{ start: _A, end: _B, label: 1. havza }, { start: _B, end: _C, label: 2. havza }, { start: _B, end: _D, dashed: true, highlighted: true }] }
  - id: d7dg6170
    front: Ege Denizi’ne dökülen Anadolu akarsularının en uzunu hangisidir?
    back: Büyük Menderes
    explanation: Dinar yakınından doğar, Denizli ve Aydın ovalarını sular.
    trueStatement: Ege Bölgesi’nin en uzun akarsuyu Büyük Menderes’tir.
    falseStatement: Ege Bölgesi’nin en uzun akarsuyu Bakırçay’dır.
    visual: { kind: map, paths: [{ label: Büyük Menderes, style: river, points: [[38.07, 30.17], [38.2, 29.4], [37.95, 28.9], [37.8, 27.8], [37.54, 27.17]] }] }
  - id: jpmg4bde
    front: Zamantı Irmağı’nı alıp Adana kent merkezinden geçen nehir hangisidir?
    back: Seyhan
    explanation: Kaynaklarını Uzunyayla çevresinden alır; Ceyhan daha doğudan akar.
    trueStatement: Zamantı Irmağı Seyhan’ın koludur.
    falseStatement: Zamantı Irmağı Asi’nin koludur.
    visual: { kind: map, provinces: [Adana], paths: [{ label: Zamantı–Seyhan, style: river, points: [[38.9, 36.7], [38.4, 35.85], [37.6, 35.58], [37.0, 35.33], [36.73, 34.91]] }] }
  - id: h64ucpby
    front: Dalaman, Eşen, Aksu ve Köprüçay hangi denize dökülür?
    back: Akdeniz
    explanation: Hepsi Batı Torosların sularını taşır; gür karstik kaynaklardan da beslenir.
    trueStatement: Eşen ve Köprüçay Akdeniz’e dökülür.
    falseStatement: Eşen ve Köprüçay Marmara’ya dökülür.
    visual: { kind: map, markers: [{ label: Dalaman, lat: 36.7, lon: 28.73 }, { label: Eşen, lat: 36.29, lon: 29.26 }, { label: Köprüçay, lat: 36.83, lon: 31.17 }], caption: Akarsu ağızları }
  - id: y7qiziwu
    front: Karabük’ten geçip Zonguldak’ta Karadeniz’e dökülen akarsu hangisidir?
    back: Filyos (Yenice) Çayı
    explanation: Batı Karadeniz’in sularını toplar; vadisi Ankara–Zonguldak demir yoluna geçit verir.
    trueStatement: Filyos Çayı Batı Karadeniz’de denize ulaşır.
    falseStatement: Harşit Çayı Batı Karadeniz’de denize ulaşır.
    visual: { kind: map, paths: [{ label: Filyos, style: river, points: [[40.9, 33.1], [41.19, 32.62], [41.2, 32.33], [41.32, 32.08], [41.58, 32.05]] }] }
  - id: wgxyjv8d
    front: Keban, Karakaya ve Atatürk baraj gölleri hangi akarsu üzerinde sıralanır?
    back: Fırat
    explanation: Bol su ve derin boğazlar, art arda büyük barajlar kurulmasına olanak vermiştir.
    trueStatement: Keban ve Karakaya barajları Fırat üzerindedir.
    falseStatement: Keban ve Karakaya barajları Dicle üzerindedir.
    visual: { kind: map, markers: [{ label: Keban, lat: 38.81, lon: 38.76, shape: lake }, { label: Karakaya, lat: 38.23, lon: 39.14, shape: lake }, { label: Atatürk, lat: 37.48, lon: 38.32, shape: lake }] }
  - id: sfy4cw8k
    front: Hirfanlı, Kesikköprü ve Altınkaya baraj gölleri hangi akarsu üzerindedir?
    back: Kızılırmak
    explanation: İlk ikisi nehrin İç Anadolu’daki yayında, Altınkaya ise Bafra’nın gerisindedir.
    trueStatement: Hirfanlı Barajı Kızılırmak üzerindedir.
    falseStatement: Hirfanlı Barajı Yeşilırmak üzerindedir.
    visual: { kind: map, markers: [{ label: Hirfanlı, lat: 39.27, lon: 33.52, shape: lake }, { label: Altınkaya, lat: 41.36, lon: 35.72, shape: lake }] }
  - id: mh9u66lz
    front: Türkiye’nin en geniş yapay gölü hangisidir?
    back: Atatürk Baraj Gölü
    explanation: Adıyaman ile Şanlıurfa arasında yaklaşık 817 km² alan kaplar.
    trueStatement: Türkiye’nin en geniş yapay gölü Atatürk Baraj Gölü’dür.
    falseStatement: Türkiye’nin en geniş yapay gölü Hirfanlı Baraj Gölü’dür.
    visual: { kind: map, provinces: [Adıyaman, Şanlıurfa], markers: [{ label: Atatürk Baraj Gölü, lat: 37.6, lon: 38.6, shape: lake }] }
  - id: hvv4hx8m
    front: Türkiye’nin yüz ölçümü en büyük gölü hangisidir?
    back: Van Gölü
    explanation: Yaklaşık 3.700 km² alan kaplar; Van ve Bitlis illeri arasında yer alır.
    trueStatement: Türkiye’nin en büyük gölü Van Gölü’dür.
    falseStatement: Türkiye’nin en büyük gölü Tuz Gölü’dür.
    visual: { kind: map, provinces: [Van, Bitlis], markers: [{ label: Van Gölü, lat: 38.63, lon: 42.9, shape: lake }] }
  - id: hi70e5o5
    front: Van Gölü, tektonik bir çanağın önünün hangi volkanın malzemeleriyle kapanması sonucu oluşmuştur?
    back: Nemrut
    explanation: Hem çökme hem volkanik set etkili olduğu için karma oluşumlu göl sayılır.
    trueStatement: Van Gölü tektonik ve volkanik set kökenlidir.
    falseStatement: Van Gölü karstik ve heyelan seti kökenlidir.
    visual: { kind: steps, steps: [Tektonik çanak oluşur, Nemrut’un malzemesi çıkışı kapatır, Sular birikip gölü oluşturur], highlight: [Nemrut’un malzemesi çıkışı kapatır] }
  - id: fb68ydpg
    front: İnci kefalinin yaşadığı Van Gölü’nün suyu kimyasal bakımdan nasıldır?
    back: Sodalı
    explanation: Volkanik çevreden gelen mineraller dışarı akışı olmayan gölde birikir; su sulamaya uygun değildir.
    trueStatement: Van Gölü’nün suyu sodalıdır.
    falseStatement: Van Gölü’nün suyu tatlıdır.
    visual: { kind: table, headers: [Göl, Suyu], rows: [[Van, Sodalı], [Tuz, Tuzlu], [Burdur, Acı ve tuzlu], [Eğirdir, Tatlı]], highlight: [Van] }
  - id: pddp3x1f
    front: Türkiye’nin en büyük doğal tatlı su gölü hangisidir?
    back: Beyşehir Gölü
    explanation: Konya ile Isparta arasındadır; fazla suyu Çarşamba Çayı’yla Konya Ovası’na gider.
    trueStatement: En büyük doğal tatlı su gölümüz Beyşehir’dir.
    falseStatement: En büyük doğal tatlı su gölümüz İznik’tir.
    visual: { kind: map, markers: [{ label: Beyşehir Gölü, lat: 37.77, lon: 31.52, shape: lake }] }
  - id: c7ly4dsg
    front: Fazla suyunu dışarı boşaltan bir gideğeni bulunan göllerin suyu genellikle nasıldır?
    back: Tatlı
    explanation: Çözünmüş tuzlar akışla uzaklaşır; çıkışı olmayan gölde ise buharlaşmayla birikir.
    trueStatement: Gideğeni olan göllerin suyu genellikle tatlıdır.
    falseStatement: Gideğeni olan göllerin suyu genellikle tuzludur.
    visual: { kind: comparison, columns: [{ title: Gideğeni olan, items: [Tuz birikmez, 'Eğirdir, Manyas, Sapanca'] }, { title: Gideğeni olmayan, items: [Tuz birikir, 'Tuz, Van, Burdur'] }], highlight: [Gideğeni olan] }
  - id: euk6c0pp
    front: Tuz Gölü’nün alanının yazın çok daralmasına, buharlaşmayla birlikte gölün hangi özelliği yol açar?
    back: Çok sığ olması
    explanation: Derinlik çoğu yerde yarım metreyi bulmaz; küçük bir seviye düşüşü geniş alanı kurutur.
    trueStatement: Tuz Gölü sığ olduğundan alanı mevsime göre çok değişir.
    falseStatement: Van Gölü sığ olduğundan alanı mevsime göre çok değişir.
    visual: { kind: map, provinces: [Ankara, Konya, Aksaray], markers: [{ label: Tuz Gölü, lat: 38.8, lon: 33.4, shape: lake }] }
  - id: klfezjl0
    front: Manyas, Uluabat ve İznik gölleri oluşum bakımından hangi gruptadır?
    back: Tektonik göller
    explanation: Kuzey Anadolu Fayı’nın kolları boyunca çöken çanaklara yerleşmişlerdir.
    trueStatement: İznik ve Manyas tektonik göllerdir.
    falseStatement: İznik ve Manyas buzul gölleridir.
    visual: { kind: map, markers: [{ label: Manyas, lat: 40.19, lon: 27.96, shape: lake }, { label: İznik, lat: 40.44, lon: 29.52, shape: lake }] }
  - id: b5g7h4v7
    front: Elazığ’da Doğu Anadolu Fayı üzerinde yer alan tektonik göl hangisidir?
    back: Hazar Gölü
    explanation: Sivrice yakınındaki bu derin göl Dicle’nin kaynak alanındadır.
    trueStatement: Elazığ’daki Hazar Gölü tektonik kökenlidir.
    falseStatement: Elazığ’daki Hazar Gölü kıyı seti kökenlidir.
    visual: { kind: map, provinces: [Elazığ], markers: [{ label: Hazar Gölü, lat: 38.48, lon: 39.4, shape: lake }] }
  - id: dy1iicfz
    front: Tortum, Sera ve Yedigöller hangi yolla oluşmuştur?
    back: Heyelan setiyle
    explanation: Yamaçtan kayan kütle vadiyi tıkar; bu göller eğimli ve yağışlı Karadeniz’de yaygındır.
    trueStatement: Tortum ve Sera heyelan set gölleridir.
    falseStatement: Tortum ve Sera volkanik set gölleridir.
    visual: { kind: map, markers: [{ label: Yedigöller, lat: 40.94, lon: 31.75, shape: lake }, { label: Sera, lat: 40.98, lon: 39.61, shape: lake }, { label: Tortum, lat: 40.63, lon: 41.63, shape: lake }] }
  - id: ymnffrt2
    front: Ankara’daki Eymir ve Mogan gölleri oluşum bakımından hangi gruptadır?
    back: Alüvyal set gölleri
    explanation: Yan derelerin yığdığı malzeme ana vadinin önünü kapatmıştır.
    trueStatement: Eymir ve Mogan alüvyal set gölleridir.
    falseStatement: Eymir ve Mogan krater gölleridir.
    visual: { shared: damLakes, highlight: [Alüvyal set] }
  - id: o9qd1z77
    front: Erçek, Nazik, Haçlı ve Balık gölleri oluşum bakımından hangi gruptadır?
    back: Volkanik set gölleri
    explanation: Lav akıntıları vadilerin önünü kapatmıştır; bu tip göller Doğu Anadolu’da toplanır.
    trueStatement: Nazik ve Balık gölleri lav setiyle oluşmuştur.
    falseStatement: Nazik ve Balık gölleri kıyı setiyle oluşmuştur.
    visual: { kind: map, markers: [{ label: Nazik, lat: 38.86, lon: 42.28, shape: lake }, { label: Erçek, lat: 38.67, lon: 43.58, shape: lake }, { label: Balık, lat: 39.77, lon: 43.56, shape: lake }] }
  - id: ewqrbxie
    front: İstanbul’daki Terkos (Durusu) Gölü oluşum bakımından hangi türdendir?
    back: Kıyı set gölü (lagün)
    explanation: Karadeniz’in dalgaları eski bir koyun önünü kumla kapatmıştır; göl kente içme suyu sağlar.
    trueStatement: Terkos bir kıyı set gölüdür.
    falseStatement: Terkos bir heyelan set gölüdür.
    visual: { shared: damLakes, highlight: [Kıyı seti] }
  - id: o8xf03gw
    front: Eski bir Ege körfezinin Büyük Menderes alüvyonlarıyla denizden ayrılması sonucu hangi göl oluşmuştur?
    back: Bafa (Çamiçi) Gölü
    explanation: Aydın–Muğla sınırındaki göl, antik Latmos Körfezi’nin kalıntısıdır.
    trueStatement: Bafa Gölü eski bir körfezin alüvyonla kapanmasıyla oluşmuştur.
    falseStatement: Salda Gölü eski bir körfezin alüvyonla kapanmasıyla oluşmuştur.
    visual: { kind: map, markers: [{ label: Bafa Gölü, lat: 37.5, lon: 27.43, shape: lake }] }
  - id: u5dcj02j
    front: Muğla’da Dalyan kanalıyla denize bağlanan alüvyal set gölü hangisidir?
    back: Köyceğiz Gölü
    explanation: Eski bir körfezin önü dolmuş, kanalın ağzında İztuzu Kumsalı gelişmiştir.
    trueStatement: Köyceğiz Gölü Dalyan kanalıyla denize bağlanır.
    falseStatement: Burdur Gölü Dalyan kanalıyla denize bağlanır.
    visual: { kind: map, provinces: [Muğla], markers: [{ label: Köyceğiz Gölü, lat: 36.91, lon: 28.66, shape: lake }] }
  - id: jhmfx461
    front: Avlan, Kestel ve Kızören gölleri oluşum bakımından hangi gruba girer?
    back: Karstik göller
    explanation: İlk ikisi polye tabanında, Kızören bir obruktadır; suları kireçlidir.
    trueStatement: Avlan ve Kızören karstik göllerdir.
    falseStatement: Avlan ve Kızören volkanik göllerdir.
    visual: { kind: map, markers: [{ label: Avlan, lat: 36.58, lon: 29.94, shape: lake }, { label: Kestel, lat: 37.42, lon: 30.4, shape: lake }, { label: Kızören, lat: 38.17, lon: 33.19, shape: lake }] }
  - id: hd0ra2dw
    front: Bitlis’te bir volkanın kalderasını dolduran, Türkiye’nin bu türdeki en büyük gölü hangisidir?
    back: Nemrut Gölü
    explanation: Van Gölü’nün hemen batısında, ondan yaklaşık 600 m yüksektedir; suyu tatlıdır.
    trueStatement: Türkiye’nin en büyük kaldera gölü Nemrut’tur.
    falseStatement: Türkiye’nin en büyük kaldera gölü Abant’tır.
    visual: { kind: map, provinces: [Bitlis], markers: [{ label: Nemrut Gölü, lat: 38.63, lon: 42.22, shape: lake }] }
  - id: yv3as0r4
    front: Karstik göllerin yaygın olduğu Isparta’da volkanik kökeniyle ayrılan küçük göl hangisidir?
    back: Gölcük
    explanation: Kent merkezinin güneybatısındaki bir patlama çukurunu doldurur.
    trueStatement: Isparta’daki Gölcük volkanik kökenlidir.
    falseStatement: Isparta’daki Kovada volkanik kökenlidir.
    visual: { kind: map, provinces: [Isparta], markers: [{ label: Gölcük, lat: 37.73, lon: 30.49, shape: lake }] }
  - id: qqdwd734
    front: Uludağ’daki Kilimli ve Aynalı gölleri hangi dış kuvvetin açtığı çanaklardadır?
    back: Buzulların
    explanation: Bu küçük ve soğuk sirk göllerinin benzerleri Kaçkar ve Cilo dağlarında da bulunur.
    trueStatement: Kilimli ve Aynalı, Uludağ’daki buzul gölleridir.
    falseStatement: Kilimli ve Aynalı, Uludağ’daki krater gölleridir.
    visual: { kind: map, markers: [{ label: Uludağ, lat: 40.07, lon: 29.22, shape: peak }, { label: Kaçkar, lat: 40.84, lon: 41.16, shape: peak }, { label: Cilo, lat: 37.49, lon: 44.0, shape: peak }], caption: Sirk gölleri bulunan dağlardan üçü }
  - id: ic8bkljk
    front: Beyşehir ve Eğirdir göllerinin çanakları hangi iki sürecin ortak ürünüdür?
    back: Tektonik çökme ve karstlaşma
    explanation: Faylarla oluşan çukurlar kalkerin çözünmesiyle genişlemiştir; bu göller karma oluşumludur.
    trueStatement: Eğirdir Gölü tektonik-karstik kökenlidir.
    falseStatement: Eğirdir Gölü volkanik-buzul kökenlidir.
    visual: { kind: map, markers: [{ label: Eğirdir, lat: 38.05, lon: 30.87, shape: lake }, { label: Beyşehir, lat: 37.7, lon: 31.55, shape: lake }] }
  - id: fxttj970
    front: Eğirdir Gölü’nün fazla suları güneydeki hangi göle boşalır?
    back: Kovada Gölü
    explanation: Sular oradan Aksu havzasına geçer; dışarıya akış Eğirdir’in tatlı kalmasını sağlar.
    trueStatement: Eğirdir’in fazla suları Kovada Gölü’ne akar.
    falseStatement: Eğirdir’in fazla suları Burdur Gölü’ne akar.
    visual: { kind: steps, steps: [Eğirdir Gölü, Kovada Gölü, Aksu Çayı, Akdeniz], highlight: [Kovada Gölü] }
  - id: a8ybwhrw
    front: Ardahan–Kars sınırında, kışın yüzeyi donunca atlı kızaklarla gezilen tatlı su gölü hangisidir?
    back: Çıldır Gölü
    explanation: Yaklaşık 1.960 m yükseltidedir; sert kış nedeniyle aylarca buzla kaplı kalır.
    trueStatement: Çıldır Gölü’nün yüzeyi kışın bütünüyle donar.
    falseStatement: Van Gölü’nün yüzeyi kışın bütünüyle donar.
    visual: { kind: map, provinces: [Ardahan, Kars], markers: [{ label: Çıldır Gölü, lat: 41.04, lon: 43.25, shape: lake }] }
  - id: k6e24zy2
    front: Burdur’da magnezyumlu beyaz kıyılarıyla tanınan derin göl hangisidir?
    back: Salda Gölü
    explanation: Yeşilova’daki gölün beyaz çökelleri, Mars’taki Jezero Krateri araştırmalarında örnek alınmıştır.
    trueStatement: Beyaz kıyılarıyla tanınan Salda Gölü Burdur’dadır.
    falseStatement: Beyaz kıyılarıyla tanınan Salda Gölü Bolu’dadır.
    visual: { kind: map, provinces: [Burdur], markers: [{ label: Salda Gölü, lat: 37.55, lon: 29.68, shape: lake }] }
  - id: i1bodpkb
    front: Marmara Bölgesi’nin en büyük doğal gölü hangisidir?
    back: İznik Gölü
    explanation: Bursa’da yaklaşık 300 km² alan kaplar; fazla suyunu Gemlik Körfezi’ne boşaltır.
    trueStatement: Marmara Bölgesi’nin en büyük doğal gölü İznik’tir.
    falseStatement: Marmara Bölgesi’nin en büyük doğal gölü Sapanca’dır.
    visual: { kind: map, provinces: [Bursa], markers: [{ label: İznik Gölü, lat: 40.44, lon: 29.52, shape: lake }] }
  - id: zp0jxtjp
    front: Doğal göl bakımından en yoksul olduğu hâlde büyük baraj göllerine sahip bölge hangisidir?
    back: Güneydoğu Anadolu
    explanation: Sade arazide göl çanağı azdır; su kütlelerinin çoğu Fırat ve Dicle üzerindeki yapay göllerdir.
    trueStatement: Doğal göl bakımından en yoksul bölge Güneydoğu Anadolu’dur.
    falseStatement: Doğal göl bakımından en yoksul bölge Doğu Anadolu’dur.
    visual: { kind: map, markers: [{ label: Atatürk Barajı, lat: 37.48, lon: 38.32, shape: lake }, { label: Ilısu Barajı, lat: 37.53, lon: 41.85, shape: lake }] }
  - id: ua3ffvmd
    front: Isparta ve Burdur çevresinde çok sayıda tektonik ve karstik su çanağının toplandığı alana ne ad verilir?
    back: Göller Yöresi
    explanation: Batı Torosların kolları arasındaki bu yöre Akdeniz Bölgesi’nin Antalya Bölümü’ndedir.
    trueStatement: Göller Yöresi Akdeniz Bölgesi’ndedir.
    falseStatement: Göller Yöresi Marmara Bölgesi’ndedir.
    visual: { kind: map, provinces: [Isparta, Burdur], caption: Göller Yöresi’nin çekirdeği }
  - id: ej5o5gwc
    front: Akşehir, Eber ve Seyfe göllerinin çanakları hangi yolla oluşmuştur?
    back: Tektonik çökmeyle
    explanation: Kapalı havzalardaki bu sığ göller, kuraklık ve sulama yüzünden çok küçülmüştür.
    trueStatement: Akşehir ve Eber tektonik göllerdir.
    falseStatement: Akşehir ve Eber heyelan set gölleridir.
    visual: { kind: map, markers: [{ label: Akşehir ve Eber, lat: 38.57, lon: 31.3, shape: lake }, { label: Seyfe, lat: 39.21, lon: 34.4, shape: lake }] }
  - id: x3xkwaiw
    front: Türkiye’yi çevreleyen denizlerden tuzluluğu en yüksek olan hangisidir?
    back: Akdeniz
    explanation: En güneyde olduğu için sıcaklık ve buharlaşma fazladır; tatlı su girişi de azdır.
    trueStatement: Denizlerimizin en tuzlusu Akdeniz’dir.
    falseStatement: Denizlerimizin en tuzlusu Marmara’dır.
    visual: { shared: salinity, highlight: [Akdeniz] }
  - id: zvg29dl1
    front: Bol yağış ve az buharlaşma dışında Karadeniz’in tuzluluğunu düşüren başlıca etken nedir?
    back: Büyük akarsuların getirdiği tatlı su
    explanation: Tuna, Dinyeper ve Kızılırmak gibi nehirler denize büyük miktarda su taşır.
    trueStatement: Büyük nehirler Karadeniz’in tuzluluğunu düşürür.
    falseStatement: Şiddetli buharlaşma Karadeniz’in tuzluluğunu düşürür.
    visual: { shared: salinity, highlight: [Karadeniz] }
  - id: jkwelmqx
    front: Boğazlarda Karadeniz’den Ege’ye doğru üst akıntı oluşmasının nedeni nedir?
    back: Seviye farkı
    explanation: Bol beslenen Karadeniz’in yüzeyi daha yüksektedir; fazla su güneye akar.
    trueStatement: Boğazlardaki üst akıntı Karadeniz’den Ege’ye doğrudur.
    falseStatement: Boğazlardaki üst akıntı Ege’den Karadeniz’e doğrudur.
    visual: { kind: map, paths: [{ label: Üst akıntı, style: route, points: [[41.5, 29.2], [41.0, 29.0], [40.7, 27.9], [40.4, 26.7], [40.0, 26.15]] }] }
  - id: x70gi6dv
    front: Boğazlarda Akdeniz suyunun dipten Karadeniz’e doğru akmasının nedeni nedir?
    back: Yoğunluk (tuzluluk) farkı
    explanation: Daha tuzlu ve ağır olan su, hafif Karadeniz suyunun altından ilerler.
    trueStatement: Boğazlardaki alt akıntı yoğunluk farkından doğar.
    falseStatement: Boğazlardaki alt akıntı gelgit etkisinden doğar.
    visual: { kind: comparison, columns: [{ title: Üst akıntı, items: [Karadeniz’den güneye, Az tuzlu su, Seviye farkı] }, { title: Alt akıntı, items: [Ege’den kuzeye, Çok tuzlu su, Yoğunluk farkı] }], highlight: [Alt akıntı] }
  - id: a1dqga9r
    front: Karadeniz’de yaklaşık 200 metrenin altında balık yaşamamasına oksijensizlikle birlikte hangi gaz yol açar?
    back: Hidrojen sülfür
    explanation: Yüzey ve dip suları karışmadığı için derinde oksijen tükenir ve kükürtlü gaz birikir.
    trueStatement: Karadeniz’in derin sularında hidrojen sülfür birikmiştir.
    falseStatement: Akdeniz’in derin sularını hidrojen sülfür tabakası kaplar.
    visual: { kind: table, headers: [Derinlik, Karadeniz’de durum], rows: [[Yüzey katmanı, 'Oksijenli, balıkça zengin'], [200 m’nin altı, 'Oksijensiz, hidrojen sülfürlü']], highlight: [200 m’nin altı] }
  - id: blxidbi0
    front: Bütün kıyıları Türkiye’ye ait olan deniz hangisidir?
    back: Marmara Denizi
    explanation: Denizlerimizin en küçüğüdür; iki boğazla komşu denizlere bağlanan bir iç denizdir.
    trueStatement: Marmara Denizi’nin bütün kıyıları Türkiye’dedir.
    falseStatement: Ege Denizi’nin bütün kıyıları Türkiye’dedir.
    visual: { kind: map, provinces: [İstanbul, Kocaeli, Yalova, Bursa, Balıkesir, Çanakkale, Tekirdağ], caption: Marmara Denizi’ne kıyısı olan iller }
  - id: v9famm3x
    front: Derinden geldiği için suyu sıcak, mineralli ve akımı yıl boyu pek değişmeyen kaynak türü hangisidir?
    back: Fay kaynağı
    explanation: Kırıklar boyunca derine inen su ısınarak yükselir; kaplıcalar bu kaynaklarda kurulur.
    trueStatement: Fay kaynaklarının suyu genellikle sıcak ve minerallidir.
    falseStatement: Yamaç kaynaklarının suyu genellikle sıcak ve minerallidir.
    visual: { shared: springs, highlight: [Fay] }
  - id: vopztlal
    front: İki geçirimsiz tabaka arasındaki basınçlı suyun sondajla fışkırdığı kaynağa ne denir?
    back: Artezyen
    explanation: Beslenme alanı kuyudan yüksekte olduğu için su pompa gerekmeden yükselir.
    trueStatement: Artezyen suyu iki geçirimsiz tabaka arasında birikir.
    falseStatement: Artezyen suyu iki geçirimli tabaka arasında sıkışır.
    visual: { shared: springs, highlight: [Artezyen] }
  - id: ig8p9c3v
    front: Toroslarda kalker boşluklarından çıkan gür, soğuk ve kireçli kaynaklara ne denir?
    back: Voklüz (karstik kaynak)
    explanation: Geniş alandan sızan sular yer altında birleşir ve tek ağızdan ırmak gibi çıkar.
    trueStatement: Voklüz kaynakların suyu bol kireçlidir.
    falseStatement: Voklüz kaynakların suyu kaynar sıcaklıktadır.
    visual: { shared: springs, highlight: [Karstik (voklüz)] }
  - id: txif8qqw
    front: Yer altı su tablasının bir vadi tarafından kesildiği yerde çıkan, akımı yağışa bağlı soğuk kaynak hangisidir?
    back: Yamaç (vadi) kaynağı
    explanation: Yüzeye yakın sudan beslendiği için kurak dönemde azalır; engebeli yerlerde çok yaygındır.
    trueStatement: Yamaç kaynaklarının akımı yağışa göre değişir.
    falseStatement: Yamaç kaynaklarının suyu magmanın ısısıyla kaynar.
    visual: { shared: springs, highlight: [Yamaç (vadi)] }
  - id: bneh32sq
    front: Sıcak su kaynaklarının Batı Anadolu’da çok yaygın olmasının nedeni nedir?
    back: Kırık (fay) hatlarının yoğun olması
    explanation: Grabenleri sınırlayan kırıklar, derinde ısınan suyun yüzeye çıkış yoludur.
    trueStatement: Sıcak su kaynaklarının dağılışı fay hatlarıyla örtüşür.
    falseStatement: Sıcak su kaynaklarının dağılışı yağış kuşaklarıyla örtüşür.
    visual: { kind: map, provinces: [Denizli, Aydın, Manisa, İzmir, Kütahya, Afyonkarahisar, Balıkesir], caption: Sıcak su kaynaklarınca zengin batı illeri }
  - id: gicjl3vx
    front: Yer altı suyunu depolayan ve ileten geçirimli katmana ne denir?
    back: Akifer
    explanation: Kum, çakıl ve çatlaklı kalker suyu tutup iletir; kil ise geçirimsiz taban oluşturur.
    trueStatement: Kum ve çakıl katmanları iyi birer akiferdir.
    falseStatement: Kil ve marn katmanları iyi birer akiferdir.
    visual: { kind: comparison, columns: [{ title: Geçirimli, items: [Kum, Çakıl, Çatlaklı kalker] }, { title: Geçirimsiz, items: [Kil, Marn] }], highlight: [Geçirimli] }
  - id: i2zhxsu8
    front: Alüvyal ovalarda geçirimsiz katman üzerinde, yüzeye yakın biriken yer altı suyuna ne denir?
    back: Taban suyu
    explanation: Sığ kuyularla kolayca çıkarılır; çok yükselirse arazi bataklığa dönüşebilir.
    trueStatement: Alüvyal ovalar taban suyu bakımından zengindir.
    falseStatement: Çıplak granit yamaçlar taban suyu bakımından zengindir.
    visual: { kind: steps, steps: [Su alüvyondan aşağı sızar, Geçirimsiz katmanda durur, Taban suyu olarak birikir], highlight: [Taban suyu olarak birikir] }
  - id: nyaah74f
    front: Türkiye’de tatlı suyun en büyük bölümü hangi alanda kullanılır?
    back: Tarımsal sulamada
    explanation: Kullanılan suyun yaklaşık dörtte üçü tarlalara gider; bu yüzden damla sulama büyük tasarruf sağlar.
    trueStatement: Türkiye’de en çok su tarımda kullanılır.
    falseStatement: Türkiye’de en çok su sanayide kullanılır.
    visual: { kind: table, headers: [Kullanım, Yaklaşık pay], rows: [[Sulama, Dörtte üç], [İçme suyu ve sanayi, Dörtte bir]], highlight: [Sulama] }
  - id: gdwih4cy
    front: Doğu Karadeniz derelerinin yazın da kurumadan akmasının iklimle ilgili nedeni nedir?
    back: Her mevsim yağış düşmesi
    explanation: Yaz kuraklığı yaşanmadığından akım, Ege ve İç Anadolu akarsularına göre daha dengelidir.
    trueStatement: Doğu Karadeniz akarsuları Ege akarsularından daha düzenli akar.
    falseStatement: Ege akarsuları Doğu Karadeniz akarsularından daha düzenli akar.
    visual: { kind: map, provinces: [Giresun, Trabzon, Rize, Artvin], caption: Yaz kuraklığı olmayan kıyı kuşağı }
  - id: snbm72vk
    front: Akarsularımızın denize bol alüvyon taşıması, havzalarında hangi sürecin şiddetli olduğunu gösterir?
    back: Erozyonun (toprak aşınmasının)
    explanation: Eğimli ve bitki örtüsü zayıf yamaçlardan sökülen toprak suları bulandırır.
    trueStatement: Akarsuyun bol alüvyon taşıması havzada aşınmanın şiddetli olduğunu gösterir.
    falseStatement: Akarsuyun bol alüvyon taşıması havzada bitki örtüsünün gür olduğunu gösterir.
    visual: { shared: riverTraits, highlight: [Bol alüvyon] }
  - id: kkat9k2m
    front: Bir akarsu üzerine barajlar yapılması, ağzındaki deltanın büyümesini nasıl etkiler?
    back: Yavaşlatır
    explanation: Alüvyon baraj gölünde çöker; beslenemeyen delta kıyısı dalgalarla gerileyebilir.
    trueStatement: Barajlar deltaya ulaşan alüvyonu azaltır.
    falseStatement: Barajlar deltaya ulaşan alüvyonu artırır.
    visual: { kind: steps, steps: [Baraj suyu durultur, Alüvyon göl tabanında çöker, Deltanın büyümesi yavaşlar], highlight: [Deltanın büyümesi yavaşlar] }
  - id: v33gcag6
    front: Ardahan’dan geçerek Gürcistan’a giren ve Tiflis’in içinden akan nehir hangisidir?
    back: Kura
    explanation: Göle çevresinden doğar; Aras ise daha güneyden ülke sınırını izler.
    trueStatement: Kura Nehri Ardahan’dan Gürcistan’a geçer.
    falseStatement: Murat Nehri Ardahan’dan Gürcistan’a geçer.
    visual: { shared: arasKura }
  - id: ie6zqb0i
    front: Kayseri’de Erciyes’in güneyindeki Develi Ovası’nda bulunan önemli sulak alan hangisidir?
    back: Sultan Sazlığı
    explanation: Tatlı ve tuzlu su ortamlarını birlikte barındırır; göçmen kuşların önemli bir durağıdır.
    trueStatement: Sultan Sazlığı Kayseri’deki bir sulak alandır.
    falseStatement: Sultan Sazlığı Edirne’deki bir sulak alandır.
    visual: { kind: map, provinces: [Kayseri], markers: [{ label: Sultan Sazlığı, lat: 38.3, lon: 35.25, shape: lake }] }
  - id: dgo4uqsi
    front: Gediz Ovası’nda, Manisa’da bulunan ve son yıllarda kuruma sorunu yaşayan alüvyal set gölü hangisidir?
    back: Marmara Gölü
    explanation: Adına karşın Ege Bölgesi’ndedir; Salihli ile Gölmarmara arasında yer alır.
    trueStatement: Marmara Gölü Ege Bölgesi’ndedir.
    falseStatement: Marmara Gölü Trakya’dadır.
    visual: { kind: map, provinces: [Manisa], markers: [{ label: Marmara Gölü, lat: 38.62, lon: 28.02, shape: lake }] }
  - id: lqubumd0
    front: Bolu’nun Mudurnu ilçesinde, ormanlarla çevrili ve kendine özgü alabalığıyla tanınan set gölü hangisidir?
    back: Abant Gölü
    explanation: Kuzey Anadolu Fayı kuşağındadır; Tortum ve Sera gibi heyelan set gölleri arasında sayılır.
    trueStatement: Abant Gölü Bolu’da bir set gölüdür.
    falseStatement: Abant Gölü Bolu’da bir kaldera gölüdür.
    visual: { kind: map, provinces: [Bolu], markers: [{ label: Abant Gölü, lat: 40.61, lon: 31.28, shape: lake }] }
  - id: qufbpi78
    front: Büyük bir baraj gölü, çevresindeki günlük ve yıllık sıcaklık farklarını nasıl etkiler?
    back: Azaltır
    explanation: Su geç ısınıp geç soğur ve havadaki nemi artırır; yakın çevrede iklim yumuşar.
    trueStatement: Büyük baraj gölleri yakın çevrede iklimi yumuşatır.
    falseStatement: Büyük baraj gölleri yakın çevrede karasallığı artırır.
    visual: { kind: steps, steps: [Geniş su yüzeyi oluşur, Havadaki nem artar, Sıcaklık farkları azalır], highlight: [Sıcaklık farkları azalır] }
