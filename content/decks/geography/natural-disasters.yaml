title: Doğal Afetler ve Çevre
icon: warning
levels: [P3, P93, P94]
sortIndex: 70
sharedVisuals:
  northFault:
    kind: map
    paths: [{ label: Kuzey Anadolu Fayı, style: route, points: [[40.55, 26.5], [40.8, 28.0], [40.72, 29.9], [40.75, 31.6], [41.05, 34.0], [40.65, 36.7], [39.75, 39.5], [39.3, 41.0]] }]
  earthquakes:
    kind: timeline
    events:
      - { date: 27 Aralık 1939, label: Erzincan }
      - { date: 17 Ağustos 1999, label: Gölcük (Kocaeli) }
      - { date: 12 Kasım 1999, label: Düzce }
      - { date: 23 Ekim 2011, label: Van }
      - { date: 30 Ekim 2020, label: Ege Denizi (İzmir) }
      - { date: 6 Şubat 2023, label: Kahramanmaraş }
  slideErosion:
    kind: comparison
    columns:
      - { title: Heyelan, items: [Kütle hâlinde kayma, Suya doygun eğimli zemin, Çoğu kez ani] }
      - { title: Erozyon, items: [Üst toprağın süpürülmesi, Çıplak ve kuru zemin, Yavaş ve sürekli] }
  erosionControl:
    kind: table
    headers: [Önlem, Etkisi]
    rows:
      - [Taraçalama, Yamaçta akışı yavaşlatır]
      - [Eğime dik sürme, Suyu karıklarda tutar]
      - [Anızı koruma, Yüzeyi örtülü bırakır]
      - [Rüzgâr perdesi, Savrulmayı azaltır]
  origins:
    kind: hierarchy
    root: Doğal afetler
    children:
      - { label: Jeolojik, detail: 'Deprem, tsunami, volkanizma' }
      - { label: Meteorolojik, detail: 'Kuraklık, fırtına, dolu, don' }
      - { label: Biyolojik, detail: 'Salgın, böcek istilası' }
  agreements:
    kind: table
    headers: [Sözleşme, Konusu]
    rows:
      - [Ramsar (1971), Sulak alanlar]
      - [Barselona (1976), Akdeniz’in korunması]
      - [Montreal (1987), Ozon tabakası]
      - [Bükreş (1992), Karadeniz’in korunması]
      - [Paris (2015), İklim değişikliği]
cards:
  - id: h833wnvs
    front: Türkiye’de en fazla can ve mal kaybına yol açan doğal afet hangisidir?
    back: Deprem
    explanation: Nüfusun ve sanayinin büyük bölümü diri fayların yakınındadır; dayanıksız yapılar kaybı büyütür.
    trueStatement: Türkiye’de en çok can kaybına depremler yol açar.
    falseStatement: Türkiye’de en çok can kaybına çığlar yol açar.
    visual: { shared: earthquakes, highlight: [Kahramanmaraş] }
  - id: j4tiv8kp
    front: Saros Körfezi’nden Marmara, Bolu ve Erzincan üzerinden Karlıova’ya uzanan kırık kuşağı hangisidir?
    back: Kuzey Anadolu Fayı
    explanation: Yanal atımlı bu fay 1939 Erzincan ve 1999 Gölcük depremlerini üretmiştir.
    trueStatement: Bolu ve Erzincan, Kuzey Anadolu Fayı üzerindedir.
    falseStatement: Bolu ve Erzincan, Batı Anadolu fay kuşağındadır.
    visual: { shared: northFault }
  - id: a1yah6m3
    front: 6 Şubat 2023’te Pazarcık merkezli deprem hangi fay kuşağında meydana geldi?
    back: Doğu Anadolu Fay kuşağı
    explanation: Kuşak Hatay’dan Kahramanmaraş, Malatya ve Elazığ üzerinden Bingöl’e uzanır.
    trueStatement: 2023 Pazarcık depremi Doğu Anadolu Fay kuşağında oldu.
    falseStatement: 2023 Pazarcık depremi Kuzey Anadolu Fay kuşağında oldu.
    visual: { kind: map, markers: [{ label: Pazarcık, lat: 37.49, lon: 37.29 }], paths: [{ label: Doğu Anadolu Fayı, style: route, points: [[36.2, 36.15], [37.3, 36.85], [38.03, 38.25], [38.45, 39.3], [38.9, 40.5], [39.3, 41.0]] }] }
  - id: k7zco76y
    front: Kuzey Anadolu ve Doğu Anadolu fayları hangi ilçe çevresinde birleşir?
    back: Karlıova (Bingöl)
    explanation: Anadolu levhası bu kavşaktan başlayarak iki fay arasında batıya kayar.
    trueStatement: İki büyük fayımız Karlıova çevresinde birleşir.
    falseStatement: İki büyük fayımız Karapınar çevresinde birleşir.
    visual: { kind: map, markers: [{ label: Karlıova, lat: 39.3, lon: 41.01 }], paths: [{ label: KAF, style: route, points: [[40.72, 29.9], [41.05, 34.0], [40.65, 36.7], [39.3, 41.0]] }, { label: DAF, style: route, points: [[36.2, 36.15], [37.3, 36.85], [38.45, 39.3], [39.3, 41.0]] }] }
  - id: wfya8t7m
    front: İzmir, Manisa, Aydın ve Denizli’deki depremler hangi kuşağın kırıklarıyla ilgilidir?
    back: Batı Anadolu fay kuşağı
    explanation: Kabuk burada gerilir; tek bir hat yerine grabenleri sınırlayan çok sayıda fay vardır.
    trueStatement: Ege grabenleri Batı Anadolu deprem kuşağındadır.
    falseStatement: Ege grabenleri Doğu Anadolu deprem kuşağındadır.
    visual: { kind: map, provinces: [İzmir, Manisa, Aydın, Denizli] }
  - id: kv2i5mfb
    front: Karaman, Düzce ve Erzincan’dan hangisinde deprem tehlikesi en düşüktür?
    back: Karaman
    explanation: Konya’nın güneyi ve Taşeli büyük diri faylara uzaktır; öteki iki il ana fay üzerindedir.
    trueStatement: Karaman’da deprem tehlikesi Düzce’dekinden düşüktür.
    falseStatement: Düzce’de deprem tehlikesi Karaman’dakinden düşüktür.
    visual:
      kind: map
      provinces: [Karaman, Düzce, Erzincan]
      paths: [{ label: KAF, style: route, points: [[40.72, 29.9], [40.75, 31.6], [41.05, 34.0], [40.65, 36.7], [39.75, 39.5], [39.3, 41.0]] }]
      caption: 'Karaman, Kuzey Anadolu Fayı’ndan (KAF) uzaktadır'
  - id: z57qzhop
    front: Türkiye’deki yıkıcı depremler oluşum bakımından hangi türdendir?
    back: Tektonik deprem
    explanation: Levha hareketlerinin biriktirdiği gerilme faylarda boşalır; etki alanı geniştir.
    trueStatement: Türkiye’deki yıkıcı depremler tektonik kökenlidir.
    falseStatement: Türkiye’deki yıkıcı depremler volkanik kökenlidir.
    visual: { kind: table, headers: [Deprem türü, Nedeni, Etki alanı], rows: [[Tektonik, Fay hareketi, Geniş], [Volkanik, Magma hareketi, Dar], [Çöküntü, Boşluk çökmesi, Çok dar]], highlight: [Tektonik] }
  - id: gpqtrncu
    front: Aynı depremde alüvyal ovadaki yapıların kayalık yamaçtakilerden çok hasar görmesinin nedeni nedir?
    back: Gevşek zeminin sarsıntıyı büyütmesi
    explanation: Suya doygun kumlu zeminde sıvılaşma da olur; binalar yan yatabilir.
    trueStatement: Alüvyal zemin deprem sarsıntısını büyütür.
    falseStatement: Alüvyal zemin deprem sarsıntısını kayadan iyi söndürür.
    visual: { kind: comparison, columns: [{ title: Gevşek alüvyon, items: [Sarsıntı büyür, Sıvılaşma olabilir] }, { title: Sağlam kaya, items: [Sarsıntı daha az, Taşıma gücü yüksek] }], highlight: [Gevşek alüvyon] }
  - id: vpvf0eg7
    front: Bir depremin insanlar ve yapılar üzerindeki etkisine göre belirlenen, yerden yere değişen ölçüsü nedir?
    back: Şiddet
    explanation: Büyüklük açığa çıkan enerjiyi gösterir; etki ise uzaklığa, zemine ve yapıya göre değişir.
    trueStatement: Depremin şiddeti yerleşmeden yerleşmeye değişir.
    falseStatement: Depremin büyüklüğü binaların sağlamlığına göre değişir.
    visual: { kind: comparison, columns: [{ title: Büyüklük, items: [Açığa çıkan enerji, Aletle ölçülür] }, { title: Şiddet, items: [Yüzeydeki etki, Gözlemle belirlenir] }], highlight: [Şiddet] }
  - id: mfppahjy
    front: Yeryüzünde deprem odağına en yakın olan noktaya ne denir?
    back: Merkez üssü (episantr)
    explanation: Kırılmanın yer içinde başladığı nokta odaktır (hiposantr); bu nokta onun tam üzerindedir.
    trueStatement: Odağın tam üzerindeki yüzey noktası episantrdır.
    falseStatement: Odağın tam üzerindeki yüzey noktası hiposantrdır.
    visual: { kind: figure, description: Yer içindeki O odağının tam üzerinde M merkez üssü bulunur, points: [{ name: _A, x: 0, y: 4 }, { name: M, x: 4, y: 4 }, { name: _B, x: 8, y: 4 }, { name: O, x: 4, y: 1 }], segments: [{ start: _A, end: M, label: Yeryüzü }, { start: M, end: _B }, { start: O, end: M, dashed: true, highlighted: true }], circles: [{ center: O, radius: 1 }], caption: 'O odak, M merkez üssü' }
  - id: ikr6au07
    front: Türkiye’de heyelanların en sık görüldüğü coğrafi bölge hangisidir?
    back: Karadeniz
    explanation: Dik yamaçlar, bol yağış ve killi zemin bir aradadır; gür orman derin kaymayı önleyemez.
    trueStatement: Heyelan en çok Karadeniz Bölgesi’nde görülür.
    falseStatement: Heyelan en çok Güneydoğu Anadolu’da görülür.
    visual: { kind: map, provinces: [Giresun, Trabzon, Rize, Artvin], caption: Heyelanın çok sık görüldüğü iller }
  - id: cgzspz0t
    front: Türkiye’de heyelanların ilkbaharda artmasının temel nedeni nedir?
    back: Eriyen karların zemini suya doyurması
    explanation: Su, yamaç malzemesini ağırlaştırır ve katmanlar arasındaki sürtünmeyi azaltır.
    trueStatement: Kar erimeleri ilkbaharda heyelanları artırır.
    falseStatement: Toprağın kuruması ilkbaharda heyelanları artırır.
    visual: { kind: steps, steps: [Karlar erir, Zemin suya doyar, Sürtünme azalır, Yamaç kayar], highlight: [Zemin suya doyar] }
  - id: ujfmw5aj
    front: Su alınca kayganlaşarak üstündeki katmanların kaymasını kolaylaştıran malzeme hangisidir?
    back: Kil
    explanation: Suyu alta geçirmez; tabakalar yamaç eğimine paralelse kayma daha da kolaylaşır.
    trueStatement: Killi katmanlar heyelan tehlikesini artırır.
    falseStatement: Killi katmanlar heyelan tehlikesini azaltır.
    visual: { kind: hierarchy, root: Heyelanı kolaylaştıranlar, children: [{ label: Dik eğim }, { label: Bol su }, { label: Killi katman }, { label: Eğime paralel tabakalar }], highlight: [Killi katman] }
  - id: qeuh1ef0
    front: Yol yapımı için bir yamacın eteğinin kazılması en çok hangi afeti tetikler?
    back: Heyelan
    explanation: Alt desteğini yitiren kütlenin dengesi bozulur; istinat duvarı ve drenaj tehlikeyi azaltır.
    trueStatement: Yamaç eteğini kazmak heyelanı tetikleyebilir.
    falseStatement: Yamaç eteğini kazmak heyelanı önleyen bir yöntemdir.
    visual: { shared: slideErosion, highlight: [Heyelan] }
  - id: t34fn8c3
    front: Toprağın verimli üst katının su ve rüzgârla yavaş yavaş süpürülmesine ne denir?
    back: Erozyon
    explanation: Heyelanda zemin kütle hâlinde kayar; burada ise taneler tek tek taşınır.
    trueStatement: Üst toprağın su ve rüzgârla süpürülmesi erozyondur.
    falseStatement: Üst toprağın su ve rüzgârla süpürülmesi heyelandır.
    visual: { shared: slideErosion, highlight: [Erozyon] }
  - id: s8wnnz50
    front: Türkiye’de toprak kaybının en büyük bölümüne hangi erozyon türü yol açar?
    back: Su erozyonu
    explanation: Arazi eğimli, yağışlar sağanak biçimindedir; rüzgâr daha çok kurak düzlüklerde etkilidir.
    trueStatement: Türkiye’de en çok toprak su erozyonuyla kaybedilir.
    falseStatement: Türkiye’de en çok toprak rüzgâr erozyonuyla kaybedilir.
    visual: { kind: steps, steps: [Sağanak çıplak yamaca düşer, Su yüzeyden akar, Toprak derelere taşınır], highlight: [Su yüzeyden akar] }
  - id: sykrfrxd
    front: 1960’larda kumulları durdurma çalışmalarıyla rüzgâr erozyonuna karşı mücadelenin simgesi olan ilçe hangisidir?
    back: Karapınar (Konya)
    explanation: Eski göl tabanının kumları aşırı otlatmayla açığa çıkmış; kamış perdeler ve ağaçlarla tutulmuştur.
    trueStatement: Karapınar rüzgâr erozyonuyla mücadelesiyle tanınır.
    falseStatement: Çamlıhemşin rüzgâr erozyonuyla mücadelesiyle tanınır.
    visual: { kind: map, provinces: [Konya], markers: [{ label: Karapınar, lat: 37.72, lon: 33.55 }] }
  - id: dcb70mtl
    front: Eğimli bir tarla, erozyonu azaltmak için hangi doğrultuda sürülmelidir?
    back: Eğime dik (eş yükselti eğrilerine paralel)
    explanation: Karıklar küçük setler gibi suyu tutar; yokuş aşağı açılan karıklar ise oluğa dönüşür.
    trueStatement: Tarlayı eğime dik sürmek erozyonu azaltır.
    falseStatement: Tarlayı eğim yönünde sürmek erozyonu azaltır.
    visual: { shared: erosionControl, highlight: [Eğime dik sürme] }
  - id: ddtagit6
    front: Toprağı korumak için dik yamaçların basamaklar hâline getirilmesine ne denir?
    back: Taraçalama (teraslama)
    explanation: Düz basamaklarda su yavaşlar ve toprağa sızar; Rize’nin çay bahçelerinde yaygındır.
    trueStatement: Taraçalama yamaçta yüzey akışını yavaşlatır.
    falseStatement: Taraçalama yamaçta yüzey akışını hızlandırır.
    visual: { shared: erosionControl, highlight: [Taraçalama] }
  - id: pqhsvbly
    front: Hasattan sonra anızın yakılması erozyonu neden artırır?
    back: Toprağı örtüsüz bıraktığı için
    explanation: Sap ve kökler yüzeyi korur; ateş organik maddeyi ve toprak canlılarını da yok eder.
    trueStatement: Anız yakmak toprağı erozyona açık bırakır.
    falseStatement: Anız yakmak toprağı erozyona karşı korur.
    visual: { shared: erosionControl, highlight: [Anızı koruma] }
  - id: n1oh64jb
    front: Bir havzadaki şiddetli erozyon, barajların kullanım ömrünü nasıl etkiler?
    back: Kısaltır
    explanation: Taşınan toprak göl tabanında birikir ve su depolama hacmini azaltır.
    trueStatement: Erozyon baraj göllerinin dolmasını hızlandırır.
    falseStatement: Erozyon baraj göllerinin su hacmini artırır.
    visual: { kind: steps, steps: [Yamaçlar aşınır, Akarsu tortuyu baraja taşır, Depolama hacmi azalır], highlight: [Depolama hacmi azalır] }
  - id: y0p1hk0a
    front: Türkiye’de çığ olayları en çok hangi coğrafi bölgede görülür?
    back: Doğu Anadolu
    explanation: Kalın kar örtüsü dik ve ormansız yamaçlarda birikir; Hakkâri, Van ve Bitlis öne çıkar.
    trueStatement: Çığ en çok Doğu Anadolu’da görülür.
    falseStatement: Çığ en çok Ege Bölgesi’nde görülür.
    visual: { kind: map, provinces: [Hakkâri, Van, Bitlis, Bingöl, Tunceli, Erzurum], caption: Çığın sık görüldüğü iller }
  - id: jj29tpa3
    front: Kar örtüsünü yamaçta tutarak çığa karşı en etkili doğal korumayı ne sağlar?
    back: Orman örtüsü
    explanation: Ağaç gövdeleri kar tabakasını yere bağlar; çıplak ve dik yamaçta kar kolayca kopar.
    trueStatement: Sık orman, yamaçta çığ oluşumunu zorlaştırır.
    falseStatement: Sık orman, yamaçta çığ oluşumunu kolaylaştırır.
    visual: { kind: comparison, columns: [{ title: Çığı artıran, items: [Çıplak dik yamaç, Yoğun yeni kar, Ani ısınma] }, { title: Çığı azaltan, items: [Sık orman, Kar çitleri, Teraslar] }], highlight: [Çığı azaltan] }
  - id: ibek3yqg
    front: Orman yangını tehlikesi hangi iki bölgemizin kıyı kuşağında en yüksektir?
    back: Akdeniz ve Ege
    explanation: Sıcak, kurak yazlar ve kuru rüzgârlar reçineli çam ormanlarında ateşi hızla yayar.
    trueStatement: Orman yangını tehlikesi Muğla’da Rize’dekinden yüksektir.
    falseStatement: Orman yangını tehlikesi Rize’de Muğla’dakinden yüksektir.
    visual: { kind: map, provinces: [Çanakkale, Balıkesir, İzmir, Aydın, Muğla, Antalya, Mersin, Adana, Hatay], caption: Yangına çok duyarlı kıyı kuşağı }
  - id: fcjbrgm9
    front: Türkiye’de nedeni belirlenen orman yangınlarının çoğu neden çıkar?
    back: İnsan ihmali ve dikkatsizliğinden
    explanation: Söndürülmeyen ateş, izmarit ve anız yakma başlıca nedenlerdir; yıldırımın payı küçüktür.
    trueStatement: Orman yangınlarımızın çoğu insan kaynaklıdır.
    falseStatement: Orman yangınlarımızın çoğu yıldırım kaynaklıdır.
    visual: { kind: comparison, columns: [{ title: İnsan kaynaklı, items: [Büyük çoğunluk, 'İhmal, kaza, kasıt'] }, { title: Doğal, items: [Küçük pay, Yıldırım] }], highlight: [İnsan kaynaklı] }
  - id: g073klqd
    front: Kentlerde beton ve asfalt yüzeylerin artması sel tehlikesini neden büyütür?
    back: Suyun toprağa sızmasını engellediği için
    explanation: Yağışın çoğu yüzeyden hızla akar; daraltılmış dere yatakları bu suyu taşıyamaz.
    trueStatement: Betonlaşma yüzey akışını artırır.
    falseStatement: Betonlaşma yer altına sızmayı artırır.
    visual: { kind: steps, steps: [Yüzey betonla kaplanır, Sızma azalır, Yüzey akışı artar, Sel oluşur], highlight: [Sızma azalır] }
  - id: eva8olpe
    front: 2021’de Kastamonu’nun Bozkurt ilçesinde, dere yatağındaki yapılaşmanın kaybı büyüttüğü afet hangisiydi?
    back: Sel ve taşkın
    explanation: Aşırı yağışla kabaran Ezine Çayı, dar vadi tabanına kurulmuş ilçe merkezini bastı.
    trueStatement: Bozkurt’ta 2021’deki büyük yıkıma sel yol açtı.
    falseStatement: Bozkurt’ta 2021’deki büyük yıkıma deprem yol açtı.
    visual: { kind: map, provinces: [Kastamonu], markers: [{ label: Bozkurt, lat: 41.96, lon: 34.01 }] }
  - id: l04dnp9z
    front: Yağışın uzun süre normalin altında kalmasıyla yavaş gelişip geniş alanları etkileyen afet hangisidir?
    back: Kuraklık
    explanation: Önce toprak nemi ve ürün azalır; ardından akarsu, göl ve baraj seviyeleri düşer.
    trueStatement: Kuraklık yavaş gelişen bir afettir.
    falseStatement: Çığ yavaş gelişen bir afettir.
    visual: { kind: steps, steps: [Meteorolojik kuraklık (yağış azalır), Tarımsal kuraklık (toprak kurur), Hidrolojik kuraklık (sular çekilir)] }
  - id: cpknwf60
    front: Konya Havzası’nda obruk oluşumunu son yıllarda hızlandıran başlıca insan etkinliği nedir?
    back: Yer altı suyunun aşırı çekilmesi
    explanation: Sulama kuyuları su seviyesini düşürür; desteğini yitiren boşluk tavanları çöker.
    trueStatement: Konya’da aşırı yer altı suyu kullanımı obrukları artırır.
    falseStatement: Konya’da aşırı ağaçlandırma obrukları artırır.
    visual: { kind: steps, steps: [Kuyulardan aşırı su çekilir, Yer altı su seviyesi düşer, Boşlukların tavanı çöker], highlight: [Kuyulardan aşırı su çekilir] }
  - id: tn2t75tv
    front: Deniz tabanındaki deprem ya da kaymaların oluşturduğu, kıyıyı basan dalgalara ne denir?
    back: Tsunami
    explanation: İç denizlerde de görülür; 2020 Ege Denizi depreminde Seferihisar’ın Sığacık kıyısını su basmıştır.
    trueStatement: Tsunami Türkiye kıyılarında da görülebilir.
    falseStatement: Tsunami yalnızca okyanus kıyılarında görülebilir.
    visual: { kind: map, provinces: [İzmir], markers: [{ label: Sığacık (2020), lat: 38.19, lon: 26.79 }] }
  - id: b6tjps26
    front: Dolu, don ve fırtına kökenlerine göre hangi afet grubuna girer?
    back: Meteorolojik (klimatolojik) afetler
    explanation: Kaynakları atmosferdir; bu yüzden depremden farklı olarak kısa süre önce tahmin edilebilirler.
    trueStatement: Dolu ve fırtına meteorolojik kökenli afetlerdir.
    falseStatement: Deprem ve tsunami meteorolojik kökenli afetlerdir.
    visual: { shared: origins, highlight: [Meteorolojik] }
  - id: lrukriw9
    front: Antalya kıyılarında seralara sık zarar veren, kendi ekseninde dönen dar ve şiddetli hava sütununa ne denir?
    back: Hortum
    explanation: Ilık deniz üzerine soğuk hava geldiğinde gelişen fırtına bulutlarından doğar.
    trueStatement: Hortumlar Akdeniz kıyılarındaki seralara zarar verir.
    falseStatement: Hortumlar Türkiye’de yalnızca iç kesimlerde görülür.
    visual: { kind: map, provinces: [Antalya, Mersin], caption: Hortumun sık görüldüğü kıyılar }
  - id: ukcgx1c6
    front: Türkiye’de afet yönetimini koordine etmek üzere 2009’da kurulan kurum hangisidir?
    back: AFAD
    explanation: Afet ve Acil Durum Yönetimi Başkanlığı, 2018’den beri İçişleri Bakanlığına bağlıdır.
    trueStatement: Afet yönetimini ülke çapında AFAD koordine eder.
    falseStatement: Afet yönetimini ülke çapında MTA koordine eder.
    visual: { kind: table, headers: [Kurum, Görevi], rows: [[AFAD, Afet yönetimi], [MGM, Hava tahmini ve uyarı], [DSİ, Taşkın kontrol tesisleri], [OGM, Orman yangınlarıyla mücadele]], highlight: [AFAD] }
  - id: rd2udvw8
    front: Binaları deprem olmadan önce güçlendirmek afet yönetiminin hangi aşamasına girer?
    back: Zarar (risk) azaltma
    explanation: Afet öncesindeki çalışmalar risk yönetimi, sonrasındakiler kriz yönetimidir.
    trueStatement: Deprem öncesinde bina güçlendirmek zarar azaltma aşamasına girer.
    falseStatement: Deprem öncesinde bina güçlendirmek müdahale aşamasına girer.
    visual: { kind: steps, steps: [Zarar azaltma, Hazırlık, Müdahale, İyileştirme], highlight: [Zarar azaltma] }
  - id: lt4457zy
    front: 17 Ağustos 1999 Marmara depreminin merkez üssü hangi ilçedeydi?
    back: Gölcük (Kocaeli)
    explanation: Yoğun nüfuslu sanayi kuşağını vuran deprem, yapı denetimi ve zorunlu sigortanın önünü açtı.
    trueStatement: 17 Ağustos 1999 depreminin merkez üssü Gölcük’tü.
    falseStatement: 17 Ağustos 1999 depreminin merkez üssü Gediz’di.
    visual: { shared: earthquakes, highlight: [Gölcük (Kocaeli)] }
  - id: ua0g2s7f
    front: Kurak ve yarı kurak alanlarda arazinin iklim ve yanlış kullanım yüzünden verim gücünü yitirmesine ne denir?
    back: Çölleşme
    explanation: Aşırı otlatma, tuzlanma ve toprak kaybı süreci hızlandırır; Konya ve Iğdır çok duyarlıdır.
    trueStatement: Konya ve Iğdır çevresinde çölleşme riski yüksektir.
    falseStatement: Rize ve Zonguldak çevresinde çölleşme riski yüksektir.
    visual: { kind: map, provinces: [Konya, Aksaray, Şanlıurfa, Iğdır], caption: Çölleşmeye duyarlı alanlar }
  - id: ldxm4q1k
    front: Harran Ovası’nda aşırı sulama ve yetersiz drenaj hangi toprak sorununa yol açmıştır?
    back: Tuzlanma (çoraklaşma)
    explanation: Yükselen taban suyu sıcakta buharlaşır ve çözünmüş mineralleri yüzeyde bırakır.
    trueStatement: Kurak ovalarda aşırı sulama toprağı tuzlandırır.
    falseStatement: Kurak ovalarda aşırı sulama toprağı podzollaştırır.
    visual: { kind: steps, steps: [Aşırı sulama yapılır, Taban suyu yükselir, Su buharlaşır, Tuz yüzeyde birikir], highlight: [Tuz yüzeyde birikir] }
  - id: ryc7v5q1
    front: 2021’de Marmara Denizi’ni kaplayan, kirlilik ve ısınmayla artan sümüksü maddeye ne denir?
    back: Müsilaj (deniz salyası)
    explanation: Azot ve fosfor yüküyle çoğalan planktonlar durgun suda bu maddeyi salgılar.
    trueStatement: Müsilajı atık sulardaki azot ve fosfor artırır.
    falseStatement: Müsilajı deniz suyunun soğuyup temizlenmesi artırır.
    visual: { kind: map, markers: [{ label: Marmara Denizi, lat: 40.7, lon: 28.2 }], provinces: [İstanbul, Kocaeli, Bursa, Tekirdağ] }
  - id: aj3n5k5d
    front: Gübre ve atık suların göllerde alg patlamasına ve oksijen azalmasına yol açmasına ne denir?
    back: Ötrofikasyon
    explanation: Ölen algler ayrışırken sudaki oksijen tükenir ve balık ölümleri görülür.
    trueStatement: Ötrofikasyon göl suyundaki oksijenin tükenmesine yol açabilir.
    falseStatement: Ötrofikasyon göl suyunun berraklaşmasına yol açar.
    visual: { kind: steps, steps: [Azot ve fosfor göle karışır, Algler aşırı çoğalır, Oksijen tükenir, Balıklar ölür], highlight: [Algler aşırı çoğalır] }
  - id: kysnjonx
    front: Kömürlü santrallerden çıkan kükürt ve azot oksitlerin havadaki suyla birleşmesi hangi çevre sorununu doğurur?
    back: Asit yağmuru
    explanation: Ormanları kurutur, toprağı ve gölleri bozar, mermer eserleri aşındırır.
    trueStatement: Kükürt dioksit asit yağmurlarının başlıca nedenlerindendir.
    falseStatement: Argon asit yağmurlarının başlıca nedenlerindendir.
    visual: { kind: table, headers: [Kirletici, Sonuç], rows: [[Kükürt dioksit, Asit yağmuru], [Karbondioksit, Küresel ısınma], [Kloroflorokarbon, Ozon incelmesi]], highlight: [Kükürt dioksit] }
  - id: ddyvyto6
    front: Fosil yakıt kullanımıyla salınan ve küresel ısınmada en büyük paya sahip olan gaz hangisidir?
    back: Karbondioksit
    explanation: Yerden yayılan ısıyı tutar; Akdeniz Havzası’nda kuraklık ve yangın tehlikesini artırır.
    trueStatement: İnsan kaynaklı ısınmada en büyük pay karbondioksitindir.
    falseStatement: İnsan kaynaklı ısınmada en büyük pay oksijenindir.
    visual: { kind: steps, steps: [Fosil yakıtlar yakılır, Karbondioksit birikir, Sera etkisi güçlenir, Sıcaklık yükselir], highlight: [Karbondioksit birikir] }
  - id: ajvox91j
    front: Türkiye’nin 1994’te taraf olduğu, sulak alanları koruyan uluslararası sözleşme hangisidir?
    back: Ramsar Sözleşmesi
    explanation: Adını İran’daki bir kentten alır; Manyas Gölü ve Göksu Deltası listededir.
    trueStatement: Ramsar Sözleşmesi sulak alanları korur.
    falseStatement: Ramsar Sözleşmesi ozon tabakasını korur.
    visual: { shared: agreements, highlight: [Ramsar (1971)] }
  - id: ohlxm2sw
    front: Türkiye’nin 2021’de onayladığı, küresel sıcaklık artışını sınırlamayı amaçlayan anlaşma hangisidir?
    back: Paris Anlaşması
    explanation: Artışı 2 °C’nin epey altında tutmayı hedefler; Türkiye 2053 için net sıfır hedefi açıklamıştır.
    trueStatement: Türkiye iklimle ilgili Paris Anlaşması’nı 2021’de onayladı.
    falseStatement: Türkiye iklimle ilgili Kyoto Protokolü’nü 2021’de onayladı.
    visual: { shared: agreements, highlight: [Paris (2015)] }
  - id: ecraep77
    front: 1992’de Hayrettin Karaca ve Nihat Gökyiğit’in erozyonla mücadele için kurduğu vakıf hangisidir?
    back: TEMA
    explanation: “Türkiye çöl olmasın” çağrısıyla tanınır; ağaçlandırma ve toprak koruma üzerine çalışır.
    trueStatement: TEMA erozyonla mücadele için kurulmuştur.
    falseStatement: TURMEPA erozyonla mücadele için kurulmuştur.
    visual: { kind: table, headers: [Kuruluş, Çalışma alanı], rows: [[TEMA, Toprak ve ağaçlandırma], [TURMEPA, Deniz temizliği], [ÇEVKO, Ambalaj geri kazanımı], [AKUT, Arama kurtarma]], highlight: [TEMA] }
  - id: xlwntemm
    front: Dik ve çatlaklı yamaçlarda donma–çözülmeyle gevşeyen blokların aniden yuvarlanmasına ne denir?
    back: Kaya düşmesi
    explanation: Çatlakta donan su genleşerek bloğu ayırır; çelik ağ ve bariyerlerle önlem alınır.
    trueStatement: Donma–çözülme kaya düşmelerini artırır.
    falseStatement: Donma–çözülme kaya çatlaklarını kaynaştırır.
    visual: { kind: steps, steps: [Su çatlağa girer, Donup genleşir, Blok ana kayadan ayrılır, Yamaçtan düşer], highlight: [Yamaçtan düşer] }
