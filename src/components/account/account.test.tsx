import { act, screen } from '@testing-library/react-native';

import { buildBike, buildTrackDay } from '@test/build-records';
import { buildSignedInPhone, RIDER_EMAIL } from '@test/build-signed-in-phone';
import { FakeConnection } from '@test/fake-server/fake-connection';
import { FakeHttpError } from '@test/fake-server/fake-route';
import { advanceTime, renderApp, restartApp } from '@test/render-app';
import { pressControl, typeText } from '@test/user-actions';

async function fillField(label, text) {
  await typeText(label, text);
  await advanceTime(0);
}

async function requestCode(email) {
  await pressControl('Sign in');
  await fillField('Email address', email);
  await pressControl('Send code');
}

async function renderSignedOut(records) {
  const connection = new FakeConnection();
  await renderApp('/settings', { services: connection.services, records });
  return { connection, server: connection.server };
}

async function renderSignedIn(url, records) {
  const phone = await buildSignedInPhone();
  await renderApp(url, { services: phone.services, records });
  return phone;
}

describe('sign-in', () => {
  it('signs in with a pasted code and uploads the journal', async () => {
    const { server } = await renderSignedOut({ bike: [buildBike()] });
    await requestCode(' Rider@Example.com ');

    await fillField('6-digit code', `Your code is ${server.auth.getCode(RIDER_EMAIL)}.`);

    expect(screen.getByText('All synced')).toBeOnTheScreen();
    expect(screen.getByText('Last synced just now')).toBeOnTheScreen();
    expect(server.getJournal(server.auth.getUserId(RIDER_EMAIL)).size).toBe(1);
  });

  it('names a malformed address and sends nothing', async () => {
    const { server } = await renderSignedOut();

    await requestCode('rider@example');

    expect(screen.getByText('Enter an address like you@example.com.')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it.each([
    ['dropRequest', 'Needs connection'],
    [new FakeHttpError(429, 'rate_limited', 1500), 'Try again in 25 minutes.'],
    [new FakeHttpError(503, 'mail_unavailable'), 'Couldn’t send the email'],
    [new FakeHttpError(422, 'invalid_request'), 'Enter an address like you@example.com.'],
  ])('says why no code was sent (case %#)', async (fault, expectedText) => {
    const { connection } = await renderSignedOut();
    connection.failNextRequest(fault);

    await requestCode(RIDER_EMAIL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that a code is wrong', async () => {
    const { server } = await renderSignedOut();
    await requestCode(RIDER_EMAIL);

    await fillField(
      '6-digit code',
      server.auth.getCode(RIDER_EMAIL) === '000000' ? '111111' : '000000',
    );

    expect(screen.getByText('That code isn’t right. Check the newest email.')).toBeOnTheScreen();
  });

  it('offers a new code in place of an expired one', async () => {
    const { server } = await renderSignedOut();
    await requestCode(RIDER_EMAIL);
    await advanceTime(600_000);
    await fillField('6-digit code', server.auth.getCode(RIDER_EMAIL));
    expect(screen.getByText('Code expired')).toBeOnTheScreen();

    await pressControl('Send a new code');
    await fillField('6-digit code', server.auth.getCode(RIDER_EMAIL));

    expect(screen.getByText('All synced')).toBeOnTheScreen();
  });

  it('offers to resend the code after 30 seconds', async () => {
    await renderSignedOut();
    await requestCode(RIDER_EMAIL);
    expect(screen.getByText('Resend in 30 s')).toBeOnTheScreen();

    await advanceTime(30_000);
    await pressControl('Resend code');

    expect(screen.getByText('New code sent')).toBeOnTheScreen();
  });

  it('asks, and offers an export, before another account replaces the journal', async () => {
    const { server, services } = await renderSignedIn('/settings', {
      bike: [buildBike({ nickname: 'Blue' })],
    });
    await pressControl('Sign out');
    await requestCode('other@example.com');
    await fillField('6-digit code', server.auth.getCode('other@example.com'));

    await pressControl('Export a copy first');
    await pressControl('Replace journal');

    expect(services.documents.shareJsonFile.mock.calls[0][1]).toContain('"nickname":"Blue"');
    expect(screen.getByText('other@example.com')).toBeOnTheScreen();
    await restartApp('/garage', services);
    expect(screen.getByText('Your garage is empty')).toBeOnTheScreen();
  });

  it('moves the journal of a deleted account to the new account of its address', async () => {
    const { server } = await renderSignedIn('/settings', { bike: [buildBike()] });
    await act(() => server.auth.deleteUser(server.auth.getUserId(RIDER_EMAIL)));
    await advanceTime(5000);
    await requestCode(RIDER_EMAIL);
    await fillField('6-digit code', server.auth.getCode(RIDER_EMAIL));

    await pressControl('Move it to my new account');

    expect(server.getJournal(server.auth.getUserId(RIDER_EMAIL)).getAll('bike')).toHaveLength(1);
  });
});

describe('sync status', () => {
  it('saves a session in airplane mode, and shows it as pending until it syncs', async () => {
    const bike = buildBike();
    const day = buildTrackDay({ bikeId: bike.id });
    const { connection, services, serverJournal } = await renderSignedIn(
      `/session-editor?dayId=${day.id}`,
      { bike: [bike], trackDay: [day] },
    );
    await act(() => connection.setOnline(false));

    await fillField('Notes', 'Saved with no signal');
    await pressControl('Save session');
    await restartApp('/settings', services);

    expect(screen.getByText('1 change pending sync')).toBeOnTheScreen();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    await act(() => connection.setOnline(true));
    await advanceTime(0);
    expect(screen.getByText('All synced')).toBeOnTheScreen();
    expect(serverJournal.getAll('session')).toMatchObject([{ notes: 'Saved with no signal' }]);
  });

  it('says what failed, and when it last synced', async () => {
    const { connection } = await renderSignedIn('/settings');
    for (let minute = 0; minute < 5; minute++) await advanceTime(60_000);
    connection.failNextRequest(new FakeHttpError(500, 'internal_error'));

    await pressControl('Sync now');

    expect(screen.getByText(/The server had a problem/)).toBeOnTheScreen();
    expect(screen.getByText(/Last synced [45] minutes ago/)).toBeOnTheScreen();
  });

  it('prompts for sign-in on any screen when the login is revoked', async () => {
    const { server } = await renderSignedIn('/journal', { trackDay: [buildTrackDay()] });

    server.auth.revokeAllLogins();
    await advanceTime(2000);

    expect(screen.getByText('Sign in again in Settings')).toBeOnTheScreen();
    expect(screen.getByText('Thunderhill East')).toBeOnTheScreen();
  });

  it('warns of pending changes before signing out, and keeps them', async () => {
    const { services, connection } = await buildSignedInPhone();
    connection.setOnline(false);
    await renderApp('/settings', { services, records: { bike: [buildBike()] } });

    await pressControl('Sign out');
    await pressControl('Sign out anyway');
    await restartApp('/settings', services);

    expect(screen.getByText('You’re signed out')).toBeOnTheScreen();
    expect(screen.getByText('1 change pending sync')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('says what goes, then deletes the account and the phone’s data', async () => {
    const { server } = await renderSignedIn('/settings', {
      bike: [buildBike()],
      trackDay: [buildTrackDay()],
    });

    await pressControl('Delete account and data');
    expect(screen.getByText('1 bike and 1 track day')).toBeOnTheScreen();
    await pressControl('Delete everything');

    expect(screen.getByText('Your account and data were deleted')).toBeOnTheScreen();
    expect(server.journalsByUserId.size).toBe(0);
  });

  it('needs a connection to delete an account', async () => {
    const { connection } = await renderSignedIn('/settings', { bike: [buildBike()] });
    connection.failNextRequest('dropRequest', '/account');

    await pressControl('Delete account and data');
    await pressControl('Delete everything');

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByText('1 bike')).toBeOnTheScreen();
  });

  it('erases the phone’s data when there is no account', async () => {
    const services = await renderApp('/settings', { records: { bike: [buildBike()] } });

    await pressControl('Erase this phone’s data');
    await pressControl('Erase everything');

    expect(await services.storage.getKeys()).toEqual([]);
  });
});
