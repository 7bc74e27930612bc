title: Denklemler, Eşitsizlikler ve Orantı
icon: balance-scale
levels: [P3, P93, P94]
sortIndex: 30
sharedVisuals:
  linear-solutions:
    kind: table
    headers: [Son biçim, Çözüm kümesi]
    rows:
      - [2x = 6, Tek elemanlı]
      - [0 · x = 0, Bütün gerçek sayılar]
      - [0 · x = 4, Boş küme]
  proportion-types:
    kind: comparison
    columns:
      - { title: Doğru orantı, items: [Bölüm sabittir, Biri artarsa diğeri artar, y/x = k] }
      - { title: Ters orantı, items: [Çarpım sabittir, Biri artarsa diğeri azalır, x · y = k] }
cards:
  - id: xtog8efu
    front: −2x > 6 eşitsizliğinin çözümü nedir?
    back: x < −3
    explanation: İki taraf negatif bir sayıyla çarpılır ya da bölünürse eşitsizlik yön değiştirir.
    trueStatement: −2x > 6 ise x < −3’tür.
    falseStatement: −2x > 6 ise x > −3’tür.
    visual: { kind: formula, lines: ['−2x > 6', 'x < \frac{6}{−2}', 'x < −3'] }
  - id: ra4ihibf
    front: 1 < 2x − 3 ≤ 7 koşulunu sağlayan kaç tam sayı vardır?
    back: '3'
    explanation: Aynı işlem üç tarafa birden uygulanır. Eşitlik bulunan uç çözüme dâhildir, diğeri değildir.
    trueStatement: 1 < 2x − 3 ≤ 7 koşulunu 3 tam sayı sağlar.
    falseStatement: 1 < 2x − 3 ≤ 7 koşulunu 4 tam sayı sağlar.
    visual: { kind: formula, lines: ['4 < 2x ≤ 10', '2 < x ≤ 5', 'x = 3, 4, 5'] }
  - id: cck91rly
    front: x² < x eşitsizliğini sağlayan gerçek sayılar hangi aralıktadır?
    back: 0 < x < 1
    explanation: Pozitif bir sayı, 1’den küçük pozitif bir sayıyla çarpılınca küçülür.
    trueStatement: Karesi kendisinden küçük sayılar 0 ile 1 arasındadır.
    falseStatement: Karesi kendisinden küçük sayılar −1 ile 0 arasındadır.
    visual: { kind: table, headers: [x, x², Karşılaştırma], rows: [[−1/2, 1/4, x² > x], [1/2, 1/4, x² < x], ['2', '4', x² > x]], highlight: [1/2] }
  - id: yv5ftmm7
    front: x gerçek sayısı için −3 < x < 2 ise x² hangi aralıktadır?
    back: 0 ≤ x² < 9
    explanation: Aralık sıfırı içerdiği için karenin en küçük değeri sıfırdır; üst sınırı sıfıra uzak uç belirler.
    trueStatement: −3 < x < 2 ise x²’nin en küçük değeri 0’dır.
    falseStatement: −3 < x < 2 ise x²’nin en küçük değeri 4’tür.
    visual: { kind: formula, lines: ['0^{2} = 0', '(−3)^{2} = 9, 2^{2} = 4', '0 ≤ x^{2} < 9'] }
  - id: xtetcw20
    front: x ve y gerçek sayı, 1 < x < 4 ve 2 < y < 6 ise x + y’nin en büyük tam sayı değeri kaçtır?
    back: '9'
    explanation: Gerçek sayılarda eşitsizlikler taraf tarafa toplanır. Sayılar tam sayı olsaydı 3 + 5 = 8 bulunurdu.
    trueStatement: Gerçek sayılarda x < 4 ve y < 6 ise x + y toplamı 9 olabilir.
    falseStatement: Gerçek sayılarda x < 4 ve y < 6 ise x + y toplamı 10 olabilir.
    visual: { kind: formula, lines: ['3 < x + y < 10', '3,5 + 5,5 = 9'] }
  - id: cal5asfm
    front: 2 < a < 7 ve 1 < b < 3 ise a − b farkı hangi aralıkta değer alır?
    back: −1 < a − b < 6
    explanation: Eşitsizlikler taraf tarafa çıkarılmaz; ikincisi −1 ile çarpılıp birinciyle toplanır.
    trueStatement: 2 < a < 7 ve 1 < b < 3 ise a − b farkı 6’dan küçüktür.
    falseStatement: 2 < a < 7 ve 1 < b < 3 ise a − b farkı daima 4’ten küçüktür.
    visual: { kind: formula, lines: ['2 < a < 7', '−3 < −b < −1', '−1 < a − b < 6'] }
  - id: bnzm5axn
    front: −2 ≤ x ≤ 3 ve −4 ≤ y ≤ 1 ise x · y çarpımı en az kaçtır?
    back: −12
    explanation: Çarpımın sınırları için uç değerlerin dört çarpımı da hesaplanır.
    trueStatement: −2 ≤ x ≤ 3 ve −4 ≤ y ≤ 1 ise x · y en az −12’dir.
    falseStatement: −2 ≤ x ≤ 3 ve −4 ≤ y ≤ 1 ise x · y en az −2’dir.
    visual: { kind: table, headers: [Uçlar, Çarpım], rows: [[−2 ve −4, '8'], [−2 ve 1, −2], [3 ve −4, −12], [3 ve 1, '3']], highlight: [3 ve −4] }
  - id: sh5kxesa
    front: 1/5 < 1/x < 1/2 eşitsizliğini sağlayan tam sayılar hangileridir?
    back: 3 ve 4
    explanation: Aynı işaretli sayıların çarpmaya göre tersleri alınınca sıralama ters döner.
    trueStatement: 1/5 < 1/x < 1/2 ise 2 < x < 5’tir.
    falseStatement: 1/5 < 1/x < 1/2 ise −5 < x < −2’dir.
    visual: { kind: formula, lines: ['\frac{1}{5} < \frac{1}{x} < \frac{1}{2}', '5 > x > 2'] }
  - id: rhln15pd
    front: a < b olduğu hâlde a · c > b · c oluyorsa c’nin işareti nedir?
    back: Negatif
    explanation: Pozitif çarpan sıralamayı korur, sıfır iki tarafı eşitler; yönü yalnızca kalan seçenek değiştirir.
    trueStatement: a < b ve a · c > b · c ise c negatiftir.
    falseStatement: a < b ve a · c > b · c ise c pozitiftir.
    visual: { kind: formula, caption: Örnek olarak c = −1, lines: ['2 < 3', '2 · (−1) > 3 · (−1)'] }
  - id: aukyro5z
    front: x < 0 < y ise |x − y| mutlak değer dışına nasıl çıkar?
    back: y − x
    explanation: Küçük sayıdan büyük sayı çıkarıldığı için içerisi negatiftir; bütün terimlerin işareti değişir.
    trueStatement: x < 0 < y ise |x − y| = y − x olur.
    falseStatement: x < 0 < y ise |x − y| = x + y olur.
    visual: { kind: formula, lines: ['x − y < 0', '|x − y| = −(x − y)', '= y − x'] }
  - id: rv92b90b
    front: '|x − 3| = 5 denkleminin kökleri nelerdir?'
    back: 8 ve −2
    explanation: Mutlak değer uzaklıktır; sayı doğrusunda 3’ten 5 birim sağa ve sola gidilir.
    trueStatement: '|x − 3| = 5 denkleminin kökleri 8 ve −2’dir.'
    falseStatement: '|x − 3| = 5 denkleminin kökleri 8 ve −8’dir.'
    visual: { kind: formula, lines: ['x − 3 = 5 ⇒ x = 8', 'x − 3 = −5 ⇒ x = −2'] }
  - id: y0v6rtyp
    front: '|x − 1| < 3 eşitsizliğini kaç tam sayı sağlar?'
    back: '5'
    explanation: “Küçüktür” biçimindeki mutlak değer, içerideki ifadeyi iki sınırın arasına sıkıştırır.
    trueStatement: '|x − 1| < 3 eşitsizliğini 5 tam sayı sağlar.'
    falseStatement: '|x − 1| < 3 eşitsizliğini 7 tam sayı sağlar.'
    visual: { kind: formula, lines: ['−3 < x − 1 < 3', '−2 < x < 4', 'x = −1, 0, 1, 2, 3'] }
  - id: stb6p2or
    front: Mutlak değeri 4’ten büyük olan gerçek sayılar eşitsizlikle nasıl gösterilir?
    back: x < −4 veya x > 4
    explanation: Sıfıra uzaklığı büyük olan sayılar, sayı doğrusunun iki ayrı ucunda kalır.
    trueStatement: '|x| > 4 ise x < −4 veya x > 4’tür.'
    falseStatement: '|x| > 4 ise x sayısı −4 ile 4 arasındadır.'
    visual: { kind: comparison, columns: [{ title: '|x| > 4', items: [Dıştaki iki parça, x < −4 veya x > 4] }, { title: '|x| < 4', items: [İçteki tek parça, −4 < x < 4] }], highlight: ['|x| > 4'] }
  - id: klhzp2k2
    front: '|a − 2| + |b + 5| = 0 ise a · b kaçtır?'
    back: −10
    explanation: Negatif olamayan iki ifadenin toplamı sıfırsa ikisi de ayrı ayrı sıfırdır.
    trueStatement: '|a − 2| + |b + 5| = 0 ise a = 2 ve b = −5’tir.'
    falseStatement: '|a − 2| + |b + 5| = 0 ise a = −2 ve b = 5’tir.'
    visual: { kind: formula, lines: ['a − 2 = 0 ⇒ a = 2', 'b + 5 = 0 ⇒ b = −5', 'a · b = −10'] }
  - id: gddmpylz
    front: '|x − 2| + |x − 9| toplamının en küçük değeri kaçtır?'
    back: '7'
    explanation: Toplam, x’in iki noktaya uzaklıklarıdır; x bu noktaların arasındayken aralarındaki uzaklığa eşit olur.
    trueStatement: '|x − 2| + |x − 9| toplamı en az 7’dir.'
    falseStatement: '|x − 2| + |x − 9| toplamı en az 11’dir.'
    visual: { kind: table, headers: [x, Toplam], rows: [['0', 2 + 9 = 11], ['2', 0 + 7 = 7], ['5', 3 + 4 = 7], ['10', 8 + 1 = 9]], highlight: ['2', '5'] }
  - id: qhwzr2x8
    front: '|2x − 1| + 6 = 2 denkleminin çözüm kümesi nedir?'
    back: Boş küme
    explanation: Mutlak değer yalnız bırakılınca negatif bir sayıya eşit çıkar; uzaklık negatif olamaz.
    trueStatement: '|2x − 1| + 6 = 2 denkleminin gerçek kökü yoktur.'
    falseStatement: '|2x − 1| + 6 = 2 denkleminin iki gerçek kökü vardır.'
    visual: { kind: formula, lines: ['|2x − 1| = −4', '|2x − 1| ≥ 0', 'Çözüm yok'] }
  - id: jnomd1ne
    front: '|x − 4| = 4 − x eşitliği hangi x değerleri için doğrudur?'
    back: x ≤ 4
    explanation: İfade ters işaretle çıkmışsa içerisi negatif ya da sıfırdır; sıfır durumunu atlamayın.
    trueStatement: '|x − 4| = 4 − x eşitliği x ≤ 4 için sağlanır.'
    falseStatement: '|x − 4| = 4 − x eşitliği x > 4 için sağlanır.'
    visual: { kind: formula, lines: ['|a| = −a ⇒ a ≤ 0', 'x − 4 ≤ 0', 'x ≤ 4'] }
  - id: sh6a5ep2
    front: 10 ≤ x ≤ 20 aralığı tek bir mutlak değerli eşitsizlikle nasıl yazılır?
    back: '|x − 15| ≤ 5'
    explanation: İçeriye aralığın orta noktası, sağ tarafa aralık uzunluğunun yarısı yazılır.
    trueStatement: 10 ≤ x ≤ 20 aralığı |x − 15| ≤ 5 ile aynıdır.
    falseStatement: 10 ≤ x ≤ 20 aralığı |x − 10| ≤ 20 ile aynıdır.
    visual: { kind: formula, lines: ['Orta = \frac{10 + 20}{2} = 15', '20 − 15 = 5', '|x − 15| ≤ 5'] }
  - id: eudncj7f
    front: 51² − 49² işleminin sonucu kaçtır?
    back: '200'
    explanation: Kareleri hesaplamayın; iki kare farkı, sayıların farkı ile toplamının çarpımıdır.
    trueStatement: 51² − 49² farkı 200’dür.
    falseStatement: 51² − 49² farkı 4’tür.
    visual: { kind: formula, lines: ['a^{2} − b^{2} = (a − b)(a + b)', '2 · 100 = 200'] }
  - id: qw0ay5qw
    front: a + b = 5 ve a · b = 6 ise a² + b² kaçtır?
    back: '13'
    explanation: Toplamın karesinde, karelere ek olarak çarpımın iki katı da bulunur; bu kısım çıkarılır.
    trueStatement: a² + b² ifadesi (a + b)² − 2ab’ye eşittir.
    falseStatement: a² + b² ifadesi (a + b)² + 2ab’ye eşittir.
    visual: { kind: formula, lines: ['a^{2} + b^{2} = (a + b)^{2} − 2ab', '= 25 − 12 = 13'] }
  - id: w9k2pbbe
    front: x − 1/x = 3 ise x² + 1/x² kaçtır?
    back: '11'
    explanation: İki tarafın karesi alınır. Sayı ile tersinin çarpımı 1 olduğundan orta terim −2’dir.
    trueStatement: x − 1/x = 3 ise x² + 1/x² = 11’dir.
    falseStatement: x − 1/x = 3 ise x² + 1/x² = 7’dir.
    visual: { kind: formula, lines: ['x^{2} − 2 + \frac{1}{x^{2}} = 9', 'x^{2} + \frac{1}{x^{2}} = 11'] }
  - id: xqa0j73d
    front: x² − 5x + 6 ifadesi çarpanlarına nasıl ayrılır?
    back: (x − 2)(x − 3)
    explanation: Çarpımı sabit terimi, toplamı x’in katsayısını veren iki sayı aranır.
    trueStatement: x² − 5x + 6 = (x − 2)(x − 3) bir özdeşliktir.
    falseStatement: x² − 5x + 6 = (x − 6)(x + 1) bir özdeşliktir.
    visual: { kind: formula, lines: ['(−2) · (−3) = 6', '(−2) + (−3) = −5', '(x − 2)(x − 3)'] }
  - id: wyrfg1ax
    front: x² + 10x + k ifadesini tam kare yapan k kaçtır?
    back: '25'
    explanation: x²’nin katsayısı 1 iken sabit terim, x’in katsayısının yarısının karesi olmalıdır.
    trueStatement: x² + 10x + 25 ifadesi bir tam karedir.
    falseStatement: x² + 10x + 100 ifadesi bir tam karedir.
    visual: { kind: formula, lines: ['10 ÷ 2 = 5', '(x + 5)^{2} = x^{2} + 10x + 25'] }
  - id: y8atio43
    front: 37 · 64 + 37 · 36 işlemi ortak çarpan yardımıyla kaç bulunur?
    back: '3700'
    explanation: İki terimde de bulunan çarpan parantezin dışına alınınca içeride yuvarlak bir sayı kalır.
    trueStatement: 37 · 64 + 37 · 36 toplamı 3700’dür.
    falseStatement: 37 · 64 + 37 · 36 toplamı 7400’dür.
    visual: { kind: formula, lines: ['37 · (64 + 36)', '= 37 · 100 = 3700'] }
  - id: fuhui6u0
    front: ax + ay + bx + by ifadesi iki çarpanla nasıl yazılır?
    back: (a + b)(x + y)
    explanation: Terimler ikişerli gruplanır; iki grupta da beliren parantez yeni ortak çarpan olur.
    trueStatement: ax + ay + bx + by ifadesi (a + b)(x + y)’ye eşittir.
    falseStatement: ax + ay + bx + by ifadesi (a + x)(b + y)’ye eşittir.
    visual: { kind: formula, lines: ['a(x + y) + b(x + y)', '= (a + b)(x + y)'] }
  - id: ry4qqrpf
    front: x³ − 8 ifadesinin çarpanlarından biri x − 2 ise diğeri nedir?
    back: x² + 2x + 4
    explanation: Küp farkında ikinci çarpanın bütün işaretleri artıdır; orta terim, tam karedeki gibi ikiyle çarpılmaz.
    trueStatement: x³ − 8 = (x − 2)(x² + 2x + 4) bir özdeşliktir.
    falseStatement: x³ − 8 = (x − 2)(x² + 4x + 4) bir özdeşliktir.
    visual: { kind: formula, lines: ['a^{3} − b^{3}', '= (a − b)(a^{2} + ab + b^{2})', '(x − 2)(x^{2} + 2x + 4)'] }
  - id: i94x9tev
    front: x ≠ 3 için (x² − 9)/(3 − x) kesrinin en sade biçimi nedir?
    back: −x − 3
    explanation: x − 3 ile 3 − x birbirinin ters işaretlisidir; sadeleşince geriye −1 kalır.
    trueStatement: x ≠ 3 için (x² − 9)/(3 − x) = −x − 3 olur.
    falseStatement: x ≠ 3 için (x² − 9)/(3 − x) = x + 3 olur.
    visual: { kind: formula, lines: ['\frac{(x − 3)(x + 3)}{−(x − 3)}', '= −x − 3'] }
  - id: xe99g30t
    front: a ve b pozitif tam sayı ve a² − b² = 13 ise a kaçtır?
    back: '7'
    explanation: 13 asal olduğundan çarpanlar 1 ve 13’tür; küçük olan farka, büyük olan toplama eşitlenir.
    trueStatement: Kareleri farkı 13 olan pozitif tam sayılar 7 ve 6’dır.
    falseStatement: Kareleri farkı 13 olan pozitif tam sayılar 8 ve 5’tir.
    visual: { kind: formula, lines: ['a − b = 1', 'a + b = 13', '2a = 14 ⇒ a = 7'] }
  - id: nqo44wdc
    front: 3(x − 2) = x + 8 denkleminde x kaçtır?
    back: '7'
    explanation: Dışarıdaki çarpan parantezdeki her terime dağıtılır; karşıya geçen terim işaret değiştirir.
    trueStatement: 3(x − 2) = x + 8 denkleminin kökü 7’dir.
    falseStatement: 3(x − 2) = x + 8 denkleminin kökü 5’tir.
    visual: { kind: formula, lines: ['3x − 6 = x + 8', '2x = 14', 'x = 7'] }
  - id: puackrlf
    front: Yarısı ile üçte birinin toplamı 10 olan sayı kaçtır?
    back: '12'
    explanation: Denklemin iki tarafını paydaların EKOK’u olan 6 ile çarpmak kesirleri kaldırır.
    trueStatement: x/2 + x/3 = 10 denkleminin kökü 12’dir.
    falseStatement: x/2 + x/3 = 10 denkleminin kökü 25’tir.
    visual: { kind: formula, lines: ['\frac{x}{2} + \frac{x}{3} = 10', '3x + 2x = 60', 'x = 12'] }
  - id: cafc74mp
    front: ax + 6 = 2x + b eşitliği her x gerçek sayısı için doğruysa a + b kaçtır?
    back: '8'
    explanation: İki taraf özdeş olmalıdır; a = 2 ve b = 6 alınınca denklem 0 · x = 0 biçimine gelir.
    trueStatement: 2x + 6 = 2(x + 3) denklemini her gerçek sayı sağlar.
    falseStatement: 2x + 6 = 2(x + 3) denklemini yalnızca 0 sağlar.
    visual: { shared: linear-solutions, highlight: [0 · x = 0] }
  - id: cdkzg0go
    front: (m − 3)x = 4 denkleminin çözümü yoksa m kaçtır?
    back: '3'
    explanation: x’in katsayısı sıfır, karşı taraf sıfırdan farklı olursa hiçbir sayı eşitliği sağlayamaz.
    trueStatement: (m − 3)x = 4 denkleminin m = 3 için çözümü yoktur.
    falseStatement: (m − 3)x = 4 denkleminin m = 7 için çözümü yoktur.
    visual: { shared: linear-solutions, highlight: [0 · x = 4] }
  - id: ewhb3iss
    front: 2x + y = 11 ve x − y = 1 sisteminde x kaçtır?
    back: '4'
    explanation: Katsayıları zıt olan bilinmeyen, denklemler taraf tarafa toplanınca yok olur.
    trueStatement: 2x + y = 11 ve x − y = 1 ise x = 4’tür.
    falseStatement: 2x + y = 11 ve x − y = 1 ise x = 3’tür.
    visual: { kind: formula, lines: ['(2x + y) + (x − y) = 12', '3x = 12', 'x = 4, y = 3'] }
  - id: zrkxcit9
    front: a + b = 5, b + c = 7 ve a + c = 8 ise a + b + c kaçtır?
    back: '10'
    explanation: Tek tek çözmeye gerek yoktur; üç denklem toplanınca her harf iki kez sayılır.
    trueStatement: İkişerli toplamları 5, 7 ve 8 olan üç sayının toplamı 10’dur.
    falseStatement: İkişerli toplamları 5, 7 ve 8 olan üç sayının toplamı 20’dir.
    visual: { kind: formula, lines: ['2(a + b + c) = 20', 'a + b + c = 10'] }
  - id: v03h3jfv
    front: x² = 5x denkleminin kökleri nelerdir?
    back: 0 ve 5
    explanation: İki tarafı x’e bölmek bir kökü kaybettirir; terimleri bir tarafa toplayıp çarpanlara ayırın.
    trueStatement: x² = 5x denkleminin kökleri 0 ve 5’tir.
    falseStatement: x² = 5x denkleminin kökleri −5 ve 5’tir.
    visual: { kind: formula, lines: ['x^{2} − 5x = 0', 'x(x − 5) = 0', 'x = 0 veya x = 5'] }
  - id: flq1eh1r
    front: (x² − 4)/(x − 2) = 0 denklemini sağlayan sayı kaçtır?
    back: −2
    explanation: Payı sıfır yapan değerlerden, paydayı da sıfır yapan çözüme alınmaz.
    trueStatement: (x² − 4)/(x − 2) = 0 denkleminin tek kökü −2’dir.
    falseStatement: (x² − 4)/(x − 2) = 0 denkleminin tek kökü 2’dir.
    visual: { kind: steps, steps: [Payı 2 ve −2 sıfır yapar, 2 paydayı da sıfır yapar, Yalnızca −2 kalır], highlight: [Yalnızca −2 kalır] }
  - id: wr2tvmnd
    front: a/b = 3/5 ve a + b = 40 ise a kaçtır?
    back: '15'
    explanation: Oran, gerçek değerleri değil katları verir; sayılara 3k ve 5k denir.
    trueStatement: Oranı 3/5, toplamı 40 olan sayıların küçüğü 15’tir.
    falseStatement: Oranı 3/5, toplamı 40 olan sayıların küçüğü 24’tür.
    visual: { kind: formula, lines: ['3k + 5k = 40 ⇒ k = 5', 'a = 3 · 5 = 15'] }
  - id: axe4o8iq
    front: 4 kg elma 120 TL ise aynı elmanın 7 kilogramı kaç TL’dir?
    back: 210 TL
    explanation: Miktar ile tutar doğru orantılıdır; birim fiyat sabit kalır.
    trueStatement: 4 kilogramı 120 TL olan elmanın 7 kilogramı 210 TL’dir.
    falseStatement: 4 kilogramı 120 TL olan elmanın 7 kilogramı 280 TL’dir.
    visual: { kind: formula, lines: ['\frac{120}{4} = \frac{x}{7}', 'x = 30 · 7 = 210'] }
  - id: bh170pjk
    front: x ile y ters orantılıdır. x = 4 iken y = 9 ise x = 6 iken y kaçtır?
    back: '6'
    explanation: Çarpım değişmez; 4 · 9 = 36 olduğundan yeni değer 36 ÷ 6 ile bulunur.
    trueStatement: Ters orantılı iki çokluğun çarpımı sabittir.
    falseStatement: Ters orantılı iki çokluğun toplamı sabittir.
    visual: { shared: proportion-types, highlight: [Ters orantı] }
  - id: jw2t7s8g
    front: 50 ceviz, 2 ve 3 ile ters orantılı olarak ikiye ayrılırsa büyük pay kaç olur?
    back: '30'
    explanation: 2 ve 3 ile ters orantı, 3 ve 2 ile doğru orantı demektir; büyük pay küçük sayıya düşer.
    trueStatement: 2 ve 3 ile ters orantılı paylaşımda büyük pay 2’ye karşılık gelir.
    falseStatement: 2 ve 3 ile ters orantılı paylaşımda büyük pay 3’e karşılık gelir.
    visual: { kind: formula, lines: ['2a = 3b ⇒ a = 3k, b = 2k', '5k = 50 ⇒ k = 10', 'a = 30'] }
  - id: lc1vm4v7
    front: a/b = 2/3 ve b/c = 4/5 ise a/c oranı kaçtır?
    back: 8/15
    explanation: Oranlar çarpılınca ortak harf sadeleşir. Ortak harfi iki oranda da 12k yapmak aynı sonucu verir.
    trueStatement: a/b = 2/3 ve b/c = 4/5 ise a/c = 8/15’tir.
    falseStatement: a/b = 2/3 ve b/c = 4/5 ise a/c = 2/5’tir.
    visual: { kind: formula, lines: ['\frac{a}{b} · \frac{b}{c} = \frac{2}{3} · \frac{4}{5}', '\frac{a}{c} = \frac{8}{15}'] }
  - id: kmpiyaxi
    front: a/b = c/d = 3 ve b + d ≠ 0 ise (a + c)/(b + d) kaçtır?
    back: '3'
    explanation: Eşit oranların payları ve paydaları kendi aralarında toplanırsa orantı sabiti değişmez.
    trueStatement: a/b = c/d = 3 ve b + d ≠ 0 ise (a + c)/(b + d) = 3’tür.
    falseStatement: a/b = c/d = 3 ve b + d ≠ 0 ise (a + c)/(b + d) = 6’dır.
    visual: { kind: formula, lines: ['a = 3b, c = 3d', '\frac{3b + 3d}{b + d} = 3'] }
  - id: rq3pajzu
    front: 4 ile 16’nın geometrik ortalaması kaçtır?
    back: '8'
    explanation: İki pozitif sayı çarpılıp karekökü alınır. Toplamın yarısı ise aritmetik ortalamadır.
    trueStatement: 4 ile 16’nın geometrik ortalaması 8’dir.
    falseStatement: 4 ile 16’nın geometrik ortalaması 10’dur.
    visual: { kind: formula, lines: ['\sqrt{4 · 16} = \sqrt{64} = 8'] }
  - id: gvcemur5
    front: 2 usta 3 günde 12 masa yapıyorsa aynı hızdaki 5 usta 2 günde kaç masa yapar?
    back: '20'
    explanation: Bileşik orantıda yapılan işin, usta sayısı ile sürenin çarpımına oranı sabittir.
    trueStatement: 2 usta 3 günde 12 masa yaparsa aynı hızla 5 usta 2 günde 20 masa yapar.
    falseStatement: 2 usta 3 günde 12 masa yaparsa aynı hızla 5 usta 2 günde 30 masa yapar.
    visual: { kind: formula, lines: ['\frac{12}{2 · 3} = \frac{x}{5 · 2}', 'x = 20'] }
  - id: h7ljzogy
    front: Pozitif sayılar için 2a = 3b = 4c ise a, b ve c büyükten küçüğe nasıl sıralanır?
    back: a > b > c
    explanation: Çarpımlar eşitken katsayısı küçük olan sayı büyüktür; hepsini 12’ye eşitleyerek deneyebilirsiniz.
    trueStatement: Pozitif sayılarda 2a = 3b = 4c ise en büyük sayı a’dır.
    falseStatement: Pozitif sayılarda 2a = 3b = 4c ise en büyük sayı c’dir.
    visual:
      kind: table
      headers: [Sayı, Değeri]
      rows: [[a, 6], [b, 4], [c, 3]]
      highlight: [a]
      caption: 2a = 3b = 4c = 12 alınırsa
