import { defineCatalog } from '../defineCatalog';

export const streak = defineCatalog({
  tr: {
    label: '{{count}} günlük seri',
    title: 'Çalışma serin',
    longest: 'En uzun serin: {{count}} gün',
    thisWeek: 'Bu hafta',
    today: 'Bugünkü hedef',
    goalReached: 'Bugün seriye eklendi. Yarın görüşürüz!',
    toStart: 'Seri başlatmak için {{count}} dakika çalış. Tekrar, oyun ve odak süresi sayılır.',
    toContinue:
      'Serini sürdürmek için {{count}} dakika çalış. Tekrar, oyun ve odak süresi sayılır.',
    studied: 'hedef tamamlandı',
    missed: 'hedef tamamlanmadı',
    pending: 'bugün, hedef sürüyor',
    upcoming: 'henüz gelmedi',
  },
  en: {
    label: '{{count}}-day streak',
    title: 'Your streak',
    longest: 'Longest streak: {{count}} days',
    longest_one: 'Longest streak: {{count}} day',
    thisWeek: 'This week',
    today: 'Today’s goal',
    goalReached: 'Today counts toward your streak. See you tomorrow!',
    toStart: 'Study {{count}} min to start a streak. Reviews, games and focus time all count.',
    toContinue: 'Study {{count}} min to keep your streak. Reviews, games and focus time all count.',
    studied: 'goal reached',
    missed: 'goal missed',
    pending: 'today, goal in progress',
    upcoming: 'upcoming',
  },
});
