title: Ses Bilgisi
icon: speaking-head
levels: [P3, P93, P94]
sortIndex: 40
sharedVisuals:
  voicing:
    kind: table
    headers: [Değişim, Örnek]
    rows:
      - [p → b, kitap → kitabı]
      - [ç → c, ağaç → ağacı]
      - [t → d, kanat → kanadı]
      - [k → ğ, sokak → sokağı]
      - [nk → ng, renk → rengi]
  devoicing:
    kind: table
    headers: [Değişim, Örnek]
    rows:
      - [d → t, sınıf + da → sınıfta]
      - [c → ç, süt + cü → sütçü]
      - [g → k, seç + gin → seçkin]
  vowel-loss:
    kind: table
    headers: [Durum, Örnek]
    rows:
      - [Çekimde, burun + u → burnu]
      - [Türetmede, sarı + ar → sarar]
      - [Birleşmede, kahve + altı → kahvaltı]
      - [Yardımcı fiille, kayıp + olmak → kaybolmak]
  vowel-classes:
    kind: table
    headers: [Dudak ve ağız, Kalın, İnce]
    rows:
      - [Düz geniş, a, e]
      - [Düz dar, ı, i]
      - [Yuvarlak geniş, o, ö]
      - [Yuvarlak dar, u, ü]
  labial-harmony:
    kind: comparison
    columns:
      - { title: Düz ünlüden sonra, items: ['a, e, ı, i gelir', 'kapı, serin'] }
      - { title: Yuvarlak ünlüden sonra, items: ['a, e, u, ü gelir', 'orman, gözlük'] }
  buffer-consonants:
    kind: table
    headers: [Ünsüz, Örnek]
    rows:
      - [y, kapı-y-ı]
      - [ş, iki-ş-er]
      - [s, araba-s-ı]
      - [n, oda-n-ın penceresi]
cards:
  - id: jowaeej0
    front: “Kitap” sözcüğünün “kitabı” biçimine girmesi hangi ses olayıdır?
    back: Ünsüz yumuşaması
    explanation: Sondaki p, ç, t, k sesleri ünlüyle başlayan bir ek gelince b, c, d, ğ veya g olur.
    trueStatement: “Kitabı” sözcüğünde ünsüz yumuşaması vardır.
    falseStatement: “Kitabı” sözcüğünde ünsüz türemesi vardır.
    visual: { shared: voicing, highlight: [p → b] }
  - id: fa63eip8
    front: Bulunma ekinin “sınıfta” sözcüğünde “-da” yerine “-ta” olması hangi ses olayıdır?
    back: Ünsüz benzeşmesi (sertleşme)
    explanation: Sert ünsüzle biten sözcüğe gelen ekin başındaki c, d, g sesleri ç, t, k olur.
    trueStatement: “Sınıfta” sözcüğünde ünsüz benzeşmesi vardır.
    falseStatement: “Sınıfta” sözcüğünde ünsüz yumuşaması vardır.
    visual: { shared: devoicing, highlight: [d → t] }
  - id: t5yqlllr
    front: “Burun” sözcüğü iyelik eki alıp “burnu” olduğunda hangi ses olayı gerçekleşir?
    back: Ünlü düşmesi
    explanation: İki heceli bazı sözcüklerde, ünlüyle başlayan ek gelince ikinci hecedeki dar ünlü yitirilir.
    trueStatement: “Burnu” sözcüğünde ünlü düşmesi vardır.
    falseStatement: “Burnu” sözcüğünde ünlü daralması vardır.
    visual: { shared: vowel-loss, highlight: [Çekimde] }
  - id: i34hlnjr
    front: “Bekle-” fiilinin “bekliyor” biçimini almasında hangi ses olayı görülür?
    back: Ünlü daralması
    explanation: “-yor” eki, önündeki geniş a, e ünlülerini ı, i, u, ü seslerinden birine çevirir.
    trueStatement: “Bekliyor” sözcüğünde ünlü daralması vardır.
    falseStatement: “Bekliyor” sözcüğünde ünsüz düşmesi vardır.
    visual: { kind: steps, steps: [bekle + yor, Geniş e dar i olur, bekliyor] }
  - id: l65krpff
    front: “Küçük” sözcüğünden “küçücük” türetilirken hangi ses olayı olur?
    back: Ünsüz düşmesi
    explanation: Küçültme eki gelince sondaki k yitirilir. “Minicik” ve “ufacık” da böyle oluşmuştur.
    trueStatement: “Küçücük” sözcüğünde ünsüz düşmesi vardır.
    falseStatement: “Küçücük” sözcüğünde ünlü türemesi vardır.
    visual: { kind: steps, steps: [küçük + cük, Gövdenin sonundaki k düşer, küçücük] }
  - id: lorg6pri
    front: “His” ile “etmek” birleşip “hissetmek” olurken hangi ses olayı ortaya çıkar?
    back: Ünsüz türemesi (ikizleşme)
    explanation: Arapça kökenli bazı sözcüklerin son ünsüzü, ardından ünlü gelince çiftleşir.
    trueStatement: “Hissetmek” sözcüğünde ünsüz türemesi vardır.
    falseStatement: “Hissetmek” sözcüğünde ünsüz yumuşaması vardır.
    visual: { kind: table, headers: [Yalın, Ünlüden önce], rows: [[his, hissetmek], [af, affetmek], [hak, hakkı], [zan, zannetmek]], highlight: [his] }
  - id: rssmijjj
    front: “Dar” sözcüğünden “daracık” oluşurken hangi ses olayı meydana gelir?
    back: Ünlü türemesi
    explanation: Kök ile küçültme eki arasında, ikisinde de bulunmayan bir a sesi belirir.
    trueStatement: “Daracık” sözcüğünde ünlü türemesi vardır.
    falseStatement: “Daracık” sözcüğünde ünlü daralması vardır.
    visual:
      kind: sentence
      parts: [{ text: dar, label: kök }, { text: -a, label: türeyen ünlü }, { text: -cık, label: ek }]
      highlight: [-a]
      caption: daracık
  - id: awis9k11
    front: “Ben” ve “sen” zamirleri yönelme eki aldığında köklerinde hangi ses olayı görülür?
    back: Ünlü değişimi
    explanation: Kökteki ince e kalınlaşır. “Bene, sene” yerine “bana, sana” denir.
    trueStatement: “Bana” sözcüğünde kökteki ince ünlü kalınlaşmıştır.
    falseStatement: “Bana” sözcüğünde kökteki geniş ünlü daralmıştır.
    visual: { kind: table, headers: [Kök ve ek, Sonuç], rows: [[ben + e, bana], [sen + e, sana]] }
  - id: ioga68gr
    front: “Kapıyı” sözcüğünde iki ünlünün arasına giren “y” sesine ne ad verilir?
    back: Kaynaştırma ünsüzü
    explanation: Türkçe sözcüklerde iki ünlü yan yana gelmez. Araya giren sesler “yaşasın” sözüyle hatırlanır.
    trueStatement: “Kapıyı” sözcüğündeki “y” kaynaştırma ünsüzüdür.
    falseStatement: “Kapıyı” sözcüğündeki “y” kökün son ünsüzüdür.
    visual: { shared: buffer-consonants, highlight: [y] }
  - id: upajywmz
    front: “Dün akşam” sözünün “dü-nak-şam” diye okunmasına ne denir?
    back: Ulama
    explanation: Ünsüzle biten sözcük, ünlüyle başlayan sözcüğe söyleyişte bağlanır. Bu, yazıda gösterilmez.
    trueStatement: “Dün akşam” sözünde ulama yapılabilir.
    falseStatement: “Bu akşam” sözünde ulama yapılabilir.
    visual: { kind: sentence, parts: [{ text: Dün, label: ünsüzle biter }, { text: akşam, label: ünlüyle başlar }] }
  - id: w3jj4d5c
    front: “Kaybolmak” sözcüğünde hangi iki ses olayı birlikte görülür?
    back: Ünlü düşmesi ve ünsüz yumuşaması
    explanation: “Kayıp” sözcüğündeki ı yitirilmiş, sondaki p de b olmuştur.
    trueStatement: “Kaybolmak” sözcüğünde hem ünlü düşmesi hem yumuşama vardır.
    falseStatement: “Kaybolmak” sözcüğünde hem ünlü daralması hem sertleşme vardır.
    visual: { shared: vowel-loss, highlight: [Yardımcı fiille] }
  - id: jvk5qtpn
    front: “Seçtiği” sözcüğünde ünsüzlerle ilgili hangi iki ses olayı vardır?
    back: Benzeşme ve yumuşama
    explanation: “-dik” ekinin başındaki d, ç yüzünden t olur. Sonundaki k ise ünlüden önce ğ’ye döner.
    trueStatement: “Seçtiği” sözcüğünde hem benzeşme hem yumuşama vardır.
    falseStatement: “Seçtiği” sözcüğünde hem ünsüz düşmesi hem türemesi vardır.
    visual: { kind: steps, steps: [seç + dik + i, 'seçtik + i (d → t)', 'seçtiği (k → ğ)'] }
  - id: ks7awghk
    front: “Geliyor, okuyor, anlıyor” sözcüklerinden hangisinde ünlü daralması vardır?
    back: Anlıyor
    explanation: Fiili mastar hâline getirin. Yalnızca “anlamak” fiilinin gövdesi geniş ünlüyle biter.
    trueStatement: “Anlıyor” sözcüğünde geniş bir ünlü daralmıştır.
    falseStatement: “Geliyor” sözcüğünde geniş bir ünlü daralmıştır.
    visual: { kind: table, headers: [Sözcük, Açılımı, Durum], rows: [[anlıyor, anla + yor, Daralma], [geliyor, gel + i + yor, Yardımcı ünlü], [okuyor, oku + yor, Ünlü zaten dar]], highlight: [anlıyor] }
  - id: f2mwmsft
    front: “Gelmiyor” sözcüğünde daralan ünlü hangi eke aittir?
    back: Olumsuzluk ekine
    explanation: “Geliyor” sözcüğünde daralma yoktur ama olumsuzunda “-me” eki “-mi” biçimine girer.
    trueStatement: “Gelmiyor” sözcüğünde olumsuzluk ekinin ünlüsü daralmıştır.
    falseStatement: “Gelmiyor” sözcüğünde fiil kökünün ünlüsü daralmıştır.
    visual:
      kind: sentence
      parts: [{ text: gel, label: kök }, { text: -mi, label: '-me → -mi' }, { text: -yor, label: şimdiki zaman }]
      highlight: [-mi]
      caption: gelmiyor
  - id: u099qkzr
    front: “-yor” eki almadan da, “y” sesinin etkisiyle yazıda daralan iki fiil hangileridir?
    back: Demek ve yemek
    explanation: “Diyecek, yiyen” doğrudur. “Başlayacak, bekleyen” gibi sözcüklerde ise daralma yazılmaz.
    trueStatement: “Diyecek” sözcüğünde “-yor” eki olmadan daralma gerçekleşmiştir.
    falseStatement: “Bekleyecek” sözcüğünde “-yor” eki olmadan daralma gerçekleşmiştir.
    visual: { kind: table, headers: [Kök ve ek, Yazılış], rows: [[de + y + ecek, diyecek], [ye + y + en, yiyen], [bekle + y + en, bekleyen]], highlight: [de + y + ecek, ye + y + en] }
  - id: sjisyzjm
    front: “Sararmak” fiili türetilirken kökteki hangi ses düşmüştür?
    back: “Sarı”nın sonundaki ı
    explanation: Ünlü düşmesi yapım eki alırken de olur. “İlerlemek” ve “koklamak” da böyledir.
    trueStatement: “Sararmak” sözcüğü türetilirken ünlü düşmesi olmuştur.
    falseStatement: “Sararmak” sözcüğü türetilirken ünsüz düşmesi olmuştur.
    visual: { shared: vowel-loss, highlight: [Türetmede] }
  - id: drkldba9
    front: Ünlü düşmesine uğramış “kahvaltı” sözcüğünün açılımı nedir?
    back: Kahve + altı
    explanation: Birleşirken iki ünlü yan yana gelmiş, ilki yitirilmiştir. Bu olaya aşınma da denir.
    trueStatement: “Kahvaltı” sözcüğü birleşirken bir ünlüsünü yitirmiştir.
    falseStatement: “Kahvaltı” sözcüğü birleşirken bir ünsüzünü yitirmiştir.
    visual: { shared: vowel-loss, highlight: [Birleşmede] }
  - id: as0q4jvw
    front: “Yükselmek” fiilinde, türediği sözcüğün hangi sesi yitirilmiştir?
    back: “Yüksek”in sonundaki k
    explanation: “-l” yapım eki gelince son ünsüz düşer. “Alçalmak” ve “küçülmek” de aynı yolla oluşur.
    trueStatement: “Yükselmek” fiili türetilirken bir ünsüz düşmüştür.
    falseStatement: “Yükselmek” fiili türetilirken bir ünsüz ikizleşmiştir.
    visual: { kind: table, headers: [Ad, Fiil], rows: [[yüksek, yükselmek], [alçak, alçalmak], [seyrek, seyrelmek]], highlight: [yüksek] }
  - id: q0pyoi4h
    front: “Renk” sözcüğüne ünlüyle başlayan ek gelince sondaki “k” hangi sese dönüşür?
    back: g sesine
    explanation: Önünde n bulunan k, ğ’ye dönüşmez. “Ahengi” ve “çelengi” de böyledir.
    trueStatement: “Renk” sözcüğünün son ünsüzü yumuşayınca “g” olur.
    falseStatement: “Renk” sözcüğünün son ünsüzü yumuşayınca “ğ” olur.
    visual: { shared: voicing, highlight: [nk → ng] }
  - id: cib4am5u
    front: “Dolap, hukuk, yaprak” sözcüklerinden hangisi ünlüyle başlayan ek aldığında yumuşamaz?
    back: Hukuk
    explanation: Bazı alıntı sözcükler bu kurala uymaz. “Sanatı, devleti, evrakı” da böyledir.
    trueStatement: “Hukukun” sözcüğü ünsüz yumuşaması kuralına aykırıdır.
    falseStatement: “Yaprağın” sözcüğü ünsüz yumuşaması kuralına aykırıdır.
    visual: { kind: comparison, columns: [{ title: Yumuşar, items: [dolabı, yaprağı] }, { title: Yumuşamaz, items: [hukuku, sanatı, devleti] }], highlight: [Yumuşamaz] }
  - id: osgjf8aq
    front: Tek heceli “top, saç, kap, ip” sözcüklerinden hangisinin son ünsüzü ünlüden önce yumuşar?
    back: Kap (kabı)
    explanation: Tek heceli sözcüklerin çoğu yumuşamaz. “Dip, uç, yurt” gibi bazıları ise yumuşar.
    trueStatement: “Su kabı” sözünde tek heceli bir sözcük yumuşamıştır.
    falseStatement: “Futbol topu” sözünde tek heceli bir sözcük yumuşamıştır.
    visual: { kind: comparison, columns: [{ title: Yumuşayan, items: [kabı, dibi, ucu] }, { title: Yumuşamayan, items: [topu, saçı, ipi] }], highlight: [Yumuşayan] }
  - id: q131982y
    front: “Zonguldak’a” sözcüğündeki yumuşama yazıda ve söyleyişte nasıl ele alınır?
    back: Söylenir ama yazılmaz
    explanation: Özel adın biçimi yazıda korunur. Sözcük “Zonguldağa” diye okunur.
    trueStatement: Özel adlardaki ünsüz yumuşaması yazıda gösterilmez.
    falseStatement: Özel adlardaki ünsüz yumuşaması kesmeden önce yazıda gösterilir.
    visual: { kind: comparison, columns: [{ title: Yazılış, items: [Zonguldak’a, Sinop’a] }, { title: Söyleyiş, items: [Zonguldağa, Sinoba] }] }
  - id: u9ph9ixb
    front: “Fıstıkçı Şahap” sözündeki ünsüzler hangi ünsüz grubunu oluşturur?
    back: Sert (ötümsüz) ünsüzleri
    explanation: Bu sekiz ses çıkarılırken ses telleri titreşmez. Benzeşme yalnızca bunlardan sonra olur.
    trueStatement: F, s, t, k, ç, ş, h ve p sert ünsüzlerdir.
    falseStatement: F, s, t, k, ç, ş, h ve p yumuşak ünsüzlerdir.
    visual: { kind: comparison, columns: [{ title: Sert, items: ['ç, f, h, k', 'p, s, ş, t'] }, { title: Yumuşak, items: ['b, c, d, g, ğ', 'j, l, m, n', 'r, v, y, z'] }], highlight: [Sert] }
  - id: x9br8okk
    front: “1923” sayısına bulunma eki, ünsüz benzeşmesine uygun olarak nasıl eklenir?
    back: 1923’te
    explanation: Ek, sayının okunuşuna uyar. “Üç” sert ünsüzle bittiği için ekin başı da sertleşir.
    trueStatement: “1923’te” yazımında ek, sayının okunuşuna göre sertleşmiştir.
    falseStatement: “1920’de” yazımında ek, sayının okunuşuna göre sertleşmiştir.
    visual: { kind: steps, steps: ['Son sözcük: üç', ç sert ünsüzdür, '-de eki -te olur: 1923’te'] }
  - id: v5ga5luz
    front: “Seçkin” sözcüğündeki yapım ekinin benzeşmeye uğramadan önceki biçimi nedir?
    back: “-gin”
    explanation: Aynı ek “bilgin” ve “gezgin” sözcüklerinde yumuşak ünsüzden sonra değişmeden kalır.
    trueStatement: “Seçkin” sözcüğünde ekin başındaki g sertleşmiştir.
    falseStatement: “Seçkin” sözcüğünde ekin başındaki d sertleşmiştir.
    visual: { shared: devoicing, highlight: [g → k] }
  - id: gld02vr2
    front: “Üçgen, üçte, üçtü” sözcüklerinden hangisi ünsüz benzeşmesine aykırıdır?
    back: Üçgen
    explanation: “-gen” sert ünsüzden sonra da değişmez. “Dörtgen” ve “beşgen” de böyle yazılır.
    trueStatement: “Üçgen” sözcüğünde sert ünsüzden sonra sertleşme olmamıştır.
    falseStatement: “Üçte” sözcüğünde sert ünsüzden sonra sertleşme olmamıştır.
    visual: { kind: comparison, columns: [{ title: Uyan, items: [üçte, üçtü] }, { title: Aykırı, items: [üçgen, dörtgen, beşgen] }], highlight: [Aykırı] }
  - id: ee6km9u9
    front: Bir sözcükteki ünlülerin hep kalın ya da hep ince olması kuralına ne denir?
    back: Büyük ünlü uyumu
    explanation: İlk hecedeki ünlü belirleyicidir. Kurala kalınlık-incelik uyumu da denir.
    trueStatement: Büyük ünlü uyumu, ünlülerin kalınlık ve inceliğiyle ilgilidir.
    falseStatement: Büyük ünlü uyumu, ünlülerin düzlük ve yuvarlaklığıyla ilgilidir.
    visual: { kind: comparison, columns: [{ title: Kalın ünlüler, items: ['a, ı, o, u', okullarımız] }, { title: İnce ünlüler, items: ['e, i, ö, ü', gözlerimiz] }] }
  - id: zyjfuey3
    front: “Çiçek, kardeş, oduncu” sözcüklerinden hangisi büyük ünlü uyumuna uymaz?
    back: Kardeş
    explanation: Türkçe olduğu hâlde zamanla değişerek uyumdan çıkmıştır. “Anne” ve “elma” da böyledir.
    trueStatement: “Kardeş” Türkçe olduğu hâlde büyük ünlü uyumuna uymaz.
    falseStatement: “Oduncu” Türkçe olduğu hâlde büyük ünlü uyumuna uymaz.
    visual:
      kind: sentence
      parts: [{ text: kar, label: 'a: kalın' }, { text: deş, label: 'e: ince' }]
      caption: kardeş
  - id: birlt53a
    front: “Koşarken” sözcüğünde büyük ünlü uyumunu bozan ek hangisidir?
    back: “-ken”
    explanation: Bu ekin kalın biçimi yoktur. “-yor, -leyin, -mtırak” da ünlüsünü değiştirmeyen eklerdendir.
    trueStatement: “Koşarken” sözcüğünde uyumu “-ken” eki bozar.
    falseStatement: “Koşarken” sözcüğünde uyumu “-ar” eki bozar.
    visual: { kind: table, headers: [Ek, Uyumsuz örnek], rows: [['-ken', koşarken], ['-yor', geliyor], ['-leyin', sabahleyin], ['-mtırak', yeşilimtırak], ['-ki', akşamki]], highlight: ['-ken'] }
  - id: klgxwa7z
    front: Küçük ünlü uyumuna göre düz bir ünlüden sonraki hecede hangi ünlüler bulunabilir?
    back: a, e, ı, i
    explanation: Düz ünlüyü yine düz ünlü izler. Her ünlü, hemen önceki hecenin ünlüsüyle karşılaştırılır.
    trueStatement: Küçük ünlü uyumunda düz ünlüden sonra düz ünlü gelir.
    falseStatement: Küçük ünlü uyumunda düz ünlüden sonra yuvarlak ünlü gelir.
    visual: { shared: labial-harmony, highlight: [Düz ünlüden sonra] }
  - id: wri8jm04
    front: Küçük ünlü uyumuna göre yuvarlak bir ünlüyü hangi iki ünlü grubu izleyebilir?
    back: Düz geniş veya dar yuvarlak
    explanation: “Orman” sözcüğünde o’yu a, “gözlük” sözcüğünde ö’yü ü izler. İkisi de kurala uyar.
    trueStatement: Küçük ünlü uyumunda yuvarlak ünlüyü a, e, u veya ü izler.
    falseStatement: Küçük ünlü uyumunda yuvarlak ünlüyü ı, i, o veya ö izler.
    visual: { shared: labial-harmony, highlight: [Yuvarlak ünlüden sonra] }
  - id: xicoyezs
    front: “Yağmur” sözcüğü iki ünlü uyumundan hangisine aykırıdır?
    back: Küçük ünlü uyumuna
    explanation: İki ünlüsü de kalındır ama düz a’dan sonra yuvarlak u gelmiştir. “Çamur” ve “kavun” da böyledir.
    trueStatement: “Yağmur” büyük ünlü uyumuna uyar, küçük ünlü uyumuna uymaz.
    falseStatement: “Yağmur” küçük ünlü uyumuna uyar, büyük ünlü uyumuna uymaz.
    visual:
      kind: sentence
      parts: [{ text: yağ, label: 'a: kalın, düz' }, { text: mur, label: 'u: kalın, yuvarlak' }]
      caption: yağmur
  - id: zr2fpida
    front: Birleşik olmayan Türkçe kökenli sözcüklerde, “-yor” eki dışında yalnızca ilk hecede bulunan iki ünlü hangileridir?
    back: o ve ö
    explanation: Bu yüzden “doktor, horoz, şoför” gibi sözcüklerin alıntı olduğu anlaşılır.
    trueStatement: “Doktor” sözcüğünün ikinci hecesindeki o, alıntı olduğunu gösterir.
    falseStatement: “Orman” sözcüğünün ilk hecesindeki o, alıntı olduğunu gösterir.
    visual: { shared: vowel-classes, highlight: [Yuvarlak geniş] }
  - id: vshh1kb8
    front: Türkçedeki sekiz ünlüden hangisi hem ince hem düz hem de dardır?
    back: i ünlüsü
    explanation: Her ünlü dilin konumu, dudakların biçimi ve ağız açıklığına göre üç özellik taşır.
    trueStatement: “İ” ünlüsü ince, düz ve dar bir ünlüdür.
    falseStatement: “E” ünlüsü ince, düz ve dar bir ünlüdür.
    visual: { shared: vowel-classes, highlight: [Düz dar] }
  - id: tpiur43k
    front: “Saklambaç” sözcüğünde gövdedeki “n” sesinin “m” olmasına hangi ünsüz yol açar?
    back: Ardından gelen b
    explanation: Dudak ünsüzü, önündeki sesi kendine benzetir. Buna gerileyici benzeşme denir.
    trueStatement: “Saklambaç” sözcüğünde n sesi, b’nin etkisiyle m olmuştur.
    falseStatement: “Saklambaç” sözcüğünde n sesi, k’nin etkisiyle m olmuştur.
    visual: { kind: steps, steps: [saklan + baç, 'n, b’den önce m olur', saklambaç] }
  - id: hsrl8ecr
    front: “Kirpik” yerine “kiprik”, “yalnız” yerine “yanlız” denmesi hangi ses olayıdır?
    back: Göçüşme (yer değiştirme)
    explanation: Komşu iki ünsüzün sırası karışır. Bu söyleyişler yazıya geçirilirse yazım yanlışı olur.
    trueStatement: “Kirpik” yerine “kiprik” denmesi göçüşme örneğidir.
    falseStatement: “Kirpik” yerine “kiprik” denmesi ulama örneğidir.
    visual: { kind: table, headers: [Doğru, Göçüşmeli söyleyiş], rows: [[kirpik, kiprik], [yalnız, yanlız], [kibrit, kirbit]] }
  - id: jtjpr1sh
    front: “Sapasağlam” sözcüğünde pekiştirme sırasında türeyen ünlü hangi hecededir?
    back: İkinci hecede (pa)
    explanation: Beklenen biçim “sapsağlam”dır. “Yapayalnız” ve “güpegündüz” de fazladan bir ünlü alır.
    trueStatement: “Sapasağlam” sözcüğünde pekiştirme sırasında ünlü türemiştir.
    falseStatement: “Masmavi” sözcüğünde pekiştirme sırasında ünlü türemiştir.
    visual:
      kind: sentence
      parts: [{ text: sap, label: pekiştirme }, { text: a, label: türeyen ünlü }, { text: sağlam }]
      highlight: [a]
      caption: sapasağlam
  - id: tk62jwep
    front: “Yedişer” ve “beşer” sözcüklerinden hangisindeki “ş” kaynaştırma ünsüzüdür?
    back: Yedişer
    explanation: “Beş” sözcüğünün ş’si köke aittir. Üleştirme eki, ünlüyle biten sayıya bağlanırken araya ş girer.
    trueStatement: “Yedişer” sözcüğündeki ş, iki ünlüyü kaynaştırır.
    falseStatement: “Beşer” sözcüğündeki ş, köke sonradan eklenmiştir.
    visual: { kind: comparison, columns: [{ title: yedi-ş-er, items: [Kök ünlüyle biter, ş kaynaştırır] }, { title: beş-er, items: [Kök ünsüzle biter, ş köke aittir] }], highlight: [yedi-ş-er] }
  - id: z4dwhv6w
    front: “Çocuk, annesini bekliyor.” cümlesinde ilk iki sözcük arasında ulama yapılmasını ne engeller?
    back: Aradaki virgül
    explanation: Noktalama işareti durak gerektirir. Durulan yerde sesler birbirine bağlanamaz.
    trueStatement: Aralarında virgül bulunan iki sözcük arasında ulama yapılmaz.
    falseStatement: İki sözcük arasında ulama yapılması için virgül gerekir.
    visual: { kind: sentence, parts: [{ text: 'Çocuk,', label: 'durak: ulama yok' }, { text: annesini bekliyor. }] }
  - id: ggnq2gho
    front: “Omuz omuza” ikilemesinde, “omzu” sözcüğünde görülen hangi ses olayı gerçekleşmez?
    back: Orta hece ünlüsünün düşmesi
    explanation: İkilemelerde sözcüğün biçimi korunur. “Burun buruna” da böyledir.
    trueStatement: “Omuz omuza” ikilemesinde ikinci sözcüğün ünlüsü korunur.
    falseStatement: “Omuz omuza” ikilemesinde ikinci sözcüğün ünlüsü daralır.
    visual: { kind: comparison, columns: [{ title: Tek başına, items: [omzu, burnu] }, { title: İkilemede, items: [omuz omuza, burun buruna] }], highlight: [İkilemede] }
  - id: r82ki7vd
    front: “Reddetmek” sözcüğünde ünsüz türemesine hangi ses olayı eşlik eder?
    back: t’nin d’ye yumuşaması
    explanation: Sözcüğün yalın biçimi “ret”tir. Son ünsüz hem değişir hem de ikizleşir.
    trueStatement: “Reddetmek” sözcüğünde türemeyle birlikte yumuşama vardır.
    falseStatement: “Reddetmek” sözcüğünde türemeyle birlikte daralma vardır.
    visual: { kind: steps, steps: [ret + etmek, t yumuşar ve ikizleşir, reddetmek] }
  - id: sshd9v2l
    front: “Elli, sessiz, affı” sözcüklerinden hangisindeki çift ünsüz, türeme sonucunda oluşmuştur?
    back: Affı
    explanation: “Sessiz” sözcüğünde kökün sonu ile ekin başı aynı sestir. Her çift ünsüz türeme değildir.
    trueStatement: “Affı” sözcüğündeki ikinci f, türemiş bir ünsüzdür.
    falseStatement: “Sessiz” sözcüğündeki ekin s’si, türemiş bir ünsüzdür.
    visual: { kind: table, headers: [Sözcük, Açılımı, Durum], rows: [[affı, af + ı, Türeme], [sessiz, ses + siz, Kök ve ek], [elli, elli, Kökte var]], highlight: [affı] }
  - id: uy03imti
    front: “Saat” sözcüğü kalın ünlülü göründüğü hâlde çoğul ekini hangi biçimde alır?
    back: Saatler
    explanation: Son ünsüzü ince okunan bazı alıntı sözcükler ince ünlülü ek alır. “Harfler, roller” de böyledir.
    trueStatement: “Saat” ve “harf” sözcükleri ince ünlülü ek alır.
    falseStatement: “Saat” ve “harf” sözcükleri kalın ünlülü ek alır.
    visual: { kind: table, headers: [Sözcük, Ekli biçim], rows: [[saat, saatler], [harf, harfler], [rol, rolü], [kalp, kalbi]], highlight: [saat] }
  - id: w0jh925d
    front: “İlkokul” sözcüğü hecelerine nasıl ayrılır?
    back: il-ko-kul
    explanation: İki ünlü arasındaki ünsüzlerin sonuncusu, sonraki ünlüyle hece kurar. Birleşik sözcükte de böyledir.
    trueStatement: “İlkokul” sözcüğü “il-ko-kul” biçiminde hecelenir.
    falseStatement: “İlkokul” sözcüğü “ilk-o-kul” biçiminde hecelenir.
    visual:
      kind: sentence
      parts: [{ text: il, label: 1. hece }, { text: ko, label: 2. hece }, { text: kul, label: 3. hece }]
      caption: ilkokul
  - id: c2wip9jr
    front: “Bekleyen” yerine “bekliyen” yazan kişi, hangi yanlışı yapmış olur?
    back: Söyleyişteki daralmayı yazıya geçirmek
    explanation: Çok heceli fiillerde kaynaştırma ünsüzü y’den önceki geniş ünlü yazıda korunur.
    trueStatement: “Anlamayan” sözcüğünde y’den önceki geniş ünlü yazıda korunur.
    falseStatement: “Anlamayan” sözcüğünde y’den önceki geniş ünlü yazıda daralmalıdır.
    visual: { kind: comparison, columns: [{ title: Doğru, items: [bekleyen, anlamayan] }, { title: Yanlış, items: [bekliyen, anlamıyan] }], highlight: [Doğru] }
