title: Bilim, Spor ve Kültürel Miras
icon: microscope
levels: [P3, P93, P94]
sortIndex: 30
sharedVisuals:
  scientists:
    kind: table
    headers: [Bilim insanı, Alan]
    rows:
      - [Cahit Arf, Matematik]
      - [Hulusi Behçet, Deri hastalıkları]
      - [Gazi Yaşargil, Beyin cerrahisi]
      - [Fuat Sezgin, İslam bilim tarihi]
      - [Halil İnalcık, Osmanlı tarihi]
      - [Muazzez İlmiye Çığ, Sümeroloji]
  nobel-laureates:
    kind: timeline
    events:
      - { date: '2006', label: 'Orhan Pamuk: edebiyat' }
      - { date: '2015', label: 'Aziz Sancar: kimya' }
      - { date: '2024', label: 'Daron Acemoğlu: ekonomi' }
  space-firsts:
    kind: timeline
    events:
      - { date: '1957', label: Sputnik 1 yörüngede }
      - { date: '1961', label: Yuri Gagarin uzayda }
      - { date: '1963', label: Valentina Tereşkova uzayda }
      - { date: '1969', label: Apollo 11 Ay’da }
  national-projects:
    kind: table
    headers: [Ad, Tür]
    rows:
      - [KAAN, Savaş uçağı]
      - [HÜRJET, Jet eğitim uçağı]
      - [GÖKBEY, Genel maksat helikopteri]
      - [ALTAY, Ana muharebe tankı]
      - [TCG Anadolu, Amfibi hücum gemisi]
  olympic-champions:
    kind: table
    headers: [Sporcu, Dal, Altın yılı]
    rows:
      - [Yaşar Erkan, Güreş, '1936']
      - [Naim Süleymanoğlu, Halter, '1988, 1992, 1996']
      - [Nurcan Taylan, Halter, '2004']
      - [Mete Gazoz, Okçuluk, Tokyo 2020]
      - [Busenaz Sürmeneli, Boks, Tokyo 2020]
cards:
  - id: dot0hqb5
    front: Aziz Sancar, 2015 Nobel Kimya Ödülü’nü hangi konudaki çalışmalarıyla kazandı?
    back: DNA onarımı
    explanation: Mardin Savur doğumlu bilim insanı, ödülü Tomas Lindahl ve Paul Modrich ile paylaştı.
    trueStatement: Aziz Sancar, DNA onarımı çalışmalarıyla Nobel kazandı.
    falseStatement: Aziz Sancar, lityum iyon pil çalışmalarıyla Nobel kazandı.
    visual: { shared: nobel-laureates, highlight: ['Aziz Sancar: kimya'] }
  - id: p7ygt480
    front: Kurumların refaha etkisini inceleyen çalışmalarıyla 2024 Nobel Ekonomi Ödülü’nü paylaşan İstanbul doğumlu iktisatçı kimdir?
    back: Daron Acemoğlu
    explanation: Ödülü Simon Johnson ve James Robinson ile aldı. “Ulusların Düşüşü” kitabının yazarlarındandır.
    trueStatement: Daron Acemoğlu 2024 Nobel Ekonomi Ödülü’nü paylaştı.
    falseStatement: Dani Rodrik 2024 Nobel Ekonomi Ödülü’nü paylaştı.
    visual: { shared: nobel-laureates, highlight: ['Daron Acemoğlu: ekonomi'] }
  - id: w9d5rd6w
    front: Ocak 2024’te Uluslararası Uzay İstasyonu’na giden ilk Türk astronot kimdir?
    back: Alper Gezeravcı
    explanation: Ax-3 göreviyle gitti ve 13 deney yaptı. Tuva Cihangir Atasever aynı yıl yörünge altı uçuş gerçekleştirdi.
    trueStatement: Uzaya giden ilk Türk astronot Alper Gezeravcı’dır.
    falseStatement: Uzaya giden ilk Türk astronot Tuva Cihangir Atasever’dir.
    visual: { kind: timeline, events: [{ date: '2018', label: Türkiye Uzay Ajansı kuruldu }, { date: Ocak 2024, label: Gezeravcı uzay istasyonunda }, { date: Haziran 2024, label: Atasever’in yörünge altı uçuşu }], highlight: [Gezeravcı uzay istasyonunda] }
  - id: l7zvkso4
    front: Kendi adıyla anılan değişmezi bulan ve 10 liralık banknotta portresi yer alan matematikçi kimdir?
    back: Cahit Arf
    explanation: Cebir ve sayılar kuramında çalıştı. TÜBİTAK’ın kuruluş yıllarında Bilim Kurulu başkanıydı.
    trueStatement: 10 liralık banknotta matematikçi Cahit Arf’ın portresi vardır.
    falseStatement: 10 liralık banknotta matematikçi Salih Zeki’nin portresi vardır.
    visual: { shared: scientists, highlight: [Cahit Arf] }
  - id: v4sumxx9
    front: Ağız yaraları ve göz iltihabıyla seyreden bir hastalığı 1937’de tanımlayıp ona adını veren Türk hekim kimdir?
    back: Hulusi Behçet
    explanation: Deri hastalıkları uzmanıydı. Tanımladığı damar iltihabı, dünya tıbbında onun soyadıyla anılır.
    trueStatement: Hulusi Behçet, kendi adıyla anılan hastalığı tanımlayan hekimdir.
    falseStatement: Hulusi Behçet, kendi adıyla anılan teoremi bulan matematikçidir.
    visual: { shared: scientists, highlight: [Hulusi Behçet] }
  - id: m3w30qsr
    front: Mikrocerrahi yöntemleriyle “yüzyılın beyin cerrahı” seçilen Türk hekim kimdir?
    back: Gazi Yaşargil
    explanation: Diyarbakır Lice’de doğdu, uzun yıllar Zürih’te çalıştı. Ameliyat mikroskobunun kullanımını yaygınlaştırdı.
    trueStatement: Gazi Yaşargil, beyin cerrahisindeki yenilikleriyle tanınır.
    falseStatement: Gazi Yaşargil, kuramsal kimyadaki yenilikleriyle tanınır.
    visual: { shared: scientists, highlight: [Gazi Yaşargil] }
  - id: uon1gtf1
    front: İstanbul Gülhane’deki İslam Bilim ve Teknoloji Tarihi Müzesinin kuruluşuna öncülük eden bilim tarihçisi kimdir?
    back: Fuat Sezgin
    explanation: Çalışmalarını Frankfurt’ta sürdürdü. Türkiye’de 2019 yılı onun adına ithaf edildi.
    trueStatement: Fuat Sezgin, İslam bilim tarihi araştırmalarıyla tanınır.
    falseStatement: Fuat Sezgin, Sümer tabletleri araştırmalarıyla tanınır.
    visual: { shared: scientists, highlight: [Fuat Sezgin] }
  - id: cko9dzin
    front: “Tarihçilerin kutbu” diye anılan, “Devlet-i Aliyye” dizisinin yazarı kimdir?
    back: Halil İnalcık
    explanation: Osmanlı’nın toplumsal ve ekonomik tarihini arşiv belgeleriyle inceledi. 2016’da öldü.
    trueStatement: “Devlet-i Aliyye” Halil İnalcık’ın eseridir.
    falseStatement: “Devlet-i Aliyye” Fuat Köprülü’nün eseridir.
    visual: { shared: scientists, highlight: [Halil İnalcık] }
  - id: mrb0u4d5
    front: 2024’te 110 yaşında ölen Muazzez İlmiye Çığ hangi bilim alanındaki çalışmalarıyla tanınır?
    back: Sümeroloji
    explanation: İstanbul Arkeoloji Müzelerindeki binlerce çivi yazılı tabletin sınıflandırılmasında çalıştı.
    trueStatement: Muazzez İlmiye Çığ, Sümeroloji çalışmalarıyla tanınır.
    falseStatement: Muazzez İlmiye Çığ, astrofizik çalışmalarıyla tanınır.
    visual: { shared: scientists, highlight: [Muazzez İlmiye Çığ] }
  - id: jby0cq6t
    front: Uğur Şahin ve Özlem Türeci’nin geliştirdiği COVID-19 aşısı hangi teknolojiye dayanır?
    back: mRNA
    explanation: Aşı, hücreye virüsün bir proteinini üretme bilgisini verir. Yerli TURKOVAC ise inaktif aşıdır.
    trueStatement: Şahin ve Türeci’nin COVID-19 aşısı mRNA teknolojisine dayanır.
    falseStatement: Şahin ve Türeci’nin COVID-19 aşısı inaktif virüs teknolojisine dayanır.
    visual: { kind: comparison, columns: [{ title: BioNTech, items: [mRNA aşısı, Almanya] }, { title: TURKOVAC, items: [İnaktif aşı, Erciyes Üniversitesi] }], highlight: [BioNTech] }
  - id: ivdehxki
    front: Şubat 2024’te ilk uçuşunu yapan Türk millî muharip uçağının adı nedir?
    back: KAAN
    explanation: TUSAŞ tarafından geliştirilir. Aynı şirketin HÜRJET’i eğitim uçağı, GÖKBEY’i helikopterdir.
    trueStatement: Türkiye’nin millî muharip uçağının adı KAAN’dır.
    falseStatement: Türkiye’nin millî muharip uçağının adı GÖKBEY’dir.
    visual: { shared: national-projects, highlight: [KAAN] }
  - id: yfw2ue8y
    front: 2023’te Türk Deniz Kuvvetlerine teslim edilen çok maksatlı amfibi hücum gemisi hangisidir?
    back: TCG Anadolu
    explanation: İstanbul Tuzla’da inşa edildi. Güvertesinden helikopter ve insansız hava aracı kalkabilir.
    trueStatement: TCG Anadolu, çok maksatlı bir amfibi hücum gemisidir.
    falseStatement: TCG Anadolu, havadan bağımsız tahrikli bir denizaltıdır.
    visual: { shared: national-projects, highlight: [TCG Anadolu] }
  - id: jz9ohc36
    front: 2021’de fırlatılan ve evreni kızılötesi ışıkta gözleyen, altın kaplı aynalı uzay teleskobu hangisidir?
    back: James Webb Uzay Teleskobu
    explanation: NASA, Avrupa ve Kanada uzay ajanslarının ortak projesidir. Dünya’dan yaklaşık 1,5 milyon km uzakta çalışır.
    trueStatement: James Webb Uzay Teleskobu 2021’de fırlatıldı.
    falseStatement: Hubble Uzay Teleskobu 2021’de fırlatıldı.
    visual: { kind: timeline, events: [{ date: '1990', label: Hubble }, { date: '2009', label: Kepler }, { date: '2021', label: James Webb }], highlight: [James Webb], caption: Uzay teleskoplarının fırlatılışı }
  - id: anzirwuj
    front: 2023’te fırlatılan, Türkiye’nin metre altı çözünürlüklü ilk yerli gözlem uydusu hangisidir?
    back: İMECE
    explanation: TÜBİTAK UZAY geliştirdi. Türksat uyduları ise gözlem için değil haberleşme için kullanılır.
    trueStatement: 2023’te fırlatılan İMECE bir yer gözlem uydusudur.
    falseStatement: 2023’te fırlatılan İMECE bir televizyon yayın uydusudur.
    visual: { kind: timeline, events: [{ date: '2003', label: BİLSAT }, { date: '2011', label: RASAT }, { date: '2012', label: Göktürk-2 }, { date: '2023', label: İMECE }], highlight: [İMECE], caption: Bazı gözlem uydularının fırlatılışı }
  - id: rkma3jfz
    front: Dört metre çaplı teleskobu bulunan Doğu Anadolu Gözlemevi hangi ildedir?
    back: Erzurum
    explanation: 3.000 metreyi aşan rakımı ve kuru havası kızılötesi gözleme elverişlidir.
    trueStatement: Doğu Anadolu Gözlemevi Erzurum’dadır.
    falseStatement: Doğu Anadolu Gözlemevi Van’dadır.
    visual: { kind: map, provinces: [Erzurum], markers: [{ label: Gözlemevi, lat: 39.78, lon: 41.23, shape: peak }] }
  - id: krp7ephm
    front: Türkiye’nin Antarktika’daki geçici bilim kampı hangi adada kurulmuştur?
    back: Horseshoe Adası
    explanation: Ulusal Antarktika bilim seferleri 2017’de başladı. Kamp 2019’da kuruldu.
    trueStatement: Türkiye’nin Antarktika bilim kampı Horseshoe Adası’nda kuruldu.
    falseStatement: Türkiye’nin Antarktika bilim kampı Svalbard’da kuruldu.
    visual: { kind: comparison, columns: [{ title: Antarktika, items: [Güney Kutup bölgesi, Horseshoe Adası] }, { title: Arktik, items: [Kuzey Kutup bölgesi, Svalbard] }], highlight: [Antarktika] }
  - id: lcuhrfdx
    front: 1961’de uzaya çıkan ilk insan kimdir?
    back: Yuri Gagarin
    explanation: Sovyet kozmonot Vostok 1 ile Dünya’nın çevresini dolaştı. Armstrong ise Ay’a ilk ayak basandır.
    trueStatement: Uzaya çıkan ilk insan Yuri Gagarin’dir.
    falseStatement: Uzaya çıkan ilk insan Neil Armstrong’dur.
    visual: { shared: space-firsts, highlight: [Yuri Gagarin uzayda] }
  - id: q4yph3z5
    front: 2023’te Chandrayaan-3 ile Ay’ın güney kutbu yakınına iniş yapan ülke hangisidir?
    back: Hindistan
    explanation: Böylece Sovyetler Birliği, ABD ve Çin’den sonra Ay’a yumuşak iniş yapan dördüncü ülke oldu.
    trueStatement: Chandrayaan-3, Hindistan’ın Ay görevidir.
    falseStatement: Chandrayaan-3, Çin’in Ay görevidir.
    visual: { kind: timeline, events: [{ date: '1966', label: Sovyetler Birliği ve ABD }, { date: '2013', label: Çin }, { date: '2023', label: Hindistan }, { date: '2024', label: Japonya }], highlight: [Hindistan], caption: Ay’a ilk yumuşak inişler }
  - id: attduyty
    front: Hem fizik hem kimya dalında Nobel Ödülü kazanan bilim insanı kimdir?
    back: Marie Curie
    explanation: Radyoaktivite üzerine çalıştı, polonyum ve radyumu eşiyle keşfetti. Nobel alan ilk kadındır.
    trueStatement: Marie Curie hem fizik hem kimya dalında Nobel aldı.
    falseStatement: Albert Einstein hem fizik hem kimya dalında Nobel aldı.
    visual: { kind: timeline, events: [{ date: '1898', label: Polonyum ve radyumun keşfi }, { date: '1903', label: Nobel Fizik Ödülü }, { date: '1911', label: Nobel Kimya Ödülü }], highlight: [Nobel Fizik Ödülü, Nobel Kimya Ödülü] }
  - id: ddrbycgn
    front: Öteki Nobel ödülleri Stockholm’de verilirken Barış Ödülü hangi şehirde verilir?
    back: Oslo
    explanation: Sahibini Norveç Nobel Komitesi seçer. Törenler Alfred Nobel’in ölüm günü olan 10 Aralık’ta yapılır.
    trueStatement: Nobel Barış Ödülü Oslo’da verilir.
    falseStatement: Nobel Barış Ödülü Cenevre’de verilir.
    visual: { kind: comparison, columns: [{ title: Stockholm, items: [Fizik ve kimya, Tıp, Edebiyat, Ekonomi] }, { title: Oslo, items: [Barış] }], highlight: [Oslo] }
  - id: rme0vwjb
    front: Dört yılda bir, kırk yaşını aşmamış araştırmacılara verilen Fields Madalyası hangi alanın ödülüdür?
    back: Matematik
    explanation: Bu alanda Nobel verilmez. Madalyayı alan ilk kadın, 2014’te İranlı Meryem Mirzahani oldu.
    trueStatement: Fields Madalyası matematik alanında verilir.
    falseStatement: Fields Madalyası mimarlık alanında verilir.
    visual: { kind: table, headers: [Ödül, Alan], rows: [[Fields, Matematik], [Pritzker, Mimarlık], [Turing, Bilgisayar bilimi], [Grammy, Müzik]], highlight: [Fields] }
  - id: atwm07nc
    front: 2012’de Higgs bozonunun keşfedildiği, İsviçre-Fransa sınırındaki araştırma merkezi hangisidir?
    back: CERN
    explanation: Büyük Hadron Çarpıştırıcısı buradadır. Türkiye 2015’te merkeze ortak üye oldu.
    trueStatement: Higgs bozonu CERN’deki deneylerde keşfedildi.
    falseStatement: Higgs bozonu NASA’nın uzay deneylerinde keşfedildi.
    visual: { kind: timeline, events: [{ date: '1954', label: CERN kuruldu }, { date: '1989', label: Web burada tasarlandı }, { date: '2012', label: Higgs bozonu keşfedildi }], highlight: [Higgs bozonu keşfedildi] }
  - id: a1fsju0b
    front: 1928’de penisilini keşfeden bilim insanı kimdir?
    back: Alexander Fleming
    explanation: Bir küfün çevresinde bakterilerin üremediğini fark etti. Buluşu antibiyotik çağını başlattı.
    trueStatement: Penisilini Alexander Fleming keşfetti.
    falseStatement: Penisilini Louis Pasteur keşfetti.
    visual: { kind: table, headers: [Bilim insanı, Buluş], rows: [[Edward Jenner, Çiçek aşısı], [Louis Pasteur, Kuduz aşısı], [Robert Koch, Verem basili], [Alexander Fleming, Penisilin]], highlight: [Alexander Fleming] }
  - id: l9n19zl9
    front: “Cep Herkülü” lakabıyla tanınan, üç olimpiyat altını kazanmış halterci kimdir?
    back: Naim Süleymanoğlu
    explanation: Bulgaristan’da doğdu, 1986’da Türkiye’ye geldi. Seul, Barselona ve Atlanta’da şampiyon oldu.
    trueStatement: “Cep Herkülü” diye anılan sporcu Naim Süleymanoğlu’dur.
    falseStatement: “Cep Herkülü” diye anılan sporcu Hamza Yerlikaya’dır.
    visual: { shared: olympic-champions, highlight: [Naim Süleymanoğlu] }
  - id: ztwclsmo
    front: Türkiye’ye ilk olimpiyat altın madalyasını 1936 Berlin’de kazandıran güreşçi kimdir?
    back: Yaşar Erkan
    explanation: Grekoromen stilde şampiyon oldu. Adı benzeyen Yaşar Doğu ise altın madalyasını 1948’de kazandı.
    trueStatement: Türkiye’nin ilk olimpiyat şampiyonu Yaşar Erkan’dır.
    falseStatement: Türkiye’nin ilk olimpiyat şampiyonu Yaşar Doğu’dur.
    visual: { shared: olympic-champions, highlight: [Yaşar Erkan] }
  - id: choyn10s
    front: Mete Gazoz, Tokyo 2020’de Türkiye’ye hangi daldaki ilk olimpiyat altınını kazandırdı?
    back: Okçuluk
    explanation: Klasik yayda yarışan sporcu 2023’te dünya şampiyonu da oldu.
    trueStatement: Mete Gazoz okçulukta olimpiyat şampiyonu oldu.
    falseStatement: Mete Gazoz atıcılıkta olimpiyat şampiyonu oldu.
    visual: { shared: olympic-champions, highlight: [Mete Gazoz] }
  - id: zy8teyme
    front: Boksta olimpiyat şampiyonu olan ilk Türk sporcu kimdir?
    back: Busenaz Sürmeneli
    explanation: Tokyo 2020’de 69 kiloda kazandı. Buse Naz Çakıroğlu aynı oyunlarda gümüş madalya aldı.
    trueStatement: Türkiye’nin bokstaki ilk olimpiyat altınını Busenaz Sürmeneli kazandı.
    falseStatement: Türkiye’nin bokstaki ilk olimpiyat altınını Buse Naz Çakıroğlu kazandı.
    visual: { shared: olympic-champions, highlight: [Busenaz Sürmeneli] }
  - id: pu9js5b1
    front: Yusuf Dikeç ve Şevval İlayda Tarhan, Paris 2024’te hangi dalda gümüş madalya kazandı?
    back: Atıcılık (havalı tabanca)
    explanation: Karışık takım yarışındaki bu derece, Türkiye’nin o daldaki ilk olimpiyat madalyasıdır.
    trueStatement: Yusuf Dikeç, Paris 2024’te atıcılıkta gümüş madalya kazandı.
    falseStatement: Yusuf Dikeç, Paris 2024’te eskrimde gümüş madalya kazandı.
    visual: { kind: table, headers: [Madalya, Ülke], rows: [[Altın, Sırbistan], [Gümüş, Türkiye], [Bronz, Hindistan]], highlight: [Gümüş], caption: 'Paris 2024, 10 m havalı tabanca karışık takım' }
  - id: jidooe8z
    front: 1936’da Suat Fetgeri Aşeni ile olimpiyatlara katılan ilk Türk kadın sporculardan olan arkeolog kimdir?
    back: Halet Çambel
    explanation: Eskrimde yarıştı. Sonradan Osmaniye’deki Karatepe-Aslantaş kazılarını yönetti.
    trueStatement: Arkeolog Halet Çambel, 1936 Olimpiyatları’nda eskrimde yarıştı.
    falseStatement: Arkeolog Halet Çambel, 1936 Olimpiyatları’nda yüzmede yarıştı.
    visual: { kind: hierarchy, root: Halet Çambel, children: [{ label: Sporcu, detail: '1936 Berlin, eskrim' }, { label: Arkeolog, detail: Karatepe-Aslantaş }] }
  - id: aqmjgaqu
    front: İlk modern Olimpiyat Oyunları 1896’da hangi şehirde düzenlendi?
    back: Atina
    explanation: Oyunları Fransız Pierre de Coubertin canlandırdı. Antik oyunlar ise Olympia’da yapılırdı.
    trueStatement: İlk modern olimpiyatlar Atina’da yapıldı.
    falseStatement: İlk modern olimpiyatlar Paris’te yapıldı.
    visual: { kind: timeline, events: [{ date: '1894', label: Olimpiyat Komitesi kuruldu }, { date: '1896', label: Atina Oyunları }, { date: '1900', label: Paris Oyunları }, { date: '1924', label: İlk Kış Oyunları }], highlight: [Atina Oyunları] }
  - id: b57m7wyn
    front: Türkiye A Millî Erkek Futbol Takımı 2002 Dünya Kupası’nı kaçıncı bitirdi?
    back: Üçüncü
    explanation: Şenol Güneş yönetimindeki takım, son maçında ev sahiplerinden Güney Kore’yi 3-2 yendi.
    trueStatement: Türkiye 2002 Dünya Kupası’nda üçüncü oldu.
    falseStatement: Türkiye 2002 Dünya Kupası’nda ikinci oldu.
    visual: { kind: table, headers: [Sıra, Ülke], rows: [['1', Brezilya], ['2', Almanya], ['3', Türkiye], ['4', Güney Kore]], highlight: ['3'] }
  - id: wpzlmn25
    front: 2000 yılında UEFA Kupası’nı kazanan Türk futbol kulübü hangisidir?
    back: Galatasaray
    explanation: Kopenhag’daki finalde Arsenal’i penaltılarla yendi. Aynı yıl UEFA Süper Kupası’nı da aldı.
    trueStatement: 2000 UEFA Kupası’nı Galatasaray kazandı.
    falseStatement: 2000 UEFA Kupası’nı Beşiktaş kazandı.
    visual: { kind: timeline, events: [{ date: Mayıs 2000, label: 'UEFA Kupası: Arsenal’e karşı' }, { date: Ağustos 2000, label: 'Süper Kupa: Real Madrid’e karşı' }], highlight: ['UEFA Kupası: Arsenal’e karşı'] }
  - id: h5ryi6oz
    front: A Millî Kadın Voleybol Takımı ilk Avrupa şampiyonluğunu 2023’te finalde hangi ülkeyi yenerek kazandı?
    back: Sırbistan
    explanation: Filenin Sultanları aynı yıl Milletler Ligi finalinde de Çin’i yenmişti.
    trueStatement: Türkiye, 2023 Avrupa Kadınlar Voleybol finalinde Sırbistan’ı yendi.
    falseStatement: Türkiye, 2023 Avrupa Kadınlar Voleybol finalinde İtalya’yı yendi.
    visual: { kind: table, headers: [2023 finali, Rakip, Skor], rows: [[Milletler Ligi, Çin, 3-1], [Avrupa Şampiyonası, Sırbistan, 3-2]], highlight: [Avrupa Şampiyonası] }
  - id: c4x92ipd
    front: 2021’de Dünya Superbike şampiyonu olan ilk Türk motosikletçi kimdir?
    back: Toprak Razgatlıoğlu
    explanation: Onu yetiştiren Kenan Sofuoğlu, şampiyonluklarını Supersport sınıfında kazanmıştı.
    trueStatement: İlk Türk Dünya Superbike şampiyonu Toprak Razgatlıoğlu’dur.
    falseStatement: İlk Türk Dünya Superbike şampiyonu Kenan Sofuoğlu’dur.
    visual: { kind: comparison, columns: [{ title: Toprak Razgatlıoğlu, items: [Superbike, 'İlk şampiyonluk: 2021'] }, { title: Kenan Sofuoğlu, items: [Supersport, 'İlk şampiyonluk: 2007'] }], highlight: [Toprak Razgatlıoğlu] }
  - id: mg7wrwfy
    front: UNESCO listesindeki Kırkpınar Yağlı Güreşleri hangi ilde yapılır?
    back: Edirne
    explanation: Sarayiçi’nde düzenlenir. Güreşçiler kispet giyer, en üst boyun galibi başpehlivan olur.
    trueStatement: Kırkpınar Yağlı Güreşleri Edirne’de yapılır.
    falseStatement: Kırkpınar Yağlı Güreşleri Kırklareli’de yapılır.
    visual: { kind: map, provinces: [Edirne], markers: [{ label: Sarayiçi, lat: 41.69, lon: 26.56 }] }
  - id: bd6joz6l
    front: UNESCO’nun 2017’de acil koruma listesine aldığı ıslık dili en çok hangi ilin Kuşköy’üyle tanınır?
    back: Giresun
    explanation: Çanakçı ilçesindeki dik vadilerde insanlar uzaktan ıslıkla haberleşir. Buna “kuş dili” de denir.
    trueStatement: Islık diliyle tanınan Kuşköy Giresun’dadır.
    falseStatement: Islık diliyle tanınan Kuşköy Artvin’dedir.
    visual: { kind: map, provinces: [Giresun], markers: [{ label: Kuşköy, lat: 40.87, lon: 39.03 }] }
  - id: ta37xijb
    front: Kubbelerden halka macun saçılan, UNESCO listesindeki Mesir Macunu Festivali hangi ilde düzenlenir?
    back: Manisa
    explanation: Gelenek, Merkez Efendi’nin Hafsa Sultan için hazırladığı şifalı karışıma dayandırılır.
    trueStatement: Mesir Macunu Festivali Manisa’da düzenlenir.
    falseStatement: Mesir Macunu Festivali Amasya’da düzenlenir.
    visual: { kind: map, provinces: [Manisa] }
  - id: sl0ilhav
    front: Hızır ile İlyas’ın buluştuğuna inanılan 6 Mayıs’ta kutlanan bahar bayramı hangisidir?
    back: Hıdırellez
    explanation: 2017’de UNESCO listesine girdi. Nevruz ise 21 Mart’ta kutlanır.
    trueStatement: Hıdırellez 6 Mayıs’ta kutlanır.
    falseStatement: Hıdırellez 21 Mart’ta kutlanır.
    visual: { kind: comparison, columns: [{ title: Nevruz, items: [21 Mart, Yeni gün] }, { title: Hıdırellez, items: [6 Mayıs, Hızır ile İlyas’ın buluşması] }], highlight: [Hıdırellez] }
  - id: bnrdpadh
    front: Her yıl 17 Aralık’ta Konya’da anılan Mevlana’nın ölüm gecesine ne ad verilir?
    back: Şebiarus
    explanation: Söz “düğün gecesi” demektir, çünkü Mevlana ölümü kavuşma olarak görür. Törenlerde sema yapılır.
    trueStatement: Mevlana’nın ölüm gecesi Şebiarus adıyla anılır.
    falseStatement: Mevlana’nın ölüm gecesi Şebiyelda adıyla anılır.
    visual: { kind: map, provinces: [Konya], markers: [{ label: Mevlana Müzesi, lat: 37.87, lon: 32.5 }] }
  - id: ytifqxs5
    front: “Çingene Kızı” mozaiği Gaziantep’teki hangi müzede sergilenir?
    back: Zeugma Mozaik Müzesi
    explanation: Eser, Nizip’te Fırat kıyısındaki antik kentin kurtarma kazılarında bulundu.
    trueStatement: “Çingene Kızı” mozaiği Zeugma Mozaik Müzesindedir.
    falseStatement: “Çingene Kızı” mozaiği Hatay Arkeoloji Müzesindedir.
    visual: { kind: map, provinces: [Gaziantep], markers: [{ label: Zeugma Antik Kenti, lat: 37.06, lon: 37.87 }] }
  - id: wi8cp3d8
    front: İskender Lahdi ile Kadeş Antlaşması tabletini koleksiyonunda barındıran müzeler topluluğu hangisidir?
    back: İstanbul Arkeoloji Müzeleri
    explanation: Lahit, Osman Hamdi Bey’in Sayda kazılarında bulundu. Tablet ise Hattuşa’dan getirildi.
    trueStatement: İskender Lahdi, İstanbul Arkeoloji Müzelerindedir.
    falseStatement: İskender Lahdi, Anadolu Medeniyetleri Müzesindedir.
    visual: { kind: hierarchy, root: İstanbul Arkeoloji Müzeleri, children: [{ label: Arkeoloji Müzesi, detail: İskender Lahdi }, { label: Eski Şark Eserleri, detail: Kadeş tableti }, { label: Çinili Köşk, detail: Çini ve seramik }] }
  - id: qsr7402x
    front: UNESCO Yaratıcı Şehirler Ağı’na gastronomi alanında giren ilk Türk şehri hangisidir?
    back: Gaziantep
    explanation: Baklavası ve kebaplarıyla ünlü kent 2015’te ağa katıldı. Onu Hatay ve Afyonkarahisar izledi.
    trueStatement: Türkiye’nin ilk UNESCO gastronomi şehri Gaziantep’tir.
    falseStatement: Türkiye’nin ilk UNESCO gastronomi şehri Hatay’dır.
    visual: { kind: timeline, events: [{ date: '2015', label: Gaziantep }, { date: '2017', label: Hatay }, { date: '2019', label: Afyonkarahisar }], highlight: [Gaziantep] }
  - id: ickvffpi
    front: Göbeklitepe ve Karahantepe’yi kapsayan Şanlıurfa’daki Neolitik Çağ araştırma projesinin adı nedir?
    back: Taş Tepeler
    explanation: Bölgedeki yerleşimlerin ortak özelliği, T biçimli dikili taşları olan anıtsal yapılardır.
    trueStatement: Karahantepe, Taş Tepeler projesi kapsamındadır.
    falseStatement: Çatalhöyük, Taş Tepeler projesi kapsamındadır.
    visual: { kind: map, provinces: [Şanlıurfa], markers: [{ label: Göbeklitepe, lat: 37.22, lon: 38.92 }], caption: Karahantepe de aynı ildedir. }
  - id: r2od036l
    front: Asurlu tüccarların çivi yazılı tabletleri UNESCO Dünya Belleği’ne kaydedilen Kayseri’deki ören yeri hangisidir?
    back: Kültepe (Kaniş)
    explanation: Çoğu ticari olan bu tabletler, Anadolu’nun ilk yazılı belgeleri kabul edilir.
    trueStatement: Anadolu’nun ilk yazılı belgeleri Kültepe’de bulunmuştur.
    falseStatement: Anadolu’nun ilk yazılı belgeleri Çatalhöyük’te bulunmuştur.
    visual: { kind: map, provinces: [Kayseri], markers: [{ label: Kültepe, lat: 38.85, lon: 35.63 }] }
  - id: ajvj4wuf
    front: UNESCO Yaratıcı Şehirler Ağı’na 2019’da müzik alanında katılan İç Anadolu ili hangisidir?
    back: Kırşehir
    explanation: Kent, abdal müziği ve bozlak geleneğiyle ağa kabul edildi. Kütahya ise zanaat alanında üyedir.
    trueStatement: Kırşehir, UNESCO’nun müzik şehirlerindendir.
    falseStatement: Kütahya, UNESCO’nun müzik şehirlerindendir.
    visual: { kind: map, provinces: [Kırşehir] }
