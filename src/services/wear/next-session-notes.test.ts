import { buildSession, buildTrackDay } from '@test/build-records';
import { loadSignedInPhone, reloadPhone } from '@test/load-phone';

const day = buildTrackDay();
const session = buildSession({ trackDayId: day.id });
const nextSession = buildSession({ trackDayId: day.id, number: 2, notes: 'New line in 5' });

async function loadPhone(...otherSessions) {
  const phone = await loadSignedInPhone();
  await phone.journal.save('trackDay', day);
  for (const saved of [session, ...otherSessions]) await phone.journal.save('session', saved);
  return phone;
}

async function readNotes({ journal }, sessionId) {
  await new Promise((resolve) => setImmediate(resolve));
  return journal.getStored('session', sessionId).record.notes;
}

it('appends the note once to a session that exists', async () => {
  const phone = await loadPhone(nextSession);

  await phone.nextSessionNotes.addNote(session, 'rear', 'Add air');
  await phone.nextSessionNotes.addNote(session, 'rear', 'Add air');

  expect(await readNotes(phone, nextSession.id)).toBe('New line in 5\n\nAdd air');
});

it('keeps the latest note of each tire across a restart', async () => {
  const phone = await loadPhone();
  await phone.nextSessionNotes.addNote(session, 'rear', 'Add air');
  await phone.nextSessionNotes.addNote(session, 'front', 'Open rebound');
  await phone.nextSessionNotes.addNote(session, 'rear', 'Let air out');

  const { nextSessionNotes } = await reloadPhone(phone);

  expect(nextSessionNotes.getInitialNotes(session.id)).toBe('Open rebound\n\nLet air out');
});

it('adds a pending note to an imported session', async () => {
  const phone = await loadPhone();
  await phone.nextSessionNotes.addNote(session, 'rear', 'Add air');

  await phone.journal.save('session', { ...nextSession, source: 'device', notes: '' });

  expect(await readNotes(phone, nextSession.id)).toBe('Add air');
  expect(phone.nextSessionNotes.getInitialNotes(session.id)).toBe('');
});

it('does not put back a note that the rider removed in the editor', async () => {
  const phone = await loadPhone();
  await phone.nextSessionNotes.addNote(session, 'rear', 'Add air');

  await phone.journal.save('session', nextSession);

  expect(await readNotes(phone, nextSession.id)).toBe('New line in 5');
});

it('uses the same bike’s next day after a day’s last session', async () => {
  const otherBikeDay = buildTrackDay({ date: '2026-05-10' });
  const nextDay = buildTrackDay({ date: '2026-06-01', bikeId: day.bikeId });
  const otherBikeSession = buildSession({
    trackDayId: otherBikeDay.id,
    startTime: '2026-05-10T16:00:00.000Z',
  });
  const nextDaySession = buildSession({
    trackDayId: nextDay.id,
    startTime: '2026-06-01T16:00:00.000Z',
  });
  const phone = await loadPhone(otherBikeSession, nextDaySession);
  await phone.journal.save('trackDay', otherBikeDay);
  await phone.journal.save('trackDay', nextDay);

  await phone.nextSessionNotes.addNote(session, 'rear', 'Add air');

  expect(await readNotes(phone, nextDaySession.id)).toBe('Add air');
});
