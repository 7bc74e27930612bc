# Anatolian rock in E minor.
title: Cepheden Lozan’a
subjectId: history
tempo: 102
leadProgram: 29
soloProgram: 18
finalChord: Em
parts:
  - { program: 25, pattern: c-cc-ccc, lowestPitch: 52, gain: -8, pan: 40 }
  - { program: 33, pattern: R--RR-F- R--RR-OF, lowestPitch: 33, gain: -5 }
  - { program: 48, pattern: c-------, lowestPitch: 59, gain: -10, pan: 88, minIntensity: 3 }
drumGain: -6
drums:
  - { pitch: 36, pattern: X..xX... }
  - { pitch: 38, pattern: ..X...X. ..X...X. ..X...X. ..X..xXx, minIntensity: 2 }
  - { pitch: 42, pattern: XxXxXxXx }
sections:
  intro:
    chords: Em D C B7
    phrases: ["e2 B e g2 f# e | f#2 d2 A4 | e2 c e g2 f# e | d#2 f#2 B4"]
  verse:
    chords: Em Em D Em Am Em D Em
    phrases:
      - z E E B B A B2 | G A B2 A B3
      - z A A A G F# A2 | G F# E2 D E3
      - z A A c c B c2 | B A G2 A B3
      - z A B A G F# D2 | G F# E2 D E3
  chorus:
    chords: C G D Em C G B7 Em
    phrases:
      - e2 e e d c e2 | d B d2 c B3
      - d2 d d c B A2 | G A B2 A B3
      - e2 e g f# e e2 | d B d2 e d3
      - B2 B d# B A F#2 | G A G2 F# E3
form:
  - { section: intro, intensity: 2 }
  - section: verse
    intensity: 1
    lyrics:
      - Doğu Cephesi’nde Karabekir var
      - Gümrü imzalanır, susar silahlar
      - Maraş, Antep, Urfa direnir, yılmaz
      - Güneyde işgalci tutunup kalmaz
  - &chorus
    section: chorus
    intensity: 3
    lyrics:
      - Birinci, İkinci İnönü başta
      - Kütahya’da kayıp var bu savaşta
      - Sakarya’da durur düşmanın hızı
      - Büyük Taarruz’dur zafer yıldızı
  - section: verse
    intensity: 2
    lyrics:
      - Birinci İnönü ilk zafer olur
      - Moskova’da dostluk imzası konur
      - Sakarya ardından Kars ve Ankara
      - İki antlaşmayla sarılır yara
  - section: verse
    intensity: 2
    lyrics:
      - Büyük Taarruz’la İzmir kurtulur
      - Mudanya’ya gelip ateşkes olur
      - Lozan’da kurulur barış masası
      - Kapitülasyonun biter davası
  - *chorus
