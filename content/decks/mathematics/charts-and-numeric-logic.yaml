title: Grafikler ve Sayısal Mantık
icon: bar-chart
levels: [P3, P93, P94]
sortIndex: 60
sharedVisuals:
  chart-types:
    kind: table
    headers: [Grafik, En uygun kullanım]
    rows:
      - [Çizgi, Zaman içindeki sürekli değişim]
      - [Sütun, Grupların miktarlarını karşılaştırma]
      - [Daire, Parçaların bütün içindeki payı]
  pie-angles:
    kind: table
    headers: [Pay, Merkez açı]
    rows:
      - ['%10', 36°]
      - ['%20', 72°]
      - ['%25', 90°]
      - ['%50', 180°]
cards:
  - id: zqhn7rpp
    front: Daire grafiğinde bütünün %20’sini gösteren dilimin merkez açısı kaç derecedir?
    back: 72°
    explanation: Dairenin tamamı 360° olduğundan her yüzde birlik pay 3,6 dereceye karşılık gelir.
    trueStatement: Daire grafiğinde %20’lik pay 72° ile gösterilir.
    falseStatement: Daire grafiğinde %20’lik pay 36° ile gösterilir.
    visual: { shared: pie-angles, highlight: ['%20'] }
  - id: cim1yrhw
    front: Daire grafiğinde 60 derecelik dilim 15 kişiyi gösteriyorsa grafiğin tamamı kaç kişidir?
    back: '90'
    explanation: 60°, tam açının altıda biridir; dilimdeki kişi sayısı altıyla çarpılır.
    trueStatement: 60 derecelik dilimi 15 kişi olan daire grafiği 90 kişiyi gösterir.
    falseStatement: 60 derecelik dilimi 15 kişi olan daire grafiği 45 kişiyi gösterir.
    visual: { kind: figure, description: Dairenin altıda biri olan 60 derecelik dilim, caption: 15 · 6 = 90 kişi, points: [{ name: _o, x: 0, y: 0 }, { name: _a, x: 4, y: 0 }, { name: _b, x: 2, y: 3.46 }], circles: [{ center: _o, radius: 4 }], segments: [{ start: _o, end: _a, highlighted: true }, { start: _o, end: _b, highlighted: true }], angles: [{ points: [_a, _o, _b], label: 60° }] }
  - id: mgxdkpm7
    front: Sütun grafiğindeki 10, 20 ve 30 tonluk üç ürün daire grafiğine aktarılırsa ortanca dilim kaç derece olur?
    back: 120°
    explanation: Önce toplam bulunur; 60 ton 360° olduğundan her ton 6 derecedir.
    trueStatement: 10, 20 ve 30 tonun daire grafiğinde 20 ton 120° ile gösterilir.
    falseStatement: 10, 20 ve 30 tonun daire grafiğinde 20 ton 72° ile gösterilir.
    visual: { kind: figure, description: '60, 120 ve 180 derecelik üç dilime ayrılmış daire', points: [{ name: _o, x: 0, y: 0 }, { name: _a, x: 4, y: 0 }, { name: _b, x: 2, y: 3.46 }, { name: _c, x: -4, y: 0 }], circles: [{ center: _o, radius: 4 }], segments: [{ start: _o, end: _a }, { start: _o, end: _b, highlighted: true }, { start: _o, end: _c, highlighted: true }], angles: [{ points: [_a, _o, _b], label: 60° }, { points: [_b, _o, _c], label: 120° }] }
  - id: fkbqxqv2
    front: Bütçenin daire grafiğinde kira 120°, gıda 90° ile gösteriliyor. Kira gıdadan 2000 TL fazlaysa gıdaya kaç TL ayrılmıştır?
    back: 6000 TL
    explanation: Açıların farkı tutarların farkını gösterir; 90°, bu farkın üç katıdır.
    trueStatement: Daire grafiğinde 30 derecelik fark 2000 TL ise 90° 6000 TL’dir.
    falseStatement: Daire grafiğinde 30 derecelik fark 2000 TL ise 90° 8000 TL’dir.
    visual: { kind: table, headers: [Dilim, Açı, Tutar], rows: [[Fark, 30°, 2000 TL], [Gıda, 90°, 6000 TL], [Kira, 120°, 8000 TL]], highlight: [Gıda] }
  - id: ddyfvcbc
    front: Bir daire grafiğindeki bütün miktarlar iki katına çıkarsa dilimlerin açıları nasıl değişir?
    back: Değişmez
    explanation: Daire grafiği miktarı değil payı gösterir; parça ile toplam aynı oranda büyür.
    trueStatement: Bütün veriler ikiye katlanınca daire grafiğinin açıları aynı kalır.
    falseStatement: Bütün veriler ikiye katlanınca daire grafiğinin açıları da ikiye katlanır.
    visual: { kind: formula, lines: ['\frac{10}{40} = \frac{20}{80} = \frac{1}{4}', '360° ÷ 4 = 90°'] }
  - id: lmni3las
    front: Bir ürünün payı 200 tonluk üretimde %30, ertesi yıl 400 tonluk üretimde %20 oluyor. Ürünün miktarı nasıl değişmiştir?
    back: 20 ton artmıştır
    explanation: Toplamlar farklıysa yüzdeler doğrudan karşılaştırılamaz; pay düşerken miktar artabilir.
    trueStatement: 400 tonun %20’si, 200 tonun %30’undan fazladır.
    falseStatement: 400 tonun %20’si, 200 tonun %30’undan azdır.
    visual: { kind: barChart, unit: ton, bars: [{ label: 200’ün %30’u, value: 60 }, { label: 400’ün %20’si, value: 80 }], highlight: [400’ün %20’si] }
  - id: taec9cxq
    front: Bir gün boyunca sıcaklığın değişimini göstermek için çizgi, sütun ve daire grafiklerinden hangisi en uygundur?
    back: Çizgi grafiği
    explanation: Ardışık ölçümlerin birleştirilmesi, yükseliş ve düşüş eğilimini görünür kılar.
    trueStatement: Sıcaklığın zamanla değişimini en iyi çizgi grafiği gösterir.
    falseStatement: Sıcaklığın zamanla değişimini en iyi daire grafiği gösterir.
    visual: { shared: chart-types, highlight: [Çizgi] }
  - id: d0wqkgzz
    front: Dört yıllık satışlar sırasıyla 20, 30, 42 ve 56 adettir. Önceki yıla göre yüzde artış kaçıncı yılda en yüksektir?
    back: İkinci yılda
    explanation: Adet olarak en büyük artış son yıldadır; ancak yüzde artış, önceki yılın değerine bölünerek bulunur.
    trueStatement: 20’den 30’a artış, yüzde olarak 42’den 56’ya artıştan büyüktür.
    falseStatement: 20’den 30’a artış, yüzde olarak 42’den 56’ya artıştan küçüktür.
    visual: { kind: table, headers: [Yıl, Artış, Oran], rows: [[İkinci, '10', '%50'], [Üçüncü, '12', '%40'], [Dördüncü, '14', 'Yaklaşık %33']], highlight: [İkinci] }
  - id: jlblj1p9
    front: Doğrusal bir grafikte depodaki su başta 60, 2. saatte 48 litredir. Depo başlangıçtan kaç saat sonra boşalır?
    back: 10 saat
    explanation: Doğrusal grafikte değişim hızı sabittir; su her saat 6 litre azalır.
    trueStatement: Sabit hızla 2 saatte 60’tan 48 litreye inen depo toplam 10 saatte boşalır.
    falseStatement: Sabit hızla 2 saatte 60’tan 48 litreye inen depo toplam 5 saatte boşalır.
    visual: { kind: barChart, unit: litre, bars: [{ label: Başlangıç, value: 60 }, { label: 2. saat, value: 48 }, { label: 5. saat, value: 30 }, { label: 10. saat, value: 0 }], highlight: [10. saat] }
  - id: ga2lvs5j
    front: 20 cm’lik fidan ayda 5 cm, 40 cm’lik fidan ayda 3 cm uzuyor. Boy-zaman grafikleri kaçıncı ayda kesişir?
    back: 10. ayda
    explanation: Kesişme, boyların eşit olması demektir; 20 cm’lik fark her ay 2 cm kapanır.
    trueStatement: y = 20 + 5t ve y = 40 + 3t grafikleri t = 10’da kesişir.
    falseStatement: y = 20 + 5t ve y = 40 + 3t grafikleri t = 4’te kesişir.
    visual: { kind: formula, lines: ['20 + 5t = 40 + 3t', 't = 10', 'Boylar 70 cm'] }
  - id: nn710orp
    front: Konum-zaman grafiğinde zaman eksenine paralel bir çizgi, araç için ne anlama gelir?
    back: Araç durmaktadır
    explanation: Zaman ilerlerken konum değişmez. Hız-zaman grafiğinde ise yatay çizgi sabit hızı gösterir.
    trueStatement: Konum-zaman grafiğindeki yatay bölüm aracın durduğunu gösterir.
    falseStatement: Konum-zaman grafiğindeki yatay bölüm aracın hızlandığını gösterir.
    visual: { kind: figure, description: Önce yükselen sonra yatay kalan ve yeniden yükselen konum-zaman grafiği, points: [{ name: _o, x: 0, y: 0 }, { name: _x, x: 8, y: 0 }, { name: _y, x: 0, y: 5 }, { name: _a, x: 2, y: 2.5 }, { name: _b, x: 5, y: 2.5 }, { name: _c, x: 7, y: 4.5 }], segments: [{ start: _o, end: _x, label: Zaman }, { start: _o, end: _y, label: Konum }, { start: _o, end: _a }, { start: _a, end: _b, label: Duruyor, highlighted: true }, { start: _b, end: _c }] }
  - id: bn5uyzv9
    front: Birikimli satış tablosunda ocak sonu 40, şubat sonu 70, mart sonu 120 yazıyor. Yalnız martta kaç satış yapılmıştır?
    back: '50'
    explanation: Birikimli değer önceki ayları da içerir; ardışık iki değerin farkı alınır.
    trueStatement: Birikimli satış bir ayda 70’ten 120’ye çıktıysa o ay 50 satış yapılmıştır.
    falseStatement: Birikimli satış bir ayda 70’ten 120’ye çıktıysa o ay 120 satış yapılmıştır.
    visual: { kind: table, headers: [Ay, Birikimli, O ay], rows: [[Ocak, '40', '40'], [Şubat, '70', '30'], [Mart, '120', '50']], highlight: [Mart] }
  - id: stvqeccv
    front: Not tablosuna göre 10 öğrencinin ortalaması 80, diğer 30 öğrencininki 60’tır. Genel ortalama kaçtır?
    back: '65'
    explanation: Gruplar eşit değilse ortalamalar kişi sayılarıyla ağırlıklandırılır.
    trueStatement: Ortalaması 80 olan 10 kişi ile 60 olan 30 kişinin ortalaması 65’tir.
    falseStatement: Ortalaması 80 olan 10 kişi ile 60 olan 30 kişinin ortalaması 70’tir.
    visual: { kind: formula, lines: ['\frac{10 · 80 + 30 · 60}{40}', '= \frac{2600}{40} = 65'] }
  - id: j6sfh52h
    front: 9, 2, 7, 4, 12, 5 verilerinin ortancası (medyanı) kaçtır?
    back: '6'
    explanation: Veriler önce sıralanır; veri sayısı çiftse ortadaki iki değerin ortalaması alınır.
    trueStatement: 9, 2, 7, 4, 12, 5 verilerinin medyanı 6’dır.
    falseStatement: 9, 2, 7, 4, 12, 5 verilerinin medyanı 5,5’tir.
    visual: { kind: formula, lines: ['2, 4, 5, 7, 9, 12', '\frac{5 + 7}{2} = 6'] }
  - id: msc1beiu
    front: 3, 5, 3, 8, 5, 3, 9 verilerinin tepe değeri (modu) nedir?
    back: '3'
    explanation: Tepe değer en büyük sayı değil, en sık yinelenen sayıdır.
    trueStatement: 3, 5, 3, 8, 5, 3, 9 verilerinin modu 3’tür.
    falseStatement: 3, 5, 3, 8, 5, 3, 9 verilerinin modu 9’dur.
    visual: { kind: barChart, unit: kez, bars: [{ label: '3', value: 3 }, { label: '5', value: 2 }, { label: '8', value: 1 }, { label: '9', value: 1 }], highlight: ['3'] }
  - id: hcrlswr5
    front: Tabloda −4, 3, 0 ve 8 °C ölçümleri varsa verilerin açıklığı kaç derecedir?
    back: '12'
    explanation: En büyük değerden en küçük çıkarılır; negatif sayıyı çıkarmak toplamaya dönüşür.
    trueStatement: −4, 3, 0 ve 8 verilerinin açıklığı 12’dir.
    falseStatement: −4, 3, 0 ve 8 verilerinin açıklığı 4’tür.
    visual: { kind: formula, lines: ['8 − (−4) = 12'] }
  - id: av8b1nmf
    front: 40 kişilik bir tabloda 22 kadın ve 15 gözlüklü vardır. Gözlüklü kadınlar 9 kişiyse gözlüksüz erkekler kaç kişidir?
    back: '12'
    explanation: İki özelliği satır ve sütunlara yerleştirin; 18 erkekten 6’sı gözlüklüdür.
    trueStatement: 18 erkekli grupta 15 gözlüklünün 9’u kadınsa 12 erkek gözlüksüzdür.
    falseStatement: 18 erkekli grupta 15 gözlüklünün 9’u kadınsa 3 erkek gözlüksüzdür.
    visual: { kind: table, headers: [Grup, Gözlüklü, Gözlüksüz], rows: [[Kadın, '9', '13'], [Erkek, '6', '12'], [Toplam, '15', '25']], highlight: [Erkek] }
  - id: z8uyqczn
    front: Alış-satış grafiği, başlangıç noktasından ve alışın 40, satışın 50 TL olduğu noktadan geçen bir doğrudur. Kâr yüzde kaçtır?
    back: '%25'
    explanation: Başlangıç noktasından geçen doğruda oran sabittir; kâr, alış fiyatına bölünür.
    trueStatement: Alışın 40, satışın 50 TL olduğu noktada kâr oranı %25’tir.
    falseStatement: Alışın 40, satışın 50 TL olduğu noktada kâr oranı %10’dur.
    visual: { kind: figure, description: Alış 40 iken satışın 50 olduğunu gösteren doğru, caption: 'Kâr oranı 10/40 = %25', points: [{ name: _o, x: 0, y: 0 }, { name: _a, x: 40, y: 0 }, { name: _s, x: 0, y: 50 }, { name: P, x: 40, y: 50 }], segments: [{ start: _o, end: _a, label: Alış 40 }, { start: _o, end: _s, label: Satış 50 }, { start: _a, end: P, dashed: true }, { start: _s, end: P, dashed: true }, { start: _o, end: P, highlighted: true }] }
  - id: uucem8s7
    front: Ardışık farkları ikişer artan 2, 6, 12, 20 örüntüsünün sonraki terimi kaçtır?
    back: '30'
    explanation: Farklar 4, 6 ve 8 olduğundan sıradaki fark 10’dur. Terimler n(n + 1) biçimindedir.
    trueStatement: Farkları ikişer artan 2, 6, 12, 20 örüntüsü 30 ile sürer.
    falseStatement: Farkları ikişer artan 2, 6, 12, 20 örüntüsü 28 ile sürer.
    visual: { kind: steps, steps: [2 + 4 = 6, 6 + 6 = 12, 12 + 8 = 20, 20 + 10 = 30], highlight: [20 + 10 = 30] }
  - id: hi63z8f8
    front: Her terimi önceki iki terimin toplamı olan bir dizide 4. terim 11, 5. terim 18 ise ilk terim kaçtır?
    back: '3'
    explanation: Kural geriye doğru işletilir; bir terimden hemen önceki çıkarılınca iki önceki bulunur.
    trueStatement: Önceki iki terimi toplayan dizide 11 ve 18’den hemen önce 7 gelir.
    falseStatement: Önceki iki terimi toplayan dizide 11 ve 18’den hemen önce 4 gelir.
    visual: { kind: formula, lines: ['18 − 11 = 7', '11 − 7 = 4', '7 − 4 = 3', '3, 4, 7, 11, 18'] }
  - id: nwv7fvp6
    front: Kibrit çöpleriyle, komşuları birer kenar paylaşan tek sıra hâlinde 10 kare yapmak için kaç çöp gerekir?
    back: '31'
    explanation: İlk kare dört, eklenen her kare üç çöp ister; genel kural 3n + 1’dir.
    trueStatement: Ortak kenarlı, tek sıra 10 kare için 31 kibrit çöpü gerekir.
    falseStatement: Ortak kenarlı, tek sıra 10 kare için 40 kibrit çöpü gerekir.
    visual: { kind: table, headers: [Kare sayısı, Çöp sayısı], rows: [['1', '4'], ['2', '7'], ['3', '10'], ['10', '31']], highlight: ['10'] }
  - id: fiqh77oi
    front: KALEMKALEM… biçiminde yinelenen dizinin 48. harfi nedir?
    back: L
    explanation: Beş harflik döngüler atılır; kalan, sözcükteki sırayı verir. Kalan sıfırsa son harf alınır.
    trueStatement: KALEMKALEM… dizisinin 48. harfi L’dir.
    falseStatement: KALEMKALEM… dizisinin 48. harfi E’dir.
    visual: { kind: table, caption: 48 = 5 · 9 + 3, headers: [Kalan, Harf], rows: [['1', K], ['2', A], ['3', L], ['4', E], ['0', M]], highlight: ['3'] }
  - id: lytv9a88
    front: Torbada 5 kırmızı, 4 mavi, 3 sarı top var. Aynı renkte iki topu garantilemek için bakmadan en az kaç top çekilmelidir?
    back: '4'
    explanation: En kötü durumda önce her renkten birer top gelir; sonraki top bunlardan biriyle eşleşir.
    trueStatement: Üç renkli toplardan 4 tane çekmek, aynı renkte iki topu garantiler.
    falseStatement: Üç renkli toplardan 3 tane çekmek, aynı renkte iki topu garantiler.
    visual: { kind: steps, caption: En kötü durum, steps: [Bir kırmızı, Bir mavi, Bir sarı, Dördüncü top mutlaka eşleşir], highlight: [Dördüncü top mutlaka eşleşir] }
  - id: nxpzpnr8
    front: Kutuda 6 siyah, 4 beyaz, 2 yeşil kalem var. Her renkten en az birini kesin almak için bakmadan en az kaç kalem alınır?
    back: '11'
    explanation: En kötü durumda en kalabalık iki renk tükenir; üçüncü renk ancak bundan sonra gelir.
    trueStatement: 6 siyah, 4 beyaz, 2 yeşil kalemden 11’ini almak üç rengi garantiler.
    falseStatement: 6 siyah, 4 beyaz, 2 yeşil kalemden 7’sini almak üç rengi garantiler.
    visual: { kind: formula, caption: 'Bütün siyahlar, bütün beyazlar ve bir yeşil', lines: ['6 + 4 + 1 = 11'] }
  - id: vj115epw
    front: Aynı ayda doğmuş üç kişinin kesinlikle bulunması için bir grupta en az kaç kişi olmalıdır?
    back: '25'
    explanation: Her aya ikişer kişi dağıtılabilir; bundan sonra gelen kişi bir ayı üçe tamamlar.
    trueStatement: 25 kişilik her grupta aynı ayda doğmuş en az üç kişi vardır.
    falseStatement: 15 kişilik her grupta aynı ayda doğmuş en az üç kişi vardır.
    visual: { kind: formula, lines: ['12 · 2 + 1 = 25'] }
  - id: k8y11riq
    front: 16 takımlı, yenilenin elendiği tek maçlı turnuvada şampiyon belirlenene kadar kaç maç oynanır?
    back: '15'
    explanation: Her maç bir takımı eler; şampiyon dışındaki bütün takımlar elenmelidir.
    trueStatement: 16 takımlı tek maçlı elemede şampiyon toplam 15 maç sonunda belli olur.
    falseStatement: 16 takımlı tek maçlı elemede şampiyon toplam 8 maç sonunda belli olur.
    visual: { kind: barChart, caption: 8 + 4 + 2 + 1 = 15, unit: maç, bars: [{ label: İlk tur, value: 8 }, { label: Çeyrek final, value: 4 }, { label: Yarı final, value: 2 }, { label: Final, value: 1 }] }
  - id: kntg5zsa
    front: Galibiyetin 3, beraberliğin 1, yenilginin 0 puan olduğu ligde 5 maçta 10 puan alan takımın kaç yenilgisi vardır?
    back: '1'
    explanation: İki galibiyetle en çok 9 puan toplanır, dört galibiyet ise 10’u aşar; üç galibiyet zorunludur.
    trueStatement: Üç puanlı sistemde 5 maçta 10 puan alan takım bir kez yenilmiştir.
    falseStatement: Üç puanlı sistemde 5 maçta 10 puan alan takım hiç yenilmemiştir.
    visual: { kind: table, headers: [Sonuç, Maç, Puan], rows: [[Galibiyet, '3', '9'], [Beraberlik, '1', '1'], [Yenilgi, '1', '0']], highlight: [Yenilgi] }
  - id: zrllve3s
    front: 1’den 9’a kadar sayılar birer kez kullanılarak 3 × 3 sihirli kare yapılırsa her satırın toplamı kaç olur?
    back: '15'
    explanation: Bütün sayıların toplamı 45’tir ve üç satıra eşit dağılır.
    trueStatement: 1-9 sayılarıyla kurulan sihirli karede satır toplamı 15’tir.
    falseStatement: 1-9 sayılarıyla kurulan sihirli karede satır toplamı 18’dir.
    visual: { kind: table, headers: [Sol, Orta, Sağ], rows: [['8', '1', '6'], ['3', '5', '7'], ['4', '9', '2']] }
  - id: z7c0fi9n
    front: Sayfaları 1’den 50’ye kadar numaralanan bir kitapçıkta toplam kaç rakam kullanılır?
    back: '91'
    explanation: Sayfaları basamak sayısına göre ayırın; 10’dan 50’ye kadar 41 sayı vardır.
    trueStatement: 1’den 50’ye kadar sayıları yazmak için 91 rakam gerekir.
    falseStatement: 1’den 50’ye kadar sayıları yazmak için 89 rakam gerekir.
    visual: { kind: table, headers: [Sayfalar, Rakam sayısı], rows: [[1-9, 9 · 1 = 9], [10-50, 41 · 2 = 82], [Toplam, '91']], highlight: [Toplam] }
  - id: ehk3ie9b
    front: 1’den 100’e kadar bütün tam sayılar yazılırken 7 rakamı kaç kez kullanılır?
    back: '20'
    explanation: Birler ve onlar basamağı ayrı sayılır; 77 iki sayıma da girer.
    trueStatement: 1’den 100’e kadar yazarken 7 rakamı 20 kez kullanılır.
    falseStatement: 1’den 100’e kadar yazarken 7 rakamı 19 kez kullanılır.
    visual: { kind: comparison, columns: [{ title: Birler basamağında, items: ['7, 17, …, 97', 10 kez] }, { title: Onlar basamağında, items: ['70, 71, …, 79', 10 kez] }] }
  - id: iek1ujos
    front: Görünüşü aynı 9 bilyeden biri daha ağırdır. Eşit kollu teraziyle bu bilye en az kaç tartıda kesin bulunur?
    back: '2'
    explanation: Her tartının üç sonucu vardır; bu yüzden adayları ikiye değil üçe ayırın.
    trueStatement: 9 bilye içindeki tek ağır bilyeyi kesin bulmak için en az 2 tartı gerekir.
    falseStatement: 9 bilye içindeki tek ağır bilyeyi kesin bulmak için en az 4 tartı gerekir.
    visual: { kind: steps, steps: [Üçerli iki grubu tart, Ağır bilyenin üçlüsünü belirle, O üçlüden iki bilyeyi tart, Denge varsa dışarıdaki ağırdır] }
  - id: s9trk9cw
    front: Terazide 1 küp 2 küreyi, 1 küre de 3 koniyi dengeliyor. 2 küpü kaç koni dengeler?
    back: '12'
    explanation: Bütün cisimleri en hafif olanın cinsinden yazın; dönüşüm katsayıları çarpılır.
    trueStatement: Küp 2 küreye, küre 3 koniye denkse 2 küp 12 koniye denktir.
    falseStatement: Küp 2 küreye, küre 3 koniye denkse 2 küp 10 koniye denktir.
    visual: { kind: formula, lines: ['2 küp = 4 küre', '4 küre = 12 koni'] }
  - id: ayotz829
    front: Bir sayı 3 ile çarpılıyor, sonuca 4 ekleniyor, çıkan sayı 2’ye bölününce 11 bulunuyor. İlk sayı kaçtır?
    back: '6'
    explanation: Sonuçtan başlayıp işlemlerin tersini, ters sırayla uygulayın.
    trueStatement: 3 katının 4 fazlasının yarısı 11 olan sayı 6’dır.
    falseStatement: 3 katının 4 fazlasının yarısı 11 olan sayı 7’dir.
    visual: { kind: steps, steps: [11 · 2 = 22, 22 − 4 = 18, 18 ÷ 3 = 6], highlight: [18 ÷ 3 = 6] }
  - id: ybhe0ciw
    front: Kapladığı alan her gün ikiye katlanan nilüferler gölü 20. günde tam kaplıyor. Gölün dörtte biri kaçıncı günde kaplıdır?
    back: 18. günde
    explanation: Geriye doğru her gün alan yarıya iner; gün sayısı alanla doğru orantılı değildir.
    trueStatement: Her gün ikiye katlanan alan, son hâlinin dörtte birine iki gün önce ulaşır.
    falseStatement: Her gün ikiye katlanan alan, son hâlinin dörtte birine dört gün önce ulaşır.
    visual: { kind: barChart, unit: '%', bars: [{ label: 18. gün, value: 25 }, { label: 19. gün, value: 50 }, { label: 20. gün, value: 100 }], highlight: [18. gün] }
  - id: don5d2i0
    front: 10 metrelik kuyunun dibindeki salyangoz gündüz 3 m çıkıp gece 2 m kayıyor. Kuyunun ağzına kaçıncı gün ulaşır?
    back: 8. gün
    explanation: Son gün tepeye vardıktan sonra kayma olmaz; son tırmanış ayrı hesaplanır.
    trueStatement: Gündüz 3 m çıkıp gece 2 m kayan salyangoz 10 metreye ilk kez 8. gün varır.
    falseStatement: Gündüz 3 m çıkıp gece 2 m kayan salyangoz 10 metreye ilk kez 10. gün varır.
    visual: { kind: steps, steps: [Bir gün ve gecede net 1 m, 7. gecenin sonunda 7 m, 8. gün 7 + 3 = 10 m], highlight: [8. gün 7 + 3 = 10 m] }
  - id: n74wmn3m
    front: Saat tam 03.30’da akrep ile yelkovan arasındaki küçük açı kaç derecedir?
    back: 75°
    explanation: Akrep de dakikada yarım derece ilerler; buçukta 3 ile 4’ün tam ortasındadır.
    trueStatement: Saat 03.30’da akrep ile yelkovan arasında 75° vardır.
    falseStatement: Saat 03.30’da akrep ile yelkovan arasında 90° vardır.
    visual: { kind: figure, description: Saat üç buçukta akrep ile yelkovan arasındaki 75 derecelik açı, points: [{ name: _o, x: 0, y: 0 }, { name: _h, x: 2.9, y: -0.78 }, { name: _m, x: 0, y: -3.8 }], circles: [{ center: _o, radius: 4 }], segments: [{ start: _o, end: _h, highlighted: true }, { start: _o, end: _m }], angles: [{ points: [_m, _o, _h], label: 75° }] }
  - id: yzlap59s
    front: 3 × 3’lük birim kare ızgarasında, kenarları çizgiler üzerinde olan her boyuttan toplam kaç kare vardır?
    back: '14'
    explanation: Birim karelerin yanında, onların birleşmesiyle oluşan büyük kareler de sayılır.
    trueStatement: 3 × 3’lük ızgaranın çizgileri toplam 14 kare oluşturur.
    falseStatement: 3 × 3’lük ızgaranın çizgileri toplam 10 kare oluşturur.
    visual: { kind: table, headers: [Boyut, Adet], rows: [[1 × 1, '9'], [2 × 2, '4'], [3 × 3, '1'], [Toplam, '14']], highlight: [Toplam] }
  - id: wvb41xi0
    front: Dışı boyanan bir küp 27 eş küçük küpe ayrılıyor. Küçük küplerin kaçının tam iki yüzü boyalıdır?
    back: '12'
    explanation: İki yüzü boyalı küpler ayrıtların ortasındadır; her ayrıtta bunlardan bir tane bulunur.
    trueStatement: Dışı boyalı 3 × 3 × 3 küpte tam iki yüzü boyalı 12 küçük küp vardır.
    falseStatement: Dışı boyalı 3 × 3 × 3 küpte tam iki yüzü boyalı 8 küçük küp vardır.
    visual: { kind: table, headers: [Konum, Boyalı yüz, Adet], rows: [[Köşe, '3', '8'], [Ayrıt ortası, '2', '12'], [Yüz ortası, '1', '6'], [Merkez, '0', '1']], highlight: [Ayrıt ortası] }
  - id: a7uili5c
    front: Toplamı 30 olan dört farklı pozitif tam sayının en büyüğü en çok kaç olabilir?
    back: '24'
    explanation: Bir sayıyı büyütmek için diğerlerine, koşula uyan en küçük değerler verilir.
    trueStatement: Toplamı 30 olan dört farklı pozitif tam sayıdan biri 24 olabilir.
    falseStatement: Toplamı 30 olan dört farklı pozitif tam sayıdan biri 27 olabilir.
    visual: { kind: formula, lines: ['1 + 2 + 3 + x = 30', 'x = 24'] }
  - id: p0agh1pi
    front: 60 metrelik düz yolun bir yanına, iki uca da gelecek biçimde 5 m arayla kaç fidan dikilir?
    back: '13'
    explanation: Uçları açık yolda fidan sayısı aralık sayısından bir fazladır; kapalı bir çevrede ikisi eşittir.
    trueStatement: 60 metrelik düz yola uçlar dâhil 5 m arayla 13 fidan dikilir.
    falseStatement: 60 metrelik düz yola uçlar dâhil 5 m arayla 12 fidan dikilir.
    visual: { kind: comparison, columns: [{ title: Düz yol, items: [12 aralık, 13 fidan] }, { title: Kapalı çevre, items: [12 aralık, 12 fidan] }], highlight: [Düz yol] }
  - id: b3tqyj8g
    front: Karşılıklı yüzlerinin toplamı 7 olan bir zar masada üstte 2 gelecek biçimde duruyor. Görünen beş yüzün toplamı kaçtır?
    back: '16'
    explanation: Bütün yüzlerin toplamı 21’dir; masaya değen yüz, üsttekini 7’ye tamamlar.
    trueStatement: Üstünde 2 olan standart zarın görünen beş yüzü toplam 16 eder.
    falseStatement: Üstünde 2 olan standart zarın görünen beş yüzü toplam 19 eder.
    visual: { kind: formula, lines: ['Alt yüz = 7 − 2 = 5', '21 − 5 = 16'] }
  - id: umv00cx0
    front: Yan yana kutularda ardışık her üç sayının toplamı 20’dir. Birinci kutuda 4, beşincide 7 varsa üçüncüde kaç vardır?
    back: '9'
    explanation: Üçlü toplam sabitse sayılar üç kutuda bir yinelenir; ikinci kutu beşinciyle aynıdır.
    trueStatement: Ardışık üçlü toplamları sabit olan dizide 2. ve 5. terimler daima eşittir.
    falseStatement: Ardışık üçlü toplamları sabit olan dizide 2. ve 4. terimler daima eşittir.
    visual: { kind: formula, lines: ['4, 7, x, 4, 7', '4 + 7 + x = 20', 'x = 9'] }
