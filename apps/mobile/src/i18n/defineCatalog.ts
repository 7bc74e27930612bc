type EnglishMessages<Messages> = Record<keyof Messages, string> &
  Partial<Record<`${keyof Messages & string}_one`, string>>;

/**
 * Pairs a feature's Turkish messages with their English ones, and fails to compile when a key is
 * missing from either. An English `<key>_one` is the singular of a message with `{{count}}`.
 */
export function defineCatalog<Messages extends Record<string, string>>(catalog: {
  tr: Messages;
  en: EnglishMessages<NoInfer<Messages>>;
}): { tr: Messages; en: Record<string, string> } {
  return catalog;
}
