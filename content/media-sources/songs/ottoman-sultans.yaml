# Mehter march in Hicaz on D.
title: Osman’dan Kanuni’ye
subjectId: history
tempo: 108
leadProgram: 68
soloProgram: 56
finalChord: D
parts:
  - { program: 15, pattern: R.FFO.F. R.FFOFO., lowestPitch: 48, gain: -8, pan: 42 }
  - { program: 43, pattern: R-..R-R-, lowestPitch: 34, gain: -7 }
  - { program: 61, pattern: c-..c-.. c-.cc-.., lowestPitch: 53, gain: -9, pan: 84, minIntensity: 3 }
drumGain: -6
drums:
  - { pitch: 41, pattern: X...X.X. X..xX... }
  - { pitch: 36, pattern: X...X... }
  - { pitch: 48, pattern: ..xx..x. ..x..xxx, minIntensity: 2 }
  - { pitch: 57, pattern: x....... ........, minIntensity: 3 }
sections:
  intro:
    chords: D Gm Cm D
    phrases: ["D1.5 D.5 A2 A2 A2 | Bb A G F# G4 | G1.5 A.5 G F# Eb2 F# Eb | D2 D D D2 z2"]
  verse:
    chords: D Gm Cm D Gm D Cm D
    phrases:
      - D Eb F# G A2 A2 | Bb A G F# G4
      - G G G A G2 Eb2 | F# G F# Eb D4
      - G A Bb c d2 Bb2 | A Bb A G A4
      - c Bb A G G2 Eb2 | F# G F# Eb D4
  chorus:
    chords: Gm Gm Cm D Gm D Cm D
    phrases:
      - d1.5 d.5 d d d2 Bb2 | d2 c Bb c d3
      - eb1.5 eb.5 d c c2 G2 | A2 Bb c Bb A3
      - Bb1.5 c.5 d c Bb2 G2 | A2 G F# G A3
      - G1.5 A.5 G F# Eb2 G2 | F#2 Eb F# Eb D3
form:
  - { section: intro, intensity: 2 }
  - section: verse
    intensity: 1
    lyrics:
      - Söğüt’te Osman Bey attı temeli
      - Orhan’a açıldı koca Rumeli
      - Birinci Murat’tır Kosova eri
      - Yıldırım Bayezid koştu ileri
  - section: verse
    intensity: 2
    lyrics:
      - Çelebi Mehmet’le Fetret son buldu
      - İkinci Murat’a Varna şan oldu
      - Fatih’le İstanbul fethe kavuştu
      - İkinci Bayezid Cem’le vuruştu
  - &chorus
    section: chorus
    intensity: 3
    lyrics:
      - Osman, Orhan, Murat, sonra Bayezid
      - Mehmet, Murat, Fatih, yine Bayezid
      - Yavuz’un ardından Sultan Süleyman
      - İlk on padişahı say, durma bir an
  - section: verse
    intensity: 2
    lyrics:
      - Yavuz Çaldıran’dan Mısır’a vardı
      - Kanuni Mohaç’ta safları yardı
      - İlk altı padişah kuruluş demek
      - Fatih’le başlıyor artık yükselmek
  - *chorus
