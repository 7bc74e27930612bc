import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Emoji } from '@/components/Emoji';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { createStylesHook } from '@/theme/createStylesHook';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { useStreak } from './queries';
import { StreakSheet } from './StreakSheet';

export function StreakPill(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { data: streak } = useStreak();
  if (streak === undefined) return null;
  return (
    <>
      <Touchable
        aria-label={t('streak.label', { count: streak })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Row gap="xs" style={styles.pill}>
          <Emoji name="fire" size={20} />
          <AppText variant="strong" tone="orange">
            {streak}
          </AppText>
        </Row>
      </Touchable>
      {isOpen && <StreakSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.orange.tint,
  },
}));
