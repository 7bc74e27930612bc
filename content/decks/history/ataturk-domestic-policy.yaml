title: Atatürk Dönemi İç Politika
icon: ballot-box-with-ballot
levels: [P3, P93, P94]
sortIndex: 170
sharedVisuals:
  events:
    kind: timeline
    events:
      - { date: 8 Nisan 1923, label: Dokuz Umde }
      - { date: 11 Ağustos 1923, label: II. TBMM açıldı }
      - { date: Eylül 1923, label: Halk Fırkası }
      - { date: 17 Kasım 1924, label: Terakkiperver Fırka kuruldu }
      - { date: 13 Şubat 1925, label: Şeyh Sait İsyanı }
      - { date: 4 Mart 1925, label: Takrir-i Sükûn Kanunu }
      - { date: Haziran 1925, label: Terakkiperver Fırka kapatıldı }
      - { date: Haziran 1926, label: İzmir suikastı girişimi }
      - { date: Mart 1929, label: Takrir-i Sükûn sona erdi }
      - { date: 12 Ağustos 1930, label: Serbest Fırka kuruldu }
      - { date: 17 Kasım 1930, label: Serbest Fırka feshedildi }
      - { date: 23 Aralık 1930, label: Menemen Olayı }
  opposition:
    kind: comparison
    columns:
      - { title: Terakkiperver Fırka, items: [1924-1925, Kâzım Karabekir, Meclisteki muhalefetten doğdu, Hükûmetçe kapatıldı] }
      - { title: Serbest Fırka, items: [1930, Fethi Okyar, Atatürk’ün isteğiyle kuruldu, Kendini feshetti] }
  parties:
    kind: table
    headers: [Parti, Genel başkanı]
    rows:
      - [Halk Fırkası, Mustafa Kemal]
      - [Terakkiperver Fırka, Kâzım Karabekir]
      - [Serbest Fırka, Fethi Okyar]
      - [Ahali Fırkası, Abdülkadir Kemali]
  premiers:
    kind: timeline
    events:
      - { date: 1923-1924, label: İsmet Paşa’nın ilk dönemi }
      - { date: 1924-1925, label: Fethi Okyar }
      - { date: 1925-1937, label: İsmet İnönü }
      - { date: 1937-1939, label: Celal Bayar }
  names:
    kind: timeline
    events:
      - { date: 1919, label: Anadolu ve Rumeli Müdafaa-i Hukuk }
      - { date: 1923, label: Halk Fırkası }
      - { date: 1924, label: Cumhuriyet Halk Fırkası }
      - { date: 1935, label: Cumhuriyet Halk Partisi }
  revolt:
    kind: hierarchy
    root: Şeyh Sait İsyanı’nın sonuçları
    children:
      - { label: Hükûmet, detail: Fethi Bey çekildi ve İsmet Paşa geldi }
      - { label: Yargı, detail: İki İstiklal Mahkemesi kuruldu }
      - { label: Muhalefet, detail: Terakkiperver Fırka kapatıldı }
      - { label: Dış politika, detail: Musul konusunda Türkiye’nin eli zayıfladı }
cards:
  - id: rf1ddbqw
    front: Türkiye Cumhuriyeti’nin ilk muhalefet partisi hangisidir?
    back: Terakkiperver Cumhuriyet Fırkası
    explanation: 17 Kasım 1924’te, Halk Fırkasından ayrılan Millî Mücadele önderlerince kuruldu.
    trueStatement: Cumhuriyet’in ilk muhalefet partisi Terakkiperver Cumhuriyet Fırkasıdır.
    falseStatement: Cumhuriyet’in ilk muhalefet partisi Serbest Cumhuriyet Fırkasıdır.
    visual: { shared: events, highlight: [Terakkiperver Fırka kuruldu] }
  - id: ozk1jd3p
    front: Mustafa Kemal’in Eylül 1923’te kurduğu siyasi parti hangi adı taşıyordu?
    back: Halk Fırkası
    explanation: Adına 1924’te “Cumhuriyet” eklendi; 1935’te “fırka” yerine “parti” dendi.
    trueStatement: Halk Fırkası, cumhuriyetin ilanından önce kuruldu.
    falseStatement: Halk Fırkası, halifeliğin kaldırılmasından sonra kuruldu.
    visual: { shared: names, highlight: [Halk Fırkası] }
  - id: zugtor7a
    front: Halk Fırkası, Millî Mücadele’deki hangi cemiyetin örgütü üzerine kuruldu?
    back: Anadolu ve Rumeli Müdafaa-i Hukuk Cemiyeti
    explanation: Parti bu nedenle Sivas Kongresi’ni kendi ilk kongresi sayar.
    trueStatement: Halk Fırkası, Müdafaa-i Hukuk örgütüne dayanır.
    falseStatement: Halk Fırkası, Hürriyet ve İtilaf örgütüne dayanır.
    visual: { shared: names, highlight: [Anadolu ve Rumeli Müdafaa-i Hukuk] }
  - id: ryymy3o5
    front: Mustafa Kemal’in Nisan 1923’te yayımladığı ve Halk Fırkasının ilk programı sayılan seçim bildirisi hangisidir?
    back: Dokuz Umde
    explanation: “Umde” ilke demektir; bildiri millî egemenliği ve saltanatın geri gelmeyeceğini vurgular.
    trueStatement: 1923 seçimlerine Dokuz Umde bildirisiyle gidildi.
    falseStatement: 1923 seçimlerine Dörtlü Takrir bildirisiyle gidildi.
    visual: { shared: events, highlight: [Dokuz Umde] }
  - id: jnc46mut
    front: Terakkiperver Cumhuriyet Fırkasının genel başkanı kimdir?
    back: Kâzım Karabekir
    explanation: Rauf Orbay, Ali Fuat Cebesoy, Refet Bele ve Adnan Adıvar da partinin önde gelenleriydi.
    trueStatement: Terakkiperver Fırkanın başkanı Kâzım Karabekir’di.
    falseStatement: Terakkiperver Fırkanın başkanı Fevzi Çakmak’tı.
    visual: { shared: parties, highlight: [Terakkiperver Fırka] }
  - id: yilo4vw8
    front: Terakkiperver ve Serbest fırkaların ekonomide savunduğu ortak görüş hangisidir?
    back: Liberalizm
    explanation: İkisi de devlet müdahalesinin azalmasını, özel girişimin ve yabancı sermayenin desteklenmesini istedi.
    trueStatement: Terakkiperver ve Serbest fırkalar liberal ekonomiyi savundu.
    falseStatement: Terakkiperver ve Serbest fırkalar devletçi ekonomiyi savundu.
    visual: { kind: comparison, columns: [{ title: Liberalizm, items: [Özel girişim öncelikli, Az devlet müdahalesi] }, { title: Devletçilik, items: [Kamu yatırımı öncü, Planlı sanayileşme] }], highlight: [Liberalizm] }
  - id: kt9ur7gt
    front: Terakkiperver Fırkanın programında, rejim karşıtlarını cesaretlendirdiği öne sürülen madde neyle ilgiliydi?
    back: Dinî düşünce ve inançlara saygıyla
    explanation: Hükûmet bu maddenin dinin siyasete alet edilmesine yol açtığını savundu; parti suçlamayı reddetti.
    trueStatement: Terakkiperver Fırkanın programında dinî inançlara saygı maddesi vardı.
    falseStatement: Terakkiperver Fırkanın programında saltanatı geri getirme maddesi vardı.
    visual: { kind: hierarchy, root: Terakkiperver Fırkanın programı, children: [{ label: Dinî inançlara saygı }, { label: Tek dereceli seçim }, { label: Yerinden yönetim }, { label: Tarafsız cumhurbaşkanı }], highlight: [Dinî inançlara saygı] }
  - id: kenlqyn1
    front: Terakkiperver Cumhuriyet Fırkası hangi olayla ilişkilendirilerek kapatıldı?
    back: Şeyh Sait İsyanı
    explanation: Bazı üyelerinin dini siyasete alet ettiği gerekçesiyle Haziran 1925’te hükûmet kararıyla kapatıldı.
    trueStatement: Terakkiperver Fırka, Şeyh Sait İsyanı’ndan sonra kapatıldı.
    falseStatement: Terakkiperver Fırka, Menemen Olayı’ndan sonra kapatıldı.
    visual: { shared: events, highlight: [Terakkiperver Fırka kapatıldı] }
  - id: fxvoyawr
    front: Şubat 1925’te Piran’da başlayıp Elazığ ve Diyarbakır çevresine yayılan ayaklanma hangisidir?
    back: Şeyh Sait İsyanı
    explanation: Dinî ve Kürt milliyetçisi talepler taşıyan ayaklanma, nisan ayında ordu tarafından bastırıldı.
    trueStatement: Şeyh Sait İsyanı 1925’te Diyarbakır çevresinde çıktı.
    falseStatement: Koçgiri İsyanı 1925’te Diyarbakır çevresinde çıktı.
    visual: { kind: map, provinces: [Diyarbakır, Bingöl, Elazığ] }
  - id: ixncsk1v
    front: Hükûmete düzeni bozan örgüt ve yayınları yasaklama yetkisi veren Mart 1925 tarihli kanun hangisidir?
    back: Takrir-i Sükûn Kanunu
    explanation: Adı “huzurun sağlanması” demektir; birçok gazete bu kanuna dayanılarak kapatıldı.
    trueStatement: Takrir-i Sükûn Kanunu, Şeyh Sait İsyanı üzerine çıkarıldı.
    falseStatement: Takrir-i Sükûn Kanunu, Menemen Olayı üzerine çıkarıldı.
    visual: { shared: events, highlight: [Takrir-i Sükûn Kanunu] }
  - id: k8iglt06
    front: Şeyh Sait İsyanı’na karşı önlemleri yetersiz bulunduğu için istifa eden başbakan kimdir?
    back: Fethi Okyar
    explanation: Sıkıyönetimi yeterli görüyordu; yerine daha sert önlemlerden yana olan İsmet Paşa geçti.
    trueStatement: Şeyh Sait İsyanı sırasında Fethi Bey Hükûmeti istifa etti.
    falseStatement: Şeyh Sait İsyanı sırasında Celal Bey Hükûmeti istifa etti.
    visual: { shared: premiers, highlight: [Fethi Okyar] }
  - id: icgzbh01
    front: Şeyh Sait İsyanı, Türkiye’nin hangi dış sorundaki konumunu zayıflattı?
    back: Musul sorunu
    explanation: Konu Milletler Cemiyetinde görüşülürken ordu ve kaynaklar iç güvenliğe ayrıldı.
    trueStatement: Şeyh Sait İsyanı, Musul sorununda Türkiye’nin elini zayıflattı.
    falseStatement: Şeyh Sait İsyanı, Kıbrıs sorununda Türkiye’nin elini zayıflattı.
    visual: { shared: revolt, highlight: [Dış politika] }
  - id: t9hyjgnc
    front: Şeyh Sait ve arkadaşları 1925’te hangi mahkemede yargılandı?
    back: Şark (İsyan Bölgesi) İstiklal Mahkemesi
    explanation: Yargılama Diyarbakır’da yapıldı; ülkenin öteki yerleri için Ankara’da ayrı bir mahkeme kuruldu.
    trueStatement: Şeyh Sait, Diyarbakır’da İstiklal Mahkemesinde yargılandı.
    falseStatement: Şeyh Sait, Ankara’da Yüce Divan’da yargılandı.
    visual: { shared: revolt, highlight: [Yargı] }
  - id: vjaynx1h
    front: Takrir-i Sükûn Kanunu hangi yıl yürürlükten kalktı?
    back: 1929
    explanation: İki yıl için çıkarılmış, 1927’de iki yıl uzatılmıştı; birçok inkılap bu dönemde yapıldı.
    trueStatement: Takrir-i Sükûn Kanunu dört yıl yürürlükte kaldı.
    falseStatement: Takrir-i Sükûn Kanunu yirmi yıl yürürlükte kaldı.
    visual: { shared: events, highlight: [Takrir-i Sükûn sona erdi] }
  - id: cqy2ng47
    front: Şubat 1925’te dinin siyasete alet edilmesi hangi kanunun kapsamına alınarak suç sayıldı?
    back: Hıyanet-i Vataniye Kanunu
    explanation: 1920 tarihli kanuna yapılan ekle dini kullanarak siyasi örgüt kurmak yasaklandı.
    trueStatement: 1925’te dini siyasete alet etmek vatana ihanet kapsamına alındı.
    falseStatement: 1925’te dini siyasete alet etmek suç olmaktan çıkarıldı.
    visual: { kind: timeline, caption: Hıyanet-i Vataniye Kanunu’nun kapsamı, events: [{ date: 1920, label: Meclise isyan }, { date: 1923, label: Saltanatın kaldırılmasına karşı çıkmak }, { date: 1925, label: Dini siyasete alet etmek }], highlight: [Dini siyasete alet etmek] }
  - id: h18megqo
    front: Mustafa Kemal’e Haziran 1926’da hangi şehirde suikast yapılması planlandı?
    back: İzmir
    explanation: Gezinin bir gün gecikmesi ve gelen bir ihbar sayesinde plan uygulanamadan ortaya çıktı.
    trueStatement: 1926’daki suikast İzmir’de yapılmak üzere planlandı.
    falseStatement: 1926’daki suikast Samsun’da yapılmak üzere planlandı.
    visual: { kind: map, provinces: [İzmir], caption: Haziran 1926 }
  - id: qawo9xx3
    front: 1926’daki suikast girişiminin elebaşı olarak yakalanan eski Lazistan mebusu kimdir?
    back: Ziya Hurşit
    explanation: I. TBMM’nin muhalif üyelerindendi; tuttuğu tetikçilerle birlikte yakalandı.
    trueStatement: İzmir suikastını planlayanlar arasında Ziya Hurşit vardı.
    falseStatement: İzmir suikastını planlayanlar arasında Derviş Mehmet vardı.
    visual: { kind: table, headers: [Kişi, 1926’daki rolü], rows: [[Ziya Hurşit, Girişimi örgütledi], [Giritli Şevki, Planı ihbar etti], [Ali Çetinkaya, Mahkemeye başkanlık etti]], highlight: [Ziya Hurşit] }
  - id: yukunn6e
    front: Atatürk, “Benim naçiz vücudum elbet bir gün toprak olacaktır.” diye başlayan sözünü hangi olay üzerine söyledi?
    back: İzmir suikastı girişimi
    explanation: Sözün devamında cumhuriyetin bir kişiye bağlı olmadığını, sonsuza dek yaşayacağını vurguladı.
    trueStatement: “Benim naçiz vücudum” sözü suikast girişimi üzerine söylendi.
    falseStatement: “Benim naçiz vücudum” sözü Menemen Olayı üzerine söylendi.
    visual: { shared: events, highlight: [İzmir suikastı girişimi] }
  - id: mcn4p6no
    front: 1926’daki suikast davaları, Osmanlı’nın hangi eski iktidar partisinden kalan kadroların tasfiyesine yol açtı?
    back: İttihat ve Terakki
    explanation: Eski maliye nazırı Cavit Bey ve Dr. Nâzım idam edildi; Karabekir ve Ali Fuat paşalar beraat etti.
    trueStatement: 1926 yargılamalarıyla eski İttihatçı önderler tasfiye edildi.
    falseStatement: 1926 yargılamalarıyla Serbest Fırka önderleri tasfiye edildi.
    visual: { kind: steps, steps: [Suikast planı ortaya çıktı, İzmir ve Ankara’da yargılamalar, İttihatçı kadro tasfiye edildi], highlight: [İttihatçı kadro tasfiye edildi] }
  - id: q05w3gtf
    front: 1930’da Atatürk’ün isteğiyle kurulan muhalefet partisi hangisidir?
    back: Serbest Cumhuriyet Fırkası
    explanation: Hükûmetin denetlenmesi ve halktaki hoşnutsuzluğun Mecliste dile getirilmesi amaçlandı.
    trueStatement: Serbest Cumhuriyet Fırkası, Atatürk’ün isteğiyle kuruldu.
    falseStatement: Terakkiperver Cumhuriyet Fırkası, Atatürk’ün isteğiyle kuruldu.
    visual: { shared: opposition, highlight: [Serbest Fırka] }
  - id: ocdcom42
    front: Serbest Cumhuriyet Fırkasının kurucu genel başkanı kimdir?
    back: Fethi Okyar
    explanation: Atatürk’ün gençlik arkadaşıydı; partiyi kurmak için Paris büyükelçiliğinden ayrıldı.
    trueStatement: Serbest Cumhuriyet Fırkasını Fethi Okyar kurdu.
    falseStatement: Serbest Cumhuriyet Fırkasını Rauf Orbay kurdu.
    visual: { shared: parties, highlight: [Serbest Fırka] }
  - id: g3fsknx6
    front: Serbest Fırkanın kurulduğu günlerde halkın geçim sıkıntısını ağırlaştıran dış gelişme neydi?
    back: 1929 Dünya Ekonomik Bunalımı
    explanation: Ürün fiyatlarının düşmesi özellikle ihracatçı Ege’de yeni partiye ilgiyi artırdı.
    trueStatement: Serbest Fırka, dünya ekonomik bunalımı sırasında kuruldu.
    falseStatement: Serbest Fırka, II. Dünya Savaşı sırasında kuruldu.
    visual: { kind: steps, steps: [Dünya bunalımı, Tarım gelirlerinde düşüş, Hükûmete tepki, Muhalefete yoğun ilgi], highlight: [Dünya bunalımı] }
  - id: jtwhuqs5
    front: Serbest Cumhuriyet Fırkasının siyasi hayatı nasıl sona erdi?
    back: Kendi yönetimince feshedildi
    explanation: Rejim karşıtlarını barındırmakla suçlanan parti, Atatürk’le karşı karşıya gelmemek için üç ayda dağıldı.
    trueStatement: Serbest Fırka, kurucusunun kararıyla feshedildi.
    falseStatement: Serbest Fırka, İstiklal Mahkemesi kararıyla kapatıldı.
    visual: { shared: opposition, highlight: [Serbest Fırka] }
  - id: bcx3kd3n
    front: Serbest Cumhuriyet Fırkası 1930’da hangi tür seçimlere katıldı?
    back: Belediye seçimleri
    explanation: Samsun gibi bazı yerlerde kazandı; Fethi Bey seçimlerde baskı yapıldığını Meclise taşıdı.
    trueStatement: Serbest Fırka 1930 belediye seçimlerine katıldı.
    falseStatement: Serbest Fırka 1931 milletvekili genel seçimlerine katıldı.
    visual: { kind: timeline, events: [{ date: Ağustos 1930, label: Kuruluş }, { date: Eylül 1930, label: Ege gezisi }, { date: Ekim 1930, label: Belediye seçimleri }, { date: Kasım 1930, label: Fesih }], highlight: [Belediye seçimleri] }
  - id: veplf0vj
    front: Fethi Bey’in Eylül 1930’da büyük kalabalıklarca karşılandığı ve olayların çıktığı şehir hangisidir?
    back: İzmir
    explanation: Gösterilerde bir çocuğun ölmesi, iktidar ile muhalefet arasındaki gerginliği artırdı.
    trueStatement: Serbest Fırkanın olaylı mitingi İzmir’de yapıldı.
    falseStatement: Serbest Fırkanın olaylı mitingi Erzurum’da yapıldı.
    visual: { kind: map, provinces: [İzmir, Manisa, Aydın, Balıkesir], caption: Fethi Bey’in Ege gezisi (1930) }
  - id: dcvm9ufl
    front: Atatürk’ün ailesinden olup Serbest Cumhuriyet Fırkasına üye olan kimdir?
    back: Kız kardeşi Makbule Hanım
    explanation: Atatürk, yeni partiye güven duyulması için Nuri Conker gibi yakınlarının da katılmasını istedi.
    trueStatement: Makbule Hanım, Serbest Fırkaya üye oldu.
    falseStatement: Zübeyde Hanım, Serbest Fırkaya üye oldu.
    visual: { kind: hierarchy, root: Serbest Fırkadan bazı adlar, children: [{ label: Nuri Conker, detail: Genel sekreter }, { label: Ahmet Ağaoğlu, detail: Liberal düşünür }, { label: Makbule Hanım, detail: Atatürk’ün kız kardeşi }], highlight: [Makbule Hanım] }
  - id: v92mbddq
    front: Aralık 1930’da Derviş Mehmet ve yandaşlarının şeriat isteğiyle çıkardığı olay hangisidir?
    back: Menemen Olayı
    explanation: Laik düzene karşı bu girişim, Serbest Fırkanın feshinden yaklaşık bir ay sonra yaşandı.
    trueStatement: Menemen Olayı, Serbest Fırka feshedildikten sonra yaşandı.
    falseStatement: Menemen Olayı, Serbest Fırka kurulmadan önce yaşandı.
    visual: { shared: events, highlight: [Menemen Olayı] }
  - id: czmf0qko
    front: Menemen’de isyancıları durdurmaya çalışırken öldürülen öğretmen yedek subay kimdir?
    back: Mustafa Fehmi Kubilay
    explanation: Bekçi Hasan ve Bekçi Şevki de olayda öldürüldü; ilçede anılarına bir anıt dikildi.
    trueStatement: Asteğmen Kubilay, Menemen Olayı’nda öldürüldü.
    falseStatement: Asteğmen Kubilay, Şeyh Sait İsyanı’nda öldürüldü.
    visual: { kind: map, provinces: [İzmir], markers: [{ label: Menemen, lat: 38.61, lon: 27.07 }] }
  - id: v4yb8xl4
    front: Menemen Olayı’nın sanıkları hangi tür mahkemede yargılandı?
    back: Divanıharp (sıkıyönetim askerî mahkemesi)
    explanation: İstiklal Mahkemeleri o tarihte çalışmıyordu; mahkemeye General Mustafa Muğlalı başkanlık etti.
    trueStatement: Menemen sanıkları divanıharpte yargılandı.
    falseStatement: Menemen sanıkları İstiklal Mahkemesinde yargılandı.
    visual: { kind: table, headers: [Olay, Yargı yeri], rows: [[Şeyh Sait (1925), İstiklal Mahkemesi], [İzmir suikastı (1926), İstiklal Mahkemesi], [Menemen (1930), Divanıharp]], highlight: [Menemen (1930)] }
  - id: sjpp1p2s
    front: Cumhuriyet döneminde kurulan İstiklal Mahkemelerinin çalışmaları hangi yıl sona erdi?
    back: 1927
    explanation: Takrir-i Sükûn döneminde Ankara’da ve isyan bölgesinde çalışan iki mahkeme, bu kanundan iki yıl önce kapandı.
    trueStatement: İstiklal Mahkemelerinin çalışmaları 1927’de sona erdi.
    falseStatement: İstiklal Mahkemelerinin çalışmaları 1938’de sona erdi.
    visual: { kind: timeline, events: [{ date: 1925, label: İki yeni mahkeme kuruldu }, { date: 1926, label: Suikast davaları }, { date: 1927, label: Çalışmaları bitti }, { date: 1929, label: Takrir-i Sükûn sona erdi }], highlight: [Çalışmaları bitti] }
  - id: sv9ujdkd
    front: 1924 sonbaharında hem komutan hem milletvekili olan paşalardan ne istendi?
    back: İki görevden birini seçmeleri
    explanation: Karabekir ve Ali Fuat paşalar Meclisi, Fevzi Paşa orduyu seçti; ordu siyasetten ayrıldı.
    trueStatement: 1924’te Fevzi Paşa milletvekilliğini bırakıp orduda kaldı.
    falseStatement: 1924’te Kâzım Karabekir milletvekilliğini bırakıp orduda kaldı.
    visual: { kind: comparison, columns: [{ title: Meclisi seçenler, items: [Kâzım Karabekir, Ali Fuat Paşa] }, { title: Orduyu seçenler, items: [Fevzi Paşa, Fahrettin Paşa] }] }
  - id: josd22ct
    front: Atatürk döneminde en uzun süre başbakanlık yapan kimdir?
    back: İsmet İnönü
    explanation: Kısa bir ara dışında 1923’ten 1937’ye kadar hükûmetin başında kaldı.
    trueStatement: Atatürk döneminin en uzun süreli başbakanı İsmet İnönü’dür.
    falseStatement: Atatürk döneminin en uzun süreli başbakanı Fethi Okyar’dır.
    visual: { shared: premiers, highlight: [İsmet İnönü] }
  - id: eoirjuzv
    front: Atatürk’ün son başbakanı kimdir?
    back: Celal Bayar
    explanation: 1932’den beri iktisat bakanıydı; 1937 sonbaharında İnönü’nün yerine geçti.
    trueStatement: Atatürk öldüğünde başbakan Celal Bayar’dı.
    falseStatement: Atatürk öldüğünde başbakan İsmet İnönü’ydü.
    visual: { shared: premiers, highlight: [Celal Bayar] }
  - id: hcrbpksx
    front: 1923-1927 arasında görev yapan ve “inkılap meclisi” diye anılan meclis hangisidir?
    back: II. TBMM
    explanation: Halifeliğin kaldırılması, yeni anayasa ve Medeni Kanun bu dönemin kararlarıdır.
    trueStatement: II. TBMM “inkılap meclisi” olarak anılır.
    falseStatement: Son Mebusan Meclisi “inkılap meclisi” olarak anılır.
    visual: { shared: events, highlight: [II. TBMM açıldı] }
  - id: jiik0abp
    front: Atatürk döneminde milletvekilleri hangi seçim usulüyle belirleniyordu?
    back: İki dereceli seçimle
    explanation: Halk ikinci seçmenleri, onlar da milletvekillerini seçerdi; bu usul 1946’ya kadar sürdü.
    trueStatement: Atatürk döneminde milletvekili seçimleri iki dereceliydi.
    falseStatement: Atatürk döneminde milletvekili seçimleri tek dereceliydi.
    visual: { kind: steps, steps: [Halk oy verir, İkinci seçmenler belirlenir, Milletvekillerini onlar seçer], highlight: [İkinci seçmenler belirlenir] }
  - id: za410ulh
    front: Abdülkadir Kemali Bey’in 1930’da Adana’da kurduğu kısa ömürlü parti hangisidir?
    back: Ahali Cumhuriyet Fırkası
    explanation: Yazar Orhan Kemal’in babasının kurduğu parti birkaç ay içinde hükûmetçe kapatıldı.
    trueStatement: Ahali Cumhuriyet Fırkası 1930’da Adana’da kuruldu.
    falseStatement: Ahrar Fırkası 1930’da Adana’da kuruldu.
    visual: { shared: parties, highlight: [Ahali Fırkası] }
  - id: h8t8hfwc
    front: İnkılaba kuramsal temel kazandırmak ve devletçiliği savunmak için 1932’de çıkan dergi hangisidir?
    back: Kadro
    explanation: Yakup Kadri ve Şevket Süreyya’nın öncülük ettiği dergi yaklaşık üç yıl yayımlandı.
    trueStatement: Kadro dergisi devletçiliği savundu.
    falseStatement: Kadro dergisi liberal ekonomiyi savundu.
    visual: { kind: hierarchy, root: Kadro dergisi, children: [{ label: Yakup Kadri Karaosmanoğlu }, { label: Şevket Süreyya Aydemir }, { label: Vedat Nedim Tör }, { label: Burhan Asaf Belge }], highlight: [Kadro dergisi] }
  - id: gucqyj8w
    front: Millî Mücadele’ye karşı çalıştıkları için Lozan’daki affın dışında tutulup sürgün edilenler hangi adla anılır?
    back: Yüzellilikler
    explanation: Liste 1924’te belirlendi; 1938’de çıkarılan afla yurda dönmelerine izin verildi.
    trueStatement: Yüzellilikler 1938’de affedildi.
    falseStatement: Yüzellilikler 1925’te affedildi.
    visual: { kind: timeline, events: [{ date: 1923, label: Lozan’da af istisnası }, { date: 1924, label: 150 kişilik liste }, { date: 1927, label: Vatandaşlıktan çıkarılma }, { date: 1938, label: Af }], highlight: [150 kişilik liste] }
  - id: bivq9fhy
    front: 1924’te Hakkâri yöresinde, Musul anlaşmazlığı sürerken çıkan ayaklanma hangisidir?
    back: Nasturi Ayaklanması
    explanation: Harekât sırasında Türk birlikleri sınır bölgesinde İngiliz uçaklarıyla karşı karşıya geldi.
    trueStatement: Nasturi Ayaklanması 1924’te Hakkâri yöresinde çıktı.
    falseStatement: Nasturi Ayaklanması 1924’te Trakya yöresinde çıktı.
    visual: { kind: map, markers: [{ label: Hakkâri, lat: 37.58, lon: 43.74 }] }
  - id: rd78oz05
    front: 1926-1930 arasındaki Ağrı isyanları, Türkiye’nin hangi komşusuyla sınır düzenlemesi yapmasına yol açtı?
    back: İran
    explanation: İsyancılar sınırın ötesine geçebiliyordu; 1932’deki toprak değişimiyle Küçük Ağrı Türkiye’de kaldı.
    trueStatement: Ağrı isyanlarından sonra İran sınırında düzenleme yapıldı.
    falseStatement: Ağrı isyanlarından sonra Suriye sınırında toprak değişimi yapıldı.
    visual: { kind: map, provinces: [Ağrı], markers: [{ label: Küçük Ağrı, lat: 39.65, lon: 44.41, shape: peak }] }
  - id: cwiyosbt
    front: 1935’te özel bir kanunla yönetilmeye başlanan ve 1937-1938’de askerî harekât yapılan Dersim’e hangi ad verildi?
    back: Tunceli
    explanation: Ders kitaplarında Dersim İsyanı diye geçen olaylarda Seyit Rıza idam edildi; harekâtlarda çok sayıda sivil öldürüldü, binlerce kişi sürgün edildi.
    trueStatement: Dersim yöresinde 1935’teki kanunla Tunceli ili kuruldu.
    falseStatement: Dersim yöresinde 1935’teki kanunla Batman ili kuruldu.
    visual: { kind: map, provinces: [Tunceli] }
  - id: ifgae78k
    front: Birkaç ili kapsayan bölgelerde asayişi ve yönetimi denetlemek için 1927’de yasalaşan idari yapı hangisidir?
    back: Umumi müfettişlikler
    explanation: İlki Diyarbakır merkezliydi; sonradan Trakya’da ve doğunun başka illerinde de kuruldu.
    trueStatement: Birinci Umumi Müfettişliğin merkezi Diyarbakır’dı.
    falseStatement: Birinci Umumi Müfettişliğin merkezi İzmir’di.
    visual: { kind: map, provinces: [Diyarbakır, Edirne, Erzurum], caption: İlk üç umumi müfettişliğin merkezleri }
  - id: y7de15ek
    front: Şubat 1933’te Türkçe ezan uygulamasına karşı gösteri yapılan ve Atatürk’ün hemen gittiği şehir hangisidir?
    back: Bursa
    explanation: Atatürk, olaydan sonraki açıklamasında meselenin din değil dil olduğunu söyledi.
    trueStatement: Atatürk, 1933’te Türkçe ezana karşı gösteri üzerine Bursa’ya gitti.
    falseStatement: Atatürk, 1933’te Türkçe ezana karşı gösteri üzerine Edirne’ye gitti.
    visual: { kind: map, provinces: [Bursa], caption: Şubat 1933 }
  - id: zymyv22l
    front: 1933’te Türkçe konuşan bir çalışanın cezalandırılması üzerine İstanbul’da protesto edilen yabancı şirket hangisidir?
    back: Vagon-Li (Yataklı Vagonlar) Şirketi
    explanation: Üniversite öğrencilerinin gösterileri, dönemin dil konusundaki duyarlılığını yansıtır.
    trueStatement: Vagon-Li Olayı, Türkçe konuşan bir çalışanın cezalandırılmasından doğdu.
    falseStatement: Vagon-Li Olayı, iki ticaret gemisinin Ege’de çarpışmasından doğdu.
    visual: { kind: steps, steps: [Çalışan telefonda Türkçe konuştu, Şirket müdürü ceza verdi, Öğrenciler şirketi protesto etti], highlight: [Öğrenciler şirketi protesto etti] }
  - id: v35c0vjt
    front: 1936’da parti ile devletin bütünleştirilmesi kararıyla CHP il başkanlığı görevi kimlere verildi?
    back: Valilere
    explanation: İçişleri bakanı da partinin genel sekreteri oldu; uygulama 1939’da bırakıldı.
    trueStatement: 1936’da valiler aynı zamanda CHP il başkanı oldu.
    falseStatement: 1936’da müftüler aynı zamanda CHP il başkanı oldu.
    visual: { kind: table, headers: [Devlet görevi, Parti görevi (1936)], rows: [[İçişleri bakanı, Genel sekreter], [Vali, İl başkanı]], highlight: [Vali] }
