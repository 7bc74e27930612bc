title: Komşular ve Kapılar
subject: Coğrafya
deckId: transport
icon: world-map
color: blue
music: tea-break
question: Hangi sınır kapısı hangi ülkeye açılır?
summary: ["En uzun sınır: Suriye", "En kısa sınır: Nahçıvan"]
scene:
  kind: map
  steps:
    - heading: Yunanistan
      text: İpsala, Edirne’dedir.
      color: purple
      view: [40.8, 26.4, 7]
      countries: [GRC]
      labels: [{ text: İpsala, at: [40.93, 26.33], side: right }]
    - heading: Bulgaristan
      text: En işlek kapımız Kapıkule’dir.
      color: orange
      view: [41.6, 26.6, 7]
      countries: [BGR]
      labels: [{ text: Kapıkule, at: [41.72, 26.36], side: right }]
    - heading: Gürcistan
      text: Sarp Artvin’de, Türkgözü Ardahan’dadır.
      color: green
      view: [41.3, 42.4, 7]
      countries: [GEO]
      labels:
        - { text: Sarp, at: [41.52, 41.55], side: left }
        - { text: Türkgözü, at: [41.59, 42.82], side: bottom }
    - heading: Azerbaycan (Nahçıvan)
      text: Dilucu, Iğdır’dadır.
      color: purple
      view: [39.7, 44.7, 6]
      countries: [AZE]
      labels: [{ text: Dilucu, at: [39.65, 44.8], side: left }]
    - heading: İran
      text: Gürbulak Ağrı’da, Kapıköy Van’da, Esendere Hakkâri’dedir.
      color: orange
      view: [38.6, 44, 7]
      countries: [IRN]
      labels:
        - { text: Gürbulak, at: [39.41, 44.38], side: left }
        - { text: Kapıköy, at: [38.5, 44.32], side: left }
        - { text: Esendere, at: [37.72, 44.62], side: left }
    - heading: Irak
      text: Habur, Şırnak’tadır.
      color: red
      view: [37.3, 42.8, 7]
      countries: [IRQ]
      labels: [{ text: Habur, at: [37.15, 42.57] }]
    - heading: Suriye
      text: Cilvegözü, Hatay’dadır.
      color: teal
      view: [36.8, 38.8, 10]
      countries: [SYR]
      labels: [{ text: Cilvegözü, at: [36.23, 36.68] }]
