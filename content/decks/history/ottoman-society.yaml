title: Osmanlı’da Toplum, Ekonomi ve Kültür
icon: mosque
levels: [P3, P93, P94]
sortIndex: 70
sharedVisuals:
  religiousTaxes:
    kind: table
    headers: [Vergi, Ödeyen, Konusu]
    rows:
      - [Öşür, Müslüman çiftçi, Ürün]
      - [Haraç, Gayrimüslim çiftçi, Toprak ve ürün]
      - [Cizye, Gayrimüslim erkek, Kişi başına]
  otherTaxes:
    kind: table
    headers: [Vergi, Alınma nedeni]
    rows:
      - [Avarız, Savaş gibi olağanüstü durumlar]
      - [Çiftbozan, Toprağı terk etme]
      - [Çift resmi, Müslüman köylünün toprağı kullanması]
      - [İspenç, Gayrimüslim köylünün yıllık yükümlülüğü]
      - [Ağnam, Koyun ve keçi besleme]
  principles:
    kind: hierarchy
    root: Osmanlı ekonomisinin ilkeleri
    children:
      - { label: İaşecilik, detail: Piyasada bol ve ucuz mal }
      - { label: Fiskalizm, detail: Hazine gelirini yüksek tutma }
      - { label: Gelenekçilik, detail: Kurulu dengeyi koruma }
  market:
    kind: table
    headers: [Kavram, Anlamı]
    rows:
      - [Lonca, Esnaf örgütü]
      - [Gedik, İş yeri açma hakkı]
      - [Narh, Resmî fiyat sınırı]
      - [Muhtesip, Çarşı denetçisi]
      - [Kapan, Toptan tartı ve dağıtım yeri]
      - [Bedesten, Değerli malların kapalı çarşısı]
  money:
    kind: table
    headers: [Para, Türü]
    rows:
      - [Mangır, Bakır]
      - [Akçe, Gümüş]
      - [Sultani, Altın]
      - [Kaime, Kâğıt]
  law:
    kind: comparison
    columns:
      - { title: Şeri hukuk, items: [Kur’an ve sünnete dayanır, Aile ve miras] }
      - { title: Örfi hukuk, items: [Töre ve padişah buyruğuna dayanır, Yönetim ve vergi] }
  scientists:
    kind: table
    headers: [Bilgin, Tanındığı çalışma]
    rows:
      - [Sabuncuoğlu Şerefeddin, Resimli cerrahi kitabı]
      - [Akşemseddin, Maddetü’l-Hayat]
      - [Ali Kuşçu, Astronomi ve matematik]
      - [Piri Reis, Kitab-ı Bahriye]
      - [Seydi Ali Reis, Mir’atü’l-Memalik]
      - [Takiyüddin, İstanbul Rasathanesi]
      - [Kâtip Çelebi, Cihannüma ve Keşfü’z-Zunun]
      - [Evliya Çelebi, Seyahatname]
  historians:
    kind: table
    headers: [Tarihçi, Özelliği]
    rows:
      - [Ahmedî, İskendername’de Osmanlı tarihi]
      - [Âşıkpaşazade, Tevarih-i Âl-i Osman]
      - [Hoca Sadeddin, Tacü’t-Tevarih]
      - [Naima, İlk resmî vakanüvis]
  sinan:
    kind: table
    headers: [Cami, Şehir, Sinan’ın dönemi]
    rows:
      - [Şehzade, İstanbul, Çıraklık]
      - [Süleymaniye, İstanbul, Kalfalık]
      - [Selimiye, Edirne, Ustalık]
  crafts:
    kind: table
    headers: [Sanat, Tekniği]
    rows:
      - [Ebru, Su yüzeyindeki boyayı kâğıda alma]
      - [Katı, Kâğıt veya deri oyma]
      - [Kündekâri, Ahşabı çivisiz geçmeyle birleştirme]
      - [Telkâri, İnce gümüş teli işleme]
      - [Malakâri, Alçı kabartma]
  complex:
    kind: hierarchy
    root: Külliye
    children:
      - { label: Cami, detail: İbadet }
      - { label: Medrese, detail: Eğitim }
      - { label: İmaret, detail: Yemek }
      - { label: Darüşşifa, detail: Sağlık }
      - { label: Tabhane, detail: Konaklama }
  schools:
    kind: table
    headers: [Kurum, Düzeyi veya alanı]
    rows:
      - [Sıbyan mektebi, İlköğretim]
      - [Medrese, Orta ve yükseköğretim]
      - [Darülhadis, Hadis uzmanlığı]
      - [Darülkurra, Kur’an okuma uzmanlığı]
cards:
  - id: zwddznck
    front: Osmanlı toplumunda vergi ödeyen köylü, esnaf ve tüccarlardan oluşan yönetilenlere ne denir?
    back: Reaya
    explanation: Ayrım dine değil devlet görevine dayanırdı; Müslümanlar da gayrimüslimler de bu gruptaydı.
    trueStatement: Osmanlı’da vergi ödeyen yönetilenlere reaya denirdi.
    falseStatement: Osmanlı’da vergi ödeyen yönetilenlere askerî denirdi.
    visual: { kind: comparison, columns: [{ title: Askerî, items: [Yönetenler, Vergiden muaf] }, { title: Reaya, items: [Yönetilenler, Üretir ve vergi öder] }], highlight: [Reaya] }
  - id: yht0ho3s
    front: Osmanlı millet sisteminde topluluklar hangi ölçüte göre örgütlenirdi?
    back: Din ve mezhep
    explanation: Her cemaat ibadet, eğitim ve aile hukuku işlerini kendi dinî önderi yönetiminde yürütürdü.
    trueStatement: Osmanlı millet sistemi inanç esasına dayanırdı.
    falseStatement: Osmanlı millet sistemi ırk esasına dayanırdı.
    visual: { kind: hierarchy, root: Başlıca gayrimüslim milletler, children: [{ label: Ortodokslar, detail: Rum patriği }, { label: Ermeniler, detail: Ermeni patriği }, { label: Yahudiler, detail: Hahambaşı }] }
  - id: cyyb8167
    front: Osmanlı’da gayrimüslim yetişkin erkeklerden korunma ve askerlik muafiyeti karşılığında alınan vergi nedir?
    back: Cizye
    explanation: Kadınlar, çocuklar ve çalışamayacak durumda olanlar bu baş vergisini ödemezdi.
    trueStatement: Cizye gayrimüslim yetişkin erkeklerden alınırdı.
    falseStatement: Cizye Müslüman yetişkin erkeklerden alınırdı.
    visual: { shared: religiousTaxes, highlight: [Cizye] }
  - id: xnxajbug
    front: Müslüman çiftçilerden ürünün yaklaşık onda biri oranında alınan şeri vergi hangisidir?
    back: Öşür (aşar)
    explanation: Adı “onda bir” demektir; oranı toprağın verimine ve bölgeye göre değişebilirdi.
    trueStatement: Müslüman çiftçiden alınan ürün vergisine öşür denirdi.
    falseStatement: Müslüman çiftçiden alınan ürün vergisine ispenç denirdi.
    visual: { shared: religiousTaxes, highlight: [Öşür] }
  - id: aum6xuxe
    front: Gayrimüslim çiftçilerden toprak ve ürün üzerinden alınan şeri vergi hangisidir?
    back: Haraç
    explanation: Araziden alınanına muvazzafa, üründen alınanına mukaseme denirdi.
    trueStatement: Gayrimüslimlerin toprak ve ürün vergisine haraç denirdi.
    falseStatement: Gayrimüslimlerin toprak ve ürün vergisine zekât denirdi.
    visual: { shared: religiousTaxes, highlight: [Haraç] }
  - id: aifw399h
    front: Osmanlı’da savaş ve afet gibi olağanüstü durumlarda toplanan, zamanla sürekli hâle gelen vergi hangisidir?
    back: Avarız
    explanation: Para, mal veya hizmet olarak istenebilirdi; uzun savaşlar yüzünden olağan vergiye dönüştü.
    trueStatement: Avarız olağanüstü durumlarda toplanan bir vergiydi.
    falseStatement: Ağnam olağanüstü durumlarda toplanan bir vergiydi.
    visual: { shared: otherTaxes, highlight: [Avarız] }
  - id: d6tdeolq
    front: Toprağını izinsiz terk eden Osmanlı köylüsünden alınan vergi hangisidir?
    back: Çiftbozan
    explanation: Üretimin sürmesini sağlamayı ve köyden şehre göçü önlemeyi amaçlardı.
    trueStatement: Toprağını terk eden köylüden çiftbozan vergisi alınırdı.
    falseStatement: Toprağını terk eden köylüden bac vergisi alınırdı.
    visual: { shared: otherTaxes, highlight: [Çiftbozan] }
  - id: sttqga0s
    front: Osmanlı’da koyun ve keçi sahiplerinden hayvan başına alınan vergi hangisidir?
    back: Ağnam
    explanation: Sözcük Arapçada “koyunlar” demektir; konargöçerlerin ödediği başlıca vergiydi.
    trueStatement: Küçükbaş hayvanlardan ağnam vergisi alınırdı.
    falseStatement: Küçükbaş hayvanlardan cizye vergisi alınırdı.
    visual: { shared: otherTaxes, highlight: [Ağnam] }
  - id: pi08ot10
    front: Müslüman köylünün ödediği çift resminin gayrimüslim köylüdeki karşılığı hangi vergidir?
    back: İspenç
    explanation: Örfi bir vergidir; özellikle Balkanlarda her yıl nakit olarak toplanırdı.
    trueStatement: Gayrimüslim köylüler çift resmi yerine ispenç öderdi.
    falseStatement: Gayrimüslim köylüler çift resmi yerine ulufe öderdi.
    visual: { shared: otherTaxes, highlight: [İspenç] }
  - id: lh04l75c
    front: Osmanlı şehirlerinde aynı işi yapan esnafın oluşturduğu meslek örgütüne ne denir?
    back: Lonca
    explanation: Ahiliğin devamı sayılır; ham maddeyi paylaştırır, kaliteyi denetler ve çırak yetiştirirdi.
    trueStatement: Osmanlı esnafı loncalarda örgütlenirdi.
    falseStatement: Osmanlı esnafı sancaklarda örgütlenirdi.
    visual: { shared: market, highlight: [Lonca] }
  - id: s4l15tuc
    front: Osmanlı’da bir meslekte dükkân açma ve işletme hakkına ne denirdi?
    back: Gedik
    explanation: Sayısı sınırlı tutularak ihtiyaçtan fazla üretim ve yıkıcı rekabet önlenirdi.
    trueStatement: Esnafın dükkân açma hakkına gedik denirdi.
    falseStatement: Esnafın dükkân açma hakkına narh denirdi.
    visual: { shared: market, highlight: [Gedik] }
  - id: p7fnp1mv
    front: Osmanlı’da devletin mal ve hizmetler için en yüksek satış fiyatını belirlemesine ne denir?
    back: Narh
    explanation: Kadı, esnaf temsilcilerine danışarak fiyatı saptar; böylece tüketici korunurdu.
    trueStatement: Devletin fiyatlara üst sınır koymasına narh denirdi.
    falseStatement: Devletin fiyatlara üst sınır koymasına tağşiş denirdi.
    visual: { shared: market, highlight: [Narh] }
  - id: wwodyjan
    front: Osmanlı çarşılarında fiyatları, ölçüleri ve kaliteyi kadı adına denetleyen görevli kimdir?
    back: Muhtesip
    explanation: Bugünkü belediye zabıtasına benzer; ihtisap ağası diye de anılır.
    trueStatement: Osmanlı’da çarşı ve pazarı muhtesip denetlerdi.
    falseStatement: Osmanlı’da çarşı ve pazarı muid denetlerdi.
    visual: { shared: market, highlight: [Muhtesip] }
  - id: vqax3i29
    front: Un, yağ ve bal gibi temel malların tartılıp esnafa toptan dağıtıldığı yerlere ne denirdi?
    back: Kapan
    explanation: Adını büyük kantardan alır; malın tek yerde toplanması karaborsayı önlerdi.
    trueStatement: Temel gıda maddeleri kapanlarda tartılıp dağıtılırdı.
    falseStatement: Temel gıda maddeleri darphanelerde tartılıp dağıtılırdı.
    visual: { shared: market, highlight: [Kapan] }
  - id: oqa56g08
    front: Osmanlı şehirlerinde mücevher ve değerli kumaşların satıldığı, kubbeli ve korunaklı çarşıya ne denir?
    back: Bedesten
    explanation: Halkın parası ve değerli belgeleri de burada saklanırdı; çarşı bu yapının çevresinde gelişirdi.
    trueStatement: Değerli malların satıldığı kapalı çarşıya bedesten denirdi.
    falseStatement: Değerli malların satıldığı kapalı çarşıya imaret denirdi.
    visual: { shared: market, highlight: [Bedesten] }
  - id: mfwhi84x
    front: Osmanlı ekonomisinde piyasada bol, ucuz ve kaliteli mal bulunmasını öncelik sayan ilke nedir?
    back: İaşecilik (provizyonizm)
    explanation: Bu yüzden ithalat kolaylaştırılır; iç ihtiyaç karşılanmadan ihracata izin verilmezdi.
    trueStatement: İaşecilik ilkesi halkın ihtiyacının karşılanmasını öne alır.
    falseStatement: İaşecilik ilkesi ihracatın olabildiğince artmasını öne alır.
    visual: { shared: principles, highlight: [İaşecilik] }
  - id: r19ujiei
    front: Osmanlı ekonomisinde hazine gelirlerini olabildiğince yüksek tutmayı amaçlayan ilke nedir?
    back: Fiskalizm
    explanation: Gelir artırılamadığında harcamaların kısılması da bu ilkenin gereğiydi.
    trueStatement: Hazine gelirini yüksek tutma ilkesine fiskalizm denir.
    falseStatement: Hazine gelirini yüksek tutma ilkesine provizyonizm denir.
    visual: { shared: principles, highlight: [Fiskalizm] }
  - id: vywsew48
    front: Klasik Dönem’de Osmanlı’nın temel para birimi olan gümüş sikkenin adı nedir?
    back: Akçe
    explanation: Maaşlar, vergiler ve dirlik gelirleri bu birimle hesaplanırdı; yerini zamanla kuruş aldı.
    trueStatement: Klasik Dönem’in temel gümüş parası akçeydi.
    falseStatement: Klasik Dönem’in temel gümüş parası mangırdı.
    visual: { shared: money, highlight: [Akçe] }
  - id: hnrrmgf1
    front: İlk Osmanlı altın parası olan sultani hangi padişah döneminde basıldı?
    back: Fatih Sultan Mehmet
    explanation: Venedik dukası ayarında basılması, devletin artan ekonomik gücünü gösterir.
    trueStatement: İlk Osmanlı altını Fatih döneminde basıldı.
    falseStatement: İlk Osmanlı altını Orhan Bey döneminde basıldı.
    visual: { kind: table, headers: [Para, İlk basıldığı dönem], rows: [[Altın sultani, Fatih Sultan Mehmet], [Kâğıt kaime, Abdülmecit]], highlight: [Altın sultani] }
  - id: i2jfta5u
    front: Sikkenin içindeki değerli maden oranının devletçe azaltılmasına ne denir?
    back: Tağşiş
    explanation: Hazineye kısa vadede gelir sağlar; ancak fiyatları yükseltip maaşlı askerleri isyana iterdi.
    trueStatement: Paranın değerli maden oranının düşürülmesine tağşiş denirdi.
    falseStatement: Paranın değerli maden oranının düşürülmesine tahrir denirdi.
    visual: { kind: steps, steps: [Hazine açık verir, Akçedeki gümüş azaltılır, Fiyatlar yükselir, Asker ve halk tepki gösterir], highlight: [Akçedeki gümüş azaltılır] }
  - id: ufnyd8m8
    front: XVI. yüzyılda Amerika gümüşünün Avrupa üzerinden Osmanlı piyasasına girmesi hangi soruna yol açtı?
    back: Enflasyon (fiyat artışı)
    explanation: “Fiyat devrimi” denen bu süreçte sabit gelirli sipahi ve askerler yoksullaştı.
    trueStatement: Amerika gümüşü Osmanlı ülkesinde fiyatları yükseltti.
    falseStatement: Amerika gümüşü Osmanlı ülkesinde fiyatları düşürdü.
    visual: { kind: steps, steps: [Amerika’dan Avrupa’ya gümüş akar, Gümüş ticaretle Osmanlı’ya girer, Paranın alım gücü düşer, Fiyatlar yükselir], highlight: [Fiyatlar yükselir] }
  - id: c9tkxoan
    front: Osmanlı’nın yabancı devletlerin uyruklarına tanıdığı ticari ve hukuki ayrıcalıklara ne denir?
    back: Kapitülasyon
    explanation: Güçlü dönemde ticareti canlandırdı; zayıflama döneminde yerli üreticiyi korumayı engelledi.
    trueStatement: Yabancılara tanınan ticari ayrıcalıklara kapitülasyon denirdi.
    falseStatement: Yabancılara tanınan ticari ayrıcalıklara mukataa denirdi.
    visual: { kind: comparison, columns: [{ title: Güçlü dönemde, items: [Ticareti canlandırdı, Müttefik kazandırdı] }, { title: Zayıf dönemde, items: [Yerli üretimi geriletti, Dışa bağımlılığı artırdı] }] }
  - id: gl2kcgp3
    front: Osmanlı’da eğitim, sağlık ve bayındırlık hizmetleri büyük ölçüde hangi kurum eliyle yürütülürdü?
    back: Vakıflar
    explanation: Kişiler mallarının gelirini süresiz olarak hayra ayırır; hizmet hazineye yük olmazdı.
    trueStatement: Medrese ve hastanelerin giderlerini çoğunlukla vakıflar karşılardı.
    falseStatement: Medrese ve hastanelerin giderlerini çoğunlukla belediyeler karşılardı.
    visual: { kind: steps, steps: [Hayırsever malını vakfeder, Dükkân ve topraklar gelir getirir, Gelir okula ve hastaneye harcanır] }
  - id: addghoav
    front: Bir vakfı, kuruluş belgesindeki şartlara göre yöneten kişiye ne denir?
    back: Mütevelli
    explanation: Gelirleri toplar ve harcamaları yapardı; hesaplarını kadı denetlerdi.
    trueStatement: Vakıfların yöneticisine mütevelli denirdi.
    falseStatement: Vakıfların yöneticisine mültezim denirdi.
    visual: { kind: table, headers: [Terim, Anlamı], rows: [[Vâkıf, Vakfı kuran kişi], [Vakfiye, Kuruluş belgesi], [Mütevelli, Vakfın yöneticisi]], highlight: [Mütevelli] }
  - id: ufae2omq
    front: Bir caminin çevresinde medrese, hastane ve hamam gibi yapılardan oluşan topluluğa ne denir?
    back: Külliye
    explanation: Şehirlerin yeni mahalleleri çoğunlukla bu yapı toplulukları çevresinde gelişirdi.
    trueStatement: Cami çevresindeki hizmet yapıları topluluğuna külliye denir.
    falseStatement: Cami çevresindeki hizmet yapıları topluluğuna kapan denir.
    visual: { shared: complex, highlight: [Külliye] }
  - id: qk8rzsz6
    front: Osmanlı’da yoksullara, öğrencilere ve yolculara ücretsiz yemek dağıtan kurum hangisidir?
    back: İmaret
    explanation: Vakıf gelirleriyle işleyen bu aşevleri, toplumsal dayanışmanın başlıca araçlarındandı.
    trueStatement: Yoksullara ücretsiz yemek imaretlerde dağıtılırdı.
    falseStatement: Yoksullara ücretsiz yemek muvakkithanelerde dağıtılırdı.
    visual: { shared: complex, highlight: [İmaret] }
  - id: yikuym91
    front: Edirne’deki II. Bayezid Külliyesi’nde hastaların müzik ve su sesiyle de tedavi edildiği bölüm hangisidir?
    back: Darüşşifa
    explanation: Bu hastanelerde tedavi ücretsizdi; hekimler usta-çırak ilişkisiyle de yetişirdi.
    trueStatement: Osmanlı külliyelerinde hastalar darüşşifada tedavi edilirdi.
    falseStatement: Osmanlı külliyelerinde hastalar darülkurrada tedavi edilirdi.
    visual: { shared: complex, highlight: [Darüşşifa] }
  - id: icqxo1sn
    front: Bir köylü çocuğunun medresede okuyup kadı olması hangi tür toplumsal hareketliliğe örnektir?
    back: Dikey hareketlilik
    explanation: Osmanlı’da eğitim ve askerî başarı, yönetilenlerden yönetenlere geçmenin yollarıydı.
    trueStatement: Reayadan birinin kadı olması dikey hareketliliktir.
    falseStatement: Reayadan birinin kadı olması yatay hareketliliktir.
    visual: { kind: comparison, columns: [{ title: Dikey hareketlilik, items: [Statü değişir, Köylünün kadı olması] }, { title: Yatay hareketlilik, items: [Yaşanan yer değişir, Köylünün Rumeli’ye göçmesi] }], highlight: [Dikey hareketlilik] }
  - id: cok4e60k
    front: İslam devletinin koruması altında sürekli yaşayan gayrimüslim tebaaya hukukta ne denirdi?
    back: Zimmi
    explanation: Can, mal ve ibadet güvenliği devletin güvencesindeydi.
    trueStatement: Osmanlı’nın gayrimüslim tebaasına zimmi denirdi.
    falseStatement: Osmanlı’nın gayrimüslim tebaasına müstemen denirdi.
    visual: { kind: comparison, columns: [{ title: Zimmi, items: [Osmanlı uyruğu, Ülkede sürekli yaşar] }, { title: Müstemen, items: [Yabancı uyruklu, İzinle geçici kalır] }], highlight: [Zimmi] }
  - id: uaetfpju
    front: Osmanlı’da töreye ve padişah buyruklarına dayanan, kanunnamelerde toplanan hukuk hangisidir?
    back: Örfi hukuk
    explanation: Dinî kuralların ayrıntı vermediği alanları düzenler; onlara aykırı olmaması gözetilirdi.
    trueStatement: Padişah kanunnameleri örfi hukukun kaynağıydı.
    falseStatement: Padişah kanunnameleri cemaat hukukunun kaynağıydı.
    visual: { shared: law, highlight: [Örfi hukuk] }
  - id: wophmrml
    front: Osmanlı’da Müslümanların evlenme, boşanma ve miras işleri hangi hukuka göre çözülürdü?
    back: Şeri hukuk
    explanation: Mahkemelerde ağırlıklı olarak Hanefi mezhebinin görüşleri uygulanırdı.
    trueStatement: Müslümanların aile davalarında şeri hukuk uygulanırdı.
    falseStatement: Müslümanların aile davalarında Roma hukuku uygulanırdı.
    visual: { shared: law, highlight: [Şeri hukuk] }
  - id: mueutuai
    front: Osmanlı kadılarının mahkeme kararlarını ve sözleşmeleri kaydettiği defterlere ne denir?
    back: Şeriye sicilleri
    explanation: Evlilikten fiyatlara kadar günlük hayatı yansıttıkları için toplum tarihinin ana kaynağıdır.
    trueStatement: Kadı mahkemelerinin kararları şeriye sicillerine yazılırdı.
    falseStatement: Kadı mahkemelerinin kararları tahrir defterlerine yazılırdı.
    visual: { kind: hierarchy, root: Şeriye sicilleri, children: [{ label: Dava kararları }, { label: Nikâh ve miras kayıtları }, { label: Satış sözleşmeleri }, { label: Merkezden gelen emirler }], highlight: [Şeriye sicilleri] }
  - id: xdrzulhy
    front: Kanuni döneminde örfi kanunları şeri hukukla uyumlu hâle getiren ünlü şeyhülislam kimdir?
    back: Ebussuud Efendi
    explanation: Yaklaşık otuz yıl görev yaptı; mirî toprak ve para vakıfları konusundaki fetvalarıyla tanınır.
    trueStatement: Kanuni döneminin ünlü hukukçusu Ebussuud Efendi’dir.
    falseStatement: Kanuni döneminin ünlü hukukçusu Molla Fenari’dir.
    visual: { kind: table, headers: [Bilgin, Dönemi], rows: [[Molla Fenari, II. Murat], [Molla Hüsrev, Fatih], [Ebussuud Efendi, Kanuni ve II. Selim]], highlight: [Ebussuud Efendi] }
  - id: uiax26fh
    front: Osmanlı mahkemesinde yargılamayı izleyerek adil yürütüldüğüne tanıklık eden kişilere ne denirdi?
    back: Şühudü’l-hâl
    explanation: Yörenin güvenilir kişilerinden oluşur, adları kararın altına yazılırdı; yargının açıklığını sağlardı.
    trueStatement: Osmanlı’da duruşmayı izleyen tanıklar kuruluna şühudü’l-hâl denirdi.
    falseStatement: Osmanlı’da duruşmayı izleyen tanıklar kuruluna ehl-i hiref denirdi.
    visual: { kind: table, headers: [Mahkemede, Görevi], rows: [[Kadı, Hüküm verir], [Şühudü’l-hâl, Yargılamayı gözlemler], [Muhzır, Tarafları mahkemeye getirir], [Kassam, Mirası paylaştırır]], highlight: [Şühudü’l-hâl] }
  - id: psrqsjou
    front: Osmanlı mahallelerinde çocuklara okuma ve temel din bilgisi öğreten ilköğretim kurumu hangisidir?
    back: Sıbyan mektebi
    explanation: Çoğunlukla cami yanında bulunur; çocuklar okula “âmin alayı” denen törenle başlardı.
    trueStatement: Klasik Dönem’de ilköğretim sıbyan mekteplerinde verilirdi.
    falseStatement: Klasik Dönem’de ilköğretim idadilerde verilirdi.
    visual: { shared: schools, highlight: [Sıbyan mektebi] }
  - id: ci223ef9
    front: Fatih’in İstanbul’da kurduğu, sekiz medreseden oluşan yükseköğretim kurumu hangisidir?
    back: Sahn-ı Seman
    explanation: Adı “sekiz avlu” demektir; Süleymaniye medreseleri açılana kadar en üst düzey kurumlardandı.
    trueStatement: Sahn-ı Seman medreselerini Fatih kurdu.
    falseStatement: Sahn-ı Seman medreselerini Kanuni kurdu.
    visual: { kind: timeline, events: [{ date: XIV. yüzyıl, label: İznik Medresesi }, { date: XV. yüzyıl, label: Sahn-ı Seman }, { date: XVI. yüzyıl, label: Süleymaniye medreseleri }], highlight: [Sahn-ı Seman] }
  - id: il9degbk
    front: Osmanlı medreselerinde ders veren öğretim üyesine ne denirdi?
    back: Müderris
    explanation: Bugünkü profesöre benzer; derecesi, aldığı günlük ücretle belirtilirdi.
    trueStatement: Medresede ders veren hocaya müderris denirdi.
    falseStatement: Medresede ders veren hocaya suhte denirdi.
    visual: { kind: table, headers: [Medresede, Karşılığı], rows: [[Müderris, Öğretim üyesi], [Muid, Dersi tekrar ettiren yardımcı], [Danişment, İleri düzey öğrenci], [Suhte, Alt düzey öğrenci]], highlight: [Müderris] }
  - id: stl1s9p1
    front: Medrese eğitimini tamamlayan öğrenciye verilen diplomaya ne denirdi?
    back: İcazetname
    explanation: Kurum adına değil hoca adına verilir; okunan kitapları ve hocalar zincirini gösterirdi.
    trueStatement: Medrese mezunlarına icazetname verilirdi.
    falseStatement: Medrese mezunlarına ahitname verilirdi.
    visual: { kind: steps, steps: [Öğrenci dersleri tamamlar, Hocasından icazetname alır, Atama sırası bekler, Kadı veya müderris olur], highlight: [Hocasından icazetname alır] }
  - id: bu6a5kyk
    front: Fatih’in daveti üzerine İstanbul’a gelip Ayasofya Medresesi’nde ders veren astronom ve matematikçi kimdir?
    back: Ali Kuşçu
    explanation: Semerkant’ta Uluğ Bey’in yanında yetişti; Fethiye ve Muhammediye adlı eserlerini Fatih’e sundu.
    trueStatement: Ali Kuşçu, Fatih döneminde İstanbul’da astronomi okuttu.
    falseStatement: Takiyüddin, Fatih döneminde İstanbul’da astronomi okuttu.
    visual: { shared: scientists, highlight: [Ali Kuşçu] }
  - id: cqip33k3
    front: 1513 tarihli dünya haritasını çizen ve Kitab-ı Bahriye’yi yazan denizci kimdir?
    back: Piri Reis
    explanation: Haritası Amerika kıyılarını gösterir; kitabı ise Akdeniz limanları için bir kılavuzdur.
    trueStatement: Kitab-ı Bahriye’yi Piri Reis yazdı.
    falseStatement: Kitab-ı Bahriye’yi Turgut Reis yazdı.
    visual: { shared: scientists, highlight: [Piri Reis] }
  - id: nkvx7rsr
    front: III. Murat döneminde İstanbul’da rasathane kuran bilgin kimdir?
    back: Takiyüddin
    explanation: Gözlemlerinde mekanik saat kullandı; rasathanesi 1580’de yıktırıldı.
    trueStatement: İstanbul Rasathanesi’ni Takiyüddin kurdu.
    falseStatement: İstanbul Rasathanesi’ni Ali Kuşçu kurdu.
    visual: { shared: scientists, highlight: [Takiyüddin] }
  - id: vwqmftax
    front: Cihannüma ve Keşfü’z-Zunun adlı eserlerin yazarı olan XVII. yüzyıl bilgini kimdir?
    back: Kâtip Çelebi
    explanation: İlki coğrafya, ikincisi bibliyografya eseridir; yazar Batı’da Hacı Kalfa diye tanınır.
    trueStatement: Cihannüma, Kâtip Çelebi’nin coğrafya eseridir.
    falseStatement: Cihannüma, Evliya Çelebi’nin coğrafya eseridir.
    visual: { shared: scientists, highlight: [Kâtip Çelebi] }
  - id: bvxf0631
    front: XVII. yüzyılda Osmanlı ülkesini ve komşularını gezip on ciltlik Seyahatname’yi yazan kişi kimdir?
    back: Evliya Çelebi
    explanation: Şehirleri, yapıları, dilleri ve gelenekleri anlatan eseri toplum tarihi için temel kaynaktır.
    trueStatement: On ciltlik Seyahatname’yi Evliya Çelebi yazdı.
    falseStatement: On ciltlik Seyahatname’yi Koçi Bey yazdı.
    visual: { shared: scientists, highlight: [Evliya Çelebi] }
  - id: yvmgjnol
    front: Hastalıkların gözle görülmeyen tohumlarla bulaştığı görüşüyle anılan, Fatih’in hocası kimdir?
    back: Akşemseddin
    explanation: Hacı Bayram Veli’nin öğrencisidir; İstanbul kuşatmasında ordunun moralini yükseltti.
    trueStatement: Maddetü’l-Hayat adlı tıp eseri Akşemseddin’le anılır.
    falseStatement: Maddetü’l-Hayat adlı tıp eseri Matrakçı Nasuh’la anılır.
    visual: { shared: scientists, highlight: [Akşemseddin] }
  - id: qfn5iftn
    front: Ameliyatları resimlerle anlattığı Cerrahiyyetü’l-Haniyye’yi Fatih’e sunan Amasyalı hekim kimdir?
    back: Sabuncuoğlu Şerefeddin
    explanation: Eserini Türkçe yazdı; ilaçları önce hayvanlar ve kendi üzerinde denedi.
    trueStatement: Cerrahiyyetü’l-Haniyye’yi Sabuncuoğlu Şerefeddin yazdı.
    falseStatement: Cerrahiyyetü’l-Haniyye’yi Kadızade-i Rumi yazdı.
    visual: { shared: scientists, highlight: [Sabuncuoğlu Şerefeddin] }
  - id: j3rb0vyc
    front: Hindistan’dan İstanbul’a kara yoluyla dönüşünü Mir’atü’l-Memalik’te anlatan denizci kimdir?
    back: Seydi Ali Reis
    explanation: Hint Okyanusu’nda denizcilik bilgilerini topladığı Muhit adlı bir eseri de vardır.
    trueStatement: Mir’atü’l-Memalik’i Seydi Ali Reis yazdı.
    falseStatement: Mir’atü’l-Memalik’i Piri Reis yazdı.
    visual: { shared: scientists, highlight: [Seydi Ali Reis] }
  - id: m8k9xrzt
    front: Kanuni’nin sefer yolundaki şehirleri minyatürlerle resmeden matematikçi ve silahşor kimdir?
    back: Matrakçı Nasuh
    explanation: İnsan figürü içermeyen şehir tasvirleri, XVI. yüzyıl kentleri için belge değerindedir.
    trueStatement: Irakeyn Seferi’nin konaklarını Matrakçı Nasuh resmetti.
    falseStatement: Irakeyn Seferi’nin konaklarını Levni resmetti.
    visual: { kind: timeline, events: [{ date: XV. yüzyıl, label: Sinan Bey’in Fatih portresi }, { date: XVI. yüzyıl, label: Matrakçı Nasuh’un şehir tasvirleri }, { date: XVIII. yüzyıl, label: Levni’nin şenlik minyatürleri }], highlight: [Matrakçı Nasuh’un şehir tasvirleri] }
  - id: ipk5ayid
    front: Osmanlı Devleti’nin ilk resmî vakanüvisi kabul edilen tarihçi kimdir?
    back: Naima
    explanation: Vakanüvis, olayları devlet adına kaydeden tarihçidir; onun eseri XVII. yüzyılı anlatır.
    trueStatement: İlk resmî Osmanlı vakanüvisi Naima kabul edilir.
    falseStatement: İlk resmî Osmanlı vakanüvisi Ahmet Cevdet Paşa kabul edilir.
    visual: { shared: historians, highlight: [Naima] }
  - id: gwbwsbl7
    front: Günümüze ulaşan en eski Osmanlı tarihi anlatılarından birini İskendername’sine ekleyen şair kimdir?
    back: Ahmedî
    explanation: Manzum bölüm, ilk Osmanlı hükümdarlarını gazi kimlikleriyle anlatır.
    trueStatement: Osmanlı tarihine yer veren İskendername’yi Ahmedî yazdı.
    falseStatement: Osmanlı tarihine yer veren İskendername’yi Nedim yazdı.
    visual: { shared: historians, highlight: [Ahmedî] }
  - id: vqhmespg
    front: Mimar Sinan’ın “ustalık eserim” dediği kabul edilen cami hangisidir?
    back: Selimiye Camii
    explanation: II. Selim için Edirne’de yapılan cami, 2011’de UNESCO Dünya Mirası Listesi’ne alındı.
    trueStatement: Mimar Sinan’ın ustalık eseri Selimiye Camii’dir.
    falseStatement: Mimar Sinan’ın ustalık eseri Şehzade Camii’dir.
    visual: { kind: map, provinces: [Edirne], caption: Selimiye Camii }
  - id: p4mbqvvo
    front: Mimar Sinan’ın kalfalık eseri sayılan İstanbul camisi hangisidir?
    back: Süleymaniye Camii
    explanation: 1557’de tamamlanan külliyede tıp medresesi ve darülhadis de bulunur.
    trueStatement: Mimar Sinan’ın kalfalık eseri Süleymaniye Camii’dir.
    falseStatement: Mimar Sinan’ın kalfalık eseri Sultan Ahmet Camii’dir.
    visual: { shared: sinan, highlight: [Süleymaniye] }
  - id: p80ymom2
    front: Kanuni’nin genç yaşta ölen oğlu için yaptırdığı, Mimar Sinan’ın çıraklık eseri sayılan cami hangisidir?
    back: Şehzade Camii
    explanation: Sinan burada ana kubbeyi dört yarım kubbeyle destekleyen merkezî planı uyguladı.
    trueStatement: Mimar Sinan’ın çıraklık eseri Şehzade Camii’dir.
    falseStatement: Mimar Sinan’ın çıraklık eseri Nuruosmaniye Camii’dir.
    visual: { shared: sinan, highlight: [Şehzade] }
  - id: tx8ndhs2
    front: Çinileri nedeniyle “Mavi Cami” diye bilinen altı minareli Sultan Ahmet Camii’nin mimarı kimdir?
    back: Sedefkâr Mehmet Ağa
    explanation: Sinan’ın yanında yetişti; yapıyı XVII. yüzyılın başında klasik üslupta tamamladı.
    trueStatement: Sultan Ahmet Camii’ni Sedefkâr Mehmet Ağa yaptı.
    falseStatement: Sultan Ahmet Camii’ni Mimar Sinan yaptı.
    visual: { kind: table, headers: [Eser, Mimarı], rows: [[Mostar Köprüsü, Mimar Hayreddin], [Selimiye Camii, Mimar Sinan], [Sultan Ahmet Camii, Sedefkâr Mehmet Ağa]], highlight: [Sultan Ahmet Camii] }
  - id: wvyyc1he
    front: Mimar Hayreddin’in 1566’da Neretva Irmağı üzerinde yaptığı ünlü Osmanlı eseri hangisidir?
    back: Mostar Köprüsü
    explanation: Bosna Savaşı’nda 1993’te yıkıldı; aslına uygun yapılarak 2004’te yeniden açıldı.
    trueStatement: Mostar Köprüsü Mimar Hayreddin’in eseridir.
    falseStatement: Drina Köprüsü Mimar Hayreddin’in eseridir.
    visual: { kind: comparison, columns: [{ title: Mostar Köprüsü, items: [Mimar Hayreddin, Tek kemerli] }, { title: Drina Köprüsü, items: [Mimar Sinan, On bir kemerli] }], highlight: [Mostar Köprüsü] }
  - id: u6s7366o
    front: 1755’te tamamlanan ve Osmanlı’da barok üslubun ilk büyük örneği sayılan cami hangisidir?
    back: Nuruosmaniye Camii
    explanation: Kıvrımlı süslemeleri ve oval avlusu, mimaride Batı etkisinin başladığını gösterir.
    trueStatement: Nuruosmaniye Camii barok etkisi taşır.
    falseStatement: Süleymaniye Camii barok etkisi taşır.
    visual: { kind: table, headers: [Üslup, Örnek], rows: [[Erken dönem, Bursa Yeşil Cami], [Klasik, Süleymaniye Camii], [Barok, Nuruosmaniye Camii]], highlight: [Barok] }
  - id: hytkzdei
    front: Doğubayazıt’ta bulunan, Selçuklu, İran ve barok etkilerini birleştiren XVIII. yüzyıl yapısı hangisidir?
    back: İshak Paşa Sarayı
    explanation: Yerel bir yönetici ailenin yaptırdığı saray, o dönemde taşra güçlerinin zenginliğini gösterir.
    trueStatement: İshak Paşa Sarayı Doğubayazıt’tadır.
    falseStatement: Beylerbeyi Sarayı Doğubayazıt’tadır.
    visual: { kind: map, provinces: [Ağrı], markers: [{ label: İshak Paşa Sarayı, lat: 39.52, lon: 44.13 }] }
  - id: t01dbu8e
    front: XVI. yüzyılda mercan kırmızısı çinileriyle ünlenen başlıca Osmanlı üretim merkezi neresidir?
    back: İznik
    explanation: Buradaki atölyeler gerileyince XVIII. yüzyılda Kütahya öne çıktı.
    trueStatement: XVI. yüzyılda Osmanlı çiniciliğinin merkezi İznik’ti.
    falseStatement: XVI. yüzyılda Osmanlı çiniciliğinin merkezi Trabzon’du.
    visual: { kind: map, caption: Osmanlı çini merkezleri, markers: [{ label: İznik, lat: 40.43, lon: 29.72 }, { label: Kütahya, lat: 39.42, lon: 29.98 }] }
  - id: wx2f4mv3
    front: Osmanlı’da ipekli dokumacılığın ve ipek ticaretinin Anadolu’daki başlıca merkezi hangi şehirdi?
    back: Bursa
    explanation: İran’dan gelen ham ipek Koza Han’da satılır; kadife ve kemha olarak dokunurdu.
    trueStatement: Osmanlı ipekçiliğinin başlıca merkezi Bursa’ydı.
    falseStatement: Osmanlı ipekçiliğinin başlıca merkezi Uşak’tı.
    visual: { kind: map, caption: Osmanlı dokuma merkezleri, markers: [{ label: Bursa (ipek), lat: 40.19, lon: 29.06 }, { label: Ankara (sof), lat: 39.93, lon: 32.86 }, { label: Uşak (halı), lat: 38.68, lon: 29.41 }] }
  - id: fwrmcbzi
    front: Tiftik keçisinin kılından dokunan ve Avrupa’ya satılan sof kumaşı hangi şehirle ünlenmişti?
    back: Ankara
    explanation: Parlak ve dayanıklı bu kumaşın üretimi, XIX. yüzyılda fabrika malları karşısında geriledi.
    trueStatement: Osmanlı’da sof dokumacılığının merkezi Ankara’ydı.
    falseStatement: Osmanlı’da sof dokumacılığının merkezi Selanik’ti.
    visual: { kind: map, provinces: [Ankara], caption: Sof üretiminin merkezi }
  - id: lpwhesb8
    front: II. Bayezid döneminde yaşayan ve Osmanlı hat ekolünün kurucusu sayılan Amasyalı sanatçı kimdir?
    back: Şeyh Hamdullah
    explanation: “Hattatların kıblesi” diye anılır; sülüs ve nesih yazıya Osmanlı üslubunu kazandırdı.
    trueStatement: Şeyh Hamdullah ünlü bir Osmanlı hattatıdır.
    falseStatement: Şeyh Hamdullah ünlü bir Osmanlı mimarıdır.
    visual: { kind: timeline, caption: Ünlü hattatlar, events: [{ date: XV-XVI. yüzyıl, label: Şeyh Hamdullah }, { date: XVI. yüzyıl, label: Ahmet Karahisari }, { date: XVII. yüzyıl, label: Hafız Osman }], highlight: [Şeyh Hamdullah] }
  - id: gm0ustpb
    front: Surname-i Vehbi’yi resimleyen, Lale Devri’nin en ünlü minyatür sanatçısı kimdir?
    back: Levni
    explanation: 1720 şenliğini ve dönemin giyim kuşamını canlı figürlerle belgeledi.
    trueStatement: Lale Devri’nin ünlü nakkaşı Levni’dir.
    falseStatement: Lale Devri’nin ünlü nakkaşı Nigari’dir.
    visual: { kind: table, headers: [Nakkaş, Tanındığı eser], rows: [[Nigari, Barbaros portresi], [Nakkaş Osman, Hünername], [Levni, Surname-i Vehbi]], highlight: [Levni] }
  - id: rlv7m6ja
    front: Fatih’in İstanbul’a davet ederek portresini yaptırdığı Venedikli ressam kimdir?
    back: Gentile Bellini
    explanation: 1480 tarihli portre, padişahın Rönesans sanatına ilgisini gösterir.
    trueStatement: Fatih, portresi için Gentile Bellini’ye poz verdi.
    falseStatement: Fatih, portresi için Leonardo da Vinci’ye poz verdi.
    visual: { kind: steps, steps: [1479’da Venedik’le barış yapılır, Fatih bir ressam ister, Bellini İstanbul’da portreyi yapar], highlight: [Bellini İstanbul’da portreyi yapar] }
  - id: kea4b8kg
    front: Yoğunlaştırılmış su üzerine serpilen boyaların kâğıda aktarılmasıyla yapılan sanat hangisidir?
    back: Ebru
    explanation: Her desen tektir; kitap ciltlerinde ve yazı levhalarının kenarlarında kullanılırdı.
    trueStatement: Su yüzeyindeki boyayı kâğıda aktarma sanatına ebru denir.
    falseStatement: Su yüzeyindeki boyayı kâğıda aktarma sanatına katı denir.
    visual: { shared: crafts, highlight: [Ebru] }
  - id: g9mxry4r
    front: Minber ve kapılarda küçük ahşap parçaları çivisiz birleştirme tekniğine ne denir?
    back: Kündekâri
    explanation: Geçmeli geometrik parçalar, ahşabın nem ve sıcaklıkla eğrilmesini önler.
    trueStatement: Ahşabı çivisiz geçmeyle birleştirme tekniğine kündekâri denir.
    falseStatement: Ahşabı çivisiz geçmeyle birleştirme tekniğine telkâri denir.
    visual: { shared: crafts, highlight: [Kündekâri] }
  - id: j0qgbnah
    front: Osmanlı sarayına bağlı çalışan maaşlı sanatçı ve zanaatkârlar topluluğuna ne denirdi?
    back: Ehl-i hiref
    explanation: Saray atölyelerinde geliştirilen desenler, ülke çapında ortak bir üslup oluşturdu.
    trueStatement: Saraya bağlı sanatçılar topluluğuna ehl-i hiref denirdi.
    falseStatement: Saraya bağlı sanatçılar topluluğuna ehl-i örf denirdi.
    visual: { kind: hierarchy, root: Ehl-i hiref, children: [{ label: Nakkaşlar }, { label: Ciltçiler }, { label: Kuyumcular }, { label: Çiniciler }], highlight: [Ehl-i hiref] }
  - id: xqfhul01
    front: Segâh Tekbir ve Neva Kâr’ın bestecisi olarak bilinen Osmanlı müzisyeni kimdir?
    back: Buhurizade Mustafa Itri
    explanation: XVII. yüzyıl sonunun en büyük bestecisidir; IV. Mehmet döneminde sarayda ders verdi.
    trueStatement: Neva Kâr’ın bestecisi Itri’dir.
    falseStatement: Neva Kâr’ın bestecisi Hacı Arif Bey’dir.
    visual: { kind: timeline, events: [{ date: XVII. yüzyıl, label: Itri }, { date: XVIII. yüzyıl sonu, label: III. Selim }, { date: XIX. yüzyılın ilk yarısı, label: Dede Efendi }], highlight: [Itri] }
  - id: w3ruk3by
    front: “Muhibbi” mahlasıyla şiirler yazan Osmanlı padişahı kimdir?
    back: Kanuni Sultan Süleyman
    explanation: “Olmaya devlet cihanda bir nefes sıhhat gibi” dizesi onundur.
    trueStatement: Kanuni şiirlerinde Muhibbi mahlasını kullandı.
    falseStatement: Kanuni şiirlerinde Avni mahlasını kullandı.
    visual: { kind: table, headers: [Padişah, Mahlası], rows: [[Fatih, Avni], [II. Bayezid, Adli], [Kanuni, Muhibbi], [III. Selim, İlhami]], highlight: [Kanuni] }
  - id: q1nicf6b
    front: Bursa’da 1409’da Vesiletü’n-Necat (Mevlid) adlı eseri yazan şair kimdir?
    back: Süleyman Çelebi
    explanation: Ulu Cami’nin imamıydı; Hz. Muhammed’i anlatan eseri yüzyıllardır törenlerde okunur.
    trueStatement: Vesiletü’n-Necat’ı Süleyman Çelebi yazdı.
    falseStatement: Vesiletü’n-Necat’ı Kâtip Çelebi yazdı.
    visual: { kind: table, headers: [Şair, Eseri], rows: [[Süleyman Çelebi, Vesiletü’n-Necat], [Şeyhi, Harname], [Baki, Kanuni Mersiyesi]], highlight: [Süleyman Çelebi] }
  - id: u4krd3zb
    front: Osmanlı’da şehzade sünnetlerini ve saray düğünlerini anlatan eserlere ne denir?
    back: Surname
    explanation: Esnaf geçitlerini ve gösterileri betimledikleri için günlük hayatın kaynaklarındandır.
    trueStatement: Saray şenliklerini anlatan eserlere surname denir.
    falseStatement: Saray şenliklerini anlatan eserlere gazavatname denir.
    visual: { kind: table, headers: [Tür, Konusu], rows: [[Surname, Düğün ve şenlik], [Gazavatname, Savaş ve fetih], [Şehrengiz, Bir şehrin güzellikleri], [Tezkire, Şairlerin hayatı]], highlight: [Surname] }
  - id: lbjjh7w7
    front: Kahvehanelerde tek başına, taklitler yaparak hikâye anlatan geleneksel sanatçıya ne denir?
    back: Meddah
    explanation: Mendil ve bastonundan başka araç kullanmadan bütün kişileri kendisi canlandırırdı.
    trueStatement: Tek başına taklitle hikâye anlatan sanatçıya meddah denir.
    falseStatement: Tek başına taklitle hikâye anlatan sanatçıya nakkaş denir.
    visual: { kind: table, headers: [Gösteri, Özelliği], rows: [[Meddah, Tek anlatıcı], [Karagöz, Perdede gölge oyunu], [Orta oyunu, Meydanda Kavuklu ile Pişekâr]], highlight: [Meddah] }
  - id: l0w3znbv
    front: XVI. yüzyıl ortasında İstanbul’da açılan ve halkın sohbet edip haber aldığı yeni mekânlar hangileridir?
    back: Kahvehaneler
    explanation: Siyasetin de konuşulduğu bu yerler, IV. Murat döneminde bir süre kapatıldı.
    trueStatement: İstanbul’da kahvehaneler XVI. yüzyılda yaygınlaştı.
    falseStatement: İstanbul’da kahvehaneler XIV. yüzyılda yaygınlaştı.
    visual: { kind: steps, steps: [Kahve Yemen’den gelir, İstanbul’da kahvehaneler açılır, Yeni bir sohbet ve kamuoyu ortamı doğar], highlight: [İstanbul’da kahvehaneler açılır] }
  - id: l64dyyeg
    front: Padişahın her yıl hac mevsiminde Mekke ve Medine’ye para ve armağan gönderdiği kafileye ne denir?
    back: Surre alayı
    explanation: Adı “para kesesi” anlamına gelir; padişahın kutsal şehirlerin koruyucusu olduğunu gösterirdi.
    trueStatement: Mekke ve Medine’ye armağanlar surre alayıyla gönderilirdi.
    falseStatement: Mekke ve Medine’ye armağanlar kılıç alayıyla gönderilirdi.
    visual: { kind: steps, caption: Surre alayının kara yolu, steps: [İstanbul, Şam, Medine, Mekke] }
  - id: qgr130od
    front: Evliya Çelebi’nin anlatısına göre takma kanatlarla Galata Kulesi’nden Üsküdar’a uçan kişi kimdir?
    back: Hezarfen Ahmet Çelebi
    explanation: Anlatı IV. Murat döneminde geçer; lakabı “bin bilimli” anlamına gelir.
    trueStatement: Seyahatname’ye göre Galata’dan kanatla uçan kişi Hezarfen’dir.
    falseStatement: Seyahatname’ye göre Galata’dan kanatla uçan kişi Lagari’dir.
    visual: { kind: comparison, caption: Seyahatname’deki iki uçuş anlatısı, columns: [{ title: Hezarfen Ahmet Çelebi, items: [Takma kanat, Galata Kulesi’nden] }, { title: Lagari Hasan Çelebi, items: [Barutlu fişek, Sarayburnu’ndan] }], highlight: [Hezarfen Ahmet Çelebi] }
  - id: u9psbhh0
    front: Klasik Dönem’de Müslüman mahallesinde devleti temsil eden ve halkın kayıtlarını izleyen görevli kimdi?
    back: İmam
    explanation: Bu idari görevler II. Mahmut döneminden itibaren muhtarlara geçti.
    trueStatement: Klasik Dönem’de Müslüman mahallesinin yöneticisi imamdı.
    falseStatement: Klasik Dönem’de Müslüman mahallesinin yöneticisi muhtardı.
    visual: { kind: comparison, caption: Mahalle yönetimi, columns: [{ title: Klasik Dönem, items: [İmam] }, { title: II. Mahmut’tan sonra, items: [Muhtar] }], highlight: [Klasik Dönem] }
  - id: bw1zapiq
    front: Loncada esnafı devlete karşı temsil eden ve hükûmet emirlerini esnafa ileten yönetici kimdir?
    back: Kethüda
    explanation: Ustalarca seçilir, seçimi kadı tarafından kayda geçirilirdi.
    trueStatement: Loncayı devlet karşısında kethüda temsil ederdi.
    falseStatement: Loncayı devlet karşısında dizdar temsil ederdi.
    visual: { kind: table, headers: [Lonca görevlisi, İşi], rows: [[Şeyh, Manevi önderlik], [Kethüda, Devletle ilişkiler], [Yiğitbaşı, İç disiplin], [Ehl-i hibre, Bilirkişilik]], highlight: [Kethüda] }
  - id: bdfos18g
    front: Osmanlı’da namaz vakitlerini ve saat ayarını gök gözlemleriyle belirleyen görevliye ne denirdi?
    back: Muvakkit
    explanation: Büyük camilerin yanındaki çalışma odaları, küçük birer gözlemevi gibi işlerdi.
    trueStatement: Namaz vakitlerini muvakkit hesaplardı.
    falseStatement: Namaz vakitlerini müzehhip hesaplardı.
    visual: { kind: table, headers: [Meslek, İşi], rows: [[Muvakkit, Vakit belirleme], [Müzehhip, Kitap süsleme], [Mücellit, Kitap ciltleme], [Müstensih, Kitabı elle çoğaltma]], highlight: [Muvakkit] }
  - id: gdjhvw5e
    front: “Kaplumbağa Terbiyecisi” tablosunu yapan ve Türk müzeciliğine öncülük eden sanatçı kimdir?
    back: Osman Hamdi Bey
    explanation: Müze-i Hümayun’u yönetti; Sayda kazılarında İskender Lahdi’ni buldu.
    trueStatement: Kaplumbağa Terbiyecisi, Osman Hamdi Bey’in tablosudur.
    falseStatement: Kaplumbağa Terbiyecisi, Şeker Ahmet Paşa’nın tablosudur.
    visual: { kind: hierarchy, root: Osman Hamdi Bey, children: [{ label: Ressam, detail: Kaplumbağa Terbiyecisi }, { label: Müzeci, detail: Müze-i Hümayun }, { label: Arkeolog, detail: Sayda kazıları }], highlight: [Ressam] }
  - id: ny89q1vk
    front: Akşemseddin’in hocası olan, Ankara’da tarikat kuran ve II. Murat döneminde etkili olan mutasavvıf kimdir?
    back: Hacı Bayram Veli
    explanation: Kurduğu Bayramiye tarikatının müritlerini çiftçilik ve zanaatla geçinmeye yöneltti; Türkçe ilahiler söyledi.
    trueStatement: Hacı Bayram Veli tarikatını Ankara’da kurdu.
    falseStatement: Hacı Bayram Veli tarikatını Konya’da kurdu.
    visual: { kind: map, provinces: [Ankara], caption: Hacı Bayram Veli’nin dergâhının bulunduğu şehir }
  - id: xgwhaqii
    front: Abdülmecit’in Boğaz kıyısında Batı üslubunda yaptırıp 1856’da taşındığı saray hangisidir?
    back: Dolmabahçe Sarayı
    explanation: Balyan ailesinden mimarların eseridir; saray yaşamındaki Batılılaşmanın simgesidir.
    trueStatement: Dolmabahçe Sarayı’nı Abdülmecit yaptırdı.
    falseStatement: Dolmabahçe Sarayı’nı III. Ahmet yaptırdı.
    visual: { kind: timeline, events: [{ date: 1856, label: Dolmabahçe Sarayı }, { date: 1865, label: Beylerbeyi Sarayı }, { date: 1871, label: Çırağan Sarayı }], highlight: [Dolmabahçe Sarayı] }
  - id: hbb8hy3k
    front: Osmanlı’da ticaret yollarında ücret karşılığı hayvanla yük ve yolcu taşıyan esnafa ne denirdi?
    back: Mekkâri
    explanation: At, katır ve develeriyle savaş zamanında ordunun taşıma işlerini de üstlenirlerdi.
    trueStatement: Kara taşımacılığını meslek edinenlere mekkâri denirdi.
    falseStatement: Kara taşımacılığını meslek edinenlere debbağ denirdi.
    visual: { kind: table, headers: [Esnaf, İşi], rows: [[Mekkâri, Taşımacılık], [Debbağ, Deri işleme], [Bezzaz, Kumaş satma], [Sarraf, Para bozma]], highlight: [Mekkâri] }
