title: Yasama
icon: ballot-box-with-ballot
levels: [P3, P93, P94]
sortIndex: 50
sharedVisuals:
  majorities:
    kind: barChart
    unit: vekil
    bars:
      - { label: Beşte bir, value: 120 }
      - { label: Dörtte birden 1 fazla, value: 151 }
      - { label: Üçte bir, value: 200 }
      - { label: Salt çoğunluk, value: 301 }
      - { label: Beşte üç, value: 360 }
      - { label: Üçte iki, value: 400 }
    caption: 600 olan üye tam sayısına göre
  eligibility:
    kind: table
    headers: [Koşul, Milletvekili için]
    rows:
      - [Yaş, 18’i doldurmuş olmak]
      - [Öğrenim, En az ilkokul]
      - [Askerlik, İlişiği olmamak]
      - [Hapis cezası, Kasıtlı suçtan toplam 1 yıldan az]
  oversight:
    kind: table
    headers: [Denetim yolu, İşlevi]
    rows:
      - [Yazılı soru, Yardımcı ve bakanlardan bilgi isteme]
      - [Genel görüşme, Bir konuyu Genel Kurulda tartışma]
      - [Meclis araştırması, Bir konuyu komisyonla inceleme]
      - [Meclis soruşturması, Görev suçu iddiasını soruşturma]
  immunities:
    kind: comparison
    columns:
      - { title: Sorumsuzluk, items: ["Oy, söz ve düşünceyi korur", Kaldırılamaz, Ömür boyu sürer] }
      - { title: Dokunulmazlık, items: [Ceza kovuşturmasından korur, Meclis kaldırabilir, Üyelik süresince geçerli] }
  membership:
    kind: table
    headers: [Düşme nedeni, Usul]
    rows:
      - [İstifa, Genel Kurul kararı]
      - [Kesin hüküm ya da kısıtlanma, Kararın Genel Kurula bildirilmesi]
      - [Bağdaşmayan işte ısrar, Genel Kurulun gizli oyu]
      - [Devamsızlık, Üye tam sayısının salt çoğunluğu]
  by-election:
    kind: table
    headers: [Durum, Ara seçim]
    rows:
      - [Genel seçimden sonraki 30 ay, Kural olarak yapılmaz]
      - [Üyeliklerin yüzde 5’i boşalırsa, 3 ay içinde yapılması kararlaştırılır]
      - [Genel seçime 1 yıl kala, Kural olarak yapılmaz]
      - [Bir ilin hiç üyesi kalmazsa, 90 günden sonraki ilk pazar]
  lawmaking:
    kind: steps
    steps: [Milletvekili teklif verir, Komisyon inceler, Genel Kurul kabul eder, Cumhurbaşkanı 15 gün içinde yayımlar]
  amendment:
    kind: table
    headers: [Kabul oyu, Sonuç]
    rows:
      - [360’tan az, Teklif reddedilir]
      - [360–399, İade edilmezse halkoylaması zorunlu]
      - [400 ve üzeri, Halkoylaması Cumhurbaşkanının takdirinde]
  speaker:
    kind: table
    headers: [Tur, Gereken oy]
    rows:
      - [1. ve 2. tur, Üye tam sayısının üçte ikisi]
      - [3. tur, Üye tam sayısının salt çoğunluğu]
      - [4. tur, İki adaydan en çok oyu alan]
  budget:
    kind: steps
    steps: [Cumhurbaşkanı en az 75 gün önce sunar, Bütçe Komisyonu 55 günde kabul eder, Genel Kurul mali yılbaşına kadar karar verir]
  periods:
    kind: table
    headers: [Terim, Anlamı]
    rows:
      - [Yasama dönemi, İki genel seçim arası]
      - [Yasama yılı, 1 Ekim’den 30 Eylül’e]
      - [Birleşim, Genel Kurulun bir günkü toplantısı]
      - [Oturum, Birleşimin arayla bölünen kısmı]
cards:
  - id: ersu5ia8
    front: Türkiye Büyük Millet Meclisi kaç milletvekilinden oluşur?
    back: "600"
    explanation: Sayı 2017 değişikliğiyle artırıldı; üyelikler boşalsa da üye tam sayısı değişmez.
    trueStatement: TBMM 600 milletvekilinden oluşur.
    falseStatement: TBMM 550 milletvekilinden oluşur.
    source: Anayasa m. 75
    visual: { kind: barChart, unit: vekil, bars: [{ label: 1982 metni, value: 400 }, { label: 1987 değişikliği, value: 450 }, { label: 1995 değişikliği, value: 550 }, { label: 2017 değişikliği, value: 600 }], highlight: [2017 değişikliği] }
  - id: bamtkqyh
    front: Milletvekili seçilebilmek için kaç yaşını doldurmuş olmak gerekir?
    back: On sekiz
    explanation: 2017 değişikliğiyle seçilme yaşı, seçme yaşıyla eşitlendi.
    trueStatement: Milletvekili seçilme yaşı on sekizdir.
    falseStatement: Milletvekili seçilme yaşı yirmi beştir.
    source: Anayasa m. 76
    visual: { kind: barChart, unit: yaş, bars: [{ label: 1982 metni, value: 30 }, { label: 2006 değişikliği, value: 25 }, { label: 2017 değişikliği, value: 18 }], highlight: [2017 değişikliği] }
  - id: xk775kli
    front: TBMM genel seçimleri kaç yılda bir yapılır?
    back: Beş
    explanation: Cumhurbaşkanı seçimiyle aynı gün yapılır; süresi biten milletvekili yeniden seçilebilir.
    trueStatement: TBMM seçimleri beş yılda bir yapılır.
    falseStatement: TBMM seçimleri dört yılda bir yapılır.
    source: Anayasa m. 77
    visual: { kind: timeline, events: [{ date: "1982", label: Seçim dönemi 5 yıl }, { date: "2007", label: 4 yıla indirildi }, { date: "2017", label: Yeniden 5 yıl oldu }], highlight: [Yeniden 5 yıl oldu] }
  - id: b3baqc91
    front: TBMM Genel Kurulunun toplanabilmesi için en az kaç milletvekili gerekir?
    back: 200 (üye tam sayısının üçte biri)
    explanation: Bu toplantı yeter sayısı, yapılacak seçimler dâhil Meclisin bütün işlerinde geçerlidir.
    trueStatement: TBMM, üye tam sayısının en az üçte biriyle toplanır.
    falseStatement: TBMM, üye tam sayısının en az beşte üçüyle toplanır.
    source: Anayasa m. 96
    visual: { shared: majorities, highlight: [Üçte bir] }
  - id: qlrltyc0
    front: TBMM’de karar yeter sayısı hiçbir durumda kaçtan az olamaz?
    back: "151"
    explanation: Kural, toplantıya katılanların salt çoğunluğudur; 200 kişiyle toplanılsa da bu alt sınır aranır.
    trueStatement: TBMM’de karar yeter sayısının alt sınırı 151’dir.
    falseStatement: TBMM’de karar yeter sayısının alt sınırı 139’dur.
    source: Anayasa m. 96
    visual: { kind: formula, lines: ['\frac{600}{4} + 1 = 151'], caption: Üye tam sayısının dörtte birinin bir fazlası }
  - id: c0i0gwdt
    front: TBMM’nin genel ya da özel af ilan edebilmesi için hangi çoğunluk gerekir?
    back: Üye tam sayısının beşte üçü (360)
    explanation: Af, sıradan bir kanundan daha geniş uzlaşma gerektirir; iki af türünde de oran aynıdır.
    trueStatement: Af ilanı için üye tam sayısının beşte üçünün oyu gerekir.
    falseStatement: Af ilanı için toplantıya katılanların salt çoğunluğu yeterlidir.
    source: Anayasa m. 87
    visual: { shared: majorities, highlight: [Beşte üç] }
  - id: visimmsu
    front: Bütçe ve kesin hesap kanunları dışında, kanun teklif etmeye kimler yetkilidir?
    back: Milletvekilleri
    explanation: Tek bir üyenin imzası yeter; hükûmetin sunduğu “kanun tasarısı” 2017 değişikliğiyle kalktı.
    trueStatement: Kanun teklif etmeye milletvekilleri yetkilidir.
    falseStatement: Kanun teklif etmeye bakanlar yetkilidir.
    source: Anayasa m. 88
    visual: { shared: lawmaking, highlight: [Milletvekili teklif verir] }
  - id: wk8mce33
    front: Cumhurbaşkanı, TBMM’nin kabul ettiği kanunu kaç gün içinde yayımlar ya da geri gönderir?
    back: On beş gün
    explanation: Geri gönderme gerekçeli olur; kanunun tamamı için de bir bölümü için de yapılabilir.
    trueStatement: Cumhurbaşkanı kanunları on beş gün içinde yayımlar.
    falseStatement: Cumhurbaşkanı kanunları kırk beş gün içinde yayımlar.
    source: Anayasa m. 89
    visual: { shared: lawmaking, highlight: [Cumhurbaşkanı 15 gün içinde yayımlar] }
  - id: gcfo2ogu
    front: TBMM, Cumhurbaşkanının geri gönderdiği bir kanunu aynen kabul etmek için hangi çoğunluğa ulaşmalıdır?
    back: Üye tam sayısının salt çoğunluğu (301)
    explanation: Bu durumda kanun yayımlanmak zorundadır; Meclis metni değiştirirse yeniden geri gönderilebilir.
    trueStatement: Geri gönderilen kanunun aynen kabulü için en az 301 oy gerekir.
    falseStatement: Geri gönderilen kanunun aynen kabulü için en az 400 oy gerekir.
    source: Anayasa m. 89
    visual: { kind: steps, steps: [Cumhurbaşkanı kanunu geri gönderir, Meclis en az 301 oyla aynen kabul eder, Cumhurbaşkanı yayımlar], highlight: [Meclis en az 301 oyla aynen kabul eder] }
  - id: j0a94gy7
    front: Cumhurbaşkanı hangi kanunu bir daha görüşülmek üzere TBMM’ye geri gönderemez?
    back: Bütçe kanununu
    explanation: Devlet harcamalarının mali yılın başında aksamaması için bu kanun kuralın dışında tutulmuştur.
    trueStatement: Cumhurbaşkanı bütçe kanununu Meclise geri gönderemez.
    falseStatement: Cumhurbaşkanı af kanununu Meclise geri gönderemez.
    source: Anayasa m. 89
    visual: { kind: comparison, columns: [{ title: Geri gönderilebilir, items: [Olağan kanunlar, Anayasa değişiklikleri] }, { title: Geri gönderilemez, items: [Bütçe kanunu] }], highlight: [Geri gönderilemez] }
  - id: q5zyeu5q
    front: Anayasa değişikliği teklifi için en az kaç milletvekilinin yazılı imzası gerekir?
    back: 200 (üye tam sayısının üçte biri)
    explanation: Cumhurbaşkanının ya da seçmenlerin anayasa değişikliği teklif etme yetkisi yoktur.
    trueStatement: Anayasa değişikliğini en az 200 milletvekili teklif edebilir.
    falseStatement: Anayasa değişikliğini 120 milletvekili teklif edebilir.
    source: Anayasa m. 175
    visual: { kind: steps, steps: [En az 200 imzayla teklif, Genel Kurulda iki görüşme, Gizli oyla en az 360 kabul], highlight: [En az 200 imzayla teklif] }
  - id: jeliwlyb
    front: Anayasa değişikliği teklifinin TBMM’de kabul edilmiş sayılması için en az kaç oy gerekir?
    back: 360 (üye tam sayısının beşte üçü)
    explanation: Bu sayının altında kalan teklif halkoyuna da götürülemez.
    trueStatement: Anayasa değişikliğinin kabulü için alt sınır 360 oydur.
    falseStatement: Anayasa değişikliğinin kabulü için alt sınır 301 oydur.
    source: Anayasa m. 175
    visual: { shared: majorities, highlight: [Beşte üç] }
  - id: zlvmpvas
    front: TBMM’de 380 oyla kabul edilen anayasa değişikliğini Cumhurbaşkanı Meclise geri göndermezse ne olur?
    back: Zorunlu olarak halkoyuna sunulur
    explanation: Beşte üçe ulaşan ama üçte ikinin altında kalan değişiklik doğrudan yürürlüğe konamaz.
    trueStatement: 380 oyla geçen ve iade edilmeyen anayasa değişikliği halkoyuna sunulur.
    falseStatement: 380 oyla geçen ve iade edilmeyen anayasa değişikliği doğrudan yürürlüğe girer.
    source: Anayasa m. 175
    visual: { shared: amendment, highlight: [360–399] }
  - id: p7ou6hoi
    front: Bir anayasa değişikliğinin halkoylaması yapılmadan yürürlüğe girebilmesi için en az kaç kabul oyu gerekir?
    back: 400 (üye tam sayısının üçte ikisi)
    explanation: Bu çoğunlukta bile Cumhurbaşkanı dilerse değişikliği halkoyuna sunabilir.
    trueStatement: Halkoylamasız anayasa değişikliği için en az 400 oy gerekir.
    falseStatement: Halkoylamasız anayasa değişikliği için 367 oy yeterlidir.
    source: Anayasa m. 175
    visual: { shared: amendment, highlight: [400 ve üzeri] }
  - id: gjjkp0pb
    front: Anayasa değişikliği teklifleri TBMM Genel Kurulunda kaç kez görüşülür?
    back: İki kez
    explanation: Böylece değişiklik aceleye getirilmez; kabul oylaması da gizli yapılır.
    trueStatement: Anayasa değişikliği teklifleri Genel Kurulda iki kez görüşülür.
    falseStatement: Anayasa değişikliği teklifleri Genel Kurulda üç kez görüşülür.
    source: Anayasa m. 175
    visual: { kind: comparison, columns: [{ title: Olağan kanun, items: [Bir görüşme, Tek imza yeter] }, { title: Anayasa değişikliği, items: [İki görüşme, Gizli oylama] }], highlight: [Anayasa değişikliği] }
  - id: rp1gch3s
    front: Halkoyuna sunulan anayasa değişikliğinin yürürlüğe girmesi için ne kadar kabul oyu gerekir?
    back: Geçerli oyların yarısından çoğu
    explanation: Hesaba kayıtlı seçmenler ya da geçersiz oylar katılmaz; katılım için alt sınır da yoktur.
    trueStatement: Halkoylamasında geçerli oyların yarısından çoğu kabul için yeterlidir.
    falseStatement: Halkoylamasında kabul için geçerli oyların üçte ikisi gerekir.
    source: Anayasa m. 175
    visual: { kind: formula, lines: ['Kabul > \frac{Geçerli oy}{2}'] }
  - id: hdtr6ohc
    front: Milletvekilinin Meclis çalışmalarındaki oy, söz ve düşüncelerinden dolayı sorumlu tutulamamasına ne denir?
    back: Yasama sorumsuzluğu
    explanation: Kürsü özgürlüğünü korur; kaldırılamaz ve milletvekilliği bittikten sonra da sürer.
    trueStatement: Yasama sorumsuzluğu milletvekilliği bittikten sonra da sürer.
    falseStatement: Yasama sorumsuzluğu Meclis kararıyla kaldırılabilir.
    source: Anayasa m. 83
    visual: { shared: immunities, highlight: [Sorumsuzluk] }
  - id: r0j56t7x
    front: Suç işlediği ileri sürülen milletvekilinin Meclis kararı olmadan tutuklanamaması ve yargılanamamasına ne denir?
    back: Yasama dokunulmazlığı
    explanation: Geçici bir korumadır; seçimden önceki suçları da kapsar, ancak hukuk davalarına engel olmaz.
    trueStatement: Milletvekilini tutuklanmaktan ve yargılanmaktan yasama dokunulmazlığı korur.
    falseStatement: Milletvekilini alacak ve boşanma davalarından yasama dokunulmazlığı korur.
    source: Anayasa m. 83
    visual: { shared: immunities, highlight: [Dokunulmazlık] }
  - id: r2qn1vlo
    front: Suçüstü yakalanan bir milletvekili, suç hangi nitelikteyse dokunulmazlıktan yararlanamaz?
    back: Ağır cezayı gerektiriyorsa
    explanation: Yetkili makam bu durumu hemen ve doğrudan TBMM’ye bildirmek zorundadır.
    trueStatement: Ağır cezayı gerektiren suçüstü hâli dokunulmazlığın dışındadır.
    falseStatement: Her türlü suçüstü hâli dokunulmazlığın dışındadır.
    source: Anayasa m. 83
    visual: { kind: hierarchy, root: Dokunulmazlığın istisnaları, children: [{ label: Ağır cezalık suçüstü }, { label: 14. maddedeki durumlar, detail: Soruşturma seçimden önce başlamışsa }], highlight: [Ağır cezalık suçüstü] }
  - id: p4gg74ub
    front: Dokunulmazlığın kaldırılması kararının iptali için kaç gün içinde Anayasa Mahkemesine başvurulabilir?
    back: Yedi gün
    explanation: Başvuruyu ilgili milletvekili ya da başka bir milletvekili yapabilir; süre karar tarihinde başlar.
    trueStatement: Dokunulmazlığın kaldırılmasına karşı yedi gün içinde başvurulabilir.
    falseStatement: Dokunulmazlığın kaldırılmasına karşı altmış gün içinde başvurulabilir.
    source: Anayasa m. 85
    visual: { kind: steps, steps: [Genel Kurul karar verir, 7 gün içinde Anayasa Mahkemesine başvurulur, Mahkeme 15 gün içinde karar verir], highlight: [7 gün içinde Anayasa Mahkemesine başvurulur] }
  - id: jcktsiog
    front: Milletvekilliğinin düşürülmesine ilişkin Genel Kurul kararının iptali hangi mahkemeden istenir?
    back: Anayasa Mahkemesinden
    explanation: Mahkeme istemi on beş gün içinde kesin karara bağlar; Meclis kararları kural olarak denetim dışıdır.
    trueStatement: Milletvekilliğini düşürme kararının iptali Anayasa Mahkemesinden istenir.
    falseStatement: Milletvekilliğini düşürme kararının iptali Danıştaydan istenir.
    source: Anayasa m. 85, 148
    visual: { kind: hierarchy, root: Denetlenen Meclis kararları, children: [{ label: İçtüzük }, { label: Dokunulmazlığın kaldırılması }, { label: Milletvekilliğinin düşürülmesi }], highlight: [Milletvekilliğinin düşürülmesi] }
  - id: ispr5c4o
    front: Bir ay içinde özürsüz ya da izinsiz toplam kaç birleşim günü Meclise katılmayanın milletvekilliği düşürülebilir?
    back: Beş
    explanation: Durumu Başkanlık Divanı tespit eder; Genel Kurulda en az 301 oy gerekir.
    trueStatement: Bir ayda özürsüz beş birleşim günü Meclise gelmeyen milletvekilinin üyeliği düşürülebilir.
    falseStatement: Bir ayda özürsüz üç birleşim günü Meclise gelmeyen milletvekilinin üyeliği düşürülebilir.
    source: Anayasa m. 84
    visual: { kind: steps, steps: [Bir ayda 5 birleşim günü devamsızlık, Başkanlık Divanı tespit eder, Genel Kurul en az 301 oyla karar verir], highlight: [Bir ayda 5 birleşim günü devamsızlık] }
  - id: vqydwmvs
    front: Kesin hüküm giyen ya da kısıtlanan milletvekilinin üyeliği nasıl düşer?
    back: Mahkeme kararının Genel Kurula bildirilmesiyle
    explanation: Oylama yapılmaz; ortada bir Meclis kararı olmadığı için 85. maddedeki iptal yolu da işlemez.
    trueStatement: Kesin hüküm giyen milletvekilinin üyeliği kararın Genel Kurula bildirilmesiyle düşer.
    falseStatement: Kesin hüküm giyen milletvekilinin üyeliği Genel Kurulun gizli oyuyla düşer.
    source: Anayasa m. 84, 85
    visual: { shared: membership, highlight: [Kesin hüküm ya da kısıtlanma] }
  - id: ww4mxncu
    front: İstifa eden milletvekilinin üyeliğinin düşmesine hangi organ karar verir?
    back: TBMM Genel Kurulu
    explanation: Dilekçe tek başına yetmez; önce Başkanlık Divanı istifanın geçerli olduğunu tespit eder.
    trueStatement: İstifa eden milletvekilinin üyeliği Genel Kurul kararıyla düşer.
    falseStatement: İstifa eden milletvekilinin üyeliği Yüksek Seçim Kurulu kararıyla düşer.
    source: Anayasa m. 84
    visual: { shared: membership, highlight: [İstifa] }
  - id: g9799buj
    front: Üyelikle bağdaşmayan bir görevi sürdürmekte ısrar eden milletvekili hakkında Genel Kurul hangi oylama biçimiyle karar verir?
    back: Gizli oyla
    explanation: Karar, yetkili komisyonun durumu tespit eden raporu üzerine alınır.
    trueStatement: Üyelikle bağdaşmayan görevde ısrar edenin milletvekilliği gizli oyla düşürülür.
    falseStatement: Üyelikle bağdaşmayan görevde ısrar edenin milletvekilliği açık oyla düşürülür.
    source: Anayasa m. 82, 84
    visual: { shared: membership, highlight: [Bağdaşmayan işte ısrar] }
  - id: zq9z7wp5
    front: Milletvekili seçilebilmek için en az hangi öğrenim düzeyi aranır?
    back: İlkokul mezunu olmak
    explanation: Okuryazar olmak yetmez; Cumhurbaşkanı adayında ise yükseköğrenim aranır.
    trueStatement: Milletvekili seçilmek için öğrenim koşulu en az ilkokul mezunu olmaktır.
    falseStatement: Milletvekili seçilmek için öğrenim koşulu en az lise mezunu olmaktır.
    source: Anayasa m. 76
    visual: { shared: eligibility, highlight: [Öğrenim] }
  - id: ezvo3jx1
    front: Milletvekili seçilebilmek için askerlik bakımından aranan koşul nedir?
    back: Askerlikle ilişiği olmamak
    explanation: 2017’den önceki metin, yükümlü olunan askerlik hizmetinin yapılmış olmasını arıyordu.
    trueStatement: Askerlikle ilişiği olanlar milletvekili seçilemez.
    falseStatement: Askerlikten muaf olanlar milletvekili seçilemez.
    source: Anayasa m. 76
    visual: { shared: eligibility, highlight: [Askerlik] }
  - id: fz0guuqm
    front: Taksirli suçlar hariç, toplam en az ne kadar hapis cezası almak suçun türüne bakılmaksızın milletvekili seçilmeye engeldir?
    back: Bir yıl
    explanation: Zimmet ve rüşvet gibi suçlarda ise cezanın süresine bakılmaz; af da engeli kaldırmaz.
    trueStatement: Kasıtlı suçtan toplam bir yıl hapis cezası milletvekilliğine engeldir.
    falseStatement: Taksirli suçtan toplam bir yıl hapis cezası milletvekilliğine engeldir.
    source: Anayasa m. 76
    visual: { shared: eligibility, highlight: [Hapis cezası] }
  - id: udpjnozg
    front: Hâkimler, memurlar ve Silahlı Kuvvetler mensupları milletvekili adayı olabilmek için önce ne yapmalıdır?
    back: Görevlerinden çekilmelidir
    explanation: Kamu görevinin tarafsızlığı korunur; işçi statüsündeki kamu çalışanları için bu koşul yoktur.
    trueStatement: Memur, milletvekili adayı olmak için görevinden çekilmelidir.
    falseStatement: Memurun milletvekili adayı olmak için yıllık izne ayrılması yeterlidir.
    source: Anayasa m. 76
    visual: { kind: hierarchy, root: Adaylık için çekilmesi gerekenler, children: [{ label: Hâkim ve savcılar }, { label: Öğretim elemanları ve YÖK üyeleri }, { label: Memurlar }, { label: Silahlı Kuvvetler mensupları }] }
  - id: rrxy3r6n
    front: TBMM seçimleri yalnızca hangi sebeple geriye bırakılabilir?
    back: Savaş
    explanation: Kararı Meclis verir; erteleme bir yıl içindir ve sebep sürerse tekrarlanabilir.
    trueStatement: Seçimler savaş sebebiyle bir yıl geriye bırakılabilir.
    falseStatement: Seçimler doğal afet sebebiyle bir yıl geriye bırakılabilir.
    source: Anayasa m. 78
    visual: { kind: steps, steps: [Savaş seçime imkân vermez, TBMM seçimi 1 yıl erteler, Sebep sürerse karar tekrarlanabilir], highlight: [Savaş seçime imkân vermez] }
  - id: dgyu0p3e
    front: TBMM hangi çoğunlukla seçimlerin yenilenmesine (erken seçime) karar verebilir?
    back: Üye tam sayısının beşte üçü (360)
    explanation: Bu durumda Meclis ve Cumhurbaşkanı seçimleri birlikte yapılır.
    trueStatement: TBMM en az 360 oyla seçimlerin yenilenmesine karar verebilir.
    falseStatement: TBMM 301 oyla seçimlerin yenilenmesine karar verebilir.
    source: Anayasa m. 116
    visual: { shared: majorities, highlight: [Beşte üç] }
  - id: c6wck90g
    front: Genel seçimden sonra kural olarak kaç ay geçmedikçe ara seçime gidilemez?
    back: Otuz ay
    explanation: Ara seçim her seçim döneminde kural olarak bir kez yapılır.
    trueStatement: Genel seçimden otuz ay geçmedikçe kural olarak ara seçim yapılmaz.
    falseStatement: Genel seçimden on iki ay geçince kural olarak ara seçim yapılabilir.
    source: Anayasa m. 78
    visual: { shared: by-election, highlight: [Genel seçimden sonraki 30 ay] }
  - id: n6wl2tft
    front: TBMM’de boşalan üyelik sayısı kaça ulaşırsa ara seçimin üç ay içinde yapılmasına karar verilir?
    back: 30 (üye tam sayısının yüzde beşi)
    explanation: Bu durumda genel seçimin üzerinden otuz ay geçmesi beklenmez.
    trueStatement: TBMM üyeliklerinin yüzde beşi boşalırsa ara seçimin üç ay içinde yapılması kararlaştırılır.
    falseStatement: TBMM üyeliklerinin yüzde ikisi boşalırsa ara seçimin üç ay içinde yapılması kararlaştırılır.
    source: Anayasa m. 78
    visual: { kind: formula, lines: ['600 · \frac{5}{100} = 30'], caption: Üye tam sayısının yüzde beşi }
  - id: axd1ee7r
    front: Bir ilin TBMM’de hiç üyesi kalmazsa ara seçim ne zaman yapılır?
    back: Doksan günden sonraki ilk pazar günü
    explanation: Bu kural öteki ara seçim sınırlamalarından ayrıdır; amaç hiçbir ilin temsilsiz kalmamasıdır.
    trueStatement: Temsilcisi kalmayan ilde doksan günden sonraki ilk pazar ara seçim yapılır.
    falseStatement: Temsilcisi kalmayan ilde otuz günden sonraki ilk pazar ara seçim yapılır.
    source: Anayasa m. 78
    visual: { shared: by-election, highlight: [Bir ilin hiç üyesi kalmazsa] }
  - id: sa29hfug
    front: Genel seçimlere ne kadar süre kala kural olarak ara seçim yapılamaz?
    back: Bir yıl
    explanation: Boşalan üyelikler yaklaşan genel seçimde zaten doldurulacaktır.
    trueStatement: Ara seçim yasağı genel seçimden önceki son bir yılı kapsar.
    falseStatement: Ara seçim yasağı genel seçimden önceki son iki yılı kapsar.
    source: Anayasa m. 78
    visual: { kind: timeline, events: [{ date: İlk 30 ay, label: Ara seçim kural olarak yok }, { date: 30–48. aylar, label: Ara seçim yapılabilir }, { date: Son 1 yıl, label: Genel seçim beklenir }], highlight: [Genel seçim beklenir] }
  - id: onefmh2y
    front: Seçimle ilgili şikâyet ve itirazları kesin karara bağlayan, seçim tutanaklarını kabul eden organ hangisidir?
    back: Yüksek Seçim Kurulu
    explanation: Kararlarına karşı başka bir mercie başvurulamaz; Anayasa’nın yasama bölümünde düzenlenmiştir.
    trueStatement: Seçim itirazlarında son sözü Yüksek Seçim Kurulu söyler.
    falseStatement: Seçim itirazlarında son sözü Anayasa Mahkemesi söyler.
    source: Anayasa m. 79
    visual: { kind: steps, steps: [Sandık kurulu, İlçe seçim kurulu, İl seçim kurulu, Yüksek Seçim Kurulu], highlight: [Yüksek Seçim Kurulu], caption: İtiraz sırası }
  - id: id7vpaga
    front: Anayasa’ya göre Yüksek Seçim Kurulu kaç asıl ve kaç yedek üyeden oluşur?
    back: Yedi asıl, dört yedek
    explanation: Toplam on bir üye, aralarından bir başkan ve bir başkanvekili seçer.
    trueStatement: Yüksek Seçim Kurulu yedi asıl ve dört yedek üyeden oluşur.
    falseStatement: Yüksek Seçim Kurulu dokuz asıl ve altı yedek üyeden oluşur.
    source: Anayasa m. 79
    visual: { kind: barChart, unit: üye, bars: [{ label: Asıl, value: 7 }, { label: Yedek, value: 4 }] }
  - id: vk2ugxfg
    front: Yüksek Seçim Kurulu üyelerini hangi iki yüksek mahkemenin genel kurulları seçer?
    back: Yargıtay ve Danıştay
    explanation: Cumhurbaşkanı ve TBMM bu kurula üye seçmez; seçimler yargı yönetiminde yapılır.
    trueStatement: YSK üyelerini Yargıtay ve Danıştay genel kurulları seçer.
    falseStatement: YSK üyelerini Anayasa Mahkemesi ve Sayıştay genel kurulları seçer.
    source: Anayasa m. 79
    visual: { kind: hierarchy, root: Yüksek Seçim Kurulu, children: [{ label: Yargıtay, detail: 6 üye }, { label: Danıştay, detail: 5 üye }] }
  - id: ykbth3r4
    front: 2022 değişikliğinden sonra milletvekili genel seçiminde ülke barajı yüzde kaçtır?
    back: Yüzde 7
    explanation: İttifaklarda partilerin toplam oyu esas alınır; bağımsız adaylar için ülke barajı yoktur.
    trueStatement: Milletvekili seçiminde ülke barajı 2022’den beri yüzde 7’dir.
    falseStatement: Milletvekili seçiminde ülke barajı 2022’den beri yüzde 5’tir.
    source: 2839 s. K. m. 33
    visual: { kind: barChart, unit: '%', bars: [{ label: 1983–2022, value: 10 }, { label: 2022’den beri, value: 7 }], highlight: [2022’den beri] }
  - id: cd6lar47
    front: TBMM’de siyasi parti grubu kurmak için en az kaç milletvekili gerekir?
    back: Yirmi
    explanation: Gruplar Meclisin bütün faaliyetlerine üye sayıları oranında katılır.
    trueStatement: Siyasi parti grubu en az yirmi milletvekiliyle kurulur.
    falseStatement: Siyasi parti grubu en az otuz milletvekiliyle kurulur.
    source: Anayasa m. 95
    visual: { kind: hierarchy, root: En az 20 üyeli parti grubu, children: [{ label: Başkanlık Divanına katılır }, { label: Komisyonlara üye verir }, { label: Cumhurbaşkanı adayı gösterebilir }], highlight: [En az 20 üyeli parti grubu] }
  - id: z3nsijsz
    front: TBMM her yıl hangi gün kendiliğinden toplanır?
    back: 1 Ekim
    explanation: Çağrı gerekmez; yeni yasama yılı o gün başlar.
    trueStatement: TBMM her yıl ekim ayının ilk günü kendiliğinden toplanır.
    falseStatement: TBMM her yıl eylül ayının ilk günü kendiliğinden toplanır.
    source: Anayasa m. 93
    visual: { shared: periods, highlight: [Yasama yılı] }
  - id: h8a60mjl
    front: TBMM bir yasama yılında en çok ne kadar tatil yapabilir?
    back: Üç ay
    explanation: Tatil, İçtüzüğe göre aksi kararlaştırılmadıkça 1 Temmuz’da başlar.
    trueStatement: TBMM bir yasama yılında en çok üç ay tatil yapabilir.
    falseStatement: TBMM bir yasama yılında en çok dört ay tatil yapabilir.
    source: Anayasa m. 93; TBMM İçtüzüğü m. 5
    visual: { kind: timeline, events: [{ date: 1 Ekim, label: Yasama yılı başlar }, { date: 1 Temmuz, label: En çok 3 aylık tatil başlar }, { date: 30 Eylül, label: Yasama yılı biter }], highlight: [En çok 3 aylık tatil başlar] }
  - id: y4l28taw
    front: Meclis Başkanı, üyelerin en az ne kadarının yazılı istemi üzerine tatildeki TBMM’yi toplantıya çağırır?
    back: Beşte birinin (120)
    explanation: Cumhurbaşkanı ve Meclis Başkanı bu çağrıyı doğrudan da yapabilir.
    trueStatement: Üyelerin beşte birinin istemiyle Meclis tatilde toplantıya çağrılır.
    falseStatement: Üyelerin onda birinin istemiyle Meclis tatilde toplantıya çağrılır.
    source: Anayasa m. 93
    visual: { kind: hierarchy, root: Tatilde toplantı çağrısı, children: [{ label: Cumhurbaşkanı, detail: Doğrudan }, { label: Meclis Başkanı, detail: Doğrudan ya da 120 üyenin istemiyle }], highlight: [Meclis Başkanı] }
  - id: psajhzpx
    front: TBMM Başkanı, başkanvekilleri, kâtip üyeler ve idare amirlerinden oluşan organ hangisidir?
    back: Başkanlık Divanı
    explanation: Parti grupları bu organa üye sayıları oranında katılır; grup başkanvekilleri ise üyesi değildir.
    trueStatement: İdare amirleri TBMM Başkanlık Divanının üyesidir.
    falseStatement: Grup başkanvekilleri TBMM Başkanlık Divanının üyesidir.
    source: Anayasa m. 94
    visual: { kind: hierarchy, root: Başkanlık Divanı, children: [{ label: Meclis Başkanı }, { label: Başkanvekilleri }, { label: Kâtip üyeler }, { label: İdare amirleri }], highlight: [Başkanlık Divanı] }
  - id: vqiuiukb
    front: TBMM Başkanı seçiminin ilk iki turunda hangi çoğunluk aranır?
    back: Üye tam sayısının üçte ikisi (400)
    explanation: Önce geniş uzlaşma denenir; sonraki turlarda aranan çoğunluk düşer.
    trueStatement: Meclis Başkanı seçiminin ilk iki turunda üçte iki çoğunluk aranır.
    falseStatement: Meclis Başkanı seçiminin ilk iki turunda beşte üç çoğunluk aranır.
    source: Anayasa m. 94
    visual: { shared: speaker, highlight: [1. ve 2. tur] }
  - id: r904gp76
    front: TBMM Başkanı seçimi en çok kaç turda sonuçlanır?
    back: Dört
    explanation: Son tura en çok oy alan iki aday katılır; seçim gizli oyla yapılır.
    trueStatement: TBMM Başkanı seçimi en çok dört turda sonuçlanır.
    falseStatement: TBMM Başkanı seçimi en çok iki turda sonuçlanır.
    source: Anayasa m. 94
    visual: { shared: speaker, highlight: [4. tur] }
  - id: bz1k1o8j
    front: Bir yasama döneminde ilk seçilen TBMM Başkanının görev süresi kaç yıldır?
    back: İki yıl
    explanation: Bir dönemde iki seçim yapılır; ikinci seçilen, dönemin sonuna kadar görevde kalır.
    trueStatement: Dönemin ilk Meclis Başkanı iki yıl için seçilir.
    falseStatement: Dönemin ilk Meclis Başkanı beş yıl için seçilir.
    source: Anayasa m. 94
    visual: { kind: timeline, events: [{ date: Dönem başı, label: İlk başkan 2 yıl için seçilir }, { date: 2 yıl sonra, label: Kalan süre için ikinci seçim }, { date: 5. yıl, label: Dönem biter }], highlight: [İlk başkan 2 yıl için seçilir] }
  - id: ucbxnfsu
    front: Anayasa, siyasi parti gruplarının Meclisteki hangi makam için aday göstermesini yasaklar?
    back: TBMM Başkanlığı
    explanation: Makamın tarafsızlığı korunur; adaylar Meclis üyeleri içinden Başkanlık Divanına bildirilir.
    trueStatement: Parti grupları TBMM Başkanlığı için aday gösteremez.
    falseStatement: Parti grupları RTÜK üyeliği için aday gösteremez.
    source: Anayasa m. 94, 133
    visual: { kind: comparison, columns: [{ title: Grup aday gösterir, items: [Cumhurbaşkanlığı, RTÜK üyeliği] }, { title: Grup aday gösteremez, items: [TBMM Başkanlığı] }], highlight: [Grup aday gösteremez] }
  - id: bjq8xvmy
    front: TBMM Genel Kurulunda Meclis Başkanı dışında hangi milletvekili oy kullanamaz?
    back: Oturumu yöneten başkanvekili
    explanation: Öteki başkanvekilleri oy verebilir, ancak hiçbiri partisinin faaliyetlerine katılamaz.
    trueStatement: Oturumu yöneten başkanvekili Genel Kurulda oy kullanamaz.
    falseStatement: Komisyon başkanları Genel Kurulda oy kullanamaz.
    source: Anayasa m. 94
    visual: { kind: table, headers: [Görevli, Oy], rows: [[Meclis Başkanı, Kullanamaz], [Oturumu yöneten başkanvekili, Kullanamaz], [Öteki başkanvekilleri, Kullanır]], highlight: [Oturumu yöneten başkanvekili] }
  - id: if9sg5fo
    front: Anayasa’ya göre parti gruplarında hangi konuda görüşme yapılamaz ve karar alınamaz?
    back: Yasama dokunulmazlığı
    explanation: Milletvekilinin bu konuda parti disipliniyle değil, kendi kanaatiyle oy vermesi istenir.
    trueStatement: Parti grupları yasama dokunulmazlığı konusunda karar alamaz.
    falseStatement: Parti grupları bütçe teklifi konusunda karar alamaz.
    source: Anayasa m. 83
    visual: { kind: comparison, columns: [{ title: Grup görüşebilir, items: [Kanun teklifleri, Bütçe] }, { title: Grup görüşemez, items: [Yasama dokunulmazlığı] }], highlight: [Grup görüşemez] }
  - id: uupeqcap
    front: Milletvekilleri yazılı soruyu kimlere yöneltebilir?
    back: Cumhurbaşkanı yardımcılarına ve bakanlara
    explanation: Cumhurbaşkanına soru yöneltilemez; sözlü soru da 2017 değişikliğiyle kaldırıldı.
    trueStatement: Yazılı soru, Cumhurbaşkanı yardımcılarına ve bakanlara yöneltilir.
    falseStatement: Yazılı soru, Cumhurbaşkanına ve valilere yöneltilir.
    source: Anayasa m. 98
    visual: { shared: oversight, highlight: [Yazılı soru] }
  - id: c0q46whk
    front: Milletvekilinin yazılı sorusu en geç kaç gün içinde cevaplanmalıdır?
    back: On beş gün
    explanation: Süre doğrudan Anayasa’da yazar; cevap da yazılı olarak verilir.
    trueStatement: Yazılı soru en geç on beş gün içinde cevaplanır.
    falseStatement: Yazılı soru en geç otuz gün içinde cevaplanır.
    source: Anayasa m. 98
    visual: { kind: steps, steps: [Milletvekili soru önergesi verir, Önerge ilgilisine gönderilir, En geç 15 günde yazılı cevap verilir], highlight: [En geç 15 günde yazılı cevap verilir] }
  - id: z6jia5rt
    front: TBMM’nin belli bir konuda bilgi edinmek için komisyon kurarak yaptığı incelemeye ne denir?
    back: Meclis araştırması
    explanation: Sonunda bir rapor hazırlanır; kimse hakkında cezai sonuç doğurmaz.
    trueStatement: Belli bir konuda bilgi edinmek için yapılan inceleme Meclis araştırmasıdır.
    falseStatement: Belli bir konuda bilgi edinmek için yapılan inceleme Meclis soruşturmasıdır.
    source: Anayasa m. 98
    visual: { shared: oversight, highlight: [Meclis araştırması] }
  - id: vr2fyi54
    front: Toplumu ve devlet faaliyetlerini ilgilendiren bir konunun doğrudan Genel Kurulda ele alındığı denetim yolu hangisidir?
    back: Genel görüşme
    explanation: Komisyon kurulmaz; konu tartışılır, ancak sonunda bir yaptırım kararı alınmaz.
    trueStatement: Genel görüşmede konu TBMM Genel Kurulunda tartışılır.
    falseStatement: Genel görüşmede konu özel bir komisyonda soruşturulur.
    source: Anayasa m. 98
    visual: { shared: oversight, highlight: [Genel görüşme] }
  - id: rgcimu62
    front: Bir bakanın Yüce Divana sevkiyle sonuçlanabilen Meclis denetim yolu hangisidir?
    back: Meclis soruşturması
    explanation: Görevle ilgili suç iddialarını konu alır; cezai sorumluluğa götüren tek denetim yoludur.
    trueStatement: Meclis soruşturması bir bakanın Yüce Divana sevkiyle sonuçlanabilir.
    falseStatement: Meclis araştırması bir bakanın Yüce Divana sevkiyle sonuçlanabilir.
    source: Anayasa m. 98, 106
    visual: { shared: oversight, highlight: [Meclis soruşturması] }
  - id: qx88ael0
    front: Hükûmetin ya da bir bakanın düşürülmesine yol açabilen ve 2017 değişikliğiyle kaldırılan denetim yolu hangisidir?
    back: Gensoru
    explanation: Parlamenter sisteme özgüdür; bugün bakanların Meclise karşı siyasi sorumluluğu yoktur.
    trueStatement: Gensoru 2017 değişikliğiyle denetim yolları arasından çıkarıldı.
    falseStatement: Genel görüşme 2017 değişikliğiyle denetim yolları arasından çıkarıldı.
    source: Anayasa m. 98, 99
    visual: { kind: comparison, columns: [{ title: Kaldırılan, items: [Gensoru, Sözlü soru] }, { title: Süren, items: [Yazılı soru, Genel görüşme, Meclis araştırması, Meclis soruşturması] }], highlight: [Kaldırılan] }
  - id: unsydayg
    front: Bütçe kanunu teklifini TBMM’ye kim sunar?
    back: Cumhurbaşkanı
    explanation: Kanun teklif etme yetkisinin milletvekillerine ait olması kuralının istisnasıdır.
    trueStatement: Bütçe kanunu teklifini Meclise Cumhurbaşkanı sunar.
    falseStatement: Bütçe kanunu teklifini Meclise Sayıştay Başkanı sunar.
    source: Anayasa m. 161
    visual: { kind: table, headers: [Bütçede aşama, Yetkili], rows: [[Teklif, Cumhurbaşkanı], [Kabul, TBMM], [Dış denetim, Sayıştay]], highlight: [Teklif] }
  - id: gzjzw33p
    front: Bütçe kanunu teklifi mali yılbaşından en az kaç gün önce TBMM’ye sunulur?
    back: Yetmiş beş gün
    explanation: Bu sürenin elli beş günü komisyona, kalanı Genel Kurula ayrılır.
    trueStatement: Bütçe teklifi mali yılbaşından en az yetmiş beş gün önce sunulur.
    falseStatement: Bütçe teklifi mali yılbaşından en az kırk beş gün önce sunulur.
    source: Anayasa m. 161
    visual: { shared: budget, highlight: [Cumhurbaşkanı en az 75 gün önce sunar] }
  - id: o6dou9qt
    front: Bütçe kanunu da geçici bütçe kanunu da çıkarılamazsa harcamalar neye göre yapılır?
    back: Yeniden değerleme oranında artırılan önceki bütçeye
    explanation: Böylece Meclis anlaşamasa da kamu hizmetleri durmaz; uygulama yeni bütçe kabul edilene kadar sürer.
    trueStatement: Geçici bütçe de çıkmazsa önceki bütçe yeniden değerleme oranında artırılır.
    falseStatement: Geçici bütçe de çıkmazsa bütçe Cumhurbaşkanlığı kararnamesiyle yapılır.
    source: Anayasa m. 161
    visual: { kind: steps, steps: [Bütçe süresinde çıkmaz, Geçici bütçe de çıkmaz, Önceki yılın bütçesi artırılarak uygulanır], highlight: [Önceki yılın bütçesi artırılarak uygulanır] }
  - id: ulpdzmlb
    front: Milletvekilleri bütçenin Genel Kurul görüşmelerinde ne tür önerilerde bulunamaz?
    back: Gider artırıcı ya da gelir azaltıcı
    explanation: Yasak, komisyonda kurulan bütçe dengesinin son aşamada bozulmasını önler.
    trueStatement: Bütçenin Genel Kurul görüşmesinde gider artırıcı öneri verilemez.
    falseStatement: Bütçenin Genel Kurul görüşmesinde gider azaltıcı öneri verilemez.
    source: Anayasa m. 161
    visual: { kind: comparison, columns: [{ title: Genel Kurulda yasak, items: [Gider artırıcı öneri, Gelir azaltıcı öneri] }, { title: Genel Kurulda serbest, items: [Gider azaltıcı öneri, Görüş açıklama] }], highlight: [Genel Kurulda yasak] }
  - id: t95n5mt2
    front: TBMM, biten mali yılın bütçe uygulama sonuçlarını hangi kanunla onaylar?
    back: Kesin hesap kanunu
    explanation: Teklifi, mali yılın bitiminden en geç altı ay sonra sunulur ve yeni bütçeyle birlikte görüşülür.
    trueStatement: Geçmiş yılın bütçe sonuçları kesin hesap kanunuyla onaylanır.
    falseStatement: Geçmiş yılın bütçe sonuçları geçici bütçe kanunuyla onaylanır.
    source: Anayasa m. 161
    visual: { kind: comparison, columns: [{ title: Bütçe kanunu, items: [Gelecek yıla bakar, Harcama izni verir] }, { title: Kesin hesap kanunu, items: [Geçmiş yıla bakar, Sonuçları onaylar] }], highlight: [Kesin hesap kanunu] }
  - id: x97whn2u
    front: TBMM, milletlerarası bir antlaşmanın onaylanmasını hangi işlemle uygun bulur?
    back: Kanunla
    explanation: Meclis yalnızca uygun bulur; antlaşmayı onaylayan ve yayımlayan Cumhurbaşkanıdır.
    trueStatement: TBMM antlaşmaların onaylanmasını bir kanunla uygun bulur.
    falseStatement: TBMM antlaşmaların onaylanmasını bir Başkanlık Divanı kararıyla uygun bulur.
    source: Anayasa m. 90
    visual: { kind: steps, steps: [Antlaşma imzalanır, TBMM kanunla uygun bulur, Cumhurbaşkanı onaylar ve yayımlar], highlight: [TBMM kanunla uygun bulur] }
  - id: eodptfsn
    front: Usulüne göre yürürlüğe konmuş temel haklara ilişkin bir antlaşma ile kanun çatışırsa hangisi esas alınır?
    back: Antlaşma hükümleri
    explanation: Antlaşmalar kural olarak kanun hükmündedir; bu öncelik 2004’te yalnızca temel haklar için getirildi.
    trueStatement: Temel haklara ilişkin antlaşma kanunla çatışırsa antlaşma uygulanır.
    falseStatement: Temel haklara ilişkin antlaşma kanunla çatışırsa kanun uygulanır.
    source: Anayasa m. 90
    visual: { kind: comparison, columns: [{ title: Temel hak antlaşması, items: [Kanun hükmünde, Çatışmada kanundan önce gelir] }, { title: Öteki antlaşmalar, items: [Kanun hükmünde, Böyle bir öncelik yazılı değil] }], highlight: [Temel hak antlaşması] }
  - id: d0k0uk4c
    front: Savaş hâli ilanına ve Türk Silahlı Kuvvetlerinin yabancı ülkelere gönderilmesine izin verme yetkisi kimindir?
    back: TBMM’nin
    explanation: Yabancı silahlı kuvvetlerin Türkiye’de bulunmasına da aynı organ izin verir.
    trueStatement: Yurt dışına asker gönderilmesine izin verme yetkisi TBMM’nindir.
    falseStatement: Yurt dışına asker gönderilmesine izin verme yetkisi Millî Güvenlik Kurulunundur.
    source: Anayasa m. 92
    visual: { kind: hierarchy, root: TBMM’nin askerî yetkileri, children: [{ label: Savaş hâli ilanı }, { label: Yurt dışına asker gönderme izni }, { label: Yabancı asker bulundurma izni }], highlight: [TBMM’nin askerî yetkileri] }
  - id: xgxv46eh
    front: Anayasa’ya göre para basılmasına karar vermek hangi organın yetkisidir?
    back: TBMM
    explanation: Merkez Bankası banknot çıkarma ayrıcalığını, Meclisin kanunla verdiği yetkiye dayanarak kullanır.
    trueStatement: Anayasa, para basılmasına karar vermeyi TBMM’nin yetkileri arasında sayar.
    falseStatement: Anayasa, para basılmasına karar vermeyi Cumhurbaşkanının yetkileri arasında sayar.
    source: Anayasa m. 87
    visual: { kind: hierarchy, root: TBMM’nin yetkilerinden, children: [{ label: Kanun koymak }, { label: Bütçeyi kabul etmek }, { label: Para basılmasına karar vermek }, { label: Af ilan etmek }], highlight: [Para basılmasına karar vermek] }
  - id: afjf4dmk
    front: TBMM çalışmalarını, kendi yaptığı hangi düzenlemeye göre yürütür?
    back: İçtüzük
    explanation: Kanun değil, bir Meclis kararıdır; yayımlanması için Cumhurbaşkanına gönderilmez.
    trueStatement: TBMM çalışmalarını kendi yaptığı İçtüzüğe göre yürütür.
    falseStatement: TBMM çalışmalarını Cumhurbaşkanının çıkardığı yönetmeliğe göre yürütür.
    source: Anayasa m. 95
    visual: { kind: hierarchy, root: İçtüzüğün konuları, children: [{ label: Tekliflerin görüşülmesi }, { label: Parti gruplarının katılımı }, { label: Önergelerin verilmesi }, { label: Kapalı oturumlar }], highlight: [İçtüzüğün konuları] }
  - id: vztomw22
    front: TBMM’nin kanun dışında kalan, Meclis Başkanını seçmek ve dokunulmazlığı kaldırmak gibi işlemlerine ne denir?
    back: Parlamento (Meclis) kararı
    explanation: Çoğunlukla Meclisin iç işleyişine ya da yürütmeyle ilişkisine dairdir; Cumhurbaşkanı geri gönderemez.
    trueStatement: Dokunulmazlığın kaldırılması bir parlamento kararıdır.
    falseStatement: Bütçenin kabul edilmesi bir parlamento kararıdır.
    source: Anayasa m. 83, 94; Öğreti
    visual: { kind: comparison, columns: [{ title: Kanunla, items: [Bütçe, Af, Antlaşmayı uygun bulma] }, { title: Meclis kararıyla, items: [Meclis Başkanı seçimi, Dokunulmazlığın kaldırılması, Seçimlerin yenilenmesi] }], highlight: [Meclis kararıyla] }
  - id: yvngt0rd
    front: Anayasa’ya göre milletvekilleri kimi temsil eder?
    back: Bütün milleti
    explanation: Seçmenler milletvekiline bağlayıcı talimat veremez ve onu görevden alamaz.
    trueStatement: Milletvekilleri bütün milleti temsil eder.
    falseStatement: Milletvekilleri yalnızca seçildikleri ili temsil eder.
    source: Anayasa m. 80
    visual: { kind: sentence, parts: [{ text: Milletvekili }, { text: bir seçim çevresinden seçilir, label: Seçim }, { text: ama }, { text: bütün milleti temsil eder., label: Temsil }], highlight: [bütün milleti temsil eder.] }
  - id: rl1xk6be
    front: TBMM’nin, Anayasa’ya aykırı olmamak koşuluyla her konuda kanun çıkarabilmesi yasama yetkisinin hangi özelliğidir?
    back: Genellik
    explanation: Meclis dilediği konuyu dilediği ayrıntıda düzenleyebilir; konu bakımından bir liste yoktur.
    trueStatement: Meclisin her konuda kanun yapabilmesi yasamanın genelliğidir.
    falseStatement: Meclisin her konuda kanun yapabilmesi yasamanın devredilmezliğidir.
    source: Anayasa m. 7; Öğreti
    visual: { kind: table, headers: [Özellik, Anlamı], rows: [[Genellik, Her konu düzenlenebilir], [Aslilik, Araya başka işlem girmesi gerekmez], [Devredilmezlik, Yetki başka organa bırakılamaz]], highlight: [Genellik] }
  - id: n7pvyl0p
    front: Bir yasama döneminde sonuçlandırılamayan kanun tekliflerinin hükümsüz sayılmasına ne denir?
    back: Kadük olma
    explanation: Yeni Meclis eski teklifle bağlı değildir; milletvekilleri dilerse teklifi yenileyebilir.
    trueStatement: Dönem sonunda görüşülmemiş kanun teklifi kadük olur.
    falseStatement: Dönem sonunda görüşülmemiş kanun teklifi kabul edilmiş sayılır.
    source: TBMM İçtüzüğü m. 77
    visual: { kind: steps, steps: [Teklif verilir, Yasama dönemi sonuç alınmadan biter, Teklif kadük olur], highlight: [Teklif kadük olur] }
  - id: xft01b3c
    front: TBMM Genel Kurulunun belli bir günde açılan toplantısına ne denir?
    back: Birleşim
    explanation: Bu toplantının aralarla bölünen kısımlarından her biri bir oturumdur.
    trueStatement: Genel Kurulun bir günkü toplantısına birleşim denir.
    falseStatement: Genel Kurulun bir günkü toplantısına yasama dönemi denir.
    source: TBMM İçtüzüğü m. 1
    visual: { shared: periods, highlight: [Birleşim] }
  - id: vjs2ncbo
    front: Radyo ve Televizyon Üst Kurulunun dokuz üyesini kim seçer?
    back: TBMM Genel Kurulu
    explanation: Adayları parti grupları gösterir; üyelikler grupların büyüklüğüne göre paylaşılır.
    trueStatement: RTÜK üyelerini TBMM Genel Kurulu seçer.
    falseStatement: RTÜK üyelerini Cumhurbaşkanı seçer.
    source: Anayasa m. 133
    visual: { kind: hierarchy, root: TBMM’nin seçtiklerinden, children: [{ label: RTÜK üyeleri }, { label: Kamu Başdenetçisi }, { label: Sayıştay Başkanı ve üyeleri }], highlight: [RTÜK üyeleri] }
  - id: cbabztys
    front: Milletvekili hakkında verilmiş bir ceza hükmünün yerine getirilmesi kural olarak ne zamana bırakılır?
    back: Üyelik sıfatının sona ermesine
    explanation: Ceza ortadan kalkmaz, yalnızca ertelenir; üyelik süresince zamanaşımı da işlemez.
    trueStatement: Milletvekiline verilen cezanın infazı üyeliğin sona ermesine bırakılır.
    falseStatement: Milletvekiline verilen cezanın infazı Meclis tatiline bırakılır.
    source: Anayasa m. 83
    visual: { kind: steps, steps: [Ceza hükmü verilir, Üyelik süresince zamanaşımı işlemez, Üyelik bitince ceza yerine getirilir], highlight: [Üyelik bitince ceza yerine getirilir] }
  - id: q5ejsk9p
    front: TBMM’nin bina ve arazisindeki kolluk ve yönetim hizmetleri hangi makam eliyle yürütülür?
    back: Meclis Başkanlığı
    explanation: Yasamanın yürütme karşısındaki bağımsızlığı için gerekli kuvvet bu makama tahsis edilir.
    trueStatement: TBMM’de kolluk hizmetlerini Meclis Başkanlığı düzenler ve yürütür.
    falseStatement: TBMM’de kolluk hizmetlerini Ankara Valiliği düzenler ve yürütür.
    source: Anayasa m. 95
    visual: { kind: steps, steps: [İlgili makamlar kuvvet tahsis eder, Meclis Başkanlığı kolluğu yönetir], highlight: [Meclis Başkanlığı kolluğu yönetir] }
  - id: w26omrm5
    front: Anayasa, hangi suç türüne özgü genel ya da özel af çıkarılmasını açıkça yasaklar?
    back: Orman suçları
    explanation: Ormanları yakmak, yok etmek ya da daraltmak amacıyla işlenen suçlar af kapsamına alınamaz.
    trueStatement: Yalnızca orman suçlarını kapsayan bir af çıkarılamaz.
    falseStatement: Yalnızca basın suçlarını kapsayan bir af çıkarılamaz.
    source: Anayasa m. 169
    visual: { kind: hierarchy, root: Af yetkisinin sınırı, children: [{ label: Orman suçlarına özgü af, detail: Çıkarılamaz }, { label: Orman yakma ve yok etme, detail: Hiçbir affın kapsamına alınamaz }] }
