title: XX. Yüzyıl Başında Osmanlı
icon: military-helmet
levels: [P3, P93, P94]
sortIndex: 110
sharedVisuals:
  era:
    kind: timeline
    events:
      - { date: Haziran 1908, label: Reval Görüşmeleri }
      - { date: Temmuz 1908, label: II. Meşrutiyet }
      - { date: 13 Nisan 1909, label: 31 Mart Olayı }
      - { date: 27 Nisan 1909, label: V. Mehmet Reşat tahta çıktı }
      - { date: Eylül 1911, label: Trablusgarp Savaşı }
      - { date: 8 Ekim 1912, label: I. Balkan Savaşı }
      - { date: Ekim 1912, label: Uşi Antlaşması }
      - { date: Kasım 1912, label: Arnavutluk’un bağımsızlığı }
      - { date: Ocak 1913, label: Babıali Baskını }
      - { date: Mayıs 1913, label: Londra Antlaşması }
      - { date: Haziran 1913, label: II. Balkan Savaşı }
      - { date: Temmuz 1913, label: Edirne geri alındı }
  losses:
    kind: table
    headers: [Yer, 1908’deki gelişme]
    rows:
      - [Bosna-Hersek, Avusturya-Macaristan ilhak etti]
      - [Bulgaristan, Bağımsızlığını ilan etti]
      - [Girit, Yunanistan’a katılma kararı aldı]
  ouchy:
    kind: table
    headers: [Konu, Uşi Antlaşması]
    rows:
      - [Trablusgarp, İtalya’ya bırakıldı]
      - [On İki Ada, Geçici olarak İtalya’da kaldı]
      - [Dinî bağ, Halk halifeye bağlı kaldı]
  balkanTreaties:
    kind: table
    headers: [Antlaşma (1913), Taraflar]
    rows:
      - [Londra, Osmanlı ile Balkan devletleri]
      - [Bükreş, Balkan devletleri kendi aralarında]
      - [İstanbul, Osmanlı ile Bulgaristan]
      - [Atina, Osmanlı ile Yunanistan]
  blocs:
    kind: comparison
    columns:
      - { title: İttifak Devletleri, items: [Almanya, Avusturya-Macaristan, Osmanlı Devleti (1914), Bulgaristan (1915)] }
      - { title: İtilaf Devletleri, items: [İngiltere ve Fransa, Rusya ve Japonya, İtalya (1915), ABD ve Yunanistan (1917)] }
  rivalries:
    kind: table
    headers: [Rakipler, Çekişme konusu]
    rows:
      - [Almanya-Fransa, Alsas-Loren]
      - [Almanya-İngiltere, Sömürge ve pazar yarışı]
      - [Rusya-Avusturya, Balkanlarda Slav ve Germen nüfuzu]
  war:
    kind: timeline
    events:
      - { date: 28 Haziran 1914, label: Saraybosna suikastı }
      - { date: 2 Ağustos 1914, label: Osmanlı-Alman ittifakı }
      - { date: Eylül 1914, label: Kapitülasyonları kaldırma kararı }
      - { date: 29 Ekim 1914, label: Rus limanları bombalandı }
      - { date: Kasım 1914, label: Cihat ilanı }
      - { date: Aralık 1914, label: Sarıkamış Harekâtı }
      - { date: 18 Mart 1915, label: Çanakkale Deniz Zaferi }
      - { date: Mayıs 1915, label: Sevk ve İskân Kanunu }
      - { date: Ekim 1915, label: Bulgaristan savaşa girdi }
      - { date: 29 Nisan 1916, label: Kûtülamare Zaferi }
      - { date: Nisan 1917, label: ABD savaşa girdi }
      - { date: Kasım 1917, label: Bolşevik İhtilali }
      - { date: Ocak 1918, label: Wilson İlkeleri }
      - { date: 3 Mart 1918, label: Brest-Litovsk Antlaşması }
      - { date: Eylül 1918, label: Bakü’ye girildi }
  fronts:
    kind: hierarchy
    root: Osmanlı cepheleri
    children:
      - { label: Taarruz, detail: Kafkas ve Kanal }
      - { label: Savunma, detail: "Çanakkale, Irak, Suriye-Filistin, Hicaz-Yemen" }
      - { label: Müttefiklere yardım, detail: "Galiçya, Romanya, Makedonya" }
  commanders:
    kind: table
    headers: [Komutan, Görev yeri]
    rows:
      - [Enver Paşa, Sarıkamış]
      - [Cemal Paşa, Kanal]
      - [Halil Paşa, Kûtülamare]
      - [Fahrettin Paşa, Medine]
      - [Cevat Paşa, Çanakkale Müstahkem Mevkii]
      - [Liman von Sanders, Çanakkale’de 5. Ordu]
      - [Nuri Paşa, Kafkas İslam Ordusu]
  secret:
    kind: table
    headers: [Gizli düzenleme, Konusu]
    rows:
      - [İstanbul (1915), Boğazlar Rusya’ya]
      - [Londra (1915), Antalya çevresi İtalya’ya]
      - [Sykes-Picot (1916), Arap toprakları İngiltere ve Fransa’ya]
      - [St. Jean de Maurienne (1917), İzmir çevresi İtalya’ya]
      - [McMahon yazışmaları, Şerif Hüseyin’e Arap devleti sözü]
  peace:
    kind: table
    headers: [Yenilen devlet, Barış antlaşması]
    rows:
      - [Almanya, Versay (1919)]
      - [Avusturya, Saint-Germain (1919)]
      - [Bulgaristan, Neuilly (1919)]
      - [Macaristan, Trianon (1920)]
      - [Osmanlı Devleti, Sevr (1920)]
  wilson:
    kind: comparison
    columns:
      - { title: Wilson İlkeleri, items: [Açık diplomasi, Milletlere kendi geleceğini belirleme hakkı, Barışı koruyacak uluslararası örgüt] }
      - { title: Galiplerin uygulaması, items: [Gizli paylaşım planları, Manda yönetimleri, Ağır barış koşulları] }
cards:
  - id: fxg5d28o
    front: Osmanlı Devleti’nde meşrutiyet yönetimine karşı 1909’da İstanbul’da çıkan ayaklanma hangisidir?
    back: 31 Mart Olayı
    explanation: Rumi takvimle 31 Mart’a rastlayan ayaklanma, miladi takvime göre 13 Nisan 1909’da başladı.
    trueStatement: 31 Mart Olayı, meşrutiyet yönetimine karşı çıkan bir ayaklanmadır.
    falseStatement: Babıali Baskını, meşrutiyet yönetimine karşı çıkan bir ayaklanmadır.
    visual: { shared: era, highlight: [31 Mart Olayı] }
  - id: cst8pl3g
    front: 31 Mart Ayaklanması’nı Selanik’ten gelen hangi kuvvet bastırdı?
    back: Hareket Ordusu
    explanation: Komutayı Mahmut Şevket Paşa üstlendi; Mustafa Kemal de bu kuvvette kurmay olarak görev aldı.
    trueStatement: 31 Mart Ayaklanması’nı Hareket Ordusu bastırdı.
    falseStatement: 31 Mart Ayaklanması’nı Yıldırım Orduları bastırdı.
    visual: { kind: steps, steps: [İstanbul’da ayaklanma çıktı, Hareket Ordusu Selanik’ten geldi, Ayaklanma bastırıldı, Padişah değişti], highlight: [Hareket Ordusu Selanik’ten geldi] }
  - id: qrf9kk9v
    front: 31 Mart Olayı’nın ardından meclis kararıyla tahttan indirilen padişah kimdir?
    back: II. Abdülhamit
    explanation: Yerine V. Mehmet Reşat geçti; yönetimde İttihat ve Terakki’nin ağırlığı arttı.
    trueStatement: 31 Mart Olayı’ndan sonra II. Abdülhamit tahttan indirildi.
    falseStatement: 31 Mart Olayı’ndan sonra Sultan Abdülaziz tahttan indirildi.
    visual: { kind: table, headers: [Padişah, Saltanatı], rows: [[II. Abdülhamit, 1876-1909], [V. Mehmet Reşat, 1909-1918], [VI. Mehmet Vahdettin, 1918-1922]], highlight: [II. Abdülhamit] }
  - id: u3pamh6g
    front: İngiltere ile Rusya’nın 1908’de Makedonya’yı ele aldığı ve II. Meşrutiyet’in ilanını hızlandıran buluşma hangisidir?
    back: Reval Görüşmeleri
    explanation: Rumeli’nin paylaşılacağından kaygılanan İttihatçı subaylar bu buluşmanın ardından ayaklandı.
    trueStatement: Reval Görüşmeleri, II. Meşrutiyet’in ilanını hızlandırdı.
    falseStatement: Tersane Konferansı, II. Meşrutiyet’in ilanını hızlandırdı.
    visual: { shared: era, highlight: [Reval Görüşmeleri] }
  - id: uiq1317n
    front: II. Meşrutiyet’in ilanındaki karışıklıktan yararlanarak Bosna-Hersek’i ilhak eden devlet hangisidir?
    back: Avusturya-Macaristan
    explanation: Bölgeyi 1878 Berlin Antlaşması’ndan beri yönetiyordu; ilhak Sırbistan’ın tepkisini çekti.
    trueStatement: Bosna-Hersek’i 1908’de Avusturya-Macaristan ilhak etti.
    falseStatement: Bosna-Hersek’i 1908’de Sırbistan Krallığı ilhak etti.
    visual: { shared: losses, highlight: [Bosna-Hersek] }
  - id: qfbmvsqt
    front: II. Meşrutiyet’in ilanından kısa süre sonra, Ekim 1908’de bağımsızlığını ilan eden Balkan devleti hangisidir?
    back: Bulgaristan
    explanation: Berlin Antlaşması’ndan beri Osmanlı’ya bağlı özerk bir prenslikti.
    trueStatement: Bulgaristan bağımsızlığını 1908’de ilan etti.
    falseStatement: Romanya bağımsızlığını 1908’de ilan etti.
    visual: { shared: losses, highlight: [Bulgaristan] }
  - id: ji9n9kdd
    front: 1911’de kurulan ve İttihat ve Terakki’ye karşı muhalefeti birleştiren parti hangisidir?
    back: Hürriyet ve İtilaf Fırkası
    explanation: Osmanlıcılığı ve yerinden yönetimi savundu; mütareke döneminde yeniden etkili oldu.
    trueStatement: İttihatçı karşıtları 1911’de Hürriyet ve İtilaf Fırkası’nda birleşti.
    falseStatement: İttihatçı karşıtları 1911’de Serbest Cumhuriyet Fırkası’nda birleşti.
    visual: { kind: comparison, columns: [{ title: İttihat ve Terakki, items: [Merkeziyetçi, Millî iktisat yanlısı] }, { title: Hürriyet ve İtilaf, items: [Yerinden yönetim yanlısı, Liberal ekonomi yanlısı] }], highlight: [Hürriyet ve İtilaf] }
  - id: g7jbl7ka
    front: İttihat ve Terakki’nin baskısı nedeniyle “sopalı seçim” diye anılan seçim hangi yıl yapıldı?
    back: 1912
    explanation: Seçim sonunda muhalefet meclise ancak birkaç mebus gönderebildi.
    trueStatement: 1912 seçimleri “sopalı seçim” adıyla anılır.
    falseStatement: 1908 seçimleri “sopalı seçim” adıyla anılır.
    visual: { kind: timeline, events: [{ date: 1908, label: II. Meşrutiyet’in ilk seçimi }, { date: 1912, label: Sopalı seçim }, { date: 1919, label: Son Osmanlı seçimi }], highlight: [Sopalı seçim] }
  - id: z364n4uu
    front: İttihat ve Terakki’nin Ocak 1913’te hükûmeti devirerek yönetimi ele geçirdiği olay hangisidir?
    back: Babıali Baskını
    explanation: Balkan yenilgisi ve Edirne’nin bırakılacağı kaygısı gerekçe gösterildi. Padişah değil, hükûmet değişti.
    trueStatement: İttihatçılar 1913’te Babıali Baskını ile hükûmeti devirdi.
    falseStatement: İttihatçılar 1913’te Çırağan Baskını ile hükûmeti devirdi.
    visual: { shared: era, highlight: [Babıali Baskını] }
  - id: gyjc70wh
    front: Ocak 1913’teki hükûmet darbesinden sonra sadrazam olan ve aynı yıl suikastla öldürülen kimdir?
    back: Mahmut Şevket Paşa
    explanation: İstifaya zorlanan Kâmil Paşa’nın yerine geçti; öldürülmesinden sonra muhalefet tasfiye edildi.
    trueStatement: Sadrazam Mahmut Şevket Paşa 1913’te suikastla öldürüldü.
    falseStatement: Sadrazam Sait Halim Paşa 1913’te suikastla öldürüldü.
    visual: { kind: table, headers: [Sadrazam, Dönemi], rows: [[Kâmil Paşa, Ocak 1913’e kadar], [Mahmut Şevket Paşa, Ocak-Haziran 1913], [Sait Halim Paşa, 1913-1917], [Talat Paşa, 1917-1918]], highlight: [Mahmut Şevket Paşa] }
  - id: kzdi3eql
    front: İttihat ve Terakki’nin yerli sermaye ve Müslüman-Türk girişimci sınıfı oluşturma politikasına ne ad verilir?
    back: Millî iktisat
    explanation: Yerli şirketler ve bankalar desteklendi; İtibar-ı Millî Bankası bu anlayışla kuruldu.
    trueStatement: İttihatçılar yerli sermaye için millî iktisat politikasını izledi.
    falseStatement: İttihatçılar yerli sermaye için açık kapı politikasını izledi.
    visual: { kind: hierarchy, root: Millî iktisat, children: [{ label: Yerli şirketler }, { label: Millî bankalar }, { label: Koruyucu gümrükler }], highlight: [Millî iktisat] }
  - id: ncbyor7u
    front: İtalya’nın 1911’de Trablusgarp’a saldırmasının temel ekonomik nedeni nedir?
    back: Ham madde ve pazar (sömürge) arayışı
    explanation: Siyasi birliğini geç kuran İtalya, kendisine yakın ve savunması zayıf olan bölgeyi seçti.
    trueStatement: İtalya, Trablusgarp’a sömürge edinmek için saldırdı.
    falseStatement: İtalya, Trablusgarp’a siyasi birliğini kurmak için saldırdı.
    visual: { kind: steps, steps: [İtalya birliğini geç kurdu, Ham madde ve pazar aradı, Büyük devletlerle anlaştı, Trablusgarp’a saldırdı], highlight: [Ham madde ve pazar aradı] }
  - id: ri1uipi2
    front: Osmanlı Devleti 1911’de Trablusgarp’a karadan neden ordu gönderemedi?
    back: Mısır İngiliz işgalinde olduğu için
    explanation: Donanma da zayıf olduğundan gönüllü subaylar bölgeye gizlice gidip halkı örgütledi.
    trueStatement: Trablusgarp’a kara yolu, Mısır’daki İngiliz işgali yüzünden kapalıydı.
    falseStatement: Trablusgarp’a kara yolu, Mısır’daki Fransız işgali yüzünden kapalıydı.
    visual: { kind: table, headers: [Yol, Engel], rows: [[Kara, Mısır İngiliz işgalinde], [Deniz, İtalyan donanması üstün]], highlight: [Kara] }
  - id: ea28ooay
    front: Mustafa Kemal, Trablusgarp Savaşı’nda halkı hangi iki yerde örgütledi?
    back: Tobruk ve Derne
    explanation: Bu savaş, onun sömürgeci bir devlete karşı ilk askerî mücadelesidir.
    trueStatement: Mustafa Kemal, İtalyanlara karşı Tobruk ve Derne’de savaştı.
    falseStatement: Mustafa Kemal, İtalyanlara karşı Fizan ve Rodos’ta savaştı.
    visual: { kind: timeline, events: [{ date: Eylül 1911, label: İtalya savaş ilan etti }, { date: Aralık 1911, label: Tobruk’ta başarı }, { date: 1912, label: Derne Komutanlığı }], highlight: [Tobruk’ta başarı, Derne Komutanlığı] }
  - id: lpfmcyi6
    front: Osmanlı Devleti Kuzey Afrika’da doğrudan yönettiği son toprağını hangi antlaşmayla kaybetti?
    back: Uşi Antlaşması
    explanation: 1912’de Trablusgarp ve Bingazi İtalya’ya bırakıldı; Cezayir ve Tunus daha önce elden çıkmıştı.
    trueStatement: Trablusgarp ve Bingazi, Uşi Antlaşması’yla İtalya’ya bırakıldı.
    falseStatement: Trablusgarp ve Bingazi, Bükreş Antlaşması’yla İtalya’ya bırakıldı.
    visual: { shared: era, highlight: [Uşi Antlaşması] }
  - id: h0rqye37
    front: Osmanlı Devleti’ni Ekim 1912’de İtalya ile barış yapmaya zorlayan yeni gelişme nedir?
    back: I. Balkan Savaşı’nın başlaması
    explanation: Başkente yakın tehdit öncelik kazandı ve Trablusgarp’taki subaylar geri çağrıldı.
    trueStatement: Balkan Savaşı başlayınca Osmanlı Devleti İtalya ile barış yaptı.
    falseStatement: I. Dünya Savaşı başlayınca Osmanlı Devleti İtalya ile barış yaptı.
    visual: { shared: era, highlight: [I. Balkan Savaşı] }
  - id: uw754elj
    front: Uşi Antlaşması’yla geçici olarak İtalya’nın elinde bırakılan yer neresidir?
    back: Rodos ve On İki Ada
    explanation: İtalya, Osmanlı’yı barışa zorlamak için işgal ettiği bu yerleri sonradan geri vermedi.
    trueStatement: Uşi Antlaşması’ndan sonra On İki Ada geçici olarak İtalya’da kaldı.
    falseStatement: Uşi Antlaşması’ndan sonra Girit Adası geçici olarak İtalya’da kaldı.
    visual: { shared: ouchy, highlight: [On İki Ada] }
  - id: jkdl2cry
    front: Uşi Antlaşması’ndan sonra Trablusgarp halkıyla kültürel bağ hangi makam aracılığıyla sürdürüldü?
    back: Halifelik
    explanation: Siyasi egemenlik bitti, dinî bağlılık korundu. Benzer bir yol 1774’te Kırım için izlenmişti.
    trueStatement: Uşi’den sonra Trablusgarp halkı dinî bakımdan Osmanlı’ya bağlı kaldı.
    falseStatement: Uşi’den sonra Trablusgarp halkı askerî bakımdan Osmanlı’ya bağlı kaldı.
    visual: { shared: ouchy, highlight: [Dinî bağ] }
  - id: kr3ya52g
    front: İtalyanların 1911’de uçağı keşif ve bombalama için kullandığı savaş hangisidir?
    back: Trablusgarp Savaşı
    explanation: Bu kullanım, uçaklı askerî harekâtın başlangıcı sayılır.
    trueStatement: İtalya, Trablusgarp Savaşı’nda Osmanlı’ya karşı uçak kullandı.
    falseStatement: Rusya, 93 Harbi’nde Osmanlı’ya karşı uçak kullandı.
    visual: { shared: era, highlight: [Trablusgarp Savaşı] }
  - id: g1i6r03t
    front: I. Balkan Savaşı’nı Osmanlı Devleti’ne savaş ilan ederek başlatan devlet hangisidir?
    back: Karadağ
    explanation: 8 Ekim 1912’deki bu adımı Bulgaristan, Sırbistan ve Yunanistan izledi.
    trueStatement: I. Balkan Savaşı, Karadağ’ın savaş ilanıyla başladı.
    falseStatement: I. Balkan Savaşı, Romanya’nın savaş ilanıyla başladı.
    visual: { kind: hierarchy, root: Balkan İttifakı (1912), children: [{ label: Karadağ, detail: İlk savaş ilanı }, { label: Bulgaristan }, { label: Sırbistan }, { label: Yunanistan }], highlight: [Karadağ] }
  - id: y86jud1i
    front: Balkan devletlerini 1912’de Osmanlı’ya karşı ittifak kurmaya yönlendiren büyük devlet hangisidir?
    back: Rusya
    explanation: Slavlar üzerindeki nüfuzunu artırmak ve Boğazlara yaklaşmak istiyordu.
    trueStatement: 1912 Balkan İttifakı, Rusya’nın teşvikiyle kuruldu.
    falseStatement: 1912 Balkan İttifakı, Almanya’nın teşvikiyle kuruldu.
    visual: { kind: steps, steps: [Rusya’nın Panslavizm siyaseti, Sırp-Bulgar anlaşması, Balkan İttifakı, Osmanlı’ya saldırı], highlight: [Rusya’nın Panslavizm siyaseti] }
  - id: ybuj9wt8
    front: I. Balkan Savaşı’nda Osmanlı subayları arasındaki birliği bozan temel sorun nedir?
    back: Orduya siyasetin karışması
    explanation: İttihatçı ve İtilafçı çekişmesi emir komuta düzenini zayıflattı.
    trueStatement: Ordudaki siyasi çekişmeler Balkan yenilgisinin nedenlerindendir.
    falseStatement: Yeniçeri ayaklanmaları Balkan yenilgisinin nedenlerindendir.
    visual: { kind: hierarchy, root: Balkan yenilgisinin nedenleri, children: [{ label: Orduda siyaset }, { label: Savaş öncesi terhis }, { label: İkmal yetersizliği }, { label: Birden çok cephe }], highlight: [Orduda siyaset] }
  - id: m6hg6t3h
    front: Osmanlı Devleti’nden ayrılarak bağımsız olan son Balkan devleti hangisidir?
    back: Arnavutluk
    explanation: I. Balkan Savaşı sırasında, Kasım 1912’de bağımsızlığını ilan etti.
    trueStatement: Osmanlı’dan ayrılan son Balkan devleti Arnavutluk’tur.
    falseStatement: Osmanlı’dan ayrılan son Balkan devleti Karadağ’dır.
    visual: { shared: era, highlight: [Arnavutluk’un bağımsızlığı] }
  - id: z0b4h3hz
    front: I. Balkan Savaşı’nı sona erdiren antlaşma hangisidir?
    back: Londra Antlaşması (1913)
    explanation: Osmanlı Devleti, Edirne dâhil Rumeli topraklarının büyük bölümünü kaybetti.
    trueStatement: I. Balkan Savaşı, Londra Antlaşması’yla sona erdi.
    falseStatement: I. Balkan Savaşı, Berlin Antlaşması’yla sona erdi.
    visual: { shared: balkanTreaties, highlight: [Londra] }
  - id: btviruqu
    front: I. Balkan Savaşı sonunda Osmanlı Devleti’nin batı sınırı hangi hat oldu?
    back: Midye-Enez hattı
    explanation: Karadeniz’den Ege’ye uzanan bu çizgi, Edirne ve Kırklareli’yi sınır dışında bıraktı.
    trueStatement: I. Balkan Savaşı sonunda batı sınırı Midye-Enez hattı oldu.
    falseStatement: I. Balkan Savaşı sonunda batı sınırı Meriç Nehri oldu.
    visual: { kind: map, markers: [{ label: Edirne, lat: 41.68, lon: 26.56 }], paths: [{ label: Midye-Enez hattı, style: route, points: [[41.63, 28.09], [40.72, 26.08]] }] }
  - id: kgw40krg
    front: I. Balkan Savaşı’nda İstanbul’a ilerleyen Bulgar ordusu hangi savunma hattında durduruldu?
    back: Çatalca
    explanation: Kırklareli ve Lüleburgaz’da yenilen ordu, başkentin hemen batısında tutunabildi.
    trueStatement: Bulgar ordusu 1912’de Çatalca’da durduruldu.
    falseStatement: Bulgar ordusu 1912’de Lüleburgaz’da durduruldu.
    visual:
      kind: map
      markers: [{ label: Çatalca, lat: 41.14, lon: 28.46 }]
      provinces: [İstanbul]
  - id: nz6huicz
    front: Balkan Savaşları’nda Hamidiye kruvazörüyle yaptığı akınlarla tanınan komutan kimdir?
    back: Rauf Bey (Orbay)
    explanation: Ege ve Adriyatik’teki akınları ona “Hamidiye Kahramanı” ünvanını kazandırdı.
    trueStatement: Rauf Bey, “Hamidiye Kahramanı” olarak tanınır.
    falseStatement: Refet Bey, “Hamidiye Kahramanı” olarak tanınır.
    visual: { kind: table, headers: [Komutan, Balkan Savaşı’nda], rows: [[Rauf Bey, Hamidiye akınları], [Şükrü Paşa, Edirne savunması], [Esat Paşa, Yanya savunması], [Hasan Rıza Paşa, İşkodra savunması]], highlight: [Rauf Bey] }
  - id: ql0qpp1i
    front: I. Balkan Savaşı’nda kuşatma altındaki Edirne’yi yaklaşık beş ay savunan komutan kimdir?
    back: Şükrü Paşa
    explanation: Yiyecek ve cephanesi tükenen şehir Mart 1913’te Bulgarların eline geçti.
    trueStatement: Balkan Savaşı’nda Edirne’yi Şükrü Paşa savundu.
    falseStatement: Balkan Savaşı’nda Edirne’yi Gazi Osman Paşa savundu.
    visual: { kind: map, provinces: [Edirne], caption: Edirne kuşatması (1912-1913) }
  - id: xv273mdz
    front: II. Balkan Savaşı, hangi devletin ilk savaşta fazla toprak kazanmasından doğan anlaşmazlıkla çıktı?
    back: Bulgaristan
    explanation: Makedonya’nın paylaşımı eski müttefikleri karşı karşıya getirdi.
    trueStatement: II. Balkan Savaşı’nda eski müttefikleri Bulgaristan’a karşı birleşti.
    falseStatement: II. Balkan Savaşı’nda eski müttefikleri Yunanistan’a karşı birleşti.
    visual: { kind: steps, steps: [Osmanlı Rumeli’den çekildi, Bulgaristan büyük pay aldı, Paylaşım kavgası çıktı, II. Balkan Savaşı başladı], highlight: [Bulgaristan büyük pay aldı] }
  - id: rhbd07f0
    front: I. Balkan Savaşı’na katılmadığı hâlde ikincisine katılan devlet hangisidir?
    back: Romanya
    explanation: Bulgaristan’a karşı savaşa girdi ve Güney Dobruca’yı aldı.
    trueStatement: Romanya, Balkan Savaşları’nın yalnız ikincisine katıldı.
    falseStatement: Sırbistan, Balkan Savaşları’nın yalnız ikincisine katıldı.
    visual: { kind: comparison, columns: [{ title: I. Balkan Savaşı, items: [Hedef Osmanlı Devleti, Romanya savaş dışında] }, { title: II. Balkan Savaşı, items: [Hedef Bulgaristan, Romanya savaşta] }], highlight: [II. Balkan Savaşı] }
  - id: xgdfn2nh
    front: Osmanlı Devleti II. Balkan Savaşı’nda bugün il merkezi olan hangi iki şehri geri aldı?
    back: Edirne ve Kırklareli
    explanation: Bulgaristan’ın öteki cephelerde sıkışmasından yararlanıldı; Enver Bey’in ünü arttı.
    trueStatement: II. Balkan Savaşı’nda Edirne ve Kırklareli geri alındı.
    falseStatement: II. Balkan Savaşı’nda Selanik ve Manastır geri alındı.
    visual: { kind: map, provinces: [Edirne, Kırklareli], caption: Temmuz 1913’te geri alınan yerler }
  - id: ro9kuao9
    front: II. Balkan Savaşı sonunda Balkan devletlerinin kendi aralarında imzaladığı antlaşma hangisidir?
    back: Bükreş Antlaşması (1913)
    explanation: Osmanlı Devleti buna taraf olmadı; Balkan devletleriyle ayrı antlaşmalar yaptı.
    trueStatement: Balkan devletleri 1913’te aralarındaki savaşı Bükreş Antlaşması’yla bitirdi.
    falseStatement: Balkan devletleri 1913’te aralarındaki savaşı Atina Antlaşması’yla bitirdi.
    visual: { shared: balkanTreaties, highlight: [Bükreş] }
  - id: azmdyj4u
    front: Bulgaristan’da kalan Türklerin hakları Eylül 1913’te hangi antlaşmayla güvenceye alındı?
    back: İstanbul Antlaşması
    explanation: Aynı antlaşmayla Edirne, Kırklareli ve Dimetoka Osmanlı Devleti’nde kaldı.
    trueStatement: Osmanlı Devleti, Eylül 1913’te Bulgaristan’la İstanbul Antlaşması’nı imzaladı.
    falseStatement: Osmanlı Devleti, Eylül 1913’te Bulgaristan’la Bükreş Antlaşması’nı imzaladı.
    visual: { shared: balkanTreaties, highlight: [İstanbul] }
  - id: q1psj680
    front: Osmanlı Devleti Kasım 1913’te Yunanistan’la hangi barış antlaşmasını imzaladı?
    back: Atina Antlaşması
    explanation: Girit, Selanik ve Yanya’nın kaybı kesinleşti; Yunanistan’daki Türklerin hakları düzenlendi.
    trueStatement: Yunanistan’daki Türklerin hakları 1913 Atina Antlaşması’yla düzenlendi.
    falseStatement: Yunanistan’daki Türklerin hakları 1912 Uşi Antlaşması’yla düzenlendi.
    visual: { shared: balkanTreaties, highlight: [Atina] }
  - id: k9w5xsl2
    front: Balkan Savaşları’ndan sonra Osmanlıcılığın yerine güç kazanan fikir akımı hangisidir?
    back: Türkçülük
    explanation: Balkan uluslarının kopması, ortak bir Osmanlı kimliği kurma umudunu zayıflattı.
    trueStatement: Balkan Savaşları’ndan sonra Türkçülük akımı güç kazandı.
    falseStatement: Balkan Savaşları’ndan sonra Osmanlıcılık akımı güç kazandı.
    visual: { kind: steps, steps: [Rumeli kaybedildi, Osmanlıcılık zayıfladı, Türkçülük güçlendi], highlight: [Türkçülük güçlendi] }
  - id: lt7t136z
    front: Balkan Savaşları’ndan sonra Anadolu’da Müslüman-Türk nüfusun hızla artmasının nedeni nedir?
    back: Rumeli’den gelen göçler
    explanation: Yüz binlerce muhacir, kaybedilen topraklardan İstanbul’a ve Anadolu’ya sığındı.
    trueStatement: Balkan Savaşları, Rumeli’den Anadolu’ya büyük göçlere yol açtı.
    falseStatement: Balkan Savaşları, Anadolu’dan Rumeli’ye büyük göçlere yol açtı.
    visual:
      kind: map
      paths: [{ label: Rumeli’den Anadolu’ya, style: route, points: [[41.7, 26.2], [41.0, 28.95], [39.8, 30.5], [38.7, 32.5]] }]
  - id: f4beqett
    front: I. Dünya Savaşı’nı başlatan kıvılcım hangi olaydır?
    back: Saraybosna suikastı
    explanation: Avusturya-Macaristan veliahdı Franz Ferdinand, bir Sırp milliyetçisi tarafından öldürüldü.
    trueStatement: I. Dünya Savaşı, Avusturya-Macaristan veliahdının öldürülmesi üzerine başladı.
    falseStatement: I. Dünya Savaşı, Alman İmparatorluğu veliahdının öldürülmesi üzerine başladı.
    visual: { shared: war, highlight: [Saraybosna suikastı] }
  - id: meukjrkt
    front: I. Dünya Savaşı öncesinde Almanya ile Fransa hangi bölge yüzünden çekişiyordu?
    back: Alsas-Loren
    explanation: Fransa, maden bakımından zengin bu bölgeyi 1871’de Almanya’ya kaptırmıştı.
    trueStatement: 1914 öncesinde Fransa, Alsas-Loren’i Almanya’dan geri almak istiyordu.
    falseStatement: 1914 öncesinde Fransa, Galiçya’yı Almanya’dan geri almak istiyordu.
    visual: { shared: rivalries, highlight: [Almanya-Fransa] }
  - id: ckjt0l1u
    front: I. Dünya Savaşı öncesinde kurulan Üçlü İtilaf hangi devletlerden oluşuyordu?
    back: İngiltere, Fransa ve Rusya
    explanation: Almanya’nın hızla güçlenmesi bu üç eski rakibi 1907’ye kadar birbirine yaklaştırdı.
    trueStatement: Üçlü İtilaf’ı İngiltere, Fransa ve Rusya oluşturdu.
    falseStatement: Üçlü İtilaf’ı İngiltere, Fransa ve Avusturya oluşturdu.
    visual: { shared: blocs, highlight: [İtilaf Devletleri] }
  - id: e77xnjpb
    front: Üçlü İttifak üyesiyken 1915’te İtilaf Devletleri’nin yanında savaşa giren devlet hangisidir?
    back: İtalya
    explanation: Başta tarafsız kaldı; kendisine toprak vadedilince taraf değiştirdi.
    trueStatement: İtalya, 1915’te blok değiştirerek İtilaf safında savaşa girdi.
    falseStatement: Bulgaristan, 1915’te blok değiştirerek İtilaf safında savaşa girdi.
    visual: { shared: blocs, highlight: [İtilaf Devletleri] }
  - id: wj8vhzz0
    front: 1914’te Almanya’nın Uzak Doğu’daki sömürgelerini ele geçiren Asya devleti hangisidir?
    back: Japonya
    explanation: Çin’deki Alman üssünü ve Pasifik’teki bazı adaları alarak kısa sürede hedefine ulaştı.
    trueStatement: Japonya, I. Dünya Savaşı’nda Almanya’ya karşı savaştı.
    falseStatement: Japonya, I. Dünya Savaşı’nda İngiltere’ye karşı savaştı.
    visual: { shared: blocs, highlight: [İtilaf Devletleri] }
  - id: euf4awjt
    front: Osmanlı Devleti 2 Ağustos 1914’te hangi devletle gizli ittifak antlaşması yaptı?
    back: Almanya
    explanation: İtilaf Devletleri’nden karşılık bulamayan yönetim, yalnızlıktan kurtulmak ve kayıplarını geri almak istiyordu.
    trueStatement: Osmanlı Devleti, Ağustos 1914’te Almanya ile gizli ittifak yaptı.
    falseStatement: Osmanlı Devleti, Ağustos 1914’te Fransa ile gizli ittifak yaptı.
    visual: { shared: war, highlight: [Osmanlı-Alman ittifakı] }
  - id: xx3dqtpp
    front: Almanya, İtilaf sömürgelerindeki Müslümanları ayaklandırmak için Osmanlı’nın hangi gücünden yararlanmak istedi?
    back: Halifeliğin dinî nüfuzundan
    explanation: Kasım 1914’te cihat ilan edildi ancak çağrı beklenen etkiyi göstermedi.
    trueStatement: Almanya, sömürgelerde isyan çıkarmak için halifeliğin nüfuzuna güveniyordu.
    falseStatement: Almanya, sömürgelerde isyan çıkarmak için patrikhanenin nüfuzuna güveniyordu.
    visual: { kind: hierarchy, root: Almanya’nın Osmanlı’dan beklentileri, children: [{ label: Halifeliğin nüfuzu }, { label: Yeni cepheler açılması }, { label: Boğazların kapatılması }], highlight: [Halifeliğin nüfuzu] }
  - id: oopj0syj
    front: Osmanlı’ya sığınan Alman gemileri Goeben ve Breslau’ya hangi adlar verildi?
    back: Yavuz ve Midilli
    explanation: Gemilerin satın alındığı açıklandı ancak Alman mürettebat görevde kaldı.
    trueStatement: Goeben ve Breslau, Yavuz ve Midilli adlarını aldı.
    falseStatement: Goeben ve Breslau, Hamidiye ve Mecidiye adlarını aldı.
    visual: { kind: table, headers: [Alman adı, Osmanlı adı], rows: [[Goeben, Yavuz], [Breslau, Midilli]] }
  - id: xp2n7xm2
    front: Osmanlı Devleti hangi olayla I. Dünya Savaşı’na fiilen girdi?
    back: Karadeniz’deki Rus limanlarının bombalanmasıyla
    explanation: Amiral Souchon komutasındaki donanma 29 Ekim 1914’te Odesa ve Sivastopol’u vurdu.
    trueStatement: Osmanlı Devleti, Rus limanlarını bombalayarak I. Dünya Savaşı’na girdi.
    falseStatement: Osmanlı Devleti, İtalyan limanlarını bombalayarak I. Dünya Savaşı’na girdi.
    visual: { shared: war, highlight: [Rus limanları bombalandı] }
  - id: rbnn1x2x
    front: Osmanlı hükûmeti Eylül 1914’te yabancılara tanınmış hangi ayrıcalıkları tek taraflı kaldırdığını duyurdu?
    back: Kapitülasyonları
    explanation: Karara müttefik Almanya da tepki gösterdi; kesin çözüm Lozan’da sağlandı.
    trueStatement: Osmanlı hükûmeti 1914’te kapitülasyonları tek taraflı kaldırdı.
    falseStatement: Osmanlı hükûmeti 1908’de kapitülasyonları tek taraflı kaldırdı.
    visual: { shared: war, highlight: [Kapitülasyonları kaldırma kararı] }
  - id: tamteejq
    front: Osmanlı Devleti I. Dünya Savaşı’na girince İngiltere hangi adayı ilhak ettiğini açıkladı?
    back: Kıbrıs
    explanation: Adanın yönetimi 1878’de geçici olarak İngiltere’ye bırakılmıştı.
    trueStatement: İngiltere, Kasım 1914’te Kıbrıs’ı ilhak etti.
    falseStatement: İngiltere, Kasım 1914’te Girit’i ilhak etti.
    visual: { kind: timeline, events: [{ date: 1878, label: Kıbrıs’ta İngiliz yönetimi }, { date: 1914, label: İngiltere’nin ilhak kararı }, { date: 1923, label: İlhak Lozan’da tanındı }], highlight: [İngiltere’nin ilhak kararı] }
  - id: p08am0y4
    front: Osmanlı Devleti I. Dünya Savaşı’na girdiğinde tahtta hangi padişah vardı?
    back: V. Mehmet Reşat
    explanation: Temmuz 1918’de öldü; savaş, yerine geçen Vahdettin döneminde bitti.
    trueStatement: Osmanlı Devleti I. Dünya Savaşı’na V. Mehmet Reşat döneminde girdi.
    falseStatement: Osmanlı Devleti I. Dünya Savaşı’na VI. Mehmet Vahdettin döneminde girdi.
    visual: { kind: timeline, events: [{ date: 1909, label: V. Mehmet Reşat tahta çıktı }, { date: 1914, label: Savaşa giriş }, { date: Temmuz 1918, label: Vahdettin tahta çıktı }, { date: Ekim 1918, label: Mondros }], highlight: [V. Mehmet Reşat tahta çıktı] }
  - id: fqd5vto4
    front: Osmanlı Devleti’nin I. Dünya Savaşı’ndaki iki taarruz cephesi hangileridir?
    back: Kafkas ve Kanal
    explanation: İkisi de K harfiyle başlar; iki taarruz da hedefine ulaşamadı.
    trueStatement: Kafkas ve Kanal, Osmanlı’nın taarruz cepheleridir.
    falseStatement: Irak ve Çanakkale, Osmanlı’nın taarruz cepheleridir.
    visual: { shared: fronts, highlight: [Taarruz] }
  - id: vv8p03cz
    front: Osmanlı ordusu I. Dünya Savaşı’nda müttefiklerine yardım için Avrupa’da hangi üç cephede savaştı?
    back: Galiçya, Romanya ve Makedonya
    explanation: Bu cepheler Osmanlı sınırları dışındaydı; buralara seçkin birlikler gönderildi.
    trueStatement: Galiçya, Osmanlı’nın müttefiklerine yardım için savaştığı bir cephedir.
    falseStatement: Hicaz, Osmanlı’nın müttefiklerine yardım için savaştığı bir cephedir.
    visual: { shared: fronts, highlight: [Müttefiklere yardım] }
  - id: fdvaeapu
    front: Aralık 1914’te Ruslara karşı başlatılan, soğuk ve hastalık yüzünden ağır kayıpla biten harekât hangisidir?
    back: Sarıkamış Harekâtı
    explanation: Enver Paşa’nın yönettiği taarruzun ardından Doğu Anadolu Rus ilerleyişine açık kaldı.
    trueStatement: Sarıkamış Harekâtı, Rus ordusuna karşı düzenlendi.
    falseStatement: Sarıkamış Harekâtı, İngiliz ordusuna karşı düzenlendi.
    visual:
      kind: map
      provinces: [Kars]
      markers: [{ label: Sarıkamış, lat: 40.33, lon: 42.59 }]
  - id: iezrhp41
    front: Mustafa Kemal 1916’da hangi iki şehri Ruslardan geri aldı?
    back: Muş ve Bitlis
    explanation: Kafkas Cephesi’nde 16. Kolordu komutanıydı. İki şehir ağustosta alındı; Muş kısa süre sonra bir kez daha el değiştirdi.
    trueStatement: Mustafa Kemal 1916’da Muş ve Bitlis’i Ruslardan geri aldı.
    falseStatement: Mustafa Kemal 1916’da Kars ve Ardahan’ı Ruslardan geri aldı.
    visual: { kind: map, provinces: [Muş, Bitlis] }
  - id: s6tekr7m
    front: Kars, Ardahan ve Batum’un 1918’de Osmanlı’ya dönmesinin yolunu açan antlaşma hangisidir?
    back: Brest-Litovsk Antlaşması
    explanation: Sovyet Rusya, 1878’de Rusya’ya geçen ve Elviye-i Selase denen bu üç sancaktan çekildi.
    trueStatement: Rusya, Brest-Litovsk Antlaşması’yla Kars, Ardahan ve Batum’dan çekildi.
    falseStatement: Rusya, Berlin Antlaşması’yla Kars, Ardahan ve Batum’dan çekildi.
    visual: { kind: map, provinces: [Kars, Ardahan], markers: [{ label: Batum, lat: 41.64, lon: 41.64 }] }
  - id: cxanwj80
    front: Rusya’nın I. Dünya Savaşı’ndan çekilmesine yol açan iç gelişme nedir?
    back: Bolşevik İhtilali
    explanation: Lenin önderliğindeki yeni yönetim barış istedi; Aralık 1917’de Osmanlı ile Erzincan Ateşkesi imzalandı.
    trueStatement: Rusya, Bolşevik İhtilali’nin ardından I. Dünya Savaşı’ndan çekildi.
    falseStatement: Rusya, 1905 İhtilali’nin ardından I. Dünya Savaşı’ndan çekildi.
    visual: { shared: war, highlight: [Bolşevik İhtilali] }
  - id: edhfgw0o
    front: Osmanlı Ermenilerinin 1915’te Suriye ve Irak yönüne zorunlu göç ettirilmesine dayanak olan kanun hangisidir?
    back: Sevk ve İskân (Tehcir) Kanunu
    explanation: Hükûmet cephe gerisinin güvenliğini gerekçe gösterdi; sürgün sırasında çok büyük can kaybı yaşandı.
    trueStatement: Sevk ve İskân Kanunu, I. Dünya Savaşı sırasında çıkarıldı.
    falseStatement: Sevk ve İskân Kanunu, I. Balkan Savaşı sırasında çıkarıldı.
    visual: { shared: war, highlight: [Sevk ve İskân Kanunu] }
  - id: aiu8cjo0
    front: Eylül 1918’de Bakü’ye giren Kafkas İslam Ordusunun komutanı kimdir?
    back: Nuri Paşa (Killigil)
    explanation: Enver Paşa’nın kardeşidir; ordu Mondros’tan sonra bölgeden çekilmek zorunda kaldı.
    trueStatement: Kafkas İslam Ordusu, Nuri Paşa komutasında Bakü’ye girdi.
    falseStatement: Kafkas İslam Ordusu, Cemal Paşa komutasında Bakü’ye girdi.
    visual: { shared: commanders, highlight: [Nuri Paşa] }
  - id: jff3f234
    front: Mısır’ı geri almak ve İngiltere’nin Hindistan’la deniz bağlantısını kesmek için açılan cephe hangisidir?
    back: Kanal (Süveyş) Cephesi
    explanation: 1915 ve 1916’daki iki saldırı da başarısız olunca İngilizler Sina’dan Filistin’e ilerledi.
    trueStatement: Kanal Cephesi, Mısır’ı İngilizlerden geri almak için açıldı.
    falseStatement: Irak Cephesi, Mısır’ı İngilizlerden geri almak için açıldı.
    visual: { kind: steps, steps: [Sina Çölü geçildi, Süveyş Kanalı’na saldırıldı, Saldırılar püskürtüldü, Savaş Filistin’e kaydı], highlight: [Süveyş Kanalı’na saldırıldı] }
  - id: sk4e3sh7
    front: 1915’teki Birinci Kanal Harekâtı’nı yöneten 4. Ordu komutanı kimdir?
    back: Cemal Paşa
    explanation: Aynı zamanda bahriye nazırıydı; Enver ve Talat paşalarla birlikte İttihatçı yönetimin başındaydı.
    trueStatement: Birinci Kanal Harekâtı’nı Cemal Paşa yönetti.
    falseStatement: Birinci Kanal Harekâtı’nı Talat Paşa yönetti.
    visual: { shared: commanders, highlight: [Cemal Paşa] }
  - id: tugw1mc8
    front: İtilaf Devletleri, Çanakkale Cephesi’ni açarak hangi müttefiklerine yardım ulaştırmak istedi?
    back: Rusya
    explanation: Boğazlar aşılamayınca yardım ulaşmadı ve çarlık yönetiminin bunalımı derinleşti.
    trueStatement: Çanakkale Cephesi’nin bir amacı Rusya’ya yardım ulaştırmaktı.
    falseStatement: Çanakkale Cephesi’nin bir amacı Bulgaristan’a yardım ulaştırmaktı.
    visual: { kind: map, paths: [{ label: Hedeflenen deniz yolu, style: route, points: [[39.9, 25.8], [40.15, 26.4], [40.7, 27.8], [41.0, 29.0], [42.3, 30.0]] }] }
  - id: v7hi0tol
    front: 18 Mart 1915 öncesinde döşediği mayınlarla İtilaf donanmasına ağır kayıp verdiren gemi hangisidir?
    back: Nusret
    explanation: Erenköy Koyu’nda kıyıya paralel döşenen mayınlar, zırhlıların manevra alanındaydı.
    trueStatement: Çanakkale’de Erenköy Koyu’na mayınları Nusret gemisi döşedi.
    falseStatement: Çanakkale’de Erenköy Koyu’na mayınları Bandırma gemisi döşedi.
    visual: { kind: timeline, events: [{ date: Şubat 1915, label: Dış tabyalar bombalandı }, { date: Mart 1915 başı, label: Nusret mayın döşedi }, { date: 18 Mart 1915, label: İtilaf donanması yenildi }, { date: 25 Nisan 1915, label: Kara çıkarması }], highlight: [Nusret mayın döşedi] }
  - id: vfndr8oc
    front: Çanakkale Müstahkem Mevki Komutanı olan ve “18 Mart Kahramanı” diye anılan kimdir?
    back: Cevat Paşa (Çobanlı)
    explanation: Boğaz’ın tabyaları ve mayın hatları onun komutasındaydı.
    trueStatement: 18 Mart 1915’te Boğaz savunmasını Cevat Paşa yönetti.
    falseStatement: 18 Mart 1915’te Boğaz savunmasını Fahrettin Paşa yönetti.
    visual: { shared: commanders, highlight: [Cevat Paşa] }
  - id: nqbxe5f1
    front: Çanakkale kara muharebelerinde 5. Ordu’ya komuta eden Alman general kimdir?
    back: Liman von Sanders
    explanation: 1913’te Alman askerî heyetinin başkanı olarak İstanbul’a gelmişti.
    trueStatement: Çanakkale’de 5. Ordu’nun komutanı Liman von Sanders’ti.
    falseStatement: Çanakkale’de 5. Ordu’nun komutanı Falkenhayn’dı.
    visual: { shared: commanders, highlight: [Liman von Sanders] }
  - id: zx694vr7
    front: Mustafa Kemal, 25 Nisan 1915’teki Arıburnu çıkarması sırasında hangi tümenin komutanıydı?
    back: 19. Tümen
    explanation: Tümenine bağlı 57. Alay’ı Conkbayırı’na sürerek çıkarmanın ilerlemesini önledi.
    trueStatement: Mustafa Kemal, Arıburnu’nda 19. Tümen’e komuta etti.
    falseStatement: Mustafa Kemal, Arıburnu’nda 9. Tümen’e komuta etti.
    visual: { kind: steps, steps: [5. Ordu - Liman von Sanders, 3. Kolordu - Esat Paşa, 19. Tümen - Mustafa Kemal, 57. Alay - Hüseyin Avni Bey], highlight: [19. Tümen - Mustafa Kemal], caption: Komuta zinciri }
  - id: et2hz9q9
    front: Mustafa Kemal “Ben size taarruzu emretmiyorum, ölmeyi emrediyorum.” sözünü hangi cephede söyledi?
    back: Çanakkale Cephesi
    explanation: Arıburnu, Conkbayırı ve Anafartalar’daki başarıları onu ülke çapında tanıttı.
    trueStatement: Mustafa Kemal “Ölmeyi emrediyorum.” sözünü Çanakkale’de söyledi.
    falseStatement: Mustafa Kemal “Ölmeyi emrediyorum.” sözünü Trablusgarp’ta söyledi.
    visual: { kind: map, provinces: [Çanakkale], markers: [{ label: Conkbayırı, lat: 40.25, lon: 26.31 }] }
  - id: xvab5rix
    front: Çanakkale’de savaşan Anzak birlikleri hangi iki ülkenin askerlerinden oluşuyordu?
    back: Avustralya ve Yeni Zelanda
    explanation: Ad, İngiliz komutasındaki bu kolordunun İngilizce kısaltmasından gelir.
    trueStatement: Anzaklar, Avustralyalı ve Yeni Zelandalı askerlerdi.
    falseStatement: Anzaklar, Kanadalı ve Güney Afrikalı askerlerdi.
    visual: { kind: sentence, parts: [{ text: A, label: Avustralya }, { text: NZ, label: Yeni Zelanda }, { text: AC, label: Kolordu }] }
  - id: dq6h3169
    front: Çanakkale’deki Osmanlı başarısının da etkisiyle 1915’te İttifak Devletleri’ne katılan devlet hangisidir?
    back: Bulgaristan
    explanation: Sırbistan’ın da yenilmesiyle Almanya ile Osmanlı arasında kara bağlantısı kuruldu.
    trueStatement: Bulgaristan 1915’te İttifak Devletleri’ne katıldı.
    falseStatement: Yunanistan 1915’te İttifak Devletleri’ne katıldı.
    visual: { shared: blocs, highlight: [İttifak Devletleri] }
  - id: h3w9yhg9
    front: Osmanlı ordusunun 1916’da General Townshend’i ordusuyla birlikte esir aldığı zafer hangisidir?
    back: Kûtülamare Zaferi
    explanation: Irak Cephesi’ndeki kuşatma 29 Nisan’da bitti; ancak İngilizler 1917’de Bağdat’ı aldı.
    trueStatement: General Townshend, Kûtülamare’de Osmanlı ordusuna teslim oldu.
    falseStatement: General Townshend, Anafartalar’da Osmanlı ordusuna teslim oldu.
    visual: { shared: war, highlight: [Kûtülamare Zaferi] }
  - id: o683c1et
    front: Nisan 1916’da Irak’ta kuşatılan İngiliz kuvvetlerini teslim alan Osmanlı komutanı kimdir?
    back: Halil Paşa
    explanation: Soyadı Kanunu çıkınca bu zaferin anısına Kut soyadını aldı.
    trueStatement: Kûtülamare’de İngilizleri Halil Paşa teslim aldı.
    falseStatement: Kûtülamare’de İngilizleri Cevat Paşa teslim aldı.
    visual: { shared: commanders, highlight: [Halil Paşa] }
  - id: rjy0t3pz
    front: İngiltere, Abadan petrollerini korumak için 1914’te Basra’ya çıkarak hangi cepheyi açtı?
    back: Irak Cephesi
    explanation: Hindistan yolunu güvenceye almak ve kuzeyde Ruslarla birleşmek de amaçları arasındaydı.
    trueStatement: İngiltere, Irak Cephesi’ni Abadan petrollerini korumak için açtı.
    falseStatement: İngiltere, Çanakkale Cephesi’ni Abadan petrollerini korumak için açtı.
    visual: { kind: timeline, caption: Irak Cephesi, events: [{ date: 1914, label: Basra işgal edildi }, { date: 1915, label: Selmanıpak Muharebesi }, { date: 1916, label: Kûtülamare }, { date: 1917, label: Bağdat kaybedildi }], highlight: [Basra işgal edildi] }
  - id: usrq3h1g
    front: Medine’yi Mondros’tan sonra bile savunmayı sürdüren Osmanlı komutanı kimdir?
    back: Fahrettin Paşa (Türkkan)
    explanation: “Çöl Kaplanı” diye anılır; kutsal emanetleri İstanbul’a gönderdi ve Ocak 1919’a kadar direndi.
    trueStatement: Medine Müdafaası’nın komutanı Fahrettin Paşa’dır.
    falseStatement: Medine Müdafaası’nın komutanı Şükrü Paşa’dır.
    visual: { shared: commanders, highlight: [Fahrettin Paşa] }
  - id: ccfd3p1t
    front: 1916’da İngiliz desteğiyle Hicaz’da Osmanlı’ya karşı ayaklanan Mekke emiri kimdir?
    back: Şerif Hüseyin
    explanation: İngiliz yetkili McMahon’la yazışmalarında kendisine bir Arap devleti sözü verilmişti.
    trueStatement: 1916’daki Hicaz ayaklanmasını Şerif Hüseyin başlattı.
    falseStatement: 1916’daki Hicaz ayaklanmasını Ahmet Senusi başlattı.
    visual: { shared: secret, highlight: [McMahon yazışmaları] }
  - id: xhnuvbq2
    front: Mustafa Kemal’in I. Dünya Savaşı’nda görev yaptığı son cephe hangisidir?
    back: Suriye-Filistin Cephesi
    explanation: 7. Ordu komutanı olarak İngiliz ilerleyişini Halep’in kuzeyinde durdurdu.
    trueStatement: Mustafa Kemal, I. Dünya Savaşı’nda son olarak Suriye-Filistin’de savaştı.
    falseStatement: Mustafa Kemal, I. Dünya Savaşı’nda son olarak Hicaz-Yemen’de savaştı.
    visual: { kind: timeline, events: [{ date: 1915, label: Çanakkale }, { date: 1916, label: Kafkas }, { date: 1917-1918, label: Suriye-Filistin }], highlight: [Suriye-Filistin] }
  - id: czt4wgm5
    front: Mustafa Kemal, Mondros’un hemen ardından Liman von Sanders’ten hangi komutanlığı devraldı?
    back: Yıldırım Orduları Grubu Komutanlığı
    explanation: Görevi 31 Ekim 1918’de Adana’da devraldı; birlik dağıtılınca İstanbul’a döndü.
    trueStatement: Mustafa Kemal 1918’de Yıldırım Orduları Grubu’nun başına geçti.
    falseStatement: Mustafa Kemal 1918’de Kafkas İslam Ordusu’nun başına geçti.
    visual: { kind: map, provinces: [Adana], caption: Yıldırım Orduları Grubu karargâhı (Ekim 1918) }
  - id: c5bzh325
    front: I. Dünya Savaşı’nda istihbarat ve gayrinizami harp yürüten, Enver Paşa’ya bağlı örgüt hangisidir?
    back: Teşkilat-ı Mahsusa
    explanation: Kafkasya, İran ve Kuzey Afrika’da çalıştı; ilk başkanı Süleyman Askerî Bey’dir.
    trueStatement: Teşkilat-ı Mahsusa, I. Dünya Savaşı’nda istihbarat örgütü olarak çalıştı.
    falseStatement: Hilal-i Ahmer, I. Dünya Savaşı’nda Enver Paşa’nın istihbarat örgütüydü.
    visual: { kind: table, headers: [Kuruluş, İşlevi], rows: [[Teşkilat-ı Mahsusa, İstihbarat ve gayrinizami harp], [Hilal-i Ahmer, Sağlık ve yardım], [Donanma Cemiyeti, Gemi alımı için bağış]], highlight: [Teşkilat-ı Mahsusa] }
  - id: b5cujfhd
    front: Osmanlı’nın Arap topraklarını İngiltere ile Fransa arasında paylaştıran 1916 tarihli gizli antlaşma hangisidir?
    back: Sykes-Picot Antlaşması
    explanation: Suriye kıyıları ve Çukurova Fransa’ya, Bağdat ve Basra İngiltere’ye ayrıldı.
    trueStatement: Osmanlı’nın Arap toprakları Sykes-Picot Antlaşması’yla paylaşıldı.
    falseStatement: Osmanlı’nın Arap toprakları Brest-Litovsk Antlaşması’yla paylaşıldı.
    visual: { shared: secret, highlight: [Sykes-Picot (1916)] }
  - id: kso6frrf
    front: 1915 tarihli gizli İstanbul Antlaşması’yla Boğazlar hangi devlete vadedildi?
    back: Rusya
    explanation: İngiltere ve Fransa, Çanakkale harekâtından kaygılanan müttefiklerini yanlarında tutmak istedi.
    trueStatement: 1915’teki gizli paylaşımda Boğazlar Rusya’ya vadedildi.
    falseStatement: 1915’teki gizli paylaşımda Boğazlar Fransa’ya vadedildi.
    visual: { shared: secret, highlight: [İstanbul (1915)] }
  - id: vwsc14r1
    front: İtalya’yı savaşa çekmek için ona Antalya çevresini vadeden 1915 tarihli gizli antlaşma hangisidir?
    back: Londra Antlaşması (1915)
    explanation: On İki Ada üzerindeki İtalyan egemenliği de bu antlaşmayla kabul edildi.
    trueStatement: 1915 Londra Antlaşması’yla Antalya çevresi İtalya’ya vadedildi.
    falseStatement: 1915 Londra Antlaşması’yla Antalya çevresi Yunanistan’a vadedildi.
    visual: { kind: map, provinces: [Antalya], caption: 1915’te İtalya’ya vadedilen bölgenin merkezi }
  - id: orvasl89
    front: İzmir ve çevresini 1917’de İtalya’ya vadeden gizli antlaşma hangisidir?
    back: St. Jean de Maurienne Antlaşması
    explanation: Rusya’nın onayı alınamadığı gerekçesiyle savaştan sonra uygulanmadı.
    trueStatement: İzmir, St. Jean de Maurienne Antlaşması’yla İtalya’ya vadedildi.
    falseStatement: İzmir, St. Jean de Maurienne Antlaşması’yla Fransa’ya vadedildi.
    visual: { shared: secret, highlight: [St. Jean de Maurienne (1917)] }
  - id: sgpf3rfv
    front: Osmanlı’yı paylaşan gizli antlaşmaları 1917’de dünyaya kim açıkladı?
    back: Rusya’daki Bolşevik yönetim
    explanation: Çarlık arşivindeki belgelerin yayımlanması İtilaf Devletleri’ni güç durumda bıraktı.
    trueStatement: Gizli paylaşım antlaşmalarını Bolşevikler açıkladı.
    falseStatement: Gizli paylaşım antlaşmalarını İtalyanlar açıkladı.
    visual: { kind: steps, steps: [Gizli paylaşım yapıldı, Rusya’da rejim değişti, Bolşevikler belgeleri yayımladı], highlight: [Bolşevikler belgeleri yayımladı] }
  - id: e2zedclp
    front: İngiltere’nin 1917’de Filistin’de bir Yahudi yurdu kurulmasını desteklediğini bildirdiği belge hangisidir?
    back: Balfour Deklarasyonu
    explanation: Adını dönemin İngiliz dışişleri bakanından alan bir mektuptur.
    trueStatement: Balfour Deklarasyonu, Filistin’de bir Yahudi yurdunu destekliyordu.
    falseStatement: McMahon yazışmaları, Filistin’de bir Yahudi yurdunu destekliyordu.
    visual: { kind: timeline, events: [{ date: 1915-1916, label: McMahon yazışmaları }, { date: Mayıs 1916, label: Sykes-Picot }, { date: Kasım 1917, label: Balfour Deklarasyonu }, { date: Aralık 1917, label: İngilizler Kudüs’e girdi }], highlight: [Balfour Deklarasyonu] }
  - id: unlqd1n1
    front: Alman denizaltılarının ticaret ve yolcu gemilerini batırması üzerine 1917’de savaşa giren büyük devlet hangisidir?
    back: ABD
    explanation: Taze asker ve sanayi gücü, dengeyi İtilaf Devletleri lehine çevirdi.
    trueStatement: ABD, I. Dünya Savaşı’na 1917’de katıldı.
    falseStatement: ABD, I. Dünya Savaşı’na 1914’te katıldı.
    visual: { shared: war, highlight: [ABD savaşa girdi] }
  - id: amfm4x3k
    front: Osmanlı’nın Türk bölgelerine egemenlik tanınmasını öngören Ocak 1918 tarihli bildiri hangisidir?
    back: Wilson İlkeleri
    explanation: On dört maddenin 12’ncisi, Millî Mücadele’de hak arayışına dayanak yapıldı.
    trueStatement: Wilson İlkeleri, Osmanlı’nın Türk bölgelerine egemenlik tanınmasını öngördü.
    falseStatement: Monroe Doktrini, Osmanlı’nın Türk bölgelerine egemenlik tanınmasını öngördü.
    visual: { shared: war, highlight: [Wilson İlkeleri] }
  - id: kst2fmon
    front: I. Dünya Savaşı’nın galipleri, Wilson İlkeleri’ne ters düşmeden sömürgeciliği sürdürmek için hangi sistemi geliştirdi?
    back: Manda sistemi
    explanation: Kendini yönetemeyeceği öne sürülen ülkeler, Milletler Cemiyeti adına büyük devletlere bırakıldı.
    trueStatement: I. Dünya Savaşı’ndan sonra sömürgecilik manda sistemiyle sürdürüldü.
    falseStatement: I. Dünya Savaşı’ndan sonra sömürgecilik Metternich sistemiyle sürdürüldü.
    visual: { shared: wilson, highlight: [Galiplerin uygulaması] }
  - id: pwver82e
    front: 1918’de ateşkes imzalayarak savaştan ilk çekilen İttifak devleti hangisidir?
    back: Bulgaristan
    explanation: Selanik Ateşkesi’yle Osmanlı’nın Almanya ile kara bağlantısı kesildi ve İstanbul tehlikeye girdi.
    trueStatement: Savaştan ilk çekilen İttifak devleti Bulgaristan’dır.
    falseStatement: Savaştan ilk çekilen İttifak devleti Almanya’dır.
    visual: { kind: timeline, caption: Ateşkes sırası, events: [{ date: 29 Eylül 1918, label: Bulgaristan }, { date: 30 Ekim 1918, label: Osmanlı Devleti }, { date: 3 Kasım 1918, label: Avusturya-Macaristan }, { date: 11 Kasım 1918, label: Almanya }], highlight: [Bulgaristan] }
  - id: tfpbnuxo
    front: I. Dünya Savaşı sonunda Almanya ile imzalanan barış antlaşması hangisidir?
    back: Versay Antlaşması
    explanation: Ağır tazminat ve askerî kısıtlamalar, II. Dünya Savaşı’na giden tepkiyi besledi.
    trueStatement: Almanya 1919’da Versay Antlaşması’nı imzaladı.
    falseStatement: Almanya 1919’da Neuilly Antlaşması’nı imzaladı.
    visual: { shared: peace, highlight: [Almanya] }
  - id: h51d1nu0
    front: I. Dünya Savaşı sonunda Avusturya ile imzalanan barış antlaşması hangisidir?
    back: Saint-Germain Antlaşması
    explanation: Avusturya küçük bir kara devletine dönüştü; Almanya ile birleşmesi engellendi.
    trueStatement: Avusturya 1919’da Saint-Germain Antlaşması’nı imzaladı.
    falseStatement: Avusturya 1919’da Trianon Antlaşması’nı imzaladı.
    visual: { shared: peace, highlight: [Avusturya] }
  - id: jt7lhfaw
    front: Bulgaristan, Ege Denizi kıyısını 1919’da hangi barış antlaşmasıyla kaybetti?
    back: Neuilly (Nöyyi) Antlaşması
    explanation: Batı Trakya önce İtilaf Devletleri’ne bırakıldı, ardından Yunanistan’a geçti.
    trueStatement: Bulgaristan, Ege kıyısını Neuilly Antlaşması’yla kaybetti.
    falseStatement: Bulgaristan, Ege kıyısını Trianon Antlaşması’yla kaybetti.
    visual: { shared: peace, highlight: [Bulgaristan] }
  - id: tu99853k
    front: 1920 tarihli Trianon Antlaşması, I. Dünya Savaşı’nın hangi yenik devletiyle imzalandı?
    back: Macaristan
    explanation: Ülke, topraklarının yaklaşık üçte ikisini komşularına bıraktı.
    trueStatement: Trianon Antlaşması Macaristan’la imzalandı.
    falseStatement: Trianon Antlaşması Avusturya’yla imzalandı.
    visual: { shared: peace, highlight: [Macaristan] }
  - id: lj16w2ea
    front: Wilson İlkeleri doğrultusunda dünya barışını korumak için 1920’de kurulan örgüt hangisidir?
    back: Milletler Cemiyeti
    explanation: Cemiyet-i Akvam da denir. Merkezi Cenevre’ydi; fikri ortaya atan ABD üye olmadı.
    trueStatement: I. Dünya Savaşı’ndan sonra barışı korumak için Milletler Cemiyeti kuruldu.
    falseStatement: I. Dünya Savaşı’ndan sonra barışı korumak için Avrupa Konseyi kuruldu.
    visual: { kind: timeline, events: [{ date: 1918, label: Wilson İlkeleri }, { date: 1919, label: Paris Barış Konferansı }, { date: 1920, label: Milletler Cemiyeti }], highlight: [Milletler Cemiyeti] }
