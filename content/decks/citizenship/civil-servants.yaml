title: Devlet Memurları Kanunu
icon: briefcase
levels: [P3, P93, P94]
sortIndex: 90
sharedVisuals:
  principles:
    kind: hierarchy
    root: 657’nin temel ilkeleri
    children:
      - { label: Sınıflandırma, detail: Niteliğe ve mesleğe göre ayırma }
      - { label: Kariyer, detail: En yüksek dereceye ilerleme olanağı }
      - { label: Liyakat, detail: Girişte ve yükselmede yeterlik }
  penalties:
    kind: table
    headers: [Ceza, İçeriği]
    rows:
      - [Uyarma, Daha dikkatli olması yazıyla bildirilir]
      - [Kınama, Kusurlu olduğu yazıyla bildirilir]
      - [Aylıktan kesme, Brüt aylıktan 1/30 ile 1/8 arası]
      - [Kademe ilerlemesini durdurma, 1–3 yıl]
      - [Memurluktan çıkarma, Bir daha atanmamak üzere]
  absence:
    kind: table
    headers: [Özürsüz davranış, Sonucu]
    rows:
      - [Geç gelme, Uyarma]
      - [1–2 gün gelmeme, Aylıktan kesme]
      - [Kesintisiz 3–9 gün, Kademe ilerlemesinin durdurulması]
      - [Kesintisiz 10 gün, Çekilmiş sayılma]
      - [Yılda toplam 20 gün, Memurluktan çıkarma]
  authorities:
    kind: table
    headers: [Ceza, Veren]
    rows:
      - ["Uyarma, kınama, aylıktan kesme", Disiplin amiri]
      - [Kademe ilerlemesini durdurma, Kurul kararıyla atamaya yetkili amir ya da vali]
      - [Memurluktan çıkarma, Yüksek disiplin kurulu]
  leave:
    kind: table
    headers: [Mazeret, İzin]
    rows:
      - [Evlenme, 7 gün]
      - [Yakının ölümü, 7 gün]
      - [Eşin doğum yapması, 10 gün]
      - [Analık (2026’dan beri), 24 hafta]
  annual-leave:
    kind: barChart
    unit: gün
    bars:
      - { label: 1–10 yıl hizmet, value: 20 }
      - { label: 10 yıldan fazla, value: 30 }
  return:
    kind: table
    headers: [Ayrılma biçimi, Yeniden atanma]
    rows:
      - [Usulüne uygun çekilme, 6 ay sonra]
      - [Çekilmiş sayılma, 1 yıl sonra]
      - [Devir teslim yapmadan çekilme, 3 yıl sonra]
      - [OHAL’de izinsiz görevi bırakma, Hiçbir zaman]
  entry:
    kind: table
    headers: [Genel şart, Kural]
    rows:
      - [Vatandaşlık, Türk vatandaşı olmak]
      - [Yaş, 18’i tamamlamak]
      - [Öğrenim, En az ortaokul]
      - [Kasıtlı suçtan hapis, 1 yıl ya da fazlası engel]
cards:
  - id: chkuok4n
    front: Memurluğa girişin ve yükselmenin yeterliğe ve başarıya dayandırılması hangi ilkedir?
    back: Liyakat
    explanation: Kayırmacılığın karşıtıdır; memur alımının sınavla yapılması bu ilkenin sonucudur.
    trueStatement: Göreve en yeterli kişinin alınması liyakat ilkesinin gereğidir.
    falseStatement: Göreve en yeterli kişinin alınması sınıflandırma ilkesinin gereğidir.
    source: 657 s. K. m. 3
    visual: { shared: principles, highlight: [Liyakat] }
  - id: fntewyo9
    front: Memura, sınıfı içinde en yüksek derecelere kadar ilerleme olanağı sağlanması hangi ilkedir?
    back: Kariyer
    explanation: Memurluğu geçici bir iş olmaktan çıkarıp ömür boyu sürdürülen bir meslek hâline getirir.
    trueStatement: En yüksek dereceye kadar ilerleyebilme kariyer ilkesidir.
    falseStatement: En yüksek dereceye kadar ilerleyebilme tarafsızlık ilkesidir.
    source: 657 s. K. m. 3
    visual: { shared: principles, highlight: [Kariyer] }
  - id: grja7nt5
    front: 657 sayılı Kanun’un kariyer ve liyakat dışındaki üçüncü temel ilkesi hangisidir?
    back: Sınıflandırma
    explanation: Görevler ve memurlar, işin gerektirdiği niteliklere ve mesleklere göre gruplara ayrılır.
    trueStatement: Sınıflandırma, 657 sayılı Kanun’un üç temel ilkesinden biridir.
    falseStatement: Yetki genişliği, 657 sayılı Kanun’un üç temel ilkesinden biridir.
    source: 657 s. K. m. 3
    visual: { shared: principles, highlight: [Sınıflandırma] }
  - id: iammpfdy
    front: 657 sayılı Kanun’daki en hafif disiplin cezası hangisidir?
    back: Uyarma
    explanation: Sözlü ikaz ceza sayılmaz; memura daha dikkatli olması gerektiği yazıyla bildirilir.
    trueStatement: Memura verilebilecek en hafif disiplin cezası uyarmadır.
    falseStatement: Memura verilebilecek en hafif disiplin cezası kınamadır.
    source: 657 s. K. m. 125
    visual: { shared: penalties, highlight: [Uyarma] }
  - id: thafaq44
    front: Memura, görevinde ve davranışlarında kusurlu olduğunun yazıyla bildirilmesi hangi cezadır?
    back: Kınama
    explanation: Anahtar sözcük “kusurlu”dur; devlete ait aracı özel işinde kullanmak bu cezayı gerektirir.
    trueStatement: Memura kusurlu olduğunun yazıyla bildirilmesi kınamadır.
    falseStatement: Memura kusurlu olduğunun yazıyla bildirilmesi uyarmadır.
    source: 657 s. K. m. 125
    visual: { shared: penalties, highlight: [Kınama] }
  - id: d4vhmsrx
    front: Aylıktan kesme cezasında memurun brüt aylığından hangi oranlar arasında kesinti yapılır?
    back: 1/30 ile 1/8 arasında
    explanation: Kesinti, cezanın verildiği tarihi izleyen aybaşında uygulanır.
    trueStatement: Aylıktan kesme cezası brüt aylığın 1/30’u ile 1/8’i arasındadır.
    falseStatement: Aylıktan kesme cezası brüt aylığın 1/3’ü ile 2/3’ü arasındadır.
    source: 657 s. K. m. 125, 132
    visual: { shared: penalties, highlight: [Aylıktan kesme] }
  - id: oe75yqk7
    front: Kademe ilerlemesinin durdurulması cezası hangi süreler arasında verilir?
    back: Bir ile üç yıl
    explanation: Süre fiilin ağırlığına göre belirlenir; memur çalışmayı sürdürür, ancak bulunduğu kademede kalır.
    trueStatement: Kademe ilerlemesi ceza olarak bir ile üç yıl arasında durdurulur.
    falseStatement: Kademe ilerlemesi ceza olarak beş ile on yıl arasında durdurulur.
    source: 657 s. K. m. 125
    visual: { shared: penalties, highlight: [Kademe ilerlemesini durdurma] }
  - id: s3ynjxpx
    front: Görevi başında kalması sakıncalı görülen memur hakkında alınan, disiplin cezası olmayan ihtiyati tedbir hangisidir?
    back: Görevden uzaklaştırma
    explanation: “Açığa alma” diye de bilinir; memurluk sıfatı sürer ve soruşturmanın her aşamasında uygulanabilir.
    trueStatement: Görevden uzaklaştırma ihtiyati bir tedbirdir.
    falseStatement: Görevden uzaklaştırma bir disiplin cezasıdır.
    source: 657 s. K. m. 137
    visual: { kind: comparison, columns: [{ title: Görevden uzaklaştırma, items: [Tedbir, Geçici, Memurluk sürer] }, { title: Memurluktan çıkarma, items: [Ceza, Kalıcı, Memurluk biter] }], highlight: [Görevden uzaklaştırma] }
  - id: b88hopxr
    front: Devlet memurluğundan çıkarma cezasını hangi organ verir?
    back: Yüksek disiplin kurulu
    explanation: Amirin isteği üzerine karar verir; cezayı kabul ya da reddeder, başka bir ceza belirleyemez.
    trueStatement: Memurluktan çıkarma cezası yüksek disiplin kurulu kararıyla verilir.
    falseStatement: Memurluktan çıkarma cezası disiplin amirinin kararıyla verilir.
    source: 657 s. K. m. 126
    visual: { shared: authorities, highlight: [Memurluktan çıkarma] }
  - id: j9r31m7b
    front: Uyarma, kınama ve aylıktan kesme cezalarını kim verir?
    back: Disiplin amiri
    explanation: Bu üç ceza için kurul kararı gerekmez; daha ağır iki cezada kurullar devreye girer.
    trueStatement: Aylıktan kesme cezasını disiplin amiri verir.
    falseStatement: Aylıktan kesme cezasını idare mahkemesi verir.
    source: 657 s. K. m. 126
    visual: { shared: authorities, highlight: ["Uyarma, kınama, aylıktan kesme"] }
  - id: nfeoxosd
    front: Disiplin soruşturmasında memura savunma için en az kaç gün süre verilir?
    back: Yedi gün
    explanation: Savunma alınmadan ceza verilemez; süresinde savunma yapmayan bu hakkından vazgeçmiş sayılır.
    trueStatement: Memura savunma için en az yedi gün süre verilir.
    falseStatement: Memura savunma için üç gün süre verilmesi yeterlidir.
    source: Anayasa m. 129; 657 s. K. m. 130
    visual: { kind: steps, steps: [Soruşturma açılır, En az 7 gün savunma süresi verilir, Yetkili makam karar verir], highlight: [En az 7 gün savunma süresi verilir] }
  - id: q6lcvne5
    front: Disiplin amirinin verdiği kınama cezasına karşı memur nereye itiraz edebilir?
    back: Disiplin kuruluna
    explanation: İtiraz süresi tebliğden itibaren yedi gündür; bütün disiplin cezalarına karşı yargı yolu da açıktır.
    trueStatement: Kınama cezasına karşı disiplin kuruluna itiraz edilir.
    falseStatement: Kınama cezasına karşı Kamu Görevlileri Hakem Kuruluna itiraz edilir.
    source: 657 s. K. m. 135
    visual: { kind: table, headers: [Ceza, İtiraz yeri], rows: [["Uyarma, kınama, aylıktan kesme", Disiplin kurulu], [Kademe ilerlemesini durdurma, Yüksek disiplin kurulu], [Memurluktan çıkarma, İtiraz yok; dava açılır]], highlight: ["Uyarma, kınama, aylıktan kesme"] }
  - id: ywnwo33m
    front: Özürsüz olarak bir ya da iki gün göreve gelmeyen memura hangi ceza verilir?
    back: Aylıktan kesme
    explanation: Geç gelmek ya da erken ayrılmak ise yalnızca uyarma cezasını gerektirir.
    trueStatement: Özürsüz iki gün göreve gelmemenin cezası aylıktan kesmedir.
    falseStatement: Özürsüz iki gün göreve gelmemenin cezası uyarmadır.
    source: 657 s. K. m. 125
    visual: { shared: absence, highlight: [1–2 gün gelmeme] }
  - id: dwkg8svt
    front: Özürsüz olarak bir yılda toplam kaç gün göreve gelmeyen memur, memurluktan çıkarılır?
    back: Yirmi gün
    explanation: Günlerin art arda olması gerekmez; yıl içindeki devamsızlıklar toplanır.
    trueStatement: Yılda toplam yirmi gün özürsüz devamsızlık memurluktan çıkarma sebebidir.
    falseStatement: Yılda toplam on iki gün özürsüz devamsızlık memurluktan çıkarma sebebidir.
    source: 657 s. K. m. 125
    visual: { shared: absence, highlight: [Yılda toplam 20 gün] }
  - id: u8sxegaf
    front: İzinsiz ve mazeretsiz olarak görevini kesintisiz kaç gün terk eden memur çekilmiş sayılır?
    back: On gün
    explanation: Buna müstafi sayılma denir; disiplin cezası değildir ve yazılı başvuru aranmaz.
    trueStatement: Görevini mazeretsiz ve kesintisiz on gün terk eden memur çekilmiş sayılır.
    falseStatement: Görevini mazeretsiz ve kesintisiz beş gün terk eden memur çekilmiş sayılır.
    source: 657 s. K. m. 94
    visual: { shared: absence, highlight: [Kesintisiz 10 gün] }
  - id: k9xr34w8
    front: Siyasi partiye üye olan memura hangi disiplin cezası verilir?
    back: Devlet memurluğundan çıkarma
    explanation: Üye olmadan bir parti yararına fiilen çalışmanın cezası ise bir derece daha hafiftir.
    trueStatement: Siyasi partiye giren memur, memurluktan çıkarılır.
    falseStatement: Siyasi partiye giren memura aylıktan kesme cezası verilir.
    source: 657 s. K. m. 7, 125
    visual: { kind: table, headers: [Fiil, Ceza], rows: [[Parti yararına fiilen çalışmak, Kademe ilerlemesinin durdurulması], [Partiye girmek, Memurluktan çıkarma]], highlight: [Partiye girmek] }
  - id: v34gt7i1
    front: Göreve sarhoş gelen memura hangi disiplin cezası verilir?
    back: Kademe ilerlemesinin durdurulması
    explanation: Ticaret yapmak ve gerçeğe aykırı rapor düzenlemek de aynı cezayı gerektirir.
    trueStatement: Göreve sarhoş gelen memurun kademe ilerlemesi durdurulur.
    falseStatement: Göreve sarhoş gelen memura kınama cezası verilir.
    source: 657 s. K. m. 125
    visual: { kind: hierarchy, root: Kademe ilerlemesini durduran fiiller, children: [{ label: Göreve sarhoş gelmek }, { label: Ticaret yapmak }, { label: Gerçeğe aykırı rapor düzenlemek }, { label: Mal bildiriminde bulunmamak }], highlight: [Göreve sarhoş gelmek] }
  - id: jkfy2z6z
    front: Disiplin cezası verme yetkisi, fiilin işlendiği tarihten itibaren kural olarak kaç yılda zamanaşımına uğrar?
    back: İki yıl
    explanation: Soruşturmaya başlama süreleri fiilin öğrenilmesiyle, bu süre ise işlenmesiyle başlar.
    trueStatement: Disiplin cezası kural olarak fiilden sonraki iki yıl içinde verilmelidir.
    falseStatement: Disiplin cezası kural olarak fiilden sonraki on yıl içinde verilebilir.
    source: 657 s. K. m. 127
    visual: { kind: table, headers: [İşlem, Süre, Başlangıç], rows: [[Soruşturmaya başlama, 1 ay, Öğrenme], [Çıkarmada başlama, 6 ay, Öğrenme], [Ceza verme, 2 yıl, Fiilin işlenmesi]], highlight: [Ceza verme] }
  - id: kmny0pq0
    front: Memur, uyarma ya da kınama cezasının özlük dosyasından silinmesini kaç yıl sonra isteyebilir?
    back: Beş yıl
    explanation: Başvuru atamaya yetkili amire yapılır; memurun bu süredeki davranışları değerlendirilir.
    trueStatement: Kınama cezasının silinmesi beş yıl sonra istenebilir.
    falseStatement: Kınama cezasının silinmesi iki yıl sonra istenebilir.
    source: 657 s. K. m. 133
    visual: { kind: barChart, unit: yıl, bars: [{ label: Uyarma ve kınama, value: 5 }, { label: Aylıktan kesme, value: 10 }, { label: Kademe durdurma, value: 10 }], highlight: [Uyarma ve kınama] }
  - id: g172ip3b
    front: Aday memurluk süresi en az ve en çok ne kadardır?
    back: En az bir, en çok iki yıl
    explanation: Bu süre içinde aday memurun başka bir kuruma nakli yapılamaz.
    trueStatement: Aday memurluk süresi bir yıldan az, iki yıldan çok olamaz.
    falseStatement: Aday memurluk süresi altı aydan az, bir yıldan çok olamaz.
    source: 657 s. K. m. 54
    visual: { kind: steps, steps: [Sınavı kazanma, 1–2 yıl adaylık, Asli memurluğa atanma], highlight: [1–2 yıl adaylık] }
  - id: gm4uwdzz
    front: Aday memur, temel eğitim ve hazırlayıcı eğitimden sonra hangi aşamadan geçer?
    back: Staj
    explanation: Bu üç devreden herhangi birinde başarısız olan adayın memurlukla ilişiği kesilir.
    trueStatement: Aday memur eğitiminin son aşaması stajdır.
    falseStatement: Aday memur eğitiminin son aşaması temel eğitimdir.
    source: 657 s. K. m. 55, 56
    visual: { kind: steps, steps: [Temel eğitim, Hazırlayıcı eğitim, Staj], highlight: [Staj] }
  - id: z1feodob
    front: Adaylıkta başarısız olduğu için ilişiği kesilen kişi, sağlık nedenleri dışında kaç yıl memurluğa alınmaz?
    back: Üç yıl
    explanation: İlişik, disiplin amirinin teklifi ve atamaya yetkili amirin onayıyla kesilir.
    trueStatement: Adaylıkta başarısız olan kişi üç yıl memurluğa alınmaz.
    falseStatement: Adaylıkta başarısız olan kişi bir daha hiç memurluğa alınmaz.
    source: 657 s. K. m. 56
    visual: { kind: steps, steps: [Aday eğitimde ya da stajda başarısız olur, İlişiği kesilir, 3 yıl memurluğa alınmaz], highlight: [3 yıl memurluğa alınmaz] }
  - id: ajwa81md
    front: Devlet memuru olabilmek için genel olarak kaç yaşını tamamlamak gerekir?
    back: On sekiz
    explanation: Meslek ya da sanat okulu mezunları, on beşini doldurup mahkemece ergin kılınırsa daha erken atanabilir.
    trueStatement: Memur olmak için genel yaş şartı on sekizi tamamlamaktır.
    falseStatement: Memur olmak için genel yaş şartı yirmi biri tamamlamaktır.
    source: 657 s. K. m. 40
    visual: { shared: entry, highlight: [Yaş] }
  - id: c30gdxe6
    front: 657 sayılı Kanun’a göre memur olabilmek için genel olarak en az hangi okulu bitirmek gerekir?
    back: Ortaokulu
    explanation: Bu düzeyde istekli bulunmazsa ilkokul mezunları da alınabilir.
    trueStatement: Memurluk için genel öğrenim şartı ortaokul mezunu olmaktır.
    falseStatement: Memurluk için genel öğrenim şartı lise mezunu olmaktır.
    source: 657 s. K. m. 41
    visual: { shared: entry, highlight: [Öğrenim] }
  - id: vppd5vrm
    front: Kasten işlenen herhangi bir suçtan en az ne kadar hapis cezası almak memurluğa engeldir?
    back: Bir yıl
    explanation: Zimmet, rüşvet ve hırsızlık gibi suçlarda ise cezanın süresine bakılmaz.
    trueStatement: Kasıtlı suçtan bir yıl hapis cezası memurluğa engeldir.
    falseStatement: Taksirli suçtan bir yıl hapis cezası memurluğa engeldir.
    source: 657 s. K. m. 48
    visual: { shared: entry, highlight: [Kasıtlı suçtan hapis] }
  - id: uhz8qe9g
    front: Genel idare esaslarına göre yürütülen asli ve sürekli kamu hizmetlerini gören personel, 657 sayılı Kanun’da hangi istihdam türündedir?
    back: Memur
    explanation: Sözleşmeyle değil, atama işlemiyle göreve gelir; hakları ve yükümlülükleri kanunla belirlenir.
    trueStatement: 657 sayılı Kanun’a göre asli ve sürekli hizmetleri memurlar görür.
    falseStatement: 657 sayılı Kanun’a göre asli ve sürekli hizmetleri işçiler görür.
    source: Anayasa m. 128; 657 s. K. m. 4
    visual: { kind: table, headers: [İstihdam, Dayanağı], rows: [[Memur (4/A), Atama], [Sözleşmeli personel (4/B), İdari hizmet sözleşmesi], [İşçi (4/D), İş sözleşmesi]], highlight: [Memur (4/A)] }
  - id: mclap0fv
    front: Hizmeti bir yıldan on yıla kadar (on yıl dâhil) olan memurun yıllık izni kaç gündür?
    back: Yirmi gün
    explanation: Hizmeti on yılı aşanlarda süre otuz güne çıkar.
    trueStatement: Sekiz yıllık memurun yıllık izni yirmi gündür.
    falseStatement: Sekiz yıllık memurun yıllık izni otuz gündür.
    source: 657 s. K. m. 102
    visual: { shared: annual-leave, highlight: [1–10 yıl hizmet] }
  - id: vunklxv3
    front: Eşi doğum yapan memura, isteği üzerine kaç gün babalık izni verilir?
    back: On gün
    explanation: Bir mazeret iznidir; yıllık izinden düşülmez.
    trueStatement: Memurun babalık izni on gündür.
    falseStatement: Memurun babalık izni üç gündür.
    source: 657 s. K. m. 104
    visual: { shared: leave, highlight: [Eşin doğum yapması] }
  - id: c9qh7v4a
    front: Kendisi ya da çocuğu evlenen memura, isteği üzerine kaç gün izin verilir?
    back: Yedi gün
    explanation: Eşin, çocuğun, kendisinin ya da eşinin ana, baba ve kardeşinin ölümünde de süre aynıdır.
    trueStatement: Memura evlenmesi hâlinde yedi gün izin verilir.
    falseStatement: Memura evlenmesi hâlinde on beş gün izin verilir.
    source: 657 s. K. m. 104
    visual: { shared: leave, highlight: [Evlenme] }
  - id: k1tcu2y0
    front: 2026 değişikliğinden sonra kadın memurun tekil gebelikte toplam analık izni kaç haftadır?
    back: Yirmi dört hafta
    explanation: Eski kaynaklardaki on altı hafta artık geçerli değildir; çoğul gebelikte iki hafta eklenir.
    trueStatement: 2026 değişikliğiyle memurun analık izni toplam yirmi dört hafta oldu.
    falseStatement: 2026 değişikliğiyle memurun analık izni toplam on altı hafta oldu.
    source: 657 s. K. m. 104
    visual: { kind: barChart, unit: hafta, bars: [{ label: Doğumdan önce, value: 8 }, { label: Doğumdan sonra, value: 16 }, { label: Toplam, value: 24 }], highlight: [Toplam], caption: 2026 değişikliğinden sonra }
  - id: y7i2msmq
    front: Kadın memura, analık izninin bitiminden sonraki ilk altı ayda günde kaç saat süt izni verilir?
    back: Üç saat
    explanation: İzni hangi saatlerde ve kaç kerede kullanacağını memur kendisi seçer.
    trueStatement: Memurun süt izni ilk altı ayda günde üç saattir.
    falseStatement: Memurun süt izni ilk altı ayda günde bir saattir.
    source: 657 s. K. m. 104
    visual: { kind: barChart, unit: saat, bars: [{ label: İlk altı ay, value: 3 }, { label: İkinci altı ay, value: 1.5 }], highlight: [İlk altı ay] }
  - id: ba22vfmi
    front: Doğum yapan memura, analık izninden sonra isteği üzerine en çok ne kadar aylıksız izin verilir?
    back: Yirmi dört ay
    explanation: Eşi doğum yapan memur da doğum tarihinden başlayarak aynı süreyle aylıksız izin alabilir.
    trueStatement: Doğum yapan memur yirmi dört aya kadar aylıksız izin alabilir.
    falseStatement: Doğum yapan memur en çok altı ay aylıksız izin alabilir.
    source: 657 s. K. m. 108
    visual: { kind: table, headers: [Aylıksız izin, En çok], rows: [[Doğum, 24 ay], [Refakat izninin ardından, 18 ay], [Beş hizmet yılından sonra istekle, 1 yıl]], highlight: [Doğum] }
  - id: s39ij9nm
    front: Ağır kaza geçiren yakınına bakması gereken memura, uzatma hariç en çok ne kadar refakat izni verilir?
    back: Üç ay
    explanation: Sağlık kurulu raporu gerekir; aylık kesilmez ve süre gerekirse bir katına kadar uzatılır.
    trueStatement: Refakat izni, uzatma hariç üç aya kadar verilir.
    falseStatement: Refakat izni, uzatma hariç on iki aya kadar verilir.
    source: 657 s. K. m. 105
    visual: { kind: barChart, unit: ay, bars: [{ label: Refakat, value: 3 }, { label: Hastalık, value: 12 }, { label: Uzun süreli hastalık, value: 18 }], highlight: [Refakat], caption: Uzatma hariç en uzun izin süreleri }
  - id: qhy1umvs
    front: Memurların haftalık çalışma süresi genel olarak kaç saattir?
    back: Kırk
    explanation: Cumartesi ve pazar tatildir; hizmetin özelliğine göre farklı süreler belirlenebilir.
    trueStatement: Memurların haftalık çalışma süresi genel olarak kırk saattir.
    falseStatement: Memurların haftalık çalışma süresi genel olarak kırk beş saattir.
    source: 657 s. K. m. 99
    visual: { kind: formula, lines: ['5 · 8 = 40'], caption: Beş iş günü ve günde sekiz saat }
  - id: cwdwpwle
    front: Amirinin emrini mevzuata aykırı bulup bildiren memur, amir ne yaparsa emri yerine getirmek zorundadır?
    back: Israr edip emri yazıyla yenilerse
    explanation: Bu durumda sorumluluk emri yerine getirene değil, emri verene ait olur.
    trueStatement: Mevzuata aykırı ama suç olmayan emir, yazıyla yenilenirse yerine getirilir.
    falseStatement: Mevzuata aykırı ama suç olmayan emir, sözle yinelenirse yerine getirilir.
    source: Anayasa m. 137; 657 s. K. m. 11
    visual: { kind: steps, steps: [Memur aykırılığı amirine bildirir, Amir emri yazıyla yeniler, Emir yerine getirilir, Sorumluluk amirde kalır], highlight: [Amir emri yazıyla yeniler] }
  - id: sdw2coek
    front: Hangi tür emir, yazılı olarak verilse bile hiçbir biçimde yerine getirilmez?
    back: Konusu suç olan emir
    explanation: Böyle bir emri uygulayan görevli, “emir aldım” diyerek sorumluluktan kurtulamaz.
    trueStatement: Konusu suç olan emri yerine getiren memur sorumluluktan kurtulamaz.
    falseStatement: Konusu suç olan emri yazılı alan memur sorumluluktan kurtulur.
    source: Anayasa m. 137; 657 s. K. m. 11
    visual: { kind: comparison, columns: [{ title: Kanunsuz emir, items: [Yazılı ısrarla uygulanır, Uygulayan sorumlu olmaz] }, { title: Konusu suç olan emir, items: [Hiçbir biçimde uygulanmaz, Uygulayan da sorumludur] }], highlight: [Konusu suç olan emir] }
  - id: zhpx05ee
    front: Memurun yetkisini kullanırken işlediği kusurdan zarar gören kişi tazminat davasını kime karşı açar?
    back: İdareye (ilgili kuruma)
    explanation: Kurum zararı öder, ardından kusuru oranında memura rücu eder.
    trueStatement: Memurun görev kusurundan doğan tazminat davası idareye karşı açılır.
    falseStatement: Memurun görev kusurundan doğan tazminat davası doğrudan memura karşı açılır.
    source: Anayasa m. 129; 657 s. K. m. 13
    visual: { kind: steps, steps: [Zarar gören idareye dava açar, İdare tazminatı öder, İdare kusurlu memura rücu eder], highlight: [Zarar gören idareye dava açar] }
  - id: u1xgqx8n
    front: Sendika kurma, toplu sözleşme ve grevden hangisi memurlara yasaktır?
    back: Grev
    explanation: Kamu hizmetinin sürekliliği gerekçesiyle topluca çekilmek ve iş yavaşlatmak da yasaklanmıştır.
    trueStatement: 657 sayılı Kanun memurların grev yapmasını yasaklar.
    falseStatement: 657 sayılı Kanun memurların sendika kurmasını yasaklar.
    source: 657 s. K. m. 22, 26, 27
    visual: { kind: comparison, columns: [{ title: Hak, items: [Sendika kurma, Toplu sözleşme, Şikâyet ve dava] }, { title: Yasak, items: [Grev, Toplu eylem, Ticaret yapma] }], highlight: [Yasak] }
  - id: gq4j954t
    front: Memurların toplu sözleşme görüşmelerinde uyuşmazlık çıkarsa taraflar hangi kurula başvurabilir?
    back: Kamu Görevlileri Hakem Kuruluna
    explanation: Kararları kesindir ve toplu sözleşme hükmündedir; Yüksek Hakem Kurulu ise işçiler içindir.
    trueStatement: Memur toplu sözleşmesindeki uyuşmazlığı Kamu Görevlileri Hakem Kurulu çözer.
    falseStatement: Memur toplu sözleşmesindeki uyuşmazlığı Yüksek Hakem Kurulu çözer.
    source: Anayasa m. 53
    visual: { kind: comparison, columns: [{ title: Memurlar, items: [Toplu sözleşme, Kamu Görevlileri Hakem Kurulu] }, { title: İşçiler, items: [Toplu iş sözleşmesi, Yüksek Hakem Kurulu] }], highlight: [Memurlar] }
  - id: o0by8kow
    front: Memurlar için hediye alma yasağının kapsamını belirlemeye hangi kurul yetkilidir?
    back: Kamu Görevlileri Etik Kurulu
    explanation: Memur, görevi sırasında olmasa bile çıkar amacıyla hediye kabul edemez.
    trueStatement: Hediye yasağının kapsamını Kamu Görevlileri Etik Kurulu belirler.
    falseStatement: Hediye yasağının kapsamını Devlet Denetleme Kurulu belirler.
    source: 657 s. K. m. 29
    visual: { kind: hierarchy, root: Hediye ve çıkar yasağı, children: [{ label: Hediye istemek }, { label: Çıkar amacıyla hediye kabul etmek }, { label: İş sahibinden borç almak }], caption: Kapsamı Kamu Görevlileri Etik Kurulu belirler }
  - id: jot7dslx
    front: Memur, görevinden ayrılmış olsa bile hizmetle ilgili gizli bilgileri kimin yazılı izni olmadan açıklayamaz?
    back: Yetkili bakanın
    explanation: Bu yasak memurlukla birlikte sona ermez; emekliler için de geçerlidir.
    trueStatement: Memurun gizli bilgileri açıklaması için yetkili bakanın yazılı izni gerekir.
    falseStatement: Memurun gizli bilgileri açıklaması için birim amirinin sözlü izni yeterlidir.
    source: 657 s. K. m. 15, 31
    visual: { kind: table, headers: [Açıklama, Yetki], rows: [[Gizli bilgi, Yetkili bakanın yazılı izniyle], [İlde basına demeç, Vali ya da yetkili kıldığı görevli]], highlight: [Gizli bilgi] }
  - id: xtw64jdv
    front: Memurun mal bildirimi, kendisinin ve eşinin dışında kimlerin mallarını kapsar?
    back: Velayeti altındaki çocuklarının
    explanation: Taşınır ve taşınmaz malların yanında alacaklar ve borçlar da bildirilir.
    trueStatement: Memur, velayeti altındaki çocuklarının mallarını da bildirir.
    falseStatement: Memur, anne ve babasının mallarını da bildirir.
    source: 657 s. K. m. 14
    visual: { kind: hierarchy, root: Mal bildiriminin kapsamı, children: [{ label: Memurun kendisi }, { label: Eşi }, { label: Velayetindeki çocukları }], highlight: [Velayetindeki çocukları] }
  - id: ipu85cl5
    front: Kanunda yazılı hâller dışında memurun görevine son verilememesi ve aylığının elinden alınamaması hangi haktır?
    back: Güvenlik hakkı (memur güvencesi)
    explanation: Memuru keyfî işlemlere ve siyasi baskıya karşı korur.
    trueStatement: Memurluğa keyfî olarak son verilememesi güvenlik hakkıdır.
    falseStatement: Memurluğa keyfî olarak son verilememesi çekilme hakkıdır.
    source: 657 s. K. m. 18
    visual: { kind: hierarchy, root: Memurun genel haklarından, children: [{ label: Güvenlik }, { label: Emeklilik }, { label: Çekilme }, { label: İzin }, { label: İsnat ve iftiraya karşı korunma }], highlight: [Güvenlik] }
  - id: osdz99gi
    front: Görevden uzaklaştırılan memura bu süre içinde aylığının ne kadarı ödenir?
    back: Üçte ikisi
    explanation: Memur aklanıp göreve dönerse kesilen kısım da kendisine ödenir.
    trueStatement: Görevden uzaklaştırılan memura aylığının üçte ikisi ödenir.
    falseStatement: Görevden uzaklaştırılan memura aylığının üçte biri ödenir.
    source: 657 s. K. m. 141
    visual: { kind: formula, lines: ['Ödenen = \frac{2}{3}', 'Kesilen = \frac{1}{3}'] }
  - id: uvf2cyxz
    front: Disiplin kovuşturması nedeniyle görevden uzaklaştırma en çok ne kadar sürebilir?
    back: Üç ay
    explanation: Bu sürede karar verilmezse memur görevine başlatılır.
    trueStatement: Disiplin nedeniyle görevden uzaklaştırma en çok üç ay sürer.
    falseStatement: Disiplin nedeniyle görevden uzaklaştırma en çok bir yıl sürer.
    source: 657 s. K. m. 145
    visual: { kind: comparison, columns: [{ title: Disiplin kovuşturması, items: [En çok 3 ay] }, { title: Ceza kovuşturması, items: [Durum 2 ayda bir incelenir] }], highlight: [Disiplin kovuşturması] }
  - id: zbbdpxer
    front: Memurun, görevinin önemi ve sorumluluğu artmadan derecesi içinde aylığının ilerlemesine ne denir?
    back: Kademe ilerlemesi
    explanation: Yatay bir ilerlemedir; bunun için memurun bulunduğu basamakta en az bir yıl çalışması gerekir.
    trueStatement: Aynı derece içindeki aylık artışı kademe ilerlemesidir.
    falseStatement: Aynı derece içindeki aylık artışı derece yükselmesidir.
    source: 657 s. K. m. 64
    visual: { kind: steps, steps: [9. derece 1. kademe, 9. derece 2. kademe, 9. derece 3. kademe], caption: Derece aynı kalır; kademe her yıl ilerler }
  - id: n4ni261p
    front: Derece yükselmesi için memurun bulunduğu derecede kural olarak en az kaç yıl çalışmış olması gerekir?
    back: Üç yıl
    explanation: Ayrıca üçüncü kademede bir yıl bulunması ve üst derecede boş kadro olması aranır.
    trueStatement: Derece yükselmesi için derecede en az üç yıl bulunmak gerekir.
    falseStatement: Derece yükselmesi için derecede en az beş yıl bulunmak gerekir.
    source: 657 s. K. m. 68
    visual: { kind: comparison, columns: [{ title: Kademe ilerlemesi, items: [Yatay, En az 1 yıl] }, { title: Derece yükselmesi, items: [Dikey, En az 3 yıl, Boş kadro gerekir] }], highlight: [Derece yükselmesi] }
  - id: lr66nzvm
    front: Son kaç yıl içinde hiç disiplin cezası almayan memura fazladan bir kademe ilerlemesi uygulanır?
    back: Sekiz yıl
    explanation: Bu ek ilerleme, aylık derecesinin yükseltilmesinde dikkate alınır.
    trueStatement: Son sekiz yılda ceza almayan memura ek bir kademe verilir.
    falseStatement: Son dört yılda ceza almayan memura ek bir kademe verilir.
    source: 657 s. K. m. 64
    visual: { kind: table, headers: [Ek kademe nedeni, Süre], rows: [[Disiplin cezası almamak, 8 yıl], [1. derecede öncelikli yörede zorunlu görev, Her 2 yıl]], highlight: [Disiplin cezası almamak] }
  - id: sy288yge
    front: Usulüne uygun olarak memurluktan çekilen kişi en erken ne kadar sonra yeniden memur olabilir?
    back: Altı ay
    explanation: Ayrılış kurallara ne kadar aykırıysa bekleme süresi de o kadar uzar.
    trueStatement: Usulüne uygun çekilen memur altı ay sonra yeniden atanabilir.
    falseStatement: Usulüne uygun çekilen memur ancak üç yıl sonra yeniden atanabilir.
    source: 657 s. K. m. 97
    visual: { shared: return, highlight: [Usulüne uygun çekilme] }
  - id: mlzsyu2t
    front: Aynı kurumda, aynı sınıftaki iki memurun istekleriyle birbirinin görev yerine atanmasına ne denir?
    back: Karşılıklı yer değiştirme (becayiş)
    explanation: İki memurun anlaşması yetmez; atamaya yetkili amirin uygun bulması gerekir.
    trueStatement: İki memurun görev yerlerini karşılıklı değiştirmesi becayiştir.
    falseStatement: İki memurun görev yerlerini karşılıklı değiştirmesi vekâlettir.
    source: 657 s. K. m. 73
    visual: { kind: map, provinces: [İzmir, Erzurum], paths: [{ label: Becayiş, style: route, points: [[38.42, 27.14], [39.9, 41.27]] }], caption: İzmir’deki memur Erzurum’a; Erzurum’daki İzmir’e }
  - id: fxo356va
    front: 657 sayılı Kanun’un atama, sınav ve ilerleme hükümlerine bağlı olmadan atama yapılabilen kadrolara ne denir?
    back: İstisnai memurluk
    explanation: Valilik ve büyükelçilik böyledir; kaymakamlık ise sınavla girilen bir meslek memurluğudur.
    trueStatement: Valilik istisnai memurluklardandır.
    falseStatement: Kaymakamlık istisnai memurluklardandır.
    source: 657 s. K. m. 59
    visual: { kind: comparison, columns: [{ title: İstisnai memurluk, items: [Vali, Büyükelçi, Özel kalem müdürü] }, { title: Olağan memurluk, items: [Kaymakam, Öğretmen, Mühendis] }], highlight: [İstisnai memurluk] }
  - id: j6ffq8sk
    front: Valiler ve kaymakamlar 657 sayılı Kanun’daki hangi hizmet sınıfında yer alır?
    back: Mülki idare amirliği hizmetleri
    explanation: Yönetim ve büro işlerini gören öteki memurların çoğu genel idare hizmetleri sınıfındadır.
    trueStatement: Kaymakamlar mülki idare amirliği hizmetleri sınıfındadır.
    falseStatement: Kaymakamlar emniyet hizmetleri sınıfındadır.
    source: 657 s. K. m. 36
    visual: { kind: table, headers: [Görevli, Hizmet sınıfı], rows: [[Vali ve kaymakam, Mülki idare amirliği], [Şube müdürü, Genel idare], [Mühendis, Teknik], [Hizmetli, Yardımcı]], highlight: [Vali ve kaymakam] }
  - id: p7npmfeu
    front: 657 sayılı Kanun’a göre kurumlar, memur kadrolarında yüzde kaç oranında engelli çalıştırmak zorundadır?
    back: Yüzde 3
    explanation: Hesapta yurt dışı teşkilatı hariç toplam dolu kadro sayısı esas alınır.
    trueStatement: Kamu kurumlarında engelli memur kotası yüzde 3’tür.
    falseStatement: Kamu kurumlarında engelli memur kotası yüzde 10’dur.
    source: 657 s. K. m. 53
    visual: { kind: formula, lines: ['1000 · \frac{3}{100} = 30'], caption: 1000 dolu kadroda 30 engelli memur }
  - id: hn8j7nit
    front: Başka yerdeki bir göreve atanan memur, atama emrinin tebliğinden itibaren kaç gün içinde o yere hareket etmelidir?
    back: On beş gün
    explanation: Aynı yerdeki göreve atanan ise tebliği izleyen iş günü işe başlar.
    trueStatement: Başka yere atanan memur on beş gün içinde yola çıkmalıdır.
    falseStatement: Başka yere atanan memur altmış gün içinde yola çıkmalıdır.
    source: 657 s. K. m. 62
    visual: { kind: steps, steps: [Atama emri tebliğ edilir, 15 gün içinde hareket edilir, Yol süresini izleyen iş günü işe başlanır], highlight: [15 gün içinde hareket edilir] }
  - id: erqfd3tj
    front: İlçede görevli bir memur hakkında, göreviyle ilgili suçtan soruşturma iznini kural olarak kim verir?
    back: Kaymakam
    explanation: İzin sistemi memuru asılsız şikâyetlerden korur; rüşvet ve zimmet gibi suçlarda izin aranmaz.
    trueStatement: İlçedeki memur için soruşturma iznini kaymakam verir.
    falseStatement: İlçedeki memur için soruşturma iznini belediye başkanı verir.
    source: Anayasa m. 129; 4483 s. K. m. 3; 3628 s. K. m. 17
    visual: { kind: table, headers: [Memurun görev yeri, İzni veren], rows: [[İlçe, Kaymakam], [İl ve merkez ilçe, Vali]], highlight: [İlçe] }
