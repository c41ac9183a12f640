import type { Axle } from '@/domain/tires/axle';
import type {
  AnalysisRequest,
  WearAnalysis,
  WearFinding,
  WearSuggestion,
} from '@/domain/wear/wear-analysis';
import { mapZones, type WearPhoto, type Zone, ZONES } from '@/domain/wear/wear-photo';

import { buildRecordFields } from './build-records';

export type FindingOverrides = Partial<Record<Zone, Partial<WearFinding>>>;

export const CENTRE_GRAINING: FindingOverrides = {
  centre: { condition: 'graining', evidence: 'Small rolls of rubber cover the surface.' },
};

export function buildWearPhotos(sessionId: string, tire: Axle = 'rear'): Record<Zone, WearPhoto> {
  return mapZones((zone) => {
    const fields = buildRecordFields();
    return { ...fields, sessionId, tire, zone, takenAt: fields.updatedAt };
  });
}

/** Builds the request of a session from `buildSession`, which has no tire and no pressures. */
export function buildAnalysisRequest(
  photos: Record<Zone, WearPhoto>,
  overrides: Partial<AnalysisRequest> = {},
): AnalysisRequest {
  return {
    sessionId: photos.left.sessionId,
    tire: photos.left.tire,
    photoIds: mapZones((zone) => photos[zone].id),
    context: {
      pressureCheck: { result: 'no_hot_reading', hotPsi: null, targetPsi: null },
      verdict: 'unknown',
      hasWarmers: true,
      warmersRequired: false,
      pressureUnit: 'psi',
    },
    corrections: mapZones(() => null),
    ...overrides,
  };
}

/** Builds a finding of even wear for each zone that `overrides` does not name. */
export function buildFindings(overrides: FindingOverrides = {}): WearFinding[] {
  return ZONES.map((zone) => ({
    zone,
    condition: 'even_wear',
    confidence: 0.8,
    evidence: 'Fine, shallow ripples all over.',
    problem: null,
    isCorrected: false,
    ...overrides[zone],
  }));
}

export function buildSuggestion(overrides: Partial<WearSuggestion> = {}): WearSuggestion {
  return {
    kind: 'check',
    title: 'Take a hot pressure',
    detail: 'Read it as soon as you come in.',
    sources: [
      { title: 'Wear guide', publisher: 'Example', year: 2026, url: 'https://example.com/wear' },
    ],
    ...overrides,
  };
}

export function buildWearAnalysis(
  request: AnalysisRequest,
  overrides: Partial<WearAnalysis> = {},
): WearAnalysis {
  const fields = buildRecordFields();
  const photoFindings = overrides.photoFindings ?? buildFindings(CENTRE_GRAINING);
  return {
    ...fields,
    ...request,
    createdAt: fields.updatedAt,
    status: 'done',
    photoFindings,
    findings: photoFindings,
    suggestions: [buildSuggestion()],
    ...overrides,
  };
}
