title: Cümle Türleri ve Anlatım Bozuklukları
icon: magnifying-glass-tilted-left
levels: [P3, P93, P94]
sortIndex: 80
sharedVisuals:
  structures:
    kind: table
    headers: [Yapı, Örnek]
    rows:
      - [Basit, Yağmur dindi.]
      - [Birleşik, Yağmur dinince çıktık.]
      - [Sıralı, 'Yağmur dindi, güneş açtı.']
      - [Bağlı, Yağmur dindi ama hava ısınmadı.]
  compound-types:
    kind: table
    headers: [Birleşik cümle, Yan yargıyı kuran]
    rows:
      - [Girişik, Fiilimsi]
      - [Şartlı, '-se, -sa eki']
      - [Ki’li, ki bağlacı]
      - [İç içe, Aktarılan cümle]
cards:
  - id: c18mi6sk
    front: “En sevdiğim iş kitap okumaktır.” cümlesi yükleminin türüne göre nasıl bir cümledir?
    back: İsim cümlesi
    explanation: Yüklem çekimli fiil değil, ek fiil almış bir fiilimsidir. Fiilimsiler ad soylu sayılır.
    trueStatement: “En sevdiğim iş okumaktır.” bir isim cümlesidir.
    falseStatement: “En sevdiğim iş okumaktır.” bir fiil cümlesidir.
    visual: { kind: sentence, parts: [{ text: En sevdiğim iş }, { text: kitap okumaktır., label: isim-fiil + ek fiil }] }
  - id: x1dbslyq
    front: “Kuşlar güneye göçüyordu.” cümlesi yüklemin sözcük türüne göre hangi gruba girer?
    back: Fiil cümlesi
    explanation: Yüklem kip eki almış bir eylemdir. Ek fiilin birleşik zaman kurması türü değiştirmez.
    trueStatement: “Kuşlar göçüyordu.” bir fiil cümlesidir.
    falseStatement: “Kuşlar göçüyordu.” bir isim cümlesidir.
    visual: { kind: sentence, parts: [{ text: Kuşlar güneye }, { text: göçüyordu., label: çekimli fiil }] }
  - id: s88ewpby
    front: “Unutamam o yaz akşamlarını.” cümlesi yükleminin yerine göre hangi türdendir?
    back: Devrik cümle
    explanation: Yüklem sonda değildir. Bu bir anlatım bozukluğu sayılmaz. Yüklem sonda olsaydı cümle kurallı olurdu.
    trueStatement: “Unutamam o akşamları.” devrik bir cümledir.
    falseStatement: “Unutamam o akşamları.” kurallı bir cümledir.
    visual: { kind: sentence, parts: [{ text: Unutamam, label: yüklem başta }, { text: o yaz akşamlarını. }] }
  - id: ccn6ue3r
    front: “Karşımızda uçsuz bucaksız bir ova…” gibi, yüklemi söylenmemiş cümlelere ne denir?
    back: Eksiltili cümle
    explanation: Yargıyı okur tamamlar. Burada “vardı” ya da “uzanıyordu” düşünülebilir.
    trueStatement: Yüklemi okurun tamamlamasına bırakılan cümle eksiltilidir.
    falseStatement: Yüklemi okurun tamamlamasına bırakılan cümle sıralıdır.
    visual: { kind: sentence, parts: [{ text: Karşımızda uçsuz bucaksız bir ova }, { text: (uzanıyordu), label: söylenmeyen yüklem }] }
  - id: w88hc334
    front: “Köyün bütün çocukları sabah erkenden meydanda toplandı.” cümlesi yapısına göre hangi türdendir?
    back: Basit cümle
    explanation: Tek yüklemi vardır, fiilimsi ya da başka bir yan yargı içermez. Uzunluk yapıyı belirlemez.
    trueStatement: “Bütün çocuklar erkenden meydanda toplandı.” basit bir cümledir.
    falseStatement: “Bütün çocuklar erkenden meydanda toplandı.” birleşik bir cümledir.
    visual: { shared: structures, highlight: [Basit] }
  - id: yvr1lvcl
    front: “Eve dönerken ekmek aldım.” cümlesi hangi tür birleşik cümledir?
    back: Girişik birleşik cümle
    explanation: Yan yargı bir fiilimsiyle kurulmuş ve temel cümlenin ögesi olmuştur.
    trueStatement: “Eve dönerken ekmek aldım.” girişik birleşik bir cümledir.
    falseStatement: “Eve dönerken ekmek aldım.” şartlı birleşik bir cümledir.
    visual: { kind: sentence, parts: [{ text: Eve dönerken, label: fiilimsili yan cümle }, { text: ekmek aldım., label: temel cümle }] }
  - id: ek3kc1cp
    front: “Erken gelirsen birlikte çıkarız.” cümlesinin yapıca türü nedir?
    back: Şartlı birleşik cümle
    explanation: “-se” ekli bölüm tek başına yargıyı bitirmez, temel cümleye bağlanır.
    trueStatement: “Erken gelirsen çıkarız.” şartlı birleşik bir cümledir.
    falseStatement: “Erken gelirsen çıkarız.” bağımsız sıralı bir cümledir.
    visual: { shared: compound-types, highlight: [Şartlı] }
  - id: djy4j87h
    front: “Annem ‘Geç kalma.’ dedi.” gibi, bir cümlenin başka cümlenin ögesi olduğu yapıya ne denir?
    back: İç içe birleşik cümle
    explanation: Aktarılan söz çekimli yüklemini korur. Çoğunlukla “demek, sanmak” fiillerine bağlanır.
    trueStatement: Bir alıntı cümleyi öge olarak içeren cümle iç içe birleşiktir.
    falseStatement: Bir alıntı cümleyi öge olarak içeren cümle basit yapılıdır.
    visual: { shared: compound-types, highlight: [İç içe] }
  - id: pupa07n0
    front: “Rüzgâr dindi, deniz duruldu.” cümlesi hangi tür sıralı cümledir?
    back: Bağımsız sıralı cümle
    explanation: İki yargı virgülle bağlanmıştır ve hiçbir ögeleri ortak değildir.
    trueStatement: “Rüzgâr dindi, deniz duruldu.” bağımsız sıralı bir cümledir.
    falseStatement: “Rüzgâr dindi, deniz duruldu.” bağımlı sıralı bir cümledir.
    visual: { kind: sentence, parts: [{ text: Rüzgâr, label: 1. özne }, { text: 'dindi,' }, { text: deniz, label: 2. özne }, { text: duruldu. }] }
  - id: tfvw7z2k
    front: “Kedi sütünü içti, minderine uzandı.” gibi, öge ortaklığı bulunan virgüllü cümlelere ne denir?
    back: Bağımlı sıralı cümle
    explanation: İki yüklem de aynı özneye bağlanır. Ortak öge nesne ya da tümleç de olabilir.
    trueStatement: “Kedi sütünü içti, uzandı.” bağımlı sıralı bir cümledir.
    falseStatement: “Kedi sütünü içti, uzandı.” girişik birleşik bir cümledir.
    visual: { kind: sentence, parts: [{ text: Kedi, label: ortak özne }, { text: 'sütünü içti,', label: 1. yargı }, { text: minderine uzandı., label: 2. yargı }] }
  - id: fy5d4ui4
    front: “Kapıyı çaldım ama kimse açmadı.” cümlesi yapı bakımından nasıl adlandırılır?
    back: Bağlı cümle
    explanation: Yüklemleri çekimli iki cümle bir bağlaçla birleşmiştir. Bağlaç yalnız sözcükleri bağlasaydı yetmezdi.
    trueStatement: “Kapıyı çaldım ama açmadılar.” bağlı bir cümledir.
    falseStatement: “Ali ve Ece kapıyı çaldı.” bağlı bir cümledir.
    visual: { shared: structures, highlight: [Bağlı] }
  - id: hox689nr
    front: “Ne aradı ne sordu.” cümlesi biçim ve anlam bakımından nasıldır?
    back: Biçimce olumlu, anlamca olumsuz
    explanation: Yüklemlerde olumsuzluk eki yoktur ama bağlaç, iki eylemin de yapılmadığını bildirir.
    trueStatement: “Ne aradı ne sordu.” biçimce olumlu, anlamca olumsuzdur.
    falseStatement: “Ne aradı ne sordu.” biçimce olumsuz, anlamca olumludur.
    visual: { kind: comparison, columns: [{ title: Biçim, items: [Olumsuzluk eki yok] }, { title: Anlam, items: ['Aramadı, sormadı.'] }] }
  - id: z84yhblx
    front: “Böyle bir manzara sevilmez mi?” cümlesinin biçimi ile anlamı arasında nasıl bir ilişki vardır?
    back: Biçimce olumsuz, anlamca olumlu
    explanation: Yüklem “-mez” ekini taşır ama soru yoluyla “Elbette sevilir.” denmektedir.
    trueStatement: “Bu manzara sevilmez mi hiç?” anlamca olumlu bir cümledir.
    falseStatement: “Bu manzara sevilmez mi hiç?” biçimce olumlu bir cümledir.
    visual: { kind: comparison, columns: [{ title: Biçim, items: ['sevilmez: olumsuz'] }, { title: Anlam, items: [Elbette sevilir.] }] }
  - id: z6v0qvnt
    front: “Dolapta süt var.” isim cümlesinin olumsuzu hangi sözcükle kurulur?
    back: Yok
    explanation: İsim cümleleri “-me” ekiyle olumsuz yapılmaz. Nitelik bildirenlerde “değil” kullanılır.
    trueStatement: “Dolapta süt yok.” olumsuz bir isim cümlesidir.
    falseStatement: “Dolapta süt yok.” olumsuz bir fiil cümlesidir.
    visual: { kind: table, headers: [Olumlu, Olumsuz], rows: [[Süt var., Süt yok.], [Süt taze., Süt taze değil.], [Süt taştı., Süt taşmadı.]], highlight: [Süt var.] }
  - id: es7r41j7
    front: “Gelen konuklar yemek yiyip ayrıldı.” cümlesinde kaç yan cümlecik vardır?
    back: İki
    explanation: Her fiilimsi bir yan yargı kurar. Buradaki “yemek” kalıcı ad olduğu için sayılmaz.
    trueStatement: “Gelen konuklar çay içip ayrıldı.” cümlesinde iki yan cümlecik vardır.
    falseStatement: “Gelen konuklar çay içip ayrıldı.” cümlesinde üç yan cümlecik vardır.
    visual: { kind: sentence, parts: [{ text: Gelen, label: 1. yan cümlecik }, { text: konuklar }, { text: yemek yiyip, label: 2. yan cümlecik }, { text: ayrıldı., label: temel yüklem }] }
  - id: amnzjuq3
    front: “Sorularımı yanıtsız ve cevapsız bıraktı.” cümlesindeki anlatım bozukluğunun nedeni nedir?
    back: Eş anlamlı sözcüklerin birlikte kullanılması
    explanation: İki sözcükten biri atıldığında anlam daralmaz. Bu, duruluk ilkesine aykırıdır.
    trueStatement: “Yanıtsız ve cevapsız bıraktı.” cümlesinde gereksiz sözcük vardır.
    falseStatement: “Yanıtsız ve cevapsız bıraktı.” cümlesinde çelişen sözcükler vardır.
    visual: { kind: sentence, parts: [{ text: Sorularımı }, { text: yanıtsız }, { text: ve cevapsız, label: gereksiz }, { text: bıraktı. }] }
  - id: f3v1ntix
    front: “Aldığı kitabı geri iade etti.” cümlesinden hangi sözcük çıkarılmalıdır?
    back: Geri
    explanation: “İade etmek” zaten “geri vermek” demektir. Anlamı başka sözcükte bulunan sözcük fazlalıktır.
    trueStatement: “Geri iade etti.” sözünde gereksiz sözcük kullanılmıştır.
    falseStatement: “Geri iade etti.” sözünde tamlama yanlışı yapılmıştır.
    visual: { kind: sentence, parts: [{ text: Aldığı kitabı }, { text: geri, label: gereksiz }, { text: iade etti., label: geri verdi }], highlight: [geri] }
  - id: xjb5hxon
    front: “Kuşkusuz bu haberi belki o da duymuştur.” cümlesinde hangi tür anlatım bozukluğu vardır?
    back: Anlamca çelişen sözlerin kullanılması
    explanation: Bir yargı aynı anda hem kesin hem olası olamaz. İki anlamdan biri seçilmelidir.
    trueStatement: “Kesinlikle belki gelir.” cümlesinde çelişen sözcükler vardır.
    falseStatement: “Kesinlikle belki gelir.” cümlesinde eş anlamlı sözcükler vardır.
    visual: { kind: sentence, parts: [{ text: Kuşkusuz, label: kesinlik }, { text: bu haberi }, { text: belki, label: olasılık }, { text: o da duymuştur. }] }
  - id: f4tpat2t
    front: “Dikkatsizliği, kaza yapmasını sağladı.” cümlesinde “sağladı” yerine hangi söz kullanılmalıdır?
    back: Neden oldu (yol açtı)
    explanation: “Sağlamak” istenen sonuçlar içindir. Doğrusu “kaza yapmasına neden oldu” biçimidir.
    trueStatement: “Kaza yapmasını sağladı.” sözünde yanlış anlamda sözcük vardır.
    falseStatement: “Başarılı olmasını sağladı.” sözünde yanlış anlamda sözcük vardır.
    visual: { kind: comparison, columns: [{ title: İstenen sonuç, items: [sağlamak, sayesinde] }, { title: İstenmeyen sonuç, items: [yol açmak, yüzünden] }], highlight: [İstenmeyen sonuç] }
  - id: utiotq7a
    front: “Bahçeye üç elma fidanı ektik.” cümlesinde yanlış anlamda kullanılan fiilin doğrusu nedir?
    back: Diktik
    explanation: Tohum ekilir, fidan dikilir. Anlamca yakın sözcükler her zaman birbirinin yerini tutmaz.
    trueStatement: “Fidan diktik.” cümlesinde fiil doğru anlamda kullanılmıştır.
    falseStatement: “Fidan ektik.” cümlesinde fiil doğru anlamda kullanılmıştır.
    visual: { kind: comparison, columns: [{ title: ekmek, items: [tohum, buğday] }, { title: dikmek, items: [fidan, fide] }], highlight: [dikmek] }
  - id: nxzb94ar
    front: “İki kardeş arasında hiçbir ayrıcalık yok, tıpatıp aynılar.” cümlesinde “ayrıcalık” yerine ne gelmelidir?
    back: Ayrım (fark)
    explanation: Ayrıcalık, birine tanınan üstün haktır. Cümlede ise benzerlikten söz edilir.
    trueStatement: “Ayrıcalık” sözcüğü “imtiyaz” anlamında kullanılır.
    falseStatement: “Ayrıcalık” sözcüğü “detay” anlamında kullanılır.
    visual: { kind: table, headers: [Sözcük, Anlamı], rows: [[ayrım, Fark], [ayrıcalık, İmtiyaz], [ayrıntı, Detay]], highlight: [ayrım] }
  - id: sp6kdtl9
    front: “Yeni eve gelmiştim ki telefon çaldı.” cümlesinde “az önce” anlamı için hangi düzeltme gerekir?
    back: “Yeni”, “gelmiştim”in önüne alınmalı
    explanation: Yanlış yerdeki sözcük eylemi değil evi niteler ve anlamı değiştirir.
    trueStatement: “Eve yeni geldim.” cümlesinde “yeni” gelişin zamanını bildirir.
    falseStatement: “Eve yeni geldim.” cümlesinde “yeni” evin niteliğini bildirir.
    visual: { kind: comparison, columns: [{ title: Yanlış yerde, items: [Yeni eve gelmiştim., Ev yenidir] }, { title: Doğru yerde, items: [Eve yeni gelmiştim., Geliş yenidir] }], highlight: [Doğru yerde] }
  - id: lnmlyvhi
    front: “Bırakın yumurta kırmayı, ziyafet bile hazırlayamaz.” cümlesindeki bozukluğun türü nedir?
    back: Sıralama (mantık) yanlışı
    explanation: Bu kalıpta zor iş önce, kolay iş sonra söylenir. İki işin yeri değişmelidir.
    trueStatement: “Bırakın koşmayı, yürüyemiyor bile.” cümlesinde sıralama doğrudur.
    falseStatement: “Bırakın yürümeyi, koşamıyor bile.” cümlesinde sıralama doğrudur.
    visual: { kind: sentence, parts: [{ text: Bırakın }, { text: 'ziyafet hazırlamayı,', label: önce zor iş }, { text: yumurta bile kıramaz., label: sonra kolay iş }], caption: Düzeltilmiş cümle }
  - id: xzeacwds
    front: “Sınavı kazandığını duydum.” cümlesinde anlam belirsizliği hangi eksiklikten doğar?
    back: Tamlayan zamirin eksikliğinden
    explanation: Kazananın dinleyen mi, üçüncü bir kişi mi olduğu anlaşılmaz. Başa “senin” ya da “onun” gelmelidir.
    trueStatement: “Kazandığını duydum.” cümlesinde kazananın kim olduğu belirsizdir.
    falseStatement: “Kazandığını duydum.” cümlesinde duyanın kim olduğu belirsizdir.
    visual: { kind: hierarchy, root: Kazandığını duydum., children: [{ label: Senin kazandığını }, { label: Onun kazandığını }] }
  - id: vj0y7kpe
    front: “Sinemayı kardeşimden çok severim.” cümlesi neden iki farklı biçimde anlaşılır?
    back: Karşılaştırma yanlışı vardır
    explanation: Kardeşin sinemayla mı yoksa konuşanla mı kıyaslandığı belli değildir.
    trueStatement: “Sinemayı kardeşimden çok severim.” iki anlama gelebilen bir cümledir.
    falseStatement: “Sinemayı kardeşimden çok severim.” yüklemi eksik bir cümledir.
    visual: { kind: comparison, columns: [{ title: Birinci anlam, items: [Sinemayı kardeşime yeğlerim.] }, { title: İkinci anlam, items: [Kardeşim sinemayı benim kadar sevmez.] }] }
  - id: l2lt06hz
    front: “Öğüdüme hiç kulak takmadı.” cümlesinde bozulan deyimin doğru biçimi nedir?
    back: Kulak asmadı
    explanation: Deyimler kalıplaşmıştır. Sözcükleri yakın anlamlılarıyla bile değiştirilemez.
    trueStatement: Önem vermemeyi anlatan deyim “kulak asmamak” biçimindedir.
    falseStatement: Önem vermemeyi anlatan deyim “kulak takmamak” biçimindedir.
    visual: { kind: sentence, parts: [{ text: Öğüdüme hiç }, { text: kulak asmadı., label: deyimin doğru kalıbı }] }
  - id: cg8pgjun
    front: “Müjdeyi alınca sevinçten ağzını bıçak açmadı.” cümlesindeki bozukluk neyden kaynaklanır?
    back: Deyimin anlamına uymayan yerde kullanılmasından
    explanation: Bu deyim üzüntüden konuşamamayı anlatır. Sevinç için “ağzı kulaklarına varmak” uygundur.
    trueStatement: “Ağzını bıçak açmamak” üzüntü anlatan cümlelere uygundur.
    falseStatement: “Ağzını bıçak açmamak” sevinç anlatan cümlelere uygundur.
    visual: { kind: sentence, parts: [{ text: Müjdeyi alınca }, { text: sevinçten, label: olumlu duygu }, { text: ağzını bıçak açmadı., label: üzüntü deyimi }] }
  - id: iplwbmgq
    front: “Arkadaşına güvenir, her yerde överdi.” cümlesinin ikinci yargısında hangi öge eksiktir?
    back: Nesne (onu)
    explanation: “Arkadaşına” sözcüğü “överdi” yüklemine uymaz. Farklı ek isteyen yüklemler öge paylaşamaz.
    trueStatement: “Arkadaşına güvenir, hep överdi.” cümlesinde nesne eksiktir.
    falseStatement: “Arkadaşına güvenir, hep överdi.” cümlesinde yüklem eksiktir.
    visual: { kind: sentence, parts: [{ text: 'Arkadaşına güvenir,' }, { text: onu, label: eklenen nesne }, { text: her yerde överdi. }] }
  - id: bbr278g4
    front: “Öğrencilerini sever, her zaman yardım ederdi.” cümlesini düzeltmek için hangi öge eklenmelidir?
    back: Dolaylı tümleç (onlara)
    explanation: “Sevmek” belirtme, “yardım etmek” yönelme eki ister. “Öğrencilerini yardım ederdi” denemez.
    trueStatement: “Öğrencilerini sever, yardım ederdi.” cümlesinde dolaylı tümleç eksiktir.
    falseStatement: “Öğrencilerini sever, yardım ederdi.” cümlesinde nesne eksiktir.
    visual: { kind: sentence, parts: [{ text: 'Öğrencilerini sever,' }, { text: onlara, label: eklenen tümleç }, { text: her zaman yardım ederdi. }] }
  - id: nq8xjnzn
    front: “Hiç kimse konuşmuyor, öğretmeni dinliyordu.” cümlesinin ikinci yargısına hangi özne eklenmelidir?
    back: Herkes
    explanation: “Hiç kimse” yalnızca olumsuz yüklemle kullanılır, olumlu yüklemin ortak öznesi olamaz.
    trueStatement: “Kimse konuşmuyor, dersi dinliyordu.” cümlesinde özne eksiktir.
    falseStatement: “Kimse konuşmuyor, dersi dinliyordu.” cümlesinde nesne eksiktir.
    visual: { kind: sentence, parts: [{ text: 'Hiç kimse konuşmuyor,' }, { text: herkes, label: eklenen özne }, { text: öğretmeni dinliyordu. }] }
  - id: ktfcedts
    front: “Çayı az, kahveyi hiç içmem.” cümlesinde bozukluğa hangi ögenin eksikliği yol açar?
    back: Yüklem (içerim)
    explanation: Ortak sayılan “içmem” ilk bölüme uymaz. İlk yargı olumlu, ikincisi olumsuzdur.
    trueStatement: “Çayı az, kahveyi hiç içmem.” cümlesinde yüklem eksikliği vardır.
    falseStatement: “Çayı az, kahveyi hiç içmem.” cümlesinde nesne eksikliği vardır.
    visual: { kind: sentence, parts: [{ text: Çayı az }, { text: 'içerim,', label: eklenen yüklem }, { text: kahveyi hiç içmem. }] }
  - id: tqhgha9i
    front: “Oda geniş ama aydınlık değildi.” cümlesinin ilk yargısında ne eksiktir?
    back: Ek fiil (genişti)
    explanation: İlk yargı çekimlenmezse “değildi” ona da bağlanır ve odanın geniş olmadığı anlaşılır.
    trueStatement: “Oda geniş ama aydınlık değildi.” cümlesinde ek fiil eksiktir.
    falseStatement: “Oda geniş ama aydınlık değildi.” cümlesinde özne eksiktir.
    visual: { kind: sentence, parts: [{ text: Oda }, { text: genişti, label: ek fiil eklendi }, { text: ama aydınlık değildi. }] }
  - id: xz2p4u55
    front: “Özel ve devlet okulları tatile girdi.” cümlesindeki anlatım bozukluğunun türü nedir?
    back: Tamlama yanlışı
    explanation: Bir sıfat ile bir ad aynı tamlanana bağlanmıştır. “Özel okulları” burada kurulamaz.
    trueStatement: “Özel ve devlet okulları” sözünde tamlama yanlışı vardır.
    falseStatement: “Özel ve resmî okullar” sözünde tamlama yanlışı vardır.
    visual: { kind: sentence, parts: [{ text: Özel okullar, label: sıfat tamlaması }, { text: ve }, { text: devlet okulları, label: isim tamlaması }, { text: tatile girdi. }], caption: Düzeltilmiş cümle }
  - id: ngzl2ktm
    front: “Dosyalar incelenip rapor yazdı.” cümlesinde fiilimsi ile yüklem arasında hangi uyumsuzluk vardır?
    back: Çatı uyuşmazlığı
    explanation: “İncelenip” edilgen, “yazdı” etkendir. “-ip” ile bağlanan eylemler aynı çatıda olmalıdır.
    trueStatement: “Dosyalar incelenip rapor yazıldı.” cümlesinde çatılar uyumludur.
    falseStatement: “Dosyalar incelenip rapor yazdı.” cümlesinde çatılar uyumludur.
    visual: { kind: sentence, parts: [{ text: Dosyalar }, { text: incelenip, label: edilgen }, { text: rapor }, { text: yazdı., label: etken }] }
  - id: afn6d130
    front: “Ben ve kardeşim yarın geleceğim.” cümlesinde yüklem hangi kişiyle çekimlenmelidir?
    back: Birinci çoğul kişiyle (geleceğiz)
    explanation: Özneler arasında “ben” varsa hepsi birlikte “biz” değerindedir.
    trueStatement: Öznesi “ben ve kardeşim” olan yüklem “biz” kişisiyle çekimlenir.
    falseStatement: Öznesi “ben ve kardeşim” olan yüklem “onlar” kişisiyle çekimlenir.
    visual: { kind: table, headers: [Özne, Yüklem], rows: [[ben ve o, geleceğiz], [ben ve sen, geleceğiz], [sen ve o, geleceksiniz]], highlight: [ben ve o] }
  - id: w3lctrg0
    front: “Ağaçların yaprakları döküldüler.” cümlesinde özne ile yüklem arasında hangi yanlış vardır?
    back: Tekillik-çoğulluk uyumsuzluğu
    explanation: İnsan dışındaki çoğul öznelerin yüklemi, kişileştirme yoksa tekil olur.
    trueStatement: “Yapraklar döküldü.” cümlesinde özne ile yüklem uyumludur.
    falseStatement: “Yapraklar döküldüler.” cümlesinde özne ile yüklem uyumludur.
    visual: { kind: sentence, parts: [{ text: Ağaçların yaprakları, label: insan dışı çoğul özne }, { text: döküldü., label: tekil yüklem }], caption: Düzeltilmiş cümle }
  - id: hpv3blcy
    front: “Birçok öğrenciler geziye katıldı.” cümlesinde hangi ek gereksizdir?
    back: Çoğul eki (-ler)
    explanation: “Birçok, birkaç, her” sıfatlarından sonra gelen ad tekil kalır.
    trueStatement: “Birçok öğrenci” tamlaması dil bilgisi bakımından doğrudur.
    falseStatement: “Birçok öğrenciler” tamlaması dil bilgisi bakımından doğrudur.
    visual: { kind: comparison, columns: [{ title: Doğru, items: [birçok öğrenci, birkaç gün] }, { title: Yanlış, items: [birçok öğrenciler, birkaç günler] }], highlight: [Doğru] }
  - id: mqf9hzxm
    front: “Başarısızlığının nedeni az çalışmasındandır.” cümlesinde yüklem nasıl düzeltilir?
    back: Az çalışmasıdır
    explanation: “Nedeni” sözcüğü ile “-dan” eki aynı anlamı verir. İkisinden biri yeterlidir.
    trueStatement: “Bunun nedeni az çalışmasıdır.” cümlesinde anlatım doğrudur.
    falseStatement: “Bunun nedeni az çalışmasındandır.” cümlesinde anlatım doğrudur.
    visual: { kind: sentence, parts: [{ text: Başarısızlığının }, { text: nedeni, label: neden bildirir }, { text: az çalışmasındandır., label: '-dan yine neden bildirir' }] }
  - id: xh8j8y3m
    front: “Çok çalıştı ama sınavı rahatça kazandı.” cümlesindeki bozukluk hangi sözcük türünün yanlış seçilmesinden doğar?
    back: Bağlacın
    explanation: “Ama” karşıt yargıları bağlar. Çalışmak ile kazanmak arasında karşıtlık değil neden-sonuç vardır.
    trueStatement: “Çok çalıştı ve kazandı.” cümlesinde bağlaç anlama uygundur.
    falseStatement: “Çok çalıştı ama bu sayede kazandı.” cümlesinde bağlaç anlama uygundur.
    visual: { kind: sentence, parts: [{ text: Çok çalıştı }, { text: ve, label: “ama” yerine }, { text: sınavı rahatça kazandı. }], caption: Düzeltilmiş cümle }
  - id: msxq1mpm
    front: “Yaşlı doktora teşekkür etti.” cümlesindeki anlam belirsizliği neyin eksikliğinden kaynaklanır?
    back: Noktalama işaretinin (virgül)
    explanation: “Yaşlı” özne de olabilir, doktorun sıfatı da. Özne ise ardından durak gösterilmelidir.
    trueStatement: “Yaşlı, doktora teşekkür etti.” cümlesinde teşekkür eden yaşlı kişidir.
    falseStatement: “Yaşlı, doktora teşekkür etti.” cümlesinde yaşlı olan doktordur.
    visual: { kind: comparison, columns: [{ title: Virgülle, items: ['Yaşlı, doktora…', Yaşlı öznedir] }, { title: Virgülsüz, items: [Yaşlı doktora…, Yaşlı sıfat sanılır] }] }
  - id: vhn7zno3
    front: “Seni çok sever ve her fırsatta dertleşirdi.” cümlesinde ikinci yargıya hangi sözcük eklenmelidir?
    back: Seninle
    explanation: “Seni dertleşirdi” denemez. Karşılıklı yapılan bu eylem, “ile” alan bir tümleç gerektirir.
    trueStatement: “Seni sever ve seninle dertleşirdi.” cümlesinde tümleçler eksiksizdir.
    falseStatement: “Seni sever ve seninle dertleşirdi.” cümlesinde “seninle” gereksizdir.
    visual: { kind: sentence, parts: [{ text: Seni çok sever ve }, { text: seninle, label: eklenen tümleç }, { text: her fırsatta dertleşirdi. }] }
  - id: beyyvljw
    front: “Yaşlılara saygı ve yardım edelim.” cümlesinde “saygı” sözcüğünden sonra ne eksiktir?
    back: Kendi fiili (gösterelim)
    explanation: “Etmek” yardımcı fiili iki ada ortak yapılmıştır ama “saygı etmek” denmez.
    trueStatement: “Saygı ve yardım edelim.” cümlesinde ortak fiil ilk ada uymaz.
    falseStatement: “Saygı ve yardım edelim.” cümlesinde ortak fiil ikinci ada uymaz.
    visual: { kind: sentence, parts: [{ text: Yaşlılara saygı }, { text: gösterelim, label: eklenen fiil }, { text: ve yardım edelim. }] }
  - id: h9qig3ne
    front: “Bu ilaç hastalanma şansını azaltır.” cümlesinde “şans” yerine hangi sözcük uygundur?
    back: Risk (olasılık)
    explanation: “Şans” istenen durumlar için kullanılır. Hastalık kimsenin dilediği bir sonuç değildir.
    trueStatement: “Hastalanma riski” sözünde sözcük seçimi doğrudur.
    falseStatement: “Hastalanma şansı” sözünde sözcük seçimi doğrudur.
    visual: { kind: comparison, columns: [{ title: şans, items: [kazanma şansı] }, { title: risk, items: [hastalanma riski] }], highlight: [risk] }
  - id: bnx5x3tq
    front: “Kitabın kapağı yırtılmış, okunmaz hâle gelmişti.” cümlesinde okunmaz olan kitapsa hangi öge eklenmelidir?
    back: İkinci yargının öznesi (kitap)
    explanation: İlk yargının öznesi “kitabın kapağı”dır. Tamlayan, sonraki yargıya özne olarak geçemez.
    trueStatement: “Kitabın kapağı yırtılmış, solmuştu.” cümlesinde solan, kapaktır.
    falseStatement: “Kitabın kapağı yırtılmış, solmuştu.” cümlesinde ortak özne “kitabın”dır.
    visual: { kind: sentence, parts: [{ text: Kitabın kapağı, label: 1. özne }, { text: 'yırtılmış,' }, { text: kitap, label: eklenen özne }, { text: okunmaz hâle gelmişti. }], highlight: [kitap] }
  - id: ry7c0m27
    front: “Öğrencilere dinlemeli, sorunlarını çözmeliyiz.” cümlesinde ilk sözcük hangi eki almalıdır?
    back: Belirtme ekini (öğrencileri)
    explanation: Her fiil belli bir durum eki ister. “Dinlemek” yönelme ekli tümleç değil, nesne alır.
    trueStatement: “Öğrencilere dinlemeliyiz.” cümlesinde durum eki yanlıştır.
    falseStatement: “Öğrencileri dinlemeliyiz.” cümlesinde durum eki yanlıştır.
    visual: { kind: table, headers: [Fiil, İstediği ek], rows: [[dinlemek, onu], [inanmak, ona], [hoşlanmak, ondan]], highlight: [dinlemek] }
  - id: mrkh54fp
    front: “Bu kaza ölüme, hatta yaralanmaya yol açabilir.” cümlesi nasıl düzeltilir?
    back: “Ölüme” ile “yaralanmaya” yer değiştirir
    explanation: “Hatta” daha ağır olanı getirir. Derecelendirme hafiften ağıra doğru yapılmalıdır.
    trueStatement: “Yaralanmaya, hatta ölüme yol açar.” cümlesinde derecelendirme doğrudur.
    falseStatement: “Ölüme, hatta yaralanmaya yol açar.” cümlesinde derecelendirme doğrudur.
    visual: { kind: sentence, parts: [{ text: Bu kaza }, { text: 'yaralanmaya,', label: hafif }, { text: hatta }, { text: ölüme, label: ağır }, { text: yol açabilir. }], caption: Düzeltilmiş cümle }
  - id: vallbh6x
    front: “Duydum ki yeni bir işe başlamışsın.” cümlesinde temel yargı hangi sözcüktedir?
    back: Duydum
    explanation: “Ki”li yapıda temel cümle önce gelir. Cümle “Yeni bir işe başladığını duydum.” diye çevrilebilir.
    trueStatement: “Duydum ki gitmişsin.” cümlesinde temel yargı “duydum”dur.
    falseStatement: “Duydum ki gitmişsin.” cümlesinde yan yargı fiilimsiyle kurulmuştur.
    visual: { kind: sentence, parts: [{ text: Duydum, label: temel cümle }, { text: ki }, { text: yeni bir işe başlamışsın., label: yan cümle }], highlight: [Duydum] }
  - id: geci33ti
    front: “Onun ne zaman döneceğini bilmiyorum.” cümlesi, soru sözü içerdiği hâlde neden soru cümlesi değildir?
    back: Yanıt istemez, bilgi verir
    explanation: Soru sözü yan cümlenin içinde kalmıştır. Temel yüklem bir durumu bildirir.
    trueStatement: “Ne zaman döneceğini bilmiyorum.” olumsuz bir bildirme cümlesidir.
    falseStatement: “Ne zaman döneceğini bilmiyorum.” gerçek bir soru cümlesidir.
    visual: { kind: comparison, columns: [{ title: Bildirme, items: [Ne zaman döneceğini bilmiyorum.] }, { title: Soru, items: ['Ne zaman dönecek?'] }], highlight: [Bildirme] }
  - id: d69xhl1d
    front: “Yarın akşam bize geldiler.” cümlesinde hangi iki öge birbiriyle uyuşmaz?
    back: Zaman zarfı ile yüklemin kipi
    explanation: “Yarın” geleceği, “-di” eki geçmişi gösterir. Yüklem “gelecekler” olmalıdır.
    trueStatement: “Yarın bize geldiler.” cümlesinde zaman uyumsuzluğu vardır.
    falseStatement: “Yarın bize geliyorlar.” cümlesinde anlatım bozukluğu vardır.
    visual: { kind: sentence, parts: [{ text: Yarın akşam, label: gelecek }, { text: bize }, { text: geldiler., label: geçmiş }] }
  - id: g3qqhwez
    front: “Bu roman, okurlar beğenisini kısa sürede kazandı.” cümlesinde hangi ek eksiktir?
    back: Tamlayan eki (okurların)
    explanation: Belli kişilerin beğenisinden söz edildiği için tamlama belirtili kurulmalıdır.
    trueStatement: “Roman, okurlar beğenisini kazandı.” cümlesinde tamlayan eki eksiktir.
    falseStatement: “Roman, okurların beğenisini kazandı.” cümlesinde tamlayan eki gereksizdir.
    visual: { kind: sentence, parts: [{ text: 'Bu roman,' }, { text: okurların, label: tamlayan eki eklendi }, { text: beğenisini kısa sürede kazandı. }] }
  - id: kjrs7jkx
    front: “Ne kitabını getirdi ne de ödevini yapmadı.” cümlesinde ikinci yüklem nasıl olmalıdır?
    back: Olumlu (yaptı)
    explanation: “Ne … ne” bağlacı olumsuzluğu kendisi verir. Yüklem ayrıca olumsuzluk eki almaz.
    trueStatement: “Ne kitabını getirdi ne ödevini yaptı.” cümlesinde anlatım doğrudur.
    falseStatement: “Ne kitabını getirdi ne ödevini yapmadı.” cümlesinde anlatım doğrudur.
    visual: { kind: sentence, parts: [{ text: Ne, label: olumsuzluk verir }, { text: kitabını getirdi ne de ödevini }, { text: yaptı., label: olumlu yüklem }], caption: Düzeltilmiş cümle }
