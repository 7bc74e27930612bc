import type { ReactElement } from 'react';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';

import { Emoji } from '@/components/Emoji';
import { Column } from '@/components/Stack';
import type { AccentName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { ChartFrame, type ChartPoint, type ChartProps } from './ChartFrame';
import { ChartLabel, isLabelVisible } from './ChartLabel';
import { buildValueAxis } from './valueAxis';

const MAX_BAR_WIDTH = 36;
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
        const slotWidth = axisProps.width / points.length;
        const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_SHARE);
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
            initialSpacing={(slotWidth - barWidth) / 2}
            barBorderTopLeftRadius={BAR_RADIUS}
            barBorderTopRightRadius={BAR_RADIUS}
            disablePress
          />
        );
      }}
    </ChartFrame>
  );
}
