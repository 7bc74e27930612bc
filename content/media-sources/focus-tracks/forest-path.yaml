# D major, 6/8.
title: Orman Yolu
icon: evergreen-tree
tempo: 78
barLength: 6
velocity: 68
soloProgram: 108
parts:
  - { program: 24, pattern: 123432 134232 123432 123---, lowestPitch: 50, gain: -3, pan: 48 }
  - { program: 32, pattern: R-----, lowestPitch: 35, gain: -8 }
  - { program: 73, pattern: 2----- 3----- 2--3-- 1-----, lowestPitch: 62, gain: -10, pan: 84, minIntensity: 2 }
sections:
  theme:
    chords: D G D A Bm G Em A
    phrases: ["f#3 a3 | b2 a g3 | f#2 e d3 | e6", "d3 f#3 | g2 f# d3 | e2 f# g3 | e6"]
  bridge:
    chords: G A F#m Bm G D Em A
    phrases: ["B2 d g3 | e6 | A2 c# f#3 | d6", "b3 g3 | a3 f#3 | g2 f# e3 | c#6"]
  cadence:
    chords: G A Dadd9 Dadd9
    phrases: ["B2 d g3 | e3 c#3 | d6 | z6"]
form:
  - { section: theme, intensity: 1 }
  - { section: bridge, intensity: 1 }
  - { section: theme, intensity: 2 }
  - { section: bridge, intensity: 2 }
  - { section: cadence, intensity: 1 }
