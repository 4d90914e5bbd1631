import { cacheAppFiles } from '@/services/cacheAppFiles';
import { createCoreServices } from '@/services/createCoreServices';
import { createPlatformServices } from '@/services/createPlatformServices';
import { parseApiUrl } from '@/services/parseApiUrl';
import { startApp } from '@/startApp';

// Only a browser has a location. Its origin is the default there.
const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL || globalThis.location?.origin);

startApp({ ...createCoreServices(apiUrl), ...createPlatformServices() });
cacheAppFiles();
