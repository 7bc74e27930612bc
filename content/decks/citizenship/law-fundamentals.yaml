title: Hukukun Temel Kavramları
icon: balance-scale
levels: [P3, P93, P94]
sortIndex: 10
sharedVisuals:
  social-rules:
    kind: table
    headers: [Kural, Yaptırımı]
    rows:
      - [Hukuk, Devlet gücüyle uygulanan maddi yaptırım]
      - [Din, Günahkâr sayılma]
      - [Ahlak, Vicdan azabı ve ayıplanma]
      - [Görgü, Kaba ve görgüsüz sayılma]
  sanctions:
    kind: hierarchy
    root: Hukuki yaptırımlar
    children:
      - { label: Ceza, detail: Suç işleyene uygulanır }
      - { label: Cebrî icra, detail: Borç zorla yerine getirtilir }
      - { label: Tazminat, detail: Verilen zarar ödetilir }
      - { label: Hükümsüzlük, detail: İşlem sonuç doğurmaz }
      - { label: İptal, detail: İdari işlemi yargı kaldırır }
  invalidity:
    kind: table
    headers: [Hükümsüzlük, Nedeni]
    rows:
      - [Yokluk, Kurucu unsur eksik]
      - [Mutlak butlan, Emredici kurala aykırılık]
      - [Nispi butlan, İrade sakatlığı]
      - [Tek taraflı bağlamazlık, Yasal temsilcinin onayı eksik]
  law-meanings:
    kind: table
    headers: [Kavram, Kapsamı]
    rows:
      - [Pozitif hukuk, Yürürlükteki yazılı ve yazısız kurallar]
      - [Mevzu hukuk, Yetkili makamın koyduğu yazılı kurallar]
      - [Doğal hukuk, Olması gereken ideal kurallar]
      - [Tarihî hukuk, Yürürlükten kalkmış kurallar]
  rule-types:
    kind: hierarchy
    root: Niteliğine göre kurallar
    children:
      - { label: Emredici, detail: Aksi kararlaştırılamaz }
      - { label: Tamamlayıcı, detail: Tarafların düzenlemediği konuda uygulanır }
      - { label: Yorumlayıcı, detail: Belirsiz ifadeye anlam verir }
      - { label: Tanımlayıcı, detail: Bir kavramı açıklar }
  sources:
    kind: hierarchy
    root: Hukukun kaynakları
    children:
      - { label: Yazılı asıl kaynaklar, detail: "Anayasa, kanun, antlaşma, kararname, yönetmelik" }
      - { label: Yazısız asıl kaynak, detail: Örf ve âdet hukuku }
      - { label: Yardımcı kaynaklar, detail: Öğreti ve yargı kararları }
  gaps:
    kind: table
    headers: [Boşluk, Anlamı]
    rows:
      - [Hukuk boşluğu, Yazılı kural da örf ve âdet de yok]
      - [Kural içi boşluk, Kanun koyucu bilerek bırakmış]
      - [Açık boşluk, Gereken hüküm kanunda hiç yok]
      - [Örtülü boşluk, Hüküm var ama gereken istisna yok]
  interpretation-methods:
    kind: table
    headers: [Yorum yöntemi, Neye bakar]
    rows:
      - [Lafzi, Metnin sözüne ve dil bilgisine]
      - [Tarihî, Hazırlık çalışmalarına ve tutanaklara]
      - [Sistematik, Hükmün kanun içindeki yerine]
      - [Amaçsal, Kuralın amacına ve günün ihtiyacına]
  interpreters:
    kind: table
    headers: [Yorum türü, Yorumlayan]
    rows:
      - [Yasama yorumu, Kanunu yapan meclis]
      - [Yargısal yorum, Davaya bakan mahkeme]
      - [Bilimsel yorum, Hukuk bilim insanları]
  reasoning:
    kind: table
    headers: [Akıl yürütme, Mantığı]
    rows:
      - [Kıyas, Benzer olaya aynı kural]
      - [Evleviyet, Çoğun içinde az da vardır]
      - [Aksi ile kanıt, Kapsam dışındakine ters sonuç]
  public-law:
    kind: table
    headers: [Kamu hukuku dalı, Konusu]
    rows:
      - [Anayasa hukuku, Devletin yapısı ve temel haklar]
      - [İdare hukuku, Kamu hizmetleri ve idarenin işleyişi]
      - [Ceza hukuku, Suçlar ve yaptırımları]
      - [Vergi hukuku, Vergi borcunun doğması ve ödenmesi]
      - [Yargılama hukuku, Mahkemelerde izlenen usul]
      - [İcra ve iflas hukuku, Alacağın devlet eliyle tahsili]
      - [Devletler genel hukuku, Devletler arası ilişkiler]
  private-law:
    kind: hierarchy
    root: Özel hukuk
    children:
      - { label: Medeni hukuk, detail: "Kişiler, aile, miras, eşya" }
      - { label: Borçlar hukuku, detail: Alacaklı ile borçlu ilişkisi }
      - { label: Ticaret hukuku, detail: "İşletme, şirket, kıymetli evrak, sigorta" }
      - { label: Devletler özel hukuku, detail: Yabancılık unsuru taşıyan ilişkiler }
  legal-systems:
    kind: table
    headers: [Hukuk sistemi, Ana kaynağı]
    rows:
      - [Kara Avrupası, Roma hukukundan gelen yazılı kanunlar]
      - [Anglosakson, Emsal mahkeme kararları]
      - [İslam hukuku, "Kur’an, sünnet, icma, kıyas"]
  transactions:
    kind: table
    headers: [Kavram, Örnek]
    rows:
      - [Dar anlamda hukuki olay, Doğum ve ölüm]
      - [Tek taraflı işlem, Vasiyetname yapma]
      - [İki taraflı işlem, Satış sözleşmesi]
      - [Karar, Dernek genel kurulundaki oylama]
  claims:
    kind: table
    headers: [Dava türü, İstenen]
    rows:
      - [Eda davası, "Verme, yapma ya da yapmama"]
      - [Tespit davası, Hakkın var olup olmadığının belirlenmesi]
      - [İnşai dava, Hukuki durumun kurulması ya da değişmesi]
  negotiable-instruments:
    kind: table
    headers: [Kambiyo senedi, Niteliği]
    rows:
      - [Bono, İki taraflı ödeme vaadi]
      - [Poliçe, Üç taraflı ödeme emri]
      - [Çek, Bankaya yöneltilen ödeme emri]
cards:
  - id: wrtded7c
    front: Hukuk kurallarını din, ahlak ve görgü kurallarından ayıran temel özellik nedir?
    back: Maddi (devlet destekli) yaptırım
    explanation: Öteki kurallara uymayan ayıplanır ya da vicdan azabı duyar; hukuka uymayanı ise kamu gücü zorlar.
    trueStatement: Hukuk kurallarını ahlak kurallarından ayıran özellik maddi yaptırımdır.
    falseStatement: Hukuk kurallarını ahlak kurallarından ayıran özellik manevi yaptırımdır.
    source: Öğreti
    visual: { shared: social-rules, highlight: [Hukuk] }
  - id: f4k5cmiv
    front: Resmî memur önünde yapılmayan evlilik hangi tür hükümsüzlükle karşılaşır?
    back: Yokluk
    explanation: Memur önünde irade açıklaması kurucu unsurdur; bu eksikse evlilik hukuken hiç doğmaz.
    trueStatement: Resmî memur önünde yapılmayan evliliğin yaptırımı yokluktur.
    falseStatement: Resmî memur önünde yapılmayan evliliğin yaptırımı nispi butlandır.
    source: TMK m. 141, 142; Öğreti
    visual: { shared: invalidity, highlight: [Yokluk] }
  - id: opssvkod
    front: Dayı ile yeğenin resmî memur önünde yaptığı evlilik hangi tür hükümsüzlükle sakattır?
    back: Mutlak butlan
    explanation: Kurucu unsurlar tamamdır, ancak yakın hısımlar arasındaki emredici evlenme yasağı çiğnenmiştir.
    trueStatement: Dayı ile yeğenin resmî nikâhı mutlak butlanla sakattır.
    falseStatement: Dayı ile yeğenin resmî nikâhı nispi butlanla sakattır.
    source: TMK m. 129, 145
    visual: { shared: invalidity, highlight: [Mutlak butlan] }
  - id: ibag4u37
    front: Korkutularak evlenmeye razı edilen kişinin evliliği hangi tür hükümsüzlükle sakattır?
    back: Nispi butlan
    explanation: İradesi sakatlanan eş süresinde iptal davası açabilir; açmazsa evlilik geçerli kalır.
    trueStatement: Korkutma sonucu yapılan evlilik nispi butlanla sakattır.
    falseStatement: Korkutma sonucu yapılan evlilik mutlak butlanla sakattır.
    source: TMK m. 151, 152
    visual: { shared: invalidity, highlight: [Nispi butlan] }
  - id: pdle50jr
    front: On altı yaşındaki birinin velisinden izinsiz yaptığı satış, veli onaylayana kadar hangi hükümsüzlük durumundadır?
    back: Tek taraflı bağlamazlık (askıda hükümsüzlük)
    explanation: Karşı taraf sözleşmeyle bağlıdır; küçük ise ancak yasal temsilcisi onay verirse bağlanır.
    trueStatement: Ayırt etme gücü olan küçüğün izinsiz yaptığı satış, veli onaylayana kadar askıda hükümsüzdür.
    falseStatement: Ayırt etme gücü olan küçüğün izinsiz yaptığı satış, veli onaylasa bile kesin hükümsüzdür.
    source: TMK m. 16, 451
    visual: { shared: invalidity, highlight: [Tek taraflı bağlamazlık] }
  - id: w55dumqd
    front: Borcunu ödemeyenin devlet gücüyle borcunu yerine getirmeye zorlanması hangi yaptırımdır?
    back: Cebrî icra
    explanation: Alacaklı hakkını kendi gücüyle alamaz; icra dairesine başvurarak takip başlatır.
    trueStatement: Borcun devlet zoruyla yerine getirtilmesi cebrî icradır.
    falseStatement: Borcun devlet zoruyla yerine getirtilmesi butlandır.
    source: Öğreti
    visual: { shared: sanctions, highlight: [Cebrî icra] }
  - id: yzn2cyge
    front: Hukuka aykırı davranışla başkasına verilen zararın ödetilmesi hangi yaptırımdır?
    back: Tazminat
    explanation: Amaç faili cezalandırmak değil, zarar görenin maddi ya da manevi kaybını gidermektir.
    trueStatement: Komşusunun camını kıranın zararı ödemesi tazminat yaptırımıdır.
    falseStatement: Komşusunun camını kıranın zararı ödemesi hükümsüzlük yaptırımıdır.
    source: TBK m. 49
    visual: { shared: sanctions, highlight: [Tazminat] }
  - id: aewdemrb
    front: Hukuka aykırı bir idari işlemin yargı kararıyla ortadan kaldırılması hangi yaptırımdır?
    back: İptal
    explanation: Mahkemenin kararıyla işlem, yapıldığı andan başlayarak hiç yapılmamış gibi olur.
    trueStatement: Hukuka aykırı idari işlemin mahkemece kaldırılması iptal yaptırımıdır.
    falseStatement: Hukuka aykırı idari işlemin mahkemece kaldırılması cebrî icra yaptırımıdır.
    source: 2577 s. K. m. 2
    visual: { shared: sanctions, highlight: [İptal] }
  - id: eqpmvz6v
    front: Bir ülkede belli bir dönemde yürürlükte olan yazılı ve yazısız kuralların tümüne ne denir?
    back: Pozitif (müspet) hukuk
    explanation: Kanunların yanında örf ve âdet hukukunu da içerir; “olan hukuk” diye de anılır.
    trueStatement: Yürürlükteki yazılı ve yazısız kuralların tümü pozitif hukuktur.
    falseStatement: Yürürlükteki yazılı ve yazısız kuralların tümü doğal hukuktur.
    source: Öğreti
    visual: { shared: law-meanings, highlight: [Pozitif hukuk] }
  - id: ros9mdky
    front: Yalnızca yetkili makamlarca konulmuş, yürürlükteki yazılı kuralları kapsayan hukuka ne denir?
    back: Mevzu hukuk
    explanation: “Mevzuat” sözcüğü aynı kökten gelir; örf ve âdet kuralları bu kapsamın dışındadır.
    trueStatement: Mevzu hukuk yalnızca yazılı kurallardan oluşur.
    falseStatement: Mevzu hukuk yalnızca örf ve âdet kurallarından oluşur.
    source: Öğreti
    visual: { shared: law-meanings, highlight: [Mevzu hukuk] }
  - id: siixdyux
    front: Adalete en uygun sayılan, “olması gereken” hukuka ne denir?
    back: Doğal (ideal, tabii) hukuk
    explanation: Yürürlükteki kurallar, akla ve adalete dayanan bu ölçüte göre eleştirilir ve geliştirilir.
    trueStatement: Olması gereken hukuk, doğal hukuk diye adlandırılır.
    falseStatement: Olması gereken hukuk, mevzu hukuk diye adlandırılır.
    source: Öğreti
    visual: { shared: law-meanings, highlight: [Doğal hukuk] }
  - id: md479a1h
    front: Yürürlükten kalkmış olan Mecelle, bugün hangi hukuk türünün örneğidir?
    back: Tarihî hukuk
    explanation: Bir kural yürürlükten kalkınca pozitif hukukun parçası olmaktan çıkar; 1961 Anayasası da böyledir.
    trueStatement: Mecelle bugün Türkiye’de tarihî hukukun parçasıdır.
    falseStatement: Mecelle bugün Türkiye’de pozitif hukukun parçasıdır.
    source: Öğreti
    visual: { shared: law-meanings, highlight: [Tarihî hukuk] }
  - id: xlhh9rgn
    front: Tarafların anlaşarak aksini kararlaştıramadığı hukuk kurallarına ne denir?
    back: Emredici kurallar
    explanation: Kamu düzenini, genel ahlakı ya da zayıf tarafı korurlar; evlenme yaşı kuralı bir örnektir.
    trueStatement: Taraflar emredici kuralların aksini kararlaştıramaz.
    falseStatement: Taraflar tamamlayıcı kuralların aksini kararlaştıramaz.
    source: TBK m. 27
    visual: { shared: rule-types, highlight: [Emredici] }
  - id: ad2749dc
    front: “Aksi kararlaştırılmadıkça” diye başlayan ve tarafların düzenlemediği konuda uygulanan kural hangi türdendir?
    back: Tamamlayıcı kural
    explanation: Yedek hukuk kuralıdır; sözleşmede o konuda hüküm varsa devreye girmez.
    trueStatement: Sözleşmede düzenlenmeyen konuda tamamlayıcı kurallar devreye girer.
    falseStatement: Tamamlayıcı kurallar, sözleşmede aksi yazsa bile uygulanır.
    source: Öğreti
    visual: { shared: rule-types, highlight: [Tamamlayıcı] }
  - id: neig9ofh
    front: Sözleşmedeki “ayın ortası” sözünden ayın on beşinin anlaşılacağını söyleyen kural hangi türdendir?
    back: Yorumlayıcı kural
    explanation: Tarafların kullandığı, birden çok anlama çekilebilen bir ifadeye kanun anlam verir.
    trueStatement: “Ayın ortası, ayın on beşidir” hükmü yorumlayıcı bir kuraldır.
    falseStatement: “Ayın ortası, ayın on beşidir” hükmü emredici bir kuraldır.
    source: TBK m. 91
    visual: { shared: rule-types, highlight: [Yorumlayıcı] }
  - id: m5xjuuc6
    front: “Yerleşim yeri, bir kimsenin sürekli kalma niyetiyle oturduğu yerdir.” hükmü hangi tür kuraldır?
    back: Tanımlayıcı kural
    explanation: Bir davranışı buyurmaz ya da yasaklamaz; yalnızca bir hukuk kavramının anlamını belirler.
    trueStatement: Yerleşim yerinin ne olduğunu açıklayan hüküm tanımlayıcı kuraldır.
    falseStatement: Yerleşim yerinin ne olduğunu açıklayan hüküm tamamlayıcı kuraldır.
    source: TMK m. 19
    visual: { shared: rule-types, highlight: [Tanımlayıcı] }
  - id: w5ovkm7h
    front: Normlar hiyerarşisinin en üstünde hangi kural yer alır?
    back: Anayasa
    explanation: Alttaki norm üsttekine aykırı olamaz; kanun da yönetmelik de geçerliliğini üst normdan alır.
    trueStatement: Normlar hiyerarşisinde anayasa kanunun üstündedir.
    falseStatement: Normlar hiyerarşisinde kanun anayasanın üstündedir.
    source: Anayasa m. 11
    visual: { kind: steps, steps: [Anayasa, Kanun, Yönetmelik, Genelge], highlight: [Anayasa], caption: Üst normdan alt norma }
  - id: appj87cz
    front: Kanunda uygulanabilir hüküm bulamayan hâkim, Medeni Kanun’a göre önce neye başvurur?
    back: Örf ve âdet hukukuna
    explanation: Sıra değişmez; hâkim yazısız kaynağı araştırmadan kendisi kural koyamaz.
    trueStatement: Kanunda hüküm yoksa hâkim önce örf ve âdet hukukuna bakar.
    falseStatement: Kanunda hüküm yoksa hâkim önce kendisi hukuk yaratır.
    source: TMK m. 1
    visual: { kind: steps, steps: [Yazılı kurallar, Örf ve âdet hukuku, Hâkimin hukuk yaratması], highlight: [Örf ve âdet hukuku] }
  - id: t15ilbrv
    front: Bir özel hukuk uyuşmazlığında ne yazılı kural ne de örf ve âdet kuralı bulan hâkim ne yapar?
    back: Hukuk yaratır
    explanation: Kendisi kanun koyucu olsaydı nasıl bir kural koyacak idiyse ona göre karar verir.
    trueStatement: Uygulanacak hiçbir kural bulamayan hukuk hâkimi hukuk yaratır.
    falseStatement: Uygulanacak hiçbir kural bulamayan hukuk hâkimi dosyayı TBMM’ye gönderir.
    source: TMK m. 1
    visual: { kind: steps, steps: [Kanunda hüküm yok, Örf ve âdette kural yok, Hâkim kanun koyucu gibi kural koyar], highlight: [Hâkim kanun koyucu gibi kural koyar] }
  - id: y2zye1ma
    front: Bir konuda hem yazılı kaynaklarda hem de örf ve âdette kural bulunmamasına ne denir?
    back: Hukuk boşluğu
    explanation: Yalnızca yazılı kaynaklarda kural yoksa kanun boşluğundan söz edilir.
    trueStatement: Yazılı ve yazısız hiçbir kuralın bulunmaması hukuk boşluğudur.
    falseStatement: Yazılı ve yazısız hiçbir kuralın bulunmaması kural içi boşluktur.
    source: TMK m. 1; Öğreti
    visual: { shared: gaps, highlight: [Hukuk boşluğu] }
  - id: dmsl77tj
    front: Kanun koyucunun “haklı sebep” gibi ifadelerle bilerek bıraktığı boşluğa ne denir?
    back: Kural içi boşluk
    explanation: Her olay önceden öngörülemeyeceği için hükmün içini doldurma işi hâkime bırakılır.
    trueStatement: Kanun koyucunun bilerek bıraktığı boşluk kural içi boşluktur.
    falseStatement: Kanun koyucunun bilerek bıraktığı boşluk örtülü boşluktur.
    source: Öğreti
    visual: { shared: gaps, highlight: [Kural içi boşluk] }
  - id: k15o20zz
    front: Kanunda hüküm bulunduğu hâlde, amacının gerektirdiği istisnaya yer verilmemişse hangi boşluk doğar?
    back: Örtülü boşluk
    explanation: Hükmün sözü fazla geniştir; olduğu gibi uygulanması kanunun özüyle çelişen bir sonuç verir.
    trueStatement: Hüküm var ama gereken istisna yoksa örtülü boşluk söz konusudur.
    falseStatement: Hüküm var ama gereken istisna yoksa açık boşluk söz konusudur.
    source: Öğreti
    visual: { shared: gaps, highlight: [Örtülü boşluk] }
  - id: q8o3839p
    front: Kanun “durumun gereklerini” göz önünde tutmayı emrettiğinde hâkim hangi yetkisini kullanır?
    back: Takdir yetkisini
    explanation: Ortada bir kural vardır; hâkim onu hukuka ve hakkaniyete göre somut olaya uyarlar.
    trueStatement: Kanun durumun gereklerine yollama yapıyorsa hâkim takdir yetkisini kullanır.
    falseStatement: Kanun durumun gereklerine yollama yapıyorsa hâkim örf ve âdet yaratır.
    source: TMK m. 4
    visual: { kind: comparison, columns: [{ title: Takdir yetkisi, items: [Kural vardır, Hakkaniyete göre uygulanır] }, { title: Hukuk yaratma, items: [Kural yoktur, Hâkim kural koyar] }], highlight: [Takdir yetkisi] }
  - id: nlqrpqpj
    front: Hâkimin karar verirken yararlandığı bilimsel görüşler hangi kaynak grubuna girer?
    back: Yardımcı kaynaklar
    explanation: Öğreti (doktrin) hâkime yol gösterir, ancak hâkim bu görüşlere uymak zorunda değildir.
    trueStatement: Bilimsel görüşler hukukun yardımcı kaynaklarındandır.
    falseStatement: Bilimsel görüşler hukukun bağlayıcı asıl kaynaklarındandır.
    source: TMK m. 1
    visual: { shared: sources, highlight: [Yardımcı kaynaklar] }
  - id: n3d747i4
    front: Yargıtayın hangi kararları benzer hukuki konularda bütün adliye mahkemelerini bağlar?
    back: İçtihadı birleştirme kararları
    explanation: Çelişen kararları gidermek için alınır ve Resmî Gazete’de yayımlanır; sıradan içtihat ise yol göstericidir.
    trueStatement: Yargıtayın içtihadı birleştirme kararları bütün adliye mahkemelerini bağlar.
    falseStatement: Yargıtayın her daire kararı bütün adliye mahkemelerini bağlar.
    source: 2797 s. K. m. 45
    visual: { kind: comparison, columns: [{ title: İçtihadı birleştirme, items: [Benzer davalarda bağlayıcı, Asıl kaynak] }, { title: Sıradan içtihat, items: [Benzer davalarda yol gösterici, Yardımcı kaynak] }], highlight: [İçtihadı birleştirme] }
  - id: vay4euly
    front: Örf ve âdet hukukunun maddi unsuru nedir?
    back: Süreklilik (uzun süre tekrarlanma)
    explanation: Tekrar tek başına yetmez; uyma zorunluluğuna inanç ve devlet desteği de aranır.
    trueStatement: Örf ve âdet hukukunun maddi unsuru sürekliliktir.
    falseStatement: Örf ve âdet hukukunun maddi unsuru genel inançtır.
    source: Öğreti
    visual: { kind: table, headers: [Unsur, İçeriği], rows: [[Maddi, Süreklilik], [Manevi, Genel inanç], [Hukuki, Devlet desteği]], highlight: [Maddi] }
  - id: um5bz7wl
    front: Herkesin haklarını kullanırken ve borçlarını yerine getirirken uymak zorunda olduğu temel ilke nedir?
    back: Dürüstlük kuralı (objektif iyi niyet)
    explanation: Ölçü; makul, namuslu, orta zekâlı bir kişinin aynı durumda nasıl davranacağıdır.
    trueStatement: Hakların kullanılmasında objektif iyi niyet kuralı geçerlidir.
    falseStatement: Hakların kullanılmasındaki temel ölçü sübjektif iyi niyettir.
    source: TMK m. 2
    visual: { kind: comparison, columns: [{ title: Dürüstlük kuralı, items: [Objektif iyi niyet, Hakkın kullanılmasında] }, { title: İyi niyet, items: [Sübjektif iyi niyet, Hakkın kazanılmasında] }], highlight: [Dürüstlük kuralı] }
  - id: msynxqyx
    front: Bir hakkın kazanılmasına engel olan durumu bilmemek ve bilmesi de gerekmemek hangi kavramla anlatılır?
    back: İyi niyet (sübjektif iyi niyet)
    explanation: Varlığı asıldır; ancak durumun gerektirdiği özeni göstermeyen kişi buna dayanamaz.
    trueStatement: Hakkın doğumuna engel durumu özene rağmen bilmemek sübjektif iyi niyettir.
    falseStatement: Hakkın doğumuna engel durumu özene rağmen bilmemek muvazaadır.
    source: TMK m. 3
    visual: { kind: steps, steps: [Ödünç verilen bisiklet satılır, Alıcı satanın malik olmadığını bilemez, İyi niyetli alıcı mülkiyeti kazanır], highlight: [İyi niyetli alıcı mülkiyeti kazanır] }
  - id: rw0a3agy
    front: Sırf komşusunun manzarasını kapatmak için kendi arsasına yararsız bir duvar ören malikin davranışına ne denir?
    back: Hakkın kötüye kullanılması
    explanation: Yalnızca başkasına zarar vermeyi amaçlayan böyle bir davranışı hukuk düzeni korumaz.
    trueStatement: Sırf komşuya zarar vermek için duvar örmek hakkın kötüye kullanılmasıdır.
    falseStatement: Sırf komşuya zarar vermek için duvar örmek hukukça korunan bir kullanımdır.
    source: TMK m. 2
    visual: { kind: steps, steps: [Mülkiyet hakkı var, Tek amaç komşuya zarar vermek, Hukuk düzeni korumaz], highlight: [Hukuk düzeni korumaz] }
  - id: x8qu7rj9
    front: Bilinen bir olgudan bilinmeyen bir olgunun varlığı sonucunu çıkarmaya ne denir?
    back: Karine
    explanation: Lehine böyle bir kural bulunan taraf, yalnızca kuralın dayandığı olguyu ispatlar.
    trueStatement: Bilinen olgudan bilinmeyen olguya ulaşmak karine diye adlandırılır.
    falseStatement: Bilinen olgudan bilinmeyen olguya ulaşmak içtihat diye adlandırılır.
    source: HMK m. 190; Öğreti
    visual: { kind: sentence, parts: [{ text: Çocuk evlilik içinde doğmuşsa, label: Bilinen olgu }, { text: babası kocadır., label: Çıkarılan sonuç }], highlight: [babası kocadır.] }
  - id: an7a0ae4
    front: Kanunda aksine hüküm yoksa bir olguyu ispat yükü kime düşer?
    back: Hakkını o olguya dayandıran tarafa
    explanation: Yük her zaman davacıda değildir; borcunu ödediğini söyleyen davalı da ödemeyi kanıtlamalıdır.
    trueStatement: Kural olarak her taraf hakkını dayandırdığı olguyu ispatla yükümlüdür.
    falseStatement: Kural olarak bütün olguları ispatla yalnızca davalı yükümlüdür.
    source: TMK m. 6
    visual: { kind: table, headers: [İddia, İspatlayacak olan], rows: [[Ödünç para verdim, Alacaklı], [Borcumu ödedim, Borçlu]] }
  - id: sjhbhlh1
    front: Medeni hukuk, ceza hukuku ve vergi hukukundan hangisi özel hukuk dalıdır?
    back: Medeni hukuk
    explanation: Eşit konumdaki kişilerin ilişkilerini düzenler; öteki ikisinde devlet üstün yetkiyle taraftır.
    trueStatement: Medeni hukuk bir özel hukuk dalıdır.
    falseStatement: Medeni hukuk bir kamu hukuku dalıdır.
    source: Öğreti
    visual: { shared: private-law, highlight: [Medeni hukuk] }
  - id: ck62di4v
    front: Devletin egemenlik gücünü kullanarak üstün taraf olduğu ilişkileri hukukun hangi ana kolu düzenler?
    back: Kamu hukuku
    explanation: Bu kolda toplumun yararı öne çıkar ve kurallar büyük ölçüde emredicidir.
    trueStatement: Devletin üstün yetkiyle taraf olduğu ilişkiler kamu hukukuna girer.
    falseStatement: Devletin üstün yetkiyle taraf olduğu ilişkiler özel hukuka girer.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: Kamu hukuku, items: [Devlet üstündür, Kamu yararı önde] }, { title: Özel hukuk, items: [Taraflar eşittir, İrade serbestliği önde] }], highlight: [Kamu hukuku] }
  - id: b6opps41
    front: İcra ve iflas hukuku, geleneksel ayrımda hukukun hangi ana kolunda yer alır?
    back: Kamu hukuku
    explanation: Alacak özel bir ilişkiden doğsa da tahsilde devletin zor kullanma gücü devreye girer.
    trueStatement: İcra ve iflas hukuku kamu hukukunun dalları arasında sayılır.
    falseStatement: İcra ve iflas hukuku medeni hukukun dalları arasında sayılır.
    source: Öğreti
    visual: { shared: public-law, highlight: [İcra ve iflas hukuku] }
  - id: w8807lu1
    front: Bir Türk ile bir Alman’ın boşanmasında hangi ülkenin hukukunun uygulanacağını hangi hukuk dalı belirler?
    back: Devletler özel hukuku
    explanation: Yabancılık unsuru taşıyan kişiler arası ilişkilerdeki kanunlar ihtilafını çözer.
    trueStatement: Kanunlar ihtilafı devletler özel hukukunun konusudur.
    falseStatement: Kanunlar ihtilafı devletler genel hukukunun konusudur.
    source: 5718 s. K. m. 1
    visual: { shared: private-law, highlight: [Devletler özel hukuku] }
  - id: bymsgun4
    front: Bağımsız devletlerin birbirleriyle ve uluslararası örgütlerle ilişkilerini hangi hukuk dalı düzenler?
    back: Devletler genel hukuku
    explanation: Uluslararası kamu hukuku da denir; başlıca kaynakları antlaşmalar ve teamüllerdir.
    trueStatement: İki devlet arasındaki sınır antlaşması devletler genel hukukunun konusudur.
    falseStatement: İki devlet arasındaki sınır antlaşması devletler özel hukukunun konusudur.
    source: Öğreti
    visual: { shared: public-law, highlight: [Devletler genel hukuku] }
  - id: pmjhn1zl
    front: İşçi ile işveren ilişkisini düzenleyen iş hukuku, hem kamu hem özel hukuk özelliği taşıdığı için hangi grupta sayılır?
    back: Karma hukuk
    explanation: İlişki bir sözleşmeyle kurulur, ancak devlet işçiyi korumak için emredici kurallar koyar.
    trueStatement: İş hukuku karma nitelikli hukuk dallarına örnektir.
    falseStatement: Ceza hukuku karma nitelikli hukuk dallarına örnektir.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: Özel hukuk yönü, items: [İş sözleşmesi, Ücret pazarlığı] }, { title: Kamu hukuku yönü, items: [Asgari ücret, İş güvenliği denetimi] }], caption: İş hukukunun iki yönü }
  - id: f5hu8912
    front: Mülkiyet, zilyetlik ve tapu sicili medeni hukukun hangi dalında düzenlenir?
    back: Eşya hukuku
    explanation: Bu dal, kişilerin taşınır ve taşınmaz mallar üzerindeki egemenliğini konu alır.
    trueStatement: Zilyetlik ve tapu sicili eşya hukukunun konularıdır.
    falseStatement: Zilyetlik ve tapu sicili kişiler hukukunun konularıdır.
    source: TMK m. 683, 973, 997
    visual: { kind: hierarchy, root: Türk Medeni Kanunu, children: [{ label: Kişiler hukuku, detail: "Ehliyet, hısımlık, dernek, vakıf" }, { label: Aile hukuku, detail: "Evlilik, velayet, vesayet" }, { label: Miras hukuku, detail: "Mirasçılar, vasiyet" }, { label: Eşya hukuku, detail: "Mülkiyet, zilyetlik, tapu sicili" }], highlight: [Eşya hukuku] }
  - id: hdahqeqg
    front: Şirketler, kıymetli evrak ve sigorta hangi özel hukuk dalının konularıdır?
    back: Ticaret hukuku
    explanation: Ticari işletme, taşıma işleri ve deniz ticareti de aynı kanunda düzenlenir.
    trueStatement: Kıymetli evrak ve sigorta ticaret hukukunun bölümleridir.
    falseStatement: Kıymetli evrak ve sigorta idare hukukunun bölümleridir.
    source: TTK m. 124, 645, 1401
    visual: { shared: private-law, highlight: [Ticaret hukuku] }
  - id: ctd8qvo8
    front: Devletin şeklini, temel organlarını ve kişilerin temel haklarını konu alan hukuk dalı hangisidir?
    back: Anayasa hukuku
    explanation: Yasama, yürütme ve yargının kuruluşunu inceler; günlük kamu hizmetleri ise idare hukukuna girer.
    trueStatement: Devletin temel organlarının kuruluşu anayasa hukukunun konusudur.
    falseStatement: Devletin temel organlarının kuruluşu borçlar hukukunun konusudur.
    source: Öğreti
    visual: { shared: public-law, highlight: [Anayasa hukuku] }
  - id: o1oifxsm
    front: Aynı düzeyde ve ikisi de genel nitelikte olan iki kanun çatışırsa hangisi uygulanır?
    back: Sonraki tarihli kanun
    explanation: Kanun koyucunun en son açıkladığı irade esas alınır.
    trueStatement: İki genel kanun çatışırsa sonraki tarihli olan uygulanır.
    falseStatement: İki genel kanun çatışırsa önceki tarihli olan uygulanır.
    source: Öğreti
    visual: { kind: table, headers: [Çatışma, Uygulanan], rows: [[Üst ve alt norm, Üst norm], [Önceki ve sonraki, Sonraki kanun], [Genel ve özel, Özel hüküm]], highlight: [Önceki ve sonraki] }
  - id: g4o5xc8s
    front: Aynı kanunda aynı konuyu düzenleyen genel hüküm ile özel hüküm çatışırsa hangisi uygulanır?
    back: Özel hüküm
    explanation: Dar bir durum için konan kural, o durumda geniş kapsamlı kuralın önüne geçer.
    trueStatement: Aynı kanundaki özel hüküm, genel hükümden önce uygulanır.
    falseStatement: Aynı kanundaki genel hüküm, özel hükümden önce uygulanır.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: Genel hüküm, items: [Bütün sözleşmeler için, Özel hüküm yoksa uygulanır] }, { title: Özel hüküm, items: [Örneğin yalnızca kira için, Öncelikle uygulanır] }], highlight: [Özel hüküm] }
  - id: dh8rf2uj
    front: Bir olay için konmuş kuralın, hakkında kural bulunmayan benzer bir olaya uygulanmasına ne denir?
    back: Kıyas (örnekseme)
    explanation: Benzer durumların benzer sonuca bağlanması düşüncesine dayanır ve boşluk doldurmada kullanılır.
    trueStatement: Bir kuralın düzenlenmemiş benzer olaya uygulanması kıyastır.
    falseStatement: Bir kuralın düzenlenmemiş benzer olaya uygulanması ilgadır.
    source: Öğreti
    visual: { shared: reasoning, highlight: [Kıyas] }
  - id: ps3frj1w
    front: “Çoğu yapmaya yetkili olan, azı da yapabilir.” düşüncesi hangi akıl yürütme yoludur?
    back: Evleviyet (öncelik)
    explanation: Malını satabilen kişinin onu kiraya da verebileceği sonucu bu yolla çıkarılır.
    trueStatement: “Çoğun içinde az da vardır” düşüncesi evleviyet ilkesini anlatır.
    falseStatement: “Çoğun içinde az da vardır” düşüncesi aksi ile kanıtı anlatır.
    source: Öğreti
    visual: { shared: reasoning, highlight: [Evleviyet] }
  - id: bldaigw1
    front: Kanunun evlenmesini yasakladığı hısımlar arasında kuzenler sayılmadığı için kuzenlerin evlenebileceği sonucu hangi akıl yürütmeyle çıkar?
    back: Aksi ile kanıt (mefhumumuhalif)
    explanation: Kural belli durumları saymışsa sayılmayanlar için tersi sonucun geçerli olduğu kabul edilir.
    trueStatement: Yasakta sayılmayan durumun serbest olduğu sonucu aksi ile kanıtla çıkar.
    falseStatement: Yasakta sayılmayan durumun serbest olduğu sonucu kıyasla çıkar.
    source: TMK m. 129; Öğreti
    visual: { shared: reasoning, highlight: [Aksi ile kanıt] }
  - id: qp4uu6gr
    front: Kanunun anlamını yalnızca sözcüklerine ve cümle yapısına bakarak belirleyen yorum yöntemi hangisidir?
    back: Lafzi (sözel, deyimsel) yorum
    explanation: Yorumcu metnin dışına çıkmaz; dil bilgisi ve noktalama belirleyici olur.
    trueStatement: Lafzi yorumda kanunun sözcükleri ve cümle yapısı esas alınır.
    falseStatement: Lafzi yorumda kanunun hazırlık çalışmaları esas alınır.
    source: Öğreti
    visual: { shared: interpretation-methods, highlight: [Lafzi] }
  - id: aij68h10
    front: Kanun koyucunun iradesini bulmak için meclis tutanaklarını ve komisyon raporlarını inceleyen hâkim hangi yorum yöntemini kullanır?
    back: Tarihî yorum
    explanation: Bu yöntemde kanunun yapıldığı sırada ne istendiği araştırılır.
    trueStatement: Kanunun hazırlık çalışmalarına bakmak tarihî yorum yöntemidir.
    falseStatement: Kanunun hazırlık çalışmalarına bakmak sistematik yorum yöntemidir.
    source: Öğreti
    visual: { shared: interpretation-methods, highlight: [Tarihî] }
  - id: dv9p21e3
    front: Bir hükmü kanundaki yerine ve öteki hükümlerle ilişkisine göre anlamlandıran yorum yöntemi hangisidir?
    back: Sistematik yorum
    explanation: Madde tek başına değil, bulunduğu bölüm ve çevresindeki maddelerle birlikte okunur.
    trueStatement: Hükmün öteki maddelerle bağlantısına bakmak sistematik yorumdur.
    falseStatement: Hükmün öteki maddelerle bağlantısına bakmak lafzi yorumdur.
    source: Öğreti
    visual: { shared: interpretation-methods, highlight: [Sistematik] }
  - id: n1lbxay8
    front: Kuralın ulaşmak istediği hedefi ve toplumun güncel ihtiyaçlarını esas alan yorum yöntemi hangisidir?
    back: Amaçsal (gai) yorum
    explanation: Eski tarihli bir kanun, metni değişmeden yeni koşullara bu yöntemle uyarlanır.
    trueStatement: Kuralı günün ihtiyaçlarına göre anlamlandırmak amaçsal yorumdur.
    falseStatement: Kuralı günün ihtiyaçlarına göre anlamlandırmak lafzi yorumdur.
    source: Öğreti
    visual: { shared: interpretation-methods, highlight: [Amaçsal] }
  - id: helz6oty
    front: 1924 Anayasası’nda bulunan, ancak bugünkü Türk hukukunda yer almayan yorum türü hangisidir?
    back: Yasama yorumu
    explanation: 1924 Anayasası Meclise kanunları tefsir yetkisi veriyordu; 1961 Anayasası bu yetkiye yer vermedi.
    trueStatement: Bugünkü Türk hukukunda yasama yorumuna yer verilmez.
    falseStatement: Bugünkü Türk hukukunda yargısal yoruma yer verilmez.
    source: 1924 Anayasası m. 26; Anayasa m. 87
    visual: { shared: interpreters, highlight: [Yasama yorumu] }
  - id: oupmsgfb
    front: Türk hukuku hangi hukuk sistemi içinde yer alır?
    back: Kara Avrupası (Roma-Cermen) sistemi
    explanation: Kurallar yazılı kanunlarda toplanmıştır; kamu hukuku ile özel hukuk ayrımı belirgindir.
    trueStatement: Türk hukuku Kara Avrupası hukuk sistemine dâhildir.
    falseStatement: Türk hukuku Anglosakson hukuk sistemine dâhildir.
    source: Öğreti
    visual: { shared: legal-systems, highlight: [Kara Avrupası] }
  - id: amgers09
    front: Emsal mahkeme kararlarının asıl kaynak sayıldığı hukuk sistemi hangisidir?
    back: Anglosakson (ortak hukuk) sistemi
    explanation: İngiltere’de doğmuş, ABD ve Avustralya gibi ülkelere yayılmıştır.
    trueStatement: Anglosakson sisteminde emsal kararlar hukukun asıl kaynağıdır.
    falseStatement: Anglosakson sisteminde emsal kararlar yalnızca yardımcı kaynaktır.
    source: Öğreti
    visual: { shared: legal-systems, highlight: [Anglosakson] }
  - id: yu97sjpv
    front: Bir hukuk kuralının belli bir kişiye değil, aynı durumdaki herkese uygulanması hangi özelliğidir?
    back: Genellik (kişilik dışılık)
    explanation: Kural ad vererek kimseyi hedef almaz; koşulları taşıyan her kişi kapsama girer.
    trueStatement: Kuralın aynı durumdaki herkese uygulanması genellik özelliğidir.
    falseStatement: Kuralın aynı durumdaki herkese uygulanması süreklilik özelliğidir.
    source: Öğreti
    visual: { kind: table, headers: [Özellik, Anlamı], rows: [[Genellik, Aynı durumdaki herkese], [Soyutluk, Aynı türden bütün olaylara], [Süreklilik, Yürürlükte kaldığı sürece]], highlight: [Genellik] }
  - id: g1ysuvn6
    front: Bir hukuk kuralının tek bir olayı değil, aynı türden bütün olayları düzenlemesi hangi özelliğidir?
    back: Soyutluk
    explanation: Kanun bir olay tipini tanımlar; mahkeme kararı ise yaşanmış tek bir olaya ilişkindir.
    trueStatement: Kuralın aynı türden bütün olayları kapsaması soyutluk özelliğidir.
    falseStatement: Kuralın aynı türden bütün olayları kapsaması bireysellik özelliğidir.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: Soyut kural, items: [Zarar veren zararı öder, Her benzer olayda uygulanır] }, { title: Somut karar, items: [Ali kırdığı camı ödeyecek, Tek olayda uygulanır] }], highlight: [Soyut kural] }
  - id: kcyim6zb
    front: Selamlaşma ve sofra adabı gibi davranış biçimlerini hangi toplumsal kurallar düzenler?
    back: Görgü kuralları
    explanation: Nezaket kuralları da denir; uymayan kişi devlet yaptırımıyla değil, çevrenin tepkisiyle karşılaşır.
    trueStatement: Selamlaşma ve sofra adabı görgü kurallarının konusudur.
    falseStatement: Selamlaşma ve sofra adabı emredici hukuk kurallarının konusudur.
    source: Öğreti
    visual: { shared: social-rules, highlight: [Görgü] }
  - id: ul7y6y0p
    front: Kişinin kendi nefsine karşı ödevlerini gösteren ahlak kurallarına ne denir?
    back: Sübjektif (öznel) ahlak
    explanation: İç dünyayla ilgilidir; başkalarına karşı ödevler ise objektif ahlakın konusudur.
    trueStatement: Kişinin kendine karşı ödevleri sübjektif ahlakın konusudur.
    falseStatement: Kişinin kendine karşı ödevleri objektif ahlakın konusudur.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: Sübjektif ahlak, items: [Kendine karşı ödev, Kötülük düşünmemek] }, { title: Objektif ahlak, items: [Başkasına karşı ödev, Yoksula yardım etmek] }], highlight: [Sübjektif ahlak] }
  - id: e9fg4cl6
    front: Doğum ve deprem gibi, insan iradesi dışında gerçekleşip hukuken sonuç doğuran olgulara ne denir?
    back: Hukuki olay (dar anlamda)
    explanation: Sonuç kimsenin isteğine bağlı değildir; örneğin ölümle miras kendiliğinden geçer.
    trueStatement: Doğum ve doğal ölüm birer hukuki olaydır.
    falseStatement: Doğum ve doğal ölüm birer hukuki işlemdir.
    source: Öğreti
    visual: { shared: transactions, highlight: [Dar anlamda hukuki olay] }
  - id: eclm0nv5
    front: Hukuki bir sonuç doğurmak amacıyla yapılan irade açıklamasına ne denir?
    back: Hukuki işlem
    explanation: Haksız fiilde sonuç istenmese de doğar; burada ise sonuç, istendiği için doğar.
    trueStatement: Hukuki sonuç doğurmaya yönelik irade açıklaması hukuki işlemdir.
    falseStatement: Hukuki sonuç doğurmaya yönelik irade açıklaması haksız fiildir.
    source: Öğreti
    visual: { kind: steps, steps: [Kişi bir sonuç ister, İradesini açıklar, Hukuk bu açıklamaya sonuç bağlar], highlight: [İradesini açıklar] }
  - id: bfhprp20
    front: Vasiyetname, taraf sayısı bakımından ne tür bir hukuki işlemdir?
    back: Tek taraflı işlem
    explanation: Başkasının kabulü gerekmez; vakıf kurma da böyledir. Bağışlama ise bir sözleşmedir.
    trueStatement: Vasiyetname tek taraflı bir hukuki işlemdir.
    falseStatement: Vasiyetname iki taraflı bir hukuki işlemdir.
    source: TMK m. 531; Öğreti
    visual: { shared: transactions, highlight: [Tek taraflı işlem] }
  - id: k5fqif2g
    front: Bir kanunun yetkili organca yürürlükten kaldırılmasına ne denir?
    back: İlga
    explanation: Bu yolla kaldırılan hükme “mülga” denir; Anayasa Mahkemesinin yaptığı işlem ise iptaldir.
    trueStatement: Bir kanunun başka bir kanunla yürürlükten kaldırılması ilgadır.
    falseStatement: Bir kanunun başka bir kanunla yürürlükten kaldırılması tedvindir.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: İlga, items: [Yasama organı yapar, Yeni bir kanunla olur] }, { title: İptal, items: [Anayasa Mahkemesi yapar, Yargı kararıyla olur] }], highlight: [İlga] }
  - id: a7xai1fa
    front: Yeni kanun, eskisini kaldırdığını söylemeden onunla çelişen hüküm getirirse eski hüküm hangi yolla kalkmış olur?
    back: Zımni (örtülü) ilga
    explanation: İki hüküm birlikte uygulanamadığı için eskisinin yürürlükten kalktığı kabul edilir.
    trueStatement: Eski hükmün yeni kanunla çeliştiği için kalkması zımni ilgadır.
    falseStatement: Eski hükmün yeni kanunla çeliştiği için kalkması sarih ilgadır.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: Sarih ilga, items: [Kaldırılan hüküm açıkça yazılır] }, { title: Zımni ilga, items: [Kaldırma çelişkiden anlaşılır] }], highlight: [Zımni ilga] }
  - id: lqvdlbbb
    front: Bir alandaki dağınık kuralların sistemli biçimde tek bir kanunda toplanmasına ne denir?
    back: Kanunlaştırma (kodifikasyon, tedvin)
    explanation: Yabancı bir ülkenin hukukunu benimsemeye ise iktibas (resepsiyon) denir.
    trueStatement: Dağınık kuralların tek kanunda toplanması kodifikasyondur.
    falseStatement: Dağınık kuralların tek kanunda toplanması içtihattır.
    source: Öğreti
    visual: { kind: steps, steps: [Dağınık kurallar derlenir, Konularına göre sıralanır, Tek bir kanun çıkar], highlight: [Tek bir kanun çıkar] }
  - id: r3x72aoe
    front: Bir devletin kanunlarının, ülkesinde bulunan vatandaş ya da yabancı herkese uygulanması hangi ilkedir?
    back: Mülkilik (yersellik) ilkesi
    explanation: Ölçü ülke sınırlarıdır; kanunun vatandaşı yurt dışında da izlemesi şahsilik ilkesidir.
    trueStatement: Türkiye’de suç işleyen yabancıya Türk kanunu mülkilik ilkesiyle uygulanır.
    falseStatement: Türkiye’de suç işleyen yabancıya Türk kanunu faile göre şahsilik ilkesiyle uygulanır.
    source: TCK m. 8
    visual: { kind: comparison, columns: [{ title: Mülkilik, items: [Ölçü ülkedir, Ülkedeki herkese uygulanır] }, { title: Şahsilik, items: [Ölçü vatandaşlıktır, Vatandaşı yurt dışında da izler] }], highlight: [Mülkilik] }
  - id: ipo1eej8
    front: Yeni bir kanunun kural olarak yalnızca yürürlüğe girdikten sonraki olaylara uygulanması hangi ilkedir?
    back: Kanunların geriye yürümezliği
    explanation: Kazanılmış hakları ve kişilerin hukuka duyduğu güveni korur.
    trueStatement: Kanunlar kural olarak yürürlüğe girdikten sonraki olaylara uygulanır.
    falseStatement: Kanunlar kural olarak yürürlükten önce tamamlanmış olaylara da uygulanır.
    source: 4722 s. K. m. 1; Öğreti
    visual: { kind: timeline, events: [{ date: Önce, label: Eski olaylara eski kanun }, { date: Yürürlük günü, label: Yeni kanun başlar }, { date: Sonra, label: Yeni olaylara yeni kanun }], highlight: [Yeni olaylara yeni kanun] }
  - id: lsh5cgxx
    front: Kişinin kendisine ya da başkasına yönelen haksız saldırıyı o anda, orantılı güçle defetmesine ne denir?
    back: Meşru savunma (meşru müdafaa)
    explanation: Hak kural olarak devlet eliyle korunur; bu, kişinin hakkını kendisinin koruyabildiği istisnalardandır.
    trueStatement: Haksız saldırıyı o anda orantılı güçle defetmek meşru savunmadır.
    falseStatement: Haksız saldırıyı o anda orantılı güçle defetmek cebrî icradır.
    source: TCK m. 25; TBK m. 64
    visual: { kind: steps, steps: [Haksız bir saldırı var, Savunma saldırgana yöneliyor, Güç saldırıyla orantılı, Ceza verilmez], highlight: [Ceza verilmez] }
  - id: u8t4ccpv
    front: Tipide donmamak için başkasının dağ evinin kapısını kıran kişi hangi hukuki duruma dayanır?
    back: Zorunluluk (ıztırar) hâli
    explanation: Zarar, tehlikeyle ilgisi olmayan birine verilir; hâkim giderimi hakkaniyete göre belirler.
    trueStatement: Donmamak için başkasının kapısını kırmak zorunluluk hâline örnektir.
    falseStatement: Donmamak için başkasının kapısını kırmak meşru savunmaya örnektir.
    source: TBK m. 64; TCK m. 25
    visual: { kind: comparison, columns: [{ title: Zorunluluk hâli, items: [Zarar üçüncü kişiye verilir, Hakkaniyete göre giderim] }, { title: Meşru savunma, items: [Zarar saldırgana verilir, Tazminat ödenmez] }], highlight: [Zorunluluk hâli] }
  - id: y73ze5mj
    front: Davalının, borcu kabul etmekle birlikte özel bir nedenle ödemekten kaçınma hakkını ileri sürmesine ne denir?
    back: Defi
    explanation: Zamanaşımı tipik örneğidir; taraf ileri sürmedikçe hâkim kendiliğinden dikkate alamaz.
    trueStatement: Borcun zamanaşımına uğradığını ileri sürmek bir defidir.
    falseStatement: Borcun zamanaşımına uğradığını ileri sürmek bir inkârdır.
    source: TBK m. 161; Öğreti
    visual: { kind: table, headers: [Savunma, Davalının sözü], rows: [[İnkâr, Senden hiç para almadım], [İtiraz, Aldım ama geri ödedim], [Defi, Borç var ama zamanaşımına uğradı]], highlight: [Defi] }
  - id: zxvvjwji
    front: Geçmesiyle hakkın kendisini sona erdiren ve hâkimin kendiliğinden gözettiği süreye ne denir?
    back: Hak düşürücü süre
    explanation: Zamanaşımından farklı olarak kural gereği durmaz ve kesilmez.
    trueStatement: Hâkim hak düşürücü süreyi kendiliğinden dikkate alır.
    falseStatement: Hâkim hak düşürücü süreyi ancak taraf ileri sürerse dikkate alır.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: Hak düşürücü süre, items: [Hak sona erer, Hâkim kendiliğinden gözetir] }, { title: Zamanaşımı, items: [Borç eksik borca dönüşür, Tarafın ileri sürmesi gerekir] }], highlight: [Hak düşürücü süre] }
  - id: c6p22tmp
    front: Davalının bir şeyi vermeye, yapmaya ya da yapmamaya mahkûm edilmesi hangi dava türüyle istenir?
    back: Eda davası
    explanation: Alacak ve tazminat davaları bu türdendir; verilen hüküm icraya konabilir.
    trueStatement: Alacağın ödenmesi istemiyle açılan dava eda davasıdır.
    falseStatement: Alacağın ödenmesi istemiyle açılan dava inşai davadır.
    source: HMK m. 105
    visual: { shared: claims, highlight: [Eda davası] }
  - id: kcd805cc
    front: Yalnızca bir hakkın ya da hukuki ilişkinin var olup olmadığının belirlenmesi hangi dava türüyle istenir?
    back: Tespit davası
    explanation: Davalı bir edime mahkûm edilmez; bir belgenin sahte olup olmadığı da bu yolla belirlenir.
    trueStatement: Bir hukuki ilişkinin varlığının belirlenmesi tespit davasıyla istenir.
    falseStatement: Tespit davasında davalının bir edime mahkûm edilmesi istenir.
    source: HMK m. 106
    visual: { shared: claims, highlight: [Tespit davası] }
  - id: gz7uhuyd
    front: Boşanma davası, istenen hukuki korumaya göre hangi dava türüne girer?
    back: İnşai (yenilik doğuran) dava
    explanation: Mahkeme kararı var olan bir hukuki durumu, yani evliliği ortadan kaldırır.
    trueStatement: Boşanma davası yenilik doğuran bir davadır.
    falseStatement: Boşanma davası bir tespit davasıdır.
    source: HMK m. 108
    visual: { shared: claims, highlight: [İnşai dava] }
  - id: b19fwexa
    front: Hukuk davasında bir tarafın, karşı tarafın ileri sürdüğü aleyhindeki olguyu doğrulamasına ne denir?
    back: İkrar
    explanation: Mahkeme önünde doğrulanan olgu çekişmeli olmaktan çıkar ve artık ispatı gerekmez.
    trueStatement: Tarafın aleyhindeki olguyu mahkemede doğrulaması ikrardır.
    falseStatement: Tarafın aleyhindeki olguyu mahkemede doğrulaması ıslahtır.
    source: HMK m. 188
    visual: { kind: steps, steps: [Davacı ödünç verdiğini söyler, Davalı parayı aldığını doğrular, Bu olgunun ispatı gerekmez], highlight: [Davalı parayı aldığını doğrular] }
  - id: m3t3v5b1
    front: Davacının, talep sonucundan kısmen ya da tamamen vazgeçmesine ne denir?
    back: Feragat
    explanation: Karşı tarafın onayı gerekmez ve kesin hüküm gibi sonuç doğurur.
    trueStatement: Davacının talebinden vazgeçmesi feragattir.
    falseStatement: Davacının talebinden vazgeçmesi kabuldür.
    source: HMK m. 307, 309, 311
    visual: { kind: table, headers: [İşlem, Kim ne yapar], rows: [[Feragat, Davacı talebinden vazgeçer], [Kabul, Davalı talebe razı olur], [Sulh, İki taraf anlaşır]], highlight: [Feragat] }
  - id: hjzz6rje
    front: Çözümü hukuk dışında özel ya da teknik bilgi gerektiren konularda mahkeme kimin görüşüne başvurur?
    back: Bilirkişinin
    explanation: Hâkim raporla bağlı değildir; onu öteki delillerle birlikte serbestçe değerlendirir.
    trueStatement: Teknik bilgi gerektiren konuda mahkeme bilirkişiye başvurur.
    falseStatement: Teknik bilgi gerektiren konuda mahkeme kayyıma başvurur.
    source: HMK m. 266, 282
    visual: { kind: comparison, columns: [{ title: Bilirkişi, items: [Uzmanlığıyla görüş bildirir] }, { title: Tanık, items: [Gördüğünü ve duyduğunu anlatır] }], highlight: [Bilirkişi] }
  - id: jbt2edz5
    front: Bir davaya hangi yerdeki mahkemenin bakacağını gösteren kurallara ne denir?
    back: Yetki kuralları
    explanation: Hukuk davalarında genel kural, davalının yerleşim yeri mahkemesine gidilmesidir.
    trueStatement: Davaya hangi yerdeki mahkemenin bakacağını yetki kuralları belirler.
    falseStatement: Davaya hangi yerdeki mahkemenin bakacağını görev kuralları belirler.
    source: HMK m. 5, 6
    visual: { kind: comparison, columns: [{ title: Görev, items: [Hangi tür mahkeme, Sulh hukuk ya da asliye hukuk] }, { title: Yetki, items: [Hangi yerdeki mahkeme, Ankara ya da İzmir] }], highlight: [Yetki] }
  - id: ulq20dcc
    front: Tarafların anlaşarak uyuşmazlığın çözümünü mahkeme yerine hakemlere bırakmasına ne denir?
    back: Tahkim
    explanation: Hakem bağlayıcı karar verir; arabulucu ise karar vermez, tarafları anlaştırmaya çalışır.
    trueStatement: Uyuşmazlığın hakem kararıyla çözülmesi tahkimdir.
    falseStatement: Uyuşmazlığın hakem kararıyla çözülmesi arabuluculuktur.
    source: HMK m. 412
    visual: { kind: comparison, columns: [{ title: Tahkim, items: [Kararı hakem verir] }, { title: Arabuluculuk, items: [Çözümü taraflar bulur] }], highlight: [Tahkim] }
  - id: she5lho8
    front: Ceza muhakemesinde soruşturma evresinde suç şüphesi altında bulunan kişiye ne denir?
    back: Şüpheli
    explanation: Aynı kişi kovuşturma başlayınca sanık, mahkûmiyeti kesinleşince hükümlü adını alır.
    trueStatement: Soruşturma evresinde suç isnat edilen kişiye şüpheli denir.
    falseStatement: Soruşturma evresinde suç isnat edilen kişiye sanık denir.
    source: CMK m. 2
    visual: { kind: timeline, events: [{ date: Soruşturma, label: Şüpheli }, { date: Kovuşturma, label: Sanık }, { date: Kesin mahkûmiyet, label: Hükümlü }], highlight: [Şüpheli] }
  - id: vseui4m8
    front: Ceza muhakemesinde kovuşturma evresi hangi işlemle başlar?
    back: İddianamenin kabulüyle
    explanation: Mahkemenin bu kararıyla kamu davası açılmış olur; evre, hüküm kesinleşene kadar sürer.
    trueStatement: Kovuşturma, iddianamenin mahkemece kabulüyle başlar.
    falseStatement: Kovuşturma, şüphelinin gözaltına alınmasıyla başlar.
    source: CMK m. 2, 175
    visual: { kind: steps, steps: [Suç şüphesi öğrenilir, Soruşturma yürütülür, İddianame kabul edilir, Kovuşturma başlar], highlight: [İddianame kabul edilir] }
  - id: a9sx1jbs
    front: Suç soruşturmasını yürütüp yeterli şüphe varsa iddianame düzenleyen görevli kimdir?
    back: Cumhuriyet savcısı
    explanation: Toplum adına iddia makamıdır; şüphelinin lehine olan delilleri de toplamak zorundadır.
    trueStatement: Ceza davasında iddianameyi Cumhuriyet savcısı düzenler.
    falseStatement: Ceza davasında iddianameyi sulh ceza hâkimi düzenler.
    source: CMK m. 160, 170
    visual: { kind: table, headers: [Makam, Görevli], rows: [[İddia, Cumhuriyet savcısı], [Savunma, Sanık ve müdafi], [Yargılama, Hâkim]], highlight: [İddia] }
  - id: s8hp0qmn
    front: Ceza muhakemesinde şüphelinin ya da sanığın savunmasını yapan avukata ne denir?
    back: Müdafi
    explanation: Mağduru ya da katılanı temsil eden avukata ise vekil denir.
    trueStatement: Ceza muhakemesinde sanığı savunan avukata müdafi denir.
    falseStatement: Ceza muhakemesinde sanığı savunan avukata müşteki denir.
    source: CMK m. 2
    visual: { kind: comparison, columns: [{ title: Müdafi, items: [Şüphelinin avukatı, Sanığın avukatı] }, { title: Vekil, items: [Suçtan zarar görenin avukatı, Katılanın avukatı] }], highlight: [Müdafi] }
  - id: hcqmge6w
    front: Para alacağının tahsili için borçlunun borca yetecek kadar malına icra dairesince el konulmasına ne denir?
    back: Haciz
    explanation: Yalnızca takip yapan alacaklı için uygulanır; iflasta ise bütün mal varlığı tasfiye edilir.
    trueStatement: Borca yetecek kadar mala icra dairesince el konulması hacizdir.
    falseStatement: Borca yetecek kadar mala icra dairesince el konulması müsaderedir.
    source: İİK m. 78, 85
    visual: { kind: steps, steps: [Takip talebi, Ödeme emri, Haciz, Satış, Alacaklıya ödeme], highlight: [Haciz] }
  - id: ink0orac
    front: Ödeme güçlüğündeki borçlunun, alacaklıların çoğunluğuyla anlaşıp mahkeme onayıyla vade ya da indirim almasına ne denir?
    back: Konkordato
    explanation: Borçlu bu yolla borçlarını yeniden yapılandırır ve olası bir iflastan kurtulabilir.
    trueStatement: Borçların mahkeme onayıyla yeniden yapılandırılması konkordatodur.
    falseStatement: Borçların mahkeme onayıyla yeniden yapılandırılması cirodur.
    source: İİK m. 285, 305
    visual: { kind: steps, steps: [Borçlu ödeme projesi sunar, Mahkeme mühlet verir, Alacaklılar oylar, Mahkeme tasdik eder], highlight: [Mahkeme tasdik eder] }
  - id: d0ns08qu
    front: Bir ticari işletmeyi kısmen de olsa kendi adına işleten kişiye ne denir?
    back: Tacir
    explanation: Bu sıfatı taşıyan kişi iflasa tabidir, ticari defter tutar ve basiretli davranmak zorundadır.
    trueStatement: Ticari işletmeyi kendi adına işleten kişi tacirdir.
    falseStatement: Ticari işletmeyi kendi adına işleten kişi ticari vekildir.
    source: TTK m. 12, 18
    visual: { kind: hierarchy, root: Tacir olmanın sonuçları, children: [{ label: İflasa tabi olma }, { label: Ticaret unvanı seçme }, { label: Ticari defter tutma }, { label: Basiretli davranma }] }
  - id: kfw2cvrv
    front: Anonim ve limited şirketler, ticaret şirketlerinin hangi grubunda yer alır?
    back: Sermaye şirketleri
    explanation: Bu grupta ortakların kim olduğu değil, koydukları pay önem taşır.
    trueStatement: Anonim ve limited şirketler sermaye şirketidir.
    falseStatement: Anonim ve limited şirketler şahıs şirketidir.
    source: TTK m. 124
    visual: { kind: comparison, columns: [{ title: Şahıs şirketleri, items: [Kolektif, Adi komandit] }, { title: Sermaye şirketleri, items: [Anonim, Limited, Sermayesi paylara bölünmüş komandit] }], highlight: [Sermaye şirketleri] }
  - id: dmnxyo56
    front: Muhatabı yalnızca bir banka olabilen kambiyo senedi hangisidir?
    back: Çek
    explanation: Kredi aracı değil, ödeme aracı olarak tasarlanmıştır; düzenleyen, bankaya ödeme emri verir.
    trueStatement: Çekte muhatap yalnızca bir banka olabilir.
    falseStatement: Poliçede muhatap yalnızca bir banka olabilir.
    source: TTK m. 782
    visual: { shared: negotiable-instruments, highlight: [Çek] }
  - id: vgzkd5ev
    front: Düzenleyenin belli bir parayı bizzat ödemeyi kayıtsız şartsız vaat ettiği kambiyo senedi hangisidir?
    back: Bono (emre yazılı senet)
    explanation: Ödeme emri verilen üçüncü bir kişi yoktur; ilişki düzenleyen ile lehtar arasındadır.
    trueStatement: Bono, düzenleyenin kendi ödeme vaadini içerir.
    falseStatement: Bono, üçüncü kişiye verilmiş bir ödeme emrini içerir.
    source: TTK m. 776
    visual: { shared: negotiable-instruments, highlight: [Bono] }
  - id: wzjcpcub
    front: Tarafların üçüncü kişileri aldatmak için gerçek iradelerine uymayan bir işlem yapmakta anlaşmasına ne denir?
    back: Muvazaa (danışıklı işlem)
    explanation: Mal kaçırmak için yapılan göstermelik satış böyledir; görünürdeki işlem geçersizdir.
    trueStatement: Alacaklıdan mal kaçırmak için yapılan göstermelik satış muvazaadır.
    falseStatement: Alacaklıdan mal kaçırmak için yapılan göstermelik satış gabindir.
    source: TBK m. 19
    visual: { kind: comparison, columns: [{ title: Görünürde, items: [Ev arkadaşa satılmış] }, { title: Gerçekte, items: [Satış istenmiyor, Amaç hacizden kaçmak] }] }
  - id: g5lrhb7j
    front: Sözleşmeye bağlı kalmayı ve verilen sözü tutmayı anlatan temel hukuk ilkesi hangisidir?
    back: Ahde vefa
    explanation: Öngörülemeyen olağanüstü değişikliklerde sözleşmenin uyarlanması bu ilkenin istisnasıdır.
    trueStatement: Sözleşmeye bağlılık ahde vefa ilkesiyle anlatılır.
    falseStatement: Sözleşmeye bağlılık mülkilik ilkesiyle anlatılır.
    source: Öğreti; TBK m. 138
    visual: { kind: comparison, columns: [{ title: Kural, items: [Ahde vefa, Sözleşmeye aynen uyulur] }, { title: İstisna, items: [Aşırı ifa güçlüğü, Hâkimden uyarlama istenir] }], highlight: [Kural] }
  - id: q7h79j9s
    front: Kişisel özelliklere bakmadan herkese aynı işlemin yapılmasını öngören adalet türü hangisidir?
    back: Denkleştirici adalet
    explanation: Aristoteles’in ayrımıdır; zarar veren, zengin ya da yoksul olsun, verdiği zararı öder.
    trueStatement: Kişisel farklara bakmayan aritmetik eşitlik denkleştirici adalettir.
    falseStatement: Kişisel farklara bakmayan aritmetik eşitlik dağıtıcı adalettir.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: Denkleştirici adalet, items: [Aritmetik eşitlik, Zarar kadar tazminat] }, { title: Dağıtıcı adalet, items: [Orantılı eşitlik, Mali güce göre vergi] }], highlight: [Denkleştirici adalet] }
  - id: zw01ve9t
    front: Kişilik hakkı zedelenen kişinin duyduğu acı ve üzüntü karşılığında istediği paraya ne denir?
    back: Manevi tazminat
    explanation: Mal varlığında bir eksilme aranmaz; tedavi gideri gibi kayıplar ise maddi zarardır.
    trueStatement: Hakarete uğrayanın üzüntüsü için istediği para manevi tazminattır.
    falseStatement: Hakarete uğrayanın üzüntüsü için istediği para adli para cezasıdır.
    source: TBK m. 58
    visual: { kind: comparison, columns: [{ title: Maddi tazminat, items: [Tedavi gideri, Kazanç kaybı] }, { title: Manevi tazminat, items: [Acı ve üzüntü, Onurun zedelenmesi] }], highlight: [Manevi tazminat] }
