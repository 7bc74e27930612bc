# Piano ballad in E flat major.
title: Beş Anayasa
subjectId: citizenship
tempo: 98
leadProgram: 65
soloProgram: 0
finalChord: Ebadd9
parts:
  - { program: 0, pattern: 13243231 c--c--c-, lowestPitch: 51, gain: -6, pan: 52 }
  - { program: 35, pattern: R--RR---, lowestPitch: 32, gain: -7, minIntensity: 2 }
  - { program: 49, pattern: c-------, lowestPitch: 58, gain: -9, pan: 84, minIntensity: 3 }
drumGain: -10
drums:
  - { pitch: 36, pattern: X..xX..., minIntensity: 2 }
  - { pitch: 37, pattern: ..X...X., minIntensity: 2 }
  - { pitch: 69, pattern: XxXxXxXx, minIntensity: 3 }
sections:
  intro:
    chords: Ab Bb
    phrases: ["eb2 ab2 g2 eb2 | f3 eb d2 Bb2"]
  verse:
    chords: Eb Bb Cm Gm Ab Eb Fm,Bb Eb
    phrases:
      - z Bb, Eb F G G G2 | F Eb F G F4
      - z C Eb F G G c2 | Bb G F G G4
      - z Ab Ab Bb c Bb Ab2 | G F Eb F G4
      - z F G Ab F Eb D2 | Eb G F Eb Eb4
  chorus:
    chords: Ab Bb Gm Cm Fm Bb Ab,Bb Eb
    phrases:
      - c c c Bb c eb3 | d2 c Bb c Bb3
      - Bb Bb Bb G Bb d3 | c2 Bb G Bb c3
      - Ab Ab Ab G Ab c3 | d2 eb f eb d3
      - eb c Ab c Bb F3 | G2 Ab G F Eb3
form:
  - { section: intro, intensity: 1 }
  - section: verse
    intensity: 1
    lyrics:
      - Kanun-ı Esasi ilk anayasa
      - Yirmi bir olanı yumuşak, kısa
      - Yirmi dört, karma bir sistem getirir
      - Otuz yedi olur, laiklik gelir
  - &chorus
    section: chorus
    intensity: 3
    lyrics:
      - Bin sekiz yüz yetmiş altı en başta
      - Yirmi bir yazıldı çetin savaşta
      - Yirmi dört, altmış bir ve seksen iki
      - Beşi de aklında, unutmazsın ki
  - section: verse
    intensity: 2
    lyrics:
      - Altmış birde meclis iki kanatlı
      - Sosyal devlet ilk kez onda kayıtlı
      - Anayasa için bir mahkeme var
      - Kanunları artık denetler, tartar
  - section: verse
    intensity: 2
    lyrics:
      - Seksen iki gelir, meclis tek olur
      - Yürütme güçlenir, ağırlık bulur
      - İlk üç maddesine dokunulamaz
      - Dördüncü maddedir engel, bunu yaz
  - *chorus
