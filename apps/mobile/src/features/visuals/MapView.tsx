import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Line, Path, Polyline, Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/theme/ThemeProvider';

import { formatPoints } from './geometry';
import { layOutMap, type MapLayout } from './mapLayout';
import { MAP_SIZE } from './mapProjection';
import provinceShapes from './provinces.generated.json';
import { SvgLabel } from './SvgLabel';
import type { VisualProps } from './types';

const COUNTRY_PATH = provinceShapes.map((province) => province.path).join('');

function MarkerShape({ marker }: { marker: MapLayout['markers'][number] }): ReactElement {
  const { colors } = useTheme();
  const { x, y } = marker;
  const outline = { stroke: colors.background, strokeWidth: 1.2 };
  switch (marker.shape) {
    case 'peak':
      return <Path d={`M${x} ${y - 7}l7 11h-14z`} fill={colors.orange.text} {...outline} />;
    case 'lake':
      return <Ellipse cx={x} cy={y} rx={6} ry={4.5} fill={colors.blue.text} {...outline} />;
    case 'point':
      return <Circle cx={x} cy={y} r={4} fill={colors.text} {...outline} />;
  }
}

function LabelPill(props: { label: MapLayout['labels'][number]; color: string }): ReactElement {
  const { colors } = useTheme();
  const { text, x, y, width, height } = props.label;
  return (
    <G>
      <Rect
        x={x - width / 2 + 1}
        y={y - height / 2 + 1}
        width={width - 2}
        height={height - 2}
        rx={height / 2 - 1}
        fill={colors.surface}
        stroke={props.color}
        strokeWidth={0.8}
      />
      <SvgLabel text={text} center={{ x, y }} color={props.color} />
    </G>
  );
}

export function MapView({ visual, accent }: VisualProps<'map'>): ReactElement {
  const { colors } = useTheme();
  const { provinces, markers, paths, labels, legend } = useMemo(() => layOutMap(visual), [visual]);
  const pathStyles = {
    river: { stroke: colors.blue.text, strokeWidth: 2.5 },
    range: { stroke: colors.orange.text, strokeWidth: 6, strokeOpacity: 0.85 },
    route: { stroke: colors.text, strokeWidth: 2, strokeDasharray: '3 4' },
  };
  const labelColors = { marker: colors.text, path: colors.text, province: colors[accent].text };
  const hasMarks = paths.length + markers.length > 0;
  // Over a strong fill, lines and markers of the same colour would vanish.
  const provinceFill = colors[accent][hasMarks ? 'edge' : 'text'];
  const borders = { stroke: colors.background, strokeWidth: 0.5, strokeLinejoin: 'round' } as const;
  return (
    <View>
      <View style={{ aspectRatio: MAP_SIZE.width / MAP_SIZE.height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${MAP_SIZE.width} ${MAP_SIZE.height}`}>
          <Path d={COUNTRY_PATH} fill={colors.textSecondary} fillOpacity={0.24} {...borders} />
          {provinces.map(({ name, path }) => (
            <Path key={name} d={path} fill={provinceFill} {...borders} />
          ))}
          {labels.map(({ kind, anchor, x, y }, index) => (
            <Line
              key={index}
              x1={anchor.x}
              y1={anchor.y}
              x2={x}
              y2={y}
              stroke={labelColors[kind]}
            />
          ))}
          {!hasMarks &&
            labels.map(({ anchor }, index) => (
              <Circle key={index} cx={anchor.x} cy={anchor.y} r={1.6} fill={colors.background} />
            ))}
          <G testID="visual-marks">
            {paths.map(({ points, style }, index) => (
              <Polyline
                key={index}
                points={formatPoints(points)}
                fill="none"
                strokeLinecap="round"
                strokeLinejoin="round"
                {...pathStyles[style]}
              />
            ))}
            {markers.map((marker, index) => (
              <MarkerShape key={index} marker={marker} />
            ))}
          </G>
          {labels.map((label, index) => (
            <LabelPill key={index} label={label} color={labelColors[label.kind]} />
          ))}
        </Svg>
      </View>
      {legend.length > 0 && (
        <AppText variant="tag" tone={accent} isCentered>
          {legend.join(', ')}
        </AppText>
      )}
    </View>
  );
}
