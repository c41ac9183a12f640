import { buildRecording } from '@test/build-recording';
import { buildSession } from '@test/build-records';

import { findMissingTraces } from './find-missing-traces';

const { recording } = buildRecording();
const { deviceSerial, recordingStartTime } = recording;
const session = buildSession({ deviceSerial, recordingStartTime });

it('finds an imported session without a stored trace', () => {
  expect(findMissingTraces([session], [recording], new Set())).toEqual([
    { sessionId: session.id, recordingId: recording.id },
  ]);
});

it('omits a session whose trace is stored', () => {
  expect(findMissingTraces([session], [recording], new Set([session.id]))).toEqual([]);
});

it('omits a session whose recording is not on the lap timer', () => {
  expect(findMissingTraces([session], [], new Set())).toEqual([]);
});
