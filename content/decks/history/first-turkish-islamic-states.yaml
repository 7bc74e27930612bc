title: İlk Türk-İslam Devletleri
icon: camel
levels: [P3, P93, P94]
sortIndex: 20
sharedVisuals:
  seljuks:
    kind: timeline
    events:
      - { date: 1035, label: Nesa Savaşı }
      - { date: 1040, label: Dandanakan Savaşı }
      - { date: 1048, label: Pasinler Savaşı }
      - { date: 1055, label: Tuğrul Bey Bağdat’a girer }
      - { date: 1064, label: Ani’nin fethi }
      - { date: 1071, label: Malazgirt Savaşı }
      - { date: 1072-1092, label: Melikşah dönemi }
      - { date: 1141, label: Katvan Savaşı }
      - { date: 1153, label: Oğuz İsyanı }
      - { date: 1157, label: Sultan Sencer’in ölümü }
  works:
    kind: table
    headers: [Eser, Yazar, Konu]
    rows:
      - [Kutadgu Bilig, Yusuf Has Hacip, İdeal devlet yönetimi]
      - [Divanü Lügati’t-Türk, Kaşgarlı Mahmut, Türkçe sözlük]
      - [Atabetü’l-Hakayık, Edip Ahmet Yükneki, Ahlak ve öğüt]
      - [Divan-ı Hikmet, Ahmet Yesevi, Tasavvuf]
      - [Siyasetname, Nizamülmülk, Sultana öğütler]
      - [Şehname, Firdevsi, İran destanı]
      - [Muhakemetü’l-Lügateyn, Ali Şir Nevai, Türkçe ile Farsça]
  scholars:
    kind: table
    headers: [Bilgin, Tanındığı alan]
    rows:
      - [Farabi, Felsefe ve siyaset]
      - [İbn Sina, Tıp]
      - [Biruni, Astronomi ve coğrafya]
      - [Harezmi, Cebir]
      - [Gazali, Kelam ve tasavvuf]
      - [Ömer Hayyam, Matematik ve rubai]
      - [Uluğ Bey, Astronomi]
  councils:
    kind: hierarchy
    root: Divan-ı Saltanat
    children:
      - { label: Divan-ı İstifa, detail: Maliye }
      - { label: Divan-ı Arz, detail: Ordu }
      - { label: Divan-ı İşraf, detail: Denetim }
      - { label: Divan-ı İnşa, detail: Yazışma }
  palace:
    kind: table
    headers: [Görevli, Görevi]
    rows:
      - [Hacip, Sultanla görüşmeleri düzenler]
      - [Emir-i candar, Sarayı ve sultanı korur]
      - [Emir-i ahur, Saray atlarına bakar]
      - [Emir-i şikâr, Av işlerini düzenler]
      - [Çaşnigir, Sultanın yemeğini tadar]
      - [Camedar, Sultanın giysilerine bakar]
  provinces:
    kind: table
    headers: [Ünvan, Taşradaki yeri]
    rows:
      - [Melik, Eyalet yöneten hanedan üyesi]
      - [Atabey, Şehzadeyi yetiştiren devlet adamı]
      - [Şıhne, Askerî vali]
      - [Amil, Vergi memuru]
      - [Muhtesip, Çarşı ve pazar denetçisi]
  egypt:
    kind: timeline
    events:
      - { date: 868, label: Tolunoğulları kurulur }
      - { date: 935, label: İhşidiler kurulur }
      - { date: 1171, label: Selahaddin Fatımilere son verir }
      - { date: 1187, label: Hıttin Savaşı }
      - { date: 1250, label: Memlükler kurulur }
      - { date: 1260, label: Ayn Calut Savaşı }
      - { date: 1261, label: Abbasi halifeliği Kahire’de canlanır }
  symbols:
    kind: table
    headers: [Sembol, Anlamı]
    rows:
      - [Hutbe, Cuma namazında hükümdarın anılması]
      - [Menşur, Halifenin hükümdarlık onay belgesi]
      - [Hilat, Halifenin gönderdiği tören giysisi]
      - [Çetr, Saltanat şemsiyesi]
      - [Nevbet, Saray önünde çalınan askerî müzik]
  atabegs:
    kind: table
    headers: [Atabeylik, Bölge]
    rows:
      - [Zengiler, Musul ve Halep]
      - [İldenizliler, Azerbaycan]
      - [Salgurlular, Fars]
      - [Böriler, Şam]
  mongols:
    kind: hierarchy
    root: Moğol İmparatorluğu’nun ardılları
    children:
      - { label: Altın Orda, detail: Karadeniz’in kuzeyi }
      - { label: İlhanlılar, detail: İran }
      - { label: Çağatay Hanlığı, detail: Türkistan }
      - { label: Kubilay Hanlığı, detail: Çin }
  arts:
    kind: table
    headers: [Sanat, Tanımı]
    rows:
      - [Hat, Güzel yazı]
      - [Tezhip, Kitabı altın ve boyayla süsleme]
      - [Minyatür, Perspektifsiz kitap resmi]
      - [Çini, Sırlı seramik kaplama]
  courts:
    kind: comparison
    columns:
      - { title: Şeri yargı, items: [Başında kadılkudat, "Aile, miras ve vakıf davaları"] }
      - { title: Örfi yargı, items: [Başında emir-i dad, Devlet düzenine karşı suçlar] }
cards:
  - id: ny9vt2d6
    front: 751’de Abbasilerle Çin arasında yapılan ve Türklerin İslamiyet’e girişini hızlandıran savaş hangisidir?
    back: Talas Savaşı
    explanation: Orta Asya’nın Çin egemenliğine girmesi önlendi; Türk-Arap ilişkileri dostluğa döndü.
    trueStatement: Talas Savaşı Abbasilerle Çin arasında yapıldı.
    falseStatement: Talas Savaşı Emevilerle Bizans arasında yapıldı.
    visual: { kind: steps, steps: [Çin Batı Türkistan’a ilerler, Talas’ta Abbasiler ve Türkler kazanır, Türk-Arap ilişkileri düzelir, İslamiyet Türkler arasında yayılır], highlight: [Talas’ta Abbasiler ve Türkler kazanır] }
  - id: l2lmfha1
    front: Talas Savaşı’nda Abbasilerin yanında yer alarak sonucu belirleyen Türk boyu hangisidir?
    back: Karluklar
    explanation: İslamiyet’i topluca benimseyen ilk Türk boyu kabul edilirler; Karahanlıların kuruluşuna da katıldılar.
    trueStatement: Karluklar Talas Savaşı’nda Abbasileri destekledi.
    falseStatement: Peçenekler Talas Savaşı’nda Abbasileri destekledi.
    visual: { kind: comparison, caption: Talas Savaşı (751), columns: [{ title: Kazananlar, items: [Abbasiler, Karluklar] }, { title: Kaybeden, items: [Çin (Tang Hanedanı)] }], highlight: [Kazananlar] }
  - id: hktow85q
    front: Orta Asya’da kurulan ilk Müslüman Türk devleti hangisidir?
    back: Karahanlılar
    explanation: Karluk, Yağma ve Çiğil boylarına dayanır; Türk-İslam kültürünün ilk büyük eserleri burada verildi.
    trueStatement: Orta Asya’daki ilk Müslüman Türk devleti Karahanlılardır.
    falseStatement: Orta Asya’daki ilk Müslüman Türk devleti Harzemşahlardır.
    visual: { kind: timeline, events: [{ date: 840, label: Karahanlılar }, { date: 963, label: Gazneliler }, { date: 1040, label: Büyük Selçuklular }, { date: 1097, label: Harzemşahlar }], highlight: [Karahanlılar] }
  - id: irvck582
    front: İslamiyet’i kabul ederek Abdülkerim adını alan Karahanlı hükümdarı kimdir?
    back: Satuk Buğra Han
    explanation: Onunla birlikte İslamiyet devletin resmî dini oldu; hayatı bir destana konu edildi.
    trueStatement: Karahanlılar İslamiyet’i Satuk Buğra Han döneminde benimsedi.
    falseStatement: Karahanlılar İslamiyet’i Bilge Kül Kadir Han döneminde benimsedi.
    visual: { kind: table, headers: [Hükümdar, Özelliği], rows: [[Bilge Kül Kadir Han, Bilinen ilk hükümdar], [Satuk Buğra Han, İslamiyet’i kabul etti], [Yusuf Kadir Han, Gazneli Mahmut’la görüştü]], highlight: [Satuk Buğra Han] }
  - id: vev2hcfm
    front: Selçukluların 1040’ta Gaznelileri yenerek devletlerini resmen kurduğu savaş hangisidir?
    back: Dandanakan Savaşı
    explanation: Sultan Mesut yenildi; Horasan Selçuklulara geçti, Gazneliler çöküş sürecine girdi.
    trueStatement: Selçuklular Dandanakan’da Gaznelileri yendi.
    falseStatement: Selçuklular Dandanakan’da Karahitayları yendi.
    visual: { shared: seljuks, highlight: [Dandanakan Savaşı] }
  - id: ksp6zf4d
    front: Büyük Selçukluların 1048’de Bizans-Gürcü ordusuna karşı kazandığı savaş hangisidir?
    back: Pasinler Savaşı
    explanation: Bizans’a karşı ilk büyük Selçuklu zaferidir; orduyu İbrahim Yınal ile Kutalmış yönetti.
    trueStatement: Selçukluların Bizans’a karşı ilk büyük zaferi Pasinler’dir.
    falseStatement: Selçukluların Bizans’a karşı ilk büyük zaferi Katvan’dır.
    visual: { kind: map, provinces: [Erzurum], markers: [{ label: Pasinler (1048), lat: 39.98, lon: 41.67 }] }
  - id: a61rupqv
    front: Anadolu’nun kapılarını Türklere açan 1071 tarihli savaş hangisidir?
    back: Malazgirt Savaşı
    explanation: Bizans İmparatoru Romen Diyojen esir düştü; ardından Anadolu’da ilk Türk beylikleri kuruldu.
    trueStatement: Anadolu’nun kapıları Türklere 1071’de Malazgirt’le açıldı.
    falseStatement: Anadolu’nun kapıları Türklere 1071’de Dandanakan’la açıldı.
    visual: { kind: map, provinces: [Muş], markers: [{ label: Malazgirt (1071), lat: 39.15, lon: 42.54 }] }
  - id: kwqfxnnr
    front: Kutadgu Bilig’in yazarı kimdir?
    back: Yusuf Has Hacip
    explanation: “Mutluluk veren bilgi” anlamındaki eser, Türk-İslam edebiyatının ilk siyasetnamesidir.
    trueStatement: Kutadgu Bilig’i Yusuf Has Hacip yazdı.
    falseStatement: Kutadgu Bilig’i Edip Ahmet Yükneki yazdı.
    visual: { shared: works, highlight: [Kutadgu Bilig] }
  - id: oe8ygoko
    front: Kaşgarlı Mahmut’un Araplara Türkçe öğretmek için yazdığı eser hangisidir?
    back: Divanü Lügati’t-Türk
    explanation: Türkçenin bilinen ilk sözlüğüdür; Türk boylarının yerlerini gösteren bir harita da içerir.
    trueStatement: Divanü Lügati’t-Türk Araplara Türkçe öğretmek için yazıldı.
    falseStatement: Atabetü’l-Hakayık Araplara Türkçe öğretmek için yazıldı.
    visual: { shared: works, highlight: [Divanü Lügati’t-Türk] }
  - id: rcjh2g3d
    front: Edip Ahmet Yükneki’nin “Hakikatlerin Eşiği” anlamına gelen ahlak kitabı hangisidir?
    back: Atabetü’l-Hakayık
    explanation: Bilginin değerini, cömertliği ve dili tutmayı ayet ve hadislerle öğütler.
    trueStatement: Atabetü’l-Hakayık, Edip Ahmet Yükneki’nin eseridir.
    falseStatement: Divan-ı Hikmet, Edip Ahmet Yükneki’nin eseridir.
    visual: { shared: works, highlight: [Atabetü’l-Hakayık] }
  - id: rn68hkwe
    front: “Pir-i Türkistan” diye anılan, Divan-ı Hikmet’in sahibi mutasavvıf kimdir?
    back: Hoca Ahmet Yesevi
    explanation: Sade Türkçeyle söylediği şiirler, İslamiyet’in konargöçerler arasında yayılmasını sağladı.
    trueStatement: Divan-ı Hikmet, Hoca Ahmet Yesevi’nin şiirlerinden oluşur.
    falseStatement: Divan-ı Hikmet, Ömer Hayyam’ın şiirlerinden oluşur.
    visual: { shared: works, highlight: [Divan-ı Hikmet] }
  - id: ttjyinfz
    front: Alp Arslan ve Melikşah’a vezirlik yapan, Siyasetname’nin yazarı kimdir?
    back: Nizamülmülk
    explanation: Farsça yazdığı eserde adil yönetimin kurallarını örnek olaylarla anlatır.
    trueStatement: Melikşah’a sunulan Siyasetname’yi Nizamülmülk yazdı.
    falseStatement: Melikşah’a sunulan Siyasetname’yi Firdevsi yazdı.
    visual: { shared: works, highlight: [Siyasetname] }
  - id: g16du8d6
    front: Hindistan’a 17 sefer düzenleyerek İslamiyet’in bölgede yayılmasını sağlayan hükümdar kimdir?
    back: Gazneli Mahmut
    explanation: Sultan ünvanını kullanan ilk Türk hükümdarı kabul edilir; ünvan sikkelerde ise ilk kez Tuğrul Bey adına görülür.
    trueStatement: Gazneli Mahmut Hindistan’a 17 sefer düzenledi.
    falseStatement: Tuğrul Bey Hindistan’a 17 sefer düzenledi.
    visual: { kind: steps, caption: Gazneli hükümdarları (seçme), steps: [Alp Tigin devleti kurar, Sebük Tigin hanedanı başlatır, Mahmut Hindistan’a seferler yapar, Mesut Selçuklulara yenilir], highlight: [Mahmut Hindistan’a seferler yapar] }
  - id: fog2ce5n
    front: Abbasi halifesinin “Doğunun ve Batının Sultanı” ilan ettiği Selçuklu hükümdarı kimdir?
    back: Tuğrul Bey
    explanation: Böylece İslam dünyasının siyasi liderliği Selçuklulara geçti; halifede dinî otorite kaldı.
    trueStatement: Halife, Tuğrul Bey’i Doğunun ve Batının Sultanı ilan etti.
    falseStatement: Halife, Çağrı Bey’i Doğunun ve Batının Sultanı ilan etti.
    visual: { kind: comparison, caption: Bağdat seferlerinden sonra, columns: [{ title: Tuğrul Bey, items: [Siyasi otorite, Askerî güç] }, { title: Abbasi halifesi, items: [Dinî otorite, Hükümdarlığı onaylama] }], highlight: [Tuğrul Bey] }
  - id: jwixcfjm
    front: Tuğrul Bey 1055 Bağdat Seferi’yle Abbasi halifesini hangi devletin baskısından kurtardı?
    back: Büveyhoğulları
    explanation: Bu Şii hanedan 945’ten beri Bağdat’a egemendi; Selçuklular Sünni dünyanın koruyucusu oldu.
    trueStatement: Tuğrul Bey halifeyi Büveyhoğullarının baskısından kurtardı.
    falseStatement: Tuğrul Bey halifeyi İlhanlıların baskısından kurtardı.
    visual: { shared: seljuks, highlight: [Tuğrul Bey Bağdat’a girer] }
  - id: ltdal27f
    front: Büyük Selçuklu Devleti en geniş sınırlarına hangi sultan döneminde ulaştı?
    back: Melikşah
    explanation: Sınırlar Kaşgar’dan Akdeniz’e uzandı; 1092’deki ölümünün ardından taht kavgaları başladı.
    trueStatement: Büyük Selçuklular en geniş sınırlara Melikşah döneminde ulaştı.
    falseStatement: Büyük Selçuklular en geniş sınırlara Berkyaruk döneminde ulaştı.
    visual: { shared: seljuks, highlight: [Melikşah dönemi] }
  - id: wfgxax1u
    front: Sultan Sencer’in 1141’de Karahitaylara yenildiği savaş hangisidir?
    back: Katvan Savaşı
    explanation: Maveraünnehir elden çıktı ve Büyük Selçuklu Devleti yıkılış sürecine girdi.
    trueStatement: Selçuklular Katvan Savaşı’nda Karahitaylara yenildi.
    falseStatement: Selçuklular Katvan Savaşı’nda Gaznelilere yenildi.
    visual: { shared: seljuks, highlight: [Katvan Savaşı] }
  - id: e3tcgya7
    front: Bir bölgenin vergi gelirinin hizmet karşılığında komutan ve memurlara bırakıldığı Selçuklu sistemi nedir?
    back: İkta sistemi
    explanation: Hazineden para çıkmadan atlı asker yetiştirilirdi; Osmanlı tımarının öncüsüdür.
    trueStatement: Selçuklularda toprak gelirinin hizmet karşılığı verilmesine ikta denirdi.
    falseStatement: Selçuklularda toprak gelirinin hizmet karşılığı verilmesine gulam denirdi.
    visual: { kind: steps, caption: İkta sistemi, steps: [Devlet toprağın gelirini görevliye bırakır, Köylü vergisini görevliye öder, Görevli atlı asker besler, Asker sefere katılır] }
  - id: zs1ddgqv
    front: Türk-İslam devletlerinde satın alınan veya esir edilen gençlerin saray ve ordu için yetiştirildiği sistem nedir?
    back: Gulam sistemi
    explanation: Doğrudan sultana bağlı, maaşlı askerler yetiştirirdi; Osmanlı’daki kapıkulu düzenine benzer.
    trueStatement: Selçuklu saray muhafızları gulam sistemiyle yetiştirilirdi.
    falseStatement: Selçuklu saray muhafızları iltizam sistemiyle yetiştirilirdi.
    visual: { kind: comparison, columns: [{ title: Gulam askerleri, items: [Merkezde bulunur, Hazineden maaş alır] }, { title: İkta askerleri, items: [Taşrada bulunur, Toprak geliriyle geçinir] }], highlight: [Gulam askerleri] }
  - id: cfah4jsg
    front: Selçuklularda hükümdar çocuklarını yönetim ve askerlik alanında yetiştiren devlet adamına ne denirdi?
    back: Atabey
    explanation: Osmanlı’daki karşılığı laladır; merkez zayıflayınca bazıları kendi devletlerini kurdu.
    trueStatement: Selçuklularda şehzadeleri atabeyler yetiştirirdi.
    falseStatement: Selçuklularda şehzadeleri muhtesipler yetiştirirdi.
    visual: { shared: provinces, highlight: [Atabey] }
  - id: lkjhvs2z
    front: Büyük Selçukluların Batıni propagandasına karşı Bağdat’ta 1067’de açtığı ünlü eğitim kurumu hangisidir?
    back: Nizamiye Medresesi
    explanation: Sünni düşünceyi güçlendirdi; devletin ihtiyaç duyduğu kadı ve memurları yetiştirdi.
    trueStatement: Nizamiye Medresesi Büyük Selçuklular döneminde açıldı.
    falseStatement: Nizamiye Medresesi Tolunoğulları döneminde açıldı.
    visual: { kind: hierarchy, root: Nizamiye medreselerinin amaçları, children: [{ label: Batınilikle fikrî mücadele }, { label: Memur yetiştirme }, { label: Din bilgini yetiştirme }], highlight: [Batınilikle fikrî mücadele] }
  - id: q0vauoxz
    front: Alamut Kalesi’ni merkez edinip Selçuklu devlet adamlarına suikastlar düzenleten Batıni önderi kimdir?
    back: Hasan Sabbah
    explanation: Fedailerinin eylemleri devleti içeriden yıprattı; kaleyi 1256’da Moğollar ele geçirdi.
    trueStatement: Alamut’taki Batıni hareketini Hasan Sabbah yönetti.
    falseStatement: Alamut’taki Batıni hareketini İbrahim Yınal yönetti.
    visual: { kind: timeline, events: [{ date: 1090, label: Hasan Sabbah Alamut’u alır }, { date: 1092, label: Nizamülmülk öldürülür }, { date: 1256, label: Moğollar Alamut’u ele geçirir }], highlight: [Hasan Sabbah Alamut’u alır] }
  - id: n9n6ec6b
    front: Mısır’da kurulan ilk Türk-İslam devleti hangisidir?
    back: Tolunoğulları
    explanation: Abbasilerin Türk valisi tarafından 868’de kuruldu; yöneticileri Türk, halkı çoğunlukla Arap’tı.
    trueStatement: Mısır’da kurulan ilk Türk devleti Tolunoğullarıdır.
    falseStatement: Mısır’da kurulan ilk Türk devleti Memlüklerdir.
    visual: { shared: egypt, highlight: [Tolunoğulları kurulur] }
  - id: z0se73an
    front: Hicaz’a egemen olan ilk Türk devleti hangisidir?
    back: İhşidiler (Akşitler)
    explanation: Muhammed bin Toğaç’ın Mısır’da kurduğu bu devlete 969’da Fatımiler son verdi.
    trueStatement: Mekke ve Medine’ye egemen olan ilk Türk devleti İhşidilerdir.
    falseStatement: Mekke ve Medine’ye egemen olan ilk Türk devleti Gaznelilerdir.
    visual: { shared: egypt, highlight: [İhşidiler kurulur] }
  - id: ynxzr49v
    front: Selahaddin Eyyubi’nin 1187’de Haçlıları yenerek Kudüs’ün yolunu açtığı savaş hangisidir?
    back: Hıttin Savaşı
    explanation: Kudüs’ün Müslümanlara geçmesi üzerine Avrupa III. Haçlı Seferi’ni düzenledi.
    trueStatement: Selahaddin Eyyubi Haçlıları Hıttin Savaşı’nda yendi.
    falseStatement: Selahaddin Eyyubi Haçlıları Ayn Calut Savaşı’nda yendi.
    visual: { shared: egypt, highlight: [Hıttin Savaşı] }
  - id: ke2qmpp6
    front: 1260’ta Ayn Calut Savaşı’nda Moğol ilerleyişini durduran devlet hangisidir?
    back: Memlükler
    explanation: Sultan Kutuz’un bu zaferi Mısır’ı istiladan korudu ve Suriye’yi Moğollardan kurtardı.
    trueStatement: Moğolları Ayn Calut’ta Memlükler yendi.
    falseStatement: Moğolları Ayn Calut’ta Harzemşahlar yendi.
    visual: { shared: egypt, highlight: [Ayn Calut Savaşı] }
  - id: dawv2jj5
    front: Memlüklerde tahta çıkma anlayışını öteki Türk devletlerinden ayıran özellik nedir?
    back: Güçlü her komutanın sultan olabilmesi
    explanation: Hanedandan gelmek şart değildi; bu nedenle sık sık hükümdar değişti.
    trueStatement: Memlüklerde hanedandan olmayan komutanlar da sultan olabilirdi.
    falseStatement: Memlüklerde yalnızca halife soyundan gelenler sultan olabilirdi.
    visual: { kind: comparison, columns: [{ title: Memlükler, items: [Güçlü emir tahta çıkabilir, Ordunun desteği belirleyicidir] }, { title: Selçuklular, items: [Hanedan üyesi tahta çıkar, Kan bağı şarttır] }], highlight: [Memlükler] }
  - id: zjned91a
    front: Abbasi halifeliğini 1261’de Kahire’de yeniden kuran Memlük sultanı kimdir?
    back: Baybars
    explanation: Halifeyi himaye ederek yönetimine meşruiyet ve İslam dünyasında saygınlık kazandırdı.
    trueStatement: Abbasi halifeliğini Kahire’de Sultan Baybars canlandırdı.
    falseStatement: Abbasi halifeliğini Kahire’de Sultan Sencer canlandırdı.
    visual: { shared: egypt, highlight: [Abbasi halifeliği Kahire’de canlanır] }
  - id: ctra2rfk
    front: Mısır’daki Şii Fatımi Devleti’ne 1171’de kim son verdi?
    back: Selahaddin Eyyubi
    explanation: Hutbeyi Abbasi halifesi adına okutarak İslam dünyasındaki bu halifelik rekabetini bitirdi.
    trueStatement: Fatımi Devleti’ne Selahaddin Eyyubi son verdi.
    falseStatement: Fatımi Devleti’ne Tolunoğlu Ahmet son verdi.
    visual: { shared: egypt, highlight: [Selahaddin Fatımilere son verir] }
  - id: o5grz3wq
    front: Emevilerin Arap olmayan Müslümanları ikinci sınıf gören ve Türklerin İslam’a girişini geciktiren siyaseti nedir?
    back: Mevali politikası
    explanation: Abbasiler bu ayrımcılığı bırakınca Türkler orduda ve yönetimde yükseldi.
    trueStatement: Emevilerin mevali politikası Türklerin İslam’a girişini geciktirdi.
    falseStatement: Emevilerin mevali politikası Türklerin İslam’a girişini hızlandırdı.
    visual: { kind: comparison, columns: [{ title: Emeviler, items: [Mevaliye ayrımcılık, Türklerle çatışma] }, { title: Abbasiler, items: [Müslümanlara eşit yaklaşım, Türklere devlet görevi] }], highlight: [Emeviler] }
  - id: ylbyrj7w
    front: Abbasi Halifesi Mutasım’ın Türk askerleri için kurduğu şehir hangisidir?
    back: Samarra
    explanation: Türk birlikleri Bağdat halkından ayrı tutuldu; şehir bir süre halifeliğin merkezi oldu.
    trueStatement: Abbasiler Türk askerleri için Samarra şehrini kurdu.
    falseStatement: Abbasiler Türk askerleri için Kahire şehrini kurdu.
    visual: { kind: steps, steps: [Abbasi ordusunda Türkler çoğalır, Bağdat halkıyla gerginlik çıkar, Samarra kurulur], highlight: [Samarra kurulur] }
  - id: eo38tdyt
    front: Abbasilerin Bizans sınırında Türk askerlerini yerleştirdiği, adı “koruyanlar” anlamına gelen savunma şehirlerine ne denir?
    back: Avasım
    explanation: Sınır boyundaki bu garnizonlar, Türklerin Anadolu’yu Selçuklulardan önce tanımasını sağladı.
    trueStatement: Abbasilerin Bizans sınırındaki savunma şehirlerine avasım denirdi.
    falseStatement: Abbasilerin Bizans sınırındaki savunma şehirlerine mevali denirdi.
    visual: { kind: map, caption: Abbasi-Bizans sınır kuşağındaki şehirler, markers: [{ label: Tarsus, lat: 36.92, lon: 34.89 }, { label: Maraş, lat: 37.58, lon: 36.93 }, { label: Malatya, lat: 38.35, lon: 38.31 }] }
  - id: u2tutrdi
    front: Talas Savaşı’ndan sonra hangi ürünün yapımı Semerkant üzerinden İslam dünyasına yayıldı?
    back: Kâğıt
    explanation: Ucuz yazı malzemesi kitapların çoğalmasını ve bilimin gelişmesini kolaylaştırdı.
    trueStatement: Talas Savaşı’ndan sonra kâğıt yapımı İslam dünyasında yayıldı.
    falseStatement: Talas Savaşı’ndan sonra top dökümü İslam dünyasında yayıldı.
    visual: { kind: steps, caption: Kâğıdın batıya yolculuğu, steps: [Çin, Semerkant, Bağdat, Endülüs], highlight: [Semerkant] }
  - id: hk8ypl9c
    front: Karahanlıların millî kimliklerini koruduğunu gösteren resmî dili hangisidir?
    back: Türkçe (Hakaniye lehçesi)
    explanation: Hem yöneticiler hem halk Türk’tü; yazışmalarda Uygur alfabesi de kullanıldı.
    trueStatement: Karahanlıların resmî dili Türkçeydi.
    falseStatement: Karahanlıların resmî dili Farsçaydı.
    visual: { kind: comparison, columns: [{ title: Karahanlılar, items: [Halkın çoğu Türk, Resmî dil Türkçe] }, { title: Büyük Selçuklular, items: [Çok uluslu halk, Resmî dil Farsça] }], highlight: [Karahanlılar] }
  - id: gvmv45py
    front: Büyük Selçuklularda devlet yazışmalarında ve edebiyatta ağırlıkla hangi dil kullanıldı?
    back: Farsça
    explanation: Bürokraside İranlılar etkiliydi; bu durum Türkçenin yazı dili olarak gelişmesini yavaşlattı.
    trueStatement: Büyük Selçuklularda yazışma dili ağırlıkla Farsçaydı.
    falseStatement: Büyük Selçuklularda yazışma dili ağırlıkla Türkçeydi.
    visual: { kind: table, headers: [Alan, Selçuklularda dil], rows: [[Yazışma ve edebiyat, Farsça], [Bilim ve medrese, Arapça], [Ordu ve Türkmenler, Türkçe]], highlight: [Yazışma ve edebiyat] }
  - id: yu0n0ryi
    front: Karahanlıların ticaret yolları üzerinde yaptırdığı kervansaraylara ne ad verilir?
    back: Ribat
    explanation: Başlangıçta sınır karakolu olan bu yapılar zamanla tüccarların konaklama yerine dönüştü.
    trueStatement: Karahanlı kervansaraylarına ribat denirdi.
    falseStatement: Karahanlı kervansaraylarına kümbet denirdi.
    visual: { kind: table, headers: [Yapı, İşlevi], rows: [[Ribat, Konaklama], [Bimaristan, Tedavi], [Medrese, Eğitim], [Kümbet, Anıt mezar]], highlight: [Ribat] }
  - id: he0zjrf2
    front: Vakıf gelirleriyle işleyen Semerkant Medresesi’ni 1066’da hangi Türk devleti kurdu?
    back: Karahanlılar
    explanation: Tamgaç Buğra Han İbrahim yaptırdı; ders kitapları burslu öğrenciliğin ilk örneğini bu medreseye bağlar.
    trueStatement: Semerkant Medresesi 1066’da Karahanlılar döneminde kuruldu.
    falseStatement: Semerkant Medresesi 1066’da Gazneliler döneminde kuruldu.
    visual: { kind: steps, caption: Karahanlılarda eğitimin finansmanı, steps: [Hükümdar vakıf kurar, Vakıf geliri medreseye aktarılır, Hocaya maaş ve öğrenciye burs ödenir], highlight: [Hocaya maaş ve öğrenciye burs ödenir] }
  - id: no6g88xi
    front: Samanilerden ayrılarak bugünkü Afganistan’da Gazneli Devleti’nin temelini atan komutan kimdir?
    back: Alp Tigin
    explanation: Devlet adını başkentinden alır; yönetim sonradan Sebük Tigin’in soyuna geçti.
    trueStatement: Gazneli Devleti’nin temelini Alp Tigin attı.
    falseStatement: Gazneli Devleti’nin temelini Anuş Tigin attı.
    visual: { kind: table, headers: [Devlet, Temelini atan], rows: [[Gazneliler, Alp Tigin], [Harzemşahlar, Anuş Tigin], [İhşidiler, Muhammed bin Toğaç], [Memlükler, Aybek]], highlight: [Gazneliler] }
  - id: ecuuw9m5
    front: Gaznelilerin halkla bütünleşmesini zorlaştırıp yıkılışını kolaylaştıran toplumsal özellik nedir?
    back: Çok uluslu yapı
    explanation: Türk yöneticiler farklı halklara hükmediyordu; ordu zayıflayınca bağlılık da çözüldü.
    trueStatement: Çok uluslu yapı Gaznelilerin yıkılışını kolaylaştırdı.
    falseStatement: Halkının yalnız Türklerden oluşması Gaznelilerin yıkılışını kolaylaştırdı.
    visual: { kind: hierarchy, root: Gazneli toplumu, children: [{ label: Türkler }, { label: Farslar }, { label: Afganlar }, { label: Hintliler }] }
  - id: ys8bl0qh
    front: Firdevsi, Şehname adlı eserini hangi Türk hükümdarına sundu?
    back: Gazneli Mahmut
    explanation: Farsça yazılan destan, İran krallarını ve İran-Turan savaşlarını anlatır.
    trueStatement: Firdevsi Şehname’yi Gazneli Mahmut’a sundu.
    falseStatement: Firdevsi Şehname’yi Sultan Melikşah’a sundu.
    visual: { kind: table, headers: [Eser, Sunulduğu kişi], rows: [[Şehname, Gazneli Mahmut], [Kutadgu Bilig, Tabgaç Buğra Han], [Siyasetname, Melikşah]], highlight: [Şehname] }
  - id: d2gi8prf
    front: Gazneli sarayında çalışan, Hindistan’ı inceleyen eseriyle ve Kanun-ı Mesudi’yle tanınan bilgin kimdir?
    back: Biruni
    explanation: Dünya’nın yarıçapını hesapladı; maddelerin özgül ağırlıklarını ölçtü.
    trueStatement: Kanun-ı Mesudi’yi Gazneli sarayındaki Biruni yazdı.
    falseStatement: Kanun-ı Mesudi’yi Gazneli sarayındaki Farabi yazdı.
    visual: { shared: scholars, highlight: [Biruni] }
  - id: hdr7qmvk
    front: Aristo’dan sonra “ikinci öğretmen” (Muallim-i Sani) kabul edilen filozof kimdir?
    back: Farabi
    explanation: El-Medinetü’l-Fazıla’da erdemli toplumu anlattı; Batı’da Alfarabius adıyla tanındı.
    trueStatement: Farabi, Muallim-i Sani ünvanıyla anılır.
    falseStatement: Gazali, Muallim-i Sani ünvanıyla anılır.
    visual: { shared: scholars, highlight: [Farabi] }
  - id: b7rtrd0l
    front: Avrupa’da yüzyıllarca ders kitabı olarak okutulan El-Kanun fi’t-Tıb’ın yazarı kimdir?
    back: İbn Sina
    explanation: Batı’da Avicenna adıyla bilinir; felsefedeki başlıca eseri Kitabü’ş-Şifa’dır.
    trueStatement: El-Kanun fi’t-Tıb, İbn Sina’nın eseridir.
    falseStatement: El-Kanun fi’t-Tıb, Harezmi’nin eseridir.
    visual: { shared: scholars, highlight: [İbn Sina] }
  - id: op20lo86
    front: Cebirin kurucusu sayılan ve “algoritma” sözcüğüne adını veren bilgin kimdir?
    back: Harezmi
    explanation: Denklem çözümlerini sistemleştirdi; Hint rakamlarının yayılmasında etkili oldu.
    trueStatement: Cebirin kurucusu olarak Harezmi kabul edilir.
    falseStatement: Cebirin kurucusu olarak Firdevsi kabul edilir.
    visual: { shared: scholars, highlight: [Harezmi] }
  - id: gnfwzu1q
    front: Bağdat Nizamiye Medresesi’nde müderrislik yapan, İhyau Ulumi’d-Din’in yazarı kimdir?
    back: Gazali
    explanation: Batıni düşünceye karşı eserler yazdı; “Hüccetü’l-İslam” ünvanıyla anıldı.
    trueStatement: İhyau Ulumi’d-Din’i Gazali yazdı.
    falseStatement: İhyau Ulumi’d-Din’i Biruni yazdı.
    visual: { shared: scholars, highlight: [Gazali] }
  - id: afot7e58
    front: Ömer Hayyam’ın da bulunduğu kurulun Melikşah adına hazırladığı takvim hangisidir?
    back: Celali Takvimi
    explanation: Güneş yılına dayanır ve yılbaşı nevruzdur; adını sultanın Celalüddevle ünvanından alır.
    trueStatement: Melikşah adına hazırlanan Celali Takvimi Güneş yılına dayanır.
    falseStatement: Melikşah adına hazırlanan Celali Takvimi Ay yılına dayanır.
    visual: { kind: comparison, columns: [{ title: Celali Takvimi, items: [Güneş yılı, Yılbaşı nevruz] }, { title: Hicri Takvim, items: [Ay yılı, Yılbaşı 1 Muharrem] }], highlight: [Celali Takvimi] }
  - id: kyb8npo1
    front: Selçuklu hanedanı Oğuzların hangi boyundandır?
    back: Kınık
    explanation: Bu boy Üçok kolundandır; hanedan adını Cend’e göçüp Müslüman olan Selçuk Bey’den alır.
    trueStatement: Selçuklu hanedanı Oğuzların Kınık boyundandır.
    falseStatement: Selçuklu hanedanı Oğuzların Kayı boyundandır.
    visual: { kind: table, headers: [Hanedan, Oğuz boyu], rows: [[Selçuklular, Kınık], [Osmanlılar, Kayı], [Akkoyunlular, Bayındır]], highlight: [Selçuklular] }
  - id: fxbssfka
    front: Selçuklu Devleti kurulmadan önce Doğu Anadolu’ya keşif akını yapan, Tuğrul Bey’in kardeşi kimdir?
    back: Çağrı Bey
    explanation: Bu akında Anadolu’nun yerleşmeye uygun, savunmasının ise zayıf olduğu görüldü.
    trueStatement: Anadolu’ya ilk Selçuklu keşif akınını Çağrı Bey yaptı.
    falseStatement: Anadolu’ya ilk Selçuklu keşif akınını Melikşah yaptı.
    visual: { kind: steps, steps: [Çağrı Bey’in keşif akını, Pasinler ile Bizans direncinin sarsılması, Malazgirt ile yerleşmenin başlaması], highlight: [Çağrı Bey’in keşif akını] }
  - id: hmyxxez2
    front: 1064’te Ani’yi fethettiği için halifeden “Ebu’l-Feth” ünvanını alan sultan kimdir?
    back: Alp Arslan
    explanation: Ünvan “fetihlerin babası” demektir; Ani, Bizans’ın doğudaki en güçlü kalelerindendi.
    trueStatement: Ani’yi 1064’te Alp Arslan fethetti.
    falseStatement: Ani’yi 1064’te Sultan Sencer fethetti.
    visual: { kind: map, provinces: [Kars], markers: [{ label: Ani (1064), lat: 40.51, lon: 43.57 }] }
  - id: x7clpqaq
    front: Büyük Selçuklu Devleti’nin, türbesi Merv’de bulunan son büyük sultanı kimdir?
    back: Sultan Sencer
    explanation: 1157’deki ölümüyle devlet dağıldı; topraklarında hanedan kolları ve atabeylikler hüküm sürdü.
    trueStatement: Büyük Selçukluların son büyük sultanı Sencer’dir.
    falseStatement: Büyük Selçukluların son büyük sultanı Alp Arslan’dır.
    visual: { shared: seljuks, highlight: [Sultan Sencer’in ölümü] }
  - id: rlfmuldt
    front: 1153’te ayaklanarak Büyük Selçuklu sultanını esir alan topluluk hangisidir?
    back: Oğuzlar (Türkmenler)
    explanation: Devletin kurucu unsuru oldukları hâlde yönetimden dışlanmaları ve ağır vergiler isyana yol açtı.
    trueStatement: Sultan Sencer 1153’te ayaklanan Oğuzlara esir düştü.
    falseStatement: Sultan Sencer 1153’te ayaklanan Batınilere esir düştü.
    visual: { shared: seljuks, highlight: [Oğuz İsyanı] }
  - id: eh60hcj4
    front: Büyük Selçuklularda mali işleri yürüten ve başında müstevfinin bulunduğu divan hangisidir?
    back: Divan-ı İstifa
    explanation: Gelir ve gider kayıtlarını tutardı; müstevfinin Osmanlı’daki karşılığı defterdardır.
    trueStatement: Selçuklularda mali işlere Divan-ı İstifa bakardı.
    falseStatement: Selçuklularda mali işlere Divan-ı İnşa bakardı.
    visual: { shared: councils, highlight: [Divan-ı İstifa] }
  - id: rvxv13cp
    front: Büyük Selçuklularda askerlerin maaş, kayıt ve donanım işlerine hangi divan bakardı?
    back: Divan-ı Arz
    explanation: Başındaki arız, orduyu savaşta yönetmez; ihtiyaçlarını karşılar ve yoklamasını yapardı.
    trueStatement: Selçuklularda ordunun ihtiyaçlarıyla Divan-ı Arz ilgilenirdi.
    falseStatement: Selçuklularda ordunun ihtiyaçlarıyla Divan-ı Mezalim ilgilenirdi.
    visual: { shared: councils, highlight: [Divan-ı Arz] }
  - id: y5btm0k7
    front: Büyük Selçuklularda idari ve mali işleri teftiş eden divan hangisidir?
    back: Divan-ı İşraf
    explanation: Başkanına müşrif denirdi; askerî ve adli işler denetim alanının dışındaydı.
    trueStatement: Selçuklularda teftiş görevini Divan-ı İşraf yürütürdü.
    falseStatement: Selçuklularda teftiş görevini Divan-ı Tuğra yürütürdü.
    visual: { shared: councils, highlight: [Divan-ı İşraf] }
  - id: mxbjo31b
    front: Büyük Selçuklularda iç ve dış yazışmaları hazırlayan divan hangisidir?
    back: Divan-ı İnşa (Tuğra)
    explanation: Başındaki tuğrai belgelere sultanın işaretini çekerdi; Osmanlı’daki nişancıya benzer.
    trueStatement: Selçuklularda resmî yazışmaları Divan-ı İnşa hazırlardı.
    falseStatement: Selçuklularda resmî yazışmaları Divan-ı Arz hazırlardı.
    visual: { shared: councils, highlight: [Divan-ı İnşa] }
  - id: dyfjmt7n
    front: Büyük Selçuklularda vezirin başkanlık ettiği, öteki divanların bağlı olduğu en üst kurul hangisidir?
    back: Divan-ı Saltanat (Büyük Divan)
    explanation: Bugünkü hükûmete benzer; Osmanlı’daki karşılığı Divan-ı Hümayun’dur.
    trueStatement: Selçuklularda en üst yönetim kurulu Divan-ı Saltanat’tı.
    falseStatement: Selçuklularda en üst yönetim kurulu Divan-ı Berid’di.
    visual: { shared: councils, highlight: [Divan-ı Saltanat] }
  - id: qyj3wwbn
    front: Türk-İslam devletlerinde hükümdarın başkanlık edip halkın şikâyetlerini dinlediği yüksek mahkeme hangisidir?
    back: Divan-ı Mezalim
    explanation: Devlet görevlilerinden zarar görenler ve kadı kararına itiraz edenler buraya başvururdu.
    trueStatement: Sultan halkın şikâyetlerini Divan-ı Mezalim’de karara bağlardı.
    falseStatement: Sultan halkın şikâyetlerini Divan-ı İstifa’da karara bağlardı.
    visual: { kind: steps, steps: [Halk haksızlığa uğrar, Divan-ı Mezalim’e başvurur, Sultan davayı karara bağlar], highlight: [Divan-ı Mezalim’e başvurur] }
  - id: mgltz1ak
    front: Türk-İslam devletlerinde posta ve istihbarat işlerini yürüten teşkilatın adı nedir?
    back: Berid
    explanation: Taşradaki gelişmeleri hızla merkeze ulaştırarak hükümdarın denetimini güçlendirirdi.
    trueStatement: Türk-İslam devletlerinde posta ve istihbarata berid teşkilatı bakardı.
    falseStatement: Türk-İslam devletlerinde posta ve istihbarata hisbe teşkilatı bakardı.
    visual: { kind: table, headers: [Teşkilat, Alanı], rows: [[Berid, Posta ve istihbarat], [Hisbe, Çarşı ve genel ahlak denetimi], [Şurta, Asayiş]], highlight: [Berid] }
  - id: jowqchga
    front: Türk-İslam devletlerinde şeri mahkemelerdeki yargıçların başına ne denirdi?
    back: Kadılkudat
    explanation: “Kadılar kadısı” demektir; başkentte oturur ve öteki kadıları denetlerdi.
    trueStatement: Selçuklularda şeri yargının başı kadılkudattı.
    falseStatement: Selçuklularda şeri yargının başı müstevfiydi.
    visual: { shared: courts, highlight: [Şeri yargı] }
  - id: sysvdw85
    front: Selçuklularda devlet düzenini bozanları yargılayan örfi mahkemelerin başında kim bulunurdu?
    back: Emir-i dad
    explanation: “Dad” Farsçada adalet demektir; bu görevli gerektiğinde veziri bile tutuklayabilirdi.
    trueStatement: Selçuklularda örfi yargının başında emir-i dad bulunurdu.
    falseStatement: Selçuklularda örfi yargının başında emir-i ahur bulunurdu.
    visual: { shared: courts, highlight: [Örfi yargı] }
  - id: aerla1a8
    front: Türk-İslam saraylarında hükümdarla halk ve devlet adamları arasındaki görüşmeleri düzenleyen görevli kimdir?
    back: Hacip
    explanation: Saray teşkilatının en yetkili kişisidir; Kutadgu Bilig’in yazarı da bu görevi yapmıştır.
    trueStatement: Sultanla yapılacak görüşmeleri hacip düzenlerdi.
    falseStatement: Sultanla yapılacak görüşmeleri camedar düzenlerdi.
    visual: { shared: palace, highlight: [Hacip] }
  - id: gbzrhoys
    front: Selçuklularda sarayın ve sultanın güvenliğini sağlayan muhafızların başı kimdir?
    back: Emir-i candar
    explanation: Komutasındaki seçkin askerler barışta sarayı, seferde sultanın otağını korurdu.
    trueStatement: Selçuklu sarayının güvenliğinden emir-i candar sorumluydu.
    falseStatement: Selçuklu sarayının güvenliğinden emir-i şikâr sorumluydu.
    visual: { shared: palace, highlight: [Emir-i candar] }
  - id: wlj631xe
    front: Selçuklu sarayında zehirlenmeye karşı sultanın yemeklerini tadan görevli kimdir?
    back: Çaşnigir
    explanation: Ünvan “tadına bakan” anlamındadır; bu göreve en güvenilir emirler getirilirdi.
    trueStatement: Selçuklu sultanının yemeklerini çaşnigir tadardı.
    falseStatement: Selçuklu sultanının yemeklerini alemdar tadardı.
    visual: { shared: palace, highlight: [Çaşnigir] }
  - id: a2dqicsl
    front: Selçuklularda eyalet yönetimine gönderilen hanedan üyesi erkeklere hangi ünvan verilirdi?
    back: Melik
    explanation: Kendi divanı ve ordusu bulunurdu; bu geniş yetkiler taht kavgalarını kolaylaştırdı.
    trueStatement: Selçuklularda eyalet yöneten hanedan üyesine melik denirdi.
    falseStatement: Selçuklularda eyalet yöneten hanedan üyesine amil denirdi.
    visual: { shared: provinces, highlight: [Melik] }
  - id: o3e3knnj
    front: Büyük Selçuklularda önemli şehirlere atanan askerî valiye ne denirdi?
    back: Şıhne (şahne)
    explanation: Asayişi sağlar ve sultanı temsil ederdi; Bağdat’ta da böyle bir görevli bulunurdu.
    trueStatement: Büyük Selçuklularda askerî valiye şıhne denirdi.
    falseStatement: Büyük Selçuklularda askerî valiye tuğrai denirdi.
    visual: { shared: provinces, highlight: [Şıhne] }
  - id: ntngf70a
    front: Halifenin, bir hükümdarın egemenliğini onayladığını bildiren belgeye ne denir?
    back: Menşur
    explanation: Bu belge hükümdara Müslüman halkın gözünde meşruiyet kazandırırdı.
    trueStatement: Halifenin hükümdarlık onay belgesine menşur denirdi.
    falseStatement: Halifenin hükümdarlık onay belgesine nevbet denirdi.
    visual: { shared: symbols, highlight: [Menşur] }
  - id: qc62nref
    front: İslamiyet’le birlikte hükümdarlık sembolü olan, cuma namazında hükümdarın adının anıldığı konuşma nedir?
    back: Hutbe
    explanation: Bir beyin bunu kendi adına okutması, para bastırmak gibi bağımsızlık ilanı sayılırdı.
    trueStatement: Hutbe, Türklerde İslamiyet’le benimsenen bir hükümdarlık sembolüdür.
    falseStatement: Tuğ, Türklerde İslamiyet’le benimsenen bir hükümdarlık sembolüdür.
    visual: { shared: symbols, highlight: [Hutbe] }
  - id: qqicb2ca
    front: Türk-İslam devletlerinde hükümdarın başı üzerinde taşınan saltanat şemsiyesine ne denir?
    back: Çetr
    explanation: Törenlerde ve seferde sultanın bulunduğu yeri belli eden bir egemenlik simgesiydi.
    trueStatement: Saltanat şemsiyesine çetr denirdi.
    falseStatement: Saltanat şemsiyesine hilat denirdi.
    visual: { shared: symbols, highlight: [Çetr] }
  - id: uxtskdu9
    front: Halifenin hükümdarlara egemenlik simgesi olarak gönderdiği değerli giysiye ne denir?
    back: Hilat
    explanation: Hükümdarlar da devlet adamlarını ve elçileri böyle kaftanlar giydirerek onurlandırırdı.
    trueStatement: Halifenin hükümdara gönderdiği tören giysisine hilat denirdi.
    falseStatement: Halifenin hükümdara gönderdiği tören giysisine sikke denirdi.
    visual: { shared: symbols, highlight: [Hilat] }
  - id: z0pgytr3
    front: Musul merkezli olup 1144’te Urfa’yı Haçlılardan alan atabeylik hangisidir?
    back: Zengiler
    explanation: Urfa’nın düşmesi II. Haçlı Seferi’ne yol açtı; Selahaddin Eyyubi de bu devletin hizmetinde yetişti.
    trueStatement: Urfa’yı 1144’te Haçlılardan Zengiler aldı.
    falseStatement: Urfa’yı 1144’te Haçlılardan Salgurlular aldı.
    visual: { shared: atabegs, highlight: [Zengiler] }
  - id: bc1d5y22
    front: Büyük Selçukluların zayıflamasıyla Azerbaycan’da kurulan atabeylik hangisidir?
    back: İldenizliler
    explanation: Gürcülerle mücadele ettiler; Nahçıvan’daki Mümine Hatun Türbesi onlardan kalmadır.
    trueStatement: Azerbaycan’da kurulan atabeylik İldenizlilerdir.
    falseStatement: Azerbaycan’da kurulan atabeylik Börilerdir.
    visual: { shared: atabegs, highlight: [İldenizliler] }
  - id: gzi0yufi
    front: 1218’de bir Moğol kervanının Harzemşah valisince yok edilmesiyle istilayı başlatan olay nedir?
    back: Otrar Faciası
    explanation: Cengiz Han’ın batı seferi Türkistan şehirlerini yıktı ve Anadolu’ya yeni göçlere yol açtı.
    trueStatement: Otrar Faciası Moğollarla Harzemşahları savaşa sürükledi.
    falseStatement: Otrar Faciası Moğollarla Gaznelileri savaşa sürükledi.
    visual: { kind: steps, steps: [Otrar’da Moğol kervanı yok edilir, Cengiz Han batıya yürür, Harzemşah ülkesi istila edilir, Türkmenler Anadolu’ya göçer], highlight: [Otrar’da Moğol kervanı yok edilir] }
  - id: yr5zp0lj
    front: Moğollara karşı direnişiyle tanınan son Harzemşah hükümdarı kimdir?
    back: Celaleddin Harzemşah
    explanation: Moğollar önünde Hindistan’a, oradan Azerbaycan’a çekildi; 1231’deki ölümüyle devlet sona erdi.
    trueStatement: Harzemşahların son hükümdarı Celaleddin’dir.
    falseStatement: Harzemşahların son hükümdarı Atsız’dır.
    visual: { kind: timeline, events: [{ date: 1220, label: Moğollar Buhara ve Semerkant’ı alır }, { date: 1221, label: Celaleddin Pervan’da Moğolları yener }, { date: 1231, label: Harzemşahlar sona erer }], highlight: [Celaleddin Pervan’da Moğolları yener] }
  - id: ammfgikc
    front: Hülagü’nün İran’da kurduğu ve 1258’de Bağdat’ı alarak Abbasileri yıkan devlet hangisidir?
    back: İlhanlılar
    explanation: Bu Moğol devleti Gazan Han döneminde İslamiyet’i resmî din olarak benimsedi.
    trueStatement: Bağdat’taki Abbasi Devleti’ni 1258’de İlhanlılar yıktı.
    falseStatement: Bağdat’taki Abbasi Devleti’ni 1258’de Karahitaylar yıktı.
    visual: { shared: mongols, highlight: [İlhanlılar] }
  - id: ot12m5xh
    front: Batu Han’ın Karadeniz’in kuzeyinde kurduğu ve Rus knezliklerini vergiye bağlayan devlet hangisidir?
    back: Altın Orda Devleti
    explanation: Kıpçak nüfusu içinde Türkleşti; parçalanınca Kırım, Kazan ve Astrahan hanlıkları doğdu.
    trueStatement: Altın Orda Devleti’ni Batu Han kurdu.
    falseStatement: Altın Orda Devleti’ni Kubilay Han kurdu.
    visual: { shared: mongols, highlight: [Altın Orda] }
  - id: sick0v6r
    front: Timur’un Altın Orda’yı zayıflatması uzun vadede hangi devletin güçlenmesine yaradı?
    back: Rusya (Moskova Knezliği)
    explanation: Baskıdan kurtulan knezlik, zamanla parçalanmış Türk hanlıklarını ele geçirdi.
    trueStatement: Timur’un Altın Orda seferleri Rusların güçlenmesine ortam hazırladı.
    falseStatement: Timur’un Altın Orda seferleri Hazarların güçlenmesine ortam hazırladı.
    visual: { kind: steps, steps: [Timur Toktamış’ı yener, Altın Orda hanlıklara bölünür, Moskova Knezliği güçlenir], highlight: [Moskova Knezliği güçlenir] }
  - id: y01ajaam
    front: Semerkant’ta rasathane kurup yıldız kataloğu hazırlayan Timurlu hükümdarı kimdir?
    back: Uluğ Bey
    explanation: Timur’un torunudur; Kadızade-i Rumi ve Ali Kuşçu onunla birlikte çalıştı.
    trueStatement: Semerkant Rasathanesi’ni Uluğ Bey kurdu.
    falseStatement: Semerkant Rasathanesi’ni Babür Şah kurdu.
    visual: { shared: scholars, highlight: [Uluğ Bey] }
  - id: d4z9x98e
    front: Muhakemetü’l-Lügateyn’de Türkçenin Farsçadan üstün olduğunu savunan şair kimdir?
    back: Ali Şir Nevai
    explanation: Herat’ta Hüseyin Baykara’nın yanında görev yaptı; Çağatay Türkçesinin en büyük şairi sayılır.
    trueStatement: Muhakemetü’l-Lügateyn’i Ali Şir Nevai yazdı.
    falseStatement: Muhakemetü’l-Lügateyn’i Kaşgarlı Mahmut yazdı.
    visual: { shared: works, highlight: [Muhakemetü’l-Lügateyn] }
  - id: kq2h7q94
    front: Agra’daki Tac Mahal hangi Türk devletinden kalmıştır?
    back: Babürlüler
    explanation: Şah Cihan bu anıt mezarı eşi Mümtaz Mahal için yaptırdı.
    trueStatement: Tac Mahal Babürlüler döneminde yapıldı.
    falseStatement: Tac Mahal Gazneliler döneminde yapıldı.
    visual: { kind: table, headers: [Eser, Devlet], rows: [[Tac Mahal, Babürlüler], [Gur-ı Emir, Timurlular], [Leşker-i Bazar Sarayı, Gazneliler], [Ayşe Bibi Türbesi, Karahanlılar]], highlight: [Tac Mahal] }
  - id: cbq6axa5
    front: Başkentini Diyarbakır’dan Tebriz’e taşıyan Uzun Hasan hangi devletin hükümdarıdır?
    back: Akkoyunlular
    explanation: Karakoyunluları yıkan bu Türkmen devletine XVI. yüzyıl başında Safeviler son verdi.
    trueStatement: Uzun Hasan Akkoyunlu hükümdarıdır.
    falseStatement: Uzun Hasan Karakoyunlu hükümdarıdır.
    visual: { kind: table, headers: [Devlet, Ünlü hükümdarı], rows: [[Karakoyunlular, Cihan Şah], [Akkoyunlular, Uzun Hasan], [Safeviler, Şah İsmail]], highlight: [Akkoyunlular] }
  - id: hefldmih
    front: 1501’de Tebriz’de Safevi Devleti’ni kuran ve Hatayi mahlasıyla Türkçe şiirler yazan hükümdar kimdir?
    back: Şah İsmail
    explanation: Türkmen boylarına dayandı ve Şiiliği devletin resmî mezhebi yaptı.
    trueStatement: Safevi Devleti’ni Şah İsmail kurdu.
    falseStatement: Safevi Devleti’ni Nadir Şah kurdu.
    visual: { kind: timeline, events: [{ date: 1370, label: Timur devletini kurar }, { date: 1501, label: Şah İsmail Safevi Devleti’ni kurar }, { date: 1526, label: Babür Hindistan’da devletini kurar }], highlight: [Şah İsmail Safevi Devleti’ni kurar] }
  - id: jge2uenw
    front: El yazması kitapları altın yaldız ve boyayla süsleme sanatına ne denir?
    back: Tezhip
    explanation: Sözcük “altınlama” anlamına gelir; bu sanatın ustasına müzehhip denir.
    trueStatement: Kitapları altın yaldızla süsleme sanatına tezhip denir.
    falseStatement: Kitapları altın yaldızla süsleme sanatına çini denir.
    visual: { shared: arts, highlight: [Tezhip] }
  - id: rb9hmd90
    front: Türk-İslam sanatında metni açıklamak için yapılan, gölge ve perspektif içermeyen kitap resmine ne denir?
    back: Minyatür
    explanation: Ustasına nakkaş denir; kişiler uzaklıklarına göre değil, önemlerine göre büyük çizilir.
    trueStatement: Perspektifsiz kitap resimlerine minyatür denir.
    falseStatement: Perspektifsiz kitap resimlerine hat denir.
    visual: { shared: arts, highlight: [Minyatür] }
  - id: mowjopum
    front: Selçuklu mimarisinde çadırı andıran, konik veya piramit çatılı anıt mezarlara ne denir?
    back: Kümbet
    explanation: Biçimi, bozkırdaki çadır geleneğinin taş ve tuğla mimariye yansıması olarak yorumlanır.
    trueStatement: Selçukluların konik çatılı anıt mezarlarına kümbet denir.
    falseStatement: Selçukluların konik çatılı anıt mezarlarına bedesten denir.
    visual: { kind: figure, description: Gövde üzerinde konik çatısı bulunan kümbetin yandan görünüşü, points: [{ name: _a, x: 0, y: 0 }, { name: _b, x: 4, y: 0 }, { name: _c, x: 4, y: 4 }, { name: _d, x: 0, y: 4 }, { name: _e, x: 2, y: 7 }], polygons: [[_a, _b, _c, _d], [_d, _c, _e]], segments: [{ start: _c, end: _e, label: Külah, highlighted: true }, { start: _b, end: _c, label: Gövde }] }
  - id: yti3en61
    front: Tolunoğullarında ve Selçuklularda “maristan” veya “bimaristan” denen kurumlar hangi hizmeti verirdi?
    back: Sağlık hizmeti
    explanation: Farsçada “bimar” hasta demektir; bu kurumlara darüşşifa da denirdi.
    trueStatement: Bimaristanlarda hastalar tedavi edilirdi.
    falseStatement: Bimaristanlarda madenî para basılırdı.
    visual: { kind: table, headers: [Kurum, Hizmeti], rows: [[Bimaristan, Hasta tedavisi], [Darphane, Para basımı], [Rasathane, Gök gözlemi], [İmaret, Yemek dağıtımı]], highlight: [Bimaristan] }
  - id: auqzstk7
    front: Karahanlılarla Gazneliler X. yüzyılın sonunda hangi devletin topraklarını paylaştı?
    back: Samaniler
    explanation: Buhara merkezli bu devletin yıkılmasıyla Maveraünnehir ve Horasan Türk egemenliğine girdi.
    trueStatement: Karahanlılar ile Gazneliler Samani topraklarını paylaştı.
    falseStatement: Karahanlılar ile Gazneliler Fatımi topraklarını paylaştı.
    visual: { kind: hierarchy, root: Samani toprakları (999), children: [{ label: Karahanlılar, detail: Maveraünnehir }, { label: Gazneliler, detail: Horasan }], highlight: [Samani toprakları (999)] }
  - id: ry4gx6fs
    front: Zayıflayan Gazneli Devleti’ne XII. yüzyılın sonlarında kimler son verdi?
    back: Gurlular
    explanation: Horasan’ı Selçuklulara kaptıran Gazneliler son dönemlerinde Lahor’a çekilmişti.
    trueStatement: Gazneli Devleti’ne Gurlular son verdi.
    falseStatement: Gazneli Devleti’ne Memlükler son verdi.
    visual: { kind: table, headers: [Devlet, Son veren], rows: [[Gazneliler, Gurlular], [Tolunoğulları, Abbasiler], [İhşidiler, Fatımiler], [Harzemşahlar, Moğollar]], highlight: [Gazneliler] }
  - id: lo9l5h0c
    front: Melikşah döneminde Büyük Selçukluların başkenti olan, Mescid-i Cuma’sıyla ünlü şehir hangisidir?
    back: İsfahan
    explanation: Devletin merkezi fetihlere ve sultanların tercihine göre birkaç kez değişti.
    trueStatement: Melikşah döneminde Selçuklu başkenti İsfahan’dı.
    falseStatement: Melikşah döneminde Selçuklu başkenti Kaşgar’dı.
    visual: { kind: table, headers: [Başkent, Dönem], rows: [[Nişabur, Kuruluş yılları], [Rey, Tuğrul Bey ve Alp Arslan], [İsfahan, Melikşah], [Merv, Sencer]], highlight: [İsfahan] }
  - id: i22ov19v
    front: Türklerin İslamiyet’i benimsemesini kolaylaştıran, tek yaratıcı düşüncesine dayalı eski inançları hangisidir?
    back: Gök Tanrı inancı
    explanation: Ahiret, kurban ve ahlak anlayışındaki benzerlikler de yeni dine geçişi kolaylaştırdı.
    trueStatement: Gök Tanrı inancıyla benzerliği İslamiyet’in kabulünü kolaylaştırdı.
    falseStatement: Kast sistemiyle benzerliği İslamiyet’in kabulünü kolaylaştırdı.
    visual: { kind: comparison, columns: [{ title: Gök Tanrı inancı, items: [Tek yaratıcı, Uçmağ ve tamu, Kurban] }, { title: İslamiyet, items: [Tevhit, Cennet ve cehennem, Kurban] }], highlight: [Gök Tanrı inancı] }
  - id: zec96evp
    front: Kutadgu Bilig’de hükümdar Kün Togdı hangi kavramı temsil eder?
    back: Adalet (doğru yasa)
    explanation: Eser dört simgesel kişinin konuşmalarından oluşur; devletin temeline töreyi koyar.
    trueStatement: Kutadgu Bilig’de Kün Togdı adaleti temsil eder.
    falseStatement: Kutadgu Bilig’de Kün Togdı akıbeti temsil eder.
    visual: { kind: table, headers: [Kişi, Temsil ettiği], rows: [[Kün Togdı, Adalet], [Ay Toldı, Mutluluk], [Ögdülmiş, Akıl], [Odgurmış, Akıbet]], highlight: [Kün Togdı] }
