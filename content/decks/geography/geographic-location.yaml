title: Coğrafi Konum
icon: compass
levels: [P3, P93, P94]
sortIndex: 10
sharedVisuals:
  extent:
    kind: table
    headers: [Özellik, Değer]
    rows:
      - [Paraleller, 36°–42° kuzey]
      - [Kuzey–güney uzaklığı, 6 × 111 = 666 km]
      - [Meridyenler, 26°–45° doğu]
      - [Yerel saat farkı, 19 × 4 = 76 dakika]
  northward:
    kind: table
    headers: [Özellik, Kuzeye gidildikçe]
    rows:
      - [Güneş ışını açısı, Küçülür]
      - [Öğle gölgesi, Uzar]
      - [Çizgisel hız, Azalır]
      - [Alaca karanlık, Uzar]
      - [Yer çekimi, Artar]
      - [Meridyen aralığı, Daralır]
      - [Gece–gündüz süre farkı, Artar]
      - [Kalıcı kar sınırı, Alçalır]
  seasons:
    kind: timeline
    events:
      - { date: 21 Mart, label: İlkbahar ekinoksu }
      - { date: 21 Haziran, label: Yaz gün dönümü }
      - { date: 23 Eylül, label: Sonbahar ekinoksu }
      - { date: 21 Aralık, label: Kış gün dönümü }
  daylight:
    kind: table
    headers: [Dönem, Gündüzler, Daha uzun olan]
    rows:
      - [21 Mart–21 Haziran, Uzar, Gündüz]
      - [21 Haziran–23 Eylül, Kısalır, Gündüz]
      - [23 Eylül–21 Aralık, Kısalır, Gece]
      - [21 Aralık–21 Mart, Uzar, Gece]
  locationTypes:
    kind: comparison
    columns:
      - { title: Mutlak konum, items: [Enlem ve boylama dayanır, Dört mevsim, Yerel saat farkı] }
      - { title: Göreceli konum, items: [Çevresel özelliklere dayanır, Yükselti ve denizler, Komşular ve ticaret yolları] }
  midLatitude:
    kind: hierarchy
    root: Orta kuşakta olmanın sonuçları
    children:
      - { label: Dört mevsim, detail: Işın açısı yıl içinde belirgin değişir }
      - { label: Batı rüzgârları, detail: 30°–60° enlemleri arasında eser }
      - { label: Cephe yağışları, detail: Sıcak ve soğuk hava karşılaşır }
      - { label: Akdeniz iklimi, detail: 30°–40° enlemlerinde yaygındır }
cards:
  - id: ggg8kagd
    front: Türkiye hangi paraleller arasında yer alır?
    back: 36°–42° kuzey paralelleri
    explanation: Bu aralık Türkiye’yi Kuzey Yarım Küre’ye ve orta kuşağa yerleştirir.
    trueStatement: Türkiye 36°–42° kuzey paralelleri arasındadır.
    falseStatement: Türkiye 26°–45° kuzey paralelleri arasındadır.
    visual: { shared: extent, highlight: [Paraleller] }
  - id: gnh682jb
    front: Türkiye’nin batı ve doğu sınırları yaklaşık olarak hangi meridyenlere denk gelir?
    back: 26° ve 45° doğu meridyenleri
    explanation: Ülkenin tamamı Greenwich’in doğusunda olduğundan yerel saati Londra’dan ileridir.
    trueStatement: Türkiye 26°–45° doğu meridyenleri arasındadır.
    falseStatement: Türkiye 26°–45° batı meridyenleri arasındadır.
    visual: { shared: extent, highlight: [Meridyenler] }
  - id: yyaroyj3
    front: Türkiye’nin en doğusu ile en batısı arasındaki yerel saat farkı kaç dakikadır?
    back: 76 dakika
    explanation: Ardışık iki meridyen arası 4 dakikadır; iki uç arasında 19 meridyen farkı vardır.
    trueStatement: Türkiye’nin doğu ve batı uçları arasında 76 dakika yerel saat farkı vardır.
    falseStatement: Türkiye’nin doğu ve batı uçları arasında 24 dakika yerel saat farkı vardır.
    visual: { kind: formula, lines: ['45° − 26° = 19°', '19 · 4 = 76 dakika'] }
  - id: tgj8lsyp
    front: Türkiye’nin en kuzeyinden ve en güneyinden geçen paraleller arası yaklaşık kaç kilometredir?
    back: 666 km
    explanation: Ardışık iki paralel arası yaklaşık 111 km’dir; Türkiye 6 derecelik bir aralığa yayılır.
    trueStatement: Türkiye’yi sınırlayan paraleller arasında yaklaşık 666 km vardır.
    falseStatement: Türkiye’yi sınırlayan paraleller arasında yaklaşık 2.109 km vardır.
    visual: { kind: formula, lines: ['42° − 36° = 6°', '6 · 111 = 666 km'] }
  - id: m1xa2ou1
    front: Türkiye’de yıl içinde dört mevsimin belirgin yaşanması hangi kuşakta bulunmasının sonucudur?
    back: Orta (ılıman) kuşak
    explanation: Bu enlemlerde güneş ışınlarının geliş açısı ve gündüz süresi yıl içinde belirgin değişir.
    trueStatement: Türkiye’de dört mevsimin belirgin olması orta kuşakta yer almasındandır.
    falseStatement: Türkiye’de dört mevsimin belirgin olması denizlerle çevrili olmasındandır.
    visual: { shared: midLatitude, highlight: [Dört mevsim] }
  - id: dhy41y5z
    front: Aynı gün Antalya’da denize girilirken Toroslarda kayak yapılabilmesi hangi konum türüyle açıklanır?
    back: Göreceli (özel) konum
    explanation: Aynı anda farklı mevsim özellikleri görülmesi yükseltinin kısa mesafede değişmesindendir.
    trueStatement: Antalya’da aynı gün farklı mevsim özellikleri görülmesi göreceli konumla ilgilidir.
    falseStatement: Antalya’da aynı gün farklı mevsim özellikleri görülmesi boylam farkıyla ilgilidir.
    visual: { shared: locationTypes, highlight: [Göreceli konum] }
  - id: nipore2u
    front: Bir yerin enlem ve boylam dereceleriyle belirtilen konumuna ne denir?
    back: Mutlak (matematik) konum
    explanation: Koordinatlara dayanır; ticaret yolları ve komşular gibi zamanla değişen özellikleri içermez.
    trueStatement: Enlem ve boylamla belirtilen konum mutlak konumdur.
    falseStatement: Enlem ve boylamla belirtilen konum göreceli konumdur.
    visual: { shared: locationTypes, highlight: [Mutlak konum] }
  - id: snviihyg
    front: Türkiye 2016’dan beri yıl boyunca hangi meridyenin yerel saatini ulusal saat olarak kullanır?
    back: 45° doğu meridyeni
    explanation: Yaz saati kalıcı olmuştur (UTC+3). Daha önce kışın 30° doğu meridyeninin saati kullanılırdı.
    trueStatement: Türkiye’nin ulusal saati yıl boyunca 45° doğu meridyenine göredir.
    falseStatement: Türkiye’nin ulusal saati yıl boyunca 30° doğu meridyenine göredir.
    visual: { kind: table, headers: [Meridyen, Saat, Kullanım], rows: [[30° doğu, UTC+2, Eski kış saati], [45° doğu, UTC+3, 2016’dan beri yıl boyu]], highlight: [45° doğu] }
  - id: htflmik5
    front: Türkiye’nin en kuzey noktası olan İnceburun hangi ildedir?
    back: Sinop
    explanation: Yaklaşık 42° kuzey enlemindeki bu burun, ülkenin Ekvator’a en uzak noktasıdır.
    trueStatement: Türkiye’nin en kuzey noktası Sinop’tadır.
    falseStatement: Türkiye’nin en kuzey noktası Artvin’dedir.
    visual: { kind: map, provinces: [Sinop], markers: [{ label: İnceburun, lat: 42.1, lon: 34.95 }] }
  - id: cuap398p
    front: Türkiye’nin Ekvator’a en yakın noktası hangi ildedir?
    back: Hatay
    explanation: En güney uç Yayladağı ilçesindedir; öğle güneşi en büyük açıyla burada gelir.
    trueStatement: Türkiye’nin en güney noktası Hatay’dadır.
    falseStatement: Türkiye’nin en güney noktası Mersin’dedir.
    visual: { kind: map, provinces: [Hatay], markers: [{ label: Yayladağı, lat: 35.9, lon: 36.06 }] }
  - id: d7k5ynhp
    front: Türkiye’de yerel saatin en ileri olduğu Dilucu hangi ildedir?
    back: Iğdır
    explanation: Dünya batıdan doğuya döndüğü için en doğudaki noktada öğle vakti en erken yaşanır.
    trueStatement: Türkiye’nin en doğu noktası Iğdır’dadır.
    falseStatement: Türkiye’nin en doğu noktası Kars’tadır.
    visual: { kind: map, provinces: [Iğdır], markers: [{ label: Dilucu, lat: 39.65, lon: 44.8 }] }
  - id: vrfbmn2s
    front: Türkiye’nin en batı noktası hangi ada üzerindedir?
    back: Gökçeada
    explanation: Çanakkale’ye bağlı bu ada, yerel saatin en geri olduğu yer ve ülkenin en büyük adasıdır.
    trueStatement: Türkiye’nin en batı noktası Gökçeada’dadır.
    falseStatement: Türkiye’nin en batı noktası Bozcaada’dadır.
    visual: { kind: map, provinces: [Çanakkale], markers: [{ label: Gökçeada, lat: 40.16, lon: 25.84 }] }
  - id: hvq27w1f
    front: Türkiye’de dağların hangi yöne bakan yamaçları yıl boyunca daha çok güneş enerjisi alır?
    back: Güneye bakan yamaçları
    explanation: Ülke Yengeç Dönencesi’nin kuzeyindedir; öğle güneşi hep aynı taraftadır. Buna bakı etkisi denir.
    trueStatement: Türkiye’de bakı etkisiyle güney yamaçlar daha çok güneş enerjisi alır.
    falseStatement: Türkiye’de bakı etkisiyle kuzey yamaçlar daha çok güneş enerjisi alır.
    visual: { kind: comparison, columns: [{ title: Güney yamaç, items: [Işın açısı büyük, Kar erken erir, Ürün erken olgunlaşır] }, { title: Kuzey yamaç, items: [Işın açısı küçük, Kar geç erir, Ürün geç olgunlaşır] }], highlight: [Güney yamaç] }
  - id: l7ko4n17
    front: Türkiye’de düz zemine güneş ışınlarının hiçbir zaman dik gelmemesinin nedeni nedir?
    back: Dönencelerin dışında yer alması
    explanation: Işınlar en fazla 23° 27′ enlemine kadar dik gelir; bu yüzden Türkiye’de gölge boyu sıfır olmaz.
    trueStatement: Türkiye dönenceler dışında olduğundan düz zeminde gölge boyu sıfır olmaz.
    falseStatement: Türkiye Doğu Yarım Küre’de olduğundan düz zeminde gölge boyu sıfır olmaz.
    visual: { kind: table, headers: [Yer, Enlem, Dik ışın], rows: [[Türkiye, 36°–42° K, Hiç almaz], [Yengeç Dönencesi, 23° 27′ K, Yılda bir kez], [Ekvator, 0°, Yılda iki kez]], highlight: [Türkiye] }
  - id: hk1zvjz4
    front: Türkiye’de yerel saatle öğle vakti cisimlerin gölgesi hangi yöne düşer?
    back: Kuzeye
    explanation: Öğle güneşi yıl boyunca güneyde görünür; gölge ise ışığın geldiği yönün tersine uzanır.
    trueStatement: Türkiye’de öğle gölgesi yıl boyunca kuzeye düşer.
    falseStatement: Türkiye’de öğle gölgesi yıl boyunca güneye düşer.
    visual: { kind: steps, steps: [Türkiye Yengeç Dönencesi’nin kuzeyindedir, Öğle güneşi güneyde görünür, Gölge kuzeye düşer], highlight: [Gölge kuzeye düşer] }
  - id: yjqmbr3k
    front: Türkiye’de kuzeyden esen rüzgârların sıcaklığı düşürmesi hangi yarım kürede bulunduğunu gösterir?
    back: Kuzey Yarım Küre
    explanation: Kutup yönünden gelen hava soğuk, Ekvator yönünden gelen hava sıcaktır.
    trueStatement: Kuzey rüzgârlarının soğutması Türkiye’nin Kuzey Yarım Küre’de olmasındandır.
    falseStatement: Kuzey rüzgârlarının soğutması Türkiye’nin Doğu Yarım Küre’de olmasındandır.
    visual: { kind: comparison, columns: [{ title: Kuzeyden esenler, items: [Kutup yönünden gelir, Sıcaklığı düşürür] }, { title: Güneyden esenler, items: [Ekvator yönünden gelir, Sıcaklığı artırır] }], highlight: [Kuzeyden esenler] }
  - id: osclfwuk
    front: Türkiye, enlemi gereği hangi sürekli rüzgârların etki alanındadır?
    back: Batı rüzgârları
    explanation: Bu rüzgârlar 30° enleminden 60° enlemine doğru eser; yağış sistemlerini Atlas Okyanusu’ndan taşır.
    trueStatement: Türkiye batı rüzgârları kuşağında yer alır.
    falseStatement: Türkiye alize rüzgârları kuşağında yer alır.
    visual: { shared: midLatitude, highlight: [Batı rüzgârları] }
  - id: m443p5cp
    front: Türkiye’de görülmesi doğrudan orta kuşakta bulunmaya bağlanan yağış oluşum tipi hangisidir?
    back: Cephe yağışı
    explanation: Kutup ve tropikal kökenli hava kütleleri bu kuşakta karşılaşır. Yamaç yağışı ise dağlara bağlıdır.
    trueStatement: Türkiye’de cephe yağışlarının görülmesi mutlak konumun sonucudur.
    falseStatement: Türkiye’de yamaç yağışlarının görülmesi mutlak konumun sonucudur.
    visual: { shared: midLatitude, highlight: [Cephe yağışları] }
  - id: ra53d8xv
    front: Türkiye’de en uzun gündüz hangi tarihte yaşanır?
    back: 21 Haziran
    explanation: Bu tarihte ışınlar Yengeç Dönencesi’ne dik gelir ve Kuzey Yarım Küre’de yaz başlar.
    trueStatement: Türkiye’de yılın en uzun gündüzü 21 Haziran’da yaşanır.
    falseStatement: Türkiye’de yılın en uzun gündüzü 23 Eylül’de yaşanır.
    visual: { shared: seasons, highlight: [Yaz gün dönümü] }
  - id: b3zvzq4t
    front: Türkiye’de öğle gölgesi yıl içindeki en büyük uzunluğuna hangi tarihte ulaşır?
    back: 21 Aralık
    explanation: Işınlar Oğlak Dönencesi’ne dik, Türkiye’ye ise yılın en küçük açısıyla gelir.
    trueStatement: Türkiye’de öğle gölgesi 21 Aralık’ta en uzundur.
    falseStatement: Türkiye’de öğle gölgesi 21 Haziran’da en uzundur.
    visual: { shared: seasons, highlight: [Kış gün dönümü] }
  - id: qg6k0dhb
    front: Türkiye’nin her yerinde gece ile gündüz hangi iki tarihte eşit kabul edilir?
    back: 21 Mart ve 23 Eylül
    explanation: Ekinokslarda ışınlar Ekvator’a dik gelir, aydınlanma çemberi kutup noktalarından geçer.
    trueStatement: Türkiye’de gece ve gündüz 21 Mart ile 23 Eylül’de eşitlenir.
    falseStatement: Türkiye’de gece ve gündüz 21 Haziran ile 21 Aralık’ta eşitlenir.
    visual: { shared: seasons, highlight: [İlkbahar ekinoksu, Sonbahar ekinoksu] }
  - id: giac4cjh
    front: 21 Aralık’ta Sinop’tan Mersin’e giden biri gündüz süresinde nasıl bir değişim gözler?
    back: Gündüz süresi uzar
    explanation: Kışın güneydeki, yazın kuzeydeki yerlerin gündüzü daha uzundur.
    trueStatement: 21 Aralık’ta Mersin’de gündüz, Sinop’takinden uzundur.
    falseStatement: 21 Aralık’ta Sinop’ta gündüz, Mersin’dekinden uzundur.
    visual: { kind: map, provinces: [Sinop, Mersin], paths: [{ label: Gündüz uzar, style: route, points: [[42.0, 35.15], [36.8, 34.63]] }], caption: 21 Aralık’ta güneye gidildikçe gündüz uzar }
  - id: w4cegy3p
    front: Türkiye’de gündüzler hangi tarihler arasında hem gecelerden uzundur hem de kısalmaktadır?
    back: 21 Haziran–23 Eylül
    explanation: Yaz gün dönümünden sonra gündüz kısalır ama ekinoksa kadar 12 saatin üzerinde kalır.
    trueStatement: Türkiye’de ağustosta gündüzler kısalır ama gecelerden uzundur.
    falseStatement: Türkiye’de kasımda gündüzler kısalır ama gecelerden uzundur.
    visual: { shared: daylight, highlight: [21 Haziran–23 Eylül] }
  - id: dy3ms0h3
    front: Türkiye’de gündüzlerin uzadığı hâlde gecelerden kısa kaldığı dönem hangisidir?
    back: 21 Aralık–21 Mart
    explanation: En uzun geceden sonra gündüz uzamaya başlar, geceye ancak ilkbahar ekinoksunda yetişir.
    trueStatement: Türkiye’de şubatta gündüzler uzar ama gecelerden kısadır.
    falseStatement: Türkiye’de mayısta gündüzler uzar ama gecelerden kısadır.
    visual: { shared: daylight, highlight: [21 Aralık–21 Mart] }
  - id: q73le45s
    front: Hatay’dan Sinop’a gidildikçe yıl içindeki gece–gündüz süre farkı nasıl değişir?
    back: Artar
    explanation: Ekvator’da gece ve gündüz hep eşittir; ondan uzaklaştıkça yaz gündüzleri ve kış geceleri uzar.
    trueStatement: Gece–gündüz süre farkı Sinop’ta Hatay’dakinden fazladır.
    falseStatement: Gece–gündüz süre farkı Hatay’da Sinop’takinden fazladır.
    visual: { shared: northward, highlight: [Gece–gündüz süre farkı] }
  - id: hehhz99v
    front: Dünya’nın dönüşünden doğan çizgisel hız Türkiye’de hangi yöne gidildikçe artar?
    back: Güneye
    explanation: Ekvator’a yaklaştıkça paralellerin çevresi büyür; 24 saatte alınan yol uzar.
    trueStatement: Çizgisel hız Antalya’da Zonguldak’takinden fazladır.
    falseStatement: Çizgisel hız Zonguldak’ta Antalya’dakinden fazladır.
    visual: { shared: northward, highlight: [Çizgisel hız] }
  - id: mzsr03yu
    front: Adana, Konya ve Samsun’dan hangisinde alaca karanlık süresi en uzundur?
    back: Samsun
    explanation: Kuzeyde Güneş ufkun altına daha eğik bir yolla indiğinden tan ve gurup daha uzun sürer.
    trueStatement: Samsun’da alaca karanlık Adana’dakinden uzun sürer.
    falseStatement: Adana’da alaca karanlık Samsun’dakinden uzun sürer.
    visual: { kind: map, provinces: [Samsun, Konya, Adana], caption: Kuzeye gidildikçe alaca karanlık uzar }
  - id: ucrew2h5
    front: Deniz seviyesindeki yer çekiminin Sinop’ta Mersin’dekinden fazla olması Dünya’nın hangi şekliyle ilgilidir?
    back: Kutuplardan basık (geoit) şekli
    explanation: Kutuplara yaklaştıkça yerin merkezine uzaklık azalır ve yer çekimi artar.
    trueStatement: Türkiye’de deniz seviyesinde yer çekimi kuzeye doğru artar.
    falseStatement: Türkiye’de deniz seviyesinde yer çekimi güneye doğru artar.
    visual: { shared: northward, highlight: [Yer çekimi] }
  - id: zegvakgm
    front: Türkiye’de güneyden kuzeye gidildikçe ardışık iki meridyen arasındaki uzaklık nasıl değişir?
    back: Azalır
    explanation: Meridyenler kutuplarda birleşir. Aralarındaki zaman farkı ise her enlemde 4 dakikadır.
    trueStatement: İki meridyen arası uzaklık Türkiye’nin kuzeyinde güneyindekinden azdır.
    falseStatement: İki meridyen arası uzaklık Türkiye’nin güneyinde kuzeyindekinden azdır.
    visual: { shared: northward, highlight: [Meridyen aralığı] }
  - id: w7cmpw87
    front: Kalıcı kar sınırının Toroslarda Kaçkarlardakinden yüksekte olmasının temel nedeni nedir?
    back: Enlem farkı
    explanation: Güneyde sıcaklık daha yüksek olduğundan kar ancak daha yukarılarda erimeden kalır.
    trueStatement: Kalıcı kar sınırı Toroslarda Kaçkarlardakinden yüksektedir.
    falseStatement: Kalıcı kar sınırı Kaçkarlarda Toroslardakinden yüksektedir.
    visual: { shared: northward, highlight: [Kalıcı kar sınırı] }
  - id: jwhc482p
    front: Yakın enlemlerdeki İzmir ile Van arasında yıllık ortalama sıcaklığın çok farklı olmasının temel nedeni nedir?
    back: Yükselti farkı
    explanation: İzmir deniz kıyısında, Van yaklaşık 1.700 metrededir. Bu fark göreceli konumun sonucudur.
    trueStatement: Van’ın İzmir’den soğuk olmasında temel etken yükseltidir.
    falseStatement: Van’ın İzmir’den soğuk olmasında temel etken enlemdir.
    visual: { kind: map, provinces: [İzmir, Van], paths: [{ label: Yakın enlem, style: route, points: [[38.42, 27.14], [38.5, 43.38]] }] }
  - id: ezpigzo5
    front: Daha kuzeydeki Sinop’un kışın Ankara’dan ılık olması hangi etkenin enlem etkisini bastırdığını gösterir?
    back: Denizellik (ve az yükselti)
    explanation: Deniz geç soğur ve kıyıyı ılık tutar; Ankara ise denizden uzak ve yüksektedir.
    trueStatement: Sinop’un kışın Ankara’dan ılık olması göreceli konumla açıklanır.
    falseStatement: Sinop’un kışın Ankara’dan ılık olması enlem etkisiyle açıklanır.
    visual: { kind: map, provinces: [Sinop, Ankara], caption: Kıyıdaki Sinop kışın Ankara’dan ılıktır }
  - id: hkwzvne2
    front: Aynı meridyen üzerindeki iki kentte yıl boyunca hangi zaman ölçüsü aynıdır?
    back: Yerel saat
    explanation: Güneş bu kentlerde aynı anda en yüksek noktaya çıkar; gündüz süreleri ise enleme göre değişir.
    trueStatement: Aynı meridyendeki kentlerin yerel saati yıl boyunca aynıdır.
    falseStatement: Aynı meridyendeki kentlerin gündüz süresi yıl boyunca aynıdır.
    visual: { kind: map, provinces: [Samsun, Hatay], paths: [{ label: Aynı meridyen, style: route, points: [[41.3, 36.25], [36.2, 36.25]] }] }
  - id: x2d54am8
    front: İki kentte gündüz süresinin yılın her günü birbirine eşit olması hangi koordinatlarının aynı olduğunu gösterir?
    back: Enlemlerinin
    explanation: Aynı paralelde öğle güneşinin açısı ve çizgisel hız da aynıdır; yerel saat ise farklıdır.
    trueStatement: Aynı paraleldeki kentlerde gündüz süresi aynıdır.
    falseStatement: Aynı paraleldeki kentlerde yerel saat aynıdır.
    visual: { kind: comparison, columns: [{ title: Aynı paralelde ortak, items: [Gündüz süresi, Öğle güneşinin açısı, Çizgisel hız] }, { title: Aynı meridyende ortak, items: [Yerel saat, Öğle vakti] }], highlight: [Aynı paralelde ortak] }
  - id: hy3bh2di
    front: Aynı boylamdaki Samsun ve Hatay’da Güneş hangi günlerde aynı anda doğar?
    back: Ekinokslarda (21 Mart, 23 Eylül)
    explanation: Aydınlanma çemberi yalnızca bu günlerde meridyenlerle çakışır.
    trueStatement: Aynı boylamdaki kentlerde Güneş ekinokslarda aynı anda doğar.
    falseStatement: Aynı boylamdaki kentlerde Güneş gün dönümlerinde aynı anda doğar.
    visual: { kind: table, headers: [Tarih, Güneş önce doğar], rows: [[21 Haziran, Kuzeydeki kentte], [Ekinokslar, İkisinde aynı anda], [21 Aralık, Güneydeki kentte]], highlight: [Ekinokslar] }
  - id: n6nek3xd
    front: 30° doğu meridyeninde yerel saat 12.00 iken 41° doğu meridyeninde yerel saat kaçtır?
    back: '12.44'
    explanation: Meridyen farkı 4 ile çarpılır; doğuda saat ileri olduğu için bulunan süre eklenir.
    trueStatement: 30° doğuda yerel saat 12.00 iken 41° doğuda 12.44’tür.
    falseStatement: 30° doğuda yerel saat 12.00 iken 41° doğuda 11.16’dır.
    visual: { kind: formula, lines: ['41° − 30° = 11°', '11 · 4 = 44 dakika', '12.00 + 44 dk = 12.44'] }
  - id: f5o2cqvn
    front: 27° doğu meridyenindeki bir kentte yerel saat, Türkiye’nin ulusal saatinden kaç dakika geridir?
    back: 72 dakika
    explanation: Ulusal saat 45° doğuya göredir; aradaki 18 meridyenin her biri 4 dakika fark doğurur.
    trueStatement: 27° doğuda yerel saat ulusal saatten 72 dakika geridir.
    falseStatement: 27° doğuda yerel saat ulusal saatten 12 dakika geridir.
    visual: { kind: formula, lines: ['45° − 27° = 18°', '18 · 4 = 72 dakika'] }
  - id: k450yqeq
    front: Edirne, Ankara ve Erzurum’dan hangisinde yerel saat ile ulusal saat arasındaki fark en azdır?
    back: Erzurum
    explanation: Ulusal saatin dayandığı 45° doğu meridyenine yaklaştıkça fark küçülür.
    trueStatement: Yerel saat ile ulusal saat farkı Erzurum’da Edirne’dekinden azdır.
    falseStatement: Yerel saat ile ulusal saat farkı Edirne’de Erzurum’dakinden azdır.
    visual: { kind: map, provinces: [Edirne, Ankara, Erzurum], paths: [{ label: 45° doğu, style: route, points: [[42, 45], [37, 45]] }] }
  - id: fjijgs5i
    front: Türkiye toprakları kuramsal olarak hangi iki saat dilimine yayılır?
    back: 2. ve 3. saat dilimleri
    explanation: Bu dilimlerin merkezleri 30° ve 45° doğudur. Ülkede yine de tek ulusal saat kullanılır.
    trueStatement: Türkiye 2. ve 3. saat dilimlerinde yer alır.
    falseStatement: Türkiye 3. ve 4. saat dilimlerinde yer alır.
    visual: { kind: map, paths: [{ label: 37° 30′ doğu, style: route, points: [[42, 37.5], [36, 37.5]] }], markers: [{ label: 2. dilim, lat: 39, lon: 31 }, { label: 3. dilim, lat: 39, lon: 42 }] }
  - id: tc894r1a
    front: Türkiye’de aynı anda tek ortak saat kullanılabilmesi ülkenin hangi özelliğiyle ilgilidir?
    back: Doğu–batı genişliğinin az olması
    explanation: Rusya ve ABD gibi çok sayıda meridyene yayılan ülkeler birden fazla ortak saat kullanır.
    trueStatement: Türkiye’de tek ortak saatin yetmesi doğu–batı genişliğinin azlığındandır.
    falseStatement: Türkiye’de tek ortak saatin yetmesi kuzey–güney genişliğinin azlığındandır.
    visual: { shared: extent, highlight: [Yerel saat farkı] }
  - id: egt1yeo0
    front: Yakın enlemlerdeki Erzurum’da iftarın Ankara’dan önce yapılması Dünya’nın hangi yönde dönmesinin sonucudur?
    back: Batıdan doğuya
    explanation: Aynı enlemde doğudaki kent Güneş’i önce görür ve orada Güneş daha önce batar.
    trueStatement: Güneş Erzurum’da Ankara’dakinden önce batar.
    falseStatement: Güneş Ankara’da Erzurum’dakinden önce batar.
    visual:
      kind: map
      provinces: [Ankara, Erzurum]
      paths: [{ label: Batıdan doğuya dönüş, style: route, points: [[39.9, 32.85], [39.9, 41.27]] }]
  - id: rbai7zt0
    front: 21 Mart’ta öğle vakti 40° kuzey enlemindeki düz bir zemine güneş ışınları kaç derecelik açıyla gelir?
    back: 50°
    explanation: Ekinoksta ışınlar Ekvator’a dik geldiğinden enlem değeri 90°’den çıkarılır.
    trueStatement: Ekinoksta 40° kuzeye öğle güneşi 50° açıyla gelir.
    falseStatement: Ekinoksta 40° kuzeye öğle güneşi 40° açıyla gelir.
    visual: { kind: figure, description: Güneş ışını yere 50 derecelik açıyla geliyor, points: [{ name: _A, x: 0, y: 0 }, { name: _B, x: 5, y: 0 }, { name: _C, x: 3.21, y: 3.83 }], segments: [{ start: _A, end: _B, label: Zemin }, { start: _A, end: _C, label: Işın, highlighted: true }], angles: [{ points: [_B, _A, _C], label: 50° }] }
  - id: dkdln3pe
    front: Türkiye’nin en uzun kara sınırı hangi ülkeyledir?
    back: Suriye
    explanation: Yaklaşık 900 km’lik sınır Hatay’dan Şırnak’a uzanır ve çoğunlukla düz araziden geçer.
    trueStatement: Türkiye’nin en uzun kara sınırı Suriye iledir.
    falseStatement: Türkiye’nin en uzun kara sınırı İran iledir.
    visual: { kind: map, provinces: [Hatay, Kilis, Gaziantep, Şanlıurfa, Mardin, Şırnak], caption: Suriye sınırındaki iller }
  - id: pxjfdc5d
    front: Türkiye’nin en kısa kara sınırı hangi ülkeyledir?
    back: Azerbaycan (Nahçıvan)
    explanation: Aras Nehri boyunca uzanan bu kısa sınırda Dilucu Sınır Kapısı bulunur.
    trueStatement: Türkiye’nin en kısa kara sınırı Azerbaycan iledir.
    falseStatement: Türkiye’nin en kısa kara sınırı Gürcistan iledir.
    visual: { kind: map, provinces: [Iğdır], markers: [{ label: Nahçıvan sınırı, lat: 39.66, lon: 44.79 }] }
  - id: w39ggecc
    front: Türkiye’nin kara sınırı bulunan kaç komşusu vardır?
    back: Sekiz
    explanation: Rusya, Ukrayna ve Romanya ile kara sınırı yoktur; bunlar Karadeniz üzerinden komşudur.
    trueStatement: Türkiye’nin sekiz ülkeyle kara sınırı vardır.
    falseStatement: Türkiye’nin altı ülkeyle kara sınırı vardır.
    visual: { kind: table, headers: [Yön, Komşular], rows: [[Batı, 'Yunanistan, Bulgaristan'], [Kuzeydoğu, Gürcistan], [Doğu, 'Ermenistan, Azerbaycan, İran'], [Güney, 'Irak, Suriye']] }
  - id: vcg8wdcj
    front: Türkiye’nin üç ülkeyle kara sınırı olan tek ili hangisidir?
    back: Iğdır
    explanation: İl; Ermenistan, Azerbaycan’a bağlı Nahçıvan ve İran ile komşudur.
    trueStatement: Iğdır’ın üç ülkeyle kara sınırı vardır.
    falseStatement: Hakkâri’nin üç ülkeyle kara sınırı vardır.
    visual: { kind: map, provinces: [Iğdır], caption: 'Komşuları Ermenistan, Nahçıvan ve İran' }
  - id: yjfdeq4v
    front: Hem Yunanistan hem Bulgaristan ile kara sınırı olan il hangisidir?
    back: Edirne
    explanation: Kırklareli yalnızca Bulgaristan’a komşudur; Tekirdağ’ın ise ülke sınırı yoktur.
    trueStatement: Edirne hem Yunanistan’a hem Bulgaristan’a komşudur.
    falseStatement: Kırklareli hem Yunanistan’a hem Bulgaristan’a komşudur.
    visual: { kind: map, provinces: [Edirne] }
  - id: cbz3whwn
    front: Türkiye’nin Irak sınırı hangi iki ilin topraklarından geçer?
    back: Şırnak ve Hakkâri
    explanation: Sınır çok dağlıktır. Bu illerden batıdaki Suriye’ye, doğudaki İran’a da komşudur.
    trueStatement: Irak’a komşu iller Şırnak ve Hakkâri’dir.
    falseStatement: Irak’a komşu iller Mardin ve Siirt’tir.
    visual: { kind: map, provinces: [Şırnak, Hakkâri] }
  - id: hpsgexhl
    front: Artvin ve Ardahan illerinin ortak sınır komşusu olan ülke hangisidir?
    back: Gürcistan
    explanation: Türkiye gibi Karadeniz’e kıyısı olan bu ülke, Kafkasya’ya açılan başlıca kara bağlantısıdır.
    trueStatement: Artvin ve Ardahan, Gürcistan’a komşudur.
    falseStatement: Artvin ve Ardahan, Azerbaycan’a komşudur.
    visual: { kind: map, provinces: [Artvin, Ardahan] }
  - id: tifmalls
    front: Türkiye’nin Avrupa kıtasında kalan topraklarına ne ad verilir?
    back: Trakya
    explanation: Ülke alanının yaklaşık %3’üdür; Asya’da kalan büyük kesime Anadolu denir.
    trueStatement: Trakya, Türkiye topraklarının yaklaşık %3’ünü oluşturur.
    falseStatement: Trakya, Türkiye topraklarının yaklaşık %15’ini oluşturur.
    visual: { kind: map, provinces: [Edirne, Kırklareli, Tekirdağ], caption: Tamamı Trakya’da kalan iller }
  - id: w6ol475b
    front: İstanbul dışında hem Asya’da hem Avrupa’da toprağı olan il hangisidir?
    back: Çanakkale
    explanation: İlin Gelibolu Yarımadası Avrupa’da, Biga Yarımadası Asya’dadır.
    trueStatement: Çanakkale’nin iki kıtada toprağı vardır.
    falseStatement: Tekirdağ’ın iki kıtada toprağı vardır.
    visual: { kind: map, provinces: [İstanbul, Çanakkale] }
  - id: pib8qfpr
    front: Türkiye’nin gerçek alanının iz düşüm alanından belirgin biçimde büyük olması neyi gösterir?
    back: Arazinin engebeli olduğunu
    explanation: İz düşüm alanı yeri düz kabul eder; gerçek alan yamaçların yüzeyini de hesaba katar.
    trueStatement: Gerçek alan ile iz düşüm alanı farkı Hakkâri’de Konya Ovası’ndakinden oransal olarak büyüktür.
    falseStatement: Gerçek alan ile iz düşüm alanı farkı Konya Ovası’nda Hakkâri’dekinden oransal olarak büyüktür.
    visual: { kind: figure, description: Dağın iki yamacının toplamı taban uzunluğundan büyüktür, points: [{ name: _A, x: 0, y: 0 }, { name: _B, x: 4, y: 3 }, { name: _C, x: 8, y: 0 }], polygons: [[_A, _B, _C]], segments: [{ start: _A, end: _B, label: Gerçek, highlighted: true }, { start: _B, end: _C, highlighted: true }, { start: _A, end: _C, label: İz düşüm, dashed: true }] }
  - id: jgfgzf8a
    front: Bir ülkenin coğrafi özelliklerinin dünya siyasetindeki yerine etkisini anlatan konum türü hangisidir?
    back: Jeopolitik konum
    explanation: Boğazlar ve enerji kaynaklarına yakınlık Türkiye’nin bu bakımdan önemini artırır.
    trueStatement: Boğazlara sahip olmak Türkiye’nin jeopolitik önemini belirleyen etkenlerdendir.
    falseStatement: Boğazlara sahip olmak Türkiye’nin mutlak konumunu belirleyen etkenlerdendir.
    visual: { kind: hierarchy, root: Jeopolitik konum, children: [{ label: Değişmeyen unsurlar, detail: 'Dünya üzerindeki yer, yer şekilleri' }, { label: Değişen unsurlar, detail: 'Ekonomi, nüfus, askerî güç' }], highlight: [Jeopolitik konum] }
  - id: tp7anxu5
    front: Karadeniz ülkelerinin gemileri Akdeniz’e çıkmak için Türkiye’deki hangi iki su yolundan geçer?
    back: İstanbul ve Çanakkale boğazları
    explanation: Karadeniz’in açık denizlere tek doğal çıkışı olmaları Türkiye’ye stratejik güç sağlar.
    trueStatement: Karadeniz’den Akdeniz’e İstanbul ve Çanakkale boğazlarıyla çıkılır.
    falseStatement: Karadeniz’den Akdeniz’e Kerç ve Cebelitarık boğazlarıyla çıkılır.
    visual: { kind: map, markers: [{ label: İstanbul Boğazı, lat: 41.12, lon: 29.07 }, { label: Çanakkale Boğazı, lat: 40.2, lon: 26.4 }] }
  - id: mryzbgj5
    front: Hazar ve Orta Doğu ile Avrupa arasında bulunması Türkiye’ye petrol ve doğal gaz ticaretinde hangi rolü kazandırır?
    back: Enerji koridoru (geçiş ülkesi)
    explanation: Üretici ve tüketici ülkeler arasında bulunmak göreceli konumun bir sonucudur.
    trueStatement: Türkiye’nin enerji koridoru olması göreceli konumunun sonucudur.
    falseStatement: Türkiye’nin enerji koridoru olması orta kuşakta bulunmasının sonucudur.
    visual: { kind: steps, steps: [Hazar ve Orta Doğu’daki üreticiler, Türkiye’den geçen boru hatları, Avrupa’daki tüketiciler], highlight: [Türkiye’den geçen boru hatları] }
  - id: hawulvfq
    front: Türkiye’nin yedi coğrafi bölgesi 1941’de hangi toplantıda belirlendi?
    back: Birinci Coğrafya Kongresi
    explanation: Ankara’daki toplantıda doğal, beşerî ve ekonomik özelliklere göre 7 bölge ve 21 bölüm ayrıldı.
    trueStatement: Yedi coğrafi bölge Birinci Coğrafya Kongresi’nde belirlendi.
    falseStatement: Yedi coğrafi bölge İzmir İktisat Kongresi’nde belirlendi.
    visual: { kind: comparison, columns: [{ title: Kıyı bölgeleri, items: [Karadeniz, Marmara, Ege, Akdeniz] }, { title: İç bölgeler, items: [İç Anadolu, Doğu Anadolu, Güneydoğu Anadolu] }], caption: 1941’de belirlenen yedi bölge }
  - id: omhwcgwz
    front: Türkiye’nin yüz ölçümü en büyük coğrafi bölgesi hangisidir?
    back: Doğu Anadolu
    explanation: Ülkenin yaklaşık beşte birini kaplar; ikinci sırada İç Anadolu gelir.
    trueStatement: Yüz ölçümü en büyük coğrafi bölge Doğu Anadolu’dur.
    falseStatement: Yüz ölçümü en büyük coğrafi bölge Karadeniz’dir.
    visual: { kind: map, provinces: [Ardahan, Kars, Iğdır, Ağrı, Erzurum, Erzincan, Tunceli, Bingöl, Muş, Bitlis, Van, Hakkâri, Elazığ, Malatya], caption: Doğu Anadolu’nun başlıca illeri }
  - id: v8fy9lvy
    front: Yedi coğrafi bölge içinde en dar alanı hangisi kaplar?
    back: Güneydoğu Anadolu
    explanation: Orta Fırat ve Dicle bölümlerinden oluşur; alanı Marmara Bölgesi’nden de küçüktür.
    trueStatement: Yüz ölçümü en küçük coğrafi bölge Güneydoğu Anadolu’dur.
    falseStatement: Yüz ölçümü en küçük coğrafi bölge Ege’dir.
    visual: { kind: map, provinces: [Gaziantep, Kilis, Adıyaman, Şanlıurfa, Diyarbakır, Mardin, Batman, Siirt], caption: Güneydoğu Anadolu’nun başlıca illeri }
  - id: c9a7qbnk
    front: Türkiye’de en geniş topraklara sahip il hangisidir?
    back: Konya
    explanation: Yaklaşık 40 bin km² alan kaplar; onu Sivas ve Ankara izler. En küçük il Yalova’dır.
    trueStatement: Yüz ölçümü en büyük il Konya’dır.
    falseStatement: Yüz ölçümü en büyük il Sivas’tır.
    visual: { kind: map, provinces: [Konya] }
  - id: fifk9qcd
    front: Üç ayrı denize kıyısı olan coğrafi bölgemiz hangisidir?
    back: Marmara Bölgesi
    explanation: Bölge kuzeyde Karadeniz’e, batıda Ege’ye açılır ve bir iç denizi çevreler.
    trueStatement: Marmara Bölgesi’nin üç denize kıyısı vardır.
    falseStatement: Akdeniz Bölgesi’nin üç denize kıyısı vardır.
    visual: { kind: map, markers: [{ label: Karadeniz, lat: 41.9, lon: 29.5 }, { label: Marmara Denizi, lat: 40.7, lon: 28.2 }, { label: Ege Denizi, lat: 39.6, lon: 25.8 }] }
  - id: fra8olwm
    front: Ne deniz kıyısı ne de başka bir ülkeyle sınırı olan coğrafi bölgemiz hangisidir?
    back: İç Anadolu
    explanation: Doğu ve Güneydoğu Anadolu’nun da kıyısı yoktur ama ikisinin de ülke sınırı vardır.
    trueStatement: İç Anadolu’nun deniz kıyısı da ülke sınırı da yoktur.
    falseStatement: Güneydoğu Anadolu’nun deniz kıyısı da ülke sınırı da yoktur.
    visual: { kind: map, provinces: [Ankara, Eskişehir, Konya, Karaman, Aksaray, Niğde, Nevşehir, Kayseri, Kırşehir, Kırıkkale, Yozgat, Sivas, Çankırı], caption: İç Anadolu’nun başlıca illeri }
  - id: swesxqqo
    front: Türkiye’de ulusal saat 15.00 iken başlangıç meridyeninde (UTC) saat kaçtır?
    back: '12.00'
    explanation: Ulusal saat UTC+3’tür; batıdaki Greenwich’in saati için üç saat geri gidilir.
    trueStatement: Türkiye’de saat 15.00 iken başlangıç meridyeninde 12.00’dir.
    falseStatement: Türkiye’de saat 15.00 iken başlangıç meridyeninde 18.00’dir.
    visual: { kind: formula, lines: ['45 · 4 = 180 dk = 3 saat', '15.00 − 3 saat = 12.00'] }
  - id: yuygujru
    front: Ankara’da bir direğin gölgesi gün içinde yerel saatle kaçta en kısa olur?
    back: 12.00’de
    explanation: Güneş o anda en yüksektedir. Ulusal saat ise Ankara’nın yerel saatinden yaklaşık 48 dakika ileridir.
    trueStatement: Ankara’da gölge, yerel saatle 12.00’de en kısadır.
    falseStatement: Ankara’da gölge, ulusal saatle 12.00’de en kısadır.
    visual: { kind: table, headers: [Vakit, Işın açısı, Gölge], rows: [[Sabah, Küçük, Uzun], [Yerel öğle, En büyük, En kısa], [Akşam, Küçük, Uzun]], highlight: [Yerel öğle] }
  - id: b6jh44sd
    front: Doğu Karadeniz Dağları’nın kuzey yamaçlarının kışın güney yamaçlarından ılık olmasının nedeni nedir?
    back: Denizin ılıtıcı etkisi
    explanation: Burada denizellik bakı etkisini bastırır; güney yamaçlar karasal iç kesime bakar.
    trueStatement: Karadeniz dağlarında kuzey yamaçların kışın ılık olması denizelliğin sonucudur.
    falseStatement: Karadeniz dağlarında kuzey yamaçların kışın ılık olması bakının sonucudur.
    visual: { kind: map, provinces: [Trabzon, Rize, Bayburt], paths: [{ label: Doğu Karadeniz D., style: range, points: [[40.5, 38.4], [40.55, 40.1], [40.85, 41.15], [41.15, 41.55]] }] }
