import { parseAnswerCounts, parseNet } from './netInput';

it.each([
  ['45,25', 45.25],
  ['45.25', 45.25],
  ['45,', 45],
  [' 60 ', 60],
  [',5', 0.5],
  ['0', 0],
])('reads the net %j as %d', (text, net) => {
  expect(parseNet(text)).toEqual({ net, error: null });
});

it.each([
  ['', null],
  ['45,3', 'step'],
  ['61', 'range'],
  ['-1', 'range'],
  ['1e1', 'format'],
  ['4,5,', 'format'],
])('gives no net for %j, with the error %j', (text, error) => {
  expect(parseNet(text)).toEqual({ net: null, error });
});

it.each([
  ['47', '7', { net: 45.25, error: null }],
  ['47', '', { net: 47, error: null }],
  ['1', '20', { net: 0, error: null }],
  ['50', '11', { net: null, error: 'sum' }],
  ['4,5', '0', { net: null, error: 'count' }],
  ['', '3', { net: null, error: null }],
])('turns %j correct and %j wrong answers into %j', (correct, wrong, expected) => {
  expect(parseAnswerCounts(correct, wrong)).toEqual(expected);
});
