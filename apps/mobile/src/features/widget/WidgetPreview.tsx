import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Emoji } from '@/components/Emoji';
import { Column, Row } from '@/components/Stack';
import { CLOCK_REFRESH_INTERVAL_MS } from '@/features/scheduling/queries';
import { radius, spacing } from '@/theme/tokens';
import { useNow } from '@/utils/useNow';

import type { WidgetSource } from './types';
import { buildWidgetContent } from './widgetContent';
import { WidgetGradient } from './WidgetGradient';

/** The native layouts shrink a longer headline to fit; the preview sets it in a smaller size. */
const SHORT_HEADLINE_LENGTH = 9;

export function WidgetPreview({ source }: { source: WidgetSource }): ReactElement {
  const { t } = useTranslation();
  const { caption, headline, streak, quote, accessibilityLabel, palette } = buildWidgetContent(
    source,
    useNow(CLOCK_REFRESH_INTERVAL_MS),
  );
  const textStyle = { color: palette.text };
  return (
    <WidgetGradient
      accessible
      role="img"
      aria-label={t('widget.preview', { description: accessibilityLabel })}
      palette={palette}
      style={styles.widget}
    >
      <Column>
        <Row gap="sm" justify="space-between">
          <AppText variant="label" style={[styles.caption, textStyle]}>
            {caption}
          </AppText>
          <Row gap="xs" style={[styles.pill, { backgroundColor: palette.pill }]}>
            <Emoji name="fire" size={16} />
            <AppText variant="label" style={textStyle}>
              {streak}
            </AppText>
          </Row>
        </Row>
        <AppText
          variant={headline.length > SHORT_HEADLINE_LENGTH ? 'title' : 'display'}
          style={textStyle}
        >
          {headline}
        </AppText>
      </Column>
      <AppText variant="small" style={textStyle}>
        {quote}
      </AppText>
    </WidgetGradient>
  );
}

const styles = StyleSheet.create({
  widget: {
    minHeight: 148,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  caption: { flex: 1 },
  pill: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.pill },
});
