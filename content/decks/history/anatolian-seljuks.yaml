title: Anadolu Selçuklu ve Beylikler
icon: castle
levels: [P3, P93, P94]
sortIndex: 30
sharedVisuals:
  events:
    kind: timeline
    events:
      - { date: 1097, label: İznik kaybedilir }
      - { date: 1147, label: II. Haçlı ordusu Anadolu’da yenilir }
      - { date: 1176, label: Miryokefalon Savaşı }
      - { date: 1178, label: Danişmentliler sona erer }
      - { date: 1207, label: Antalya’nın fethi }
      - { date: 1214, label: Sinop’un fethi }
      - { date: 1230, label: Yassıçemen Savaşı }
      - { date: 1240, label: Babai İsyanı }
      - { date: 1243, label: Kösedağ Savaşı }
      - { date: 1277, label: Baybars’ın Anadolu seferi }
  firstPrincipalities:
    kind: table
    headers: [Beylik, Merkez bölgesi]
    rows:
      - [Saltuklular, Erzurum]
      - [Mengücekliler, Erzincan ve Divriği]
      - [Danişmentliler, "Sivas, Tokat ve Malatya"]
      - [Artuklular, "Hasankeyf, Mardin ve Harput"]
      - [Çaka Beyliği, İzmir]
  crusades:
    kind: table
    headers: [Sefer, Öne çıkan gelişme]
    rows:
      - [I. Haçlı Seferi, Haçlılar Kudüs’ü aldı]
      - [II. Haçlı Seferi, Krallar Anadolu’da yenildi]
      - [III. Haçlı Seferi, Kudüs Müslümanlarda kaldı]
      - [IV. Haçlı Seferi, Haçlılar İstanbul’u işgal etti]
  officials:
    kind: table
    headers: [Görevli, Görevi]
    rows:
      - [Naib-i saltanat, Sultana vekâlet eder]
      - [Pervaneci, İkta ve arazi kayıtlarını tutar]
      - [Reisü’l-bahr, Donanmayı yönetir]
      - [Subaşı, Şehrin askerî işlerine ve asayişine bakar]
      - [Uç beyi, Sınırdaki Türkmenleri yönetir]
  thinkers:
    kind: table
    headers: [Kişi, Eseri]
    rows:
      - [Mevlana, Mesnevi]
      - [Yunus Emre, Risaletü’n-Nushiyye]
      - [Hacı Bektaş Veli, Makalat]
      - [Âşık Paşa, Garipname]
      - [İbn Bibi, El-Evamirü’l-Alaiyye]
      - [Gülşehri, Mantıku’t-Tayr çevirisi]
  trade:
    kind: hierarchy
    root: Selçuklu ticaret siyaseti
    children:
      - { label: Kervansaraylar, detail: Güvenli konaklama }
      - { label: Devlet sigortası, detail: Tüccarın zararını ödeme }
      - { label: Düşük gümrük, detail: Yabancı tüccarı çekme }
      - { label: Liman fetihleri, detail: Denizlere açılma }
  epics:
    kind: table
    headers: [Anlatı, Konusu]
    rows:
      - [Battalname, Battal Gazi’nin Bizans’la savaşları]
      - [Danişmentname, Orta Anadolu’nun fethi]
      - [Saltukname, Sarı Saltuk’un Rumeli’deki gazaları]
      - [Dede Korkut, Oğuzların yaşamı ve mücadeleleri]
cards:
  - id: fk9v73h4
    front: Anadolu Selçuklu Devleti’nin kurucusu kimdir?
    back: Kutalmışoğlu Süleyman Şah
    explanation: Bizans’taki taht kavgalarından yararlanarak Marmara kıyılarına kadar ilerledi.
    trueStatement: Anadolu Selçuklu Devleti’ni Kutalmışoğlu Süleyman Şah kurdu.
    falseStatement: Anadolu Selçuklu Devleti’ni I. Alâeddin Keykubad kurdu.
    visual: { kind: steps, caption: İlk hükümdarlar (seçme), steps: [Süleyman Şah, I. Kılıç Arslan, I. Mesut, II. Kılıç Arslan], highlight: [Süleyman Şah] }
  - id: qzku9gjv
    front: Anadolu Selçuklu Devleti’nin ilk başkenti neresidir?
    back: İznik
    explanation: İstanbul’a çok yakın bir merkezin seçilmesi, devletin batıya yöneldiğini gösterir.
    trueStatement: Anadolu Selçuklularının ilk başkenti İznik’tir.
    falseStatement: Anadolu Selçuklularının ilk başkenti Kayseri’dir.
    visual: { kind: map, provinces: [Bursa], markers: [{ label: İznik, lat: 40.43, lon: 29.72 }] }
  - id: f4dmb59k
    front: Anadolu’nun Türk yurdu olduğunu kesinleştiren 1176 tarihli savaş hangisidir?
    back: Miryokefalon Savaşı
    explanation: Bizans’ın Türkleri Anadolu’dan çıkarma umudu bitti; Bizans savunmaya çekildi.
    trueStatement: Anadolu’nun Türk yurdu olduğu Miryokefalon Savaşı’yla kesinleşti.
    falseStatement: Anadolu’nun Türk yurdu olduğu Kösedağ Savaşı’yla kesinleşti.
    visual: { shared: events, highlight: [Miryokefalon Savaşı] }
  - id: c5tvhwyy
    front: Anadolu Selçuklularını Moğollara bağımlı hâle getiren 1243 tarihli savaş hangisidir?
    back: Kösedağ Savaşı
    explanation: Baycu Noyan’ın kazandığı savaştan sonra devlet ağır vergiye bağlandı ve yıkılış sürecine girdi.
    trueStatement: Anadolu Selçukluları Kösedağ Savaşı’nda Moğollara yenildi.
    falseStatement: Anadolu Selçukluları Kösedağ Savaşı’nda Haçlılara yenildi.
    visual: { kind: map, provinces: [Sivas], markers: [{ label: Kösedağ (1243), lat: 40.1, lon: 37.97, shape: peak }] }
  - id: o0s3uhh4
    front: Anadolu Selçukluları 1230’daki Yassıçemen Savaşı’nda hangi devleti yendi?
    back: Harzemşahlar
    explanation: Eyyubilerle ittifak yapılarak kazanıldı; aradaki tampon devlet çökünce Selçuklular Moğollarla komşu oldu.
    trueStatement: Selçuklular Yassıçemen’de Harzemşahları yendi.
    falseStatement: Selçuklular Yassıçemen’de Eyyubileri yendi.
    visual: { kind: steps, steps: [Harzemşahlar Ahlat’ı alır, Yassıçemen’de Selçuklulara yenilirler, Tampon devlet ortadan kalkar, Selçuklular Moğollarla komşu olur], highlight: [Yassıçemen’de Selçuklulara yenilirler] }
  - id: sfy13mpp
    front: Anadolu Selçuklu Devleti en parlak dönemini hangi sultan zamanında yaşadı?
    back: I. Alâeddin Keykubad
    explanation: 1220-1237 arasında ticareti geliştirdi; Moğol tehlikesine karşı şehir surlarını güçlendirdi.
    trueStatement: Anadolu Selçuklularının en parlak dönemi I. Alâeddin Keykubad zamanıdır.
    falseStatement: Anadolu Selçuklularının en parlak dönemi II. Mesut zamanıdır.
    visual: { kind: timeline, events: [{ date: 1205-1211, label: I. Gıyaseddin Keyhüsrev (ikinci kez) }, { date: 1211-1220, label: I. İzzeddin Keykavus }, { date: 1220-1237, label: I. Alâeddin Keykubad }, { date: 1237-1246, label: II. Gıyaseddin Keyhüsrev }], highlight: [I. Alâeddin Keykubad] }
  - id: dc6q67m7
    front: 1240’ta güçlükle bastırılan ve Selçukluların zayıflığını Moğollara gösteren ayaklanma hangisidir?
    back: Babai (Baba İshak) İsyanı
    explanation: Dinî ve toplumsal nitelikli bu Türkmen ayaklanmasından üç yıl sonra Moğollar Selçuklu ordusunu yendi.
    trueStatement: Babai İsyanı Moğolları Anadolu’ya saldırmak için cesaretlendirdi.
    falseStatement: Şahkulu İsyanı Moğolları Anadolu’ya saldırmak için cesaretlendirdi.
    visual: { shared: events, highlight: [Babai İsyanı] }
  - id: zpmnppes
    front: İlk Türk denizcisi kabul edilen ve İzmir’de beylik kuran kişi kimdir?
    back: Çaka Bey
    explanation: Donanmasını kurduğu 1081 yılı, Türk Deniz Kuvvetlerinin kuruluş tarihi sayılır.
    trueStatement: İlk Türk denizcisi olarak Çaka Bey kabul edilir.
    falseStatement: İlk Türk denizcisi olarak Artuk Bey kabul edilir.
    visual: { kind: map, provinces: [İzmir], caption: Çaka Beyliği’nin merkezi }
  - id: gpt7f50u
    front: Malazgirt’ten sonra Erzurum ve çevresinde kurulan Türk beyliği hangisidir?
    back: Saltuklular
    explanation: Gürcülerle mücadele ettiler; Erzurum Kale Mescidi ve Tepsi Minare onlardan kalmadır.
    trueStatement: Malazgirt’ten sonra Erzurum’da Saltuklular kuruldu.
    falseStatement: Malazgirt’ten sonra Erzurum’da Artuklular kuruldu.
    visual: { kind: map, provinces: [Erzurum], caption: Saltukluların merkezi }
  - id: czasmovn
    front: Malazgirt’ten sonra Sivas, Tokat ve Kayseri çevresinde kurulan beylik hangisidir?
    back: Danişmentliler
    explanation: İlk beyliklerin en güçlüsüydü; Haçlılara karşı Selçuklularla birlikte savaştı.
    trueStatement: Malazgirt’ten sonra Sivas ve Tokat’ta Danişmentliler hüküm sürdü.
    falseStatement: Malazgirt’ten sonra Sivas ve Tokat’ta Ahlatşahlar hüküm sürdü.
    visual: { kind: map, provinces: [Sivas, Tokat, Kayseri], caption: Danişmentlilerin çekirdek bölgesi }
  - id: kk23r3zu
    front: Hasankeyf, Mardin ve Harput kolları hâlinde hüküm süren beylik hangisidir?
    back: Artuklular
    explanation: Mardin kolu XV. yüzyılın başına kadar yaşadı; beylik Haçlılarla mücadelesiyle tanınır.
    trueStatement: Artuklular Hasankeyf, Mardin ve Harput kollarına ayrıldı.
    falseStatement: Saltuklular Hasankeyf, Mardin ve Harput kollarına ayrıldı.
    visual: { kind: map, caption: Artuklu kolları, markers: [{ label: Harput, lat: 38.7, lon: 39.25 }, { label: Hasankeyf, lat: 37.71, lon: 41.41 }, { label: Mardin, lat: 37.31, lon: 40.74 }] }
  - id: r79vi4ar
    front: UNESCO Dünya Mirası Listesi’ndeki Divriği Ulu Camii ve Darüşşifası hangi beylikten kalmıştır?
    back: Mengücekliler
    explanation: Erzincan, Kemah ve Divriği’de hüküm süren beyliğin bu eseri taş işçiliğiyle ünlüdür.
    trueStatement: Divriği Ulu Camii bir Mengücekli eseridir.
    falseStatement: Divriği Ulu Camii bir Karamanoğulları eseridir.
    visual: { kind: map, provinces: [Sivas, Erzincan], markers: [{ label: Divriği, lat: 39.37, lon: 38.12 }] }
  - id: oba9ti6b
    front: Danişmentlilerin Niksar’da yaptırdığı, Anadolu’nun ilk medreselerinden olan yapı hangisidir?
    back: Yağıbasan Medresesi
    explanation: XII. yüzyılda yapılmıştır; aynı adı taşıyan bir medrese de Tokat merkezindedir.
    trueStatement: Niksar’daki Yağıbasan Medresesi’ni Danişmentliler yaptırdı.
    falseStatement: Niksar’daki Yağıbasan Medresesi’ni Artuklular yaptırdı.
    visual: { kind: map, provinces: [Tokat], markers: [{ label: Niksar, lat: 40.59, lon: 36.95 }] }
  - id: g5w0h84p
    front: Artuklu sarayında su saatleri ve otomatik makineler tasarlayan, sibernetiğin öncüsü sayılan bilgin kimdir?
    back: Cezeri
    explanation: Düzeneklerini Kitabü’l-Hiyel adıyla bilinen eserinde çizimleriyle anlattı.
    trueStatement: Cezeri otomatik makinelerini Artuklu sarayında geliştirdi.
    falseStatement: İbn Bibi otomatik makinelerini Artuklu sarayında geliştirdi.
    visual: { kind: hierarchy, root: Cezeri’nin tasarımları, children: [{ label: Filli su saati }, { label: Abdest otomatı }, { label: Su yükseltme düzenekleri }, { label: Şifreli kilit }] }
  - id: rxd1v81b
    front: Silvan yakınlarında Batman Çayı üzerindeki Malabadi Köprüsü hangi beyliğin eseridir?
    back: Artuklular
    explanation: XII. yüzyılda yapılan köprü, çok geniş açıklıklı sivri taş kemeriyle tanınır.
    trueStatement: Malabadi Köprüsü Artuklular döneminde yapıldı.
    falseStatement: Malabadi Köprüsü Aydınoğulları döneminde yapıldı.
    visual: { kind: map, provinces: [Diyarbakır], markers: [{ label: Malabadi Köprüsü, lat: 38.15, lon: 41.2 }] }
  - id: ej3rc6o5
    front: Tercan’daki Mama Hatun Türbesi hangi beyliğin kadın hükümdarı için yapılmıştır?
    back: Saltuklular
    explanation: Mama Hatun XII. yüzyılın sonunda beyliği yönetti; türbenin yanında bir kervansaray bulunur.
    trueStatement: Mama Hatun, Saltukluları yöneten bir kadın hükümdardır.
    falseStatement: Mama Hatun, Çaka Beyliği’ni yöneten bir kadın hükümdardır.
    visual: { kind: map, provinces: [Erzincan], markers: [{ label: Tercan, lat: 39.78, lon: 40.38 }] }
  - id: p8z3s0sr
    front: Malazgirt’ten sonra komutanların kendi beyliklerini kurmasını sağlayan anlayış nedir?
    back: Fethedilen yerin fethedene ait olması
    explanation: Kılıç hakkı denen bu anlayış, Anadolu’nun fethini ve Türkleşmesini hızlandırdı.
    trueStatement: Anadolu’daki ilk beylikler kılıç hakkı anlayışıyla kuruldu.
    falseStatement: Anadolu’daki ilk beylikler ekber ve erşed anlayışıyla kuruldu.
    visual: { shared: firstPrincipalities }
  - id: ef9ik9m2
    front: Anadolu Selçukluları başkentlerini hangi gelişme yüzünden Konya’ya taşıdı?
    back: I. Haçlı Seferi’nde İznik’in kaybı
    explanation: 1097’de şehir Bizans’a teslim edildi; Türkler kıyılardan İç Anadolu’ya çekildi.
    trueStatement: Selçuklu başkenti I. Haçlı Seferi yüzünden Konya’ya taşındı.
    falseStatement: Selçuklu başkenti Moğol istilası yüzünden Konya’ya taşındı.
    visual: { kind: map, markers: [{ label: İznik, lat: 40.43, lon: 29.72 }, { label: Konya, lat: 37.87, lon: 32.49 }], paths: [{ label: Başkentin taşınması, style: route, points: [[40.43, 29.72], [39.2, 31.0], [37.87, 32.49]] }] }
  - id: wbftk0j4
    front: I. Haçlı Seferi’ne karşı Anadolu’yu savunan Selçuklu sultanı kimdir?
    back: I. Kılıç Arslan
    explanation: Eskişehir yakınındaki savaştan sonra vur-kaç yöntemiyle Haçlı ordusunu yıprattı.
    trueStatement: I. Haçlı Seferi’ne karşı I. Kılıç Arslan savaştı.
    falseStatement: I. Haçlı Seferi’ne karşı I. İzzeddin Keykavus savaştı.
    visual: { kind: table, headers: [Sultan, Karşılaştığı sefer], rows: [[I. Kılıç Arslan, I. Haçlı Seferi], [I. Mesut, II. Haçlı Seferi], [II. Kılıç Arslan, III. Haçlı Seferi]], highlight: [I. Kılıç Arslan] }
  - id: ijnjsmdw
    front: II. Haçlı Seferi’nde Alman ve Fransız ordularını Anadolu’da yenen Selçuklu sultanı kimdir?
    back: I. Mesut
    explanation: Anadolu Selçuklularının bilinen ilk bakır parası da onun döneminde basıldı.
    trueStatement: II. Haçlı ordularını Anadolu’da I. Mesut yendi.
    falseStatement: II. Haçlı ordularını Anadolu’da Süleyman Şah yendi.
    visual: { shared: events, highlight: [II. Haçlı ordusu Anadolu’da yenilir] }
  - id: mulhctqh
    front: Haçlıların Kudüs’ü ele geçirip krallık kurduğu sefer hangisidir?
    back: I. Haçlı Seferi
    explanation: 1096-1099 arasındaki bu seferde Urfa ve Antakya’da da Haçlı devletleri kuruldu.
    trueStatement: Haçlılar Kudüs Krallığı’nı I. Haçlı Seferi’nde kurdu.
    falseStatement: Haçlılar Kudüs Krallığı’nı IV. Haçlı Seferi’nde kurdu.
    visual: { shared: crusades, highlight: [I. Haçlı Seferi] }
  - id: xclr7cq0
    front: Hangi Haçlı seferi amacından saparak İstanbul’da Latin İmparatorluğu’nun kurulmasıyla sonuçlandı?
    back: IV. Haçlı Seferi
    explanation: 1204’teki işgal, Katolik-Ortodoks düşmanlığını derinleştirdi ve Bizans’ı zayıflattı.
    trueStatement: İstanbul IV. Haçlı Seferi’nde Latinlerce işgal edildi.
    falseStatement: İstanbul II. Haçlı Seferi’nde Latinlerce işgal edildi.
    visual: { shared: crusades, highlight: [IV. Haçlı Seferi] }
  - id: sa87uqpe
    front: Haçlı Seferleri’nde birçok soylunun ölmesi Avrupa’da hangi siyasi düzeni zayıflattı?
    back: Feodalite (derebeylik)
    explanation: Sahipsiz kalan topraklar kralların eline geçti; kiliseye duyulan güven de sarsıldı.
    trueStatement: Haçlı Seferleri Avrupa’da derebeyliği zayıflattı.
    falseStatement: Haçlı Seferleri Avrupa’da merkezî krallıkları ortadan kaldırdı.
    visual: { kind: comparison, caption: Haçlı Seferleri’nden sonra Avrupa, columns: [{ title: Zayıflayanlar, items: [Derebeyleri, Kiliseye güven] }, { title: Güçlenenler, items: [Krallar, Tüccarlar, Akdeniz limanları] }], highlight: [Zayıflayanlar] }
  - id: zsbywfds
    front: 1095’te Clermont Konsili’nde Haçlı Seferi çağrısı yapan papa kimdir?
    back: II. Urbanus
    explanation: Bizans’ın Türklere karşı yardım istemesi, papaya nüfuzunu doğuya yayma fırsatı verdi.
    trueStatement: İlk Haçlı Seferi çağrısını Papa II. Urbanus yaptı.
    falseStatement: İlk Haçlı Seferi çağrısını Papa X. Leo yaptı.
    visual: { kind: steps, steps: [Türkler Anadolu’da ilerler, Bizans Batı’dan yardım ister, II. Urbanus çağrı yapar, Haçlılar 1096’da yola çıkar], highlight: [II. Urbanus çağrı yapar] }
  - id: kmlglsxx
    front: Bizans İmparatoru Manuel Komnenos’u 1176’da yenen Selçuklu sultanı kimdir?
    back: II. Kılıç Arslan
    explanation: İki yıl sonra Danişmentlilere son vererek Anadolu Türk birliği yolunda büyük adım attı.
    trueStatement: Miryokefalon zaferini II. Kılıç Arslan kazandı.
    falseStatement: Miryokefalon zaferini I. Kılıç Arslan kazandı.
    visual: { kind: comparison, columns: [{ title: I. Kılıç Arslan, items: [1092-1107, İlk Haçlılarla savaştı] }, { title: II. Kılıç Arslan, items: [1155-1192, Miryokefalon’u kazandı] }], highlight: [II. Kılıç Arslan] }
  - id: r9ilyjrz
    front: II. Kılıç Arslan’ın hangi kararı, daha kendisi hayattayken taht kavgalarını başlattı?
    back: Ülkeyi on bir oğluna paylaştırması
    explanation: Ülkeyi hanedanın ortak malı sayan gelenek, merkezî otoriteyi bir kez daha zayıflattı.
    trueStatement: II. Kılıç Arslan ülkeyi on bir oğlu arasında paylaştırdı.
    falseStatement: Süleyman Şah ülkeyi on bir oğlu arasında paylaştırdı.
    visual: { kind: steps, steps: [Ülke on bir melike bölünür, Kardeşler Konya için savaşır, Haçlılar 1190’da Konya’ya girer], highlight: [Ülke on bir melike bölünür] }
  - id: t7uw53wb
    front: 1207’de Antalya’yı alarak Selçukluları Akdeniz ticaretine açan sultan kimdir?
    back: I. Gıyaseddin Keyhüsrev
    explanation: Şehir önemli bir ihracat limanı oldu; Venediklilere ticari kolaylıklar tanındı.
    trueStatement: Antalya’yı 1207’de I. Gıyaseddin Keyhüsrev fethetti.
    falseStatement: Antalya’yı 1207’de I. Mesut fethetti.
    visual: { kind: map, provinces: [Antalya], markers: [{ label: Antalya (1207), lat: 36.89, lon: 30.7 }] }
  - id: keidami3
    front: 1214’te Sinop’u alarak Karadeniz ticaretini geliştiren Selçuklu sultanı kimdir?
    back: I. İzzeddin Keykavus
    explanation: Trabzon Rum Devleti’ni vergiye bağladı; şehre Türk tüccarlar yerleştirdi.
    trueStatement: Sinop’u 1214’te I. İzzeddin Keykavus fethetti.
    falseStatement: Sinop’u 1214’te II. Kılıç Arslan fethetti.
    visual: { kind: map, provinces: [Sinop], caption: Selçukluların Karadeniz limanı (1214) }
  - id: dx6jqvkz
    front: I. Alâeddin Keykubad’ın fethedip kendi adını verdiği ve tersane kurduğu Akdeniz şehri hangisidir?
    back: Alanya (Alaiye)
    explanation: Eski adı Kalonoros’tur; limanı korumak için Kızılkule yaptırılmıştır.
    trueStatement: I. Alâeddin Keykubad Alanya’da tersane kurdu.
    falseStatement: I. Alâeddin Keykubad Gelibolu’da tersane kurdu.
    visual: { kind: map, provinces: [Antalya], markers: [{ label: Alanya (Alaiye), lat: 36.54, lon: 32.0 }] }
  - id: d2wdbhcg
    front: Anadolu Selçuklularının deniz aşırı seferle ele geçirdiği Kırım limanı hangisidir?
    back: Suğdak
    explanation: Hüsameddin Çoban’ın yönettiği sefer, Karadeniz ticaret yolunu güvenceye almayı amaçlıyordu.
    trueStatement: Anadolu Selçukluları deniz seferiyle Suğdak’ı ele geçirdi.
    falseStatement: Anadolu Selçukluları deniz seferiyle Rodos’u ele geçirdi.
    visual: { kind: steps, caption: Selçukluların kuzey-güney ticaret hattı, steps: [Suğdak (Kırım), Sinop, Konya, Antalya ve Alanya], highlight: [Suğdak (Kırım)] }
  - id: me0hvncs
    front: Kösedağ Savaşı sırasında Anadolu Selçuklu tahtında hangi sultan vardı?
    back: II. Gıyaseddin Keyhüsrev
    explanation: Saltanatının başında Sadeddin Köpek’in deneyimli emirleri tasfiye etmesi devleti zayıflatmıştı.
    trueStatement: Kösedağ’da yenilen sultan II. Gıyaseddin Keyhüsrev’dir.
    falseStatement: Kösedağ’da yenilen sultan I. Alâeddin Keykubad’dır.
    visual: { kind: timeline, events: [{ date: 1237, label: II. Gıyaseddin Keyhüsrev tahta çıkar }, { date: 1240, label: Babai İsyanı }, { date: 1243, label: Kösedağ yenilgisi }], highlight: [II. Gıyaseddin Keyhüsrev tahta çıkar] }
  - id: jlrr0fyv
    front: Kösedağ yenilgisinden sonra merkezî otoritenin çökmesi Anadolu’nun siyasi yapısını nasıl değiştirdi?
    back: Türk birliği bozuldu, yeni beylikler kuruldu
    explanation: Moğol baskısından kaçan Türkmenler uçlara yığıldı; Batı Anadolu’nun Türkleşmesi hızlandı.
    trueStatement: Kösedağ’dan sonra Anadolu’da İkinci Beylikler Dönemi başladı.
    falseStatement: Kösedağ’dan sonra Anadolu’da Birinci Beylikler Dönemi başladı.
    visual: { kind: comparison, columns: [{ title: İlk beylikler, items: [Malazgirt’ten sonra, Daha çok doğuda] }, { title: İkinci beylikler, items: [Kösedağ’dan sonra, Daha çok batıda] }], highlight: [İkinci beylikler] }
  - id: j1lvte7b
    front: 1277’de Anadolu’ya gelip Moğolları Elbistan’da yenen hükümdar kimdir?
    back: Memlük Sultanı Baybars
    explanation: Kayseri’ye kadar ilerledi; beklediği desteği bulamayınca geri döndü.
    trueStatement: Moğolları 1277’de Elbistan’da Baybars yendi.
    falseStatement: Moğolları 1277’de Elbistan’da Selahaddin Eyyubi yendi.
    visual: { kind: map, provinces: [Kahramanmaraş], markers: [{ label: Elbistan (1277), lat: 38.21, lon: 37.2 }] }
  - id: fe2ofo2k
    front: Anadolu Selçuklularında esnaf ve zanaatkârları örgütleyen dayanışma teşkilatı hangisidir?
    back: Ahilik
    explanation: Kaliteyi ve fiyatı denetler, mesleki eğitim verir, gerektiğinde şehri savunurdu.
    trueStatement: Selçuklularda esnaf Ahilik teşkilatında örgütlenirdi.
    falseStatement: Selçuklularda esnaf berid teşkilatında örgütlenirdi.
    visual: { kind: hierarchy, root: Ahilik, children: [{ label: Meslek eğitimi }, { label: Kalite ve fiyat denetimi }, { label: Esnaf dayanışması }, { label: Ahlak eğitimi }], highlight: [Ahilik] }
  - id: jyidbrj5
    front: Debbağların piri sayılan ve Anadolu’da esnaf teşkilatını kuran, türbesi Kırşehir’deki kişi kimdir?
    back: Ahi Evran
    explanation: Önce Kayseri’de dericileri örgütledi; meslek ustalığını ahlak eğitimiyle birleştirdi.
    trueStatement: Anadolu’da esnaf teşkilatının kurucusu Ahi Evran’dır.
    falseStatement: Anadolu’da esnaf teşkilatının kurucusu Baba İshak’tır.
    visual: { kind: map, provinces: [Kırşehir, Kayseri], caption: Ahi Evran’ın etkin olduğu başlıca şehirler }
  - id: o7tp54c5
    front: Ahiliğin kadın kolu sayılan “Anadolu Kadınları” teşkilatının adı nedir?
    back: Bacıyan-ı Rum
    explanation: Fatma Bacı ile anılır; dokumacılıkta ve toplumsal yardımlaşmada etkiliydi.
    trueStatement: Anadolu’daki kadın teşkilatına Bacıyan-ı Rum denirdi.
    falseStatement: Anadolu’daki kadın teşkilatına Abdalan-ı Rum denirdi.
    visual: { kind: table, headers: [Zümre, Üyeleri], rows: [[Bacıyan-ı Rum, Kadınlar], [Ahiyan-ı Rum, Esnaf], [Gaziyan-ı Rum, Savaşçılar], [Abdalan-ı Rum, Dervişler]], highlight: [Bacıyan-ı Rum] }
  - id: ekzpi6mj
    front: Ahilerin uyması gereken ahlak ve davranış kurallarını içeren kitaplara ne denir?
    back: Fütüvvetname
    explanation: Yiğitlik ve cömertliğe dayanan bu kurallar, teşkilatın tüzüğü işlevini görürdü.
    trueStatement: Ahiliğin kuralları fütüvvetnamelerde yazılıydı.
    falseStatement: Ahiliğin kuralları sefaretnamelerde yazılıydı.
    visual: { kind: table, headers: [Eser türü, İçeriği], rows: [[Fütüvvetname, Ahilik kuralları], [Menakıbname, Velilerin hayatı], [Siyasetname, Yöneticilere öğüt]], highlight: [Fütüvvetname] }
  - id: z275x395
    front: Ahilikte çıraklığı bitiren kişi, usta olmadan önce hangi aşamaya yükselirdi?
    back: Kalfalık
    explanation: Yükselmeler törenle yapılır; ustalığa erişmeyen kişi kendi dükkânını açamazdı.
    trueStatement: Ahilikte çıraklıktan sonra kalfalık gelirdi.
    falseStatement: Ahilikte çıraklıktan sonra yamaklık gelirdi.
    visual: { kind: steps, steps: [Yamak, Çırak, Kalfa, Usta], highlight: [Kalfa] }
  - id: vcnjb2sk
    front: Anadolu Selçuklularının soyulan tüccarın zararını hazineden ödemesi hangi uygulamanın erken örneğidir?
    back: Devlet sigortası
    explanation: Can ve mal güvencesi, yabancı tüccarların Anadolu yollarını tercih etmesini sağladı.
    trueStatement: Selçukluların tüccar zararını ödemesi sigortacılığın erken örneğidir.
    falseStatement: Selçukluların tüccar zararını ödemesi müsaderenin erken örneğidir.
    visual: { shared: trade, highlight: [Devlet sigortası] }
  - id: wmpvwm6y
    front: Selçukluların ticaret yollarında yaptırdığı, yolcuların üç gün ücretsiz kalabildiği yapılar hangileridir?
    back: Kervansaraylar
    explanation: Yaklaşık bir günlük yol aralığıyla kurulur, giderleri vakıflarca karşılanırdı.
    trueStatement: Selçuklu yollarında tüccarlar kervansaraylarda konaklardı.
    falseStatement: Selçuklu yollarında tüccarlar kümbetlerde konaklardı.
    visual: { shared: trade, highlight: [Kervansaraylar] }
  - id: zh2suzjb
    front: Anadolu Selçukluları Venedik ve Kıbrıs tüccarlarına hangi amaçla düşük gümrük uyguladı?
    back: Uluslararası ticareti Anadolu’ya çekmek
    explanation: Vergi oranı düşse de geçen mal miktarı arttığı için şehirler ve hazine zenginleşti.
    trueStatement: Selçuklular ticareti canlandırmak için gümrük vergilerini düşük tuttu.
    falseStatement: Selçuklular ticareti canlandırmak için limanlarını yabancılara kapattı.
    visual: { shared: trade, highlight: [Düşük gümrük] }
  - id: rmfu8d2f
    front: Anadolu Selçuklularında sultan başkentte yokken devlet işlerini yürüten vekile ne denirdi?
    back: Naib-i saltanat
    explanation: Başında bulunduğu makama Niyabet-i Saltanat denirdi; göreve en güvenilir emirler seçilirdi.
    trueStatement: Selçuklu sultanına yokluğunda naib-i saltanat vekâlet ederdi.
    falseStatement: Selçuklu sultanına yokluğunda reisü’l-bahr vekâlet ederdi.
    visual: { shared: officials, highlight: [Naib-i saltanat] }
  - id: n2rnua9p
    front: Anadolu Selçuklularında arazi defterlerini tutan ve ikta belgelerini hazırlayan görevli kimdir?
    back: Pervaneci
    explanation: Moğol döneminin güçlü devlet adamı Muineddin Süleyman bu göreviyle anılır.
    trueStatement: Anadolu Selçuklularında ikta kayıtlarını pervaneci tutardı.
    falseStatement: Anadolu Selçuklularında ikta kayıtlarını çaşnigir tutardı.
    visual: { shared: officials, highlight: [Pervaneci] }
  - id: qge6yx2d
    front: Anadolu Selçuklularında donanma komutanına hangi ünvan verilirdi?
    back: Reisü’l-bahr (melikü’s-sevahil)
    explanation: Sinop ve Alanya tersaneleriyle gelişen denizcilik, devleti Büyük Selçuklulardan ayırır.
    trueStatement: Anadolu Selçuklularında donanmayı reisü’l-bahr yönetirdi.
    falseStatement: Anadolu Selçuklularında donanmayı kaptan-ı derya yönetirdi.
    visual: { shared: officials, highlight: [Reisü’l-bahr] }
  - id: ln5m68o5
    front: Anadolu Selçuklularında Türkmenlerin yerleştirildiği, akınlara üs olan sınır bölgelerine ne denirdi?
    back: Uç
    explanation: Buraları yöneten beyler yarı bağımsızdı; devlet zayıflayınca kendi beyliklerini kurdular.
    trueStatement: Selçuklular Türkmenleri sınır savunması için uçlara yerleştirdi.
    falseStatement: Selçuklular Türkmenleri sınır savunması için başkente yerleştirdi.
    visual: { shared: officials, highlight: [Uç beyi] }
  - id: h3mlpepi
    front: 1277’de divanda, dergâhta ve meydanda Türkçeden başka dil kullanılmamasını buyuran bey kimdir?
    back: Karamanoğlu Mehmet Bey
    explanation: Konya’yı ele geçirdiğinde verdiği bu buyruk, yönetimde Farsçanın üstünlüğüne bir tepkiydi.
    trueStatement: 1277’deki Türkçe fermanını Karamanoğlu Mehmet Bey yayımladı.
    falseStatement: 1277’deki Türkçe fermanını Aydınoğlu Umur Bey yayımladı.
    visual: { kind: steps, steps: [Selçuklu divanında Farsça kullanılır, Mehmet Bey 1277’de Konya’ya girer, Türkçe kullanılmasını buyurur], highlight: [Mehmet Bey 1277’de Konya’ya girer] }
  - id: uqcyuo3u
    front: Kendini Anadolu Selçuklularının mirasçısı sayan ve Osmanlı’yı en çok uğraştıran beylik hangisidir?
    back: Karamanoğulları
    explanation: Eski başkent Konya’yı elinde tutması bu iddiasının başlıca dayanağıydı.
    trueStatement: Konya’ya egemen olan Karamanoğulları kendini Selçuklu mirasçısı saydı.
    falseStatement: Konya’ya egemen olan Karesioğulları kendini Selçuklu mirasçısı saydı.
    visual: { kind: map, provinces: [Konya, Karaman], caption: Karamanoğullarının çekirdek bölgesi }
  - id: qtkw3mxl
    front: Balıkesir ve Çanakkale çevresinde kurulan denizci beylik hangisidir?
    back: Karesioğulları
    explanation: Hem Ege’ye hem Marmara’ya kıyısı olan beylik, Trakya’ya deniz akınları düzenledi.
    trueStatement: Karesioğulları Balıkesir ve Çanakkale çevresinde kuruldu.
    falseStatement: Hamitoğulları Balıkesir ve Çanakkale çevresinde kuruldu.
    visual: { kind: map, provinces: [Balıkesir, Çanakkale], caption: Karesioğulları }
  - id: gz7svy8d
    front: İkinci Beylikler Dönemi’nde Kütahya merkezli kurulan beylik hangisidir?
    back: Germiyanoğulları
    explanation: Bir dönem Batı Anadolu’nun en güçlüsüydü; Aydınoğulları başlangıçta ona bağlıydı.
    trueStatement: Germiyanoğullarının merkezi Kütahya’ydı.
    falseStatement: Germiyanoğullarının merkezi Kastamonu’ydu.
    visual: { kind: map, provinces: [Kütahya], caption: Germiyanoğullarının merkezi }
  - id: e493x6uy
    front: Ege’deki deniz seferleriyle ünlenen Gazi Umur Bey hangi beyliği yönetti?
    back: Aydınoğulları
    explanation: Birgi, Selçuk ve İzmir’e egemen olan beylik, güçlü donanmasıyla Haçlıların hedefi oldu.
    trueStatement: Gazi Umur Bey Aydınoğullarının ünlü denizci beyidir.
    falseStatement: Gazi Umur Bey Dulkadiroğullarının ünlü denizci beyidir.
    visual: { kind: map, provinces: [İzmir, Aydın], caption: Aydınoğulları }
  - id: zvdojitx
    front: Manisa merkezli kurulan ve denizcilikle de uğraşan beylik hangisidir?
    back: Saruhanoğulları
    explanation: Gediz havzasına egemendi; Manisa Ulu Camii bu beylikten kalmıştır.
    trueStatement: Saruhanoğulları Manisa merkezli bir beylikti.
    falseStatement: Ramazanoğulları Manisa merkezli bir beylikti.
    visual: { kind: map, provinces: [Manisa], caption: Saruhanoğulları }
  - id: elsnz6sm
    front: Muğla, Milas ve Fethiye çevresinde kurulan denizci beylik hangisidir?
    back: Menteşeoğulları
    explanation: Rodos’a seferler düzenledi; adı bugün yöredeki dağlarda ve bir ilçede yaşar.
    trueStatement: Muğla çevresinde Menteşeoğulları hüküm sürdü.
    falseStatement: Muğla çevresinde Candaroğulları hüküm sürdü.
    visual: { kind: map, provinces: [Muğla], caption: Menteşeoğulları }
  - id: gdhkeg44
    front: Kastamonu ve Sinop’ta hüküm süren, İsfendiyaroğulları diye de bilinen beylik hangisidir?
    back: Candaroğulları
    explanation: Sinop limanı ve Küre bakır madenleri beyliğin başlıca zenginlik kaynaklarıydı.
    trueStatement: Candaroğulları Kastamonu ve Sinop’ta hüküm sürdü.
    falseStatement: Saruhanoğulları Kastamonu ve Sinop’ta hüküm sürdü.
    visual: { kind: map, provinces: [Kastamonu, Sinop], caption: Candaroğulları }
  - id: jrrlkwsz
    front: Isparta ve Eğirdir çevresinde, Göller Yöresi’nde kurulan beylik hangisidir?
    back: Hamitoğulları
    explanation: Antalya’ya yerleşen kolu Tekeoğulları adıyla anılır.
    trueStatement: Hamitoğulları Isparta ve Eğirdir çevresinde kuruldu.
    falseStatement: Dulkadiroğulları Isparta ve Eğirdir çevresinde kuruldu.
    visual: { kind: map, provinces: [Isparta, Burdur], caption: Hamitoğulları }
  - id: lhdzw3vr
    front: Maraş ve Elbistan çevresinde kurulup Osmanlı ile Memlükler arasında tampon olan beylik hangisidir?
    back: Dulkadiroğulları
    explanation: Beyliğin başına kimin geçeceği, iki büyük devlet arasında sürekli çekişme konusu oldu.
    trueStatement: Dulkadiroğulları Maraş ve Elbistan çevresinde kuruldu.
    falseStatement: Germiyanoğulları Maraş ve Elbistan çevresinde kuruldu.
    visual: { kind: map, provinces: [Kahramanmaraş], caption: Dulkadiroğulları }
  - id: gpan8pec
    front: Adana ve Çukurova’da hüküm süren Türkmen beyliği hangisidir?
    back: Ramazanoğulları
    explanation: Önce Memlüklere, sonra Osmanlı’ya bağlı olarak XVII. yüzyılın başına kadar yaşadı.
    trueStatement: Çukurova’da Ramazanoğulları hüküm sürdü.
    falseStatement: Çukurova’da Menteşeoğulları hüküm sürdü.
    visual: { kind: map, provinces: [Adana], caption: Ramazanoğulları }
  - id: mwcd4zh6
    front: İlhanlıların çöküşünden sonra Sivas ve Kayseri’de Uygur kökenli bir valinin kurduğu devlet hangisidir?
    back: Eretna Devleti
    explanation: Yönetimi 1381’de, şairliğiyle de tanınan vezir Kadı Burhaneddin ele geçirdi.
    trueStatement: İlhanlılardan sonra Sivas ve Kayseri’de Eretna Devleti kuruldu.
    falseStatement: İlhanlılardan sonra Sivas ve Kayseri’de Çaka Beyliği kuruldu.
    visual: { kind: map, provinces: [Sivas, Kayseri], caption: Eretna Devleti’nin merkezleri }
  - id: k7n3hdg8
    front: Beyşehir’de ahşap direkli camisiyle tanınan beylik hangisidir?
    back: Eşrefoğulları
    explanation: XIII. yüzyıl sonunda yapılan cami, Anadolu ahşap mimarisinin en önemli örneklerindendir.
    trueStatement: Beyşehir’deki ünlü ahşap direkli camiyi Eşrefoğulları yaptırdı.
    falseStatement: Beyşehir’deki ünlü ahşap direkli camiyi Saltuklular yaptırdı.
    visual: { kind: map, provinces: [Konya], markers: [{ label: Beyşehir, lat: 37.68, lon: 31.72 }] }
  - id: mo6iesuu
    front: Van Gölü kıyısında hüküm süren ve Ahlatşahlar adıyla da bilinen beylik hangisidir?
    back: Sökmenliler
    explanation: Merkezleri Ahlat, anıtsal mezar taşlarıyla ünlüdür ve Kubbetü’l-İslam diye anılır.
    trueStatement: Sökmenlilerin merkezi Ahlat’tı.
    falseStatement: Mengüceklilerin merkezi Ahlat’tı.
    visual: { kind: map, provinces: [Bitlis], markers: [{ label: Ahlat, lat: 38.75, lon: 42.48 }] }
  - id: ztajmibs
    front: Mesnevi ve Divan-ı Kebir’i Farsça yazan, Konya’da yaşamış mutasavvıf kimdir?
    back: Mevlana Celaleddin Rumi
    explanation: Sevgi ve hoşgörü öğretisi, oğlu Sultan Veled döneminde bir tarikata dönüştü.
    trueStatement: Divan-ı Kebir, Mevlana’nın eseridir.
    falseStatement: Divan-ı Kebir, Yunus Emre’nin eseridir.
    visual: { shared: thinkers, highlight: [Mevlana] }
  - id: o6rahz2t
    front: Sade Türkçe ilahileriyle tanınan, Risaletü’n-Nushiyye’nin yazarı kimdir?
    back: Yunus Emre
    explanation: Tasavvufu halkın diliyle anlatarak Anadolu’da Türkçenin şiir dili olmasına öncülük etti.
    trueStatement: Risaletü’n-Nushiyye’yi Yunus Emre yazdı.
    falseStatement: Risaletü’n-Nushiyye’yi Sadreddin Konevi yazdı.
    visual: { shared: thinkers, highlight: [Yunus Emre] }
  - id: vcl220km
    front: Horasan’dan Sulucakarahöyük’e gelen ve Makalat adlı eserle anılan mutasavvıf kimdir?
    back: Hacı Bektaş Veli
    explanation: Dört kapı kırk makam öğretisiyle bilinir; sonradan Yeniçeri Ocağı’nın piri sayıldı.
    trueStatement: Makalat, Hacı Bektaş Veli’ye ait kabul edilir.
    falseStatement: Makalat, tarihçi İbn Bibi’ye ait kabul edilir.
    visual: { shared: thinkers, highlight: [Hacı Bektaş Veli] }
  - id: z8djom18
    front: Türkçenin ihmal edilmesinden yakındığı Garipname’yi yazan Kırşehirli şair kimdir?
    back: Âşık Paşa
    explanation: 1330’da tamamladığı mesneviyi, halkın anlaması için bilinçli olarak Türkçe yazdı.
    trueStatement: Garipname, Âşık Paşa’nın eseridir.
    falseStatement: Garipname, Ahi Evran’ın eseridir.
    visual: { shared: thinkers, highlight: [Âşık Paşa] }
  - id: grk4fa16
    front: Anadolu Selçuklu tarihinin temel kaynağı El-Evamirü’l-Alaiyye’nin (Selçukname) yazarı kimdir?
    back: İbn Bibi
    explanation: Selçuklu divanında görev yapan yazar, Farsça eserinde özellikle XIII. yüzyılı anlatır.
    trueStatement: El-Evamirü’l-Alaiyye’yi İbn Bibi yazdı.
    falseStatement: El-Evamirü’l-Alaiyye’yi İbn Battuta yazdı.
    visual: { shared: thinkers, highlight: [İbn Bibi] }
  - id: qgu761yx
    front: Vahdet-i vücut düşüncesinin öncüsü olan ve “Şeyhü’l-Ekber” diye anılan Endülüslü mutasavvıf kimdir?
    back: Muhyiddin İbnü’l-Arabi
    explanation: Bir süre Konya ve Malatya’da yaşadı; görüşlerini öğrencisi Sadreddin Konevi yaydı.
    trueStatement: Şeyhü’l-Ekber ünvanı Muhyiddin İbnü’l-Arabi için kullanılır.
    falseStatement: Şeyhü’l-Ekber ünvanı Hoca Dehhani için kullanılır.
    visual: { kind: table, headers: [Mutasavvıf, Ünvanı], rows: [[İbnü’l-Arabi, Şeyhü’l-Ekber], [Bahaeddin Veled, Sultanü’l-Ulema], [Ahmet Yesevi, Pir-i Türkistan]], highlight: [İbnü’l-Arabi] }
  - id: dg2wv5le
    front: XIII. yüzyılda Akşehir’de yaşadığı kabul edilen, fıkralarıyla toplumu eleştiren halk bilgesi kimdir?
    back: Nasreddin Hoca
    explanation: Güldürürken düşündüren fıkraları bütün Türk dünyasının ortak kültür mirasıdır.
    trueStatement: Nasreddin Hoca’nın türbesi Akşehir’dedir.
    falseStatement: Hacı Bektaş Veli’nin türbesi Akşehir’dedir.
    visual: { kind: map, provinces: [Konya], markers: [{ label: Akşehir, lat: 38.36, lon: 31.42 }] }
  - id: y383aqgz
    front: XIII. yüzyıl başında Kayseri’de bir Selçuklu hanım sultanı adına yapılan hastane ve tıp medresesi hangisidir?
    back: Gevher Nesibe Darüşşifası
    explanation: I. Gıyaseddin Keyhüsrev, kız kardeşinin vasiyeti üzerine yaptırdı; tedavi ile eğitim bir aradaydı.
    trueStatement: Gevher Nesibe Darüşşifası Kayseri’dedir.
    falseStatement: Gevher Nesibe Darüşşifası Erzurum’dadır.
    visual: { kind: map, provinces: [Kayseri], caption: Gevher Nesibe Darüşşifası }
  - id: d2ygjc9e
    front: Karatay ve İnce Minareli medreseleri hangi şehirdedir?
    back: Konya
    explanation: Selçuklu başkentindeki bu yapılardan ilki çinileriyle, ikincisi taç kapısıyla ünlüdür.
    trueStatement: İnce Minareli Medrese Konya’dadır.
    falseStatement: İnce Minareli Medrese Sivas’tadır.
    visual: { kind: map, provinces: [Konya], caption: Karatay ve İnce Minareli medreseleri }
  - id: qdxkxhxm
    front: Kırşehir’de bulunan ve gök bilimi çalışmalarıyla anılan Selçuklu medresesi hangisidir?
    back: Cacabey Medresesi
    explanation: 1272 tarihli yapının kubbesindeki açıklığın gökyüzü gözleminde kullanıldığı rivayet edilir.
    trueStatement: Kırşehir’deki Cacabey Medresesi astronomiyle anılır.
    falseStatement: Kırşehir’deki Yakutiye Medresesi astronomiyle anılır.
    visual: { kind: table, headers: [Medrese, Şehir], rows: [[Cacabey, Kırşehir], [Yakutiye, Erzurum], [Hunat Hatun, Kayseri], [Sırçalı, Konya]], highlight: [Cacabey] }
  - id: a3rauuf3
    front: 1271 tarihli Buruciye Medresesi ile Sahip Ata’nın yaptırdığı Gök Medrese hangi şehirdedir?
    back: Sivas
    explanation: Kervan yollarının kavşağındaki şehirde I. İzzeddin Keykavus’un darüşşifası da bulunur.
    trueStatement: Buruciye Medresesi Sivas’tadır.
    falseStatement: Buruciye Medresesi Mardin’dedir.
    visual: { kind: map, provinces: [Sivas], caption: Buruciye Medresesi ve Gök Medrese }
  - id: u065867n
    front: I. Alâeddin Keykubad’ın Beyşehir Gölü kıyısında yaptırdığı, çinileriyle ünlü saray hangisidir?
    back: Kubadabad Sarayı
    explanation: Kazılarda çıkan çift başlı kartal ve insan figürlü çiniler Karatay Müzesi’nde sergilenir.
    trueStatement: Kubadabad Sarayı Beyşehir Gölü kıyısındadır.
    falseStatement: Kubadabad Sarayı Van Gölü kıyısındadır.
    visual: { kind: map, provinces: [Konya], markers: [{ label: Kubadabad Sarayı, lat: 37.74, lon: 31.44 }] }
  - id: dodzh83x
    front: 1204’te İstanbul’un işgali sırasında Komnenos hanedanının Doğu Karadeniz’de kurduğu devlet hangisidir?
    back: Trabzon Rum İmparatorluğu
    explanation: Aynı dönemde İznik’te kurulan öteki Rum devleti, 1261’de İstanbul’u Latinlerden geri aldı.
    trueStatement: Trabzon Rum İmparatorluğu IV. Haçlı Seferi sırasında kuruldu.
    falseStatement: Trabzon Rum İmparatorluğu I. Haçlı Seferi sırasında kuruldu.
    visual: { kind: map, provinces: [Trabzon], markers: [{ label: İznik Rum Devleti, lat: 40.43, lon: 29.72 }], caption: 1204’te Anadolu’da kurulan iki Rum devleti }
  - id: f66n7u44
    front: Anadolu ve Rumeli’deki gazaları Cem Sultan’ın isteğiyle derlenip destanlaştırılan XIII. yüzyıl dervişi kimdir?
    back: Sarı Saltuk
    explanation: Dobruca’ya geçen bu derviş Balkanlarda İslamiyet’in yayılmasıyla anılır; menkıbeleri Saltukname’de toplanmıştır.
    trueStatement: Saltukname, Sarı Saltuk’un gazalarını anlatır.
    falseStatement: Saltukname, Satuk Buğra Han’ın gazalarını anlatır.
    visual: { shared: epics, highlight: [Saltukname] }
  - id: dl8469zs
    front: Oğuzların yaşamını anlatan, Deli Dumrul ve Bamsı Beyrek boylarını içeren eser hangisidir?
    back: Dede Korkut Kitabı
    explanation: Destandan halk hikâyesine geçiş ürünüdür; olaylar Kuzeydoğu Anadolu ve Azerbaycan’da geçer.
    trueStatement: Deli Dumrul hikâyesi Dede Korkut Kitabı’nda yer alır.
    falseStatement: Deli Dumrul hikâyesi Danişmentname’de yer alır.
    visual: { shared: epics, highlight: [Dede Korkut] }
