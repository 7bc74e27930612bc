title: Meclisin Sayıları
subject: Vatandaşlık
deckId: legislature
icon: classical-building
color: orange
music: tea-break
question: Hangi karar için kaç milletvekili gerekir?
summary: ["Toplantı 200, karar en az 151", "3/5 = 360 ve 2/3 = 400"]
scene:
  kind: seats
  total: 600
  rowCount: 12
  unit: milletvekili
  steps:
    - { seatCount: 200, heading: Üçte bir, text: Meclis en az bu sayıyla toplanır. }
    - { seatCount: 151, color: blue, heading: Dörtte birin bir fazlası, text: Karar yeter sayısı bundan az olamaz. }
    - { seatCount: 301, color: green, heading: Salt çoğunluk, text: Geri gönderilen kanunu aynen kabul etmek için gerekir. }
    - { seatCount: 360, color: purple, heading: Beşte üç, text: Af ilanı ve seçimlerin yenilenmesi için gerekir. }
    - { seatCount: 400, color: red, heading: Üçte iki, text: Cumhurbaşkanını Yüce Divan’a sevk için gerekir. }
