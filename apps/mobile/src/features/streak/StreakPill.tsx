import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Emoji } from '@/components/Emoji';
import { Row } from '@/components/Stack';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/tokens';

import { useStreak } from './queries';

export function StreakPill(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: streak } = useStreak();
  if (streak === undefined) return null;
  return (
    <Row
      accessible
      role="img"
      aria-label={t('streak.label', { count: streak })}
      gap="xs"
      style={styles.pill}
    >
      <Emoji name="fire" size={20} />
      <AppText variant="strong" tone="orange">
        {streak}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.orange.tint,
  },
}));
