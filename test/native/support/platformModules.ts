// Stateful doubles of the native modules that `setup.ts` installs.

const appStateListeners = new Set();
const networkListeners = new Set();

export const appStateModule = {
  currentState: 'active',
  addEventListener(type, listener) {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
  changeState(state) {
    this.currentState = state;
    [...appStateListeners].forEach((listener) => listener(state));
  },
};

export const netInfoModule = {
  isConnected: true,
  configure() {},
  async fetch() {
    return { isConnected: this.isConnected };
  },
  addEventListener(listener) {
    networkListeners.add(listener);
    listener({ isConnected: this.isConnected });
    return () => networkListeners.delete(listener);
  },
  changeConnection(isConnected) {
    this.isConnected = isConnected;
    [...networkListeners].forEach((listener) => listener({ isConnected }));
  },
};

export const secureStoreItems = new Map();

export const secureStoreModule = {
  getItemAsync: async (key) => secureStoreItems.get(key) ?? null,
  setItemAsync: async (key, value) => void secureStoreItems.set(key, value),
  deleteItemAsync: async (key) => void secureStoreItems.delete(key),
};

export const LIST_ROW_HEIGHT = 60;

const LIST_FRAME = { x: 0, y: 0, width: 400, height: 600 };

export const listLayoutModule = {
  measureParentSize: () => LIST_FRAME,
  measureFirstChildLayout: () => LIST_FRAME,
  measureItemLayout: () => ({ ...LIST_FRAME, height: LIST_ROW_HEIGHT }),
};

export function resetPlatformModules() {
  appStateListeners.clear();
  appStateModule.currentState = 'active';
  networkListeners.clear();
  netInfoModule.isConnected = true;
  secureStoreItems.clear();
}
