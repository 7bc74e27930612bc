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

export function createSearchMatcher(query: string): (text: string) => boolean {
  const terms = splitSearchTerms(query);
  return (text) => {
    const searchText = normalizeSearchText(text);
    return terms.every((term) => searchText.includes(term));
  };
}

/** Uppercases by Turkish rules, whatever the device's locale. */
export function toTurkishUpperCase(text: string): string {
  return text.replaceAll('i', 'İ').toUpperCase();
}

const ABBREVIATIONS = new Set(['ARFF', 'GAP', 'İETT', 'NATO', 'POL', 'TBMM', 'TCDD', 'TRT']);
const CONJUNCTIONS = new Set(['VE', 'İLE']);

/** Turns a name printed in capitals into "Çevre ve Şehircilik Bakanlığı". Other text is kept. */
export function toTurkishTitleCase(text: string): string {
  if (text !== toTurkishUpperCase(text)) return text;
  return text.replace(/[^\s.,()/-]+/g, (word) => {
    if (ABBREVIATIONS.has(word)) return word;
    const lowerCase = word.replaceAll('İ', 'i').replaceAll('I', 'ı').toLowerCase();
    return CONJUNCTIONS.has(word) ? lowerCase : word.charAt(0) + lowerCase.slice(1);
  });
}
