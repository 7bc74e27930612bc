import { defineCatalog } from '../defineCatalog';

export const account = defineCatalog({
  tr: {
    benefitBackup: 'Bütün çalışman yedeklenir',
    benefitDevices: 'Her cihazda devam edersin',
    benefitMerge: 'Şimdiki ilerlemen korunur',
    cancelled: 'Giriş yarıda kaldı. İstediğin zaman yeniden deneyebilirsin.',
    continueWithGoogle: 'Google ile devam et',
    deferred: 'Sunucuya ulaşılamadı. Sen çalışmaya devam et; girişi yeniden deneyeceğiz.',
    delete: 'Hesabı sil',
    deleted: 'Hesabın silindi.',
    deletedMessage:
      'Bu telefondaki ilerleme, sildiğin hesaba ait. Devam edersen telefondan da silinir.',
    deletedTitle: 'Önceki hesabın silinmiş',
    deleteFailed:
      'Hesabın silinemedi: sunucudan onay gelmedi. Bağlantını kontrol edip yeniden dene.',
    deleteMessage:
      'Tekrarların, serin, rozetlerin, denemelerin ve ayarların bu telefondan hemen, sunucudan en geç 30 gün içinde silinir. Bu işlem geri alınamaz.',
    deleteNeedsSignIn: 'Hesabın silinemedi: oturumun sona ermiş. Giriş yapıp yeniden dene.',
    deleteQuestion: 'Hesabın silinsin mi?',
    discardProgress: 'Sil ve devam et',
    erase: 'Bu telefondan sil',
    eraseMessage: 'İlerlemen yalnızca bu telefondan silinir; hesabına dokunulmaz.',
    eraseQuestion: 'İlerlemen bu telefondan silinsin mi?',
    guestMessage: 'İlerlemen yalnızca bu telefonda. Yedeklemek için giriş yap.',
    guestTitle: 'Misafir olarak çalışıyorsun',
    keepProgress: 'İlerlememi koru',
    lostInRestoreMessage:
      'Sunucumuz bir yedekten geri yüklendi ve önceki hesabın o yedekte yok. İlerlemen bu telefonda duruyor; yeni hesabına aktarabilirsin.',
    lostInRestoreTitle: 'İlerlemen bu telefonda güvende',
    offline: 'Bağlantı yok. Çalışmaya devam edebilir, internete bağlanınca giriş yapabilirsin.',
    otherPersonMessage:
      'Bu telefondaki ilerleme {{email}} hesabına ait. Devam edersen telefondan silinir; eşitlenmiş kayıtlar o hesapta kalır.',
    otherPersonTitle: 'Hesap değiştirilsin mi?',
    privacy: 'Adın ve e-posta adresin sunucumuzda saklanmaz. Hesabını Ayarlar’dan silebilirsin.',
    refused: 'Giriş kabul edilmedi. Yeniden dene ya da başka bir Google hesabı seç.',
    sessionExpired: 'Oturumun sona erdi. Eşitlemek için Ayarlar’dan yeniden giriş yap.',
    signedIn: 'Giriş yaptın. İlerlemen eşitleniyor.',
    signedOutMessage: 'İlerlemen bu telefonda duruyor. Eşitlemek için {{email}} ile giriş yap.',
    signedOutTitle: 'Eşitleme kapalı',
    signIn: 'Giriş yap',
    signInMessage: 'Telefonun değişse de emeğin seninle gelsin.',
    signInTitle: 'İlerlemen hep akılda',
    signOut: 'Çıkış yap',
    signOutMessage:
      'İlerlemen bu telefonda kalır. Bekleyen kayıtlar, aynı hesapla yeniden giriş yaptığında eşitlenir.',
    signOutQuestion: 'Çıkış yapılsın mı?',
    title: 'Hesap',
    unsyncedWarning: '{{count}} kayıt yedeklenmedi; silersen geri getirilemez.',
  },
  en: {
    benefitBackup: 'Your reviews, streak and badges are backed up',
    benefitDevices: 'Pick up where you left off on any device',
    benefitMerge: 'What you studied as a guest joins your account',
    cancelled: 'Sign-in was cancelled. You can try again at any time.',
    continueWithGoogle: 'Continue with Google',
    deferred: 'The server could not be reached. Keep studying; we will try the sign-in again.',
    delete: 'Delete account',
    deleted: 'Your account is deleted.',
    deletedMessage:
      'The progress on this phone belongs to the account you deleted. Continuing erases it here too.',
    deletedTitle: 'Your earlier account was deleted',
    deleteFailed:
      'Could not delete your account: the server did not confirm. Check your connection and try again.',
    deleteMessage:
      'Your reviews, streak, badges, mock exams and settings are erased from this phone at once, and from the server within 30 days. This cannot be undone.',
    deleteNeedsSignIn:
      'Could not delete your account: your session has ended. Sign in and try again.',
    deleteQuestion: 'Delete your account?',
    discardProgress: 'Erase and continue',
    erase: 'Erase from this phone',
    eraseMessage: 'Your progress is erased from this phone only; your account is not changed.',
    eraseQuestion: 'Erase your progress from this phone?',
    guestMessage: 'Your progress is only on this phone. Sign in to back it up.',
    guestTitle: 'You are studying as a guest',
    keepProgress: 'Keep my progress',
    lostInRestoreMessage:
      'Our server was restored from a backup that does not have your earlier account. Your progress is still on this phone, and you can move it to your new account.',
    lostInRestoreTitle: 'Your progress is safe on this phone',
    offline: 'No connection. You can keep studying, and sign in once you are online.',
    otherPersonMessage:
      'The progress on this phone belongs to {{email}}. Continuing erases it from the phone; synced records stay in that account.',
    otherPersonTitle: 'Switch accounts?',
    privacy:
      'Our server stores neither your name nor your email address. You can delete your account in Settings.',
    refused: 'Sign-in was refused. Try again, or choose another Google account.',
    sessionExpired: 'Your session has ended. Sign in again in Settings to sync.',
    signedIn: 'You are signed in. Your progress is syncing.',
    signedOutMessage: 'Your progress is safe on this phone. Sign in as {{email}} to sync it.',
    signedOutTitle: 'Sync is off',
    signIn: 'Sign in',
    signInMessage: 'Take your hard work with you, even to a new phone.',
    signInTitle: 'Never lose your progress',
    signOut: 'Sign out',
    signOutMessage:
      'Your progress stays on this phone. Waiting records sync when you sign in to the same account again.',
    signOutQuestion: 'Sign out?',
    title: 'Account',
    unsyncedWarning: '{{count}} records are not backed up, and cannot be recovered once erased.',
    unsyncedWarning_one: '{{count}} record is not backed up, and cannot be recovered once erased.',
  },
});
