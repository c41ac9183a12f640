import { fireEvent, screen } from '@testing-library/react-native';

import { addCalendarDays, getLocalTime } from '@/domain/tracks/local-time';
import { buildWeatherResponse } from '@test/build-forecast';
import {
  buildBike,
  buildCustomTrack,
  buildLapList,
  buildSession,
  buildTrackDay,
} from '@test/build-records';
import { FakeConnection } from '@test/fake-server/fake-connection';
import { createMemoryStorage } from '@test/memory-storage';
import { renderApp, restartApp } from '@test/render-app';
import { pressControl, typeText } from '@test/user-actions';

const bike = buildBike();
const day = buildTrackDay({ bikeId: bike.id, date: '2026-05-09' });
const session = buildSession({ trackDayId: day.id, startTime: '2026-05-10T00:20:00.000Z' });
const lapList = buildLapList(session.id, [112_300, 110_100, 48_000]);
const records = { bike: [bike], trackDay: [day], session: [session], lapList: [lapList] };

async function openBestsWithTwoSessions() {
  const second = buildSession({ trackDayId: day.id, number: 2 });
  const lapLists = [buildLapList(session.id, [112_300]), buildLapList(second.id, [110_100])];
  await renderApp('/journal/bests', {
    records: { ...records, session: [session, second], lapList: lapLists },
  });
}

describe('Journal list', () => {
  it('shows no records on a fresh install', async () => {
    await renderApp('/');

    await fireEvent.press(screen.getByLabelText('Journal'));

    expect(await screen.findByText('No track days yet')).toBeOnTheScreen();
    expect(screen.queryByText('Personal bests')).toBeNull();
  });

  it('lists the newest day first', async () => {
    const newerDay = buildTrackDay({ bikeId: bike.id, date: '2026-06-06' });
    await renderApp('/journal', { records: { ...records, trackDay: [day, newerDay] } });

    expect(screen.getAllByText(/^Sat, /).map((date) => date.props.children)).toEqual([
      'Sat, Jun 6',
      'Sat, May 9',
    ]);
  });

  it('keeps the history of a deleted bike and a deleted track', async () => {
    const track = buildCustomTrack({ deleted: true });
    await renderApp('/journal', {
      records: {
        ...records,
        bike: [{ ...bike, deleted: true }],
        customTrack: [track],
        trackDay: [{ ...day, trackId: track.id }],
      },
    });

    expect(screen.getByText('Airfield Circuit (removed)')).toBeOnTheScreen();
    expect(screen.getByText('YZF-R6 (removed) · 1 session')).toBeOnTheScreen();
  });

  it('shows the other days beside a corrupt record, and leaves it on disk', async () => {
    const corruptEntry = ['records/trackDay/corrupt', '{"schemaVersion":1,"kind":"track'];
    const storage = createMemoryStorage([corruptEntry]);

    await renderApp('/journal', { records, services: { storage } });

    expect(screen.getByText('Sat, May 9')).toBeOnTheScreen();
    expect(await storage.getEntries([corruptEntry[0]])).toEqual([corruptEntry]);
  });
});

describe('Personal Bests', () => {
  it('shows the faster of two sessions', async () => {
    await openBestsWithTwoSessions();

    expect(screen.getByText('Thunderhill East')).toBeOnTheScreen();
    expect(screen.getByText('YZF-R6')).toBeOnTheScreen();
    expect(screen.getByText('1:50.100')).toBeOnTheScreen();
  });

  it('reads out only the first, fastest and last day of a long trend', async () => {
    const days = Array.from({ length: 25 }, (_, index) =>
      buildTrackDay({ bikeId: bike.id, date: addCalendarDays('2026-05-01', index) }),
    );
    const sessions = days.map(({ id }) => buildSession({ trackDayId: id }));
    const lapLists = sessions.map(({ id }, index) =>
      buildLapList(id, [index === 9 ? 110_000 : 115_000]),
    );

    await renderApp('/journal/bests', {
      records: { bike: [bike], trackDay: days, session: sessions, lapList: lapLists },
    });

    expect(
      screen.getByLabelText(
        'Best lap by day. May 1: 1:55.000, May 10: 1:50.000, May 25: 1:55.000.',
      ),
    ).toBeOnTheScreen();
  });

  it('links to the session that holds the best', async () => {
    await openBestsWithTwoSessions();

    await pressControl('Session 2 · May 9, 2026');

    expect(screen.getByRole('heading', { name: 'Session 2' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back to Bests' })).toBeOnTheScreen();
  });
});

describe('Session Detail', () => {
  const url = `/journal/sessions/${session.id}`;

  it('makes the next fastest lap the best when the best is struck', async () => {
    const services = await renderApp(url, { records });

    await pressControl('Lap 3, 0:48.000, Best lap');
    await pressControl('Strike lap');
    await restartApp(url, services);

    expect(screen.getByRole('button', { name: 'Lap 2, 1:50.100, Best lap' })).toBeOnTheScreen();
  });

  it.each(['America/Denver', 'UTC'])(
    'shows the track’s time on a phone set to %s',
    async (timeZone) => {
      const locale = {
        isFahrenheit: () => true,
        getMeasurementSystem: () => 'us',
        getTimeZone: () => timeZone,
      };

      await renderApp(url, { records, services: { locale } });

      expect(screen.getByText(/Sat, May 9 · 5:20 PM/)).toBeOnTheScreen();
    },
  );

  it('deletes the session after a confirmation', async () => {
    await renderApp(`/journal/days/${day.id}`, { records });
    await pressControl(/Session 1/);

    await pressControl('Delete session');
    await pressControl('Delete');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });
});

describe('Track Day Detail', () => {
  const url = `/journal/days/${day.id}`;

  it('charts the sessions and lists what changed between them', async () => {
    const second = buildSession({
      trackDayId: day.id,
      number: 2,
      coldPsiRear: 23,
      changes: 'Gearing',
    });
    await renderApp(url, {
      records: {
        ...records,
        session: [{ ...session, coldPsiRear: 24 }, second],
        lapList: [lapList, buildLapList(second.id, [110_100])],
      },
    });

    expect(
      screen.getByLabelText('Best lap by session. S1: 0:48.000, S2: 1:50.100.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('24 → 23 psi')).toBeOnTheScreen();
    expect(screen.getByText('Gearing')).toBeOnTheScreen();
  });

  it('deletes the day after a confirmation', async () => {
    await renderApp(url, { records });

    await pressControl('Delete track day');
    await pressControl('Delete');

    expect(screen.getByText('No track days yet')).toBeOnTheScreen();
  });
});

describe('Track Day Editor', () => {
  it('shows the length, turns and direction of Sonoma', async () => {
    await renderApp('/day-editor', { records: { bike: [bike] } });

    await pressControl(/Choose a track/);
    await pressControl(/Sonoma/, 'radio');

    expect(screen.getByText('2.22 mi · 12 turns · Clockwise')).toBeOnTheScreen();
  });

  it('names what is missing', async () => {
    await renderApp('/day-editor');

    await pressControl('Save track day');

    expect(screen.getByText('A track day needs a track.')).toBeOnTheScreen();
    expect(screen.getByText('A track day needs a bike.')).toBeOnTheScreen();
  });

  it('records the direction at the track selected on the Tires tab', async () => {
    await renderApp('/journal', {
      records: { bike: [bike] },
      values: { 'advice-inputs': { trackId: 'chuckwalla' } },
    });
    await pressControl('Add a track day');

    await pressControl('Counterclockwise', 'radio');
    await pressControl('Save track day');

    expect(screen.getByRole('heading', { name: 'Chuckwalla' })).toBeOnTheScreen();
    expect(screen.getByText(/turns · Counterclockwise$/)).toBeOnTheScreen();
  });

  it('fills in the weather from the forecast', async () => {
    const connection = new FakeConnection();
    const { date } = getLocalTime(Date.now(), 'America/Los_Angeles');
    connection.server.weather.forecast = buildWeatherResponse({
      date,
      current: { ambientC: 18, clear: false },
    });
    await renderApp('/day-editor', { records: { bike: [bike] }, services: connection.services });

    await pressControl(/Choose a track/);
    await pressControl(/Sonoma/, 'radio');

    expect(screen.getByLabelText('Air temperature')).toHaveDisplayValue('18');
    expect(screen.getByLabelText('Track temperature')).toHaveDisplayValue('23');
  });

  it('takes typed weather when a fetch needs a connection', async () => {
    const connection = new FakeConnection();
    connection.setOnline(false);
    await renderApp('/day-editor', {
      records: { bike: [bike] },
      values: { 'advice-inputs': { trackId: 'sonoma' } },
      services: connection.services,
    });

    await pressControl('Fetch weather');

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();

    await typeText('Air temperature', '17');
    await pressControl('Save track day');

    expect(screen.getByText('17°')).toBeOnTheScreen();
  });

  it('keeps the sessions’ clock times when the day moves', async () => {
    await renderApp(`/journal/days/${day.id}`, { records });
    await pressControl('Edit');

    await pressControl(/May 9, 2026/);
    await pressControl('Next month');
    await pressControl('Saturday, June 6, 2026', 'radio');
    await pressControl(/Thunderhill East/);
    await pressControl(/High Plains/, 'radio');
    await pressControl('Save track day');
    await pressControl(/Session 1/);

    expect(screen.getByText(/Sat, Jun 6 · 5:20 PM/)).toBeOnTheScreen();
  });
});
