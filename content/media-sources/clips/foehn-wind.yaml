title: Yamaç Yağışı ve Fön
subject: Coğrafya
deckId: climate
icon: cloud-with-rain
color: blue
music: night-sky
question: Dağın bir yüzü yağışlıyken öteki neden sıcak ve kuru?
summary: ["Yükselen hava soğur, yağış bırakır.", "Alçalan hava ısınır, kurutur."]
scene:
  kind: diagram
  steps:
    - heading: Nemli hava gelir
      text: Denizden esen 20 °C’lik hava dağa çarpar.
      shapes:
        - { kind: polygon, points: [[-10, 440], [130, 440], [130, 510], [-10, 510]] }
        - { kind: polygon, color: green, points: [[130, 440], [320, 170], [500, 440], [610, 440], [610, 510], [130, 510]] }
        - { kind: text, value: 2000 m, size: 30, color: white, points: [[318, 300]] }
        - { kind: arrow, points: [[22, 412], [100, 412]] }
        - { kind: text, value: 20 °C, size: 34, points: [[66, 368]] }
    - heading: Yükselir ve soğur
      text: Her 200 metrede yaklaşık 1 °C soğur ve yağış bırakır.
      shapes:
        - { kind: arrow, points: [[122, 398], [284, 168]] }
        - { kind: icon, value: cloud-with-rain, size: 130, points: [[150, 165]], moveFrom: [60, 300] }
        - { kind: text, value: 10 °C, size: 38, points: [[320, 118]] }
    - heading: Alçalır ve ısınır
      text: Kuruyan hava her 100 metrede yaklaşık 1 °C ısınır.
      color: orange
      shapes:
        - { kind: arrow, points: [[356, 168], [514, 406]] }
        - { kind: icon, value: sun, size: 110, points: [[505, 110]] }
        - { kind: text, value: 30 °C, size: 38, points: [[540, 330]], moveFrom: [420, 170] }
    - heading: İşte fön rüzgârı
      text: Rize’de turunçgil yetişmesini sağlayan etkenlerden biridir.
      color: orange
      shapes:
        - { kind: text, value: FÖN, size: 44, points: [[505, 255]] }
        - { kind: icon, value: tangerine, size: 54, points: [[560, 408]] }
