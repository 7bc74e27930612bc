import { defineCatalog } from '../defineCatalog';

export const reminder = defineCatalog({
  tr: {
    title: 'Hatırlatma',
    daily: 'Günlük hatırlatma',
    notificationTitle: 'Tekrar vakti',
    notificationBody: 'Bugünün kartlarına göz at. Serin için 5 dakika yeter.',
    allow: 'Bildirimlere izin ver',
    enableInSettings: 'Sistem ayarlarından aç',
    needsPermission: 'Bildirimler kapalıyken hatırlatamayız.',
    deniedTitle: 'Bildirimler kapalı',
    deniedMessage:
      'Hatırlatma için telefonunun ayarlarından Akılda’nın bildirimlerini aç. Geri döndüğünde hatırlatman kendiliğinden kurulur.',
    notNow: 'Şimdi değil',
    failed: 'Hatırlatma güncellenemedi. Ayarlar’dan yeniden dene.',
  },
  en: {
    title: 'Reminder',
    daily: 'Daily reminder',
    notificationTitle: 'Time to review',
    notificationBody: 'Have a look at today’s cards. Five minutes count for your streak.',
    allow: 'Allow notifications',
    enableInSettings: 'Enable in system settings',
    needsPermission: 'We cannot remind you while notifications are off.',
    deniedTitle: 'Notifications are off',
    deniedMessage:
      'Turn on notifications for Akılda in your phone’s settings. Your reminder is set as soon as you come back.',
    notNow: 'Not now',
    failed: 'The reminder could not be updated. Try again in Settings.',
  },
});
