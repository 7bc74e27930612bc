import { defineCatalog } from '../defineCatalog';

export const score = defineCatalog({
  tr: {
    title: 'Puan hesapla',
    aptitude: 'Genel Yetenek',
    culture: 'Genel Kültür',
    aptitudeNet: 'Genel Yetenek neti',
    cultureNet: 'Genel Kültür neti',
    correct: 'Doğru',
    wrong: 'Yanlış',
    netValue: '{{net}} net',
    useAnswerCounts: 'Doğru ve yanlış sayısı gir',
    formatError: '45,25 gibi bir sayı gir.',
    rangeError: 'Net 0 ile 60 arasında olmalı.',
    stepError: 'Net 0,25’in katı olmalı.',
    countError: 'Tam sayı gir.',
    sumError: 'Toplam 60’ı geçemez.',
    estimate: 'Tahminî {{level}} puanın',
    estimateBasis: '{{year}} katsayılarıyla · resmî sonuç değildir',
    notIssued: 'İki testten birinde 1 netin altında kalırsan ÖSYM puan hesaplamaz.',
    emptyTitle: 'Netlerini gir',
    emptyMessage: 'Tahminî puanını ve bu puanın geçmişte hangi kadrolara yettiğini hemen gör.',
    sourcesTitle: 'Puan tahmini',
    derivedTitle: 'Katsayılar türetilmiştir',
    derived:
      'ÖSYM katsayıları yayımlamaz. Buradakiler, yayımlanmış puanlardan hesaplanmıştır ve her sınavda değişir.',
    certaintyFitted:
      'Ağırlıkların büyüklüğü yayımlanmış puanlarla doğrulandı; 2022 dışında hangi teste ait oldukları çıkarımdır. Sabit terim yaklaşık 0,7 puan sapabilir; 2024 P3 için bağımsız bir denetim yoktur.',
    certaintyThirdParty:
      '13 sonuç belgesine dayanan üçüncü taraf hesabıdır (0xDogukan/kpss-2026-atanma); doğrulanmadı.',
    placementSourceTitle: 'Taban puanlar ÖSYM’nindir',
    placementSource:
      'Merkezî yerleştirmelerin en küçük ve en büyük puan tablolarından özetlendi. 2024 öncesi satırlar ÖSYM’nin dosyalarıyla tek tek karşılaştırılmadı.',
  },
  en: {
    title: 'Score calculator',
    aptitude: 'General Aptitude',
    culture: 'General Culture',
    aptitudeNet: 'Aptitude net',
    cultureNet: 'Culture net',
    correct: 'Correct',
    wrong: 'Wrong',
    netValue: '{{net}} net',
    useAnswerCounts: 'Enter correct and wrong counts',
    formatError: 'Enter a number such as 45.25.',
    rangeError: 'The net must be between 0 and 60.',
    stepError: 'The net must be a multiple of 0.25.',
    countError: 'Enter whole numbers.',
    sumError: 'The sum cannot exceed 60.',
    estimate: 'Your {{level}} score estimate',
    estimateBasis: 'With {{year}} coefficients · not an official result',
    notIssued: 'ÖSYM issues no score if either net is below 1.',
    emptyTitle: 'Enter your nets',
    emptyMessage: 'See your estimated score at once, and the positions it reached in past years.',
    sourcesTitle: 'Score estimate',
    derivedTitle: 'The coefficients are derived',
    derived:
      'ÖSYM does not publish them. These were fitted to published scores, and they change with every exam.',
    certaintyFitted:
      'Published scores confirm the size of the weights; outside 2022, which test each belongs to is inferred. The base may be off by about 0.7 points, and 2024 P3 has no outside check.',
    certaintyThirdParty:
      'A third-party fit to 13 result documents (0xDogukan/kpss-2026-atanma); not verified.',
    placementSourceTitle: 'Minimum scores are ÖSYM’s',
    placementSource:
      'Summarised from the lowest and highest score tables of the central placements. Rows before 2024 were not compared one by one with ÖSYM’s files.',
  },
});
