title: Atatürk İnkılapları
icon: light-bulb
levels: [P3, P93, P94]
sortIndex: 150
sharedVisuals:
  political:
    kind: timeline
    events:
      - { date: 1 Kasım 1922, label: Saltanat kaldırıldı }
      - { date: 17 Kasım 1922, label: Vahdettin ülkeden ayrıldı }
      - { date: 13 Ekim 1923, label: Ankara başkent oldu }
      - { date: 29 Ekim 1923, label: Cumhuriyet ilan edildi }
      - { date: 3 Mart 1924, label: Halifelik kaldırıldı }
      - { date: 20 Nisan 1924, label: Yeni anayasa }
      - { date: 10 Nisan 1928, label: Devlet dini hükmü çıkarıldı }
  leaders:
    kind: table
    headers: [Makam, Cumhuriyet’in ilki]
    rows:
      - [Cumhurbaşkanı, Mustafa Kemal]
      - [Başbakan, İsmet İnönü]
      - [Meclis başkanı, Fethi Okyar]
  march:
    kind: table
    headers: [3 Mart 1924, Sonuç]
    rows:
      - [Halifelik, Kaldırıldı]
      - [Osmanlı hanedanı, Yurt dışına çıkarıldı]
      - [Şeriye ve Evkaf Vekâleti, Diyanet ve Vakıflar olarak ayrıldı]
      - [Erkân-ı Harbiye Vekâleti, Genelkurmay hükûmetten ayrıldı]
      - [Okullar, Maarif Vekâletine bağlandı]
  codes:
    kind: table
    headers: [Kanun, Örnek alınan]
    rows:
      - [Medeni Kanun (1926), İsviçre]
      - [Borçlar Kanunu (1926), İsviçre]
      - [Ceza Kanunu (1926), İtalya]
      - [Ceza Muhakemeleri Usulü (1929), Almanya]
  women:
    kind: timeline
    events:
      - { date: 1926, label: Medeni haklar }
      - { date: 1930, label: Belediye seçimleri }
      - { date: 1933, label: Muhtarlık seçimleri }
      - { date: 1934, label: Milletvekili seçimleri }
      - { date: 1935, label: Kadınlar Mecliste }
  education:
    kind: timeline
    events:
      - { date: 1921, label: Maarif Kongresi }
      - { date: 1924, label: Tevhid-i Tedrisat }
      - { date: 1925, label: Ankara Hukuk Mektebi }
      - { date: 1926, label: Maarif Teşkilatı Kanunu }
      - { date: 1 Kasım 1928, label: Harf İnkılabı }
      - { date: 24 Kasım 1928, label: Millet Mektepleri Talimatnamesi }
      - { date: 1931, label: Türk Tarihi Tetkik Cemiyeti }
      - { date: Şubat 1932, label: Halkevleri }
      - { date: Temmuz 1932, label: Türk Dili Tetkik Cemiyeti }
      - { date: 1933, label: Üniversite reformu }
      - { date: 1936, label: DTCF öğretime başladı }
  social:
    kind: timeline
    events:
      - { date: 25 Kasım 1925, label: Şapka Kanunu }
      - { date: 30 Kasım 1925, label: Tekke ve zaviyeler kapatıldı }
      - { date: 26 Aralık 1925, label: Takvim ve saat kanunları }
      - { date: 1928, label: Uluslararası rakamlar }
      - { date: 1931, label: Ölçüler Kanunu }
      - { date: Haziran 1934, label: Soyadı Kanunu }
      - { date: Kasım 1934, label: Lakap ve ünvanlar kaldırıldı }
      - { date: Aralık 1934, label: Dinî kıyafet düzenlemesi }
      - { date: 1935, label: Pazar tatili }
  units:
    kind: table
    headers: [Eski, Yeni]
    rows:
      - [Rumi takvim, Miladi takvim]
      - [Alaturka saat, 24 saatlik gün]
      - [Arşın ve endaze, Metre]
      - [Okka ve dirhem, Kilogram ve gram]
      - [Cuma tatili, Pazar tatili]
  economy:
    kind: timeline
    events:
      - { date: 1923, label: İzmir İktisat Kongresi }
      - { date: 1924, label: İş Bankası }
      - { date: 1925, label: Aşar kaldırıldı }
      - { date: 1926, label: Kabotaj Kanunu }
      - { date: 1927, label: Teşvik-i Sanayi Kanunu }
      - { date: 1929, label: Koruyucu gümrük tarifesi }
      - { date: 1930, label: Merkez Bankası Kanunu }
      - { date: 1933, label: Sümerbank }
      - { date: 1934, label: Birinci Sanayi Planı }
      - { date: 1935, label: Etibank ve MTA }
      - { date: 1936, label: İş Kanunu }
  banks:
    kind: table
    headers: [Banka, Alanı]
    rows:
      - [İş Bankası (1924), Ticaret ve özel girişim]
      - [Sanayi ve Maadin (1925), Devlet fabrikalarını işletme]
      - [Emlak ve Eytam (1926), Konut ve inşaat kredisi]
      - [Merkez Bankası (1930), Banknot çıkarma]
      - [Sümerbank (1933), Dokuma ve sanayi]
      - [Etibank (1935), Maden ve enerji]
      - [Halk Bankası (1938), Esnaf kredisi]
  advisers:
    kind: table
    headers: [Uzman, Alanı]
    rows:
      - [John Dewey, Genel eğitim (1924)]
      - [Hermann Jansen, Ankara imar planı]
      - [Albert Malche, Üniversite (1932)]
      - [Paul Hindemith, Müzik eğitimi]
  societies:
    kind: table
    headers: [Eski ad, Sonraki ad]
    rows:
      - [Hilal-i Ahmer, Kızılay]
      - [Hilal-i Ahdar, Yeşilay]
      - [Himaye-i Etfal, Çocuk Esirgeme Kurumu]
      - [Türk Tayyare Cemiyeti, Türk Hava Kurumu]
cards:
  - id: smkp43bz
    front: TBMM’nin 1 Kasım 1922’de gerçekleştirdiği ve Osmanlı Devleti’ni resmen sona erdiren inkılap hangisidir?
    back: Saltanatın kaldırılması
    explanation: Millî egemenliğin önündeki en büyük engel kalktı; halifelik ise bir süre daha korundu.
    trueStatement: Saltanat, I. TBMM döneminde kaldırıldı.
    falseStatement: Saltanat, II. TBMM döneminde kaldırıldı.
    visual: { shared: political, highlight: [Saltanat kaldırıldı] }
  - id: yf6wwt4o
    front: Saltanatın kaldırılmasını hızlandıran diplomatik gelişme nedir?
    back: İstanbul Hükûmeti’nin de Lozan’a çağrılması
    explanation: TBMM, barış masasında iki başlılığı önlemek için tek temsilci olarak kalmak istedi.
    trueStatement: İstanbul’un Lozan’a çağrılması saltanatın kaldırılmasını hızlandırdı.
    falseStatement: İstanbul’un Montrö’ye çağrılması saltanatın kaldırılmasını hızlandırdı.
    visual: { kind: steps, steps: [İki hükûmet de Lozan’a çağrıldı, Temsilde ikilik doğdu, Saltanat kaldırıldı], highlight: [İki hükûmet de Lozan’a çağrıldı] }
  - id: acty6yqn
    front: Saltanat kaldırıldıktan sonra Kasım 1922’de bir İngiliz gemisiyle ülkeden ayrılan son padişah kimdir?
    back: VI. Mehmet Vahdettin
    explanation: Önce Malta’ya gitti; ayrılması üzerine Meclis halifelik makamını boşalmış saydı.
    trueStatement: Son Osmanlı padişahı VI. Mehmet Vahdettin’dir.
    falseStatement: Son Osmanlı padişahı Abdülmecit Efendi’dir.
    visual: { shared: political, highlight: [Vahdettin ülkeden ayrıldı] }
  - id: dxyzrf57
    front: TBMM’nin Kasım 1922’de seçtiği son halife kimdir?
    back: Abdülmecit Efendi
    explanation: Osmanlı hanedanındandı ancak padişahlık yetkisi yoktu; görevi 1924’te sona erdi.
    trueStatement: TBMM 1922’de Abdülmecit Efendi’yi halife seçti.
    falseStatement: TBMM 1922’de Mehmet Reşat’ı halife seçti.
    visual: { kind: comparison, columns: [{ title: Vahdettin, items: [Son padişah, Tahta verasetle çıktı] }, { title: Abdülmecit Efendi, items: [Son halife, TBMM tarafından seçildi] }], highlight: [Abdülmecit Efendi] }
  - id: bq578mh0
    front: Ankara hangi tarihte başkent ilan edildi?
    back: 13 Ekim 1923
    explanation: İsmet Paşa ve arkadaşlarının önerisi, cumhuriyetin ilanından on altı gün önce kabul edildi.
    trueStatement: Ankara, cumhuriyetin ilanından önce başkent oldu.
    falseStatement: Ankara, cumhuriyetin ilanından sonra başkent oldu.
    visual: { shared: political, highlight: [Ankara başkent oldu] }
  - id: wiqet79s
    front: Devletin rejimini belirleyen ve devlet başkanlığı sorununu çözen inkılap hangisidir?
    back: Cumhuriyetin ilanı
    explanation: 29 Ekim 1923’te yeni anayasa yapılmadı; 1921 Anayasası değiştirildi.
    trueStatement: Devlet başkanlığı sorunu cumhuriyetin ilanıyla çözüldü.
    falseStatement: Devlet başkanlığı sorunu saltanatın kaldırılmasıyla çözüldü.
    visual: { shared: political, highlight: [Cumhuriyet ilan edildi] }
  - id: juz66c3z
    front: Ekim 1923’te cumhuriyetin ilanını hızlandıran iç siyasi sorun nedir?
    back: Hükûmet bunalımı
    explanation: Fethi Bey’in istifasından sonra Meclis, bakanları tek tek seçme usulüyle yeni kurul oluşturamadı.
    trueStatement: Cumhuriyetin ilanını bir hükûmet bunalımı hızlandırdı.
    falseStatement: Cumhuriyetin ilanını Şeyh Sait İsyanı hızlandırdı.
    visual: { kind: steps, steps: [Fethi Bey Hükûmeti istifa etti, Yeni hükûmet kurulamadı, Anayasa değişikliği önerildi, Cumhuriyet ilan edildi], highlight: [Yeni hükûmet kurulamadı] }
  - id: a25wa980
    front: Cumhuriyetin ilanıyla hükûmetin kurulmasında hangi sisteme geçildi?
    back: Kabine sistemi
    explanation: Başbakanı cumhurbaşkanı, bakanları başbakan seçer; liste Meclisin onayına sunulur.
    trueStatement: Cumhuriyetin ilanıyla kabine sistemine geçildi.
    falseStatement: Cumhuriyetin ilanıyla meclis hükûmeti sistemine geçildi.
    visual: { kind: comparison, columns: [{ title: Meclis hükûmeti, items: [Bakanları Meclis tek tek seçer, Hükûmet kurmak güçtür] }, { title: Kabine sistemi, items: [Bakanları başbakan seçer, Uyumlu hükûmet kurulur] }], highlight: [Kabine sistemi] }
  - id: kadsw74v
    front: Türkiye Cumhuriyeti’nin ilk başbakanı kimdir?
    back: İsmet İnönü
    explanation: İlk cumhuriyet hükûmetini 30 Ekim 1923’te kurdu.
    trueStatement: İlk cumhuriyet hükûmetini İsmet Paşa kurdu.
    falseStatement: İlk cumhuriyet hükûmetini Rauf Bey kurdu.
    visual: { shared: leaders, highlight: [Başbakan] }
  - id: i21sdnlr
    front: Mustafa Kemal cumhurbaşkanı olunca TBMM başkanlığına kim seçildi?
    back: Fethi Bey (Okyar)
    explanation: Böylece Meclis başkanlığı ile devlet başkanlığı birbirinden ayrıldı.
    trueStatement: Cumhuriyet döneminin ilk Meclis başkanı Fethi Okyar’dır.
    falseStatement: Cumhuriyet döneminin ilk Meclis başkanı Celal Bayar’dır.
    visual: { shared: leaders, highlight: [Meclis başkanı] }
  - id: odyqnnou
    front: Halifelik hangi tarihte kaldırıldı?
    back: 3 Mart 1924
    explanation: Makam, eski rejim yanlılarının dayanağı hâline geliyor ve yönetimde ikilik görüntüsü veriyordu.
    trueStatement: Halifelik, cumhuriyetin ilanından sonra kaldırıldı.
    falseStatement: Halifelik, saltanatla aynı gün kaldırıldı.
    visual: { shared: political, highlight: [Halifelik kaldırıldı] }
  - id: wq2r2k9x
    front: Halifeliği kaldıran kanun, Osmanlı hanedanı üyeleri için hangi kararı içeriyordu?
    back: Yurt dışına çıkarılmalarını
    explanation: Saltanatın yeniden kurulmasına yönelik girişimlerin önlenmesi amaçlandı.
    trueStatement: Osmanlı hanedanı 1924’te yurt dışına çıkarıldı.
    falseStatement: Osmanlı hanedanı 1934’te yurt dışına çıkarıldı.
    visual: { shared: march, highlight: [Osmanlı hanedanı] }
  - id: sjxtswat
    front: 3 Mart 1924’te inanç ve ibadet işlerini yürütmek üzere kurulan kurum hangisidir?
    back: Diyanet İşleri Başkanlığı
    explanation: Kaldırılan Şeriye ve Evkaf Vekâletinin din hizmetlerini devraldı ve başbakanlığa bağlandı.
    trueStatement: Diyanet İşleri Başkanlığı 1924’te kuruldu.
    falseStatement: Diyanet İşleri Başkanlığı 1937’de kuruldu.
    visual: { kind: hierarchy, root: Şeriye ve Evkaf Vekâleti yerine, children: [{ label: Diyanet İşleri, detail: İnanç ve ibadet }, { label: Vakıflar Genel Müdürlüğü, detail: Vakıf malları }], highlight: [Diyanet İşleri] }
  - id: h5p052dp
    front: Din ve vakıf işlerini yürütürken 3 Mart 1924’te kaldırılan bakanlık hangisidir?
    back: Şeriye ve Evkaf Vekâleti
    explanation: Din işlerinin hükûmette temsil edilmesine son verilmesi, laikleşmenin önemli bir adımıdır.
    trueStatement: Şeriye ve Evkaf Vekâleti halifelikle aynı gün kaldırıldı.
    falseStatement: Maarif Vekâleti halifelikle aynı gün kaldırıldı.
    visual: { shared: march, highlight: [Şeriye ve Evkaf Vekâleti] }
  - id: evr6u6ja
    front: Erkân-ı Harbiye Vekâletinin 1924’te kaldırılmasının amacı neydi?
    back: Orduyu siyasetten ayırmak
    explanation: Genelkurmay başkanı artık bakanlar kurulunun üyesi olmayacaktı.
    trueStatement: Erkân-ı Harbiye Vekâleti, orduyu siyasetten ayırmak için kaldırıldı.
    falseStatement: Erkân-ı Harbiye Vekâleti, eğitimi birleştirmek için kaldırıldı.
    visual: { shared: march, highlight: [Erkân-ı Harbiye Vekâleti] }
  - id: ia29fjmx
    front: Bütün okulları Millî Eğitim Bakanlığına bağlayarak öğretim birliğini sağlayan kanun hangisidir?
    back: Tevhid-i Tedrisat Kanunu
    explanation: 3 Mart 1924’te çıktı; mektep ve medrese ikiliğinin yol açtığı kültür ayrılığını bitirmeyi amaçladı.
    trueStatement: Öğretim birliği Tevhid-i Tedrisat Kanunu’yla sağlandı.
    falseStatement: Öğretim birliği Teşkilat-ı Esasiye Kanunu’yla sağlandı.
    visual: { shared: education, highlight: [Tevhid-i Tedrisat] }
  - id: bsi5qtfv
    front: Öğretim birliğinin sağlanmasından hemen sonra, Mart 1924’te kapatılan geleneksel eğitim kurumları hangileridir?
    back: Medreseler
    explanation: Din görevlisi ve uzmanı yetiştirmek için imam hatip mektepleri ile bir ilahiyat fakültesi açıldı.
    trueStatement: Medreseler 1924’te kapatıldı.
    falseStatement: Medreseler 1933’te kapatıldı.
    visual: { kind: steps, steps: [Tevhid-i Tedrisat kabul edildi, Okullar tek bakanlığa bağlandı, Medreseler kapatıldı], highlight: [Medreseler kapatıldı] }
  - id: pc195e1y
    front: 1928’deki laikleşme adımıyla milletvekili andındaki “vallahi” sözünün yerini hangi ifade aldı?
    back: “Namusum üzerine söz veririm.”
    explanation: Devletin dinini belirten hüküm de aynı değişiklikle anayasadan çıkarıldı.
    trueStatement: Milletvekili andındaki dinî ifade 1928’de kaldırıldı.
    falseStatement: Milletvekili andındaki dinî ifade 1924’te kaldırıldı.
    visual: { kind: table, headers: [Yıl, Anttaki ifade], rows: [[1924, Vallahi], [1928, Namusum üzerine söz veririm]], highlight: [1928] }
  - id: nat8pypi
    front: 1926 tarihli Türk Medeni Kanunu hangi ülkenin kanunundan uyarlandı?
    back: İsviçre
    explanation: Dönemin en yeni, dili açık ve hâkime takdir alanı bırakan kanunlarından olduğu için seçildi.
    trueStatement: Türk Medeni Kanunu İsviçre’den uyarlandı.
    falseStatement: Türk Medeni Kanunu Fransa’dan uyarlandı.
    visual: { shared: codes, highlight: [Medeni Kanun (1926)] }
  - id: rm7yyu8p
    front: 1926’da Medeni Kanun ve Borçlar Kanunu yürürlüğe girince hangi Osmanlı kanun derlemesi kaldırıldı?
    back: Mecelle
    explanation: Fıkha dayanan bu derleme aile ve miras hukukunu kapsamıyordu.
    trueStatement: Mecelle 1926’da yürürlükten kalktı.
    falseStatement: Mecelle 1934’te yürürlükten kalktı.
    visual: { kind: comparison, columns: [{ title: Mecelle, items: [Fıkha dayanır, Aile ve mirası kapsamaz] }, { title: Medeni Kanun, items: [Laik esaslara dayanır, Aile ve mirası da düzenler] }], highlight: [Mecelle] }
  - id: x7jyro2l
    front: Tek eşliliği ve resmî nikâhı zorunlu kılan, mirasta kadınla erkeği eşitleyen kanun hangisidir?
    back: Türk Medeni Kanunu
    explanation: 17 Şubat 1926’da kabul edildi; kadına da eşit koşullarla boşanma davası açma hakkı tanıdı.
    trueStatement: Mirasta kadın erkek eşitliği Medeni Kanun’la sağlandı.
    falseStatement: Mirasta kadın erkek eşitliği Soyadı Kanunu’yla sağlandı.
    visual: { kind: hierarchy, root: Medeni Kanun (1926), children: [{ label: Tek eşlilik }, { label: Resmî nikâh }, { label: Mirasta eşitlik }, { label: Boşanma hakkı }], highlight: [Medeni Kanun (1926)] }
  - id: np656qks
    front: Kadınlar 1926 Medeni Kanunu’yla sosyal ve ekonomik haklar kazanırken hangi tür haklar için 1930’ları bekledi?
    back: Siyasi haklar
    explanation: Seçme ve seçilme özel hukukun konusu değildir; ayrı kanunlarla ve anayasa değişikliğiyle tanındı.
    trueStatement: Medeni Kanun, kadınlara boşanma davası açma hakkı tanıdı.
    falseStatement: Medeni Kanun, kadınlara seçme ve seçilme hakkı tanıdı.
    visual: { kind: comparison, columns: [{ title: Medeni haklar (1926), items: [Miras, Boşanma] }, { title: Siyasi haklar (1930-1934), items: [Seçme, Seçilme] }], highlight: [Siyasi haklar (1930-1934)] }
  - id: qc15ac7d
    front: Medeni Kanun’un bütün vatandaşlara din ayrımı olmadan uygulanması hukuk alanında neyi sağladı?
    back: Hukuk birliğini
    explanation: Gayrimüslim cemaatler de ayrı aile hukuku uygulamasından vazgeçti.
    trueStatement: Medeni Kanun, bütün vatandaşları aynı aile hukukuna bağladı.
    falseStatement: Medeni Kanun, her cemaati kendi dinî aile hukukuna bağladı.
    visual: { kind: steps, steps: [Dine göre farklı kurallar, Herkes için tek Medeni Kanun, Hukuk birliği], highlight: [Hukuk birliği] }
  - id: m0m2l80y
    front: 1926’da Medeni Kanun’un gerekçesini yazan adalet bakanı kimdir?
    back: Mahmut Esat Bozkurt
    explanation: İsviçre’de hukuk doktorası yapmıştı; hukuk inkılabının başlıca yürütücüsüdür.
    trueStatement: Medeni Kanun kabul edilirken adalet bakanı Mahmut Esat’tı.
    falseStatement: Medeni Kanun kabul edilirken adalet bakanı Refik Saydam’dı.
    visual: { kind: table, headers: [Bakan, Öncülük ettiği], rows: [[Mahmut Esat Bozkurt, Hukuk inkılabı], [Mustafa Necati, Millet Mektepleri], [Refik Saydam, Sağlık örgütü]], highlight: [Mahmut Esat Bozkurt] }
  - id: v5ky269d
    front: 1926 tarihli Türk Ceza Kanunu hangi ülkeden uyarlandı?
    back: İtalya
    explanation: 1889 tarihli Zanardelli Kanunu örnek alındı; ceza yargılaması usulü ise Almanya’dan geldi.
    trueStatement: 1926 Türk Ceza Kanunu İtalya’dan uyarlandı.
    falseStatement: 1926 Türk Ceza Kanunu İsviçre’den uyarlandı.
    visual: { shared: codes, highlight: [Ceza Kanunu (1926)] }
  - id: gqkyetko
    front: 1929 tarihli Ceza Muhakemeleri Usulü Kanunu hangi ülkeden uyarlandı?
    back: Almanya
    explanation: Suç ve cezaları belirleyen kanunla yargılama usulünü belirleyen kanun farklı ülkelerden alındı.
    trueStatement: 1929 Ceza Muhakemeleri Usulü Kanunu Almanya’dan uyarlandı.
    falseStatement: 1929 Ceza Muhakemeleri Usulü Kanunu İngiltere’den uyarlandı.
    visual: { shared: codes, highlight: [Ceza Muhakemeleri Usulü (1929)] }
  - id: mjr2fpog
    front: Yargıda birliği sağlamak için Nisan 1924’te kaldırılan dinî mahkemeler hangileridir?
    back: Şeriye mahkemeleri
    explanation: Kadıların baktığı davalar genel mahkemelere devredildi.
    trueStatement: Şeriye mahkemeleri 1924’te kaldırıldı.
    falseStatement: İstiklal Mahkemeleri 1924’te kesin olarak kaldırıldı.
    visual: { kind: timeline, events: [{ date: 1924, label: Şeriye mahkemeleri kaldırıldı }, { date: 1925, label: Ankara Hukuk Mektebi }, { date: 1926, label: Medeni Kanun }], highlight: [Şeriye mahkemeleri kaldırıldı] }
  - id: kui4sp3z
    front: Yeni hukuk düzenini uygulayacak kadroları yetiştirmek için 1925’te başkentte açılan okul hangisidir?
    back: Ankara Hukuk Mektebi
    explanation: Bugünkü Ankara Üniversitesi Hukuk Fakültesinin temelidir; açılışını Mustafa Kemal yaptı.
    trueStatement: Ankara Hukuk Mektebi 1925’te açıldı.
    falseStatement: Ankara Hukuk Mektebi 1936’da açıldı.
    visual: { shared: education, highlight: [Ankara Hukuk Mektebi] }
  - id: mwyyjyyf
    front: Türk kadınları seçme ve seçilme hakkını ilk olarak hangi seçimler için kazandı?
    back: Belediye seçimleri
    explanation: Sıra BMV diye kodlanır; belediye 1930, muhtarlık 1933, vekillik 1934.
    trueStatement: Kadınlar ilk siyasi haklarını belediye seçimleri için aldı.
    falseStatement: Kadınlar ilk siyasi haklarını muhtarlık seçimleri için aldı.
    visual: { shared: women, highlight: [Belediye seçimleri] }
  - id: vbpyoi9z
    front: Kadınlara 1933’te Köy Kanunu’ndaki değişiklikle hangi hak tanındı?
    back: Muhtar ve ihtiyar heyeti seçme ve seçilme
    explanation: Aydın’ın Çine ilçesinde seçilen Gül Esin ilk kadın muhtar olarak anılır.
    trueStatement: Kadınlar 1933’te muhtar seçilme hakkını kazandı.
    falseStatement: Kadınlar 1926’da muhtar seçilme hakkını kazandı.
    visual: { shared: women, highlight: [Muhtarlık seçimleri] }
  - id: no7g5iot
    front: Kadınlara milletvekili seçme ve seçilme hakkı hangi yıl tanındı?
    back: 1934
    explanation: 5 Aralık’taki anayasa değişikliğinin ardından kadınlar ilk kez 1935 seçimleriyle Meclise girdi.
    trueStatement: Kadınlar milletvekili seçilme hakkını 1934’te kazandı.
    falseStatement: Kadınlar milletvekili seçilme hakkını 1930’da kazandı.
    visual: { shared: women, highlight: [Milletvekili seçimleri] }
  - id: gb4i8kne
    front: Kütahya-Eskişehir Muharebeleri sürerken Ankara’da toplanan eğitim toplantısı hangisidir?
    back: Maarif Kongresi
    explanation: Temmuz 1921’de savaşa rağmen ertelenmemesi, eğitime verilen önemi gösterir.
    trueStatement: Maarif Kongresi, Kurtuluş Savaşı sürerken toplandı.
    falseStatement: Maarif Kongresi, Harf İnkılabı’ndan sonra toplandı.
    visual: { shared: education, highlight: [Maarif Kongresi] }
  - id: c9wbxwcb
    front: Okul açmayı bakanlık iznine bağlayan ve okul türlerini düzenleyen 1926 tarihli kanun hangisidir?
    back: Maarif Teşkilatı Hakkında Kanun
    explanation: Öğretim birliğinin ardından ilk ve ortaöğretimin örgüt yapısını belirledi.
    trueStatement: 1926’da eğitim örgütü Maarif Teşkilatı Kanunu’yla düzenlendi.
    falseStatement: 1926’da eğitim örgütü Maarif-i Umumiye Nizamnamesi’yle kuruldu.
    visual: { shared: education, highlight: [Maarif Teşkilatı Kanunu] }
  - id: e706pei6
    front: Latin esaslı yeni Türk harfleri hangi tarihte kabul edildi?
    back: 1 Kasım 1928
    explanation: Türkçenin ses yapısına uygun bir alfabeyle okuma yazmayı kolaylaştırmak amaçlandı.
    trueStatement: Yeni Türk harfleri 1928’de kabul edildi.
    falseStatement: Yeni Türk harfleri 1924’te kabul edildi.
    visual: { shared: education, highlight: [Harf İnkılabı] }
  - id: edwng9ez
    front: Yeni harfleri yetişkinlere öğretmek için açılan kurumlar hangileridir?
    back: Millet Mektepleri
    explanation: Okul çağını geçmiş kadın ve erkeklere yönelik kurslarla okuma yazma seferberliği başlatıldı.
    trueStatement: Yetişkinlere yeni harfleri öğretmek için Millet Mektepleri açıldı.
    falseStatement: Yetişkinlere yeni harfleri öğretmek için sıbyan mektepleri açıldı.
    visual: { kind: steps, steps: [Yeni harfler kabul edildi, Millet Mektepleri açıldı, Okuryazarlık arttı], highlight: [Millet Mektepleri açıldı] }
  - id: t9alwnqe
    front: 24 Kasım 1928 tarihli Millet Mektepleri Talimatnamesi Mustafa Kemal’e hangi ünvanı verdi?
    back: Başöğretmen
    explanation: Bu tarih 1981’den beri Öğretmenler Günü olarak kutlanır.
    trueStatement: Mustafa Kemal, Başöğretmen ünvanını 1928’de aldı.
    falseStatement: Mustafa Kemal, Başöğretmen ünvanını 1921’de aldı.
    visual: { shared: education, highlight: [Millet Mektepleri Talimatnamesi] }
  - id: y7607wf0
    front: Mustafa Kemal yeni harfleri Ağustos 1928’de halka İstanbul’un neresinde duyurdu?
    back: Sarayburnu (Gülhane) Parkı
    explanation: Ardından yurt gezilerine çıkıp kara tahta başında ders verdi; kanun kasımda çıktı.
    trueStatement: Yeni harfler halka Sarayburnu’ndaki konuşmayla duyuruldu.
    falseStatement: Yeni harfler halka Sultanahmet Mitingi’yle duyuruldu.
    visual: { kind: timeline, events: [{ date: Haziran 1928, label: Dil Encümeni çalışmaya başladı }, { date: Ağustos 1928, label: Sarayburnu konuşması }, { date: Kasım 1928, label: Harf Kanunu }], highlight: [Sarayburnu konuşması] }
  - id: dijc052w
    front: Harf İnkılabı sırasında millî eğitim bakanı kimdi?
    back: Mustafa Necati
    explanation: Millet Mekteplerini örgütledi ve derslerin başladığı 1 Ocak 1929’da öldü.
    trueStatement: Harf İnkılabı, Mustafa Necati’nin bakanlığında yapıldı.
    falseStatement: Harf İnkılabı, Hasan Âli Yücel’in bakanlığında yapıldı.
    visual: { kind: table, headers: [Eğitim bakanı, Dönemindeki adım], rows: [[Vasıf Çınar, Medreselerin kapatılması], [Mustafa Necati, Harf İnkılabı], [Reşit Galip, Üniversite reformu], [Saffet Arıkan, Köy eğitmenleri]], highlight: [Mustafa Necati] }
  - id: l5h0m9pw
    front: Türklerin İslamiyet öncesi geçmişini de bilimsel olarak araştırmak için 1931’de kurulan kurum hangisidir?
    back: Türk Tarih Kurumu
    explanation: İlk adı Türk Tarihi Tetkik Cemiyetidir; hanedan merkezli anlayış yerine millî tarihi öne çıkardı.
    trueStatement: Türk Tarih Kurumu, Türk Dil Kurumundan önce kuruldu.
    falseStatement: Türk Tarih Kurumu, Türk Dil Kurumundan sonra kuruldu.
    visual: { shared: education, highlight: [Türk Tarihi Tetkik Cemiyeti] }
  - id: m903j2lm
    front: Türkçeyi araştırmak, sadeleştirmek ve bilim dili yapmak için 1932’de kurulan kurum hangisidir?
    back: Türk Dil Kurumu
    explanation: Türk Dili Tetkik Cemiyeti adıyla kuruldu; ilk başkanı Samih Rifat’tır.
    trueStatement: Türk Dili Tetkik Cemiyeti 1932’de kuruldu.
    falseStatement: Türk Dili Tetkik Cemiyeti 1924’te kuruldu.
    visual: { shared: education, highlight: [Türk Dili Tetkik Cemiyeti] }
  - id: kxnbvmoc
    front: Türk Tarih Kurumunun 1937’den beri yayımladığı, adını Atatürk’ün koyduğu dergi hangisidir?
    back: Belleten
    explanation: Tarih ve arkeoloji araştırmalarını bilim dünyasına duyurmak için çıkarıldı.
    trueStatement: Belleten, Türk Tarih Kurumunun dergisidir.
    falseStatement: Kadro, Türk Tarih Kurumunun dergisidir.
    visual: { kind: table, headers: [Dergi, Yayımlayan], rows: [[Belleten, Türk Tarih Kurumu], [Ülkü, Ankara Halkevi], [Türk Yurdu, Türk Ocakları]], highlight: [Belleten] }
  - id: yncz61r5
    front: Orta Asya’yı uygarlığın beşiği sayan ve 1930’larda resmî olarak savunulan tarih görüşü hangisidir?
    back: Türk Tarih Tezi
    explanation: Türkleri küçümseyen Batılı iddialara karşı geliştirildi; birçok savı bugün bilimsel kabul görmez.
    trueStatement: Türk Tarih Tezi, Türk tarihini Orta Asya’dan başlatır.
    falseStatement: Türk Tarih Tezi, Türk tarihini Osmanlı’nın kuruluşundan başlatır.
    visual: { kind: timeline, events: [{ date: 1930, label: Türk Tarihinin Ana Hatları }, { date: 1931, label: Tarih Cemiyeti kuruldu }, { date: 1932, label: Tez ilk Tarih Kongresi’nde tartışıldı }], highlight: [Tez ilk Tarih Kongresi’nde tartışıldı] }
  - id: tvbqfv06
    front: Türkçenin dünya dillerine kaynaklık ettiğini öne süren 1930’ların dil kuramı hangisidir?
    back: Güneş-Dil Teorisi
    explanation: 1936’daki Üçüncü Dil Kurultayı’nda işlendi; bilimsel kabul görmedi ve sonradan bırakıldı.
    trueStatement: Güneş-Dil Teorisi 1930’larda ortaya atıldı.
    falseStatement: Güneş-Dil Teorisi Tanzimat döneminde ortaya atıldı.
    visual: { kind: timeline, events: [{ date: 1932, label: Birinci Dil Kurultayı }, { date: 1934, label: İkinci Dil Kurultayı }, { date: 1936, label: Üçüncü Kurultay ve Güneş-Dil Teorisi }], highlight: [Üçüncü Kurultay ve Güneş-Dil Teorisi] }
  - id: kbmpog2w
    front: İnkılapları halka benimsetmek için 1932’de açılan yaygın eğitim ve kültür kurumları hangileridir?
    back: Halkevleri
    explanation: Dil, tiyatro, spor ve köycülük gibi dokuz kolda çalıştılar; Ülkü dergisini yayımladılar.
    trueStatement: Halkevleri 1932’de açıldı.
    falseStatement: Köy Enstitüleri 1932’de açıldı.
    visual: { shared: education, highlight: [Halkevleri] }
  - id: oqu6kg5f
    front: 1931’de kapanan ve binaları Halkevlerine geçen, II. Meşrutiyet döneminden kalma dernek hangisidir?
    back: Türk Ocakları
    explanation: 1912’de kurulan derneğin malları Cumhuriyet Halk Fırkasına devredildi.
    trueStatement: Halkevleri, kapanan Türk Ocaklarının yerini aldı.
    falseStatement: Halkevleri, kapanan Köy Enstitülerinin yerini aldı.
    visual: { kind: timeline, events: [{ date: 1912, label: Türk Ocakları kuruldu }, { date: 1931, label: Türk Ocakları kapandı }, { date: 1932, label: Halkevleri açıldı }], highlight: [Türk Ocakları kapandı] }
  - id: r4kz04ig
    front: 1933 reformuyla kapatılarak yerine İstanbul Üniversitesi kurulan kurum hangisidir?
    back: Darülfünun
    explanation: Bilimsel üretimde yetersiz ve inkılaplara ilgisiz kaldığı gerekçe gösterildi.
    trueStatement: 1933’te Darülfünunun yerine İstanbul Üniversitesi kuruldu.
    falseStatement: 1933’te Darülfünunun yerine Ankara Üniversitesi kuruldu.
    visual: { shared: education, highlight: [Üniversite reformu] }
  - id: m8q9lqsr
    front: 1933 üniversite reformuna temel olan raporu hazırlayan İsviçreli profesör kimdir?
    back: Albert Malche
    explanation: 1932’de Darülfünunu inceledi; ezbere dayalı öğretimi ve araştırma eksikliğini eleştirdi.
    trueStatement: Üniversite reformu Albert Malche’ın raporuna dayanır.
    falseStatement: Üniversite reformu Hermann Jansen’in raporuna dayanır.
    visual: { shared: advisers, highlight: [Albert Malche] }
  - id: hpmgsf2r
    front: 1933’ten sonra Türk üniversitesinde görev alan mülteci bilim insanlarının çoğu hangi ülkeden geldi?
    back: Almanya
    explanation: Nazi yönetiminin görevden attığı profesörler tıp, hukuk ve iktisatta kürsüler kurdu.
    trueStatement: 1933’ten sonra Almanya’dan kaçan birçok profesör Türkiye’de çalıştı.
    falseStatement: 1933’ten sonra Japonya’dan kaçan birçok profesör Türkiye’de çalıştı.
    visual: { kind: steps, steps: [Naziler iktidara geldi, Profesörler görevden atıldı, İstanbul ve Ankara’da ders verdiler], highlight: [İstanbul ve Ankara’da ders verdiler] }
  - id: d43c7qqc
    front: 1924’te Türkiye’ye çağrılarak eğitim sistemi üzerine rapor yazan Amerikalı düşünür kimdir?
    back: John Dewey
    explanation: Okulun hayatla bağ kurmasını ve öğretmen yetiştirmeye önem verilmesini önerdi.
    trueStatement: John Dewey 1924’te Türk eğitimi üzerine rapor hazırladı.
    falseStatement: Paul Hindemith 1924’te Türk eğitimi üzerine rapor hazırladı.
    visual: { shared: advisers, highlight: [John Dewey] }
  - id: m62fa2gx
    front: Sümeroloji ve Hititoloji gibi bölümleriyle 1936’da Ankara’da öğretime başlayan fakülte hangisidir?
    back: Dil ve Tarih-Coğrafya Fakültesi
    explanation: Adını Atatürk verdi; millî kültür araştırmalarına uzman yetiştirmesi amaçlandı.
    trueStatement: Dil ve Tarih-Coğrafya Fakültesi Ankara’da açıldı.
    falseStatement: Dil ve Tarih-Coğrafya Fakültesi İstanbul’da açıldı.
    visual: { shared: education, highlight: [DTCF öğretime başladı] }
  - id: eow77ej5
    front: Askerliğini çavuş ya da onbaşı olarak yapmış köylüleri öğretici yetiştirmek için 1936’da başlatılan uygulama nedir?
    back: Köy eğitmen kursları
    explanation: İlki Eskişehir Mahmudiye’de açıldı; bu deneyim Köy Enstitülerine zemin hazırladı.
    trueStatement: Köy eğitmen kursları Atatürk döneminde başladı.
    falseStatement: Köy eğitmen kursları Demokrat Parti döneminde başladı.
    visual: { kind: map, provinces: [Eskişehir], markers: [{ label: Mahmudiye, lat: 39.5, lon: 30.99 }] }
  - id: zdf0bmih
    front: Müzik öğretmeni yetiştirmek için 1924’te Ankara’da açılan okul hangisidir?
    back: Musiki Muallim Mektebi
    explanation: 1936’da kurulan Ankara Devlet Konservatuvarının çekirdeği oldu.
    trueStatement: Musiki Muallim Mektebi 1924’te Ankara’da açıldı.
    falseStatement: Darülelhan 1924’te Ankara’da açıldı.
    visual: { kind: timeline, events: [{ date: 1924, label: Musiki Muallim Mektebi }, { date: 1934, label: Özsoy operası }, { date: 1936, label: Ankara Devlet Konservatuvarı }], highlight: [Musiki Muallim Mektebi] }
  - id: bkk6u958
    front: Osmanlı’dan kalan Sanayi-i Nefise Mektebi, Atatürk döneminde hangi adı aldı?
    back: Güzel Sanatlar Akademisi
    explanation: Resim, heykel ve mimarlık eğitimi veren kurum, bugünkü Mimar Sinan Güzel Sanatlar Üniversitesinin kökenidir.
    trueStatement: Sanayi-i Nefise Mektebi, Güzel Sanatlar Akademisine dönüştü.
    falseStatement: Sanayi-i Nefise Mektebi, Yüksek Ziraat Enstitüsüne dönüştü.
    visual: { kind: table, headers: [Osmanlı’da, Cumhuriyet’te], rows: [[Sanayi-i Nefise Mektebi, Güzel Sanatlar Akademisi], [Darülbedayi, İstanbul Şehir Tiyatrosu], [Mekteb-i Mülkiye, Siyasal Bilgiler Okulu]], highlight: [Sanayi-i Nefise Mektebi] }
  - id: mencf7vm
    front: Halk kültürü eserlerini sergilemek için Ankara’da kurulup 1930’da halka açılan müze hangisidir?
    back: Etnografya Müzesi
    explanation: Yapı, 1938-1953 arasında Atatürk’ün geçici kabrine de ev sahipliği yaptı.
    trueStatement: Ankara Etnografya Müzesi Atatürk döneminde açıldı.
    falseStatement: Ankara Etnografya Müzesi II. Abdülhamit döneminde açıldı.
    visual: { kind: timeline, events: [{ date: 1924, label: Topkapı Sarayı müze oldu }, { date: 1930, label: Etnografya Müzesi }, { date: 1937, label: Resim ve Heykel Müzesi }], highlight: [Etnografya Müzesi] }
  - id: e5i8yopd
    front: Mustafa Kemal şapkayı Ağustos 1925’te hangi ile yaptığı gezide halka tanıttı?
    back: Kastamonu
    explanation: İnebolu’da “Bu serpuşun ismine şapka denir.” dedi; kanun 25 Kasım’da çıktı.
    trueStatement: Şapka, Kastamonu gezisinde halka tanıtıldı.
    falseStatement: Şapka, Erzurum gezisinde halka tanıtıldı.
    visual: { kind: map, provinces: [Kastamonu], markers: [{ label: İnebolu, lat: 41.97, lon: 33.76 }] }
  - id: b43q4e2z
    front: 1925 Şapka Kanunu, II. Mahmut döneminde resmîleşen hangi başlığın kullanımına son verdi?
    back: Fes
    explanation: Kanun milletvekilleri ve memurlar için şapkayı zorunlu kıldı; kadın giyimini düzenlemedi.
    trueStatement: Şapka Kanunu’yla fesin kullanımı sona erdi.
    falseStatement: Şapka Kanunu’yla fesin kullanımı zorunlu oldu.
    visual: { shared: social, highlight: [Şapka Kanunu] }
  - id: eh7izs2n
    front: 30 Kasım 1925’te kabul edilen kanunla tarikatlara ait hangi kurumlar kapatıldı?
    back: Tekke ve zaviyeler
    explanation: Türbeler de kapatıldı; şeyhlik, dervişlik ve müritlik gibi sanlar yasaklandı.
    trueStatement: Tekke ve zaviyeler 1925’te kapatıldı.
    falseStatement: Tekke ve zaviyeler 1922’de kapatıldı.
    visual: { shared: social, highlight: [Tekke ve zaviyeler kapatıldı] }
  - id: yjk0xz8f
    front: Türkiye’de 1 Ocak 1926’dan itibaren resmî işlerde hangi takvim kullanılmaya başlandı?
    back: Miladi takvim
    explanation: Kanun 26 Aralık 1925’te çıktı; Rumi 1341 yılının ardından 1926 yılına geçildi.
    trueStatement: 1926’nın başında miladi takvime geçildi.
    falseStatement: 1926’nın başında Rumi takvime geçildi.
    visual: { shared: units, highlight: [Rumi takvim] }
  - id: uvtufdlh
    front: Aralık 1925’te bırakılan, gün batımını 12.00 kabul eden zaman düzeninin adı nedir?
    back: Alaturka (ezani) saat
    explanation: Yerine günü gece yarısından başlatan 24 saatlik uluslararası düzen benimsendi.
    trueStatement: 1925’te alaturka saatin yerini uluslararası saat aldı.
    falseStatement: 1925’te uluslararası saatin yerini alaturka saat aldı.
    visual: { shared: units, highlight: [Alaturka saat] }
  - id: liu07w60
    front: Takvim, saat, rakam ve ölçü değişikliklerinin dış ilişkiler bakımından ortak amacı nedir?
    back: Batı ile ticari ve resmî işlerde uyum sağlamak
    explanation: Farklı birimler yazışma ve alışverişte karışıklığa yol açıyordu.
    trueStatement: Takvim ve ölçü değişiklikleri dış ticareti kolaylaştırmayı amaçladı.
    falseStatement: Takvim ve ölçü değişiklikleri çok partili hayata geçmeyi amaçladı.
    visual: { kind: hierarchy, root: Uluslararası uyum, children: [{ label: Takvim ve saat, detail: 1925 }, { label: Rakamlar, detail: 1928 }, { label: Ölçüler, detail: 1931 }, { label: Hafta tatili, detail: 1935 }], highlight: [Uluslararası uyum] }
  - id: h3i7lg68
    front: 1931 Ölçüler Kanunu’yla arşın ve okkanın yerini hangi birimler aldı?
    back: Metre ve kilogram
    explanation: Yöreden yöreye değişen ölçüler kalkınca iç ticarette de birlik sağlandı.
    trueStatement: Ölçüler Kanunu’yla okkanın yerini kilogram aldı.
    falseStatement: Ölçüler Kanunu’yla arşının yerini kilogram aldı.
    visual: { shared: units, highlight: [Arşın ve endaze, Okka ve dirhem] }
  - id: ds9nyoio
    front: Mayıs 1928’de, Harf İnkılabı’ndan birkaç ay önce yazıyla ilgili hangi yenilik kabul edildi?
    back: Uluslararası rakamlar
    explanation: Bugün kullanılan sayı işaretlerine geçiş, alfabe değişikliğinin habercisi oldu.
    trueStatement: Uluslararası rakamlar yeni harflerden önce kabul edildi.
    falseStatement: Uluslararası rakamlar Soyadı Kanunu’ndan sonra kabul edildi.
    visual: { shared: social, highlight: [Uluslararası rakamlar] }
  - id: q6vauifn
    front: 1935’te hafta tatili cumadan hangi güne alındı?
    back: Pazar
    explanation: Batı ülkeleriyle tatil günlerinin uyuşmaması ticarette iş günü kaybına yol açıyordu.
    trueStatement: Hafta tatili 1935’te pazar gününe alındı.
    falseStatement: Hafta tatili 1924’te pazar gününe alındı.
    visual: { shared: social, highlight: [Pazar tatili] }
  - id: fcoolkfo
    front: Nüfus, tapu ve askerlik işlerindeki ad karışıklığını gidermek için 1934’te çıkarılan kanun hangisidir?
    back: Soyadı Kanunu
    explanation: Rütbe, memuriyet ve aşiret bildiren ya da gülünç olan adların alınması yasaklandı.
    trueStatement: Soyadı Kanunu 1934’te kabul edildi.
    falseStatement: Soyadı Kanunu 1926’da kabul edildi.
    visual: { shared: social, highlight: [Soyadı Kanunu] }
  - id: la5y3217
    front: Mustafa Kemal’e Atatürk soyadını 24 Kasım 1934’te hangi kurum verdi?
    back: TBMM
    explanation: Özel bir kanunla verilen bu soyadını başkalarının alması da ayrı bir kanunla yasaklandı.
    trueStatement: Atatürk soyadını TBMM bir kanunla verdi.
    falseStatement: Atatürk soyadını Türk Dil Kurumu bir kararla verdi.
    visual: { kind: timeline, events: [{ date: 21 Haziran 1934, label: Soyadı Kanunu }, { date: 24 Kasım 1934, label: TBMM Atatürk soyadını verdi }, { date: Aralık 1934, label: Bu soyadı başkalarına yasaklandı }], highlight: [TBMM Atatürk soyadını verdi] }
  - id: ni6o0rwy
    front: 1934’te ağa, efendi, bey ve paşa gibi ünvanların kaldırılmasıyla ne amaçlandı?
    back: Toplumsal eşitliği sağlamak
    explanation: Yurttaşlar kanun önünde ve resmî belgelerde yalnız adlarıyla anılacaktı.
    trueStatement: Ağa ve paşa gibi ünvanlar 1934’te kaldırıldı.
    falseStatement: Ağa ve paşa gibi ünvanlar 1922’de kaldırıldı.
    visual: { shared: social, highlight: [Lakap ve ünvanlar kaldırıldı] }
  - id: bd2mg4e1
    front: Aralık 1934 tarihli kanun, din görevlilerinin ruhani kıyafetlerini kural olarak nerede giymesine izin verdi?
    back: İbadet yerlerinde ve ayinlerde
    explanation: Kural bütün dinleri kapsıyordu; her dinden yalnız bir din adamına dışarıda giyme izni verilebilecekti.
    trueStatement: 1934’teki dinî kıyafet sınırlaması bütün dinlerin görevlilerini kapsadı.
    falseStatement: 1934’teki dinî kıyafet sınırlaması yalnız Müslüman görevlileri kapsadı.
    visual: { shared: social, highlight: [Dinî kıyafet düzenlemesi] }
  - id: pnkauxf9
    front: Yeni devletin ekonomi politikasını belirlemek için Türkiye İktisat Kongresi 1923’te hangi şehirde toplandı?
    back: İzmir
    explanation: Lozan görüşmelerine ara verildiği sırada, 17 Şubat-4 Mart arasında yapıldı.
    trueStatement: 1923 İktisat Kongresi İzmir’de toplandı.
    falseStatement: 1923 İktisat Kongresi Ankara’da toplandı.
    visual: { kind: map, provinces: [İzmir], caption: 17 Şubat-4 Mart 1923 }
  - id: zl03js6n
    front: İzmir İktisat Kongresi’nde kabul edilen ve ekonomik bağımsızlığı vurgulayan belge hangisidir?
    back: Misak-ı İktisadi
    explanation: “Ekonomi andı” demektir; çalışmayı, tutumluluğu ve yerli üretimi öne çıkarır.
    trueStatement: İzmir İktisat Kongresi’nde Misak-ı İktisadi kabul edildi.
    falseStatement: İzmir İktisat Kongresi’nde Birinci Sanayi Planı kabul edildi.
    visual: { kind: comparison, columns: [{ title: Misakımillî (1920), items: [Siyasi bağımsızlık, Mebusan Meclisi] }, { title: Misak-ı İktisadi (1923), items: [Ekonomik bağımsızlık, İzmir İktisat Kongresi] }], highlight: [Misak-ı İktisadi (1923)] }
  - id: aeiwx1ne
    front: 1923 İzmir İktisat Kongresi’ne kim başkanlık etti?
    back: Kâzım Karabekir
    explanation: Açılış konuşmasını Mustafa Kemal yaptı; dönemin iktisat vekili ise Mahmut Esat’tı.
    trueStatement: İzmir İktisat Kongresi’nin başkanı Kâzım Karabekir’di.
    falseStatement: İzmir İktisat Kongresi’nin başkanı İsmet İnönü’ydü.
    visual: { kind: table, headers: [Kişi, Kongredeki rolü], rows: [[Mustafa Kemal, Açılış konuşması], [Kâzım Karabekir, Kongre başkanı], [Mahmut Esat, İktisat vekili]], highlight: [Kâzım Karabekir] }
  - id: selwyy22
    front: İzmir İktisat Kongresi’nde hangi dört meslek grubu temsil edildi?
    back: Çiftçi, tüccar, sanayici ve işçi
    explanation: Her grup kendi isteklerini kongreye sundu; böylece geniş bir katılım hedeflendi.
    trueStatement: İzmir İktisat Kongresi’ne işçi temsilcileri de katıldı.
    falseStatement: İzmir İktisat Kongresi’ne yalnız tüccar temsilcileri katıldı.
    visual: { kind: hierarchy, root: İzmir İktisat Kongresi, children: [{ label: Çiftçi }, { label: Tüccar }, { label: Sanayici }, { label: İşçi }] }
  - id: p6ea7cvy
    front: 1923-1929 döneminde kalkınmada öncelik hangi kesime verildi?
    back: Özel girişime
    explanation: Devlet teşvik sağladı ancak sermaye ve teknik eleman yetersizliği beklenen sonucu engelledi.
    trueStatement: 1923-1929 arasında özel girişimi destekleyen bir politika izlendi.
    falseStatement: 1923-1929 arasında beş yıllık planlara dayalı bir politika izlendi.
    visual: { kind: comparison, columns: [{ title: 1923-1929, items: [Özel girişim öncelikli, Teşvik ve kredi] }, { title: 1930’lar, items: [Devlet yatırımı öncelikli, Sanayi planı] }], highlight: [1923-1929] }
  - id: cnxviv0q
    front: Köylünün yükünü hafifletmek için 1925’te kaldırılan ürün vergisi hangisidir?
    back: Aşar (öşür)
    explanation: Devlet, bütçesinin en büyük gelir kalemlerinden birinden üretimi artırmak için vazgeçti.
    trueStatement: Aşar vergisi 1925’te kaldırıldı.
    falseStatement: Ağnam vergisi 1925’te kaldırıldı.
    visual: { shared: economy, highlight: [Aşar kaldırıldı] }
  - id: xvb6dnyb
    front: Türk limanları arasında yük ve yolcu taşıma hakkını Türk gemilerine veren 1926 tarihli kanun hangisidir?
    back: Kabotaj Kanunu
    explanation: 1 Temmuz’da yürürlüğe girdi; kapitülasyonların kaldırılmasını denizlerde tamamladı.
    trueStatement: Kıyılarda taşımacılık hakkı Kabotaj Kanunu’yla Türklere geçti.
    falseStatement: Kıyılarda taşımacılık hakkı Teşvik-i Sanayi Kanunu’yla Türklere geçti.
    visual: { shared: economy, highlight: [Kabotaj Kanunu] }
  - id: ohodjgto
    front: Fabrika kuracak özel girişimcilere arazi ve vergi kolaylığı sağlayan 1927 tarihli kanun hangisidir?
    back: Teşvik-i Sanayi Kanunu
    explanation: Sermaye birikimi yetersiz olduğundan büyük sanayi yatırımları yine de gerçekleşmedi.
    trueStatement: Teşvik-i Sanayi Kanunu özel girişimi desteklemek için çıkarıldı.
    falseStatement: Teşvik-i Sanayi Kanunu özel fabrikaları kamulaştırmak için çıkarıldı.
    visual: { shared: economy, highlight: [Teşvik-i Sanayi Kanunu] }
  - id: yn930xh0
    front: Girişimcilere kredi sağlamak için 1924’te Celal Bayar yönetiminde kurulan özel banka hangisidir?
    back: Türkiye İş Bankası
    explanation: İzmir İktisat Kongresi’ndeki millî bir ticaret bankası isteğinin karşılığıdır.
    trueStatement: İş Bankasının ilk genel müdürü Celal Bayar’dır.
    falseStatement: Ziraat Bankasının kurucusu Celal Bayar’dır.
    visual: { shared: banks, highlight: [İş Bankası (1924)] }
  - id: hz89ks08
    front: Osmanlı’dan kalan devlet fabrikalarını işletmek ve sanayiye kredi vermek için 1925’te kurulan banka hangisidir?
    back: Sanayi ve Maadin Bankası
    explanation: “Maadin” madenler demektir; bankanın fabrikaları sonunda Sümerbank’a geçti.
    trueStatement: Sanayi ve Maadin Bankası 1925’te kuruldu.
    falseStatement: Etibank, sanayi kredisi için 1925’te kuruldu.
    visual: { shared: banks, highlight: [Sanayi ve Maadin (1925)] }
  - id: grj48mui
    front: Konut ve inşaat kredisi vermek için 1926’da kurulan banka hangisidir?
    back: Emlak ve Eytam Bankası
    explanation: “Eytam” yetimler demektir; banka yetim paralarını da değerlendiriyordu.
    trueStatement: Emlak ve Eytam Bankası konut kredisi için kuruldu.
    falseStatement: Emlak ve Eytam Bankası maden işletmek için kuruldu.
    visual: { shared: banks, highlight: [Emlak ve Eytam (1926)] }
  - id: aaa027hi
    front: Banknot çıkarma yetkisi 1930 tarihli kanunla hangi kuruma verildi?
    back: Türkiye Cumhuriyet Merkez Bankası
    explanation: 1931’de çalışmaya başladı; para politikasının millî bir kurumca yürütülmesini sağladı.
    trueStatement: 1930’daki kanun, banknot çıkarma yetkisini Merkez Bankasına verdi.
    falseStatement: 1930’daki kanun, banknot çıkarma yetkisini İş Bankasına verdi.
    visual: { shared: banks, highlight: [Merkez Bankası (1930)] }
  - id: pm2czm0f
    front: Devletin dokuma başta olmak üzere sanayi yatırımlarını yürütmek için 1933’te kurulan kuruluş hangisidir?
    back: Sümerbank
    explanation: Hem banka hem işletmeciydi; ilk sanayi planındaki fabrikaların çoğunu kurdu.
    trueStatement: Devletin dokuma fabrikalarını Sümerbank kurdu.
    falseStatement: Devletin dokuma fabrikalarını Etibank kurdu.
    visual: { shared: banks, highlight: [Sümerbank (1933)] }
  - id: uouq1e41
    front: Madenleri işletmek ve enerji yatırımlarını finanse etmek için 1935’te kurulan banka hangisidir?
    back: Etibank
    explanation: Adını, o dönemde Eti denen Hititlerden alır.
    trueStatement: Etibank, madencilik ve enerji alanında çalışmak üzere kuruldu.
    falseStatement: Etibank, tarım ve hayvancılık alanında çalışmak üzere kuruldu.
    visual: { shared: banks, highlight: [Etibank (1935)] }
  - id: n29ckw7s
    front: Esnaf ve küçük sanatkâra kredi vermek için 1938’de çalışmaya başlayan banka hangisidir?
    back: Halk Bankası
    explanation: Kuruluş kanunu 1933’te çıkmıştı; küçük işletmeleri tefeciden korumak amaçlandı.
    trueStatement: Halk Bankası, esnafa kredi sağlamak için kuruldu.
    falseStatement: Denizbank, esnafa kredi sağlamak için kuruldu.
    visual: { shared: banks, highlight: [Halk Bankası (1938)] }
  - id: fmad70fm
    front: 1934’te uygulamaya konan ve devlet eliyle fabrikalar kurulmasını öngören program hangisidir?
    back: Birinci Beş Yıllık Sanayi Planı
    explanation: Ham maddesi yurtta bulunan dokuma, kâğıt, cam ve kimya gibi dallara öncelik verdi.
    trueStatement: Birinci Beş Yıllık Sanayi Planı Atatürk döneminde uygulandı.
    falseStatement: Birinci Beş Yıllık Kalkınma Planı Atatürk döneminde uygulandı.
    visual: { shared: economy, highlight: [Birinci Sanayi Planı] }
  - id: a6rxfh2k
    front: Kayseri ve Nazilli dokuma fabrikaları için kredi ve teknik destek hangi ülkeden sağlandı?
    back: Sovyetler Birliği
    explanation: Kredi 1932’de İnönü’nün Moskova gezisinde kararlaştırıldı; ilk sanayi planında uzmanları da çalıştı.
    trueStatement: Kayseri dokuma fabrikası Sovyet kredisiyle kuruldu.
    falseStatement: Kayseri dokuma fabrikası Marshall yardımıyla kuruldu.
    visual: { kind: map, markers: [{ label: Kayseri (1935), lat: 38.72, lon: 35.48 }, { label: Nazilli (1937), lat: 37.91, lon: 28.32 }] }
  - id: apleldyr
    front: İkinci Beş Yıllık Sanayi Planı hangi gelişme yüzünden uygulanamadı?
    back: II. Dünya Savaşı
    explanation: Kaynaklar savunmaya ayrıldı, makine ve malzeme ithalatı güçleşti.
    trueStatement: İkinci Sanayi Planı, II. Dünya Savaşı yüzünden uygulanamadı.
    falseStatement: İkinci Sanayi Planı, Kore Savaşı yüzünden uygulanamadı.
    visual: { kind: timeline, events: [{ date: 1934, label: İlk plan başladı }, { date: 1936, label: İkinci plan hazırlandı }, { date: 1939, label: Savaş planı durdurdu }], highlight: [Savaş planı durdurdu] }
  - id: mzjmpeig
    front: Temeli 1937’de atılan, Türkiye’nin ilk entegre demir çelik fabrikası nerededir?
    back: Karabük
    explanation: Zonguldak kömürüne yakın ve kıyıdan içeride olduğu için seçildi; üretim 1939’da başladı.
    trueStatement: İlk entegre demir çelik fabrikası Karabük’te kuruldu.
    falseStatement: İlk entegre demir çelik fabrikası İskenderun’da kuruldu.
    visual: { kind: map, provinces: [Karabük] }
  - id: fjid61mz
    front: İlk sanayi planı kapsamında 1936’da üretime başlayan kâğıt fabrikası nerededir?
    back: İzmit
    explanation: Mehmet Ali Kâğıtçı’nın öncülük ettiği tesis sonradan SEKA adıyla anıldı.
    trueStatement: 1936’da İzmit’te kâğıt fabrikası üretime geçti.
    falseStatement: 1936’da Nazilli’de kâğıt fabrikası üretime geçti.
    visual: { kind: map, markers: [{ label: İzmit, lat: 40.77, lon: 29.94 }] }
  - id: xuyi6by9
    front: 1938’de açılan ve yünlü dokuma sanayisine iplik üreten Merinos Fabrikası hangi ildedir?
    back: Bursa
    explanation: Atatürk, Gemlik’teki suni ipek fabrikasını da aynı gezide açtı.
    trueStatement: Merinos Fabrikası Bursa’da açıldı.
    falseStatement: Merinos Fabrikası Malatya’da açıldı.
    visual: { kind: map, provinces: [Bursa] }
  - id: nv6zjdwx
    front: Alman Junkers ortaklığıyla 1926’da açılan TOMTAŞ uçak fabrikası hangi ildeydi?
    back: Kayseri
    explanation: Ortaklık kısa sürede bitti ancak tesis 1930’larda devlet eliyle uçak üretti.
    trueStatement: 1926’da Kayseri’de uçak fabrikası açıldı.
    falseStatement: 1926’da Karabük’te uçak fabrikası açıldı.
    visual: { kind: map, provinces: [Kayseri] }
  - id: d2ibsnyn
    front: Lozan’daki kısıtlamanın süresi dolunca Türkiye koruyucu gümrük tarifesini hangi yıl uygulamaya başladı?
    back: 1929
    explanation: Ticaret sözleşmesi, gümrük oranlarını beş yıl boyunca düşük düzeyde dondurmuştu.
    trueStatement: Türkiye 1929’da koruyucu gümrük tarifesine geçti.
    falseStatement: Türkiye 1924’te koruyucu gümrük tarifesine geçti.
    visual: { shared: economy, highlight: [Koruyucu gümrük tarifesi] }
  - id: lvoyluqd
    front: Yerli malı kullanmayı ve tutumluluğu yaymak için 1929’da kurulan dernek hangisidir?
    back: Millî İktisat ve Tasarruf Cemiyeti
    explanation: Dünya ekonomik bunalımının ardından Yerli Malı haftaları ve sergiler düzenledi.
    trueStatement: Millî İktisat ve Tasarruf Cemiyeti yerli malını özendirdi.
    falseStatement: Millî İktisat ve Tasarruf Cemiyeti ithal malını özendirdi.
    visual: { kind: steps, steps: [Dünya bunalımı başladı, Döviz sıkıntısı doğdu, Tasarruf ve yerli malı kampanyası], highlight: [Tasarruf ve yerli malı kampanyası] }
  - id: e7jp4jp2
    front: Osmanlı’dan kalan ve 1925’te devletleştirilen yabancı sermayeli tütün tekeli hangisidir?
    back: Reji İdaresi
    explanation: Kaldırılması İzmir İktisat Kongresi’nde çiftçilerin başlıca isteklerindendi.
    trueStatement: 1925’te devletleştirilen Reji İdaresi tütün tekelini yürütüyordu.
    falseStatement: 1925’te devletleştirilen Reji İdaresi kömür tekelini yürütüyordu.
    visual: { kind: steps, steps: [Yabancı sermayeli Reji, 1925’te devletleştirme, Devlet tekeli], highlight: [Yabancı sermayeli Reji] }
  - id: pmd905o8
    front: Modern tarımı çiftçiye örnekle göstermek için Atatürk’ün 1925’te Ankara’da kurduğu işletme hangisidir?
    back: Gazi (Atatürk) Orman Çiftliği
    explanation: Verimsiz sayılan arazide kuruldu; Atatürk çiftliklerini 1937’de hazineye bağışladı.
    trueStatement: Gazi Orman Çiftliği örnek tarım için Ankara’da kuruldu.
    falseStatement: Gazi Orman Çiftliği örnek tarım için İzmir’de kuruldu.
    visual: { kind: hierarchy, root: Tarımda atılan adımlar, children: [{ label: Örnek çiftlikler, detail: Gazi Orman Çiftliği }, { label: Kredi, detail: Tarım kredi kooperatifleri }, { label: Eğitim, detail: Yüksek Ziraat Enstitüsü }], highlight: [Örnek çiftlikler] }
  - id: eq4mo11l
    front: Tarım uzmanı ve veteriner yetiştirmek için 1933’te Ankara’da açılan yükseköğretim kurumu hangisidir?
    back: Yüksek Ziraat Enstitüsü
    explanation: Alman öğretim üyelerinin katkısıyla kuruldu; fakülteleri sonradan üniversitelere bağlandı.
    trueStatement: Yüksek Ziraat Enstitüsü 1933’te Ankara’da açıldı.
    falseStatement: Halkalı Ziraat Mektebi 1933’te Ankara’da açıldı.
    visual: { kind: timeline, events: [{ date: 1925, label: Gazi Orman Çiftliği }, { date: 1929, label: Zirai Kredi Kooperatifleri Kanunu }, { date: 1933, label: Yüksek Ziraat Enstitüsü }, { date: 1938, label: Toprak Mahsulleri Ofisi }], highlight: [Yüksek Ziraat Enstitüsü] }
  - id: mv7w8lmh
    front: Cumhuriyet döneminin ilk genel nüfus sayımı hangi yıl yapıldı?
    back: 1927
    explanation: Yaklaşık 13,6 milyon kişi sayıldı; kalkınma için gereken temel veriler elde edildi.
    trueStatement: Cumhuriyet’in ilk genel nüfus sayımı 1927’de yapıldı.
    falseStatement: Cumhuriyet’in ilk genel nüfus sayımı 1935’te yapıldı.
    visual: { kind: barChart, unit: milyon, bars: [{ label: 1927, value: 13.6 }, { label: 1935, value: 16.2 }, { label: 1940, value: 17.8 }], highlight: [1927], caption: İlk üç sayımda nüfus }
  - id: m48c1b2x
    front: Aşı ve serum üretmek, salgınları araştırmak için 1928’de Ankara’da kurulan kurum hangisidir?
    back: Merkez Hıfzıssıhha Müessesesi
    explanation: Adı “sağlığı koruma” demektir; koruyucu hekimlik politikasının merkezi oldu.
    trueStatement: Hıfzıssıhha Müessesesi aşı ve serum üretmek için kuruldu.
    falseStatement: Himaye-i Etfal Cemiyeti aşı ve serum üretmek için kuruldu.
    visual: { kind: timeline, events: [{ date: 1920, label: Sağlık Vekâleti }, { date: 1928, label: Hıfzıssıhha Müessesesi }, { date: 1930, label: Umumi Hıfzıssıhha Kanunu }], highlight: [Hıfzıssıhha Müessesesi] }
  - id: lulgvsrf
    front: Atatürk döneminde en uzun süre sağlık bakanlığı yapan ve numune hastanelerini yaygınlaştıran hekim kimdir?
    back: Refik Saydam
    explanation: Sıtma, verem ve trahomla savaşı örgütledi; 1939’da başbakan oldu.
    trueStatement: Atatürk döneminde sağlık örgütünü Refik Saydam geliştirdi.
    falseStatement: Atatürk döneminde sağlık örgütünü Şükrü Saracoğlu geliştirdi.
    visual: { kind: hierarchy, root: Refik Saydam dönemi, children: [{ label: Numune hastaneleri }, { label: Sıtma ve trahomla savaş }, { label: Verem dispanserleri }], highlight: [Refik Saydam dönemi] }
  - id: i5yqcek3
    front: Kimsesiz çocukları koruyan Himaye-i Etfal Cemiyeti sonradan hangi adı aldı?
    back: Çocuk Esirgeme Kurumu
    explanation: “Etfal” çocuklar demektir; 23 Nisan’ın çocuk bayramı olarak kutlanmasına öncülük etti.
    trueStatement: Himaye-i Etfal, Çocuk Esirgeme Kurumunun eski adıdır.
    falseStatement: Hilal-i Ahdar, Çocuk Esirgeme Kurumunun eski adıdır.
    visual: { shared: societies, highlight: [Himaye-i Etfal] }
  - id: yobu1kbs
    front: Havacılığı geliştirmek için 1925’te kurulan, bugünkü Türk Hava Kurumunun ilk adı nedir?
    back: Türk Tayyare Cemiyeti
    explanation: Halkın bağışlarıyla uçak aldı; 1935’te Türkkuşu uçuş okulunu açtı.
    trueStatement: Türk Hava Kurumu, Türk Tayyare Cemiyeti adıyla kuruldu.
    falseStatement: Türk Hava Kurumu, Hilal-i Ahmer Cemiyeti adıyla kuruldu.
    visual: { shared: societies, highlight: [Türk Tayyare Cemiyeti] }
  - id: etuyvmq2
    front: Atatürk’ün manevi kızı olan ilk Türk kadın savaş pilotu kimdir?
    back: Sabiha Gökçen
    explanation: Türkkuşu’nda başladığı eğitimini Eskişehir’deki askerî hava okulunda sürdürdü.
    trueStatement: İlk Türk kadın savaş pilotu Sabiha Gökçen’dir.
    falseStatement: İlk Türk kadın savaş pilotu Afet İnan’dır.
    visual: { kind: table, headers: [Öncü kadın, Alanı], rows: [[Sabiha Gökçen, Askerî havacılık], [Afet İnan, Tarih], [Safiye Ali, Hekimlik], [Süreyya Ağaoğlu, Avukatlık]], highlight: [Sabiha Gökçen] }
  - id: q0xln3wo
    front: Başkent Ankara’nın 1932’de onaylanan imar planını hazırlayan Alman şehirci kimdir?
    back: Hermann Jansen
    explanation: Uluslararası yarışmayı kazanan planı, yeşil alanlı ve düşük yoğunluklu bir kent öngörüyordu.
    trueStatement: Ankara’nın 1932 imar planını Hermann Jansen hazırladı.
    falseStatement: Ankara’nın 1932 imar planını Albert Malche hazırladı.
    visual: { shared: advisers, highlight: [Hermann Jansen] }
  - id: vpzx88l1
    front: Türkiye’de düzenli radyo yayınları 1927’de ilk olarak hangi şehirde başladı?
    back: İstanbul
    explanation: Yayınlar Sirkeci’deki Büyük Postane’den yapıldı; Ankara aynı yılın sonlarında izledi.
    trueStatement: İlk düzenli radyo yayını 1927’de İstanbul’da başladı.
    falseStatement: İlk düzenli radyo yayını 1927’de İzmir’de başladı.
    visual: { kind: map, provinces: [İstanbul], caption: Mayıs 1927 }
  - id: et49lgwd
    front: Çalışma süresini ve işçi sağlığını genel olarak düzenleyen 1936 tarihli kanun hangisidir?
    back: İş Kanunu
    explanation: Haftalık çalışmayı 48 saat olarak belirledi; grev ve lokavtı ise yasakladı.
    trueStatement: 1936 İş Kanunu çalışma sürelerini düzenledi.
    falseStatement: 1936 İş Kanunu işçilere grev hakkı tanıdı.
    visual: { shared: economy, highlight: [İş Kanunu] }
  - id: koplymkv
    front: Kırsal yerleşimlere tüzel kişilik tanıyan ve imeceyi düzenleyen 1924 tarihli kanun hangisidir?
    back: Köy Kanunu
    explanation: Muhtarın ve ihtiyar meclisinin görevlerini belirledi; nüfusun büyük bölümü kırda yaşıyordu.
    trueStatement: Köylere tüzel kişilik 1924 tarihli Köy Kanunu’yla tanındı.
    falseStatement: Köylere tüzel kişilik 1934 tarihli İskân Kanunu’yla tanındı.
    visual: { kind: hierarchy, root: Köy Kanunu (1924), children: [{ label: Muhtar }, { label: İhtiyar meclisi }, { label: Köy derneği }], highlight: [Köy Kanunu (1924)] }
  - id: vgiykkyn
    front: 1923’te halifeliğin korunması için Başbakan İsmet Paşa’ya mektup yazan iki Hintli Müslüman lider kimdir?
    back: Ağa Han ve Emir Ali
    explanation: Mektubun İstanbul basınında yayımlanması iç işlerine müdahale sayıldı ve kaldırma kararını hızlandırdı.
    trueStatement: Ağa Han ile Emir Ali’nin mektubu halifeliğin kaldırılmasını hızlandırdı.
    falseStatement: Ağa Han ile Emir Ali’nin mektubu saltanatın kaldırılmasını hızlandırdı.
    visual: { kind: timeline, events: [{ date: Ekim 1923, label: Cumhuriyet ilan edildi }, { date: Aralık 1923, label: Mektup basında çıktı }, { date: Mart 1924, label: Halifelik kaldırıldı }], highlight: [Mektup basında çıktı] }
