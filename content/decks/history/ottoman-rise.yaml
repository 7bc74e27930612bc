title: Osmanlı Yükselme Dönemi
icon: crown
levels: [P3, P93, P94]
sortIndex: 50
sharedVisuals:
  mehmed:
    kind: timeline
    events:
      - { date: 1453, label: İstanbul’un fethi }
      - { date: 1460, label: Mora’nın fethi }
      - { date: 1461, label: Trabzon’un fethi }
      - { date: 1463, label: Bosna’nın fethi }
      - { date: 1473, label: Otlukbeli Savaşı }
      - { date: 1475, label: Kırım’ın bağlanması }
      - { date: 1479, label: Venedik’le barış }
      - { date: 1480, label: Otranto’nun alınması }
  selim:
    kind: timeline
    events:
      - { date: 1511, label: Şahkulu İsyanı }
      - { date: 1514, label: Çaldıran Savaşı }
      - { date: 1515, label: Turnadağ Savaşı }
      - { date: 1516, label: Mercidabık Savaşı }
      - { date: 1517, label: Ridaniye Savaşı }
  west:
    kind: timeline
    events:
      - { date: 1521, label: Belgrad’ın fethi }
      - { date: 1526, label: Mohaç Savaşı }
      - { date: 1529, label: I. Viyana Kuşatması }
      - { date: 1532, label: Almanya Seferi }
      - { date: 1533, label: İstanbul Antlaşması }
      - { date: 1541, label: Budin eyalet olur }
      - { date: 1566, label: Zigetvar Seferi }
  seas:
    kind: timeline
    events:
      - { date: 1522, label: Rodos’un fethi }
      - { date: 1538, label: Preveze Deniz Savaşı }
      - { date: 1551, label: Trablusgarp’ın fethi }
      - { date: 1560, label: Cerbe Deniz Savaşı }
      - { date: 1565, label: Malta Kuşatması }
      - { date: 1571 (ağustos), label: Kıbrıs’ın fethi tamamlanır }
      - { date: 1571 (ekim), label: İnebahtı Deniz Savaşı }
      - { date: 1574, label: Tunus’un fethi }
  canals:
    kind: comparison
    columns:
      - { title: Don-Volga projesi, items: [Karadeniz’i Hazar’a bağlamak, Rusya’nın güneye inişini durdurmak] }
      - { title: Süveyş projesi, items: [Akdeniz’i Kızıldeniz’e bağlamak, Baharat Yolu’nu canlandırmak] }
  conquest:
    kind: comparison
    caption: İstanbul’un fethinin sonuçları
    columns:
      - { title: Türk tarihi, items: [Toprak bütünlüğü sağlandı, Başkent İstanbul oldu, Yükselme Dönemi başladı] }
      - { title: Dünya tarihi, items: [Bizans yıkıldı, Surların topla aşılabildiği görüldü, Yeni Çağ başladı] }
  europe:
    kind: table
    headers: [Gelişme, Başlıca sonucu]
    rows:
      - [Coğrafi Keşifler, Ticaret Atlas Okyanusu’na kaydı]
      - [Rönesans, Sanat ve bilim canlandı]
      - [Reform, Mezhep birliği bozuldu]
cards:
  - id: jag88ugp
    front: Orta Çağ’ın sonu ve Yeni Çağ’ın başlangıcı kabul edilen 1453 tarihli olay nedir?
    back: İstanbul’un fethi
    explanation: 29 Mayıs’ta Bizans sona erdi; Osmanlı’nın Anadolu ve Rumeli toprakları birleşti.
    trueStatement: Yeni Çağ’ın İstanbul’un fethiyle başladığı kabul edilir.
    falseStatement: Yakın Çağ’ın İstanbul’un fethiyle başladığı kabul edilir.
    visual: { shared: conquest, highlight: [Dünya tarihi] }
  - id: yqa0x4k6
    front: II. Mehmet, Karadeniz’den Bizans’a gelecek yardımı kesmek için 1452’de hangi kaleyi yaptırdı?
    back: Rumeli Hisarı (Boğazkesen)
    explanation: Boğaz’ın en dar yerinde, Anadolu Hisarı’nın karşısında birkaç ayda tamamlandı.
    trueStatement: II. Mehmet kuşatmadan önce Rumeli Hisarı’nı yaptırdı.
    falseStatement: II. Mehmet kuşatmadan önce Yedikule Hisarı’nı yaptırdı.
    visual: { kind: map, provinces: [İstanbul], markers: [{ label: Rumeli Hisarı, lat: 41.08, lon: 29.06 }] }
  - id: j5d7cvka
    front: İstanbul surlarının toplarla yıkılması Avrupa’da hangi yönetim düzeninin çöküşünü hızlandırdı?
    back: Feodalite (derebeylik)
    explanation: Şatoların topa dayanamayacağını gören krallar, merkezî yönetimlerini güçlendirdi.
    trueStatement: Büyük topların kullanılması Avrupa’da derebeyliği zayıflattı.
    falseStatement: Büyük topların kullanılması Avrupa’da mutlak krallıkları zayıflattı.
    visual: { kind: steps, steps: [Surların topla yıkılabildiği görülür, Krallar şatoları ele geçirir, Derebeylik çöker], highlight: [Derebeylik çöker] }
  - id: ktq9e2y3
    front: Fatih, Hristiyan dünyasının birleşmesini önlemek için İstanbul’da hangi kurumu himaye etti?
    back: Ortodoks Patrikhanesi
    explanation: Katoliklerle birleşmeye karşı olan Gennadios’u patrik yaptı; Ortodoksların bağlılığını kazandı.
    trueStatement: Fatih, Ortodoks Patrikhanesi’nin varlığını sürdürmesine izin verdi.
    falseStatement: Fatih, Ortodoks Patrikhanesi’ni kapatıp papalığa bağladı.
    visual: { kind: hierarchy, root: Patrikhaneyi korumanın amaçları, children: [{ label: Kiliselerin birleşmesini önlemek }, { label: Ortodoksların desteğini almak }, { label: Hoşgörüyü göstermek }], highlight: [Kiliselerin birleşmesini önlemek] }
  - id: mykkqk1k
    front: 1453 kuşatmasında Haliç’in ağzındaki zincir engeli nasıl aşıldı?
    back: Gemiler karadan yürütülerek
    explanation: Kızaklarla Haliç’e indirilen gemiler, Bizans’ı savunmasını bölmek zorunda bıraktı.
    trueStatement: Osmanlı gemileri Haliç’e karadan yürütülerek indirildi.
    falseStatement: Osmanlı gemileri Haliç’e kanal kazılarak indirildi.
    visual: { kind: comparison, columns: [{ title: Bizans’ın savunması, items: [Güçlü surlar, Haliç’te zincir] }, { title: Osmanlı’nın çözümü, items: [Büyük toplar, Gemileri karadan yürütme] }], highlight: [Osmanlı’nın çözümü] }
  - id: fnu8xit5
    front: Fatih’in 1473’te Akkoyunlu hükümdarı Uzun Hasan’ı yendiği savaş hangisidir?
    back: Otlukbeli Savaşı
    explanation: Ateşli silahların üstünlüğüyle kazanıldı; Akkoyunlular Osmanlı için tehdit olmaktan çıktı.
    trueStatement: Fatih, Uzun Hasan’ı Otlukbeli Savaşı’nda yendi.
    falseStatement: Fatih, Uzun Hasan’ı Çaldıran Savaşı’nda yendi.
    visual: { kind: map, provinces: [Erzincan], markers: [{ label: Otlukbeli (1473), lat: 39.97, lon: 40.02 }] }
  - id: zfqjb2nk
    front: Fatih döneminde hangi bölgenin Osmanlı’ya bağlanması Karadeniz’in Türk gölü olmasında belirleyici oldu?
    back: Kırım
    explanation: Gedik Ahmet Paşa 1475’te Kefe’yi Cenevizlilerden aldı; İpek Yolu’nun kuzey kolu denetime girdi.
    trueStatement: Kırım, Fatih döneminde Osmanlı’ya bağlandı.
    falseStatement: Kırım, Kanuni döneminde Osmanlı’ya bağlandı.
    visual: { shared: mehmed, highlight: [Kırım’ın bağlanması] }
  - id: kmxju92x
    front: Fatih’in Mora ve Trabzon’u almasının ortak siyasi amacı neydi?
    back: Bizans’ın yeniden kurulmasını önlemek
    explanation: İki yerde de Bizans hanedanlarından gelen ve tahtta hak iddia edebilecek yöneticiler vardı.
    trueStatement: Mora ve Trabzon’un fethi Bizans’ı diriltme umutlarını bitirdi.
    falseStatement: Eflak ve Boğdan’ın fethi Bizans’ı diriltme umutlarını bitirdi.
    visual: { shared: mehmed, highlight: [Mora’nın fethi, Trabzon’un fethi] }
  - id: a86apf5c
    front: Fatih, Karadeniz kıyısındaki Amasra’yı hangi devletten aldı?
    back: Ceneviz
    explanation: Bu ticaret kolonisinin ardından Sinop ve Trabzon da alınarak Anadolu’nun kuzey kıyıları birleştirildi.
    trueStatement: Fatih Amasra’yı Cenevizlilerden aldı.
    falseStatement: Fatih Amasra’yı Venediklilerden aldı.
    visual: { kind: map, caption: Fatih’in Karadeniz kıyısındaki fetihleri, markers: [{ label: Amasra, lat: 41.75, lon: 32.39 }, { label: Sinop, lat: 42.03, lon: 35.15 }, { label: Trabzon, lat: 41.0, lon: 39.72 }] }
  - id: xe77pymh
    front: Fatih, on altı yıllık savaşın ardından 1479’da hangi devlete ticari ayrıcalık tanıdı?
    back: Venedik
    explanation: İstanbul’da balyos bulundurma hakkı da tanındı; amaç ticareti canlandırmak ve Haçlı birliğini bölmekti.
    trueStatement: Fatih 1479’da Venedik’e ticari ayrıcalıklar verdi.
    falseStatement: Fatih 1479’da İngiltere’ye ticari ayrıcalıklar verdi.
    visual: { shared: mehmed, highlight: [Venedik’le barış] }
  - id: vjcrzpck
    front: Gedik Ahmet Paşa’nın 1480’de İtalya’da ele geçirdiği şehir hangisidir?
    back: Otranto
    explanation: Fatih’in ölümü ve ardından başlayan taht kavgası yüzünden şehir ertesi yıl elden çıktı.
    trueStatement: Osmanlılar 1480’de İtalya’da Otranto’yu aldı.
    falseStatement: Osmanlılar 1480’de İtalya’da Napoli’yi aldı.
    visual: { shared: mehmed, highlight: [Otranto’nun alınması] }
  - id: mlqige7f
    front: Fatih, 1463’te fethettiği hangi ülkedeki Fransisken rahiplere ahitnameyle din özgürlüğü tanıdı?
    back: Bosna
    explanation: Hoşgörülü yönetim altında bölge halkının önemli bir bölümü zamanla Müslüman oldu.
    trueStatement: Bosna, Fatih döneminde Osmanlı topraklarına katıldı.
    falseStatement: Bosna, Yavuz döneminde Osmanlı topraklarına katıldı.
    visual: { shared: mehmed, highlight: [Bosna’nın fethi] }
  - id: uoz0r4jz
    front: İstanbul’un fethinden sonra idam edilen ve yerini devşirme kökenli vezirlere bırakan sadrazam kimdir?
    back: Çandarlı Halil Paşa
    explanation: Köklü Türk ailelerinin gücü kırıldı; padişaha bütünüyle bağlı kullar yönetimde öne çıktı.
    trueStatement: Fatih, fetihten sonra Çandarlı Halil Paşa’yı idam ettirdi.
    falseStatement: Fatih, fetihten sonra Pargalı İbrahim Paşa’yı idam ettirdi.
    visual: { kind: comparison, columns: [{ title: Fetihten önce, items: [Türk kökenli vezir aileleri, Çandarlı etkisi] }, { title: Fetihten sonra, items: [Devşirme kökenli vezirler, Güçlenen padişah otoritesi] }] }
  - id: kgn8n1x5
    front: II. Bayezid döneminde iç sorunken Rodos şövalyeleri ve papanın karışmasıyla dış soruna dönüşen olay nedir?
    back: Cem Sultan Olayı
    explanation: Şehzadenin Avrupa’da koz olarak tutulması, batıdaki fetihleri yıllarca yavaşlattı.
    trueStatement: Cem Sultan Olayı II. Bayezid döneminde fetihleri yavaşlattı.
    falseStatement: Cem Sultan Olayı II. Selim döneminde fetihleri yavaşlattı.
    visual: { kind: steps, caption: Cem Sultan’ın sürgün yolu, steps: [Memlüklere sığınır, Rodos şövalyelerine gider, Fransa’da tutulur, Papaya teslim edilir, 1495’te Napoli’de ölür] }
  - id: fqnjd3ef
    front: II. Bayezid döneminde Safevi propagandasının etkisiyle Teke yöresinde çıkan ayaklanma hangisidir?
    back: Şahkulu İsyanı
    explanation: 1511’deki isyanın güçlükle bastırılması, Şehzade Selim’in taht mücadelesinde elini güçlendirdi.
    trueStatement: Şahkulu İsyanı Safevi propagandasının etkisiyle çıktı.
    falseStatement: Şahkulu İsyanı Venedik propagandasının etkisiyle çıktı.
    visual: { kind: map, provinces: [Antalya], caption: Şahkulu İsyanı’nın başladığı Teke yöresi (1511) }
  - id: l5v8rmq3
    front: 1492’de İspanya’dan çıkarılan Yahudileri ülkesine kabul eden Osmanlı padişahı kimdir?
    back: II. Bayezid
    explanation: Göçmenler İstanbul ve Selanik gibi şehirlere yerleşerek ticarete ve zanaata katkı sağladı.
    trueStatement: İspanya’dan çıkarılan Yahudileri II. Bayezid kabul etti.
    falseStatement: İspanya’dan çıkarılan Yahudileri I. Bayezid kabul etti.
    visual: { kind: steps, steps: [1492’de Gırnata düşer, Yahudiler İspanya’dan çıkarılır, II. Bayezid göçmenleri kabul eder], highlight: [II. Bayezid göçmenleri kabul eder] }
  - id: c3fbz08v
    front: II. Bayezid 1484’te hangi iki kaleyi alarak Kırım ile kara bağlantısını kurdu?
    back: Kili ve Akkerman
    explanation: Boğdan’dan alınan bu limanlarla Karadeniz’in batı kıyıları da denetim altına girdi.
    trueStatement: II. Bayezid Boğdan’dan Kili ve Akkerman’ı aldı.
    falseStatement: II. Bayezid Boğdan’dan Modon ve Koron’u aldı.
    visual: { kind: comparison, caption: II. Bayezid’in fetihleri, columns: [{ title: Boğdan’dan, items: [Kili, Akkerman] }, { title: Venedik’ten, items: [İnebahtı, Modon, Koron] }], highlight: [Boğdan’dan] }
  - id: awv0cxpn
    front: Osmanlılar 1485-1491 arasında Çukurova’da hangi devletle sonuçsuz kalan savaşlar yaptı?
    back: Memlükler
    explanation: Hicaz su yolları, Dulkadir çekişmesi ve Cem Sultan’ın korunması ilişkileri bozmuştu.
    trueStatement: II. Bayezid döneminde Çukurova’da Memlüklerle savaşıldı.
    falseStatement: II. Bayezid döneminde Çukurova’da Eyyubilerle savaşıldı.
    visual: { kind: map, provinces: [Adana, Mersin], caption: Osmanlı-Memlük savaşlarının alanı (1485-1491) }
  - id: p841j846
    front: Yeniçerilerin desteğiyle 1512’de babasını tahttan çekilmeye zorlayan Osmanlı padişahı kimdir?
    back: Yavuz Sultan Selim
    explanation: Trabzon sancak beyiyken Safevilere karşı sert tutumu, ordunun onu tutmasını sağlamıştı.
    trueStatement: Yavuz, babasını yeniçerilerin desteğiyle tahttan indirdi.
    falseStatement: Kanuni, babasını yeniçerilerin desteğiyle tahttan indirdi.
    visual: { kind: timeline, events: [{ date: 1451-1481, label: Fatih Sultan Mehmet }, { date: 1481-1512, label: II. Bayezid }, { date: 1512-1520, label: Yavuz Sultan Selim }, { date: 1520-1566, label: Kanuni Sultan Süleyman }], highlight: [Yavuz Sultan Selim] }
  - id: bo6pjtd8
    front: Yavuz Sultan Selim’in 1514’te Şah İsmail’i yendiği savaş hangisidir?
    back: Çaldıran Savaşı
    explanation: Top ve tüfek üstünlüğüyle kazanıldı; Doğu Anadolu’da Osmanlı egemenliğinin yolu açıldı.
    trueStatement: Yavuz, Safevileri Çaldıran Savaşı’nda yendi.
    falseStatement: Yavuz, Safevileri Ridaniye Savaşı’nda yendi.
    visual: { shared: selim, highlight: [Çaldıran Savaşı] }
  - id: j8u42l28
    front: Dulkadiroğullarının yenilmesiyle Anadolu Türk birliğini kesinleştirdiği kabul edilen savaş hangisidir?
    back: Turnadağ Savaşı
    explanation: 1515’teki zaferle aradaki tampon beylik denetime girdi; Memlüklerle savaş kaçınılmaz oldu.
    trueStatement: Dulkadiroğulları 1515’te Turnadağ Savaşı’nda yenildi.
    falseStatement: Karamanoğulları 1515’te Turnadağ Savaşı’nda yenildi.
    visual: { shared: selim, highlight: [Turnadağ Savaşı] }
  - id: t3mr1his
    front: 1516’da Kansu Gavri’nin yenilmesiyle Suriye’yi Osmanlı’ya kazandıran savaş hangisidir?
    back: Mercidabık Savaşı
    explanation: Halep yakınındaki zaferden sonra Şam ve Kudüs alındı; Mısır yolu açıldı.
    trueStatement: Suriye, Mercidabık Savaşı’yla Osmanlı’ya katıldı.
    falseStatement: Suriye, Otlukbeli Savaşı’yla Osmanlı’ya katıldı.
    visual: { shared: selim, highlight: [Mercidabık Savaşı] }
  - id: a853vgb9
    front: 1517’de Tomanbay’ın yenilmesiyle Memlük Devleti’nin sonunu getiren savaş hangisidir?
    back: Ridaniye Savaşı
    explanation: Sina Çölü’nü geçen ordu Kahire’ye girdi; Mısır ve Hicaz Osmanlı’ya bağlandı.
    trueStatement: Memlük Devleti Ridaniye Savaşı’nın ardından yıkıldı.
    falseStatement: Memlük Devleti Turnadağ Savaşı’nda yıkıldı.
    visual: { kind: comparison, columns: [{ title: Mercidabık (1516), items: [Kansu Gavri, Suriye alındı] }, { title: Ridaniye (1517), items: [Tomanbay, Mısır alındı] }], highlight: [Ridaniye (1517)] }
  - id: m68ms2s0
    front: Halifeliğin hangi seferin sonucunda Osmanlılara geçtiği kabul edilir?
    back: Mısır Seferi
    explanation: Kutsal emanetler İstanbul’a getirildi ve Osmanlı, Sünni dünyanın önderi oldu. Resmî bir devir töreni anlatısı ise sonraki yüzyılların kaynaklarına dayanır.
    trueStatement: Halifeliğin Mısır Seferi’yle Osmanlılara geçtiği kabul edilir.
    falseStatement: Halifeliğin Irakeyn Seferi’yle Osmanlılara geçtiği kabul edilir.
    visual: { kind: hierarchy, root: Mısır Seferi’nin sonuçları, children: [{ label: Dinî, detail: Halifelik ve kutsal emanetler }, { label: Siyasi, detail: Memlüklerin yıkılması }, { label: Ekonomik, detail: Hazinenin dolması }], highlight: [Dinî] }
  - id: jrmoad5g
    front: Mısır’ın fethiyle hangi ticaret yolunun Akdeniz’e açılan limanları Osmanlı denetimine girdi?
    back: Baharat Yolu
    explanation: Portekizliler Ümit Burnu yolunu kullanmaya başladığı için beklenen kazanç tam sağlanamadı.
    trueStatement: Mısır’ın fethiyle Baharat Yolu Osmanlı denetimine girdi.
    falseStatement: Mısır’ın fethiyle Kürk Yolu Osmanlı denetimine girdi.
    visual: { kind: steps, caption: Baharat Yolu, steps: [Hindistan, Kızıldeniz, Mısır limanları, Avrupa], highlight: [Mısır limanları] }
  - id: vjovrygz
    front: Yavuz’un Hicaz’ın bağlanmasıyla aldığı, “Mekke ve Medine’nin hizmetkârı” anlamındaki ünvan nedir?
    back: Hadimü’l-Haremeyn
    explanation: Bu ünvanla padişah, kutsal şehirlerin ve hac yollarının güvenliğini üstlendi.
    trueStatement: Yavuz, Hadimü’l-Haremeyn ünvanını kullandı.
    falseStatement: Fatih, Hadimü’l-Haremeyn ünvanını kullandı.
    visual: { kind: table, headers: [Padişah, Ünvanı], rows: [[II. Mehmet, Kayser-i Rum], [I. Selim, Hadimü’l-Haremeyn], [I. Süleyman, Kanuni]], highlight: [I. Selim] }
  - id: pjiuktqi
    front: Çaldıran’dan sonra Doğu ve Güneydoğu Anadolu’daki beylerin Osmanlı’ya bağlanmasını sağlayan bilgin kimdir?
    back: İdris-i Bitlisî
    explanation: Yerel beylerle yürüttüğü görüşmeler, bölgenin Safevilere karşı Osmanlı yanında yer almasını sağladı.
    trueStatement: Doğudaki beylerin Osmanlı’ya bağlanmasında İdris-i Bitlisî etkili oldu.
    falseStatement: Doğudaki beylerin Osmanlı’ya bağlanmasında Kâtip Çelebi etkili oldu.
    visual: { kind: map, provinces: [Bitlis, Diyarbakır, Mardin], caption: Çaldıran’dan sonra bağlanan başlıca merkezler }
  - id: lgwm8ho4
    front: Kanuni’nin 1521’de aldığı ve Orta Avrupa seferlerine üs yaptığı şehir hangisidir?
    back: Belgrad
    explanation: Tuna ile Sava’nın birleştiği yerdeki kaleyi Fatih 1456’da kuşatmış, ancak alamamıştı.
    trueStatement: Belgrad’ı Kanuni Sultan Süleyman fethetti.
    falseStatement: Belgrad’ı Fatih Sultan Mehmet fethetti.
    visual: { shared: west, highlight: [Belgrad’ın fethi] }
  - id: u6bxlcs7
    front: 1526’da Macar ordusunun birkaç saatte yenildiği meydan savaşı hangisidir?
    back: Mohaç Savaşı
    explanation: Kral II. Layoş öldü; Macar tahtı sorunu Osmanlı ile Avusturya’yı karşı karşıya getirdi.
    trueStatement: Kanuni Macar ordusunu Mohaç’ta yendi.
    falseStatement: Kanuni Macar ordusunu Haçova’da yendi.
    visual: { shared: west, highlight: [Mohaç Savaşı] }
  - id: xf77mvrs
    front: Kanuni’nin 1529’da kuşattığı, ancak kışın yaklaşması ve ağır topların yokluğu yüzünden alamadığı şehir hangisidir?
    back: Viyana
    explanation: Sefer aslında Ferdinand’ın işgal ettiği Budin’i kurtarmak için başlatılmıştı.
    trueStatement: Viyana ilk kez Kanuni döneminde kuşatıldı.
    falseStatement: Viyana ilk kez Yavuz döneminde kuşatıldı.
    visual: { shared: west, highlight: [I. Viyana Kuşatması] }
  - id: hoceirsh
    front: Avusturya arşidükünü protokolde Osmanlı sadrazamına denk saydığı kabul edilen antlaşma hangisidir?
    back: 1533 İstanbul (İbrahim Paşa) Antlaşması
    explanation: Osmanlı böylece Avusturya’ya siyasi üstünlüğünü kabul ettirdi; bu durum 1606’ya kadar sürdü.
    trueStatement: Avusturya arşidükünün 1533 İstanbul Antlaşması’yla sadrazama denk sayıldığı kabul edilir.
    falseStatement: Avusturya arşidükünün 1533 İstanbul Antlaşması’yla padişaha denk sayıldığı kabul edilir.
    visual: { shared: west, highlight: [İstanbul Antlaşması] }
  - id: o0jdhs65
    front: Kanuni, Şarlken’e karşı Avrupa’yı bölmek için hangi devletle ittifak kurdu?
    back: Fransa
    explanation: Yakınlaşma, esir düşen I. Fransuva için yardım istenmesiyle başladı. Ders kitapları Fransız kapitülasyonlarını 1535’e (1536) dayandırır; bu metnin onaylanıp onaylanmadığı tartışmalıdır.
    trueStatement: Kanuni, Habsburglara karşı Fransa’yı destekledi.
    falseStatement: Kanuni, Fransa’ya karşı Habsburgları destekledi.
    visual: { kind: comparison, caption: Fransa ile yakınlaşmanın amaçları, columns: [{ title: Siyasi, items: [Hristiyan birliğini bölmek, Şarlken’i yalnız bırakmak] }, { title: Ekonomik, items: [Akdeniz ticaretini canlandırmak] }], highlight: [Siyasi] }
  - id: iv0fn0nz
    front: Barbaros’un 1538’de Haçlı donanmasını yenerek Akdeniz’de Osmanlı üstünlüğünü sağladığı savaş hangisidir?
    back: Preveze Deniz Savaşı
    explanation: Haçlı donanmasını Andrea Doria yönetiyordu; zaferin anısına 27 Eylül, Deniz Kuvvetleri Günü olarak kutlanır.
    trueStatement: Barbaros, Andrea Doria’yı Preveze’de yendi.
    falseStatement: Barbaros, Andrea Doria’yı İnebahtı’da yendi.
    visual: { shared: seas, highlight: [Preveze Deniz Savaşı] }
  - id: i36dljfa
    front: Barbaros Hayreddin Paşa’nın Osmanlı hizmetine girmesiyle hangi Kuzey Afrika ülkesi savaşsız kazanıldı?
    back: Cezayir
    explanation: Barbaros hem bu eyaletin yöneticisi hem kaptan-ı derya oldu; Batı Akdeniz’de üs kazanıldı.
    trueStatement: Cezayir, Barbaros’un katılımıyla Osmanlı toprağı oldu.
    falseStatement: Mısır, Barbaros’un katılımıyla Osmanlı toprağı oldu.
    visual: { kind: table, headers: [Ülke, Kazandıran], rows: [[Mısır, Yavuz Sultan Selim], [Cezayir, Barbaros Hayreddin Paşa], [Trablusgarp, Turgut Reis ve Sinan Paşa]], highlight: [Cezayir] }
  - id: cg2t38ol
    front: Kanuni’nin 1522’de Sen Jan şövalyelerinden aldığı ada hangisidir?
    back: Rodos
    explanation: İstanbul-Mısır deniz yolu güvenceye alındı; şövalyeler sonradan Malta’ya yerleşti.
    trueStatement: Kanuni 1522’de Rodos’u şövalyelerden aldı.
    falseStatement: Kanuni 1522’de Girit’i şövalyelerden aldı.
    visual: { kind: map, markers: [{ label: Rodos (1522), lat: 36.2, lon: 27.95 }] }
  - id: zrrxk22g
    front: 1551’deki fethinde büyük rol oynadığı Trablusgarp’a sonradan beylerbeyi olan denizci kimdir?
    back: Turgut Reis
    explanation: Şehir Malta şövalyelerinden alındı; ünlü denizci 1565’te bir kuşatmada şehit düştü.
    trueStatement: Trablusgarp’ın fethinde Turgut Reis büyük rol oynadı.
    falseStatement: Trablusgarp’ın fethinde Oruç Reis büyük rol oynadı.
    visual: { shared: seas, highlight: [Trablusgarp’ın fethi] }
  - id: zc3ul3k9
    front: Piyale Paşa’nın 1560’ta İspanya önderliğindeki Haçlı donanmasını yendiği savaş hangisidir?
    back: Cerbe Deniz Savaşı
    explanation: Tunus açıklarındaki bu zafer, Kuzey Afrika’daki Osmanlı egemenliğini pekiştirdi.
    trueStatement: Piyale Paşa Haçlı donanmasını Cerbe’de yendi.
    falseStatement: Piyale Paşa Haçlı donanmasını Çeşme’de yendi.
    visual: { shared: seas, highlight: [Cerbe Deniz Savaşı] }
  - id: qrckanjw
    front: Osmanlıların 1565’te kuşattığı hâlde şövalyelerden alamadığı Akdeniz adası hangisidir?
    back: Malta
    explanation: Doğu ve Batı Akdeniz arasındaki geçidi tutan ada, Osmanlı egemenliğine hiç girmedi.
    trueStatement: 1565’teki Malta Kuşatması başarısız oldu.
    falseStatement: 1565’teki Malta Kuşatması fetihle sonuçlandı.
    visual: { shared: seas, highlight: [Malta Kuşatması] }
  - id: zcqu80dd
    front: Kanuni dönemindeki Hint Deniz Seferleri hangi Avrupa devletine karşı yapıldı?
    back: Portekiz
    explanation: Gemilerin okyanusa uygun olmaması ve yerel desteğin azlığı yüzünden hedefe ulaşılamadı.
    trueStatement: Hint Deniz Seferleri Portekiz’e karşı düzenlendi.
    falseStatement: Hint Deniz Seferleri Hollanda’ya karşı düzenlendi.
    visual: { kind: comparison, caption: Hint Deniz Seferleri, columns: [{ title: Başarılan, items: [Aden ve Yemen alındı, Kızıldeniz korundu] }, { title: Başarılamayan, items: [Portekiz okyanustan çıkarılamadı] }] }
  - id: jxgf3nry
    front: 1538’deki ilk Hint Deniz Seferi’ni yöneten ve Aden’i alan komutan kimdir?
    back: Hadım Süleyman Paşa
    explanation: Gücerat Sultanlığı’nın yardım isteğiyle yola çıktı; Diu Kalesi’ni kuşattı ama alamadı.
    trueStatement: İlk Hint Deniz Seferi’ni Hadım Süleyman Paşa yönetti.
    falseStatement: İlk Hint Deniz Seferi’ni Seydi Ali Reis yönetti.
    visual: { kind: steps, caption: Hint seferlerinin komutanları, steps: [Hadım Süleyman Paşa, Piri Reis, Murat Reis, Seydi Ali Reis], highlight: [Hadım Süleyman Paşa] }
  - id: tt0fvzit
    front: Osmanlı ile Safeviler arasındaki ilk resmî antlaşma hangisidir?
    back: Amasya Antlaşması (1555)
    explanation: Kanuni’nin İran seferlerini bitirdi; Bağdat’ın Osmanlı’da kaldığı kabul edildi.
    trueStatement: İlk Osmanlı-Safevi antlaşması Amasya Antlaşması’dır.
    falseStatement: İlk Osmanlı-Safevi antlaşması Kasr-ı Şirin Antlaşması’dır.
    visual: { kind: timeline, events: [{ date: 1534, label: Bağdat alınır }, { date: 1548, label: Van alınır }, { date: 1554, label: Nahçıvan Seferi }, { date: 1555, label: Amasya Antlaşması }], highlight: [Amasya Antlaşması] }
  - id: gctzheyx
    front: Kanuni’nin Tebriz’e girdiği ve 1534’te Bağdat’ı aldığı sefer hangisidir?
    back: Irakeyn Seferi
    explanation: Adı “iki Irak” demektir; Basra Körfezi’ne uzanan ticaret yolu Osmanlı’ya açıldı.
    trueStatement: Kanuni Bağdat’ı Irakeyn Seferi’nde aldı.
    falseStatement: Kanuni Bağdat’ı Revan Seferi’nde aldı.
    visual: { kind: comparison, caption: Irakeyn Seferi’nin iki hedefi, columns: [{ title: Irak-ı Acem, items: [Batı İran] }, { title: Irak-ı Arap, items: [Bağdat ve çevresi] }], highlight: [Irak-ı Arap] }
  - id: uvzf3ffx
    front: Kanuni Sultan Süleyman 1566’da hangi kalenin kuşatması sırasında öldü?
    back: Zigetvar
    explanation: Ordunun düzeni bozulmasın diye ölümü gizlendi; kale hemen ardından alındı.
    trueStatement: Kanuni’nin son seferi Zigetvar Seferi’dir.
    falseStatement: Kanuni’nin son seferi Almanya Seferi’dir.
    visual: { shared: west, highlight: [Zigetvar Seferi] }
  - id: mioo54h4
    front: Kanuni, II. Selim ve III. Murat’a aralıksız sadrazamlık yapan devlet adamı kimdir?
    back: Sokullu Mehmet Paşa
    explanation: 1579’daki ölümü, geleneksel dönemlendirmede Yükselme Dönemi’nin sonu sayılır.
    trueStatement: Sokullu Mehmet Paşa üç padişaha sadrazamlık yaptı.
    falseStatement: Pargalı İbrahim Paşa üç padişaha sadrazamlık yaptı.
    visual: { kind: timeline, caption: Sokullu’nun sadrazamlığı, events: [{ date: 1565-1566, label: Kanuni dönemi }, { date: 1566-1574, label: II. Selim dönemi }, { date: 1574-1579, label: III. Murat dönemi }] }
  - id: onisj4r4
    front: Lala Mustafa Paşa’nın 1571’de Venedik’ten fethini tamamladığı ada hangisidir?
    back: Kıbrıs
    explanation: II. Selim dönemindeki bu fetihle Doğu Akdeniz güvenceye alındı; adaya Anadolu’dan Türkler yerleştirildi.
    trueStatement: Kıbrıs II. Selim döneminde Venedik’ten alındı.
    falseStatement: Kıbrıs II. Selim döneminde Ceneviz’den alındı.
    visual: { shared: seas, highlight: [Kıbrıs’ın fethi tamamlanır] }
  - id: idj1940e
    front: Haçlıların 1571’de Osmanlı donanmasını büyük ölçüde yok ettiği savaş hangisidir?
    back: İnebahtı Deniz Savaşı
    explanation: Kıbrıs’ın fethine tepkiydi; Osmanlı bir kış içinde yeni bir donanma kurdu.
    trueStatement: Osmanlı donanması 1571’de İnebahtı’da yenildi.
    falseStatement: Osmanlı donanması 1571’de Navarin’de yenildi.
    visual: { kind: steps, steps: [Osmanlı Kıbrıs’ı alır, Haçlı donanması kurulur, İnebahtı’da donanma kaybedilir, Yeni donanma 1572’de denize açılır], highlight: [İnebahtı’da donanma kaybedilir] }
  - id: bqk3xvhc
    front: Koca Sinan Paşa ile Kılıç Ali Paşa 1574’te hangi ülkeyi İspanyollardan aldı?
    back: Tunus
    explanation: Bu sefer, Osmanlı deniz gücünün büyük yenilgiden üç yıl sonra toparlandığını gösterdi.
    trueStatement: Tunus 1574’te İspanyollardan alındı.
    falseStatement: Mısır 1574’te İspanyollardan alındı.
    visual: { shared: seas, highlight: [Tunus’un fethi] }
  - id: l7hqan5z
    front: Sokullu’nun Rusların güneye inmesini önlemek ve Türkistan’a ulaşmak için 1569’da giriştiği proje nedir?
    back: Don-Volga Kanalı projesi
    explanation: Donanmayı Hazar’a geçirip İran’ı da kuşatacaktı; iklim ve destek yetersizliği yüzünden yarım kaldı.
    trueStatement: Don-Volga projesi Karadeniz’i Hazar’a bağlamayı amaçladı.
    falseStatement: Don-Volga projesi Karadeniz’i Marmara’ya bağlamayı amaçladı.
    visual: { shared: canals, highlight: [Don-Volga projesi] }
  - id: oekfa87k
    front: Sokullu döneminde Akdeniz ticaretini canlandırmak ve Hint Okyanusu’na donanma geçirmek için hangi proje düşünüldü?
    back: Süveyş Kanalı projesi
    explanation: O dönemde gerçekleştirilemedi; kanal ancak 1869’da açılabildi.
    trueStatement: Süveyş projesi Akdeniz’i Kızıldeniz’e bağlamayı amaçladı.
    falseStatement: Süveyş projesi Akdeniz’i Hazar Denizi’ne bağlamayı amaçladı.
    visual: { shared: canals, highlight: [Süveyş projesi] }
  - id: c5tfjk9e
    front: Osmanlı Devleti doğuda en geniş sınırlarına hangi antlaşmayla ulaştı?
    back: Ferhat Paşa Antlaşması (1590)
    explanation: III. Murat döneminde Tebriz, Karabağ ve Gürcistan alındı; sınır Hazar Denizi’ne dayandı.
    trueStatement: Doğuda en geniş sınırlara Ferhat Paşa Antlaşması’yla ulaşıldı.
    falseStatement: Doğuda en geniş sınırlara Nasuh Paşa Antlaşması’yla ulaşıldı.
    visual: { kind: timeline, events: [{ date: 1578, label: Safevilerle savaş başlar }, { date: 1583, label: Meşaleler Savaşı }, { date: 1585, label: Tebriz alınır }, { date: 1590, label: Ferhat Paşa Antlaşması }], highlight: [Ferhat Paşa Antlaşması] }
  - id: yqpp1iqd
    front: III. Mehmet’in 1596’da Avusturya ordusunu yendiği meydan savaşı hangisidir?
    back: Haçova Savaşı
    explanation: Eğri Kalesi’nin fethinden sonra yapıldı; bozgun, geri hizmetlilerin direnişiyle zafere döndü.
    trueStatement: III. Mehmet Avusturya ordusunu Haçova’da yendi.
    falseStatement: III. Mehmet Avusturya ordusunu Zenta’da yendi.
    visual: { kind: timeline, events: [{ date: 1593, label: Avusturya ile savaş başlar }, { date: 1596, label: Eğri’nin fethi ve Haçova Savaşı }, { date: 1600, label: Kanije’nin fethi }], highlight: [Eğri’nin fethi ve Haçova Savaşı] }
  - id: sr4toy3w
    front: Osmanlı’nın desteklediği Fas kuvvetleri 1578’deki Vadiü’s-Seyl Savaşı’nda hangi devleti yendi?
    back: Portekiz
    explanation: Kralını savaşta yitiren ülke, iki yıl sonra İspanya’nın egemenliğine girdi.
    trueStatement: Vadiü’s-Seyl Savaşı’nda Portekiz yenildi.
    falseStatement: Vadiü’s-Seyl Savaşı’nda Venedik yenildi.
    visual: { kind: steps, steps: [Fas’ta taht kavgası çıkar, Portekiz Fas’a ordu gönderir, Osmanlı destekli taraf kazanır, Fas’ta Osmanlı nüfuzu artar], highlight: [Portekiz Fas’a ordu gönderir] }
  - id: j3ccth0o
    front: III. Murat 1580’de, Katolik İspanya’nın rakibi olan hangi devlete ticari ayrıcalık verdi?
    back: İngiltere
    explanation: I. Elizabeth ile kurulan ilişki, Osmanlı’ya kalay ve kurşun gibi savaş malzemeleri de sağladı.
    trueStatement: İngiltere’ye ilk kapitülasyonlar III. Murat döneminde verildi.
    falseStatement: İngiltere’ye ilk kapitülasyonlar II. Murat döneminde verildi.
    visual: { kind: timeline, caption: Ticari ayrıcalıklar, events: [{ date: 1479, label: Venedik (yenileme) }, { date: 1569, label: Fransa (kapsamlı ahitname) }, { date: 1580, label: İngiltere }, { date: 1612, label: Hollanda }], highlight: [İngiltere] }
  - id: u0ehhaup
    front: Kanuni’nin tahta çıkışında Memlük Devleti’ni yeniden kurmak için Şam’da ayaklanan vali kimdir?
    back: Canberdi Gazali
    explanation: Eski bir Memlük emiriydi; taht değişikliğini fırsat bildi, ancak 1521’de yenildi.
    trueStatement: Canberdi Gazali Memlükleri diriltmek için Şam’da ayaklandı.
    falseStatement: Kalender Çelebi Memlükleri diriltmek için Şam’da ayaklandı.
    visual: { kind: table, headers: [İsyan, Yer, Neden], rows: [[Canberdi Gazali, Şam, Memlükleri diriltmek], [Ahmet Paşa, Mısır, Sadrazam olamamak], [Baba Zünnun, Bozok, Vergi yazımına tepki]], highlight: [Canberdi Gazali] }
  - id: esvveawa
    front: 1519’da Tokat-Bozok yöresinde ayaklanan ve sonraki Anadolu isyanlarına adını veren kişi kimdir?
    back: Bozoklu Celal
    explanation: Yavuz dönemindeki bu olaydan sonra Anadolu’daki ayaklanmalar “Celali” diye anıldı.
    trueStatement: Celali isyanlarının adı Bozoklu Celal’den gelir.
    falseStatement: Celali isyanlarının adı Celaleddin Harzemşah’tan gelir.
    visual: { kind: map, provinces: [Tokat, Yozgat], caption: Bozoklu Celal’in ayaklandığı yöre (1519) }
  - id: a50u1byn
    front: Kanuni’nin Avrupa’daki başlıca rakibi olan Kutsal Roma-Germen imparatoru kimdir?
    back: Şarlken (V. Karl)
    explanation: İspanya’yı da yönetiyordu; 1532 Almanya Seferi’nde Kanuni’nin karşısına çıkmadı.
    trueStatement: Kanuni’nin Habsburg hanedanından rakibi Şarlken’di.
    falseStatement: Kanuni’nin Habsburg hanedanından rakibi I. Fransuva’ydı.
    visual: { kind: table, headers: [Hükümdar, Ülkesi], rows: [[Şarlken, Kutsal Roma-Germen ve İspanya], [Ferdinand, Avusturya], [I. Fransuva, Fransa], [Şah Tahmasb, İran]], highlight: [Şarlken] }
  - id: p2ul3bqi
    front: Kanuni 1541’de Orta Macaristan’ı hangi adla doğrudan Osmanlı eyaleti yaptı?
    back: Budin Eyaleti
    explanation: Osmanlı’ya bağlı kral Yanoş ölünce Avusturya’nın ülkeyi ele geçirmesi böyle önlendi.
    trueStatement: Orta Macaristan 1541’de Budin Eyaleti oldu.
    falseStatement: Orta Macaristan 1541’de Özi Eyaleti oldu.
    visual: { kind: hierarchy, root: 1541’den sonra Macaristan, children: [{ label: Budin, detail: Osmanlı eyaleti }, { label: Erdel, detail: Osmanlı’ya bağlı prenslik }, { label: Kuzey ve batı, detail: Habsburg yönetimi }], highlight: [Budin] }
  - id: a193maz6
    front: Osmanlı ve Fransız donanmaları 1543’te hangi şehre ortak sefer düzenledi?
    back: Nis (Nice)
    explanation: Şarlken’in müttefikine ait şehre yapılan seferden sonra Barbaros kışı Toulon’da geçirdi.
    trueStatement: Barbaros 1543’te Fransızlarla birlikte Nis’i kuşattı.
    falseStatement: Barbaros 1543’te Fransızlarla birlikte Lizbon’u kuşattı.
    visual: { kind: steps, steps: [Fransa Şarlken’e karşı yardım ister, Barbaros Marsilya’ya gelir, Nis birlikte kuşatılır, Donanma Toulon’da kışlar], highlight: [Nis birlikte kuşatılır] }
  - id: yk4r3bnw
    front: Piyale Paşa’nın 1566’da Cenevizlilerden aldığı, Çeşme karşısındaki ada hangisidir?
    back: Sakız
    explanation: Böylece Ege’deki Ceneviz varlığı sona erdi ve Batı Anadolu kıyıları güvenceye alındı.
    trueStatement: Sakız Adası 1566’da Cenevizlilerden alındı.
    falseStatement: Girit Adası 1566’da Cenevizlilerden alındı.
    visual: { kind: map, provinces: [İzmir], markers: [{ label: Sakız (1566), lat: 38.4, lon: 26.03 }] }
  - id: auc7y05r
    front: Ticaret yollarının okyanuslara kaymasına ve Akdeniz limanlarının önem yitirmesine yol açan gelişme nedir?
    back: Coğrafi Keşifler
    explanation: İpek ve Baharat yolları zamanla geriledi; Osmanlı’nın transit ticaret gelirleri azaldı.
    trueStatement: Coğrafi Keşifler Atlas Okyanusu limanlarının önemini artırdı.
    falseStatement: Coğrafi Keşifler İpek Yolu kervanlarının önemini artırdı.
    visual: { shared: europe, highlight: [Coğrafi Keşifler] }
  - id: dl7udmvo
    front: 1498’de Afrika’yı dolaşarak deniz yoluyla Hindistan’a ulaşan Portekizli denizci kimdir?
    back: Vasco da Gama
    explanation: Açtığı yol, baharatın Müslüman aracılara uğramadan Avrupa’ya taşınmasını sağladı.
    trueStatement: Hindistan deniz yolunu 1498’de Vasco da Gama açtı.
    falseStatement: Hindistan deniz yolunu 1498’de Kristof Kolomb açtı.
    visual: { kind: timeline, events: [{ date: 1488, label: Dias Ümit Burnu’nu aşar }, { date: 1492, label: Kolomb Amerika’ya ulaşır }, { date: 1498, label: Vasco da Gama Hindistan’a varır }, { date: 1519-1522, label: Macellan ve Elcano dünyayı dolaşır }], highlight: [Vasco da Gama Hindistan’a varır] }
  - id: gkdc89ea
    front: Hümanizmin etkisiyle sanat ve bilimde “yeniden doğuş” sayılan Rönesans hangi ülkede başladı?
    back: İtalya
    explanation: Ticaretle zenginleşen şehirler, Antik Çağ mirası ve sanat koruyucuları bu ortamı hazırladı.
    trueStatement: Rönesans İtalya’da başladı.
    falseStatement: Rönesans Almanya’da başladı.
    visual: { kind: comparison, columns: [{ title: Rönesans, items: [İtalya’da başladı, Sanat ve bilim] }, { title: Reform, items: [Almanya’da başladı, Din ve kilise] }], highlight: [Rönesans] }
  - id: hwrfvgw1
    front: Luther’in başlattığı hangi hareket, Avrupa’nın mezhep birliğini bozarak Osmanlı ilerleyişini kolaylaştırdı?
    back: Reform
    explanation: Osmanlı, Habsburgları zayıflatmak için Katoliklere karşı Protestanları destekledi.
    trueStatement: Osmanlı, Reform sırasında Habsburglara karşı Protestanları destekledi.
    falseStatement: Osmanlı, Reform sırasında Protestanlara karşı papayı destekledi.
    visual: { shared: europe, highlight: [Reform] }
  - id: jybkqqic
    front: Almanya’da Lutherciliğin resmen tanındığı 1555 tarihli antlaşma hangisidir?
    back: Augsburg Antlaşması
    explanation: Osmanlı baskısıyla da uğraşan Habsburglar, prenslere mezhep seçme hakkı tanıdı.
    trueStatement: Luthercilik 1555’te Augsburg Antlaşması’yla tanındı.
    falseStatement: Luthercilik 1555’te Vestfalya Antlaşması’yla tanındı.
    visual: { kind: timeline, events: [{ date: 1517, label: Luther 95 tezini açıklar }, { date: 1529, label: Lutherci prensler protesto eder }, { date: 1555, label: Augsburg Antlaşması }], highlight: [Augsburg Antlaşması] }
  - id: pe4jq04y
    front: Fatih’in Eflak seferinde üzerine yürüdüğü, “Kazıklı Voyvoda” diye bilinen yönetici kimdir?
    back: III. Vlad
    explanation: Vergiyi kesip Osmanlı elçilerini öldürmesi üzerine 1462’de tahtından indirildi.
    trueStatement: Fatih 1462’de Eflak Voyvodası III. Vlad’ın üzerine yürüdü.
    falseStatement: Fatih 1462’de Eflak Voyvodası İskender Bey’in üzerine yürüdü.
    visual: { kind: table, headers: [Fatih’in rakibi, Ülkesi], rows: [[III. Vlad, Eflak], [Büyük Stefan, Boğdan], [İskender Bey, Arnavutluk]], highlight: [III. Vlad] }
  - id: zdrb0urb
    front: II. Murat ve Fatih dönemlerinde Arnavutluk’ta Osmanlı’ya karşı uzun süre direnen önder kimdir?
    back: İskender Bey
    explanation: Osmanlı sarayında yetişmişti; ülkenin fethi ancak onun 1468’deki ölümünden sonra tamamlandı.
    trueStatement: Fatih döneminde Arnavutluk direnişini İskender Bey yönetti.
    falseStatement: Fatih döneminde Arnavutluk direnişini Tepedelenli Ali Paşa yönetti.
    visual: { kind: timeline, events: [{ date: 1443, label: İskender Bey ayaklanır }, { date: 1468, label: İskender Bey ölür }, { date: 1479, label: İşkodra Osmanlı’ya geçer }], highlight: [İskender Bey ayaklanır] }
  - id: v4j54abt
    front: İstanbul kuşatması için dökülen dönemin en büyük toplarına ne ad verilir?
    back: Şahi
    explanation: Edirne’de dökülen bu toplarda Macar usta Urban ile Osmanlı mühendisleri çalıştı.
    trueStatement: İstanbul surları şahi adlı büyük toplarla dövüldü.
    falseStatement: İstanbul surları grejuva adlı büyük toplarla dövüldü.
    visual: { kind: comparison, caption: 1453’te kullanılan silahlar, columns: [{ title: Osmanlı, items: [Şahi topları, Yürüyen kuleler] }, { title: Bizans, items: [Grejuva (Rum ateşi), Haliç zinciri] }], highlight: [Osmanlı] }
  - id: iu0u3zo0
    front: Fatih, Roma İmparatorluğu’nun vârisi sayıldığını gösteren hangi ünvanla anılır?
    back: Kayser-i Rum
    explanation: Han, sultan ve kayser ünvanlarıyla Türk, İslam ve Roma egemenlik geleneklerini birleştirdi.
    trueStatement: Kayser-i Rum ünvanı Roma mirasına sahip çıkmayı ifade eder.
    falseStatement: Hüdavendigâr ünvanı Roma mirasına sahip çıkmayı ifade eder.
    visual: { kind: table, headers: [Ünvan, Dayandığı gelenek], rows: [[Han, Türk], [Sultan, İslam], [Kayser, Roma]], highlight: [Kayser] }
  - id: zfqxzyfj
    front: Ordunun başında hiç sefere çıkmayan ilk Osmanlı padişahı kimdir?
    back: II. Selim
    explanation: Onun döneminde seferleri serdarlar yönetti; devlet işlerinde sadrazamın ağırlığı arttı.
    trueStatement: Saltanatında sefere çıkmayan ilk padişah II. Selim’dir.
    falseStatement: Saltanatında sefere çıkmayan ilk padişah II. Bayezid’dir.
    visual: { kind: comparison, columns: [{ title: Kanuni, items: [1520-1566, 13 büyük sefere çıktı] }, { title: II. Selim, items: [1566-1574, Seferleri serdarlara bıraktı] }], highlight: [II. Selim] }
  - id: mj5jdsxq
    front: II. Selim döneminde Portekiz’e karşı top ustaları ve asker gönderilen Sumatra’daki sultanlık hangisidir?
    back: Açe Sultanlığı
    explanation: Bu yardım, Osmanlı’nın Güneydoğu Asya Müslümanlarınca da koruyucu görüldüğünü gösterir.
    trueStatement: Osmanlı, Sumatra’daki Açe Sultanlığı’na askerî yardım gönderdi.
    falseStatement: Osmanlı, Sumatra’daki Gücerat Sultanlığı’na askerî yardım gönderdi.
    visual: { kind: table, headers: [Yardım isteyen, Bulunduğu yer], rows: [[Gücerat Sultanlığı, Batı Hindistan], [Açe Sultanlığı, Sumatra], [Moriskolar, İspanya]], highlight: [Açe Sultanlığı] }
