title: Ses Olayları
subject: Türkçe
deckId: phonology
icon: speech-balloon
color: red
music: forest-path
question: Ek gelince sözcüğe ne olur?
summary: ["Sözcüğü kök ve ekine ayır.", "Değişen sesi bul."]
scene:
  kind: tiles
  steps:
    - heading: Ünsüz yumuşaması
      text: "Sondaki p, ç, t, k ünlüden önce b, c, d, ğ olur."
      hasArrows: true
      rows: [[{ text: "kita[p]" }, +, { text: ı }], [{ text: "kita[b]ı", label: "p sesi b oldu" }]]
    - heading: Ünsüz benzeşmesi
      text: "Sert ünsüzden sonra ekteki c, d, g sertleşir."
      color: orange
      hasArrows: true
      rows: [[{ text: sınıf }, +, { text: "[d]a" }], [{ text: "sınıf[t]a", label: "d sesi t oldu" }]]
    - heading: Ünlü düşmesi
      text: İkinci hecedeki dar ünlü kaybolur.
      color: blue
      hasArrows: true
      rows: [[{ text: "bur[u]n" }, +, { text: um }], [{ text: "bu[rn]um", label: u sesi düştü }]]
    - heading: Ünlü daralması
      text: "“-yor” eki, önceki a ve e ünlülerini daraltır."
      color: green
      hasArrows: true
      rows: [[{ text: "bekl[e]" }, +, { text: yor }], [{ text: "bekl[i]yor", label: "e sesi i oldu" }]]
    - heading: Ünsüz türemesi
      text: Bazı alıntı sözcüklerde son ünsüz ikizleşir.
      color: purple
      hasArrows: true
      rows: [[{ text: "hi[s]" }, +, { text: etmek }], [{ text: "hi[ss]etmek", label: s sesi türedi }]]
