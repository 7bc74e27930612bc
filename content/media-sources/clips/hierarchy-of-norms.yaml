title: Normlar Hiyerarşisi
subject: Vatandaşlık
deckId: law-fundamentals
icon: books
color: orange
music: morning-piano
question: İki kural çatışırsa hangisi uygulanır?
summary: ["Alttaki kural üsttekine aykırı olamaz.", "Tüzük artık çıkarılmıyor."]
scene:
  kind: diagram
  steps:
    - heading: En üstte Anayasa
      text: Kanunlar Anayasa’ya aykırı olamaz.
      shapes:
        - { kind: polygon, points: [[215, 26], [385, 26], [407, 104], [193, 104]] }
        - { kind: text, value: Anayasa, size: 36, color: white, points: [[300, 65]] }
    - heading: Kanun
      text: TBMM yapar. Usulüne uygun antlaşmalar da kanun hükmündedir.
      color: red
      shapes:
        - { kind: polygon, points: [[189, 118], [411, 118], [433, 196], [167, 196]] }
        - { kind: text, value: Kanun, size: 36, color: white, points: [[300, 157]] }
    - heading: Olağan dönem kararnamesi
      text: Kanunla çelişirse kanun uygulanır.
      color: purple
      shapes:
        - { kind: polygon, points: [[163, 210], [437, 210], [459, 288], [141, 288]] }
        - { kind: text, value: CB kararnamesi, size: 34, color: white, points: [[300, 249]] }
    - heading: Yönetmelik
      text: Kanun ve kararnamelerin uygulanmasını sağlar.
      color: blue
      shapes:
        - { kind: polygon, points: [[137, 302], [463, 302], [485, 380], [115, 380]] }
        - { kind: text, value: Yönetmelik, size: 36, color: white, points: [[300, 341]] }
    - heading: Adsız düzenleyici işlemler
      text: Üstteki kurallara uymak zorundadır.
      color: green
      shapes:
        - { kind: polygon, points: [[111, 394], [489, 394], [511, 472], [89, 472]] }
        - { kind: text, value: "Genelge, tebliğ", size: 36, color: white, points: [[300, 433]] }
        - { kind: arrow, color: gray, points: [[50, 460], [160, 50]] }
