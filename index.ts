import { cacheAppFiles } from '@/services/cacheAppFiles';
import { startApp } from '@/startApp';
import { createCoreServices } from '@/services/createCoreServices';
import { createPlatformServices } from '@/services/createPlatformServices';
import { parseApiUrl } from '@/services/parseApiUrl';

// Only a browser has a location. Its origin is the default there.
const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL || globalThis.location?.origin);

startApp({ ...createCoreServices(apiUrl), ...createPlatformServices() });
cacheAppFiles();
