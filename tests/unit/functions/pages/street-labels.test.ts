import { placeStreetLabels } from '../../../../functions/pages/street-labels';

function buildStreet(name: string, [startX, startY]: number[], [endX, endY]: number[]) {
  return {
    name,
    points: [
      { x: startX, y: startY },
      { x: endX, y: endY },
    ],
  };
}

it('names a street at its nearest point to the centre', () => {
  const labels = placeStreetLabels([buildStreet('High Street', [-160, 100], [160, 100])]);

  expect(labels).toEqual([{ name: 'High Street', x: 0, y: 100, angleDeg: 0 }]);
});

it('keeps the text upright on a street that is drawn from right to left', () => {
  const [label] = placeStreetLabels([buildStreet('High Street', [300, 200], [100, 0])]);

  expect(label.angleDeg).toBeCloseTo(45);
});

it('does not overlap the marker with the name of the walker’s street', () => {
  const [label] = placeStreetLabels([buildStreet('High Street', [0, 0], [320, 0])]);

  expect(label.x).toBe(104);
});

it('omits a name that is longer than its street', () => {
  expect(placeStreetLabels([buildStreet('Corporation Street', [0, 100], [40, 100])])).toEqual([]);
});

it('omits a name that would overlap another', () => {
  const labels = placeStreetLabels([
    buildStreet('High Street', [-48, 100], [48, 100]),
    buildStreet('Back Lane', [-48, 110], [48, 110]),
  ]);

  expect(labels.map(({ name }) => name)).toEqual(['High Street']);
});
