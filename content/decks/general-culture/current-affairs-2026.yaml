title: Güncel Bilgiler (2025–2026)
icon: newspaper
levels: [P3, P93, P94]
sortIndex: 40
sharedVisuals:
  nato-summits:
    kind: timeline
    events:
      - { date: Haziran 2025, label: 'Lahey: yüzde 5 harcama hedefi' }
      - { date: Temmuz 2026, label: Ankara Zirvesi }
  nobel-2026:
    kind: table
    headers: [2026 Nobel dalı, Kazanan]
    rows:
      - [Barış, Navi Pillay]
      - [Edebiyat, Anne Carson]
      - [Fizik, Francis Halzen]
      - [Tıp, 'Deisseroth, Hegemann, Nagel']
      - [Kimya, 'Henri Kagan, Kenso Soai']
  nobel-2025:
    kind: table
    headers: [2025 Nobel dalı, Kazanan]
    rows:
      - [Barış, María Corina Machado]
      - [Edebiyat, László Krasznahorkai]
      - [Fizik, 'Clarke, Devoret, Martinis']
      - [Kimya, 'Kitagawa, Robson, Yaghi']
  film-awards:
    kind: table
    headers: [Ödül (2026), Film]
    rows:
      - [Altın Ayı, Sarı Zarflar (Yellow Letters)]
      - [En İyi Film Oscar’ı, One Battle After Another]
      - [Altın Palmiye, Fjord]
  memberships:
    kind: timeline
    events:
      - { date: Ocak 2025, label: Endonezya BRICS’e katıldı }
      - { date: Ekim 2025, label: Doğu Timor ASEAN’a katıldı }
      - { date: Ocak 2026, label: Bulgaristan avroya geçti }
      - { date: Nisan 2026, label: BAE OPEC’ten ayrılacağını açıkladı }
  leaders-2025:
    kind: timeline
    events:
      - { date: Mart 2025, label: Coventry IOC Başkanı seçildi }
      - { date: Mayıs 2025, label: XIV. Leo papa seçildi }
      - { date: 19 Ekim 2025, label: Erhürman KKTC’de seçimi kazandı }
      - { date: 21 Ekim 2025, label: Takaichi Japonya Başbakanı oldu }
      - { date: Kasım 2025, label: El-Enany UNESCO’nun başına seçildi }
  artemis:
    kind: timeline
    events:
      - { date: 1 Nisan 2026, label: Artemis II fırlatıldı }
      - { date: 6 Nisan 2026, label: Dünya’dan uzaklık rekoru }
      - { date: 10 Nisan 2026, label: Pasifik’e iniş }
cards:
  - id: ila9cfek
    front: Temmuz 2026’daki NATO Liderler Zirvesi hangi şehirde yapıldı?
    back: Ankara
    explanation: Zirvenin Türkiye’de yapılacağı, Haziran 2025’teki Lahey Zirvesi’nin bildirisinde duyurulmuştu.
    trueStatement: 2026 NATO Zirvesi Ankara’da yapıldı.
    falseStatement: 2026 NATO Zirvesi İstanbul’da yapıldı.
    source: 'Wikipedia, Portal:Current events, 7 Temmuz 2026'
    visual: { shared: nato-summits, highlight: [Ankara Zirvesi] }
  - id: lskt7iw3
    front: Kasım 2026’daki BM İklim Değişikliği Konferansı (COP31) hangi ilimizde düzenlendi?
    back: Antalya
    explanation: COP, “Taraflar Konferansı” demektir. Bir önceki toplantı 2025’te Brezilya’da yapılmıştı.
    trueStatement: COP31, 2026’da Antalya’da düzenlendi.
    falseStatement: COP31, 2026’da İzmir’de düzenlendi.
    source: 'Wikipedia, Portal:Current events, 22 Kasım 2026'
    visual: { kind: map, provinces: [Antalya], caption: 'COP31, Kasım 2026' }
  - id: rjw844fg
    front: 2025’te UNESCO Dünya Mirası Listesi’ne giren Manisa’daki alan hangisidir?
    back: Sardes ve Bin Tepeler Lidya Tümülüsleri
    explanation: Salihli’deki Lidya başkentinin kaydıyla Türkiye’nin listedeki alan sayısı o yıl 22’ye çıktı.
    trueStatement: Sardes ve Bin Tepeler 2025’te Dünya Mirası Listesi’ne girdi.
    falseStatement: Gordion ve Midas Tümülüsü 2025’te Dünya Mirası Listesi’ne girdi.
    source: 'gundematlas.com, Sardes Antik Kenti ve Lidya Tümülüsleri haberi (2025)'
    visual: { kind: map, provinces: [Manisa], markers: [{ label: Sardes, lat: 38.49, lon: 28.04 }] }
  - id: t4mdxxro
    front: UNESCO, 2025’te hangi günü Dünya Türk Dili Ailesi Günü ilan etti?
    back: 15 Aralık
    explanation: Vilhelm Thomsen, Orhun Yazıtları’nı çözdüğünü 1893’te o gün duyurmuştu. Karar Semerkant’ta alındı.
    trueStatement: UNESCO, 15 Aralık’ı Dünya Türk Dili Ailesi Günü ilan etti.
    falseStatement: UNESCO, 26 Eylül’ü Dünya Türk Dili Ailesi Günü ilan etti.
    source: 'haberler.com, Dışişleri Bakanlığı açıklaması, 3 Kasım 2025'
    visual: { kind: timeline, events: [{ date: 15 Aralık 1893, label: Thomsen çözümünü duyurdu }, { date: 3 Kasım 2025, label: UNESCO’nun Semerkant kararı }], highlight: [Thomsen çözümünü duyurdu] }
  - id: i9i9lp3v
    front: 2026 Türk Dünyası Kültür Başkenti ilan edilen Özbekistan şehri hangisidir?
    back: Andican
    explanation: TÜRKSOY’un verdiği ünvanı 2025’te Kazakistan’ın Hazar kıyısındaki Aktau şehri taşımıştı.
    trueStatement: 2026 Türk Dünyası Kültür Başkenti Andican’dır.
    falseStatement: 2026 Türk Dünyası Kültür Başkenti Aktau’dur.
    source: 'Anadolu Ajansı, Andican haberi, 29 Kasım 2025'
    visual: { kind: table, headers: [Yıl, Şehir, Ülke], rows: [['2025', Aktau, Kazakistan], ['2026', Andican, Özbekistan]], highlight: ['2026'] }
  - id: m60ffwx0
    front: Türk Devletleri Teşkilatının Ekim 2025’teki 12. Zirvesi Azerbaycan’ın hangi şehrinde toplandı?
    back: Gebele
    explanation: Teması “Bölgesel Barış ve Güvenlik” idi. Dış ortaklarla çalışmak için TDT+ formatı kuruldu.
    trueStatement: Türk Devletleri Teşkilatının 12. Zirvesi Gebele’de toplandı.
    falseStatement: Türk Devletleri Teşkilatının 12. Zirvesi Şuşa’da toplandı.
    source: 'TRT Haber, TDT 12. Zirvesi değerlendirmesi, 24 Ekim 2025'
    visual: { kind: hierarchy, root: 'Gebele Zirvesi, 7 Ekim 2025', children: [{ label: Gebele Bildirisi }, { label: TDT+ formatı }, { label: TÜRKSOY’u güçlendirme kararı }] }
  - id: j1p3zgfj
    front: Türkiye’de 2025 yılı, Cumhurbaşkanı tarafından hangi adla ilan edildi?
    back: Aile Yılı
    explanation: Ardından 2026-2035 dönemi de “Aile ve Nüfus On Yılı” olarak duyuruldu.
    trueStatement: Türkiye’de 2025, Aile Yılı ilan edildi.
    falseStatement: Türkiye’de 2025, Emekliler Yılı ilan edildi.
    source: 'aileyili.gov.tr, Aile Yılı Hakkında'
    visual: { kind: timeline, events: [{ date: '2025', label: Aile Yılı }, { date: 2026-2035, label: Aile ve Nüfus On Yılı }], highlight: [Aile Yılı] }
  - id: uwytld1e
    front: 2026 Nobel Barış Ödülü’nü kazanan Güney Afrikalı yargıç kimdir?
    back: Navi Pillay
    explanation: Eski BM İnsan Hakları Yüksek Komiseri, barışı ve uluslararası hukuku geliştirme çabalarıyla ödüllendirildi.
    trueStatement: 2026 Nobel Barış Ödülü Navi Pillay’e verildi.
    falseStatement: 2026 Nobel Barış Ödülü Nergis Muhammedi’ye verildi.
    source: 'Wikipedia, Portal:Current events, 9 Ekim 2026'
    visual: { shared: nobel-2026, highlight: [Barış] }
  - id: q11tek7y
    front: Kanadalı hangi şair 2026’da Nobel Edebiyat Ödülü’ne değer görüldü?
    back: Anne Carson
    explanation: Gerekçede, klasik gelenekle kurduğu diyalog ve çağdaş edebiyata getirdiği yeni biçimler vurgulandı.
    trueStatement: 2026 Nobel Edebiyat Ödülü Anne Carson’a verildi.
    falseStatement: 2026 Nobel Edebiyat Ödülü Margaret Atwood’a verildi.
    source: 'Wikipedia, Portal:Current events, 8 Ekim 2026'
    visual: { shared: nobel-2026, highlight: [Edebiyat] }
  - id: sng5n56c
    front: 2026 FIFA Dünya Kupası’nda şampiyon olan ülke hangisidir?
    back: İspanya
    explanation: 19 Temmuz’daki finalde Arjantin’i uzatmalarda Ferran Torres’in golüyle 1-0 yendi.
    trueStatement: 2026 Dünya Kupası’nı İspanya kazandı.
    falseStatement: 2026 Dünya Kupası’nı Arjantin kazandı.
    source: 'openfootball/worldcup veri kümesi, 2026 final turu sonuçları'
    visual: { kind: table, headers: [Sıra, Ülke], rows: [['1', İspanya], ['2', Arjantin], ['3', İngiltere], ['4', Fransa]], highlight: ['1'] }
  - id: bxty29w9
    front: 48 takımla oynanan 2026 Dünya Kupası’na hangi üç ülke ev sahipliği yaptı?
    back: ABD, Kanada ve Meksika
    explanation: 16 şehirde 104 maç oynandı. Türkiye, D Grubu’nda ABD, Paraguay ve Avustralya ile karşılaştı.
    trueStatement: 2026 Dünya Kupası ABD, Kanada ve Meksika’da oynandı.
    falseStatement: 2026 Dünya Kupası İspanya, Portekiz ve Fas’ta oynandı.
    source: 'openfootball/worldcup veri kümesi, 2026 turnuva dosyası'
    visual: { kind: barChart, unit: şehir, bars: [{ label: ABD, value: 11 }, { label: Meksika, value: 3 }, { label: Kanada, value: 2 }], caption: 2026 Dünya Kupası’nın ev sahibi şehir sayıları }
  - id: wy9rebth
    front: Nisan 2025’te hizmete alınan Türkiye’nin ilk yerli haberleşme uydusu hangisidir?
    back: Türksat 6A
    explanation: 42 derece doğu yörüngesindeki uydu, kapsama alanına Hindistan, Tayland, Malezya ve Endonezya’yı ekledi.
    trueStatement: Türkiye’nin ilk yerli haberleşme uydusu Türksat 6A’dır.
    falseStatement: Türkiye’nin ilk yerli haberleşme uydusu Türksat 5B’dir.
    source: 'Star gazetesi (AA), Türksat 6A haberi, 21 Nisan 2025'
    visual: { kind: timeline, events: [{ date: Temmuz 2024, label: Türksat 6A fırlatıldı }, { date: 21 Nisan 2025, label: Hizmete alındı }], highlight: [Hizmete alındı] }
  - id: zrfwegi6
    front: 2025’te yürürlüğe giren İklim Kanunu’nun dayandığı net sıfır emisyon hedefi hangi yıl içindir?
    back: '2053'
    explanation: 7552 sayılı Kanun, Emisyon Ticaret Sistemi kurulmasını da öngörür.
    trueStatement: 2025 tarihli İklim Kanunu, 2053 net sıfır hedefine dayanır.
    falseStatement: 2025 tarihli İklim Kanunu, 2035 net sıfır hedefine dayanır.
    source: 'mondaq.com, “İklim Kanunu TBMM’de Kabul Edildi” (2025)'
    visual: { kind: timeline, events: [{ date: 2 Temmuz 2025, label: TBMM’de kabul }, { date: 9 Temmuz 2025, label: Yürürlüğe giriş }, { date: '2053', label: Net sıfır emisyon hedefi }], highlight: [Net sıfır emisyon hedefi] }
  - id: dm4yzz9h
    front: Aralık 2025’te Türkiye adına UNESCO Somut Olmayan Kültürel Miras Listesi’ne kaydedilen el sanatı hangisidir?
    back: Antep işi nakışı
    explanation: Yeni Delhi’de alınan kararla Türkiye’nin listelerdeki unsur sayısı o tarihte 32’ye ulaştı.
    trueStatement: Antep işi nakışı 2025’te UNESCO listesine kaydedildi.
    falseStatement: Ebru sanatı 2025’te UNESCO listesine kaydedildi.
    source: 'Dışişleri Bakanlığı, 249 sayılı açıklama, 11 Aralık 2025'
    visual: { kind: map, provinces: [Gaziantep], caption: Beyaz kumaşa beyaz iplikle işlenen nakışın yurdu }
  - id: voll4690
    front: 1 Ocak 2026’da avroya geçerek avro bölgesinin 21. üyesi olan ülke hangisidir?
    back: Bulgaristan
    explanation: Türkiye’nin komşusu olan ülkede avro, ulusal para birimi levanın yerini aldı.
    trueStatement: Bulgaristan 2026’nın başında avroya geçti.
    falseStatement: Romanya 2026’nın başında avroya geçti.
    source: 'Wikipedia, Portal:Current events, 1 Ocak 2026'
    visual: { shared: memberships, highlight: [Bulgaristan avroya geçti] }
  - id: rwawqrei
    front: NATO üyeleri 2025 Lahey Zirvesi’nde, 2035’e kadar GSYH’nin yüzde kaçını savunma ve güvenliğe ayırmayı kararlaştırdı?
    back: Yüzde 5
    explanation: Hedef iki parçalıdır. Büyük bölümü temel savunmaya, kalanı altyapı ve dayanıklılık gibi alanlara ayrılır.
    trueStatement: 2025 Lahey Zirvesi’nde harcama hedefi GSYH’nin yüzde 5’i oldu.
    falseStatement: 2025 Lahey Zirvesi’nde harcama hedefi GSYH’nin yüzde 2’si oldu.
    source: 'Forbes Türkiye, “2026 NATO Zirvesi Türkiye’de yapılacak”, 25 Haziran 2025'
    visual: { kind: barChart, unit: '% GSYH', bars: [{ label: Temel savunma, value: 3.5 }, { label: İlgili alanlar, value: 1.5 }, { label: Toplam, value: 5 }], highlight: [Toplam], caption: 2025’te belirlenen 2035 hedefi }
  - id: qczy4im7
    front: Nisan 2026’da dört astronotu Ay’ın çevresinden dolaştırıp getiren NASA görevinin adı nedir?
    back: Artemis II
    explanation: 1972’den sonraki ilk insanlı Ay yolculuğuydu. İniş yapılmadı ama Apollo 13’ün uzaklık rekoru kırıldı.
    trueStatement: Artemis II, 2026’da Ay’a inmeden insanlı bir yakın geçiş yaptı.
    falseStatement: Artemis II, 2026’da Ay yüzeyine insanlı bir iniş yaptı.
    source: 'Wikipedia, Portal:Current events, 1, 6 ve 10 Nisan 2026'
    visual: { shared: artemis, highlight: [Artemis II fırlatıldı] }
  - id: noxe9aai
    front: Türkiye, 2026’da uzay keşfine ilişkin ABD öncülüğündeki hangi belgeye katıldı?
    back: Artemis Mutabakatı (Artemis Anlaşmaları)
    explanation: Katılımı Dışişleri Bakanlığı duyurdu. Belge, NASA’nın Ay programıyla aynı adı taşır.
    trueStatement: Türkiye’nin 2026’da katıldığı Artemis Mutabakatı uzayın keşfiyle ilgilidir.
    falseStatement: Türkiye’nin 2026’da katıldığı Artemis Mutabakatı kutup denizciliğiyle ilgilidir.
    source: 'Wikipedia, Portal:Current events, 1 Eylül 2026'
    visual: { kind: illustration, icon: rocket, caption: 'Türkiye, Artemis Mutabakatı’na 2026’da katıldı' }
  - id: wd2cyy4y
    front: Ağustos 2026’da Mekke Ortak Savunma Anlaşması’nı Türkiye ile birlikte hangi iki ülke imzaladı?
    back: Suudi Arabistan ve Pakistan
    explanation: Anlaşma, taraflardan birine yapılan saldırıyı üçüne birden yapılmış sayar.
    trueStatement: Mekke Ortak Savunma Anlaşması’nı Türkiye, Suudi Arabistan ve Pakistan imzaladı.
    falseStatement: Mekke Ortak Savunma Anlaşması’nı Türkiye, Suudi Arabistan ve İran imzaladı.
    source: 'Wikipedia, Portal:Current events, 7 Ağustos 2026'
    visual: { kind: hierarchy, root: Mekke Ortak Savunma Anlaşması, children: [{ label: Türkiye }, { label: Suudi Arabistan }, { label: Pakistan }], caption: 7 Ağustos 2026’daki imzacılar }
  - id: f1zmo65r
    front: 2026 Berlin Film Festivali’nde Altın Ayı’yı kazanan “Sarı Zarflar”ın (Yellow Letters) yönetmeni kimdir?
    back: İlker Çatak
    explanation: Altın Ayı, Berlin’in büyük ödülüdür. Aynı yıl Cannes’da Cristian Mungiu kazandı.
    trueStatement: 2026’da Altın Ayı’yı İlker Çatak’ın filmi kazandı.
    falseStatement: 2026’da Altın Ayı’yı Fatih Akın’ın filmi kazandı.
    source: 'Wikipedia, Portal:Current events, 21 Şubat 2026'
    visual: { shared: film-awards, highlight: [Altın Ayı] }
  - id: nfa90z4d
    front: Kasım 2025’te GÖKDOĞAN füzesiyle jet motorlu bir hava hedefini vuran Türk insansız savaş uçağı hangisidir?
    back: Bayraktar KIZILELMA
    explanation: Sinop’taki testte ASELSAN’ın radarı ile TÜBİTAK SAGE’nin hava-hava füzesi kullanıldı.
    trueStatement: KIZILELMA, 2025’te GÖKDOĞAN füzesiyle bir hava hedefini vurdu.
    falseStatement: KIZILELMA, 2025’te TAYFUN füzesiyle bir hava hedefini vurdu.
    source: 'Gazete Vatan, KIZILELMA haberi, 30 Kasım 2025'
    visual: { kind: steps, steps: [MURAD radarı hedefi buldu, KIZILELMA füzeyi ateşledi, GÖKDOĞAN hedefi vurdu], highlight: [KIZILELMA füzeyi ateşledi] }
  - id: j27wpg0t
    front: 12 Dev Adam, EuroBasket 2025 finalinde hangi ülkeye yenilerek gümüş madalya aldı?
    back: Almanya
    explanation: Riga’daki final 88-83 bitti. Türkiye, 2001’den sonra ikinci kez Avrupa ikincisi oldu.
    trueStatement: Türkiye, EuroBasket 2025 finalini Almanya ile oynadı.
    falseStatement: Türkiye, EuroBasket 2025 finalini Yunanistan ile oynadı.
    source: 'TRT World, EuroBasket finali haberi, 14 Eylül 2025'
    visual: { kind: table, headers: [Madalya, Ülke], rows: [[Altın, Almanya], [Gümüş, Türkiye], [Bronz, Yunanistan]], highlight: [Altın] }
  - id: vuca318g
    front: Filenin Sultanları, Tayland’daki 2025 Dünya Şampiyonası’nı hangi dereceyle bitirdi?
    back: Dünya ikinciliği
    explanation: Takım ilk kez çıktığı dünya finalinde İtalya’ya 3-2 yenildi.
    trueStatement: Türkiye, 2025 Kadınlar Dünya Voleybol Şampiyonası’nda gümüş madalya aldı.
    falseStatement: Türkiye, 2025 Kadınlar Dünya Voleybol Şampiyonası’nda bronz madalya aldı.
    source: 'Fotomaç, “Teşekkürler Sultanlar”, 8 Eylül 2025'
    visual: { kind: table, headers: [Tur, Rakip, Skor], rows: [[Çeyrek final, ABD, 3-1], [Yarı final, Japonya, 3-1], [Final, İtalya, 2-3]], highlight: [Final] }
  - id: ebny53iu
    front: 2025’te Abu Dabi’deki finali kazanarak ikinci kez EuroLeague şampiyonu olan Türk takımı hangisidir?
    back: Fenerbahçe Beko
    explanation: Finalde Monaco’yu 81-70 yendi. İlk şampiyonluğunu 2017’de İstanbul’da kazanmıştı.
    trueStatement: 2025 EuroLeague şampiyonu Fenerbahçe Beko’dur.
    falseStatement: 2025 EuroLeague şampiyonu Anadolu Efes’tir.
    source: 'Daily Sabah, EuroLeague finali haberi, Mayıs 2025'
    visual: { kind: barChart, unit: sayı, bars: [{ label: Fenerbahçe Beko, value: 81 }, { label: Monaco, value: 70 }], highlight: [Fenerbahçe Beko], caption: 25 Mayıs 2025 finali }
  - id: kpt0899y
    front: Mayıs 2026’da İstanbul’da oynanan UEFA Avrupa Ligi finalini hangi takım kazandı?
    back: Aston Villa
    explanation: İngiliz ekibi, Beşiktaş’ın stadındaki maçta Almanya’dan Freiburg’u yendi.
    trueStatement: İstanbul’daki 2026 Avrupa Ligi finalini Aston Villa kazandı.
    falseStatement: İstanbul’daki 2026 Avrupa Ligi finalini Freiburg kazandı.
    source: 'Wikipedia, Portal:Current events, 20 Mayıs 2026'
    visual: { kind: barChart, unit: gol, bars: [{ label: Aston Villa, value: 3 }, { label: Freiburg, value: 0 }], highlight: [Aston Villa], caption: 20 Mayıs 2026 finali }
  - id: xh329mvh
    front: 2026 Kış Olimpiyatları hangi ülkede düzenlendi?
    back: İtalya
    explanation: Milano ve Cortina d’Ampezzo’daki oyunlarda madalya sıralamasını Norveç ilk sırada bitirdi.
    trueStatement: 2026 Kış Olimpiyatları İtalya’da düzenlendi.
    falseStatement: 2026 Kış Olimpiyatları Fransa’da düzenlendi.
    source: 'Wikipedia, Portal:Current events, 6 ve 22 Şubat 2026'
    visual: { kind: timeline, events: [{ date: 6 Şubat 2026, label: Milano-Cortina’da açılış }, { date: 22 Şubat 2026, label: Kapanış }, { date: '2030', label: 'Sıradaki ev sahibi: Fransız Alpleri' }], highlight: [Milano-Cortina’da açılış] }
  - id: x3lm8dkg
    front: Mayıs 2025’te papa seçilen ABD’li Kardinal Robert Prevost hangi adı aldı?
    back: XIV. Leo
    explanation: Kuzey Amerika’dan çıkan ilk papadır. Peru vatandaşlığı da vardır.
    trueStatement: 2025’te seçilen papa XIV. Leo adını aldı.
    falseStatement: 2025’te seçilen papa XVI. Benedictus adını aldı.
    source: 'Wikipedia, Portal:Current events, 8 Mayıs 2025'
    visual: { shared: leaders-2025, highlight: [XIV. Leo papa seçildi] }
  - id: tqd5z4sv
    front: Papa, 2025’teki ilk yurt dışı gezisinde bir konsilin 1700. yılı için Bursa’nın hangi ilçesine geldi?
    back: İznik
    explanation: Antik adı Nikaia olan kentte ilk ekümenik konsil 325’te toplanmıştı. Gezinin ikinci ülkesi Lübnan’dı.
    trueStatement: Papa 2025’te konsilin 1700. yılı için İznik’i ziyaret etti.
    falseStatement: Papa 2025’te konsilin 1700. yılı için Mudanya’yı ziyaret etti.
    source: 'Wikipedia, Portal:Current events, Kasım 2025, Papa’nın Türkiye ziyareti'
    visual: { kind: map, provinces: [Bursa], markers: [{ label: İznik, lat: 40.43, lon: 29.72 }] }
  - id: prf1z2hz
    front: Ekim 2025’te KKTC Cumhurbaşkanlığı seçimini kim kazandı?
    back: Tufan Erhürman
    explanation: 19 Ekim’deki seçimde görevdeki Cumhurbaşkanı Ersin Tatar’ı geride bıraktı.
    trueStatement: 2025 KKTC Cumhurbaşkanlığı seçimini Tufan Erhürman kazandı.
    falseStatement: 2025 KKTC Cumhurbaşkanlığı seçimini Ersin Tatar kazandı.
    source: 'Wikipedia, Portal:Current events, 19 Ekim 2025'
    visual: { shared: leaders-2025, highlight: [Erhürman KKTC’de seçimi kazandı] }
  - id: whdk0w6w
    front: Venezuela’da demokratik haklar için verdiği mücadeleyle 2025 Nobel Barış Ödülü’nü kim aldı?
    back: María Corina Machado
    explanation: Norveç Nobel Komitesi, muhalefet liderine verilen ödülü 10 Ekim 2025’te açıkladı.
    trueStatement: 2025 Nobel Barış Ödülü María Corina Machado’ya verildi.
    falseStatement: 2025 Nobel Barış Ödülü Maria Ressa’ya verildi.
    source: 'Wikipedia, Portal:Current events, 10 Ekim 2025'
    visual: { shared: nobel-2025, highlight: [Barış] }
  - id: r2mxj211
    front: 2025 Nobel Edebiyat Ödülü’nün sahibi László Krasznahorkai hangi ülkenin yazarıdır?
    back: Macaristan
    explanation: Ödül gerekçesinde, eserlerinin sanatın gücünü yeniden doğruladığı vurgulandı.
    trueStatement: 2025 Nobel Edebiyat Ödülü Macar bir yazara verildi.
    falseStatement: 2025 Nobel Edebiyat Ödülü Polonyalı bir yazara verildi.
    source: 'Khaleej Times, Nobel Edebiyat Ödülü haberi, 9 Ekim 2025'
    visual: { shared: nobel-2025, highlight: [Edebiyat] }
  - id: jngubmdg
    front: Kitagawa, Robson ve Yaghi hangi yapıları geliştirdikleri için 2025 Nobel Kimya Ödülü’nü aldı?
    back: Metal-organik kafesler
    explanation: Geniş boşluklu bu yapılar, karbondioksit tutmada ve çöl havasından su toplamada kullanılabilir.
    trueStatement: 2025 Nobel Kimya Ödülü metal-organik kafes çalışmalarına verildi.
    falseStatement: 2025 Nobel Kimya Ödülü kuantum noktası çalışmalarına verildi.
    source: 'Wikipedia, Portal:Current events, 8 Ekim 2025'
    visual: { shared: nobel-2025, highlight: [Kimya] }
  - id: c0eseswd
    front: Francis Halzen, 2026 Nobel Fizik Ödülü’nü IceCube Gözlemevinde hangi parçacıklar üzerine çalışarak kazandı?
    back: Nötrinolar
    explanation: Belçikalı fizikçi, uzay kaynaklı yüksek enerjili parçacıkların keşfine katkısıyla ödüllendirildi.
    trueStatement: 2026 Nobel Fizik Ödülü nötrino araştırmalarına verildi.
    falseStatement: 2026 Nobel Fizik Ödülü kütle çekim dalgası araştırmalarına verildi.
    source: 'Wikipedia, Portal:Current events, 6 Ekim 2026'
    visual: { shared: nobel-2026, highlight: [Fizik] }
  - id: i2p5ybey
    front: Işıkla açılan iyon kanallarına dayanan hangi yöntem, 2026 Nobel Tıp Ödülü’ne konu oldu?
    back: Optogenetik
    explanation: Ödülü ABD’li Karl Deisseroth ile Alman Peter Hegemann ve Georg Nagel paylaştı.
    trueStatement: 2026 Nobel Tıp Ödülü optogenetik buluşlarına verildi.
    falseStatement: 2026 Nobel Tıp Ödülü mRNA aşısı buluşlarına verildi.
    source: 'Wikipedia, Portal:Current events, 5 Ekim 2026'
    visual: { shared: nobel-2026, highlight: [Tıp] }
  - id: sft5ro27
    front: Ekim 2025’te ASEAN’ın 11. üyesi olan ülke hangisidir?
    back: Doğu Timor
    explanation: Timor-Leste adıyla da bilinen ülke, Malezya’nın dönem başkanlığında örgüte katıldı.
    trueStatement: Doğu Timor 2025’te ASEAN’a üye oldu.
    falseStatement: Papua Yeni Gine 2025’te ASEAN’a üye oldu.
    source: 'Wikipedia, Portal:Current events, 26 Ekim 2025'
    visual: { shared: memberships, highlight: [Doğu Timor ASEAN’a katıldı] }
  - id: fp0ctwx3
    front: Ocak 2025’te BRICS’e tam üye olduğu açıklanan Güneydoğu Asya ülkesi hangisidir?
    back: Endonezya
    explanation: Katılımı, grubun kurucu üyelerinden Brezilya’nın hükûmeti duyurdu.
    trueStatement: Endonezya Ocak 2025’te BRICS’e tam üye oldu.
    falseStatement: Singapur Ocak 2025’te BRICS’e tam üye oldu.
    source: 'Wikipedia, Portal:Current events, 6 Ocak 2025'
    visual: { shared: memberships, highlight: [Endonezya BRICS’e katıldı] }
  - id: hmid0up4
    front: Nisan 2026’da OPEC ve OPEC+ gruplarından ayrılacağını açıklayan Körfez ülkesi hangisidir?
    back: Birleşik Arap Emirlikleri
    explanation: Petrol ihracatçısı ülkeleri bir araya getiren iki gruptan ayrılma kararı 28 Nisan’da duyuruldu.
    trueStatement: BAE, Nisan 2026’da OPEC’ten ayrılacağını açıkladı.
    falseStatement: Suudi Arabistan, Nisan 2026’da OPEC’ten ayrılacağını açıkladı.
    source: 'Wikipedia, Portal:Current events, 28 Nisan 2026'
    visual: { shared: memberships, highlight: [BAE OPEC’ten ayrılacağını açıkladı] }
  - id: jwk81yyt
    front: 2025’te Uluslararası Olimpiyat Komitesinin ilk kadın başkanı seçilen Zimbabveli kimdir?
    back: Kirsty Coventry
    explanation: Ülkesinin spor bakanıyken ilk turda seçildi ve komitenin onuncu başkanı oldu.
    trueStatement: Kirsty Coventry 2025’te Uluslararası Olimpiyat Komitesi Başkanı seçildi.
    falseStatement: Sebastian Coe 2025’te Uluslararası Olimpiyat Komitesi Başkanı seçildi.
    source: 'Wikipedia, Portal:Current events, 20 Mart 2025'
    visual: { shared: leaders-2025, highlight: [Coventry IOC Başkanı seçildi] }
  - id: rt18wx0b
    front: Sanae Takaichi, Ekim 2025’te hangi ülkenin ilk kadın başbakanı oldu?
    back: Japonya
    explanation: Önce Liberal Demokrat Partinin liderliğini kazandı, ardından mecliste başbakan seçildi.
    trueStatement: Sanae Takaichi 2025’te Japonya’nın ilk kadın başbakanı oldu.
    falseStatement: Sanae Takaichi 2025’te Güney Kore’nin ilk kadın başbakanı oldu.
    source: 'Wikipedia, Portal:Current events, 21 Ekim 2025'
    visual: { shared: leaders-2025, highlight: [Takaichi Japonya Başbakanı oldu] }
  - id: wtvshyd5
    front: Kasım 2025’te Semerkant’taki Genel Konferans’ta UNESCO Genel Direktörü seçilen kişi kimdir?
    back: Khaled El-Enany
    explanation: Görevi Audrey Azoulay’den devraldı. Aynı konferansta Türk dili için özel bir gün de kabul edildi.
    trueStatement: Khaled El-Enany 2025’te UNESCO Genel Direktörü seçildi.
    falseStatement: Annalena Baerbock 2025’te UNESCO Genel Direktörü seçildi.
    source: 'Wikipedia, Portal:Current events, 6 Kasım 2025'
    visual: { shared: leaders-2025, highlight: [El-Enany UNESCO’nun başına seçildi] }
  - id: ah5w890k
    front: Mart 2026’daki 98. Akademi Ödülleri’nde En İyi Film Oscar’ını hangi yapım kazandı?
    back: One Battle After Another
    explanation: Paul Thomas Anderson’ın filmi altı ödül aldı. “Sinners” ise 16 adaylıkla rekor kırmıştı.
    trueStatement: 2026’da En İyi Film Oscar’ını “One Battle After Another” aldı.
    falseStatement: 2026’da En İyi Film Oscar’ını “Sinners” aldı.
    source: 'Wikipedia, Portal:Current events, 15 Mart 2026; DLu/oscar_data veri kümesi'
    visual: { shared: film-awards, highlight: [En İyi Film Oscar’ı] }
  - id: kcok35kr
    front: “Fjord” filmiyle 2026’da ikinci kez Altın Palmiye kazanan Rumen yönetmen kimdir?
    back: Cristian Mungiu
    explanation: Cannes Film Festivali’nin büyük ödülü 23 Mayıs’ta açıklandı.
    trueStatement: 2026 Altın Palmiye’sini Cristian Mungiu’nun filmi kazandı.
    falseStatement: 2026 Altın Palmiye’sini Radu Jude’nin filmi kazandı.
    source: 'Wikipedia, Portal:Current events, 23 Mayıs 2026'
    visual: { shared: film-awards, highlight: [Altın Palmiye] }
  - id: cqu42ywl
    front: 2026’da Formula 1 tarihinin en genç dünya şampiyonu olan İtalyan pilot kimdir?
    back: Kimi Antonelli
    explanation: Mercedes pilotu, şampiyonluğu ikinci sezonunda ve 20 yaşındayken kazandı.
    trueStatement: 2026 Formula 1 dünya şampiyonu Kimi Antonelli’dir.
    falseStatement: 2026 Formula 1 dünya şampiyonu Lando Norris’tir.
    source: 'F1DB veri kümesi, 2026 sıralaması; Wikipedia, Portal:Current events, 1 Kasım 2026'
    visual: { kind: barChart, unit: puan, bars: [{ label: Kimi Antonelli, value: 442 }, { label: Max Verstappen, value: 341 }, { label: George Russell, value: 294 }], highlight: [Kimi Antonelli], caption: 2026 sürücüler sıralaması }
  - id: c8082759
    front: 2025’teki BM İklim Değişikliği Konferansı’na (COP30) Brezilya’nın hangi kenti ev sahipliği yaptı?
    back: Belém
    explanation: Pará eyaletindeki kent, konferansı kasım ayında ağırladı. Sonraki konferans Antalya’da yapıldı.
    trueStatement: COP30, 2025’te Belém’de toplandı.
    falseStatement: COP30, 2025’te Rio de Janeiro’da toplandı.
    source: 'Wikipedia, Portal:Current events, Kasım 2025, COP30’un açılışı'
    visual: { kind: timeline, events: [{ date: Kasım 2025, label: 'COP30: Belém' }, { date: Kasım 2026, label: 'COP31: Antalya' }], highlight: ['COP30: Belém'] }
