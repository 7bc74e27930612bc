# Brass band march in B flat major.
title: Samsun’dan Meclis’e
subjectId: history
tempo: 120
leadProgram: 56
soloProgram: 72
finalChord: Bb
parts:
  - { program: 58, pattern: R-..F-.., lowestPitch: 33, gain: -6 }
  - { program: 60, pattern: ..c...c. ..c..cc., lowestPitch: 53, gain: -8, pan: 46 }
  - { program: 9, pattern: 1-2-3-2- 3---1---, lowestPitch: 74, gain: -14, pan: 88, minIntensity: 3 }
drums:
  - { pitch: 36, pattern: X...X... }
  - { pitch: 38, pattern: x...X.xxx...X... x.xxX.xxx.x.X.xx, minIntensity: 2 }
  - { pitch: 49, pattern: x....... ........, minIntensity: 3 }
sections:
  intro:
    chords: Bb Eb F7 Bb
    phrases: ["f1.5 f.5 bb2 f2 d2 | eb1.5 f.5 g2 bb4 | a2 f2 eb2 c2 | d2 Bb2 Bb2 z2"]
  verse:
    chords: Bb Bb Eb F Gm Eb F7 Bb
    phrases:
      - F3 F Bb2 F2 | D1.5 F.5 Bb2 d4
      - eb3 d c2 G2 | A1.5 Bb.5 c2 F4
      - G3 A Bb2 d2 | G1.5 Bb.5 eb2 Bb4
      - c3 d eb2 A2 | Bb1.5 d.5 Bb2 Bb3 z
  chorus:
    chords: Eb Bb F7 Bb Eb Bb F7 Bb
    phrases:
      - eb3 eb eb2 G2 | Bb2 c d f4
      - eb3 d c2 A2 | F2 Bb c d4
      - g3 f eb2 g2 | f2 d Bb d4
      - c3 d eb2 A2 | d2 c c Bb4
form:
  - { section: intro, intensity: 2 }
  - section: verse
    intensity: 1
    lyrics:
      - Samsun’da ilk adım attık
      - Havza’da ses sese kattık
      - Amasya’da gerekçeyi
      - Ve yöntemi hep anlattık
  - section: verse
    intensity: 2
    lyrics:
      - Erzurum’da karar kesin
      - Vatan bütün, herkes bilsin
      - Sivas’ta tüm cemiyetler
      - Tek çatıda bir edilsin
  - &chorus
    section: chorus
    intensity: 3
    lyrics:
      - Samsun, Havza ve Amasya
      - Erzurum’dan git Sivas’a
      - Yirmi üç Nisan gelince
      - Meclis doğar Ankara’da
  - section: verse
    intensity: 2
    lyrics:
      - Amasya’da görüşme var
      - Ankara’yı sevinç sarar
      - Son Mebusan Meclisinden
      - Misakımillî’ye karar
  - *chorus
