title: XVII. Yüzyılda Osmanlı
icon: hourglass-done
levels: [P3, P93, P94]
sortIndex: 80
sharedVisuals:
  iran:
    kind: timeline
    events:
      - { date: 1612, label: Nasuh Paşa Antlaşması }
      - { date: 1618, label: Serav Antlaşması }
      - { date: 1635, label: Revan Seferi }
      - { date: 1638, label: Bağdat Seferi }
      - { date: 1639, label: Kasr-ı Şirin Antlaşması }
  treaties:
    kind: table
    headers: [Antlaşma, Yıl, Devlet]
    rows:
      - [Zitvatorok, 1606, Avusturya]
      - [Hotin, 1621, Lehistan]
      - [Vasvar, 1664, Avusturya]
      - [Bucaş, 1672, Lehistan]
      - [Bahçesaray, 1681, Rusya]
      - [İstanbul, 1700, Rusya]
  holyLeagueWar:
    kind: timeline
    events:
      - { date: 1683, label: II. Viyana Kuşatması }
      - { date: 1684, label: Kutsal İttifak kurulur }
      - { date: 1686, label: Budin kaybedilir }
      - { date: 1691, label: Salankamen Savaşı }
      - { date: 1697, label: Zenta Savaşı }
      - { date: 1699, label: Karlofça Antlaşması }
  losses:
    kind: table
    headers: [Devlet, Karlofça’da aldığı]
    rows:
      - [Avusturya, Banat dışında Macaristan ve Erdel]
      - [Lehistan, Podolya ve Ukrayna]
      - [Venedik, Mora ve Dalmaçya’da bazı yerler]
  reformers:
    kind: table
    headers: [Islahatçı, Öne çıkan yönü]
    rows:
      - [Kuyucu Murat Paşa, Celalileri şiddetle bastırdı]
      - [II. Osman, Yeniçerilere karşı yeni ordu tasarladı]
      - [IV. Murat, Yasaklarla otoriteyi kurdu]
      - [Tarhuncu Ahmet Paşa, Denk bütçe için çalıştı]
      - [Köprülü Mehmet Paşa, Göreve şartla geldi]
  revolts:
    kind: hierarchy
    root: XVII. yüzyıl isyanları
    children:
      - { label: İstanbul isyanları, detail: Kapıkulu askerleri }
      - { label: Celali isyanları, detail: Anadolu’da köylü ve sekbanlar }
      - { label: Eyalet isyanları, detail: Uzak eyaletlerin yöneticileri }
  europe:
    kind: timeline
    events:
      - { date: 1618, label: Otuz Yıl Savaşları başlar }
      - { date: 1648, label: Vestfalya Barışı }
      - { date: 1687, label: Newton’ın Principia’sı }
      - { date: 1689, label: İngiltere’de Haklar Bildirgesi }
cards:
  - id: dylqc7a8
    front: Avusturya hükümdarını protokolde Osmanlı padişahına denk sayan antlaşma hangisidir?
    back: Zitvatorok Antlaşması (1606)
    explanation: Osmanlı, 1533’te kazandığı diplomatik üstünlüğü yitirdi; Avusturya’nın yıllık vergisi de kalktı.
    trueStatement: Zitvatorok’la Avusturya hükümdarı padişaha denk sayıldı.
    falseStatement: Zitvatorok’la Avusturya hükümdarı sadrazama denk sayıldı.
    visual: { kind: comparison, columns: [{ title: İstanbul (1533), items: [Arşidük sadrazama denk, Osmanlı üstün] }, { title: Zitvatorok (1606), items: [Hükümdar padişaha denk, Diplomatik eşitlik] }], highlight: [Zitvatorok (1606)] }
  - id: scje05gr
    front: Bugünkü Türkiye-İran sınırının temelini oluşturan 1639 tarihli antlaşma hangisidir?
    back: Kasr-ı Şirin Antlaşması
    explanation: Bağdat Osmanlı’da, Revan İran’da kaldı; Zağros Dağları sınır kabul edildi.
    trueStatement: Türkiye-İran sınırının temeli Kasr-ı Şirin’le atıldı.
    falseStatement: Türkiye-İran sınırının temeli Ferhat Paşa Antlaşması’yla atıldı.
    visual: { kind: map, provinces: [Iğdır, Ağrı, Van, Hakkâri], caption: Bugün İran’a sınırı olan iller }
  - id: pi99fi8b
    front: Osmanlı Devleti batıda en geniş sınırlarına hangi antlaşmayla ulaştı?
    back: Bucaş Antlaşması (1672)
    explanation: Lehistan’dan Podolya alındı; Ukrayna Osmanlı’ya bağlı Kazaklara bırakıldı.
    trueStatement: Batıda en geniş sınırlara Bucaş Antlaşması’yla ulaşıldı.
    falseStatement: Batıda en geniş sınırlara Hotin Antlaşması’yla ulaşıldı.
    visual: { shared: treaties, highlight: [Bucaş] }
  - id: f7telzw8
    front: Osmanlı Devleti’nin batıda ilk kez büyük çapta toprak kaybettiği antlaşma hangisidir?
    back: Karlofça Antlaşması (1699)
    explanation: On altı yıllık savaşı bitirdi; Osmanlı Avrupa karşısında savunmaya geçti.
    trueStatement: Batıdaki ilk büyük toprak kaybı Karlofça Antlaşması’yla yaşandı.
    falseStatement: Batıdaki ilk büyük toprak kaybı Vasvar Antlaşması’yla yaşandı.
    visual: { shared: holyLeagueWar, highlight: [Karlofça Antlaşması] }
  - id: l5orp9nu
    front: I. Ahmet’ten sonra yerleşen, hanedanın en yaşlı ve olgun erkeğinin tahta çıkması usulüne ne denir?
    back: Ekber ve erşed
    explanation: Kardeş katlini ve taht kavgalarını azalttı; taht babadan oğula değil çoğu kez kardeşe geçti.
    trueStatement: Ekber ve erşed usulünde hanedanın en yaşlı erkeği tahta çıkardı.
    falseStatement: Ekber ve erşed usulünde padişahın en küçük oğlu tahta çıkardı.
    visual: { kind: comparison, columns: [{ title: Önceki düzen, items: [Güçlü şehzade kazanır, Taht kavgası sık] }, { title: Ekber ve erşed, items: [En yaşlı üye tahta çıkar, Taht kavgası seyrek] }], highlight: [Ekber ve erşed] }
  - id: wqgezfqm
    front: Sancağa gönderilmeyen şehzadelerin sarayda gözetim altında yaşatılmasına ne denir?
    back: Kafes usulü
    explanation: Şehzade isyanlarını önledi; ancak halkı ve yönetimi tanımayan padişahların yetişmesine yol açtı.
    trueStatement: Kafes usulü deneyimsiz padişahların tahta çıkmasına yol açtı.
    falseStatement: Kafes usulü şehzadelerin taşrada deneyim kazanmasını sağladı.
    visual: { kind: steps, steps: [Sancağa çıkma kalkar, Şehzadeler sarayda kapalı yaşar, Deneyimsiz padişahlar tahta çıkar, Saray çevresinin etkisi artar], highlight: [Şehzadeler sarayda kapalı yaşar] }
  - id: pj7rulhm
    front: Sancakta yöneticilik yaptıktan sonra tahta çıkan son Osmanlı padişahı kimdir?
    back: III. Mehmet
    explanation: Manisa’dan gelerek 1595’te padişah oldu; oğlu I. Ahmet sancağa çıkmadan tahta geçti.
    trueStatement: Sancaktan gelerek tahta çıkan son padişah III. Mehmet’tir.
    falseStatement: Sancaktan gelerek tahta çıkan son padişah IV. Mehmet’tir.
    visual: { kind: comparison, columns: [{ title: III. Mehmet, items: [1595-1603, Sancağa çıkan son padişah] }, { title: I. Ahmet, items: [1603-1617, Sarayda yetişti] }], highlight: [III. Mehmet] }
  - id: dp7dsyzd
    front: Yeniçeri Ocağı’nı kaldırmayı tasarladığı kabul edilen ve 1622’de isyancılarca öldürülen padişah kimdir?
    back: II. Osman (Genç Osman)
    explanation: Anadolu ve Suriye’den yeni bir ordu kuracağı söylentisi isyanı başlattı; ölümü ocağın gücünü gösterdi.
    trueStatement: II. Osman yeniçeri isyanı sonucunda öldürüldü.
    falseStatement: I. Ahmet yeniçeri isyanı sonucunda öldürüldü.
    visual: { shared: reformers, highlight: [II. Osman] }
  - id: xl72z6fo
    front: II. Osman, yeniçerilerin disiplinsizliğini Lehistan’a karşı çıktığı hangi seferde gördü?
    back: Hotin Seferi (1621)
    explanation: Kale alınamadı; yine de barışla Boğdan üzerindeki Osmanlı egemenliği korundu.
    trueStatement: II. Osman, Hotin Seferi’nden sonra ordu reformuna yöneldi.
    falseStatement: II. Osman, Çehrin Seferi’nden sonra ordu reformuna yöneldi.
    visual: { kind: steps, steps: [Lehistan Boğdan’a karışır, Hotin kuşatılır, Yeniçeriler isteksiz savaşır, Padişah yeni ordu tasarlar], highlight: [Hotin kuşatılır] }
  - id: xtzpglf9
    front: 1683’te Viyana’yı kuşatan ve yenilgiden sonra idam edilen sadrazam kimdir?
    back: Merzifonlu Kara Mustafa Paşa
    explanation: Şehrin yağmalanmadan teslim olmasını beklemesi, yardım ordusuna zaman kazandırdı.
    trueStatement: II. Viyana Kuşatması’nı Merzifonlu Kara Mustafa Paşa yönetti.
    falseStatement: II. Viyana Kuşatması’nı Kemankeş Kara Mustafa Paşa yönetti.
    visual: { shared: holyLeagueWar, highlight: [II. Viyana Kuşatması] }
  - id: yp220o3o
    front: II. Viyana yenilgisinden sonra papanın çağrısıyla Osmanlı’ya karşı kurulan birliğin adı nedir?
    back: Kutsal İttifak
    explanation: Osmanlı aynı anda birçok cephede savaşmak zorunda kaldı; Fransa bu birliğe katılmadı.
    trueStatement: Avusturya, Lehistan ve Venedik Kutsal İttifak’ta yer aldı.
    falseStatement: Fransa, İngiltere ve Hollanda Kutsal İttifak’ta yer aldı.
    visual: { kind: hierarchy, root: Kutsal İttifak, children: [{ label: Avusturya }, { label: Lehistan }, { label: Venedik }, { label: Rusya }, { label: Malta }], highlight: [Kutsal İttifak] }
  - id: y4dwjxbf
    front: XVI. yüzyıl sonu ve XVII. yüzyılda ağır vergiler ve tımarın bozulmasıyla Anadolu’da çıkan isyanların genel adı nedir?
    back: Celali isyanları
    explanation: Hanedanı veya rejimi değiştirmeyi amaçlamadılar; üretimi ve can güvenliğini sarstılar.
    trueStatement: Celali isyanlarının başlıca nedenleri ekonomik ve idariydi.
    falseStatement: Celali isyanlarının başlıca nedeni milliyetçilik akımıydı.
    visual: { shared: revolts, highlight: [Celali isyanları] }
  - id: lxgqwvfq
    front: XVII. yüzyıldaki İstanbul isyanlarını çoğunlukla hangi grup çıkardı?
    back: Kapıkulu askerleri
    explanation: Maaşların gecikmesi veya ayarı düşük akçeyle ödenmesi, isyanların en sık görülen nedeniydi.
    trueStatement: İstanbul isyanlarını çoğunlukla kapıkulu askerleri çıkardı.
    falseStatement: İstanbul isyanlarını çoğunlukla akıncı beyleri çıkardı.
    visual: { shared: revolts, highlight: [İstanbul isyanları] }
  - id: bv1tq0bi
    front: XVII. yüzyılda Yemen, Bağdat, Eflak ve Erdel gibi uzak yerlerde yöneticilerin çıkardığı isyanlara ne denir?
    back: Eyalet isyanları
    explanation: Merkezî otoritenin zayıflamasından doğdular; XIX. yüzyıldaki ulusal ayaklanmalardan farklıdırlar.
    trueStatement: XVII. yüzyıl eyalet isyanları merkezî otoritenin zayıflamasından doğdu.
    falseStatement: XVII. yüzyıl eyalet isyanları Fransız İhtilali’nin etkisinden doğdu.
    visual: { shared: revolts, highlight: [Eyalet isyanları] }
  - id: vxcbj9vq
    front: 1656’da isyancı askerlerin isteğiyle öldürülen devlet adamlarının Sultanahmet’te bir ağaca asıldığı olay nedir?
    back: Çınar Vakası (Vaka-i Vakvakiye)
    explanation: IV. Mehmet dönemindeki isyan, maaşların değeri düşük parayla ödenmesinden çıktı.
    trueStatement: Çınar Vakası IV. Mehmet döneminde yaşandı.
    falseStatement: Çınar Vakası II. Mahmut döneminde yaşandı.
    visual: { kind: timeline, events: [{ date: 1622, label: II. Osman öldürülür }, { date: 1648, label: Sultan İbrahim tahttan indirilir }, { date: 1656, label: Çınar Vakası }], highlight: [Çınar Vakası] }
  - id: klbq9hoj
    front: IV. Murat’a sunduğu risalede bozulmayı tımarın çözülmesine ve rüşvete bağlayan kişi kimdir?
    back: Koçi Bey
    explanation: Çözüm olarak eski kanunlara dönülmesini önerdi; Sultan İbrahim’e de rapor sundu.
    trueStatement: Koçi Bey, IV. Murat’a ıslahat raporu sundu.
    falseStatement: Lütfi Paşa, IV. Murat’a ıslahat raporu sundu.
    visual: { kind: table, headers: [Yazar, Islahat eseri], rows: [[Lütfi Paşa, Asafname], [Koçi Bey, Risale], [Kâtip Çelebi, Düsturü’l-Amel]], highlight: [Koçi Bey] }
  - id: lm6uu0ie
    front: IV. Mehmet döneminde saray giderlerini kısarak denk bütçe hazırlamaya çalışan sadrazam kimdir?
    back: Tarhuncu Ahmet Paşa
    explanation: Gelir ve gideri önceden hesapladı; çıkarı zedelenenlerin etkisiyle 1653’te idam edildi.
    trueStatement: Denk bütçe çalışmasıyla Tarhuncu Ahmet Paşa tanınır.
    falseStatement: Denk bütçe çalışmasıyla Kuyucu Murat Paşa tanınır.
    visual: { shared: reformers, highlight: [Tarhuncu Ahmet Paşa] }
  - id: dbn6uubi
    front: 1656’da sadrazamlığı, işlerine karışılmaması gibi şartlar öne sürerek kabul eden devlet adamı kimdir?
    back: Köprülü Mehmet Paşa
    explanation: Atamalarda serbestlik ve şikâyet hâlinde savunma hakkı istedi; kısa sürede düzeni sağladı.
    trueStatement: Köprülü Mehmet Paşa 1656’da sadrazamlığı şartlı kabul etti.
    falseStatement: Sokullu Mehmet Paşa 1656’da sadrazamlığı şartlı kabul etti.
    visual: { kind: hierarchy, root: Köprülü’nün şartları, children: [{ label: Önerileri kabul edilecek }, { label: Atamalarına karışılmayacak }, { label: Şikâyette önce kendisi dinlenecek }] }
  - id: gmt5r6j0
    front: Tütünü, içkiyi ve gece fenersiz dolaşmayı yasaklayarak otoriteyi sertlikle kuran padişah kimdir?
    back: IV. Murat
    explanation: Zorba askerleri sindirdi ve tımarları denetletti; ancak düzen ölümüyle yeniden bozuldu.
    trueStatement: IV. Murat tütün yasağını sert biçimde uyguladı.
    falseStatement: II. Murat tütün yasağını sert biçimde uyguladı.
    visual: { shared: reformers, highlight: [IV. Murat] }
  - id: cn25z3hq
    front: IV. Murat, 1638’de Safevilerden geri aldığı hangi şehrin fatihi olarak anılır?
    back: Bağdat
    explanation: Şehir 1624’te kaybedilmişti; geri alınmasıyla Irak’ta Osmanlı egemenliği pekişti.
    trueStatement: IV. Murat “Bağdat Fatihi” olarak anılır.
    falseStatement: IV. Murat “Eğri Fatihi” olarak anılır.
    visual: { shared: iran, highlight: [Bağdat Seferi] }
  - id: tqob0np5
    front: I. Ahmet döneminde Celali isyanlarını şiddet kullanarak bastıran sadrazam kimdir?
    back: Kuyucu Murat Paşa
    explanation: İsyanların nedenlerine inilmediği için sağladığı düzen kalıcı olmadı.
    trueStatement: I. Ahmet döneminde Celalileri Kuyucu Murat Paşa bastırdı.
    falseStatement: I. Ahmet döneminde Celalileri Alemdar Mustafa Paşa bastırdı.
    visual: { shared: reformers, highlight: [Kuyucu Murat Paşa] }
  - id: pccvh6s3
    front: XVII. yüzyıl ıslahatçıları devleti düzeltmek için neyi örnek aldı?
    back: Osmanlı’nın Yükselme Dönemi düzenini
    explanation: “Kanun-ı kadim”e dönmeyi amaçladılar; Avrupa’nın üstünlüğü henüz kabul edilmiyordu.
    trueStatement: XVII. yüzyıl ıslahatlarında devletin eski düzeni örnek alındı.
    falseStatement: XVII. yüzyıl ıslahatlarında Fransa’nın kurumları örnek alındı.
    visual: { kind: comparison, columns: [{ title: XVII. yüzyıl, items: [Örnek kendi geçmişi, Baskıyla düzen sağlama] }, { title: XVIII. yüzyıl, items: [Örnek Avrupa, Teknik ve askerî yenilik] }], highlight: [XVII. yüzyıl] }
  - id: b3hyu13f
    front: 1645’te başlayan ve 24 yıl süren savaşın sonunda Venedik’ten alınan ada hangisidir?
    back: Girit
    explanation: Savaşın bu kadar uzaması, Osmanlı donanmasının ve maliyesinin zayıfladığını gösterdi.
    trueStatement: Girit’in fethi 24 yıl süren bir savaşla tamamlandı.
    falseStatement: Kıbrıs’ın fethi 24 yıl süren bir savaşla tamamlandı.
    visual: { kind: timeline, events: [{ date: 1645, label: Hanya alınır }, { date: 1656, label: Venedik Çanakkale’yi kapatır }, { date: 1669, label: Kandiye teslim olur }], highlight: [Kandiye teslim olur] }
  - id: frcg026d
    front: Uyvar’ı ve Kandiye’yi fetheden sadrazam kimdir?
    back: Köprülü Fazıl Ahmet Paşa
    explanation: Babasının ardından on beş yıl görev yaptı; devlet bu yıllarda yeniden toprak kazandı.
    trueStatement: Uyvar ve Kandiye’yi Fazıl Ahmet Paşa fethetti.
    falseStatement: Uyvar ve Kandiye’yi Tarhuncu Ahmet Paşa fethetti.
    visual: { kind: timeline, caption: Köprülüler Dönemi sadrazamları, events: [{ date: 1656-1661, label: Köprülü Mehmet Paşa }, { date: 1661-1676, label: Fazıl Ahmet Paşa }, { date: 1676-1683, label: Merzifonlu Kara Mustafa Paşa }], highlight: [Fazıl Ahmet Paşa] }
  - id: h3vo8769
    front: 1664’te Avusturya ile yapılan ve Uyvar’ı Osmanlı’da bırakan antlaşma hangisidir?
    back: Vasvar Antlaşması
    explanation: Sengotar’daki yenilgiye rağmen Osmanlı kazançlarını korudu; Erdel üzerindeki üstünlüğü tanındı.
    trueStatement: Uyvar, Vasvar Antlaşması’yla Osmanlı’da kaldı.
    falseStatement: Uyvar, Serav Antlaşması’yla Osmanlı’da kaldı.
    visual: { shared: treaties, highlight: [Vasvar] }
  - id: vxl6rdj3
    front: Osmanlı ile Rusya arasındaki ilk resmî barış antlaşması hangisidir?
    back: Bahçesaray (Çehrin) Antlaşması
    explanation: 1681’de Özi (Dinyeper) Irmağı sınır kabul edildi; Kiev Rusya’da kaldı.
    trueStatement: İlk Osmanlı-Rus barış antlaşması Bahçesaray’dır.
    falseStatement: İlk Osmanlı-Rus barış antlaşması Prut’tur.
    visual: { shared: treaties, highlight: [Bahçesaray] }
  - id: azdh48q6
    front: 1700 İstanbul Antlaşması’yla Rusya’ya bırakılan kale hangisidir?
    back: Azak
    explanation: Rusya böylece Karadeniz’e inme yolunda ilk önemli üssünü elde etti.
    trueStatement: Azak Kalesi 1700’de Rusya’ya bırakıldı.
    falseStatement: Özi Kalesi 1700’de Rusya’ya bırakıldı.
    visual: { kind: timeline, events: [{ date: 1696, label: I. Petro Azak’ı ele geçirir }, { date: 1699, label: Karlofça’da Rusya ile ateşkes }, { date: 1700, label: Azak antlaşmayla Rusya’ya bırakılır }], highlight: [Azak antlaşmayla Rusya’ya bırakılır] }
  - id: j6rdae44
    front: Karlofça Antlaşması’yla Mora hangi devlete bırakıldı?
    back: Venedik
    explanation: Ortodoks halkın Katolik yönetimden hoşnutsuzluğu, yarımadanın 1715’te geri alınmasını kolaylaştırdı.
    trueStatement: Karlofça’da Mora Venedik’e bırakıldı.
    falseStatement: Karlofça’da Mora Avusturya’ya bırakıldı.
    visual: { shared: losses, highlight: [Venedik] }
  - id: bdgkfe3y
    front: Karlofça Antlaşması’yla Macaristan’ın büyük bölümü ve Erdel hangi devlete bırakıldı?
    back: Avusturya
    explanation: Temeşvar (Banat) Osmanlı’da kaldı; Orta Avrupa’daki üstünlük ise el değiştirdi.
    trueStatement: Karlofça’da Erdel Avusturya’ya bırakıldı.
    falseStatement: Karlofça’da Erdel Rusya’ya bırakıldı.
    visual: { shared: losses, highlight: [Avusturya] }
  - id: qt291lk0
    front: 1672’de alınan hangi bölge Karlofça Antlaşması’yla Lehistan’a geri verildi?
    back: Podolya
    explanation: Merkezi Kamaniçe Kalesi olan bölge, Osmanlı yönetiminde yalnızca 27 yıl kaldı.
    trueStatement: Karlofça’da Podolya Lehistan’a geri verildi.
    falseStatement: Karlofça’da Boğdan Lehistan’a verildi.
    visual: { shared: losses, highlight: [Lehistan] }
  - id: hsqt37r7
    front: Karlofça görüşmelerinde hangi iki devlet arabuluculuk yaptı?
    back: İngiltere ve Hollanda
    explanation: Osmanlı, barışı artık tek başına dayatamıyor; diplomasiyle ve müzakereyle arıyordu.
    trueStatement: Karlofça’da İngiltere ve Hollanda arabuluculuk yaptı.
    falseStatement: Karlofça’da İspanya ve Portekiz arabuluculuk yaptı.
    visual: { kind: table, headers: [Karlofça’daki rol, Devletler], rows: [[Arabulucular, İngiltere ve Hollanda], [Barış yapanlar, "Avusturya, Lehistan ve Venedik"], [Ateşkes yapan, Rusya]], highlight: [Arabulucular] }
  - id: xohq6vuh
    front: II. Mustafa’nın 1697’de Prens Eugen’e yenilerek barışa razı olduğu savaş hangisidir?
    back: Zenta Savaşı
    explanation: Ordu Tisa Irmağı’nı geçerken baskına uğradı; Macaristan’ı geri alma umudu bitti.
    trueStatement: II. Mustafa 1697’de Zenta’da Avusturya’ya yenildi.
    falseStatement: II. Mustafa 1697’de Haçova’da Avusturya’ya yenildi.
    visual: { shared: holyLeagueWar, highlight: [Zenta Savaşı] }
  - id: m88v3pfc
    front: 1683’te yardım ordusunun başında Viyana’yı kuşatmadan kurtaran Lehistan kralı kimdir?
    back: Jan Sobieski
    explanation: Kahlenberg’den inen yardım ordusu, Osmanlı kuvvetlerini iki ateş arasında bıraktı.
    trueStatement: 1683’te Viyana’nın yardımına Jan Sobieski geldi.
    falseStatement: 1683’te Viyana’nın yardımına Demirbaş Şarl geldi.
    visual: { kind: steps, steps: [Kuşatma iki ay sürer, Sobieski’nin ordusu Tuna’yı geçer, Osmanlı ordusu bozguna uğrar], highlight: [Sobieski’nin ordusu Tuna’yı geçer] }
  - id: gcrymxpg
    front: Avusturya’ya karşı Osmanlı’dan yardım isteyerek 1683 seferine zemin hazırlayan Macar önder kimdir?
    back: Tökeli İmre
    explanation: Habsburgların Katolikleştirme baskısına başkaldırdı; Osmanlı onu Orta Macar kralı tanıdı.
    trueStatement: Tökeli İmre Avusturya’ya karşı Osmanlı’dan yardım istedi.
    falseStatement: Prens Eugen Avusturya’ya karşı Osmanlı’dan yardım istedi.
    visual: { kind: steps, steps: [Protestan Macarlar ayaklanır, Tökeli İmre Osmanlı’ya başvurur, Osmanlı Avusturya’ya savaş açar], highlight: [Tökeli İmre Osmanlı’ya başvurur] }
  - id: s9ihp158
    front: 1601’de Kanije Kalesi’ni çok daha kalabalık Avusturya ordusuna karşı savunan komutan kimdir?
    back: Tiryaki Hasan Paşa
    explanation: Sahte mektuplar ve savaş hileleriyle düşmanı yanılttı; ani bir çıkışla kuşatmayı dağıttı.
    trueStatement: Kanije Savunması’nı Tiryaki Hasan Paşa yönetti.
    falseStatement: Kanije Savunması’nı Gazi Osman Paşa yönetti.
    visual: { kind: timeline, events: [{ date: 1600, label: Kanije fethedilir }, { date: 1601, label: Tiryaki Hasan Paşa kaleyi savunur }, { date: 1606, label: Avusturya ile barış }], highlight: [Tiryaki Hasan Paşa kaleyi savunur] }
  - id: ok51boln
    front: Osmanlı’nın 1590’da İran’dan aldığı toprakları geri verdiği 1612 tarihli antlaşma hangisidir?
    back: Nasuh Paşa Antlaşması
    explanation: İran yılda 200 yük ipek vermeyi kabul etti; sözünü tutmayınca savaş yeniden başladı.
    trueStatement: 1590’daki kazançlar Nasuh Paşa Antlaşması’yla İran’a geri verildi.
    falseStatement: 1590’daki kazançlar Amasya Antlaşması’yla İran’a geri verildi.
    visual: { shared: iran, highlight: [Nasuh Paşa Antlaşması] }
  - id: r2eaqdz7
    front: İran’ın ödeyeceği yıllık ipeği 100 yüke indiren 1618 tarihli antlaşma hangisidir?
    back: Serav Antlaşması
    explanation: II. Osman döneminde imzalandı; barış, Safevilerin Bağdat’ı ele geçirmesiyle bozuldu.
    trueStatement: Serav Antlaşması 1618’de Safevilerle imzalandı.
    falseStatement: Serav Antlaşması 1618’de Lehistan’la imzalandı.
    visual: { kind: barChart, unit: yük ipek, caption: İran’ın üstlendiği yıllık ödeme, bars: [{ label: Nasuh Paşa (1612), value: 200 }, { label: Serav (1618), value: 100 }], highlight: [Serav (1618)] }
  - id: h8ipf75l
    front: XVII. yüzyıl başında Tebriz’i ve Bağdat’ı Osmanlı’dan alan Safevi hükümdarı kimdir?
    back: I. Şah Abbas
    explanation: Osmanlı’nın Avusturya savaşı ve iç isyanlarla uğraşmasından yararlandı.
    trueStatement: Tebriz’i 1603’te Osmanlı’dan Şah Abbas aldı.
    falseStatement: Tebriz’i 1603’te Osmanlı’dan Şah İsmail aldı.
    visual: { kind: table, headers: [Safevi şahı, Osmanlı çağdaşı], rows: [[Şah İsmail, Yavuz], [Şah Tahmasb, Kanuni], [Şah Abbas, I. Ahmet ve IV. Murat]], highlight: [Şah Abbas] }
  - id: v91eunqr
    front: Celali isyanları yüzünden Anadolu köylüsünün XVII. yüzyıl başında topluca toprağını terk etmesine ne denir?
    back: Büyük Kaçgun
    explanation: Köyler boşaldı; tarım üretimi ve vergi gelirleri düşerken şehirlerde işsizlik arttı.
    trueStatement: Büyük Kaçgun Anadolu’da tarım üretimini düşürdü.
    falseStatement: Büyük Kaçgun Anadolu’da köy nüfusunu artırdı.
    visual: { kind: steps, steps: [Köylerde güvenlik kalmaz, Köylü şehre ve dağa kaçar, Üretim düşer, Vergi geliri azalır], highlight: [Köylü şehre ve dağa kaçar] }
  - id: qfzxhmnc
    front: Karayazıcı, Canbolatoğlu ve Kalenderoğlu hangi tür ayaklanmaların önderleridir?
    back: Celali (Anadolu) isyanları
    explanation: Çevrelerine işsiz sekbanları ve dirliğini yitiren sipahileri toplayarak ordular kurdular.
    trueStatement: Karayazıcı bir Celali isyanının önderidir.
    falseStatement: Patrona Halil bir Celali isyanının önderidir.
    visual: { kind: map, caption: Önderlerin etkili olduğu yerler, markers: [{ label: Kalenderoğlu, lat: 40.19, lon: 29.06 }, { label: Karayazıcı, lat: 37.16, lon: 38.79 }, { label: Canbolatoğlu, lat: 36.3, lon: 37.1 }] }
  - id: hfvggh3f
    front: II. Osman’ın öldürülmesinin öcünü almak gerekçesiyle Erzurum’da ayaklanan vali kimdir?
    back: Abaza Mehmet Paşa
    explanation: Çevresindeki yeniçerileri hedef aldı; isyanı 1628’de teslim olmasıyla bitti.
    trueStatement: Abaza Mehmet Paşa, II. Osman’ın öcü için ayaklandı.
    falseStatement: Kavalalı Mehmet Ali Paşa, II. Osman’ın öcü için ayaklandı.
    visual: { kind: map, provinces: [Erzurum], caption: Abaza Mehmet Paşa İsyanı’nın merkezi }
  - id: euqs44xs
    front: Görev bulamayan medrese öğrencilerinin Anadolu’da çıkardığı ayaklanmalara ne denir?
    back: Suhte isyanları
    explanation: XVI. yüzyılın ikinci yarısında artan nüfus medreseleri doldurdu; mezunlara yetecek kadro yoktu.
    trueStatement: Suhte isyanlarını medrese öğrencileri çıkardı.
    falseStatement: Suhte isyanlarını tersane işçileri çıkardı.
    visual: { kind: steps, steps: [Nüfus artar, Medreseler dolar, Mezunlar işsiz kalır, Suhteler ayaklanır], highlight: [Suhteler ayaklanır] }
  - id: mfqhf67t
    front: Ulema çocuklarına daha küçük yaşta ilmî rütbe ve maaş verilmesine ne denir?
    back: Beşik ulemalığı
    explanation: “Âlimin oğlu âlimdir” anlayışı, liyakati ortadan kaldırarak medreseleri geriletti.
    trueStatement: Beşik ulemalığı ilmiye sınıfının bozulmasına yol açtı.
    falseStatement: Beşik ulemalığı ilmiye sınıfında liyakati güçlendirdi.
    visual: { kind: table, headers: [Kurum, Bozulma nedeni], rows: [[Medrese, Beşik ulemalığı], [Yeniçeri Ocağı, Kural dışı asker alımı], [Tımar, Dirliklerin rüşvetle dağıtılması]], highlight: [Medrese] }
  - id: t0xzzul5
    front: 1695’te başlayan, vergi kaynaklarının ömür boyu iltizama verilmesi uygulamasına ne denir?
    back: Malikâne sistemi
    explanation: Savaş giderleri için peşin para sağladı; uzun vadede taşradaki güçlü aileleri zenginleştirdi.
    trueStatement: Malikâne sisteminde vergi toplama hakkı ömür boyu verilirdi.
    falseStatement: Malikâne sisteminde vergi toplama hakkı bir yıllığına verilirdi.
    visual: { kind: comparison, columns: [{ title: İltizam, items: [Genellikle 1-3 yıl, Sık ihale] }, { title: Malikâne, items: [Ömür boyu, Büyük peşin ödeme] }], highlight: [Malikâne] }
  - id: nxdn6jde
    front: XVII. yüzyılda uzun savaşların giderleri için varlıklılardan toplanmaya başlanan “sefer yardımı” vergisi nedir?
    back: İmdad-ı seferiye
    explanation: Önce geçici bir borç gibi alındı; sonra barış zamanında da imdad-ı hazariye toplandı.
    trueStatement: İmdad-ı seferiye savaş giderleri için toplandı.
    falseStatement: İmdad-ı seferiye saray düğünleri için toplandı.
    visual: { kind: comparison, columns: [{ title: İmdad-ı seferiye, items: [Savaş zamanında] }, { title: İmdad-ı hazariye, items: [Barış zamanında] }], highlight: [İmdad-ı seferiye] }
  - id: rtzbrmrr
    front: IV. Murat ile Sultan İbrahim’in annesi olan ve yönetimde büyük nüfuz kazanan valide sultan kimdir?
    back: Kösem Sultan
    explanation: Padişahların çocuk yaşta tahta çıkması, saray kadınlarının siyasi etkisini artırdı.
    trueStatement: IV. Murat’ın çocukluğunda yönetimde Kösem Sultan etkiliydi.
    falseStatement: IV. Murat’ın çocukluğunda yönetimde Hürrem Sultan etkiliydi.
    visual: { kind: table, headers: [Valide sultan, Padişah olan oğlu], rows: [[Safiye Sultan, III. Mehmet], [Kösem Sultan, IV. Murat ve İbrahim], [Turhan Sultan, IV. Mehmet]], highlight: [Kösem Sultan] }
  - id: lpwsn50w
    front: Altı yaşında tahta çıkan, “Avcı” lakaplı ve Köprülüler Dönemi’nin padişahı kimdir?
    back: IV. Mehmet
    explanation: 1648’den 1687’ye kadar hüküm sürdü; Viyana sonrasındaki yenilgiler üzerine tahttan indirildi.
    trueStatement: Köprülüler Dönemi IV. Mehmet’in saltanatında başladı.
    falseStatement: Köprülüler Dönemi III. Mehmet’in saltanatında başladı.
    visual: { kind: timeline, events: [{ date: 1623-1640, label: IV. Murat }, { date: 1640-1648, label: Sultan İbrahim }, { date: 1648-1687, label: IV. Mehmet }, { date: 1687-1691, label: II. Süleyman }], highlight: [IV. Mehmet] }
  - id: nh14wvnq
    front: 1690’da Belgrad’ı geri alan ve ertesi yıl Salankamen’de şehit düşen sadrazam kimdir?
    back: Köprülü Fazıl Mustafa Paşa
    explanation: Ağır vergileri kaldırıp orduyu toparlayarak Kutsal İttifak’ın ilerleyişini bir süre durdurdu.
    trueStatement: Fazıl Mustafa Paşa Salankamen Savaşı’nda şehit düştü.
    falseStatement: Fazıl Ahmet Paşa Salankamen Savaşı’nda şehit düştü.
    visual: { shared: holyLeagueWar, highlight: [Salankamen Savaşı] }
  - id: dw1cftct
    front: Avrupa’da 1618-1648 arasında Katolik-Protestan çatışmasıyla başlayıp siyasi güç mücadelesine dönüşen savaş nedir?
    back: Otuz Yıl Savaşları
    explanation: Avusturya bu savaşla uğraştığı için Osmanlı batı sınırında uzun bir barış yaşadı.
    trueStatement: Otuz Yıl Savaşları 1618’de mezhep çatışmasıyla başladı.
    falseStatement: Yedi Yıl Savaşları 1618’de mezhep çatışmasıyla başladı.
    visual: { shared: europe, highlight: [Otuz Yıl Savaşları başlar] }
  - id: ezp18m1a
    front: Egemen devletlere dayalı modern diplomasinin başlangıcı sayılan 1648 tarihli barış hangisidir?
    back: Vestfalya Barışı
    explanation: Papalığın ve imparatorun gücü azaldı; Hollanda ile İsviçre’nin bağımsızlığı tanındı.
    trueStatement: Modern devletler düzeninin temeli Vestfalya Barışı sayılır.
    falseStatement: Modern devletler düzeninin temeli Zitvatorok Barışı sayılır.
    visual: { shared: europe, highlight: [Vestfalya Barışı] }
  - id: yf5s2du6
    front: Zenginliği değerli maden birikimiyle ölçen, ihracatı artırıp ithalatı kısan Avrupa ekonomi anlayışı nedir?
    back: Merkantilizm
    explanation: Avrupalı tüccarlar Osmanlı’dan ham madde alıp mamul satınca yerli esnaf zarar gördü.
    trueStatement: Merkantilizm ihracatı artırıp ithalatı kısmayı savunur.
    falseStatement: Merkantilizm ithalatı artırıp ihracatı kısmayı savunur.
    visual: { kind: comparison, columns: [{ title: Merkantilist Avrupa, items: [İhracatı destekler, Altın ve gümüş biriktirir] }, { title: Osmanlı, items: [İthalatı kolaylaştırır, Mal bolluğunu gözetir] }], highlight: [Merkantilist Avrupa] }
  - id: c4gz31mq
    front: Kopernik, Galileo, Kepler ve Newton’ın çalışmalarıyla Avrupa’da yaşanan dönüşüme ne ad verilir?
    back: Bilim Devrimi
    explanation: Bilginin ölçüsü otorite yerine gözlem, deney ve matematik oldu; teknik üstünlüğün yolu açıldı.
    trueStatement: Galileo ve Newton Bilim Devrimi’nin öncülerindendir.
    falseStatement: Luther ve Calvin Bilim Devrimi’nin öncülerindendir.
    visual: { kind: table, headers: [Bilgin, Katkısı], rows: [[Kopernik, Güneş merkezli model], [Kepler, Elips yörüngeler], [Galileo, Teleskopla gözlem], [Newton, Kütle çekimi]] }
  - id: jgme3gso
    front: XVII. yüzyılda şayka denen teknelerle Osmanlı’nın Karadeniz kıyılarını yağmalayan topluluk hangisidir?
    back: Kazaklar (Zaporog ve Don)
    explanation: 1614’te Sinop’u, 1624’te Yeniköy’ü bastılar; akınlar Lehistan’la ilişkileri gerdi.
    trueStatement: Sinop 1614’te Kazak baskınına uğradı.
    falseStatement: Sinop 1614’te Portekiz baskınına uğradı.
    visual: { kind: map, caption: Kazak baskınları, markers: [{ label: Sinop (1614), lat: 42.03, lon: 35.15 }, { label: Yeniköy (1624), lat: 41.12, lon: 29.07 }] }
  - id: i4sbj4ky
    front: Devlet adamlarının sorunları ve çözüm önerilerini padişaha sunduğu raporlara ne denir?
    back: Layiha (risale)
    explanation: Bu raporlar, yöneticilerin bozulmanın farkında olduğunu ve çare aradığını gösterir.
    trueStatement: Padişaha sunulan ıslahat raporlarına layiha denirdi.
    falseStatement: Padişaha sunulan ıslahat raporlarına berat denirdi.
    visual: { kind: steps, caption: Bir layihanın düzeni, steps: [Sorun saptanır, Nedenleri açıklanır, Çözüm önerilir] }
  - id: l0sf1eal
    front: Karlofça görüşmelerinde Osmanlı heyetine başkanlık eden reisülküttap kimdir?
    back: Rami Mehmet Efendi
    explanation: Barışı bir askerin değil bir bürokratın yürütmesi, kalemiye sınıfının yükselişini gösterir.
    trueStatement: Karlofça’da Osmanlı’yı Rami Mehmet Efendi temsil etti.
    falseStatement: Karlofça’da Osmanlı’yı Mustafa Reşit Paşa temsil etti.
    visual: { kind: table, headers: [Kişi, 1699’daki görevi], rows: [[II. Mustafa, Padişah], [Amcazade Hüseyin Paşa, Sadrazam], [Rami Mehmet Efendi, Başmüzakereci]], highlight: [Rami Mehmet Efendi] }
