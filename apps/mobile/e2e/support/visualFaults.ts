/**
 * Runs in the page. Lists text that overflows its visual or breaks inside a word, formula lines
 * that wrap, and labels that are clipped or cover a label, a line or a marker.
 */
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

  /** Returns viewport positions along the outline of every line and marker. */
  function sampleMarks(svg: SVGElement) {
    const marks = svg.querySelectorAll<SVGGeometryElement>('[data-testid="visual-marks"] > *');
    return [...marks].flatMap((mark) =>
      Array.from({ length: Math.ceil(mark.getTotalLength() / 2) }, (_, index) =>
        mark.getPointAtLength(index * 2).matrixTransform(mark.getScreenCTM()),
      ),
    );
  }

  /** The glyphs fill about the middle half of the height of a text's box. */
  function isUnderGlyphs({ x, y }: DOMPoint, box: DOMRect) {
    const inset = box.height / 4;
    return x > box.left && x < box.right && y > box.top + inset && y < box.bottom - inset;
  }

  function findFormulaFaults(line: Element) {
    const lefts = [...line.children].map((node) => node.getBoundingClientRect().left);
    const isWrapped = lefts.some((left, index) => left < lefts[index - 1]);
    return isWrapped ? `"${line.textContent}" wraps` : [];
  }

  function findLabelFaults(svg: SVGElement) {
    const markPoints = sampleMarks(svg);
    const labels = [...svg.querySelectorAll('text')].filter((label) => label.textContent);
    return labels.flatMap((label, index) => {
      const box = label.getBoundingClientRect();
      if (!isInside(box, svg.getBoundingClientRect())) return `"${label.textContent}" is clipped`;
      const pill = label.previousElementSibling?.closest('rect')?.getBoundingClientRect();
      if (pill && pill.width < box.width) return `"${label.textContent}" overflows`;
      if (markPoints.some((point) => isUnderGlyphs(point, box))) {
        return `"${label.textContent}" covers a mark`;
      }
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
      ...[...visual.querySelectorAll('[data-testid="formula-row"]')].flatMap(findFormulaFaults),
    ];
    return faults.map((fault) => `${visual.parentElement.id}: ${fault}`);
  });
}
