# Waltz in G major.
title: Altı İlke
subjectId: history
tempo: 168
barLength: 6
leadProgram: 21
soloProgram: 40
finalChord: G
parts:
  - { program: 32, pattern: R--... F--..., lowestPitch: 33, gain: -6 }
  - { program: 0, pattern: ..c.c., lowestPitch: 55, gain: -8, pan: 46 }
  - { program: 48, pattern: c-----, lowestPitch: 55, gain: -10, pan: 86, minIntensity: 3 }
drumGain: -15
drums:
  - { pitch: 36, pattern: X....., minIntensity: 2 }
  - { pitch: 54, pattern: ..x.x., minIntensity: 2 }
sections:
  intro:
    chords: C G D7 G
    phrases: ["e3 f# g2 | d3 B G2 | A2 c2 F#2 | G4 z2"]
  verse:
    chords: G G C G Am Am D7 D7 G G7 C Am G D7 G G
    phrases:
      - D2 G2 A2 | B3 A G2 | E2 G2 c2 | B2 B4
      - c2 B2 A2 | E3 A c2 | d2 c2 B2 | A2 A4
      - D2 G2 A2 | B3 c d2 | e2 d2 c2 | B2 A4
      - B2 d2 B2 | A3 G F#2 | G2 B2 A2 | G2 G4
  chorus:
    chords: C C G G D7 D7 G G7 C Am G Em Am D7 G G
    phrases:
      - e3 e e2 | g2 f#2 e2 | d3 B d2 | e2 d4
      - c3 c c2 | f#2 e2 d2 | B3 A B2 | c2 d4
      - e3 f# g2 | a2 g2 e2 | d3 B d2 | g2 e4
      - c3 d e2 | d2 c2 A2 | B3 A G2 | F#2 G4
form:
  - { section: intro, intensity: 2 }
  - section: verse
    intensity: 1
    lyrics:
      - Cumhuriyetçilik sandık demektir
      - Milletin kendini yönetmesidir
      - Milliyetçilikte dil ve tarih var
      - Ortak bir ülküde birleşir canlar
  - section: verse
    intensity: 2
    lyrics:
      - Halkçılık eşitlik, yok ayrıcalık
      - Aşar vergisi de kalkmıştır artık
      - Devletçilik kurar fabrika, banka
      - Sümerbank, Etibank hizmette halka
  - &chorus
    section: chorus
    intensity: 3
    lyrics:
      - Cumhuriyet, millet, halk ile devlet
      - Laiklik, inkılap; haydi tekrar et
      - Otuz yedi yılı, şubat ayında
      - Altı ilke artık anayasada
  - section: verse
    intensity: 2
    lyrics:
      - Laiklik ayırır dinle devleti
      - Korur her vicdanda o hürriyeti
      - İnkılapçılıkla çağa uyarız
      - Takvimi, ölçüyü buna sayarız
  - *chorus
