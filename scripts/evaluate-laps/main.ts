// Compares detected laps with the loggers' own: npm run evaluate:laps -- DIRECTORY
// DIRECTORY holds the recordings and an expected-laps.json, as docs/lap-timers.md describes.

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { PRESET_TRACKS } from '@/data/tracks';
import { countValidLaps, type DetectedLap, detectLaps } from '@/domain/laps/detect-laps';
import { timeSession } from '@/domain/laps/time-session';
import { removeOutliers } from '@/domain/traces/remove-outliers';
import type { Trace } from '@/domain/traces/trace';
import { connectToReplay } from '@dev/racebox/replay-transport';

import { readCsvPoints, readCsvRows } from './read-recording';

const recordingSchema = z.object({
  file: z.string(),
  presetId: z.string().nullable(),
  gate: z.object({ lat: z.number(), lon: z.number(), headingDeg: z.number() }),
  loggerLapsMs: z.array(z.number()).nullable(),
  gateLapsMs: z.array(z.number()),
});

type Recording = z.infer<typeof recordingSchema>;

const HIGH_RATE_TOLERANCE_MS = 50;
const LOW_RATE_TOLERANCE_MS = 100;
const MIN_HIGH_RATE_HZ = 10;
const PIT_START_TOLERANCE_MS = 500;
const MIN_LEAN_SPEED_KMH = 43;

function reportCheck(isPassed: boolean, description: string): void {
  console.log(`  ${isPassed ? 'pass' : 'FAIL'}  ${description}`);
  if (!isPassed) process.exitCode = 1;
}

function checkLapTimes(
  label: string,
  laps: readonly DetectedLap[],
  expectedMs: readonly number[],
  toleranceMs: number,
): void {
  const errorsMs = laps.map((lap, index) => Math.abs(lap.timeMs - (expectedMs[index] ?? 0)));
  const maxErrorMs = Math.max(...errorsMs);
  const validCount = countValidLaps(laps);
  reportCheck(
    laps.length === expectedMs.length && validCount === laps.length && maxErrorMs <= toleranceMs,
    `${label}: ${validCount} valid of ${expectedMs.length} expected, largest error ${maxErrorMs} ms (limit ${toleranceMs})`,
  );
}

function evaluateCsv(filePath: string, recording: Recording): void {
  const { file, gate, presetId, loggerLapsMs, gateLapsMs } = recording;
  const points = readCsvPoints(filePath, file.split('-')[0] ?? '');
  const rateHz = (1000 * points.length) / ((points.at(-1)?.t ?? 0) - (points[0]?.t ?? 0));
  const toleranceMs = rateHz >= MIN_HIGH_RATE_HZ ? HIGH_RATE_TOLERANCE_MS : LOW_RATE_TOLERANCE_MS;
  const expectedMs = loggerLapsMs ?? gateLapsMs;
  const label = loggerLapsMs ? 'against the logger' : 'against the reference (no logger times)';
  checkLapTimes(label, detectLaps(points, gate), expectedMs, toleranceMs);

  const { trackId, laps } = timeSession(removeOutliers(points), PRESET_TRACKS, '');
  // A gate elsewhere on the circuit can gain or lose one lap.
  reportCheck(
    trackId === presetId && Math.abs(countValidLaps(laps) - expectedMs.length) <= 1,
    `with no gate given: ${countValidLaps(laps)} valid at ${trackId ?? 'an inferred gate'}`,
  );
}

/** Prints how far the derived lean is from the RaceBox app's export of the same session. */
function reportLeanError(trace: Trace, startMs: number, exportPath: string): void {
  const leanByTime = new Map(trace.t.map((t, index) => [startMs + t, trace.leanDeg[index]]));
  const squaredErrors = readCsvRows(exportPath, 'LeanAngle')
    .filter((row) => Number(row.Speed) > MIN_LEAN_SPEED_KMH)
    .map(
      (row) => (Number(leanByTime.get(Date.parse(String(row.Time)))) - Number(row.LeanAngle)) ** 2,
    )
    .filter(Number.isFinite);
  const meanSquare = squaredErrors.reduce((sum, error) => sum + error, 0) / squaredErrors.length;
  console.log(`  info  lean against the RaceBox app: ${Math.sqrt(meanSquare).toFixed(1)}° RMS`);
}

async function evaluateDownload(filePath: string, recording: Recording): Promise<void> {
  const client = await connectToReplay(readFileSync(filePath));
  const { sessions, interruption, corruptFrameCount } = await client.listSessions({
    tracks: [{ id: 'recorded', startFinish: recording.gate, outlineLengthKm: null }],
    dayTrackId: 'recorded',
    onProgress: () => null,
  });
  const [session] = sessions;
  const expectedMs = recording.loggerLapsMs ?? recording.gateLapsMs;
  reportCheck(
    sessions.length === 1 && interruption === null && session?.laps.length === expectedMs.length,
    `${sessions.length} session of ${session?.laps.length ?? 0} laps, ${corruptFrameCount} corrupt frames`,
  );
  if (!session) return;
  const { id, laps, recordingStartTime } = session;
  checkLapTimes(
    'from the pit lane',
    laps.slice(0, 1),
    expectedMs.slice(0, 1),
    PIT_START_TOLERANCE_MS,
  );
  checkLapTimes('flying laps', laps.slice(1), expectedMs.slice(1), HIGH_RATE_TOLERANCE_MS);

  const trace = await client.importSession(id, () => null);
  const exportPath = filePath.replace('download-synthesized.bin', 'motorcycle.csv');
  reportLeanError(trace, Date.parse(recordingStartTime), exportPath);
}

const directory = process.argv[2];
if (directory === undefined) throw new TypeError('Usage: npm run evaluate:laps -- DIRECTORY');

const expectationsText = readFileSync(path.join(directory, 'expected-laps.json'), 'utf8');
for (const recording of z.array(recordingSchema).parse(JSON.parse(expectationsText))) {
  console.log(recording.file);
  const filePath = path.join(directory, recording.file);
  if (recording.file.endsWith('.bin')) await evaluateDownload(filePath, recording);
  else evaluateCsv(filePath, recording);
}
