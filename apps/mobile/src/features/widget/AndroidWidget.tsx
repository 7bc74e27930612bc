import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import emojiBodies from '@/components/emoji.generated.json';
import { fontFamily, fontSize, radius, spacing } from '@/theme/tokens';

import type { WidgetContent } from './types';

const FIRE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${emojiBodies.fire}</svg>`;

/** The library calls this as a plain function, so it cannot use hooks. */
export function AndroidWidget({ content }: { content: WidgetContent }): ReactElement {
  const { palette } = content;
  const labelStyle = {
    color: palette.text,
    fontFamily: fontFamily.extraBold,
    fontSize: fontSize.sm,
  };
  // Android shrinks a text to fit only inside a box of a fixed size.
  const fittedStyle = {
    width: 'match_parent',
    height: 'match_parent',
    adjustsFontSizeToFit: true,
  } as const;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: spacing.lg,
        borderRadius: radius.card,
        backgroundGradient: {
          from: palette.gradientStart,
          to: palette.gradientEnd,
          orientation: 'TL_BR',
        },
      }}
    >
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <TextWidget text={content.caption} maxLines={1} truncate="END" style={labelStyle} />
        </FlexWidget>
        {content.streak !== '' && (
          <FlexWidget
            style={{
              flexDirection: 'row',
              alignItems: 'center',
              paddingHorizontal: spacing.sm,
              paddingVertical: 2,
              borderRadius: radius.panel,
              backgroundColor: palette.pill,
            }}
          >
            <SvgWidget svg={FIRE_SVG} style={{ width: 16, height: 16, marginRight: spacing.xs }} />
            <TextWidget text={content.streak} style={labelStyle} />
          </FlexWidget>
        )}
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1 }}>
        <TextWidget
          text={content.headline}
          maxLines={1}
          style={{ ...labelStyle, ...fittedStyle, fontSize: fontSize.hero }}
        />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1 }}>
        <TextWidget
          text={content.quote}
          style={{ ...labelStyle, ...fittedStyle, fontFamily: fontFamily.semiBold }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}
