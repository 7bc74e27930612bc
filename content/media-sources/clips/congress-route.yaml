title: Samsun’dan Ankara’ya
subject: Tarih
deckId: circulars-and-congresses
icon: ship
color: purple
music: morning-piano
question: Genelgeler ve kongreler hangi sırayla geldi?
summary: ["Genelgeler: Havza, Amasya", "Kongreler: Erzurum, Sivas"]
scene:
  kind: map
  steps:
    - heading: 19 Mayıs 1919
      text: Mustafa Kemal, 9. Ordu Müfettişi olarak Samsun’a çıktı.
      view: [40.3, 33, 12]
      provinces: [Samsun]
      paths: [[[41.2, 29.1], [41.7, 31], [42.25, 33.3], [42.3, 35.3], [41.9, 36.3], [41.29, 36.33]]]
      labels: [{ text: Samsun, at: [41.29, 36.33], side: bottom }]
    - heading: Havza ve Amasya
      text: Havza protestoya çağırdı; Amasya gerekçeyi ve yöntemi açıkladı.
      view: [40.8, 36, 5]
      provinces: [Amasya]
      paths: [[[41.29, 36.33], [40.97, 35.66], [40.65, 35.83]]]
      labels:
        - { text: Havza, at: [40.97, 35.66], side: left }
        - { text: Amasya, at: [40.65, 35.83], side: bottom }
    - heading: Erzurum Kongresi
      text: Toplanışı bölgesel, kararları ulusaldır. Manda ilk kez reddedildi.
      view: [40, 38.8, 9]
      provinces: [Erzurum]
      paths: [[[40.65, 35.83], [40.31, 36.55], [39.75, 37.02], [39.75, 39.49], [39.9, 41.27]]]
      labels: [{ text: 23 Temmuz 1919, at: [39.9, 41.27] }]
    - heading: Sivas Kongresi
      text: Millî cemiyetler tek çatı altında birleştirildi.
      view: [39.8, 38.4, 9]
      provinces: [Sivas]
      paths: [[[39.9, 41.27], [39.75, 39.49], [39.75, 37.02]]]
      labels: [{ text: 4 Eylül 1919, at: [39.75, 37.02], side: bottom }]
    - heading: Ankara
      text: Temsil Heyeti geldi; şehir mücadelenin merkezi oldu.
      view: [39.8, 36.4, 14]
      provinces: [Ankara]
      paths: [[[39.75, 37.02], [38.73, 35.48], [39.15, 34.16], [39.93, 32.86]]]
      labels: [{ text: 27 Aralık 1919, at: [39.93, 32.86] }]
