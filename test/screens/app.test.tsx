import { fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { createApp } from '../../src/App';
import { buildSignInValues, FILLED_VALUES } from './support/backendValues';
import { advanceTimers, renderOnPhone, setUpRenderer } from './support/renderScreen';
import { createBackend, createDevice } from './support/standIns';

setUpRenderer();

const SIGNED_IN_VALUES = { ...buildSignInValues(), ...FILLED_VALUES };

async function startApp(backend, device = createDevice()) {
  const App = createApp({ backend, device });
  await renderOnPhone(<App />);
  await advanceTimers(100);
}

async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTimers(100);
}

test('storage that takes 8 seconds to answer still opens the saved pass', async () => {
  const { storage } = createDevice();
  await startApp(createBackend(SIGNED_IN_VALUES), createDevice({ storage }));
  screen.unmount();
  const slowStorage = { ...storage, getItem: key => delay(8000).then(() => storage.getItem(key)) };

  await startApp(createBackend({}), createDevice({ storage: slowStorage }));
  await advanceTimers(8000);
  await advanceTimers(200);
  await openTab('Pass');

  expect(screen.getByRole('img', { name: 'QR pass for Madina' })).toBeOnTheScreen();
});

test("another user does not see the previous user's saved children", async () => {
  const device = createDevice();
  await startApp(createBackend(SIGNED_IN_VALUES), device);
  screen.unmount();

  await startApp(createBackend({ watchUid: 'parent2' }), device);

  expect([...device.storage.values.values()].join()).not.toContain('Madina');
});

describe('a listener that fails', () => {
  let isFailing;
  beforeEach(async () => {
    isFailing = true;
    const watchChildren = () => (onValue, onError) => {
      if (isFailing) onError(new Error('resource-exhausted'));
      else onValue(FILLED_VALUES.watchChildren);
      return () => {};
    };
    await startApp(createBackend(SIGNED_IN_VALUES, { watchChildren }));
    await openTab('Children');
    await advanceTimers(2000);
  });

  test('is reported on the screen', () => {
    expect(screen.getByText('Could not load this')).toBeOnTheScreen();
  });

  test('recovers by itself', async () => {
    isFailing = false;

    await advanceTimers(5000);

    expect(screen.getByText('Madina')).toBeOnTheScreen();
  });
});

test('a screen that throws is replaced by a message with a way out', async () => {
  console.error.mockImplementation(() => {});

  await startApp(createBackend({ ...SIGNED_IN_VALUES, watchCatalog: { rooms: [null] } }));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  console.error.mockClear();
});
