title: Nüfus, Göç ve Yerleşme
icon: houses
levels: [P3, P93, P94]
sortIndex: 80
sharedVisuals:
  censuses:
    kind: timeline
    events:
      - { date: 1927, label: Cumhuriyet’in ilk sayımı }
      - { date: 1935–1990, label: Beş yılda bir sayım }
      - { date: 2000, label: Sokağa çıkma yasaklı son sayım }
      - { date: 2007, label: ADNKS’ye geçiş }
  policies:
    kind: timeline
    events:
      - { date: 1923–1965, label: Artışı teşvik }
      - { date: 1965, label: Nüfus planlamasına geçiş }
      - { date: Günümüz, label: Doğurganlığı yeniden teşvik }
  growth:
    kind: barChart
    unit: '‰'
    bars: [{ label: 1927–1935, value: 21.1 }, { label: 1940–1945, value: 10.6 }, { label: 1945–1950, value: 21.7 }, { label: 1955–1960, value: 28.5 }, { label: 1990–2000, value: 18.3 }]
    caption: Sayım dönemlerinde yıllık nüfus artış hızı
  ageGroups:
    kind: barChart
    unit: '%'
    bars: [{ label: 0–14 yaş, value: 20.9 }, { label: 15–64 yaş, value: 68.4 }, { label: 65 yaş ve üzeri, value: 10.6 }]
    caption: Yaş gruplarının payı (TÜİK, 2024)
  employment:
    kind: barChart
    unit: '%'
    bars: [{ label: Hizmet, value: 58 }, { label: Sanayi, value: 21 }, { label: Tarım, value: 15 }, { label: İnşaat, value: 7 }]
    caption: İstihdamın dağılımı (2024, yuvarlanmış)
  densities:
    kind: table
    headers: [Yoğunluk, Hesabı]
    rows:
      - [Aritmetik, Toplam nüfus / yüz ölçümü]
      - [Fizyolojik, Toplam nüfus / tarım alanı]
      - [Tarımsal, Tarım nüfusu / tarım alanı]
  sparseAreas:
    kind: table
    headers: [Seyrek nüfuslu yer, Başlıca neden]
    rows:
      - [Teke ve Taşeli, Karstik ve engebeli arazi]
      - [Tuz Gölü çevresi, Kuraklık]
      - [Hakkâri Yöresi, Yükselti ve engebe]
      - [Yıldız Dağları, Ana yollara sapa kalma]
      - [Erzurum-Kars, Sert kışlar]
  pushPull:
    kind: comparison
    columns:
      - { title: İtici etkenler, items: [İşsizlik, Toprakların bölünmesi, Hizmet yetersizliği] }
      - { title: Çekici etkenler, items: [İş olanakları, Eğitim kurumları, Sağlık hizmetleri] }
  temporarySettlements:
    kind: table
    headers: [Geçici yerleşme, Ayırt edici özellik]
    rows:
      - [Yayla, Yazın çıkılan yüksek otlak]
      - [Oba, Göçerlerin çadır topluluğu]
      - [Kom, Doğu Anadolu’da hayvancılık yerleşmesi]
      - [Ağıl, Küçükbaş için çevrili barınak]
      - [Dam, Ege’de tarla ve hayvan barınağı]
  permanentSettlements:
    kind: table
    headers: [Sürekli yerleşme, Ayırt edici özellik]
    rows:
      - [Mezra, Doğu ve Güneydoğu’da birkaç hane]
      - [Divan, Batı Karadeniz’de mahalleler birliği]
      - [Çiftlik, Geniş arazili tarım işletmesi]
      - [Mahalle, Köyden ayrı ev kümesi]
  houseMaterials:
    kind: table
    headers: [Yapı malzemesi, Doğal ortam]
    rows:
      - [Ahşap, Yağışlı ve ormanlık]
      - [Kerpiç, Kurak ve ağaçsız]
      - [Kalker, Karstik dağlık]
      - [Tüf ve bazalt, Volkanik]
  textures:
    kind: comparison
    columns:
      - { title: Toplu yerleşme, items: [Su kaynağı az, Arazi düz, İç ve Güneydoğu Anadolu] }
      - { title: Dağınık yerleşme, items: [Su kaynağı bol, Arazi engebeli, Karadeniz] }
cards:
  - id: aqocb5hr
    front: 1927 sayımına göre Türkiye’de yaklaşık kaç milyon kişi yaşıyordu?
    back: 13,6 milyon
    explanation: Uzun savaşlar ve salgınlar nüfusu azaltmıştı; halkın yaklaşık dörtte üçü kırda yaşıyordu.
    trueStatement: 1927’de Türkiye’nin nüfusu yaklaşık 13,6 milyondu.
    falseStatement: 1927’de Türkiye’nin nüfusu yaklaşık 27,8 milyondu.
    visual: { kind: barChart, unit: milyon, bars: [{ label: 1927, value: 13.6 }, { label: 1935, value: 16.2 }, { label: 1950, value: 20.9 }, { label: 1960, value: 27.8 }], highlight: [1927], caption: Sayımlara göre Türkiye nüfusu }
  - id: zimf4qhy
    front: Türkiye’de nüfus 2007’den beri her yıl hangi sistemle belirlenir?
    back: Adrese Dayalı Nüfus Kayıt Sistemi
    explanation: Kişiler sayım günü bulundukları yere değil ikamet ettikleri yere yazılır; sonuçları TÜİK açıklar.
    trueStatement: Türkiye’de nüfus 2007’den beri adres kayıtlarıyla belirlenir.
    falseStatement: Türkiye’de nüfus 2007’den beri beş yılda bir kapı kapı sayılır.
    visual: { shared: censuses, highlight: [ADNKS’ye geçiş] }
  - id: gvq2k9ws
    front: Türkiye’de nüfus artış hızının 1940–1945 döneminde çok düşmesinin temel nedeni nedir?
    back: II. Dünya Savaşı seferberliği
    explanation: Türkiye çarpışmalara girmedi ama erkeklerin silah altına alınması ve kıtlık doğumları azalttı.
    trueStatement: 1940–1945’te artış hızı seferberlik nedeniyle düştü.
    falseStatement: 1940–1945’te artış hızı Almanya’ya işçi göçü nedeniyle düştü.
    visual: { shared: growth, highlight: [1940–1945] }
  - id: qqj34ibl
    front: 1927–2000 sayımlarına göre nüfus artış hızı hangi dönemde en yüksek düzeye çıktı?
    back: 1955–1960
    explanation: Sağlık hizmetleri ölümleri azaltırken doğumlar yüksek kaldı; hız binde 28’i aştı.
    trueStatement: Nüfus artış hızı 1955–1960 döneminde zirveye çıktı.
    falseStatement: Nüfus artış hızı 1990–2000 döneminde zirveye çıktı.
    visual: { shared: growth, highlight: [1955–1960] }
  - id: inxzdf97
    front: Cumhuriyet’in ilk kırk yılında izlenen nüfus politikasının amacı neydi?
    back: Nüfus artışını hızlandırmak
    explanation: Savaş kayıpları büyüktü; tarım ve savunma için insan gücü gerekiyordu.
    trueStatement: Cumhuriyet’in ilk yıllarında çok çocuklu aileler ödüllendirildi.
    falseStatement: Cumhuriyet’in ilk yıllarında doğum kontrolü özendirildi.
    visual: { shared: policies, highlight: [Artışı teşvik] }
  - id: v62y52c5
    front: Türkiye hangi on yılda nüfus artış hızını düşürmeye yönelik politikaya geçti?
    back: 1960’larda
    explanation: Planlı kalkınmayla hızlı artış sorun sayıldı; 1965’te Nüfus Planlaması Hakkında Kanun çıktı.
    trueStatement: Nüfus planlaması politikasına 1960’larda geçildi.
    falseStatement: Nüfus planlaması politikasına 1930’larda geçildi.
    visual: { shared: policies, highlight: [Nüfus planlamasına geçiş] }
  - id: deq9vn24
    front: Türkiye’nin günümüzde yeniden doğumları özendirmesinin temel nedeni nedir?
    back: Doğurganlığın düşüp nüfusun yaşlanması
    explanation: Çalışma çağındaki nüfusun ileride daralması üretimi ve emeklilik sistemini zorlar.
    trueStatement: Güncel nüfus politikası doğurganlığı yükseltmeyi amaçlar.
    falseStatement: Güncel nüfus politikası doğurganlığı düşürmeyi amaçlar.
    visual: { shared: policies, highlight: [Doğurganlığı yeniden teşvik] }
  - id: bpbnaheb
    front: Nüfus artış hızı düşen ama sıfırın üzerinde kalan bir ülkede toplam nüfus nasıl değişir?
    back: Artmayı sürdürür
    explanation: Hızın düşmesi yalnızca büyümeyi yavaşlatır; azalma için hızın eksiye inmesi gerekir.
    trueStatement: 1927–2024 arasında artış hızı dalgalansa da Türkiye nüfusu büyüdü.
    falseStatement: 1940–1945 arasında artış hızı düşünce Türkiye nüfusu küçüldü.
    visual: { kind: barChart, unit: milyon, bars: [{ label: 1927, value: 13.6 }, { label: 1950, value: 20.9 }, { label: 1980, value: 44.7 }, { label: 2000, value: 67.8 }, { label: 2024, value: 85.7 }], caption: Türkiye nüfusu }
  - id: hbrkvx47
    front: 2024 sonunda Türkiye’nin nüfusu yaklaşık kaç milyondu?
    back: 85,7 milyon
    explanation: Nüfus ilk sayımdan bu yana altı katını aşmıştır; geçici koruma altındakiler bu sayıya dâhil değildir.
    trueStatement: Türkiye’nin nüfusu 2024’te 85 milyonun üzerindeydi.
    falseStatement: Türkiye’nin nüfusu 2024’te 95 milyonun üzerindeydi.
    visual: { kind: barChart, unit: milyon, bars: [{ label: 2007, value: 70.6 }, { label: 2015, value: 78.7 }, { label: 2020, value: 83.6 }, { label: 2024, value: 85.7 }], highlight: [2024], caption: ADNKS sonuçları }
  - id: p144qj29
    front: Göçler hesaba katılmadan, doğumlarla ölümler arasındaki farka ne denir?
    back: Doğal nüfus artışı
    explanation: Buna alınan göç eklenip verilen göç çıkarılırsa gerçek artış bulunur.
    trueStatement: Doğal nüfus artışı doğum ve ölümlerle hesaplanır.
    falseStatement: Doğal nüfus artışı alınan ve verilen göçle hesaplanır.
    visual: { kind: comparison, columns: [{ title: Doğal artış, items: [Doğumlar − ölümler] }, { title: Gerçek artış, items: [Doğal artış + net göç] }], highlight: [Doğal artış] }
  - id: io4dr4u5
    front: Bir ilde gerçek nüfus artışının doğal artıştan düşük olması neyi gösterir?
    back: Aldığından çok göç verdiğini
    explanation: Ağrı ve Muş’ta doğumlar yüksek olduğu hâlde nüfusun yerinde sayması böyle açıklanır.
    trueStatement: Gerçek artışı doğal artışından düşük olan il net göç verir.
    falseStatement: Gerçek artışı doğal artışından düşük olan il net göç alır.
    visual: { kind: table, headers: [Durum, Anlamı], rows: [[Gerçek < doğal, Net göç verir], [Gerçek > doğal, Net göç alır]], highlight: [Gerçek < doğal] }
  - id: csde0rlp
    front: Bir nüfusun kendini yenileyebilmesi için kadın başına ortalama kaç çocuk düşmelidir?
    back: 2,1
    explanation: Türkiye’de toplam doğurganlık hızı 2024’te 1,48 ile bu düzeyin çok altındaydı.
    trueStatement: Türkiye’de doğurganlık 2024’te yenilenme düzeyinin altındaydı.
    falseStatement: Türkiye’de doğurganlık 2024’te yenilenme düzeyinin üstündeydi.
    visual: { kind: barChart, unit: çocuk, bars: [{ label: Türkiye 2001, value: 2.38 }, { label: Yenilenme düzeyi, value: 2.1 }, { label: Türkiye 2024, value: 1.48 }], highlight: [Yenilenme düzeyi] }
  - id: i7ivlz33
    front: 2024’te toplam doğurganlık hızı en yüksek olan il hangisiydi?
    back: Şanlıurfa
    explanation: Kadın başına üçten fazla çocuk düşen bu il, ortanca yaşı en düşük il de olmuştur.
    trueStatement: 2024’te doğurganlık hızı en yüksek il Şanlıurfa’ydı.
    falseStatement: 2024’te doğurganlık hızı en yüksek il İstanbul’du.
    visual: { kind: map, provinces: [Şanlıurfa] }
  - id: r60t6c6h
    front: Kadınların eğitim düzeyinin ve iş hayatına katılımının artması doğum oranını nasıl etkiler?
    back: Düşürür
    explanation: Evlenme ve ilk anne olma yaşı yükselir; aileler daha az çocuk sahibi olur.
    trueStatement: Kadınlarda eğitim düzeyi yükseldikçe doğurganlık azalır.
    falseStatement: Kadınlarda eğitim düzeyi yükseldikçe doğurganlık artar.
    visual: { kind: steps, steps: [Eğitim süresi uzar, Evlenme yaşı yükselir, Doğum oranı düşer], highlight: [Doğum oranı düşer] }
  - id: tmjzn86y
    front: Nüfusu en küçükten en büyüğe yaşça sıralayınca tam ortada kalan kişinin yaşına ne denir?
    back: Ortanca (medyan) yaş
    explanation: Bu değerin yükselmesi nüfusun yaşlandığını gösterir; 2024’te Türkiye’de 34,4’tü.
    trueStatement: Türkiye’de ortanca yaş 2007–2024 arasında yükseldi.
    falseStatement: Türkiye’de ortanca yaş 2007–2024 arasında düştü.
    visual: { kind: barChart, unit: yaş, bars: [{ label: 2007, value: 28.3 }, { label: 2015, value: 31 }, { label: 2024, value: 34.4 }], highlight: [2024], caption: Türkiye’de ortanca yaş }
  - id: hihv3a9i
    front: 2024’te ortanca yaşı ve yaşlı nüfus oranı en yüksek olan il hangisiydi?
    back: Sinop
    explanation: Gençlerin göç etmesi, düşük doğurganlık ve emeklilerin dönüşü yaş ortalamasını yükseltir.
    trueStatement: 2024’te yaşlı nüfus oranı en yüksek il Sinop’tu.
    falseStatement: 2024’te yaşlı nüfus oranı en yüksek il Şırnak’tı.
    visual: { kind: map, provinces: [Sinop] }
  - id: ejmwqyhw
    front: Türkiye nüfusunda en büyük payı oluşturan “çalışma çağı” hangi yaş aralığıdır?
    back: 15–64 yaş
    explanation: Nüfusun yaklaşık üçte ikisi bu gruptadır; gruptaki herkes fiilen çalışmaz.
    trueStatement: Çalışma çağı nüfusu 15–64 yaş grubudur.
    falseStatement: Çalışma çağı nüfusu 25–54 yaş grubudur.
    visual: { shared: ageGroups, highlight: [15–64 yaş] }
  - id: e6odd7vj
    front: Bağımlı nüfusu hangi iki yaş grubu oluşturur?
    back: 0–14 yaş ile 65 yaş ve üzeri
    explanation: Türkiye’de çocuk bağımlılığı azalırken yaşlı bağımlılığı artmaktadır.
    trueStatement: Bağımlı nüfus çocuklar ile 65 yaş ve üzerindekilerden oluşur.
    falseStatement: Bağımlı nüfus 15–64 yaş arasındaki işsizlerden oluşur.
    visual: { shared: ageGroups, highlight: [0–14 yaş, 65 yaş ve üzeri] }
  - id: ghneasht
    front: Türkiye’de 65 yaş ve üzerindekilerin payı ilk kez 2023’te hangi eşiği aştı?
    back: Yüzde 10
    explanation: Doğumların azalması ve ömrün uzaması yaşlıların payını sürekli artırmaktadır.
    trueStatement: Yaşlı nüfus oranı 2023’te yüzde 10’u aştı.
    falseStatement: Yaşlı nüfus oranı 2023’te yüzde 20’yi aştı.
    visual: { kind: barChart, unit: '%', bars: [{ label: 2007, value: 7.1 }, { label: 2022, value: 9.9 }, { label: 2023, value: 10.2 }, { label: 2024, value: 10.6 }], highlight: [2023], caption: 65 yaş ve üzeri nüfusun payı }
  - id: escvmt0j
    front: Türkiye’nin nüfus piramidinde tabanın daralması neyi gösterir?
    back: Doğumların azaldığını
    explanation: Taban en küçük yaş grubudur; tepenin genişlemesi ise ömrün uzadığını gösterir.
    trueStatement: Piramit tabanının daralması doğumların azaldığını gösterir.
    falseStatement: Piramit tabanının daralması yaşlı ölümlerinin arttığını gösterir.
    visual: { kind: figure, description: Tabanı orta kesiminden dar olan şematik nüfus piramidi, points: [{ name: _A, x: 1, y: 0 }, { name: _B, x: 5, y: 0 }, { name: _C, x: 5.7, y: 1.5 }, { name: _D, x: 5.4, y: 3 }, { name: _E, x: 3, y: 5.5 }, { name: _F, x: 0.6, y: 3 }, { name: _G, x: 0.3, y: 1.5 }], polygons: [[_A, _B, _C, _D, _E, _F, _G]], segments: [{ start: _A, end: _B, label: 0–4 yaş, highlighted: true }] }
  - id: t3k3m7kq
    front: Nüfus piramidi bir nüfusun hangi iki özelliğini doğrudan gösterir?
    back: Yaş ve cinsiyet yapısını
    explanation: Nüfus yoğunluğu, eğitim durumu ve meslekler piramitten okunamaz.
    trueStatement: Nüfus piramidinden yaş ve cinsiyet dağılımı okunur.
    falseStatement: Nüfus piramidinden nüfus yoğunluğu ve meslekler okunur.
    visual: { kind: comparison, columns: [{ title: Piramitten okunur, items: [Yaş grupları, Kadın ve erkek sayısı, Bağımlı nüfus] }, { title: Piramitten okunmaz, items: [Nüfus yoğunluğu, Eğitim düzeyi, Meslekler] }], highlight: [Piramitten okunur] }
  - id: vhhywx9w
    front: Türkiye’de ileri yaş gruplarında kadınların erkeklerden fazla olmasının nedeni nedir?
    back: Kadınların daha uzun yaşaması
    explanation: Erkek bebek sayısı biraz fazladır; denge ileri yaşlarda tersine döner.
    trueStatement: Türkiye’de beklenen yaşam süresi kadınlarda daha uzundur.
    falseStatement: Türkiye’de beklenen yaşam süresi erkeklerde daha uzundur.
    visual: { kind: table, headers: [Yaş grubu, Fazla olan], rows: [[Çocuklar, Erkek], [65 yaş ve üzeri, Kadın]], highlight: [65 yaş ve üzeri] }
  - id: leys8nrm
    front: Türkiye’de çalışanların en büyük bölümü hangi sektördedir (2024)?
    back: Hizmet sektörü
    explanation: Ticaret, ulaşım, eğitim, sağlık ve turizm birlikte istihdamın yarıdan fazlasını sağlar.
    trueStatement: 2024’te istihdamda en büyük pay hizmet sektörünündü.
    falseStatement: 2024’te istihdamda en büyük pay sanayi sektörünündü.
    visual: { shared: employment, highlight: [Hizmet] }
  - id: vnonsg7x
    front: Cumhuriyet’in ilk yıllarından bugüne istihdamdaki payı en çok gerileyen sektör hangisidir?
    back: Tarım
    explanation: Başlangıçta çalışanların dörtte üçünden fazlası bu sektördeydi; kentleşme payı düşürdü.
    trueStatement: Cumhuriyet boyunca tarımın istihdamdaki payı azaldı.
    falseStatement: Cumhuriyet boyunca hizmetlerin istihdamdaki payı azaldı.
    visual: { shared: employment, highlight: [Tarım] }
  - id: jtawl79y
    front: Türkiye’de kent nüfusu kır nüfusunu ilk kez hangi sayımda geçti?
    back: 1985 sayımında
    explanation: İl ve ilçe merkezlerinin payı 1927’de dörtte birdi; göçlerle yarıyı aştı.
    trueStatement: Kent nüfusu kır nüfusunu ilk kez 1985 sayımında geçti.
    falseStatement: Kent nüfusu kır nüfusunu ilk kez 1950 sayımında geçti.
    visual: { kind: barChart, unit: '%', bars: [{ label: 1927, value: 24 }, { label: 1950, value: 25 }, { label: 1980, value: 44 }, { label: 1985, value: 53 }, { label: 2000, value: 65 }], highlight: [1985], caption: İl ve ilçe merkezlerinde yaşayanların payı }
  - id: hlxhtqb2
    front: İl ve ilçe merkezlerinde yaşayanların oranının 2013’te birden yüzde 90’ı aşmasının nedeni nedir?
    back: Büyükşehirlerde köylerin mahalle yapılması
    explanation: Sıçrama göçten değil, 6360 sayılı Kanun’un getirdiği idari değişiklikten doğmuştur.
    trueStatement: Kent nüfusunun 2013’teki sıçraması idari düzenlemeden kaynaklandı.
    falseStatement: Kent nüfusunun 2013’teki sıçraması doğum patlamasından kaynaklandı.
    visual: { kind: barChart, unit: '%', bars: [{ label: 2012, value: 77.3 }, { label: 2013, value: 91.3 }], highlight: [2013], caption: İl ve ilçe merkezlerinde yaşayanların payı }
  - id: pvm07aq4
    front: Toplam nüfusun yüz ölçümüne bölünmesiyle hangi yoğunluk bulunur?
    back: Aritmetik nüfus yoğunluğu
    explanation: Nüfusu her yere eşit dağılmış varsayar; Türkiye’de 2024’te km² başına 111 kişiydi.
    trueStatement: Aritmetik yoğunlukta toplam nüfus yüz ölçümüne bölünür.
    falseStatement: Aritmetik yoğunlukta toplam nüfus tarım alanına bölünür.
    visual: { shared: densities, highlight: [Aritmetik] }
  - id: zlj4b4kb
    front: Toplam nüfusun tarım alanına bölünmesiyle hangi yoğunluk bulunur?
    back: Fizyolojik nüfus yoğunluğu
    explanation: Ekili arazinin kaç kişiyi beslemesi gerektiğini gösterir; İstanbul’da çok yüksektir.
    trueStatement: Fizyolojik yoğunlukta toplam nüfus tarım alanına bölünür.
    falseStatement: Fizyolojik yoğunlukta çiftçi nüfusu yüz ölçümüne bölünür.
    visual: { shared: densities, highlight: [Fizyolojik] }
  - id: yn37wlrm
    front: Rize ve Hakkâri’de tarımsal nüfus yoğunluğunun Konya’dakinden yüksek olmasının nedeni nedir?
    back: Tarım alanlarının dar olması
    explanation: Engebeli yerde çiftçiler az araziyi paylaşır; geniş ovada aynı alana daha az çiftçi düşer.
    trueStatement: Tarımsal nüfus yoğunluğu dağlık yörelerde genellikle yüksektir.
    falseStatement: Tarımsal nüfus yoğunluğu geniş bozkır ovalarında en yüksektir.
    visual: { shared: densities, highlight: [Tarımsal] }
  - id: luc98wcy
    front: Nüfusu 600.000, yüz ölçümü 8.000 km² olan bir ilin aritmetik nüfus yoğunluğu kaçtır?
    back: 75 kişi/km²
    explanation: Nüfus alana bölünür; sonuç Türkiye ortalamasının altındadır.
    trueStatement: 8.000 km²’de 600.000 kişi yaşıyorsa yoğunluk 75 kişi/km² olur.
    falseStatement: 8.000 km²’de 600.000 kişi yaşıyorsa yoğunluk 750 kişi/km² olur.
    visual: { kind: formula, lines: ['\frac{600.000}{8.000} = 75'] }
  - id: nei6mz1w
    front: Nüfusu iki milyonu aşan Konya’da nüfus yoğunluğunun ülke ortalamasının altında kalmasının nedeni nedir?
    back: Yüz ölçümünün çok büyük olması
    explanation: Yoğunluk alana da bağlıdır; az nüfuslu ama küçük Yalova çok daha yoğundur.
    trueStatement: Yalova’nın nüfus yoğunluğu Konya’nınkinden yüksektir.
    falseStatement: Konya’nın nüfus yoğunluğu Yalova’nınkinden yüksektir.
    visual: { kind: map, provinces: [Konya, Yalova], caption: 'Geniş Konya’da yoğunluk düşük, küçük Yalova’da yüksek' }
  - id: pat19cso
    front: Nüfusu ve nüfus yoğunluğu en fazla olan coğrafi bölge hangisidir?
    back: Marmara
    explanation: Sanayi, ticaret ve ulaşım olanakları bölgeye onlarca yıldır göç çekmektedir.
    trueStatement: Nüfus yoğunluğu en yüksek bölge Marmara’dır.
    falseStatement: Nüfus yoğunluğu en yüksek bölge Ege’dir.
    visual: { kind: map, provinces: [İstanbul, Kocaeli, Bursa, Tekirdağ, Sakarya, Yalova], caption: Marmara’nın yoğun nüfuslu illeri }
  - id: wvgncsb6
    front: Nüfus yoğunluğu en düşük coğrafi bölge hangisidir?
    back: Doğu Anadolu
    explanation: Alanı geniş, kışları sert ve iş olanakları sınırlıdır; nüfus çöküntü ovalarında toplanır.
    trueStatement: Nüfus yoğunluğu en düşük bölge Doğu Anadolu’dur.
    falseStatement: Nüfus yoğunluğu en düşük bölge Güneydoğu Anadolu’dur.
    visual: { kind: map, provinces: [Tunceli, Erzincan, Ardahan, Kars, Erzurum, Bingöl, Hakkâri], caption: Bölgenin seyrek nüfuslu illeri }
  - id: adccwhg0
    front: 2024’te nüfus yoğunluğunda İstanbul’un ardından ikinci sırada hangi il vardı?
    back: Kocaeli
    explanation: Küçük bir alanda yoğun sanayi toplanmıştır; km² başına 600 dolayında kişi düşer.
    trueStatement: 2024’te nüfus yoğunluğunda ikinci il Kocaeli’ydi.
    falseStatement: 2024’te nüfus yoğunluğunda ikinci il Ankara’ydı.
    visual: { kind: map, provinces: [İstanbul, Kocaeli] }
  - id: k0fglyo0
    front: 2024’te kilometrekareye en az kişinin düştüğü il hangisiydi?
    back: Tunceli
    explanation: Çok dağlık olan ve uzun süre göç veren ilde km² başına yaklaşık 11 kişi düşer.
    trueStatement: 2024’te nüfus yoğunluğu en düşük il Tunceli’ydi.
    falseStatement: 2024’te nüfus yoğunluğu en düşük il Kilis’ti.
    visual: { kind: map, provinces: [Tunceli] }
  - id: l3azesgb
    front: 2024’te toplam nüfusu en az olan il hangisiydi?
    back: Bayburt
    explanation: Nüfusu yaklaşık 84 bindi; Tunceli ve Ardahan da 100 binin altındaydı.
    trueStatement: 2024’te nüfusu en az olan il Bayburt’tu.
    falseStatement: 2024’te nüfusu en az olan il Yalova’ydı.
    visual: { kind: map, provinces: [Bayburt] }
  - id: l54kh77n
    front: 2024’te nüfus sıralamasında İstanbul, Ankara ve İzmir’in ardından hangi il geliyordu?
    back: Bursa
    explanation: Otomotiv ve dokuma sanayisiyle göç çeken ilin nüfusu üç milyonu aşmıştır.
    trueStatement: 2024’te en kalabalık dördüncü il Bursa’ydı.
    falseStatement: 2024’te en kalabalık dördüncü il Adana’ydı.
    visual: { kind: barChart, unit: milyon, bars: [{ label: İstanbul, value: 15.7 }, { label: Ankara, value: 5.9 }, { label: İzmir, value: 4.5 }, { label: Bursa, value: 3.2 }, { label: Antalya, value: 2.7 }], highlight: [Bursa], caption: İl nüfusları (2024) }
  - id: zdydvcn1
    front: Akdeniz kıyısına yakın olduğu hâlde Teke ve Taşeli’nin seyrek nüfuslu olmasının nedeni nedir?
    back: Engebeli ve karstik arazi
    explanation: Toprak sığ, yüzey suyu kıt ve ulaşım güçtür; tarım alanları çok dardır.
    trueStatement: Taşeli’nin seyrek nüfusu karstik ve engebeli araziyle ilgilidir.
    falseStatement: Taşeli’nin seyrek nüfusu bataklık ovalarla ilgilidir.
    visual: { kind: map, markers: [{ label: Teke, lat: 36.7, lon: 29.7 }, { label: Taşeli, lat: 36.5, lon: 32.9 }] }
  - id: x302cske
    front: Arazisi düz olduğu hâlde Tuz Gölü çevresinde nüfusun seyrek olmasının nedeni nedir?
    back: Kuraklık (su yetersizliği)
    explanation: Az yağış ve çorak toprak tarımı sınırlar; burada engel yer şekli değil iklimdir.
    trueStatement: Tuz Gölü çevresi kuraklık nedeniyle seyrek nüfusludur.
    falseStatement: Tuz Gölü çevresi engebe nedeniyle seyrek nüfusludur.
    visual: { shared: sparseAreas, highlight: [Tuz Gölü çevresi] }
  - id: pmuqf365
    front: Marmara Bölgesi’nin Karadeniz kıyısında, ana yollara sapa kaldığı için en seyrek nüfuslu olan bölüm hangisidir?
    back: Yıldız Dağları Bölümü
    explanation: Ormanlık ve engebelidir; İstanbul–Edirne ulaşım ekseni daha güneyden geçer.
    trueStatement: Marmara’nın en seyrek nüfuslu bölümü Yıldız Dağları’dır.
    falseStatement: Marmara’nın en seyrek nüfuslu bölümü Çatalca-Kocaeli’dir.
    visual: { kind: map, provinces: [Kırklareli], paths: [{ label: Yıldız Dağları, style: range, points: [[42.0, 27.1], [41.78, 27.62], [41.4, 28.25]] }] }
  - id: bcphd4fc
    front: Ege Bölgesi’nde bol yağış aldığı hâlde Menteşe Yöresi’nin iç kesimlerinde nüfus neden seyrektir?
    back: Arazi dağlık ve ulaşım güç olduğu için
    explanation: Geniş ova azdır; bölgenin nüfusu daha kuzeydeki graben ovalarında toplanır.
    trueStatement: Menteşe Yöresi engebe nedeniyle seyrek nüfusludur.
    falseStatement: Menteşe Yöresi yağış azlığı nedeniyle seyrek nüfusludur.
    visual: { kind: map, provinces: [Muğla], paths: [{ label: Menteşe Dağları, style: range, points: [[37.6, 27.7], [37.3, 28.2], [37.05, 28.8]] }] }
  - id: fy81erw2
    front: Düzlükleri geniş olan Kars ve Ardahan platolarında nüfusu sınırlayan temel doğal etken nedir?
    back: Yükseltiye bağlı sert iklim
    explanation: Uzun kış, ürün çeşidini ve çalışma süresini kısıtlar; yöre sürekli göç verir.
    trueStatement: Ardahan’da nüfusu uzun ve sert kışlar sınırlar.
    falseStatement: Ardahan’da nüfusu şiddetli yaz sıcakları sınırlar.
    visual: { shared: sparseAreas, highlight: [Erzurum-Kars] }
  - id: xs4matd1
    front: Doğu Karadeniz’de nüfus hangi kesimde toplanmıştır?
    back: Dar kıyı şeridinde
    explanation: Ilık iklim, çay ve fındık tarımı ile ana yol buradadır; dağlık iç kesim tenhadır.
    trueStatement: Doğu Karadeniz’de kıyı, iç kesimden yoğun nüfusludur.
    falseStatement: Doğu Karadeniz’de iç kesim, kıyıdan yoğun nüfusludur.
    visual: { kind: map, provinces: [Trabzon, Gümüşhane], caption: 'Kıyıdaki Trabzon yoğun, içteki Gümüşhane seyrek' }
  - id: hykv6x4i
    front: Engebeli olduğu hâlde Zonguldak çevresinin yoğun nüfuslanmasını hangi etkinlik başlatmıştır?
    back: Taş kömürü madenciliği
    explanation: Ocaklar ve bunlara bağlı demir-çelik sanayisi çevre illerden işçi çekmiştir.
    trueStatement: Zonguldak’ın nüfuslanmasında madencilik belirleyici oldu.
    falseStatement: Zonguldak’ın nüfuslanmasında deniz turizmi belirleyici oldu.
    visual: { kind: map, provinces: [Zonguldak] }
  - id: sqh1ktvm
    front: Çukurova ve Kıyı Ege ovalarının eskiden beri yoğun nüfuslu olmasının ortak ekonomik temeli nedir?
    back: Verimli tarım
    explanation: Alüvyal toprak, su ve ılık iklim yüksek gelir sağlar; sanayi de bu temelde gelişmiştir.
    trueStatement: Çukurova’nın yoğun nüfusunun temelinde tarım vardır.
    falseStatement: Çukurova’nın yoğun nüfusunun temelinde kömür madenciliği vardır.
    visual: { kind: map, markers: [{ label: Çukurova, lat: 36.9, lon: 35.3 }, { label: Gediz Ovası, lat: 38.62, lon: 27.6 }, { label: Aydın Ovası, lat: 37.8, lon: 27.85 }] }
  - id: za7p1rtr
    front: Ankara’nın 1923’ten sonra hızla büyümesini başlatan kent işlevi hangisidir?
    back: İdari işlev (başkentlik)
    explanation: Bakanlıklar ve kamu kurumları göç çekmiş; bu, beşerî etkenin doğal koşulları aşmasına örnektir.
    trueStatement: Ankara’nın hızlı büyümesini başkent olması başlattı.
    falseStatement: Ankara’nın hızlı büyümesini maden yatakları başlattı.
    visual: { kind: steps, steps: [Ankara başkent olur, Kamu kurumları toplanır, İş olanakları göç çeker], highlight: [Ankara başkent olur] }
  - id: n2fi7l3x
    front: Hızlı nüfus artışı, okul ve konut gibi hangi tür yatırımların payını yükseltir?
    back: Demografik yatırımların
    explanation: Kaynaklar artan nüfusun temel ihtiyaçlarına gider; üretim yatırımlarına daha az pay kalır.
    trueStatement: Hızlı nüfus artışı demografik yatırım ihtiyacını artırır.
    falseStatement: Hızlı nüfus artışı demografik yatırım ihtiyacını azaltır.
    visual: { kind: steps, steps: [Çocuk nüfus artar, Okul ve konut ihtiyacı büyür, Üretime ayrılan pay azalır], highlight: [Okul ve konut ihtiyacı büyür] }
  - id: b2qkg80f
    front: Çalışma çağındaki nüfusun payının en yüksek düzeye çıktığı, kalkınmaya elverişli döneme ne denir?
    back: Demografik fırsat penceresi
    explanation: Çocukların payı azalmış, yaşlılarınki henüz çok artmamıştır; yarar sağlamak istihdama bağlıdır.
    trueStatement: Demografik fırsat penceresinde bağımlı nüfus oranı düşüktür.
    falseStatement: Demografik fırsat penceresinde bağımlı nüfus oranı en yüksektir.
    visual: { kind: steps, steps: [Çocuk ağırlıklı nüfus, Çalışma çağı ağırlıklı nüfus, Yaşlı payı yüksek nüfus], highlight: [Çalışma çağı ağırlıklı nüfus] }
  - id: gcybtwbm
    front: Nüfusun yaşlanması, çalışan başına düşen emekli sayısını artırarak en çok hangi sistemi zorlar?
    back: Sosyal güvenlik sistemini
    explanation: Prim ödeyenlerin payı azalırken aylık ve sağlık harcamaları büyür.
    trueStatement: Nüfus yaşlandıkça emeklilik ve sağlık giderleri artar.
    falseStatement: Nüfus yaşlandıkça ilkokul ve kreş ihtiyacı artar.
    visual: { kind: comparison, columns: [{ title: Genç nüfus, items: [Okul ihtiyacı, Yeni iş ihtiyacı] }, { title: Yaşlı nüfus, items: [Emeklilik gideri, Bakım ihtiyacı] }], highlight: [Yaşlı nüfus] }
  - id: buhtxzwm
    front: Türkiye’de 1950’den sonra ölüm oranlarının hızla düşmesinin temel nedeni nedir?
    back: Sağlık ve beslenme koşullarının iyileşmesi
    explanation: Aşılar, antibiyotikler ve temiz su özellikle bebek ölümlerini azaltmıştır.
    trueStatement: Türkiye’de bebek ölüm hızı 1950’den bugüne azalmıştır.
    falseStatement: Türkiye’de bebek ölüm hızı 1950’den bugüne artmıştır.
    visual: { kind: steps, steps: [Sağlık hizmetleri yayılır, Bebek ölümleri azalır, Ortalama ömür uzar], highlight: [Sağlık hizmetleri yayılır] }
  - id: q65dps9j
    front: Türkiye’de kırdan kente göç hangi yıllardan itibaren kitlesel hâle geldi?
    back: 1950’lerden
    explanation: Traktörün yayılması, kara yollarının gelişmesi ve kentlerdeki sanayi göçü hızlandırdı.
    trueStatement: Kırdan kente göç 1950’lerde hızlandı.
    falseStatement: Kırdan kente göç 1920’lerde hızlandı.
    visual: { kind: timeline, events: [{ date: 1923, label: Nüfus mübadelesi }, { date: 1950’ler, label: Kırdan kente kitlesel göç }, { date: 1961, label: Almanya’ya işçi göçü }], highlight: [Kırdan kente kitlesel göç] }
  - id: rryxxwt8
    front: Cumhuriyet Dönemi boyunca iç göçlerin ardındaki en yaygın neden grubu hangisidir?
    back: Ekonomik nedenler
    explanation: İnsanlar iş ve daha yüksek gelir için sanayi ve hizmet merkezlerine yönelmiştir.
    trueStatement: Kırdan kente göçlerin temel nedeni ekonomiktir.
    falseStatement: Kırdan kente göçlerin temel nedeni doğal afetlerdir.
    visual: { shared: pushPull, highlight: [Çekici etkenler] }
  - id: pvrs9gu7
    front: Tarımda makineleşme kırdan kente göçü neden artırmıştır?
    back: İş gücü ihtiyacını azalttığı için
    explanation: Bir traktör çok sayıda işçinin işini görür; ortakçı ve işçiler kentte iş arar.
    trueStatement: Tarımda makineleşme kırdan göçü hızlandırdı.
    falseStatement: Tarımda makineleşme kırda işçi ihtiyacını artırdı.
    visual: { kind: steps, steps: [Traktör yaygınlaşır, İşçi ihtiyacı azalır, Kırda işsizlik artar, Kente göç başlar], highlight: [İşçi ihtiyacı azalır] }
  - id: h4sc0ci1
    front: Tarlaların mirasla küçülüp aileyi geçindirememesi göçün hangi tür etkenlerindendir?
    back: İtici etkenler
    explanation: İnsanı bulunduğu yerden ayrılmaya zorlar; gidilen yerin olanakları ise çekici etkendir.
    trueStatement: Toprakların mirasla bölünmesi göçte itici bir etkendir.
    falseStatement: Toprakların mirasla bölünmesi göçte çekici bir etkendir.
    visual: { shared: pushPull, highlight: [İtici etkenler] }
  - id: olj6tq8i
    front: Türkiye’de iç göçlerin genel coğrafi yönü nasıldır?
    back: Doğudan batıya, iç kesimden kıyıya
    explanation: Sanayi, ticaret ve turizm olanakları Marmara, Ege ve Akdeniz’de yoğunlaşmıştır.
    trueStatement: İç göçler genellikle doğudan batıya yönelir.
    falseStatement: İç göçler genellikle batıdan doğuya yönelir.
    visual:
      kind: map
      provinces: [İstanbul, Kocaeli, Bursa, İzmir, Antalya]
      paths: [{ label: Doğudan batıya göç, style: route, points: [[39.7, 43.0], [39.7, 36.0], [40.7, 30.0]] }]
      caption: Göç alan başlıca iller
  - id: td37fx0n
    front: İç göçler bir ülkenin toplam nüfusunu doğrudan nasıl etkiler?
    back: Değiştirmez
    explanation: Yalnızca nüfusun dağılışı ile illerin yaş ve cinsiyet yapısı değişir.
    trueStatement: İç göçler nüfusun ülke içindeki dağılışını değiştirir.
    falseStatement: İç göçler ülkenin aritmetik nüfus yoğunluğunu değiştirir.
    visual: { kind: comparison, columns: [{ title: İç göçle değişir, items: [İllerin nüfusu, Kır–kent oranı] }, { title: İç göçle değişmez, items: [Ülkenin toplam nüfusu, Ülkenin aritmetik yoğunluğu] }], highlight: [İç göçle değişmez] }
  - id: xy8fsclx
    front: İş amacıyla sürekli göç veren bir köyde hangi yaş grubunun payı belirgin biçimde artar?
    back: Yaşlıların
    explanation: Önce genç yetişkinler ayrılır; geride kalan nüfusta doğumlar da azalır.
    trueStatement: Sürekli göç veren köylerde yaşlı nüfusun payı artar.
    falseStatement: Sürekli göç veren köylerde genç yetişkinlerin payı artar.
    visual: { kind: comparison, columns: [{ title: Göç veren yer, items: [Yaşlı payı artar, Tarlalar boş kalır] }, { title: Göç alan yer, items: [Çalışma çağı payı artar, Konut ihtiyacı büyür] }], highlight: [Göç veren yer] }
  - id: y5yp8q03
    front: İşçi göçü alan bir sanayi merkezinde cinsiyet dengesi ilk aşamada nasıl değişir?
    back: Erkek oranı artar
    explanation: Geleneksel iş göçünde önce erkekler gider, aileleri sonradan katılır.
    trueStatement: İşçi göçü alan merkezlerde erkek oranı genellikle yükselir.
    falseStatement: İşçi göçü veren köylerde erkek oranı genellikle yükselir.
    visual: { kind: table, headers: [Yerleşme, Payı artan], rows: [[İşçi göçü alan, Erkekler], [İşçi göçü veren, Kadınlar]], highlight: [İşçi göçü alan] }
  - id: lk435v11
    front: Hızlı göç alan kentlerde konut yetmeyince başkasının arazisine izinsiz yapılan evlere ne denir?
    back: Gecekondu
    explanation: Plansız büyüme altyapı, ulaşım ve afet güvenliği sorunlarını da getirir.
    trueStatement: Gecekondulaşma göç alan kentlerin sorunudur.
    falseStatement: Gecekondulaşma göç veren köylerin sorunudur.
    visual: { kind: steps, steps: [Kent hızla göç alır, Konut yetmez, Gecekondular yayılır, Altyapı yetersiz kalır], highlight: [Gecekondular yayılır] }
  - id: ou62gzni
    front: Hasat ya da turizm döneminde çalışmaya gidip iş bitince geri dönmek hangi göç türüdür?
    back: Mevsimlik (geçici) göç
    explanation: İkamet yeri kalıcı olarak değişmez; yaylacılık da bu gruba girer.
    trueStatement: Hasat için gidip dönen işçiler mevsimlik göç yapar.
    falseStatement: Hasat için gidip dönen işçiler beyin göçü yapar.
    visual: { kind: table, headers: [Varış yeri, Mevsimlik iş], rows: [[Çukurova, Turunçgil ve sebze hasadı], [Ordu ve Giresun, Fındık hasadı], [Malatya, Kayısı hasadı], [Antalya ve Muğla, Turizm]] }
  - id: rp1drl0o
    front: Ordu ve Giresun’un nüfusu ağustosta hangi iş için gelen işçilerle artar?
    back: Fındık hasadı
    explanation: Dik bahçelerde toplama elle yapılır; işçilerin çoğu Güneydoğu Anadolu’dan gelir.
    trueStatement: Ordu’ya mevsimlik işçiler fındık toplamaya gelir.
    falseStatement: Ordu’ya mevsimlik işçiler pamuk toplamaya gelir.
    visual: { kind: map, provinces: [Ordu, Giresun], paths: [{ label: Mevsimlik göç, style: route, points: [[37.16, 38.8], [38.9, 37.7], [40.9, 37.9]] }] }
  - id: xg05eiex
    front: Bodrum, Marmaris ve Çeşme’nin nüfusunun yazın katlanmasının temel nedeni nedir?
    back: Turizm
    explanation: Tatilcilere sezonluk çalışanlar da eklenir; su ve altyapı ihtiyacı birden artar.
    trueStatement: Bodrum’un yaz nüfusunu turizm artırır.
    falseStatement: Bodrum’un yaz nüfusunu tahıl hasadı artırır.
    visual: { kind: map, markers: [{ label: Çeşme, lat: 38.32, lon: 26.3 }, { label: Bodrum, lat: 37.03, lon: 27.43 }] }
  - id: jj2xw3c7
    front: Türkiye 1961’de hangi ülkeyle iş gücü anlaşması yaparak kitlesel işçi göçünü başlattı?
    back: Federal Almanya
    explanation: Savaş sonrasında büyüyen sanayi işçi arıyordu; yurt dışındaki en kalabalık Türk topluluğu oradadır.
    trueStatement: Kitlesel işçi göçü 1961’de Almanya ile anlaşmayla başladı.
    falseStatement: Kitlesel işçi göçü 1961’de Libya ile anlaşmayla başladı.
    visual: { kind: timeline, events: [{ date: 1961, label: Almanya }, { date: 1964, label: 'Avusturya, Belçika, Hollanda' }, { date: 1965, label: Fransa }, { date: 1967, label: Avustralya }], highlight: [Almanya], caption: İş gücü anlaşmaları }
  - id: qkt72v2t
    front: Hekim, mühendis ve bilim insanı gibi nitelikli kişilerin başka ülkelere yerleşmesine ne denir?
    back: Beyin göçü
    explanation: Eğitimin maliyetini gönderen ülke karşılar, verimini alan ülke elde eder.
    trueStatement: Beyin göçü, göç veren ülkede nitelikli iş gücünü azaltır.
    falseStatement: Beyin göçü, göç alan ülkede nitelikli iş gücünü azaltır.
    visual: { kind: comparison, columns: [{ title: Göç veren ülke, items: [Eğitim maliyetini üstlenir, Uzman kaybeder] }, { title: Göç alan ülke, items: [Yetişmiş insan kazanır, Araştırma gücü artar] }], highlight: [Göç veren ülke] }
  - id: s9fw2odj
    front: 1923’te Türkiye ile Yunanistan arasında olduğu gibi, anlaşmayla karşılıklı nüfus değişimine ne denir?
    back: Mübadele
    explanation: Zorunlu bir dış göçtür; İstanbul Rumları ile Batı Trakya Türkleri kapsam dışında tutulmuştur.
    trueStatement: Türk–Yunan mübadelesi zorunlu bir dış göçtür.
    falseStatement: Türk–Yunan mübadelesi mevsimlik bir iç göçtür.
    visual: { kind: table, headers: [Göç, Örnek], rows: [[Mübadele, 1923 Türk–Yunan değişimi], [İşçi göçü, 1961 sonrası Almanya], [Sığınma, 2011 sonrası Suriye]], highlight: [Mübadele] }
  - id: tgur7ths
    front: 1989’da baskılar nedeniyle 300 binden fazla Türk hangi ülkeden Türkiye’ye göç etti?
    back: Bulgaristan
    explanation: Zorla ad değiştirme politikasından kaçanlar en çok Bursa, İstanbul ve Trakya’ya yerleşti.
    trueStatement: 1989’daki büyük soydaş göçü Bulgaristan’dan geldi.
    falseStatement: 1989’daki büyük soydaş göçü Romanya’dan geldi.
    visual: { kind: map, provinces: [Bursa, İstanbul, Tekirdağ], paths: [{ label: 1989 göçü, style: route, points: [[42.0, 25.7], [41.7, 26.4], [41.05, 28.8]] }] }
  - id: zxkujszs
    front: 2011’den sonra Türkiye’ye kitlesel olarak gelen Suriyelilere hangi hukuki statü verildi?
    back: Geçici koruma
    explanation: Savaştan kaynaklanan bu zorunlu göç en çok İstanbul’u ve sınır illerini etkiledi.
    trueStatement: Savaştan kaçan Suriyelilere geçici koruma statüsü verildi.
    falseStatement: Savaştan kaçan Suriyelilere mübadil statüsü verildi.
    visual: { kind: map, provinces: [İstanbul, Gaziantep, Şanlıurfa, Hatay, Kilis], caption: Göçten çok etkilenen iller }
  - id: zr09ays7
    front: Göçmenlerin Asya’dan Avrupa’ya giderken Türkiye’den geçmesi ülkeye göç bakımından hangi niteliği kazandırır?
    back: Transit (geçiş) ülke
    explanation: Türkiye konumu gereği aynı anda göç veren, göç alan ve göçe yol olan bir ülkedir.
    trueStatement: Türkiye, Avrupa’ya yönelen göçlerde transit ülkedir.
    falseStatement: Türkiye, Avrupa’ya yönelen göç yollarının dışındadır.
    visual:
      kind: map
      paths: [{ label: Asya’dan Avrupa’ya, style: route, points: [[38.6, 44.2], [39.3, 37.0], [40.8, 30.0], [41.6, 26.5]] }]
  - id: bkbhx11l
    front: Halfeti, Hasankeyf ve Yusufeli’de halkın yer değiştirmek zorunda kalmasının ortak nedeni nedir?
    back: Baraj yapımı
    explanation: Eski yerleşim alanları Birecik, Ilısu ve Yusufeli göllerinin suları altında kalmıştır.
    trueStatement: Yusufeli ilçe merkezi baraj nedeniyle taşındı.
    falseStatement: Yusufeli ilçe merkezi volkan püskürmesi nedeniyle taşındı.
    visual: { kind: map, markers: [{ label: Halfeti, lat: 37.25, lon: 37.87 }, { label: Hasankeyf, lat: 37.71, lon: 41.41 }, { label: Yusufeli, lat: 40.82, lon: 41.54 }] }
  - id: x3plqnay
    front: Hatay ve Malatya’nın 2023’te çok büyük net göç vermesinin nedeni neydi?
    back: 6 Şubat depremleri
    explanation: Konut ve iş yerlerinin yıkılması yüz binlerce kişiyi başka illere gitmeye zorladı.
    trueStatement: Hatay’ın nüfusu 2023’te deprem göçüyle azaldı.
    falseStatement: Hatay’ın nüfusu 2023’te sanayi göçüyle arttı.
    visual: { kind: map, provinces: [Hatay, Kahramanmaraş, Malatya, Adıyaman] }
  - id: wpn5opkn
    front: Bir yılda 30 bin kişi göç alıp 42 bin kişi göç veren bir ilin net göçü kaçtır?
    back: −12 bin
    explanation: Alınan göçten verilen göç çıkarılır; eksi değer ilin göçle nüfus kaybettiğini gösterir.
    trueStatement: 30 bin göç alıp 42 bin göç veren ilin net göçü −12 bindir.
    falseStatement: 30 bin göç alıp 42 bin göç veren ilin net göçü +72 bindir.
    visual: { kind: formula, lines: ['Net göç = alınan − verilen', '30 − 42 = −12 bin'] }
  - id: j9u2y3ue
    front: Çorlu ve Çerkezköy’ün hızla göç almasını sağlayan temel etken nedir?
    back: İstanbul’dan yayılan sanayi
    explanation: Ucuz arsa ve ana yollara yakınlık fabrikaları Tekirdağ’a çekmiştir.
    trueStatement: Çerkezköy’ün hızlı büyümesi sanayiye dayanır.
    falseStatement: Çerkezköy’ün hızlı büyümesi kış turizmine dayanır.
    visual: { kind: map, provinces: [Tekirdağ], markers: [{ label: Çerkezköy, lat: 41.29, lon: 28.0 }] }
  - id: xep7sjbr
    front: Sulamanın ve tarıma dayalı sanayinin kırda yaygınlaşması kente göçü nasıl etkiler?
    back: Azaltır
    explanation: Gelir ve yıl boyu iş olanağı artınca insanlar yaşadıkları yerde geçinebilir.
    trueStatement: Kırda iş olanaklarının artması göçü yavaşlatır.
    falseStatement: Tarım arazilerinin parçalanması göçü yavaşlatır.
    visual: { kind: steps, steps: [Sulama ve kırsal sanayi gelişir, Gelir ve iş olanağı artar, Göç yavaşlar], highlight: [Göç yavaşlar] }
  - id: zncrfa9s
    front: Doğu Karadeniz köylerinde evlerin birbirinden uzak olduğu yerleşme dokusuna ne denir?
    back: Dağınık yerleşme
    explanation: Arazi engebeli, tarlalar parçalı ve su boldur; her aile kendi bahçesinin yanında oturur.
    trueStatement: Doğu Karadeniz’de dağınık kır yerleşmeleri yaygındır.
    falseStatement: Konya Ovası’nda dağınık kır yerleşmeleri egemendir.
    visual: { shared: textures, highlight: [Dağınık yerleşme] }
  - id: hf4msz2b
    front: İç ve Güneydoğu Anadolu köylerinde evlerin bir arada toplanmasının temel doğal nedeni nedir?
    back: Su kaynaklarının az olması
    explanation: Evler çeşme ya da kuyunun çevresinde kümelenir; düz arazi de bunu kolaylaştırır.
    trueStatement: Suyun kıt olduğu düzlüklerde toplu yerleşme görülür.
    falseStatement: Suyun kıt olduğu düzlüklerde dağınık yerleşme görülür.
    visual: { shared: textures, highlight: [Toplu yerleşme] }
  - id: ogcemb7g
    front: Bir yol, akarsu ya da kıyı boyunca sıralanan evlerin oluşturduğu yerleşme biçimi hangisidir?
    back: Çizgisel yerleşme
    explanation: Dar vadiler ve ulaşım hatları evlerin tek doğrultuda dizilmesine yol açar.
    trueStatement: Dar vadi tabanlarında çizgisel yerleşmeler gelişir.
    falseStatement: Dar vadi tabanlarında dairesel yerleşmeler gelişir.
    visual: { kind: table, headers: [Biçim, Geliştiği yer], rows: [[Çizgisel, 'Yol, vadi ve kıyı boyu'], [Dairesel, Düz ovada bir merkez çevresi], [Işınsal, Yolların kavşağı]], highlight: [Çizgisel] }
  - id: i1ntx11i
    front: Yazın hayvan otlatmak ya da serinlemek için çıkılan, en yaygın geçici yerleşme hangisidir?
    back: Yayla
    explanation: Toroslar, Karadeniz dağları ve Doğu Anadolu’da yaygındır; turizm amaçlı kullanımı artmaktadır.
    trueStatement: Yayla geçici bir kır yerleşmesidir.
    falseStatement: Divan geçici bir kır yerleşmesidir.
    visual: { shared: temporarySettlements, highlight: [Yayla] }
  - id: n9030kew
    front: Toroslarda göçer Yörüklerin çadırlardan kurduğu geçici yerleşmeye ne denir?
    back: Oba
    explanation: Akraba aileler sürüleriyle birlikte konaklar; çadırlar çoğunlukla keçi kılından dokunur.
    trueStatement: Oba, göçerlerin çadırlardan oluşan yerleşmesidir.
    falseStatement: Mezra, göçerlerin çadırlardan oluşan yerleşmesidir.
    visual: { shared: temporarySettlements, highlight: [Oba] }
  - id: gruvlnhr
    front: Doğu Anadolu’ya özgü, ahır ile çoban evinden oluşan hayvancılık amaçlı köy altı yerleşmesi hangisidir?
    back: Kom
    explanation: Köyden uzakta, otlakların yakınında kurulur; geçici yerleşmeler arasında sayılır.
    trueStatement: Kom, Doğu Anadolu’da hayvancılık amacıyla kurulur.
    falseStatement: Kom, Ege kıyılarında balıkçılık amacıyla kurulur.
    visual: { shared: temporarySettlements, highlight: [Kom] }
  - id: nu25sig3
    front: Koyun ve keçilerin gecelemesi için çevresi taş ya da çitle çevrilen geçici yerleşmeye ne denir?
    back: Ağıl
    explanation: Otlak yakınında kurulur; küçükbaşın yaygın olduğu İç Anadolu’da sık görülür.
    trueStatement: Ağıl küçükbaş hayvancılığa bağlı bir yerleşmedir.
    falseStatement: Ağıl ormancılığa bağlı bir yerleşmedir.
    visual: { shared: temporarySettlements, highlight: [Ağıl] }
  - id: b4bpk3h5
    front: Ege’de ve Gökçeada’da tarla işleri ve hayvancılık için dönemlik kullanılan basit yapılı yerleşme hangisidir?
    back: Dam
    explanation: Köyden uzak arazide iş süresince kalınır; iş bitince köye dönülür.
    trueStatement: Dam yerleşmeleri Ege’de yaygındır.
    falseStatement: Kom yerleşmeleri Ege’de yaygındır.
    visual: { shared: temporarySettlements, highlight: [Dam] }
  - id: m1t164tq
    front: Doğu ve Güneydoğu Anadolu’da yaygın olan, birkaç haneli, tarım ve hayvancılık yapılan sürekli yerleşme hangisidir?
    back: Mezra
    explanation: Köye uzak tarlaların yanında kurulur; nüfusu artarsa köye dönüşebilir.
    trueStatement: Mezra sürekli bir köy altı yerleşmesidir.
    falseStatement: Oba sürekli bir köy altı yerleşmesidir.
    visual: { shared: permanentSettlements, highlight: [Mezra] }
  - id: cv6qx025
    front: Batı Karadeniz’de birbirinden uzak birkaç mahallenin tek muhtarlıkta birleştiği yerleşmeye ne denir?
    back: Divan
    explanation: Bolu, Kastamonu, Sinop ve Sakarya çevresinde görülür; yıl boyunca oturulur.
    trueStatement: Divan yerleşmeleri Batı Karadeniz’de yaygındır.
    falseStatement: Divan yerleşmeleri Güneydoğu Anadolu’da yaygındır.
    visual: { kind: map, provinces: [Sakarya, Bolu, Kastamonu, Sinop] }
  - id: udst5d0k
    front: Geniş bir tarım arazisi içinde konut, ahır ve depolardan oluşan tek işletmeli sürekli yerleşme hangisidir?
    back: Çiftlik
    explanation: Trakya, Ege ve Çukurova gibi geniş düzlüklerde yaygındır; pazar için üretim yapılır.
    trueStatement: Çiftlikler geniş ve verimli düzlüklerde yaygındır.
    falseStatement: Çiftlikler orman sınırının üstündeki doruklarda yaygındır.
    visual: { shared: permanentSettlements, highlight: [Çiftlik] }
  - id: ss14o2wf
    front: İç Anadolu’nun ağaçsız ovalarında geleneksel evlerin başlıca yapı malzemesi nedir?
    back: Kerpiç
    explanation: Samanlı çamur güneşte kurutulur; az yağışlı yerde dayanır ve iyi ısı yalıtımı sağlar.
    trueStatement: Kerpiç evler kurak yörelerde yaygındır.
    falseStatement: Kerpiç evler bol yağışlı yörelerde yaygındır.
    visual: { shared: houseMaterials, highlight: [Kerpiç] }
  - id: ib869z04
    front: Karadeniz’in geleneksel kır evlerinde ahşabın yaygın olmasının nedeni nedir?
    back: Ormanların geniş yer kaplaması
    explanation: Kır evleri çevrede en kolay bulunan malzemeyle yapılır; bol yağış ağacı bollaştırır.
    trueStatement: Karadeniz’de ahşap evler gür ormanların sonucudur.
    falseStatement: Karadeniz’de ahşap evler yaz kuraklığının sonucudur.
    visual: { shared: houseMaterials, highlight: [Ahşap] }
  - id: l7mqwde5
    front: Toroslarda kalker, Nevşehir’de tüf evlerin yaygın olması konutlara hangi doğal etkenin yansıdığını gösterir?
    back: Jeolojik yapının (kayaç türünün)
    explanation: Ahşap ve kerpiç daha çok iklimi, taşın cinsi ise yöredeki araziyi yansıtır.
    trueStatement: Nevşehir’in geleneksel evlerinde volkanik tüf kullanılır.
    falseStatement: Nevşehir’in geleneksel evlerinde ladin kütüğü kullanılır.
    visual: { shared: houseMaterials, highlight: [Kalker, Tüf ve bazalt] }
  - id: iyqg8t5m
    front: Karadeniz evlerinde çatıların eğimli ve geniş saçaklı yapılmasının nedeni nedir?
    back: Yağışın bol olması
    explanation: Eğim suyu hızla uzaklaştırır; kurak Güneydoğu’da ise düz damlar yaygındır.
    trueStatement: Düz toprak damlar kurak yörelerde yaygındır.
    falseStatement: Düz toprak damlar Doğu Karadeniz kıyısında yaygındır.
    visual: { kind: comparison, columns: [{ title: Yağışlı yöre, items: [Eğimli çatı, Geniş saçak] }, { title: Kurak yöre, items: [Düz dam, Avlulu ev] }], highlight: [Yağışlı yöre] }
  - id: i7jnqvth
    front: Konik kubbeli geleneksel evleriyle tanınan Şanlıurfa ilçesi hangisidir?
    back: Harran
    explanation: Ağaç kıt olduğu için örtü tuğlayla bindirilmiştir; yüksek kubbe içeriyi yazın serin tutar.
    trueStatement: Konik kubbeli evler Harran’ın simgesidir.
    falseStatement: Konik kubbeli evler Safranbolu’nun simgesidir.
    visual: { kind: map, provinces: [Şanlıurfa], markers: [{ label: Harran, lat: 36.86, lon: 39.03 }] }
  - id: a98g483w
    front: Kır ve kent yerleşmelerini ayırmada nüfus dışındaki en temel ölçüt nedir?
    back: Egemen ekonomik faaliyet
    explanation: Kırda geçim toprağa ve hayvana, kentte sanayi ve hizmetlere dayanır.
    trueStatement: Kentlerde geçim ağırlıkla sanayi ve hizmetlere dayanır.
    falseStatement: Kentlerde geçim ağırlıkla tarım ve ormancılığa dayanır.
    visual: { kind: comparison, columns: [{ title: Kır, items: [Tarım ve hayvancılık, İş bölümü az] }, { title: Kent, items: [Sanayi ve hizmet, İş bölümü gelişmiş] }] }
  - id: yjxlfdxt
    front: Batman’ın küçük bir köyden kente dönüşmesini hangi kaynak sağlamıştır?
    back: Petrol
    explanation: Raman’daki üretim ve 1955’te açılan rafineri yöreye hızla nüfus çekmiştir.
    trueStatement: Batman petrol sayesinde kentleşmiştir.
    falseStatement: Batman taş kömürü sayesinde kentleşmiştir.
    visual: { kind: map, provinces: [Batman] }
  - id: e10v9tl2
    front: Karabük ve Kırıkkale’nin Cumhuriyet Dönemi’nde kente dönüşmesini sağlayan ortak işlev nedir?
    back: Sanayi
    explanation: İlkinde demir-çelik, ikincisinde silah fabrikaları küçük köylerin çevresinde kent doğurmuştur.
    trueStatement: Karabük ve Kırıkkale sanayiyle büyüyen kentlerdir.
    falseStatement: Karabük ve Kırıkkale limanla büyüyen kentlerdir.
    visual: { kind: map, provinces: [Karabük, Kırıkkale] }
  - id: l6sjys5z
    front: Mersin ve İskenderun’un gelişmesinde öne çıkan, kıyı konumuna bağlı ortak kent işlevi nedir?
    back: Liman işlevi
    explanation: Kara ve demir yoluyla geniş bir art bölgeye bağlanmaları ticareti büyütmüştür.
    trueStatement: Mersin ve İskenderun liman kentleridir.
    falseStatement: Soma ve Yatağan liman kentleridir.
    visual: { kind: map, markers: [{ label: Mersin, lat: 36.8, lon: 34.63 }, { label: İskenderun, lat: 36.59, lon: 36.17 }] }
  - id: zaier95v
    front: Soma, Murgul ve Divriği işlevlerine göre hangi tür yerleşmelere örnektir?
    back: Maden yerleşmeleri
    explanation: Sırasıyla linyit, bakır ve demir çıkarımıyla gelişmişlerdir; üretim azalınca nüfus da azalabilir.
    trueStatement: Soma ve Murgul madencilikle gelişmiştir.
    falseStatement: Soma ve Murgul deniz turizmiyle gelişmiştir.
    visual: { kind: map, markers: [{ label: Soma, lat: 39.19, lon: 27.61 }, { label: Divriği, lat: 39.37, lon: 38.12 }, { label: Murgul, lat: 41.28, lon: 41.56 }] }
  - id: itpx5hru
    front: Türkiye’nin ilk “sakin şehir” (Cittaslow) ünvanlı ilçesi hangisidir?
    back: Seferihisar (İzmir)
    explanation: 2009’da ağa katılmıştır; bu ağ yerel kimliği ve doğayı koruyan küçük kentleri birleştirir.
    trueStatement: Türkiye’nin ilk sakin şehri Seferihisar’dır.
    falseStatement: Türkiye’nin ilk sakin şehri Halfeti’dir.
    visual: { kind: map, provinces: [İzmir], markers: [{ label: Seferihisar, lat: 38.2, lon: 26.84 }] }
  - id: esrfdert
    front: Anadolu’nun ilk tarım köylerinden olan, Diyarbakır’ın Ergani ilçesindeki Neolitik yerleşme hangisidir?
    back: Çayönü
    explanation: Yukarı Dicle havzasında su, av hayvanı ve yabani tahılın bir arada bulunması yerleşik yaşamı kolaylaştırmıştır.
    trueStatement: Neolitik Çayönü yerleşmesi Diyarbakır’dadır.
    falseStatement: Neolitik Çayönü yerleşmesi Konya’dadır.
    visual: { kind: map, provinces: [Diyarbakır], markers: [{ label: Çayönü, lat: 38.22, lon: 39.73 }] }
  - id: d6cml601
    front: Doğu Anadolu’nun büyük kentleri genellikle hangi yer şeklinin kenarında kurulmuştur?
    back: Çöküntü ovalarının
    explanation: Dağlar arasındaki bu düzlükler daha ılık, sulak ve ulaşıma elverişlidir.
    trueStatement: Doğu Anadolu’da nüfus çöküntü ovalarında toplanır.
    falseStatement: Doğu Anadolu’da nüfus volkan doruklarında toplanır.
    visual: { kind: map, markers: [{ label: Malatya, lat: 38.35, lon: 38.32 }, { label: Erzincan, lat: 39.75, lon: 39.49 }, { label: Muş, lat: 38.74, lon: 41.5 }, { label: Iğdır, lat: 39.92, lon: 44.04 }] }
  - id: m8a7u4an
    front: Türkiye’de dağ köylerinin çoğunlukla güney yamaçlarda kurulması hangi etkenle açıklanır?
    back: Bakı
    explanation: Güneşe dönük yamaç daha sıcaktır; kar erken kalkar ve yakıt ihtiyacı azalır.
    trueStatement: İç kesimlerde dağ köyleri daha çok güneşe dönük yamaçları seçer.
    falseStatement: İç kesimlerde dağ köyleri daha çok gölgeli kuzey yamaçları seçer.
    visual: { kind: steps, steps: [Güney yamaç daha çok ısınır, Kar erken kalkar, Yerleşme ve tarım kolaylaşır], highlight: [Güney yamaç daha çok ısınır] }
  - id: zqaieqhh
    front: Kentleşme ve çekirdek ailenin yaygınlaşması Türkiye’de ortalama hane büyüklüğünü nasıl etkilemiştir?
    back: Küçültmüştür
    explanation: Çocuk sayısı azalmış, tek yaşayanlar artmıştır; konut ihtiyacı nüfustan hızlı büyür.
    trueStatement: Ortalama hane büyüklüğü 2008–2024 arasında azaldı.
    falseStatement: Ortalama hane büyüklüğü 2008–2024 arasında arttı.
    visual: { kind: barChart, unit: kişi, bars: [{ label: 2008, value: 4 }, { label: 2024, value: 3.1 }], highlight: [2024], caption: Ortalama hane halkı büyüklüğü }
