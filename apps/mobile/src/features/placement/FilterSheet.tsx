import { FlashList } from '@shopify/flash-list';
import { union, xor } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { SCREEN_LIST_PROPS } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { SearchField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/tokens';
import { createSearchMatcher, toTurkishTitleCase } from '@/utils/turkishText';

interface FilterSheetProps {
  title: string;
  /** May repeat. */
  values: string[];
  selectedValues: string[];
  onChange: (selectedValues: string[]) => void;
  onClose: () => void;
}

/** A searchable multiple choice. */
export function FilterSheet({
  title,
  values,
  selectedValues,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // A value selected in another year stays listed, so that it can be deselected.
  const [options] = useState(() =>
    union(values, selectedValues).sort(new Intl.Collator('tr').compare),
  );
  return (
    <BottomSheet title={title} layout="fixed" onClose={onClose}>
      <View style={styles.search}>
        <SearchField label={t('placement.searchOptions')} value={query} onChange={setQuery} />
      </View>
      <FlashList
        {...SCREEN_LIST_PROPS}
        data={options.filter(createSearchMatcher(query))}
        extraData={selectedValues}
        keyExtractor={(value) => value}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <AppText tone="secondary" isCentered>
            {t('decks.noResultsMessage')}
          </AppText>
        }
        renderItem={({ item: value }) => {
          const isSelected = selectedValues.includes(value);
          return (
            <Touchable
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => onChange(xor(selectedValues, [value]))}
              style={styles.option}
            >
              <Icon
                name={isSelected ? 'checkbox' : 'square-outline'}
                tone={isSelected ? 'green' : 'secondary'}
              />
              <AppText style={styles.label}>{toTurkishTitleCase(value)}</AppText>
            </Touchable>
          );
        }}
      />
      <Row gap="md" style={styles.actions}>
        <Button
          variant="secondary"
          label={t('common.clear')}
          isFlexible
          onPress={() => onChange([])}
        />
        <Button label={t('placement.done')} isFlexible onPress={onClose} />
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  option: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
