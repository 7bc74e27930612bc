import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildMascotSvg, type MascotPose } from './mascotArtwork';

export function Mascot({ pose, size = 140 }: { pose: MascotPose; size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={buildMascotSvg(pose)} width={size} height={size} />
    </View>
  );
}
