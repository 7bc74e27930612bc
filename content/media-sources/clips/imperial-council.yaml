title: Divan-ı Hümayun
subject: Tarih
deckId: ottoman-government
icon: crown
color: purple
music: forest-path
question: Divanda kim hangi işe bakardı?
summary: ["Seyfiye: sadrazam", "İlmiye: kazasker", "Kalemiye: defterdar, nişancı"]
scene:
  kind: tree
  root: Divan-ı Hümayun
  steps:
    - { label: Sadrazam, icon: key, heading: Yönetim, text: Padişahın mutlak vekilidir ve onun mührünü taşır. }
    - { label: Kazasker, icon: balance-scale, color: blue, heading: Adalet ve eğitim, text: "Büyük davalara bakar; kadı ve müderrisleri atar." }
    - { label: Defterdar, icon: money-bag, color: orange, heading: Maliye, text: "Gelir ve giderleri izler, bütçeyi hazırlar." }
    - { label: Nişancı, icon: fountain-pen, color: green, heading: Yazışma ve kayıt, text: "Fermanlara tuğra çeker, tahrir defterlerini tutar." }
