import type { KeyValueStorage } from '@/services/key-value-storage';
import type { BluetoothTransport } from '@/services/lap-device/bluetooth-transport';

import { createSimulatedTransport } from './simulated-transport';
import { SIMULATOR_STORAGE_KEY, type SimulatorSettings } from './simulator-settings';

/**
 * Creates the simulated transport with the settings in `storage`, which a test can seed. A
 * developer sets them in the JavaScript console: `simulateRaceBox({ fault: 'locked' })`.
 */
export function createDevTransport(storage: KeyValueStorage): BluetoothTransport {
  let overrides: Partial<SimulatorSettings> = {};
  void storage.getEntries([SIMULATOR_STORAGE_KEY]).then(([entry]) => {
    if (entry) overrides = JSON.parse(entry[1]) as Partial<SimulatorSettings>;
  });
  Object.assign(globalThis, {
    simulateRaceBox(newOverrides: Partial<SimulatorSettings> = {}): Promise<void> {
      overrides = newOverrides;
      return storage.setEntries([[SIMULATOR_STORAGE_KEY, JSON.stringify(overrides)]]);
    },
  });
  return createSimulatedTransport(() => overrides);
}
