# Black Sea dance in A Dorian, in 7/8 (2+2+3).
title: Irmaklar Nereye Akar?
subjectId: geography
tempo: 138
barLength: 7
leadProgram: 73
soloProgram: 110
finalChord: Am
parts:
  - { program: 25, pattern: c-ccc-c, lowestPitch: 52, gain: -7, pan: 44 }
  - { program: 32, pattern: R-..F--, lowestPitch: 33, gain: -6 }
  - { program: 21, pattern: c---c--, lowestPitch: 55, gain: -11, pan: 86, minIntensity: 3 }
drumGain: -7
drums:
  - { pitch: 41, pattern: X...X.. }
  - { pitch: 37, pattern: ..xx..x .xXx.xx }
  - { pitch: 54, pattern: X.x.X.x, minIntensity: 3 }
sections:
  intro:
    chords: Am D G Am
    phrases: ["e e e d e f# g | f# e d c d2 d | d e d c B c B | A2 A2 A3"]
  verse:
    chords: Am Am G Am C D G Am
    phrases:
      - A e e2 e3 | d2 c2 e3
      - d d d2 B3 | c2 B2 A3
      - c d e2 g3 | f#2 e2 d3
      - d c B2 G3 | c2 B2 A3
  chorus:
    chords: Am G D Em C G Em Am
    phrases:
      - a2 a2 g e2 | g2 f#2 g3
      - f#2 f#2 e d2 | e2 f#2 e3
      - g2 g2 e c2 | d2 e2 d3
      - e2 d2 B G2 | c2 B2 A3
form:
  - { section: intro, intensity: 2 }
  - section: verse
    intensity: 1
    lyrics:
      - Kızılırmak yay çizer
      - Bafra’ya kadar gezer
      - Yeşilırmak sonunda
      - Çarşamba’yı da bezer
  - section: verse
    intensity: 2
    lyrics:
      - Sakarya batıdadır
      - Çoruh’sa doğudadır
      - Bu dördünün yolu hep
      - Karadeniz’e varır
  - &chorus
    section: chorus
    intensity: 3
    lyrics:
      - Fırat, Dicle Basra’ya
      - Aras, Kura Hazar’a
      - Meriç gelir Ege’ye
      - Susurluk Marmara’ya
  - { section: intro, intensity: 3 }
  - section: verse
    intensity: 2
    lyrics:
      - Bakırçay, Gediz iner
      - Menderesler hep döner
      - Büyüğüyle küçüğü
      - Ege’ye varıp diner
  - section: verse
    intensity: 2
    lyrics:
      - Seyhan, Ceyhan el ele
      - Göksu katılır sele
      - Asi ile Manavgat
      - Akdeniz’e acele
  - *chorus
