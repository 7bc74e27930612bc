title: Kuruluşun Savaşları
subject: Tarih
deckId: ottoman-foundation
icon: bow-and-arrow
color: purple
music: forest-path
question: Osmanlı’yı beylikten devlete hangi savaşlar taşıdı?
summary: ["Ankara yenilgisi Fetret’i getirdi.", "II. Kosova Balkanlar’ı güvenceye aldı."]
scene:
  kind: timeline
  steps:
    - { date: 1302, label: Koyunhisar, icon: bow-and-arrow, heading: Osman Bey, text: Bizans ile yapılan ilk büyük savaş kazanıldı. }
    - { date: 1389, label: I. Kosova, icon: crossed-swords, heading: I. Murat, text: "Haçlılar yenildi; padişah savaş meydanında şehit oldu." }
    - { date: 1396, label: Niğbolu, icon: castle, heading: Yıldırım Bayezid, text: Kaleyi kuşatan büyük Haçlı ordusu bozguna uğratıldı. }
    - { date: 1402, label: Ankara, icon: elephant, heading: Yıldırım Bayezid, text: "Timur’a yenildi; 11 yıllık Fetret Devri başladı." }
    - { date: 1448, label: II. Kosova, icon: shield, heading: II. Murat, text: Türklerin Balkanlar’dan atılamayacağı anlaşıldı. }
