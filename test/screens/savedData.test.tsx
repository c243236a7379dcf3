// What the app saves, and what it need not read again after a restart.
import { act, renderHook } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Provider } from 'react-redux';
import { addDays, HOUR_MS } from '../../domain/time';
import { useNoticeData } from '../../src/hooks/notice/useNoticeData';
import { useCatalogData } from '../../src/hooks/schedule/useCatalogData';
import { ServicesContext } from '../../src/hooks/useServices';
import { readCache } from '../../src/store/defineSlice';
import { noticeSlice } from '../../src/store/slices/noticeSlice';
import { scheduleSlice } from '../../src/store/slices/scheduleSlice';
import { createStore } from '../../src/store/store';
import { buildSession, MONDAY_MORNING } from '../support/entities';
import { createBackend, createMemoryStorage } from './support/standIns';

let storage;
beforeEach(() => {
  storage = createMemoryStorage();
});

/** Runs `useData` on the saved state, dispatches `actions`, saves, and returns the state in memory. */
async function runApp(useData, backend, actions = []) {
  const { store, persistor } = createStore(storage);
  await new Promise(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  const wrapper = ({ children }) => (
    <ServicesContext value={{ backend }}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
  const { unmount } = renderHook(useData, { wrapper });
  act(() => actions.forEach(action => store.dispatch(action)));
  unmount();
  await persistor.flush();
  return store.getState();
}

test('the catalog is empty in a center that has never synced', async () => {
  const { schedule } = await runApp(useCatalogData, createBackend({ watchCatalog: null }));

  expect(schedule).toMatchObject({ rooms: [], ageLevels: [] });
});

describe('notices', () => {
  const listIds = ({ notice }) => notice.notices.map(({ id }) => id);
  let readIds;

  /** The server holds one notice an hour, with the ids 1 to `noticeCount`. */
  function runWithNotices(noticeCount, actions) {
    const watchNotices =
      (_familyId, maxCount, from = 0) =>
      onValue => {
        readIds = range(noticeCount, 0, -1)
          .filter(id => id * HOUR_MS >= from)
          .slice(0, maxCount);
        onValue(readIds.map(id => ({ id, createdAt: id * HOUR_MS })));
        return () => {};
      };
    const useData = () => useNoticeData('parent1');
    return runApp(useData, createBackend({}, { watchNotices }), actions);
  }

  beforeEach(() => runWithNotices(30));

  test('a restart reads from the newest saved notice on', async () => {
    await runWithNotices(32);

    expect(readIds).toEqual([32, 31, 30]);
  });

  test('new and saved notices make one page', async () => {
    expect(listIds(await runWithNotices(32))).toEqual(range(32, 22, -1));
  });

  test('a second page has no gap after more than a page of new notices', async () => {
    const state = await runWithNotices(45, [noticeSlice.setFields({ maxCount: 40 })]);

    expect(listIds(state)).toEqual(range(45, 5, -1));
  });

  test('only the first page is saved', async () => {
    await runWithNotices(30, [noticeSlice.setFields({ maxCount: 30 })]);

    expect(listIds(await runApp(() => {}))).toEqual(range(30, 20, -1));
  });
});

test('of ten days with 250 classes each, the day of the last sync is the one saved', async () => {
  const days = range(10).map(offset => addDays('2027-03-01', offset));
  const actions = days.map(day =>
    scheduleSlice.setCacheEntry(
      'sessionsByDay',
      day,
      range(250).map(() => buildSession({ day })),
    ),
  );
  await runApp(
    useCatalogData,
    createBackend({ watchSyncStatus: { scheduleSyncedAt: MONDAY_MORNING } }),
    actions,
  );

  const { schedule } = await runApp(() => {});

  expect(days.filter(day => readCache(schedule.sessionsByDay, day))).toEqual(['2027-03-01']);
});
