title: Deprem Kuşakları
subject: Coğrafya
deckId: natural-disasters
icon: warning
color: blue
music: night-sky
question: Türkiye’nin üç büyük fay kuşağı nerelerden geçer?
summary: ["Üç kuşak: Kuzey, Doğu ve Batı Anadolu", "Kesişme yeri: Karlıova"]
scene:
  kind: map
  steps:
    - heading: Kuzey Anadolu Fayı
      text: Saros Körfezi’nden başlar; Marmara, Bolu ve Erzincan’dan geçer.
      color: red
      view: [39.6, 34, 18]
      paths: [[[40.55, 26.4], [40.8, 27.6], [40.85, 28.8], [40.72, 30], [40.72, 31.6], [40.9, 33.2], [41.08, 34.8], [40.9, 35.9], [40.55, 37], [40.15, 38.2], [39.75, 39.5], [39.3, 41]]]
      labels:
        - { text: Saros, at: [40.55, 26.4], side: bottom }
        - { text: Bolu, at: [40.72, 31.6] }
        - { text: Erzincan, at: [39.75, 39.5] }
    - heading: Doğu Anadolu Fayı
      text: Hatay’dan başlar; Karlıova’da Kuzey Anadolu Fayı ile birleşir.
      color: orange
      view: [38.1, 38.6, 9]
      paths: [[[36.2, 36.16], [36.9, 36.55], [37.45, 36.95], [37.8, 37.65], [38.1, 38.45], [38.47, 39.35], [38.88, 40.45], [39.3, 41]]]
      labels:
        - { text: Hatay, at: [36.2, 36.16], side: right }
        - { text: Karlıova (Bingöl), at: [39.3, 41] }
    - heading: Batı Anadolu fayları
      text: Ege’deki grabenler boyunca doğu-batı yönünde uzanır.
      color: purple
      view: [38.4, 28.3, 7]
      paths:
        - [[38.98, 26.95], [39.1, 27.3], [39.18, 27.7]]
        - [[38.62, 27.2], [38.47, 28], [38.3, 28.7]]
        - [[37.97, 27.35], [38.12, 27.75], [38.15, 28.2]]
        - [[37.7, 27.35], [37.88, 27.9], [37.95, 28.7], [37.85, 29.2]]
      labels:
        - { text: Gediz, at: [38.65, 29.15], side: center }
        - { text: Büyük Menderes, at: [37.45, 28.7], side: center }
    - heading: Tehlikenin az olduğu yerler
      text: Konya-Karaman çevresi ve Taşeli, ana fay kuşaklarından uzaktır.
      color: green
      provinces: [Karaman]
      labels: [{ text: Karaman, at: [37.18, 33.22], side: bottom }]
