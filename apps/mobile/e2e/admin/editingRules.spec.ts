import { expect, test } from '@playwright/test';

import { retimeLines } from '../../../admin/src/features/media/retimeLines';
import { mergeEdits } from '../../../admin/src/features/records/mergeEdits';

const LINES = ['nakarat', 'kıta', 'nakarat'].map((text, index) => ({ text, startMs: index }));

const getTimes = (text: string) => retimeLines(LINES, text).map((line) => line.startMs);

test('correcting a lyric line keeps its time', () => {
  expect(getTimes('nakarat\nkıtalar\nnakarat')).toEqual([0, 1, 2]);
});

test('an inserted lyric line is the only one without a time', () => {
  expect(getTimes('nakarat\nyeni\nkıta\nnakarat')).toEqual([0, null, 1, 2]);
});

test('removing a refrain keeps the time of its repetition', () => {
  expect(getTimes('kıta\nnakarat')).toEqual([1, 2]);
});

test('a field that two editors changed takes the saved value and quotes the other', () => {
  expect(mergeEdits({ back: 'ilk' }, { back: 'benim' }, { back: 'onun' })).toEqual({
    values: { back: 'onun' },
    conflicts: [{ path: ['back'], message: expect.stringContaining('“benim”') }],
  });
});
