title: Cümlede Anlam
icon: speech-balloon
levels: [P3, P93, P94]
sortIndex: 20
sharedVisuals:
  regret-and-complaint:
    kind: table
    headers: [Anlam, Ayırt edici yön]
    rows:
      - [Pişmanlık, Yaptığı yanlışa üzülür]
      - [Hayıflanma, Kaçırdığı fırsata üzülür]
      - [Sitem, Kırgınlığını kıran kişiye söyler]
      - [Yakınma, Bir durumdan dert yanar]
  uncertain-judgements:
    kind: table
    headers: [Anlam, İpucu]
    rows:
      - [Varsayım, 'diyelim ki, tut ki, farz et']
      - [Olasılık, 'belki, -ebilir']
      - [Ön yargı, Denemeden verilen kesin hüküm]
      - [Kesinlik, 'kuşkusuz, mutlaka']
  evaluations:
    kind: table
    headers: [Tutum, Örnek]
    rows:
      - [Küçümseme, O da kendini şair sanıyor.]
      - [Azımsama, Bu kadarcık harçlık neye yeter?]
      - [Beğenme, Ne güzel bir sofra kurmuşsun!]
  expectations:
    kind: table
    headers: [Durum, Örnek]
    rows:
      - [Gerçekleşmemiş beklenti, Bizi karşılar sanmıştık.]
      - [Şaşırma, 'Aa, sen de mi buradasın!']
      - [Kaygı, Ya otobüsü kaçırırsak!]
      - [Özlem, Nerede o eski bayramlar!]
  style-and-content:
    kind: comparison
    columns:
      - { title: Üslup, items: ['Nasıl anlatıyor?', 'Dil, sözcük seçimi, cümle yapısı'] }
      - { title: İçerik, items: ['Neyi anlatıyor?', 'Konu, olay, kişiler'] }
  reported-speech:
    kind: comparison
    columns:
      - { title: Doğrudan anlatım, items: [“Yarın döneceğim.” dedi., Söz değişmez] }
      - { title: Dolaylı anlatım, items: [Yarın döneceğini söyledi., Söz aktaranın diline çevrilir] }
cards:
  - id: su1va0cb
    front: “Yollar buzlandığı için okullar tatil edildi.” cümlesindeki yargılar arasında hangi anlam ilişkisi vardır?
    back: Neden-sonuç
    explanation: Buzlanma gerçekleşmiş bir gerekçedir. “İçin” yerine “amacıyla” konamaz.
    trueStatement: “Yollar buzlandığı için okullar tatil edildi.” neden-sonuç cümlesidir.
    falseStatement: “Yollar buzlandığı için okullar tatil edildi.” amaç-sonuç cümlesidir.
    visual: { kind: sentence, parts: [{ text: Yollar buzlandığı için, label: neden }, { text: okullar tatil edildi., label: sonuç }] }
  - id: co70mscu
    front: “Kaydını yenilemek üzere fakülteye gitti.” cümlesi hangi anlam ilişkisiyle kurulmuştur?
    back: Amaç-sonuç
    explanation: Kayıt yenileme, ulaşılmak istenen hedeftir. “Üzere” yerine “maksadıyla” getirilebilir.
    trueStatement: “Kaydını yenilemek üzere gitti.” cümlesi amaç bildirir.
    falseStatement: “Kaydını yenilemek üzere gitti.” cümlesi koşul bildirir.
    visual: { kind: sentence, parts: [{ text: Kaydını yenilemek üzere, label: amaç }, { text: fakülteye gitti., label: sonuç }] }
  - id: ebqpbsga
    front: “Yarın geri vermek üzere kitabı alabilirsin.” cümlesinde iki yargı hangi ilişkiyle bağlanır?
    back: Koşul-sonuç
    explanation: “Üzere” burada “şartıyla” demektir. Bu ilişki her zaman “-se” ekiyle kurulmaz.
    trueStatement: “Geri vermek üzere alabilirsin.” cümlesinde izin bir koşula bağlıdır.
    falseStatement: “Geri vermek üzere alabilirsin.” cümlesinde iki kişi karşılaştırılır.
    visual: { kind: sentence, parts: [{ text: Yarın geri vermek üzere, label: koşul }, { text: kitabı alabilirsin., label: sonuç }] }
  - id: rsbhdn8w
    front: “Roman on iki bölümden oluşuyor.” gibi, doğruluğu kişiden kişiye değişmeyen yargılara ne denir?
    back: Nesnel yargı
    explanation: Bölümler sayılarak doğruluğu denetlenebilir. Cümlede beğeni ya da yorum yoktur.
    trueStatement: “Roman on iki bölümden oluşuyor.” nesnel bir yargıdır.
    falseStatement: “Roman on iki bölümden oluşuyor.” öznel bir yargıdır.
    visual: { kind: comparison, columns: [{ title: Nesnel, items: [Roman on iki bölüm., Kanıtlanabilir] }, { title: Öznel, items: [Roman çok sıkıcı., Kişiye göre değişir] }], highlight: [Nesnel] }
  - id: b1p1gjtm
    front: “Üç katlı taş konağın büyüleyici bir avlusu var.” cümlesini öznel yapan sözcük hangisidir?
    back: Büyüleyici
    explanation: Kat sayısı ve yapı malzemesi kanıtlanabilir. Avlunun bıraktığı etki ise kişiye göre değişir.
    trueStatement: “Büyüleyici avlu” sözü kişisel bir değerlendirme içerir.
    falseStatement: “Üç katlı konak” sözü kişisel bir değerlendirme içerir.
    visual: { kind: sentence, parts: [{ text: Üç katlı taş, label: nesnel }, { text: konağın }, { text: büyüleyici, label: öznel }, { text: bir avlusu var. }], highlight: [büyüleyici] }
  - id: lvx6lyvb
    front: “Yazar kısa cümleler ve yerel sözcükler kullanıyor.” cümlesi eserin hangi yönüyle ilgilidir?
    back: Üslup (biçem)
    explanation: Dil ve anlatımla ilgili yargılar “Nasıl anlatıyor?” sorusuna yanıt verir.
    trueStatement: Yazarın sözcük seçimini anlatan cümle üslupla ilgilidir.
    falseStatement: Yazarın sözcük seçimini anlatan cümle konuyla ilgilidir.
    visual: { shared: style-and-content, highlight: [Üslup] }
  - id: clwgackb
    front: “Kitap, bir balıkçının yaşamını şiirsel bir dille anlatıyor.” cümlesinde içerik bildiren söz hangisidir?
    back: Bir balıkçının yaşamını
    explanation: İçerik, “Neyi anlatıyor?” sorusunun yanıtıdır. Dilin şiirselliği anlatım biçimiyle ilgilidir.
    trueStatement: “Bir balıkçının yaşamını anlatıyor.” cümlesi içerik bildirir.
    falseStatement: “Şiirsel bir dille anlatıyor.” cümlesi içerik bildirir.
    visual: { kind: sentence, parts: [{ text: 'Kitap,' }, { text: bir balıkçının yaşamını, label: içerik }, { text: şiirsel bir dille, label: üslup }, { text: anlatıyor. }], highlight: [bir balıkçının yaşamını] }
  - id: eg2jr2ro
    front: “Pusula, yön bulmaya yarayan araçtır.” gibi, “Bu nedir?” sorusunu yanıtlayan cümlelere ne denir?
    back: Tanım cümlesi
    explanation: Kavramın ayırt edici özelliği verilir. “Pusula çok işe yarar.” ise onun ne olduğunu söylemez.
    trueStatement: “Pusula, yön bulmaya yarayan araçtır.” bir tanım cümlesidir.
    falseStatement: “Pusula, denizcilerin çok işine yarar.” bir tanım cümlesidir.
    visual: { kind: sentence, parts: [{ text: 'Pusula,', label: kavram }, { text: yön bulmaya yarayan, label: ayırt edici özellik }, { text: araçtır., label: tür }] }
  - id: k1g296ec
    front: “Sınıfın en hızlı koşucusu Elif’tir.” cümlesine karşılaştırma anlamını hangi sözcük katar?
    back: En
    explanation: Öteki öğrenciler anılmasa da Elif onlarla kıyaslanır. “Daha, kadar, göre” de kıyaslama ipucudur.
    trueStatement: “Sınıfın en hızlısı Elif’tir.” cümlesinde karşılaştırma vardır.
    falseStatement: “Sınıfın en hızlısı Elif’tir.” cümlesinde varsayım vardır.
    visual: { kind: sentence, parts: [{ text: Sınıfın }, { text: en, label: üstünlük }, { text: hızlı koşucusu Elif’tir. }] }
  - id: qdqbfz44
    front: “Tut ki bütün paranı kaybettin, ne yaparsın?” cümlesinde hangi anlam vardır?
    back: Varsayım
    explanation: Gerçekleşmemiş bir durum, üzerinde düşünmek için geçici olarak gerçek kabul edilir.
    trueStatement: “Tut ki paranı kaybettin.” cümlesi varsayım bildirir.
    falseStatement: “Tut ki paranı kaybettin.” cümlesi pişmanlık bildirir.
    visual: { shared: uncertain-judgements, highlight: [Varsayım] }
  - id: kgvy6i96
    front: “Akşama doğru yağmur yağabilir.” cümlesine “-ebilmek” hangi anlamı katmıştır?
    back: Olasılık
    explanation: Eylemin gerçekleşmesi kesin değildir. Aynı yapı “Yüzebilirim.” cümlesinde gücü yetmeyi anlatır.
    trueStatement: “Akşama yağmur yağabilir.” cümlesi olasılık bildirir.
    falseStatement: “Akşama yağmur yağabilir.” cümlesi zorunluluk bildirir.
    visual: { shared: uncertain-judgements, highlight: [Olasılık] }
  - id: fs2rpfxa
    front: “Daha okumadım ama bu kitap kesin kötüdür.” diyen kişinin tutumu nedir?
    back: Ön yargı (peşin hüküm)
    explanation: Kişi yeterli bilgi edinmeden kararını vermiştir. Böyle bir karar olumlu da olabilir.
    trueStatement: Okumadığı kitaba “Kesin kötüdür.” diyen kişi ön yargılıdır.
    falseStatement: Okumadığı kitaba “Kesin kötüdür.” diyen kişi öz eleştiri yapar.
    visual: { kind: sentence, parts: [{ text: Daha okumadım, label: bilgi yok }, { text: ama bu kitap }, { text: kesin kötüdür., label: hüküm var }] }
  - id: cogj97kg
    front: “Kapımın önünden geçmişsin de bana bir uğramamışsın.” cümlesinde hangi duygu dile getirilir?
    back: Sitem
    explanation: Kırgınlık, öfkeye varmadan doğrudan doğruya kıran kişiye söylenmiştir.
    trueStatement: “Buradan geçmişsin de bana uğramamışsın.” cümlesi sitem bildirir.
    falseStatement: “Buradan geçmişsin de bana uğramamışsın.” cümlesi pişmanlık bildirir.
    visual: { shared: regret-and-complaint, highlight: [Sitem] }
  - id: wtvarbwp
    front: “Şu trafik yüzünden her gün saatlerim yolda geçiyor.” diyen kişinin sözünde hangi anlam ağır basar?
    back: Yakınma (şikâyet)
    explanation: Kişi, hoşnut olmadığı bir durumu başkasına anlatır. Karşısındakine bir kırgınlığı yoktur.
    trueStatement: “Trafik yüzünden saatlerim yolda geçiyor.” bir yakınma cümlesidir.
    falseStatement: “Trafik yüzünden saatlerim yolda geçiyor.” bir öneri cümlesidir.
    visual: { shared: regret-and-complaint, highlight: [Yakınma] }
  - id: ucrvk5ex
    front: “Keşke ona o ağır sözleri söylemeseydim.” cümlesinde hangi duygu vardır?
    back: Pişmanlık
    explanation: Kişi, geçmişte kendi yaptığı bir davranışın yanlış olduğunu anlayıp üzülmektedir.
    trueStatement: “Keşke o sözleri söylemeseydim.” cümlesi pişmanlık bildirir.
    falseStatement: “Keşke o sözleri söylemeseydim.” cümlesi küçümseme bildirir.
    visual: { kind: sentence, parts: [{ text: Keşke, label: üzüntü }, { text: ona o ağır sözleri }, { text: söylemeseydim., label: yapılmış yanlış }] }
  - id: wpxaunzv
    front: “Ah, gençken dünyayı gezmek varmış!” cümlesindeki gibi, kaçırılan fırsata üzülmeye ne denir?
    back: Hayıflanma
    explanation: Üzüntünün kaynağı, vaktinde değerlendirilmemiş bir olanaktır. “Hayıf”, yazıklanma demektir.
    trueStatement: “Gençken dünyayı gezmek varmış!” cümlesi hayıflanma bildirir.
    falseStatement: “Gençken dünyayı gezmek varmış!” cümlesi kanıksama bildirir.
    visual: { shared: regret-and-complaint, highlight: [Hayıflanma] }
  - id: ryun4lkk
    front: “İlk romanımda kişileri yeterince işleyememişim.” diyen yazar ne yapmaktadır?
    back: Öz eleştiri
    explanation: Değerlendiren de değerlendirilen de aynı kişidir. Birinci kişi ekleri ipucu verir.
    trueStatement: Kendi romanının eksiğini söyleyen yazar öz eleştiri yapar.
    falseStatement: Kendi romanının eksiğini söyleyen yazar okura sitem eder.
    visual: { kind: sentence, parts: [{ text: İlk romanımda, label: kendi eseri }, { text: kişileri }, { text: yeterince işleyememişim., label: kendi eksiği }] }
  - id: gaa3l3ld
    front: “Bu kadarcık harçlık neye yeter?” cümlesinde miktara yönelik hangi tutum vardır?
    back: Azımsama
    explanation: Bir şey nicelik bakımından yetersiz bulunmuştur. Küçümsemede ise değer ve nitelik hedef alınır.
    trueStatement: “Bu kadarcık harçlık neye yeter?” cümlesinde azımsama vardır.
    falseStatement: “Bu kadarcık harçlık neye yeter?” cümlesinde yetinme vardır.
    visual: { shared: evaluations, highlight: [Azımsama] }
  - id: k6hhcy6q
    front: “İki dize karaladı diye kendini şair sanıyor.” cümlesinde kişiye hangi tutumla yaklaşılmıştır?
    back: Küçümseme
    explanation: “Yazmak” yerine “karalamak” denmesi, kişinin ve emeğinin değersiz görüldüğünü gösterir.
    trueStatement: “İki dize karalayıp kendini şair sanıyor.” küçümseme bildirir.
    falseStatement: “İki dize karalayıp kendini şair sanıyor.” takdir bildirir.
    visual: { kind: sentence, parts: [{ text: İki dize }, { text: karaladı, label: değersiz görme }, { text: diye kendini }, { text: şair sanıyor., label: alay }] }
  - id: g1i39530
    front: “Bizi garda karşılar sanmıştık.” cümlesindeki beklentinin sonucu nedir?
    back: Beklenti gerçekleşmemiştir
    explanation: “Sanmıştık, ummuştum, güya” gibi sözler, umulanla yaşananın farklı olduğunu sezdirir.
    trueStatement: “Bizi karşılar sanmıştık.” gerçekleşmemiş bir beklentiyi anlatır.
    falseStatement: “Bizi karşılar sanmıştık.” gerçekleşmiş bir beklentiyi anlatır.
    visual: { shared: expectations, highlight: [Gerçekleşmemiş beklenti] }
  - id: cbb9ar4t
    front: “Ya otobüsü kaçırır da sınava yetişemezsek!” cümlesine hangi duygu egemendir?
    back: Kaygı (endişe)
    explanation: Henüz yaşanmamış kötü bir sonucun gerçekleşme ihtimali kişiyi tedirgin eder.
    trueStatement: “Ya sınava yetişemezsek!” cümlesi kaygı bildirir.
    falseStatement: “Ya sınava yetişemezsek!” cümlesi özlem bildirir.
    visual: { shared: expectations, highlight: [Kaygı] }
  - id: i11j9ywz
    front: “Hasta günden güne iyileşiyor.” cümlesinde değişimin hangi özelliği vurgulanır?
    back: Aşamalı oluşu
    explanation: “Gitgide, giderek, günden güne” sözleri değişimin basamak basamak ilerlediğini gösterir.
    trueStatement: “Hasta günden güne iyileşiyor.” aşamalı bir durum bildirir.
    falseStatement: “Hasta günden güne iyileşiyor.” ansızın biten bir durum bildirir.
    visual: { kind: sentence, parts: [{ text: Hasta }, { text: günden güne, label: aşama aşama }, { text: iyileşiyor. }] }
  - id: b2u0akyf
    front: “Dayım yarın döneceğini söyledi.” cümlesinde başkasının sözü hangi anlatımla aktarılmıştır?
    back: Dolaylı anlatım
    explanation: Sözün kişi ve kip ekleri değiştirilmiş, söz aktaranın cümlesine katılmıştır.
    trueStatement: “Yarın döneceğini söyledi.” cümlesinde dolaylı anlatım vardır.
    falseStatement: “Yarın döneceğini söyledi.” cümlesinde doğrudan anlatım vardır.
    visual: { shared: reported-speech, highlight: [Dolaylı anlatım] }
  - id: hdax3wae
    front: Birinin sözünü hiç değiştirmeden, onun ağzından çıktığı gibi aktarmaya ne denir?
    back: Doğrudan anlatım
    explanation: Aktarılan söz tırnak içine alınır ya da virgülle ayrılır. Ardından çoğunlukla “dedi” gelir.
    trueStatement: “Yarın döneceğim, dedi.” cümlesinde söz değiştirilmeden aktarılmıştır.
    falseStatement: “Yarın döneceğim, dedi.” cümlesinde söz dolaylı yolla aktarılmıştır.
    visual: { shared: reported-speech, highlight: [Doğrudan anlatım] }
  - id: rv1gbj6a
    front: “Bu yaz da köye gidemedik.” cümlesindeki “da”, geçmişle ilgili hangi örtülü bilgiyi verir?
    back: Daha önce de gidilemediğini
    explanation: Bağlaç, söylenen durumun ilk kez yaşanmadığını açıkça yazmadan bildirir.
    trueStatement: “Bu yaz da gidemedik.” diyen, daha önce de gidememiştir.
    falseStatement: “Bu yaz da gidemedik.” diyen, ilk kez bu yaz gidememiştir.
    visual: { kind: sentence, parts: [{ text: Bu yaz }, { text: da, label: önceki gibi }, { text: köye gidemedik. }] }
  - id: k8qbqfew
    front: “Babam artık gazete almıyor.” cümlesinden babanın geçmişiyle ilgili hangi sonuç çıkar?
    back: Eskiden gazete alıyordu
    explanation: “Artık”, süregelen bir durumun değiştiğini gösterir. Değişimin nedeni ise cümleden çıkarılamaz.
    trueStatement: “Artık gazete almıyor.” cümlesi eskiden gazete alındığını gösterir.
    falseStatement: “Artık gazete almıyor.” cümlesi gazetenin pahalandığını gösterir.
    visual: { kind: sentence, parts: [{ text: Babam }, { text: artık, label: önceden farklıydı }, { text: gazete almıyor. }] }
  - id: efi5o5k0
    front: “Yazarın Almancaya çevrilen ikinci romanı ödül aldı.” cümlesine göre yazarın en az kaç romanı vardır?
    back: İki
    explanation: Sıra sayısı, öncesindekilerin varlığını kesinleştirir. Daha fazlasının olup olmadığı bilinemez.
    trueStatement: “İkinci romanı ödül aldı.” denen yazarın birden çok romanı vardır.
    falseStatement: “İkinci romanı ödül aldı.” denen yazarın ilk romanı da kesin ödüllüdür.
    visual: { kind: sentence, parts: [{ text: Yazarın Almancaya çevrilen }, { text: ikinci, label: birincisi de var }, { text: romanı ödül aldı. }] }
  - id: fk97i5ue
    front: “Soruyu Kerem bile çözemedi.” cümlesinden Kerem’le ilgili hangi beklenti anlaşılır?
    back: Soruyu çözmesinin beklendiği
    explanation: “Bile”, en umulmadık durumu öne çıkarır ve başkalarının da çözemediğini sezdirir.
    trueStatement: “Kerem bile çözemedi.” cümlesi başkalarının da çözemediğini sezdirir.
    falseStatement: “Kerem bile çözemedi.” cümlesi ötekilerin kolayca çözdüğünü sezdirir.
    visual: { kind: sentence, parts: [{ text: Soruyu }, { text: Kerem, label: çözmesi beklenen }, { text: bile, label: beklenmezlik }, { text: çözemedi. }] }
  - id: uq4kqggr
    front: “Sözcük dağarcığını geliştirmek istiyorsan sözlükle okumayı dene.” cümlesi hangi amaçla söylenmiştir?
    back: Öneride bulunmak
    explanation: Bir hedefe ulaşmak ya da bir eksiği gidermek için izlenecek yol gösterilmektedir.
    trueStatement: “Sözlükle okumayı denemelisin.” cümlesi öneri bildirir.
    falseStatement: “Sözlükle okumayı denemelisin.” cümlesi yakınma bildirir.
    visual: { kind: sentence, parts: [{ text: Sözcük dağarcığını geliştirmek istiyorsan, label: hedef }, { text: sözlükle okumayı dene., label: öneri }] }
  - id: v3jrnvuy
    front: “Gelecek yıl küçük bir atölye açmayı düşünüyorum.” cümlesinde hangi anlam vardır?
    back: Tasarı (plan)
    explanation: Kişi, ileride kendisinin yapmak istediği işi anlatır. Öneride ise başkasına yol gösterilir.
    trueStatement: “Seneye atölye açmayı düşünüyorum.” cümlesi tasarı bildirir.
    falseStatement: “Seneye atölye açmayı düşünüyorum.” cümlesi uyarı bildirir.
    visual: { kind: sentence, parts: [{ text: Gelecek yıl, label: ileri bir zaman }, { text: küçük bir atölye }, { text: açmayı düşünüyorum., label: niyet }] }
  - id: zbixmcw2
    front: “Sesindeki titremeye bakılırsa çok heyecanlı.” cümlesindeki gibi, ipucundan sonuca varmaya ne denir?
    back: Çıkarım
    explanation: Gözlenen bir belirtiden yola çıkılarak doğrudan görülmeyen bir duruma ulaşılır.
    trueStatement: “Sesi titrediğine göre heyecanlı.” cümlesinde çıkarım vardır.
    falseStatement: “Sesi titrediğine göre heyecanlı.” cümlesinde tanımlama vardır.
    visual: { kind: sentence, parts: [{ text: Sesindeki titremeye bakılırsa, label: ipucu }, { text: çok heyecanlı., label: varılan sonuç }] }
  - id: yijsdw4o
    front: “Ben mi kırmışım vazoyu, elimi bile sürmedim!” diyen kişi suçlama karşısında ne yapmaktadır?
    back: Yadsıma (inkâr)
    explanation: Soru, yanıt almak için değil kendisine yüklenen eylemi reddetmek için sorulmuştur.
    trueStatement: “Ben mi kırmışım, elimi bile sürmedim!” cümlesi inkâr bildirir.
    falseStatement: “Ben mi kırmışım, elimi bile sürmedim!” cümlesi itiraf bildirir.
    visual: { kind: sentence, parts: [{ text: 'Ben mi kırmışım vazoyu,', label: sözde soru }, { text: elimi bile sürmedim!, label: ret }] }
  - id: xwhtpczz
    front: “Çok çalışmasına karşın sınavı geçemedi.” cümlesindeki iki yargı arasında nasıl bir ilişki vardır?
    back: Karşıtlık (beklentiye aykırılık)
    explanation: “Karşın, rağmen, -diği hâlde” sözleri, ilk yargıdan umulan sonucun doğmadığını gösterir.
    trueStatement: “Çalışmasına karşın geçemedi.” beklentiye aykırı bir sonuç bildirir.
    falseStatement: “Çalışmasına karşın geçemedi.” başarısızlığın nedenini bildirir.
    visual: { kind: sentence, parts: [{ text: Çok çalışmasına, label: beklenti doğurur }, { text: karşın }, { text: sınavı geçemedi., label: ters sonuç }] }
  - id: iujdxqbm
    front: “Ekmeği ortadan bölüp yarısını kardeşine verdi.” cümlesinde paylaşımla ilgili hangi anlam vardır?
    back: Eşitlik
    explanation: “Yarı yarıya, başa baş, ortadan” gibi sözler iki tarafın denk olduğunu gösterir.
    trueStatement: “Ekmeği yarı yarıya paylaştılar.” cümlesi eşitlik bildirir.
    falseStatement: “Ekmeği yarı yarıya paylaştılar.” cümlesi üstünlük bildirir.
    visual: { kind: sentence, parts: [{ text: Ekmeği }, { text: ortadan bölüp, label: iki denk parça }, { text: yarısını kardeşine verdi. }] }
  - id: u4wpa1io
    front: “Toplantıya kırk kadar kişi katıldı.” cümlesine “kadar” hangi anlamı katar?
    back: Yaklaşıklık
    explanation: Sayı kesin değildir, biraz eksik ya da fazla olabilir. Sözcük “aşağı yukarı” değerindedir.
    trueStatement: “Kırk kadar kişi katıldı.” cümlesinde sayı yaklaşık verilmiştir.
    falseStatement: “Kırk kadar kişi katıldı.” cümlesinde sayı kesin verilmiştir.
    visual: { kind: sentence, parts: [{ text: Toplantıya }, { text: kırk kadar, label: aşağı yukarı kırk }, { text: kişi katıldı. }] }
  - id: bvgj1aoz
    front: “Kalabalık bir tatil köyüne gitmektense evde kalırım.” cümlesinde hangi anlam öne çıkar?
    back: Tercih (yeğleme)
    explanation: “-mektense” eki vazgeçilen seçeneği gösterir. Seçilen, cümlenin ikinci bölümündedir.
    trueStatement: “Tatile gitmektense evde kalırım.” diyen, evde kalmayı yeğler.
    falseStatement: “Tatile gitmektense evde kalırım.” diyen, tatile gitmeyi yeğler.
    visual: { kind: sentence, parts: [{ text: Kalabalık bir tatil köyüne gitmektense, label: vazgeçilen }, { text: evde kalırım., label: seçilen }], highlight: [evde kalırım.] }
  - id: ejwjzr8x
    front: “Acaba söyledikleri doğru mu, içime bir kurt düştü.” cümlesinde hangi duygu vardır?
    back: Kuşku (şüphe)
    explanation: Kişi bir bilginin doğruluğundan emin değildir. “İçine kurt düşmek” deyimi bunu pekiştirir.
    trueStatement: “Acaba söyledikleri doğru mu?” cümlesi kuşku bildirir.
    falseStatement: “Acaba söyledikleri doğru mu?” cümlesi onaylama bildirir.
    visual: { kind: sentence, parts: [{ text: Acaba, label: emin olamama }, { text: 'söyledikleri doğru mu,' }, { text: içime bir kurt düştü., label: şüphelenme }] }
  - id: qq62detw
    front: “Teklifi kabul mü etsem, biraz daha mı beklesem?” diyen kişi hangi durumdadır?
    back: Kararsızlık (ikilem)
    explanation: İki seçenek arasında kalınmış, henüz hiçbiri seçilmemiştir.
    trueStatement: “Kabul mü etsem, beklesem mi?” cümlesi kararsızlık bildirir.
    falseStatement: “Kabul mü etsem, beklesem mi?” cümlesi kararlılık bildirir.
    visual: { kind: sentence, parts: [{ text: 'Teklifi kabul mü etsem,', label: birinci seçenek }, { text: 'biraz daha mı beklesem?', label: ikinci seçenek }] }
  - id: sweewtca
    front: “Nerede o mahallece kutladığımız eski bayramlar!” cümlesinde hangi duygu anlatılır?
    back: Özlem
    explanation: “Nerede” burada yer sormaz. Geride kalan güzel günleri yeniden yaşama isteğini belirtir.
    trueStatement: “Nerede o eski bayramlar!” cümlesi özlem bildirir.
    falseStatement: “Nerede o eski bayramlar!” cümlesi kuşku bildirir.
    visual: { shared: expectations, highlight: [Özlem] }
  - id: aizhfyq0
    front: “Evimiz küçük ama olsun, başımızı sokacak yerimiz var ya!” cümlesinde hangi tutum vardır?
    back: Yetinme
    explanation: Eldeki olanak az olsa da yeterli görülür, daha fazlası istenmez. Azımsamanın tersidir.
    trueStatement: “Evimiz küçük ama bize yetiyor.” cümlesinde yetinme vardır.
    falseStatement: “Evimiz küçük ama bize yetiyor.” cümlesinde hayıflanma vardır.
    visual: { kind: sentence, parts: [{ text: Evimiz küçük ama }, { text: 'olsun,', label: razı olma }, { text: başımızı sokacak yerimiz var ya!, label: yeterli bulma }] }
  - id: ffpg7f3o
    front: “Bu öneriyi beğenmedim değil.” diyen kişi öneri hakkında ne düşünmektedir?
    back: Öneriyi beğenmiştir
    explanation: İki olumsuzluk birbirini giderir. Cümle, çekingen bir dille de olsa olumlu bir yargı taşır.
    trueStatement: “Beğenmedim değil.” sözü “Beğendim.” anlamına gelir.
    falseStatement: “Beğenmedim değil.” sözü “Hiç beğenmedim.” anlamına gelir.
    visual: { kind: sentence, parts: [{ text: Bu öneriyi }, { text: beğenmedim, label: birinci olumsuzluk }, { text: değil., label: ikinci olumsuzluk }] }
  - id: mpbsi1a5
    front: “Başarı yalnızca yeteneğe bağlı değildir.” cümlesine göre yeteneğin başarıdaki yeri nedir?
    back: Tek etken değildir
    explanation: Olumsuzlanan, yeteneğin etkisi değil “yalnızca” sınırlamasıdır. Başka etkenler de vardır.
    trueStatement: “Başarı yalnızca yeteneğe bağlı değildir.” başka etkenleri sezdirir.
    falseStatement: “Başarı yalnızca yeteneğe bağlı değildir.” yeteneği etkisiz sayar.
    visual: { kind: sentence, parts: [{ text: Başarı }, { text: yalnızca, label: reddedilen sınırlama }, { text: yeteneğe bağlı değildir. }] }
  - id: qmxz7e9i
    front: “Film sıkıcıydı çünkü aynı sahneler yinelenip duruyordu.” cümlesinde “çünkü”den sonraki bölümün işlevi nedir?
    back: Gerekçe bildirmek
    explanation: Önce yargı, sonra dayanağı verilmiştir. Neden, her zaman cümlenin başında bulunmaz.
    trueStatement: “Çünkü” ile başlayan bölüm, önceki yargının gerekçesini verir.
    falseStatement: “Çünkü” ile başlayan bölüm, önceki yargının koşulunu verir.
    visual: { kind: sentence, parts: [{ text: Film sıkıcıydı, label: yargı }, { text: çünkü }, { text: aynı sahneler yinelenip duruyordu., label: gerekçe }] }
  - id: ebp4rzhj
    front: “Dikkat et, merdivenler yeni silindi!” cümlesi hangi amaçla söylenmiştir?
    back: Uyarmak
    explanation: Karşıdaki kişi olası bir tehlikeden haberdar edilir. Tehditten farklı olarak korkutma amacı yoktur.
    trueStatement: “Dikkat et, merdivenler ıslak!” cümlesi uyarı bildirir.
    falseStatement: “Dikkat et, merdivenler ıslak!” cümlesi sitem bildirir.
    visual: { kind: sentence, parts: [{ text: 'Dikkat et,', label: uyarı }, { text: merdivenler yeni silindi!, label: tehlike }] }
  - id: wrsxmiq3
    front: “Okudukça dünyaya bakışın genişler.” cümlesinde bakışın genişlemesi neye bağlanmıştır?
    back: Okumanın sürmesine
    explanation: “-dıkça” eki, bir eylem arttığı ölçüde ötekinin de değiştiğini anlatır.
    trueStatement: “Okudukça bakışın genişler.” cümlesinde iki durum birlikte artar.
    falseStatement: “Okudukça bakışın genişler.” cümlesinde iki durum birbirini engeller.
    visual: { kind: steps, steps: [Okuma artar, Dünyaya bakış genişler], caption: '“-dıkça” iki değişimi birbirine bağlar.' }
