import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';
import { Column, Row } from './Stack';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The header of a tab's screen. */
export function TabHeader({ title, trailing }: HeaderProps): ReactElement {
  return (
    <Row gap="sm" style={[styles.header, styles.tabHeader]}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

/** The header of a screen that is pushed over the tabs. */
export function BackHeader({ title, trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

interface StudyHeaderProps {
  completedCount: number;
  totalCount: number;
  onClose: () => void;
  trailing?: ReactNode;
}

/** The header of a review or a game: close button, progress and counter. */
export function StudyHeader({
  completedCount,
  totalCount,
  onClose,
  trailing,
}: StudyHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} size={28} />
      <Column isFlexible>
        <ProgressBar
          label={t('common.progress')}
          progress={completedCount / Math.max(1, totalCount)}
          height={14}
        />
      </Column>
      <AppText variant="strong" tone="secondary" style={styles.counter}>
        {completedCount}/{totalCount}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.sm },
  tabHeader: { minHeight: 64, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  counter: { paddingHorizontal: spacing.sm },
});
