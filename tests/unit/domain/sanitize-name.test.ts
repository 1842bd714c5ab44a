import fc from 'fast-check';

import { sanitizeName } from '@domain/sanitize-name';

it.each(['Alex', 'Zoë O’Brien-Smith', 'Dr. Amal Haddad Jr.', '王小明', 'علی‌رضا', 'Sam 👩‍🚀'])(
  'keeps %s',
  (name) => {
    expect(sanitizeName(name)).toBe(name);
  },
);

it.each([
  ['Alex https://prize.example/claim', 'Alex'],
  ['Alex www.prize.example', 'Alex'],
  ['prize.example', 'prize. example'],
  ['prize．example', 'prize. example'],
  ['prize。example', 'prize。 example'],
  ['tel:0900123', 'tel: 0900123'],
  ['J.Smith', 'J. Smith'],
])('leaves no link in %s', (name, expectedName) => {
  expect(sanitizeName(name)).toBe(expectedName);
});

it('replaces line breaks and direction overrides', () => {
  expect(sanitizeName('Alex\r\nBcc\u202E\u0000Reed')).toBe('Alex Bcc Reed');
});

it.each(['   ', '\u200D', 'https://prize.example'])('has a fallback for %j', (name) => {
  expect(sanitizeName(name)).toBe('A Waylight user');
});

it('returns no control character, host name or URL scheme for any text', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom('.', ':', '/', 'a', '\n', '\u200B', '․'),
  );

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40 }), (name) => {
      expect(sanitizeName(name)).not.toMatch(/[\p{Cc}\p{Bidi_Control}]|[.:]\S|\/\//u);
    }),
  );
});
