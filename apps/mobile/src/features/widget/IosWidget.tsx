import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent } from './types';

/** The extension passes `showsContainerBackground`, which the library's type omits. */
type Environment = WidgetEnvironment & { showsContainerBackground?: boolean };

/**
 * Babel turns this function into a string that the widget extension evaluates. Its body can use
 * only its parameters and the exports of @expo/ui/swift-ui, under their own names.
 */
export function IosWidget(content: WidgetContent, environment: Environment): ReactElement {
  'widget';
  const palette = content.palette;
  const isSmall = environment.widgetFamily === 'systemSmall';
  const gradient = {
    type: 'linearGradient' as const,
    colors: [palette.gradientStart, palette.gradientEnd],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  };
  // iOS 16, which reports no content margins, ignores `containerBackground`.
  const widgetBackground = environment.widgetContentMargins
    ? containerBackground(gradient, 'widget')
    : background(gradient);
  // StandBy and a tinted home screen remove the background, so the system colour must be used.
  const hasThemeColors = environment.showsContainerBackground;
  const labelFont = font({ size: 14, weight: 'heavy', design: 'rounded' });
  const streakPill = content.streak !== '' && (
    <HStack
      spacing={4}
      modifiers={[
        padding({ horizontal: 8, vertical: 3 }),
        background(hasThemeColors ? palette.pill : 'clear', shapes.capsule()),
      ]}
    >
      <Image systemName="flame.fill" size={13} color="#FF6723" />
      <Text modifiers={[labelFont]}>{content.streak}</Text>
    </HStack>
  );
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        padding({ all: 16 }),
        // Larger than any widget, so that the content fills it.
        frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'topLeading' }),
        foregroundStyle(hasThemeColors ? palette.text : 'primary'),
        widgetBackground,
        widgetURL(content.url),
        accessibilityElement('ignore'),
        accessibilityLabel(content.accessibilityLabel),
      ]}
    >
      <HStack spacing={0}>
        <Text modifiers={[labelFont, lineLimit(1), minimumScaleFactor(0.6)]}>
          {content.caption}
        </Text>
        <Spacer minLength={0} />
        {!isSmall && streakPill}
      </HStack>
      <Text
        modifiers={[
          font({ size: 34, weight: 'heavy', design: 'rounded' }),
          lineLimit(isSmall ? 2 : 1),
          minimumScaleFactor(0.5),
        ]}
      >
        {content.headline}
      </Text>
      <Spacer minLength={4} />
      {isSmall ? (
        streakPill
      ) : (
        <Text
          modifiers={[
            font({ size: 14, weight: 'semibold', design: 'rounded' }),
            minimumScaleFactor(0.7),
          ]}
        >
          {content.quote}
        </Text>
      )}
    </VStack>
  );
}
