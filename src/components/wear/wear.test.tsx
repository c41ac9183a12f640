import { act, screen } from '@testing-library/react-native';

import { buildCamera } from '@test/build-camera';
import { buildBike, buildSession, buildTrackDay } from '@test/build-records';
import { buildSignedInPhone } from '@test/build-signed-in-phone';
import { CENTRE_GRAINING } from '@test/build-wear';
import { FakeHttpError } from '@test/fake-server/fake-route';
import { advanceTime, renderApp, restartApp } from '@test/render-app';
import { pressControl, typeText } from '@test/user-actions';

const bike = buildBike();
const day = buildTrackDay({ bikeId: bike.id });
const session = buildSession({ trackDayId: day.id });
const records = { bike: [bike], trackDay: [day], session: [session] };

const DAY_URL = `/journal/days/${day.id}`;
const WEAR_URL = `/journal/wear?sessionId=${session.id}&tire=rear`;
const RESULT_DELAY_MS = 2000;

async function openCapture(services) {
  const appServices = await renderApp(DAY_URL, { services, records });
  await pressControl('Add tire wear photos');
  await pressControl(/Rear tire/);
  return appServices;
}

async function analyzeThreePhotos(services) {
  await openCapture(services);
  await pressControl('Take photo');
  await pressControl('Take photo');
  await pressControl('Take photo');
  await pressControl('Analyze');
  await advanceTime(RESULT_DELAY_MS);
}

async function openResult(findings = CENTRE_GRAINING) {
  const phone = await buildSignedInPhone();
  phone.server.wear.findings = findings;
  await analyzeThreePhotos(phone.services);
  return phone;
}

describe('capture', () => {
  const deniedCamera = buildCamera({ requestPermission: () => Promise.resolve('denied') });

  it('explains a denied camera and offers Open Settings', async () => {
    const services = await openCapture({ camera: deniedCamera });

    await pressControl('Open Settings');

    expect(screen.getByText(/needs the camera to photograph your tire/)).toBeOnTheScreen();
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('takes a photo from the library when the camera is denied', async () => {
    await openCapture({ camera: deniedCamera });

    await pressControl('Choose from library');

    expect(screen.getByRole('tab', { name: 'Left edge, photo taken' })).toBeOnTheScreen();
    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });

  it('shows the camera on the return from Settings', async () => {
    const requestPermission = jest.fn().mockResolvedValue('denied');
    const { appActivity } = await openCapture({ camera: buildCamera({ requestPermission }) });

    await act(() => appActivity.setState({ isInForeground: false }));
    requestPermission.mockResolvedValue('granted');
    await act(() => appActivity.setState({ isInForeground: true }));

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('offers no analysis until all three zones have a photo', async () => {
    await openCapture();
    await pressControl('Take photo');
    await pressControl('Take photo');

    await pressControl(/Left edge/, 'tab');

    expect(screen.getByRole('button', { name: 'Next photo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Analyze' })).toBeNull();
  });

  it('stays on the step and says so when a photo cannot be saved', async () => {
    await openCapture({
      camera: buildCamera({ resizePhoto: () => Promise.reject(new Error('Disk full.')) }),
    });

    await pressControl('Take photo');

    expect(screen.getByText('Couldn’t save the photo')).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });
});

describe('analysis', () => {
  it('shows center graining with a suggestion and a disclaimer', async () => {
    await openResult();

    expect(screen.getByLabelText('Center: Looks like Graining')).toBeOnTheScreen();
    expect(screen.getByLabelText('Left edge: Looks like Even wear')).toBeOnTheScreen();
    expect(screen.getByText('Take a hot pressure')).toBeOnTheScreen();
    expect(screen.getByText(/A photo can’t show everything/)).toBeOnTheScreen();
    expect(screen.queryByText(/%|safe/i)).toBeNull();
  });

  it('keeps the finding on the session after a restart without a connection', async () => {
    const { services, connection } = await openResult();

    await act(() => connection.setOnline(false));
    await restartApp(`/journal/sessions/${session.id}`, services);

    expect(screen.getByText('Looks like graining')).toBeOnTheScreen();
  });

  it('asks a signed-out rider to sign in', async () => {
    await analyzeThreePhotos();

    expect(screen.getByText('Sign in to analyze')).toBeOnTheScreen();
  });

  it('stays pending across a restart, and finishes when the signal returns', async () => {
    const { services, connection } = await buildSignedInPhone();
    connection.setOnline(false);
    await analyzeThreePhotos(services);
    await restartApp(WEAR_URL, services);
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();

    await act(() => connection.setOnline(true));
    await advanceTime(RESULT_DELAY_MS);

    expect(screen.getByLabelText('Center: Looks like Even wear')).toBeOnTheScreen();
  });

  it('retries a refused upload', async () => {
    const { services, connection } = await buildSignedInPhone();
    connection.failNextRequest(new FakeHttpError(422, 'invalid_request'), '/photos');
    await analyzeThreePhotos(services);
    expect(screen.getByText('Upload failed')).toBeOnTheScreen();

    await pressControl('Retry');
    await advanceTime(RESULT_DELAY_MS);

    expect(screen.getByLabelText('Left edge: Looks like Even wear')).toBeOnTheScreen();
  });

  it('retries an analysis that failed on the server', async () => {
    const { server } = await openResult(null);
    server.wear.findings = CENTRE_GRAINING;

    await pressControl('Retry');
    await advanceTime(RESULT_DELAY_MS);

    expect(screen.getByLabelText('Center: Looks like Graining')).toBeOnTheScreen();
  });

  it('says why a photo was rejected, and analyzes its retake', async () => {
    const { server } = await openResult({
      right: { condition: null, problem: 'blurred', evidence: 'Hold still.' },
    });
    expect(screen.getByLabelText('Right edge: Unreadable Blurred')).toBeOnTheScreen();
    server.wear.findings = {};

    await pressControl('Retake Right edge');
    await pressControl('Take photo');
    await pressControl('Analyze');
    await advanceTime(RESULT_DELAY_MS);

    expect(screen.getByLabelText('Right edge: Looks like Even wear')).toBeOnTheScreen();
  });

  it('replaces a finding with the rider’s choice and refreshes the suggestions', async () => {
    await openResult();

    await pressControl('Not right? Center');
    await pressControl('Choose blistering');

    expect(screen.getByLabelText('Center: You chose Blistering')).toBeOnTheScreen();
    expect(screen.getByText('Stop and see the tire vendor')).toBeOnTheScreen();
  });

  it('says to stop when the rider chooses blistering with no signal', async () => {
    const { connection } = await openResult();
    await act(() => connection.setOnline(false));

    await pressControl('Not right? Center');
    await pressControl('Choose blistering');

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByText(/Stop riding and see the tire vendor/)).toBeOnTheScreen();
  });

  it('refreshes the suggestions when the hot pressure is logged afterward', async () => {
    await openResult();

    await pressControl('Log hot pressure');
    await typeText(/^Rear hot/, '28');
    await pressControl('Save session');
    await advanceTime(RESULT_DELAY_MS);

    expect(screen.getByText('Advice for 28 psi')).toBeOnTheScreen();
  });

  it('starts the next session’s notes with the suggestion, also after a restart', async () => {
    const { services } = await openResult();
    await pressControl('Use in next session');

    await restartApp(DAY_URL, services);
    await pressControl('Add session');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(
      'Rear tire wear, last session: Take a hot pressure. Read it as soon as you come in.',
    );
  });
});

it('opens the guide with no account and no records', async () => {
  await renderApp('/journal');

  await pressControl(/Tire wear guide/);

  expect(screen.getByText('The fingernail test')).toBeOnTheScreen();
  expect(screen.getByText('Slow rebound')).toBeOnTheScreen();
});
