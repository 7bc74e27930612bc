title: Bitki Örtüsü ve Topraklar
icon: evergreen-tree
levels: [P3, P93, P94]
sortIndex: 60
sharedVisuals:
  shrubs:
    kind: table
    headers: [Çalı topluluğu, Kökeni, Yayılışı]
    rows:
      - [Maki, Kızılçam tahribi, 'Akdeniz, Ege']
      - [Garig, Maki tahribi, Kurak ve taşlık kıyılar]
      - [Psödomaki, Nemli orman tahribi, Karadeniz kıyıları]
  grasses:
    kind: table
    headers: [Ot topluluğu, Ayırt edici özellik]
    rows:
      - [Bozkır, 'Baharda yeşerir, yazın kurur']
      - [Antropojen bozkır, Orman tahribiyle oluşur]
      - [Çayır, Yaz yağışlarıyla yeşil kalır]
      - [Alpin çayır, Orman sınırının üstündedir]
  belts:
    kind: steps
    steps: [Geniş yapraklı orman, Karışık orman, İğne yapraklı orman, Alpin çayır]
    caption: Doğu Karadeniz’de kıyıdan doruğa bitki kuşakları
  zonal:
    kind: table
    headers: [Zonal toprak, Ortam]
    rows:
      - [Terra rossa, 'Akdeniz iklimi, kalker']
      - [Kahverengi orman, Nemli ılıman orman]
      - [Podzol, 'Soğuk, nemli iğne yapraklı orman']
      - [Çernezyom, Yaz yağışlı çayır]
      - [Kahverengi bozkır, Yarı kurak iç kesim]
  azonal:
    kind: table
    headers: [Azonal toprak, Oluştuğu yer]
    rows:
      - [Alüvyal, Delta ve vadi tabanı]
      - [Kolüvyal, Dağ eteği]
      - [Litosol, Dik ve taşlı yamaç]
      - [Regosol, Volkan kumu ve gevşek depo]
  intrazonal:
    kind: table
    headers: [İntrazonal toprak, Belirleyici etken]
    rows:
      - [Halomorfik, Tuz birikimi]
      - [Hidromorfik, Yüksek taban suyu]
      - [Vertisol, Şişen killer]
      - [Rendzina, Yumuşak kireç taşı ve marn]
  horizons:
    kind: table
    headers: [Horizon, Özellik]
    rows:
      - [A, 'Humusça zengin, yıkanma katı']
      - [B, Birikme katı]
      - [C, Ayrışmış ana materyal]
      - [Ana kaya, Ayrışmamış kayaç]
  soilGroups:
    kind: hierarchy
    root: Topraklar
    children:
      - { label: Zonal, detail: İklim ve bitki örtüsü belirler }
      - { label: İntrazonal, detail: Ana kaya ve drenaj belirler }
      - { label: Azonal, detail: Katmanları gelişmemiştir }
cards:
  - id: w9gbqwgl
    front: Akdeniz ikliminde ormanların tahrip edildiği yerleri kaplayan, her dem yeşil boylu çalı topluluğu hangisidir?
    back: Maki
    explanation: Defne, mersin, zakkum, kocayemiş ve yabani zeytin başlıca türleridir.
    trueStatement: Defne ve kocayemiş maki türleridir.
    falseStatement: Ladin ve kayın maki türleridir.
    visual: { shared: shrubs, highlight: [Maki] }
  - id: uy87ca2e
    front: Makinin de tahrip edildiği taşlık yerlerde gelişen diz boyu, dikenli çalı topluluğuna ne denir?
    back: Garig (frigana)
    explanation: Abdestbozan, laden ve kekik gibi türler sığ ve kurak toprağa dayanır.
    trueStatement: Makinin tahribiyle garig oluşur.
    falseStatement: Makinin tahribiyle alpin çayır oluşur.
    visual: { kind: steps, steps: [Kızılçam ormanı, Maki, Garig], highlight: [Garig], caption: Tahribat arttıkça bitki boyu kısalır }
  - id: r7chbwoq
    front: Karadeniz kıyılarında orman tahribiyle gelişen, yaprak döken ve her dem yeşil türleri karışık çalılığa ne denir?
    back: Psödomaki (yalancı maki)
    explanation: Akdeniz kökenli çalılar burada kızılcık ve yabani fındık gibi nemcil türlerle bir aradadır.
    trueStatement: Psödomaki Karadeniz kıyılarında görülür.
    falseStatement: Psödomaki Tuz Gölü kıyılarında görülür.
    visual: { shared: shrubs, highlight: [Psödomaki] }
  - id: ck4cedcg
    front: Makinin üst sınırının Akdeniz’den Marmara’ya doğru alçalmasının temel nedeni nedir?
    back: Enlem (kuzeye doğru sıcaklığın azalması)
    explanation: Dona duyarlı çalılar kuzeyde yalnızca alçak ve ılık yamaçlarda tutunabilir.
    trueStatement: Maki üst sınırı Akdeniz’de Marmara’dakinden yüksektir.
    falseStatement: Maki üst sınırı Marmara’da Akdeniz’dekinden yüksektir.
    visual: { kind: table, headers: [Bölge, Yaklaşık üst sınır], rows: [[Marmara, 300–400 m], [Ege, 400–600 m], [Akdeniz, 700–900 m]], highlight: [Marmara], caption: Genel değerlerdir; yöreye ve bakıya göre değişir }
  - id: vjkhn6bh
    front: İlkbahar yağışlarıyla yeşerip yaz kuraklığıyla sararan ot topluluğuna ne denir?
    back: Bozkır (step)
    explanation: Geven, yavşan otu ve üzerlik başlıca türleridir; küçükbaş hayvancılığa uygundur.
    trueStatement: Geven ve yavşan otu bozkır bitkileridir.
    falseStatement: Zakkum ve defne bozkır bitkileridir.
    visual: { kind: map, provinces: [Konya, Aksaray, Karaman, Kırşehir, Ankara, Şanlıurfa], caption: Bozkırın yaygın olduğu illerden bazıları }
  - id: nr980l95
    front: İç kesimlerde ormanların insanlarca yok edildiği alanları kaplayan ot örtüsüne ne denir?
    back: Antropojen bozkır
    explanation: Arada kalan meşe ve karaçam kümeleri, bu alanların eskiden orman olduğunu gösterir.
    trueStatement: Antropojen bozkır orman tahribiyle oluşur.
    falseStatement: Antropojen bozkır bataklık kurutulmasıyla oluşur.
    visual: { shared: grasses, highlight: [Antropojen bozkır] }
  - id: jfweozgw
    front: Erzurum-Kars Platosu’nda yaz yağışları sayesinde gelişen gür doğal bitki örtüsü nedir?
    back: Çayır
    explanation: Uzun boylu otlar yaz boyunca yeşil kalır; bozkır ise yaz başında kurur.
    trueStatement: Erzurum-Kars Platosu’nda gür çayırlar yaygındır.
    falseStatement: Erzurum-Kars Platosu’nda gür makiler yaygındır.
    visual: { kind: map, provinces: [Erzurum, Kars, Ardahan] }
  - id: n3irnvmd
    front: Yüksek dağlarda ağaç sınırının üzerinde gelişen ot topluluğuna ne denir?
    back: Alpin (dağ) çayırı
    explanation: Sıcaklık ağaç için yetersizdir; kar kalkınca yeşeren otlar yayla olarak kullanılır.
    trueStatement: Alpin çayırlar orman sınırının üzerinde yer alır.
    falseStatement: Alpin çayırlar maki kuşağının altında yer alır.
    visual: { shared: belts, highlight: [Alpin çayır] }
  - id: v7szku0a
    front: Orman oranı en yüksek coğrafi bölgemiz hangisidir?
    back: Karadeniz
    explanation: Her mevsim yağış düştüğü için orman kıyıdan başlar ve kendini kolay yeniler.
    trueStatement: Orman bakımından en zengin bölge Karadeniz’dir.
    falseStatement: Orman bakımından en zengin bölge Doğu Anadolu’dur.
    visual: { kind: map, provinces: [Bolu, Karabük, Zonguldak, Bartın, Kastamonu, Sinop, Artvin], caption: Orman oranı yüksek Karadeniz illeri }
  - id: nl7zakco
    front: Ülke ormanları içindeki payı en düşük olan coğrafi bölge hangisidir?
    back: Güneydoğu Anadolu
    explanation: Şiddetli yaz kuraklığı ve eski tahribat yüzünden yükseklerde yalnızca seyrek meşelikler kalmıştır.
    trueStatement: Orman varlığı en az olan bölge Güneydoğu Anadolu’dur.
    falseStatement: Orman varlığı en az olan bölge Marmara’dır.
    visual: { kind: map, provinces: [Şanlıurfa, Gaziantep, Kilis, Mardin, Diyarbakır, Batman] }
  - id: v6bm6sxl
    front: Bir yamaçta geniş yapraklı ormandan iğne yapraklı ormana geçilmesinin temel nedeni nedir?
    back: Yükseldikçe sıcaklığın azalması
    explanation: İğne yapraklılar soğuğa ve kısa büyüme dönemine daha dayanıklıdır.
    trueStatement: Karadeniz’de iğne yapraklı kuşak, geniş yapraklı kuşağın üstündedir.
    falseStatement: Karadeniz’de geniş yapraklı kuşak, iğne yapraklı kuşağın üstündedir.
    visual: { shared: belts, highlight: [İğne yapraklı orman] }
  - id: hda75c7r
    front: İç Anadolu’da ormanın ancak belirli bir yükseltiden sonra başlamasını hangi iklim elemanı belirler?
    back: Yağış (nem)
    explanation: Ova tabanı ağaç için fazla kuraktır. Ormanın üst sınırını ise sıcaklık belirler.
    trueStatement: İç kesimlerde orman alt sınırını yağış belirler.
    falseStatement: İç kesimlerde orman alt sınırını hava basıncı belirler.
    visual: { kind: comparison, columns: [{ title: Orman alt sınırı, items: [Yağış belirler, Karadeniz’de deniz seviyesi] }, { title: Orman üst sınırı, items: [Sıcaklık belirler, Üstünde dağ çayırı] }], highlight: [Orman alt sınırı] }
  - id: m6xokgz1
    front: Orman üst sınırının Doğu Anadolu’da kıyı bölgelerinden daha yükseğe çıkmasının nedeni nedir?
    back: Karasallık (yazın fazla ısınma)
    explanation: Kuru ve açık havada yüksek yamaçlar yazın iyi ısınır; sarıçam 2.700 metreye yaklaşır.
    trueStatement: Orman üst sınırı Doğu Anadolu’da Marmara’dakinden yüksektir.
    falseStatement: Orman üst sınırı Marmara’da Doğu Anadolu’dakinden yüksektir.
    visual: { kind: steps, steps: [Nem ve bulutluluk azdır, Yüksek yamaçlar yazın iyi ısınır, Ağaçlar daha yukarıda yetişir], highlight: [Yüksek yamaçlar yazın iyi ısınır] }
  - id: jki5cbb2
    front: Akdeniz ve Ege’nin alçak kesimlerinde en geniş ormanları oluşturan iğne yapraklı ağaç hangisidir?
    back: Kızılçam
    explanation: Sıcağa ve yaz kuraklığına dayanır; reçineli olduğu için kolay tutuşur.
    trueStatement: Akdeniz kıyı kuşağının tipik orman ağacı kızılçamdır.
    falseStatement: Akdeniz kıyı kuşağının tipik orman ağacı sarıçamdır.
    visual: { kind: map, provinces: [İzmir, Aydın, Muğla, Antalya, Mersin, Adana], caption: Kızılçamın başlıca yayılış alanı }
  - id: m49xxeve
    front: Sarıkamış ve Ardahan çevresindeki soğuğa dayanıklı ormanları hangi ağaç oluşturur?
    back: Sarıçam
    explanation: Uzun ve karlı kışlara uyum sağlamıştır; çamlarımız içinde en yükseğe çıkan türdür.
    trueStatement: Sarıkamış ormanları sarıçamdan oluşur.
    falseStatement: Sarıkamış ormanları kızılçamdan oluşur.
    visual: { kind: map, provinces: [Kars, Ardahan], markers: [{ label: Sarıkamış, lat: 40.33, lon: 42.59 }] }
  - id: zvc5mury
    front: Türkiye’de doğal yayılışı Ordu’nun doğusundaki nemli yamaçlarda toplanan iğne yapraklı ağaç hangisidir?
    back: Doğu ladini
    explanation: Serin, sisli ve bol yağışlı ortam ister; yaz kuraklığına dayanamaz.
    trueStatement: Ladin ormanları Doğu Karadeniz’de yaygındır.
    falseStatement: Ladin ormanları Batı Toroslarda yaygındır.
    visual: { kind: map, provinces: [Giresun, Trabzon, Rize, Artvin] }
  - id: tyfd1omf
    front: Lübnan’ın simgesi olup en geniş doğal ormanlarını Toroslarda kuran ağaç hangisidir?
    back: Sedir (katran)
    explanation: Kızılçam kuşağının üzerinde yetişir; Elmalı çevresinde yaşlı ormanları vardır.
    trueStatement: Sedir ormanları Toroslarda yaygındır.
    falseStatement: Sedir ormanları Yıldız Dağları’nda yaygındır.
    visual: { kind: map, provinces: [Antalya, Mersin], markers: [{ label: Elmalı sedirleri, lat: 36.58, lon: 30.02 }] }
  - id: dnblns1n
    front: Karadeniz’in nemli kuzey yamaçlarında en yaygın olan, mobilyada kullanılan geniş yapraklı ağaç hangisidir?
    back: Kayın
    explanation: Sisli ve serin ortamı sever; altında çoğu kez orman gülü bulunur.
    trueStatement: Kayın ormanları Karadeniz’in nemli yamaçlarında yaygındır.
    falseStatement: Kayın ormanları Güneydoğu’nun kurak düzlüklerinde yaygındır.
    visual: { shared: belts, highlight: [Geniş yapraklı orman] }
  - id: c0s5ykv0
    front: Türkiye’nin her bölgesinde türleri bulunan, en geniş alanı kaplayan geniş yapraklı ağaç hangisidir?
    back: Meşe
    explanation: Farklı türleri nemli kıyıya da kurak iç kesime de uyum sağlamıştır.
    trueStatement: Türkiye’de en yaygın geniş yapraklı ağaç meşedir.
    falseStatement: Türkiye’de en yaygın geniş yapraklı ağaç ıhlamurdur.
    visual: { kind: table, headers: [Ağaç, Yayılış], rows: [[Meşe, Bütün bölgeler], [Kayın, Nemli kuzey yamaçlar], [Kestane, 'Karadeniz, Marmara, Ege'], [Kızılağaç, Nemli dere boyları]], highlight: [Meşe] }
  - id: tyt7jtnv
    front: Kıyı dağlarının içe bakan yamaçlarında ve İç Batı Anadolu’da geniş ormanlar kuran çam türü hangisidir?
    back: Karaçam
    explanation: Hem kuraklığa hem soğuğa dayanır; bozkıra geçiş kuşağının tipik ağacıdır.
    trueStatement: Kütahya’nın yüksek kesimlerinde karaçam yaygındır.
    falseStatement: Kütahya’nın yüksek kesimlerinde doğu ladini yaygındır.
    visual: { kind: table, headers: [Çam, Ortam], rows: [[Kızılçam, Sıcak kıyı kuşağı], [Karaçam, Yarı karasal dağlar], [Sarıçam, Soğuk yüksek kesimler]], highlight: [Karaçam] }
  - id: b9d0i7cf
    front: Yeryüzünde yalnızca belirli ve dar bir alanda doğal olarak yetişen bitkilere ne denir?
    back: Endemik bitki
    explanation: Türkiye’deki bitki türlerinin yaklaşık üçte biri böyledir; Toroslar bu bakımdan çok zengindir.
    trueStatement: Yalnızca belirli bir yörede doğal yetişen tür endemiktir.
    falseStatement: Yalnızca belirli bir yörede doğal yetişen tür kozmopolittir.
    visual: { kind: table, headers: [Kavram, Anlamı], rows: [[Endemik, Bir alana özgü], [Relikt, Eski iklimden kalma], [Kozmopolit, Dünyada çok yaygın]], highlight: [Endemik] }
  - id: akvipecb
    front: Eski iklim dönemlerinde yayılıp bugün yalnızca korunaklı yerlerde yaşayan bitkilere ne denir?
    back: Relikt (kalıntı) bitki
    explanation: Kelkit Vadisi’ndeki sedirler ve Amanoslardaki kayınlar geçmiş iklimlerin izidir.
    trueStatement: Relikt bitkiler geçmişte iklimin değiştiğini gösterir.
    falseStatement: Relikt bitkiler geçmişte iklimin hiç değişmediğini gösterir.
    visual: { kind: map, markers: [{ label: Kelkit sedirleri, lat: 40.75, lon: 36.58 }, { label: Amanos kayınları, lat: 36.85, lon: 36.35 }] }
  - id: ybtigjbu
    front: Köyceğiz ve Marmaris çevresinde orman kuran, kokulu yağı kozmetikte kullanılan ağaç hangisidir?
    back: Sığla (günlük) ağacı
    explanation: III. Zaman’dan kalma bu tür, taban suyu yüksek ve kışı ılık yerlerde yaşar.
    trueStatement: Sığla ormanları Muğla çevresinde bulunur.
    falseStatement: Sığla ormanları Kars çevresinde bulunur.
    visual: { kind: map, provinces: [Muğla], markers: [{ label: Köyceğiz, lat: 36.96, lon: 28.69 }] }
  - id: d5ji8pqh
    front: Eğirdir yakınında adına tabiatı koruma alanı ayrılan endemik meşe türü hangisidir?
    back: Kasnak meşesi
    explanation: Göller Yöresi’nin nemli karstik çukurlarında boylu ormanlar oluşturur.
    trueStatement: Kasnak meşesi Göller Yöresi’nde yetişen endemik bir türdür.
    falseStatement: Istranca meşesi Göller Yöresi’nde yetişen endemik bir türdür.
    visual: { kind: map, provinces: [Isparta], markers: [{ label: Eğirdir, lat: 37.87, lon: 30.85 }] }
  - id: o4q8obk8
    front: Balıkesir–Çanakkale sınırındaki dağın adını taşıyan endemik iğne yapraklı ağaç hangisidir?
    back: Kazdağı göknarı
    explanation: Dağın serin ve nemli kuzey yamaçlarında yetişir; Truva göknarı diye de bilinir.
    trueStatement: Kazdağı göknarı Türkiye’ye özgü bir ağaçtır.
    falseStatement: Sarıçam Türkiye’ye özgü bir ağaçtır.
    visual: { kind: map, markers: [{ label: Kaz Dağı, lat: 39.7, lon: 26.85, shape: peak }] }
  - id: cnnzgpe7
    front: Türkiye’nin güneybatı kıyılarında doğal yetişen, Muğla’daki bir yarımadanın adını taşıyan palmiye hangisidir?
    back: Datça hurması
    explanation: Sıcak vadi tabanlarında tutunmuş kalıntı bir türdür; Girit’te de bulunur.
    trueStatement: Datça hurması güneybatı kıyılarımızda doğal olarak yetişir.
    falseStatement: Datça hurması kuzeydoğu kıyılarımızda doğal olarak yetişir.
    visual: { kind: map, provinces: [Muğla], markers: [{ label: Datça, lat: 36.73, lon: 27.68 }] }
  - id: l1djch0b
    front: Türkiye’de bitki türü sayısının çok yüksek olmasının temel nedeni nedir?
    back: İklim ve yer şekillerinin çeşitliliği
    explanation: Kısa mesafede değişen yükselti, bakı ve nem çok sayıda farklı yaşam alanı oluşturur.
    trueStatement: Engebeli arazi Türkiye’de bitki çeşitliliğini artırır.
    falseStatement: Engebeli arazi Türkiye’de bitki çeşitliliğini azaltır.
    visual: { kind: steps, steps: [Yer şekilleri kısa mesafede değişir, Farklı yerel iklimler oluşur, Tür sayısı artar], highlight: [Farklı yerel iklimler oluşur] }
  - id: b1qu7bwy
    front: İç, Doğu ve Güneydoğu Anadolu’nun bozkırları hangi flora bölgesine girer?
    back: İran-Turan
    explanation: Türkiye üç flora bölgesinin buluştuğu yerdedir; kurakçıl otlar bu bölgeyi temsil eder.
    trueStatement: İç Anadolu, İran-Turan flora bölgesindedir.
    falseStatement: İç Anadolu, Avrupa-Sibirya flora bölgesindedir.
    visual: { kind: map, markers: [{ label: Avrupa-Sibirya, lat: 41.2, lon: 36 }, { label: İran-Turan, lat: 38.9, lon: 38 }, { label: Akdeniz, lat: 36.9, lon: 30.5 }] }
  - id: mwbzs7dt
    front: Karadeniz kıyılarının nemcil ormanları hangi flora bölgesinin parçasıdır?
    back: Avrupa-Sibirya
    explanation: Kayın, gürgen ve ıhlamur gibi türler Orta Avrupa ormanlarıyla benzerlik gösterir.
    trueStatement: Karadeniz ormanları Avrupa-Sibirya flora bölgesindedir.
    falseStatement: Karadeniz ormanları İran-Turan flora bölgesindedir.
    visual: { kind: table, headers: [Flora bölgesi, Tipik bitkiler], rows: [[Avrupa-Sibirya, 'Kayın, ladin, ıhlamur'], [Akdeniz, 'Kızılçam, defne, zeytin'], [İran-Turan, 'Geven, yavşan otu']], highlight: [Avrupa-Sibirya] }
  - id: rnmuy19o
    front: Maki bitkilerinin sert, mumsu yapraklı ve derin köklü olması hangi koşula uyumdur?
    back: Yaz kuraklığına
    explanation: Kalın yaprak yüzeyi terlemeyi azaltır, uzun kökler derindeki suya ulaşır.
    trueStatement: Makinin sert yaprakları su kaybını azaltır.
    falseStatement: Makinin sert yaprakları su kaybını artırır.
    visual: { kind: hierarchy, root: Kuraklığa uyum, children: [{ label: Mumsu yaprak, detail: Terlemeyi azaltır }, { label: Derin kök, detail: Suya ulaşır }, { label: Kısa boy, detail: Su ihtiyacını düşürür }] }
  - id: xd1v3fkp
    front: Akdeniz kıyısındaki çalıların kışın da yeşil kalmasını hangi iklim özelliği sağlar?
    back: Kışların ılık geçmesi
    explanation: Sıcaklık yaşam etkinliğini durduracak kadar düşmez; iç kesimde çalılar yaprak döker.
    trueStatement: Makinin kışın yeşil kalması ılık kışların sonucudur.
    falseStatement: Makinin kışın yeşil kalması uzun kar örtüsünün sonucudur.
    visual: { kind: comparison, columns: [{ title: Akdeniz kıyısı, items: [Don seyrek, Çalılar her dem yeşil] }, { title: İç kesimler, items: [Don sık, Çalılar çoğunlukla yaprak döker] }], highlight: [Akdeniz kıyısı] }
  - id: j1jpb5c2
    front: Kırklareli İğneada’da görülen, tabanı yılın bir bölümünde sular altında kalan ormanlara ne denir?
    back: Longoz (subasar) ormanı
    explanation: Kıyı kumulları dere ağızlarını kapatınca su geride birikir; Sakarya’daki Acarlar da örnektir.
    trueStatement: İğneada longoz ormanlarıyla tanınır.
    falseStatement: İğneada sedir ormanlarıyla tanınır.
    visual: { kind: map, markers: [{ label: İğneada, lat: 41.85, lon: 27.97 }, { label: Acarlar, lat: 41.12, lon: 30.5 }] }
  - id: xfl1cyug
    front: Türkiye yüz ölçümünün yaklaşık ne kadarı orman alanıdır (2023)?
    back: Yaklaşık yüzde 30’u
    explanation: Orman alanı 23 milyon hektar dolayındadır; bunun bir bölümü seyrek, boşluklu ormandır.
    trueStatement: 2023’te Türkiye’nin yaklaşık yüzde 30’u orman alanıydı.
    falseStatement: 2023’te Türkiye’nin yaklaşık yüzde 60’ı orman alanıydı.
    visual: { kind: barChart, unit: '%', bars: [{ label: Orman, value: 30 }, { label: Diğer alanlar, value: 70 }], highlight: [Orman], caption: '2023, yaklaşık paylar' }
  - id: ww3unjs0
    front: Tuz Gölü kıyısındaki çorak toprağa uyum sağlamış bitkilere ne denir?
    back: Halofit (tuzcul) bitkiler
    explanation: Deniz börülcesi gibi etli türler, öteki bitkilerin su alamadığı topraklarda yaşar.
    trueStatement: Tuz Gölü çevresinde halofit bitkiler yaygındır.
    falseStatement: Kaçkar yaylalarında halofit bitkiler yaygındır.
    visual: { kind: table, headers: [Bitki grubu, Ortam], rows: [[Halofit, Tuzlu toprak], [Kserofit, Kurak ortam], [Hidrofit, Su içi]], highlight: [Halofit] }
  - id: ycwtb24t
    front: Bergama’nın Kozak Yaylası’nda tohumu için yetiştirilen şemsiye biçimli çam hangisidir?
    back: Fıstık çamı
    explanation: Granitten oluşan kumlu toprağı sever; yenen tohumları yöreye gelir sağlar.
    trueStatement: Kozak Yaylası fıstık çamlarıyla tanınır.
    falseStatement: Kozak Yaylası ladinleriyle tanınır.
    visual: { kind: map, provinces: [İzmir], markers: [{ label: Kozak, lat: 39.25, lon: 27.1 }] }
  - id: raywzmuo
    front: Akdeniz ikliminde kalker üzerinde gelişen kırmızı toprağa ne denir?
    back: Terra rossa
    explanation: Karstik çukurlarda birikir; zeytin, bağ ve turunçgil tarımında kullanılır.
    trueStatement: Terra rossa Akdeniz ikliminde kalker üzerinde gelişir.
    falseStatement: Terra rossa sert karasal iklimde bazalt üzerinde gelişir.
    visual: { kind: map, provinces: [Muğla, Antalya, Mersin, İzmir], caption: Terra rossanın yaygın olduğu kıyılar }
  - id: uzejnaxh
    front: Akdeniz topraklarına kırmızı rengini hangi madde verir?
    back: Demir oksit
    explanation: Kireç yıkanıp uzaklaşır; geride kalan demirli kil sıcak ortamda oksitlenir.
    trueStatement: Terra rossanın rengi demir oksitten gelir.
    falseStatement: Terra rossanın rengi humustan gelir.
    visual: { kind: table, headers: [Toprak rengi, Nedeni], rows: [[Kırmızı, Demir oksit], [Siyah, Humus], [Beyazımsı, Kireç ya da tuz], [Kül rengi, Aşırı yıkanma]], highlight: [Kırmızı] }
  - id: wfwzaa61
    front: Erzurum-Kars Platosu’nda çayırlar altında gelişen humusça zengin toprak hangisidir?
    back: Çernezyom (kara toprak)
    explanation: Gür otların artıkları serin iklimde yavaş ayrışır ve toprakta birikir.
    trueStatement: Erzurum-Kars Platosu’nda çernezyomlar bulunur.
    falseStatement: Teke Platosu’nda çernezyomlar yaygındır.
    visual: { shared: zonal, highlight: [Çernezyom] }
  - id: v0xp5bmr
    front: Kars çevresindeki çok verimli kara topraklarda tarımın sınırlı kalmasının nedeni nedir?
    back: Yazların kısa ve serin olması
    explanation: Birçok ürün olgunlaşacak sıcaklığı bulamaz; arazi daha çok otlak olarak kullanılır.
    trueStatement: Kars’ın kara topraklarında tarımı düşük sıcaklık sınırlar.
    falseStatement: Kars’ın kara topraklarında tarımı humus azlığı sınırlar.
    visual: { kind: steps, steps: [Yükselti fazladır, Yetişme dönemi kısalır, Verimli toprak otlak olarak kalır], highlight: [Yetişme dönemi kısalır] }
  - id: rciwbp09
    front: Karadeniz dağlarının soğuk ve nemli yükseklerinde iğne yapraklılar altında gelişen kül renkli toprak hangisidir?
    back: Podzol
    explanation: Aşırı yıkanma üst katın minerallerini aşağı taşır; toprak asitli ve besince fakir kalır.
    trueStatement: Podzol, soğuk ve nemli ortamın yıkanmış toprağıdır.
    falseStatement: Podzol, sıcak ve kurak ortamın tuzlu toprağıdır.
    visual: { shared: zonal, highlight: [Podzol] }
  - id: k1kema7d
    front: Karadeniz’in geniş yapraklı ağaç örtüsü altında yaygın olan humuslu zonal toprak hangisidir?
    back: Kahverengi orman toprağı
    explanation: Her yıl dökülen yapraklar ayrışarak üst katı organik maddece zenginleştirir.
    trueStatement: Karadeniz yamaçlarında kahverengi orman toprakları yaygındır.
    falseStatement: Karadeniz yamaçlarında çöl toprakları yaygındır.
    visual: { shared: zonal, highlight: [Kahverengi orman] }
  - id: zwi0xxre
    front: İç Anadolu’da tahıl tarımı yapılan, humusu az ve kireçli zonal topraklar hangileridir?
    back: Kahverengi ve kestane renkli bozkır toprakları
    explanation: Ot örtüsü cılız olduğundan organik madde azdır; kestane renkliler biraz daha nemli yerlerdedir.
    trueStatement: İç Anadolu’da kahverengi bozkır toprakları yaygındır.
    falseStatement: İç Anadolu’da podzol toprakları yaygındır.
    visual: { shared: zonal, highlight: [Kahverengi bozkır] }
  - id: jn79kzlg
    front: Akarsuların taşıyıp delta ve vadi tabanlarında biriktirdiği verimli toprak hangisidir?
    back: Alüvyal toprak
    explanation: Farklı kayaçlardan gelen mineralleri içerir; derin ve kolay işlenir.
    trueStatement: Çukurova ve Bafra’da alüvyal topraklar yaygındır.
    falseStatement: Çukurova ve Bafra’da litosol topraklar yaygındır.
    visual: { kind: map, markers: [{ label: Çukurova, lat: 36.8, lon: 35.3 }, { label: Bafra, lat: 41.62, lon: 35.93 }, { label: Gediz Ovası, lat: 38.62, lon: 27.6 }] }
  - id: xjdf2v6s
    front: Yamaçlardan kopan köşeli malzemenin dağ eteğinde birikmesiyle hangi toprak oluşur?
    back: Kolüvyal toprak
    explanation: Kısa mesafede taşındığı için taneleri iri ve köşelidir; bağ ve bahçeye uygundur.
    trueStatement: Kolüvyal topraklar dağ eteklerinde birikir.
    falseStatement: Kolüvyal topraklar lagün tabanlarında birikir.
    visual: { shared: azonal, highlight: [Kolüvyal] }
  - id: zcpretck
    front: Dik yamaçlarda ince malzemenin sürekli süpürülmesiyle geride kalan sığ, taşlı toprağa ne denir?
    back: Litosol
    explanation: “Lito” taş demektir; aşınma hızlı olduğundan toprak kalınlaşamaz.
    trueStatement: Litosoller eğimli yamaçlardaki taşlı topraklardır.
    falseStatement: Litosoller bataklıklardaki ıslak topraklardır.
    visual: { shared: azonal, highlight: [Litosol] }
  - id: kwwx6qfz
    front: Volkan kumu ve tüf gibi gevşek depolar üzerinde gelişen genç, kumlu toprağa ne denir?
    back: Regosol
    explanation: Geçirimli ve gevşektir; Nevşehir çevresinde bağ ve patates tarımına uygundur.
    trueStatement: Regosoller gevşek ve kumlu depolar üzerinde gelişir.
    falseStatement: Regosoller ağır ve şişen killer üzerinde gelişir.
    visual: { shared: azonal, highlight: [Regosol] }
  - id: uvk9v2wd
    front: Ergene Havzası’nda “kara kepir” denen, yazın derin çatlaklar oluşturan killi toprak hangisidir?
    back: Vertisol (dönen toprak)
    explanation: Çatlaklara dökülen malzeme, kil ıslanıp şişince yukarı itilir; toprak sürekli karışır.
    trueStatement: Ergene Havzası’nda vertisoller yaygındır.
    falseStatement: Ergene Havzası’nda çernezyomlar egemendir.
    visual: { kind: map, provinces: [Edirne, Kırklareli, Tekirdağ], caption: Vertisolün yaygın olduğu Ergene çevresi }
  - id: kho6wmey
    front: Yumuşak kireç taşı ve marn üzerinde gelişen koyu renkli, kireçli intrazonal toprak hangisidir?
    back: Rendzina
    explanation: Eski göl tortullarında yaygındır; vertisolle birlikte kalsimorfik gruba girer.
    trueStatement: Rendzina yumuşak kireç taşı üzerinde gelişir.
    falseStatement: Rendzina kireçsiz granit üzerinde gelişir.
    visual: { shared: intrazonal, highlight: [Rendzina] }
  - id: nr8m9aqw
    front: Kurak havzalarda suyun buharlaşıp yüzeyde tuz bırakmasıyla hangi toprak grubu oluşur?
    back: Halomorfik (çorak) topraklar
    explanation: Tuz Gölü çevresi ile Iğdır Ovası’nın bazı kesimlerinde görülür; tarıma elverişsizdir.
    trueStatement: Halomorfik topraklar tuz birikimiyle oluşur.
    falseStatement: Halomorfik topraklar aşırı yıkanmayla oluşur.
    visual: { shared: intrazonal, highlight: [Halomorfik] }
  - id: cz0yjeav
    front: Bataklıklarda ve taban suyunun yüksek olduğu yerlerde hangi toprak grubu gelişir?
    back: Hidromorfik topraklar
    explanation: Gözenekler suyla dolu olduğundan toprak havasız kalır; tarım için drenaj gerekir.
    trueStatement: Hidromorfik topraklar drenajı bozuk yerlerde gelişir.
    falseStatement: Hidromorfik topraklar dik ve kuru yamaçlarda gelişir.
    visual: { shared: intrazonal, highlight: [Hidromorfik] }
  - id: edbmds2k
    front: Bulunduğu yerin iklimini ve bitki örtüsünü yansıtan, katmanları gelişmiş topraklar hangi ana gruptadır?
    back: Zonal (yerli) topraklar
    explanation: Terra rossa, podzol ve çernezyom bu gruptadır; dağılışları iklim kuşaklarını izler.
    trueStatement: Terra rossa ve çernezyom zonal topraklardır.
    falseStatement: Alüvyal ve kolüvyal topraklar zonal topraklardır.
    visual: { shared: soilGroups, highlight: [Zonal] }
  - id: wlf1hvaz
    front: Özelliğini iklimden çok ana kayadan ya da drenaj koşullarından alan topraklar hangi ana gruptadır?
    back: İntrazonal topraklar
    explanation: Tuzlu, bataklık ve kireçli topraklar aynı iklim kuşağı içinde adacıklar oluşturur.
    trueStatement: Vertisol ve rendzina intrazonal topraklardır.
    falseStatement: Podzol ve terra rossa intrazonal topraklardır.
    visual: { shared: soilGroups, highlight: [İntrazonal] }
  - id: oloppb6e
    front: Taşınmış (azonal) topraklarda horizonların gelişememesinin nedeni nedir?
    back: Sürekli aşınma ve birikme olması
    explanation: Katmanlaşma uzun süre yerinde kalmayı gerektirir; yeni malzeme süreci baştan başlatır.
    trueStatement: Azonal topraklarda horizonlar gelişmemiştir.
    falseStatement: Azonal topraklarda horizonlar çok belirgindir.
    visual: { shared: soilGroups, highlight: [Azonal] }
  - id: cfslzz2w
    front: Toprağın humusça en zengin, tarım için en önemli ana mineral katmanı hangisidir?
    back: A horizonu
    explanation: Kökler ve toprak canlıları burada yoğunlaşır; aşınmayla ilk kaybedilen kat da budur.
    trueStatement: A horizonu humusça B horizonundan zengindir.
    falseStatement: C horizonu humusça A horizonundan zengindir.
    visual: { shared: horizons, highlight: [A] }
  - id: pnnbpv0c
    front: Toprağın üstünden yıkanan kil ve kirecin biriktiği katman hangisidir?
    back: B horizonu
    explanation: Sızan suyun taşıdığı maddeler burada çöker; altında ayrışmış ana materyal bulunur.
    trueStatement: Toprağın birikme katı B horizonudur.
    falseStatement: Toprağın birikme katı A horizonudur.
    visual: { shared: horizons, highlight: [B] }
  - id: gjuoyb8g
    front: Bitki ve hayvan artıklarının ayrışmasıyla oluşup toprağı koyulaştıran organik maddeye ne denir?
    back: Humus
    explanation: Toprağın su ve besin tutma gücünü artırır; gür bitki örtüsü altında daha boldur.
    trueStatement: Humus, canlı artıklarının ayrışmasıyla oluşur.
    falseStatement: Humus, kireç taşının çözünmesiyle oluşur.
    visual: { kind: steps, steps: [Yaprak ve kökler ölür, Mikroorganizmalar ayrıştırır, Humus toprağa karışır], highlight: [Humus toprağa karışır] }
  - id: ln1a2khp
    front: Doğu Karadeniz topraklarının kireçsiz ve asitli olmasının nedeni nedir?
    back: Bol yağışla yıkanması
    explanation: Sızan su kireci uzaklaştırır; kireç sevmeyen çay bu topraklarda iyi yetişir.
    trueStatement: Rize toprakları yıkanma nedeniyle kireççe fakirdir.
    falseStatement: Rize toprakları buharlaşma nedeniyle kireççe zengindir.
    visual: { kind: comparison, columns: [{ title: Rize, items: [Yıkanma fazla, Kireç az, Asitli] }, { title: Konya, items: [Yıkanma az, Kireç fazla, Bazik] }], highlight: [Rize] }
  - id: uybw1hbo
    front: Bir toprağın alt katında bol kireç ve tuz birikmesi, yörenin iklimi hakkında neyi gösterir?
    back: Kurak ya da yarı kurak olduğunu
    explanation: Az yağış çözünen maddeleri derine taşıyamaz; buharlaşma onları toprakta bırakır.
    trueStatement: Toprakta kireç birikimi yağışın az olduğunu gösterir.
    falseStatement: Toprakta kireç birikimi yağışın bol olduğunu gösterir.
    visual: { kind: steps, steps: [Yağış az, Yıkanma zayıf, Kireç ve tuz toprakta kalır], highlight: [Yağış az] }
  - id: ruxag2nm
    front: Ayrışmayı, yıkanmayı ve bitki örtüsünü yönettiği için toprak oluşumunda en etkili sayılan etken nedir?
    back: İklim
    explanation: Aynı ana kaya, farklı sıcaklık ve yağış koşullarında farklı topraklara dönüşür.
    trueStatement: Zonal toprakların dağılışını esas olarak iklim belirler.
    falseStatement: Zonal toprakların dağılışını esas olarak fay hatları belirler.
    visual: { kind: hierarchy, root: Toprak oluşumu, children: [{ label: İklim }, { label: Ana kaya }, { label: Canlılar }, { label: Yer şekilleri }, { label: Zaman }], highlight: [İklim] }
  - id: a50ui1s4
    front: Bir yamaçta eğim arttıkça toprak kalınlığı nasıl değişir?
    back: Azalır
    explanation: Oluşan toprak yüzey akışıyla aşağı taşınır; derin topraklar düzlüklerde bulunur.
    trueStatement: Dik yamaçlarda toprak düzlüklerdekinden incedir.
    falseStatement: Dik yamaçlarda toprak düzlüklerdekinden kalındır.
    visual: { kind: comparison, columns: [{ title: Dik yamaç, items: [Aşınma hızlı, Toprak sığ] }, { title: Düzlük, items: [Birikme var, Toprak derin] }], highlight: [Dik yamaç] }
  - id: ut2a9b7q
    front: Rüzgârın taşıyıp biriktirdiği ince tozlardan oluşan taşınmış toprağa ne denir?
    back: Lös
    explanation: Kurak alanların kenarında birikir; Türkiye’de dar alanlarda görülür.
    trueStatement: Lös, rüzgârla taşınmış bir topraktır.
    falseStatement: Lös, dalgayla taşınmış bir topraktır.
    visual: { kind: table, headers: [Taşınmış toprak, Taşıyan], rows: [[Lös, Rüzgâr], [Alüvyal, Akarsu], [Moren, Buzul]], highlight: [Lös] }
  - id: yca0beqo
    front: Kum, kil ve mili dengeli oranda içerdiği için tarıma en uygun olan toprak bünyesi hangisidir?
    back: Tınlı toprak
    explanation: Kumlu toprak suyu tutamaz, killi toprak zor havalanır; dengeli karışım ikisini de sağlar.
    trueStatement: Tınlı topraklar hem su tutar hem iyi havalanır.
    falseStatement: Ağır killi topraklar hem kolay işlenir hem iyi havalanır.
    visual: { kind: table, headers: [Bünye, Su tutma, Havalanma], rows: [[Kumlu, Zayıf, İyi], [Tınlı, İyi, İyi], [Killi, Çok yüksek, Zayıf]], highlight: [Tınlı] }
  - id: dkzkxr0l
    front: Demir oksitçe zengin, humusça fakir lateritik topraklar nasıl bir iklimde oluşur?
    back: Sıcak ve nemli iklimde
    explanation: Gerçek lateritler tropikal kuşaktadır; Türkiye’de benzerlerine Doğu Karadeniz kıyıları örnek verilir.
    trueStatement: Lateritik topraklar sıcak ve nemli koşullarda oluşur.
    falseStatement: Lateritik topraklar soğuk ve kurak koşullarda oluşur.
    visual: { kind: steps, steps: [Sıcak ve nemli iklim, Şiddetli ayrışma ve yıkanma, Demirli kırmızı toprak], highlight: [Sıcak ve nemli iklim] }
  - id: ruyqfmmu
    front: Karadeniz ormanlarının altında sık çalılıklar kuran, “deli bal”ın kaynağı olan çiçekli bitki hangisidir?
    back: Orman gülü
    explanation: Nemli ve asitli toprağı sever; gür orman altı örtüsü bol yağışın göstergesidir.
    trueStatement: Orman gülü Karadeniz ormanlarının alt katında yaygındır.
    falseStatement: Orman gülü İç Anadolu bozkırlarında yaygındır.
    visual: { kind: map, provinces: [Düzce, Zonguldak, Kastamonu, Ordu, Giresun, Trabzon, Rize, Artvin], caption: Orman gülünün yaygın olduğu iller }
  - id: w4nmrxmt
    front: Çoruh ve Kelkit vadilerinin tabanında Akdeniz bitkilerinin yetişebilmesini ne sağlar?
    back: Korunaklı vadilerin ılık olması
    explanation: Derin oluklar soğuk rüzgârlardan korunur; alçalan hava da ısınır.
    trueStatement: Çoruh Vadisi’nin tabanında Akdeniz bitkileri yetişir.
    falseStatement: Ardahan Platosu’nun yüzeyinde Akdeniz bitkileri yetişir.
    visual: { kind: map, markers: [{ label: Kelkit Vadisi, lat: 40.67, lon: 36.6 }, { label: Çoruh Vadisi, lat: 40.85, lon: 41.6 }] }
