title: Atatürk’ün İlkeleri ve Hayatı
icon: star-and-crescent
levels: [P3, P93, P94]
sortIndex: 160
sharedVisuals:
  keywords:
    kind: table
    headers: [İlke, Anahtar kavramlar]
    rows:
      - [Cumhuriyetçilik, "Millî irade, seçim, meclis"]
      - [Milliyetçilik, "Ortak dil, tarih, bağımsızlık"]
      - [Halkçılık, "Eşitlik, dayanışma, sosyal adalet"]
      - [Devletçilik, "Kamu yatırımı, plan, sanayi"]
      - [Laiklik, "Akıl, bilim, vicdan özgürlüğü"]
      - [İnkılapçılık, "Yenilenme, çağdaşlaşma"]
  examples:
    kind: table
    headers: [İlke, Örnek uygulama]
    rows:
      - [Cumhuriyetçilik, Çok partili hayat denemeleri]
      - [Milliyetçilik, Tarih ve dil kurumları]
      - [Halkçılık, Aşarın kaldırılması]
      - [Devletçilik, Sümerbank ve Etibank]
      - [Laiklik, Şeriye ve Evkaf Vekâletinin kaldırılması]
      - [İnkılapçılık, Takvim ve ölçü değişikliği]
  complementary:
    kind: table
    headers: [Bütünleyici ilke, Anlamı]
    rows:
      - [Millî egemenlik, Yönetme yetkisi milletindir]
      - [Millî bağımsızlık, Dış denetim kabul edilmez]
      - [Millî birlik, Millet ve ülke bölünmez]
      - [Barışçılık, Yurtta ve dünyada barış]
      - [Akılcılık ve bilimsellik, Yol gösterici bilimdir]
      - [Çağdaşlık, Hedef çağdaş uygarlıktır]
  schools:
    kind: timeline
    events:
      - { date: Selanik, label: Mahalle Mektebi }
      - { date: Selanik, label: Şemsi Efendi Mektebi }
      - { date: Selanik, label: Mülkiye Rüştiyesi }
      - { date: Selanik, label: Askerî Rüştiye }
      - { date: Manastır, label: Askerî İdadi }
      - { date: İstanbul (1899-1902), label: Harp Okulu }
      - { date: İstanbul (1902-1905), label: Harp Akademisi }
  career:
    kind: timeline
    events:
      - { date: 1905, label: Şam’da 5. Ordu }
      - { date: 1906, label: Vatan ve Hürriyet Cemiyeti }
      - { date: 1907, label: Makedonya’da 3. Ordu }
      - { date: 1910, label: Picardie Manevraları }
      - { date: 1911, label: Trablusgarp }
      - { date: 1912-1913, label: Gelibolu ve Bolayır }
      - { date: Ekim 1913, label: Sofya askerî ataşeliği }
      - { date: 1915, label: Çanakkale }
      - { date: 1916, label: Kafkas Cephesi }
      - { date: Aralık 1917, label: Almanya gezisi }
  thinkers:
    kind: table
    headers: [Etkilendiği kişi, Düşünce]
    rows:
      - [Namık Kemal, Vatan ve hürriyet]
      - [Ziya Gökalp, Türkçülük ve millî kültür]
      - [Mehmet Emin Yurdakul, Millî duygu]
      - [Tevfik Fikret, Özgür düşünce ve yenilik]
      - [Rousseau, Halk egemenliği]
  works:
    kind: table
    headers: [Eser, Konusu]
    rows:
      - [Cumalı Ordugâhı, Süvari tatbikatı notları]
      - [Zabit ve Kumandan ile Hasbihal, Subayın nitelikleri]
      - [Nutuk, Millî Mücadele ve inkılaplar]
      - [Medeni Bilgiler, Yurttaşlık eğitimi]
      - [Geometri, Türkçe matematik terimleri]
  farewell:
    kind: timeline
    events:
      - { date: 10 Kasım 1938, label: Dolmabahçe Sarayı }
      - { date: 21 Kasım 1938, label: Etnografya Müzesi }
      - { date: 10 Kasım 1953, label: Anıtkabir }
cards:
  - id: zk8iv714
    front: Yöneticilerin seçimle ve belirli bir süre için iş başına gelmesini esas alan Atatürk ilkesi hangisidir?
    back: Cumhuriyetçilik
    explanation: Egemenlik bir kişiye ya da aileye değil millete aittir; iktidar miras yoluyla geçmez.
    trueStatement: Yöneticilerin seçimle belirlenmesi cumhuriyetçiliğin gereğidir.
    falseStatement: Yöneticilerin seçimle belirlenmesi devletçiliğin tanımıdır.
    visual: { shared: keywords, highlight: [Cumhuriyetçilik] }
  - id: uga5glhu
    front: Kanun önünde eşitliği savunan, hiçbir kişi ya da zümreye ayrıcalık tanımayan Atatürk ilkesi hangisidir?
    back: Halkçılık
    explanation: Devlet hizmetlerinden herkesin eşit yararlanmasını ve toplumsal dayanışmayı öngörür.
    trueStatement: Halkçılık, zümre ayrıcalıklarını reddeder.
    falseStatement: Halkçılık, tek bir sınıfın egemenliğini savunur.
    visual: { shared: keywords, highlight: [Halkçılık] }
  - id: dqri5fxx
    front: Devlet ve hukuk düzeninin din kurallarına değil akla ve bilime dayanmasını öngören Atatürk ilkesi hangisidir?
    back: Laiklik
    explanation: Devlet bütün inançlara eşit uzaklıkta durur; inanç kişinin vicdanına bırakılır.
    trueStatement: Laiklik, din ve devlet işlerinin ayrılmasını öngörür.
    falseStatement: Laiklik, kişilerin ibadet etmesinin yasaklanmasını öngörür.
    visual: { shared: keywords, highlight: [Laiklik] }
  - id: ik2r5sgg
    front: Özel sektörün gücünün yetmediği yatırımları kamunun üstlenmesini öngören Atatürk ilkesi hangisidir?
    back: Devletçilik
    explanation: Altı ilke içinde doğrudan ekonomiyi konu alan ilkedir; hedefi hızlı sanayileşmedir.
    trueStatement: Devletçilik, doğrudan ekonomiyle ilgili bir ilkedir.
    falseStatement: Devletçilik, doğrudan seçim sistemiyle ilgili bir ilkedir.
    visual: { shared: keywords, highlight: [Devletçilik] }
  - id: srb2zfvr
    front: Kurumların çağın gereklerine göre sürekli yenilenmesini öngören Atatürk ilkesi hangisidir?
    back: İnkılapçılık
    explanation: Yapılan yenilikleri korur ve Atatürkçü düşünceyi durağanlıktan uzak tutar.
    trueStatement: İnkılapçılık, sürekli yenilenmeyi ve gelişmeyi öngörür.
    falseStatement: İnkılapçılık, geleneksel kurumların aynen korunmasını öngörür.
    visual: { shared: keywords, highlight: [İnkılapçılık] }
  - id: hyxato2x
    front: Ortak dil, ortak geçmiş ve birlikte yaşama isteğini temel alan Atatürk ilkesi hangisidir?
    back: Milliyetçilik
    explanation: Birleştirici olmayı amaçlar; Kurtuluş Savaşı’nın da başlıca itici gücüdür.
    trueStatement: Atatürk milliyetçiliği ortak kültüre ve birlikte yaşama isteğine dayanır.
    falseStatement: Atatürk milliyetçiliği ortak mezhebe ve hanedana bağlılığa dayanır.
    visual: { shared: keywords, highlight: [Milliyetçilik] }
  - id: lvmaq1yj
    front: Altı Atatürk ilkesi topluca hangi yıl anayasaya girdi?
    back: 1937
    explanation: 5 Şubat’ta 1924 Anayasası’nın 2. maddesi değiştirildi; ilkeler daha önce parti programındaydı.
    trueStatement: Altı ilke 1937’de anayasaya eklendi.
    falseStatement: Altı ilke 1924’te anayasaya eklendi.
    visual: { kind: timeline, events: [{ date: 1927, label: Parti ilkeleri belirginleşti }, { date: 1931, label: Altı ilke parti programında }, { date: 1937, label: Altı ilke anayasada }], highlight: [Altı ilke anayasada] }
  - id: o03trfoc
    front: 1931 kurultayında Cumhuriyet Halk Fırkasının ilkelerine eklenerek sayıyı altıya tamamlayan iki ilke hangileridir?
    back: Devletçilik ve inkılapçılık
    explanation: Partinin “altı ok” simgesi bu ilkelerin tamamlanmasından sonra benimsendi.
    trueStatement: Devletçilik, parti ilkelerine 1931’de eklendi.
    falseStatement: Halkçılık, parti ilkelerine ilk kez 1931’de eklendi.
    visual: { kind: comparison, columns: [{ title: Önceden benimsenenler, items: [Cumhuriyetçilik, Milliyetçilik, Halkçılık, Laiklik] }, { title: 1931’de eklenenler, items: [Devletçilik, İnkılapçılık] }], highlight: [1931’de eklenenler] }
  - id: kc1hyhxa
    front: Türk Tarih Kurumu ile Türk Dil Kurumunun kurulması öncelikle hangi Atatürk ilkesiyle ilgilidir?
    back: Milliyetçilik
    explanation: Her ikisi de millî kimliği ve ortak kültürü güçlendirmeyi amaçlar.
    trueStatement: Türk Dil Kurumunun kurulması öncelikle milliyetçilikle ilgilidir.
    falseStatement: Türk Dil Kurumunun kurulması öncelikle devletçilikle ilgilidir.
    visual: { shared: examples, highlight: [Milliyetçilik] }
  - id: g33kl3y1
    front: Aşar vergisinin kaldırılması öncelikle hangi Atatürk ilkesinin uygulamasıdır?
    back: Halkçılık
    explanation: Konu ekonomik görünse de amaç köylünün yükünü azaltıp sosyal adaleti sağlamaktır.
    trueStatement: Aşarın kaldırılması öncelikle halkçılıkla ilgilidir.
    falseStatement: Aşarın kaldırılması öncelikle cumhuriyetçilikle ilgilidir.
    visual: { shared: examples, highlight: [Halkçılık] }
  - id: u4daikkk
    front: Kabotaj Kanunu’nun çıkarılması öncelikle hangi temel Atatürk ilkesiyle ilgilidir?
    back: Milliyetçilik
    explanation: Yabancıların elindeki bir hak Türk vatandaşlarına geçti; devlet yeni bir işletme kurmadı.
    trueStatement: Kabotaj Kanunu öncelikle milliyetçilik ilkesiyle ilgilidir.
    falseStatement: Kabotaj Kanunu öncelikle laiklik ilkesiyle ilgilidir.
    visual: { kind: steps, steps: [Kıyı taşımacılığı yabancılarda, Hak Türk vatandaşlarına geçer, Ekonomi millîleşir], highlight: [Ekonomi millîleşir] }
  - id: u7eumdvr
    front: Sümerbank ve Etibank’ın kurulması hangi Atatürk ilkesinin doğrudan uygulamasıdır?
    back: Devletçilik
    explanation: Kamu, bu kuruluşlarla hem yatırımcı hem işletmeci oldu.
    trueStatement: Sümerbank’ın kurulması devletçiliğin bir uygulamasıdır.
    falseStatement: Sümerbank’ın kurulması laikliğin bir uygulamasıdır.
    visual: { shared: examples, highlight: [Devletçilik] }
  - id: my9a9ajt
    front: Çok partili hayata geçiş denemeleri öncelikle hangi Atatürk ilkesiyle ilgilidir?
    back: Cumhuriyetçilik
    explanation: Farklı görüşlerin Mecliste temsil edilmesi millî iradenin daha iyi yansımasını sağlar.
    trueStatement: Çok partili hayat denemeleri cumhuriyetçilikle ilgilidir.
    falseStatement: Çok partili hayat denemeleri devletçiliğin gereğidir.
    visual: { shared: examples, highlight: [Cumhuriyetçilik] }
  - id: ckucnsb9
    front: Tekkelerin kapatılması ile Şeriye ve Evkaf Vekâletinin kaldırılması öncelikle hangi ilkede birleşir?
    back: Laiklik
    explanation: İkisi de dinî kurumların devlet ve toplum düzeni üzerindeki etkisini sınırlar.
    trueStatement: Tekke ve zaviyelerin kapatılması öncelikle laiklikle ilgilidir.
    falseStatement: Tekke ve zaviyelerin kapatılması öncelikle devletçilikle ilgilidir.
    visual: { shared: examples, highlight: [Laiklik] }
  - id: e1qh71he
    front: Saat ve ölçü birimlerinin değiştirilmesi öncelikle hangi Atatürk ilkesiyle ilgilidir?
    back: İnkılapçılık
    explanation: Eskiyen bir düzenin yerine çağdaş olanın konması bu ilkenin özüdür.
    trueStatement: Metrik ölçülere geçilmesi öncelikle inkılapçılıkla ilgilidir.
    falseStatement: Metrik ölçülere geçilmesi öncelikle cumhuriyetçilikle ilgilidir.
    visual: { shared: examples, highlight: [İnkılapçılık] }
  - id: ryhw9i7a
    front: Kadınlara seçme ve seçilme hakkı tanınması, “eşitlik” yönüyle hangi Atatürk ilkesine girer?
    back: Halkçılık
    explanation: Aynı inkılap, yönetime katılım yönüyle cumhuriyetçiliğe de örnektir.
    trueStatement: Kadınların siyasi hakları, eşitlik yönüyle halkçılığa örnektir.
    falseStatement: Kadınların siyasi hakları, eşitlik yönüyle devletçiliğe örnektir.
    visual: { kind: hierarchy, root: Kadınlara siyasi haklar, children: [{ label: Eşitlik yönü, detail: Halkçılık }, { label: Yönetime katılım yönü, detail: Cumhuriyetçilik }], highlight: [Eşitlik yönü] }
  - id: l21zkasv
    front: Medeni Kanun’un aile hukukunu dinî kurallardan ayırması hangi Atatürk ilkesiyle ilgilidir?
    back: Laiklik
    explanation: Bir inkılap birden çok ilkeye girebilir; soruda vurgulanan yön belirleyicidir.
    trueStatement: Aile hukukunun dinî kurallardan ayrılması laikliğin gereğidir.
    falseStatement: Aile hukukunun dinî kurallardan ayrılması devletçiliğin gereğidir.
    visual: { kind: hierarchy, root: Medeni Kanun, children: [{ label: Hukukun kaynağı, detail: Laiklik }, { label: Eşit haklar, detail: Halkçılık }, { label: Çağdaşlaşma, detail: İnkılapçılık }], highlight: [Hukukun kaynağı] }
  - id: g14lvbu2
    front: Devletçiliğe geçişi hızlandıran dünya çapındaki gelişme hangisidir?
    back: 1929 Ekonomik Bunalımı
    explanation: Tarım ürünlerinin fiyatı çöktü; zaten zayıf olan özel sermaye yatırım yapamadı.
    trueStatement: 1929 bunalımı Türkiye’de devletçiliğe geçişi hızlandırdı.
    falseStatement: 1973 petrol krizi Türkiye’de devletçiliğe ilk geçişi başlattı.
    visual: { kind: steps, steps: [Özel sermaye yetersiz kaldı, 1929 bunalımı başladı, Devlet yatırımları üstlendi], highlight: [1929 bunalımı başladı] }
  - id: imof58a9
    front: Atatürk devletçiliğinde kamu ve özel sektörün birlikte yer aldığı ekonomi modeline ne ad verilir?
    back: Karma ekonomi
    explanation: Sosyalizmden farklı olarak özel mülkiyet ve bireysel girişim esas kabul edilir.
    trueStatement: Atatürk devletçiliği özel girişime de yer verir.
    falseStatement: Atatürk devletçiliği özel mülkiyeti ortadan kaldırır.
    visual: { kind: table, headers: [Model, Yatırımı yapan], rows: [[Liberal ekonomi, Özel sektör], [Karma ekonomi, Devlet ve özel sektör], [Sosyalist ekonomi, Devlet]], highlight: [Karma ekonomi] }
  - id: qcs2lf6r
    front: Cumhuriyetçiliği doğrudan bütünleyen ilke hangisidir?
    back: Millî egemenlik
    explanation: Ülke içinde en üstün gücün millet olmasıdır; dışa karşı özgürlük ise bağımsızlıktır.
    trueStatement: Millî egemenlik, cumhuriyetçiliği bütünleyen bir ilkedir.
    falseStatement: Millî egemenlik, altı temel ilkeden biridir.
    visual: { shared: complementary, highlight: [Millî egemenlik] }
  - id: rdep04ls
    front: “Ya istiklal ya ölüm!” parolası doğrudan hangi bütünleyici ilkeyi anlatır?
    back: Millî bağımsızlık
    explanation: Siyasi, mali, adli ve askerî alanlarda hiçbir yabancı denetimin kabul edilmemesidir.
    trueStatement: “Ya istiklal ya ölüm!” sözü millî bağımsızlığı vurgular.
    falseStatement: “Ya istiklal ya ölüm!” sözü bilimselliği vurgular.
    visual: { shared: complementary, highlight: [Millî bağımsızlık] }
  - id: zebta1tb
    front: “Hayatta en hakiki mürşit ilimdir.” sözü hangi bütünleyici ilkeyi anlatır?
    back: Akılcılık ve bilimsellik
    explanation: “Mürşit” yol gösterici demektir; bu anlayış laikliği ve inkılapçılığı destekler.
    trueStatement: “En hakiki mürşit ilimdir.” sözü bilimselliği vurgular.
    falseStatement: “En hakiki mürşit ilimdir.” sözü millî egemenliği vurgular.
    visual: { shared: complementary, highlight: [Akılcılık ve bilimsellik] }
  - id: z145pd9q
    front: “Türkiye Cumhuriyeti’ni kuran Türkiye halkına Türk milleti denir.” tanımı hangi temel ilkeyi açıklar?
    back: Milliyetçilik
    explanation: Tanım kökeni değil, ortak devleti kurmuş olmayı ve yurttaşlık bağını ölçü alır.
    trueStatement: Atatürk, Türk milletini cumhuriyeti kuran Türkiye halkı olarak tanımlar.
    falseStatement: Atatürk, Türk milletini halifeye bağlı bütün Müslümanlar olarak tanımlar.
    visual: { kind: sentence, parts: [{ text: Türkiye Cumhuriyeti’ni kuran, label: Ortak irade }, { text: Türkiye halkına, label: Yurttaşlık }, { text: Türk milleti denir. }] }
  - id: ms50rttq
    front: “İmtiyazsız, sınıfsız, kaynaşmış bir kitleyiz.” dizesi hangi Atatürk ilkesini özetler?
    back: Halkçılık
    explanation: Onuncu Yıl Marşı’nda geçer; sınıf çatışması yerine meslekler arası dayanışma öngörülür.
    trueStatement: “İmtiyazsız, sınıfsız” toplum hedefi halkçılığı anlatır.
    falseStatement: “İmtiyazsız, sınıfsız” toplum hedefi laikliği tanımlar.
    visual: { kind: sentence, parts: [{ text: "İmtiyazsız,", label: Eşitlik }, { text: "sınıfsız," }, { text: kaynaşmış, label: Dayanışma }, { text: bir kitleyiz. }] }
  - id: jwx9apz3
    front: “Din bir vicdan meselesidir. Herkes vicdanının emrine uymakta serbesttir.” sözü hangi ilkeyle ilgilidir?
    back: Laiklik
    explanation: Bu ilke yalnız devlet düzenini değil, bireyin inanç özgürlüğünü de kapsar.
    trueStatement: Din ve vicdan özgürlüğü laikliğin bir parçasıdır.
    falseStatement: Resmî bir mezhep belirlenmesi laikliğin bir parçasıdır.
    visual: { kind: hierarchy, root: Laiklik, children: [{ label: Devlet yönü, detail: Kurallar dine dayanmaz }, { label: Birey yönü, detail: İnanç ve ibadet özgürlüğü }], highlight: [Birey yönü] }
  - id: xbxwf505
    front: “Medeniyet yolunda başarı yenileşmeye bağlıdır.” sözü hangi temel Atatürk ilkesini vurgular?
    back: İnkılapçılık
    explanation: Yenileşme, ilerleme ve değişim sözcükleri bu ilkenin ipuçlarıdır.
    trueStatement: Başarıyı yenileşmeye bağlayan söz inkılapçılığı vurgular.
    falseStatement: Başarıyı yenileşmeye bağlayan söz cumhuriyetçiliği tanımlar.
    visual: { kind: sentence, parts: [{ text: Medeniyet yolunda başarı }, { text: yenileşmeye, label: İnkılapçılık }, { text: bağlıdır. }], highlight: [yenileşmeye] }
  - id: dqbk8dbx
    front: Ders kitaplarında cumhuriyetçilik ile milliyetçiliğin doğal sonucu sayılan ilke hangisidir?
    back: Halkçılık
    explanation: Egemenlik millete aitse milleti oluşturan bireylerin de eşit olması gerekir.
    trueStatement: Halkçılık, cumhuriyetçilik ve milliyetçiliğin doğal sonucu sayılır.
    falseStatement: Ümmetçilik, cumhuriyetçilik ve milliyetçiliğin doğal sonucu sayılır.
    visual: { kind: steps, steps: [Egemenlik milletindir, Millet bir bütündür, Bütün yurttaşlar eşittir], highlight: [Bütün yurttaşlar eşittir] }
  - id: i1plk5yl
    front: Millî birlik, beraberlik ve ülke bütünlüğü öncelikle hangi temel ilkeyi bütünler?
    back: Milliyetçilik
    explanation: Yurttaşların ortak amaçlar çevresinde toplanmasını ve vatanın bölünmezliğini anlatır.
    trueStatement: Millî birlik ve beraberlik öncelikle milliyetçiliği bütünler.
    falseStatement: Millî birlik ve beraberlik öncelikle devletçiliği bütünler.
    visual: { shared: complementary, highlight: [Millî birlik] }
  - id: ddvcy9rs
    front: Atatürk, “Millî kültürümüzü muasır medeniyet seviyesinin üstüne çıkaracağız.” hedefini hangi konuşmasında açıkladı?
    back: Onuncu Yıl Nutku
    explanation: 29 Ekim 1933’te Ankara’da yaptığı bu konuşma “Ne mutlu Türk’üm diyene!” sözüyle biter.
    trueStatement: Onuncu Yıl Nutku 1933’te okundu.
    falseStatement: Onuncu Yıl Nutku 1930’da okundu.
    visual: { kind: comparison, columns: [{ title: Nutuk (1927), items: [Geçmişin hesabını verir, Altı günde okundu] }, { title: Onuncu Yıl Nutku (1933), items: [Geleceğin hedefini çizer, Kısa bir tören konuşması] }], highlight: [Onuncu Yıl Nutku (1933)] }
  - id: f622drmx
    front: Atatürk ilkelerindeki millî egemenlik, eşitlik ve milliyetçilik fikirlerini dünyaya yayan olay hangisidir?
    back: Fransız İhtilali
    explanation: Mustafa Kemal, Fransızcası sayesinde bu ihtilali hazırlayan düşünürleri okuyabildi.
    trueStatement: Atatürk’ün millî egemenlik anlayışında Fransız İhtilali etkilidir.
    falseStatement: Atatürk’ün millî egemenlik anlayışı Viyana Kongresi’nin ilkelerine dayanır.
    visual: { kind: table, headers: [1789’un fikri, Atatürk ilkesi], rows: [[Ulusal egemenlik, Cumhuriyetçilik], [Ulus devlet, Milliyetçilik], [Eşitlik, Halkçılık]] }
  - id: p9cazs3y
    front: Mevcut düzeni yıkmadan aksayan kurumları düzeltmeye, “inkılap”tan farklı olarak ne denir?
    back: Islahat (reform)
    explanation: İnkılap eski kurumun yerine yenisini koyar; Osmanlı yeniliklerinde ise eski ile yeni çoğu kez yan yana yaşadı.
    trueStatement: Islahat, var olan düzeni koruyarak iyileştirmeyi amaçlar.
    falseStatement: İhtilal, var olan düzeni koruyarak iyileştirmeyi amaçlar.
    visual: { kind: table, headers: [Kavram, Anlamı], rows: [[Islahat, Var olanı düzeltme], [İhtilal, Düzeni zorla devirme], [İnkılap, Köklü biçimde yenileme]], highlight: [Islahat] }
  - id: p2wl0ja3
    front: Mustafa Kemal 1881’de hangi şehirde doğdu?
    back: Selanik
    explanation: Limanı ve demir yoluyla Avrupa’ya açık, çok kültürlü bu şehir düşünce dünyasını etkiledi.
    trueStatement: Mustafa Kemal Selanik’te doğdu.
    falseStatement: Mustafa Kemal Manastır’da doğdu.
    visual: { kind: table, headers: [Şehir, Hayatındaki yeri], rows: [[Selanik, Doğum ve çocukluk], [Manastır, Lise yılları], [İstanbul, Yükseköğrenim], [Şam, İlk görev]], highlight: [Selanik] }
  - id: h6o3mq4o
    front: Mustafa Kemal’in, gümrük memurluğu ve kereste ticareti yapan babasının adı nedir?
    back: Ali Rıza Efendi
    explanation: Oğlunun yeni usulde eğitim almasını istedi; erken ölümü Mustafa’nın öğrenimini aksattı.
    trueStatement: Mustafa Kemal’in babası Ali Rıza Efendi’dir.
    falseStatement: Mustafa Kemal’in babası Şemsi Efendi’dir.
    visual: { kind: table, headers: [Kişi, Yakınlığı], rows: [[Ali Rıza Efendi, Babası], [Zübeyde Hanım, Annesi], [Makbule Hanım, Kız kardeşi], [Latife Hanım, Eşi (1923-1925)]], highlight: [Ali Rıza Efendi] }
  - id: dybzqs9i
    front: Mustafa Kemal, mahalle mektebinden sonra yeni yöntemlerle eğitim veren hangi ilkokula geçti?
    back: Şemsi Efendi Mektebi
    explanation: Annesi geleneksel, babası modern eğitimi istemişti; önce annesinin dileği yerine getirildi.
    trueStatement: Mustafa Kemal ilköğrenimini Şemsi Efendi Mektebinde sürdürdü.
    falseStatement: Mustafa Kemal ilköğrenimini Galatasaray Sultanisinde sürdürdü.
    visual: { shared: schools, highlight: [Şemsi Efendi Mektebi] }
  - id: o447fcp3
    front: Yaygın anlatıya göre Atatürk’e “Kemal” adı hangi okulda verildi?
    back: Selanik Askerî Rüştiyesi
    explanation: Atatürk’ün kendi anlatımına göre bu adı, kendisi de Mustafa olan matematik öğretmeni ekledi.
    trueStatement: Atatürk’ün Kemal adını Selanik Askerî Rüştiyesinde aldığı kabul edilir.
    falseStatement: Atatürk’ün Kemal adını İstanbul’daki Harp Okulunda aldığı kabul edilir.
    visual: { shared: schools, highlight: [Askerî Rüştiye] }
  - id: xbtxqqp0
    front: Mustafa Kemal lise düzeyindeki askerî öğrenimini hangi şehirde gördü?
    back: Manastır
    explanation: Bugün Kuzey Makedonya’daki Bitola’dır; tarih ve edebiyat ilgisi burada gelişti.
    trueStatement: Mustafa Kemal askerî idadiyi Manastır’da okudu.
    falseStatement: Mustafa Kemal askerî idadiyi Bursa’da okudu.
    visual: { shared: schools, highlight: [Askerî İdadi] }
  - id: amjkq8cr
    front: Askerî idadide Mustafa Kemal’e şiir ve hitabet sevgisi kazandıran arkadaşı kimdir?
    back: Ömer Naci
    explanation: Sonradan İttihat ve Terakki’nin ünlü hatiplerinden biri oldu.
    trueStatement: Mustafa Kemal’i edebiyata arkadaşı Ömer Naci yöneltti.
    falseStatement: Mustafa Kemal’i idadide edebiyata arkadaşı Yahya Kemal yöneltti.
    visual: { kind: table, headers: [Kişi, Etkilediği alan], rows: [[Ömer Naci, Edebiyat ve hitabet], [Mehmet Tevfik Bey, Tarih], [Nakiyüddin Bey, Fransızca]], highlight: [Ömer Naci] }
  - id: tmcwljxp
    front: Askerî idadide Mustafa Kemal’de tarih bilinci uyandıran öğretmeni kimdir?
    back: Kolağası Mehmet Tevfik Bey (Bilge)
    explanation: Atatürk, kendisine yeni bir ufuk açtığını söyleyerek onu minnetle anmıştır.
    trueStatement: Mustafa Kemal’in idadideki tarih öğretmeni Mehmet Tevfik Bey’di.
    falseStatement: Mustafa Kemal’in idadideki tarih öğretmeni Ziya Gökalp’ti.
    visual: { kind: table, headers: [Öğretmeni, Dersi], rows: [[Mustafa Bey, Matematik], [Nakiyüddin Bey, Fransızca], [Mehmet Tevfik Bey, Tarih]], highlight: [Mehmet Tevfik Bey] }
  - id: fuxhzkop
    front: Mustafa Kemal 1905’te Harp Akademisinden hangi rütbeyle mezun oldu?
    back: Kurmay yüzbaşı
    explanation: Harp Okulunu 1902’de teğmen olarak bitirmiş, ardından kurmaylık eğitimi almıştı.
    trueStatement: Mustafa Kemal, Harp Akademisini kurmay yüzbaşı olarak bitirdi.
    falseStatement: Mustafa Kemal, Harp Akademisini kurmay albay olarak bitirdi.
    visual: { shared: schools, highlight: [Harp Akademisi] }
  - id: khska2v5
    front: Mustafa Kemal’in subay olarak ilk görev yeri neresidir?
    back: Şam (5. Ordu)
    explanation: 1905’te süvari alayında göreve başladı; yönetimin taşradaki sorunlarını yakından gördü.
    trueStatement: Mustafa Kemal’in ilk görev yeri Şam’dır.
    falseStatement: Mustafa Kemal’in ilk görev yeri Sofya’dır.
    visual: { shared: career, highlight: [Şam’da 5. Ordu] }
  - id: x3jwc0h7
    front: Mustafa Kemal’in 1906’da Suriye’de arkadaşlarıyla kurduğu gizli örgüt hangisidir?
    back: Vatan ve Hürriyet Cemiyeti
    explanation: Meşrutiyeti amaçlayan örgütün bir şubesini de gizlice gittiği Selanik’te açtı.
    trueStatement: Mustafa Kemal, Vatan ve Hürriyet Cemiyetini kurdu.
    falseStatement: Mustafa Kemal, Hürriyet ve İtilaf Fırkasını kurdu.
    visual: { shared: career, highlight: [Vatan ve Hürriyet Cemiyeti] }
  - id: evp5op2c
    front: Mustafa Kemal’in 1909’da İttihat ve Terakki yöneticileriyle ayrışmasına yol açan görüşü nedir?
    back: Ordunun siyasetten uzak durması
    explanation: Selanik’teki kongrede subayların ya askerliği ya siyaseti seçmesini istedi.
    trueStatement: Mustafa Kemal 1909’da ordunun siyasetten ayrılmasını savundu.
    falseStatement: Mustafa Kemal 1909’da meşrutiyetin kaldırılmasını savundu.
    visual: { kind: steps, steps: [Cemiyete katıldı, Ordu siyasetten ayrılsın dedi, Yönetimle arası açıldı, Askerliğe yoğunlaştı], highlight: [Ordu siyasetten ayrılsın dedi] }
  - id: iakypptz
    front: Mustafa Kemal 1910’da Picardie Manevraları’nı izlemek için hangi ülkeye gitti?
    back: Fransa
    explanation: Osmanlı ordusunu temsil ettiği bu gezide bir Batı ordusunu yakından inceledi.
    trueStatement: Mustafa Kemal 1910’da Fransa’daki manevraları izledi.
    falseStatement: Mustafa Kemal 1910’da Rusya’daki manevraları izledi.
    visual: { shared: career, highlight: [Picardie Manevraları] }
  - id: niyb5pi7
    front: Mustafa Kemal’in Balkan Savaşları’nda görev yaparak 1915’ten önce tanıdığı yarımada hangisidir?
    back: Gelibolu
    explanation: Bolayır’daki kolorduda çalışırken edindiği arazi bilgisi Çanakkale’de işine yaradı.
    trueStatement: Mustafa Kemal, Balkan Savaşları’nda Gelibolu’da görev yaptı.
    falseStatement: Mustafa Kemal, Balkan Savaşları’nda Yanya’da görev yaptı.
    visual: { kind: map, markers: [{ label: Bolayır, lat: 40.52, lon: 26.76 }], provinces: [Çanakkale] }
  - id: ixssrrj4
    front: I. Dünya Savaşı başladığında Mustafa Kemal hangi şehirde askerî ataşeydi?
    back: Sofya
    explanation: Burada diplomasi deneyimi kazandı ve Bulgar meclisinin çalışmalarını izledi.
    trueStatement: Mustafa Kemal 1913’te Sofya’ya askerî ataşe olarak atandı.
    falseStatement: Mustafa Kemal 1913’te Berlin’e askerî ataşe olarak atandı.
    visual: { shared: career, highlight: [Sofya askerî ataşeliği] }
  - id: zkbyubbv
    front: Mustafa Kemal hangi cephede görevliyken generalliğe (mirliva) yükseldi?
    back: Kafkas Cephesi
    explanation: 1916’da 16. Kolordu komutanıyken “paşa” oldu; Çanakkale’de albaylığa yükselmişti.
    trueStatement: Mustafa Kemal, Kafkas Cephesi’nde görevliyken general oldu.
    falseStatement: Mustafa Kemal, Trablusgarp’ta görevliyken general oldu.
    visual: { kind: table, headers: [Dönem, Aldığı rütbe], rows: [[Trablusgarp Savaşı, Binbaşı], [Sofya ataşeliği, Yarbay], [Çanakkale Cephesi, Albay], [Kafkas Cephesi, General (mirliva)]], highlight: [Kafkas Cephesi] }
  - id: cifv0n8s
    front: Mustafa Kemal 1917 sonundaki Almanya gezisinde hangi veliahda eşlik etti?
    back: Vahdettin
    explanation: Alman karargâhını ve cepheyi gördü; geleceğin padişahına kaygılarını anlattı.
    trueStatement: Mustafa Kemal, Almanya gezisine Veliaht Vahdettin’le çıktı.
    falseStatement: Mustafa Kemal, Almanya gezisine Sultan Reşat’la çıktı.
    visual: { shared: career, highlight: [Almanya gezisi] }
  - id: irgmhuaq
    front: Mustafa Kemal’i vatan ve hürriyet düşüncesiyle etkileyen, “vatan şairi” diye anılan kimdir?
    back: Namık Kemal
    explanation: Eserleri yasaklı olduğundan askerî okul öğrencileri arasında gizlice okunuyordu.
    trueStatement: Mustafa Kemal, “vatan şairi” Namık Kemal’den etkilendi.
    falseStatement: Mustafa Kemal, “vatan şairi” diye anılan Ahmet Haşim’den etkilendi.
    visual: { shared: thinkers, highlight: [Namık Kemal] }
  - id: hbhddmvq
    front: Atatürk’ün milliyetçilik anlayışını etkileyen, Türkçülüğün Esasları’nın yazarı kimdir?
    back: Ziya Gökalp
    explanation: Milleti ırkla değil ortak kültür ve eğitimle tanımlayan bir sosyologdur.
    trueStatement: Türkçülüğün Esasları’nı Ziya Gökalp yazdı.
    falseStatement: Türkçülüğün Esasları’nı Tevfik Fikret yazdı.
    visual: { shared: thinkers, highlight: [Ziya Gökalp] }
  - id: fpw75zfl
    front: Atatürk’ün “fikri hür, vicdanı hür, irfanı hür” nesil hedefi hangi şairin dizesinden esinlenir?
    back: Tevfik Fikret
    explanation: Atatürk onun yenilikçi ve özgürlükçü düşüncelerine değer verir, şiirlerini ezbere okurdu.
    trueStatement: “Fikri hür, vicdanı hür” sözü Tevfik Fikret’ten esinlenir.
    falseStatement: “Fikri hür, vicdanı hür” sözü Mehmet Akif’ten esinlenir.
    visual: { shared: thinkers, highlight: [Tevfik Fikret] }
  - id: hek4ghg2
    front: “Ben bir Türk’üm, dinim cinsim uludur.” dizesiyle genç Mustafa Kemal’i etkileyen şair kimdir?
    back: Mehmet Emin Yurdakul
    explanation: 1897 Osmanlı-Yunan Savaşı günlerinde yazılan şiir, millî duyguları sade Türkçeyle dile getirir.
    trueStatement: “Ben bir Türk’üm, dinim cinsim uludur.” dizesi Mehmet Emin Yurdakul’a aittir.
    falseStatement: “Ben bir Türk’üm, dinim cinsim uludur.” dizesi Namık Kemal’e aittir.
    visual: { shared: thinkers, highlight: [Mehmet Emin Yurdakul] }
  - id: u321l1ve
    front: Atatürk’ün egemenlik anlayışını etkileyen Toplum Sözleşmesi adlı eserin yazarı kimdir?
    back: Jean-Jacques Rousseau
    explanation: Yönetme yetkisinin kaynağını halkın genel iradesinde gören Aydınlanma düşünürüdür.
    trueStatement: Atatürk, Rousseau’nun Toplum Sözleşmesi’ni okudu.
    falseStatement: Atatürk, Voltaire’in yazdığı Toplum Sözleşmesi’ni okudu.
    visual: { shared: thinkers, highlight: [Rousseau] }
  - id: dfbs25to
    front: Nutuk hangi yıllar arasındaki olayları anlatır?
    back: 1919-1927
    explanation: Bu yüzden Harf İnkılabı, Serbest Fırka ve Menemen Olayı eserde yer almaz.
    trueStatement: Nutuk’ta Lozan görüşmeleri anlatılır.
    falseStatement: Nutuk’ta Montrö görüşmeleri anlatılır.
    visual: { kind: comparison, columns: [{ title: Nutuk’ta var, items: [Kongreler, Lozan, Terakkiperver Fırka] }, { title: Nutuk’ta yok, items: [Harf İnkılabı, Serbest Fırka, Menemen Olayı] }], highlight: [Nutuk’ta var] }
  - id: xhpzk8n8
    front: Atatürk, Nutuk’u 15-20 Ekim 1927’de hangi toplantıda okudu?
    back: Cumhuriyet Halk Fırkası kongresinde
    explanation: Altı günde yaklaşık otuz altı saat sürdü; anlattıklarını belgelerle destekledi.
    trueStatement: Nutuk, Cumhuriyet Halk Fırkasının 1927 kongresinde okundu.
    falseStatement: Nutuk, Türk Tarih Kurumunun 1932 kongresinde okundu.
    visual: { shared: works, highlight: [Nutuk] }
  - id: k2np28nn
    front: Nutuk’un anlatımı hangi olayla başlar?
    back: Mustafa Kemal’in Samsun’a çıkışıyla
    explanation: İlk cümlenin ardından ülkenin genel durumu, cemiyetler ve kurtuluş çareleri anlatılır.
    trueStatement: Nutuk, Samsun’a çıkışla başlar.
    falseStatement: Nutuk, Çanakkale Savaşı’yla başlar.
    visual: { kind: steps, steps: [Samsun’a çıkış, Kongreler ve Meclis, Savaş ve Lozan, Cumhuriyet ve sonrası], highlight: [Samsun’a çıkış] }
  - id: o9rmp7s5
    front: Nutuk’un sonunda yer alan ve cumhuriyetin korunmasını gelecek kuşaklara bırakan metin hangisidir?
    back: Gençliğe Hitabe
    explanation: Birinci görev olarak Türk bağımsızlığını ve cumhuriyetini korumayı gösterir.
    trueStatement: Nutuk, Gençliğe Hitabe ile sona erer.
    falseStatement: Nutuk, İstiklal Marşı ile sona erer.
    visual: { kind: hierarchy, root: Gençliğe Hitabe’deki görev, children: [{ label: Türk istiklalini korumak }, { label: Türk Cumhuriyeti’ni korumak }], highlight: [Gençliğe Hitabe’deki görev] }
  - id: apcwkx2v
    front: Atatürk’ün “açı, üçgen, teğet” gibi Türkçe terimleri kullandığı, 1937’de basılan kitabı hangisidir?
    back: Geometri
    explanation: Öğretmenlere kılavuz olarak yazıldı ve yazar adı belirtilmeden yayımlandı.
    trueStatement: Atatürk, Türkçe terimlerle bir geometri kitabı yazdı.
    falseStatement: Atatürk, Türkçe terimlerle bir kimya kitabı yazdı.
    visual: { kind: table, headers: [Eski terim, Yeni terim], rows: [[Zaviye, Açı], [Müselles, Üçgen], [Murabba, Kare], [Kutur, Çap]] }
  - id: tpgsl4bu
    front: Atatürk’ün büyük bölümünü yazdığı, Afet İnan’ın adıyla yayımlanan yurttaşlık ders kitabı hangisidir?
    back: Vatandaş İçin Medeni Bilgiler
    explanation: Millet, devlet, demokrasi, hak ve ödev kavramlarını okullar için açıklar.
    trueStatement: Medeni Bilgiler, Afet İnan’ın adıyla yayımlandı.
    falseStatement: Medeni Bilgiler, Halide Edip’in adıyla yayımlandı.
    visual: { shared: works, highlight: [Medeni Bilgiler] }
  - id: yj7ohehe
    front: Mustafa Kemal’in, arkadaşı Nuri Conker’in kitabına karşılık olarak 1914’te yazdığı eser hangisidir?
    back: Zabit ve Kumandan ile Hasbihal
    explanation: Subayda bulunması gereken inisiyatif, fedakârlık ve taarruz ruhunu işler; 1918’de basıldı.
    trueStatement: Zabit ve Kumandan ile Hasbihal, Mustafa Kemal’in eseridir.
    falseStatement: Zeytindağı, Mustafa Kemal’in askerlik üzerine eseridir.
    visual: { shared: works, highlight: [Zabit ve Kumandan ile Hasbihal] }
  - id: m06espm8
    front: Mustafa Kemal’in Cumalı Ordugâhı ve Tabiye ve Tatbikat Seyahati adlı kitapları hangi alandadır?
    back: Askerlik
    explanation: Genç bir kurmayken katıldığı tatbikatların notlarıdır; “tabiye” taktik demektir.
    trueStatement: Cumalı Ordugâhı, askerî eğitimle ilgili bir eserdir.
    falseStatement: Cumalı Ordugâhı, Millî Mücadele’yi anlatan bir romandır.
    visual: { shared: works, highlight: [Cumalı Ordugâhı] }
  - id: on9afex7
    front: Mustafa Kemal, Takımın Muharebe Talimi adlı kitabı hangi dilden çevirdi?
    back: Almanca
    explanation: General Litzmann’ın bu eserini ve Bölüğün Muharebe Talimi’ni subayların eğitimi için çevirdi.
    trueStatement: Takımın Muharebe Talimi, Mustafa Kemal’in Almancadan çevirisidir.
    falseStatement: Takımın Muharebe Talimi, Mustafa Kemal’in Rusçadan çevirisidir.
    visual: { kind: comparison, columns: [{ title: Yazdıkları, items: [Cumalı Ordugâhı, Zabit ve Kumandan ile Hasbihal] }, { title: Çevirdikleri, items: [Takımın Muharebe Talimi, Bölüğün Muharebe Talimi] }], highlight: [Çevirdikleri] }
  - id: ip9fup66
    front: Atatürk’ün, Çanakkale’de düşmanın nereye çıkacağını önceden kestirmesi hangi kişilik özelliğine örnektir?
    back: İleri görüşlülük
    explanation: Bugünün verilerinden geleceği doğru tahmin etmek bu özelliğin ayırt edici yanıdır.
    trueStatement: Gelişmeleri önceden kestirmesi Atatürk’ün ileri görüşlülüğünü gösterir.
    falseStatement: Gelişmeleri önceden kestirmesi Atatürk’ün sanatseverliğini gösterir.
    visual: { kind: table, headers: [Davranış, Özellik], rows: [[Olacakları önceden görmek, İleri görüşlülük], [Dağınık güçleri örgütlemek, Teşkilatçılık], [Harfleri bizzat öğretmek, Eğitimcilik]], highlight: [Olacakları önceden görmek] }
  - id: mk5ys1z3
    front: Atatürk’ün 1923-1925 yılları arasında evli kaldığı kişi kimdir?
    back: Latife Hanım (Uşaklıgil)
    explanation: İzmir’in kurtuluşundan sonra tanıştılar; yurt gezilerinde Atatürk’e eşlik etti.
    trueStatement: Atatürk 1923’te Latife Hanım’la evlendi.
    falseStatement: Atatürk 1923’te Mevhibe Hanım’la evlendi.
    visual: { kind: timeline, events: [{ date: Eylül 1922, label: İzmir’de tanışma }, { date: Ocak 1923, label: Latife Hanım’la evlilik }, { date: Ağustos 1925, label: Ayrılık }], highlight: [Latife Hanım’la evlilik] }
  - id: md7jyz1o
    front: Atatürk, TBMM tarafından kaç kez cumhurbaşkanı seçildi?
    back: Dört
    explanation: Cumhurbaşkanı her seçim dönemi için yeniden seçiliyordu; görevi ölümüne kadar sürdü.
    trueStatement: Atatürk dört kez cumhurbaşkanı seçildi.
    falseStatement: Atatürk iki kez cumhurbaşkanı seçildi.
    visual: { kind: timeline, events: [{ date: 1923, label: Birinci seçim }, { date: 1927, label: İkinci seçim }, { date: 1931, label: Üçüncü seçim }, { date: 1935, label: Dördüncü seçim }], highlight: [Dördüncü seçim] }
  - id: tc60jhiq
    front: Atatürk 10 Kasım 1938’de nerede hayatını kaybetti?
    back: Dolmabahçe Sarayı (İstanbul)
    explanation: Siroz tedavisi görüyordu; naaşı İzmit’e Yavuz zırhlısıyla, oradan Ankara’ya trenle götürüldü.
    trueStatement: Atatürk, Dolmabahçe Sarayı’nda öldü.
    falseStatement: Atatürk, Çankaya Köşkü’nde öldü.
    visual: { shared: farewell, highlight: [Dolmabahçe Sarayı] }
  - id: l3knqa70
    front: Atatürk’ün naaşı Anıtkabir’e hangi yıl nakledildi?
    back: 1953
    explanation: Rasattepe’deki yapı 1944’te başlayıp dokuz yılda bitti; naaş o zamana dek geçici kabirde kaldı.
    trueStatement: Atatürk’ün naaşı 1953’te Anıtkabir’e nakledildi.
    falseStatement: Atatürk’ün naaşı 1938’de Anıtkabir’e nakledildi.
    visual: { shared: farewell, highlight: [Anıtkabir] }
  - id: llem2tni
    front: Anıtkabir’in projesini hangi iki mimar hazırladı?
    back: Emin Onat ve Orhan Arda
    explanation: Projeleri uluslararası bir yarışmanın sonunda uygulanmak üzere seçildi.
    trueStatement: Anıtkabir’in mimarları Emin Onat ve Orhan Arda’dır.
    falseStatement: Anıtkabir’in mimarları Vedat Tek ve Mimar Kemalettin’dir.
    visual: { kind: table, headers: [Yapı, Mimarı], rows: [[İkinci Meclis binası, Vedat Tek], [Etnografya Müzesi, Arif Hikmet Koyunoğlu], [Anıtkabir, Emin Onat ve Orhan Arda]], highlight: [Anıtkabir] }
  - id: hlz9scue
    front: Atatürk, vasiyetinde İş Bankası hisselerinin gelirinden hangi iki kuruma pay ayırdı?
    back: Türk Tarih Kurumu ve Türk Dil Kurumu
    explanation: Yakınlarına bağlanan aylıklardan sonra kalan gelirin yarı yarıya paylaşılmasını istedi.
    trueStatement: Atatürk, vasiyetiyle tarih ve dil kurumlarına gelir bıraktı.
    falseStatement: Atatürk, vasiyetiyle Sümerbank ve Etibank’a gelir bıraktı.
    visual: { kind: hierarchy, root: Vasiyetteki kalan gelir, children: [{ label: Türk Tarih Kurumu, detail: Yarısı }, { label: Türk Dil Kurumu, detail: Yarısı }] }
  - id: nzp49w85
    front: Atatürk’ün doğumunun yüzüncü yılı olan 1981’de anılmasını kararlaştıran uluslararası kuruluş hangisidir?
    back: UNESCO
    explanation: Gerekçede sömürgeciliğe karşı mücadelesi ve uluslararası barışa katkısı vurgulandı.
    trueStatement: UNESCO, Atatürk’ün yüzüncü doğum yılını anma programına aldı.
    falseStatement: Milletler Cemiyeti, Atatürk’ün yüzüncü doğum yılını anma programına aldı.
    visual: { kind: timeline, events: [{ date: 1881, label: Doğumu }, { date: 1938, label: Ölümü }, { date: 1981, label: UNESCO ile yüzüncü yıl anması }], highlight: [UNESCO ile yüzüncü yıl anması] }
  - id: otujjbsy
    front: Atatürk’ün hayatını Tek Adam adlı üç ciltlik eserde anlatan yazar kimdir?
    back: Şevket Süreyya Aydemir
    explanation: Aynı yazar İsmet İnönü’yü de İkinci Adam’da anlatmıştır.
    trueStatement: Tek Adam’ı Şevket Süreyya Aydemir yazdı.
    falseStatement: Tek Adam’ı Falih Rıfkı Atay yazdı.
    visual: { kind: table, headers: [Eser, Yazarı], rows: [[Tek Adam, Şevket Süreyya Aydemir], [Çankaya, Falih Rıfkı Atay], [Atatürk (1964), Lord Kinross]], highlight: [Tek Adam] }
