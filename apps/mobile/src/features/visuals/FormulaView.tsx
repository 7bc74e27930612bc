import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Column, Row } from '@/components/Stack';
import { useTheme } from '@/theme/ThemeProvider';
import { fontFamily, fontSize, spacing } from '@/theme/tokens';

import { type FormulaNode, parseFormula } from './formula';
import type { VisualProps } from './types';

const SCRIPT_SCALE = 0.7;
const FRACTION_SCALE = 0.9;
const RULE_WIDTH = 1.5;

interface TypeStyle {
  size: number;
  color: string;
}

function NodeRow({ nodes, ...type }: TypeStyle & { nodes: FormulaNode[] }): ReactElement {
  return (
    <Row testID="formula-row" justify="center" style={styles.row}>
      {nodes.map((node, index) => (
        <NodeView key={index} node={node} {...type} />
      ))}
    </Row>
  );
}

function NodeView({ node, size, color }: TypeStyle & { node: FormulaNode }): ReactElement {
  const ruleStyle = { borderTopWidth: RULE_WIDTH, borderColor: color };
  switch (node.kind) {
    case 'text':
      return (
        // The offsets below depend on `size`, so the text must not scale on its own.
        <Text
          allowFontScaling={false}
          style={{ fontFamily: fontFamily.bold, fontSize: size, lineHeight: size * 1.3, color }}
        >
          {node.text.replaceAll(' ', '\u00a0')}
        </Text>
      );
    case 'fraction':
      return (
        <View style={styles.fraction}>
          <NodeRow nodes={node.numerator} size={size * FRACTION_SCALE} color={color} />
          <View style={ruleStyle} />
          <NodeRow nodes={node.denominator} size={size * FRACTION_SCALE} color={color} />
        </View>
      );
    case 'root':
      return (
        <Row align="stretch" style={styles.root}>
          <View style={{ marginRight: node.degree ? -size * 0.25 : 0 }}>
            <NodeView node={{ kind: 'text', text: node.degree }} size={size * 0.55} color={color} />
          </View>
          <View style={{ width: size * 0.55 }}>
            <Svg
              style={StyleSheet.absoluteFill}
              width="100%"
              height="100%"
              viewBox="0 0 10 20"
              preserveAspectRatio="none"
            >
              <Path
                d="M0 12l2.5-1L5.5 19L10 0"
                fill="none"
                stroke={color}
                strokeWidth={RULE_WIDTH}
                strokeLinejoin="round"
              />
            </Svg>
          </View>
          <View style={ruleStyle}>
            <NodeRow nodes={node.content} size={size} color={color} />
          </View>
        </Row>
      );
    case 'overline':
      return (
        <View style={ruleStyle}>
          <NodeRow nodes={node.content} size={size} color={color} />
        </View>
      );
    case 'superscript':
    case 'subscript':
      return (
        <View
          style={
            node.kind === 'superscript' ? { marginBottom: size * 0.65 } : { marginTop: size * 0.55 }
          }
        >
          <NodeRow nodes={node.content} size={size * SCRIPT_SCALE} color={color} />
        </View>
      );
  }
}

/** Typesets a formula or a worked solution, with its last line in the accent colour. */
export function FormulaView({ visual: { lines }, accent }: VisualProps<'formula'>): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="sm" style={{ paddingVertical: spacing.xs }}>
      {lines.map((line, index) => (
        <NodeRow
          key={index}
          nodes={parseFormula(line)}
          size={fontSize.lg}
          color={index === lines.length - 1 ? colors[accent].text : colors.text}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  fraction: { marginHorizontal: 2 },
  root: { marginTop: 2, marginRight: 1 },
});
