/**
 * Returns "Mum, Priya and Tom", or "Mum, Priya and 3 others" past `maxCount` names.
 * Hermes has no Intl.ListFormat.
 */
export function formatNameList(names: readonly string[], maxCount = 3): string {
  const shownCount = Math.max(1, maxCount - 1);
  const hiddenCount = names.length - shownCount;
  const parts =
    names.length > maxCount
      ? [...names.slice(0, shownCount), hiddenCount === 1 ? '1 other' : `${hiddenCount} others`]
      : names;
  if (parts.length < 2) return parts.join('');
  return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

export function formatInitial(name: string): string {
  const [firstCharacter = ''] = name.trim();
  return firstCharacter.toUpperCase();
}

export function formatContactNames(contacts: readonly { name: string }[]): string {
  return formatNameList(contacts.map(({ name }) => name));
}
