import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from '@/components/CrashScreen';
import { showSaveError, Toast } from '@/components/Toast';
import { CardReportSender } from '@/features/card-reports/CardReportSender';
import { ContentUpdater } from '@/features/content/useContentDownload';
import { FocusUpdater } from '@/features/focus/FocusUpdater';
import { ReminderUpdater } from '@/features/reminder/ReminderUpdater';
import { usePreferences, useProfile } from '@/features/settings/useSettings';
import { SyncTriggers } from '@/features/sync/SyncTriggers';
import { WidgetUpdater } from '@/features/widget/WidgetUpdater';
import { useLanguage } from '@/i18n/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createQueryClient } from '@/runtime/queryClient';
import { RuntimeContext } from '@/runtime/RuntimeContext';
import { useAppStartup } from '@/runtime/useAppStartup';
import { useQueryLifecycle } from '@/runtime/useQueryLifecycle';
import type { Services } from '@/services/types';
import { ThemeProvider } from '@/theme/ThemeProvider';

void preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <AppLoader services={services} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppLoader({ services }: AppProps): ReactElement | null {
  const runtime = useAppStartup(services);
  const [queryClient] = useState(() => createQueryClient(showSaveError));
  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <AppContent />
      </QueryClientProvider>
    </RuntimeContext>
  );
}

function AppContent(): ReactElement {
  useLanguage(usePreferences().language);
  useQueryLifecycle();
  return (
    <ThemeProvider preference={useProfile().theme}>
      <RootNavigator />
      <ContentUpdater />
      <ReminderUpdater />
      <WidgetUpdater />
      <FocusUpdater />
      <SyncTriggers />
      <CardReportSender />
      <Toast />
    </ThemeProvider>
  );
}
