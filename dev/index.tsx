import '@expo/metro-runtime';
import './stand-ins/covered-screens.css';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { appVersion } from '@/adapters/app-config';
import { createAppActivity } from '@/adapters/app-state';
import { createAsyncStorage } from '@/adapters/async-storage';
import { deviceCamera } from '@/adapters/camera';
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

import { getDevApiUrl } from './get-dev-api-url';
import { DEV_NAMESPACE } from './namespace';
import { createDevTransport } from './racebox/dev-transport';
import {
  offerSampleSeasonByUrl,
  offerSampleSeasonInDevMenu,
} from './sample-season/offer-sample-season';
import { browserDocuments } from './stand-ins/browser-documents';
import { createBrowserFileStore } from './stand-ins/browser-file-store';
import { openBrowserSettingsNotice } from './stand-ins/browser-settings';
import { createBrowserTokenStorage } from './stand-ins/browser-token-storage';
import { consoleCrashReporter } from './stand-ins/console-crash-reporter';

const isBrowser = Platform.OS === 'web';

const storage = createAsyncStorage(DEV_NAMESPACE);

const services: Services = {
  appActivity: createAppActivity(),
  appVersion,
  bluetooth: createDevTransport(storage),
  camera: deviceCamera,
  crashReporter: consoleCrashReporter,
  createId: randomUUID,
  documents: isBrowser ? browserDocuments : documents,
  files: isBrowser ? createBrowserFileStore(DEV_NAMESPACE) : createFileStore(DEV_NAMESPACE),
  haptics,
  locale: deviceLocale,
  location: deviceLocation,
  network: createNetwork(),
  openSystemSettings: isBrowser ? openBrowserSettingsNotice : openSettings,
  openWebPage,
  server: createServerConnection(getDevApiUrl()),
  setScreenAwake,
  storage,
  tokenStorage: (isBrowser ? createBrowserTokenStorage : createTokenStorage)(DEV_NAMESPACE),
};

void (isBrowser ? offerSampleSeasonByUrl : offerSampleSeasonInDevMenu)(services);

registerRootComponent(() => <Root services={services} />);
