title: İslamiyet Öncesi Türkler
icon: bow-and-arrow
levels: [P3, P93, P94]
sortIndex: 10
sharedVisuals:
  government:
    kind: table
    headers: [Kavram, Anlamı]
    rows:
      - [Kut, Tanrı’nın verdiği yönetme yetkisi]
      - [Töre, Yazısız hukuk kuralları]
      - [Kurultay, Devlet işlerinin görüşüldüğü meclis]
      - [Toygun, Meclis üyesi]
      - [Hatun, Kağanın yönetime katılan eşi]
      - [Tigin, Kağanın oğlu]
      - [Yabgu, Batı kanadının yöneticisi]
  officials:
    kind: table
    headers: [Görevli, Görevi]
    rows:
      - [Aygucı, Hükûmet başkanı]
      - [Bitikçi, Yazışmaları yürütür]
      - [Tamgacı, Mührü taşır]
      - [Tudun, Vergi ve denetim işlerine bakar]
      - [Yargan, Davalara bakar]
      - [Otacı, Hastaları tedavi eder]
  society:
    kind: table
    headers: [Birim, Karşılığı]
    rows:
      - [Oguş, Aile]
      - [Urug, Aileler birliği]
      - [Boy, Uruglar birliği]
      - [Budun, Boylar birliği]
      - [İl, Devlet]
  beliefs:
    kind: table
    headers: [Kavram, Anlamı]
    rows:
      - [Kam, Ayinleri yöneten din adamı]
      - [Yuğ, Cenaze töreni]
      - [Kurgan, Mezar]
      - [Balbal, Öldürülen düşmanı simgeleyen taş]
      - [Uçmağ, Cennet]
      - [Tamu, Cehennem]
  epics:
    kind: table
    headers: [Destan, Ait olduğu topluluk]
    rows:
      - [Alp Er Tunga, Sakalar (İskitler)]
      - [Oğuz Kağan, Asya Hunları]
      - [Ergenekon, Göktürkler]
      - [Göç, Uygurlar]
      - [Manas, Kırgızlar]
  huns:
    kind: timeline
    events:
      - { date: MÖ 220 dolayı, label: Teoman Asya Hunlarının başında }
      - { date: MÖ 209, label: Mete Han tahta çıkar }
      - { date: MÖ I. yüzyıl, label: Ho-han-yeh ile Çi-çi ayrılır }
      - { date: 375, label: Kavimler Göçü başlar }
      - { date: 434, label: Margus Antlaşması }
      - { date: 447, label: Anatolius Antlaşması }
      - { date: 451, label: Attila’nın Galya Seferi }
  khaganates:
    kind: timeline
    events:
      - { date: 552, label: Bumin Kağan Göktürk Devleti’ni kurar }
      - { date: 553-572, label: Mukan Kağan dönemi }
      - { date: 630, label: Doğu Göktürkler Çin egemenliğine girer }
      - { date: 639, label: Kürşad Ayaklanması }
      - { date: 682, label: II. Göktürk Devleti kurulur }
      - { date: 744, label: Uygur Devleti kurulur }
      - { date: 759, label: Bögü Kağan tahta çıkar }
      - { date: 840, label: Kırgızlar Uygur Devleti’ni yıkar }
  inscriptions:
    kind: table
    headers: [Yazıt, Kimin adına]
    rows:
      - [Tonyukuk Yazıtı, Devletin ünlü veziri]
      - [Kül Tigin Yazıtı, Kağanın ordu komutanı olan kardeşi]
      - [Bilge Kağan Yazıtı, 716-734 arasındaki hükümdar]
  westernTribes:
    kind: table
    headers: [Topluluk, Ayırt edici özelliği]
    rows:
      - [Hazarlar, Yöneticileri Museviliği benimsedi]
      - [Avarlar, 626’da İstanbul’u kuşattı]
      - [Tuna Bulgarları, Ortodoks olup Slavlaştı]
      - [İtil Bulgarları, X. yüzyılda Müslüman oldu]
      - [Peçenekler, Malazgirt’te Selçuklu tarafına geçti]
      - [Kıpçaklar, İgor Destanı’na konu oldu]
      - [Macarlar, Katolikliği benimsedi]
  easternTribes:
    kind: table
    headers: [Topluluk, Ayırt edici özelliği]
    rows:
      - [Karluklar, Talas’ta Abbasileri destekledi]
      - [Türgişler, Emevilerin doğuya ilerleyişini engelledi]
      - [Oğuzlar, Selçuklu ve Osmanlı’yı kurdu]
      - [Sibirler, Sibirya’ya adını verdi]
      - [İskitler, Bozkırın kuyumcuları diye anıldı]
  literature:
    kind: table
    headers: [Tür, İçeriği]
    rows:
      - [Sagu, Ölenin ardından söylenen ağıt]
      - [Koşuk, "Aşk, doğa ve yiğitlik şiiri"]
      - [Sav, Atasözü]
      - [Destan, Toplumu etkileyen olayların uzun anlatısı]
  steppeLife:
    kind: hierarchy
    root: Konargöçer yaşamın sonuçları
    children:
      - { label: Ekonomi, detail: Temel geçim kaynağı hayvancılık }
      - { label: Hukuk, detail: Hapis cezaları kısa süreli }
      - { label: Sanat, detail: Taşınabilir eşyada hayvan üslubu }
      - { label: Ordu, detail: Halkın tamamı savaşa hazır }
cards:
  - id: qfnueqb3
    front: Eski Türklerde devleti yönetme yetkisinin Tanrı tarafından verildiği inancına ne denir?
    back: Kut
    explanation: Bu yetkinin kan yoluyla geçtiğine inanıldığı için hanedanın bütün erkekleri tahtta hak sahibi sayılırdı.
    trueStatement: Eski Türklerde Tanrı’nın verdiği yönetme yetkisine kut denirdi.
    falseStatement: Eski Türklerde Tanrı’nın verdiği yönetme yetkisine yuğ denirdi.
    visual: { shared: government, highlight: [Kut] }
  - id: n8g9sfne
    front: Eski Türklerde kağanın da uymak zorunda olduğu yazısız hukuk kurallarına ne denir?
    back: Töre
    explanation: Gelenekler, kurultay kararları ve kağan buyruklarıyla oluşur; hükümdarın yetkisini sınırlardı.
    trueStatement: Eski Türklerde yazısız hukuk kurallarına töre denirdi.
    falseStatement: Eski Türklerde yazısız hukuk kurallarına toygun denirdi.
    visual: { shared: government, highlight: [Töre] }
  - id: zycjvmi2
    front: Eski Türklerde savaş, barış ve kağan seçimi gibi konuların görüşüldüğü meclisin adı nedir?
    back: Kurultay (toy)
    explanation: Boy beyleri, hatun ve ileri gelenler katılırdı; üyelerine toygun denirdi.
    trueStatement: Eski Türklerde devlet işleri kurultay adlı mecliste görüşülürdü.
    falseStatement: Eski Türklerde devlet işleri kurgan adlı mecliste görüşülürdü.
    visual: { shared: government, highlight: [Kurultay] }
  - id: yk0niqbz
    front: “Ülke hanedanın ortak malıdır” anlayışının Türk devletlerinde yol açtığı temel sorun nedir?
    back: Taht kavgaları ve bölünme
    explanation: Kesin bir veraset kuralının olmaması merkezî otoriteyi zayıflatıp devletlerin ömrünü kısalttı.
    trueStatement: Ülkenin hanedanın ortak malı sayılması taht kavgalarını artırdı.
    falseStatement: Ülkenin hanedanın ortak malı sayılması merkezî otoriteyi güçlendirdi.
    visual: { kind: steps, steps: [Kut kan yoluyla geçer, Hanedanın her erkeği tahta aday olur, Taht kavgası çıkar, Devlet bölünür], highlight: [Taht kavgası çıkar] }
  - id: l6943l0u
    front: Eski Türklerde ülkenin doğu ve batı kanatlarına ayrılarak yönetilmesine ne ad verilir?
    back: İkili teşkilat
    explanation: Geniş toprakların yönetimini kolaylaştırdı; ancak bölünmeye de zemin hazırladı.
    trueStatement: İkili teşkilatta asıl hükümdar ülkenin doğusunda otururdu.
    falseStatement: İkili teşkilatta asıl hükümdar ülkenin batısında otururdu.
    visual: { kind: comparison, caption: İkili teşkilat, columns: [{ title: Batı kanadı, items: [Hanedan üyesi yönetir, Merkeze bağlıdır] }, { title: Doğu kanadı, items: [Kağan yönetir, Kutsal ve üstün sayılır] }] }
  - id: m127wq1t
    front: Orta Asya’da kurulduğu bilinen ilk teşkilatlı Türk devleti hangisidir?
    back: Asya Hun Devleti
    explanation: Merkezi Ötüken’dir; hakkındaki bilgiler büyük ölçüde Çin yıllıklarından gelir.
    trueStatement: Bilinen ilk teşkilatlı Türk devleti Asya Hun Devleti’dir.
    falseStatement: Bilinen ilk teşkilatlı Türk devleti Uygur Devleti’dir.
    visual: { kind: timeline, events: [{ date: MÖ III. yüzyıl, label: Asya Hun Devleti }, { date: 552, label: Göktürk Devleti }, { date: 744, label: Uygur Devleti }], highlight: [Asya Hun Devleti] }
  - id: us6q7it1
    front: Orduyu onlu sisteme göre düzenleyen Türk hükümdarı kimdir?
    back: Mete Han
    explanation: Tahta çıktığı MÖ 209 yılı Türk Kara Kuvvetlerinin kuruluş tarihi kabul edilir.
    trueStatement: Orduda onlu sistemi Mete Han kurdu.
    falseStatement: Orduda onlu sistemi Bumin Kağan kurdu.
    visual: { shared: huns, highlight: [Mete Han tahta çıkar] }
  - id: n1rbfxl9
    front: Türk adını resmî devlet adı olarak kullanan ilk devlet hangisidir?
    back: Göktürkler (Kök Türkler)
    explanation: 552’de Ötüken merkezli kurulan bu devletle Türk adı siyasi bir anlam kazandı.
    trueStatement: Türk adını devlet adı olarak ilk kez Göktürkler kullandı.
    falseStatement: Türk adını devlet adı olarak ilk kez Asya Hunları kullandı.
    visual: { shared: khaganates, highlight: [Bumin Kağan Göktürk Devleti’ni kurar] }
  - id: t4z4w9k5
    front: Yerleşik yaşama geçen ilk Türk devleti olarak hangisi kabul edilir?
    back: Uygurlar
    explanation: Şehirler, saraylar ve tapınaklar kurdular; tarım ve ticarette ilerlediler.
    trueStatement: Yerleşik yaşama geçen ilk Türk devleti Uygurlar kabul edilir.
    falseStatement: Yerleşik yaşama geçen ilk Türk devleti Avrupa Hunları kabul edilir.
    visual: { kind: comparison, columns: [{ title: Hunlar ve Göktürkler, items: [Konargöçer yaşam, Çadır, Hayvancılık] }, { title: Uygurlar, items: [Yerleşik yaşam, Saray ve tapınak, Tarım ve ticaret] }], highlight: [Uygurlar] }
  - id: oagi5moq
    front: Et yemeyi ve savaşmayı hoş görmediği için Uygurların savaşçılığını zayıflattığı kabul edilen din hangisidir?
    back: Maniheizm
    explanation: Bu din yerleşik yaşamı, mimariyi ve yazılı kültürü ise geliştirdi.
    trueStatement: Maniheizm’in Uygurların savaşçılığını zayıflattığı kabul edilir.
    falseStatement: Museviliğin Uygurların savaşçılığını zayıflattığı kabul edilir.
    visual: { kind: comparison, caption: Maniheizm’in Uygurlara etkisi, columns: [{ title: Gelişenler, items: [Şehir hayatı, Tarım, Resim ve mimari] }, { title: Gerileyenler, items: [Savaşçılık, Bozkır gelenekleri] }], highlight: [Gerileyenler] }
  - id: lhb33m85
    front: Orhun Yazıtları hangi Türk devleti döneminde dikildi?
    back: II. Göktürk (Kutluk) Devleti
    explanation: VIII. yüzyılda dikilen yazıtlarda yöneticiler millete hesap verir ve Çin’e karşı uyarıda bulunur.
    trueStatement: Orhun Yazıtları II. Göktürk Devleti döneminde dikildi.
    falseStatement: Orhun Yazıtları Asya Hun Devleti döneminde dikildi.
    visual: { kind: timeline, events: [{ date: 682, label: II. Göktürk Devleti kurulur }, { date: 732, label: Kül Tigin Yazıtı }, { date: 735, label: Bilge Kağan Yazıtı }], highlight: [II. Göktürk Devleti kurulur] }
  - id: af9bft5r
    front: Yönetici kesimi Museviliği benimseyen Türk devleti hangisidir?
    back: Hazarlar
    explanation: Ülkelerinde farklı dinler bir arada yaşadı; mahkemelerde her inancın kendi yargıcı bulunurdu.
    trueStatement: Hazarların yönetici kesimi Museviliği benimsedi.
    falseStatement: Avarların yönetici kesimi Museviliği benimsedi.
    visual: { shared: westernTribes, highlight: [Hazarlar] }
  - id: ach10czt
    front: 626’da Sasanilerle birlikte İstanbul’u kuşatan Türk topluluğu hangisidir?
    back: Avarlar
    explanation: Orta Avrupa’da devlet kuran bu topluluk, İstanbul’u kuşatan ilk Türkler olarak bilinir.
    trueStatement: Avarlar 626’da Sasanilerle birlikte İstanbul’u kuşattı.
    falseStatement: Peçenekler 626’da Sasanilerle birlikte İstanbul’u kuşattı.
    visual: { shared: westernTribes, highlight: [Avarlar] }
  - id: kmjdvur5
    front: Hunların batıya ilerlemesiyle 375’te başlayan ve Avrupa’nın etnik yapısını değiştiren olay nedir?
    back: Kavimler Göçü
    explanation: Yerinden oynayan Germen toplulukları Roma topraklarına girdi; bugünkü Avrupa milletlerinin temeli atıldı.
    trueStatement: Kavimler Göçü Hunların batıya ilerlemesiyle başladı.
    falseStatement: Kavimler Göçü Uygurların batıya ilerlemesiyle başladı.
    visual: { kind: steps, steps: [Hunlar İtil’in batısına geçer, Germen kavimleri batıya kayar, Roma 395’te ikiye ayrılır, Batı Roma 476’da yıkılır], highlight: [Germen kavimleri batıya kayar] }
  - id: nh5xt6fs
    front: Eski Türklerde mezar başına dikilen ve ölenin öldürdüğü düşmanları simgeleyen taşlara ne denir?
    back: Balbal
    explanation: Bu düşmanların öbür dünyada ölene hizmet edeceğine inanılırdı; ahiret inancının kanıtıdır.
    trueStatement: Öldürülen düşmanları simgeleyen mezar taşlarına balbal denirdi.
    falseStatement: Öldürülen düşmanları simgeleyen mezar taşlarına tamu denirdi.
    visual: { shared: beliefs, highlight: [Balbal] }
  - id: syyspnr4
    front: Eski Türklerde ölünün atı ve eşyalarıyla birlikte gömüldüğü mezarlara ne denir?
    back: Kurgan
    explanation: Pazırık ve Esik buluntuları, bozkır sanatını bu mezarlar sayesinde tanımamızı sağlar.
    trueStatement: Eski Türklerde oda biçimli mezarlara kurgan denirdi.
    falseStatement: Eski Türklerde oda biçimli mezarlara örgin denirdi.
    visual: { shared: beliefs, highlight: [Kurgan] }
  - id: jnj7sayy
    front: Eski Türklerde cenaze törenine ne ad verilirdi?
    back: Yuğ
    explanation: Törende ağıt yakılır, ölenin çadırı çevresinde at koşturulur ve yemek verilirdi.
    trueStatement: Eski Türklerde cenaze törenine yuğ denirdi.
    falseStatement: Eski Türklerde cenaze törenine sığır denirdi.
    visual: { shared: beliefs, highlight: [Yuğ] }
  - id: lrtc3ix8
    front: Eski Türklerin ölülerini değerli eşyalarıyla gömmesi hangi inancın kanıtıdır?
    back: Ölümden sonra yaşam (ahiret) inancı
    explanation: Ölenin atına, silahına ve yiyeceğine öbür dünyada da ihtiyaç duyacağı düşünülürdü.
    trueStatement: Ölülerin eşyalarıyla gömülmesi ahiret inancını gösterir.
    falseStatement: Ölülerin eşyalarıyla gömülmesi yerleşik yaşamı kanıtlar.
    visual: { kind: hierarchy, root: Ahiret inancının kanıtları, children: [{ label: Eşyayla gömme }, { label: Balbal dikme }, { label: Uçmağ ve tamu kavramları }], highlight: [Eşyayla gömme] }
  - id: bctez5n6
    front: İslamiyet öncesi Türk toplumunun en küçük birimi olan aileye ne denirdi?
    back: Oguş
    explanation: Toplum küçükten büyüğe aile, sülale, boy, millet ve devlet biçiminde örgütlenirdi.
    trueStatement: Eski Türklerde aileye oguş denirdi.
    falseStatement: Eski Türklerde aileye budun denirdi.
    visual: { shared: society, highlight: [Oguş] }
  - id: wuzk1c63
    front: Eski Türklerde boyların birleşmesiyle oluşan ve millet anlamına gelen birim nedir?
    back: Budun
    explanation: Bu birimin bağımsız biçimde teşkilatlanmasıyla il, yani devlet ortaya çıkardı.
    trueStatement: Eski Türklerde boylar birliğine budun denirdi.
    falseStatement: Eski Türklerde boylar birliğine urug denirdi.
    visual: { shared: society, highlight: [Budun] }
  - id: dlke537c
    front: Eski Türklerde kağanın, kurultaya katılan ve elçi kabul edebilen eşine hangi ünvan verilirdi?
    back: Hatun (katun)
    explanation: Bu yetkiler, kadının devlet yönetiminde söz sahibi olduğunu gösterir.
    trueStatement: Kağanın kurultaya katılan eşine hatun denirdi.
    falseStatement: Kağanın kurultaya katılan eşine tudun denirdi.
    visual: { shared: government, highlight: [Hatun] }
  - id: czcs6vhf
    front: Eski Türklerde kağanın erkek çocuklarına verilen genel ünvan nedir?
    back: Tigin
    explanation: Selçuklulardaki melik ile Osmanlı’daki şehzadenin karşılığıdır.
    trueStatement: Eski Türklerde kağanın oğullarına tigin denirdi.
    falseStatement: Eski Türklerde kağanın oğullarına kam denirdi.
    visual: { shared: government, highlight: [Tigin] }
  - id: nis4xhoj
    front: Göktürklerde ülkenin batı kanadını yöneten hanedan üyesi hangi ünvanı taşırdı?
    back: Yabgu
    explanation: İç işlerinde serbestti; ancak doğudaki kağanın üstünlüğünü tanırdı.
    trueStatement: Göktürklerde batı kanadının yöneticisine yabgu denirdi.
    falseStatement: Göktürklerde batı kanadının yöneticisine bitikçi denirdi.
    visual: { shared: government, highlight: [Yabgu] }
  - id: i9hro9sk
    front: Eski Türklerde hükûmetin başında bulunan, vezir konumundaki görevli kimdir?
    back: Aygucı
    explanation: Hükûmete ayukı, bakanlara buyruk denirdi; Tonyukuk bu görevin en ünlü temsilcisidir.
    trueStatement: Eski Türklerde hükûmet başkanına aygucı denirdi.
    falseStatement: Eski Türklerde hükûmet başkanına otacı denirdi.
    visual: { shared: officials, highlight: [Aygucı] }
  - id: hb7s625d
    front: Eski Türk devletlerinde yazışmaları yürüten kâtibe ne denirdi?
    back: Bitikçi
    explanation: Eski Türkçede “bitig” yazı ve belge demektir; ünvan buradan gelir.
    trueStatement: Eski Türklerde kâtiplere bitikçi denirdi.
    falseStatement: Eski Türklerde kâtiplere yargan denirdi.
    visual: { shared: officials, highlight: [Bitikçi] }
  - id: ce7svp6e
    front: Göktürklerde bağlı bölgelerde vergi ve denetim işlerine bakan görevli kimdir?
    back: Tudun
    explanation: Kağanın temsilcisi olarak bağlı toplulukları gözetir, verginin merkeze ulaşmasını sağlardı.
    trueStatement: Göktürklerde vergi ve denetim işlerine tudun bakardı.
    falseStatement: Göktürklerde vergi ve denetim işlerine otacı bakardı.
    visual: { shared: officials, highlight: [Tudun] }
  - id: mcom7fdk
    front: Eski Türklerde töreyi uygulayarak davalara bakan yargıca ne denirdi?
    back: Yargan (yargucu)
    explanation: Devlete karşı işlenen ağır suçlar ise kağanın başkanlık ettiği yüksek mahkemede görülürdü.
    trueStatement: Eski Türklerde davalara bakan görevliye yargan denirdi.
    falseStatement: Eski Türklerde davalara bakan görevliye ağıcı denirdi.
    visual: { shared: officials, highlight: [Yargan] }
  - id: rwpnieea
    front: Türklerin sahte geri çekilme ve çembere almaya dayanan savaş yöntemi nedir?
    back: Turan (hilal) taktiği
    explanation: Kurt kapanı da denir; hızlı atlı okçularla kalabalık orduları yenmeyi sağlardı.
    trueStatement: Turan taktiği sahte geri çekilme ve çembere almaya dayanır.
    falseStatement: Turan taktiği surların ardında savunma yapmaya dayanır.
    visual: { kind: steps, caption: Turan taktiği, steps: [Merkez saldırır, Merkez kaçar gibi çekilir, Kanatlar düşmanı çevirir, Çember kapanır] }
  - id: jlzbqcrk
    front: Eski Türklerde askerliğin ayrı bir meslek sayılmayıp herkesin savaşa hazır olması hangi anlayışla açıklanır?
    back: Ordu-millet anlayışı
    explanation: Bozkırda binicilik ve okçuluk günlük hayatın parçasıydı; sürek avları savaş eğitimi sayılırdı.
    trueStatement: Hun ordusu ordu-millet anlayışına dayanırdı.
    falseStatement: Hun ordusu devşirme sistemine dayanırdı.
    visual: { shared: steppeLife, highlight: [Ordu] }
  - id: phiojr4q
    front: Eski Türklerde uzun süreli hapis cezalarının uygulanmamasının temel nedeni nedir?
    back: Konargöçer yaşam
    explanation: Yaylak ile kışlak arasında yer değiştiren bir toplumun kalıcı hapishanesi olamazdı.
    trueStatement: Eski Türklerde hapis cezaları konargöçerlik nedeniyle kısaydı.
    falseStatement: Eski Türklerde hapis cezaları Maniheizm nedeniyle kısaydı.
    visual: { shared: steppeLife, highlight: [Hukuk] }
  - id: x0c15lsc
    front: Hun ve Göktürk ekonomisinin temel geçim kaynağı nedir?
    back: Hayvancılık
    explanation: Bozkır koşulları at ve koyun yetiştirmeye uygundu; Çin’e hayvan satılır, ipek ve tahıl alınırdı.
    trueStatement: Hun ve Göktürk ekonomisi hayvancılığa dayanırdı.
    falseStatement: Hun ve Göktürk ekonomisi deniz ticaretine dayanırdı.
    visual: { shared: steppeLife, highlight: [Ekonomi] }
  - id: ux3v7z2s
    front: Bozkır sanatında kemer, kılıç ve koşum takımlarını geyik, kartal, pars figürleriyle süsleme tarzına ne denir?
    back: Hayvan üslubu
    explanation: Konargöçerler sanatlarını taşınabilir eşyaya işledi; konularını doğadan aldı.
    trueStatement: Bozkır sanatının belirgin süsleme tarzı hayvan üslubudur.
    falseStatement: Bozkır sanatının belirgin süsleme tarzı barok üsluptur.
    visual: { shared: steppeLife, highlight: [Sanat] }
  - id: zruwuj5y
    front: Türklerle Çinliler arasındaki savaşların başlıca ekonomik nedeni hangi ticaret yoluydu?
    back: İpek Yolu
    explanation: Bu yolu denetleyen devlet, Çin’den Akdeniz’e giden kervanların vergisini de alırdı.
    trueStatement: Türkler ile Çinliler İpek Yolu’nun egemenliği için savaştı.
    falseStatement: Türkler ile Çinliler Kral Yolu’nun egemenliği için savaştı.
    visual: { kind: steps, caption: İpek Yolu’nun ana durakları, steps: [Çin, Türkistan, İran, Anadolu ve Akdeniz] }
  - id: ebwv7olw
    front: Hazar ve Bulgar ülkelerinden başlayıp Güney Sibirya üzerinden Çin’e ulaşan kuzey ticaret yolu hangisidir?
    back: Kürk Yolu
    explanation: Adını bu güzergâhta taşınan samur, sincap ve tilki postlarından alır.
    trueStatement: Hazar ülkesini Sibirya üzerinden Çin’e Kürk Yolu bağlardı.
    falseStatement: Hazar ülkesini Sibirya üzerinden Çin’e Baharat Yolu bağlardı.
    visual: { kind: table, headers: [Yol, Güzergâh], rows: [[Kürk Yolu, Hazar ülkesi – Sibirya – Çin], [İpek Yolu, Çin – Türkistan – Akdeniz], [Baharat Yolu, Hindistan – Kızıldeniz – Akdeniz]], highlight: [Kürk Yolu] }
  - id: wfj2ynie
    front: Asya Hun Devleti’nin bilinen ilk hükümdarı kimdir?
    back: Teoman (Tuman)
    explanation: Mete Han’ın babasıdır; onun zamanında Çin, kuzeydeki surlarını birleştirip güçlendirdi.
    trueStatement: Asya Hunlarının bilinen ilk hükümdarı Teoman’dır.
    falseStatement: Asya Hunlarının bilinen ilk hükümdarı Balamir’dir.
    visual: { shared: huns, highlight: [Teoman Asya Hunlarının başında] }
  - id: c1jitp2o
    front: Mete Han’ın Çin’i yendiği hâlde oraya yerleşmemesi hangi kaygıyla açıklanır?
    back: Türklerin millî benliğini yitirmesi
    explanation: Kalabalık Çin nüfusu içinde erimek yerine Çin’i vergiye bağlamayı seçti.
    trueStatement: Mete Han’ın Çin’e yerleşmemesi asimile olma kaygısıyla açıklanır.
    falseStatement: Mete Han’ın Çin’e yerleşmemesi toprakların verimsizliğiyle açıklanır.
    visual: { kind: steps, steps: [Mete Çin ordusunu kuşatır, Kalabalık nüfus içinde erime tehlikesi görür, Çin’i vergiye bağlayıp döner], highlight: [Kalabalık nüfus içinde erime tehlikesi görür] }
  - id: habiz2tp
    front: Kardeşi Ho-han-yeh’in Çin himayesine girme önerisini reddederek bağımsızlığı savunan Hun hükümdarı kimdir?
    back: Çi-çi
    explanation: Bu görüş ayrılığı Asya Hunlarının doğu ve batı olarak bölünmesine yol açtı.
    trueStatement: Ho-han-yeh’in Çin himayesi önerisine Çi-çi karşı çıktı.
    falseStatement: Ho-han-yeh’in Çin himayesi önerisine Uldız karşı çıktı.
    visual: { shared: huns, highlight: [Ho-han-yeh ile Çi-çi ayrılır] }
  - id: wgytogdq
    front: Hunlar 375 dolayında hangi önderin yönetiminde Avrupa’ya ilerledi?
    back: Balamir
    explanation: Alanları ve Ostrogotları yenen bu önder, Avrupa Hun Devleti’nin kurucusu kabul edilir.
    trueStatement: Hunlar 375 dolayında Balamir önderliğinde Avrupa’ya ilerledi.
    falseStatement: Hunlar 375 dolayında Attila önderliğinde Avrupa’ya ilerledi.
    visual: { kind: steps, caption: Avrupa Hunlarının önde gelen hükümdarları, steps: [Balamir, Uldız, Rua, Attila], highlight: [Balamir] }
  - id: h1k0esfc
    front: Avrupalıların “Tanrı’nın Kırbacı” dediği Avrupa Hun hükümdarı kimdir?
    back: Attila
    explanation: Devlete en güçlü dönemini yaşattı; Almanların Nibelungen Destanı’nda Etzel adıyla geçer.
    trueStatement: Avrupalılar Attila’yı “Tanrı’nın Kırbacı” diye andı.
    falseStatement: Avrupalılar Mete Han’ı “Tanrı’nın Kırbacı” diye andı.
    visual: { shared: huns, highlight: [Attila’nın Galya Seferi] }
  - id: v95t7d15
    front: Avrupa Hunlarının 434’te Doğu Roma ile yaptığı ve aldıkları vergiyi iki katına çıkaran antlaşma hangisidir?
    back: Margus Antlaşması
    explanation: Doğu Roma, Hun kaçaklarını geri vermeyi de kabul etti; vergi 447’de Anatolius ile yeniden artırıldı.
    trueStatement: Avrupa Hunları 434’te Doğu Roma ile Margus Antlaşması’nı yaptı.
    falseStatement: Avrupa Hunları 434’te Sasanilerle Margus Antlaşması’nı yaptı.
    visual: { shared: huns, highlight: [Margus Antlaşması] }
  - id: bwf1ruvc
    front: Doğu Roma’yı baskı altında tutup Batı Roma ile dost kalma siyasetinin temelini atan Avrupa Hun hükümdarı kimdir?
    back: Uldız
    explanation: Batı Roma’yı tehdit eden kavimler Hunların da düşmanıydı; bu siyaseti sonradan Attila değiştirdi.
    trueStatement: Avrupa Hun dış siyasetinin temelini Uldız attı.
    falseStatement: Avrupa Hun dış siyasetinin temelini Mukan attı.
    visual: { kind: comparison, caption: Uldız’ın dış siyaseti, columns: [{ title: Doğu Roma, items: [Askerî baskı, Trakya’ya akın] }, { title: Batı Roma, items: [Dostluk, Germenlere karşı yardım] }] }
  - id: amalmckt
    front: Kavimler Göçü’nün ardından Avrupa’da merkezî otoritenin çökmesiyle hangi yönetim düzeni doğdu?
    back: Feodalite (derebeylik)
    explanation: Can güvenliği arayan halk, toprak sahibi soyluların korumasına girdi.
    trueStatement: Kavimler Göçü Avrupa’da feodalitenin doğmasına ortam hazırladı.
    falseStatement: Kavimler Göçü Avrupa’da meşrutiyetin doğmasına ortam hazırladı.
    visual: { kind: steps, steps: [Batı Roma yıkılır, Güvenlik ortadan kalkar, Halk soylulara sığınır, Feodalite doğar], highlight: [Feodalite doğar] }
  - id: p0lzctia
    front: 552’de Avar (Juan-juan) egemenliğine son vererek Ötüken’de yeni bir devlet kuran hükümdar kimdir?
    back: Bumin Kağan
    explanation: İl Kağan ünvanını aldı; ülkenin batısını kardeşinin yönetimine bıraktı.
    trueStatement: I. Göktürk Devleti’ni Bumin Kağan kurdu.
    falseStatement: I. Göktürk Devleti’ni Bilge Kağan kurdu.
    visual: { shared: khaganates, highlight: [Bumin Kağan Göktürk Devleti’ni kurar] }
  - id: bhbbq6pr
    front: I. Göktürk Devleti en parlak dönemini hangi kağan zamanında yaşadı?
    back: Mukan Kağan
    explanation: Bumin’in oğludur; amcası İstemi ile birlikte sınırları Mançurya’dan Hazar’a ulaştırdı.
    trueStatement: I. Göktürk Devleti en parlak dönemini Mukan Kağan’la yaşadı.
    falseStatement: I. Göktürk Devleti en parlak dönemini Kapgan Kağan’la yaşadı.
    visual: { shared: khaganates, highlight: [Mukan Kağan dönemi] }
  - id: d65umbfq
    front: İpek Yolu için önce Sasanilerle, sonra Bizans’la ittifak kuran Göktürk yöneticisi kimdir?
    back: İstemi Yabgu
    explanation: İstanbul’a gönderdiği elçilik heyetine karşılık Bizans da Zemarkhos’u yolladı.
    trueStatement: İstemi Yabgu, Sasanilere karşı Bizans’la ittifak kurdu.
    falseStatement: Vezir Tonyukuk, Sasanilere karşı Bizans’la ittifak kurdu.
    visual: { kind: steps, caption: İstemi Yabgu’nun siyaseti, steps: [Sasanilerle ittifak, Sasaniler ipek ticaretini engeller, Bizans’la ittifak] }
  - id: mkyygnj0
    front: Göktürklerin Sasanilerle birleşerek yıktığı devlet hangisidir?
    back: Akhunlar (Eftalitler)
    explanation: Toprakları Ceyhun Irmağı sınır olacak biçimde paylaşıldı; amaç İpek Yolu’nu denetlemekti.
    trueStatement: Göktürkler Sasanilerle birleşerek Akhunları yıktı.
    falseStatement: Göktürkler Sasanilerle birleşerek Hazarları yıktı.
    visual: { kind: comparison, caption: Akhun topraklarının paylaşılması, columns: [{ title: Göktürkler, items: [Ceyhun’un kuzeyi] }, { title: Sasaniler, items: [Ceyhun’un güneyi] }] }
  - id: jmuwdx4c
    front: 639’da Çin sarayını basma girişimiyle Türk bağımsızlık tutkusunun simgesi olan ayaklanma hangisidir?
    back: Kürşad Ayaklanması
    explanation: Başarısız olsa da bağımsızlık isteğini canlı tuttu. Önderi Çin kaynaklarında Jiesheshuai diye geçer; Kürşad adı XX. yüzyılda yaygınlaşmıştır.
    trueStatement: Kürşad Ayaklanması Çin egemenliğine karşı yapıldı.
    falseStatement: Kürşad Ayaklanması Avar egemenliğine karşı yapıldı.
    visual: { shared: khaganates, highlight: [Kürşad Ayaklanması] }
  - id: vhwl0q0g
    front: 682’de Çin egemenliğine son verip “İlteriş” ünvanını alan hükümdar kimdir?
    back: Kutluk Kağan
    explanation: Ünvanı “devleti derleyip toplayan” demektir; kurduğu devlet kendi adıyla da anılır.
    trueStatement: İlteriş ünvanını II. Göktürk Devleti’ni kuran Kutluk aldı.
    falseStatement: İlteriş ünvanını II. Göktürk Devleti’ni kuran İstemi aldı.
    visual: { shared: khaganates, highlight: [II. Göktürk Devleti kurulur] }
  - id: mx0e7mb6
    front: Bilge Kağan’ın surlu şehir kurma ve Budist tapınağı yaptırma isteğine karşı çıkan vezir kimdir?
    back: Tonyukuk
    explanation: Bunların savaşçılığı zayıflatacağını savundu; kendi yazıtıyla ilk Türk tarih yazarı sayılır.
    trueStatement: Bilge Kağan’ın Budizm’e yönelmesine Tonyukuk karşı çıktı.
    falseStatement: Bilge Kağan’ın Budizm’e yönelmesine Nizamülmülk karşı çıktı.
    visual: { kind: comparison, columns: [{ title: Bilge Kağan, items: [Surlu şehirler kuralım, Tapınaklar yapalım] }, { title: Tonyukuk, items: [Gücümüz hareketliliğimizde, Budizm savaşçılığı köreltir] }], highlight: [Tonyukuk] }
  - id: av5kc6j2
    front: Bilge Kağan’ın, orduyu yöneten ve adına 732’de yazıt dikilen kardeşi kimdir?
    back: Kül Tigin
    explanation: Yazıtta Bilge Kağan, kardeşinin kahramanlıklarını ve devletin yeniden kuruluşunu anlatır.
    trueStatement: Bilge Kağan’ın ordu komutanı olan kardeşi Kül Tigin’dir.
    falseStatement: Bilge Kağan’ın ordu komutanı olan kardeşi Tonyukuk’tur.
    visual: { shared: inscriptions, highlight: [Kül Tigin Yazıtı] }
  - id: xe620mb2
    front: Orhun Yazıtları’nın alfabesini 1893’te çözen Danimarkalı bilim insanı kimdir?
    back: Vilhelm Thomsen
    explanation: İlk okuduğu sözcükler arasında “Tengri” ve “Türk” vardır.
    trueStatement: Orhun alfabesini 1893’te Vilhelm Thomsen çözdü.
    falseStatement: Orhun alfabesini 1893’te Champollion çözdü.
    visual: { kind: timeline, events: [{ date: 732-735, label: Kül Tigin ve Bilge Kağan yazıtları dikilir }, { date: 1889, label: Yadrintsev yazıtları bulur }, { date: 1893, label: Thomsen alfabeyi çözer }], highlight: [Thomsen alfabeyi çözer] }
  - id: kj3y7mno
    front: Bilge Kağan ve Kül Tigin yazıtlarını kaleme alan kişi kimdir?
    back: Yollug Tigin
    explanation: Hanedan üyesidir; Tonyukuk ise kendi yazıtında yaşadıklarını kendi ağzından anlatır.
    trueStatement: Bilge Kağan Yazıtı’nı Yollug Tigin yazdı.
    falseStatement: Bilge Kağan Yazıtı’nı Kaşgarlı Mahmut yazdı.
    visual: { kind: table, headers: [Yazar, Yazıt], rows: [[Yollug Tigin, Kül Tigin ve Bilge Kağan yazıtları], [Tonyukuk, Tonyukuk Yazıtı]], highlight: [Yollug Tigin] }
  - id: kxun97a9
    front: Orhun Yazıtları günümüzde hangi ülkenin sınırları içindedir?
    back: Moğolistan
    explanation: Bilge Kağan ve Kül Tigin anıtları, Göktürklerin merkez bölgesi olan Orhun Vadisi’ne dikilmiştir.
    trueStatement: Orhun Yazıtları bugün Moğolistan sınırları içindedir.
    falseStatement: Orhun Yazıtları bugün Kazakistan sınırları içindedir.
    visual: { kind: table, headers: [Kalıntı, Bugünkü ülke], rows: [[Orhun Yazıtları, Moğolistan], [Esik Kurganı, Kazakistan], [Pazırık Kurganı, Rusya], [Turfan şehirleri, Çin]], highlight: [Orhun Yazıtları] }
  - id: mumhrge0
    front: Kağanın “Aç milleti doyurdum, çıplak milleti giydirdim” demesi hangi devlet anlayışını gösterir?
    back: Sosyal devlet
    explanation: Halkın refahını sağlamak kağanın göreviydi; bunu başaramayanın kutunu yitirdiğine inanılırdı.
    trueStatement: Kağanın açları doyurmayı görev sayması sosyal devlet anlayışını gösterir.
    falseStatement: Kağanın açları doyurmayı görev sayması ikili teşkilat anlayışını gösterir.
    visual: { kind: hierarchy, root: Kağanın görevleri, children: [{ label: Halkı doyurup giydirmek, detail: Sosyal devlet }, { label: Töreyi uygulamak, detail: Adalet }, { label: Orduyu yönetmek, detail: Güvenlik }], highlight: [Halkı doyurup giydirmek] }
  - id: ipbb3gkx
    front: Türklerin kullandığı bilinen ilk alfabe olan 38 harfli yazı hangisidir?
    back: Göktürk (Orhun) alfabesi
    explanation: Genellikle sağdan sola yazılır; köşeli harfleri taşa kazımaya elverişlidir.
    trueStatement: Göktürk alfabesi 38 harften oluşur.
    falseStatement: Uygur alfabesi 38 harften oluşur.
    visual: { kind: comparison, columns: [{ title: Göktürk alfabesi, items: [38 harf, Taş yazıtlarla tanınır] }, { title: Uygur alfabesi, items: [Soğd yazısından uyarlandı, Kâğıt belgelerle tanınır] }], highlight: [Göktürk alfabesi] }
  - id: hcp2bnle
    front: 744’te Ötüken’de kurulan Uygur Devleti’nin ilk kağanı kimdir?
    back: Kutluk Bilge Kül Kağan
    explanation: Uygurlar önce Basmil ve Karluklarla birleşip II. Göktürk egemenliğine son vermişti.
    trueStatement: Uygur Devleti’ni Kutluk Bilge Kül Kağan kurdu.
    falseStatement: Uygur Devleti’ni Kapgan Kağan kurdu.
    visual: { shared: khaganates, highlight: [Uygur Devleti kurulur] }
  - id: kfnezmbh
    front: Çin seferinden dönerken yanında getirdiği rahiplerle Mani dinini resmî din yapan Uygur kağanı kimdir?
    back: Bögü Kağan
    explanation: Yeni dinin terimlerine Türkçe karşılıklar bulunması, Uygurların dillerini koruduğunu gösterir.
    trueStatement: Uygurlar Mani dinini Bögü Kağan döneminde benimsedi.
    falseStatement: Uygurlar Mani dinini Mukan Kağan döneminde benimsedi.
    visual: { shared: khaganates, highlight: [Bögü Kağan tahta çıkar] }
  - id: qhhuzpam
    front: Ötüken’deki Uygur Devleti’ni 840’ta hangi Türk topluluğu yıktı?
    back: Kırgızlar
    explanation: Dağılan Uygurlar güneye göç ederek Turfan ve Kansu’da yeni devletler kurdu.
    trueStatement: Uygur Devleti’ni 840’ta Kırgızlar yıktı.
    falseStatement: Uygur Devleti’ni 840’ta Peçenekler yıktı.
    visual: { shared: khaganates, highlight: [Kırgızlar Uygur Devleti’ni yıkar] }
  - id: kafp83si
    front: Uygurların Orhun kıyısında kurup başkent yaptığı şehir hangisidir?
    back: Ordubalık (Karabalgasun)
    explanation: Eski Türkçede “balık” şehir, “ordu” ise kağanın oturduğu yer demektir.
    trueStatement: Uygurlar Karabalgasun’u kurup başkent yaptı.
    falseStatement: Hazarlar Karabalgasun’u kurup başkent yaptı.
    visual: { kind: table, headers: [Devlet, Merkez], rows: [[Göktürkler, Ötüken], [Uygurlar, Ordubalık (Karabalgasun)], [Hazarlar, İtil]], highlight: [Uygurlar] }
  - id: wmk7zk95
    front: Kâğıt ve baskı tekniğini kullanan ilk Türk topluluğu olarak hangisi kabul edilir?
    back: Uygurlar
    explanation: Dinî metinleri tahta kalıplarla çoğalttılar; Dunhuang’da tahtadan Uygur baskı harfleri bulunmuştur.
    trueStatement: Baskı tekniğini kullanan ilk Türk topluluğu Uygurlar kabul edilir.
    falseStatement: Baskı tekniğini kullanan ilk Türk topluluğu İskitler kabul edilir.
    visual: { kind: hierarchy, root: Uygurlarda yazılı kültür, children: [{ label: Kâğıt ve baskı }, { label: Çeviri dinî eserler }, { label: Yazılı sözleşmeler }], highlight: [Kâğıt ve baskı] }
  - id: kq8ks81f
    front: Uygur tapınaklarını süsleyen, sıva üzerine yapılmış duvar resimlerine ne denir?
    back: Fresk
    explanation: Duvar resmi kalıcı yapı gerektirdiği için yerleşik yaşamın kanıtlarından sayılır.
    trueStatement: Uygur tapınaklarındaki duvar resimlerine fresk denir.
    falseStatement: Uygur tapınaklarındaki duvar resimlerine stupa denir.
    visual: { kind: table, headers: [Uygur sanatı, Anlamı], rows: [[Fresk, Duvar resmi], [Minyatür, Kitap resmi], [Stupa, Kubbeli Budist yapısı]], highlight: [Fresk] }
  - id: gv8slpnb
    front: Demir dağı eriterek kapalı bir vadiden çıkışı anlatan Göktürk destanı hangisidir?
    back: Ergenekon Destanı
    explanation: Yeniden doğuşu simgeler; Türklerin demircilikteki ustalığını da yansıtır.
    trueStatement: Demir dağın eritilmesi Ergenekon Destanı’nda anlatılır.
    falseStatement: Demir dağın eritilmesi Şu Destanı’nda anlatılır.
    visual: { shared: epics, highlight: [Ergenekon] }
  - id: y1y121u2
    front: Kahramanının Mete Han olduğu düşünülen Hun destanı hangisidir?
    back: Oğuz Kağan Destanı
    explanation: “Güneş bayrağımız, gök çadırımız” sözüyle Türk cihan hâkimiyeti düşüncesini yansıtır.
    trueStatement: Oğuz Kağan Destanı’nın kahramanı Mete Han’la ilişkilendirilir.
    falseStatement: Manas Destanı’nın kahramanı Mete Han’la ilişkilendirilir.
    visual: { shared: epics, highlight: [Oğuz Kağan] }
  - id: w4t4c0ng
    front: Kırgızlara ait olan, en uzun Türk destanı hangisidir?
    back: Manas Destanı
    explanation: Yüz binlerce dizeden oluşur ve bugün de sözlü gelenekte yaşatılır.
    trueStatement: Manas Destanı Kırgızlara aittir.
    falseStatement: Manas Destanı Hazarlara aittir.
    visual: { shared: epics, highlight: [Manas] }
  - id: y8ksuche
    front: Kutsal kayanın Çinlilere verilmesiyle başlayan kıtlığı anlatan Uygur destanı hangisidir?
    back: Göç Destanı
    explanation: Vatanın bir taşının bile verilemeyeceğini işler; Uygurların öteki destanı Türeyiş’tir.
    trueStatement: Göç ve Türeyiş destanları Uygurlara aittir.
    falseStatement: Göç ve Türeyiş destanları İskitlere aittir.
    visual: { shared: epics, highlight: [Göç] }
  - id: shdr6zg8
    front: Şehname’deki Afrasiyab ile aynı kişi sayılan efsanevi Saka hükümdarı kimdir?
    back: Alp Er Tunga
    explanation: İran-Turan savaşlarının kahramanıdır; ardından söylenen ağıt Divanü Lügati’t-Türk’te yer alır.
    trueStatement: Alp Er Tunga, Şehname’deki Afrasiyab ile aynı kişi sayılır.
    falseStatement: Bilge Kağan, Şehname’deki Afrasiyab ile aynı kişi sayılır.
    visual: { shared: epics, highlight: [Alp Er Tunga] }
  - id: eykvfie9
    front: Pers Kralı Kiros’u yendiği anlatılan Saka kadın hükümdarı kimdir?
    back: Tomris
    explanation: Herodot’un aktardığı bu mücadele, bozkırda kadınların ordu yönetebildiğini gösterir.
    trueStatement: Pers Kralı Kiros’a karşı savaşan kadın hükümdar Tomris’tir.
    falseStatement: Pers Kralı Kiros’a karşı savaşan kadın hükümdar Boğarık’tır.
    visual: { kind: table, headers: [Kadın hükümdar, Topluluk, Dönem], rows: [[Tomris, Sakalar, MÖ VI. yüzyıl], [Boğarık, Sibirler, MS VI. yüzyıl]], highlight: [Tomris] }
  - id: ntj7k23w
    front: Altın işlemeciliğindeki ustalıkları nedeniyle “bozkırın kuyumcuları” denen topluluk hangisidir?
    back: İskitler (Sakalar)
    explanation: Esik Kurganı’nda bulunan Altın Elbiseli Adam bu ustalığın en ünlü örneğidir.
    trueStatement: İskitler “bozkırın kuyumcuları” olarak anılır.
    falseStatement: Peçenekler “bozkırın kuyumcuları” olarak anılır.
    visual: { shared: easternTribes, highlight: [İskitler] }
  - id: fo3s18br
    front: Bilinen en eski düğümlü halı Altaylardaki hangi kurganda bulundu?
    back: Pazırık Kurganı
    explanation: Mezara sızan su donduğu için halı, süvari ve geyik desenleriyle birlikte korunmuştur.
    trueStatement: Bilinen en eski düğümlü halı Pazırık Kurganı’nda bulundu.
    falseStatement: Bilinen en eski düğümlü halı Esik Kurganı’nda bulundu.
    visual: { kind: comparison, columns: [{ title: Pazırık Kurganı, items: [Altay Dağları, En eski düğümlü halı] }, { title: Esik Kurganı, items: [Almatı yakını, Altın Elbiseli Adam] }], highlight: [Pazırık Kurganı] }
  - id: watwccsy
    front: Sulu Kağan döneminde Emevilerin Orta Asya’daki ilerleyişine direnen Türk devleti hangisidir?
    back: Türgişler
    explanation: Kendi adlarına madenî para bastırmalarıyla da tanınırlar.
    trueStatement: Türgişler Maveraünnehir’de Emevilerle savaştı.
    falseStatement: Avarlar Maveraünnehir’de Emevilerle savaştı.
    visual: { shared: easternTribes, highlight: [Türgişler] }
  - id: c8yxoh8l
    front: Bizans kaynaklarında “Uz” diye geçen, Selçuklu ve Osmanlı devletlerini kuran Türk topluluğu hangisidir?
    back: Oğuzlar
    explanation: Bozok ve Üçok kollarına bağlı 24 boydan oluşurlar; Müslüman olanlarına Türkmen de denmiştir.
    trueStatement: Selçuklu ve Osmanlı devletlerini Oğuzlar kurdu.
    falseStatement: Selçuklu ve Osmanlı devletlerini Kıpçaklar kurdu.
    visual: { shared: easternTribes, highlight: [Oğuzlar] }
  - id: ezk65hbh
    front: Ruslarla mücadeleleri İgor Destanı’na konu olan Türk topluluğu hangisidir?
    back: Kıpçaklar (Kumanlar)
    explanation: Karadeniz’in kuzeyindeki bozkırlara adlarını verdiler; Codex Cumanicus onların diliyle ilgilidir.
    trueStatement: İgor Destanı Rusların Kıpçaklarla mücadelesini anlatır.
    falseStatement: İgor Destanı Rusların Uygurlarla mücadelesini anlatır.
    visual: { shared: westernTribes, highlight: [Kıpçaklar] }
  - id: y2fgyfn0
    front: Almış Han döneminde İslamiyet’i benimseyen ve İbn Fadlan’ın ziyaret ettiği Türk devleti hangisidir?
    back: İtil (Volga) Bulgarları
    explanation: Müslüman tüccarlar etkili oldu; Balkanlara giden akrabaları ise Hristiyanlaşıp Slavlaştı.
    trueStatement: İtil Bulgarları Almış Han döneminde İslamiyet’i benimsedi.
    falseStatement: Tuna Bulgarları Almış Han döneminde İslamiyet’i benimsedi.
    visual: { shared: westernTribes, highlight: [İtil Bulgarları] }
  - id: rqb2jrdh
    front: Çaka Bey’le ittifak kuran, 1091’de Bizans-Kuman ordusuna yenilen Türk topluluğu hangisidir?
    back: Peçenekler
    explanation: Boylar hâlinde yaşayıp merkezî bir devlet kuramadılar; Bizans ordusunda ücretli askerlik de yaptılar.
    trueStatement: Peçenekler Bizans’a karşı Çaka Bey’le ittifak kurdu.
    falseStatement: Türgişler Bizans’a karşı Çaka Bey’le ittifak kurdu.
    visual: { kind: steps, steps: [Peçenekler Çaka Bey’le anlaşır, Bizans Kumanları yanına çeker, Peçenekler 1091’de yenilir] }
  - id: l9ix4uc9
    front: Türklerin kullandığı bilinen ilk takvim hangisidir?
    back: On İki Hayvanlı Türk Takvimi
    explanation: Her yıl bir hayvanın adını taşır; sıçanla başlayan döngü domuzla biter.
    trueStatement: Türklerin bilinen ilk takvimi On İki Hayvanlı Takvim’dir.
    falseStatement: Türklerin bilinen ilk takvimi Celali Takvimi’dir.
    visual: { kind: table, headers: [Takvim, Kullanıma giriş], rows: [[On İki Hayvanlı, İslamiyet öncesi], [Hicri, İslamiyet’in kabulüyle], [Celali, Büyük Selçuklu], [Rumi, Osmanlı], [Miladi, Cumhuriyet]], highlight: [On İki Hayvanlı] }
  - id: njtddrrs
    front: Eski Türklerde ruhlarla iletişim kurduğuna inanılan ve ayinleri yöneten kişiye ne denirdi?
    back: Kam (şaman)
    explanation: Hekimlik ve falcılık da yapardı; ancak ayrıcalıklı bir din adamı sınıfı oluşmamıştı.
    trueStatement: Eski Türklerde dinî törenleri kam yönetirdi.
    falseStatement: Eski Türklerde dinî törenleri tamgacı yönetirdi.
    visual: { shared: beliefs, highlight: [Kam] }
  - id: bexy7czp
    front: Eski Türk inancında iyilerin öldükten sonra gideceği yere ne denirdi?
    back: Uçmağ
    explanation: Kötülerin gideceği yer tamudur; bu kavramlar İslam’daki cennet ve cehenneme benzer.
    trueStatement: Eski Türkler cennete uçmağ derdi.
    falseStatement: Eski Türkler cennete tamu derdi.
    visual: { shared: beliefs, highlight: [Uçmağ] }
  - id: us1fldxy
    front: İslamiyet öncesi Türk edebiyatında ölen kişinin ardından söylenen şiire ne denir?
    back: Sagu
    explanation: Halk edebiyatındaki karşılığı ağıt, divan edebiyatındaki karşılığı mersiyedir.
    trueStatement: Eski Türklerde ölenin ardından söylenen şiire sagu denirdi.
    falseStatement: Eski Türklerde ölenin ardından söylenen şiire sav denirdi.
    visual: { shared: literature, highlight: [Sagu] }
  - id: epr8zj9i
    front: Asya Hunları ile Göktürklerin kutsal sayıp devlet merkezi yaptığı yer neresidir?
    back: Ötüken
    explanation: Orhun Yazıtları’nda devletin yönetileceği en uygun yer olarak öğütlenir.
    trueStatement: Göktürklerin kutsal saydığı devlet merkezi Ötüken’di.
    falseStatement: Göktürklerin kutsal saydığı devlet merkezi Semerkant’tı.
    visual: { kind: hierarchy, root: Ötüken’de kurulan devletler, children: [{ label: Asya Hunları }, { label: I. Göktürkler }, { label: II. Göktürkler }, { label: Uygurlar }], highlight: [Ötüken’de kurulan devletler] }
  - id: skfjy7eg
    front: Eski Türklerde hükümdarlık sembollerinden olan tahtın adı neydi?
    back: Örgin
    explanation: Otağ, tuğ, sancak ve davulla birlikte kağanın egemenliğini simgelerdi.
    trueStatement: Eski Türklerde hükümdar tahtına örgin denirdi.
    falseStatement: Eski Türklerde hükümdar tahtına otağ denirdi.
    visual: { kind: table, headers: [Sembol, Anlamı], rows: [[Örgin, Taht], [Otağ, Hükümdar çadırı], [Tuğ, At kuyruğu bağlanmış mızrak], [Kur, Kemer]], highlight: [Örgin] }
