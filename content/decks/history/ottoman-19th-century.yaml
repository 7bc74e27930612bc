title: XIX. Yüzyılda Osmanlı
icon: locomotive
levels: [P3, P93, P94]
sortIndex: 100
sharedVisuals:
  documents:
    kind: timeline
    events:
      - { date: 1808, label: Sened-i İttifak }
      - { date: 1839, label: Tanzimat Fermanı }
      - { date: 1856, label: Islahat Fermanı }
      - { date: 1876, label: Kanun-ı Esasi }
  serbia:
    kind: timeline
    events:
      - { date: 1804, label: Sırp İsyanı başlar }
      - { date: 1812, label: Bükreş ile ayrıcalık }
      - { date: 1829, label: Edirne ile özerklik }
      - { date: 1878, label: Berlin ile bağımsızlık }
  greece:
    kind: timeline
    events:
      - { date: 1814, label: Filiki Eterya kurulur }
      - { date: 1821, label: Mora İsyanı }
      - { date: 1827, label: Navarin Baskını }
      - { date: 1829, label: Edirne Antlaşması }
  egypt:
    kind: timeline
    events:
      - { date: 1832, label: Konya Savaşı }
      - { date: 1833 (mayıs), label: Kütahya Antlaşması }
      - { date: 1833 (temmuz), label: Hünkâr İskelesi Antlaşması }
      - { date: 1838, label: Balta Limanı Antlaşması }
      - { date: 1839, label: Nizip Savaşı }
      - { date: 1840, label: Londra Antlaşması }
      - { date: 1841, label: Londra Boğazlar Sözleşmesi }
  crimeanWar:
    kind: timeline
    events:
      - { date: 1853, label: Sinop Baskını }
      - { date: 1854, label: İngiltere ve Fransa savaşa girer }
      - { date: 1855, label: Sivastopol düşer }
      - { date: 1856, label: Paris Antlaşması }
  crisis:
    kind: timeline
    events:
      - { date: Aralık 1876, label: Tersane Konferansı }
      - { date: Nisan 1877, label: 93 Harbi başlar }
      - { date: Şubat 1878, label: Meclis tatil edilir }
      - { date: Mart 1878, label: Ayastefanos Antlaşması }
      - { date: Temmuz 1878, label: Berlin Antlaşması }
  losses:
    kind: table
    headers: [Toprak, Yıl, Ele geçiren]
    rows:
      - [Cezayir, 1830, Fransa]
      - [Kıbrıs (yönetimi), 1878, İngiltere]
      - [Bosna-Hersek (yönetimi), 1878, Avusturya-Macaristan]
      - [Tunus, 1881, Fransa]
      - [Mısır, 1882, İngiltere]
      - [Doğu Rumeli, 1885, Bulgaristan]
  debt:
    kind: timeline
    events:
      - { date: 1854, label: İlk dış borç }
      - { date: 1875, label: Ödemeler yarıya indirilir }
      - { date: 1881, label: Muharrem Kararnamesi }
      - { date: 1883, label: Tütün Rejisi kurulur }
  ideas:
    kind: table
    headers: [Akım, Dayandığı temel]
    rows:
      - [Osmanlıcılık, Eşit vatandaşlık]
      - [İslamcılık, Halife çevresinde Müslüman birliği]
      - [Türkçülük, Dil ve kültür birliği]
      - [Batıcılık, Avrupa’nın bilim ve kurumları]
  press:
    kind: timeline
    events:
      - { date: 1831, label: Takvim-i Vekayi }
      - { date: 1840, label: Ceride-i Havadis }
      - { date: 1860, label: Tercüman-ı Ahval }
      - { date: 1862, label: Tasvir-i Efkâr }
  ministries:
    kind: table
    headers: [Eski makam, Yeni karşılığı]
    rows:
      - [Sadrazam, Başvekil]
      - [Reisülküttap, Hariciye nazırı]
      - [Sadaret kethüdası, Dâhiliye nazırı]
      - [Defterdar, Maliye nazırı]
  armies:
    kind: timeline
    events:
      - { date: 1808, label: Sekban-ı Cedit }
      - { date: Mayıs 1826, label: Eşkinci Ocağı }
      - { date: Haziran 1826, label: Yeniçeri Ocağı kaldırılır }
      - { date: 1826, label: Asakir-i Mansure kurulur }
      - { date: 1834, label: Redif birlikleri }
  schools:
    kind: table
    headers: [Okul, Yetiştirdiği]
    rows:
      - [Mekteb-i Harbiye, Subay]
      - [Mekteb-i Tıbbiye, Hekim]
      - [Darülmuallimin, Erkek öğretmen]
      - [Darülmuallimat, Kadın öğretmen]
      - [Mekteb-i Mülkiye, Sivil yönetici]
      - [Sanayi-i Nefise, "Ressam, heykeltıraş ve mimar"]
  parliament:
    kind: comparison
    caption: 1876’da Meclis-i Umumi
    columns:
      - { title: Heyet-i Mebusan, items: [Seçimle gelir, Dört yıl görev yapar] }
      - { title: Heyet-i Âyan, items: [Padişah atar, Ömür boyu görev yapar] }
  banks:
    kind: timeline
    events:
      - { date: 1840’lar, label: Bank-ı Dersaadet }
      - { date: 1863, label: Bank-ı Osmani-i Şahane }
      - { date: 1888, label: Ziraat Bankası }
cards:
  - id: inhdagj1
    front: II. Mahmut döneminde 1808’de âyanlarla yapılan ve padişahın yetkilerini ilk kez sınırlayan belge hangisidir?
    back: Sened-i İttifak
    explanation: Devlet âyanların varlığını resmen tanıdı; belge bu yönüyle Magna Carta’ya benzetilir.
    trueStatement: Sened-i İttifak merkezî yönetimle âyanlar arasında yapıldı.
    falseStatement: Sened-i İttifak merkezî yönetimle Avrupa devletleri arasında yapıldı.
    visual: { shared: documents, highlight: [Sened-i İttifak] }
  - id: hbjfqymo
    front: Bütün tebaaya can, mal ve namus güvencesi veren, padişahın da kanuna uyacağını bildiren 1839 belgesi nedir?
    back: Tanzimat Fermanı (Gülhane Hatt-ı Hümayunu)
    explanation: Abdülmecit döneminde ilan edildi; kanun üstünlüğünü benimsedi, ancak yönetim biçimini değiştirmedi.
    trueStatement: Tanzimat Fermanı’yla padişah kanun üstünlüğünü kabul etti.
    falseStatement: Tanzimat Fermanı’yla padişah meşrutiyet yönetimini kabul etti.
    visual: { kind: hierarchy, root: Tanzimat Fermanı, children: [{ label: "Can, mal ve namus güvenliği" }, { label: Gelire göre vergi }, { label: Açık yargılama }, { label: Kurallı askerlik }], highlight: [Tanzimat Fermanı] }
  - id: tmf5dqcj
    front: Gayrimüslimlere devlet memuru olma ve bütün okullara girme hakkı tanıyan 1856 belgesi hangisidir?
    back: Islahat Fermanı
    explanation: Paris Konferansı öncesinde, Avrupa devletlerinin müdahalesini önlemek umuduyla ilan edildi.
    trueStatement: Islahat Fermanı özellikle gayrimüslimlerin haklarını genişletti.
    falseStatement: Islahat Fermanı özellikle âyanların haklarını genişletti.
    visual: { kind: comparison, columns: [{ title: Tanzimat (1839), items: [Bütün tebaaya yönelik, Temel güvenceler] }, { title: Islahat (1856), items: [Gayrimüslimlere yönelik, Memurluk ve okul hakkı] }], highlight: [Islahat (1856)] }
  - id: mvyugq7e
    front: 23 Aralık 1876’da ilan edilerek I. Meşrutiyet’i başlatan belge hangisidir?
    back: Kanun-ı Esasi
    explanation: İlk Osmanlı anayasasıdır; halk, temsilcileri aracılığıyla padişahın yanında yönetime katıldı.
    trueStatement: I. Meşrutiyet Kanun-ı Esasi’nin ilanıyla başladı.
    falseStatement: I. Meşrutiyet Islahat Fermanı’nın ilanıyla başladı.
    visual: { shared: documents, highlight: [Kanun-ı Esasi] }
  - id: uxg19pyf
    front: Tanzimat Fermanı’nı hazırlayıp Gülhane’de okuyan hariciye nazırı kimdir?
    back: Mustafa Reşit Paşa
    explanation: Paris ve Londra elçiliklerinde bulunmuştu; Mısır sorununda Avrupa’nın desteğini de amaçlıyordu.
    trueStatement: Tanzimat Fermanı’nı Mustafa Reşit Paşa okudu.
    falseStatement: Tanzimat Fermanı’nı Mithat Paşa okudu.
    visual: { kind: table, headers: [Devlet adamı, Öncülük ettiği belge], rows: [[Alemdar Mustafa Paşa, Sened-i İttifak], [Mustafa Reşit Paşa, Tanzimat Fermanı], [Âli Paşa, Islahat Fermanı], [Mithat Paşa, Kanun-ı Esasi]], highlight: [Mustafa Reşit Paşa] }
  - id: uni5hyci
    front: Yeniçeri Ocağı’nın 1826’da kaldırılmasına ne ad verilir?
    back: Vaka-i Hayriye
    explanation: “Hayırlı olay” demektir; II. Mahmut böylece yeniliklerin önündeki en büyük engeli kaldırdı.
    trueStatement: Yeniçeri Ocağı’nın kaldırılmasına Vaka-i Hayriye denir.
    falseStatement: Yeniçeri Ocağı’nın kaldırılmasına Vaka-i Vakvakiye denir.
    visual: { shared: armies, highlight: [Yeniçeri Ocağı kaldırılır] }
  - id: r65t2n5x
    front: II. Mahmut’un Yeniçeri Ocağı’nın yerine kurduğu ordunun adı nedir?
    back: Asakir-i Mansure-i Muhammediye
    explanation: Avrupa usulüyle eğitilen ordunun başına serasker getirildi; Prusya’dan subaylar çağrıldı.
    trueStatement: Yeniçerilerin yerine 1826’da Asakir-i Mansure kuruldu.
    falseStatement: Yeniçerilerin yerine 1826’da Hamidiye Alayları kuruldu.
    visual: { shared: armies, highlight: [Asakir-i Mansure kurulur] }
  - id: n5drifwc
    front: Milliyetçilik akımının etkisiyle Osmanlı’ya karşı ilk ayaklanan topluluk hangisidir?
    back: Sırplar
    explanation: 1804’te Kara Yorgi önderliğinde başlayan isyanı Rusya destekledi.
    trueStatement: Milliyetçilik etkisiyle ilk ayaklananlar Sırplardır.
    falseStatement: Milliyetçilik etkisiyle ilk ayaklananlar Bulgarlardır.
    visual: { shared: serbia, highlight: [Sırp İsyanı başlar] }
  - id: hr2ki6b6
    front: Osmanlı’dan ayrılarak bağımsız devlet kuran ilk Balkan topluluğu hangisidir?
    back: Yunanlar (Rumlar)
    explanation: Ders kitapları bağımsızlığı 1829 Edirne Antlaşması’na bağlar; bu antlaşmayla kabul edilen özerk statü, 1830 Londra Protokolü’yle tam bağımsızlığa dönüştü.
    trueStatement: Osmanlı’dan bağımsızlığını kazanan ilk Balkan ulusu Yunanlardır.
    falseStatement: Osmanlı’dan bağımsızlığını kazanan ilk Balkan ulusu Sırplardır.
    visual: { shared: greece, highlight: [Edirne Antlaşması] }
  - id: v77185al
    front: Sırplara ilk kez ayrıcalık tanıyan 1812 tarihli Osmanlı-Rus antlaşması hangisidir?
    back: Bükreş Antlaşması
    explanation: Aynı antlaşmayla Besarabya Rusya’ya bırakıldı ve Prut Irmağı sınır oldu.
    trueStatement: Sırplar ilk ayrıcalıklarını Bükreş Antlaşması’yla aldı.
    falseStatement: Sırplar ilk ayrıcalıklarını Paris Antlaşması’yla aldı.
    visual: { shared: serbia, highlight: [Bükreş ile ayrıcalık] }
  - id: clr3pita
    front: 1828-1829 Osmanlı-Rus Savaşı’nı bitiren ve Sırbistan’ın özerkliğini güvenceye alan antlaşma hangisidir?
    back: Edirne Antlaşması
    explanation: Yeniçeri Ocağı’nı yeni kaldırmış ve donanmasını yitirmiş olan devlet savaşa hazırlıksız girmişti.
    trueStatement: 1828-1829 Osmanlı-Rus Savaşı Edirne Antlaşması’yla bitti.
    falseStatement: 1828-1829 Osmanlı-Rus Savaşı Berlin Antlaşması’yla bitti.
    visual: { shared: serbia, highlight: [Edirne ile özerklik] }
  - id: hem1y7wc
    front: İngiliz, Fransız ve Rus gemileri 1827’de Osmanlı-Mısır donanmasını nerede yaktı?
    back: Navarin
    explanation: Osmanlı’nın Rumlara özerklik verilmesi isteğini reddetmesi üzerine yapılan bir baskındı.
    trueStatement: Osmanlı-Mısır donanması 1827’de Navarin’de yakıldı.
    falseStatement: Osmanlı-Mısır donanması 1827’de Çeşme’de yakıldı.
    visual: { shared: greece, highlight: [Navarin Baskını] }
  - id: i5d0s8y8
    front: Rum isyanını hazırlamak için 1814’te Odesa’da kurulan gizli cemiyet hangisidir?
    back: Filiki Eterya
    explanation: Başına Rus çarının yaveri Aleksandr İpsilanti geçti; hedef Bizans’ı yeniden kurmaktı.
    trueStatement: 1821 Rum isyanını Filiki Eterya örgütledi.
    falseStatement: 1821 Rum isyanını Taşnak Cemiyeti örgütledi.
    visual: { shared: greece, highlight: [Filiki Eterya kurulur] }
  - id: zr4piacs
    front: Mora isyanındaki yardımına karşılık Suriye’yi isteyip II. Mahmut’a başkaldıran Mısır valisi kimdir?
    back: Kavalalı Mehmet Ali Paşa
    explanation: Oğlu İbrahim Paşa’nın ordusu Konya’da Osmanlı’yı yenip Kütahya’ya kadar ilerledi.
    trueStatement: II. Mahmut’a başkaldıran Mısır valisi Kavalalı Mehmet Ali Paşa’dır.
    falseStatement: II. Mahmut’a başkaldıran Mısır valisi Tepedelenli Ali Paşa’dır.
    visual: { kind: map, paths: [{ label: Mısır ordusu, style: route, points: [[36.2, 36.9], [36.49, 36.2], [37.0, 35.9], [37.0, 35.32], [37.87, 32.49], [39.42, 29.98]] }], markers: [{ label: Konya (1832), lat: 37.87, lon: 32.49 }, { label: Kütahya (1833), lat: 39.42, lon: 29.98 }] }
  - id: g33ookay
    front: 1833’te Mehmet Ali Paşa’ya Suriye’yi, oğluna Adana’nın yönetimini bırakan uzlaşma hangisidir?
    back: Kütahya Antlaşması
    explanation: Devlet kendi valisine boyun eğdi; iki taraf da memnun kalmadığı için sorun sürdü.
    trueStatement: Kütahya Antlaşması Mısır valisiyle yapıldı.
    falseStatement: Kütahya Antlaşması Rus çarıyla yapıldı.
    visual: { shared: egypt, highlight: [Kütahya Antlaşması] }
  - id: gxec8w8y
    front: Mısır tehdidine karşı 1833’te Rusya ile yapılan ve Boğazlar sorununu doğuran ittifak hangisidir?
    back: Hünkâr İskelesi Antlaşması
    explanation: Osmanlı, savaş hâlinde Çanakkale’yi Rusya’nın düşmanlarına kapatmayı üstlendi.
    trueStatement: Hünkâr İskelesi Antlaşması Rusya ile imzalandı.
    falseStatement: Hünkâr İskelesi Antlaşması İngiltere ile imzalandı.
    visual: { shared: egypt, highlight: [Hünkâr İskelesi Antlaşması] }
  - id: gstponwd
    front: 1838’de İngiltere ile imzalanan ve Osmanlı ülkesini açık pazara dönüştüren ticaret antlaşması hangisidir?
    back: Balta Limanı Antlaşması
    explanation: Tekeller kaldırıldı; yabancı tüccar iç gümrüklerde yerli tüccardan avantajlı duruma geçti.
    trueStatement: Balta Limanı Antlaşması İngiliz tüccarlara geniş ayrıcalıklar verdi.
    falseStatement: Balta Limanı Antlaşması yerli sanayiyi yüksek gümrükle korudu.
    visual: { kind: steps, steps: [Mısır sorununda İngiliz desteği aranır, Balta Limanı Antlaşması imzalanır, Ucuz ithal mallar yayılır, Yerli üretim geriler], highlight: [Balta Limanı Antlaşması imzalanır] }
  - id: d7lzvzeh
    front: Osmanlı ordusunun 1839’da Mısır kuvvetlerine yenildiği savaş hangisidir?
    back: Nizip Savaşı
    explanation: II. Mahmut yenilgi haberini alamadan öldü; Avrupa devletleri soruna el koydu.
    trueStatement: Osmanlı ordusu 1839’da Nizip’te Mısır ordusuna yenildi.
    falseStatement: Osmanlı ordusu 1839’da Nizip’te Rus ordusuna yenildi.
    visual: { kind: map, provinces: [Gaziantep], markers: [{ label: Nizip (1839), lat: 37.01, lon: 37.79 }] }
  - id: agrm0rkb
    front: Mısır’ın yönetimini Kavalalı ailesine bırakıp Suriye’yi Osmanlı’ya geri kazandıran 1840 düzenlemesi hangisidir?
    back: Londra Antlaşması
    explanation: Mısır hukuken Osmanlı’ya bağlı kaldı; Mehmet Ali Paşa’yı destekleyen Fransa imzacı değildi.
    trueStatement: Mısır sorunu 1840 Londra Antlaşması’yla çözüme bağlandı.
    falseStatement: Mısır sorunu 1840 Viyana Antlaşması’yla çözüme bağlandı.
    visual: { shared: egypt, highlight: [Londra Antlaşması] }
  - id: ix84i267
    front: Boğazları barışta bütün savaş gemilerine kapatarak ilk kez uluslararası statüye bağlayan belge hangisidir?
    back: 1841 Londra Boğazlar Sözleşmesi
    explanation: Rusya 1833’teki üstünlüğünü, Osmanlı ise Boğazlarda tek başına karar verme yetkisini yitirdi.
    trueStatement: Boğazlar 1841’de uluslararası bir statüye bağlandı.
    falseStatement: Boğazlar 1841’de yalnız Rus savaş gemilerine açıldı.
    visual: { kind: map, caption: 1841’de savaş gemilerine kapatılan geçitler, markers: [{ label: İstanbul Boğazı, lat: 41.12, lon: 29.07 }, { label: Çanakkale Boğazı, lat: 40.15, lon: 26.4 }] }
  - id: oolghv2m
    front: Kutsal yerler sorunu ve Rusya’nın Ortodoksları himaye isteği 1853’te hangi savaşı başlattı?
    back: Kırım Savaşı
    explanation: Elçi Mençikof’un istekleri reddedilince Rusya Eflak ve Boğdan’ı işgal etti.
    trueStatement: Kutsal yerler sorunu Kırım Savaşı’nın nedenlerindendir.
    falseStatement: Kutsal yerler sorunu Nizip Savaşı’nın nedenlerindendir.
    visual: { kind: steps, steps: [Kudüs’te Katolik-Ortodoks çekişmesi çıkar, Rusya himaye hakkı ister, Osmanlı reddeder, Kırım Savaşı başlar], highlight: [Kırım Savaşı başlar] }
  - id: kf2vqqm3
    front: Rusya 1853’te Osmanlı filosunu hangi limanda yaktı?
    back: Sinop
    explanation: Baskın, Rusya’nın Boğazlara ineceğinden korkan Batılı devletleri savaşa yöneltti.
    trueStatement: Ruslar 1853’te Osmanlı filosunu Sinop’ta yaktı.
    falseStatement: Ruslar 1853’te Osmanlı filosunu Navarin’de yaktı.
    visual: { kind: map, provinces: [Sinop], caption: Sinop Baskını (1853) }
  - id: foqwgdja
    front: Kırım Savaşı’nda İngiltere ve Fransa ile birlikte Osmanlı’nın yanında savaşan İtalyan devleti hangisidir?
    back: Piyemonte (Sardinya)
    explanation: Amacı, İtalyan birliğini kurarken büyük devletlerin desteğini kazanmaktı.
    trueStatement: Piyemonte Kırım Savaşı’nda Osmanlı’nın yanında savaştı.
    falseStatement: Prusya Kırım Savaşı’nda Osmanlı’nın yanında savaştı.
    visual: { kind: comparison, caption: Kırım Savaşı’nın tarafları, columns: [{ title: Müttefikler, items: [Osmanlı, İngiltere, Fransa, Piyemonte] }, { title: Karşı taraf, items: [Rusya] }], highlight: [Müttefikler] }
  - id: aea5zom0
    front: Osmanlı’yı Avrupa devleti sayan ve toprak bütünlüğünü büyük devletlerin güvencesine bırakan antlaşma hangisidir?
    back: Paris Antlaşması (1856)
    explanation: Bu güvence, devletin kendi sınırlarını tek başına koruyamadığını da gösteriyordu.
    trueStatement: Osmanlı, Paris Antlaşması’yla Avrupa devleti sayıldı.
    falseStatement: Osmanlı, Bükreş Antlaşması’yla Avrupa devleti sayıldı.
    visual: { shared: crimeanWar, highlight: [Paris Antlaşması] }
  - id: qs1xl6s9
    front: 1856 Paris Antlaşması’nın hangi hükmü, galip Osmanlı’yı yenik Rusya ile aynı duruma düşürdü?
    back: Karadeniz’de donanma ve tersane yasağı
    explanation: Karadeniz tarafsız ilan edildi; Rusya bu kısıtlamadan 1871’de kurtuldu.
    trueStatement: Paris Antlaşması Karadeniz’de iki devletin de donanmasını yasakladı.
    falseStatement: Paris Antlaşması Karadeniz’de yalnız Rusya’nın donanmasını yasakladı.
    visual: { kind: comparison, caption: Paris Antlaşması’nda Osmanlı, columns: [{ title: Kazancı, items: [Toprak bütünlüğü güvencesi] }, { title: Kaybı, items: [Karadeniz’de donanma yasağı, Karadeniz’de tersane yasağı] }], highlight: [Kaybı] }
  - id: wc6ekfcn
    front: Osmanlı Devleti ilk dış borcunu hangi savaş sırasında aldı?
    back: Kırım Savaşı
    explanation: 1854’te Londra piyasasından alınan borcu yenileri izledi; para çoğunlukla yatırıma gitmedi.
    trueStatement: İlk dış borç 1854’te Kırım Savaşı sırasında alındı.
    falseStatement: İlk dış borç 1877’de 93 Harbi sırasında alındı.
    visual: { shared: debt, highlight: [İlk dış borç] }
  - id: s3qthq11
    front: Osmanlı’nın tuz, damga ve ipek gibi gelirlerini alacaklılar adına toplamak için 1881’de kurulan idare nedir?
    back: Düyun-ı Umumiye
    explanation: II. Abdülhamit döneminde Muharrem Kararnamesi’yle kuruldu; mali bağımsızlığı zedeledi.
    trueStatement: Düyun-ı Umumiye Muharrem Kararnamesi’yle kuruldu.
    falseStatement: Düyun-ı Umumiye Balta Limanı Antlaşması’yla kuruldu.
    visual: { shared: debt, highlight: [Muharrem Kararnamesi] }
  - id: o2ltl3ie
    front: Balkan bunalımını görüşmek için Aralık 1876’da toplanan ve açıldığı gün anayasa ilan edilen konferans hangisidir?
    back: Tersane (İstanbul) Konferansı
    explanation: Osmanlı, anayasayla dış müdahaleyi önlemeyi umdu; kararları reddedince Rusya savaş açtı.
    trueStatement: Kanun-ı Esasi, Tersane Konferansı’nın açıldığı gün ilan edildi.
    falseStatement: Kanun-ı Esasi, Berlin Kongresi’nin açıldığı gün ilan edildi.
    visual: { shared: crisis, highlight: [Tersane Konferansı] }
  - id: yzx5a0v2
    front: II. Abdülhamit 1878’de Meclisi hangi savaşı gerekçe göstererek tatil etti?
    back: 1877-1878 Osmanlı-Rus Savaşı (93 Harbi)
    explanation: Savaş, Rumi 1293 yılına rastladığı için bu adla anılır; Meclis otuz yıl toplanmadı.
    trueStatement: Meclis 1878’de 93 Harbi gerekçesiyle tatil edildi.
    falseStatement: Meclis 1878’de Osmanlı-Yunan Savaşı gerekçesiyle tatil edildi.
    visual: { shared: crisis, highlight: [Meclis tatil edilir] }
  - id: gwgjazvq
    front: 93 Harbi’nde Plevne’yi yaklaşık beş ay savunan komutan kimdir?
    back: Gazi Osman Paşa
    explanation: Direniş, Rus ordusunun İstanbul’a yürüyüşünü kışa kadar geciktirdi.
    trueStatement: Plevne Savunması’nı Gazi Osman Paşa yönetti.
    falseStatement: Plevne Savunması’nı Gazi Ahmet Muhtar Paşa yönetti.
    visual: { kind: comparison, caption: 93 Harbi’nin cepheleri, columns: [{ title: Tuna Cephesi, items: [Plevne, Gazi Osman Paşa] }, { title: Kafkas Cephesi, items: [Kars ve Erzurum, Gazi Ahmet Muhtar Paşa] }], highlight: [Tuna Cephesi] }
  - id: prewpy3f
    front: 93 Harbi’nde Aziziye Tabyası’nın savunmasına katılarak halk direnişinin simgesi olan kadın kimdir?
    back: Nene Hatun
    explanation: Erzurum halkı Kasım 1877’de askerle birlikte tabyayı Ruslardan geri aldı.
    trueStatement: Nene Hatun Aziziye Tabyası savunmasıyla tanınır.
    falseStatement: Şerife Bacı Aziziye Tabyası savunmasıyla tanınır.
    visual: { kind: map, provinces: [Erzurum], markers: [{ label: Aziziye Tabyası, lat: 39.91, lon: 41.33 }] }
  - id: unkvvrvp
    front: Büyük Bulgaristan’ı öngören, ancak Avrupa’nın tepkisiyle uygulanamayan 1878 antlaşması hangisidir?
    back: Ayastefanos (Yeşilköy) Antlaşması
    explanation: Rusya’nın Bulgaristan üzerinden Ege’ye inmesi İngiltere ve Avusturya’nın çıkarlarına aykırıydı.
    trueStatement: Ayastefanos Antlaşması’nın yerini Berlin Antlaşması aldı.
    falseStatement: Berlin Antlaşması’nın yerini Ayastefanos Antlaşması aldı.
    visual: { kind: comparison, columns: [{ title: Ayastefanos, items: [Büyük Bulgaristan, Doğubayazıt Rusya’ya] }, { title: Berlin, items: [Bulgaristan üçe bölündü, Doğubayazıt Osmanlı’ya] }], highlight: [Ayastefanos] }
  - id: rzdwq4ii
    front: 1878 Berlin Antlaşması’yla hangi üç Balkan devletinin bağımsızlığı tanındı?
    back: Sırbistan, Karadağ ve Romanya
    explanation: Bulgaristan ise Osmanlı’ya bağlı özerk bir prenslik olarak kaldı.
    trueStatement: Berlin’de Sırbistan, Karadağ ve Romanya bağımsız oldu.
    falseStatement: Berlin’de Bulgaristan, Arnavutluk ve Bosna bağımsız oldu.
    visual: { kind: hierarchy, root: Berlin Antlaşması’nda Balkanlar, children: [{ label: Bağımsız, detail: "Sırbistan, Karadağ, Romanya" }, { label: Özerk, detail: Bulgaristan ve Doğu Rumeli }, { label: Osmanlı’ya dönen, detail: Makedonya }], highlight: [Bağımsız] }
  - id: wpqdfugh
    front: 1878’de Rusya’ya bırakılan ve “Elviye-i Selase” denen üç sancak hangileridir?
    back: Kars, Ardahan ve Batum
    explanation: Adı “üç liva” demektir; bu topraklar kırk yıl Rus yönetiminde kaldı.
    trueStatement: Kars, Ardahan ve Batum 1878’de Rusya’ya bırakıldı.
    falseStatement: Erzurum, Van ve Trabzon 1878’de Rusya’ya bırakıldı.
    visual: { kind: map, provinces: [Kars, Ardahan], markers: [{ label: Batum, lat: 41.64, lon: 41.64 }] }
  - id: msfgnur5
    front: Ayastefanos’tan sonra hangi antlaşmanın 61. maddesi Ermeni meselesini büyük devletlerin gözetimine açtı?
    back: Berlin Antlaşması
    explanation: Osmanlı, Ermenilerin yaşadığı vilayetlerde ıslahat yapmayı ve devletlere bilgi vermeyi üstlendi.
    trueStatement: Berlin Antlaşması Ermeniler için ıslahat öngörüyordu.
    falseStatement: Hünkâr İskelesi Antlaşması Ermeniler için ıslahat öngörüyordu.
    visual: { kind: comparison, caption: Ermeni ıslahatı hükmü (1878), columns: [{ title: Ayastefanos, items: [16. madde, Rusya’ya taahhüt] }, { title: Berlin, items: [61. madde, Büyük devletlerin gözetimi] }], highlight: [Berlin] }
  - id: u2bdenk1
    front: İngiltere 1878’de Rusya’ya karşı destek vaadiyle hangi adanın yönetimini devraldı?
    back: Kıbrıs
    explanation: Ada hukuken Osmanlı’da kaldı; İngiltere ise Süveyş yolunu koruyacak bir üs kazandı.
    trueStatement: Kıbrıs’ın yönetimi 1878’de İngiltere’ye bırakıldı.
    falseStatement: Rodos’un yönetimi 1878’de İngiltere’ye bırakıldı.
    visual: { shared: losses, highlight: [Kıbrıs (yönetimi)] }
  - id: itz3jexc
    front: Berlin Antlaşması’yla Bosna-Hersek’in yönetimi hangi devlete bırakıldı?
    back: Avusturya-Macaristan
    explanation: Bölge hukuken Osmanlı toprağı sayılmaya devam etti; karar Sırbistan’ın tepkisini çekti.
    trueStatement: Bosna-Hersek’in yönetimi 1878’de Avusturya-Macaristan’a geçti.
    falseStatement: Bosna-Hersek’in yönetimi 1878’de Sırbistan’a geçti.
    visual: { shared: losses, highlight: [Bosna-Hersek (yönetimi)] }
  - id: w0hymagv
    front: Osmanlı’nın Kuzey Afrika’da kalıcı olarak kaybettiği ilk toprak neresidir?
    back: Cezayir
    explanation: Fransa 1830’da, Osmanlı’nın donanmasız kalmasından ve Rus yenilgisinden yararlandı.
    trueStatement: Kuzey Afrika’da kaybedilen ilk toprak Cezayir’dir.
    falseStatement: Kuzey Afrika’da kaybedilen ilk toprak Trablusgarp’tır.
    visual: { shared: losses, highlight: [Cezayir] }
  - id: tr2rigyj
    front: Tunus’u 1881’de hangi devlet işgal etti?
    back: Fransa
    explanation: Osmanlı işgali protesto etmekle yetindi; aynı toprağı isteyen İtalya Almanya’ya yaklaştı.
    trueStatement: Tunus’u 1881’de Fransa işgal etti.
    falseStatement: Tunus’u 1881’de İtalya işgal etti.
    visual: { shared: losses, highlight: [Tunus] }
  - id: uf18pxht
    front: İngiltere, Hindistan yolunu güvenceye almak için 1882’de hangi Osmanlı toprağını işgal etti?
    back: Mısır
    explanation: 1869’da açılan Süveyş Kanalı ülkenin önemini artırmıştı; Urabi ayaklanması bahane edildi.
    trueStatement: İngiltere 1882’de Mısır’ı işgal etti.
    falseStatement: İngiltere 1882’de Suriye’yi işgal etti.
    visual: { shared: losses, highlight: [Mısır] }
  - id: tg3mgrkg
    front: Girit sorunu yüzünden çıkan 1897 Osmanlı-Yunan Savaşı’nda Ethem Paşa’nın kazandığı meydan savaşı hangisidir?
    back: Dömeke Savaşı
    explanation: Atina yolu açıldı; ancak büyük devletlerin araya girmesiyle Girit’e özerklik verildi.
    trueStatement: Osmanlı 1897’de Dömeke’de Yunanistan’ı yendi.
    falseStatement: Osmanlı 1897’de Dömeke’de Bulgaristan’ı yendi.
    visual: { kind: steps, steps: [Yunanistan Girit’e asker çıkarır, Osmanlı Dömeke’de kazanır, Büyük devletler araya girer, Girit özerk olur], highlight: [Osmanlı Dömeke’de kazanır] }
  - id: jqovjry0
    front: Avrupa diplomasisinde Osmanlı topraklarının geleceği ve paylaşılması sorununa ne ad verilir?
    back: Şark Meselesi (Doğu Sorunu)
    explanation: Terimin 1815 Viyana Kongresi’nde kullanılmaya başlandığı kabul edilir.
    trueStatement: Şark Meselesi Osmanlı topraklarının paylaşılmasıyla ilgilidir.
    falseStatement: Şark Meselesi Alman birliğinin kurulmasıyla ilgilidir.
    visual: { kind: table, headers: [Devlet, Başlıca hedefi], rows: [[Rusya, Boğazlar ve Balkanlar], [İngiltere, Hindistan yolu], [Fransa, Kuzey Afrika ve Suriye], [Avusturya, Batı Balkanlar]] }
  - id: yyn8n8oq
    front: Rusya’nın Balkanlardaki Slavları kendi önderliğinde birleştirme siyasetine ne denir?
    back: Panslavizm
    explanation: 1875-1876’daki Hersek ve Bulgar ayaklanmalarında bu siyasetin etkisi büyüktü.
    trueStatement: Panslavizm Rusya’nın Balkan siyasetinin aracıydı.
    falseStatement: Panslavizm İngiltere’nin Balkan siyasetinin aracıydı.
    visual: { kind: table, headers: [Ülkü, İzleyen, Hedef], rows: [[Panslavizm, Rusya, Slav birliği], [Pangermenizm, Almanya, Alman birliği], [Megali İdea, Yunanistan, Büyük Yunanistan]], highlight: [Panslavizm] }
  - id: x4i0tqvf
    front: 1853’te Osmanlı’yı “hasta adam” diye niteleyip İngiltere’ye paylaşım öneren hükümdar kimdir?
    back: Rus Çarı I. Nikola
    explanation: İngiltere o yıllarda Osmanlı’nın toprak bütünlüğünü savunduğu için öneriyi reddetti.
    trueStatement: Osmanlı için “hasta adam” benzetmesini 1853’te Çar I. Nikola yaptı.
    falseStatement: Osmanlı için “hasta adam” benzetmesini 1853’te Çar I. Petro yaptı.
    visual: { kind: comparison, caption: 1853’te iki siyaset, columns: [{ title: Rusya (I. Nikola), items: [Osmanlı paylaşılmalı] }, { title: İngiltere, items: [Osmanlı ayakta kalmalı] }], highlight: [Rusya (I. Nikola)] }
  - id: fjxb8yzr
    front: Napolyon Savaşları’ndan sonra Avrupa’da sınırları ve krallıkları korumak için 1815’te hangi kongre düzen kurdu?
    back: Viyana Kongresi
    explanation: Milliyetçiliği bastırmayı amaçlayan devletler, Rum isyanını destekleyerek bu ilkeyle çelişti.
    trueStatement: Viyana Kongresi mutlak krallıkları korumayı amaçladı.
    falseStatement: Viyana Kongresi milliyetçi ayaklanmaları yaymayı amaçladı.
    visual: { kind: timeline, events: [{ date: 1789, label: Fransız İhtilali }, { date: 1815, label: Viyana Kongresi }, { date: 1830, label: Liberal ihtilaller }, { date: 1848, label: Ulusal ve toplumsal ihtilaller }], highlight: [Viyana Kongresi] }
  - id: tvepge8f
    front: II. Mahmut’u tahta çıkaran ve sadrazam olan Rusçuk âyanı kimdir?
    back: Alemdar Mustafa Paşa
    explanation: III. Selim’i kurtarmak için İstanbul’a yürümüştü; birkaç ay sonra yeniçeri isyanında öldü.
    trueStatement: II. Mahmut’u tahta Alemdar Mustafa Paşa çıkardı.
    falseStatement: II. Mahmut’u tahta Kabakçı Mustafa çıkardı.
    visual: { kind: steps, caption: 1808 olayları, steps: [Alemdar İstanbul’a yürür, III. Selim öldürülür, II. Mahmut tahta çıkar, Alemdar sadrazam olur], highlight: [Alemdar sadrazam olur] }
  - id: uhqmwy87
    front: 1808’de Nizam-ı Cedit’in devamı olarak kurulan ve yeniçeri isyanıyla kısa sürede kaldırılan ordu hangisidir?
    back: Sekban-ı Cedit
    explanation: Tepki çekmemek için eski bir ocağın adı seçilmişti; yine de ancak birkaç hafta yaşayabildi.
    trueStatement: Sekban-ı Cedit II. Mahmut döneminde kuruldu.
    falseStatement: Sekban-ı Cedit I. Mahmut döneminde kuruldu.
    visual: { shared: armies, highlight: [Sekban-ı Cedit] }
  - id: mah39i26
    front: Divan düzeninin yerine nazırlıkları (bakanlıkları) kuran padişah kimdir?
    back: II. Mahmut
    explanation: İşler uzmanlık alanlarına bölündü; sadrazama da kısa bir süre başvekil dendi.
    trueStatement: Nazırlıklar II. Mahmut döneminde kuruldu.
    falseStatement: Nazırlıklar III. Ahmet döneminde kuruldu.
    visual: { shared: ministries }
  - id: n9u5x1s9
    front: 1831’de yayımlanan ilk resmî Osmanlı gazetesi hangisidir?
    back: Takvim-i Vekayi
    explanation: II. Mahmut yenilikleri halka anlatmak istedi; gazetenin Fransızca baskısı da çıktı.
    trueStatement: İlk resmî Osmanlı gazetesi Takvim-i Vekayi’dir.
    falseStatement: İlk resmî Osmanlı gazetesi Tasvir-i Efkâr’dır.
    visual: { shared: press, highlight: [Takvim-i Vekayi] }
  - id: j9mszxf4
    front: Agâh Efendi ile Şinasi’nin 1860’ta çıkardığı ilk özel Türk gazetesi hangisidir?
    back: Tercüman-ı Ahval
    explanation: Devlet yardımı almadan yayımlandı; fikir gazeteciliğinin ve kamuoyunun doğuşuna öncülük etti.
    trueStatement: İlk özel Türk gazetesi Tercüman-ı Ahval’dir.
    falseStatement: İlk özel Türk gazetesi İkdam’dır.
    visual: { shared: press, highlight: [Tercüman-ı Ahval] }
  - id: czmiwlhh
    front: İngiliz William Churchill’in 1840’ta çıkardığı yarı resmî Türkçe gazete hangisidir?
    back: Ceride-i Havadis
    explanation: Özel kişiye ait olduğu hâlde devletten yardım aldığı için yarı resmî sayılır.
    trueStatement: İlk yarı resmî Türkçe gazete Ceride-i Havadis’tir.
    falseStatement: İlk yarı resmî Türkçe gazete Hürriyet’tir.
    visual: { shared: press, highlight: [Ceride-i Havadis] }
  - id: gztii9i0
    front: 1831’deki Osmanlı nüfus sayımında yalnız erkeklerin sayılmasının nedeni nedir?
    back: Asker ve vergi kaynağını belirlemek
    explanation: Yeni kurulan ordunun insan ve para ihtiyacı, II. Mahmut’u bu sayıma yöneltti.
    trueStatement: 1831 sayımı asker ve vergi yükümlülerini belirlemek için yapıldı.
    falseStatement: 1831 sayımı mebus seçiminin seçmenlerini belirlemek için yapıldı.
    visual: { kind: comparison, caption: 1831 sayımının amaçları, columns: [{ title: Müslüman erkekler, items: [Askerlik çağındakileri saptama] }, { title: Gayrimüslim erkekler, items: [Cizye yükümlülerini saptama] }] }
  - id: oio8pp95
    front: II. Mahmut, merkezî otoriteyi köy ve mahallelere ulaştırmak için hangi yönetim birimini kurdu?
    back: Muhtarlık
    explanation: İlk olarak 1829’da İstanbul’da kuruldu; amaçlarından biri göçü ve asayişi denetlemekti.
    trueStatement: Muhtarlık teşkilatı II. Mahmut döneminde kuruldu.
    falseStatement: Muhtarlık teşkilatı II. Abdülhamit döneminde kuruldu.
    visual: { kind: hierarchy, root: II. Mahmut’un merkezîleşme araçları, children: [{ label: Muhtarlık }, { label: Nüfus sayımı }, { label: Posta yolu }, { label: Maaşlı valiler }], highlight: [Muhtarlık] }
  - id: z6jzv2ry
    front: II. Mahmut memurlar için hangi başlığı zorunlu kıldı?
    back: Fes
    explanation: Ceket ve pantolonla birlikte getirilen bu kural, devlet görevlilerinin görünüşünü birleştirdi.
    trueStatement: II. Mahmut memurlara fes giyme zorunluluğu getirdi.
    falseStatement: II. Mahmut memurlara şapka giyme zorunluluğu getirdi.
    visual: { kind: comparison, caption: Memur kıyafeti, columns: [{ title: Önce, items: [Kavuk ve sarık, Kaftan, Şalvar] }, { title: II. Mahmut’la, items: [Fes, Ceket, Pantolon] }], highlight: [II. Mahmut’la] }
  - id: r83tkkbj
    front: 1824 fermanıyla İstanbul’da ilköğretimi zorunlu kılan padişah kimdir?
    back: II. Mahmut
    explanation: Çocukların okulu bitirmeden çıraklığa verilmesi yasaklandı.
    trueStatement: İlköğretim İstanbul’da II. Mahmut döneminde zorunlu kılındı.
    falseStatement: İlköğretim İstanbul’da III. Mustafa döneminde zorunlu kılındı.
    visual: { kind: timeline, caption: II. Mahmut döneminde eğitim, events: [{ date: 1824, label: İstanbul’da zorunlu ilköğretim }, { date: 1827, label: Tıphane açılır }, { date: 1834, label: Harbiye açılır }], highlight: [İstanbul’da zorunlu ilköğretim] }
  - id: g71j9zya
    front: II. Mahmut’un yeni orduya subay yetiştirmek için 1834’te açtığı okul hangisidir?
    back: Mekteb-i Harbiye
    explanation: Bugünkü Kara Harp Okulunun temelidir; mezunları yenileşme hareketlerinde öncü oldu.
    trueStatement: Mekteb-i Harbiye II. Mahmut döneminde açıldı.
    falseStatement: Mekteb-i Harbiye Abdülaziz döneminde açıldı.
    visual: { shared: schools, highlight: [Mekteb-i Harbiye] }
  - id: hwmmo8c3
    front: Rum isyanı üzerine, devletin yabancı dil bilen Müslüman memur ihtiyacı için 1821’de kurulan büro hangisidir?
    back: Tercüme Odası
    explanation: Fenerli tercümanlara güven kalmamıştı; Âli ve Fuat paşalar burada yetişti.
    trueStatement: Tercüme Odası yabancı dil bilen diplomatlar yetiştirdi.
    falseStatement: Tercüme Odası topçu ve istihkâm subayları yetiştirdi.
    visual: { kind: steps, steps: [1821’de Rum isyanı çıkar, Rum tercümanlar görevden alınır, Tercüme Odası kurulur, Tanzimat bürokratları yetişir], highlight: [Tercüme Odası kurulur] }
  - id: s92jwvdr
    front: II. Mahmut’un 1834’te taşrada kurduğu yedek askerî birliklere ne ad verilir?
    back: Redif
    explanation: Askerler memleketlerinde kalıp belirli dönemlerde eğitim görür; böylece tarım aksamazdı.
    trueStatement: Redif birlikleri ordunun taşradaki yedek gücüydü.
    falseStatement: Redif birlikleri donanmanın kürekçi gücüydü.
    visual: { shared: armies, highlight: [Redif birlikleri] }
  - id: kduclhdz
    front: II. Mahmut döneminde ülke içinde seyahat edenlerin almak zorunda olduğu izin belgesi nedir?
    back: Mürur tezkeresi
    explanation: Bir tür iç pasaporttur; özellikle İstanbul’a göçü denetlemek için kullanıldı.
    trueStatement: Ülke içi seyahat için mürur tezkeresi alınırdı.
    falseStatement: Ülke içi seyahat için esham senedi alınırdı.
    visual: { kind: comparison, columns: [{ title: Mürur tezkeresi, items: [Ülke içinde yolculuk] }, { title: Pasaport, items: [Ülke dışına yolculuk] }], highlight: [Mürur tezkeresi] }
  - id: y08uhcfa
    front: II. Mahmut’un vakıfları tek elden yönetmek için 1826’da kurduğu bakanlık hangisidir?
    back: Evkaf Nezareti
    explanation: Vakıf gelirleri merkezin denetimine girince ulemanın mali bağımsızlığı azaldı.
    trueStatement: Vakıflar 1826’da Evkaf Nezaretine bağlanmaya başladı.
    falseStatement: Vakıflar 1826’da Hariciye Nezaretine bağlanmaya başladı.
    visual: { kind: table, headers: [Nezaret, Alanı], rows: [[Evkaf, Vakıflar], [Dâhiliye, İç işleri], [Hariciye, Dış işleri], [Maarif, Eğitim], [Nafia, Bayındırlık]], highlight: [Evkaf] }
  - id: sd1wsirq
    front: 1838’de kurulan, kanun tasarısı hazırlayan ve memurları yargılayan yüksek meclis hangisidir?
    back: Meclis-i Vâlâ-yı Ahkâm-ı Adliye
    explanation: Tanzimat reformlarının başlıca organıydı; 1868’de idari ve adli iki kuruma ayrıldı.
    trueStatement: Meclis-i Vâlâ kanun tasarıları hazırlayan atanmış bir kuruldu.
    falseStatement: Meclis-i Vâlâ kanun tasarıları hazırlayan seçilmiş bir parlamentoydu.
    visual: { kind: table, caption: II. Mahmut’un meclisleri, headers: [Meclis, Alanı], rows: [[Meclis-i Vâlâ, Kanun hazırlama ve yargı], [Dâr-ı Şûra-yı Askerî, Ordu], [Dâr-ı Şûra-yı Babıali, Yönetim]], highlight: [Meclis-i Vâlâ] }
  - id: cd58r9gx
    front: 1868’de kurulan ve bugünkü Danıştayın temeli sayılan kurum hangisidir?
    back: Şûra-yı Devlet
    explanation: Abdülaziz döneminde kuruldu; idari davalara bakar ve tasarıları incelerdi.
    trueStatement: Danıştayın temeli Şûra-yı Devlettir.
    falseStatement: Danıştayın temeli Divan-ı Muhasebattır.
    visual: { kind: table, headers: [Osmanlı kurumu, Bugünkü karşılığı], rows: [[Şûra-yı Devlet, Danıştay], [Divan-ı Ahkâm-ı Adliye, Yargıtay], [Divan-ı Muhasebat, Sayıştay]], highlight: [Şûra-yı Devlet] }
  - id: n85y3j57
    front: 1868’de Ahmet Cevdet Paşa başkanlığında kurulan ve Yargıtayın temeli sayılan mahkeme hangisidir?
    back: Divan-ı Ahkâm-ı Adliye
    explanation: Kuruluşu, yargının yürütmeden ayrılması yolunda önemli bir adımdır.
    trueStatement: Yargıtayın temeli Divan-ı Ahkâm-ı Adliyedir.
    falseStatement: Yargıtayın temeli Encümen-i Daniştir.
    visual: { kind: hierarchy, root: Meclis-i Vâlâ’nın bölünmesi (1868), children: [{ label: Şûra-yı Devlet, detail: İdari işler }, { label: Divan-ı Ahkâm-ı Adliye, detail: Adli yargı }], highlight: [Divan-ı Ahkâm-ı Adliye] }
  - id: us944avi
    front: Ahmet Cevdet Paşa başkanlığında İslam hukukuna dayanarak hazırlanan medeni hukuk derlemesi hangisidir?
    back: Mecelle
    explanation: Borçlar, eşya ve yargılama kurallarını içerir; aile ve miras hukukunu kapsamaz.
    trueStatement: Mecelle Hanefi fıkhına dayanılarak hazırlandı.
    falseStatement: Mecelle İsviçre hukukuna dayanılarak hazırlandı.
    visual: { kind: comparison, caption: Mecelle (1868-1876), columns: [{ title: Kapsadığı, items: [Borçlar, Eşya, Yargılama] }, { title: Kapsamadığı, items: [Aile, Miras] }] }
  - id: whbviwy1
    front: Tanzimat Dönemi’nde Batı örnekli yeni kanunları uygulamak için şeri mahkemelerin yanında kurulan mahkemeler hangileridir?
    back: Nizamiye mahkemeleri
    explanation: Eski mahkemeler de çalışmayı sürdürdüğü için hukukta ikilik ortaya çıktı.
    trueStatement: Nizamiye mahkemeleri Tanzimat Dönemi’nde kuruldu.
    falseStatement: Nizamiye mahkemeleri Lale Devri’nde kuruldu.
    visual: { kind: hierarchy, root: Tanzimat sonrası mahkemeler, children: [{ label: Şeri }, { label: Nizamiye }, { label: Cemaat }, { label: Konsolosluk }, { label: Ticaret }], highlight: [Nizamiye] }
  - id: tfb4bd3g
    front: 1840’ta Abdülmecit döneminde çıkarılan ilk Osmanlı kâğıt parasının adı nedir?
    back: Kaime
    explanation: Başlangıçta faiz getiren bir senet gibiydi; karşılıksız basıldıkça değerini yitirdi.
    trueStatement: İlk Osmanlı kâğıt parası kaimedir.
    falseStatement: İlk Osmanlı kâğıt parası mecidiyedir.
    visual: { kind: timeline, events: [{ date: 1775, label: Esham senetleri }, { date: 1840, label: Kaime }, { date: 1844, label: Madenî para reformu }], highlight: [Kaime] }
  - id: s2lgjrq5
    front: Galata bankerlerinin Abdülmecit döneminde kurduğu ilk Osmanlı bankası hangisidir?
    back: Bank-ı Dersaadet (İstanbul Bankası)
    explanation: Osmanlı parasının dış değerini korumak için kuruldu; birkaç yıl içinde kapandı.
    trueStatement: Osmanlı’da kurulan ilk banka Bank-ı Dersaadet’tir.
    falseStatement: Osmanlı’da kurulan ilk banka Ziraat Bankasıdır.
    visual: { shared: banks, highlight: [Bank-ı Dersaadet] }
  - id: ioryshc6
    front: 1863’te İngiliz-Fransız sermayesiyle örgütlenen ve banknot basma yetkisi alan banka hangisidir?
    back: Bank-ı Osmani-i Şahane (Osmanlı Bankası)
    explanation: Yabancı sermayeli olduğu hâlde devletin merkez bankası gibi çalıştı.
    trueStatement: Banknot basma ayrıcalığı 1863’te Osmanlı Bankasına verildi.
    falseStatement: Banknot basma ayrıcalığı 1863’te Emniyet Sandığına verildi.
    visual: { shared: banks, highlight: [Bank-ı Osmani-i Şahane] }
  - id: pev8beiv
    front: Mithat Paşa’nın çiftçiye kredi için kurduğu Memleket Sandıkları 1888’de hangi kuruma dönüştü?
    back: Ziraat Bankası
    explanation: Amaç, köylüyü yüksek faizle borç veren tefecilerden kurtarmaktı.
    trueStatement: Ziraat Bankasının temeli Memleket Sandıklarıdır.
    falseStatement: Osmanlı Bankasının temeli Memleket Sandıklarıdır.
    visual: { kind: timeline, events: [{ date: 1863, label: Memleket Sandıkları }, { date: 1883, label: Menafi Sandıkları }, { date: 1888, label: Ziraat Bankası }], highlight: [Ziraat Bankası] }
  - id: x2hupkk0
    front: Din ve ırk ayrımı gözetmeden bütün tebaayı eşit vatandaşlıkta birleştirmeyi amaçlayan fikir akımı hangisidir?
    back: Osmanlıcılık
    explanation: Tanzimat ve I. Meşrutiyet bu düşünceye dayanır; Balkan ayaklanmaları onu zayıflattı.
    trueStatement: Osmanlıcılık bütün tebaayı eşit vatandaşlıkta birleştirmeyi amaçladı.
    falseStatement: Turancılık bütün tebaayı eşit vatandaşlıkta birleştirmeyi amaçladı.
    visual: { shared: ideas, highlight: [Osmanlıcılık] }
  - id: uiizd0tr
    front: II. Abdülhamit’in halifelik makamını öne çıkararak devlet siyaseti hâline getirdiği fikir akımı hangisidir?
    back: İslamcılık (İttihad-ı İslam)
    explanation: 1878’den sonra nüfusta Müslüman oranı artmıştı; sömürgelerdeki Müslümanlar da koz olarak görüldü.
    trueStatement: II. Abdülhamit İslamcılık siyasetini izledi.
    falseStatement: II. Abdülhamit Turancılık siyasetini izledi.
    visual: { shared: ideas, highlight: [İslamcılık] }
  - id: a1az5efx
    front: 1904’te yayımlanan “Üç Tarz-ı Siyaset”te Osmanlıcılık, İslamcılık ve Türkçülüğü karşılaştıran düşünür kimdir?
    back: Yusuf Akçura
    explanation: Kahire’deki Türk gazetesinde çıkan makale, siyasi Türkçülüğün temel metinlerindendir.
    trueStatement: Üç Tarz-ı Siyaset’i Yusuf Akçura yazdı.
    falseStatement: Üç Tarz-ı Siyaset’i Ziya Gökalp yazdı.
    visual: { kind: hierarchy, root: Üç Tarz-ı Siyaset (1904), children: [{ label: Osmanlıcılık }, { label: İslamcılık }, { label: Türkçülük }] }
  - id: nwzc87u4
    front: Kırım’da Tercüman gazetesini çıkaran ve “Dilde, fikirde, işte birlik” diyen aydın kimdir?
    back: İsmail Gaspıralı
    explanation: Usul-i cedit okullarıyla Rusya Türkleri arasında çağdaş eğitimi yaydı.
    trueStatement: “Dilde, fikirde, işte birlik” sözü İsmail Gaspıralı’nındır.
    falseStatement: “Dilde, fikirde, işte birlik” sözü Tevfik Fikret’indir.
    visual: { kind: table, headers: [Aydın, Yayını], rows: [[İsmail Gaspıralı, Tercüman], [Ahmet Rıza, Meşveret], [Abdullah Cevdet, İçtihad]], highlight: [İsmail Gaspıralı] }
  - id: p4n61i1c
    front: Özel girişimi ve yerinden yönetimi (teşebbüs-i şahsi ve adem-i merkeziyet) savunan Jön Türk kimdir?
    back: Prens Sabahattin
    explanation: 1902 Paris Kongresi’nden sonra merkeziyetçi Ahmet Rıza grubuyla yolları ayrıldı.
    trueStatement: Adem-i merkeziyet düşüncesini Prens Sabahattin savundu.
    falseStatement: Adem-i merkeziyet düşüncesini Ahmet Rıza savundu.
    visual: { kind: comparison, columns: [{ title: Prens Sabahattin, items: [Yerinden yönetim, Özel girişim] }, { title: Ahmet Rıza, items: [Güçlü merkez, Dış müdahaleye karşı] }], highlight: [Prens Sabahattin] }
  - id: bk2tyaa6
    front: Namık Kemal, Ziya Paşa ve Ali Suavi’nin içinde yer aldığı, meşrutiyet isteyen aydın hareketi hangisidir?
    back: Yeni (Genç) Osmanlılar
    explanation: 1865’te örgütlendiler; anayasa ve meclisin ayrılıkçı isyanları önleyeceğini savundular.
    trueStatement: Namık Kemal Yeni Osmanlılar hareketinin içinde yer aldı.
    falseStatement: Namık Kemal Hürriyet ve İtilaf Fırkasının içinde yer aldı.
    visual: { kind: comparison, columns: [{ title: Yeni Osmanlılar, items: [Abdülaziz dönemi, I. Meşrutiyet’i hazırladı] }, { title: İttihatçılar, items: [II. Abdülhamit dönemi, II. Meşrutiyet’i hazırladı] }], highlight: [Yeni Osmanlılar] }
  - id: xuza0ann
    front: 1889’da Askerî Tıbbiye öğrencilerinin kurduğu İttihad-ı Osmani sonradan hangi adı aldı?
    back: İttihat ve Terakki Cemiyeti
    explanation: Amacı anayasayı yeniden yürürlüğe koydurmak ve Meclisi açtırmaktı.
    trueStatement: İttihat ve Terakki’nin çekirdeği Askerî Tıbbiyede kuruldu.
    falseStatement: İttihat ve Terakki’nin çekirdeği Enderun Mektebinde kuruldu.
    visual: { kind: timeline, events: [{ date: 1889, label: İttihad-ı Osmani kurulur }, { date: 1902, label: I. Jön Türk Kongresi }, { date: 1907, label: Paris ve Selanik grupları birleşir }], highlight: [İttihad-ı Osmani kurulur] }
  - id: ufbwsl7s
    front: Tuna valiliğindeki reformlarıyla tanınan ve Kanun-ı Esasi’nin hazırlanmasına öncülük eden sadrazam kimdir?
    back: Mithat Paşa
    explanation: Anayasanın padişaha verdiği sürgün yetkisiyle 1877’de kendisi ülke dışına çıkarıldı.
    trueStatement: Kanun-ı Esasi’nin hazırlanmasına Mithat Paşa öncülük etti.
    falseStatement: Kanun-ı Esasi’nin hazırlanmasına Mustafa Reşit Paşa öncülük etti.
    visual: { kind: timeline, caption: Mithat Paşa’nın görevleri, events: [{ date: 1864, label: Tuna valisi }, { date: 1868, label: Şûra-yı Devlet başkanı }, { date: 1876, label: Anayasayı ilan ettiren sadrazam }], highlight: [Anayasayı ilan ettiren sadrazam] }
  - id: rkv6tdvz
    front: 1867’de Avrupa’ya resmî gezi yapan ilk Osmanlı padişahı kimdir?
    back: Abdülaziz
    explanation: III. Napolyon’un davetiyle Paris sergisine katıldı; döneminde büyük bir zırhlı donanma da kuruldu.
    trueStatement: Avrupa’ya resmî gezi yapan ilk padişah Abdülaziz’dir.
    falseStatement: Avrupa’ya resmî gezi yapan ilk padişah Abdülmecit’tir.
    visual: { kind: timeline, events: [{ date: 1808-1839, label: II. Mahmut }, { date: 1839-1861, label: Abdülmecit }, { date: 1861-1876, label: Abdülaziz }, { date: 1876, label: V. Murat }, { date: 1876-1909, label: II. Abdülhamit }], highlight: [Abdülaziz] }
  - id: bnbq7hqe
    front: 1856’da İngilizlere verilen imtiyazla Anadolu’da yapımına başlanan ilk demir yolu hattı hangisidir?
    back: İzmir-Aydın hattı
    explanation: Ege’nin incir, üzüm ve pamuğunu limana hızla ulaştırmak amaçlanıyordu.
    trueStatement: Anadolu’da yapımına başlanan ilk demir yolu İzmir-Aydın hattıdır.
    falseStatement: Anadolu’da yapımına başlanan ilk demir yolu Ankara-Sivas hattıdır.
    visual: { kind: map, provinces: [İzmir, Aydın], paths: [{ label: Demir yolu, style: route, points: [[38.43, 27.15], [38.15, 27.36], [37.95, 27.37], [37.85, 27.84]] }] }
  - id: y49h9ier
    front: II. Abdülhamit Bağdat Demir Yolu’nun yapım imtiyazını hangi devletin şirketlerine verdi?
    back: Almanya
    explanation: İngiltere 1878’den sonra Osmanlı’yı koruma siyasetini bırakınca yeni bir denge ortağı arandı.
    trueStatement: Bağdat Demir Yolu imtiyazı Almanlara verildi.
    falseStatement: Bağdat Demir Yolu imtiyazı Ruslara verildi.
    visual: { kind: map, paths: [{ label: Bağdat’a giden hat, style: route, points: [[41.0, 29.02], [39.78, 30.52], [38.76, 30.54], [37.87, 32.49], [37.0, 35.32], [36.4, 37.1], [36.83, 38.0], [37.07, 41.22], [36.34, 43.13]] }], markers: [{ label: Konya, lat: 37.87, lon: 32.49 }] }
  - id: cenj6wvp
    front: II. Abdülhamit döneminde Müslümanların bağışlarıyla da desteklenerek Şam’dan Medine’ye döşenen hat hangisidir?
    back: Hicaz Demir Yolu
    explanation: Hac yolculuğunu ve asker sevkini kolaylaştırdı; İslam birliği siyasetinin simgesi oldu.
    trueStatement: Hicaz Demir Yolu Şam’ı Medine’ye bağladı.
    falseStatement: Hicaz Demir Yolu Bağdat’ı Mekke’ye bağladı.
    visual: { kind: steps, caption: Hicaz Demir Yolu (1900-1908), steps: [Şam, Amman, Tebük, Medine] }
  - id: kzr76fch
    front: Osmanlı’da ilk telgraf hatları hangi savaş sırasında kuruldu?
    back: Kırım Savaşı
    explanation: Müttefiklerin haberleşme ihtiyacıyla başlayan ağ, sonradan merkezin taşrayı denetlemesini kolaylaştırdı.
    trueStatement: Osmanlı’da telgraf Kırım Savaşı sırasında kullanılmaya başlandı.
    falseStatement: Osmanlı’da telgraf Balkan Savaşları sırasında kullanılmaya başlandı.
    visual: { kind: timeline, events: [{ date: 1840, label: Posta Nezareti kurulur }, { date: 1855, label: İstanbul-Edirne telgraf hattı }, { date: 1863, label: İlk posta pulu }], highlight: [İstanbul-Edirne telgraf hattı] }
  - id: gnbutdyl
    front: Rüştiyelere öğretmen yetiştirmek için 1848’de açılan okul hangisidir?
    back: Darülmuallimin
    explanation: Açıldığı 16 Mart, öğretmen okullarının kuruluş yıl dönümü olarak anılır.
    trueStatement: 1848’de açılan ilk öğretmen okulu Darülmuallimin’dir.
    falseStatement: 1848’de açılan ilk öğretmen okulu Darüşşafaka’dır.
    visual: { shared: schools, highlight: [Darülmuallimin] }
  - id: xp6krdr7
    front: Kız okullarına kadın öğretmen yetiştirmek için 1870’te açılan okul hangisidir?
    back: Darülmuallimat
    explanation: Abdülaziz döneminde açıldı; kadınların devlet hizmetinde meslek edinmesinin önünü açtı.
    trueStatement: Darülmuallimat kadın öğretmen yetiştirirdi.
    falseStatement: Darülbedayi kadın öğretmen yetiştirirdi.
    visual: { shared: schools, highlight: [Darülmuallimat] }
  - id: f9xe2fdr
    front: Kaymakam gibi sivil yöneticiler yetiştirmek için 1859’da açılan okul hangisidir?
    back: Mekteb-i Mülkiye
    explanation: Bugünkü Ankara Üniversitesi Siyasal Bilgiler Fakültesinin temelidir.
    trueStatement: Mekteb-i Mülkiye sivil yönetici yetiştirmek için açıldı.
    falseStatement: Mekteb-i Mülkiye deniz subayı yetiştirmek için açıldı.
    visual: { shared: schools, highlight: [Mekteb-i Mülkiye] }
  - id: o2o04dkd
    front: II. Abdülhamit döneminde Osman Hamdi Bey’in yönetiminde açılan güzel sanatlar okulu hangisidir?
    back: Sanayi-i Nefise Mektebi
    explanation: Bugünkü Mimar Sinan Güzel Sanatlar Üniversitesinin temelidir.
    trueStatement: Sanayi-i Nefise Mektebi güzel sanatlar eğitimi verirdi.
    falseStatement: Sanayi-i Nefise Mektebi fabrika işçiliği eğitimi verirdi.
    visual: { shared: schools, highlight: [Sanayi-i Nefise] }
  - id: rfsnypc0
    front: Üniversitede okutulacak kitapları hazırlamak için 1851’de kurulan bilim kurulu hangisidir?
    back: Encümen-i Daniş
    explanation: Fransız Akademisi örnek alındı; Tarih-i Cevdet bu kurulun isteğiyle yazıldı.
    trueStatement: Encümen-i Daniş ders kitapları hazırlayacak bir bilim kuruluydu.
    falseStatement: Encümen-i Daniş dış borçları yönetecek bir maliye kuruluydu.
    visual: { kind: steps, steps: [Darülfünun açılması kararlaştırılır, Ders kitabı ihtiyacı doğar, Encümen-i Daniş kurulur], highlight: [Encümen-i Daniş kurulur] }
  - id: alk3fqpv
    front: Osmanlı okullarını kademelere ayıran ve ilköğretimi ülke genelinde zorunlu kılan 1869 düzenlemesi nedir?
    back: Maarif-i Umumiye Nizamnamesi
    explanation: Saffet Paşa’nın nazırlığında hazırlandı; eğitimi devletin planladığı bir kamu hizmeti yaptı.
    trueStatement: Eğitim sistemi 1869’da Maarif-i Umumiye Nizamnamesi’yle düzenlendi.
    falseStatement: Eğitim sistemi 1869’da Tevhid-i Tedrisat Kanunu’yla düzenlendi.
    visual: { kind: steps, caption: 1869’da öngörülen kademeler, steps: [Sıbyan mektebi, Rüştiye, İdadi, Sultani, Darülfünun] }
  - id: yw2wli3l
    front: 1868’de Müslüman ve gayrimüslim öğrencileri birlikte okutmak için açılan, Fransızca eğitim veren lise hangisidir?
    back: Galatasaray Sultanisi (Mekteb-i Sultani)
    explanation: Ortak sıralarda yetişen gençlerin Osmanlılık bilinci kazanması bekleniyordu.
    trueStatement: Mekteb-i Sultani 1868’de devlet tarafından açıldı.
    falseStatement: Robert Kolej 1868’de devlet tarafından açıldı.
    visual: { kind: table, headers: [Okul, Kuran], rows: [[Robert Kolej (1863), Amerikalılar], [Mekteb-i Sultani (1868), Osmanlı Devleti], [Darüşşafaka (1873), Bir hayır cemiyeti]], highlight: [Mekteb-i Sultani (1868)] }
  - id: wa1z2sfr
    front: Eyalet düzenini kaldırıp taşrayı vali, mutasarrıf ve kaymakamların yönettiği birimlere ayıran 1864 düzenlemesi nedir?
    back: Vilayet Nizamnamesi
    explanation: İlk olarak Tuna’da uygulandı; Müslüman ve gayrimüslim üyeli yerel meclisler öngördü.
    trueStatement: 1864 Vilayet Nizamnamesi taşra yönetimini yeniden düzenledi.
    falseStatement: 1864 Vilayet Nizamnamesi tımar sistemini yeniden kurdu.
    visual: { kind: table, headers: [Birim, Yöneticisi], rows: [[Vilayet, Vali], [Sancak, Mutasarrıf], [Kaza, Kaymakam], [Köy, Muhtar]], highlight: [Vilayet] }
  - id: d44zve9d
    front: Toprakları beş türe ayıran ve tapu kaydını yaygınlaştıran 1858 tarihli kanun hangisidir?
    back: Arazi Kanunnamesi
    explanation: Mirî toprağı işleyenlerin haklarını güçlendirerek özel mülkiyete geçişi hızlandırdı.
    trueStatement: Arazi Kanunnamesi Tanzimat Dönemi’nde çıkarıldı.
    falseStatement: Arazi Kanunnamesi II. Meşrutiyet Dönemi’nde çıkarıldı.
    visual: { kind: hierarchy, root: 1858 Arazi Kanunnamesi, children: [{ label: Mülk }, { label: Mirî }, { label: Vakıf }, { label: Metruk }, { label: Mevat }], highlight: [1858 Arazi Kanunnamesi] }
  - id: hyfd6kxn
    front: Tanzimat’ın başında iltizam kaldırılınca vergi toplamak için merkezden gönderilen maaşlı görevlilere ne denirdi?
    back: Muhassıl
    explanation: Gelirler düşünce bu deneme 1842’de bırakıldı ve iltizama dönüldü.
    trueStatement: 1840’ta vergi toplama işi muhassıllara verildi.
    falseStatement: 1840’ta vergi toplama işi tımarlı sipahilere verildi.
    visual: { kind: timeline, events: [{ date: 1839, label: Tanzimat iltizamı eleştirir }, { date: 1840, label: Muhassıllar atanır }, { date: 1842, label: İltizama dönülür }], highlight: [Muhassıllar atanır] }
  - id: lnqesr9s
    front: Islahat Fermanı’ndan sonra gayrimüslimler askere gitmemek için cizye yerine ne ödedi?
    back: Bedel-i askerî
    explanation: Askerlikte eşitlik ilke olarak kabul edildi; uygulamada ise para ödeme yolu sürdü.
    trueStatement: 1856’dan sonra gayrimüslimler askerlik yerine bedel ödedi.
    falseStatement: 1856’dan sonra gayrimüslimler askerlik yerine ağnam ödedi.
    visual: { kind: steps, steps: [Cizye kaldırılır, Gayrimüslimler askerlikle yükümlü sayılır, Hizmet yerine bedel-i askerî ödenir], highlight: [Hizmet yerine bedel-i askerî ödenir] }
  - id: pd91cky7
    front: 1855’te İstanbul’da kurulan ilk modern belediye örgütünün adı nedir?
    back: Şehremaneti
    explanation: Savaş yıllarında artan nüfus ve yabancı varlığı, düzenli şehir hizmetlerini gerekli kılmıştı.
    trueStatement: İlk modern Osmanlı belediyesi Şehremaneti adıyla kuruldu.
    falseStatement: İlk modern Osmanlı belediyesi Seraskerlik adıyla kuruldu.
    visual: { kind: table, headers: [Kurum, Bugünkü karşılığı], rows: [[Şehremaneti, Belediye], [Zaptiye, Kolluk], [Seraskerlik, Ordu komutanlığı]], highlight: [Şehremaneti] }
  - id: hul4ex3u
    front: Boğaziçi’nde vapur işletmek için Abdülmecit döneminde kurulan anonim şirket hangisidir?
    back: Şirket-i Hayriye
    explanation: Düzenli seferler, Boğaz köylerinin İstanbul’un semtlerine dönüşmesini hızlandırdı.
    trueStatement: Şirket-i Hayriye Boğaziçi’nde yolcu taşıdı.
    falseStatement: Şirket-i Hayriye Hicaz’da demir yolu işletti.
    visual: { kind: table, headers: [Kuruluş, Alanı], rows: [[Şirket-i Hayriye, Vapur taşımacılığı], [Feshane, Fes ve kumaş üretimi], [Hereke Fabrikası, İpekli dokuma ve halı]], highlight: [Şirket-i Hayriye] }
  - id: v2qcf697
    front: II. Abdülhamit’in kimsesiz, yaşlı ve bakıma muhtaç kişiler için kurdurduğu kurum hangisidir?
    back: Darülaceze
    explanation: Din ayrımı yapmadan hizmet verir; bahçesinde cami, kilise ve havra birlikte bulunur.
    trueStatement: Darülaceze II. Abdülhamit döneminde kuruldu.
    falseStatement: Darülaceze II. Mahmut döneminde kuruldu.
    visual: { kind: table, headers: [Kurum, Hizmet verdiği], rows: [[Darülaceze, Kimsesiz ve düşkünler], [Darüşşafaka, Yetim öğrenciler], [Hamidiye Etfal, Hasta çocuklar]], highlight: [Darülaceze] }
  - id: t082lz6b
    front: 1868’de yaralı ve hasta askerlere yardım için kurulan, Kızılayın öncülü olan cemiyet 1877’de hangi adı aldı?
    back: Hilal-i Ahmer Cemiyeti
    explanation: Adı “kırmızı hilal” demektir; cemiyet 93 Harbi’nde hastaneler kurdu.
    trueStatement: Kızılayın Osmanlı’daki adı Hilal-i Ahmer’dir.
    falseStatement: Kızılayın Osmanlı’daki adı Himaye-i Etfal’dir.
    visual: { kind: table, headers: [Eski adı, Sonraki adı], rows: [[Hilal-i Ahmer, Kızılay], [Hilal-i Ahdar, Yeşilay], [Himaye-i Etfal, Çocuk Esirgeme Kurumu]], highlight: [Hilal-i Ahmer] }
  - id: n70dfbbr
    front: II. Abdülhamit’in Doğu Anadolu’daki aşiretlerden oluşturduğu süvari birliklerinin adı nedir?
    back: Hamidiye Alayları
    explanation: Aşiretleri merkeze bağlamak, Rusya’ya ve Ermeni komitelerine karşı güç oluşturmak amaçlandı.
    trueStatement: Hamidiye Alayları Doğu Anadolu aşiretlerinden kuruldu.
    falseStatement: Hamidiye Alayları Balkan devşirmelerinden kuruldu.
    visual: { kind: map, provinces: [Erzurum, Ağrı, Van, Muş, Bitlis, Mardin, Şanlıurfa], caption: Hamidiye Alaylarının kurulduğu başlıca yöreler }
  - id: vldp73vd
    front: 1848 ihtilalleri bastırılınca Osmanlı’ya sığınan ve baskıya rağmen geri verilmeyen mülteciler hangi uluslardandı?
    back: Macarlar ve Lehler
    explanation: Abdülmecit’in Rusya ve Avusturya’ya direnmesi, İngiliz ve Fransız kamuoyunda sempati uyandırdı.
    trueStatement: Osmanlı 1849’da Macar ve Leh mültecileri iade etmedi.
    falseStatement: Osmanlı 1849’da Macar ve Leh mültecileri Rusya’ya teslim etti.
    visual: { kind: steps, steps: [Macar ayaklanması bastırılır, Macar ve Leh önderler Osmanlı’ya sığınır, İade isteği reddedilir, Batı kamuoyu Osmanlı’yı destekler], highlight: [Macar ve Leh önderler Osmanlı’ya sığınır] }
  - id: f26uajx2
    front: 1864’te Rusya’nın Kuzeybatı Kafkasya’dan Osmanlı topraklarına kitleler hâlinde sürdüğü halk hangisidir?
    back: Çerkesler
    explanation: Yüz binlerce göçmen Anadolu, Rumeli ve Suriye’ye yerleştirildi; pek çoğu yolda öldü.
    trueStatement: 1864 sürgünüyle Çerkesler Kafkasya’dan Osmanlı’ya göç etti.
    falseStatement: 1864 sürgünüyle Boşnaklar Kafkasya’dan Osmanlı’ya göç etti.
    visual: { kind: map, caption: Göçmenlerin ulaştığı başlıca Anadolu limanları (1864), markers: [{ label: Samsun, lat: 41.29, lon: 36.33 }, { label: Trabzon, lat: 41.0, lon: 39.72 }] }
  - id: fjry4y9j
    front: Kırım Savaşı’nda Selimiye Kışlası’nda yaralılara bakan ve modern hemşireliğin kurucusu sayılan kişi kimdir?
    back: Florence Nightingale
    explanation: Temizlik ve düzenli bakıma verdiği önem, askerî hastanelerin yenilenmesine öncülük etti.
    trueStatement: Florence Nightingale Kırım Savaşı’nda İstanbul’da çalıştı.
    falseStatement: Florence Nightingale Balkan Savaşları’nda İstanbul’da çalıştı.
    visual: { kind: map, provinces: [İstanbul], markers: [{ label: Selimiye Kışlası, lat: 41.01, lon: 29.02 }] }
  - id: ej4tjgem
    front: Yanya’da yarı bağımsız bir güç kuran ve isyanı Rumlara ayaklanma fırsatı veren vali kimdir?
    back: Tepedelenli Ali Paşa
    explanation: Osmanlı ordusu 1820-1822’de onunla uğraşırken Mora’da denetim zayıfladı.
    trueStatement: Tepedelenli Ali Paşa’nın isyanı 1821 Rum ayaklanmasını kolaylaştırdı.
    falseStatement: Abaza Mehmet Paşa’nın isyanı 1821 Rum ayaklanmasını kolaylaştırdı.
    visual: { kind: steps, steps: [II. Mahmut âyanları tasfiyeye girişir, Tepedelenli Yanya’da direnir, Ordu bu isyanla uğraşır, Rumlar Mora’da ayaklanır], highlight: [Tepedelenli Yanya’da direnir] }
  - id: xtv2ageq
    front: Din farkı gözetmeksizin Osmanlı vatandaşlığını tanımlayan 1869 tarihli kanun hangisidir?
    back: Tabiiyet-i Osmaniye Kanunu
    explanation: Tebaanın yabancı uyruğa geçip kapitülasyonlardan yararlanmasını sınırlamak da amaçlanıyordu.
    trueStatement: Osmanlı vatandaşlığı 1869’da Tabiiyet Kanunu’yla tanımlandı.
    falseStatement: Osmanlı vatandaşlığı 1869’da Takrir-i Sükûn Kanunu’yla tanımlandı.
    visual: { kind: timeline, caption: Eşit vatandaşlığa doğru, events: [{ date: 1839, label: Herkese can ve mal güvencesi }, { date: 1856, label: Gayrimüslimlere eşit haklar }, { date: 1869, label: Tabiiyet Kanunu }], highlight: [Tabiiyet Kanunu] }
