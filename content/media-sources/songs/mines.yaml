# Blues shuffle in F.
title: Maden Katarı
subjectId: geography
tempo: 116
swing: 0.3
leadProgram: 22
soloProgram: 26
finalChord: F7
parts:
  - { program: 32, pattern: R-T-F-T- R-F-O-F-, lowestPitch: 33, gain: -5 }
  - { program: 3, pattern: c-.c..c. .c.c-.c., lowestPitch: 53, gain: -8, pan: 44 }
  - { program: 61, pattern: ...c-... c..c-..., lowestPitch: 57, gain: -10, pan: 86, minIntensity: 3 }
drums:
  - { pitch: 36, pattern: X...X... }
  - { pitch: 38, pattern: ..X...X. ..X..xXx, minIntensity: 2 }
  - { pitch: 51, pattern: X.XxX.Xx }
sections:
  intro:
    chords: F7 Bb7 C7 F7
    phrases: ["F Ab A c d c eb2 | d Bb Ab F Ab2 F2 | G Bb c eb c Bb Ab G | F2 C F z4"]
  verse:
    chords: F7 F7 Bb7 F7 Gm7 C7 Bb7 F7
    phrases:
      - F A c c d c3 | eb d c A c3 z
      - F Ab Bb Bb d Bb3 | c A G F F3 z
      - G Bb d d f d3 | e d c Bb c3 z
      - d f d Bb Ab Bb3 | c Ab G F F3 z
  chorus:
    chords: Bb7 Bb7 F7 D7 G7 C7 C7 F7
    phrases:
      - f2 f d f d Bb2 | d f2 g f f3
      - f2 f c eb c A2 | A c2 d c d3
      - d2 d B d f g2 | g e2 d c c3
      - c2 e g e d c2 | c A2 G F F3
form:
  - { section: intro, intensity: 2 }
  - section: verse
    intensity: 1
    lyrics:
      - Demiri Divriği, Hekimhan verir
      - Bakır Murgul ile Küre’den gelir
      - Guleman kromuyla ün salmış yurda
      - Boksit Seydişehir, işlenir orda
  - section: verse
    intensity: 2
    lyrics:
      - Bor için Kırka’ya, Emet’e uğra
      - Bigadiç, Kestelek; onlarda sıra
      - Fosfat Mazıdağı, Mardin ilinde
      - Lüle taşı ise Eskişehir’de
  - &chorus
    section: chorus
    intensity: 3
    lyrics:
      - Maden katarımız kalktı gidiyor
      - "Dünya rezervinde birinciyiz: bor"
      - Demir Divriği’de, bakır Küre’de
      - Söyle, hangi maden çıkar nerede?
  - section: verse
    intensity: 2
    lyrics:
      - Taş kömürü için Zonguldak’a bak
      - Linyiti Soma’da, Elbistan’da yak
      - Petrol Batman’dadır, Raman Dağı’nda
      - Zımpara Ege’nin ocaklarında
  - *chorus
