# Tango in G minor.
title: Dört Yüksek Mahkeme
subjectId: citizenship
tempo: 124
leadProgram: 23
soloProgram: 40
finalChord: Gm
parts:
  - { program: 0, pattern: c.c.c.cc c..cc.c., lowestPitch: 53, gain: -7, pan: 46 }
  - { program: 32, pattern: R--FO-F-, lowestPitch: 33, gain: -6 }
  - { program: 45, pattern: 1..23.2., lowestPitch: 60, gain: -11, pan: 86, minIntensity: 2 }
  - { program: 48, pattern: c-------, lowestPitch: 58, gain: -11, pan: 78, minIntensity: 3 }
sections:
  intro:
    chords: Cm Gm D7 Gm
    phrases: ["g3 f eb2 c2 | d3 c Bb2 G2 | F# A c eb d2 F#2 | G2 d2 G2 z2"]
  verse:
    chords: Gm D7 D7 Gm G7 Cm D7 Gm
    phrases:
      - z D G A Bb3 G | Bb A A6
      - z D F# A c3 A | c Bb Bb6
      - z G B d f3 d | f eb eb6
      - z d c Bb A3 F# | A G G6
  chorus:
    chords: Cm F7 Bb Eb Cm Gm D7 Gm
    phrases:
      - g3 g eb2 c2 | f3 eb c2 A2
      - f3 f d2 Bb2 | eb3 d Bb2 G2
      - eb3 eb c2 G2 | Bb3 c d2 g2
      - f#3 eb d2 c2 | Bb A G2 G3 z
form:
  - { section: intro, intensity: 2 }
  - section: verse
    intensity: 1
    lyrics:
      - Anayasa Mahkemesi
      - On beş üye, hakkın sesi
      - On iki yıl, bir tek dönem
      - Budur görevin süresi
  - section: verse
    intensity: 2
    lyrics:
      - Kanunları denetleyen
      - Yüce Divan olabilen
      - Bireysel başvuruları
      - Yine odur inceleyen
  - &chorus
    section: chorus
    intensity: 3
    lyrics:
      - Anayasa ve Yargıtay
      - Uyuşmazlık ve Danıştay
      - Yüksek mahkeme dört tane
      - Bu listede yok Sayıştay
  - section: verse
    intensity: 1
    lyrics:
      - Ceza, hukuk davasında
      - Yargıtaydır son sırada
      - İdareyle vergi işi
      - Sona erer Danıştayda
  - section: verse
    intensity: 2
    lyrics:
      - Adli, idari çatışsa
      - Görev işi karışırsa
      - Uyuşmazlık Mahkemesi
      - Çözer, böyle diyor yasa
  - *chorus
