import * as catalogs from './catalogs';
import { getFormatters } from './formatters';
import { i18n, resolveLanguage } from './i18n';

const listPlaceholders = (message) => [...new Set(message.match(/{{\w+}}/g))].sort();

it('falls back to Turkish on a device in another language', () => {
  expect(resolveLanguage('auto', 'de')).toBe('tr');
});

it('uppercases Turkish text with a dotted İ', () => {
  expect(getFormatters('tr').toUpperCase('tarih')).toBe('TARİH');
});

it('formats numbers and percentages in the Turkish way', () => {
  const { formatNumber, formatPercent } = getFormatters('tr');

  expect([formatNumber(86.437), formatNumber(1500), formatPercent(0.86)]).toEqual([
    '86,437',
    '1.500',
    '%86',
  ]);
});

it('formats a local date as that calendar day', () => {
  expect(getFormatters('tr').formatDate('2027-01-01')).toBe('1 Ocak 2027');
});

it.each([
  [45, '45 sn'],
  [59.6, '1 dk'],
  [3599, '1 sa'],
  [3900, '1 sa 5 dk'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(getFormatters('tr').formatDuration(durationSec)).toBe(expected);
});

it('selects the English singular without Intl.PluralRules, which Hermes lacks', () => {
  const spy = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const actual = [1, 2].map((count) => i18n.t('common.days', { count, lng: 'en' }));
  spy.mockRestore();

  expect(actual).toEqual(['1 day', '2 days']);
});

it.each(Object.entries(catalogs))(
  'uses the same placeholders in both languages of %s',
  (_name, { tr, en }) => {
    for (const [key, message] of Object.entries(tr)) {
      expect([key, listPlaceholders(en[key])]).toEqual([key, listPlaceholders(message)]);
    }
  },
);
