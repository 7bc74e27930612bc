title: Çember ve Analitik Geometri
icon: compass
levels: [P3, P93, P94]
sortIndex: 90
sharedVisuals:
  quadrants:
    kind: table
    headers: [Bölge, x, y]
    rows:
      - [I. bölge, Pozitif, Pozitif]
      - [II. bölge, Negatif, Pozitif]
      - [III. bölge, Negatif, Negatif]
      - [IV. bölge, Pozitif, Negatif]
  reflections:
    kind: table
    headers: [Simetri, '(a, b) noktası']
    rows:
      - [x eksenine göre, '(a, −b)']
      - [y eksenine göre, '(−a, b)']
      - [Orijine göre, '(−a, −b)']
      - [y = x doğrusuna göre, '(b, a)']
cards:
  - id: g5l9nnzo
    front: Çemberde 100 derecelik merkez açıyla aynı yayı gören çevre açı kaç derecedir?
    back: 50°
    explanation: Merkez açı gördüğü yaya eşittir; köşesi çember üzerinde olan açı ise yayın yarısıdır.
    trueStatement: Çevre açı, aynı yayı gören merkez açının yarısıdır.
    falseStatement: Çevre açı, aynı yayı gören merkez açının iki katıdır.
    visual: { kind: figure, description: Aynı yayı gören 100 derecelik merkez açı ve 50 derecelik çevre açı, points: [{ name: O, x: 0, y: 0 }, { name: A, x: -3.83, y: -3.21 }, { name: B, x: 3.83, y: -3.21 }, { name: C, x: 0, y: 5 }], circles: [{ center: O, radius: 5 }], segments: [{ start: O, end: A }, { start: O, end: B }, { start: C, end: A, highlighted: true }, { start: C, end: B, highlighted: true }], angles: [{ points: [A, O, B], label: 100° }, { points: [A, C, B], label: 50° }] }
  - id: kginjrsg
    front: AB çaplı çember üzerinde bir C noktası alınıyor. CAB açısı 35° ise CBA açısı kaç derecedir?
    back: 55°
    explanation: Çapı gören çevre açı diktir; üçgenin diğer iki açısı birbirini 90°’ye tamamlar.
    trueStatement: Çapı gören çevre açı 90°’dir.
    falseStatement: Çapı gören çevre açı 180°’dir.
    visual: { kind: figure, description: Çapı gören dik açı ve 35 ile 55 derecelik diğer açılar, points: [{ name: _o, x: 0, y: 0 }, { name: A, x: -5, y: 0 }, { name: B, x: 5, y: 0 }, { name: C, x: 1.71, y: 4.7 }], circles: [{ center: _o, radius: 5 }], polygons: [[A, B, C]], angles: [{ points: [A, C, B], label: 90° }, { points: [B, A, C], label: 35° }, { points: [C, B, A], label: 55° }] }
  - id: c3pvsudm
    front: Köşeleri aynı çember üzerinde olan dörtgenin bir açısı 70° ise karşısındaki açı kaçtır?
    back: 110°
    explanation: Karşılıklı iki açı birlikte çemberin tamamını görür; toplamları 360°’nin yarısıdır.
    trueStatement: Kirişler dörtgeninde karşılıklı açılar daima bütünlerdir.
    falseStatement: Kirişler dörtgeninde karşılıklı açılar daima eşittir.
    visual: { kind: figure, description: Karşılıklı açıları 70 ve 110 derece olan kirişler dörtgeni, points: [{ name: _o, x: 0, y: 0 }, { name: A, x: 0, y: 5 }, { name: B, x: -4.7, y: -1.71 }, { name: C, x: 0, y: -5 }, { name: D, x: 4.7, y: -1.71 }], circles: [{ center: _o, radius: 5 }], polygons: [[A, B, C, D]], angles: [{ points: [B, A, D], label: 70° }, { points: [D, C, B], label: 110° }] }
  - id: d42d3d8z
    front: Bir teğet ile değme noktasından çıkan kiriş arasındaki açı 60° ise bu açının gördüğü yay kaç derecedir?
    back: 120°
    explanation: Teğet-kiriş açı, çevre açı gibi, gördüğü yayın yarısıyla ölçülür.
    trueStatement: 60 derecelik teğet-kiriş açı 120 derecelik yayı görür.
    falseStatement: 60 derecelik teğet-kiriş açı 30 derecelik yayı görür.
    visual:
      kind: figure
      description: '60 derecelik teğet-kiriş açı ve aynı yayın 120 derecelik merkez açısı'
      points: [{ name: O, x: 0, y: 0 }, { name: T, x: 0, y: -5 }, { name: A, x: 4.33, y: 2.5 }, { name: _p, x: 7, y: -5 }, { name: _q, x: -5, y: -5 }]
      circles: [{ center: O, radius: 5 }]
      segments: [{ start: _q, end: _p }, { start: T, end: A, highlighted: true }, { start: O, end: T, dashed: true }, { start: O, end: A, dashed: true }]
      angles: [{ points: [_p, T, A] }, { points: [T, O, A] }]
      caption: 'T’deki açı 60°; O’daki merkez açı ve TA yayı 120°'
  - id: w2x84hme
    front: Çemberin içinde kesişen iki kirişin oluşturduğu bir açı ile ters açısı 40° ve 100°’lik yayları görüyor. Bu açı kaçtır?
    back: 70°
    explanation: Köşesi çemberin içinde olan açı, karşılıklı iki yayın ortalamasıdır.
    trueStatement: Çemberde iç açı, gördüğü yayların toplamının yarısıdır.
    falseStatement: Çemberde iç açı, gördüğü yayların farkının yarısıdır.
    visual: { kind: formula, lines: ['\frac{40° + 100°}{2} = 70°'] }
  - id: xxo93bjr
    front: Çemberin dışındaki bir noktadan çizilen iki kesen arasında 30° ve 110°’lik yaylar kalıyor. Kesenler arasındaki açı nedir?
    back: 40°
    explanation: Köşe dışarıdaysa uzak yaydan yakın yay çıkarılır ve sonuç ikiye bölünür.
    trueStatement: 30° ve 110°’lik yayları gören dış açı 40°’dir.
    falseStatement: 30° ve 110°’lik yayları gören dış açı 70°’dir.
    visual: { kind: formula, lines: ['\frac{110° − 30°}{2} = 40°'] }
  - id: tt8woyix
    front: Yarıçapı 3 olan çemberin merkezine 5 birim uzaktaki noktadan çizilen teğet parçası kaç birimdir?
    back: '4'
    explanation: Yarıçap, değme noktasında teğete diktir; merkeze olan uzaklık hipotenüs olur.
    trueStatement: Teğet, değme noktasına çizilen yarıçapla 90° açı yapar.
    falseStatement: Teğet, değme noktasına çizilen yarıçapla 45° açı yapar.
    visual: { kind: figure, description: Yarıçap ve teğetin oluşturduğu 3-4-5 dik üçgeni, points: [{ name: O, x: 0, y: 0 }, { name: P, x: 5, y: 0 }, { name: T, x: 1.8, y: 2.4 }], circles: [{ center: O, radius: 3 }], segments: [{ start: O, end: T, label: '3' }, { start: O, end: P, label: '5', dashed: true }, { start: T, end: P, label: '4', highlighted: true }], angles: [{ points: [O, T, P], label: 90° }] }
  - id: mnf5blsp
    front: P’den çizilen iki teğet çembere A ve B’de değiyor. PA = 2x ve PB = x + 4 ise PA kaçtır?
    back: '8'
    explanation: Aynı dış noktadan çizilen teğet parçaları eşittir; 2x = x + 4 denkleminden x = 4 bulunur.
    trueStatement: Bir dış noktadan çembere çizilen iki teğet parçası daima eşittir.
    falseStatement: Bir dış noktadan çembere çizilen iki teğet parçası daima diktir.
    visual: { kind: figure, description: P noktasından çizilen 8 birimlik iki teğet parçası, points: [{ name: O, x: 0, y: 0 }, { name: P, x: 10, y: 0 }, { name: A, x: 3.6, y: 4.8 }, { name: B, x: 3.6, y: -4.8 }], circles: [{ center: O, radius: 6 }], segments: [{ start: P, end: A, label: '8', highlighted: true }, { start: P, end: B, label: '8', highlighted: true }] }
  - id: fxked4nl
    front: Bir çembere aynı noktadan çizilen iki teğetin arasındaki açı 60° ise değme noktaları arasındaki küçük yay kaç derecedir?
    back: 120°
    explanation: Yarıçaplarla oluşan dörtgende iki açı diktir; kalan iki açı birbirinin bütünleridir.
    trueStatement: İki teğet arasındaki açı ile gördüğü küçük yayın toplamı 180°’dir.
    falseStatement: İki teğet arasındaki açı ile gördüğü küçük yayın toplamı 90°’dir.
    visual: { kind: figure, description: Teğetler arasındaki 60 derecelik açı ve 120 derecelik merkez açı, points: [{ name: O, x: 0, y: 0 }, { name: P, x: 8, y: 0 }, { name: A, x: 2, y: 3.46 }, { name: B, x: 2, y: -3.46 }], circles: [{ center: O, radius: 4 }], polygons: [[O, A, P, B]], angles: [{ points: [A, P, B], label: 60° }, { points: [B, O, A], label: 120° }] }
  - id: xwopvab4
    front: Yarıçapı 5 olan çemberde merkeze uzaklığı 3 olan kirişin uzunluğu kaçtır?
    back: '8'
    explanation: Merkezden inen dikme kirişi ortalar; Pisagor’la bulunan 4, kirişin yalnızca yarısıdır.
    trueStatement: Yarıçapı 5 olan çemberde merkezden 3 birim uzaktaki kiriş 8’dir.
    falseStatement: Yarıçapı 5 olan çemberde merkezden 3 birim uzaktaki kiriş 4’tür.
    visual: { kind: figure, description: Merkezden inen dikmenin kirişi 4 birimlik iki parçaya ayırması, points: [{ name: O, x: 0, y: 0 }, { name: A, x: -4, y: -3 }, { name: B, x: 4, y: -3 }, { name: _h, x: 0, y: -3 }], circles: [{ center: O, radius: 5 }], segments: [{ start: O, end: _h, label: '3', dashed: true }, { start: O, end: B, label: '5' }, { start: A, end: _h, label: '4', highlighted: true }, { start: _h, end: B, label: '4', highlighted: true }], angles: [{ points: [O, _h, A], label: 90° }] }
  - id: jjgbhen4
    front: Çemberde yarıçapla aynı uzunluktaki bir kirişi gören merkez açı kaç derecedir?
    back: 60°
    explanation: Kiriş ile uçlarına çizilen iki yarıçap bir eşkenar üçgen oluşturur.
    trueStatement: Yarıçap uzunluğundaki kiriş 60 derecelik yay ayırır.
    falseStatement: Yarıçap uzunluğundaki kiriş 90 derecelik yay ayırır.
    visual: { kind: figure, description: İki yarıçap ile kirişin oluşturduğu eşkenar üçgen, points: [{ name: O, x: 0, y: 0 }, { name: A, x: -2.5, y: -4.33 }, { name: B, x: 2.5, y: -4.33 }], circles: [{ center: O, radius: 5 }], polygons: [[O, A, B]], segments: [{ start: O, end: A, label: r }, { start: O, end: B, label: r }, { start: A, end: B, label: r, highlighted: true }], angles: [{ points: [A, O, B], label: 60° }] }
  - id: ilw8lm4j
    front: Çevresi 10π olan dairenin alanı kaçtır?
    back: 25π
    explanation: Çevre formülünden yarıçap bulunur; alanda çapın değil yarıçapın karesi kullanılır.
    trueStatement: Çevresi 10π olan dairenin alanı 25π’dir.
    falseStatement: Çevresi 10π olan dairenin alanı 100π’dir.
    visual: { kind: formula, lines: ['2πr = 10π ⇒ r = 5', 'πr^{2} = 25π'] }
  - id: bv3r2ena
    front: Yarıçapı 6 olan çemberde 120 derecelik yayın uzunluğu nedir?
    back: 4π
    explanation: 120°, tam açının üçte biridir; yay da çevrenin üçte biri kadardır.
    trueStatement: Yarıçapı 6 olan çemberde 120 derecelik yay 4π uzunluğundadır.
    falseStatement: Yarıçapı 6 olan çemberde 120 derecelik yay 12π uzunluğundadır.
    visual: { kind: formula, lines: ['2π · 6 · \frac{120}{360} = 4π'] }
  - id: l2igky85
    front: Merkez açısı 45°, yarıçapı 4 olan daire diliminin alanı kaç birimkaredir?
    back: 2π
    explanation: Dilim, dairenin sekizde biridir; toplam alan olan 16π sekize bölünür.
    trueStatement: Yarıçapı 4 olan 45 derecelik dilimin alanı 2π’dir.
    falseStatement: Yarıçapı 4 olan 45 derecelik dilimin alanı 4π’dir.
    visual: { kind: figure, description: Yarıçapı 4 olan dairede 45 derecelik dilim, caption: 16π ÷ 8 = 2π, points: [{ name: O, x: 0, y: 0 }, { name: A, x: 4, y: 0 }, { name: B, x: 2.83, y: 2.83 }], circles: [{ center: O, radius: 4 }], segments: [{ start: O, end: A, label: '4', highlighted: true }, { start: O, end: B, highlighted: true }], angles: [{ points: [A, O, B], label: 45° }] }
  - id: dvz8kljk
    front: Yarıçapları 3 ve 5 olan eş merkezli iki çember arasındaki halkanın alanı kaçtır?
    back: 16π
    explanation: Büyük dairenin alanından küçüğünki çıkarılır; yarıçap farkının karesi alınmaz.
    trueStatement: Yarıçapları 3 ve 5 olan halkanın alanı 16π’dir.
    falseStatement: Yarıçapları 3 ve 5 olan halkanın alanı 4π’dir.
    visual: { kind: figure, description: Yarıçapları 3 ve 5 olan eş merkezli çemberler, caption: 25π − 9π = 16π, points: [{ name: O, x: 0, y: 0 }, { name: _a, x: 5, y: 0 }, { name: _b, x: -2.12, y: 2.12 }], circles: [{ center: O, radius: 5 }, { center: O, radius: 3 }], segments: [{ start: O, end: _a, label: '5' }, { start: O, end: _b, label: '3' }] }
  - id: kzwiaog2
    front: Kenarı 4 olan bir kareden, içine sığan en büyük daire kesilirse kalan alan ne olur?
    back: 16 − 4π
    explanation: İç teğet dairenin çapı karenin kenarına eşittir; yarıçap 2 olur.
    trueStatement: Kenarı 4 olan kareye sığan en büyük dairenin alanı 4π’dir.
    falseStatement: Kenarı 4 olan kareye sığan en büyük dairenin alanı 8π’dir.
    visual: { kind: figure, description: Kenarı 4 olan karenin içindeki 2 yarıçaplı daire, points: [{ name: O, x: 2, y: 2 }, { name: _a, x: 0, y: 0 }, { name: _b, x: 4, y: 0 }, { name: _c, x: 4, y: 4 }, { name: _d, x: 0, y: 4 }, { name: _t, x: 4, y: 2 }], polygons: [[_a, _b, _c, _d]], circles: [{ center: O, radius: 2 }], segments: [{ start: _a, end: _b, label: '4' }, { start: O, end: _t, label: '2', highlighted: true }] }
  - id: fk1jvq7f
    front: Yarıçapı 50 cm olan tekerlek kaymadan 10 tam tur dönerse kaç metre ilerler? (π = 3 alın.)
    back: 30 m
    explanation: Her turda tekerleğin çevresi kadar yol alınır; yarıçapı metreye çevirmeyi unutmayın.
    trueStatement: Kaymadan dönen tekerlek bir turda 2πr kadar ilerler.
    falseStatement: Kaymadan dönen tekerlek bir turda πr kadar ilerler.
    visual: { kind: formula, lines: ['2 · 3 · 0,5 = 3 m', '10 · 3 = 30 m'] }
  - id: lfte8lqh
    front: Dıştan teğet iki çemberin yarıçapları 2 ve 3 ise merkezleri arasındaki uzaklık kaçtır?
    back: '5'
    explanation: Değme noktası merkezleri birleştiren doğru üzerindedir. İçten teğet olsalardı yarıçaplar çıkarılırdı.
    trueStatement: Dıştan teğet çemberlerde merkez uzaklığı yarıçapların toplamıdır.
    falseStatement: Dıştan teğet çemberlerde merkez uzaklığı yarıçapların farkıdır.
    visual: { kind: figure, description: Yarıçapları 2 ve 3 olan dıştan teğet çemberler, points: [{ name: A, x: 0, y: 0 }, { name: B, x: 5, y: 0 }, { name: _t, x: 2, y: 0 }], circles: [{ center: A, radius: 2 }, { center: B, radius: 3 }], segments: [{ start: A, end: _t, label: '2', highlighted: true }, { start: _t, end: B, label: '3', highlighted: true }] }
  - id: n82ijcle
    front: Kenarları 6, 8 ve 10 olan üçgenin iç teğet çemberinin yarıçapı kaçtır?
    back: '2'
    explanation: Dik üçgende dik kenarların toplamından hipotenüs çıkarılır ve sonuç ikiye bölünür.
    trueStatement: 6-8-10 üçgeninin iç teğet çemberinin yarıçapı 2’dir.
    falseStatement: 6-8-10 üçgeninin iç teğet çemberinin yarıçapı 5’tir.
    visual: { kind: figure, description: 6-8-10 üçgeninin 2 yarıçaplı iç teğet çemberi, caption: r = (6 + 8 − 10) ÷ 2, points: [{ name: A, x: 0, y: 6 }, { name: B, x: 0, y: 0 }, { name: C, x: 8, y: 0 }, { name: O, x: 2, y: 2 }, { name: _t, x: 2, y: 0 }], polygons: [[A, B, C]], circles: [{ center: O, radius: 2 }], segments: [{ start: A, end: B, label: '6' }, { start: B, end: C, label: '8' }, { start: A, end: C, label: '10' }, { start: O, end: _t, label: '2', highlighted: true }] }
  - id: h20a5o6s
    front: Dört kenarı da bir çembere teğet olan ABCD dörtgeninde AB = 7 ve CD = 5 ise çevre kaçtır?
    back: '24'
    explanation: Her köşeden çıkan teğet parçaları eşit olduğundan karşılıklı kenarların toplamları da eşittir.
    trueStatement: Teğetler dörtgeninde karşılıklı kenarların toplamları daima eşittir.
    falseStatement: Teğetler dörtgeninde karşılıklı kenarların çarpımları daima eşittir.
    visual: { kind: formula, lines: ['AB + CD = BC + AD = 12', 'Çevre = 2 · 12 = 24'] }
  - id: i3a1azb5
    front: a < 0 ve b > 0 ise (b, a) noktası koordinat düzleminin hangi bölgesindedir?
    back: IV. bölgede
    explanation: İlk koordinat pozitif, ikincisi negatiftir; nokta sağ altta kalır. Harflerin sırasına dikkat edin.
    trueStatement: Apsisi pozitif, ordinatı negatif olan nokta IV. bölgededir.
    falseStatement: Apsisi pozitif, ordinatı negatif olan nokta II. bölgededir.
    visual: { shared: quadrants, highlight: [IV. bölge] }
  - id: qatfo331
    front: (k − 2, k + 3) noktası x ekseni üzerindeyse k kaçtır?
    back: −3
    explanation: x ekseni üzerindeki noktalar ne yukarıda ne aşağıdadır; ikinci koordinatları sıfırdır.
    trueStatement: x ekseni üzerindeki her noktanın ordinatı sıfırdır.
    falseStatement: x ekseni üzerindeki her noktanın apsisi sıfırdır.
    visual: { kind: formula, lines: ['k + 3 = 0 ⇒ k = −3', 'Nokta: (−5, 0)'] }
  - id: lzfycel2
    front: P(−4, 3) noktasının y eksenine uzaklığı kaç birimdir?
    back: '4'
    explanation: y eksenine uzaklık yatay ölçülür; bu yüzden apsisin mutlak değeri alınır.
    trueStatement: (−4, 3) noktası y ekseninden 4 birim uzaktadır.
    falseStatement: (−4, 3) noktası y ekseninden 3 birim uzaktadır.
    visual: { kind: figure, description: P noktasının y eksenine 4 ve x eksenine 3 birim uzaklığı, points: [{ name: P, x: -4, y: 3 }, { name: O, x: 0, y: 0 }, { name: _a, x: -5, y: 0 }, { name: x, x: 2, y: 0 }, { name: _b, x: 0, y: -1 }, { name: y, x: 0, y: 4.5 }, { name: _h, x: 0, y: 3 }, { name: _k, x: -4, y: 0 }], segments: [{ start: _a, end: x }, { start: _b, end: y }, { start: P, end: _h, label: '4', highlighted: true }, { start: P, end: _k, label: '3', dashed: true }] }
  - id: hpcbw3ea
    front: A(1, 2) ile B(5, 5) noktaları arasındaki uzaklık kaçtır?
    back: '5'
    explanation: Koordinat farkları bir dik üçgenin dik kenarlarıdır; uzaklık Pisagor’la bulunur.
    trueStatement: (1, 2) ile (5, 5) arasındaki uzaklık 5 birimdir.
    falseStatement: (1, 2) ile (5, 5) arasındaki uzaklık 7 birimdir.
    visual: { kind: figure, description: A ve B arasında yatay farkı 4 ve düşey farkı 3 olan dik üçgen, points: [{ name: A, x: 1, y: 2 }, { name: B, x: 5, y: 5 }, { name: _c, x: 5, y: 2 }], segments: [{ start: A, end: _c, label: '4', dashed: true }, { start: _c, end: B, label: '3', dashed: true }, { start: A, end: B, label: '5', highlighted: true }], angles: [{ points: [A, _c, B], label: 90° }] }
  - id: cqfm2y54
    front: Uçları (−2, 4) ve (6, 2) olan doğru parçasının orta noktası nedir?
    back: (2, 3)
    explanation: Apsislerin ve ordinatların ayrı ayrı aritmetik ortalaması alınır.
    trueStatement: (−2, 4) ile (6, 2)’nin orta noktası (2, 3)’tür.
    falseStatement: (−2, 4) ile (6, 2)’nin orta noktası (4, 3)’tür.
    visual: { kind: formula, lines: ['x = \frac{−2 + 6}{2} = 2', 'y = \frac{4 + 2}{2} = 3'] }
  - id: mpug3yw4
    front: Köşeleri (0, 1), (4, 2) ve (5, 9) olan üçgenin ağırlık merkezi hangi noktadır?
    back: (3, 4)
    explanation: Üç köşenin aynı türden koordinatları toplanıp üçe bölünür.
    trueStatement: Üçgende ağırlık merkezi, köşe koordinatları toplamının üçte biridir.
    falseStatement: Üçgende ağırlık merkezi, köşe koordinatları toplamının yarısıdır.
    visual: { kind: formula, lines: ['x = \frac{0 + 4 + 5}{3} = 3', 'y = \frac{1 + 2 + 9}{3} = 4'] }
  - id: ofw53ajb
    front: ABCD paralelkenarında A(0, 0), B(5, 0) ve C(7, 3) ise D köşesi nedir?
    back: (2, 3)
    explanation: Köşegenler birbirini ortaladığı için karşılıklı köşelerin koordinat toplamları eşittir.
    trueStatement: ABCD paralelkenarında köşe koordinatları için A + C = B + D olur.
    falseStatement: ABCD paralelkenarında köşe koordinatları için A + B = C + D olur.
    visual: { kind: figure, description: Köşegenleri birbirini ortalayan ABCD paralelkenarı, caption: 'D = (0 + 7 − 5, 0 + 3 − 0)', points: [{ name: A, x: 0, y: 0 }, { name: B, x: 5, y: 0 }, { name: C, x: 7, y: 3 }, { name: D, x: 2, y: 3 }], polygons: [[A, B, C, D]], segments: [{ start: A, end: C, dashed: true }, { start: B, end: D, dashed: true }] }
  - id: w112qy92
    front: (1, 1) ve (3, 5) noktalarından geçen doğrunun eğimi kaçtır?
    back: '2'
    explanation: Eğim, düşey değişimin yatay değişime oranıdır; farklar aynı sırayla alınır.
    trueStatement: (1, 1) ve (3, 5)’ten geçen doğrunun eğimi 2’dir.
    falseStatement: (1, 1) ve (3, 5)’ten geçen doğrunun eğimi 1/2’dir.
    visual: { kind: figure, description: Yatayda 2 birim ilerlerken düşeyde 4 birim yükselen doğru, caption: Eğim = 4 ÷ 2, points: [{ name: A, x: 1, y: 1 }, { name: B, x: 3, y: 5 }, { name: _c, x: 3, y: 1 }], segments: [{ start: A, end: B, highlighted: true }, { start: A, end: _c, label: '2', dashed: true }, { start: _c, end: B, label: '4', dashed: true }] }
  - id: v5mvf12u
    front: 2x + 3y − 6 = 0 denklemiyle verilen doğrunun eğimi nedir?
    back: −2/3
    explanation: y yalnız bırakıldığında x’in katsayısı eğimi verir; karşıya geçerken işaret değişir.
    trueStatement: 2x + 3y − 6 = 0 doğrusunun eğimi −2/3’tür.
    falseStatement: 2x + 3y − 6 = 0 doğrusunun eğimi 2/3’tür.
    visual: { kind: formula, lines: ['3y = −2x + 6', 'y = −\frac{2}{3}x + 2'] }
  - id: asgrmgnf
    front: x ekseninin pozitif yönüyle 135° açı yapan doğrunun eğimi kaçtır?
    back: −1
    explanation: Eğim, bu açının tanjantıdır; açı genişse doğru sağa doğru alçalır.
    trueStatement: Eğim açısı 135° olan doğrunun eğimi −1’dir.
    falseStatement: Eğim açısı 135° olan doğrunun eğimi 1’dir.
    visual: { kind: figure, description: x ekseninin pozitif yönüyle 135 derece açı yapan doğru, points: [{ name: _o, x: 0, y: 0 }, { name: x, x: 4, y: 0 }, { name: _a, x: -4, y: 0 }, { name: _b, x: -3, y: 3 }, { name: _c, x: 1, y: -1 }], segments: [{ start: _a, end: x }, { start: _b, end: _c, highlighted: true }], angles: [{ points: [x, _o, _b], label: 135° }] }
  - id: l5ex48b0
    front: y = 3x + 1 ile y = (k − 2)x + 7 doğruları paralelse k kaçtır?
    back: '5'
    explanation: Paralel doğrular aynı oranda yükselir; x’in katsayıları eşitlenir.
    trueStatement: y = 3x + 1 doğrusu y = 3x + 7’ye paraleldir.
    falseStatement: y = 3x + 1 doğrusu y = −3x + 7’ye paraleldir.
    visual: { kind: formula, lines: ['m_{1} = m_{2}', 'k − 2 = 3 ⇒ k = 5'] }
  - id: d2mb8n5o
    front: Eğimi 2 olan bir doğruya dik olan doğrunun eğimi nedir?
    back: −1/2
    explanation: Eksenlere paralel olmayan dik doğruların eğimleri çarpımı −1’dir; ters çevirip işareti değiştirin.
    trueStatement: Eğimleri 2 ve −1/2 olan doğrular birbirine diktir.
    falseStatement: Eğimleri 2 ve −2 olan doğrular birbirine diktir.
    visual: { kind: figure, description: Eğimleri 2 ve eksi bir bölü iki olan dik doğrular, points: [{ name: _o, x: 0, y: 0 }, { name: _a, x: 2, y: 4 }, { name: _b, x: -0.5, y: -1 }, { name: _c, x: 5, y: -2.5 }, { name: _d, x: -1, y: 0.5 }], segments: [{ start: _b, end: _a, label: m = 2 }, { start: _d, end: _c, label: m = −1/2, highlighted: true }], angles: [{ points: [_c, _o, _a], label: 90° }] }
  - id: xa2cehbd
    front: Eğimi 3 olan ve (1, 5) noktasından geçen doğrunun denklemi nedir?
    back: y = 3x + 2
    explanation: Eğim x’in katsayısıdır; sabit terim, noktanın koordinatları yerine yazılarak bulunur.
    trueStatement: Eğimi 3 olup (1, 5)’ten geçen doğru y = 3x + 2’dir.
    falseStatement: Eğimi 3 olup (1, 5)’ten geçen doğru y = 3x + 5’tir.
    visual: { kind: formula, lines: ['y − 5 = 3(x − 1)', 'y = 3x + 2'] }
  - id: zx91cu7j
    front: 3x + 4y = 12 doğrusunun eksenlerle oluşturduğu üçgenin alanı kaçtır?
    back: '6'
    explanation: Sırayla y = 0 ve x = 0 yazılır; eksenleri kestiği 4 ve 3 değerleri dik kenarları verir.
    trueStatement: 3x + 4y = 12 doğrusu eksenlerle 6 birimkarelik üçgen oluşturur.
    falseStatement: 3x + 4y = 12 doğrusu eksenlerle 12 birimkarelik üçgen oluşturur.
    visual: { kind: figure, description: x eksenini 4 ve y eksenini 3 noktasında kesen doğru, points: [{ name: O, x: 0, y: 0 }, { name: _a, x: 4, y: 0 }, { name: _b, x: 0, y: 3 }, { name: x, x: 5.5, y: 0 }, { name: y, x: 0, y: 4.2 }], polygons: [[O, _a, _b]], segments: [{ start: O, end: _a, label: '4' }, { start: O, end: _b, label: '3' }, { start: _a, end: x }, { start: _b, end: y }, { start: _a, end: _b, highlighted: true }] }
  - id: nikxj7ps
    front: (2, k) noktası 3x − y = 1 doğrusu üzerinde olduğuna göre k nedir?
    back: '5'
    explanation: Doğru üzerindeki her nokta, koordinatları yerine yazıldığında denklemi sağlar.
    trueStatement: (2, 5) noktası 3x − y = 1 doğrusu üzerindedir.
    falseStatement: (2, 7) noktası 3x − y = 1 doğrusu üzerindedir.
    visual: { kind: formula, lines: ['3 · 2 − k = 1', 'k = 5'] }
  - id: qpflm12d
    front: y = 2x ve y = 6 − x doğruları hangi noktada kesişir?
    back: (2, 4)
    explanation: Ortak noktada iki y değeri eşittir; bulunan x, denklemlerden birinde yerine yazılır.
    trueStatement: y = 2x ile y = 6 − x doğruları (2, 4)’te kesişir.
    falseStatement: y = 2x ile y = 6 − x doğruları (3, 3)’te kesişir.
    visual: { kind: formula, lines: ['2x = 6 − x', 'x = 2, y = 4'] }
  - id: dumu8tty
    front: (3, 2) noktasından geçen ve y eksenine paralel olan doğrunun denklemi nasıl yazılır?
    back: x = 3
    explanation: Düşey doğruda bütün noktaların apsisi aynıdır; böyle bir doğrunun eğimi tanımsızdır.
    trueStatement: x = 3 doğrusu y eksenine paraleldir.
    falseStatement: x = 3 doğrusu x eksenine paraleldir.
    visual: { kind: figure, description: P noktasından geçen düşey x eşittir 3 doğrusu, points: [{ name: O, x: 0, y: 0 }, { name: x, x: 6, y: 0 }, { name: y, x: 0, y: 5 }, { name: P, x: 3, y: 2 }, { name: _a, x: 3, y: -1 }, { name: _b, x: 3, y: 5 }], segments: [{ start: O, end: x }, { start: O, end: y }, { start: _a, end: P, highlighted: true }, { start: P, end: _b, label: x = 3, highlighted: true }] }
  - id: a487omi7
    front: Orijinin 3x + 4y − 10 = 0 doğrusuna uzaklığı kaç birimdir?
    back: '2'
    explanation: Nokta denklemde yerine yazılır; sonucun mutlak değeri, x ve y katsayılarının kareleri toplamının köküne bölünür.
    trueStatement: Orijin, 3x + 4y − 10 = 0 doğrusuna 2 birim uzaktadır.
    falseStatement: Orijin, 3x + 4y − 10 = 0 doğrusuna 10 birim uzaktadır.
    visual: { kind: formula, lines: ['\frac{|0 + 0 − 10|}{\sqrt{3^{2} + 4^{2}}}', '= \frac{10}{5} = 2'] }
  - id: av0fwqgh
    front: (2, −5) noktasının x eksenine göre simetriği hangi noktadır?
    back: (2, 5)
    explanation: Yatay eksende yansıyan nokta yalnızca aşağı ya da yukarı yer değiştirir; apsisi korunur.
    trueStatement: (2, −5)’in x eksenine göre simetriği (2, 5)’tir.
    falseStatement: (2, −5)’in x eksenine göre simetriği (−2, −5)’tir.
    visual: { shared: reflections, highlight: [x eksenine göre] }
  - id: xqv5dsqi
    front: y = x doğrusunda yansıtılan (1, 4) noktasının yeni koordinatları nedir?
    back: (4, 1)
    explanation: Bu doğruya göre simetride apsis ile ordinat yer değiştirir; işaretler aynı kalır.
    trueStatement: (1, 4)’ün y = x doğrusuna göre simetriği (4, 1)’dir.
    falseStatement: (1, 4)’ün y = x doğrusuna göre simetriği (−1, −4)’tür.
    visual: { shared: reflections, highlight: [y = x doğrusuna göre] }
  - id: or1hnam6
    front: (1, 2) noktası 3 birim sola, 4 birim yukarı ötelenirse nereye gelir?
    back: (−2, 6)
    explanation: Yatay hareket apsisi, düşey hareket ordinatı değiştirir; sola gitmek azaltır, yukarı gitmek artırır.
    trueStatement: (1, 2) noktası 3 sola, 4 yukarı ötelenince (−2, 6) olur.
    falseStatement: (1, 2) noktası 3 sola, 4 yukarı ötelenince (4, 6) olur.
    visual: { kind: steps, steps: ['Başlangıç (1, 2)', '3 birim sola (−2, 2)', '4 birim yukarı (−2, 6)'], highlight: ['4 birim yukarı (−2, 6)'] }
  - id: ywpeub1o
    front: (3, 1) noktası orijin çevresinde saat yönünün tersine 90° döndürülürse hangi nokta elde edilir?
    back: (−1, 3)
    explanation: Bu dönmede (x, y) noktası (−y, x) olur; I. bölgedeki nokta II. bölgeye geçer.
    trueStatement: (3, 1), orijin çevresinde pozitif yönde 90° dönünce (−1, 3) olur.
    falseStatement: (3, 1), orijin çevresinde pozitif yönde 90° dönünce (1, −3) olur.
    visual: { kind: figure, description: A noktasının orijin çevresinde 90 derece dönerek B noktasına gelmesi, caption: 'A(3, 1) ve B(−1, 3)', points: [{ name: O, x: 0, y: 0 }, { name: A, x: 3, y: 1 }, { name: B, x: -1, y: 3 }, { name: x, x: 4, y: 0 }, { name: y, x: 0, y: 4 }, { name: _a, x: -2, y: 0 }], segments: [{ start: _a, end: x, dashed: true }, { start: O, end: y, dashed: true }, { start: O, end: A }, { start: O, end: B, highlighted: true }], angles: [{ points: [A, O, B], label: 90° }] }
