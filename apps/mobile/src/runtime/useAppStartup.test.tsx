import { renderHook, waitFor } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';

import { createTestServices } from '@testing/createTestRuntime';

import { useAppStartup } from './useAppStartup';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('@/theme/fonts', () => ({ loadFonts: jest.fn() }));

async function mountApp(services) {
  const { result, unmount } = await renderHook(() => useAppStartup(services), {
    wrapper: ({ children }) => <ErrorBoundary fallback={null}>{children}</ErrorBoundary>,
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  await unmount();
  return result.current;
}

it('reuses the runtime when the app mounts again', async () => {
  const services = createTestServices();
  const expected = await mountApp(services);

  expect(await mountApp(services)).toBe(expected);
});
