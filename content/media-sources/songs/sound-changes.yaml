# Acoustic pop in D flat major.
title: Fıstıkçı Şahap
subjectId: turkish
tempo: 132
swing: 0.1
leadProgram: 12
soloProgram: 79
finalChord: Db
parts:
  - { program: 24, pattern: c-cc-ccc, lowestPitch: 56, gain: -7, pan: 44 }
  - { program: 32, pattern: R--RF-R-, lowestPitch: 34, gain: -6 }
  - { program: 9, pattern: 3---2--- 1-2-3---, lowestPitch: 73, gain: -15, pan: 88, minIntensity: 3 }
drumGain: -9
drums:
  - { pitch: 36, pattern: X...X... }
  - { pitch: 39, pattern: ..X...X. ..X...XX, minIntensity: 2 }
  - { pitch: 70, pattern: xXxXxXxX }
sections:
  intro:
    chords: Db Gb Ab Db
    phrases: ["ab2 f ab z f eb db | gb2 bb2 gb4 | ab2 eb ab z gb f eb | db4 z4"]
  verse:
    chords: Db Bbm Gb Ab Db Fm Gb,Ab Db
    phrases:
      - Ab2 db db2 eb3 | f2 eb db2 Bb3
      - Gb2 Bb db2 Bb3 | c2 db eb2 Ab3
      - Ab2 db db2 eb3 | f2 ab f2 c3
      - Bb2 db2 eb2 c2 | db2 eb db2 db3
  chorus:
    chords: Gb Db Ab Bbm Gb Db Ebm,Ab Db
    phrases:
      - gb2 gb2 gb2 bb2 | ab f eb2 f4
      - eb2 eb2 eb2 ab2 | f db c2 db4
      - Bb2 db2 gb2 bb2 | ab f ab2 f4
      - gb2 eb2 c2 eb2 | f eb db2 db4
form:
  - { section: intro, intensity: 2 }
  - section: verse
    intensity: 1
    lyrics:
      - Kitap ünlü görür görmez
      - “Kitabı” der, sertlik sürmez
      - Ağaç olur “ağacı”, bak
      - Yumuşama hiç zor gelmez
  - section: verse
    intensity: 2
    lyrics:
      - Sert ünsüze ek gelince
      - Ek sertleşir ince ince
      - “Sınıfta” de, “simitçi” de
      - Benzeşmeyi öğrenince
  - &chorus
    section: chorus
    intensity: 3
    lyrics:
      - Pe, çe, te, ke yumuşuyor
      - Be, ce, de, ge oluşuyor
      - Fıstıkçı Şahap gelince
      - Ekler serte dönüşüyor
  - section: verse
    intensity: 1
    lyrics:
      - Burun, burnum; ağız, ağzım
      - Ünlü düştü, bilmek lazım
      - His, hissetmek; af, affetmek
      - Türemeyle böyle yazım
  - section: verse
    intensity: 2
    lyrics:
      - “Başla” derken “başlıyor” ya
      - Daralmadır, yaz oraya
      - İki ünlü yan yanaysa
      - Kaynaştırma koy araya
  - *chorus
