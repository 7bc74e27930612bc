title: Edebiyat ve Sanat
icon: performing-arts
levels: [P3, P93, P94]
sortIndex: 20
sharedVisuals:
  early-novels:
    kind: table
    headers: [Eser, Yazar, Özelliği]
    rows:
      - [Taaşşuk-ı Talat ve Fitnat, Şemsettin Sami, İlk yerli roman sayılır]
      - [İntibah, Namık Kemal, İlk edebî roman sayılır]
      - [Araba Sevdası, Recaizade Mahmut Ekrem, Yanlış Batılılaşma]
      - [Mai ve Siyah, Halit Ziya Uşaklıgil, Hayal ve gerçek çatışması]
      - [Eylül, Mehmet Rauf, İlk psikolojik roman]
  republic-novels:
    kind: table
    headers: [Roman, Yazar]
    rows:
      - [Çalıkuşu, Reşat Nuri Güntekin]
      - [Sinekli Bakkal, Halide Edip Adıvar]
      - [Yaban, Yakup Kadri Karaosmanoğlu]
      - [Dokuzuncu Hariciye Koğuşu, Peyami Safa]
      - [Kürk Mantolu Madonna, Sabahattin Ali]
      - [Saatleri Ayarlama Enstitüsü, Ahmet Hamdi Tanpınar]
      - [İnce Memed, Yaşar Kemal]
      - [Küçük Ağa, Tarık Buğra]
      - [Devlet Ana, Kemal Tahir]
      - [Tutunamayanlar, Oğuz Atay]
  poets:
    kind: table
    headers: [Eser, Şair]
    rows:
      - [Safahat, Mehmet Akif Ersoy]
      - [Kendi Gök Kubbemiz, Yahya Kemal Beyatlı]
      - [Han Duvarları, Faruk Nafiz Çamlıbel]
      - [Otuz Beş Yaş, Cahit Sıtkı Tarancı]
      - [Çile, Necip Fazıl Kısakürek]
      - [Memleketimden İnsan Manzaraları, Nâzım Hikmet]
      - [Bayrak, Arif Nihat Asya]
  folk-poets:
    kind: map
    provinces: [Sivas, Kırşehir]
    markers:
      - { label: Âşık Veysel, lat: 39.35, lon: 36.41 }
      - { label: Neşet Ertaş, lat: 39.15, lon: 34.16 }
  world-literature:
    kind: table
    headers: [Eser, Yazar]
    rows:
      - [Don Kişot, Cervantes]
      - [Hamlet, Shakespeare]
      - [Sefiller, Victor Hugo]
      - [Suç ve Ceza, Dostoyevski]
      - [Savaş ve Barış, Tolstoy]
  world-paintings:
    kind: table
    headers: [Tablo, Ressam]
    rows:
      - [Mona Lisa, Leonardo da Vinci]
      - [Yıldızlı Gece, Vincent van Gogh]
      - [Çığlık, Edvard Munch]
      - [Guernica, Pablo Picasso]
      - [Belleğin Azmi, Salvador Dalí]
  book-arts:
    kind: table
    headers: [Sanat, Konusu]
    rows:
      - [Hat, Güzel yazı]
      - [Tezhip, Altın ve boyayla sayfa süsleme]
      - [Ebru, Su yüzündeki deseni kâğıda alma]
      - [Minyatür, Gölgesiz küçük kitap resmi]
      - [Katı’, Kâğıt veya deri oyma]
  film-awards:
    kind: timeline
    events:
      - { date: '1964', label: 'Susuz Yaz: Altın Ayı' }
      - { date: '1982', label: 'Yol: Altın Palmiye' }
      - { date: '2010', label: 'Bal: Altın Ayı' }
      - { date: '2014', label: 'Kış Uykusu: Altın Palmiye' }
cards:
  - id: h36trb9x
    front: 2006’da Nobel Edebiyat Ödülü’nü kazanan Türk yazar kimdir?
    back: Orhan Pamuk
    explanation: Nobel alan ilk Türk vatandaşıdır. “Benim Adım Kırmızı” ve “Kara Kitap” romanlarındandır.
    trueStatement: 2006 Nobel Edebiyat Ödülü’nü Orhan Pamuk kazandı.
    falseStatement: 2006 Nobel Edebiyat Ödülü’nü Yaşar Kemal kazandı.
    visual: { kind: timeline, events: [{ date: '1982', label: Cevdet Bey ve Oğulları }, { date: '1990', label: Kara Kitap }, { date: '1998', label: Benim Adım Kırmızı }, { date: '2006', label: Nobel Edebiyat Ödülü }], highlight: [Nobel Edebiyat Ödülü] }
  - id: rpaszvlx
    front: Mehmet Akif Ersoy’un şiirlerini topladığı yedi kitaplık eserin adı nedir?
    back: Safahat
    explanation: Şair, İstiklal Marşı’nı milletin eseri saydığı için bu kitaba almamıştır.
    trueStatement: Mehmet Akif’in şiirleri “Safahat” adlı eserde toplanmıştır.
    falseStatement: Mehmet Akif’in şiirleri “Çile” adlı eserde toplanmıştır.
    visual: { shared: poets, highlight: [Safahat] }
  - id: ky0c99b6
    front: İstiklal Marşı’nın bugün kullanılan bestesi kime aittir?
    back: Osman Zeki Üngör
    explanation: 1930’a kadar Ali Rıfat Çağatay’ın bestesi çalındı. Orkestra düzenlemesini Edgar Manas yaptı.
    trueStatement: İstiklal Marşı’nın bugünkü bestesi Osman Zeki Üngör’e aittir.
    falseStatement: İstiklal Marşı’nın bugünkü bestesi Cemal Reşit Rey’e aittir.
    visual: { kind: timeline, events: [{ date: '1921', label: Şiir TBMM’de kabul edildi }, { date: '1924', label: Ali Rıfat Çağatay’ın bestesi }, { date: '1930', label: Osman Zeki Üngör’ün bestesi }], highlight: [Osman Zeki Üngör’ün bestesi] }
  - id: gb75jniy
    front: Halk sanatı motiflerini resme taşıyan, “Karadut” şiirini de yazan ressam ve şair kimdir?
    back: Bedri Rahmi Eyüboğlu
    explanation: Kilim ve yazma desenlerinden yararlandı. Öğrencileri Onlar Grubu’nu kurdu.
    trueStatement: “Karadut” şiiri ressam Bedri Rahmi Eyüboğlu’na aittir.
    falseStatement: “Karadut” şiiri ressam İbrahim Çallı’ya aittir.
    visual: { kind: hierarchy, root: Bedri Rahmi Eyüboğlu, children: [{ label: Şiir, detail: Karadut }, { label: Resim, detail: Halk motifleri }, { label: Mozaik, detail: Duvar panoları }], highlight: [Şiir] }
  - id: jyel6l3x
    front: Türk edebiyatında ilk yerli roman kabul edilen “Taaşşuk-ı Talat ve Fitnat” kimin eseridir?
    back: Şemsettin Sami
    explanation: Görücü usulü evliliği eleştirir. Yazar, “Kamus-ı Türki” adlı sözlüğü de hazırlamıştır.
    trueStatement: “Taaşşuk-ı Talat ve Fitnat” Şemsettin Sami’nin romanıdır.
    falseStatement: “Taaşşuk-ı Talat ve Fitnat” Namık Kemal’in romanıdır.
    visual: { shared: early-novels, highlight: [Taaşşuk-ı Talat ve Fitnat] }
  - id: xda0b693
    front: Türk edebiyatının ilk psikolojik romanı sayılan Mehmet Rauf eseri hangisidir?
    back: Eylül
    explanation: Servetifünun döneminde yazılan roman Suat, Süreyya ve Necip’in iç dünyalarına odaklanır.
    trueStatement: Mehmet Rauf’un ilk psikolojik romanımız sayılan eseri “Eylül”dür.
    falseStatement: Mehmet Rauf’un ilk psikolojik romanımız sayılan eseri “İntibah”tır.
    visual: { shared: early-novels, highlight: [Eylül] }
  - id: uosg1q7h
    front: Batılı anlamda ilk Türk tiyatro eseri sayılan “Şair Evlenmesi”ni kim yazmıştır?
    back: Şinasi
    explanation: Tek perdelik bu töre komedisi 1860’ta Tercüman-ı Ahval’de tefrika edildi.
    trueStatement: “Şair Evlenmesi” Şinasi’nin oyunudur.
    falseStatement: “Şair Evlenmesi” Ziya Paşa’nın oyunudur.
    visual: { kind: table, headers: [Oyun, Yazar], rows: [[Şair Evlenmesi, Şinasi], [Vatan yahut Silistre, Namık Kemal], [Keşanlı Ali Destanı, Haldun Taner]], highlight: [Şair Evlenmesi] }
  - id: pfcaqwce
    front: Alafrangalık özentisi Bihruz Bey’i anlatan “Araba Sevdası” kimin romanıdır?
    back: Recaizade Mahmut Ekrem
    explanation: Yanlış Batılılaşmayı alaya alan eser, edebiyatımızın ilk realist romanı sayılır.
    trueStatement: “Araba Sevdası” Recaizade Mahmut Ekrem’in romanıdır.
    falseStatement: “Araba Sevdası” Ahmet Mithat Efendi’nin romanıdır.
    visual: { shared: early-novels, highlight: [Araba Sevdası] }
  - id: y6wpxw0o
    front: “Mai ve Siyah” ile “Aşk-ı Memnu” romanlarının yazarı kimdir?
    back: Halit Ziya Uşaklıgil
    explanation: Servetifünun romancısı, Batılı roman tekniğinin edebiyatımızdaki ilk büyük ustası sayılır.
    trueStatement: “Aşk-ı Memnu” Halit Ziya Uşaklıgil’in romanıdır.
    falseStatement: “Aşk-ı Memnu” Hüseyin Rahmi Gürpınar’ın romanıdır.
    visual: { shared: early-novels, highlight: [Mai ve Siyah] }
  - id: vjrayaeh
    front: Anadolu’da öğretmenlik yapan Feride’nin anlatıldığı Reşat Nuri Güntekin romanı hangisidir?
    back: Çalıkuşu
    explanation: Büyük bölümü günlük biçimindedir. Romanın adı, hareketli kahramanının lakabıdır.
    trueStatement: Öğretmen Feride, “Çalıkuşu” romanının başkişisidir.
    falseStatement: Öğretmen Feride, “Yaprak Dökümü” romanının başkişisidir.
    visual: { shared: republic-novels, highlight: [Çalıkuşu] }
  - id: ewl6jas6
    front: Hafız Rabia’yı ve bir İstanbul mahallesini anlatan “Sinekli Bakkal” romanını kim yazmıştır?
    back: Halide Edip Adıvar
    explanation: Millî Mücadele’ye katılan yazar, anılarını “Türk’ün Ateşle İmtihanı”nda anlatır.
    trueStatement: “Sinekli Bakkal” Halide Edip Adıvar’ın romanıdır.
    falseStatement: “Sinekli Bakkal” Adalet Ağaoğlu’nun romanıdır.
    visual: { shared: republic-novels, highlight: [Sinekli Bakkal] }
  - id: mo9n0y6z
    front: Ahmet Celal’in gözünden aydın ile köylü arasındaki kopukluğu anlatan Yakup Kadri romanı hangisidir?
    back: Yaban
    explanation: Olaylar Kurtuluş Savaşı sırasında Porsuk Çayı yakınındaki bir köyde geçer.
    trueStatement: Yakup Kadri, aydın-köylü kopukluğunu “Yaban”da işler.
    falseStatement: Yakup Kadri, aydın-köylü kopukluğunu “Kiralık Konak”ta işler.
    visual: { shared: republic-novels, highlight: [Yaban] }
  - id: zr6qfprq
    front: Çukurova’da ağa zulmüne başkaldıran bir genci anlatan “İnce Memed” kimin romanıdır?
    back: Yaşar Kemal
    explanation: Dört ciltlik eserin ilki 1955’te çıktı. Yazarın asıl adı Kemal Sadık Gökçeli’dir.
    trueStatement: “İnce Memed” Yaşar Kemal’in romanıdır.
    falseStatement: “İnce Memed” Orhan Kemal’in romanıdır.
    visual: { shared: republic-novels, highlight: [İnce Memed] }
  - id: audziqgh
    front: “Huzur”, “Beş Şehir” ve “Saatleri Ayarlama Enstitüsü” kimin eserleridir?
    back: Ahmet Hamdi Tanpınar
    explanation: Eserlerinde zaman, rüya ve Doğu ile Batı arasında kalmışlık öne çıkar.
    trueStatement: “Saatleri Ayarlama Enstitüsü” Ahmet Hamdi Tanpınar’ın romanıdır.
    falseStatement: “Saatleri Ayarlama Enstitüsü” Peyami Safa’nın romanıdır.
    visual: { shared: republic-novels, highlight: [Saatleri Ayarlama Enstitüsü] }
  - id: y3yo11jz
    front: Raif Efendi ile Maria Puder’in öyküsünü anlatan “Kürk Mantolu Madonna”nın yazarı kimdir?
    back: Sabahattin Ali
    explanation: Öteki iki romanı “Kuyucaklı Yusuf” ve “İçimizdeki Şeytan”dır.
    trueStatement: “Kürk Mantolu Madonna” Sabahattin Ali’nin romanıdır.
    falseStatement: “Kürk Mantolu Madonna” Sait Faik’in romanıdır.
    visual: { shared: republic-novels, highlight: [Kürk Mantolu Madonna] }
  - id: clrra6ly
    front: Turgut Özben’in, arkadaşı Selim Işık’ın izini sürdüğü Oğuz Atay romanı hangisidir?
    back: Tutunamayanlar
    explanation: 1970 TRT Roman Ödülü’nü alan eser, bilinç akışı ve ironi kullanımıyla öncü sayılır.
    trueStatement: Selim Işık, “Tutunamayanlar” romanının kişilerindendir.
    falseStatement: Selim Işık, “Aylak Adam” romanının kişilerindendir.
    visual: { shared: republic-novels, highlight: [Tutunamayanlar] }
  - id: c9ak0bc6
    front: Bacağındaki hastalıkla boğuşan bir genci anlatan “Dokuzuncu Hariciye Koğuşu” kime aittir?
    back: Peyami Safa
    explanation: Roman, yazarın çocukluğundan izler taşır. “Fatih-Harbiye” de aynı yazarındır.
    trueStatement: “Dokuzuncu Hariciye Koğuşu” Peyami Safa’nın romanıdır.
    falseStatement: “Dokuzuncu Hariciye Koğuşu” Tarık Buğra’nın romanıdır.
    visual: { shared: republic-novels, highlight: [Dokuzuncu Hariciye Koğuşu] }
  - id: z5p4e1sy
    front: Osmanlı Devleti’nin kuruluş yıllarını konu alan “Devlet Ana” romanını kim yazmıştır?
    back: Kemal Tahir
    explanation: “Yorgun Savaşçı” da onundur. Aynı dönemi Tarık Buğra “Osmancık”ta anlatır.
    trueStatement: “Devlet Ana” Kemal Tahir’in romanıdır.
    falseStatement: “Devlet Ana” Yaşar Kemal’in romanıdır.
    visual: { shared: republic-novels, highlight: [Devlet Ana] }
  - id: dkc3lv86
    front: “Bereketli Topraklar Üzerinde” ve “Murtaza” romanlarının yazarı kimdir?
    back: Orhan Kemal
    explanation: Çukurova’nın ırgatlarını ve fabrika işçilerini anlatır. Asıl adı Mehmet Raşit Öğütçü’dür.
    trueStatement: “Murtaza” Orhan Kemal’in romanıdır.
    falseStatement: “Murtaza” Kemal Tahir’in romanıdır.
    visual: { kind: table, headers: [Yazar, Roman], rows: [[Orhan Kemal, Murtaza], [Kemal Tahir, Yorgun Savaşçı], [Yaşar Kemal, Yer Demir Gök Bakır]], highlight: [Orhan Kemal] }
  - id: rjb2b9ww
    front: “Semaver” ve “Son Kuşlar” kitaplarıyla tanınan, Burgazada’daki evi müze olan öykücü kimdir?
    back: Sait Faik Abasıyanık
    explanation: Balıkçıları ve sıradan insanları anlatır. Durum öyküsünün başlıca temsilcilerindendir.
    trueStatement: “Semaver” Sait Faik Abasıyanık’ın öykü kitabıdır.
    falseStatement: “Semaver” Ömer Seyfettin’in öykü kitabıdır.
    visual: { kind: comparison, columns: [{ title: Sait Faik, items: [Durum öyküsü, Semaver] }, { title: Ömer Seyfettin, items: [Olay öyküsü, Kaşağı] }], highlight: [Sait Faik] }
  - id: wa5475td
    front: “Kaşağı”, “Falaka” ve “Pembe İncili Kaftan” öykülerinin yazarı kimdir?
    back: Ömer Seyfettin
    explanation: 1911’de Genç Kalemler’de çıkan “Yeni Lisan” yazısıyla dilde sadeleşmeyi savundu.
    trueStatement: “Pembe İncili Kaftan” Ömer Seyfettin’in öyküsüdür.
    falseStatement: “Pembe İncili Kaftan” Refik Halit Karay’ın öyküsüdür.
    visual: { kind: hierarchy, root: Ömer Seyfettin, children: [{ label: Çocukluk öyküleri, detail: 'Kaşağı, Falaka' }, { label: Tarih öyküleri, detail: 'Pembe İncili Kaftan, Forsa' }] }
  - id: n3jjcud6
    front: Orhan Veli, Melih Cevdet ve Oktay Rifat’ın başlattığı şiir akımının adı nedir?
    back: Garip (Birinci Yeni)
    explanation: 1941’deki ortak kitaplarıyla ölçüye, uyağa ve süslü söyleyişe karşı çıktılar.
    trueStatement: Orhan Veli, Garip akımının kurucularındandır.
    falseStatement: Orhan Veli, İkinci Yeni akımının kurucularındandır.
    visual: { kind: comparison, columns: [{ title: Garip, items: [Orhan Veli, Melih Cevdet, Oktay Rifat] }, { title: İkinci Yeni, items: [Cemal Süreya, Edip Cansever, Turgut Uyar] }], highlight: [Garip] }
  - id: ioib8fyb
    front: “Sessiz Gemi” ve “Süleymaniye’de Bayram Sabahı” şiirleri kime aittir?
    back: Yahya Kemal Beyatlı
    explanation: İstanbul’u ve tarihi aruzla işledi. İki şiir de ölümünden sonra basılan “Kendi Gök Kubbemiz” kitabındadır.
    trueStatement: “Sessiz Gemi” Yahya Kemal Beyatlı’nın şiiridir.
    falseStatement: “Sessiz Gemi” Ahmet Haşim’in şiiridir.
    visual: { shared: poets, highlight: [Kendi Gök Kubbemiz] }
  - id: sk9ce4sh
    front: Ömrün yarısını ve ölümü işleyen “Otuz Beş Yaş” şiirinin Diyarbakırlı şairi kimdir?
    back: Cahit Sıtkı Tarancı
    explanation: Şiir 1946’da bir yarışmada birinci oldu. Şairin doğduğu ev bugün müzedir.
    trueStatement: “Otuz Beş Yaş” Cahit Sıtkı Tarancı’nın şiiridir.
    falseStatement: “Otuz Beş Yaş” Cahit Külebi’nin şiiridir.
    visual: { shared: poets, highlight: [Otuz Beş Yaş] }
  - id: vs21jfkz
    front: “Kaldırımlar” ve “Sakarya Türküsü” şiirlerini yazan, Büyük Doğu dergisini çıkaran şair kimdir?
    back: Necip Fazıl Kısakürek
    explanation: Şiirlerini “Çile”de topladı. “Bir Adam Yaratmak” adlı oyun da onundur.
    trueStatement: “Kaldırımlar” Necip Fazıl Kısakürek’in şiiridir.
    falseStatement: “Kaldırımlar” Sezai Karakoç’un şiiridir.
    visual: { shared: poets, highlight: [Çile] }
  - id: g9t8amrg
    front: “Memleketimden İnsan Manzaraları” ve “Kuvâyi Milliye” hangi şairin eserleridir?
    back: Nâzım Hikmet
    explanation: Serbest nazmın ve toplumcu gerçekçi şiirin edebiyatımızdaki öncüsüdür.
    trueStatement: “Memleketimden İnsan Manzaraları” Nâzım Hikmet’in eseridir.
    falseStatement: “Memleketimden İnsan Manzaraları” Attilâ İlhan’ın eseridir.
    visual: { shared: poets, highlight: [Memleketimden İnsan Manzaraları] }
  - id: ylobjr9l
    front: “Bayrak şairi” olarak anılan, “Fetih Marşı”nı da yazan şair kimdir?
    back: Arif Nihat Asya
    explanation: Ünlü şiirini Adana’nın kurtuluş günü olan 5 Ocak için yazmıştır.
    trueStatement: “Bayrak şairi” diye anılan sanatçı Arif Nihat Asya’dır.
    falseStatement: “Bayrak şairi” diye anılan sanatçı Ahmet Haşim’dir.
    visual: { shared: poets, highlight: [Bayrak] }
  - id: qpb5jkhr
    front: Bir Anadolu yolculuğunu anlatan “Han Duvarları” şiiri Beş Hececilerden hangisinindir?
    back: Faruk Nafiz Çamlıbel
    explanation: Şair, Onuncu Yıl Marşı’nın sözlerini de Behçet Kemal Çağlar ile birlikte yazmıştır.
    trueStatement: “Han Duvarları” Faruk Nafiz Çamlıbel’in şiiridir.
    falseStatement: “Han Duvarları” Yusuf Ziya Ortaç’ın şiiridir.
    visual: { shared: poets, highlight: [Han Duvarları] }
  - id: cjovz7oq
    front: Bodrum’u ve denizi anlatan Cevat Şakir Kabaağaçlı hangi takma adla tanınır?
    back: Halikarnas Balıkçısı
    explanation: Takma adını Bodrum’un antik çağdaki adından aldı. “Aganta Burina Burinata” onun romanıdır.
    trueStatement: Cevat Şakir Kabaağaçlı, Halikarnas Balıkçısı adıyla tanınır.
    falseStatement: Cevat Şakir Kabaağaçlı, Server Bedi adıyla tanınır.
    visual: { kind: map, provinces: [Muğla], markers: [{ label: Bodrum (Halikarnas), lat: 37.04, lon: 27.43 }] }
  - id: unxvvjdx
    front: “Hababam Sınıfı” adlı mizah eserinin yazarı kimdir?
    back: Rıfat Ilgaz
    explanation: Kastamonu Cide doğumlu yazarın eserini 1975’te Ertem Eğilmez sinemaya uyarladı.
    trueStatement: “Hababam Sınıfı”nın yazarı Rıfat Ilgaz’dır.
    falseStatement: “Hababam Sınıfı”nın yazarı Aziz Nesin’dir.
    visual: { kind: table, headers: [Mizah eseri, Yazar], rows: [[Hababam Sınıfı, Rıfat Ilgaz], [Zübük, Aziz Nesin], [Şıpsevdi, Hüseyin Rahmi Gürpınar]], highlight: [Hababam Sınıfı] }
  - id: ftm27s2x
    front: Türk epik tiyatrosunun öncü oyunu “Keşanlı Ali Destanı”nı kim yazmıştır?
    back: Haldun Taner
    explanation: Bir gecekondu mahallesinde geçer. Yazar, Devekuşu Kabare’nin de kurucularındandır.
    trueStatement: “Keşanlı Ali Destanı” Haldun Taner’in oyunudur.
    falseStatement: “Keşanlı Ali Destanı” Turgut Özakman’ın oyunudur.
    visual: { kind: hierarchy, root: Haldun Taner, children: [{ label: Keşanlı Ali Destanı, detail: Oyun }, { label: 'Gözlerimi Kaparım, Vazifemi Yaparım', detail: Oyun }, { label: Şişhane’ye Yağmur Yağıyordu, detail: Öykü }], highlight: [Keşanlı Ali Destanı] }
  - id: cjli6jv9
    front: 2009’da tedavüle çıkan 50 liralık banknotta portresi bulunan kadın romancı kimdir?
    back: Fatma Aliye
    explanation: Ahmet Cevdet Paşa’nın kızıdır. “Muhadarat” ve “Udi” romanlarını yazmıştır.
    trueStatement: 2009 serisi 50 liralık banknotta Fatma Aliye’nin portresi vardır.
    falseStatement: 2009 serisi 50 liralık banknotta Halide Edip’in portresi vardır.
    visual: { kind: table, headers: [Banknot, Portre], rows: [[20 lira, Mimar Kemaleddin], [50 lira, Fatma Aliye], [100 lira, Itri], [200 lira, Yunus Emre]], highlight: [50 lira] }
  - id: oezro5j4
    front: “Cemile”, “Beyaz Gemi” ve “Gün Olur Asra Bedel” eserlerinin Kırgız yazarı kimdir?
    back: Cengiz Aytmatov
    explanation: Kimliğini yitiren insanı anlatan “mankurt” kavramı onun romanıyla yaygınlaştı.
    trueStatement: “Gün Olur Asra Bedel” Cengiz Aytmatov’un romanıdır.
    falseStatement: “Gün Olur Asra Bedel” Cengiz Dağcı’nın romanıdır.
    visual: { kind: table, headers: [Yazar, Yurdu, Eseri], rows: [[Cengiz Aytmatov, Kırgızistan, Beyaz Gemi], [Cengiz Dağcı, Kırım, Korkunç Yıllar], [Muhtar Avezov, Kazakistan, Abay Yolu]], highlight: [Cengiz Aytmatov] }
  - id: h7qncfeo
    front: “Su Kasidesi” ile Türkçe “Leyla ile Mecnun” mesnevisini yazan XVI. yüzyıl divan şairi kimdir?
    back: Fuzuli
    explanation: Bağdat çevresinde yaşadı. Maaşını alamayınca ünlü “Şikâyetname” mektubunu yazdı.
    trueStatement: “Su Kasidesi” Fuzuli’nin eseridir.
    falseStatement: “Su Kasidesi” Nedim’in eseridir.
    visual: { kind: table, headers: [Şair, Eser], rows: [[Fuzuli, Su Kasidesi], [Baki, Kanuni Mersiyesi], [Nefi, Siham-ı Kaza], [Şeyh Galip, Hüsn ü Aşk]], highlight: [Fuzuli] }
  - id: vuh2h3va
    front: “Uzun İnce Bir Yoldayım” ve “Kara Toprak” deyişlerinin Sivaslı ozanı kimdir?
    back: Âşık Veysel
    explanation: Şarkışla’nın Sivrialan köyünde doğdu. Çocukken geçirdiği çiçek hastalığı yüzünden görme yetisini yitirdi.
    trueStatement: “Kara Toprak” Âşık Veysel’in eseridir.
    falseStatement: “Kara Toprak” Karacaoğlan’ın eseridir.
    visual: { shared: folk-poets }
  - id: nqo3fny0
    front: “Bozkırın Tezenesi” diye anılan Kırşehirli halk ozanı kimdir?
    back: Neşet Ertaş
    explanation: Abdallık geleneğinin ve bozlağın ustasıdır. Sazı babası Muharrem Ertaş’tan öğrendi.
    trueStatement: “Bozkırın Tezenesi” diye anılan ozan Neşet Ertaş’tır.
    falseStatement: “Bozkırın Tezenesi” diye anılan ozan Murat Çobanoğlu’dur.
    visual: { shared: folk-poets }
  - id: xmv59rrj
    front: 1934’te sahnelenen “Özsoy” operasını ve “Yunus Emre Oratoryosu”nu kim bestelemiştir?
    back: Ahmet Adnan Saygun
    explanation: Opera, İran Şahı’nın ziyareti için Atatürk’ün isteğiyle hazırlandı.
    trueStatement: “Özsoy” operasının bestecisi Ahmet Adnan Saygun’dur.
    falseStatement: “Özsoy” operasının bestecisi Ulvi Cemal Erkin’dir.
    visual: { kind: table, headers: [Besteci, Eser], rows: [[Ahmet Adnan Saygun, Özsoy], [Cemal Reşit Rey, Lüküs Hayat], [Ulvi Cemal Erkin, Köçekçe]], highlight: [Ahmet Adnan Saygun] }
  - id: wudpu8ws
    front: Saygun, Rey, Erkin, Alnar ve Akses’ten oluşan besteci kuşağı hangi adla anılır?
    back: Türk Beşleri
    explanation: Türk müziği ezgilerini Batı’nın çok sesli tekniğiyle işlediler. Beş Hececiler ise şairdir.
    trueStatement: Ulvi Cemal Erkin, Türk Beşleri içinde yer alır.
    falseStatement: Münir Nurettin Selçuk, Türk Beşleri içinde yer alır.
    visual: { kind: hierarchy, root: Türk Beşleri, children: [{ label: Ahmet Adnan Saygun }, { label: Cemal Reşit Rey }, { label: Ulvi Cemal Erkin }, { label: Hasan Ferit Alnar }, { label: Necil Kâzım Akses }] }
  - id: mv0cpsf9
    front: Onuncu Yıl Marşı’nın ve “Lüküs Hayat” operetinin bestecisi kimdir?
    back: Cemal Reşit Rey
    explanation: Marş 1933’te Cumhuriyet’in yıl dönümü için bestelendi. İstanbul’da bir konser salonu onun adını taşır.
    trueStatement: Onuncu Yıl Marşı’nı Cemal Reşit Rey bestelemiştir.
    falseStatement: Onuncu Yıl Marşı’nı Osman Zeki Üngör bestelemiştir.
    visual: { kind: hierarchy, root: Onuncu Yıl Marşı, children: [{ label: Beste, detail: Cemal Reşit Rey }, { label: Söz, detail: Faruk Nafiz ve Behçet Kemal }], highlight: [Beste] }
  - id: s4vrwxs5
    front: La Scala sahnesindeki başarılarıyla “La Diva Turca” diye anılan soprano kimdir?
    back: Leyla Gencer
    explanation: Özellikle Donizetti yorumlarıyla ünlendi. İstanbul’da adına uluslararası şan yarışması düzenlenir.
    trueStatement: “La Diva Turca” diye anılan sanatçı Leyla Gencer’dir.
    falseStatement: “La Diva Turca” diye anılan sanatçı İdil Biret’tir.
    visual: { kind: table, headers: [Sanatçı, Alan], rows: [[Leyla Gencer, Opera], [İdil Biret, Piyano], [Suna Kan, Keman]], highlight: [Leyla Gencer] }
  - id: rvwgvorj
    front: Tiyatro sahnesine çıkan ilk Müslüman Türk kadın oyuncu olarak kim kabul edilir?
    back: Afife Jale
    explanation: 1920’de Kadıköy’de sahneye çıktı. Adına her yıl tiyatro ödülleri verilir.
    trueStatement: Sahneye çıkan ilk Müslüman Türk kadın oyuncu Afife Jale sayılır.
    falseStatement: Sahneye çıkan ilk Müslüman Türk kadın oyuncu Yıldız Kenter sayılır.
    visual: { kind: table, headers: [Öncü kadın, Alan], rows: [[Afife Jale, Tiyatro], [Semiha Berksoy, Opera], [Mihri Müşfik, Resim]], highlight: [Afife Jale] }
  - id: htn0zuza
    front: 1964’te Berlin’de Altın Ayı kazanan Metin Erksan filmi hangisidir?
    back: Susuz Yaz
    explanation: Necati Cumalı’nın öyküsünden uyarlanan film, bir köydeki su kavgasını anlatır.
    trueStatement: “Susuz Yaz” 1964’te Altın Ayı kazandı.
    falseStatement: “Sevmek Zamanı” 1964’te Altın Ayı kazandı.
    visual: { shared: film-awards, highlight: ['Susuz Yaz: Altın Ayı'] }
  - id: lsdbbxl2
    front: “Kış Uykusu” ile 2014’te Altın Palmiye kazanan yönetmen kimdir?
    back: Nuri Bilge Ceylan
    explanation: Kapadokya’da çekilen film, “Yol”dan 32 yıl sonra ödülü yeniden Türk sinemasına getirdi.
    trueStatement: “Kış Uykusu”nun yönetmeni Nuri Bilge Ceylan’dır.
    falseStatement: “Kış Uykusu”nun yönetmeni Semih Kaplanoğlu’dur.
    visual: { shared: film-awards, highlight: ['Kış Uykusu: Altın Palmiye'] }
  - id: pfposs6c
    front: Altın Koza Film Festivali hangi ilde düzenlenir?
    back: Adana
    explanation: Adını Çukurova’nın simgesi pamuktan alır. Altın Portakal ise Antalya’dadır.
    trueStatement: Altın Koza Film Festivali Adana’da düzenlenir.
    falseStatement: Altın Koza Film Festivali Antalya’da düzenlenir.
    visual: { kind: map, provinces: [Adana], markers: [{ label: Altın Koza, lat: 37.0, lon: 35.32 }, { label: Altın Portakal, lat: 36.89, lon: 30.71 }] }
  - id: cokfh70r
    front: Altın Aslan ödülü hangi film festivalinde verilir?
    back: Venedik Film Festivali
    explanation: Kanatlı aslan kentin simgesidir. Festival ilk kez 1932’de düzenlenmiştir.
    trueStatement: Altın Aslan, Venedik Film Festivali’nin büyük ödülüdür.
    falseStatement: Altın Aslan, Berlin Film Festivali’nin büyük ödülüdür.
    visual: { kind: table, headers: [Festival, Büyük ödül], rows: [[Venedik, Altın Aslan], [Cannes, Altın Palmiye], [Berlin, Altın Ayı]], highlight: [Venedik] }
  - id: i12lwks1
    front: “İstanbul’un Gözü” diye anılan, kentin siyah beyaz fotoğraflarıyla ünlü foto muhabiri kimdir?
    back: Ara Güler
    explanation: Afrodisias antik kentinin dünyaya tanıtılmasında da onun fotoğrafları etkili oldu.
    trueStatement: “İstanbul’un Gözü” diye anılan fotoğrafçı Ara Güler’dir.
    falseStatement: “İstanbul’un Gözü” diye anılan fotoğrafçı Abidin Dino’dur.
    visual: { kind: table, headers: [Sanatçı, Alan], rows: [[Ara Güler, Fotoğraf], [Abidin Dino, Resim], [Zühtü Müridoğlu, Heykel], [Füreya Koral, Seramik]], highlight: [Ara Güler] }
  - id: g1mdt5o1
    front: Darülbedayi’yi yıllarca yöneten ve çağdaş Türk tiyatrosunun kurucusu sayılan sanatçı kimdir?
    back: Muhsin Ertuğrul
    explanation: Sinemada da öncüdür. İlk sesli Türk filmi “İstanbul Sokaklarında”yı o yönetti.
    trueStatement: Çağdaş Türk tiyatrosunun kurucusu Muhsin Ertuğrul sayılır.
    falseStatement: Çağdaş Türk tiyatrosunun kurucusu Münir Özkul sayılır.
    visual: { kind: hierarchy, root: Muhsin Ertuğrul, children: [{ label: Tiyatro, detail: Darülbedayi ve Devlet Tiyatrosu }, { label: Sinema, detail: İstanbul Sokaklarında (1931) }], highlight: [Tiyatro] }
  - id: t2unc226
    front: Kâğıt ya da deriyi dantel gibi oyarak desen çıkarma sanatına ne ad verilir?
    back: Katı’
    explanation: Adı Arapça “kesmek” kökünden gelir. Oyulan motif başka bir zemine yapıştırılır.
    trueStatement: Katı’, kâğıt ve deri oyma sanatıdır.
    falseStatement: Katı’, gümüş tel işleme sanatıdır.
    visual: { shared: book-arts, highlight: [Katı’] }
  - id: cfhqai8i
    front: Mardin ve Beypazarı ile özdeşleşen, ince gümüş tellerle yapılan süsleme sanatı hangisidir?
    back: Telkâri
    explanation: Teller kıvrılıp birbirine lehimlenerek dantel görünümlü takılar yapılır. Midyat önemli merkezidir.
    trueStatement: Telkâri, ince gümüş tellerle yapılan bir el sanatıdır.
    falseStatement: Kündekâri, ince gümüş tellerle yapılan bir el sanatıdır.
    visual: { kind: map, provinces: [Mardin, Ankara], markers: [{ label: Midyat, lat: 37.42, lon: 41.37 }, { label: Beypazarı, lat: 40.17, lon: 31.92 }] }
  - id: uywuxii2
    front: Kavuklu ve Pişekâr hangi geleneksel tiyatro türünün başkişileridir?
    back: Orta oyunu
    explanation: Seyircilerle çevrili bir alanda canlı oyuncularla oynanır. Gölge oyunundaki karşılıkları Karagöz ve Hacivat’tır.
    trueStatement: Kavuklu ve Pişekâr orta oyununun başkişileridir.
    falseStatement: Kavuklu ve Pişekâr gölge oyununun başkişileridir.
    visual: { kind: comparison, columns: [{ title: Orta oyunu, items: [Kavuklu, Pişekâr] }, { title: Gölge oyunu, items: [Karagöz, Hacivat] }], highlight: [Orta oyunu] }
  - id: uzglam9l
    front: “Merdiven” ve “O Belde” şiirleriyle tanınan, sembolizmden etkilenmiş şair kimdir?
    back: Ahmet Haşim
    explanation: Şiirde açık anlamdan çok ahengi önemsedi. Akşam, göl ve kızıllık başlıca imgeleridir.
    trueStatement: “Merdiven” Ahmet Haşim’in şiiridir.
    falseStatement: “Merdiven” Tevfik Fikret’in şiiridir.
    visual: { kind: table, headers: [Şair, Şiir], rows: [[Ahmet Haşim, Merdiven], [Tevfik Fikret, Sis], [Cenap Şahabettin, Elhan-ı Şita], [Abdülhak Hamit Tarhan, Makber]], highlight: [Ahmet Haşim] }
  - id: z2qnwytb
    front: Sertab Erener, 2003 Eurovision Şarkı Yarışması’nı hangi şarkıyla kazandı?
    back: Everyway That I Can
    explanation: Riga’daki bu birincilik sayesinde 2004 yarışması İstanbul’da düzenlendi.
    trueStatement: Türkiye 2003 Eurovision’u “Everyway That I Can” ile kazandı.
    falseStatement: Türkiye 2003 Eurovision’u “Düm Tek Tek” ile kazandı.
    visual: { kind: table, headers: [Yıl, Temsilci, Derece], rows: [['1997', Şebnem Paker, Üçüncü], ['2003', Sertab Erener, Birinci], ['2010', maNga, İkinci]], highlight: ['2003'] }
  - id: z8s7n9id
    front: Yel değirmenleriyle savaşan şövalyeyi anlatan “Don Kişot”un yazarı kimdir?
    back: Cervantes
    explanation: İspanyol yazarın şövalye öykülerini alaya alan eseri, modern romanın öncüsü sayılır.
    trueStatement: “Don Kişot” Cervantes’in romanıdır.
    falseStatement: “Don Kişot” Dante’nin romanıdır.
    visual: { shared: world-literature, highlight: [Don Kişot] }
  - id: zkzh48z7
    front: Raskolnikov’un vicdan hesaplaşmasını anlatan Dostoyevski romanı hangisidir?
    back: Suç ve Ceza
    explanation: Olaylar Petersburg’da geçer. “Karamazov Kardeşler” de aynı yazarındır.
    trueStatement: Raskolnikov, “Suç ve Ceza” romanının başkişisidir.
    falseStatement: Raskolnikov, “Savaş ve Barış” romanının başkişisidir.
    visual: { shared: world-literature, highlight: [Suç ve Ceza] }
  - id: u17q3jwi
    front: Eski mahkûm Jean Valjean’ın yaşamını anlatan “Sefiller” kimin romanıdır?
    back: Victor Hugo
    explanation: Fransız romantizminin öncüsü olan yazar, “Notre Dame’ın Kamburu”nu da yazmıştır.
    trueStatement: “Sefiller” Victor Hugo’nun romanıdır.
    falseStatement: “Sefiller” Balzac’ın romanıdır.
    visual: { shared: world-literature, highlight: [Sefiller] }
  - id: m19k4ay9
    front: Eriyen saatleriyle bilinen “Belleğin Azmi” tablosunun gerçeküstücü ressamı kimdir?
    back: Salvador Dalí
    explanation: İspanyol ressam düşleri ve bilinçaltını resmetti. Yurttaşı Picasso ise kübizmle tanınır.
    trueStatement: “Belleğin Azmi” Salvador Dalí’nin tablosudur.
    falseStatement: “Belleğin Azmi” Claude Monet’nin tablosudur.
    visual: { shared: world-paintings, highlight: [Belleğin Azmi] }
  - id: v54az1vd
    front: “Yıldızlı Gece” ve “Ayçiçekleri” tablolarının Hollandalı ressamı kimdir?
    back: Vincent van Gogh
    explanation: Kalın, kıvrımlı fırça vuruşlarıyla tanınır. Art izlenimciliğin başlıca adlarındandır.
    trueStatement: “Yıldızlı Gece” Vincent van Gogh’un tablosudur.
    falseStatement: “Yıldızlı Gece” Rembrandt’ın tablosudur.
    visual: { shared: world-paintings, highlight: [Yıldızlı Gece] }
  - id: hguupcek
    front: Leonardo da Vinci’nin “Mona Lisa” tablosu hangi müzenin koleksiyonundadır?
    back: Louvre Müzesi
    explanation: Ressam İtalyan olsa da son yıllarını Fransa’da geçirdi. Tablo Paris’te sergilenir.
    trueStatement: “Mona Lisa” Louvre Müzesinin koleksiyonundadır.
    falseStatement: “Mona Lisa” Prado Müzesinin koleksiyonundadır.
    visual: { kind: table, headers: [Müze, Şehir], rows: [[Louvre, Paris], [Prado, Madrid], [Uffizi, Floransa], [Ermitaj, St. Petersburg]], highlight: [Louvre] }
  - id: odlletuz
    front: Avrupa Marşı olarak kullanılan “Neşeye Övgü” hangi bestecinin 9. Senfonisi’nden alınmıştır?
    back: Beethoven
    explanation: Alman besteci bu senfoniyi işitme yetisini büyük ölçüde yitirmişken yazdı. Şiir Schiller’indir.
    trueStatement: “Neşeye Övgü” Beethoven’ın 9. Senfonisi’nde yer alır.
    falseStatement: “Neşeye Övgü” Mozart’ın 9. Senfonisi’nde yer alır.
    visual: { kind: table, headers: [Besteci, Eser], rows: [[Beethoven, Neşeye Övgü], [Mozart, Türk Marşı], [Vivaldi, Dört Mevsim], [Çaykovski, Kuğu Gölü]], highlight: [Beethoven] }
  - id: d48t4d4u
    front: “Hamlet”, “Macbeth” ve “Romeo ve Juliet” oyunlarının yazarı kimdir?
    back: William Shakespeare
    explanation: İngiliz yazar soneleriyle de tanınır. “Cimri” Molière’in, “Faust” ise Goethe’nin oyunudur.
    trueStatement: “Macbeth” Shakespeare’in oyunudur.
    falseStatement: “Macbeth” Molière’in oyunudur.
    visual: { shared: world-literature, highlight: [Hamlet] }
