import type { ReactElement } from 'react';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';

import { Emoji } from '@/components/Emoji';
import { Column } from '@/components/Stack';
import type { AccentName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { ChartFrame, type ChartPoint, type ChartProps } from './ChartFrame';
import { ChartLabel, isLabelVisible } from './ChartLabel';
import { buildValueAxis } from './valueAxis';

/** Leaves room for a label that is wider than the first or the last bar. */
const EDGE_PADDING = 8;
const MAX_SLOT_WIDTH = 64;
const BAR_WIDTH_SHARE = 0.64;
const BAR_RADIUS = 6;

export interface BarChartPoint extends ChartPoint {
  accent: AccentName;
  /** Replaces `label` on the x axis. */
  emoji?: string;
}

interface BarChartProps extends ChartProps<BarChartPoint> {
  /** The top of the y axis; by default, the highest value. */
  maxValue?: number;
}

/** Draws one or more bars from 0, each with its value above it. */
export function BarChart({ maxValue, ...chartProps }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const { points, formatValue, formatTick = formatValue } = chartProps;
  const labels = points.map((point) => point.label);
  const axis = buildValueAxis(0, maxValue ?? Math.max(...points.map((point) => point.value)));
  return (
    <ChartFrame {...chartProps} axis={axis}>
      {(axisProps) => {
        const slotWidth = Math.min(
          MAX_SLOT_WIDTH,
          (axisProps.width - 2 * EDGE_PADDING) / points.length,
        );
        const barWidth = slotWidth * BAR_WIDTH_SHARE;
        const data = points.map(({ label, value, accent, emoji }, index) => ({
          value,
          frontColor: colors[accent].text,
          topLabelComponent: () => (
            <ChartLabel containerWidth={barWidth} variant="tag" tone={accent}>
              {formatTick(value)}
            </ChartLabel>
          ),
          labelComponent: () =>
            emoji === undefined ? (
              isLabelVisible(labels, index, slotWidth) && (
                <ChartLabel containerWidth={slotWidth}>{label}</ChartLabel>
              )
            ) : (
              <Column align="center">
                <Emoji name={emoji} size={20} />
              </Column>
            ),
        }));
        return (
          <GiftedBarChart
            {...axisProps}
            data={data}
            barWidth={barWidth}
            spacing={slotWidth - barWidth}
            initialSpacing={EDGE_PADDING}
            barBorderTopLeftRadius={BAR_RADIUS}
            barBorderTopRightRadius={BAR_RADIUS}
            disablePress
          />
        );
      }}
    </ChartFrame>
  );
}
