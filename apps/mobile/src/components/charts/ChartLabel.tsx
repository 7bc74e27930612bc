import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/AppText';

const LABEL_WIDTH = 64;
/** An upper estimate for the caption font, which includes the gap between two labels. */
const CHARACTER_WIDTH = 8;

/** Centres text on a bar or point whose container, of `containerWidth`, may be narrower. */
export function ChartLabel({
  containerWidth,
  ...textProps
}: AppTextProps & { containerWidth: number }): ReactElement {
  return (
    <AppText
      variant="caption"
      tone="secondary"
      isCentered
      allowFontScaling={false}
      style={{
        width: LABEL_WIDTH,
        marginLeft: (containerWidth - LABEL_WIDTH) / 2,
        alignSelf: 'flex-start',
      }}
      {...textProps}
    />
  );
}

/** Selects the x-axis labels that fit without overlap, counting back from the last point. */
export function isLabelVisible(labels: string[], index: number, pointSpacing: number): boolean {
  const labelWidth = Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH;
  return (labels.length - 1 - index) % Math.ceil(labelWidth / pointSpacing) === 0;
}
