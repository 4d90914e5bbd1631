import { configureStore } from '@reduxjs/toolkit';

import { createPausableStore } from './pausableStore';

const INCREMENT = { type: 'increment' };

function createSubscribedStore() {
  const store = createPausableStore(
    configureStore({
      reducer: (count = 0, action) => (action.type === INCREMENT.type ? count + 1 : count),
    }),
  );
  const listener = jest.fn();
  return { store, listener, unsubscribe: store.subscribe(listener) };
}

test('a running store notifies at once', () => {
  const { store, listener } = createSubscribedStore();
  store.dispatch(INCREMENT);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a paused store returns the current state without notifying', () => {
  const { store, listener } = createSubscribedStore();
  store.setPaused(true);
  store.dispatch(INCREMENT);
  expect(store.getState()).toBe(1);
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  [0, 0],
  [3, 1],
])('resuming after %i changes notifies %i times', (changeCount, expectedCount) => {
  const { store, listener } = createSubscribedStore();
  store.setPaused(true);
  for (let index = 0; index < changeCount; index += 1) store.dispatch(INCREMENT);
  store.setPaused(false);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('a listener that unsubscribed during the pause is not notified', () => {
  const { store, listener, unsubscribe } = createSubscribedStore();
  store.setPaused(true);
  store.dispatch(INCREMENT);
  unsubscribe();
  store.setPaused(false);
  expect(listener).not.toHaveBeenCalled();
});
