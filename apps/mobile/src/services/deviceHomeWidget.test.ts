import { createWidget } from 'expo-widgets';

import { IosWidget } from '@/features/widget/IosWidget';
import { buildWidgetTimeline } from '@/features/widget/widgetContent';
import { parseTime } from '@testing/progress';
import { buildWidgetSource } from '@testing/widget';

import { createDeviceHomeWidget } from './deviceHomeWidget';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

afterEach(() => jest.useRealTimers());

it('hands the layout and the timeline to the iOS widget', async () => {
  const now = parseTime('2027-01-11T23:50');
  jest.useFakeTimers({ now });
  const updateTimeline = jest.fn();
  createWidget.mockReturnValue({ updateTimeline });
  const expected = buildWidgetTimeline(buildWidgetSource(), now);

  await createDeviceHomeWidget().update(buildWidgetSource());

  expect(createWidget).toHaveBeenCalledWith('Countdown', IosWidget, expected[0].props);
  expect(updateTimeline).toHaveBeenCalledWith(expected);
});
