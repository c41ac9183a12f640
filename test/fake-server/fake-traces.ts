import type { ApiSchemas } from '@/services/api/api-types';

import { defineRoute, FakeHttpError, type FakeRoute } from './fake-route';
import type { FakeServer } from './fake-server';

export function createTraceRoutes(server: FakeServer): FakeRoute[] {
  const tracesByKey = new Map<string, ApiSchemas['TraceFile']>();

  /** Like the server, it knows a trace only while the account has its session. */
  function getKey(accessToken: string | undefined, sessionId: string): string {
    const userId = server.auth.authorize(accessToken);
    const session = server.getJournal(userId).get('session', sessionId);
    if (!session || session.deleted) throw new FakeHttpError(404, 'not_found');
    return `${userId}/${sessionId}`;
  }

  return [
    defineRoute('put', '/traces/{session_id}', ({ accessToken, pathParams, body }) => {
      tracesByKey.set(getKey(accessToken, pathParams.session_id), body);
    }),
    defineRoute('get', '/traces/{session_id}', ({ accessToken, pathParams }) => {
      const trace = tracesByKey.get(getKey(accessToken, pathParams.session_id));
      if (!trace) throw new FakeHttpError(404, 'not_found');
      return trace;
    }),
  ];
}
