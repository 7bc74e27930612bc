import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Chips } from '@/components/Chips';
import { OptionList } from '@/components/OptionList';
import { Column } from '@/components/Stack';
import { spacing } from '@/theme/tokens';

import type { SourceGroup } from './useSourceGroups';

interface SourceSheetProps {
  groups: SourceGroup[];
  selectedId: string;
  onSelect: (id: string) => void;
  onClose: () => void;
}

export function SourceSheet({
  groups,
  selectedId,
  onSelect,
  onClose,
}: SourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const [groupIndex, setGroupIndex] = useState(() =>
    groups.findIndex((group) => group.options.some(({ id }) => id === selectedId)),
  );
  const options = groups[groupIndex]?.options ?? [];
  return (
    <BottomSheet title={t('games.chooseDeck')} layout="fixed" onClose={onClose}>
      <Column style={styles.chips}>
        <Chips
          label={t('decks.subject')}
          options={groups.map(({ label }, index) => ({ label, value: index }))}
          value={groupIndex}
          onChange={setGroupIndex}
        />
      </Column>
      <ScrollView key={groupIndex} contentContainerStyle={styles.options}>
        <OptionList
          label={t('games.chooseDeck')}
          options={options.map(({ id, label, emoji }) => ({ value: id, label, emoji }))}
          value={selectedId}
          onChange={onSelect}
        />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  options: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
