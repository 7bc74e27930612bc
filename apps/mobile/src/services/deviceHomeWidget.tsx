// The iOS implementation. Metro bundles deviceHomeWidget.android.tsx for Android instead.
import {
  buildWidgetContent,
  buildWidgetTimeline,
  WIDGET_NAME,
} from '@/features/widget/widgetContent';

import type { HomeWidget } from './types';

export function createDeviceHomeWidget(): HomeWidget {
  return {
    async update(source) {
      /* eslint-disable @typescript-eslint/no-require-imports -- Both modules bind to native code
         when they are evaluated, so they are loaded on first use rather than at start-up. */
      const { createWidget }: typeof import('expo-widgets') = require('expo-widgets');
      const {
        IosWidget,
      }: typeof import('@/features/widget/IosWidget') = require('@/features/widget/IosWidget');
      /* eslint-enable @typescript-eslint/no-require-imports */
      const now = Date.now();
      const widget = createWidget(WIDGET_NAME, IosWidget, buildWidgetContent(source, now));
      widget.updateTimeline(buildWidgetTimeline(source, now));
    },
  };
}
