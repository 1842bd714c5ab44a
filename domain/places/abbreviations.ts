/** Each word, followed by its abbreviations. */
const ABBREVIATIONS = [
  'avenue ave av',
  'boulevard blvd',
  'buildings bldgs',
  'centre center ctr',
  'close cl',
  'court ct',
  'crescent cres',
  'doctor dr',
  'drive dr',
  'east e',
  'gardens gdns',
  'great gt',
  'grove gr',
  'house ho hse',
  'lane ln',
  'lower lwr',
  'market mkt',
  'mount mt',
  'north n',
  'parade pde',
  'park pk',
  'place pl',
  'saint st',
  'saints ss sts',
  'south s',
  'square sq',
  'station stn',
  'street st',
  'terrace tce terr',
  'university uni',
  'upper upr',
  'west w',
].map((line) => line.split(' '));

const equivalentsByTerm = new Map<string, string[]>();
for (const group of ABBREVIATIONS) {
  for (const term of group) {
    equivalentsByTerm.set(term, [
      ...(equivalentsByTerm.get(term) ?? []),
      ...group.filter((other) => other !== term),
    ]);
  }
}

/** Returns the abbreviations of a word, or the words that an abbreviation stands for. */
export function getEquivalentTerms(term: string): readonly string[] {
  return equivalentsByTerm.get(term) ?? [];
}
