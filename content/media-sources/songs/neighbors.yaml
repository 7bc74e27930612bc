# Reggae in A major.
title: Sekiz Komşu
subjectId: geography
tempo: 112
swing: 0.16
leadProgram: 114
soloProgram: 57
finalChord: A
parts:
  - { program: 27, pattern: .c.c.c.c, lowestPitch: 57, gain: -9, pan: 42 }
  - { program: 33, pattern: R-.RT-F- R-.RF-.., lowestPitch: 33, gain: -4 }
  - { program: 17, pattern: ..c-..cc, lowestPitch: 57, gain: -11, pan: 88, minIntensity: 3 }
drums:
  - { pitch: 36, pattern: ..X...X. }
  - { pitch: 37, pattern: ..X...X. ..X..xXx, minIntensity: 2 }
  - { pitch: 42, pattern: XxXxXxXx }
sections:
  intro:
    chords: A D E A
    phrases: ["A, C# E2 z E F# E | D2 F#2 A3 F# | E2 G# E B,2 D2 | C#2 A,2 z4"]
  verse:
    chords: A Bm E A A D E A
    phrases:
      - c# c# c# B A2 c#2 | d d2 c# B2 B2
      - B B B A G#2 B2 | c# c#2 B A2 A2
      - c# c# e e f#2 e2 | f# f#2 e d2 d2
      - e e d c# B2 G#2 | A c#2 B A2 A2
  chorus:
    chords: D A E F#m D A E7 A
    phrases:
      - f# f#2 f# a f#2 f# | e c# e2 f# e3
      - e e2 e g# e2 d | c# A c#2 d c#3
      - d f#2 a a b2 a | a e c#2 d e3
      - e e2 d d c#2 B | c# e c#2 B A3
form:
  - { section: intro, intensity: 2 }
  - section: verse
    intensity: 1
    lyrics:
      - Bulgaristan için Kapıkule var
      - Hamzabeyli’den de geçiyor tırlar
      - Yunanistan yolu İpsala’dadır
      - Meriç iki yurdun arasındadır
  - &chorus
    section: chorus
    intensity: 3
    lyrics:
      - Yunanistan ile Bulgaristan’ı
      - Say Gürcistan ile Ermenistan’ı
      - Azerbaycan, İran, Irak, Suriye
      - Sekiz komşu etti, yaz bir köşeye
  - section: verse
    intensity: 2
    lyrics:
      - Gürcistan’a Sarp’tan, Türkgözü’nden geç
      - Nahçıvan yolunda Dilucu’nu seç
      - Gürbulak, Kapıköy İran’a bakar
      - Esendere yolu oraya çıkar
  - section: verse
    intensity: 2
    lyrics:
      - Irak’a Habur’dan gider kamyonlar
      - Suriye yolunda Cilvegözü var
      - En uzun sınırsa Suriye ile
      - En kısa Nahçıvan, haydi sen söyle
  - *chorus
