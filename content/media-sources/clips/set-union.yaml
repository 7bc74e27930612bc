title: Küme Problemleri
subject: Matematik
deckId: sets-functions-probability
icon: puzzle-piece
color: green
music: forest-path
question: 18 kişi çay, 12 kişi kahve içiyor. Toplam 30 kişi mi?
summary: ["Önce kesişimi yaz.", "Birleşim: iki kümeyi topla, kesişimi çıkar."]
scene:
  kind: diagram
  steps:
    - heading: İki küme çiz
      text: "18 kişi çay, 12 kişi kahve, 5 kişi ikisini de içiyor."
      shapes:
        - { kind: circle, size: 150, color: orange, points: [[215, 250]] }
        - { kind: text, value: "Çay: 18", size: 36, color: orange, points: [[170, 60]] }
        - { kind: circle, size: 150, color: blue, points: [[385, 250]] }
        - { kind: text, value: "Kahve: 12", size: 36, color: blue, points: [[430, 60]] }
    - heading: Ortadan başla
      text: İkisini de içen 5 kişi kesişime yazılır.
      shapes:
        - { kind: text, value: 5, size: 68, color: white, points: [[300, 250]], moveFrom: [300, 450] }
    - heading: Kesişimi çıkar
      text: Yalnız çay içen 13, yalnız kahve içen 7 kişi kalır.
      shapes:
        - { kind: text, value: 13, size: 68, color: orange, points: [[155, 250]], moveFrom: [200, 70] }
        - { kind: text, value: 7, size: 68, color: blue, points: [[445, 250]], moveFrom: [480, 70] }
    - heading: Bölgeleri topla
      text: En az birini içen 25 kişi var.
      shapes:
        - { kind: text, value: 13 + 5 + 7 = 25, size: 46, points: [[300, 450]], isTransient: true }
    - heading: Kısa yol
      text: Ortadakiler iki kez sayıldığı için bir kez çıkarılır.
      shapes:
        - { kind: text, value: 18 + 12 − 5 = 25, size: 46, points: [[300, 450]] }
