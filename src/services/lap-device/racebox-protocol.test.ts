import * as fc from 'fast-check';

import { encodeFrame, FrameDecoder } from './racebox-frames';
import { decodeMessage, encodeCommand } from './racebox-messages';

const parseHex = (hex) => Uint8Array.from(Buffer.from(hex.replaceAll(/\s/g, ''), 'hex'));
const decodeBytes = (bytes) => new FrameDecoder().decodeChunk(bytes).map(decodeMessage);

// The example record of the RaceBox BLE Protocol Documentation, revision 8.
const RECORD_PAYLOAD = `A0 E7 0C 07 E6 07 01 0A 08 33 08 37 19 00 00 00 2A AD 4D 0E 03 01 EA 0B
  C6 93 E1 0D 3B 37 6F 19 61 8C 09 00 0F 01 09 00 9C 03 00 00 2C 07 00 00 23 00 00 00 00 00 00 00
  D0 00 00 00 88 A9 DD 00 2C 01 00 59 FD FF 71 00 CE 03 2F FF 56 00 FC FF`;

describe('test vectors', () => {
  it.each([
    [{ type: 'requestStatus' }, 'B5 62 FF 22 00 00 21 62'],
    [{ type: 'unlock', securityCode: 123_456 }, 'B5 62 FF 30 04 00 40 E2 01 00 56 08'],
    [{ type: 'startDownload' }, 'B5 62 FF 23 00 00 22 65'],
    [{ type: 'cancelDownload' }, 'B5 62 FF 23 01 00 FF 22 89'],
  ])('encodes %j', (command, hex) => {
    expect(encodeCommand(command)).toEqual(parseHex(hex));
  });

  it.each([
    [
      'B5 62 FF 22 0C 00 00 22 01 00 65 06 01 00 00 00 03 00 BF 74',
      {
        type: 'status',
        status: { isRecording: false, usedPercent: 34, isLocked: true, recordCount: 67_173 },
      },
    ],
    ['B5 62 FF 02 02 00 FF 30 32 3A', { type: 'ack', commandId: 0x30 }],
    ['B5 62 FF 03 02 00 FF 30 33 3F', { type: 'nack', commandId: 0x30 }],
    ['B5 62 FF 23 04 00 0C 03 00 00 35 3E', { type: 'downloadStart', maxRecordCount: 780 }],
    ['B5 62 FF 02 02 00 FF 23 25 2D', { type: 'ack', commandId: 0x23 }],
    ['B5 62 FF 03 02 00 FF 23 26 32', { type: 'nack', commandId: 0x23 }],
    [
      'B5 62 FF 26 0C 00 01 00 00 1F 6D 05 0A 00 0A 00 0A 00 E1 F8',
      { type: 'stateChange', state: 'recording' },
    ],
    [
      'B5 62 FF 26 0C 00 02 00 00 1F 6D 05 0A 00 0A 00 0A 00 E2 04',
      { type: 'stateChange', state: 'paused' },
    ],
    [
      'B5 62 FF 26 0C 00 00 00 00 1F 6D 05 0A 00 0A 00 0A 00 E0 EC',
      { type: 'stateChange', state: 'stopped' },
    ],
  ])('decodes %s', (hex, message) => {
    expect(decodeBytes(parseHex(hex))).toEqual([message]);
  });

  it('decodes the history record', () => {
    const fix = {
      t: 1_641_804_668_240,
      lat: 42.671_903_5,
      lon: 23.288_723_8,
      speedKmh: 0.126,
      headingDeg: 0,
    };

    expect(decodeBytes(parseHex(`B5 62 FF 21 50 00 ${RECORD_PAYLOAD} 26 3B`))).toEqual([
      { type: 'record', fix },
    ]);
  });

  it('accepts the live record’s frame and ignores its content', () => {
    expect(decodeBytes(parseHex(`B5 62 FF 01 50 00 ${RECORD_PAYLOAD} 06 DB`))).toEqual([null]);
  });
});

describe('messages', () => {
  it('subtracts negative nanoseconds', () => {
    const payload = parseHex(RECORD_PAYLOAD);
    new DataView(payload.buffer).setInt32(16, -40_000_000, true);

    expect(decodeBytes(encodeFrame(0x21, payload))[0].fix.t).toBe(1_641_804_667_960);
  });

  it.each([
    ['an invalid time', 11, 0x01],
    ['a 2D fix', 20, 2],
    ['an invalid fix', 21, 0],
    ['an invalid position', 66, 1],
  ])('has no fix in a record with %s', (_, offset, value) => {
    const frame = encodeFrame(0x21, parseHex(RECORD_PAYLOAD).with(offset, value));

    expect(decodeBytes(frame)).toEqual([{ type: 'record', fix: null }]);
  });

  it('reports a secured memory that has been unlocked as not locked', () => {
    const frame = encodeFrame(0x22, new Uint8Array(12).with(2, 0b11));

    expect(decodeBytes(frame)[0].status.isLocked).toBe(false);
  });

  it.each([
    ['a short record', encodeFrame(0x21, [1, 2, 3])],
    ['an unknown ID', encodeFrame(0x77)],
    ['an ACK for another class', encodeFrame(0x02, [0x06, 0x23])],
    ['a GNSS receiver message', parseHex('B5 62 01 22 00 00 23 6A')],
  ])('ignores %s', (_, frame) => {
    expect(decodeBytes(frame)).toEqual([null]);
  });
});

function decodeInChunks(bytes, sizes) {
  const decoder = new FrameDecoder();
  const frames = [];
  for (let offset = 0, index = 0; offset < bytes.length; offset += sizes[index++ % sizes.length]) {
    const chunk = bytes.slice(offset, offset + sizes[index % sizes.length]);
    frames.push(...decoder.decodeChunk(Uint8Array.from(chunk)));
  }
  return [...frames, ...decoder.flushFrames()];
}

const getPayloadBytes = ({ payload }) => [
  ...new Uint8Array(payload.buffer, payload.byteOffset, payload.byteLength),
];

describe('stream properties', () => {
  const PARAMETERS = { seed: 20_260_509, numRuns: 500 };
  const noise = fc
    .array(
      fc.oneof(
        fc.uint8Array({ maxLength: 20 }),
        fc.constant([0xb5]),
        fc.nat(600).map((length) => [0xb5, 0x62, 0xff, 0x21, length & 0xff, length >> 8]),
      ),
      { maxLength: 4 },
    )
    .map((parts) => parts.flatMap((part) => [...part]));
  const chunkSizes = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 });

  it('returns every intact frame, whatever the chunking and the noise between frames', () => {
    const parts = fc.array(fc.record({ prefix: noise, payload: noise }));

    fc.assert(
      fc.property(parts, chunkSizes, (items, sizes) => {
        const bytes = items.flatMap(({ prefix, payload }) => [
          ...prefix,
          ...encodeFrame(0x21, payload),
        ]);

        expect(decodeInChunks(bytes, sizes).map(getPayloadBytes)).toEqual(
          items.map(({ payload }) => payload),
        );
      }),
      PARAMETERS,
    );
  });

  it('loses only the frames that have a changed byte or are cut short', () => {
    const parts = fc.array(
      fc.record({
        payload: fc.uint8Array({ minLength: 80, maxLength: 80 }),
        damage: fc.constantFrom('none', 'changed', 'truncated'),
        offset: fc.nat(85),
        mask: fc.integer({ min: 1, max: 255 }),
      }),
    );

    fc.assert(
      fc.property(parts, chunkSizes, (items, sizes) => {
        const bytes = items.flatMap(({ payload, damage, offset, mask }) => {
          const frame = [...encodeFrame(0x21, payload)];
          if (damage === 'changed') frame[offset] ^= mask;
          return damage === 'truncated' ? frame.slice(0, offset) : frame;
        });
        const intactItems = items.filter(({ damage }) => damage === 'none');

        expect(decodeInChunks(bytes, sizes).map(getPayloadBytes)).toEqual(
          intactItems.map(({ payload }) => [...payload]),
        );
      }),
      PARAMETERS,
    );
  });

  it('decodes any payload of any message without throwing', () => {
    const payloads = fc.uint8Array({ maxLength: 100, size: 'max' });

    fc.assert(
      fc.property(fc.constantFrom(2, 3, 0x21, 0x22, 0x23, 0x26), payloads, (messageId, payload) => {
        expect(decodeBytes(encodeFrame(messageId, payload))).toHaveLength(1);
      }),
      PARAMETERS,
    );
  });
});
