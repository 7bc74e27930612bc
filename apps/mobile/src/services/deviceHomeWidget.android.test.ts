import { AppRegistry, NativeModules } from 'react-native';

import { parseTime } from '@testing/progress';
import { buildWidgetSource } from '@testing/widget';

const mockStorage = new Map();
jest.mock('expo-sqlite/kv-store', () => ({
  Storage: {
    getItemAsync: async (key) => mockStorage.get(key) ?? null,
    setItemAsync: async (key, value) => mockStorage.set(key, value),
  },
}));

const WIDGET_INFO = { widgetName: 'Countdown', widgetId: 7 };
const drawWidgetById = jest.fn();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

// The library's JavaScript runs unchanged. It selects its native module when it is evaluated.
NativeModules.AndroidWidget = { drawWidgetById, getWidgetInfo: async () => [WIDGET_INFO] };
jest.replaceProperty(jest.requireActual('react-native').Platform, 'OS', 'android');
const { createDeviceHomeWidget } = jest.requireActual('./deviceHomeWidget.android');

beforeEach(() => {
  mockStorage.clear();
  jest.useFakeTimers({ now: parseTime('2027-01-11T23:50') });
});
afterEach(() => jest.useRealTimers());

function getDrawnTree() {
  return drawWidgetById.mock.lastCall[0].light;
}

function getTexts({ props, children = [] }) {
  return [...(props.text ? [props.text] : []), ...children.flatMap(getTexts)];
}

async function updateWidget() {
  await createDeviceHomeWidget().update(buildWidgetSource());
  await jest.runAllTimersAsync();
}

/** Loads the service again, as a new process does, and runs the periodic task. */
async function runBackgroundTask(localTime) {
  jest.setSystemTime(parseTime(localTime));
  createDeviceHomeWidget();
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ ...WIDGET_INFO, widgetAction: 'WIDGET_UPDATE' });
}

it('draws the widget when the app updates it', async () => {
  await updateWidget();

  expect(getTexts(getDrawnTree())).toEqual(['Until your exam', '2', '10 days', 'First quote']);
});

it('draws the next day after midnight with the app closed', async () => {
  await updateWidget();

  await runBackgroundTask('2027-01-12T00:01');

  expect(getTexts(getDrawnTree())).toEqual(['Until your exam', '2', '9 days', 'Second quote']);
});

it('draws a streak of 0 after a missed day with the app closed', async () => {
  await updateWidget();

  await runBackgroundTask('2027-01-13T00:01');

  expect(getTexts(getDrawnTree())).toContain('0');
});

it('asks to open the app when the app has never run', async () => {
  await runBackgroundTask('2027-01-11T12:00');

  expect(getTexts(getDrawnTree())).toContain('Open Akılda');
});

it('links to Home', async () => {
  await updateWidget();

  expect(getDrawnTree().props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'akilda://home' },
  });
});
