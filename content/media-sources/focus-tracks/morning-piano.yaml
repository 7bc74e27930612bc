# F major, 3/4. The last bar of each focus track rests, so a player's loop gap falls on a decay.
title: Sabah Piyanosu
icon: sun
tempo: 72
barLength: 6
velocity: 62
soloProgram: 0
parts:
  - { program: 0, pattern: R-----, lowestPitch: 38, gain: -8, pan: 54 }
  - { program: 0, pattern: .12321 .1232- .12341 .23---, lowestPitch: 53, gain: -6 }
  - { program: 49, pattern: c-----, lowestPitch: 55, gain: -12, pan: 80, minIntensity: 2 }
sections:
  theme:
    chords: F Am Bb C Dm Am Bb C
    phrases: ["A3 c f2 | e4 c2 | d3 c Bb2 | G6", "A3 d f2 | e3 d c2 | d2 F2 A2 | G4 z2"]
  bridge:
    chords: Bb C Am Dm Gm Dm Bb C
    phrases: ["f3 g f2 | e4 g2 | a3 g e2 | f6", "d3 f g2 | f3 e d2 | Bb2 d2 f2 | e4 z2"]
  cadence:
    chords: Bb C Fadd9 Fadd9
    phrases: ["d3 c Bb2 | G4 E2 | F6 | z6"]
form:
  - { section: theme, intensity: 1 }
  - { section: theme, intensity: 2 }
  - { section: bridge, intensity: 2 }
  - { section: theme, intensity: 1 }
  - { section: cadence, intensity: 1 }
