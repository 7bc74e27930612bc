import { Storage } from 'expo-sqlite/kv-store';
import type { ReactElement } from 'react';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { DEFAULT_PROFILE } from '@/features/settings/profile';
import { AndroidWidget } from '@/features/widget/AndroidWidget';
import type { WidgetSource } from '@/features/widget/types';
import {
  buildPlaceholderContent,
  buildWidgetContent,
  WIDGET_NAME,
} from '@/features/widget/widgetContent';
import { i18n } from '@/i18n/i18n';

import type { HomeWidget } from './types';

/** The background task reads this copy, so it never opens a second connection to the app's data. */
const SOURCE_KEY = 'widgetSource';

async function renderStoredWidget(): Promise<ReactElement> {
  const json = await Storage.getItemAsync(SOURCE_KEY);
  const content =
    json === null
      ? buildPlaceholderContent({
          language: i18n.language,
          widgetTheme: DEFAULT_PROFILE.widgetTheme,
        })
      : buildWidgetContent(JSON.parse(json) as WidgetSource, Date.now());
  return <AndroidWidget content={content} />;
}

/** Call it while the entry point loads: Android runs the task every 30 minutes, without any UI. */
export function createDeviceHomeWidget(): HomeWidget {
  registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(await renderStoredWidget()));
  return {
    async update(source) {
      await Storage.setItemAsync(SOURCE_KEY, JSON.stringify(source));
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStoredWidget });
    },
  };
}
