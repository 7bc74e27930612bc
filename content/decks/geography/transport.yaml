title: Ulaşım
icon: locomotive
levels: [P3, P93, P94]
sortIndex: 120
sharedVisuals:
  modes:
    kind: table
    headers: [Ulaşım türü, Üstünlüğü]
    rows:
      - [Kara yolu, Kapıdan kapıya aktarmasız taşıma]
      - [Deniz yolu, Büyük yükte en düşük birim maliyet]
      - [Demir yolu, Karada ağır yükü ucuza taşıma]
      - [Hava yolu, Uzun mesafede hız]
      - [Boru hattı, Sıvı ve gazda kesintisiz akış]
  bosphorus-crossings:
    kind: timeline
    events:
      - { date: 1973, label: Boğaziçi (15 Temmuz Şehitler) Köprüsü }
      - { date: 1988, label: Fatih Sultan Mehmet Köprüsü }
      - { date: 2013, label: Marmaray }
      - { date: Ağustos 2016, label: Yavuz Sultan Selim Köprüsü }
      - { date: Aralık 2016, label: Avrasya Tüneli }
  high-speed-lines:
    kind: timeline
    events:
      - { date: 2009, label: Ankara-Eskişehir }
      - { date: 2011, label: Ankara-Konya }
      - { date: 2014, label: Ankara-İstanbul }
      - { date: 2022, label: Konya-Karaman }
      - { date: 2023, label: Ankara-Sivas }
  border-gates:
    kind: table
    headers: [Sınır kapısı, İl, Ülke]
    rows:
      - [Kapıkule, Edirne, Bulgaristan]
      - [İpsala, Edirne, Yunanistan]
      - [Sarp, Artvin, Gürcistan]
      - [Dilucu, Iğdır, Azerbaycan]
      - [Gürbulak, Ağrı, İran]
      - [Kapıköy, Van, İran]
      - [Habur, Şırnak, Irak]
      - [Cilvegözü, Hatay, Suriye]
cards:
  - id: v0emt9z9
    front: Türkiye’de yurt içi yük ve yolcu taşımacılığında en büyük pay hangi ulaşım türünündür?
    back: Kara yolu
    explanation: 1950’den sonra yatırımlar bu alana yönelmiştir; aktarmasız taşıma sağlaması da payını artırır.
    trueStatement: Yurt içi taşımacılıkta en büyük pay kara yolunundur.
    falseStatement: Yurt içi taşımacılıkta en büyük pay demir yolunundur.
    visual: { shared: modes, highlight: [Kara yolu] }
  - id: wf5pmhmq
    front: Türkiye’nin dış ticaretinde yüklerin en büyük bölümü hangi yolla taşınır?
    back: Deniz yoluyla
    explanation: Gemiler tek seferde çok büyük yük taşıdığından uzun mesafede birim maliyet en düşüktür.
    trueStatement: Dış ticaret yüklerimizin çoğu deniz yoluyla taşınır.
    falseStatement: Dış ticaret yüklerimizin çoğu kara yoluyla taşınır.
    visual: { shared: modes, highlight: [Deniz yolu] }
  - id: cp26l8bt
    front: Türkiye’de ana kara ve demir yolları neden çoğunlukla doğu-batı yönünde uzanır?
    back: Dağlar doğu-batı yönünde uzandığı için
    explanation: Yollar dağ sıraları arasındaki olukları izler; kuzey-güney yönünde geçit ve tünel gerekir.
    trueStatement: Ana yollarımızın yönünü dağların uzanışı belirler.
    falseStatement: Ana yollarımızın yönünü hâkim rüzgârlar belirler.
    visual: { kind: map, paths: [{ label: Kuzey Anadolu Dağları, style: range, points: [[40.9, 31.5], [41.3, 34.0], [40.6, 37.5], [40.5, 39.8], [41.0, 41.5]] }, { label: Toroslar, style: range, points: [[37.6, 31.2], [36.8, 32.8], [37.4, 34.6], [38.1, 36.7], [38.5, 40.0], [37.5, 43.8]] }] }
  - id: zq6lknor
    front: Doğal bir limanı olan Sinop’un deniz ticaretinde gelişememesinin temel nedeni nedir?
    back: Hinterlandının (art bölgesinin) dar olması
    explanation: Küre Dağları iç kesimlerle bağlantıyı zorlaştırır; kente demir yolu da ulaşmaz.
    trueStatement: Sinop Limanı, art bölgesi dar olduğu için gelişememiştir.
    falseStatement: Sinop Limanı, doğal bir liman olmadığı için gelişememiştir.
    visual: { kind: map, markers: [{ label: Sinop, lat: 42.02, lon: 35.15 }], paths: [{ label: Küre Dağları, style: range, points: [[41.65, 32.7], [41.78, 33.7], [41.7, 34.6], [41.5, 35.3]] }] }
  - id: kipxgpqj
    front: Bir limanın ulaşım ağlarıyla bağlı olduğu, mal alıp gönderdiği iç kesime ne denir?
    back: Hinterlant (art bölge)
    explanation: Bu alan ne kadar geniş ve üretkense liman o kadar gelişir; İzmir ve Mersin buna örnektir.
    trueStatement: Bir limanın hizmet verdiği iç kesime hinterlant denir.
    falseStatement: Bir limanın hizmet verdiği iç kesime kıta sahanlığı denir.
    visual: { kind: comparison, columns: [{ title: Geniş hinterlant, items: [İç kesimle bağlantı kolay, Yük miktarı fazla, İzmir ve Mersin] }, { title: Dar hinterlant, items: [Dağlar bağlantıyı keser, Yük miktarı az, Sinop] }] }
  - id: le2z4g0u
    front: Çukurova’yı İç Anadolu’ya bağlayan, Toroslar üzerindeki ana geçit hangisidir?
    back: Gülek Boğazı
    explanation: Tarsus ile Pozantı arasındadır. Tarih boyunca orduların ve kervanların kullandığı yoldan bugün otoyol geçer.
    trueStatement: Çukurova, İç Anadolu’ya Gülek Boğazı ile bağlanır.
    falseStatement: Çukurova, İç Anadolu’ya Çubuk Boğazı ile bağlanır.
    visual: { kind: map, markers: [{ label: Gülek Boğazı, lat: 37.28, lon: 34.79 }], paths: [{ label: Adana-Niğde yolu, style: route, points: [[37.0, 35.32], [36.97, 34.92], [37.28, 34.79], [37.43, 34.87], [37.55, 34.5], [37.97, 34.68]] }] }
  - id: nswqhfzo
    front: Trabzon’u Gümüşhane’ye bağlayan ana yol hangi geçidi aşar?
    back: Zigana Geçidi
    explanation: Tarihî Trabzon-İran yolunun ilk büyük engelidir. 2023’te açılan uzun tünel kış ulaşımını kolaylaştırmıştır.
    trueStatement: Zigana Geçidi, Trabzon ile Gümüşhane arasındadır.
    falseStatement: Ilgaz Geçidi, Trabzon ile Gümüşhane arasındadır.
    visual: { kind: map, provinces: [Trabzon, Gümüşhane], markers: [{ label: Zigana, lat: 40.64, lon: 39.4 }] }
  - id: j7z3j9al
    front: Bayburt’u Erzurum’a bağlayan tarihî transit yol hangi geçitten geçer?
    back: Kop Geçidi
    explanation: Trabzon’dan İran’a giden yol önce Zigana’yı, Bayburt’tan sonra da bu geçidi aşar.
    trueStatement: Bayburt ile Erzurum arasında Kop Geçidi bulunur.
    falseStatement: Bayburt ile Erzurum arasında Belen Geçidi bulunur.
    visual: { kind: map, provinces: [Bayburt, Erzurum], markers: [{ label: Kop Geçidi, lat: 40.03, lon: 40.51 }] }
  - id: lnp5t5oo
    front: İskenderun’u Amik Ovası’na ve Antakya’ya bağlayan geçit hangisidir?
    back: Belen Geçidi
    explanation: Nur (Amanos) Dağları üzerindedir ve Anadolu’dan Suriye’ye giden yolun kapısıdır.
    trueStatement: İskenderun, Antakya’ya Belen Geçidi ile bağlanır.
    falseStatement: İskenderun, Antakya’ya Sertavul Geçidi ile bağlanır.
    visual: { kind: map, provinces: [Hatay], markers: [{ label: Belen Geçidi, lat: 36.48, lon: 36.23 }] }
  - id: izyfpe69
    front: Silifke ve Mut’u Karaman’a bağlayan geçit hangisidir?
    back: Sertavul Geçidi
    explanation: Toros geçitleri batıdan doğuya Çubuk, Sertavul, Gülek ve Belen olarak sıralanır.
    trueStatement: Silifke-Karaman yolu Sertavul Geçidi’nden geçer.
    falseStatement: Silifke-Karaman yolu Gülek Boğazı’ndan geçer.
    visual: { kind: map, provinces: [Mersin, Karaman], markers: [{ label: Sertavul, lat: 36.91, lon: 33.27 }] }
  - id: aoogu9sa
    front: Antalya’yı Burdur üzerinden Göller Yöresi’ne bağlayan geçit hangisidir?
    back: Çubuk Geçidi (Çubuk Boğazı)
    explanation: Batı Toroslar üzerindedir; adı benzese de Ankara’nın aynı adlı ilçesiyle ilgisi yoktur.
    trueStatement: Antalya, Göller Yöresi’ne Çubuk Geçidi ile bağlanır.
    falseStatement: Antalya, Göller Yöresi’ne Kop Geçidi ile bağlanır.
    visual: { kind: map, provinces: [Antalya, Burdur], markers: [{ label: Çubuk Geçidi, lat: 37.17, lon: 30.49 }] }
  - id: q02gcs2q
    front: Rize’yi İspir üzerinden Erzurum’a bağlayan, 2018’de açılan tünel hangisidir?
    back: Ovit Tüneli
    explanation: Yaklaşık 14 km uzunluğundaki tünel, kışın aylarca karla kapanan yolu yıl boyu açık tutar.
    trueStatement: Ovit Tüneli, Rize-Erzurum yolu üzerindedir.
    falseStatement: Ovit Tüneli, Kastamonu-Çankırı yolu üzerindedir.
    visual: { kind: map, provinces: [Rize, Erzurum], markers: [{ label: Ovit Tüneli, lat: 40.62, lon: 40.79 }] }
  - id: i98sdjme
    front: İstanbul-Ankara otoyolunda, Düzce’nin doğusundaki dik ve sisli yokuşu aşmak için 2007’de açılan tünel hangisidir?
    back: Bolu Dağı Tüneli
    explanation: Yaklaşık 3 km uzunluğundaki tünel, kışın kar ve buzla aksayan ana ulaşım eksenini rahatlatmıştır.
    trueStatement: Bolu Dağı Tüneli, İstanbul-Ankara otoyolu üzerindedir.
    falseStatement: Ilgaz Tüneli, İstanbul-Ankara otoyolu üzerindedir.
    visual: { kind: map, provinces: [Düzce, Bolu], markers: [{ label: Bolu Dağı Tüneli, lat: 40.75, lon: 31.45 }] }
  - id: gsehorl3
    front: Ege kıyılarından iç kesimlere ulaşımın kolay olmasını sağlayan yer şekli özelliği nedir?
    back: Dağların kıyıya dik uzanması
    explanation: Dağlar arasındaki çöküntü ovaları doğal koridordur; yollar yüksek geçitlere gerek kalmadan ilerler.
    trueStatement: Ege’de dağların kıyıya dik uzanması iç kesimlere ulaşımı kolaylaştırır.
    falseStatement: Ege’de dağların kıyıya paralel uzanması iç kesimlere ulaşımı kolaylaştırır.
    visual: { kind: comparison, columns: [{ title: Ege, items: [Dağlar kıyıya dik, Yollar ovaları izler, Yol maliyeti düşük] }, { title: Karadeniz ve Akdeniz, items: [Dağlar kıyıya paralel, Geçit ve tünel gerekir, Yol maliyeti yüksek] }], highlight: [Ege] }
  - id: qivx34wv
    front: Türkiye’nin Avrupa’ya açılan en işlek kara sınır kapısı hangisidir?
    back: Kapıkule
    explanation: Edirne’de, Bulgaristan sınırındadır. Hem kara yolu hem demir yolu geçişi vardır.
    trueStatement: Avrupa’ya açılan en işlek sınır kapımız Kapıkule’dir.
    falseStatement: Avrupa’ya açılan en işlek sınır kapımız Dereköy’dür.
    visual: { kind: map, provinces: [Edirne], markers: [{ label: Kapıkule, lat: 41.72, lon: 26.36 }] }
  - id: ok4sxq01
    front: Şırnak’taki Habur Sınır Kapısı hangi ülkeye açılır?
    back: Irak
    explanation: Silopi ilçesindedir; Orta Doğu’ya yapılan kara yolu ihracatının başlıca çıkış noktasıdır.
    trueStatement: Habur Sınır Kapısı Irak’a açılır.
    falseStatement: Habur Sınır Kapısı İran’a açılır.
    visual: { shared: border-gates, highlight: [Habur] }
  - id: m1tyj667
    front: Ağrı’nın Doğubayazıt ilçesinden İran’a açılan sınır kapısı hangisidir?
    back: Gürbulak
    explanation: Trabzon-Erzurum-Tebriz transit yolu buradan geçer. Hakkâri’deki Esendere de İran’a açılır.
    trueStatement: Ağrı’dan İran’a Gürbulak Sınır Kapısı ile geçilir.
    falseStatement: Ağrı’dan İran’a Türkgözü Sınır Kapısı ile geçilir.
    visual: { kind: map, provinces: [Ağrı], markers: [{ label: Gürbulak, lat: 39.41, lon: 44.38 }] }
  - id: ppcoe0rn
    front: Karadeniz kıyısında Gürcistan’a açılan sınır kapısı hangisidir?
    back: Sarp
    explanation: Artvin’de, sahil yolunun doğu ucundadır. Ardahan’daki Türkgözü ve Aktaş da Gürcistan’a açılır.
    trueStatement: Karadeniz kıyısından Gürcistan’a Sarp Sınır Kapısı ile geçilir.
    falseStatement: Karadeniz kıyısından Gürcistan’a Dilucu Sınır Kapısı ile geçilir.
    visual: { kind: map, provinces: [Artvin], markers: [{ label: Sarp, lat: 41.52, lon: 41.55 }] }
  - id: x1fhf95u
    front: Türkiye’yi Nahçıvan’a bağlayan sınır kapısı hangisidir?
    back: Dilucu
    explanation: Iğdır’da, Aras Nehri üzerindedir. En kısa kara sınırımızdaki bu kapı Azerbaycan’a doğrudan geçiş sağlar.
    trueStatement: Dilucu Sınır Kapısı Nahçıvan’a açılır.
    falseStatement: Esendere Sınır Kapısı Nahçıvan’a açılır.
    visual: { kind: map, provinces: [Iğdır], markers: [{ label: Dilucu, lat: 39.65, lon: 44.8 }] }
  - id: uc1zeny2
    front: Edirne’deki İpsala ve Pazarkule sınır kapıları hangi ülkeye açılır?
    back: Yunanistan
    explanation: Aynı ildeki Kapıkule ve Hamzabeyli ise Bulgaristan’a açılır; bu iki çift sıkça karıştırılır.
    trueStatement: İpsala ve Pazarkule kapıları Yunanistan’a açılır.
    falseStatement: İpsala ve Pazarkule kapıları Bulgaristan’a açılır.
    visual: { shared: border-gates, highlight: [İpsala] }
  - id: t75d8pe3
    front: Hatay’daki Cilvegözü ile Kilis’teki Öncüpınar sınır kapıları hangi ülkeye açılır?
    back: Suriye
    explanation: En uzun kara sınırımız bu ülkeyledir; arazi genellikle düz olduğundan kapı sayısı da fazladır.
    trueStatement: Cilvegözü ve Öncüpınar kapıları Suriye’ye açılır.
    falseStatement: Cilvegözü ve Öncüpınar kapıları Irak’a açılır.
    visual: { kind: map, markers: [{ label: Cilvegözü, lat: 36.23, lon: 36.67 }, { label: Öncüpınar, lat: 36.64, lon: 37.09 }] }
  - id: ab0jd6g1
    front: Türkiye ile İran arasındaki demir yolu hangi sınır kapısından geçer?
    back: Kapıköy (Van)
    explanation: İran’la en işlek kara yolu kapısı olan Gürbulak’ta demir yolu geçişi yoktur.
    trueStatement: İran’a giden trenler Kapıköy’den geçer.
    falseStatement: İran’a giden trenler Gürbulak’tan geçer.
    visual: { kind: map, provinces: [Van], markers: [{ label: Kapıköy, lat: 38.5, lon: 44.32 }] }
  - id: au0bazyz
    front: Samsun, Trabzon ve Sinop limanlarından hangisinin demir yolu bağlantısı vardır?
    back: Samsun
    explanation: Canik Dağları alçak olduğu için iç kesimlere geçiş kolaydır; hat Amasya üzerinden Sivas’a uzanır.
    trueStatement: Samsun Limanı iç kesimlere demir yoluyla bağlıdır.
    falseStatement: Trabzon Limanı iç kesimlere demir yoluyla bağlıdır.
    visual: { kind: map, provinces: [Samsun], paths: [{ label: Samsun-Sivas hattı, style: route, points: [[41.29, 36.33], [40.97, 35.66], [40.66, 35.83], [40.39, 36.08], [39.87, 36.6], [39.75, 37.02]] }] }
  - id: fdzkcfxy
    front: Mersin, İskenderun ve Antalya limanlarından hangisinin demir yolu bağlantısı yoktur?
    back: Antalya
    explanation: Batı Toroslar kenti iç kesimlerden ayırır; demir yolu Burdur ve Isparta’da sona erer.
    trueStatement: Antalya Limanı ulusal demir yolu ağının dışındadır.
    falseStatement: İskenderun Limanı ulusal demir yolu ağının dışındadır.
    visual: { kind: table, headers: [Liman, Demir yolu], rows: [[Antalya, Yok], [Mersin, Var], [İskenderun, Var], [İzmir, Var], [Trabzon, Yok]], highlight: [Antalya] }
  - id: fwilnx5e
    front: Türkiye’nin ilk yüksek hızlı tren hattı 2009’da hangi iki kent arasında açıldı?
    back: Ankara-Eskişehir
    explanation: Hat 2014’te İstanbul’a uzatılmıştır. Yüksek hızlı tren ağının merkezi başkenttir.
    trueStatement: İlk yüksek hızlı tren hattımız Ankara-Eskişehir’dir.
    falseStatement: İlk yüksek hızlı tren hattımız Ankara-Konya’dır.
    visual: { shared: high-speed-lines, highlight: [Ankara-Eskişehir] }
  - id: bn63wrr6
    front: 2023’te açılan, Kırıkkale ve Yozgat’tan geçen yüksek hızlı tren hattı Ankara’yı hangi ile bağlar?
    back: Sivas
    explanation: Bu hat, yüksek hızlı tren ağını başkentin doğusuna taşımıştır.
    trueStatement: 2023’te Ankara-Sivas yüksek hızlı tren hattı açılmıştır.
    falseStatement: 2023’te Ankara-Samsun yüksek hızlı tren hattı açılmıştır.
    visual: { kind: map, provinces: [Ankara, Sivas], paths: [{ label: Yüksek hızlı tren, style: route, points: [[39.93, 32.85], [39.85, 33.5], [39.64, 34.47], [39.78, 34.8], [39.8, 35.2], [39.87, 36.6], [39.75, 37.02]] }] }
  - id: ww6z35xp
    front: İstanbul Boğazı’nı deniz tabanındaki tüp tünelle geçen demir yolu sistemi hangisidir?
    back: Marmaray
    explanation: 2013’te açılmıştır; Asya ile Avrupa arasında kesintisiz ray bağlantısı kurar.
    trueStatement: Trenler İstanbul Boğazı’nın altından Marmaray ile geçer.
    falseStatement: Trenler İstanbul Boğazı’nın altından Avrasya Tüneli ile geçer.
    visual: { shared: bosphorus-crossings, highlight: [Marmaray] }
  - id: sh7299c7
    front: Otomobillerin İstanbul Boğazı’nı deniz tabanının altından geçmesini sağlayan yapı hangisidir?
    back: Avrasya Tüneli
    explanation: 2016’da açılan iki katlı tünel, Kazlıçeşme-Göztepe güzergâhındadır.
    trueStatement: Avrasya Tüneli, İstanbul Boğazı’nın altından geçen bir kara yoludur.
    falseStatement: Avrasya Tüneli, Çanakkale Boğazı’nın altından geçen bir kara yoludur.
    visual: { shared: bosphorus-crossings, highlight: [Avrasya Tüneli] }
  - id: j8xhjno7
    front: İzmit Körfezi’ni aşarak İstanbul-İzmir yolunu kısaltan köprü hangisidir?
    back: Osmangazi Köprüsü
    explanation: 2016’da açılmıştır. Dilovası ile Hersek Burnu’nu birleştirerek körfezi dolaşma gereğini kaldırır.
    trueStatement: Osmangazi Köprüsü İzmit Körfezi üzerindedir.
    falseStatement: Osmangazi Köprüsü Gemlik Körfezi üzerindedir.
    visual: { kind: map, provinces: [Kocaeli, Yalova], markers: [{ label: Osmangazi Köprüsü, lat: 40.755, lon: 29.516 }] }
  - id: u1wiq8vg
    front: 1915 Çanakkale Köprüsü hangi iki ilçeyi birbirine bağlar?
    back: Gelibolu ve Lapseki
    explanation: 2022’de açılmıştır; 2.023 metrelik orta açıklığı Cumhuriyet’in 100. yılını simgeler.
    trueStatement: 1915 Çanakkale Köprüsü, Gelibolu ile Lapseki arasındadır.
    falseStatement: 1915 Çanakkale Köprüsü, Eceabat ile Ezine arasındadır.
    visual: { kind: map, provinces: [Çanakkale], markers: [{ label: 1915 Çanakkale Köprüsü, lat: 40.34, lon: 26.64 }] }
  - id: me6e5hea
    front: İstanbul Boğazı’ndaki köprülerden Karadeniz’e en yakın olanı hangisidir?
    back: Yavuz Sultan Selim Köprüsü
    explanation: Kuzey Marmara Otoyolu’nun parçasıdır; ağır taşıt ve transit trafiğini kentin dışına alır.
    trueStatement: Boğaz’ın en kuzeydeki köprüsü Yavuz Sultan Selim’dir.
    falseStatement: Boğaz’ın en kuzeydeki köprüsü Fatih Sultan Mehmet’tir.
    visual: { kind: steps, caption: Güneyden kuzeye Boğaz köprüleri, steps: [15 Temmuz Şehitler, Fatih Sultan Mehmet, Yavuz Sultan Selim], highlight: [Yavuz Sultan Selim] }
  - id: yg9txezw
    front: 2017’de açılan ve Türkiye’yi Gürcistan üzerinden Azerbaycan’a bağlayan demir yolu hangisidir?
    back: Bakü-Tiflis-Kars
    explanation: Çin’i Hazar üzerinden Avrupa’ya bağlayan Orta Koridor’un parçasıdır; Demir İpek Yolu da denir.
    trueStatement: Bakü-Tiflis-Kars, Azerbaycan’a ulaşan bir demir yolu hattıdır.
    falseStatement: Bakü-Tiflis-Ceyhan, Azerbaycan’a ulaşan bir demir yolu hattıdır.
    visual: { kind: map, provinces: [Kars], paths: [{ label: Tiflis yönü, style: route, points: [[40.6, 43.1], [40.85, 43.33], [41.23, 43.25], [41.4, 43.49], [41.7, 44.8]] }] }
  - id: ldwnrf3r
    front: Tren vagonlarının feribotla taşındığı gölümüz hangisidir?
    back: Van Gölü
    explanation: Demir yolu Tatvan’da kesilir; vagonlar karşı kıyıya geçirildikten sonra İran yönüne devam eder.
    trueStatement: Van Gölü’nde vagonlar feribotla taşınır.
    falseStatement: Beyşehir Gölü’nde vagonlar feribotla taşınır.
    visual: { kind: map, markers: [{ label: Tatvan, lat: 38.5, lon: 42.29 }, { label: Van, lat: 38.52, lon: 43.32 }], paths: [{ label: Feribot, style: route, points: [[38.5, 42.29], [38.62, 42.7], [38.52, 43.32]] }] }
  - id: zvyc5ukt
    front: Türkiye’nin deniz doldurularak yapılan ilk havalimanı hangisidir?
    back: Ordu-Giresun Havalimanı
    explanation: Dağlar kıyıdan hemen yükseldiği için düz alan bulunamamıştır. İkinci örnek Rize-Artvin’dir.
    trueStatement: Deniz dolgusuyla yapılan ilk havalimanımız Ordu-Giresun’dur.
    falseStatement: Deniz dolgusuyla yapılan ilk havalimanımız Rize-Artvin’dir.
    visual: { kind: map, caption: Deniz dolgusu havalimanları, markers: [{ label: Ordu-Giresun (2015), lat: 40.97, lon: 38.08 }, { label: Rize-Artvin (2022), lat: 41.17, lon: 40.83 }] }
  - id: kkflrwyl
    front: Antalya, Dalaman ve Milas-Bodrum havalimanlarında yolcu sayısının yazın çok artmasının nedeni nedir?
    back: Kıyı turizmi
    explanation: Bu havalimanlarının trafiği mevsimliktir; yabancı ziyaretçilerin çoğu ülkeye uçakla gelir.
    trueStatement: Dalaman Havalimanı’nda yaz yoğunluğunun nedeni turizmdir.
    falseStatement: Dalaman Havalimanı’nda yaz yoğunluğunun nedeni tarım işçisi göçüdür.
    visual: { kind: map, markers: [{ label: Antalya, lat: 36.9, lon: 30.8 }, { label: Dalaman, lat: 36.71, lon: 28.79 }, { label: Milas-Bodrum, lat: 37.25, lon: 27.66 }] }
  - id: u7fpd4uh
    front: Bir devletin kendi limanları arasında yük ve yolcu taşıma hakkına ne denir?
    back: Kabotaj
    explanation: Türkiye’de bu hak 1 Temmuz 1926’dan beri Türk bayraklı gemilere aittir.
    trueStatement: İzmir’den Samsun’a gemiyle yük taşımak kabotaj kapsamındadır.
    falseStatement: İzmir’den Napoli’ye gemiyle yük taşımak kabotaj kapsamındadır.
    visual: { kind: comparison, columns: [{ title: Kabotaj, items: [İki liman da aynı ülkede, İzmir-Samsun] }, { title: Uluslararası taşıma, items: [Limanlar farklı ülkelerde, İzmir-Napoli] }], highlight: [Kabotaj] }
  - id: d8izqjwz
    front: Tır ve kamyonların yükleriyle birlikte gemiye binerek taşınmasına ne ad verilir?
    back: Ro-Ro taşımacılığı
    explanation: Araçlar gemiye kendi tekerlekleri üzerinde girip çıkar; kara sınırlarındaki beklemeler azalır.
    trueStatement: Tırların yüküyle birlikte gemide taşınmasına Ro-Ro denir.
    falseStatement: Tırların yüküyle birlikte gemide taşınmasına kruvaziyer denir.
    visual: { kind: steps, caption: Ro-Ro taşımacılığı, steps: [Tır rampadan gemiye girer, Denizi gemide geçer, Varış limanından yola devam eder], highlight: [Tır rampadan gemiye girer] }
  - id: kvh4te1t
    front: Doğu Karadeniz’de İran’la yapılan transit ticaret sayesinde gelişen liman hangisidir?
    back: Trabzon Limanı
    explanation: Demir yolu yoktur; art bölgesine Zigana ve Kop geçitlerinden geçen kara yoluyla bağlanır.
    trueStatement: Trabzon Limanı, İran transit ticaretiyle gelişmiştir.
    falseStatement: Sinop Limanı, İran transit ticaretiyle gelişmiştir.
    visual: { kind: map, provinces: [Trabzon], paths: [{ label: İran transit yolu, style: route, points: [[41.0, 39.73], [40.64, 39.4], [40.46, 39.48], [40.26, 40.23], [39.92, 40.7], [39.9, 41.27], [39.72, 43.05], [39.41, 44.38]] }] }
  - id: uawwfw58
    front: Çukurova’nın ve İç Anadolu’nun dışa açıldığı, Akdeniz kıyımızdaki en büyük konteyner limanı hangisidir?
    back: Mersin Limanı
    explanation: Demir yolu ve otoyol bağlantısı art bölgesini genişletir; yanı başında serbest bölge bulunur.
    trueStatement: Akdeniz kıyımızdaki en büyük konteyner limanı Mersin’dedir.
    falseStatement: Akdeniz kıyımızdaki en büyük konteyner limanı Antalya’dadır.
    visual: { kind: map, provinces: [Mersin], markers: [{ label: Mersin Limanı, lat: 36.8, lon: 34.64 }] }
  - id: fhtx2b8k
    front: Efes’e yakınlığı sayesinde kruvaziyer gemilerinin çok uğradığı Aydın limanı hangisidir?
    back: Kuşadası
    explanation: Yük taşımacılığıyla değil, turist taşıyan büyük yolcu gemileriyle öne çıkar.
    trueStatement: Kuşadası Limanı kruvaziyer yolcularıyla öne çıkar.
    falseStatement: Kuşadası Limanı ham petrol yüklemesiyle öne çıkar.
    visual: { kind: map, provinces: [Aydın], markers: [{ label: Kuşadası, lat: 37.86, lon: 27.26 }] }
  - id: wxmpca25
    front: Türkiye’de akarsu taşımacılığının gelişmemesinin başlıca iki doğal nedeni nedir?
    back: Yatak eğiminin fazla, rejimin düzensiz olması
    explanation: Hızlı akan ve yazın suyu azalan ırmaklarda gemi işleyemez. Bartın Çayı’nın aşağı çığırı bir istisnadır.
    trueStatement: Akarsularımızda ulaşımı fazla eğim ve düzensiz rejim engeller.
    falseStatement: Akarsularımızda ulaşımı az eğim ve düzenli rejim engeller.
    visual: { kind: comparison, columns: [{ title: Türkiye akarsuları, items: [Eğim fazla, Rejim düzensiz, Ulaşıma elverişsiz] }, { title: Batı Avrupa akarsuları, items: [Eğim az, Rejim düzenli, Ulaşıma elverişli] }], highlight: [Türkiye akarsuları] }
  - id: d0rfee3q
    front: Türkiye’de 1923-1950 döneminde yatırımlarda öncelik verilen ulaşım türü hangisidir?
    back: Demir yolu
    explanation: Yabancı şirketlerin hatları satın alınmış, ağ Orta ve Doğu Anadolu’ya doğru genişletilmiştir.
    trueStatement: 1923-1950 döneminde ulaşımda demir yoluna öncelik verilmiştir.
    falseStatement: 1923-1950 döneminde ulaşımda kara yoluna öncelik verilmiştir.
    visual: { kind: timeline, events: [{ date: 1923-1950, label: Demir yolu ağırlıklı dönem }, { date: 1950 sonrası, label: Kara yolu ağırlıklı dönem }, { date: 2009, label: Yüksek hızlı trenin başlaması }], highlight: [Demir yolu ağırlıklı dönem] }
  - id: zophr7ti
    front: Doğu Karadeniz’de bir kilometre yol yapmak, Konya Ovası’ndakinden neden daha pahalıdır?
    back: Engebe nedeniyle tünel ve viyadük gerekir
    explanation: Maliyeti yükseltiden çok eğim belirler; Konya yüksekte olduğu hâlde düz olduğu için yol ucuza yapılır.
    trueStatement: Kilometre başına yol maliyeti Artvin’de Konya Ovası’ndan yüksektir.
    falseStatement: Kilometre başına yol maliyeti Konya Ovası’nda Artvin’den yüksektir.
    visual: { kind: comparison, columns: [{ title: Doğu Karadeniz, items: [Dik yamaçlar, Çok sayıda tünel ve viyadük, Yüksek maliyet] }, { title: Konya Ovası, items: [Düz arazi, Az kazı ve dolgu, Düşük maliyet] }], highlight: [Doğu Karadeniz] }
  - id: yyy60a2r
    front: Ankara’dan kalkıp Kayseri, Sivas, Erzincan ve Erzurum’dan geçen Doğu Ekspresi’nin son durağı neresidir?
    back: Kars
    explanation: Hat, Fırat’ın kolu Karasu’nun vadisini izler; kış manzaralarıyla turistik bir rotaya dönüşmüştür.
    trueStatement: Doğu Ekspresi, Ankara ile Kars arasında çalışır.
    falseStatement: Doğu Ekspresi, Ankara ile Ağrı arasında çalışır.
    visual: { kind: map, provinces: [Ankara, Kars], paths: [{ label: Doğu Ekspresi, style: route, points: [[39.93, 32.85], [39.64, 34.47], [38.73, 35.48], [39.75, 37.02], [39.37, 38.12], [39.74, 39.49], [39.91, 41.27], [40.6, 43.1]] }] }
