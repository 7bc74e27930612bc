title: Rasyonel, Üslü ve Köklü Sayılar
icon: divide
levels: [P3, P93, P94]
sortIndex: 20
sharedVisuals:
  decimals:
    kind: table
    headers: [Ondalık, Kesir]
    rows:
      - ['0,5', 1/2]
      - ['0,25', 1/4]
      - ['0,125', 1/8]
      - ['0,75', 3/4]
  power-signs:
    kind: table
    headers: [İfade, Açılım, Değer]
    rows:
      - [−3², −(3 · 3), −9]
      - [(−3)², (−3) · (−3), '9']
      - [(−3)³, (−3) · (−3) · (−3), −27]
  squares:
    kind: table
    headers: [Kök, Değer]
    rows:
      - [√36, '6']
      - [√49, '7']
      - [√50, '7,07…']
      - [√64, '8']
cards:
  - id: tdlod8d4
    front: 1/2 + 1/3 toplamı kaçtır?
    back: 5/6
    explanation: Önce paydalar eşitlenir, sonra yalnızca paylar toplanır. Paydalar toplanmaz.
    trueStatement: 1/2 + 1/3 toplamı 5/6’dır.
    falseStatement: 1/2 + 1/3 toplamı 2/5’tir.
    visual: { kind: formula, lines: ['\frac{1}{2} + \frac{1}{3} = \frac{3}{6} + \frac{2}{6}', '= \frac{5}{6}'] }
  - id: qm7u5pyb
    front: 3/4 kesri 3/8 kesrine bölünürse sonuç kaç olur?
    back: '2'
    explanation: İlk kesir aynen yazılır; ikinci kesir ters çevrilip çarpılır.
    trueStatement: (3/4) ÷ (3/8) işleminin sonucu 2’dir.
    falseStatement: (3/4) ÷ (3/8) işleminin sonucu 1/2’dir.
    visual: { kind: formula, lines: ['\frac{3}{4} ÷ \frac{3}{8} = \frac{3}{4} · \frac{8}{3}', '= 2'] }
  - id: ie90qo0y
    front: Tam kısmı 2, kesir kısmı 3/5 olan tam sayılı kesir, bileşik kesir olarak nasıl yazılır?
    back: 13/5
    explanation: Tam kısım ile kesir arasında gizli bir toplama vardır; tam kısım paydayla çarpılıp paya eklenir.
    trueStatement: 2 tam 3/5 kesri 13/5’e eşittir.
    falseStatement: 2 tam 3/5 kesri 6/5’e eşittir.
    visual: { kind: formula, lines: ['2 + \frac{3}{5} = \frac{2 · 5 + 3}{5}', '= \frac{13}{5}'] }
  - id: lwdidsvz
    front: 1 + 1/(1 + 1/2) merdivenli kesrinin değeri kaçtır?
    back: 5/3
    explanation: En içteki işlemden başlanır. 1’i bir kesre bölmek, o kesri ters çevirmektir.
    trueStatement: 1 + 1/(1 + 1/2) ifadesi 5/3’e eşittir.
    falseStatement: 1 + 1/(1 + 1/2) ifadesi 5/2’ye eşittir.
    visual: { kind: formula, lines: ['1 + \frac{1}{2} = \frac{3}{2}', '1 + \frac{2}{3} = \frac{5}{3}'] }
  - id: j39iihqj
    front: (1 − 1/2)(1 − 1/3)(1 − 1/4)…(1 − 1/10) çarpımı kaçtır?
    back: 1/10
    explanation: Her payda sonraki payla sadeleşir; geriye ilk pay ile son payda kalır.
    trueStatement: (1 − 1/2)(1 − 1/3)…(1 − 1/10) çarpımı 1/10’dur.
    falseStatement: (1 − 1/2)(1 − 1/3)…(1 − 1/10) çarpımı 9/10’dur.
    visual: { kind: formula, lines: ['\frac{1}{2} · \frac{2}{3} · \frac{3}{4} · … · \frac{9}{10}', '= \frac{1}{10}'] }
  - id: tib5s23o
    front: 3/5, 3/7 ve 3/11 kesirlerinden en büyüğü hangisidir?
    back: 3/5
    explanation: Payları eşit pozitif kesirlerde paydası küçük olan büyüktür; bütün daha az parçaya ayrılmıştır.
    trueStatement: 3/5 kesri 3/7’den büyüktür.
    falseStatement: 3/11 kesri 3/7’den büyüktür.
    visual: { kind: formula, lines: ['5 < 7 < 11', '\frac{3}{5} > \frac{3}{7} > \frac{3}{11}'] }
  - id: umc3q03e
    front: 7/8, 9/10 ve 11/12 kesirlerinden hangisi 1’e en yakındır?
    back: 11/12
    explanation: Payı ile paydası arasındaki fark aynı olan pozitif basit kesirlerde, terimler büyüdükçe değer büyür.
    trueStatement: 11/12 kesri 1’e 7/8’den daha yakındır.
    falseStatement: 7/8 kesri 1’e 11/12’den daha yakındır.
    visual: { kind: table, headers: [Kesir, 1’e uzaklığı], rows: [[7/8, 1/8], [9/10, 1/10], [11/12, 1/12]], highlight: [11/12] }
  - id: f8b7bs7h
    front: −1/2, −1/3 ve −1/4 sayılarından en küçüğü hangisidir?
    back: −1/2
    explanation: Negatif kesirleri önce pozitifmiş gibi sıralayın, ardından sıralamayı ters çevirin.
    trueStatement: −1/2 sayısı −1/4’ten küçüktür.
    falseStatement: −1/4 sayısı −1/2’den küçüktür.
    visual: { kind: formula, lines: ['\frac{1}{2} > \frac{1}{3} > \frac{1}{4}', '−\frac{1}{2} < −\frac{1}{3} < −\frac{1}{4}'] }
  - id: hll5ini1
    front: Sayı doğrusunda 1/4 ile 1/2’nin tam ortasındaki sayı kaçtır?
    back: 3/8
    explanation: Orta nokta, iki sayının toplamının yarısıdır; paydaların ortası alınmaz.
    trueStatement: 1/4 ile 1/2’nin tam ortasında 3/8 bulunur.
    falseStatement: 1/4 ile 1/2’nin tam ortasında 1/3 bulunur.
    visual: { kind: formula, lines: ['\frac{1}{4} + \frac{1}{2} = \frac{3}{4}', '\frac{3}{4} ÷ 2 = \frac{3}{8}'] }
  - id: hzl8fqq4
    front: (x + 1)/(2x − 6) kesrini tanımsız yapan x değeri kaçtır?
    back: '3'
    explanation: Payda sıfır olamaz. Payı sıfır yapan −1 ise yalnızca kesrin değerini sıfır yapar.
    trueStatement: (x + 1)/(2x − 6) kesri x = 3 için tanımsızdır.
    falseStatement: (x + 1)/(2x − 6) kesri x = −1 için tanımsızdır.
    visual: { kind: formula, lines: ['2x − 6 = 0', 'x = 3'] }
  - id: yhgtzza2
    front: (n + 6)/n kesrini tam sayı yapan kaç pozitif n tam sayısı vardır?
    back: '4'
    explanation: Kesri parçalayın; n, geriye kalan sabit sayının bir böleni olmalıdır.
    trueStatement: (n + 6)/n kesrini tam sayı yapan 4 pozitif tam sayı vardır.
    falseStatement: (n + 6)/n kesrini tam sayı yapan 6 pozitif tam sayı vardır.
    visual: { kind: formula, lines: ['\frac{n + 6}{n} = 1 + \frac{6}{n}', 'n = 1, 2, 3, 6'] }
  - id: qmafg58v
    front: 1,2 sayısı 0,03’e bölünürse sonuç kaçtır?
    back: '40'
    explanation: Pay ve paydayı 10’un aynı kuvvetiyle çarparak virgülden kurtulun.
    trueStatement: 1,2 ÷ 0,03 işleminin sonucu 40’tır.
    falseStatement: 1,2 ÷ 0,03 işleminin sonucu 4’tür.
    visual: { kind: formula, lines: ['\frac{1,2}{0,03} = \frac{120}{3} = 40'] }
  - id: jcao893m
    front: 0,2 · 0,3 çarpımı kaçtır?
    back: 0,06
    explanation: Çarpanlarda virgülden sonra toplam kaç basamak varsa sonuçta da o kadar basamak ayrılır.
    trueStatement: 0,2 ile 0,3’ün çarpımı 0,06’dır.
    falseStatement: 0,2 ile 0,3’ün çarpımı 0,6’dır.
    visual: { kind: formula, lines: ['\frac{2}{10} · \frac{3}{10} = \frac{6}{100}', '= 0,06'] }
  - id: frxogbtt
    front: Bir sayıyı 0,125’e bölmek, onu hangi tam sayıyla çarpmakla aynıdır?
    back: '8'
    explanation: 0,125 = 125/1000 = 1/8’dir; bir kesre bölmek, tersiyle çarpmak demektir.
    trueStatement: Bir sayıyı 0,125’e bölmek onu 8 ile çarpmaktır.
    falseStatement: Bir sayıyı 0,125’e bölmek onu 4 ile çarpmaktır.
    visual: { shared: decimals, highlight: ['0,125'] }
  - id: qj81i1xw
    front: 0,7; 0,68 ve 0,099 sayılarından en büyüğü hangisidir?
    back: 0,7
    explanation: Sona sıfır ekleyerek basamak sayılarını eşitleyin; rakamı çok olan sayı büyük olmak zorunda değildir.
    trueStatement: 0,7 sayısı 0,68’den büyüktür.
    falseStatement: 0,099 sayısı 0,68’den büyüktür.
    visual: { kind: formula, lines: ['0,700 > 0,680 > 0,099'] }
  - id: ws8v1r1c
    front: 36’nın devrettiği 0,363636… sayısının en sade kesir biçimi nedir?
    back: 4/11
    explanation: Devreden her basamak için paydaya bir 9 yazılır, sonra sadeleştirilir.
    trueStatement: 0,363636… sayısı 4/11’e eşittir.
    falseStatement: 0,363636… sayısı 9/25’e eşittir.
    visual: { kind: formula, lines: ['0,\overline{36} = \frac{36}{99} = \frac{4}{11}'] }
  - id: g724ekc4
    front: Yalnızca 6’nın devrettiği 0,1666… sayısı hangi kesre eşittir?
    back: 1/6
    explanation: Sayının tamamından devretmeyen kısım çıkarılır. Paydaya devreden kadar 9, virgülden sonra devretmeyen kadar 0 yazılır.
    trueStatement: 0,1666… sayısı 15/90’a eşittir.
    falseStatement: 0,1666… sayısı 16/99’a eşittir.
    visual: { kind: formula, lines: ['0,1\overline{6} = \frac{16 − 1}{90}', '= \frac{15}{90} = \frac{1}{6}'] }
  - id: wgdq1htl
    front: 9’un sonsuza dek devrettiği 2,999… sayısının tam değeri kaçtır?
    back: '3'
    explanation: Yalnızca 9 devrediyorsa solundaki rakam bir artırılır; bu bir yuvarlama değil, tam eşitliktir.
    trueStatement: Devirli 2,999… sayısı 3’e eşittir.
    falseStatement: Devirli 2,999… sayısı 3’ten küçüktür.
    visual: { kind: formula, lines: ['2,\overline{9} = \frac{29 − 2}{9}', '= \frac{27}{9} = 3'] }
  - id: r8ypasy8
    front: −3² + (−3)² işleminin sonucu kaçtır?
    back: '0'
    explanation: Parantez yoksa üs yalnızca sayıya uygulanır; eksi işareti dışarıda kalır.
    trueStatement: −3² + (−3)² toplamı 0’dır.
    falseStatement: −3² + (−3)² toplamı 18’dir.
    visual: { shared: power-signs, highlight: [−3², (−3)²] }
  - id: g20yjtkh
    front: (2/3)⁻² ifadesinin değeri kaçtır?
    back: 9/4
    explanation: Negatif üs tabanı ters çevirir; sonucun işaretini değiştirmez.
    trueStatement: (2/3)⁻² ifadesi 9/4’e eşittir.
    falseStatement: (2/3)⁻² ifadesi −4/9’a eşittir.
    visual: { kind: formula, lines: ['(\frac{2}{3})^{−2} = (\frac{3}{2})^{2}', '= \frac{9}{4}'] }
  - id: m3nw9xew
    front: (−7)⁰ + (−1)¹⁰⁰ toplamının değeri nedir?
    back: '2'
    explanation: Sıfır dışındaki her sayının sıfırıncı kuvveti 1’dir; −1’in çift kuvvetleri de 1’dir.
    trueStatement: (−7)⁰ + (−1)¹⁰⁰ toplamı 2’dir.
    falseStatement: (−7)⁰ + (−1)¹⁰⁰ toplamı 0’dır.
    visual: { kind: formula, lines: ['(−7)^{0} = 1', '(−1)^{100} = 1', '1 + 1 = 2'] }
  - id: b7u6jqag
    front: 2³ · 2⁴ çarpımı 2’nin kaçıncı kuvvetidir?
    back: 7. kuvveti
    explanation: Tabanlar aynıysa çarpmada üsler toplanır; çünkü çarpanlar yan yana eklenir.
    trueStatement: 2³ · 2⁴ çarpımı 2⁷’ye eşittir.
    falseStatement: 2³ · 2⁴ çarpımı 2¹²’ye eşittir.
    visual: { kind: formula, lines: ['a^{m} · a^{n} = a^{m+n}', '2^{3} · 2^{4} = 2^{7}'] }
  - id: vbfrkpnx
    front: 4¹⁰ sayısının yarısı, 2 tabanında üslü olarak nasıl yazılır?
    back: 2¹⁹
    explanation: Önce taban 2 yapılır. Yarısını almak üssü yarıya indirmez, yalnızca 1 azaltır.
    trueStatement: 4¹⁰ sayısının yarısı 2¹⁹’dur.
    falseStatement: 4¹⁰ sayısının yarısı 2¹⁰’dur.
    visual: { kind: formula, lines: ['4^{10} = 2^{20}', '\frac{2^{20}}{2} = 2^{19}'] }
  - id: n8juo9ij
    front: 3⁵ + 3⁵ + 3⁵ toplamı tek bir 3 kuvveti olarak nedir?
    back: 3⁶
    explanation: Toplamada üsler toplanmaz; aynı terimden kaç tane varsa o sayıyla çarpılır.
    trueStatement: 3⁵ + 3⁵ + 3⁵ toplamı 3⁶’dır.
    falseStatement: 3⁵ + 3⁵ + 3⁵ toplamı 3¹⁵’tir.
    visual: { kind: formula, lines: ['3^{5} + 3^{5} + 3^{5} = 3 · 3^{5}', '= 3^{6}'] }
  - id: o5l1khon
    front: 2ˣ = 3 ise 8ˣ kaçtır?
    back: '27'
    explanation: Üssün üssünde üsler çarpılır ve yer değiştirebilir; 8’i 2³ olarak yazın.
    trueStatement: 2ˣ = 3 ise 8ˣ = 27’dir.
    falseStatement: 2ˣ = 3 ise 8ˣ = 12’dir.
    visual: { kind: formula, lines: ['8^{x} = (2^{x})^{3}', '= 3^{3} = 27'] }
  - id: urtwqnj0
    front: 9ˣ = 27 denklemini sağlayan x kaçtır?
    back: 3/2
    explanation: İki taraf aynı tabanda yazılır; ardından üsler birbirine eşitlenir.
    trueStatement: 9ˣ = 27 ise x = 3/2’dir.
    falseStatement: 9ˣ = 27 ise x = 3’tür.
    visual: { kind: formula, lines: ['3^{2x} = 3^{3}', '2x = 3 ⇒ x = \frac{3}{2}'] }
  - id: njajgoc1
    front: 2ˣ⁺² + 2ˣ = 40 eşitliğinde x kaçtır?
    back: '3'
    explanation: Üssü küçük olan terimin parantezine alın; parantezin içinde yalnızca sayılar kalır.
    trueStatement: 2ˣ⁺² + 2ˣ toplamı 5 · 2ˣ ifadesine eşittir.
    falseStatement: 2ˣ⁺² + 2ˣ toplamı 3 · 2ˣ ifadesine eşittir.
    visual: { kind: formula, lines: ['2^{x}(4 + 1) = 40', '2^{x} = 8 ⇒ x = 3'] }
  - id: tzdstk0f
    front: 2⁸ · 5⁶ çarpımı kaç basamaklı bir sayıdır?
    back: 7 basamaklı
    explanation: Her 2 · 5 çifti sona bir sıfır ekler; artan çarpanın basamak sayısı buna eklenir.
    trueStatement: 2⁸ · 5⁶ sayısı 7 basamaklıdır.
    falseStatement: 2⁸ · 5⁶ sayısı 6 basamaklıdır.
    visual: { kind: formula, lines: ['2^{2} · (2 · 5)^{6} = 4 · 10^{6}', '= 4.000.000'] }
  - id: jln89oul
    front: 2³⁰, 3²⁰ ve 5¹⁰ sayılarından en büyüğü hangisidir?
    back: 3²⁰
    explanation: Tabanlar eşitlenemiyorsa üsleri ortak bölenlerinde eşitleyip yeni tabanları karşılaştırın.
    trueStatement: 3²⁰ sayısı 2³⁰’dan büyüktür.
    falseStatement: 2³⁰ sayısı 3²⁰’den büyüktür.
    visual: { kind: table, headers: [Sayı, Ortak üsle], rows: [[2³⁰, 8¹⁰], [3²⁰, 9¹⁰], [5¹⁰, 5¹⁰]], highlight: [3²⁰] }
  - id: u6ebhm2z
    front: 0,00045 sayısının bilimsel gösterimi nedir?
    back: 4,5 · 10⁻⁴
    explanation: Katsayı en az 1 olmalı ve 10’dan küçük kalmalıdır. Virgül sağa kaydıkça üs azalır.
    trueStatement: 0,00045 sayısı 4,5 · 10⁻⁴ biçiminde yazılır.
    falseStatement: 0,00045 sayısı 4,5 · 10⁻⁵ biçiminde yazılır.
    visual: { kind: formula, lines: ['0,00045 = \frac{4,5}{10000}', '= 4,5 · 10^{−4}'] }
  - id: vgd81r6y
    front: (x − 1)² = 16 denklemini sağlayan x değerlerinin toplamı kaçtır?
    back: '2'
    explanation: Üs çift olduğunda taban pozitif de negatif de olabilir; ikinci kökü unutmayın.
    trueStatement: (x − 1)² = 16 denkleminin kökleri 5 ve −3’tür.
    falseStatement: (x − 1)² = 16 denkleminin kökleri 5 ve −5’tir.
    visual: { kind: formula, lines: ['x − 1 = 4 ⇒ x = 5', 'x − 1 = −4 ⇒ x = −3', '5 + (−3) = 2'] }
  - id: hhz8iqlh
    front: √72 sayısı, kök içi en küçük doğal sayı olacak biçimde nasıl yazılır?
    back: 6√2
    explanation: Kökün içindeki en büyük tam kare çarpan, karekökü alınarak dışarı çıkarılır.
    trueStatement: √72 sayısı 6√2’ye eşittir.
    falseStatement: √72 sayısı 2√6’ya eşittir.
    visual: { kind: formula, lines: ['\sqrt{72} = \sqrt{36 · 2}', '= 6\sqrt{2}'] }
  - id: ywf2jecq
    front: √12 + √27 toplamının en sade biçimi nedir?
    back: 5√3
    explanation: Kök içleri toplanmaz. Önce kök içleri aynı yapılır, sonra katsayılar toplanır.
    trueStatement: √12 + √27 toplamı 5√3’tür.
    falseStatement: √12 + √27 toplamı √39’dur.
    visual: { kind: formula, lines: ['\sqrt{12} + \sqrt{27}', '= 2\sqrt{3} + 3\sqrt{3} = 5\sqrt{3}'] }
  - id: fyv9epj8
    front: √2 ile √18’in çarpımı hangi tam sayıdır?
    back: '6'
    explanation: Dereceleri aynı olan kökler, içleri çarpılarak tek kökte birleştirilir.
    trueStatement: √2 · √18 çarpımı 6’dır.
    falseStatement: √2 · √18 çarpımı 36’dır.
    visual: { kind: formula, lines: ['\sqrt{2} · \sqrt{18} = \sqrt{36} = 6'] }
  - id: y154w4vi
    front: (−5)² sayısının karekökü ile −8’in küpkökünün toplamı kaçtır?
    back: '3'
    explanation: Karekök işleminin sonucu negatif olmaz; tek dereceli kök ise işareti korur.
    trueStatement: √((−5)²) ifadesinin değeri 5’tir.
    falseStatement: √((−5)²) ifadesinin değeri −5’tir.
    visual: { kind: formula, lines: ['\sqrt{(−5)^{2}} = 5', '\sqrt[3]{−8} = −2', '5 − 2 = 3'] }
  - id: ketf8qyp
    front: 6/√3 kesrinin paydası kökten kurtarılırsa hangi sayı elde edilir?
    back: 2√3
    explanation: Pay ve payda aynı kökle çarpılır; bir karekökün kendisiyle çarpımı kökü kaldırır.
    trueStatement: 6/√3 sayısı 2√3’e eşittir.
    falseStatement: 6/√3 sayısı 3√2’ye eşittir.
    visual: { kind: formula, lines: ['\frac{6}{\sqrt{3}} = \frac{6\sqrt{3}}{3} = 2\sqrt{3}'] }
  - id: n1c9cxph
    front: 1/(√2 − 1) ifadesi, paydasında kök kalmadan nasıl yazılır?
    back: √2 + 1
    explanation: Paydanın eşleniğiyle genişletin; iki kare farkı paydayı kökten kurtarır.
    trueStatement: 1/(√2 − 1) ifadesi √2 + 1’e eşittir.
    falseStatement: 1/(√2 − 1) ifadesi 1 − √2’ye eşittir.
    visual: { kind: formula, lines: ['(\sqrt{2} − 1)(\sqrt{2} + 1) = 1', '\frac{1}{\sqrt{2} − 1} = \sqrt{2} + 1'] }
  - id: h8kb86x0
    front: √50 hangi iki ardışık tam sayının arasındadır?
    back: 7 ile 8
    explanation: Kökün içindeki sayıyı, ona komşu olan iki tam karenin arasına yerleştirin.
    trueStatement: √50 sayısı 7 ile 8 arasındadır.
    falseStatement: √50 sayısı 6 ile 7 arasındadır.
    visual: { shared: squares, highlight: [√50] }
  - id: jjpdyh6z
    front: 3√2, 2√5 ve 4 sayılarından en büyüğü hangisidir?
    back: 2√5
    explanation: Pozitif sayıların karelerini karşılaştırmak sıralamayı değiştirmez ve kökleri kaldırır.
    trueStatement: 2√5 sayısı 3√2’den büyüktür.
    falseStatement: 3√2 sayısı 2√5’ten büyüktür.
    visual:
      kind: table
      headers: [Sayı, Karesi]
      rows: [[4, 16], [3√2, 18], [2√5, 20]]
      highlight: [2√5]
  - id: qqjpmgcv
    front: √0,09 + √1,44 işlemi hangi ondalık sayıyı verir?
    back: 1,5
    explanation: Ondalık sayıları kesre çevirip payın ve paydanın kökünü ayrı ayrı alın.
    trueStatement: √0,09 + √1,44 toplamı 1,5’tir.
    falseStatement: √0,09 + √1,44 toplamı 1,23’tür.
    visual: { kind: formula, lines: ['\sqrt{\frac{9}{100}} + \sqrt{\frac{144}{100}}', '= 0,3 + 1,2 = 1,5'] }
  - id: c2632cqb
    front: 8 sayısının 2/3’üncü kuvveti kaçtır?
    back: '4'
    explanation: Kesirli üssün paydası kökün derecesini, payı ise kuvveti gösterir.
    trueStatement: 8’in 2/3’üncü kuvveti 4’tür.
    falseStatement: 8’in 2/3’üncü kuvveti 16/3’tür.
    visual: { kind: formula, lines: ['8^{2/3} = (\sqrt[3]{8})^{2}', '= 2^{2} = 4'] }
  - id: aviwd9fb
    front: √(5 − x) ifadesi hangi x değerleri için gerçek sayıdır?
    back: x ≤ 5
    explanation: Çift dereceli kökün içi negatif olamaz; sıfır olabilir.
    trueStatement: √(5 − x) ifadesi x ≤ 5 için gerçek sayıdır.
    falseStatement: √(5 − x) ifadesi x > 5 için gerçek sayıdır.
    visual: { kind: formula, lines: ['5 − x ≥ 0', 'x ≤ 5'] }
  - id: kbqbvt48
    front: √(5 + 2√6) ifadesi iki karekökün toplamı olarak nasıl yazılır?
    back: √3 + √2
    explanation: İç kökün katsayısı 2 ise çarpımı 6, toplamı 5 olan iki sayı aranır.
    trueStatement: √(5 + 2√6) ifadesi √3 + √2’ye eşittir.
    falseStatement: √(5 + 2√6) ifadesi √5 + √6’ya eşittir.
    visual: { kind: formula, lines: ['3 · 2 = 6, 3 + 2 = 5', '(\sqrt{3} + \sqrt{2})^{2} = 5 + 2\sqrt{6}'] }
  - id: szrwr60a
    front: √9, 22/7, √8 ve devirli 0,333… sayılarından hangisi irrasyoneldir?
    back: √8
    explanation: Tam kare olmayan doğal sayıların karekökü kesir olarak yazılamaz. 22/7, π’nin yalnızca yaklaşık değeridir.
    trueStatement: √8 irrasyonel bir sayıdır.
    falseStatement: 22/7 irrasyonel bir sayıdır.
    visual: { kind: comparison, columns: [{ title: Rasyonel, items: [√9 = 3, 22/7, '0,333… = 1/3'] }, { title: İrrasyonel, items: [√8 = 2√2, π] }], highlight: [İrrasyonel] }
  - id: fcjcsllb
    front: Karekök içinde 9 + 16 yazıyorsa ifadenin değeri kaçtır?
    back: '5'
    explanation: Kök, toplama üzerine dağılmaz. Önce içerideki işlem yapılır, sonra kök alınır.
    trueStatement: √(9 + 16) ifadesinin değeri 5’tir.
    falseStatement: √(9 + 16) ifadesinin değeri 7’dir.
    visual: { kind: formula, caption: İki ifade aynı değildir, lines: ['\sqrt{9 + 16} = \sqrt{25} = 5', '\sqrt{9} + \sqrt{16} = 7'] }
