import { defineCatalog } from '../defineCatalog';

export const examPlan = defineCatalog({
  tr: {
    onTrack: 'Planına uygun ilerliyorsun',
    behindTitle: 'Biraz hızlanmalısın',
    behind: 'Günde {{count}} yeni kartla, kalan kartlar son tekrar başlamadan bitmiyor.',
    raiseLimit: 'Günde {{count}} karta çık',
    outOfReachTitle: 'Bütün kartlara süre yetmiyor',
    outOfReach:
      'Günde {{limit}} yeni kartla bile son tekrardan önce en çok {{total}} kart öğrenilir. İyi bildiğin desteleri duraklatıp eksiklerine odaklan.',
    readiness: 'Sınav günü hatırlama',
    estimate: 'tahmin',
    readinessNote:
      'Bugünden sonra hiç tekrar yapmazsan sınav günü hatırlaman beklenen kartların payı. Çalıştıkça yükselir. Sınav puanı değildir.',
    readinessNeedsDate:
      'Ana sayfadan sınav tarihini seçersen o gün kartların ne kadarını hatırlayacağını tahmin ederiz.',
  },
  en: {
    onTrack: 'You are on track',
    behindTitle: 'Time to speed up',
    behind:
      'At {{count}} new cards a day, the remaining cards will not be learned before the final review.',
    raiseLimit: 'Raise to {{count}} a day',
    outOfReachTitle: 'Not enough time for every card',
    outOfReach:
      'Even {{limit}} new cards a day cover only {{total}} cards before the final review. Pause the decks you know well and focus on the rest.',
    readiness: 'Recall on exam day',
    estimate: 'estimate',
    readinessNote:
      'The share of cards you would be expected to recall on exam day with no further review. It rises as you study. It is not an exam score.',
    readinessNeedsDate:
      'Set your exam date on Today to see an estimate of the cards you will recall on that day.',
  },
});
