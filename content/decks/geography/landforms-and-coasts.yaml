title: Dış Kuvvetler ve Kıyılar
icon: national-park
levels: [P3, P93, P94]
sortIndex: 30
sharedVisuals:
  riverForms:
    kind: comparison
    columns:
      - { title: Akarsu aşındırması, items: [Vadi, Dev kazanı, Kırgıbayır, Plato] }
      - { title: Akarsu biriktirmesi, items: [Delta, Birikinti konisi, Dağ eteği ovası, Irmak adası] }
  valleys:
    kind: table
    headers: [Vadi, Ayırt edici özellik]
    rows:
      - [Çentik, 'V biçimli, tabansız']
      - [Boğaz (yarma), Dağ sırasını enine keser]
      - [Kanyon, 'Dik, basamaklı yamaçlar']
      - [Tabanlı, Alüvyonla dolu geniş taban]
      - [Asimetrik, Yamaç eğimleri farklı]
  karstSizes:
    kind: steps
    steps: [Lapya, Dolin, Uvala, Polye]
    caption: Karstik çözünme şekilleri, küçükten büyüğe
  caveForms:
    kind: table
    headers: [Birikim şekli, Oluştuğu yer]
    rows:
      - [Sarkıt, Mağara tavanı]
      - [Dikit, Mağara tabanı]
      - [Sütun, Tavan ile taban arası]
      - [Traverten, Kaynak çevresi]
  windForms:
    kind: table
    headers: [Şekil, Süreç, Görünüm]
    rows:
      - [Mantar kaya, Aşındırma, Altı oyulmuş kaya]
      - [Yardang, Aşındırma, Paralel oluk ve sırtlar]
      - [Tafoni, Aşındırma, Kaya kovukları]
      - [Barkan, Biriktirme, Hilal biçimli kumul]
      - [Lös, Biriktirme, İnce toz örtüsü]
  glacialForms:
    kind: table
    headers: [Şekil, Süreç, Görünüm]
    rows:
      - [Sirk, Aşındırma, Doruk yakınında çanak]
      - [Buzul vadisi, Aşındırma, U biçimli oluk]
      - [Hörgüç kaya, Aşındırma, Cilalı kaya tümseği]
      - [Moren, Biriktirme, Karışık taş yığını]
  coastTypes:
    kind: table
    headers: [Kıyı tipi, Türkiye’den örnek]
    rows:
      - [Boyuna, Doğu Karadeniz]
      - [Enine, Edremit–Kuşadası arası]
      - [Ria, 'Boğazlar, Haliç']
      - [Dalmaçya, Kaş–Finike arası]
      - [Limanlı, Büyükçekmece ve Küçükçekmece]
      - [Kalanklı, Mersin–Silifke arası]
cards:
  - id: asf5i0a7
    front: Türkiye’de yer şekillerinin biçimlenmesinde en etkili dış kuvvet hangisidir?
    back: Akarsular
    explanation: Arazi yüksek ve eğimlidir; buzul, rüzgâr ve dalgalar ise yalnızca belirli alanlarda etkilidir.
    trueStatement: Türkiye’yi en çok şekillendiren dış kuvvet akarsulardır.
    falseStatement: Türkiye’yi en çok şekillendiren dış kuvvet rüzgârlardır.
    visual: { kind: table, headers: [Dış kuvvet, Etki alanı], rows: [[Akarsular, Hemen her yer], [Rüzgârlar, Kurak iç kesimler], [Buzullar, Yüksek dağlar], [Dalgalar, Kıyılar]], highlight: [Akarsular] }
  - id: qjhkoi2o
    front: Türkiye’de karstik şekillerin en yaygın olduğu coğrafi bölge hangisidir?
    back: Akdeniz Bölgesi
    explanation: Toroslarda kalın kalker katmanları bulunur; yağış suları bu kayacı çözer.
    trueStatement: Karstik şekiller en çok Akdeniz Bölgesi’nde görülür.
    falseStatement: Karstik şekiller en çok Marmara Bölgesi’nde görülür.
    visual: { kind: map, provinces: [Antalya, Burdur, Isparta, Mersin], caption: Karstın en yaygın olduğu kesim }
  - id: qddrlxvs
    front: Bir yörede karstik şekillerin gelişmesi için kayaçların hangi özelliği taşıması gerekir?
    back: Suda çözünebilir olması
    explanation: Kalker, jips ve kaya tuzu bu özelliktedir; granit ve bazaltta karst gelişmez.
    trueStatement: Karstik şekiller kalker ve jips üzerinde gelişir.
    falseStatement: Karstik şekiller granit ve bazalt üzerinde gelişir.
    visual: { kind: hierarchy, root: Karstlaşan kayaçlar, children: [{ label: Kalker, detail: Toroslar }, { label: Jips, detail: Sivas çevresi }, { label: Kaya tuzu, detail: Çankırı çevresi }] }
  - id: r1s5504c
    front: Kalker yüzeyinde çözünmeyle oluşan oluk ve sırtlardan ibaret en küçük karstik şekil hangisidir?
    back: Lapya
    explanation: Yağmur suyu çıplak kayayı çözerek yürümeyi güçleştiren pürüzlü bir yüzey bırakır.
    trueStatement: En küçük karstik aşınım şekli lapyadır.
    falseStatement: En küçük karstik aşınım şekli uvaladır.
    visual: { shared: karstSizes, highlight: [Lapya] }
  - id: u4nzubsr
    front: Karstik arazide tarım ve yerleşmenin toplandığı en geniş çözünme çukuruna ne denir?
    back: Polye (gölova)
    explanation: Tabanı verimli toprakla kaplıdır; yağışlı dönemde suyla dolup geçici göle dönüşebilir.
    trueStatement: En geniş karstik çukurlara polye denir.
    falseStatement: En geniş karstik çukurlara dolin denir.
    visual: { shared: karstSizes, highlight: [Polye] }
  - id: g8outnsv
    front: Toroslarda halkın “koyak” veya “tava” dediği küçük, kapalı çözünme çukurları hangileridir?
    back: Dolinler
    explanation: Çapları birkaç metreden birkaç yüz metreye değişir; tabanlarında küçük tarlalar bulunur.
    trueStatement: Dolin, kalkerin çözünmesiyle oluşan kapalı bir çukurdur.
    falseStatement: Dolin, gaz patlamasıyla oluşan kapalı bir çukurdur.
    visual: { shared: karstSizes, highlight: [Dolin] }
  - id: v7istezr
    front: Komşu dolinlerin genişleyip birleşmesiyle doğrudan hangi karstik şekil oluşur?
    back: Uvala
    explanation: Aradaki sırtlar çözündükçe düzensiz kenarlı, daha geniş bir çukur ortaya çıkar.
    trueStatement: Dolinlerin birleşmesiyle uvala oluşur.
    falseStatement: Dolinlerin birleşmesiyle lapya oluşur.
    visual: { shared: karstSizes, highlight: [Uvala] }
  - id: fdm72w66
    front: Yer altı boşluklarının tavanının çökmesiyle oluşan derin, kuyu biçimli karstik çukura ne denir?
    back: Obruk
    explanation: Konya’daki Kızören ve Mersin’deki Cennet-Cehennem çukurları bu yolla oluşmuştur.
    trueStatement: Cennet ve Cehennem çukurları birer obruktur.
    falseStatement: Cennet ve Cehennem çukurları birer kraterdir.
    visual: { kind: map, markers: [{ label: Kızören, lat: 38.17, lon: 33.19 }, { label: Cennet-Cehennem, lat: 36.45, lon: 34.1 }] }
  - id: k8czzoip
    front: Karstik arazide yüzey sularının yer altına daldığı doğal deliklere ne denir?
    back: Düden (subatan)
    explanation: Polye tabanındaki sular bu deliklerle boşalır; delik tıkanırsa geçici göl oluşur.
    trueStatement: Yüzey sularını yutan karstik deliğe düden denir.
    falseStatement: Yüzey sularını yutan karstik deliğe dikit denir.
    visual: { kind: steps, steps: [Su polye tabanında toplanır, Düdenden yer altına dalar, Mağaralar boyunca akar, Kaynaktan yüzeye çıkar], highlight: [Düdenden yer altına dalar] }
  - id: os2tek0w
    front: Pamukkale’de kireçli sıcak suların çökelttiği basamaklı beyaz oluşumlara ne denir?
    back: Traverten
    explanation: Sudaki karbondioksit uçunca kalsiyum karbonat çökelir; bu bir karstik birikim şeklidir.
    trueStatement: Pamukkale’nin beyaz basamakları karstik birikimle oluşmuştur.
    falseStatement: Pamukkale’nin beyaz basamakları buzul birikimiyle oluşmuştur.
    visual: { kind: map, provinces: [Denizli], markers: [{ label: Pamukkale, lat: 37.92, lon: 29.12 }] }
  - id: y4vv8phb
    front: Mağara tavanından damlayan sudaki kirecin tavanda birikmesiyle hangi şekil oluşur?
    back: Sarkıt
    explanation: Tabanda biriken kireç dikiti oluşturur; ikisi birleşirse sütun ortaya çıkar.
    trueStatement: Mağara tavanından aşağı büyüyen birikim sarkıttır.
    falseStatement: Mağara tavanından aşağı büyüyen birikim dikittir.
    visual: { shared: caveForms, highlight: [Sarkıt] }
  - id: on47goc6
    front: Sivas’ın Hafik ve Zara çevresindeki karstik şekiller hangi kayaç üzerinde gelişmiştir?
    back: Jips (alçı taşı)
    explanation: Kalkerden daha hızlı çözündüğü için üzerindeki şekiller çabuk oluşur ve çabuk bozulur.
    trueStatement: Hafik ve Zara çevresinde jips karstı yaygındır.
    falseStatement: Teke ve Taşeli çevresinde jips karstı yaygındır.
    visual: { kind: map, provinces: [Sivas], markers: [{ label: Hafik–Zara, lat: 39.87, lon: 37.57 }] }
  - id: qyvb7xw9
    front: Karain, Damlataş ve İnsuyu mağaraları hangi süreçle oluşmuştur?
    back: Kalkerin kimyasal çözünmesiyle
    explanation: Karbondioksitli su çatlakları genişleterek yer altında boşluklar açar.
    trueStatement: İnsuyu Mağarası karstik çözünmeyle oluşmuştur.
    falseStatement: İnsuyu Mağarası lav akıntısıyla oluşmuştur.
    visual: { kind: map, markers: [{ label: İnsuyu, lat: 37.66, lon: 30.37 }, { label: Karain, lat: 37.08, lon: 30.57 }, { label: Damlataş, lat: 36.54, lon: 31.99 }] }
  - id: rvnu3wtl
    front: Karstik yörelerde yağış bol olsa da yüzey suyunun az olmasının nedeni nedir?
    back: Suyun çatlaklardan yer altına sızması
    explanation: Çatlaklı kalker çok geçirimlidir; bu yüzden yaylalarda su sarnıçlarda biriktirilir.
    trueStatement: Karstik arazide yüzey suyu, sızma fazla olduğu için azdır.
    falseStatement: Karstik arazide yüzey suyu, zemin geçirimsiz olduğu için azdır.
    visual: { kind: steps, steps: [Yağış kalker yüzeye düşer, Su çatlaklardan sızar, Yüzey akışı zayıf kalır], highlight: [Su çatlaklardan sızar] }
  - id: r3r1n96s
    front: Peribacalarının şekillenmesinde doğrudan etkili olan başlıca dış kuvvet hangisidir?
    back: Sel suları (akarsular)
    explanation: Sular yumuşak tüfü oyar, sert şapka altındaki kısmı korur. Rüzgârın payı ikincildir.
    trueStatement: Peribacalarını esas olarak sel suları şekillendirir.
    falseStatement: Peribacalarını esas olarak buzullar şekillendirir.
    visual: { kind: map, provinces: [Nevşehir], markers: [{ label: Ürgüp–Göreme, lat: 38.64, lon: 34.85 }] }
  - id: xhfm7g9p
    front: Kapadokya’daki peribacalarının gövdesini oluşturan malzeme hangi iç kuvvetin ürünüdür?
    back: Volkanizma
    explanation: Püsküren küller tüf katmanlarına dönüşmüştür; peribacası iç ve dış kuvvetlerin ortak eseridir.
    trueStatement: Peribacalarının gövdesi volkanik tüften oluşur.
    falseStatement: Peribacalarının gövdesi kaya tuzundan oluşur.
    visual: { kind: steps, steps: [Volkanlar kül püskürtür, Tüf ve sert katmanlar birikir, Sel suları tüfü oyar, Şapkalı sütunlar kalır], highlight: [Volkanlar kül püskürtür] }
  - id: dueb50s8
    front: Bitki örtüsü cılız yamaçların sel sularıyla sık ve keskin yarıntılara ayrılmasıyla hangi şekil oluşur?
    back: Kırgıbayır (badlands)
    explanation: Yarı kurak yerlerde, killi ve tüflü arazide gelişir; Nallıhan ve Kapadokya’da görülür.
    trueStatement: Kırgıbayır sel sularının oluşturduğu bir aşınım şeklidir.
    falseStatement: Kırgıbayır dalgaların oluşturduğu bir birikim şeklidir.
    visual: { shared: riverForms, highlight: [Akarsu aşındırması] }
  - id: hu5sf5cl
    front: Şelalelerin döküldüğü yerde suyun ve çakılların oyduğu çukura ne denir?
    back: Dev kazanı
    explanation: Yüksekten düşen su burgaçlar yaparak yatağı derinleştirir; Düden ve Tortum’da görülür.
    trueStatement: Şelale altında oluşan çukura dev kazanı denir.
    falseStatement: Şelale altında oluşan çukura sirk denir.
    visual: { kind: steps, steps: [Su eğim kırığından düşer, Çakıllar burgaçla döner, Tabanda dev kazanı oyulur], highlight: [Tabanda dev kazanı oyulur] }
  - id: yve43ej2
    front: Eğimi azalan akarsuyun ova tabanında çizdiği büklümlere ne denir?
    back: Menderes
    explanation: Büklümün dış yanında aşındırma, iç yanında biriktirme olur; Ege grabenlerinde yaygındır.
    trueStatement: Menderesler yatak eğiminin azaldığı yerlerde oluşur.
    falseStatement: Menderesler yatak eğiminin arttığı yerlerde oluşur.
    visual: { kind: comparison, columns: [{ title: Dış büklüm, items: [Akış hızlı, Aşındırma, Dik çarpak yamacı] }, { title: İç büklüm, items: [Akış yavaş, Biriktirme, Yatık yığınak yamacı] }] }
  - id: q3emm9sz
    front: Menderes çizmeye başlayan bir akarsuyun boyu nasıl değişir?
    back: Uzar
    explanation: Büklümler yolu artırır; yatak eğimi, akış hızı ve derine aşındırma gücü ise azalır.
    trueStatement: Menderes çizen akarsuyun boyu uzar, hızı azalır.
    falseStatement: Menderes çizen akarsuyun boyu kısalır, hızı artar.
    visual: { kind: comparison, columns: [{ title: Mendereste artan, items: [Akarsuyun boyu, Yana aşındırma] }, { title: Mendereste azalan, items: [Akış hızı, Derine aşındırma, Enerji potansiyeli] }], highlight: [Mendereste artan] }
  - id: cw89jreo
    front: Eğimli arazide derine aşındırmayla oluşan V biçimli genç vadiye ne denir?
    back: Çentik (kertik) vadi
    explanation: Tabanı olmadığından tarıma elverişsizdir; Doğu Karadeniz’de çok yaygındır.
    trueStatement: V biçimli, tabansız vadilere çentik vadi denir.
    falseStatement: V biçimli, tabansız vadilere tekne vadi denir.
    visual: { shared: valleys, highlight: [Çentik] }
  - id: atgwok87
    front: Bir dağ sırasını enine kesip iki düzlüğü bağlayan, ulaşımda doğal yol olan vadi tipi hangisidir?
    back: Boğaz (yarma) vadi
    explanation: Sakarya üzerindeki Geyve bu tipin örneğidir; kara ve demir yolu buradan geçer.
    trueStatement: Dağ sırasını enine yaran vadi boğaz vadidir.
    falseStatement: Dağ sırasını enine yaran vadi tabanlı vadidir.
    visual: { shared: valleys, highlight: [Boğaz (yarma)] }
  - id: g68p0dj7
    front: Farklı dirençteki yatay tabakaların yarılmasıyla oluşan basamaklı, derin vadiye ne denir?
    back: Kanyon vadi
    explanation: Kalkerli arazide yaygındır; Antalya’daki Köprülü ve Uşak’taki Ulubey örnektir.
    trueStatement: Yamaçları basamaklı derin vadilere kanyon denir.
    falseStatement: Yamaçları basamaklı derin vadilere polye denir.
    visual: { shared: valleys, highlight: [Kanyon] }
  - id: hny9fnxt
    front: Yana aşındırma ve biriktirmeyle genişleyen, tarıma en elverişli vadi tipi hangisidir?
    back: Tabanlı (alüvyal tabanlı) vadi
    explanation: Akarsuyun eğiminin azaldığı aşağı çığırda gelişir; Ege ırmaklarında tipiktir.
    trueStatement: Tarıma en elverişli vadiler tabanlı vadilerdir.
    falseStatement: Tarıma en elverişli vadiler çentik vadilerdir.
    visual: { shared: valleys, highlight: [Tabanlı] }
  - id: glyakvni
    front: İki yamacındaki kayaçların direnci farklı olduğu için bir yanı dik, öteki yanı yatık olan vadiye ne denir?
    back: Asimetrik vadi
    explanation: Dirençli yamaç dik kalır, dirençsiz yamaç daha çabuk aşınarak yatıklaşır.
    trueStatement: Yamaç eğimleri farklı olan vadiye asimetrik vadi denir.
    falseStatement: Yamaç eğimleri farklı olan vadiye kör vadi denir.
    visual: { shared: valleys, highlight: [Asimetrik] }
  - id: e6g4km4i
    front: Akarsu yatağını yeniden kazınca yamaçta basamak olarak kalan eski vadi tabanına ne denir?
    back: Seki (taraça)
    explanation: Hem biriktirme hem aşındırma ürünüdür; arazinin yükseldiğine ya da denizin alçaldığına işaret eder.
    trueStatement: Akarsu sekileri yüksekte kalmış eski vadi tabanlarıdır.
    falseStatement: Akarsu sekileri yüksekte kalmış eski mağara tavanlarıdır.
    visual: { kind: figure, description: Akarsu yatağının iki yanında basamak biçiminde sekiler, points: [{ name: _A, x: 0, y: 0 }, { name: _B, x: 0, y: 2.5 }, { name: _C, x: 3, y: 2.5 }, { name: _D, x: 3.6, y: 1 }, { name: _E, x: 6.4, y: 1 }, { name: _F, x: 7, y: 2.5 }, { name: _G, x: 10, y: 2.5 }, { name: _H, x: 10, y: 0 }], polygons: [[_A, _B, _C, _D, _E, _F, _G, _H]], segments: [{ start: _B, end: _C, label: Seki, highlighted: true }, { start: _D, end: _E, label: Yatak }, { start: _F, end: _G, label: Seki, highlighted: true }] }
  - id: izbltzg3
    front: Dağdan inen derenin eğimin azaldığı etekte yükünü yarım huni biçiminde bırakmasıyla ne oluşur?
    back: Birikinti konisi
    explanation: Hız azalınca önce iri, sonra ince malzeme çöker; daha yayvan olanına yelpaze denir.
    trueStatement: Birikinti konileri dağ eteklerinde oluşur.
    falseStatement: Birikinti konileri dağ doruklarında oluşur.
    visual: { shared: riverForms, highlight: [Akarsu biriktirmesi] }
  - id: fm3wt69n
    front: Yan yana gelişen birikinti koni ve yelpazelerinin birleşmesiyle hangi ova tipi oluşur?
    back: Dağ eteği ovası
    explanation: Hafif eğimli ve yer altı suyunca zengindir; Uludağ’ın kuzey önündeki düzlük örnektir.
    trueStatement: Birikinti konilerinin birleşmesiyle dağ eteği ovası oluşur.
    falseStatement: Birikinti konilerinin birleşmesiyle karstik ova oluşur.
    visual: { kind: steps, steps: [Birikinti konisi, Birikinti yelpazesi, Dağ eteği ovası], highlight: [Dağ eteği ovası] }
  - id: ldhierxj
    front: Bir kıyıda büyük bir deltanın gelişmesi, oradaki deniz derinliği hakkında neyi gösterir?
    back: Kıyının sığ olduğunu
    explanation: Alüvyon ancak kıta sahanlığı geniş, akıntı ve gelgit zayıfsa birikip su yüzüne çıkar.
    trueStatement: Deltalar kıta sahanlığının geniş olduğu kıyılarda kolay gelişir.
    falseStatement: Deltalar kıta sahanlığının dar olduğu kıyılarda kolay gelişir.
    visual: { kind: hierarchy, root: Delta oluşum koşulları, children: [{ label: Sığ kıyı }, { label: Bol alüvyon }, { label: Zayıf akıntı }, { label: Zayıf gelgit }], highlight: [Sığ kıyı] }
  - id: clyifw77
    front: Akarsu yatağının genişlediği yerde kum ve çakılın yatak ortasında birikmesiyle hangi şekil oluşur?
    back: Irmak adası (kum adası)
    explanation: Taşıma gücü azalan akarsu yükünü bırakır ve kollara ayrılır; Meriç’te örnekleri vardır.
    trueStatement: Irmak adası akarsu biriktirmesiyle oluşur.
    falseStatement: Irmak adası rüzgâr aşındırmasıyla oluşur.
    visual: { shared: riverForms, highlight: [Akarsu biriktirmesi] }
  - id: f37n5598
    front: Bir akarsuyun biriktirmeye başlamasının yatakla ilgili temel nedeni nedir?
    back: Eğimin azalması
    explanation: Akış yavaşlayınca taşıma gücü düşer; yük iriden inceye doğru çökelir.
    trueStatement: Yatak eğimi azalan akarsuda biriktirme artar.
    falseStatement: Yatak eğimi azalan akarsuda derine aşındırma artar.
    visual: { kind: steps, steps: [Eğim azalır, Akış yavaşlar, Taşıma gücü düşer, Alüvyon birikir], highlight: [Eğim azalır] }
  - id: mb345cbj
    front: Denize dökülen bir akarsuyun yatağını aşındırabileceği en alt düzeye ne denir?
    back: Genel taban seviyesi
    explanation: Bu düzey deniz yüzeyidir; göle dökülen akarsu için göl yüzeyi yerel sınırı oluşturur.
    trueStatement: Akarsular için genel taban seviyesi deniz yüzeyidir.
    falseStatement: Akarsular için genel taban seviyesi kalıcı kar sınırıdır.
    visual: { kind: comparison, columns: [{ title: Genel taban seviyesi, items: [Deniz yüzeyi, Aşındırmanın son sınırı] }, { title: Yerel taban seviyesi, items: [Göl ya da ova yüzeyi, Geçici sınır] }], highlight: [Genel taban seviyesi] }
  - id: wcg71m72
    front: İç Anadolu ve Güneydoğu’da rüzgârın şekillendirici etkisini artıran temel doğal koşul nedir?
    back: Kuraklık ve cılız bitki örtüsü
    explanation: Kuru ve çıplak zemindeki gevşek taneler kolayca savrulur.
    trueStatement: Rüzgâr şekilleri kurak ve bitki örtüsü cılız yerlerde yaygındır.
    falseStatement: Rüzgâr şekilleri nemli ve bitki örtüsü gür yerlerde yaygındır.
    visual: { kind: map, provinces: [Konya, Aksaray, Şanlıurfa, Iğdır], caption: Rüzgârın etkili olduğu kurak alanlar }
  - id: ptpmko6i
    front: Rüzgârın savurduğu kumların bir kayanın alt kısmını daha çok aşındırmasıyla hangi şekil oluşur?
    back: Mantar kaya
    explanation: Kum taneleri yere yakın taşınır. Benzer görünen peribacasını ise esas olarak sel suları oyar.
    trueStatement: Mantar kaya rüzgâr aşındırmasıyla oluşur.
    falseStatement: Mantar kaya buzul biriktirmesiyle oluşur.
    visual: { shared: windForms, highlight: [Mantar kaya] }
  - id: nrwi3q1a
    front: Rüzgârın biriktirdiği hilal biçimli kum tepelerine ne denir?
    back: Barkan
    explanation: Hilalin uçları rüzgârın gittiği yönü gösterir; Karapınar çevresinde örnekleri görülmüştür.
    trueStatement: Hilal biçimli kumullara barkan denir.
    falseStatement: Hilal biçimli kumullara moren denir.
    visual: { shared: windForms, highlight: [Barkan] }
  - id: mghfxt88
    front: Rüzgârın yumuşak katmanları oymasıyla esiş yönünde uzanan oluk ve sırtlara ne denir?
    back: Yardang
    explanation: Dirençli kısımlar sırt olarak kalır; kurak bölgelere özgü bir aşınım şeklidir.
    trueStatement: Yardang bir rüzgâr aşınım şeklidir.
    falseStatement: Yardang bir dalga birikim şeklidir.
    visual: { shared: windForms, highlight: [Yardang] }
  - id: osesc0gt
    front: Ayrışan kaya yüzeyinden tanelerin rüzgârla uzaklaştırılması sonucu oluşan kovuklara ne denir?
    back: Tafoni
    explanation: Kuş yuvasını andıran bu oyuklar, kayanın zayıf kısımlarının boşalmasıyla gelişir.
    trueStatement: Kaya yüzeyindeki kuş yuvasına benzer oyuklar tafonidir.
    falseStatement: Kaya yüzeyindeki kuş yuvasına benzer oyuklar tombolodur.
    visual: { shared: windForms, highlight: [Tafoni] }
  - id: z4uuo8gw
    front: Gece–gündüz sıcaklık farkının yüksek olduğu kurak iç kesimlerde hangi çözülme türü baskındır?
    back: Fiziksel (mekanik) çözülme
    explanation: Genleşip büzülen kayaç, bileşimi değişmeden çatlar ve parçalanır.
    trueStatement: İç Anadolu’da fiziksel çözülme baskındır.
    falseStatement: Doğu Karadeniz kıyısında fiziksel çözülme baskındır.
    visual: { kind: comparison, columns: [{ title: Fiziksel çözülme, items: [Sıcaklık farkı ve don, Kurak iç kesimler] }, { title: Kimyasal çözünme, items: [Nem ve sıcaklık, Yağışlı kıyılar] }], highlight: [Fiziksel çözülme] }
  - id: i38hqhef
    front: Kayaçların kimyasal yolla ayrışmasının Rize çevresinde çok etkili olmasının nedeni nedir?
    back: Yıl boyu nemli ve ılık olması
    explanation: Su, mineralleri çözüp değiştirir; bu yüzden yörede kalın bir ayrışma örtüsü gelişir.
    trueStatement: Kimyasal ayrışma Rize’de Konya’dakinden etkilidir.
    falseStatement: Kimyasal ayrışma Konya’da Rize’dekinden etkilidir.
    visual: { kind: map, provinces: [Rize, Konya], caption: 'Nemli Rize’de kimyasal, kurak Konya’da fiziksel ayrışma baskın' }
  - id: x7hdtg2y
    front: Türkiye’de buzul şekillerinin kıyı ovalarında hiç görülmemesi hangi konum özelliğinin sonucudur?
    back: Enleminin (orta kuşakta olmasının)
    explanation: Buzul çağında bile buzullar bu enlemlerde deniz seviyesine inememiştir.
    trueStatement: Türkiye kıyılarında buzul şekli bulunmaması enlemin sonucudur.
    falseStatement: Türkiye kıyılarında buzul şekli bulunmaması boylamın sonucudur.
    visual: { kind: steps, steps: [Türkiye orta kuşaktadır, Kalıcı kar sınırı yüksektedir, Buzullar kıyıya inemez], highlight: [Türkiye orta kuşaktadır] }
  - id: x0kvatpb
    front: Kaçkar ve Aladağlar’da buzul şekli varken Yıldız Dağları’nda bulunmamasının nedeni nedir?
    back: Yıldız Dağları’nın alçak olması
    explanation: Türkiye’de buzul izleri genellikle 2.000 metrenin üzerindedir; Yıldızlar bunun yarısı kadardır.
    trueStatement: Aladağlar’da buzul aşınım şekilleri bulunur.
    falseStatement: Yıldız Dağları’nda buzul aşınım şekilleri bulunur.
    visual: { kind: barChart, unit: m, bars: [{ label: Kaçkar, value: 3900 }, { label: Aladağlar, value: 3750 }, { label: Yıldız Dağları, value: 1030 }], highlight: [Yıldız Dağları], caption: Yaklaşık doruk yükseltileri }
  - id: m0xdhgon
    front: Buzulların dağların doruk kesiminde oyduğu çanaklara ne denir?
    back: Sirk (buz yalağı)
    explanation: Buz eriyince bu çanaklarda küçük göller oluşur; Kaçkarlarda çok sayıda örneği vardır.
    trueStatement: Sirk, buzul aşındırmasıyla oluşan bir çanaktır.
    falseStatement: Sirk, karstik çözünmeyle oluşan bir çanaktır.
    visual: { shared: glacialForms, highlight: [Sirk] }
  - id: rugd2507
    front: Buzulların taşıyıp eridiği yerde bıraktığı irili ufaklı malzemeye ne denir?
    back: Moren (buzul taşı)
    explanation: Akarsu alüvyonundan farklı olarak taneler boylarına göre ayrılmadan karışık birikir.
    trueStatement: Buzulların biriktirdiği malzemeye moren denir.
    falseStatement: Buzulların biriktirdiği malzemeye lös denir.
    visual: { shared: glacialForms, highlight: [Moren] }
  - id: vgocwaqe
    front: Yüksek dağlarda görülen U biçimli tekne vadileri hangi dış kuvvet oluşturur?
    back: Buzullar
    explanation: Kalın kütle, vadinin hem tabanını hem yamaçlarını aşındırarak enine kesiti genişletir.
    trueStatement: Kaçkarlardaki U biçimli vadileri buzullar oymuştur.
    falseStatement: Kaçkarlardaki U biçimli vadileri rüzgârlar oymuştur.
    visual: { shared: glacialForms, highlight: [Buzul vadisi] }
  - id: ttc0lx58
    front: Buzulun üzerinden geçerken cilalayıp çizdiği ana kaya tümseklerine ne denir?
    back: Hörgüç kaya
    explanation: Buzun geldiği yüz yatık ve düzgün, öteki yüz dik ve pürüzlü olur.
    trueStatement: Hörgüç kaya bir buzul aşınım şeklidir.
    falseStatement: Hörgüç kaya bir akarsu birikim şeklidir.
    visual: { shared: glacialForms, highlight: [Hörgüç kaya] }
  - id: dvkxvwil
    front: Türkiye’nin güncel vadi buzullarının en büyükleri hangi ilin dağlarındadır?
    back: Hakkâri
    explanation: Cilo Dağları 4.000 metreyi aşar; buradaki buzullar ısınmayla hızla gerilemektedir.
    trueStatement: Hakkâri’nin dağlarında güncel vadi buzulları bulunur.
    falseStatement: Muğla’nın dağlarında güncel vadi buzulları bulunur.
    visual: { kind: map, provinces: [Hakkâri], markers: [{ label: Cilo buzulları, lat: 37.5, lon: 44.0, shape: peak }] }
  - id: mjiqxnz7
    front: Doruğu takke biçimli bir buzulla örtülü olan dağımız hangisidir?
    back: Ağrı Dağı
    explanation: Koninin tepesi kalıcı kar sınırının çok üzerindedir; buz örtüsü her yöne doğru sarkar.
    trueStatement: Ağrı Dağı’nın doruğunda takke buzulu bulunur.
    falseStatement: Kaz Dağı’nın doruğunda takke buzulu bulunur.
    visual: { kind: map, markers: [{ label: Ağrı takke buzulu, lat: 39.7, lon: 44.3, shape: peak }] }
  - id: lenaqwb7
    front: Marmara Bölgesi’nde eski buzulların izlerini taşıyan dağ hangisidir?
    back: Uludağ
    explanation: Bölgede 2.500 metreyi aşan tek dağdır; kuzey yamacında buz yalakları bulunur.
    trueStatement: Marmara’da buzul şekilleri Uludağ’da görülür.
    falseStatement: Marmara’da buzul şekilleri Koru Dağı’nda görülür.
    visual: { kind: map, provinces: [Bursa], markers: [{ label: Uludağ, lat: 40.07, lon: 29.22, shape: peak }] }
  - id: hjzyza8e
    front: Dalgaların yüksek kıyıların altını oyup üstünü çökertmesiyle oluşan dikliklere ne denir?
    back: Falez (yalıyar)
    explanation: Dağların denize yakın uzandığı Doğu ve Batı Karadeniz ile Teke kıyılarında yaygındır.
    trueStatement: Falezler dalga aşındırmasıyla oluşur.
    falseStatement: Falezler dalga biriktirmesiyle oluşur.
    visual: { kind: steps, steps: [Dalgalar yamacın altını oyar, Üstteki kütle çöker, Dik falez oluşur, Kıyı karaya doğru geriler], highlight: [Dik falez oluşur] }
  - id: x4byc7dd
    front: Falez geriledikçe önünde kalan, hafif eğimli kayalık düzlüğe ne denir?
    back: Abrazyon (dalga aşınım) platformu
    explanation: Düzlük genişledikçe dalgalar dik yamaca ulaşamaz ve gerileme yavaşlar.
    trueStatement: Abrazyon platformu falezlerin önünde gelişir.
    falseStatement: Abrazyon platformu birikinti konilerinin önünde gelişir.
    visual: { kind: figure, description: Dik falezin önünde denize doğru uzanan aşınım platformu, points: [{ name: _A, x: 0, y: 0 }, { name: _B, x: 0, y: 4 }, { name: _C, x: 3, y: 4 }, { name: _D, x: 3.2, y: 1.3 }, { name: _E, x: 9, y: 0.8 }, { name: _F, x: 10, y: 0 }], polygons: [[_A, _B, _C, _D, _E, _F]], segments: [{ start: _C, end: _D, label: Falez }, { start: _D, end: _E, label: Platform, highlighted: true }] }
  - id: o9t6ybjx
    front: Kapıdağ örneğinde olduğu gibi, bir adanın kum setiyle karaya bağlanmasıyla oluşan şekle ne denir?
    back: Tombolo (saplı ada)
    explanation: Adanın gerisinde dalgalar zayıflar ve kum birikir; ada yarımadaya dönüşür.
    trueStatement: Kapıdağ Yarımadası bir tombolo örneğidir.
    falseStatement: Kapıdağ Yarımadası bir delta örneğidir.
    visual: { kind: map, provinces: [Balıkesir], markers: [{ label: Kapıdağ, lat: 40.46, lon: 27.85 }] }
  - id: xd6zl4a9
    front: Bir koyun önünün kıyı kordonuyla kapanması sonucu oluşan su kütlesine ne denir?
    back: Lagün (deniz kulağı)
    explanation: Dalga biriktirmesinin etkili olduğu sığ kıyılarda ve delta kenarlarında gelişir.
    trueStatement: Lagünler dalga biriktirmesinin etkili olduğu sığ kıyılarda oluşur.
    falseStatement: Lagünler dalga aşındırmasının etkili olduğu derin kıyılarda oluşur.
    visual: { kind: steps, steps: [Koy ağzında kıyı oku büyür, Kordon koyun önünü kapatır, Geride lagün kalır], highlight: [Geride lagün kalır] }
  - id: bxazm8nk
    front: Dalga ve akıntıların biriktirdiği, bir ucu karaya bağlı olarak denize uzanan kum setine ne denir?
    back: Kıyı oku
    explanation: Kıyı boyunca taşınan kumlar koy ağzında birikir; Fethiye Ölüdeniz’de örneği görülür.
    trueStatement: Kıyı oku dalga ve akıntı biriktirmesiyle oluşur.
    falseStatement: Kıyı oku buzul aşındırmasıyla oluşur.
    visual: { kind: comparison, columns: [{ title: Dalga aşındırması, items: [Falez, Aşınım platformu, Doğal köprü] }, { title: Dalga biriktirmesi, items: [Kıyı oku, Tombolo, Kumsal] }], highlight: [Dalga biriktirmesi] }
  - id: qhtrb4bw
    front: Dağların denize paralel uzandığı Karadeniz’de hangi kıyı tipi egemendir?
    back: Boyuna kıyı
    explanation: Kıyı çizgisi sadedir; koy, körfez, ada ve doğal liman azdır.
    trueStatement: Karadeniz’de boyuna kıyı tipi egemendir.
    falseStatement: Karadeniz’de enine kıyı tipi egemendir.
    visual: { shared: coastTypes, highlight: [Boyuna] }
  - id: j3p15glp
    front: Edremit ile Kuşadası arasında körfez ve yarımadaların birbirini izlediği kıyı tipi hangisidir?
    back: Enine kıyı
    explanation: Denize dik uzanan horstlar yarımadaları, grabenler körfezleri oluşturur.
    trueStatement: Edremit–Kuşadası arasında enine kıyılar görülür.
    falseStatement: Edremit–Kuşadası arasında boyuna kıyılar görülür.
    visual: { kind: map, markers: [{ label: Edremit Körfezi, lat: 39.48, lon: 26.7 }, { label: İzmir Körfezi, lat: 38.5, lon: 26.8 }, { label: Kuşadası Körfezi, lat: 37.85, lon: 27.15 }] }
  - id: tdiuc8ph
    front: Eski akarsu vadilerinin deniz altında kalmasıyla oluşan İstanbul Boğazı ve Haliç hangi kıyı tipidir?
    back: Ria tipi kıyı
    explanation: İstanbul’daki Haliç, adına karşın gelgitle oluşmamıştır. Menteşe kıyıları da bu tiptedir.
    trueStatement: İstanbul Boğazı ria tipi kıyıya örnektir.
    falseStatement: İstanbul Boğazı fiyort tipi kıyıya örnektir.
    visual: { shared: coastTypes, highlight: [Ria] }
  - id: i8kkpf6f
    front: Kaş çevresinde kıyıya paralel sırtların su altında kalıp ada dizilerine dönüşmesiyle hangi kıyı tipi oluşmuştur?
    back: Dalmaçya tipi kıyı
    explanation: Deniz çukur kesimleri doldurmuş, sırtlar Kekova gibi uzun adalar olarak kalmıştır.
    trueStatement: Kaş çevresinde Dalmaçya tipi kıyı görülür.
    falseStatement: Kaş çevresinde skyer tipi kıyı görülür.
    visual: { kind: map, provinces: [Antalya], markers: [{ label: Kaş–Kekova, lat: 36.19, lon: 29.75 }] }
  - id: vselgoi0
    front: Büyükçekmece’de olduğu gibi, suyla dolan geniş vadi ağızlarının kordonla kapandığı kıyı tipi hangisidir?
    back: Limanlı kıyı
    explanation: Alçak kıyılarda gelişir; riadan farkı, vadi ağzının kum setiyle kapanmış olmasıdır.
    trueStatement: Büyükçekmece çevresi limanlı kıyı tipine örnektir.
    falseStatement: Büyükçekmece çevresi Dalmaçya kıyı tipine örnektir.
    visual: { shared: coastTypes, highlight: [Limanlı] }
  - id: ujuii0hh
    front: Mersin–Silifke arasında karstik kanyonların ağzını denizin basmasıyla oluşan kıyı tipi hangisidir?
    back: Kalanklı kıyı
    explanation: Kalker arazide dar, dik yamaçlı küçük koylar ortaya çıkar.
    trueStatement: Kalanklı kıyılar karstik arazide gelişir.
    falseStatement: Kalanklı kıyılar delta arazisinde gelişir.
    visual: { shared: coastTypes, highlight: [Kalanklı] }
  - id: ou1du2qb
    front: Türkiye’de fiyort ve skyer kıyılarının bulunmaması, kıyılarda hangi dış kuvvetin etkili olmadığını gösterir?
    back: Buzulların
    explanation: Bu kıyılar Norveç ve Finlandiya gibi yüksek enlem ülkelerinde görülür.
    trueStatement: Türkiye’de fiyort kıyı yoktur çünkü buzullar kıyıya inmemiştir.
    falseStatement: Türkiye’de fiyort kıyı yoktur çünkü akarsular kıyıya inmemiştir.
    visual: { kind: table, headers: [Bizde olmayan kıyı, Gerektirdiği etken], rows: [[Fiyort ve skyer, Buzul], [Haliç ve watt, Güçlü gelgit], [Resif, Tropikal sıcak deniz]], highlight: [Fiyort ve skyer] }
  - id: q1ez4nkw
    front: Türkiye’de haliç ve watt tipi kıyıların gelişmemesinin nedeni nedir?
    back: Gelgit genliğinin az olması
    explanation: Okyanusa kıyımız yoktur; iç denizlerde suyun kabarıp çekilmesi çok zayıftır.
    trueStatement: Türkiye’de watt kıyısı bulunmaması gelgitin zayıflığındandır.
    falseStatement: Türkiye’de watt kıyısı bulunmaması tuzluluğun azlığındandır.
    visual: { kind: steps, steps: [Türkiye’nin okyanusa kıyısı yoktur, Gelgit genliği küçüktür, Haliç ve watt kıyısı gelişmez], highlight: [Gelgit genliği küçüktür] }
  - id: hgraqiju
    front: Kıyıdan yaklaşık 200 metre derinliğe kadar uzanan deniz tabanına ne denir?
    back: Kıta sahanlığı (şelf)
    explanation: Karanın su altındaki devamıdır; Ege’de geniş, Doğu Karadeniz’de dardır.
    trueStatement: Kıta sahanlığı Ege’de Doğu Karadeniz’dekinden geniştir.
    falseStatement: Kıta sahanlığı Doğu Karadeniz’de Ege’dekinden geniştir.
    visual: { kind: figure, description: Hafif eğimli şelfin ardından dik kıta yamacı başlar, points: [{ name: _A, x: 0, y: 0 }, { name: _B, x: 0, y: 4 }, { name: _C, x: 2, y: 3.3 }, { name: _D, x: 7, y: 2.8 }, { name: _E, x: 9, y: 0 }, { name: _F, x: 10, y: 3.3 }], polygons: [[_A, _B, _C, _D, _E]], segments: [{ start: _C, end: _D, label: Şelf, highlighted: true }, { start: _D, end: _E, label: Yamaç }, { start: _C, end: _F, dashed: true }] }
  - id: lk5rqvts
    front: Gerçek kıyı uzunluğu ile kuş uçuşu uzunluk arasındaki fark hangi deniz kıyımızda en fazladır?
    back: Ege Denizi
    explanation: Çok sayıda koy, körfez ve yarımada nedeniyle en uzun kıyı şeridimiz buradadır.
    trueStatement: Girinti ve çıkıntısı en fazla olan kıyılarımız Ege’dedir.
    falseStatement: Girinti ve çıkıntısı en fazla olan kıyılarımız Karadeniz’dedir.
    visual: { kind: map, provinces: [Balıkesir, İzmir, Aydın, Muğla], caption: Girintili çıkıntılı Ege kıyıları }
  - id: rdspqoae
    front: Orta Karadeniz kıyılarında falezlerin doğu ve batıya göre az olmasının nedeni nedir?
    back: Dağların kıyıdan geride olması
    explanation: Samsun çevresinde kıyı alçak ve sığdır; aşındırma yerine biriktirme öne çıkar.
    trueStatement: Samsun kıyılarında falez, Rize kıyılarındakinden azdır.
    falseStatement: Rize kıyılarında falez, Samsun kıyılarındakinden azdır.
    visual: { kind: map, provinces: [Samsun], paths: [{ label: Canik Dağları, style: range, points: [[41.2, 35.7], [40.9, 36.6], [40.65, 37.5]] }] }
  - id: i7glapvy
    front: Bugünkü deniz seviyesinden yüksekte kalmış eski kıyı düzlüklerine ne denir?
    back: Kıyı taraçası (sekisi)
    explanation: Karanın yükseldiğini ya da denizin çekildiğini gösterir; üzerinde deniz kabukları bulunabilir.
    trueStatement: Kıyı taraçaları deniz seviyesinin karaya göre değiştiğini gösterir.
    falseStatement: Kıyı taraçaları deniz seviyesinin karaya göre sabit kaldığını gösterir.
    visual: { kind: steps, steps: [Dalgalar kıyıda düzlük oluşturur, Kara yükselir ya da deniz çekilir, Düzlük taraça olarak yüksekte kalır], highlight: [Düzlük taraça olarak yüksekte kalır] }
  - id: b7w20npq
    front: Trakya’nın Ege kıyısında, Gelibolu Yarımadası’nın kuzeyinde uzanan körfez hangisidir?
    back: Saros Körfezi
    explanation: Kuzey Anadolu Fayı’nın batı uzantısı üzerindeki bir çöküntüye yerleşmiştir.
    trueStatement: Gelibolu Yarımadası’nın kuzeyinde Saros Körfezi bulunur.
    falseStatement: Gelibolu Yarımadası’nın kuzeyinde Gemlik Körfezi bulunur.
    visual: { kind: map, markers: [{ label: Saros Körfezi, lat: 40.53, lon: 26.5 }] }
  - id: jxiaimg7
    front: Bodrum ile Datça yarımadaları arasında hangi körfez yer alır?
    back: Gökova Körfezi
    explanation: Bir çöküntü oluğunu denizin basmasıyla oluşmuştur; Bodrum’un kuzeyinde ise Güllük vardır.
    trueStatement: Bodrum ile Datça arasında Gökova Körfezi bulunur.
    falseStatement: Bodrum ile Datça arasında Çandarlı Körfezi bulunur.
    visual: { kind: map, provinces: [Muğla], markers: [{ label: Gökova Körfezi, lat: 36.92, lon: 27.9 }] }
  - id: hr6vemzn
    front: Antalya kent merkezinin önündeki falezler hangi kayaçtan oluşan düzlüğün kenarındadır?
    back: Traverten
    explanation: Toroslardan gelen kireçli sular geniş basamaklar çökeltmiş, dalgalar kenarını dikleştirmiştir.
    trueStatement: Antalya kenti traverten düzlüğü üzerinde kuruludur.
    falseStatement: Antalya kenti bazalt düzlüğü üzerinde kuruludur.
    visual: { kind: map, provinces: [Antalya], markers: [{ label: Antalya falezleri, lat: 36.87, lon: 30.72 }] }
  - id: b5f1aumm
    front: Menderes büklümünün boynundan kopup yatak dışında kalmasıyla oluşan hilal biçimli göle ne denir?
    back: Kopuk menderes gölü (azmak)
    explanation: Taşkın sırasında akarsu kestirme bir yatak açar; eski büklümün ağızları alüvyonla tıkanır.
    trueStatement: Kopuk menderes gölleri az eğimli ova tabanlarında oluşur.
    falseStatement: Kopuk menderes gölleri dik eğimli çentik vadilerde oluşur.
    visual: { kind: steps, steps: [Büklümün boynu daralır, Akarsu kestirme yatak açar, Eski büklüm göle dönüşür], highlight: [Eski büklüm göle dönüşür] }
  - id: ghibnnuq
    front: Akarsuyun yatağını kaynağına doğru kazıp komşu akarsuyun sularını kendine katmasına ne denir?
    back: Kapma
    explanation: Geriye aşındırmayla gerçekleşir; güçlü akarsuyun havzası ve boyu büyür.
    trueStatement: Kapma olayı geriye aşındırmanın sonucudur.
    falseStatement: Kapma olayı delta birikiminin sonucudur.
    visual: { kind: steps, steps: [Akarsu geriye doğru aşındırır, Su bölümü çizgisini aşar, Komşu akarsuyu kapar, Havzası genişler], highlight: [Komşu akarsuyu kapar] }
