# Nihavent on C, in 9/8 (2+2+2+3).
title: Divan Kuruldu
subjectId: history
tempo: 126
barLength: 9
leadProgram: 71
soloProgram: 15
finalChord: Cm
parts:
  - { program: 24, pattern: R-c-F-cc., lowestPitch: 48, gain: -7, pan: 44 }
  - { program: 32, pattern: R---F-R--, lowestPitch: 34, gain: -7 }
  - { program: 107, pattern: 123212343, lowestPitch: 60, gain: -12, pan: 88, minIntensity: 3 }
drumGain: -7
drums:
  - { pitch: 64, pattern: X...X.... }
  - { pitch: 62, pattern: ..Xx..XX. .xXx..XXx }
  - { pitch: 54, pattern: x.x.x.xx., minIntensity: 2 }
sections:
  intro:
    chords: Cm Fm G7 Cm
    phrases: ["c d eb f g2 g f eb | f g ab g f2 f eb d | d eb f eb d2 B c d | c2 G2 c2 z3"]
  verse:
    chords: Cm Cm Fm G Fm Cm G7 Cm
    phrases:
      - C2 G2 G2 G3 | Ab G F2 G5
      - F2 Ab2 c2 Ab3 | G F Eb2 D5
      - F2 G2 Ab2 c3 | c Bb Ab2 G5
      - G2 F2 Eb2 D3 | Eb D B,2 C5
  chorus:
    chords: Cm Bb Ab G Fm Cm G7 Cm
    phrases:
      - c2 c2 d2 eb3 | d2 c Bb d5
      - c2 c2 Bb2 Ab3 | B2 c B G5
      - Ab2 c2 f2 eb3 | eb2 d c G5
      - B2 c2 d2 f3 | eb2 d B c5
form:
  - { section: intro, intensity: 2 }
  - section: verse
    intensity: 1
    lyrics:
      - Sadrazamda mühür durur
      - Padişaha vekil olur
      - Kubbealtı vezirleri
      - Yanı başında oturur
  - section: verse
    intensity: 2
    lyrics:
      - Kazaskerdir dava gören
      - Kadılara görev veren
      - Defterdardır hazineyi
      - Akçe akçe sayıp deren
  - &chorus
    section: chorus
    intensity: 3
    lyrics:
      - Seyfiyenin kılıcı var
      - İlmiyenin kadısı var
      - Kalemiye defter tutar
      - Üç sınıftan divan doğar
  - section: verse
    intensity: 2
    lyrics:
      - Nişancıdır tuğra çeken
      - Tahrirleri kayda döken
      - Şeyhülislam fetva verir
      - Kaptanıderyada yelken
  - *chorus
