title: Akarsular Nereye Akar?
subject: Coğrafya
deckId: rivers-and-lakes
icon: water-wave
color: blue
music: forest-path
question: Hangi akarsu hangi denize dökülür?
summary: ["Fırat ve Dicle: Basra", "Aras ve Kura: Hazar"]
scene:
  kind: map
  steps:
    - heading: Karadeniz’e
      text: Kızılırmak, tamamı sınırlarımız içindeki en uzun akarsudur.
      view: [40.2, 34.4, 11]
      paths:
        - [[39.85, 38.3], [39.7, 37], [39.2, 36], [38.85, 35.3], [38.72, 34.8], [38.95, 34], [39.4, 33.45], [39.9, 33.45], [40.4, 34.1], [40.97, 34.8], [41.1, 34.45], [41.2, 35.1], [41.35, 35.7], [41.72, 35.95]]
        - [[39.35, 31.05], [39.2, 31.7], [39.65, 31.97], [40.05, 31.7], [40.03, 30.6], [40.35, 30.02], [40.7, 30.38], [41.12, 30.65]]
        - [[40.1, 37.7], [40.38, 37], [40.3, 36.2], [40.55, 35.8], [40.75, 36.1], [40.77, 36.55], [41.37, 36.66]]
      labels:
        - { text: Kızılırmak, at: [38.2, 34.8], side: center }
        - { text: Sakarya, at: [41.65, 30.7], side: center }
        - { text: Yeşilırmak, at: [41.55, 38.3], side: center }
    - heading: Ege Denizi’ne
      text: Gediz ve Büyük Menderes, grabenlerde kıvrılarak akar.
      view: [38.3, 28.4, 6]
      paths:
        - [[39, 29.6], [38.7, 29.1], [38.62, 28.4], [38.52, 28], [38.66, 27.4], [38.59, 26.83]]
        - [[38.07, 30.17], [38.23, 29.8], [38.1, 29.4], [38.13, 29.1], [37.95, 28.9], [37.85, 28.2], [37.77, 27.6], [37.54, 27.18]]
      labels:
        - { text: Gediz, at: [38.95, 28], side: center }
        - { text: Büyük Menderes, at: [37.5, 28.9], side: center }
    - heading: Akdeniz’e
      text: Seyhan ve Ceyhan, Çukurova’yı oluşturur.
      view: [37.4, 35.6, 6]
      paths:
        - [[38.75, 36.4], [38.2, 35.75], [37.55, 35.55], [37, 35.33], [36.73, 34.92]]
        - [[38.2, 37.2], [37.95, 36.85], [37.55, 36.7], [37.25, 36.25], [37.03, 35.8], [36.57, 35.56]]
      labels:
        - { text: Seyhan, at: [37.6, 34.75], side: center }
        - { text: Ceyhan, at: [37.25, 37.3], side: center }
    - heading: Basra Körfezi’ne
      text: Fırat ile Dicle, Irak’ta birleşerek Şattülarap adını alır.
      view: [38, 40.2, 9]
      paths:
        - [[40.1, 41.4], [39.8, 40.3], [39.65, 39.3], [39.4, 38.5], [38.8, 38.75], [38.5, 38.4], [38.2, 39.15], [37.7, 38.8], [37.45, 38.2], [37.3, 37.85], [36.83, 38.02], [36, 38.15], [35.9, 39.1], [35.33, 40.15], [34.45, 40.93]]
        - [[38.45, 39.55], [38.25, 40.1], [37.85, 40.25], [37.8, 41], [37.7, 41.7], [37.33, 42.2], [37.05, 42.4], [36.35, 43.13], [35.3, 43.35]]
      labels:
        - { text: Fırat, at: [37.9, 37.7], side: center }
        - { text: Dicle, at: [38.3, 41.4], side: center }
    - heading: Hazar Denizi’ne
      text: Aras ve Kura, kapalı havzaya ulaşır.
      view: [40.3, 45.6, 11]
      paths:
        - [[39.4, 41.4], [39.97, 41.9], [40.17, 43.1], [40.1, 43.7], [40, 44.35], [39.65, 44.8], [38.95, 45.6], [38.87, 46.3], [39.45, 47.4], [40.01, 48.45]]
        - [[40.75, 42.7], [41.1, 42.7], [41.35, 43.25], [41.85, 43.4], [41.98, 44.1], [41.7, 44.8], [41.2, 45.4], [40.77, 47], [40.15, 47.7], [40.01, 48.45], [39.35, 49.3]]
      labels:
        - { text: Aras, at: [39.35, 43.4], side: center }
        - { text: Kura, at: [41.7, 46.3], side: center }
