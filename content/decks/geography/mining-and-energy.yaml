title: Madenler ve Enerji Kaynakları
icon: pick
levels: [P3, P93, P94]
sortIndex: 100
sharedVisuals:
  metal-uses:
    kind: table
    headers: [Maden, Başlıca kullanım]
    rows:
      - [Krom, Paslanmaz çelik ve kaplama]
      - [Bakır, Kablo ve elektrik donanımı]
      - [Boksit, Alüminyum üretimi]
      - [Manganez, Çeliği sertleştirme ve kükürtten arıtma]
      - [Cıva, Eski tip termometre ve barometre]
      - [Volfram, Ampul teli ve kesici uçlar]
  mineral-uses:
    kind: table
    headers: [Maden, Başlıca kullanım]
    rows:
      - [Fosfat, Yapay gübre]
      - [Barit, Sondaj çamurunu ağırlaştırma]
      - [Asbest, Eskiden ısı yalıtımı; artık yasak]
      - [Zımpara taşı, Aşındırma ve parlatma]
      - [Perlit, Hafif yapı ve yalıtım malzemesi]
      - [Kükürt, Tarım ilacı ve sülfürik asit]
  coal-types:
    kind: comparison
    columns:
      - { title: Taş kömürü, items: [I. Jeolojik Zaman, Isıl değeri yüksek, Dar bir alanda, Demir-çelikte kullanılır] }
      - { title: Linyit, items: [Çoğu III. Jeolojik Zaman, Isıl değeri düşük, Ülke geneline yayılmış, Termik santralde yakılır] }
  energy-sources:
    kind: table
    headers: [Kaynak, Belirleyici koşul]
    rows:
      - [Hidroelektrik, Akım ve yatak eğimi]
      - [Jeotermal, Kırıklı yapı ve yer içi ısısı]
      - [Güneş, Güneşlenme süresi]
      - [Rüzgâr, Sürekli ve güçlü hava akımı]
      - [Biyokütle, Bitkisel ve hayvansal atıklar]
  gas-pipelines:
    kind: table
    headers: [Hat, Kaynak ülke, Türkiye’ye giriş]
    rows:
      - [Mavi Akım, Rusya, Samsun]
      - [TürkAkım, Rusya, Kırklareli]
      - [TANAP, Azerbaycan, Ardahan]
      - [Doğu Anadolu hattı, İran, Ağrı]
  institutions:
    kind: table
    headers: [Kurum, Görevi]
    rows:
      - [MTA, Maden arama ve jeolojik araştırma]
      - [Eti Maden, Bor üretimi ve pazarlaması]
      - [TPAO, Petrol ve doğal gaz arama ve üretimi]
      - [BOTAŞ, Boru hatlarıyla petrol ve gaz taşıma]
      - [TTK, Taş kömürü üretimi]
cards:
  - id: hgbe57ft
    front: Türkiye, dünya rezervinin yaklaşık %70’ine sahip olduğu hangi madende ilk sıradadır?
    back: Bor
    explanation: Cam, seramik, deterjan ve tarımda kullanılır. Yataklar Eskişehir, Kütahya, Balıkesir ve Bursa’da toplanır.
    trueStatement: Dünya bor rezervinin yarıdan fazlası Türkiye’dedir.
    falseStatement: Dünya bakır rezervinin yarıdan fazlası Türkiye’dedir.
    visual: { kind: map, caption: Bor yataklarının bulunduğu iller, provinces: [Eskişehir, Kütahya, Balıkesir, Bursa] }
  - id: ot520lr0
    front: Türkiye’de maden çeşitliliğinin fazla olmasının temel nedeni nedir?
    back: Jeolojik yapının çeşitli olması
    explanation: Farklı yaştaki araziler, volkanizma ve dağ oluşumu değişik cevherlerin oluşmasını sağlamıştır.
    trueStatement: Türkiye’deki maden çeşitliliği jeolojik yapının sonucudur.
    falseStatement: Türkiye’deki maden çeşitliliği iklim çeşitliliğinin sonucudur.
    visual: { kind: steps, steps: [Farklı jeolojik zamanlarda oluşum, Volkanizma ve dağ oluşumu, Çeşitli kayaçlar ve cevherler], highlight: [Çeşitli kayaçlar ve cevherler] }
  - id: so5ksm1t
    front: Divriği, Hekimhan ve Hasançelebi hangi madenin başlıca yataklarıdır?
    back: Demir
    explanation: Sivas ve Malatya’dan çıkarılan cevher, demir yoluyla Karabük ve İskenderun’daki fabrikalara taşınır.
    trueStatement: Divriği ve Hekimhan demir yataklarıyla tanınır.
    falseStatement: Divriği ve Hekimhan boksit yataklarıyla tanınır.
    visual: { kind: map, provinces: [Sivas, Malatya], markers: [{ label: Divriği, lat: 39.37, lon: 38.12 }, { label: Hekimhan, lat: 38.82, lon: 37.93 }] }
  - id: tcnz94bn
    front: Artvin’in Murgul ve Kastamonu’nun Küre ilçeleri hangi madenle tanınır?
    back: Bakır
    explanation: Yataklar Karadeniz kuşağında yoğunlaşır. Rize’nin Çayeli ilçesi de önemli bir çıkarım alanıdır.
    trueStatement: Murgul ve Küre, önemli bakır çıkarım alanlarıdır.
    falseStatement: Murgul ve Küre, önemli krom çıkarım alanlarıdır.
    visual: { kind: map, markers: [{ label: Murgul, lat: 41.28, lon: 41.56 }, { label: Küre, lat: 41.81, lon: 33.71 }] }
  - id: j5unudg7
    front: Elazığ’ın Guleman yöresi ile Muğla’nın Fethiye-Köyceğiz çevresinde çıkarılan ortak maden hangisidir?
    back: Krom
    explanation: Türkiye’nin dışarıya sattığı başlıca metalik madenlerdendir. Guleman’ın bugünkü adı Alacakaya’dır.
    trueStatement: Guleman ve Fethiye çevresi krom yataklarıyla bilinir.
    falseStatement: Guleman ve Fethiye çevresi bor yataklarıyla bilinir.
    visual: { kind: map, markers: [{ label: Guleman, lat: 38.46, lon: 39.86 }, { label: Fethiye, lat: 36.62, lon: 29.12 }] }
  - id: a4ygaxg5
    front: Alüminyumun ham maddesi olan cevher hangisidir?
    back: Boksit
    explanation: Başlıca yatakları Toroslarda, Seydişehir ve Akseki çevresindedir. Alüminyum hafif olduğu için uçak yapımında kullanılır.
    trueStatement: Alüminyum, boksit cevherinden elde edilir.
    falseStatement: Alüminyum, barit cevherinden elde edilir.
    visual: { shared: metal-uses, highlight: [Boksit] }
  - id: rzv2kpi7
    front: Türkiye’de taş kömürü üretiminin merkezi olan il hangisidir?
    back: Zonguldak
    explanation: Kozlu, Üzülmez ve Karadon ocakları buradadır. Havza doğuda Bartın’ın Amasra ilçesine uzanır.
    trueStatement: Türkiye’de taş kömürü üretimi Zonguldak çevresinde toplanır.
    falseStatement: Türkiye’de taş kömürü üretimi Kütahya çevresinde toplanır.
    visual: { kind: map, caption: Taş kömürü havzası, provinces: [Zonguldak, Bartın] }
  - id: a7jfhlh1
    front: Türkiye’de linyit yataklarının yaygın olması, arazinin büyük ölçüde hangi jeolojik zamanda oluştuğunu gösterir?
    back: III. Jeolojik Zaman (Tersiyer)
    explanation: Linyit genç bir kömürdür. Çok daha yaşlı olan taş kömürü ise yalnızca dar bir alanda çıkarılır.
    trueStatement: Türkiye’deki linyitlerin çoğu III. Jeolojik Zaman’da oluşmuştur.
    falseStatement: Türkiye’deki linyitlerin çoğu I. Jeolojik Zaman’da oluşmuştur.
    visual: { shared: coal-types, highlight: [Linyit] }
  - id: mtqv68pe
    front: Türkiye’nin en büyük linyit rezervi hangi havzadadır?
    back: Afşin-Elbistan
    explanation: Kahramanmaraş’taki bu havzanın düşük kalorili kömürü, yanı başındaki termik santrallerde yakılır.
    trueStatement: Türkiye’nin en büyük linyit rezervi Afşin-Elbistan’dadır.
    falseStatement: Türkiye’nin en büyük linyit rezervi Yatağan’dadır.
    visual: { kind: map, provinces: [Kahramanmaraş], markers: [{ label: Afşin-Elbistan, lat: 38.35, lon: 37.0 }] }
  - id: tqw5gmir
    front: Türkiye’de petrol ilk kez 1940’ta hangi sahada bulunmuştur?
    back: Raman Dağı (Batman)
    explanation: Yerli petrol üretiminin büyük bölümü bugün de ülkenin güneydoğusundaki sahalardan sağlanır.
    trueStatement: Türkiye’de petrol 1940’ta Raman Dağı’nda bulunmuştur.
    falseStatement: Türkiye’de petrol 1940’ta Nemrut Dağı’nda bulunmuştur.
    visual: { kind: map, provinces: [Batman], markers: [{ label: Raman Dağı, lat: 37.78, lon: 41.3, shape: peak }] }
  - id: pi2quqex
    front: Denizli Sarayköy ve Aydın Germencik’teki santraller hangi yenilenebilir kaynakla tanınır?
    back: Jeotermal enerji
    explanation: Büyük Menderes grabenindeki faylar, derinlerde ısınan suyun ve buharın yüzeye çıkmasını sağlar.
    trueStatement: Sarayköy ve Germencik jeotermal santralleriyle tanınır.
    falseStatement: Sarayköy ve Germencik linyit santralleriyle tanınır.
    visual: { kind: map, provinces: [Aydın, Denizli], markers: [{ label: Sarayköy, lat: 37.92, lon: 28.92 }, { label: Germencik, lat: 37.87, lon: 27.6 }] }
  - id: z1oa993u
    front: Türkiye’nin ilk nükleer güç santrali projesi olan Akkuyu hangi ildedir?
    back: Mersin
    explanation: Gülnar ilçesindedir. Yer seçiminde deprem tehlikesinin görece düşük olması ve denizden soğutma suyu alınması etkilidir.
    trueStatement: Akkuyu Nükleer Güç Santrali Mersin’dedir.
    falseStatement: Akkuyu Nükleer Güç Santrali Sinop’tadır.
    visual: { kind: map, provinces: [Mersin], markers: [{ label: Akkuyu, lat: 36.14, lon: 33.54 }] }
  - id: qdvo4i8u
    front: Yıllık güneşlenme süresi en uzun olan coğrafi bölgemiz hangisidir?
    back: Güneydoğu Anadolu
    explanation: Güneyde yer alması ve bulutluluğun azlığı, güneş enerjisi potansiyelini artırır. Onu Akdeniz izler.
    trueStatement: Güneşlenme süresi en uzun bölge Güneydoğu Anadolu’dur.
    falseStatement: Güneşlenme süresi en uzun bölge Marmara’dır.
    visual: { kind: map, caption: Güneşlenmenin çok uzun olduğu güneydoğu illeri, provinces: [Şanlıurfa, Mardin, Diyarbakır, Gaziantep] }
  - id: e00mocpj
    front: Hidroelektrik potansiyeli en yüksek coğrafi bölgemiz hangisidir?
    back: Doğu Anadolu
    explanation: Yükselti ve eğim fazladır; kar sularıyla beslenen akarsular dar ve derin vadilerde hızlı akar.
    trueStatement: Hidroelektrik potansiyeli en yüksek bölge Doğu Anadolu’dur.
    falseStatement: Hidroelektrik potansiyeli en yüksek bölge İç Anadolu’dur.
    visual: { kind: steps, caption: Doğu Anadolu akarsuları, steps: [Yüksek ve engebeli arazi, Fazla yatak eğimi, Hızlı akış, Yüksek enerji potansiyeli], highlight: [Yüksek enerji potansiyeli] }
  - id: ia4dwljc
    front: Türkiye’nin ilk rüzgâr santrali 1998’de nerede kurulmuştur?
    back: İzmir (Çeşme-Alaçatı)
    explanation: Rüzgâr santralleri bugün de Ege ve Marmara’da yoğundur; Balıkesir ve Çanakkale öne çıkan illerdendir.
    trueStatement: Türkiye’nin ilk rüzgâr santrali Alaçatı’da kurulmuştur.
    falseStatement: Türkiye’nin ilk rüzgâr santrali Bozcaada’da kurulmuştur.
    visual: { kind: map, provinces: [İzmir], markers: [{ label: Alaçatı, lat: 38.28, lon: 26.37 }] }
  - id: vl2lv8hk
    front: Mardin’in Mazıdağı ilçesi hangi madenin yataklarıyla tanınır?
    back: Fosfat
    explanation: Gübre sanayisinin ham maddesidir. Yerli üretim yetmediği için Kuzey Afrika ülkelerinden de alınır.
    trueStatement: Mazıdağı, fosfat yataklarıyla tanınır.
    falseStatement: Mazıdağı, manganez yataklarıyla tanınır.
    visual: { kind: map, provinces: [Mardin], markers: [{ label: Mazıdağı, lat: 37.48, lon: 40.49 }] }
  - id: rcyyev4m
    front: Afyonkarahisar’ın İscehisar ilçesi ile Marmara Adası hangi doğal taşla ünlüdür?
    back: Mermer
    explanation: Kireç taşının başkalaşmasıyla oluşur ve Türkiye’nin maden ihracatında çok önemli bir yer tutar.
    trueStatement: İscehisar ve Marmara Adası mermer ocaklarıyla ünlüdür.
    falseStatement: İscehisar ve Marmara Adası bazalt ocaklarıyla ünlüdür.
    visual: { kind: map, markers: [{ label: İscehisar, lat: 38.86, lon: 30.75 }, { label: Marmara Adası, lat: 40.62, lon: 27.62 }] }
  - id: ql3ydn3p
    front: Hamitabat ve Ambarlı santrallerinde elektrik hangi yakıtla üretilir?
    back: Doğal gaz
    explanation: Yakıt boru hattıyla taşınabildiği için bu santraller tüketimin yüksek olduğu Marmara’da kurulmuştur.
    trueStatement: Hamitabat ve Ambarlı santralleri doğal gazla çalışır.
    falseStatement: Hamitabat ve Ambarlı santralleri linyitle çalışır.
    visual: { kind: map, markers: [{ label: Hamitabat, lat: 41.48, lon: 27.34 }, { label: Ambarlı, lat: 40.98, lon: 28.69 }] }
  - id: n6bl651l
    front: Soma, Yatağan ve Seyitömer termik santrallerinin ortak yakıtı nedir?
    back: Linyit
    explanation: Üçü de kömür ocaklarının yanındadır. Kütahya’daki Tunçbilek ve Ankara’daki Çayırhan da aynı yakıtı kullanır.
    trueStatement: Soma ve Yatağan santrallerinde linyit yakılır.
    falseStatement: Soma ve Yatağan santrallerinde taş kömürü yakılır.
    visual: { kind: map, markers: [{ label: Soma, lat: 39.19, lon: 27.61 }, { label: Yatağan, lat: 37.34, lon: 28.14 }, { label: Seyitömer, lat: 39.57, lon: 29.88 }] }
  - id: gjwu93ju
    front: Zonguldak’taki Çatalağzı Termik Santrali hangi yakıta dayalı olarak kurulmuştur?
    back: Taş kömürü
    explanation: Yerli kömürle çalışan santrallerin çoğu linyit yakar; Çatalağzı bu yönüyle onlardan ayrılır.
    trueStatement: Çatalağzı Santrali taş kömürüne dayalı olarak kurulmuştur.
    falseStatement: Çatalağzı Santrali doğal gaza dayalı olarak kurulmuştur.
    visual: { kind: map, provinces: [Zonguldak], markers: [{ label: Çatalağzı, lat: 41.51, lon: 31.89 }] }
  - id: h4pqycai
    front: Eskişehir’in Kırka, Kütahya’nın Emet ve Balıkesir’in Bigadiç yörelerinde hangi maden çıkarılır?
    back: Bor
    explanation: Kırka’da tinkal, Emet’te kolemanit öne çıkar. Bursa’daki Kestelek de aynı kuşakta yer alır.
    trueStatement: Kırka, Emet ve Bigadiç’te bor çıkarılır.
    falseStatement: Kırka, Emet ve Bigadiç’te fosfat çıkarılır.
    visual: { kind: map, markers: [{ label: Kırka, lat: 39.28, lon: 30.53 }, { label: Emet, lat: 39.34, lon: 29.26 }, { label: Bigadiç, lat: 39.39, lon: 28.13 }] }
  - id: gdnphyu6
    front: Türkiye’de boksitin işlendiği entegre alüminyum tesisi hangi ilçededir?
    back: Seydişehir (Konya)
    explanation: Tesis cevher yataklarının yakınındadır; yer seçiminde ham maddeye yakınlık belirleyici olmuştur.
    trueStatement: Entegre alüminyum tesisi Konya’nın Seydişehir ilçesindedir.
    falseStatement: Entegre alüminyum tesisi Konya’nın Akşehir ilçesindedir.
    visual: { kind: map, provinces: [Konya], markers: [{ label: Seydişehir, lat: 37.42, lon: 31.85 }] }
  - id: v1cil39z
    front: Türkiye’nin ferrokrom tesisleri hangi iki ildedir?
    back: Elazığ ve Antalya
    explanation: Elazığ’daki tesis Guleman yataklarına yakındır; Antalya’daki tesis ise limandan yararlanır.
    trueStatement: Elazığ ve Antalya’da ferrokrom tesisleri vardır.
    falseStatement: Rize ve Edirne’de ferrokrom tesisleri vardır.
    visual: { kind: map, caption: Kromun işlendiği iller, provinces: [Elazığ, Antalya] }
  - id: s22g8u0l
    front: Çeliğe paslanmazlık kazandıran ve metal kaplamada kullanılan, Türkiye’nin önemli ihraç madeni hangisidir?
    back: Krom
    explanation: Çeliğin yüzeyinde koruyucu bir tabaka oluşturur. Cevher önce ferrokroma dönüştürülür.
    trueStatement: Çeliğe paslanmazlık kazandırmak için krom katılır.
    falseStatement: Çeliğe paslanmazlık kazandırmak için kükürt katılır.
    visual: { shared: metal-uses, highlight: [Krom] }
  - id: tn12xt3q
    front: Bir maden cevherinin içindeki saf metal oranına ne denir?
    back: Tenör
    explanation: Oran düştükçe aynı miktarda metal için daha çok kayaç işlenir ve maliyet yükselir.
    trueStatement: Cevherdeki saf metal oranına tenör denir.
    falseStatement: Cevherdeki saf metal oranına rezerv denir.
    visual: { kind: formula, caption: 100 ton cevherde 40 ton metal varsa, lines: ['Tenör = \frac{metal}{cevher}', '\frac{40}{100} = %40'] }
  - id: cjk5i37x
    front: Bir yatakta bulunduğu belirlenen toplam maden miktarına ne denir?
    back: Rezerv
    explanation: Miktar azsa cevher kaliteli olsa bile ocak açmak için yapılacak yatırım karşılanmayabilir.
    trueStatement: Bir yataktaki toplam maden miktarına rezerv denir.
    falseStatement: Bir yataktaki toplam maden miktarına tenör denir.
    visual: { kind: hierarchy, root: Bir madeni işletme koşulları, children: [{ label: Rezerv, detail: Miktar yeterli olmalı }, { label: Tenör, detail: Metal oranı yüksek olmalı }, { label: Ulaşım, detail: Taşıma ucuz olmalı }, { label: Sermaye, detail: Yatırım karşılanmalı }], highlight: [Rezerv] }
  - id: y6xctj5u
    front: Maden çeşitliliği bakımından Türkiye’nin en zengin coğrafi bölümü hangisidir?
    back: Yukarı Fırat Bölümü
    explanation: Volkanizma ve kırıklı yapı nedeniyle krom, bakır, demir, kurşun ve çinko bir arada bulunur.
    trueStatement: Maden çeşitliliği en fazla olan bölüm Yukarı Fırat’tır.
    falseStatement: Maden çeşitliliği en fazla olan bölüm Ergene’dir.
    visual: { kind: map, caption: Yukarı Fırat Bölümü’nün başlıca illeri, provinces: [Elazığ, Malatya, Erzincan, Tunceli] }
  - id: cpgrwj2e
    front: Pipo ve süs eşyası yapılan lüle taşı hangi ille özdeşleşmiştir?
    back: Eskişehir
    explanation: Beyaz, hafif ve gözenekli olan bu taş, topraktan çıktığında nemli olduğu için kolay işlenir.
    trueStatement: Lüle taşı Eskişehir çevresinde çıkarılır.
    falseStatement: Lüle taşı Erzurum çevresinde çıkarılır.
    visual: { kind: map, caption: Lüle taşının merkezi, provinces: [Eskişehir] }
  - id: e1822bwd
    front: Erzurum’da çıkarılan, tespih ve takı yapılan siyah süs taşı hangisidir?
    back: Oltu taşı
    explanation: Kara kehribar da denir. Bitki kalıntılarının fosilleşmesiyle oluşmuş, kolay işlenen bir taştır.
    trueStatement: Erzurum’un tespih yapılan siyah taşı Oltu taşıdır.
    falseStatement: Erzurum’un tespih yapılan siyah taşı lüle taşıdır.
    visual: { kind: map, provinces: [Erzurum], markers: [{ label: Oltu, lat: 40.55, lon: 41.99 }] }
  - id: gsur8nsy
    front: Bergama-Ovacık ve Uşak-Kışladağ işletmeleri hangi değerli maden için kurulmuştur?
    back: Altın
    explanation: Ovacık’ta üretim 2001’de başlamıştır. Yerli üretim talebi karşılamadığından bu maden ithal de edilir.
    trueStatement: Ovacık ve Kışladağ altın madenleriyle tanınır.
    falseStatement: Ovacık ve Kışladağ demir madenleriyle tanınır.
    visual: { kind: map, markers: [{ label: Ovacık, lat: 39.09, lon: 27.08 }, { label: Kışladağ, lat: 38.48, lon: 29.15 }] }
  - id: sv4n23wv
    front: Ankara’nın Beypazarı ve Kahramankazan ilçelerinde çıkarılan, soda külü üretilen maden hangisidir?
    back: Trona
    explanation: Doğal soda da denir. Elde edilen soda külü en çok cam sanayisinde kullanılır ve ihraç edilir.
    trueStatement: Beypazarı’nda soda külü üretimi için trona çıkarılır.
    falseStatement: Beypazarı’nda soda külü üretimi için boksit çıkarılır.
    visual: { kind: map, provinces: [Ankara], markers: [{ label: Beypazarı, lat: 40.17, lon: 31.92 }] }
  - id: mobzb2hh
    front: Isparta’nın Keçiborlu ilçesi hangi madenin yataklarıyla tanınır?
    back: Kükürt
    explanation: Bağcılıkta ilaç olarak ve asit yapımında kullanılır. Keçiborlu’daki işletme 1990’larda kapanmıştır.
    trueStatement: Keçiborlu, kükürt yataklarıyla tanınır.
    falseStatement: Keçiborlu, taş kömürü yataklarıyla tanınır.
    visual: { kind: map, provinces: [Isparta], markers: [{ label: Keçiborlu, lat: 37.95, lon: 30.3 }] }
  - id: t873zjh4
    front: Petrol ve doğal gaz sondajlarında çamuru ağırlaştırmak için kullanılan maden hangisidir?
    back: Barit
    explanation: Yoğunluğu yüksek olduğu için kuyu basıncını dengeler. Alanya ve Gazipaşa çevresinde yatakları vardır.
    trueStatement: Sondaj çamurunu ağırlaştırmak için barit kullanılır.
    falseStatement: Sondaj çamurunu ağırlaştırmak için pomza kullanılır.
    visual: { shared: mineral-uses, highlight: [Barit] }
  - id: s70a3brc
    front: Isıya dayanıklı ve lifli olan, kansere yol açtığı için kullanımı yasaklanan mineral hangisidir?
    back: Asbest (amyant)
    explanation: Solunan lifleri akciğerde birikir. Eski binaların yıkımı ve gemi sökümü bu yüzden özel önlem gerektirir.
    trueStatement: Asbestin kullanımı kansere yol açtığı için yasaklanmıştır.
    falseStatement: Perlitin kullanımı kansere yol açtığı için yasaklanmıştır.
    visual: { shared: mineral-uses, highlight: [Asbest] }
  - id: o439o9dq
    front: Türkiye’nin en önemli volfram (tungsten) yatağı hangi dağdadır?
    back: Uludağ
    explanation: Erime noktası çok yüksek olan bu metal, özel çeliklerde kullanılır. Buradaki işletme kapalıdır.
    trueStatement: Türkiye’nin en önemli volfram yatağı Uludağ’dadır.
    falseStatement: Türkiye’nin en önemli volfram yatağı Erciyes’tedir.
    visual: { kind: map, provinces: [Bursa], markers: [{ label: Uludağ, lat: 40.07, lon: 29.22, shape: peak }] }
  - id: ijxg6uz3
    front: Konya-Sarayönü ve İzmir-Ödemiş’te yatakları bulunan, oda sıcaklığında sıvı olan metal hangisidir?
    back: Cıva
    explanation: Zehirli olduğu için kullanımı kısıtlanmış, Türkiye’deki ocakları da kapanmıştır.
    trueStatement: Sarayönü’nde yatakları bulunan sıvı metal cıvadır.
    falseStatement: Sarayönü’nde yatakları bulunan sıvı metal antimondur.
    visual: { shared: metal-uses, highlight: [Cıva] }
  - id: du3c511n
    front: Ulukent yatağıyla manganez madenciliğinde öne çıkan ilçe hangisidir?
    back: Tavas (Denizli)
    explanation: Manganez, demiri çeliğe dönüştürürken sertlik kazandırmak ve kükürdü gidermek için kullanılır.
    trueStatement: Denizli’nin Tavas ilçesi manganez yatağıyla tanınır.
    falseStatement: Mardin’in Mazıdağı ilçesi manganez yatağıyla tanınır.
    visual: { kind: map, provinces: [Denizli], markers: [{ label: Tavas, lat: 37.57, lon: 29.07 }] }
  - id: zyxil83x
    front: Çankırı, Iğdır-Tuzluca ve Kars-Kağızman’daki yer altı ocaklarından ne çıkarılır?
    back: Kaya tuzu
    explanation: Eski deniz ve göllerin buharlaşmasıyla biriken tabakalar, galeriler açılarak işletilir.
    trueStatement: Çankırı ve Kağızman kaya tuzu yataklarıyla tanınır.
    falseStatement: Çankırı ve Kağızman zımpara taşı yataklarıyla tanınır.
    visual: { kind: map, markers: [{ label: Çankırı, lat: 40.6, lon: 33.62 }, { label: Kağızman, lat: 40.14, lon: 43.12 }] }
  - id: ou3gunqv
    front: Türkiye’nin en büyük deniz tuzu üretim alanı olan Çamaltı Tuzlası hangi ildedir?
    back: İzmir
    explanation: Gediz Deltası’ndadır. Sıcak ve kurak yazlar, sığ havuzlardaki deniz suyunu hızla buharlaştırır.
    trueStatement: Çamaltı Tuzlası İzmir kıyısındadır.
    falseStatement: Çamaltı Tuzlası Samsun kıyısındadır.
    visual: { kind: map, provinces: [İzmir], markers: [{ label: Çamaltı Tuzlası, lat: 38.49, lon: 26.92 }] }
  - id: zq3gcick
    front: Kaldırım, Kayacık ve Yavşan tuzlaları hangi göldedir?
    back: Tuz Gölü
    explanation: Kapalı havzadaki sığ göl yazın büyük ölçüde kurur; geride kalan tabaka toplanarak işlenir.
    trueStatement: Göllerden elde edilen tuzun çoğu Tuz Gölü’nden sağlanır.
    falseStatement: Göllerden elde edilen tuzun çoğu Van Gölü’nden sağlanır.
    visual: { kind: map, provinces: [Ankara, Konya, Aksaray], markers: [{ label: Tuz Gölü, lat: 38.75, lon: 33.35, shape: lake }] }
  - id: vhrtmbum
    front: Isıtılınca genleşen, “inci taşı” da denen volkanik cam hangisidir?
    back: Perlit
    explanation: Genleşince çok hafifler. İnşaatta ısı ve ses yalıtımı, tarımda toprağı havalandırmak için kullanılır.
    trueStatement: İnci taşı da denen volkanik cam perlittir.
    falseStatement: İnci taşı da denen volkanik cam barittir.
    visual: { shared: mineral-uses, highlight: [Perlit] }
  - id: ubp98u2m
    front: Nevşehir, Kayseri ve Bitlis’te bol bulunan, “sünger taşı” da denen volkanik kayaç hangisidir?
    back: Pomza (ponza)
    explanation: Gazların kaçmasıyla gözenekli bir yapı kazanır; hafif yapı bloğu üretiminde ve kot taşlamada kullanılır.
    trueStatement: Nevşehir ve Bitlis’te bol bulunan sünger taşı pomzadır.
    falseStatement: Nevşehir ve Bitlis’te bol bulunan sünger taşı tronadır.
    visual: { kind: map, caption: Zengin pomza yatakları olan volkanik alanlar, provinces: [Nevşehir, Kayseri, Bitlis] }
  - id: klkp2fm1
    front: Muğla ve Aydın çevresinde çıkarılan, sertliği nedeniyle aşındırıcı olarak kullanılan taş hangisidir?
    back: Zımpara taşı
    explanation: İçindeki korund minerali çok serttir. Yataklar Menteşe yöresinin başkalaşım kayaçları içindedir.
    trueStatement: Muğla çevresinde çıkarılan zımpara taşı aşındırıcı olarak kullanılır.
    falseStatement: Muğla çevresinde çıkarılan zımpara taşı yakıt olarak kullanılır.
    visual: { shared: mineral-uses, highlight: [Zımpara taşı] }
  - id: s9lu9juk
    front: Aydın-Çine ve Muğla-Milas’ta çıkarılan, seramik ve cam sanayisinin ham maddesi olan ihraç madeni hangisidir?
    back: Feldspat
    explanation: Karışımın erime sıcaklığını düşürür. Türkiye bu madenin önde gelen üretici ve ihracatçılarındandır.
    trueStatement: Çine ve Milas, feldspat üretiminin merkezleridir.
    falseStatement: Çine ve Milas, fosfat üretiminin merkezleridir.
    visual: { kind: map, markers: [{ label: Çine, lat: 37.61, lon: 28.06 }, { label: Milas, lat: 37.32, lon: 27.78 }] }
  - id: jqfg9ve8
    front: Balıkesir-Balya ve Kayseri-Yahyalı yataklarıyla bilinen, doğada genellikle birlikte bulunan iki metal hangisidir?
    back: Kurşun ve çinko
    explanation: Kurşun en çok akü yapımında, çinko ise çeliği paslanmaya karşı kaplamada kullanılır.
    trueStatement: Balya, kurşun ve çinko yataklarıyla bilinir.
    falseStatement: Balya, krom ve boksit yataklarıyla bilinir.
    visual: { kind: map, markers: [{ label: Balya, lat: 39.75, lon: 27.58 }, { label: Yahyalı, lat: 38.1, lon: 35.36 }] }
  - id: fl0g5ch6
    front: Bor cevherinin işlendiği, Marmara Denizi kıyısındaki liman kenti hangisidir?
    back: Bandırma
    explanation: Burada boraks ve borik asit üretilir; liman, ürünlerin dış pazarlara gönderilmesini kolaylaştırır.
    trueStatement: Bandırma’da bor işleyen fabrikalar vardır.
    falseStatement: Mudanya’da bor işleyen fabrikalar vardır.
    visual: { kind: map, provinces: [Balıkesir], markers: [{ label: Bandırma, lat: 40.35, lon: 27.97 }] }
  - id: t72raj02
    front: İletkenliği yüksek olduğu için elektrik kablolarında en yaygın kullanılan kızıl renkli metal hangisidir?
    back: Bakır
    explanation: Kolay işlendiği için insanların ilk kullandığı metallerdendir; kalayla karıştırılınca tunç elde edilir.
    trueStatement: Elektrik kablolarında yaygın kullanılan metal bakırdır.
    falseStatement: Elektrik kablolarında yaygın kullanılan metal manganezdir.
    visual: { shared: metal-uses, highlight: [Bakır] }
  - id: s857ppfd
    front: Yozgat-Sorgun ve Manisa-Köprübaşı’nda yatakları bulunan nükleer enerji ham maddesi hangisidir?
    back: Uranyum
    explanation: Nükleer reaktörlerin temel yakıtıdır. Aydın’ın Söke ilçesi çevresinde de yatakları belirlenmiştir.
    trueStatement: Sorgun ve Köprübaşı uranyum yataklarıyla bilinir.
    falseStatement: Sorgun ve Köprübaşı petrol yataklarıyla bilinir.
    visual: { kind: map, markers: [{ label: Sorgun, lat: 39.81, lon: 35.19 }, { label: Köprübaşı, lat: 38.75, lon: 28.4 }] }
  - id: m0d1v9tj
    front: Eskişehir’in Sivrihisar-Beylikova yöresinde nadir toprak elementleriyle birlikte bulunan radyoaktif maden hangisidir?
    back: Toryum
    explanation: Geleceğin nükleer yakıt adaylarındandır; Türkiye’de elektrik üretiminde kullanılmamaktadır.
    trueStatement: Türkiye’nin başlıca toryum yatağı Eskişehir’dedir.
    falseStatement: Türkiye’nin başlıca toryum yatağı Zonguldak’tadır.
    visual: { kind: map, provinces: [Eskişehir], markers: [{ label: Beylikova, lat: 39.69, lon: 31.21 }] }
  - id: dlekjeh7
    front: Şırnak ve Silopi çevresinde çıkarılıp termik santralde yakılan, petrol kökenli katı yakıt hangisidir?
    back: Asfaltit
    explanation: Petrolün çatlaklara dolup zamanla katılaşmasıyla oluşur; kömürden farkı kökenidir.
    trueStatement: Silopi’de çıkarılan petrol kökenli katı yakıt asfaltittir.
    falseStatement: Silopi’de çıkarılan petrol kökenli katı yakıt antrasittir.
    visual: { kind: map, provinces: [Şırnak], markers: [{ label: Silopi, lat: 37.25, lon: 42.47 }] }
  - id: fi00rxdq
    front: Isıl değeri yüksek olduğu için koklaştırılarak demir-çelik fırınlarında kullanılan kömür türü hangisidir?
    back: Taş kömürü
    explanation: Yerli üretim sanayinin gereksinimini karşılamaz; bu yüzden büyük miktarda ithal edilir.
    trueStatement: Demir-çelik fırınlarında kullanılan kok, taş kömüründen üretilir.
    falseStatement: Demir-çelik fırınlarında kullanılan kok, linyitten üretilir.
    visual: { shared: coal-types, highlight: [Taş kömürü] }
  - id: ehsqf5ck
    front: Linyitle çalışan termik santraller neden ocakların hemen yakınına kurulur?
    back: Düşük kalorili kömürü taşımak ekonomik değildir
    explanation: Nemi ve külü fazla olan yakıtı taşımak yerine, üretilen elektriği hatlarla iletmek daha ucuzdur.
    trueStatement: Linyit santrallerinin yerini yakıt yataklarına yakınlık belirler.
    falseStatement: Linyit santrallerinin yerini ithalat limanlarına yakınlık belirler.
    visual: { kind: steps, steps: [Linyitin ısıl değeri düşüktür, Çok miktarda yakıt gerekir, Taşıma pahalıya gelir, Santral ocağın yanına kurulur], highlight: [Taşıma pahalıya gelir] }
  - id: tzy0chqn
    front: 2020’de Karadeniz’de keşfedilen büyük doğal gaz sahasının adı nedir?
    back: Sakarya Gaz Sahası
    explanation: Keşfi Fatih sondaj gemisi yaptı. Gaz, 2023’te Zonguldak’taki Filyos’ta karaya ulaştırıldı.
    trueStatement: 2020’de Karadeniz’de Sakarya Gaz Sahası keşfedildi.
    falseStatement: 2020’de Karadeniz’de Hamitabat Gaz Sahası keşfedildi.
    visual: { kind: map, caption: Açık denizden gelen gazın işlendiği yer, provinces: [Zonguldak], markers: [{ label: Filyos, lat: 41.56, lon: 32.03 }] }
  - id: kqpihb87
    front: 2021’deki keşiften sonra önemli bir petrol üretim alanı olan Gabar Dağı hangi ildedir?
    back: Şırnak
    explanation: Buradaki hafif petrol yerli üretimi belirgin biçimde artırmıştır; yine de tüketimin çoğu ithalatla karşılanır.
    trueStatement: Gabar petrol sahası Şırnak’tadır.
    falseStatement: Gabar petrol sahası Adıyaman’dadır.
    visual: { kind: map, provinces: [Şırnak], markers: [{ label: Gabar Dağı, lat: 37.55, lon: 42.15, shape: peak }] }
  - id: wbigj0k4
    front: Türkiye’de ham maddeye yakınlık nedeniyle kurulan petrol rafinerisi hangisidir?
    back: Batman Rafinerisi
    explanation: İzmit ve Aliağa rafinerilerinin yer seçiminde ise deniz ulaşımı ve pazara yakınlık etkilidir.
    trueStatement: Batman Rafinerisi petrol yataklarına yakın olduğu için orada kurulmuştur.
    falseStatement: İzmit Rafinerisi petrol yataklarına yakın olduğu için orada kurulmuştur.
    visual: { kind: table, headers: [Rafineri, Kuruluş etkeni], rows: [[Batman, Ham madde], [İzmit, Liman ve pazar], [Aliağa, Liman ve pazar], [Kırıkkale, İç pazar ve stratejik konum]], highlight: [Batman] }
  - id: b7s1gn2s
    front: Ham petrolü Ceyhan’dan boru hattıyla alan Orta Anadolu Rafinerisi hangi ildedir?
    back: Kırıkkale
    explanation: Çevresinde petrol yatağı ya da liman yoktur; Ankara’nın ve iç kesimlerin akaryakıtını karşılar.
    trueStatement: Orta Anadolu Rafinerisi Kırıkkale’dedir.
    falseStatement: Orta Anadolu Rafinerisi Kırşehir’dedir.
    visual: { kind: map, provinces: [Kırıkkale], markers: [{ label: Ceyhan, lat: 36.88, lon: 35.92 }], paths: [{ label: Boru hattı, style: route, points: [[36.88, 35.92], [37.5, 34.9], [38.4, 34.1], [39.74, 33.46]] }] }
  - id: je8e8bxf
    front: Azerbaycan petrolünü Gürcistan üzerinden Akdeniz’e ulaştıran boru hattı hangisidir?
    back: Bakü-Tiflis-Ceyhan (BTC)
    explanation: 2006’da açılan hat, Hazar petrolünün Türk Boğazlarından geçmeden dünya pazarına ulaşmasını sağlar.
    trueStatement: Azerbaycan petrolü Akdeniz’e BTC hattıyla ulaşır.
    falseStatement: Azerbaycan petrolü Akdeniz’e Mavi Akım hattıyla ulaşır.
    visual: { kind: map, markers: [{ label: Ceyhan, lat: 36.88, lon: 35.92 }], paths: [{ label: BTC, style: route, points: [[41.55, 42.8], [40.5, 42.7], [40.0, 41.3], [39.9, 39.3], [39.4, 37.1], [38.6, 36.45], [37.6, 36.35], [36.88, 35.92]] }] }
  - id: ng87hdw9
    front: Irak petrolünü İskenderun Körfezi’ne taşımak için yapılan boru hattı hangisidir?
    back: Kerkük-Yumurtalık (Kerkük-Ceyhan)
    explanation: 1970’lerde işletmeye açılmıştır ve Türkiye’nin ilk uluslararası ham petrol boru hattıdır.
    trueStatement: Kerkük-Yumurtalık hattı ham petrol taşımak için yapılmıştır.
    falseStatement: Kerkük-Yumurtalık hattı doğal gaz taşımak için yapılmıştır.
    visual: { kind: map, provinces: [Adana], paths: [{ label: Kerkük-Yumurtalık, style: route, points: [[37.15, 42.45], [37.33, 41.7], [37.25, 39.8], [37.2, 38.4], [37.25, 36.8], [36.88, 35.93]] }] }
  - id: zeqvdn0v
    front: Rus doğal gazını Karadeniz’in altından Samsun’a getiren boru hattı hangisidir?
    back: Mavi Akım
    explanation: Gaz, başka bir ülkeden geçmeden Türkiye’ye ulaşır ve Samsun’dan Ankara’ya iletilir.
    trueStatement: Mavi Akım, Rus gazını Samsun’a ulaştırır.
    falseStatement: Mavi Akım, İran gazını Samsun’a ulaştırır.
    visual: { shared: gas-pipelines, highlight: [Mavi Akım] }
  - id: rfbhw2bl
    front: Azerbaycan doğal gazını Ardahan’dan Edirne’ye, oradan Avrupa’ya ileten hat hangisidir?
    back: TANAP
    explanation: Açılımı Trans Anadolu Doğal Gaz Boru Hattı’dır. Yunanistan sınırında Trans Adriyatik hattına bağlanır.
    trueStatement: TANAP, Azerbaycan gazını Türkiye üzerinden Avrupa’ya iletir.
    falseStatement: TANAP, Rusya gazını Türkiye üzerinden Avrupa’ya iletir.
    visual: { kind: map, provinces: [Ardahan, Edirne], paths: [{ label: TANAP, style: route, points: [[41.55, 42.8], [40.5, 42.7], [40.0, 41.3], [39.9, 37.2], [39.6, 34.8], [39.4, 32.6], [39.6, 30.5], [40.05, 28.2], [40.45, 27.05], [40.92, 26.38]] }] }
  - id: lm8rca99
    front: 2020’de açılan ve Karadeniz’i geçerek Kıyıköy’de karaya çıkan doğal gaz hattı hangisidir?
    back: TürkAkım
    explanation: Rusya’dan gelen iki borudan biri Türkiye’ye, diğeri Güneydoğu Avrupa’ya gaz taşır.
    trueStatement: TürkAkım, Kırklareli’nin Kıyıköy beldesinde karaya çıkar.
    falseStatement: Mavi Akım, Kırklareli’nin Kıyıköy beldesinde karaya çıkar.
    visual: { kind: map, provinces: [Kırklareli], markers: [{ label: Kıyıköy, lat: 41.64, lon: 28.09 }] }
  - id: ry7q9kwg
    front: Türkiye, Cezayir’den aldığı doğal gazı hangi biçimde getirir?
    back: Sıvılaştırılmış olarak (LNG) gemilerle
    explanation: Marmaraereğlisi ve Aliağa gibi terminallerde yeniden gaza dönüştürülüp şebekeye verilir.
    trueStatement: Cezayir gazı Türkiye’ye sıvılaştırılmış olarak gemilerle gelir.
    falseStatement: Cezayir gazı Türkiye’ye deniz altındaki boru hattıyla gelir.
    visual: { kind: steps, steps: [Gaz soğutularak sıvılaştırılır, Tankerle taşınır, Terminalde yeniden gazlaştırılır, Şebekeye verilir], highlight: [Tankerle taşınır] }
  - id: vdleryl5
    front: İç Anadolu’da doğal gaz, yer altında açılan yapay boşluklarda hangi gölün yakınında depolanır?
    back: Tuz Gölü
    explanation: Kalın tuz tabakaları eritilerek sızdırmaz boşluklar açılır. Bir başka büyük depo Silivri’dedir.
    trueStatement: Tuz Gölü yakınında yer altı doğal gaz deposu vardır.
    falseStatement: Eğirdir Gölü yakınında yer altı doğal gaz deposu vardır.
    visual: { kind: map, caption: Yer altı doğal gaz depoları, markers: [{ label: Tuz Gölü deposu, lat: 38.1, lon: 33.55 }, { label: Silivri, lat: 41.07, lon: 28.25 }] }
  - id: lrf14fsh
    front: Türkiye’nin kurulu gücü en yüksek hidroelektrik santrali hangisidir?
    back: Atatürk Barajı ve HES
    explanation: Fırat üzerinde, Adıyaman ile Şanlıurfa arasındadır. Onu aynı nehirdeki Karakaya ve Keban izler.
    trueStatement: Kurulu gücü en yüksek hidroelektrik santralimiz Atatürk’tür.
    falseStatement: Kurulu gücü en yüksek hidroelektrik santralimiz Keban’dır.
    visual: { kind: barChart, caption: Kurulu güç (2023), unit: MW, bars: [{ label: Atatürk, value: 2405 }, { label: Karakaya, value: 1800 }, { label: Keban, value: 1330 }], highlight: [Atatürk] }
  - id: ulqv6khj
    front: Türkiye’de hidroelektrik üretiminin yıldan yıla belirgin biçimde değişmesinin temel nedeni nedir?
    back: Yağış miktarının değişmesi
    explanation: Kurak yıllarda barajlara az su gelir; doğan açık çoğunlukla termik santrallerle kapatılır.
    trueStatement: Hidroelektrik üretimi yıllık yağışa bağlı olarak dalgalanır.
    falseStatement: Hidroelektrik üretimi yıllık deprem sayısına bağlı olarak dalgalanır.
    visual: { kind: steps, steps: [Yağış azalır, Akarsuların akımı düşer, Baraj doluluğu azalır, Elektrik üretimi düşer], highlight: [Yağış azalır] }
  - id: e1mkysc0
    front: Güneş, rüzgâr, hidroelektrik ve jeotermal kaynaklarından hangisi hava koşullarına en az bağlıdır?
    back: Jeotermal
    explanation: Isısını yerin içinden aldığı için gece gündüz ve her mevsim kesintisiz üretim yapılabilir.
    trueStatement: Jeotermal enerji, hava koşullarına rüzgâr enerjisinden daha az bağlıdır.
    falseStatement: Güneş enerjisi, hava koşullarına jeotermal enerjiden daha az bağlıdır.
    visual: { shared: energy-sources, highlight: [Jeotermal] }
  - id: aiwkez28
    front: Karadeniz kıyılarında güneş enerjisi potansiyelinin düşük olmasının başlıca iklimsel nedeni nedir?
    back: Bulutluluğun fazla olması
    explanation: Her mevsim yağış alan kıyıda açık gün sayısı azdır; panellere ulaşan ışınım da azalır.
    trueStatement: Karadeniz kıyısında güneş enerjisini bulutluluk sınırlar.
    falseStatement: Karadeniz kıyısında güneş enerjisini şiddetli karasallık sınırlar.
    visual: { kind: comparison, columns: [{ title: Karadeniz kıyısı, items: [Bulutlu gün çok, Güneşlenme kısa, Potansiyel düşük] }, { title: Akdeniz kıyısı, items: [Açık gün çok, Güneşlenme uzun, Potansiyel yüksek] }], highlight: [Karadeniz kıyısı] }
  - id: upzdqvlb
    front: Konya’nın Karapınar ilçesindeki çok büyük santral, elektriği hangi yenilenebilir kaynaktan üretir?
    back: Güneş
    explanation: Bulutluluğun azlığı ve tarıma elverişsiz geniş düzlükler, yöreyi panel kurulumuna uygun kılar.
    trueStatement: Karapınar, büyük güneş enerjisi santraliyle tanınır.
    falseStatement: Karapınar, büyük hidroelektrik santraliyle tanınır.
    visual: { kind: map, provinces: [Konya], markers: [{ label: Karapınar, lat: 37.72, lon: 33.55 }] }
  - id: cu9w6dma
    front: Bitki artıkları, hayvan gübresi ve organik çöplerden elde edilen enerjiye ne denir?
    back: Biyokütle enerjisi
    explanation: Yenilenebilir bir kaynaktır. Ankara Mamak’ta olduğu gibi çöp gazından elektrik üretimi buna örnektir.
    trueStatement: Organik atıklardan biyokütle enerjisi elde edilir.
    falseStatement: Organik atıklardan jeotermal enerji elde edilir.
    visual: { shared: energy-sources, highlight: [Biyokütle] }
  - id: sal3e6eb
    front: Dünyada petrol ve doğal gaz fiyatlarının yükselmesi, Türkiye’nin dış ticaret dengesini nasıl etkiler?
    back: Açığı büyütür
    explanation: Petrol ve doğal gazın büyük bölümü ithal edilir; dünya fiyatları yükseldikçe ödenen döviz de artar.
    trueStatement: Petrol ve doğal gaz fiyatlarının artması dış ticaret açığımızı büyütür.
    falseStatement: Petrol ve doğal gaz fiyatlarının artması dış ticaret açığımızı küçültür.
    visual: { kind: steps, steps: [Yerli petrol ve gaz yetmez, Enerji ithal edilir, İthalat gideri artar, Dış ticaret açığı büyür], highlight: [Dış ticaret açığı büyür] }
  - id: ntbu1fsj
    front: Yer altı kaynaklarını aramak ve jeolojik araştırma yapmak için 1935’te kurulan kurum hangisidir?
    back: Maden Tetkik ve Arama (MTA)
    explanation: Aynı yıl kurulan Etibank ise bulunan madenleri işletmek ve finanse etmekle görevlendirilmiştir.
    trueStatement: Maden aramak için 1935’te MTA kurulmuştur.
    falseStatement: Maden aramak için 1935’te BOTAŞ kurulmuştur.
    visual: { shared: institutions, highlight: [MTA] }
  - id: gqjbmhe5
    front: Türkiye’de bor madenini devlet adına çıkarıp işleyen kuruluş hangisidir?
    back: Eti Maden
    explanation: Bor stratejik sayıldığından devlet eliyle işletilir. Kuruluşun kökeni Etibank’a dayanır.
    trueStatement: Türkiye’de bor yataklarını Eti Maden işletir.
    falseStatement: Türkiye’de bor yataklarını TPAO işletir.
    visual: { shared: institutions, highlight: [Eti Maden] }
  - id: wppp9w7t
    front: Türkiye’de petrol ve doğal gazın boru hatlarıyla taşınmasından sorumlu kamu kuruluşu hangisidir?
    back: BOTAŞ
    explanation: 1974’te Irak petrolünü taşımak için kurulmuştur. Arama ve üretim ise TPAO’nun görevidir.
    trueStatement: Doğal gaz iletim hatlarını BOTAŞ işletir.
    falseStatement: Doğal gaz iletim hatlarını MTA işletir.
    visual: { shared: institutions, highlight: [BOTAŞ] }
  - id: ev26ru88
    front: Türkiye’de elektrik tüketimi en yüksek olan coğrafi bölge hangisidir?
    back: Marmara
    explanation: Sanayi ve nüfus burada toplanır. Yükseltisi az olduğundan hidroelektrik potansiyeli ise düşüktür.
    trueStatement: En çok elektrik tüketen bölgemiz Marmara’dır.
    falseStatement: En çok elektrik tüketen bölgemiz Doğu Anadolu’dur.
    visual: { kind: comparison, columns: [{ title: Marmara, items: [Sanayi ve nüfus yoğun, Tüketim yüksek, Su gücü potansiyeli düşük] }, { title: Doğu Anadolu, items: [Sanayi ve nüfus seyrek, Tüketim düşük, Su gücü potansiyeli yüksek] }], highlight: [Marmara] }
  - id: b43pplux
    front: Türkiye’nin ikinci nükleer santrali için belirlenen İnceburun sahası hangi ildedir?
    back: Sinop
    explanation: Karadeniz soğutma suyu sağlar; saha, Kuzey Anadolu Fayı’nın epeyce kuzeyinde kalır.
    trueStatement: İkinci nükleer santral için Sinop’ta yer belirlenmiştir.
    falseStatement: İkinci nükleer santral için Düzce’de yer belirlenmiştir.
    visual: { kind: map, provinces: [Sinop], markers: [{ label: İnceburun, lat: 42.09, lon: 34.95 }] }
  - id: iydy8zrg
    front: Artvin’deki Yusufeli ve Deriner hidroelektrik santralleri hangi akarsudan yararlanır?
    back: Çoruh
    explanation: Dar ve derin vadisi, çok yüksek kemer barajların yapımına olanak verir.
    trueStatement: Yusufeli ve Deriner santralleri Çoruh üzerindedir.
    falseStatement: Yusufeli ve Deriner santralleri Yeşilırmak üzerindedir.
    visual: { kind: map, provinces: [Artvin], paths: [{ label: Çoruh, style: river, points: [[40.26, 40.23], [40.48, 41.0], [40.8, 41.6], [41.17, 41.87], [41.36, 41.68], [41.6, 41.57]] }] }
