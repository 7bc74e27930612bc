title: I. TBMM, Ayaklanmalar ve Sevr
icon: classical-building
levels: [P3, P93, P94]
sortIndex: 130
sharedVisuals:
  assembly:
    kind: timeline
    events:
      - { date: 23 Nisan 1920, label: TBMM açıldı }
      - { date: 24 Nisan 1920, label: Başkanlık seçimi }
      - { date: 29 Nisan 1920, label: Hıyanet-i Vataniye Kanunu }
      - { date: 7 Haziran 1920, label: İstanbul’un işlemleri geçersiz sayıldı }
      - { date: 11 Eylül 1920, label: Firariler Hakkında Kanun }
      - { date: 20 Ocak 1921, label: Teşkilat-ı Esasiye Kanunu }
      - { date: 12 Mart 1921, label: İstiklal Marşı }
      - { date: Mayıs 1921, label: Müdafaa-i Hukuk Grubu }
      - { date: Temmuz 1922, label: İkinci Grup }
      - { date: 1 Nisan 1923, label: Seçim kararı }
  traits:
    kind: table
    headers: [Nitelik, Göstergesi]
    rows:
      - [Kurucu, Yeni devleti kurdu ve anayasa yaptı]
      - [İhtilalci, İstanbul’un otoritesini tanımadı]
      - [Güçler birliği, Yasama ve yürütme Mecliste]
      - [Meclis hükûmeti, Vekilleri Meclis tek tek seçer]
      - [Çok sesli, Farklı meslek ve görüşten üyeler]
  officers:
    kind: table
    headers: [Kişi, 1920’deki görevi]
    rows:
      - [Şerif Bey, Açılışta geçici başkan]
      - [Mustafa Kemal, Meclis başkanı]
      - [İsmet Bey, Genelkurmay başkanı]
      - [Fevzi Paşa, Millî savunma vekili]
      - [Bekir Sami Bey, Dışişleri vekili]
  revolts:
    kind: hierarchy
    root: TBMM’ye karşı ayaklanmalar
    children:
      - { label: Doğrudan İstanbul’un çıkardıkları, detail: Anzavur ve Kuva-yı İnzibatiye }
      - { label: Kışkırtmayla çıkanlar, detail: "Bolu-Düzce, Yozgat, Konya, Afyon" }
      - { label: Ayrılıkçı olanlar, detail: Pontus }
      - { label: Eski Kuvayımilliyecilerin çıkardıkları, detail: Çerkez Ethem ve Demirci Mehmet Efe }
  measures:
    kind: table
    headers: [Sorun, Ankara’nın önlemi]
    rows:
      - [Meclise isyan, Hıyanet-i Vataniye Kanunu]
      - [Asker kaçakları, İstiklal Mahkemeleri]
      - [İstanbul fetvası, Ankara fetvası]
      - [Karşı propaganda, İrşat heyetleri]
  sevresPath:
    kind: timeline
    events:
      - { date: Nisan 1920, label: San Remo Konferansı }
      - { date: 22 Haziran 1920, label: Yunan taarruzu }
      - { date: 22 Temmuz 1920, label: Saltanat Şûrası }
      - { date: 10 Ağustos 1920, label: Sevr imzalandı }
      - { date: 19 Ağustos 1920, label: TBMM’nin kararı }
  sevres:
    kind: table
    headers: [Konu, Sevr hükmü]
    rows:
      - [İstanbul, Koşullu olarak başkent kalır]
      - [Boğazlar, Uluslararası komisyon yönetir]
      - [Ordu, Zorunlu askerlik kalkar]
      - [Maliye, İtilaf komisyonu denetler]
      - [Kapitülasyonlar, Genişletilerek sürer]
cards:
  - id: ahz1e13e
    front: Büyük Millet Meclisi Ankara’da hangi tarihte açıldı?
    back: 23 Nisan 1920
    explanation: Yeni seçilen üyelerle İstanbul’dan gelebilen mebuslar bir araya geldi; yeni devletin temeli atıldı.
    trueStatement: Büyük Millet Meclisi 23 Nisan 1920’de açıldı.
    falseStatement: Büyük Millet Meclisi 23 Nisan 1921’de açıldı.
    visual: { shared: assembly, highlight: [TBMM açıldı] }
  - id: jqtsszbr
    front: I. TBMM’nin yasama ve yürütme yetkilerini kendinde toplaması hangi ilkenin gereğidir?
    back: Güçler birliği
    explanation: Savaş koşullarında hızlı karar alıp uygulamak için benimsendi.
    trueStatement: I. TBMM, güçler birliği ilkesiyle çalıştı.
    falseStatement: I. TBMM, güçler ayrılığı ilkesiyle çalıştı.
    visual: { shared: traits, highlight: [Güçler birliği] }
  - id: smk7fzjc
    front: I. TBMM’nin meclis hükûmeti sisteminde hangi makamdaki kişi bakanlar kurulunun da doğal başkanı sayılırdı?
    back: Meclis başkanı
    explanation: Ayrı bir devlet başkanı yoktu; bakanları da milletvekilleri tek tek seçiyordu.
    trueStatement: I. TBMM’de Meclis başkanı, hükûmetin de doğal başkanıydı.
    falseStatement: I. TBMM’de genelkurmay başkanı, hükûmetin de doğal başkanıydı.
    visual: { kind: steps, steps: [Meclis başkanını seçer, Bakanları da tek tek seçer, Meclis başkanı kurulun doğal başkanıdır], highlight: [Meclis başkanı kurulun doğal başkanıdır] }
  - id: y6d2gwfc
    front: Yeni bir devlet oluşturması ve anayasa yapması I. TBMM’nin hangi niteliğini gösterir?
    back: Kurucu meclis olduğunu
    explanation: Tepki çekmemek için toplanma çağrısında “olağanüstü yetkili meclis” ifadesi kullanılmıştı.
    trueStatement: I. TBMM, anayasa yapmış bir kurucu meclistir.
    falseStatement: I. TBMM, padişaha bağlı bir danışma meclisidir.
    visual: { shared: traits, highlight: [Kurucu] }
  - id: v9w1z53u
    front: TBMM’nin açılış oturumunu en yaşlı üye sıfatıyla kim yönetti?
    back: Sinop Mebusu Şerif Bey
    explanation: Konuşmasında Meclisi “Büyük Millet Meclisi” adıyla açtı.
    trueStatement: TBMM’nin açılış konuşmasını Sinop Mebusu Şerif Bey yaptı.
    falseStatement: TBMM’nin açılış konuşmasını Burdur Mebusu Mehmet Akif yaptı.
    visual: { shared: officers, highlight: [Şerif Bey] }
  - id: cyoelp2b
    front: 24 Nisan 1920’de TBMM’nin seçilmiş ilk başkanı kim oldu?
    back: Mustafa Kemal Paşa
    explanation: Meclise Ankara milletvekili olarak katılmıştı; görevi cumhurbaşkanı seçilene kadar sürdü.
    trueStatement: TBMM’nin seçilmiş ilk başkanı Mustafa Kemal Paşa’dır.
    falseStatement: TBMM’nin seçilmiş ilk başkanı Celalettin Arif Bey’dir.
    visual: { shared: officers, highlight: [Mustafa Kemal] }
  - id: x7hur4qq
    front: 24 Nisan 1920 önergesindeki “Meclisin üstünde bir güç yoktur.” hükmü hangi egemenlik anlayışını yansıtır?
    back: Millî egemenlik
    explanation: Padişahın ve İstanbul Hükûmeti’nin Meclis üzerinde yetkisi olmadığı kabul edilmiş oldu.
    trueStatement: 24 Nisan 1920 önergesi, en üstün gücün Meclis olduğunu belirtti.
    falseStatement: 24 Nisan 1920 önergesi, en üstün gücün padişah olduğunu belirtti.
    visual: { kind: steps, steps: [Millet temsilcilerini seçer, Meclis en üstün güçtür, Hükûmet Meclise hesap verir], highlight: [Meclis en üstün güçtür] }
  - id: yjj0hd9e
    front: 24 Nisan 1920 önergesine göre baskıdan kurtulduktan sonra padişahın durumunu kim belirleyecekti?
    back: TBMM
    explanation: Konu, birliği bozmamak için ertelendi; ancak son sözün kimde olduğu belli edildi.
    trueStatement: 1920 önergesi, padişahın geleceğini Meclisin kararına bıraktı.
    falseStatement: 1920 önergesi, padişahın geleceğini şeyhülislamın kararına bıraktı.
    visual: { kind: hierarchy, root: 24 Nisan önergesi, children: [{ label: Hükûmet, detail: Kurulması zorunludur }, { label: Padişah vekili, detail: Atanması uygun değildir }, { label: Padişah, detail: Yerini Meclisin koyacağı esaslar belirler }], highlight: [Padişah] }
  - id: ir2aekl3
    front: I. TBMM’nin köklü inkılapları ertelemesine yol açan öncelikli amacı neydi?
    back: Vatanı işgalden kurtarmak
    explanation: Rejim tartışmaları birliği bozabilirdi; inkılapların çoğunu II. TBMM gerçekleştirdi.
    trueStatement: I. TBMM’nin önceliği ülkenin bağımsızlığını sağlamaktı.
    falseStatement: I. TBMM’nin önceliği hukuk düzenini laikleştirmekti.
    visual: { kind: comparison, columns: [{ title: I. TBMM (1920-1923), items: [Kurtuluş Savaşı’nı yönetti, Saltanatı kaldırdı] }, { title: II. TBMM (1923-1927), items: [Lozan’ı onayladı, Cumhuriyeti ilan etti, İnkılapları sürdürdü] }], highlight: [I. TBMM (1920-1923)] }
  - id: hmx3731h
    front: TBMM’nin 24 Nisan 1920’de kabul ettiği ilk kanun hangi vergiyle ilgilidir?
    back: Ağnam (hayvan) vergisi
    explanation: Meclisin daha ikinci gününde vergi düzenlemesi, egemenlik yetkisini kullandığını gösterir.
    trueStatement: TBMM’nin ilk kanunu ağnam vergisiyle ilgilidir.
    falseStatement: TBMM’nin ilk kanunu aşar vergisiyle ilgilidir.
    visual: { kind: table, headers: [Kanun no., Konusu], rows: [["1", Ağnam vergisi], ["2", Hıyanet-i Vataniye], ["3", İcra vekillerinin seçimi]], highlight: ["1"] }
  - id: pf1vqow9
    front: TBMM’nin meşruluğuna karşı çıkanları cezalandırmak için 29 Nisan 1920’de çıkarılan kanun hangisidir?
    back: Hıyanet-i Vataniye Kanunu
    explanation: Meclise sözle, yazıyla ya da eylemle isyan edenler vatan haini sayıldı.
    trueStatement: TBMM, 1920’de ayaklanmalara karşı Hıyanet-i Vataniye Kanunu’nu çıkardı.
    falseStatement: TBMM, 1920’de ayaklanmalara karşı Takrir-i Sükûn Kanunu’nu çıkardı.
    visual: { shared: assembly, highlight: [Hıyanet-i Vataniye Kanunu] }
  - id: olvkol7j
    front: Eylül 1920’deki Firariler Hakkında Kanun’la kurulan olağanüstü yargı organları hangileridir?
    back: İstiklal Mahkemeleri
    explanation: Önce asker kaçaklarına baktılar; yetkileri isyan ve casusluk suçlarına genişletildi.
    trueStatement: İstiklal Mahkemeleri ilk kez 1920’de kuruldu.
    falseStatement: İstiklal Mahkemeleri ilk kez 1925’te kuruldu.
    visual: { shared: measures, highlight: [Asker kaçakları] }
  - id: t5yd34n5
    front: İstiklal Mahkemesi üyelerinin milletvekillerinden seçilmesi, TBMM’nin hangi yetkiyi de kullandığını gösterir?
    back: Yargı
    explanation: Mahkemelerin kararları kesindi; temyiz yolu bulunmuyordu.
    trueStatement: İstiklal Mahkemesi üyeleri milletvekilleri arasından seçilirdi.
    falseStatement: İstiklal Mahkemesi üyeleri padişah tarafından atanırdı.
    visual: { kind: hierarchy, root: I. TBMM, children: [{ label: Yasama, detail: Kanunlar }, { label: Yürütme, detail: İcra vekilleri }, { label: Yargı, detail: İstiklal Mahkemeleri }], highlight: [Yargı] }
  - id: w0ibvver
    front: I. TBMM’nin 20 Ocak 1921’de kabul ettiği ve yeni devlete hukuki temel kazandıran kanun hangisidir?
    back: Teşkilat-ı Esasiye Kanunu
    explanation: Egemenliği kayıtsız şartsız millete veren kısa bir geçiş dönemi anayasasıdır.
    trueStatement: I. TBMM 1921’de Teşkilat-ı Esasiye Kanunu’nu kabul etti.
    falseStatement: I. TBMM 1921’de Kanun-ı Esasi’yi hazırlayıp kabul etti.
    visual: { shared: assembly, highlight: [Teşkilat-ı Esasiye Kanunu] }
  - id: yjl6tdzz
    front: Mustafa Kemal’in Eylül 1920’de Meclise sunduğu ve 1921 Anayasası’na temel olan metin hangisidir?
    back: Halkçılık Programı
    explanation: Yönetimin doğrudan halka ait olmasını savunuyordu; komisyonda anayasa tasarısına dönüştü.
    trueStatement: 1921 Anayasası’nın temeli Halkçılık Programı’dır.
    falseStatement: 1921 Anayasası’nın temeli Dokuz Umde bildirisidir.
    visual: { kind: steps, steps: [Halkçılık Programı sunuldu, Özel komisyonda görüşüldü, 1921 Anayasası kabul edildi], highlight: [Halkçılık Programı sunuldu] }
  - id: dvdz63ey
    front: I. TBMM döneminde bakanlar kuruluna ne ad veriliyordu?
    back: İcra Vekilleri Heyeti
    explanation: Üyeler Meclis adına iş gördükleri için “nazır” değil “vekil” diye anılırdı.
    trueStatement: Ankara’daki bakanlar kurulunun adı İcra Vekilleri Heyetiydi.
    falseStatement: Ankara’daki bakanlar kurulunun adı Heyet-i Âyan’dı.
    visual: { kind: comparison, columns: [{ title: İstanbul, items: [Sadrazam ve nazırlar, Yetki padişahtan] }, { title: Ankara, items: [İcra vekilleri, Yetki Meclisten] }], highlight: [Ankara] }
  - id: e1hp1n8i
    front: Mayıs 1920’de kurulan ilk TBMM Hükûmeti’nde genelkurmay başkanı kimdi?
    back: İsmet Bey (İnönü)
    explanation: O dönemde genelkurmay başkanı hükûmetin üyesiydi; Fevzi Paşa ise millî savunma vekiliydi.
    trueStatement: İlk TBMM Hükûmeti’nin genelkurmay başkanı İsmet Bey’di.
    falseStatement: İlk TBMM Hükûmeti’nin genelkurmay başkanı Refet Bey’di.
    visual: { shared: officers, highlight: [İsmet Bey] }
  - id: i00u4qbn
    front: TBMM Hükûmeti’nin ilk dışişleri bakanı kimdir?
    back: Bekir Sami Bey (Kunduh)
    explanation: 1920’de Moskova’ya giden heyete, 1921’de Londra Konferansı heyetine başkanlık etti.
    trueStatement: TBMM Hükûmeti’nin ilk dışişleri bakanı Bekir Sami Bey’dir.
    falseStatement: TBMM Hükûmeti’nin ilk dışişleri bakanı Tevfik Rüştü Bey’dir.
    visual: { shared: officers, highlight: [Bekir Sami Bey] }
  - id: ukokjbxj
    front: TBMM, İstanbul Hükûmeti’nin hangi olaydan sonra yaptığı antlaşma ve işlemleri geçersiz saydı?
    back: İstanbul’un resmen işgalinden (16 Mart 1920)
    explanation: 7 Haziran 1920 tarihli kanun, ülke adına yalnız Meclisin söz söyleyebileceğini duyurdu.
    trueStatement: TBMM, İstanbul’un 16 Mart 1920’den sonraki antlaşmalarını geçersiz saydı.
    falseStatement: TBMM, İstanbul’un 23 Temmuz 1908’den sonraki antlaşmalarını geçersiz saydı.
    visual: { shared: assembly, highlight: [İstanbul’un işlemleri geçersiz sayıldı] }
  - id: iydkinhp
    front: Mustafa Kemal’in Mayıs 1921’de kurduğu, Birinci Grup diye de bilinen meclis grubu hangisidir?
    back: Müdafaa-i Hukuk Grubu
    explanation: Mecliste düzenli bir çoğunluk sağlamayı amaçladı ve Halk Fırkasının çekirdeği oldu.
    trueStatement: I. TBMM’de Mustafa Kemal, Müdafaa-i Hukuk Grubu’nu kurdu.
    falseStatement: I. TBMM’de Mustafa Kemal, Felah-ı Vatan Grubu’nu kurdu.
    visual: { shared: assembly, highlight: [Müdafaa-i Hukuk Grubu] }
  - id: h72grote
    front: I. TBMM’de Hüseyin Avni Bey ve arkadaşlarının oluşturduğu muhalefet hangi adla anılır?
    back: İkinci Grup
    explanation: Yetkilerin tek kişide toplanmasına karşı çıktı ve Meclisin üstünlüğünü savundu.
    trueStatement: I. TBMM’deki örgütlü muhalefet İkinci Grup adıyla anılır.
    falseStatement: I. TBMM’deki örgütlü muhalefet Müstakil Grup adıyla anılır.
    visual: { shared: assembly, highlight: [İkinci Grup] }
  - id: m0kp8ams
    front: I. TBMM’deki Tesanüt, İstiklal, Islahat ve Halk Zümresi ne tür oluşumlardı?
    back: Meclis içi siyasi gruplar
    explanation: Üyeler parti listeleriyle seçilmemişti; farklı görüşler bu oluşumlarla dile getirildi.
    trueStatement: Tesanüt ve Halk Zümresi, I. TBMM’deki gruplardandır.
    falseStatement: Tesanüt ve Halk Zümresi, Osmanlı Âyan Meclisindeki gruplardandır.
    visual: { shared: traits, highlight: [Çok sesli] }
  - id: gucexued
    front: İstiklal Marşı TBMM’de hangi tarihte kabul edildi?
    back: 12 Mart 1921
    explanation: Kabul, I. ve II. İnönü muharebeleri arasındadır; şairi Burdur Mebusu Mehmet Akif’tir.
    trueStatement: İstiklal Marşı, I. TBMM döneminde kabul edildi.
    falseStatement: İstiklal Marşı, II. TBMM döneminde kabul edildi.
    visual: { shared: assembly, highlight: [İstiklal Marşı] }
  - id: r24f8974
    front: İstiklal Marşı’nı 1921’de Meclis kürsüsünden okuyan maarif vekili kimdir?
    back: Hamdullah Suphi (Tanrıöver)
    explanation: Para ödülü yüzünden yarışmaya girmeyen Mehmet Akif’i de o ikna etmişti.
    trueStatement: İstiklal Marşı’nı Mecliste Hamdullah Suphi okudu.
    falseStatement: İstiklal Marşı’nı Mecliste Osman Zeki okudu.
    visual: { kind: table, headers: [Kişi, İstiklal Marşı], rows: [[Mehmet Akif, Şiiri yazdı], [Hamdullah Suphi, Mecliste okudu], [Osman Zeki Üngör, Bugünkü besteyi yaptı]], highlight: [Hamdullah Suphi] }
  - id: x90horx3
    front: I. TBMM, seçimlerin yenilenmesine hangi yıl karar vererek dönemini tamamladı?
    back: 1923
    explanation: Karar 1 Nisan’da, Lozan görüşmelerine ara verildiği sırada alındı; yeni Meclis ağustosta açıldı.
    trueStatement: I. TBMM, Nisan 1923’te seçimleri yenileme kararı aldı.
    falseStatement: I. TBMM, Nisan 1924’te seçimleri yenileme kararı aldı.
    visual: { shared: assembly, highlight: [Seçim kararı] }
  - id: qfaphipd
    front: Nisan 1920’de Millî Mücadele’ye katılanları asi ilan eden fetvayı veren şeyhülislam kimdir?
    back: Dürrizade Abdullah Efendi
    explanation: Damat Ferit Hükûmeti’nin yaydığı fetva, iç ayaklanmaları körükledi.
    trueStatement: Millî Mücadele karşıtı 1920 fetvasını Dürrizade Abdullah verdi.
    falseStatement: Millî Mücadele karşıtı 1920 fetvasını Ebussuud Efendi verdi.
    visual: { kind: comparison, columns: [{ title: İstanbul fetvası, items: [Dürrizade Abdullah, Direnişi isyan saydı] }, { title: Ankara fetvası, items: [Rıfat Efendi ve müftüler, Direnişi meşru saydı] }], highlight: [İstanbul fetvası] }
  - id: ywxlncb5
    front: İstanbul’un fetvasına karşı Millî Mücadele’yi meşru sayan fetvaya öncülük eden Ankara müftüsü kimdir?
    back: Rıfat Efendi (Börekçi)
    explanation: Fetvayı Anadolu’daki pek çok müftü onayladı; kendisi 1924’te ilk Diyanet İşleri başkanı oldu.
    trueStatement: Ankara fetvasına Müftü Rıfat Efendi öncülük etti.
    falseStatement: Ankara fetvasına Mustafa Sabri Efendi öncülük etti.
    visual: { shared: measures, highlight: [İstanbul fetvası] }
  - id: lhu91yrn
    front: TBMM’nin halkı Millî Mücadele konusunda aydınlatmak için illere gönderdiği kurullar hangileridir?
    back: İrşat heyetleri
    explanation: “İrşat” doğru yolu göstermek demektir; heyetler ayaklanmaları ikna yoluyla önlemeye çalıştı.
    trueStatement: TBMM, halkı aydınlatmak için irşat heyetleri oluşturdu.
    falseStatement: TBMM, halkı yargılamak için irşat heyetleri oluşturdu.
    visual: { shared: measures, highlight: [Karşı propaganda] }
  - id: ogqdakz8
    front: İstanbul Hükûmeti’nin 1920’de Kuvayımilliye’ye karşı kurduğu, Halifelik Ordusu da denen kuvvet hangisidir?
    back: Kuva-yı İnzibatiye
    explanation: İngiliz desteğiyle İzmit çevresinde toplandı; Ali Fuat Paşa’nın kuvvetlerince dağıtıldı.
    trueStatement: Kuva-yı İnzibatiye’yi İstanbul Hükûmeti kurdu.
    falseStatement: Kuva-yı Seyyare’yi İstanbul Hükûmeti kurdu.
    visual: { shared: revolts, highlight: [Doğrudan İstanbul’un çıkardıkları] }
  - id: zn621kcm
    front: İstanbul Hükûmeti’nin desteğiyle Biga, Gönen ve Manyas çevresinde ayaklanan eski jandarma subayı kimdir?
    back: Ahmet Anzavur
    explanation: Güney Marmara’daki Kuvayımilliye’yi hedef aldı; Çerkez Ethem’in kuvvetlerine yenildi.
    trueStatement: Anzavur Ayaklanması Güney Marmara’da çıktı.
    falseStatement: Anzavur Ayaklanması Doğu Karadeniz’de çıktı.
    visual: { kind: map, provinces: [Balıkesir, Çanakkale], markers: [{ label: Biga, lat: 40.23, lon: 27.24 }] }
  - id: bob6f7q3
    front: Ders kitaplarına göre İngilizler, 1920’deki Bolu-Düzce-Hendek ayaklanmalarını hangi stratejik bölgeyi güvencede tutmak için destekledi?
    back: İstanbul ve Boğazlar
    explanation: Millî kuvvetlerle aralarında bir tampon bölge oluşmasını istiyorlardı.
    trueStatement: Bolu-Düzce ayaklanmaları, Boğazları tutan İngilizlerin işine yarıyordu.
    falseStatement: Bolu-Düzce ayaklanmaları, düzenli orduya katılmayan efelerce çıkarıldı.
    visual: { kind: map, provinces: [Bolu, Düzce, Sakarya] }
  - id: p7dvi2xy
    front: 1920’de Yozgat’ta TBMM’ye karşı ayaklanan köklü ayan ailesi hangisidir?
    back: Çapanoğulları
    explanation: Ankara’ya yakın bu tehdidi bastırmak için Çerkez Ethem batıdan çağrıldı.
    trueStatement: 1920 Yozgat Ayaklanması’nı Çapanoğulları çıkardı.
    falseStatement: 1920 Yozgat Ayaklanması’nı Karaosmanoğulları çıkardı.
    visual:
      kind: map
      provinces: [Yozgat]
      markers: [{ label: Ankara, lat: 39.93, lon: 32.85 }]
      caption: Ayaklanma Ankara’nın yakınındaki Yozgat’ta çıktı
  - id: xk3hhuah
    front: Delibaş Mehmet, Ekim 1920’de TBMM’ye karşı hangi ilde ayaklandı?
    back: Konya
    explanation: Çumra’da başlayan isyan il merkezine yayıldı; Refet Bey’in kuvvetlerince bastırıldı.
    trueStatement: Delibaş Mehmet Ayaklanması Konya’da çıktı.
    falseStatement: Delibaş Mehmet Ayaklanması Bolu’da çıktı.
    visual: { kind: map, provinces: [Konya] }
  - id: moqc4mtb
    front: Çopur Musa, 1920’de hangi il çevresinde ayaklanıp sonra Yunanlara sığındı?
    back: Afyon
    explanation: Dinî propagandayla halkı askere gitmemeye çağırdı; Çivril’i bastıktan sonra yenildi.
    trueStatement: Çopur Musa Ayaklanması Afyon çevresinde çıktı.
    falseStatement: Çopur Musa Ayaklanması Urfa çevresinde çıktı.
    visual: { kind: map, provinces: [Afyonkarahisar] }
  - id: ihfhb58o
    front: 1920’de Urfa’nın Viranşehir yöresinde çıkan ve Fransızlarca kışkırtıldığı kabul edilen ayaklanma hangisidir?
    back: Milli Aşireti Ayaklanması
    explanation: Buradaki “Milli” bir aşiretin adıdır; yenilen isyancılar Suriye’ye çekildi.
    trueStatement: Milli Aşireti Ayaklanması Urfa çevresinde çıktı.
    falseStatement: Milli Aşireti Ayaklanması Yozgat çevresinde çıktı.
    visual: { kind: map, provinces: [Şanlıurfa], markers: [{ label: Viranşehir, lat: 37.23, lon: 39.76 }] }
  - id: bh8039u8
    front: 1921’de Sivas ve Erzincan çevresinde özerklik talebiyle çıkan ayaklanma hangisidir?
    back: Koçgiri Ayaklanması
    explanation: Adını bölgedeki aşiretten alır; Nurettin Paşa’nın kuvvetlerince bastırıldı.
    trueStatement: Koçgiri Ayaklanması Sivas ve Erzincan çevresinde çıktı.
    falseStatement: Koçgiri Ayaklanması Balıkesir ve Bursa çevresinde çıktı.
    visual: { kind: map, provinces: [Sivas, Erzincan, Tunceli] }
  - id: cpr72wop
    front: Pontus Ayaklanması’na karşı Aralık 1920’de Nurettin Paşa komutasında kurulan ordu hangisidir?
    back: Merkez Ordusu
    explanation: Karargâhı Amasya’daydı; Karadeniz’deki isyan ancak 1923 başında tümüyle sona erdi.
    trueStatement: Pontus Ayaklanması’na karşı Merkez Ordusu görevlendirildi.
    falseStatement: Pontus Ayaklanması’na karşı Hareket Ordusu görevlendirildi.
    visual: { kind: map, provinces: [Samsun, Amasya, Tokat] }
  - id: xn2xeqob
    front: Çerkez Ethem ile Demirci Mehmet Efe’nin TBMM’ye karşı ayaklanmalarının ortak nedeni nedir?
    back: Düzenli orduya katılmak istememeleri
    explanation: Daha önce isyan bastıran bu liderler, bağımsız hareket etme güçlerini yitirmek istemedi.
    trueStatement: Demirci Mehmet Efe, düzenli orduya katılmamak için ayaklandı.
    falseStatement: Ahmet Anzavur, Kuvayımilliye lideriyken düzenli orduya karşı ayaklandı.
    visual: { shared: revolts, highlight: [Eski Kuvayımilliyecilerin çıkardıkları] }
  - id: jnk5gwt9
    front: Çerkez Ethem’in komuta ettiği gezici birliklerin adı nedir?
    back: Kuva-yı Seyyare
    explanation: “Seyyare” gezici demektir; birlikler Ocak 1921’de düzenli ordu karşısında dağıldı.
    trueStatement: Çerkez Ethem, Kuva-yı Seyyare’nin komutanıydı.
    falseStatement: Çerkez Ethem, Kuva-yı İnzibatiye’nin komutanıydı.
    visual: { kind: table, headers: [Kuvvet, Niteliği], rows: [[Kuvayımilliye, Yerel direniş güçleri], [Kuva-yı Seyyare, Ethem’in gezici birlikleri], [Kuva-yı İnzibatiye, İstanbul Hükûmeti’nin kuvveti]], highlight: [Kuva-yı Seyyare] }
  - id: eklowrk7
    front: Sevr Antlaşması’nın taslağına Nisan 1920’de hangi konferansta son biçimi verildi?
    back: San Remo Konferansı
    explanation: İtalya’daki toplantıda kararlar Osmanlı temsilcileriyle müzakere edilmeden alındı.
    trueStatement: Sevr’in taslağı San Remo Konferansı’nda kesinleşti.
    falseStatement: Sevr’in taslağı Lozan Konferansı’nda kesinleşti.
    visual: { shared: sevresPath, highlight: [San Remo Konferansı] }
  - id: xot0owok
    front: İtilaf Devletleri, barış koşullarını kabul ettirmek için Haziran 1920’de hangi devletin ordusunu harekete geçirdi?
    back: Yunanistan
    explanation: Balıkesir, Bursa ve Edirne’nin işgali İstanbul’u imzaya zorladı.
    trueStatement: Sevr’i kabul ettirmek için 1920 yazında Yunan ordusu ilerletildi.
    falseStatement: Sevr’i kabul ettirmek için 1920 yazında İtalyan ordusu ilerletildi.
    visual: { kind: map, provinces: [Balıkesir, Bursa, Edirne], caption: 1920 yazında işgal edilen merkezlerden üçü }
  - id: kkwz1uza
    front: Sevr’in imzalanmasına Temmuz 1920’de İstanbul’da toplanan hangi kurul onay verdi?
    back: Saltanat Şûrası
    explanation: Padişahın çağırdığı bu danışma kurulunda yalnız Topçu Feriki Rıza Paşa kabul yönünde oy vermedi.
    trueStatement: Sevr’in imzalanmasını Saltanat Şûrası uygun buldu.
    falseStatement: Sevr’in imzalanmasını Mebusan Meclisi uygun buldu.
    visual: { shared: sevresPath, highlight: [Saltanat Şûrası] }
  - id: djb85lee
    front: Osmanlı temsilcilerinin 10 Ağustos 1920’de imzaladığı, ancak yürürlüğe girmeyen barış antlaşması hangisidir?
    back: Sevr Antlaşması
    explanation: Hadi Paşa, Rıza Tevfik ve Reşat Halis imzaladı; yerini 1923’te Lozan aldı.
    trueStatement: Sevr Antlaşması imzalandığı hâlde yürürlüğe girmedi.
    falseStatement: Uşi Antlaşması imzalandığı hâlde yürürlüğe girmedi.
    visual: { shared: sevresPath, highlight: [Sevr imzalandı] }
  - id: zz4l1whr
    front: Sevr Antlaşması, Kanun-ı Esasi’ye göre neden hukuken geçersizdir?
    back: Osmanlı parlamentosunca onaylanmadığı için
    explanation: Barış antlaşmaları için meclis onayı gerekiyordu; oysa Mebusan Meclisi feshedilmişti.
    trueStatement: Sevr, meclis onayından geçmediği için hukuken geçersizdir.
    falseStatement: Sevr, Osmanlı temsilcileri imzalamadığı için hukuken geçersizdir.
    visual: { kind: steps, steps: [Anayasa meclis onayı istiyor, Mebusan Meclisi kapalı, Antlaşma onaysız kalıyor], highlight: [Antlaşma onaysız kalıyor] }
  - id: yw99ucdn
    front: TBMM, 19 Ağustos 1920’de Sevr’i imzalayanlar hakkında hangi kararı aldı?
    back: Onları vatan haini ilan etti
    explanation: Karar, Saltanat Şûrasında kabul oyu verenleri de kapsıyordu.
    trueStatement: TBMM, Sevr’i imzalayanları vatan haini ilan etti.
    falseStatement: TBMM, Sevr’i imzalayanları barış heyetine atadı.
    visual: { shared: sevresPath, highlight: [TBMM’nin kararı] }
  - id: z2br56uw
    front: Sevr’e göre Boğazları kim yönetecekti?
    back: Uluslararası bir komisyon
    explanation: Kendi bayrağı ve bütçesi olacak, Boğazlar savaşta da bütün gemilere açık tutulacaktı.
    trueStatement: Sevr, Boğazların yönetimini uluslararası bir komisyona bıraktı.
    falseStatement: Sevr, Boğazların yönetimini tek başına Yunanistan’a bıraktı.
    visual: { shared: sevres, highlight: [Boğazlar] }
  - id: oepkhqbg
    front: Sevr’e göre Doğu Trakya’nın büyük bölümü ve İzmir’in yönetimi hangi devlete bırakılacaktı?
    back: Yunanistan
    explanation: İzmir’de Osmanlı egemenliği kâğıt üzerinde kalacak, beş yıl sonra katılma istenebilecekti.
    trueStatement: Sevr, Doğu Trakya’nın büyük bölümünü Yunanistan’a veriyordu.
    falseStatement: Sevr, Doğu Trakya’nın büyük bölümünü Bulgaristan’a veriyordu.
    visual: { kind: map, provinces: [Edirne, Kırklareli, Tekirdağ, İzmir] }
  - id: ph4qujee
    front: Sevr, kurulacak Ermenistan’ın Osmanlı ile sınırını belirlemeyi kimin hakemliğine bıraktı?
    back: ABD Başkanı Wilson
    explanation: Sınır Erzurum, Trabzon, Van ve Bitlis vilayetleri içinde çizilecekti; karar uygulanmadı.
    trueStatement: Sevr’de Ermenistan sınırı ABD başkanının hakemliğine bırakıldı.
    falseStatement: Sevr’de Ermenistan sınırı Sovyet liderinin hakemliğine bırakıldı.
    visual: { kind: map, provinces: [Erzurum, Trabzon, Van, Bitlis], caption: Hakemliğe konu vilayetlerin merkezleri }
  - id: yggcvew1
    front: Sevr, Osmanlı’nın asker alma düzeninde hangi değişikliği öngörüyordu?
    back: Zorunlu askerliğin kaldırılmasını
    explanation: Jandarma dâhil asker sayısı 50.700 ile sınırlanacak, ağır silah bulundurulmayacaktı.
    trueStatement: Sevr, Osmanlı’da zorunlu askerliğin kaldırılmasını öngördü.
    falseStatement: Sevr, Osmanlı’da zorunlu askerliğin uzatılmasını öngördü.
    visual: { shared: sevres, highlight: [Ordu] }
  - id: xj1pvqxz
    front: Sevr’e göre Osmanlı bütçesini hangi organ denetleyecekti?
    back: İtilaf Devletleri’nin mali komisyonu
    explanation: İngiliz, Fransız ve İtalyan üyeler karar verecek, Osmanlı temsilcisi yalnız görüş bildirecekti.
    trueStatement: Sevr, Osmanlı bütçesini İtilaf komisyonunun denetimine veriyordu.
    falseStatement: Sevr, Osmanlı bütçesini Ankara’daki Meclisin denetimine veriyordu.
    visual: { shared: sevres, highlight: [Maliye] }
