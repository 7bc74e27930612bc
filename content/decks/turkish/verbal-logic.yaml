title: Sözel Mantık
icon: brain
levels: [P3, P93, P94]
sortIndex: 110
cards:
  - id: jhp0jxtq
    front: Bir yarışı Ali, Banu’dan önce; Cem, Banu’dan sonra bitirmiştir. Bu üç kişiden hangisi ortadadır?
    back: Banu
    explanation: İki öncülde de geçen kişi zincirin bağlantı halkasıdır. Öncüller onun üzerinden birleştirilir.
    trueStatement: Ali Banu’dan, Banu da Cem’den önceyse Ali Cem’den öncedir.
    falseStatement: Ali Banu’dan, Banu da Cem’den önceyse Cem Ali’den öncedir.
    visual: { kind: steps, steps: [Ali, Banu, Cem], highlight: [Banu], caption: Bitiriş sırası }
  - id: olp2xxmd
    front: Beş kişilik bir sırada Ece ikincidir. Can, Ece’nin hemen arkasındaysa kaçıncıdır?
    back: Üçüncü
    explanation: “Hemen” sözü araya kimsenin giremeyeceğini bildirir. Yalnız “arkasında” denseydi üç olasılık doğardı.
    trueStatement: İkinci kişinin hemen arkasındaki kişi kesinlikle üçüncüdür.
    falseStatement: İkinci kişinin gerisindeki herhangi biri kesinlikle üçüncüdür.
    visual: { kind: comparison, columns: [{ title: Hemen arkasında, items: [Yalnız 3. sıra] }, { title: Arkasında, items: ['3, 4 veya 5. sıra'] }], highlight: [Hemen arkasında] }
  - id: muei2hsh
    front: Beş kişilik kuyrukta Oya birincidir. Oya ile Mert arasında tam iki kişi varsa Mert’in sırası nedir?
    back: Dördüncü
    explanation: Arada iki kişi olması, sıra numaraları farkının üç olması demektir.
    trueStatement: Aralarında iki kişi bulunanların sıra numaraları farkı üçtür.
    falseStatement: Aralarında iki kişi bulunanların sıra numaraları farkı ikidir.
    visual: { kind: sentence, parts: [{ text: Oya, label: '1' }, { text: X, label: '2' }, { text: Y, label: '3' }, { text: Mert, label: '4' }, { text: Z, label: '5' }], highlight: [Mert] }
  - id: u8v8yiwa
    front: Üç kişiden biri çay, biri kahve, biri ayran içiyor. Ada ayran içiyor, Efe çay içmiyor. Efe ne içiyor?
    back: Kahve
    explanation: Kesin bilgi önce yerleştirilir. Olumsuz öncül, kalan iki seçenekten birini eler.
    trueStatement: Çay, kahve ve ayrandan ayran ile çay elenirse kahve kesinleşir.
    falseStatement: Çay, kahve ve ayrandan yalnız çay elenirse kahve kesinleşir.
    visual: { kind: table, headers: [İçecek, Efe için durum], rows: [[Ayran, Ada aldı], [Çay, Öncülle elendi], [Kahve, Tek seçenek]], highlight: [Kahve] }
  - id: ehconguh
    front: Sözel mantıkta “kesinlikle doğrudur” denebilmesi için bir yargı, geçerli yerleşimlerin kaçında sağlanmalıdır?
    back: Hepsinde
    explanation: Yargının sağlanmadığı tek bir geçerli tablo bulmak o seçeneği elemeye yeter.
    trueStatement: Kesinlikle doğru olan yargı, bütün geçerli yerleşimlerde sağlanır.
    falseStatement: Tek bir geçerli yerleşimde sağlanan her yargı kesinlikle doğrudur.
    visual: { kind: table, headers: [Soru kökü, Ölçüt], rows: [[Kesinlikle doğru, Her yerleşimde sağlanır], [Doğru olabilir, En az birinde sağlanır], [Kesinlikle yanlış, Hiçbirinde sağlanmaz]], highlight: [Kesinlikle doğru] }
  - id: apz97dyz
    front: Geçerli sıralamalar yalnızca K-L-M ve L-K-M ise hangi kişinin yeri kesindir?
    back: M’nin
    explanation: Olası tablolar alt alta yazılır. Hepsinde aynı kalan hücre kesin bilgidir.
    trueStatement: Olasılıklar K-L-M ve L-K-M ise M kesinlikle sonuncudur.
    falseStatement: Olasılıklar K-L-M ve L-K-M ise K kesinlikle birincidir.
    visual: { kind: table, headers: [Sıra, 1. olasılık, 2. olasılık], rows: [[Birinci, K, L], [İkinci, L, K], [Üçüncü, M, M]], highlight: [Üçüncü] }
  - id: wadczfro
    front: “Ali gelirse Veli de gelir.” kuralı geçerlidir. Veli gelmediğine göre hangi sonuç kesindir?
    back: Ali gelmemiştir
    explanation: Koşul gerçekleşseydi sonuç da gerçekleşirdi. Sonuç yoksa koşul da yoktur.
    trueStatement: “Ali gelirse Veli gelir.” kuralında Veli yoksa Ali de yoktur.
    falseStatement: “Ali gelirse Veli gelir.” kuralında Veli yoksa Ali gelmiştir.
    visual: { kind: steps, steps: [Ali gelseydi Veli de gelirdi., Veli gelmedi., Demek ki Ali gelmedi.] }
  - id: ece5dvm2
    front: “Yağmur yağarsa maç ertelenir.” Maç ertelendiğine göre yağmur hakkında ne söylenebilir?
    back: Kesin bir şey söylenemez
    explanation: Kural tek yönlüdür. Maç, sis ya da elektrik kesintisi gibi başka bir nedenle de ertelenmiş olabilir.
    trueStatement: “Yağarsa maç ertelenir.” kuralında erteleme, yağmuru kanıtlamaz.
    falseStatement: “Yağarsa maç ertelenir.” kuralında erteleme, yağmuru kanıtlar.
    visual: { kind: hierarchy, root: Maç ertelendi, children: [{ label: Yağmur yağmış olabilir }, { label: Başka bir neden olabilir }] }
  - id: kk5hnuwd
    front: “Yalnızca üyeler salona girebilir.” Deniz kurala uygun biçimde salona girdiyse onunla ilgili ne kesindir?
    back: Üyedir
    explanation: “Yalnızca” gerekli koşulu bildirir. Buna karşılık her üyenin salona girdiği söylenemez.
    trueStatement: Yalnızca üyelerin girebildiği salondaki herkes üyedir.
    falseStatement: Yalnızca üyeler girebiliyorsa bütün üyeler kesinlikle salondadır.
    visual: { kind: figure, description: 'Salondakiler kümesi, üyeler kümesinin içinde yer alır', points: [{ name: _U, x: 0, y: 0 }, { name: D, x: 0.8, y: 0 }], circles: [{ center: _U, radius: 3 }, { center: D, radius: 1.4 }], caption: 'Dış çember: üyeler. İç çember: salondakiler. D: Deniz.' }
  - id: eu4nxy2r
    front: Dört katlı binanın her katında bir kişi oturur. Naz, Ata’nın hemen üstündedir. Naz hangi katta olamaz?
    back: En alt katta
    explanation: Birinin üstünde oturanın altında en az bir kat bulunmalıdır. Aynı nedenle Ata da en üstte olamaz.
    trueStatement: Naz, Ata’nın hemen üstünde oturuyorsa en alt katta olamaz.
    falseStatement: Naz, Ata’nın hemen üstünde oturuyorsa en üst katta olamaz.
    visual: { kind: table, headers: [Olasılık, Ata, Naz], rows: [[Birinci, 1. kat, 2. kat], [İkinci, 2. kat, 3. kat], [Üçüncü, 3. kat, 4. kat]] }
  - id: ed7x37ie
    front: Yedi kişi üç odaya yerleşecek, her odada en az iki kişi kalacaktır. Odalardaki kişi sayıları nasıl dağılır?
    back: 3, 2, 2
    explanation: Önce her odaya alt sınır kadar kişi konur. Artan tek kişi odalardan birine eklenir.
    trueStatement: Yedi kişi üç odaya en az ikişer dağılırsa bir odada üç kişi olur.
    falseStatement: Yedi kişi üç odaya en az ikişer dağılırsa bir odada dört kişi olur.
    visual: { kind: formula, lines: ['3 · 2 = 6', '7 − 6 = 1', '7 = 3 + 2 + 2'] }
  - id: f8pc4i80
    front: Sekiz kişi üç kursa dağılıyor ve hiçbir kurs boş kalmıyor. Bir kursta en çok kaç kişi olabilir?
    back: Altı
    explanation: Bir grubu en büyük yapmak için ötekilere izin verilen en küçük sayı verilir.
    trueStatement: Sekiz kişi boş kalmayan üç kursa dağılırsa bir kursta altı kişi olabilir.
    falseStatement: Sekiz kişi boş kalmayan üç kursa dağılırsa bir kursta yedi kişi olabilir.
    visual: { kind: table, headers: [Kurs, Kişi], rows: [[En kalabalık, '6'], [İkinci, '1'], [Üçüncü, '1']], highlight: [En kalabalık] }
  - id: c7m1zue4
    front: Yalnız iki takım vardır. Ayla ile Bora farklı, Bora ile Cenk de farklı takımdadır. Ayla ile Cenk için ne söylenir?
    back: Aynı takımdadırlar
    explanation: İkisi de Bora’nın bulunmadığı takımdadır. Üç takım olsaydı bu sonuç kesinleşmezdi.
    trueStatement: İki takım varken Bora’ya rakip olan iki kişi aynı takımdadır.
    falseStatement: İki takım varken Bora’ya rakip olan iki kişi farklı takımdadır.
    visual: { kind: comparison, columns: [{ title: Birinci takım, items: [Ayla, Cenk] }, { title: İkinci takım, items: [Bora] }], highlight: [Birinci takım] }
  - id: tu7mxamk
    front: K, L, M, N ve P, biri üç, öteki iki kişilik iki arabaya biniyor. K, L ve M aynı arabadaysa N kiminle yolculuk eder?
    back: Yalnızca P ile
    explanation: Birlikte olması gereken üçlü yalnız büyük arabaya sığar ve onu doldurur.
    trueStatement: Üç ve iki kişilik arabalarda ayrılmayan üçlü, büyük arabayı doldurur.
    falseStatement: Üç ve iki kişilik arabalarda ayrılmayan üçlünün yanına biri daha biner.
    visual: { kind: comparison, columns: [{ title: Üç kişilik, items: [K, L, M] }, { title: İki kişilik, items: [N, P] }], highlight: [İki kişilik] }
  - id: cu0hgxok
    front: Ali, Banu ve Cem’den biri vazoyu kırdı. Ali “Banu kırdı.”, Banu ve Cem “Ben kırmadım.” diyor. Yalnız biri doğru söylüyorsa vazoyu kim kırdı?
    back: Cem
    explanation: Ali ile Banu’nun sözleri çeliştiğinden tek doğru söz bu ikisinden birinindir. Öyleyse üçüncü kişinin “Ben kırmadım.” sözü yanlıştır.
    trueStatement: “Banu kırdı.” ve “Banu kırmadı.” yargılarından tam biri doğrudur.
    falseStatement: “Banu kırdı.” ve “Banu kırmadı.” yargılarının ikisi de yanlış olabilir.
    visual: { kind: table, headers: [Kıran, Doğru söyleyenler], rows: [[Ali, Banu ve Cem], [Banu, Ali ve Cem], [Cem, Yalnız Banu]], highlight: [Cem] }
  - id: sgxvwej5
    front: Sunumlar pazartesiden cumaya her gün bir tanedir. Efe, Su’dan tam üç gün sonra sunar ve cuma sunmaz. Su hangi gün sunar?
    back: Pazartesi
    explanation: Üç gün farkı yalnızca iki gün çifti sağlar. Cuma ile biten çift elenir.
    trueStatement: Aynı hafta içinde üç gün arayla gelen çiftlerden biri pazartesi-perşembedir.
    falseStatement: Aynı hafta içinde üç gün arayla gelen çiftlerden biri çarşamba-cumadır.
    visual: { kind: table, headers: [Su, Efe, Durum], rows: [[Pazartesi, Perşembe, Uygun], [Salı, Cuma, Elenir]], highlight: [Pazartesi] }
  - id: rgvyzwww
    front: Arda, Berk’ten uzundur. Cansu da Berk’ten uzundur. Bu üç kişinin boyuyla ilgili hangi sıra kesindir?
    back: En kısa Berk’tir
    explanation: Öteki iki kişi birbiriyle karşılaştırılmadığı için en uzunun kim olduğu bilinemez.
    trueStatement: Arda ve Cansu Berk’ten uzunsa üçünün en kısası Berk’tir.
    falseStatement: Arda ve Cansu Berk’ten uzunsa üçünün en uzunu kesinlikle Arda’dır.
    visual: { kind: comparison, columns: [{ title: Kesin, items: [Berk en kısadır.] }, { title: Belirsiz, items: [Arda ile Cansu’nun sırası] }], highlight: [Kesin] }
  - id: mha2y8ep
    front: Düz bir sıradaki üç koltukta oturan A, B ve C’den A ile B yan yana değildir. Ortadaki koltukta kim oturur?
    back: C
    explanation: Ortadaki kişi herkese komşudur. Yan yana gelmeyen iki kişi uçlara geçmek zorundadır.
    trueStatement: Üç kişilik sırada yan yana olmayan iki kişi uçlarda oturur.
    falseStatement: Üç kişilik sırada yan yana olmayan iki kişiden biri ortada oturur.
    visual: { kind: table, headers: [Sol, Orta, Sağ], rows: [[A, C, B], [B, C, A]] }
  - id: za4zoc80
    front: Beş kişilik sırada Gül’ün önündeki ve arkasındaki kişi sayıları eşittir. Gül’ün önünde kaç kişi vardır?
    back: İki kişi
    explanation: Kendisi çıkarılınca kalan dört kişi iki yana eşit bölünür. Böyle bir öncül doğrudan orta yeri verir.
    trueStatement: Beş kişilik sırada önü ve arkası eşit olan kişi üçüncüdür.
    falseStatement: Beş kişilik sırada önü ve arkası eşit olan kişi ikincidir.
    visual: { kind: sentence, parts: [{ text: ● ●, label: önde }, { text: Gül, label: '3.' }, { text: ● ●, label: arkada }], highlight: [Gül] }
  - id: j5r90v3s
    front: Dört kişilik sırada Y, X’in hemen arkasındadır. Z birinci, T sonuncudur. Sıralama nasıldır?
    back: Z, X, Y, T
    explanation: Art arda gelen iki kişi tek blok gibi düşünülür. Blok, kalan bitişik iki boşluğa yerleşir.
    trueStatement: Dörtlü sırada uçlar doluysa art arda gelen ikili 2. ve 3. sıradadır.
    falseStatement: Dörtlü sırada uçlar doluysa art arda gelen ikili 3. ve 4. sıradadır.
    visual: { kind: sentence, parts: [{ text: Z, label: '1' }, { text: X Y, label: 'blok: 2 ve 3' }, { text: T, label: '4' }], highlight: [X Y] }
  - id: f730hnyi
    front: “Bütün kemancılar nota bilir. Eda kemancıdır.” öncüllerinden hangi sonuç çıkar?
    back: Eda nota bilir
    explanation: Bir kümenin tamamı için geçerli olan özellik, o kümenin her üyesi için de geçerlidir.
    trueStatement: Bütün kemancılar nota biliyorsa kemancı olan Eda da nota bilir.
    falseStatement: Bütün kemancılar nota biliyorsa nota bilen herkes kemancıdır.
    visual: { kind: steps, steps: [Eda kemancıdır., Her kemancı nota bilir., Eda nota bilir.] }
  - id: eubxi31w
    front: “Sınıftaki herkes sınavı geçti.” yargısı yanlışsa hangi yargı kesinlikle doğrudur?
    back: En az bir kişi geçememiştir
    explanation: Genel bir yargıyı tek karşı örnek çürütür. Kimsenin geçemediği sonucu çıkarılamaz.
    trueStatement: “Herkes geçti.” yanlışsa en az bir kişi geçememiştir.
    falseStatement: “Herkes geçti.” yanlışsa kesinlikle hiç kimse geçememiştir.
    visual: { kind: table, headers: [Yargı, Değili], rows: [[Herkes geçti., En az biri geçemedi.], [Kimse geçmedi., En az biri geçti.]], highlight: [Herkes geçti.] }
  - id: absvb736
    front: “Hiçbir stajyer nöbet tutmaz. Mert nöbet tutuyor.” Buna göre Mert hakkında ne kesindir?
    back: Stajyer değildir
    explanation: İki kümenin ortak üyesi yoktur. Birinde bulunan kişi ötekinin dışında kalır.
    trueStatement: Hiçbir stajyer nöbet tutmuyorsa nöbet tutan kişi stajyer değildir.
    falseStatement: Hiçbir stajyer nöbet tutmuyorsa stajyer olmayan herkes nöbet tutar.
    visual: { kind: figure, description: Ayrık iki küme ve nöbet tutanlar kümesindeki Mert, points: [{ name: _S, x: 0, y: 0 }, { name: M, x: 4, y: 0 }], circles: [{ center: _S, radius: 1.6 }, { center: M, radius: 1.6 }], caption: 'Solda stajyerler, sağda nöbet tutanlar. M: Mert.' }
  - id: ts4h0m8h
    front: “Bazı öğretmenler şairdir.” öncülünden şairlerle ilgili hangi kesin sonuç çıkar?
    back: Bazı şairler öğretmendir
    explanation: Öncül, iki kümenin en az bir ortak üyesi olduğunu söyler. Ortaklık iki yönde de okunur.
    trueStatement: Bazı öğretmenler şairse bazı şairler de öğretmendir.
    falseStatement: Bazı öğretmenler şairse bütün şairler kesinlikle öğretmendir.
    visual: { kind: figure, description: Kesişen öğretmenler ve şairler kümeleri ile ortak üye X, points: [{ name: _A, x: 0, y: 0 }, { name: _B, x: 2.4, y: 0 }, { name: X, x: 1.2, y: 0 }], circles: [{ center: _A, radius: 2 }, { center: _B, radius: 2 }], caption: X hem öğretmen hem şairdir. }
  - id: wnrqvh86
    front: “Ece ile Naz’dan yalnızca biri geziye katılır.” Ece katılmadıysa Naz’ın durumu nedir?
    back: Geziye katılmıştır
    explanation: “Yalnızca biri” ikisinin birden katılmasını da ikisinin birden katılmamasını da dışlar.
    trueStatement: İki kişiden yalnızca biri katılıyorsa biri yokken öteki vardır.
    falseStatement: İki kişiden yalnızca biri katılıyorsa ikisi de katılmamış olabilir.
    visual: { kind: table, headers: [Ece, Naz], rows: [[Katılır, Katılmaz], [Katılmaz, Katılır]], highlight: [Katılmaz] }
  - id: ctdsm61f
    front: “Resim ve müzikten en az biri seçilir.” kuralı hangi durumu dışarıda bırakır?
    back: İkisinin de seçilmemesini
    explanation: “En az” yalnızca alt sınır koyar. İki dersin birlikte seçilmesi kurala uygundur.
    trueStatement: “En az biri seçilir.” kuralında iki ders birlikte seçilebilir.
    falseStatement: “En az biri seçilir.” kuralında iki dersi birlikte seçmek yasaktır.
    visual: { kind: table, headers: [Seçim, Durum], rows: [[Yalnız resim, Uygun], [Yalnız müzik, Uygun], [İkisi de, Uygun], [Hiçbiri, Aykırı]], highlight: [Hiçbiri] }
  - id: nyn5t7pm
    front: “Her rafta en fazla iki kitap var.” öncülüne göre, başka koşul yoksa bir raftaki kitap sayısı neler olabilir?
    back: 0, 1 veya 2
    explanation: “En fazla” yalnızca üst sınırdır. Boş raf kalmadığı ayrıca söylenmedikçe sıfır da olasıdır.
    trueStatement: “En fazla iki kitap” koşulunu boş bir raf da sağlar.
    falseStatement: “En fazla iki kitap” koşulunu yalnız iki kitaplı raf sağlar.
    visual: { kind: table, headers: [İfade, Olası sayılar], rows: [[En fazla iki, '0, 1, 2'], [Tam iki, '2'], [En az iki, '2, 3, 4…']], highlight: [En fazla iki] }
  - id: n9uwhdky
    front: K seçilirse L, L seçilirse M de seçilir. K’nin seçildiği bir ekipte bu üçünden kaç kişi bulunur?
    back: Üçü de
    explanation: Koşullar zincir oluşturur. İlk halkanın gerçekleşmesi sonrakileri sırayla zorunlu kılar.
    trueStatement: K L’yi, L de M’yi gerektiriyorsa K seçilince M de seçilir.
    falseStatement: K L’yi, L de M’yi gerektiriyorsa M seçilince K de mutlaka seçilir.
    visual: { kind: steps, steps: [K seçildi., L seçilmek zorunda., M seçilmek zorunda.] }
  - id: tomvxo68
    front: A, B, C ve D’den üçü seçilecektir. A ile B birlikte seçilemiyorsa hangi ikisi kesinlikle seçilir?
    back: C ve D
    explanation: Dışarıda yalnız bir kişi kalacaktır. Bu kişi, birlikte seçilemeyen ikiliden biri olmalıdır.
    trueStatement: A, B, C, D’den üçü seçilirken A ile B bir arada olamıyorsa C kesin seçilir.
    falseStatement: A, B, C, D’den üçü seçilirken A ile B bir arada olamıyorsa A kesin seçilir.
    visual: { kind: comparison, columns: [{ title: 1. olasılık, items: [A, C, D] }, { title: 2. olasılık, items: [B, C, D] }] }
  - id: bhyizfha
    front: Dört kişinin her biri iki farklı ders seçiyor. Resmi üç, müziği üç kişi seçtiyse kalan tek ders olan dansı kaç kişi seçmiştir?
    back: İkisi
    explanation: Kişilere göre sayılan toplam seçim, derslere göre sayılan toplama eşit olmalıdır.
    trueStatement: Dört kişi ikişer ders seçerse toplam sekiz seçim yapılır.
    falseStatement: Dört kişi ikişer ders seçerse toplam altı seçim yapılır.
    visual: { kind: formula, lines: ['4 · 2 = 8', '8 − (3 + 3) = 2'] }
  - id: wk7s5jam
    front: Üç dersten ikişer tanesini seçen iki öğrencinin en az kaç dersi ortaktır?
    back: En az bir dersi
    explanation: İlk öğrencinin seçmediği yalnız bir ders vardır. İkinci öğrenci iki dersini de oradan alamaz.
    trueStatement: Üç dersten ikisini seçen iki öğrencinin mutlaka ortak dersi olur.
    falseStatement: Üç dersten ikisini seçen iki öğrencinin hiç ortak dersi olmayabilir.
    visual: { kind: table, headers: [Ders, 1. öğrenci, 2. öğrenci], rows: [[Resim, Seçti, Seçmedi], [Müzik, Seçti, Seçti], [Dans, Seçmedi, Seçti]], highlight: [Müzik] }
  - id: pabqgqff
    front: Altı kişi yuvarlak masada eşit aralıklarla, 1’den 6’ya sırayla oturuyor. 2 numaranın tam karşısında kaç numara vardır?
    back: 5 numara
    explanation: Karşılıklı oturanların numaraları, kişi sayısının yarısı kadar farklıdır.
    trueStatement: Altı kişilik yuvarlak masada karşılıklı oturanların arasında her yanda iki kişi vardır.
    falseStatement: Altı kişilik yuvarlak masada karşılıklı oturanların arasında her yanda üç kişi vardır.
    visual: { kind: figure, description: Yuvarlak masada altı koltuk ve karşılıklı duran 2 ile 5, points: [{ name: _O, x: 0, y: 0 }, { name: '1', x: 0, y: 2 }, { name: '2', x: 1.732, y: 1 }, { name: '3', x: 1.732, y: -1 }, { name: '4', x: 0, y: -2 }, { name: '5', x: -1.732, y: -1 }, { name: '6', x: -1.732, y: 1 }], circles: [{ center: _O, radius: 2 }], segments: [{ start: '2', end: '5', highlighted: true }] }
  - id: v4ffi2xq
    front: Dört kişilik yuvarlak masada A ile B yan yana değildir. C’nin iki yanında kimler oturur?
    back: A ve B
    explanation: Dört kişilik masada komşu olmayanlar karşılıklıdır. Kalan iki koltuk ikisine de bitişiktir.
    trueStatement: Dört kişilik yuvarlak masada yan yana olmayan iki kişi karşılıklıdır.
    falseStatement: Dört kişilik yuvarlak masada herkes öteki üç kişiyle yan yanadır.
    visual: { kind: figure, description: 'Yuvarlak masada A ile B, C ile D karşılıklı oturur', points: [{ name: _O, x: 0, y: 0 }, { name: A, x: 0, y: 2 }, { name: C, x: 2, y: 0 }, { name: B, x: 0, y: -2 }, { name: D, x: -2, y: 0 }], circles: [{ center: _O, radius: 2 }], segments: [{ start: A, end: B, dashed: true }] }
  - id: beco0yxc
    front: 1’den 5’e numaralı dolaplardan Ela’nınki çift numaralıdır ve 3 numaralı dolaptan sonradır. Ela’nın dolabı hangisidir?
    back: 4 numaralı dolap
    explanation: Her öncül için olası değerler ayrı yazılır. Yanıt, iki listede de bulunan değerdir.
    trueStatement: 1-5 arasında hem çift hem 3’ten büyük olan yalnız bir dolap numarası vardır.
    falseStatement: 1-5 arasında hem çift hem 3’ten büyük olan iki dolap numarası vardır.
    visual: { kind: table, headers: [Koşul, Olası dolaplar], rows: [[Çift numaralı, '2, 4'], [3’ten sonra, '4, 5'], [İkisi birden, '4']], highlight: [İkisi birden] }
  - id: caf4seoe
    front: Üç kadın ve iki erkek, aynı cinsiyetten iki kişi yan yana gelmeyecek biçimde sıralanıyor. Erkekler hangi sıralardadır?
    back: 2. ve 4. sırada
    explanation: Dönüşümlü dizilişte sayısı bir fazla olan grup, sırayı hem başlatır hem bitirir.
    trueStatement: Üç kadın ile iki erkek dönüşümlü dizilirse iki uçta kadınlar olur.
    falseStatement: Üç kadın ile iki erkek dönüşümlü dizilirse ilk sırada bir erkek olur.
    visual: { kind: sentence, parts: [{ text: Kadın }, { text: Erkek, label: '2' }, { text: Kadın }, { text: Erkek, label: '4' }, { text: Kadın }] }
  - id: h5tdimf0
    front: Beş kişilik yarışta Tan; Ali’den de Can’dan da sonra bitirmiştir. Eşitlik yoksa Tan en iyi kaçıncı olabilir?
    back: En iyi üçüncü
    explanation: Önünde olması gereken kişi sayısına bir eklenir. Böylece tabloda ilk iki hücre elenir.
    trueStatement: İki kişinin gerisinde kaldığı bilinen yarışmacı ilk ikiye giremez.
    falseStatement: İki kişinin gerisinde kaldığı bilinen yarışmacı ikinci olabilir.
    visual: { kind: sentence, parts: [{ text: Ali ve Can, label: en az iki kişi önde }, { text: Tan, label: '3, 4 veya 5' }], highlight: [Tan] }
  - id: kam9j9p7
    front: Okul, parkın doğusunda; market, parkın batısındadır. Üçü aynı doğru üzerindeyse okul, marketin hangi yönündedir?
    back: Doğusunda
    explanation: İki öncüldeki ortak yer merkeze çizilir, ötekiler ona göre yerleştirilir.
    trueStatement: Okul parkın doğusunda, market batısındaysa park ikisinin arasındadır.
    falseStatement: Okul parkın doğusunda, market batısındaysa market ikisinin arasındadır.
    visual: { kind: sentence, parts: [{ text: Market, label: batı }, { text: Park, label: orta }, { text: Okul, label: doğu }], highlight: [Okul] }
  - id: kwl7a0kz
    front: Ödül A, B, C kutularından birindedir. “Ödül A’da.” ve “Ödül C’de değil.” notlarının ikisi de yanlışsa ödül nerededir?
    back: C kutusunda
    explanation: Yanlış olduğu bilinen öncül tersine çevrilerek kullanılır. Olumsuz yargının tersi olumludur.
    trueStatement: “Ödül C’de değil.” notu yanlışsa ödül C kutusundadır.
    falseStatement: “Ödül C’de değil.” notu yanlışsa ödül başka bir kutudadır.
    visual: { kind: table, headers: [Yanlış not, Gerçek], rows: [[Ödül A’da., Ödül A’da değil.], [Ödül C’de değil., Ödül C’de.]], highlight: [Ödül C’de değil.] }
  - id: x9ncpgax
    front: Ali, Efe ve Can’dan doktor olan İzmir’de yaşar. Ali Bursa’da, Efe Van’da yaşıyorsa doktor kimdir?
    back: Can
    explanation: Meslek ile şehir birbirine bağlıdır. Şehri uymayan kişi o meslekten de elenir.
    trueStatement: Doktor İzmir’de yaşıyorsa Bursa’da yaşayan kişi o doktor değildir.
    falseStatement: Doktor İzmir’de yaşıyorsa Bursa’da yaşayan kişi o doktor olabilir.
    visual: { kind: table, headers: [Kişi, Şehir, Doktorluk], rows: [[Ali, Bursa, Elenir], [Efe, Van, Elenir], [Can, İzmir, Doktor]], highlight: [Can] }
  - id: siylsu2o
    front: Beş kişinin her biri üç şehirden birine gidiyor. Rize’ye yalnızca Ada, Kars’a iki kişi gidiyor. Üçüncü şehre kaç kişi gider?
    back: Kalan iki kişi
    explanation: “Yalnızca Ada” sözü hem kişiyi yerleştirir hem de o şehri başkalarına kapatır.
    trueStatement: “Rize’ye yalnızca Ada gitti.” öncülü Rize’ye tek kişi gittiğini gösterir.
    falseStatement: “Rize’ye yalnızca Ada gitti.” öncülüne göre Rize’ye başkası da gidebilir.
    visual: { kind: table, headers: [Şehir, Kişi sayısı], rows: [[Rize, 1 (Ada)], [Kars, '2'], [Üçüncü şehir, 5 − 3 = 2]], highlight: [Üçüncü şehir] }
  - id: qgxegmch
    front: Altı kişi üç gruba ayrılıyor. Hiçbir grup boş değil ve grupların kişi sayıları farklı. En kalabalık grup kaç kişidir?
    back: Üç kişi
    explanation: Birbirinden farklı en küçük üç sayı olan 1, 2 ve 3’ün toplamı zaten altıdır. Başka dağılım yoktur.
    trueStatement: Altı kişi, boş olmayan farklı büyüklükte üç gruba 1, 2, 3 diye ayrılır.
    falseStatement: Altı kişi, boş olmayan farklı büyüklükte üç gruba 1, 1, 4 diye ayrılır.
    visual: { kind: table, headers: [Dağılım, Durum], rows: [['1, 2, 3', Uygun], ['1, 1, 4', Eşit grup var], ['2, 2, 2', Eşit grup var]], highlight: ['1, 2, 3'] }
  - id: fy8eagiz
    front: Sözel mantıkta tek bir sorunun kökünde verilen “Ali salı günü geldiyse” gibi ek koşul hangi sorular için geçerlidir?
    back: Yalnızca o soru için
    explanation: Ortak metindeki öncüller bütün sorularda kullanılır. Ek koşul ana tabloya kalıcı olarak işlenmez.
    trueStatement: Bir sorunun kökündeki ek koşul yalnızca o soruda kullanılır.
    falseStatement: Bir sorunun kökündeki ek koşul sonraki sorularda da kullanılır.
    visual: { kind: comparison, columns: [{ title: Ortak öncül, items: [Metinde verilir, Her soruda geçerli] }, { title: Ek koşul, items: [Soru kökünde verilir, Tek soruda geçerli] }], highlight: [Ek koşul] }
