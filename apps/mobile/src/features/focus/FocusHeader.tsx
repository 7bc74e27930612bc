import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader } from '@/components/ScreenHeader';
import { Tag } from '@/components/Tag';
import { useFormatters } from '@/i18n/formatters';
import { spacing } from '@/theme/tokens';

export function FocusHeader({ todaysFocusSec = 0 }: { todaysFocusSec?: number }): ReactElement {
  const { t } = useTranslation();
  const duration = useFormatters().formatDuration(todaysFocusSec);
  const total = todaysFocusSec > 0 && (
    <View style={{ marginRight: spacing.sm }}>
      <Tag label={t('focus.todaysTotal', { duration })} accent="purple" />
    </View>
  );
  return <BackHeader title={t('focus.title')} trailing={total} />;
}
