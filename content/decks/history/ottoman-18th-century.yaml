title: XVIII. Yüzyılda Osmanlı
icon: sailboat
levels: [P3, P93, P94]
sortIndex: 90
sharedVisuals:
  treaties:
    kind: timeline
    events:
      - { date: 1711, label: Prut Antlaşması }
      - { date: 1718, label: Pasarofça Antlaşması }
      - { date: 1739, label: Belgrad Antlaşması }
      - { date: 1774, label: Küçük Kaynarca Antlaşması }
      - { date: 1791, label: Ziştovi Antlaşması }
      - { date: 1792, label: Yaş Antlaşması }
  crimea:
    kind: timeline
    events:
      - { date: 1774, label: Kırım bağımsız sayılır }
      - { date: 1779, label: Aynalıkavak Tenkihnamesi }
      - { date: 1783, label: Rusya Kırım’ı ilhak eder }
      - { date: 1792, label: Yaş’ta Rus egemenliği kesinleşir }
  tulipEra:
    kind: hierarchy
    root: Lale Devri yenilikleri
    children:
      - { label: Matbaa, detail: Türkçe kitap basımı }
      - { label: Geçici elçilikler, detail: Avrupa’yı tanıma }
      - { label: Tulumbacılar, detail: Yangın söndürme }
      - { label: Tercüme heyeti, detail: Eserleri Türkçeye çevirme }
      - { label: Çini atölyesi, detail: Tekfur Sarayı’nda üretim }
  sultans:
    kind: table
    headers: [Padişah, Dönemindeki yenilik]
    rows:
      - [III. Ahmet, İlk Türk matbaası]
      - [I. Mahmut, Batı tarzı ilk askerî ıslahat]
      - [III. Mustafa, Sürat topçuları]
      - [I. Abdülhamit, Ulufe alım satımı yasağı]
      - [III. Selim, Nizam-ı Cedit]
  schools:
    kind: timeline
    events:
      - { date: 1734, label: Hendesehane }
      - { date: 1770’ler, label: Mühendishane-i Bahrî-i Hümayun }
      - { date: 1795, label: Mühendishane-i Berrî-i Hümayun }
  experts:
    kind: table
    headers: [Uzman, Çalıştığı alan]
    rows:
      - [Kont de Bonneval, Humbaracı Ocağı]
      - [Baron de Tott, Sürat topçuları ve top dökümü]
      - [İbrahim Müteferrika, Matbaa]
  iran:
    kind: timeline
    events:
      - { date: 1724, label: Rusya ile İstanbul Antlaşması }
      - { date: 1732, label: Ahmet Paşa Antlaşması }
      - { date: 1736, label: Nadir Şah tahta çıkar }
      - { date: 1746, label: Kerden Antlaşması }
  egypt:
    kind: timeline
    events:
      - { date: 1798, label: Fransa Mısır’ı işgal eder }
      - { date: 1799, label: Akka Savunması }
      - { date: 1801, label: Fransızlar Mısır’dan çekilir }
  revolts:
    kind: table
    headers: [İsyan, Yıl, Tahttan inen]
    rows:
      - [Edirne Vakası, 1703, II. Mustafa]
      - [Patrona Halil, 1730, III. Ahmet]
      - [Kabakçı Mustafa, 1807, III. Selim]
  kaynarca:
    kind: hierarchy
    root: Küçük Kaynarca’da Rusya’nın kazançları
    children:
      - { label: Ticaret, detail: Karadeniz ve Boğazlarda serbestlik }
      - { label: Konsolosluk, detail: İstediği yerde açma hakkı }
      - { label: Tazminat, detail: 15.000 kese }
      - { label: Toprak, detail: "Kerç, Yenikale ve Kılburun" }
cards:
  - id: ff4fyxi8
    front: Karlofça ve İstanbul antlaşmalarıyla kaybedilen yerleri geri alma umudunu doğuran 1711 tarihli antlaşma hangisidir?
    back: Prut Antlaşması
    explanation: Azak geri alındı; Rusya Lehistan’ın iç işlerine karışmamayı kabul etti.
    trueStatement: Azak Kalesi Prut Antlaşması’yla geri alındı.
    falseStatement: Azak Kalesi Yaş Antlaşması’yla geri alındı.
    visual: { shared: treaties, highlight: [Prut Antlaşması] }
  - id: hqzlrvca
    front: Belgrad ve Banat’ın Avusturya’ya bırakıldığı, Batı’nın üstünlüğünün kabul edildiği 1718 tarihli antlaşma hangisidir?
    back: Pasarofça Antlaşması
    explanation: Osmanlı batıda kayıpları geri alma yerine eldekini koruma siyasetine yöneldi.
    trueStatement: Belgrad, Pasarofça Antlaşması’yla Avusturya’ya bırakıldı.
    falseStatement: Belgrad, Karlofça Antlaşması’yla Avusturya’ya bırakıldı.
    visual: { shared: treaties, highlight: [Pasarofça Antlaşması] }
  - id: mesn9o1c
    front: Osmanlı Devleti’nin XVIII. yüzyılda batıda imzaladığı son kazançlı antlaşma hangisidir?
    back: Belgrad Antlaşması (1739)
    explanation: Kuzey Sırbistan geri alındı; Rusya Karadeniz’de gemi bulundurmamayı kabul etti.
    trueStatement: XVIII. yüzyılın son kazançlı antlaşması Belgrad Antlaşması’dır.
    falseStatement: XVIII. yüzyılın son kazançlı antlaşması Küçük Kaynarca’dır.
    visual: { shared: treaties, highlight: [Belgrad Antlaşması] }
  - id: csubwpvc
    front: Kırım hangi antlaşmayla Osmanlı’dan ayrılarak bağımsız sayıldı?
    back: Küçük Kaynarca Antlaşması (1774)
    explanation: Halkı Türk ve Müslüman olan bir toprağın ilk kaybı sayılır; Rus ilhakının yolunu açtı.
    trueStatement: Kırım, Küçük Kaynarca Antlaşması’yla bağımsız sayıldı.
    falseStatement: Kırım, Pasarofça Antlaşması’yla bağımsız sayıldı.
    visual: { shared: crimea, highlight: [Kırım bağımsız sayılır] }
  - id: a4byj6de
    front: Küçük Kaynarca’da Osmanlı, Kırım’la bağını sürdürmek için hangi makamın gücünden yararlandı?
    back: Halifelik
    explanation: Kırım halkı din işlerinde padişaha bağlı kaldı; bu makam ilk kez bir antlaşmada böyle kullanıldı.
    trueStatement: 1774’ten sonra Kırım dinî bakımdan Osmanlı halifesine bağlı kaldı.
    falseStatement: 1774’ten sonra Kırım siyasi bakımdan Osmanlı sadrazamına bağlı kaldı.
    visual: { kind: comparison, caption: 1774’te Kırım’ın durumu, columns: [{ title: Siyasi bağ, items: [Koptu, Hanlık bağımsız] }, { title: Dinî bağ, items: [Sürdü, Halifeye bağlı] }], highlight: [Dinî bağ] }
  - id: xpl46djs
    front: Osmanlı Devleti’nin ilk savaş tazminatını hangi devlete ödediği kabul edilir?
    back: Rusya
    explanation: 1774’te kabul edilen ödeme, savaşla zaten sarsılmış olan maliyeyi yeni kaynak aramaya itti.
    trueStatement: Osmanlı ilk savaş tazminatını 1774’te Rusya’ya ödemeyi kabul etti.
    falseStatement: Osmanlı ilk savaş tazminatını 1774’te Venedik’e ödemeyi kabul etti.
    visual: { shared: kaynarca, highlight: [Tazminat] }
  - id: khzia8c0
    front: Rus ticaret gemileri Karadeniz’de dolaşma ve Boğazlardan geçme hakkını hangi antlaşmayla kazandı?
    back: Küçük Kaynarca Antlaşması
    explanation: Karadeniz Türk gölü olmaktan çıktı; Rusya kapitülasyonlardan da yararlanmaya başladı.
    trueStatement: Rus ticaret gemileri Boğazlardan geçiş hakkını 1774’te kazandı.
    falseStatement: Rus ticaret gemileri Boğazlardan geçiş hakkını 1711’de kazandı.
    visual: { kind: map, paths: [{ label: Boğazlar yolu, style: route, points: [[42.2, 30.0], [41.2, 29.12], [40.9, 28.9], [40.7, 27.6], [40.4, 26.7], [40.0, 26.15]] }], caption: Rus ticaret gemilerine açılan yol (1774) }
  - id: nqbofm0d
    front: 1787-1792 savaşını bitiren ve Kırım’ın Rusya’ya ait olduğunu kesinleştiren antlaşma hangisidir?
    back: Yaş Antlaşması
    explanation: Dinyester Irmağı sınır oldu; bu antlaşma Dağılma Dönemi’nin başlangıcı sayılır.
    trueStatement: Kırım’daki Rus egemenliği Yaş Antlaşması’yla kesinleşti.
    falseStatement: Kırım’daki Rus egemenliği Ziştovi Antlaşması’yla kesinleşti.
    visual: { shared: crimea, highlight: [Yaş’ta Rus egemenliği kesinleşir] }
  - id: vtdm6b16
    front: Osmanlı, Rus yanlısı Şahin Giray’ın Kırım hanlığını 1779’da hangi belgeyle tanıdı?
    back: Aynalıkavak Tenkihnamesi
    explanation: Rusya askerini çekmeyi kabul etti; ancak dört yıl sonra Kırım’ı topraklarına kattı.
    trueStatement: Şahin Giray’ın hanlığı Aynalıkavak Tenkihnamesi’yle tanındı.
    falseStatement: Şahin Giray’ın hanlığı Kerden Antlaşması’yla tanındı.
    visual: { shared: crimea, highlight: [Aynalıkavak Tenkihnamesi] }
  - id: oazf6189
    front: Fransız İhtilali’nden kaygılanan Avusturya’nın 1791’de Osmanlı ile savaşı bitirdiği antlaşma hangisidir?
    back: Ziştovi Antlaşması
    explanation: Avusturya aldığı yerlerin çoğunu geri verdi; müttefiki Rusya savaşta yalnız kaldı.
    trueStatement: Ziştovi Antlaşması Avusturya ile imzalandı.
    falseStatement: Ziştovi Antlaşması Rusya ile imzalandı.
    visual: { kind: comparison, caption: 1787’de başlayan savaşın sonu, columns: [{ title: Ziştovi (1791), items: [Avusturya ile, Belgrad geri verildi] }, { title: Yaş (1792), items: [Rusya ile, Özi kaybedildi] }], highlight: [Ziştovi (1791)] }
  - id: l7s70iwg
    front: 1718-1730 arasındaki barış, yenilik ve eğlence dönemine ne ad verilir?
    back: Lale Devri
    explanation: Avrupa ilk kez örnek alındı; adı döneme sonradan, İstanbul’daki çiçek merakından ötürü verildi.
    trueStatement: Lale Devri 1718-1730 yıllarını kapsar.
    falseStatement: Lale Devri 1789-1807 yıllarını kapsar.
    visual: { shared: tulipEra, highlight: [Lale Devri yenilikleri] }
  - id: y1lzqf5v
    front: Lale Devri’nin yeniliklerine öncülük eden sadrazam kimdir?
    back: Nevşehirli Damat İbrahim Paşa
    explanation: III. Ahmet’in damadıydı; doğduğu Muşkara köyünü imar ederek bir şehre dönüştürdü.
    trueStatement: Lale Devri’nin sadrazamı Nevşehirli Damat İbrahim Paşa’dır.
    falseStatement: Lale Devri’nin sadrazamı Koca Ragıp Paşa’dır.
    visual: { kind: table, headers: [Kişi, Lale Devri’nde], rows: [[III. Ahmet, Padişah], [Damat İbrahim Paşa, Sadrazam], [Nedim, Şair], [Levni, Nakkaş]], highlight: [Damat İbrahim Paşa] }
  - id: wpdmb62b
    front: Lale Devri’ni sona erdiren 1730 tarihli ayaklanma hangisidir?
    back: Patrona Halil İsyanı
    explanation: Yöneticilerin lüksü, yeni vergiler ve İran yenilgileri esnafla yeniçerileri ayaklandırdı.
    trueStatement: Lale Devri Patrona Halil İsyanı’yla sona erdi.
    falseStatement: Lale Devri Kabakçı Mustafa İsyanı’yla sona erdi.
    visual: { shared: revolts, highlight: [Patrona Halil] }
  - id: e77r1j4h
    front: 1727’de Said Efendi ile birlikte ilk Türk matbaasını kuran kişi kimdir?
    back: İbrahim Müteferrika
    explanation: İzin din dışı kitaplar için verildi; gayrimüslimlerin matbaaları daha önce de vardı.
    trueStatement: İlk Türk matbaasını İbrahim Müteferrika ile Said Efendi kurdu.
    falseStatement: İlk Türk matbaasını Kâtip Çelebi ile Koçi Bey kurdu.
    visual: { shared: tulipEra, highlight: [Matbaa] }
  - id: q3ufqblb
    front: Müteferrika matbaasında 1729’da basılan ilk kitap hangisidir?
    back: Vankulu Lügati
    explanation: Arapça-Türkçe bir sözlüktür; matbaa ardından tarih ve coğrafya kitapları bastı.
    trueStatement: İlk Türk matbaasında basılan ilk kitap Vankulu Lügati’dir.
    falseStatement: İlk Türk matbaasında basılan ilk kitap Cihannüma’dır.
    visual: { kind: timeline, events: [{ date: 1727, label: Matbaaya izin verilir }, { date: 1729, label: Vankulu Lügati basılır }, { date: 1732, label: Cihannüma basılır }], highlight: [Vankulu Lügati basılır] }
  - id: q7d7yo3h
    front: 1720’de Paris’e elçi gönderilen ve gözlemlerini ünlü sefaretnamesinde anlatan kişi kimdir?
    back: Yirmisekiz Mehmet Çelebi
    explanation: Anlattığı saraylar, bahçeler ve kurumlar İstanbul’daki yeniliklere esin verdi.
    trueStatement: Lale Devri’nde Paris’e Yirmisekiz Mehmet Çelebi gönderildi.
    falseStatement: Lale Devri’nde Paris’e Yusuf Agâh Efendi gönderildi.
    visual: { shared: tulipEra, highlight: [Geçici elçilikler] }
  - id: e7axk4g2
    front: Lale Devri’nde İstanbul yangınlarıyla mücadele için kurulan teşkilat hangisidir?
    back: Tulumbacı Ocağı
    explanation: Fransız asıllı Gerçek Davut Ağa’nın yönettiği birlik, Yeniçeri Ocağı’na bağlıydı.
    trueStatement: İlk düzenli itfaiye teşkilatı Lale Devri’nde kuruldu.
    falseStatement: İlk düzenli itfaiye teşkilatı Fetret Devri’nde kuruldu.
    visual: { shared: tulipEra, highlight: [Tulumbacılar] }
  - id: qoufrqq7
    front: Lady Montagu’nün 1717 tarihli mektubunda Osmanlı’da uygulandığını anlattığı aşı hangi hastalığa karşıydı?
    back: Çiçek hastalığı
    explanation: İngiliz elçisinin eşi, Edirne’de gördüğü bu yöntemi ülkesinde de tanıttı.
    trueStatement: III. Ahmet döneminde Osmanlı’da çiçek aşısı uygulanıyordu.
    falseStatement: III. Ahmet döneminde Osmanlı’da kuduz aşısı uygulanıyordu.
    visual: { kind: steps, steps: [Halk arasında çiçek aşısı uygulanır, Lady Montagu yöntemi mektubunda anlatır, Yöntem İngiltere’de denenir], highlight: [Halk arasında çiçek aşısı uygulanır] }
  - id: khzekrgw
    front: İstanbul’un eğlence hayatını şarkılarıyla anlatan Lale Devri şairi kimdir?
    back: Nedim
    explanation: Sadabad’ı ve günlük yaşamı İstanbul Türkçesiyle işleyerek divan şiirini yerlileştirdi.
    trueStatement: Lale Devri’nin ünlü şairi Nedim’dir.
    falseStatement: Lale Devri’nin ünlü şairi Baki’dir.
    visual: { kind: timeline, events: [{ date: XVI. yüzyıl, label: Baki }, { date: XVII. yüzyıl, label: Nefi }, { date: Lale Devri, label: Nedim }, { date: III. Selim dönemi, label: Şeyh Galip }], highlight: [Nedim] }
  - id: fysxbwts
    front: Batı tarzındaki ilk askerî ıslahatlar hangi padişah döneminde yapıldı?
    back: I. Mahmut
    explanation: Avrupalı bir uzmanla yapılan düzenlemeler, 1736-1739 savaşındaki başarıya katkı sağladı.
    trueStatement: Batı tarzı ilk askerî ıslahatlar I. Mahmut döneminde yapıldı.
    falseStatement: Batı tarzı ilk askerî ıslahatlar IV. Murat döneminde yapıldı.
    visual: { shared: sultans, highlight: [I. Mahmut] }
  - id: tyrnh8eo
    front: Müslüman olup Ahmet adını alan ve Humbaracı Ocağı’nı düzenleyen Fransız subayın asıl adı nedir?
    back: Kont de Bonneval
    explanation: Humbaracı Ahmet Paşa diye bilinir; ocağı Avrupa usulü eğitime bağladı.
    trueStatement: Humbaracı Ahmet Paşa’nın asıl adı Kont de Bonneval’dir.
    falseStatement: Humbaracı Ahmet Paşa’nın asıl adı Baron de Tott’tur.
    visual: { shared: experts, highlight: [Kont de Bonneval] }
  - id: d2i8dapn
    front: 1734’te Üsküdar’da açılan, Batı tarzındaki ilk askerî teknik okul hangisidir?
    back: Hendesehane
    explanation: “Hendese” geometri demektir; okul, atış hesabı bilen subaylar yetiştirmeyi amaçlıyordu.
    trueStatement: Batı tarzındaki ilk teknik okul Hendesehane’dir.
    falseStatement: Batı tarzındaki ilk teknik okul Mekteb-i Harbiye’dir.
    visual: { shared: schools, highlight: [Hendesehane] }
  - id: grkroajn
    front: III. Mustafa döneminde Sürat Topçuları Ocağı’nı kuran Macar asıllı Fransız uzman kimdir?
    back: Baron de Tott
    explanation: Hafif ve hızlı ateş eden toplar döktürdü; Çanakkale savunmasını da güçlendirdi.
    trueStatement: Sürat Topçuları Ocağı’nı Baron de Tott kurdu.
    falseStatement: Sürat Topçuları Ocağı’nı Helmuth von Moltke kurdu.
    visual: { shared: experts, highlight: [Baron de Tott] }
  - id: ufgeqm7w
    front: Rus donanması 1770’te Osmanlı donanmasını nerede yaktı?
    back: Çeşme
    explanation: Rus gemileri Baltık’tan yola çıkıp İngiliz desteğiyle Cebelitarık’tan Akdeniz’e girmişti.
    trueStatement: Osmanlı donanması 1770’te Çeşme’de yakıldı.
    falseStatement: Osmanlı donanması 1770’te Sinop’ta yakıldı.
    visual: { kind: map, provinces: [İzmir], markers: [{ label: Çeşme (1770), lat: 38.32, lon: 26.3 }] }
  - id: uswrrh5y
    front: 1770’teki donanma kaybının ardından deniz subayı yetiştirmek için açılan okul hangisidir?
    back: Mühendishane-i Bahrî-i Hümayun
    explanation: “Bahr” deniz demektir; okul bugünkü Deniz Harp Okulunun temeli sayılır.
    trueStatement: Mühendishane-i Bahrî-i Hümayun deniz subayı yetiştirirdi.
    falseStatement: Mühendishane-i Berrî-i Hümayun deniz subayı yetiştirirdi.
    visual: { shared: schools, highlight: [Mühendishane-i Bahrî-i Hümayun] }
  - id: skayrrvh
    front: III. Selim’in topçu ve istihkâm subayı yetiştirmek için 1795’te açtığı okul hangisidir?
    back: Mühendishane-i Berrî-i Hümayun
    explanation: “Berr” kara demektir; okulda bir matbaa ve kütüphane de kuruldu.
    trueStatement: Kara mühendishanesi III. Selim döneminde açıldı.
    falseStatement: Kara mühendishanesi III. Ahmet döneminde açıldı.
    visual: { shared: schools, highlight: [Mühendishane-i Berrî-i Hümayun] }
  - id: n8cdgyux
    front: III. Selim’in ıslahat programına ve kurduğu Batı tarzı orduya verilen ortak ad nedir?
    back: Nizam-ı Cedit
    explanation: “Yeni düzen” demektir; ordu Levent ve Selimiye kışlalarında eğitildi.
    trueStatement: III. Selim’in kurduğu ordunun adı Nizam-ı Cedit’tir.
    falseStatement: III. Selim’in kurduğu ordunun adı Asakir-i Mansure’dir.
    visual: { shared: sultans, highlight: [III. Selim] }
  - id: s1o1np2f
    front: III. Selim’in yeni ordusunun giderlerini karşılamak için kurulan hazine hangisidir?
    back: İrad-ı Cedit
    explanation: “Yeni gelir” demektir; bu hazine için konan vergiler ıslahatlara tepkiyi artırdı.
    trueStatement: Nizam-ı Cedit’in giderleri İrad-ı Cedit hazinesinden karşılandı.
    falseStatement: Nizam-ı Cedit’in giderleri Düyun-ı Umumiye’den karşılandı.
    visual: { kind: steps, steps: [Tütün ve içki gibi mallar vergilendirilir, Gelir İrad-ı Cedit’te toplanır, Yeni ordunun giderleri ödenir], highlight: [Gelir İrad-ı Cedit’te toplanır] }
  - id: is3g6s09
    front: Osmanlı Devleti ilk sürekli elçiliğini 1793’te hangi başkentte açtı?
    back: Londra
    explanation: III. Selim, Avrupa siyasetini yakından izlemek için Yusuf Agâh Efendi’yi gönderdi.
    trueStatement: İlk sürekli Osmanlı elçiliği Londra’da açıldı.
    falseStatement: İlk sürekli Osmanlı elçiliği Petersburg’da açıldı.
    visual: { kind: comparison, columns: [{ title: Geçici elçilik, items: [Lale Devri’nde önem kazandı, Görev bitince dönülür] }, { title: Sürekli elçilik, items: [III. Selim döneminde, İlki Londra’da] }], highlight: [Sürekli elçilik] }
  - id: upvcmgal
    front: III. Selim’in tahttan indirilmesine ve yeni ordusunun dağıtılmasına yol açan isyan hangisidir?
    back: Kabakçı Mustafa İsyanı
    explanation: 1807’de Boğaz kalelerindeki yamakların başlattığı isyanla IV. Mustafa tahta çıktı.
    trueStatement: III. Selim Kabakçı Mustafa İsyanı’yla tahttan indirildi.
    falseStatement: III. Selim 31 Mart Olayı’yla tahttan indirildi.
    visual: { shared: revolts, highlight: [Kabakçı Mustafa] }
  - id: yk525j5e
    front: 1703’te II. Mustafa’nın tahttan indirilip III. Ahmet’in padişah yapıldığı olay hangisidir?
    back: Edirne Vakası
    explanation: Padişahın İstanbul’dan uzak yaşaması ve Şeyhülislam Feyzullah Efendi’nin nüfuzu tepki çekmişti.
    trueStatement: III. Ahmet, Edirne Vakası’yla tahta çıktı.
    falseStatement: III. Ahmet, Çınar Vakası’yla tahta çıktı.
    visual: { shared: revolts, highlight: [Edirne Vakası] }
  - id: yac9zwzz
    front: Poltava’da Ruslara yenilip Osmanlı’ya sığınarak 1711 savaşına neden olan İsveç kralı kimdir?
    back: XII. Şarl (Demirbaş Şarl)
    explanation: Rus birliklerinin onu kovalarken sınırı çiğnemesi savaşın nedenlerinden biri oldu.
    trueStatement: Poltava’da yenilen İsveç Kralı XII. Şarl Osmanlı’ya sığındı.
    falseStatement: Poltava’da yenilen Rus Çarı I. Petro Osmanlı’ya sığındı.
    visual: { kind: steps, steps: [İsveç 1709’da Poltava’da yenilir, XII. Şarl Osmanlı’ya sığınır, Ruslar sınırı çiğner, Osmanlı savaş açar], highlight: [XII. Şarl Osmanlı’ya sığınır] }
  - id: gipeva98
    front: 1711’de Çar I. Petro’nun ordusunu Prut kıyısında kuşatan sadrazam kimdir?
    back: Baltacı Mehmet Paşa
    explanation: Yeniçerilere güvenemediği için kesin saldırı yerine barış önerisini kabul etti.
    trueStatement: Prut Seferi’ni Baltacı Mehmet Paşa yönetti.
    falseStatement: Prut Seferi’ni Sokullu Mehmet Paşa yönetti.
    visual: { kind: comparison, caption: Prut Savaşı (1711), columns: [{ title: Osmanlı, items: [Baltacı Mehmet Paşa, Kırım kuvvetleri] }, { title: Rusya, items: [Çar I. Petro, Boğdan Voyvodası Kantemir] }], highlight: [Osmanlı] }
  - id: gbp4idgk
    front: Osmanlı’nın 1715’te Venedik’ten geri aldığı ve Pasarofça’da elinde tuttuğu yarımada hangisidir?
    back: Mora
    explanation: Avusturya bu fethi Karlofça’nın çiğnenmesi sayarak Venedik’in yanında savaşa girdi.
    trueStatement: Mora 1715’te Venedik’ten geri alındı.
    falseStatement: Kırım 1715’te Venedik’ten geri alındı.
    visual: { kind: comparison, caption: Pasarofça’nın bilançosu, columns: [{ title: Osmanlı’da kalan, items: [Mora] }, { title: Avusturya’ya geçen, items: [Belgrad, Banat, Küçük Eflak] }], highlight: [Osmanlı’da kalan] }
  - id: jgmsz97z
    front: Sadrazam Silahtar Ali Paşa’nın 1716’da Avusturya karşısında şehit düştüğü savaş hangisidir?
    back: Petervaradin Savaşı
    explanation: Prens Eugen bu zaferin ardından Temeşvar’ı ve Belgrad’ı ele geçirdi.
    trueStatement: Osmanlı 1716’da Petervaradin’de Avusturya’ya yenildi.
    falseStatement: Osmanlı 1716’da Petervaradin’de Rusya’ya yenildi.
    visual: { kind: timeline, events: [{ date: 1716, label: Petervaradin Savaşı }, { date: 1717, label: Belgrad düşer }, { date: 1718, label: Pasarofça Antlaşması }], highlight: [Petervaradin Savaşı] }
  - id: kfc6yoqc
    front: Belgrad görüşmelerindeki arabuluculuğu karşılığında 1740’ta kapitülasyonları sürekli hâle getirilen devlet hangisidir?
    back: Fransa
    explanation: Ayrıcalıklar artık her padişah değişiminde yenilenmeyecek; Osmanlı bir pazarlık kozunu yitirecekti.
    trueStatement: Fransa’nın kapitülasyonları 1740’ta sürekli hâle geldi.
    falseStatement: Rusya’nın kapitülasyonları 1740’ta sürekli hâle geldi.
    visual: { kind: comparison, caption: Fransız kapitülasyonları, columns: [{ title: 1740’tan önce, items: [Padişahın ömrüyle sınırlı, Yenilenmesi gerekir] }, { title: 1740’tan sonra, items: [Sürekli, Sonraki padişahları da bağlar] }], highlight: [1740’tan sonra] }
  - id: p8wvzpin
    front: Osmanlı Devleti 1724 İstanbul Antlaşması’yla İran’ın kuzeybatı topraklarını hangi devletle paylaştı?
    back: Rusya
    explanation: Safevilerin çöküşünden yararlanıldı; iki devlet arasındaki ilk dostluk antlaşması sayılır.
    trueStatement: 1724’te İran toprakları Osmanlı ile Rusya arasında paylaşıldı.
    falseStatement: 1724’te İran toprakları Osmanlı ile İngiltere arasında paylaşıldı.
    visual: { shared: iran, highlight: [Rusya ile İstanbul Antlaşması] }
  - id: adjvbikk
    front: 1746’da İran’la imzalanan ve Kasr-ı Şirin sınırlarına dönülmesini sağlayan antlaşma hangisidir?
    back: Kerden Antlaşması
    explanation: Nadir Şah’la yapılan savaşları bitirdi; II. Kasr-ı Şirin diye de anılır.
    trueStatement: Kerden Antlaşması’yla Kasr-ı Şirin sınırlarına dönüldü.
    falseStatement: Kerden Antlaşması’yla Ferhat Paşa sınırlarına dönüldü.
    visual: { shared: iran, highlight: [Kerden Antlaşması] }
  - id: xgi96ksw
    front: 1768-1774 Osmanlı-Rus Savaşı, Rusya’nın hangi ülkenin iç işlerine karışması yüzünden başladı?
    back: Lehistan
    explanation: Osmanlı’ya sığınan yurtseverleri izleyen Rus güçleri sınırdaki Balta’da katliam yapmıştı.
    trueStatement: 1768 savaşı Rusya’nın Lehistan’a müdahalesi üzerine çıktı.
    falseStatement: 1768 savaşı Rusya’nın Mısır’a müdahalesi üzerine çıktı.
    visual: { kind: steps, steps: [Rusya Lehistan’a kendi adayını kral seçtirir, Direnişçiler Osmanlı’ya sığınır, Ruslar sınırı aşar, Osmanlı 1768’de savaş açar], highlight: [Rusya Lehistan’a kendi adayını kral seçtirir] }
  - id: p2kvtzvm
    front: Rusya ile Avusturya’nın İstanbul merkezli Bizans’ı yeniden kurma tasarısına ne denir?
    back: Grek Projesi
    explanation: II. Katerina bu devletin başına torunu Konstantin’i geçirmeyi düşünüyordu.
    trueStatement: Grek Projesi Bizans’ı yeniden kurmayı amaçlıyordu.
    falseStatement: Dakya Projesi Bizans’ı yeniden kurmayı amaçlıyordu.
    visual: { kind: comparison, columns: [{ title: Grek Projesi, items: [İstanbul merkezli, Bizans’ı diriltme] }, { title: Dakya Projesi, items: [Eflak ve Boğdan’da, Tampon devlet kurma] }], highlight: [Grek Projesi] }
  - id: jvbhwzz9
    front: Rusya’nın I. Petro’dan itibaren Osmanlı ile çatışmasına yol açan temel dış politika hedefi nedir?
    back: Sıcak denizlere inmek
    explanation: Kuzeydeki limanları kışın donduğu için ticarette ve savaşta güney çıkışına ihtiyaç duyuyordu.
    trueStatement: Rusya XVIII. yüzyılda sıcak denizlere inmeyi hedefledi.
    falseStatement: Rusya XVIII. yüzyılda Katolik birliğini kurmayı hedefledi.
    visual: { kind: steps, caption: Rusya’nın güney hedefleri, steps: [Azak, Kırım ve Karadeniz, Boğazlar, Akdeniz] }
  - id: aw4psq9q
    front: Fransa, İngiltere’nin Hindistan yolunu kesmek için 1798’de hangi Osmanlı toprağını işgal etti?
    back: Mısır
    explanation: Napolyon’un bu seferi, XVI. yüzyıldan beri süren Osmanlı-Fransız dostluğunu bozdu.
    trueStatement: Napolyon 1798’de Mısır’ı işgal etti.
    falseStatement: Napolyon 1798’de Cezayir’i işgal etti.
    visual: { shared: egypt, highlight: [Fransa Mısır’ı işgal eder] }
  - id: vk7o8r9a
    front: 1799’da Akka’da Napolyon’u durduran Osmanlı komutanı kimdir?
    back: Cezzar Ahmet Paşa
    explanation: Savunmaya Nizam-ı Cedit askerleri de katıldı; Fransızlar Suriye’den çekilmek zorunda kaldı.
    trueStatement: Napolyon’u Akka’da Cezzar Ahmet Paşa durdurdu.
    falseStatement: Napolyon’u Akka’da Humbaracı Ahmet Paşa durdurdu.
    visual: { shared: egypt, highlight: [Akka Savunması] }
  - id: nsa4tn50
    front: Osmanlı’nın 1798’den itibaren büyük devletlerin çıkar çatışmalarından yararlanarak ayakta kalma siyasetine ne denir?
    back: Denge politikası
    explanation: Mısır’ı tek başına kurtaramayan devlet, Fransa’ya karşı İngiltere ve Rusya ile ittifak yaptı.
    trueStatement: Osmanlı, Mısır’ın işgalinde İngiltere ve Rusya’dan destek aldı.
    falseStatement: Osmanlı, Mısır’ın işgalinde İspanya ve Hollanda’dan destek aldı.
    visual: { kind: table, headers: [Yıl, Tehdit, Destek], rows: [[1798, Fransa, İngiltere ve Rusya], [1833, Mısır valisi, Rusya], [1854, Rusya, İngiltere ve Fransa]], highlight: [1798] }
  - id: bq38nvcv
    front: 1775’te başlatılan, vergi gelirlerinin paylara bölünüp satılmasına dayalı iç borçlanma sistemi nedir?
    back: Esham
    explanation: “Paylar” anlamındaki bu senetler, kâğıt paraya geçişin ilk adımı sayılır.
    trueStatement: Esham bir iç borçlanma yöntemiydi.
    falseStatement: Esham bir dış borçlanma yöntemiydi.
    visual: { kind: steps, caption: Esham sistemi, steps: [Bir gelir kaynağının yıllık kârı paylara bölünür, Paylar peşin parayla satılır, Alıcıya her yıl ödeme yapılır] }
  - id: ah9gghwl
    front: XVIII. yüzyılda vergi toplama yetkisiyle zenginleşip taşrada güç kazanan yerel ileri gelenlere ne denir?
    back: Âyan
    explanation: Devlet asker ve vergi için onlara muhtaç kaldıkça merkezî otorite zayıfladı.
    trueStatement: Âyanların güçlenmesi merkezî otoriteyi zayıflattı.
    falseStatement: Âyanların güçlenmesi tımar sistemini canlandırdı.
    visual: { kind: map, caption: Anadolu’daki bazı âyan aileleri, markers: [{ label: Karaosmanoğulları, lat: 38.61, lon: 27.43 }, { label: Çapanoğulları, lat: 39.82, lon: 34.81 }, { label: Canikliler, lat: 41.29, lon: 36.33 }] }
  - id: gzi3dv6a
    front: Sadrazam Halil Hamit Paşa’nın yeniçeri sayımı yaptırıp ulufe alım satımını yasakladığı dönemin padişahı kimdir?
    back: I. Abdülhamit
    explanation: Maaş belgeleri senet gibi el değiştiriyor, askerlik yapmayanlar hazineden para alıyordu.
    trueStatement: Halil Hamit Paşa’nın ıslahatları I. Abdülhamit döneminde yapıldı.
    falseStatement: Halil Hamit Paşa’nın ıslahatları II. Abdülhamit döneminde yapıldı.
    visual: { shared: sultans, highlight: [I. Abdülhamit] }
  - id: neijfptl
    front: XVIII. yüzyıl ıslahatları, savaş yenilgilerinin etkisiyle en çok hangi alanda yoğunlaştı?
    back: Askerî alanda
    explanation: Gerilemenin nedeni ordunun tekniğinde arandı; hukuk ve yönetim düzenine pek dokunulmadı.
    trueStatement: XVIII. yüzyıl ıslahatları askerî alanda yoğunlaştı.
    falseStatement: XVIII. yüzyıl ıslahatları anayasal alanda yoğunlaştı.
    visual: { kind: hierarchy, root: XVIII. yüzyılda ordu yenilikleri, children: [{ label: Yabancı uzmanlar }, { label: Teknik okullar }, { label: Topçuluk }, { label: Yeni birlikler }] }
  - id: tide7vtj
    front: Osmanlı elçilerinin gittikleri ülkelerdeki gözlemlerini anlattığı raporlara ne denir?
    back: Sefaretname
    explanation: Avrupa’nın ordusunu, tekniğini ve toplum hayatını tanıtarak ıslahatlara kaynak oldular.
    trueStatement: Elçilerin gözlem raporlarına sefaretname denir.
    falseStatement: Elçilerin gözlem raporlarına siyasetname denir.
    visual: { kind: table, headers: [Elçi, Anlattığı ülke], rows: [[Yirmisekiz Mehmet Çelebi, Fransa], [Ahmet Resmî Efendi, Prusya], [Ebubekir Ratıp Efendi, Avusturya]] }
  - id: jl8i4z66
    front: Fransız İhtilali’nin yaydığı hangi düşünce, çok uluslu Osmanlı Devleti’nin parçalanmasını hızlandırdı?
    back: Milliyetçilik
    explanation: Her ulusun kendi devletini kurması gerektiği fikri önce Balkan halklarını etkiledi.
    trueStatement: Fransız İhtilali’nin yaydığı milliyetçilik Osmanlı’yı sarstı.
    falseStatement: Fransız İhtilali’nin yaydığı feodalizm Osmanlı’yı sarstı.
    visual: { kind: comparison, caption: İhtilalin Osmanlı’ya etkileri, columns: [{ title: Milliyetçilik, items: [Ayaklanmalar, Toprak kayıpları] }, { title: Eşitlik ve özgürlük, items: [Hukuk reformları, Anayasa hareketi] }], highlight: [Milliyetçilik] }
  - id: mpfrh0za
    front: Yakın Çağ’ın başlangıcı kabul edilen ve III. Selim’in tahta çıktığı yıl yaşanan olay nedir?
    back: Fransız İhtilali (1789)
    explanation: Mutlak krallık sarsıldı; ulusal egemenlik, eşitlik ve özgürlük düşünceleri yayıldı.
    trueStatement: Yakın Çağ Fransız İhtilali’yle başlar.
    falseStatement: Yakın Çağ Vestfalya Barışı’yla başlar.
    visual: { kind: timeline, events: [{ date: 1453, label: Yeni Çağ başlar }, { date: 1776, label: Amerikan Bağımsızlık Bildirgesi }, { date: 1789, label: Fransız İhtilali }], highlight: [Fransız İhtilali] }
  - id: eenrizzc
    front: Buhar gücüyle makineli üretime geçilen Sanayi Devrimi XVIII. yüzyılda hangi ülkede başladı?
    back: İngiltere
    explanation: Ham madde ve pazar arayışı, Osmanlı topraklarını büyük devletlerin rekabet alanına çevirdi.
    trueStatement: Sanayi Devrimi İngiltere’de başladı.
    falseStatement: Sanayi Devrimi Rusya’da başladı.
    visual: { kind: steps, steps: [İngiltere’de makineli üretim başlar, Ham madde ve pazar ihtiyacı artar, Sömürgecilik hızlanır, Osmanlı el tezgâhları geriler], highlight: [İngiltere’de makineli üretim başlar] }
  - id: qu7i352j
    front: Voltaire, Rousseau ve Montesquieu’nün aklı rehber edindiği XVIII. yüzyıl düşünce dönemine ne denir?
    back: Aydınlanma Çağı
    explanation: Mutlak yönetime yöneltilen eleştiriler, Amerikan ve Fransız devrimlerinin fikir temelini oluşturdu.
    trueStatement: Montesquieu ve Rousseau Aydınlanma düşünürleridir.
    falseStatement: Montesquieu ve Rousseau skolastik düşünürlerdir.
    visual: { kind: table, headers: [Düşünür, Savunduğu], rows: [[Montesquieu, Güçler ayrılığı], [Rousseau, Toplum sözleşmesi], [Voltaire, Düşünce ve inanç özgürlüğü]] }
  - id: mslqja62
    front: 1783’te Kırım’ı topraklarına katan Rus hükümdarı kimdir?
    back: II. Katerina
    explanation: İlhak, Kırım Türklerinin Osmanlı topraklarına büyük göçlerini başlattı.
    trueStatement: Kırım’ı 1783’te II. Katerina ilhak etti.
    falseStatement: Kırım’ı 1783’te I. Petro ilhak etti.
    visual: { shared: crimea, highlight: [Rusya Kırım’ı ilhak eder] }
  - id: pwskgs74
    front: Lale Devri’nde Kâğıthane’de yapılan ve dönemin eğlence hayatının simgesi olan saray hangisidir?
    back: Sadabad
    explanation: Kanalları, çağlayanları ve çevresindeki köşklerle sivil mimarideki canlanmayı yansıtır.
    trueStatement: Sadabad Sarayı Lale Devri’nde yapıldı.
    falseStatement: Dolmabahçe Sarayı Lale Devri’nde yapıldı.
    visual: { kind: timeline, events: [{ date: 1719, label: III. Ahmet Kütüphanesi }, { date: 1722, label: Sadabad Sarayı }, { date: 1728-1729, label: III. Ahmet Çeşmesi }], highlight: [Sadabad Sarayı] }
  - id: pt5bilsq
    front: XVIII. yüzyılda matbaanın ihtiyacını karşılamak için kâğıt fabrikası nerede kuruldu?
    back: Yalova
    explanation: Sıklıkla Lale Devri yenilikleriyle birlikte anılsa da 1740’larda, I. Mahmut döneminde kuruldu; Müteferrika, Lehistan’dan ustalar getirtti.
    trueStatement: XVIII. yüzyılda Yalova’da kâğıt fabrikası kuruldu.
    falseStatement: XVIII. yüzyılda Hereke’de kâğıt fabrikası kuruldu.
    visual: { kind: map, provinces: [Yalova], caption: Yalakabad (Yalova) kâğıt imalathanesi }
  - id: afddzydf
    front: 1770’ten sonra kaptan-ı derya olarak donanmayı yeniden kuran denizci kimdir?
    back: Cezayirli Gazi Hasan Paşa
    explanation: Limni’yi Rus kuşatmasından kurtardı; deniz mühendishanesinin açılmasına öncülük etti.
    trueStatement: Çeşme’den sonra donanmayı Cezayirli Gazi Hasan Paşa yeniledi.
    falseStatement: Çeşme’den sonra donanmayı Kılıç Ali Paşa yeniledi.
    visual: { kind: table, headers: [Yenilgi, Donanmayı toparlayan], rows: [[İnebahtı (1571), Kılıç Ali Paşa], [Çeşme (1770), Cezayirli Gazi Hasan Paşa]], highlight: [Çeşme (1770)] }
  - id: r8lo9h1h
    front: Boğdan voyvodasının 1711’de Ruslarla iş birliği yapmasından sonra Eflak ve Boğdan’a kimler yönetici atandı?
    back: Fenerli Rumlar
    explanation: İstanbul’da tercümanlık da yapan bu aileler, 1821’e kadar iki voyvodalığı yönetti.
    trueStatement: XVIII. yüzyılda Eflak ve Boğdan’ı Fenerli Rum beyler yönetti.
    falseStatement: XVIII. yüzyılda Eflak ve Boğdan’ı Osmanlı şehzadeleri yönetti.
    visual: { kind: steps, steps: [Voyvoda Kantemir Rusya’nın yanına geçer, Yerli beylere güven sarsılır, Fenerli Rumlar voyvoda atanır], highlight: [Fenerli Rumlar voyvoda atanır] }
  - id: y4e7o4mf
    front: Osmanlı Devleti 1790’da Rusya ve Avusturya’ya karşı hangi Alman devletiyle ittifak yaptı?
    back: Prusya
    explanation: Bu devletin baskısı, Avusturya’nın savaştan çekilmesinde etkili oldu.
    trueStatement: Osmanlı 1790’da Prusya ile ittifak yaptı.
    falseStatement: Osmanlı 1790’da Avusturya ile ittifak yaptı.
    visual: { kind: comparison, caption: 1787-1792 savaşında, columns: [{ title: Osmanlı’nın müttefikleri, items: [İsveç (1789), Prusya (1790)] }, { title: Karşı taraf, items: [Rusya, Avusturya] }], highlight: [Osmanlı’nın müttefikleri] }
  - id: by2oikxm
    front: Rusya, Küçük Kaynarca’da kazandığı hangi temsil hakkıyla Balkan halklarıyla doğrudan ilişki kurabildi?
    back: İstediği yerde konsolosluk açma hakkı
    explanation: Bu temsilcilikler, Ortodoksların koruyuculuğu iddiasıyla birlikte iç işlerine karışma aracı oldu.
    trueStatement: Rusya 1774’te Osmanlı ülkesinde konsolosluk açma hakkı kazandı.
    falseStatement: Rusya 1774’te Osmanlı ülkesinde vali atama hakkı kazandı.
    visual: { shared: kaynarca, highlight: [Konsolosluk] }
