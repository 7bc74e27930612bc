import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Polygon } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

import { placeFigureLabels } from './figureLabels';
import {
  buildAnglePath,
  FIGURE_WIDTH,
  fitFigure,
  listVisiblePointNames,
  locateAngle,
} from './figureLayout';
import { formatPoints } from './geometry';
import { SvgLabel } from './SvgLabel';
import type { VisualProps } from './types';

export function FigureView({ visual, accent }: VisualProps<'figure'>): ReactElement {
  const { colors } = useTheme();
  const frame = useMemo(() => fitFigure(visual), [visual]);
  const labels = useMemo(() => placeFigureLabels(visual, frame), [visual, frame]);
  const { height, scale, locatePoint } = frame;
  const accentColor = colors[accent].text;
  const outline = {
    stroke: colors.textSecondary,
    strokeWidth: 1.6,
    strokeLinejoin: 'round',
  } as const;
  const labelColors = {
    angle: colors.orange.text,
    segment: colors.text,
    highlightedSegment: accentColor,
    point: colors.textSecondary,
  };
  return (
    <View style={{ aspectRatio: FIGURE_WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${FIGURE_WIDTH} ${height}`}>
        <G testID="visual-marks">
          {visual.polygons.map((names, index) => (
            <Polygon
              key={index}
              points={formatPoints(names.map(locatePoint))}
              fill={accentColor}
              fillOpacity={0.14}
              {...outline}
            />
          ))}
          {visual.circles.map((circle, index) => {
            const { x, y } = locatePoint(circle.center);
            return (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={circle.radius * scale}
                fill="none"
                {...outline}
              />
            );
          })}
          {visual.segments.map(({ highlighted, dashed, ...names }, index) => {
            const [start, end] = [locatePoint(names.start), locatePoint(names.end)];
            return (
              <Line
                key={index}
                x1={start.x}
                y1={start.y}
                x2={end.x}
                y2={end.y}
                strokeLinecap="round"
                strokeDasharray={dashed ? '4 5' : undefined}
                {...(highlighted ? { stroke: accentColor, strokeWidth: 3 } : outline)}
              />
            );
          })}
          {visual.angles.map(({ points }, index) => (
            <Path
              key={index}
              d={buildAnglePath(locateAngle(frame, points))}
              fill="none"
              stroke={labelColors.angle}
              strokeWidth={outline.strokeWidth}
            />
          ))}
          {listVisiblePointNames(visual)
            .map(locatePoint)
            .map(({ x, y }, index) => (
              <Circle key={index} cx={x} cy={y} r={2.5} fill={colors.text} />
            ))}
        </G>
        {labels.map(({ kind, text, x, y }, index) => (
          <SvgLabel key={index} text={text} center={{ x, y }} color={labelColors[kind]} />
        ))}
      </Svg>
    </View>
  );
}
