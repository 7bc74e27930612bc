import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Polygon } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

import { FIGURE_WIDTH, fitFigure, markAngle, offsetLabel, placeSegmentLabel } from './figureLayout';
import { getCentroid, getDirection } from './geometry';
import { SvgLabel } from './SvgLabel';
import type { VisualProps } from './types';

const LABEL_SIZE = 12;

export function FigureView({ visual, accent }: VisualProps<'figure'>): ReactElement {
  const { colors } = useTheme();
  const { height, scale, locatePoint } = fitFigure(visual);
  const center = getCentroid(visual.points.map(({ name }) => locatePoint(name)));
  const accentColor = colors[accent].text;
  const outline = {
    stroke: colors.textSecondary,
    strokeWidth: 1.6,
    strokeLinejoin: 'round',
  } as const;
  const namedPoints = visual.points.filter(({ name }) => !name.startsWith('_'));
  return (
    <View style={{ aspectRatio: FIGURE_WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${FIGURE_WIDTH} ${height}`}>
        {visual.polygons.map((names, index) => {
          const points = names.map(locatePoint).map(({ x, y }) => `${x},${y}`);
          return (
            <Polygon
              key={index}
              points={points.join(' ')}
              fill={accentColor}
              fillOpacity={0.14}
              {...outline}
            />
          );
        })}
        {visual.circles.map((circle, index) => {
          const { x, y } = locatePoint(circle.center);
          return (
            <Circle key={index} cx={x} cy={y} r={circle.radius * scale} fill="none" {...outline} />
          );
        })}
        {visual.segments.map(({ label, highlighted, dashed, ...names }, index) => {
          const [start, end] = [locatePoint(names.start), locatePoint(names.end)];
          const stroke = highlighted ? { stroke: accentColor, strokeWidth: 3 } : outline;
          return (
            <G key={index}>
              <Line
                x1={start.x}
                y1={start.y}
                x2={end.x}
                y2={end.y}
                strokeLinecap="round"
                strokeDasharray={dashed ? '4 5' : undefined}
                {...stroke}
              />
              {label !== null && (
                <SvgLabel
                  text={label}
                  center={placeSegmentLabel(start, end, center, label)}
                  size={LABEL_SIZE}
                  color={highlighted ? accentColor : colors.text}
                />
              )}
            </G>
          );
        })}
        {visual.angles.map(({ points: [start, vertex, end], label }, index) => {
          // The square already says 90°.
          const text = label === null || label === '90°' ? '' : label;
          const { path, labelCenter } = markAngle(
            locatePoint(start),
            locatePoint(vertex),
            locatePoint(end),
            text,
          );
          return (
            <G key={index}>
              <Path d={path} fill="none" stroke={colors.orange.text} strokeWidth={1.6} />
              <SvgLabel
                text={text}
                center={labelCenter}
                size={LABEL_SIZE - 1}
                color={colors.orange.text}
              />
            </G>
          );
        })}
        {namedPoints.map(({ name }) => {
          const point = locatePoint(name);
          return (
            <G key={name}>
              <Circle cx={point.x} cy={point.y} r={2.5} fill={colors.text} />
              <SvgLabel
                text={name}
                center={offsetLabel(point, getDirection(center, point), name)}
                size={LABEL_SIZE}
                color={colors.textSecondary}
              />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
