title: Meşrutiyete Giden Yol
subject: Tarih
deckId: ottoman-19th-century
icon: scroll
color: purple
music: tea-break
question: Padişahın yetkileri adım adım nasıl sınırlandı?
summary: ["Tanzimat: tüm halk", "Islahat: gayrimüslimler"]
scene:
  kind: timeline
  steps:
    - { date: 1808, label: Sened-i İttifak, icon: handshake, heading: II. Mahmut, text: "Âyanlarla yapıldı; padişahın yetkileri ilk kez sınırlandı." }
    - { date: 1839, label: Tanzimat Fermanı, icon: scroll, heading: Abdülmecit, text: "Herkese can, mal ve namus güvencesi verildi." }
    - { date: 1856, label: Islahat Fermanı, icon: balance-scale, heading: Abdülmecit, text: Gayrimüslimlerin hakları genişletildi. }
    - { date: 1876, label: I. Meşrutiyet, icon: open-book, heading: II. Abdülhamit, text: İlk anayasa olan Kanun-ı Esasi ilan edildi. }
    - { date: 1908, label: II. Meşrutiyet, icon: ballot-box-with-ballot, heading: II. Abdülhamit, text: Otuz yıl aradan sonra meclis yeniden açıldı. }
