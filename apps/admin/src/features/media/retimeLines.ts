export interface DraftLine {
  text: string;
  /** Null until the editor times the line. */
  startMs: number | null;
}

/** Splits `text` into lines that keep their times in `previous` while the lyrics are edited. */
export function retimeLines(previous: DraftLine[], text: string): DraftLine[] {
  const texts = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  if (texts.length === previous.length) {
    return previous.map((line, index) => ({ ...line, text: texts[index]! }));
  }
  // Lines before and after the edit keep their times. Searching by text would confuse refrains.
  const editIndex = previous.findIndex((line, index) => line.text !== texts[index]);
  const offset = previous.length - texts.length;
  return texts.map((lineText, index) => {
    const isBeforeEdit = editIndex === -1 || index < editIndex;
    const previousIndex = isBeforeEdit ? index : index + offset;
    const line = isBeforeEdit || previousIndex >= editIndex ? previous[previousIndex] : undefined;
    return { text: lineText, startMs: line?.text === lineText ? line.startMs : null };
  });
}
