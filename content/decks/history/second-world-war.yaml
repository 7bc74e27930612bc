title: İki Savaş Arası ve II. Dünya Savaşı
icon: globe-showing-europe-africa
levels: [P3, P93, P94]
sortIndex: 190
sharedVisuals:
  interwar:
    kind: timeline
    events:
      - { date: 1925, label: Locarno Antlaşmaları }
      - { date: 1929, label: Kara Perşembe }
      - { date: 1931, label: Mançurya’nın işgali }
      - { date: 1933, label: Hitler iktidarda }
      - { date: 1936, label: İspanya İç Savaşı }
      - { date: Mart 1938, label: Anschluss }
      - { date: Eylül 1938, label: Münih Konferansı }
      - { date: Mayıs 1939, label: Çelik Pakt }
      - { date: Ağustos 1939, label: Alman-Sovyet Paktı }
      - { date: 1 Eylül 1939, label: Polonya’ya saldırı }
  war:
    kind: timeline
    events:
      - { date: Haziran 1940, label: Fransa yenildi }
      - { date: Haziran 1941, label: Barbarossa Harekâtı }
      - { date: Ağustos 1941, label: Atlantik Bildirisi }
      - { date: 7 Aralık 1941, label: Pearl Harbor }
      - { date: Haziran 1942, label: Midway }
      - { date: Ekim-Kasım 1942, label: El Alameyn }
      - { date: Şubat 1943, label: Stalingrad’da teslim }
      - { date: Eylül 1943, label: İtalya teslim oldu }
      - { date: 6 Haziran 1944, label: Normandiya Çıkarması }
      - { date: Mayıs 1945, label: Almanya teslim oldu }
      - { date: Ağustos 1945, label: Atom bombaları }
      - { date: 2 Eylül 1945, label: Japonya teslim belgesini imzaladı }
  slogans:
    kind: table
    headers: [Devlet, Yayılma söylemi]
    rows:
      - [Almanya, Hayat Sahası]
      - [İtalya, Bizim Deniz]
      - [Japonya, Ortak Refah Alanı]
  conferences:
    kind: table
    headers: [Konferans, Öne çıkan karar]
    rows:
      - [Kazablanka (1943), Kayıtsız şartsız teslim]
      - [Tahran (1943), Fransa’da ikinci cephe]
      - [Yalta (1945), BM’ye katılma koşulu ve veto]
      - [San Francisco (1945), BM Antlaşması]
      - [Potsdam (1945), Yenilen Almanya’nın yönetimi]
  turkey:
    kind: timeline
    events:
      - { date: Ekim 1939, label: İngiltere ve Fransa ile ittifak }
      - { date: Haziran 1941, label: Türk-Alman Antlaşması }
      - { date: Ocak 1943, label: Adana Görüşmesi }
      - { date: Aralık 1943, label: İkinci Kahire Konferansı }
      - { date: Nisan 1944, label: Krom satışı durduruldu }
      - { date: Ağustos 1944, label: Almanya ile ilişkiler kesildi }
      - { date: 23 Şubat 1945, label: Savaş ilanı }
      - { date: Haziran 1945, label: BM Antlaşması imzalandı }
  home:
    kind: table
    headers: [Önlem, İçeriği]
    rows:
      - [Millî Korunma (1940), Hükûmete geniş ekonomik yetki]
      - [Karne (1942), Kişi başına sınırlı ekmek]
      - [Varlık Vergisi (1942), Servetten bir kerelik vergi]
      - [Toprak Mahsulleri (1943), Tarım ürününden vergi]
  premiers:
    kind: table
    headers: [Başbakan, Dönemi]
    rows:
      - [Celal Bayar, 1937-1939]
      - [Refik Saydam, 1939-1942]
      - [Şükrü Saracoğlu, 1942-1946]
cards:
  - id: pr8gos2f
    front: II. Dünya Savaşı, Almanya’nın 1 Eylül 1939’da hangi ülkeye saldırmasıyla başladı?
    back: Polonya
    explanation: Bu ülkeye güvence vermiş olan İngiltere ve Fransa iki gün sonra savaş ilan etti.
    trueStatement: II. Dünya Savaşı, Almanya’nın Polonya’ya saldırmasıyla başladı.
    falseStatement: II. Dünya Savaşı, Almanya’nın Belçika’ya saldırmasıyla başladı.
    visual: { shared: interwar, highlight: [Polonya’ya saldırı] }
  - id: ou6xdqf2
    front: II. Dünya Savaşı’nda Mihver bloğunun üç büyük devleti hangileridir?
    back: Almanya, İtalya ve Japonya
    explanation: Berlin-Roma-Tokyo ekseni, I. Dünya Savaşı sonrası düzeni zorla değiştirmek istiyordu.
    trueStatement: Japonya, II. Dünya Savaşı’nda Mihver devletlerindendi.
    falseStatement: Çin, II. Dünya Savaşı’nda Mihver devletlerindendi.
    visual: { kind: comparison, columns: [{ title: Mihver, items: [Almanya, İtalya, Japonya] }, { title: Müttefikler, items: [İngiltere ve Fransa, SSCB, ABD, Çin] }], highlight: [Mihver] }
  - id: a4d41vah
    front: II. Dünya Savaşı boyunca Türkiye’nin cumhurbaşkanı kimdi?
    back: İsmet İnönü
    explanation: 11 Kasım 1938’de seçildi; “Millî Şef” diye anıldı ve denge siyasetiyle ülkeyi çatışmanın dışında tuttu.
    trueStatement: II. Dünya Savaşı’nda cumhurbaşkanı İsmet İnönü’ydü.
    falseStatement: II. Dünya Savaşı’nda cumhurbaşkanı Celal Bayar’dı.
    visual: { kind: timeline, events: [{ date: 1923-1938, label: Atatürk }, { date: 1938-1950, label: İsmet İnönü }, { date: 1950-1960, label: Celal Bayar }], highlight: [İsmet İnönü] }
  - id: m6ibfd5t
    front: Türkiye Ekim 1939’da hangi iki devletle karşılıklı yardım antlaşması imzaladı?
    back: İngiltere ve Fransa
    explanation: Antlaşmaya, Türkiye’yi Sovyetlerle savaşa sürükleyecek yükümlülükleri dışlayan bir çekince kondu.
    trueStatement: Türkiye 1939’da İngiltere ve Fransa ile ittifak yaptı.
    falseStatement: Türkiye 1939’da Almanya ve İtalya ile ittifak yaptı.
    visual: { shared: turkey, highlight: [İngiltere ve Fransa ile ittifak] }
  - id: h1kxldvp
    front: Türkiye, Haziran 1941’de Balkanlar’ı işgal etmiş olan hangi devletle dostluk ve saldırmazlık antlaşması yaptı?
    back: Almanya
    explanation: Güney kanadını güvenceye alan bu devlet dört gün sonra Sovyetlere saldırdı.
    trueStatement: Türkiye 1941’de Almanya ile saldırmazlık antlaşması imzaladı.
    falseStatement: Türkiye 1941’de Japonya ile saldırmazlık antlaşması imzaladı.
    visual: { shared: turkey, highlight: [Türk-Alman Antlaşması] }
  - id: pi9avh3f
    front: Churchill, Türkiye’yi savaşa girmeye ikna etmek için Ocak 1943’te İnönü ile nerede görüştü?
    back: Adana yakınındaki Yenice’de
    explanation: Adana Görüşmesi, bugün Mersin’e bağlı Yenice’de bir vagonda yapıldı; Türkiye ordusunun donanım eksiğini öne sürdü.
    trueStatement: İnönü ile Churchill Ocak 1943’te Adana yakınında görüştü.
    falseStatement: İnönü ile Churchill Ocak 1943’te Yalta yakınında görüştü.
    visual: { kind: map, provinces: [Adana, Mersin], markers: [{ label: Yenice, lat: 36.97, lon: 35.06 }] }
  - id: sdilfpkc
    front: İnönü, Aralık 1943’te Roosevelt ve Churchill ile hangi konferansta bir araya geldi?
    back: İkinci Kahire Konferansı
    explanation: Savaşa girmeyi ilke olarak kabul etti ancak bunu yeterli silah yardımı koşuluna bağladı.
    trueStatement: İnönü, Roosevelt ve Churchill ile Kahire’de görüştü.
    falseStatement: İnönü, Roosevelt ve Churchill ile Tahran’da görüştü.
    visual: { shared: turkey, highlight: [İkinci Kahire Konferansı] }
  - id: pvth6whg
    front: Türkiye 23 Şubat 1945’te Almanya ve Japonya’ya hangi amaçla savaş ilan etti?
    back: Birleşmiş Milletlere kurucu üye olabilmek için
    explanation: Karar diplomatikti; Türk ordusu çatışmaya girmedi.
    trueStatement: Türkiye 1945’te BM’nin kuruluşuna katılabilmek için savaş ilan etti.
    falseStatement: Türkiye 1945’te NATO’nun kuruluşuna katılabilmek için savaş ilan etti.
    visual: { shared: turkey, highlight: [Savaş ilanı] }
  - id: h0fdwyjv
    front: BM’nin kuruluş toplantısına katılmak için 1 Mart 1945’e kadar Mihver’e savaş ilan etme koşulu nerede kondu?
    back: Yalta Konferansı
    explanation: Roosevelt, Churchill ve Stalin şubat ayında Kırım’da savaş sonrası düzeni görüştü.
    trueStatement: BM’ye kurucu üyelik için savaş ilanı koşulu Yalta’da belirlendi.
    falseStatement: BM’ye kurucu üyelik için savaş ilanı koşulu Potsdam’da belirlendi.
    visual: { shared: conferences, highlight: [Yalta (1945)] }
  - id: otm8igr9
    front: Türkiye’nin de katıldığı, Birleşmiş Milletler Antlaşması’nın imzalandığı 1945 konferansı hangisidir?
    back: San Francisco Konferansı
    explanation: Antlaşma 26 Haziran’da imzalandı; yeni örgüt savaşı önleyemeyen Milletler Cemiyetinin yerini aldı.
    trueStatement: BM Antlaşması San Francisco’da imzalandı.
    falseStatement: BM Antlaşması Kazablanka’da imzalandı.
    visual: { shared: conferences, highlight: [San Francisco (1945)] }
  - id: ppwpu8fs
    front: Hükûmete üretimi, fiyatları ve çalışma hayatını denetleme yetkisi veren 1940 tarihli kanun hangisidir?
    back: Millî Korunma Kanunu
    explanation: Savaş yıllarında stokçuluğu ve karaborsayı önlemek amaçlandı; zorunlu çalışma da getirilebiliyordu.
    trueStatement: Millî Korunma Kanunu hükûmete geniş ekonomik yetkiler verdi.
    falseStatement: Millî Korunma Kanunu fiyat denetimlerini tümüyle kaldırdı.
    visual: { shared: home, highlight: [Millî Korunma (1940)] }
  - id: k72bwrwi
    front: Savaş kazançlarını vergilendirme gerekçesiyle 1942’de bir defalık konulan vergi hangisidir?
    back: Varlık Vergisi
    explanation: Gayrimüslimlere çok daha ağır uygulandı; ödeyemeyenler Aşkale’ye gönderildi. 1944’te kaldırıldı.
    trueStatement: Varlık Vergisi II. Dünya Savaşı sırasında çıkarıldı.
    falseStatement: Varlık Vergisi Kurtuluş Savaşı sırasında çıkarıldı.
    visual: { shared: home, highlight: [Varlık Vergisi (1942)] }
  - id: phi4spmo
    front: Savaş giderleri için 1943’te çiftçinin ürününden alınmaya başlanan ve aşara benzetilen vergi hangisidir?
    back: Toprak Mahsulleri Vergisi
    explanation: Köylüde büyük hoşnutsuzluk yarattı ve 1946’da kaldırıldı.
    trueStatement: Toprak Mahsulleri Vergisi 1943’te konuldu.
    falseStatement: Toprak Mahsulleri Vergisi 1925’te konuldu.
    visual: { shared: home, highlight: [Toprak Mahsulleri (1943)] }
  - id: b3p9gv2k
    front: Türkiye’de 1942’de büyük şehirlerde ekmeğin kişi başına sınırlı dağıtılması hangi uygulamayla yapıldı?
    back: Karne uygulaması
    explanation: Çalışan nüfusun askere alınması tahıl üretimini düşürmüş, kıtlık ve karaborsa doğmuştu.
    trueStatement: II. Dünya Savaşı’nda Türkiye’de ekmek karneye bağlandı.
    falseStatement: II. Dünya Savaşı’nda Türkiye’de ekmek satışı hiç sınırlanmadı.
    visual: { kind: steps, steps: [Çiftçiler askere alındı, Tahıl üretimi düştü, Ekmek karneye bağlandı], highlight: [Ekmek karneye bağlandı] }
  - id: m70pwv65
    front: Kırsal kesime öğretmen yetiştirmek için 17 Nisan 1940’ta kurulan okullar hangileridir?
    back: Köy Enstitüleri
    explanation: Derslerle tarım ve zanaatı birleştirdiler; 1954’te ilköğretmen okullarına dönüştürüldüler.
    trueStatement: Köy Enstitüleri İnönü döneminde kuruldu.
    falseStatement: Köy Enstitüleri Bayar’ın cumhurbaşkanlığında kuruldu.
    visual: { kind: map, markers: [{ label: Kepirtepe, lat: 41.35, lon: 27.45 }, { label: Hasanoğlan, lat: 40.01, lon: 33.19 }, { label: Aksu, lat: 36.95, lon: 30.85 }, { label: Cılavuz, lat: 40.78, lon: 43.13 }], caption: Enstitülerden dördü }
  - id: xqdjf5ut
    front: 1938-1946 arasında görev yapan ve dünya klasiklerinin çevirisini başlatan millî eğitim bakanı kimdir?
    back: Hasan Âli Yücel
    explanation: Tercüme Bürosunu kurdu; İsmail Hakkı Tonguç’la birlikte Köy Enstitülerini hayata geçirdi.
    trueStatement: Dünya klasikleri dizisini Hasan Âli Yücel başlattı.
    falseStatement: Dünya klasikleri dizisini Mustafa Necati başlattı.
    visual: { kind: hierarchy, root: Hasan Âli Yücel dönemi, children: [{ label: Tercüme Bürosu }, { label: Köy Enstitüleri }, { label: Ansiklopedi yayınları }], highlight: [Tercüme Bürosu] }
  - id: bq3spo3d
    front: Müttefiklerin baskısıyla Türkiye’nin 1944’te Almanya’ya satışını durdurduğu stratejik maden hangisidir?
    back: Krom
    explanation: Zırh ve silah çeliği için gerekliydi; iki taraf da savaş boyunca bu madeni almak için yarıştı.
    trueStatement: Türkiye 1944’te Almanya’ya krom satışını durdurdu.
    falseStatement: Türkiye 1944’te Almanya’ya petrol satışını durdurdu.
    visual: { shared: turkey, highlight: [Krom satışı durduruldu] }
  - id: nz6bxd6t
    front: II. Dünya Savaşı başladığında Türkiye’nin başbakanı kimdi?
    back: Refik Saydam
    explanation: Ocak 1939’da göreve geldi ve Temmuz 1942’de görevdeyken öldü.
    trueStatement: Savaş başladığında başbakan Refik Saydam’dı.
    falseStatement: Savaş başladığında başbakan Recep Peker’di.
    visual: { shared: premiers, highlight: [Refik Saydam] }
  - id: f5ywjwjm
    front: 1939’da dışişleri bakanı olarak Moskova’ya giden, 1942-1946 arasında da başbakanlık yapan kimdir?
    back: Şükrü Saracoğlu
    explanation: Moskova’daki pakt görüşmeleri, Sovyetlerin Boğazlarla ilgili istekleri yüzünden sonuçsuz kalmıştı.
    trueStatement: II. Dünya Savaşı bittiğinde başbakan Şükrü Saracoğlu’ydu.
    falseStatement: II. Dünya Savaşı bittiğinde başbakan Adnan Menderes’ti.
    visual: { shared: premiers, highlight: [Şükrü Saracoğlu] }
  - id: n4ow2k7x
    front: Olası bir Alman saldırısına karşı Trakya’da kurulan ve genelkurmay başkanının adını taşıyan savunma hattı hangisidir?
    back: Çakmak Hattı
    explanation: Beton sığınaklardan oluşuyordu; asıl savunma İstanbul’un önündeki Çatalca’da toplandı.
    trueStatement: Çakmak Hattı, Trakya’yı ve İstanbul’u savunmak için kuruldu.
    falseStatement: Çakmak Hattı, Hatay’ı ve Çukurova’yı savunmak için kuruldu.
    visual: { kind: map, markers: [{ label: Çatalca, lat: 41.14, lon: 28.46 }], provinces: [Edirne, Kırklareli] }
  - id: bkdm479o
    front: Türkiye 1941-1942’de Kurtuluş vapuruyla, işgal altında açlık çeken hangi ülkeye gıda gönderdi?
    back: Yunanistan
    explanation: Kızılayın yardımları Pire’ye taşındı; gemi batınca seferleri Dumlupınar vapuru sürdürdü.
    trueStatement: Kurtuluş vapuru Yunanistan’a gıda yardımı taşıdı.
    falseStatement: Kurtuluş vapuru Romanya’ya gıda yardımı taşıdı.
    visual: { kind: map, paths: [{ label: Pire yönü, style: route, points: [[41.0, 28.98], [40.7, 27.6], [40.15, 26.4], [39.9, 25.9], [39.1, 25.55]] }] }
  - id: qxjzt7w9
    front: Topraksız köylüye arazi dağıtmayı öngören ve CHP içinde muhalefeti belirginleştiren 1945 tarihli kanun hangisidir?
    back: Çiftçiyi Topraklandırma Kanunu
    explanation: Büyük arazilerin kamulaştırılmasına Adnan Menderes gibi milletvekilleri karşı çıktı.
    trueStatement: Çiftçiyi Topraklandırma Kanunu 1945’te çıkarıldı.
    falseStatement: Çiftçiyi Topraklandırma Kanunu 1925’te çıkarıldı.
    visual: { kind: steps, steps: [Toprak reformu tasarısı, Parti içinde sert tartışma, Muhalefetin örgütlenmesi], highlight: [Toprak reformu tasarısı] }
  - id: y78ehvlm
    front: CHP’nin hükûmeti Mecliste denetlemek için 1939’da kendi içinden oluşturduğu grup hangisidir?
    back: Müstakil Grup
    explanation: Üyeleri parti yönetimine bağlı olduğundan gerçek bir muhalefet işlevi göremedi.
    trueStatement: Müstakil Grup, 1939’da CHP içinden oluşturuldu.
    falseStatement: İkinci Grup, 1939’da CHP içinden oluşturuldu.
    visual: { kind: timeline, events: [{ date: 1930, label: Serbest Fırka denemesi }, { date: 1939, label: Müstakil Grup }, { date: 1946, label: Çok partili seçim }], highlight: [Müstakil Grup] }
  - id: p858kyf4
    front: 1929 Dünya Ekonomik Bunalımı hangi ülkede borsanın çökmesiyle başladı?
    back: ABD
    explanation: New York’ta “Kara Perşembe” ile başlayan çöküş dünya ticaretini daralttı ve işsizliği artırdı.
    trueStatement: 1929 bunalımı New York Borsasının çökmesiyle başladı.
    falseStatement: 1929 bunalımı Tokyo Borsasının çökmesiyle başladı.
    visual: { shared: interwar, highlight: [Kara Perşembe] }
  - id: hsyx60b1
    front: ABD Başkanı Roosevelt’in 1933’te ekonomik bunalıma karşı başlattığı program hangisidir?
    back: New Deal (Yeni Düzen)
    explanation: Kamu yatırımları, banka denetimi ve sosyal güvenlik önlemleriyle devletin rolünü artırdı.
    trueStatement: New Deal, Roosevelt’in bunalıma karşı programıdır.
    falseStatement: NEP, Roosevelt’in bunalıma karşı programıdır.
    visual: { kind: hierarchy, root: New Deal, children: [{ label: Kamu yatırımları }, { label: Banka denetimi }, { label: Sosyal güvenlik }], highlight: [New Deal] }
  - id: r0qugzrp
    front: Almanya’nın batı sınırlarını tanıdığı ve Milletler Cemiyetine girmesinin yolunu açan 1925 antlaşmaları hangileridir?
    back: Locarno Antlaşmaları
    explanation: Fransa ile Almanya arasında kısa süren bir yumuşama dönemi başlattı.
    trueStatement: Almanya, batı sınırlarını 1925’te Locarno’da tanıdı.
    falseStatement: Almanya, batı sınırlarını 1925’te Münih’te tanıdı.
    visual: { shared: interwar, highlight: [Locarno Antlaşmaları] }
  - id: pyl6mdpg
    front: Lenin’in 1921’de başlattığı ve küçük özel işletmelere izin veren ekonomi programı hangisidir?
    back: NEP (Yeni Ekonomi Politikası)
    explanation: İç savaşın çökerttiği üretimi canlandırdı; Stalin döneminde yerini merkezî planlamaya bıraktı.
    trueStatement: NEP, Lenin döneminde uygulamaya kondu.
    falseStatement: NEP, Gorbaçov döneminde uygulamaya kondu.
    visual: { kind: timeline, events: [{ date: 1918, label: Savaş komünizmi }, { date: 1921, label: NEP }, { date: 1922, label: SSCB kuruldu }, { date: 1928, label: İlk beş yıllık plan }], highlight: [NEP] }
  - id: e7r9k8df
    front: Köylü topraklarını kolhoz denen ortak çiftliklerde zorla birleştiren Sovyet lideri kimdir?
    back: Stalin
    explanation: Kolektifleştirme, Ukrayna ve Kazakistan başta olmak üzere milyonlarca kişinin öldüğü kıtlıklara yol açtı.
    trueStatement: Sovyet tarımı Stalin döneminde zorla kolektifleştirildi.
    falseStatement: Sovyet tarımı Brejnev döneminde ilk kez kolektifleştirildi.
    visual: { kind: comparison, columns: [{ title: Lenin (NEP), items: [Köylü ürününü satabilir, Küçük işletme serbest] }, { title: Stalin, items: [Kolektif çiftlikler, Beş yıllık planlar] }], highlight: [Stalin] }
  - id: yxz2fxiq
    front: Türkistan’da Sovyet yönetimine karşı yürütülen ve Enver Paşa’nın da katıldığı direniş hangisidir?
    back: Basmacı Hareketi
    explanation: Fergana’da yayılan hareket 1930’ların başına kadar sürdü; Enver Paşa 1922’de çatışmada öldü.
    trueStatement: Basmacı Hareketi, Türkistan’da Sovyetlere karşı gelişti.
    falseStatement: Basmacı Hareketi, Hindistan’da İngilizlere karşı gelişti.
    visual: { kind: timeline, events: [{ date: 1918, label: Hokand hükûmeti dağıtıldı }, { date: 1921, label: Enver Paşa Basmacılara katıldı }, { date: 1922, label: Enver Paşa öldü }], highlight: [Enver Paşa Basmacılara katıldı] }
  - id: z83zgsgt
    front: Japonya’yı 1868’den itibaren sanayileştirerek büyük güç hâline getiren yenileşme hareketi hangisidir?
    back: Meiji Restorasyonu
    explanation: Ordu, eğitim ve yönetim Batı örneğine göre kuruldu; ham madde ihtiyacı yayılmacılığı körükledi.
    trueStatement: Japonya, Meiji döneminde hızla modernleşti.
    falseStatement: Çin, Meiji Restorasyonu’yla hızla modernleşti.
    visual: { kind: steps, steps: [Meiji Restorasyonu, Hızlı sanayileşme, Ham madde ihtiyacı, Asya’da yayılma], highlight: [Meiji Restorasyonu] }
  - id: qmmxzf56
    front: Japonya 1931’de Çin’in hangi bölgesini işgal etti?
    back: Mançurya
    explanation: Burada kukla bir devlet kurdu; kınanınca Milletler Cemiyetinden ayrıldı.
    trueStatement: Japonya 1931’de Mançurya’yı işgal etti.
    falseStatement: Japonya 1931’de Tibet’i işgal etti.
    visual: { shared: interwar, highlight: [Mançurya’nın işgali] }
  - id: b94zy6g5
    front: 1922’de Roma Yürüyüşü’yle iktidara gelerek faşist rejimi kuran lider kimdir?
    back: Benito Mussolini
    explanation: Savaş sonrası bunalımdan ve İtalya’nın umduğu toprakları alamamasından yararlandı.
    trueStatement: İtalya’da faşist rejimi Mussolini kurdu.
    falseStatement: İtalya’da faşist rejimi Franco kurdu.
    visual: { kind: table, headers: [Lider, Ülke, İktidara geliş], rows: [[Mussolini, İtalya, 1922], [Hitler, Almanya, 1933], [Franco, İspanya, 1939]], highlight: [Mussolini] }
  - id: ssa25kb7
    front: Almanya’da 1919’da kurulan ve Nazilerin 1933’te iktidara gelmesiyle sona eren rejim hangi adla anılır?
    back: Weimar Cumhuriyeti
    explanation: Adını anayasasının yapıldığı şehirden alır; enflasyon ve işsizlik rejimi yıprattı.
    trueStatement: Weimar Cumhuriyeti, iki savaş arasında Almanya’da kuruldu.
    falseStatement: Weimar Cumhuriyeti, iki savaş arasında Avusturya’da kuruldu.
    visual: { kind: timeline, events: [{ date: 1871-1918, label: Alman İmparatorluğu }, { date: 1919-1933, label: Weimar Cumhuriyeti }, { date: 1933-1945, label: Nazi rejimi }], highlight: [Weimar Cumhuriyeti] }
  - id: ty7rdphp
    front: Hitler’in Doğu Avrupa’ya yayılmayı haklı göstermek için kullandığı kavram hangisidir?
    back: Hayat Sahası (Lebensraum)
    explanation: Almanların daha geniş topraklara ihtiyacı olduğunu öne süren ırkçı bir yayılma savıydı.
    trueStatement: “Hayat Sahası”, Nazi Almanyası’nın yayılma söylemidir.
    falseStatement: “Bizim Deniz”, Nazi Almanyası’nın yayılma söylemidir.
    visual: { shared: slogans, highlight: [Almanya] }
  - id: l1xbxz1c
    front: “Büyük Doğu Asya Ortak Refah Alanı” hangi devletin yayılma projesiydi?
    back: Japonya
    explanation: “Asya Asyalılarındır.” söylemiyle Batılı sömürgecilerin yerini almayı hedefliyordu.
    trueStatement: Ortak Refah Alanı, Japonya’nın yayılma projesiydi.
    falseStatement: Ortak Refah Alanı, Sovyetlerin yayılma projesiydi.
    visual: { shared: slogans, highlight: [Japonya] }
  - id: a2saxuhc
    front: 1936-1939 İspanya İç Savaşı’nı Alman ve İtalyan desteğiyle kazanan general kimdir?
    back: Francisco Franco
    explanation: Cumhuriyetçileri yenerek 1975’e kadar sürecek bir diktatörlük kurdu.
    trueStatement: İspanya İç Savaşı’nı Franco’nun milliyetçileri kazandı.
    falseStatement: İspanya İç Savaşı’nı Sovyet destekli cumhuriyetçiler kazandı.
    visual: { shared: interwar, highlight: [İspanya İç Savaşı] }
  - id: uwduu9pd
    front: Picasso’nun İspanya İç Savaşı’nda bombalanan bir kasabayı anlattığı tablosu hangisidir?
    back: Guernica
    explanation: 1937’de Alman ve İtalyan uçaklarının vurduğu Bask kasabası, savaş karşıtlığının simgesi oldu.
    trueStatement: Guernica tablosu İspanya İç Savaşı’nı konu alır.
    falseStatement: Guernica tablosu I. Dünya Savaşı’nı konu alır.
    visual: { kind: table, headers: [Eser, Sanatçı, Konu], rows: [[Guernica, Picasso, İspanya İç Savaşı], [Gazap Üzümleri, Steinbeck, Büyük Bunalım], [Büyük Diktatör, Chaplin, Nazizm eleştirisi]], highlight: [Guernica] }
  - id: u70rr4qc
    front: Almanya’nın Mart 1938’de “Anschluss” ile topraklarına kattığı ülke hangisidir?
    back: Avusturya
    explanation: Birleşme barış antlaşmalarına aykırıydı ancak Batılı devletler protestoyla yetindi.
    trueStatement: Anschluss, Avusturya’nın Almanya’ya katılmasıdır.
    falseStatement: Anschluss, Macaristan’ın Almanya’ya katılmasıdır.
    visual: { shared: interwar, highlight: [Anschluss] }
  - id: zxb5sc4u
    front: Çekoslovakya’nın Südet bölgesi 1938’de hangi konferansla Almanya’ya bırakıldı?
    back: Münih Konferansı
    explanation: Almanya, İtalya, İngiltere ve Fransa karar verdi; Çekoslovakya masaya alınmadı.
    trueStatement: Südet bölgesi Münih Konferansı’yla Almanya’ya bırakıldı.
    falseStatement: Südet bölgesi Potsdam Konferansı’yla Almanya’ya bırakıldı.
    visual: { shared: interwar, highlight: [Münih Konferansı] }
  - id: rokkprtl
    front: İngiltere Başbakanı Chamberlain’in savaşı önlemek için Hitler’e ödün verme siyasetine ne ad verilir?
    back: Yatıştırma politikası
    explanation: Ödünler Almanya’yı durdurmadı; Mart 1939’da Prag’ın işgaliyle bu siyaset çöktü.
    trueStatement: Chamberlain, Almanya’ya karşı yatıştırma politikası izledi.
    falseStatement: Chamberlain, Almanya’ya karşı önleyici savaş politikası izledi.
    visual: { kind: steps, steps: [Hitler toprak ister, Barış için ödün verilir, Yeni istekler gelir, Savaş önlenemez], highlight: [Barış için ödün verilir] }
  - id: h2rcr7j9
    front: Almanya ile İtalya’nın Mayıs 1939’da imzaladığı askerî ittifakın adı nedir?
    back: Çelik Pakt
    explanation: 1936’da kurulan Berlin-Roma yakınlığını bağlayıcı bir ittifaka dönüştürdü.
    trueStatement: Çelik Pakt, Almanya ile İtalya arasında imzalandı.
    falseStatement: Çelik Pakt, İngiltere ile Fransa arasında imzalandı.
    visual: { shared: interwar, highlight: [Çelik Pakt] }
  - id: ryq27ujw
    front: Almanya ile Japonya’nın 1936’da komünizme karşı imzaladığı pakt hangisidir?
    back: Anti-Komintern Pakt
    explanation: Asıl hedefi Sovyetler Birliği’ydi; İtalya da 1937’de katıldı.
    trueStatement: Anti-Komintern Pakt’ı Almanya ile Japonya imzaladı.
    falseStatement: Anti-Komintern Pakt’ı Almanya ile Sovyetler imzaladı.
    visual: { kind: timeline, events: [{ date: 1936, label: Anti-Komintern Pakt }, { date: 1939, label: Çelik Pakt }, { date: 1940, label: Üçlü Pakt }], highlight: [Anti-Komintern Pakt] }
  - id: d1sf3udb
    front: Almanya, Ağustos 1939’da Doğu Avrupa’yı gizlice paylaştığı saldırmazlık paktını hangi devletle imzaladı?
    back: Sovyetler Birliği
    explanation: Molotov-Ribbentrop Paktı, Hitler’i savaşın başında iki cephe kaygısından kurtardı.
    trueStatement: Molotov-Ribbentrop Paktı, Almanya ile SSCB arasında yapıldı.
    falseStatement: Molotov-Ribbentrop Paktı, Polonya ile SSCB arasında yapıldı.
    visual: { shared: interwar, highlight: [Alman-Sovyet Paktı] }
  - id: lxisun98
    front: Almanya’nın tank ve uçaklarla hızlı sonuç almaya dayanan savaş yöntemine ne ad verilir?
    back: Yıldırım savaşı (Blitzkrieg)
    explanation: I. Dünya Savaşı’ndaki siper savaşının tersine cepheyi yarıp düşmanı kuşatmayı hedefler.
    trueStatement: Almanya 1939-1940’ta yıldırım savaşıyla hızla ilerledi.
    falseStatement: Almanya 1939-1940’ta siper savaşıyla yavaşça ilerledi.
    visual: { kind: steps, steps: [Hava saldırısı, Tanklarla yarma, Hızlı kuşatma], caption: Yıldırım savaşının aşamaları }
  - id: wq2h0vd1
    front: Fransa’nın Almanya sınırında kurduğu ancak 1940’ta çevresinden dolaşılan savunma hattı hangisidir?
    back: Maginot (Majino) Hattı
    explanation: Alman ordusu Belçika ve Ardenler üzerinden ilerleyerek tahkimatı etkisiz bıraktı.
    trueStatement: Maginot Hattı’nı Fransa, Almanya’ya karşı kurdu.
    falseStatement: Maginot Hattı’nı Finlandiya, Sovyetlere karşı kurdu.
    visual: { kind: table, headers: [Hat, Kuran ülke], rows: [[Maginot, Fransa], [Siegfried, Almanya], [Mannerheim, Finlandiya]], highlight: [Maginot] }
  - id: cxrqbq86
    front: Fransa’nın 1940’ta yenilmesinden sonra Mareşal Pétain’in kurduğu, Almanya ile iş birliği yapan yönetim hangisidir?
    back: Vichy Hükûmeti
    explanation: General de Gaulle ise Londra’dan Özgür Fransa direnişini yönetti.
    trueStatement: Vichy Hükûmeti’nin başında Mareşal Pétain vardı.
    falseStatement: Vichy Hükûmeti’nin başında General de Gaulle vardı.
    visual: { kind: comparison, columns: [{ title: Vichy Hükûmeti, items: [Pétain, Almanya ile iş birliği] }, { title: Özgür Fransa, items: [De Gaulle, Müttefiklerle direniş] }], highlight: [Vichy Hükûmeti] }
  - id: n96u6v43
    front: Almanya’nın 22 Haziran 1941’de Sovyetler Birliği’ne başlattığı saldırının kod adı nedir?
    back: Barbarossa Harekâtı
    explanation: Saldırı Sovyetleri Müttefiklerin safına geçirdi; ilerleyiş kışın Moskova önünde durdu.
    trueStatement: Barbarossa Harekâtı Sovyetler Birliği’ne karşı yapıldı.
    falseStatement: Barbarossa Harekâtı İngiltere’ye karşı yapıldı.
    visual: { shared: war, highlight: [Barbarossa Harekâtı] }
  - id: p0qpcorq
    front: ABD hangi olay üzerine II. Dünya Savaşı’na girdi?
    back: Pearl Harbor Baskını
    explanation: Japonya 7 Aralık 1941’de Hawaii’deki Amerikan donanma üssünü vurdu.
    trueStatement: ABD, Pearl Harbor Baskını üzerine savaşa girdi.
    falseStatement: ABD, Paris’in işgali üzerine savaşa girdi.
    visual: { shared: war, highlight: [Pearl Harbor] }
  - id: ottvwkv3
    front: ABD’nin savaşa girmeden önce Müttefiklere silah ve malzeme vermesini sağlayan 1941 yasası hangisidir?
    back: Ödünç Verme ve Kiralama Yasası
    explanation: İngiltere ve Sovyetlerin yanında Türkiye de bu yardımlardan yararlandı.
    trueStatement: ABD 1941’de Müttefikleri Ödünç Verme ve Kiralama Yasası’yla destekledi.
    falseStatement: ABD 1941’de Müttefikleri Marshall Planı’yla destekledi.
    visual: { kind: steps, steps: [Tarafsızlık yasaları, Ödünç Verme ve Kiralama, Savaşa giriş], highlight: [Ödünç Verme ve Kiralama], caption: ABD’nin değişen tutumu }
  - id: vtmxwd9q
    front: Roosevelt ile Churchill’in Ağustos 1941’de yayımladığı ve BM’nin ilkelerine temel olan belge hangisidir?
    back: Atlantik Bildirisi
    explanation: Toprak kazancı aranmayacağını ve halkların kendi yönetimini seçebileceğini duyurdu.
    trueStatement: Atlantik Bildirisi’ni Roosevelt ve Churchill yayımladı.
    falseStatement: Atlantik Bildirisi’ni Hitler ve Mussolini yayımladı.
    visual: { shared: war, highlight: [Atlantik Bildirisi] }
  - id: mmbevc3r
    front: Alman 6. Ordusunun Şubat 1943’te teslim olduğu, Doğu Cephesi’nin dönüm noktası sayılan muharebe hangisidir?
    back: Stalingrad Muharebesi
    explanation: Volga kıyısındaki yenilgiden sonra üstünlük Sovyetlere geçti; Türkiye üzerindeki Müttefik baskısı arttı.
    trueStatement: Alman 6. Ordusu Stalingrad’da teslim oldu.
    falseStatement: Alman 6. Ordusu Leningrad’da teslim oldu.
    visual: { shared: war, highlight: [Stalingrad’da teslim] }
  - id: ihqkud2a
    front: Rommel’in Süveyş’e ilerleyişi 1942’de Mısır’da hangi muharebeyle durduruldu?
    back: El Alameyn Muharebesi
    explanation: İngiliz zaferinin ardından Mihver kuvvetleri 1943’te Kuzey Afrika’dan çıkarıldı.
    trueStatement: El Alameyn, Kuzey Afrika’daki savaşın dönüm noktasıdır.
    falseStatement: Kursk, Kuzey Afrika’daki savaşın dönüm noktasıdır.
    visual: { shared: war, highlight: [El Alameyn] }
  - id: t3fsk7tv
    front: Japonya’nın Haziran 1942’de dört uçak gemisini yitirdiği, Pasifik’teki dönüm noktası hangi muharebedir?
    back: Midway Muharebesi
    explanation: Japon ilerleyişi durdu; ABD sonraki yıllarda adadan adaya ilerledi.
    trueStatement: Midway Muharebesi’ni ABD kazandı.
    falseStatement: Midway Muharebesi’ni Japonya kazandı.
    visual: { shared: war, highlight: [Midway] }
  - id: pjkjuyr8
    front: Müttefikler 6 Haziran 1944’te Fransa’da yeni bir cepheyi hangi harekâtla açtı?
    back: Normandiya Çıkarması
    explanation: General Eisenhower komutasındaki harekâtın ardından Paris ağustosta kurtarıldı.
    trueStatement: Müttefikler Haziran 1944’te Normandiya’ya çıktı.
    falseStatement: Müttefikler Haziran 1944’te Sicilya’ya ilk çıkarmayı yaptı.
    visual: { shared: war, highlight: [Normandiya Çıkarması] }
  - id: woxm3dqg
    front: Üç büyük Mihver devletinden ilk teslim olan hangisidir?
    back: İtalya
    explanation: Sicilya çıkarmasından sonra Mussolini devrildi; yeni hükûmet Eylül 1943’te ateşkes yaptı.
    trueStatement: Üç büyük Mihver devletinden önce İtalya teslim oldu.
    falseStatement: Üç büyük Mihver devletinden önce Japonya teslim oldu.
    visual: { shared: war, highlight: [İtalya teslim oldu] }
  - id: h409lr6d
    front: ABD Ağustos 1945’te hangi iki Japon şehrine atom bombası attı?
    back: Hiroşima ve Nagazaki
    explanation: 6 ve 9 Ağustos’taki saldırıların ardından Japonya teslim oldu ve savaş bitti.
    trueStatement: Atom bombaları Hiroşima ve Nagazaki’ye atıldı.
    falseStatement: Atom bombaları Tokyo ve Osaka’ya atıldı.
    visual: { shared: war, highlight: [Atom bombaları] }
  - id: ptrxxvay
    front: Mihver devletlerinin “kayıtsız şartsız teslimine” kadar savaşılacağı Ocak 1943’te hangi konferansta açıklandı?
    back: Kazablanka Konferansı
    explanation: Roosevelt ve Churchill Fas’ta buluştu; Türkiye’nin savaşa çekilmesini de görüştüler.
    trueStatement: Kayıtsız şartsız teslim ilkesi Kazablanka’da açıklandı.
    falseStatement: Kayıtsız şartsız teslim ilkesi Münih’te açıklandı.
    visual: { shared: conferences, highlight: [Kazablanka (1943)] }
  - id: dl76str2
    front: Roosevelt, Churchill ve Stalin ilk kez hangi konferansta üçü birlikte bir araya geldi?
    back: Tahran Konferansı
    explanation: 1943 sonundaki toplantıda Fransa’ya çıkarma yapılması ve Türkiye’nin savaşa girmesi ele alındı.
    trueStatement: Üç Büyükler ilk kez Tahran’da buluştu.
    falseStatement: Üç Büyükler ilk kez Yalta’da buluştu.
    visual: { shared: conferences, highlight: [Tahran (1943)] }
  - id: hx16ci4o
    front: Almanya’nın tesliminden sonra, 1945 yazında Berlin yakınında toplanan Müttefik konferansı hangisidir?
    back: Potsdam Konferansı
    explanation: Almanya’nın işgal yönetimi düzenlendi; Sovyetlerin Boğazlarla ilgili istekleri de görüşüldü.
    trueStatement: Potsdam Konferansı, Almanya teslim olduktan sonra toplandı.
    falseStatement: Yalta Konferansı, Almanya teslim olduktan sonra toplandı.
    visual: { shared: conferences, highlight: [Potsdam (1945)] }
  - id: f62ekorq
    front: Nazi yöneticileri 1945-1946’da hangi şehirde kurulan uluslararası mahkemede yargılandı?
    back: Nürnberg
    explanation: Savaş suçları ve insanlığa karşı suçlar için kişiler sorumlu tutuldu; Japon yöneticiler Tokyo’da yargılandı.
    trueStatement: Nazi yöneticileri Nürnberg’de yargılandı.
    falseStatement: Nazi yöneticileri Cenevre’de yargılandı.
    visual: { kind: table, headers: [Mahkeme, Yargılananlar], rows: [[Nürnberg, Alman yöneticiler], [Tokyo, Japon yöneticiler]], highlight: [Nürnberg] }
  - id: cphuqf24
    front: Nazi Almanyası’nın yaklaşık altı milyon Yahudi’yi sistemli biçimde öldürmesine ne ad verilir?
    back: Holokost
    explanation: Bu kıyımın ardından Birleşmiş Milletler 1948’de Soykırım Sözleşmesi’ni kabul etti.
    trueStatement: Holokost, Nazilerin Yahudilere uyguladığı soykırımdır.
    falseStatement: Anschluss, Nazilerin Yahudilere uyguladığı soykırımın adıdır.
    visual: { kind: timeline, events: [{ date: 1935, label: Irkçı Nürnberg Yasaları }, { date: 1941-1945, label: Holokost }, { date: 1948, label: Soykırım Sözleşmesi }], highlight: [Holokost] }
  - id: t3nel0sp
    front: IMF ile Dünya Bankasının kurulması 1944’te hangi konferansta kararlaştırıldı?
    back: Bretton Woods Konferansı
    explanation: Altına bağlı dolar, savaş sonrası para düzeninin merkezine yerleşti.
    trueStatement: Savaş sonrası para düzeni Bretton Woods’ta kuruldu.
    falseStatement: Savaş sonrası para düzeni Locarno’da kuruldu.
    visual: { kind: hierarchy, root: Bretton Woods (1944), children: [{ label: IMF, detail: Kur ve ödemeler dengesi }, { label: Dünya Bankası, detail: Yeniden imar ve kalkınma }], highlight: [Bretton Woods (1944)] }
  - id: yw407f78
    front: İtalya, On İki Ada’yı 1947 Paris Antlaşması’yla hangi devlete bıraktı?
    back: Yunanistan
    explanation: Adaların askerden arındırılması koşulu kondu; Türkiye bu antlaşmanın tarafı değildi.
    trueStatement: On İki Ada 1947’de Yunanistan’a bırakıldı.
    falseStatement: On İki Ada 1947’de İngiltere’ye bırakıldı.
    visual: { kind: map, markers: [{ label: Rodos, lat: 36.2, lon: 28.0 }, { label: İstanköy, lat: 36.85, lon: 27.15 }, { label: Meis, lat: 36.14, lon: 29.58 }] }
  - id: pclyriku
    front: Mayıs 1944’te Stalin’in emriyle Karadeniz’in kuzeyindeki yurtlarından topluca sürülen Türk topluluğu hangisidir?
    back: Kırım Tatarları
    explanation: Çoğu Özbekistan’a gönderildi; aynı yılın kasımında Ahıska Türkleri de Gürcistan’dan sürüldü.
    trueStatement: Kırım Tatarları 1944’te Orta Asya’ya sürüldü.
    falseStatement: Batı Trakya Türkleri 1944’te Orta Asya’ya sürüldü.
    visual: { kind: timeline, events: [{ date: Kasım 1943, label: Karaçaylar }, { date: Mart 1944, label: Balkarlar }, { date: Mayıs 1944, label: Kırım Tatarları }, { date: Kasım 1944, label: Ahıska Türkleri }], highlight: [Kırım Tatarları], caption: Sovyet sürgünleri }
  - id: nz4jh3o1
    front: I. Dünya Savaşı’ndan sonra Suriye ve Lübnan hangi devletin mandasına verildi?
    back: Fransa
    explanation: 1920’deki paylaşımda Irak ve Filistin ise İngiltere’ye bırakıldı.
    trueStatement: İki savaş arasında Lübnan, Fransız mandası altındaydı.
    falseStatement: İki savaş arasında Irak, Fransız mandası altındaydı.
    visual: { kind: comparison, columns: [{ title: Fransız mandası, items: [Suriye, Lübnan] }, { title: İngiliz mandası, items: [Irak, Filistin, Ürdün] }], highlight: [Fransız mandası] }
