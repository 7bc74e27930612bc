title: Osmanlı’da Yönetim, Ordu ve Toprak
icon: shield
levels: [P3, P93, P94]
sortIndex: 60
sharedVisuals:
  council:
    kind: table
    headers: [Görevli, Sorumluluğu]
    rows:
      - [Sadrazam, Padişahın mutlak vekili]
      - [Kazasker, Yargı ve eğitim atamaları]
      - [Defterdar, Maliye]
      - [Nişancı, Tuğra ve arazi kayıtları]
      - [Reisülküttap, "Divan kâtipleri, sonradan dış işleri"]
      - [Kaptan-ı derya, Donanma]
      - [Şeyhülislam, Fetva]
  classes:
    kind: hierarchy
    root: Yönetenler (askerîler)
    children:
      - { label: Seyfiye, detail: Yönetim ve ordu }
      - { label: İlmiye, detail: "Din, yargı ve eğitim" }
      - { label: Kalemiye, detail: Yazışma ve maliye }
  palace:
    kind: hierarchy
    root: Topkapı Sarayı
    children:
      - { label: Birun, detail: Dış hizmetler }
      - { label: Enderun, detail: İç hizmetler ve saray okulu }
      - { label: Harem, detail: Padişahın ailesi }
  units:
    kind: table
    headers: [Birim, Yöneticisi]
    rows:
      - [Eyalet, Beylerbeyi]
      - [Sancak, Sancak beyi]
      - [Kaza, Kadı]
      - [Köy, Köy kethüdası]
  provinces:
    kind: comparison
    columns:
      - { title: Salyaneli eyalet, items: [Tımar uygulanmaz, Görevliler yıllık maaş alır, "Mısır, Yemen, Cezayir"] }
      - { title: Salyanesiz eyalet, items: [Tımar uygulanır, Görevliler dirlik alır, "Rumeli, Anadolu, Karaman"] }
  infantry:
    kind: table
    headers: [Ocak, Görevi]
    rows:
      - [Acemi, Kapıkulu adaylarını eğitir]
      - [Yeniçeri, Merkez ordusunun ana piyadesidir]
      - [Cebeci, Silahları yapar ve korur]
      - [Topçu, Top döker ve kullanır]
      - [Lağımcı, Surların altına tünel kazar]
      - [Humbaracı, Havan ve el bombası kullanır]
  cavalry:
    kind: table
    headers: [Bölük, Savaştaki görevi]
    rows:
      - [Sipah ve silahtar, Padişahı ve otağını korur]
      - [Ulufeciler, Saltanat sancaklarını korur]
      - [Garipler, Ordunun ağırlıklarını korur]
  provincialArmy:
    kind: table
    headers: [Birlik, Özelliği]
    rows:
      - [Tımarlı sipahi, Dirlikle geçinen atlı]
      - [Akıncı, Sınır ötesinde keşif ve akın yapar]
      - [Azap, Bekâr gençlerden hafif piyade]
      - [Deli, Ürkütücü giyimli sınır süvarisi]
      - [Saka, Ordunun suyunu taşır]
      - [Derbentçi, Geçit ve yolları korur]
  fiefs:
    kind: table
    headers: [Dirlik, Yıllık gelir (akçe), Verildiği kişi]
    rows:
      - [Has, 100.000 ve üzeri, Üst düzey yönetici]
      - [Zeamet, 20.000-100.000, Orta düzey görevli]
      - [Tımar, 20.000’e kadar, Sipahi]
  stateLand:
    kind: table
    headers: [Arazi, Gelirin gittiği yer]
    rows:
      - [Mukataa, Doğrudan hazine]
      - [Paşmaklık, Padişahın annesi ve saray kadınları]
      - [Ocaklık, Kale muhafızları ve tersane]
      - [Yurtluk, Sınırı koruyanlar]
      - [Arpalık, Yüksek görevlilere ek gelir]
  documents:
    kind: table
    headers: [Belge, İşlevi]
    rows:
      - [Ferman, Padişahın tuğralı buyruğu]
      - [Berat, Atama ve yetki belgesi]
      - [Hatt-ı hümayun, Padişahın el yazısıyla emri]
      - [Adaletname, Halkı görevlilere karşı koruma]
      - [Ahitname, Yabancı devlete verilen haklar]
  payments:
    kind: table
    headers: [Ödeme, Zamanı]
    rows:
      - [Ulufe, Üç ayda bir]
      - [Cülus bahşişi, Yeni padişah tahta çıkınca]
      - [Sefer bahşişi, Padişah ilk seferine çıkınca]
  records:
    kind: table
    headers: [Defter, İçeriği]
    rows:
      - [Mühimme, Divan kararları]
      - [Tahrir, Vergi nüfusu ve gelir kaynakları]
      - [Ruznamçe, Günlük gelir ve giderler]
cards:
  - id: kj03jwrd
    front: Klasik Dönem’de Osmanlı devlet işlerinin görüşüldüğü en yüksek kurul hangisidir?
    back: Divan-ı Hümayun
    explanation: Yüksek mahkeme olarak da çalışır, herkesin şikâyetine açık olurdu; son söz padişahındı.
    trueStatement: Klasik Dönem’de en yüksek yönetim kurulu Divan-ı Hümayun’du.
    falseStatement: Klasik Dönem’de en yüksek yönetim kurulu Meclis-i Vükela’ydı.
    visual: { kind: hierarchy, root: Divan-ı Hümayun, children: [{ label: Sadrazam ve vezirler }, { label: Kazaskerler }, { label: Defterdarlar }, { label: Nişancı }], highlight: [Divan-ı Hümayun] }
  - id: fm3uuhje
    front: Padişahın mutlak vekili olan ve onun mührünü taşıyan Osmanlı görevlisi kimdir?
    back: Sadrazam (veziriazam)
    explanation: Mührün geri alınması, görevden alındığı anlamına gelirdi.
    trueStatement: Padişahın mührünü mutlak vekili olan sadrazam taşırdı.
    falseStatement: Padişahın mührünü mutlak vekili olan defterdar taşırdı.
    visual: { shared: council, highlight: [Sadrazam] }
  - id: kemf06xp
    front: Divan’da büyük davalara bakan, kadı ve müderris atamalarını yürüten üye kimdir?
    back: Kazasker
    explanation: İlmiyenin Divan’daki temsilcisidir; Fatih döneminde sayısı Rumeli ve Anadolu olarak ikiye çıktı.
    trueStatement: Kadı ve müderris atamalarını kazasker yürütürdü.
    falseStatement: Kadı ve müderris atamalarını nişancı yürütürdü.
    visual: { shared: council, highlight: [Kazasker] }
  - id: fy3tmy7j
    front: Fermanlara tuğra çeken ve fethedilen toprakların kaydından sorumlu olan Divan üyesi kimdir?
    back: Nişancı
    explanation: Örfi hukuku iyi bildiği için kanunnamelerin hazırlanmasında da görev alırdı.
    trueStatement: Fermanlara padişahın tuğrasını nişancı çekerdi.
    falseStatement: Fermanlara padişahın tuğrasını kazasker çekerdi.
    visual: { shared: council, highlight: [Nişancı] }
  - id: nqqsep4u
    front: Osmanlı’da gelir ve giderleri yöneten, bütçeyi hazırlayan Divan üyesi kimdir?
    back: Defterdar
    explanation: Bugünkü maliye bakanına benzer; Rumeli’den sorumlu olanı en kıdemlisiydi.
    trueStatement: Osmanlı maliyesinin başında defterdar bulunurdu.
    falseStatement: Osmanlı maliyesinin başında reisülküttap bulunurdu.
    visual: { shared: council, highlight: [Defterdar] }
  - id: emubcp3l
    front: Başlangıçta nişancıya bağlı kâtiplerin başıyken zamanla dış işlerinden sorumlu olan görevli kimdir?
    back: Reisülküttap
    explanation: Diplomasinin önem kazanmasıyla yükseldi; makamı 1836’da Hariciye Nezaretine dönüştü.
    trueStatement: XVIII. yüzyılda dış işlerini reisülküttap yürütürdü.
    falseStatement: XVIII. yüzyılda dış işlerini kazasker yürütürdü.
    visual: { shared: council, highlight: [Reisülküttap] }
  - id: m9t1qj38
    front: Devlet kararlarının İslam hukukuna uygunluğu konusunda fetva veren en yüksek din görevlisi kimdir?
    back: Şeyhülislam
    explanation: Divan’ın asli üyesi değildi; gerektiğinde görüşüne başvurulurdu.
    trueStatement: Devlet kararları için fetvayı şeyhülislam verirdi.
    falseStatement: Devlet kararları için fetvayı beylerbeyi verirdi.
    visual: { shared: council, highlight: [Şeyhülislam] }
  - id: col1olu3
    front: Osmanlı donanmasının başkomutanına hangi ünvan verilirdi?
    back: Kaptan-ı derya
    explanation: Vezir rütbesindeyse ve İstanbul’daysa Divan toplantılarına katılırdı.
    trueStatement: Osmanlı donanmasının başında kaptan-ı derya bulunurdu.
    falseStatement: Osmanlı donanmasının başında bostancıbaşı bulunurdu.
    visual: { shared: council, highlight: [Kaptan-ı derya] }
  - id: q1scwajz
    front: Sadrazam, beylerbeyi ve yeniçeri ağası Osmanlı yönetici sınıflarından hangisine girer?
    back: Seyfiye
    explanation: “Seyf” kılıç demektir; bu sınıf yürütme ve askerlik görevlerini üstlenirdi.
    trueStatement: Beylerbeyi seyfiye sınıfına mensuptu.
    falseStatement: Beylerbeyi ilmiye sınıfına mensuptu.
    visual: { shared: classes, highlight: [Seyfiye] }
  - id: tzxyx14e
    front: Kadı, müderris ve şeyhülislam Osmanlı yönetici sınıflarından hangisine girer?
    back: İlmiye
    explanation: Üyeleri medresede yetişir; yargı, öğretim ve fetva görevlerini yürütürdü.
    trueStatement: Kadılar ve müderrisler ilmiye sınıfındandı.
    falseStatement: Kadılar ve müderrisler seyfiye sınıfındandı.
    visual: { shared: classes, highlight: [İlmiye] }
  - id: xg4d2zgs
    front: Defterdar, nişancı ve reisülküttap Osmanlı yönetici sınıflarından hangisine girer?
    back: Kalemiye
    explanation: Bürokrasiyi oluşturan bu sınıfın kâtipleri, bürolarda usta-çırak ilişkisiyle yetişirdi.
    trueStatement: Defterdar ve reisülküttap kalemiye sınıfındandı.
    falseStatement: Defterdar ve reisülküttap seyfiye sınıfındandı.
    visual: { shared: classes, highlight: [Kalemiye] }
  - id: xqwoq1vx
    front: Divan başkanlığını sadrazama bırakan Osmanlı padişahı kimdir?
    back: Fatih Sultan Mehmet
    explanation: Sonraki padişahlar görüşmeleri kafesli bir pencerenin ardından izleyebildi.
    trueStatement: Divan’a Fatih döneminden itibaren sadrazamlar başkanlık etti.
    falseStatement: Divan’a Orhan Bey döneminden itibaren sadrazamlar başkanlık etti.
    visual: { kind: comparison, columns: [{ title: Fatih’ten önce, items: [Divan’ı padişah yönetir] }, { title: Fatih’ten sonra, items: [Divan’ı sadrazam yönetir, Kararlar padişaha arz edilir] }], highlight: [Fatih’ten sonra] }
  - id: ocmn1h0z
    front: Devletin düzeni için kardeş katline izin veren hüküm hangi kanunnamede yer alır?
    back: Fatih Kanunnamesi (Kanunname-i Âl-i Osman)
    explanation: “Nizam-ı âlem” gerekçesiyle, taht kavgalarının ülkeyi bölmesi önlenmek istenmişti.
    trueStatement: Kardeş katli Fatih Kanunnamesi’yle yasal dayanak kazandı.
    falseStatement: Kardeş katli Kanun-ı Esasi’yle yasal dayanak kazandı.
    visual: { kind: steps, caption: Osmanlı verasetinin değişimi, steps: [I. Murat ile taht padişahın oğullarına kalır, Fatih ile kardeş katli yasalaşır, I. Ahmet’ten sonra en yaşlı üye tahta çıkar], highlight: [Fatih ile kardeş katli yasalaşır] }
  - id: yiy3xhau
    front: Şehzadelerin yönetim deneyimi kazanması için taşraya yönetici gönderilmesine ne denir?
    back: Sancağa çıkma
    explanation: Şehzade burada küçük bir saray ve divan kurarak padişahlığa hazırlanırdı.
    trueStatement: Şehzadeler yönetimi sancağa çıkarak öğrenirdi.
    falseStatement: Şehzadeler yönetimi Acemi Ocağı’na girerek öğrenirdi.
    visual: { kind: map, provinces: [Manisa, Amasya, Konya, Trabzon], caption: Başlıca şehzade sancakları }
  - id: b30idkca
    front: Sancağa çıkan Osmanlı şehzadesini yetiştiren ve denetleyen deneyimli devlet adamına ne denir?
    back: Lala
    explanation: Selçuklulardaki atabeyin karşılığıdır; merkez adına şehzadeyi gözetirdi.
    trueStatement: Sancaktaki şehzadeye lala rehberlik ederdi.
    falseStatement: Sancaktaki şehzadeye mültezim rehberlik ederdi.
    visual: { kind: comparison, columns: [{ title: Selçuklu, items: [Hükümdarın oğlu melik, Eğitmeni atabey] }, { title: Osmanlı, items: [Hükümdarın oğlu şehzade, Eğitmeni lala] }], highlight: [Osmanlı] }
  - id: eliugd5j
    front: Hristiyan tebaanın çocuklarının seçilip asker ve yönetici olarak yetiştirilmesine ne denir?
    back: Devşirme sistemi
    explanation: Yerel bağları olmayan, yalnız padişaha bağlı bir kadro oluşturarak merkezi güçlendirdi.
    trueStatement: Kapıkulu askerleri devşirme sistemiyle yetiştirilirdi.
    falseStatement: Kapıkulu askerleri malikâne sistemiyle yetiştirilirdi.
    visual: { kind: steps, caption: Bir devşirmenin askerlik yolu, steps: [Köyünden seçilir, Türk ailesinin yanında yetişir, Acemi Ocağı’na girer, Kapıkulu olur] }
  - id: lpxxds4y
    front: Seçkin devşirmelerin üst düzey yönetici olarak yetiştirildiği saray okulu hangisidir?
    back: Enderun
    explanation: Burada eğitim ile padişaha hizmet bir aradaydı; pek çok sadrazam buradan yetişti.
    trueStatement: Seçkin devşirmeler sarayda Enderun’da eğitilirdi.
    falseStatement: Seçkin devşirmeler sarayda Sahn-ı Seman’da eğitilirdi.
    visual: { shared: palace, highlight: [Enderun] }
  - id: aeb2xm0w
    front: Osmanlı sarayının dış hizmetlerin yürütüldüğü bölümüne ne denir?
    back: Birun
    explanation: Farsçada “dış” demektir; iç bölüme Babüssaade adlı kapıyla bağlanırdı.
    trueStatement: Osmanlı sarayının dış bölümüne Birun denirdi.
    falseStatement: Osmanlı sarayının dış bölümüne Enderun denirdi.
    visual: { shared: palace, highlight: [Birun] }
  - id: sby1s6gb
    front: Osmanlı sarayında padişahın ailesinin yaşadığı ve cariyelerin eğitildiği bölüm hangisidir?
    back: Harem
    explanation: En yetkili kadını valide sultandı; burada okuma yazma, müzik ve görgü öğretilirdi.
    trueStatement: Padişahın ailesi sarayın Harem bölümünde yaşardı.
    falseStatement: Padişahın ailesi sarayın Birun bölümünde yaşardı.
    visual: { shared: palace, highlight: [Harem] }
  - id: po7g8fxk
    front: Fatih’in yaptırdığı ve XIX. yüzyıl ortasına kadar devletin yönetim merkezi olan saray hangisidir?
    back: Topkapı Sarayı
    explanation: O dönemde Saray-ı Cedid, yani Yeni Saray diye anılırdı.
    trueStatement: Klasik Dönem’de Osmanlı Devleti Topkapı Sarayı’ndan yönetildi.
    falseStatement: Klasik Dönem’de Osmanlı Devleti Yıldız Sarayı’ndan yönetildi.
    visual: { kind: table, headers: [Saray, Özdeşleştiği padişah], rows: [[Topkapı, Fatih Sultan Mehmet], [Dolmabahçe, Abdülmecit], [Yıldız, II. Abdülhamit]], highlight: [Topkapı] }
  - id: x5761dit
    front: Divan-ı Hümayun Topkapı Sarayı’nın hangi bölümünde toplanırdı?
    back: Kubbealtı
    explanation: Divan’a katılan vezirler de bu mekânın adıyla “kubbe vezirleri” diye anılırdı.
    trueStatement: Divan-ı Hümayun Kubbealtı’nda toplanırdı.
    falseStatement: Divan-ı Hümayun Has Oda’da toplanırdı.
    visual: { kind: steps, steps: [Divan Kubbealtı’nda toplanır, Kararlar Arz Odası’nda padişaha sunulur, Onaylanan karar uygulanır], highlight: [Divan Kubbealtı’nda toplanır] }
  - id: zm9nt8bq
    front: Divan’ın önemini yitirmesiyle hükûmet merkezi hâline gelen sadrazamlık makamına ne denir?
    back: Babıali
    explanation: “Yüce kapı” anlamındadır; zamanla Osmanlı hükûmetinin adı olarak kullanıldı.
    trueStatement: Sadrazamın yönettiği hükûmet merkezine Babıali denirdi.
    falseStatement: Sadrazamın yönettiği hükûmet merkezine Babüssaade denirdi.
    visual: { kind: table, headers: [Makam, Başındaki görevli], rows: [[Babıali, Sadrazam], [Bab-ı Meşihat, Şeyhülislam], [Bab-ı Defterî, Defterdar]], highlight: [Babıali] }
  - id: u04vpyl0
    front: Divan-ı Hümayun’da alınan kararlar hangi defterlere kaydedilirdi?
    back: Mühimme defterleri
    explanation: Taşraya gönderilen emirlerin örneklerini içerdikleri için temel tarih kaynaklarıdır.
    trueStatement: Divan kararları mühimme defterlerine yazılırdı.
    falseStatement: Divan kararları tereke defterlerine yazılırdı.
    visual: { shared: records, highlight: [Mühimme] }
  - id: prbm916i
    front: Fethedilen yerlerdeki vergi yükümlüleri ve gelir kaynakları hangi defterlere yazılırdı?
    back: Tahrir defterleri
    explanation: Dirlikler bu sayıma göre dağıtılır, kayıtlar belirli aralıklarla yenilenirdi.
    trueStatement: Fethedilen yerlerin gelir kaynakları tahrir defterlerine yazılırdı.
    falseStatement: Fethedilen yerlerin gelir kaynakları narh defterlerine yazılırdı.
    visual: { shared: records, highlight: [Tahrir] }
  - id: bvjo0d9q
    front: Padişahın bir işin yapılması için verdiği tuğralı yazılı buyruğa ne denir?
    back: Ferman
    explanation: Divan’da padişah adına hazırlanır ve ilgili görevliye gönderilirdi.
    trueStatement: Padişahın tuğralı buyruğuna ferman denirdi.
    falseStatement: Padişahın tuğralı buyruğuna fetva denirdi.
    visual: { shared: documents, highlight: [Ferman] }
  - id: j9rbg73g
    front: Bir kişiye görev, dirlik veya ayrıcalık verildiğini gösteren padişah belgesi hangisidir?
    back: Berat
    explanation: Taht değişikliğinde bu belgelerin yeni padişah adına yenilenmesi gerekirdi.
    trueStatement: Osmanlı’da atama ve yetki belgesine berat denirdi.
    falseStatement: Osmanlı’da atama ve yetki belgesine arzuhâl denirdi.
    visual: { shared: documents, highlight: [Berat] }
  - id: sn9undwl
    front: Padişahın, halkı taşra görevlilerinin haksızlıklarından korumak için yayımladığı belgeye ne denir?
    back: Adaletname
    explanation: Kanunsuz vergi ve angaryayı yasaklar, kadılar eliyle halka duyurulurdu.
    trueStatement: Halkı görevlilerin baskısından korumak için adaletname yayımlanırdı.
    falseStatement: Halkı görevlilerin baskısından korumak için sefaretname yayımlanırdı.
    visual: { shared: documents, highlight: [Adaletname] }
  - id: w3ibunq8
    front: Padişahın kendi el yazısıyla verdiği emirlere ne ad verilir?
    back: Hatt-ı hümayun
    explanation: Çoğunlukla sadrazamın sunduğu yazının üst kısmına kısa bir karar olarak yazılırdı.
    trueStatement: Padişahın el yazısıyla verdiği emre hatt-ı hümayun denirdi.
    falseStatement: Padişahın el yazısıyla verdiği emre telhis denirdi.
    visual: { shared: documents, highlight: [Hatt-ı hümayun] }
  - id: wu1dpevr
    front: Devletin, ölen veya görevden alınan bir yöneticinin mallarına el koymasına ne denir?
    back: Müsadere
    explanation: Hazineye gelir sağladı; hanedana rakip olabilecek zengin ailelerin doğmasını da önledi.
    trueStatement: Devletin görevlilerin malına el koymasına müsadere denirdi.
    falseStatement: Devletin görevlilerin malına el koymasına mukataa denirdi.
    visual: { kind: steps, steps: [Görevli büyük servet edinir, Ölür veya görevden alınır, Malı hazineye aktarılır, Güçlü bir soylu sınıf oluşamaz], highlight: [Malı hazineye aktarılır] }
  - id: t00k4vtd
    front: Osmanlı’da şehzadenin tahta çıkmasına ve bunun için yapılan törene ne denir?
    back: Cülus
    explanation: Devlet adamları yeni padişaha bağlılık bildirir, kapıkullarına bahşiş dağıtılırdı.
    trueStatement: Padişahın tahta çıkmasına cülus denirdi.
    falseStatement: Padişahın tahta çıkmasına ulufe denirdi.
    visual: { kind: steps, steps: [Cülus ile tahta oturma, Devlet adamlarının biatı, Eyüp’te kılıç kuşanma], highlight: [Cülus ile tahta oturma] }
  - id: ybr16drc
    front: Padişah sefere katılmadığında orduyu yöneten sadrazam hangi ünvanı alırdı?
    back: Serdar-ı ekrem
    explanation: Bu ünvanla sefer boyunca atama ve ceza konularında padişah adına karar verebilirdi.
    trueStatement: Orduya başkomutanlık eden sadrazama serdar-ı ekrem denirdi.
    falseStatement: Orduya başkomutanlık eden sadrazama sadaret kaymakamı denirdi.
    visual: { kind: comparison, caption: Sadrazam sefere çıkınca, columns: [{ title: Serdar-ı ekrem, items: [Ordunun başındaki sadrazam] }, { title: Sadaret kaymakamı, items: [İstanbul’da bıraktığı vekil] }], highlight: [Serdar-ı ekrem] }
  - id: gcgeo1bf
    front: Olağanüstü durumlarda padişahın, asker veya halkın şikâyetini dinlemek için topladığı divan hangisidir?
    back: Ayak divanı
    explanation: Padişah dışında kimse oturmaz, sorun hemen karara bağlanırdı.
    trueStatement: Olağanüstü durumlarda ayak divanı toplanırdı.
    falseStatement: Olağanüstü durumlarda ulufe divanı toplanırdı.
    visual: { kind: table, headers: [Divan, Toplanma nedeni], rows: [[Ayak divanı, Olağanüstü durum], [Galebe divanı, Elçi kabulü], [İkindi divanı, Sadrazamın yarım kalan işleri bitirmesi]], highlight: [Ayak divanı] }
  - id: tns7zu6p
    front: Osmanlı yönetim anlayışında adalet, halk, hazine, ordu ve devleti birbirine bağlayan ilkeye ne denir?
    back: Daire-i adliye (adalet dairesi)
    explanation: Halkalardan biri koparsa düzenin çökeceği düşünülür; Kınalızade Ali Efendi bunu eserinde işler.
    trueStatement: Daire-i adliyeye göre devletin gücü halka adil davranmaya bağlıdır.
    falseStatement: Daire-i adliyeye göre devletin gücü soyluların ayrıcalığına bağlıdır.
    visual: { kind: steps, steps: [Adalet halkı huzurlu kılar, Halk üretir ve vergi öder, Hazine orduyu besler, Ordu devleti korur, Devlet adaleti sağlar] }
  - id: yirgwz5w
    front: Klasik Dönem’de en büyük taşra birimi olan eyaleti kim yönetirdi?
    back: Beylerbeyi
    explanation: “Paşa sancağı” denen merkezde oturur, savaşta eyalet askerlerine komuta ederdi.
    trueStatement: Klasik Dönem’de eyaletleri beylerbeyi yönetirdi.
    falseStatement: Klasik Dönem’de eyaletleri subaşı yönetirdi.
    visual: { shared: units, highlight: [Eyalet] }
  - id: eh2mzpf5
    front: Klasik Osmanlı taşra teşkilatında eyalet ile kaza arasındaki idari birim hangisidir?
    back: Sancak
    explanation: Liva da denir; yöneticisi buradaki tımarlı sipahileri sefere götürürdü.
    trueStatement: Osmanlı eyaletleri sancaklara ayrılırdı.
    falseStatement: Osmanlı kazaları sancaklara ayrılırdı.
    visual: { shared: units, highlight: [Sancak] }
  - id: ugu6r5z0
    front: Klasik Dönem’de kazalarda hem yargı hem yönetim ve belediye işlerini yürüten görevli kimdir?
    back: Kadı
    explanation: Doğrudan merkeze bağlıydı; noterlik yapar, vakıfları denetler ve fermanları duyururdu.
    trueStatement: Klasik Dönem’de kazanın yöneticisi kadıydı.
    falseStatement: Klasik Dönem’de kazanın yöneticisi kaymakamdı.
    visual: { shared: units, highlight: [Kaza] }
  - id: cz064j82
    front: Klasik Dönem’de Osmanlı şehirlerinde asayişi sağlayan ve kadının kararlarını uygulayan görevli kimdir?
    back: Subaşı
    explanation: Bugünkü emniyet müdürüne benzer; geceleri güvenliği asesler sağlardı.
    trueStatement: Osmanlı şehirlerinde asayişten subaşı sorumluydu.
    falseStatement: Osmanlı şehirlerinde asayişten müderris sorumluydu.
    visual: { kind: table, headers: [Görevli, Şehirdeki işi], rows: [[Subaşı, Asayiş], [Ases, Gece bekçiliği], [Dizdar, Kale komutanlığı], [Naip, Kadıya vekâlet]], highlight: [Subaşı] }
  - id: hndh4sw3
    front: Tımar sisteminin uygulanmadığı, yöneticilerin yıllık maaş aldığı eyaletlere ne denir?
    back: Salyaneli (yıllıklı) eyalet
    explanation: Vergiler iltizamla toplanır; maaşlar ödendikten sonra kalan gelir merkeze gönderilirdi.
    trueStatement: Mısır, tımar uygulanmayan salyaneli bir eyaletti.
    falseStatement: Karaman, tımar uygulanmayan salyaneli bir eyaletti.
    visual: { shared: provinces, highlight: [Salyaneli eyalet] }
  - id: ijz3v5fa
    front: Kırım, Eflak, Boğdan ve Erdel Osmanlı idari yapısında hangi statüdeydi?
    back: İmtiyazlı (özel yönetimli) eyalet
    explanation: İç işlerinde serbest, dış işlerinde Osmanlı’ya bağlıydılar; yöneticilerini padişah onaylardı.
    trueStatement: Eflak ve Boğdan iç işlerinde serbest, imtiyazlı yönetimlerdi.
    falseStatement: Sivas ve Karaman iç işlerinde serbest, imtiyazlı yönetimlerdi.
    visual: { kind: table, headers: [İmtiyazlı bölge, Yöneticisi], rows: [[Kırım, Han], [Eflak ve Boğdan, Voyvoda], [Hicaz, Şerif]] }
  - id: j3uufqxg
    front: Kutsal topraklar olduğu için vergi ve asker vermeyen imtiyazlı Osmanlı bölgesi hangisidir?
    back: Hicaz
    explanation: Tersine, İstanbul’dan her yıl surre alayıyla buraya para ve armağan gönderilirdi.
    trueStatement: Hicaz Osmanlı’ya vergi ve asker vermezdi.
    falseStatement: Eflak Osmanlı’ya vergi ve asker vermezdi.
    visual: { kind: table, headers: [Bölge, Vergi, Asker], rows: [[Eflak ve Boğdan, Verir, Verir], [Kırım, Vermez, Verir], [Hicaz, Vermez, Vermez]], highlight: [Hicaz] }
  - id: trc4tpd2
    front: Doğrudan padişaha bağlı, maaşlı ve sürekli Osmanlı merkez ordusunun genel adı nedir?
    back: Kapıkulu ordusu
    explanation: Piyade ve süvari ocaklarından oluşur; barışta büyük bölümü başkentte bulunurdu.
    trueStatement: Kapıkulu askerleri hazineden maaş alırdı.
    falseStatement: Tımarlı sipahiler hazineden maaş alırdı.
    visual: { kind: hierarchy, root: Osmanlı kara ordusu, children: [{ label: Kapıkulu askerleri, detail: Maaşlı merkez ordusu }, { label: Eyalet askerleri, detail: Taşra kuvvetleri }, { label: Yardımcı kuvvetler, detail: Bağlı devletlerin askerleri }], highlight: [Kapıkulu askerleri] }
  - id: pxl9rpy7
    front: Kapıkulu askerlerine üç ayda bir ödenen maaşa ne denir?
    back: Ulufe
    explanation: Sarayda törenle dağıtılır; güç gösterisi için elçi kabulleri de bu güne denk getirilirdi.
    trueStatement: Kapıkullarının üç aylık maaşına ulufe denirdi.
    falseStatement: Kapıkullarının üç aylık maaşına salyane denirdi.
    visual: { shared: payments, highlight: [Ulufe] }
  - id: cpvj8kon
    front: XVII. yüzyılda sık padişah değişikliği, askere yapılan hangi ödeme yüzünden hazineyi zorladı?
    back: Cülus bahşişi
    explanation: Her taht değişiminde ödenmesi, kapıkullarının padişah değiştirmekten kazanç sağlamasına yol açtı.
    trueStatement: Cülus bahşişi yeni padişah tahta çıktığında dağıtılırdı.
    falseStatement: Cülus bahşişi her hasat mevsiminde dağıtılırdı.
    visual: { shared: payments, highlight: [Cülus bahşişi] }
  - id: fnomvh4s
    front: Devşirmelerin kapıkulu ocaklarına geçmeden önce temel askerî eğitim aldığı ocak hangisidir?
    back: Acemi Ocağı
    explanation: İlki Gelibolu’da kuruldu; öteki yaya ocaklarının asker kaynağıydı.
    trueStatement: Kapıkulu adayları önce Acemi Ocağı’nda eğitilirdi.
    falseStatement: Kapıkulu adayları önce Akıncı Ocağı’nda eğitilirdi.
    visual: { shared: infantry, highlight: [Acemi] }
  - id: v0g1sje8
    front: Kapıkulu piyadelerinin en kalabalığı olan, savaşta merkezde padişahı koruyan ocak hangisidir?
    back: Yeniçeri Ocağı
    explanation: Klasik düzende askerleri kışlada yaşar, evlenemez ve başka işle uğraşamazdı.
    trueStatement: Yeniçeriler kapıkulu piyadelerindendi.
    falseStatement: Yeniçeriler eyalet süvarilerindendi.
    visual: { shared: infantry, highlight: [Yeniçeri] }
  - id: l77k08q1
    front: Yeniçerilerin silahlarını yapan, onaran ve saklayan kapıkulu ocağı hangisidir?
    back: Cebeci Ocağı
    explanation: “Cebe” zırh demektir; cephane sözcüğü de buradan gelir.
    trueStatement: Silahların yapımı ve bakımı cebecilerin göreviydi.
    falseStatement: Silahların yapımı ve bakımı cebelülerin göreviydi.
    visual: { shared: infantry, highlight: [Cebeci] }
  - id: rwv439lg
    front: Kale kuşatmalarında tünel kazıp surları patlatan askerî sınıf hangisidir?
    back: Lağımcılar
    explanation: Bugünkü istihkâm sınıfına benzer; düşmanın kazdığı tünelleri de etkisiz kılarlardı.
    trueStatement: Kuşatmalarda surların altına tüneli lağımcılar kazardı.
    falseStatement: Kuşatmalarda surların altına tüneli sakalar kazardı.
    visual: { shared: infantry, highlight: [Lağımcı] }
  - id: usbabkuw
    front: Osmanlı ordusunda havan mermisi ve el bombası yapıp kullanan sınıf hangisidir?
    back: Humbaracılar
    explanation: İçi barutla doldurulan demir gülleler, surların arkasındaki hedeflere atılırdı.
    trueStatement: Havan ve el bombalarını humbaracılar kullanırdı.
    falseStatement: Havan ve el bombalarını derbentçiler kullanırdı.
    visual: { shared: infantry, highlight: [Humbaracı] }
  - id: h56v05fb
    front: Savaşta padişahın sağında ve solunda durarak otağını koruyan en kıdemli iki kapıkulu süvari bölüğü hangileridir?
    back: Sipahlar ve silahtarlar
    explanation: Altı bölükten oluşan kapıkulu süvarileri, derece ve maaşça yeniçerilerden üstündü.
    trueStatement: Silahtarlar kapıkulu süvarilerindendi.
    falseStatement: Silahtarlar donanma askerlerindendi.
    visual: { shared: cavalry, highlight: [Sipah ve silahtar] }
  - id: m52ztrhg
    front: Sağ ve sol ulufeciler ile sağ ve sol garipler Osmanlı ordusunun hangi bölümünde yer alır?
    back: Kapıkulu süvarileri
    explanation: “Altı bölük halkı” denen bu atlılar savaşta sancakları, hazineyi ve ağırlıkları korurdu.
    trueStatement: Ulufeciler ve garipler merkez ordusunun atlı bölükleriydi.
    falseStatement: Ulufeciler ve garipler eyalet ordusunun yaya bölükleriydi.
    visual: { shared: cavalry, highlight: [Ulufeciler, Garipler] }
  - id: goqhj2yk
    front: Klasik Dönem Osmanlı ordusunun en kalabalık bölümünü hangi askerler oluştururdu?
    back: Tımarlı sipahiler
    explanation: Barışta taşranın güvenliğini sağlar, merkezdeki kapıkullarına karşı denge oluştururlardı.
    trueStatement: Klasik Dönem’de ordunun en kalabalık bölümü tımarlı sipahilerdi.
    falseStatement: Klasik Dönem’de ordunun en kalabalık bölümü yeniçerilerdi.
    visual: { kind: comparison, columns: [{ title: Tımarlı sipahi, items: [Atlı, Taşrada yaşar, Dirlik geliri alır] }, { title: Yeniçeri, items: [Yaya, Kışlada yaşar, Maaş alır] }], highlight: [Tımarlı sipahi] }
  - id: djua2a18
    front: Dirlik sahibinin, geliri oranında yetiştirip sefere götürdüğü atlı askere ne denir?
    back: Cebelü
    explanation: Atını, silahını ve yiyeceğini dirlik sahibi karşıladığı için hazineye yük olmazdı.
    trueStatement: Dirlik sahibinin beslediği atlı askere cebelü denirdi.
    falseStatement: Dirlik sahibinin beslediği atlı askere cebeci denirdi.
    visual: { kind: comparison, columns: [{ title: Cebelü, items: [Eyalet askeri, Dirlik sahibi donatır] }, { title: Cebeci, items: [Kapıkulu askeri, Silah yapar ve korur] }], highlight: [Cebelü] }
  - id: gm8ri7yp
    front: Sınır boylarında yaşayan, düşman ülkesinde keşif ve yıpratma harekâtı yapan hafif süvariler kimlerdir?
    back: Akıncılar
    explanation: Mihaloğulları, Evrenosoğulları ve Malkoçoğulları gibi ailelerce yönetilirlerdi.
    trueStatement: Düşman ülkesinde keşif ve yıpratma görevini akıncılar yapardı.
    falseStatement: Düşman ülkesinde keşif ve yıpratma görevini bostancılar yapardı.
    visual: { shared: provincialArmy, highlight: [Akıncı] }
  - id: pszsx4dv
    front: Bekâr Türk gençlerinden toplanan ve savaşta ön safta yer alan hafif piyadeler kimlerdir?
    back: Azaplar
    explanation: Adları “bekâr” anlamına gelir; kalelerde ve donanmada da görev yaparlardı.
    trueStatement: Bekâr Türk gençlerinden toplanan hafif piyadelere azap denirdi.
    falseStatement: Bekâr Türk gençlerinden toplanan hafif piyadelere silahtar denirdi.
    visual: { shared: provincialArmy, highlight: [Azap] }
  - id: ygrxbate
    front: Hayvan postları ve kartal kanatlarıyla düşmana korku salan Osmanlı sınır süvarileri kimlerdir?
    back: Deliler
    explanation: Gözü pek saldırılarıyla tanınır, sınırdaki beylerin maiyetinde görev yaparlardı.
    trueStatement: Ürkütücü giyimleriyle tanınan sınır süvarilerine deli denirdi.
    falseStatement: Ürkütücü giyimleriyle tanınan sınır süvarilerine levent denirdi.
    visual: { shared: provincialArmy, highlight: [Deli] }
  - id: k5axsefx
    front: Vergi muafiyeti karşılığında dağ geçitlerini ve yolları koruyan görevlilere ne denir?
    back: Derbentçi
    explanation: Çoğunlukla yöre köylülerinden seçilir; kervanların güvenle geçmesini sağlarlardı.
    trueStatement: Geçitlerin ve yolların güvenliğini derbentçiler sağlardı.
    falseStatement: Geçitlerin ve yolların güvenliğini mültezimler sağlardı.
    visual: { shared: provincialArmy, highlight: [Derbentçi] }
  - id: my764mdj
    front: Osmanlı donanmasında azapların yanında görev yapan ve daha çok kıyı bölgelerinden toplanan deniz askerlerine ne ad verilir?
    back: Levent
    explanation: Gemilerde savaşçı olarak görev yaparlardı; gemi kaptanlarına ise reis denirdi.
    trueStatement: Osmanlı deniz askerlerine levent denirdi.
    falseStatement: Osmanlı deniz askerlerine müsellem denirdi.
    visual: { kind: table, headers: [Denizci, Görevi], rows: [[Reis, Gemi kaptanı], [Levent, Deniz askeri], [Forsa, Kürek çeken esir]], highlight: [Levent] }
  - id: xxpjwov0
    front: XVI. yüzyılda Osmanlı donanmasının temelini oluşturan kürekli savaş gemisi hangisidir?
    back: Kadırga
    explanation: Akdeniz’e uygundu; XVII. yüzyılın sonlarında yerini yelkenli kalyonlara bırakmaya başladı.
    trueStatement: XVI. yüzyılda donanmanın temel kürekli gemisi kadırgaydı.
    falseStatement: XVI. yüzyılda donanmanın temel kürekli gemisi kalyondu.
    visual: { kind: comparison, columns: [{ title: Kadırga, items: [Kürekle yol alır, Alçak ve çevik] }, { title: Kalyon, items: [Yelkenle yol alır, Yüksek ve çok toplu] }], highlight: [Kadırga] }
  - id: nm9r0k0g
    front: XVI. yüzyıldan itibaren Osmanlı donanmasının merkezi olan Tersane-i Amire nerededir?
    back: İstanbul’da, Haliç’te
    explanation: Yavuz döneminde genişletildi ve ana üs olarak Gelibolu’nun yerini aldı.
    trueStatement: Tersane-i Amire Haliç kıyısındaydı.
    falseStatement: Tersane-i Amire Sinop kıyısındaydı.
    visual: { kind: map, caption: Başlıca Osmanlı tersaneleri, markers: [{ label: Haliç, lat: 41.03, lon: 28.96 }, { label: Gelibolu, lat: 40.41, lon: 26.67 }, { label: Sinop, lat: 42.03, lon: 35.15 }] }
  - id: b21kllgw
    front: Osmanlı’da sarayların, has bahçelerin ve İstanbul kıyılarının güvenliğini sağlayan ocak hangisidir?
    back: Bostancı Ocağı
    explanation: Ocağın başı, padişahın saltanat kayığının dümenini de tutardı.
    trueStatement: Saray bahçelerini ve kıyıları bostancılar korurdu.
    falseStatement: Saray bahçelerini ve kıyıları akıncılar korurdu.
    visual: { kind: hierarchy, root: Bostancıların görev alanı, children: [{ label: Saray ve köşkler }, { label: Has bahçeler }, { label: Boğaziçi kıyıları }] }
  - id: huhflrca
    front: Savaşta askeri coşturan ve egemenlik simgesi sayılan Osmanlı askerî müzik topluluğu hangisidir?
    back: Mehter
    explanation: Selçuklulardaki nevbet geleneğinin devamıdır; 1826’dan sonra yerini Batı tarzı bando aldı.
    trueStatement: Klasik Osmanlı ordusunun müzik topluluğu mehterdi.
    falseStatement: Klasik Osmanlı ordusunun müzik topluluğu Mızıka-i Hümayun’du.
    visual: { kind: steps, caption: Askerî müziğin gelişimi, steps: [Selçuklu nevbeti, Osmanlı mehteri, Mızıka-i Hümayun], highlight: [Osmanlı mehteri] }
  - id: kpja6hhp
    front: Yeniçeriler isyan başlattıklarını hangi simgesel hareketle gösterirdi?
    back: Kazan kaldırma
    explanation: Ocakta kutsal sayılan yemek kazanını meydana çıkarmak, padişahın yemeğini reddetmek demekti.
    trueStatement: Yeniçerilerin isyan işareti kazan kaldırmaktı.
    falseStatement: Yeniçerilerin isyan işareti kılıç kuşanmaktı.
    visual: { kind: steps, steps: [Asker maaştan veya yönetimden yakınır, Verilen çorbayı içmez, Kazanlar meydana çıkarılır], highlight: [Kazanlar meydana çıkarılır] }
  - id: equmdks7
    front: Osmanlı’da mülkiyeti devlete, kullanım hakkı köylüye ait olan topraklara ne denir?
    back: Mirî arazi
    explanation: Tarım topraklarının büyük bölümü böyleydi; bu durum toprak soyluluğunun doğmasını engelledi.
    trueStatement: Osmanlı’da mirî arazinin mülkiyeti devlete aitti.
    falseStatement: Osmanlı’da mirî arazinin mülkiyeti sipahiye aitti.
    visual: { kind: hierarchy, root: Mirî arazide haklar, children: [{ label: Devlet, detail: Mülkiyet }, { label: Sipahi, detail: Vergiyi toplama }, { label: Köylü, detail: Toprağı işleme }], highlight: [Devlet] }
  - id: kd8o4rco
    front: Vergi geliri maaş karşılığı olarak asker ve memurlara bırakılan toprakların genel adı nedir?
    back: Dirlik
    explanation: Yıllık gelirine göre üçe ayrılırdı; sahibi toprağın maliki değil, verginin toplayıcısıydı.
    trueStatement: Geliri hizmet karşılığı görevlilere bırakılan topraklara dirlik denirdi.
    falseStatement: Geliri hizmet karşılığı görevlilere bırakılan topraklara mevat denirdi.
    visual: { kind: hierarchy, root: Dirlik, children: [{ label: Has }, { label: Zeamet }, { label: Tımar }], highlight: [Dirlik] }
  - id: vayxyn2l
    front: Yıllık geliri 100.000 akçeyi aşan ve vezir, beylerbeyi gibi yöneticilere verilen dirlik hangisidir?
    back: Has
    explanation: Göreve bağlıydı; görev sona erince gelir de yeni atanan kişiye geçerdi.
    trueStatement: Geliri en yüksek dirlik türü hastı.
    falseStatement: Geliri en yüksek dirlik türü zeametti.
    visual: { shared: fiefs, highlight: [Has] }
  - id: h4ldsy8y
    front: Yıllık geliri 20.000 ile 100.000 akçe arasında olan dirlik hangisidir?
    back: Zeamet
    explanation: Subaşı ve alay beyi gibi orta dereceli görevlilere verilir; sahibine zaim denirdi.
    trueStatement: Geliri 50.000 akçe olan bir dirlik zeamet sayılırdı.
    falseStatement: Geliri 50.000 akçe olan bir dirlik has sayılırdı.
    visual: { shared: fiefs, highlight: [Zeamet] }
  - id: t2uk0n2t
    front: Osmanlı’nın hazineden para harcamadan atlı ordu beslemesini ve üretimi denetlemesini sağlayan sistem nedir?
    back: Tımar sistemi
    explanation: Selçuklu iktasının geliştirilmiş biçimidir; vergi yerinde toplanıp yerinde harcanırdı.
    trueStatement: Tımar sistemi hazineye yük olmadan asker yetiştirilmesini sağladı.
    falseStatement: Tımar sistemi hazineye peşin nakit girmesini sağladı.
    visual: { kind: hierarchy, root: Tımarın yararları, children: [{ label: Askerî, detail: Hazır atlı ordu }, { label: Ekonomik, detail: Sürekli üretim }, { label: İdari, detail: Taşrada güvenlik }] }
  - id: a3wzftvz
    front: Savaşta yararlılık gösteren ve sefere katılmakla yükümlü sipahilere verilen tımar türü hangisidir?
    back: Eşkinci tımarı
    explanation: En yaygın tımar türüdür; sefere gitmeyen sipahinin dirliği elinden alınırdı.
    trueStatement: Sefere katılan sipahilere eşkinci tımarı verilirdi.
    falseStatement: Sefere katılan sipahilere mustahfız tımarı verilirdi.
    visual: { kind: comparison, columns: [{ title: Eşkinci tımarı, items: [Sefere katılanlara verilir] }, { title: Mustahfız tımarı, items: [Kaleyi koruyanlara verilir] }], highlight: [Eşkinci tımarı] }
  - id: iovea230
    front: Geliri dirlik olarak dağıtılmayıp iltizam yoluyla doğrudan hazineye aktarılan topraklara ne denir?
    back: Mukataa
    explanation: Maden, tuzla ve gümrük gibi gelir kaynakları da aynı adla işletilirdi.
    trueStatement: Mukataa topraklarının geliri doğrudan hazineye giderdi.
    falseStatement: Paşmaklık topraklarının geliri doğrudan hazineye giderdi.
    visual: { shared: stateLand, highlight: [Mukataa] }
  - id: nbunmqgi
    front: Geliri padişahın annesine, eşlerine ve kızlarına ayrılan topraklara ne denir?
    back: Paşmaklık
    explanation: Adı “ayakkabı” anlamındaki sözcükten gelir; saray kadınlarının giderlerini karşılardı.
    trueStatement: Geliri saray kadınlarına ayrılan topraklara paşmaklık denirdi.
    falseStatement: Geliri saray kadınlarına ayrılan topraklara ocaklık denirdi.
    visual: { shared: stateLand, highlight: [Paşmaklık] }
  - id: q6rbzfne
    front: Geliri kale muhafızlarına ve tersane giderlerine ayrılan topraklara ne denir?
    back: Ocaklık
    explanation: Belirli bir gider sürekli olarak aynı kaynağa bağlanır, böylece ödeme aksamazdı.
    trueStatement: Tersane giderleri ocaklık topraklarından karşılanırdı.
    falseStatement: Tersane giderleri arpalık topraklarından karşılanırdı.
    visual: { shared: stateLand, highlight: [Ocaklık] }
  - id: sp3v7tby
    front: Geliri, sınırı korumaları karşılığında yerel beylere ve aşiretlere bırakılan topraklara ne denir?
    back: Yurtluk (yurtluk-ocaklık)
    explanation: Doğu sınırında aile içinde devredilenlerine yurtluk-ocaklık denirdi. Ders kitapları “ocaklık” adını tek başına, kale ve tersane giderlerine ayrılan topraklar için kullanır.
    trueStatement: Sınırı koruyanlara bırakılan topraklara yurtluk denirdi.
    falseStatement: Sınırı koruyanlara bırakılan topraklara metruk denirdi.
    visual: { shared: stateLand, highlight: [Yurtluk] }
  - id: fkgbhxf2
    front: Yüksek görevlilere ek ödenek veya görevden ayrılınca geçim kaynağı olarak verilen gelire ne denir?
    back: Arpalık
    explanation: Başlangıçta atların yem giderini karşılıyordu; zamanla bir tür emekli ödeneğine dönüştü.
    trueStatement: Yüksek görevlilere verilen ek gelire arpalık denirdi.
    falseStatement: Yüksek görevlilere verilen ek gelire avarız denirdi.
    visual: { shared: stateLand, highlight: [Arpalık] }
  - id: ltnilb6b
    front: Osmanlı’da Müslümanların özel mülkü olan ve ürününden vergi alınan topraklara ne denir?
    back: Öşrî toprak
    explanation: Sahibi bu toprağı satabilir, vakfedebilir veya miras bırakabilirdi.
    trueStatement: Müslümanlara ait mülk topraklara öşrî toprak denirdi.
    falseStatement: Müslümanlara ait mülk topraklara haracî toprak denirdi.
    visual: { kind: comparison, caption: Mülk topraklar, columns: [{ title: Öşrî, items: [Sahibi Müslüman] }, { title: Haracî, items: [Fetihte gayrimüslim sahibine bırakılmış] }], highlight: [Öşrî] }
  - id: ww0l9ypn
    front: Geliri cami, medrese ve hastane gibi hayır kurumlarına ayrılan ve satılamayan topraklara ne denir?
    back: Vakıf arazi
    explanation: Geliri, kuruluş belgesinde yazan amaç dışında kullanılamazdı.
    trueStatement: Geliri hayır kurumlarına ayrılan topraklar vakıf araziydi.
    falseStatement: Geliri hayır kurumlarına ayrılan topraklar zeamet araziydi.
    visual: { kind: table, headers: [Arazi, Özelliği], rows: [[Vakıf, Geliri hayır işlerine ayrılır], [Metruk, Mera ve yol gibi ortak kullanımdadır], [Mevat, Çöl ve bataklık gibi işlenmez durumdadır]], highlight: [Vakıf] }
  - id: otaxomql
    front: Mera, yaylak ve yol gibi halkın ortak kullanımına bırakılmış topraklara ne denir?
    back: Metruk arazi
    explanation: Adı “bırakılmış” demektir; bu yerler kişilerce sahiplenilemezdi.
    trueStatement: Köyün ortak merası metruk arazi sayılırdı.
    falseStatement: Köyün ortak merası mülk arazi sayılırdı.
    visual: { kind: hierarchy, root: Metruk arazi, children: [{ label: Mera }, { label: Yaylak ve kışlak }, { label: Yol }, { label: Pazar yeri }], highlight: [Metruk arazi] }
  - id: vkuupz2u
    front: Bir bölgenin vergisini toplama hakkının açık artırmayla belirli süre için satılmasına ne denir?
    back: İltizam
    explanation: Hazineye hızlı nakit sağladı; ancak kısa sürede kâr etmek isteyenler köylüyü ezdi.
    trueStatement: İltizamda vergi toplama hakkı ihaleyle verilirdi.
    falseStatement: İltizamda toprağın mülkiyeti ihaleyle verilirdi.
    visual: { kind: steps, caption: İltizam, steps: [Devlet vergi kaynağını ihaleye çıkarır, En yüksek teklifi veren kazanır, Hazineye ödeme yapar, Vergiyi halktan kendisi toplar] }
  - id: hr7vnls0
    front: Osmanlı’da vergi toplama hakkını ihaleyle devletten alan kişiye ne denirdi?
    back: Mültezim
    explanation: Devlete ödediği bedel ile halktan topladığı vergi arasındaki fark onun kazancıydı.
    trueStatement: İhaleyle vergi toplama hakkını alan kişiye mültezim denirdi.
    falseStatement: İhaleyle vergi toplama hakkını alan kişiye mütevelli denirdi.
    visual: { kind: comparison, columns: [{ title: Mültezim, items: [İhaleyle yetki alır, Hazineye nakit öder] }, { title: Sipahi, items: [Hizmet karşılığı yetki alır, Asker yetiştirir] }], highlight: [Mültezim] }
  - id: bsextauv
    front: Bir köylü ailesine bir çift öküzle işleyebileceği kadar toprak verilmesine dayanan üretim düzeni nedir?
    back: Çifthane sistemi
    explanation: Çiftlik bölünmeden babadan oğula geçer; böylece hem üretim hem vergi sürekli kalırdı.
    trueStatement: Çifthane sistemi küçük aile işletmelerine dayanırdı.
    falseStatement: Çifthane sistemi köle çalıştıran büyük çiftliklere dayanırdı.
    visual: { kind: hierarchy, root: Çifthane, children: [{ label: Emek, detail: Köylü ailesi }, { label: Koşum gücü, detail: Bir çift öküz }, { label: Toprak, detail: Aileyi geçindirecek çiftlik }] }
  - id: f1a6a2yb
    front: Mirî toprağını özürsüz olarak üç yıl üst üste ekmeyen köylüye hangi yaptırım uygulanırdı?
    back: Toprağı alınıp başkasına verilirdi
    explanation: Kuralın amacı, tarımsal üretimin ve vergi gelirinin kesintiye uğramamasıydı.
    trueStatement: Üç yıl üst üste ekilmeyen mirî toprak köylüden geri alınırdı.
    falseStatement: Üç yıl üst üste ekilmeyen mirî toprak köylünün mülkü olurdu.
    visual: { kind: steps, steps: [Toprak üç yıl boş kalır, Kullanım hakkı düşer, Toprak başka köylüye verilir, Üretim sürer], highlight: [Toprak başka köylüye verilir] }
  - id: xspdvdy6
    front: Tımarlı sipahinin köylüyü yargılayamaması, taşrada hangi iki yetkinin ayrıldığını gösterir?
    back: Yürütme ile yargı
    explanation: Kadı hükmü olmadan ceza verilemezdi; bu, tımarı Avrupa feodalitesinden ayırır.
    trueStatement: Tımar topraklarında köylüyü yargılama yetkisi kadıya aitti.
    falseStatement: Tımar topraklarında köylüyü yargılama yetkisi sipahiye aitti.
    visual: { kind: comparison, columns: [{ title: Tımarlı sipahi, items: [Toprağın sahibi değildir, Yargılayamaz] }, { title: Feodal senyör, items: [Toprağın sahibidir, Yargılayabilir] }], highlight: [Tımarlı sipahi] }
  - id: g728zg5w
    front: Tımar düzeni gerileyince valilerin ücretle topladığı tüfekli askerlere ne denirdi?
    back: Sekban ve sarıca
    explanation: Savaş bitince işsiz kalan bu askerlerin bir bölümü eşkıyalığa yöneldi.
    trueStatement: Valilerin topladığı ücretli tüfekli askerlere sekban denirdi.
    falseStatement: Valilerin topladığı ücretli tüfekli askerlere cebelü denirdi.
    visual: { kind: steps, steps: [Ateşli silahlar önem kazanır, Atlı sipahi yetersiz kalır, Ücretli sekban ve sarıca toplanır, Hazinenin nakit ihtiyacı artar], highlight: [Ücretli sekban ve sarıca toplanır] }
  - id: jbt7yqf8
    front: Yeniçeri Ocağı’na kural dışı asker alımının hangi padişah döneminde başladığı kabul edilir?
    back: III. Murat
    explanation: Devşirme dışından alımlar mevcudu şişirdi; disiplin bozuldu ve maaş yükü arttı.
    trueStatement: Ocağa kural dışı asker alımı III. Murat döneminde yaygınlaştı.
    falseStatement: Ocağa kural dışı asker alımı I. Murat döneminde yaygınlaştı.
    visual: { kind: comparison, columns: [{ title: Klasik düzen, items: [Devşirme kaynaklı, Ocak devlet içindir] }, { title: Bozulan düzen, items: [Kural dışı alım, Devlet ocak içindir] }], highlight: [Bozulan düzen] }
  - id: wphmwmaq
    front: Klasik Dönem’de İstanbul’un genel güvenliğinden sorumlu olan ocak komutanı kimdir?
    back: Yeniçeri ağası
    explanation: Yangınların söndürülmesini de yönetir; vezir rütbesi varsa Divan’a katılırdı.
    trueStatement: İstanbul’un genel güvenliğinden yeniçeri ağası sorumluydu.
    falseStatement: İstanbul’un genel güvenliğinden şehremini sorumluydu.
    visual: { kind: table, headers: [Görevli, İstanbul’daki işi], rows: [[Yeniçeri ağası, Güvenlik], [Taht kadısı, Yargı], [Mimarbaşı, İmar], [Şehremini, Saray ve kamu yapılarının giderleri]], highlight: [Yeniçeri ağası] }
  - id: izikiha0
    front: Osmanlı padişahının adını ve babasının adını taşıyan, imza yerine geçen işarete ne denir?
    back: Tuğra
    explanation: Belgelerde, paralarda ve yapılarda kullanılırdı; bilinen en eski Osmanlı örneği Orhan Bey’indir.
    trueStatement: Padişahın imzası yerine geçen işarete tuğra denirdi.
    falseStatement: Padişahın imzası yerine geçen işarete tuğ denirdi.
    visual: { kind: table, headers: [Egemenlik simgesi, Anlamı], rows: [[Tuğra, Padişahın imzası], [Tuğ, At kılından sancak alameti], [Sikke, Adına basılan para]], highlight: [Tuğra] }
  - id: eie4qfkr
    front: Tahttaki Osmanlı padişahının annesine hangi ünvan verilirdi?
    back: Valide sultan
    explanation: Oğlunun yaşı küçükse devlet yönetiminde büyük nüfuz kazanabilirdi.
    trueStatement: Padişahın annesine valide sultan denirdi.
    falseStatement: Padişahın annesine haseki sultan denirdi.
    visual: { kind: table, headers: [Ünvan, Padişaha yakınlığı], rows: [[Valide sultan, Annesi], [Haseki, Gözde eşi], [Şehzade, Oğlu]], highlight: [Valide sultan] }
  - id: e0q4q5gh
    front: Hz. Muhammed’in soyundan gelenlerin kayıtlarını tutan ve haklarını gözeten Osmanlı görevlisi kimdir?
    back: Nakibüleşraf
    explanation: Seyyid ve şeriflerin başıydı; törenlerde protokolün ön sıralarında yer alırdı.
    trueStatement: Seyyid ve şeriflerin işlerine nakibüleşraf bakardı.
    falseStatement: Seyyid ve şeriflerin işlerine müneccimbaşı bakardı.
    visual: { kind: table, headers: [Görevli, İşi], rows: [[Nakibüleşraf, Peygamber soyunun kayıtları], [Müneccimbaşı, Takvim hazırlama], [Hekimbaşı, Sağlık işleri]], highlight: [Nakibüleşraf] }
  - id: pokjncfa
    front: Osmanlı’da ana yollar üzerinde ulakların at değiştirdiği, ordunun ikmal yaptığı durak ağına ne denir?
    back: Menzil teşkilatı
    explanation: Merkezin emirleri bu duraklar sayesinde uzak eyaletlere hızla ulaşırdı.
    trueStatement: Resmî haberleşme menzil teşkilatıyla sağlanırdı.
    falseStatement: Resmî haberleşme lonca teşkilatıyla sağlanırdı.
    visual: { kind: steps, steps: [Ulak emri İstanbul’dan alır, Menzillerde at değiştirir, Emri taşraya ulaştırır], highlight: [Menzillerde at değiştirir] }
  - id: q03ivd43
    front: XV. yüzyıl ortalarından itibaren Anadolu Eyaleti’nin merkezi hangi şehirdi?
    back: Kütahya
    explanation: Eyalet bütün yarımadayı değil Batı Anadolu’yu kapsardı; ilk merkezi Ankara’ydı.
    trueStatement: XVI. yüzyılda Anadolu beylerbeyi Kütahya’da otururdu.
    falseStatement: XVI. yüzyılda Anadolu beylerbeyi Sivas’ta otururdu.
    visual: { kind: map, provinces: [Kütahya], caption: Anadolu Eyaleti’nin paşa sancağı }
  - id: f0l2o9w3
    front: Önemli kararlar öncesinde devlet ileri gelenlerinin geniş katılımıyla toplanan Osmanlı danışma kurulu hangisidir?
    back: Meclis-i Meşveret
    explanation: Özellikle XVIII. yüzyıl sonunda sık toplandı; savaş ve barış kararlarının sorumluluğu paylaşıldı.
    trueStatement: Meclis-i Meşveret bir danışma kuruluydu.
    falseStatement: Meclis-i Meşveret halkın seçtiği bir parlamentoydu.
    visual: { kind: hierarchy, root: Meclis-i Meşveret, children: [{ label: Vezirler }, { label: Ulema }, { label: Ocak ağaları }, { label: Üst düzey kâtipler }], highlight: [Meclis-i Meşveret] }
