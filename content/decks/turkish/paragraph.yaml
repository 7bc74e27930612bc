title: Paragraf
icon: page-with-curl
levels: [P3, P93, P94]
sortIndex: 30
sharedVisuals:
  main-idea:
    kind: table
    headers: [Kavram, Sorusu]
    rows:
      - [Konu, 'Neyin üzerinde duruluyor?']
      - [Ana düşünce, 'Asıl ne anlatılmak isteniyor?']
      - [Yardımcı düşünce, 'İleti neyle destekleniyor?']
      - [Başlık, 'Metni hangi kısa söz kapsar?']
  discourse-modes:
    kind: hierarchy
    root: Anlatım biçimleri
    children:
      - { label: Açıklama, detail: Bilgi verir }
      - { label: Tartışma, detail: Bir görüşü çürütür }
      - { label: Öyküleme, detail: Olayı zaman içinde anlatır }
      - { label: Betimleme, detail: Sözcüklerle resim çizer }
  development-methods:
    kind: table
    headers: [Yöntem, İpucu]
    rows:
      - [Tanımlama, Kavramın ne olduğu söylenir]
      - [Örnekleme, Genel yargı somut adlarla desteklenir]
      - [Tanık gösterme, Yetkin birinin sözü aktarılır]
      - [Karşılaştırma, Benzerlik veya fark gösterilir]
      - [Benzetme, Bir şey başka bir şeyle canlandırılır]
      - [Sayısal veri, Ölçüm ve istatistik verilir]
  viewpoints:
    kind: table
    headers: [Bakış açısı, Anlatıcının bildiği]
    rows:
      - [Hâkim (ilahi), 'Her şey, kişilerin iç dünyası bile']
      - [Kahraman, Kendi yaşadıkları ve düşündükleri]
      - [Gözlemci, Yalnızca dışarıdan görülenler]
  style-qualities:
    kind: table
    headers: [İlke, Ölçütü]
    rows:
      - [Açıklık, Tek anlama gelme]
      - [Duruluk, Gereksiz sözcük bulunmaması]
      - [Yalınlık, Süsten uzak olma]
      - [Akıcılık, Takılmadan okunma]
      - [Özlülük, Az sözle çok şey anlatma]
      - [Özgünlük, Başkasına benzememe]
      - [Tutarlılık, Kendisiyle çelişmeme]
      - [Evrensellik, Bütün insanlığa seslenme]
      - [Kalıcılık, Zamana direnme]
  text-types:
    kind: table
    headers: [Tür, Ayırt edici yön]
    rows:
      - [Makale, Savını kanıtlarla destekler]
      - [Deneme, Kendisiyle konuşur gibi yazılır]
      - [Söyleşi, Okurla konuşur gibi yazılır]
      - [Eleştiri, Bir eseri değerlendirir]
      - [Anı, Yaşananlar sonradan yazılır]
      - [Günlük, Yaşananlar günü gününe yazılır]
      - [Biyografi, Başkasının yaşamı anlatılır]
      - [Otobiyografi, Yazar kendi yaşamını anlatır]
  paragraph-parts:
    kind: steps
    steps: ['Giriş: konu ortaya konur', 'Gelişme: düşünce desteklenir', 'Sonuç: yargı toparlanır']
cards:
  - id: ec6pk7vi
    front: Bir paragrafta yazarın okura vermek istediği asıl iletiye ne denir?
    back: Ana düşünce
    explanation: Bir yargı biçiminde söylenir ve paragrafın tamamını kapsar. Doğru ama dar kalan seçenekler çeldiricidir.
    trueStatement: Ana düşünce, paragrafın bütününü kapsayan temel yargıdır.
    falseStatement: Ana düşünce, paragraftaki örneklerden birinin ayrıntısıdır.
    visual: { shared: main-idea, highlight: [Ana düşünce] }
  - id: bx0fu0f4
    front: Paragrafa sorulan “Yazar neyin üzerinde duruyor?” sorusu paragrafın hangi ögesini buldurur?
    back: Konuyu
    explanation: “Okuma alışkanlığı” gibi bir söz öbeğiyle belirtilebilir. Yazarın bu alandaki yargısı ise ana düşüncedir.
    trueStatement: Paragrafta üzerinde durulan kavram veya olay, konudur.
    falseStatement: Paragrafta üzerinde durulan kavram veya olay, üsluptur.
    visual: { shared: main-idea, highlight: [Konu] }
  - id: shs8ow30
    front: “Bu parçada aşağıdakilerden hangisine değinilmemiştir?” kökü, paragrafın hangi düşüncelerini yoklar?
    back: Yardımcı düşünceleri
    explanation: Seçenekler metindeki ayrıntılarla tek tek eşleştirilir. Karşılığı bulunmayan seçenek yanıttır.
    trueStatement: “Değinilmemiştir” soruları metindeki yardımcı düşünceleri yoklar.
    falseStatement: “Değinilmemiştir” soruları okurun metin dışı bilgisini yoklar.
    visual: { shared: main-idea, highlight: [Yardımcı düşünce] }
  - id: d0zn8ybq
    front: “Çok kitap bitirmek marifet değil. Önemli olan, okuduğunu sindirmektir.” Yazar okumada neyi öne çıkarır?
    back: Okunanı özümsemeyi
    explanation: “Önemli olan, asıl, aslında” gibi sözlerin ardından çoğunlukla ana düşünce gelir.
    trueStatement: “Çok okumak değil, okuduğunu sindirmek önemli.” niteliği öne çıkarır.
    falseStatement: “Çok okumak değil, okuduğunu sindirmek önemli.” hızı öne çıkarır.
    visual: { kind: sentence, parts: [{ text: Çok kitap bitirmek marifet değil., label: reddedilen }, { text: 'Önemli olan,' }, { text: okuduğunu sindirmektir., label: ana düşünce }], highlight: [okuduğunu sindirmektir.] }
  - id: k13kh2x1
    front: “Kapıyı açtı, çantasını bıraktı, mutfağa koşup ocağı kapattı.” Bu parçada hangi anlatım biçimi kullanılmıştır?
    back: Öyküleme
    explanation: Eylemler zaman içinde birbirini izler. Okur, bir fotoğrafa bakmaz da bir film izler gibidir.
    trueStatement: Birbirini izleyen olayların anlatıldığı parçada öyküleme vardır.
    falseStatement: Birbirini izleyen olayların anlatıldığı parçada tartışma vardır.
    visual: { kind: steps, steps: [Kapıyı açtı, Çantasını bıraktı, Mutfağa koştu, Ocağı kapattı], caption: Olaylar zaman içinde ilerler. }
  - id: krm3qcsr
    front: “Oda loş ve dardı. Köşede soluk, yeşil bir koltuk duruyordu.” Bu satırlara hangi anlatım biçimi egemendir?
    back: Betimleme
    explanation: Zaman ilerlemez. Niteleyici sözcüklerle okurun gözünde bir görüntü oluşturulur.
    trueStatement: Bir odayı rengi ve eşyasıyla göz önüne getiren anlatım betimlemedir.
    falseStatement: Bir odayı rengi ve eşyasıyla göz önüne getiren anlatım tartışmadır.
    visual: { kind: sentence, parts: [{ text: Oda }, { text: loş ve dardı., label: niteleme }, { text: Köşede }, { text: 'soluk, yeşil', label: niteleme }, { text: bir koltuk duruyordu. }] }
  - id: r94qeigg
    front: “Kimileri şiirin öldüğünü söylüyor. Yanılıyorlar! Ölseydi gençler dize ezberler miydi?” Anlatım biçimi nedir?
    back: Tartışma
    explanation: Yazar önce karşı görüşü verir, sonra onu çürüterek okurun kanısını değiştirmeye çalışır.
    trueStatement: Karşı görüşü çürütmeyi amaçlayan anlatım biçimi tartışmadır.
    falseStatement: Karşı görüşü çürütmeyi amaçlayan anlatım biçimi öykülemedir.
    visual: { shared: discourse-modes, highlight: [Tartışma] }
  - id: eh6hydem
    front: “Arılar koloni hâlinde yaşar. Koloni ana arı, işçi ve erkek arılardan oluşur.” Hangi anlatım biçimine başvurulmuştur?
    back: Açıklama
    explanation: Amaç öğretmektir. Dil nesneldir, çürütülen bir görüş ya da anlatılan bir olay yoktur.
    trueStatement: Bilgi vermeyi amaçlayan ansiklopedi maddelerinde açıklama ağır basar.
    falseStatement: Bilgi vermeyi amaçlayan ansiklopedi maddelerinde öyküleme ağır basar.
    visual: { shared: discourse-modes, highlight: [Açıklama] }
  - id: x6ttpu88
    front: Yazarın, görüşünü desteklemek için alanında yetkin birinin sözünü aktarması hangi düşünceyi geliştirme yoludur?
    back: Tanık gösterme
    explanation: Kişinin yalnızca adını anmak yetmez. Konuyla ilgili sözü ya da görüşü de verilmelidir.
    trueStatement: Tanık göstermede yetkin bir kişinin görüşü aktarılır.
    falseStatement: Tanık göstermede ünlü bir kişinin adını anmak yeterlidir.
    visual: { shared: development-methods, highlight: [Tanık gösterme] }
  - id: icyupfdg
    front: “Birçok yazarımız İstanbul’u anlatmıştır. Tanpınar ve Sait Faik bunlardandır.” İkinci cümlede düşünce hangi yolla geliştirilir?
    back: Örnekleme
    explanation: Adlar genel yargıyı somutlaştırır. Yazarların sözü aktarılmadığı için tanık gösterme yoktur.
    trueStatement: Genel bir yargının ardından ona uyan yazarları saymak örneklemedir.
    falseStatement: Genel bir yargının ardından ona uyan yazarları saymak tanımlamadır.
    visual: { kind: sentence, parts: [{ text: Birçok yazarımız İstanbul’u anlatmıştır., label: genel yargı }, { text: Tanpınar ve Sait Faik, label: örnekler }, { text: bunlardandır. }] }
  - id: vymf1r90
    front: “Roman ayrıntıya yer verir, öykü ise ayrıntıyı ayıklar.” Burada hangi düşünceyi geliştirme yolu vardır?
    back: Karşılaştırma
    explanation: İki tür, aynı ölçüt olan ayrıntı bakımından ele alınmıştır. “İse” önemli bir ipucudur.
    trueStatement: “Roman ayrıntıyı sever, öykü ise ayıklar.” karşılaştırma içerir.
    falseStatement: “Roman ayrıntıyı sever, öykü ise ayıklar.” tanık gösterme içerir.
    visual: { kind: comparison, columns: [{ title: Roman, items: [Ayrıntıya yer verir] }, { title: Öykü, items: [Ayrıntıyı ayıklar] }], caption: 'Ortak ölçüt: ayrıntı' }
  - id: ybuaknyl
    front: “Bellek, eski bir sandık gibi her şeyi içinde saklar.” Yazar düşüncesini hangi yolla somutlaştırmıştır?
    back: Benzetme
    explanation: Soyut bir kavram, ortak özellik taşıdığı tanıdık bir nesneyle anlatılmıştır.
    trueStatement: “Bellek eski bir sandık gibidir.” cümlesinde benzetmeye başvurulur.
    falseStatement: “Bellek eski bir sandık gibidir.” cümlesinde tanık göstermeye başvurulur.
    visual: { shared: development-methods, highlight: [Benzetme] }
  - id: knlk3p4s
    front: “Ankete katılan 800 kişinin yüzde 60’ı basılı kitabı yeğliyor.” İnandırıcılık hangi yolla sağlanmıştır?
    back: Sayısal verilerden yararlanma
    explanation: Ölçüm ve istatistikler düşünceye kanıt olur. Metinde geçen her sayı ise bu yönteme girmez.
    trueStatement: Anket oranlarını kanıt olarak sunan yazar sayısal verilerden yararlanır.
    falseStatement: Anket oranlarını kanıt olarak sunan yazar kişileştirmeden yararlanır.
    visual: { kind: sentence, parts: [{ text: Ankete katılan }, { text: 800 kişinin, label: örneklem }, { text: yüzde 60’ı, label: oran }, { text: basılı kitabı yeğliyor. }] }
  - id: da3nnag1
    front: “Empati, kendini başkasının yerine koyabilmektir.” diye başlayan yazar hangi düşünceyi geliştirme yolunu kullanır?
    back: Tanımlama
    explanation: Kavramın sınırları çizilir. Bu yöntem çoğunlukla açıklayıcı paragrafların girişinde görülür.
    trueStatement: Paragrafta bir kavramın ne olduğunu söylemek tanımlamadır.
    falseStatement: Paragrafta bir kavramın ne olduğunu söylemek örneklemedir.
    visual: { shared: development-methods, highlight: [Tanımlama] }
  - id: olhy9vqo
    front: “Oysa bu yöntem her zaman işe yaramaz.” cümlesi neden bir paragrafın ilk cümlesi olamaz?
    back: Önceki bir cümleye bağlıdır
    explanation: “Oysa” bir karşıtlığa, “bu yöntem” daha önce anılmış bir şeye gönderme yapar.
    trueStatement: “Oysa” ile başlayan cümle, kendinden önce bir yargı gerektirir.
    falseStatement: “Oysa” ile başlayan cümle, bağımsız bir giriş cümlesidir.
    visual: { kind: sentence, parts: [{ text: Oysa, label: öncesine bağlar }, { text: bu yöntem, label: öncesine gönderir }, { text: her zaman işe yaramaz. }] }
  - id: scg4gc5m
    front: “Kısacası”, “demek ki” ve “sonuç olarak” gibi sözler en çok paragrafın hangi bölümünde bulunur?
    back: Son bölümünde
    explanation: Bu sözler anlatılanları toparlar. Toparlanacak bir şey bulunmadığı için girişte kullanılmaz.
    trueStatement: “Kısacası” ile başlayan cümle, paragrafı bitirmeye uygundur.
    falseStatement: “Kısacası” ile başlayan cümle, paragrafı başlatmaya uygundur.
    visual: { shared: paragraph-parts, highlight: ['Sonuç: yargı toparlanır'] }
  - id: sj9mkfub
    front: Örneklerin, kanıtların ve ayrıntıların verildiği paragraf bölümü hangisidir?
    back: Gelişme bölümü
    explanation: Girişte ortaya konan konu burada açılır. Cümleler birbirine bağlayıcı sözlerle tutunur.
    trueStatement: Paragrafta örnek ve kanıtlar çoğunlukla gelişme bölümünde yer alır.
    falseStatement: Paragrafta örnek ve kanıtlar çoğunlukla giriş cümlesinde yer alır.
    visual: { shared: paragraph-parts, highlight: ['Gelişme: düşünce desteklenir'] }
  - id: x29zog9n
    front: “(I) Çay nemi sever. (II) Bol yağış ister. (III) Kahve fincanda sunulur. (IV) Kuraklıkta verimi düşer.” Akışı hangi cümle bozar?
    back: III. cümle
    explanation: Öteki cümleler çayın yetişme koşullarını anlatır. Bu cümle çıkarılınca anlam bağı yeniden kurulur.
    trueStatement: Çayın yetişmesini anlatan paragrafta kahve sunumu akışı bozar.
    falseStatement: Çayın yetişmesini anlatan paragrafta yağış isteği akışı bozar.
    visual: { kind: sentence, parts: [{ text: Çay nemi sever. Bol yağış ister. }, { text: Kahve fincanda sunulur., label: konu dışı }, { text: Kuraklıkta verimi düşer. }] }
  - id: lylxi9ix
    front: “(I) Ece Van’da doğdu. (II) Orada büyüdü. (III) Şiirlerinin dili yalındır. (IV) Dizeleri kısadır.” İkinci paragraf hangi cümleyle başlar?
    back: III. cümleyle
    explanation: Paragraf, konunun başka bir yönüne geçilen yerden bölünür. Burada yaşamdan üsluba geçilmiştir.
    trueStatement: Bir metin, konunun yeni bir yönüne geçilen cümleden ikiye bölünür.
    falseStatement: Bir metin, cümle sayısının tam yarıya indiği yerden ikiye bölünmelidir.
    visual: { kind: comparison, columns: [{ title: Yaşamı, items: [I. Van’da doğdu., II. Orada büyüdü.] }, { title: Üslubu, items: [III. Dili yalındır., IV. Dizeleri kısadır.] }], highlight: [Üslubu] }
  - id: j0wh4l7k
    front: “(I) Bu fidan zamanla ağaç oldu. (II) Dedem bir fidan dikti. (III) Şimdi o ağacın gölgesindeyiz.” Anlamlı sıralama nedir?
    back: II, I, III
    explanation: “Bu fidan” fidanın, “o ağaç” da ağacın daha önce anılmasını gerektirir.
    trueStatement: Sıralamada “Bir fidan dikti.” cümlesi “Bu fidan büyüdü.”den önce gelir.
    falseStatement: Sıralamada “Bu fidan büyüdü.” cümlesi “Bir fidan dikti.”den önce gelir.
    visual: { kind: steps, steps: [II. Dedem bir fidan dikti., I. Bu fidan zamanla ağaç oldu., III. Şimdi o ağacın gölgesindeyiz.] }
  - id: i7iwifi3
    front: “(I) Hamuru yoğurdu. (II) Ekmeği dilimledi. (III) Fırında pişirdi. (IV) Hamura biçim verdi.” Hangi iki cümle yer değiştirmelidir?
    back: II ile IV
    explanation: Süreç anlatan paragraflarda cümleler oluş sırasını izler. Pişmemiş ekmek dilimlenemez.
    trueStatement: Bir yapım sürecini anlatan cümleler oluş sırasına göre dizilir.
    falseStatement: Bir yapım sürecini anlatan cümleler uzunluk sırasına göre dizilir.
    visual: { kind: steps, steps: [I. Hamuru yoğurdu., IV. Hamura biçim verdi., III. Fırında pişirdi., II. Ekmeği dilimledi.], highlight: [IV. Hamura biçim verdi., II. Ekmeği dilimledi.] }
  - id: vmepfvvs
    front: “Kitabın konusu ilginç. ---- dili çok yorucu.” Boşluğa “üstelik”, “ne var ki”, “bu yüzden” sözlerinden hangisi uyar?
    back: Ne var ki
    explanation: Olumlu bir yargıdan olumsuza geçildiği için düşüncenin yönünü değiştiren bir söz gerekir.
    trueStatement: “Ne var ki” sözü düşüncenin yönünü değiştirir.
    falseStatement: “Ne var ki” sözü önceki düşünceyi özetler.
    visual: { kind: sentence, parts: [{ text: Kitabın konusu ilginç., label: olumlu }, { text: Ne var ki, label: yön değişimi }, { text: dili çok yorucu., label: olumsuz }], highlight: [Ne var ki] }
  - id: j8m14ztj
    front: “Bisiklet ucuz bir ulaşım aracı. Üstelik çevreyi de kirletmiyor.” Buradaki “üstelik” hangi işlevi görür?
    back: Aynı yönde yeni bir düşünce ekler
    explanation: “Ayrıca, dahası, bunun yanında” da önceki yargıyı destekleyen ek bilgi getirir.
    trueStatement: “Üstelik” sözü önceki yargıyı destekleyen bir ekleme yapar.
    falseStatement: “Üstelik” sözü önceki yargıyı çürüten bir itiraz getirir.
    visual: { kind: sentence, parts: [{ text: Bisiklet ucuz bir ulaşım aracı., label: birinci yarar }, { text: Üstelik }, { text: çevreyi de kirletmiyor., label: ikinci yarar }] }
  - id: e1gdbw1r
    front: Paragrafta “başka bir deyişle” sözünden sonra gelen cümle, öncekiyle nasıl bir ilişki kurar?
    back: Aynı düşünceyi farklı sözlerle açıklar
    explanation: Yeni bir sav getirilmez. Boşluk doldurmada önceki cümlenin yakın anlamlısı aranır.
    trueStatement: “Başka bir deyişle” sözünden sonra aynı düşünce yeniden anlatılır.
    falseStatement: “Başka bir deyişle” sözünden sonra karşıt bir düşünce savunulur.
    visual: { kind: sentence, parts: [{ text: Dil sürekli değişir., label: yargı }, { text: Başka bir deyişle }, { text: hiçbir dil olduğu gibi kalmaz., label: aynı yargı }] }
  - id: s1gr8iba
    front: “Göle yıllarca atık döküldü. ---- balıklar azaldı.” Boşluğa “oysa”, “örneğin”, “bu nedenle” sözlerinden hangisi gelmelidir?
    back: Bu nedenle
    explanation: İkinci cümle, ilkinde anlatılan durumun doğurduğu sonucu bildirir.
    trueStatement: “Bu nedenle” sözü, önceki cümlenin doğurduğu sonucu başlatır.
    falseStatement: “Bu nedenle” sözü, önceki cümlenin karşıtı olan yargıyı başlatır.
    visual: { kind: steps, steps: [Göle yıllarca atık döküldü., Bu nedenle balıklar azaldı.] }
  - id: v7hd5nkf
    front: “Ustam sabırlı adamdı. Nitekim bir sandığı üç ayda oymuştu.” Burada “nitekim” ile başlayan cümle ne yapar?
    back: Önceki yargıyı doğrular
    explanation: “Nitekim”, “gerçekten de” anlamıyla söylenenin haklılığını gösteren bir olguyu getirir.
    trueStatement: “Nitekim” ile başlayan cümle önceki yargıya kanıt getirir.
    falseStatement: “Nitekim” ile başlayan cümle önceki yargıyı geçersiz kılar.
    visual: { kind: sentence, parts: [{ text: Ustam sabırlı adamdı., label: yargı }, { text: Nitekim }, { text: bir sandığı üç ayda oymuştu., label: doğrulayan olgu }] }
  - id: vv0bf18d
    front: “Kentte parklar azalıyor. Bu durum çocukları eve kapatıyor.” Parçadaki “bu durum” neyin yerini tutar?
    back: Parkların azalmasının
    explanation: Gönderme sözleri önceki yargıya bağlanır. Cümle yerleştirme sorularında en güçlü ipucu bunlardır.
    trueStatement: “Bu durum” sözü, metinde daha önce anlatılan bir olguya gönderir.
    falseStatement: “Bu durum” sözü, metinde yepyeni bir konunun açıldığını gösterir.
    visual: { kind: sentence, parts: [{ text: Kentte parklar azalıyor., label: gönderilen yargı }, { text: Bu durum, label: gönderme }, { text: çocukları eve kapatıyor. }] }
  - id: fmbp9xtz
    front: “Sabahları, ev sessizken yazarım. Öğleden sonra kalemi elime almam.” Yazar bu sözleri hangi soruya karşılık söylemiştir?
    back: Günün hangi saatlerinde yazarsınız?
    explanation: Yanıtın ilk cümlesi çoğunlukla soruyu ele verir. İki cümle de çalışma zamanıyla ilgilidir.
    trueStatement: “Sabahları yazarım, öğleden sonra yazmam.” çalışma zamanını açıklar.
    falseStatement: “Sabahları yazarım, öğleden sonra yazmam.” konu seçimini açıklar.
    visual: { kind: sentence, parts: [{ text: 'Sabahları,', label: zaman }, { text: ev sessizken yazarım. }, { text: Öğleden sonra, label: zaman }, { text: kalemi elime almam. }] }
  - id: mixtg7vd
    front: “Bir öyküyü on kez yazar, tek virgül için günlerce düşünürüm.” diyen yazarın hangi özelliği öne çıkar?
    back: Titizliği
    explanation: Kişilik sorularında özellik adıyla verilmez, anlatılan davranışlardan çıkarılır.
    trueStatement: Tek virgül için günlerce düşünen bir yazar titiz diye nitelenir.
    falseStatement: Tek virgül için günlerce düşünen bir yazar savruk diye nitelenir.
    visual: { kind: sentence, parts: [{ text: Bir öyküyü }, { text: 'on kez yazar,', label: yetinmeme }, { text: tek virgül için, label: ayrıntıya özen }, { text: günlerce düşünürüm. }] }
  - id: y7yxpo80
    front: “Ali gülümsüyordu ama içinden kaçıp gitmeyi geçiriyordu. Yarın pişman olacaktı.” Anlatıcının bakış açısı nedir?
    back: Hâkim (ilahi) bakış açısı
    explanation: Üçüncü kişi anlatıcı, kahramanın aklından geçenleri ve geleceğini bilmektedir.
    trueStatement: Kişilerin içinden geçenleri ve geleceği bilen anlatıcı hâkim anlatıcıdır.
    falseStatement: Kişilerin içinden geçenleri ve geleceği bilen anlatıcı gözlemci anlatıcıdır.
    visual: { shared: viewpoints, highlight: [Hâkim (ilahi)] }
  - id: u10z211h
    front: “Trenden indim, bavulumu sürükleyerek yürüdüm. Çok korkuyordum.” Olay hangi bakış açısıyla aktarılmıştır?
    back: Kahraman bakış açısı
    explanation: Anlatıcı olayı yaşayan kişidir. Birinci kişi ekleriyle konuşur ve yalnızca kendi içini bilir.
    trueStatement: Kahraman anlatıcı, başından geçenleri birinci kişi ağzından anlatır.
    falseStatement: Kahraman anlatıcı, başından geçenleri üçüncü kişi ağzından anlatır.
    visual: { shared: viewpoints, highlight: [Kahraman] }
  - id: w38hlyio
    front: Olaylara karışmayan, yalnızca dışarıdan görüleni bir kamera gibi aktaran anlatıcı hangi bakış açısını kullanır?
    back: Gözlemci bakış açısı
    explanation: Üçüncü kişiyle anlatır ama hâkim anlatıcıdan farklı olarak kişilerin zihnine giremez.
    trueStatement: Gözlemci anlatıcı, kişilerin yalnızca dıştan görünen hâlini aktarır.
    falseStatement: Gözlemci anlatıcı, kişilerin gizli düşüncelerini de aktarır.
    visual: { shared: viewpoints, highlight: [Gözlemci] }
  - id: jzmbz9y9
    front: “Cümlelerinden tek sözcük çıkarsanız anlam eksilir.” sözü hangi anlatım ilkesini över?
    back: Duruluk
    explanation: Her sözcüğün bir görevi vardır. Yalınlık ise fazlalıkla değil, süsle ilgilidir.
    trueStatement: Gereksiz sözcük barındırmayan anlatım duru anlatımdır.
    falseStatement: Gereksiz sözcük barındırmayan anlatım ağdalı anlatımdır.
    visual: { shared: style-qualities, highlight: [Duruluk] }
  - id: bzmwl0bw
    front: “Süslü, sanatlı söyleyişlerden hep kaçınır.” cümlesi anlatımın hangi niteliğini belirtir?
    back: Yalınlık (sadelik)
    explanation: Gösterişsiz ve kolay anlaşılır bir dil söz konusudur. Karşıtı ağdalı anlatımdır.
    trueStatement: Süsten ve söz oyunlarından uzak anlatım yalın anlatımdır.
    falseStatement: Süsten ve söz oyunlarından uzak anlatım sanatlı anlatımdır.
    visual: { shared: style-qualities, highlight: [Yalınlık] }
  - id: wqhkeve6
    front: “Okurken diliniz hiçbir sözcüğe takılmıyor.” yorumu hangi anlatım özelliğiyle ilgilidir?
    back: Akıcılık
    explanation: Söylenmesi güç sözcükler ve rahatsız edici ses yinelemeleri bu özelliği zedeler.
    trueStatement: Metnin pürüzsüz, takılmadan okunması akıcılığı gösterir.
    falseStatement: Metnin pürüzsüz, takılmadan okunması evrenselliği gösterir.
    visual: { shared: style-qualities, highlight: [Akıcılık] }
  - id: gp7u8h65
    front: “Başkasının on sayfada anlattığını o tek dizeye sığdırır.” cümlesinde anlatımın hangi niteliği vurgulanır?
    back: Özlülük (yoğunluk)
    explanation: Az sözle derin anlam iletilir. Atasözleri ve özdeyişler bunun tipik örnekleridir.
    trueStatement: Az sözle çok şey anlatmak özlülük ilkesidir.
    falseStatement: Az sözle çok şey anlatmak özgünlük ilkesidir.
    visual: { shared: style-qualities, highlight: [Özlülük] }
  - id: ta0i91y1
    front: “İmzası olmasa da bu satırların onun olduğunu anlarsınız.” sözü yazarın hangi niteliğini gösterir?
    back: Özgünlük
    explanation: Yazarın taklide dayanmayan, yalnız kendisine ait bir söyleyişi vardır.
    trueStatement: İmzasız metninden tanınan yazarın anlatımı özgündür.
    falseStatement: İmzasız metninden tanınan yazarın anlatımı basmakalıptır.
    visual: { shared: style-qualities, highlight: [Özgünlük] }
  - id: zbpvkkci
    front: Bir cümlenin herkesçe aynı biçimde anlaşılması, ikinci bir yoruma yer bırakmaması hangi anlatım ilkesidir?
    back: Açıklık
    explanation: Eksik virgül ya da kimi gösterdiği belirsiz bir zamir bu ilkeyi bozar.
    trueStatement: İki farklı biçimde anlaşılabilen cümle açıklık ilkesine aykırıdır.
    falseStatement: İki farklı biçimde anlaşılabilen cümle açıklık ilkesinin örneğidir.
    visual: { shared: style-qualities, highlight: [Açıklık] }
  - id: twdrsvcc
    front: “Yazar, ilk sayfada savunduğunu son sayfada reddediyor.” eleştirisi metinde neyin eksik olduğunu gösterir?
    back: Tutarlılık
    explanation: Bir metindeki düşünceler birbirini desteklemeli, birbiriyle çelişmemelidir.
    trueStatement: Kendi savlarıyla çelişen bir metin tutarlılıktan yoksundur.
    falseStatement: Kendi savlarıyla çelişen bir metin tutarlılığın örneğidir.
    visual: { shared: style-qualities, highlight: [Tutarlılık] }
  - id: q2q3y8ct
    front: “Bu öykülerde her ülkenin insanı kendinden bir şey bulur.” cümlesi eserin hangi niteliğini anlatır?
    back: Evrensellik
    explanation: Eser, yerel sınırları aşarak insanlığın ortak duygularına ulaşmıştır.
    trueStatement: Her ulustan okura seslenen bir eser evrensel nitelik taşır.
    falseStatement: Her ulustan okura seslenen bir eser yalnızca yöresel nitelik taşır.
    visual: { shared: style-qualities, highlight: [Evrensellik] }
  - id: ki203c5u
    front: “Yunus’un dizeleri yüzyıllardır eskimedi.” cümlesinde sanat eserinin hangi niteliği vurgulanır?
    back: Kalıcılık
    explanation: Zamanı aşmak ile ülke sınırlarını aşmak ayrı ölçütlerdir. İkincisi evrenselliktir.
    trueStatement: Bir eserin yüzyıllar sonra da okunması kalıcılığını gösterir.
    falseStatement: Bir eserin yüzyıllar sonra da okunması duruluğunu gösterir.
    visual: { shared: style-qualities, highlight: [Kalıcılık] }
  - id: g3jpf1u3
    front: “Fırından yayılan tarçın kokusu sokağı sarmıştı.” cümlesindeki ayrıntı hangi duyuya seslenir?
    back: Koklama
    explanation: Betimlemelerde her ayrıntı için “Bunu hangi organla algılarım?” diye sorulur.
    trueStatement: “Tarçın kokusu sokağı sardı.” cümlesi koklama duyusuna seslenir.
    falseStatement: “Tarçın kokusu sokağı sardı.” cümlesi dokunma duyusuna seslenir.
    visual: { kind: table, headers: [Ayrıntı, Duyu], rows: [[tarçın kokusu, Koklama], [kızıl ufuk, Görme], [pürüzlü duvar, Dokunma], [martı çığlığı, İşitme], [ekşi erik, Tatma]], highlight: [tarçın kokusu] }
  - id: r4pgknn6
    front: “Ev, yorgun ve küskün bir ihtiyar gibiydi.” cümlesindeki gibi, yazarın duygusunu katan betimleme türü hangisidir?
    back: İzlenimsel (sanatsal) betimleme
    explanation: Varlık olduğu gibi değil, yazarda bıraktığı etkiyle verilir. Açıklayıcı betimleme ise nesneldir.
    trueStatement: Yazarın duygularını kattığı betimleme izlenimsel betimlemedir.
    falseStatement: Yazarın duygularını kattığı betimleme açıklayıcı betimlemedir.
    visual: { kind: comparison, columns: [{ title: İzlenimsel, items: [Ev küskün bir ihtiyardı., Öznel] }, { title: Açıklayıcı, items: [Ev iki katlı ve ahşaptı., Nesnel] }], highlight: [İzlenimsel] }
  - id: f44mxvye
    front: “Kuruntulu, alıngan ama çok merhametli bir adamdı.” cümlesi hangi portre türüne örnektir?
    back: Ruhsal portre
    explanation: Kişinin huyu ve iç dünyası anlatılmıştır. Boy, yüz ve giyim anlatılsaydı fiziksel portre olurdu.
    trueStatement: Kişinin huylarını anlatan betimleme ruhsal portredir.
    falseStatement: Kişinin huylarını anlatan betimleme fiziksel portredir.
    visual: { kind: comparison, columns: [{ title: Ruhsal portre, items: [alıngan, merhametli] }, { title: Fiziksel portre, items: [uzun boylu, kır saçlı] }], highlight: [Ruhsal portre] }
  - id: s6f10mkl
    front: “Bakır ısınınca genleşir. Demir de gümüş de öyle. Demek ki metaller ısınınca genleşir.” Hangi akıl yürütme yolu izlenmiştir?
    back: Tümevarım
    explanation: Tek tek örneklerden genel yargıya gidilir. Böyle paragraflarda ana düşünce sondadır.
    trueStatement: Örneklerden genel bir yargıya ulaşan paragraf tümevarımla kurulur.
    falseStatement: Örneklerden genel bir yargıya ulaşan paragraf tümdengelimle kurulur.
    visual: { kind: steps, steps: [Bakır genleşir., Demir ve gümüş genleşir., Metaller genleşir.], highlight: [Metaller genleşir.], caption: Özelden genele }
  - id: yv1k7rgs
    front: “Her sanat emek ister. Şiir de bir sanattır. Öyleyse şiir emek ister.” Düşünce hangi yöntemle ilerlemiştir?
    back: Tümdengelim
    explanation: Baştaki genel yargı, kapsamına giren özel bir duruma uygulanmıştır.
    trueStatement: Genel yargıdan özel bir duruma inen anlatım tümdengelimdir.
    falseStatement: Genel yargıdan özel bir duruma inen anlatım tümevarımdır.
    visual: { kind: steps, steps: [Her sanat emek ister., Şiir bir sanattır., Şiir emek ister.], caption: Genelden özele }
  - id: pc6agk7i
    front: “Kim istemez ki huzurlu bir ömür sürmeyi?” cümlesindeki gibi, yanıt beklemeyen sorulara ne denir?
    back: Sözde soru
    explanation: Amaç bilgi almak değil, düşünceyi okura onaylatmaktır. Cümle “Herkes ister.” demektir.
    trueStatement: “Huzuru kim istemez ki?” cümlesi bir yargıyı pekiştirmek için sorulur.
    falseStatement: “Huzuru kim istemez ki?” cümlesi bir kişinin adını öğrenmek için sorulur.
    visual: { kind: comparison, columns: [{ title: Sözde soru, items: ['Huzuru kim istemez?', Yanıt beklemez] }, { title: Gerçek soru, items: ['Çayı kim ister?', Yanıt bekler] }], highlight: [Sözde soru] }
  - id: reir03mf
    front: Bir paragrafa başlık seçerken hangi iki ögeyi birlikte yansıtan söz aranır?
    back: Konu ve ana düşünce
    explanation: İyi başlık metnin tamamını kapsar. Tek bir örneğe dayanan başlık dar, çok genel olan ise geniş kalır.
    trueStatement: Uygun başlık, paragrafın konusunu ve ana düşüncesini yansıtır.
    falseStatement: Uygun başlık, paragrafın yalnızca son örneğini yansıtır.
    visual: { shared: main-idea, highlight: [Başlık] }
  - id: qaf7kxnd
    front: Metinde “Bazı gençler şiir okuyor.” denirken seçenekte “Gençlerin hepsi şiir okuyor.” denmesi hangi çeldirici türüdür?
    back: Aşırı genelleme
    explanation: “Hepsi, her zaman, yalnızca” gibi sözler metindeki sınırlı yargının kapsamını değiştirir.
    trueStatement: “Bazı gençler şiir okur.” yargısı gençlerin bir bölümünü kapsar.
    falseStatement: “Bazı gençler şiir okur.” yargısı gençlerin çoğunluğunu kesinleştirir.
    visual: { kind: comparison, columns: [{ title: Metin, items: [Bazı gençler, Sınırlı yargı] }, { title: Çeldirici, items: [Gençlerin hepsi, Genişletilmiş yargı] }], highlight: [Çeldirici] }
  - id: mefuizj9
    front: “Herkes aynı konuyu yazabilir. Yazarı yazar yapan, ne anlattığı değil ----.” Parça hangi sözle tamamlanır?
    back: Nasıl anlattığıdır
    explanation: İlk cümle konunun ayırt edici olmadığını söyler. “Değil”den sonra içeriğin karşısına üslup gelmelidir.
    trueStatement: “Yazarı yazar yapan nasıl anlattığıdır.” diyen, üslubu önemser.
    falseStatement: “Yazarı yazar yapan nasıl anlattığıdır.” diyen, konuyu üstün tutar.
    visual: { kind: sentence, parts: [{ text: 'Yazarı yazar yapan,' }, { text: ne anlattığı, label: içerik }, { text: değil }, { text: nasıl anlattığıdır., label: üslup }], highlight: [nasıl anlattığıdır.] }
  - id: bvk9vyws
    front: “Eleştirmen dostunu övüp sevmediğini yererse ona kim inanır?” diyen yazar eleştirmenden ne bekler?
    back: Tarafsız olmasını
    explanation: Yakınılan tutumun tersi, yazarın beklentisini verir. Kişisel ilişkiler yargıya karışmamalıdır.
    trueStatement: Eleştirmenin dostunu kayırmasından yakınan yazar tarafsızlığı savunur.
    falseStatement: Eleştirmenin dostunu kayırmasından yakınan yazar duygusallığı savunur.
    visual: { kind: steps, steps: [Eleştirmen dostunu kayırır., Okurun güveni sarsılır., Öyleyse eleştirmen tarafsız olmalıdır.], highlight: [Öyleyse eleştirmen tarafsız olmalıdır.] }
  - id: sj1pl3cq
    front: “Ödevlerin tümü kaldırılmalı çünkü öğrenmeye hiç katkıları yok.” savını ne tür bir bulgu zayıflatır?
    back: Ödevin öğrenmeyi artırdığını gösteren bulgu
    explanation: Bir savı zayıflatmak için dayandığı gerekçe çürütülür. Konuyla ilgili her bilgi bunu sağlamaz.
    trueStatement: Ödevin başarıyı artırması, “Ödev yararsızdır.” savını zayıflatır.
    falseStatement: Ödevin başarıyı artırması, “Ödev yararsızdır.” savını güçlendirir.
    visual: { kind: sentence, parts: [{ text: Ödevlerin tümü kaldırılmalı, label: sav }, { text: çünkü }, { text: öğrenmeye hiç katkıları yok., label: çürütülecek gerekçe }], highlight: [öğrenmeye hiç katkıları yok.] }
  - id: m5hz6ikb
    front: Bir savı bilimsel verilerle kanıtlamayı amaçlayan, nesnel dilli düşünce yazısı hangi türdendir?
    back: Makale
    explanation: Açıklama ve tartışma ağır basar. Denemeden farkı, ileri sürülen görüşün kanıtlanmasıdır.
    trueStatement: Makalede yazar, ileri sürdüğü görüşü kanıtlamaya çalışır.
    falseStatement: Makalede yazar, kanıt aramadan içini dökmeye çalışır.
    visual: { shared: text-types, highlight: [Makale] }
  - id: zb0qft6l
    front: Yazarın kanıtlama kaygısı gütmeden, kendisiyle konuşur gibi yazdığı düşünce yazısına ne denir?
    back: Deneme
    explanation: Konu serbesttir, kesin sonuca varılmaz. Türün öncüsü Montaigne’dir.
    trueStatement: Denemede yazar, görüşlerini kanıtlamak zorunda değildir.
    falseStatement: Denemede yazar, görüşlerini belgelerle kanıtlamak zorundadır.
    visual: { shared: text-types, highlight: [Deneme] }
  - id: hiq3uvsn
    front: “Siz de bilirsiniz ya, insan bazen susmak ister. Öyle değil mi dostlar?” Okurla konuşur gibi yazılan bu metnin türü nedir?
    back: Söyleşi (sohbet)
    explanation: Okura seslenme, içten bir dil ve onay bekleyen sorular bu türün belirtileridir.
    trueStatement: Karşısında biri varmış gibi içten bir dille yazılan tür söyleşidir.
    falseStatement: Karşısında biri varmış gibi içten bir dille yazılan tür makaledir.
    visual: { shared: text-types, highlight: [Söyleşi] }
  - id: yjfuxrw7
    front: “Romanın kurgusu sağlam ancak diyalogları yapay kalmış.” cümlesi en çok hangi yazı türüne uygundur?
    back: Eleştiri
    explanation: Bu tür yalnızca kusur aramaz. Eserin güçlü ve zayıf yanlarını birlikte tartar.
    trueStatement: Eleştiri, eserin hem güçlü hem zayıf yanlarını ele alabilir.
    falseStatement: Eleştiri, eserin yalnızca zayıf yanlarını ele alabilir.
    visual: { kind: sentence, parts: [{ text: Romanın kurgusu sağlam, label: güçlü yan }, { text: ancak }, { text: diyalogları yapay kalmış., label: zayıf yan }] }
  - id: qo85spkk
    front: “Kırk yıl önceydi, ilk görev yerime katır sırtında varmıştım.” Yazarın yaşadığı bir olayı sonradan anlattığı bu tür nedir?
    back: Anı (hatıra)
    explanation: Yaşama ile yazma arasına zaman girer. Yazar belleğine dayanarak geçmişten bir kesit sunar.
    trueStatement: Anı, yaşananların üzerinden zaman geçtikten sonra yazılır.
    falseStatement: Anı, yaşananların hemen ardından günü gününe yazılır.
    visual: { shared: text-types, highlight: [Anı] }
  - id: nqz48434
    front: “12 Mart. Bugün hiç çalışamadım, akşama dek yağmuru izledim.” satırları hangi türden bir metne aittir?
    back: Günlük (günce)
    explanation: Tarih atılması ve “bugün” sözü, yaşananların sıcağı sıcağına yazıldığını gösterir.
    trueStatement: Tarih atılarak günü gününe tutulan kişisel yazılar günlüktür.
    falseStatement: Tarih atılarak günü gününe tutulan kişisel yazılar biyografidir.
    visual: { kind: sentence, parts: [{ text: 12 Mart., label: tarih }, { text: Bugün, label: aynı gün }, { text: 'hiç çalışamadım, akşama dek yağmuru izledim.' }] }
  - id: s3f1zt4h
    front: Tanınmış bir kişinin yaşamını, başka birinin belgelere dayanarak anlattığı yazı türü hangisidir?
    back: Biyografi (yaşam öyküsü)
    explanation: Üçüncü kişi ağzından yazılır. Kişi kendi yaşamını yazarsa tür otobiyografi olur.
    trueStatement: Biyografide yazar, başka bir kişinin yaşamını anlatır.
    falseStatement: Otobiyografide yazar, başka bir kişinin yaşamını anlatır.
    visual: { shared: text-types, highlight: [Biyografi] }
  - id: ctma66jx
    front: Güncel bir konuyu kişisel görüşle işleyen, kanıtlama amacı gütmeyen kısa gazete köşe yazısına ne denir?
    back: Fıkra
    explanation: Güldürücü kısa anlatıyla adı aynıdır ama ayrı bir türdür. Gündeme bağlı olduğundan çabuk eskir.
    trueStatement: Güncel konuları kişisel görüşle işleyen kısa köşe yazısı fıkradır.
    falseStatement: Güncel konuları kişisel görüşle işleyen kısa köşe yazısı biyografidir.
    visual: { kind: comparison, columns: [{ title: Fıkra, items: [Güncel ve kısa, Kanıt gerekmez] }, { title: Makale, items: [Araştırmaya dayalı, Kanıt gerekir] }], highlight: [Fıkra] }
  - id: ik1bulxy
    front: “Mardin’e vardığımızda taş evler akşam güneşinde parlıyordu. Çarşısını adım adım dolaştık.” Parça hangi türe örnektir?
    back: Gezi yazısı
    explanation: Görülen bir yerin doğası, yapıları ve yaşayışı yazarın gözlemleriyle tanıtılır.
    trueStatement: Görülen yerleri gözlem ve izlenimlerle tanıtan tür gezi yazısıdır.
    falseStatement: Görülen yerleri gözlem ve izlenimlerle tanıtan tür eleştiridir.
    visual: { kind: sentence, parts: [{ text: Mardin’e vardığımızda, label: gidilen yer }, { text: taş evler akşam güneşinde parlıyordu., label: gözlem }, { text: Çarşısını adım adım dolaştık. }] }
  - id: uyb6sgcc
    front: “Ertesi sabah Zehra, iskelede vapuru kaçırdı.” cümlesinde “iskelede” sözcüğü anlatının hangi yapı ögesini verir?
    back: Mekân (yer)
    explanation: Olay anlatan metinler kişi, zaman, yer ve olay üzerine kurulur.
    trueStatement: “Zehra iskelede vapuru kaçırdı.” cümlesinde “iskele” anlatının mekânıdır.
    falseStatement: “Zehra iskelede vapuru kaçırdı.” cümlesinde “iskele” anlatının temasıdır.
    visual: { kind: sentence, parts: [{ text: Ertesi sabah, label: zaman }, { text: 'Zehra,', label: kişi }, { text: iskelede, label: mekân }, { text: vapuru kaçırdı., label: olay }], highlight: [iskelede] }
  - id: i4jewevv
    front: “Kapağı açın, pili yerleştirin, düğmeye basın.” gibi yönergelerde hangi anlatım türü kullanılır?
    back: Emredici anlatım
    explanation: Okura ne yapacağı söylenir. Kullanma kılavuzları, tarifler ve kurallar böyle yazılır.
    trueStatement: “Kapağı açın, pili yerleştirin.” yönergesinde emredici anlatım vardır.
    falseStatement: “Kapağı açın, pili yerleştirin.” yönergesinde destansı anlatım vardır.
    visual: { kind: sentence, parts: [{ text: Kapağı }, { text: 'açın,', label: emir }, { text: pili }, { text: 'yerleştirin,', label: emir }, { text: düğmeye }, { text: basın., label: emir }] }
  - id: o3nhuylm
    front: “Dile kolay, tam kırk yıl! Bu işe ömrünü verdi, dirsek çürüttü.” Anlatımda hangi kalıplaşmış söz türünden yararlanılmıştır?
    back: Deyimlerden
    explanation: Bu kalıplar öğüt vermez, bir durumu çarpıcı biçimde anlatır. Öğüt veren kalıp atasözüdür.
    trueStatement: “Bu işte dirsek çürüttü.” cümlesinde deyimden yararlanılmıştır.
    falseStatement: “Bu işte dirsek çürüttü.” cümlesinde atasözünden yararlanılmıştır.
    visual: { kind: sentence, parts: [{ text: 'Dile kolay,', label: deyim }, { text: 'tam kırk yıl! Bu işe ömrünü verdi,' }, { text: dirsek çürüttü., label: deyim }] }
  - id: w8qnrmg7
    front: “Kasaba eskiden sessizdi. Fabrika açılınca nüfusu arttı, sokakları kalabalıklaştı.” Parçada değişimi başlatan etken nedir?
    back: Fabrikanın açılması
    explanation: Nüfus artışı ve kalabalık birer sonuçtur. Neden sorularında zincirin ilk halkası aranır.
    trueStatement: “Fabrika açılınca nüfus arttı.” cümlesinde nüfus artışı sonuçtur.
    falseStatement: “Fabrika açılınca nüfus arttı.” cümlesinde fabrikanın açılması sonuçtur.
    visual: { kind: steps, steps: [Fabrika açıldı., Nüfus arttı., Sokaklar kalabalıklaştı.], highlight: [Fabrika açıldı.] }
