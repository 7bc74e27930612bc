import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createTestServices } from '@testing/createTestRuntime';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

it('offers a retry when the database cannot be opened', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices({ openSqlite: () => Promise.reject(new Error('Disk full')) });

  await render(<App services={services} />);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
