import { defineCatalog } from '../defineCatalog';

export const sources = defineCatalog({
  tr: {
    title: 'Uyarı ve kaynaklar',
    independentTitle: 'Bağımsız bir uygulama',
    independent: 'Akılda’nın ÖSYM ya da herhangi bir bakanlıkla resmî bağı yoktur.',
    cardsTitle: 'Kartlar sınav sorusu değil',
    cards: 'Kartları bir yapay zekâ modeli yazdı ve denetledi. Hata içerebilirler.',
    scoresTitle: 'Puanlar tahmindir',
    scores:
      'Resmî puanını yalnızca ÖSYM açıklar. Geçmiş taban puanlar geleceğin güvencesi değildir.',
    sources: 'Kaynaklar',
    osym: 'Sınav yapısı ve yerleştirme taban puanları',
    legislation: 'Anayasa ve kanunların güncel metinleri',
    fsrs: 'Tekrar planlama algoritması (MIT lisansı)',
    map: 'İl sınırları (kamu malı)',
    emoji: 'Renkli simgeler, © Microsoft (MIT lisansı)',
    font: 'Yazı tipi (SIL Open Font License)',
    linkFailed: 'Bağlantı açılamadı.',
  },
  en: {
    title: 'Disclaimer and sources',
    independentTitle: 'An independent app',
    independent: 'Akılda has no official tie to ÖSYM or any ministry.',
    cardsTitle: 'Cards are not exam questions',
    cards: 'An AI model wrote and checked the cards. They may contain mistakes.',
    scoresTitle: 'Scores are estimates',
    scores: 'Only ÖSYM issues your official score. Past minimum scores are no promise.',
    sources: 'Sources',
    osym: 'Exam format and minimum placement scores',
    legislation: 'Current texts of the Constitution and statutes',
    fsrs: 'The scheduling algorithm (MIT licence)',
    map: 'Province borders (public domain)',
    emoji: 'Colour icons, © Microsoft (MIT licence)',
    font: 'Typeface (SIL Open Font License)',
    linkFailed: 'Could not open the link.',
  },
});
