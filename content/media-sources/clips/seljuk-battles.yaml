title: Anadolu Nasıl Yurt Oldu?
subject: Tarih
deckId: anatolian-seljuks
icon: horse
color: purple
music: morning-piano
question: Selçukluların beş dönüm noktası hangileri?
summary: ["Malazgirt: yurt açan", "Miryokefalon: yurt tutan"]
scene:
  kind: timeline
  steps:
    - { date: 1040, label: Dandanakan, icon: horse, heading: Gaznelilere karşı, text: Zaferle Büyük Selçuklu Devleti’nin kuruluşu kesinleşti. }
    - { date: 1048, label: Pasinler, icon: bow-and-arrow, heading: Bizans’a karşı, text: Selçukluların Bizans’a karşı ilk büyük zaferidir. }
    - { date: 1071, label: Malazgirt, icon: key, heading: Sultan Alparslan, text: Anadolu’nun kapıları Türklere açıldı. }
    - { date: 1176, label: Miryokefalon, icon: shield, heading: II. Kılıç Arslan, text: Anadolu’nun Türk yurdu olduğu kesinleşti. }
    - { date: 1243, label: Kösedağ, icon: crossed-swords, heading: Moğollara karşı, text: Yenilgiyle Anadolu Selçuklu Devleti yıkılış sürecine girdi. }
