import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { InsecureAddressScreen } from '@/screens/InsecureAddressScreen';
import { cacheAppFiles } from '@/services/cacheAppFiles';
import { createCoreServices } from '@/services/createCoreServices';
import { createPlatformServices } from '@/services/createPlatformServices';
import { startApp } from '@/startApp';

// metro.config.js refuses to bundle a phone release unless the variable is an https URL.
const apiUrl = Platform.OS === 'web' ? location.origin : String(process.env.EXPO_PUBLIC_API_URL);

if (Platform.OS === 'web' && location.protocol !== 'https:') {
  registerRootComponent(InsecureAddressScreen);
} else {
  startApp({ ...createCoreServices(apiUrl), ...createPlatformServices() });
  cacheAppFiles();
}
