title: Bölünebilme Kuralları
subject: Matematik
deckId: number-basics
icon: abacus
color: green
music: tea-break
question: 7128 hangi sayılara bölünür? Bölmeden bul!
summary: ["3 ve 9: rakamları topla", "4: son iki, 8: son üç basamak"]
scene:
  kind: tiles
  steps:
    - heading: 3 ve 9 ile
      text: Rakamlar toplamı 3’ün ya da 9’un katı mı, bak.
      hasArrows: true
      rows: [[{ text: "[7]" }, +, { text: "[1]" }, +, { text: "[2]" }, +, { text: "[8]" }], [{ text: "[18]", label: hem 3’ün hem 9’un katı }]]
    - heading: 4 ile
      text: Son iki basamak 00 ya da 4’ün katı olmalı.
      color: blue
      hasArrows: true
      rows: [[{ text: 7 }, { text: 1 }, { text: "[2]" }, { text: "[8]" }], [{ text: "[28] = 4 × 7", label: 4’e bölünür }]]
    - heading: 8 ile
      text: Son üç basamak 000 ya da 8’in katı olmalı.
      color: purple
      hasArrows: true
      rows: [[{ text: 7 }, { text: "[1]" }, { text: "[2]" }, { text: "[8]" }], [{ text: "[128] = 8 × 16", label: 8’e bölünür }]]
    - heading: 5 ile
      text: Son rakam 0 ya da 5 olmalı.
      color: red
      hasArrows: true
      rows: [[{ text: 7 }, { text: 1 }, { text: 2 }, { text: "[8]" }], [{ text: "8 = 5 + [3]", label: "bölünmez, kalan 3" }]]
    - heading: 11 ile
      text: "Sağdan başla: bir topla, bir çıkar. Sonuç 0 ya da 11’in katı olmalı."
      color: orange
      hasArrows: true
      rows: [[{ text: "[−]7" }, { text: "[+]1" }, { text: "[−]2" }, { text: "[+]8" }], [{ text: "9 − 9 = [0]", label: 11’e bölünür }]]
