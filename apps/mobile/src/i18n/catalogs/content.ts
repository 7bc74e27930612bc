import { defineCatalog } from '../defineCatalog';

export const content = defineCatalog({
  tr: {
    card: 'Kart',
    cardRemoved: 'Bu kart yayından kaldırıldı.',
    downloading: 'İçerik indiriliyor',
    offlineAfterwards: 'Bir kez indikten sonra internetsiz de çalışabilirsin.',
    empty: 'Burada henüz içerik yok',
    emptyMessage: 'Yayımlandığında kendiliğinden inecek.',
    failed: 'İçerik indirilemedi',
    failedMessage:
      'İlk indirme için internet gerekiyor. Bağlantını kontrol et; kaldığı yerden sürecek.',
    ready: 'Kartların hazır',
    readyMessage: 'Artık internetsiz de çalışabilirsin.',
  },
  en: {
    card: 'Card',
    cardRemoved: 'This card has been removed.',
    downloading: 'Downloading content',
    offlineAfterwards: 'After this one download you can study offline.',
    empty: 'Nothing here yet',
    emptyMessage: 'It will download by itself once it is published.',
    failed: 'Could not download content',
    failedMessage:
      'The first download needs a connection. Check yours, and it will resume where it stopped.',
    ready: 'Your cards are ready',
    readyMessage: 'You can now study offline too.',
  },
});
