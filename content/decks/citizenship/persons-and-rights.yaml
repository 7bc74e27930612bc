title: Kişiler, Haklar ve Sorumluluk
icon: busts-in-silhouette
levels: [P3, P93, P94]
sortIndex: 20
sharedVisuals:
  capacity:
    kind: table
    headers: [Ehliyet grubu, Kimler]
    rows:
      - [Tam ehliyetli, "Ayırt eden, ergin, kısıtlı olmayan"]
      - [Sınırlı ehliyetli, Kendisine yasal danışman atanan]
      - [Sınırlı ehliyetsiz, Ayırt eden küçük ya da kısıtlı]
      - [Tam ehliyetsiz, Ayırt etme gücü olmayan]
  ages:
    kind: timeline
    events:
      - { date: 15 yaş, label: Mahkemece ergin kılınma }
      - { date: 16 yaş, label: Hâkim izniyle olağanüstü evlenme }
      - { date: 17 yaş, label: Yasal temsilci izniyle evlenme }
      - { date: 18 yaş, label: Olağan erginlik }
    caption: Yaşın doldurulmuş olması gerekir
  death:
    kind: table
    headers: [Kurum, Durum]
    rows:
      - [Ölüm karinesi, Ceset yok ama ölüm kesin gibi]
      - [Birlikte ölüm karinesi, Kimin önce öldüğü bilinmiyor]
      - [Gaiplik, Ölüm kuvvetle olası]
  absence:
    kind: table
    headers: [Gaiplikte aşama, En az süre]
    rows:
      - [Ölüm tehlikesinde kaybolma, 1 yıl]
      - [Son haberden sonra, 5 yıl]
      - [İlk ilandan sonra, 6 ay]
  legal-persons:
    kind: comparison
    columns:
      - { title: Dernek, items: [Kişi topluluğu, En az 7 kurucu, Bildirimle tüzel kişilik] }
      - { title: Vakıf, items: [Mal topluluğu, Tek kurucu yeter, Tescille tüzel kişilik] }
  real-rights:
    kind: table
    headers: [Ayni hak, Verdiği yetki]
    rows:
      - [Mülkiyet, "Kullanma, yararlanma, tasarruf"]
      - [İntifa, Başkasının malından tam yararlanma]
      - [Oturma, Binayı konut olarak kullanma]
      - [İpotek, Alacağı taşınmazın bedelinden alma]
  debt-sources:
    kind: hierarchy
    root: Borcun kaynakları
    children:
      - { label: Sözleşme, detail: Karşılıklı ve uygun irade açıklaması }
      - { label: Haksız fiil, detail: Hukuka aykırı olarak zarar verme }
      - { label: Sebepsiz zenginleşme, detail: Haklı neden olmadan mal varlığı artışı }
  debt-ending:
    kind: table
    headers: [Sona erme yolu, Nasıl]
    rows:
      - [İfa, Edim yerine getirilir]
      - [İbra, Taraflar borcu anlaşarak kaldırır]
      - [Takas, Karşılıklı borçlar denkleştirilir]
      - [Yenileme, Eski borcun yerini yenisi alır]
      - [Birleşme, Alacaklı ile borçlu aynı kişi olur]
  representatives:
    kind: table
    headers: [Koruyucu, Kimin için]
    rows:
      - [Veli, Ergin olmayan kendi çocuğu]
      - [Vasi, Velayet dışındaki küçük ya da kısıtlı]
      - [Kayyım, Belirli bir iş ya da mal varlığı]
      - [Yasal danışman, Ehliyeti bazı işlerde sınırlanan ergin]
  spouse-share:
    kind: table
    headers: [Birlikte mirasçı, Eşin payı]
    rows:
      - [Altsoy, 1/4]
      - [Ana ve baba zümresi, 1/2]
      - [Büyük ana ve büyük baba, 3/4]
  fault:
    kind: table
    headers: [Manevi unsur, Failin tutumu]
    rows:
      - [Doğrudan kast, Bilir ve ister]
      - [Olası kast, Öngörür ve kabullenir]
      - [Bilinçli taksir, Öngörür ama istemez]
      - [Basit taksir, Özensizliği yüzünden öngörmez]
  participation:
    kind: hierarchy
    root: Suça iştirak
    children:
      - { label: Fail, detail: Fiili gerçekleştirir }
      - { label: Azmettiren, detail: Suç işleme kararını verdirir }
      - { label: Yardım eden, detail: Suçun işlenmesini kolaylaştırır }
cards:
  - id: axf4olqy
    front: Gerçek kişilerde kişilik hangi anda başlar?
    back: Çocuğun sağ olarak tamamıyla doğduğu anda
    explanation: Bir an yaşamak yeterlidir; nüfusa kayıt kişiliği kurmaz, yalnızca belgeler.
    trueStatement: Kişilik, çocuğun sağ ve tam doğumuyla başlar.
    falseStatement: Kişilik, çocuğun nüfusa kaydedilmesiyle başlar.
    source: TMK m. 28
    visual: { kind: timeline, events: [{ date: Sağ ve tam doğum, label: Kişilik başlar }, { date: 18 yaş, label: Erginlik başlar }, { date: Ölüm, label: Kişilik sona erer }], highlight: [Kişilik başlar] }
  - id: r1c32l8s
    front: Çocuk, sağ doğmak koşuluyla hak ehliyetini hangi andan başlayarak elde eder?
    back: Ana rahmine düştüğü andan
    explanation: Bu yüzden babası doğumdan önce ölen çocuk, sağ doğarsa ona mirasçı olur.
    trueStatement: Sağ doğan çocuk hak ehliyetini ana rahmine düştüğü andan başlayarak kazanır.
    falseStatement: Sağ doğan çocuk hak ehliyetini ergin olduğu andan başlayarak kazanır.
    source: TMK m. 28, 582
    visual: { kind: steps, steps: [Çocuk ana rahmine düşer, Baba doğumdan önce ölür, Çocuk sağ doğar, Babasına mirasçı olur], highlight: [Çocuk ana rahmine düşer] }
  - id: tpoa58qh
    front: Kişinin kendi işlemleriyle hak edinebilmesi ve borç altına girebilmesi hangi ehliyettir?
    back: Fiil ehliyeti
    explanation: Hak ehliyeti pasiftir ve her insanda bulunur; bu ehliyet ise aktiftir ve koşullara bağlıdır.
    trueStatement: Kendi işlemleriyle borç altına girebilmek fiil ehliyetini gerektirir.
    falseStatement: Kendi işlemleriyle borç altına girebilmek için hak ehliyeti yeterlidir.
    source: TMK m. 8, 9
    visual: { kind: comparison, columns: [{ title: Hak ehliyeti, items: [Haklara sahip olabilme, Her insanda var] }, { title: Fiil ehliyeti, items: [Kendi işlemiyle hak edinme, Koşullara bağlı] }], highlight: [Fiil ehliyeti] }
  - id: g0gepenv
    front: Fiil ehliyeti için ergin olmanın ve kısıtlı olmamanın yanında hangi koşul aranır?
    back: Ayırt etme gücüne sahip olmak
    explanation: Akla uygun davranabilme yeteneğidir; akıl hastalığı ya da sarhoşluk bunu ortadan kaldırabilir.
    trueStatement: Ayırt etme gücü, fiil ehliyetinin koşullarından biridir.
    falseStatement: Okuryazar olmak, fiil ehliyetinin koşullarından biridir.
    source: TMK m. 10, 13
    visual: { kind: hierarchy, root: Fiil ehliyetinin koşulları, children: [{ label: Ayırt etme gücü }, { label: Erginlik }, { label: Kısıtlı olmama }], highlight: [Ayırt etme gücü] }
  - id: i0wpeonh
    front: Olağan erginlik kaç yaşın doldurulmasıyla başlar?
    back: On sekiz
    explanation: Yaşa girmek yetmez, doldurmak gerekir; evlenme ise kişiyi daha erken ergin kılar.
    trueStatement: Erginlik on sekiz yaşın doldurulmasıyla başlar.
    falseStatement: Erginlik on yedi yaşın doldurulmasıyla başlar.
    source: TMK m. 11
    visual: { shared: ages, highlight: [Olağan erginlik] }
  - id: dmxovu03
    front: Bir küçüğün kendi isteği ve velisinin rızasıyla mahkemece ergin kılınması için en az kaç yaşını doldurması gerekir?
    back: On beş
    explanation: Buna kazai rüşt denir; küçüğe evlenme ya da oy kullanma hakkı kazandırmaz.
    trueStatement: Mahkemece ergin kılınmak için alt sınır on beş yaşını doldurmaktır.
    falseStatement: Mahkemece ergin kılınmak için alt sınır on iki yaşını doldurmaktır.
    source: TMK m. 12
    visual: { shared: ages, highlight: [Mahkemece ergin kılınma] }
  - id: ygrgo58k
    front: Ayırt etme gücüne sahip on dört yaşındaki bir çocuk hangi ehliyet grubundadır?
    back: Sınırlı ehliyetsiz
    explanation: Borç altına girmek için yasal temsilcisinin rızası gerekir; haksız fiillerinden ise sorumludur.
    trueStatement: Ayırt etme gücüne sahip küçükler sınırlı ehliyetsizdir.
    falseStatement: Ayırt etme gücüne sahip küçükler sınırlı ehliyetlidir.
    source: TMK m. 16
    visual: { shared: capacity, highlight: [Sınırlı ehliyetsiz] }
  - id: ibl7z0bp
    front: Akıl hastalığı yüzünden ayırt etme gücü bulunmayan kırk yaşındaki biri hangi ehliyet grubundadır?
    back: Tam ehliyetsiz
    explanation: Yaşı ne olursa olsun, bu kişinin fiilleri kural olarak hukuki sonuç doğurmaz.
    trueStatement: Ayırt etme gücü bulunmayan ergin kişi tam ehliyetsizdir.
    falseStatement: Ayırt etme gücü bulunmayan ergin kişi sınırlı ehliyetsizdir.
    source: TMK m. 14, 15
    visual: { shared: capacity, highlight: [Tam ehliyetsiz] }
  - id: fayptgue
    front: Kısıtlanmamış olmakla birlikte kendisine yasal danışman atanan ergin kişi hangi ehliyet grubundadır?
    back: Sınırlı ehliyetli
    explanation: Ehliyeti asıldır; yalnızca taşınmaz satışı ve kefalet gibi işlerde danışmanın görüşü alınır.
    trueStatement: Kendisine yasal danışman atanan kişi sınırlı ehliyetlidir.
    falseStatement: Kendisine yasal danışman atanan kişi tam ehliyetsizdir.
    source: TMK m. 429
    visual: { shared: capacity, highlight: [Sınırlı ehliyetli] }
  - id: vjbm18i9
    front: Kefil olma, vakıf kurma ve önemli bağış yapma, vesayet altındaki kişi bakımından hangi işlem grubuna girer?
    back: Yasak işlemler
    explanation: Mal varlığını karşılıksız tehlikeye attıkları için vasinin izniyle bile yapılamazlar.
    trueStatement: Vesayet altındaki kişi adına vasinin izniyle bile kefil olunamaz.
    falseStatement: Vesayet altındaki kişi adına vasinin izniyle kefil olunabilir.
    source: TMK m. 449
    visual: { kind: table, headers: [İşlem, Sınırlı ehliyetsiz], rows: [[Karşılıksız kazanma, Tek başına yapar], [Satış ve kira, Temsilcinin rızasıyla yapar], ["Kefalet, vakıf, önemli bağış", Rızayla bile yapamaz]], highlight: ["Kefalet, vakıf, önemli bağış"] }
  - id: xl1z6y19
    front: Ölüm tehlikesi içinde kaybolan biri için gaiplik kararı en erken ne kadar sonra istenebilir?
    back: Bir yıl
    explanation: Tehlike ölüm olasılığını artırdığı için bekleme süresi, haber alınamama durumundakinden kısadır.
    trueStatement: Ölüm tehlikesinde kaybolan için gaiplik en erken bir yıl sonra istenir.
    falseStatement: Ölüm tehlikesinde kaybolan için gaiplik en erken beş yıl sonra istenir.
    source: TMK m. 33
    visual: { shared: absence, highlight: [Ölüm tehlikesinde kaybolma] }
  - id: zg569o2p
    front: Kendisinden uzun zamandır haber alınamayan kişinin gaipliği için son haberden sonra en az ne kadar süre geçmelidir?
    back: Beş yıl
    explanation: Kararı mahkeme verir; karar, son haberin alındığı günden başlayarak hüküm doğurur.
    trueStatement: Haber alınamayan kişinin gaipliği son haberden en erken beş yıl sonra istenir.
    falseStatement: Haber alınamayan kişinin gaipliği son haberden en erken iki yıl sonra istenir.
    source: TMK m. 33, 35
    visual: { shared: absence, highlight: [Son haberden sonra] }
  - id: z52vlmi4
    front: Ölümüne kesin gözle bakılacak bir olayda kaybolan ve cesedi bulunamayan kişinin kütüğüne kimin emriyle ölü kaydı düşülür?
    back: O yerin en büyük mülki amirinin
    explanation: Buna ölüm karinesi denir; gaiplikten farklı olarak süre ve mahkeme kararı aranmaz.
    trueStatement: Ölüm karinesinde kütüğe ölü kaydı mülki amirin emriyle düşülür.
    falseStatement: Ölüm karinesinde kütüğe ölü kaydı belediye başkanının emriyle düşülür.
    source: TMK m. 31, 44
    visual: { kind: comparison, columns: [{ title: Ölüm karinesi, items: [Mülki amirin emri, Süre beklenmez] }, { title: Gaiplik, items: [Mahkeme kararı, 1 ya da 5 yıl beklenir] }], highlight: [Ölüm karinesi] }
  - id: wcts5jk8
    front: Aynı kazada ölen ve hangisinin önce öldüğü kanıtlanamayan baba ile oğul hakkında hangi karine uygulanır?
    back: Birlikte ölüm karinesi
    explanation: Aynı anda ölmüş sayıldıkları için birbirlerine mirasçı olamazlar.
    trueStatement: Hangisinin önce öldüğü kanıtlanamayan kişiler aynı anda ölmüş sayılır.
    falseStatement: Hangisinin önce öldüğü kanıtlanamayan kişilerden yaşlı olan önce ölmüş sayılır.
    source: TMK m. 29
    visual: { shared: death, highlight: [Birlikte ölüm karinesi] }
  - id: mq1smlvw
    front: Kardeşler arasındaki kan hısımlığı kaçıncı derecedendir?
    back: İkinci derece (yansoy)
    explanation: Derece, hısımları bağlayan doğum sayısıdır; yansoyda birinci derece hısım bulunmaz.
    trueStatement: Kardeşler ikinci dereceden yansoy hısımıdır.
    falseStatement: Kardeşler birinci dereceden yansoy hısımıdır.
    source: TMK m. 17
    visual: { kind: figure, description: İki kardeşi anneleri üzerinden bağlayan iki doğum, points: [{ name: A, x: 2, y: 2 }, { name: B, x: 0, y: 0 }, { name: C, x: 4, y: 0 }], segments: [{ start: B, end: A, label: 1. doğum, highlighted: true }, { start: A, end: C, label: 2. doğum, highlighted: true }], caption: A anne; B ile C kardeş }
  - id: y3umrckt
    front: Bir kişi ile amcası kaçıncı dereceden kan hısımıdır?
    back: Üçüncü derece (yansoy)
    explanation: Ortak kök olan dedeye çıkarken iki, oradan amcaya inerken bir doğum sayılır.
    trueStatement: Amca ile yeğen üçüncü dereceden kan hısımıdır.
    falseStatement: Amca ile yeğen dördüncü dereceden kan hısımıdır.
    source: TMK m. 17
    visual: { kind: steps, steps: [Kişiden babaya 1. doğum, Babadan dedeye 2. doğum, Dededen amcaya 3. doğum], highlight: [Dededen amcaya 3. doğum] }
  - id: nhjtzjkn
    front: Eşlerden biri ile diğer eşin kan hısımları arasında hangi tür hısımlık doğar?
    back: Kayın (sıhri) hısımlığı
    explanation: Evlilik sona erse bile bu hısımlık ortadan kalkmaz; eşler ise birbirinin hısımı değildir.
    trueStatement: Kişi ile eşinin kardeşi arasında kayın hısımlığı vardır.
    falseStatement: Kişi ile eşinin kardeşi arasında kan hısımlığı vardır.
    source: TMK m. 18
    visual: { kind: table, headers: [Eşin yakını, Kayın hısımlığı], rows: [[Annesi, 1. derece üstsoy], [Kardeşi, 2. derece yansoy], [Amcası, 3. derece yansoy]] }
  - id: vis3iun8
    front: Medeni Kanun’a göre bir kişinin aynı anda en çok kaç yerleşim yeri olabilir?
    back: Bir
    explanation: Buna teklik ilkesi denir; ticari ve sınai kuruluşlar bu kuralın dışındadır.
    trueStatement: Bir kişinin aynı anda yalnızca bir yerleşim yeri olabilir.
    falseStatement: Bir kişinin aynı anda sahip olduğu konut kadar yerleşim yeri olabilir.
    source: TMK m. 19
    visual: { kind: comparison, columns: [{ title: Yerleşim yeri, items: [Sürekli kalma niyeti var, Yalnızca bir tane] }, { title: Oturma yeri, items: [Geçici kalınır, Yazlık ya da yurt gibi] }], highlight: [Yerleşim yeri] }
  - id: k1rgkvm6
    front: Dernek kurmak için en az kaç kişi gerekir?
    back: Yedi
    explanation: Kurucular gerçek ya da tüzel kişi olabilir; amaç kazanç paylaşmak olamaz.
    trueStatement: Dernek kurmak için en az yedi kişi gerekir.
    falseStatement: Dernek kurmak için en az otuz kişi gerekir.
    source: TMK m. 56
    visual: { shared: legal-persons, highlight: [Dernek] }
  - id: nkuiqyti
    front: Yeterli mal ve hakların belirli ve sürekli bir amaca özgülenmesiyle oluşan özel hukuk tüzel kişisi hangisidir?
    back: Vakıf
    explanation: Resmî senetle ya da ölüme bağlı tasarrufla kurulur; mahkemedeki sicile tescille kişilik kazanır.
    trueStatement: Vakıf, tüzel kişiliği olan bir mal topluluğudur.
    falseStatement: Dernek, tüzel kişiliği olan bir mal topluluğudur.
    source: TMK m. 101, 102
    visual: { shared: legal-persons, highlight: [Vakıf] }
  - id: ifuv2ba4
    front: Tüzel kişiler fiil ehliyetini ne zaman kazanır?
    back: Gerekli (zorunlu) organlara sahip olunca
    explanation: Tüzel kişinin iradesi organları aracılığıyla açıklanır; organ yoksa işlem de yapılamaz.
    trueStatement: Tüzel kişi, gerekli organlara sahip olunca fiil ehliyetini kazanır.
    falseStatement: Tüzel kişi, kuruluşundan bir yıl sonra fiil ehliyetini kazanır.
    source: TMK m. 49, 50
    visual: { kind: steps, steps: [Tüzel kişilik doğar, Gerekli organlar oluşur, Fiil ehliyeti kazanılır], highlight: [Gerekli organlar oluşur] }
  - id: rma248yb
    front: Mülkiyet ve kişilik hakları gibi, herkese karşı ileri sürülebilen haklara ne denir?
    back: Mutlak haklar
    explanation: Herkes bu haklara saygı göstermek zorundadır; telif hakkı da bu gruptadır.
    trueStatement: Mülkiyet hakkı herkese karşı ileri sürülebilen mutlak bir haktır.
    falseStatement: Mülkiyet hakkı yalnızca belli kişiye karşı ileri sürülebilen nispi bir haktır.
    source: Öğreti
    visual: { kind: hierarchy, root: Mutlak haklar, children: [{ label: Ayni haklar, detail: Eşya üzerinde }, { label: Fikrî haklar, detail: Eser ve buluş üzerinde }, { label: Kişilik hakları, detail: "Ad, onur ve beden üzerinde" }], highlight: [Mutlak haklar] }
  - id: qekm4x9w
    front: Sözleşmeden doğan alacak hakkı, ileri sürülebileceği çevre bakımından ne tür bir haktır?
    back: Nispi hak
    explanation: Alacaklı ödemeyi yalnızca borçlusundan isteyebilir; üçüncü kişilerden isteyemez.
    trueStatement: Sözleşmeden doğan alacak hakkı nispi bir haktır.
    falseStatement: Sözleşmeden doğan alacak hakkı mutlak bir haktır.
    source: Öğreti
    visual: { kind: comparison, columns: [{ title: Mutlak hak, items: [Herkese karşı, Mülkiyet] }, { title: Nispi hak, items: [Belli kişiye karşı, Alacak] }], highlight: [Nispi hak] }
  - id: snbsxkne
    front: Sahibine eşya üzerinde kullanma, yararlanma ve tasarruf yetkilerinin üçünü birden veren ayni hak hangisidir?
    back: Mülkiyet
    explanation: Tek tam ayni haktır; irtifak, taşınmaz yükü ve rehin ise sınırlı ayni haklardır.
    trueStatement: Eşya üzerinde en geniş yetkiyi mülkiyet hakkı verir.
    falseStatement: Eşya üzerinde en geniş yetkiyi intifa hakkı verir.
    source: TMK m. 683
    visual: { shared: real-rights, highlight: [Mülkiyet] }
  - id: baxftl0k
    front: Başkasına ait bir mal üzerinde tam yararlanma yetkisi veren irtifak hakkı hangisidir?
    back: İntifa hakkı
    explanation: Hak sahibi malı kullanır ve gelirini alır, ama satamaz; ölümüyle hak sona erer.
    trueStatement: Başkasının malından tam yararlanma yetkisini intifa hakkı verir.
    falseStatement: Başkasının malından tam yararlanma yetkisini rehin hakkı verir.
    source: TMK m. 794, 797
    visual: { shared: real-rights, highlight: [İntifa] }
  - id: fr7g555b
    front: Konut kredisine güvence olarak evin tapu kaydına konan sınırlı ayni hak hangisidir?
    back: İpotek (taşınmaz rehni)
    explanation: Ev borçluda kalır; borç ödenmezse alacaklı evi sattırıp alacağını bedelden alır.
    trueStatement: İpotek, alacağı güvenceye alan bir rehin hakkıdır.
    falseStatement: İpotek, maldan yararlanma sağlayan bir irtifak hakkıdır.
    source: TMK m. 850, 881
    visual: { shared: real-rights, highlight: [İpotek] }
  - id: bvty8ldh
    front: Bir eşya üzerinde fiilî hâkimiyeti bulunan kişiye ne denir?
    back: Zilyet
    explanation: Bunun için malik olmak gerekmez; kiracı da oturduğu ev üzerinde bu sıfatı taşır.
    trueStatement: Eşyayı fiilen elinde bulunduran kişi onun zilyedidir.
    falseStatement: Eşyayı fiilen elinde bulunduran kişi her durumda onun malikidir.
    source: TMK m. 973
    visual: { kind: comparison, columns: [{ title: Zilyetlik, items: [Fiilî hâkimiyet, Kiracıda da bulunur] }, { title: Mülkiyet, items: [Hukuki hâkimiyet, Yalnızca malikte bulunur] }], highlight: [Zilyetlik] }
  - id: eg93rurf
    front: İstifa ve fesih, yenilik doğuran hakların hangi türüne girer?
    back: Bozucu yenilik doğuran haklar
    explanation: Tek taraflı bir irade açıklamasıyla var olan hukuki ilişki sona erdirilir.
    trueStatement: Sözleşmeyi feshetme hakkı bozucu yenilik doğuran bir haktır.
    falseStatement: Sözleşmeyi feshetme hakkı kurucu yenilik doğuran bir haktır.
    source: Öğreti
    visual: { kind: table, headers: [Tür, Örnek], rows: [[Kurucu, Alım hakkını kullanma], [Değiştirici, Ayıplı malda indirim isteme], [Bozucu, İstifa ve fesih]], highlight: [Bozucu] }
  - id: c5rat5kk
    front: Denizde balık tutan kişinin balığın mülkiyetini edinmesi, hakların kazanılma türlerinden hangisine örnektir?
    back: Aslen kazanma (sahiplenme yoluyla)
    explanation: Hak kimseden geçmez, ilk kez o kişide doğar; satın almada ise önceki sahibinden geçer.
    trueStatement: Sahipsiz bir şeyi sahiplenmek hakkın aslen kazanılmasıdır.
    falseStatement: Sahipsiz bir şeyi sahiplenmek hakkın devren kazanılmasıdır.
    source: TMK m. 767
    visual: { kind: comparison, columns: [{ title: Aslen kazanma, items: [Hak ilk kez doğar, Balık tutmak] }, { title: Devren kazanma, items: [Hak başkasından geçer, Balık satın almak] }], highlight: [Aslen kazanma] }
  - id: miw63aoq
    front: Nişanı bozma hakkı gibi, başkasına devredilemeyen ve mirasçılara geçmeyen haklara ne denir?
    back: Kişiye sıkı sıkıya bağlı haklar
    explanation: Ayırt etme gücü olan küçük, bu hakları kural olarak temsilcisinin rızası olmadan kullanır.
    trueStatement: Nişanı bozma hakkı kişiye sıkı sıkıya bağlı bir haktır.
    falseStatement: Nişanı bozma hakkı devredilebilen bir mal varlığı hakkıdır.
    source: TMK m. 16; Öğreti
    visual: { kind: comparison, columns: [{ title: Kişiye sıkı sıkıya bağlı, items: [Nişanı bozma, Boşanma davası açma] }, { title: Devredilebilen, items: [Mülkiyet, Para alacağı] }], highlight: [Kişiye sıkı sıkıya bağlı] }
  - id: o3jk0pms
    front: Borç ilişkisinde borçlunun yerine getirmekle yükümlü olduğu verme, yapma ya da yapmama davranışına ne denir?
    back: Edim
    explanation: Borcun konusudur; satışta satıcı için malı teslim etmek, alıcı için bedeli ödemektir.
    trueStatement: Borç ilişkisinin unsurları alacaklı, borçlu ve edimdir.
    falseStatement: Borç ilişkisinin unsurları alacaklı, borçlu ve kefildir.
    source: Öğreti
    visual: { kind: sentence, parts: [{ text: Kiracı, label: Borçlu }, { text: ev sahibine, label: Alacaklı }, { text: kirayı öder., label: Edim }], highlight: [kirayı öder.] }
  - id: lbb90fd4
    front: Hesabına yanlışlıkla para gönderilen kişinin geri verme borcu hangi kaynaktan doğar?
    back: Sebepsiz zenginleşme
    explanation: Kusur aranmaz; mal varlığının haklı bir neden olmadan başkası aleyhine artması yeterlidir.
    trueStatement: Yanlışlıkla gelen parayı iade borcu sebepsiz zenginleşmeden doğar.
    falseStatement: Yanlışlıkla gelen parayı iade borcu haksız fiilden doğar.
    source: TBK m. 77
    visual: { shared: debt-sources, highlight: [Sebepsiz zenginleşme] }
  - id: nr7efka3
    front: Dikkatsizlikle park hâlindeki bir araca çarpan bisikletlinin zararı ödeme borcu hangi kaynaktan doğar?
    back: Haksız fiil
    explanation: Hukuka aykırı davranış, kusur, zarar ve nedensellik bağı bir araya gelmiştir.
    trueStatement: Kusurla başkasının malına zarar verenin borcu haksız fiilden doğar.
    falseStatement: Kusurla başkasının malına zarar verenin borcu vekâletsiz iş görmeden doğar.
    source: TBK m. 49
    visual: { shared: debt-sources, highlight: [Haksız fiil] }
  - id: ftsmvhyg
    front: Bir sözleşmenin kurulması için önerinin (icabın) hangi irade açıklamasıyla karşılanması gerekir?
    back: Kabul
    explanation: İradelerin karşılıklı ve birbirine uygun olması gerekir; açıklama örtülü de olabilir.
    trueStatement: Sözleşme, öneri ile kabulün birbirine uymasıyla kurulur.
    falseStatement: Sözleşme, önerinin karşı tarafa ulaşmasıyla kurulur.
    source: TBK m. 1
    visual: { kind: steps, steps: [Öneri yapılır, Karşı taraf kabul eder, Sözleşme kurulur], highlight: [Karşı taraf kabul eder] }
  - id: yihue26s
    front: Kilometresi kasten düşürülmüş bir aracı satıcının yalanına inanarak alan kişide hangi irade bozukluğu vardır?
    back: Aldatma (hile)
    explanation: Yanlış kanıyı karşı taraf bilerek yaratmıştır; alıcı öğrendikten sonra bir yıl içinde bağlı olmadığını bildirebilir.
    trueStatement: Karşı tarafın bilerek yanıltmasıyla sözleşme yapılması aldatmadır.
    falseStatement: Karşı tarafın bilerek yanıltmasıyla sözleşme yapılması korkutmadır.
    source: TBK m. 36, 39
    visual: { kind: table, headers: [İrade bozukluğu, Nedeni], rows: [[Yanılma, Kişi kendisi yanılır], [Aldatma, Başkası bilerek yanıltır], [Korkutma, Kişi tehdit edilir]], highlight: [Aldatma] }
  - id: n71xqkmg
    front: Birinin zor durumundan yararlanılarak edimler arasında açık oransızlık yaratılmasına ne denir?
    back: Aşırı yararlanma (gabin)
    explanation: Zarar gören, sözleşmeyle bağlı olmadığını bildirebilir ya da oransızlığın giderilmesini isteyebilir.
    trueStatement: Darda kalanın evini değerinin çok altında almak gabine örnektir.
    falseStatement: Darda kalanın evini değerinin çok altında almak takasa örnektir.
    source: TBK m. 28
    visual: { kind: hierarchy, root: Aşırı yararlanma, children: [{ label: Açık oransızlık, detail: Edimler arasında }, { label: Zayıf durum, detail: "Zor durum, düşüncesizlik, deneyimsizlik" }, { label: Yararlanma, detail: Karşı taraf bu durumu kullanır }] }
  - id: bblzneq2
    front: Kumar borcu gibi, dava yoluyla istenemeyen ama isteyerek ödenince geri alınamayan borçlara ne denir?
    back: Eksik borç
    explanation: Zamanaşımına uğramış borç ve ahlaki ödevler de bu gruptadır.
    trueStatement: Kumar ve bahisten doğan borç eksik borçtur.
    falseStatement: Kumar ve bahisten doğan borç dava yoluyla istenebilen borçtur.
    source: TBK m. 78, 604, 605
    visual: { kind: comparison, columns: [{ title: Tam borç, items: [Dava ve takip edilebilir, Kira borcu] }, { title: Eksik borç, items: [Zorla ödetilemez, Kumar borcu] }], highlight: [Eksik borç] }
  - id: eswx7p3z
    front: Kanunda aksine hüküm yoksa alacaklar kaç yılda zamanaşımına uğrar?
    back: On yıl
    explanation: Kira bedeli ve ücret gibi dönemsel edimlerde süre beş yıla iner.
    trueStatement: Alacaklarda genel zamanaşımı süresi on yıldır.
    falseStatement: Alacaklarda genel zamanaşımı süresi yirmi yıldır.
    source: TBK m. 146, 147
    visual: { kind: barChart, unit: yıl, bars: [{ label: Genel süre, value: 10 }, { label: Kira ve ücret, value: 5 }], highlight: [Genel süre], caption: Türk Borçlar Kanunu’nda zamanaşımı }
  - id: srkdrjik
    front: Alacaklı ile borçlunun anlaşarak borcu ödenmeden ortadan kaldırmasına ne denir?
    back: İbra
    explanation: Bir sözleşmedir; borcu doğuran işlem şekle bağlı olsa bile şekle uyulmadan yapılabilir.
    trueStatement: Borcun ödenmeden, anlaşmayla ortadan kaldırılması ibradır.
    falseStatement: Borcun ödenmeden, anlaşmayla ortadan kaldırılması ifadır.
    source: TBK m. 132
    visual: { shared: debt-ending, highlight: [İbra] }
  - id: gdtp3unt
    front: Birbirine para borcu olan iki kişiden birinin bildirimiyle borçların az olanı tutarında sona ermesine ne denir?
    back: Takas
    explanation: Borçlar karşılıklı, aynı türden ve muaccel olmalıdır; malın malla değişimi ise trampadır.
    trueStatement: Karşılıklı para borçlarının denkleştirilerek sona ermesi takastır.
    falseStatement: Karşılıklı para borçlarının denkleştirilerek sona ermesi yenilemedir.
    source: TBK m. 139, 143
    visual: { shared: debt-ending, highlight: [Takas] }
  - id: g0928976
    front: Muaccel borcunu ihtara rağmen ödemeyen borçlunun düştüğü hukuki duruma ne denir?
    back: Temerrüt (direnim)
    explanation: Para borçlarında bu andan başlayarak gecikme faizi işler.
    trueStatement: Muaccel borcunu ihtara rağmen ödemeyen borçlu temerrüde düşer.
    falseStatement: Muaccel borcunu ihtara rağmen ödemeyen borçlu ibra edilmiş sayılır.
    source: TBK m. 117, 120
    visual: { kind: steps, steps: [Borç istenebilir hâle gelir, Alacaklı ihtar eder, Borçlu temerrüde düşer, Gecikme faizi işler], highlight: [Borçlu temerrüde düşer] }
  - id: o5b326h9
    front: Yapı malikinin, binanın bakım eksikliğinden doğan zarardan sorumluluğu hangi sorumluluk türüdür?
    back: Kusursuz sorumluluk
    explanation: Adam çalıştıranın ve hayvan bulunduranın sorumluluğu da aynı gruptadır.
    trueStatement: Yapı maliki, bakım eksikliğinden doğan zarardan kusuru olmasa da sorumludur.
    falseStatement: Yapı maliki, bakım eksikliğinden doğan zarardan yalnızca kastı varsa sorumludur.
    source: TBK m. 66, 67, 69
    visual: { kind: hierarchy, root: Kusursuz sorumluluk, children: [{ label: Adam çalıştıran }, { label: Hayvan bulunduran }, { label: Yapı maliki }, { label: Tehlikeli işletme sahibi }], highlight: [Yapı maliki] }
  - id: vew7qjom
    front: Medeni Kanun’a göre olağan evlenme yaşı için kaç yaşın doldurulması gerekir?
    back: On yedi
    explanation: Kadın ve erkek için aynıdır; bu yaştaki küçüğün yasal temsilcisinden izin alması gerekir.
    trueStatement: Olağan evlenme yaşı on yedi yaşın doldurulmasıdır.
    falseStatement: Olağan evlenme yaşı on beş yaşın doldurulmasıdır.
    source: TMK m. 124, 126
    visual: { shared: ages, highlight: [Yasal temsilci izniyle evlenme] }
  - id: shbr4jyu
    front: On altı yaşını dolduran birinin olağanüstü durumda ve pek önemli bir sebeple evlenmesine kim izin verebilir?
    back: Hâkim
    explanation: Ana ve baba olanak varsa dinlenir, ancak onların rızası tek başına yetmez.
    trueStatement: On altı yaşını dolduranın olağanüstü evlenmesine hâkim izin verir.
    falseStatement: On altı yaşını dolduranın olağanüstü evlenmesine kaymakam izin verir.
    source: TMK m. 124
    visual: { shared: ages, highlight: [Hâkim izniyle olağanüstü evlenme] }
  - id: al06sof9
    front: Eşler başka bir rejim seçmemişse aralarında hangi mal rejimi uygulanır?
    back: Edinilmiş mallara katılma
    explanation: Miras ve bağış yoluyla gelen mallar kişisel mal sayılır ve paylaşıma girmez.
    trueStatement: Yasal mal rejimi edinilmiş mallara katılmadır.
    falseStatement: Yasal mal rejimi mal ortaklığıdır.
    source: TMK m. 202, 220
    visual: { kind: comparison, columns: [{ title: Yasal rejim, items: [Edinilmiş mallara katılma] }, { title: Seçimlik rejimler, items: [Mal ayrılığı, Paylaşmalı mal ayrılığı, Mal ortaklığı] }], highlight: [Yasal rejim] }
  - id: q4eur6r8
    front: Anlaşmalı boşanma için evliliğin en az ne kadar sürmüş olması gerekir?
    back: Bir yıl
    explanation: Hâkim ayrıca eşleri bizzat dinler ve mali sonuçlarla çocuklara ilişkin düzenlemeyi inceler.
    trueStatement: Anlaşmalı boşanma için evlilik en az bir yıl sürmüş olmalıdır.
    falseStatement: Anlaşmalı boşanma için evlilik en az üç yıl sürmüş olmalıdır.
    source: TMK m. 166
    visual: { kind: steps, steps: [Evlilik en az 1 yıl sürmüştür, Eşler birlikte başvurur, Hâkim eşleri dinler, Boşanmaya karar verilir], highlight: [Evlilik en az 1 yıl sürmüştür] }
  - id: homnk6ci
    front: Medeni Kanun’daki genel boşanma sebebi hangisidir?
    back: Evlilik birliğinin temelinden sarsılması
    explanation: Halk arasında şiddetli geçimsizlik denir; belirli bir olaya bağlanmadığı için geneldir.
    trueStatement: Evlilik birliğinin sarsılması genel boşanma sebebidir.
    falseStatement: Eşin ortak konutu terk etmesi genel boşanma sebebidir.
    source: TMK m. 161-166
    visual: { kind: comparison, columns: [{ title: Genel sebep, items: [Evlilik birliğinin sarsılması] }, { title: Bazı özel sebepler, items: [Zina, Hayata kast, Terk, Akıl hastalığı] }], highlight: [Genel sebep] }
  - id: uef4r11s
    front: Evli olmayan birinin tek başına evlat edinebilmesi için kaç yaşını doldurması gerekir?
    back: Otuz
    explanation: Ayrıca küçüğe bir yıl bakmış olması ve ondan en az on sekiz yaş büyük olması aranır.
    trueStatement: Bekâr biri en erken otuz yaşını doldurunca evlat edinebilir.
    falseStatement: Bekâr biri en erken kırk yaşını doldurunca evlat edinebilir.
    source: TMK m. 305, 307, 308
    visual: { kind: table, headers: [Koşul, En az], rows: [[Evlat edinenin yaşı, "30"], [Yaş farkı, "18"], [Bakım süresi, 1 yıl]], highlight: [Evlat edinenin yaşı] }
  - id: mix5dali
    front: Ana ve babası ölen küçüğü sürekli olarak temsil etmesi için mahkemece atanan kişiye ne denir?
    back: Vasi
    explanation: Velayet yalnızca ana ve babaya aittir; dede ya da amca ancak atamayla temsilci olur.
    trueStatement: Velayet altında bulunmayan küçüğe vasi atanır.
    falseStatement: Velayet altında bulunmayan küçüğe yasal danışman atanır.
    source: TMK m. 403, 404
    visual: { shared: representatives, highlight: [Vasi] }
  - id: v9t3hkha
    front: Vesayet makamınca yalnızca belirli bir işi görmek ya da bir mal varlığını yönetmek için atanan kişiye ne denir?
    back: Kayyım
    explanation: Bu atama kişinin fiil ehliyetini etkilemez; küçükle velisinin çıkarı çatışınca da yapılır.
    trueStatement: Belirli bir işi görmek üzere atanan kişi kayyımdır.
    falseStatement: Belirli bir işi görmek üzere atanan kişi velidir.
    source: TMK m. 403, 426, 458
    visual: { shared: representatives, highlight: [Kayyım] }
  - id: wucheeds
    front: Ölenin birinci derece (birinci zümre) yasal mirasçıları kimlerdir?
    back: Altsoyu (çocukları, torunları)
    explanation: Önceki zümrede mirasçı varsa sonraki zümre pay alamaz; çocuklar eşit pay alır.
    trueStatement: Mirasta birinci zümreyi ölenin altsoyu oluşturur.
    falseStatement: Mirasta birinci zümreyi ölenin ana ve babası oluşturur.
    source: TMK m. 495-497
    visual: { kind: table, headers: [Zümre, Mirasçılar], rows: [[Birinci, Altsoy], [İkinci, "Ana, baba ve onların altsoyu"], [Üçüncü, "Büyük ana, büyük baba ve altsoyları"]], highlight: [Birinci] }
  - id: fpay5tye
    front: Ölenin çocuklarıyla birlikte mirasçı olan sağ kalan eşin yasal miras payı nedir?
    back: Dörtte bir
    explanation: Çocuk sayısı eşin payını değiştirmez; kalan kısım çocuklar arasında eşit bölünür.
    trueStatement: Eş, çocuklarla birlikte mirasçı olursa mirasın dörtte birini alır.
    falseStatement: Eş, çocuklarla birlikte mirasçı olursa mirasın yarısını alır.
    source: TMK m. 499
    visual: { shared: spouse-share, highlight: [Altsoy] }
  - id: csljj2l4
    front: Çocuksuz ölen birinin eşi, ölenin ana ve babasıyla birlikte mirasçı olursa mirasın ne kadarını alır?
    back: Yarısını
    explanation: Birlikte mirasçı olduğu zümre uzaklaştıkça eşin payı büyür.
    trueStatement: Ölenin ana ve babasıyla birlikte mirasçı olan eşin payı mirasın yarısıdır.
    falseStatement: Ölenin ana ve babasıyla birlikte mirasçı olan eşin payı mirasın dörtte üçüdür.
    source: TMK m. 499
    visual: { shared: spouse-share, highlight: [Ana ve baba zümresi] }
  - id: bgegrzoy
    front: Ölenin eşi, çocuğu, annesi ve kardeşinden hangisi saklı paylı mirasçılar arasında sayılmaz?
    back: Kardeşi
    explanation: Bu yakının saklı payı 2007’de kaldırıldı; yasal mirasçı olabilmesi ise sürüyor.
    trueStatement: Ölenin kardeşinin saklı payı yoktur.
    falseStatement: Ölenin sağ kalan eşinin saklı payı yoktur.
    source: TMK m. 505, 506
    visual: { kind: comparison, columns: [{ title: Saklı payı var, items: [Altsoy, Ana ve baba, Eş] }, { title: Saklı payı yok, items: [Kardeş, Büyük ana ve büyük baba] }], highlight: [Saklı payı yok] }
  - id: rgio1ckn
    front: Ayırt etme gücü olan biri vasiyetname yapabilmek için kaç yaşını doldurmuş olmalıdır?
    back: On beş
    explanation: Vasiyet için erginlik aranmaz; miras sözleşmesi için ise ergin olmak gerekir.
    trueStatement: Vasiyetname yapmak için alt sınır on beş yaşını doldurmaktır.
    falseStatement: Vasiyetname yapmak için alt sınır on sekiz yaşını doldurmaktır.
    source: TMK m. 502, 503
    visual: { kind: comparison, columns: [{ title: Vasiyetname, items: [Ayırt etme gücü, 15 yaşını doldurma] }, { title: Miras sözleşmesi, items: [Ayırt etme gücü, Erginlik, Kısıtlı olmama] }], highlight: [Vasiyetname] }
  - id: iszakkcx
    front: Yasal mirasçı, ölümü öğrendikten sonra mirası ne kadar süre içinde reddedebilir?
    back: Üç ay
    explanation: Miras borçlarıyla birlikte geçer; süresinde reddetmeyen onu kayıtsız şartsız kazanmış olur.
    trueStatement: Mirası reddetme süresi üç aydır.
    falseStatement: Mirası reddetme süresi bir yıldır.
    source: TMK m. 606, 609, 610
    visual: { kind: steps, steps: [Mirasçı ölümü öğrenir, 3 ay içinde sulh mahkemesine bildirir, Miras reddedilmiş olur], highlight: [3 ay içinde sulh mahkemesine bildirir] }
  - id: kfhi9y40
    front: Hiç mirasçı bırakmadan ölen kişinin mirası kime geçer?
    back: Devlete
    explanation: İlk üç zümrede kimse, sağ kalan eş ya da atanmış mirasçı yoksa son yasal mirasçı devreye girer.
    trueStatement: Mirasçı bırakmadan ölenin mirası devlete geçer.
    falseStatement: Mirasçı bırakmadan ölenin mirası belediyeye geçer.
    source: TMK m. 501
    visual: { kind: steps, steps: [Üç zümrede de mirasçı yok, Eş ve atanmış mirasçı yok, Miras devlete geçer], highlight: [Miras devlete geçer] }
  - id: hizlqc7t
    front: Ölen kişinin mirasçılarına geçen mal, hak ve borçlarının tümüne ne denir?
    back: Tereke
    explanation: Mirasçılar bunu ölümle birlikte bir bütün olarak, kendiliğinden kazanır.
    trueStatement: Ölenin bıraktığı mal, hak ve borçların tümü terekedir.
    falseStatement: Ölenin bıraktığı mal, hak ve borçların tümü saklı paydır.
    source: TMK m. 599, 640
    visual: { kind: table, headers: [Terim, Anlamı], rows: [[Muris, Miras bırakan], [Vâris, Mirasçı], [Tereke, Bırakılan mal varlığı]], highlight: [Tereke] }
  - id: kegehwy2
    front: Kanunun açıkça suç saymadığı bir fiil için kimseye ceza verilememesi hangi ilkedir?
    back: Suçta ve cezada kanunilik
    explanation: Bu yüzden yönetmelikle suç konamaz ve suç içeren hükümlerde kıyas yapılamaz.
    trueStatement: Suç ve ceza yalnızca kanunla konulabilir.
    falseStatement: Suç ve ceza yönetmelikle de konulabilir.
    source: TCK m. 2
    visual: { kind: hierarchy, root: Kanunilik ilkesi, children: [{ label: Kıyas yasağı }, { label: İdari işlemle suç konamaz }, { label: Aleyhe kanun geçmişe yürümez }], highlight: [Kanunilik ilkesi] }
  - id: l04cb1dk
    front: Suçun işlendiği zamanki kanun ile sonradan yürürlüğe giren kanun farklıysa hangisi uygulanır?
    back: Failin lehine olan
    explanation: Cezayı hafifleten yeni kanun geçmişe uygulanır; ağırlaştıran ise uygulanmaz.
    trueStatement: Suçtan sonra ceza kanunu değişirse failin lehine olan uygulanır.
    falseStatement: Suçtan sonra ceza kanunu değişirse her durumda yenisi uygulanır.
    source: TCK m. 7
    visual: { kind: table, headers: [Yeni kanun, Uygulanan], rows: [[Cezayı azaltıyor, Yeni kanun], [Cezayı artırıyor, Eski kanun], [Fiili suç olmaktan çıkarıyor, Ceza verilmez]] }
  - id: hhf8gjqz
    front: Fiili işlediği sırada kaç yaşını doldurmamış çocukların hiçbir durumda ceza sorumluluğu yoktur?
    back: On iki
    explanation: Bu çocuklar kovuşturulamaz; yalnızca çocuklara özgü güvenlik tedbirleri uygulanabilir.
    trueStatement: On iki yaşını doldurmamış çocuğun hiçbir durumda ceza sorumluluğu yoktur.
    falseStatement: On beş yaşını doldurmamış çocuğun hiçbir durumda ceza sorumluluğu yoktur.
    source: TCK m. 31
    visual: { kind: table, headers: [Yaş, Ceza sorumluluğu], rows: [[12’yi doldurmamış, Yok], [12–15 arası, Algılama ve yönlendirme yeteneğine bağlı], [15–18 arası, Var; ceza kural olarak indirilir]], highlight: [12’yi doldurmamış] }
  - id: s3yfq1qh
    front: Suçun kanuni tanımındaki unsurların bilerek ve istenerek gerçekleştirilmesine ne denir?
    back: Kast
    explanation: Suçun oluşması kural olarak buna bağlıdır; taksirli fiil yalnızca kanun açıkça belirtmişse cezalandırılır.
    trueStatement: Suçun bilerek ve isteyerek işlenmesi kasttır.
    falseStatement: Suçun bilerek ve isteyerek işlenmesi taksirdir.
    source: TCK m. 21, 22
    visual: { shared: fault, highlight: [Doğrudan kast] }
  - id: q700y83e
    front: Kaza olabileceğini öngördüğü hâlde ustalığına güvenip hız yapan ve istemeden birini yaralayan sürücünün kusur türü nedir?
    back: Bilinçli taksir
    explanation: Sonuç öngörülmüş ama istenmemiştir; fail “olursa olsun” deseydi olası kast olurdu.
    trueStatement: Öngörülen ama gerçekleşmeyeceğine güvenilen sonuçta bilinçli taksir vardır.
    falseStatement: Öngörülen ama gerçekleşmeyeceğine güvenilen sonuçta doğrudan kast vardır.
    source: TCK m. 22
    visual: { shared: fault, highlight: [Bilinçli taksir] }
  - id: gplr5sx7
    front: Türk Ceza Kanunu’na göre suç karşılığında uygulanan iki ceza türü hangileridir?
    back: Hapis ve adli para cezası
    explanation: Müsadere ve hak yoksunluğu ise ceza değil, güvenlik tedbiri olarak düzenlenmiştir.
    trueStatement: Türk Ceza Kanunu’ndaki cezalar hapis ve adli para cezasıdır.
    falseStatement: Türk Ceza Kanunu’ndaki cezalar hapis ve idari para cezasıdır.
    source: TCK m. 45
    visual: { kind: comparison, columns: [{ title: Cezalar, items: [Hapis, Adli para cezası] }, { title: Güvenlik tedbirleri, items: [Hak yoksunluğu, Müsadere, Sınır dışı edilme] }], highlight: [Cezalar] }
  - id: d6nyooee
    front: Failin icrasına başladığı suçu elinde olmayan nedenlerle tamamlayamamasına ne denir?
    back: Teşebbüs
    explanation: Ceza indirilerek verilir; fail kendi isteğiyle bırakırsa gönüllü vazgeçme söz konusudur.
    trueStatement: Suçun elde olmayan nedenle yarım kalması teşebbüstür.
    falseStatement: Suçun elde olmayan nedenle yarım kalması gönüllü vazgeçmedir.
    source: TCK m. 35, 36
    visual: { kind: comparison, columns: [{ title: Teşebbüs, items: [Dış engel yüzünden yarım kalır, Ceza indirilir] }, { title: Gönüllü vazgeçme, items: [Fail kendisi bırakır, Teşebbüsten ceza verilmez] }], highlight: [Teşebbüs] }
  - id: ocllnbtv
    front: Aklında suç işlemek olmayan birine suç işleme kararı verdiren kişiye ne denir?
    back: Azmettiren
    explanation: İşlenen suçun cezasıyla cezalandırılır; var olan kararı güçlendiren ise yardım eden sayılır.
    trueStatement: Başkasına suç işleme kararı verdiren kişi azmettirendir.
    falseStatement: Başkasına suç işleme kararı verdiren kişi yardım edendir.
    source: TCK m. 38, 39
    visual: { shared: participation, highlight: [Azmettiren] }
  - id: jrtncmhg
    front: Haksız bir fiilin yarattığı öfke ya da şiddetli üzüntünün etkisiyle suç işleyene hangi indirim nedeni uygulanır?
    back: Haksız tahrik
    explanation: Fiil suç olmaktan çıkmaz; yalnızca failin kusuru azaldığı için cezası düşer.
    trueStatement: Haksız tahrik cezayı azaltan bir nedendir.
    falseStatement: Haksız tahrik fiili hukuka uygun kılan bir nedendir.
    source: TCK m. 29
    visual: { kind: comparison, columns: [{ title: Haksız tahrik, items: [Fiil suçtur, Ceza indirilir] }, { title: Meşru savunma, items: [Fiil hukuka uygundur, Ceza verilmez] }], highlight: [Haksız tahrik] }
  - id: epjcsutl
    front: Kanunun, karşılığında idari yaptırım uygulanmasını öngördüğü haksızlığa ne denir?
    back: Kabahat
    explanation: Gürültü yapmak ve çevreyi kirletmek örnektir; karşılığında hapis cezası verilmez.
    trueStatement: Kabahatin karşılığı idari para cezası ya da idari tedbirdir.
    falseStatement: Kabahatin karşılığı hapis ya da adli para cezasıdır.
    source: 5326 s. K. m. 2, 16
    visual: { kind: comparison, columns: [{ title: Suç, items: [Hapis, Adli para cezası] }, { title: Kabahat, items: [İdari para cezası, İdari tedbir] }], highlight: [Kabahat] }
  - id: xzoytq4r
    front: Kamu davasını düşüren ve verilmiş cezaları bütün sonuçlarıyla ortadan kaldıran af türü hangisidir?
    back: Genel af
    explanation: Özel af yalnızca cezanın çektirilmesini etkiler; hak yoksunlukları sürer.
    trueStatement: Genel af, cezayı bütün sonuçlarıyla ortadan kaldırır.
    falseStatement: Özel af, cezayı bütün sonuçlarıyla ortadan kaldırır.
    source: TCK m. 65
    visual: { kind: comparison, columns: [{ title: Genel af, items: [Kamu davası düşer, Bütün sonuçlar kalkar] }, { title: Özel af, items: [İnfaz kalkar ya da hafifler, Hak yoksunlukları sürer] }], highlight: [Genel af] }
  - id: wfokzz3s
    front: Şikâyete bağlı suçlarda, fiil ve fail öğrenildikten sonra şikâyet süresi ne kadardır?
    back: Altı ay
    explanation: Süre geçerse soruşturma ve kovuşturma yapılamaz.
    trueStatement: Şikâyete bağlı suçlarda şikâyet süresi altı aydır.
    falseStatement: Şikâyete bağlı suçlarda şikâyet süresi altmış gündür.
    source: TCK m. 73
    visual: { kind: steps, steps: [Fiil ve fail öğrenilir, 6 ay içinde şikâyet edilir, Soruşturma yapılır], highlight: [6 ay içinde şikâyet edilir] }
  - id: xxwmztlb
    front: Türk Ceza Kanunu’nda “kısa süreli” sayılan hapis cezasının üst sınırı nedir?
    back: Bir yıl
    explanation: Bu cezalar adli para cezası gibi seçenek yaptırımlara çevrilebilir.
    trueStatement: Kısa süreli hapis cezasının üst sınırı bir yıldır.
    falseStatement: Kısa süreli hapis cezasının üst sınırı üç yıldır.
    source: TCK m. 49, 50
    visual: { kind: table, headers: [Hapis cezası, Süresi], rows: [[Kısa süreli, 1 yıl ya da daha az], [Süreli, Kural olarak 1 ay ile 20 yıl arası], [Müebbet, Ömür boyu]], highlight: [Kısa süreli] }
  - id: r7o5k37z
    front: Suçta kullanılan eşyanın mülkiyetinin mahkeme kararıyla devlete geçirilmesine ne denir?
    back: Müsadere (zor alım)
    explanation: Bir güvenlik tedbiridir; kamulaştırmadan farklı olarak sahibine bedel ödenmez.
    trueStatement: Suçta kullanılan eşyanın devlete geçirilmesi müsaderedir.
    falseStatement: Suçta kullanılan eşyanın devlete geçirilmesi kamulaştırmadır.
    source: TCK m. 54
    visual: { kind: steps, steps: [Eşya kasıtlı suçta kullanılır, Mahkeme müsadereye karar verir, Mülkiyet bedelsiz devlete geçer], highlight: [Mahkeme müsadereye karar verir] }
  - id: lzs65cmr
    front: Görevi gereği kendisine teslim edilen parayı kendi mal varlığına geçiren kamu görevlisi hangi suçu işler?
    back: Zimmet
    explanation: Mal zaten görevlinin elindedir; rüşvette anlaşma, irtikâpta ise zorlama ya da kandırma vardır.
    trueStatement: Görevi gereği elindeki parayı mal edinen memur zimmet suçunu işler.
    falseStatement: Görevi gereği elindeki parayı mal edinen memur irtikâp suçunu işler.
    source: TCK m. 247, 250, 252
    visual: { kind: table, headers: [Suç, Kamu görevlisi], rows: [[Zimmet, Elindeki malı kendine geçirir], [İrtikâp, Nüfuzuyla kişiyi çıkar sağlamaya zorlar], [Rüşvet, Çıkar karşılığında kişiyle anlaşır]], highlight: [Zimmet] }
  - id: bskccev7
    front: Önceki mahkûmiyeti kesinleştikten sonra kişinin yeni bir suç işlemesine ne denir?
    back: Tekerrür
    explanation: Koşulları varsa yeni ceza, mükerrirlere özgü infaz rejimine göre çektirilir.
    trueStatement: Kesinleşmiş mahkûmiyetten sonra yeniden suç işlemek tekerrürdür.
    falseStatement: Kesinleşmiş mahkûmiyetten sonra yeniden suç işlemek iştiraktir.
    source: TCK m. 58
    visual: { kind: steps, steps: [İlk suç işlenir, Mahkûmiyet kesinleşir, Yeni bir suç işlenir], highlight: [Yeni bir suç işlenir] }
  - id: aaebdr0a
    front: Haklı bir sebeple adını değiştirmek isteyen kişi, Medeni Kanun’a göre bunu kimden ister?
    back: Hâkimden (mahkemeden)
    explanation: Değişiklik nüfus siciline kaydedilir; kişinin medeni hâli ve soybağı bundan etkilenmez.
    trueStatement: Medeni Kanun’a göre adın değiştirilmesi hâkimden istenir.
    falseStatement: Medeni Kanun’a göre adın değiştirilmesi noterden istenir.
    source: TMK m. 27
    visual: { kind: steps, steps: [Haklı bir sebep vardır, Hâkim değişikliğe karar verir, Nüfus siciline kaydedilir], highlight: [Hâkim değişikliğe karar verir] }
