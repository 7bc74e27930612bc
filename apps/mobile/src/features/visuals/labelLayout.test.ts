import { placeLabels } from './labelLayout';

const BOUNDS = { width: 300, height: 160 };

it('keeps a label inside the bounds when its anchor is in a corner', () => {
  const [label] = placeLabels([{ text: 'Kırklareli', anchor: { x: 1, y: 1 } }], BOUNDS);

  expect(Math.min(label.x - label.width / 2, label.y - label.height / 2)).toBeGreaterThanOrEqual(0);
});

it('separates the labels of one position', () => {
  const anchor = { x: 150, y: 80 };

  const [first, second] = placeLabels(
    [
      { text: 'Kayseri', anchor },
      { text: 'Erciyes', anchor },
    ],
    BOUNDS,
  );

  expect(Math.abs(first.y - second.y)).toBeGreaterThanOrEqual(first.height);
});
