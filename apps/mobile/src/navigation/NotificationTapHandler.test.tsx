import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { RuntimeContext } from '@/runtime/RuntimeContext';
import { createTestServices } from '@testing/createTestRuntime';

import { NotificationTapHandler } from './NotificationTapHandler';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

async function renderNavigator(services) {
  const navigation = createNavigationContainerRef();
  await render(
    <RuntimeContext value={{ services }}>
      <NavigationContainer ref={navigation} linking={{ prefixes: ['akilda://'] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {['Tabs', 'Review', 'Focus'].map((name) => (
            <Stack.Screen key={name} name={name} component={EmptyScreen} />
          ))}
        </Stack.Navigator>
        <NotificationTapHandler />
      </NavigationContainer>
    </RuntimeContext>,
  );
  return navigation;
}

function getRouteNames(navigation) {
  return navigation.getRootState().routes.map((route) => route.name);
}

it.each([
  ['reminders', ['Tabs']],
  ['phaseNotifications', ['Tabs', 'Focus']],
])('replaces a review for a tap from %s with %j', async (serviceName, expected) => {
  const services = createTestServices();
  const navigation = await renderNavigator(services);
  await act(() => navigation.navigate('Review'));

  await act(() => services[serviceName].emitTap());

  expect(getRouteNames(navigation)).toEqual(expected);
});

it('opens Focus for the phase notification that launched the app', async () => {
  const services = createTestServices();
  jest.spyOn(services.phaseNotifications, 'subscribeToTaps').mockImplementation((listener) => {
    listener();
    return jest.fn();
  });

  const navigation = await renderNavigator(services);

  expect(getRouteNames(navigation)).toEqual(['Tabs', 'Focus']);
});

it('keeps an open Focus screen mounted', async () => {
  const services = createTestServices();
  const navigation = await renderNavigator(services);
  await act(() => navigation.navigate('Focus'));
  const expected = navigation.getCurrentRoute().key;

  await act(() => services.phaseNotifications.emitTap());

  expect(navigation.getCurrentRoute().key).toBe(expected);
});
