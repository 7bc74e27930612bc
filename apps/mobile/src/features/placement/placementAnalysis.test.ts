import { analyzePlacements, filterRows, searchInstitutions } from './placementAnalysis';

const ROWS = [
  {
    minScore: 100,
    quota: 1,
    positionTitle: 'MEMUR',
    province: 'ANKARA',
    institution: 'ADALET BAKANLIĞI',
  },
  {
    minScore: 81,
    quota: 2,
    positionTitle: 'MEMUR',
    province: null,
    institution: 'IĞDIR ÜNİVERSİTESİ',
  },
  { minScore: 80, quota: 3, positionTitle: 'MEMUR', province: 'VAN', institution: 'VAN VALİLİĞİ' },
  {
    minScore: 72,
    quota: 4,
    positionTitle: 'MÜHENDİS',
    province: 'VAN',
    institution: 'VAN VALİLİĞİ',
  },
];

const listScores = (rows) => rows.map((row) => row.minScore);

it('reaches a row whose minimum equals the score', () => {
  expect(listScores(analyzePlacements(ROWS, 80).reachedRows)).toEqual([80, 72]);
});

it('lists the nearest targets first', () => {
  expect(listScores(analyzePlacements(ROWS, 80).targetRows)).toEqual([81, 100]);
});

it('counts posts by quota', () => {
  expect(analyzePlacements(ROWS, 80)).toMatchObject({ reachedPostCount: 7, postCount: 10 });
});

it('splits the histogram bin that holds the score', () => {
  expect(analyzePlacements(ROWS, 80).bins).toContainEqual({
    start: 80,
    postCount: 5,
    reachedPostCount: 3,
  });
});

it('ranks titles by the posts reached', () => {
  expect(analyzePlacements(ROWS, 80).topTitles).toEqual([
    { positionTitle: 'MÜHENDİS', postCount: 4 },
    { positionTitle: 'MEMUR', postCount: 3 },
  ]);
});

it('requires both filters to match', () => {
  expect(listScores(filterRows(ROWS, { provinces: ['VAN'], positionTitles: ['MEMUR'] }))).toEqual([
    80,
  ]);
});

it('finds an institution without Turkish letters', () => {
  expect(listScores(searchInstitutions(ROWS, 'igdir univ'))).toEqual([81]);
});
