title: Problemler
icon: stopwatch
levels: [P3, P93, P94]
sortIndex: 40
sharedVisuals:
  expressions:
    kind: table
    headers: [Söz, İfade]
    rows:
      - [3 fazlasının 2 katı, 2(x + 3)]
      - [2 katının 3 fazlası, 2x + 3]
      - [3 eksiğinin yarısı, (x − 3)/2]
      - [Yarısının 3 eksiği, x/2 − 3]
cards:
  - id: f4794mwm
    front: “Bir sayının 3 fazlasının 2 katı” sözü, sayı x olmak üzere nasıl yazılır?
    back: 2(x + 3)
    explanation: İşlemler söyleniş sırasıyla yapılır; önce gelen toplama parantez içine alınır.
    trueStatement: x’in 3 fazlasının 2 katı 2x + 6’dır.
    falseStatement: x’in 3 fazlasının 2 katı 2x + 3’tür.
    visual: { shared: expressions, highlight: [3 fazlasının 2 katı] }
  - id: xcanz7s4
    front: Tavuk ve tavşanlardan oluşan 10 hayvanın toplam 28 ayağı varsa kaçı tavşandır?
    back: '4'
    explanation: Hepsini tavuk sayın; artan her iki ayak bir tavşanı gösterir.
    trueStatement: Toplam 28 ayaklı 10 tavuk ve tavşanın 4’ü tavşandır.
    falseStatement: Toplam 28 ayaklı 10 tavuk ve tavşanın 6’sı tavşandır.
    visual: { kind: formula, lines: ['10 · 2 = 20', '28 − 20 = 8', '8 ÷ 2 = 4 tavşan'] }
  - id: m4j6yg9y
    front: Selin bir kuyrukta baştan 7., sondan 12. sıradadır. Kuyrukta kaç kişi vardır?
    back: '18'
    explanation: Aynı kişi iki yönden de sayıldığı için toplamdan bir çıkarılır.
    trueStatement: Baştan 7., sondan 12. olduğunuz kuyrukta 18 kişi vardır.
    falseStatement: Baştan 7., sondan 12. olduğunuz kuyrukta 19 kişi vardır.
    visual: { kind: formula, caption: 'Öndekiler, kişinin kendisi ve arkadakiler', lines: ['6 + 1 + 11 = 18'] }
  - id: xst57ygv
    front: Öğrenciler sıralara ikişer oturunca 5 kişi ayakta kalıyor, üçer oturunca 1 sıra boş kalıp diğerleri doluyor. Kaç sıra vardır?
    back: '8'
    explanation: Öğrenci sayısı iki durumda da aynıdır; boş sıra, kullanılan sıra sayısından düşülür.
    trueStatement: x sıradan biri boş, diğerleri üçer kişilikse 3(x − 1) öğrenci vardır.
    falseStatement: x sıradan biri boş, diğerleri üçer kişilikse 3x − 1 öğrenci vardır.
    visual: { kind: formula, lines: ['2x + 5 = 3(x − 1)', 'x = 8'] }
  - id: drbizr2y
    front: Her kesim 4 dakika sürüyorsa bir kütük, parçalar üst üste konmadan 6 parçaya kaç dakikada ayrılır?
    back: 20 dakika
    explanation: Son kesim iki parça birden verir; kesim sayısı parça sayısından bir eksiktir.
    trueStatement: Bir kütüğü tek tek keserek 6 parçaya ayırmak 5 kesim gerektirir.
    falseStatement: Bir kütüğü tek tek keserek 6 parçaya ayırmak 6 kesim gerektirir.
    visual: { kind: formula, lines: ['6 − 1 = 5 kesim', '5 · 4 = 20 dakika'] }
  - id: qkamjqzh
    front: Dört kişinin eşit paylaşacağı hesabı biri ödemeyince diğerleri 50’şer TL fazla veriyor. Hesap kaç TL’dir?
    back: 600 TL
    explanation: Fazladan ödenenlerin toplamı, ödemeyen kişinin payına eşittir.
    trueStatement: Dört kişiden biri ödemeyince paylar 50 TL artıyorsa hesap 600 TL’dir.
    falseStatement: Dört kişiden biri ödemeyince paylar 50 TL artıyorsa hesap 450 TL’dir.
    visual: { kind: formula, lines: ['Bir pay = 3 · 50 = 150', '4 · 150 = 600'] }
  - id: mr0c6ou8
    front: Ali, Ece’ye 20 TL verince paraları eşitleniyor. Başta Ali’nin parası kaç TL fazlaydı?
    back: 40 TL
    explanation: Veren azalırken alan artar; aradaki fark, aktarılan miktarın iki katı kadar kapanır.
    trueStatement: 20 TL aktarınca paraları eşitlenen iki kişinin farkı başta 40 TL’dir.
    falseStatement: 20 TL aktarınca paraları eşitlenen iki kişinin farkı başta 20 TL’dir.
    visual: { kind: formula, lines: ['A − 20 = E + 20', 'A − E = 40'] }
  - id: fbaidpte
    front: Parasının 1/3’ünü, sonra kalanın 1/4’ünü harcayan kişide başlangıçtaki paranın kaçta kaçı kalır?
    back: 1/2’si
    explanation: İkinci kesir bütüne değil kalana uygulanır; kalan oranlar birbiriyle çarpılır.
    trueStatement: Önce 1/3’ü, sonra kalanın 1/4’ü harcanan paranın yarısı kalır.
    falseStatement: Önce 1/3’ü, sonra kalanın 1/4’ü harcanan paranın 5/12’si kalır.
    visual: { kind: formula, lines: ['\frac{2}{3} · \frac{3}{4} = \frac{1}{2}'] }
  - id: najm1acu
    front: Dörtte biri dolu bir depoya 15 litre su eklenince yarısı doluyor. Depo kaç litreliktir?
    back: 60 litre
    explanation: Eklenen miktar, iki doluluk oranının farkına karşılık gelir.
    trueStatement: 15 litreyle doluluğu 1/4’ten 1/2’ye çıkan depo 60 litreliktir.
    falseStatement: 15 litreyle doluluğu 1/4’ten 1/2’ye çıkan depo 30 litreliktir.
    visual: { kind: formula, lines: ['\frac{1}{2} − \frac{1}{4} = \frac{1}{4}', '15 · 4 = 60'] }
  - id: irz1e602
    front: Düz bir telin bir ucundan 12 cm kesilirse orta noktası kaç cm kayar?
    back: 6 cm
    explanation: Orta nokta, kesilen uzunluğun yarısı kadar diğer uca doğru kayar; telin boyu önemli değildir.
    trueStatement: Bir ucundan 12 cm kesilen telin orta noktası 6 cm kayar.
    falseStatement: Bir ucundan 12 cm kesilen telin orta noktası 12 cm kayar.
    visual: { kind: formula, lines: ['\frac{x}{2} − \frac{x − 12}{2} = 6'] }
  - id: lbquti4z
    front: Suyla doluyken 10 kg, yarısı doluyken 6 kg gelen kabın boş kütlesi kaç kilogramdır?
    back: 2 kg
    explanation: İki tartı arasındaki fark yalnızca suyun yarısıdır; kabın kütlesi değişmez.
    trueStatement: Doluyken 10 kg, yarı doluyken 6 kg gelen kap boşken 2 kg gelir.
    falseStatement: Doluyken 10 kg, yarı doluyken 6 kg gelen kap boşken 4 kg gelir.
    visual: { kind: formula, lines: ['Yarım su = 10 − 6 = 4', 'Kap = 6 − 4 = 2'] }
  - id: bnzj24xk
    front: Her sekişte düştüğü yüksekliğin 2/3’üne çıkan top 27 metreden bırakılıyor. İkinci sekişte kaç metre yükselir?
    back: 12 m
    explanation: Oran her seferinde bir önceki yüksekliğe uygulanır; 27 iki kez 2/3 ile çarpılır.
    trueStatement: 27 metrenin 2/3’ünün 2/3’ü 12 metredir.
    falseStatement: 27 metrenin 2/3’ünün 2/3’ü 9 metredir.
    visual: { kind: barChart, unit: m, bars: [{ label: Başlangıç, value: 27 }, { label: Birinci sekiş, value: 18 }, { label: İkinci sekiş, value: 12 }], highlight: [İkinci sekiş] }
  - id: uysls3ns
    front: İki kardeşin bugünkü yaş farkı 6 ise 10 yıl sonraki yaş farkı kaç olur?
    back: '6'
    explanation: Geçen süre ikisine de eşit eklenir. Yaşların oranı değişir ama farkı değişmez.
    trueStatement: İki kişinin yaş farkı yıllar geçtikçe aynı kalır.
    falseStatement: İki kişinin yaş farkı yıllar geçtikçe azalır.
    visual: { kind: table, headers: [Zaman, Yaşlar, Fark], rows: [[Bugün, 14 ve 8, '6'], [10 yıl sonra, 24 ve 18, '6']], highlight: [10 yıl sonra] }
  - id: ul1dx1zh
    front: Yaşları toplamı 30 olan üç kardeşin 4 yıl sonraki yaşları toplamı kaçtır?
    back: '42'
    explanation: Herkes ayrı ayrı yaşlanır; toplama, kişi sayısı ile geçen yılın çarpımı eklenir.
    trueStatement: Üç kardeşin yaşları toplamı 4 yılda 12 artar.
    falseStatement: Üç kardeşin yaşları toplamı 4 yılda 4 artar.
    visual: { kind: formula, lines: ['30 + 3 · 4 = 42'] }
  - id: kj1myt3r
    front: Anne 34, kızı 10 yaşındadır. Kaç yıl sonra annenin yaşı kızınınkinin 2 katı olur?
    back: 14 yıl
    explanation: Yaşlardan biri diğerinin iki katıyken küçüğün yaşı, aradaki farka (24) eşittir.
    trueStatement: 34 yaşındaki anne, 14 yıl sonra bugün 10 olan kızının iki katı yaşta olur.
    falseStatement: 34 yaşındaki anne, 7 yıl sonra bugün 10 olan kızının iki katı yaşta olur.
    visual: { kind: formula, lines: ['34 + t = 2(10 + t)', 't = 14', '48 = 2 · 24'] }
  - id: zyov3egy
    front: Can 12, ablası 17 yaşındadır. Can, ablasının bugünkü yaşına geldiğinde ablası kaç yaşında olur?
    back: '22'
    explanation: Küçüğün büyüğün yaşına gelmesi için yaş farkı kadar yıl geçer; büyük de o kadar yaşlanır.
    trueStatement: 12 yaşındaki Can 17 olduğunda, bugün 17 olan ablası 22 olur.
    falseStatement: 12 yaşındaki Can 17 olduğunda, bugün 17 olan ablası 29 olur.
    visual: { kind: table, headers: [Zaman, Can, Ablası], rows: [[Bugün, '12', '17'], [5 yıl sonra, '17', '22']], highlight: [5 yıl sonra] }
  - id: g4qnw5ds
    front: Yüzde 15’i 12 olan sayı kaçtır?
    back: '80'
    explanation: Parçadan bütüne giderken verilen miktar yüzde oranına bölünür.
    trueStatement: Yüzde 15’i 12 olan sayı 80’dir.
    falseStatement: Yüzde 15’i 12 olan sayı 180’dir.
    visual: { kind: formula, lines: ['x · \frac{15}{100} = 12', 'x = \frac{1200}{15} = 80'] }
  - id: ixmvihua
    front: Fiyatı 80 TL’den 100 TL’ye çıkan ürüne yüzde kaç zam yapılmıştır?
    back: '%25'
    explanation: Yüzde değişimde artış, son değere değil başlangıç değerine bölünür.
    trueStatement: 80 TL’den 100 TL’ye çıkan fiyat %25 artmıştır.
    falseStatement: 80 TL’den 100 TL’ye çıkan fiyat %20 artmıştır.
    visual: { kind: formula, lines: ['\frac{100 − 80}{80} = \frac{1}{4}', '= %25'] }
  - id: zawqipc5
    front: Önce %20 zam, sonra zamlı fiyattan %20 indirim yapılırsa ilk fiyat nasıl değişir?
    back: '%4 azalır'
    explanation: İndirim daha büyük bir tutar üzerinden hesaplandığı için zamdan fazladır.
    trueStatement: Yüzde 20 zammın ardından %20 indirim, ilk fiyatı %4 düşürür.
    falseStatement: Yüzde 20 zammın ardından %20 indirim, ilk fiyatı geri getirir.
    visual: { kind: barChart, unit: TL, bars: [{ label: İlk fiyat, value: 100 }, { label: Zamdan sonra, value: 120 }, { label: İndirimden sonra, value: 96 }], highlight: [İndirimden sonra] }
  - id: hbpbnlrb
    front: Art arda uygulanan %50 ve %20 indirim, tek seferde yüzde kaç indirime denktir?
    back: '%60'
    explanation: Ardışık yüzdeler toplanmaz; ikinci indirim, düşmüş olan fiyata uygulanır.
    trueStatement: Art arda %50 ve %20 indirim, toplam %60 indirim demektir.
    falseStatement: Art arda %50 ve %20 indirim, toplam %70 indirim demektir.
    visual: { kind: steps, steps: [Etiket 100 TL, İlk indirimle 50 TL, İkinci indirimle 40 TL, Toplam indirim 60 TL], highlight: [Toplam indirim 60 TL] }
  - id: gmjufwkk
    front: Maliyeti üzerinden %20 kârla 360 TL’ye satılan ürünün maliyeti kaç TL’dir?
    back: 300 TL
    explanation: Satış fiyatı maliyetin 1,2 katıdır; satış fiyatından %20 düşmek yanlış sonuç verir.
    trueStatement: Yüzde 20 kârla 360 TL’ye satılan ürünün maliyeti 300 TL’dir.
    falseStatement: Yüzde 20 kârla 360 TL’ye satılan ürünün maliyeti 288 TL’dir.
    visual: { kind: formula, lines: ['1,2 · x = 360', 'x = 300'] }
  - id: krnwuskq
    front: “4 al, 3 öde” kampanyasıyla dört eş ürün alan müşteri yüzde kaç indirim kazanır?
    back: '%25'
    explanation: Bedava ürün sayısı, ödenen ürün sayısına değil alınan toplam ürün sayısına bölünür.
    trueStatement: Eş ürünlerde “4 al, 3 öde” kampanyası %25 indirimdir.
    falseStatement: Eş ürünlerde “4 al, 3 öde” kampanyası %75 indirimdir.
    visual: { kind: formula, lines: ['\frac{4 − 3}{4} = \frac{25}{100}'] }
  - id: i1bmm3ec
    front: Her biri 120 TL’ye satılan iki üründen birinde %20 kâr, diğerinde %20 zarar ediliyor. Toplam sonuç nedir?
    back: 10 TL zarar
    explanation: Satış fiyatları aynı olsa da maliyetler farklıdır; zarar daha büyük maliyet üzerinden hesaplanır.
    trueStatement: Aynı fiyata biri %20 kârla, biri %20 zararla satış toplamda zarardır.
    falseStatement: Aynı fiyata biri %20 kârla, biri %20 zararla satış toplamda başa baştır.
    visual: { kind: table, headers: [Ürün, Maliyet, Satış], rows: [[Kârlı, 100 TL, 120 TL], [Zararlı, 150 TL, 120 TL], [Toplam, 250 TL, 240 TL]], highlight: [Toplam] }
  - id: s30145v6
    front: Kilosu 40 TL’ye alınan yaş sabun kuruyunca kütlesinin %20’sini yitiriyor. Kuru sabunun kilosu kaç TL’ye mal olur?
    back: 50 TL
    explanation: Ödenen para değişmez ama daha az kütleye dağılır; birim maliyet yükselir.
    trueStatement: Kütlesinin %20’sini yitiren malın birim maliyeti %25 artar.
    falseStatement: Kütlesinin %20’sini yitiren malın birim maliyeti %20 artar.
    visual: { kind: formula, lines: ['1 kg ⇒ 0,8 kg', '\frac{40}{0,8} = 50'] }
  - id: lqhfyp0n
    front: 2000 TL, yıllık %30 basit faizle 6 ayda kaç TL faiz getirir?
    back: 300 TL
    explanation: Oran yıllık olduğundan süre de yıla çevrilir; altı ay yarım yıldır.
    trueStatement: 2000 TL, yıllık %30 basit faizle 6 ayda 300 TL getirir.
    falseStatement: 2000 TL, yıllık %30 basit faizle 6 ayda 600 TL getirir.
    visual: { kind: formula, lines: ['2000 · \frac{30}{100} · \frac{6}{12}', '= 300'] }
  - id: kwo5em9j
    front: Fiyatların %50, maaşın %20 arttığı bir yılda alım gücü yüzde kaç azalır?
    back: '%20'
    explanation: Alım gücü, maaşın fiyata oranıdır; artış yüzdeleri birbirinden çıkarılmaz.
    trueStatement: Fiyatlar %50, maaş %20 artarsa alım gücü %20 azalır.
    falseStatement: Fiyatlar %50, maaş %20 artarsa alım gücü %30 azalır.
    visual: { kind: formula, lines: ['\frac{120}{150} = \frac{80}{100}', '100 − 80 = 20'] }
  - id: jaa6yik6
    front: 20 g şeker 80 g suda çözülürse karışımın kütlece şeker oranı yüzde kaç olur?
    back: '%20'
    explanation: Madde miktarı yalnızca suya değil, karışımın toplam kütlesine bölünür.
    trueStatement: 20 g şeker ile 80 g suyun karışımı %20 şekerlidir.
    falseStatement: 20 g şeker ile 80 g suyun karışımı %25 şekerlidir.
    visual: { kind: formula, lines: ['\frac{20}{20 + 80} = \frac{20}{100}'] }
  - id: gxcvcdwi
    front: Tuz oranı %10 olan 30 kg ile %50 olan 10 kg karışım birleştirilirse yeni oran yüzde kaçtır?
    back: '%20'
    explanation: Tuzlar ve kütleler ayrı ayrı toplanır; sonuç, miktarı çok olan karışımın oranına yakındır.
    trueStatement: 30 kg %10’luk ve 10 kg %50’lik karışım birleşince oran %20 olur.
    falseStatement: 30 kg %10’luk ve 10 kg %50’lik karışım birleşince oran %30 olur.
    visual: { kind: formula, lines: ['Tuz = 3 + 5 = 8', '\frac{8}{40} = %20'] }
  - id: qj8lmlog
    front: Şeker oranı %30 olan 40 g şerbete 20 g su katılırsa oran yüzde kaça düşer?
    back: '%20'
    explanation: Su eklemek şeker miktarını değiştirmez; yalnızca toplam kütleyi büyütür.
    trueStatement: 40 g %30’luk şerbete 20 g su katılırsa oran %20 olur.
    falseStatement: 40 g %30’luk şerbete 20 g su katılırsa oran %15 olur.
    visual: { kind: formula, lines: ['Şeker = 40 · 0,3 = 12', '\frac{12}{60} = %20'] }
  - id: ntaoluso
    front: Tuz oranı %10 olan 100 g tuzlu sudan kaç gram su buharlaşırsa oran %25 olur?
    back: 60 g
    explanation: Tuz kapta kalır. 10 g tuzun dörtte bir olması için toplam kütle 40 grama inmelidir.
    trueStatement: 100 g %10’luk tuzlu sudan 60 g su buharlaşırsa oran %25 olur.
    falseStatement: 100 g %10’luk tuzlu sudan 15 g su buharlaşırsa oran %25 olur.
    visual: { kind: formula, lines: ['\frac{10}{100 − x} = \frac{1}{4}', 'x = 60'] }
  - id: ii01j2cv
    front: Homojen ve %16 tuzlu bir karışımın yarısı dökülürse kalanın tuz oranı yüzde kaç olur?
    back: '%16'
    explanation: Tuz ve su aynı oranda azalır; miktar değişse de derişim değişmez.
    trueStatement: Homojen karışımın yarısı dökülünce tuz oranı aynı kalır.
    falseStatement: Homojen karışımın yarısı dökülünce tuz oranı yarıya iner.
    visual: { kind: formula, lines: ['\frac{16}{100} = \frac{8}{50}'] }
  - id: y557pj1w
    front: Bir işi Ayşe 6, Mert 12 günde bitiriyorsa ikisi birlikte kaç günde bitirir?
    back: 4 gün
    explanation: Süreler değil, bir günde yapılan iş miktarları toplanır.
    trueStatement: Bir işi 6 ve 12 günde bitiren iki kişi, birlikte 4 günde bitirir.
    falseStatement: Bir işi 6 ve 12 günde bitiren iki kişi, birlikte 9 günde bitirir.
    visual: { kind: formula, lines: ['\frac{1}{6} + \frac{1}{12} = \frac{1}{4}', 't = 4'] }
  - id: ltjda657
    front: Eş hızlı 6 işçinin 10 günde bitirdiği işi bu işçilerden 4’ü kaç günde bitirir?
    back: 15 gün
    explanation: İşçi sayısı ile süre ters orantılıdır; çarpımları toplam iş miktarını verir.
    trueStatement: Eş hızlı 6 işçinin 10 günlük işini 4 işçi 15 günde bitirir.
    falseStatement: Eş hızlı 6 işçinin 10 günlük işini 4 işçi 12 günde bitirir.
    visual: { kind: formula, lines: ['6 · 10 = 4 · t', 't = 15'] }
  - id: outvztui
    front: Bir musluk havuzu 4 saatte dolduruyor, gider 6 saatte boşaltıyor. Hızlar sabitse ikisi açıkken boş havuz kaç saatte dolar?
    back: 12 saat
    explanation: Boşaltan giderin bir saatlik işi, dolduran musluğunkinden çıkarılır.
    trueStatement: 4 saatte dolduran musluk ve 6 saatte boşaltan giderle havuz 12 saatte dolar.
    falseStatement: 4 saatte dolduran musluk ve 6 saatte boşaltan giderle havuz 10 saatte dolar.
    visual: { kind: formula, lines: ['\frac{1}{4} − \frac{1}{6} = \frac{1}{12}', 't = 12'] }
  - id: xsotay51
    front: Çırağının 3 katı hızla çalışan usta, onunla bir işi 6 günde bitiriyor. Çırak bu işi tek başına kaç günde bitirir?
    back: 24 gün
    explanation: Çırağın günlük işine 1 birim denirse ikisi günde 4 birim iş yapar.
    trueStatement: Üç kat hızlı ustasıyla 6 günde biten işi çırak yalnız 24 günde bitirir.
    falseStatement: Üç kat hızlı ustasıyla 6 günde biten işi çırak yalnız 18 günde bitirir.
    visual: { kind: formula, lines: ['İş = (3 + 1) · 6 = 24', '24 ÷ 1 = 24 gün'] }
  - id: qgqobqmz
    front: Saatte 90 km hızla giden araç 40 dakikada kaç kilometre yol alır?
    back: 60 km
    explanation: Yol, hız ile zamanın çarpımıdır; hız saatlik verildiğinden dakika önce saate çevrilir.
    trueStatement: Saatte 90 km hızla 40 dakikada 60 km gidilir.
    falseStatement: Saatte 90 km hızla 40 dakikada 36 km gidilir.
    visual: { kind: formula, lines: ['40 dk = \frac{2}{3} saat', '90 · \frac{2}{3} = 60'] }
  - id: olu2xc1y
    front: Aralarında 300 km olan iki araç aynı anda saatte 60 ve 40 km hızla birbirine doğru yola çıkıyor. Kaç saatte karşılaşırlar?
    back: 3 saat
    explanation: Karşılıklı harekette aradaki uzaklık, hızların toplamı kadar hızla kapanır.
    trueStatement: Birbirine doğru giden araçlar, hızlarının toplamıyla yaklaşır.
    falseStatement: Birbirine doğru giden araçlar, hızlarının farkıyla yaklaşır.
    visual: { kind: formula, lines: ['t = \frac{300}{60 + 40} = 3'] }
  - id: ej4wqopj
    front: Saatte 80 km hızla giden araç, 60 km önünde saatte 50 km hızla aynı yöne giden araca kaç saatte yetişir?
    back: 2 saat
    explanation: Aynı yönlü harekette ara, her saat hızların farkı kadar kapanır.
    trueStatement: Aynı yönde saatte 80 ve 50 km giden araçlarda 60 km’lik ara 2 saatte kapanır.
    falseStatement: Aynı yönde saatte 80 ve 50 km giden araçlarda 60 km’lik ara 3 saatte kapanır.
    visual: { kind: formula, lines: ['t = \frac{60}{80 − 50} = 2'] }
  - id: mu325pot
    front: Bir yolu saatte 60 km hızla gidip 40 km hızla dönen aracın ortalama sürati saatte kaç kilometredir?
    back: '48'
    explanation: Toplam yol toplam süreye bölünür. Yavaş gidilen bölüm uzun sürdüğünden sonuç 50’den küçüktür.
    trueStatement: Aynı yolu 60 km/sa ile gidip 40 km/sa ile dönenin ortalaması 48 km/sa olur.
    falseStatement: Aynı yolu 60 km/sa ile gidip 40 km/sa ile dönenin ortalaması 50 km/sa olur.
    visual: { kind: formula, caption: Yol 120 km seçilirse, lines: ['Gidiş 2, dönüş 3 saat', '\frac{240}{5} = 48'] }
  - id: ovuu0wvh
    front: 100 m uzunluğundaki tren, saniyede 20 m hızla 300 metrelik tüneli kaç saniyede tamamen geçer?
    back: 20 saniye
    explanation: Son vagonun da çıkması gerekir; alınan yol, tünel ile trenin boyları toplamıdır.
    trueStatement: 100 metrelik tren, 300 metrelik tüneli geçerken 400 m yol alır.
    falseStatement: 100 metrelik tren, 300 metrelik tüneli geçerken 500 m yol alır.
    visual: { kind: formula, lines: ['t = \frac{300 + 100}{20} = 20'] }
  - id: bpuwf5fg
    front: Bir tekne akıntıyla saatte 18 km, akıntıya karşı 12 km gidiyor. Akıntının hızı saatte kaç kilometredir?
    back: '3'
    explanation: Akıntı bir yönde eklenir, diğerinde çıkarılır; iki hızın farkı akıntının iki katıdır.
    trueStatement: Tekne iki yönde 18 ve 12 km/sa ile gidiyorsa akıntı 3 km/sa hızındadır.
    falseStatement: Tekne iki yönde 18 ve 12 km/sa ile gidiyorsa akıntı 6 km/sa hızındadır.
    visual: { kind: formula, lines: ['v + a = 18', 'v − a = 12', '2a = 6 ⇒ a = 3'] }
  - id: nset3rbz
    front: 400 metrelik dairesel pistte aynı yerden aynı anda, aynı yöne 6 ve 4 m/sn hızla koşanlar ilk kez kaç saniye sonra yan yana gelir?
    back: 200 saniye
    explanation: Hızlı olanın diğerine tam bir tur fark atması gerekir; pistin çevresi hız farkına bölünür.
    trueStatement: Pistte birlikte çıkıp aynı yöne koşanlar, fark bir tur olunca buluşur.
    falseStatement: Pistte birlikte çıkıp aynı yöne koşanlar, fark yarım tur olunca buluşur.
    visual: { kind: formula, lines: ['t = \frac{400}{6 − 4} = 200'] }
  - id: ewhwp429
    front: 72 km/sa hız, saniyede kaç metreye karşılık gelir?
    back: 20 m
    explanation: Bir kilometre 1000 metre, bir saat 3600 saniyedir; kısa yoldan 3,6’ya bölünür.
    trueStatement: 72 km/sa hız, saniyede 20 metreye eşittir.
    falseStatement: 72 km/sa hız, saniyede 12 metreye eşittir.
    visual: { kind: formula, lines: ['\frac{72 · 1000}{3600} = 20'] }
  - id: q3aoposh
    front: Üç sınavının ortalaması 70 olan öğrenci, ortalamayı 75 yapmak için dördüncü sınavdan kaç almalıdır?
    back: '90'
    explanation: Ortalamaları toplama çevirin; gereken toplam ile eldeki toplamın farkı yeni nottur.
    trueStatement: Üç sınavlık 70 ortalaması, dördüncüden 90 alınınca 75 olur.
    falseStatement: Üç sınavlık 70 ortalaması, dördüncüden 80 alınınca 75 olur.
    visual: { kind: formula, lines: ['4 · 75 − 3 · 70', '= 300 − 210 = 90'] }
  - id: qsj43wlb
    front: İlk saati 50 TL, sonraki her saati 20 TL olan otoparka 130 TL ödeyen sürücü kaç saatlik ücret vermiştir?
    back: 5 saatlik
    explanation: Önce ilk saatin ücreti düşülür; bulunan ek saatlere ilk saat yeniden eklenir.
    trueStatement: İlk saat 50, sonrakiler 20’şer TL ise 5 saat 130 TL tutar.
    falseStatement: İlk saat 50, sonrakiler 20’şer TL ise 4 saat 130 TL tutar.
    visual: { kind: formula, lines: ['(130 − 50) ÷ 20 = 4', '1 + 4 = 5 saat'] }
