# Synth pop in B minor.
title: Kalansız Böl
subjectId: mathematics
tempo: 114
leadProgram: 80
soloProgram: 5
finalChord: Bm
parts:
  - { program: 38, pattern: RORORORO, lowestPitch: 31, gain: -6 }
  - { program: 90, pattern: c--c--c-, lowestPitch: 54, gain: -9, pan: 46 }
  - { program: 11, pattern: 1234323412343234, lowestPitch: 66, gain: -13, pan: 88, minIntensity: 3 }
drumGain: -6
drums:
  - { pitch: 36, pattern: X.X.X.X. }
  - { pitch: 39, pattern: ..X...X., minIntensity: 2 }
  - { pitch: 42, pattern: .X.X.X.X }
sections:
  intro:
    chords: Bm G D A
    phrases: ["b f# d b z f# d f# | g d B g z d B d | a f# d a z f# d f# | e2 c#2 A2 z2"]
  verse:
    chords: Bm G D A Bm G Em,F# Bm
    phrases:
      - B B F# B2 c# d2 | d B2 A B3 B
      - A A F# A2 B d2 | c# A2 B c#3 c#
      - B B F# B2 c# d2 | d e2 d B3 B
      - e e d B c#2 A#2 | B d2 c# B B3
  chorus:
    chords: G A F#m Bm Em A F#7 Bm
    phrases:
      - d1.5 d1.5 d d e f#2 | e1.5 e1.5 c# A c#3
      - c#1.5 c#1.5 c# c# d e2 | d1.5 d1.5 c# B B3
      - g1.5 g1.5 g f# e g2 | a1.5 e1.5 c# d e3
      - f#1.5 f#1.5 e c# A# c#2 | d1.5 c#1.5 B A# B3
form:
  - { section: intro, intensity: 2 }
  - section: verse
    intensity: 1
    lyrics:
      - İkiye bölünür sonu çift olan
      - Sonu sıfır, beşse beşte yok kalan
      - Ona bölmek için sıfır olsun son
      - Son rakama bakar iki, beş ve on
  - &chorus
    section: chorus
    intensity: 3
    lyrics:
      - Topla rakamları, toplama bir bak
      - Üçün katı ise üç böler mutlak
      - Dokuzun katıysa dokuz da böler
      - Kuralı bilenin yüzü hep güler
  - section: verse
    intensity: 1
    lyrics:
      - Dört için sondaki iki haneye
      - Sekiz için ise son üç taneye
      - Bakarsın, bunlar tam bölünüyorsa
      - Sayı da bölünür, işte yol kısa
  - section: verse
    intensity: 2
    lyrics:
      - Hem iki hem de üç, altıyı verir
      - Üç ile dört varsa on iki gelir
      - On birde sağdan bir topla, bir çıkar
      - On birin katıysa tam bölünme var
  - *chorus
