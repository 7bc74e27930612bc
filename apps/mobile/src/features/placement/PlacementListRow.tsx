import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import type { PlacementRow } from '@/database/schema/content';
import { SCORE_DIGITS } from '@/features/score/score';
import { useFormatters } from '@/i18n/formatters';
import { spacing } from '@/theme/tokens';
import { toTurkishTitleCase } from '@/utils/turkishText';

/** The institution, then the province, quota and round. */
export function PlacementDetails({ row }: { row: PlacementRow }): ReactElement {
  const { t } = useTranslation();
  const facts = [
    row.province && toTurkishTitleCase(row.province),
    t('placement.posts', { count: row.quota }),
    `${row.year}/${row.round}`,
  ];
  return (
    <>
      <AppText variant="small" tone="secondary">
        {toTurkishTitleCase(row.institution)}
      </AppText>
      <AppText variant="tag" tone="secondary">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
    </>
  );
}

interface PlacementListRowProps {
  row: PlacementRow;
  isReached: boolean;
  onPress: (row: PlacementRow) => void;
}

export const PlacementListRow = memo(function PlacementListRow({
  row,
  isReached,
  onPress,
}: PlacementListRowProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <Touchable
      testID={isReached ? 'reached-row' : 'target-row'}
      onPress={() => onPress(row)}
      style={styles.row}
    >
      <Column isFlexible>
        <AppText variant="strong">{toTurkishTitleCase(row.positionTitle)}</AppText>
        <PlacementDetails row={row} />
      </Column>
      <Tag
        label={formatNumber(row.minScore, SCORE_DIGITS)}
        accent={isReached ? 'green' : 'orange'}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
