import { estimateScore, findAdditionalNets, isReachable, isScoreIssued } from './score';

const WEIGHTS = { base: 50, aptitudeWeight: 0.5, cultureWeight: 0.4 };
const NETS = { aptitudeNet: 40, cultureNet: 55 };

it('clamps a score to 100', () => {
  expect(estimateScore(WEIGHTS, { aptitudeNet: 60, cultureNet: 60 })).toBe(100);
});

it('clamps a score to 40', () => {
  expect(estimateScore({ ...WEIGHTS, base: 30 }, { aptitudeNet: 0, cultureNet: 0 })).toBe(40);
});

it('issues no score below 1 net in a test', () => {
  expect(isScoreIssued({ aptitudeNet: 50, cultureNet: 0.75 })).toBe(false);
});

it('rounds the additional nets up to the next quarter', () => {
  expect(findAdditionalNets(WEIGHTS, NETS, 'aptitudeNet', 93.01)).toBe(2.25);
});

it('finds no additional nets in a test that would need more than 60', () => {
  expect(findAdditionalNets(WEIGHTS, NETS, 'cultureNet', 95)).toBeNull();
});

it('reports a score above that of full nets as out of reach', () => {
  expect(isReachable({ ...WEIGHTS, base: 40 }, 95)).toBe(false);
});
