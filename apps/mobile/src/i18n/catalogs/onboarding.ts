import { defineCatalog } from '../defineCatalog';

export const onboarding = defineCatalog({
  tr: {
    levelTitle: 'Akılda’ya hoş geldin!',
    levelMessage: 'Hangi düzeyde sınava gireceksin?',
    examDateTitle: 'Sınavın ne zaman?',
    examDateMessage: 'Tekrarlarını, bilgin sınav günü en taze olacak biçimde planlarız.',
    reminderTitle: 'Saat kaçta hatırlatalım?',
    reminderMessage: 'Günde tek bildirim. Serini sürdürmek için 5 dakika yeter.',
    remindMe: 'Hatırlat',
    disclaimerTitle: 'Başlamadan önce',
    disclaimerMessage: 'Bilmen gereken üç şey var.',
    skip: 'Şimdilik geç',
    start: 'Anladım, başlayalım',
  },
  en: {
    levelTitle: 'Welcome to Akılda!',
    levelMessage: 'Which level of the exam will you take?',
    examDateTitle: 'When is your exam?',
    examDateMessage: 'We plan your reviews so that your memory peaks on exam day.',
    reminderTitle: 'When should we remind you?',
    reminderMessage: 'One notification a day. Five minutes keep your streak going.',
    remindMe: 'Remind me',
    disclaimerTitle: 'Before you start',
    disclaimerMessage: 'There are three things to know.',
    skip: 'Skip for now',
    start: 'Got it, let’s start',
  },
});
