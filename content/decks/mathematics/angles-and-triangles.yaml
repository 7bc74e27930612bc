title: Açılar ve Üçgenler
icon: triangular-ruler
levels: [P3, P93, P94]
sortIndex: 70
sharedVisuals:
  centers:
    kind: table
    headers: [Kesişen doğrular, Oluşan nokta]
    rows:
      - [İç açıortaylar, İç teğet çemberin merkezi]
      - [Kenar orta dikmeler, Çevrel çemberin merkezi]
      - [Kenarortaylar, Ağırlık merkezi]
      - [Yükseklikler, Diklik merkezi]
  triples:
    kind: table
    headers: [Temel üçlü, İki katı]
    rows:
      - [3-4-5, 6-8-10]
      - [5-12-13, 10-24-26]
      - [8-15-17, 16-30-34]
      - [7-24-25, 14-48-50]
cards:
  - id: rat0rgac
    front: Tümleri 35° olan açının bütünleri kaç derecedir?
    back: 125°
    explanation: Tümler açılar 90°’ye, bütünler açılar 180°’ye tamamlanır; açının kendisi 55°’dir.
    trueStatement: Bir dar açının bütünleri, tümlerinden 90° büyüktür.
    falseStatement: Bir dar açının bütünleri, tümlerinden 180° büyüktür.
    visual: { kind: figure, description: Bir doğru üzerinde komşu 55 ve 125 derecelik açılar, points: [{ name: _o, x: 0, y: 0 }, { name: _a, x: 5, y: 0 }, { name: _b, x: -5, y: 0 }, { name: _c, x: 2.87, y: 4.1 }], segments: [{ start: _b, end: _a }, { start: _o, end: _c, highlighted: true }], angles: [{ points: [_a, _o, _c], label: 55° }, { points: [_c, _o, _b], label: 125° }] }
  - id: kp3octwa
    front: Kesişen iki doğrunun oluşturduğu ters açılar 2x ve x + 25° ise x kaç derecedir?
    back: 25°
    explanation: Ters açılar aynı açının bütünleri oldukları için birbirine eşittir.
    trueStatement: Kesişen iki doğruda ters açıların ölçüleri daima eşittir.
    falseStatement: Kesişen iki doğruda ters açıların toplamı daima 180°’dir.
    visual: { kind: figure, description: Kesişen iki doğruda 50 derecelik ters açılar, caption: 2x = x + 25° ⇒ x = 25°, points: [{ name: _o, x: 0, y: 0 }, { name: _a, x: 4.53, y: 2.11 }, { name: _b, x: 4.53, y: -2.11 }, { name: _c, x: -4.53, y: -2.11 }, { name: _d, x: -4.53, y: 2.11 }], segments: [{ start: _a, end: _c }, { start: _b, end: _d }], angles: [{ points: [_b, _o, _a], label: 50° }, { points: [_d, _o, _c], label: 50° }] }
  - id: bt4n0wac
    front: Paralel iki doğruyu kesen bir doğrunun oluşturduğu iç ters açılardan biri 40° ise diğeri kaç derecedir?
    back: 40°
    explanation: Z kuralında, paralellerin arasında ve kesenin zıt yanlarında kalan açılar eşittir.
    trueStatement: Paralel doğrularda 40 derecelik açının iç tersi 40°’dir.
    falseStatement: Paralel doğrularda 40 derecelik açının iç tersi 140°’dir.
    visual: { kind: figure, description: İki paralel arasında Z biçiminde iki eş 40 derecelik açı, points: [{ name: _a, x: 0, y: 4 }, { name: _b, x: 5.77, y: 4 }, { name: _c, x: 1, y: 0 }, { name: _d, x: 7, y: 0 }], segments: [{ start: _a, end: _b }, { start: _b, end: _c, highlighted: true }, { start: _c, end: _d }], angles: [{ points: [_a, _b, _c], label: 40° }, { points: [_d, _c, _b], label: 40° }] }
  - id: n0hkjkto
    front: İki paralelin arasında, kesenin aynı yanında kalan iki açıdan biri 70° ise öteki kaç derecedir?
    back: 110°
    explanation: U kuralındaki karşı durumlu açılar bütünlerdir; toplamları bir doğru açı eder.
    trueStatement: Paralel doğrularda karşı durumlu açıların toplamı 180°’dir.
    falseStatement: Paralel doğrularda karşı durumlu açıların toplamı 90°’dir.
    visual: { kind: figure, description: İki paralel arasında 70 ve 110 derecelik karşı durumlu açılar, points: [{ name: _a, x: 7, y: 4 }, { name: _b, x: 1.46, y: 4 }, { name: _c, x: 0, y: 0 }, { name: _d, x: 7, y: 0 }], segments: [{ start: _a, end: _b }, { start: _b, end: _c, highlighted: true }, { start: _c, end: _d }], angles: [{ points: [_c, _b, _a], label: 110° }, { points: [_d, _c, _b], label: 70° }] }
  - id: e5mq26uw
    front: İki paralel arasındaki M biçimli zikzakta sağa bakan açılar 30° ve 45° ise aradaki sola bakan açı kaç derecedir?
    back: 75°
    explanation: Kırılma noktasından bir paralel çizin; iki Z oluşur ve açılar toplanır.
    trueStatement: M kuralında ortadaki açı, ters yöne bakan iki açının toplamıdır.
    falseStatement: M kuralında ortadaki açı, ters yöne bakan iki açının farkıdır.
    visual: { kind: figure, description: Paraleller arasında 30 ve 45 derecelik açılar ile ortadaki 75 derecelik açı, points: [{ name: _a, x: 7, y: 5.5 }, { name: _b, x: 0, y: 5.5 }, { name: _p, x: 4.33, y: 3 }, { name: _c, x: 1.33, y: 0 }, { name: _d, x: 7, y: 0 }], segments: [{ start: _a, end: _b }, { start: _b, end: _p, highlighted: true }, { start: _p, end: _c, highlighted: true }, { start: _c, end: _d }], angles: [{ points: [_p, _b, _a], label: 30° }, { points: [_b, _p, _c], label: 75° }, { points: [_d, _c, _p], label: 45° }] }
  - id: j7tfggcc
    front: İki paralel arasında kalem ucu biçimi oluşturan üç iç açıdan ikisi 130° ve 140° ise uçtaki açı kaç derecedir?
    back: 90°
    explanation: Uçtan çizilen paralel iki U oluşturur; üç açının toplamı 2 · 180° olur.
    trueStatement: Kalem ucu kuralında üç iç açının toplamı 360°’dir.
    falseStatement: Kalem ucu kuralında üç iç açının toplamı 180°’dir.
    visual: { kind: figure, description: 'Paraleller arasında 130, 90 ve 140 derecelik iç açılar', points: [{ name: _a, x: 0, y: 5.63 }, { name: _b, x: 4.43, y: 5.63 }, { name: _p, x: 7, y: 2.57 }, { name: _c, x: 3.94, y: 0 }, { name: _d, x: 0, y: 0 }], segments: [{ start: _a, end: _b }, { start: _b, end: _p, highlighted: true }, { start: _p, end: _c, highlighted: true }, { start: _c, end: _d }], angles: [{ points: [_a, _b, _p], label: 130° }, { points: [_b, _p, _c], label: 90° }, { points: [_p, _c, _d], label: 140° }] }
  - id: re9lef5x
    front: İç açıları 2, 3 ve 4 ile orantılı olan üçgenin en büyük açısı kaç derecedir?
    back: 80°
    explanation: İç açılar toplamı 180°’dir; 9k = 180° eşitliğinden k = 20° bulunur.
    trueStatement: Açıları 2, 3, 4 ile orantılı üçgenin en büyük açısı 80°’dir.
    falseStatement: Açıları 2, 3, 4 ile orantılı üçgenin en büyük açısı 90°’dir.
    visual: { kind: figure, description: 'Açıları 40, 60 ve 80 derece olan üçgen', points: [{ name: A, x: 6.74, y: 5.65 }, { name: B, x: 0, y: 0 }, { name: C, x: 10, y: 0 }], polygons: [[A, B, C]], angles: [{ points: [C, B, A], label: 40° }, { points: [A, C, B], label: 60° }, { points: [B, A, C], label: 80° }] }
  - id: hn2v3djz
    front: ABC üçgeninde A açısı 70°, B açısı 50° ise C köşesindeki dış açı kaç derecedir?
    back: 120°
    explanation: Bir dış açı, kendisine komşu olmayan iki iç açının toplamına eşittir.
    trueStatement: İki iç açısı 70° ve 50° olan üçgende üçüncü köşenin dış açısı 120°’dir.
    falseStatement: İki iç açısı 70° ve 50° olan üçgende üçüncü köşenin dış açısı 60°’dir.
    visual: { kind: figure, description: İç açıları 70 ve 50 derece olan üçgenin 120 derecelik dış açısı, points: [{ name: A, x: 5.92, y: 7.06 }, { name: B, x: 0, y: 0 }, { name: C, x: 10, y: 0 }, { name: _d, x: 14, y: 0 }], polygons: [[A, B, C]], segments: [{ start: C, end: _d, dashed: true }], angles: [{ points: [B, A, C], label: 70° }, { points: [C, B, A], label: 50° }, { points: [_d, C, A], label: 120° }] }
  - id: amd5dxye
    front: Tepe açısı 40° olan ikizkenar üçgenin bir taban açısı kaç derecedir?
    back: 70°
    explanation: Eş kenarların karşısındaki açılar eşittir; tepe açısından kalan 140° ikiye bölünür.
    trueStatement: Tepe açısı 40° olan ikizkenar üçgenin taban açıları 70°’dir.
    falseStatement: Tepe açısı 40° olan ikizkenar üçgenin taban açıları 50°’dir.
    visual: { kind: figure, description: Tepe açısı 40 ve taban açıları 70 derece olan üçgen, points: [{ name: A, x: 2, y: 5.49 }, { name: B, x: 0, y: 0 }, { name: C, x: 4, y: 0 }], polygons: [[A, B, C]], angles: [{ points: [B, A, C], label: 40° }, { points: [C, B, A], label: 70° }, { points: [A, C, B], label: 70° }] }
  - id: t0u72gs1
    front: A açısı 70° olan ABC üçgeninde B ve C’nin iç açıortayları I noktasında kesişiyor. BIC açısı kaç derecedir?
    back: 125°
    explanation: İki iç açıortay arasındaki geniş açı, üçüncü açının yarısından 90° fazladır.
    trueStatement: B ve C iç açıortayları arasındaki geniş açı 90° + A/2’dir.
    falseStatement: B ve C iç açıortayları arasındaki geniş açı 90° + A’dır.
    visual: { kind: figure, description: A açısı 70 derece olan üçgende iki iç açıortayın 125 derecelik açısı, points: [{ name: A, x: 5.92, y: 7.06 }, { name: B, x: 0, y: 0 }, { name: C, x: 10, y: 0 }, { name: I, x: 5.53, y: 2.58 }], polygons: [[A, B, C]], segments: [{ start: B, end: I, highlighted: true }, { start: C, end: I, highlighted: true }], angles: [{ points: [B, A, C], label: 70° }, { points: [B, I, C], label: 125° }] }
  - id: zqd4j736
    front: ABC üçgeninde B’nin iç, C’nin dış açıortayı D’de kesişiyor. BDC açısı 35° ise A açısı kaç derecedir?
    back: 70°
    explanation: Bir iç ve bir dış açıortayın arasındaki açı, üçüncü köşedeki açının yarısıdır.
    trueStatement: B’nin iç ve C’nin dış açıortayı arasındaki dar açı A/2’dir.
    falseStatement: B’nin iç ve C’nin dış açıortayı arasındaki dar açı A/3’tür.
    visual: { kind: figure, description: İç ve dış açıortayın D noktasında oluşturduğu 35 derecelik açı, points: [{ name: A, x: 5.92, y: 7.06 }, { name: B, x: 0, y: 0 }, { name: C, x: 10, y: 0 }, { name: D, x: 13.68, y: 6.38 }, { name: _e, x: 14, y: 0 }], polygons: [[A, B, C]], segments: [{ start: B, end: D, highlighted: true }, { start: C, end: D, highlighted: true }, { start: C, end: _e, dashed: true }], angles: [{ points: [B, A, C], label: 70° }, { points: [B, D, C], label: 35° }] }
  - id: t481n2t2
    front: D noktası ABC üçgeninin içindedir. BAC açısı 60°, ABD ve ACD açıları 25’er derece ise BDC açısı kaçtır?
    back: 110°
    explanation: Bumerang kuralında girintideki açı, üç sivri köşedeki açıların toplamıdır.
    trueStatement: Sivri açıları 60°, 25° ve 25° olan bumerangın girinti açısı 110°’dir.
    falseStatement: Sivri açıları 60°, 25° ve 25° olan bumerangın girinti açısı 70°’dir.
    visual: { kind: figure, description: 'Sivri açıları 60, 25 ve 25 derece olan içbükey dörtgen', points: [{ name: A, x: 5, y: 8.66 }, { name: B, x: 0, y: 0 }, { name: C, x: 10, y: 0 }, { name: D, x: 5, y: 3.5 }], polygons: [[A, B, D, C]], angles: [{ points: [B, A, C], label: 60° }, { points: [D, B, A], label: 25° }, { points: [A, C, D], label: 25° }, { points: [B, D, C], label: 110° }] }
  - id: o4qs0rph
    front: İki kenarı 4 ve 7 olan üçgenin üçüncü kenarı kaç farklı tam sayı değeri alır?
    back: '7'
    explanation: Üçüncü kenar, diğer ikisinin farkından büyük ve toplamından küçüktür; sınırlar dâhil değildir.
    trueStatement: İki kenarı 4 ve 7 olan üçgenin üçüncü kenarı 10 olabilir.
    falseStatement: İki kenarı 4 ve 7 olan üçgenin üçüncü kenarı 11 olabilir.
    visual: { kind: formula, lines: ['7 − 4 < x < 7 + 4', '3 < x < 11', 'x = 4, 5, 6, 7, 8, 9, 10'] }
  - id: rrugxhcp
    front: ABC üçgeninde B açısı 50°, C açısı 60° olduğuna göre en uzun kenar hangisidir?
    back: BC kenarı
    explanation: Verilmeyen A açısı 70°’dir; büyük açının karşısında uzun kenar bulunur.
    trueStatement: B açısı 50°, C açısı 60° olan ABC üçgeninde en uzun kenar BC’dir.
    falseStatement: B açısı 50°, C açısı 60° olan ABC üçgeninde en uzun kenar AB’dir.
    visual: { kind: figure, description: En büyük açı olan A açısının karşısındaki BC kenarı, points: [{ name: A, x: 5.92, y: 7.06 }, { name: B, x: 0, y: 0 }, { name: C, x: 10, y: 0 }], polygons: [[A, B, C]], segments: [{ start: B, end: C, label: En uzun, highlighted: true }], angles: [{ points: [B, A, C], label: 70° }, { points: [C, B, A], label: 50° }, { points: [A, C, B], label: 60° }] }
  - id: trevzhsb
    front: Kenarlarından ikisi 3 ve 8 cm olan ikizkenar üçgenin çevresi kaç santimetredir?
    back: '19'
    explanation: Eş kenarlar 3 olamaz; çünkü 3 + 3 toplamı 8’den küçüktür ve üçgen kapanmaz.
    trueStatement: İki kenarı 3 ve 8 olan ikizkenar üçgenin çevresi 19’dur.
    falseStatement: İki kenarı 3 ve 8 olan ikizkenar üçgenin çevresi 14’tür.
    visual: { kind: figure, description: 'Kenarları 8, 8 ve 3 olan ikizkenar üçgen', points: [{ name: A, x: 7.86, y: 1.5 }, { name: B, x: 0, y: 3 }, { name: C, x: 0, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: B, label: '8' }, { start: A, end: C, label: '8' }, { start: B, end: C, label: '3' }] }
  - id: tb8cm438
    front: Dik kenarları 6 ve 8 olan üçgenin hipotenüsü kaçtır?
    back: '10'
    explanation: Pisagor bağıntısına göre dik kenarların kareleri toplanır; bu üçgen 3-4-5’in iki katıdır.
    trueStatement: Dik kenarları 6 ve 8 olan üçgenin hipotenüsü 10’dur.
    falseStatement: Dik kenarları 6 ve 8 olan üçgenin hipotenüsü 14’tür.
    visual: { kind: figure, description: 'Kenarları 6, 8 ve 10 olan dik üçgen', points: [{ name: A, x: 0, y: 6 }, { name: B, x: 0, y: 0 }, { name: C, x: 8, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: B, label: '6' }, { start: B, end: C, label: '8' }, { start: A, end: C, label: '10', highlighted: true }], angles: [{ points: [A, B, C], label: 90° }] }
  - id: etk09ltk
    front: 13 metrelik merdivenin ayağı dik bir duvardan 5 m uzaktadır. Duvara dayalı ucu düz zeminden kaç metre yüksektedir?
    back: 12 m
    explanation: Merdiven hipotenüstür; dik kenar aranırken kareler çıkarılır ve 169 − 25 = 144 bulunur.
    trueStatement: Hipotenüsü 13, bir dik kenarı 5 olan üçgenin diğer kenarı 12’dir.
    falseStatement: Hipotenüsü 13, bir dik kenarı 5 olan üçgenin diğer kenarı 8’dir.
    visual: { shared: triples, highlight: [5-12-13] }
  - id: urcejeaq
    front: Hipotenüsü 12 olan dik üçgende 30 derecelik açının karşısındaki kenar kaçtır?
    back: '6'
    explanation: Bu üçgen bir eşkenar üçgenin yarısıdır; kısa kenar hipotenüsün yarısına eşittir.
    trueStatement: Dik üçgende 30°’nin karşısındaki kenar hipotenüsün yarısıdır.
    falseStatement: Dik üçgende 60°’nin karşısındaki kenar hipotenüsün yarısıdır.
    visual: { kind: figure, description: Hipotenüsü 12 olan 30-60-90 üçgeni, points: [{ name: A, x: 0, y: 6 }, { name: B, x: 0, y: 0 }, { name: C, x: 10.39, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: B, label: '6', highlighted: true }, { start: B, end: C, label: 6√3 }, { start: A, end: C, label: '12' }], angles: [{ points: [A, B, C], label: 90° }, { points: [A, C, B], label: 30° }] }
  - id: tl433gcq
    front: İkizkenar dik üçgenin bir dik kenarı 5 ise en uzun kenarı kaçtır?
    back: 5√2
    explanation: 45-45-90 üçgeni bir karenin yarısıdır; hipotenüs dik kenarın √2 katıdır.
    trueStatement: Dik kenarları 5 olan üçgenin hipotenüsü 5√2’dir.
    falseStatement: Dik kenarları 5 olan üçgenin hipotenüsü 5√3’tür.
    visual: { kind: figure, description: Dik kenarları 5 olan ikizkenar dik üçgen, points: [{ name: A, x: 0, y: 5 }, { name: B, x: 0, y: 0 }, { name: C, x: 5, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: B, label: '5' }, { start: B, end: C, label: '5' }, { start: A, end: C, label: 5√2, highlighted: true }], angles: [{ points: [A, B, C], label: 90° }, { points: [A, C, B], label: 45° }] }
  - id: gbcyagvo
    front: Eş kenarları 4, aralarındaki açı 120° olan üçgenin tabanı kaçtır?
    back: 4√3
    explanation: Tepeden inen dikme iki 30-60-90 üçgeni oluşturur; taban eş kenarın √3 katıdır.
    trueStatement: 30-30-120 üçgeninde uzun kenar, kısa kenarın √3 katıdır.
    falseStatement: 30-30-120 üçgeninde uzun kenar, kısa kenarın 2 katıdır.
    visual: { kind: figure, description: Eş kenarları 4 ve tepe açısı 120 derece olan üçgen, points: [{ name: A, x: 3.46, y: 2 }, { name: B, x: 0, y: 0 }, { name: C, x: 6.93, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: B, label: '4' }, { start: A, end: C, label: '4' }, { start: B, end: C, label: 4√3, highlighted: true }], angles: [{ points: [B, A, C], label: 120° }] }
  - id: w1f85v3t
    front: Açıları 15°, 75° ve 90° olan üçgende hipotenüs 16 ise hipotenüse ait yükseklik kaçtır?
    back: '4'
    explanation: Bu özel üçgende hipotenüs, kendisine inen yüksekliğin dört katıdır.
    trueStatement: 15-75-90 üçgeninde hipotenüse ait yükseklik hipotenüsün dörtte biridir.
    falseStatement: 15-75-90 üçgeninde hipotenüse ait yükseklik hipotenüsün yarısıdır.
    visual: { kind: figure, description: Hipotenüsü 16 ve yüksekliği 4 olan 15-75-90 üçgeni, points: [{ name: A, x: 1.07, y: 4 }, { name: B, x: 0, y: 0 }, { name: C, x: 16, y: 0 }, { name: _h, x: 1.07, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: _h, label: '4', highlighted: true }, { start: B, end: C, label: '16' }], angles: [{ points: [A, C, B], label: 15° }] }
  - id: mdeh7pbt
    front: Dik üçgende dik köşeden çizilen kenarortay 5 ise hipotenüs kaçtır?
    back: '10'
    explanation: “Muhteşem üçlü” kuralında kenarortay, hipotenüste ayırdığı iki parçaya eşittir.
    trueStatement: Hipotenüse ait kenarortay, hipotenüsün yarısı kadardır.
    falseStatement: Hipotenüse ait kenarortay, hipotenüsün üçte biri kadardır.
    visual: { kind: figure, description: Dik köşeden çizilen kenarortay ve hipotenüsün 5 birimlik iki parçası, points: [{ name: A, x: 2, y: 4 }, { name: B, x: 0, y: 0 }, { name: C, x: 10, y: 0 }, { name: D, x: 5, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: D, label: '5', highlighted: true }, { start: B, end: D, label: '5' }, { start: D, end: C, label: '5' }], angles: [{ points: [B, A, C], label: 90° }] }
  - id: x8udh4d5
    front: Dik köşeden inen yükseklik hipotenüsü 4 ve 9 birimlik parçalara ayırıyorsa bu yükseklik kaçtır?
    back: '6'
    explanation: Öklid bağıntısına göre yüksekliğin karesi, ayırdığı parçaların çarpımıdır.
    trueStatement: Hipotenüsü 4 ve 9 olarak bölen yükseklik 6 birimdir.
    falseStatement: Hipotenüsü 4 ve 9 olarak bölen yükseklik 6,5 birimdir.
    visual: { kind: figure, description: Hipotenüsü 4 ve 9 olarak bölen 6 birimlik yükseklik, caption: h² = 4 · 9, points: [{ name: A, x: 4, y: 6 }, { name: B, x: 0, y: 0 }, { name: C, x: 13, y: 0 }, { name: H, x: 4, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: H, label: '6', highlighted: true }, { start: B, end: H, label: '4' }, { start: H, end: C, label: '9' }], angles: [{ points: [B, A, C], label: 90° }, { points: [C, H, A], label: 90° }] }
  - id: favk07rl
    front: A açısı dik olan ABC üçgeninde AH yüksekliktir. BH = 2 ve HC = 6 ise AB kaçtır?
    back: '4'
    explanation: Dik kenarın karesi, kendi tarafındaki parça ile hipotenüsün tamamının çarpımıdır.
    trueStatement: A’sı dik ABC üçgeninde AH yükseklikse AB² = BH · BC olur.
    falseStatement: A’sı dik ABC üçgeninde AH yükseklikse AB² = BH · HC olur.
    visual: { kind: figure, description: Hipotenüs parçaları 2 ve 6 olan dik üçgende 4 birimlik AB kenarı, caption: AB² = 2 · 8, points: [{ name: A, x: 2, y: 3.46 }, { name: B, x: 0, y: 0 }, { name: C, x: 8, y: 0 }, { name: H, x: 2, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: B, label: '4', highlighted: true }, { start: A, end: H, dashed: true }, { start: B, end: H, label: '2' }, { start: H, end: C, label: '6' }], angles: [{ points: [B, A, C], label: 90° }] }
  - id: ki7gpwpc
    front: Kenarları 15, 20 ve 25 olan dik üçgende en uzun kenara ait yükseklik kaçtır?
    back: '12'
    explanation: Alan iki yoldan yazılır; dik kenarların çarpımı, hipotenüs ile yüksekliğin çarpımına eşittir.
    trueStatement: 15-20-25 üçgeninde hipotenüse ait yükseklik 12’dir.
    falseStatement: 15-20-25 üçgeninde hipotenüse ait yükseklik 12,5’tir.
    visual: { kind: formula, lines: ['15 · 20 = 25 · h', 'h = \frac{300}{25} = 12'] }
  - id: j5095rcv
    front: Bir kenarı 10, o kenara ait yüksekliği 6 olan üçgenin alanı kaçtır?
    back: '30'
    explanation: Üçgen, aynı taban ve yükseklikteki paralelkenarın yarısıdır; çarpım ikiye bölünür.
    trueStatement: Tabanı 10, yüksekliği 6 olan üçgenin alanı 30’dur.
    falseStatement: Tabanı 10, yüksekliği 6 olan üçgenin alanı 60’tır.
    visual: { kind: figure, description: Tabanı 10 ve yüksekliği 6 olan üçgen, caption: Alan = 10 · 6 ÷ 2, points: [{ name: A, x: 3.5, y: 6 }, { name: B, x: 0, y: 0 }, { name: C, x: 10, y: 0 }, { name: _h, x: 3.5, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: _h, label: '6', dashed: true, highlighted: true }, { start: B, end: C, label: '10' }], angles: [{ points: [C, _h, A], label: 90° }] }
  - id: d1jiaaj8
    front: Kenar uzunlukları 5, 5 ve 6 olan üçgenin alanı nedir?
    back: '12'
    explanation: İkizkenar üçgende tabana inen yükseklik tabanı ortalar; iki 3-4-5 üçgeni oluşur.
    trueStatement: Kenarları 5, 5 ve 6 olan üçgenin alanı 12’dir.
    falseStatement: Kenarları 5, 5 ve 6 olan üçgenin alanı 15’tir.
    visual: { kind: figure, description: Tabanı ortalayan 4 birimlik yükseklikle ikiye ayrılan ikizkenar üçgen, points: [{ name: A, x: 3, y: 4 }, { name: B, x: 0, y: 0 }, { name: C, x: 6, y: 0 }, { name: H, x: 3, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: H, label: '4', highlighted: true }, { start: A, end: B, label: '5' }, { start: A, end: C, label: '5' }, { start: B, end: H, label: '3' }, { start: H, end: C, label: '3' }], angles: [{ points: [C, H, A], label: 90° }] }
  - id: uz2jzrzd
    front: Bir kenarı 6 olan eşkenar üçgenin yüksekliği kaçtır?
    back: 3√3
    explanation: Yükseklik, 60 derecelik açının karşısındadır; yarım kenarın √3 katına eşittir.
    trueStatement: Kenarı 6 olan eşkenar üçgenin yüksekliği 3√3’tür.
    falseStatement: Kenarı 6 olan eşkenar üçgenin yüksekliği 3√2’dir.
    visual: { kind: figure, description: Kenarı 6 olan eşkenar üçgen ve yüksekliği, points: [{ name: A, x: 3, y: 5.2 }, { name: B, x: 0, y: 0 }, { name: C, x: 6, y: 0 }, { name: H, x: 3, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: H, label: 3√3, highlighted: true }, { start: A, end: B, label: '6' }, { start: B, end: H, label: '3' }], angles: [{ points: [C, B, A], label: 60° }] }
  - id: ypfxly85
    front: Çevresi 12 olan eşkenar üçgenin alanı kaç birimkaredir?
    back: 4√3
    explanation: Önce kenar 4 bulunur; kenarın karesi √3 ile çarpılıp dörde bölünür.
    trueStatement: Kenarı 4 olan eşkenar üçgenin alanı 4√3’tür.
    falseStatement: Kenarı 4 olan eşkenar üçgenin alanı 8√3’tür.
    visual: { kind: formula, lines: ['Alan = \frac{a^{2}\sqrt{3}}{4}', '\frac{16\sqrt{3}}{4} = 4\sqrt{3}'] }
  - id: d9seh2kq
    front: 6 ve 8 birimlik iki kenarı arasında 30° bulunan üçgenin alanı kaçtır?
    back: '12'
    explanation: Kenarların çarpımının yarısı, aradaki açının sinüsüyle çarpılır; sin 30° = 1/2’dir.
    trueStatement: 6 ve 8 birimlik kenarları arasında 30° olan üçgenin alanı 12’dir.
    falseStatement: 6 ve 8 birimlik kenarları arasında 30° olan üçgenin alanı 24’tür.
    visual: { kind: figure, description: 6 ve 8 birimlik kenarları arasında 30 derece olan üçgenin 3 birimlik yüksekliği, points: [{ name: A, x: 5.2, y: 3 }, { name: B, x: 0, y: 0 }, { name: C, x: 8, y: 0 }, { name: _h, x: 5.2, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: B, label: '6' }, { start: B, end: C, label: '8' }, { start: A, end: _h, label: '3', dashed: true, highlighted: true }], angles: [{ points: [C, B, A], label: 30° }] }
  - id: n2dm1679
    front: Alanı 40 olan ABC üçgeninde D noktası BC üzerindedir. BD = 3, DC = 5 ise ABD üçgeninin alanı kaçtır?
    back: '15'
    explanation: Yükseklikleri ortak olan üçgenlerin alanları tabanlarıyla orantılıdır; 40’ın 3/8’i alınır.
    trueStatement: Yükseklikleri eşit üçgenlerin alan oranı, tabanlarının oranıdır.
    falseStatement: Yükseklikleri eşit üçgenlerin alan oranı, taban oranının karesidir.
    visual: { kind: figure, description: Tabanı 3 ve 5 olarak bölünen üçgen, caption: Alanlar 15 ve 25, points: [{ name: A, x: 4, y: 10 }, { name: B, x: 0, y: 0 }, { name: C, x: 8, y: 0 }, { name: D, x: 3, y: 0 }], polygons: [[A, B, D]], segments: [{ start: A, end: C }, { start: B, end: D, label: '3', highlighted: true }, { start: D, end: C, label: '5' }] }
  - id: sy9m939x
    front: Benzerlik oranı 2/3 olan iki üçgenin alanlarının oranı kaçtır?
    back: 4/9
    explanation: Hem taban hem yükseklik aynı oranda değişir; çevreler oranı ise 2/3 olarak kalır.
    trueStatement: Benzer üçgenlerde alanlar oranı, benzerlik oranının karesidir.
    falseStatement: Benzer üçgenlerde alanlar oranı, benzerlik oranının küpüdür.
    visual: { kind: formula, lines: ['k = \frac{2}{3}', 'k^{2} = \frac{4}{9}'] }
  - id: uhydhcgr
    front: ABC üçgeninde D, AB üzerinde; E, AC üzerindedir. DE ile BC paralel, AD = 2, DB = 4 ve DE = 3 ise BC kaçtır?
    back: '9'
    explanation: Benzerlik oranı AD/DB değil AD/AB’dir; büyük üçgen küçüğün üç katıdır.
    trueStatement: ABC’de BC’ye paralel DE keseni için DE/BC = AD/AB olur.
    falseStatement: ABC’de BC’ye paralel DE keseni için DE/BC = AD/DB olur.
    visual: { kind: figure, description: Tabana paralel 3 birimlik DE ve 9 birimlik BC, points: [{ name: A, x: 3.6, y: 4.8 }, { name: B, x: 0, y: 0 }, { name: C, x: 9, y: 0 }, { name: D, x: 2.4, y: 3.2 }, { name: E, x: 5.4, y: 3.2 }], polygons: [[A, B, C]], segments: [{ start: A, end: D, label: '2' }, { start: D, end: B, label: '4' }, { start: D, end: E, label: '3' }, { start: B, end: C, label: '9', highlighted: true }] }
  - id: zrp7r0gn
    front: Bir üçgende iki kenarın orta noktalarını birleştiren parça 4 cm ise üçüncü kenar kaç santimetredir?
    back: '8'
    explanation: Orta taban, üçüncü kenara paraleldir ve benzerlik oranı 1/2 olan bir üçgen ayırır.
    trueStatement: Üçgende orta taban, paralel olduğu kenarın yarısıdır.
    falseStatement: Üçgende orta taban, paralel olduğu kenarın üçte ikisidir.
    visual: { kind: figure, description: Tabanı 8 ve orta tabanı 4 olan üçgen, points: [{ name: A, x: 3, y: 5 }, { name: B, x: 0, y: 0 }, { name: C, x: 8, y: 0 }, { name: D, x: 1.5, y: 2.5 }, { name: E, x: 5.5, y: 2.5 }], polygons: [[A, B, C]], segments: [{ start: D, end: E, label: '4' }, { start: B, end: C, label: '8', highlighted: true }] }
  - id: hwxmsk28
    front: AB ile CD paraleldir; AD ve BC, E’de kesişir. AB = 4, CD = 8 ve AE = 3 ise ED kaçtır?
    back: '6'
    explanation: Kelebek benzerliğinde aynı doğru üzerindeki parçaların oranı, paralel kenarların oranıdır.
    trueStatement: Kelebek benzerliğinde tabanlar 4 ve 8 ise 3’ün karşılığı 6’dır.
    falseStatement: Kelebek benzerliğinde tabanlar 4 ve 8 ise 3’ün karşılığı 7’dir.
    visual: { kind: figure, description: Paralel kenarları 4 ve 8 olan kelebek biçimli iki benzer üçgen, points: [{ name: A, x: -2, y: 2.24 }, { name: B, x: 2, y: 2.24 }, { name: E, x: 0, y: 0 }, { name: C, x: -4, y: -4.47 }, { name: D, x: 4, y: -4.47 }], polygons: [[A, B, E], [C, D, E]], segments: [{ start: A, end: B, label: '4' }, { start: C, end: D, label: '8' }, { start: A, end: E, label: '3' }, { start: E, end: D, label: '6', highlighted: true }] }
  - id: r92irhvt
    front: 2 metrelik dik çubuğun gölgesi 3 m iken aynı düzlükte gölgesi 12 m olan ağacın boyu kaç metredir?
    back: 8 m
    explanation: Güneş ışınları aynı açıyla geldiği için iki dik üçgen benzerdir; boyun gölgeye oranı sabittir.
    trueStatement: 2 m’lik çubuğun gölgesi 3 m iken 12 m gölgeli ağaç 8 m’dir.
    falseStatement: 2 m’lik çubuğun gölgesi 3 m iken 12 m gölgeli ağaç 18 m’dir.
    visual: { kind: formula, lines: ['\frac{2}{3} = \frac{h}{12}', 'h = 8'] }
  - id: cwid6oel
    front: ABC üçgeninde AD iç açıortayı BC’yi D’de kesiyor. AB = 6, AC = 9 ve BD = 4 ise DC kaçtır?
    back: '6'
    explanation: İç açıortay, karşı kenarı yan kenarların oranında böler; 6/9 = 4/DC yazılır.
    trueStatement: İç açıortay, karşı kenarı komşu kenarlarla orantılı böler.
    falseStatement: İç açıortay, karşı kenarı her üçgende iki eş parçaya böler.
    visual: { kind: figure, description: Yan kenarları 6 ve 9 olan üçgende tabanı 4 ve 6 olarak bölen açıortay, points: [{ name: A, x: 2.75, y: 5.33 }, { name: B, x: 0, y: 0 }, { name: C, x: 10, y: 0 }, { name: D, x: 4, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: B, label: '6' }, { start: A, end: C, label: '9' }, { start: A, end: D, dashed: true }, { start: B, end: D, label: '4' }, { start: D, end: C, label: '6', highlighted: true }] }
  - id: ln156jho
    front: Bir üçgenin 12 birimlik kenarortayında ağırlık merkezinin köşeye uzaklığı kaçtır?
    back: '8'
    explanation: Ağırlık merkezi kenarortayı köşeden başlayarak 2’ye 1 oranında böler.
    trueStatement: Ağırlık merkezinin köşeye uzaklığı, kenarortayın üçte ikisidir.
    falseStatement: Ağırlık merkezinin köşeye uzaklığı, kenarortayın üçte biridir.
    visual: { kind: figure, description: Kenarortayı 8 ve 4 olarak bölen G ağırlık merkezi, points: [{ name: A, x: 8, y: 12 }, { name: B, x: 0, y: 0 }, { name: C, x: 16, y: 0 }, { name: D, x: 8, y: 0 }, { name: G, x: 8, y: 4 }], polygons: [[A, B, C]], segments: [{ start: A, end: G, label: '8', highlighted: true }, { start: G, end: D, label: '4' }] }
  - id: v8jab48g
    front: Alanı 36 olan üçgenin üç kenarortayı çizilince oluşan küçük üçgenlerden birinin alanı kaçtır?
    back: '6'
    explanation: Kenarortaylar üçgeni, biçimleri farklı olabilen ama alanları eşit altı parçaya ayırır.
    trueStatement: Üç kenarortay, üçgeni eşit alanlı altı parçaya ayırır.
    falseStatement: Üç kenarortay, üçgeni eşit alanlı dört parçaya ayırır.
    visual: { kind: figure, description: Üç kenarortayın ayırdığı altı eşit alandan biri, points: [{ name: A, x: 3, y: 6 }, { name: B, x: 0, y: 0 }, { name: C, x: 12, y: 0 }, { name: G, x: 5, y: 2 }, { name: _d, x: 6, y: 0 }, { name: _e, x: 7.5, y: 3 }, { name: _f, x: 1.5, y: 3 }], polygons: [[B, G, _d]], segments: [{ start: A, end: B }, { start: B, end: C }, { start: A, end: C }, { start: A, end: _d }, { start: B, end: _e }, { start: C, end: _f }] }
  - id: p31s5frq
    front: Üçgenin içinde, üç kenara da eşit uzaklıktaki nokta hangi yardımcı elemanların kesişimidir?
    back: İç açıortayların
    explanation: Açıortay üzerindeki her nokta açının iki koluna eşit uzaklıktadır; burası iç teğet çemberin merkezidir.
    trueStatement: İç teğet çemberin merkezi her üçgende iç açıortayların kesişimidir.
    falseStatement: İç teğet çemberin merkezi her üçgende kenarortayların kesişimidir.
    visual: { shared: centers, highlight: [İç açıortaylar] }
  - id: eymwt5km
    front: Bir üçgenin üç köşesine eşit uzaklıktaki noktayı bulmak için hangi doğrular kesiştirilir?
    back: Kenar orta dikmeler
    explanation: Orta dikmedeki her nokta kenarın iki ucuna eşit uzaklıktadır; kesişim çevrel çemberin merkezidir.
    trueStatement: Çevrel çemberin merkezi her üçgende kenar orta dikmelerin kesişimidir.
    falseStatement: Çevrel çemberin merkezi her üçgende yüksekliklerin kesişimidir.
    visual: { shared: centers, highlight: [Kenar orta dikmeler] }
  - id: elg2evl3
    front: Kenarları 4, 5 ve 7 olan üçgen, açılarına göre hangi türdendir?
    back: Geniş açılı üçgen
    explanation: En uzun kenarın karesi diğerlerinin kareleri toplamını aşıyorsa karşısındaki açı 90°’den büyüktür.
    trueStatement: Kenarları 4, 5 ve 7 olan üçgen geniş açılıdır.
    falseStatement: Kenarları 4, 5 ve 7 olan üçgen dar açılıdır.
    visual: { kind: figure, description: 'Kenarları 4, 5 ve 7 olan geniş açılı üçgen', caption: 49 > 16 + 25, points: [{ name: A, x: 2.86, y: 2.8 }, { name: B, x: 0, y: 0 }, { name: C, x: 7, y: 0 }], polygons: [[A, B, C]], segments: [{ start: A, end: B, label: '4' }, { start: A, end: C, label: '5' }, { start: B, end: C, label: '7', highlighted: true }] }
