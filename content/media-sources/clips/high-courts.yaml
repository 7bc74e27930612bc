title: Dört Yüksek Mahkeme
subject: Vatandaşlık
deckId: judiciary
icon: balance-scale
color: orange
music: tea-break
question: Hangi dava en son hangi mahkemeye gider?
summary: ["Adli yargı: Yargıtay", "İdari yargı: Danıştay", "Sayıştay ve HSK bu dörtlüde yok."]
scene:
  kind: tree
  root: Yüksek mahkemeler
  steps:
    - { label: Anayasa, icon: open-book, heading: Anayasa Mahkemesi, text: "Kanunların Anayasa’ya uygunluğunu denetler, bireysel başvuruya bakar." }
    - { label: Yargıtay, icon: balance-scale, color: blue, heading: Yargıtay, text: Ceza ve hukuk davalarının son inceleme yeridir. }
    - { label: Danıştay, icon: classical-building, color: green, heading: Danıştay, text: İdare ve vergi davalarının son inceleme yeridir. }
    - { label: Uyuşmazlık, icon: handshake, color: purple, heading: Uyuşmazlık Mahkemesi, text: Adli ve idari yargı arasındaki görev ve hüküm uyuşmazlıklarını çözer. }
