import type { BluetoothTransport } from '@/services/lap-device/bluetooth-transport';
import { RaceBoxClient } from '@/services/lap-device/racebox-client';
import { MESSAGE_IDS } from '@/services/lap-device/racebox-messages';

import { encodeStatus, sendNotifications } from './encode-replies';

const STATUS = encodeStatus({ isRecording: false, isLocked: false, recordCount: 1 });
const MESSAGE_ID_OFFSET = 3;

/** Returns a client that is connected to a device whose reply to a download request is `stream`. */
export async function connectToReplay(stream: Uint8Array): Promise<RaceBoxClient> {
  const transport: BluetoothTransport = {
    getPermission: () => Promise.resolve('granted'),
    prepare: () => Promise.resolve(),
    scan(_profile, onAdvertisement) {
      onAdvertisement({ id: 'replay', name: 'RaceBox Micro 0000000001' });
      return Promise.resolve();
    },
    connect: (_id, _profile, { onBytes }) =>
      Promise.resolve((command) => {
        const isStatusRequest = command[MESSAGE_ID_OFFSET] === MESSAGE_IDS.status;
        sendNotifications(isStatusRequest ? STATUS : stream, onBytes);
        return Promise.resolve();
      }),
  };
  const client = new RaceBoxClient(transport);
  await client.scan(() => null);
  await client.connect('replay');
  return client;
}
