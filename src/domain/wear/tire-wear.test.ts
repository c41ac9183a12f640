import { buildSession } from '@test/build-records';
import { buildTables } from '@test/build-tables';
import {
  buildAnalysisRequest,
  buildFindings,
  buildSuggestion,
  buildWearAnalysis,
  buildWearPhotos,
} from '@test/build-wear';

import { describeZone, summarizeWear } from './describe-wear';
import { getRefreshRequest, getTireWear } from './tire-wear';

const sessionId = buildSession().id;
const photos = buildWearPhotos(sessionId);
const request = buildAnalysisRequest(photos);
const analysis = buildWearAnalysis(request);
const laterCentrePhoto = {
  ...buildWearPhotos(sessionId).centre,
  takenAt: '2026-05-09T17:00:00.000Z',
};
const hotContext = {
  ...request.context,
  pressureCheck: { result: 'no_target', hotPsi: 28, targetPsi: null },
};
const correctedRequest = {
  ...request,
  corrections: { left: 'hot_tear', centre: 'cold_tear', right: null },
};

function getWear({ wearPhoto = Object.values(photos), wearAnalysis = [analysis], ...inputs } = {}) {
  return getTireWear({
    sessionId,
    tire: 'rear',
    tables: buildTables({ wearPhoto, wearAnalysis }),
    context: request.context,
    queued: undefined,
    uploadStates: {},
    ...inputs,
  });
}

function getAnalyzedWear(findings) {
  return getWear({
    wearAnalysis: [buildWearAnalysis(request, { photoFindings: buildFindings(findings) })],
  });
}

describe('getTireWear', () => {
  it('has no request until all three zones have a photo', () => {
    const wear = getWear({ wearPhoto: [photos.left, photos.right], wearAnalysis: [] });

    expect(wear).toMatchObject({ status: 'incomplete', request: null });
  });

  it('keeps the two tires apart', () => {
    expect(getWear({ tire: 'front' })).toMatchObject({ status: 'incomplete', suggestions: [] });
  });

  it.each([
    ['unanalyzed', {}],
    ['pending', { queued: { request, isRefused: false } }],
    ['failed', { queued: { request, isRefused: true } }],
    [
      'uploadFailed',
      { queued: { request, isRefused: false }, uploadStates: { [photos.left.id]: 'failed' } },
    ],
  ])('is %s before the first analysis', (expectedStatus, inputs) => {
    expect(getWear({ wearAnalysis: [], ...inputs }).status).toBe(expectedStatus);
  });

  it('drops the finding and correction of a retaken zone only', () => {
    const { status, zones } = getWear({
      wearPhoto: [...Object.values(photos), laterCentrePhoto],
      wearAnalysis: [buildWearAnalysis(correctedRequest)],
    });

    expect(status).toBe('unanalyzed');
    expect(zones.centre).toMatchObject({ photoFinding: null, correction: null });
    expect(zones.left.correction).toBe('hot_tear');
  });

  it('withholds the old suggestions while a correction is queued', () => {
    const wear = getWear({ queued: { request: correctedRequest, isRefused: false } });

    expect(wear).toMatchObject({ status: 'pending', suggestions: [] });
  });

  it('withholds suggestions that were made for another hot pressure', () => {
    expect(getWear({ context: hotContext }).suggestions).toEqual([]);
  });

  it('keeps the advice to stop while a new reading is sent', () => {
    const blistered = buildWearAnalysis(request, {
      photoFindings: buildFindings({ left: { condition: 'blistering' } }),
      suggestions: [buildSuggestion({ kind: 'stop' })],
    });

    expect(getWear({ wearAnalysis: [blistered], context: hotContext }).suggestions).toMatchObject([
      { kind: 'stop' },
    ]);
  });

  it('keeps the suggestions when only the pressure unit changes', () => {
    expect(getWear({ context: { ...request.context, pressureUnit: 'bar' } }).status).toBe('done');
  });
});

describe('getRefreshRequest', () => {
  it('is null while the analysis matches the session', () => {
    expect(getRefreshRequest(getWear())).toBeNull();
  });

  it('is null for photos that the rider has not asked to analyze', () => {
    expect(getRefreshRequest(getWear({ wearAnalysis: [], context: hotContext }))).toBeNull();
  });

  it('carries the new reading and the rider’s corrections', () => {
    const wear = getWear({
      wearAnalysis: [buildWearAnalysis(correctedRequest)],
      context: hotContext,
    });

    expect(getRefreshRequest(wear)).toMatchObject({
      context: { pressureCheck: { hotPsi: 28 } },
      corrections: { left: 'hot_tear', centre: 'cold_tear', right: null },
    });
  });

  it('carries a new pressure unit', () => {
    const wear = getWear({ context: { ...request.context, pressureUnit: 'bar' } });

    expect(getRefreshRequest(wear).context.pressureUnit).toBe('bar');
  });
});

describe('describeZone', () => {
  it.each([
    [
      { condition: 'hot_tear' },
      { qualifier: 'Looks like', title: 'Hot tear', severity: 'danger', action: 'correct' },
    ],
    [{ condition: null }, { title: 'Can’t tell', severity: 'neutral', action: 'identify' }],
    [
      { condition: null, problem: 'dark' },
      { title: 'Too dark', action: 'retake' },
    ],
  ])('describes the finding %j', (finding, expectedDescription) => {
    expect(describeZone(getAnalyzedWear({ left: finding }).zones.left)).toMatchObject(
      expectedDescription,
    );
  });

  it('credits a correction to the rider', () => {
    const wear = getWear({ queued: { request: correctedRequest, isRefused: false } });

    expect(describeZone(wear.zones.centre)).toMatchObject({
      qualifier: 'You chose',
      title: 'Cold tear',
    });
  });
});

describe('summarizeWear', () => {
  it.each([
    ['Looks like even wear', {}],
    [
      'Looks like cold tear and graining',
      { left: { condition: 'cold_tear' }, centre: { condition: 'graining' } },
    ],
    ['Can’t tell from every photo', { left: { condition: null } }],
  ])('says "%s"', (expectedSummary, findings) => {
    expect(summarizeWear(getAnalyzedWear(findings))).toBe(expectedSummary);
  });

  it('counts the photos of an unfinished capture', () => {
    expect(summarizeWear(getWear({ wearPhoto: [photos.left] }))).toBe('1 of 3 photos');
  });
});
