import { formatFormula, parseFormula } from './formula';

it.each([
  ['\\frac{a + 1}{b}', '(a + 1)/(b)'],
  ['\\frac{\\sqrt{x^{2}}}{2} = 1', '(√(x^(2)))/(2) = 1'],
  ['\\sqrt[3]{8}', '3√(8)'],
  ['A = \\{1, 2\\}', 'A = {1, 2}'],
  ['0,\\overline{3} < a_{n}', '0,‾(3) < a_(n)'],
])('reads %s as %s', (line, expected) => {
  expect(formatFormula(parseFormula(line))).toBe(expected);
});
