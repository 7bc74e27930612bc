import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/features/settings/useSettings';
import { LOCAL_QUERY_KEY } from '@/runtime/queryClient';
import { useRuntime } from '@/runtime/RuntimeContext';

import type { WidgetSource } from './types';
import { loadWidgetRecords } from './widgetRecords';

/** Works outside a screen, unlike `useLocalQuery`. The result is the same object until it changes. */
export function useWidgetSource(): WidgetSource | undefined {
  const { database } = useRuntime();
  const { examDate, widgetTheme } = useProfile();
  const { language } = useTranslation().i18n;
  const { data: records } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'widgetRecords'],
    queryFn: () => database.read(loadWidgetRecords),
  });
  return useMemo(
    () => records && { ...records, language, widgetTheme, examDate },
    [records, language, widgetTheme, examDate],
  );
}
