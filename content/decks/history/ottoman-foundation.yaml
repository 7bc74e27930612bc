title: Osmanlı Kuruluş Dönemi
icon: tent
levels: [P3, P93, P94]
sortIndex: 40
sharedVisuals:
  early:
    kind: timeline
    events:
      - { date: 1302, label: Koyunhisar Savaşı }
      - { date: 1326, label: Bursa’nın fethi }
      - { date: 1329, label: Maltepe (Palekanon) Savaşı }
      - { date: 1331, label: İznik’in fethi }
      - { date: 1337, label: İzmit’in fethi }
      - { date: 1354, label: Gelibolu’nun fethi }
  balkans:
    kind: timeline
    events:
      - { date: 1364, label: Sırpsındığı Savaşı }
      - { date: 1371, label: Çirmen Savaşı }
      - { date: 1389, label: I. Kosova Savaşı }
      - { date: 1396, label: Niğbolu Savaşı }
      - { date: 1402, label: Ankara Savaşı }
      - { date: 1444 (yaz), label: Edirne-Segedin Antlaşması }
      - { date: 1444 (kasım), label: Varna Savaşı }
      - { date: 1448, label: II. Kosova Savaşı }
  titles:
    kind: table
    headers: [Hükümdar, Anıldığı ünvan]
    rows:
      - [Osman Bey, Gazi]
      - [I. Murat, Hüdavendigâr]
      - [I. Bayezid, Yıldırım ve Sultan-ı İklim-i Rum]
      - [I. Mehmet, Çelebi]
  growth:
    kind: hierarchy
    root: Osmanlı’nın büyüme nedenleri
    children:
      - { label: Uç konumu, detail: Zayıf Bizans’a komşuluk }
      - { label: Gaza, detail: Savaşçıları beyliğe çekme }
      - { label: İskân, detail: Fetihleri kalıcı kılma }
      - { label: İstimalet, detail: Yerli halkı kazanma }
      - { label: Merkeziyetçilik, detail: Ülkeyi paylaştırmama }
  annexations:
    kind: table
    headers: [Beylik, Toprak kazanma yolu]
    rows:
      - [Karesioğulları, Taht kavgasından yararlanma]
      - [Germiyanoğulları, "Önce çeyiz, sonra vasiyet"]
      - [Hamitoğulları, Satın alma]
      - [Karamanoğulları, Savaş]
  recovery:
    kind: timeline
    events:
      - { date: 1402, label: Fetret Devri başlar }
      - { date: 1413, label: Çelebi Mehmet birliği sağlar }
      - { date: 1416, label: Venedik’le deniz savaşı }
      - { date: 1422, label: Düzmece Mustafa olayı sona erer }
      - { date: 1430, label: Selanik’in fethi }
      - { date: 1446, label: Buçuktepe İsyanı }
  institutions:
    kind: table
    headers: [Hükümdar, Kurumlaşma adımı]
    rows:
      - [Osman Bey, İlk kadı ve ilk pazar vergisi]
      - [Orhan Bey, "İlk düzenli ordu, medrese ve divan"]
      - [I. Murat, Yeniçeri Ocağı ve Rumeli Beylerbeyliği]
      - [I. Bayezid, Anadolu Beylerbeyliği]
cards:
  - id: oybd3yhk
    front: Osmanlı hanedanı, geleneksel anlatıya göre Oğuzların hangi boyundan gelir?
    back: Kayı
    explanation: Bozok koluna bağlı bu boyun adı “güçlü, sağlam” anlamına gelir.
    trueStatement: Osmanlı hanedanı Oğuzların Kayı boyuna dayandırılır.
    falseStatement: Osmanlı hanedanı Oğuzların Avşar boyuna dayandırılır.
    visual: { kind: steps, caption: Geleneksel soy anlatısı, steps: [Oğuzlar, Bozok kolu, Kayı boyu, Osmanlı hanedanı], highlight: [Kayı boyu] }
  - id: v95zkc4a
    front: Osmanlı Beyliği hangi kışlak ve yaylak çevresinde kuruldu?
    back: Söğüt ve Domaniç
    explanation: Bizans sınırındaki bu uç bölgesi, batıya doğru genişlemeye elverişliydi.
    trueStatement: Osmanlı Beyliği Söğüt ve Domaniç çevresinde kuruldu.
    falseStatement: Osmanlı Beyliği Birgi ve Ayasuluk çevresinde kuruldu.
    visual: { kind: map, provinces: [Bilecik, Kütahya], caption: "Söğüt Bilecik’te, Domaniç Kütahya’dadır" }
  - id: b4eudi4q
    front: Osmanlılarla Bizans ordusu arasındaki ilk savaş hangisidir?
    back: Koyunhisar (Bafeus) Savaşı
    explanation: 1302’deki zafer Osman Bey’in ününü artırdı ve çevredeki Türkmenleri ona bağladı.
    trueStatement: İlk Osmanlı-Bizans savaşı Koyunhisar Savaşı’dır.
    falseStatement: İlk Osmanlı-Bizans savaşı Maltepe Savaşı’dır.
    visual: { shared: early, highlight: [Koyunhisar Savaşı] }
  - id: zyvj4mc1
    front: Osmanlıların Rumeli’de elde ettiği ilk toprak parçası neresidir?
    back: Çimpe Kalesi
    explanation: Bizans’taki taht mücadelesine yapılan yardımla elde edildi; Balkan fetihlerine üs oldu.
    trueStatement: Osmanlıların Rumeli’deki ilk toprağı Çimpe Kalesi’dir.
    falseStatement: Osmanlıların Rumeli’deki ilk toprağı Niğbolu Kalesi’dir.
    visual: { kind: map, provinces: [Çanakkale], markers: [{ label: Çimpe, lat: 40.49, lon: 26.73 }] }
  - id: ns6rdkdk
    front: Osmanlı topraklarına katılan ilk Anadolu beyliği hangisidir?
    back: Karesioğulları
    explanation: Orhan Bey dönemindeki bu katılım, Anadolu Türk birliği yolunda ilk adımdır.
    trueStatement: Osmanlı’ya katılan ilk beylik Karesioğullarıdır.
    falseStatement: Osmanlı’ya katılan ilk beylik Karamanoğullarıdır.
    visual: { shared: annexations, highlight: [Karesioğulları] }
  - id: os08ivvf
    front: Karesioğullarının alınması Osmanlılara Rumeli’ye geçişi kolaylaştıran hangi askerî gücü kazandırdı?
    back: Donanma
    explanation: Hacı İlbey ve Evrenos Bey gibi deneyimli komutanlar da Osmanlı hizmetine girdi.
    trueStatement: Osmanlılar Karesioğullarını alarak ilk donanmasına sahip oldu.
    falseStatement: Osmanlılar Hamitoğullarını alarak ilk donanmasına sahip oldu.
    visual: { kind: steps, steps: [Karesi toprakları alınır, Gemiler ve denizciler Osmanlı’ya geçer, Rumeli’ye geçiş kolaylaşır], highlight: [Gemiler ve denizciler Osmanlı’ya geçer] }
  - id: hla9hzfl
    front: Osmanlıların Anadolu’daki Türkmenleri Rumeli’de fethedilen yerlere yerleştirmesine ne denir?
    back: İskân politikası
    explanation: Fetihleri kalıcı kıldı; konargöçerleri yerleşik hayata geçirip üretimi artırdı.
    trueStatement: İskân politikası Rumeli’deki fetihleri kalıcı kılmayı amaçladı.
    falseStatement: İskân politikası Rumeli’deki Türkleri Anadolu’ya taşımayı amaçladı.
    visual: { shared: growth, highlight: [İskân] }
  - id: e4vo3ylp
    front: Osmanlıların fethettiği yerlerdeki gayrimüslim halkı hoşgörü ve adaletle kazanma siyasetine ne denir?
    back: İstimalet
    explanation: Sözcük “gönül alma, kendine çekme” demektir; inançlara dokunulmaması ve hafif vergiler direnişi azalttı.
    trueStatement: Fethedilen yerlerin halkını hoşgörüyle kazanmaya istimalet denir.
    falseStatement: Fethedilen yerlerin halkını hoşgörüyle kazanmaya müsadere denir.
    visual: { shared: growth, highlight: [İstimalet] }
  - id: ws4rkhen
    front: Osmanlıların Bizans’a karşı İslam adına savaşarak Türkmenlerin desteğini kazanmasını sağlayan anlayış nedir?
    back: Gaza (cihat) anlayışı
    explanation: Başlangıçta öteki beyliklerle çatışmayıp batıya yönelmek, beyliğe saygınlık ve savaşçı kazandırdı.
    trueStatement: Osmanlılar kuruluşta gaza anlayışıyla Bizans’a yöneldi.
    falseStatement: Osmanlılar kuruluşta gaza anlayışıyla Memlüklere yöneldi.
    visual: { shared: growth, highlight: [Gaza] }
  - id: h1u0kfz9
    front: Osmanlılarla Haçlılar arasındaki ilk savaş olarak hangisi kabul edilir?
    back: Sırpsındığı Savaşı
    explanation: Geleneksel anlatıya göre Hacı İlbey, Balkan ordusunu 1364’te gece baskınıyla dağıttı. Bazı tarihçiler bunu 1371’deki Çirmen Savaşı ile aynı olay sayar.
    trueStatement: İlk Osmanlı-Haçlı savaşı Sırpsındığı kabul edilir.
    falseStatement: İlk Osmanlı-Haçlı savaşı Niğbolu kabul edilir.
    visual: { shared: balkans, highlight: [Sırpsındığı Savaşı] }
  - id: ztz4ijh5
    front: Yıldırım Bayezid’in Timur’a yenilip esir düştüğü savaş hangisidir?
    back: Ankara Savaşı (1402)
    explanation: Çubuk Ovası’ndaki yenilgi İstanbul’un fethini geciktirdi ve Balkanlardaki ilerleyişi durdurdu.
    trueStatement: Yıldırım Bayezid Ankara Savaşı’nda Timur’a yenildi.
    falseStatement: Yıldırım Bayezid Otlukbeli Savaşı’nda Timur’a yenildi.
    visual: { kind: map, provinces: [Ankara], markers: [{ label: Çubuk Ovası (1402), lat: 40.2, lon: 33.03 }] }
  - id: d70njexn
    front: Yıldırım Bayezid’in oğulları arasında 1402-1413 yıllarında süren taht mücadelesi dönemine ne denir?
    back: Fetret Devri
    explanation: Süleyman, İsa, Musa ve Mehmet çelebilerin mücadelesi devleti dağılmanın eşiğine getirdi.
    trueStatement: 1402-1413 arasındaki taht kavgaları dönemine Fetret Devri denir.
    falseStatement: 1402-1413 arasındaki taht kavgaları dönemine Lale Devri denir.
    visual: { kind: hierarchy, root: Fetret Devri’nin şehzadeleri, children: [{ label: Süleyman Çelebi }, { label: İsa Çelebi }, { label: Musa Çelebi }, { label: Mehmet Çelebi }] }
  - id: br3twe60
    front: Kardeşlerini yenip birliği sağladığı için Osmanlı Devleti’nin ikinci kurucusu sayılan padişah kimdir?
    back: I. Mehmet (Çelebi)
    explanation: Amasya’dan başlattığı mücadeleyi 1413’te Musa Çelebi’yi yenerek kazandı.
    trueStatement: Osmanlı’nın ikinci kurucusu Çelebi Mehmet sayılır.
    falseStatement: Osmanlı’nın ikinci kurucusu Musa Çelebi sayılır.
    visual: { shared: recovery, highlight: [Çelebi Mehmet birliği sağlar] }
  - id: l0xasmg3
    front: Balkanlardaki Türk egemenliğini kesinleştirdiği kabul edilen 1448 tarihli savaş hangisidir?
    back: II. Kosova Savaşı
    explanation: Haçlıların Türkleri Balkanlardan atma umudu bitti; sonuçlarıyla Miryokefalon’a benzetilir.
    trueStatement: Balkanlardaki Türk egemenliği II. Kosova Savaşı’yla kesinleşti.
    falseStatement: Balkanlardaki Türk egemenliği Ploşnik Savaşı’yla kesinleşti.
    visual: { shared: balkans, highlight: [II. Kosova Savaşı] }
  - id: o8dttv7e
    front: Savaş alanında bir Sırp soylusu tarafından şehit edilen Osmanlı padişahı kimdir?
    back: I. Murat
    explanation: 1389’daki I. Kosova Savaşı kazanıldı; yerine oğlu Bayezid geçti.
    trueStatement: I. Murat, I. Kosova Savaşı’nda şehit edildi.
    falseStatement: II. Murat, II. Kosova Savaşı’nda şehit edildi.
    visual: { kind: comparison, columns: [{ title: I. Kosova (1389), items: [I. Murat, Padişah şehit oldu] }, { title: II. Kosova (1448), items: [II. Murat, Hunyadi Yanoş yenildi] }], highlight: [I. Kosova (1389)] }
  - id: wnojzbt3
    front: Yıldırım Bayezid’in 1396’da büyük bir Haçlı ordusunu yendiği savaş hangisidir?
    back: Niğbolu Savaşı
    explanation: Macar Kralı Sigismund’un yönettiği ordu, kuşatma altındaki İstanbul’u kurtarmayı da amaçlıyordu.
    trueStatement: Yıldırım Bayezid Haçlıları Niğbolu’da yendi.
    falseStatement: Yıldırım Bayezid Haçlıları Varna’da yendi.
    visual: { shared: balkans, highlight: [Niğbolu Savaşı] }
  - id: s6bskn71
    front: İstanbul’u kuşatan ilk Osmanlı padişahı kimdir?
    back: Yıldırım Bayezid
    explanation: Yıllarca süren abluka, Haçlı seferi ve ardından Timur tehlikesi yüzünden sonuçsuz kaldı.
    trueStatement: İstanbul’u kuşatan ilk Osmanlı padişahı Yıldırım Bayezid’dir.
    falseStatement: İstanbul’u kuşatan ilk Osmanlı padişahı II. Murat’tır.
    visual: { kind: timeline, events: [{ date: 1390’lar, label: Yıldırım Bayezid’in kuşatmaları }, { date: 1411, label: Musa Çelebi’nin kuşatması }, { date: 1422, label: II. Murat’ın kuşatması }, { date: 1453, label: Fetih }], highlight: [Yıldırım Bayezid’in kuşatmaları] }
  - id: fybllb2f
    front: Yıldırım Bayezid’in Boğaz’ı denetlemek için yaptırdığı, Güzelcehisar da denen kale hangisidir?
    back: Anadolu Hisarı
    explanation: Amaç Karadeniz’den Bizans’a gelecek yardımı kesmekti; karşısındaki hisarı II. Mehmet yaptırdı.
    trueStatement: Anadolu Hisarı’nı Yıldırım Bayezid yaptırdı.
    falseStatement: Rumeli Hisarı’nı Yıldırım Bayezid yaptırdı.
    visual: { kind: comparison, columns: [{ title: Anadolu Hisarı, items: [Güzelcehisar, Yıldırım Bayezid] }, { title: Rumeli Hisarı, items: [Boğazkesen, II. Mehmet] }], highlight: [Anadolu Hisarı] }
  - id: j0w8z3dx
    front: II. Murat’ın 1444’te Macarlarla yaptığı on yıllık barış antlaşması hangisidir?
    back: Edirne-Segedin Antlaşması
    explanation: Art arda gelen yenilgiler üzerine imzalandı; Sırp Despotluğu yeniden kuruldu.
    trueStatement: Edirne-Segedin Antlaşması Macarlarla imzalandı.
    falseStatement: Edirne-Segedin Antlaşması Venediklilerle imzalandı.
    visual: { shared: balkans, highlight: [Edirne-Segedin Antlaşması] }
  - id: rryek8xs
    front: Çocuk yaştaki II. Mehmet’in tahta çıkmasını fırsat bilen Haçlılar 1444’te hangi savaşta yenildi?
    back: Varna Savaşı
    explanation: Ordunun başına yeniden II. Murat geçti; Macar Kralı Ladislas savaşta öldü.
    trueStatement: Barışı bozan Haçlılar 1444’te Varna’da yenildi.
    falseStatement: Barışı bozan Haçlılar 1444’te Mohaç’ta yenildi.
    visual: { kind: steps, steps: [Tahta 12 yaşındaki II. Mehmet çıkar, Haçlılar barışı bozar, II. Murat ordunun başına geçer, Varna’da zafer kazanılır], highlight: [Varna’da zafer kazanılır] }
  - id: a2bs4hd5
    front: Orhan Bey’in 1326’da fethedip başkent yaptığı şehir hangisidir?
    back: Bursa
    explanation: Kuşatmayı Osman Bey başlatmıştı; şehir kısa sürede ipek ticaretinin merkezi oldu.
    trueStatement: Orhan Bey 1326’da Bursa’yı alıp başkent yaptı.
    falseStatement: Orhan Bey 1326’da Edirne’yi alıp başkent yaptı.
    visual: { kind: map, provinces: [Bursa], caption: 1326’da fethedilen başkent }
  - id: d9zzzvin
    front: Orhan Bey’in 1329’da İznik’i kurtarmaya gelen Bizans imparatorunu yendiği savaş hangisidir?
    back: Maltepe (Palekanon) Savaşı
    explanation: III. Andronikos’un yenilmesiyle yardımsız kalan İznik ve İzmit sırayla teslim oldu.
    trueStatement: Orhan Bey Bizans imparatorunu Maltepe Savaşı’nda yendi.
    falseStatement: Orhan Bey Bizans imparatorunu Çirmen Savaşı’nda yendi.
    visual: { shared: early, highlight: [Maltepe (Palekanon) Savaşı] }
  - id: brmlrzys
    front: Orhan Bey döneminde kurulan ilk düzenli Osmanlı ordusunun adı nedir?
    back: Yaya ve müsellem
    explanation: Uzun kale kuşatmalarında aşiret kuvvetleri yetersiz kalınca Türk gençlerinden oluşturuldu.
    trueStatement: İlk düzenli Osmanlı ordusu yaya ve müsellemlerdir.
    falseStatement: İlk düzenli Osmanlı ordusu sekban ve sarıcalardır.
    visual: { kind: comparison, caption: İlk düzenli ordu, columns: [{ title: Yaya, items: [Piyade, Barışta çiftçilik yapar] }, { title: Müsellem, items: [Atlı, Barışta çiftçilik yapar] }] }
  - id: p0wl75w4
    front: İlk Osmanlı medresesi hangi şehirde açıldı?
    back: İznik
    explanation: Orhan Bey’in açtığı medrese, büyüyen devletin kadı ve bilgin ihtiyacını karşılıyordu.
    trueStatement: İlk Osmanlı medresesi İznik’te açıldı.
    falseStatement: İlk Osmanlı medresesi Edirne’de açıldı.
    visual: { kind: map, provinces: [Bursa], markers: [{ label: İznik, lat: 40.43, lon: 29.72 }] }
  - id: f5v30rbw
    front: İlk Osmanlı müderrisi kimdir?
    back: Davud-ı Kayserî
    explanation: Orhan Bey tarafından atandı; tasavvuf ve felsefe alanında eserler verdi.
    trueStatement: İlk Osmanlı müderrisi Davud-ı Kayserî’dir.
    falseStatement: İlk Osmanlı müderrisi Akşemseddin’dir.
    visual: { kind: table, headers: [Kişi, Osmanlı’daki ilki], rows: [[Dursun Fakih, İlk kadı], [Davud-ı Kayserî, İlk müderris], [Çandarlı Kara Halil, İlk kazasker]], highlight: [Davud-ı Kayserî] }
  - id: ozr5gck6
    front: Osman Bey’in Karacahisar’a atadığı ilk Osmanlı kadısı kimdir?
    back: Dursun Fakih
    explanation: Geleneksel anlatıya göre Osman Bey adına ilk hutbeyi de o okumuştur.
    trueStatement: İlk Osmanlı kadısı Dursun Fakih’tir.
    falseStatement: İlk Osmanlı kadısı Molla Gürani’dir.
    visual: { kind: map, provinces: [Eskişehir], markers: [{ label: Karacahisar, lat: 39.74, lon: 30.46 }] }
  - id: zb3ddkz4
    front: Geleneksel anlatıya göre Osman Bey, kızıyla evlendiği hangi şeyh sayesinde Ahilerin desteğini kazandı?
    back: Şeyh Edebali
    explanation: Bu bağ, genç beyliğe esnafın ve dervişlerin gözünde saygınlık sağladı.
    trueStatement: Osman Bey Şeyh Edebali’nin kızıyla evlendi.
    falseStatement: Osman Bey Şeyh Bedreddin’in kızıyla evlendi.
    visual: { kind: steps, steps: [Osman Bey Edebali’ye damat olur, Ahiler beyliği destekler, Toplumsal taban genişler], highlight: [Osman Bey Edebali’ye damat olur] }
  - id: h00ywuqo
    front: Osman Bey döneminde alındığı kabul edilen ilk Osmanlı vergisi hangisidir?
    back: Bac (pazar vergisi)
    explanation: Pazara getirilip satılan mallardan alınırdı; beyliğin mali örgütlenmesinin ilk adımıdır.
    trueStatement: İlk Osmanlı vergisi pazardan alınan bac kabul edilir.
    falseStatement: İlk Osmanlı vergisi savaşta alınan imdadiye kabul edilir.
    visual: { shared: institutions, highlight: [Osman Bey] }
  - id: tqzfonow
    front: Divan ve vezirlik hangi Osmanlı hükümdarı döneminde kuruldu?
    back: Orhan Bey
    explanation: Bu kurumlarla birlikte aşiret düzeninden devlet düzenine geçildi.
    trueStatement: Osmanlı’da divan teşkilatı Orhan Bey döneminde kuruldu.
    falseStatement: Osmanlı’da divan teşkilatı Çelebi Mehmet döneminde kuruldu.
    visual: { shared: institutions, highlight: [Orhan Bey] }
  - id: w7gu9b1i
    front: Yeniçeri Ocağı hangi padişah döneminde kuruldu?
    back: I. Murat
    explanation: Rumeli fetihleri, doğrudan hükümdara bağlı sürekli ve maaşlı bir orduyu gerekli kıldı.
    trueStatement: Yeniçeri Ocağı I. Murat döneminde kuruldu.
    falseStatement: Yeniçeri Ocağı Osman Bey döneminde kuruldu.
    visual: { shared: institutions, highlight: [I. Murat] }
  - id: zw6i0don
    front: Savaş esirlerinin beşte birinin asker yetiştirilmek üzere devlete ayrılmasına ne denir?
    back: Pençik sistemi
    explanation: Farsça “beşte bir” demektir; kapıkulu ordusunun devşirmeden önceki asker kaynağıdır.
    trueStatement: Pençik sistemi savaş esirlerinden asker yetiştirmeye dayanır.
    falseStatement: Pençik sistemi Türkmen köylülerinden asker yetiştirmeye dayanır.
    visual: { kind: barChart, unit: esir, caption: Pençik kuralına göre her beş esirin paylaşımı, bars: [{ label: Devletin payı, value: 1 }, { label: Gazilerin payı, value: 4 }], highlight: [Devletin payı] }
  - id: oab79isi
    front: I. Murat’ın, “Ülke hanedanın ortak malıdır” anlayışının yerine hangi ilkeyi getirdiği kabul edilir?
    back: Ülke padişahın ve oğullarınındır
    explanation: Tahta aday olabileceklerin sayısı azaltılarak merkezî otorite güçlendirildi.
    trueStatement: I. Murat’ın taht hakkını padişah ve oğullarıyla sınırladığı kabul edilir.
    falseStatement: I. Murat’ın taht hakkını hanedanın en yaşlı üyesine verdiği kabul edilir.
    visual: { kind: comparison, columns: [{ title: Eski anlayış, items: [Bütün hanedan erkekleri aday] }, { title: I. Murat’tan sonra, items: [Yalnız padişahın oğulları aday] }], highlight: [I. Murat’tan sonra] }
  - id: rl50jekc
    front: Osmanlı Devleti’nde kurulan ilk beylerbeylik hangisidir?
    back: Rumeli Beylerbeyliği
    explanation: I. Murat döneminde kuruldu ve başına Lala Şahin Paşa getirildi.
    trueStatement: İlk Osmanlı beylerbeyliği Rumeli’de kuruldu.
    falseStatement: İlk Osmanlı beylerbeyliği Karaman’da kuruldu.
    visual: { kind: steps, caption: Beylerbeyliklerin kuruluş sırası, steps: [Rumeli (I. Murat), Anadolu (Yıldırım Bayezid), Rum (Amasya ve Sivas)], highlight: [Rumeli (I. Murat)] }
  - id: wm2rmbeo
    front: Anadolu Beylerbeyliği hangi padişah döneminde kuruldu?
    back: Yıldırım Bayezid
    explanation: Batı Anadolu beyliklerinin alınmasıyla genişleyen topraklar için ikinci bir eyalet gerekti.
    trueStatement: Anadolu Beylerbeyliği Yıldırım Bayezid döneminde kuruldu.
    falseStatement: Anadolu Beylerbeyliği Orhan Bey döneminde kuruldu.
    visual: { shared: institutions, highlight: [I. Bayezid] }
  - id: y40wifuz
    front: I. Murat döneminde fethedilen ve İstanbul’dan önce başkentlik yapan Trakya şehri hangisidir?
    back: Edirne
    explanation: Sazlıdere zaferinin ardından alındı; Bizans’ın Balkan devletleriyle kara bağlantısı kesildi.
    trueStatement: İstanbul’dan önceki Osmanlı başkenti Edirne’dir.
    falseStatement: İstanbul’dan önceki Osmanlı başkenti Tekirdağ’dır.
    visual: { kind: map, provinces: [Bursa, Edirne, İstanbul], caption: "Başkentler sırasıyla Bursa, Edirne ve İstanbul" }
  - id: kjvcu6qd
    front: 1371’de Sırpların yenilmesiyle Osmanlılara Makedonya yolunu açan savaş hangisidir?
    back: Çirmen Savaşı
    explanation: Meriç kıyısındaki bu zaferin ardından Makedonya’daki Sırp beyleri Osmanlı üstünlüğünü tanıdı.
    trueStatement: Makedonya yolu Osmanlılara Çirmen Savaşı’yla açıldı.
    falseStatement: Makedonya yolu Osmanlılara Koyunhisar Savaşı’yla açıldı.
    visual: { shared: balkans, highlight: [Çirmen Savaşı] }
  - id: qquo4vle
    front: I. Murat döneminde Kütahya, Simav ve Tavşanlı hangi beylikten çeyiz olarak alındı?
    back: Germiyanoğulları
    explanation: Şehzade Bayezid’in evliliğiyle sağlanan bu kazanç, barışçı genişlemenin örneğidir.
    trueStatement: Osmanlılar Germiyanoğullarından çeyiz yoluyla toprak aldı.
    falseStatement: Osmanlılar Karesioğullarından çeyiz yoluyla toprak aldı.
    visual: { kind: map, provinces: [Kütahya], caption: Çeyiz olarak alınan Germiyan toprakları }
  - id: r6xat1so
    front: I. Murat Akşehir, Beyşehir ve Yalvaç’ı hangi beylikten parayla satın aldı?
    back: Hamitoğulları
    explanation: Bu alım Osmanlıları Karamanoğullarıyla komşu yaptı ve iki devletin rekabetini başlattı.
    trueStatement: Osmanlılar Hamitoğullarından satın alma yoluyla toprak kazandı.
    falseStatement: Osmanlılar Saruhanoğullarından satın alma yoluyla toprak kazandı.
    visual: { shared: annexations, highlight: [Hamitoğulları] }
  - id: tq9vb570
    front: Germiyan toprakları II. Murat döneminde hangi yolla kesin olarak Osmanlı’ya katıldı?
    back: Vasiyet yoluyla
    explanation: Erkek çocuğu olmayan II. Yakup Bey ülkesini Osmanlı padişahına bıraktı.
    trueStatement: Germiyanoğulları II. Murat döneminde vasiyetle Osmanlı’ya katıldı.
    falseStatement: Germiyanoğulları II. Murat döneminde savaşla Osmanlı’ya katıldı.
    visual: { shared: annexations, highlight: [Germiyanoğulları] }
  - id: ewhg1xvx
    front: Anadolu Türk siyasi birliğini ilk kez büyük ölçüde sağlayan Osmanlı padişahı kimdir?
    back: Yıldırım Bayezid
    explanation: Batı Anadolu beyliklerini, Karaman’ı ve Kadı Burhaneddin’in topraklarını ülkesine kattı.
    trueStatement: Anadolu Türk birliğini ilk kez büyük ölçüde Yıldırım Bayezid sağladı.
    falseStatement: Anadolu Türk birliğini ilk kez büyük ölçüde Orhan Bey sağladı.
    visual: { kind: map, provinces: [Manisa, Aydın, Muğla, Kütahya, Isparta, Antalya, Konya, Karaman, Kastamonu, Sivas, Kayseri], caption: Yıldırım Bayezid’in aldığı başlıca beylik toprakları }
  - id: dibkxljm
    front: Timur, Ankara Savaşı’ndan sonra Anadolu’da güçlü bir devlet kalmaması için ne yaptı?
    back: Beylikleri yeniden kurdurdu
    explanation: Topraklar eski beylerine verilince Anadolu Türk siyasi birliği bozuldu.
    trueStatement: Timur Anadolu beyliklerine eski topraklarını geri verdi.
    falseStatement: Timur Anadolu beyliklerinin topraklarını Bizans’a verdi.
    visual: { kind: steps, steps: [Osmanlı ordusu yenilir, Beylere toprakları geri verilir, Anadolu Türk birliği bozulur], highlight: [Beylere toprakları geri verilir] }
  - id: tu089qhk
    front: Celayirli Ahmet ile birlikte Osmanlı’ya sığınarak Timur’la gerginliğe yol açan Karakoyunlu hükümdarı kimdir?
    back: Kara Yusuf
    explanation: Bayezid sığınanları teslim etmedi; toprağını yitiren Anadolu beyleri de Timur’u kışkırtıyordu.
    trueStatement: Kara Yusuf, Timur’dan kaçarak Yıldırım Bayezid’e sığındı.
    falseStatement: Uzun Hasan, Timur’dan kaçarak Yıldırım Bayezid’e sığındı.
    visual: { kind: comparison, columns: [{ title: Bayezid’e sığınanlar, items: [Kara Yusuf, Celayirli Ahmet] }, { title: Timur’a sığınanlar, items: [Toprağını yitiren Anadolu beyleri] }], highlight: [Bayezid’e sığınanlar] }
  - id: lemaoy4l
    front: Ankara Savaşı sırasında Osmanlı ordusundan ayrılıp Timur’un tarafına geçen Moğol kökenli topluluk hangisidir?
    back: Kara Tatarlar
    explanation: Eski beylik askerlerinin de saf değiştirmesi Osmanlı kanatlarını çökertti.
    trueStatement: Ankara Savaşı’nda Kara Tatarlar Timur’un safına geçti.
    falseStatement: Ankara Savaşı’nda yeniçeriler Timur’un safına geçti.
    visual: { kind: comparison, caption: Ankara Savaşı’nda Osmanlı ordusu, columns: [{ title: Saf değiştirenler, items: [Kara Tatarlar, Eski beylik askerleri] }, { title: Savaşmayı sürdürenler, items: [Yeniçeriler, Sırp birlikleri] }], highlight: [Saf değiştirenler] }
  - id: cw774hmb
    front: Fetret Devri’nde Osmanlı egemenliği, köklü iskân ve adil yönetim sayesinde hangi bölgede büyük ölçüde korundu?
    back: Rumeli (Balkanlar)
    explanation: Avrupa’nın Yüzyıl Savaşları ile uğraşması da büyük bir Haçlı saldırısını önledi.
    trueStatement: Fetret Devri’nde Rumeli’deki topraklar büyük ölçüde korundu.
    falseStatement: Fetret Devri’nde Rumeli’deki toprakların tamamı kaybedildi.
    visual: { kind: comparison, caption: Fetret Devri’nde, columns: [{ title: Anadolu, items: [Beylikler yeniden kuruldu, Büyük toprak kaybı] }, { title: Rumeli, items: [Düzen sürdü, Sınırlı toprak kaybı] }], highlight: [Rumeli] }
  - id: l7jhpb3t
    front: Çelebi Mehmet döneminde çıkan, Osmanlı’daki ilk dinî ve toplumsal nitelikli ayaklanma hangisidir?
    back: Şeyh Bedreddin İsyanı
    explanation: Fetret yıllarının sıkıntılarından beslendi; Börklüce Mustafa ile Torlak Kemal de ayaklandı.
    trueStatement: Şeyh Bedreddin İsyanı Çelebi Mehmet döneminde çıktı.
    falseStatement: Şeyh Bedreddin İsyanı Orhan Bey döneminde çıktı.
    visual: { kind: table, headers: [Önder, Ayaklandığı yer], rows: [[Şeyh Bedreddin, Deliorman], [Börklüce Mustafa, Karaburun], [Torlak Kemal, Manisa]], highlight: [Şeyh Bedreddin] }
  - id: elcx4rcb
    front: Osmanlılar ilk büyük deniz savaşını 1416’da hangi devletle yaptı?
    back: Venedik
    explanation: Çalı Bey komutasındaki donanma Gelibolu açıklarında yenildi.
    trueStatement: Osmanlılar 1416’daki deniz savaşını Venedik’le yaptı.
    falseStatement: Osmanlılar 1416’daki deniz savaşını Portekiz’le yaptı.
    visual: { shared: recovery, highlight: [Venedik’le deniz savaşı] }
  - id: e8dlbjf8
    front: Yıldırım Bayezid’in oğlu olduğunu söyleyerek hem Çelebi Mehmet’e hem II. Murat’a başkaldıran kişi kimdir?
    back: Mustafa Çelebi (Düzmece Mustafa)
    explanation: Bizans, Osmanlı’yı içeriden zayıflatmak için onu serbest bırakıp destekledi.
    trueStatement: Bizans, II. Murat’a karşı Düzmece Mustafa’yı destekledi.
    falseStatement: Bizans, II. Murat’a karşı Cem Sultan’ı destekledi.
    visual: { shared: recovery, highlight: [Düzmece Mustafa olayı sona erer] }
  - id: qnet5giz
    front: 1446’da Edirne’de çıkan ve ilk yeniçeri ayaklanması sayılan olay hangisidir?
    back: Buçuktepe İsyanı
    explanation: Akçenin değerinin düşürülmesine tepkiydi; maaşlara zam yapıldı ve II. Murat tahta döndü.
    trueStatement: İlk yeniçeri ayaklanması Buçuktepe İsyanı’dır.
    falseStatement: İlk yeniçeri ayaklanması Çınar Vakası’dır.
    visual: { shared: recovery, highlight: [Buçuktepe İsyanı] }
  - id: pwigesk1
    front: Kendi isteğiyle tahtı oğluna bırakıp Manisa’ya çekilen Osmanlı padişahı kimdir?
    back: II. Murat
    explanation: Batıda ve doğuda barışı sağladığını düşünerek 1444’te çekildi; iki yıl sonra yeniden tahta çıktı.
    trueStatement: II. Murat 1444’te tahtı kendi isteğiyle oğluna bıraktı.
    falseStatement: Çelebi Mehmet 1444’te tahtı kendi isteğiyle oğluna bıraktı.
    visual: { kind: timeline, events: [{ date: 1421-1444, label: II. Murat’ın ilk saltanatı }, { date: 1444-1446, label: II. Mehmet’in ilk saltanatı }, { date: 1446-1451, label: II. Murat’ın ikinci saltanatı }], highlight: [II. Murat’ın ilk saltanatı] }
  - id: g3owrs3a
    front: II. Murat’ın 1430’da Venedik’ten aldığı önemli Ege liman şehri hangisidir?
    back: Selanik
    explanation: Bizans, savunamadığı şehri 1423’te Venedik’e bırakmış; bu da uzun bir savaşa yol açmıştı.
    trueStatement: II. Murat 1430’da Selanik’i Venedik’ten aldı.
    falseStatement: II. Murat 1430’da Kandiye’yi Venedik’ten aldı.
    visual: { shared: recovery, highlight: [Selanik’in fethi] }
  - id: ft1r0jjv
    front: Osmanlıların Rumeli’ye geçişini yöneten ve “Rumeli Fatihi” diye anılan şehzade kimdir?
    back: Süleyman Paşa
    explanation: Orhan Bey’in oğludur; 1354’te Gelibolu’yu alarak Trakya’da kalıcı bir üs kurdu.
    trueStatement: Rumeli’ye geçişi Orhan Bey’in oğlu Süleyman Paşa yönetti.
    falseStatement: Rumeli’ye geçişi Yıldırım’ın oğlu Musa Çelebi yönetti.
    visual: { kind: map, paths: [{ label: Rumeli’ye geçiş, style: route, points: [[40.19, 29.06], [40.23, 27.24], [40.41, 26.67], [40.89, 26.9]] }], markers: [{ label: Gelibolu, lat: 40.41, lon: 26.67 }] }
  - id: b8qrzyfx
    front: Orhan Bey, Bizans’taki taht mücadelesinde kime yardım ederek Rumeli’ye yerleşme fırsatı buldu?
    back: Kantakuzenos
    explanation: Osmanlı askerleri onun rakiplerine ve Sırplara karşı savaşırken Trakya’yı yakından tanıdı.
    trueStatement: Orhan Bey Bizans’taki taht kavgasında Kantakuzenos’u destekledi.
    falseStatement: Orhan Bey Bizans’taki taht kavgasında Romen Diyojen’i destekledi.
    visual: { kind: steps, steps: [Bizans’ta iç savaş çıkar, Kantakuzenos Orhan Bey’den yardım alır, Osmanlılar Rumeli’de üs edinir], highlight: [Kantakuzenos Orhan Bey’den yardım alır] }
  - id: p1uisc8i
    front: Osman Bey’in mücadele ettiği, Bizans’ın şehir ve kale yöneticilerine ne denirdi?
    back: Tekfur
    explanation: Merkezden kopuk davranmaları ve halka ağır vergi yüklemeleri Osmanlı fetihlerini kolaylaştırdı.
    trueStatement: Bizans’ın yerel yöneticilerine tekfur denirdi.
    falseStatement: Bizans’ın yerel yöneticilerine voyvoda denirdi.
    visual: { kind: table, headers: [Ünvan, Kullanıldığı yer], rows: [[Tekfur, Bizans şehir ve kaleleri], [Voyvoda, Eflak ve Boğdan], [Doç, Venedik]], highlight: [Tekfur] }
  - id: ivi1vnr3
    front: Söğüt’ü yurt edinen ve Osman Bey’in babası olan uç beyi kimdir?
    back: Ertuğrul Gazi
    explanation: Anadolu Selçuklularına bağlı olarak Bizans sınırında yaşadı; türbesi Söğüt’tedir.
    trueStatement: Osman Bey’in babası Ertuğrul Gazi’dir.
    falseStatement: Osman Bey’in babası Orhan Gazi’dir.
    visual: { kind: steps, caption: Babadan oğula, steps: [Ertuğrul Gazi, Osman Bey, Orhan Bey, I. Murat], highlight: [Ertuğrul Gazi] }
  - id: lp1c3g6x
    front: Osmanlı Beyliği kurulduğunda Anadolu’nun büyük bölümü hangi Moğol devletinin denetimindeydi?
    back: İlhanlılar
    explanation: Uçtaki konumu sayesinde Osmanlılar bu baskıyı İç Anadolu’ya göre daha az hissetti.
    trueStatement: Osmanlı kurulurken Anadolu İlhanlı baskısı altındaydı.
    falseStatement: Osmanlı kurulurken Anadolu Safevi baskısı altındaydı.
    visual: { kind: hierarchy, root: 1300 dolayında Anadolu, children: [{ label: İlhanlılar, detail: Üstün güç }, { label: Anadolu Selçukluları, detail: Bağımlı ve çöküşte }, { label: Beylikler, detail: Uçlarda güçleniyor }, { label: Bizans, detail: Batıda geriliyor }], highlight: [İlhanlılar] }
  - id: ifp6taee
    front: XIV. yüzyılda Balkanların hangi siyasi durumu Osmanlı ilerleyişini kolaylaştırdı?
    back: Siyasi birliğin bulunmaması
    explanation: Küçük devletler birbiriyle savaşıyor, Katolik-Ortodoks çekişmesi ortak hareketi engelliyordu.
    trueStatement: Balkanların parçalanmış olması Osmanlı fetihlerini kolaylaştırdı.
    falseStatement: Balkanların tek bir krallıkta birleşmesi Osmanlı fetihlerini kolaylaştırdı.
    visual: { kind: hierarchy, root: XIV. yüzyılda Balkan güçleri, children: [{ label: Bizans }, { label: Sırplar }, { label: Bulgarlar }, { label: Bosna }, { label: Eflak }, { label: Arnavut beyleri }] }
  - id: xtlpzmqr
    front: Adı “Hüdavendigâr” ünvanıyla özdeşleşen Osmanlı padişahı kimdir?
    back: I. Murat
    explanation: Farsça kökenli ünvan “hükümdar, efendi” demektir; Bursa sancağı da bu adla anılmıştır.
    trueStatement: Hüdavendigâr ünvanıyla özdeşleşen padişah I. Murat’tır.
    falseStatement: Hüdavendigâr ünvanıyla özdeşleşen padişah I. Mehmet’tir.
    visual: { shared: titles, highlight: [I. Murat] }
  - id: d5a09fua
    front: Mısır’daki Abbasi halifesinin Yıldırım Bayezid’e verdiği kabul edilen, “Anadolu ülkesinin sultanı” anlamındaki ünvan nedir?
    back: Sultan-ı İklim-i Rum
    explanation: Haçlılara karşı kazandığı başarıyla anılan bu ünvan, İslam dünyasındaki saygınlığını artırdı.
    trueStatement: Yıldırım Bayezid Sultan-ı İklim-i Rum ünvanıyla anıldı.
    falseStatement: Yıldırım Bayezid Hadimü’l-Haremeyn ünvanıyla anıldı.
    visual: { shared: titles, highlight: [I. Bayezid] }
  - id: xv7acxiz
    front: Yıldırım Bayezid döneminde büyük bir tersane kurularak Osmanlı donanmasının ana üssü yapılan yer neresidir?
    back: Gelibolu
    explanation: Çanakkale Boğazı’nı denetleyen üs, Anadolu ile Rumeli arasındaki geçişi güvenceye aldı.
    trueStatement: Yıldırım Bayezid döneminde donanmanın ana üssü Gelibolu’ydu.
    falseStatement: Yıldırım Bayezid döneminde donanmanın ana üssü Haliç’ti.
    visual: { kind: map, provinces: [Çanakkale], markers: [{ label: Gelibolu Tersanesi, lat: 40.41, lon: 26.67 }] }
  - id: gicj7i9y
    front: Kuruluş Dönemi’nde kuşaklar boyunca vezirlik yapan Türk kökenli ulema ailesi hangisidir?
    back: Çandarlılar
    explanation: Kara Halil Hayreddin Paşa ile yükselen aile, ordunun ve maliyenin kurulmasında etkili oldu.
    trueStatement: Kuruluş Dönemi’nin ünlü vezir ailesi Çandarlılardır.
    falseStatement: Kuruluş Dönemi’nin ünlü vezir ailesi Köprülülerdir.
    visual: { kind: steps, caption: Çandarlı vezirleri, steps: [Kara Halil Hayreddin Paşa, Ali Paşa, İbrahim Paşa, Halil Paşa] }
  - id: xrl2akci
    front: Rumeli’de ıssız yerlere zaviye kurup toprağı işleyerek yerleşime öncülük eden din adamlarına ne ad verilir?
    back: Kolonizatör dervişler
    explanation: Kurdukları zaviyelerin çevresinde köyler oluştu; yerli halkla kaynaşma kolaylaştı.
    trueStatement: Kolonizatör dervişler Rumeli’de yerleşime öncülük etti.
    falseStatement: Kolonizatör dervişler Rumeli’de iltizam ihalelerini yönetti.
    visual: { kind: steps, steps: [Derviş yol üstünde zaviye kurar, Çevredeki toprak tarıma açılır, Göçmenler yerleşir, Köy oluşur], highlight: [Derviş yol üstünde zaviye kurar] }
  - id: gswrm44s
    front: II. Murat döneminde Osmanlılara karşı Haçlı ordularını yöneten ünlü Macar komutan kimdir?
    back: Hunyadi Yanoş
    explanation: 1440’ların başında Osmanlıları birkaç kez yendi; ancak 1444 ve 1448’de bozguna uğradı.
    trueStatement: II. Kosova’da Haçlı ordusunu Hunyadi Yanoş yönetti.
    falseStatement: II. Kosova’da Haçlı ordusunu Andrea Doria yönetti.
    visual: { kind: table, headers: [Savaş, Karşı tarafın önderi], rows: [[I. Kosova, Sırp Knezi Lazar], [Niğbolu, Macar Kralı Sigismund], [II. Kosova, Hunyadi Yanoş]], highlight: [II. Kosova] }
  - id: j4oclx84
    front: Yirmi kubbeli Bursa Ulu Camii’ni hangi padişah yaptırdı?
    back: Yıldırım Bayezid
    explanation: Çok kubbeli erken Osmanlı camilerinin en anıtsal örneğidir; Niğbolu zaferinden sonra yapıldı.
    trueStatement: Bursa Ulu Camii’ni Yıldırım Bayezid yaptırdı.
    falseStatement: Bursa Ulu Camii’ni Osman Bey yaptırdı.
    visual: { kind: table, headers: [Cami, Yaptıran], rows: [[Bursa Ulu Camii, Yıldırım Bayezid], [Bursa Yeşil Cami, Çelebi Mehmet], [Edirne Üç Şerefeli Cami, II. Murat]], highlight: [Bursa Ulu Camii] }
  - id: gpqh66vd
    front: 1337’de hangi şehrin alınmasıyla Kocaeli Yarımadası’nda Osmanlı egemenliği sağlandı?
    back: İzmit
    explanation: Eski adı Nikomedia olan şehrin düşmesiyle Bizans, Anadolu’daki başlıca dayanaklarını yitirdi.
    trueStatement: Orhan Bey 1337’de İzmit’i fethetti.
    falseStatement: Orhan Bey 1337’de İzmir’i fethetti.
    visual: { kind: map, provinces: [Kocaeli], markers: [{ label: İzmit (1337), lat: 40.77, lon: 29.92 }] }
  - id: ykt0f6mq
    front: Osmanlıları öteki beyliklerden ayıran hangi yönetim tercihi, devletin parçalanmadan büyümesini sağladı?
    back: Merkeziyetçi yönetim
    explanation: Şehzadeler sancak yönetse de ülke bağımsız paylara bölünmez, tek hükümdara bağlı kalırdı.
    trueStatement: Osmanlılar ülkeyi tek hükümdarın otoritesi altında tuttu.
    falseStatement: Osmanlılar ülkeyi kardeşler arasında bağımsız paylara böldü.
    visual: { shared: growth, highlight: [Merkeziyetçilik] }
