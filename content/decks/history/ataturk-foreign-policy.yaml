title: Atatürk Dönemi Dış Politika
icon: dove
levels: [P3, P93, P94]
sortIndex: 180
sharedVisuals:
  events:
    kind: timeline
    events:
      - { date: 1925, label: Türk-Sovyet Antlaşması }
      - { date: 1926, label: Musul’un çözümü }
      - { date: 1929, label: Briand-Kellogg Paktı’na katılım }
      - { date: 1930, label: Türk-Yunan uzlaşması }
      - { date: 1932, label: Milletler Cemiyeti üyeliği }
      - { date: 1934, label: Balkan Antantı }
      - { date: 1936, label: Montrö Sözleşmesi }
      - { date: Temmuz 1937, label: Sadabat Paktı }
      - { date: Eylül 1937, label: Nyon Konferansı }
      - { date: 1939, label: Hatay’ın katılması }
  disputes:
    kind: table
    headers: [Sorun, Başlıca muhatap]
    rows:
      - [Musul, İngiltere]
      - [Etabli, Yunanistan]
      - [Yabancı okullar, Fransa]
      - [Osmanlı borçları, Fransa]
      - [Hatay, Fransa]
  mosul:
    kind: timeline
    events:
      - { date: Mayıs 1924, label: Haliç Konferansı }
      - { date: Ağustos 1924, label: Konu Milletler Cemiyetinde }
      - { date: Ekim 1924, label: Brüksel Hattı }
      - { date: Aralık 1925, label: Cemiyet Irak lehine karar verdi }
      - { date: 5 Haziran 1926, label: Ankara Antlaşması }
  pacts:
    kind: comparison
    columns:
      - { title: Balkan Antantı (1934), items: [Türkiye, Yunanistan, Yugoslavya, Romanya] }
      - { title: Sadabat Paktı (1937), items: [Türkiye, İran, Irak, Afganistan] }
  straits:
    kind: comparison
    columns:
      - { title: Lozan düzeni, items: [Uluslararası komisyon, Kıyılar askersiz] }
      - { title: Montrö düzeni, items: [Yetki Türkiye’de, Kıyılar silahlandırılabilir] }
  passage:
    kind: table
    headers: [Durum, Montrö kuralı]
    rows:
      - [Barışta ticaret gemisi, Serbest geçer]
      - [Barışta savaş gemisi, Ön bildirimle ve sınırlı geçer]
      - [Kıyıdaş olmayanlar, Karadeniz’de en çok 21 gün kalır]
      - [Türkiye savaştaysa, Savaş gemileri için kararı Türkiye verir]
  hatay:
    kind: timeline
    events:
      - { date: Eylül 1936, label: Fransa-Suriye anlaşması }
      - { date: Ocak 1937, label: Sandler Raporu }
      - { date: Temmuz 1938, label: Türk askeri Hatay’a girdi }
      - { date: Eylül 1938, label: Hatay Devleti kuruldu }
      - { date: 29 Haziran 1939, label: Türkiye’ye katılma kararı }
  visitors:
    kind: table
    headers: [Konuk, Ülkesi, Yıl]
    rows:
      - [Emanullah Han, Afganistan, 1928]
      - [Venizelos, Yunanistan, 1930]
      - [Kral Faysal, Irak, 1931]
      - [Rıza Şah, İran, 1934]
      - [VIII. Edward, İngiltere, 1936]
cards:
  - id: ue4xn5oi
    front: Türkiye’ye Boğazlar üzerinde tam denetim sağlayan 1936 tarihli belge hangisidir?
    back: Montrö Boğazlar Sözleşmesi
    explanation: 20 Temmuz’da İsviçre’de imzalandı; Lozan’daki düzen görüşme yoluyla değiştirildi.
    trueStatement: Boğazların bugünkü geçiş rejimi Montrö Sözleşmesi’ne dayanır.
    falseStatement: Boğazların bugünkü geçiş rejimi Nyon Anlaşması’na dayanır.
    visual: { shared: events, highlight: [Montrö Sözleşmesi] }
  - id: o4y7nubv
    front: Montrö Sözleşmesi’yle kaldırılıp yetkileri Türkiye’ye devredilen organ hangisidir?
    back: Uluslararası Boğazlar Komisyonu
    explanation: Böylece egemenliği sınırlayan yabancı denetimi bitti; kıyılara asker yerleştirme hakkı da alındı.
    trueStatement: Boğazlar Komisyonu, Montrö Sözleşmesi’yle kaldırıldı.
    falseStatement: Boğazlar Komisyonu, Montrö Sözleşmesi’yle kuruldu.
    visual: { shared: straits, highlight: [Montrö düzeni] }
  - id: cr0706kf
    front: Türkiye 1936’da Boğazlar rejiminin değişmesini isterken hangi hukuk ilkesine dayandı?
    back: Koşulların değişmesi (rebus sic stantibus)
    explanation: Silahlanma artmış, Milletler Cemiyetinin güvencesi işlemez olmuştu.
    trueStatement: Türkiye, Boğazlar için koşulların değiştiğini ileri sürerek konferans istedi.
    falseStatement: Türkiye, Boğazlar için Lozan’ın süresinin dolduğunu ileri sürerek konferans istedi.
    visual: { kind: steps, steps: [İtalya Habeşistan’a saldırdı, Almanya Ren bölgesine girdi, Türkiye koşullar değişti dedi, Montrö’de konferans toplandı], highlight: [Türkiye koşullar değişti dedi] }
  - id: wypqmsnw
    front: Montrö Konferansı’na katılmayıp sözleşmeye 1938’de taraf olan devlet hangisidir?
    back: İtalya
    explanation: Habeşistan’a saldırısı nedeniyle kendisine uygulanan yaptırımlara tepkiliydi.
    trueStatement: İtalya, Montrö Sözleşmesi’ne sonradan katıldı.
    falseStatement: İngiltere, Montrö Sözleşmesi’ne sonradan katıldı.
    visual: { kind: timeline, events: [{ date: Nisan 1936, label: Türkiye’nin notası }, { date: Temmuz 1936, label: Sözleşme imzalandı }, { date: Mayıs 1938, label: İtalya katıldı }], highlight: [İtalya katıldı] }
  - id: yx5ft23w
    front: Montrö’ye göre barış zamanında ticaret gemilerinin Boğazlardan geçişinde hangi ilke geçerlidir?
    back: Geçiş serbestliği
    explanation: Bayrak ve yük ayrımı yapılmaz; tonaj ve süre sınırları savaş gemileri içindir.
    trueStatement: Montrö’ye göre ticaret gemileri barışta Boğazlardan serbestçe geçer.
    falseStatement: Montrö’ye göre ticaret gemileri barışta Meclis izniyle geçer.
    visual: { shared: passage, highlight: [Barışta ticaret gemisi] }
  - id: dqeu37gs
    front: Montrö’ye göre Türkiye savaşa girerse yabancı savaş gemilerinin geçişine kim karar verir?
    back: Türk hükûmeti
    explanation: Türkiye kendisini yakın bir savaş tehlikesi altında gördüğünde de bu yetkiyi kullanabilir.
    trueStatement: Türkiye savaştayken savaş gemilerinin geçişine kendisi karar verir.
    falseStatement: Türkiye savaştayken savaş gemilerinin geçişine kıyıdaş devletler karar verir.
    visual: { shared: passage, highlight: [Türkiye savaştaysa] }
  - id: ny9mq4tw
    front: Montrö’ye göre kıyıdaş olmayan devletlerin savaş gemileri Karadeniz’de en çok kaç gün kalabilir?
    back: 21 gün
    explanation: Süre ve tonaj sınırları, Karadeniz’e kıyısı olan devletlerin güvenliğini gözetir.
    trueStatement: Kıyıdaş olmayanların savaş gemileri Karadeniz’de en çok 21 gün kalabilir.
    falseStatement: Kıyıdaş olmayanların savaş gemileri Karadeniz’de en çok 90 gün kalabilir.
    visual: { shared: passage, highlight: [Kıyıdaş olmayanlar] }
  - id: xgt8gft2
    front: 1925-1938 arasında dışişleri bakanlığı yapan ve Montrö’de Türk heyetini yöneten kimdir?
    back: Tevfik Rüştü Aras
    explanation: Hekim kökenlidir; Balkan Antantı’nı da Türkiye adına o imzaladı.
    trueStatement: Montrö’de Türk heyetine Tevfik Rüştü Aras başkanlık etti.
    falseStatement: Montrö’de Türk heyetine İsmet İnönü başkanlık etti.
    visual: { kind: table, headers: [Konferans, Türk baş delegesi], rows: [[Lozan (1922-1923), İsmet Paşa], [Haliç (1924), Fethi Bey], [Montrö (1936), Tevfik Rüştü Aras]], highlight: [Montrö (1936)] }
  - id: c47x1vex
    front: Türkiye, Musul sorununda hangi büyük devletle karşı karşıya geldi?
    back: İngiltere
    explanation: Irak’ın mandater devletiydi ve bölgenin petrolünü denetiminde tutmak istiyordu.
    trueStatement: Musul sorunu Türkiye ile İngiltere arasında yaşandı.
    falseStatement: Musul sorunu Türkiye ile Fransa arasında yaşandı.
    visual: { shared: disputes, highlight: [Musul] }
  - id: nyps7n60
    front: Musul sorunu için 1924’te İstanbul’da yapılan ve sonuçsuz kalan ikili görüşme hangisidir?
    back: Haliç Konferansı
    explanation: İngiliz tarafı Hakkâri yöresini de isteyince görüşmeler tıkandı.
    trueStatement: Haliç Konferansı’nda Musul sorunu görüşüldü.
    falseStatement: Haliç Konferansı’nda Hatay sorunu görüşüldü.
    visual: { shared: mosul, highlight: [Haliç Konferansı] }
  - id: xea3x92h
    front: Aralık 1925’te Musul’un Irak’a bırakılmasına karar veren kuruluş hangisidir?
    back: Milletler Cemiyeti
    explanation: Türkiye henüz üye değildi; İngiltere ise örgütün en etkili devletlerindendi.
    trueStatement: Milletler Cemiyeti, Musul’un Irak’a bırakılmasına karar verdi.
    falseStatement: Milletler Cemiyeti, Musul’un Türkiye’ye bırakılmasına karar verdi.
    visual: { shared: mosul, highlight: [Cemiyet Irak lehine karar verdi] }
  - id: ych2a2qh
    front: Türkiye-Irak sınırına temel olan, 1924’te geçici olarak çizilen hattın adı nedir?
    back: Brüksel Hattı
    explanation: Hakkâri’yi Türkiye’de, Musul’u güneyde bırakıyordu; 1926’da küçük değişikliklerle kalıcı oldu.
    trueStatement: Türkiye-Irak sınırı Brüksel Hattı’na dayanır.
    falseStatement: Türkiye-Irak sınırı Milne Hattı’na dayanır.
    visual: { kind: map, markers: [{ label: Hakkâri, lat: 37.58, lon: 43.74 }, { label: Musul, lat: 36.34, lon: 43.13 }], caption: Hat bu iki merkezin arasından geçer }
  - id: l3cpw79f
    front: Türkiye, Musul’un Irak’ta kalmasını hangi antlaşmayla kabul etti?
    back: 1926 Ankara Antlaşması
    explanation: Türkiye, İngiltere ve Irak imzaladı; Misakımillî’den verilmiş bir ödün sayılır.
    trueStatement: Musul sorunu 1926 Ankara Antlaşması’yla çözüldü.
    falseStatement: Musul sorunu 1921 Ankara Antlaşması’yla çözüldü.
    visual: { shared: mosul, highlight: [Ankara Antlaşması] }
  - id: t678p4ms
    front: 1926 antlaşması Türkiye’ye Irak’ın petrol gelirinden 25 yıl süreyle yüzde kaç pay tanıdı?
    back: Yüzde 10
    explanation: Pay, Irak hükûmetinin petrol şirketlerinden alacağı gelir üzerinden hesaplanacaktı.
    trueStatement: Türkiye’ye Irak petrol gelirinden 25 yıl için yüzde 10 pay tanındı.
    falseStatement: Türkiye’ye Irak petrol gelirinden 10 yıl için yüzde 25 pay tanındı.
    visual: { kind: barChart, unit: "%", bars: [{ label: Irak, value: 90 }, { label: Türkiye, value: 10 }], highlight: [Türkiye], caption: 1926 antlaşmasına göre Irak hükûmetinin petrol geliri }
  - id: b4fbub5t
    front: İstanbul’daki hangi Rumların “yerleşik” sayılacağı konusunda Yunanistan’la çıkan anlaşmazlığa ne ad verilir?
    back: Etabli sorunu
    explanation: Yunanistan daha çok Rum’un mübadele dışında kalması için terimi geniş yorumluyordu.
    trueStatement: Etabli sorunu, nüfus mübadelesinden doğdu.
    falseStatement: Etabli sorunu, Osmanlı borçlarından doğdu.
    visual: { shared: disputes, highlight: [Etabli] }
  - id: gdl6ytsc
    front: Türkiye ile Yunanistan arasındaki mübadele anlaşmazlığı hangi yıl kesin olarak çözüldü?
    back: 1930
    explanation: İstanbul Rumları ve Batı Trakya Türkleri, geliş tarihlerine bakılmadan yerleşik sayıldı.
    trueStatement: Mübadele anlaşmazlığı 1930’da Ankara’da çözüldü.
    falseStatement: Mübadele anlaşmazlığı 1936’da Montrö’de çözüldü.
    visual: { shared: events, highlight: [Türk-Yunan uzlaşması] }
  - id: gitjjtip
    front: 1930’da Ankara’yı ziyaret eden ve 1934’te Atatürk’ü Nobel Barış Ödülü’ne aday gösteren Yunan devlet adamı kimdir?
    back: Venizelos
    explanation: 1919’daki işgalin başbakanıyla kurulan bu dostluk, Balkan iş birliğinin temelini attı.
    trueStatement: Atatürk’ü Nobel Barış Ödülü’ne Venizelos aday gösterdi.
    falseStatement: Atatürk’ü Nobel Barış Ödülü’ne Trikupis aday gösterdi.
    visual: { shared: visitors, highlight: [Venizelos] }
  - id: zescsm8m
    front: Mübadeleye tabi olduğu gerekçesiyle 1925’te sınır dışı edilmesi Türk-Yunan krizine yol açan din adamının makamı neydi?
    back: Fener Rum Patriği
    explanation: VI. Konstantinos’un çekilmesi ve yerine mübadele dışı bir adayın seçilmesiyle kriz aşıldı.
    trueStatement: 1925’teki patrik krizi Türkiye ile Yunanistan arasında yaşandı.
    falseStatement: 1925’teki patrik krizi Türkiye ile İtalya arasında yaşandı.
    visual: { kind: steps, steps: [Mübadeleye tabi aday patrik seçildi, Türkiye onu sınır dışı etti, Yunanistan tepki gösterdi, Yeni patrik seçildi], highlight: [Türkiye onu sınır dışı etti] }
  - id: vkv2s2sq
    front: Türkiye, yabancı okullar konusunda başka devletlerle görüşmeyi hangi gerekçeyle reddetti?
    back: Konuyu kendi iç meselesi saydığı için
    explanation: Eğitimi düzenlemek egemenlik hakkıydı; kurallara uymayan okullar kapatıldı.
    trueStatement: Türkiye, yabancı okulları bir iç mesele olarak gördü.
    falseStatement: Türkiye, yabancı okulları Milletler Cemiyetinin denetimine bıraktı.
    visual: { kind: steps, steps: [Okullara yeni kurallar getirildi, Fransa ve Papalık itiraz etti, Türkiye konuyu iç mesele saydı], highlight: [Türkiye konuyu iç mesele saydı] }
  - id: ewe42xj6
    front: 1920’lerdeki düzenlemelerle yabancı okullarda hangi üç dersi Türk öğretmenlerin okutması zorunlu oldu?
    back: Türkçe, tarih ve coğrafya
    explanation: Okullar bakanlık müfettişlerince denetlenecek ve dinî propaganda yapamayacaktı.
    trueStatement: Yabancı okullarda tarih dersini Türk öğretmenlerin vermesi zorunlu oldu.
    falseStatement: Yabancı okullarda fizik dersini Türk öğretmenlerin vermesi zorunlu oldu.
    visual: { kind: hierarchy, root: Yabancı okullara kurallar, children: [{ label: Türk öğretmen, detail: "Türkçe, tarih, coğrafya" }, { label: Denetim, detail: Bakanlık müfettişleri }, { label: Yasak, detail: Dinî propaganda }], highlight: [Türk öğretmen] }
  - id: fkdxtsv9
    front: Osmanlı borçlarının ödenmesi konusunda Türkiye en çok hangi devletle sorun yaşadı?
    back: Fransa
    explanation: Tahvillerin en büyük bölümü bu ülkenin yurttaşlarındaydı; 1928 ve 1933’te ödeme anlaşmaları yapıldı.
    trueStatement: Osmanlı borçlarında başlıca muhatap Fransa’ydı.
    falseStatement: Osmanlı borçlarında başlıca muhatap Sovyetler Birliği’ydi.
    visual: { shared: disputes, highlight: [Osmanlı borçları] }
  - id: pa3wec7f
    front: 1931’de ABD’nin önerisiyle devletler arası savaş borçlarını ve tazminatları bir yıl erteleyen girişim hangisidir?
    back: Hoover Moratoryumu
    explanation: Adını ABD başkanından alır. Osmanlı borçlarını kapsamıyordu; ders kitapları onu Türkiye’nin ödemeleri erteleme isteğiyle birlikte anar.
    trueStatement: Hoover Moratoryumu, borç ödemelerinin ertelenmesiyle ilgilidir.
    falseStatement: Litvinov Protokolü, borç ödemelerinin ertelenmesiyle ilgilidir.
    visual: { kind: timeline, events: [{ date: 1928, label: Ödeme anlaşması }, { date: 1929, label: Dünya bunalımı }, { date: 1931, label: Hoover Moratoryumu }, { date: 1933, label: Daha hafif ödeme planı }], highlight: [Hoover Moratoryumu] }
  - id: dft5rbs3
    front: Türkiye, Osmanlı borçlarının son taksitini hangi yıl ödedi?
    back: 1954
    explanation: Kırım Savaşı’nda alınan ilk dış borçtan tam yüz yıl sonra hesap kapandı.
    trueStatement: Osmanlı borçlarının ödenmesi 1954’te tamamlandı.
    falseStatement: Osmanlı borçlarının ödenmesi 1933’te tamamlandı.
    visual: { kind: timeline, events: [{ date: 1854, label: İlk dış borç }, { date: 1923, label: Lozan’da paylaşım }, { date: 1954, label: Son taksit }], highlight: [Son taksit] }
  - id: fknghk13
    front: 1926’da bir Türk ve bir Fransız gemisinin Ege’de çarpışmasıyla başlayan uluslararası dava hangisidir?
    back: Bozkurt-Lotus Davası
    explanation: Lahey’deki Divan 1927’de Türkiye’nin Fransız subayı yargılamasını hukuka aykırı bulmadı.
    trueStatement: Bozkurt-Lotus Davası Türkiye lehine sonuçlandı.
    falseStatement: Bozkurt-Lotus Davası Fransa lehine sonuçlandı.
    visual: { kind: map, markers: [{ label: Midilli açıkları, lat: 39.3, lon: 25.75 }], caption: Çarpışmanın yaklaşık yeri (1926) }
  - id: n8eusl0c
    front: 1927’de Lahey’de Lotus davasında Türkiye’yi savunan adalet bakanı kimdir?
    back: Mahmut Esat Bey
    explanation: Batan Türk gemisinin adı, sonradan onun soyadı oldu.
    trueStatement: Lotus davasında Türkiye’yi Mahmut Esat Bey savundu.
    falseStatement: Lotus davasında Türkiye’yi Rıza Nur Bey savundu.
    visual: { kind: steps, steps: [Fransız subay İstanbul’da yargılandı, Fransa itiraz etti, Mahmut Esat Lahey’de savundu, Divan Türkiye’yi haklı buldu], highlight: [Mahmut Esat Lahey’de savundu] }
  - id: nlr54k6v
    front: Türkiye’nin 1929’da millîleştirmek istemesi Fransa ile sorun yaratan demir yolu hattı hangisidir?
    back: Adana-Mersin hattı
    explanation: Fransız şirketinin işlettiği hat, varılan anlaşmayla Türkiye’ye geçti.
    trueStatement: Adana-Mersin demir yolu Fransızlardan satın alındı.
    falseStatement: Ankara-Sivas demir yolu Fransızlardan satın alındı.
    visual: { kind: map, provinces: [Adana, Mersin] }
  - id: pij9k65u
    front: Türkiye, Milletler Cemiyetine hangi yıl üye oldu?
    back: 1932
    explanation: 18 Temmuz’da kendi başvurusuyla değil, örgütün daveti üzerine katıldı.
    trueStatement: Türkiye, Milletler Cemiyetine 1932’de davetle katıldı.
    falseStatement: Türkiye, Milletler Cemiyetine 1920’de kurucu olarak katıldı.
    visual: { shared: events, highlight: [Milletler Cemiyeti üyeliği] }
  - id: p7o8an3r
    front: Türkiye’nin Milletler Cemiyetine davet edilmesi hangi devletin önerisi ve Yunanistan’ın desteğiyle oldu?
    back: İspanya
    explanation: Davet, Türkiye’nin barışçı dış politikasının kabul gördüğünü gösterir.
    trueStatement: Türkiye’nin Milletler Cemiyetine davetini İspanya önerdi.
    falseStatement: Türkiye’nin Milletler Cemiyetine davetini ABD önerdi.
    visual: { kind: steps, steps: [İspanya önerdi, Yunanistan destekledi, Genel Kurul davet etti, Türkiye üye oldu], highlight: [İspanya önerdi] }
  - id: obvmzxin
    front: Türkiye 1934 Balkan Antantı’nı hangi üç devletle kurdu?
    back: Yunanistan, Yugoslavya ve Romanya
    explanation: TAYYAR sözcüğünün ünsüzleri üyelerin baş harflerini verir; dört devlet Balkan sınırlarını karşılıklı güvenceye aldı.
    trueStatement: Romanya, Balkan Antantı’nın üyelerindendir.
    falseStatement: Macaristan, Balkan Antantı’nın üyelerindendir.
    visual: { shared: pacts, highlight: [Balkan Antantı (1934)] }
  - id: lrzrfo3c
    front: Komşularından toprak istediği için Balkan Antantı’na katılmayan devlet hangisidir?
    back: Bulgaristan
    explanation: Neuilly Antlaşması’nın çizdiği sınırları değiştirmek ve Ege’ye çıkmak istiyordu.
    trueStatement: Bulgaristan, Balkan Antantı’nın dışında kaldı.
    falseStatement: Yugoslavya, Balkan Antantı’nın dışında kaldı.
    visual: { kind: table, headers: [Katılmayan, Nedeni], rows: [[Bulgaristan, Sınırların değişmesini istiyordu], [Arnavutluk, İtalya’nın etkisi altındaydı]], highlight: [Bulgaristan] }
  - id: iyof84fj
    front: İtalya’nın etkisi altında olduğu için Balkan Antantı’nın dışında kalan devlet hangisidir?
    back: Arnavutluk
    explanation: 1920’lerdeki Tiran antlaşmalarıyla Roma’ya bağlanmıştı; 1939’da İtalya tarafından işgal edildi.
    trueStatement: Arnavutluk, İtalyan etkisi yüzünden Balkan Antantı’nda yer almadı.
    falseStatement: Yunanistan, İtalyan etkisi yüzünden Balkan Antantı’nda yer almadı.
    visual: { kind: timeline, events: [{ date: 1926-1927, label: İtalya ile Tiran antlaşmaları }, { date: 1934, label: Arnavutluk antantın dışında }, { date: 1939, label: İtalyan işgali }], highlight: [Arnavutluk antantın dışında] }
  - id: y1pfglxp
    front: Türkiye’nin 1934’te Atina’da imzaladığı, batı sınırlarını güvenceye alan bölgesel ittifak hangisidir?
    back: Balkan Antantı
    explanation: İtalya ve Almanya’nın yayılmacılığı ile Bulgaristan’ın toprak istekleri üyeleri birbirine yaklaştırdı.
    trueStatement: Balkan Antantı, Türkiye’nin batı sınırlarını güvenceye aldı.
    falseStatement: Sadabat Paktı, Türkiye’nin batı sınırlarını güvenceye aldı.
    visual: { kind: map, provinces: [Edirne, Kırklareli], caption: Antantın güvenceye aldığı Trakya sınırı }
  - id: gy4ol7vz
    front: Türkiye’nin 1937’de Tahran’da İran, Irak ve Afganistan’la imzaladığı saldırmazlık antlaşması hangisidir?
    back: Sadabat Paktı
    explanation: Adını imzalandığı saraydan alır; üyeler sınırlara saygı ve iç işlerine karışmama sözü verdi.
    trueStatement: Afganistan, Sadabat Paktı’nın üyelerindendir.
    falseStatement: Pakistan, Sadabat Paktı’nın üyelerindendir.
    visual: { shared: pacts, highlight: [Sadabat Paktı (1937)] }
  - id: vnv74hdz
    front: Ders kitaplarına göre İtalya’nın 1935’te hangi ülkeye saldırması Sadabat Paktı’na giden süreci hızlandırdı?
    back: Habeşistan (Etiyopya)
    explanation: Saldırı bölgede güvenlik kaygısını artırdı. Üyelerin kendi aralarındaki sınır güvenliği sorunları da paktın nedenlerindendir.
    trueStatement: Sadabat Paktı, İtalya’nın Habeşistan’ı işgalinden sonra imzalandı.
    falseStatement: Sadabat Paktı, İtalya’nın Yunanistan’a saldırısından sonra imzalandı.
    visual: { kind: steps, steps: [İtalya Habeşistan’a saldırdı, Bölgede güvenlik kaygısı arttı, Sadabat Paktı imzalandı], highlight: [İtalya Habeşistan’a saldırdı] }
  - id: adgmrvwy
    front: 1937’de Fransız mandası altında olan ve Sadabat Paktı’nda yer almayan güney komşumuz hangisidir?
    back: Suriye
    explanation: Türkiye ile Hatay konusunda anlaşmazlık yaşaması da dışarıda kalma nedenleri arasında sayılır.
    trueStatement: Suriye, Sadabat Paktı’na katılmadı.
    falseStatement: Irak, Sadabat Paktı’na katılmadı.
    visual: { shared: pacts, highlight: [Sadabat Paktı (1937)] }
  - id: j7775uu6
    front: Hatay sorununu 1936’da yeniden gündeme getiren gelişme nedir?
    back: Fransa’nın Suriye’ye bağımsızlık verme kararı
    explanation: Sancak da Suriye’ye devredilecekti; Türkiye buraya ayrı bağımsızlık tanınmasını istedi.
    trueStatement: Hatay sorunu, Fransa’nın Suriye mandasını bitirme kararıyla alevlendi.
    falseStatement: Hatay sorunu, İngiltere’nin Irak mandasını bitirme kararıyla alevlendi.
    visual: { shared: hatay, highlight: [Fransa-Suriye anlaşması] }
  - id: bgsybi0o
    front: Milletler Cemiyetinin 1937’de benimsediği, Hatay’ı iç işlerinde bağımsız ayrı bir varlık sayan rapor hangisidir?
    back: Sandler Raporu
    explanation: İsveçli raportörün önerisine göre Türkçe resmî dil olacak, dış işlerini Suriye yürütecekti.
    trueStatement: Sandler Raporu, Hatay’ın statüsüyle ilgilidir.
    falseStatement: Sandler Raporu, Musul’un statüsüyle ilgilidir.
    visual: { shared: hatay, highlight: [Sandler Raporu] }
  - id: hy82lxsf
    front: 1938’de kurulan Hatay Devleti’nin cumhurbaşkanı kimdir?
    back: Tayfur Sökmen
    explanation: Devlet yaklaşık on ay yaşadı; bu sürede Türk kanunlarını ve parasını benimsedi.
    trueStatement: Hatay Devleti’nin cumhurbaşkanı Tayfur Sökmen’di.
    falseStatement: Hatay Devleti’nin cumhurbaşkanı Abdurrahman Melek’ti.
    visual: { kind: table, headers: [Hatay Devleti, Kişi], rows: [[Cumhurbaşkanı, Tayfur Sökmen], [Başbakan, Abdurrahman Melek], [Meclis başkanı, Abdülgani Türkmen]], highlight: [Cumhurbaşkanı] }
  - id: itpu0j5j
    front: Hatay Devleti’nin başbakanı kimdir?
    back: Abdurrahman Melek
    explanation: Hekimdi; devletin kuruluşundan hemen önce sancağın valiliğini yapmıştı.
    trueStatement: Hatay Devleti’nin hükûmetini Abdurrahman Melek kurdu.
    falseStatement: Hatay Devleti’nin hükûmetini Şükrü Kanatlı kurdu.
    visual: { kind: hierarchy, root: Hatay Devleti (1938-1939), children: [{ label: Tayfur Sökmen, detail: Cumhurbaşkanı }, { label: Abdurrahman Melek, detail: Başbakan }], highlight: [Abdurrahman Melek] }
  - id: e73kns90
    front: Hatay hangi yıl Türkiye’ye katıldı?
    back: 1939
    explanation: Kararı Hatay Meclisi aldı; Atatürk ölmüştü ve cumhurbaşkanı İsmet İnönü’ydü.
    trueStatement: Hatay, İsmet İnönü’nün cumhurbaşkanlığında Türkiye’ye katıldı.
    falseStatement: Hatay, Atatürk’ün cumhurbaşkanlığında Türkiye’ye katıldı.
    visual: { shared: hatay, highlight: [Türkiye’ye katılma kararı] }
  - id: u8bg1w34
    front: Atatürk’ün “şahsi meselem” dediği ve hastayken Mersin ile Adana’ya giderek kararlılık gösterdiği konu nedir?
    back: Hatay sorunu
    explanation: Mayıs 1938’deki gezide askerî geçit törenlerini izleyerek Fransa’ya mesaj verdi.
    trueStatement: Atatürk 1938’deki Mersin ve Adana gezisini Hatay için yaptı.
    falseStatement: Atatürk 1938’deki Mersin ve Adana gezisini Musul için yaptı.
    visual: { kind: map, provinces: [Mersin, Adana, Hatay] }
  - id: aus1siqg
    front: Fransa’yı 1938-1939’da Hatay konusunda Türkiye ile uzlaşmaya yönelten uluslararası gelişme nedir?
    back: Avrupa’da savaş tehlikesinin artması
    explanation: Almanya ve İtalya’ya karşı Doğu Akdeniz’de Türkiye’nin dostluğuna ihtiyaç duyuyordu.
    trueStatement: Alman ve İtalyan tehdidi, Fransa’yı Hatay’da uzlaşmaya yöneltti.
    falseStatement: Soğuk Savaş’ın başlaması, Fransa’yı Hatay’da uzlaşmaya yöneltti.
    visual: { kind: steps, steps: [Almanya ve İtalya yayılıyor, Fransa müttefik arıyor, Hatay’da uzlaşma sağlanıyor], highlight: [Almanya ve İtalya yayılıyor] }
  - id: f8r9bx0i
    front: 5 Temmuz 1938’de Hatay’a giren Türk birliğinin komutanı kimdir?
    back: Albay Şükrü Kanatlı
    explanation: Birlik, Fransa ile varılan anlaşma uyarınca seçimlerin güvenliğini sağlamak için gönderildi.
    trueStatement: Türk askeri Hatay’a Şükrü Kanatlı komutasında girdi.
    falseStatement: Türk askeri Hatay’a Tahsin Yazıcı komutasında girdi.
    visual: { shared: hatay, highlight: [Türk askeri Hatay’a girdi] }
  - id: b8xx6nc4
    front: Musul kararının hemen ardından, Aralık 1925’te Türkiye hangi devletle dostluk ve tarafsızlık antlaşması imzaladı?
    back: Sovyetler Birliği
    explanation: Paris’te imzalanan antlaşma, Batı karşısında yalnız kalan iki ülkeyi yakınlaştırdı.
    trueStatement: Türkiye 1925’te Sovyetlerle dostluk ve tarafsızlık antlaşması yaptı.
    falseStatement: Türkiye 1925’te İngiltere’yle dostluk ve tarafsızlık antlaşması yaptı.
    visual: { shared: events, highlight: [Türk-Sovyet Antlaşması] }
  - id: wttbq6rw
    front: Türkiye’nin 1929’da katıldığı, savaşı ulusal politika aracı olmaktan çıkaran pakt hangisidir?
    back: Briand-Kellogg Paktı
    explanation: 1928’de Fransa ve ABD’nin girişimiyle imzalanmıştı; yaptırım gücü yoktu.
    trueStatement: Türkiye, Briand-Kellogg Paktı’na katıldı.
    falseStatement: Türkiye, Locarno Antlaşmaları’na katıldı.
    visual: { shared: events, highlight: [Briand-Kellogg Paktı’na katılım] }
  - id: ioh28bcc
    front: Sovyetlerin savaşı yasaklayan paktı komşularıyla erkenden yürürlüğe koymak için hazırladığı 1929 belgesi hangisidir?
    back: Litvinov Protokolü
    explanation: Adını Sovyet diplomattan alır; Türkiye de aynı yıl katıldı.
    trueStatement: Litvinov Protokolü, Sovyetler Birliği’nin girişimidir.
    falseStatement: Litvinov Protokolü, İtalya’nın girişimidir.
    visual: { kind: timeline, events: [{ date: Ağustos 1928, label: Briand-Kellogg Paktı }, { date: Şubat 1929, label: Litvinov Protokolü }, { date: Temmuz 1929, label: Pakt genel olarak yürürlükte }], highlight: [Litvinov Protokolü] }
  - id: splqcv52
    front: Türkiye’nin de katıldığı, Akdeniz’deki denizaltı saldırılarına karşı 1937’de toplanan konferans hangisidir?
    back: Nyon Konferansı
    explanation: İspanya İç Savaşı sırasında ticaret gemileri batırılıyordu; Türkiye İngiltere ve Fransa’nın yanında yer aldı.
    trueStatement: Nyon Konferansı, Akdeniz’deki denizaltı saldırılarını ele aldı.
    falseStatement: Nyon Konferansı, Osmanlı borçlarının ödenmesini ele aldı.
    visual: { shared: events, highlight: [Nyon Konferansı] }
  - id: k6b7z4qk
    front: Atatürk dönemi dış politikasının barışçı niteliğini özetleyen 1931 tarihli söz nedir?
    back: “Yurtta sulh, cihanda sulh.”
    explanation: İç huzuru ve dünya barışını birbirinin koşulu sayar; sorunlar diplomasiyle çözülmeye çalışıldı.
    trueStatement: Atatürk dönemi dış politikası barışçılığa dayanır.
    falseStatement: Atatürk dönemi dış politikası yayılmacılığa dayanır.
    visual: { kind: sentence, parts: [{ text: "Yurtta sulh,", label: İç huzur }, { text: cihanda sulh., label: Dünya barışı }] }
  - id: euuyt4q9
    front: Atatürk’ün Turancılık gibi ülkenin gücünü aşan hedefleri reddetmesi hangi dış politika ilkesine örnektir?
    back: Gerçekçilik
    explanation: Hedefler eldeki imkânlara göre belirlenir; maceradan kaçınılır.
    trueStatement: Ulaşılabilir hedefler koymak dış politikada gerçekçiliğin gereğidir.
    falseStatement: Ulaşılabilir hedefler koymak dış politikada karşılıklılığın tanımıdır.
    visual: { kind: table, headers: [İlke, Anlamı], rows: [[Gerçekçilik, Güce uygun hedef], [Karşılıklılık, Aynı davranışla yanıt], [Hukuka bağlılık, Antlaşmalara uyma], [Bağımsızlık, Dış baskıyı reddetme]], highlight: [Gerçekçilik] }
  - id: e1j936x8
    front: 1923-1930 arasında Türk dış politikasının başlıca gündemi neydi?
    back: Lozan’dan kalan sorunları çözmek
    explanation: 1930’larda ise yaklaşan savaşa karşı güvenlik ve ittifak arayışı öne çıktı.
    trueStatement: 1920’lerde Türk diplomasisi Lozan’dan kalan sorunlara odaklandı.
    falseStatement: 1920’lerde Türk diplomasisi Nazi Almanyası’na karşı ittifaka odaklandı.
    visual: { kind: comparison, columns: [{ title: 1923-1930, items: [Musul, Mübadele, Yabancı okullar, Borçlar] }, { title: 1930’lar, items: [Milletler Cemiyeti, Bölgesel paktlar, Boğazlar, Hatay] }], highlight: [1923-1930] }
  - id: l0i0y5hy
    front: 1930’larda Akdeniz için “Bizim Deniz” diyerek Türkiye’de güvenlik kaygısı yaratan devlet hangisidir?
    back: İtalya
    explanation: Mussolini’nin Asya ve Afrika’yı hedef göstermesi ve On İki Ada’yı silahlandırması Türkiye’yi İngiltere’ye yaklaştırdı.
    trueStatement: 1930’larda Türkiye, Akdeniz’de İtalya’yı tehdit olarak gördü.
    falseStatement: 1930’larda Türkiye, Akdeniz’de İspanya’yı başlıca tehdit olarak gördü.
    visual: { kind: map, provinces: [Muğla, Antalya], markers: [{ label: Rodos, lat: 36.2, lon: 28.0 }], caption: İtalyan yönetimindeki adalar kıyılara çok yakındı }
  - id: th1dk8rd
    front: 1928’de Ankara’ya gelen ve Türk inkılaplarını ülkesinde örnek almaya çalışan Afgan kralı kimdir?
    back: Emanullah Han
    explanation: Cumhuriyet Türkiyesi’ne resmî ziyaret yapan ilk yabancı devlet başkanı olarak bilinir.
    trueStatement: Afgan Kralı Emanullah Han 1928’de Türkiye’yi ziyaret etti.
    falseStatement: Afgan Kralı Zahir Şah 1928’de Türkiye’yi ziyaret etti.
    visual: { shared: visitors, highlight: [Emanullah Han] }
  - id: miiscdty
    front: 1934’te Türkiye’ye uzun bir ziyaret yaparak iki ülkenin dostluğunu pekiştiren İran hükümdarı kimdir?
    back: Rıza Şah Pehlevi
    explanation: Sınır sorunlarının çözülmesinden sonraki bu gezi, Sadabat Paktı’na zemin hazırladı.
    trueStatement: İran Şahı Rıza Pehlevi 1934’te Atatürk’ün konuğu oldu.
    falseStatement: İran Şahı Ahmet Kaçar 1934’te Atatürk’ün konuğu oldu.
    visual: { shared: visitors, highlight: [Rıza Şah] }
  - id: toxjx6es
    front: 1936’da İstanbul’da Atatürk’le görüşerek Türk-İngiliz yakınlaşmasını simgeleyen kral kimdir?
    back: VIII. Edward
    explanation: Montrö’den kısa süre sonraki bu özel gezi, Musul döneminin soğukluğunun geride kaldığını gösterdi.
    trueStatement: İngiltere Kralı VIII. Edward 1936’da İstanbul’a geldi.
    falseStatement: İngiltere Kralı V. George 1936’da İstanbul’a geldi.
    visual: { shared: visitors, highlight: [VIII. Edward] }
  - id: y3veowsl
    front: Lozan’da Türkiye ile ayrıca imzaladığı dostluk ve ticaret antlaşması 1927’de senatosunda onaylanmayan devlet hangisidir?
    back: ABD
    explanation: Buna rağmen diplomatik ilişkiler aynı yıl nota değişimiyle yeniden kuruldu.
    trueStatement: ABD Senatosu, 1923 tarihli ikili Türk-Amerikan antlaşmasını onaylamadı.
    falseStatement: ABD Senatosu, 1923 tarihli ikili Türk-Amerikan antlaşmasını aynı yıl onayladı.
    visual: { kind: timeline, events: [{ date: Ağustos 1923, label: İkili antlaşma imzalandı }, { date: Ocak 1927, label: Senatoda yeterli oy çıkmadı }, { date: Şubat 1927, label: İlişkiler notalarla kuruldu }], highlight: [Senatoda yeterli oy çıkmadı] }
