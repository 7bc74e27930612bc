/** Runs in the page. Lists what overflows its visual, breaks inside a word or covers a label. */
export function findVisualFaults(): string[] {
  const TOLERANCE = 1;

  function isInside(inner: DOMRect, outer: DOMRect) {
    return (
      inner.left >= outer.left - TOLERANCE &&
      inner.right <= outer.right + TOLERANCE &&
      inner.top >= outer.top - TOLERANCE &&
      inner.bottom <= outer.bottom + TOLERANCE
    );
  }

  /** A text's box includes its line spacing, which may overlap without touching any glyph. */
  function isOverlapping(a: DOMRect, b: DOMRect) {
    const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    return width > TOLERANCE && height > 0.4 * Math.min(a.height, b.height);
  }

  function findTextFaults(node: Text, frame: DOMRect) {
    return [...node.data.matchAll(/[^\s/–-]+/g)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map((rect) => Math.round(rect.top)));
      if (lineTops.size > 1) return `"${word}" is broken`;
      return isInside(range.getBoundingClientRect(), frame) ? [] : `"${word}" overflows`;
    });
  }

  function findLabelFaults(svg: SVGElement) {
    const labels = [...svg.querySelectorAll('text')].filter((label) => label.textContent);
    return labels.flatMap((label, index) => {
      const box = label.getBoundingClientRect();
      if (!isInside(box, svg.getBoundingClientRect())) return `"${label.textContent}" is clipped`;
      const other = labels
        .slice(index + 1)
        .find((next) => isOverlapping(box, next.getBoundingClientRect()));
      return other ? `"${label.textContent}" covers "${other.textContent}"` : [];
    });
  }

  return [...document.querySelectorAll('[data-testid="card-visual"]')].flatMap((visual) => {
    const frame = visual.getBoundingClientRect();
    const textNodes = [...visual.querySelectorAll('div')].flatMap((element) =>
      [...element.childNodes].filter((node) => node instanceof Text),
    );
    const faults = [
      ...textNodes.flatMap((node) => findTextFaults(node, frame)),
      ...[...visual.querySelectorAll('svg')].flatMap(findLabelFaults),
    ];
    return faults.map((fault) => `${visual.parentElement.id}: ${fault}`);
  });
}
