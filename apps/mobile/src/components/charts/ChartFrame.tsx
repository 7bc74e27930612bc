import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';

import { useTheme } from '@/theme/ThemeProvider';
import { fontFamily, fontSize } from '@/theme/tokens';

import type { ValueAxis } from './valueAxis';

const PLOT_HEIGHT = 130;
const FRAME_HEIGHT = 176;
const Y_AXIS_WIDTH = 38;

export interface ChartPoint {
  /** Names the point on the x axis and in the text alternative. */
  label: string;
  value: number;
}

export interface ChartProps<Point extends ChartPoint> {
  /** Starts the text alternative, which then lists every point. */
  title: string;
  points: Point[];
  formatValue: (value: number) => string;
  /** Formats the y axis, if `formatValue` gives more than four characters. */
  formatTick?: (value: number) => string;
}

type AxisProps = Pick<
  BarChartPropsType & LineChartPropsType,
  | 'height'
  | 'maxValue'
  | 'noOfSections'
  | 'yAxisLabelTexts'
  | 'yAxisLabelWidth'
  | 'yAxisThickness'
  | 'yAxisTextStyle'
  | 'yAxisExtraHeight'
  | 'xAxisColor'
  | 'rulesColor'
  | 'rulesType'
  | 'disableScroll'
  | 'allowFontScaling'
  | 'endSpacing'
> & { width: number };

interface ChartFrameProps extends ChartProps<ChartPoint> {
  axis: ValueAxis;
  /** Draws the chart. Its values must be relative to `axis.min`. */
  children: (axisProps: AxisProps) => ReactNode;
}

/** Gives a chart its container's width, themed axes and a text alternative. */
export function ChartFrame({
  title,
  points,
  formatValue,
  formatTick = formatValue,
  axis,
  children,
}: ChartFrameProps): ReactElement {
  const { colors } = useTheme();
  const [frameWidth, setFrameWidth] = useState(0);
  const descriptions = points.map(({ label, value }) => `${label}: ${formatValue(value)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${descriptions.join('; ')}`}
      onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
      style={{ height: FRAME_HEIGHT, pointerEvents: 'box-only' }}
    >
      {frameWidth > 0 && (
        <View aria-hidden key={frameWidth}>
          {children({
            width: frameWidth - Y_AXIS_WIDTH,
            height: PLOT_HEIGHT,
            maxValue: axis.max - axis.min,
            noOfSections: axis.ticks.length - 1,
            yAxisLabelTexts: axis.ticks.map((tick) => formatTick(tick)),
            yAxisLabelWidth: Y_AXIS_WIDTH,
            yAxisThickness: 0,
            yAxisExtraHeight: 20,
            yAxisTextStyle: {
              color: colors.textSecondary,
              fontFamily: fontFamily.medium,
              fontSize: fontSize.xs,
            },
            xAxisColor: colors.border,
            rulesColor: colors.border,
            rulesType: 'solid',
            disableScroll: true,
            allowFontScaling: false,
            endSpacing: 0,
          })}
        </View>
      )}
    </View>
  );
}
