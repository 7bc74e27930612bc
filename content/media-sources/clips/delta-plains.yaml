title: Delta Ovaları
subject: Coğrafya
deckId: mountains-plains-plateaus
icon: sheaf-of-rice
color: blue
music: forest-path
question: Hangi deltayı hangi akarsu oluşturdu?
summary: ["Delta, bol alüvyon ve sığ kıyı ister.", "Güçlü akıntı ve gelgit deltayı engeller."]
scene:
  kind: map
  steps:
    - heading: Bafra ve Çarşamba
      text: Bafra’yı Kızılırmak, Çarşamba’yı Yeşilırmak oluşturdu.
      view: [41.3, 36.2, 3.6]
      paths:
        - [[41.1, 34.45], [41.2, 35.1], [41.35, 35.7], [41.62, 35.92]]
        - [[40.55, 35.8], [40.75, 36.1], [40.77, 36.55], [41.25, 36.7]]
      labels:
        - { text: Bafra, at: [41.62, 35.92], icon: sheaf-of-rice }
        - { text: Çarşamba, at: [41.25, 36.7], side: right, icon: ear-of-corn }
    - heading: Çukurova
      text: Seyhan ve Ceyhan’ın eseri, en büyük deltamızdır.
      view: [37, 35.4, 3.6]
      paths:
        - [[38.2, 35.75], [37.55, 35.55], [37, 35.33], [36.73, 34.92]]
        - [[37.95, 36.85], [37.55, 36.7], [37.25, 36.25], [37.03, 35.8], [36.57, 35.56]]
      labels: [{ text: Çukurova, at: [36.76, 35.3], side: bottom, icon: tangerine }]
    - heading: Silifke
      text: Göksu’nun Akdeniz’e taşıdığı alüvyonlarla oluştu.
      view: [36.6, 33.8, 3.6]
      paths: [[[37.05, 32.7], [36.85, 33.15], [36.58, 33.45], [36.42, 33.75], [36.33, 34]]]
      labels: [{ text: Silifke, at: [36.33, 34], side: right, icon: strawberry }]
    - heading: Menemen ve Balat
      text: Menemen’i Gediz, Balat’ı Büyük Menderes oluşturdu.
      view: [38.1, 27.5, 4.4]
      paths:
        - [[38.7, 29.1], [38.62, 28.4], [38.52, 28], [38.66, 27.4], [38.59, 26.95]]
        - [[38.13, 29.1], [37.95, 28.9], [37.85, 28.2], [37.77, 27.6], [37.54, 27.25]]
      labels:
        - { text: Menemen, at: [38.59, 26.95], icon: seedling }
        - { text: Balat, at: [37.54, 27.25], side: bottom, icon: seedling }
