title: Kurtuluş Savaşı ve Lozan
icon: military-medal
levels: [P3, P93, P94]
sortIndex: 140
sharedVisuals:
  battles:
    kind: timeline
    events:
      - { date: Ekim 1920, label: Gediz Taarruzu }
      - { date: Ocak 1921, label: I. İnönü }
      - { date: Mart-Nisan 1921, label: II. İnönü }
      - { date: Temmuz 1921, label: Kütahya-Eskişehir }
      - { date: 5 Ağustos 1921, label: Başkomutanlık Kanunu }
      - { date: 7-8 Ağustos 1921, label: Tekâlif-i Milliye }
      - { date: 23 Ağustos-13 Eylül 1921, label: Sakarya }
      - { date: 26 Ağustos 1922, label: Büyük Taarruz }
      - { date: 30 Ağustos 1922, label: Başkomutanlık Meydan Muharebesi }
      - { date: 9 Eylül 1922, label: İzmir’in kurtuluşu }
  diplomacy:
    kind: timeline
    events:
      - { date: Aralık 1920, label: Gümrü Antlaşması }
      - { date: Şubat-Mart 1921, label: Londra Konferansı }
      - { date: 1 Mart 1921, label: Afganistan ile antlaşma }
      - { date: 16 Mart 1921, label: Moskova Antlaşması }
      - { date: 13 Ekim 1921, label: Kars Antlaşması }
      - { date: 20 Ekim 1921, label: Ankara Antlaşması }
      - { date: 2 Ocak 1922, label: Ukrayna ile antlaşma }
      - { date: Mart 1922, label: İtilaf’ın barış önerisi }
      - { date: 11 Ekim 1922, label: Mudanya Ateşkesi }
      - { date: 24 Temmuz 1923, label: Lozan Antlaşması }
  fronts:
    kind: table
    headers: [Cephe, Karşı taraf, Savaşan güç]
    rows:
      - [Doğu, Ermenistan, 15. Kolordu]
      - [Güney, Fransa ve Ermeni lejyonu, Kuvayımilliye]
      - [Batı, Yunanistan, Milisler ve düzenli ordu]
  honours:
    kind: table
    headers: [Şehir, Ünvanı, Yılı]
    rows:
      - [Antep, Gazi, 1921]
      - [Maraş, Kahraman, 1973]
      - [Urfa, Şanlı, 1984]
  quotes:
    kind: table
    headers: [Muharebe, Ünlü söz]
    rows:
      - [II. İnönü, Milletin makûs talihini de yendiniz]
      - [Sakarya, "Hattı müdafaa yoktur, sathı müdafaa vardır"]
      - [Büyük Taarruz, İlk hedefiniz Akdeniz’dir]
  command:
    kind: hierarchy
    root: Başkomutan Mustafa Kemal
    children:
      - { label: Fevzi Paşa, detail: Genelkurmay başkanı }
      - { label: İsmet Paşa, detail: Batı Cephesi komutanı }
      - { label: Nurettin Paşa, detail: 1. Ordu }
      - { label: Yakup Şevki Paşa, detail: 2. Ordu }
      - { label: Fahrettin Paşa, detail: 5. Süvari Kolordusu }
  women:
    kind: table
    headers: [Kadın kahraman, Katkısı]
    rows:
      - [Şerife Bacı, İnebolu yolunda cephane taşıdı]
      - [Kara Fatma, Batı Cephesi’nde müfreze yönetti]
      - [Gördesli Makbule, Akıncılarla Yunanlara karşı savaştı]
      - [Tayyar Rahmiye, Osmaniye’de Fransızlara karşı savaştı]
  delegates:
    kind: table
    headers: [Görüşme, Türk temsilcisi]
    rows:
      - [Gümrü (1920), Kâzım Karabekir]
      - [Londra (1921), Bekir Sami Bey]
      - [Ankara (1921), Yusuf Kemal Bey]
      - [Mudanya (1922), İsmet Paşa]
      - [Lozan (1922-1923), İsmet Paşa]
  lausanne:
    kind: table
    headers: [Konu, Lozan’daki çözüm]
    rows:
      - [Kapitülasyonlar, Tümüyle kaldırıldı]
      - [Dış borçlar, Ayrılan devletlerle paylaşıldı]
      - [Azınlıklar, Eşit haklı Türk vatandaşı]
      - [Mübadele, Yunanistan’la nüfus değişimi]
      - [Patrikhane, İstanbul’da kaldı]
      - [Boğazlar, Türk başkanlı uluslararası komisyon]
      - [Boğaz kıyıları, Askerden arındırıldı]
      - [Irak sınırı, İngiltere ile görüşmeye bırakıldı]
      - [Suriye sınırı, 1921 Ankara Antlaşması esas]
      - [Yunanistan sınırı, Meriç Nehri]
  conference:
    kind: timeline
    events:
      - { date: 20 Kasım 1922, label: Lozan Konferansı açıldı }
      - { date: 4 Şubat 1923, label: Görüşmeler kesildi }
      - { date: 23 Nisan 1923, label: Görüşmeler yeniden başladı }
      - { date: 24 Temmuz 1923, label: Antlaşma imzalandı }
      - { date: 23 Ağustos 1923, label: II. TBMM onayladı }
      - { date: 6 Ekim 1923, label: Türk ordusu İstanbul’da }
  books:
    kind: table
    headers: [Eser, Yazarı]
    rows:
      - [Ateşten Gömlek, Halide Edip Adıvar]
      - [Yaban, Yakup Kadri Karaosmanoğlu]
      - [Küçük Ağa, Tarık Buğra]
      - [Yorgun Savaşçı, Kemal Tahir]
cards:
  - id: zslv0l13
    front: TBMM’nin uluslararası alandaki ilk siyasi başarısı sayılan antlaşma hangisidir?
    back: Gümrü Antlaşması
    explanation: Aralık 1920’de Doğu Cephesi’ndeki zaferin ardından imzalandı. Ermenistan Sovyet yönetimine girince onaylanamadı; yerini Moskova ve Kars antlaşmaları aldı.
    trueStatement: Gümrü, TBMM’nin imzaladığı ilk uluslararası antlaşma kabul edilir.
    falseStatement: Kars, TBMM’nin imzaladığı ilk uluslararası antlaşma kabul edilir.
    visual: { shared: diplomacy, highlight: [Gümrü Antlaşması] }
  - id: owlrhcng
    front: TBMM ordusu 1920 sonbaharında Doğu Cephesi’nde hangi devleti yendi?
    back: Ermenistan
    explanation: Sarıkamış ve Kars geri alındı; yenilen taraf Sevr’i geçersiz saymayı kabul etti.
    trueStatement: Doğu Cephesi’nde 1920’de Ermenistan’la savaşıldı.
    falseStatement: Doğu Cephesi’nde 1920’de Sovyet Rusya’yla savaşıldı.
    visual: { kind: map, provinces: [Kars], markers: [{ label: Gümrü, lat: 40.79, lon: 43.85 }] }
  - id: zv8v4bgq
    front: Kurtuluş Savaşı’nda Doğu Cephesi’nin komutanı kimdir?
    back: Kâzım Karabekir
    explanation: Mondros’tan sonra dağıtılmayan 15. Kolordu’ya dayandı; “Şark Fatihi” diye anılır.
    trueStatement: Doğu Cephesi’ne Kâzım Karabekir komuta etti.
    falseStatement: Doğu Cephesi’ne Refet Bele komuta etti.
    visual: { shared: delegates, highlight: [Gümrü (1920)] }
  - id: lod369ou
    front: Artvin ve Ardahan, Şubat 1921’de hangi devletten savaşılmadan geri alındı?
    back: Gürcistan
    explanation: Kızıl Ordu’nun saldırısı altındaki ülke, Ankara’nın notası üzerine bölgeyi boşalttı.
    trueStatement: Artvin ve Ardahan 1921’de Gürcistan’dan geri alındı.
    falseStatement: Artvin ve Ardahan 1921’de Azerbaycan’dan geri alındı.
    visual: { kind: map, provinces: [Artvin, Ardahan] }
  - id: rcf8mxhc
    front: Kurtuluş Savaşı’nda başarının esas olarak Kuvayımilliye ve halk direnişiyle kazanıldığı cephe hangisidir?
    back: Güney Cephesi
    explanation: Doğuda Osmanlı’dan kalan kolordu, batıda TBMM’nin kurduğu düzenli ordu sonuç aldı.
    trueStatement: Güney Cephesi’ndeki mücadeleyi esas olarak Kuvayımilliye yürüttü.
    falseStatement: Doğu Cephesi’ndeki mücadeleyi esas olarak Kuvayımilliye yürüttü.
    visual: { kind: map, provinces: [Adana, Kahramanmaraş, Gaziantep, Şanlıurfa] }
  - id: lgkcsct7
    front: Kurtuluş Savaşı’nda Maraş, Antep ve Urfa halkı 1920’de hangi Avrupa devletinin ordusuyla savaştı?
    back: Fransa
    explanation: İşgal kuvvetleri arasında Ermeni lejyonerlerin bulunması halkın tepkisini artırdı.
    trueStatement: Güney Cephesi’nde Fransız kuvvetleriyle savaşıldı.
    falseStatement: Güney Cephesi’nde İtalyan kuvvetleriyle savaşıldı.
    visual: { shared: fronts, highlight: [Güney] }
  - id: qhle4l5i
    front: Sütçü İmam hangi şehirdeki direnişin simgesidir?
    back: Maraş
    explanation: Ekim 1919’da kadınlara saldıran işgal askerlerine ateş açtı; şehir Şubat 1920’de kurtuldu.
    trueStatement: Sütçü İmam, Maraş direnişinin simgesidir.
    falseStatement: Sütçü İmam, Urfa direnişinin simgesidir.
    visual: { kind: map, provinces: [Kahramanmaraş] }
  - id: ezc42mjh
    front: Kilis-Antep yolunu Fransız ikmal kollarına karşı savunurken 1920’de şehit düşen komutan kimdir?
    back: Şahin Bey
    explanation: Asıl adı Mehmet Sait’tir; Karayılan’la birlikte Antep savunmasının simgelerindendir.
    trueStatement: Şahin Bey, Antep savunmasının kahramanlarındandır.
    falseStatement: Şahin Bey, Aydın savunmasının kahramanlarındandır.
    visual: { kind: map, provinces: [Gaziantep, Kilis] }
  - id: kuwzb9at
    front: Yüzbaşı Ali Saip Bey (Ursavaş) 1920’de hangi şehrin direnişini örgütledi?
    back: Urfa
    explanation: Aşiretlerin de katıldığı kuşatma sonunda Fransızlar Nisan 1920’de şehri boşalttı.
    trueStatement: Ali Saip Bey, Urfa direnişini örgütledi.
    falseStatement: Ali Saip Bey, Ayvalık direnişini örgütledi.
    visual: { kind: map, provinces: [Şanlıurfa] }
  - id: ojx74kb7
    front: TBMM’nin, savunması nedeniyle daha savaş sürerken 1921’de ünvan verdiği şehir hangisidir?
    back: Antep
    explanation: Yaklaşık on ay direnen şehir “Gazi” oldu; Maraş ve Urfa ünvanlarını çok sonra aldı.
    trueStatement: TBMM 1921’de Antep’e “Gazi” ünvanını verdi.
    falseStatement: TBMM 1921’de Urfa’ya “Şanlı” ünvanını verdi.
    visual: { shared: honours, highlight: [Antep] }
  - id: zskie08e
    front: Halkının topluca direnmesi nedeniyle 1925’te İstiklal Madalyası verilen güney şehri hangisidir?
    back: Maraş
    explanation: Mücadeleye katılanların listesi istenince bütün şehrin katıldığı yanıtı verilmişti.
    trueStatement: Maraş’a 1925’te İstiklal Madalyası verildi.
    falseStatement: Antalya’ya 1925’te İstiklal Madalyası verildi.
    visual: { kind: timeline, events: [{ date: Şubat 1920, label: Maraş kurtuldu }, { date: 1925, label: İstiklal Madalyası }, { date: 1973, label: Kahraman ünvanı }], highlight: [İstiklal Madalyası] }
  - id: slnpzpni
    front: Ekim 1920’de başarısız olarak düzenli orduya geçişi hızlandıran harekât hangisidir?
    back: Gediz Taarruzu
    explanation: Milislerle ordu birlikleri arasındaki uyumsuzluk, tek komuta gereğini ortaya koydu.
    trueStatement: Gediz Taarruzu’nun başarısızlığı düzenli orduya geçişi hızlandırdı.
    falseStatement: Aslıhanlar Muharebesi’nin başarısızlığı düzenli ordunun kurulmasına yol açtı.
    visual: { shared: battles, highlight: [Gediz Taarruzu] }
  - id: etje84y6
    front: Kasım 1920’de Batı Cephesi Komutanlığından alınarak Moskova büyükelçisi yapılan kimdir?
    back: Ali Fuat Paşa (Cebesoy)
    explanation: Gediz’deki başarısızlıktan sonra cephe ikiye bölünerek yeniden düzenlendi.
    trueStatement: Ali Fuat Paşa 1920’de Moskova büyükelçiliğine atandı.
    falseStatement: Fevzi Paşa 1920’de Moskova büyükelçiliğine atandı.
    visual: { kind: table, headers: [Komutan, Kasım 1920’de], rows: [[Ali Fuat Paşa, Moskova büyükelçisi], [İsmet Bey, Batı Cephesi], [Refet Bey, Cephenin güney kesimi]], highlight: [Ali Fuat Paşa] }
  - id: gm6jumfe
    front: Batı Cephesi Kasım 1920’de ikiye ayrılınca güney kesiminin komutanı kim oldu?
    back: Refet Bey (Bele)
    explanation: Kuzey kesimi İsmet Bey’e verildi; iki kesim Mayıs 1921’de İsmet Paşa’nın emrinde birleşti.
    trueStatement: Batı Cephesi’nin güney kesimine Refet Bey atandı.
    falseStatement: Batı Cephesi’nin güney kesimine Rauf Bey atandı.
    visual: { kind: hierarchy, root: Batı Cephesi (Kasım 1920), children: [{ label: Kuzey kesimi, detail: İsmet Bey }, { label: Güney kesimi, detail: Refet Bey }], highlight: [Güney kesimi] }
  - id: need9t35
    front: Kuvayımilliye’nin yerine düzenli ordu kurulmasının temel askerî nedeni nedir?
    back: Yunan ilerleyişini durduramaması
    explanation: Dağınık milisler düşmanı yıpratıyor ancak disiplin ve ağır silah eksikliğinden kesin sonuç alamıyordu.
    trueStatement: Düzenli ordu, milisler Yunan ilerleyişini durduramadığı için kuruldu.
    falseStatement: Düzenli ordu, milisler İtalyan ilerleyişini durduramadığı için kuruldu.
    visual: { kind: comparison, columns: [{ title: Kuvayımilliye, items: [Bölgesel ve dağınık, Düşmanı yavaşlatır] }, { title: Düzenli ordu, items: [Tek komutaya bağlı, Kesin sonuç alabilir] }], highlight: [Kuvayımilliye] }
  - id: f6jrer9l
    front: Düzenli ordunun Batı Cephesi’ndeki ilk zaferi hangisidir?
    back: I. İnönü Muharebesi
    explanation: Ocak 1921’deki başarı, halkın TBMM’ye ve orduya güvenini artırdı.
    trueStatement: Düzenli ordunun batıdaki ilk zaferi I. İnönü’dür.
    falseStatement: Düzenli ordunun batıdaki ilk zaferi Sakarya’dır.
    visual: { shared: battles, highlight: [I. İnönü] }
  - id: psdvegkx
    front: Yunan ordusu Ocak 1921’de saldırırken Türk ordusu hangi iç ayaklanmayla uğraşıyordu?
    back: Çerkez Ethem Ayaklanması
    explanation: Birlikler Kütahya yöresinden hızla İnönü’ye döndü; zaferden sonra isyan da bastırıldı.
    trueStatement: I. İnönü Muharebesi, Çerkez Ethem Ayaklanması sırasında yapıldı.
    falseStatement: I. İnönü Muharebesi, Anzavur Ayaklanması sırasında yapıldı.
    visual:
      kind: map
      provinces: [Kütahya]
      markers: [{ label: İnönü, lat: 39.82, lon: 30.14 }]
      caption: 'Yunan saldırısı İnönü’de, ayaklanma Kütahya çevresinde'
  - id: gpo5fa7n
    front: Yunan ordusu İnönü muharebelerinde hangi demir yolu kavşağını ele geçirmeyi hedefliyordu?
    back: Eskişehir
    explanation: İstanbul, Ankara ve Konya hatlarının birleştiği bu şehir, Ankara yolunun kapısıydı.
    trueStatement: İnönü muharebelerinde Yunan ordusunun hedefi Eskişehir’di.
    falseStatement: İnönü muharebelerinde Yunan ordusunun hedefi Edirne’ydi.
    visual: { kind: map, provinces: [Eskişehir], paths: [{ label: Yunan ilerleyişi, style: route, points: [[40.19, 29.06], [40.08, 29.51], [39.91, 30.04], [39.82, 30.14]] }] }
  - id: hbkft9nz
    front: İtilaf Devletleri’nin TBMM’yi ilk kez resmen muhatap aldığı konferans hangisidir?
    back: Londra Konferansı (1921)
    explanation: Sonuç alınamadı ancak Ankara’nın çağrılması, varlığının hukuken tanınması sayılır.
    trueStatement: İtilaf Devletleri TBMM’yi ilk kez Londra Konferansı’na çağırdı.
    falseStatement: İtilaf Devletleri TBMM’yi ilk kez San Remo Konferansı’na çağırdı.
    visual: { shared: diplomacy, highlight: [Londra Konferansı] }
  - id: ergw1ygu
    front: Londra Konferansı ve Moskova Antlaşması hangi askerî başarının dış politikadaki sonuçlarıdır?
    back: I. İnönü Zaferi
    explanation: MİLAT kodlaması Moskova, İstiklal Marşı, Londra, Afganistan ve Teşkilat-ı Esasiye’yi hatırlatır.
    trueStatement: Moskova Antlaşması, I. İnönü Zaferi’nin ardından imzalandı.
    falseStatement: Moskova Antlaşması, Sakarya Zaferi’nin ardından imzalandı.
    visual: { kind: hierarchy, root: I. İnönü’den sonra, children: [{ label: Moskova Antlaşması }, { label: İstiklal Marşı }, { label: Londra Konferansı }, { label: Afganistan ile antlaşma }, { label: Teşkilat-ı Esasiye }], highlight: [I. İnönü’den sonra] }
  - id: wfb6gaaj
    front: İtilaf Devletleri 1921 Londra Konferansı’na hem İstanbul’u hem Ankara’yı neden çağırdı?
    back: İki hükûmet arasındaki ayrılıktan yararlanmak için
    explanation: Türk tarafını bölüp Sevr’i küçük değişikliklerle kabul ettirmeyi umuyorlardı.
    trueStatement: Londra Konferansı’na İstanbul ve Ankara hükûmetleri birlikte çağrıldı.
    falseStatement: Londra Konferansı’na Türk tarafından yalnız Ankara Hükûmeti çağrıldı.
    visual: { kind: steps, steps: [İki hükûmet de çağrılır, Aralarında çekişme beklenir, Sevr kabul ettirilmeye çalışılır], highlight: [Aralarında çekişme beklenir] }
  - id: yylddqs4
    front: Londra Konferansı’nda sözü milletin gerçek temsilcisi dediği TBMM heyetine bırakan sadrazam kimdir?
    back: Tevfik Paşa
    explanation: Bu tutum, Türk tarafını bölme planını boşa çıkardı; kendisi son Osmanlı sadrazamıdır.
    trueStatement: Londra’da Tevfik Paşa sözü TBMM heyetine bıraktı.
    falseStatement: Londra’da Damat Ferit Paşa sözü TBMM heyetine bıraktı.
    visual: { kind: table, headers: [Heyet, Londra’daki başkanı], rows: [[İstanbul, Tevfik Paşa], [Ankara, Bekir Sami Bey]], highlight: [İstanbul] }
  - id: q9cjzo9k
    front: TBMM, sonuç beklemediği 1921 Londra Konferansı’nda hangi belgeyi dünyaya duyurmayı amaçladı?
    back: Misakımillî
    explanation: Katılmakla “Türkler barış istemiyor.” propagandasını da önlemek istedi.
    trueStatement: TBMM, Londra Konferansı’nda Misakımillî’yi savundu.
    falseStatement: TBMM, Londra Konferansı’nda Sevr’in uygulanmasını savundu.
    visual: { kind: comparison, columns: [{ title: İtilaf’ın amacı, items: [Sevr’i yumuşatıp kabul ettirmek] }, { title: TBMM’nin amacı, items: [Misakımillî’yi duyurmak, Barış yanlısı olduğunu göstermek] }], highlight: [TBMM’nin amacı] }
  - id: n2b1hnsz
    front: Londra’da İngiltere, Fransa ve İtalya ile yaptığı ikili anlaşmalar Ankara’da reddedilen dışişleri bakanı kimdir?
    back: Bekir Sami Bey
    explanation: Anlaşmalar eşitliğe ve tam bağımsızlığa aykırı bulundu; ardından görevinden ayrıldı.
    trueStatement: Bekir Sami Bey’in Londra’daki ikili anlaşmaları Ankara’da kabul görmedi.
    falseStatement: Bekir Sami Bey’in Londra’daki ikili anlaşmaları TBMM’de onaylandı.
    visual: { shared: delegates, highlight: [Londra (1921)] }
  - id: snbd4dik
    front: 1 Mart 1921’de Moskova’da TBMM ile dostluk antlaşması imzalayan Müslüman devlet hangisidir?
    back: Afganistan
    explanation: Türkiye bu ülkeye öğretmen ve subay göndermeyi üstlendi; iki taraf birbirini tanıdı.
    trueStatement: TBMM, Mart 1921’de Afganistan’la dostluk antlaşması imzaladı.
    falseStatement: TBMM, Mart 1921’de Irak’la dostluk antlaşması imzaladı.
    visual: { shared: diplomacy, highlight: [Afganistan ile antlaşma] }
  - id: rr4rqskc
    front: Misakımillî’yi bir antlaşmayla tanıyan ilk büyük devlet hangisidir?
    back: Sovyet Rusya
    explanation: 16 Mart 1921’de Sevr’i ve kapitülasyonları da reddetti; Ankara’ya silah ve para yardımı yaptı.
    trueStatement: Misakımillî’yi tanıyan ilk büyük devlet Sovyet Rusya’dır.
    falseStatement: Misakımillî’yi tanıyan ilk büyük devlet İngiltere’dir.
    visual: { shared: diplomacy, highlight: [Moskova Antlaşması] }
  - id: u9mk2hqe
    front: Moskova Antlaşması’yla Gürcistan’a bırakılan ve Misakımillî’den ilk ödün sayılan yer neresidir?
    back: Batum
    explanation: Bölgeye özerklik, Türkiye’ye de limandan serbest geçiş hakkı tanınması koşulu kondu.
    trueStatement: Batum, Moskova Antlaşması’yla Gürcistan’a bırakıldı.
    falseStatement: Ardahan, Moskova Antlaşması’yla Gürcistan’a bırakıldı.
    visual: { kind: map, provinces: [Artvin], markers: [{ label: Batum, lat: 41.64, lon: 41.64 }] }
  - id: nvbd9bbf
    front: Moskova Antlaşması’nda Osmanlı ile Çarlık Rusyası arasındaki antlaşmaların geçersiz sayılması neyi gösterir?
    back: İki ülkede de yeni rejimlerin kurulduğunu
    explanation: İki yeni yönetim, eski imparatorlukların yükümlülükleriyle bağlı olmadığını ilan etti.
    trueStatement: Moskova Antlaşması, Osmanlı-Çarlık antlaşmalarını geçersiz saydı.
    falseStatement: Moskova Antlaşması, Osmanlı-Çarlık antlaşmalarını yeniden onayladı.
    visual: { kind: table, headers: [Eski yönetim, Yeni yönetim], rows: [[Osmanlı Devleti, TBMM Hükûmeti], [Çarlık Rusyası, Sovyet Rusya]] }
  - id: ydm12dtr
    front: Moskova ve Kars antlaşmalarıyla Azerbaycan’ın koruyuculuğunda özerk olması kabul edilen bölge neresidir?
    back: Nahçıvan
    explanation: Bugün Türkiye’nin Azerbaycan’la tek kara sınırı bu bölge üzerindendir.
    trueStatement: Nahçıvan, 1921’de Azerbaycan’ın koruyuculuğuna bırakıldı.
    falseStatement: Nahçıvan, 1921’de Gürcistan’ın koruyuculuğuna bırakıldı.
    visual: { kind: map, provinces: [Iğdır], markers: [{ label: Nahçıvan sınırı, lat: 39.65, lon: 44.8 }] }
  - id: whv3czi0
    front: Mustafa Kemal “Siz orada yalnız düşmanı değil, milletin makûs talihini de yendiniz.” sözünü hangi zaferden sonra yazdı?
    back: II. İnönü Zaferi
    explanation: Telgraf 1 Nisan 1921’de İsmet Paşa’ya çekildi; “makûs” ters giden demektir.
    trueStatement: “Makûs talih” telgrafı II. İnönü Zaferi’nden sonra çekildi.
    falseStatement: “Makûs talih” telgrafı Sakarya Zaferi’nden sonra çekildi.
    visual: { shared: quotes, highlight: [II. İnönü] }
  - id: rlgrfjaf
    front: II. İnönü Zaferi’nden sonra, 1921 yazında Antalya’dan askerlerini çeken devlet hangisidir?
    back: İtalya
    explanation: Bu devletle cephe savaşı yaşanmadı; çekilme İtilaf bloğundaki çözülmeyi gösterdi.
    trueStatement: İtalya, II. İnönü’den sonra Anadolu’dan çekilmeye başladı.
    falseStatement: Yunanistan, II. İnönü’den sonra Anadolu’yu boşaltmaya başladı.
    visual: { kind: map, provinces: [Antalya], caption: Temmuz 1921’de boşaltıldı }
  - id: rsbyljsx
    front: II. İnönü’den hemen sonra yapılan ve ordunun henüz taarruz gücüne ulaşmadığını gösteren muharebeler hangileridir?
    back: Aslıhanlar ve Dumlupınar (Nisan 1921)
    explanation: Refet Paşa’nın yönettiği saldırılar sonuç vermedi; ordu savunmada kaldı.
    trueStatement: Nisan 1921’deki Aslıhanlar taarruzundan sonuç alınamadı.
    falseStatement: Nisan 1921’deki Aslıhanlar taarruzuyla İzmir kurtarıldı.
    visual: { kind: map, provinces: [Kütahya], markers: [{ label: Dumlupınar, lat: 38.85, lon: 29.98 }] }
  - id: qfft7naz
    front: Düzenli ordunun Temmuz 1921’de Yunan ordusu karşısında uğradığı büyük yenilgi hangisidir?
    back: Kütahya-Eskişehir Muharebeleri
    explanation: Afyon, Kütahya ve Eskişehir kaybedildi; Mecliste sert tartışmalar başladı.
    trueStatement: Türk ordusu Kütahya-Eskişehir Muharebeleri’nde yenildi.
    falseStatement: Türk ordusu II. İnönü Muharebesi’nde yenildi.
    visual: { kind: map, provinces: [Afyonkarahisar, Kütahya, Eskişehir], caption: Temmuz 1921’de kaybedilen merkezler }
  - id: n1s7uzyh
    front: Temmuz 1921 yenilgisinden sonra Türk ordusu, toparlanmak için hangi nehrin doğusuna çekildi?
    back: Sakarya
    explanation: Toprak bırakılarak ordu korundu; Yunan kuvvetleri de ikmal üslerinden uzaklaştı.
    trueStatement: Ordu Temmuz 1921’de Sakarya’nın doğusuna çekildi.
    falseStatement: Ordu Temmuz 1921’de Kızılırmak’ın doğusuna çekildi.
    visual: { kind: map, markers: [{ label: Ankara, lat: 39.93, lon: 32.85 }], paths: [{ label: Sakarya, style: river, points: [[39.35, 31.05], [39.2, 31.7], [39.65, 31.97], [40.05, 31.65], [40.03, 30.6], [40.35, 30.02], [40.7, 30.4], [41.12, 30.65]] }] }
  - id: cgzw53k1
    front: 1921 yazında Yunan ordusu yaklaşınca TBMM’nin hangi şehre taşınması gündeme geldi?
    back: Kayseri
    explanation: Bazı evrak gönderildi ancak milletvekilleri Ankara’da kalmayı seçti.
    trueStatement: 1921’de Meclisin Kayseri’ye taşınması tartışıldı.
    falseStatement: 1921’de Meclisin Bursa’ya taşınması tartışıldı.
    visual: { kind: map, provinces: [Ankara, Kayseri] }
  - id: fg2g23af
    front: TBMM, yetkilerini 5 Ağustos 1921’de hangi kanunla üç aylığına Mustafa Kemal’e verdi?
    back: Başkomutanlık Kanunu
    explanation: Orduyla ilgili emirleri kanun gücü kazandı; böylece hızlı karar alınabildi.
    trueStatement: Başkomutanlık Kanunu, Sakarya Muharebesi’nden önce çıkarıldı.
    falseStatement: Başkomutanlık Kanunu, I. İnönü Muharebesi’nden önce çıkarıldı.
    visual: { shared: battles, highlight: [Başkomutanlık Kanunu] }
  - id: kmsh56nj
    front: Ordunun ihtiyaçlarını halktan karşılamak için 7-8 Ağustos 1921’de yayımlanan emirler hangileridir?
    back: Tekâlif-i Milliye Emirleri
    explanation: “Millî yükümlülükler” anlamındaki on emir, topyekûn seferberliğin örneğidir.
    trueStatement: Tekâlif-i Milliye Emirleri, Sakarya Muharebesi’ne hazırlık için yayımlandı.
    falseStatement: Tekâlif-i Milliye Emirleri, II. İnönü Muharebesi’ne hazırlık için yayımlandı.
    visual: { shared: battles, highlight: [Tekâlif-i Milliye] }
  - id: jh8pcv3k
    front: Tekâlif-i Milliye Emirleri’yle yiyecek ve kumaş stoklarının yüzde kaçına, bedeli sonra ödenmek üzere el kondu?
    back: Yüzde 40
    explanation: Toplama işini her ilçede kurulan komisyonlar yürüttü ve karşılığında belge verildi.
    trueStatement: Tekâlif-i Milliye ile yiyecek stoklarının yüzde 40’ı alındı.
    falseStatement: Tekâlif-i Milliye ile yiyecek stoklarının yüzde 80’i alındı.
    visual: { kind: barChart, unit: "%", caption: Ağustos 1921 emirlerinde el koyma oranları, bars: [{ label: Yiyecek ve kumaş, value: 40 }, { label: Taşıt ve binek hayvanı, value: 20 }], highlight: [Yiyecek ve kumaş] }
  - id: ne46yfd2
    front: Tekâlif-i Milliye Emirleri’ne uymayanları yargılama görevi hangi mahkemelere verildi?
    back: İstiklal Mahkemeleri
    explanation: Emirlerin aksamaması için Kastamonu, Samsun, Konya gibi merkezlerde görev yaptılar.
    trueStatement: Tekâlif-i Milliye’ye uymayanları İstiklal Mahkemeleri yargıladı.
    falseStatement: Tekâlif-i Milliye’ye uymayanları konsolosluk mahkemeleri yargıladı.
    visual: { kind: table, headers: [Görev, Yürüten], rows: [[Emri vermek, Başkomutan], [Malzeme toplamak, İlçe komisyonları], [Yargılamak, İstiklal Mahkemeleri]], highlight: [Yargılamak] }
  - id: d8aic2g2
    front: “Hattı müdafaa yoktur, sathı müdafaa vardır. O satıh bütün vatandır.” emri hangi muharebede verildi?
    back: Sakarya Meydan Muharebesi
    explanation: Mevzisini yitiren birlik ilk durabildiği yerde yeniden savaşacak, bütün cephe geri çekilmeyecekti.
    trueStatement: “Sathı müdafaa” emri Sakarya Meydan Muharebesi’nde verildi.
    falseStatement: “Sathı müdafaa” emri Büyük Taarruz sırasında verildi.
    visual: { shared: quotes, highlight: [Sakarya] }
  - id: x4j9x65c
    front: Kurtuluş Savaşı’nda Türk ordusunun son büyük savunma savaşı hangisidir?
    back: Sakarya Meydan Muharebesi
    explanation: 22 gün sürdü; 1683’te Viyana’da başlayan geri çekilmenin sonu olarak yorumlanır.
    trueStatement: Yunan ordusu Sakarya’dan sonra savunmaya geçti.
    falseStatement: Yunan ordusu II. İnönü’den sonra bir daha taarruz edemedi.
    visual: { kind: map, provinces: [Ankara], markers: [{ label: Polatlı, lat: 39.58, lon: 32.15 }], caption: 23 Ağustos-13 Eylül 1921 }
  - id: emqq189g
    front: TBMM, Sakarya Zaferi’nden sonra Mustafa Kemal’e hangi rütbe ve ünvanı verdi?
    back: Mareşal rütbesi ve Gazi ünvanı
    explanation: 19 Eylül 1921’de verildi; Mustafa Kemal 1919’daki istifasından beri rütbesizdi.
    trueStatement: Mustafa Kemal, Sakarya Zaferi’nden sonra mareşal oldu.
    falseStatement: Mustafa Kemal, Büyük Taarruz’dan sonra mareşal oldu.
    visual: { kind: timeline, events: [{ date: Temmuz 1919, label: Askerlikten ayrıldı }, { date: Ağustos 1921, label: Başkomutan oldu }, { date: Eylül 1921, label: Mareşal ve Gazi }], highlight: [Mareşal ve Gazi] }
  - id: sq06ljz9
    front: Sakarya Meydan Muharebesi, hangi gruptaki kayıpların çokluğu nedeniyle özel bir adla anılır?
    back: Subaylar
    explanation: “Subay Savaşı” denen muharebeyi Mustafa Kemal, büyük kanlı savaş anlamında “Melhame-i Kübra” diye niteler.
    trueStatement: Sakarya Meydan Muharebesi “Subay Savaşı” olarak da anılır.
    falseStatement: I. İnönü Muharebesi “Subay Savaşı” olarak da anılır.
    visual: { shared: battles, highlight: [Sakarya] }
  - id: nbe169l5
    front: Türkiye’nin Kafkasya sınırını Ekim 1921’de kesinleştiren antlaşma hangisidir?
    back: Kars Antlaşması
    explanation: Sakarya Zaferi’nden sonra imzalandı ve Moskova Antlaşması’ndaki sınırı doğruladı.
    trueStatement: Kafkasya sınırı Kars Antlaşması’yla kesinleşti.
    falseStatement: Kafkasya sınırı Gümrü Antlaşması’yla kesinleşti.
    visual: { kind: steps, steps: [Gümrü (Aralık 1920), Moskova (Mart 1921), Kars (Ekim 1921)], highlight: [Kars (Ekim 1921)], caption: Doğu sınırının aşamaları }
  - id: on125rkw
    front: TBMM, Kars Antlaşması’nı Sovyet Rusya’nın katılımıyla hangi üç cumhuriyetle imzaladı?
    back: Azerbaycan, Ermenistan ve Gürcistan
    explanation: Üçü de o sırada Sovyet yönetimine girmiş Güney Kafkasya cumhuriyetleriydi.
    trueStatement: Gürcistan, Kars Antlaşması’nın taraflarındandır.
    falseStatement: İran, Kars Antlaşması’nın taraflarındandır.
    visual: { kind: map, provinces: [Artvin, Ardahan, Kars, Iğdır], caption: Antlaşmayla çizilen sınırdaki iller }
  - id: ihl9iz5w
    front: TBMM ile 20 Ekim 1921’de Ankara Antlaşması’nı imzalayarak müttefiklerinden ayrılan devlet hangisidir?
    back: Fransa
    explanation: Franklin-Bouillon’un imzaladığı antlaşma, Sakarya Zaferi’nin diplomatik sonuçlarındandır.
    trueStatement: 1921 Ankara Antlaşması Fransa ile imzalandı.
    falseStatement: 1921 Ankara Antlaşması İngiltere ile imzalandı.
    visual: { shared: diplomacy, highlight: [Ankara Antlaşması] }
  - id: hq25j6hw
    front: Kurtuluş Savaşı’nda Güney Cephesi hangi antlaşmayla kapandı?
    back: Ankara Antlaşması (1921)
    explanation: Çukurova ve Antep boşaltıldı; buradaki güçler Batı Cephesi’ne aktarılabildi.
    trueStatement: Güney Cephesi, Ankara Antlaşması’yla kapandı.
    falseStatement: Güney Cephesi, Moskova Antlaşması’yla kapandı.
    visual: { kind: table, headers: [Cephe, Savaşı bitiren belge], rows: [[Doğu, Gümrü Antlaşması], [Güney, Ankara Antlaşması], [Batı, Mudanya Ateşkesi]], highlight: [Güney] }
  - id: pkeek8zb
    front: 1921 Ankara Antlaşması’nda özel bir yönetim koşuluyla Türkiye sınırları dışında kalan yer neresidir?
    back: Hatay (İskenderun Sancağı)
    explanation: Türkçeye resmî nitelik ve Türk halka kültürel haklar tanınması sonraki katılmaya zemin oldu.
    trueStatement: Hatay, 1921 Ankara Antlaşması’yla sınır dışında kaldı.
    falseStatement: Adana, 1921 Ankara Antlaşması’yla sınır dışında kaldı.
    visual: { kind: map, provinces: [Hatay] }
  - id: w7ak706p
    front: 1921 Ankara Antlaşması, Caber Kalesi’ndeki hangi türbeyi Türkiye’nin mülkü saydı?
    back: Süleyman Şah Türbesi
    explanation: Türkiye’ye Suriye içindeki bu yerde muhafız bulundurma ve bayrak çekme hakkı tanındı.
    trueStatement: Süleyman Şah Türbesi, Ankara Antlaşması’yla Türkiye’nin mülkü sayıldı.
    falseStatement: Selahaddin Eyyubi Türbesi, Ankara Antlaşması’yla Türkiye’nin mülkü sayıldı.
    visual: { kind: map, markers: [{ label: Caber Kalesi, lat: 35.9, lon: 38.48 }], caption: Türbenin 1921’deki yeri }
  - id: gbsk3p3g
    front: General Frunze, Ocak 1922’de Ankara’da hangi Sovyet cumhuriyeti adına dostluk antlaşması imzaladı?
    back: Ukrayna
    explanation: Sakarya’dan sonraki bu antlaşma, Moskova Antlaşması’nın ilkelerini yineledi.
    trueStatement: TBMM, Ocak 1922’de Ukrayna ile dostluk antlaşması yaptı.
    falseStatement: TBMM, Ocak 1922’de Polonya ile dostluk antlaşması yaptı.
    visual: { shared: diplomacy, highlight: [Ukrayna ile antlaşma] }
  - id: r8aqzmp7
    front: TBMM, Ekim 1921’de Malta sürgünlerinin dönmesini sağlayan esir değişimi anlaşmasını hangi devletle yaptı?
    back: İngiltere
    explanation: Sakarya Zaferi’nin ardından değişim İnebolu’da gerçekleşti.
    trueStatement: Malta sürgünleri, İngiltere ile yapılan esir değişimiyle döndü.
    falseStatement: Malta sürgünleri, Yunanistan ile yapılan esir değişimiyle döndü.
    visual: { kind: hierarchy, root: Sakarya’dan sonra diplomasi, children: [{ label: Kafkas cumhuriyetleri, detail: Kars Antlaşması }, { label: Fransa, detail: Ankara Antlaşması }, { label: İngiltere, detail: Esir değişimi }], highlight: [İngiltere] }
  - id: yz2igy1l
    front: TBMM, İtilaf Devletleri’nin Mart 1922’deki ateşkes önerisine hangi ön koşulla karşılık verdi?
    back: Anadolu’nun boşaltılmasına başlanması
    explanation: Koşul kabul edilmeyince kesin sonucun taarruzla alınması gerektiği anlaşıldı.
    trueStatement: TBMM, Mart 1922’de ateşkesi Anadolu’nun boşaltılmasına bağladı.
    falseStatement: TBMM, Mart 1922’de ateşkesi Kıbrıs’ın boşaltılmasına bağladı.
    visual: { shared: diplomacy, highlight: [İtilaf’ın barış önerisi] }
  - id: oq8c483k
    front: Büyük Taarruz 26 Ağustos 1922’de hangi tepeden yönetilerek başladı?
    back: Kocatepe (Afyon)
    explanation: Yaklaşık bir yıl gizlice hazırlanan ordu, asıl gücünü Afyon’un güneyinde toplamıştı.
    trueStatement: Büyük Taarruz, Afyon’daki Kocatepe’den başlatıldı.
    falseStatement: Büyük Taarruz, Polatlı’daki Duatepe’den başlatıldı.
    visual: { kind: map, provinces: [Afyonkarahisar], markers: [{ label: Kocatepe, lat: 38.66, lon: 30.46, shape: peak }] }
  - id: agi4muy8
    front: Yunan ordusunun ana kuvvetleri 30 Ağustos 1922’de hangi muharebede kuşatılıp dağıtıldı?
    back: Başkomutanlık (Dumlupınar) Meydan Muharebesi
    explanation: Mustafa Kemal’in doğrudan yönettiği muharebenin yıl dönümü Zafer Bayramı olarak kutlanır.
    trueStatement: 30 Ağustos 1922’de Başkomutanlık Meydan Muharebesi kazanıldı.
    falseStatement: 30 Ağustos 1922’de Sakarya Meydan Muharebesi kazanıldı.
    visual: { shared: battles, highlight: [Başkomutanlık Meydan Muharebesi] }
  - id: l40j5prb
    front: Mustafa Kemal’in 1 Eylül 1922 emrinde ordulara gösterdiği “ilk hedef” neresidir?
    back: Akdeniz
    explanation: O dönemde Ege de bu adla anılıyordu; emirle İzmir yönündeki takip harekâtı başladı.
    trueStatement: “İlk hedefiniz Akdeniz’dir.” emri Büyük Taarruz sırasında verildi.
    falseStatement: “İlk hedefiniz Akdeniz’dir.” emri II. İnönü sırasında verildi.
    visual: { kind: map, provinces: [İzmir], paths: [{ label: Takip harekâtı, style: route, points: [[38.76, 30.54], [38.85, 29.98], [38.68, 29.41], [38.35, 28.52], [38.48, 28.14], [38.42, 27.14]] }] }
  - id: he5o1kd5
    front: Türk ordusu İzmir’e hangi tarihte girdi?
    back: 9 Eylül 1922
    explanation: Üç yılı aşkın işgal sona erdi; 18 Eylül’de Batı Anadolu’da Yunan askeri kalmadı.
    trueStatement: İzmir 9 Eylül 1922’de kurtarıldı.
    falseStatement: İzmir 13 Eylül 1921’de kurtarıldı.
    visual: { shared: battles, highlight: [İzmir’in kurtuluşu] }
  - id: f3r0eh3u
    front: Büyük Taarruz’da genelkurmay başkanı olan ve zaferden sonra mareşalliğe yükselen komutan kimdir?
    back: Fevzi Paşa (Çakmak)
    explanation: Atatürk’le birlikte Türkiye’nin iki mareşalinden biridir; görevini 1944’e kadar sürdürdü.
    trueStatement: Büyük Taarruz’dan sonra Fevzi Paşa mareşal oldu.
    falseStatement: Büyük Taarruz’dan sonra İsmet Paşa mareşal oldu.
    visual: { shared: command, highlight: [Fevzi Paşa] }
  - id: goh05mug
    front: İnönü muharebelerinden Büyük Taarruz’un sonuna kadar Batı Cephesi komutanı kimdi?
    back: İsmet Paşa
    explanation: I. İnönü’den sonra generalliğe yükseldi; soyadını da bu muharebelerden aldı.
    trueStatement: Büyük Taarruz’da Batı Cephesi komutanı İsmet Paşa’ydı.
    falseStatement: Büyük Taarruz’da Batı Cephesi komutanı Ali Fuat Paşa’ydı.
    visual: { shared: command, highlight: [İsmet Paşa] }
  - id: mlek1bfp
    front: Büyük Taarruz’da Yunan hatlarının gerisine sarkan 5. Süvari Kolordusunun komutanı kimdir?
    back: Fahrettin Paşa (Altay)
    explanation: Süvariler düşmanın İzmir’le bağlantısını kesti ve şehre ilk giren birlikler oldu.
    trueStatement: Büyük Taarruz’da süvari kolordusunu Fahrettin Altay yönetti.
    falseStatement: Büyük Taarruz’da süvari kolordusunu Kâzım Karabekir yönetti.
    visual: { shared: command, highlight: [Fahrettin Paşa] }
  - id: lvghxeu6
    front: Eylül 1922’de Uşak yakınlarında esir alınan Yunan generali kimdir?
    back: Trikupis
    explanation: Başkomutanlığa atandığını esir düştükten sonra öğrendi.
    trueStatement: General Trikupis, Büyük Taarruz’da esir alındı.
    falseStatement: General Papulas, Büyük Taarruz’da esir alındı.
    visual: { kind: map, provinces: [Uşak], caption: 2 Eylül 1922 }
  - id: apssmi54
    front: Büyük Taarruz’da Çiğiltepe’yi söz verdiği sürede alamayınca yaşamına son veren komutan kimdir?
    back: Albay Reşat Bey
    explanation: 57. Tümen komutanıydı; tepe aynı gün alındı ve ailesine Çiğiltepe soyadı verildi.
    trueStatement: Çiğiltepe’ye taarruz eden tümenin komutanı Albay Reşat Bey’di.
    falseStatement: Çiğiltepe’ye taarruz eden tümenin komutanı Albay Bekir Sami Bey’di.
    visual: { kind: map, provinces: [Afyonkarahisar], caption: "Çiğiltepe, Afyon’un güneybatısındadır" }
  - id: gr0js38x
    front: Türk ordusu Eylül 1922’de Boğazlara yönelince hangi devletle savaşın eşiğine gelindi?
    back: İngiltere
    explanation: Çanakkale Krizi’nde Fransa, İtalya ve dominyonların çoğundan destek bulamayınca görüşmeyi kabul etti.
    trueStatement: 1922 Çanakkale Krizi, Türkiye ile İngiltere arasında yaşandı.
    falseStatement: 1922 Çanakkale Krizi, Türkiye ile Sovyet Rusya arasında yaşandı.
    visual: { kind: map, provinces: [Çanakkale, Kocaeli], caption: Türk ordusunun yöneldiği iki bölge }
  - id: nfi5yej3
    front: Kurtuluş Savaşı’nın silahlı dönemini bitiren belge hangisidir?
    back: Mudanya Ateşkes Antlaşması
    explanation: 11 Ekim 1922’de imzalandı; Mondros’un yerini aldı ve barış görüşmelerinin yolunu açtı.
    trueStatement: Kurtuluş Savaşı’nın silahlı dönemi Mudanya Ateşkesi’yle bitti.
    falseStatement: Kurtuluş Savaşı’nın silahlı dönemi Ankara Antlaşması’yla bitti.
    visual: { kind: map, provinces: [Bursa], markers: [{ label: Mudanya, lat: 40.38, lon: 28.88 }] }
  - id: tc1o7v44
    front: Mudanya görüşmelerinde TBMM’yi kim temsil etti?
    back: İsmet Paşa
    explanation: Karşısında İngiliz Harington, Fransız Charpy ve İtalyan Mombelli vardı.
    trueStatement: Mudanya’da TBMM’yi İsmet Paşa temsil etti.
    falseStatement: Mudanya’da TBMM’yi Rauf Bey temsil etti.
    visual: { shared: delegates, highlight: [Mudanya (1922)] }
  - id: zz5hw1r3
    front: Savaşın tarafı olduğu hâlde Mudanya’da masaya oturmayıp ateşkesi sonradan kabul eden devlet hangisidir?
    back: Yunanistan
    explanation: Delegeleri açıkta bir gemide bekledi; hükûmeti metne üç gün sonra katıldı.
    trueStatement: Yunan delegeleri Mudanya’daki görüşmelere doğrudan katılmadı.
    falseStatement: İtalyan delegeleri Mudanya’daki görüşmelere doğrudan katılmadı.
    visual: { kind: comparison, columns: [{ title: Masadakiler, items: [TBMM, İngiltere, Fransa, İtalya] }, { title: Sonradan katılan, items: [Yunanistan] }], highlight: [Sonradan katılan] }
  - id: lnjv0b30
    front: Mudanya Ateşkesi’yle Yunan işgalinden savaşılmadan kurtarılan bölge neresidir?
    back: Doğu Trakya
    explanation: Yunan ordusu on beş gün içinde Meriç’in batısına çekilecekti.
    trueStatement: Doğu Trakya, Mudanya Ateşkesi’yle savaşılmadan kurtarıldı.
    falseStatement: Batı Trakya, Mudanya Ateşkesi’yle savaşılmadan kurtarıldı.
    visual: { kind: map, provinces: [Edirne, Kırklareli, Tekirdağ] }
  - id: zn5a1ft1
    front: Mudanya’dan sonra Doğu Trakya’yı TBMM adına teslim almakla kim görevlendirildi?
    back: Refet Paşa (Bele)
    explanation: 19 Ekim 1922’de İstanbul’a geldi ve şehirde Ankara’nın temsilcisi oldu.
    trueStatement: Doğu Trakya’yı teslim alma görevi Refet Paşa’ya verildi.
    falseStatement: Doğu Trakya’yı teslim alma görevi Tevfik Paşa’ya verildi.
    visual: { kind: steps, steps: [Yunan ordusu çekilir, Yönetim İtilaf görevlilerine geçer, Refet Paşa TBMM adına devralır], highlight: [Refet Paşa TBMM adına devralır] }
  - id: fzppm70r
    front: Anadolu politikasının çökmesi üzerine Ekim 1922’de istifa eden İngiltere başbakanı kimdir?
    back: Lloyd George
    explanation: Yunanistan’ın en güçlü destekçisiydi; Çanakkale Krizi koalisyonunun dağılmasını hızlandırdı.
    trueStatement: Mudanya’dan sonra İngiltere’de Lloyd George Hükûmeti düştü.
    falseStatement: Mudanya’dan sonra İngiltere’de Chamberlain Hükûmeti düştü.
    visual: { kind: timeline, events: [{ date: Eylül 1922, label: Çanakkale Krizi }, { date: 11 Ekim 1922, label: Mudanya Ateşkesi }, { date: 19 Ekim 1922, label: Lloyd George istifa etti }], highlight: [Lloyd George istifa etti] }
  - id: um8mgjjo
    front: Yeni Türk devletinin bağımsızlığını uluslararası alanda onaylatan 24 Temmuz 1923 tarihli belge hangisidir?
    back: Lozan Barış Antlaşması
    explanation: Sevr’in yerini aldı; süresi yoktur ve bugün de yürürlüktedir.
    trueStatement: Lozan Antlaşması süresiz bir barış antlaşmasıdır.
    falseStatement: Lozan Antlaşması yüz yıl süreli bir barış antlaşmasıdır.
    visual: { shared: conference, highlight: [Antlaşma imzalandı] }
  - id: ydac5doy
    front: İsmet Paşa, Lozan’a baş delege olarak gidebilmesi için hangi göreve getirildi?
    back: Dışişleri bakanlığı
    explanation: Mudanya’daki başarısı üzerine seçildi; Yusuf Kemal Bey onun için görevini bıraktı.
    trueStatement: İsmet Paşa, Lozan’a dışişleri bakanı olarak gitti.
    falseStatement: İsmet Paşa, Lozan’a başbakan olarak gitti.
    visual: { kind: table, headers: [Lozan delegesi, Görevi], rows: [[İsmet Paşa, Dışişleri bakanı ve baş delege], [Rıza Nur, İkinci delege], [Hasan Saka, Delege]], highlight: [İsmet Paşa] }
  - id: seb4rhbh
    front: Lozan’a giden heyete hangi iki konuda gerekirse görüşmeleri kesme talimatı verildi?
    back: Ermeni yurdu ve kapitülasyonlar
    explanation: Biri toprak bütünlüğünü, öteki tam bağımsızlığı ilgilendirdiğinden pazarlık dışı tutuldu.
    trueStatement: Lozan heyetine kapitülasyonlarda ödün vermemesi bildirildi.
    falseStatement: Lozan heyetine kapitülasyonlarda ödün verebileceği bildirildi.
    visual: { kind: comparison, columns: [{ title: Ödün verilemez, items: [Ermeni yurdu, Kapitülasyonlar] }, { title: Müzakere edilir, items: [Borçların paylaşımı, Adalar] }], highlight: [Ödün verilemez] }
  - id: uov85nh3
    front: Türk tarafı barış konferansının hangi şehirde toplanmasını önermişti?
    back: İzmir
    explanation: Haberleşme kolay olacak, işgalin yıkımı görülecekti; ancak tarafsız İsviçre seçildi.
    trueStatement: Ankara, barış konferansı için İzmir’i önerdi.
    falseStatement: Ankara, barış konferansı için Londra’yı önerdi.
    visual: { kind: map, provinces: [İzmir] }
  - id: oipaacdy
    front: Lozan Konferansı’nın ilk döneminde İngiliz heyetine kim başkanlık etti?
    back: Lord Curzon
    explanation: Dönemin dışişleri bakanıydı; ikinci dönemde yerini Horace Rumbold aldı.
    trueStatement: Lozan’ın ilk döneminde İngiltere’yi Lord Curzon temsil etti.
    falseStatement: Lozan’ın ilk döneminde İngiltere’yi Winston Churchill temsil etti.
    visual: { kind: table, headers: [Devlet, İlk dönemde], rows: [[Türkiye, İsmet Paşa], [İngiltere, Lord Curzon], [Yunanistan, Venizelos], [Sovyet Rusya, Çiçerin]], highlight: [İngiltere] }
  - id: j00hagtn
    front: Sovyet Rusya, Lozan Konferansı’na hangi konunun görüşmeleri için çağrıldı?
    back: Boğazlar
    explanation: Karadeniz’e kıyısı olduğundan ilgiliydi; barış antlaşmasının tarafı olmadı.
    trueStatement: Sovyet Rusya, Lozan’da Boğazlar görüşmelerine katıldı.
    falseStatement: Sovyet Rusya, Lozan’da Musul görüşmeleri için çağrıldı.
    visual: { kind: table, headers: [Katılım, Devletler], rows: [[Çağrı yapanlar, "İngiltere, Fransa, İtalya, Japonya"], [Boğazlar için, Sovyet Rusya], [Gözlemci, ABD]], highlight: [Boğazlar için] }
  - id: ua9sfyns
    front: Lozan Konferansı’na gözlemci olarak katılan büyük devlet hangisidir?
    back: ABD
    explanation: Osmanlı Devleti ile savaşa girmediği için barış antlaşmasını imzalayanlar arasında değildir.
    trueStatement: ABD, Lozan Konferansı’na gözlemci olarak katıldı.
    falseStatement: Japonya, Lozan Konferansı’na gözlemci olarak katıldı.
    visual: { kind: comparison, columns: [{ title: İmzacılardan, items: [İngiltere ve Fransa, İtalya ve Japonya, Yunanistan ve Romanya] }, { title: Gözlemci, items: [ABD] }], highlight: [Gözlemci] }
  - id: j8hvpwxw
    front: Kapitülasyonlar, borçlar ve Musul’da uzlaşılamaması Şubat 1923’te Lozan’da neye yol açtı?
    back: Görüşmelerin kesilmesine
    explanation: Türk heyeti yurda döndü, ordu hazırlık yaptı; masaya 23 Nisan’da yeniden oturuldu.
    trueStatement: Lozan görüşmeleri Şubat 1923’te kesintiye uğradı.
    falseStatement: Lozan görüşmeleri Şubat 1923’te imzayla sonuçlandı.
    visual: { shared: conference, highlight: [Görüşmeler kesildi] }
  - id: i2ivthih
    front: Kapitülasyonlar hangi antlaşmayla kesin olarak kaldırıldı?
    back: Lozan Antlaşması
    explanation: Yabancıların adli ve mali ayrıcalıklarının bitmesi, ekonomik bağımsızlığın önünü açtı.
    trueStatement: Kapitülasyonlar Lozan’da kesin olarak kaldırıldı.
    falseStatement: Kapitülasyonlar Mudanya’da kesin olarak kaldırıldı.
    visual: { shared: lausanne, highlight: [Kapitülasyonlar] }
  - id: cs10ozn1
    front: Lozan’da çizilemeyip sonraki ikili görüşmelere bırakılan sınır hangisidir?
    back: Irak sınırı (Musul)
    explanation: Türkiye ile İngiltere dokuz ayda anlaşamazsa konu Milletler Cemiyetine gidecekti.
    trueStatement: Irak sınırı Lozan’da çözülemedi.
    falseStatement: Bulgaristan sınırı Lozan’da çözülemedi.
    visual: { shared: lausanne, highlight: [Irak sınırı] }
  - id: bslrlx5f
    front: Lozan’da Suriye sınırı için daha önceki hangi antlaşma esas alındı?
    back: 1921 Ankara Antlaşması
    explanation: Fransa ile çizilen hat aynen benimsendi; sınır 1939’da Hatay’ın katılmasıyla değişti.
    trueStatement: Lozan’da Suriye sınırı için Ankara Antlaşması esas alındı.
    falseStatement: Lozan’da Suriye sınırı için Sevr Antlaşması esas alındı.
    visual: { shared: lausanne, highlight: [Suriye sınırı] }
  - id: qsolupj7
    front: Yunanistan, Lozan’da savaş tazminatı karşılığı olarak Türkiye’ye nereyi bıraktı?
    back: Karaağaç
    explanation: Para ödeyecek durumda olmadığından Edirne’nin Meriç ötesindeki istasyon semtini verdi.
    trueStatement: Karaağaç, savaş tazminatı olarak Türkiye’ye bırakıldı.
    falseStatement: Dedeağaç, savaş tazminatı olarak Türkiye’ye bırakıldı.
    visual: { kind: map, provinces: [Edirne], markers: [{ label: Karaağaç, lat: 41.65, lon: 26.52 }] }
  - id: qmmc5ire
    front: Lozan’da Çanakkale Boğazı’nın girişindeki hangi iki büyük ada Türkiye’ye bırakıldı?
    back: Gökçeada ve Bozcaada
    explanation: Boğaz güvenliği için önemliydiler; Tavşan Adaları da Türkiye’de kaldı.
    trueStatement: Gökçeada ve Bozcaada Lozan’da Türkiye’ye bırakıldı.
    falseStatement: Limni ve Semadirek Lozan’da Türkiye’ye bırakıldı.
    visual: { kind: map, markers: [{ label: Gökçeada, lat: 40.17, lon: 25.85 }, { label: Bozcaada, lat: 39.82, lon: 26.04 }] }
  - id: uany1qym
    front: Lozan’da Rodos ve On İki Ada hangi devlete bırakıldı?
    back: İtalya
    explanation: 1912’den beri süren fiilî durum tanındı; adalar Yunanistan’a ancak 1947’de geçti.
    trueStatement: On İki Ada, Lozan’da İtalya’ya bırakıldı.
    falseStatement: On İki Ada, Lozan’da Yunanistan’a bırakıldı.
    visual: { kind: table, headers: [Adalar, Lozan’da], rows: [[Gökçeada ve Bozcaada, Türkiye], [Midilli ve Sakız, Yunanistan], [On İki Ada, İtalya], [Kıbrıs, İngiltere]], highlight: [On İki Ada] }
  - id: tccqqw0f
    front: Lozan’da Yunanistan’da kalan Midilli, Sakız, Sisam ve Nikarya için hangi kısıtlama getirildi?
    back: Deniz üssü ve istihkâm kurulmaması
    explanation: Anadolu kıyılarına çok yakın olan bu adalarda asker sayısı da sınırlandı.
    trueStatement: Lozan, Midilli ve Sakız’da deniz üssü kurulmasını yasakladı.
    falseStatement: Lozan, Midilli ve Sakız’da Türk deniz üssü kurulmasını öngördü.
    visual: { kind: map, markers: [{ label: Midilli, lat: 39.2, lon: 26.3 }, { label: Sakız, lat: 38.4, lon: 26.0 }, { label: Sisam, lat: 37.73, lon: 26.83 }] }
  - id: zxd5ux41
    front: Lozan’da Boğazlardan geçişin denetimi hangi organa bırakıldı?
    back: Başkanı Türk olan uluslararası komisyona
    explanation: Egemenliği sınırlayan bu düzen 1936’da Montrö ile sona erdi.
    trueStatement: Lozan’da Boğazlar için başkanı Türk olan bir komisyon kuruldu.
    falseStatement: Lozan’da Boğazlar için başkanı İngiliz olan bir komisyon kuruldu.
    visual: { shared: lausanne, highlight: [Boğazlar] }
  - id: cxy2xy59
    front: Lozan’da Boğazların iki yakası için getirilen ve Türkiye’nin savunmasını zayıflatan hüküm nedir?
    back: Askerden arındırılması
    explanation: Kıyılarda tahkimat yasaklandı; güvenlik Milletler Cemiyetinin güvencesine bırakıldı.
    trueStatement: Lozan, Boğazların iki yakasını askerden arındırdı.
    falseStatement: Lozan, Boğazların iki yakasını tahkim etme hakkı tanıdı.
    visual: { kind: map, markers: [{ label: İstanbul Boğazı, lat: 41.12, lon: 29.07 }, { label: Çanakkale Boğazı, lat: 40.2, lon: 26.4 }] }
  - id: anza06ts
    front: Lozan’da Osmanlı borçları nasıl bir çözüme bağlandı?
    back: Osmanlı’dan ayrılan devletlerle paylaştırıldı
    explanation: Türkiye yalnız kendi payını taksitle ödemeyi üstlendi; yabancı mali denetim sona erdi.
    trueStatement: Lozan’da Osmanlı borçları ardıl devletler arasında paylaştırıldı.
    falseStatement: Lozan’da Osmanlı borçlarının tamamı Türkiye’ye yüklendi.
    visual: { shared: lausanne, highlight: [Dış borçlar] }
  - id: gufq9da3
    front: Lozan’a göre Türkiye’deki gayrimüslim azınlıkların hukuki konumu nedir?
    back: Eşit haklara sahip Türk vatandaşlarıdır
    explanation: Din, dil ve eğitim hakları güvenceye alındı; siyasi ayrıcalık tanınmadı.
    trueStatement: Lozan, gayrimüslim azınlıkları eşit haklı Türk vatandaşı saydı.
    falseStatement: Lozan, gayrimüslim azınlıkları yabancı devletlerin uyruğu saydı.
    visual: { shared: lausanne, highlight: [Azınlıklar] }
  - id: okwt9sq1
    front: Lozan’daki nüfus mübadelesinin dışında hangi iki topluluk tutuldu?
    back: İstanbul Rumları ve Batı Trakya Türkleri
    explanation: Değişimde din ölçüt alındı; Gökçeada ve Bozcaada halkı da ayrı bir hükümle yerinde kaldı.
    trueStatement: İstanbul Rumları ile Batı Trakya Türkleri mübadele dışında kaldı.
    falseStatement: İzmir Rumları ile Selanik Türkleri mübadele dışında kaldı.
    visual: { kind: comparison, columns: [{ title: Göç edenler, items: [Anadolu’daki Ortodoks Rumlar, Yunanistan’daki Müslümanların çoğu] }, { title: Yerinde kalanlar, items: [İstanbul Rumları, Batı Trakya Türkleri] }], highlight: [Yerinde kalanlar] }
  - id: wndb8f0e
    front: Türk heyetinin Lozan’da ülke dışına çıkarılmasını istediği ancak İstanbul’da kalan dinî kurum hangisidir?
    back: Fener Rum Patrikhanesi
    explanation: Yalnız dinî işlerle uğraşacağı yönündeki sözlü güvenceler üzerine istek geri çekildi.
    trueStatement: Fener Rum Patrikhanesi Lozan’dan sonra İstanbul’da kaldı.
    falseStatement: Fener Rum Patrikhanesi Lozan’dan sonra Atina’ya taşındı.
    visual: { shared: lausanne, highlight: [Patrikhane] }
  - id: xczp073x
    front: Lozan Antlaşması’nı Ağustos 1923’te hangi meclis onayladı?
    back: II. TBMM
    explanation: Görüşmeler ilk Meclis döneminde başlamış, imzadan önce seçimler yenilenmişti.
    trueStatement: Lozan Antlaşması’nı II. TBMM onayladı.
    falseStatement: Lozan Antlaşması’nı I. TBMM onayladı.
    visual: { shared: conference, highlight: [II. TBMM onayladı] }
  - id: wbgb0mok
    front: İtilaf askerleri İstanbul’u hangi antlaşmanın onaylanmasından sonra boşalttı?
    back: Lozan Antlaşması
    explanation: Son birlikler Ekim 1923 başında ayrıldı; Türk ordusu 6 Ekim’de şehre girdi.
    trueStatement: İşgal kuvvetleri İstanbul’dan Ekim 1923’te ayrıldı.
    falseStatement: İşgal kuvvetleri İstanbul’dan Ekim 1922’de ayrıldı.
    visual: { shared: conference, highlight: [Türk ordusu İstanbul’da] }
  - id: f9xuworq
    front: Lozan görüşmeleri sırasında TBMM Hükûmeti’nin başkanı olan ve İsmet Paşa ile anlaşmazlığa düşen kimdir?
    back: Rauf Bey (Orbay)
    explanation: Talimatlar konusundaki gerginliğin ardından Ağustos 1923’te görevinden ayrıldı.
    trueStatement: Lozan görüşmeleri sırasında hükûmet başkanı Rauf Bey’di.
    falseStatement: Lozan görüşmeleri sırasında hükûmet başkanı Celal Bey’di.
    visual: { kind: table, headers: [Kişi, Lozan sırasında], rows: [[Mustafa Kemal, Meclis başkanı], [Rauf Bey, İcra Vekilleri Heyeti başkanı], [İsmet Paşa, Baş delege]], highlight: [Rauf Bey] }
  - id: qw0l21ra
    front: Denizden gelen cephanenin kağnılarla Ankara’ya taşındığı İstiklal Yolu hangi limandan başlar?
    back: İnebolu
    explanation: Yol Kastamonu ve Çankırı’dan geçer; ilçenin kayıkçılarına 1924’te İstiklal Madalyası verildi.
    trueStatement: İstiklal Yolu, İnebolu’dan Ankara’ya uzanır.
    falseStatement: İstiklal Yolu, Mudanya’dan Ankara’ya uzanır.
    visual: { kind: map, markers: [{ label: İnebolu, lat: 41.97, lon: 33.76 }], paths: [{ label: İstiklal Yolu, style: route, points: [[41.97, 33.76], [41.38, 33.78], [40.6, 33.62], [39.93, 32.85]] }] }
  - id: zqd2o56c
    front: 1921 kışında kağnısıyla cephane taşırken Kastamonu yakınında donarak ölen kadın kahraman kimdir?
    back: Şerife Bacı
    explanation: Cephe gerisinde taşımacılığı üstlenen Anadolu kadınlarının simgesidir.
    trueStatement: Şerife Bacı, Kastamonu’da cephane taşırken yaşamını yitirdi.
    falseStatement: Nene Hatun, Kastamonu’da cephane taşırken yaşamını yitirdi.
    visual: { shared: women, highlight: [Şerife Bacı] }
  - id: qc1pcv98
    front: Kurduğu müfrezeyle İzmit çevresinde ve Batı Cephesi’nde savaşan Erzurumlu Fatma Seher hangi lakapla tanınır?
    back: Kara Fatma
    explanation: Millî Mücadele’de birlik yöneten kadınlardandır; hizmetleri için İstiklal Madalyası aldı.
    trueStatement: Fatma Seher Erden, Kara Fatma adıyla tanınır.
    falseStatement: Fatma Seher Erden, Halime Çavuş adıyla tanınır.
    visual: { shared: women, highlight: [Kara Fatma] }
  - id: aqemomyx
    front: Osmaniye’de Fransız karargâhına yapılan saldırıda 1920’de şehit düşen kadın kahraman kimdir?
    back: Tayyar Rahmiye
    explanation: Çevikliği nedeniyle “uçan” anlamındaki lakabı almıştı; Güney Cephesi’nin simgelerindendir.
    trueStatement: Tayyar Rahmiye, Güney Cephesi’nde savaştı.
    falseStatement: Gördesli Makbule, Güney Cephesi’nde savaştı.
    visual: { shared: women, highlight: [Tayyar Rahmiye] }
  - id: drjugm4v
    front: Aydın yöresinde Yunan kuvvetlerine karşı 1919’daki Malgaç Baskını’nı yapan efe kimdir?
    back: Yörük Ali Efe
    explanation: Demir yolu köprüsüne yapılan baskın bölgedeki direnişi canlandırdı; sonradan düzenli orduya katıldı.
    trueStatement: Malgaç Baskını’nı Yörük Ali Efe yönetti.
    falseStatement: Malgaç Baskını’nı İpsiz Recep yönetti.
    visual: { kind: map, provinces: [Aydın], markers: [{ label: Sultanhisar, lat: 37.89, lon: 28.16 }] }
  - id: cdef1uxi
    front: Kurtuluş Savaşı’nı anlatan Ateşten Gömlek ve Türk’ün Ateşle İmtihanı kimin eserleridir?
    back: Halide Edip Adıvar
    explanation: İlki roman, ikincisi anıdır; yazar cephedeki gözlemlerinden yararlandı.
    trueStatement: Ateşten Gömlek’i Halide Edip Adıvar yazdı.
    falseStatement: Ateşten Gömlek’i Yakup Kadri Karaosmanoğlu yazdı.
    visual: { shared: books, highlight: [Ateşten Gömlek] }
  - id: kfd3wel9
    front: Tarık Buğra’nın, Akşehir’de bir hocanın Kuvayımilliye’ye katılışını anlattığı romanı hangisidir?
    back: Küçük Ağa
    explanation: İstanbullu Hoca’nın değişimi, halkın İstanbul ile Ankara arasındaki tercihini yansıtır.
    trueStatement: Küçük Ağa, Tarık Buğra’nın Millî Mücadele romanıdır.
    falseStatement: Yorgun Savaşçı, Tarık Buğra’nın Millî Mücadele romanıdır.
    visual: { shared: books, highlight: [Küçük Ağa] }
