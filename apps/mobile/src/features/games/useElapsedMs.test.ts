import { act, renderHook } from '@testing-library/react-native';

import { useIsForeground } from '@/utils/useIsForeground';

import { useElapsedMs } from './useElapsedMs';

jest.mock('@/utils/useIsForeground');

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => {
  jest.useFakeTimers();
  useIsForeground.mockReturnValue(true);
});

afterEach(() => jest.useRealTimers());

it('excludes time in the background', async () => {
  const { result, rerender } = await renderHook(useElapsedMs);
  await advanceTime(2000);

  useIsForeground.mockReturnValue(false);
  await rerender();
  await advanceTime(60_000);
  useIsForeground.mockReturnValue(true);
  await rerender();
  await advanceTime(1000);

  expect(result.current).toBe(3000);
});

it('includes time that passed without a tick', async () => {
  const { result } = await renderHook(useElapsedMs);

  jest.setSystemTime(Date.now() + 4000);
  await advanceTime(100);

  expect(result.current).toBe(4100);
});
