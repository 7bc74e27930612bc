title: Pisagor Bağıntısı
subject: Geometri
deckId: angles-and-triangles
icon: triangular-ruler
color: green
music: morning-piano
question: Dik kenarlar 3 ve 4 ise hipotenüs neden 5?
summary: ["a² + b² = c²", "3-4-5 · 5-12-13", "8-15-17 · 7-24-25"]
scene:
  kind: diagram
  steps:
    - heading: Dik üçgen
      text: Dik açının karşısındaki kenar hipotenüstür.
      shapes:
        - { kind: polygon, color: white, points: [[219, 190], [219, 311], [381, 311]] }
        - { kind: polygon, color: white, points: [[219, 292], [238, 292], [238, 311], [219, 311]] }
        - { kind: text, value: 3, size: 44, color: blue, points: [[187, 251]], isTransient: true }
        - { kind: text, value: 4, size: 44, color: orange, points: [[300, 346]], isTransient: true }
        - { kind: text, value: c, size: 44, points: [[323, 220]], isTransient: true }
    - heading: Dik kenarlara kare çiz
      text: Alan, kenarın karesidir. Bu karelerin alanları 9 ve 16 olur.
      shapes:
        - { kind: polygon, color: blue, points: [[219, 190], [98, 190], [98, 311], [219, 311]] }
        - { kind: text, value: 9, size: 52, color: blue, points: [[158, 251]] }
        - { kind: polygon, color: orange, points: [[219, 311], [219, 473], [381, 473], [381, 311]] }
        - { kind: text, value: 16, size: 52, color: orange, points: [[300, 392]] }
    - heading: Alanları topla
      text: "Hipotenüsteki karenin alanı, diğer ikisinin toplamıdır."
      shapes:
        - { kind: polygon, points: [[219, 190], [340, 28], [502, 149], [381, 311]] }
        - { kind: text, value: 9, size: 48, color: blue, points: [[308, 169]], moveFrom: [158, 251], isTransient: true }
        - { kind: text, value: 16, size: 48, color: orange, points: [[402, 169]], moveFrom: [300, 392], isTransient: true }
        - { kind: text, value: +, size: 48, color: white, points: [[349, 169]], isTransient: true }
    - heading: Karekökünü al
      text: Alan 25 ise karenin bir kenarı 5’tir.
      shapes:
        - { kind: text, value: 25, size: 64, points: [[360, 169]] }
        - { kind: text, value: c = 5, size: 52, points: [[487, 331]], moveFrom: [360, 237] }
