import { formatDialledNumber } from '@domain/phone-number';
import { emailSchema, optionalPhoneSchema } from '@domain/schemas/fields';

describe('a phone number', () => {
  it.each([
    '+44 (0)7700 900123',
    '\u202d+44 7700 900123\u202c',
    '+44\u00a07700\u00a0900123',
    '+44 7700\u2011900123',
    '+44\u202f7700\u2013900123\u200b',
    '＋４４ ７７００ ９００１２３',
    '+٤٤ ٧٧٠٠ ٩٠٠١٢٣',
    'tel:+44-7700-900123',
    '+44 07700/900123',
  ])('dials +447700900123 when pasted as %j', (text) => {
    expect(formatDialledNumber(optionalPhoneSchema.parse(text))).toBe('+447700900123');
  });

  it('dials a national number as typed', () => {
    expect(formatDialledNumber(optionalPhoneSchema.parse('(07700) 900123'))).toBe('07700900123');
  });

  it.each(['call me', '+44 770', '+44 7700 900123 456'])('is refused as %j', (text) => {
    expect(optionalPhoneSchema.safeParse(text).success).toBe(false);
  });
});

describe('an e-mail address', () => {
  it.each([
    "o'brien@example.org",
    'mum&dad@example.org',
    'a=b/c@example.org',
    'josé@example.org',
    'sam@münchen.example',
    'sam@example.xn--p1ai',
  ])('is accepted as %s', (address) => {
    expect(emailSchema.parse(address)).toBe(address);
  });

  it('is stripped of the invisible characters of a paste', () => {
    expect(emailSchema.parse('\u202aSam@example.org\u202c ')).toBe('sam@example.org');
  });

  it.each([
    'sam@example',
    'a,b@example.org',
    'a..b@example.org',
    'Sam <sam@example.org>',
    'a\n@b.org',
  ])('is refused as %j', (address) => {
    expect(emailSchema.safeParse(address).success).toBe(false);
  });
});
