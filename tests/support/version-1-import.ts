const STAMP = { updatedBy: 'editor', updatedAt: new Date(0) };

const buildLamp = (name: string, lat: number) => ({
  type: 'light',
  name,
  lat,
  lon: -2.59,
  openingHours: null,
  phone: null,
  active: true,
  note: null,
  deleted: false,
  importId: 'january',
  ...STAMP,
});

/** An import of two lamps, in the documents that version 1.1.0 writes. */
export const VERSION_1_IMPORT = {
  record: { fileName: 'january.csv', type: 'light', featureCount: 2, state: 'complete', ...STAMP },
  featuresById: {
    'light_5145000_-259000_1': buildLamp('/King Street', 51.45),
    'light_5146000_-259000_1': buildLamp('o/s 12', 51.46),
  },
};

export const LAMP_FILE_HEADER = 'UNITID,LOCATION,STREET,latitude,longitude';
export const KING_STREET_ROW = 'SL1,/King Street,Welsh Back,51.45,-2.59';
export const MILL_LANE_ROW = 'SL2,o/s 12,Mill Lane,51.46,-2.59';
