import { range } from 'es-toolkit';
import { getThreadId } from '../../../domain/message/message';
import { selectMessages } from '../../../src/store/selectors/message';
import {
  announcementsListener,
  messageSlice,
  messagesListener,
  threadsListener,
} from '../../../src/store/slices/messageSlice';
import { createStore } from '../../../src/store/store';
import { truncateForStorage } from '../../../src/store/truncateForStorage';

const getThreadKey = index => ({ parentId: `parent-${index}`, teacherId: null });

async function openStore(savedValues) {
  const { store, persistor } = createStore({
    getItem: async key => savedValues.get(key) ?? null,
    setItem: async (key, value) => void savedValues.set(key, value),
    removeItem: async key => void savedValues.delete(key),
  });
  await new Promise(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  return { store, persistor };
}

/** Loads 200 items with `text` into every list, for 20 threads. Returns the saved values. */
async function saveLongHistory(text) {
  const savedValues = new Map();
  const { store, persistor } = await openStore(savedValues);
  const items = range(200).map(index => ({ id: `item-${index}`, text }));
  const watchItems = () => onValue => onValue(items);
  const backend = {
    watchMessages: watchItems,
    watchThreads: watchItems,
    watchAnnouncements: watchItems,
  };

  for (const index of range(20)) {
    messagesListener(backend, { key: getThreadKey(index) })(store.dispatch);
  }
  for (const side of ['family', 'center']) {
    threadsListener(backend, { inbox: { side } })(store.dispatch);
  }
  announcementsListener(backend, items.length)(store.dispatch);
  store.dispatch(messageSlice.setFields({ savedDrafts: truncateForStorage(items) }));
  await persistor.flush();
  return savedValues;
}

test.each([
  ['short texts', 'Hello'],
  ['Cyrillic', 'я'.repeat(2000)],
  ['emoji', '😊'.repeat(2000)],
  ['quotation marks', '"'.repeat(2000)],
])('a long history of %s saves under 100 kB', async (_, text) => {
  const savedValues = await saveLongHistory(text);

  expect(Buffer.byteLength(savedValues.get('persist:message'))).toBeLessThan(100_000);
});

test('the largest possible message is restored after a restart', async () => {
  const text = '😊'.repeat(2000);

  const { store } = await openStore(await saveLongHistory(text));

  expect(selectMessages(store.getState(), getThreadId(getThreadKey(19)))).toEqual([
    { id: 'item-0', text },
  ]);
});
