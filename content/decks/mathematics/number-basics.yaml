title: Temel Kavramlar ve Bölünebilme
icon: input-numbers
levels: [P3, P93, P94]
sortIndex: 10
sharedVisuals:
  parity:
    kind: table
    headers: [İşlem, Sonuç, Örnek]
    rows:
      - [Tek + tek, Çift, 3 + 5 = 8]
      - [Tek + çift, Tek, 3 + 4 = 7]
      - [Tek · tek, Tek, 3 · 5 = 15]
      - [Tek · çift, Çift, 3 · 4 = 12]
  signs:
    kind: table
    headers: [İfade, İşaret, Örnek]
    rows:
      - [Negatifin çift kuvveti, Pozitif, (−2)² = 4]
      - [Negatifin tek kuvveti, Negatif, (−2)³ = −8]
      - [Aynı işaretli çarpım, Pozitif, (−2) · (−3) = 6]
      - [Zıt işaretli çarpım, Negatif, (−2) · 3 = −6]
  divisibility:
    kind: table
    headers: [Bölen, Kural]
    rows:
      - ['3', Rakamlar toplamı 3’ün katı]
      - ['4', Son iki basamak 4’ün katı]
      - ['5', Son rakam 0 veya 5]
      - ['8', Son üç basamak 8’in katı]
      - ['9', Rakamlar toplamı 9’un katı]
  composite-divisors:
    kind: table
    headers: [Bölen, Aralarında asal çift]
    rows:
      - ['12', 3 ve 4]
      - ['15', 3 ve 5]
      - ['36', 4 ve 9]
      - ['45', 5 ve 9]
  number-sets:
    kind: table
    headers: [Küme, Elemanları]
    rows:
      - [Rakamlar, '0, 1, 2, …, 9']
      - [Doğal sayılar, '0, 1, 2, 3, …']
      - [Pozitif tam sayılar, '1, 2, 3, …']
      - [Asal sayılar, '2, 3, 5, 7, 11, …']
  factorials:
    kind: table
    headers: [Faktöriyel, Değer]
    rows:
      - ['0!', '1']
      - ['1!', '1']
      - ['2!', '2']
      - ['3!', '6']
      - ['4!', '24']
cards:
  - id: jcc8u5bd
    front: a ve b tam sayılarının çarpımı tek ise bu sayıların tekliği ve çiftliği için ne söylenir?
    back: İkisi de tektir
    explanation: Çarpanlardan yalnızca birinin çift olması bile çarpımı çift yapar.
    trueStatement: Çarpımı tek olan iki tam sayının toplamı çifttir.
    falseStatement: Çarpımı tek olan iki tam sayının toplamı tektir.
    visual: { shared: parity, highlight: [Tek · tek] }
  - id: db8f4xgy
    front: a bir tam sayı ve 3a + 4 tek ise a + 1 sayısının 2 ile bölümünden kalan kaçtır?
    back: '0'
    explanation: 4 çift olduğundan 3a tek olmalıdır. O hâlde a tek, bir fazlası çifttir.
    trueStatement: a tam sayısı için 3a + 4 tek ise a tektir.
    falseStatement: a tam sayısı için 3a + 4 tek ise a çifttir.
    visual: { kind: steps, steps: [3a + 4 tek, 3a tek, a tek, a + 1 çift], highlight: [a + 1 çift] }
  - id: lm480ow6
    front: a² · b < 0 ise a ve b gerçek sayılarından hangisinin işareti kesin bilinir, bu işaret nedir?
    back: b negatiftir
    explanation: Sıfırdan farklı bir sayının karesi pozitiftir; çift kuvvet, tabanın işaretini gizler.
    trueStatement: a² · b < 0 ise b kesinlikle negatiftir.
    falseStatement: a² · b < 0 ise a kesinlikle negatiftir.
    visual: { shared: signs, highlight: [Negatifin çift kuvveti] }
  - id: binyjrtx
    front: 12 − 8 ÷ 4 · 2 işleminin sonucu kaçtır?
    back: '8'
    explanation: Çarpma ile bölme eş önceliklidir ve soldan sağa yapılır; çıkarma en sona kalır.
    trueStatement: 12 − 8 ÷ 4 · 2 işleminin sonucu 8’dir.
    falseStatement: 12 − 8 ÷ 4 · 2 işleminin sonucu 11’dir.
    visual: { kind: formula, lines: ['8 ÷ 4 = 2', '2 · 2 = 4', '12 − 4 = 8'] }
  - id: strkbwhu
    front: Toplamları 14 olan iki doğal sayının çarpımı en çok kaçtır?
    back: '49'
    explanation: Toplam sabitken sayılar birbirine yaklaştıkça çarpım büyür. “Farklı” denseydi 6 ve 8 seçilirdi.
    trueStatement: Toplamı 14 olan iki doğal sayının çarpımı en çok 49’dur.
    falseStatement: Toplamı 14 olan iki doğal sayının çarpımı en çok 48’dir.
    visual:
      kind: table
      headers: [Sayılar, Çarpımları]
      rows: [[1 ve 13, 13], [4 ve 10, 40], [6 ve 8, 48], [7 ve 7, 49]]
      highlight: [7 ve 7]
  - id: lkylwjiv
    front: Çarpımları 12 olan iki tam sayının toplamı en az kaçtır?
    back: −13
    explanation: “Tam sayı” dendiğinde negatifleri de deneyin. İki negatif çarpanın çarpımı pozitiftir.
    trueStatement: Çarpımı 12 olan iki tam sayının toplamı en az −13’tür.
    falseStatement: Çarpımı 12 olan iki tam sayının toplamı en az 7’dir.
    visual: { kind: table, headers: [Çarpanlar, Toplam], rows: [[3 ve 4, '7'], [−3 ve −4, −7], [−2 ve −6, −8], [−1 ve −12, −13]], highlight: [−1 ve −12] }
  - id: gf33rqyr
    front: a ve b farklı rakamlar ise 3a + 2b en çok kaçtır?
    back: '43'
    explanation: En büyük rakam, katsayısı büyük olan harfe verilir; diğerine bir küçüğü kalır.
    trueStatement: a ve b farklı rakamlarsa 3a + 2b toplamının en büyük değeri 43’tür.
    falseStatement: a ve b farklı rakamlarsa 3a + 2b toplamının en büyük değeri 45’tir.
    visual: { kind: formula, lines: ['a = 9, b = 8', '3 · 9 + 2 · 8 = 43'] }
  - id: ci219ojx
    front: Birbirinden farklı üç doğal sayının toplamı en az kaçtır?
    back: '3'
    explanation: Doğal sayılar sıfırdan başlar; 0, 1 ve 2 seçilir. Pozitif tam sayılarda sonuç 6 olurdu.
    trueStatement: Farklı üç doğal sayının toplamı en az 3’tür.
    falseStatement: Farklı üç doğal sayının toplamı en az 6’dır.
    visual: { shared: number-sets, highlight: [Doğal sayılar] }
  - id: sfav54no
    front: 1’den 20’ye kadar olan tam sayıların (ikisi de dâhil) toplamı kaçtır?
    back: '210'
    explanation: Baştan ve sondan eşlenen sayılar, toplamı 21 olan 10 çift oluşturur.
    trueStatement: 1 + 2 + 3 + … + 20 toplamı 210’dur.
    falseStatement: 1 + 2 + 3 + … + 20 toplamı 200’dür.
    visual: { kind: formula, lines: ['1 + … + n = \frac{n(n + 1)}{2}', '\frac{20 · 21}{2} = 210'] }
  - id: tgo27jyz
    front: İlk 10 pozitif tek sayının toplamı kaçtır?
    back: '100'
    explanation: 1’den başlayan ardışık tek sayıların toplamı, terim sayısının karesidir.
    trueStatement: 1 + 3 + 5 + … + 19 toplamı 100’dür.
    falseStatement: 1 + 3 + 5 + … + 19 toplamı 110’dur.
    visual: { kind: formula, lines: ['1 + 3 = 2^{2}', '1 + 3 + 5 = 3^{2}', '1 + 3 + … + 19 = 10^{2}'] }
  - id: x5n40es7
    front: Üçer artan 5, 8, 11, …, 50 dizisinde kaç terim vardır?
    back: '16'
    explanation: Uçların farkını artış miktarına bölmek aralık sayısını verir; terim sayısı bunun bir fazlasıdır.
    trueStatement: 5, 8, 11, …, 50 dizisinde 16 terim vardır.
    falseStatement: 5, 8, 11, …, 50 dizisinde 15 terim vardır.
    visual: { kind: formula, lines: ['\frac{son − ilk}{artış} + 1', '\frac{50 − 5}{3} + 1 = 16'] }
  - id: prfxl8a0
    front: Ardışık beş çift sayının toplamı 80 ise en büyüğü kaçtır?
    back: '20'
    explanation: Toplamı terim sayısına bölmek ortanca sayıyı verir; çift sayılar ikişer artar.
    trueStatement: Toplamı 80 olan ardışık beş çift sayının en büyüğü 20’dir.
    falseStatement: Toplamı 80 olan ardışık beş çift sayının en büyüğü 18’dir.
    visual: { kind: formula, lines: ['Ortanca = \frac{80}{5} = 16', '12, 14, 16, 18, 20'] }
  - id: h7kxaovg
    front: İki asal sayının toplamı 25 ise çarpımları kaçtır?
    back: '46'
    explanation: Toplam tek olduğuna göre sayılardan biri çifttir; 2’den başka çift asal sayı yoktur.
    trueStatement: Toplamı 25 olan iki asal sayının çarpımı 46’dır.
    falseStatement: Toplamı 25 olan iki asal sayının çarpımı 154’tür.
    visual: { kind: formula, lines: ['25 = 2 + 23', '2 · 23 = 46'] }
  - id: f9rlo3ad
    front: 1, 51, 91 ve 97 sayılarından hangisi asaldır?
    back: '97'
    explanation: Asal sayının tam iki pozitif böleni vardır. 100’den küçük sayılarda 2, 3, 5 ve 7’yi denemek yeter.
    trueStatement: 97 bir asal sayıdır.
    falseStatement: 91 bir asal sayıdır.
    visual: { kind: table, headers: [Sayı, Pozitif bölenleri], rows: [['1', '1'], ['51', '1, 3, 17, 51'], ['91', '1, 7, 13, 91'], ['97', '1, 97']], highlight: ['97'] }
  - id: u2cw7iok
    front: a ve b aralarında asal pozitif tam sayılar ve a/b = 12/18 ise a + b kaçtır?
    back: '5'
    explanation: Aralarında asal sayıların 1’den başka ortak pozitif böleni yoktur; kesir en sade hâle getirilir.
    trueStatement: Oranı 12/18 olan aralarında asal iki pozitif sayının toplamı 5’tir.
    falseStatement: Oranı 12/18 olan aralarında asal iki pozitif sayının toplamı 10’dur.
    visual: { kind: formula, lines: ['\frac{12}{18} = \frac{2}{3}', 'a + b = 2 + 3 = 5'] }
  - id: hgy9nrzb
    front: 0! + 3! toplamı kaçtır?
    back: '7'
    explanation: Sıfırın faktöriyeli 1 olarak tanımlanır; 3! ise 3 · 2 · 1 çarpımıdır.
    trueStatement: 0! + 3! toplamı 7’dir.
    falseStatement: 0! + 3! toplamı 6’dır.
    visual: { shared: factorials, highlight: ['0!', '3!'] }
  - id: sj8zf55g
    front: 10! sayısı 8! sayısının kaç katıdır?
    back: '90'
    explanation: Büyük faktöriyeli küçüğe ulaşana kadar açın; ortak kısım sadeleşir.
    trueStatement: 10! sayısı 8! sayısının 90 katıdır.
    falseStatement: 10! sayısı 8! sayısının 720 katıdır.
    visual: { kind: formula, lines: ['\frac{10!}{8!} = \frac{10 · 9 · 8!}{8!}', '= 90'] }
  - id: zmfkb3wo
    front: 25! sayısının sonunda kaç sıfır vardır?
    back: '6'
    explanation: Sıfırları 5 çarpanlarının sayısı belirler. Sayıyı art arda 5’e bölüp bölümleri toplayın.
    trueStatement: 25! sayısının sonunda tam 6 sıfır vardır.
    falseStatement: 25! sayısının sonunda tam 5 sıfır vardır.
    visual: { kind: formula, lines: ['25 ÷ 5 = 5', '5 ÷ 5 = 1', '5 + 1 = 6'] }
  - id: mlii8jbx
    front: 10! sayısını tam bölen 3ⁿ sayısında n doğal sayısı en çok kaçtır?
    back: '4'
    explanation: 3 ve 6 birer, 9 ise iki tane 3 çarpanı getirir.
    trueStatement: 10! sayısını bölen en büyük 3 kuvveti 3⁴’tür.
    falseStatement: 10! sayısını bölen en büyük 3 kuvveti 3³’tür.
    visual: { kind: table, headers: [Çarpan, İçindeki 3 sayısı], rows: [['3', '1'], [6 = 2 · 3, '1'], [9 = 3 · 3, '2'], [Toplam, '4']], highlight: [Toplam] }
  - id: fu5ipi4p
    front: İki basamaklı AB ve BA sayıları için AB − BA = 45 ise A − B kaçtır?
    back: '5'
    explanation: Rakamları yer değiştiren iki basamaklı sayıların farkı, rakamlar farkının 9 katıdır.
    trueStatement: İki basamaklı sayılarda AB − BA = 9(A − B) olur.
    falseStatement: İki basamaklı sayılarda AB − BA = 11(A − B) olur.
    visual: { kind: formula, lines: ['(10A + B) − (10B + A)', '9(A − B) = 45', 'A − B = 5'] }
  - id: k1veb9lz
    front: İki basamaklı bir sayı ile rakamlarının yer değiştirmiş hâlinin toplamı 132 ise rakamları toplamı kaçtır?
    back: '12'
    explanation: Her rakam bir kez onlar, bir kez birler basamağına geldiği için 11 ile çarpılmış olur.
    trueStatement: İki basamaklı sayılarda AB + BA = 132 ise A + B = 12’dir.
    falseStatement: İki basamaklı sayılarda AB + BA = 132 ise A + B = 11’dir.
    visual: { kind: formula, lines: ['AB + BA = 11(A + B)', '132 ÷ 11 = 12'] }
  - id: f9ghwss2
    front: Üç basamaklı ABC ve CBA sayılarında A − C = 3 ise ABC − CBA kaçtır?
    back: '297'
    explanation: Ortadaki rakam çıkarmada yok olur; fark, uç rakamların farkının 99 katıdır.
    trueStatement: Üç basamaklı sayılarda ABC − CBA = 99(A − C) olur.
    falseStatement: Üç basamaklı sayılarda ABC − CBA = 90(A − C) olur.
    visual: { kind: formula, lines: ['ABC − CBA = 99(A − C)', '99 · 3 = 297'] }
  - id: b105nxl6
    front: Bir sayının yüzler basamağındaki rakam 2 artırılıp onlar basamağındaki rakam 3 azaltılırsa sayı kaç artar?
    back: '170'
    explanation: Her rakamdaki değişim, bulunduğu basamağın değeriyle çarpılır.
    trueStatement: Yüzler rakamı 2 artıp onlar rakamı 3 azalan sayı 170 büyür.
    falseStatement: Yüzler rakamı 2 artıp onlar rakamı 3 azalan sayı 197 büyür.
    visual: { kind: formula, lines: ['2 · 100 − 3 · 10 = 170', '350 ⇒ 520'] }
  - id: c4nerg33
    front: Rakamları farklı, üç basamaklı en küçük tam sayı kaçtır?
    back: −987
    explanation: Negatif sayılar sıfırdan uzaklaştıkça küçülür. “Doğal sayı” denseydi yanıt 102 olurdu.
    trueStatement: Rakamları farklı üç basamaklı en küçük tam sayı −987’dir.
    falseStatement: Rakamları farklı üç basamaklı en küçük tam sayı −102’dir.
    visual: { kind: table, caption: Rakamları farklı üç basamaklı sayılar, headers: [Aranan, Sayı], rows: [[En küçük tam sayı, −987], [En büyük negatif tam sayı, −102], [En küçük doğal sayı, '102']], highlight: [En küçük tam sayı] }
  - id: pdfe36xt
    front: Doğal sayılarla yapılan bir bölmede bölen 7, bölüm 5 ise bölünen en çok kaçtır?
    back: '41'
    explanation: Kalan her zaman bölenden küçüktür; burada en çok 6 olabilir.
    trueStatement: Böleni 7, bölümü 5 olan bölmede bölünenin en büyük değeri 41’dir.
    falseStatement: Böleni 7, bölümü 5 olan bölmede bölünenin en büyük değeri 42’dir.
    visual: { kind: formula, lines: ['0 ≤ kalan < 7', '7 · 5 + 6 = 41'] }
  - id: k7coxveg
    front: A doğal sayısının 7 ile bölümünden kalan 3 ise A² + 1’in 7 ile bölümünden kalan kaçtır?
    back: '3'
    explanation: Toplama ve çarpmada sayı yerine kalanı yazılabilir; sonuç böleni aşarsa yeniden bölünür.
    trueStatement: 7’ye bölününce 3 kalan sayının karesi, 7’ye bölününce 2 kalır.
    falseStatement: 7’ye bölününce 3 kalan sayının karesi, 7’ye bölününce 6 kalır.
    visual: { kind: formula, lines: ['3^{2} + 1 = 10', '10 = 7 · 1 + 3'] }
  - id: upzvq7cg
    front: Üç basamaklı 4A7 sayısı 9 ile tam bölünüyorsa A rakamı kaçtır?
    back: '7'
    explanation: Bilinen rakamların toplamı 11’dir; bunu 9’un bir sonraki katı olan 18’e tamamlayın.
    trueStatement: 477 sayısı 9 ile tam bölünür.
    falseStatement: 417 sayısı 9 ile tam bölünür.
    visual: { shared: divisibility, highlight: ['9'] }
  - id: rjz6hdhn
    front: 52A üç basamaklı sayısını 3’ün katı yapan A rakamları hangileridir?
    back: 2, 5 ve 8
    explanation: Rakamlar toplamı 3’ün katı olmalıdır. İlk uygun rakamı bulduktan sonra üçer ekleyin.
    trueStatement: 522, 525 ve 528 sayıları 3 ile tam bölünür.
    falseStatement: 523, 526 ve 529 sayıları 3 ile tam bölünür.
    visual: { kind: table, headers: [Sayı, Rakamlar toplamı], rows: [['522', '9'], ['525', '12'], ['528', '15']] }
  - id: h16vptao
    front: 73.518 sayısının 4 ile bölümünden kalan kaçtır?
    back: '2'
    explanation: 100, 4’ün katı olduğundan yalnızca son iki basamağa bakılır; 18 = 4 · 4 + 2’dir.
    trueStatement: 73.518 sayısı 4’e bölününce 2 kalır.
    falseStatement: 73.518 sayısı 4’e bölününce 0 kalır.
    visual: { shared: divisibility, highlight: ['4'] }
  - id: u9yr7ekn
    front: Bir doğal sayının 8 ile bölünüp bölünmediğini anlamak için en az son kaç basamağına bakmak her zaman yeter?
    back: Son üç basamağına
    explanation: 1000, 8’in katıdır; bu yüzden binler ve daha büyük basamaklar kalanı değiştirmez.
    trueStatement: Son üç basamağı 8’in katı olan her doğal sayı 8’e bölünür.
    falseStatement: Son iki basamağı 8’in katı olan her doğal sayı 8’e bölünür.
    visual: { shared: divisibility, highlight: ['8'] }
  - id: cr67hp3o
    front: 5 ile bölümünden kalan 3 olan çift bir doğal sayının birler basamağı kaçtır?
    back: '8'
    explanation: Kalanın 3 olması için son rakam 3 ya da 8 olmalıdır; çift olma koşulu birini eler.
    trueStatement: 5’e bölününce 3 kalan çift doğal sayılar 8 ile biter.
    falseStatement: 5’e bölününce 3 kalan çift doğal sayılar 2 ile biter.
    visual: { kind: steps, steps: [5’in katları 0 veya 5 ile biter, 3 fazlası 3 veya 8 ile biter, Çift olanın son rakamı 8’dir], highlight: [Çift olanın son rakamı 8’dir] }
  - id: ou2b1ssk
    front: Dört basamaklı 28A5 sayısı 11’in katı ise A kaçtır?
    back: '0'
    explanation: Rakamlar sağdan başlanarak +, −, +, − ile toplanır; sonuç 11’in katı olmalıdır.
    trueStatement: 2805 sayısı 11 ile tam bölünür.
    falseStatement: 2875 sayısı 11 ile tam bölünür.
    visual: { kind: formula, lines: ['5 − A + 8 − 2 = 11 − A', 'A = 0', '2805 = 11 · 255'] }
  - id: ejr187b2
    front: 36 ile bölünebilmeyi denetlemek için 1’den büyük, aralarında asal hangi iki sayının kuralı uygulanır?
    back: 4 ve 9
    explanation: Çarpanların 1’den büyük ortak böleni olmamalıdır. Örneğin 12, hem 3’e hem 12’ye bölünür ama 36’ya bölünmez.
    trueStatement: 4’e ve 9’a bölünen her sayı 36’ya da bölünür.
    falseStatement: 3’e ve 12’ye bölünen her sayı 36’ya da bölünür.
    visual: { shared: composite-divisors, highlight: ['36'] }
  - id: vut2oxxo
    front: 72 sayısının kaç pozitif tam sayı böleni vardır?
    back: '12'
    explanation: Sayı asal çarpanlarına ayrılır; üslerin birer fazlası çarpılır.
    trueStatement: 72’nin 12 pozitif böleni vardır.
    falseStatement: 72’nin 6 pozitif böleni vardır.
    visual: { kind: formula, lines: ['72 = 2^{3} · 3^{2}', '(3 + 1)(2 + 1) = 12'] }
  - id: rgauhy1f
    front: 60’ın farklı asal bölenlerinin toplamı kaçtır?
    back: '10'
    explanation: Yinelenen asal çarpan bir kez sayılır; 1 asal olmadığı için toplama katılmaz.
    trueStatement: 60’ın farklı asal bölenlerinin toplamı 10’dur.
    falseStatement: 60’ın farklı asal bölenlerinin toplamı 12’dir.
    visual: { kind: formula, lines: ['60 = 2^{2} · 3 · 5', '2 + 3 + 5 = 10'] }
  - id: o1zpty4g
    front: 18 · n çarpımını tam kare yapan en küçük pozitif n tam sayısı kaçtır?
    back: '2'
    explanation: Tam kare sayıda bütün asal çarpanların üsleri çifttir; yalnızca eksik olan çarpan eklenir.
    trueStatement: 18’i tam kare yapan en küçük pozitif tam sayı çarpanı 2’dir.
    falseStatement: 18’i tam kare yapan en küçük pozitif tam sayı çarpanı 18’dir.
    visual: { kind: formula, lines: ['18 = 2 · 3^{2}', '18 · 2 = 2^{2} · 3^{2} = 6^{2}'] }
  - id: e6srzmc6
    front: 24 ile 36’nın en büyük ortak böleni kaçtır?
    back: '12'
    explanation: EBOB için ortak asal çarpanların küçük üslü olanları çarpılır.
    trueStatement: EBOB(24, 36) = 12’dir.
    falseStatement: EBOB(24, 36) = 6’dır.
    visual: { kind: formula, lines: ['24 = 2^{3} · 3', '36 = 2^{2} · 3^{2}', 'EBOB = 2^{2} · 3 = 12'] }
  - id: jrn1dsb1
    front: Biri 12, diğeri 18 dakikada bir çalan iki zil, birlikte çaldıktan en az kaç dakika sonra yine birlikte çalar?
    back: 36 dakika
    explanation: Yinelenen olayların yeniden çakışması, sürelerin en küçük ortak katıyla bulunur.
    trueStatement: 12 ve 18 dakikada bir çalan ziller 36 dakikada bir çakışır.
    falseStatement: 12 ve 18 dakikada bir çalan ziller 30 dakikada bir çakışır.
    visual: { kind: formula, lines: ['12, 24, 36, …', '18, 36, …', 'EKOK(12, 18) = 36'] }
  - id: x5e38re2
    front: İki pozitif tam sayının EBOB’u 4, EKOK’u 24 ise çarpımları kaçtır?
    back: '96'
    explanation: İki sayının çarpımı, EBOB ile EKOK’un çarpımına eşittir. Bu kural üç sayıya genellenemez.
    trueStatement: EBOB’u 4, EKOK’u 24 olan iki pozitif sayının çarpımı 96’dır.
    falseStatement: EBOB’u 4, EKOK’u 24 olan iki pozitif sayının çarpımı 48’dir.
    visual: { kind: formula, lines: ['a · b = EBOB · EKOK', '8 · 12 = 4 · 24 = 96'] }
  - id: e276kjh4
    front: Ardışık iki pozitif tam sayının EKOK’u 56 ise bu sayıların toplamı kaçtır?
    back: '15'
    explanation: Ardışık sayılar aralarında asaldır; bu yüzden EKOK’ları çarpımlarına eşittir.
    trueStatement: Ardışık iki pozitif tam sayının EKOK’u çarpımlarına eşittir.
    falseStatement: Ardışık iki pozitif tam sayının EKOK’u toplamlarına eşittir.
    visual: { kind: formula, lines: ['n(n + 1) = 56 = 7 · 8', '7 + 8 = 15'] }
  - id: cdc6j09f
    front: 12 m × 18 m boyutlu bir bahçe, hiç artmadan en az kaç eş kare parsele ayrılır?
    back: '6'
    explanation: Parsel sayısının az olması için kenarı en büyük seçilir; bu kenar EBOB(12, 18) = 6 metredir.
    trueStatement: 12 m × 18 m’lik bahçe en az 6 eş kareye ayrılır.
    falseStatement: 12 m × 18 m’lik bahçe en az 24 eş kareye ayrılır.
    visual: { kind: figure, description: Kenarları 12 ve 18 olan dikdörtgenin kenarı 6 olan altı kareye bölünmesi, points: [{ name: _a, x: 0, y: 0 }, { name: _b, x: 18, y: 0 }, { name: _c, x: 18, y: 12 }, { name: _d, x: 0, y: 12 }, { name: _e, x: 6, y: 0 }, { name: _f, x: 6, y: 12 }, { name: _g, x: 12, y: 0 }, { name: _h, x: 12, y: 12 }, { name: _i, x: 0, y: 6 }, { name: _j, x: 18, y: 6 }], polygons: [[_a, _b, _c, _d]], segments: [{ start: _a, end: _b, label: '18' }, { start: _a, end: _d, label: '12' }, { start: _e, end: _f }, { start: _g, end: _h }, { start: _i, end: _j }] }
  - id: uu2gwovv
    front: Dörderli ve altışarlı sayıldığında hep 1 artan, 1’den fazla bilye en az kaç tanedir?
    back: '13'
    explanation: Kalanlar aynıysa bölenlerin en küçük ortak katına bu kalan eklenir.
    trueStatement: 4’e ve 6’ya bölününce 1 kalan iki basamaklı en küçük doğal sayı 13’tür.
    falseStatement: 4’e ve 6’ya bölününce 1 kalan iki basamaklı en küçük doğal sayı 25’tir.
    visual: { kind: formula, lines: ['EKOK(4, 6) = 12', '12 + 1 = 13'] }
  - id: ri97bei5
    front: 5’e bölününce 4, 7’ye bölününce 6 kalanını veren en küçük doğal sayı kaçtır?
    back: '34'
    explanation: Her kalan bölenden 1 eksiktir; sayıya 1 eklenirse iki bölenin de katı olur.
    trueStatement: 34 sayısı 5’e bölününce 4, 7’ye bölününce 6 kalır.
    falseStatement: 39 sayısı 5’e bölününce 4, 7’ye bölününce 6 kalır.
    visual: { kind: formula, lines: ['A + 1 = EKOK(5, 7) = 35', 'A = 34'] }
  - id: ewnioj2j
    front: Bugün salı ise 100 gün sonra hangi gün olur?
    back: Perşembe
    explanation: Günler yedide bir yinelenir; tam haftalar atılır ve kalan kadar ileri sayılır.
    trueStatement: Salıdan 100 gün sonrası perşembedir.
    falseStatement: Salıdan 100 gün sonrası çarşambadır.
    visual: { kind: formula, lines: ['100 = 7 · 14 + 2', 'Salı + 2 gün = Perşembe'] }
  - id: cyxr86tq
    front: 2²³ sayısının birler basamağındaki rakam kaçtır?
    back: '8'
    explanation: Son rakamlar dörtlü döngüyle yinelenir. 23’ün 4’e bölümünden kalan 3 olduğundan üçüncü sıraya bakılır.
    trueStatement: 2²³ sayısının son rakamı 8’dir.
    falseStatement: 2²³ sayısının son rakamı 6’dır.
    visual: { kind: table, headers: [Kuvvet, Son rakam], rows: [['2¹, 2⁵, …', '2'], ['2², 2⁶, …', '4'], ['2³, 2⁷, …, 2²³', '8'], ['2⁴, 2⁸, …', '6']], highlight: ['2³, 2⁷, …, 2²³'] }
