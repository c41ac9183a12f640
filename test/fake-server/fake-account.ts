import type { ApiSchemas } from '@/services/api/api-types';

import { groupRowsByKind } from './fake-journal';
import { defineRoute, type FakeRoute } from './fake-route';
import type { FakeServer } from './fake-server';

export function createAccountRoutes(server: FakeServer): FakeRoute[] {
  return [
    defineRoute('get', '/export', ({ accessToken }): ApiSchemas['JournalExport'] => {
      const rows = server.getJournal(server.auth.authorize(accessToken)).getRows();
      const exportedRows = rows.filter(
        ({ kind, record }) => !record.deleted || kind === 'bike' || kind === 'customTrack',
      );
      return {
        format: 'outlap-journal',
        version: 1,
        exportedAt: new Date(server.getNowMs()).toISOString(),
        records: groupRowsByKind(exportedRows),
      };
    }),
    defineRoute('delete', '/account', ({ accessToken }) => {
      const userId = server.auth.authorize(accessToken);
      server.journalsByUserId.delete(userId);
      server.auth.deleteUser(userId);
    }),
  ];
}
