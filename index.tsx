import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import { appVersion, getConfiguredApiUrl } from '@/adapters/app-config';
import { createAppActivity } from '@/adapters/app-state';
import { createAsyncStorage } from '@/adapters/async-storage';
import { createBleTransport } from '@/adapters/ble-plx';
import { deviceCamera } from '@/adapters/camera';
import { createCrashlyticsReporter } from '@/adapters/crashlytics';
import { documents } from '@/adapters/documents';
import { createFileStore } from '@/adapters/file-system';
import { haptics } from '@/adapters/haptics';
import { setScreenAwake } from '@/adapters/keep-awake';
import { deviceLocale } from '@/adapters/localization';
import { deviceLocation } from '@/adapters/location';
import { createNetwork } from '@/adapters/netinfo';
import { createTokenStorage } from '@/adapters/secure-store';
import { createServerConnection } from '@/adapters/server-connection';
import { openWebPage } from '@/adapters/web-browser';
import { Root } from '@/root';
import type { Services } from '@/services/services';

const NAMESPACE = 'outlap';

const storage = createAsyncStorage(NAMESPACE);

const services: Services = {
  appActivity: createAppActivity(),
  appVersion,
  bluetooth: createBleTransport(storage),
  camera: deviceCamera,
  crashReporter: createCrashlyticsReporter(),
  createId: randomUUID,
  documents,
  files: createFileStore(NAMESPACE),
  haptics,
  locale: deviceLocale,
  location: deviceLocation,
  network: createNetwork(),
  openSystemSettings: openSettings,
  openWebPage,
  server: createServerConnection(getConfiguredApiUrl()),
  setScreenAwake,
  storage,
  tokenStorage: createTokenStorage(NAMESPACE),
};

registerRootComponent(() => <Root services={services} />);
