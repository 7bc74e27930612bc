title: “de” ve “ki” Nasıl Yazılır?
subject: Türkçe
deckId: spelling
icon: writing-hand
color: red
music: morning-piano
question: Ayrı mı yazılır, bitişik mi?
summary: ["Bağlaç ayrı, ek bitişik yazılır.", "Bağlaç “te, ta” olmaz."]
scene:
  kind: tiles
  steps:
    - heading: Bağlaç olan “de” ayrı
      text: Çıkarınca cümlenin yapısı bozulmaz.
      color: green
      hasArrows: true
      rows: [[{ text: Ben }, { text: "[de]" }, { text: geldim. }], [{ text: Ben geldim., label: cümle sağlam }]]
    - heading: Ek olan “-de” bitişik
      text: Çıkarınca cümle bozulur.
      hasArrows: true
      rows: [[{ text: "Ev[de]" }, { text: çalıştım. }], [{ text: Ev çalıştım., label: cümle bozuldu }]]
    - heading: Ek olan “-ki” bitişik
      text: Sonuna “-ler” getirebilirsin.
      color: blue
      hasArrows: true
      rows: [[{ text: "evde[ki]" }, { text: kitap }], [{ text: "evdeki[ler]", label: anlamlı }]]
    - heading: Bağlaç olan “ki” ayrı
      text: Sonuna “-ler” gelmez.
      color: orange
      hasArrows: true
      rows: [[{ text: Çalış }, { text: "[ki]" }, { text: kazan. }], [{ text: "çalış ki[ler]", label: anlamsız }]]
    - heading: Kalıplaşanlar bitişik
      text: Bu yedi sözcükte bağlaç olan “ki” bitişik yazılır.
      color: purple
      rows:
        - [{ text: "san[ki]" }, { text: "oysa[ki]" }]
        - [{ text: "madem[ki]" }, { text: "bel[ki]" }, { text: "çün[kü]" }]
        - [{ text: "hâlbu[ki]" }, { text: "meğer[ki]" }]
