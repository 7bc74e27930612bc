# A minor, slow 4/4.
title: Gece Göğü
icon: glowing-star
tempo: 52
velocity: 58
soloProgram: 8
parts:
  - { program: 89, pattern: c-------, lowestPitch: 52, gain: 0 }
  - { program: 4, pattern: R--F--O- R--F--O- R--F--O- R--F----, lowestPitch: 40, gain: -3, pan: 50 }
  - { program: 46, pattern: .1.2.4-- ..3.2---, lowestPitch: 60, gain: -7, pan: 84, minIntensity: 2 }
sections:
  theme:
    chords: Am7 Fmaj7 Cadd9 G Dm7 Am7 Fmaj7 Em7
    phrases: ["z2 e6 | c4 A4 | z2 G2 e4 | d8", "z2 f6 | e4 c4 | z2 A2 c4 | B8"]
  cadence:
    chords: Fmaj7 Em7 Am7 Am7
    phrases: ["z2 c2 e4 | d4 B4 | A8 | z8"]
form:
  - { section: theme, intensity: 1 }
  - { section: theme, intensity: 2 }
  - { section: cadence, intensity: 1 }
