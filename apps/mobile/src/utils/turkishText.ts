/** Lowercases `text` and drops diacritics and apostrophes, so that "igdir" matches "IĞDIR". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i');
}

/** Splits a search query into normalized terms, all of which a result must contain. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Uppercases by Turkish rules, whatever the device's locale. */
export function toTurkishUpperCase(text: string): string {
  return text.replaceAll('i', 'İ').toUpperCase();
}
