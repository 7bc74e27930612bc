title: İklim
icon: sun-behind-cloud
levels: [P3, P93, P94]
sortIndex: 50
sharedVisuals:
  rainSeasons:
    kind: table
    headers: [Yöre, En yağışlı mevsim]
    rows:
      - [Akdeniz kıyıları, Kış]
      - [İç Anadolu, İlkbahar]
      - [Erzurum-Kars, Yaz]
      - [Karadeniz kıyıları, Sonbahar]
  pressure:
    kind: table
    headers: [Basınç merkezi, Köken, Getirdiği hava]
    rows:
      - [Sibirya yüksek, Termik, Kışın kuru soğuk]
      - [İzlanda alçak, Dinamik, Kışın ılık ve yağışlı]
      - [Asor yüksek, Dinamik, Yazın açık ve kurak]
      - [Basra alçak, Termik, Yazın aşırı sıcak]
  winds:
    kind: table
    headers: [Rüzgâr, Geldiği yön, Etkisi]
    rows:
      - [Karayel, Kuzeybatı, Soğutur]
      - [Yıldız, Kuzey, Soğutur]
      - [Poyraz, Kuzeydoğu, Soğutur]
      - [Keşişleme, Güneydoğu, Isıtır]
      - [Kıble, Güney, Isıtır]
      - [Lodos, Güneybatı, Isıtır]
  rainTypes:
    kind: table
    headers: [Yağış tipi, Yükselme nedeni, Tipik yer]
    rows:
      - [Yamaç, Dağa çarpma, Doğu Karadeniz]
      - [Yükselim, Isınma, İç Anadolu]
      - [Cephe, Hava kütlesi karşılaşması, Akdeniz ve Ege]
  condensation:
    kind: table
    headers: [Yoğuşma ürünü, Oluşumu]
    rows:
      - [Çiy, Yüzeyde su damlacıkları]
      - [Kırağı, Açık ve ayaz gecede buz kristalleri]
      - [Kırç, Aşırı soğumuş sisin cisimlerde donması]
      - [Sis, Yere değen havada yoğuşma]
      - [Dolu, Güçlü dikey akımda donan damlalar]
  continentality:
    kind: comparison
    columns:
      - { title: Kıyılar, items: [Nem fazla, Sıcaklık farkı az, Don olayı seyrek] }
      - { title: İç kesimler, items: [Nem az, Sıcaklık farkı fazla, Don olayı sık] }
  humidity:
    kind: table
    headers: [Nem türü, Anlamı]
    rows:
      - [Mutlak nem, Havada bulunan su buharı]
      - [Maksimum nem, Havanın taşıyabileceği en çok buhar]
      - [Bağıl nem, Havanın doyma oranı]
      - [Nem açığı, Doymak için gereken buhar]
  breezes:
    kind: table
    headers: [Meltem, Zaman, Yön]
    rows:
      - [Deniz meltemi, Gündüz, Denizden karaya]
      - [Kara meltemi, Gece, Karadan denize]
      - [Vadi meltemi, Gündüz, Vadiden doruğa]
      - [Dağ meltemi, Gece, Doruktan vadiye]
cards:
  - id: v7i8b4hc
    front: Yazları sıcak ve kurak, kışları ılık ve yağışlı geçen iklim tipi hangisidir?
    back: Akdeniz iklimi
    explanation: Güney ve batı kıyılarında görülür; kar ve don olayı kıyıda çok seyrektir.
    trueStatement: Akdeniz ikliminde yazlar kurak, kışlar ılık ve yağışlıdır.
    falseStatement: Akdeniz ikliminde yazlar yağışlı, kışlar soğuk ve kuraktır.
    visual: { kind: map, provinces: [İzmir, Aydın, Muğla, Antalya, Mersin, Adana, Hatay], caption: Kıyılarında Akdeniz iklimi görülen başlıca iller }
  - id: cbgsuenb
    front: Türkiye’de her mevsimi yağışlı, yağış rejimi en düzenli iklim tipi hangisidir?
    back: Karadeniz iklimi
    explanation: Denizden gelen nemli hava yıl boyunca kıyı dağlarında yükselir; belirgin kurak dönem olmaz.
    trueStatement: Yağış rejimi en düzenli iklimimiz Karadeniz iklimidir.
    falseStatement: Yağış rejimi en düzenli iklimimiz Akdeniz iklimidir.
    visual: { kind: map, provinces: [Zonguldak, Bartın, Sinop, Samsun, Ordu, Giresun, Trabzon, Rize], caption: Kıyılarında Karadeniz iklimi görülen başlıca iller }
  - id: tjzi1vt7
    front: İç Anadolu en fazla yağışı hangi mevsimde alır?
    back: İlkbahar
    explanation: Isınan nemli hava yükselip sağanak bırakır; bu yağışlar tahılın gelişme dönemine denk gelir.
    trueStatement: İç Anadolu’nun en yağışlı mevsimi ilkbahardır.
    falseStatement: İç Anadolu’nun en yağışlı mevsimi yazdır.
    visual: { shared: rainSeasons, highlight: [İç Anadolu] }
  - id: k44ulp3r
    front: Sert karasal iklimin görüldüğü Kars ve Ardahan çevresinde en yağışlı mevsim hangisidir?
    back: Yaz
    explanation: Yüksek plato geç ısındığı için yükselim yağışları mayıs–temmuz dönemine kayar.
    trueStatement: Ardahan çevresi en çok yağışı yazın alır.
    falseStatement: Ardahan çevresi en çok yağışı kışın alır.
    visual: { kind: map, provinces: [Kars, Ardahan], caption: Yaz yağışlarının öne çıktığı yöre }
  - id: e6u75jxa
    front: Doğu Karadeniz kıyıları en fazla yağışı hangi mevsimde alır?
    back: Sonbahar
    explanation: Hâlâ sıcak olan denizden nem alan serin hava, dağ yamaçlarında bol yağış bırakır.
    trueStatement: Doğu Karadeniz kıyılarında en yağışlı mevsim sonbahardır.
    falseStatement: Doğu Karadeniz kıyılarında en yağışlı mevsim ilkbahardır.
    visual: { shared: rainSeasons, highlight: [Karadeniz kıyıları] }
  - id: sm34zylo
    front: Antalya’nın kış yağışlarını getiren gezici alçak basınçlar hangi tip yağışa yol açar?
    back: Cephe (frontal) yağışı
    explanation: Kışın kutup ve tropikal kökenli hava kütleleri Akdeniz üzerinde karşılaşır.
    trueStatement: Akdeniz ikliminde kış yağışları çoğunlukla cephe kökenlidir.
    falseStatement: Akdeniz ikliminde kış yağışları çoğunlukla muson kökenlidir.
    visual: { shared: rainTypes, highlight: [Cephe] }
  - id: ronxtjak
    front: Nemli havanın bir dağ boyunca yükselip soğumasıyla oluşan yağışa ne denir?
    back: Yamaç (orografik) yağışı
    explanation: Dağların denize paralel uzandığı Karadeniz ve Akdeniz kıyılarında yaygındır.
    trueStatement: Doğu Karadeniz’de yamaç yağışları yaygındır.
    falseStatement: Konya Ovası’nda yamaç yağışları yaygındır.
    visual: { shared: rainTypes, highlight: [Yamaç] }
  - id: cn80nful
    front: İç Anadolu’da “kırkikindi” denen yağışlar oluşum bakımından hangi tiptedir?
    back: Yükselim (konveksiyonel) yağışı
    explanation: Gün içinde ısınan hava yükselir ve öğleden sonra gök gürültülü sağanak bırakır.
    trueStatement: Kırkikindiler yükselim yağışlarıdır.
    falseStatement: Kırkikindiler yamaç yağışlarıdır.
    visual: { kind: steps, steps: [Yer gün içinde ısınır, Isınan hava yükselir, Soğuyup yoğuşur, İkindi vakti sağanak yağar], highlight: [Isınan hava yükselir] }
  - id: w8u03keq
    front: Türkiye’nin en çok yağış alan ili hangisidir?
    back: Rize
    explanation: Kıyının hemen gerisindeki yüksek dağlar nemli rüzgârları karşılar; yıllık yağış 2.000 mm’yi aşar.
    trueStatement: Türkiye’nin en yağışlı ili Rize’dir.
    falseStatement: Türkiye’nin en yağışlı ili Samsun’dur.
    visual: { kind: map, provinces: [Rize], paths: [{ label: Kaçkar Dağları, style: range, points: [[40.55, 40.3], [40.84, 41.16], [41.15, 41.55]] }] }
  - id: iiqu8ezf
    front: Tuz Gölü çevresinin çok az yağış almasının temel nedeni nedir?
    back: Dağlarla çevrili ve denizden uzak olması
    explanation: Nemli hava yağışını kıyı dağlarına bırakır; iç çukurluğa alçalıp kuruyarak ulaşır.
    trueStatement: Tuz Gölü çevresi dağların yağış gölgesinde kaldığı için kuraktır.
    falseStatement: Tuz Gölü çevresi dönence üzerinde bulunduğu için kuraktır.
    visual: { kind: map, markers: [{ label: Tuz Gölü, lat: 38.8, lon: 33.4, shape: lake }], paths: [{ label: Kuzey Anadolu Dağları, style: range, points: [[40.7, 31.3], [41.3, 33.7], [40.8, 36.8]] }, { label: Toroslar, style: range, points: [[37.5, 31.3], [36.8, 32.8], [37.8, 35.2]] }] }
  - id: jojfx0ju
    front: Orta Karadeniz kıyılarının Doğu ve Batı Karadeniz’den az yağış almasının nedeni nedir?
    back: Dağların alçak ve geride olması
    explanation: Nemli hava kıyıda hızla yükselmeye zorlanmadığı için yamaç yağışı zayıf kalır.
    trueStatement: Samsun, dağlar alçak ve geride olduğundan Rize’den az yağış alır.
    falseStatement: Samsun, dağlar yüksek ve kıyıda olduğundan Rize’den az yağış alır.
    visual: { kind: map, provinces: [Zonguldak, Samsun, Rize], caption: Üç kıyı ili içinde en az yağışı Samsun alır }
  - id: epbinnnl
    front: Kışın Türkiye’ye kuzeydoğudan sokulup şiddetli kuru soğuk getiren basınç merkezi hangisidir?
    back: Sibirya yüksek basıncı
    explanation: Asya’nın aşırı soğumasıyla oluşan termik bir merkezdir; en çok Doğu Anadolu’yu etkiler.
    trueStatement: Sibirya yüksek basıncı etkiliyken kış sert geçer.
    falseStatement: Sibirya yüksek basıncı etkiliyken kış ılık geçer.
    visual: { shared: pressure, highlight: [Sibirya yüksek] }
  - id: zqoxpedj
    front: Kuzeybatıdan etkili olduğunda Türkiye’de kışın ılık ve yağışlı geçmesini sağlayan basınç merkezi hangisidir?
    back: İzlanda alçak basıncı
    explanation: 60° enlemi çevresindeki bu dinamik merkez, Atlas Okyanusu’nun nemli havasını taşır.
    trueStatement: İzlanda alçak basıncı kışın yağışlı hava getirir.
    falseStatement: İzlanda alçak basıncı yazın çöl sıcağı getirir.
    visual: { shared: pressure, highlight: [İzlanda alçak] }
  - id: saxydnn4
    front: Yazın güneydoğudan sokulup aşırı sıcaklara yol açan termik basınç merkezi hangisidir?
    back: Basra alçak basıncı
    explanation: Karaların aşırı ısınmasıyla oluşur; havası çok kuru olduğu için yağış getirmez.
    trueStatement: Basra alçak basıncı Türkiye’yi yazın etkiler.
    falseStatement: Basra alçak basıncı Türkiye’yi kışın soğutur.
    visual: { shared: pressure, highlight: [Basra alçak] }
  - id: pilo0t0y
    front: Atlas Okyanusu’nda 30° enlemi çevresinde oluşan ve yaz kuraklığımızda payı olan dinamik merkez hangisidir?
    back: Asor yüksek basıncı
    explanation: Yazın kuzeye doğru genişler; alçalan hava bulut ve yağış oluşumunu engeller.
    trueStatement: Asor yüksek basıncı dinamik kökenlidir.
    falseStatement: Asor yüksek basıncı termik kökenlidir.
    visual: { shared: pressure, highlight: [Asor yüksek] }
  - id: ph78q0vv
    front: Güneybatıdan esen, karları hızla eriten ve soba zehirlenmelerini artıran rüzgâr hangisidir?
    back: Lodos
    explanation: Ilık ve nemlidir; Marmara ve Ege’de fırtınayla deniz ulaşımını aksatır.
    trueStatement: Lodos güneybatıdan eser ve havayı ısıtır.
    falseStatement: Lodos kuzeydoğudan eser ve havayı soğutur.
    visual: { shared: winds, highlight: [Lodos] }
  - id: p5xe8dmh
    front: Kuzeydoğudan esen, kışın soğuk, yazın serinlik getiren yerel rüzgâr hangisidir?
    back: Poyraz
    explanation: Marmara ve Karadeniz’de çok etkilidir; lodosun tam karşı yönünden gelir.
    trueStatement: Poyraz kuzeydoğudan eser.
    falseStatement: Poyraz güneydoğudan eser.
    visual: { shared: winds, highlight: [Poyraz] }
  - id: x2ah7ywi
    front: Balkanlar üzerinden gelip Marmara ve Batı Karadeniz’e kar getiren kuzeybatı rüzgârı hangisidir?
    back: Karayel
    explanation: Kuzeybatıdan saat yönünde sıra “Kayıp Sakal” diye kodlanır; ilk harf bu rüzgârındır.
    trueStatement: Kuzeybatıdan esen soğuk rüzgâr karayeldir.
    falseStatement: Kuzeybatıdan esen soğuk rüzgâr keşişlemedir.
    visual: { shared: winds, highlight: [Karayel] }
  - id: kbx8edgc
    front: Güneydoğudan esip buharlaşmayı artıran ve ekinleri kavuran sıcak, kuru rüzgâr hangisidir?
    back: Samyeli (keşişleme)
    explanation: Çöl kökenlidir; yazın özellikle Güneydoğu Anadolu’da kuraklığı şiddetlendirir.
    trueStatement: Samyeli sıcak ve kuru bir rüzgârdır.
    falseStatement: Samyeli serin ve nemli bir rüzgârdır.
    visual: { shared: winds, highlight: [Keşişleme] }
  - id: gsybvw2y
    front: Karadeniz üzerinden tam kuzeyden esen soğuk yerel rüzgâr hangisidir?
    back: Yıldız
    explanation: Adını kuzeyi gösteren gök cisminden alır; tam güneyden esen rüzgâr kıbledir.
    trueStatement: Tam kuzeyden esen yerel rüzgâr yıldızdır.
    falseStatement: Tam kuzeyden esen yerel rüzgâr kıbledir.
    visual: { shared: winds, highlight: [Yıldız] }
  - id: t40maogv
    front: Bir dağı aşıp alçalırken ısınan ve kuruyan rüzgâra ne denir?
    back: Fön
    explanation: Her 100 metrede yaklaşık 1 °C ısınır; karları eritir, çığ ve yangın tehlikesini artırır.
    trueStatement: Fön, yamaçtan alçalırken ısınan kuru bir rüzgârdır.
    falseStatement: Fön, yamaçtan alçalırken soğuyan nemli bir rüzgârdır.
    visual: { kind: figure, description: Hava bir yamaçta yükselip soğur ve öteki yamaçta alçalıp ısınır, points: [{ name: _A, x: 0, y: 0 }, { name: _B, x: 4, y: 3 }, { name: _C, x: 8, y: 0 }], polygons: [[_A, _B, _C]], segments: [{ start: _A, end: _B, label: Soğur }, { start: _B, end: _C, label: Fön ısınır, highlighted: true }] }
  - id: u1lg5ik4
    front: Yazın Ege Denizi üzerinde kuzeyden düzenli esen serin ve kuru mevsimlik rüzgâr hangisidir?
    back: Etezyen
    explanation: Asor yüksek basıncı ile Basra alçak basıncı arasındaki farktan doğar.
    trueStatement: Etezyen yazın Ege’de kuzeyden eser.
    falseStatement: Etezyen kışın Ege’de güneyden eser.
    visual: { kind: map, paths: [{ label: Etezyen, style: route, points: [[40.3, 25.9], [38.5, 25.7], [36.6, 26.8]] }], caption: Yazın kuzeyden güneye eser }
  - id: whkuh3r0
    front: İzmir’de yaz günleri denizden karaya eserek kenti serinleten melteme ne ad verilir?
    back: İmbat
    explanation: Gündüz kara denizden çabuk ısınır; serin deniz havası kıyıya doğru akar.
    trueStatement: İmbat bir deniz meltemidir.
    falseStatement: İmbat bir dağ meltemidir.
    visual: { shared: breezes, highlight: [Deniz meltemi] }
  - id: uam0xrn6
    front: Meltemlerin gece ile gündüz arasında yön değiştirmesinin nedeni nedir?
    back: Günlük ısınma ve basınç farkları
    explanation: Kara ve yamaçlar çabuk ısınıp çabuk soğur; alçak basıncın yeri gün içinde değişir.
    trueStatement: Meltemler günlük sıcaklık farklarından doğar.
    falseStatement: Meltemler mevsimlik sıcaklık farklarından doğar.
    visual: { shared: breezes, highlight: [Deniz meltemi, Kara meltemi] }
  - id: r38we8qn
    front: Geceleri soğuyan havanın yamaçlardan aşağı akmasıyla hangi meltem oluşur?
    back: Dağ meltemi
    explanation: Yüksek kesimler daha hızlı soğur; ağırlaşan hava vadi tabanına iner.
    trueStatement: Dağ meltemi geceleri yamaçtan aşağı eser.
    falseStatement: Vadi meltemi geceleri yamaçtan aşağı eser.
    visual: { shared: breezes, highlight: [Dağ meltemi] }
  - id: z8coq05k
    front: Bir yerde rüzgârın yıl boyunca çoğunlukla karşılıklı iki yönden esmesini en çok ne belirler?
    back: Yer şekillerinin uzanışı
    explanation: Vadi ve boğazlar havayı kendi doğrultusunda yönlendirir; rüzgârgülü bu uzanışı yansıtır.
    trueStatement: Kuzey–güney uzanan bir vadide rüzgâr çoğunlukla kuzeyden ve güneyden eser.
    falseStatement: Kuzey–güney uzanan bir vadide rüzgâr çoğunlukla doğudan ve batıdan eser.
    visual: { kind: steps, steps: [Vadi kuzey–güney uzanır, Hava vadi boyunca yönlenir, Hâkim rüzgâr kuzey ya da güney olur], highlight: [Hava vadi boyunca yönlenir] }
  - id: zinu0igd
    front: Türkiye’de kış sıcaklıklarının en düşük olduğu yöre neresidir?
    back: Kuzeydoğu Anadolu (Erzurum-Kars)
    explanation: Yükselti, karasallık ve Sibirya kökenli hava burada birlikte etkili olur.
    trueStatement: Türkiye’de kışlar en soğuk Erzurum-Kars çevresinde geçer.
    falseStatement: Türkiye’de kışlar en soğuk Sinop-Samsun çevresinde geçer.
    visual: { kind: map, provinces: [Erzurum, Kars, Ardahan, Ağrı] }
  - id: u7ae12cm
    front: Temmuz ortalama sıcaklığının en yüksek olduğu coğrafi bölge hangisidir?
    back: Güneydoğu Anadolu
    explanation: Güneyde olması, nem azlığı ve çöl kökenli hava, ortalamayı 30 °C’nin üzerine çıkarır.
    trueStatement: Yazları en sıcak bölge Güneydoğu Anadolu’dur.
    falseStatement: Yazları en sıcak bölge İç Anadolu’dur.
    visual: { kind: map, provinces: [Şanlıurfa, Diyarbakır, Mardin, Batman] }
  - id: jl87gcaw
    front: Ocak ayı ortalama sıcaklığı hangi kıyılarımızda en yüksektir?
    back: Akdeniz kıyılarında
    explanation: Güney enlem ve ılık denize ek olarak Toroslar kuzeyin soğuk havasını keser.
    trueStatement: Kışın en ılık yerlerimiz Akdeniz kıyılarıdır.
    falseStatement: Kışın en ılık yerlerimiz Marmara kıyılarıdır.
    visual: { kind: map, provinces: [Antalya, Mersin, Adana, Hatay] }
  - id: wqbkjq2k
    front: Yıllık sıcaklık farkı hangi iklim tipimizde en azdır?
    back: Karadeniz iklimi
    explanation: Yüksek nem ve bulutluluk yazın aşırı ısınmayı, kışın aşırı soğumayı önler.
    trueStatement: Yıllık sıcaklık farkı Rize’de Kars’takinden azdır.
    falseStatement: Yıllık sıcaklık farkı Kars’ta Rize’dekinden azdır.
    visual: { kind: table, headers: [İklim, Yıllık fark], rows: [[Karadeniz, En az], [Akdeniz, Az], [Ilıman karasal, Fazla], [Sert karasal, En fazla]], highlight: [Karadeniz] }
  - id: nprinj84
    front: İç kesimlerde gece ile gündüz arasındaki sıcaklık farkının kıyılardan fazla olmasının nedeni nedir?
    back: Havadaki nemin az olması
    explanation: Su buharı ısı kaybını yavaşlatır; kuru havada yer gündüz hızla ısınır, gece hızla soğur.
    trueStatement: Nem azaldıkça günlük sıcaklık farkı artar.
    falseStatement: Nem azaldıkça günlük sıcaklık farkı azalır.
    visual: { shared: continentality, highlight: [İç kesimler] }
  - id: jnljplux
    front: İndirgenmiş sıcaklık hesabında, sıcaklığın kaç metre yükseldikçe 1 °C düştüğü kabul edilir?
    back: 200 metre
    explanation: Atmosfer daha çok yerden yayılan ısıyla ısınır; yükseldikçe nem ve yoğunluk da azalır.
    trueStatement: Sıcaklık her 200 metre yükseldikçe yaklaşık 1 °C düşer.
    falseStatement: Sıcaklık her 20 metre yükseldikçe yaklaşık 1 °C düşer.
    visual: { kind: table, headers: [Yükselti, Örnek sıcaklık], rows: [[400 m, 18 °C], [200 m, 19 °C], [0 m, 20 °C]], highlight: [200 m] }
  - id: t6d8yslk
    front: 1.800 m yükseltide gerçek sıcaklık 6 °C ise deniz seviyesine indirgenmiş sıcaklık kaç derecedir?
    back: 15 °C
    explanation: Her 200 metre için 1 °C eklenir; böylece yükseltinin soğutucu etkisi kaldırılır.
    trueStatement: 1.800 metrede 6 °C olan sıcaklık indirgenince 15 °C olur.
    falseStatement: 1.800 metrede 6 °C olan sıcaklık indirgenince −3 °C olur.
    visual: { kind: formula, lines: ['\frac{1800}{200} = 9 °C', '6 + 9 = 15 °C'] }
  - id: j7n3wepu
    front: İndirgenmiş sıcaklık haritalarında hangi etkenin sıcaklığa etkisi ortadan kaldırılır?
    back: Yükselti
    explanation: Her yer deniz seviyesinde varsayılır; kalan farklar enlem ve karasallık gibi etkenlerden doğar.
    trueStatement: İndirgenmiş sıcaklık haritasında yükseltinin etkisi yoktur.
    falseStatement: İndirgenmiş sıcaklık haritasında enlemin etkisi yoktur.
    visual: { kind: comparison, columns: [{ title: Gerçek sıcaklık, items: [Enlem etkili, Karasallık etkili, Yükselti etkili] }, { title: İndirgenmiş sıcaklık, items: [Enlem etkili, Karasallık etkili] }], highlight: [İndirgenmiş sıcaklık] }
  - id: t6spt6fg
    front: Edirne, Ankara ve Erzurum’dan hangisinde gerçek ve indirgenmiş sıcaklık arasındaki fark en büyüktür?
    back: Erzurum
    explanation: Fark yalnızca yükseltiye bağlıdır; yaklaşık 1.900 metredeki kentte 9 °C’yi aşar.
    trueStatement: Gerçek ve indirgenmiş sıcaklık farkı Erzurum’da Edirne’dekinden büyüktür.
    falseStatement: Gerçek ve indirgenmiş sıcaklık farkı Edirne’de Erzurum’dakinden büyüktür.
    visual: { kind: map, markers: [{ label: Edirne ≈ 50 m, lat: 41.68, lon: 26.56 }, { label: Ankara ≈ 900 m, lat: 39.93, lon: 32.86 }, { label: Erzurum ≈ 1.900 m, lat: 39.9, lon: 41.27 }] }
  - id: izmqa4e4
    front: Mersin kıyılarının Sinop kıyılarından yıl boyunca daha sıcak olmasının temel nedeni nedir?
    back: Enlem farkı
    explanation: İkisi de deniz seviyesindedir; güneydeki kıyı güneş ışınlarını daha büyük açıyla alır.
    trueStatement: Mersin’in Sinop’tan sıcak olması enlemle açıklanır.
    falseStatement: Mersin’in Sinop’tan sıcak olması yükseltiyle açıklanır.
    visual: { kind: map, provinces: [Sinop, Mersin] }
  - id: j1n3z9xd
    front: Türkiye’de bölgeler arasındaki sıcaklık farkı hangi mevsimde en büyüktür?
    back: Kış
    explanation: Kıyılar ılık kalırken yüksek iç kesimler çok soğur; yazın ise karalar her yerde ısınır.
    trueStatement: Bölgeler arası sıcaklık farkı kışın en fazladır.
    falseStatement: Bölgeler arası sıcaklık farkı yazın en fazladır.
    visual: { kind: table, headers: [Ay, Antalya, Ardahan], rows: [[Ocak, ≈ 10 °C, ≈ −11 °C], [Temmuz, ≈ 28 °C, ≈ 16 °C]], highlight: [Ocak], caption: Uzun yıllar ortalamaları }
  - id: g0du31tr
    front: Don olayı sonbaharda ilk olarak hangi coğrafi bölgede başlar?
    back: Doğu Anadolu
    explanation: Yüksek ve karasal olduğu için erken soğur; donlu gün sayısı da en çok buradadır.
    trueStatement: Don olayı en erken Doğu Anadolu’da başlar.
    falseStatement: Don olayı en erken Ege’de başlar.
    visual: { kind: map, provinces: [Ardahan, Kars, Erzurum, Ağrı, Muş, Van], caption: Donlu dönemin uzun sürdüğü iller }
  - id: g3wsdjie
    front: Bulutlu gün sayısının en fazla, güneşlenme süresinin en az olduğu bölge hangisidir?
    back: Karadeniz
    explanation: Nemli hava yıl boyunca yamaçlarda yükselip yoğuşur; en kapalı kesim bölgenin doğusudur.
    trueStatement: Güneşlenme süresi en kısa bölge Karadeniz’dir.
    falseStatement: Güneşlenme süresi en kısa bölge Doğu Anadolu’dur.
    visual: { kind: map, provinces: [Ordu, Giresun, Trabzon, Rize], caption: Bulutluluğun en yüksek olduğu kıyılar }
  - id: kpyrjhvo
    front: Buharlaşmanın ve sulama ihtiyacının en şiddetli olduğu coğrafi bölge hangisidir?
    back: Güneydoğu Anadolu
    explanation: İç Anadolu’dan fazla yağış alsa da çok sıcak ve kuru yazlar su kaybını artırır.
    trueStatement: Buharlaşma en şiddetli Güneydoğu Anadolu’dadır.
    falseStatement: Buharlaşma en şiddetli Karadeniz’dedir.
    visual: { kind: steps, steps: [Yaz çok sıcak geçer, Bağıl nem düşer, Buharlaşma şiddetlenir, Sulama ihtiyacı artar], highlight: [Buharlaşma şiddetlenir], caption: Güneydoğu Anadolu’da yaz }
  - id: l6ihqn83
    front: Havadaki su buharının, o sıcaklıkta taşınabilecek en yüksek miktara oranına ne denir?
    back: Bağıl nem
    explanation: Oran yüzde 100’e ulaşınca hava doyar; Türkiye’de en yüksek değerler Karadeniz kıyısındadır.
    trueStatement: Havanın doyma oranını bağıl nem gösterir.
    falseStatement: Havanın doyma oranını mutlak nem gösterir.
    visual: { shared: humidity, highlight: [Bağıl nem] }
  - id: r04n2f8b
    front: Yazın bir metreküp havadaki su buharı miktarı, yani mutlak nem, hangi kıyılarımızda en yüksektir?
    back: Akdeniz kıyılarında
    explanation: Sıcak denizden çok su buharlaşır ve sıcak hava daha fazla buhar taşıyabilir.
    trueStatement: Yazın mutlak nem Mersin’de Konya’dakinden yüksektir.
    falseStatement: Yazın mutlak nem Konya’da Mersin’dekinden yüksektir.
    visual: { shared: humidity, highlight: [Mutlak nem] }
  - id: ocg8jwz8
    front: Hava ısındıkça taşıyabileceği en yüksek su buharı miktarı nasıl değişir?
    back: Artar
    explanation: Bu yüzden buhar miktarı aynı kalsa da ısınan hava doymadan uzaklaşır.
    trueStatement: Sıcaklık yükseldikçe maksimum nem artar.
    falseStatement: Sıcaklık yükseldikçe maksimum nem azalır.
    visual: { kind: barChart, unit: g/m³, bars: [{ label: 0 °C, value: 4.8 }, { label: 10 °C, value: 9.4 }, { label: 20 °C, value: 17.3 }, { label: 30 °C, value: 30.4 }], caption: Sıcaklığa göre maksimum nem }
  - id: uc773v1i
    front: Mutlak nemi 12 g/m³, maksimum nemi 30 g/m³ olan havanın bağıl nemi yüzde kaçtır?
    back: Yüzde 40
    explanation: Mevcut buhar kapasiteye bölünür; havanın doyması için 18 g daha buhar gerekir.
    trueStatement: 30 g kapasiteli havada 12 g buhar varsa bağıl nem yüzde 40’tır.
    falseStatement: 30 g kapasiteli havada 12 g buhar varsa bağıl nem yüzde 60’tır.
    visual: { kind: formula, lines: ['\frac{12}{30} · 100 = 40'] }
  - id: qgg4ggb7
    front: Karadeniz, Akdeniz ve karasal iklim özelliklerinin bir arada görüldüğü geçiş iklimi hangi bölgeyle anılır?
    back: Marmara
    explanation: Kuzey kıyıları nemli, güneyi daha ılık, Trakya’nın içi ise karasaldır.
    trueStatement: Marmara’da üç iklim tipi arasında geçiş özellikleri görülür.
    falseStatement: Marmara’nın tamamında sert karasal iklim özellikleri görülür.
    visual: { kind: map, markers: [{ label: Karasal, lat: 41.5, lon: 26.8 }, { label: Karadeniz tipi, lat: 41.15, lon: 30.0 }, { label: Akdeniz tipi, lat: 40.0, lon: 26.7 }] }
  - id: pmi5qmy2
    front: Denizlere yakın olduğu hâlde Ergene Havzası’nda karasallığı artıran, Karadeniz’in nemini kesen dağlar hangileridir?
    back: Yıldız Dağları
    explanation: Havza ayrıca Balkanlardan gelen soğuk havaya açıktır; kışlar sert geçer.
    trueStatement: Ergene Havzası’nda karasal iklim özellikleri görülür.
    falseStatement: Ergene Havzası’nda tipik Karadeniz iklimi görülür.
    visual: { kind: map, markers: [{ label: Ergene, lat: 41.25, lon: 26.9 }], paths: [{ label: Yıldız Dağları, style: range, points: [[42.0, 27.1], [41.78, 27.62], [41.4, 28.25]] }] }
  - id: g3x6zjxv
    front: Dar bir alanda çevresinden farklı iklim koşullarının görülmesine ne denir?
    back: Mikroklima
    explanation: Çukur ya da dağlarla korunan yerlerde oluşur; Iğdır, Rize ve Yusufeli bilinen örneklerdir.
    trueStatement: Iğdır Ovası bir mikroklima alanıdır.
    falseStatement: Iğdır Ovası bir tundra iklimi alanıdır.
    visual: { kind: map, markers: [{ label: Rize, lat: 41.02, lon: 40.52 }, { label: Iğdır, lat: 39.92, lon: 44.04 }], caption: İki mikroklima alanı }
  - id: vycj59sd
    front: Rize kıyılarında kışların enlemine göre ılık geçmesine hangi rüzgâr katkı sağlar?
    back: Fön rüzgârı
    explanation: Güneyden dağları aşıp inen hava ısınır; Kafkaslar da kuzeyin soğuğunu keser.
    trueStatement: Rize’de kış ılıklığını fön rüzgârı destekler.
    falseStatement: Rize’de kış ılıklığını karayel destekler.
    visual: { kind: steps, steps: [Hava güneyden dağları aşar, Kıyıya inerken ısınır, Rize’de kış ılık geçer], highlight: [Kıyıya inerken ısınır] }
  - id: nnif0y60
    front: Doğu Anadolu’da yıllık yağışı 300 mm’nin altında kalan en kurak il merkezi hangisidir?
    back: Iğdır
    explanation: Yüksek dağlarla çevrili çukur ovaya inen hava ısınır ve yağış bırakmaz.
    trueStatement: Iğdır, Türkiye’nin en az yağış alan yerlerindendir.
    falseStatement: Bitlis, Türkiye’nin en az yağış alan yerlerindendir.
    visual: { kind: map, provinces: [Iğdır] }
  - id: luvjaohp
    front: Ege Bölgesi’nde dağların nemli rüzgârları karşılaması nedeniyle en çok yağış alan yöre hangisidir?
    back: Menteşe Yöresi (Muğla)
    explanation: Denizden gelen hava kıyıdaki dağlarda yükselir; yıllık yağış 1.000 mm’yi aşar.
    trueStatement: Ege’nin en yağışlı kesimi Menteşe Yöresi’dir.
    falseStatement: Ege’nin en yağışlı kesimi Afyonkarahisar çevresidir.
    visual: { kind: map, provinces: [Muğla] }
  - id: gm8rfvtm
    front: Denizden uzak olan Hakkâri ve Bitlis dağlarının bol yağış almasının nedeni nedir?
    back: Yüksek dağların havayı yükseltmesi
    explanation: Güneyden gelen nemli hava Güneydoğu Toroslara çarpar ve bol kar bırakır.
    trueStatement: Bitlis çevresinin bol yağışı yükselti ve dağ uzanışıyla ilgilidir.
    falseStatement: Bitlis çevresinin bol yağışı deniz meltemleriyle ilgilidir.
    visual: { kind: map, provinces: [Bitlis, Hakkâri], paths: [{ label: Güneydoğu Toroslar, style: range, points: [[38.5, 39.8], [38.55, 41.2], [38.1, 42.6], [37.5, 44.0]] }] }
  - id: vys17m19
    front: Yıllık ortalama yağışı en az olan coğrafi bölge hangisidir?
    back: İç Anadolu
    explanation: Çoğu yerde 300–450 mm yağış düşer; kıyı dağları nemli havanın girişini sınırlar.
    trueStatement: En az yağış alan bölge İç Anadolu’dur.
    falseStatement: En az yağış alan bölge Güneydoğu Anadolu’dur.
    visual: { kind: map, provinces: [Konya, Karaman, Aksaray, Niğde, Nevşehir, Kırşehir, Ankara, Eskişehir], caption: İç Anadolu’nun az yağışlı illeri }
  - id: ef0d041g
    front: Güneydoğu Anadolu’nun en fazla yağışı kışın alması hangi iklimin yağış rejimine benzer?
    back: Akdeniz ikliminin
    explanation: Kışın batıdan gelen cepheler bölgeye sokulur; yazlar ise çok kuraktır.
    trueStatement: Gaziantep en fazla yağışı kışın alır.
    falseStatement: Gaziantep en fazla yağışı yazın alır.
    visual: { kind: map, provinces: [Gaziantep, Kilis, Adıyaman, Şanlıurfa], caption: Kış yağışlı ve yaz kurak }
  - id: o7859lnd
    front: Akdeniz ikliminin etkisi hangi bölgede kıyıdan en çok içeriye sokulur?
    back: Ege Bölgesi
    explanation: Doğu–batı uzanan oluklar ılık havayı Denizli’ye kadar taşır; güneyde Toroslar engel olur.
    trueStatement: Akdeniz iklimi Ege’de vadiler boyunca içeriye sokulur.
    falseStatement: Akdeniz iklimi Orta Toroslar üzerinden Kayseri’ye sokulur.
    visual: { kind: map, paths: [{ label: Gediz oluğu, style: route, points: [[38.6, 26.9], [38.6, 27.6], [38.35, 28.5]] }, { label: B. Menderes oluğu, style: route, points: [[37.55, 27.2], [37.85, 27.85], [37.85, 29.1]] }] }
  - id: ldo5cu23
    front: Türkiye’de kısa mesafelerde iklimin belirgin değişmesinin temel nedeni nedir?
    back: Yer şekillerinin çeşitliliği
    explanation: Yükselti, bakı ve dağların uzanışı sıcaklık ile yağışı birkaç kilometrede değiştirir.
    trueStatement: Kısa mesafedeki iklim farkları yer şekillerinin sonucudur.
    falseStatement: Kısa mesafedeki iklim farkları boylam farkının sonucudur.
    visual: { kind: hierarchy, root: Yer şekilleri, children: [{ label: Yükselti, detail: Sıcaklığı düşürür }, { label: Bakı, detail: Isınmayı değiştirir }, { label: Dağların uzanışı, detail: Deniz etkisini sınırlar }], highlight: [Yer şekilleri] }
  - id: ucxyzsdo
    front: Ocak ortalaması yaklaşık 7 °C, temmuz ortalaması 23 °C olan ve yazın da bol yağış alan istasyon hangi iklimdedir?
    back: Karadeniz iklimi
    explanation: Ilık kış kıyıyı gösterir; yazın yağışlı ve çok sıcak olmaması Akdeniz’i eler.
    trueStatement: Ilık kış ve yağışlı yaz Karadeniz iklimini gösterir.
    falseStatement: Ilık kış ve yağışlı yaz step iklimini gösterir.
    visual: { kind: table, headers: [İklim, Kış, Yaz], rows: [[Karadeniz, Ilık, Yağışlı], [Akdeniz, Ilık, Kurak], [Step, Soğuk, Kurak], [Sert karasal, Çok soğuk, Yağışlı]], highlight: [Karadeniz] }
  - id: bq2fy1da
    front: Ocak ortalaması 0 °C dolayında, yazı kurak ve yıllık yağışı 350 mm olan bir istasyonda hangi iklim görülür?
    back: Step (ılıman karasal) iklimi
    explanation: Soğuk kış ve az yağış iç kesimi gösterir; sert karasalda ocak çok daha soğuktur.
    trueStatement: Konya’da yarı kurak step iklimi görülür.
    falseStatement: Konya’da nemli okyanusal iklim görülür.
    visual: { kind: map, provinces: [Konya, Ankara, Eskişehir, Kırşehir], caption: Step ikliminin tipik illeri }
  - id: y0t85pf6
    front: Kışı uzun ve çok soğuk, yazı kısa ve serin olan Ardahan çevresinde hangi iklim tipi görülür?
    back: Sert karasal iklim
    explanation: Birkaç ayın ortalaması sıfırın altındadır; kar aylarca yerde kalır.
    trueStatement: Ardahan’da sert karasal iklim görülür.
    falseStatement: Ardahan’da Marmara geçiş iklimi görülür.
    visual: { kind: comparison, columns: [{ title: Ilıman karasal, items: [İç Anadolu, Ocak 0 °C dolayında, Yaz sıcak ve kurak] }, { title: Sert karasal, items: [Kuzeydoğu Anadolu, Ocak −10 °C dolayında, Yaz kısa ve serin] }], highlight: [Sert karasal] }
  - id: nveaf6vl
    front: Karadeniz iklimi dünyadaki büyük iklim tiplerinden en çok hangisine benzer?
    back: Ilıman okyanusal iklime
    explanation: Batı Avrupa kıyılarında da yazlar serin, kışlar ılık ve her mevsim yağışlıdır.
    trueStatement: Karadeniz iklimi ılıman okyanusal iklime benzer.
    falseStatement: Karadeniz iklimi savan iklimine benzer.
    visual: { kind: hierarchy, root: Okyanusal iklimle ortak yönler, children: [{ label: Her mevsim yağış }, { label: Az sıcaklık farkı }, { label: Yüksek bulutluluk }] }
  - id: xktwehs6
    front: Açık ve ayaz gecelerde su buharının yüzeylerde doğrudan buz kristaline dönüşmesiyle ne oluşur?
    back: Kırağı
    explanation: İç kesimlerde ilkbahar ve sonbaharda sık görülür ve tarım ürünlerine zarar verir.
    trueStatement: Kırağı, yüzey sıcaklığı 0 °C’nin altındayken oluşur.
    falseStatement: Çiy, yüzeyde buz kristalleri birikmesiyle oluşur.
    visual: { shared: condensation, highlight: [Kırağı] }
  - id: e758gvoq
    front: Serin bahar sabahlarında su buharının otlar üzerinde damlacıklar hâlinde yoğuşmasına ne denir?
    back: Çiy
    explanation: Gece soğuyan yüzey havayı doyma noktasına getirir; sıcaklık donma noktasının üzerindedir.
    trueStatement: Yüzeyde yoğuşan su damlacıklarına çiy denir.
    falseStatement: Yüzeyde yoğuşan su damlacıklarına kırç denir.
    visual: { shared: condensation, highlight: [Çiy] }
  - id: cdhn26lg
    front: Aşırı soğumuş sis damlacıklarının dal ve tellere çarpıp donmasıyla oluşan buz örtüsüne ne denir?
    back: Kırç
    explanation: Ağırlığıyla dalları kırabilir ve elektrik tellerini koparabilir.
    trueStatement: Kırç, sis damlacıklarının cisimler üzerinde donmasıyla oluşur.
    falseStatement: Dolu, sis damlacıklarının cisimler üzerinde donmasıyla oluşur.
    visual: { shared: condensation, highlight: [Kırç] }
  - id: enwdefrh
    front: Güçlü dikey hava akımlarında damlaların donmasıyla oluşup baharda ekinlere zarar veren yağış hangisidir?
    back: Dolu
    explanation: Buz taneleri fırtına bulutu içinde büyür ve taşınamayacak kadar ağırlaşınca düşer.
    trueStatement: Dolu, güçlü yükselici hava hareketleriyle oluşur.
    falseStatement: Dolu, durgun ve bulutsuz gecelerde oluşur.
    visual: { shared: condensation, highlight: [Dolu] }
  - id: fto7kc0k
    front: İç Anadolu’da açık ve durgun kış gecelerinde yerin ısı kaybetmesiyle hangi tür sis oluşur?
    back: Kara (radyasyon) sisi
    explanation: Soğuyan zemine değen hava doyar; sis özellikle ova ve vadi tabanlarında toplanır.
    trueStatement: Radyasyon sisi açık ve durgun gecelerde oluşur.
    falseStatement: Radyasyon sisi sıcak ve fırtınalı öğlelerde oluşur.
    visual: { kind: steps, steps: [Gece yer ışımayla soğur, Alt hava katmanı doyar, Ova tabanını sis kaplar], highlight: [Gece yer ışımayla soğur] }
  - id: scb2w1up
    front: Kışın çukur alanlara soğuk hava çökünce sıcaklığın yükseldikçe artmasına ne denir?
    back: Sıcaklık terselmesi (inversiyon)
    explanation: Üstteki ılık katman dikey karışımı engeller; duman ve sis kentin üzerinde kalır.
    trueStatement: Sıcaklık terselmesi kentlerde hava kirliliğini artırır.
    falseStatement: Sıcaklık terselmesi kentlerde hava kirliliğini dağıtır.
    visual: { kind: comparison, columns: [{ title: Olağan durum, items: [Alt katman sıcak, Hava yükselir, Duman dağılır] }, { title: Terselme, items: [Alt katman soğuk, Hava yükselemez, Duman birikir] }], highlight: [Terselme] }
  - id: xzlhzh6m
    front: Karın yerde kalma süresi Türkiye’de genel olarak hangi yönde uzar?
    back: Batıdan doğuya
    explanation: Yükselti ve karasallık arttıkça kış uzar; Kars çevresinde kar örtüsü aylarca kalır.
    trueStatement: Kar örtüsü Kars’ta Kütahya’dakinden uzun süre kalır.
    falseStatement: Kar örtüsü Kütahya’da Kars’takinden uzun süre kalır.
    visual: { kind: map, provinces: [İzmir, Kütahya, Sivas, Kars], caption: Doğuya gidildikçe kar örtüsü daha uzun kalır }
  - id: eljcfcn7
    front: Kışın bulutsuz gecelerin bulutlu gecelerden daha soğuk olmasının nedeni nedir?
    back: Yerin ışımayla daha çok ısı kaybetmesi
    explanation: Bulutlar yerden yayılan ısının bir kısmını tutar; gök açıkken ayaz olur.
    trueStatement: Kışın açık gecelerde don tehlikesi artar.
    falseStatement: Kışın bulutlu gecelerde ışımayla ısı kaybı artar.
    visual: { kind: comparison, columns: [{ title: Açık gece, items: [Isı uzaya kaçar, Ayaz olur] }, { title: Bulutlu gece, items: [Isının bir kısmı tutulur, Soğuma yavaşlar] }], highlight: [Açık gece] }
  - id: rwp1f75a
    front: Kıyılarda yılın en sıcak ayının temmuzdan ağustosa kayabilmesinin nedeni nedir?
    back: Denizlerin geç ısınıp geç soğuması
    explanation: Suyun öz ısısı yüksektir; bu yüzden kıyıda sonbahar da ilkbahardan ılık geçer.
    trueStatement: Denizler karalara göre geç ısınır ve geç soğur.
    falseStatement: Denizler karalara göre çabuk ısınır ve çabuk soğur.
    visual: { kind: comparison, columns: [{ title: Deniz, items: [Öz ısısı yüksek, Isı derine yayılır, Geç ısınır] }, { title: Kara, items: [Öz ısısı düşük, Isı yüzeyde kalır, Çabuk ısınır] }], highlight: [Deniz] }
  - id: p0d5m15s
    front: Işınlar en büyük açıyla haziranda geldiği hâlde en sıcak günlerin daha sonra yaşanması neyle açıklanır?
    back: Isı birikimiyle
    explanation: Alınan enerji kaybedilenden fazla olduğu sürece sıcaklık yükselmeyi sürdürür.
    trueStatement: Temmuzun hazirandan sıcak olması ısı birikiminin sonucudur.
    falseStatement: Temmuzun hazirandan sıcak olması gündüzlerin uzamasının sonucudur.
    visual: { kind: timeline, events: [{ date: 21 Haziran, label: En büyük ışın açısı }, { date: Temmuz–ağustos, label: En yüksek sıcaklıklar }], highlight: [En yüksek sıcaklıklar] }
  - id: ck8ovebo
    front: Yazın Sahra ve Arabistan’dan gelip Türkiye’ye sıcak, kuru hava getiren hava kütlesi hangisidir?
    back: Karasal tropikal hava kütlesi
    explanation: Hava kütlesi doğduğu yerin özelliğini taşır; çöl havası bazen toz da getirir.
    trueStatement: Karasal tropikal hava Türkiye’ye sıcak ve kuru hava getirir.
    falseStatement: Denizel kutbi hava Türkiye’ye sıcak ve kuru hava getirir.
    visual: { kind: table, headers: [Hava kütlesi, Kaynak, Özellik], rows: [[Karasal tropikal, 'Sahra, Arabistan', 'Sıcak, kuru'], [Denizel tropikal, Asor çevresi, 'Sıcak, nemli'], [Karasal kutbi, Sibirya, 'Soğuk, kuru'], [Denizel kutbi, Kuzey Atlas Okyanusu, 'Serin, nemli']], highlight: [Karasal tropikal] }
  - id: uboo538q
    front: Türkiye’de zaman zaman görülen çamurlu yağmurların başlıca kaynağı nedir?
    back: Güneyden taşınan çöl tozları
    explanation: Kuzey Afrika ve Arabistan’dan havalanan ince taneler yağış damlalarına karışır.
    trueStatement: Çamurlu yağmurları güneyli rüzgârların taşıdığı tozlar oluşturur.
    falseStatement: Çamurlu yağmurları kuzeyli rüzgârların taşıdığı deniz tuzu oluşturur.
    visual: { kind: steps, steps: [Çölde toz havalanır, Güneyli rüzgârlar tozu taşır, Toz yağmurla yere iner], highlight: [Güneyli rüzgârlar tozu taşır] }
  - id: yr669sl5
    front: Bir yerde uzun yıllar boyunca gözlenen atmosfer koşullarının genel karakterine ne denir?
    back: İklim
    explanation: Kısa süreli koşullar hava durumudur; “Yarın Ankara’da kar var” bir hava tahminidir.
    trueStatement: Antalya’da yazların kurak geçmesi bir iklim özelliğidir.
    falseStatement: Antalya’da yarın yağmur beklenmesi bir iklim özelliğidir.
    visual: { kind: comparison, columns: [{ title: İklim, items: [Uzun süre, Klimatoloji inceler] }, { title: Hava durumu, items: [Kısa süre, Meteoroloji inceler] }], highlight: [İklim] }
  - id: jj5cp1k7
    front: Haritada sıcaklığı aynı olan noktaları birleştiren eğrilere ne denir?
    back: İzoterm
    explanation: Eğrilerin sıklaştığı yerde sıcaklık kısa mesafede hızla değişir.
    trueStatement: Eş sıcaklık eğrilerine izoterm denir.
    falseStatement: Eş sıcaklık eğrilerine izobar denir.
    visual: { kind: table, headers: [Eğri, Eşit olan], rows: [[İzoterm, Sıcaklık], [İzobar, Basınç], [İzohiyet, Yağış], [İzohips, Yükselti]], highlight: [İzoterm] }
  - id: w85hf8mu
    front: Alçalıcı hava hareketlerinin görüldüğü yüksek basınç alanlarında gökyüzü genellikle nasıldır?
    back: Açık (bulutsuz)
    explanation: Alçalan hava ısınır ve doymadan uzaklaşır; yağış için havanın yükselmesi gerekir.
    trueStatement: Yüksek basınç alanlarında yağış olasılığı düşüktür.
    falseStatement: Yüksek basınç alanlarında yağış olasılığı yüksektir.
    visual: { kind: comparison, columns: [{ title: Yüksek basınç, items: [Hava alçalır, Merkezden çevreye eser, Gök açıktır] }, { title: Alçak basınç, items: [Hava yükselir, Çevreden merkeze eser, Gök bulutludur] }], highlight: [Yüksek basınç] }
  - id: nrxn1q7o
    front: Kışın Anadolu’nun soğuyan iç kesimleri, ılık denizlere göre nasıl bir basınç alanı olur?
    back: Termik yüksek basınç
    explanation: Soğuyan hava ağırlaşıp çöker; bu yüzden kışın hava iç kesimlerden kıyılara akma eğilimindedir.
    trueStatement: Kışın Anadolu’nun iç kesimleri yüksek basınç alanı olur.
    falseStatement: Kışın Anadolu’nun iç kesimleri termik alçak basınç alanı olur.
    visual: { kind: table, headers: [Mevsim, İç kesimler, Denizler], rows: [[Kış, Yüksek basınç, Alçak basınç], [Yaz, Alçak basınç, Yüksek basınç]], highlight: [Kış] }
  - id: qypdjbxx
    front: Yağışın miktarından bağımsız olarak yıl içinde aylara dağılış düzenine ne denir?
    back: Yağış rejimi
    explanation: Antalya bol yağış alır ama bunun çoğu kışın düştüğü için dağılış düzensizdir.
    trueStatement: Antalya’nın yağışı bol, yağış rejimi düzensizdir.
    falseStatement: Antalya’nın yağışı az, yağış rejimi düzenlidir.
    visual: { kind: table, headers: [Merkez, Miktar, Rejim], rows: [[Rize, Çok bol, Düzenli], [Antalya, Bol, Düzensiz], [Konya, Az, Düzensiz]], highlight: [Antalya] }
  - id: bvew0sdl
    front: Toroslarda hangi yöne bakan yamaçlar daha fazla yağış alır?
    back: Güneye (denize) bakan yamaçlar
    explanation: Akdeniz’den gelen nemli hava burada yükselir; arka yamaç yağış gölgesinde kalır.
    trueStatement: Torosların güney yamaçları kuzey yamaçlarından yağışlıdır.
    falseStatement: Torosların kuzey yamaçları güney yamaçlarından yağışlıdır.
    visual: { kind: map, provinces: [Antalya, Karaman], paths: [{ label: Toroslar, style: range, points: [[37.5, 31.3], [36.8, 32.5], [37.0, 33.8], [37.8, 35.2]] }], caption: 'Denize bakan Antalya yağışlı, dağ ardındaki Karaman kurak' }
  - id: bnsc9596
    front: Trabzon kıyısı nemliyken hemen güneyindeki Bayburt’ta karasal iklim görülmesinin nedeni nedir?
    back: Dağların deniz etkisini kesmesi
    explanation: Kıyıya paralel yüksek sıralar nemli ve ılık havanın içeri geçmesini engeller.
    trueStatement: Bayburt, Karadeniz Bölgesi’nde olsa da karasal iklime sahiptir.
    falseStatement: Bayburt, Trabzon kıyısı gibi ılık ve bol yağışlı iklime sahiptir.
    visual: { kind: map, provinces: [Trabzon, Bayburt], paths: [{ label: Kıyı dağları, style: range, points: [[40.55, 38.6], [40.55, 40.1], [40.85, 41.15]] }] }
  - id: rz6or95z
    front: Aynı sıcaklıkta Adana’nın Şanlıurfa’dan daha bunaltıcı hissedilmesinin nedeni nedir?
    back: Nemin yüksek olması
    explanation: Nemli havada ter zor buharlaşır ve vücut yeterince serinleyemez.
    trueStatement: Sıcak havada nem arttıkça hissedilen sıcaklık yükselir.
    falseStatement: Sıcak havada nem arttıkça hissedilen sıcaklık düşer.
    visual: { kind: map, provinces: [Adana, Şanlıurfa], caption: 'Yazın Adana nemli, Şanlıurfa kuru sıcaktır' }
  - id: rn3cbkla
    front: Büyük kent merkezlerinin çevrelerindeki kırlardan daha sıcak olmasına ne denir?
    back: Kentsel ısı adası
    explanation: Beton ve asfalt ısıyı depolar; yeşil alan azlığı ve yakıt tüketimi farkı büyütür.
    trueStatement: Betonlaşma kent merkezinde gece sıcaklığını yükseltir.
    falseStatement: Betonlaşma kent merkezinde gece sıcaklığını düşürür.
    visual: { kind: steps, steps: [Beton ve asfalt gündüz ısı depolar, Gece ısıyı yavaşça yayar, Kent çevresinden sıcak kalır], highlight: [Kent çevresinden sıcak kalır] }
  - id: tb1j58sb
    front: Erzurum’da ölçülen gerçek hava basıncının Trabzon’dakinden düşük olmasının nedeni nedir?
    back: Yükseltisinin fazla olması
    explanation: Yukarı çıkıldıkça üstteki hava sütunu kısalır ve havanın yoğunluğu azalır.
    trueStatement: Yükselti arttıkça hava basıncı azalır.
    falseStatement: Yükselti arttıkça hava basıncı artar.
    visual: { kind: map, markers: [{ label: Trabzon (kıyı), lat: 41.0, lon: 39.72 }, { label: Erzurum ≈ 1.900 m, lat: 39.9, lon: 41.27 }] }
  - id: d1t2td70
    front: Aynı uzaklıktaki iki merkez arasında basınç farkı büyüdükçe rüzgârın hızı nasıl değişir?
    back: Artar
    explanation: Hava yüksek basınçtan alçak basınca akar; izobarların sıklaştığı yerde daha hızlı eser.
    trueStatement: İzobarların sık olduğu yerde rüzgâr hızlıdır.
    falseStatement: İzobarların seyrek olduğu yerde rüzgâr daha hızlıdır.
    visual: { kind: comparison, columns: [{ title: Sık izobarlar, items: [Basınç hızla değişir, Rüzgâr güçlü] }, { title: Seyrek izobarlar, items: [Basınç yavaş değişir, Rüzgâr zayıf] }], highlight: [Sık izobarlar] }
  - id: lv4s5m6j
    front: 2.000 metrelik bir dağın doruğunda 5 °C olan hava, fön olarak deniz seviyesine inince yaklaşık kaç derece olur?
    back: 25 °C
    explanation: Kuru hava alçalırken her 100 metrede yaklaşık 1 °C ısınır.
    trueStatement: Fön rüzgârı 2.000 metre alçalınca yaklaşık 20 °C ısınır.
    falseStatement: Fön rüzgârı 2.000 metre alçalınca yaklaşık 2 °C ısınır.
    visual: { kind: formula, lines: ['\frac{2000}{100} = 20 °C', '5 + 20 = 25 °C'] }
  - id: ym8ipqgb
    front: Ege Bölgesi’nde kışın en soğuk geçtiği, karasallığın belirginleştiği bölüm hangisidir?
    back: İç Batı Anadolu
    explanation: Kütahya ve Afyonkarahisar çevresi yaklaşık 1.000 m yükseltide ve denizden uzaktır.
    trueStatement: Afyonkarahisar’da kışlar Aydın’dakinden soğuktur.
    falseStatement: Aydın’da kışlar Afyonkarahisar’dakinden soğuktur.
    visual: { kind: map, provinces: [Kütahya, Afyonkarahisar, Uşak] }
  - id: yhy53uvx
    front: Akdeniz ve Ege kıyılarında güneşlenme süresinin yazın çok uzamasında, uzun gündüzlerle birlikte ne etkilidir?
    back: Bulutluluğun çok az olması
    explanation: Alçalan hava bulut oluşumunu engeller; yağış getiren cepheler yazın kuzeye çekilir.
    trueStatement: Temmuzda Antalya, Rize’den daha uzun süre güneşlenir.
    falseStatement: Temmuzda Rize, Antalya’dan daha uzun süre güneşlenir.
    visual: { kind: steps, steps: [Cepheler yazın kuzeye çekilir, Gökyüzü açık kalır, Güneşlenme süresi uzar], highlight: [Gökyüzü açık kalır] }
