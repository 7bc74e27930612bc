title: Dağlar, Ovalar ve Platolar
icon: snow-capped-mountain
levels: [P3, P93, P94]
sortIndex: 20
sharedVisuals:
  foldBelts: { kind: map, paths: [{ label: Kuzey Anadolu Dağları, style: range, points: [[40.7, 31.3], [41.6, 33.7], [40.8, 36.8], [40.5, 39.5], [41.0, 41.4]] }, { label: Toroslar, style: range, points: [[36.7, 29.9], [37.5, 31.3], [36.8, 32.8], [37.8, 35.2], [38.1, 38.3], [38.5, 41.2], [37.5, 44.0]] }] }
  eras:
    kind: timeline
    events:
      - { date: I. Zaman (Paleozoik), label: Masifler ve taş kömürü }
      - { date: II. Zaman (Mezozoik), label: Tetis’te tortulanma }
      - { date: III. Zaman (Tersiyer), label: 'Alp kıvrımları, linyit ve bor' }
      - { date: IV. Zaman (Kuvaterner), label: Boğazlar ve buzullaşma }
  forces:
    kind: hierarchy
    root: İç kuvvetler
    children:
      - { label: Orojenez, detail: Kıvrılma ve kırılmayla dağ oluşumu }
      - { label: Epirojenez, detail: Geniş alanların yükselip alçalması }
      - { label: Volkanizma, detail: Magmanın yükselmesi }
      - { label: Deprem, detail: Yer kabuğunun ani sarsılması }
  rocks:
    kind: table
    headers: [Kayaç grubu, Örnekler]
    rows:
      - [İç püskürük, 'Granit, siyenit, gabro']
      - [Dış püskürük, 'Bazalt, andezit, obsidyen']
      - [Kimyasal tortul, 'Traverten, jips, kaya tuzu']
      - [Organik tortul, 'Kömür, tebeşir']
      - [Başkalaşım, 'Mermer, gnays, şist']
  plateauTypes:
    kind: table
    headers: [Plato türü, Örnekler]
    rows:
      - [Karstik, 'Teke, Taşeli']
      - [Volkanik (lav), 'Erzurum-Kars, Ardahan']
      - [Aşınım, Çatalca-Kocaeli]
      - [Yatay duruşlu, 'Haymana, Cihanbeyli, Bozok']
  coastMountains:
    kind: comparison
    columns:
      - { title: Kıyıya paralel, items: [Karadeniz ve Akdeniz, Deniz etkisi kıyıda kalır, Ulaşım geçitlerle sağlanır] }
      - { title: Kıyıya dik, items: [Ege, Deniz etkisi içeri sokulur, Ulaşım oluklardan sağlanır] }
  horstGraben:
    kind: figure
    description: İki yüksek horst bloğu arasında faylarla çökmüş graben
    points: [{ name: _A, x: 0, y: 0 }, { name: _B, x: 0, y: 3 }, { name: _C, x: 3, y: 3 }, { name: _D, x: 3.7, y: 1.2 }, { name: _E, x: 7.3, y: 1.2 }, { name: _F, x: 8, y: 3 }, { name: _G, x: 11, y: 3 }, { name: _H, x: 11, y: 0 }]
    polygons: [[_A, _B, _C, _D, _E, _F, _G, _H]]
    segments: [{ start: _B, end: _C, label: Horst }, { start: _D, end: _E, label: Graben }, { start: _F, end: _G, label: Horst }]
cards:
  - id: ufu75ywg
    front: Türkiye’nin başlıca sıradağları hangi genç kıvrım kuşağının parçasıdır?
    back: Alp-Himalaya kuşağı
    explanation: Tetis Denizi’nde biriken tortullar levhaların sıkıştırmasıyla kıvrılıp yükselmiştir.
    trueStatement: Toroslar Alp-Himalaya kıvrım kuşağında yer alır.
    falseStatement: Toroslar Kaledoniyen kıvrım kuşağında yer alır.
    visual: { shared: foldBelts }
  - id: ues9j3q5
    front: Kuzey Anadolu Dağları ve Toroslar esas olarak hangi jeolojik zamanda oluşmuştur?
    back: III. Zaman (Tersiyer)
    explanation: Türkiye’nin büyük bölümü bu zamanda karalaştığı için ülke genç oluşumlu sayılır.
    trueStatement: Türkiye’nin büyük kıvrım dağları Tersiyer’de oluşmuştur.
    falseStatement: Türkiye’nin büyük kıvrım dağları Paleozoik’te oluşmuştur.
    visual: { shared: eras, highlight: ['Alp kıvrımları, linyit ve bor'] }
  - id: ofhby2as
    front: Zonguldak çevresinde taş kömürü bulunması, yörede hangi jeolojik zamana ait arazi olduğunu kanıtlar?
    back: I. Zaman (Paleozoik)
    explanation: Bu yataklar Karbonifer’in gür bitkilerinden oluşmuştur; linyit çok daha gençtir.
    trueStatement: Zonguldak’ın taş kömürü yatakları Paleozoik’te oluşmuştur.
    falseStatement: Zonguldak’ın taş kömürü yatakları Kuvaterner’de oluşmuştur.
    visual: { shared: eras, highlight: [Masifler ve taş kömürü] }
  - id: z0fr1j63
    front: İstanbul ve Çanakkale boğazları bugünkü biçimini hangi jeolojik zamanda almıştır?
    back: IV. Zaman (Kuvaterner)
    explanation: Deniz sularının eski akarsu vadilerini basmasıyla Karadeniz Akdeniz’e bağlanmıştır.
    trueStatement: Boğazlar bugünkü biçimini Kuvaterner’de almıştır.
    falseStatement: Boğazlar bugünkü biçimini Mezozoik’te almıştır.
    visual: { shared: eras, highlight: [Boğazlar ve buzullaşma] }
  - id: gy9053w8
    front: II. Jeolojik Zaman’da Anadolu’nun büyük bölümünü kaplayan deniz hangisidir?
    back: Tetis Denizi
    explanation: Toroslarda deniz canlısı fosilleri bulunması, tabakaların bu denizde biriktiğini gösterir.
    trueStatement: Mezozoik’te Anadolu’nun büyük bölümü Tetis Denizi ile kaplıydı.
    falseStatement: Mezozoik’te Anadolu’nun büyük bölümü Ege Denizi ile kaplıydı.
    visual: { shared: eras, highlight: [Tetis’te tortulanma] }
  - id: u33o9y1b
    front: Yıldız Dağları, Menderes, Kırşehir ve Bitlis çevresindeki yaşlı, sertleşmiş arazi kütlelerine ne denir?
    back: Masif
    explanation: Çoğunlukla başkalaşım kayaçlarından oluşan bu kütleler kıvrılma özelliğini yitirmiştir.
    trueStatement: Yıldız Dağları ve Kırşehir çevresi masif arazilerdir.
    falseStatement: Çukurova ve Bafra çevresi masif arazilerdir.
    visual: { kind: map, markers: [{ label: Yıldız, lat: 41.85, lon: 27.5 }, { label: Menderes, lat: 37.9, lon: 28.1 }, { label: Kırşehir, lat: 39.2, lon: 34.1 }, { label: Bitlis, lat: 38.35, lon: 42.1 }], caption: Başlıca masifler }
  - id: o7lqlbjr
    front: Türkiye’de deprem, sıcak su kaynağı ve linyitin yaygın olması arazinin yaşı hakkında neyi gösterir?
    back: Genç oluşumlu olduğunu
    explanation: Arazinin büyük bölümü III. ve IV. zamanlarda şekillenmiştir; kabuk hareketleri sürmektedir.
    trueStatement: Diri fayların yaygınlığı Türkiye’nin genç oluşumlu olduğunu gösterir.
    falseStatement: Taş kömürü yatakları Türkiye’nin genç oluşumlu olduğunu gösterir.
    visual: { kind: comparison, columns: [{ title: Genç arazi kanıtı, items: [Diri faylar, Sıcak su kaynakları, Linyit] }, { title: Yaşlı arazi kanıtı, items: [Masifler, Taş kömürü] }], highlight: [Genç arazi kanıtı] }
  - id: fgzbogb4
    front: Türkiye’de düzlüklerin yükseklerde geniş yer kaplaması hangi yer kabuğu hareketinin sonucudur?
    back: Epirojenez (toptan yükselme)
    explanation: Aşınarak düzleşen Anadolu, III. Zaman sonu ile IV. Zaman başında bütünüyle yükselmiştir.
    trueStatement: Anadolu’nun yüksek düzlükleri epirojenik yükselmenin sonucudur.
    falseStatement: Anadolu’nun yüksek düzlükleri buzul biriktirmesinin sonucudur.
    visual: { shared: forces, highlight: [Epirojenez] }
  - id: hn84bvm5
    front: Tortul tabakaların yan basınçlarla kıvrılıp kırılarak dağ oluşturmasına ne denir?
    back: Orojenez
    explanation: Esnek tabakalar kıvrılır, sert olanlar kırılır. Epirojenezde tabakaların duruşu pek bozulmaz.
    trueStatement: Kıvrım dağlarını oluşturan hareket orojenezdir.
    falseStatement: Kıvrım dağlarını oluşturan hareket transgresyondur.
    visual: { shared: forces, highlight: [Orojenez] }
  - id: epahbbfl
    front: Kuzeye ilerleyerek Doğu Anadolu’yu sıkıştıran ve Anadolu’yu batıya iten levha hangisidir?
    back: Arabistan levhası
    explanation: Kuzeydeki Avrasya levhası engel oluşturur; arada sıkışan Doğu Anadolu yükselir.
    trueStatement: Doğu Anadolu’yu güneyden Arabistan levhası sıkıştırır.
    falseStatement: Doğu Anadolu’yu güneyden Avrasya levhası sıkıştırır.
    visual: { kind: map, markers: [{ label: Avrasya levhası, lat: 42.2, lon: 37.5 }, { label: Anadolu levhası, lat: 39, lon: 33 }, { label: Arabistan levhası, lat: 36.6, lon: 40.5 }] }
  - id: qumjcs7s
    front: Türkiye’de ortalama yükselti genel olarak hangi yönde artar?
    back: Batıdan doğuya
    explanation: Sıkışmanın güçlü olduğu doğuda dağ sıraları birbirine yaklaşır ve arazi yükselir.
    trueStatement: Türkiye’de yükselti genel olarak batıdan doğuya artar.
    falseStatement: Türkiye’de yükselti genel olarak doğudan batıya artar.
    visual: { kind: map, markers: [{ label: Bursa ≈ 150 m, lat: 40.19, lon: 29.06 }, { label: Sivas ≈ 1.300 m, lat: 39.75, lon: 37.02 }, { label: Erzurum ≈ 1.900 m, lat: 39.9, lon: 41.27 }] }
  - id: dx8g4vyg
    front: Türkiye’deki sıradağların genel uzanış doğrultusu nedir?
    back: Doğu–batı
    explanation: Kıvrım sıraları, kuzeyden ve güneyden gelen sıkıştırmaya dik doğrultuda oluşmuştur.
    trueStatement: Türkiye’de sıradağlar genellikle doğu–batı doğrultusunda uzanır.
    falseStatement: Türkiye’de sıradağlar genellikle kuzey–güney doğrultusunda uzanır.
    visual: { shared: foldBelts }
  - id: y36x610i
    front: Ortalama yükseltisi en fazla olan coğrafi bölge hangisidir?
    back: Doğu Anadolu
    explanation: Bölgede Erzurum Ovası gibi düzlükler bile batıdaki birçok dağın doruğundan yüksektedir.
    trueStatement: Ortalama yükseltisi en fazla olan bölge Doğu Anadolu’dur.
    falseStatement: Ortalama yükseltisi en fazla olan bölge Karadeniz’dir.
    visual: { kind: map, provinces: [Erzurum, Kars, Ardahan, Ağrı, Van, Hakkâri, Bitlis, Muş, Bingöl], caption: Doğu Anadolu’nun yüksek illeri }
  - id: dagmtvu5
    front: Fiziki haritada yeşil tonların oranı en yüksek olan, yani en alçak coğrafi bölgemiz hangisidir?
    back: Marmara
    explanation: Fiziki haritada yeşil, bitki örtüsünü değil 0–500 m yükselti basamağını gösterir.
    trueStatement: Ortalama yükseltisi en az olan bölge Marmara’dır.
    falseStatement: Ortalama yükseltisi en az olan bölge İç Anadolu’dur.
    visual: { kind: map, provinces: [Edirne, Kırklareli, Tekirdağ, İstanbul, Kocaeli, Sakarya, Yalova, Bursa, Balıkesir, Çanakkale, Bilecik], caption: Marmara’nın başlıca illeri }
  - id: raj6ds5b
    front: Türkiye’nin ortalama yükseltisi yaklaşık kaç metredir?
    back: Yaklaşık 1.100 m
    explanation: Ülke Avrupa ortalamasının üç katından yüksektir; topraklarının yarıdan fazlası 1.000 m’yi aşar.
    trueStatement: Türkiye’nin ortalama yükseltisi yaklaşık 1.100 metredir.
    falseStatement: Türkiye’nin ortalama yükseltisi yaklaşık 2.100 metredir.
    visual: { kind: steps, steps: [Alp kıvrımlarıyla dağlar oluştu, Anadolu toptan yükseldi, Ortalama yükselti 1.100 metreyi aştı], highlight: [Ortalama yükselti 1.100 metreyi aştı] }
  - id: k8rfjbbv
    front: Kırılma sonucunda faylar arasında yüksekte kalan bloğa ne denir?
    back: Horst
    explanation: Kıyı Ege’deki Madra, Yunt ve Bozdağlar bu tür kırık dağlardır.
    trueStatement: Faylar arasında yüksekte kalan bloğa horst denir.
    falseStatement: Faylar arasında yüksekte kalan bloğa senklinal denir.
    visual: { shared: horstGraben }
  - id: f4fv5c1x
    front: Bakırçay, Gediz ve Menderes ovalarının yerleştiği, faylar arasında çökmüş oluklara ne denir?
    back: Graben
    explanation: Bu oluklar alüvyonla dolarak verimli ovalara dönüşmüştür; deprem tehlikesi yüksektir.
    trueStatement: Gediz Ovası bir graben üzerindedir.
    falseStatement: Gediz Ovası bir horst üzerindedir.
    visual: { shared: horstGraben }
  - id: gypp32oi
    front: Kıvrılan tabakaların kubbe biçiminde yükselen kısmına ne denir?
    back: Antiklinal
    explanation: Kıvrımın çanak biçiminde alçalan kısmı senklinaldir; horst ve graben ise kırılmayla oluşur.
    trueStatement: Kıvrımın kubbeleşen kısmı antiklinaldir.
    falseStatement: Kıvrımın kubbeleşen kısmı senklinaldir.
    visual: { kind: table, headers: [Hareket, Yükselen, Alçalan], rows: [[Kıvrılma, Antiklinal, Senklinal], [Kırılma, Horst, Graben]], highlight: [Kıvrılma] }
  - id: vqk8bcdb
    front: Kaz, Madra, Yunt, Bozdağlar ve Aydın Dağları oluşum bakımından hangi gruba girer?
    back: Kırık dağlar
    explanation: Batı Anadolu’nun sert arazisi gerilerek faylanmış, yüksekte kalan bloklar dağları oluşturmuştur.
    trueStatement: Madra ve Aydın dağları kırılmayla oluşmuştur.
    falseStatement: Madra ve Aydın dağları buzul birikimiyle oluşmuştur.
    visual: { kind: map, markers: [{ label: Kaz Dağı, lat: 39.7, lon: 26.85, shape: peak }, { label: Yunt, lat: 38.9, lon: 27.25, shape: peak }, { label: Aydın Dağları, lat: 37.97, lon: 27.95, shape: peak }] }
  - id: pxmar1ty
    front: Gediz ile Küçük Menderes ovaları arasında hangi dağ sırası uzanır?
    back: Bozdağlar
    explanation: Kuzeyden güneye sıra Yunt, Gediz, bu dağ sırası, Küçük Menderes ve Aydın Dağları’dır.
    trueStatement: Gediz ile Küçük Menderes ovalarını Bozdağlar ayırır.
    falseStatement: Gediz ile Küçük Menderes ovalarını Madra Dağı ayırır.
    visual: { kind: map, provinces: [Manisa, İzmir], paths: [{ label: Bozdağlar, style: range, points: [[38.35, 27.45], [38.33, 28.1], [38.2, 28.6]] }] }
  - id: oh77o69p
    front: Küçük Menderes ile Büyük Menderes grabenlerini birbirinden ayıran horst hangisidir?
    back: Aydın Dağları
    explanation: Doğu–batı uzanan bu kütlenin kuzeyinde Ödemiş ve Tire, güneyinde Nazilli yer alır.
    trueStatement: İki Menderes grabeni arasında Aydın Dağları uzanır.
    falseStatement: İki Menderes grabeni arasında Yunt Dağı uzanır.
    visual: { kind: steps, steps: [Bozdağlar, Küçük Menderes grabeni, Aydın Dağları, Büyük Menderes grabeni, Menteşe Dağları], highlight: [Aydın Dağları], caption: Kuzeyden güneye sıralanış }
  - id: zyw9tpun
    front: İskenderun Körfezi ile Amik Ovası arasında yükselen ve kırık dağ sayılan sıra hangisidir?
    back: Nur (Amanos) Dağları
    explanation: Ege dışındaki horstların başlıca örneği kabul edilir; üzerinde Belen Geçidi bulunur.
    trueStatement: Amik Ovası’nın batısında Nur Dağları yükselir.
    falseStatement: Amik Ovası’nın batısında Bolkar Dağları yükselir.
    visual: { kind: map, provinces: [Hatay], paths: [{ label: Nur Dağları, style: range, points: [[36.25, 35.9], [36.6, 36.27], [37.0, 36.42], [37.35, 36.65]] }] }
  - id: v3qm5w58
    front: Ege kıyılarında deniz etkisinin iç kesimlere kolay sokulmasının nedeni nedir?
    back: Dağların kıyıya dik uzanması
    explanation: Dağlar arasındaki oluklar nemli ve ılık havaya doğal koridor oluşturur.
    trueStatement: Kıyı Ege’de dağlar genellikle kıyıya dik uzanır.
    falseStatement: Kıyı Ege’de dağlar genellikle kıyıya paralel uzanır.
    visual: { shared: coastMountains, highlight: [Kıyıya dik] }
  - id: sp48ycwi
    front: Karadeniz ve Akdeniz’de kıyı ile iç kesim arasında ulaşımın geçitlere bağlı olmasının nedeni nedir?
    back: Dağların kıyıya paralel uzanması
    explanation: Yüksek sıralar bir duvar gibi uzandığından yol yapımı pahalıdır ve tünel gerektirir.
    trueStatement: Karadeniz’de iç kesime ulaşımı kıyıya paralel dağlar zorlaştırır.
    falseStatement: Karadeniz’de iç kesime ulaşımı kıyıya dik dağlar zorlaştırır.
    visual: { shared: coastMountains, highlight: [Kıyıya paralel] }
  - id: p2ug6gme
    front: Ege Bölgesi’nde dağların kıyıya paralel uzandığı, ulaşımı güç yöre hangisidir?
    back: Menteşe Yöresi
    explanation: Muğla çevresindeki bu engebeli yöre bol yağış alır ama seyrek nüfusludur.
    trueStatement: Menteşe Yöresi’nde dağlar kıyıya paralel uzanır.
    falseStatement: Gediz Yöresi’nde dağlar kıyıya paralel uzanır.
    visual: { kind: map, provinces: [Muğla], paths: [{ label: Menteşe Dağları, style: range, points: [[37.6, 27.7], [37.3, 28.2], [37.05, 28.8]] }] }
  - id: jdfs8hw9
    front: Türkiye’nin en yüksek dağı hangisidir?
    back: Ağrı Dağı
    explanation: Doruğu 5.137 m olan bu volkan konisi Iğdır ile Doğubayazıt arasında yükselir.
    trueStatement: Türkiye’nin en yüksek dağı Ağrı Dağı’dır.
    falseStatement: Türkiye’nin en yüksek dağı Süphan Dağı’dır.
    visual: { kind: map, markers: [{ label: Ağrı Dağı (5.137 m), lat: 39.7, lon: 44.3, shape: peak }] }
  - id: m4a3ehmx
    front: Kayseri’nin güneyinde yükselen, İç Anadolu’nun en yüksek volkanı hangisidir?
    back: Erciyes
    explanation: Yüksekliği 3.917 m’dir; doruk çevresinde buzul şekilleri de görülür.
    trueStatement: İç Anadolu’nun en yüksek volkanı Erciyes’tir.
    falseStatement: İç Anadolu’nun en yüksek volkanı Hasan Dağı’dır.
    visual: { kind: map, provinces: [Kayseri], markers: [{ label: Erciyes, lat: 38.53, lon: 35.45, shape: peak }] }
  - id: zx4uh0ws
    front: Nemrut, Süphan, Tendürek ve Ağrı dağlarının bir hat boyunca sıralanmasının nedeni nedir?
    back: Kırık hatları boyunca magma çıkması
    explanation: Magma kabuğun zayıf yerlerinden yükselir; bu volkanlar güneybatıdan kuzeydoğuya dizilir.
    trueStatement: Doğu Anadolu volkanları kırık hatları boyunca sıralanır.
    falseStatement: Doğu Anadolu volkanları buzul vadileri boyunca sıralanır.
    visual: { kind: map, markers: [{ label: Nemrut, lat: 38.65, lon: 42.23, shape: peak }, { label: Süphan, lat: 38.93, lon: 42.83, shape: peak }, { label: Tendürek, lat: 39.36, lon: 43.87, shape: peak }, { label: Ağrı, lat: 39.7, lon: 44.3, shape: peak }] }
  - id: nxfykkeb
    front: Aksaray ile Niğde sınırında yükselen, 3.200 metreyi aşan volkan hangisidir?
    back: Hasan Dağı
    explanation: Melendiz ve Erciyes ile birlikte Kapadokya’nın volkanik çevresini oluşturur.
    trueStatement: Hasan Dağı, Aksaray–Niğde sınırındaki bir volkandır.
    falseStatement: Tendürek, Aksaray–Niğde sınırındaki bir volkandır.
    visual: { kind: map, provinces: [Aksaray, Niğde], markers: [{ label: Hasan Dağı, lat: 38.13, lon: 34.17, shape: peak }] }
  - id: kvguwjsc
    front: Güneydoğu Anadolu’da akıcı bazalt lavlarının oluşturduğu yayvan volkan hangisidir?
    back: Karacadağ
    explanation: Lavlar geniş alana yayıldığı için kalkan biçimini almıştır; bölgeyi iki bölüme ayırır.
    trueStatement: Güneydoğu’daki Karacadağ kalkan biçimli bir volkandır.
    falseStatement: Güneydoğu’daki Karacadağ kıvrılmayla oluşmuş bir sıradağdır.
    visual: { kind: map, provinces: [Diyarbakır, Şanlıurfa], markers: [{ label: Karacadağ, lat: 37.67, lon: 39.83, shape: peak }] }
  - id: mg6hhe0f
    front: Genç cüruf konileri nedeniyle “Yanık Ülke” diye anılan volkanik yöre hangisidir?
    back: Kula (Manisa)
    explanation: Yörede divlit denen küçük koniler bulunur; saha Türkiye’nin ilk UNESCO jeoparkıdır.
    trueStatement: Yanık Ülke diye anılan volkanik saha Kula’dadır.
    falseStatement: Yanık Ülke diye anılan volkanik saha Safranbolu’dadır.
    visual: { kind: map, provinces: [Manisa], markers: [{ label: Kula volkanları, lat: 38.58, lon: 28.55, shape: peak }] }
  - id: au8aa9mc
    front: Magmanın derinde katılaşıp aşınmayla yüzeye çıktığı batolitlere Marmara’dan verilen başlıca örnek hangi dağdır?
    back: Uludağ
    explanation: Granit çekirdeği derinlik volkanizmasının ürünüdür; dağ bir volkan konisi değildir.
    trueStatement: Uludağ’ın çekirdeğinde derinde katılaşmış granit bulunur.
    falseStatement: Uludağ üst üste biriken lavlarla oluşmuş bir volkan konisidir.
    visual: { kind: map, provinces: [Bursa], markers: [{ label: Uludağ, lat: 40.07, lon: 29.22, shape: peak }] }
  - id: raipxroa
    front: Bitlis’teki Nemrut Dağı’nda olduğu gibi, volkanın tepesinin çökmesiyle oluşan çok geniş çanağa ne denir?
    back: Kaldera
    explanation: Krater bacanın ağzındaki çukurdur; magma odası boşalıp tepe çökünce çok daha geniş bir çanak oluşur.
    trueStatement: Bitlis’teki Nemrut Dağı’nın tepesinde bir kaldera vardır.
    falseStatement: Bitlis’teki Nemrut Dağı’nın tepesinde bir polye vardır.
    visual: { kind: steps, steps: [Şiddetli püskürme olur, Magma odası boşalır, Koninin tepesi çöker, Kaldera oluşur], highlight: [Kaldera oluşur] }
  - id: rlzergcr
    front: Konya Karapınar’daki Meke Tuzlası gibi gaz patlamasıyla açılan volkanik çukurlara ne denir?
    back: Maar
    explanation: Magma yer altı suyuyla karşılaşınca patlama olur. Aynı ildeki obruklar ise karstiktir.
    trueStatement: Meke Tuzlası bir maar çukurundadır.
    falseStatement: Meke Tuzlası bir sirk çukurundadır.
    visual: { kind: map, provinces: [Konya], markers: [{ label: Meke maarı, lat: 37.69, lon: 33.64 }] }
  - id: l67bubja
    front: Van Gölü’nün kuzey kıyısında yükselen, 4.000 metreyi aşan volkan hangisidir?
    back: Süphan Dağı
    explanation: Ağrı’dan sonra Türkiye’nin en yüksek volkanıdır; gölün batısındaki volkan ise Nemrut’tur.
    trueStatement: Van Gölü’nün kuzeyinde Süphan Dağı yükselir.
    falseStatement: Van Gölü’nün kuzeyinde Cilo Dağı yükselir.
    visual: { kind: map, markers: [{ label: Süphan, lat: 38.93, lon: 42.83, shape: peak }, { label: Van Gölü, lat: 38.55, lon: 42.9, shape: lake }] }
  - id: f5srlovr
    front: Karaman’daki Karadağ ile Niğde’deki Melendiz’in ortak oluşum biçimi nedir?
    back: Volkanizma
    explanation: İkisi de İç Anadolu’nun güneyinde Erciyes’e doğru uzanan dizinin üzerindedir.
    trueStatement: Karadağ ve Melendiz volkanik dağlardır.
    falseStatement: Karadağ ve Melendiz kıvrım dağlarıdır.
    visual: { kind: map, markers: [{ label: Karadağ, lat: 37.4, lon: 33.15, shape: peak }, { label: Melendiz, lat: 38.08, lon: 34.53, shape: peak }] }
  - id: hivoficl
    front: Kuzey Anadolu Dağları’nın en yüksek doruğu hangi dağdadır?
    back: Kaçkar Dağı
    explanation: Rize’nin güneyinde 3.900 metreyi aşar; kıyıdan kısa mesafede yükselen bir kütledir.
    trueStatement: Kuzey Anadolu Dağları’nın en yüksek doruğu Kaçkar’dır.
    falseStatement: Kuzey Anadolu Dağları’nın en yüksek doruğu Ilgaz’dır.
    visual: { kind: map, provinces: [Rize], markers: [{ label: Kaçkar, lat: 40.84, lon: 41.16, shape: peak }] }
  - id: a9dmi40x
    front: Türkiye’nin en yüksek kıvrım dağı olan ve Uludoruk’u barındıran kütle hangisidir?
    back: Cilo (Buzul) Dağları
    explanation: Hakkâri’deki Uludoruk (Reşko) 4.100 metreyi aşar; daha yüksek olan Ağrı volkaniktir.
    trueStatement: Türkiye’nin en yüksek kıvrım dağı Cilo’dur.
    falseStatement: Türkiye’nin en yüksek kıvrım dağı Ağrı’dır.
    visual: { kind: map, provinces: [Hakkâri], markers: [{ label: Uludoruk, lat: 37.49, lon: 44.0, shape: peak }] }
  - id: cv9lwv5h
    front: Orta Karadeniz’de kıyının gerisinde uzanan, fazla yüksek olmayan dağ sırası hangisidir?
    back: Canik Dağları
    explanation: Alçak ve geride oldukları için Samsun’un iç kesimlerle bağlantısı kolaydır.
    trueStatement: Canik Dağları Orta Karadeniz’de uzanır.
    falseStatement: Canik Dağları Batı Toroslarda uzanır.
    visual: { kind: map, provinces: [Samsun, Ordu], paths: [{ label: Canik Dağları, style: range, points: [[41.2, 35.7], [40.9, 36.6], [40.65, 37.5]] }] }
  - id: brs5pdar
    front: Bartın ile Sinop arasında kıyıya paralel uzanan dağ sırası hangisidir?
    back: Küre (İsfendiyar) Dağları
    explanation: Batı Karadeniz’de kıyıdan içeriye doğru bu sırayı Ilgaz ve Köroğlu dağları izler.
    trueStatement: Kastamonu kıyılarının gerisinde Küre Dağları uzanır.
    falseStatement: Kastamonu kıyılarının gerisinde Yalnızçam Dağları uzanır.
    visual: { kind: map, paths: [{ label: Küre Dağları, style: range, points: [[41.65, 32.6], [41.8, 33.7], [41.65, 34.9]] }] }
  - id: xf5ep1wa
    front: Kastamonu ile Çankırı arasında yükselen kıvrım dağı hangisidir?
    back: Ilgaz Dağı
    explanation: Batı Karadeniz’in en yüksek kütlesidir; İç Anadolu’ya giden ana yol onu aynı adlı geçit ve tünelle aşar.
    trueStatement: Kastamonu ile Çankırı arasında Ilgaz Dağı yükselir.
    falseStatement: Kastamonu ile Çankırı arasında Munzur Dağı yükselir.
    visual: { kind: map, provinces: [Kastamonu, Çankırı], markers: [{ label: Ilgaz, lat: 41.1, lon: 33.87, shape: peak }] }
  - id: r447lbty
    front: Bolu’nun güneyinde uzanıp Batı Karadeniz’i İç Anadolu’dan ayıran dağ sırası hangisidir?
    back: Köroğlu Dağları
    explanation: Batı Karadeniz sıralarının en güneyde olanıdır; Kartalkaya bu dağlardadır.
    trueStatement: Bolu ile Ankara arasında Köroğlu Dağları uzanır.
    falseStatement: Bolu ile Ankara arasında Sultan Dağları uzanır.
    visual: { kind: map, provinces: [Bolu], paths: [{ label: Köroğlu Dağları, style: range, points: [[40.45, 31.2], [40.52, 31.87], [40.7, 33.1]] }] }
  - id: xx2rymgx
    front: Trakya’nın Karadeniz kıyısı boyunca uzanan alçak dağ sırası hangisidir?
    back: Yıldız (Istranca) Dağları
    explanation: Uzun süre aşındığı için en yüksek yeri olan Mahya Dağı bile ancak 1.000 metreyi geçer.
    trueStatement: Trakya’nın Karadeniz kıyısında Yıldız Dağları uzanır.
    falseStatement: Trakya’nın Karadeniz kıyısında Samanlı Dağları uzanır.
    visual: { kind: map, paths: [{ label: Yıldız Dağları, style: range, points: [[42.0, 27.1], [41.78, 27.62], [41.4, 28.25]] }] }
  - id: wzponr6d
    front: Antalya Körfezi’nin batısında, Teke Yarımadası’nın doğusunda yükselen dağ sırası hangisidir?
    back: Bey Dağları
    explanation: Batı Torosların bu kolu kalkerden oluşur; körfezin doğusunda ise Geyik Dağları vardır.
    trueStatement: Bey Dağları Batı Torosların bir koludur.
    falseStatement: Bey Dağları Kuzey Anadolu Dağları’nın bir koludur.
    visual: { kind: map, provinces: [Antalya], paths: [{ label: Bey Dağları, style: range, points: [[36.45, 30.0], [36.65, 30.15], [36.95, 30.4]] }] }
  - id: fxi7to6p
    front: Bolkar Dağları, Aladağlar ve Tahtalı Dağları Torosların hangi kesimindedir?
    back: Orta Toroslar
    explanation: Çukurova’yı kuzeyden kuşatan bu sıralar Akdeniz ile İç Anadolu’yu ayırır.
    trueStatement: Bolkarlar ve Aladağlar Orta Toroslarda yer alır.
    falseStatement: Bolkarlar ve Aladağlar Batı Toroslarda yer alır.
    visual: { kind: map, markers: [{ label: Bolkarlar, lat: 37.39, lon: 34.62, shape: peak }, { label: Aladağlar, lat: 37.83, lon: 35.15, shape: peak }, { label: Tahtalı, lat: 38.4, lon: 36.3, shape: peak }] }
  - id: fc2vehnn
    front: Erzincan ile Tunceli arasında uzanan kalkerli kıvrım dağları hangileridir?
    back: Munzur (Mercan) Dağları
    explanation: Yukarı Fırat’taki bu sıra Toros sistemine bağlıdır; doruklarında buzul gölleri vardır.
    trueStatement: Erzincan ile Tunceli arasında Munzur Dağları uzanır.
    falseStatement: Erzincan ile Tunceli arasında Geyik Dağları uzanır.
    visual: { kind: map, provinces: [Erzincan, Tunceli], paths: [{ label: Munzur Dağları, style: range, points: [[39.35, 38.7], [39.48, 39.2], [39.55, 39.65]] }] }
  - id: la652e0n
    front: Doğu Anadolu’yu Güneydoğu Anadolu’nun düzlüklerinden bir yay gibi ayıran sıradağ hangisidir?
    back: Güneydoğu Toroslar
    explanation: Arabistan levhasının çarpışma kuşağında yükselir ve Hakkâri’ye kadar uzanır.
    trueStatement: Diyarbakır Havzası’nı kuzeyden Güneydoğu Toroslar çevreler.
    falseStatement: Diyarbakır Havzası’nı kuzeyden Allahuekber Dağları çevreler.
    visual: { kind: map, paths: [{ label: Güneydoğu Toroslar, style: range, points: [[37.8, 37.2], [38.15, 38.5], [38.5, 39.8], [38.55, 41.2], [38.1, 42.6], [37.5, 44.0]] }] }
  - id: d75q8knj
    front: Akşehir ve Eber göllerinin güneybatısında uzanan dağ sırası hangisidir?
    back: Sultan Dağları
    explanation: Batı Torosların iç koludur; Göller Yöresi’ni İç Anadolu düzlüklerinden ayırır.
    trueStatement: Akşehir’in gerisinde Sultan Dağları yükselir.
    falseStatement: Akşehir’in gerisinde Mescit Dağları yükselir.
    visual: { kind: map, paths: [{ label: Sultan Dağları, style: range, points: [[38.55, 31.0], [38.3, 31.35], [37.95, 31.75]] }] }
  - id: fqjygc55
    front: İzmit Körfezi ile İznik Gölü arasında uzanan dağ sırası hangisidir?
    back: Samanlı Dağları
    explanation: Kuzey Anadolu Fayı’nın kolları arasında yükselir ve Armutlu Yarımadası’na uzanır.
    trueStatement: İzmit Körfezi’nin güneyinde Samanlı Dağları uzanır.
    falseStatement: İzmit Körfezi’nin güneyinde Koru Dağı uzanır.
    visual: { kind: map, paths: [{ label: Samanlı Dağları, style: range, points: [[40.55, 28.9], [40.57, 29.6], [40.62, 30.2]] }] }
  - id: igippuhy
    front: Balıkesir–Çanakkale sınırında, Edremit Körfezi’nin kuzeyinde yükselen dağ hangisidir?
    back: Kaz Dağı
    explanation: Antik adı İda’dır; körfezin güneydoğusunda ise Madra Dağı yer alır.
    trueStatement: Edremit Körfezi’nin kuzeyinde Kaz Dağı yükselir.
    falseStatement: Edremit Körfezi’nin kuzeyinde Honaz Dağı yükselir.
    visual: { kind: map, markers: [{ label: Kaz Dağı, lat: 39.7, lon: 26.85, shape: peak }] }
  - id: tmday3op
    front: Artvin ile Ardahan arasında uzanıp Karadeniz’i Doğu Anadolu’dan ayıran dağ sırası hangisidir?
    back: Yalnızçam Dağları
    explanation: Çoruh Vadisi’nin güneyindeki iç sıraya aittir; Kaçkarlar ise kıyı sırasındadır.
    trueStatement: Artvin ile Ardahan arasında Yalnızçam Dağları uzanır.
    falseStatement: Artvin ile Ardahan arasında Canik Dağları uzanır.
    visual: { kind: map, provinces: [Artvin, Ardahan], paths: [{ label: Yalnızçam Dağları, style: range, points: [[40.85, 42.05], [41.1, 42.35], [41.4, 42.6]] }] }
  - id: mije06n2
    front: Eskişehir’in kuzeyinde, Sakarya ile Porsuk vadileri arasında uzanan dağlar hangileridir?
    back: Sündiken Dağları
    explanation: İç Anadolu’nun volkanik olmayan dağlarındandır; Sivrihisar ve Elmadağ da bu gruptadır.
    trueStatement: Sündiken Dağları Eskişehir’in kuzeyinde uzanır.
    falseStatement: Sündiken Dağları Erzurum’un kuzeyinde uzanır.
    visual: { kind: map, provinces: [Eskişehir], paths: [{ label: Sündiken Dağları, style: range, points: [[39.95, 30.5], [39.97, 31.1], [39.9, 31.6]] }] }
  - id: xb8308zk
    front: Akarsularla derin biçimde yarılmış, çevresine göre yüksekte kalan düzlüklere ne denir?
    back: Plato
    explanation: Ovadan farkı deniz seviyesinden yüksekliği değil, akarsuların derine gömülmüş olmasıdır.
    trueStatement: Akarsularla derince yarılmış düzlüklere plato denir.
    falseStatement: Akarsularla derince yarılmış düzlüklere ova denir.
    visual: { kind: figure, description: Ortasından derin bir vadiyle yarılmış yüksek düzlük, points: [{ name: _A, x: 0, y: 0 }, { name: _B, x: 0, y: 3 }, { name: _C, x: 4, y: 3 }, { name: _D, x: 5, y: 0.7 }, { name: _E, x: 6, y: 3 }, { name: _F, x: 10, y: 3 }, { name: _G, x: 10, y: 0 }], polygons: [[_A, _B, _C, _D, _E, _F, _G]], segments: [{ start: _B, end: _C, label: Plato, highlighted: true }, { start: _E, end: _F, label: Plato, highlighted: true }] }
  - id: oc63a06o
    front: Teke ve Taşeli platoları oluşum bakımından hangi türdendir?
    back: Karstik plato
    explanation: Kalker arazi suyu derine sızdırır; yüzey taşlık, tarım alanı dar ve nüfus seyrektir.
    trueStatement: Teke ve Taşeli karstik platolardır.
    falseStatement: Teke ve Taşeli volkanik platolardır.
    visual: { shared: plateauTypes, highlight: [Karstik] }
  - id: kfqyy6gk
    front: Erzurum-Kars ve Ardahan platolarının yüzeyini hangi malzeme örter?
    back: Lavlar (volkanik örtü)
    explanation: Akıcı lavlar eski engebeleri doldurmuş, akarsular da bu yüksek düzlüğü yarmıştır.
    trueStatement: Erzurum-Kars Platosu bir lav platosudur.
    falseStatement: Erzurum-Kars Platosu bir karst platosudur.
    visual: { kind: map, provinces: [Erzurum, Kars, Ardahan], caption: Lav örtüsüyle kaplı yüksek platolar }
  - id: gt6438ul
    front: Türkiye’nin en alçak, sanayisi ise en gelişmiş platosu hangisidir?
    back: Çatalca-Kocaeli Platosu
    explanation: İstanbul Boğazı’nın iki yanında uzanan eski bir aşınım düzlüğüdür.
    trueStatement: Türkiye’nin en alçak platosu Çatalca-Kocaeli’dir.
    falseStatement: Türkiye’nin en alçak platosu Uzunyayla’dır.
    visual: { kind: map, provinces: [İstanbul, Kocaeli], caption: Çatalca-Kocaeli Platosu }
  - id: i0rjjz4k
    front: Haymana ve Cihanbeyli gibi tortul katmanları kıvrılmadan kalmış platolar hangi türe girer?
    back: Yatay duruşlu (tabaka düzlüğü) plato
    explanation: Eski göl tabanlarında biriken katmanlar toptan yükselip akarsularla yarılmıştır.
    trueStatement: Haymana ve Cihanbeyli yatay duruşlu platolardır.
    falseStatement: Haymana ve Cihanbeyli lav örtüsü platolarıdır.
    visual: { shared: plateauTypes, highlight: [Yatay duruşlu] }
  - id: ypdcqfze
    front: Platoların en geniş yer kapladığı coğrafi bölge hangisidir?
    back: İç Anadolu
    explanation: Bölgenin geniş düzlükleri tahıl tarımına ve koyun yetiştiriciliğine elverişlidir.
    trueStatement: Platolar en geniş alanı İç Anadolu’da kaplar.
    falseStatement: Platolar en geniş alanı Karadeniz’de kaplar.
    visual: { kind: map, markers: [{ label: Haymana, lat: 39.43, lon: 32.5 }, { label: Obruk, lat: 38.1, lon: 33.3 }, { label: Bozok, lat: 39.7, lon: 35.0 }, { label: Uzunyayla, lat: 38.95, lon: 36.8 }] }
  - id: lsqop24l
    front: Kızılırmak yayının içinde, Yozgat çevresinde uzanan plato hangisidir?
    back: Bozok Platosu
    explanation: Adı Yozgat’ın eski adıyla aynıdır; tahıl ve baklagil tarımı yaygındır.
    trueStatement: Yozgat çevresinde Bozok Platosu uzanır.
    falseStatement: Yozgat çevresinde Yazılıkaya Platosu uzanır.
    visual: { kind: map, provinces: [Yozgat], markers: [{ label: Bozok Platosu, lat: 39.7, lon: 35.0 }] }
  - id: wqbyug7g
    front: Sivas ile Kayseri arasında yer alan, İç Anadolu’nun en yüksek platosu hangisidir?
    back: Uzunyayla
    explanation: Yukarı Kızılırmak Bölümü’ndedir; kışlar sert geçer ve geniş otlaklar bulunur.
    trueStatement: Sivas ile Kayseri arasında Uzunyayla Platosu bulunur.
    falseStatement: Sivas ile Kayseri arasında Cihanbeyli Platosu bulunur.
    visual: { kind: map, provinces: [Sivas, Kayseri], markers: [{ label: Uzunyayla, lat: 38.95, lon: 36.8 }] }
  - id: dir3ge0q
    front: Ankara’nın güneybatısında uzanan, tiftik keçisiyle tanınan plato hangisidir?
    back: Haymana Platosu
    explanation: Yukarı Sakarya Bölümü’ndedir; güneyde Cihanbeyli Platosu’yla devam eder.
    trueStatement: Haymana Platosu Ankara ilindedir.
    falseStatement: Haymana Platosu Sivas ilindedir.
    visual: { kind: map, provinces: [Ankara], markers: [{ label: Haymana, lat: 39.43, lon: 32.5 }] }
  - id: w58shohv
    front: Tuz Gölü’nün batısında, Konya’nın kuzeyinde uzanan tahıl platosu hangisidir?
    back: Cihanbeyli Platosu
    explanation: Gölün güneyinde Obruk Platosu vardır; ikisi de az yağış alan geniş düzlüklerdir.
    trueStatement: Tuz Gölü’nün batısında Cihanbeyli Platosu uzanır.
    falseStatement: Tuz Gölü’nün batısında Bozok Platosu uzanır.
    visual: { kind: map, markers: [{ label: Cihanbeyli, lat: 38.66, lon: 32.7 }, { label: Tuz Gölü, lat: 38.8, lon: 33.4, shape: lake }] }
  - id: vl0xl032
    front: Konya Ovası ile Tuz Gölü arasındaki, adını derin çökme çukurlarından alan plato hangisidir?
    back: Obruk Platosu
    explanation: Gölsel kireç taşları çözündükçe yer altı boşluklarının tavanı çöker.
    trueStatement: Konya Ovası ile Tuz Gölü arasında Obruk Platosu yer alır.
    falseStatement: Konya Ovası ile Tuz Gölü arasında Teke Platosu yer alır.
    visual: { kind: map, markers: [{ label: Obruk Platosu, lat: 38.1, lon: 33.3 }, { label: Tuz Gölü, lat: 38.8, lon: 33.4, shape: lake }] }
  - id: xz2y894o
    front: Antalya Körfezi ile Mersin arasında, Göksu’nun derin vadilerle yardığı plato hangisidir?
    back: Taşeli Platosu
    explanation: Anamur, Ermenek ve Mut çevresini kaplar; körfezin batısındaki plato ise Teke’dir.
    trueStatement: Göksu Nehri Taşeli Platosu’nu yarar.
    falseStatement: Göksu Nehri Teke Platosu’nu yarar.
    visual: { kind: map, markers: [{ label: Taşeli, lat: 36.5, lon: 32.9 }, { label: Teke, lat: 36.7, lon: 29.7 }] }
  - id: pclmkhwp
    front: Eskişehir ile Afyonkarahisar arasında, Frig anıtlarının bulunduğu plato hangisidir?
    back: Yazılıkaya Platosu
    explanation: Kolay işlenen tüfler, Friglerin kaya anıtları oymasına olanak vermiştir.
    trueStatement: Eskişehir ile Afyonkarahisar arasında Yazılıkaya Platosu bulunur.
    falseStatement: Eskişehir ile Afyonkarahisar arasında Perşembe Platosu bulunur.
    visual: { kind: map, provinces: [Eskişehir, Afyonkarahisar], markers: [{ label: Yazılıkaya, lat: 39.2, lon: 30.71 }] }
  - id: ogigw5z7
    front: Ordu’nun Aybastı ilçesinde, menderesleriyle tanınan plato hangisidir?
    back: Perşembe Platosu (Yaylası)
    explanation: Karadeniz’deki az sayıda platodan biridir; yaylacılık ve turizm için kullanılır.
    trueStatement: Perşembe Platosu Karadeniz Bölgesi’ndedir.
    falseStatement: Perşembe Platosu Akdeniz Bölgesi’ndedir.
    visual: { kind: map, provinces: [Ordu], markers: [{ label: Perşembe Platosu, lat: 40.63, lon: 37.3 }] }
  - id: w5r56530
    front: Gaziantep ve Şanlıurfa platolarını birbirinden hangi akarsuyun vadisi ayırır?
    back: Fırat
    explanation: Bu nehir yatay duruşlu kalker katmanlarına gömülerek Birecik’ten Suriye’ye iner.
    trueStatement: Gaziantep ve Şanlıurfa platolarını Fırat ayırır.
    falseStatement: Gaziantep ve Şanlıurfa platolarını Dicle ayırır.
    visual: { kind: map, provinces: [Gaziantep, Şanlıurfa], paths: [{ label: Fırat, style: river, points: [[37.9, 39.0], [37.48, 38.32], [37.3, 37.85], [37.03, 37.98], [36.83, 38.02]] }] }
  - id: zf88qhot
    front: Türkiye’nin en büyük delta ovası hangisidir?
    back: Çukurova
    explanation: Seyhan ve Ceyhan’ın taşıdığı alüvyonlarla oluşmuştur; yılda birden çok ürün alınır.
    trueStatement: Türkiye’nin en büyük delta ovası Çukurova’dır.
    falseStatement: Türkiye’nin en büyük delta ovası Bafra’dır.
    visual: { kind: map, provinces: [Adana], markers: [{ label: Çukurova, lat: 36.8, lon: 35.3 }] }
  - id: f2edtzi6
    front: Bafra Ovası’nı hangi akarsu oluşturmuştur?
    back: Kızılırmak
    explanation: Samsun’un batısındaki bu delta, İç Anadolu’dan taşınan alüvyonlarla büyümüştür.
    trueStatement: Bafra Ovası Kızılırmak’ın deltasıdır.
    falseStatement: Bafra Ovası Yeşilırmak’ın deltasıdır.
    visual: { kind: map, markers: [{ label: Bafra, lat: 41.62, lon: 35.93 }], paths: [{ label: Kızılırmak, style: river, points: [[39.8, 38.3], [39.7, 37.0], [38.72, 34.85], [39.2, 33.5], [39.9, 33.45], [40.5, 34.3], [41.1, 34.5], [41.4, 35.6], [41.73, 35.95]] }] }
  - id: dggt69yd
    front: Yeşilırmak’ın Karadeniz kıyısında oluşturduğu delta ovası hangisidir?
    back: Çarşamba Ovası
    explanation: Samsun’un doğusundadır; ildeki öteki büyük delta kentin batısında kalır.
    trueStatement: Yeşilırmak’ın deltası Çarşamba Ovası’dır.
    falseStatement: Yeşilırmak’ın deltası Menemen Ovası’dır.
    visual: { kind: map, markers: [{ label: Çarşamba, lat: 41.25, lon: 36.72 }], paths: [{ label: Yeşilırmak, style: river, points: [[40.2, 37.6], [40.33, 36.55], [40.39, 36.08], [40.65, 35.83], [40.76, 36.5], [41.38, 36.66]] }] }
  - id: i6olx5ez
    front: Göksu Nehri’nin Akdeniz’e döküldüğü yerde hangi delta ovası oluşmuştur?
    back: Silifke Ovası
    explanation: Mersin’in batısındaki bu delta, lagünleriyle önemli bir kuş alanıdır.
    trueStatement: Silifke Ovası’nı Göksu oluşturmuştur.
    falseStatement: Silifke Ovası’nı Ceyhan oluşturmuştur.
    visual: { kind: map, markers: [{ label: Silifke, lat: 36.33, lon: 34.0 }], paths: [{ label: Göksu, style: river, points: [[37.05, 32.4], [37.0, 33.0], [36.6, 33.4], [36.3, 34.04]] }] }
  - id: w1s4dmux
    front: İzmir’in kuzeyindeki Menemen Deltası hangi akarsuyun eseridir?
    back: Gediz
    explanation: Körfezi doldurmaması için nehrin ağzı XIX. yüzyılda kuzeye çevrilmiştir.
    trueStatement: Menemen Deltası’nı Gediz oluşturmuştur.
    falseStatement: Menemen Deltası’nı Büyük Menderes oluşturmuştur.
    visual: { kind: map, markers: [{ label: Menemen, lat: 38.58, lon: 26.95 }], paths: [{ label: Gediz, style: river, points: [[39.0, 29.5], [38.65, 28.8], [38.53, 28.1], [38.65, 27.4], [38.59, 26.82]] }] }
  - id: hs5v7kp1
    front: Milet’i denizden uzaklaştıran Balat Deltası’nı hangi akarsu oluşturmuştur?
    back: Büyük Menderes
    explanation: Alüvyonlar eski Latmos Körfezi’ni doldurmuş, liman kenti karada kalmıştır.
    trueStatement: Balat Deltası Büyük Menderes’in ağzındadır.
    falseStatement: Balat Deltası Bakırçay’ın ağzındadır.
    visual: { kind: map, markers: [{ label: Balat, lat: 37.52, lon: 27.27 }], paths: [{ label: Büyük Menderes, style: river, points: [[38.07, 30.17], [38.2, 29.4], [37.95, 28.9], [37.8, 27.8], [37.54, 27.17]] }] }
  - id: w09a8p36
    front: Efes’in liman özelliğini yitirmesine hangi akarsuyun oluşturduğu delta yol açmıştır?
    back: Küçük Menderes
    explanation: Selçuk Ovası büyüdükçe kıyı batıya ilerlemiş, antik kent içeride kalmıştır.
    trueStatement: Efes Limanı’nı Küçük Menderes’in alüvyonları doldurmuştur.
    falseStatement: Efes Limanı’nı Gediz’in alüvyonları doldurmuştur.
    visual: { kind: map, markers: [{ label: Efes, lat: 37.94, lon: 27.34 }], paths: [{ label: Küçük Menderes, style: river, points: [[38.2, 28.25], [38.15, 27.7], [38.1, 27.4], [37.96, 27.27]] }] }
  - id: s62rvxbu
    front: Bergama’dan geçip Çandarlı Körfezi’nde delta oluşturan akarsu hangisidir?
    back: Bakırçay
    explanation: Madra ile Yunt dağları arasındaki grabeni izler; deltası Dikili Deltası diye de anılır.
    trueStatement: Çandarlı Körfezi’ndeki deltayı Bakırçay oluşturmuştur.
    falseStatement: Çandarlı Körfezi’ndeki deltayı Dalaman Çayı oluşturmuştur.
    visual: { kind: map, paths: [{ label: Bakırçay, style: river, points: [[39.15, 27.85], [39.2, 27.55], [39.07, 27.2], [38.93, 26.97]] }] }
  - id: gfbj53v2
    front: Türkiye’nin iç kesimlerindeki ovaların çoğu oluşum bakımından hangi türdendir?
    back: Tektonik (çöküntü) ova
    explanation: Faylar boyunca çöken alanlar alüvyonla dolmuştur; bu yüzden ovalar deprem kuşaklarını izler.
    trueStatement: Türkiye’deki iç ovaların çoğu tektonik kökenlidir.
    falseStatement: Türkiye’deki iç ovaların çoğu karstik kökenlidir.
    visual: { kind: steps, steps: [Arazi faylar boyunca çöker, Akarsular çukuru alüvyonla doldurur, Tektonik ova oluşur], highlight: [Tektonik ova oluşur] }
  - id: i500jqfp
    front: Düzce, Bolu, Erbaa, Niksar ve Erzincan ovaları hangi fay kuşağı boyunca sıralanır?
    back: Kuzey Anadolu Fayı
    explanation: Fayın kolları arasında çöken havzalar verimli ama deprem tehlikesi yüksek düzlüklerdir.
    trueStatement: Erbaa ve Niksar ovaları Kuzey Anadolu Fayı üzerindedir.
    falseStatement: Erbaa ve Niksar ovaları Doğu Anadolu Fayı üzerindedir.
    visual: { kind: map, markers: [{ label: Düzce, lat: 40.84, lon: 31.16 }, { label: Niksar, lat: 40.59, lon: 36.95 }, { label: Erzincan, lat: 39.75, lon: 39.49 }], paths: [{ label: KAF, style: route, points: [[40.7, 29.9], [40.75, 31.6], [41.05, 34.0], [40.65, 36.7], [39.75, 39.5], [39.3, 41.0]] }] }
  - id: ydxtqc90
    front: Elmalı, Kestel, Korkuteli ve Acıpayam ovaları oluşum bakımından hangi gruba örnek verilir?
    back: Karstik ovalar
    explanation: Batı Toroslarda kalkerin çözünmesiyle genişleyen bu düzlükler yörenin başlıca tarım alanıdır.
    trueStatement: Elmalı ve Kestel karstik ovalardır.
    falseStatement: Elmalı ve Kestel delta ovalarıdır.
    visual: { kind: map, markers: [{ label: Elmalı, lat: 36.7, lon: 29.9 }, { label: Kestel, lat: 37.42, lon: 30.4 }, { label: Acıpayam, lat: 37.43, lon: 29.35 }] }
  - id: rwdyhzd7
    front: Eski bir göl tabanında yer alan, Türkiye’nin en geniş iç ovası hangisidir?
    back: Konya Ovası
    explanation: Buzul çağında burayı kaplayan sığ göl çekilince geniş bir düzlük kalmıştır.
    trueStatement: Türkiye’nin en geniş iç ovası Konya Ovası’dır.
    falseStatement: Türkiye’nin en geniş iç ovası Muş Ovası’dır.
    visual: { kind: map, provinces: [Konya], markers: [{ label: Konya Ovası, lat: 37.75, lon: 32.9 }] }
  - id: u2ovj4hs
    front: Hatay’da Asi Nehri’nin geçtiği çöküntü ovası hangisidir?
    back: Amik Ovası
    explanation: Kıyıya yakın olsa da delta değildir; Ölü Deniz fay kuşağında yer alır.
    trueStatement: Amik Ovası tektonik bir ovadır.
    falseStatement: Amik Ovası bir delta ovasıdır.
    visual: { kind: map, provinces: [Hatay], markers: [{ label: Amik Ovası, lat: 36.33, lon: 36.35 }] }
  - id: wadcfqmg
    front: Şanlıurfa’nın güneyinde uzanan ve Altınbaşak adıyla da bilinen ova hangisidir?
    back: Harran Ovası
    explanation: Fırat’ın suyu tünellerle getirilince ovada sulu tarım yaygınlaşmıştır.
    trueStatement: Harran Ovası Şanlıurfa’dadır.
    falseStatement: Harran Ovası Malatya’dadır.
    visual: { kind: map, provinces: [Şanlıurfa], markers: [{ label: Harran Ovası, lat: 36.87, lon: 39.0 }] }
  - id: xjdd7ju1
    front: Doğu Anadolu’da Aras boyunda uzanan, çevresine göre alçak olduğu için ılık kalan ova hangisidir?
    back: Iğdır Ovası
    explanation: Yaklaşık 850 m yükseltidedir; hemen yanında Ağrı Dağı yükselir.
    trueStatement: Iğdır Ovası çevresine göre alçak ve ılıktır.
    falseStatement: Erzurum Ovası Doğu Anadolu’nun en alçak ve ılık ovasıdır.
    visual: { kind: map, provinces: [Iğdır], paths: [{ label: Aras, style: river, points: [[39.4, 41.4], [40.03, 42.17], [40.15, 43.1], [40.03, 44.3], [39.65, 44.8]] }] }
  - id: zoaq41on
    front: Hakkâri’de yaklaşık 1.900 m yükseltide bulunan, Gever adıyla da bilinen ova hangisidir?
    back: Yüksekova
    explanation: Bir düzlük, akarsularla derin yarılmadığı sürece ne kadar yukarıda olursa olsun ova sayılır.
    trueStatement: Yüksekova, Hakkâri’de tektonik bir ovadır.
    falseStatement: Yüksekova, Hakkâri’de karstik bir platodur.
    visual: { kind: map, provinces: [Hakkâri], markers: [{ label: Yüksekova, lat: 37.55, lon: 44.25 }] }
  - id: j6oskbdu
    front: Trakya’nın iç kesiminde, Yıldız Dağları’nın güneyinde uzanan alçak tarım havzası hangisidir?
    back: Ergene Havzası
    explanation: Çökme alanında kalın tortullar birikmiştir; düz arazi makineli tarıma elverişlidir.
    trueStatement: Ergene Havzası Trakya’nın iç kesimindedir.
    falseStatement: Ergene Havzası Güney Marmara’nın iç kesimindedir.
    visual: { kind: map, provinces: [Edirne, Kırklareli, Tekirdağ], markers: [{ label: Ergene Havzası, lat: 41.3, lon: 27.1 }] }
  - id: ycg3ltge
    front: Bursa, İnegöl, Karacabey ve Balıkesir ovaları hangi coğrafi bölümde toplanır?
    back: Güney Marmara
    explanation: Bu çöküntü ovaları sebze ve meyve üretimiyle gıda sanayisini besler.
    trueStatement: İnegöl ve Karacabey ovaları Güney Marmara’dadır.
    falseStatement: İnegöl ve Karacabey ovaları Orta Karadeniz’dedir.
    visual: { kind: map, markers: [{ label: İnegöl, lat: 40.08, lon: 29.51 }, { label: Karacabey, lat: 40.21, lon: 28.36 }, { label: Balıkesir, lat: 39.62, lon: 27.95 }] }
  - id: wacyp6p3
    front: Erzurum’un doğusunda, Aras’ın yukarı havzasında yer alan çöküntü ovası hangisidir?
    back: Pasinler Ovası
    explanation: Deveboynu eşiğiyle Erzurum Ovası’ndan ayrılır; suları Hazar Denizi’ne gider.
    trueStatement: Pasinler Ovası Erzurum ilindedir.
    falseStatement: Pasinler Ovası Kayseri ilindedir.
    visual: { kind: map, provinces: [Erzurum], markers: [{ label: Pasinler, lat: 39.98, lon: 41.68 }] }
  - id: sur6k2lu
    front: Kahramanmaraş’ın kuzeyinde, Ceyhan’ın doğduğu ve linyitiyle tanınan ova hangisidir?
    back: Elbistan Ovası
    explanation: Dağlarla çevrili bu çöküntü alanı Doğu Anadolu’nun Yukarı Fırat Bölümü’nde sayılır.
    trueStatement: Ceyhan Nehri Elbistan Ovası çevresinden doğar.
    falseStatement: Ceyhan Nehri Muş Ovası çevresinden doğar.
    visual: { kind: map, provinces: [Kahramanmaraş], markers: [{ label: Elbistan Ovası, lat: 38.25, lon: 37.15 }] }
  - id: ha672vz8
    front: Ege Denizi’nin yerinde bulunan ve çökerek sular altında kalan eski karaya ne ad verilir?
    back: Egeid karası
    explanation: Bugünkü Ege adaları, bu karanın su üstünde kalan yüksek kesimleridir.
    trueStatement: Ege Denizi, Egeid karasının çökmesiyle oluşmuştur.
    falseStatement: Ege Denizi, Gondvana karasının yükselmesiyle oluşmuştur.
    visual: { kind: steps, steps: [Egeid karası kırılıp çöker, Akdeniz’in suları çukuru doldurur, Yüksek yerler ada olarak kalır], highlight: [Egeid karası kırılıp çöker] }
  - id: cz6wbvgq
    front: Karanın alçalması sonucunda denizin karaya doğru ilerlemesine ne denir?
    back: Transgresyon
    explanation: Kara yükselince deniz çekilir; bu ters harekete regresyon denir.
    trueStatement: Denizin karaya doğru ilerlemesine transgresyon denir.
    falseStatement: Denizin karaya doğru ilerlemesine regresyon denir.
    visual: { kind: comparison, columns: [{ title: Transgresyon, items: [Kara alçalır, Deniz ilerler] }, { title: Regresyon, items: [Kara yükselir, Deniz çekilir] }], highlight: [Transgresyon] }
  - id: eajxujhe
    front: Çukurova ve Ergene’nin biriken tortulların ağırlığıyla yavaşça çökmesi hangi iç kuvvete örnektir?
    back: Epirojenez
    explanation: Yükü artan kabuk geniş alanda alçalır; aşınıp hafifleyen dağlık alanlar ise yükselir.
    trueStatement: Çukurova ve Ergene epirojenik çökme alanlarıdır.
    falseStatement: Çukurova ve Ergene epirojenik yükselme alanlarıdır.
    visual: { kind: map, markers: [{ label: Ergene, lat: 41.3, lon: 27.1 }, { label: Çukurova, lat: 36.8, lon: 35.3 }], caption: Tortul yüküyle çöken alanlar }
  - id: tp61t9i9
    front: Kalkerin yüksek sıcaklık ve basınç altında başkalaşmasıyla hangi kayaç oluşur?
    back: Mermer
    explanation: Başkalaşımda kayaç erimeden yeniden kristalleşir; granit de bu yolla gnaysa dönüşür.
    trueStatement: Kalker başkalaşınca mermere dönüşür.
    falseStatement: Kalker başkalaşınca gnaysa dönüşür.
    visual: { kind: table, headers: [Ana kayaç, Başkalaşınca], rows: [[Kalker, Mermer], [Granit, Gnays], [Kum taşı, Kuvarsit]], highlight: [Kalker] }
  - id: xy8lhdxn
    front: Magmanın derinde yavaş soğumasıyla oluşan iri kristalli granit hangi kayaç grubundadır?
    back: İç püskürük (derinlik) kayaçlar
    explanation: Yavaş soğuma kristallerin büyümesini sağlar; Kozak ve Kapıdağ’da yaygındır.
    trueStatement: Granit iç püskürük bir kayaçtır.
    falseStatement: Granit organik tortul bir kayaçtır.
    visual: { shared: rocks, highlight: [İç püskürük] }
  - id: lljtrkej
    front: Diyarbakır surlarında kullanılan, Karacadağ lavlarından oluşmuş koyu renkli kayaç hangisidir?
    back: Bazalt
    explanation: Yüzeyde hızla soğuduğu için ince kristalli bir dış püskürük kayaçtır.
    trueStatement: Diyarbakır surlarının koyu renkli taşı bazalttır.
    falseStatement: Diyarbakır surlarının koyu renkli taşı travertendir.
    visual: { shared: rocks, highlight: [Dış püskürük] }
  - id: ulsb5il5
    front: Suda çözünmüş maddelerin çökelmesiyle oluşan jips ve kaya tuzu hangi kayaç grubuna girer?
    back: Kimyasal tortul kayaçlar
    explanation: Sığ göl ve denizlerde su buharlaşınca içindeki tuzlar tabanda katmanlar hâlinde birikir.
    trueStatement: Jips ve kaya tuzu kimyasal tortul kayaçlardır.
    falseStatement: Jips ve kaya tuzu dış püskürük kayaçlardır.
    visual: { shared: rocks, highlight: [Kimyasal tortul] }
  - id: y6jpyy56
    front: Granitin çatlaklar boyunca ayrışmasıyla oluşan, üst üste yığılmış görünen yuvarlak bloklara ne denir?
    back: Tor topoğrafyası
    explanation: Bergama’nın Kozak yöresinde tipik örnekleri görülür; peribacaları ise tüflerde gelişir.
    trueStatement: Tor topoğrafyası granit arazilerde gelişir.
    falseStatement: Tor topoğrafyası alüvyal arazilerde gelişir.
    visual: { kind: table, headers: [Kayaç, Tipik şekil], rows: [[Granit, Tor], [Tüf, Peribacası], [Kalker, Lapya ve dolin], [Bazalt, Sütunlar]], highlight: [Granit] }
  - id: peao245u
    front: Lav ve küllerin üst üste birikmesiyle oluşan Ağrı ve Erciyes gibi yüksek koniler hangi volkan tipidir?
    back: Tabakalı volkan (stratovolkan)
    explanation: Patlamalı ve sakin püskürmeler birbirini izler; kalkan volkanlar ise yayvan olur.
    trueStatement: Ağrı ve Erciyes tabakalı volkanlardır.
    falseStatement: Ağrı ve Erciyes kalkan volkanlardır.
    visual: { kind: table, headers: [Volkan tipi, Örnek], rows: [[Tabakalı, 'Ağrı, Erciyes'], [Kalkan, Karacadağ (Güneydoğu)], [Cüruf konisi, Kula]], highlight: [Tabakalı] }
  - id: wgbl2rn2
    front: Volkanik arazilerde tarımın gelişmesini sağlayan temel toprak özelliği nedir?
    back: Mineralce zengin olması
    explanation: Lav ve tüfler ayrıştıkça bitki besinleri açığa çıkar; Nevşehir’de bağ ve patates yaygındır.
    trueStatement: Volkanik topraklar mineralce zengin olduğu için verimlidir.
    falseStatement: Volkanik topraklar tuzca zengin olduğu için verimlidir.
    visual: { kind: steps, steps: [Lav ve tüfler birikir, Ayrışmayla mineraller açığa çıkar, Verimli toprak oluşur], highlight: [Ayrışmayla mineraller açığa çıkar] }
  - id: oxvafq8a
    front: Van–Ağrı sınırında, Çaldıran ile Doğubayazıt arasında yükselen yayvan volkan hangisidir?
    back: Tendürek Dağı
    explanation: Akıcı lavları geniş alana yayılmıştır; kraterinden bugün de sıcak gaz ve buhar çıkar.
    trueStatement: Çaldıran ile Doğubayazıt arasında Tendürek volkanı yükselir.
    falseStatement: Çaldıran ile Doğubayazıt arasında Melendiz volkanı yükselir.
    visual: { kind: map, provinces: [Van, Ağrı], markers: [{ label: Tendürek, lat: 39.36, lon: 43.87, shape: peak }] }
  - id: hud7h3n1
    front: Denizli’de yükselen, Ege Bölgesi’nin en yüksek dağı hangisidir?
    back: Honaz Dağı
    explanation: Doruğu 2.500 metreyi aşar; Kıyı Ege’deki horstların hepsinden yüksektir.
    trueStatement: Honaz Dağı Denizli’de yükselir.
    falseStatement: Honaz Dağı Samsun’da yükselir.
    visual: { kind: map, provinces: [Denizli], markers: [{ label: Honaz Dağı, lat: 37.68, lon: 29.29, shape: peak }] }
  - id: c4qzuscx
    front: Akarsuların aşındırmasıyla deniz seviyesine yaklaşmış, hafif dalgalı düzlüklere ne denir?
    back: Peneplen (yontuk düz)
    explanation: Aşınımın son evresidir. Anadolu sonradan yükseldiği için eski aşınım düzlükleri yükseklerde kalmıştır.
    trueStatement: Aşınımın son evresinde oluşan hafif dalgalı düzlük peneplendir.
    falseStatement: Aşınımın son evresinde oluşan hafif dalgalı düzlük antiklinaldir.
    visual: { kind: steps, steps: [Dağlar uzun süre aşınır, Peneplen oluşur, Arazi toptan yükselir, Akarsular yarınca plato oluşur], highlight: [Peneplen oluşur] }
