title: İdare Hukuku ve Yerel Yönetimler
icon: office-building
levels: [P3, P93, P94]
sortIndex: 80
sharedVisuals:
  supervision:
    kind: comparison
    columns:
      - { title: Hiyerarşi, items: [Aynı tüzel kişilik içinde, Genel bir yetki, Bakan ile genel müdür] }
      - { title: İdari vesayet, items: [Ayrı tüzel kişiler arasında, Kanunla verilen istisnai yetki, Bakanlık ile belediye] }
  organization:
    kind: hierarchy
    root: Türkiye’nin idari yapısı
    children:
      - { label: Başkent teşkilatı, detail: Merkezden; Cumhurbaşkanı ve bakanlıklar }
      - { label: Taşra teşkilatı, detail: Merkezden; il ve ilçe idaresi }
      - { label: Mahallî idareler, detail: "Yerinden; il özel idaresi, belediye, köy" }
      - { label: Hizmet kuruluşları, detail: "Yerinden; üniversiteler, TRT" }
  local-bodies:
    kind: table
    headers: [İdare, Karar organı, Başı]
    rows:
      - [İl özel idaresi, İl genel meclisi, Vali]
      - [Belediye, Belediye meclisi, Belediye başkanı]
      - [Büyükşehir, Büyükşehir meclisi, Büyükşehir başkanı]
  population:
    kind: table
    headers: [Birim, Nüfus ölçüsü]
    rows:
      - [Köy, 2.000’den az]
      - [Belediye, 5.000 ve üzeri]
      - [Büyükşehir, İl toplamı 750.000’den fazla]
  establishment:
    kind: table
    headers: [Birim, Kuruluş işlemi]
    rows:
      - [İl ve ilçe, Kanun]
      - [Büyükşehir belediyesi, Kanun]
      - [Mahalle, Belediye meclisi kararı ve vali onayı]
  village:
    kind: hierarchy
    root: Köyün organları
    children:
      - { label: Köy derneği, detail: Köydeki bütün seçmenler }
      - { label: İhtiyar meclisi, detail: Seçilmiş ve doğal üyeler }
      - { label: Muhtar, detail: Köy idaresinin başı }
  elements:
    kind: table
    headers: [Unsur, Sorusu]
    rows:
      - [Yetki, İşlemi kim yaptı]
      - [Şekil, Hangi usulle yapıldı]
      - [Sebep, İdareyi ne harekete geçirdi]
      - [Konu, Hangi hukuki sonuç doğdu]
      - [Amaç, Kamu yararı gözetildi mi]
  actions:
    kind: comparison
    columns:
      - { title: İptal davası, items: [İşlemin kaldırılması istenir, Menfaat ihlali yeter] }
      - { title: Tam yargı davası, items: [Zararın giderilmesi istenir, Kişisel hak ihlali gerekir] }
  deadlines:
    kind: barChart
    unit: gün
    bars:
      - { label: Danıştay, value: 60 }
      - { label: İdare mahkemesi, value: 60 }
      - { label: Vergi mahkemesi, value: 30 }
    caption: Genel dava açma süreleri
  acquisition:
    kind: table
    headers: [Yol, Konusu]
    rows:
      - [Kamulaştırma, Özel taşınmazın mülkiyeti]
      - [İstimval, Olağanüstü durumda taşınır mal]
      - [Geçici işgal, Bayındırlık işi için geçici kullanım]
  public-property:
    kind: table
    headers: [Kamu malı, Örnek]
    rows:
      - [Sahipsiz mal, "Deniz, dağ, kayalık"]
      - [Orta malı, "Yol, meydan, mera"]
      - [Hizmet malı, "Okul, hastane, adliye binası"]
cards:
  - id: ijkv1170
    front: Merkezî idarenin mahallî idareler üzerindeki denetim yetkisine ne denir?
    back: İdari vesayet
    explanation: Ayrı tüzel kişiler arasında işler ve yalnızca kanunun gösterdiği ölçüde kullanılabilir.
    trueStatement: İçişleri Bakanlığının belediyeyi denetlemesi idari vesayettir.
    falseStatement: İçişleri Bakanlığının belediyeyi denetlemesi hiyerarşik denetimdir.
    source: Anayasa m. 127
    visual: { shared: supervision, highlight: [İdari vesayet] }
  - id: p853y6nx
    front: Vali ile kaymakam arasındaki ast-üst ilişkisi hangi denetim türüne örnektir?
    back: Hiyerarşi
    explanation: İkisi de devlet tüzel kişiliği içindedir; üst, astına emir verebilir ve işlemlerini kaldırabilir.
    trueStatement: Valinin kaymakam üzerindeki yetkisi hiyerarşi yetkisidir.
    falseStatement: Valinin kaymakam üzerindeki yetkisi idari vesayet yetkisidir.
    source: 5442 s. K. m. 9; Öğreti
    visual: { shared: supervision, highlight: [Hiyerarşi] }
  - id: mr5kozxq
    front: Anayasa’ya göre illerin idaresi hangi esasa dayanır?
    back: Yetki genişliği
    explanation: Vali bazı kararları merkeze danışmadan, merkez adına alır; kaymakamın böyle bir yetkisi yoktur.
    trueStatement: İllerin idaresi yetki genişliği esasına dayanır.
    falseStatement: İlçelerin idaresi yetki genişliği esasına dayanır.
    source: Anayasa m. 126
    visual: { kind: steps, steps: [Her kararın merkezden çıkması işi geciktirir, Valiye merkez adına karar yetkisi tanınır, Hizmet ilde hızlanır], highlight: [Valiye merkez adına karar yetkisi tanınır] }
  - id: l0j8yxjd
    front: Hiyerarşi ve idari vesayet, hangi anayasal ilkeyi sağlamanın araçlarıdır?
    back: İdarenin bütünlüğü
    explanation: Çok sayıda makam ve tüzel kişi, bu iki bağ sayesinde uyum içinde çalışır.
    trueStatement: Hiyerarşi ve idari vesayet idarenin bütünlüğünü sağlar.
    falseStatement: Hiyerarşi ve idari vesayet kuvvetler ayrılığını sağlar.
    source: Anayasa m. 123, 127
    visual: { kind: hierarchy, root: İdarenin bütünlüğü, children: [{ label: Hiyerarşi, detail: Tüzel kişiliğin içinde }, { label: İdari vesayet, detail: Tüzel kişiler arasında }], highlight: [İdarenin bütünlüğü] }
  - id: thvsh5vc
    front: Anayasa’ya göre kamu tüzel kişiliği hangi işlemlerle kurulur?
    back: Kanunla ya da Cumhurbaşkanlığı kararnamesiyle
    explanation: Bu kişilik, kuruluşa kendi bütçesi, mal varlığı ve davada taraf olma yeteneği kazandırır.
    trueStatement: Kamu tüzel kişiliği kanunla ya da Cumhurbaşkanlığı kararnamesiyle kurulur.
    falseStatement: Kamu tüzel kişiliği yönetmelikle ya da bakanlık genelgesiyle kurulur.
    source: Anayasa m. 123
    visual: { kind: comparison, columns: [{ title: Kurabilir, items: [Kanun, Cumhurbaşkanlığı kararnamesi] }, { title: Kuramaz, items: [Yönetmelik, Genelge] }], highlight: [Kurabilir] }
  - id: q92dtcrf
    front: Bakanlık, belediye, köy ve devlet üniversitesinden hangisinin ayrı bir kamu tüzel kişiliği yoktur?
    back: Bakanlık
    explanation: Devlet tüzel kişiliğinin bir parçasıdır; valilik ve kaymakamlık da aynı durumdadır.
    trueStatement: Bakanlıkların devletten ayrı bir tüzel kişiliği yoktur.
    falseStatement: Köylerin devletten ayrı bir tüzel kişiliği yoktur.
    source: Anayasa m. 127, 130; Öğreti
    visual: { kind: comparison, columns: [{ title: Tüzel kişiliği var, items: [Belediye, Köy, İl özel idaresi, Üniversite] }, { title: Tüzel kişiliği yok, items: [Bakanlık, Valilik, Kaymakamlık, Mahalle] }], highlight: [Tüzel kişiliği yok] }
  - id: onnvfiar
    front: İl özel idaresi ve belediye dışında, Anayasa’nın öngördüğü üçüncü mahallî idare türü hangisidir?
    back: Köy
    explanation: Üçünün de tüzel kişiliği ve seçilmiş karar organı vardır; ilçe ve mahalle bu grupta değildir.
    trueStatement: Köy, Anayasa’da öngörülen mahallî idarelerden biridir.
    falseStatement: İlçe, Anayasa’da öngörülen mahallî idarelerden biridir.
    source: Anayasa m. 127
    visual: { shared: organization, highlight: [Mahallî idareler] }
  - id: ezy4utf5
    front: Valilikler ve kaymakamlıklar, merkezî idarenin hangi teşkilatında yer alır?
    back: Taşra teşkilatı
    explanation: Yerelde bulunmaları onları yerel yönetim yapmaz; merkezin ildeki ve ilçedeki uzantısıdırlar.
    trueStatement: Kaymakamlık, merkezî idarenin taşra teşkilatındadır.
    falseStatement: Kaymakamlık, yerinden yönetim kuruluşları arasındadır.
    source: Anayasa m. 126; 5442 s. K. m. 1
    visual: { shared: organization, highlight: [Taşra teşkilatı] }
  - id: ed2uxi6b
    front: Devlet üniversiteleri ve TRT, idari teşkilatta hangi tür kuruluşlardır?
    back: Hizmet yönünden yerinden yönetim kuruluşu
    explanation: Belli bir yöre halkı için değil, uzmanlık isteyen belli bir hizmet için tüzel kişilik kazanmışlardır.
    trueStatement: TRT, hizmet yönünden yerinden yönetim kuruluşudur.
    falseStatement: TRT, yer yönünden yerinden yönetim kuruluşudur.
    source: Anayasa m. 130, 133; Öğreti
    visual: { shared: organization, highlight: [Hizmet kuruluşları] }
  - id: n4dlcdgv
    front: İlde Cumhurbaşkanının temsilcisi ve idari yürütme vasıtası kimdir?
    back: Vali
    explanation: İl genel idaresinin başıdır ve ilin yönetiminden Cumhurbaşkanına karşı sorumludur.
    trueStatement: İlde Cumhurbaşkanının temsilcisi validir.
    falseStatement: İlde Cumhurbaşkanının temsilcisi belediye başkanıdır.
    source: 5442 s. K. m. 4, 9
    visual: { kind: hierarchy, root: İl genel idaresi, children: [{ label: Vali, detail: İdarenin başı }, { label: İl idare şube başkanları, detail: İl müdürleri }, { label: İl idare kurulu }], highlight: [Vali] }
  - id: xvegka7r
    front: İlçe genel idaresinin başı kimdir?
    back: Kaymakam
    explanation: Meslek memurudur; ilçedeki kolluğun amiridir ve valinin hiyerarşisi altında çalışır.
    trueStatement: İlçe genel idaresinin başı kaymakamdır.
    falseStatement: İlçe genel idaresinin başı ilçe belediye başkanıdır.
    source: 5442 s. K. m. 27, 32
    visual: { kind: hierarchy, root: İlçe idaresi, children: [{ label: Kaymakam, detail: İdarenin başı }, { label: İlçe idare şube başkanları }, { label: İlçe idare kurulu }], highlight: [Kaymakam] }
  - id: hq7ixj12
    front: İl ve ilçe kurulması ya da kaldırılması hangi işlemle olur?
    back: Kanunla
    explanation: Adlarının değiştirilmesi ve bir ilçenin başka ile bağlanması da aynı yola tabidir.
    trueStatement: İl ve ilçeler kanunla kurulur.
    falseStatement: İl ve ilçeler İçişleri Bakanı kararıyla kurulur.
    source: 5442 s. K. m. 2
    visual: { shared: establishment, highlight: [İl ve ilçe] }
  - id: wmwvtsx0
    front: İldeki hangi iki teşkilat valinin emri altında değildir?
    back: Adli ve askerî teşkilat
    explanation: Hâkimler, savcılar ve askerî birlikler dışında, bakanlıkların il teşkilatı valiye bağlı çalışır.
    trueStatement: İldeki adli ve askerî teşkilat valinin emri dışındadır.
    falseStatement: İldeki eğitim ve sağlık teşkilatı valinin emri dışındadır.
    source: 5442 s. K. m. 4
    visual: { kind: comparison, columns: [{ title: Valinin emrinde, items: [İl emniyet müdürü, İl millî eğitim müdürü, İl sağlık müdürü] }, { title: Valinin emri dışında, items: [Hâkim ve savcılar, Askerî birlikler] }], highlight: [Valinin emri dışında] }
  - id: botmo85e
    front: Valinin başkanlığında defterdar ile bazı il müdürlerinden oluşan ve il genel idaresinde yer alan kurul hangisidir?
    back: İl idare kurulu
    explanation: Üyeleri atanmış memurlardır; seçilmiş üyelerden oluşan il genel meclisiyle karıştırılmamalıdır.
    trueStatement: Defterdar, il idare kurulunun üyesidir.
    falseStatement: Belediye başkanı, il idare kurulunun üyesidir.
    source: 5442 s. K. m. 57
    visual: { kind: comparison, columns: [{ title: İl idare kurulu, items: [Merkezî idarede, Üyeleri memur] }, { title: İl genel meclisi, items: [Mahallî idarede, Üyeleri seçilmiş] }], highlight: [İl idare kurulu] }
  - id: eww7kguv
    front: İl özel idaresinin karar organı hangisidir?
    back: İl genel meclisi
    explanation: Üyelerini halk seçer; meclis, başkanını kendi üyeleri arasından belirler.
    trueStatement: İl özel idaresinin karar organı il genel meclisidir.
    falseStatement: İl özel idaresinin karar organı il idare kuruludur.
    source: 5302 s. K. m. 9, 11
    visual: { shared: local-bodies, highlight: [İl özel idaresi] }
  - id: hza7lqgu
    front: İl özel idaresinin başı ve tüzel kişiliğinin temsilcisi kimdir?
    back: Vali
    explanation: Böylece aynı kişi hem merkezî idarede hem bir mahallî idarede görev yapar; il encümenine de başkanlık eder.
    trueStatement: İl özel idaresinin tüzel kişiliğini vali temsil eder.
    falseStatement: İl özel idaresinin tüzel kişiliğini il genel meclisi başkanı temsil eder.
    source: 5302 s. K. m. 25, 29
    visual: { kind: hierarchy, root: İl özel idaresinin organları, children: [{ label: İl genel meclisi }, { label: İl encümeni }, { label: Vali, detail: İdarenin başı ve temsilcisi }], highlight: [Vali] }
  - id: jsru5wun
    front: Büyükşehir belediyesi bulunan illerde, köylerle birlikte hangi mahallî idarenin tüzel kişiliği kaldırılmıştır?
    back: İl özel idaresinin
    explanation: 2014’te uygulanan düzenlemeyle belde belediyeleri de kapandı; köyler mahalleye dönüştü.
    trueStatement: Büyükşehir olan illerde il özel idaresi bulunmaz.
    falseStatement: Büyükşehir olan illerde ilçe belediyesi bulunmaz.
    source: 6360 s. K. m. 1
    visual: { kind: comparison, columns: [{ title: Büyükşehir olan il, items: [Büyükşehir belediyesi, İlçe belediyeleri] }, { title: Öteki iller, items: [İl özel idaresi, Belediyeler, Köyler] }], highlight: [Büyükşehir olan il] }
  - id: rjjei7rn
    front: İl ve ilçe merkezleri dışındaki bir yerleşim biriminde belediye kurulabilmesi için nüfusun en az kaç olması gerekir?
    back: "5.000"
    explanation: İl ve ilçe merkezlerinde ise nüfusa bakılmadan belediye kurulması zorunludur.
    trueStatement: İl ve ilçe merkezleri dışında belediye kurulabilmesi için nüfusun en az 5.000 olması gerekir.
    falseStatement: İl ve ilçe merkezleri dışında belediye kurulabilmesi için nüfusun 2.000 olması yeterlidir.
    source: 5393 s. K. m. 4
    visual: { shared: population, highlight: [Belediye] }
  - id: gphp9zqq
    front: Bir il belediyesinin büyükşehir belediyesine dönüştürülebilmesi için ilin toplam nüfusu kaçtan fazla olmalıdır?
    back: "750.000"
    explanation: Ölçü il merkezinin değil, bütün ilin nüfusudur; eşiği aşmak kendiliğinden dönüşüm sağlamaz.
    trueStatement: Büyükşehir olmak için il nüfusu 750.000’den fazla olmalıdır.
    falseStatement: Büyükşehir olmak için il nüfusunun 500.000 olması yeterlidir.
    source: 5216 s. K. m. 4
    visual: { shared: population, highlight: [Büyükşehir] }
  - id: m7hdbfma
    front: Büyükşehir belediyesi hangi işlemle kurulur?
    back: Kanunla
    explanation: Dayanağı, Anayasa’nın büyük yerleşim merkezleri için özel yönetim biçimlerine izin vermesidir.
    trueStatement: Büyükşehir belediyesi kanunla kurulur.
    falseStatement: Büyükşehir belediyesi il genel meclisi kararıyla kurulur.
    source: Anayasa m. 127; 5216 s. K. m. 4
    visual: { shared: establishment, highlight: [Büyükşehir belediyesi] }
  - id: y1d0qyzw
    front: Büyükşehir belediyesinin sınırları nereye kadar uzanır?
    back: İl mülki sınırlarına
    explanation: Kırsal alanlar da hizmet alanındadır; ilçe belediyelerinin sınırı ise ilçe sınırıdır.
    trueStatement: Büyükşehir belediyesinin sınırı il mülki sınırıdır.
    falseStatement: Büyükşehir belediyesinin sınırı kent merkezindeki yerleşik alandır.
    source: 5216 s. K. m. 5
    visual: { kind: map, provinces: [Konya], markers: [{ label: Kent merkezi, lat: 37.87, lon: 32.49 }], caption: Konya Büyükşehir Belediyesi ilin tamamına hizmet verir }
  - id: uuez6n1u
    front: Büyükşehir belediye meclisinin doğal üyeleri kimlerdir?
    back: İlçe belediye başkanları
    explanation: Öteki üyeler ilçe belediye meclislerinden gelir; meclise büyükşehir belediye başkanı başkanlık eder.
    trueStatement: İlçe belediye başkanları büyükşehir meclisinin doğal üyesidir.
    falseStatement: İlçe kaymakamları büyükşehir meclisinin doğal üyesidir.
    source: 5216 s. K. m. 12
    visual: { kind: hierarchy, root: Büyükşehir belediye meclisi, children: [{ label: Büyükşehir belediye başkanı, detail: Meclis başkanı }, { label: İlçe belediye başkanları, detail: Doğal üyeler }, { label: İlçe meclislerinden gelenler }], highlight: [İlçe belediye başkanları] }
  - id: c40yv5m3
    front: Belediyenin bütçesini ve imar planlarını kabul eden karar organı hangisidir?
    back: Belediye meclisi
    explanation: Üyelerini halk seçer; her ayın ilk haftası belediye başkanının başkanlığında toplanır.
    trueStatement: Belediye bütçesini belediye meclisi kabul eder.
    falseStatement: Belediye bütçesini belediye encümeni kabul eder.
    source: 5393 s. K. m. 17, 18, 20
    visual: { shared: local-bodies, highlight: [Belediye] }
  - id: fpaz36jk
    front: Belediye başkanının başkanlığında, seçilmiş meclis üyeleri ile birim amirlerinden oluşan organ hangisidir?
    back: Belediye encümeni
    explanation: Kamulaştırma kararlarını alır ve kanunlarda öngörülen cezaları verir.
    trueStatement: Belediye encümeninde hem meclis üyeleri hem birim amirleri bulunur.
    falseStatement: Belediye meclisinde hem seçilmiş üyeler hem birim amirleri bulunur.
    source: 5393 s. K. m. 33, 34
    visual: { kind: hierarchy, root: Belediyenin organları, children: [{ label: Meclis, detail: Seçilmiş üyeler }, { label: Encümen, detail: Meclis üyeleri ve birim amirleri }, { label: Başkan, detail: Halk doğrudan seçer }], highlight: [Encümen] }
  - id: fr7sqbnq
    front: Göreviyle ilgili bir suçtan soruşturma açılan belediye başkanını geçici olarak kim görevden uzaklaştırabilir?
    back: İçişleri Bakanı
    explanation: Bu, kesin hükme kadar sürebilen geçici bir tedbirdir; başkanlık sıfatını sona erdirmez.
    trueStatement: Belediye başkanını geçici olarak İçişleri Bakanı uzaklaştırabilir.
    falseStatement: Belediye başkanını geçici olarak il genel meclisi uzaklaştırabilir.
    source: Anayasa m. 127
    visual: { kind: comparison, columns: [{ title: Geçici uzaklaştırma, items: [İçişleri Bakanı, Tedbir niteliğinde] }, { title: Organlığın kaybı, items: [Yargı kararı, Kalıcı sonuç] }], highlight: [Geçici uzaklaştırma] }
  - id: k4e073ts
    front: Görevleriyle ilgisi olmayan siyasi konularda karar alan belediye meclisini hangi organ fesheder?
    back: Danıştay
    explanation: Seçilmiş organların organlık sıfatını kaybetmesi ancak yargı yoluyla olur.
    trueStatement: Belediye meclisi Danıştay kararıyla feshedilir.
    falseStatement: Belediye meclisi vali kararıyla feshedilir.
    source: Anayasa m. 127; 5393 s. K. m. 30
    visual: { kind: steps, steps: [İçişleri Bakanlığı bildirir, Danıştay fesih kararı verir, Yeni meclis kalan süreyi tamamlar], highlight: [Danıştay fesih kararı verir] }
  - id: f56iedmu
    front: Mahallî idare seçimleri kaç yılda bir yapılır?
    back: Beş
    explanation: Oy verme günü mart ayının son pazarıdır; genel seçimin yenilenmesi bu takvimi değiştirmez.
    trueStatement: Mahallî idare seçimleri beş yılda bir yapılır.
    falseStatement: Mahallî idare seçimleri dört yılda bir yapılır.
    source: Anayasa m. 127; 2972 s. K. m. 8
    visual: { kind: timeline, events: [{ date: 30 Mart 2014, label: 2014 yerel seçimleri }, { date: 31 Mart 2019, label: 2019 yerel seçimleri }, { date: 31 Mart 2024, label: 2024 yerel seçimleri }] }
  - id: plagdg3b
    front: Mahallî idareler kendi aralarında kimin izniyle birlik kurabilir?
    back: Cumhurbaşkanının
    explanation: Birlikler, su ya da katı atık gibi belirli hizmetleri ortaklaşa görmek için kurulur.
    trueStatement: Mahallî idare birlikleri Cumhurbaşkanının izniyle kurulur.
    falseStatement: Mahallî idare birlikleri Danıştayın izniyle kurulur.
    source: Anayasa m. 127
    visual: { kind: steps, steps: [Mahallî idareler ortak hizmette anlaşır, Cumhurbaşkanı izin verir, Birlik kurulur], highlight: [Cumhurbaşkanı izin verir] }
  - id: oxbu1fzd
    front: Belediye başkanı seçiminde hangi seçim sistemi uygulanır?
    back: Çoğunluk sistemi
    explanation: Tek turda en çok oyu alan kazanır; meclis üyelikleri ise barajlı nispi temsille dağıtılır.
    trueStatement: Belediye başkanı çoğunluk sistemiyle seçilir.
    falseStatement: Belediye başkanı nispi temsil sistemiyle seçilir.
    source: 2972 s. K. m. 2
    visual: { kind: table, headers: [Seçim, Sistem], rows: [[Belediye başkanı, Çoğunluk], [Belediye meclisi, Onda bir barajlı nispi temsil], [İl genel meclisi, Onda bir barajlı nispi temsil]], highlight: [Belediye başkanı] }
  - id: oh0rs50u
    front: Belediye başkanı, hukuka aykırı gördüğü meclis kararını kaç gün içinde meclise iade edebilir?
    back: Beş gün
    explanation: Meclis üye tam sayısının salt çoğunluğuyla ısrar ederse karar kesinleşir; başkan idari yargıya gidebilir.
    trueStatement: Belediye başkanı meclis kararını beş gün içinde iade edebilir.
    falseStatement: Belediye başkanı meclis kararını otuz gün içinde iade edebilir.
    source: 5393 s. K. m. 23
    visual: { kind: steps, steps: [Meclis karar alır, Başkan 5 gün içinde iade eder, Meclis ısrar ederse karar kesinleşir], highlight: [Başkan 5 gün içinde iade eder] }
  - id: vqeswk6w
    front: Köy Kanunu’na göre nüfusu kaçtan az olan yerleşim yerlerine köy denir?
    back: "2.000"
    explanation: Aynı kanun, nüfusu bununla yirmi bin arasındaki yerlere kasaba, daha büyüklerine şehir der.
    trueStatement: Köy Kanunu, nüfusu 2.000’den az olan yerleri köy sayar.
    falseStatement: Köy Kanunu, nüfusu 10.000’den az olan yerleri köy sayar.
    source: 442 s. K. m. 1
    visual: { shared: population, highlight: [Köy] }
  - id: rcw1pycw
    front: Köydeki bütün seçmenlerden oluşan köy organı hangisidir?
    back: Köy derneği
    explanation: Muhtarı ve ihtiyar meclisi üyelerini seçer; adına karşın bir sivil toplum kuruluşu değildir.
    trueStatement: Köy derneği köydeki bütün seçmenlerden oluşur.
    falseStatement: İhtiyar meclisi köydeki bütün seçmenlerden oluşur.
    source: 442 s. K. m. 20
    visual: { shared: village, highlight: [Köy derneği] }
  - id: at7k3j60
    front: Köy ihtiyar meclisinin doğal üyeleri kimlerdir?
    back: Köyün öğretmeni ve imamı
    explanation: Seçilmeden, görevleri gereği üye olurlar; öteki üyeleri köy halkı seçer.
    trueStatement: Öğretmen ve imam, köy ihtiyar meclisinin doğal üyesidir.
    falseStatement: Korucu ve ebe, köy ihtiyar meclisinin doğal üyesidir.
    source: 442 s. K. m. 23
    visual: { kind: hierarchy, root: İhtiyar meclisi, children: [{ label: Seçilmiş üyeler, detail: Köy halkı seçer }, { label: Doğal üyeler, detail: Öğretmen ve imam }], highlight: [Doğal üyeler] }
  - id: dbbuv9ep
    front: Köy idaresinin başı olan ve köyde devlet işlerini de gören kişi kimdir?
    back: Muhtar
    explanation: Köy halkınca seçilir; kanunları köyde duyurur ve köy tüzel kişiliğini temsil eder.
    trueStatement: Köy tüzel kişiliğini muhtar temsil eder.
    falseStatement: Köy tüzel kişiliğini kaymakam temsil eder.
    source: 442 s. K. m. 10, 36, 37
    visual: { shared: village, highlight: [Muhtar] }
  - id: hth4jbso
    front: Köy gelirleri yetmediğinde ihtiyar meclisi kararıyla köylüden hâline göre toplanan paraya ne denir?
    back: Salma
    explanation: Parayla yapılan katkıdır; köy işlerinin birlikte çalışılarak görülmesine ise imece denir.
    trueStatement: Köy işleri için köylüden toplanan paraya salma denir.
    falseStatement: Köy işleri için köylüden toplanan paraya imece denir.
    source: 442 s. K. m. 15, 16
    visual: { kind: comparison, columns: [{ title: Salma, items: [Parayla katkı, Hâle ve vakte göre] }, { title: İmece, items: [Emekle katkı, Birlikte çalışma] }], highlight: [Salma] }
  - id: j5u8k8pj
    front: Belediye sınırları içinde muhtar ve ihtiyar heyetince yönetilen, tüzel kişiliği bulunmayan birim hangisidir?
    back: Mahalle
    explanation: Muhtarı seçimle gelse de kendi bütçesi yoktur ve bir mahallî idare sayılmaz.
    trueStatement: Mahallenin muhtarı vardır, ancak tüzel kişiliği yoktur.
    falseStatement: Mahallenin hem muhtarı hem kamu tüzel kişiliği vardır.
    source: 5393 s. K. m. 9; Anayasa m. 127
    visual: { kind: comparison, columns: [{ title: Köy, items: [Tüzel kişiliği var, Bütçesi var] }, { title: Mahalle, items: [Tüzel kişiliği yok, Bütçesi yok] }], highlight: [Mahalle] }
  - id: q9sbx7cl
    front: Belediye meclisinin mahalle kurulmasına ilişkin kararını kim onaylar?
    back: Vali
    explanation: Önce kaymakamın görüşü alınır; mahallenin kaldırılması ve adının değişmesi de aynı usule bağlıdır.
    trueStatement: Mahalle, belediye meclisinin kararı ve valinin onayıyla kurulur.
    falseStatement: Mahalle, belediye meclisinin kararı ve TBMM’nin onayıyla kurulur.
    source: 5393 s. K. m. 9
    visual: { kind: steps, steps: [Belediye meclisi karar alır, Kaymakam görüş bildirir, Vali onaylar], highlight: [Vali onaylar] }
  - id: zlcpqmty
    front: Barolar, tabip odaları ve ticaret odaları idari teşkilatta hangi gruba girer?
    back: Kamu kurumu niteliğinde meslek kuruluşu
    explanation: Kanunla kurulan kamu tüzel kişileridir; sendika ve dernekler ise özel hukuk tüzel kişisidir.
    trueStatement: Barolar kamu kurumu niteliğinde meslek kuruluşudur.
    falseStatement: Sendikalar kamu kurumu niteliğinde meslek kuruluşudur.
    source: Anayasa m. 135
    visual: { kind: comparison, columns: [{ title: Kamu tüzel kişisi, items: [Baro, Tabip odası, Ticaret odası] }, { title: Özel hukuk tüzel kişisi, items: [Sendika, Dernek] }], highlight: [Kamu tüzel kişisi] }
  - id: o5ty9def
    front: Anayasa’ya göre üniversiteler hangi işlemle kurulur?
    back: Kanunla
    explanation: Vakıf üniversiteleri de aynı yolla kurulur; hepsi kamu tüzel kişiliğine ve bilimsel özerkliğe sahiptir.
    trueStatement: Üniversiteler kanunla kurulur.
    falseStatement: Üniversiteler Yükseköğretim Kurulu kararıyla kurulur.
    source: Anayasa m. 130
    visual: { kind: table, headers: [Üniversitede işlem, Yetkili], rows: [[Kuruluş, TBMM (kanunla)], [Rektör atama, Cumhurbaşkanı], [Dekan atama, Yükseköğretim Kurulu]], highlight: [Kuruluş] }
  - id: khi1vh0d
    front: Anayasa’ya göre dekanları kim seçer ve atar?
    back: Yükseköğretim Kurulu
    explanation: Rektörler için aynı yetki Cumhurbaşkanına aittir.
    trueStatement: Anayasa’ya göre dekanları Yükseköğretim Kurulu atar.
    falseStatement: Anayasa’ya göre dekanları Millî Eğitim Bakanı atar.
    source: Anayasa m. 130
    visual: { kind: comparison, columns: [{ title: Rektör, items: [Üniversitenin başı, Cumhurbaşkanı atar] }, { title: Dekan, items: [Fakültenin başı, YÖK atar] }], highlight: [Dekan] }
  - id: hcua5miu
    front: Anayasa’ya göre Diyanet İşleri Başkanlığı idari teşkilatın neresinde yer alır?
    back: Genel idare içinde
    explanation: Ayrı tüzel kişiliği yoktur; görevini laiklik ilkesi doğrultusunda, siyasi görüşlerin dışında kalarak yapar.
    trueStatement: Diyanet İşleri Başkanlığı genel idare içinde yer alır.
    falseStatement: Diyanet İşleri Başkanlığı meslek kuruluşları içinde yer alır.
    source: Anayasa m. 136
    visual: { kind: table, headers: [Kuruluş, Konumu], rows: [[Diyanet İşleri Başkanlığı, Genel idare içinde], [TRT, Ayrı kamu tüzel kişisi], [Üniversiteler, Ayrı kamu tüzel kişisi]], highlight: [Diyanet İşleri Başkanlığı] }
  - id: fowrdh6k
    front: Türk Dil Kurumu ile Türk Tarih Kurumu hangi anayasal kurumun bünyesindedir?
    back: Atatürk Kültür, Dil ve Tarih Yüksek Kurumu
    explanation: Kamu tüzel kişiliği olan bu kurum, Cumhurbaşkanının görevlendireceği bakana bağlıdır.
    trueStatement: Türk Dil Kurumu, Atatürk Kültür, Dil ve Tarih Yüksek Kurumunun bünyesindedir.
    falseStatement: Türk Dil Kurumu, Yükseköğretim Kurulunun bünyesindedir.
    source: Anayasa m. 134
    visual: { kind: hierarchy, root: Atatürk Yüksek Kurumu, children: [{ label: Türk Dil Kurumu }, { label: Türk Tarih Kurumu }, { label: Atatürk Araştırma Merkezi }, { label: Atatürk Kültür Merkezi }], highlight: [Atatürk Yüksek Kurumu] }
  - id: zg9bp4tj
    front: Rekabet Kurumu, BDDK ve Sermaye Piyasası Kurulu hangi tür kamu kuruluşlarıdır?
    back: Düzenleyici ve denetleyici kurumlar
    explanation: Bağımsız idari otorite de denir; kendi alanlarında kural koyar, denetler ve yaptırım uygularlar.
    trueStatement: Rekabet Kurumu düzenleyici ve denetleyici bir kurumdur.
    falseStatement: Rekabet Kurumu bir kamu iktisadi teşebbüsüdür.
    source: 5018 s. K. m. 3 ve (III) sayılı cetvel
    visual: { kind: table, headers: [Kurum, Alanı], rows: [[BDDK, Bankacılık], [SPK, Sermaye piyasası], [EPDK, Enerji piyasası], [Rekabet Kurumu, Piyasalarda rekabet]] }
  - id: tv2pzssg
    front: Danıştay, Sayıştay ve Millî Güvenlik Kurulu, merkezî idarenin başkent teşkilatında hangi adla anılır?
    back: Yardımcı kuruluşlar
    explanation: Kendileri hizmet yürütmez; görüş bildirerek ya da denetleyerek idareye destek olurlar.
    trueStatement: Millî Güvenlik Kurulu merkezî idareye yardımcı kuruluşlardandır.
    falseStatement: Millî Güvenlik Kurulu yerinden yönetim kuruluşlarındandır.
    source: Öğreti
    visual: { kind: hierarchy, root: Başkent teşkilatı, children: [{ label: Cumhurbaşkanı }, { label: Bakanlıklar }, { label: Yardımcı kuruluşlar, detail: "Danıştay, Sayıştay, MGK" }], highlight: [Yardımcı kuruluşlar] }
  - id: l1w5e8yg
    front: Anayasa’ya göre Cumhurbaşkanı ve bakanlıklar dışında kimler yönetmelik çıkarabilir?
    back: Kamu tüzel kişileri
    explanation: Belediye ve üniversite buna örnektir; yönetmelik kanuna ve kararnameye aykırı olamaz.
    trueStatement: Belediyeler kendi görev alanlarında yönetmelik çıkarabilir.
    falseStatement: Dernekler kendi alanlarında herkesi bağlayan yönetmelik çıkarabilir.
    source: Anayasa m. 124
    visual: { kind: hierarchy, root: Yönetmelik çıkarabilenler, children: [{ label: Cumhurbaşkanı }, { label: Bakanlıklar }, { label: Kamu tüzel kişileri, detail: "Belediye, üniversite, baro" }], highlight: [Kamu tüzel kişileri] }
  - id: n24qinaj
    front: Ülke çapında uygulanan bir bakanlık yönetmeliğinin iptali için ilk derecede hangi mahkemede dava açılır?
    back: Danıştayda
    explanation: Yönetmelik idari işlemdir; Anayasa Mahkemesinin norm denetimine girmez.
    trueStatement: Ülke çapındaki yönetmeliğin iptali Danıştaydan istenir.
    falseStatement: Ülke çapındaki yönetmeliğin iptali Anayasa Mahkemesinden istenir.
    source: 2575 s. K. m. 24
    visual: { kind: table, headers: [İşlem, Dava yeri], rows: [[Cumhurbaşkanlığı kararnamesi, Anayasa Mahkemesi], [Cumhurbaşkanı kararı, Danıştay], [Ülke çapında yönetmelik, Danıştay], [Belediye yönetmeliği, İdare mahkemesi]], highlight: [Ülke çapında yönetmelik] }
  - id: h26exk20
    front: Bir idari işleme karşı iptal davası açabilmek için davacının neyinin ihlal edilmiş olması yeterlidir?
    back: Menfaatinin
    explanation: İşlemle meşru, kişisel ve güncel bir ilgi yeter; bir hakkın çiğnenmesi ya da zarar doğması aranmaz.
    trueStatement: İptal davası açmak için menfaatin ihlal edilmiş olması yeterlidir.
    falseStatement: İptal davası açmak için maddi zarara uğramış olmak zorunludur.
    source: 2577 s. K. m. 2
    visual: { shared: actions, highlight: [İptal davası] }
  - id: vffyimkj
    front: İdarenin eylem ya da işleminden doğan zararın ödetilmesi için idari yargıda hangi dava açılır?
    back: Tam yargı davası
    explanation: Özel hukuktaki tazminat davasının idari yargıdaki karşılığıdır.
    trueStatement: İdarenin verdiği zararın tazmini tam yargı davasıyla istenir.
    falseStatement: İdarenin verdiği zararın tazmini iptal davasıyla istenir.
    source: 2577 s. K. m. 2
    visual: { shared: actions, highlight: [Tam yargı davası] }
  - id: mvd8r0wh
    front: Özel kanunda ayrı süre yoksa idare mahkemesinde dava açma süresi kaç gündür?
    back: Altmış
    explanation: Süre, işlemin yazılı bildirimini izleyen gün işlemeye başlar; Danıştayda da aynıdır.
    trueStatement: İdare mahkemesinde genel dava açma süresi altmış gündür.
    falseStatement: İdare mahkemesinde genel dava açma süresi doksan gündür.
    source: 2577 s. K. m. 7, 8
    visual: { shared: deadlines, highlight: [İdare mahkemesi] }
  - id: zqicm4s2
    front: Vergi mahkemesinde genel dava açma süresi kaç gündür?
    back: Otuz
    explanation: Danıştay ve idare mahkemelerindeki sürenin yarısıdır.
    trueStatement: Vergi mahkemesinde genel dava açma süresi otuz gündür.
    falseStatement: Vergi mahkemesinde genel dava açma süresi altmış gündür.
    source: 2577 s. K. m. 7
    visual: { shared: deadlines, highlight: [Vergi mahkemesi] }
  - id: x6lrgsvn
    front: İdare, bir işlem yapılması için yapılan başvuruya kaç gün içinde cevap vermezse istek reddedilmiş sayılır?
    back: Otuz gün
    explanation: Buna zımni ret denir; eski kaynaklardaki altmış günlük süre 2021’de kısaltıldı.
    trueStatement: İdare bir başvuruya otuz gün içinde cevap vermezse istek kural olarak reddedilmiş sayılır.
    falseStatement: İdare bir başvuruya otuz gün içinde cevap vermezse istek kural olarak kabul edilmiş sayılır.
    source: 2577 s. K. m. 10
    visual: { kind: steps, steps: [İdareye başvurulur, 30 gün cevap gelmez, İstek reddedilmiş sayılır, Dava süresi başlar], highlight: [30 gün cevap gelmez] }
  - id: ezv9q2am
    front: Yürütmenin durdurulması için, telafisi güç zarar koşuluyla birlikte hangi koşul aranır?
    back: İşlemin açıkça hukuka aykırı olması
    explanation: İki koşul birlikte gerçekleşmeli ve mahkeme kararında gerekçe göstermelidir.
    trueStatement: Yürütmeyi durdurmak için açık aykırılık ve telafisi güç zarar birlikte aranır.
    falseStatement: Yürütmeyi durdurmak için açık aykırılık ya da telafisi güç zarardan biri yeter.
    source: Anayasa m. 125
    visual: { kind: hierarchy, root: Yürütmenin durdurulması, children: [{ label: Telafisi güç ya da imkânsız zarar }, { label: Açıkça hukuka aykırılık }], highlight: [Açıkça hukuka aykırılık], caption: İki koşul birlikte aranır }
  - id: wgc1w7nj
    front: İdari yargı, hukuka uygunluk denetimiyle sınırlı olduğundan hangi denetimi yapamaz?
    back: Yerindelik denetimi
    explanation: Mahkeme, idarenin yerine geçip hangi seçeneğin daha isabetli olduğuna karar veremez.
    trueStatement: İdari yargı yerindelik denetimi yapamaz.
    falseStatement: İdari yargı hukuka uygunluk denetimi yapamaz.
    source: Anayasa m. 125
    visual: { kind: comparison, columns: [{ title: Hukuka uygunluk, items: [İşlem kurallara uyuyor mu, Mahkeme denetler] }, { title: Yerindelik, items: [Seçim isabetli mi, İdare değerlendirir] }], highlight: [Yerindelik] }
  - id: km59xltc
    front: Yüksek Askerî Şûranın, kadrosuzluktan emekliye ayırma dışında hangi işlemleri yargı denetimine kapalıdır?
    back: Terfi işlemleri
    explanation: Bunların dışındaki her türlü ilişik kesme kararına karşı yargı yolu açıktır.
    trueStatement: Yüksek Askerî Şûranın terfi işlemlerine karşı yargı yolu kapalıdır.
    falseStatement: Yüksek Askerî Şûranın disiplinden ilişik kesme kararlarına yargı yolu kapalıdır.
    source: Anayasa m. 125
    visual: { kind: comparison, columns: [{ title: Yargı yolu kapalı, items: [Terfi, Kadrosuzluktan emeklilik] }, { title: Yargı yolu açık, items: [Öteki ilişik kesme kararları] }], highlight: [Yargı yolu kapalı] }
  - id: f7aot6dg
    front: Valinin yapması gereken bir işlemi belediye başkanı yaparsa işlem hangi unsur yönünden sakat olur?
    back: Yetki
    explanation: Her makam yalnızca kanunun kendisine verdiği konuda, yerde ve zamanda işlem yapabilir.
    trueStatement: Başka makamın yerine yapılan işlem yetki yönünden sakattır.
    falseStatement: Başka makamın yerine yapılan işlem sebep yönünden sakattır.
    source: 2577 s. K. m. 2; Öğreti
    visual: { shared: elements, highlight: [Yetki] }
  - id: uoss21xm
    front: Amir, memurun görev yerini kişisel kin yüzünden değiştirirse bu işlem hangi unsur yönünden sakat olur?
    back: Amaç (maksat)
    explanation: Her idari işlem kamu yararı için yapılmalıdır; başka bir hedef gütmeye yetki saptırması denir.
    trueStatement: Kişisel kinle yapılan idari işlem amaç yönünden sakattır.
    falseStatement: Kişisel kinle yapılan idari işlem şekil yönünden sakattır.
    source: 2577 s. K. m. 2; Öğreti
    visual: { shared: elements, highlight: [Amaç] }
  - id: r5cu55ld
    front: İdareyi bir işlem yapmaya yönelten, işlemden önce var olan hukuki ya da fiilî etken hangi unsurdur?
    back: Sebep
    explanation: Memurun işe gelmemesi bu unsura, ona verilen cezanın doğurduğu sonuç ise konu unsuruna örnektir.
    trueStatement: İdareyi işlem yapmaya yönelten etken, işlemin sebep unsurudur.
    falseStatement: İdareyi işlem yapmaya yönelten etken, işlemin konu unsurudur.
    source: 2577 s. K. m. 2; Öğreti
    visual: { kind: sentence, parts: [{ text: Memur işe gelmediği için, label: Sebep }, { text: disiplin amiri, label: Yetki }, { text: yazılı kararla, label: Şekil }, { text: aylığından kesinti yaptı., label: Konu }], highlight: [Memur işe gelmediği için] }
  - id: ij9kws7e
    front: İdarenin, yargı organının görevine giren bir konuda karar alması hangi yetki sakatlığıdır?
    back: Fonksiyon (görev) gaspı
    explanation: Belediyenin boşanma kararı vermesi böyledir; işlem yok hükmünde sayılır.
    trueStatement: İdarenin mahkeme yerine karar vermesi fonksiyon gaspıdır.
    falseStatement: İdarenin mahkeme yerine karar vermesi yetki genişliğidir.
    source: Öğreti
    visual: { kind: table, headers: [Sakatlık, İşlemi yapan], rows: [[Fonksiyon gaspı, Yasama ya da yargı yerine idare], [Yetki gaspı, İdare adına yetkisi hiç olmayan kişi], [Yetki tecavüzü, Başka bir idari makam]], highlight: [Fonksiyon gaspı] }
  - id: hrif4h5g
    front: İdari işlemin, ilgilinin rızası aranmadan yalnızca idarenin iradesiyle doğması hangi özelliğidir?
    back: Tek yanlılık
    explanation: Kamu gücü ayrıcalığıdır; sözleşmede ise iki tarafın iradesinin uyuşması gerekir.
    trueStatement: Trafik cezası kesilmesi tek yanlı bir idari işlemdir.
    falseStatement: Trafik cezası kesilmesi iki yanlı bir idari sözleşmedir.
    source: Öğreti
    visual: { kind: table, headers: [Özellik, Anlamı], rows: [[Tek yanlılık, İlgilinin rızası aranmaz], [İcrailik, Kendiliğinden sonuç doğurur], [Hukuka uygunluk karinesi, İptal edilene kadar geçerli sayılır]], highlight: [Tek yanlılık] }
  - id: qbvvdccd
    front: Yönetmelik gibi genel, soyut ve kişilik dışı kurallar koyan idari işlemlere ne denir?
    back: Düzenleyici işlem
    explanation: Bir kez uygulanmakla tükenmez; atama ya da ruhsat ise belli bir kişiye yöneliktir.
    trueStatement: Yönetmelik, düzenleyici bir idari işlemdir.
    falseStatement: Memur ataması, düzenleyici bir idari işlemdir.
    source: Anayasa m. 124; Öğreti
    visual: { kind: comparison, columns: [{ title: Düzenleyici işlem, items: [Yönetmelik, Genelge] }, { title: Bireysel işlem, items: [Atama, Ruhsat verme, Disiplin cezası] }], highlight: [Düzenleyici işlem] }
  - id: dc3w68ne
    front: Koşullar gerçekleştiğinde kanunun idareye hiçbir seçenek bırakmadığı yetki türüne ne denir?
    back: Bağlı yetki
    explanation: Mezuniyet koşullarını sağlayan öğrenciye diploma verilmesi böyledir; idare başka türlü davranamaz.
    trueStatement: İdarenin seçme olanağının bulunmadığı durumda bağlı yetki vardır.
    falseStatement: İdarenin seçme olanağının bulunmadığı durumda takdir yetkisi vardır.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: Bağlı yetki, items: [Kanun “verilir” der, Tek seçenek] }, { title: Takdir yetkisi, items: [Kanun “verilebilir” der, Birden çok seçenek] }], highlight: [Bağlı yetki] }
  - id: dsfe3rhz
    front: Kamu düzeni bozulmadan önce önleyici nitelikte yürütülen kolluk faaliyetine ne denir?
    back: İdari kolluk
    explanation: Devriye ve trafik denetimi örnektir; suç işlendikten sonra delil toplamak adli kolluğun işidir.
    trueStatement: Suçu önlemek için devriye gezmek idari kolluk faaliyetidir.
    falseStatement: Suçu önlemek için devriye gezmek adli kolluk faaliyetidir.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: İdari kolluk, items: [Suçtan önce, Önleyici, Mülki amirin emrinde] }, { title: Adli kolluk, items: [Suçtan sonra, Delil toplayıcı, Savcının emrinde] }], highlight: [İdari kolluk] }
  - id: rv3xylmh
    front: Kamu düzeninin geleneksel üç unsuru güvenlik, dirlik-esenlik ve hangisidir?
    back: Genel sağlık
    explanation: Gıda denetimi ve salgın önlemleri bu unsuru koruyan kolluk faaliyetleridir.
    trueStatement: Genel sağlık, kamu düzeninin geleneksel unsurlarındandır.
    falseStatement: Ekonomik büyüme, kamu düzeninin geleneksel unsurlarındandır.
    source: Öğreti
    visual: { kind: hierarchy, root: Kamu düzeni, children: [{ label: Güvenlik, detail: Can ve malın korunması }, { label: Dirlik ve esenlik, detail: Gürültünün önlenmesi }, { label: Genel sağlık, detail: Salgının önlenmesi }], highlight: [Genel sağlık] }
  - id: t4m14cba
    front: Polis, jandarma ve sahil güvenlik hangi bakanlığa bağlıdır?
    back: İçişleri Bakanlığına
    explanation: Üçü de genel kolluktur; jandarma kural olarak polis teşkilatı bulunmayan yerlerde görev yapar.
    trueStatement: Jandarma Genel Komutanlığı İçişleri Bakanlığına bağlıdır.
    falseStatement: Jandarma Genel Komutanlığı Millî Savunma Bakanlığına bağlıdır.
    source: 2803 s. K. m. 4; 2692 s. K. m. 2; 3201 s. K. m. 1
    visual: { kind: hierarchy, root: İçişleri Bakanlığı, children: [{ label: Emniyet Genel Müdürlüğü }, { label: Jandarma Genel Komutanlığı }, { label: Sahil Güvenlik Komutanlığı }], highlight: [İçişleri Bakanlığı] }
  - id: sybtmi8b
    front: Beldede esenlik, huzur, sağlık ve düzeni sağlamakla görevli belediye kolluğuna ne denir?
    back: Zabıta
    explanation: Belediye başkanına bağlıdır; iş yeri ruhsatlarını ve pazar yerlerini denetler.
    trueStatement: Belediyenin kolluk gücü zabıtadır.
    falseStatement: Belediyenin kolluk gücü çarşı ve mahalle bekçileridir.
    source: 5393 s. K. m. 51
    visual: { kind: table, headers: [Kolluk, Bağlı olduğu yer], rows: [[Polis, Merkezî idare], [Zabıta, Belediye], [Köy korucusu, Köy]], highlight: [Zabıta] }
  - id: gzs1tmm8
    front: Olağanüstü durumlarda idarenin, bedelini ödeyerek özel kişilerin taşınır mallarına el koymasına ne denir?
    back: İstimval
    explanation: Seferberlikte kamyonlara el konması örnektir; kamulaştırma ise olağan dönemde taşınmazlar içindir.
    trueStatement: Olağanüstü durumda taşınır mallara bedelle el konması istimvaldir.
    falseStatement: Olağanüstü durumda taşınır mallara bedelle el konması istimlaktir.
    source: 3634 s. K.; Öğreti
    visual: { shared: acquisition, highlight: [İstimval] }
  - id: k41f79ar
    front: Yol yapımı sırasında idarenin, malzeme koymak için özel bir araziyi bedelini ödeyip bir süre kullanmasına ne denir?
    back: Geçici işgal
    explanation: Mülkiyet el değiştirmez; iş bitince arazi sahibine geri verilir.
    trueStatement: Geçici işgalde taşınmazın mülkiyeti sahibinde kalır.
    falseStatement: Geçici işgalde taşınmazın mülkiyeti idareye geçer.
    source: Öğreti
    visual: { shared: acquisition, highlight: [Geçici işgal] }
  - id: pmqvk0wx
    front: Kamulaştırmada malikle anlaşma sağlanamazsa bedeli hangi mahkeme belirler?
    back: Asliye hukuk mahkemesi
    explanation: Bedel adli yargının işidir; kamulaştırma işleminin iptali ise idari yargıdan istenir.
    trueStatement: Kamulaştırma bedelini asliye hukuk mahkemesi belirler.
    falseStatement: Kamulaştırma bedelini vergi mahkemesi belirler.
    source: 2942 s. K. m. 10, 14
    visual: { kind: steps, steps: [Kamu yararı kararı alınır, Satın alma denenir, Asliye hukuk mahkemesi bedeli belirler, Taşınmaz idare adına tescil edilir], highlight: [Asliye hukuk mahkemesi bedeli belirler] }
  - id: dv8osanq
    front: Yol, meydan ve mera gibi halkın ortak kullanımına ayrılmış kamu mallarına ne denir?
    back: Orta malları
    explanation: Öteki kamu malları gibi haczedilemez ve zamanaşımıyla edinilemez.
    trueStatement: Meralar ve meydanlar orta malıdır.
    falseStatement: Meralar ve meydanlar hizmet malıdır.
    source: 3402 s. K. m. 16; Öğreti
    visual: { shared: public-property, highlight: [Orta malı] }
  - id: xmrgkvy8
    front: Devlet okulu ve adliye binası, kamu mallarının hangi türüne girer?
    back: Hizmet malları
    explanation: Belli bir kamu hizmetine özgülenmişlerdir; halk onlardan o hizmet aracılığıyla yararlanır.
    trueStatement: Devlet okulunun binası bir hizmet malıdır.
    falseStatement: Devlet okulunun binası bir sahipsiz maldır.
    source: 3402 s. K. m. 16; Öğreti
    visual: { shared: public-property, highlight: [Hizmet malı] }
  - id: zgmffdkg
    front: Kamu hizmetinin kötü işlemesi, geç işlemesi ya da hiç işlememesi hangi kavramla anlatılır?
    back: Hizmet kusuru
    explanation: Kusur belli bir görevliye değil, hizmetin kuruluş ve işleyişine yüklenir; zararı idare öder.
    trueStatement: Kamu hizmetinin geç işlemesi hizmet kusurudur.
    falseStatement: Kamu hizmetinin geç işlemesi mücbir sebeptir.
    source: Anayasa m. 125; Öğreti
    visual: { kind: hierarchy, root: Hizmet kusuru, children: [{ label: Kötü işleme, detail: Yanlış tedavi }, { label: Geç işleme, detail: İtfaiyenin gecikmesi }, { label: Hiç işlememe, detail: Çukurun kapatılmaması }], highlight: [Hizmet kusuru] }
  - id: nzuioyef
    front: Askerî cephaneliğin patlamasından doğan zararı idarenin kusuru olmasa da ödemesi hangi ilkeye dayanır?
    back: Risk (tehlike) ilkesi
    explanation: Tehlikeli bir faaliyeti yürüten idare, onun yol açtığı zarara da katlanır.
    trueStatement: İdare, tehlikeli faaliyetinin zararından risk ilkesiyle sorumlu olur.
    falseStatement: İdare, tehlikeli faaliyetinin zararından yalnızca kusuru varsa sorumlu olur.
    source: Öğreti
    visual: { kind: hierarchy, root: İdarenin kusursuz sorumluluğu, children: [{ label: Risk ilkesi, detail: Tehlikeli faaliyet ve araçlar }, { label: Fedakârlığın denkleştirilmesi, detail: Kamu yararı için özel ve ağır zarar }], highlight: [Risk ilkesi] }
  - id: giy8nwrn
    front: Bir kamu hizmetinin uzun süreli idari sözleşmeyle, kârı ve zararı kendisine ait olmak üzere özel kişiye gördürülmesi hangi usuldür?
    back: İmtiyaz
    explanation: Özel kişi yatırımı yapar ve hizmetten yararlananlardan ücret alır; denetim idarede kalır.
    trueStatement: İmtiyaz usulünde kamu hizmetini sözleşmeyle bir özel kişi yürütür.
    falseStatement: Emanet usulünde kamu hizmetini sözleşmeyle bir özel kişi yürütür.
    source: Öğreti
    visual: { kind: table, headers: [Usul, Hizmeti gören], rows: [[Emanet, İdarenin kendisi], [İmtiyaz, Sözleşmeyle özel kişi], [Ruhsat, Tek yanlı izinle özel kişi]], highlight: [İmtiyaz] }
  - id: hxo6oioh
    front: Kamu hizmetinin kesintiye uğramadan, düzenli biçimde sunulmasını gerektiren ilke hangisidir?
    back: Süreklilik (devamlılık)
    explanation: İzne ayrılan görevlinin yerine vekil atanması ve hastanelerde nöbet tutulması bu ilkeye dayanır.
    trueStatement: Kamu hizmetinin kesintisiz sunulması süreklilik ilkesidir.
    falseStatement: Kamu hizmetinin kesintisiz sunulması değişkenlik ilkesidir.
    source: Öğreti
    visual: { kind: table, headers: [İlke, Anlamı], rows: [[Süreklilik, Hizmet kesilmez], [Değişkenlik, Hizmet yeni koşullara uyar], [Eşitlik, Aynı durumdakine aynı hizmet]], highlight: [Süreklilik] }
  - id: iyx05w99
    front: Kırtasiyeciliğin artması ve hizmetlerin yerel ihtiyaca uymaması hangi yönetim ilkesinin sakıncalarıdır?
    back: Merkezden yönetim
    explanation: Buna karşılık hizmetlerin ülkeye dengeli dağılmasını ve yönetimde birliği sağlar.
    trueStatement: Kararların başkentte toplanıp gecikmesi merkezden yönetimin sakıncasıdır.
    falseStatement: Kararların başkentte toplanıp gecikmesi yerinden yönetimin sakıncasıdır.
    source: Anayasa m. 123; Öğreti
    visual: { kind: table, headers: [İlke, Yararı, Sakıncası], rows: [[Merkezden yönetim, Birlik ve denge, Kırtasiyecilik], [Yerinden yönetim, Katılım ve hız, Bölgesel eşitsizlik]], highlight: [Merkezden yönetim] }
  - id: sup1hr0y
    front: Türkiye’de idare hukuku hangi ülkenin hukuku örnek alınarak gelişmiştir?
    back: Fransa
    explanation: Ayrı bir idari yargı düzeni bu modelden gelir; dal, tek bir kanunda toplanmamış ve içtihatla gelişmiştir.
    trueStatement: Türk idare hukuku Fransız modeline dayanır.
    falseStatement: Türk idare hukuku İngiliz modeline dayanır.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: Fransız modeli, items: [Ayrı idari yargı, Türkiye’de benimsendi] }, { title: İngiliz modeli, items: [Yargı birliği] }], highlight: [Fransız modeli] }
  - id: i86zhf3v
    front: Kamu Denetçiliği Kurumunun inceleme sonunda idareye bildirdiği kararlar hangi niteliktedir?
    back: Öneri (tavsiye) niteliğinde
    explanation: Kurum işlemi iptal edemez; öneriye uymayan idare gerekçesini otuz gün içinde bildirir.
    trueStatement: Kamu Denetçiliği Kurumu idareye öneride bulunur.
    falseStatement: Kamu Denetçiliği Kurumu idarenin işlemini iptal eder.
    source: 6328 s. K. m. 5, 20
    visual: { kind: comparison, columns: [{ title: Kamu denetçisi, items: [Öneride bulunur, Bağlayıcı değil] }, { title: İdare mahkemesi, items: [İşlemi iptal eder, Bağlayıcı] }], highlight: [Kamu denetçisi] }
  - id: dymn4ler
    front: Belediye Kanunu’na göre herkes, ikamet ettiği beldenin nesi sayılır?
    back: Hemşehrisi
    explanation: Ölçü doğum yeri değil, ikamettir; bu sıfat belediye kararlarına ve hizmetlerine katılma hakkı verir.
    trueStatement: Belediye Kanunu’na göre herkes ikamet ettiği beldenin hemşehrisidir.
    falseStatement: Belediye Kanunu’na göre herkes yalnızca doğduğu beldenin hemşehrisidir.
    source: 5393 s. K. m. 13
    visual: { kind: hierarchy, root: Hemşehrinin hakları, children: [{ label: Karar ve hizmetlere katılma }, { label: Faaliyetler hakkında bilgilenme }, { label: Yardımlardan yararlanma }], highlight: [Hemşehrinin hakları] }
  - id: evp4946d
    front: Birden çok ili içine alan merkezî idare birimlerine ne denir?
    back: Bölge kuruluşları (bölge müdürlükleri)
    explanation: Hizmette verim ve uyum için kurulurlar; Karayolları bölge müdürlükleri örnektir.
    trueStatement: Anayasa, birden çok ili kapsayan merkezî idare teşkilatına izin verir.
    falseStatement: Anayasa, birden çok ili kapsayan bölge yasama meclislerine izin verir.
    source: Anayasa m. 126
    visual: { kind: table, headers: [Taşra birimi, Alanı], rows: [[Bölge kuruluşu, Birden çok il], [Valilik, Bir il], [Kaymakamlık, Bir ilçe]], highlight: [Bölge kuruluşu] }
  - id: adlxcogt
    front: İdarenin, kendi işlemini yapıldığı tarihten itibaren bütün sonuçlarıyla ortadan kaldırmasına ne denir?
    back: Geri alma
    explanation: Hukuka aykırı işlemler için kullanılır ve geçmişe etkilidir; kaldırma ise yalnızca ileriye etki eder.
    trueStatement: İdari işlemin geri alınması geçmişe etkili sonuç doğurur.
    falseStatement: İdari işlemin geri alınması yalnızca geleceğe etkili sonuç doğurur.
    source: 2577 s. K. m. 11; Öğreti
    visual: { kind: table, headers: [Yol, Yapan, Etkisi], rows: [[Geri alma, İdare, Geçmişe], [Kaldırma, İdare, Geleceğe], [İptal, Mahkeme, Geçmişe]], highlight: [Geri alma] }
