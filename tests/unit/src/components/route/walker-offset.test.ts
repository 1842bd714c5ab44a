import { calculateWalkerOffset } from '@/components/route/walker-offset';

it('draws the walker below the centre of a tall map', () => {
  expect(calculateWalkerOffset(550, 120)).toBe(80);
});

it('keeps the walker above the chips', () => {
  expect(calculateWalkerOffset(200, 130)).toBe(-54);
});

it('keeps the walker below the notices when the chips fill the map', () => {
  expect(calculateWalkerOffset(120, 130)).toBe(-36);
});
