title: Uluslararası Kuruluşlar
icon: globe-with-meridians
levels: [P3, P93, P94]
sortIndex: 10
sharedVisuals:
  un-organs:
    kind: hierarchy
    root: Birleşmiş Milletler
    children:
      - { label: Genel Kurul, detail: Her üyenin bir oyu vardır }
      - { label: Güvenlik Konseyi, detail: '5 daimî, 10 geçici üye' }
      - { label: Ekonomik ve Sosyal Konsey, detail: Kalkınma çalışmalarını eş güdümler }
      - { label: Uluslararası Adalet Divanı, detail: Devletler arası davalar }
      - { label: Sekreterlik, detail: Yönetim işleri }
  un-agencies:
    kind: table
    headers: [Kuruluş, Alan, Merkez]
    rows:
      - [UNESCO, 'Eğitim, bilim, kültür', Paris]
      - [UNICEF, Çocuklar, New York]
      - [WHO, Sağlık, Cenevre]
      - [ILO, Çalışma yaşamı, Cenevre]
      - [FAO, Gıda ve tarım, Roma]
      - [UNHCR, Mülteciler, Cenevre]
      - [IAEA, Nükleer enerji, Viyana]
      - [ICAO, Sivil havacılık, Montreal]
      - [IMO, Denizcilik, Londra]
      - [UNEP, Çevre, Nairobi]
      - [WIPO, Fikrî mülkiyet, Cenevre]
  courts:
    kind: table
    headers: [Mahkeme, Bağlı olduğu yapı, Merkez]
    rows:
      - [Uluslararası Adalet Divanı, BM, Lahey]
      - [Uluslararası Ceza Mahkemesi, Roma Statüsü, Lahey]
      - [AİHM, Avrupa Konseyi, Strazburg]
      - [AB Adalet Divanı, Avrupa Birliği, Lüksemburg]
  eu-institutions:
    kind: hierarchy
    root: Avrupa Birliği
    children:
      - { label: Avrupa Komisyonu, detail: Yasa önerir ve uygular }
      - { label: Avrupa Parlamentosu, detail: Doğrudan halk seçer }
      - { label: AB Konseyi, detail: Üye ülkelerin bakanları }
      - { label: Avrupa Merkez Bankası, detail: Frankfurt }
  economic-bodies:
    kind: table
    headers: [Kuruluş, Görev, Merkez]
    rows:
      - [IMF, Parasal istikrar, Washington]
      - [Dünya Bankası, Kalkınma finansmanı, Washington]
      - [Dünya Ticaret Örgütü, Ticaret kuralları, Cenevre]
      - [OECD, Politika araştırması, Paris]
      - [OPEC, Petrol politikası, Viyana]
  turkic-bodies:
    kind: table
    headers: [Kuruluş, Alan, Merkez]
    rows:
      - [Türk Devletleri Teşkilatı, Siyasi iş birliği, İstanbul]
      - [TÜRKSOY, Kültür ve sanat, Ankara]
      - [TÜRKPA, Parlamentolar, Bakü]
      - [Türk Akademisi, Bilim, Astana]
  regional-bodies:
    kind: table
    headers: [Kuruluş, Merkez]
    rows:
      - [İslam İşbirliği Teşkilatı, Cidde]
      - [Ekonomik İşbirliği Teşkilatı, Tahran]
      - [Arap Birliği, Kahire]
      - [Afrika Birliği, Addis Ababa]
      - [Körfez İşbirliği Konseyi, Riyad]
      - [ASEAN, Cakarta]
      - [Şanghay İşbirliği Örgütü, Pekin]
      - [Bağımsız Devletler Topluluğu, Minsk]
  climate-treaties:
    kind: timeline
    events:
      - { date: '1987', label: 'Montreal Protokolü: ozon tabakası' }
      - { date: '1992', label: İklim Değişikliği Çerçeve Sözleşmesi }
      - { date: '1997', label: Kyoto Protokolü }
      - { date: '2015', label: Paris Anlaşması }
cards:
  - id: g5crifvq
    front: Birleşmiş Milletlerin genel merkezi hangi şehirdedir?
    back: New York
    explanation: Örgüt 1945’te kuruldu. Cenevre, Viyana ve Nairobi’de de büyük ofisleri vardır.
    trueStatement: Birleşmiş Milletlerin genel merkezi New York’tadır.
    falseStatement: Birleşmiş Milletlerin genel merkezi Washington’dadır.
    visual: { kind: hierarchy, root: 'Genel merkez: New York', children: [{ label: Cenevre Ofisi }, { label: Viyana Ofisi }, { label: Nairobi Ofisi }], highlight: ['Genel merkez: New York'] }
  - id: w00k1qds
    front: BM Güvenlik Konseyinde veto hakkı bulunan beş daimî üye hangileridir?
    back: ABD, Rusya, Çin, Birleşik Krallık, Fransa
    explanation: Esasa ilişkin bir karar, bu devletlerden birinin karşı oyuyla engellenir. Almanya ve Japonya aralarında yoktur.
    trueStatement: Fransa, BM Güvenlik Konseyinin daimî üyelerindendir.
    falseStatement: Almanya, BM Güvenlik Konseyinin daimî üyelerindendir.
    visual: { kind: hierarchy, root: Veto hakkı olan üyeler, children: [{ label: ABD }, { label: Rusya }, { label: Çin }, { label: Birleşik Krallık }, { label: Fransa }] }
  - id: n0fa1jbq
    front: BM Güvenlik Konseyinin geçici üyeleri kaç yıl için seçilir?
    back: İki yıl
    explanation: On geçici üyeyi Genel Kurul seçer. Türkiye 2009-2010 döneminde bu görevi üstlenmiştir.
    trueStatement: BM Güvenlik Konseyinin geçici üyeleri iki yıl görev yapar.
    falseStatement: BM Güvenlik Konseyinin geçici üyeleri beş yıl görev yapar.
    visual: { kind: comparison, columns: [{ title: Daimî üyeler, items: [5 devlet, Süresiz, Veto hakkı var] }, { title: Geçici üyeler, items: [10 devlet, İki yıllık, Veto hakkı yok] }], highlight: [Geçici üyeler] }
  - id: ysowsktd
    front: Bütün BM üyelerinin birer oyla temsil edildiği ana organ hangisidir?
    back: Genel Kurul
    explanation: Bütçeyi onaylar ve Güvenlik Konseyinin tavsiyesiyle Genel Sekreteri atar. Burada veto yoktur.
    trueStatement: BM Genel Kurulunda her üye devletin bir oyu vardır.
    falseStatement: BM Genel Kurulunda oy sayısı üye devletin nüfusuna göre belirlenir.
    visual: { shared: un-organs, highlight: [Genel Kurul] }
  - id: lymqrb37
    front: BM’de barışı korumak için bağlayıcı yaptırım kararı alabilen organ hangisidir?
    back: Güvenlik Konseyi
    explanation: Uluslararası barış ve güvenliğin birincil sorumlusudur. Barış gücü görevlerini de yetkilendirir.
    trueStatement: BM’de bağlayıcı yaptırım kararlarını Güvenlik Konseyi alır.
    falseStatement: BM’de bağlayıcı yaptırım kararlarını Ekonomik ve Sosyal Konsey alır.
    visual: { shared: un-organs, highlight: [Güvenlik Konseyi] }
  - id: yitik01g
    front: Devletler arasındaki hukuki uyuşmazlıklara bakan, BM’nin başlıca yargı organı hangisidir?
    back: Uluslararası Adalet Divanı
    explanation: Lahey’deki Barış Sarayı’nda 15 yargıçla çalışır. Davalarında yalnızca devletler taraf olabilir.
    trueStatement: BM’nin başlıca yargı organı Uluslararası Adalet Divanıdır.
    falseStatement: BM’nin başlıca yargı organı Uluslararası Ceza Mahkemesidir.
    visual: { shared: courts, highlight: [Uluslararası Adalet Divanı] }
  - id: gvg32gsi
    front: Soykırım ve savaş suçlarından bireyleri yargılayan, Roma Statüsü ile kurulmuş mahkeme hangisidir?
    back: Uluslararası Ceza Mahkemesi
    explanation: 2002’de çalışmaya başladı. Lahey’dedir ama BM’nin bir organı değildir.
    trueStatement: Uluslararası Ceza Mahkemesi bireyleri yargılar.
    falseStatement: Uluslararası Ceza Mahkemesi devletlerin sınır davalarına bakar.
    visual: { shared: courts, highlight: [Uluslararası Ceza Mahkemesi] }
  - id: ii8sqt6q
    front: Birleşmiş Milletlerin ilk Genel Sekreteri kimdir?
    back: Trygve Lie
    explanation: Norveçli siyasetçi 1946’da göreve başladı. Ardından İsveçli Dag Hammarskjöld geldi.
    trueStatement: BM’nin ilk Genel Sekreteri Trygve Lie’dir.
    falseStatement: BM’nin ilk Genel Sekreteri Kofi Annan’dır.
    visual: { kind: timeline, events: [{ date: '1946', label: Trygve Lie }, { date: '1953', label: Dag Hammarskjöld }, { date: '1997', label: Kofi Annan }, { date: '2007', label: Ban Ki-moon }], highlight: [Trygve Lie], caption: Bazı genel sekreterlerin göreve başlama yılları }
  - id: kwn9qw24
    front: BM Genel Kurulu Başkanlığına seçilen ilk Türk kimdir?
    back: Volkan Bozkır
    explanation: 2020-2021 yıllarındaki 75. dönemi yönetti. Bu görev Genel Sekreterlikten ayrıdır ve bir yıl sürer.
    trueStatement: BM Genel Kuruluna başkanlık eden ilk Türk Volkan Bozkır’dır.
    falseStatement: BM Genel Kuruluna başkanlık eden ilk Türk Kemal Derviş’tir.
    visual: { kind: table, headers: [Kişi, Görev], rows: [[Volkan Bozkır, BM Genel Kurulu Başkanı], [Kemal Derviş, UNDP Başkanı], [Ekmeleddin İhsanoğlu, İİT Genel Sekreteri]], highlight: [Volkan Bozkır] }
  - id: zf1p7irp
    front: Dünya Mirası Listesi’ni yürüten, merkezi Paris’teki BM uzmanlık kuruluşu hangisidir?
    back: UNESCO
    explanation: Eğitim, bilim ve kültür alanında çalışır. Adı benzeyen UNICEF çocuklarla ilgilenir.
    trueStatement: Dünya Mirası Listesi’ni UNESCO yürütür.
    falseStatement: Dünya Mirası Listesi’ni UNICEF yürütür.
    visual: { shared: un-agencies, highlight: [UNESCO] }
  - id: s16zxsoj
    front: Çocukların sağlığı, eğitimi ve korunması için çalışan BM fonunun kısa adı nedir?
    back: UNICEF
    explanation: 1946’da savaştan etkilenen çocuklar için kuruldu. 1965’te Nobel Barış Ödülü’nü aldı.
    trueStatement: BM’nin çocuklara yönelik fonu UNICEF’tir.
    falseStatement: BM’nin çocuklara yönelik fonu UNEP’tir.
    visual: { shared: un-agencies, highlight: [UNICEF] }
  - id: tdn0xe45
    front: Dünya Sağlık Örgütünün (WHO) merkezi nerededir?
    back: Cenevre
    explanation: Anayasası 7 Nisan 1948’de yürürlüğe girdi. Bu tarih Dünya Sağlık Günü olarak anılır.
    trueStatement: Dünya Sağlık Örgütünün merkezi Cenevre’dedir.
    falseStatement: Dünya Sağlık Örgütünün merkezi Viyana’dadır.
    visual: { shared: un-agencies, highlight: [WHO] }
  - id: dvrpsx5n
    front: Hükûmet, işçi ve işveren temsilcilerinin birlikte karar aldığı üçlü yapıdaki BM kuruluşu hangisidir?
    back: Uluslararası Çalışma Örgütü (ILO)
    explanation: 1919’da kurulduğu için BM’den eskidir. Çalışma yaşamına ilişkin sözleşmeler hazırlar.
    trueStatement: ILO’da hükûmetler, işçiler ve işverenler birlikte temsil edilir.
    falseStatement: IMF’de hükûmetler, işçiler ve işverenler birlikte temsil edilir.
    visual: { kind: hierarchy, root: ILO, children: [{ label: Hükûmetler }, { label: İşçiler }, { label: İşverenler }] }
  - id: rdujdn8m
    front: BM Gıda ve Tarım Örgütünün (FAO) merkezi hangi başkenttedir?
    back: Roma
    explanation: Açlıkla mücadele eder. Kuruluş günü olan 16 Ekim, Dünya Gıda Günü’dür.
    trueStatement: FAO’nun merkezi Roma’dadır.
    falseStatement: FAO’nun merkezi Paris’tedir.
    visual: { shared: un-agencies, highlight: [FAO] }
  - id: v9oug6ey
    front: UNHCR kısaltmasıyla bilinen BM kuruluşu kimleri korumakla görevlidir?
    back: Mültecileri
    explanation: 1950’de kurulan Yüksek Komiserlik, 1951 Cenevre Sözleşmesi’nin uygulanmasını gözetir.
    trueStatement: UNHCR, mültecilerin korunması için çalışır.
    falseStatement: UNHCR, kültür varlıklarının korunması için çalışır.
    visual: { shared: un-agencies, highlight: [UNHCR] }
  - id: yqu0kibm
    front: Nükleer enerjinin barışçıl kullanımını denetleyen Viyana merkezli kuruluş hangisidir?
    back: Uluslararası Atom Enerjisi Ajansı
    explanation: 1957’de kuruldu. Paris’teki Uluslararası Enerji Ajansı ile karıştırılmamalıdır.
    trueStatement: Nükleer tesis denetimlerini Uluslararası Atom Enerjisi Ajansı yapar.
    falseStatement: Nükleer tesis denetimlerini Uluslararası Çalışma Örgütü yapar.
    visual: { shared: un-agencies, highlight: [IAEA] }
  - id: mfexeqhr
    front: Merkezi Montreal’de bulunan ICAO hangi alanın uluslararası standartlarını belirler?
    back: Sivil havacılık
    explanation: 1944 tarihli Şikago Sözleşmesi’ne dayanır. Denizcilikteki karşılığı Londra’daki IMO’dur.
    trueStatement: ICAO, sivil havacılık standartlarını belirler.
    falseStatement: ICAO, deniz taşımacılığı standartlarını belirler.
    visual: { shared: un-agencies, highlight: [ICAO] }
  - id: c87sqwml
    front: BM Çevre Programının (UNEP) merkezi hangi Afrika kentindedir?
    back: Nairobi
    explanation: 1972 Stockholm Konferansı’nın ardından kuruldu. 5 Haziran Dünya Çevre Günü’nü yürütür.
    trueStatement: BM Çevre Programının merkezi Nairobi’dedir.
    falseStatement: BM Çevre Programının merkezi Kahire’dedir.
    visual: { shared: un-agencies, highlight: [UNEP] }
  - id: vtyr0xod
    front: İnsani Gelişme Endeksi’ni hangi BM kuruluşu yayımlar?
    back: BM Kalkınma Programı (UNDP)
    explanation: Endeks, gelişmişliği yalnız gelirle değil sağlık ve eğitimle birlikte ölçer.
    trueStatement: İnsani Gelişme Endeksi’ni UNDP yayımlar.
    falseStatement: İnsani Gelişme Endeksi’ni OPEC yayımlar.
    visual: { kind: hierarchy, root: İnsani Gelişme Endeksi (UNDP), children: [{ label: Sağlık, detail: Beklenen yaşam süresi }, { label: Eğitim, detail: Öğrenim süresi }, { label: Gelir, detail: Kişi başına millî gelir }] }
  - id: srz8xhp6
    front: Patent, marka ve telif hakları alanında çalışan BM uzmanlık kuruluşu hangisidir?
    back: Dünya Fikrî Mülkiyet Örgütü (WIPO)
    explanation: Uluslararası patent ve marka başvuru sistemlerini Cenevre’den yönetir.
    trueStatement: WIPO, patent ve telif hakları alanında çalışır.
    falseStatement: WIPO, hava tahmini ve iklim gözlemi alanında çalışır.
    visual: { shared: un-agencies, highlight: [WIPO] }
  - id: cdljh042
    front: BM’nin 2015’te kabul ettiği 2030 Gündemi kaç Sürdürülebilir Kalkınma Amacı içerir?
    back: '17'
    explanation: İlki yoksulluğa son vermektir. Bunlar, sekiz Binyıl Kalkınma Hedefi’nin yerini almıştır.
    trueStatement: BM’nin 2030 Gündemi’nde 17 Sürdürülebilir Kalkınma Amacı vardır.
    falseStatement: BM’nin 2030 Gündemi’nde 8 Sürdürülebilir Kalkınma Amacı vardır.
    visual: { kind: comparison, columns: [{ title: Binyıl Hedefleri, items: [2000-2015, 8 hedef] }, { title: 2030 Gündemi, items: [2015-2030, 17 amaç] }], highlight: [2030 Gündemi] }
  - id: gam805ep
    front: Arapça, Çince, İngilizce, Fransızca ve Rusça dışında BM’nin altıncı resmî dili hangisidir?
    back: İspanyolca
    explanation: Resmî belgeler bu altı dilde yayımlanır. Almanca ve Portekizce listede değildir.
    trueStatement: İspanyolca, BM’nin resmî dillerinden biridir.
    falseStatement: Almanca, BM’nin resmî dillerinden biridir.
    visual: { kind: hierarchy, root: BM’nin resmî dilleri, children: [{ label: Arapça }, { label: Çince }, { label: İngilizce }, { label: Fransızca }, { label: Rusça }, { label: İspanyolca }], highlight: [İspanyolca] }
  - id: u53uo2eo
    front: NATO’nun siyasi karargâhı hangi şehirdedir?
    back: Brüksel
    explanation: Karargâh 1967’de Paris’ten taşındı. Kurucu antlaşma ise Washington’da imzalanmıştı.
    trueStatement: NATO’nun siyasi karargâhı Brüksel’dedir.
    falseStatement: NATO’nun siyasi karargâhı Washington’dadır.
    visual: { kind: timeline, events: [{ date: '1949', label: Washington’da antlaşma }, { date: '1952', label: Karargâh Paris’te }, { date: '1967', label: Karargâh Brüksel’de }], highlight: [Karargâh Brüksel’de] }
  - id: v500uwo5
    front: Bir müttefike yapılan saldırıyı hepsine yapılmış sayan hüküm, Kuzey Atlantik Antlaşması’nın kaçıncı maddesidir?
    back: 5. madde
    explanation: Ortak savunma hükmü ilk kez 11 Eylül 2001 saldırılarından sonra işletildi.
    trueStatement: NATO’da ortak savunma ilkesi 5. maddede düzenlenir.
    falseStatement: NATO’da ortak savunma ilkesi 10. maddede düzenlenir.
    visual: { kind: table, headers: [Madde, Konu], rows: [[4. madde, Tehdit durumunda danışma], [5. madde, Ortak savunma], [10. madde, Yeni üye kabulü]], highlight: [5. madde] }
  - id: dc4mvshb
    front: 2024’te NATO’nun 32. üyesi olan ülke hangisidir?
    back: İsveç
    explanation: Birlikte başvurduğu Finlandiya bir yıl önce 31. üye olmuştu.
    trueStatement: NATO’nun 32. üyesi İsveç’tir.
    falseStatement: NATO’nun 32. üyesi Finlandiya’dır.
    visual: { kind: timeline, events: [{ date: '2017', label: Karadağ }, { date: '2020', label: Kuzey Makedonya }, { date: '2023', label: Finlandiya }, { date: '2024', label: İsveç }], highlight: [İsveç] }
  - id: fwvbd5tp
    front: NATO Müttefik Kara Komutanlığı (LANDCOM) Türkiye’nin hangi ilindedir?
    back: İzmir
    explanation: 2012’de etkinleştirilen komutanlık, ittifakın kara kuvvetlerinin hazırlığından sorumludur.
    trueStatement: NATO Müttefik Kara Komutanlığı İzmir’dedir.
    falseStatement: NATO Müttefik Kara Komutanlığı Adana’dadır.
    visual: { kind: map, provinces: [İzmir], markers: [{ label: LANDCOM, lat: 38.39, lon: 27.15 }] }
  - id: ec5memz1
    front: Avrupa İnsan Hakları Mahkemesi hangi uluslararası kuruluşun bünyesindedir?
    back: Avrupa Konseyi
    explanation: 1949’da kurulan Strazburg merkezli bu örgüt AB’den ayrıdır. Türkiye de üyesidir.
    trueStatement: AİHM, Avrupa Konseyi bünyesinde görev yapar.
    falseStatement: AİHM, Avrupa Birliği bünyesinde görev yapar.
    visual: { shared: courts, highlight: [AİHM] }
  - id: yf0v3gmy
    front: Avrupa Birliği Adalet Divanı nerede bulunur?
    back: Lüksemburg
    explanation: AB hukukunun bütün üyelerde aynı biçimde yorumlanmasını sağlar. Strazburg’daki mahkeme AİHM’dir.
    trueStatement: AB Adalet Divanı Lüksemburg’dadır.
    falseStatement: AB Adalet Divanı Lahey’dedir.
    visual: { shared: courts, highlight: [AB Adalet Divanı] }
  - id: agss2syz
    front: Avrupa Birliği’nde yasa tasarılarını hazırlayan ve bütçeyi uygulayan yürütme organı hangisidir?
    back: Avrupa Komisyonu
    explanation: Brüksel’de çalışır. Aday ülkelerle ilgili yıllık raporları da bu organ hazırlar.
    trueStatement: AB’nin yürütme organı Avrupa Komisyonudur.
    falseStatement: AB’nin yürütme organı Avrupa Parlamentosudur.
    visual: { shared: eu-institutions, highlight: [Avrupa Komisyonu] }
  - id: zarte5gg
    front: Üyeleri doğrudan AB yurttaşlarınca seçilen Avrupa Birliği kurumu hangisidir?
    back: Avrupa Parlamentosu
    explanation: Seçimler 1979’dan beri beş yılda bir yapılır. Kurum, yasama yetkisini AB Konseyiyle paylaşır.
    trueStatement: Avrupa Parlamentosu üyelerini doğrudan halk seçer.
    falseStatement: Avrupa Komisyonu üyelerini doğrudan halk seçer.
    visual: { shared: eu-institutions, highlight: [Avrupa Parlamentosu] }
  - id: dgdft5zn
    front: Avro bölgesinin para politikasını yöneten Avrupa Merkez Bankası hangi kenttedir?
    back: Frankfurt
    explanation: 1998’de kurulan bankanın temel amacı fiyat istikrarıdır. Avro banknotları 2002’de dolaşıma girdi.
    trueStatement: Avrupa Merkez Bankasının merkezi Frankfurt’tadır.
    falseStatement: Avrupa Merkez Bankasının merkezi Brüksel’dedir.
    visual: { shared: eu-institutions, highlight: [Avrupa Merkez Bankası] }
  - id: tklgiuoi
    front: 2020’de Avrupa Birliği’nden ayrılan devlet hangisidir?
    back: Birleşik Krallık
    explanation: Brexit adı verilen süreç 2016 halk oylamasıyla başladı. Üye sayısı 28’den 27’ye indi.
    trueStatement: Birleşik Krallık 2020’de AB’den ayrıldı.
    falseStatement: Norveç 2020’de AB’den ayrıldı.
    visual: { kind: timeline, events: [{ date: '1973', label: Birleşik Krallık üye oldu }, { date: '2016', label: Halk oylaması }, { date: 31 Ocak 2020, label: Ayrılık }], highlight: [Ayrılık] }
  - id: stnntpgz
    front: 2013’te Avrupa Birliği’ne katılan Balkan ülkesi hangisidir?
    back: Hırvatistan
    explanation: Katılım müzakerelerine 2005’te Türkiye ile aynı dönemde başlamıştı.
    trueStatement: Hırvatistan 2013’te AB’ye üye oldu.
    falseStatement: Sırbistan 2013’te AB’ye üye oldu.
    visual: { kind: timeline, events: [{ date: '1995', label: 'Avusturya, Finlandiya, İsveç' }, { date: '2004', label: On yeni üye }, { date: '2007', label: Bulgaristan ve Romanya }, { date: '2013', label: Hırvatistan }], highlight: [Hırvatistan] }
  - id: gk74emz4
    front: Avrupa’da taraf ülkeler arasındaki iç sınır kontrollerini kaldırmayı öngören 1985 tarihli anlaşma hangisidir?
    back: Schengen Anlaşması
    explanation: Adını Lüksemburg’daki bir kasabadan alır. İsviçre ve Norveç, AB dışında oldukları hâlde bu alandadır.
    trueStatement: Schengen Anlaşması iç sınır kontrollerinin kaldırılmasıyla ilgilidir.
    falseStatement: Schengen Anlaşması ortak para birimine geçilmesiyle ilgilidir.
    visual: { kind: comparison, columns: [{ title: Schengen alanı, items: [Sınır kontrolsüz dolaşım] }, { title: Avro bölgesi, items: [Ortak para birimi] }], highlight: [Schengen alanı] }
  - id: qehstez3
    front: AB’ye aday ülkeler için demokrasi, hukuk devleti ve işleyen piyasa ekonomisi koşullarını koyan 1993 ölçütleri hangileridir?
    back: Kopenhag Kriterleri
    explanation: Maastricht Kriterleri ise enflasyon ve borç gibi, ortak paraya geçiş koşullarıdır.
    trueStatement: AB üyeliğinin siyasi koşulları Kopenhag Kriterleri’nde yer alır.
    falseStatement: AB üyeliğinin siyasi koşulları Maastricht Kriterleri’nde yer alır.
    visual: { kind: hierarchy, root: Kopenhag Kriterleri, children: [{ label: Siyasi, detail: Demokrasi ve insan hakları }, { label: Ekonomik, detail: İşleyen piyasa ekonomisi }, { label: Uyum, detail: AB mevzuatını üstlenme }] }
  - id: gnqosb6j
    front: Kökleri 1975 Helsinki Nihai Senedi’ne dayanan, seçim gözlemleriyle tanınan Viyana merkezli örgüt hangisidir?
    back: AGİT
    explanation: Avrupa Güvenlik ve İşbirliği Teşkilatı askerî bir ittifak değildir. ABD ve Kanada da katılımcıdır.
    trueStatement: AGİT’in temeli Helsinki Nihai Senedi ile atılmıştır.
    falseStatement: OECD’nin temeli Helsinki Nihai Senedi ile atılmıştır.
    visual: { kind: timeline, events: [{ date: '1975', label: Helsinki Nihai Senedi }, { date: '1990', label: Paris Şartı }, { date: '1995', label: AGİK’in adı AGİT oldu }], highlight: [AGİK’in adı AGİT oldu] }
  - id: oj84he4r
    front: Avrupa Konseyinin anayasa hukuku alanındaki danışma organı hangi adla bilinir?
    back: Venedik Komisyonu
    explanation: Resmî adı Hukuk Yoluyla Demokrasi için Avrupa Komisyonudur. Görüşleri tavsiye niteliğindedir.
    trueStatement: Venedik Komisyonu, Avrupa Konseyinin danışma organıdır.
    falseStatement: Venedik Komisyonu, NATO’nun danışma organıdır.
    visual: { kind: hierarchy, root: Avrupa Konseyi, children: [{ label: Bakanlar Komitesi, detail: Karar organı }, { label: Parlamenter Meclis, detail: Görüşme organı }, { label: Venedik Komisyonu, detail: Anayasal danışma }], highlight: [Venedik Komisyonu] }
  - id: oaygnh6o
    front: Ödemeler dengesi sorunu yaşayan ülkelere stand-by düzenlemesiyle kredi veren kuruluş hangisidir?
    back: Uluslararası Para Fonu (IMF)
    explanation: 1944 Bretton Woods Konferansı’nda tasarlandı. Amacı uluslararası para sisteminin istikrarıdır.
    trueStatement: Stand-by düzenlemeleri IMF ile yapılır.
    falseStatement: Stand-by düzenlemeleri Dünya Ticaret Örgütü ile yapılır.
    visual: { shared: economic-bodies, highlight: [IMF] }
  - id: qbi76jik
    front: Bretton Woods’ta doğan iki kuruluştan hangisi altyapı ve kalkınma projelerine uzun vadeli kredi verir?
    back: Dünya Bankası
    explanation: Çekirdeği Uluslararası İmar ve Kalkınma Bankasıdır (IBRD). Merkezi Washington’dadır.
    trueStatement: Dünya Bankası kalkınma projelerine uzun vadeli kredi sağlar.
    falseStatement: Dünya Bankası üyelerinin petrol üretim kotalarını belirler.
    visual: { shared: economic-bodies, highlight: [Dünya Bankası] }
  - id: iu23hmn6
    front: 1995’te GATT düzeninin yerini alan Cenevre merkezli kuruluş hangisidir?
    back: Dünya Ticaret Örgütü
    explanation: Gümrük tarifelerine ilişkin kuralları yönetir ve üyeler arasındaki ticari anlaşmazlıklara bakar.
    trueStatement: GATT’ın kurumsal ardılı Dünya Ticaret Örgütüdür.
    falseStatement: GATT’ın kurumsal ardılı Uluslararası Para Fonudur.
    visual: { shared: economic-bodies, highlight: [Dünya Ticaret Örgütü] }
  - id: tg3cs69o
    front: 15 yaşındaki öğrencilerin becerilerini ölçen PISA araştırmasını hangi kuruluş yürütür?
    back: OECD
    explanation: Ekonomik İşbirliği ve Kalkınma Örgütü 1961’de kuruldu. Türkiye kurucu üyelerindendir.
    trueStatement: PISA araştırmasını OECD yürütür.
    falseStatement: PISA araştırmasını UNICEF yürütür.
    visual: { kind: hierarchy, root: PISA (OECD), children: [{ label: Okuma }, { label: Matematik }, { label: Fen }] }
  - id: u36oqysh
    front: 1960’ta Bağdat’ta kurulan OPEC’in merkezi bugün hangi şehirdedir?
    back: Viyana
    explanation: Ev sahibi Avusturya örgüte üye değildir. Örgüt, üyelerinin petrol politikalarını uyumlaştırır.
    trueStatement: OPEC’in merkezi Viyana’dadır.
    falseStatement: OPEC’in merkezi Riyad’dadır.
    visual: { shared: economic-bodies, highlight: [OPEC] }
  - id: dzid6wag
    front: Türkiye, 2015 G20 Liderler Zirvesi’ne hangi ilde ev sahipliği yaptı?
    back: Antalya
    explanation: G20’nin sürekli bir merkezi yoktur. Zirveyi o yılın dönem başkanı düzenler.
    trueStatement: 2015 G20 Liderler Zirvesi Antalya’da yapıldı.
    falseStatement: 2015 G20 Liderler Zirvesi İstanbul’da yapıldı.
    visual: { kind: map, provinces: [Antalya], markers: [{ label: Belek, lat: 36.86, lon: 31.06 }] }
  - id: srz1b4hv
    front: 2023’te G20’ye daimî üye olarak kabul edilen bölgesel örgüt hangisidir?
    back: Afrika Birliği
    explanation: Karar Yeni Delhi Zirvesi’nde alındı. Daha önce bu konumdaki tek örgüt Avrupa Birliği idi.
    trueStatement: Afrika Birliği 2023’te G20’ye daimî üye oldu.
    falseStatement: Arap Birliği 2023’te G20’ye daimî üye oldu.
    visual: { kind: hierarchy, root: G20 (2023), children: [{ label: 19 ülke }, { label: Avrupa Birliği }, { label: Afrika Birliği }], highlight: [Afrika Birliği] }
  - id: yw1uxdhq
    front: G7 ülkeleri arasındaki tek Asya ülkesi hangisidir?
    back: Japonya
    explanation: Çin ve Hindistan büyük ekonomiler olsalar da bu grupta yer almaz. İkisi de G20 üyesidir.
    trueStatement: Japonya, G7 üyesidir.
    falseStatement: Çin, G7 üyesidir.
    visual: { kind: table, headers: [Kıta, G7 üyeleri], rows: [[Kuzey Amerika, 'ABD, Kanada'], [Avrupa, 'Almanya, Fransa, İtalya, Birleşik Krallık'], [Asya, Japonya]], highlight: [Asya] }
  - id: fbgbzahh
    front: BRICS adındaki “S” harfi hangi ülkeyi temsil eder?
    back: Güney Afrika
    explanation: Ad, ilk beş üyenin İngilizce baş harflerinden oluşur. Grup sonradan genişlemiştir.
    trueStatement: BRICS adındaki “S”, Güney Afrika’yı temsil eder.
    falseStatement: BRICS adındaki “S”, Suudi Arabistan’ı temsil eder.
    visual: { kind: table, headers: [Harf, Ülke], rows: [[B, Brezilya], [R, Rusya], [I, Hindistan], [C, Çin], [S, Güney Afrika]], highlight: [S] }
  - id: kxzjbjde
    front: Türk Keneşi, 2021 İstanbul Zirvesi’nde hangi adı aldı?
    back: Türk Devletleri Teşkilatı
    explanation: Sekretaryası İstanbul’dadır. Aynı zirvede Türk Dünyası 2040 Vizyonu kabul edildi.
    trueStatement: Türk Keneşi 2021’de Türk Devletleri Teşkilatı adını aldı.
    falseStatement: Türk Keneşi 2021’de TÜRKSOY adını aldı.
    visual: { shared: turkic-bodies, highlight: [Türk Devletleri Teşkilatı] }
  - id: x9czdqtn
    front: Türk Devletleri Teşkilatının temelini atan 2009 tarihli anlaşma hangisidir?
    back: Nahçıvan Anlaşması
    explanation: Türkiye, Azerbaycan, Kazakistan ve Kırgızistan imzaladı. Özbekistan 2019’da katıldı.
    trueStatement: Türk Keneşi, Nahçıvan Anlaşması ile kuruldu.
    falseStatement: Türk Keneşi, Taşkent Anlaşması ile kuruldu.
    visual: { kind: timeline, events: [{ date: '1992', label: Ankara’da ilk liderler zirvesi }, { date: '2009', label: Nahçıvan Anlaşması }, { date: '2019', label: Özbekistan’ın üyeliği }], highlight: [Nahçıvan Anlaşması] }
  - id: j72x3h6t
    front: 2018’de Türk Keneşine gözlemci olan Avrupa Birliği üyesi ülke hangisidir?
    back: Macaristan
    explanation: Türkmenistan 2021’de, KKTC ise 2022’de gözlemci oldu.
    trueStatement: Macaristan 2018’de Türk Keneşine gözlemci oldu.
    falseStatement: Bulgaristan 2018’de Türk Keneşine gözlemci oldu.
    visual: { kind: timeline, events: [{ date: '2018', label: Macaristan }, { date: '2021', label: Türkmenistan }, { date: '2022', label: KKTC }], highlight: [Macaristan], caption: Gözlemci olma yılları }
  - id: sklsrnwo
    front: Her yıl Türk Dünyası Kültür Başkenti’ni ilan eden Ankara merkezli kuruluş hangisidir?
    back: TÜRKSOY
    explanation: 1993’te kurulan Uluslararası Türk Kültürü Teşkilatı, “Türk dünyasının UNESCO’su” diye anılır.
    trueStatement: Türk Dünyası Kültür Başkenti’ni TÜRKSOY ilan eder.
    falseStatement: Türk Dünyası Kültür Başkenti’ni TÜRKPA ilan eder.
    visual: { shared: turkic-bodies, highlight: [TÜRKSOY] }
  - id: s7yfzuq8
    front: Türk devletlerinin meclislerini bir araya getiren TÜRKPA’nın sekretaryası nerededir?
    back: Bakü
    explanation: Parlamenter asamble, 2008’de İstanbul’da imzalanan anlaşmayla kuruldu.
    trueStatement: TÜRKPA’nın sekretaryası Bakü’dedir.
    falseStatement: TÜRKPA’nın sekretaryası Bişkek’tedir.
    visual: { shared: turkic-bodies, highlight: [TÜRKPA] }
  - id: ew3jt5oz
    front: 1969’da Rabat’ta kurulan İslam İşbirliği Teşkilatının genel sekreterliği hangi şehirdedir?
    back: Cidde
    explanation: Mescid-i Aksa’nın kundaklanması üzerine kuruldu. 2011’e kadar adı İslam Konferansı Örgütü idi.
    trueStatement: İslam İşbirliği Teşkilatının genel sekreterliği Cidde’dedir.
    falseStatement: İslam İşbirliği Teşkilatının genel sekreterliği Kahire’dedir.
    visual: { shared: regional-bodies, highlight: [İslam İşbirliği Teşkilatı] }
  - id: hx09n9ye
    front: Türkiye, İran ve Pakistan’ın 1985’te kurduğu Tahran merkezli örgüt hangisidir?
    back: Ekonomik İşbirliği Teşkilatı
    explanation: 1992’de Afganistan, Azerbaycan ve beş Orta Asya cumhuriyetinin katılımıyla on üyeye ulaştı.
    trueStatement: Ekonomik İşbirliği Teşkilatını Türkiye, İran ve Pakistan kurdu.
    falseStatement: Ekonomik İşbirliği Teşkilatını Türkiye, Irak ve Mısır kurdu.
    visual: { shared: regional-bodies, highlight: [Ekonomik İşbirliği Teşkilatı] }
  - id: ibkxt55q
    front: D-8 ile Karadeniz Ekonomik İşbirliği Örgütünün sekretaryaları hangi şehirdedir?
    back: İstanbul
    explanation: İki örgüt de Türkiye’nin öncülüğünde doğdu. KEİ 1992’de, D-8 ise 1997’de kuruldu.
    trueStatement: D-8 ve KEİ’nin sekretaryaları İstanbul’dadır.
    falseStatement: D-8 ve KEİ’nin sekretaryaları Ankara’dadır.
    visual: { kind: map, provinces: [İstanbul], caption: D-8 ve KEİ sekretaryalarına ev sahipliği yapan il }
  - id: wqio6qqj
    front: Meksika, Endonezya, Güney Kore, Türkiye ve Avustralya’nın 2013’te oluşturduğu danışma platformu hangisidir?
    back: MIKTA
    explanation: Ad, üyelerin İngilizce baş harflerinden gelir. Beş ülke de G20 üyesidir.
    trueStatement: Türkiye, MIKTA’nın beş üyesinden biridir.
    falseStatement: Kanada, MIKTA’nın beş üyesinden biridir.
    visual: { kind: table, headers: [Harf, Ülke], rows: [[M, Meksika], [I, Endonezya], [K, Güney Kore], [T, Türkiye], [A, Avustralya]], highlight: [T] }
  - id: e4tpsypo
    front: Türkiye, 2012’de Şanghay İşbirliği Örgütünde hangi statüye kabul edildi?
    back: Diyalog ortağı
    explanation: Bu statü üyelik sağlamaz. Çin ve Rusya’nın öncülüğündeki örgütün sekretaryası Pekin’dedir.
    trueStatement: Türkiye 2012’de Şanghay İşbirliği Örgütüne diyalog ortağı oldu.
    falseStatement: Türkiye 2012’de Şanghay İşbirliği Örgütüne tam üye oldu.
    visual: { kind: timeline, events: [{ date: '1996', label: Şanghay Beşlisi }, { date: '2001', label: Şanghay İşbirliği Örgütü }, { date: '2012', label: Türkiye diyalog ortağı }], highlight: [Türkiye diyalog ortağı] }
  - id: hobvn4e7
    front: 1945’te kurulan Arap Birliğinin merkezi hangi başkenttedir?
    back: Kahire
    explanation: Merkez 1979-1990 arasında geçici olarak Tunus’a taşınmıştı. Türkiye ve İran üye değildir.
    trueStatement: Arap Birliğinin merkezi Kahire’dedir.
    falseStatement: Arap Birliğinin merkezi Bağdat’tadır.
    visual: { shared: regional-bodies, highlight: [Arap Birliği] }
  - id: jhmqm5zf
    front: Afrika Birliğinin merkezi hangi şehirdedir?
    back: Addis Ababa
    explanation: Etiyopya’nın başkentindeki örgüt, 2002’de Afrika Birliği Örgütünün yerini aldı.
    trueStatement: Afrika Birliğinin merkezi Addis Ababa’dadır.
    falseStatement: Afrika Birliğinin merkezi Nairobi’dedir.
    visual: { shared: regional-bodies, highlight: [Afrika Birliği] }
  - id: lmp2wnud
    front: Sekretaryası Cakarta’da olan ASEAN hangi bölgenin ülkelerini bir araya getirir?
    back: Güneydoğu Asya
    explanation: 1967’de Bangkok’ta Endonezya, Malezya, Filipinler, Singapur ve Tayland tarafından kuruldu.
    trueStatement: ASEAN, Güneydoğu Asya ülkelerinin örgütüdür.
    falseStatement: ASEAN, Orta Asya ülkelerinin örgütüdür.
    visual: { shared: regional-bodies, highlight: [ASEAN] }
  - id: myg4qqgq
    front: Aranan kişiler için kırmızı bülten yayımlayan Lyon merkezli kuruluş hangisidir?
    back: INTERPOL
    explanation: Ulusal polis teşkilatları arasında bilgi paylaşımını sağlar. Europol ise bir AB ajansıdır.
    trueStatement: Kırmızı bülteni INTERPOL yayımlar.
    falseStatement: Kırmızı bülteni AGİT yayımlar.
    visual: { kind: comparison, columns: [{ title: INTERPOL, items: [Küresel, Lyon] }, { title: Europol, items: [Avrupa Birliği, Lahey] }], highlight: [INTERPOL] }
  - id: ds3unig9
    front: Kara para aklama ve terörün finansmanıyla ilgili “gri liste”yi hangi kuruluş belirler?
    back: Mali Eylem Görev Gücü (FATF)
    explanation: 1989’da G7 girişimiyle kuruldu. Türkiye, 2021’de girdiği listeden Haziran 2024’te çıkarıldı.
    trueStatement: Kara parayla mücadeledeki gri listeyi FATF belirler.
    falseStatement: Kara parayla mücadeledeki gri listeyi FAO belirler.
    visual: { kind: timeline, events: [{ date: '1989', label: FATF kuruldu }, { date: '1991', label: Türkiye üye oldu }, { date: '2021', label: Türkiye gri listeye alındı }, { date: '2024', label: Türkiye listeden çıkarıldı }], highlight: [FATF kuruldu] }
  - id: h5d9q270
    front: Uluslararası Kızılhaç Komitesinin 1863’te kurulmasına öncülük eden İsviçreli kimdir?
    back: Henry Dunant
    explanation: Solferino Savaşı’nda gördüğü yaralılardan etkilendi. 1901’de ilk Nobel Barış Ödülü’nü paylaştı.
    trueStatement: Kızılhaç’ın kuruluşuna Henry Dunant öncülük etti.
    falseStatement: Kızılhaç’ın kuruluşuna Alfred Nobel öncülük etti.
    visual: { kind: timeline, events: [{ date: '1859', label: Dunant Solferino’da }, { date: '1863', label: Kızılhaç Komitesi }, { date: '1864', label: İlk Cenevre Sözleşmesi }], highlight: [Kızılhaç Komitesi] }
  - id: pyu1loqy
    front: Sanayileşmiş ülkelere ilk kez bağlayıcı sera gazı azaltım hedefleri getiren 1997 tarihli belge hangisidir?
    back: Kyoto Protokolü
    explanation: Japonya’da kabul edildi, 2005’te yürürlüğe girdi. Türkiye 2009’da taraf oldu.
    trueStatement: Kyoto Protokolü sera gazı salımının azaltılmasıyla ilgilidir.
    falseStatement: Kyoto Protokolü nükleer denemelerin yasaklanmasıyla ilgilidir.
    visual: { shared: climate-treaties, highlight: [Kyoto Protokolü] }
  - id: labuurxo
    front: 1987 tarihli Montreal Protokolü neyi korumayı amaçlar?
    back: Ozon tabakasını
    explanation: Kloroflorokarbon gibi maddelerin üretimini aşamalı olarak sona erdirir.
    trueStatement: Montreal Protokolü ozon tabakasının korunmasıyla ilgilidir.
    falseStatement: Montreal Protokolü sulak alanların korunmasıyla ilgilidir.
    visual: { shared: climate-treaties, highlight: ['Montreal Protokolü: ozon tabakası'] }
  - id: l04soa7s
    front: Türkiye’nin dilini ve kültürünü yurt dışındaki merkezleriyle tanıtan, 2009’da faaliyete geçen kurum hangisidir?
    back: Yunus Emre Enstitüsü
    explanation: Almanya’nın Goethe, İspanya’nın Cervantes enstitüleriyle benzer işlev görür.
    trueStatement: Yunus Emre Enstitüsü yurt dışında Türkçeyi ve Türk kültürünü tanıtır.
    falseStatement: Yunus Emre Enstitüsü yurt dışında afet ve arama kurtarma işlerini yürütür.
    visual: { kind: table, headers: [Ülke, Kültür enstitüsü], rows: [[Türkiye, Yunus Emre], [Almanya, Goethe], [İspanya, Cervantes], [Çin, Konfüçyüs]], highlight: [Türkiye] }
