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

export function resetPlatformModules() {
  appStateListeners.clear();
  appStateModule.currentState = 'active';
  networkListeners.clear();
  netInfoModule.isConnected = true;
  secureStoreItems.clear();
}
