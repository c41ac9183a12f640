import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import type { AppActivityState } from '@/services/app-activity';
import type { Services } from '@/services/services';
import { createSimulatedTransport } from '@dev/racebox/simulated-transport';

import { buildCamera } from './build-camera';
import { FakeConnection } from './fake-server/fake-connection';
import { createMemoryFileStore } from './memory-file-store';
import { createMemorySecureStorage } from './memory-secure-storage';
import { createMemoryStorage } from './memory-storage';

/** Builds the services of a phone that uses °C, psi and miles, in Pacific time. */
export function buildServices(overrides: Partial<Services> = {}): Services {
  return {
    appActivity: createStore<AppActivityState>(() => ({ isInForeground: true })),
    appVersion: '1.0.0',
    bluetooth: createSimulatedTransport(),
    camera: buildCamera(),
    crashReporter: { reportError: jest.fn() },
    createId: randomUUID,
    documents: {
      shareJsonFile: jest.fn(() => Promise.resolve()),
      pickJsonFile: jest.fn(() => Promise.resolve(null)),
      deleteCachedFiles: jest.fn(() => Promise.resolve()),
    },
    files: createMemoryFileStore(),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    locale: {
      isFahrenheit: () => false,
      getMeasurementSystem: () => 'uk',
      getTimeZone: () => 'America/Los_Angeles',
    },
    location: {
      getPermission: () => Promise.resolve('granted'),
      requestPermission: () => Promise.resolve(true),
      getPosition: () => Promise.resolve({ lat: 39.540_412, lon: -122.331_467 }),
    },
    openSystemSettings: jest.fn(() => Promise.resolve()),
    openWebPage: jest.fn(() => Promise.resolve()),
    setScreenAwake: jest.fn(() => Promise.resolve()),
    storage: createMemoryStorage(),
    tokenStorage: createMemorySecureStorage(),
    ...new FakeConnection().services,
    ...overrides,
  };
}
