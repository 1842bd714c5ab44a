import { createPolygon, listCorners } from '@domain/editor/boundary';
import { createFeatureFormSchema } from '@domain/editor/feature-form';

import { BRISTOL_BOUNDS } from '../../../support/import-builders';

const schema = createFeatureFormSchema(createPolygon(listCorners(BRISTOL_BOUNDS)), null);

const buildMonday = (open: string, close: string) => [[[open, close]], [], [], [], [], [], []];

function parseForm(overrides = {}) {
  return schema.safeParse({
    type: 'safe_space',
    name: 'Hall',
    position: '51.45, -2.59',
    openingHours: null,
    hoursExceptions: [],
    phone: '',
    active: true,
    note: '',
    ...overrides,
  });
}

describe('the feature form', () => {
  it('stores blank optional fields as null', () => {
    expect(parseForm().data).toMatchObject({ lat: 51.45, lon: -2.59, phone: null, note: null });
  });

  it('names an unnamed camera after its type', () => {
    expect(parseForm({ type: 'cctv', name: ' ' }).data?.name).toBe('CCTV camera');
  });

  it('writes typed times as HH:MM', () => {
    const { data } = parseForm({ openingHours: buildMonday('930', '17') });

    expect(data?.openingHours).toEqual(buildMonday('09:30', '17:00'));
  });

  it('drops the opening hours of a light', () => {
    const { data } = parseForm({ type: 'light', openingHours: buildMonday('09:00', '17:00') });

    expect(data?.openingHours).toBeNull();
  });

  it('keeps the hours of a guardian', () => {
    const { data } = parseForm({ type: 'guardian', openingHours: buildMonday('22:00', '04:00') });

    expect(data?.openingHours).toEqual(buildMonday('22:00', '04:00'));
  });

  it.each([
    [{ name: '' }, 'Enter a name.'],
    [{ position: 'the square' }, 'Enter the latitude and longitude, like 51.4545, -2.5879.'],
    [{ position: '-2.59, 51.45' }, 'Latitude and longitude look swapped. Put the latitude first.'],
    [
      { position: '51.489, -2.59' },
      'This is 2.2 km from the town-centre boundary. Move it to within 2 km.',
    ],
    [{ openingHours: buildMonday('09:00', '25:00') }, 'Check the opening hours.'],
    [{ openingHours: buildMonday('9', '5') }, 'Check the opening hours.'],
    [{ openingHours: buildMonday('9', '09:00') }, 'Check the opening hours.'],
  ])('refuses %j', (overrides, message) => {
    expect(parseForm(overrides).error?.issues).toMatchObject([{ message }]);
  });
});
