import { createApi } from './api/createApi';
import { systemClock } from './Clock';
import { createConnectivity } from './connectivity/createConnectivity';
import { createFileService } from './files/createFileService';
import type { Services } from './Services';
import { createKeyValueStorage } from './storage/createKeyValueStorage';
import { createTokenStore } from './token/createTokenStore';

/** The services that every entry point needs. */
export function createCoreServices(apiUrl: string): Services {
  return {
    api: createApi(apiUrl),
    clock: systemClock,
    connectivity: createConnectivity(),
    files: createFileService(),
    serverUrl: apiUrl.replace(/\/$/, ''),
    storage: createKeyValueStorage(),
    tokenStore: createTokenStore(),
  };
}
