title: Soğuk Savaş ve Sonrası
icon: satellite
levels: [P3, P93, P94]
sortIndex: 200
sharedVisuals:
  west:
    kind: timeline
    events:
      - { date: 1945-1946, label: Sovyet talepleri }
      - { date: Mart 1947, label: Truman Doktrini }
      - { date: 1948, label: Marshall yardımları }
      - { date: 1950, label: Kore’ye asker gönderildi }
      - { date: 1952, label: NATO üyeliği }
      - { date: 1953, label: Balkan Paktı }
      - { date: 1955, label: Bağdat Paktı }
      - { date: 1957, label: Eisenhower Doktrini }
      - { date: 1959, label: CENTO }
  blocs:
    kind: table
    headers: [Alan, Batı Bloku, Doğu Bloku]
    rows:
      - [Önder, ABD, SSCB]
      - [Askerî, NATO (1949), Varşova Paktı (1955)]
      - [Ekonomik, Marshall Planı, COMECON (1949)]
  crises:
    kind: timeline
    events:
      - { date: 1948-1949, label: Berlin Ablukası }
      - { date: 1956, label: Macar Ayaklanması }
      - { date: 1960, label: U-2 Olayı }
      - { date: 1961, label: Berlin Duvarı }
      - { date: 1962, label: Küba Füze Krizi }
      - { date: 1968, label: Prag Baharı }
      - { date: 1972, label: SALT I }
      - { date: 1975, label: Helsinki Nihai Senedi }
      - { date: 1979, label: Afganistan’ın işgali }
  democracy:
    kind: timeline
    events:
      - { date: Haziran 1945, label: Dörtlü Takrir }
      - { date: Temmuz 1945, label: Millî Kalkınma Partisi }
      - { date: Ocak 1946, label: Demokrat Parti }
      - { date: Temmuz 1946, label: Çok partili genel seçim }
      - { date: 1947, label: 12 Temmuz Beyannamesi }
      - { date: 14 Mayıs 1950, label: İktidar değişti }
  coups:
    kind: table
    headers: [Müdahale, Dönemin başbakanı]
    rows:
      - [27 Mayıs 1960, Adnan Menderes]
      - [12 Mart 1971, Süleyman Demirel]
      - [12 Eylül 1980, Süleyman Demirel]
      - [28 Şubat 1997, Necmettin Erbakan]
  cyprus:
    kind: timeline
    events:
      - { date: 1955, label: EOKA saldırıları başladı }
      - { date: 1958, label: Türk Mukavemet Teşkilatı }
      - { date: 1959, label: Zürih ve Londra antlaşmaları }
      - { date: 1960, label: Kıbrıs Cumhuriyeti }
      - { date: Aralık 1963, label: Kanlı Noel }
      - { date: 1964, label: Johnson Mektubu }
      - { date: 15 Temmuz 1974, label: Sampson darbesi }
      - { date: 20 Temmuz 1974, label: Barış Harekâtı }
      - { date: 1975, label: Kıbrıs Türk Federe Devleti }
      - { date: 1983, label: KKTC }
      - { date: 2004, label: Annan Planı }
  middleEast:
    kind: timeline
    events:
      - { date: 1948, label: İsrail kuruldu }
      - { date: 1956, label: Süveyş Krizi }
      - { date: 1967, label: Altı Gün Savaşı }
      - { date: 1973, label: Yom Kippur Savaşı }
      - { date: 1978, label: Camp David }
      - { date: 1979, label: İran Devrimi }
      - { date: 1980-1988, label: İran-Irak Savaşı }
      - { date: 1990-1991, label: Kuveyt’in işgali ve Körfez Savaşı }
      - { date: 1993, label: Oslo Anlaşması }
  collapse:
    kind: timeline
    events:
      - { date: 1985, label: Gorbaçov iş başında }
      - { date: 1986, label: Çernobil kazası }
      - { date: 1989, label: Berlin Duvarı yıkıldı }
      - { date: 1990, label: Almanya birleşti }
      - { date: Aralık 1991, label: SSCB dağıldı ve BDT kuruldu }
  republics:
    kind: table
    headers: [Ülke, Lider]
    rows:
      - [Azerbaycan, Ebulfez Elçibey (1992-1993)]
      - [Kazakistan, Nursultan Nazarbayev]
      - [Özbekistan, İslam Kerimov]
      - [Türkmenistan, Saparmurat Niyazov]
      - [Kırgızistan, Askar Akayev]
  europe:
    kind: timeline
    events:
      - { date: 1959, label: AET’ye ortaklık başvurusu }
      - { date: 1963, label: Ankara Anlaşması }
      - { date: 1987, label: Tam üyelik başvurusu }
      - { date: 1996, label: Gümrük Birliği }
      - { date: 1999, label: Helsinki’de adaylık }
      - { date: 2005, label: Müzakereler başladı }
cards:
  - id: gjf3mtrd
    front: ABD’nin 1947’de Sovyet baskısına karşı Türkiye ve Yunanistan’a yardım etmesini öngören politika hangisidir?
    back: Truman Doktrini
    explanation: Türkiye’ye 100, Yunanistan’a 300 milyon dolar ayrıldı; Sovyetleri çevreleme siyaseti başladı.
    trueStatement: Truman Doktrini, Türkiye ve Yunanistan’a yardımı öngördü.
    falseStatement: Truman Doktrini, Polonya ve Macaristan’a yardımı öngördü.
    visual: { kind: barChart, unit: milyon $, bars: [{ label: Yunanistan, value: 300 }, { label: Türkiye, value: 100 }], highlight: [Türkiye], caption: 1947’de ayrılan yardım }
  - id: l7ozvtvj
    front: ABD’nin savaş sonrası Avrupa ekonomilerini onarmak için uyguladığı, Türkiye’nin de yararlandığı program hangisidir?
    back: Marshall Planı
    explanation: Türkiye’de yardımlar özellikle traktör alımına ve kara yolu yapımına harcandı.
    trueStatement: Türkiye, Marshall Planı’ndan yardım aldı.
    falseStatement: Türkiye, Molotov Planı’ndan yardım aldı.
    visual: { shared: west, highlight: [Marshall yardımları] }
  - id: hnolnbqb
    front: 1945’te Kars ile Ardahan’ı ve Boğazlarda üs isteyerek Türkiye’yi Batı’ya yönelten devlet hangisidir?
    back: Sovyetler Birliği
    explanation: Önce 1925 tarihli dostluk antlaşmasını yenilemeyeceğini bildirdi; taleplerinden 1953’te vazgeçti.
    trueStatement: 1945’te Sovyetler Birliği Türkiye’den Kars’ı ve Boğazlarda üs istedi.
    falseStatement: 1945’te Bulgaristan Türkiye’den Kars’ı ve Boğazlarda üs istedi.
    visual: { kind: map, provinces: [Kars, Ardahan], markers: [{ label: Boğazlar, lat: 41.12, lon: 29.07 }] }
  - id: divibf5y
    front: Türkiye’nin 1950’de BM çağrısıyla tugay gönderdiği ve NATO’ya girişini kolaylaştıran savaş hangisidir?
    back: Kore Savaşı
    explanation: Cumhuriyet döneminde yurt dışındaki bir savaşa ilk kez birlik gönderildi; Kunuri’de ağır kayıp verildi.
    trueStatement: Türkiye, Kore Savaşı’na asker gönderdi.
    falseStatement: Türkiye, Vietnam Savaşı’na asker gönderdi.
    visual: { shared: west, highlight: [Kore’ye asker gönderildi] }
  - id: ad70g4wv
    front: 1950’de Kore’ye giden ilk Türk tugayının komutanı kimdir?
    back: Tahsin Yazıcı
    explanation: “Şimal Yıldızı” kod adlı tugay, Kunuri’de BM kuvvetlerinin çekilmesine zaman kazandırdı.
    trueStatement: Kore’deki ilk Türk tugayına Tahsin Yazıcı komuta etti.
    falseStatement: Kore’deki ilk Türk tugayına Cemal Gürsel komuta etti.
    visual: { kind: timeline, events: [{ date: Haziran 1950, label: Savaş başladı }, { date: Ekim 1950, label: Tahsin Yazıcı’nın tugayı Kore’de }, { date: Kasım 1950, label: Kunuri Muharebesi }, { date: 1953, label: Ateşkes }], highlight: [Tahsin Yazıcı’nın tugayı Kore’de] }
  - id: r8mhacfp
    front: Türkiye 1952’de NATO’ya hangi ülkeyle aynı anda katıldı?
    back: Yunanistan
    explanation: İttifakın bu ilk genişlemesi Menderes Hükûmeti döneminde gerçekleşti ve güneydoğu kanadını oluşturdu.
    trueStatement: Türkiye ve Yunanistan NATO’ya 1952’de birlikte katıldı.
    falseStatement: Türkiye ve İspanya NATO’ya 1952’de birlikte katıldı.
    visual: { shared: west, highlight: [NATO üyeliği] }
  - id: m8qka1a8
    front: Doğu Bloku’nun NATO’ya karşı 1955’te kurduğu askerî ittifak hangisidir?
    back: Varşova Paktı
    explanation: Batı Almanya’nın NATO’ya alınması üzerine kuruldu ve 1991’de dağıldı.
    trueStatement: Varşova Paktı, Doğu Bloku’nun askerî ittifakıydı.
    falseStatement: COMECON, Doğu Bloku’nun askerî ittifakıydı.
    visual: { shared: blocs, highlight: [Askerî] }
  - id: kps2uztb
    front: Sosyalist ülkeler arasında ekonomik iş birliği için 1949’da kurulan örgüt hangisidir?
    back: COMECON
    explanation: Karşılıklı Ekonomik Yardımlaşma Konseyi, Marshall Planı’na Sovyetlerin yanıtıydı.
    trueStatement: COMECON, Doğu Bloku’nun ekonomik örgütüydü.
    falseStatement: CENTO, Doğu Bloku’nun ekonomik örgütüydü.
    visual: { shared: blocs, highlight: [Ekonomik] }
  - id: gdebspp9
    front: Avrupa’daki komünist partileri Moskova çizgisinde toplamak için 1947’de kurulan örgüt hangisidir?
    back: Kominform
    explanation: Adı Komünist Enformasyon Bürosunun kısaltmasıdır; blokun siyasi eş güdümünü sağladı.
    trueStatement: Kominform, komünist partiler arasında eş güdüm için kuruldu.
    falseStatement: Kominform, Batı Avrupa orduları arasında eş güdüm için kuruldu.
    visual: { kind: hierarchy, root: Doğu Bloku, children: [{ label: Kominform, detail: Siyasi }, { label: COMECON, detail: Ekonomik }, { label: Varşova Paktı, detail: Askerî }], highlight: [Kominform] }
  - id: f685bt53
    front: 1946’daki Fulton konuşmasıyla “Demir Perde” deyimini yaygınlaştıran devlet adamı kimdir?
    back: Winston Churchill
    explanation: Deyim, Sovyet denetimindeki Doğu Avrupa’yı Batı’dan ayıran sınırı anlatır.
    trueStatement: “Demir Perde” deyimi Churchill’in konuşmasıyla yaygınlaştı.
    falseStatement: “Demir Perde” deyimi Gorbaçov’un konuşmasıyla yaygınlaştı.
    visual: { kind: comparison, columns: [{ title: Perdenin batısı, items: [Çok partili demokrasiler, Piyasa ekonomisi] }, { title: Perdenin doğusu, items: [Komünist parti yönetimleri, Merkezî planlama] }] }
  - id: xv7ya2qf
    front: Sovyetlerin 1948’de kara yollarını kapatması üzerine Batılıların hava köprüsüyle beslediği şehir hangisidir?
    back: Batı Berlin
    explanation: Abluka 1949’da kalktı; aynı yıl Almanya’da iki ayrı devlet kuruldu.
    trueStatement: 1948’deki Sovyet ablukası Batı Berlin’e uygulandı.
    falseStatement: 1948’deki Sovyet ablukası Paris’e uygulandı.
    visual: { shared: crises, highlight: [Berlin Ablukası] }
  - id: y71z9b5m
    front: Doğu Almanya 1961’de Berlin Duvarı’nı esas olarak neyi önlemek için yaptı?
    back: Yurttaşlarının Batı’ya kaçmasını
    explanation: Milyonlarca kişi ülkeyi terk etmişti; duvar Soğuk Savaş’ın simgesi oldu.
    trueStatement: Berlin Duvarı’nı Doğu Almanya inşa etti.
    falseStatement: Berlin Duvarı’nı Batı Almanya inşa etti.
    visual: { shared: crises, highlight: [Berlin Duvarı] }
  - id: fxa2dl1x
    front: Stalin’le anlaşmazlığa düşerek 1948’de Sovyet blokundan kopan Yugoslavya’nın lideri kimdir?
    back: Tito
    explanation: Ülkesi sosyalist kaldı ancak Varşova Paktı’na girmedi ve bağlantısızlığı seçti.
    trueStatement: Tito’nun Yugoslavyası Varşova Paktı’nın dışında kaldı.
    falseStatement: Tito’nun Yugoslavyası Varşova Paktı’nın kurucularındandı.
    visual: { kind: steps, steps: [Tito bağımsız çizgi izledi, Stalin’le arası açıldı, Yugoslavya Kominform’dan çıkarıldı], highlight: [Tito bağımsız çizgi izledi] }
  - id: dvv3d0ft
    front: 1949’da Çin Halk Cumhuriyeti’ni kuran lider kimdir?
    back: Mao Zedong
    explanation: İç savaşı kaybeden Çan Kay Şek’in milliyetçileri Tayvan’a çekildi.
    trueStatement: Çin Halk Cumhuriyeti’ni Mao Zedong kurdu.
    falseStatement: Çin Halk Cumhuriyeti’ni Çan Kay Şek kurdu.
    visual: { kind: comparison, columns: [{ title: Komünistler, items: [Mao Zedong, Kıta Çini] }, { title: Milliyetçiler, items: [Çan Kay Şek, Tayvan] }], highlight: [Komünistler] }
  - id: ppgx6igv
    front: Türkiye 1953 Balkan Paktı’nı hangi iki devletle kurdu?
    back: Yunanistan ve Yugoslavya
    explanation: 1934’teki antantın üyesi Romanya artık Doğu Bloku’ndaydı.
    trueStatement: Yugoslavya, 1953 Balkan Paktı’nın üyesiydi.
    falseStatement: Romanya, 1953 Balkan Paktı’nın üyesiydi.
    visual: { kind: comparison, columns: [{ title: Balkan Antantı (1934), items: [Türkiye, Yunanistan, Yugoslavya, Romanya] }, { title: Balkan Paktı (1953), items: [Türkiye, Yunanistan, Yugoslavya] }], highlight: [Balkan Paktı (1953)] }
  - id: bi5cwijc
    front: Türkiye ile Irak’ın 1955’te kurduğu; İngiltere, Pakistan ve İran’ın katıldığı savunma örgütü hangisidir?
    back: Bağdat Paktı
    explanation: Sovyetlerin Orta Doğu’ya inmesini önlemeyi amaçladı; Mısır ve Suriye karşı çıktı.
    trueStatement: Pakistan, Bağdat Paktı’nın üyelerindendi.
    falseStatement: Mısır, Bağdat Paktı’nın üyelerindendi.
    visual: { shared: west, highlight: [Bağdat Paktı] }
  - id: kuzqk3tw
    front: Irak’ın 1959’da ayrılmasından sonra Bağdat Paktı hangi adı aldı?
    back: CENTO (Merkezî Antlaşma Teşkilatı)
    explanation: Merkezi Ankara’ya taşınan örgüt, İran ve Pakistan’ın çekilmesiyle 1979’da dağıldı.
    trueStatement: Bağdat Paktı, Irak ayrılınca CENTO adını aldı.
    falseStatement: Bağdat Paktı, Irak ayrılınca SEATO adını aldı.
    visual: { shared: west, highlight: [CENTO] }
  - id: bodfuatp
    front: ABD’nin 1957’de komünizm tehdidindeki Orta Doğu ülkelerine askerî ve ekonomik destek vadeden politikası hangisidir?
    back: Eisenhower Doktrini
    explanation: Süveyş Krizi’nden sonra İngiltere ve Fransa’nın bölgede bıraktığı boşluğu doldurmayı amaçladı.
    trueStatement: Eisenhower Doktrini Orta Doğu’ya yönelikti.
    falseStatement: Eisenhower Doktrini Latin Amerika’ya yönelikti.
    visual: { shared: west, highlight: [Eisenhower Doktrini] }
  - id: amtgjiyw
    front: Bağlantısızlar Hareketi’nin temeli 1955’te Endonezya’da hangi konferansla atıldı?
    back: Bandung Konferansı
    explanation: Asya ve Afrika ülkeleri sömürgeciliğe karşı birleşti; toplantıya katılan Türkiye Batı ittifakını savundu.
    trueStatement: Bağlantısızlar Hareketi’nin temeli Bandung’da atıldı.
    falseStatement: Bağlantısızlar Hareketi’nin temeli Yalta’da atıldı.
    visual: { kind: hierarchy, root: Bağlantısızların öncüleri, children: [{ label: Nehru, detail: Hindistan }, { label: Nasır, detail: Mısır }, { label: Tito, detail: Yugoslavya }, { label: Sukarno, detail: Endonezya }] }
  - id: mpeyd7dl
    front: Hindistan’ın İngiltere’ye karşı bağımsızlık mücadelesini şiddetsiz direnişle yürüten önder kimdir?
    back: Mahatma Gandi
    explanation: Boykot ve Tuz Yürüyüşü gibi eylemler düzenledi; ülke 1947’de Hindistan ve Pakistan olarak bağımsız oldu.
    trueStatement: Gandi, bağımsızlık için şiddetsiz direnişi savundu.
    falseStatement: Gandi, bağımsızlık için gerilla savaşını savundu.
    visual: { kind: table, headers: [Önder, Ülke], rows: [[Gandi, Hindistan], [Cinnah, Pakistan], [Ho Şi Minh, Vietnam]], highlight: [Gandi] }
  - id: xkzaj7td
    front: 1962’de ABD ile SSCB’yi nükleer savaşın eşiğine getiren bunalım hangisidir?
    back: Küba Füze Krizi
    explanation: Kennedy ile Kruşçev’in uzlaşması, yumuşama döneminin yolunu açtı.
    trueStatement: 1962 füze krizi Küba yüzünden çıktı.
    falseStatement: 1962 füze krizi Kore yüzünden çıktı.
    visual: { shared: crises, highlight: [Küba Füze Krizi] }
  - id: rqjnqr0m
    front: ABD’nin 1962’deki krizde Sovyetlerle pazarlık sonucu Türkiye’den söktüğü füzelerin adı nedir?
    back: Jüpiter füzeleri
    explanation: Pazarlığın Ankara’dan habersiz yapılması, Türkiye’de ABD’ye duyulan güveni sarstı.
    trueStatement: Küba Krizi’nden sonra Türkiye’deki Jüpiter füzeleri söküldü.
    falseStatement: Küba Krizi’nden sonra Türkiye’deki Patriot füzeleri söküldü.
    visual: { kind: map, provinces: [İzmir], caption: Füzeler İzmir çevresine yerleştirilmişti }
  - id: a7erl1cu
    front: İncirlik’te konuşlu bir Amerikan casus uçağının 1960’ta SSCB üzerinde düşürülmesi hangi adla anılır?
    back: U-2 Olayı
    explanation: Uçak son görevine Pakistan’dan kalkmıştı; Sovyetler üs sağlayan ülkeleri sert biçimde uyardı.
    trueStatement: U-2 Olayı’nda bir Amerikan casus uçağı düşürüldü.
    falseStatement: U-2 Olayı’nda bir Sovyet denizaltısı batırıldı.
    visual: { kind: map, provinces: [Adana], markers: [{ label: İncirlik, lat: 37.0, lon: 35.43 }] }
  - id: m3vhuaf2
    front: 1956’da İmre Nagy yönetiminde Varşova Paktı’ndan çıkmak isteyince Sovyet müdahalesine uğrayan ülke hangisidir?
    back: Macaristan
    explanation: Budapeşte’deki ayaklanma tanklarla bastırıldı; Batı askerî karşılık vermedi.
    trueStatement: Sovyet ordusu 1956’da Macaristan’daki ayaklanmayı bastırdı.
    falseStatement: Sovyet ordusu 1956’da Yugoslavya’daki ayaklanmayı bastırdı.
    visual: { shared: crises, highlight: [Macar Ayaklanması] }
  - id: i06upb8l
    front: Dubçek’in 1968’de Çekoslovakya’da başlattığı ve işgalle son bulan reform dönemi hangi adla anılır?
    back: Prag Baharı
    explanation: Varşova Paktı’nın müdahalesi, sonradan Brejnev Doktrini’yle gerekçelendirildi.
    trueStatement: Prag Baharı, Varşova Paktı’nın müdahalesiyle sona erdi.
    falseStatement: Prag Baharı, NATO’nun müdahalesiyle sona erdi.
    visual: { shared: crises, highlight: [Prag Baharı] }
  - id: dwoyc6db
    front: 1957’de uzaya gönderilerek uzay yarışını başlatan ilk yapay uydu hangisidir?
    back: Sputnik 1
    explanation: Sovyetlerin bu başarısı üzerine ABD ertesi yıl NASA’yı kurdu.
    trueStatement: İlk yapay uyduyu Sovyetler Birliği fırlattı.
    falseStatement: İlk yapay uyduyu Amerika Birleşik Devletleri fırlattı.
    visual: { kind: timeline, events: [{ date: 1957, label: Sputnik 1 }, { date: 1961, label: Gagarin uzayda }, { date: 1969, label: Apollo 11 Ay’da }], highlight: [Sputnik 1] }
  - id: cinxtzfk
    front: 1960’lar ve 1970’lerde Doğu ile Batı blokları arasındaki gerginliğin azaldığı döneme ne ad verilir?
    back: Yumuşama (detant)
    explanation: Rekabet sürdü ancak nükleer savaş korkusu tarafları görüşmeye ve silahları sınırlamaya yöneltti.
    trueStatement: Detant, bloklar arasındaki gerginliğin azalmasıdır.
    falseStatement: Detant, bloklar arasındaki sıcak çatışmanın başlamasıdır.
    visual: { kind: hierarchy, root: Yumuşama, children: [{ label: Doğrudan iletişim hattı, detail: 1963 }, { label: Silahları sınırlama, detail: 1972 }, { label: Helsinki, detail: 1975 }], highlight: [Yumuşama] }
  - id: wq829cam
    front: ABD ile SSCB’nin stratejik nükleer silahları sınırlamak için 1972’de imzaladığı antlaşma hangisidir?
    back: SALT I
    explanation: Nixon ile Brejnev Moskova’da imzaladı; 1979’daki ikinci antlaşma ise onaylanmadı.
    trueStatement: SALT I, stratejik silahları sınırlamayı amaçladı.
    falseStatement: SALT I, petrol üretimini sınırlamayı amaçladı.
    visual: { shared: crises, highlight: [SALT I] }
  - id: nowwww2s
    front: 1975’te 35 devletin Avrupa’da sınırların dokunulmazlığını ve insan haklarına saygıyı kabul ettiği belge hangisidir?
    back: Helsinki Nihai Senedi
    explanation: Türkiye’nin de imzaladığı belge yumuşamanın doruğu sayılır; süreç sonradan AGİT’e dönüştü.
    trueStatement: Helsinki Nihai Senedi’ni iki bloktan devletler birlikte imzaladı.
    falseStatement: Helsinki Nihai Senedi’ni yalnız NATO üyeleri imzaladı.
    visual: { shared: crises, highlight: [Helsinki Nihai Senedi] }
  - id: zdc2rfyq
    front: 1971’de “pinpon diplomasisi” ABD ile hangi ülke arasındaki yakınlaşmayı başlattı?
    back: Çin Halk Cumhuriyeti
    explanation: Masa tenisi takımının davet edilmesini 1972’de Nixon’ın Pekin ziyareti izledi.
    trueStatement: Pinpon diplomasisi ABD ile Çin’i yakınlaştırdı.
    falseStatement: Pinpon diplomasisi ABD ile Küba’yı yakınlaştırdı.
    visual: { kind: timeline, events: [{ date: 1971, label: Masa tenisi takımı Çin’de }, { date: 1972, label: Nixon Pekin’de }, { date: 1979, label: Diplomatik ilişki kuruldu }], highlight: [Masa tenisi takımı Çin’de] }
  - id: k21jumd3
    front: ABD’nin 1973’te çekildiği ve 1975’te komünist kuzeyin zaferiyle biten savaş hangisidir?
    back: Vietnam Savaşı
    explanation: Ağır kayıplar ve ülke içindeki protestolar ABD’yi çekilmeye zorladı; ülke 1976’da birleşti.
    trueStatement: Vietnam Savaşı, kuzeyin zaferiyle sona erdi.
    falseStatement: Kore Savaşı, kuzeyin bütün ülkeyi almasıyla sona erdi.
    visual: { kind: comparison, columns: [{ title: Kore Savaşı, items: [1953’te ateşkes, Ülke bölünmüş kaldı] }, { title: Vietnam Savaşı, items: [1975’te kuzey kazandı, Ülke birleşti] }], highlight: [Vietnam Savaşı] }
  - id: kvctw5qg
    front: SSCB’nin 1979’da hangi ülkeyi işgal etmesi yumuşama dönemini sona erdirdi?
    back: Afganistan
    explanation: ABD ve Türkiye dâhil birçok ülke 1980 Moskova Olimpiyatları’nı boykot etti; Sovyetler 1989’da çekildi.
    trueStatement: Sovyetler Birliği 1979’da Afganistan’ı işgal etti.
    falseStatement: Sovyetler Birliği 1979’da Pakistan’ı işgal etti.
    visual: { shared: crises, highlight: [Afganistan’ın işgali] }
  - id: libvqs8f
    front: İsrail Devleti 1948’de hangi ülkenin Filistin’deki manda yönetimi biterken kuruldu?
    back: İngiltere
    explanation: Ardından ilk Arap-İsrail savaşı çıktı ve yüz binlerce Filistinli yerinden edildi.
    trueStatement: İsrail, Filistin’deki İngiliz mandası biterken kuruldu.
    falseStatement: İsrail, Filistin’deki Fransız mandası biterken kuruldu.
    visual: { shared: middleEast, highlight: [İsrail kuruldu] }
  - id: fmfkawc7
    front: 1956’da Süveyş Kanalı’nı millîleştiren Mısır lideri kimdir?
    back: Cemal Abdünnasır
    explanation: İngiltere, Fransa ve İsrail saldırdı ancak ABD ile Sovyetlerin baskısıyla çekildi.
    trueStatement: Süveyş Kanalı’nı Nasır millîleştirdi.
    falseStatement: Süveyş Kanalı’nı Enver Sedat millîleştirdi.
    visual: { shared: middleEast, highlight: [Süveyş Krizi] }
  - id: szlxnyh8
    front: İsrail; Sina, Gazze, Batı Şeria ve Golan Tepeleri’ni 1967’de hangi savaşta işgal etti?
    back: Altı Gün Savaşı
    explanation: Doğu Kudüs de işgal edildi; BM Güvenlik Konseyi 242 sayılı kararla çekilme istedi.
    trueStatement: Golan Tepeleri, Altı Gün Savaşı’nda işgal edildi.
    falseStatement: Golan Tepeleri, Süveyş Krizi’nde işgal edildi.
    visual: { shared: middleEast, highlight: [Altı Gün Savaşı] }
  - id: hskjldg6
    front: Arap ülkelerinin ambargosuyla 1973 Petrol Krizi’ne yol açan savaş hangisidir?
    back: Yom Kippur (Ekim) Savaşı
    explanation: Petrol fiyatı yaklaşık dört katına çıktı; Türkiye gibi ithalatçı ülkeler döviz sıkıntısına düştü.
    trueStatement: 1973 Petrol Krizi, Yom Kippur Savaşı’yla başladı.
    falseStatement: 1973 Petrol Krizi, İran-Irak Savaşı’yla başladı.
    visual: { kind: steps, steps: [Yom Kippur Savaşı, Arap petrol ambargosu, Fiyatlarda sıçrama, Dünyada enflasyon ve durgunluk], highlight: [Yom Kippur Savaşı] }
  - id: nazt5lwz
    front: 1978 Camp David anlaşmalarıyla İsrail’le barış yoluna giren Arap devleti hangisidir?
    back: Mısır
    explanation: Sedat ile Begin, ABD Başkanı Carter’ın aracılığıyla uzlaştı; Sina geri verildi.
    trueStatement: Camp David anlaşmalarını Mısır ve İsrail imzaladı.
    falseStatement: Camp David anlaşmalarını Suriye ve İsrail imzaladı.
    visual: { shared: middleEast, highlight: [Camp David] }
  - id: e7m0d9hr
    front: 1979’da şahlık rejimini yıkan İran Devrimi’nin lideri kimdir?
    back: Ayetullah Humeyni
    explanation: İslam cumhuriyeti kuruldu; ABD bölgedeki en önemli müttefiklerinden birini kaybetti.
    trueStatement: 1979 İran Devrimi’ne Humeyni önderlik etti.
    falseStatement: 1979 İran Devrimi’ne Musaddık önderlik etti.
    visual: { shared: middleEast, highlight: [İran Devrimi] }
  - id: aft6zsqc
    front: 1980-1988 İran-Irak Savaşı’nın nedenlerinden biri hangi su yolu üzerindeki anlaşmazlıktı?
    back: Şattülarap
    explanation: Fırat ile Dicle’nin birleşmesiyle oluşur; savaş kazananı olmadan bitti ve Türkiye tarafsız kaldı.
    trueStatement: İran ile Irak, Şattülarap yüzünden anlaşmazlık yaşadı.
    falseStatement: İran ile Irak, Süveyş Kanalı yüzünden anlaşmazlık yaşadı.
    visual: { shared: middleEast, highlight: [İran-Irak Savaşı] }
  - id: hi10bllt
    front: 1991 Körfez Savaşı, Irak’ın hangi ülkeyi işgal etmesi üzerine çıktı?
    back: Kuveyt
    explanation: Türkiye BM ambargosuna uyarak Kerkük-Yumurtalık boru hattını kapattı ve ekonomik kayba uğradı.
    trueStatement: Körfez Savaşı, Kuveyt’in işgali üzerine çıktı.
    falseStatement: Körfez Savaşı, Katar’ın işgali üzerine çıktı.
    visual: { shared: middleEast, highlight: [Kuveyt’in işgali ve Körfez Savaşı] }
  - id: rcvo4v5y
    front: İsrail ile Filistin Kurtuluş Örgütünün birbirini tanıdığı 1993 süreci hangi şehrin adıyla anılır?
    back: Oslo
    explanation: Arafat ile Rabin’in uzlaşması, sınırlı yetkili bir Filistin yönetimi kurulmasını sağladı.
    trueStatement: İsrail ile FKÖ, Oslo süreciyle birbirini tanıdı.
    falseStatement: İsrail ile FKÖ, Dayton süreciyle birbirini tanıdı.
    visual: { shared: middleEast, highlight: [Oslo Anlaşması] }
  - id: z9oz1eft
    front: Nuri Demirağ’ın 1945’te kurduğu, çok partili dönemin ilk muhalefet partisi hangisidir?
    back: Millî Kalkınma Partisi
    explanation: Demokrat Partiden yaklaşık altı ay önce kuruldu ancak seçimlerde varlık gösteremedi.
    trueStatement: 1945’te kurulan ilk muhalefet partisi Millî Kalkınma Partisidir.
    falseStatement: 1945’te kurulan ilk muhalefet partisi Millet Partisidir.
    visual: { shared: democracy, highlight: [Millî Kalkınma Partisi] }
  - id: rtv0wfq6
    front: Bayar, Menderes, Köprülü ve Koraltan’ın 1945’te CHP grubuna verdiği demokratikleşme önergesi hangi adla anılır?
    back: Dörtlü Takrir
    explanation: Önerge reddedildi; imzacılar partiden ayrılma ya da çıkarılma sonrasında yeni bir parti kurdu.
    trueStatement: Fuat Köprülü, Dörtlü Takrir’i imzalayanlardandır.
    falseStatement: Recep Peker, Dörtlü Takrir’i imzalayanlardandır.
    visual: { shared: democracy, highlight: [Dörtlü Takrir] }
  - id: updlj6fo
    front: Ocak 1946’da kurulan Demokrat Partinin ilk genel başkanı kimdir?
    back: Celal Bayar
    explanation: 1950’de üçüncü cumhurbaşkanı seçilince parti başkanlığını Menderes’e bıraktı.
    trueStatement: Demokrat Partinin ilk genel başkanı Celal Bayar’dır.
    falseStatement: Demokrat Partinin ilk genel başkanı Adnan Menderes’tir.
    visual: { shared: democracy, highlight: [Demokrat Parti] }
  - id: l1ff0xp6
    front: Cumhuriyet tarihinin ilk çok partili ve tek dereceli genel seçimi hangi yıl yapıldı?
    back: 1946
    explanation: “Açık oy, gizli sayım” diye eleştirilen seçimi CHP kazandı; sonuçlar uzun süre tartışıldı.
    trueStatement: İlk tek dereceli genel seçim 1946’da yapıldı.
    falseStatement: İlk tek dereceli genel seçim 1954’te yapıldı.
    visual: { shared: democracy, highlight: [Çok partili genel seçim] }
  - id: qzapvl1g
    front: İnönü’nün 1947’de iktidar ile muhalefete eşit uzaklıkta duracağını açıkladığı bildiri hangisidir?
    back: 12 Temmuz Beyannamesi
    explanation: Muhalefetin varlığına güvence vererek çok partili hayatın sürmesini sağladı.
    trueStatement: 12 Temmuz Beyannamesi’ni İsmet İnönü yayımladı.
    falseStatement: 12 Temmuz Beyannamesi’ni Kenan Evren yayımladı.
    visual: { shared: democracy, highlight: [12 Temmuz Beyannamesi] }
  - id: uzyaam56
    front: 14 Mayıs 1950 seçimlerini kazanarak 27 yıllık CHP iktidarına son veren parti hangisidir?
    back: Demokrat Parti
    explanation: “Yeter, söz milletindir!” sloganını kullandı; iktidar barışçı yolla el değiştirdi.
    trueStatement: 1950 seçimlerini Demokrat Parti kazandı.
    falseStatement: 1950 seçimlerini Adalet Partisi kazandı.
    visual: { shared: democracy, highlight: [İktidar değişti] }
  - id: pm1pf5ub
    front: 1950-1960 arasında başbakanlık yapan ve 27 Mayıs darbesiyle devrilen siyasetçi kimdir?
    back: Adnan Menderes
    explanation: Bakanlar Fatin Rüştü Zorlu ve Hasan Polatkan ile birlikte 1961’de idam edildi; itibarları 1990’da iade edildi.
    trueStatement: 27 Mayıs 1960 darbesi Menderes Hükûmeti’ni devirdi.
    falseStatement: 27 Mayıs 1960 darbesi Demirel Hükûmeti’ni devirdi.
    visual: { shared: coups, highlight: [27 Mayıs 1960] }
  - id: jc97rcq7
    front: Demokrat Parti yöneticileri 1960-1961’de nerede yargılandı?
    back: Yassıada
    explanation: Darbe yönetiminin kurduğu Yüksek Adalet Divanı, adil yargılama ilkelerini çiğnediği için eleştirilir.
    trueStatement: Demokrat Parti yöneticileri Yassıada’da yargılandı.
    falseStatement: Demokrat Parti yöneticileri Gökçeada’da yargılandı.
    visual: { kind: map, markers: [{ label: Yassıada, lat: 40.86, lon: 28.99 }] }
  - id: jezb2dvm
    front: 27 Mayıs 1960’tan sonra devlet başkanı olan ve 1961’de dördüncü cumhurbaşkanı seçilen kimdir?
    back: Cemal Gürsel
    explanation: Millî Birlik Komitesinin başkanıydı; görevi 1966’da hastalığı nedeniyle sona erdi.
    trueStatement: Türkiye’nin dördüncü cumhurbaşkanı Cemal Gürsel’dir.
    falseStatement: Türkiye’nin dördüncü cumhurbaşkanı Fahri Korutürk’tür.
    visual: { kind: timeline, events: [{ date: 1950, label: Celal Bayar }, { date: 1961, label: Cemal Gürsel }, { date: 1966, label: Cevdet Sunay }, { date: 1973, label: Fahri Korutürk }], highlight: [Cemal Gürsel] }
  - id: z9qwzzea
    front: Türkiye’nin ilk koalisyon hükûmetini 1961’de hangi iki parti kurdu?
    back: CHP ve Adalet Partisi
    explanation: Nispi temsille yapılan seçimde hiçbir parti çoğunluğu alamadı; başbakan İsmet İnönü oldu.
    trueStatement: İlk koalisyon hükûmetini CHP ile Adalet Partisi kurdu.
    falseStatement: İlk koalisyon hükûmetini CHP ile Demokrat Parti kurdu.
    visual: { kind: barChart, unit: sandalye, bars: [{ label: CHP, value: 173 }, { label: AP, value: 158 }, { label: YTP, value: 65 }, { label: CKMP, value: 54 }], highlight: [CHP, AP], caption: 1961 Millet Meclisi seçimi }
  - id: vgt787jn
    front: Beş yıllık kalkınma planlarını hazırlamak için 1960’ta kurulan kurum hangisidir?
    back: Devlet Planlama Teşkilatı
    explanation: İlk plan 1963’te başladı; ithal edilen malları yurtta üretmeye dayalı sanayileşme izlendi.
    trueStatement: Devlet Planlama Teşkilatı 1960’ta kuruldu.
    falseStatement: Devlet Planlama Teşkilatı 1934’te kuruldu.
    visual: { kind: timeline, events: [{ date: 1960, label: Devlet Planlama Teşkilatı }, { date: 1963, label: İlk kalkınma planı }, { date: 1968, label: İkinci kalkınma planı }], highlight: [Devlet Planlama Teşkilatı] }
  - id: ttelek7o
    front: 1961’de Eskişehir’de Türk mühendislerince üretilen otomobilin adı nedir?
    back: Devrim
    explanation: Dört örnek yapıldı ancak seri üretime geçilmedi; Anadol 1966’da üretilmeye başlandı.
    trueStatement: Devrim otomobili 1961’de Eskişehir’de üretildi.
    falseStatement: Anadol otomobili 1961’de Eskişehir’de üretildi.
    visual: { kind: map, provinces: [Eskişehir], caption: Demir yolu fabrikasında üretildi }
  - id: t15g6tey
    front: 1955’te Kıbrıs gerginliği sırasında İstanbul’da başta Rumlar olmak üzere gayrimüslimlere yönelen saldırılar hangi adla anılır?
    back: 6-7 Eylül Olayları
    explanation: Atatürk’ün Selanik’teki evine bomba atıldığı haberiyle başladı; ev, iş yeri ve kiliseler tahrip edildi.
    trueStatement: 6-7 Eylül Olayları, Demokrat Parti döneminde yaşandı.
    falseStatement: 6-7 Eylül Olayları, Anavatan Partisi döneminde yaşandı.
    visual: { kind: steps, steps: [Kıbrıs gerginliği arttı, Selanik’ten bomba haberi geldi, İstanbul’da saldırı ve yağma yaşandı, Sıkıyönetim ilan edildi], highlight: [İstanbul’da saldırı ve yağma yaşandı] }
  - id: jhhpl3ge
    front: 1946’da Büyükelçi Münir Ertegün’ün naaşını İstanbul’a getirerek ABD’nin desteğini simgeleyen zırhlı hangisidir?
    back: Missouri
    explanation: Ziyaret, Sovyet baskısı altındaki Türkiye’nin yalnız olmadığı mesajı olarak yorumlandı.
    trueStatement: Amerikan zırhlısı Missouri 1946’da İstanbul’a geldi.
    falseStatement: Amerikan zırhlısı Arizona 1946’da İstanbul’a geldi.
    visual: { kind: timeline, events: [{ date: 1945, label: Sovyet talepleri }, { date: Nisan 1946, label: Missouri İstanbul’da }, { date: 1947, label: Truman Doktrini }], highlight: [Missouri İstanbul’da] }
  - id: ehpfdch0
    front: Komutanların 1971’de Meclisi kapatmadan Demirel Hükûmeti’ni istifaya zorladığı müdahale hangisidir?
    back: 12 Mart Muhtırası
    explanation: Ardından Nihat Erim başkanlığında partiler üstü bir hükûmet kuruldu.
    trueStatement: 12 Mart Muhtırası’ndan sonra Meclis açık kaldı.
    falseStatement: 12 Eylül darbesinden sonra Meclis açık kaldı.
    visual: { shared: coups, highlight: [12 Mart 1971] }
  - id: ndjvr7ol
    front: 12 Eylül 1980 darbesini yöneten genelkurmay başkanı kimdir?
    back: Kenan Evren
    explanation: Meclis dağıtıldı, partiler kapatıldı; kendisi 1982’de yedinci cumhurbaşkanı oldu.
    trueStatement: 12 Eylül darbesinin lideri Kenan Evren’di.
    falseStatement: 12 Eylül darbesinin lideri Cevdet Sunay’dı.
    visual: { kind: timeline, events: [{ date: 1980, label: Kenan Evren yönetime el koydu }, { date: 1981, label: Partiler kapatıldı }, { date: 1982, label: Yeni anayasa }, { date: 1983, label: Genel seçim }], highlight: [Kenan Evren yönetime el koydu] }
  - id: rs9838aw
    front: Türkiye’de ithal ikameci modelden ihracata dayalı serbest piyasa modeline geçişi başlatan 1980 kararları hangileridir?
    back: 24 Ocak Kararları
    explanation: Demirel Hükûmeti döneminde, müsteşar Turgut Özal tarafından hazırlandı.
    trueStatement: 24 Ocak Kararları ekonomiyi dışa açmayı amaçladı.
    falseStatement: 24 Ocak Kararları ekonomiyi dışa kapatmayı amaçladı.
    visual: { kind: comparison, columns: [{ title: 1980 öncesi, items: [İthal ikamesi, Korunan iç pazar] }, { title: 24 Ocak sonrası, items: [İhracata dayalı büyüme, Serbestleşen fiyatlar] }], highlight: [24 Ocak sonrası] }
  - id: m8vkjl3l
    front: 1983 seçimlerini kazanan Anavatan Partisinin lideri kimdir?
    back: Turgut Özal
    explanation: Başbakanlığında ekonomi dışa açıldı; 1989’da sekizinci cumhurbaşkanı seçildi.
    trueStatement: 1983 seçimlerinden sonra Turgut Özal başbakan oldu.
    falseStatement: 1983 seçimlerinden sonra Bülent Ecevit başbakan oldu.
    visual: { kind: barChart, unit: "% oy", bars: [{ label: Anavatan Partisi, value: 45.1 }, { label: Halkçı Parti, value: 30.5 }, { label: MDP, value: 23.3 }], highlight: [Anavatan Partisi], caption: 1983 genel seçimi }
  - id: dl86ykoc
    front: 1993’te Türkiye’nin ilk kadın başbakanı kim oldu?
    back: Tansu Çiller
    explanation: Demirel cumhurbaşkanı seçilince Doğru Yol Partisinin başına geçti.
    trueStatement: Türkiye’nin ilk kadın başbakanı Tansu Çiller’dir.
    falseStatement: Türkiye’nin ilk kadın başbakanı Türkân Akyol’dur.
    visual: { kind: table, headers: [İlk kadın, Kişi, Yıl], rows: [[Bakan, Türkân Akyol, 1971], [Vali, Lale Aytaman, 1991], [Başbakan, Tansu Çiller, 1993]], highlight: [Başbakan] }
  - id: j1vxzkoc
    front: 28 Şubat 1997’deki MGK kararlarıyla başlayan süreçte istifa eden başbakan kimdir?
    back: Necmettin Erbakan
    explanation: Ordunun baskısıyla Refah-Yol koalisyonu dağıldı; süreç “postmodern darbe” diye anılır.
    trueStatement: 28 Şubat sürecinde Erbakan Hükûmeti istifa etti.
    falseStatement: 28 Şubat sürecinde Özal Hükûmeti istifa etti.
    visual: { shared: coups, highlight: [28 Şubat 1997] }
  - id: iv968o4t
    front: 2016’daki başarısız darbe girişiminin yıl dönümü olan 15 Temmuz hangi adla anılır?
    back: Demokrasi ve Millî Birlik Günü
    explanation: Türkiye’nin FETÖ olarak tanımladığı yapıya bağlı askerlerin girişimi, halkın ve güvenlik güçlerinin direnişiyle önlendi.
    trueStatement: 15 Temmuz, Demokrasi ve Millî Birlik Günü’dür.
    falseStatement: 15 Temmuz, Hürriyet ve Anayasa Bayramı’dır.
    visual: { kind: timeline, events: [{ date: 15 Temmuz 2016, label: Darbe girişimi }, { date: 16 Temmuz 2016, label: Girişim bastırıldı }, { date: Ekim 2016, label: Anma günü yasalaştı }], highlight: [Anma günü yasalaştı] }
  - id: knj7400t
    front: Kıbrıs’ı Yunanistan’a bağlama hedefine ne ad verilir?
    back: Enosis
    explanation: Sözcük “birleşme” demektir; Türk tarafı 1950’lerde buna adanın bölünmesi teziyle karşılık verdi.
    trueStatement: Enosis, Kıbrıs’ın Yunanistan’a bağlanması hedefidir.
    falseStatement: Taksim, Kıbrıs’ın bütünüyle Yunanistan’a bağlanması hedefidir.
    visual: { kind: comparison, columns: [{ title: Enosis, items: [Rum tezi, Yunanistan’la birleşme] }, { title: Taksim, items: [Türk tezi, Adanın paylaşılması] }], highlight: [Enosis] }
  - id: op6gfn0m
    front: Grivas önderliğinde 1955’te Kıbrıs’ta silahlı saldırılara başlayan Rum örgütü hangisidir?
    back: EOKA
    explanation: Adayı Yunanistan’a bağlamak için önce İngiliz yönetimini, sonra Kıbrıslı Türkleri de hedef aldı.
    trueStatement: EOKA’yı Kıbrıs’ta Grivas yönetti.
    falseStatement: ASALA’yı Kıbrıs’ta Grivas yönetti.
    visual: { shared: cyprus, highlight: [EOKA saldırıları başladı] }
  - id: ls6iusan
    front: Kıbrıslı Türklerin Rum saldırılarına karşı 1950’lerin sonunda kurduğu silahlı örgüt hangisidir?
    back: Türk Mukavemet Teşkilatı (TMT)
    explanation: Üyelerine “mücahit” denirdi; kurucuları arasında Rauf Denktaş da vardı.
    trueStatement: Türk Mukavemet Teşkilatı Kıbrıs’ta kuruldu.
    falseStatement: Türk Mukavemet Teşkilatı Batı Trakya’da kuruldu.
    visual: { shared: cyprus, highlight: [Türk Mukavemet Teşkilatı] }
  - id: llnvr8aa
    front: 1960’ta kurulan Kıbrıs Cumhuriyeti’nin üç garantör devleti hangileridir?
    back: Türkiye, Yunanistan ve İngiltere
    explanation: Garantörlük, 1959 Zürih ve Londra antlaşmalarında kararlaştırıldı; Türkiye 1974’te buna dayandı.
    trueStatement: İngiltere, Kıbrıs’ın garantör devletlerindendir.
    falseStatement: ABD, Kıbrıs’ın garantör devletlerindendir.
    visual: { shared: cyprus, highlight: [Zürih ve Londra antlaşmaları] }
  - id: jm1layib
    front: 1960’ta Kıbrıs Cumhuriyeti’nin cumhurbaşkanı yardımcısı olan Türk lider kimdir?
    back: Dr. Fazıl Küçük
    explanation: Anayasaya göre cumhurbaşkanı Rum, yardımcısı Türk olacak ve ikisinin de veto hakkı bulunacaktı.
    trueStatement: Kıbrıs Cumhuriyeti’nin ilk cumhurbaşkanı yardımcısı Fazıl Küçük’tür.
    falseStatement: Kıbrıs Cumhuriyeti’nin ilk cumhurbaşkanı yardımcısı Sadık Ahmet’tir.
    visual: { kind: table, headers: [Makam (1960), Kişi], rows: [[Cumhurbaşkanı, Makarios], [Yardımcısı, Fazıl Küçük]], highlight: [Yardımcısı] }
  - id: tz1pqq1d
    front: Aralık 1963’te Kıbrıslı Türklere yönelik başlayan saldırılar hangi adla anılır?
    back: Kanlı Noel
    explanation: Makarios’un anayasayı değiştirme girişimini izleyen olaylarla ortak yönetim çöktü; 1964’te BM gücü geldi.
    trueStatement: Kanlı Noel olayları 1963’te Kıbrıs’ta yaşandı.
    falseStatement: Kanlı Noel olayları 1983’te Kıbrıs’ta yaşandı.
    visual: { shared: cyprus, highlight: [Kanlı Noel] }
  - id: rgek5ydb
    front: ABD’nin 1964’te Türkiye’yi Kıbrıs’a müdahaleden vazgeçirmek için İnönü’ye gönderdiği sert uyarı hangisidir?
    back: Johnson Mektubu
    explanation: Amerikan silahlarının kullanılamayacağını bildirdi; Türkiye çok yönlü dış politikaya yöneldi.
    trueStatement: Johnson Mektubu, Kıbrıs sorunu nedeniyle gönderildi.
    falseStatement: Johnson Mektubu, Kore Savaşı nedeniyle gönderildi.
    visual: { shared: cyprus, highlight: [Johnson Mektubu] }
  - id: dvbrzzuc
    front: Türkiye’nin 20 Temmuz 1974’te Kıbrıs’a askerî harekât başlatmasına yol açan olay nedir?
    back: Yunan cuntasının desteklediği darbe
    explanation: 15 Temmuz’da Makarios devrilmiş, yerine Enosis yanlısı Nikos Sampson getirilmişti.
    trueStatement: 1974 harekâtı, Sampson’u başa getiren darbe üzerine yapıldı.
    falseStatement: 1974 harekâtı, Annan Planı’nın reddi üzerine yapıldı.
    visual: { shared: cyprus, highlight: [Sampson darbesi] }
  - id: rcfngbnu
    front: 1974 Kıbrıs Barış Harekâtı sırasında Türkiye’nin başbakanı kimdi?
    back: Bülent Ecevit
    explanation: CHP-MSP koalisyonunda başbakan yardımcısı Necmettin Erbakan, dışişleri bakanı Turan Güneş’ti.
    trueStatement: Kıbrıs Barış Harekâtı, Ecevit’in başbakanlığında yapıldı.
    falseStatement: Kıbrıs Barış Harekâtı, Demirel’in başbakanlığında yapıldı.
    visual: { kind: table, headers: [Görev (1974), Kişi], rows: [[Cumhurbaşkanı, Fahri Korutürk], [Başbakan, Bülent Ecevit], [Başbakan yardımcısı, Necmettin Erbakan], [Dışişleri bakanı, Turan Güneş]], highlight: [Başbakan] }
  - id: k4gaucg1
    front: Kıbrıs Harekâtı’ndan sonra 1975-1978 arasında Türkiye’ye silah ambargosu uygulayan müttefik hangisidir?
    back: ABD
    explanation: Türkiye üslerin faaliyetini durdurdu ve yerli savunma sanayisine yöneldi; ASELSAN 1975’te kuruldu.
    trueStatement: ABD, Kıbrıs Harekâtı’ndan sonra Türkiye’ye silah ambargosu uyguladı.
    falseStatement: Pakistan, Kıbrıs Harekâtı’ndan sonra Türkiye’ye silah ambargosu uyguladı.
    visual: { kind: steps, steps: [Kıbrıs Harekâtı, ABD’nin silah ambargosu, Yerli savunma sanayisine yöneliş], highlight: [ABD’nin silah ambargosu] }
  - id: xub466jj
    front: 1983’te ilan edilen Kuzey Kıbrıs Türk Cumhuriyeti’nin kurucu cumhurbaşkanı kimdir?
    back: Rauf Denktaş
    explanation: 1975’te kurulan Kıbrıs Türk Federe Devleti’nin de başkanıydı; görevini 2005’e kadar sürdürdü.
    trueStatement: KKTC’nin kurucu cumhurbaşkanı Rauf Denktaş’tır.
    falseStatement: KKTC’nin kurucu cumhurbaşkanı Fazıl Küçük’tür.
    visual: { shared: cyprus, highlight: [KKTC] }
  - id: lm8lwlpg
    front: 2004’te Kıbrıslı Türklerin kabul ettiği, Rumların reddettiği BM birleşme planı hangisidir?
    back: Annan Planı
    explanation: Plan yürürlüğe giremedi; Rum yönetimi bir hafta sonra AB’ye üye oldu.
    trueStatement: Annan Planı’nı halk oylamasında Rum tarafı reddetti.
    falseStatement: Annan Planı’nı halk oylamasında Türk tarafı reddetti.
    visual: { kind: barChart, unit: "% evet", bars: [{ label: Kıbrıslı Türkler, value: 64.9 }, { label: Kıbrıslı Rumlar, value: 24.2 }], caption: 24 Nisan 2004 halk oylaması }
  - id: s2gbau06
    front: 1996’da Türkiye ile Yunanistan’ı savaşın eşiğine getiren Ege kayalıkları hangileridir?
    back: Kardak Kayalıkları
    explanation: Bir Türk gemisinin karaya oturmasıyla başlayan egemenlik tartışması ABD’nin aracılığıyla yatıştı.
    trueStatement: Kardak Krizi, Türkiye ile Yunanistan arasında yaşandı.
    falseStatement: Kardak Krizi, Türkiye ile Bulgaristan arasında yaşandı.
    visual: { kind: map, provinces: [Muğla], markers: [{ label: Kardak, lat: 37.05, lon: 27.15 }] }
  - id: gtxxd4tm
    front: 1970’ler ve 1980’lerde Türk diplomatlarına suikastlar düzenleyen, 1983 Orly saldırısının faili örgüt hangisidir?
    back: ASALA
    explanation: Ermeni militanların Lübnan’da kurduğu terör örgütü, Paris’teki bu saldırıdan sonra desteğini yitirip bölündü.
    trueStatement: 1983’teki Orly saldırısını ASALA düzenledi.
    falseStatement: 1983’teki Orly saldırısını EOKA düzenledi.
    visual: { kind: timeline, events: [{ date: 1975, label: ASALA kuruldu }, { date: 1982, label: Esenboğa saldırısı }, { date: 1983, label: Orly saldırısı }], highlight: [Orly saldırısı] }
  - id: ra9b8dhz
    front: 1980’lerde adlarının zorla değiştirilmesine direnen Bulgaristan Türklerinin kapatıldığı, Tuna’daki bir adada bulunan kamp hangisidir?
    back: Belene Kampı
    explanation: Todor Jivkov yönetiminin asimilasyon baskısı, 1989’da 300 binden fazla Türk’ün Türkiye’ye göç etmesiyle sonuçlandı.
    trueStatement: Belene Kampı, Bulgaristan Türklerine uygulanan baskının simgesidir.
    falseStatement: Belene Kampı, Batı Trakya Türklerine uygulanan baskının simgesidir.
    visual: { kind: steps, steps: [Türkçe adlar zorla değiştirildi, Direnenler Belene’ye gönderildi, 1989’da Türkiye’ye büyük göç yaşandı], highlight: [Direnenler Belene’ye gönderildi] }
  - id: o4ckipgt
    front: Batı Trakya Türklerinin hakları için mücadele eden ve Yunan parlamentosuna bağımsız seçilen hekim kimdir?
    back: Dr. Sadık Ahmet
    explanation: Dostluk, Eşitlik ve Barış Partisini kurdu; 1995’te bir trafik kazasında öldü.
    trueStatement: Sadık Ahmet, Batı Trakya Türklerinin lideriydi.
    falseStatement: Mustafa Cemil Kırımoğlu, Batı Trakya Türklerinin lideriydi.
    visual: { kind: table, headers: [Lider, Topluluk], rows: [[Sadık Ahmet, Batı Trakya Türkleri], [Mustafa Cemil Kırımoğlu, Kırım Tatarları], [İsa Yusuf Alptekin, Uygurlar]], highlight: [Sadık Ahmet] }
  - id: rju6g7z3
    front: Türkiye ile Avrupa Ekonomik Topluluğu arasında ortaklık kuran 1963 tarihli belge hangisidir?
    back: Ankara Anlaşması
    explanation: Hazırlık, geçiş ve son dönem olmak üzere üç aşamalı bir bütünleşme öngördü.
    trueStatement: Türkiye-AET ortaklığı Ankara Anlaşması’yla kuruldu.
    falseStatement: Türkiye-AET ortaklığı Maastricht Antlaşması’yla kuruldu.
    visual: { shared: europe, highlight: [Ankara Anlaşması] }
  - id: p4mrrp9o
    front: Türkiye, Avrupa Topluluğuna tam üyelik başvurusunu 1987’de hangi başbakan döneminde yaptı?
    back: Turgut Özal
    explanation: 1959’da Menderes döneminde yapılan başvuru tam üyelik için değil, ortaklık içindi.
    trueStatement: Tam üyelik başvurusu Özal döneminde yapıldı.
    falseStatement: Tam üyelik başvurusu Menderes döneminde yapıldı.
    visual: { shared: europe, highlight: [Tam üyelik başvurusu] }
  - id: ca4stb59
    front: Türkiye-AET ortaklığında geçiş dönemini düzenleyen, 1970’te imzalanıp 1973’te yürürlüğe giren belge hangisidir?
    back: Katma Protokol
    explanation: Gümrük vergilerinin aşamalı kaldırılmasını takvime bağladı; süreç 1996’da uygulanmaya başlayan Gümrük Birliği’yle tamamlandı.
    trueStatement: Türkiye-AET ortaklığının geçiş dönemi Katma Protokol’le düzenlendi.
    falseStatement: Türkiye-AET ortaklığının geçiş dönemi Litvinov Protokolü’yle düzenlendi.
    visual: { kind: timeline, events: [{ date: 1963, label: Ankara Anlaşması }, { date: 1973, label: Katma Protokol yürürlükte }, { date: 1996, label: Gümrük Birliği }], highlight: [Katma Protokol yürürlükte] }
  - id: pitpslas
    front: Türkiye’nin AB’ye aday ülke olduğu 1999’da hangi zirvede ilan edildi?
    back: Helsinki Zirvesi
    explanation: Ardından uyum paketleri çıkarıldı ve katılım müzakereleri 3 Ekim 2005’te başladı.
    trueStatement: Türkiye’nin AB adaylığı Helsinki Zirvesi’nde ilan edildi.
    falseStatement: Türkiye’nin AB adaylığı Lüksemburg Zirvesi’nde ilan edildi.
    visual: { shared: europe, highlight: [Helsinki’de adaylık] }
  - id: kj3e5o36
    front: Glasnost ve perestroyka politikalarını başlatan son Sovyet lideri kimdir?
    back: Mihail Gorbaçov
    explanation: Glasnost açıklık, perestroyka yeniden yapılanma demektir; reformlar dağılmayı önleyemedi.
    trueStatement: Glasnost ve perestroyka, Gorbaçov’un politikalarıdır.
    falseStatement: Glasnost ve perestroyka, Kruşçev’in politikalarıdır.
    visual: { kind: comparison, columns: [{ title: Glasnost, items: [Açıklık, Eleştiri ve basın özgürlüğü] }, { title: Perestroyka, items: [Yeniden yapılanma, Ekonomi ve yönetimde reform] }] }
  - id: kbso6cps
    front: 1986’da bugünkü Ukrayna’da yaşanan ve Karadeniz kıyılarını da etkileyen nükleer kaza hangi santralde oldu?
    back: Çernobil
    explanation: Kazanın başta gizlenmesi Sovyet yönetimine güveni sarstı ve açıklık taleplerini artırdı.
    trueStatement: 1986’daki nükleer kaza Çernobil’de yaşandı.
    falseStatement: 1986’daki nükleer kaza Fukuşima’da yaşandı.
    visual: { shared: collapse, highlight: [Çernobil kazası] }
  - id: wrdnebi2
    front: Kasım 1989’da yaşanan ve iki Almanya’nın birleşmesinin yolunu açan simgesel olay nedir?
    back: Berlin Duvarı’nın yıkılması
    explanation: Doğu Avrupa’daki komünist rejimler art arda çöktü; birleşme 3 Ekim 1990’da gerçekleşti.
    trueStatement: Berlin Duvarı, SSCB dağılmadan önce yıkıldı.
    falseStatement: Berlin Duvarı, SSCB dağıldıktan sonra yıkıldı.
    visual: { shared: collapse, highlight: [Berlin Duvarı yıkıldı] }
  - id: kxt38afj
    front: SSCB’nin 1991’de dağılması sırasında eski cumhuriyetlerin çoğunun katıldığı birlik hangisidir?
    back: Bağımsız Devletler Topluluğu
    explanation: Almatı Bildirisi’yle genişledi; Baltık ülkeleri Estonya, Letonya ve Litvanya katılmadı.
    trueStatement: Bağımsız Devletler Topluluğu 1991’de kuruldu.
    falseStatement: Bağımsız Devletler Topluluğu 1955’te kuruldu.
    visual: { shared: collapse, highlight: [SSCB dağıldı ve BDT kuruldu] }
  - id: yrlpt94y
    front: Azerbaycan Halk Cephesinin lideri olup 1992’de cumhurbaşkanı seçilen kimdir?
    back: Ebulfez Elçibey
    explanation: Türkiye ile yakınlığı savundu; 1993’teki askerî isyanla iktidarı kaybetti ve yerine Haydar Aliyev geçti.
    trueStatement: Azerbaycan Halk Cephesinin lideri Ebulfez Elçibey’di.
    falseStatement: Azerbaycan Halk Cephesinin lideri İslam Kerimov’du.
    visual: { shared: republics, highlight: [Azerbaycan] }
  - id: bgfwf68c
    front: 1991’de bağımsız olan Kazakistan’ın ilk cumhurbaşkanı kimdir?
    back: Nursultan Nazarbayev
    explanation: Başkenti Almatı’dan Astana’ya taşıdı; Türkiye, ülkenin bağımsızlığını ilk tanıyan devlettir.
    trueStatement: Kazakistan’ın ilk cumhurbaşkanı Nazarbayev’dir.
    falseStatement: Kazakistan’ın ilk cumhurbaşkanı Askar Akayev’dir.
    visual: { shared: republics, highlight: [Kazakistan] }
  - id: evs2j387
    front: Şubat 1992’de Ermeni güçlerinin Dağlık Karabağ’da yüzlerce Azerbaycanlı sivili öldürdüğü kasaba hangisidir?
    back: Hocalı
    explanation: Azerbaycan’ın resmî verilerine göre 613 kişi öldürüldü; katliam her yıl 26 Şubat’ta anılır.
    trueStatement: Hocalı Katliamı, Karabağ Savaşı sırasında yaşandı.
    falseStatement: Hocalı Katliamı, Bosna Savaşı sırasında yaşandı.
    visual: { kind: timeline, events: [{ date: 1991, label: Azerbaycan bağımsız oldu }, { date: 1992, label: Hocalı Katliamı }, { date: 1994, label: Ateşkes }, { date: 2020, label: İkinci Karabağ Savaşı }], highlight: [Hocalı Katliamı] }
  - id: uftuph94
    front: Bosna Savaşı’nı 1995’te sona erdiren antlaşma hangisidir?
    back: Dayton Antlaşması
    explanation: ABD’nin aracılığıyla hazırlandı; Bosna-Hersek iki birimli tek devlet olarak düzenlendi.
    trueStatement: Bosna Savaşı, Dayton Antlaşması’yla sona erdi.
    falseStatement: Bosna Savaşı, Camp David Antlaşması’yla sona erdi.
    visual: { kind: timeline, events: [{ date: 1992, label: Bosna Savaşı başladı }, { date: Temmuz 1995, label: Srebrenitsa }, { date: Aralık 1995, label: Dayton Antlaşması }], highlight: [Dayton Antlaşması] }
  - id: sdzpkugd
    front: Bağımsız Bosna-Hersek’in “Bilge Kral” diye anılan ilk cumhurbaşkanı kimdir?
    back: Aliya İzzetbegoviç
    explanation: Savaşta Boşnaklara önderlik etti; Doğu ve Batı Arasında İslam adlı kitabın yazarıdır.
    trueStatement: Bosna-Hersek’in ilk cumhurbaşkanı Aliya İzzetbegoviç’tir.
    falseStatement: Bosna-Hersek’in ilk cumhurbaşkanı İbrahim Rugova’dır.
    visual: { kind: table, headers: [Lider, Ülke], rows: [[Aliya İzzetbegoviç, Bosna-Hersek], [Franjo Tudjman, Hırvatistan], [Slobodan Miloşeviç, Sırbistan], [İbrahim Rugova, Kosova]], highlight: [Aliya İzzetbegoviç] }
  - id: h3a8bgv0
    front: BM’nin güvenli bölge ilan ettiği hangi kentte Temmuz 1995’te yaklaşık 8 bin Boşnak öldürüldü?
    back: Srebrenitsa
    explanation: Bosnalı Sırp güçlerinin gerçekleştirdiği katliamı uluslararası mahkemeler soykırım olarak niteledi.
    trueStatement: 1995’teki soykırım Srebrenitsa’da yaşandı.
    falseStatement: 1995’teki soykırım Üsküp’te yaşandı.
    visual: { kind: timeline, events: [{ date: 1993, label: Güvenli bölge ilanı }, { date: Temmuz 1995, label: Srebrenitsa soykırımı }, { date: 2007, label: Uluslararası Adalet Divanı kararı }], highlight: [Srebrenitsa soykırımı] }
  - id: xfk857nv
    front: NATO’nun 1999’da Yugoslavya’ya hava harekâtı yapmasına neden olan ve 2008’de bağımsızlık ilan eden bölge neresidir?
    back: Kosova
    explanation: Harekât, Arnavut nüfusa yönelik şiddeti durdurmayı amaçladı; Türkiye bağımsızlığı ilk tanıyanlardandır.
    trueStatement: Kosova 2008’de bağımsızlığını ilan etti.
    falseStatement: Slovenya 2008’de bağımsızlığını ilan etti.
    visual: { kind: timeline, caption: Yugoslavya’nın dağılması, events: [{ date: 1991, label: "Slovenya, Hırvatistan, Makedonya" }, { date: 1992, label: Bosna-Hersek }, { date: 2006, label: Karadağ }, { date: 2008, label: Kosova }], highlight: [Kosova] }
  - id: i6stfy14
    front: ABD, 11 Eylül 2001 saldırılarından hemen sonra hangi ülkeye askerî müdahalede bulundu?
    back: Afganistan
    explanation: El Kaide’yi barındıran Taliban yönetimi devrildi; Irak’ın işgali ise 2003’tedir.
    trueStatement: ABD 2001’de Afganistan’a müdahale etti.
    falseStatement: ABD 2001’de İran’ı işgal etti.
    visual: { kind: timeline, events: [{ date: Eylül 2001, label: 11 Eylül saldırıları }, { date: Ekim 2001, label: Afganistan müdahalesi }, { date: 2003, label: Irak’ın işgali }], highlight: [Afganistan müdahalesi] }
  - id: irfow4ln
    front: “Arap Baharı” denen halk hareketleri 2010 sonunda hangi ülkede başladı?
    back: Tunus
    explanation: Yasemin Devrimi’nin ardından gösteriler Mısır, Libya, Yemen ve Suriye’ye yayıldı.
    trueStatement: Arap Baharı Tunus’ta başladı.
    falseStatement: Arap Baharı Suriye’de başladı.
    visual: { kind: timeline, events: [{ date: Aralık 2010, label: Tunus }, { date: Ocak 2011, label: Mısır }, { date: Şubat 2011, label: Libya }, { date: Mart 2011, label: Suriye }], highlight: [Tunus] }
