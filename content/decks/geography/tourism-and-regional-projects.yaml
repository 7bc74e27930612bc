title: Turizm ve Bölgesel Projeler
icon: beach-with-umbrella
levels: [P3, P93, P94]
sortIndex: 130
sharedVisuals:
  projects:
    kind: table
    headers: [Proje, Öne çıkan konu]
    rows:
      - [GAP, Sulama ve hidroelektrik]
      - [DAP, Hayvancılık ve mera ıslahı]
      - [DOKAP, 'Yayla turizmi, ulaşım, balıkçılık']
      - [KOP, Suyun verimli kullanımı]
      - [ZBK, Kömür ve çeliğe bağımlılığı azaltma]
      - [YHGP, 'Taşkın, erozyon ve su kirliliği']
  irrigation-effects:
    kind: steps
    caption: GAP’ta sulamanın etkileri
    steps: [Barajlardan ovalara su ulaşır, Nadas alanları daralır, Pamuk ve mısır ekimi artar, Tarıma dayalı sanayi gelişir]
  tourism-types:
    kind: table
    headers: [Turizm türü, Örnek merkez]
    rows:
      - [Termal turizm, Afyonkarahisar]
      - [Kongre turizmi, İstanbul]
      - [Golf turizmi, Belek]
      - [Yat turizmi, Marmaris ve Göcek]
      - [Yayla turizmi, Ayder]
  ski-centers:
    kind: table
    headers: [Kayak merkezi, İl]
    rows:
      - [Uludağ, Bursa]
      - [Kartalkaya, Bolu]
      - [Kartepe, Kocaeli]
      - [Erciyes, Kayseri]
      - [Davraz, Isparta]
      - [Palandöken, Erzurum]
      - [Sarıkamış, Kars]
  caves:
    kind: table
    headers: [Mağara, İl]
    rows:
      - [Damlataş, Antalya]
      - [Karain, Antalya]
      - [İnsuyu, Burdur]
      - [Ballıca, Tokat]
      - [Karaca, Gümüşhane]
  protected-areas:
    kind: table
    headers: [Alan, İl, Özelliği]
    rows:
      - [Yozgat Çamlığı, Yozgat, İlk millî park]
      - [Kuşcenneti, Balıkesir, Göçmen kuşlar]
      - [Yedigöller, Bolu, Heyelan set gölleri]
      - [Köprülü Kanyon, Antalya, Rafting]
cards:
  - id: m2h3j5xc
    front: Güneydoğu Anadolu Projesi’nin sulama ve enerji yatırımları hangi iki akarsuya dayanır?
    back: Fırat ve Dicle
    explanation: Su ve toprak projesi olarak başlayan GAP, zamanla eğitim, sağlık ve sanayiyi de kapsamıştır.
    trueStatement: GAP’ın barajları Fırat ve Dicle havzalarındadır.
    falseStatement: GAP’ın barajları Seyhan ve Ceyhan havzalarındadır.
    visual: { kind: map, paths: [{ label: Fırat, style: river, points: [[38.8, 38.75], [38.45, 38.7], [38.22, 39.15], [37.8, 38.95], [37.48, 38.32], [37.25, 37.87], [36.83, 38.02]] }, { label: Dicle, style: river, points: [[38.4, 39.6], [37.9, 40.25], [37.82, 40.7], [37.71, 41.41], [37.53, 41.85], [37.32, 42.2]] }] }
  - id: h35iee29
    front: Mimar Sinan’ın 2011’de dünya mirası olan Selimiye Camisi ve Külliyesi hangi ilin kültür turizminde öne çıkar?
    back: Edirne
    explanation: Eski Osmanlı başkenti, Kırkpınar Yağlı Güreşleri ve II. Bayezid Külliyesi ile de ziyaretçi çeker.
    trueStatement: Dünya mirası Selimiye Camisi ve Külliyesi Edirne’dedir.
    falseStatement: Dünya mirası Selimiye Camisi ve Külliyesi Bursa’dadır.
    visual: { kind: map, provinces: [Edirne], markers: [{ label: Selimiye, lat: 41.68, lon: 26.56 }] }
  - id: zgqqmtzp
    front: GAP’la sulamaya açılan ovalarda nadasa bırakılan alanlar nasıl değişmiştir?
    back: Azalmıştır
    explanation: Toprağın su biriktirmesini beklemek gerekmez; tarla her yıl, hatta yılda iki kez ekilebilir.
    trueStatement: GAP’la sulanan ovalarda nadas alanları daralmıştır.
    falseStatement: GAP’la sulanan ovalarda nadas alanları genişlemiştir.
    visual: { shared: irrigation-effects, highlight: [Nadas alanları daralır] }
  - id: t5ymeumg
    front: Akropolü ve antik sağlık merkezi Asklepion ile tanınan, 2014’te dünya mirası olan İzmir ilçesi hangisidir?
    back: Bergama
    explanation: Bakırçay Ovası’na bakan kent, Helenistik Dönem’de bir krallığın başkentiydi; parşömen adını buradan alır.
    trueStatement: İzmir’de akropolü ve Asklepion’uyla dünya mirası olan ilçe Bergama’dır.
    falseStatement: İzmir’de akropolü ve Asklepion’uyla dünya mirası olan ilçe Foça’dır.
    visual: { kind: map, provinces: [İzmir], markers: [{ label: Bergama, lat: 39.13, lon: 27.18 }] }
  - id: zkkjbvdq
    front: Adıyaman, Batman, Kilis ve Siirt hangi bölgesel kalkınma projesinin kapsamındadır?
    back: GAP (Güneydoğu Anadolu Projesi)
    explanation: Proje dokuz ili kapsar; diğerleri Diyarbakır, Gaziantep, Mardin, Şanlıurfa ve Şırnak’tır.
    trueStatement: Adıyaman ve Siirt, GAP kapsamındaki illerdendir.
    falseStatement: Malatya ve Bitlis, GAP kapsamındaki illerdendir.
    visual: { kind: map, caption: GAP’ın dokuz ili, provinces: [Adıyaman, Batman, Diyarbakır, Gaziantep, Kilis, Mardin, Siirt, Şanlıurfa, Şırnak] }
  - id: fyr4m6o2
    front: Erzurum, Kars, Ağrı ve Van’da mera ıslahına ve hayvancılığa ağırlık veren bölgesel proje hangisidir?
    back: DAP (Doğu Anadolu Projesi)
    explanation: Sert iklim tarla tarımını sınırlar; geniş otlaklar değerlendirilerek geliri artırmak ve göçü azaltmak amaçlanır.
    trueStatement: Kars ve Ağrı’da hayvancılık DAP kapsamında desteklenir.
    falseStatement: Kars ve Ağrı’da hayvancılık KOP kapsamında desteklenir.
    visual: { shared: projects, highlight: [DAP] }
  - id: f6y1qcpq
    front: Yaylaları birbirine bağlamayı amaçlayan Yeşil Yol hangi bölgesel projenin parçasıdır?
    back: DOKAP (Doğu Karadeniz Projesi)
    explanation: Amaç, çay ve fındığa bağımlı yöre ekonomisini turizmle çeşitlendirmektir.
    trueStatement: Yeşil Yol, DOKAP kapsamında planlanmıştır.
    falseStatement: Yeşil Yol, ZBK kapsamında planlanmıştır.
    visual: { kind: map, caption: Yeşil Yol’un geçtiği iller, provinces: [Samsun, Ordu, Giresun, Trabzon, Gümüşhane, Bayburt, Rize, Artvin] }
  - id: moxx97pl
    front: Karaman, Aksaray ve Niğde’de sulamayı geliştirip yer altı suyunu korumayı amaçlayan bölgesel proje hangisidir?
    back: KOP (Konya Ovası Projesi)
    explanation: Yağışın az olduğu kapalı havzada kuyulardan aşırı su çekilmesi, tasarruflu sulamayı zorunlu kılar.
    trueStatement: Karaman ve Aksaray’daki sulama yatırımları KOP kapsamındadır.
    falseStatement: Karaman ve Aksaray’daki sulama yatırımları GAP kapsamındadır.
    visual: { kind: map, caption: KOP’un ilk dört ili, provinces: [Konya, Karaman, Aksaray, Niğde] }
  - id: unusewn3
    front: Mavi Tünel, hangi akarsuyun sularını Konya Ovası’na aktarır?
    back: Göksu
    explanation: Akdeniz’e akan suyun bir bölümü Torosların altından geçirilerek sulamada ve içme suyunda kullanılır.
    trueStatement: Mavi Tünel, Göksu’nun sularını Konya Ovası’na taşır.
    falseStatement: Mavi Tünel, Kızılırmak’ın sularını Konya Ovası’na taşır.
    visual: { kind: steps, steps: [Yukarı Göksu Havzası, Bağbaşı Barajı, Mavi Tünel, Konya Ovası], highlight: [Yukarı Göksu Havzası] }
  - id: b46n9aw3
    front: Taş kömürü ve demir-çeliğe bağımlı bir yörede yeni iş alanları açmak için hazırlanan bölgesel proje hangisidir?
    back: Zonguldak-Bartın-Karabük Projesi (ZBK)
    explanation: Kamu işletmelerinin küçülmesi ve özelleştirilmesiyle doğan işsizliğe ve göçe çözüm aranmıştır.
    trueStatement: ZBK, kömür ve çeliğe bağlı ekonomiyi çeşitlendirmeyi amaçlar.
    falseStatement: ZBK, çay ve fındığa bağlı ekonomiyi çeşitlendirmeyi amaçlar.
    visual: { kind: map, caption: ZBK illeri, provinces: [Zonguldak, Bartın, Karabük] }
  - id: psme12hi
    front: Amasya, Çorum, Samsun ve Tokat’ta taşkın, erozyon ve su kirliliğini ele alan gelişim projesi hangisidir?
    back: Yeşilırmak Havzası Gelişim Projesi
    explanation: Akarsuyun düzensiz akışından doğan sorunlar, dört ilin ekonomik gelişmesiyle birlikte planlanmıştır.
    trueStatement: Amasya ve Tokat, Yeşilırmak Havzası Gelişim Projesi’nde yer alır.
    falseStatement: Sinop ve Kastamonu, Yeşilırmak Havzası Gelişim Projesi’nde yer alır.
    visual: { kind: map, caption: Yeşilırmak Havzası Gelişim Projesi, provinces: [Amasya, Çorum, Samsun, Tokat] }
  - id: vzfkf1y9
    front: GAP, DAP ve DOKAP gibi projelerin ortak temel amacı nedir?
    back: Bölgeler arası gelişmişlik farkını azaltmak
    explanation: Her yörenin kendi kaynakları değerlendirilerek gelir ve iş olanakları artırılır, dışarıya göç yavaşlatılır.
    trueStatement: Bölgesel projeler gelişmişlik farklarını azaltmayı amaçlar.
    falseStatement: Bölgesel projeler nüfusu büyük kentlerde toplamayı amaçlar.
    visual: { kind: steps, steps: [Yerel kaynaklara yatırım yapılır, İş ve gelir artar, Dışarıya göç yavaşlar, Gelişmişlik farkı azalır], highlight: [Gelişmişlik farkı azalır] }
  - id: c5par89r
    front: Batı Karadeniz’de liman ve endüstri bölgesi yatırımlarını birleştiren vadi projesi hangisidir?
    back: Filyos Vadisi Projesi
    explanation: Zonguldak’ın Çaycuma ilçesindedir; Karabük ve Ankara sanayisine Karadeniz’de bir çıkış sağlar.
    trueStatement: Filyos Vadisi Projesi Zonguldak’ta yürütülür.
    falseStatement: Filyos Vadisi Projesi Trabzon’da yürütülür.
    visual: { kind: map, provinces: [Zonguldak], markers: [{ label: Filyos Limanı, lat: 41.58, lon: 32.06 }] }
  - id: an9bdass
    front: Hasankeyf’teki bazı tarihî eserlerin taşınmasına yol açan GAP barajı hangisidir?
    back: Ilısu Barajı
    explanation: Dicle üzerindedir. Zeynel Bey Türbesi gibi yapılar, sular yükselmeden yeni yerleşime götürülmüştür.
    trueStatement: Eski Hasankeyf, Ilısu Barajı’nın suları altında kalmıştır.
    falseStatement: Eski Hasankeyf, Keban Barajı’nın suları altında kalmıştır.
    visual: { kind: map, provinces: [Batman], markers: [{ label: Hasankeyf, lat: 37.71, lon: 41.41 }] }
  - id: bjudhce3
    front: Zeugma’nın ve eski Halfeti’nin bir bölümünü sular altında bırakan baraj hangisidir?
    back: Birecik Barajı
    explanation: Fırat üzerindedir. Kurtarılan mozaikler Gaziantep’te sergilenir; Halfeti tekne turlarıyla tanınır.
    trueStatement: Eski Halfeti’nin bir bölümü Birecik Barajı’nın suları altındadır.
    falseStatement: Eski Halfeti’nin bir bölümü Karakaya Barajı’nın suları altındadır.
    visual: { kind: map, provinces: [Gaziantep, Şanlıurfa], markers: [{ label: Birecik Barajı, lat: 37.05, lon: 37.89 }] }
  - id: h9ymufyl
    front: Şanlıurfa Tünelleri, Harran Ovası’na hangi barajın suyunu ulaştırır?
    back: Atatürk Barajı
    explanation: Her biri yaklaşık 26 km olan iki tünel sayesinde ovada sulu tarım 1995’te başlamıştır.
    trueStatement: Harran Ovası, Atatürk Barajı’ndan gelen suyla sulanır.
    falseStatement: Harran Ovası, Ilısu Barajı’ndan gelen suyla sulanır.
    visual: { kind: map, markers: [{ label: Atatürk Barajı, lat: 37.48, lon: 38.32, shape: lake }, { label: Harran, lat: 36.86, lon: 39.03 }] }
  - id: yypqyudk
    front: Türkiye’de deniz turizmi mevsiminin en uzun sürdüğü kıyılar hangi denize aittir?
    back: Akdeniz
    explanation: Enlemin etkisiyle hava ve deniz suyu erken ısınır, geç soğur; güneşli gün sayısı fazladır.
    trueStatement: Deniz turizmi mevsimi en uzun Akdeniz kıyılarında sürer.
    falseStatement: Deniz turizmi mevsimi en uzun Marmara kıyılarında sürer.
    visual: { kind: comparison, columns: [{ title: Akdeniz, items: [Deniz suyu sıcak, Yazlar güneşli, Mevsim uzun] }, { title: Karadeniz, items: [Deniz suyu daha serin, Yazlar yağışlı, Mevsim kısa] }], highlight: [Akdeniz] }
  - id: xgeknths
    front: Türkiye’nin hem doğal hem kültürel (karma) UNESCO mirası olan iki alanı hangileridir?
    back: Göreme-Kapadokya ve Pamukkale-Hierapolis
    explanation: Birinde peribacaları ile kaya kiliseleri, diğerinde travertenler ile antik kent bir aradadır.
    trueStatement: Kapadokya ve Pamukkale, UNESCO’nun karma miras alanlarıdır.
    falseStatement: Efes ve Troya, UNESCO’nun karma miras alanlarıdır.
    visual: { kind: map, markers: [{ label: Göreme, lat: 38.64, lon: 34.83 }, { label: Pamukkale, lat: 37.92, lon: 29.12 }] }
  - id: pwxyv8g7
    front: T biçimli dikili taşlarıyla ünlü Neolitik alan Göbeklitepe hangi ildedir?
    back: Şanlıurfa
    explanation: Yaklaşık 11.500 yıllık anıtsal yapılar, 2018’de UNESCO Dünya Mirası Listesi’ne alınmıştır.
    trueStatement: Göbeklitepe, Şanlıurfa sınırları içindedir.
    falseStatement: Göbeklitepe, Mardin sınırları içindedir.
    visual: { kind: map, provinces: [Şanlıurfa], markers: [{ label: Göbeklitepe, lat: 37.22, lon: 38.92 }] }
  - id: hloizqu2
    front: Kommagene Krallığı’nın dev heykellerini barındıran Nemrut Dağı hangi ildedir?
    back: Adıyaman
    explanation: Kâhta ilçesindedir. Bitlis’teki aynı adlı dağ ise kalderasıyla tanınan bir volkandır.
    trueStatement: Dev heykelleriyle ünlü Nemrut Dağı Adıyaman’dadır.
    falseStatement: Dev heykelleriyle ünlü Nemrut Dağı Bitlis’tedir.
    visual: { kind: map, provinces: [Adıyaman], markers: [{ label: Nemrut (heykeller), lat: 37.98, lon: 38.74, shape: peak }, { label: Nemrut (volkan), lat: 38.62, lon: 42.23, shape: peak }] }
  - id: jxvhlkvt
    front: Geleneksel Osmanlı evleriyle UNESCO Dünya Mirası Listesi’ne giren Karabük ilçesi hangisidir?
    back: Safranbolu
    explanation: Kervan yolu üzerinde zenginleşen kent, dokusunu bütün olarak koruduğu için 1994’te listeye alınmıştır.
    trueStatement: Karabük’ün evleriyle ünlü dünya mirası kenti Safranbolu’dur.
    falseStatement: Karabük’ün evleriyle ünlü dünya mirası kenti Beypazarı’dır.
    visual: { kind: map, provinces: [Karabük], markers: [{ label: Safranbolu, lat: 41.25, lon: 32.69 }] }
  - id: e5h9f7bb
    front: Hitit başkenti Hattuşa’yı gezmek isteyen bir turist hangi ile gitmelidir?
    back: Çorum
    explanation: Boğazkale ilçesindeki kent, Aslanlı Kapı’sı ve yakınındaki Yazılıkaya tapınağıyla tanınır.
    trueStatement: Hattuşa ören yeri Çorum’dadır.
    falseStatement: Hattuşa ören yeri Kayseri’dedir.
    visual: { kind: map, provinces: [Çorum], markers: [{ label: Hattuşa, lat: 40.02, lon: 34.62 }] }
  - id: xzutupp0
    front: Celsus Kütüphanesi’yle tanınan, İzmir’in Selçuk ilçesindeki antik kent hangisidir?
    back: Efes
    explanation: Küçük Menderes’in alüvyonları limanını doldurmuştur. Yakınındaki Meryem Ana Evi de çok ziyaret edilir.
    trueStatement: Celsus Kütüphanesi Efes Antik Kenti’ndedir.
    falseStatement: Celsus Kütüphanesi Bergama Antik Kenti’ndedir.
    visual: { kind: map, provinces: [İzmir], markers: [{ label: Efes, lat: 37.94, lon: 27.34 }] }
  - id: oqh8fjce
    front: Konya’nın Çumra ilçesindeki, evlerine damdan girilen Neolitik dünya mirası yerleşme hangisidir?
    back: Çatalhöyük
    explanation: Bitişik kerpiç evleri ve duvar resimleri, yerleşik yaşama geçişin önemli kanıtlarıdır.
    trueStatement: Konya’daki Neolitik dünya mirası Çatalhöyük’tür.
    falseStatement: Konya’daki Neolitik dünya mirası Alacahöyük’tür.
    visual: { kind: map, provinces: [Konya], markers: [{ label: Çatalhöyük, lat: 37.67, lon: 32.83 }] }
  - id: e0uecfwe
    front: Arpaçay kıyısında, Ermenistan sınırında yer alan Ani Arkeolojik Alanı hangi ildedir?
    back: Kars
    explanation: İpek Yolu üzerindeki bu Orta Çağ kenti, 2016’da UNESCO Dünya Mirası Listesi’ne alınmıştır.
    trueStatement: Ani Arkeolojik Alanı Kars’tadır.
    falseStatement: Ani Arkeolojik Alanı Van’dadır.
    visual: { kind: map, provinces: [Kars], markers: [{ label: Ani, lat: 40.51, lon: 43.57 }] }
  - id: iowshwwl
    front: Homeros’un İlyada destanına konu olan, Çanakkale’deki dünya mirası antik kent hangisidir?
    back: Troya (Truva)
    explanation: Boğaz’ın girişini denetleyen kentte üst üste kurulmuş yerleşim katmanları bulunur.
    trueStatement: İlyada’ya konu olan Troya, Çanakkale’dedir.
    falseStatement: İlyada’ya konu olan Troya, Balıkesir’dedir.
    visual: { kind: map, provinces: [Çanakkale], markers: [{ label: Troya, lat: 39.96, lon: 26.24 }] }
  - id: gkm336p3
    front: Ankara’nın Polatlı ilçesinde bulunan ve 2023’te dünya mirası olan antik kent hangisidir?
    back: Gordion
    explanation: Friglerin başkentidir; çevresindeki büyük tümülüsler ve Kral Midas anlatılarıyla tanınır.
    trueStatement: Polatlı’daki dünya mirası antik kent Gordion’dur.
    falseStatement: Polatlı’daki dünya mirası antik kent Sardes’tir.
    visual: { kind: map, provinces: [Ankara], markers: [{ label: Gordion, lat: 39.65, lon: 31.98 }] }
  - id: l8gg9crg
    front: Kerpiç sarayıyla 2021’de dünya mirası olan Arslantepe Höyüğü hangi ildedir?
    back: Malatya
    explanation: Fırat’a yakın verimli ovadaki höyük, ilk devlet örgütlenmesinin izlerini ve çok eski kılıçları barındırır.
    trueStatement: Arslantepe Höyüğü Malatya’dadır.
    falseStatement: Arslantepe Höyüğü Elazığ’dadır.
    visual: { kind: map, provinces: [Malatya], markers: [{ label: Arslantepe, lat: 38.38, lon: 38.36 }] }
  - id: xi33aegc
    front: Aydın’ın Karacasu ilçesinde bulunan, heykel okuluyla ünlü dünya mirası antik kent hangisidir?
    back: Afrodisias
    explanation: Yakınındaki mermer ocakları heykelciliği geliştirmiştir; stadyumu da çok iyi korunmuştur.
    trueStatement: Karacasu’daki heykelleriyle ünlü antik kent Afrodisias’tır.
    falseStatement: Karacasu’daki heykelleriyle ünlü antik kent Aspendos’tur.
    visual: { kind: map, provinces: [Aydın], markers: [{ label: Afrodisias, lat: 37.71, lon: 28.72 }] }
  - id: stw3l2k1
    front: Antalya-Muğla sınırındaki Ksantos ve Letoon, hangi antik uygarlığın mirasıdır?
    back: Likya
    explanation: Teke Yarımadası’ndaki bu uygarlığın adı, Fethiye’den Antalya’ya uzanan yürüyüş yolunda da yaşar.
    trueStatement: Ksantos ve Letoon, Likya uygarlığının merkezleridir.
    falseStatement: Ksantos ve Letoon, Lidya uygarlığının merkezleridir.
    visual: { kind: map, provinces: [Antalya, Muğla], markers: [{ label: Ksantos-Letoon, lat: 36.35, lon: 29.31 }] }
  - id: qaje01fe
    front: Dicle kıyısındaki Hevsel Bahçeleri, hangi kentin surlarıyla birlikte dünya mirası olmuştur?
    back: Diyarbakır
    explanation: Bazalt surlar ile nehir arasındaki bahçeler yüzyıllardır kenti besler. Alan 2015’te listeye girmiştir.
    trueStatement: Hevsel Bahçeleri Diyarbakır’dadır.
    falseStatement: Hevsel Bahçeleri Gaziantep’tedir.
    visual: { kind: map, provinces: [Diyarbakır], markers: [{ label: Hevsel Bahçeleri, lat: 37.9, lon: 40.24 }] }
  - id: hizzgiqd
    front: Bursa ile birlikte dünya mirası listesine alınan, erken Osmanlı dokusunu koruyan köy hangisidir?
    back: Cumalıkızık
    explanation: Uludağ eteklerindeki bu vakıf köyü, taş sokakları ve evleriyle 2014’te listeye girmiştir.
    trueStatement: Bursa’nın dünya mirası olan Osmanlı köyü Cumalıkızık’tır.
    falseStatement: Bursa’nın dünya mirası olan Osmanlı köyü Şirince’dir.
    visual: { kind: map, provinces: [Bursa], markers: [{ label: Cumalıkızık, lat: 40.18, lon: 29.17 }] }
  - id: f8d3qmbi
    front: Trabzon’un Maçka ilçesinde, dik bir kayalığa kurulmuş ünlü manastır hangisidir?
    back: Sümela Manastırı
    explanation: Altındere Vadisi Millî Parkı içindedir; inanç turizmi ile doğa turizmini birleştirir.
    trueStatement: Sümela Manastırı Trabzon’dadır.
    falseStatement: Deyrulzafaran Manastırı Trabzon’dadır.
    visual: { kind: map, provinces: [Trabzon], markers: [{ label: Sümela, lat: 40.69, lon: 39.66 }] }
  - id: bl6jgliq
    front: İshak Paşa Sarayı’nı görmek isteyen bir turist hangi ilçeye gitmelidir?
    back: Doğubayazıt (Ağrı)
    explanation: İran yoluna bakan bir tepedeki saray; Osmanlı, Selçuklu ve İran mimarisinden izler taşır.
    trueStatement: İshak Paşa Sarayı Doğubayazıt’tadır.
    falseStatement: İshak Paşa Sarayı Ahlat’tadır.
    visual: { kind: map, provinces: [Ağrı], markers: [{ label: İshak Paşa Sarayı, lat: 39.52, lon: 44.13 }] }
  - id: tgmot9gp
    front: Taş kabartmalı kilisesiyle tanınan Akdamar Adası hangi göldedir?
    back: Van Gölü
    explanation: Gevaş kıyısından tekneyle ulaşılan adadaki kilise X. yüzyılda yapılmıştır.
    trueStatement: Akdamar Adası Van Gölü’ndedir.
    falseStatement: Akdamar Adası Çıldır Gölü’ndedir.
    visual: { kind: map, provinces: [Van], markers: [{ label: Akdamar, lat: 38.34, lon: 43.04 }] }
  - id: wqzbhd96
    front: Hristiyanlığın ilk ibadet yerlerinden sayılan Saint Pierre Kilisesi hangi ildedir?
    back: Hatay
    explanation: Antakya’daki bu mağara kilisesi, Habib-i Neccar Camisi ile birlikte kentin inanç turizmi duraklarındandır.
    trueStatement: Mağara içindeki Saint Pierre Kilisesi Hatay’dadır.
    falseStatement: Mağara içindeki Saint Pierre Kilisesi Mersin’dedir.
    visual: { kind: map, provinces: [Hatay], markers: [{ label: Saint Pierre, lat: 36.21, lon: 36.18 }] }
  - id: noaetlqe
    front: Deyrulzafaran ve Mor Gabriel Süryani manastırları hangi ildedir?
    back: Mardin
    explanation: Sarı kalkerden evleri ve farklı inançlara ait yapıları, kenti ve Midyat’ı kültür turizminde öne çıkarır.
    trueStatement: Deyrulzafaran ve Mor Gabriel manastırları Mardin’dedir.
    falseStatement: Deyrulzafaran ve Mor Gabriel manastırları Artvin’dedir.
    visual: { kind: map, caption: Süryani manastırlarıyla tanınan il, provinces: [Mardin] }
  - id: uw9kn3qi
    front: Palandöken Kayak Merkezi hangi ildedir?
    back: Erzurum
    explanation: Yükselti ve karasallık nedeniyle kar uzun süre yerde kalır; kayak mevsimi de uzar.
    trueStatement: Palandöken Kayak Merkezi Erzurum’dadır.
    falseStatement: Palandöken Kayak Merkezi Erzincan’dadır.
    visual: { kind: map, provinces: [Erzurum], markers: [{ label: Palandöken, lat: 39.83, lon: 41.29, shape: peak }] }
  - id: qjkho51k
    front: Bolu’da, Köroğlu Dağları üzerinde yer alan kayak merkezi hangisidir?
    back: Kartalkaya
    explanation: İstanbul ile Ankara arasında olması ziyaretçi sayısını artırır. Adı benzeyen Kartepe Kocaeli’dedir.
    trueStatement: Bolu’nun Köroğlu Dağları’ndaki kayak merkezi Kartalkaya’dır.
    falseStatement: Bolu’nun Köroğlu Dağları’ndaki kayak merkezi Kartepe’dir.
    visual: { shared: ski-centers, highlight: [Kartalkaya] }
  - id: iiowcq7o
    front: Sarıçam ormanları ve kristal karıyla tanınan Kars’taki kayak merkezi hangisidir?
    back: Sarıkamış
    explanation: Soğuk ve kuru hava karın toz gibi kalmasını sağlar; ormanlar pistleri rüzgârdan korur.
    trueStatement: Kars’ın kristal karıyla ünlü kayak merkezi Sarıkamış’tır.
    falseStatement: Kars’ın kristal karıyla ünlü kayak merkezi Davraz’dır.
    visual: { shared: ski-centers, highlight: [Sarıkamış] }
  - id: p15uttgb
    front: Baharda aynı gün kayak yapıp denize girme olanağı sunan Antalya’daki kayak merkezi hangisidir?
    back: Saklıkent
    explanation: Bey Dağları’ndadır. Kısa mesafede yükseltinin hızla artması, farklı hava koşullarını yan yana getirir.
    trueStatement: Antalya’da Saklıkent Kayak Merkezi bulunur.
    falseStatement: Antalya’da Ilgaz Kayak Merkezi bulunur.
    visual: { kind: map, provinces: [Antalya], markers: [{ label: Saklıkent, lat: 36.84, lon: 30.33, shape: peak }] }
  - id: ncawdvhr
    front: Uludağ’ın, karı daha uzun süre kalan doğudaki dağlardan önce kış turizminde gelişmesini sağlayan etken nedir?
    back: Büyük kentlere yakınlık ve kolay ulaşım
    explanation: İstanbul ve Bursa’nın kalabalık nüfusu, kısa tatillerde bile tesisleri dolduran bir talep oluşturur.
    trueStatement: Uludağ’da kış turizmini büyük kentlere yakınlık geliştirmiştir.
    falseStatement: Uludağ’da kış turizmini ülkenin en yüksek dağı olması geliştirmiştir.
    visual: { kind: map, provinces: [İstanbul, Bursa], markers: [{ label: Uludağ, lat: 40.07, lon: 29.22, shape: peak }] }
  - id: tj7e8ahy
    front: Afyonkarahisar’ın Sandıklı ve Gazlıgöl yörelerinde fay hatlarına bağlı olarak hangi turizm türü gelişmiştir?
    back: Termal (kaplıca) turizm
    explanation: Kırıklardan çıkan sıcak ve mineralli sular, mevsime bağlı olmayan bir sağlık turizmi sağlar.
    trueStatement: Sandıklı ve Gazlıgöl termal turizm merkezleridir.
    falseStatement: Sandıklı ve Gazlıgöl kış sporları merkezleridir.
    visual: { shared: tourism-types, highlight: [Termal turizm] }
  - id: neyu4h01
    front: Kaçkar Dağları eteklerindeki Ayder Yaylası hangi ildedir?
    back: Rize
    explanation: Çamlıhemşin ilçesindedir. Serin yazları, ormanları ve kaplıcasıyla yayla turizminin simgesidir.
    trueStatement: Ayder Yaylası Rize’dedir.
    falseStatement: Ayder Yaylası Ordu’dadır.
    visual: { kind: map, provinces: [Rize], markers: [{ label: Ayder, lat: 40.95, lon: 41.1 }] }
  - id: iv5jy5k1
    front: Bodrum, Marmaris ve Göcek’te yat turizmini geliştiren kıyı özelliği nedir?
    back: Korunaklı koy ve körfezlerin çokluğu
    explanation: Girintili çıkıntılı kıyı, teknelere dalgadan uzak demirleme yerleri sunar; Mavi Yolculuk burada yapılır.
    trueStatement: Muğla’da yat turizmini girintili çıkıntılı kıyılar geliştirmiştir.
    falseStatement: Muğla’da yat turizmini düz ve sığ delta kıyıları geliştirmiştir.
    visual: { kind: map, provinces: [Muğla], markers: [{ label: Bodrum, lat: 37.03, lon: 27.43 }, { label: Göcek, lat: 36.75, lon: 28.94 }] }
  - id: gxbg3c0e
    front: Türkiye’de golf turizminin merkezi olan Antalya’daki turizm yöresi hangisidir?
    back: Belek
    explanation: Serik ilçesindedir. Ilık kışlar, sahaların deniz mevsimi dışında da kullanılmasını sağlar.
    trueStatement: Türkiye’de golf turizminin merkezi Belek’tir.
    falseStatement: Türkiye’de golf turizminin merkezi Kaş’tır.
    visual: { shared: tourism-types, highlight: [Golf turizmi] }
  - id: cbsvh4pp
    front: Fethiye’de Ölüdeniz’e bakan Babadağ hangi sporla ünlüdür?
    back: Yamaç paraşütü
    explanation: Denizin hemen yanında yaklaşık 2.000 metreye yükselen dağ, uygun hava akımları sunar.
    trueStatement: Fethiye’deki Babadağ yamaç paraşütüyle ünlüdür.
    falseStatement: Fethiye’deki Babadağ kayakla atlamayla ünlüdür.
    visual: { kind: map, provinces: [Muğla], markers: [{ label: Babadağ, lat: 36.53, lon: 29.18, shape: peak }] }
  - id: b0rzkoxm
    front: Çoruh Nehri, Fırtına Deresi ve Köprüçay hangi su sporuyla tanınır?
    back: Rafting
    explanation: Yatak eğimi fazla, suyu bol ve akışı hızlı olan akarsular bu spora elverişlidir.
    trueStatement: Fırtına Deresi ve Köprüçay rafting için elverişlidir.
    falseStatement: Fırtına Deresi ve Köprüçay yelken yarışları için elverişlidir.
    visual: { kind: map, markers: [{ label: Fırtına Deresi, lat: 41.1, lon: 41.02 }, { label: Köprüçay, lat: 37.19, lon: 31.18 }] }
  - id: jp5gnj6r
    front: Sürekli rüzgârı ve sığ koyuyla rüzgâr sörfünün merkezi olan Çeşme’deki yer hangisidir?
    back: Alaçatı
    explanation: Rüzgâr karadan estiği için koyda büyük dalga oluşmaz; bu da sporu öğrenmeyi kolaylaştırır.
    trueStatement: Çeşme’nin rüzgâr sörfüyle ünlü yeri Alaçatı’dır.
    falseStatement: Çeşme’nin rüzgâr sörfüyle ünlü yeri Şirince’dir.
    visual: { kind: map, provinces: [İzmir], markers: [{ label: Alaçatı, lat: 38.26, lon: 26.38 }] }
  - id: xqxur0ot
    front: Derinkuyu ve Kaymaklı yer altı şehirleri hangi ildedir?
    back: Nevşehir
    explanation: Kapadokya’nın kolay oyulan volkanik tüfleri, çok katlı sığınakların yapılmasına olanak vermiştir.
    trueStatement: Derinkuyu ve Kaymaklı yer altı şehirleri Nevşehir’dedir.
    falseStatement: Derinkuyu ve Kaymaklı yer altı şehirleri Kırşehir’dedir.
    visual: { kind: map, provinces: [Nevşehir], markers: [{ label: Derinkuyu, lat: 38.37, lon: 34.73 }] }
  - id: ohr8mkfg
    front: Melendiz Çayı’nın açtığı, kaya kiliseleriyle ünlü Ihlara Vadisi hangi ildedir?
    back: Aksaray
    explanation: Hasan Dağı yakınındaki volkanik arazide açılan kanyon, Kapadokya’nın batı kesimindedir.
    trueStatement: Ihlara Vadisi Aksaray’dadır.
    falseStatement: Ihlara Vadisi Kayseri’dedir.
    visual: { kind: map, provinces: [Aksaray], markers: [{ label: Ihlara Vadisi, lat: 38.25, lon: 34.3 }] }
  - id: i82tipfd
    front: Havasının astıma iyi geldiği düşünüldüğü için ziyaret edilen Alanya’daki mağara hangisidir?
    back: Damlataş Mağarası
    explanation: Nemi yüksek, sıcaklığı yıl boyu sabittir. Aynı ildeki Karain ise tarih öncesi buluntularıyla tanınır.
    trueStatement: Alanya’da sağlık amacıyla ziyaret edilen mağara Damlataş’tır.
    falseStatement: Alanya’da sağlık amacıyla ziyaret edilen mağara İnsuyu’dur.
    visual: { shared: caves, highlight: [Damlataş] }
  - id: mefc1d1p
    front: Soğan sarkıtlarıyla tanınan Ballıca Mağarası hangi ildedir?
    back: Tokat
    explanation: Pazar ilçesindedir. Karstik mağaraların yalnızca Toroslarda bulunmadığını gösteren bir örnektir.
    trueStatement: Ballıca Mağarası Tokat’tadır.
    falseStatement: Ballıca Mağarası Burdur’dadır.
    visual: { shared: caves, highlight: [Ballıca] }
  - id: t9s03jo1
    front: Türkiye’nin 1958’de ilan edilen ilk millî parkı hangisidir?
    back: Yozgat Çamlığı
    explanation: Bozkırın ortasında kalmış bir karaçam ormanıdır; İç Anadolu’nun eski orman örtüsünün izini taşır.
    trueStatement: Türkiye’nin ilk millî parkı Yozgat Çamlığı’dır.
    falseStatement: Türkiye’nin ilk millî parkı Yedigöller’dir.
    visual: { shared: protected-areas, highlight: [Yozgat Çamlığı] }
  - id: uje3j78z
    front: Balıkesir’deki Kuşcenneti Millî Parkı hangi gölün kıyısındadır?
    back: Manyas (Kuş) Gölü
    explanation: Göç yolları üzerindeki sığ göl, pelikan gibi su kuşlarına üreme alanı sunar ve kuş gözlemcilerini çeker.
    trueStatement: Kuşcenneti Millî Parkı Manyas Gölü kıyısındadır.
    falseStatement: Kuşcenneti Millî Parkı İznik Gölü kıyısındadır.
    visual: { kind: map, provinces: [Balıkesir], markers: [{ label: Manyas Gölü, lat: 40.2, lon: 27.96, shape: lake }] }
  - id: iv4hsiht
    front: Muğla Dalyan’daki İztuzu Plajı hangi canlının yumurtlama alanı olduğu için korunur?
    back: Caretta caretta (iribaş deniz kaplumbağası)
    explanation: Yuvalar zarar görmesin diye kumsalda yapılaşma ve üreme döneminde gece girişleri kısıtlanır.
    trueStatement: İztuzu Plajı deniz kaplumbağalarının yumurtlama alanıdır.
    falseStatement: İztuzu Plajı kelaynakların yumurtlama alanıdır.
    visual: { kind: map, provinces: [Muğla], markers: [{ label: İztuzu, lat: 36.79, lon: 28.62 }] }
  - id: q3eti8ah
    front: Çok iyi korunmuş Roma tiyatrosunda opera ve bale festivali düzenlenen Antalya’daki antik kent hangisidir?
    back: Aspendos
    explanation: Serik ilçesindedir. Sahne binasının ayakta kalması, yapıya güçlü bir akustik kazandırır.
    trueStatement: Antalya’da opera festivali düzenlenen antik tiyatro Aspendos’tadır.
    falseStatement: Antalya’da opera festivali düzenlenen antik tiyatro Assos’tadır.
    visual: { kind: map, provinces: [Antalya], markers: [{ label: Aspendos, lat: 36.94, lon: 31.17 }] }
  - id: sczlq7h2
    front: Fabrika kurmadan döviz ve iş olanağı sağladığı için “bacasız sanayi” denen sektör hangisidir?
    back: Turizm
    explanation: Yabancı ziyaretçilerin harcamaları, dış ticaret açığının yol açtığı döviz kaybının bir bölümünü karşılar.
    trueStatement: Turizm, “bacasız sanayi” olarak adlandırılır.
    falseStatement: Madencilik, “bacasız sanayi” olarak adlandırılır.
    visual: { kind: hierarchy, root: Turizmin katkıları, children: [{ label: Döviz, detail: Cari açığı azaltır }, { label: İstihdam, detail: Hizmet işleri doğurur }, { label: Talep, detail: Ulaşımı ve ticareti canlandırır }], highlight: [Turizmin katkıları] }
  - id: x7om2g8y
    front: 2024’te Türkiye’de en çok yabancı ziyaretçinin giriş yaptığı iki il hangisidir?
    back: İstanbul ve Antalya
    explanation: İlki kültür ve iş gezileriyle yıl boyu, ikincisi deniz turizmiyle özellikle yazın ziyaretçi çeker.
    trueStatement: 2024’te en çok yabancı ziyaretçi İstanbul ve Antalya’dan giriş yaptı.
    falseStatement: 2024’te en çok yabancı ziyaretçi Ankara ve İzmir’den giriş yaptı.
    visual: { kind: map, caption: Yabancı ziyaretçi girişinde ilk iki il (2024), provinces: [İstanbul, Antalya] }
