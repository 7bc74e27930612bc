title: Cümlenin Ögeleri
subject: Türkçe
deckId: sentence-elements
icon: puzzle-piece
color: red
music: tea-break
question: Ögeleri bulmak için hangi soruları sorarsın?
summary: ["Önce yüklem, sonra özne", "Soruları hep yükleme sor."]
scene:
  kind: tiles
  steps:
    - heading: Önce yüklemi bul
      text: Yargıyı bildiren sözcük hangisi?
      rows:
        - [{ text: Elif }, { text: dün }, { text: kitabı }]
        - [{ text: masaya }, { text: "[bıraktı.]", label: yüklem }]
    - heading: Bırakan kim?
      text: İşi yapan, cümlenin öznesidir.
      color: blue
      rows:
        - [{ text: "[Elif]", label: özne }, { text: dün }, { text: kitabı }]
        - [{ text: masaya }, { text: bıraktı. }]
    - heading: Neyi bıraktı?
      text: "“Neyi, kimi?” soruları belirtili nesneyi buldurur."
      color: green
      rows:
        - [{ text: Elif }, { text: dün }, { text: "[kitabı]", label: belirtili nesne }]
        - [{ text: masaya }, { text: bıraktı. }]
    - heading: Nereye bıraktı?
      text: "Dolaylı tümleç “-e, -de, -den” eklerinden birini alır."
      color: orange
      rows:
        - [{ text: Elif }, { text: dün }, { text: kitabı }]
        - [{ text: "[masaya]", label: dolaylı tümleç }, { text: bıraktı. }]
    - heading: Ne zaman bıraktı?
      text: "“Ne zaman, nasıl, niçin?” zarf tümlecini buldurur."
      color: purple
      rows:
        - [{ text: Elif }, { text: "[dün]", label: zarf tümleci }, { text: kitabı }]
        - [{ text: masaya }, { text: bıraktı. }]
