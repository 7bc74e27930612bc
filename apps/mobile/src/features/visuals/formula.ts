export type FormulaNode =
  | { kind: 'text'; text: string }
  | { kind: 'fraction'; numerator: FormulaNode[]; denominator: FormulaNode[] }
  | { kind: 'root'; degree: string; content: FormulaNode[] }
  | { kind: 'superscript' | 'subscript' | 'overline'; content: FormulaNode[] };

// A command with its opening brace, an escaped brace, a brace, or a word with its spaces.
const TOKEN = /\\frac\{|\\sqrt(?:\[[^\]]*\])?\{|\\overline\{|[_^]\{|\\[{}]|[{}]|[^\\{}^_ ]+ *|./g;

/** Consumes `tokens` up to and including the brace that closes the current group. */
function parseGroup(tokens: string[]): FormulaNode[] {
  const nodes: FormulaNode[] = [];
  for (let token = tokens.shift(); token !== undefined && token !== '}'; token = tokens.shift()) {
    nodes.push(parseNode(token, tokens));
  }
  return nodes;
}

function parseNode(token: string, tokens: string[]): FormulaNode {
  if (token === '\\frac{') {
    const numerator = parseGroup(tokens);
    tokens.shift(); // The denominator's opening brace.
    return { kind: 'fraction', numerator, denominator: parseGroup(tokens) };
  }
  if (token.startsWith('\\sqrt')) {
    return { kind: 'root', degree: /\[(.*)\]/.exec(token)?.[1] ?? '', content: parseGroup(tokens) };
  }
  if (token === '\\overline{') return { kind: 'overline', content: parseGroup(tokens) };
  if (token === '^{') return { kind: 'superscript', content: parseGroup(tokens) };
  if (token === '_{') return { kind: 'subscript', content: parseGroup(tokens) };
  return { kind: 'text', text: token.replace('\\', '') };
}

/** Parses one line of the formula syntax in docs/content.md, which the server has validated. */
export function parseFormula(line: string): FormulaNode[] {
  return parseGroup([...(line.match(TOKEN) ?? [])]);
}

/** Writes a formula on one line, for screen readers. */
export function formatFormula(nodes: FormulaNode[]): string {
  return nodes
    .map((node) => {
      switch (node.kind) {
        case 'text':
          return node.text;
        case 'fraction':
          return `(${formatFormula(node.numerator)})/(${formatFormula(node.denominator)})`;
        case 'root':
          return `${node.degree}√(${formatFormula(node.content)})`;
        case 'superscript':
          return `^(${formatFormula(node.content)})`;
        case 'subscript':
          return `_(${formatFormula(node.content)})`;
        case 'overline':
          return `‾(${formatFormula(node.content)})`;
      }
    })
    .join('');
}
