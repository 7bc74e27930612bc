import { sum } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { spacing } from '@/theme/tokens';

import { EntryBox, getEntryAccent } from './EntryBox';
import type { VisualProps } from './types';

/** How many characters of small type fit in a row on the narrowest phone. */
const ROW_CHARACTER_COUNT = 32;

function measureLongest(texts: string[]): number {
  return Math.max(...texts.map((text) => text.length));
}

/** Gives each column room for its longest word, and shares the rest by the length of its text. */
function getColumnWeights(lines: string[][], columnCount: number): number[] {
  const columns = Array.from({ length: columnCount }, (_, index) =>
    lines.map((cells) => cells[index] ?? ''),
  );
  const wordLengths = columns.map(
    (cells) => measureLongest(cells.flatMap((cell) => cell.split(' '))) + 1,
  );
  const cellLengths = columns.map(measureLongest);
  const spareCount = Math.max(0, ROW_CHARACTER_COUNT - sum(wordLengths));
  return wordLengths.map(
    (length, index) => length + (spareCount * (cellLengths[index] ?? 0)) / sum(cellLengths),
  );
}

export function TableView(props: VisualProps<'table'>): ReactElement {
  const { headers, rows } = props.visual;
  const weights = getColumnWeights([headers, ...rows], headers.length);
  return (
    <Column gap="xs">
      <Row align="flex-end" style={[styles.row, styles.header]}>
        {headers.map((header, index) => (
          <AppText key={index} variant="caption" tone="secondary" style={{ flex: weights[index] }}>
            {header}
          </AppText>
        ))}
      </Row>
      {rows.map((cells, rowIndex) => {
        const accent = getEntryAccent(props, cells[0] ?? '');
        return (
          <EntryBox key={rowIndex} accent={accent} align="center" style={styles.row}>
            {cells.map((cell, index) => (
              <AppText
                key={index}
                variant={index === 0 ? 'tag' : 'caption'}
                tone={index === 0 ? accent : undefined}
                style={{ flex: weights[index] }}
              >
                {cell}
              </AppText>
            ))}
          </EntryBox>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  header: { paddingHorizontal: spacing.sm },
});
