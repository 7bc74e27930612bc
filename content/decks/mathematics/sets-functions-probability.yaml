title: Kümeler, Fonksiyonlar ve Olasılık
icon: game-die
levels: [P3, P93, P94]
sortIndex: 50
sharedVisuals:
  set-operations:
    kind: table
    caption: 'A = {1, 2, 3} ve B = {3, 4}'
    headers: [İşlem, Sonuç]
    rows:
      - [A ∪ B, '{1, 2, 3, 4}']
      - [A ∩ B, '{3}']
      - [A − B, '{1, 2}']
      - [B − A, '{4}']
  function-types:
    kind: table
    headers: [Fonksiyon, Kuralı]
    rows:
      - [Birim, f(x) = x]
      - [Sabit, f(x) = c]
      - [Doğrusal, f(x) = ax + b]
cards:
  - id: gjllcii5
    front: 4 elemanlı bir kümenin kaç alt kümesi vardır?
    back: '16'
    explanation: Her eleman için “al” ya da “alma” olmak üzere iki seçenek vardır; boş küme de sayılır.
    trueStatement: 4 elemanlı bir kümenin 16 alt kümesi vardır.
    falseStatement: 4 elemanlı bir kümenin 8 alt kümesi vardır.
    visual: { kind: formula, lines: ['Alt küme sayısı = 2^{n}', '2^{4} = 16'] }
  - id: tvphgf3q
    front: Kendisi dışında 31 alt kümesi olan bir küme kaç elemanlıdır?
    back: '5'
    explanation: Öz alt kümeler, kümenin kendisi dışındaki alt kümelerdir; sayıları toplamdan bir eksiktir.
    trueStatement: 31 öz alt kümesi olan küme 5 elemanlıdır.
    falseStatement: 31 öz alt kümesi olan küme 6 elemanlıdır.
    visual: { kind: formula, lines: ['2^{n} − 1 = 31', '2^{n} = 32 ⇒ n = 5'] }
  - id: mzw3im9d
    front: '{a, b, c, d, e} kümesinin alt kümelerinin kaçında a bulunur, b bulunmaz?'
    back: '8'
    explanation: Durumu belli olan iki eleman ayrılır; kalan üç eleman serbestçe seçilir.
    trueStatement: '{a, b, c, d, e} kümesinin a’yı içerip b’yi içermeyen 8 alt kümesi vardır.'
    falseStatement: '{a, b, c, d, e} kümesinin a’yı içerip b’yi içermeyen 16 alt kümesi vardır.'
    visual: { kind: formula, lines: ['Serbest olanlar: c, d, e', '2^{3} = 8'] }
  - id: zgciyuku
    front: A = {1, 2, {3, 4}} kümesinin eleman sayısı kaçtır?
    back: '3'
    explanation: İçteki küme, kaç elemanı olursa olsun dıştaki kümenin tek bir elemanıdır.
    trueStatement: '{1, 2, {3, 4}} kümesi 3 elemanlıdır.'
    falseStatement: '{1, 2, {3, 4}} kümesi 4 elemanlıdır.'
    visual: { kind: hierarchy, root: A kümesinin elemanları, children: [{ label: '1' }, { label: '2' }, { label: '{3, 4}', detail: Tek eleman sayılır }], highlight: ['{3, 4}'] }
  - id: o5iuvuus
    front: s(A) = 8, s(B) = 6 ve s(A ∩ B) = 3 ise s(A ∪ B) kaçtır?
    back: '11'
    explanation: Ortak elemanlar iki kümede de sayıldığı için toplamdan bir kez çıkarılır.
    trueStatement: 3 ortak elemanı olan 8 ve 6 elemanlı kümelerin birleşimi 11 elemanlıdır.
    falseStatement: 3 ortak elemanı olan 8 ve 6 elemanlı kümelerin birleşimi 17 elemanlıdır.
    visual: { kind: formula, lines: ['s(A) + s(B) − s(A ∩ B)', '8 + 6 − 3 = 11'] }
  - id: kqixx74j
    front: A = {1, 2, 3} ve B = {3, 4} ise A − B fark kümesi nedir?
    back: '{1, 2}'
    explanation: Fark kümesi, ilk kümede olup ikincide olmayan elemanlardan oluşur; sıra önemlidir.
    trueStatement: '{1, 2, 3} − {3, 4} fark kümesi {1, 2} olur.'
    falseStatement: '{1, 2, 3} − {3, 4} fark kümesi {1, 2, 4} olur.'
    visual: { shared: set-operations, highlight: [A − B] }
  - id: nmjzvfn6
    front: Biri 7, diğeri 4 elemanlı iki kümenin birleşimi en az kaç elemanlıdır?
    back: '7'
    explanation: Küçük küme büyüğün içindeyse birleşim en küçük olur; ayrık olsalardı 11 eleman bulunurdu.
    trueStatement: 7 ve 4 elemanlı iki kümenin birleşimi 7 elemanlı olabilir.
    falseStatement: 7 ve 4 elemanlı iki kümenin birleşimi 4 elemanlı olabilir.
    visual: { kind: comparison, columns: [{ title: En az, items: [Biri diğerini kapsar, Birleşim 7 elemanlı] }, { title: En çok, items: [Kümeler ayrıktır, Birleşim 11 elemanlı] }], highlight: [En az] }
  - id: bzlhtnf3
    front: 30 kişiden 18’i çay, 15’i kahve içiyor; 4’ü ikisini de içmiyor. Kaç kişi ikisini de içer?
    back: '7'
    explanation: Önce hiçbirini içmeyenler çıkarılır; iki grubun toplamındaki fazlalık kesişimi verir.
    trueStatement: Toplam 26 kişiyi kapsayan 18 ve 15 kişilik grupların 7 ortak üyesi vardır.
    falseStatement: Toplam 26 kişiyi kapsayan 18 ve 15 kişilik grupların 3 ortak üyesi vardır.
    visual: { kind: table, headers: [Grup, Kişi], rows: [[Yalnız çay, '11'], [İkisi de, 18 + 15 − 26 = 7], [Yalnız kahve, '8'], [Hiçbiri, '4']], highlight: [İkisi de] }
  - id: joqox5xf
    front: De Morgan kuralına göre (A ∪ B)′ kümesi, A′ ve B′ ile nasıl yazılır?
    back: A′ ∩ B′
    explanation: “En az birinde” olmayan eleman, ikisinin de dışındadır; tümleme birleşimi kesişime çevirir.
    trueStatement: Her A ve B kümesi için (A ∪ B)′ = A′ ∩ B′ olur.
    falseStatement: Her A ve B kümesi için (A ∪ B)′ = A′ ∪ B′ olur.
    visual:
      kind: formula
      lines: ['(A ∩ B)′ = A′ ∪ B′', '(A ∪ B)′ = A′ ∩ B′']
  - id: n2v4qkot
    front: 1’den 30’a kadar olan tam sayıların (30 dâhil) kaçı 2 veya 3 ile bölünür?
    back: '20'
    explanation: “Veya” birleşim demektir; iki kez sayılan 6’nın katları bir kez çıkarılır.
    trueStatement: İlk 30 pozitif tam sayının 20’si 2 veya 3 ile bölünür.
    falseStatement: İlk 30 pozitif tam sayının 25’i 2 veya 3 ile bölünür.
    visual: { kind: table, headers: [Sayılar, Adet], rows: [[2’nin katları, '15'], [3’ün katları, '10'], [6’nın katları, '5'], [Birleşim, 15 + 10 − 5 = 20]], highlight: [Birleşim] }
  - id: bdbwqbyy
    front: A kümesi 3, B kümesi 5 elemanlıysa A × B kartezyen çarpımında kaç sıralı ikili vardır?
    back: '15'
    explanation: İlk kümenin her elemanı, ikinci kümenin bütün elemanlarıyla ayrı ayrı eşleşir.
    trueStatement: s(A) = 3 ve s(B) = 5 ise s(A × B) = 15’tir.
    falseStatement: s(A) = 3 ve s(B) = 5 ise s(A × B) = 8’dir.
    visual: { kind: formula, lines: ['s(A × B) = s(A) · s(B)', '3 · 5 = 15'] }
  - id: v1lpkzpd
    front: f(x) = x² − 3x ise f(−2) kaçtır?
    back: '10'
    explanation: Negatif değeri parantez içinde yerine yazın; hem kare hem de eksiyle çarpım pozitif olur.
    trueStatement: f(x) = x² − 3x için f(−2) = 10’dur.
    falseStatement: f(x) = x² − 3x için f(−2) = −2’dir.
    visual: { kind: formula, lines: ['(−2)^{2} − 3 · (−2)', '= 4 + 6 = 10'] }
  - id: hyle494e
    front: f(2x + 1) = 4x − 3 olduğuna göre f(7) değeri nedir?
    back: '9'
    explanation: x yerine 7 yazılmaz; önce parantezin içini 7 yapan x bulunur.
    trueStatement: f(2x + 1) = 4x − 3 ise f(7) = 9’dur.
    falseStatement: f(2x + 1) = 4x − 3 ise f(7) = 25’tir.
    visual: { kind: formula, lines: ['2x + 1 = 7 ⇒ x = 3', 'f(7) = 4 · 3 − 3 = 9'] }
  - id: b0n5e65n
    front: f(x) = 2x + 1 ve g(x) = x² için (f ∘ g)(3) bileşkesi kaçtır?
    back: '19'
    explanation: Bileşkede önce sağdaki fonksiyon uygulanır; sıra değişirse sonuç genellikle değişir.
    trueStatement: f(x) = 2x + 1 ve g(x) = x² ise f(g(3)) = 19’dur.
    falseStatement: f(x) = 2x + 1 ve g(x) = x² ise f(g(3)) = 49’dur.
    visual: { kind: steps, steps: [Girdi 3, g(3) = 9, f(9) = 19], highlight: [f(9) = 19] }
  - id: e2p9jc6h
    front: f(x) = 3x − 2 fonksiyonunun tersinin kuralı nedir?
    back: f⁻¹(x) = (x + 2)/3
    explanation: İşlemler sondan başa doğru geri alınır; önce 2 eklenir, sonra 3’e bölünür.
    trueStatement: f(x) = 3x − 2 ise f⁻¹(x) = (x + 2)/3 olur.
    falseStatement: f(x) = 3x − 2 ise f⁻¹(x) = (x − 2)/3 olur.
    visual: { kind: formula, lines: ['y = 3x − 2', 'x = \frac{y + 2}{3}', 'f^{−1}(x) = \frac{x + 2}{3}'] }
  - id: ahinyxuq
    front: Tersi olan bir f fonksiyonunun grafiği (2, 9) noktasından geçiyorsa f⁻¹(9) kaçtır?
    back: '2'
    explanation: Ters fonksiyon girdi ile çıktının yerini değiştirir; kuralı bulmaya gerek yoktur.
    trueStatement: Tersi olan f için f(2) = 9 ise f⁻¹(9) = 2’dir.
    falseStatement: Tersi olan f için f(2) = 9 ise f⁻¹(9) = 1/2’dir.
    visual: { kind: formula, lines: ['f(2) = 9', 'f^{−1}(9) = 2'] }
  - id: enm39twd
    front: f(x) = (a − 4)x + 7 sabit fonksiyon ise a kaçtır?
    back: '4'
    explanation: Sonucun girdiye bağlı olmaması için x’li terimin katsayısı sıfır olmalıdır.
    trueStatement: f(x) = (a − 4)x + 7 fonksiyonu a = 4 için sabittir.
    falseStatement: f(x) = (a − 4)x + 7 fonksiyonu a = 5 için sabittir.
    visual: { shared: function-types, highlight: [Sabit] }
  - id: ocy9pz59
    front: f birim fonksiyon ve f(2k − 1) = 11 ise k kaçtır?
    back: '6'
    explanation: Birim fonksiyon girdiyi değiştirmeden verir; bu yüzden 2k − 1 = 11 yazılır.
    trueStatement: Birim fonksiyon her sayıyı kendisine eşler.
    falseStatement: Birim fonksiyon her sayıyı 1’e eşler.
    visual: { shared: function-types, highlight: [Birim] }
  - id: i57ed8hb
    front: Doğrusal bir f fonksiyonunda f(1) = 5 ve f(2) = 8 ise f(5) kaçtır?
    back: '17'
    explanation: Doğrusal fonksiyonda girdi her 1 arttığında çıktı aynı miktarda, burada 3 artar.
    trueStatement: f doğrusal, f(1) = 5 ve f(2) = 8 ise f(5) = 17’dir.
    falseStatement: f doğrusal, f(1) = 5 ve f(2) = 8 ise f(5) = 25’tir.
    visual: { kind: formula, lines: ['f(x) = 3x + 2', 'f(5) = 15 + 2 = 17'] }
  - id: inqnvxe7
    front: Her x için f(x + 1) = 2 · f(x) ve f(1) = 3 ise f(4) kaçtır?
    back: '24'
    explanation: 1’den 4’e üç adım vardır; değer her adımda ikiye katlanır.
    trueStatement: f(x + 1) = 2 · f(x) ve f(1) = 3 ise f(4) = 24’tür.
    falseStatement: f(x + 1) = 2 · f(x) ve f(1) = 3 ise f(4) = 48’dir.
    visual:
      kind: table
      headers: [Terim, Değeri]
      rows: [[f(1), 3], [f(2), 6], [f(3), 12], [f(4), 24]]
      highlight: [f(4)]
  - id: lw2wf2cw
    front: 2 elemanlı bir kümeden 3 elemanlı bir kümeye kaç farklı fonksiyon tanımlanır?
    back: '9'
    explanation: Tanım kümesindeki her eleman, değer kümesinden bağımsız olarak tek bir görüntü seçer.
    trueStatement: 2 elemanlı kümeden 3 elemanlı kümeye 9 fonksiyon vardır.
    falseStatement: 2 elemanlı kümeden 3 elemanlı kümeye 8 fonksiyon vardır.
    visual: { kind: formula, lines: ['3 · 3 = 3^{2} = 9'] }
  - id: x9gs2l00
    front: a ∆ b = 2a − b biçiminde tanımlanan işlemde (3 ∆ 1) ∆ 4 kaçtır?
    back: '6'
    explanation: Önce parantez hesaplanır; çıkan sonuç ikinci işlemde soldaki sayı olur.
    trueStatement: a ∆ b = 2a − b ise (3 ∆ 1) ∆ 4 = 6’dır.
    falseStatement: a ∆ b = 2a − b ise (3 ∆ 1) ∆ 4 = 8’dir.
    visual: { kind: formula, lines: ['3 ∆ 1 = 6 − 1 = 5', '5 ∆ 4 = 10 − 4 = 6'] }
  - id: k8cmz0vn
    front: Gerçek sayılarda x ∆ y = x + y − 5 işleminin etkisiz elemanı kaçtır?
    back: '5'
    explanation: Etkisiz eleman, işleme girdiği sayıyı değiştirmez; x ∆ e = x denklemi çözülür.
    trueStatement: x ∆ y = x + y − 5 işleminin etkisiz elemanı 5’tir.
    falseStatement: x ∆ y = x + y − 5 işleminin etkisiz elemanı 0’dır.
    visual: { kind: formula, lines: ['x + e − 5 = x', 'e = 5'] }
  - id: anrrl6ni
    front: 4 gömleği ve 3 pantolonu olan biri, bir gömlek ile bir pantolonu kaç farklı biçimde seçer?
    back: '12'
    explanation: Seçimler birlikte yapılıyorsa çarpılır; yalnızca bir giysi seçilecek olsaydı toplanırdı.
    trueStatement: 4 gömlek ve 3 pantolonla 12 farklı gömlek-pantolon ikilisi kurulur.
    falseStatement: 4 gömlek ve 3 pantolonla 7 farklı gömlek-pantolon ikilisi kurulur.
    visual: { kind: comparison, columns: [{ title: Gömlek ve pantolon, items: [Çarpma kuralı, 4 · 3 = 12] }, { title: Gömlek ya da pantolon, items: [Toplama kuralı, 4 + 3 = 7] }], highlight: [Gömlek ve pantolon] }
  - id: ys1vu5ra
    front: 5 farklı kitap bir rafa yan yana kaç biçimde dizilir?
    back: '120'
    explanation: İlk yere beş aday vardır; yerleşen her kitap sonraki yerin seçeneklerini bir azaltır.
    trueStatement: 5 farklı kitap yan yana 120 biçimde dizilir.
    falseStatement: 5 farklı kitap yan yana 25 biçimde dizilir.
    visual: { kind: formula, lines: ['5! = 5 · 4 · 3 · 2 · 1', '= 120'] }
  - id: takk2fr0
    front: 6 kişi arasından bir başkan ve bir başkan yardımcısı kaç farklı biçimde seçilir?
    back: '30'
    explanation: Görevler farklı olduğu için sıra önemlidir; permütasyon kullanılır.
    trueStatement: 6 kişiden başkan ve yardımcısı 30 biçimde seçilir.
    falseStatement: 6 kişiden başkan ve yardımcısı 15 biçimde seçilir.
    visual: { kind: formula, lines: ['P(6, 2) = 6 · 5 = 30'] }
  - id: vvw0dh1a
    front: 0, 1, 2 ve 3 rakamlarıyla, rakamları farklı üç basamaklı kaç doğal sayı yazılır?
    back: '18'
    explanation: Sıfır başa gelemez ama sonraki basamaklarda kullanılabilir; kısıtlı basamaktan başlanır.
    trueStatement: 0, 1, 2, 3 ile rakamları farklı üç basamaklı 18 doğal sayı yazılır.
    falseStatement: 0, 1, 2, 3 ile rakamları farklı üç basamaklı 24 doğal sayı yazılır.
    visual: { kind: table, headers: [Basamak, Seçenek], rows: [[Yüzler, 3 (sıfır hariç)], [Onlar, '3'], [Birler, '2'], [Çarpım, '18']], highlight: [Çarpım] }
  - id: c8linm07
    front: Dört kişi, belirli ikisi yan yana olmak koşuluyla düz bir sıraya kaç biçimde oturur?
    back: '12'
    explanation: Yan yana olacaklar tek kişi sayılır; sonra kendi aralarındaki yer değişimiyle çarpılır.
    trueStatement: Belirli ikisi yan yana olan dört kişi 12 biçimde sıralanır.
    falseStatement: Belirli ikisi yan yana olan dört kişi 6 biçimde sıralanır.
    visual: { kind: formula, lines: ['(AB), C, D', '3! · 2! = 12'] }
  - id: dhs8gqy6
    front: “KAYAK” sözcüğünün harfleriyle anlamlı ya da anlamsız, beş harfli kaç sözcük yazılır?
    back: '30'
    explanation: Aynı harflerin yer değiştirmesi yeni diziliş oluşturmaz; tekrar sayılarının faktöriyellerine bölünür.
    trueStatement: KAYAK sözcüğünün harfleri 30 farklı biçimde dizilir.
    falseStatement: KAYAK sözcüğünün harfleri 120 farklı biçimde dizilir.
    visual: { kind: formula, caption: İki K ve iki A vardır, lines: ['\frac{5!}{2! · 2!} = \frac{120}{4} = 30'] }
  - id: a5ofn06d
    front: 7 kişi arasından 3 kişilik bir ekip kaç farklı biçimde kurulur?
    back: '35'
    explanation: Ekipte sıra önemsizdir; sıralı seçimlerin sayısı, aynı ekibin 3! dizilişine bölünür.
    trueStatement: 7 kişiden 3 kişilik 35 farklı ekip kurulur.
    falseStatement: 7 kişiden 3 kişilik 210 farklı ekip kurulur.
    visual: { kind: formula, lines: ['C(7, 3) = \frac{7 · 6 · 5}{3 · 2 · 1}', '= 35'] }
  - id: tebkqrhn
    front: 8 kişinin her biri diğerleriyle birer kez tokalaşırsa toplam kaç tokalaşma olur?
    back: '28'
    explanation: Herkes yedi kişiyle tokalaşır; ancak her tokalaşma iki kişi için de sayıldığından ikiye bölünür.
    trueStatement: Herkes birbiriyle bir kez tokalaşırsa 8 kişide 28 tokalaşma olur.
    falseStatement: Herkes birbiriyle bir kez tokalaşırsa 8 kişide 56 tokalaşma olur.
    visual: { kind: formula, lines: ['C(8, 2) = \frac{8 · 7}{2} = 28'] }
  - id: efhpnd0x
    front: C(n, 2) = C(n, 7) eşitliğini sağlayan, 7’den büyük n kaçtır?
    back: '9'
    explanation: Alınacakları seçmek, dışarıda kalacakları seçmekle aynıdır; alt sayıların toplamı n olur.
    trueStatement: C(9, 2) ile C(9, 7) birbirine eşittir.
    falseStatement: C(14, 2) ile C(14, 7) birbirine eşittir.
    visual: { kind: formula, lines: ['C(n, r) = C(n, n − r)', 'n = 2 + 7 = 9'] }
  - id: tewql8ew
    front: 4 doktor ve 3 hemşireden, 2 doktor ile 1 hemşire içeren kaç ekip oluşturulur?
    back: '18'
    explanation: Her gruptan seçim ayrı hesaplanır; ikisi birlikte gerçekleşeceği için sonuçlar çarpılır.
    trueStatement: 4 doktordan 2’si ve 3 hemşireden 1’i 18 biçimde seçilir.
    falseStatement: 4 doktordan 2’si ve 3 hemşireden 1’i 9 biçimde seçilir.
    visual: { kind: formula, lines: ['C(4, 2) · C(3, 1)', '= 6 · 3 = 18'] }
  - id: ntwbzkg6
    front: Aralarında Elif’in de olduğu 6 kişiden, Elif’in mutlaka yer aldığı üç kişilik kaç grup seçilir?
    back: '10'
    explanation: Yeri kesin olan kişi hem adaylardan hem kontenjandan düşülür.
    trueStatement: 6 kişiden, belirli birini içeren üç kişilik 10 grup seçilir.
    falseStatement: 6 kişiden, belirli birini içeren üç kişilik 20 grup seçilir.
    visual: { kind: formula, lines: ['C(5, 2) = \frac{5 · 4}{2} = 10'] }
  - id: mjqeegao
    front: Bir çember üzerindeki 6 farklı noktayı köşe kabul eden kaç üçgen çizilir?
    back: '20'
    explanation: Çember üzerindeki üç nokta doğrusal olamaz; seçilen her üçlü bir üçgen verir.
    trueStatement: Çember üzerindeki 6 nokta 20 üçgen belirler.
    falseStatement: Çember üzerindeki 6 nokta 15 üçgen belirler.
    visual: { kind: formula, lines: ['C(6, 3) = \frac{6 · 5 · 4}{3!} = 20'] }
  - id: lu3yt609
    front: Hilesiz bir zar atıldığında asal sayı gelme olasılığı kaçtır?
    back: 1/2
    explanation: İstenen sonuçların sayısı tüm sonuçların sayısına bölünür; 1 asal değildir, 2 asaldır.
    trueStatement: Hilesiz zarda asal sayı gelme olasılığı 1/2’dir.
    falseStatement: Hilesiz zarda asal sayı gelme olasılığı 2/3’tür.
    visual: { kind: formula, lines: ['İstenen: 2, 3, 5', '\frac{3}{6} = \frac{1}{2}'] }
  - id: mgqwcfuy
    front: İki hilesiz zarın üst yüzlerindeki sayıların toplamının 7 olma olasılığı nedir?
    back: 1/6
    explanation: 36 eş olasılıklı sonuç vardır; (1, 6) ile (6, 1) ayrı sonuçlar olarak sayılır.
    trueStatement: İki hilesiz zarda toplamın 7 gelme olasılığı 1/6’dır.
    falseStatement: İki hilesiz zarda toplamın 7 gelme olasılığı 1/12’dir.
    visual: { kind: formula, lines: ['(1, 6), (2, 5), (3, 4)', '(6, 1), (5, 2), (4, 3)', '\frac{6}{36} = \frac{1}{6}'] }
  - id: lec3zefe
    front: Hilesiz bir para üç kez atılırsa en az bir kez tura gelme olasılığı kaçtır?
    back: 7/8
    explanation: “En az bir” sorularında hiç gerçekleşmeme olasılığını 1’den çıkarmak kısa yoldur.
    trueStatement: Hilesiz parayla üç atışta en az bir tura olasılığı 7/8’dir.
    falseStatement: Hilesiz parayla üç atışta en az bir tura olasılığı 3/8’dir.
    visual: { kind: formula, lines: ['Hep yazı: \frac{1}{8}', '1 − \frac{1}{8} = \frac{7}{8}'] }
  - id: ep9y9rul
    front: Hilesiz bir zar ile para birlikte atılıyor. Zarın 6 ve paranın yazı gelme olasılığı kaçtır?
    back: 1/12
    explanation: Birbirini etkilemeyen iki olayın birlikte gerçekleşme olasılığı, olasılıklarının çarpımıdır.
    trueStatement: Hilesiz zarın 6 ve paranın yazı gelme olasılığı 1/12’dir.
    falseStatement: Hilesiz zarın 6 ve paranın yazı gelme olasılığı 2/3’tür.
    visual: { kind: formula, lines: ['\frac{1}{6} · \frac{1}{2} = \frac{1}{12}'] }
  - id: d5iziq2f
    front: 3 kırmızı ve 2 mavi top bulunan torbadan geri konmadan rastgele çekilen iki topun da kırmızı olma olasılığı nedir?
    back: 3/10
    explanation: İlk çekilişten sonra hem kırmızı sayısı hem toplam top sayısı bir azalır.
    trueStatement: 3 kırmızı, 2 mavi toptan geri koymadan iki kırmızı çekme olasılığı 3/10’dur.
    falseStatement: 3 kırmızı, 2 mavi toptan geri koymadan iki kırmızı çekme olasılığı 9/25’tir.
    visual: { kind: formula, lines: ['\frac{3}{5} · \frac{2}{4} = \frac{3}{10}'] }
  - id: k8gkutls
    front: 1’den 10’a kadar numaralı kartlardan rastgele çekilen birinin çift veya 5’in katı olma olasılığı kaçtır?
    back: 3/5
    explanation: İki koşulu da sağlayan 10 numaralı kart iki kez sayılmamalıdır.
    trueStatement: 1-10 arası on karttan çift veya 5’in katını çekme olasılığı 3/5’tir.
    falseStatement: 1-10 arası on karttan çift veya 5’in katını çekme olasılığı 7/10’dur.
    visual: { kind: formula, lines: ['\frac{5}{10} + \frac{2}{10} − \frac{1}{10}', '= \frac{6}{10} = \frac{3}{5}'] }
  - id: tc894yqx
    front: Hilesiz bir zarın 3’ten büyük geldiği biliniyorsa çift gelmiş olma olasılığı kaçtır?
    back: 2/3
    explanation: Verilen bilgi örnek uzayı daraltır; yalnızca koşula uyan sonuçlar arasından sayılır.
    trueStatement: 3’ten büyük geldiği bilinen hilesiz zarın çift olma olasılığı 2/3’tür.
    falseStatement: 3’ten büyük geldiği bilinen hilesiz zarın çift olma olasılığı 1/2’dir.
    visual: { kind: formula, lines: ['Olası: 4, 5, 6', 'İstenen: 4, 6', 'Olasılık = \frac{2}{3}'] }
  - id: sf491li9
    front: Hilesiz bir para art arda dört kez tura geldi. Beşinci atışta yazı gelme olasılığı nedir?
    back: 1/2
    explanation: Atışlar bağımsızdır; önceki sonuçlar yeni atışın olasılığını artırmaz ya da azaltmaz.
    trueStatement: Hilesiz parada dört turadan sonra yazı gelme olasılığı 1/2’dir.
    falseStatement: Hilesiz parada dört turadan sonra yazı gelme olasılığı 31/32’dir.
    visual: { kind: table, headers: [Önceki atışlar, Yazı olasılığı], rows: [[Hiç atılmadı, 1/2], [Bir tura, 1/2], [Dört tura, 1/2]], highlight: [Dört tura] }
  - id: xrwx9xuh
    front: 4 beyaz top bulunan bir torbadan rastgele beyaz çekme olasılığı 1/3 ise beyaz olmayan kaç top vardır?
    back: '8'
    explanation: Olasılığın paydası bütün topları temsil eder; toplam bulunduktan sonra beyazlar çıkarılır.
    trueStatement: 4 beyaz toplu torbada beyaz olasılığı 1/3 ise toplam 12 top vardır.
    falseStatement: 4 beyaz toplu torbada beyaz olasılığı 1/3 ise toplam 16 top vardır.
    visual: { kind: formula, lines: ['\frac{4}{n} = \frac{1}{3} ⇒ n = 12', '12 − 4 = 8'] }
  - id: rqsus0me
    front: Bir ızgarada yalnızca sağa ve yukarı birer birim giderek 3 birim sağdaki, 2 birim yukarıdaki köşeye kaç yolla varılır?
    back: '10'
    explanation: Her yol beş adımdır; bu adımlardan hangi ikisinin yukarı olacağını seçmek yolu belirler.
    trueStatement: 3 sağ ve 2 yukarı adım 10 farklı sırayla atılabilir.
    falseStatement: 3 sağ ve 2 yukarı adım 6 farklı sırayla atılabilir.
    visual: { kind: formula, lines: ['S, S, S, Y, Y', '\frac{5!}{3! · 2!} = 10'] }
