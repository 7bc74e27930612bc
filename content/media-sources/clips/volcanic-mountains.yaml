title: Volkanik Dağlar
subject: Coğrafya
deckId: mountains-plains-plateaus
icon: volcano
color: blue
music: night-sky
question: Türkiye’nin volkanlarını haritada bulabilir misin?
summary: ["En yüksek: Ağrı Dağı", "İki ayrı Karacadağ var: İç Anadolu ve Güneydoğu"]
scene:
  kind: map
  steps:
    - heading: Doğu Anadolu
      text: Nemrut’tan Ağrı’ya, bir kırık hattı boyunca sıralanırlar.
      view: [39.1, 43.2, 5]
      labels:
        - { text: Nemrut, at: [38.65, 42.23], side: bottom, icon: volcano }
        - { text: Süphan, at: [38.93, 42.83], side: left, icon: volcano }
        - { text: Tendürek, at: [39.36, 43.87], side: bottom, icon: volcano }
        - { text: Ağrı, at: [39.7, 44.3], icon: volcano }
    - heading: İç Anadolu
      text: Bölgenin en yüksek dağı Erciyes’tir.
      view: [37.95, 34.3, 4.4]
      labels:
        - { text: Karadağ, at: [37.4, 33.15], side: bottom, icon: volcano }
        - { text: Karacadağ, at: [37.75, 33.77], side: left, icon: volcano }
        - { text: Hasan Dağı, at: [38.13, 34.17], icon: volcano }
        - { text: Melendiz, at: [38.07, 34.55], side: bottom, icon: volcano }
        - { text: Erciyes, at: [38.53, 35.45], icon: volcano }
    - heading: Güneydoğu Anadolu
      text: Akıcı lavlar, kalkan biçimli yayvan bir dağ oluşturmuştur.
      view: [37.9, 39.8, 7]
      labels: [{ text: Karacadağ, at: [37.67, 39.83], icon: volcano }]
    - heading: Ege
      text: Manisa’daki Kula, genç volkan konileriyle tanınır.
      labels: [{ text: Kula, at: [38.58, 28.52], icon: volcano }]
