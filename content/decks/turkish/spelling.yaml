title: Yazım Kuralları
icon: writing-hand
levels: [P3, P93, P94]
sortIndex: 90
sharedVisuals:
  de-usage:
    kind: comparison
    columns:
      - { title: Bağlaç, items: [Sen de gel., Ayrı yazılır, Çıkınca cümle bozulmaz] }
      - { title: Bulunma eki, items: [Kitap sende kaldı., Bitişik yazılır, Çıkınca cümle bozulur] }
  ki-usage:
    kind: table
    headers: [Görev, Yazım, Örnek]
    rows:
      - [Bağlaç, Ayrı, Bil ki yanındayım.]
      - [Ek, Bitişik, evdeki hesap]
      - [Kalıplaşmış, Bitişik, 'oysaki, mademki']
  auxiliary-verbs:
    kind: comparison
    columns:
      - { title: Ses olayı yoksa ayrı, items: [fark etmek, terk etmek, hak etmek] }
      - { title: Ses olayı varsa bitişik, items: [sabretmek, affetmek, kaybolmak] }
  quantifiers:
    kind: comparison
    columns:
      - { title: Bitişik, items: [birkaç, birçok, hiçbir, herhangi] }
      - { title: Ayrı, items: [her şey, bir şey, her gün, pek çok] }
  abbreviations:
    kind: table
    headers: [Kısaltma, Ekin uyduğu, Örnek]
    rows:
      - [Büyük harfli, Son harfin okunuşuna, TDK’ye]
      - [Sözcük gibi okunan, Kısaltmanın okunuşuna, NATO’dan]
      - [Küçük harfli, Açılımın okunuşuna, kg’dan]
  misspellings:
    kind: table
    headers: [Doğru, Yanlış]
    rows:
      - [yalnız, yanlız]
      - [yanlış, yalnış]
      - [herkes, herkez]
      - [orijinal, orjinal]
      - [kılavuz, klavuz]
      - [tıraş, traş]
      - [stajyer, stajer]
      - [sürpriz, süpriz]
      - [inisiyatif, insiyatif]
cards:
  - id: muuudnyn
    front: “Sende bizimle gel.” cümlesindeki yazım yanlışı nasıl düzeltilir?
    back: Sen de
    explanation: “Dahi” anlamındaki bağlaç ayrı yazılır. Cümleden çıkarıldığında yapı bozulmaz.
    trueStatement: “Sen de bizimle gel.” cümlesinin yazımı doğrudur.
    falseStatement: “Sende bizimle gel.” cümlesinin yazımı doğrudur.
    visual: { shared: de-usage, highlight: [Bağlaç] }
  - id: xrgnsh2c
    front: “Anahtarım araba da kalmış.” cümlesinde yanlış yazılan sözün doğrusu nedir?
    back: Arabada
    explanation: Yer bildiren “-da” bir ektir. Çıkarılınca “Anahtarım araba kalmış.” gibi bozuk bir cümle kalır.
    trueStatement: Bulunma durumu eki “-da” sözcüğe bitişik yazılır.
    falseStatement: Bulunma durumu eki “-da” sözcükten ayrı yazılır.
    visual: { shared: de-usage, highlight: [Bulunma eki] }
  - id: k02mqypc
    front: “Gidip te dönmemek var.” cümlesinde bağlaç hangi biçimde yazılmalıdır?
    back: Gidip de
    explanation: Bağlaç ayrı bir sözcük olduğu için sert ünsüzden sonra da “te, ta” olmaz.
    trueStatement: Bağlaç olan “de”, sert ünsüzden sonra da “d” ile yazılır.
    falseStatement: Bağlaç olan “de”, sert ünsüzden sonra “te” biçiminde yazılır.
    visual: { kind: sentence, parts: [{ text: Gidip }, { text: de, label: bağlaç sertleşmez }, { text: dönmemek var. }] }
  - id: v5dnpf03
    front: “Anladımki beni dinlemiyorsun.” cümlesinin ilk sözcüğü nasıl yazılmalıdır?
    back: Anladım ki
    explanation: Çekimli fiilden sonra gelen “ki” iki yargıyı bağlayan ayrı bir sözcüktür.
    trueStatement: “Anladım ki dinlemiyorsun.” cümlesinde “ki” doğru yazılmıştır.
    falseStatement: “Anladımki dinlemiyorsun.” cümlesinde “ki” doğru yazılmıştır.
    visual: { shared: ki-usage, highlight: [Bağlaç] }
  - id: x55ec6wk
    front: “Yarın ki toplantı ertelendi.” cümlesindeki yanlışın doğru biçimi nedir?
    back: Yarınki
    explanation: Sıfat yapan “-ki” bir ektir. Sözcük “Hangi toplantı?” sorusunu yanıtlar.
    trueStatement: “Yarınki toplantı” sözünde “-ki” doğru yazılmıştır.
    falseStatement: “Yarın ki toplantı” sözünde “ki” doğru yazılmıştır.
    visual: { shared: ki-usage, highlight: [Ek] }
  - id: ne006sd8
    front: “Demek ki, öyle ki, madem ki” sözlerinden hangisi kalıplaştığı için bitişik yazılmalıdır?
    back: Mademki
    explanation: “Sanki, oysaki, belki, hâlbuki, çünkü, meğerki” de kalıplaşmış olduğundan bitişik yazılır.
    trueStatement: “Mademki” ve “oysaki” kalıplaştığı için bitişik yazılır.
    falseStatement: “Demekki” ve “öyleki” kalıplaştığı için bitişik yazılır.
    visual: { shared: ki-usage, highlight: [Kalıplaşmış] }
  - id: wv4wj7td
    front: “Yarın gelecekmisin?” cümlesinde yüklemin doğru yazımı nedir?
    back: Gelecek misin
    explanation: Soru eki önceki sözcükten ayrılır. Kendisinden sonraki ekler ise ona bitişir.
    trueStatement: “Gelecek misin?” sorusunun yazımı doğrudur.
    falseStatement: “Gelecekmi sin?” sorusunun yazımı doğrudur.
    visual: { kind: sentence, parts: [{ text: Yarın gelecek }, { text: 'misin?', label: soru eki + kişi eki }] }
  - id: doysjnqr
    front: “Herşey, hiçbir, birkaç” sözlerinden hangisi yanlış yazılmıştır?
    back: “Herşey” (doğrusu “her şey”)
    explanation: “Şey” sözcüğü önündeki sözcükten ayrı yazılır. “Bir şey, çok şey” de böyledir.
    trueStatement: “Her şey” iki ayrı sözcük olarak yazılır.
    falseStatement: “Herşey” tek sözcük olarak bitişik yazılır.
    visual: { shared: quantifiers, highlight: [Ayrı] }
  - id: fo6u4s2t
    front: “Bir çok, pek çok, her gün” sözlerinden hangisinin bitişik yazılması gerekir?
    back: Birçok
    explanation: “Biraz, birkaç, hiçbir, herhangi” gibi belirsizlik sözleri de gelenekleşmiş olarak bitişiktir.
    trueStatement: “Birçok” bitişik, “pek çok” ayrı yazılır.
    falseStatement: “Pekçok” bitişik, “bir çok” ayrı yazılır.
    visual: { shared: quantifiers, highlight: [Bitişik] }
  - id: vhqvw21s
    front: “Hatasını hemen farketti.” cümlesinde birleşik fiilin doğru yazımı nedir?
    back: Fark etti
    explanation: Ad ile yardımcı fiil birleşirken ses düşmesi ya da türemesi olmuyorsa ayrı yazılır.
    trueStatement: “Fark etmek” ve “terk etmek” ayrı yazılır.
    falseStatement: “Farketmek” ve “terketmek” bitişik yazılır.
    visual: { shared: auxiliary-verbs, highlight: [Ses olayı yoksa ayrı] }
  - id: cd5po1je
    front: “Sabır” adı ile “etmek” yardımcı fiili birleşince nasıl yazılır?
    back: Sabretmek
    explanation: Birleşme sırasında ünlü düştüğü için iki sözcük bitişir. “Şükretmek” de böyledir.
    trueStatement: Ünlü düşmesine uğrayan “sabretmek” bitişik yazılır.
    falseStatement: Ünlü düşmesine uğrayan “sabr etmek” ayrı yazılır.
    visual: { shared: auxiliary-verbs, highlight: [Ses olayı varsa bitişik] }
  - id: w09kd3vp
    front: “Bu işi yarına bitire bilirim.” cümlesinde yüklem nasıl yazılmalıdır?
    back: Bitirebilirim
    explanation: “Bilmek, vermek, kalmak, durmak” ile kurulan kurallı birleşik fiiller bitişik yazılır.
    trueStatement: “Bitirebilmek” gibi kurallı birleşik fiiller bitişik yazılır.
    falseStatement: “Bitire bilmek” gibi kurallı birleşik fiiller ayrı yazılır.
    visual: { kind: table, headers: [Doğru, Yanlış], rows: [[bitirebilmek, bitire bilmek], [alıvermek, alı vermek], [süregelmek, süre gelmek]], highlight: [bitirebilmek] }
  - id: tzrjzy3d
    front: “Kitapları yanyana dizdi.” cümlesindeki ikilemenin doğru yazımı nedir?
    back: Yan yana
    explanation: İkilemeler ayrı yazılır ve aralarına noktalama işareti konmaz.
    trueStatement: “Yan yana” ve “art arda” ikilemeleri ayrı yazılır.
    falseStatement: “Yanyana” ve “artarda” ikilemeleri bitişik yazılır.
    visual: { kind: table, headers: [Doğru, Yanlış], rows: [[yan yana, yanyana], [art arda, ardarda], [baş başa, başbaşa]], highlight: [yan yana] }
  - id: nb21l1j2
    front: “Gökyüzü mas maviydi.” cümlesinde pekiştirmeli sözcük nasıl yazılmalıdır?
    back: Masmaviydi
    explanation: Pekiştirme hecesi tek başına sözcük değildir. Bu yönüyle ikilemelerden ayrılır.
    trueStatement: “Masmavi” gibi pekiştirmeli sözcükler bitişik yazılır.
    falseStatement: “Mas mavi” gibi pekiştirmeli sözcükler ayrı yazılır.
    visual: { kind: comparison, columns: [{ title: Pekiştirme, items: [masmavi, Bitişik] }, { title: İkileme, items: [mavi mavi, Ayrı] }], highlight: [Pekiştirme] }
  - id: xximu3r9
    front: “Sınav 14 haziran pazar günü yapılacak.” cümlesinde hangi sözcükler büyük harfle başlamalıdır?
    back: Haziran ve Pazar
    explanation: Ay ve gün adları belirli bir tarih bildiriyorsa büyük, bildirmiyorsa küçük harfle başlar.
    trueStatement: “14 Haziran Pazar günü” sözünün yazımı doğrudur.
    falseStatement: “Her yıl Haziranda tatile çıkarız.” cümlesinin yazımı doğrudur.
    visual: { kind: comparison, columns: [{ title: Belirli tarih, items: [14 Haziran Pazar] }, { title: Genel kullanım, items: [her haziranda, pazar günleri] }], highlight: [Belirli tarih] }
  - id: dfrhfxqw
    front: “Anadolu’nun Doğusu kışın soğuktur.” cümlesinde hangi sözcük küçük harfle başlamalıdır?
    back: Doğusu
    explanation: Yön adı özel addan sonra gelirse küçük yazılır. Önce gelip adın parçası olursa büyük yazılır.
    trueStatement: “Anadolu’nun doğusu” sözünde yön adı küçük harfle başlar.
    falseStatement: “Doğu Anadolu” bölge adında yön adı küçük harfle başlamalıdır.
    visual: { kind: comparison, columns: [{ title: Büyük harf, items: [Doğu Anadolu, Kuzey Amerika] }, { title: Küçük harf, items: [Anadolu’nun doğusu, Amerika’nın kuzeyi] }], highlight: [Küçük harf] }
  - id: jcrecoey
    front: “Dün Ayşe Teyzem bize geldi.” cümlesinde hangi sözcüğün ilk harfi yanlıştır?
    back: Teyzem (küçük olmalı)
    explanation: Akrabalık adları küçük yazılır. “Nene Hatun” gibi lakaplaşmış olanlar büyük harfle başlar.
    trueStatement: “Ayşe teyzem” sözünde akrabalık adı küçük harfle başlar.
    falseStatement: “Ayşe Teyzem” sözündeki gibi akrabalık adı büyük harfle başlar.
    visual: { kind: comparison, columns: [{ title: Akrabalık, items: [Ayşe teyzem, Ali amcam] }, { title: Lakap, items: [Nene Hatun, Dede Korkut] }], highlight: [Akrabalık] }
  - id: ytwmto9s
    front: “Dosyayı avukat Zeynep hanım inceledi.” cümlesinde hangi sözcükler büyük harfle başlamalıydı?
    back: Avukat ve Hanım
    explanation: Kişi adından önce ya da sonra gelen meslek adları ve saygı sözleri büyük harfle başlar.
    trueStatement: “Avukat Zeynep Hanım” sözünde büyük harfler doğru kullanılmıştır.
    falseStatement: “Bir Avukat ile görüştüm.” cümlesinde büyük harfler doğru kullanılmıştır.
    visual: { kind: sentence, parts: [{ text: Dosyayı }, { text: Avukat, label: meslek adı }, { text: Zeynep }, { text: Hanım, label: saygı sözü }, { text: inceledi. }] }
  - id: qgk9on3p
    front: “Van gölü kıyısında kamp kurduk.” cümlesindeki yer adının doğru yazımı nedir?
    back: Van Gölü
    explanation: Coğrafi adın parçası olan “dağ, göl, deniz, nehir” gibi tür adları da büyük harfle başlar.
    trueStatement: “Van Gölü” ve “Ağrı Dağı” yazımları doğrudur.
    falseStatement: “Van gölü” ve “Ağrı dağı” yazımları doğrudur.
    visual: { kind: map, provinces: [Van, Bitlis], markers: [{ label: Van Gölü, lat: 38.63, lon: 42.9, shape: lake }, { label: Ağrı Dağı, lat: 39.7, lon: 44.3, shape: peak }], caption: Tür adı da büyük harfle başlar. }
  - id: m0uqjy09
    front: “Konya İli, Atatürk Bulvarı, Zafer Mahallesi” sözlerinden hangisinde büyük harf yanlış kullanılmıştır?
    back: Konya İli (doğrusu “Konya ili”)
    explanation: “İl, ilçe, köy” özel ada dâhil değildir. Mahalle, cadde, bulvar ve sokak adları ise büyük yazılır.
    trueStatement: “Konya ili” ve “Zafer Mahallesi” yazımları doğrudur.
    falseStatement: “Konya İli” ve “Zafer mahallesi” yazımları doğrudur.
    visual: { kind: comparison, columns: [{ title: Küçük harf, items: [Konya ili, Polatlı ilçesi] }, { title: Büyük harf, items: [Zafer Mahallesi, Atatürk Bulvarı] }], highlight: [Küçük harf] }
  - id: qa7qr8vd
    front: “Antep Fıstığı” sözündeki büyük harf yanlışı nasıl giderilir?
    back: Antep fıstığı
    explanation: Özel adla kurulan tür adlarında yalnız özel ad büyük yazılır. “Van kedisi” de böyledir.
    trueStatement: “Antep fıstığı” ve “Van kedisi” yazımları doğrudur.
    falseStatement: “Antep Fıstığı” ve “Van Kedisi” yazımları doğrudur.
    visual: { kind: sentence, parts: [{ text: Antep, label: özel ad }, { text: fıstığı, label: tür adı }] }
  - id: lbnehuaa
    front: “Dünya, güneş, ay” sözcükleri cümle içinde hangi durumda büyük harfle başlar?
    back: Gök bilimi terimi olduklarında
    explanation: Günlük ya da mecaz kullanımda küçük yazılırlar. “Dünyalar benim oldu.” terim içermez.
    trueStatement: “Ay, Dünya’nın uydusudur.” cümlesinde büyük harfler doğrudur.
    falseStatement: “Odaya hiç Güneş girmiyor.” cümlesinde büyük harfler doğrudur.
    visual: { kind: comparison, columns: [{ title: Terim, items: ['Ay, Dünya’nın uydusudur.'] }, { title: Günlük kullanım, items: [Odaya güneş girmiyor.] }], highlight: [Terim] }
  - id: j88ctz07
    front: “Türkçe’nin söz varlığı zengindir.” cümlesinde ilk sözcük nasıl yazılmalıdır?
    back: Türkçenin
    explanation: Özel ada gelen yapım eki de ondan sonraki ekler de kesmeyle ayrılmaz.
    trueStatement: “Türkçenin” ve “İzmirliler” kesme işareti olmadan yazılır.
    falseStatement: “Türkçe’nin” ve “İzmir’liler” kesme işaretiyle yazılır.
    visual:
      kind: sentence
      parts: [{ text: Türk, label: özel ad }, { text: -çe, label: yapım eki }, { text: -nin, label: kesmesiz }]
      caption: Türkçenin
  - id: gx2uejca
    front: “Türk Dil Kurumu” adına yönelme eki getirildiğinde doğru yazım nasıl olur?
    back: Türk Dil Kurumuna
    explanation: Kurum, kuruluş, kurul ve iş yeri adlarına gelen ekler kesmeyle ayrılmaz.
    trueStatement: “Türk Dil Kurumuna başvurdu.” cümlesinin yazımı doğrudur.
    falseStatement: “Türk Dil Kurumu’na başvurdu.” cümlesinin yazımı doğrudur.
    visual: { kind: comparison, columns: [{ title: Kurum adı, items: [Türk Dil Kurumuna, Ankara Üniversitesinde] }, { title: Yer ve kişi adı, items: [Ankara’ya, Yunus Emre’nin] }], highlight: [Kurum adı] }
  - id: yollvuo6
    front: “TDK” kısaltmasına yönelme eki nasıl getirilir?
    back: TDK’ye
    explanation: Büyük harfli kısaltmada ek, son harfin okunuşuna uyar. Türkçede K harfi “ke” diye okunur.
    trueStatement: “TDK’ye” yazımında ek, son harfin okunuşuna uymuştur.
    falseStatement: “TDK’ya” yazımında ek, son harfin Türkçe okunuşuna uymuştur.
    visual: { shared: abbreviations, highlight: [Büyük harfli] }
  - id: ra2shggc
    front: Kilogramın kısaltması olan “kg” ayrılma ekini hangi biçimde alır?
    back: kg’dan
    explanation: Küçük harfli kısaltmalarda ek, sözcüğün açık okunuşuna göre gelir. Ölçü kısaltmasına nokta konmaz.
    trueStatement: “Beş kg’dan fazla” sözünün yazımı doğrudur.
    falseStatement: “Beş kg’den fazla” sözünün yazımı doğrudur.
    visual: { shared: abbreviations, highlight: [Küçük harfli] }
  - id: une5osdj
    front: “T.B.M.M.” kısaltmasının doğru yazımı nedir?
    back: TBMM
    explanation: Büyük harfli kısaltmalarda nokta kullanılmaz. “T.C.” ve “T.” (Türkçe) bunun istisnasıdır.
    trueStatement: “TBMM” noktasız, “T.C.” noktalı yazılır.
    falseStatement: “T.B.M.M.” noktalı, “TC” noktasız yazılır.
    visual: { kind: comparison, columns: [{ title: Noktasız, items: [TBMM, MEB, TDK] }, { title: Noktalı, items: [T.C., T. (Türkçe)] }], highlight: [Noktasız] }
  - id: d1s6gpn0
    front: “Bu okulda onbeş yıl çalıştı.” cümlesindeki sayı nasıl yazılmalıdır?
    back: On beş
    explanation: Birden çok sözcükten oluşan sayılar ayrı yazılır. Çek ve senet gibi belgeler bunun dışındadır.
    trueStatement: “On beş yıl” sözünde sayının yazımı doğrudur.
    falseStatement: “Onbeş yıl” sözünde sayının yazımı doğrudur.
    visual: { kind: comparison, columns: [{ title: Metinde, items: [on beş, üç yüz altmış] }, { title: Çek ve senette, items: [üçyüzaltmışTL] }], highlight: [Metinde] }
  - id: jpykq7xr
    front: “Herkese 2’şer kalem dağıtıldı.” cümlesinde sayı hangi biçimde yazılmalıdır?
    back: İkişer
    explanation: Üleştirme sayıları rakamla değil, yazıyla gösterilir.
    trueStatement: Üleştirme sayıları “ikişer” örneğindeki gibi yazıyla belirtilir.
    falseStatement: Üleştirme sayıları “2’şer” örneğindeki gibi rakamla belirtilir.
    visual: { kind: table, headers: [Doğru, Yanlış], rows: [[ikişer, 2’şer], [dokuzar, 9’ar], [yüzer, 100’er]], highlight: [ikişer] }
  - id: ahw990r8
    front: “Yarışta 2’inci oldu.” cümlesinde sıra sayısı rakam ve ekle nasıl yazılmalıdır?
    back: 2’nci
    explanation: Sayı “iki” diye okunduğundan ekin başında yeniden “i” bulunmaz. Ek yerine nokta da konabilir.
    trueStatement: “2’nci” ve “8’inci” yazımları doğrudur.
    falseStatement: “2’inci” ve “8’nci” yazımları doğrudur.
    visual: { kind: table, headers: [Okunuş, Ekle, Noktayla], rows: [[iki-nci, 2’nci, '2.'], [sekiz-inci, 8’inci, '8.']], highlight: [iki-nci] }
  - id: eu3z94du
    front: “Yanlız, yanlış, yalın” sözcüklerinden hatalı yazılanın doğrusu nedir?
    back: Yalnız
    explanation: Sözcüğü “yalın” ile birlikte hatırlayın. “Yanlış” ise “yanılmak” fiiliyle ilgilidir.
    trueStatement: “Yalnız” ve “yanlış” sözcükleri doğru yazılmıştır.
    falseStatement: “Yanlız” ve “yalnış” sözcükleri doğru yazılmıştır.
    visual: { shared: misspellings, highlight: [yalnız] }
  - id: q4gvfgwg
    front: “Belgenin orjinalini getirin.” cümlesinde yanlış yazılan sözcüğün yalın ve doğru biçimi nedir?
    back: Orijinal
    explanation: Sözcük dört hecelidir. Konuşurken yutulan ikinci hecedeki “i” yazıda korunur.
    trueStatement: “Özgün” anlamındaki sözcük “orijinal” diye yazılır.
    falseStatement: “Özgün” anlamındaki sözcük “orjinal” diye yazılır.
    visual: { shared: misspellings, highlight: [orijinal] }
  - id: wnopawwp
    front: “Klavuz, tren, kral” sözcüklerinden hangisinde bir ünlü eksik yazılmıştır?
    back: Klavuz (doğrusu “kılavuz”)
    explanation: Batı kökenli “tren, kral” çift ünsüzle başlar. Rehber anlamındaki sözcük ise bu gruptan değildir.
    trueStatement: “Kılavuz” ve “tıraş” sözcüklerinin ilk hecesinde “ı” yazılır.
    falseStatement: “Kıral” ve “tiren” sözcüklerinin ilk hecesinde dar ünlü yazılır.
    visual: { shared: misspellings, highlight: [kılavuz] }
  - id: a6yyb6ad
    front: “Herkez yerine otursun.” cümlesindeki yazım yanlışının doğrusu nedir?
    back: Herkes
    explanation: Sözcüğün son sesi ek aldığında da değişmez. “Herkese, herkesin” diye yazılır.
    trueStatement: “Herkes” sözcüğü “s” harfiyle biter.
    falseStatement: “Herkez” sözcüğü doğru yazılmıştır ve “z” ile biter.
    visual: { shared: misspellings, highlight: [herkes] }
  - id: f11o9tti
    front: “İnsiyatif, sürpriz, stajyer” sözcüklerinden yanlış yazılanı nasıl düzeltilir?
    back: İnisiyatif
    explanation: Fransızcadan alınan sözcük beş hecelidir. İkinci hecedeki ünlü atlanmamalıdır.
    trueStatement: “İnisiyatif almak” sözünün yazımı doğrudur.
    falseStatement: “İnsiyatif almak” sözünün yazımı doğrudur.
    visual: { shared: misspellings, highlight: [inisiyatif] }
  - id: ws4y75vz
    front: “Haftasonu pikniğe gideceğiz.” cümlesinin ilk sözü nasıl yazılmalıdır?
    back: Hafta sonu
    explanation: İki sözcük de kendi anlamını koruduğu için ayrı yazılır. “Hafta içi” de böyledir.
    trueStatement: “Hafta sonu” ve “hafta içi” ayrı yazılır.
    falseStatement: “Haftasonu” ve “haftaiçi” bitişik yazılır.
    visual: { kind: sentence, parts: [{ text: Hafta, label: anlamını korur }, { text: sonu, label: anlamını korur }, { text: pikniğe gideceğiz. }] }
  - id: sc1kg2bo
    front: “Yurtdışında eğitim aldı.” cümlesinde ilk sözün doğru yazımı nedir?
    back: Yurt dışında
    explanation: “Dış, iç, sıra” sözleriyle kurulan birleşikler ayrı yazılır.
    trueStatement: “Yurt dışı” ve “yanı sıra” sözleri ayrı yazılır.
    falseStatement: “Yurtdışı” ve “yanısıra” sözleri bitişik yazılır.
    visual: { kind: table, headers: [Sözcük, Örnek], rows: [[dış, 'yurt dışı, çağ dışı'], [iç, 'yurt içi, hafta içi'], [sıra, 'yanı sıra, peşi sıra']], highlight: [dış] }
  - id: lt58ae15
    front: “Yayın” ve “ev” sözcükleriyle kurulan, kitap basan kuruluşun adı nasıl yazılır?
    back: Yayınevi (bitişik)
    explanation: “Ev” ile kurulan birleşik sözcükler bitişiktir. “Huzurevi” ve “öğretmenevi” de böyledir.
    trueStatement: “Yayınevi” ve “huzurevi” sözcükleri bitişik yazılır.
    falseStatement: “Yayın evi” ve “huzur evi” sözleri ayrı yazılır.
    visual: { kind: table, headers: [İkinci sözcük, Örnek], rows: [[ev, 'yayınevi, huzurevi'], [hane, 'kütüphane, yazıhane'], [name, 'beyanname, seyahatname']], highlight: [ev] }
  - id: t82p55d7
    front: Bir çiçeğin adı olan “aslanağzı” neden bitişik yazılır?
    back: Sözcükler kendi anlamını yitirdiği için
    explanation: Benzetme yoluyla başka bir varlığa ad olan birleşikler bitişir. Ortada gerçek bir aslan yoktur.
    trueStatement: Bitki adı olan “aslanağzı” bitişik yazılır.
    falseStatement: Bitki adı olan “aslan ağzı” ayrı yazılır.
    visual: { kind: comparison, columns: [{ title: Anlam kaymış, items: [aslanağzı (çiçek), kuşburnu (bitki)] }, { title: Anlam korunmuş, items: [çam ağacı, dağ keçisi] }], highlight: [Anlam kaymış] }
  - id: kpu7zdhe
    front: “Kurufasulye” sözünün doğru yazımı nedir?
    back: Kuru fasulye
    explanation: İkinci sözcük kendi anlamını koruyorsa birleşik ayrı yazılır. Söz konusu olan yine fasulyedir.
    trueStatement: “Kuru fasulye” iki ayrı sözcük olarak yazılır.
    falseStatement: “Kurufasulye” tek sözcük olarak bitişik yazılır.
    visual: { kind: sentence, parts: [{ text: kuru }, { text: fasulye, label: anlamını korur }] }
  - id: olm5cz8k
    front: “Baş” ile “hekim” sözcüklerinden oluşan görev adı nasıl yazılır?
    back: Başhekim (bitişik)
    explanation: “Baş” sözcüğüyle kurulan sıfat tamlamaları bitişiktir. “Başrol” ve “başyazar” da böyledir.
    trueStatement: “Başhekim” ve “başrol” sözcükleri bitişik yazılır.
    falseStatement: “Baş hekim” ve “baş rol” sözleri ayrı yazılır.
    visual: { kind: table, headers: [Kuruluş, Örnek], rows: [[baş + ad, 'başhekim, başrol'], [ad + başı, 'ustabaşı, aşçıbaşı']], highlight: [baş + ad] }
  - id: nh5v8mwz
    front: “Akşam üstü yürüyüşe çıktık.” cümlesinde zaman bildiren söz nasıl yazılmalıdır?
    back: Akşamüstü
    explanation: Somut bir yer bildirmeyen “alt, üst, üzeri” sözleri önceki sözcüğe bitişir.
    trueStatement: “Akşamüstü” ve “bilinçaltı” bitişik yazılır.
    falseStatement: “Akşam üstü” ve “bilinç altı” ayrı yazılır.
    visual: { kind: comparison, columns: [{ title: Somut yer değil, items: [akşamüstü, bilinçaltı, ayaküstü] }, { title: Somut yer, items: [deri altı, su altı] }], highlight: [Somut yer değil] }
  - id: akk6twjc
    front: “Kuzey” ile “doğu” arasındaki ara yönün adı nasıl yazılır?
    back: Kuzeydoğu (bitişik)
    explanation: Dört ara yönün adı da tek sözcüktür ve aralarına kısa çizgi konmaz.
    trueStatement: “Kuzeydoğu” gibi ara yön adları bitişik yazılır.
    falseStatement: “Kuzey doğu” gibi ara yön adları ayrı yazılır.
    visual: { kind: table, headers: [Yön, Doğu ile, Batı ile], rows: [[kuzey, kuzeydoğu, kuzeybatı], [güney, güneydoğu, güneybatı]], highlight: [kuzey] }
  - id: a6uvt648
    front: “Hala gelmedi, merak ettim.” cümlesinde “henüz” anlamındaki sözcük nasıl yazılmalıdır?
    back: Hâlâ
    explanation: Düzeltme işareti, yazılışı aynı olup anlamı ve okunuşu farklı sözcükleri ayırır.
    trueStatement: “Henüz” anlamındaki “hâlâ” düzeltme işaretiyle yazılır.
    falseStatement: Babanın kız kardeşi olan “hala” düzeltme işaretiyle yazılır.
    visual: { kind: table, headers: [İşaretli, İşaretsiz], rows: [[hâlâ (henüz), hala (akraba)], [âdet (gelenek), adet (sayı)], [âlem (dünya), alem (bayrak)]], highlight: [hâlâ (henüz)] }
  - id: zzive6gn
    front: “Suç Ve Ceza” kitap adındaki yazım yanlışı nedir?
    back: “Ve” küçük harfle yazılmalıdır
    explanation: Eser adlarında her sözcük büyük başlar ama “ve, ile, ya, de” gibi bağlaçlar küçük kalır.
    trueStatement: “Suç ve Ceza” adında bağlaç küçük harfle yazılır.
    falseStatement: “Suç Ve Ceza” adındaki gibi bağlaç büyük harfle başlar.
    visual: { kind: sentence, parts: [{ text: Suç }, { text: ve, label: bağlaç küçük }, { text: Ceza }] }
  - id: opgfw46m
    front: “Milliyet Gazetesi, Varlık dergisi, Resmî Gazete” adlarından hangisi yanlış yazılmıştır?
    back: Milliyet Gazetesi (“gazetesi” olmalı)
    explanation: Özel ada dâhil olmayan “gazete, dergi” sözleri küçük yazılır. “Resmî Gazete” adında ise sözcük adın parçasıdır.
    trueStatement: “Varlık dergisi” sözünde “dergi” küçük harfle başlar.
    falseStatement: “Resmî Gazete” adında “gazete” küçük harfle başlamalıdır.
    visual: { kind: comparison, columns: [{ title: Ada dâhil değil, items: [Milliyet gazetesi, Varlık dergisi] }, { title: Ada dâhil, items: [Resmî Gazete] }], highlight: [Ada dâhil değil] }
  - id: badf69yk
    front: “Cumhuriyet bayramı coşkuyla kutlandı.” cümlesinde hangi sözcük büyük harfle başlamalıdır?
    back: Bayramı
    explanation: Millî ve dinî bayramlarla anma günlerinin adlarında her sözcük büyük harfle başlar.
    trueStatement: “Cumhuriyet Bayramı” ve “Öğretmenler Günü” yazımları doğrudur.
    falseStatement: “Cumhuriyet bayramı” ve “Öğretmenler günü” yazımları doğrudur.
    visual: { kind: sentence, parts: [{ text: Cumhuriyet Bayramı, label: tamamı özel ad }, { text: coşkuyla kutlandı. }] }
  - id: k0pr6ges
    front: “Orta çağ” ve “Kurtuluş savaşı” adlarında ortak olan yazım yanlışı nedir?
    back: İkinci sözcüğün küçük harfle başlaması
    explanation: Tarihî olay, çağ ve dönem adları özel addır. Bütün sözcükleri büyük harfle başlar.
    trueStatement: “Orta Çağ” ve “Kurtuluş Savaşı” yazımları doğrudur.
    falseStatement: “Orta çağ” ve “Kurtuluş savaşı” yazımları doğrudur.
    visual: { kind: table, headers: [Tür, Örnek], rows: [[Çağ, Orta Çağ], [Olay, Kurtuluş Savaşı], [Dönem, Millî Edebiyat Dönemi]], highlight: [Çağ, Olay] }
  - id: eqt5wiyx
    front: “Toplantıya Mehmet’de katılacak.” cümlesinde özel ad ve ardındaki söz nasıl yazılmalıdır?
    back: Mehmet de
    explanation: Bağlaç ek değildir. Özel addan sonra kesmeyle değil, boşlukla ayrılır.
    trueStatement: Özel addan sonra gelen “de” bağlacı kesmesiz ve ayrı yazılır.
    falseStatement: Özel addan sonra gelen “de” bağlacı kesmeyle ada bağlanır.
    visual: { kind: comparison, columns: [{ title: Bağlaç, items: [Mehmet de katılacak.] }, { title: Bulunma eki, items: [Dosya Mehmet’te kaldı.] }], highlight: [Bağlaç] }
  - id: jkxl77h5
    front: “Çay yada kahve alır mısınız?” cümlesindeki bağlacın doğru yazımı nedir?
    back: Ya da
    explanation: Aynı anlamdaki “veya” bitişik yazıldığı için ikisi sık karıştırılır.
    trueStatement: “Ya da” ayrı, “veya” bitişik yazılır.
    falseStatement: “Yada” bitişik, “ve ya” ayrı yazılır.
    visual: { kind: comparison, columns: [{ title: Ayrı, items: [ya da, hem de] }, { title: Bitişik, items: [veya, yahut] }], highlight: [Ayrı] }
  - id: un1dsqem
    front: “Araba” sözcüğüne “ile” ek olarak bitiştirildiğinde sözcük nasıl yazılır?
    back: Arabayla
    explanation: Ünlüyle biten sözcükte “ile”nin ilk ünlüsü düşer, araya y girer ve ek ünlü uyumuna uyar.
    trueStatement: “Araba ile” sözü bitişince “arabayla” diye yazılır.
    falseStatement: “Araba ile” sözü bitişince “arabayle” diye yazılır.
    visual: { kind: table, headers: [Ayrı, Bitişik], rows: [[araba ile, arabayla], [tren ile, trenle], [okul ile, okulla]], highlight: [araba ile] }
  - id: zrqmlu1i
    front: “Yarın size geleceyim.” cümlesinde yüklemin doğru yazımı nedir?
    back: Geleceğim
    explanation: Gelecek zaman ekinin sonundaki k, ünlüden önce ğ olur. Konuşmadaki biçimler yazıya geçmez.
    trueStatement: “Geleceğim” ve “yapacağız” yazımları doğrudur.
    falseStatement: “Geleceyim” ve “yapıcaz” yazımları doğrudur.
    visual:
      kind: sentence
      parts: [{ text: gel }, { text: -eceğ, label: -ecek }, { text: -im, label: kişi eki }]
      caption: geleceğim
  - id: p6olca9b
    front: “Şuan toplantıdayım.” cümlesinin başındaki söz nasıl yazılmalıdır?
    back: Şu an
    explanation: Söz bir sıfat tamlamasıdır ve kalıplaşmamıştır. “Bugün” ise bitişik yazılır.
    trueStatement: “Şu an” ayrı, “bugün” bitişik yazılır.
    falseStatement: “Şuan” bitişik, “bir az” ayrı yazılır.
    visual: { kind: comparison, columns: [{ title: Ayrı, items: [şu an, her an, bir an] }, { title: Bitişik, items: [bugün, biraz] }], highlight: [Ayrı] }
  - id: mamuhtfi
    front: “Hoşgeldiniz” ve “sağol” sözlerinin doğru yazımı nedir?
    back: Hoş geldiniz, sağ ol
    explanation: Bu kalıp sözlerde ses düşmesi ya da türemesi yoktur. “Hoşça kal” da ayrı yazılır.
    trueStatement: “Hoş geldiniz” ve “sağ ol” sözleri ayrı yazılır.
    falseStatement: “Hoşgeldiniz” ve “sağol” sözleri bitişik yazılır.
    visual: { kind: table, headers: [Doğru, Yanlış], rows: [[hoş geldiniz, hoşgeldiniz], [sağ ol, sağol], [hoşça kal, hoşçakal]], highlight: [hoş geldiniz, sağ ol] }
  - id: f7dagr5s
    front: “Ahmet” adına çoğul eki ve ardından yönelme eki getirilirse sözcük nasıl yazılır?
    back: Ahmetlere
    explanation: Özel ada gelen çoğul eki de ondan sonra gelen ekler de kesmeyle ayrılmaz.
    trueStatement: “Akşam Ahmetlere gittik.” cümlesinin yazımı doğrudur.
    falseStatement: “Akşam Ahmet’lere gittik.” cümlesinin yazımı doğrudur.
    visual:
      kind: sentence
      parts: [{ text: Ahmet, label: özel ad }, { text: -ler, label: 'çoğul: kesme yok' }, { text: -e, label: kesme yok }]
      caption: Ahmetlere
