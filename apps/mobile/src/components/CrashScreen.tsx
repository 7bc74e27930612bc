import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ErrorView } from './QueryView';
import { Screen } from './Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ErrorView onRetry={resetErrorBoundary} />
    </Screen>
  );
}
