import { defineCatalog } from '../defineCatalog';

export const cardReports = defineCatalog({
  tr: {
    title: 'Hata bildir',
    reason: 'Sorun ne?',
    wrongAnswer: 'Cevap yanlış',
    outdated: 'Bilgi eskimiş',
    typo: 'Yazım hatası',
    other: 'Başka bir sorun',
    comment: 'Notun (isteğe bağlı)',
    anonymous: 'Editörler kim olduğunu görmez.',
    send: 'Gönder',
    thanks: 'Teşekkürler! Bildirimin editörlere iletilecek.',
  },
  en: {
    title: 'Report a mistake',
    reason: 'What is wrong?',
    wrongAnswer: 'The answer is wrong',
    outdated: 'It is out of date',
    typo: 'There is a typo',
    other: 'Something else',
    comment: 'Your note (optional)',
    anonymous: 'Editors never see who you are.',
    send: 'Send',
    thanks: 'Thanks! Your report will reach the editors.',
  },
});
