import { buildLapList, buildSession } from '@test/build-records';
import { buildServices } from '@test/build-services';

import { JournalStore } from './journal/journal-store';
import { toggleSessionLap } from './toggle-session-lap';

it('keeps both of two toggles that overlap', async () => {
  const journal = new JournalStore(buildServices());
  const { id: sessionId } = buildSession();
  const lapList = buildLapList(sessionId, [110_000, 111_000]);
  await journal.save('lapList', lapList);

  await Promise.all(lapList.laps.map(({ id }) => toggleSessionLap(journal, sessionId, id)));

  const { laps } = journal.getStored('lapList', sessionId).record;
  expect(laps.map(({ valid }) => valid)).toEqual([false, false]);
});
