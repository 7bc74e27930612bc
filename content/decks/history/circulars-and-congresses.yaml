title: Mondros, Genelgeler ve Kongreler
icon: scroll
levels: [P3, P93, P94]
sortIndex: 120
sharedVisuals:
  events:
    kind: timeline
    events:
      - { date: 30 Ekim 1918, label: Mondros Ateşkesi }
      - { date: 13 Kasım 1918, label: İtilaf donanması İstanbul’da }
      - { date: 18 Ocak 1919, label: Paris Barış Konferansı }
      - { date: 15 Mayıs 1919, label: İzmir’in işgali }
      - { date: 19 Mayıs 1919, label: Samsun’a çıkış }
      - { date: 28 Mayıs 1919, label: Havza Genelgesi }
      - { date: 22 Haziran 1919, label: Amasya Genelgesi }
      - { date: 8-9 Temmuz 1919, label: Askerlikten istifa }
      - { date: 23 Temmuz 1919, label: Erzurum Kongresi }
      - { date: 4 Eylül 1919, label: Sivas Kongresi }
      - { date: 2 Ekim 1919, label: Ali Rıza Paşa Hükûmeti }
      - { date: 20-22 Ekim 1919, label: Amasya Görüşmeleri }
      - { date: 27 Aralık 1919, label: Temsil Heyeti Ankara’da }
      - { date: 12 Ocak 1920, label: Son Mebusan Meclisi açıldı }
      - { date: 28 Ocak 1920, label: Misakımillî }
      - { date: 16 Mart 1920, label: İstanbul’un resmen işgali }
      - { date: 19 Mart 1920, label: Seçim genelgesi }
      - { date: 23 Nisan 1920, label: TBMM açıldı }
  armistice:
    kind: table
    headers: [Mondros hükmü, Sonucu]
    rows:
      - [7. madde, Her stratejik nokta işgal edilebilir]
      - [24. madde, Karışıklıkta altı doğu ili işgal edilebilir]
      - [Ordunun terhisi, Ülke savunmasız kalır]
      - [Haberleşme denetimi, Direnişin örgütlenmesi zorlaşır]
      - [Boğazların açılması, Başkent tehdit altına girer]
  national:
    kind: table
    headers: [Millî cemiyet, Karşı çıktığı]
    rows:
      - [Trakya-Paşaeli, Trakya’nın Yunanistan’a verilmesi]
      - [Redd-i İlhak, İzmir’in Yunanistan’a katılması]
      - [Kilikyalılar, Çukurova’nın işgali]
      - [Doğu Anadolu Müdafaa-i Hukuk, Doğu illerinin Ermenistan’a verilmesi]
      - [Trabzon Muhafaza-i Hukuk, Pontus devleti kurulması]
      - [Millî Kongre, Türkler aleyhindeki propaganda]
  opposing:
    kind: table
    headers: [Cemiyet, Savunduğu]
    rows:
      - [Wilson Prensipleri, Amerikan mandası]
      - [İngiliz Muhipleri, İngiliz himayesi]
      - [Teali-i İslam, Hilafete bağlılıkla kurtuluş]
      - [Sulh ve Selamet, Padişaha bağlılıkla kurtuluş]
  minorities:
    kind: table
    headers: [Örgüt, Hedefi]
    rows:
      - [Mavri Mira, Büyük Yunanistan]
      - [Pontus Rum, Karadeniz’de Rum devleti]
      - [Taşnak ve Hınçak, Doğu Anadolu’da Ermeni devleti]
  amasya:
    kind: table
    headers: [Amasya Genelgesi, İçerik]
    rows:
      - [Gerekçe, Vatanın bütünlüğü ve bağımsızlık tehlikede]
      - [Yöntem, Milletin azim ve kararı]
      - [Millî kurul, Her türlü etki ve denetimden uzak]
      - [Kongre çağrısı, Sivas’ta millî kongre]
      - [Delegeler, Her sancaktan üç kişi]
  congresses:
    kind: comparison
    caption: Ders kitaplarındaki karşılaştırma
    columns:
      - { title: Erzurum Kongresi, items: [Toplanışı bölgesel ve kararları ulusal, Doğudaki cemiyetler birleşti, Temsil Heyeti doğu illeri adına, Mandaya ilk ret] }
      - { title: Sivas Kongresi, items: [Toplanışı ve kararları ulusal, Bütün cemiyetler birleşti, Temsil Heyeti bütün yurt adına, Mandaya kesin ret] }
  decisions:
    kind: table
    headers: [Kavram, Erzurum kararı]
    rows:
      - [Millî sınırlar, Vatan bir bütündür ve parçalanamaz]
      - [Millî egemenlik, Millî iradeyi hâkim kılmak esastır]
      - [Tam bağımsızlık, Manda ve himaye kabul edilemez]
      - [Geçici hükûmet, İstanbul vatanı koruyamazsa kurulur]
      - [Meclis denetimi, Mebusan Meclisi hemen toplanmalıdır]
  governments:
    kind: table
    headers: [Sadrazam, Dönemindeki olay]
    rows:
      - [Ahmet İzzet Paşa, Mondros Ateşkesi]
      - [Damat Ferit Paşa, Erzurum ve Sivas kongreleri]
      - [Ali Rıza Paşa, Amasya Görüşmeleri ve Misakımillî]
      - [Salih Paşa, İstanbul’un resmen işgali]
  pact:
    kind: table
    headers: [Konu, Misakımillî]
    rows:
      - [Sınırlar, Mondros günündeki hat esas]
      - [Halk oylaması, "Üç sancak, Batı Trakya, Arap toprakları"]
      - [Boğazlar, İstanbul güvendeyse ticarete açık]
      - [Azınlıklar, Komşulardaki Müslümanlar kadar hak]
      - [Kapitülasyonlar, Gelişmeyi engelleyen sınırlamalara ret]
  press:
    kind: table
    headers: [Yayın, Yeri]
    rows:
      - [Minber, İstanbul]
      - [Hukuk-ı Beşer, İzmir]
      - [Albayrak, Erzurum]
      - [İrade-i Milliye, Sivas]
      - [Hâkimiyet-i Milliye, Ankara]
cards:
  - id: k5nmud67
    front: Millî Mücadele’nin gerekçesi, amacı ve yöntemi ilk kez hangi belgeyle duyuruldu?
    back: Amasya Genelgesi
    explanation: 22 Haziran 1919 tarihli belge, İstanbul Hükûmeti’ne karşı bir ihtilal bildirisi niteliği de taşır.
    trueStatement: Millî Mücadele’nin yöntemi ilk kez Amasya Genelgesi’nde açıklandı.
    falseStatement: Millî Mücadele’nin yöntemi ilk kez Sivas Kongresi’nde açıklandı.
    visual: { shared: events, highlight: [Amasya Genelgesi] }
  - id: i7wbvu2v
    front: Osmanlı Devleti’ni I. Dünya Savaşı’ndan çıkaran 30 Ekim 1918 tarihli belge hangisidir?
    back: Mondros Ateşkes Antlaşması
    explanation: Limni Adası’nda, Agamemnon zırhlısında imzalandı; devlet fiilen sona ermiş sayılır.
    trueStatement: Osmanlı Devleti I. Dünya Savaşı’ndan Mondros Ateşkesi’yle çekildi.
    falseStatement: Osmanlı Devleti I. Dünya Savaşı’ndan Mudanya Ateşkesi’yle çekildi.
    visual: { shared: events, highlight: [Mondros Ateşkesi] }
  - id: ubudkpna
    front: Mondros Ateşkesi’ni imzalayan Osmanlı heyetinin başkanı kimdir?
    back: Rauf Bey (Orbay)
    explanation: Dönemin bahriye nazırıydı; İtilaf Devletleri adına İngiliz Amiral Calthorpe imza attı.
    trueStatement: Mondros’ta Osmanlı heyetine Rauf Bey başkanlık etti.
    falseStatement: Mondros’ta Osmanlı heyetine Damat Ferit Paşa başkanlık etti.
    visual: { kind: table, headers: [Taraf, Temsilcisi], rows: [[Osmanlı Devleti, Rauf Bey], [İtilaf Devletleri, Amiral Calthorpe]], highlight: [Osmanlı Devleti] }
  - id: l3meico4
    front: Mondros Ateşkesi imzalandığında Osmanlı hükûmetinin başında kim vardı?
    back: Ahmet İzzet Paşa
    explanation: Talat Paşa’nın istifasından sonra kurulan hükûmeti bir aydan kısa sürdü.
    trueStatement: Mondros, Ahmet İzzet Paşa Hükûmeti döneminde imzalandı.
    falseStatement: Mondros, Ali Rıza Paşa Hükûmeti döneminde imzalandı.
    visual: { shared: governments, highlight: [Ahmet İzzet Paşa] }
  - id: y0wmxqpc
    front: Mondros’un hangi maddesi İtilaf Devletleri’ne güvenlik gerekçesiyle herhangi bir stratejik noktayı işgal hakkı verdi?
    back: 7. madde
    explanation: Tehdidin ne olduğu tanımlanmadığından bütün ülke işgale açık hâle geldi.
    trueStatement: Mondros’un 7. maddesi bütün ülkeyi işgale açık hâle getirdi.
    falseStatement: Mondros’un 24. maddesi bütün ülkeyi işgale açık hâle getirdi.
    visual: { shared: armistice, highlight: [7. madde] }
  - id: aofwvtyq
    front: Mondros’un altı doğu iliyle ilgili 24. maddesi hangi devletin kurulmasına zemin hazırlıyordu?
    back: Ermeni devleti
    explanation: Karışıklık çıkarsa bu iller işgal edilebilecekti; İngilizce metinde “altı Ermeni vilayeti” deniyordu.
    trueStatement: Mondros’un 24. maddesi bir Ermeni devletine zemin hazırlıyordu.
    falseStatement: Mondros’un 24. maddesi bir Pontus devletine zemin hazırlıyordu.
    visual: { shared: armistice, highlight: [24. madde] }
  - id: xt94prq5
    front: Mondros’ta söz edilen Erzurum, Van, Bitlis, Elazığ, Diyarbakır ve Sivas illerine topluca ne ad verilir?
    back: Vilayat-ı Sitte
    explanation: “Sitte” altı demektir. Elviye-i Selase ise Kars, Ardahan ve Batum’dur.
    trueStatement: Sivas, Vilayat-ı Sitte denen illerden biridir.
    falseStatement: Trabzon, Vilayat-ı Sitte denen illerden biridir.
    visual: { kind: map, provinces: [Erzurum, Van, Bitlis, Elazığ, Diyarbakır, Sivas], caption: Altı vilayetin merkezleri (bugünkü il sınırlarıyla) }
  - id: otung0b0
    front: Mondros’a göre sınır güvenliği ve asayiş için gerekenler dışındaki Osmanlı askerlerine ne yapılacaktı?
    back: Terhis edileceklerdi
    explanation: Ordunun dağıtılması, işgallere karşı halkın kendi silahlı güçlerini kurmasına yol açtı.
    trueStatement: Mondros, Osmanlı ordusunun büyük bölümünün terhisini öngördü.
    falseStatement: Mondros, Osmanlı ordusunun büyük bölümünün Mısır’a sevkini öngördü.
    visual: { shared: armistice, highlight: [Ordunun terhisi] }
  - id: fyq6psrs
    front: Mondros’tan sonra İngilizlerin Kasım 1918’de Irak’ın kuzeyinde işgal ettiği petrol bölgesi neresidir?
    back: Musul
    explanation: Ateşkes günü Osmanlı’nın elindeydi; ders kitaplarında Mondros sonrası ilk işgal olarak geçer.
    trueStatement: Musul, Mondros imzalandıktan sonra İngilizlerce işgal edildi.
    falseStatement: Bağdat, Mondros imzalandıktan sonra İngilizlerin eline geçti.
    visual: { kind: map, markers: [{ label: Musul, lat: 36.34, lon: 43.13 }] }
  - id: g9psc2d4
    front: Mustafa Kemal “Geldikleri gibi giderler.” sözünü neyi görünce söyledi?
    back: İstanbul’a demirleyen İtilaf donanmasını
    explanation: 13 Kasım 1918’de Adana’dan dönmüştü; İstanbul o gün fiilen işgal edildi.
    trueStatement: “Geldikleri gibi giderler.” sözü İstanbul’daki İtilaf donanması için söylendi.
    falseStatement: “Geldikleri gibi giderler.” sözü İzmir’deki Yunan ordusu için söylendi.
    visual: { shared: events, highlight: [İtilaf donanması İstanbul’da] }
  - id: worz4mi6
    front: Mondros’tan sonra Antalya, Muğla ve Konya çevresini hangi devlet işgal etti?
    back: İtalya
    explanation: İzmir’i kaçırdığı için müttefiklerine kırgındı; halka ılımlı davrandı ve burada cephe açılmadı.
    trueStatement: Mondros’tan sonra Antalya’yı İtalyanlar işgal etti.
    falseStatement: Mondros’tan sonra Antalya’yı Fransızlar işgal etti.
    visual: { kind: map, provinces: [Antalya, Muğla, Konya] }
  - id: gmvgmes0
    front: Antep, Maraş ve Urfa’yı Fransızlardan önce hangi devlet işgal etmişti?
    back: İngiltere
    explanation: Eylül 1919’daki Suriye İtilafnamesi ile bu şehirleri Fransa’ya devretti.
    trueStatement: Antep, Maraş ve Urfa’yı önce İngilizler işgal etti.
    falseStatement: Antep, Maraş ve Urfa’yı önce İtalyanlar işgal etti.
    visual: { kind: map, provinces: [Gaziantep, Kahramanmaraş, Şanlıurfa] }
  - id: ou40xngb
    front: Mondros sonrası işgallere karşı “ilk kurşun”un Aralık 1918’de Fransızlara karşı nerede atıldığı kabul edilir?
    back: Dörtyol (Hatay)
    explanation: Karakese köyündeki direniş, İzmir’in işgalinden yaklaşık beş ay öncedir.
    trueStatement: Fransız işgaline karşı ilk kurşunun Dörtyol’da atıldığı kabul edilir.
    falseStatement: Fransız işgaline karşı ilk kurşunun Ayvalık’ta atıldığı kabul edilir.
    visual: { kind: map, provinces: [Hatay], markers: [{ label: Dörtyol, lat: 36.84, lon: 36.23 }] }
  - id: m4exs6z4
    front: İzmir’in Yunanistan tarafından işgal edilmesi hangi konferansta kararlaştırıldı?
    back: Paris Barış Konferansı
    explanation: İngiltere, bölgede güçlü bir İtalya yerine kendisine bağımlı Yunanistan’ı tercih etti.
    trueStatement: İzmir’in işgaline Paris Barış Konferansı’nda karar verildi.
    falseStatement: İzmir’in işgaline San Remo Konferansı’nda karar verildi.
    visual: { shared: events, highlight: [Paris Barış Konferansı] }
  - id: dkdymgde
    front: 1919’da İzmir’in Yunanistan’a bırakılması, hangi İtilaf devletinin müttefikleriyle arasını açtı?
    back: İtalya
    explanation: Bölge savaş sırasında ona vadedilmişti; bu ayrılık Millî Mücadele’nin işine yaradı.
    trueStatement: İzmir’in Yunanistan’a verilmesi İtalya’yı müttefiklerinden uzaklaştırdı.
    falseStatement: İzmir’in Yunanistan’a verilmesi İngiltere’yi müttefiklerinden uzaklaştırdı.
    visual: { kind: steps, steps: [1917’de İzmir İtalya’ya vadedildi, 1919’da Yunanistan’a bırakıldı, İtalya müttefiklerinden uzaklaştı], highlight: [İtalya müttefiklerinden uzaklaştı] }
  - id: sxi812ps
    front: Yunan ordusu İzmir’e hangi tarihte çıktı?
    back: 15 Mayıs 1919
    explanation: İşgal bütün yurtta tepki uyandırdı; Mustafa Kemal ertesi gün İstanbul’dan Samsun’a hareket etti.
    trueStatement: İzmir 15 Mayıs 1919’da işgal edildi.
    falseStatement: İzmir 16 Mart 1920’de işgal edildi.
    visual: { shared: events, highlight: [İzmir’in işgali] }
  - id: stewzj7n
    front: İzmir’in işgalinde Yunan askerlerine ilk kurşunu atmasıyla anılan gazeteci kimdir?
    back: Hasan Tahsin
    explanation: Asıl adı Osman Nevres’tir; Hukuk-ı Beşer gazetesinin başyazarıydı.
    trueStatement: Hasan Tahsin, İzmir’deki direnişin simgesi olan gazetecidir.
    falseStatement: Ali Kemal, İzmir’deki direnişin simgesi olan gazetecidir.
    visual: { kind: map, provinces: [İzmir], caption: 15 Mayıs 1919 }
  - id: hhizs6m2
    front: Batı Anadolu’daki Yunan işgalinin haksızlığını 1919’da ortaya koyan uluslararası belge hangisidir?
    back: Amiral Bristol Raporu
    explanation: Soruşturma komisyonu, Hristiyan halkın tehlikede olduğu iddiasını asılsız buldu.
    trueStatement: Amiral Bristol Raporu, İzmir’in işgalini haksız buldu.
    falseStatement: General Harbord Raporu, İzmir’in işgalini soruşturmak için yazıldı.
    visual: { kind: comparison, columns: [{ title: Bristol Raporu, items: [Batı Anadolu, Yunan işgalini inceledi] }, { title: Harbord Raporu, items: [Doğu Anadolu, Manda ve Ermeni konusunu inceledi] }], highlight: [Bristol Raporu] }
  - id: wnu43zq1
    front: ABD’nin 1919’da Ermeni ve manda konularını incelemek için Doğu Anadolu’ya gönderdiği heyetin başkanı kimdir?
    back: General Harbord
    explanation: Sivas’ta Mustafa Kemal’le de görüştü; raporunda bölgede Ermenilerin çoğunlukta olmadığını belirtti.
    trueStatement: Doğu Anadolu’yu inceleyen Amerikan heyetine General Harbord başkanlık etti.
    falseStatement: Doğu Anadolu’yu inceleyen Amerikan heyetine General Milne başkanlık etti.
    visual: { kind: map, provinces: [Sivas, Erzurum, Kars], caption: Harbord heyetinin bazı durakları (1919) }
  - id: kavo0eci
    front: İşgallere karşı halkın kurduğu düzensiz, bölgesel silahlı direniş birliklerine ne ad verilir?
    back: Kuvayımilliye
    explanation: Düşmanı yavaşlattı ve düzenli ordunun kurulması için zaman kazandırdı.
    trueStatement: Kuvayımilliye, işgallere karşı halkın kurduğu direniş gücüdür.
    falseStatement: Kuva-yı İnzibatiye, işgallere karşı halkın kurduğu direniş gücüdür.
    visual: { kind: steps, steps: [Ordu terhis edildi, İşgaller başladı, Hükûmet direnmedi, Kuvayımilliye doğdu], highlight: [Kuvayımilliye doğdu] }
  - id: hegdg5r8
    front: Mayıs 1919’da Ayvalık’ta Yunan çıkarmasına karşı koyan 172. Alay komutanı kimdir?
    back: Ali Bey (Çetinkaya)
    explanation: Askerlerini yerel gönüllülerle birleştirerek Ayvalık Cephesi’ni kurdu.
    trueStatement: Ayvalık’taki direnişi Yarbay Ali Bey yönetti.
    falseStatement: Ayvalık’taki direnişi Şahin Bey yönetti.
    visual: { kind: map, markers: [{ label: Ayvalık, lat: 39.32, lon: 26.69 }] }
  - id: wrdjakgn
    front: İzmir’in işgalini protesto eden Sultanahmet Mitingi’ndeki konuşmasıyla simgeleşen kadın yazar kimdir?
    back: Halide Edip (Adıvar)
    explanation: Sonradan Anadolu’ya geçti ve cephede onbaşı rütbesiyle görev aldı.
    trueStatement: Halide Edip, Sultanahmet Mitingi’nde halka seslendi.
    falseStatement: Afet İnan, Sultanahmet Mitingi’nde halka seslendi.
    visual: { kind: timeline, events: [{ date: 15 Mayıs 1919, label: İzmir’in işgali }, { date: 19 Mayıs 1919, label: Fatih Mitingi }, { date: 23 Mayıs 1919, label: Sultanahmet Mitingi }], highlight: [Sultanahmet Mitingi] }
  - id: p7cjdj4y
    front: Edirne’de kurulan ve bölgesinin Yunanistan’a verilmesini önlemeye çalışan millî cemiyet hangisidir?
    back: Trakya-Paşaeli Müdafaa-i Hukuk Cemiyeti
    explanation: Lüleburgaz ve Edirne kongrelerini topladı; gerekirse ayrı bir devlet kurmayı da düşündü.
    trueStatement: Trakya-Paşaeli Cemiyeti, Yunan yayılmasına karşı kuruldu.
    falseStatement: Trakya-Paşaeli Cemiyeti, İtalyan yayılmasına karşı kuruldu.
    visual: { shared: national, highlight: [Trakya-Paşaeli] }
  - id: mwwqis0t
    front: Adana ve çevresinin haklarını savunmak için Aralık 1918’de İstanbul’da kurulan cemiyet hangisidir?
    back: Kilikyalılar Cemiyeti
    explanation: Adını Çukurova’nın eski adından alır; Fransız işgaline ve Ermeni taleplerine karşı çalıştı.
    trueStatement: Kilikyalılar Cemiyeti, Adana ve çevresini savunmak için kuruldu.
    falseStatement: Kilikyalılar Cemiyeti, Trabzon ve çevresini savunmak için kuruldu.
    visual: { kind: map, provinces: [Adana, Mersin, Osmaniye], caption: Çukurova (Kilikya) }
  - id: db185res
    front: İzmir’in işgalinden bir gece önce halkı Maşatlık’ta toplanmaya çağıran millî örgüt hangisidir?
    back: Redd-i İlhak Cemiyeti
    explanation: Adı “topraklarına katmayı ret” demektir; Batı Anadolu’daki direnişte etkili oldu.
    trueStatement: Redd-i İlhak Cemiyeti, İzmir’in Yunanistan’a katılmasına karşı çıktı.
    falseStatement: Redd-i İlhak Cemiyeti, Kars’ın Ermenistan’a katılmasına karşı kuruldu.
    visual: { shared: national, highlight: [Redd-i İlhak] }
  - id: auxp5v5b
    front: Doğu illerinden göç edilmemesini isteyen ve Fransızca Le Pays gazetesini çıkaran cemiyet hangisidir?
    back: Doğu Anadolu Müdafaa-i Hukuk Cemiyeti
    explanation: Müslüman nüfusun çoğunluğunu korumak istiyordu; Erzurum Kongresi’nin toplanmasına öncülük etti.
    trueStatement: Doğu Anadolu Müdafaa-i Hukuk Cemiyeti, bölgeden göç edilmesine karşıydı.
    falseStatement: Doğu Anadolu Müdafaa-i Hukuk Cemiyeti, bölgeden göç edilmesini istiyordu.
    visual: { shared: national, highlight: [Doğu Anadolu Müdafaa-i Hukuk] }
  - id: ns9tcrkv
    front: Doğu Karadeniz’de Pontus devleti kurulmasına karşı Şubat 1919’da örgütlenen cemiyet hangisidir?
    back: Trabzon Muhafaza-i Hukuk-ı Milliye Cemiyeti
    explanation: Erzurum Kongresi’ni düzenleyen iki cemiyetten biridir.
    trueStatement: Trabzon Muhafaza-i Hukuk Cemiyeti, Pontus girişimine karşı kuruldu.
    falseStatement: Trabzon Muhafaza-i Hukuk Cemiyeti, Fransız işgaline karşı kuruldu.
    visual: { kind: map, provinces: [Trabzon, Rize, Giresun, Ordu], caption: Cemiyetin örgütlendiği kıyı }
  - id: c9g30tqn
    front: Dr. Esat Işık’ın öncülüğünde kurulup Türklerin haklılığını basın yoluyla dünyaya anlatan cemiyet hangisidir?
    back: Millî Kongre Cemiyeti
    explanation: İstanbul’daki birçok dernek ve kurumu bir araya getirdi; tek bir bölgeyi değil bütün yurdu savundu.
    trueStatement: Millî Kongre Cemiyeti, mücadelesini basın ve yayın yoluyla yürüttü.
    falseStatement: Millî Kongre Cemiyeti, mücadelesini silahlı birliklerle yürüttü.
    visual: { shared: national, highlight: [Millî Kongre] }
  - id: u7ip6hwv
    front: Anadolu Kadınları Müdafaa-i Vatan Cemiyeti 1919’da hangi şehirde kuruldu?
    back: Sivas
    explanation: Melek Reşit Hanım’ın başkanlığında protesto telgrafları çekti ve cephe için yardım topladı.
    trueStatement: Anadolu Kadınları Müdafaa-i Vatan Cemiyeti Sivas’ta kuruldu.
    falseStatement: Anadolu Kadınları Müdafaa-i Vatan Cemiyeti İzmir’de kuruldu.
    visual: { kind: map, provinces: [Sivas] }
  - id: u7but4qd
    front: Kara Vasıf ve arkadaşlarının kurduğu, İstanbul’dan Anadolu’ya silah ve subay kaçıran gizli örgüt hangisidir?
    back: Karakol Cemiyeti
    explanation: Eski İttihatçılarca kuruldu; sonradan benzer işleri Mim Mim ve Felah grupları üstlendi.
    trueStatement: Karakol Cemiyeti, İstanbul’dan Anadolu’ya silah kaçırdı.
    falseStatement: Teali-i İslam Cemiyeti, İstanbul’dan Anadolu’ya silah kaçırdı.
    visual: { kind: map, paths: [{ label: Anadolu’ya geçiş yolu, style: route, points: [[41.02, 29.02], [40.77, 29.94], [40.51, 30.29], [39.93, 32.85]] }] }
  - id: jtsshnnf
    front: Millî cemiyetler, bölgelerinde Türklerin çoğunlukta olduğunu kanıtlarken hangi uluslararası bildiriye dayandı?
    back: Wilson İlkeleri
    explanation: Nüfus çoğunluğu egemenlik hakkının ölçüsü sayıldığından istatistikler ve raporlar yayımladılar.
    trueStatement: Millî cemiyetler hak ararken Wilson İlkeleri’ne dayandı.
    falseStatement: Millî cemiyetler hak ararken Balfour Deklarasyonu’na dayandı.
    visual: { kind: hierarchy, root: Millî cemiyetler, children: [{ label: Dayanak, detail: Wilson İlkeleri }, { label: Kapsam, detail: Çoğunlukla bölgesel }, { label: İlk yöntem, detail: Basın ve protesto }], highlight: [Dayanak] }
  - id: w0oovihk
    front: Kurtuluşu Amerikan mandasında gören aydınların Aralık 1918’de kurduğu cemiyet hangisidir?
    back: Wilson Prensipleri Cemiyeti
    explanation: Halide Edip gibi bazı üyeleri sonradan Millî Mücadele’ye katıldı.
    trueStatement: Wilson Prensipleri Cemiyeti, Amerikan mandasını savundu.
    falseStatement: Millî Kongre Cemiyeti, Amerikan mandasını savunmak için kuruldu.
    visual: { shared: opposing, highlight: [Wilson Prensipleri] }
  - id: jbtoemf0
    front: Sait Molla ve Rahip Frew’un etkin olduğu, yabancı himayesini savunan cemiyet hangisidir?
    back: İngiliz Muhipleri Cemiyeti
    explanation: “Muhip” dost demektir; cemiyet Anadolu’daki millî harekete karşı çalıştı.
    trueStatement: Sait Molla, İngiliz Muhipleri Cemiyeti’nin önde gelenlerindendi.
    falseStatement: Sait Molla, Kilikyalılar Cemiyeti’nin önde gelenlerindendi.
    visual: { shared: opposing, highlight: [İngiliz Muhipleri] }
  - id: thihzmj0
    front: Medrese hocalarının 1919’da İstanbul’da kurduğu, kurtuluşu hilafete bağlılıkta gören cemiyet hangisidir?
    back: Teali-i İslam Cemiyeti
    explanation: Önceki adı Cemiyet-i Müderrisin’dir; millî varlığa karşı cemiyetler arasında sayılır.
    trueStatement: Teali-i İslam Cemiyeti, kurtuluşu hilafete bağlılıkta görüyordu.
    falseStatement: Teali-i İslam Cemiyeti, kurtuluşu cumhuriyetin ilanında görüyordu.
    visual: { shared: opposing, highlight: [Teali-i İslam] }
  - id: t6abt4xa
    front: Nutuk’a göre İstanbul Rum Patrikhanesinde kurulup çeteleri ve propagandayı yöneten örgüt hangisidir?
    back: Mavri Mira
    explanation: Bizans’ı canlandırmayı hedefleyen Megali İdea doğrultusunda çalıştığı belirtilir.
    trueStatement: Mavri Mira, Rumların kurduğu bir örgüttür.
    falseStatement: Mavri Mira, Ermenilerin kurduğu bir örgüttür.
    visual: { shared: minorities, highlight: [Mavri Mira] }
  - id: dbh590kz
    front: Taşnak ve Hınçak örgütlerini hangi topluluğun milliyetçileri kurdu?
    back: Ermeniler
    explanation: XIX. yüzyıl sonunda kurulan bu örgütler mütareke döneminde de etkindi.
    trueStatement: Taşnak ve Hınçak, Ermeni örgütleridir.
    falseStatement: Taşnak ve Hınçak, Rum örgütleridir.
    visual: { shared: minorities, highlight: [Taşnak ve Hınçak] }
  - id: kq6w33sz
    front: Mütareke döneminde Karadeniz kıyısında bir Rum devleti kurmak için çalışan cemiyet hangisidir?
    back: Pontus Rum Cemiyeti
    explanation: İnebolu’dan Batum’a uzanan kıyıyı istiyordu; Samsun çevresinde çeteler örgütledi.
    trueStatement: Pontus Cemiyeti, Karadeniz kıyısında devlet kurmayı amaçladı.
    falseStatement: Pontus Cemiyeti, Akdeniz kıyısında devlet kurmayı amaçladı.
    visual: { shared: minorities, highlight: [Pontus Rum] }
  - id: guhafbg7
    front: Mustafa Kemal’in 1918’de İstanbul’da Fethi Bey’le birlikte çıkardığı gazete hangisidir?
    back: Minber
    explanation: Anadolu’ya geçmeden önce görüşlerini duyurmak ve siyasi çözüm aramak istiyordu.
    trueStatement: Mustafa Kemal 1918’de Minber gazetesine ortak oldu.
    falseStatement: Mustafa Kemal 1918’de Alemdar gazetesine ortak oldu.
    visual: { shared: press, highlight: [Minber] }
  - id: yqi5aj40
    front: Mustafa Kemal 19 Mayıs 1919’da Samsun’a hangi resmî görevle çıktı?
    back: 9. Ordu Müfettişi
    explanation: Asayişi sağlaması ve silahları toplaması isteniyordu; sivil makamlara da emir verebiliyordu.
    trueStatement: Mustafa Kemal, Samsun’a 9. Ordu Müfettişi olarak çıktı.
    falseStatement: Mustafa Kemal, Samsun’a 15. Kolordu Komutanı olarak çıktı.
    visual: { kind: map, provinces: [Samsun], paths: [{ label: Bandırma’nın rotası, style: route, points: [[41.1, 29.06], [41.4, 29.4], [41.6, 31.5], [42.15, 33.7], [42.2, 35.2], [41.85, 36.2], [41.3, 36.35]] }] }
  - id: od339ewa
    front: Mustafa Kemal’i ve karargâhını Mayıs 1919’da İstanbul’dan Samsun’a götüren vapur hangisidir?
    back: Bandırma
    explanation: 16 Mayıs’ta yola çıkan vapurun kaptanı İsmail Hakkı Bey’di.
    trueStatement: Mustafa Kemal, Samsun’a Bandırma vapuruyla gitti.
    falseStatement: Mustafa Kemal, Samsun’a Savarona yatıyla gitti.
    visual: { shared: events, highlight: [Samsun’a çıkış] }
  - id: bo70a489
    front: Mustafa Kemal, işgallerin mitinglerle protesto edilmesini 28 Mayıs 1919’da hangi genelgeyle istedi?
    back: Havza Genelgesi
    explanation: Amaç millî bilinci uyandırmaktı; ardından İstanbul’a geri çağrıldı.
    trueStatement: Mayıs 1919’daki miting çağrısı Havza Genelgesi’yle yapıldı.
    falseStatement: Mayıs 1919’daki miting çağrısı Amasya Genelgesi’yle yapıldı.
    visual: { kind: map, provinces: [Samsun], markers: [{ label: Havza, lat: 40.97, lon: 35.66 }] }
  - id: t0zx1vy6
    front: Havza Genelgesi’nde Hristiyan halka zarar verilmemesi neden istendi?
    back: Yeni işgallere gerekçe vermemek için
    explanation: İtilaf Devletleri bir taşkınlığı Mondros’un 7. maddesini uygulamak için kullanabilirdi.
    trueStatement: Havza Genelgesi, mitinglerde Hristiyan halka zarar verilmemesini istedi.
    falseStatement: Havza Genelgesi, mitinglerde Hristiyan halkın göçe zorlanmasını istedi.
    visual: { kind: steps, steps: [Mitingler taşkınlıksız yapılır, Güvenlik iddiası boşa çıkar, İşgale gerekçe verilmez], highlight: [İşgale gerekçe verilmez] }
  - id: ob9idh87
    front: “Vatanın bütünlüğü, milletin bağımsızlığı tehlikededir.” maddesi Millî Mücadele’nin neyini belirtir?
    back: Gerekçesini
    explanation: Amasya Genelgesi’nin bu ilk maddesi “Neden mücadele ediyoruz?” sorusunu yanıtlar.
    trueStatement: “Vatanın bütünlüğü tehlikededir.” ifadesi Millî Mücadele’nin gerekçesidir.
    falseStatement: “Vatanın bütünlüğü tehlikededir.” ifadesi Millî Mücadele’nin yöntemidir.
    visual: { shared: amasya, highlight: [Gerekçe] }
  - id: p0l72yx0
    front: Amasya Genelgesi’ne göre milletin bağımsızlığını ne kurtaracaktır?
    back: Yine milletin azim ve kararı
    explanation: Bu madde mücadelenin yöntemini belirler ve millî egemenliğe dayalı yönetimin habercisidir.
    trueStatement: Amasya Genelgesi, kurtuluşu milletin azim ve kararına bağladı.
    falseStatement: Amasya Genelgesi, kurtuluşu padişahın azim ve kararına bağladı.
    visual: { kind: sentence, parts: [{ text: Milletin bağımsızlığını, label: Amaç }, { text: yine milletin azim ve kararı, label: Yöntem }, { text: kurtaracaktır. }], highlight: [yine milletin azim ve kararı] }
  - id: xy0mqqi8
    front: Amasya Genelgesi, millî kongrenin “Anadolu’nun en güvenli yeri” sayılan hangi şehirde toplanmasını istedi?
    back: Sivas
    explanation: İşgal bölgelerinden uzaktı; doğu illeri için Erzurum’da toplanacak kongre de duyuruldu.
    trueStatement: Amasya Genelgesi, millî kongre için Sivas’ı belirledi.
    falseStatement: Amasya Genelgesi, millî kongre için Ankara’yı belirledi.
    visual: { kind: map, provinces: [Amasya, Sivas] }
  - id: h4rtupz7
    front: Amasya Genelgesi’ne göre millî kongreye her sancaktan kaç delege gönderilecekti?
    back: Üç
    explanation: Delegelerin halkın güvenini kazanmış olması ve yolculuklarını gizli tutması istendi.
    trueStatement: Amasya Genelgesi her sancaktan üç delege istedi.
    falseStatement: Amasya Genelgesi her sancaktan on delege istedi.
    visual: { shared: amasya, highlight: [Delegeler] }
  - id: oafapxmi
    front: Her türlü etki ve denetimden uzak millî bir kurul oluşturulması fikri ilk kez hangi belgede yer aldı?
    back: Amasya Genelgesi
    explanation: Bu fikir, bir buçuk ay sonra Erzurum’da Temsil Heyeti olarak hayata geçti.
    trueStatement: Millî bir kurul oluşturma fikri Amasya Genelgesi’nde yer aldı.
    falseStatement: Millî bir kurul oluşturma fikri ilk kez Misakımillî’de yer aldı.
    visual: { shared: amasya, highlight: [Millî kurul] }
  - id: f2fp1go9
    front: Mustafa Kemal, Amasya Genelgesi için öteki komutanların imza ve onayını neden aldı?
    back: Hareketi kişisellikten çıkarmak için
    explanation: Tanınmış komutanların desteği, kararların ordu ve halk üzerindeki etkisini artırdı.
    trueStatement: Amasya Genelgesi’ni Ali Fuat Paşa ve Rauf Bey de imzaladı.
    falseStatement: Amasya Genelgesi’ni İsmet Bey ve Fevzi Paşa da imzaladı.
    visual: { kind: comparison, columns: [{ title: İmzalayanlardan, items: [Mustafa Kemal, Ali Fuat Paşa, Rauf Bey, Refet Bey] }, { title: Telgrafla onaylayanlar, items: [Kâzım Karabekir, Mersinli Cemal Paşa] }] }
  - id: tkbs3ggn
    front: Mustafa Kemal, Temmuz 1919’da askerlikten hangi şehirde istifa etti?
    back: Erzurum
    explanation: 8-9 Temmuz gecesi görevinden alınınca “sine-i millete” dönerek mücadeleyi sivil olarak sürdürdü.
    trueStatement: Mustafa Kemal askerlikten Erzurum’da istifa etti.
    falseStatement: Mustafa Kemal askerlikten Sivas’ta istifa etti.
    visual: { kind: map, provinces: [Erzurum], caption: 8-9 Temmuz 1919 }
  - id: b847jtwg
    front: Askerlikten ayrılan Mustafa Kemal’e “Kolordum ve ben emrinizdeyiz.” diyerek destek veren komutan kimdir?
    back: Kâzım Karabekir
    explanation: 15. Kolordu komutanının bu tutumu, Mustafa Kemal’in liderliğini sürdürmesini sağladı.
    trueStatement: 1919’da Erzurum’daki 15. Kolordu’nun komutanı Kâzım Karabekir’di.
    falseStatement: 1919’da Erzurum’daki 15. Kolordu’nun komutanı Ali Fuat Paşa’ydı.
    visual: { kind: table, headers: [Komutan, Kolordu (1919), Merkez], rows: [[Kâzım Karabekir, 15. Kolordu, Erzurum], [Ali Fuat Paşa, 20. Kolordu, Ankara], [Refet Bey, 3. Kolordu, Sivas]], highlight: [Kâzım Karabekir] }
  - id: muzjc7cs
    front: Doğu illeri için toplandığı hâlde bütün yurdu ilgilendiren kararlar alan 1919 kongresi hangisidir?
    back: Erzurum Kongresi
    explanation: Ermeni ve Pontus taleplerine karşı toplandı; toplanışı bölgesel, kararları ulusaldır.
    trueStatement: Erzurum Kongresi toplanışıyla bölgesel, kararlarıyla ulusaldır.
    falseStatement: Erzurum Kongresi toplanışıyla ulusal, kararlarıyla bölgeseldir.
    visual: { shared: congresses, highlight: [Erzurum Kongresi] }
  - id: uz83mt3q
    front: “Millî sınırlar içinde vatan bir bütündür, parçalanamaz.” kararı ilk kez nerede alındı?
    back: Erzurum Kongresi’nde
    explanation: Karar Sivas’ta yinelendi ve Misakımillî’nin sınır anlayışına temel oldu.
    trueStatement: Millî sınırlardan ilk kez Erzurum Kongresi’nde söz edildi.
    falseStatement: Millî sınırlardan ilk kez Amasya Görüşmeleri’nde söz edildi.
    visual: { shared: decisions, highlight: [Millî sınırlar] }
  - id: ze9xkpug
    front: “Manda ve himaye kabul edilemez.” kararı doğrudan hangi ilkeyi vurgular?
    back: Tam bağımsızlık
    explanation: Başka bir devletin yönetimi ya da koruması reddedilir. Millî egemenlik ise iç yönetimle ilgilidir.
    trueStatement: Manda ve himayenin reddi doğrudan tam bağımsızlıkla ilgilidir.
    falseStatement: Manda ve himayenin reddi doğrudan laiklikle ilgilidir.
    visual: { shared: decisions, highlight: [Tam bağımsızlık] }
  - id: mytws6q7
    front: “Kuvayımilliye’yi etkin, millî iradeyi hâkim kılmak esastır.” kararındaki “millî irade” hangi ilkeyi anlatır?
    back: Millî egemenlik
    explanation: Yönetme yetkisinin millete ait olması, ileride rejimin değişeceğine işaret eder.
    trueStatement: Millî iradeyi hâkim kılma kararı millî egemenliği vurgular.
    falseStatement: Millî iradeyi hâkim kılma kararı mutlak monarşiyi vurgular.
    visual: { kind: sentence, parts: [{ text: "Kuvayımilliye’yi etkin,", label: Bağımsızlık }, { text: millî iradeyi hâkim, label: Millî egemenlik }, { text: kılmak esastır. }], highlight: [millî iradeyi hâkim] }
  - id: ff3grbbr
    front: Erzurum Kongresi’ne göre İstanbul Hükûmeti vatanı koruyamazsa ne yapılacaktı?
    back: Geçici bir hükûmet kurulacaktı
    explanation: Üyelerini millî kongre, kongre toplantıda değilse Temsil Heyeti seçecekti.
    trueStatement: Erzurum Kongresi, gerekirse geçici hükûmet kurulmasını kararlaştırdı.
    falseStatement: Erzurum Kongresi, gerekirse cumhuriyet ilan edilmesini kararlaştırdı.
    visual: { shared: decisions, highlight: [Geçici hükûmet] }
  - id: ry1co01d
    front: Erzurum Kongresi’nin kararlarını uygulamak için seçtiği dokuz kişilik kurul hangisidir?
    back: Temsil Heyeti (Heyet-i Temsiliye)
    explanation: Başkanı Mustafa Kemal’di; başlangıçta yalnız doğu illerini temsil ediyordu.
    trueStatement: Temsil Heyeti ilk kez Erzurum Kongresi’nde oluşturuldu.
    falseStatement: Temsil Heyeti ilk kez Sivas Kongresi’nde oluşturuldu.
    visual: { kind: steps, steps: [Amasya’da millî kurul fikri, Erzurum’da Temsil Heyeti, Sivas’ta yurt çapında yetki], highlight: [Erzurum’da Temsil Heyeti] }
  - id: krpttlui
    front: Erzurum Kongresi, hükûmetin denetlenmesi için hangi kurumun hemen toplanmasını istedi?
    back: Mebusan Meclisi
    explanation: Meclis Aralık 1918’de padişah tarafından feshedilmişti; istek Sivas’ta da yinelendi.
    trueStatement: Erzurum Kongresi, Mebusan Meclisinin toplanmasını istedi.
    falseStatement: Erzurum Kongresi, Saltanat Şûrasının toplanmasını istedi.
    visual: { shared: decisions, highlight: [Meclis denetimi] }
  - id: il0zqzz9
    front: Erzurum Kongresi, siyasi egemenliği ve toplumsal dengeyi bozacak ayrıcalıkların kimlere verilemeyeceğini açıkladı?
    back: Hristiyan azınlıklara
    explanation: Can, mal ve namus güvenliği korunacak ancak yeni ayrıcalık tanınmayacaktı.
    trueStatement: Erzurum Kongresi, azınlıklara yeni ayrıcalıklar verilmesini reddetti.
    falseStatement: Erzurum Kongresi, azınlıklara siyasi özerklik verilmesini önerdi.
    visual: { kind: comparison, columns: [{ title: Korunan, items: [Can ve mal güvenliği, Kazanılmış haklar] }, { title: Reddedilen, items: [Egemenliği bozan ayrıcalıklar, Toplumsal dengeyi bozan ayrıcalıklar] }], highlight: [Reddedilen] }
  - id: hr6r6dgd
    front: Hem toplanış biçimi hem kararları bakımından ulusal olan 1919 kongresi hangisidir?
    back: Sivas Kongresi
    explanation: 4-11 Eylül’de yurdun farklı bölgelerinden delegelerle toplandı; Erzurum kararlarını genişletti.
    trueStatement: Sivas Kongresi, toplanışı ve kararlarıyla ulusal bir kongredir.
    falseStatement: Alaşehir Kongresi, toplanışı ve kararlarıyla ulusal bir kongredir.
    visual: { shared: congresses, highlight: [Sivas Kongresi] }
  - id: orqaurri
    front: Millî cemiyetler Sivas Kongresi’nde hangi ad altında birleştirildi?
    back: Anadolu ve Rumeli Müdafaa-i Hukuk Cemiyeti
    explanation: Böylece dağınık bölgesel direnişin tek merkezden yönetilmesi amaçlandı.
    trueStatement: Bütün millî cemiyetler Sivas Kongresi’nde tek çatı altında toplandı.
    falseStatement: Bütün millî cemiyetler Erzurum Kongresi’nde tek çatı altında toplandı.
    visual: { kind: steps, steps: [Bölgesel cemiyetler, Şarki Anadolu Müdafaa-i Hukuk (Erzurum), Anadolu ve Rumeli Müdafaa-i Hukuk (Sivas)], highlight: [Anadolu ve Rumeli Müdafaa-i Hukuk (Sivas)] }
  - id: hjh9ymup
    front: Sivas Kongresi’nde en çok hangi devletin mandasına girme önerisi tartışıldı?
    back: ABD
    explanation: Manda kararı alınmadı; ABD’den yalnızca bir inceleme heyeti istendi. Ders kitapları sonucu “mandanın kesin reddi” olarak anar.
    trueStatement: Sivas Kongresi’nde Amerikan mandası önerisi uzun süre tartışıldı.
    falseStatement: Sivas Kongresi’nde Alman mandası önerisi uzun süre tartışıldı.
    visual: { shared: congresses, highlight: [Sivas Kongresi] }
  - id: pd9hfx9e
    front: Sivas Kongresi’nde Temsil Heyetinin temsil alanı nasıl değişti?
    back: Doğu illerinden bütün yurda genişledi
    explanation: Yeni üyeler eklendi ve heyet, TBMM açılana kadar millî hareketin yürütme organı oldu.
    trueStatement: Temsil Heyeti, Sivas Kongresi’nden sonra bütün yurdu temsil etti.
    falseStatement: Temsil Heyeti, Sivas Kongresi’nden sonra yalnız doğu illerini temsil etti.
    visual: { shared: congresses, highlight: [Sivas Kongresi] }
  - id: njmla2v8
    front: Sivas Kongresi’nde Batı Anadolu Kuvayımilliye Komutanlığına kim atandı?
    back: Ali Fuat Paşa (Cebesoy)
    explanation: Atama, batıdaki dağınık direnişi millî merkeze bağlamayı amaçlıyordu.
    trueStatement: Sivas’ta Batı Anadolu Kuvayımilliye Komutanlığına Ali Fuat Paşa atandı.
    falseStatement: Sivas’ta Batı Anadolu Kuvayımilliye Komutanlığına Kâzım Karabekir atandı.
    visual: { kind: steps, steps: [Batıda dağınık direniş, Sivas’ta birlik kararı, Ali Fuat Paşa’nın atanması], highlight: [Ali Fuat Paşa’nın atanması] }
  - id: rry3d7tv
    front: Temsil Heyetinin Eylül 1919’da batıya komutan ataması, hangi devlet yetkisini kullandığını gösterir?
    back: Yürütme
    explanation: Atama yapmak hükûmetlerin işidir; heyet böylece bir hükûmet gibi davranmış oldu.
    trueStatement: Temsil Heyeti komutan atayarak yürütme yetkisini kullandı.
    falseStatement: Temsil Heyeti komutan atayarak yargı yetkisini kullandı.
    visual: { kind: table, headers: [Yetki, Örnek], rows: [[Yasama, Kanun çıkarmak], [Yürütme, Komutan atamak], [Yargı, Dava görmek]], highlight: [Yürütme] }
  - id: g2il4vt7
    front: Millî hareketin sesini duyurmak için Eylül 1919’da Sivas’ta çıkarılan gazete hangisidir?
    back: İrade-i Milliye
    explanation: İlk sayısı kongrenin hemen ardından, 14 Eylül’de yayımlandı.
    trueStatement: İrade-i Milliye gazetesi Sivas’ta çıkarıldı.
    falseStatement: Hâkimiyet-i Milliye gazetesi Sivas’ta çıkarıldı.
    visual: { shared: press, highlight: [İrade-i Milliye] }
  - id: kqodjglb
    front: İstanbul Hükûmeti’nin Sivas Kongresi’ni dağıtmakla görevlendirdiği Elazığ valisi kimdir?
    back: Ali Galip
    explanation: Girişim başarısız oldu ve Anadolu’nun İstanbul’la ilişkisini kesmesine yol açtı.
    trueStatement: Sivas Kongresi’ni basma görevi Vali Ali Galip’e verildi.
    falseStatement: Sivas Kongresi’ni basma görevi Ahmet Anzavur’a verildi.
    visual: { kind: map, provinces: [Elazığ, Malatya, Sivas], caption: Elazığ’dan Malatya’ya geçen vali Sivas’a ulaşamadı }
  - id: y6dkycap
    front: Temsil Heyetinin İstanbul’a karşı ilk siyasi başarısı sayılan gelişme hangi sadrazamın istifasıdır?
    back: Damat Ferit Paşa
    explanation: Anadolu’nun İstanbul’la haberleşmeyi kesmesi üzerine çekilmek zorunda kaldı.
    trueStatement: Anadolu’nun baskısıyla 1919 sonbaharında Damat Ferit Paşa istifa etti.
    falseStatement: Anadolu’nun baskısıyla 1919 sonbaharında Tevfik Paşa istifa etti.
    visual: { kind: steps, steps: [Sivas Kongresi engellenmek istendi, İstanbul’la haberleşme kesildi, Damat Ferit istifa etti], highlight: [Damat Ferit istifa etti] }
  - id: lv6djr8h
    front: Ekim 1919’da kurulan ve Temsil Heyetiyle uzlaşma yolunu seçen hükûmetin sadrazamı kimdir?
    back: Ali Rıza Paşa
    explanation: Onun döneminde seçimler yapıldı ve son Osmanlı Mebusan Meclisi açıldı.
    trueStatement: Ekim 1919’da Temsil Heyetiyle Ali Rıza Paşa Hükûmeti uzlaştı.
    falseStatement: Ekim 1919’da Temsil Heyetiyle Ahmet İzzet Paşa Hükûmeti uzlaştı.
    visual: { shared: governments, highlight: [Ali Rıza Paşa] }
  - id: hya1y9v5
    front: Sivas Kongresi’nde mandaya karşı çıkışıyla tanınan askerî tıp öğrencisi kimdir?
    back: Hikmet Bey (Boran)
    explanation: Mustafa Kemal ona, parolanın “Ya istiklal ya ölüm!” olduğunu söyleyerek karşılık verdi.
    trueStatement: Tıbbiyeli Hikmet, Sivas Kongresi’nde mandaya karşı çıktı.
    falseStatement: Tıbbiyeli Hikmet, Sivas Kongresi’nde mandayı savundu.
    visual: { kind: illustration, icon: speaking-head, caption: Tıbbiyeli Hikmet kongrede öğrencileri temsil etti }
  - id: zie57qpa
    front: Balıkesir ve Alaşehir kongreleri hangi devletin işgaline karşı toplandı?
    back: Yunanistan
    explanation: Batıdaki Kuvayımilliye’nin asker ve ikmal işlerini düzenleyen bölgesel kongrelerdir.
    trueStatement: Balıkesir ve Alaşehir kongreleri Yunan işgaline karşı toplandı.
    falseStatement: Balıkesir ve Alaşehir kongreleri Fransız işgaline karşı toplandı.
    visual:
      kind: map
      provinces: [Balıkesir]
      markers: [{ label: Alaşehir, lat: 38.35, lon: 28.52 }]
      caption: Kongrelerin toplandığı yerler
  - id: l2muck2b
    front: Temmuz 1919’daki Balıkesir ve ardından Alaşehir kongrelerine başkanlık eden kimdir?
    back: Hacim Muhittin Bey (Çarıklı)
    explanation: Bu kongreler Mustafa Kemal’in katılımı olmadan, yerel girişimle toplandı.
    trueStatement: Alaşehir Kongresi’ne Hacim Muhittin Bey başkanlık etti.
    falseStatement: Alaşehir Kongresi’ne Mustafa Kemal Paşa başkanlık etti.
    visual: { kind: table, headers: [Kongre, Başkanı], rows: [[Erzurum, Mustafa Kemal], [Balıkesir, Hacim Muhittin], [Alaşehir, Hacim Muhittin], [Sivas, Mustafa Kemal]], highlight: [Balıkesir, Alaşehir] }
  - id: oy8fdaxl
    front: Çukurova’daki direnişi örgütlemek için 1920’de hangi ilçede kongreler toplandı?
    back: Pozantı
    explanation: Adana işgal altındayken vilayet merkezi oldu; Ağustos’taki ilk kongreye Mustafa Kemal de katıldı.
    trueStatement: Pozantı kongreleri Çukurova’daki direnişle ilgilidir.
    falseStatement: Nazilli kongreleri Çukurova’daki direnişle ilgilidir.
    visual: { kind: map, provinces: [Adana], markers: [{ label: Pozantı, lat: 37.43, lon: 34.87 }] }
  - id: wqk08zy8
    front: İstanbul Hükûmeti, Temsil Heyetini ilk kez hangi gelişmeyle resmen tanımış oldu?
    back: Amasya Görüşmeleri
    explanation: Ekim 1919’da heyetle masaya oturup protokol imzalaması, onu muhatap kabul etmesi demekti.
    trueStatement: İstanbul Hükûmeti, Temsil Heyetini Amasya Görüşmeleri’yle tanıdı.
    falseStatement: İstanbul Hükûmeti, Temsil Heyetini Amasya Genelgesi’yle tanıdı.
    visual: { shared: events, highlight: [Amasya Görüşmeleri] }
  - id: rdeu68hc
    front: Amasya Görüşmeleri’nde İstanbul Hükûmeti’ni kim temsil etti?
    back: Bahriye Nazırı Salih Paşa
    explanation: Kararları hükûmetine kabul ettirmeye çalışacağına söz verdi; çoğu uygulanmadı.
    trueStatement: Amasya Görüşmeleri’ne İstanbul adına Salih Paşa katıldı.
    falseStatement: Amasya Görüşmeleri’ne İstanbul adına Tevfik Paşa katıldı.
    visual: { kind: comparison, columns: [{ title: Temsil Heyeti, items: [Mustafa Kemal, Rauf Bey, Bekir Sami Bey] }, { title: İstanbul Hükûmeti, items: [Salih Paşa] }], highlight: [İstanbul Hükûmeti] }
  - id: mlckfhrs
    front: Mustafa Kemal, 1919’da Mebusan Meclisinin İstanbul’da toplanmasına neden karşıydı?
    back: İşgal baskısı altında özgür karar alınamayacağı için
    explanation: Anadolu’da toplanma önerisi kabul görmedi; Mart 1920’deki gelişmeler kaygısını doğruladı.
    trueStatement: Mustafa Kemal, Mebusan Meclisinin Anadolu’da toplanmasını istiyordu.
    falseStatement: Mustafa Kemal, Mebusan Meclisinin İstanbul’da toplanmasını istiyordu.
    visual: { kind: comparison, columns: [{ title: İstanbul, items: [İtilaf donanmasının gölgesinde, Baskına açık] }, { title: Anadolu, items: [Millî kuvvetlerin korumasında, Özgür karar ortamı] }], highlight: [İstanbul] }
  - id: etk95bx7
    front: Temsil Heyeti 27 Aralık 1919’da merkezini hangi şehre taşıdı?
    back: Ankara
    explanation: Demir yolu ve telgraf bağlantısı vardı; Batı Cephesi’ni ve İstanbul’u izlemeye elverişliydi.
    trueStatement: Temsil Heyeti Aralık 1919’da Ankara’ya yerleşti.
    falseStatement: Temsil Heyeti Aralık 1919’da Eskişehir’e yerleşti.
    visual: { kind: map, provinces: [Sivas, Ankara], paths: [{ label: Heyetin yolu, style: route, points: [[39.75, 37.02], [38.72, 35.48], [39.15, 34.16], [39.93, 32.85]] }] }
  - id: zzzmmweo
    front: Ocak 1920’de Ankara’da Temsil Heyetinin yayın organı olarak çıkan gazete hangisidir?
    back: Hâkimiyet-i Milliye
    explanation: TBMM’nin yarı resmî sesi oldu; sonraki yıllarda Ulus adını aldı.
    trueStatement: Ocak 1920’de Ankara’da Hâkimiyet-i Milliye yayına başladı.
    falseStatement: Ocak 1920’de Ankara’da Peyam-ı Sabah yayına başladı.
    visual: { shared: press, highlight: [Hâkimiyet-i Milliye] }
  - id: u7ukch91
    front: Mustafa Kemal, son Osmanlı Mebusan Meclisine hangi ilden mebus seçildi?
    back: Erzurum
    explanation: Tutuklanma tehlikesi yüzünden İstanbul’a gitmedi; çalışmaları Ankara’dan yönlendirdi.
    trueStatement: Mustafa Kemal, son Mebusan Meclisine Erzurum’dan seçildi.
    falseStatement: Mustafa Kemal, son Mebusan Meclisine Samsun’dan seçildi.
    visual: { kind: table, headers: [Meclis, Seçim çevresi], rows: [[Son Mebusan Meclisi, Erzurum], [I. TBMM, Ankara]], highlight: [Son Mebusan Meclisi] }
  - id: d0ccrosb
    front: Son Mebusan Meclisinde Millî Mücadele yanlısı mebusların kurduğu grup hangisidir?
    back: Felah-ı Vatan Grubu
    explanation: Mustafa Kemal grubun Müdafaa-i Hukuk adıyla kurulmasını istemişti.
    trueStatement: Son Mebusan Meclisinde Felah-ı Vatan Grubu kuruldu.
    falseStatement: Son Mebusan Meclisinde Müdafaa-i Hukuk Grubu kuruldu.
    visual: { kind: table, headers: [Beklenti, Sonuç], rows: [[Müdafaa-i Hukuk Grubu, Felah-ı Vatan Grubu kuruldu], [Mustafa Kemal’in başkanlığı, Gerçekleşmedi], [Millî kararların kabulü, Misakımillî kabul edildi]], highlight: [Müdafaa-i Hukuk Grubu] }
  - id: zpkci1it
    front: Misakımillî’yi 28 Ocak 1920’de hangi meclis kabul etti?
    back: Son Osmanlı Mebusan Meclisi
    explanation: Kongre kararları böylece seçilmiş bir meclisin onayını aldı; TBMM henüz açılmamıştı.
    trueStatement: Misakımillî’yi ilk kez son Osmanlı Mebusan Meclisi kabul etti.
    falseStatement: Misakımillî’yi ilk kez Ankara’daki Büyük Millet Meclisi kabul etti.
    visual: { shared: events, highlight: [Misakımillî] }
  - id: wsd90wf6
    front: Misakımillî’de vatanın sınırları belirlenirken hangi belgenin imzalandığı günkü durum esas alındı?
    back: Mondros Ateşkesi
    explanation: 30 Ekim 1918’de işgal edilmemiş topraklar bölünmez bir bütün sayıldı.
    trueStatement: Misakımillî sınırlarında Mondros günündeki durum esas alındı.
    falseStatement: Misakımillî sınırlarında Berlin Antlaşması günündeki durum esas alındı.
    visual: { shared: pact, highlight: [Sınırlar] }
  - id: s7lqpjrh
    front: Misakımillî, Kars, Ardahan ve Batum’un geleceği için gerekirse hangi yönteme başvurulmasını kabul etti?
    back: Halk oylaması
    explanation: Bölge halkı 1918’de de oyuyla ana vatana katılmıştı; sonuca güveniliyordu.
    trueStatement: Misakımillî, Kars, Ardahan ve Batum için halk oylamasını kabul etti.
    falseStatement: Misakımillî, Kars, Ardahan ve Batum için manda yönetimini kabul etti.
    visual: { kind: map, provinces: [Kars, Ardahan], markers: [{ label: Batum, lat: 41.64, lon: 41.64 }] }
  - id: mhbgnxdj
    front: Misakımillî’de hukuki durumunun halkın oyuyla belirlenmesi istenen Balkan toprağı neresidir?
    back: Batı Trakya
    explanation: Nüfusunun çoğunluğu Türk olduğundan oylamanın Türkiye lehine sonuçlanması bekleniyordu.
    trueStatement: Misakımillî, Batı Trakya’da halk oylaması yapılmasını istedi.
    falseStatement: Misakımillî, Doğu Trakya’da halk oylaması yapılmasını istedi.
    visual: { shared: pact, highlight: [Halk oylaması] }
  - id: gk838j8m
    front: Misakımillî, Boğazların dünya ticaretine açılmasını hangi koşula bağladı?
    back: İstanbul ve Marmara’nın güvenliğinin sağlanmasına
    explanation: Geçiş düzeni, Osmanlı Devleti ile ilgili devletlerin ortak kararıyla belirlenecekti.
    trueStatement: Misakımillî, Boğazların açılmasını İstanbul’un güvenliğine bağladı.
    falseStatement: Misakımillî, Boğazların açılmasını dış borçların silinmesine bağladı.
    visual: { shared: pact, highlight: [Boğazlar] }
  - id: z5wova1z
    front: Misakımillî’de azınlık hakları hangi diplomasi ilkesine bağlandı?
    back: Karşılıklılık (mütekabiliyet)
    explanation: Komşu ülkelerdeki Müslümanların da aynı haklardan yararlanması istendi.
    trueStatement: Misakımillî, azınlık haklarında karşılıklılığı esas aldı.
    falseStatement: Misakımillî, azınlık haklarında yabancı himayesini esas aldı.
    visual: { shared: pact, highlight: [Azınlıklar] }
  - id: rflr3r0a
    front: Misakımillî’deki “siyasi, adli ve mali gelişmemizi engelleyen sınırlamalar” sözüyle başlıca ne kastedilir?
    back: Kapitülasyonlar
    explanation: Bu madde, bağımsızlığın ekonomi ve yargı alanlarını da kapsadığını gösterir.
    trueStatement: Misakımillî, kapitülasyonlara karşı çıktı.
    falseStatement: Misakımillî, saltanat yönetimine karşı çıktı.
    visual: { shared: pact, highlight: [Kapitülasyonlar] }
  - id: uktf9ax8
    front: Misakımillî, “millî bağımsızlık” ve “millî egemenlik” kavramlarından hangisine ilişkin hüküm içermez?
    back: Millî egemenlik
    explanation: Belge bir barış programıdır; padişahın meclisinde kabul edilmiş ve rejim konusuna girmemiştir.
    trueStatement: Misakımillî’de sınırlar, Boğazlar ve borçlar ele alınır.
    falseStatement: Misakımillî’de cumhuriyet, laiklik ve seçimler ele alınır.
    visual: { kind: comparison, columns: [{ title: Misakımillî’de var, items: [Sınırlar, Boğazlar, Azınlıklar, Borçlar] }, { title: Misakımillî’de yok, items: [Yönetim biçimi, Millî egemenlik] }], highlight: [Misakımillî’de yok] }
  - id: cz5bh3to
    front: İtilaf Devletleri Misakımillî’nin ilanına 16 Mart 1920’de nasıl karşılık verdi?
    back: İstanbul’u resmen işgal ederek
    explanation: Şehzadebaşı Karakolu basıldı, bazı mebuslar tutuklandı; meclis çalışamaz hâle geldi.
    trueStatement: İstanbul, Misakımillî’nin kabulünden sonra resmen işgal edildi.
    falseStatement: İstanbul, Erzurum Kongresi’nden önce resmen işgal edildi.
    visual: { shared: events, highlight: [İstanbul’un resmen işgali] }
  - id: llklxbh1
    front: İngilizler, 1920’de tutukladıkları Rauf Bey gibi mebusları hangi adaya sürdü?
    back: Malta
    explanation: Ankara da karşılık olarak Anadolu’daki İngiliz subaylarını tutuklattı; 1921’de değişim yapıldı.
    trueStatement: 1920’de tutuklanan mebuslar Malta’ya sürüldü.
    falseStatement: 1920’de tutuklanan mebuslar Rodos’a sürüldü.
    visual: { kind: steps, steps: [Mebuslar tutuklandı, Malta’ya sürüldüler, Anadolu’da İngiliz subayları tutuklandı, 1921’de esir değişimi yapıldı], highlight: [Malta’ya sürüldüler] }
  - id: l3od5y2g
    front: İstanbul’un işgalini 16 Mart 1920’de Ankara’ya bildiren telgraf memuru kimdir?
    back: Manastırlı Hamdi Bey
    explanation: Mustafa Kemal, Nutuk’ta onun cesaretini anarak kendisine teşekkür eder.
    trueStatement: İstanbul’un işgalini Ankara’ya Manastırlı Hamdi Bey bildirdi.
    falseStatement: İstanbul’un işgalini Ankara’ya Hasan Tahsin Bey bildirdi.
    visual: { kind: map, provinces: [İstanbul, Ankara], paths: [{ label: Telgraf haberi, style: route, points: [[41.01, 28.97], [39.93, 32.85]] }] }
  - id: sv7xeje6
    front: İstanbul’un işgali üzerine İtilaf askerlerinin Anadolu’ya sevkini önlemek için hangi iki yerde demir yolunun kesilmesi istendi?
    back: Geyve ve Ulukışla
    explanation: Biri İstanbul’dan, öteki Çukurova’dan İç Anadolu’ya giden hattı tutar.
    trueStatement: İstanbul işgal edilince Geyve ve Ulukışla’da demir yolunun kesilmesi istendi.
    falseStatement: İstanbul işgal edilince Trabzon ve Rize’de demir yolunun kesilmesi istendi.
    visual: { kind: map, markers: [{ label: Geyve, lat: 40.51, lon: 30.29 }, { label: Ulukışla, lat: 37.55, lon: 34.48 }] }
  - id: bcozrv2r
    front: Mustafa Kemal 19 Mart 1920 genelgesiyle Ankara’da nasıl bir meclis toplanacağını duyurdu?
    back: Olağanüstü yetkili bir meclis
    explanation: Yeni seçim yapılacak, İstanbul’dan gelebilen mebuslar da bu meclise katılacaktı.
    trueStatement: 19 Mart 1920 genelgesi, olağanüstü yetkili bir meclis için seçim istedi.
    falseStatement: 19 Mart 1920 genelgesi, padişahın atayacağı bir danışma meclisi istedi.
    visual: { shared: events, highlight: [Seçim genelgesi] }
  - id: nzrctd9a
    front: Millî Mücadele haberlerini yurda ve dünyaya duyurmak için 6 Nisan 1920’de kurulan kurum hangisidir?
    back: Anadolu Ajansı
    explanation: Fikir, Ankara’ya gelmekte olan Halide Edip ile Yunus Nadi’den çıktı.
    trueStatement: Anadolu Ajansı, TBMM açılmadan önce kuruldu.
    falseStatement: Anadolu Ajansı, cumhuriyet ilan edildikten sonra kuruldu.
    visual: { kind: timeline, events: [{ date: 16 Mart 1920, label: İstanbul’un işgali }, { date: 6 Nisan 1920, label: Anadolu Ajansı }, { date: 23 Nisan 1920, label: TBMM açıldı }], highlight: [Anadolu Ajansı] }
  - id: ddrrdend
    front: Temsil Heyetinin görevi hangi gelişmeyle sona erdi?
    back: TBMM’nin açılmasıyla
    explanation: Heyetin üstlendiği yürütme işleri Meclise ve onun seçtiği vekillere geçti.
    trueStatement: Temsil Heyetinin görevi TBMM’nin açılmasıyla bitti.
    falseStatement: Temsil Heyetinin görevi Mebusan Meclisinin açılmasıyla bitti.
    visual: { shared: events, highlight: [TBMM açıldı] }
  - id: v6i44003
    front: Millî Mücadele’yi destekleyen Albayrak gazetesi hangi şehirde yayımlanıyordu?
    back: Erzurum
    explanation: Süleyman Necati’nin çıkardığı gazete, doğu illerinin haklarını savundu.
    trueStatement: Albayrak gazetesi Erzurum’da yayımlanıyordu.
    falseStatement: Albayrak gazetesi Kastamonu’da yayımlanıyordu.
    visual: { shared: press, highlight: [Albayrak] }
  - id: ar7bcq1h
    front: Osmanlı ordusu çekilince Ocak 1919’da Kars’ta kurulan ve İngilizlerce dağıtılan yerel hükûmet hangisidir?
    back: Cenub-ı Garbi Kafkas Hükûmeti
    explanation: Güneybatı Kafkas Hükûmeti de denir; Kars Millî İslam Şûrasının devamıdır.
    trueStatement: Cenub-ı Garbi Kafkas Hükûmeti’nin merkezi Kars’tı.
    falseStatement: Cenub-ı Garbi Kafkas Hükûmeti’nin merkezi Van’dı.
    visual: { kind: map, provinces: [Kars], caption: Ocak-Nisan 1919 }
  - id: zgcffu3v
    front: İtilaf Devletleri’nin 1919’da Yunan ordusu ile Kuvayımilliye arasında çizdiği sınır hattının adı nedir?
    back: Milne Hattı
    explanation: Adını İngiliz generalden alır; Yunan ordusu Haziran 1920’de bu hattı aşarak ilerledi.
    trueStatement: 1919’da Batı Anadolu’daki Yunan işgal sınırı Milne Hattı’yla çizildi.
    falseStatement: 1919’da Batı Anadolu’daki Yunan işgal sınırı Brüksel Hattı’yla çizildi.
    visual: { kind: table, headers: [Hat, Bölge], rows: [[Midye-Enez (1913), Trakya], [Milne (1919), Batı Anadolu], [Brüksel (1924), Irak sınırı]], highlight: [Milne (1919)] }
  - id: rpid5jyo
    front: Mustafa Kemal, “Artık İstanbul Anadolu’ya hâkim değil, tabi olmak zorundadır.” sözünü Haziran 1919’da hangi şehirden yazdı?
    back: Amasya
    explanation: Genelgeyle aynı günlerde, İstanbul’daki bazı tanınmış kişilere gönderdiği mektupta geçer.
    trueStatement: Mustafa Kemal, Haziran 1919’da İstanbul’un Anadolu’ya tabi olması gerektiğini yazdı.
    falseStatement: Mustafa Kemal, Haziran 1919’da Anadolu’nun İstanbul’a tabi olması gerektiğini yazdı.
    visual: { kind: map, provinces: [Amasya], paths: [{ label: 1919 yolculuğu, style: route, points: [[41.29, 36.33], [40.97, 35.66], [40.65, 35.83], [40.31, 36.55], [39.75, 37.02], [39.75, 39.49], [39.9, 41.27]] }] }
  - id: e60k51zi
    front: Nisan 1920’de Damat Ferit Hükûmeti döneminde padişahça feshedilen, Osmanlı’nın seçimle oluşan organı hangisidir?
    back: Mebusan Meclisi
    explanation: 11 Nisan’daki fesihten on iki gün sonra Ankara’da yeni meclis açıldı.
    trueStatement: Son Mebusan Meclisini Padişah Vahdettin feshetti.
    falseStatement: Son Mebusan Meclisini Temsil Heyeti feshetti.
    visual: { kind: timeline, events: [{ date: 12 Ocak 1920, label: Meclis açıldı }, { date: 18 Mart 1920, label: Çalışmalarına ara verdi }, { date: 11 Nisan 1920, label: Padişah feshetti }], highlight: [Padişah feshetti] }
  - id: mwvy0ydg
    front: İstanbul Hükûmeti, 1919 baharında halkı sükûnete çağırmak için şehzadeler başkanlığında hangi kurulları gönderdi?
    back: Nasihat heyetleri (Heyet-i Nasiha)
    explanation: Hükûmet silahlı direniş yerine İtilaf Devletleri’yle iyi geçinmeyi çözüm olarak görüyordu.
    trueStatement: İstanbul Hükûmeti 1919’da halkı yatıştırmak için nasihat heyetleri gönderdi.
    falseStatement: İstanbul Hükûmeti 1919’da halkı silahlandırmak için nasihat heyetleri gönderdi.
    visual: { kind: comparison, columns: [{ title: İstanbul Hükûmeti, items: [Sükûnet çağrısı, Nasihat heyetleri] }, { title: Millî hareket, items: [Direniş çağrısı, Cemiyetler ve kongreler] }], highlight: [İstanbul Hükûmeti] }
