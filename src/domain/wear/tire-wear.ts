import type { RecordTables } from '@/domain/records/record-table';
import type { Axle } from '@/domain/tires/axle';

import type {
  AnalysisRequest,
  WearAnalysis,
  WearContext,
  WearFinding,
  WearPattern,
  WearSuggestion,
} from './wear-analysis';
import { getAdviceKey } from './wear-context';
import { mapZones, type WearPhoto, type Zone, ZONES } from './wear-photo';

export type WearStatus =
  'incomplete' | 'unanalyzed' | 'uploadFailed' | 'pending' | 'failed' | 'done';

/** `failed` and `overQuota` wait for the rider's retry. */
export const UPLOAD_STATES = ['pending', 'uploaded', 'failed', 'overQuota'] as const;

export type UploadState = (typeof UPLOAD_STATES)[number];

const TEMPERATURE_PATTERNS = new Set<WearPattern | null>(['cold_tear', 'hot_tear', 'graining']);

export interface SessionTire {
  sessionId: string;
  tire: Axle;
}

export interface QueuedRequest {
  request: AnalysisRequest;
  /** The server answered with a 4xx status, so the request waits for the rider's retry. */
  isRefused: boolean;
}

export interface ZoneWear {
  photoId: string | null;
  uploadFailure: 'failed' | 'overQuota' | null;
  /** Is null until this photo has been analyzed. */
  photoFinding: WearFinding | null;
  correction: WearPattern | null;
}

export interface TireWear {
  status: WearStatus;
  zones: Record<Zone, ZoneWear>;
  /** The request for the current photos, corrections and context. It needs all three photos. */
  request: AnalysisRequest | null;
  /** The queued or analyzed request, if it is for the current photos. */
  latestRequest: AnalysisRequest | null;
  isBlistered: boolean;
  /** Excludes advice that a retake, a correction or a new reading has made out of date. */
  suggestions: WearSuggestion[];
}

interface TireWearInputs extends SessionTire {
  tables: Pick<RecordTables, 'wearPhoto' | 'wearAnalysis'>;
  context: WearContext;
  queued: QueuedRequest | undefined;
  uploadStates: Readonly<Record<string, UploadState>>;
}

export function getTireKey({ sessionId, tire }: SessionTire): string {
  return `${sessionId}/${tire}`;
}

export function getZoneCondition({ correction, photoFinding }: ZoneWear): WearPattern | null {
  return correction ?? photoFinding?.condition ?? null;
}

export function findAnalysis(
  analyses: RecordTables['wearAnalysis'],
  { sessionId, tire }: SessionTire,
): WearAnalysis | undefined {
  return analyses.getChildren(sessionId).find((analysis) => analysis.tire === tire);
}

/** Is true when a zone shows wear for which the suggestions depend on the tire's verdict. */
export function hasTemperatureWear({ zones }: TireWear): boolean {
  return ZONES.some((zone) => TEMPERATURE_PATTERNS.has(getZoneCondition(zones[zone])));
}

/** Lists the zone's photos, newest first. Two phones can each have taken one. */
export function getZonePhotos(
  photos: RecordTables['wearPhoto'],
  { sessionId, tire, zone }: SessionTire & { zone: Zone },
): WearPhoto[] {
  return photos
    .getChildren(sessionId)
    .filter((photo) => photo.tire === tire && photo.zone === zone)
    .sort((first, second) => (first.takenAt + first.id < second.takenAt + second.id ? 1 : -1));
}

function getZoneWear(
  inputs: TireWearInputs,
  analysis: WearAnalysis | undefined,
  zone: Zone,
): ZoneWear {
  const { tables, sessionId, tire, queued, uploadStates } = inputs;
  const [photo] = getZonePhotos(tables.wearPhoto, { sessionId, tire, zone });
  if (!photo) return { photoId: null, uploadFailure: null, photoFinding: null, correction: null };
  const uploadState = uploadStates[photo.id];
  const latest = queued?.request ?? analysis;
  const findings = analysis?.photoIds[zone] === photo.id ? analysis.photoFindings : [];
  return {
    photoId: photo.id,
    uploadFailure: uploadState === 'failed' || uploadState === 'overQuota' ? uploadState : null,
    photoFinding: findings.find((finding) => finding.zone === zone) ?? null,
    correction: latest?.photoIds[zone] === photo.id ? latest.corrections[zone] : null,
  };
}

function createRequest(
  { sessionId, tire, context }: TireWearInputs,
  zones: TireWear['zones'],
): AnalysisRequest | null {
  const { left, centre, right } = mapZones((zone) => zones[zone].photoId);
  if (left === null || centre === null || right === null) return null;
  const corrections = mapZones((zone) => zones[zone].correction);
  return { sessionId, tire, photoIds: { left, centre, right }, context, corrections };
}

function hasSamePhotos(first: AnalysisRequest, second: AnalysisRequest): boolean {
  return ZONES.every((zone) => first.photoIds[zone] === second.photoIds[zone]);
}

function isAnswerTo(analysis: WearAnalysis, request: AnalysisRequest): boolean {
  return (
    hasSamePhotos(analysis, request) &&
    ZONES.every((zone) => analysis.corrections[zone] === request.corrections[zone]) &&
    getAdviceKey(analysis.context) === getAdviceKey(request.context)
  );
}

function getStatus(
  request: AnalysisRequest | null,
  zones: TireWear['zones'],
  analysis: WearAnalysis | undefined,
  queued: QueuedRequest | undefined,
): WearStatus {
  if (!request) return 'incomplete';
  const analysisStatus = analysis && isAnswerTo(analysis, request) ? analysis.status : 'unanalyzed';
  if (analysisStatus === 'done') return 'done';
  if (ZONES.some((zone) => zones[zone].uploadFailure)) return 'uploadFailed';
  if (!queued || !hasSamePhotos(queued.request, request)) return analysisStatus;
  return queued.isRefused ? 'failed' : 'pending';
}

/** Combines one tire's photos, its queued request and the server's analysis. */
export function getTireWear(inputs: TireWearInputs): TireWear {
  const { tables, queued } = inputs;
  const analysis = findAnalysis(tables.wearAnalysis, inputs);
  const zones = mapZones((zone) => getZoneWear(inputs, analysis, zone));
  const request = createRequest(inputs, zones);
  const status = getStatus(request, zones, analysis, queued);
  const latest = queued?.request ?? analysis;
  // The advice to stop depends on the blistering alone, so it holds while the rest is refreshed.
  const isBlistered = ZONES.some((zone) => getZoneCondition(zones[zone]) === 'blistering');
  return {
    status,
    zones,
    isBlistered,
    request,
    latestRequest: request && latest && hasSamePhotos(latest, request) ? latest : null,
    suggestions: (analysis?.suggestions ?? []).filter(
      ({ kind }) => status === 'done' || (kind === 'stop' && isBlistered),
    ),
  };
}

/** Returns the request to send when the session or the pressure unit changed after the last one. */
export function getRefreshRequest({ request, latestRequest }: TireWear): AnalysisRequest | null {
  if (!request || !latestRequest) return null;
  const isCurrent =
    getAdviceKey(latestRequest.context) === getAdviceKey(request.context) &&
    latestRequest.context.pressureUnit === request.context.pressureUnit;
  return isCurrent ? null : request;
}
