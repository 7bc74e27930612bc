# E flat major, swung 4/4.
title: Demli Çay
icon: teacup-without-handle
tempo: 70
swing: 0.22
velocity: 70
soloProgram: 11
parts:
  - { program: 4, pattern: c--c---- c----c-- c--c---- c-------, lowestPitch: 53, gain: -3, pan: 52 }
  - { program: 32, pattern: R----RF- R--R--.. R----RF- R-----.., lowestPitch: 31, gain: -5 }
drumGain: -11
drums:
  - { pitch: 36, pattern: X....X.. X..x.X.., minIntensity: 2 }
  - { pitch: 37, pattern: ..X...X., minIntensity: 2 }
  - { pitch: 42, pattern: xxxxxxxx, minIntensity: 2 }
sections:
  theme:
    chords: Fm7 Bb7 Ebmaj7 Cm7 Abmaj7 Gm7 Fm7 Bb7
    phrases: ["z2 Ab c eb3 c | d6 z2 | z2 G Bb d3 Bb | c6 z2", "z2 c eb g3 eb | f3 d Bb4 | z2 Ab G F2 Ab2 | Bb4 z4"]
  bridge:
    chords: Abmaj7 Gm7 Fm7 Ebmaj7 Abmaj7 Gm7 Cm7 Bb7
    phrases: ["g6 eb2 | f4 z4 | eb6 c2 | Bb4 z4", "c3 eb g4 | f3 d Bb4 | G2 Bb2 c2 eb2 | d4 z4"]
  cadence:
    chords: Fm7 Bb7 Ebmaj7 Ebmaj7
    phrases: ["z2 c Bb Ab4 | F4 D4 | Eb8 | z8"]
form:
  - { section: theme, intensity: 2 }
  - { section: bridge, intensity: 2 }
  - { section: theme, intensity: 2 }
  - { section: cadence, intensity: 1 }
