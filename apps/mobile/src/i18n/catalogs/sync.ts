import { defineCatalog } from '../defineCatalog';

export const sync = defineCatalog({
  tr: {
    ago: '{{duration}} önce',
    failed:
      'Şu an eşitlenemiyor. İlerlemen bu telefonda duruyor; kendiliğinden yeniden deneyeceğiz.',
    justNow: 'az önce',
    lastSync: 'Son eşitleme: {{time}}',
    never: 'henüz yok',
    nothingPending: 'Bekleyen kayıt yok',
    pending: '{{count}} kayıt bekliyor',
    rejected:
      'Sunucunun geçersiz bulduğu {{count}} kayıt yalnızca bu telefonda duruyor. Diğerleri eşitleniyor.',
    syncNow: 'Şimdi eşitle',
  },
  en: {
    ago: '{{duration}} ago',
    failed: 'Cannot sync right now. Your progress is safe on this phone, and we will try again.',
    justNow: 'just now',
    lastSync: 'Last sync: {{time}}',
    never: 'not yet',
    nothingPending: 'Nothing waiting to sync',
    pending: '{{count}} records waiting',
    pending_one: '{{count}} record waiting',
    rejected:
      'The server found {{count}} records invalid. They stay on this phone; the rest still syncs.',
    rejected_one:
      'The server found {{count}} record invalid. It stays on this phone; the rest still syncs.',
    syncNow: 'Sync now',
  },
});
