title: Batı Cephesi
subject: Tarih
deckId: war-of-independence
icon: military-medal
color: purple
music: night-sky
question: Cephenin beş büyük savaşını sıralayabilir misin?
summary: ["Son savunma: Sakarya", "Kesin zafer: Büyük Taarruz"]
scene:
  kind: map
  steps:
    - heading: I. İnönü
      text: Düzenli ordunun Batı’daki ilk zaferidir.
      view: [39.5, 30.3, 6]
      labels: [{ text: Ocak 1921, at: [39.82, 30.14], side: bottom, icon: shield }]
    - heading: II. İnönü
      text: İtalyanlar Anadolu’dan çekilmeye başladı.
      view: [39.7, 30.2, 4.5]
      labels: [{ text: Mart–Nisan 1921, at: [39.82, 30.14], side: bottom, icon: shield }]
    - heading: Kütahya-Eskişehir
      text: Tek yenilgidir; ordu Sakarya’nın doğusuna çekildi.
      color: red
      view: [39.4, 30.9, 6]
      provinces: [Kütahya, Eskisehir]
      labels: [{ text: Temmuz 1921, at: [39.42, 29.98], side: bottom, icon: crossed-swords }]
    - heading: Sakarya
      text: Mustafa Kemal’e gazi unvanı ve mareşal rütbesi verildi.
      view: [39.5, 31.7, 6]
      provinces: [Ankara]
      labels: [{ text: Ağustos–Eylül 1921, at: [39.58, 32.14], side: bottom, icon: shield }]
    - heading: Büyük Taarruz
      text: Afyon’dan başladı; ordu 9 Eylül’de İzmir’e girdi.
      color: green
      view: [38.9, 29.2, 7]
      paths: [[[38.67, 30.45], [38.85, 29.98], [38.68, 29.4], [38.48, 28.14], [38.42, 27.14]]]
      labels:
        - { text: 26 Ağustos 1922, at: [38.67, 30.45], side: bottom }
        - { text: İzmir, at: [38.42, 27.14], icon: glowing-star }
