title: Anayasa Mahkemesi
subject: Vatandaşlık
deckId: judiciary
icon: open-book
color: orange
music: night-sky
question: Mahkemenin 15 üyesini kimler seçer?
summary: ["TBMM 3, Cumhurbaşkanı 12", "Görev 12 yıl, tek dönem"]
scene:
  kind: seats
  total: 15
  rowCount: 1
  unit: üye
  steps:
    - { seatCount: 3, color: blue, heading: TBMM seçer, text: "İkisi Sayıştaydan, biri baro başkanlarının adaylarından." }
    - { firstSeat: 3, seatCount: 5, heading: Cumhurbaşkanı seçer, text: "Üçü Yargıtayın, ikisi Danıştayın adaylarından." }
    - { firstSeat: 8, seatCount: 3, heading: Cumhurbaşkanı seçer, text: YÖK’ün aday gösterdiği öğretim üyelerinden. }
    - { firstSeat: 11, seatCount: 4, heading: Cumhurbaşkanı doğrudan seçer, text: "Üst kademe yönetici, avukat, hâkim, savcı ve raportörlerden." }
    - { firstSeat: 3, seatCount: 12, color: green, heading: Cumhurbaşkanı toplamı, text: 5 + 3 + 4 = 12 üye }
