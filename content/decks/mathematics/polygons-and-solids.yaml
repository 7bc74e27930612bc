title: Çokgenler ve Katı Cisimler
icon: straight-ruler
levels: [P3, P93, P94]
sortIndex: 80
sharedVisuals:
  regular-polygons:
    kind: table
    headers: [Düzgün çokgen, Dış açı, İç açı]
    rows:
      - [Beşgen, 72°, 108°]
      - [Altıgen, 60°, 120°]
      - [Sekizgen, 45°, 135°]
      - [Dokuzgen, 40°, 140°]
  diagonals:
    kind: table
    headers: [Dörtgen, Köşegenleri daima]
    rows:
      - [Paralelkenar, Birbirini ortalar]
      - [Dikdörtgen, Birbirini ortalar ve eşittir]
      - [Eşkenar dörtgen, Birbirini dik ortalar]
      - [Kare, Birbirini dik ortalar ve eşittir]
  solids:
    kind: table
    headers: [Cisim, Köşe, Ayrıt]
    rows:
      - [Kare piramit, '5', '8']
      - [Üçgen prizma, '6', '9']
      - [Küp, '8', '12']
      - [Beşgen prizma, '10', '15']
cards:
  - id: zixk9p5p
    front: Bir beşgenin iç açılarının toplamı kaç derecedir?
    back: 540°
    explanation: n kenarlı çokgen n − 2 üçgene ayrılır; her üçgen toplama 180° katar.
    trueStatement: Beşgenin iç açıları toplamı 540°’dir.
    falseStatement: Beşgenin iç açıları toplamı 720°’dir.
    visual: { kind: figure, description: Bir köşeden çizilen köşegenlerle üç üçgene ayrılmış beşgen, caption: 3 · 180° = 540°, points: [{ name: A, x: 0, y: 4 }, { name: B, x: -3.8, y: 1.24 }, { name: C, x: -2.35, y: -3.24 }, { name: D, x: 2.35, y: -3.24 }, { name: E, x: 3.8, y: 1.24 }], polygons: [[A, B, C, D, E]], segments: [{ start: A, end: C, dashed: true }, { start: A, end: D, dashed: true }] }
  - id: lqge9p1t
    front: Bir dış açısı 40° olan düzgün çokgen kaç kenarlıdır?
    back: '9'
    explanation: Dışbükey çokgenlerde dış açılar toplamı hep 360°’dir; bu toplam bir dış açıya bölünür.
    trueStatement: Dış açısı 40° olan düzgün çokgen 9 kenarlıdır.
    falseStatement: Dış açısı 40° olan düzgün çokgen 8 kenarlıdır.
    visual: { shared: regular-polygons, highlight: [Dokuzgen] }
  - id: i9bhrp0u
    front: Düzgün sekizgenin bir iç açısı kaç derecedir?
    back: 135°
    explanation: Önce dış açıyı 360° ÷ 8 ile bulun, sonra 180°’den çıkarın.
    trueStatement: Düzgün sekizgenin bir iç açısı 135°’dir.
    falseStatement: Düzgün sekizgenin bir iç açısı 120°’dir.
    visual: { shared: regular-polygons, highlight: [Sekizgen] }
  - id: uo0gb258
    front: Dışbükey bir altıgenin toplam kaç köşegeni vardır?
    back: '9'
    explanation: Her köşeden n − 3 köşegen çıkar; her köşegen iki uçtan da sayıldığı için ikiye bölünür.
    trueStatement: Dışbükey altıgenin 9 köşegeni vardır.
    falseStatement: Dışbükey altıgenin 18 köşegeni vardır.
    visual: { kind: formula, lines: ['\frac{n(n − 3)}{2}', '\frac{6 · 3}{2} = 9'] }
  - id: n08zoifr
    front: Kenarı 2 olan düzgün altıgenin alanı kaçtır?
    back: 6√3
    explanation: Düzgün altıgen altı eşkenar üçgenden oluşur; burada her birinin alanı √3’tür.
    trueStatement: Kenarı 2 olan düzgün altıgenin alanı 6√3’tür.
    falseStatement: Kenarı 2 olan düzgün altıgenin alanı 12√3’tür.
    visual: { kind: figure, description: Altı eşkenar üçgene ayrılmış düzgün altıgen, points: [{ name: _a, x: 2, y: 0 }, { name: _b, x: 1, y: 1.73 }, { name: _c, x: -1, y: 1.73 }, { name: _d, x: -2, y: 0 }, { name: _e, x: -1, y: -1.73 }, { name: _f, x: 1, y: -1.73 }], polygons: [[_a, _b, _c, _d, _e, _f]], segments: [{ start: _a, end: _d, dashed: true }, { start: _b, end: _e, dashed: true }, { start: _c, end: _f, dashed: true }, { start: _e, end: _f, label: '2', highlighted: true }] }
  - id: o644eyvi
    front: Çevresi 24 olan düzgün altıgenin en uzun köşegeni kaç birimdir?
    back: '8'
    explanation: Uzun köşegen merkezden geçer ve iki kenar uzunluğundadır; kısa köşegen kenarın √3 katıdır.
    trueStatement: Düzgün altıgende uzun köşegen, kenarın 2 katıdır.
    falseStatement: Düzgün altıgende uzun köşegen, kenarın √3 katıdır.
    visual: { kind: figure, description: Kenarı 4 ve uzun köşegeni 8 olan düzgün altıgen, points: [{ name: _a, x: 4, y: 0 }, { name: _b, x: 2, y: 3.46 }, { name: _c, x: -2, y: 3.46 }, { name: _d, x: -4, y: 0 }, { name: _e, x: -2, y: -3.46 }, { name: _f, x: 2, y: -3.46 }], polygons: [[_a, _b, _c, _d, _e, _f]], segments: [{ start: _a, end: _d, label: '8', highlighted: true }, { start: _e, end: _f, label: '4' }] }
  - id: navou9gq
    front: ABCDE düzgün beşgeninde AC ile AD köşegenleri arasındaki açı kaç derecedir?
    back: 36°
    explanation: Bir köşeden çıkan iki köşegen, 108 derecelik iç açıyı üç eş parçaya böler.
    trueStatement: Düzgün beşgende aynı köşeden çıkan iki köşegen arasında 36° vardır.
    falseStatement: Düzgün beşgende aynı köşeden çıkan iki köşegen arasında 54° vardır.
    visual: { kind: figure, description: Düzgün beşgende iki köşegen arasındaki 36 derecelik açı, points: [{ name: A, x: 0, y: 4 }, { name: B, x: -3.8, y: 1.24 }, { name: C, x: -2.35, y: -3.24 }, { name: D, x: 2.35, y: -3.24 }, { name: E, x: 3.8, y: 1.24 }], polygons: [[A, B, C, D, E]], segments: [{ start: A, end: C, highlighted: true }, { start: A, end: D, highlighted: true }], angles: [{ points: [C, A, D], label: 36° }] }
  - id: hps8crn5
    front: Üç iç açısı 80°, 100° ve 110° olan dörtgenin dördüncü iç açısı kaçtır?
    back: 70°
    explanation: Dörtgen iki üçgene ayrıldığından iç açıları toplamı 360°’dir.
    trueStatement: Üç açısı 80°, 100° ve 110° olan dörtgenin son açısı 70°’dir.
    falseStatement: Üç açısı 80°, 100° ve 110° olan dörtgenin son açısı 90°’dir.
    visual: { kind: formula, lines: ['80° + 100° + 110° = 290°', '360° − 290° = 70°'] }
  - id: vrf56qaa
    front: Paralelkenarda ardışık iki açıdan biri diğerinin iki katıysa dar açı kaç derecedir?
    back: 60°
    explanation: Ardışık açılar bütünlerdir; x + 2x = 180° yazılır. Karşılıklı açılar ise eşittir.
    trueStatement: Paralelkenarda ardışık iki açının toplamı 180°’dir.
    falseStatement: Paralelkenarda ardışık iki açının toplamı 90°’dir.
    visual: { kind: figure, description: Açıları 60 ve 120 derece olan paralelkenar, points: [{ name: A, x: 0, y: 0 }, { name: B, x: 7, y: 0 }, { name: C, x: 9, y: 3.46 }, { name: D, x: 2, y: 3.46 }], polygons: [[A, B, C, D]], angles: [{ points: [B, A, D], label: 60° }, { points: [C, B, A], label: 120° }] }
  - id: kb8u8p4t
    front: Kenarları 8 ve 5, uzun kenarına ait yüksekliği 4 olan paralelkenarın alanı kaçtır?
    back: '32'
    explanation: Taban, yan kenarla değil o tabana dik olan yükseklikle çarpılır.
    trueStatement: Tabanı 8, yan kenarı 5, yüksekliği 4 olan paralelkenarın alanı 32’dir.
    falseStatement: Tabanı 8, yan kenarı 5, yüksekliği 4 olan paralelkenarın alanı 40’tır.
    visual: { kind: figure, description: Tabanı 8 ve yüksekliği 4 olan paralelkenar, points: [{ name: A, x: 0, y: 0 }, { name: B, x: 8, y: 0 }, { name: C, x: 11, y: 4 }, { name: D, x: 3, y: 4 }, { name: _h, x: 3, y: 0 }], polygons: [[A, B, C, D]], segments: [{ start: A, end: B, label: '8' }, { start: B, end: C, label: '5' }, { start: D, end: _h, label: '4', dashed: true, highlighted: true }], angles: [{ points: [B, _h, D], label: 90° }] }
  - id: mi57of3e
    front: Alanı 48 olan ABCD paralelkenarında E noktası DC üzerindedir. ABE üçgeninin alanı nedir?
    back: '24'
    explanation: Üçgenin tabanı ve yüksekliği paralelkenarla aynıdır; E’nin kenardaki yeri sonucu değiştirmez.
    trueStatement: Paralelkenarla aynı taban ve yükseklikteki üçgen, alanın yarısını kaplar.
    falseStatement: Paralelkenarla aynı taban ve yükseklikteki üçgen, alanın üçte birini kaplar.
    visual: { kind: figure, description: Paralelkenarın yarısını kaplayan ABE üçgeni, points: [{ name: A, x: 0, y: 0 }, { name: B, x: 8, y: 0 }, { name: C, x: 10, y: 6 }, { name: D, x: 2, y: 6 }, { name: E, x: 5.5, y: 6 }], polygons: [[A, B, E]], segments: [{ start: A, end: D }, { start: D, end: C }, { start: C, end: B }] }
  - id: b05o6hic
    front: Paralelkenarda ardışık iki köşenin iç açıortayları kaç derecelik açıyla kesişir?
    back: 90°
    explanation: Ardışık açıların toplamı 180° olduğundan yarılarının toplamı 90°’dir; üçgenin kalan açısı diktir.
    trueStatement: Paralelkenarda ardışık köşelerin iç açıortayları birbirine diktir.
    falseStatement: Paralelkenarda ardışık köşelerin iç açıortayları birbirine paraleldir.
    visual: { kind: figure, description: Paralelkenarda A ve D açıortaylarının E noktasında dik kesişmesi, points: [{ name: A, x: 0, y: 0 }, { name: B, x: 7, y: 0 }, { name: C, x: 9, y: 3.46 }, { name: D, x: 2, y: 3.46 }, { name: E, x: 3, y: 1.73 }], polygons: [[A, B, C, D]], segments: [{ start: A, end: E, highlighted: true }, { start: D, end: E, highlighted: true }], angles: [{ points: [D, E, A], label: 90° }] }
  - id: xdd1io67
    front: Köşegenleri 6 ve 8 olan eşkenar dörtgenin çevresi kaçtır?
    back: '20'
    explanation: Köşegenler birbirini dik ortalar; yarıları olan 3 ve 4, kenarı 5 yapar.
    trueStatement: Köşegenleri 6 ve 8 olan eşkenar dörtgenin bir kenarı 5’tir.
    falseStatement: Köşegenleri 6 ve 8 olan eşkenar dörtgenin bir kenarı 10’dur.
    visual: { kind: figure, description: Yarım köşegenleri 3 ve 4 olan eşkenar dörtgen, points: [{ name: A, x: -4, y: 0 }, { name: B, x: 0, y: -3 }, { name: C, x: 4, y: 0 }, { name: D, x: 0, y: 3 }, { name: _o, x: 0, y: 0 }], polygons: [[A, B, C, D]], segments: [{ start: A, end: _o, dashed: true }, { start: B, end: _o, dashed: true }, { start: _o, end: C, label: '4' }, { start: _o, end: D, label: '3' }, { start: C, end: D, label: '5', highlighted: true }], angles: [{ points: [C, _o, D], label: 90° }] }
  - id: a4rc4gnv
    front: Köşegen uzunlukları 6 ve 10 olan deltoidin alanı kaç birimkaredir?
    back: '30'
    explanation: Köşegenleri dik kesişen dörtgenlerde alan, köşegenlerin çarpımının yarısıdır.
    trueStatement: Köşegenleri 6 ve 10 olan deltoidin alanı 30’dur.
    falseStatement: Köşegenleri 6 ve 10 olan deltoidin alanı 60’tır.
    visual: { kind: figure, description: Köşegenleri 6 ve 10 olan deltoid, caption: Alan = 6 · 10 ÷ 2, points: [{ name: A, x: -3, y: 0 }, { name: B, x: 0, y: -3 }, { name: C, x: 7, y: 0 }, { name: D, x: 0, y: 3 }, { name: _o, x: 0, y: 0 }], polygons: [[A, B, C, D]], segments: [{ start: A, end: C, label: '10', highlighted: true }, { start: B, end: D, label: '6', highlighted: true }], angles: [{ points: [C, _o, D], label: 90° }] }
  - id: ox554mp5
    front: Köşegenleri hem eşit uzunlukta hem de birbirine dik olan paralelkenarın özel adı nedir?
    back: Kare
    explanation: Eşit köşegenler dikdörtgenin, dik köşegenler eşkenar dörtgenin özelliğidir; burada ikisi birleşir.
    trueStatement: Her karenin köşegenleri eşit ve birbirine diktir.
    falseStatement: Her dikdörtgenin köşegenleri eşit ve birbirine diktir.
    visual: { shared: diagonals, highlight: [Kare] }
  - id: z85y241k
    front: Köşegeni 6 olan karenin alanı kaçtır?
    back: '18'
    explanation: Kenarı bulmak gerekmez; köşegenin karesi, alanın iki katıdır.
    trueStatement: Köşegeni 6 olan karenin alanı 18’dir.
    falseStatement: Köşegeni 6 olan karenin alanı 36’dır.
    visual: { kind: figure, description: Köşegeni 6 ve kenarı 3 kök 2 olan kare, points: [{ name: A, x: 0, y: 0 }, { name: B, x: 4.24, y: 0 }, { name: C, x: 4.24, y: 4.24 }, { name: D, x: 0, y: 4.24 }], polygons: [[A, B, C, D]], segments: [{ start: A, end: C, label: '6', highlighted: true }, { start: A, end: B, label: 3√2 }] }
  - id: ez4nih31
    front: Bir kenarı 8, köşegeni 17 olan dikdörtgenin çevresi kaç birimdir?
    back: '46'
    explanation: Köşegen bir 8-15-17 dik üçgeni oluşturur; çevre, iki farklı kenarın toplamının iki katıdır.
    trueStatement: Kenarı 8, köşegeni 17 olan dikdörtgenin çevresi 46’dır.
    falseStatement: Kenarı 8, köşegeni 17 olan dikdörtgenin çevresi 50’dir.
    visual: { kind: figure, description: Kenarları 8 ve 15 olan dikdörtgenin 17 birimlik köşegeni, points: [{ name: A, x: 0, y: 0 }, { name: B, x: 15, y: 0 }, { name: C, x: 15, y: 8 }, { name: D, x: 0, y: 8 }], polygons: [[A, B, C, D]], segments: [{ start: A, end: C, label: '17', dashed: true }, { start: A, end: B, label: '15', highlighted: true }, { start: B, end: C, label: '8' }] }
  - id: r21bx4xd
    front: Bir karenin kenarları %10 uzatılırsa alanı yüzde kaç artar?
    back: '%21'
    explanation: Artış iki boyutu da etkiler; kenarı 10 seçerek alanları karşılaştırabilirsiniz.
    trueStatement: Kenarı %10 uzayan karenin alanı %21 artar.
    falseStatement: Kenarı %10 uzayan karenin alanı %20 artar.
    visual: { kind: formula, lines: ['10^{2} = 100', '11^{2} = 121', '121 − 100 = 21'] }
  - id: k0zvsonr
    front: 6 × 4 boyutlu dikdörtgenin bir köşesinden kenarı 2 olan kare kesilip atılırsa kalan şeklin çevresi kaç olur?
    back: '20'
    explanation: Kaybolan iki kenar parçasının yerine aynı uzunlukta iki yeni kenar gelir; yalnızca alan azalır.
    trueStatement: Köşesinden küçük bir kare kesilen dikdörtgenin çevresi değişmez.
    falseStatement: Köşesinden küçük bir kare kesilen dikdörtgenin çevresi azalır.
    visual: { kind: figure, description: Köşesinden 2 birimlik kare çıkarılmış dikdörtgen, points: [{ name: _a, x: 0, y: 0 }, { name: _b, x: 6, y: 0 }, { name: _c, x: 6, y: 2 }, { name: _d, x: 4, y: 2 }, { name: _e, x: 4, y: 4 }, { name: _f, x: 0, y: 4 }, { name: _g, x: 6, y: 4 }], polygons: [[_a, _b, _c, _d, _e, _f]], segments: [{ start: _a, end: _b, label: '6' }, { start: _a, end: _f, label: '4' }, { start: _c, end: _d, label: '2', highlighted: true }, { start: _d, end: _e, label: '2', highlighted: true }, { start: _e, end: _g, dashed: true }, { start: _g, end: _c, dashed: true }] }
  - id: b6nj9dxg
    front: ABCD karesinin içine ABE eşkenar üçgeni çiziliyor. ADE açısı kaç derecedir?
    back: 75°
    explanation: AD ile AE eşittir; oluşan ikizkenar üçgenin tepe açısı 90° − 60° = 30° olur.
    trueStatement: ABCD karesinin içindeki ABE eşkenarsa ADE açısı 75°’dir.
    falseStatement: ABCD karesinin içindeki ABE eşkenarsa ADE açısı 60°’dir.
    visual: { kind: figure, description: Karenin içindeki eşkenar üçgen ve 75 derecelik ADE açısı, points: [{ name: A, x: 0, y: 0 }, { name: B, x: 6, y: 0 }, { name: C, x: 6, y: 6 }, { name: D, x: 0, y: 6 }, { name: E, x: 3, y: 5.2 }], polygons: [[A, B, C, D]], segments: [{ start: A, end: E }, { start: B, end: E }, { start: D, end: E, highlighted: true }], angles: [{ points: [A, D, E], label: 75° }, { points: [B, A, E], label: 60° }] }
  - id: ce028297
    front: Tabanları 4 ve 10, yüksekliği 5 olan yamuğun alanı kaçtır?
    back: '35'
    explanation: Paralel kenarların ortalaması yükseklikle çarpılır.
    trueStatement: Tabanları 4 ve 10, yüksekliği 5 olan yamuğun alanı 35’tir.
    falseStatement: Tabanları 4 ve 10, yüksekliği 5 olan yamuğun alanı 70’tir.
    visual: { kind: figure, description: Tabanları 4 ve 10 olan 5 birim yüksekliğinde yamuk, caption: (4 + 10) ÷ 2 · 5 = 35, points: [{ name: A, x: 0, y: 0 }, { name: B, x: 10, y: 0 }, { name: C, x: 6, y: 5 }, { name: D, x: 2, y: 5 }, { name: _h, x: 2, y: 0 }], polygons: [[A, B, C, D]], segments: [{ start: A, end: B, label: '10' }, { start: D, end: C, label: '4' }, { start: D, end: _h, label: '5', dashed: true, highlighted: true }] }
  - id: bp4orfla
    front: Orta tabanı 9, kısa tabanı 6 olan bir yamukta uzun taban kaç birimdir?
    back: '12'
    explanation: Yan kenarların orta noktalarını birleştiren parça, iki tabanın aritmetik ortalamasıdır.
    trueStatement: Yamukta orta taban, tabanlar toplamının yarısıdır.
    falseStatement: Yamukta orta taban, tabanlar farkının yarısıdır.
    visual: { kind: figure, description: Tabanları 6 ve 12 olan yamuğun 9 birimlik orta tabanı, points: [{ name: A, x: 0, y: 0 }, { name: B, x: 12, y: 0 }, { name: C, x: 8, y: 6 }, { name: D, x: 2, y: 6 }, { name: _e, x: 1, y: 3 }, { name: _f, x: 10, y: 3 }], polygons: [[A, B, C, D]], segments: [{ start: A, end: B, label: '12', highlighted: true }, { start: D, end: C, label: '6' }, { start: _e, end: _f, label: '9', dashed: true }] }
  - id: c9a35axs
    front: Tabanları 5 ve 11, yan kenarları 5 olan ikizkenar yamuğun yüksekliği nedir?
    back: '4'
    explanation: Üst köşelerden inen dikmeler, tabanlar farkını iki eş parçaya ayırır; 3-4-5 üçgeni oluşur.
    trueStatement: Tabanları 5 ve 11, yan kenarları 5 olan yamuğun yüksekliği 4’tür.
    falseStatement: Tabanları 5 ve 11, yan kenarları 5 olan yamuğun yüksekliği 3’tür.
    visual: { kind: figure, description: İkizkenar yamukta yükseklikle oluşan 3-4-5 üçgeni, points: [{ name: A, x: 0, y: 0 }, { name: B, x: 11, y: 0 }, { name: C, x: 8, y: 4 }, { name: D, x: 3, y: 4 }, { name: _h, x: 3, y: 0 }], polygons: [[A, B, C, D]], segments: [{ start: A, end: D, label: '5' }, { start: D, end: C, label: '5' }, { start: A, end: _h, label: '3' }, { start: _h, end: B, label: '8' }, { start: D, end: _h, label: '4', highlighted: true }] }
  - id: tmtmqsk1
    front: Köşegenleri çizilen bir yamukta tabanlara komşu üçgenlerin alanları 4 ve 9 ise yan üçgenlerden birinin alanı kaçtır?
    back: '6'
    explanation: Yan üçgenlerin alanları eşittir; çarpımları, alt ve üst üçgenlerin alanları çarpımını verir.
    trueStatement: Yamukta köşegenlerin ayırdığı iki yan üçgenin alanları eşittir.
    falseStatement: Yamukta köşegenlerin ayırdığı dört üçgenin alanları daima eşittir.
    visual: { kind: figure, description: Yamukta köşegenlerin ayırdığı eşit alanlı iki yan üçgen, caption: S · S = 4 · 9 ⇒ S = 6, points: [{ name: A, x: 0, y: 0 }, { name: B, x: 6, y: 0 }, { name: C, x: 4.5, y: 5 }, { name: D, x: 0.5, y: 5 }, { name: E, x: 2.7, y: 3 }], polygons: [[A, E, D], [B, E, C]], segments: [{ start: A, end: B }, { start: D, end: C }] }
  - id: zy58mdny
    front: Köşegenleri 8 ve 12 olan bir dörtgenin kenar orta noktaları sırayla birleştiriliyor. Oluşan dörtgenin çevresi kaçtır?
    back: '20'
    explanation: Oluşan paralelkenarın her kenarı bir köşegenin yarısıdır; çevre köşegenlerin toplamına eşittir.
    trueStatement: Orta noktalar dörtgeninin çevresi, asıl köşegenlerin toplamıdır.
    falseStatement: Orta noktalar dörtgeninin çevresi, asıl köşegenler toplamının yarısıdır.
    visual: { kind: figure, description: Kenar orta noktalarının oluşturduğu kenarları 4 ve 6 olan paralelkenar, points: [{ name: A, x: 0, y: 0 }, { name: B, x: 3, y: -3 }, { name: C, x: 12, y: 0 }, { name: D, x: 5.74, y: 4.52 }, { name: _k, x: 1.5, y: -1.5 }, { name: _l, x: 7.5, y: -1.5 }, { name: _m, x: 8.87, y: 2.26 }, { name: _n, x: 2.87, y: 2.26 }], polygons: [[_k, _l, _m, _n]], segments: [{ start: A, end: B }, { start: B, end: C }, { start: C, end: D }, { start: D, end: A }, { start: _n, end: _m, label: '6', highlighted: true }, { start: _k, end: _n, label: '4', highlighted: true }] }
  - id: rkpxfq4i
    front: Ayrıtları 2, 3 ve 5 cm olan dikdörtgenler prizmasının hacmi kaç cm³’tür?
    back: '30'
    explanation: Prizmanın hacmi, taban alanı ile yüksekliğin çarpımıdır; üç farklı ayrıt çarpılır.
    trueStatement: 2 × 3 × 5 boyutlu dikdörtgenler prizmasının hacmi 30’dur.
    falseStatement: 2 × 3 × 5 boyutlu dikdörtgenler prizmasının hacmi 62’dir.
    visual: { kind: figure, description: 'Ayrıtları 5, 3 ve 2 olan prizmanın perspektif çizimi', points: [{ name: _a, x: 0, y: 0 }, { name: _b, x: 5, y: 0 }, { name: _c, x: 5, y: 3 }, { name: _d, x: 0, y: 3 }, { name: _e, x: 6.2, y: 0.9 }, { name: _f, x: 6.2, y: 3.9 }, { name: _g, x: 1.2, y: 3.9 }], polygons: [[_a, _b, _c, _d], [_b, _e, _f, _c], [_d, _c, _f, _g]], segments: [{ start: _a, end: _b, label: '5' }, { start: _a, end: _d, label: '3' }, { start: _b, end: _e, label: '2' }] }
  - id: gf7n6lbf
    front: Boyutları 1, 2 ve 4 olan kapalı, dikdörtgenler prizması biçimli kutunun yüzey alanı nedir?
    back: '28'
    explanation: Üç farklı yüzün her birinden ikişer tane vardır.
    trueStatement: 1 × 2 × 4 boyutlu kapalı kutunun yüzey alanı 28’dir.
    falseStatement: 1 × 2 × 4 boyutlu kapalı kutunun yüzey alanı 14’tür.
    visual: { kind: formula, lines: ['2(ab + ac + bc)', '2(2 + 4 + 8) = 28'] }
  - id: ia50ogkx
    front: Yüzey alanı 54 cm² olan küpün hacmi kaç cm³’tür?
    back: '27'
    explanation: Küpün altı eş kare yüzü vardır; önce bir yüzün alanından ayrıt bulunur.
    trueStatement: Yüzey alanı 54 cm² olan küpün hacmi 27 cm³’tür.
    falseStatement: Yüzey alanı 54 cm² olan küpün hacmi 81 cm³’tür.
    visual: { kind: formula, lines: ['6a^{2} = 54 ⇒ a = 3', 'V = 3^{3} = 27'] }
  - id: q8i6lc5u
    front: Ayrıtları 3, 4 ve 12 olan dikdörtgenler prizmasının cisim köşegeni kaçtır?
    back: '13'
    explanation: Pisagor iki kez uygulanır; taban köşegeni 5, ardından 5-12-13 üçgeni bulunur.
    trueStatement: 3 × 4 × 12 boyutlu kutunun cisim köşegeni 13’tür.
    falseStatement: 3 × 4 × 12 boyutlu kutunun cisim köşegeni 19’dur.
    visual: { kind: formula, lines: ['\sqrt{3^{2} + 4^{2} + 12^{2}}', '= \sqrt{169} = 13'] }
  - id: zgki417z
    front: Bir küpün ayrıtı iki katına çıkarılırsa hacmi kaç katına çıkar?
    back: 8 katına
    explanation: En, boy ve yükseklik birlikte büyür; hacim oranı, uzunluk oranının küpüdür.
    trueStatement: Ayrıtı iki katına çıkan küpün hacmi 8 katına çıkar.
    falseStatement: Ayrıtı iki katına çıkan küpün hacmi 4 katına çıkar.
    visual: { kind: barChart, unit: kat, bars: [{ label: Ayrıt, value: 2 }, { label: Yüzey alanı, value: 4 }, { label: Hacim, value: 8 }], highlight: [Hacim] }
  - id: t6n14ip8
    front: Taban yarıçapı 3, yüksekliği 5 olan dik silindirin hacmi kaçtır?
    back: 45π
    explanation: Daire biçimindeki tabanın alanı yükseklikle çarpılır.
    trueStatement: Yarıçapı 3, yüksekliği 5 olan silindirin hacmi 45π’dir.
    falseStatement: Yarıçapı 3, yüksekliği 5 olan silindirin hacmi 30π’dir.
    visual: { kind: formula, lines: ['V = π · r^{2} · h', 'π · 9 · 5 = 45π'] }
  - id: lylgq5ba
    front: Yarıçapı 2, boyu 6 olan dik silindirin yan yüzünü tam kaplayan etiketin alanı nedir?
    back: 24π
    explanation: Yan yüz açılınca, bir kenarı taban çevresine eşit olan bir dikdörtgen elde edilir.
    trueStatement: Yarıçapı 2, yüksekliği 6 olan dik silindirin yanal alanı 24π’dir.
    falseStatement: Yarıçapı 2, yüksekliği 6 olan dik silindirin yanal alanı 12π’dir.
    visual: { kind: figure, description: Silindirin kenarları 4 pi ve 6 olan dikdörtgen biçimli yan yüz açınımı, points: [{ name: _a, x: 0, y: 0 }, { name: _b, x: 12.57, y: 0 }, { name: _c, x: 12.57, y: 6 }, { name: _d, x: 0, y: 6 }, { name: _o, x: 6.28, y: 8 }], polygons: [[_a, _b, _c, _d]], circles: [{ center: _o, radius: 2 }], segments: [{ start: _a, end: _b, label: 2πr = 4π, highlighted: true }, { start: _b, end: _c, label: '6' }] }
  - id: ae33oqyj
    front: Hacmi 90 cm³ olan silindirle aynı tabana ve yüksekliğe sahip koninin hacmi kaç cm³’tür?
    back: '30'
    explanation: Aynı taban ve yükseklikteki silindiri doldurmak için üç koni dolusu su gerekir.
    trueStatement: Koninin hacmi, aynı taban ve yükseklikteki silindirin üçte biridir.
    falseStatement: Koninin hacmi, aynı taban ve yükseklikteki silindirin yarısıdır.
    visual: { kind: comparison, columns: [{ title: Silindir, items: [πr²h, 90 cm³] }, { title: Koni, items: [πr²h / 3, 30 cm³] }], highlight: [Koni] }
  - id: g0nx0jlh
    front: Taban yarıçapı 3, yüksekliği 4 olan dik koninin yanal alanı kaçtır?
    back: 15π
    explanation: Yanal alanda yükseklik değil ana doğru kullanılır; ana doğru Pisagor’dan 5 bulunur.
    trueStatement: Yarıçapı 3, yüksekliği 4 olan dik koninin yanal alanı 15π’dir.
    falseStatement: Yarıçapı 3, yüksekliği 4 olan dik koninin yanal alanı 12π’dir.
    visual: { kind: figure, description: Yarıçapı 3 ve ana doğrusu 5 olan koninin düşey kesiti, caption: Yanal alan = π · 3 · 5, points: [{ name: T, x: 0, y: 4 }, { name: _a, x: -3, y: 0 }, { name: _b, x: 3, y: 0 }, { name: O, x: 0, y: 0 }], polygons: [[T, _a, _b]], segments: [{ start: T, end: O, label: '4', dashed: true }, { start: O, end: _b, label: '3' }, { start: T, end: _b, label: '5', highlighted: true }] }
  - id: dil03m8c
    front: Ana doğrusu 8, taban yarıçapı 2 olan dik koninin yan yüzü açılınca kaç derecelik daire dilimi oluşur?
    back: 90°
    explanation: Dilimin yayı taban çevresine eşittir; açı, tam açının yarıçap/ana doğru oranı kadarıdır.
    trueStatement: Ana doğrusu yarıçapının 4 katı olan dik koninin açınım açısı 90°’dir.
    falseStatement: Ana doğrusu yarıçapının 4 katı olan dik koninin açınım açısı 45°’dir.
    visual: { kind: formula, lines: ['\frac{2}{8} = \frac{x}{360°}', 'x = 90°'] }
  - id: gwejhywn
    front: Taban kenarı 6, yüksekliği 5 olan kare piramidin hacmi nedir?
    back: '60'
    explanation: Tepesi sivri cisimlerde taban alanı ile yüksekliğin çarpımı üçe bölünür.
    trueStatement: Taban kenarı 6, yüksekliği 5 olan kare piramidin hacmi 60’tır.
    falseStatement: Taban kenarı 6, yüksekliği 5 olan kare piramidin hacmi 180’dir.
    visual: { kind: formula, lines: ['V = \frac{6^{2} · 5}{3} = 60'] }
  - id: j6i2es07
    front: Yarıçapı 6 olan kürenin hacmi kaç birimküptür?
    back: 288π
    explanation: Hacim üç boyutlu olduğundan yarıçapın küpü kullanılır; katsayı 4π/3’tür.
    trueStatement: Yarıçapı 6 olan kürenin hacmi 288π’dir.
    falseStatement: Yarıçapı 6 olan kürenin hacmi 144π’dir.
    visual: { kind: formula, lines: ['V = \frac{4}{3} · π · r^{3}', '\frac{4}{3} · π · 216 = 288π'] }
  - id: stdzwcmr
    front: Çapı 10 olan bir topun yüzey alanı kaçtır?
    back: 100π
    explanation: Küre yüzeyi, aynı yarıçaplı dört dairenin alanına eşittir; önce çapı ikiye bölün.
    trueStatement: Çapı 10 olan kürenin yüzey alanı 100π’dir.
    falseStatement: Çapı 10 olan kürenin yüzey alanı 400π’dir.
    visual: { kind: formula, lines: ['Alan = 4πr^{2}', '4π · 5^{2} = 100π'] }
  - id: inhamm0t
    front: Bir beşgen prizmanın toplam kaç ayrıtı vardır?
    back: '15'
    explanation: Alt tabanda beş, üst tabanda beş ayrıt bulunur; beş yan ayrıt da bunları birleştirir.
    trueStatement: Beşgen prizmanın 15 ayrıtı vardır.
    falseStatement: Beşgen prizmanın 10 ayrıtı vardır.
    visual: { shared: solids, highlight: [Beşgen prizma] }
  - id: l8p5q3nu
    front: İç boyutları 50 cm, 20 cm ve 30 cm olan dikdörtgenler prizması biçimli akvaryum kaç litre su alır?
    back: 30 litre
    explanation: Bir litre, bir desimetreküptür; ölçüleri önce desimetreye çevirmek işlemi kısaltır.
    trueStatement: 30.000 cm³ hacimli akvaryum 30 litre su alır.
    falseStatement: 30.000 cm³ hacimli akvaryum 300 litre su alır.
    visual: { kind: formula, lines: ['5 · 2 · 3 = 30 dm^{3}', '1 dm^{3} = 1 litre'] }
  - id: praj1eyg
    front: Taban alanı 50 cm² olan silindir kapta, tamamen batan taş suyu taşırmadan 2 cm yükseltiyor. Taşın hacmi kaçtır?
    back: 100 cm³
    explanation: Batan cisim kendi hacmi kadar suyun yerini alır; yükselen su sütununun hacmi hesaplanır.
    trueStatement: 50 cm² tabanlı silindirde suyu 2 cm yükselten batık taş 100 cm³’tür.
    falseStatement: 50 cm² tabanlı silindirde suyu 2 cm yükselten batık taş 25 cm³’tür.
    visual: { kind: formula, lines: ['V = taban · yükselme', '50 · 2 = 100 cm^{3}'] }
  - id: no2kegsg
    front: Ayrıtı 1 olan küpün yüzeyinde yürüyen karınca, bir köşeden en uzak köşeye en az kaç birim yolla gider?
    back: √5
    explanation: Komşu iki yüz düzleme açılır; en kısa yol, oluşan 2 × 1 dikdörtgenin köşegenidir.
    trueStatement: Birim küpün zıt köşeleri arasında yüzeyden en kısa yol √5’tir.
    falseStatement: Birim küpün zıt köşeleri arasında yüzeyden en kısa yol √3’tür.
    visual: { kind: figure, description: Küpün açılmış iki yüzü üzerindeki en kısa yol, points: [{ name: A, x: 0, y: 0 }, { name: _b, x: 2, y: 0 }, { name: B, x: 2, y: 1 }, { name: _d, x: 0, y: 1 }, { name: _e, x: 1, y: 0 }, { name: _f, x: 1, y: 1 }], polygons: [[A, _b, B, _d]], segments: [{ start: _e, end: _f, dashed: true }, { start: A, end: B, label: √5, highlighted: true }, { start: A, end: _b, label: '2' }, { start: _b, end: B, label: '1' }] }
