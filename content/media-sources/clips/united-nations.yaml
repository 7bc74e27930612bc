title: Birleşmiş Milletler
subject: Genel Kültür
deckId: international-organizations
icon: globe-with-meridians
color: teal
music: morning-piano
question: BM’de kim karar alır, kim veto eder?
summary: ["Kuruluş: 1945", "Merkez: New York", "Türkiye kurucu üyedir."]
scene:
  kind: tree
  root: Altı organdan dördü
  steps:
    - { label: Genel Kurul, icon: ballot-box-with-ballot, heading: Her üyeye bir oy, text: Bütün üye devletler burada eşit olarak temsil edilir. }
    - { label: Güvenlik Konseyi, icon: shield, color: red, heading: "15 üye, beşinde veto hakkı", text: "Daimî üyeler: ABD, Rusya, Çin, Birleşik Krallık ve Fransa." }
    - { label: Adalet Divanı, icon: balance-scale, color: orange, heading: Merkezi Lahey, text: Devletler arasındaki davalara 15 yargıçla bakar. }
    - { label: Sekreterlik, icon: briefcase, color: purple, heading: Genel Sekreter yönetir, text: Onu Güvenlik Konseyinin tavsiyesiyle Genel Kurul atar. }
