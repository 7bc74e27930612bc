title: Devlet Biçimleri ve Anayasa Tarihi
icon: scroll
levels: [P3, P93, P94]
sortIndex: 30
sharedVisuals:
  constitutions:
    kind: table
    headers: [Anayasa, Değiştirilmesi, Ayrıntı düzeyi]
    rows:
      - ["1921", Yumuşak, Çerçeve]
      - ["1961", Katı, Kazuistik]
      - ["1982", Katı, Kazuistik]
  ottoman:
    kind: timeline
    events:
      - { date: "1808", label: Sened-i İttifak }
      - { date: "1839", label: Tanzimat Fermanı }
      - { date: "1876", label: Kanun-ı Esasi }
      - { date: "1909", label: Kanun-ı Esasi değişiklikleri }
  early-amendments:
    kind: timeline
    events:
      - { date: "1923", label: Cumhuriyet anayasaya girdi }
      - { date: "1928", label: Devletin dini hükmü çıkarıldı }
      - { date: "1934", label: Kadınlara milletvekili seçme ve seçilme hakkı }
      - { date: "1937", label: Altı ilke anayasaya girdi }
  recent-amendments:
    kind: timeline
    events:
      - { date: "1982", label: Anayasa halkoyuyla kabul edildi }
      - { date: "1987", label: Siyasi yasaklar halkoyuyla kalktı }
      - { date: "1995", label: Seçmen yaşı 18 oldu }
      - { date: "2001", label: Temel haklarda kapsamlı değişiklik }
      - { date: "2004", label: Ölüm cezası ve DGM’ler Anayasa’dan çıktı }
      - { date: "2007", label: Cumhurbaşkanını halkın seçmesi }
      - { date: "2010", label: Bireysel başvuru ve kamu denetçiliği }
      - { date: "2017", label: Cumhurbaşkanlığı hükûmet sistemi }
  systems:
    kind: table
    headers: [Sistem, Yürütme]
    rows:
      - [Meclis hükûmeti, Meclisin elinde]
      - [Parlamenter, Meclise karşı sorumlu hükûmette]
      - [Başkanlık, Halkın seçtiği başkanda]
      - [Yarı başkanlık, Halkın seçtiği başkan ile hükûmette]
  democracy:
    kind: table
    headers: [Demokrasi, Kararı veren]
    rows:
      - [Doğrudan, Halkın kendisi]
      - [Temsilî, Seçilmiş temsilciler]
      - [Yarı doğrudan, Temsilciler ve bazı konularda halk]
  instruments:
    kind: table
    headers: [Araç, Halk ne yapar]
    rows:
      - [Referandum, Önüne konan metni oylar]
      - [Halk girişimi, İmza toplayıp kanun önerir]
      - [Halk vetosu, İmza toplayıp çıkan kanunu oylatır]
      - [Temsilcilerin azli, Seçtiği kişiyi görevden alır]
  structures:
    kind: table
    headers: [Yapı, Özelliği]
    rows:
      - [Üniter devlet, Tek yasama ve tek hukuk düzeni]
      - [Federasyon, Anayasayla bağlı federe devletler]
      - [Konfederasyon, Antlaşmayla bağlı bağımsız devletler]
  sovereignty:
    kind: table
    headers: [Yönetim, İktidar kimde]
    rows:
      - [Mutlak monarşi, Sınırsız yetkili hükümdarda]
      - [Meşruti monarşi, Hükümdar ve parlamentoda]
      - [Oligarşi, Küçük bir grupta]
      - [Teokrasi, Dine dayanan yöneticilerde]
cards:
  - id: ef6djkg3
    front: Türk anayasa tarihinin tek yumuşak anayasası hangisidir?
    back: 1921 Anayasası
    explanation: Değiştirilmesi için özel bir usul ya da nitelikli çoğunluk öngörmüyordu.
    trueStatement: Türk anayasa tarihinin tek yumuşak anayasası 1921 Anayasası’dır.
    falseStatement: Türk anayasa tarihinin tek yumuşak anayasası 1961 Anayasası’dır.
    source: 1921 Anayasası; Öğreti
    visual: { shared: constitutions, highlight: ["1921"] }
  - id: i4t78ez5
    front: Anayasa Mahkemesi hangi anayasayla kurulmuştur?
    back: 1961 Anayasası
    explanation: Böylece kanunların anayasaya uygunluğu özel bir mahkemenin denetimine bağlandı.
    trueStatement: Anayasa Mahkemesi 1961 Anayasası ile kuruldu.
    falseStatement: Anayasa Mahkemesi 1924 Anayasası ile kuruldu.
    source: 1961 Anayasası m. 145
    visual: { kind: hierarchy, root: 1961 Anayasası’nın yenilikleri, children: [{ label: Anayasa Mahkemesi }, { label: Cumhuriyet Senatosu }, { label: Yüksek Hâkimler Kurulu }, { label: Millî Güvenlik Kurulu }], highlight: [Anayasa Mahkemesi] }
  - id: n66wumnw
    front: “Egemenlik kayıtsız şartsız milletindir” ilkesi ilk kez hangi anayasada yer aldı?
    back: 1921 Anayasası
    explanation: Teşkilat-ı Esasiye Kanunu’nun ilk maddesi, egemenliğin kaynağını hanedandan millete taşıdı.
    trueStatement: Millî egemenlik ilkesi ilk kez 1921 Anayasası’nda yer aldı.
    falseStatement: Millî egemenlik ilkesi ilk kez Kanun-ı Esasi’de yer aldı.
    source: 1921 Anayasası m. 1
    visual: { kind: comparison, columns: [{ title: Kanun-ı Esasi, items: [Egemenlik Osmanlı hanedanında] }, { title: 1921 Anayasası, items: [Egemenlik millette] }], highlight: [1921 Anayasası] }
  - id: zihzh6bk
    front: 1921 Anayasası hangi hükûmet sistemini benimsemiştir?
    back: Meclis hükûmeti sistemi
    explanation: Yasama ve yürütme TBMM’de toplanmıştı; ayrı bir devlet başkanlığı makamı yoktu.
    trueStatement: 1921 Anayasası meclis hükûmeti sistemini benimsedi.
    falseStatement: 1921 Anayasası başkanlık sistemini benimsedi.
    source: 1921 Anayasası m. 2, 3
    visual: { shared: systems, highlight: [Meclis hükûmeti] }
  - id: gevlglo8
    front: Türk tarihinin ilk yazılı anayasası hangisidir?
    back: Kanun-ı Esasi (1876)
    explanation: II. Abdülhamit döneminde ilan edildi; daha önceki fermanlar anayasa değil, anayasal belgedir.
    trueStatement: İlk yazılı Türk anayasası Kanun-ı Esasi’dir.
    falseStatement: İlk yazılı Türk anayasası Teşkilat-ı Esasiye Kanunu’dur.
    source: Kanun-ı Esasi; Öğreti
    visual: { shared: ottoman, highlight: [Kanun-ı Esasi] }
  - id: tmvrh9fn
    front: Sosyal devlet ilkesi ilk kez hangi anayasada devletin nitelikleri arasında sayıldı?
    back: 1961 Anayasası
    explanation: Sendika, toplu sözleşme ve grev hakları da ilk kez bu metinle anayasal güvenceye kavuştu.
    trueStatement: Sosyal devlet ilkesi ilk kez 1961 Anayasası’nda yer aldı.
    falseStatement: Sosyal devlet ilkesi ilk kez 1982 Anayasası’nda yer aldı.
    source: 1961 Anayasası m. 2, 47
    visual: { kind: comparison, columns: [{ title: 1924 Anayasası, items: [Klasik hak ve özgürlükler] }, { title: 1961 Anayasası, items: [Sosyal devlet, Sendika ve grev hakkı, Sosyal güvenlik hakkı] }], highlight: [1961 Anayasası] }
  - id: afuoqrwf
    front: 1961 Anayasası’nda TBMM, Millet Meclisi ile hangi meclisten oluşuyordu?
    back: Cumhuriyet Senatosu
    explanation: Cumhuriyet dönemindeki tek çift meclisli düzen budur; 1982 Anayasası tek meclise döndü.
    trueStatement: 1961 Anayasası’nda TBMM’nin ikinci kanadı Cumhuriyet Senatosuydu.
    falseStatement: 1961 Anayasası’nda TBMM’nin ikinci kanadı Danışma Meclisiydi.
    source: 1961 Anayasası
    visual: { kind: hierarchy, root: TBMM (1961 Anayasası), children: [{ label: Millet Meclisi, detail: 450 milletvekili }, { label: Cumhuriyet Senatosu, detail: "Seçilmiş, atanmış ve tabii üyeler" }], highlight: [Cumhuriyet Senatosu] }
  - id: i7uwp450
    front: Halkoylamasıyla kabul edilen ilk Türk anayasası hangisidir?
    back: 1961 Anayasası
    explanation: 9 Temmuz 1961’deki oylama, Türkiye’nin ilk referandumudur.
    trueStatement: Halkoyuyla kabul edilen ilk Türk anayasası 1961 Anayasası’dır.
    falseStatement: Halkoyuyla kabul edilen ilk Türk anayasası 1924 Anayasası’dır.
    source: 1961 Anayasası; Öğreti
    visual: { kind: table, headers: [Anayasa, Kabul yolu], rows: [["1876", Padişah fermanı], ["1921", TBMM’de kabul], ["1924", TBMM’de kabul], ["1961", Halkoylaması], ["1982", Halkoylaması]], highlight: ["1961"] }
  - id: l2o40whh
    front: “Devletin dini İslam’dır” hükmü anayasadan hangi yıl çıkarıldı?
    back: "1928"
    explanation: Aynı değişiklikle milletvekili ve cumhurbaşkanı yeminlerindeki dinî ifade de kaldırıldı.
    trueStatement: Devletin dinine ilişkin hüküm anayasadan 1928’de çıkarıldı.
    falseStatement: Devletin dinine ilişkin hüküm anayasadan 1937’de çıkarıldı.
    source: 1924 Anayasası m. 2 (1222 s. K.)
    visual: { shared: early-amendments, highlight: [Devletin dini hükmü çıkarıldı] }
  - id: vledslj4
    front: Cumhuriyet, hangi anayasada yapılan değişiklikle ilan edildi?
    back: 1921 Anayasası
    explanation: 29 Ekim 1923’te yeni bir anayasa yapılmadı; yürürlükteki metin değiştirildi.
    trueStatement: Cumhuriyet, 1921 Anayasası değiştirilerek ilan edildi.
    falseStatement: Cumhuriyet, 1924 Anayasası değiştirilerek ilan edildi.
    source: 1921 Anayasası m. 1 (364 s. K.)
    visual: { kind: timeline, events: [{ date: 20 Ocak 1921, label: 1921 Anayasası }, { date: 29 Ekim 1923, label: Cumhuriyet değişikliği }, { date: 20 Nisan 1924, label: 1924 Anayasası }], highlight: [Cumhuriyet değişikliği] }
  - id: c0bcbdcx
    front: Meclis hükûmeti ile parlamenter sistemin özelliklerini birleştirdiği için “karma sistem” kurduğu söylenen anayasa hangisidir?
    back: 1924 Anayasası
    explanation: Yürütme yetkisi Meclisteydi, ancak Meclis bunu Cumhurbaşkanı ve bakanlar eliyle kullanıyordu.
    trueStatement: 1924 Anayasası karma bir hükûmet sistemi kurdu.
    falseStatement: 1924 Anayasası yarı başkanlık sistemi kurdu.
    source: 1924 Anayasası m. 5, 7; Öğreti
    visual: { kind: timeline, events: [{ date: "1921", label: Meclis hükûmeti }, { date: "1924", label: Karma sistem }, { date: "1961", label: Parlamenter sistem }, { date: "2017", label: Cumhurbaşkanlığı hükûmet sistemi }], highlight: [Karma sistem] }
  - id: azprx62h
    front: Cumhurbaşkanının halk tarafından seçilmesi hangi yılın anayasa değişikliğiyle kabul edildi?
    back: "2007"
    explanation: Daha önce Cumhurbaşkanını TBMM seçiyordu; yeni usul ilk kez 2014’te uygulandı.
    trueStatement: Cumhurbaşkanını halkın seçmesi 2007 değişikliğiyle kabul edildi.
    falseStatement: Cumhurbaşkanını halkın seçmesi 2010 değişikliğiyle kabul edildi.
    source: Anayasa m. 101 (5678 s. K.)
    visual: { shared: recent-amendments, highlight: [Cumhurbaşkanını halkın seçmesi] }
  - id: pjntucsr
    front: Anayasa Mahkemesine bireysel başvuru yolu hangi yılın anayasa değişikliğiyle getirildi?
    back: "2010"
    explanation: Aynı pakette kamu denetçiliği, kişisel verilerin korunması ve memurlara toplu sözleşme de vardı.
    trueStatement: Bireysel başvuru yolu Anayasa’ya 2010’da eklendi.
    falseStatement: Bireysel başvuru yolu Anayasa’ya 2001’de eklendi.
    source: Anayasa m. 148 (5982 s. K.)
    visual: { shared: recent-amendments, highlight: [Bireysel başvuru ve kamu denetçiliği] }
  - id: o3abvc6z
    front: Başbakanlığı ve Bakanlar Kurulunu kaldıran anayasa değişikliği hangi yıl halkoyuyla kabul edildi?
    back: "2017"
    explanation: 16 Nisan’da kabul edilen yeni sistem, 9 Temmuz 2018’de bütünüyle uygulanmaya başladı.
    trueStatement: Başbakanlık, 2017 anayasa değişikliğiyle kaldırıldı.
    falseStatement: Başbakanlık, 2007 anayasa değişikliğiyle kaldırıldı.
    source: Anayasa m. 8, 109 (6771 s. K.)
    visual: { shared: recent-amendments, highlight: [Cumhurbaşkanlığı hükûmet sistemi] }
  - id: ycd3z0ua
    front: Ölüm cezası hangi yılın değişikliğiyle Anayasa’dan bütünüyle çıkarıldı?
    back: "2004"
    explanation: 2001’de kapsamı daraltılmıştı; Devlet Güvenlik Mahkemeleri de ölüm cezasıyla aynı pakette kaldırıldı.
    trueStatement: Ölüm cezası Anayasa’dan 2004’te bütünüyle çıkarıldı.
    falseStatement: Ölüm cezası Anayasa’dan 1995’te bütünüyle çıkarıldı.
    source: Anayasa m. 38 (5170 s. K.)
    visual: { shared: recent-amendments, highlight: [Ölüm cezası ve DGM’ler Anayasa’dan çıktı] }
  - id: ufrd1mi6
    front: 1982 Anayasası döneminde bir anayasa değişikliği için yapılan ilk halkoylamasının konusu neydi?
    back: Siyasi yasakların kaldırılması
    explanation: 1987’deki oylamayla 12 Eylül öncesinin parti liderleri siyasete dönebildi.
    trueStatement: 1987 halkoylamasıyla eski siyasetçilerin yasakları kaldırıldı.
    falseStatement: 1987 halkoylamasıyla Cumhuriyet Senatosu kaldırıldı.
    source: Anayasa geçici m. 4 (3361 s. K.)
    visual: { shared: recent-amendments, highlight: [Siyasi yasaklar halkoyuyla kalktı] }
  - id: jthsaeoj
    front: Seçmen yaşı hangi yılın anayasa değişikliğiyle on sekize indirildi?
    back: "1995"
    explanation: 1982 Anayasası’nın ilk metnindeki yaş sınırı önce 1987’de, sonra bu değişiklikle düşürüldü.
    trueStatement: Seçmen yaşı 1995 değişikliğiyle on sekize indirildi.
    falseStatement: Seçmen yaşı 2017 değişikliğiyle on sekize indirildi.
    source: Anayasa m. 67 (4121 s. K.)
    visual: { shared: recent-amendments, highlight: [Seçmen yaşı 18 oldu] }
  - id: k93vkhrs
    front: Temel haklar için genel sınırlama sebepleri hangi yılın değişikliğiyle Anayasa’nın 13. maddesinden çıkarıldı?
    back: "2001"
    explanation: AB’ye uyum sürecindeki bu paket, maddeye hakkın özü ve ölçülülük güvencelerini de ekledi.
    trueStatement: Genel sınırlama sebepleri Anayasa’dan 2001’de çıkarıldı.
    falseStatement: Genel sınırlama sebepleri Anayasa’dan 1987’de çıkarıldı.
    source: Anayasa m. 13 (4709 s. K.)
    visual: { shared: recent-amendments, highlight: [Temel haklarda kapsamlı değişiklik] }
  - id: mvzplblq
    front: 1982 Anayasası’nı hazırlayan Kurucu Meclis, Millî Güvenlik Konseyi ile hangi organdan oluşuyordu?
    back: Danışma Meclisi
    explanation: Bu sivil kanadın üyelerini Konsey belirledi; metin üzerinde son söz de Konseydeydi.
    trueStatement: 1982 Anayasası’nın hazırlanmasında Danışma Meclisi görev aldı.
    falseStatement: 1982 Anayasası’nın hazırlanmasında Temsilciler Meclisi görev aldı.
    source: 2485 s. K.
    visual: { kind: steps, steps: [Danışma Meclisi taslağı hazırladı, Millî Güvenlik Konseyi son biçimi verdi, 7 Kasım 1982’de halk oyladı], highlight: [Danışma Meclisi taslağı hazırladı] }
  - id: o9ztigfp
    front: 1961 Anayasası’nı hazırlayan Kurucu Meclisin askerî kanadı hangisiydi?
    back: Millî Birlik Komitesi
    explanation: 27 Mayıs 1960’ta yönetime el koyan bu kurul, Temsilciler Meclisi ile birlikte çalıştı.
    trueStatement: 1961 Kurucu Meclisinin askerî kanadı Millî Birlik Komitesiydi.
    falseStatement: 1961 Kurucu Meclisinin askerî kanadı Millî Güvenlik Konseyiydi.
    source: 157 s. K.
    visual: { kind: hierarchy, root: 1961 Kurucu Meclisi, children: [{ label: Millî Birlik Komitesi, detail: Askerî kanat }, { label: Temsilciler Meclisi, detail: Sivil kanat }], highlight: [Millî Birlik Komitesi] }
  - id: v1hob92s
    front: Cumhuriyet döneminde Bakanlar Kuruluna kanun hükmünde kararname çıkarma yetkisi ilk kez hangi yılın anayasa değişikliğiyle verildi?
    back: "1971"
    explanation: 12 Mart Muhtırası’ndan sonraki değişiklikler yürütmeyi güçlendirdi; yetki 2017 değişikliğiyle kalktı.
    trueStatement: Kanun hükmünde kararname yetkisi anayasaya 1971’de girdi.
    falseStatement: Kanun hükmünde kararname yetkisi anayasaya 1937’de girdi.
    source: 1961 Anayasası (1971 değişikliği)
    visual: { kind: hierarchy, root: 1971–1973 değişiklikleri, children: [{ label: KHK yetkisi verildi }, { label: TRT’nin özerkliği kaldırıldı }, { label: Askerî Yüksek İdare Mahkemesi kuruldu }, { label: Devlet Güvenlik Mahkemeleri kuruldu }], highlight: [KHK yetkisi verildi] }
  - id: fx357o0g
    front: Devlet Denetleme Kurulu ve Yükseköğretim Kurulu ilk kez hangi anayasada yer aldı?
    back: 1982 Anayasası
    explanation: İkisi de 1981’de kanunla kuruldu, ertesi yıl anayasal kurum hâline geldi.
    trueStatement: Devlet Denetleme Kurulu ilk kez 1982 Anayasası’nda yer aldı.
    falseStatement: Devlet Denetleme Kurulu ilk kez 1961 Anayasası’nda yer aldı.
    source: Anayasa m. 108, 131
    visual: { kind: comparison, columns: [{ title: İlk kez 1961’de, items: [Millî Güvenlik Kurulu, Devlet Planlama Teşkilatı] }, { title: İlk kez 1982’de, items: [Devlet Denetleme Kurulu, Yükseköğretim Kurulu] }], highlight: [İlk kez 1982’de] }
  - id: onsfpemg
    front: Temel hak ve özgürlüklere de yargı organına da yer vermeyen Türk anayasası hangisidir?
    back: 1921 Anayasası
    explanation: Savaş koşullarında yazılmıştı; kendisiyle çelişmeyen Kanun-ı Esasi hükümleri uygulanmaya devam etti.
    trueStatement: 1921 Anayasası’nda temel haklar düzenlenmemişti.
    falseStatement: 1924 Anayasası’nda temel haklar düzenlenmemişti.
    source: 1921 Anayasası; Öğreti
    visual: { kind: comparison, columns: [{ title: 1921’de var, items: [Millî egemenlik, Meclisin yetkileri, Yerel yönetimler] }, { title: 1921’de yok, items: [Temel haklar, Yargı organı] }], highlight: [1921’de yok] }
  - id: irzkcl53
    front: Değiştirilmesi teklif dahi edilemeyen bir hükme ilk kez hangi Türk anayasası yer verdi?
    back: 1924 Anayasası
    explanation: Korunan tek hüküm, devlet şeklinin cumhuriyet olduğuydu; 1982’de kapsam genişledi.
    trueStatement: Değiştirilemez hüküm ilk kez 1924 Anayasası’nda yer aldı.
    falseStatement: Değiştirilemez hüküm ilk kez 1982 Anayasası’nda yer aldı.
    source: 1924 Anayasası; Öğreti
    visual: { kind: table, headers: [Anayasa, Değiştirilemez hüküm], rows: [["1921", Yok], ["1924", Devlet şekli], ["1961", Devlet şekli], ["1982", İlk üç madde]], highlight: ["1924"] }
  - id: fn2zrpb3
    front: Siyasi partileri “demokratik siyasi hayatın vazgeçilmez unsurları” olarak ilk kez hangi anayasa tanıdı?
    back: 1961 Anayasası
    explanation: Çok partili hayat daha önce başlamıştı, ancak partilerin anayasal güvencesi yoktu.
    trueStatement: Siyasi partiler ilk kez 1961 Anayasası ile anayasal güvenceye kavuştu.
    falseStatement: Siyasi partiler ilk kez 1924 Anayasası ile anayasal güvenceye kavuştu.
    source: 1961 Anayasası m. 56
    visual: { kind: timeline, events: [{ date: "1946", label: İlk çok partili genel seçim }, { date: "1950", label: İktidar seçimle değişti }, { date: "1961", label: Partiler anayasaya girdi }], highlight: [Partiler anayasaya girdi] }
  - id: f677o7zk
    front: Kanun-ı Esasi’ye göre üyelerini padişahın ömür boyu görev yapmak üzere atadığı meclis hangisidir?
    back: Heyet-i Âyan (Âyan Meclisi)
    explanation: Parlamento iki kanatlıydı; öteki kanadın üyeleri seçimle geliyordu.
    trueStatement: Heyet-i Âyan üyelerini padişah atardı.
    falseStatement: Heyet-i Mebusan üyelerini padişah atardı.
    source: Kanun-ı Esasi m. 42, 62
    visual: { kind: hierarchy, root: Meclis-i Umumi, children: [{ label: Heyet-i Âyan, detail: Padişah atar; ömür boyu }, { label: Heyet-i Mebusan, detail: Seçimle gelir; dört yıl }], highlight: [Heyet-i Âyan] }
  - id: vt20e43v
    front: 1909 Kanun-ı Esasi değişiklikleriyle hükûmet kime karşı sorumlu hâle getirildi?
    back: Meclis-i Mebusana
    explanation: Böylece parlamenter düzene geçildi; padişahın sürgün yetkisi de aynı yıl kaldırıldı.
    trueStatement: 1909 değişiklikleriyle hükûmet Meclis-i Mebusana karşı sorumlu oldu.
    falseStatement: 1909 değişiklikleriyle hükûmet yalnızca padişaha karşı sorumlu oldu.
    source: Kanun-ı Esasi (1909 değişikliği)
    visual: { kind: comparison, columns: [{ title: 1876 metni, items: [Hükûmet padişaha sorumlu, Sürgün yetkisi var] }, { title: 1909 değişikliği, items: [Hükûmet Meclise sorumlu, Sürgün yetkisi yok] }], highlight: [1909 değişikliği] }
  - id: j2nutiyh
    front: Kadınlara milletvekili seçme ve seçilme hakkı hangi anayasada yapılan değişiklikle tanındı?
    back: 1924 Anayasası
    explanation: 5 Aralık 1934’teki aynı değişiklikle seçmen yaşı on sekizden yirmi ikiye çıkarıldı.
    trueStatement: Kadınlara milletvekili seçilme hakkı 1924 Anayasası değiştirilerek tanındı.
    falseStatement: Kadınlara milletvekili seçilme hakkı 1921 Anayasası değiştirilerek tanındı.
    source: 1924 Anayasası m. 10, 11 (2599 s. K.)
    visual: { shared: early-amendments, highlight: [Kadınlara milletvekili seçme ve seçilme hakkı] }
  - id: x5s7uy9m
    front: Türkiye’de gizli oy ve açık sayım ilkesi ilk kez hangi yılın genel seçiminde uygulandı?
    back: "1950"
    explanation: 1946 seçimi tek dereceliydi, ancak açık oy ve gizli sayımla yapılmıştı.
    trueStatement: Gizli oy ve açık sayım ilk kez 1950 genel seçiminde uygulandı.
    falseStatement: Gizli oy ve açık sayım ilk kez 1946 genel seçiminde uygulandı.
    source: 5545 s. K.
    visual: { kind: comparison, columns: [{ title: 1946 seçimi, items: [Açık oy, Gizli sayım] }, { title: 1950 seçimi, items: [Gizli oy, Açık sayım, Yargı denetimi] }], highlight: [1950 seçimi] }
  - id: zggjptks
    front: 1961 Anayasası’nda yalnızca “görev” olan yürütme, 1982 Anayasası’nda nasıl nitelenir?
    back: Hem yetki hem görev
    explanation: Bu söz değişikliği, 1982 Anayasası’nın yürütmeyi güçlendirme amacını gösterir.
    trueStatement: 1982 Anayasası yürütmeyi hem yetki hem görev olarak niteler.
    falseStatement: 1961 Anayasası yürütmeyi hem yetki hem görev olarak niteler.
    source: Anayasa m. 8; 1961 Anayasası m. 6
    visual: { kind: table, headers: [Organ, 1961, 1982], rows: [[Yasama, Yetki, Yetki], [Yürütme, Görev, Yetki ve görev], [Yargı, Yetki, Yetki]], highlight: [Yürütme] }
  - id: vcoue9yj
    front: 1961 Anayasası’ndaki “insan haklarına dayanan devlet” ifadesi, 1982 Anayasası’nın 2. maddesinde hangi biçimi aldı?
    back: İnsan haklarına saygılı devlet
    explanation: “Dayanan” sözü 2001 değişikliğiyle 14. maddeye girdi, ancak 2. madde aynı kaldı.
    trueStatement: 1982 Anayasası’nın 2. maddesinde “insan haklarına saygılı” ifadesi geçer.
    falseStatement: 1961 Anayasası’nın 2. maddesinde “insan haklarına saygılı” ifadesi geçer.
    source: Anayasa m. 2, 14; 1961 Anayasası m. 2
    visual: { kind: comparison, columns: [{ title: 1961 Anayasası, items: [İnsan haklarına dayanan, Millî devlet] }, { title: 1982 Anayasası, items: [İnsan haklarına saygılı, Atatürk milliyetçiliğine bağlı] }], highlight: [1982 Anayasası] }
  - id: tffsnuay
    front: Değiştirilmesi sıradan kanunlara göre daha zor usullere bağlanan anayasaya ne denir?
    back: Katı (sert) anayasa
    explanation: Nitelikli çoğunluk, halkoylaması ve değiştirilemez maddeler bunun göstergeleridir.
    trueStatement: Kanunlardan daha zor değiştirilen anayasa katı anayasadır.
    falseStatement: Kanunlardan daha zor değiştirilen anayasa yumuşak anayasadır.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: Katı anayasa, items: [Nitelikli çoğunluk, Özel değiştirme usulü] }, { title: Yumuşak anayasa, items: [Olağan çoğunluk, Kanun gibi değişir] }], highlight: [Katı anayasa] }
  - id: vqxqp1cg
    front: Konuları uzun ve ayrıntılı biçimde düzenleyen anayasaya ne denir?
    back: Kazuistik (düzenleyici) anayasa
    explanation: Yalnızca ana ilkeleri koyup ayrıntıyı kanunlara bırakana ise çerçeve anayasa denir.
    trueStatement: 1982 Anayasası kazuistik bir anayasadır.
    falseStatement: 1982 Anayasası çerçeve bir anayasadır.
    source: Öğreti
    visual: { kind: barChart, unit: madde, bars: [{ label: 1921 Anayasası, value: 23 }, { label: 1924 Anayasası, value: 105 }, { label: 1961 Anayasası, value: 157 }, { label: 1982 Anayasası, value: 177 }], highlight: [1982 Anayasası], caption: İlk metinler; geçici ve ek maddeler hariç }
  - id: g5o4h248
    front: Önceki hukuk düzeniyle bağlı olmadan yepyeni bir anayasa yapan iktidara ne denir?
    back: Asli kurucu iktidar
    explanation: Genellikle devrim, savaş ya da darbe sonrasında ortaya çıkan hukuk boşluğunda görülür.
    trueStatement: Baştan yeni bir anayasa yapan güç asli kurucu iktidardır.
    falseStatement: Anayasayı kendi usulüne göre değiştiren güç asli kurucu iktidardır.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: Asli kurucu iktidar, items: [Yeni anayasa yapar, Önceki kurallarla bağlı değil] }, { title: Tali kurucu iktidar, items: [Anayasayı değiştirir, Anayasadaki usulle bağlı] }], highlight: [Asli kurucu iktidar] }
  - id: dt4nnl8y
    front: Devleti oluşturan üç unsurdan ikisi ülke ve insan topluluğudur. Üçüncüsü nedir?
    back: Egemenlik
    explanation: İçte en üstün buyurma gücünü, dışta başka bir devlete bağlı olmamayı anlatır.
    trueStatement: Devletin kurucu unsurları ülke, insan topluluğu ve egemenliktir.
    falseStatement: Devletin kurucu unsurları ülke, insan topluluğu ve parlamentodur.
    source: Öğreti
    visual: { kind: hierarchy, root: Devlet, children: [{ label: Ülke, detail: Toprak unsuru }, { label: Millet, detail: İnsan unsuru }, { label: Egemenlik, detail: İktidar unsuru }], highlight: [Egemenlik] }
  - id: ofinndtv
    front: Ülkenin tamamında tek yasama organının ve tek hukuk düzeninin bulunduğu devlet biçimi hangisidir?
    back: Üniter (tekli) devlet
    explanation: Yerel yönetimler bulunabilir, ancak kanun yapamaz; Türkiye ve Fransa örnektir.
    trueStatement: Türkiye, yapısı bakımından üniter bir devlettir.
    falseStatement: Türkiye, yapısı bakımından federal bir devlettir.
    source: Anayasa m. 3; Öğreti
    visual: { shared: structures, highlight: [Üniter devlet] }
  - id: i74a6x8c
    front: Kendi yasama organları olan eyaletlerin ortak bir anayasayla birleştiği devlet biçimi hangisidir?
    back: Federasyon (federal devlet)
    explanation: ABD ve Almanya örnektir; dış ilişkilerde ülkeyi merkezî devlet temsil eder.
    trueStatement: ABD ve Almanya birer federal devlettir.
    falseStatement: ABD ve Almanya birer üniter devlettir.
    source: Öğreti
    visual: { shared: structures, highlight: [Federasyon] }
  - id: zsg6ofjo
    front: Bağımsız devletlerin egemenliklerini koruyarak bir antlaşmayla kurdukları devlet topluluğuna ne denir?
    back: Konfederasyon
    explanation: Üyeler uluslararası kişiliklerini korur ve topluluktan ayrılabilir.
    trueStatement: Konfederasyonda üye devletler bağımsızlıklarını korur.
    falseStatement: Federasyonda üye devletler bağımsızlıklarını korur.
    source: Öğreti
    visual: { shared: structures, highlight: [Konfederasyon] }
  - id: nrwwijbv
    front: Hükümdarın yetkilerinin anayasa ve parlamentoyla sınırlandığı yönetim biçimi hangisidir?
    back: Meşruti monarşi (meşrutiyet)
    explanation: Taht yine kalıtımla geçer; Birleşik Krallık, İspanya ve Japonya günümüzden örneklerdir.
    trueStatement: Meşruti monarşide hükümdarın yetkileri anayasayla sınırlıdır.
    falseStatement: Mutlak monarşide hükümdarın yetkileri anayasayla sınırlıdır.
    source: Öğreti
    visual: { shared: sovereignty, highlight: [Meşruti monarşi] }
  - id: meiqh00i
    front: İktidarın küçük ve ayrıcalıklı bir grubun elinde toplandığı yönetime ne denir?
    back: Oligarşi
    explanation: Yöneten grup bir aile, bir sınıf ya da askerî bir kurul olabilir.
    trueStatement: İktidarın küçük bir grupta toplanması oligarşidir.
    falseStatement: İktidarın küçük bir grupta toplanması monarşidir.
    source: Öğreti
    visual: { shared: sovereignty, highlight: [Oligarşi] }
  - id: t1i02k9c
    front: Egemenliğin kaynağını dine dayandıran ve din kurallarıyla yönetilen devlet düzenine ne denir?
    back: Teokrasi
    explanation: Laik devletin karşıtıdır; Vatikan günümüzden bir örnektir.
    trueStatement: Egemenliği dine dayandıran yönetim teokrasidir.
    falseStatement: Egemenliği dine dayandıran yönetim aristokrasidir.
    source: Öğreti
    visual: { shared: sovereignty, highlight: [Teokrasi] }
  - id: iz9sflay
    front: Hükûmetin yasama organının güvenine dayandığı, devlet başkanının ise siyaseten sorumsuz ve sembolik olduğu sistem hangisidir?
    back: Parlamenter sistem
    explanation: Kuvvetler yumuşak biçimde ayrılmıştır; meclis hükûmeti düşürebilir, kendisi de feshedilebilir.
    trueStatement: Parlamenter sistemde hükûmet meclise karşı sorumludur.
    falseStatement: Parlamenter sistemde hükûmet meclisten bütünüyle bağımsızdır.
    source: Öğreti
    visual: { shared: systems, highlight: [Parlamenter] }
  - id: fgfqbgpj
    front: Sert kuvvetler ayrılığına dayanan, yürütmenin halkın seçtiği tek kişide toplandığı hükûmet sistemi hangisidir?
    back: Başkanlık sistemi
    explanation: Tipik örneği ABD’dir; yürütme yasamayı feshedemez, yasama da onu güvensizlik oyuyla düşüremez.
    trueStatement: Başkanlık sistemi sert kuvvetler ayrılığına dayanır.
    falseStatement: Başkanlık sistemi kuvvetler birliğine dayanır.
    source: Öğreti
    visual: { shared: systems, highlight: [Başkanlık] }
  - id: rgpwe6j9
    front: Halkın seçtiği güçlü bir cumhurbaşkanı ile meclise karşı sorumlu bir hükûmetin birlikte bulunduğu sistem hangisidir?
    back: Yarı başkanlık sistemi
    explanation: Yürütme iki başlıdır; en bilinen örneği Fransa’nın 1958 Anayasası’na dayanan düzenidir.
    trueStatement: Fransa yarı başkanlık sisteminin tipik örneğidir.
    falseStatement: Birleşik Krallık yarı başkanlık sisteminin tipik örneğidir.
    source: Öğreti
    visual: { shared: systems, highlight: [Yarı başkanlık] }
  - id: dbk53mc9
    front: Kuvvetler ayrılığı kuramını “Kanunların Ruhu” adlı eserinde geliştiren düşünür kimdir?
    back: Montesquieu
    explanation: Ona göre özgürlük, yasama, yürütme ve yargının ayrı ellerde bulunmasıyla korunur.
    trueStatement: Kuvvetler ayrılığını “Kanunların Ruhu”nda Montesquieu işledi.
    falseStatement: Kuvvetler ayrılığını “Kanunların Ruhu”nda Rousseau işledi.
    source: Öğreti
    visual: { kind: table, headers: [Düşünür, Eseri, Kavramı], rows: [[Hobbes, Leviathan, Mutlak egemen], [Montesquieu, Kanunların Ruhu, Kuvvetler ayrılığı], [Rousseau, Toplum Sözleşmesi, Genel irade]], highlight: [Montesquieu] }
  - id: rprv08kn
    front: Halkın, temsilci seçmeden bütün kararları kendisinin aldığı demokrasi türü hangisidir?
    back: Doğrudan demokrasi
    explanation: Yalnızca küçük topluluklarda uygulanabilir; Eski Atina’daki halk meclisi klasik örnektir.
    trueStatement: Doğrudan demokraside kararları halk aracısız alır.
    falseStatement: Temsilî demokraside kararları halk aracısız alır.
    source: Öğreti
    visual: { shared: democracy, highlight: [Doğrudan] }
  - id: v8xpyllb
    front: Referandum, halk vetosu ve halk girişimi hangi demokrasi türünün araçlarıdır?
    back: Yarı doğrudan demokrasi
    explanation: Ülkeyi temsilciler yönetir, ancak halk bazı kararlara katılır; İsviçre tipik örnektir.
    trueStatement: Halk vetosu yarı doğrudan demokrasinin bir aracıdır.
    falseStatement: Halk vetosu saf temsilî demokrasinin bir aracıdır.
    source: Öğreti
    visual: { shared: democracy, highlight: [Yarı doğrudan] }
  - id: gob7s3e5
    front: Belli sayıda seçmenin imza toplayarak kanun yapılmasını önermesine ne denir?
    back: Halk girişimi (halk teşebbüsü)
    explanation: Halk burada yeni bir kural ister; halk vetosunda ise çıkmış bir kanuna karşı çıkar.
    trueStatement: Seçmenlerin imzayla kanun önermesi halk girişimidir.
    falseStatement: Seçmenlerin imzayla kanun önermesi halk vetosudur.
    source: Öğreti
    visual: { shared: instruments, highlight: [Halk girişimi] }
  - id: o9h4fb7m
    front: Yarı doğrudan demokrasi araçlarından hangisi 1982 Anayasası’nda yer alır?
    back: Referandum (halkoylaması)
    explanation: Anayasa bu yolu anayasa değişiklikleri için öngörür; sıradan kanunlar halkoyuna sunulmaz.
    trueStatement: 1982 Anayasası referanduma yer verir.
    falseStatement: 1982 Anayasası temsilcilerin azline yer verir.
    source: Anayasa m. 175
    visual: { shared: instruments, highlight: [Referandum] }
  - id: oj0f1y0h
    front: Çoğunluğun yönetme hakkını azınlığın haklarıyla sınırlayan demokrasi anlayışı hangisidir?
    back: Çoğulcu demokrasi
    explanation: Anayasa yargısı ve özgür muhalefet bu anlayışın güvenceleridir.
    trueStatement: Çoğulcu demokraside çoğunluğun iktidarı azınlık haklarıyla sınırlıdır.
    falseStatement: Çoğunlukçu demokraside çoğunluğun iktidarı azınlık haklarıyla sınırlıdır.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: Çoğunlukçu, items: [Çoğunluk iradesi sınırsız, 1924 Anayasası] }, { title: Çoğulcu, items: [Azınlık hakları güvencede, 1961 Anayasası] }], highlight: [Çoğulcu] }
  - id: snp6747u
    front: Partilerin aldıkları oy oranına yakın sayıda sandalye kazandığı seçim sistemine ne denir?
    back: Nispi temsil
    explanation: Temsilde adaleti öne çıkarır; Türkiye’de milletvekili seçiminde D’Hondt yöntemiyle uygulanır.
    trueStatement: Nispi temsilde sandalyeler oy oranlarına göre paylaştırılır.
    falseStatement: Çoğunluk sisteminde sandalyeler oy oranlarına göre paylaştırılır.
    source: 2839 s. K. m. 2, 34; Öğreti
    visual: { kind: comparison, columns: [{ title: Nispi temsil, items: [Sandalyeler oya göre bölünür, Temsilde adalet önde] }, { title: Çoğunluk sistemi, items: [En çok oyu alan kazanır, Yönetimde istikrar önde] }], highlight: [Nispi temsil] }
  - id: jtey8hws
    front: Dünyanın ilk yazılı ulusal anayasası kabul edilen 1787 tarihli metin hangi ülkeye aittir?
    back: Amerika Birleşik Devletleri
    explanation: 1215 tarihli Magna Carta kralın yetkilerini sınırlamıştı, ancak bir anayasa değildi.
    trueStatement: 1787 tarihli ilk yazılı ulusal anayasa ABD’ye aittir.
    falseStatement: 1787 tarihli ilk yazılı ulusal anayasa İngiltere’ye aittir.
    source: Öğreti
    visual: { kind: timeline, events: [{ date: "1215", label: Magna Carta }, { date: "1787", label: ABD Anayasası }, { date: "1791", label: İlk Fransız Anayasası }, { date: "1876", label: Kanun-ı Esasi }], highlight: [ABD Anayasası] }
  - id: d68v19tt
    front: Cumhuriyet dönemi anayasalarından hangisi ilk kez bir başlangıç bölümüne yer verdi?
    back: 1961 Anayasası
    explanation: Bu bölüm, anayasanın dayandığı temel görüşleri ve yapılış nedenini açıklıyordu.
    trueStatement: Başlangıç bölümü Cumhuriyet döneminde ilk kez 1961 Anayasası’nda yer aldı.
    falseStatement: Başlangıç bölümü Cumhuriyet döneminde ilk kez 1924 Anayasası’nda yer aldı.
    source: 1961 Anayasası, Başlangıç
    visual: { kind: table, headers: [Anayasa, Başlangıç bölümü], rows: [["1924", Yok], ["1961", Var], ["1982", Var]], highlight: ["1961"] }
