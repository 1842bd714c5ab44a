/** Returns the digits and "+" of `phone`, for a `tel:` URL. In "+44 (0)20…" the zero is not dialled. */
export function formatDialledNumber(phone: string): string {
  return phone.replace(/^(\+.*)\(0\)/, '$1').replace(/[^\d+]/g, '');
}
