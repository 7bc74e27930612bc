title: Yürütme
icon: star-and-crescent
levels: [P3, P93, P94]
sortIndex: 60
sharedVisuals:
  eligibility:
    kind: table
    headers: [Koşul, Cumhurbaşkanı, Milletvekili]
    rows:
      - [Yaş, "40", "18"]
      - [Öğrenim, Yükseköğrenim, İlkokul]
      - [Seçilme sınırı, Kural olarak iki kez, Yok]
  nomination:
    kind: hierarchy
    root: Aday gösterebilenler
    children:
      - { label: Siyasi parti grupları }
      - { label: Yüzde 5 oy almış partiler, detail: Son genel seçimde tek başına ya da birlikte }
      - { label: 100 bin seçmen }
  election:
    kind: table
    headers: [Aşama, Kural]
    rows:
      - [İlk tur, Geçerli oyların salt çoğunluğu]
      - [İkinci turun günü, İzleyen ikinci pazar]
      - [İkinci tur, İki adaydan çok oy alan]
      - [Tek aday kalırsa, Referandum biçiminde oylama]
  impeachment:
    kind: barChart
    unit: vekil
    bars:
      - { label: Önerge, value: 301 }
      - { label: Soruşturma açma, value: 360 }
      - { label: Yüce Divana sevk, value: 400 }
  decree-rights:
    kind: table
    headers: [Konu, Olağan kararname]
    rows:
      - [Kişi hakları, Düzenleyemez]
      - [Siyasi haklar, Düzenleyemez]
      - [Sosyal ve ekonomik haklar, Düzenleyebilir]
      - [Kanunda açıkça düzenlenen konu, Düzenleyemez]
  emergency:
    kind: steps
    steps: [Cumhurbaşkanı en çok 6 ay için ilan eder, Karar aynı gün yayımlanır ve TBMM’ye sunulur, TBMM her defasında en çok 4 ay uzatabilir]
  security-council:
    kind: hierarchy
    root: Millî Güvenlik Kurulu
    children:
      - { label: Cumhurbaşkanı, detail: Kurul başkanı }
      - { label: Cumhurbaşkanı yardımcıları }
      - { label: Dört bakan, detail: "Adalet, Millî Savunma, İçişleri, Dışişleri" }
      - { label: Genelkurmay Başkanı }
      - { label: Kuvvet komutanları, detail: "Kara, Deniz, Hava" }
  defence:
    kind: table
    headers: [Makam, Rolü]
    rows:
      - [TBMM, Başkomutanlık manevi varlığındadır]
      - [Cumhurbaşkanı, Başkomutanlığı temsil eder]
      - [Genelkurmay Başkanı, Silahlı Kuvvetlerin komutanıdır]
cards:
  - id: gaame7o8
    front: Anayasa’ya göre yürütme yetkisi ve görevi kime aittir?
    back: Cumhurbaşkanına
    explanation: 2017 değişikliğiyle yürütme tek başlı oldu; bakanlar ortak karar alan bir kurul oluşturmaz.
    trueStatement: Yürütme yetkisi ve görevi Cumhurbaşkanına aittir.
    falseStatement: Yürütme yetkisi ve görevi Cumhurbaşkanı ile Bakanlar Kuruluna aittir.
    source: Anayasa m. 8, 104
    visual: { kind: comparison, columns: [{ title: Önceki sistem, items: [Cumhurbaşkanı, Bakanlar Kurulu] }, { title: Bugünkü sistem, items: [Yalnızca Cumhurbaşkanı] }], highlight: [Bugünkü sistem] }
  - id: c4iwruve
    front: Cumhurbaşkanı seçilebilmek için kaç yaşını doldurmuş olmak gerekir?
    back: Kırk
    explanation: Milletvekili olmak gerekmez, ancak milletvekili seçilme yeterliliği aranır.
    trueStatement: Cumhurbaşkanı adayı kırk yaşını doldurmuş olmalıdır.
    falseStatement: Cumhurbaşkanı adayı kırk beş yaşını doldurmuş olmalıdır.
    source: Anayasa m. 101
    visual: { shared: eligibility, highlight: [Yaş] }
  - id: nbss6q0w
    front: Cumhurbaşkanı adayında hangi öğrenim koşulu aranır?
    back: Yükseköğrenim yapmış olmak
    explanation: Belli bir bölüm ya da lisansüstü derece istenmez; bakanlar için bu koşul yoktur.
    trueStatement: Cumhurbaşkanı adayının yükseköğrenim yapmış olması gerekir.
    falseStatement: Cumhurbaşkanı adayının lise mezunu olması yeterlidir.
    source: Anayasa m. 101
    visual: { shared: eligibility, highlight: [Öğrenim] }
  - id: ny2hovee
    front: Cumhurbaşkanının görev süresi kaç yıldır?
    back: Beş
    explanation: 1982 Anayasası’nın ilk metninde süre yedi yıldı; 2007 değişikliğiyle kısaltıldı.
    trueStatement: Cumhurbaşkanının görev süresi beş yıldır.
    falseStatement: Cumhurbaşkanının görev süresi yedi yıldır.
    source: Anayasa m. 101
    visual: { kind: barChart, unit: yıl, bars: [{ label: 1982 metni, value: 7 }, { label: 2007’den beri, value: 5 }], highlight: [2007’den beri] }
  - id: jy43o0yj
    front: Bir kimse kural olarak en fazla kaç kez Cumhurbaşkanı seçilebilir?
    back: İki kez
    explanation: Dönemlerin art arda olup olmaması sınırı değiştirmez.
    trueStatement: Bir kimse kural olarak en fazla iki kez Cumhurbaşkanı seçilebilir.
    falseStatement: Bir kimse kural olarak yalnızca bir kez Cumhurbaşkanı seçilebilir.
    source: Anayasa m. 101
    visual: { shared: eligibility, highlight: [Seçilme sınırı] }
  - id: hch7qusv
    front: İkinci dönemindeki Cumhurbaşkanı hangi durumda bir kez daha aday olabilir?
    back: TBMM seçimlerin yenilenmesine karar verirse
    explanation: Yenileme kararını Cumhurbaşkanı kendisi alırsa bu olanaktan yararlanamaz.
    trueStatement: İkinci dönemde seçimi Meclis yenilerse Cumhurbaşkanı bir kez daha aday olabilir.
    falseStatement: İkinci dönemde seçimi kendisi yenilerse Cumhurbaşkanı bir kez daha aday olabilir.
    source: Anayasa m. 116
    visual: { kind: table, headers: [Yenileme kararı, İkinci dönemde], rows: [[TBMM alırsa, Bir kez daha aday olabilir], [Cumhurbaşkanı alırsa, Yeniden aday olamaz]], highlight: [TBMM alırsa] }
  - id: g3yozqy0
    front: En az kaç seçmen Cumhurbaşkanlığına aday gösterebilir?
    back: Yüz bin
    explanation: 2017 değişikliğiyle gelen bu yol, parti desteği olmayanlara da adaylık olanağı verir.
    trueStatement: Cumhurbaşkanlığına en az yüz bin seçmen aday gösterebilir.
    falseStatement: Cumhurbaşkanlığına elli bin seçmen aday gösterebilir.
    source: Anayasa m. 101
    visual: { shared: nomination, highlight: [100 bin seçmen] }
  - id: uwuqj2bl
    front: Meclis grubu olmayan partiler, Cumhurbaşkanı adayı gösterebilmek için son genel seçimde en az yüzde kaç oy almış olmalıdır?
    back: Yüzde 5
    explanation: Bu orana tek başına ya da birkaç parti birlikte ulaşabilir; seçim barajıyla karıştırılmamalıdır.
    trueStatement: Son genel seçimde yüzde 5 oy alan parti Cumhurbaşkanı adayı gösterebilir.
    falseStatement: Grubu olmayan bir parti yüzde 3 oyla tek başına Cumhurbaşkanı adayı gösterebilir.
    source: Anayasa m. 101
    visual: { shared: nomination, highlight: [Yüzde 5 oy almış partiler] }
  - id: favpzsm5
    front: Cumhurbaşkanı seçiminin ilk turunda seçilebilmek için hangi çoğunluk gerekir?
    back: Geçerli oyların salt çoğunluğu
    explanation: Birinci olmak yetmez; geçerli oyların yarısından fazlasını almak gerekir.
    trueStatement: İlk turda geçerli oyların salt çoğunluğunu alan aday Cumhurbaşkanı seçilir.
    falseStatement: İlk turda oranı ne olursa olsun en çok oyu alan aday Cumhurbaşkanı seçilir.
    source: Anayasa m. 101
    visual: { shared: election, highlight: [İlk tur] }
  - id: yq28wibl
    front: Cumhurbaşkanı seçiminde ikinci oylama ne zaman yapılır?
    back: İlk oylamayı izleyen ikinci pazar günü
    explanation: Bu tura ilk oylamada en çok oy alan iki aday katılır.
    trueStatement: Cumhurbaşkanı seçiminde ikinci oylama, ilk oylamayı izleyen ikinci pazar günü yapılır.
    falseStatement: Cumhurbaşkanı seçiminde ikinci oylama, ilk oylamayı izleyen ilk pazar günü yapılır.
    source: Anayasa m. 101
    visual: { kind: timeline, events: [{ date: 14 Mayıs 2023, label: İlk oylama }, { date: 21 Mayıs 2023, label: İzleyen ilk pazar }, { date: 28 Mayıs 2023, label: İkinci oylama }], highlight: [İkinci oylama], caption: 2023 seçimi örneği }
  - id: req7wfhg
    front: Cumhurbaşkanı seçiminde ikinci oylamaya tek aday kalırsa oylama hangi biçimde yapılır?
    back: Referandum biçiminde
    explanation: Aday geçerli oyların salt çoğunluğunu alamazsa yalnızca Cumhurbaşkanı seçimi yenilenir.
    trueStatement: Cumhurbaşkanı seçiminde ikinci tura tek aday kalırsa oylama referandum biçiminde yapılır.
    falseStatement: Cumhurbaşkanı seçiminde ikinci tura tek aday kalırsa oylama TBMM Genel Kurulunda yapılır.
    source: Anayasa m. 101
    visual: { shared: election, highlight: [Tek aday kalırsa] }
  - id: pb1hofv7
    front: İkinci tura kalan Cumhurbaşkanı adaylarından biri çekilirse boşalan adaylık nasıl doldurulur?
    back: İlk turdaki sıraya göre sonraki adayla
    explanation: Buna ikame denir; çekilen adayın partisi yeni bir isim gösteremez.
    trueStatement: İkinci turdan çekilen Cumhurbaşkanı adayının yerine ilk turda sıradaki aday geçer.
    falseStatement: İkinci turdan çekilen Cumhurbaşkanı adayının yerine partisinin göstereceği yeni aday geçer.
    source: Anayasa m. 101
    visual: { kind: steps, steps: [İlk iki aday ikinci tura kalır, Biri seçimden çekilir, İlk turun üçüncüsü onun yerini alır], highlight: [İlk turun üçüncüsü onun yerini alır] }
  - id: t9rw5vqf
    front: Cumhurbaşkanlığı makamı boşalırsa kaç gün içinde seçim yapılır?
    back: Kırk beş gün
    explanation: Genel seçime bir yıldan fazla varsa seçilen kişi yalnızca kalan süreyi tamamlar.
    trueStatement: Cumhurbaşkanlığı boşalırsa kırk beş gün içinde seçim yapılır.
    falseStatement: Cumhurbaşkanlığı boşalırsa doksan gün içinde seçim yapılır.
    source: Anayasa m. 106
    visual: { kind: steps, steps: [Makam boşalır, Vekâlet başlar, 45 gün içinde seçim yapılır], highlight: [45 gün içinde seçim yapılır] }
  - id: upngay7m
    front: Hastalık ya da yurt dışına çıkma gibi durumlarda Cumhurbaşkanına kim vekâlet eder?
    back: Cumhurbaşkanı yardımcısı
    explanation: Vekil, Cumhurbaşkanına ait yetkileri kullanır; önceki sistemde bu görev Meclis Başkanınındı.
    trueStatement: Cumhurbaşkanına, Cumhurbaşkanı yardımcısı vekâlet eder.
    falseStatement: Cumhurbaşkanına, TBMM Başkanı vekâlet eder.
    source: Anayasa m. 106
    visual: { kind: comparison, columns: [{ title: Önceki sistemde vekil, items: [TBMM Başkanı] }, { title: Bugün vekil, items: [Cumhurbaşkanı yardımcısı] }], highlight: [Bugün vekil] }
  - id: e3goceb9
    front: Cumhurbaşkanlığı boşaldığında genel seçime en çok ne kadar kalmışsa TBMM seçimi de birlikte yenilenir?
    back: Bir yıl
    explanation: Daha uzun süre varsa yalnızca Cumhurbaşkanı seçilir ve tamamladığı süre dönemden sayılmaz.
    trueStatement: Cumhurbaşkanlığı makamı genel seçime altı ay kala boşalırsa Meclis seçimi de yenilenir.
    falseStatement: Cumhurbaşkanlığı makamı genel seçime üç yıl kala boşalırsa Meclis seçimi de yenilenir.
    source: Anayasa m. 106
    visual: { kind: table, headers: [Genel seçime kalan, Yapılan seçim], rows: [[1 yıl ya da daha az, Cumhurbaşkanı ve TBMM], [1 yıldan fazla, Yalnızca Cumhurbaşkanı]], highlight: [1 yıl ya da daha az] }
  - id: nwkifkdw
    front: Olağan dönem Cumhurbaşkanlığı kararnamesiyle hangi hak grubu düzenlenebilir?
    back: Sosyal ve ekonomik haklar
    explanation: Düzenleme sınırlama demek değildir; bu haklar da ancak kanunla sınırlanabilir.
    trueStatement: Sosyal ve ekonomik haklar olağan kararnameyle düzenlenebilir.
    falseStatement: Siyasi haklar ve ödevler olağan kararnameyle düzenlenebilir.
    source: Anayasa m. 104
    visual: { shared: decree-rights, highlight: [Sosyal ve ekonomik haklar] }
  - id: ft0gqp3p
    front: Olağan dönem Cumhurbaşkanlığı kararnamesi ile kanunda farklı hükümler varsa hangisi uygulanır?
    back: Kanun hükümleri
    explanation: Hangisinin daha yeni olduğuna bakılmaz; öncelik her durumda yasama işlemindedir.
    trueStatement: Olağan kararname ile kanun çatışırsa kanun uygulanır.
    falseStatement: Olağan kararname ile kanun çatışırsa yeni tarihli olan uygulanır.
    source: Anayasa m. 104
    visual: { kind: comparison, columns: [{ title: Kanun, items: [TBMM çıkarır, Çatışmada uygulanır] }, { title: Olağan kararname, items: [Cumhurbaşkanı çıkarır, Çatışmada uygulanmaz] }], highlight: [Kanun] }
  - id: ehwxg98t
    front: TBMM, Cumhurbaşkanlığı kararnamesiyle düzenlenmiş bir konuda kanun çıkarırsa kararnameye ne olur?
    back: Hükümsüz hâle gelir
    explanation: Bunun için iptal davası açılması ya da kararnamenin ayrıca kaldırılması gerekmez.
    trueStatement: Aynı konuda kanun çıkınca kararname hükümsüz hâle gelir.
    falseStatement: Aynı konuda kanun çıkınca kararname halkoyuna sunulur.
    source: Anayasa m. 104
    visual: { kind: steps, steps: [Konu kararnameyle düzenlenir, TBMM aynı konuda kanun çıkarır, Kararname hükümsüz olur], highlight: [Kararname hükümsüz olur] }
  - id: wlsu8zs6
    front: Olağan dönemde Cumhurbaşkanlığı kararnamesi yalnızca hangi yetkiye ilişkin konularda çıkarılabilir?
    back: Yürütme yetkisine
    explanation: Yetki doğrudan Anayasa’dan gelir; eski KHK’lerdeki gibi bir yetki kanunu gerekmez.
    trueStatement: Cumhurbaşkanı yürütme yetkisine ilişkin konularda kararname çıkarabilir.
    falseStatement: Cumhurbaşkanı kanunda açıkça düzenlenen konularda olağan kararname çıkarabilir.
    source: Anayasa m. 104
    visual: { kind: comparison, columns: [{ title: Kararname çıkabilir, items: [Yürütmeye ilişkin konular] }, { title: Kararname çıkamaz, items: [Yalnızca kanuna bırakılan konular, Kanunda açıkça düzenlenen konular] }], highlight: [Kararname çıkabilir] }
  - id: vnyngf3p
    front: Daha sonraki bir tarih belirlenmemişse Cumhurbaşkanlığı kararnamesi ne zaman yürürlüğe girer?
    back: Resmî Gazete’de yayımlandığı gün
    explanation: Olağan dönem kararnameleri Meclis onayına sunulmaz; aynı yürürlük kuralı yönetmelikler için de geçerlidir.
    trueStatement: Cumhurbaşkanlığı kararnamesi kural olarak Resmî Gazete’de yayımlandığı gün yürürlüğe girer.
    falseStatement: Cumhurbaşkanlığı kararnamesi kural olarak TBMM’de onaylandığı gün yürürlüğe girer.
    source: Anayasa m. 104
    visual: { kind: steps, steps: [Cumhurbaşkanı imzalar, Resmî Gazete’de yayımlanır, Aynı gün yürürlüğe girer], highlight: [Aynı gün yürürlüğe girer] }
  - id: rrvbq3ya
    front: Bakanlıkların kurulması, kaldırılması ve teşkilat yapısı hangi işlemle düzenlenir?
    back: Cumhurbaşkanlığı kararnamesiyle
    explanation: Merkez ve taşra teşkilatlarının kurulması da aynı yolla olur; eskiden kanun gerekiyordu.
    trueStatement: Bakanlıklar Cumhurbaşkanlığı kararnamesiyle kurulur ve kaldırılır.
    falseStatement: Bakanlıklar yönetmelikle kurulur ve kaldırılır.
    source: Anayasa m. 106
    visual: { kind: hierarchy, root: Anayasa’nın kararnameye bıraktıkları, children: [{ label: Bakanlıkların kurulması }, { label: Üst kademe atama usulleri }, { label: Devlet Denetleme Kurulunun işleyişi }, { label: MGK Genel Sekreterliği }], highlight: [Bakanlıkların kurulması] }
  - id: qkgutw13
    front: Cumhurbaşkanı hakkında soruşturma açılmasını isteyen önerge için hangi çoğunluk gerekir?
    back: Üye tam sayısının salt çoğunluğu (301)
    explanation: Önerge herhangi bir suç iddiasıyla verilebilir; Meclis onu en geç bir ay içinde görüşür.
    trueStatement: Cumhurbaşkanı hakkında soruşturma önergesi en az 301 imzayla verilir.
    falseStatement: Cumhurbaşkanı hakkında soruşturma önergesi 200 imzayla verilebilir.
    source: Anayasa m. 105
    visual: { shared: impeachment, highlight: [Önerge] }
  - id: murcsyz2
    front: TBMM, Cumhurbaşkanı hakkında soruşturma açılmasına hangi çoğunlukla karar verebilir?
    back: Üye tam sayısının beşte üçü (360)
    explanation: Oylama gizlidir; aynı oran yardımcılar ve bakanlar için de geçerlidir.
    trueStatement: Cumhurbaşkanı hakkında soruşturma en az 360 gizli oyla açılır.
    falseStatement: Cumhurbaşkanı hakkında soruşturma 301 gizli oyla açılabilir.
    source: Anayasa m. 105, 106
    visual: { shared: impeachment, highlight: [Soruşturma açma] }
  - id: dvl0p578
    front: Cumhurbaşkanının Yüce Divana sevki için TBMM’de hangi çoğunluk gerekir?
    back: Üye tam sayısının üçte ikisi (400)
    explanation: Her aşamada eşik yükselir; bakanların sevkinde de aynı sayıda gizli oy aranır.
    trueStatement: Cumhurbaşkanı, üye tam sayısının üçte ikisinin oyuyla Yüce Divana sevk edilir.
    falseStatement: Cumhurbaşkanı, üye tam sayısının beşte üçünün oyuyla Yüce Divana sevk edilir.
    source: Anayasa m. 105, 106
    visual: { shared: impeachment, highlight: [Yüce Divana sevk] }
  - id: oxt9ysdv
    front: Cumhurbaşkanı ya da bir bakan hakkındaki soruşturmayı yürüten Meclis komisyonu kaç kişiden oluşur?
    back: On beş
    explanation: Üyeler, partilerin güçleri oranında gösterdiği adaylar arasından ad çekmeyle belirlenir.
    trueStatement: Meclis soruşturma komisyonu on beş kişiden oluşur.
    falseStatement: Meclis soruşturma komisyonu kırk kişiden oluşur.
    source: Anayasa m. 105, 106
    visual: { kind: steps, steps: [Soruşturma açılır, 15 kişilik komisyon kurulur, Rapor 2 ayda sunulur; 1 ay ek süre verilebilir], highlight: [15 kişilik komisyon kurulur] }
  - id: u7enwrai
    front: Cumhurbaşkanının Yüce Divandaki yargılaması, ek süre hariç ne kadar sürede tamamlanır?
    back: Üç ay
    explanation: Bitmezse bir kez, aynı uzunlukta ek süre verilir ve yargılama bu sürede kesin olarak sonuçlanır.
    trueStatement: Cumhurbaşkanının Yüce Divan yargılaması için ilk süre üç aydır.
    falseStatement: Cumhurbaşkanının Yüce Divan yargılaması için ilk süre bir yıldır.
    source: Anayasa m. 105
    visual: { kind: table, headers: [Aşama, Süre, Ek süre], rows: [[Komisyon raporu, 2 ay, 1 ay], [Yüce Divan, 3 ay, 3 ay]], highlight: [Yüce Divan] }
  - id: xyq8zs3l
    front: Hakkında soruşturma açılmasına karar verilen Cumhurbaşkanı hangi kararı alamaz?
    back: Seçim (seçimleri yenileme) kararı
    explanation: Görevi sürer, ancak Meclisi seçime götürerek soruşturmadan kurtulamaz.
    trueStatement: Hakkında soruşturma açılan Cumhurbaşkanı seçim kararı alamaz.
    falseStatement: Hakkında soruşturma açılan Cumhurbaşkanı bakan atayamaz.
    source: Anayasa m. 105
    visual: { kind: table, headers: [Aşama, Sonucu], rows: [[Soruşturma açılması, Seçim kararı alamaz], [Seçilmeye engel suçtan mahkûmiyet, Görevi sona erer]], highlight: [Soruşturma açılması] }
  - id: xaox9e4t
    front: Cumhurbaşkanı yardımcıları ve bakanlar siyasi olarak kime karşı sorumludur?
    back: Cumhurbaşkanına
    explanation: Onları atayan da görevden alan da aynı makamdır; Meclisten güvenoyu almazlar.
    trueStatement: Bakanlar siyasi olarak Cumhurbaşkanına karşı sorumludur.
    falseStatement: Bakanlar siyasi olarak TBMM’ye karşı sorumludur.
    source: Anayasa m. 106
    visual: { kind: hierarchy, root: Cumhurbaşkanı, children: [{ label: Cumhurbaşkanı yardımcıları, detail: Atar ve görevden alır }, { label: Bakanlar, detail: Atar ve görevden alır }], highlight: [Cumhurbaşkanı] }
  - id: wq8uwwir
    front: Bakan olarak atanan bir milletvekilinin TBMM üyeliğine ne olur?
    back: Sona erer
    explanation: Yasama ve yürütme görevleri aynı kişide birleşemez; bakanlık bitince üyelik geri gelmez.
    trueStatement: Bakan atanan milletvekilinin TBMM üyeliği sona erer.
    falseStatement: Bakan atanan milletvekilinin TBMM üyeliği bakanlık süresince askıya alınır.
    source: Anayasa m. 106
    visual: { kind: hierarchy, root: Milletvekilliğini bitiren görevler, children: [{ label: Cumhurbaşkanı seçilmek }, { label: Cumhurbaşkanı yardımcısı atanmak }, { label: Bakan atanmak }], highlight: [Bakan atanmak] }
  - id: h0dwd44i
    front: Cumhurbaşkanı yardımcısı ya da bakan olarak atanacak kişide Anayasa hangi yeterliliği arar?
    back: Milletvekili seçilme yeterliliği
    explanation: Bu yüzden on sekiz yaş ve ilkokul mezuniyeti yeter; kırk yaş ve yükseköğrenim aranmaz.
    trueStatement: Bakanlar milletvekili seçilme yeterliliği olanlar arasından atanır.
    falseStatement: Bakanlar yalnızca kırk yaşını dolduranlar arasından atanır.
    source: Anayasa m. 106
    visual:
      kind: table
      headers: [Görev, Yaş, Öğrenim]
      rows: [[Cumhurbaşkanı, 40, Yükseköğrenim], [Yardımcı ve bakan, 18, İlkokul]]
      highlight: [Yardımcı ve bakan]
      caption: Aranan en düşük yaş ve öğrenim
  - id: mza7cc7r
    front: Anayasa’ya göre Cumhurbaşkanı kaç yardımcı atayabilir?
    back: Bir ya da daha fazla
    explanation: Üst sınır konmamıştır; yardımcılar seçimle değil, seçimden sonra atamayla göreve gelir.
    trueStatement: Cumhurbaşkanı bir ya da daha fazla yardımcı atayabilir.
    falseStatement: Cumhurbaşkanı en fazla iki yardımcı atayabilir.
    source: Anayasa m. 106
    visual: { kind: comparison, columns: [{ title: Cumhurbaşkanı, items: [Halk seçer, Tek kişi] }, { title: Yardımcısı, items: [Cumhurbaşkanı atar, Bir ya da daha fazla] }], highlight: [Yardımcısı] }
  - id: cfomgafp
    front: Cumhurbaşkanı yardımcıları ve bakanlar nerede ant içer?
    back: TBMM önünde
    explanation: Meclis üyesi olmasalar da milletvekili andını okurlar; Cumhurbaşkanının ant metni ise farklıdır.
    trueStatement: Bakanlar TBMM önünde ant içer.
    falseStatement: Bakanlar Anayasa Mahkemesi önünde ant içer.
    source: Anayasa m. 103, 106
    visual: { kind: table, headers: [Ant içen, Yer, Metin], rows: [[Cumhurbaşkanı, TBMM, 103. madde], [Yardımcı ve bakan, TBMM, 81. madde]], highlight: [Yardımcı ve bakan] }
  - id: d1y14sp3
    front: Bakanlar, görevleriyle ilgili olmayan suçlarda hangi güvenceden yararlanır?
    back: Yasama dokunulmazlığından
    explanation: Milletvekili olmasalar da bu hükümler uygulanır; görev suçlarında ise Meclis soruşturması işler.
    trueStatement: Bakanlar kişisel suçlarında yasama dokunulmazlığından yararlanır.
    falseStatement: Bakanlar kişisel suçlarında hâkimlik teminatından yararlanır.
    source: Anayasa m. 106
    visual: { kind: comparison, columns: [{ title: Görev suçu, items: [Meclis soruşturması, Yüce Divan] }, { title: Kişisel suç, items: [Yasama dokunulmazlığı] }], highlight: [Kişisel suç] }
  - id: d17i6wj3
    front: Cumhurbaşkanı seçimlerin yenilenmesine karar verirse hangi seçimler yapılır?
    back: TBMM ve Cumhurbaşkanı seçimleri birlikte
    explanation: Karar kendi görev süresini de bitirir; yeni seçilenler yine beş yıl görev yapar.
    trueStatement: Cumhurbaşkanı seçimleri yenilerse Meclis ve Cumhurbaşkanı birlikte seçilir.
    falseStatement: Cumhurbaşkanı seçimleri yenilerse yalnızca Meclis yeniden seçilir.
    source: Anayasa m. 116
    visual: { kind: steps, steps: [Cumhurbaşkanı yenileme kararı alır, İki seçim birlikte yapılır, Beş yıllık yeni dönem başlar], highlight: [İki seçim birlikte yapılır] }
  - id: ayyirjcg
    front: Olağanüstü hâl ilan etme yetkisi kime aittir?
    back: Cumhurbaşkanına
    explanation: İlan yurdun tamamını ya da bir bölgesini kapsayabilir; Millî Güvenlik Kurulunun görüşü şart değildir.
    trueStatement: Olağanüstü hâli Cumhurbaşkanı ilan eder.
    falseStatement: Olağanüstü hâli Millî Güvenlik Kurulu ilan eder.
    source: Anayasa m. 119
    visual: { kind: comparison, columns: [{ title: Cumhurbaşkanı, items: [İlan eder, Uzatma ister] }, { title: TBMM, items: [Onaylar, Uzatır ya da kısaltır, Kaldırır] }], highlight: [Cumhurbaşkanı] }
  - id: j2txajkh
    front: Olağanüstü hâl ilk ilanda en çok ne kadar süre için ilan edilebilir?
    back: Altı ay
    explanation: Sebep afet, salgın, ağır ekonomik bunalım ya da yaygın şiddet olsa da üst sınır aynıdır.
    trueStatement: Olağanüstü hâl en çok altı ay için ilan edilebilir.
    falseStatement: Olağanüstü hâl en çok bir yıl için ilan edilebilir.
    source: Anayasa m. 119
    visual: { shared: emergency, highlight: [Cumhurbaşkanı en çok 6 ay için ilan eder] }
  - id: fro3dxbk
    front: TBMM, savaş hâli dışında olağanüstü hâli her defasında en çok ne kadar uzatabilir?
    back: Dört ay
    explanation: Uzatma Cumhurbaşkanının talebiyle olur; kaç kez uzatılabileceği sınırlanmamıştır.
    trueStatement: Olağanüstü hâl her defasında en çok dört ay uzatılabilir.
    falseStatement: Olağanüstü hâl her defasında en çok altı ay uzatılabilir.
    source: Anayasa m. 119
    visual: { shared: emergency, highlight: [TBMM her defasında en çok 4 ay uzatabilir] }
  - id: b5lbqvbt
    front: Olağanüstü hâl ilanı kararı ne zaman TBMM’nin onayına sunulur?
    back: Verildiği gün
    explanation: Karar o gün Resmî Gazete’de de yayımlanır; Meclis tatildeyse derhâl toplantıya çağrılır.
    trueStatement: Olağanüstü hâl kararı verildiği gün Meclis onayına sunulur.
    falseStatement: Olağanüstü hâl kararı verildikten bir ay sonra Meclis onayına sunulur.
    source: Anayasa m. 119
    visual: { shared: emergency, highlight: [Karar aynı gün yayımlanır ve TBMM’ye sunulur] }
  - id: knd6hem2
    front: Olağanüstü hâl kararnamesi, TBMM’de ne kadar süre içinde karara bağlanmazsa kendiliğinden yürürlükten kalkar?
    back: Üç ay
    explanation: Savaş ve mücbir sebeple Meclisin toplanamaması bu kuralın istisnasıdır.
    trueStatement: Olağanüstü hâl kararnameleri Mecliste üç ay içinde karara bağlanmalıdır.
    falseStatement: Olağanüstü hâl kararnameleri Mecliste altı ay içinde karara bağlanmalıdır.
    source: Anayasa m. 119
    visual: { kind: steps, steps: [Kararname yayımlanır ve Meclise sunulur, 3 ay içinde karara bağlanmaz, Kendiliğinden yürürlükten kalkar], highlight: [3 ay içinde karara bağlanmaz] }
  - id: emnv3hku
    front: Hangi Cumhurbaşkanlığı kararnameleri kanun hükmündedir ve kişi haklarını da düzenleyebilir?
    back: Olağanüstü hâl kararnameleri
    explanation: Yalnızca olağanüstü hâlin gerekli kıldığı konularda çıkarılır ve Meclis onayına sunulur.
    trueStatement: Olağanüstü hâl kararnameleri kanun hükmündedir.
    falseStatement: Olağanüstü hâl kararnameleri yönetmelik hükmündedir.
    source: Anayasa m. 119
    visual: { kind: comparison, columns: [{ title: Olağan kararname, items: [Meclis onayı yok, Kişi haklarını düzenleyemez] }, { title: OHAL kararnamesi, items: [Meclis onayına sunulur, Kişi haklarını düzenleyebilir, Kanun hükmünde] }], highlight: [OHAL kararnamesi] }
  - id: eqypk783
    front: Kolluk yetkilerini askerî makamlara geçiren ve 2017 değişikliğiyle kaldırılan olağanüstü yönetim usulü hangisidir?
    back: Sıkıyönetim
    explanation: Bugün savaş, seferberlik ve ayaklanma da olağanüstü hâl ilanının sebepleri arasındadır.
    trueStatement: Sıkıyönetim 2017 değişikliğiyle Anayasa’dan çıkarıldı.
    falseStatement: Olağanüstü hâl 2017 değişikliğiyle Anayasa’dan çıkarıldı.
    source: Anayasa m. 119, 122
    visual: { kind: hierarchy, root: 2017 değişikliğiyle kalkanlar, children: [{ label: Sıkıyönetim }, { label: Tüzük }, { label: Kanun hükmünde kararname }, { label: Güvenoyu }], highlight: [Sıkıyönetim] }
  - id: nrwbzx4b
    front: Millî Güvenlik Kurulunda Millî Savunma, İçişleri ve Dışişleri bakanlarının yanında hangi bakan üyedir?
    back: Adalet Bakanı
    explanation: 2001 değişikliğiyle üye oldu; öteki bakanlar gündeme göre yalnızca çağrılabilir.
    trueStatement: Adalet Bakanı Millî Güvenlik Kurulunun üyesidir.
    falseStatement: Hazine ve Maliye Bakanı Millî Güvenlik Kurulunun üyesidir.
    source: Anayasa m. 118
    visual: { shared: security-council, highlight: [Dört bakan] }
  - id: yn98exyw
    front: 2017 değişikliğiyle Millî Güvenlik Kurulu üyeliğinden çıkarılan komutan hangisidir?
    back: Jandarma Genel Komutanı
    explanation: Kurulda asker üye olarak Genelkurmay Başkanı ile üç kuvvet komutanı kaldı.
    trueStatement: Jandarma Genel Komutanı artık Millî Güvenlik Kurulu üyesi değildir.
    falseStatement: Hava Kuvvetleri Komutanı artık Millî Güvenlik Kurulu üyesi değildir.
    source: Anayasa m. 118
    visual: { kind: comparison, columns: [{ title: MGK üyesi, items: [Genelkurmay Başkanı, "Kara, Deniz, Hava komutanları"] }, { title: Üye değil, items: [Jandarma Genel Komutanı, MİT Başkanı, TBMM Başkanı] }], highlight: [Üye değil] }
  - id: vgso2jwb
    front: Millî Güvenlik Kurulu kararlarının hukuki niteliği nedir?
    back: Tavsiye niteliğindedir
    explanation: Kurul bir danışma organıdır; kararlarını Cumhurbaşkanı değerlendirir.
    trueStatement: Millî Güvenlik Kurulu kararları tavsiye niteliğindedir.
    falseStatement: Millî Güvenlik Kurulu kararları Cumhurbaşkanını bağlar.
    source: Anayasa m. 118
    visual: { kind: steps, steps: [Kurul tavsiye kararı alır, Karar Cumhurbaşkanına bildirilir, Cumhurbaşkanı değerlendirir], highlight: [Kurul tavsiye kararı alır] }
  - id: y1z31zsb
    front: Millî Güvenlik Kurulunun gündemini kim düzenler?
    back: Cumhurbaşkanı
    explanation: Bunu yaparken yardımcılarının ve Genelkurmay Başkanının önerilerini dikkate alır.
    trueStatement: Millî Güvenlik Kurulunun gündemini Cumhurbaşkanı düzenler.
    falseStatement: Millî Güvenlik Kurulunun gündemini Millî Savunma Bakanı düzenler.
    source: Anayasa m. 118
    visual: { shared: security-council, highlight: [Cumhurbaşkanı] }
  - id: vaaqq4gi
    front: Anayasa’ya göre Başkomutanlık hangi organın manevi varlığından ayrılamaz?
    back: TBMM’nin
    explanation: Cumhurbaşkanı Başkomutanlığı bu organ adına temsil eder.
    trueStatement: Başkomutanlık TBMM’nin manevi varlığından ayrılamaz.
    falseStatement: Başkomutanlık Millî Güvenlik Kurulunun manevi varlığından ayrılamaz.
    source: Anayasa m. 117
    visual: { shared: defence, highlight: [TBMM] }
  - id: bcqva0zi
    front: Savaşta Başkomutanlık görevlerini Cumhurbaşkanlığı adına kim yerine getirir?
    back: Genelkurmay Başkanı
    explanation: Silahlı Kuvvetlerin komutanıdır ve Cumhurbaşkanınca atanır.
    trueStatement: Savaşta Başkomutanlık görevlerini Genelkurmay Başkanı yerine getirir.
    falseStatement: Savaşta Başkomutanlık görevlerini Millî Savunma Bakanı yerine getirir.
    source: Anayasa m. 117
    visual: { shared: defence, highlight: [Genelkurmay Başkanı] }
  - id: ukv0h6lw
    front: Millî güvenliğin sağlanmasından ve ordunun yurt savunmasına hazırlanmasından TBMM’ye karşı kim sorumludur?
    back: Cumhurbaşkanı
    explanation: 2017 değişikliğinden önce bu sorumluluk Bakanlar Kurulundaydı.
    trueStatement: Millî güvenlikten TBMM’ye karşı Cumhurbaşkanı sorumludur.
    falseStatement: Millî güvenlikten TBMM’ye karşı Genelkurmay Başkanı sorumludur.
    source: Anayasa m. 117
    visual: { kind: hierarchy, root: Cumhurbaşkanı ve millî güvenlik, children: [{ label: Politikaları belirler }, { label: Ordunun kullanılmasına karar verir }, { label: TBMM’ye karşı sorumludur }], highlight: [TBMM’ye karşı sorumludur] }
  - id: d1pqul5i
    front: Cumhurbaşkanının isteği üzerine kamu kurumlarında idari soruşturma, inceleme ve denetleme yapan anayasal kurul hangisidir?
    back: Devlet Denetleme Kurulu
    explanation: Cumhurbaşkanlığına bağlıdır; başkanını ve üyelerini de Cumhurbaşkanı atar.
    trueStatement: Devlet Denetleme Kurulu Cumhurbaşkanlığına bağlı olarak çalışır.
    falseStatement: Devlet Denetleme Kurulu TBMM Başkanlığına bağlı olarak çalışır.
    source: Anayasa m. 108
    visual: { kind: table, headers: [Denetleyen, Kimin için], rows: [[Devlet Denetleme Kurulu, Cumhurbaşkanı], [Sayıştay, TBMM], [Kamu Denetçiliği Kurumu, TBMM]], highlight: [Devlet Denetleme Kurulu] }
  - id: hsdpdb7w
    front: Anayasa’ya göre hangi organlar Devlet Denetleme Kurulunun görev alanı dışındadır?
    back: Yargı organları
    explanation: Silahlı Kuvvetler için öngörülen istisna 2017 değişikliğiyle kaldırıldı.
    trueStatement: Yargı organları Devlet Denetleme Kurulunun görev alanı dışındadır.
    falseStatement: Silahlı Kuvvetler Devlet Denetleme Kurulunun görev alanı dışındadır.
    source: Anayasa m. 108
    visual: { kind: comparison, columns: [{ title: Denetleyebilir, items: [Kamu kurumları, Silahlı Kuvvetler, Meslek kuruluşları, Kamuya yararlı dernekler] }, { title: Denetleyemez, items: [Yargı organları] }], highlight: [Denetleyemez] }
  - id: qpnjqzmz
    front: Sürekli hastalık, sakatlık ve kocama sebebiyle belirli bir kişinin cezasını hafifletme ya da kaldırma yetkisi kimindir?
    back: Cumhurbaşkanının
    explanation: Yalnızca bu üç sebeple sınırlı, kişiye özel bir yetkidir; genel af ise Meclisin işidir.
    trueStatement: Cumhurbaşkanı kocama sebebiyle bir hükümlünün cezasını kaldırabilir.
    falseStatement: Adalet Bakanı kocama sebebiyle bir hükümlünün cezasını kaldırabilir.
    source: Anayasa m. 104
    visual: { kind: comparison, columns: [{ title: Cumhurbaşkanı, items: [Sürekli hastalık, Sakatlık, Kocama] }, { title: TBMM, items: [Genel af, Özel af] }], highlight: [Cumhurbaşkanı] }
  - id: peozho63
    front: Milletlerarası antlaşmaları onaylamak ve yayımlamak kimin yetkisidir?
    back: Cumhurbaşkanının
    explanation: “Onaylamak” ile “onaylamayı uygun bulmak” ayrı işlerdir; ikincisini Meclis yapar.
    trueStatement: Milletlerarası antlaşmaları Cumhurbaşkanı onaylar ve yayımlar.
    falseStatement: Milletlerarası antlaşmaları Dışişleri Bakanı onaylar ve yayımlar.
    source: Anayasa m. 104
    visual: { kind: hierarchy, root: Cumhurbaşkanı ve dış ilişkiler, children: [{ label: Antlaşmaları onaylar ve yayımlar }, { label: Yabancı devletlere temsilci gönderir }, { label: Yabancı temsilcileri kabul eder }], highlight: [Antlaşmaları onaylar ve yayımlar] }
  - id: pd4y9yi6
    front: Cumhurbaşkanı hangi tür kanunları gerekli görürse halkoyuna sunabilir?
    back: Anayasa değişikliğine ilişkin kanunları
    explanation: Öteki kanunlarda elindeki araçlar geri gönderme ve iptal davasıdır.
    trueStatement: Cumhurbaşkanı anayasa değişikliği kanunlarını halkoyuna sunabilir.
    falseStatement: Cumhurbaşkanı vergi kanunlarını halkoyuna sunabilir.
    source: Anayasa m. 104, 175
    visual: { kind: table, headers: [Kanun, Geri gönderme, Halkoyuna sunma], rows: [[Olağan kanun, Var (bütçe hariç), Yok], [Anayasa değişikliği, Var, Var]], highlight: [Anayasa değişikliği] }
  - id: csyrspit
    front: Vali ve büyükelçi gibi üst kademe kamu yöneticilerini kim atar?
    back: Cumhurbaşkanı
    explanation: Meclis onayı aranmaz; atama usul ve esaslarını da kendisi kararnameyle düzenler.
    trueStatement: Üst kademe kamu yöneticilerini Cumhurbaşkanı atar.
    falseStatement: Üst kademe kamu yöneticilerini TBMM Genel Kurulu atar.
    source: Anayasa m. 104
    visual: { kind: hierarchy, root: Cumhurbaşkanının atadıklarından, children: [{ label: Valiler }, { label: Büyükelçiler }, { label: Bakan yardımcıları }, { label: Diyanet İşleri Başkanı }], highlight: [Valiler, Büyükelçiler] }
  - id: l1gdbsh0
    front: Ekonomik ve sosyal politikalar için Cumhurbaşkanına istişari görüş bildiren anayasal kuruluş hangisidir?
    back: Ekonomik ve Sosyal Konsey
    explanation: Anayasa’ya 2010 değişikliğiyle girdi; görüşleri bağlayıcı değildir.
    trueStatement: Ekonomik ve Sosyal Konsey Cumhurbaşkanına istişari görüş bildirir.
    falseStatement: Ekonomik ve Sosyal Konsey Cumhurbaşkanını bağlayan kararlar alır.
    source: Anayasa m. 166
    visual: { kind: table, headers: [Danışma organı, Alanı], rows: [[Millî Güvenlik Kurulu, Millî güvenlik siyaseti], [Ekonomik ve Sosyal Konsey, Ekonomik ve sosyal politikalar]], highlight: [Ekonomik ve Sosyal Konsey] }
