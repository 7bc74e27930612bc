import { i18n } from '@/i18n/i18n';

import { describeVisual } from './describeVisual';

it('lists the entries of a visual and marks the highlighted one', () => {
  const events = [
    { date: '1040', label: 'Dandanakan' },
    { date: '1071', label: 'Malazgirt' },
  ];

  const actual = describeVisual(
    { kind: 'timeline', caption: null, highlight: ['Malazgirt'], events },
    i18n.getFixedT('tr'),
  );

  expect(actual).toBe('Zaman çizelgesi. Dandanakan: 1040; Malazgirt: 1071 (vurgulu)');
});
