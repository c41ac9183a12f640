import { getNextUpdatedAt } from '@/domain/records/get-next-updated-at';
import type { AnalysisRequest, WearAnalysis, WearFinding } from '@/domain/wear/wear-analysis';
import { ZONES } from '@/domain/wear/wear-photo';

import {
  buildFindings,
  buildSuggestion,
  buildWearAnalysis,
  type FindingOverrides,
} from '../build-wear';

import { defineRoute, FakeHttpError, type FakeRoute } from './fake-route';
import type { FakeServer } from './fake-server';

const ANALYSIS_DURATION_MS = 1000;
const NO_RESULT = { photoFindings: [], findings: [], suggestions: [] };

/** The photo and analysis routes. They read no pixels, and return the findings that a test sets. */
export class FakeWear {
  /** The findings of the next analysis, such as `CENTRE_GRAINING`. Null makes it fail. */
  findings: FindingOverrides | null = {};

  /** Each uploaded photo as `userId/photoId`. */
  readonly photoKeys = new Set<string>();

  constructor(private readonly server: FakeServer) {}

  readonly routes: FakeRoute[] = [
    defineRoute('post', '/photos', ({ accessToken, body }) => {
      const userId = this.server.auth.authorize(accessToken);
      const photoId = body.get('id');
      if (typeof photoId !== 'string' || !body.has('file')) {
        throw new FakeHttpError(422, 'invalid_request');
      }
      const record = this.server.getJournal(userId).get('wearPhoto', photoId);
      if (!record || record.deleted) throw new FakeHttpError(404, 'not_found');
      this.photoKeys.add(`${userId}/${photoId}`);
    }),
    defineRoute('get', '/photos/{id}', ({ accessToken, pathParams }) => {
      this.checkPhoto(this.server.auth.authorize(accessToken), pathParams.id);
      return Uint8Array.from(new TextEncoder().encode('downloaded photo')).buffer;
    }),
    defineRoute('post', '/analysis', ({ accessToken, body }) =>
      this.requestAnalysis(this.server.auth.authorize(accessToken), body),
    ),
  ];

  private checkPhoto(userId: string, photoId: string): void {
    const isDeleted = this.server.getJournal(userId).get('wearPhoto', photoId)?.deleted;
    if (isDeleted || !this.photoKeys.has(`${userId}/${photoId}`)) {
      throw new FakeHttpError(404, 'not_found');
    }
  }

  private requestAnalysis(userId: string, request: AnalysisRequest): WearAnalysis {
    for (const zone of ZONES) this.checkPhoto(userId, request.photoIds[zone]);
    const stored = this.findAnalysis(userId, request);
    const isAnalyzed =
      stored?.status === 'done' &&
      ZONES.every((zone) => stored.photoIds[zone] === request.photoIds[zone]);
    if (isAnalyzed) return this.putAnalysis(userId, addResult(request, stored.photoFindings));
    setTimeout(() => this.finishAnalysis(userId, request), ANALYSIS_DURATION_MS);
    return this.putAnalysis(
      userId,
      buildWearAnalysis(request, { ...NO_RESULT, status: 'pending' }),
    );
  }

  private finishAnalysis(userId: string, request: AnalysisRequest): void {
    const stored = this.findAnalysis(userId, request);
    if (stored?.status !== 'pending' || stored.deleted) return;
    this.putAnalysis(
      userId,
      this.findings
        ? addResult(stored, buildFindings(this.findings))
        : { ...stored, status: 'failed' },
    );
  }

  private findAnalysis(
    userId: string,
    { sessionId, tire }: AnalysisRequest,
  ): WearAnalysis | undefined {
    const analyses = this.server.getJournal(userId).getAll('wearAnalysis');
    return analyses.find((analysis) => analysis.sessionId === sessionId && analysis.tire === tire);
  }

  private putAnalysis(userId: string, analysis: WearAnalysis): WearAnalysis {
    const stored = this.findAnalysis(userId, analysis);
    const updatedAt = getNextUpdatedAt(stored?.updatedAt, this.server.getNowMs());
    const record = { ...analysis, id: stored?.id ?? getAnalysisId(analysis), updatedAt };
    this.server.getJournal(userId).put('wearAnalysis', record);
    return record;
  }
}

/** Like the server's, the id depends only on the session and the tire. */
function getAnalysisId({ sessionId, tire }: AnalysisRequest): string {
  return `${sessionId.slice(0, -1)}${tire === 'front' ? 0 : 1}`;
}

/** Picks one of three suggestions, enough to show that a correction or a reading has arrived. */
function addResult(request: AnalysisRequest, photoFindings: WearFinding[]): WearAnalysis {
  const findings = photoFindings.map((finding) => {
    const condition = request.corrections[finding.zone];
    return condition ? { ...finding, condition, problem: null, isCorrected: true } : finding;
  });
  const { hotPsi } = request.context.pressureCheck;
  let suggestion = buildSuggestion(hotPsi === null ? {} : { title: `Advice for ${hotPsi} psi` });
  if (findings.some(({ condition }) => condition === 'blistering')) {
    suggestion = buildSuggestion({ kind: 'stop', title: 'Stop and see the tire vendor' });
  }
  return buildWearAnalysis(request, { photoFindings, findings, suggestions: [suggestion] });
}
