import type { ReactElement } from 'react';
import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';

import type { AccentName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { ChartFrame, type ChartPoint, type ChartProps } from './ChartFrame';
import { ChartLabel, isLabelVisible } from './ChartLabel';
import { buildValueAxis } from './valueAxis';

/** Leaves room for half of the first and the last label. */
const EDGE_PADDING = 22;
const MAX_MARKED_POINT_COUNT = 15;

interface LineChartProps extends ChartProps<ChartPoint> {
  accent: AccentName;
  /** With `false`, the y axis starts just below the lowest value. */
  startsAtZero?: boolean;
}

/** Draws one or more equally spaced points. */
export function LineChart({
  accent,
  startsAtZero = true,
  ...chartProps
}: LineChartProps): ReactElement {
  const color = useTheme().colors[accent].text;
  const { points } = chartProps;
  const values = points.map((point) => point.value);
  const labels = points.map((point) => point.label);
  const axis = buildValueAxis(startsAtZero ? 0 : Math.min(...values), Math.max(...values));
  return (
    <ChartFrame {...chartProps} axis={axis}>
      {(axisProps) => {
        const spacing = (axisProps.width - 2 * EDGE_PADDING) / Math.max(1, points.length - 1);
        const data = points.map(({ label, value }, index) => ({
          value: value - axis.min,
          hideDataPoint: points.length > MAX_MARKED_POINT_COUNT && index < points.length - 1,
          labelComponent: () =>
            isLabelVisible(labels, index, spacing) && (
              <ChartLabel containerWidth={spacing}>{label}</ChartLabel>
            ),
        }));
        return (
          <GiftedLineChart
            {...axisProps}
            data={data}
            spacing={spacing}
            initialSpacing={EDGE_PADDING}
            color={color}
            thickness={3}
            dataPointsColor={color}
            dataPointsRadius={4}
            areaChart
            startFillColor={color}
            endFillColor={color}
            startOpacity={0.25}
            endOpacity={0.05}
          />
        );
      }}
    </ChartFrame>
  );
}
