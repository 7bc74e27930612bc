title: Genel Esaslar ve Temel Haklar
icon: shield
levels: [P3, P93, P94]
sortIndex: 40
sharedVisuals:
  first-articles:
    kind: table
    headers: [Madde, Konusu]
    rows:
      - [1. madde, Devletin şekli]
      - [2. madde, Cumhuriyetin nitelikleri]
      - [3. madde, "Bütünlük, dil, bayrak, marş, başkent"]
      - [4. madde, Değiştirme yasağı]
  qualities:
    kind: table
    headers: [Nitelik, Göstergesi]
    rows:
      - [Demokratik devlet, Serbest seçim ve çok partili hayat]
      - [Laik devlet, Resmî dinin olmaması]
      - [Sosyal devlet, Asgari ücret ve sosyal güvenlik]
      - [Hukuk devleti, İdarenin yargıyla denetlenmesi]
      - [Atatürk milliyetçiliği, Ortak geçmiş ve birlikte yaşama isteği]
  statuses:
    kind: table
    headers: [Hak grubu, Statü, Öteki adı]
    rows:
      - [Kişi hakları, Negatif, Koruyucu haklar]
      - [Sosyal ve ekonomik, Pozitif, İsteme hakları]
      - [Siyasi haklar, Aktif, Katılma hakları]
  limitation:
    kind: hierarchy
    root: Sınırlamanın koşulları
    children:
      - { label: Kanunla yapılma }
      - { label: İlgili maddedeki sebebe dayanma }
      - { label: Öze dokunmama }
      - { label: Ölçülülük }
      - { label: Anayasa’nın sözüne ve ruhuna uygunluk }
      - { label: Demokratik ve laik düzene uygunluk }
  voting:
    kind: table
    headers: [Seçim ilkesi, Anlamı]
    rows:
      - [Genel oy, "Servet, cinsiyet, eğitim şartı yok"]
      - [Eşit oy, Her seçmene bir oy]
      - [Serbest oy, Baskı olmadan seçim]
      - [Gizli oy, Tercihi kimse görmez]
      - [Tek dereceli seçim, Seçmen temsilciyi doğrudan seçer]
      - [Açık sayım ve döküm, Oylar herkesin önünde sayılır]
  criminal-guarantees:
    kind: table
    headers: [Güvence, Anlamı]
    rows:
      - [Masumiyet karinesi, Hüküm kesinleşmeden suçlu sayılmama]
      - [Cezanın şahsiliği, Yalnızca kendi fiilinden sorumlu olma]
      - [Susma hakkı, Kendini suçlamaya zorlanmama]
      - [Kanuni hâkim, Önceden kanunla belli mahkeme]
  custody:
    kind: table
    headers: [Suç, Hâkim önüne en geç]
    rows:
      - [Bireysel suç, 48 saat]
      - [Toplu suç, 4 gün]
    caption: Anayasa’daki üst sınırlar; yol süresi hariç
  property:
    kind: table
    headers: [İşlem, Konusu, Yönü]
    rows:
      - [Kamulaştırma, Özel taşınmaz, Özelden kamuya]
      - [Devletleştirme, Özel teşebbüs, Özelden kamuya]
      - [Özelleştirme, Kamu işletmesi, Kamudan özele]
  closure:
    kind: steps
    steps: [Yargıtay Cumhuriyet Başsavcısı dava açar, Parti savunmasını yapar, Anayasa Mahkemesi kesin karar verir]
  applications:
    kind: table
    headers: [Başvuru, Yanıt süresi]
    rows:
      - [Bilgi edinme, Kural olarak 15 iş günü]
      - [Dilekçe, 30 gün]
      - [Kamu denetçisi, 6 ay]
  citizenship:
    kind: table
    headers: [Kazanma yolu, Koşul]
    rows:
      - [Soy bağı, Ana ya da babanın Türk olması]
      - [Doğum yeri, Türkiye’de doğup vatansız kalma]
      - [Genel başvuru, Kesintisiz 5 yıl ikamet]
      - [Evlenme, En az 3 yıldır süren evlilik]
cards:
  - id: muowqxii
    front: 1982 Anayasası’nın hangi maddeleri değiştirilemez ve değiştirilmesi teklif edilemez?
    back: İlk üç madde
    explanation: Yasağı 4. madde koyar; devletin şekli, nitelikleri ve simgeleri böylece korunur.
    trueStatement: Anayasa’nın ilk üç maddesinin değiştirilmesi teklif dahi edilemez.
    falseStatement: Anayasa’nın ilk on maddesinin değiştirilmesi teklif dahi edilemez.
    source: Anayasa m. 4
    visual: { shared: first-articles, highlight: [1. madde, 2. madde, 3. madde] }
  - id: dl9ivlty
    front: Olağan dönemde temel hak ve hürriyetler hangi tür düzenlemeyle sınırlanabilir?
    back: Yalnızca kanunla
    explanation: Sınırlama yetkisi TBMM’dedir; kararname ya da yönetmelik bu işi göremez.
    trueStatement: Olağan dönemde temel haklar ancak kanunla sınırlanabilir.
    falseStatement: Olağan dönemde temel haklar Cumhurbaşkanlığı kararnamesiyle sınırlanabilir.
    source: Anayasa m. 13
    visual: { shared: limitation, highlight: [Kanunla yapılma] }
  - id: k83rgkco
    front: Bir hakkı sınırlayan aracın amaca elverişli, gerekli ve amaçla orantılı olmasını isteyen ilke hangisidir?
    back: Ölçülülük
    explanation: Aynı amaca daha hafif bir önlemle ulaşılabiliyorsa ağır olan seçilemez.
    trueStatement: Sınırlamada amaç ile araç arasındaki denge ölçülülük ilkesinin gereğidir.
    falseStatement: Sınırlamada amaç ile araç arasındaki denge genellik ilkesinin gereğidir.
    source: Anayasa m. 13
    visual: { kind: hierarchy, root: Ölçülülük, children: [{ label: Elverişlilik, detail: Araç amaca ulaştırır }, { label: Gereklilik, detail: Daha hafif bir araç yoktur }, { label: Orantılılık, detail: Yük ile yarar dengelidir }], highlight: [Ölçülülük] }
  - id: evv16d7c
    front: Bir hakkı bütünüyle kullanılamaz hâle getiren sınırlama, Anayasa’nın 13. maddesindeki hangi yasağı çiğner?
    back: Hakkın özüne dokunma yasağını
    explanation: Sınırlama hakkın alanını daraltabilir, ancak onu anlamsız kılacak kadar ileri gidemez.
    trueStatement: Olağan dönemde temel hakların özüne kanunla bile dokunulamaz.
    falseStatement: Olağan dönemde temel hakların özüne kanunla dokunulabilir.
    source: Anayasa m. 13
    visual: { shared: limitation, highlight: [Öze dokunmama] }
  - id: wbcg576h
    front: Yaşama hakkı ve masumiyet karinesi gibi, savaşta ve olağanüstü hâlde bile dokunulamayan haklara öğretide ne denir?
    back: Çekirdek haklar (sert çekirdek)
    explanation: Yaşama hakkında, savaş hukukuna uygun fiiller sonucu meydana gelen ölümler istisnadır.
    trueStatement: Olağanüstü hâlde bile suç ve cezalar geçmişe yürütülemez.
    falseStatement: Olağanüstü hâlde bile seyahat hürriyetine dokunulamaz.
    source: Anayasa m. 15
    visual: { kind: hierarchy, root: Çekirdek haklar, children: [{ label: Yaşam ve maddi-manevi bütünlük }, { label: İnanç ve düşünceyi açıklamaya zorlanmama }, { label: Suç ve cezanın geçmişe yürümemesi }, { label: Masumiyet karinesi }], highlight: [Çekirdek haklar] }
  - id: kskxov4f
    front: Temel hakların kullanılması, savaş ve seferberlik dışında hangi durumda kısmen ya da tamamen durdurulabilir?
    back: Olağanüstü hâlde
    explanation: Önlem durumun gerektirdiği ölçüde olmalı ve milletlerarası yükümlülükleri çiğnememelidir.
    trueStatement: Temel hakların kullanılması olağanüstü hâlde durdurulabilir.
    falseStatement: Temel hakların kullanılması seçim döneminde durdurulabilir.
    source: Anayasa m. 15
    visual: { kind: comparison, columns: [{ title: Sınırlama (m. 13), items: [Olağan dönem] }, { title: Durdurma (m. 15), items: [Savaş, Seferberlik, Olağanüstü hâl] }], highlight: [Durdurma (m. 15)] }
  - id: u5t22rf6
    front: Jellinek’in sınıflamasında, devletin dokunmamasını gerektiren “koruyucu haklar” hangi statüde yer alır?
    back: Negatif statü
    explanation: Konut dokunulmazlığı gibi haklarda devletten bir hizmet değil, karışmaması beklenir.
    trueStatement: Koruyucu haklar negatif statü haklarıdır.
    falseStatement: Koruyucu haklar aktif statü haklarıdır.
    source: Öğreti
    visual: { shared: statuses, highlight: [Kişi hakları] }
  - id: xcgwpxax
    front: Kişiye devletten bir hizmet ya da yardım isteme olanağı veren haklar, Jellinek’e göre hangi statüdedir?
    back: Pozitif statü
    explanation: Sağlık ve sosyal güvenlik hakları devlete olumlu bir edim, yani yapma ödevi yükler.
    trueStatement: Sosyal güvenlik hakkı bir pozitif statü hakkıdır.
    falseStatement: Sosyal güvenlik hakkı bir negatif statü hakkıdır.
    source: Öğreti
    visual: { shared: statuses, highlight: [Sosyal ve ekonomik] }
  - id: vlltlxam
    front: Seçme ve seçilme gibi, yönetime katılmayı sağlayan haklar Jellinek’e göre hangi statüdedir?
    back: Aktif statü
    explanation: Katılma hakları da denir; kural olarak yalnızca vatandaşlara tanınır.
    trueStatement: Seçme ve seçilme hakkı bir aktif statü hakkıdır.
    falseStatement: Seçme ve seçilme hakkı bir pozitif statü hakkıdır.
    source: Öğreti
    visual: { shared: statuses, highlight: [Siyasi haklar] }
  - id: kor95irg
    front: Mülkiyet hakkı 1982 Anayasası’nda hangi hak grubunda düzenlenmiştir?
    back: Kişinin hakları ve ödevleri
    explanation: Ekonomik içeriği yanıltır; 1961 Anayasası’nda sosyal ve iktisadi haklar arasındaydı.
    trueStatement: Mülkiyet hakkı 1982 Anayasası’nda kişi hakları arasındadır.
    falseStatement: Mülkiyet hakkı 1982 Anayasası’nda sosyal ve ekonomik haklar arasındadır.
    source: Anayasa m. 35
    visual: { kind: comparison, columns: [{ title: Kişi hakları, items: [Mülkiyet ve miras, Konut dokunulmazlığı] }, { title: Sosyal ve ekonomik, items: [Toprak mülkiyeti, Konut hakkı] }], highlight: [Kişi hakları] }
  - id: q64cyvt9
    front: Dilekçe hakkı Anayasa’da hangi hak grubunda düzenlenmiştir?
    back: Siyasi haklar ve ödevler
    explanation: Bilgi edinme ve kamu denetçisine başvurma hakları da aynı maddededir.
    trueStatement: Dilekçe hakkı siyasi haklar ve ödevler arasındadır.
    falseStatement: Dilekçe hakkı kişinin hakları ve ödevleri arasındadır.
    source: Anayasa m. 74
    visual: { kind: hierarchy, root: Siyasi haklar ve ödevler, children: [{ label: Vatandaşlık }, { label: "Seçme, seçilme, parti kurma" }, { label: Kamu hizmetine girme }, { label: Vatan hizmeti ve vergi ödevi }, { label: Dilekçe ve bilgi edinme }], highlight: [Dilekçe ve bilgi edinme] }
  - id: n86vza17
    front: Sendika kurma hakkı Anayasa’da hangi hak grubunda yer alır?
    back: Sosyal ve ekonomik haklar ve ödevler
    explanation: Çalışma hayatına ilişkindir; çalışanlar da işverenler de önceden izin almadan sendika kurabilir.
    trueStatement: Sendika kurma hakkı sosyal ve ekonomik haklar arasındadır.
    falseStatement: Sendika kurma hakkı siyasi haklar ve ödevler arasındadır.
    source: Anayasa m. 51
    visual: { kind: table, headers: [Örgütlenme, Hak grubu], rows: [[Dernek kurma, Kişi hakları], [Sendika kurma, Sosyal ve ekonomik haklar], [Parti kurma, Siyasi haklar]], highlight: [Sendika kurma] }
  - id: ae3sdmnd
    front: Toplantı ve gösteri yürüyüşü düzenleme hakkı Anayasa’da hangi hak grubundadır?
    back: Kişinin hakları ve ödevleri
    explanation: Siyasi amaçla kullanılabilse de herkese tanınmıştır; silahsız ve saldırısız olması gerekir.
    trueStatement: Gösteri yürüyüşü düzenleme hakkı kişi hakları arasındadır.
    falseStatement: Gösteri yürüyüşü düzenleme hakkı siyasi haklar arasındadır.
    source: Anayasa m. 34
    visual: { kind: hierarchy, root: Kişi haklarından bazıları, children: [{ label: Din ve vicdan hürriyeti }, { label: Bilim ve sanat hürriyeti }, { label: Basın hürriyeti }, { label: Toplantı ve gösteri yürüyüşü }], highlight: [Toplantı ve gösteri yürüyüşü] }
  - id: k4nypdxr
    front: Vergi ödevi Anayasa’da hangi hak ve ödev grubunda düzenlenmiştir?
    back: Siyasi haklar ve ödevler
    explanation: Parayla ilgili olması yanıltır; kamu giderlerine katılma, vatan hizmetiyle aynı bölümdedir.
    trueStatement: Vergi ödevi siyasi haklar ve ödevler bölümündedir.
    falseStatement: Vergi ödevi sosyal ve ekonomik haklar ve ödevler bölümündedir.
    source: Anayasa m. 73
    visual: { kind: comparison, columns: [{ title: Siyasi ödevler, items: [Vergi ödevi, Vatan hizmeti] }, { title: Sosyal ödevler, items: [Çalışma, Eğitim ve öğrenim] }], highlight: [Siyasi ödevler] }
  - id: nyiyk3ui
    front: Eğitim ve öğrenim hakkı Anayasa’da hangi hak grubunda yer alır?
    back: Sosyal ve ekonomik haklar ve ödevler
    explanation: Devletin okul açmasını ve burs vermesini gerektirir; bilim ve sanat hürriyeti ise kişi hakkıdır.
    trueStatement: Eğitim ve öğrenim hakkı sosyal ve ekonomik haklar arasındadır.
    falseStatement: Eğitim ve öğrenim hakkı kişinin hakları ve ödevleri arasındadır.
    source: Anayasa m. 42
    visual: { kind: hierarchy, root: Sosyal ve ekonomik haklardan bazıları, children: [{ label: Ailenin korunması }, { label: Eğitim ve öğrenim }, { label: Çalışma ve sözleşme hürriyeti }, { label: Sağlık ve çevre }], highlight: [Eğitim ve öğrenim] }
  - id: w2865cha
    front: Devletin bütün işlemlerinde kurallarla bağlı olması ve yargı denetimine açık bulunması Cumhuriyetin hangi niteliğidir?
    back: Hukuk devleti
    explanation: Yargı bağımsızlığı, hukuki güvenlik ve kazanılmış haklara saygı da bu niteliğin gereğidir.
    trueStatement: İdarenin yargısal denetimi hukuk devletinin gereğidir.
    falseStatement: İdarenin yargısal denetimi polis devletinin gereğidir.
    source: Anayasa m. 2, 125
    visual: { shared: qualities, highlight: [Hukuk devleti] }
  - id: zjv4bfbj
    front: Herkese insan onuruna yaraşır asgari bir yaşam düzeyi sağlamayı amaçlayan devlet niteliği hangisidir?
    back: Sosyal devlet
    explanation: Devlet, gelir dağılımında adalet ve fırsat eşitliği için ekonomik hayata müdahale eder.
    trueStatement: Asgari ücret ve sosyal güvenlik, sosyal devlet ilkesinin gereğidir.
    falseStatement: Asgari ücret ve sosyal güvenlik, üniter devlet ilkesinin gereğidir.
    source: Anayasa m. 2, 55, 60
    visual: { shared: qualities, highlight: [Sosyal devlet] }
  - id: epkzpgf5
    front: Devletin resmî bir dininin olmaması ve bütün inançlara eşit davranması Cumhuriyetin hangi niteliğidir?
    back: Laiklik
    explanation: Devlet düzeni kısmen de olsa din kurallarına dayandırılamaz; inanç ve ibadet güvence altındadır.
    trueStatement: Resmî bir dinin bulunmaması laik devletin gereğidir.
    falseStatement: Resmî bir dinin bulunmaması sosyal devletin gereğidir.
    source: Anayasa m. 2, 24
    visual: { shared: qualities, highlight: [Laik devlet] }
  - id: gw77dn9b
    front: Anayasa’nın 2. maddesine göre Türkiye Cumhuriyeti hangi milliyetçilik anlayışına bağlıdır?
    back: Atatürk milliyetçiliği
    explanation: Irk ya da din birliğine değil, ortak geçmişe ve birlikte yaşama isteğine dayanır.
    trueStatement: Atatürk milliyetçiliğine bağlılık 2. maddede sayılan niteliklerdendir.
    falseStatement: Devletçiliğe bağlılık 2. maddede sayılan niteliklerdendir.
    source: Anayasa m. 2
    visual: { shared: qualities, highlight: [Atatürk milliyetçiliği] }
  - id: fe0v7w35
    front: 1982 Anayasası’nın 1. maddesi neyi düzenler?
    back: Devletin şeklini (Cumhuriyet)
    explanation: Tek cümledir; egemenliğin millete ait olduğu ise 6. maddede yazar.
    trueStatement: Anayasa’nın 1. maddesi devletin şeklini belirler.
    falseStatement: Anayasa’nın 1. maddesi devletin başkentini belirler.
    source: Anayasa m. 1
    visual: { shared: first-articles, highlight: [1. madde] }
  - id: odrvweog
    front: Devletin dili, bayrağı, millî marşı ve başkenti Anayasa’nın kaçıncı maddesinde belirtilir?
    back: 3. madde
    explanation: Aynı madde devletin ülkesi ve milletiyle bölünmez bir bütün olduğunu da söyler.
    trueStatement: Başkentin Ankara olduğu Anayasa’nın 3. maddesinde yazar.
    falseStatement: Başkentin Ankara olduğu Anayasa’nın 2. maddesinde yazar.
    source: Anayasa m. 3
    visual: { shared: first-articles, highlight: [3. madde] }
  - id: w810yt4r
    front: Anayasa’ya göre Türk milleti egemenliğini kimler eliyle kullanır?
    back: Yetkili organları eliyle
    explanation: Egemenlik hiçbir kişiye, zümreye ya da sınıfa bırakılamaz; her yetki kaynağını Anayasa’dan alır.
    trueStatement: Millet, egemenliğini Anayasa’ya göre yetkili organları eliyle kullanır.
    falseStatement: Millet, egemenliğini Anayasa’ya göre yalnızca TBMM eliyle kullanır.
    source: Anayasa m. 6
    visual: { kind: hierarchy, root: Millî egemenlik, children: [{ label: Yasama, detail: TBMM }, { label: Yürütme, detail: Cumhurbaşkanı }, { label: Yargı, detail: Bağımsız ve tarafsız mahkemeler }] }
  - id: kgxkf93p
    front: Çocuklar, yaşlılar ve engelliler için alınan özel tedbirlerin eşitliğe aykırı sayılmaması hangi kavramla anlatılır?
    back: Pozitif ayrımcılık
    explanation: Amaç ayrıcalık vermek değil, dezavantajlı grupları fiilen eşit duruma getirmektir.
    trueStatement: Engelliler için alınan özel tedbirler eşitlik ilkesine aykırı sayılmaz.
    falseStatement: Bir aileye ya da zümreye tanınan imtiyaz eşitlik ilkesine aykırı sayılmaz.
    source: Anayasa m. 10
    visual: { kind: hierarchy, root: Özel tedbir alınabilenler, children: [{ label: Kadınlar }, { label: Çocuklar ve yaşlılar }, { label: Engelliler }, { label: Şehitlerin dul ve yetimleri }, { label: Malul ve gaziler }] }
  - id: ugfhbt1s
    front: 1982 Anayasası’nın Başlangıç kısmının hukuki değeri nedir?
    back: Anayasa metnine dâhildir
    explanation: Bu yüzden maddeler gibi bağlayıcıdır; madde kenar başlıkları ise metinden sayılmaz.
    trueStatement: Başlangıç kısmı Anayasa metnine dâhildir.
    falseStatement: Madde kenar başlıkları Anayasa metnine dâhildir.
    source: Anayasa m. 176
    visual: { kind: comparison, columns: [{ title: Metne dâhil, items: [Başlangıç, Maddeler] }, { title: Metne dâhil değil, items: [Kenar başlıkları] }], highlight: [Metne dâhil] }
  - id: n9gwyxpy
    front: Yabancıların temel hakları kanunla sınırlanırken hangi hukuka uygunluk özellikle aranır?
    back: Milletlerarası hukuka
    explanation: Yabancılar için vatandaşlardan farklı sınırlar konabilir, ancak bu ölçü aşılamaz.
    trueStatement: Yabancıların hakları milletlerarası hukuka uygun olarak kanunla sınırlanabilir.
    falseStatement: Yabancıların hakları kendi ülkelerinin hukukuna uygun olarak genelgeyle sınırlanabilir.
    source: Anayasa m. 16
    visual: { kind: sentence, parts: [{ text: Yabancıların hakları }, { text: milletlerarası hukuka uygun olarak, label: Ölçü }, { text: kanunla, label: Araç }, { text: sınırlanabilir. }], highlight: [milletlerarası hukuka uygun olarak] }
  - id: qkcvevh3
    front: Anayasa’ya göre bireysel suçlarda yakalanan kişi, yol süresi hariç en geç kaç saat içinde hâkim önüne çıkarılır?
    back: 48 saat
    explanation: Bu, anayasal üst sınırdır; Ceza Muhakemesi Kanunu olağan gözaltıyı 24 saatle sınırlar.
    trueStatement: Anayasa, bireysel suçlarda hâkim önüne çıkarma için 48 saatlik üst sınır koyar.
    falseStatement: Anayasa, bireysel suçlarda hâkim önüne çıkarma için 72 saatlik üst sınır koyar.
    source: Anayasa m. 19; CMK m. 91
    visual: { shared: custody, highlight: [Bireysel suç] }
  - id: etjpr0jg
    front: Anayasa’ya göre olağan dönemde toplu suçlarda yakalanan kişi en çok kaç gün içinde hâkim önüne çıkarılır?
    back: Dört gün
    explanation: Süre 2001’de on beş günden indirildi; olağanüstü hâlde ve savaşta uzatılabilir.
    trueStatement: Toplu suçlarda yakalanan en çok dört gün içinde hâkim önüne çıkarılır.
    falseStatement: Toplu suçlarda yakalanan en çok on beş gün içinde hâkim önüne çıkarılır.
    source: Anayasa m. 19
    visual: { shared: custody, highlight: [Toplu suç] }
  - id: lkiadm73
    front: Suçluluğu hakkında kuvvetli belirti bulunan bir kişinin tutuklanmasına kim karar verir?
    back: Hâkim
    explanation: Tutuklama ceza değil, kaçmayı ya da delillerin yok edilmesini önleyen bir tedbirdir.
    trueStatement: Tutuklama kararını yalnızca hâkim verebilir.
    falseStatement: Tutuklama kararını Cumhuriyet savcısı da verebilir.
    source: Anayasa m. 19
    visual: { kind: table, headers: [Tedbir, Kural olarak], rows: [[Gözaltı, Savcı karar verir], [Tutuklama, Hâkim karar verir]], highlight: [Tutuklama] }
  - id: vi3gvxy7
    front: Gecikmesinde sakınca bulunan hâlde yetkili merciin verdiği arama ve el koyma emri kaç saat içinde hâkim onayına sunulur?
    back: 24 saat
    explanation: Hâkim kararını el koymadan itibaren 48 saat içinde açıklamazsa el koyma kendiliğinden kalkar.
    trueStatement: Yetkili merciin arama ve el koyma emri 24 saat içinde hâkime sunulur.
    falseStatement: Yetkili merciin arama ve el koyma emri yedi gün içinde hâkime sunulur.
    source: Anayasa m. 20, 21
    visual: { kind: steps, steps: [Yetkili merci yazılı emir verir, 24 saat içinde hâkime sunulur, Hâkim el koymadan itibaren 48 saatte karar verir], highlight: [24 saat içinde hâkime sunulur] }
  - id: fzq0mh2c
    front: Suçluluğu hükmen sabit oluncaya kadar kimsenin suçlu sayılamaması hangi ilkedir?
    back: Masumiyet (suçsuzluk) karinesi
    explanation: Sanık suçsuzluğunu kanıtlamak zorunda değildir; şüpheden sanık yararlanır.
    trueStatement: Kişi, mahkûmiyeti kesinleşene kadar suçlu sayılamaz.
    falseStatement: Kişi, hakkında iddianame kabul edilince suçlu sayılır.
    source: Anayasa m. 38
    visual: { shared: criminal-guarantees, highlight: [Masumiyet karinesi] }
  - id: w0rtdcca
    front: Oğlunun işlediği suç yüzünden babaya ceza verilememesi hangi anayasal ilkenin sonucudur?
    back: Ceza sorumluluğunun şahsiliği
    explanation: Herkes yalnızca kendi fiilinden dolayı cezalandırılır; ceza mirasçılara da geçmez.
    trueStatement: Başkasının suçundan ceza almamak şahsilik ilkesinin sonucudur.
    falseStatement: Başkasının suçundan ceza almamak aleniyet ilkesinin sonucudur.
    source: Anayasa m. 38
    visual: { shared: criminal-guarantees, highlight: [Cezanın şahsiliği] }
  - id: xg2289se
    front: Bir olaydan sonra, sırf o olayı yargılamak için olağanüstü mahkeme kurulmasını hangi güvence engeller?
    back: Kanuni (doğal) hâkim güvencesi
    explanation: Kimse kanunen tabi olduğu mahkemeden başka bir merci önüne çıkarılamaz.
    trueStatement: Olaya özel mahkeme kurulması kanuni hâkim güvencesine aykırıdır.
    falseStatement: Olaya özel mahkeme kurulması kanuni hâkim güvencesinin gereğidir.
    source: Anayasa m. 37
    visual: { shared: criminal-guarantees, highlight: [Kanuni hâkim] }
  - id: kmuvyp0b
    front: Anayasa, ölüm cezasıyla birlikte hangi cezanın verilmesini de açıkça yasaklar?
    back: Genel müsadere
    explanation: Kişinin bütün mal varlığına el konamaz; yalnızca suçla ilgili eşya ve kazanç alınabilir.
    trueStatement: Anayasa’ya göre genel müsadere cezası verilemez.
    falseStatement: Anayasa’ya göre müebbet hapis cezası verilemez.
    source: Anayasa m. 38
    visual: { kind: comparison, columns: [{ title: Yasak, items: [Ölüm cezası, Genel müsadere] }, { title: Mümkün, items: [Müebbet hapis, Suç eşyasının müsaderesi] }], highlight: [Yasak] }
  - id: rb6kjwmv
    front: Vatandaşın suç sebebiyle yabancı ülkeye verilememesi kuralının Anayasa’daki tek istisnası hangi yargı organıyla ilgilidir?
    back: Uluslararası Ceza Divanı
    explanation: Bu organa taraf olmanın gerektirdiği yükümlülükler 2004 değişikliğiyle kuralın dışında tutuldu.
    trueStatement: Vatandaşı geri vermeme kuralının istisnası Uluslararası Ceza Divanıyla ilgilidir.
    falseStatement: Vatandaşı geri vermeme kuralının istisnası Uluslararası Adalet Divanıyla ilgilidir.
    source: Anayasa m. 38
    visual: { kind: comparison, columns: [{ title: Kural, items: [Vatandaş yabancı ülkeye verilmez] }, { title: İstisna, items: [Uluslararası Ceza Divanı yükümlülükleri] }], highlight: [İstisna] }
  - id: ebnir2tk
    front: Kanuna aykırı bir dinlemeyle elde edilen kaydın yargılamadaki değeri nedir?
    back: Delil olarak kabul edilemez
    explanation: Bulgunun gerçeği yansıtması sonucu değiştirmez; elde ediliş yolu da hukuka uygun olmalıdır.
    trueStatement: Kanuna aykırı elde edilen bulgular delil olarak kabul edilemez.
    falseStatement: Kanuna aykırı elde edilen bulgular ağır suçlarda delil olarak kabul edilir.
    source: Anayasa m. 38
    visual: { kind: steps, steps: [Dinleme kanuna aykırı yapılır, Kayıt dosyaya girer, Hükme esas alınamaz], highlight: [Hükme esas alınamaz] }
  - id: kwwuaoxq
    front: Vatandaşın yurt dışına çıkma hürriyeti, suç soruşturması ya da kovuşturması sebebiyle kimin kararıyla sınırlanabilir?
    back: Hâkim kararıyla
    explanation: 2010 değişikliğinden beri idarenin kararı yetmez; vatandaşın yurda girmesi ise hiç engellenemez.
    trueStatement: Vatandaşa yurt dışına çıkış yasağı ancak hâkim kararıyla konabilir.
    falseStatement: Vatandaşa yurt dışına çıkış yasağı vali kararıyla konabilir.
    source: Anayasa m. 23
    visual: { kind: table, headers: [Vatandaş için, Anayasa’daki kural], rows: [[Yurt dışına çıkış, Hâkim kararıyla sınırlanabilir], [Yurda giriş, Engellenemez], [Sınır dışı etme, Yasak]], highlight: [Yurt dışına çıkış] }
  - id: mdmzg3e1
    front: Sağlıklı ve düzenli kentleşmeyi gerçekleştirmek, hangi hürriyetin sınırlanma sebeplerinden biridir?
    back: Yerleşme hürriyeti
    explanation: Aynı maddedeki seyahat hürriyeti yalnızca suçla ilgili sebeplerle sınırlanabilir.
    trueStatement: Yerleşme hürriyeti düzenli kentleşme amacıyla sınırlanabilir.
    falseStatement: Seyahat hürriyeti düzenli kentleşme amacıyla sınırlanabilir.
    source: Anayasa m. 23
    visual: { kind: comparison, columns: [{ title: Yerleşme, items: [Suçu önleme, Sosyal ve ekonomik gelişme, Düzenli kentleşme, Kamu mallarını koruma] }, { title: Seyahat, items: [Suçu önleme, Suç soruşturması ve kovuşturması] }], highlight: [Yerleşme] }
  - id: xd9d1ecn
    front: Anayasa’nın yasakladığı, bir kişinin karşılığı ödenmeden zorla çalıştırılmasına ne denir?
    back: Angarya
    explanation: Hükümlülerin çalıştırılması ve olağanüstü hâlde istenen hizmetler zorla çalıştırma sayılmaz.
    trueStatement: Kişiyi karşılıksız ve zorla çalıştırmak angaryadır.
    falseStatement: Kişiyi karşılıksız ve zorla çalıştırmak lokavttır.
    source: Anayasa m. 18
    visual: { kind: comparison, columns: [{ title: Yasak, items: [Zorla çalıştırma, Angarya] }, { title: Yasak dışında, items: [Hükümlünün çalıştırılması, Olağanüstü hâl hizmetleri, Vatandaşlık ödevi çalışmaları] }], highlight: [Yasak] }
  - id: edxw03jk
    front: Kişisel veriler, kanunda öngörülen hâller dışında hangi koşulla işlenebilir?
    back: Kişinin açık rızasıyla
    explanation: Hak, özel hayatın gizliliği maddesinde yer alır; verinin düzeltilmesini ve silinmesini istemeyi de kapsar.
    trueStatement: Kanunda öngörülmeyen hâllerde kişisel veri ancak açık rızayla işlenir.
    falseStatement: Kanunda öngörülmeyen hâllerde kişisel veri mülki amir izniyle işlenir.
    source: Anayasa m. 20
    visual: { kind: hierarchy, root: Kişisel veri işlemenin dayanağı, children: [{ label: Kanunda öngörülen hâl }, { label: Kişinin açık rızası }], highlight: [Kişinin açık rızası] }
  - id: z5vms8nr
    front: Anayasa’nın ilk ve ortaöğretimde zorunlu dersler arasında adıyla saydığı ders hangisidir?
    back: Din kültürü ve ahlak öğretimi
    explanation: Bunun dışındaki din eğitimi kişinin isteğine, küçüklerde kanuni temsilcinin talebine bağlıdır.
    trueStatement: Anayasa, din kültürü ve ahlak öğretimini zorunlu dersler arasında sayar.
    falseStatement: Anayasa, din kültürü ve ahlak öğretimini seçmeli dersler arasında sayar.
    source: Anayasa m. 24
    visual: { kind: comparison, columns: [{ title: Zorunlu, items: [Din kültürü ve ahlak öğretimi] }, { title: İsteğe bağlı, items: [Bunun dışındaki din eğitimi] }], highlight: [Zorunlu] }
  - id: phyceyrs
    front: Hakkında gerçeğe aykırı haber yayımlanan kişi, kendi açıklamasının yayımlanmasını hangi hakka dayanarak ister?
    back: Düzeltme ve cevap hakkı
    explanation: Tekzip de denir; açıklama yayımlanmazsa hâkim başvurudan itibaren en geç yedi günde karar verir.
    trueStatement: Gerçeğe aykırı habere karşı açıklama, düzeltme ve cevap hakkıyla yayımlatılır.
    falseStatement: Gerçeğe aykırı habere karşı açıklama, bilgi edinme hakkıyla yayımlatılır.
    source: Anayasa m. 32
    visual: { kind: steps, steps: [Gerçeğe aykırı yayın yapılır, Kişi düzeltme ve cevap gönderir, Yayımlanmazsa hâkim 7 günde karar verir], highlight: [Kişi düzeltme ve cevap gönderir] }
  - id: tidftyj9
    front: Anayasa’ya göre basımevi kurmak hangi iki şarta bağlanamaz?
    back: İzin alma ve mali teminat yatırma
    explanation: Basın hürdür ve sansür edilemez; aynı güvence süreli ve süresiz yayınlar için de geçerlidir.
    trueStatement: Basımevi kurmak izin alma şartına bağlanamaz.
    falseStatement: Radyo ve televizyon yayımları izin sistemine bağlanamaz.
    source: Anayasa m. 26, 28, 29
    visual: { kind: comparison, columns: [{ title: İzne bağlanamaz, items: [Basımevi kurma, Gazete ve kitap çıkarma] }, { title: İzne bağlanabilir, items: [Radyo ve televizyon yayımı, Sinema] }], highlight: [İzne bağlanamaz] }
  - id: xpu93k0a
    front: Dernekler, kanunun öngördüğü hâllerde kimin kararıyla kapatılabilir?
    back: Hâkim kararıyla
    explanation: İdare, gecikmede sakınca varsa derneği yalnızca geçici olarak faaliyetten men edebilir.
    trueStatement: Dernekler hâkim kararıyla kapatılabilir.
    falseStatement: Dernekler İçişleri Bakanının kararıyla kapatılabilir.
    source: Anayasa m. 33
    visual: { kind: table, headers: [Dernek için, Gereken], rows: [[Kurma, Önceden izin gerekmez], [Acele hâlde faaliyetten men, Yetkili merci ve hâkim onayı], [Kapatma, Hâkim kararı]], highlight: [Kapatma] }
  - id: gdzbdxh6
    front: Anayasa’nın 35. maddesine göre mülkiyet ve miras hakları hangi amaçla sınırlanabilir?
    back: Kamu yararı
    explanation: Mülkiyet sınırsız değildir; kullanılması da toplum yararına aykırı olamaz.
    trueStatement: Mülkiyet hakkı kamu yararı amacıyla kanunla sınırlanabilir.
    falseStatement: Mülkiyet hakkı hiçbir amaçla kanunla sınırlanamaz.
    source: Anayasa m. 35
    visual: { kind: sentence, parts: [{ text: Mülkiyet ve miras hakları }, { text: kamu yararı amacıyla, label: Sebep }, { text: kanunla, label: Araç }, { text: sınırlanabilir. }], highlight: [kamu yararı amacıyla] }
  - id: knzvffz5
    front: Adil yargılanma hakkı, Anayasa’da hangi hürriyeti düzenleyen maddede yer alır?
    back: Hak arama hürriyeti
    explanation: Aynı maddeye göre hiçbir mahkeme, görev ve yetkisindeki davaya bakmaktan kaçınamaz.
    trueStatement: Adil yargılanma hakkı, hak arama hürriyeti maddesinde düzenlenir.
    falseStatement: Adil yargılanma hakkı, dilekçe hakkı maddesinde düzenlenir.
    source: Anayasa m. 36
    visual: { kind: hierarchy, root: Hak arama hürriyeti, children: [{ label: İddia }, { label: Savunma }, { label: Adil yargılanma }], highlight: [Adil yargılanma] }
  - id: cxfzvfcj
    front: Devlet, sosyal ve ekonomik alandaki görevlerini hangi ölçüde yerine getirir?
    back: Mali kaynaklarının yeterliliği ölçüsünde
    explanation: Bu haklar harcama gerektirir; devlet, görevlerin amaçlarına uygun öncelikleri gözetir.
    trueStatement: Devletin sosyal ödevlerinin sınırı mali kaynaklarının yeterliliğidir.
    falseStatement: Devletin sosyal ödevlerinin sınırı kişinin ödediği vergi miktarıdır.
    source: Anayasa m. 65
    visual: { kind: steps, steps: [Sosyal haklar hizmet gerektirir, Devlet öncelikleri belirler, Mali kaynak yettiği ölçüde hizmet sunar], highlight: [Mali kaynak yettiği ölçüde hizmet sunar] }
  - id: neievrep
    front: Özel mülkiyetteki bir taşınmazın kamu yararı için, gerçek karşılığı ödenerek idarece zorla edinilmesine ne denir?
    back: Kamulaştırma (istimlak)
    explanation: Malikin rızası aranmaz; bedel kural olarak nakden ve peşin ödenir.
    trueStatement: Yol yapımı için özel arsanın bedeliyle zorla alınması kamulaştırmadır.
    falseStatement: Yol yapımı için özel arsanın bedeliyle zorla alınması devletleştirmedir.
    source: Anayasa m. 46
    visual: { shared: property, highlight: [Kamulaştırma] }
  - id: mt2e1eji
    front: Kamu hizmeti niteliği taşıyan özel bir teşebbüsün, kamu yararı zorunlu kıldığında kamuya geçirilmesine ne denir?
    back: Devletleştirme
    explanation: Konusu tek bir taşınmaz değil, işletmenin bütünüdür; gerçek karşılığı üzerinden yapılır.
    trueStatement: Kamu hizmeti gören özel teşebbüsün kamuya geçirilmesi devletleştirmedir.
    falseStatement: Kamu hizmeti gören özel teşebbüsün kamuya geçirilmesi özelleştirmedir.
    source: Anayasa m. 47
    visual: { shared: property, highlight: [Devletleştirme] }
  - id: vdph1y8v
    front: Kamulaştırma bedelinin taksitle ödenebildiği hâllerde taksitlendirme süresi en çok kaç yıldır?
    back: Beş yıl
    explanation: Toprağını doğrudan işleten küçük çiftçiye ise bedel her durumda peşin ödenir.
    trueStatement: Kamulaştırmada taksitlendirme süresi en çok beş yıldır.
    falseStatement: Kamulaştırmada taksitlendirme süresi en çok on yıldır.
    source: Anayasa m. 46
    visual: { kind: table, headers: [Durum, Ödeme], rows: [[Kural, Nakden ve peşin], [Büyük enerji ve sulama projeleri, En çok 5 yılda eşit taksit olabilir], [Küçük çiftçinin toprağı, Her durumda peşin]], highlight: [Büyük enerji ve sulama projeleri] }
  - id: mgqexln4
    front: Anayasa’ya göre kıyılar kimin hüküm ve tasarrufu altındadır?
    back: Devletin
    explanation: Kıyılardan ve sahil şeritlerinden yararlanmada öncelikle kamu yararı gözetilir.
    trueStatement: Kıyılar devletin hüküm ve tasarrufu altındadır.
    falseStatement: Kıyılar belediyelerin hüküm ve tasarrufu altındadır.
    source: Anayasa m. 43, 168
    visual: { kind: hierarchy, root: Devletin hüküm ve tasarrufunda, children: [{ label: Kıyılar, detail: "Deniz, göl ve akarsu kıyıları" }, { label: Tabii servetler ve kaynaklar }], highlight: [Kıyılar] }
  - id: z3gcvmmf
    front: Anayasa’ya göre kız ve erkek bütün vatandaşlar için zorunlu olan öğretim kademesi hangisidir?
    back: İlköğretim
    explanation: Devlet okullarında parasızdır; on iki yıllık zorunlu eğitim ise Anayasa’dan değil, kanundan doğar.
    trueStatement: Anayasa ilköğretimi bütün vatandaşlar için zorunlu kılar.
    falseStatement: Anayasa okul öncesi eğitimi bütün vatandaşlar için zorunlu kılar.
    source: Anayasa m. 42
    visual: { kind: sentence, parts: [{ text: İlköğretim }, { text: bütün vatandaşlar için zorunlu, label: Ödev }, { text: ve }, { text: devlet okullarında parasızdır., label: Hak }], highlight: [bütün vatandaşlar için zorunlu] }
  - id: f8zee731
    front: Toplu iş uyuşmazlığında işverenin işçileri topluca işten uzaklaştırmasına ne denir?
    back: Lokavt
    explanation: İşçilerin topluca işi bırakması olan grevin işveren tarafındaki karşılığıdır.
    trueStatement: Lokavt, işverenin başvurduğu bir iş mücadelesi aracıdır.
    falseStatement: Lokavt, işçilerin başvurduğu bir iş mücadelesi aracıdır.
    source: Anayasa m. 54
    visual: { kind: comparison, columns: [{ title: Grev, items: [İşçiler başvurur, İş topluca bırakılır] }, { title: Lokavt, items: [İşveren başvurur, İşçiler topluca uzaklaştırılır] }], highlight: [Lokavt] }
  - id: ehkzty53
    front: Grev ve lokavtın yasaklandığı hâllerde toplu iş uyuşmazlığını hangi kurul çözer?
    back: Yüksek Hakem Kurulu
    explanation: Kararları kesindir ve toplu iş sözleşmesi hükmündedir.
    trueStatement: Grev yasağı olan işlerde uyuşmazlığı Yüksek Hakem Kurulu çözer.
    falseStatement: Grev yasağı olan işlerde uyuşmazlığı Ekonomik ve Sosyal Konsey çözer.
    source: Anayasa m. 54
    visual: { kind: steps, steps: [Toplu görüşmede anlaşma çıkmaz, İş kolunda grev yasaktır, Yüksek Hakem Kurulu kesin karar verir], highlight: [Yüksek Hakem Kurulu kesin karar verir] }
  - id: vom4b9r6
    front: Spor federasyonlarının yönetim ve disiplin kararlarına karşı hangi yola başvurulabilir?
    back: Yalnızca zorunlu tahkime
    explanation: Tahkim kurulunun kararı kesindir; bu karara karşı hiçbir yargı merciine gidilemez.
    trueStatement: Spor federasyonlarının disiplin kararlarına karşı zorunlu tahkime gidilir.
    falseStatement: Spor federasyonlarının disiplin kararlarına karşı Danıştaya gidilir.
    source: Anayasa m. 59
    visual: { kind: steps, steps: [Federasyon disiplin kararı verir, Zorunlu tahkime başvurulur, Tahkim kurulunun kararı kesindir], highlight: [Zorunlu tahkime başvurulur] }
  - id: clbcy1s6
    front: Servet, cinsiyet ya da öğrenim ayrımı yapılmadan bütün vatandaşların oy kullanabilmesi hangi seçim ilkesidir?
    back: Genel oy
    explanation: Bu ilke kimlerin oy vereceğiyle, eşit oy ise her seçmenin kaç oyu olduğuyla ilgilidir.
    trueStatement: Oy hakkının servet ve cinsiyete bağlanmaması genel oy ilkesidir.
    falseStatement: Oy hakkının servet ve cinsiyete bağlanmaması gizli oy ilkesidir.
    source: Anayasa m. 67
    visual: { shared: voting, highlight: [Genel oy] }
  - id: owc80s5o
    front: Her seçmenin yalnızca bir oya sahip olması hangi seçim ilkesidir?
    back: Eşit oy
    explanation: Hiç kimseye ödediği vergi ya da diploması nedeniyle fazladan oy tanınamaz.
    trueStatement: Her seçmenin tek oyu olması eşit oy ilkesinin gereğidir.
    falseStatement: Her seçmenin tek oyu olması tek dereceli seçim ilkesinin gereğidir.
    source: Anayasa m. 67
    visual: { shared: voting, highlight: [Eşit oy] }
  - id: twft6skv
    front: Seçmenlerin temsilcilerini araya ikinci seçmenler girmeden belirlemesi hangi seçim ilkesidir?
    back: Tek dereceli seçim
    explanation: Türkiye’de milletvekili seçimlerinde 1946’dan beri uygulanır.
    trueStatement: Türkiye’de milletvekili seçimleri tek derecelidir.
    falseStatement: Türkiye’de milletvekili seçimleri iki derecelidir.
    source: Anayasa m. 67
    visual: { shared: voting, highlight: [Tek dereceli seçim] }
  - id: cjjfu9mj
    front: Ceza infaz kurumundaki hükümlülerden hangileri oy kullanabilir?
    back: Taksirli suçtan hüküm giyenler
    explanation: Tutuklular da oy verir; kasıtlı suçtan cezaevinde bulunan hükümlüler veremez.
    trueStatement: Taksirli suçtan cezaevinde bulunan hükümlü oy kullanabilir.
    falseStatement: Kasıtlı suçtan cezaevinde bulunan hükümlü oy kullanabilir.
    source: Anayasa m. 67
    visual: { kind: comparison, columns: [{ title: Oy kullanır, items: [Tutuklu, Taksirli suçtan hükümlü] }, { title: Oy kullanamaz, items: [Cezaevindeki kasıtlı suç hükümlüsü] }], highlight: [Oy kullanır] }
  - id: tz0ta3gc
    front: Anayasa’ya göre silah altındaki er ve erbaşlar dışında hangi askerî grup oy kullanamaz?
    back: Askerî öğrenciler
    explanation: Yasak bütün askerleri kapsamaz; subaylar ve astsubaylar oy verebilir.
    trueStatement: Askerî öğrenciler seçimlerde oy kullanamaz.
    falseStatement: Muvazzaf subaylar seçimlerde oy kullanamaz.
    source: Anayasa m. 67
    visual: { kind: comparison, columns: [{ title: Oy kullanır, items: [Subay, Astsubay] }, { title: Oy kullanamaz, items: [Silah altındaki er ve erbaş, Askerî öğrenci] }], highlight: [Oy kullanamaz] }
  - id: o3p8pwu7
    front: Seçim kanunlarındaki değişiklikler, yürürlüğe girdikten sonra ne kadar süre içinde yapılacak seçimlerde uygulanmaz?
    back: Bir yıl
    explanation: Amaç, iktidarın seçime az kala kuralları kendi yararına değiştirmesini önlemektir.
    trueStatement: Seçim kanunu değişikliği, izleyen bir yıl içindeki seçimde uygulanmaz.
    falseStatement: Seçim kanunu değişikliği, izleyen üç yıl içindeki seçimde uygulanmaz.
    source: Anayasa m. 67
    visual: { kind: timeline, events: [{ date: Yürürlük günü, label: Seçim kanunu değişir }, { date: İlk 1 yıl, label: Seçimde eski kurallar geçerli }, { date: 1 yıldan sonra, label: Yeni kurallar uygulanır }], highlight: [Seçimde eski kurallar geçerli] }
  - id: bzbmhxso
    front: Anayasa’ya göre seçim kanunları “temsilde adalet” ile hangi ilkeyi bağdaştırmalıdır?
    back: Yönetimde istikrar
    explanation: Nispi temsil ilk ilkeye, ülke barajı ise ikinci ilkeye hizmet eder.
    trueStatement: Seçim kanunları temsilde adalet ile yönetimde istikrarı bağdaştırır.
    falseStatement: Seçim kanunları temsilde adalet ile yetki genişliğini bağdaştırır.
    source: Anayasa m. 67
    visual: { kind: comparison, columns: [{ title: Temsilde adalet, items: [Oylar Meclise oranıyla yansır] }, { title: Yönetimde istikrar, items: [Meclis aşırı parçalanmaz] }], highlight: [Yönetimde istikrar] }
  - id: kmjdmbbl
    front: Siyasi partilerin kapatılması davasını kim açar?
    back: Yargıtay Cumhuriyet Başsavcısı
    explanation: Siyasi parti sicilini de bu makam tutar; davayı açan ile karara bağlayan farklı organlardır.
    trueStatement: Parti kapatma davasını Yargıtay Cumhuriyet Başsavcısı açar.
    falseStatement: Parti kapatma davasını Danıştay Başsavcısı açar.
    source: Anayasa m. 69
    visual: { shared: closure, highlight: [Yargıtay Cumhuriyet Başsavcısı dava açar] }
  - id: jjo9b1bc
    front: Siyasi partilerin mali denetimini hangi organ yapar?
    back: Anayasa Mahkemesi
    explanation: Bu denetimde Sayıştaydan yardım alır; verdiği kararlar kesindir.
    trueStatement: Siyasi partilerin mali denetimini Anayasa Mahkemesi yapar.
    falseStatement: Siyasi partilerin mali denetimini Yüksek Seçim Kurulu yapar.
    source: Anayasa m. 69
    visual: { kind: steps, steps: [Parti kesin hesabını sunar, Sayıştay incelemeye yardım eder, Anayasa Mahkemesi karara bağlar], highlight: [Anayasa Mahkemesi karara bağlar] }
  - id: jf78jicf
    front: Odak hâline gelen bir partiye, temelli kapatma yerine hangi yaptırım uygulanabilir?
    back: Devlet yardımından yoksun bırakma
    explanation: 2001’de getirilen bu ara yaptırım, fiillerin ağırlığına göre kısmen ya da tamamen uygulanır.
    trueStatement: Parti, kapatılmak yerine devlet yardımından yoksun bırakılabilir.
    falseStatement: Parti, kapatılmak yerine bir dönem seçime girmekten yasaklanabilir.
    source: Anayasa m. 69
    visual: { kind: hierarchy, root: Odak olmanın yaptırımı, children: [{ label: Temelli kapatma }, { label: Devlet yardımından yoksunluk, detail: Kısmen ya da tamamen }], highlight: [Devlet yardımından yoksunluk] }
  - id: a7kqbybv
    front: Partisinin temelli kapatılmasına sebep olan üyeler kaç yıl başka bir partinin kurucusu, üyesi ya da yöneticisi olamaz?
    back: Beş yıl
    explanation: Süre, gerekçeli kararın Resmî Gazete’de yayımıyla başlar; bağımsız aday olmayı engellemez.
    trueStatement: Partinin kapatılmasına sebep olanlar beş yıl parti üyesi olamaz.
    falseStatement: Partinin kapatılmasına sebep olanlar on yıl parti üyesi olamaz.
    source: Anayasa m. 69
    visual: { kind: steps, steps: [Parti temelli kapatılır, Gerekçeli karar yayımlanır, Sebep olanlara 5 yıl parti yasağı başlar], highlight: [Sebep olanlara 5 yıl parti yasağı başlar] }
  - id: uovx68yi
    front: Hâkim, memur, subay ve üniversite öğrencisinden hangisi siyasi partiye üye olabilir?
    back: Üniversite öğrencisi
    explanation: On sekiz yaşını doldurması gerekir; yükseköğretim öncesi öğrencileri ise üye olamaz.
    trueStatement: Yükseköğretim öğrencileri siyasi partiye üye olabilir.
    falseStatement: Sayıştay mensupları siyasi partiye üye olabilir.
    source: Anayasa m. 68
    visual: { kind: comparison, columns: [{ title: Üye olabilir, items: [Üniversite öğrencisi, Öğretim elemanı, Kamu işçisi] }, { title: Üye olamaz, items: [Hâkim ve savcı, Memur, Silahlı Kuvvetler mensubu, Lise öğrencisi] }], highlight: [Üye olabilir] }
  - id: yp7j565g
    front: Siyasi parti kurmak için en az kaç Türk vatandaşı gerekir?
    back: Otuz
    explanation: Önceden izin gerekmez; belgelerin İçişleri Bakanlığına verilmesiyle tüzel kişilik doğar.
    trueStatement: Siyasi parti en az otuz vatandaş tarafından kurulur.
    falseStatement: Siyasi parti en az yirmi vatandaş tarafından kurulur.
    source: 2820 s. K. m. 8
    visual: { kind: barChart, unit: kişi, bars: [{ label: Dernek, value: 7 }, { label: Siyasi parti, value: 30 }], highlight: [Siyasi parti], caption: En az kurucu sayısı }
  - id: qlvvugwy
    front: Kamu Denetçiliği Kurumu (Ombudsmanlık) hangi makama bağlıdır?
    back: TBMM Başkanlığına
    explanation: İdarenin işleyişiyle ilgili şikâyetleri inceler; Başdenetçiyi Meclis dört yıl için seçer.
    trueStatement: Kamu Denetçiliği Kurumu TBMM Başkanlığına bağlıdır.
    falseStatement: Kamu Denetçiliği Kurumu Cumhurbaşkanlığına bağlıdır.
    source: Anayasa m. 74
    visual: { kind: steps, steps: [Kişi idareyi şikâyet eder, TBMM’ye bağlı Kamu Denetçiliği inceler, İdareye öneride bulunur], highlight: [TBMM’ye bağlı Kamu Denetçiliği inceler] }
  - id: wf9ziju0
    front: Türkiye’de ikamet eden yabancılar dilekçe hakkını hangi esas gözetilerek kullanabilir?
    back: Karşılıklılık (mütekabiliyet)
    explanation: Yabancının ülkesi de Türk vatandaşlarına aynı hakkı tanıyor olmalıdır.
    trueStatement: Türkiye’de oturan yabancılar karşılıklılık esasıyla dilekçe verebilir.
    falseStatement: Türkiye’de oturan yabancılar ancak Cumhurbaşkanı izniyle dilekçe verebilir.
    source: Anayasa m. 74
    visual: { kind: comparison, columns: [{ title: Vatandaş, items: [Ek koşul aranmaz] }, { title: Yabancı, items: [Türkiye’de ikamet, Karşılıklılık] }], highlight: [Yabancı] }
  - id: z8nm552x
    front: Bilgi edinme başvurusunda kurumlar istenen bilgiye erişimi kural olarak kaç iş günü içinde sağlar?
    back: On beş iş günü
    explanation: Başka bir birimin ya da kurumun katkısı gerekiyorsa süre otuz iş gününe çıkar.
    trueStatement: Bilgi edinme başvurusu kural olarak on beş iş gününde karşılanır.
    falseStatement: Bilgi edinme başvurusu kural olarak altmış iş gününde karşılanır.
    source: 4982 s. K. m. 11; 3071 s. K. m. 7; 6328 s. K. m. 20
    visual: { shared: applications, highlight: [Bilgi edinme] }
  - id: tzw1vwg4
    front: Anayasa’ya göre herkes, kamu giderlerini karşılamak üzere neye göre vergi ödemekle yükümlüdür?
    back: Mali gücüne göre
    explanation: Vergi yükünün adaletli ve dengeli dağılımı, maliye politikasının sosyal amacıdır.
    trueStatement: Herkes mali gücüne göre vergi ödemekle yükümlüdür.
    falseStatement: Herkes yararlandığı hizmete göre vergi ödemekle yükümlüdür.
    source: Anayasa m. 73
    visual: { kind: table, headers: [Vergi ilkesi, Anlamı], rows: [[Genellik, Herkes öder], [Mali güç, Gücü fazla olan fazla öder], [Kanunilik, Vergi kanunla konur]], highlight: [Mali güç] }
  - id: bf46mi2o
    front: Türk ana ya da babadan doğan çocuğun, nerede doğarsa doğsun Türk vatandaşı olması hangi esasa dayanır?
    back: Soy bağı (kan) esası
    explanation: Ebeveynden birinin Türk olması yeter; doğum yeri esası yalnızca vatansızlığı önlemek için uygulanır.
    trueStatement: Türk vatandaşlığının doğumla kazanılmasında asıl ölçü soy bağıdır.
    falseStatement: Türk vatandaşlığının doğumla kazanılmasında asıl ölçü doğum yeridir.
    source: Anayasa m. 66; 5901 s. K. m. 7, 8
    visual: { shared: citizenship, highlight: [Soy bağı] }
  - id: l7ws5e5h
    front: Bir Türk vatandaşıyla evli yabancı, evlenme yoluyla vatandaşlık için en az kaç yıllık evlilikten sonra başvurabilir?
    back: Üç yıl
    explanation: Evlenme doğrudan vatandaşlık kazandırmaz; evliliğin başvuru sırasında sürmesi de gerekir.
    trueStatement: Türk ile evlenen yabancı en erken üç yıl sonra bu yolla vatandaşlık isteyebilir.
    falseStatement: Türk ile evlenen yabancı nikâh günü kendiliğinden vatandaşlık kazanır.
    source: 5901 s. K. m. 16
    visual: { shared: citizenship, highlight: [Evlenme] }
  - id: xa14epjp
    front: Anayasa’ya göre bir Türk, ancak nasıl bir eylemde bulunursa vatandaşlıktan çıkarılabilir?
    back: Vatana bağlılıkla bağdaşmayan bir eylemde
    explanation: Çıkarma kararına karşı yargı yolu kapatılamaz.
    trueStatement: Vatandaşlıktan çıkarma, vatana bağlılıkla bağdaşmayan eylem koşuluna bağlıdır.
    falseStatement: Vatandaşlıktan çıkarma, on yıl yurt dışında yaşama koşuluna bağlıdır.
    source: Anayasa m. 66
    visual: { kind: steps, steps: [Vatana bağlılıkla bağdaşmayan eylem, Vatandaşlıktan çıkarma kararı, Karara karşı yargı yolu açık], highlight: [Vatana bağlılıkla bağdaşmayan eylem] }
  - id: lf8d8y0d
    front: Anayasa’ya göre kamu hizmetine alınmada gözetilebilecek tek ölçü nedir?
    back: Görevin gerektirdiği nitelikler
    explanation: Her Türk bu hakka sahiptir; siyasi görüş ya da inanç gibi ayrımlar yapılamaz.
    trueStatement: Kamu hizmetine almada yalnızca görevin gerektirdiği nitelikler gözetilir.
    falseStatement: Kamu hizmetine almada adayın siyasi görüşü de gözetilebilir.
    source: Anayasa m. 70
    visual: { kind: comparison, columns: [{ title: Gözetilebilir, items: [Görevin gerektirdiği öğrenim, Mesleki yeterlik] }, { title: Gözetilemez, items: [Siyasi görüş, Din ve mezhep] }], highlight: [Gözetilebilir] }
