import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Line, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

import { getCentroid } from './geometry';
import { LABEL_FONT_SIZE, placeLabels } from './labelLayout';
import { MAP_SIZE, projectPosition } from './mapProjection';
import provinceShapes from './provinces.generated.json';
import { SvgLabel } from './SvgLabel';
import type { Point, VisualOf, VisualProps } from './types';

const MAX_NAMED_PROVINCES = 4;
const COUNTRY_PATH = provinceShapes.map((province) => province.path).join('');

type MapVisual = VisualOf<'map'>;

/** Returns a curve that starts and ends at the outer points and bends at those between. */
function buildSmoothPath(points: Point[]): string {
  return points
    .map((point, index) => {
      const next = points[index + 1];
      if (index === 0) return `M${point.x} ${point.y}`;
      if (!next) return `L${point.x} ${point.y}`;
      return `Q${point.x} ${point.y} ${(point.x + next.x) / 2} ${(point.y + next.y) / 2}`;
    })
    .join('');
}

/** Returns the midpoint of the middle segment, which the smoothed curve passes through. */
function getPathMiddle(points: Point[]): Point {
  const endIndex = Math.floor(points.length / 2);
  return getCentroid(points.slice(endIndex - 1, endIndex + 1));
}

function MarkerShape({ marker }: { marker: MapVisual['markers'][number] }): ReactElement {
  const { colors } = useTheme();
  const { x, y } = projectPosition(marker.lat, marker.lon);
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

export function MapView({ visual, accent }: VisualProps<'map'>): ReactElement {
  const { colors } = useTheme();
  const provinces = provinceShapes.filter((province) => visual.provinces.includes(province.name));
  const paths = visual.paths.map((path) => ({
    ...path,
    points: path.points.map(([latitude, longitude]) => projectPosition(latitude, longitude)),
  }));
  const pathStyles = {
    river: { stroke: colors.blue.text, strokeWidth: 2.5 },
    range: { stroke: colors.orange.text, strokeWidth: 7, strokeOpacity: 0.85 },
    route: { stroke: colors.text, strokeWidth: 2, strokeDasharray: '4 4' },
  };
  const namedProvinces = provinces.length <= MAX_NAMED_PROVINCES ? provinces : [];
  const labels = placeLabels(
    [
      ...visual.markers.map(({ label, lat, lon }) => ({
        text: label,
        anchor: projectPosition(lat, lon),
      })),
      ...paths.map(({ label, points }) => ({ text: label, anchor: getPathMiddle(points) })),
      ...namedProvinces
        .filter(({ name }) => !visual.markers.some((marker) => marker.label === name))
        .map(({ name, center }) => ({ text: name, anchor: center })),
    ],
    MAP_SIZE,
  );
  // Over a strong fill, lines and markers of the same colour would vanish.
  const provinceFill =
    paths.length + visual.markers.length > 0 ? colors[accent].edge : colors[accent].text;
  const borders = { stroke: colors.background, strokeWidth: 0.5, strokeLinejoin: 'round' } as const;
  return (
    <View style={{ aspectRatio: MAP_SIZE.width / MAP_SIZE.height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${MAP_SIZE.width} ${MAP_SIZE.height}`}>
        <Path d={COUNTRY_PATH} fill={colors.border} {...borders} />
        {provinces.map(({ name, path }) => (
          <Path key={name} d={path} fill={provinceFill} {...borders} />
        ))}
        {paths.map(({ points, style }, index) => (
          <Path
            key={index}
            d={buildSmoothPath(points)}
            fill="none"
            strokeLinecap="round"
            {...pathStyles[style]}
          />
        ))}
        {labels.map(({ anchor, x, y }, index) => (
          <Line
            key={index}
            x1={anchor.x}
            y1={anchor.y}
            x2={x}
            y2={y}
            stroke={colors[accent].text}
          />
        ))}
        {visual.markers.map((marker, index) => (
          <MarkerShape key={index} marker={marker} />
        ))}
        {labels.map(({ text, x, y, width, height }, index) => (
          <G key={index}>
            <Rect
              x={x - width / 2}
              y={y - height / 2}
              width={width}
              height={height}
              rx={height / 2}
              fill={colors[accent].text}
            />
            <SvgLabel
              text={text}
              center={{ x, y }}
              size={LABEL_FONT_SIZE}
              color={colors.background}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
