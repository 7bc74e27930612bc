title: Yargı
icon: classical-building
levels: [P3, P93, P94]
sortIndex: 70
sharedVisuals:
  high-courts:
    kind: hierarchy
    root: Yüksek mahkemeler
    children:
      - { label: Anayasa Mahkemesi, detail: Anayasa yargısı }
      - { label: Yargıtay, detail: Adli yargı }
      - { label: Danıştay, detail: İdari yargı }
      - { label: Uyuşmazlık Mahkemesi, detail: Yargı kolları arasındaki uyuşmazlıklar }
  court-members:
    kind: barChart
    unit: üye
    bars:
      - { label: Cumhurbaşkanı, value: 12 }
      - { label: TBMM, value: 3 }
    caption: Anayasa Mahkemesi üyelerini seçenler
  court-terms:
    kind: table
    headers: [Anayasa Mahkemesi, Kural]
    rows:
      - [Üyelik için en az yaş, "45"]
      - [Üyelik süresi, 12 yıl; bir kez]
      - [Başkanlık süresi, 4 yıl; yeniden seçilebilir]
      - [Emeklilik yaşı, "65"]
  review:
    kind: table
    headers: [İşlem, Denetim]
    rows:
      - [Kanun ve İçtüzük, Şekil ve esas]
      - [Olağan kararname, Şekil ve esas]
      - [Anayasa değişikliği, Yalnızca şekil]
      - [OHAL kararnamesi, Dava açılamaz]
      - [Milletlerarası antlaşma, Başvurulamaz]
  review-routes:
    kind: comparison
    columns:
      - { title: İptal davası, items: [Soyut norm denetimi, Sayılı kişi ve gruplar açar, Süreye bağlı] }
      - { title: İtiraz yolu, items: [Somut norm denetimi, Davaya bakan mahkeme başvurur, Görülen bir dava gerekir] }
  deadlines:
    kind: table
    headers: [Başvuru, Süre]
    rows:
      - [Kanuna şekilden iptal davası, 10 gün]
      - [Bireysel başvuru, 30 gün]
      - [Esastan iptal davası, 60 gün]
  council:
    kind: hierarchy
    root: HSK (13 üye)
    children:
      - { label: Adalet Bakanı, detail: Başkan }
      - { label: İlgili bakan yardımcısı, detail: Tabii üye; Anayasa metninde müsteşar }
      - { label: Cumhurbaşkanının seçtikleri, detail: 4 üye }
      - { label: TBMM’nin seçtikleri, detail: 7 üye }
  branches:
    kind: table
    headers: [Derece, Adli yargı, İdari yargı]
    rows:
      - [İlk derece, Hukuk ve ceza mahkemeleri, İdare ve vergi mahkemeleri]
      - [İstinaf, Bölge adliye mahkemesi, Bölge idare mahkemesi]
      - [Temyiz, Yargıtay, Danıştay]
  selection:
    kind: table
    headers: [Görev, Seçen]
    rows:
      - [Yargıtay üyeleri, HSK]
      - [Yargıtay Birinci Başkanı, Yargıtay Genel Kurulu]
      - [Yargıtay Cumhuriyet Başsavcısı, Cumhurbaşkanı]
      - [Danıştay Başsavcısı, Danıştay Genel Kurulu]
      - [Sayıştay Başkanı, TBMM]
cards:
  - id: yzk04kqk
    front: Anayasa Mahkemesi kaç üyeden oluşur?
    back: On beş
    explanation: Askerî yüksek mahkemelerden gelen iki üyelik 2017 değişikliğiyle kaldırıldı.
    trueStatement: Anayasa Mahkemesi on beş üyeden oluşur.
    falseStatement: Anayasa Mahkemesi on yedi üyeden oluşur.
    source: Anayasa m. 146
    visual: { kind: timeline, events: [{ date: "1982", label: 11 asıl ve 4 yedek üye }, { date: "2010", label: 17 üye }, { date: "2017", label: 15 üye }], highlight: [15 üye] }
  - id: rmr4vlzi
    front: Anayasa’da Anayasa Mahkemesi, Yargıtay ve Danıştayla birlikte sayılan dördüncü yüksek mahkeme hangisidir?
    back: Uyuşmazlık Mahkemesi
    explanation: Sayıştay, HSK ve Yüksek Seçim Kurulu bu başlık altında yer almaz.
    trueStatement: Uyuşmazlık Mahkemesi Anayasa’da yüksek mahkemeler arasında sayılır.
    falseStatement: Sayıştay Anayasa’da yüksek mahkemeler arasında sayılır.
    source: Anayasa m. 146-158
    visual: { shared: high-courts, highlight: [Uyuşmazlık Mahkemesi] }
  - id: vxz2nywn
    front: Cumhurbaşkanı, Anayasa Mahkemesi üyelerinden kaçını seçer?
    back: On iki
    explanation: Sekizini gösterilen adaylar arasından, dördünü doğrudan seçer; kalan üç üyeyi TBMM belirler.
    trueStatement: Anayasa Mahkemesinin on iki üyesini Cumhurbaşkanı seçer.
    falseStatement: Anayasa Mahkemesinin on iki üyesini TBMM seçer.
    source: Anayasa m. 146
    visual: { shared: court-members, highlight: [Cumhurbaşkanı] }
  - id: zdrgwboj
    front: TBMM, Anayasa Mahkemesine seçtiği üç üyeden ikisini hangi kurumun gösterdiği adaylar arasından belirler?
    back: Sayıştay Genel Kurulunun
    explanation: Üçüncü üye, baro başkanlarının serbest avukatlar arasından gösterdiği adaylardan seçilir.
    trueStatement: TBMM, Anayasa Mahkemesine iki üyeyi Sayıştayın adayları arasından seçer.
    falseStatement: TBMM, Anayasa Mahkemesine iki üyeyi Danıştayın adayları arasından seçer.
    source: Anayasa m. 146
    visual: { kind: table, headers: [Aday gösteren, Üye, Seçen], rows: [[Sayıştay, "2", TBMM], [Baro başkanları, "1", TBMM], [Yargıtay, "3", Cumhurbaşkanı], [Danıştay, "2", Cumhurbaşkanı], [YÖK, "3", Cumhurbaşkanı], [Adaysız (doğrudan), "4", Cumhurbaşkanı]], highlight: [Sayıştay] }
  - id: mq745bl9
    front: Anayasa Mahkemesi üyeleri kaç yıl için seçilir?
    back: On iki yıl
    explanation: Bir kimse ikinci kez seçilemez; altmış beş yaşını dolduran üye süresi bitmese de emekli olur.
    trueStatement: Anayasa Mahkemesi üyeleri bir kez ve on iki yıl için seçilir.
    falseStatement: Anayasa Mahkemesi üyeleri bir kez ve dokuz yıl için seçilir.
    source: Anayasa m. 147
    visual: { shared: court-terms, highlight: [Üyelik süresi] }
  - id: zd472s7j
    front: Anayasa Mahkemesine üye seçilebilmek için kaç yaşını doldurmuş olmak gerekir?
    back: Kırk beş
    explanation: Cumhurbaşkanı için aranan yaştan beş fazladır; avukatlarda ayrıca yirmi yıllık kıdem aranır.
    trueStatement: Anayasa Mahkemesi üyeliği için alt yaş sınırı kırk beştir.
    falseStatement: Anayasa Mahkemesi üyeliği için alt yaş sınırı kırktır.
    source: Anayasa m. 146
    visual: { kind: barChart, unit: yaş, bars: [{ label: Milletvekili, value: 18 }, { label: Cumhurbaşkanı, value: 40 }, { label: AYM üyesi, value: 45 }], highlight: [AYM üyesi] }
  - id: cp25sx4l
    front: Anayasa Mahkemesi Başkanını kim seçer?
    back: Mahkemenin kendi üyeleri
    explanation: Seçim gizli oyla ve üye tam sayısının salt çoğunluğuyla, dört yıl için yapılır.
    trueStatement: Anayasa Mahkemesi Başkanını üyeler kendi aralarından seçer.
    falseStatement: Anayasa Mahkemesi Başkanını Cumhurbaşkanı üyeler arasından seçer.
    source: Anayasa m. 146
    visual: { kind: steps, steps: [15 üye gizli oy kullanır, En az 8 oy alan seçilir, Başkan 4 yıl görev yapar], highlight: [15 üye gizli oy kullanır] }
  - id: f1nre2i8
    front: Anayasa Mahkemesi, anayasa değişikliklerini hangi bakımdan denetler?
    back: Yalnızca şekil bakımından
    explanation: Denetim; teklif ve oylama çoğunluğu ile ivedilikle görüşülememe şartıyla sınırlıdır.
    trueStatement: Anayasa değişiklikleri yalnızca şekil bakımından denetlenir.
    falseStatement: Anayasa değişiklikleri hem şekil hem esas bakımından denetlenir.
    source: Anayasa m. 148
    visual: { shared: review, highlight: [Anayasa değişikliği] }
  - id: bfhgztmx
    front: Hangi Cumhurbaşkanlığı kararnamelerine karşı Anayasa Mahkemesinde dava açılamaz?
    back: Olağanüstü hâl ve savaş hâli kararnamelerine
    explanation: Yasak hem şekli hem esası kapsar; bu kararnameleri Meclis denetler.
    trueStatement: Olağanüstü hâl kararnamesine karşı Anayasa Mahkemesinde dava açılamaz.
    falseStatement: Olağan dönem kararnamesine karşı Anayasa Mahkemesinde dava açılamaz.
    source: Anayasa m. 148
    visual: { shared: review, highlight: [OHAL kararnamesi] }
  - id: ut7b013e
    front: Kanun, TBMM İçtüzüğü ve milletlerarası antlaşmadan hangisi için Anayasa’ya aykırılık iddiasıyla Anayasa Mahkemesine başvurulamaz?
    back: Milletlerarası antlaşma
    explanation: Usulüne göre yürürlüğe konunca kanun hükmünde olur, ancak kanunlar gibi denetlenemez.
    trueStatement: Yürürlükteki bir antlaşmanın iptali Anayasa Mahkemesinden istenemez.
    falseStatement: TBMM İçtüzüğünün iptali Anayasa Mahkemesinden istenemez.
    source: Anayasa m. 90, 148
    visual: { shared: review, highlight: [Milletlerarası antlaşma] }
  - id: scvdej0g
    front: Anayasa Mahkemesinde iptal davası açabilmek için en az kaç milletvekili bir araya gelmelidir?
    back: 120 (üye tam sayısının beşte biri)
    explanation: Milletvekillerinin aynı partiden olması gerekmez.
    trueStatement: Üye tam sayısının beşte biri kadar milletvekili iptal davası açabilir.
    falseStatement: Üye tam sayısının onda biri kadar milletvekili iptal davası açabilir.
    source: Anayasa m. 150
    visual: { kind: formula, lines: ['\frac{600}{5} = 120'], caption: Üye tam sayısının beşte biri }
  - id: idmq7jsm
    front: TBMM’deki parti gruplarından hangileri grup olarak Anayasa Mahkemesinde iptal davası açabilir?
    back: En fazla üyeye sahip iki grup
    explanation: 2017 değişikliğinden önce bu hak iktidar ve ana muhalefet partisi gruplarınındı.
    trueStatement: Meclisteki en büyük iki parti grubu iptal davası açabilir.
    falseStatement: Meclisteki her parti grubu tek başına iptal davası açabilir.
    source: Anayasa m. 150
    visual: { kind: hierarchy, root: İptal davası açabilenler, children: [{ label: Cumhurbaşkanı }, { label: En büyük iki parti grubu }, { label: En az 120 milletvekili }], highlight: [En büyük iki parti grubu] }
  - id: nb36lg2z
    front: Bir kanuna karşı esas bakımından iptal davası, Resmî Gazete’de yayımdan başlayarak kaç gün içinde açılabilir?
    back: Altmış gün
    explanation: Süre kanunun yürürlüğe girmesiyle değil, yayımıyla başlar.
    trueStatement: Kanuna karşı esastan iptal davası açma süresi altmış gündür.
    falseStatement: Kanuna karşı esastan iptal davası açma süresi otuz gündür.
    source: Anayasa m. 151
    visual: { shared: deadlines, highlight: [Esastan iptal davası] }
  - id: tt6j061n
    front: Bir kanuna karşı şekil bozukluğuna dayalı iptal davası, yayımdan itibaren kaç gün içinde açılabilir?
    back: On gün
    explanation: Bu davayı yalnızca Cumhurbaşkanı ya da üyelerin beşte biri açabilir.
    trueStatement: Kanuna karşı şekil yönünden iptal davası on gün içinde açılır.
    falseStatement: Kanuna karşı şekil yönünden iptal davası altmış gün içinde açılır.
    source: Anayasa m. 148
    visual: { shared: deadlines, highlight: [Kanuna şekilden iptal davası] }
  - id: er68kwdy
    front: Anayasa Mahkemesinin kanunlar üzerindeki şekil denetimi neyle sınırlıdır?
    back: Son oylamada gereken çoğunluğun sağlanmasıyla
    explanation: Komisyon aşamasındaki ya da madde oylamalarındaki usul hataları bu denetime girmez.
    trueStatement: Kanunların şekil denetiminde yalnızca son oylamadaki çoğunluğa bakılır.
    falseStatement: Kanunların şekil denetiminde yalnızca komisyon raporuna bakılır.
    source: Anayasa m. 148
    visual: { kind: steps, steps: [Komisyon görüşmesi, Maddelerin oylanması, Tümü üzerinde son oylama], highlight: [Tümü üzerinde son oylama], caption: Şekil denetimi yalnızca son aşamaya bakar }
  - id: ydh7s8wi
    front: Davaya bakan mahkemenin, uygulayacağı kanunu Anayasa’ya aykırı görüp Anayasa Mahkemesine göndermesine ne denir?
    back: İtiraz yolu (somut norm denetimi)
    explanation: Taraflar aykırılığı ileri sürebilir, ancak başvuruyu yalnızca mahkeme yapar.
    trueStatement: Somut norm denetimini davaya bakan mahkeme başlatır.
    falseStatement: Soyut norm denetimini davaya bakan mahkeme başlatır.
    source: Anayasa m. 152
    visual: { shared: review-routes, highlight: [İtiraz yolu] }
  - id: jfolblmj
    front: Anayasa Mahkemesi, itiraz yoluyla önüne gelen işte kararını ne kadar süre içinde vermelidir?
    back: Beş ay
    explanation: Karar gelmezse mahkeme davayı yürürlükteki kanun hükümlerine göre sonuçlandırır.
    trueStatement: İtiraz yolunda Anayasa Mahkemesinin karar süresi beş aydır.
    falseStatement: İtiraz yolunda Anayasa Mahkemesinin karar süresi iki aydır.
    source: Anayasa m. 152
    visual: { kind: steps, steps: [Mahkeme başvurur ve davayı geri bırakır, Anayasa Mahkemesi 5 ay içinde karar verir, Dava sonuçlandırılır], highlight: [Anayasa Mahkemesi 5 ay içinde karar verir] }
  - id: tgtbfwwz
    front: Anayasa Mahkemesinin esastan ret kararından sonra aynı hüküm için kaç yıl geçmedikçe yeniden itiraz yoluna başvurulamaz?
    back: On yıl
    explanation: Süre, ret kararının Resmî Gazete’de yayımıyla başlar; usulden ret bu yasağı doğurmaz.
    trueStatement: Anayasa Mahkemesinin esastan ret kararından sonra aynı hükme on yıl boyunca itiraz edilemez.
    falseStatement: Anayasa Mahkemesinin esastan ret kararından beş yıl sonra aynı hükme yeniden itiraz edilebilir.
    source: Anayasa m. 152
    visual: { kind: steps, steps: [İtiraz esastan reddedilir, Karar yayımlanır, Aynı hüküm için 10 yıl beklenir], highlight: [Aynı hüküm için 10 yıl beklenir] }
  - id: w26qukpm
    front: Anayasa Mahkemesi, iptal kararının yürürlüğe girmesini en çok ne kadar erteleyebilir?
    back: Bir yıl
    explanation: Amaç, doğacak hukuki boşluğu doldurması için Meclise zaman tanımaktır.
    trueStatement: İptal kararının yürürlüğü en çok bir yıl ertelenebilir.
    falseStatement: İptal kararının yürürlüğü en çok iki yıl ertelenebilir.
    source: Anayasa m. 153
    visual: { kind: steps, steps: [İptal kararı yayımlanır, Yürürlük en çok 1 yıl ertelenir, TBMM boşluğu öncelikle doldurur], highlight: [Yürürlük en çok 1 yıl ertelenir] }
  - id: tw4hhbm4
    front: Anayasa Mahkemesinin iptal ettiği kanun, erteleme kararı yoksa ne zaman yürürlükten kalkar?
    back: Kararın Resmî Gazete’de yayımlandığı gün
    explanation: İptal kararları geriye yürümez ve gerekçesi yazılmadan açıklanamaz.
    trueStatement: İptal edilen kanun, kararın yayımlandığı gün yürürlükten kalkar.
    falseStatement: İptal edilen kanun, ilk çıktığı günden itibaren yürürlükten kalkmış sayılır.
    source: Anayasa m. 153
    visual: { kind: steps, steps: [İptale karar verilir, Gerekçe yazılır, Resmî Gazete’de yayımla kanun kalkar], highlight: [Resmî Gazete’de yayımla kanun kalkar] }
  - id: qhcyra6r
    front: Bireysel başvuruya konu olacak hak, Anayasa’nın yanında hangi sözleşmenin kapsamında da bulunmalıdır?
    back: Avrupa İnsan Hakları Sözleşmesi
    explanation: Hak iki metnin ortak koruma alanında olmalı ve kamu gücü tarafından ihlal edilmelidir.
    trueStatement: Bireysel başvuru, Anayasa ile Avrupa İnsan Hakları Sözleşmesi’nin ortak haklarını korur.
    falseStatement: Bireysel başvuru, Anayasa ile Avrupa Sosyal Şartı’nın ortak haklarını korur.
    source: Anayasa m. 148
    visual: { kind: figure, description: Anayasa ve Avrupa İnsan Hakları Sözleşmesi’ni gösteren iki dairenin kesişimi, points: [{ name: _a, x: 0, y: 0 }, { name: _b, x: 3, y: 0 }, { name: A, x: -1, y: 0 }, { name: S, x: 4, y: 0 }, { name: B, x: 1.5, y: 0 }], circles: [{ center: _a, radius: 2.5 }, { center: _b, radius: 2.5 }], caption: A Anayasa; S Sözleşme; B bireysel başvurunun alanı }
  - id: e1fedo5l
    front: Anayasa Mahkemesine bireysel başvuru yapmadan önce hangi yolların tüketilmesi şarttır?
    back: Olağan kanun yolları
    explanation: Bireysel başvuru ikincil bir yoldur; ihlali önce öteki mahkemelerin gidermesi beklenir.
    trueStatement: Bireysel başvurudan önce olağan kanun yolları tüketilmelidir.
    falseStatement: Bireysel başvurudan önce Avrupa İnsan Hakları Mahkemesine gidilmelidir.
    source: Anayasa m. 148
    visual: { kind: steps, steps: [İlk derece mahkemesi, Olağan kanun yolları, Anayasa Mahkemesine bireysel başvuru, Avrupa İnsan Hakları Mahkemesi], highlight: [Olağan kanun yolları] }
  - id: qirr1bf0
    front: Bireysel başvuru, başvuru yolları tüketildikten sonra kaç gün içinde yapılmalıdır?
    back: Otuz gün
    explanation: Başka bir başvuru yolu öngörülmemişse süre, ihlalin öğrenildiği tarihte başlar.
    trueStatement: Anayasa Mahkemesine bireysel başvuru süresi otuz gündür.
    falseStatement: Anayasa Mahkemesine bireysel başvuru süresi altı aydır.
    source: 6216 s. K. m. 47
    visual: { shared: deadlines, highlight: [Bireysel başvuru] }
  - id: do6hluq1
    front: Anayasa Mahkemesinde bireysel başvuruları esas bakımından kural olarak hangi birim karara bağlar?
    back: Bölümler
    explanation: Mahkemede bunlardan iki tane vardır; kabul edilebilirlik için komisyonlar kurulabilir.
    trueStatement: Bireysel başvuruları kural olarak Anayasa Mahkemesinin bölümleri karara bağlar.
    falseStatement: Parti kapatma davalarını kural olarak Anayasa Mahkemesinin bölümleri karara bağlar.
    source: Anayasa m. 149
    visual: { kind: comparison, columns: [{ title: Genel Kurul, items: [İptal ve itiraz, Siyasi parti davaları, Yüce Divan] }, { title: Bölümler, items: [Bireysel başvurular] }], highlight: [Bölümler] }
  - id: ftd958zu
    front: Anayasa Mahkemesi Genel Kurulu en az kaç üyeyle toplanır?
    back: On
    explanation: Sayı 2017 değişikliğiyle on ikiden indirildi; kararlar kural olarak salt çoğunlukla alınır.
    trueStatement: Anayasa Mahkemesi Genel Kurulu en az on üyeyle toplanır.
    falseStatement: Anayasa Mahkemesi Genel Kurulu en az yedi üyeyle toplanır.
    source: Anayasa m. 149
    visual: { kind: table, headers: [Birim, Toplanma], rows: [[Genel Kurul, En az 10 üye], [Bölüm, Başkanvekili ve 4 üye]], highlight: [Genel Kurul] }
  - id: jo61xoj4
    front: Anayasa Mahkemesinin parti kapatma ya da anayasa değişikliğini iptal kararı için hangi çoğunluk gerekir?
    back: Toplantıya katılan üyelerin üçte ikisi
    explanation: Partiyi devlet yardımından yoksun bırakmada da aynı nitelikli çoğunluk aranır.
    trueStatement: Parti kapatma kararı toplantıya katılanların üçte ikisinin oyuyla alınır.
    falseStatement: Parti kapatma kararı toplantıya katılanların salt çoğunluğuyla alınır.
    source: Anayasa m. 149
    visual: { kind: comparison, columns: [{ title: Salt çoğunluk, items: [Kanunun iptali, Bireysel başvuru] }, { title: Üçte iki, items: [Parti kapatma, Yardımdan yoksun bırakma, Anayasa değişikliğinin iptali] }], highlight: [Üçte iki] }
  - id: y7ssa0rg
    front: Cumhurbaşkanını ve bakanları Yüce Divan sıfatıyla hangi mahkeme yargılar?
    back: Anayasa Mahkemesi
    explanation: Yüce Divan ayrı bir kurum değildir; Genel Kurul bu sıfatla ceza yargılaması yapar.
    trueStatement: Yüce Divan görevini Anayasa Mahkemesi yerine getirir.
    falseStatement: Yüce Divan görevini Yargıtay Ceza Genel Kurulu yerine getirir.
    source: Anayasa m. 148
    visual: { kind: hierarchy, root: Anayasa Mahkemesinin görevlerinden, children: [{ label: Norm denetimi }, { label: Bireysel başvuru }, { label: Yüce Divan yargılaması }, { label: Parti kapatma davaları }], highlight: [Yüce Divan yargılaması] }
  - id: uiupr91e
    front: TBMM üyelerinden hangisi, göreviyle ilgili suçlardan dolayı Yüce Divanda yargılanır?
    back: TBMM Başkanı
    explanation: 2010 değişikliğiyle listeye eklendi; öteki milletvekilleri bu listede yoktur.
    trueStatement: TBMM Başkanı görev suçlarından dolayı Yüce Divanda yargılanır.
    falseStatement: Bütün milletvekilleri görev suçlarından dolayı Yüce Divanda yargılanır.
    source: Anayasa m. 148
    visual: { kind: comparison, columns: [{ title: Yüce Divanda, items: [TBMM Başkanı, Bakanlar, Yargıtay ve Danıştay üyeleri, HSK ve Sayıştay üyeleri] }, { title: Yüce Divan dışında, items: [Öteki milletvekilleri, Valiler, Büyükelçiler] }], highlight: [Yüce Divanda] }
  - id: i7y43fci
    front: Genelkurmay Başkanı ile kuvvet komutanları görevleriyle ilgili suçlardan dolayı nerede yargılanır?
    back: Yüce Divanda
    explanation: Kural Kara, Deniz ve Hava Kuvvetleri komutanlarını kapsar; Jandarma Genel Komutanı 2017’de çıkarıldı.
    trueStatement: Genelkurmay Başkanı görev suçlarından dolayı Yüce Divanda yargılanır.
    falseStatement: Genelkurmay Başkanı görev suçlarından dolayı Danıştayda yargılanır.
    source: Anayasa m. 148
    visual: { kind: hierarchy, root: Yüce Divanda yargılanan askerler, children: [{ label: Genelkurmay Başkanı }, { label: Kara Kuvvetleri Komutanı }, { label: Deniz Kuvvetleri Komutanı }, { label: Hava Kuvvetleri Komutanı }] }
  - id: rt39vowb
    front: Yüce Divanda savcılık görevini kim yapar?
    back: Yargıtay Cumhuriyet Başsavcısı ya da vekili
    explanation: Anayasa Mahkemesinin kendi savcılık örgütü yoktur.
    trueStatement: Yüce Divanda savcılığı Yargıtay Cumhuriyet Başsavcısı ya da vekili yapar.
    falseStatement: Yüce Divanda savcılığı Adalet Bakanı ya da yardımcısı yapar.
    source: Anayasa m. 148
    visual: { kind: table, headers: [Yüce Divanda, Görevli], rows: [[Yargılama, Anayasa Mahkemesi Genel Kurulu], [İddia, Yargıtay Cumhuriyet Başsavcısı ya da vekili]], highlight: [İddia] }
  - id: qb8iqgla
    front: Yüce Divan kararlarına karşı hangi başvuru yapılabilir?
    back: Yeniden inceleme başvurusu
    explanation: Başvuruyu yine Anayasa Mahkemesi Genel Kurulu inceler; bu kez verdiği karar kesindir.
    trueStatement: Yüce Divan kararına karşı yeniden inceleme başvurusu yapılabilir.
    falseStatement: Yüce Divan kararına karşı Yargıtaya temyiz başvurusu yapılabilir.
    source: Anayasa m. 148
    visual: { kind: steps, steps: [Yüce Divan karar verir, Yeniden inceleme istenir, Genel Kurul kesin karar verir], highlight: [Yeniden inceleme istenir] }
  - id: zqnknhrw
    front: Hâkimler ve Savcılar Kurulu kaç üyeden oluşur?
    back: On üç
    explanation: 2017 değişikliğiyle üye sayısı azaldı, daire sayısı ikiye indi ve adından “Yüksek” sözü çıktı.
    trueStatement: Hâkimler ve Savcılar Kurulu on üç üyeden oluşur.
    falseStatement: Hâkimler ve Savcılar Kurulu yirmi iki üyeden oluşur.
    source: Anayasa m. 159
    visual: { shared: council, highlight: [HSK (13 üye)] }
  - id: og2izvdv
    front: Hâkimler ve Savcılar Kurulunun başkanı kimdir?
    back: Adalet Bakanı
    explanation: Kurulu yönetir ve temsil eder, ancak dairelerin çalışmalarına katılamaz.
    trueStatement: Hâkimler ve Savcılar Kurulunun başkanı Adalet Bakanıdır.
    falseStatement: Hâkimler ve Savcılar Kurulunun başkanı Yargıtay Birinci Başkanıdır.
    source: Anayasa m. 159
    visual: { shared: council, highlight: [Adalet Bakanı] }
  - id: l5650y0s
    front: TBMM, Hâkimler ve Savcılar Kuruluna kaç üye seçer?
    back: Yedi
    explanation: Cumhurbaşkanı dört üye seçer; kalan iki üye görevi gereği kuruldadır.
    trueStatement: TBMM, Hâkimler ve Savcılar Kuruluna yedi üye seçer.
    falseStatement: TBMM, Hâkimler ve Savcılar Kuruluna dört üye seçer.
    source: Anayasa m. 159
    visual: { kind: barChart, unit: üye, bars: [{ label: Yargıtay üyesi, value: 3 }, { label: Danıştay üyesi, value: 1 }, { label: Akademisyen ve avukat, value: 3 }], caption: TBMM’nin seçtiği 7 üyenin kaynağı }
  - id: dn9mjuiy
    front: Hâkimler ve Savcılar Kurulunun seçimle gelen üyelerinin görev süresi kaç yıldır?
    back: Dört yıl
    explanation: Süresi biten üye bir kez daha seçilebilir.
    trueStatement: HSK üyeleri dört yıl için seçilir.
    falseStatement: HSK üyeleri on iki yıl için seçilir.
    source: Anayasa m. 159
    visual: { kind: table, headers: [Üyelik, Süre, Yeniden seçilme], rows: [[HSK, 4 yıl, Bir kez daha], [Anayasa Mahkemesi, 12 yıl, Yok]], highlight: [HSK] }
  - id: u42qtff0
    front: Hâkimler ve Savcılar Kurulunun hangi kararlarına karşı yargı yoluna başvurulabilir?
    back: Meslekten çıkarma cezasına ilişkin olanlara
    explanation: Bu yol 2010 değişikliğiyle açıldı; atama ve nakil gibi öteki kararlar yargı denetimi dışındadır.
    trueStatement: HSK’nin meslekten çıkarma kararlarına karşı yargı yolu açıktır.
    falseStatement: HSK’nin atama ve nakil kararlarına karşı yargı yolu açıktır.
    source: Anayasa m. 159
    visual: { kind: comparison, columns: [{ title: Yargı yolu açık, items: [Meslekten çıkarma] }, { title: Yargı yolu kapalı, items: [Atama ve nakil, Yükselme, Öteki disiplin cezaları] }], highlight: [Yargı yolu açık] }
  - id: n7331kvm
    front: Adli ve idari yargı hâkimlerini mesleğe kabul eden, atayan ve nakleden organ hangisidir?
    back: Hâkimler ve Savcılar Kurulu
    explanation: Özlük işlerinin ayrı bir kurula verilmesi yargı bağımsızlığını korumayı amaçlar.
    trueStatement: Hâkimlerin atama ve nakil işlemlerini HSK yapar.
    falseStatement: Hâkimlerin atama ve nakil işlemlerini Yargıtay yapar.
    source: Anayasa m. 159
    visual: { kind: hierarchy, root: HSK’nin görevlerinden, children: [{ label: Mesleğe kabul }, { label: Atama ve nakil }, { label: Yükselme ve birinci sınıfa ayırma }, { label: Disiplin cezası }], highlight: [Mesleğe kabul, Atama ve nakil] }
  - id: j7l9xlj7
    front: Adliye mahkemelerince verilen kararların son inceleme mercii hangisidir?
    back: Yargıtay
    explanation: Hukuk ve ceza davalarında temyiz yeridir; bazı davalara ilk ve son derece olarak da bakar.
    trueStatement: Adli yargıda son inceleme mercii Yargıtaydır.
    falseStatement: Adli yargıda son inceleme mercii Sayıştaydır.
    source: Anayasa m. 154
    visual: { shared: high-courts, highlight: [Yargıtay] }
  - id: nwdvemqa
    front: Yargıtay üyelerini kim seçer?
    back: Hâkimler ve Savcılar Kurulu
    explanation: Üyelerin tamamı, birinci sınıfa ayrılmış adli yargı hâkim ve savcıları arasından gizli oyla seçilir.
    trueStatement: Yargıtay üyelerinin tamamını HSK seçer.
    falseStatement: Yargıtay üyelerinin dörtte birini Cumhurbaşkanı seçer.
    source: Anayasa m. 154
    visual: { shared: selection, highlight: [Yargıtay üyeleri] }
  - id: mkonlyv2
    front: Yargıtay Cumhuriyet Başsavcısını kim seçer?
    back: Cumhurbaşkanı
    explanation: Seçim, Yargıtay Genel Kurulunun belirlediği beş aday arasından dört yıl için yapılır.
    trueStatement: Yargıtay Cumhuriyet Başsavcısını Cumhurbaşkanı seçer.
    falseStatement: Yargıtay Cumhuriyet Başsavcısını Adalet Bakanı seçer.
    source: Anayasa m. 154
    visual: { shared: selection, highlight: [Yargıtay Cumhuriyet Başsavcısı] }
  - id: xuvlfxcx
    front: İdare ve vergi mahkemelerinin bulunduğu yargı kolunda son inceleme mercii hangisidir?
    back: Danıştay
    explanation: Kökeni 1868’de kurulan Şûra-yı Devlet’tir; hem yargı hem danışma görevi vardır.
    trueStatement: İdari yargıda son inceleme mercii Danıştaydır.
    falseStatement: İdari yargıda son inceleme mercii Yargıtaydır.
    source: Anayasa m. 155
    visual: { shared: branches, highlight: [Temyiz] }
  - id: dpnq1z40
    front: Danıştay üyelerinin ne kadarını Cumhurbaşkanı seçer?
    back: Dörtte birini
    explanation: Kalan üyeleri HSK, birinci sınıf idari yargı hâkim ve savcıları arasından seçer.
    trueStatement: Danıştay üyelerinin dörtte birini Cumhurbaşkanı seçer.
    falseStatement: Danıştay üyelerinin dörtte üçünü Cumhurbaşkanı seçer.
    source: Anayasa m. 155
    visual: { kind: barChart, unit: '%', bars: [{ label: HSK, value: 75 }, { label: Cumhurbaşkanı, value: 25 }], highlight: [Cumhurbaşkanı], caption: Danıştay üyelerini seçenler }
  - id: hs1ky6pq
    front: Danıştay Başsavcısını kim seçer?
    back: Danıştay Genel Kurulu
    explanation: Yargıtaydakinden farklı olarak bu seçimde Cumhurbaşkanının rolü yoktur; süre dört yıldır.
    trueStatement: Danıştay Başsavcısını Danıştay Genel Kurulu seçer.
    falseStatement: Danıştay Başsavcısını Cumhurbaşkanı seçer.
    source: Anayasa m. 155
    visual: { shared: selection, highlight: [Danıştay Başsavcısı] }
  - id: rqoqcdpw
    front: Kamu hizmetleriyle ilgili imtiyaz şartlaşma ve sözleşmeleri hakkında iki ay içinde düşüncesini bildiren organ hangisidir?
    back: Danıştay
    explanation: Bu, danışma görevidir; tüzükleri inceleme görevi ise 2017 değişikliğiyle kalktı.
    trueStatement: İmtiyaz sözleşmeleri hakkında Danıştay düşüncesini bildirir.
    falseStatement: İmtiyaz sözleşmeleri hakkında Uyuşmazlık Mahkemesi düşüncesini bildirir.
    source: Anayasa m. 155
    visual: { kind: comparison, columns: [{ title: Yargı görevi, items: [Temyiz incelemesi, Bazı davalarda ilk derece] }, { title: Danışma görevi, items: [İmtiyaz sözleşmelerine görüş] }], highlight: [Danışma görevi] }
  - id: h76c6y0x
    front: Hem asliye hukuk hem idare mahkemesi aynı davada kendini görevsiz sayarsa görevli yargı kolunu kim belirler?
    back: Uyuşmazlık Mahkemesi
    explanation: Adli ve idari yargı arasındaki görev ve hüküm uyuşmazlıklarını kesin olarak çözer.
    trueStatement: Adli ve idari yargı arasındaki görev sorununu Uyuşmazlık Mahkemesi çözer.
    falseStatement: Adli ve idari yargı arasındaki görev sorununu HSK çözer.
    source: Anayasa m. 158
    visual: { kind: steps, steps: [Adli yargı görevsizlik kararı verir, İdari yargı da görevsizlik kararı verir, Uyuşmazlık Mahkemesi görevli kolu belirler], highlight: [Uyuşmazlık Mahkemesi görevli kolu belirler] }
  - id: uk0elasm
    front: Uyuşmazlık Mahkemesinin başkanı hangi mahkemenin üyeleri arasından görevlendirilir?
    back: Anayasa Mahkemesinin
    explanation: Başkanını kendi içinden seçmeyen tek yüksek mahkemedir; öteki üyeler Yargıtay ve Danıştaydan gelir.
    trueStatement: Uyuşmazlık Mahkemesine bir Anayasa Mahkemesi üyesi başkanlık eder.
    falseStatement: Uyuşmazlık Mahkemesine bir Yargıtay üyesi başkanlık eder.
    source: Anayasa m. 158; 2247 s. K. m. 2
    visual: { kind: hierarchy, root: Uyuşmazlık Mahkemesi, children: [{ label: Başkan, detail: Anayasa Mahkemesinden }, { label: Üyeler, detail: Yargıtay ve Danıştaydan }], highlight: [Başkan] }
  - id: er3h27xz
    front: Anayasa Mahkemesi ile başka bir mahkeme arasında görev uyuşmazlığı çıkarsa hangi organın kararı esas alınır?
    back: Anayasa Mahkemesinin
    explanation: Bu durumda Uyuşmazlık Mahkemesine gidilmez; çözümü Anayasa doğrudan belirlemiştir.
    trueStatement: Anayasa Mahkemesiyle çıkan görev uyuşmazlığında onun kararı esas alınır.
    falseStatement: Anayasa Mahkemesiyle çıkan görev uyuşmazlığında Yargıtayın kararı esas alınır.
    source: Anayasa m. 158
    visual: { kind: table, headers: [Uyuşmazlık, Son söz], rows: [[Adli yargı ile idari yargı, Uyuşmazlık Mahkemesi], [Anayasa Mahkemesi ile ötekiler, Anayasa Mahkemesi]], highlight: [Anayasa Mahkemesi ile ötekiler] }
  - id: hk2acifc
    front: Kamu idarelerinin gelir, gider ve mallarını TBMM adına denetleyip sorumluların hesaplarını kesin hükme bağlayan kurum hangisidir?
    back: Sayıştay
    explanation: Sosyal güvenlik kurumlarını ve mahallî idareleri de denetler; kesin hükümlerine karşı idari yargıya gidilemez.
    trueStatement: Sayıştay, kamu harcamalarını TBMM adına denetler.
    falseStatement: Sayıştay, kamu harcamalarını Cumhurbaşkanı adına denetler.
    source: Anayasa m. 160
    visual: { kind: hierarchy, root: Sayıştayın denetledikleri, children: [{ label: Merkezî yönetim idareleri }, { label: Sosyal güvenlik kurumları }, { label: Mahallî idareler }], highlight: [Sayıştayın denetledikleri] }
  - id: j6rbbakw
    front: Vergi konusunda Danıştay ile Sayıştay kararları çatışırsa hangisi esas alınır?
    back: Danıştay kararı
    explanation: Kural, benzeri mali yükümlülükler ve ödevler için de geçerlidir.
    trueStatement: Vergi konusunda Danıştay kararı Sayıştay kararına üstün tutulur.
    falseStatement: Vergi konusunda Sayıştay kararı Danıştay kararına üstün tutulur.
    source: Anayasa m. 160
    visual: { kind: comparison, columns: [{ title: Danıştay, items: [Yüksek mahkeme, Vergide kararı esas alınır] }, { title: Sayıştay, items: [Hesap yargısı, Vergide Danıştaya uyar] }], highlight: [Danıştay] }
  - id: qnsnxf2i
    front: Sayıştay Başkanını ve üyelerini kim seçer?
    back: TBMM
    explanation: Kurum kimin adına denetim yapıyorsa seçimi de o yapar; Başkanın görev süresi beş yıldır.
    trueStatement: Sayıştay Başkanını ve üyelerini TBMM seçer.
    falseStatement: Sayıştay Başkanını ve üyelerini HSK seçer.
    source: 6085 s. K. m. 13, 15, 16
    visual: { shared: selection, highlight: [Sayıştay Başkanı] }
  - id: wa2vl70l
    front: 2017 değişikliğiyle Anayasa’nın 9. maddesinde mahkemeler için “bağımsız” sözünün yanına hangi nitelik eklendi?
    back: Tarafsız
    explanation: Bağımsızlık dışarıdan emir almamayı, eklenen nitelik ise taraflara eşit uzaklıkta durmayı anlatır.
    trueStatement: Yargı yetkisini Türk milleti adına bağımsız ve tarafsız mahkemeler kullanır.
    falseStatement: Yargı yetkisini TBMM adına bağımsız ve özerk mahkemeler kullanır.
    source: Anayasa m. 9
    visual: { kind: sentence, parts: [{ text: Yargı yetkisi Türk milleti adına bağımsız }, { text: ve tarafsız, label: 2017’de eklendi }, { text: mahkemelerce kullanılır. }], highlight: [ve tarafsız] }
  - id: ny1l2wt5
    front: Hâkim ve savcıların azledilememesi, mahkeme kaldırılsa bile aylıklarından yoksun bırakılamaması hangi güvencedir?
    back: Hâkimlik ve savcılık teminatı
    explanation: Görevini yitirme kaygısı taşımayan hâkim, kararını baskı altında kalmadan verebilir.
    trueStatement: Hâkimlerin azledilememesi hâkimlik teminatının gereğidir.
    falseStatement: Hâkimlerin azledilememesi yasama dokunulmazlığının gereğidir.
    source: Anayasa m. 139
    visual: { kind: hierarchy, root: Hâkimlik ve savcılık teminatı, children: [{ label: Azledilmeme }, { label: İstemeden erken emekli edilmeme }, { label: Aylık ve özlük haklarının korunması }], highlight: [Hâkimlik ve savcılık teminatı] }
  - id: p6u2ucb2
    front: Hiçbir makamın hâkimlere emir verememesi, genelge gönderememesi ve telkinde bulunamaması hangi ilkenin gereğidir?
    back: Mahkemelerin bağımsızlığı
    explanation: Aynı nedenle, görülmekte olan bir dava hakkında Mecliste yargı yetkisiyle ilgili soru da sorulamaz.
    trueStatement: Yargı yetkisinin kullanılmasında hâkimlere genelge gönderilemez.
    falseStatement: Yargı yetkisinin kullanılmasında hâkimlere Adalet Bakanı genelge gönderebilir.
    source: Anayasa m. 138
    visual: { kind: comparison, columns: [{ title: Hâkimin dayanağı, items: [Anayasa, Kanun ve hukuk, Vicdani kanaat] }, { title: Hâkime yapılamaz, items: [Emir ve talimat, Genelge, Tavsiye ve telkin] }], highlight: [Hâkime yapılamaz] }
  - id: relfwvkb
    front: Anayasa’ya göre hâkimler ve savcılar kaç yaşını bitirinceye kadar hizmet görür?
    back: Altmış beş
    explanation: Kendileri istemedikçe bu yaştan önce emekliye ayrılamazlar.
    trueStatement: Hâkim ve savcılar altmış beş yaşını bitirinceye kadar görev yapar.
    falseStatement: Hâkim ve savcılar yetmiş yaşını bitirinceye kadar görev yapar.
    source: Anayasa m. 139, 140
    visual: { kind: timeline, events: [{ date: Meslek başı, label: HSK mesleğe kabul eder }, { date: Meslek boyunca, label: Teminat altında görev }, { date: 65 yaş bitince, label: Zorunlu emeklilik }], highlight: [Zorunlu emeklilik] }
  - id: l0n7y067
    front: Hâkimler ve savcılar idari görevleri yönünden nereye bağlıdır?
    back: Adalet Bakanlığına
    explanation: Bağlılık yalnızca idari işler içindir; yargılama faaliyetini kapsamaz.
    trueStatement: Hâkim ve savcılar idari görevleri yönünden Adalet Bakanlığına bağlıdır.
    falseStatement: Hâkim ve savcılar idari görevleri yönünden valiliğe bağlıdır.
    source: Anayasa m. 140
    visual: { kind: table, headers: [Hâkimin işi, Durumu], rows: [[Yargılama, Bağımsız], [Özlük işleri, HSK yürütür], [İdari görevler, Adalet Bakanlığına bağlı]], highlight: [İdari görevler] }
  - id: rhixc5il
    front: Anayasa’ya göre duruşmalar, genel ahlakın dışında hangi sebep kesin olarak gerektirirse kapalı yapılabilir?
    back: Kamu güvenliği
    explanation: Kural açıklıktır; küçüklerin yargılanması için kanunla özel hükümler konur.
    trueStatement: Kamu güvenliği kesin olarak gerektirirse duruşma kapalı yapılabilir.
    falseStatement: Valilik uygun görürse duruşma kapalı yapılabilir.
    source: Anayasa m. 141
    visual: { kind: comparison, columns: [{ title: Kural, items: [Duruşma herkese açık] }, { title: Kapalılık sebepleri, items: [Genel ahlak, Kamu güvenliği] }], highlight: [Kapalılık sebepleri] }
  - id: txnezcuy
    front: Anayasa’ya göre barış zamanında kurulabilecek tek askerî mahkeme türü hangisidir?
    back: Disiplin mahkemeleri
    explanation: Öteki askerî mahkemeler yalnızca savaş hâlinde, askerlerin görev suçları için kurulabilir.
    trueStatement: Barış zamanında disiplin mahkemeleri dışında askerî mahkeme kurulamaz.
    falseStatement: Barış zamanında Askerî Yargıtay dışında askerî mahkeme kurulamaz.
    source: Anayasa m. 142
    visual: { kind: comparison, columns: [{ title: Kurulabilir, items: [Disiplin mahkemeleri, Savaşta askerî mahkemeler] }, { title: 2017’de kaldırıldı, items: [Askerî Yargıtay, Askerî Yüksek İdare Mahkemesi] }], highlight: [Kurulabilir] }
  - id: owrbcj9j
    front: Mahkemelerin kuruluşu, görev ve yetkileri ile yargılama usulleri hangi işlemle düzenlenir?
    back: Kanunla
    explanation: Konu yasamaya bırakıldığı için Cumhurbaşkanlığı kararnamesiyle düzenlenemez.
    trueStatement: Mahkemelerin kuruluşu ve görevleri kanunla düzenlenir.
    falseStatement: Mahkemelerin kuruluşu ve görevleri Cumhurbaşkanlığı kararnamesiyle düzenlenir.
    source: Anayasa m. 142
    visual: { kind: table, headers: [Kuruluşu, İşlem], rows: [[Mahkemeler, Kanun], [Bakanlıklar, Cumhurbaşkanlığı kararnamesi]], highlight: [Mahkemeler] }
  - id: bk8u1ao9
    front: Adli yargıda ilk derece mahkemesi kararlarına karşı istinaf başvurularını hangi mahkeme inceler?
    back: Bölge adliye mahkemesi
    explanation: İkinci derece mahkemesidir; hem olayı hem hukuku yeniden değerlendirebilir.
    trueStatement: Adli yargıda istinaf incelemesini bölge adliye mahkemesi yapar.
    falseStatement: Adli yargıda istinaf incelemesini bölge idare mahkemesi yapar.
    source: 5235 s. K. m. 3, 33
    visual: { shared: branches, highlight: [İstinaf] }
  - id: uqfa388t
    front: Asliye hukuk, ağır ceza ve vergi mahkemelerinden hangisi idari yargı kolunda yer alır?
    back: Vergi mahkemesi
    explanation: Vergi, resim ve harç davalarına bakar; öteki ikisi adli yargının ilk derece mahkemeleridir.
    trueStatement: Vergi mahkemesi idari yargı kolundadır.
    falseStatement: İş mahkemesi idari yargı kolundadır.
    source: 2576 s. K. m. 1, 6
    visual: { shared: branches, highlight: [İlk derece] }
