import { sum } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { fontSize, spacing } from '@/theme/tokens';

import { EntryBox, getEntryAccent } from './EntryBox';
import { estimateTextWidth } from './textWidth';
import type { VisualProps } from './types';

/** The width inside a row on a 320 px phone. */
const MIN_ROW_WIDTH = 228;
const COLUMN_GAP = 6;
const WORD_MARGIN = 2;
/** A space, or the hyphen between two names. A suffix such as “-ı” stays with its word. */
const LINE_BREAK = / |(?<=-)(?=[A-ZÇİÖŞÜ])/;

function measureWidest(texts: string[]): number {
  return Math.max(...texts.map((text) => estimateTextWidth(text, fontSize.xs)));
}

/** Gives each column room for its widest word, and shares the rest by the width of its text. */
function getColumnWeights(lines: string[][], columnCount: number): number[] {
  const columns = Array.from({ length: columnCount }, (_, index) =>
    lines.map((cells) => cells[index] ?? ''),
  );
  const wordWidths = columns.map(
    (cells) => measureWidest(cells.flatMap((cell) => cell.split(LINE_BREAK))) + WORD_MARGIN,
  );
  const cellWidths = columns.map(measureWidest);
  const spareWidth = Math.max(0, MIN_ROW_WIDTH - COLUMN_GAP * (columnCount - 1) - sum(wordWidths));
  return wordWidths.map(
    (width, index) => width + (spareWidth * (cellWidths[index] ?? 0)) / sum(cellWidths),
  );
}

export function TableView(props: VisualProps<'table'>): ReactElement {
  const { headers, rows } = props.visual;
  const weights = getColumnWeights([headers, ...rows], headers.length);
  return (
    <Column gap="xs">
      <Row align="flex-end" style={[styles.row, styles.header]}>
        {headers.map((header, index) => (
          <AppText
            key={index}
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={[styles.cell, { flex: weights[index] }]}
          >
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
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={[styles.cell, { flex: weights[index] }]}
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
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  // As in Yoga, a long word must not widen its cell and misalign the column.
  cell: { minWidth: 0 },
  header: { paddingHorizontal: spacing.sm },
});
