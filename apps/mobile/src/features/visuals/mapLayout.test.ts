import { layOutMap } from './mapLayout';

function createMap(fields) {
  return { kind: 'map', caption: null, provinces: [], markers: [], paths: [], ...fields };
}

function createMarker(label, lat, lon) {
  return { label, lat, lon, shape: 'point' };
}

function isOverlapping(a, b) {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2
  );
}

it('keeps a label inside the map when its marker is in a corner', () => {
  const [label] = layOutMap(createMap({ markers: [createMarker('Meriç', 42.5, 25.5)] })).labels;

  expect(Math.min(label.x - label.width / 2, label.y - label.height / 2)).toBeGreaterThanOrEqual(0);
});

it('separates the labels of one position', () => {
  const markers = ['Kültepe', 'Erciyes'].map((label) => createMarker(label, 38.5, 35.5));

  const [first, second] = layOutMap(createMap({ markers })).labels;

  expect(isOverlapping(first, second)).toBe(false);
});

it('places a label outside the province that it names', () => {
  const { labels, provinces } = layOutMap(createMap({ provinces: ['Konya'] }));

  expect(isOverlapping(labels[0], provinces[0].bounds)).toBe(false);
});

it('lists more than four provinces in the legend instead of labelling them', () => {
  const provinces = ['Ordu', 'Giresun', 'Trabzon', 'Rize', 'Artvin'];

  expect(layOutMap(createMap({ provinces }))).toMatchObject({ labels: [], legend: provinces });
});
