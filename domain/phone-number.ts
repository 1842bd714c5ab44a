import {
  parseDigits,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

/** Returns a pasted number in plain characters: contact apps add direction marks and special dashes. */
export function normalizePhoneNumber(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}|^\s*tel:/giu, '')
    .replace(/[\p{Pd}−/]/gu, '-')
    .replace(/\p{Nd}/gu, (digit) => parseDigits(digit) || digit)
    .trim();
}

/** A number with no country code cannot be checked, because the contact's country is not known. */
export function isPossiblePhoneNumber(phone: string): boolean {
  return !phone.startsWith('+') || parsePhoneNumberFromString(phone)?.isPossible() === true;
}

/** Returns the digits and "+" of `phone`, for a `tel:` URL. In "+44 (0)20…" the zero is not dialled. */
export function formatDialledNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.number ?? parseIncompletePhoneNumber(phone);
}
