import { clamp, range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Stack';
import { useFormatters } from '@/i18n/formatters';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/tokens';

import { AXIS_STEP, BIN_WIDTH, type HistogramBin } from './placementAnalysis';

const BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 3;
const LABEL_WIDTH = 44;

/** Posts by minimum score. The reached part of each bar is green, and a line marks `score`. */
export function ScoreHistogram({
  bins,
  score,
}: {
  bins: HistogramBin[];
  score: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const axisStart = bins[0]?.start ?? 0;
  const axisLength = bins.length * BIN_WIDTH;
  const maxPostCount = Math.max(...bins.map((bin) => bin.postCount));
  const getLeft = (value: number): `${number}%` =>
    `${clamp((value - axisStart) / axisLength, 0, 1) * 100}%`;
  const description = bins
    .filter((bin) => bin.postCount > 0)
    .map(
      (bin) =>
        `${formatNumber(bin.start)}–${formatNumber(bin.start + BIN_WIDTH)}: ${t('placement.posts', { count: bin.postCount })}`,
    );
  return (
    <View accessible role="img" aria-label={description.join('; ')} style={styles.chart}>
      <Row align="flex-end" style={styles.bars}>
        {bins.map(({ start, postCount, reachedPostCount }) => (
          <View
            key={start}
            style={[
              styles.bar,
              {
                height:
                  postCount && Math.max(MIN_BAR_HEIGHT, (BAR_HEIGHT * postCount) / maxPostCount),
              },
            ]}
          >
            <View style={[styles.reached, { flex: reachedPostCount }]} />
            <View style={{ flex: postCount - reachedPostCount }} />
          </View>
        ))}
        <View style={[styles.marker, { left: getLeft(score) }]}>
          <AppText variant="tag" tone="orange">
            {t('placement.you')}
          </AppText>
          <View style={styles.markerLine} />
        </View>
      </Row>
      <View style={styles.axis}>
        {range(axisStart, axisStart + axisLength + 1, AXIS_STEP).map((value) => (
          <AppText
            key={value}
            variant="caption"
            tone="secondary"
            isCentered
            style={[styles.tick, { left: getLeft(value) }]}
          >
            {value}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { paddingHorizontal: spacing.sm },
  bars: { height: BAR_HEIGHT + 24 },
  bar: {
    flex: 1,
    flexDirection: 'row',
    marginHorizontal: 1,
    borderRadius: radius.small / 2,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.primary },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
  },
  markerLine: { flex: 1, width: 2, backgroundColor: colors.orange.text },
  axis: { height: 24 },
  tick: { position: 'absolute', top: spacing.xs, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
}));
