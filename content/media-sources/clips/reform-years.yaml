title: Laikliğin Adımları
subject: Tarih
deckId: ataturk-reforms
icon: classical-building
color: purple
music: morning-piano
question: Laiklik anayasaya hangi adımlardan sonra girdi?
summary: ["1928: din hükmü çıkarıldı", "1937: laiklik girdi"]
scene:
  kind: timeline
  steps:
    - { date: 1 Kasım 1922, label: Saltanat kaldırıldı, icon: crown, heading: İlk adım, text: Siyasi yetki ile halifelik birbirinden ayrıldı. }
    - { date: 3 Mart 1924, label: Halifelik kaldırıldı, icon: school, heading: Aynı gün, text: Tevhid-i Tedrisat Kanunu ile öğretim birleştirildi. }
    - { date: 17 Şubat 1926, label: Türk Medeni Kanunu, icon: balance-scale, heading: Hukukta laiklik, text: "İsviçre’den alındı; resmî nikâh zorunlu oldu." }
    - { date: 10 Nisan 1928, label: Anayasa değişikliği, icon: memo, heading: Anayasa laikleşti, text: “Devletin dini İslam’dır” hükmü çıkarıldı. }
    - { date: 5 Şubat 1937, label: Laiklik anayasada, icon: open-book, heading: Son adım, text: Altı ilke birlikte anayasaya girdi. }
