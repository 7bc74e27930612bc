# examWeight is the subject's number of questions in the 120-question exam.
- { id: history, name: Tarih, section: culture, examWeight: 27, color: purple, icon: scroll }
- { id: geography, name: Coğrafya, section: culture, examWeight: 18, color: blue, icon: world-map }
- { id: citizenship, name: Vatandaşlık, section: culture, examWeight: 9, color: orange, icon: balance-scale }
- { id: turkish, name: Türkçe, section: aptitude, examWeight: 30, color: red, icon: open-book }
- { id: mathematics, name: Matematik, section: aptitude, examWeight: 30, color: green, icon: triangular-ruler }
- { id: general-culture, name: Genel Kültür, section: culture, examWeight: 6, color: teal, icon: newspaper }
