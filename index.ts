import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { InsecureAddressScreen } from '@/screens/InsecureAddressScreen';
import { cacheAppFiles } from '@/services/cacheAppFiles';
import { createCoreServices } from '@/services/createCoreServices';
import { createPlatformServices } from '@/services/createPlatformServices';
import { parseApiUrl } from '@/services/parseApiUrl';
import { startApp } from '@/startApp';

const pageOrigin = Platform.OS === 'web' ? location.origin : undefined;

if (pageOrigin?.startsWith('http:')) {
  registerRootComponent(InsecureAddressScreen);
} else {
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL || pageOrigin);
  startApp({ ...createCoreServices(apiUrl), ...createPlatformServices() });
  cacheAppFiles();
}
