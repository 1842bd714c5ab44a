/** One or more numbers, each with an optional letter: "22 A ", "10-16 " or "3;5 ". */
const HOUSE_NUMBER_PATTERN = /^(?:\d+(?: ?[a-z])?[ ,;&/-]+)+/i;
const NUMBER_OR_RANGE_PATTERN = /(\d+)(?: ?[a-z]? ?- ?(\d+))?/gi;
/** A wider range is a mapping error. */
const MAX_RANGE_SPAN = 200;

/** Returns null when `address` does not begin with a house number. */
export function splitAddress(address: string): { houseNumber: string; street: string } | null {
  const prefix = HOUSE_NUMBER_PATTERN.exec(address)?.[0];
  return prefix ? { houseNumber: prefix.trim(), street: address.slice(prefix.length) } : null;
}

/** Returns 10, 12, 14 and 16 for "10-16", as one side of a street, and 1 to 4 for "1-4". */
export function listCoveredNumbers(houseNumber: string): number[] {
  if (Number.isInteger(Number(houseNumber))) return [Number(houseNumber)];
  return [...houseNumber.matchAll(NUMBER_OR_RANGE_PATTERN)].flatMap(([, firstText, lastText]) => {
    const first = Number(firstText);
    const span = Number(lastText ?? firstText) - first;
    if (span < 0 || span > MAX_RANGE_SPAN) return [first, first + span];
    const step = span % 2 === 0 ? 2 : 1;
    return Array.from({ length: span / step + 1 }, (_value, index) => first + index * step);
  });
}
