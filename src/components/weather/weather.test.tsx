import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildForecast, buildWeatherResponse } from '@test/build-forecast';
import { buildBike } from '@test/build-records';
import { buildServices } from '@test/build-services';
import { FakeConnection } from '@test/fake-server/fake-connection';
import { advanceTime, renderApp, restartApp } from '@test/render-app';
import { pressControl, typeText } from '@test/user-actions';

const getAirInput = () => screen.getByLabelText('Air temperature');
const getTrackInput = () => screen.getByLabelText('Track temperature');
const getWetSwitch = () => screen.getByRole('switch', { name: /Wet track/ });
const getDayChart = () => screen.getByRole('adjustable', { name: 'Hour of the day' });
const adjustDayChart = (actionName) =>
  fireEvent(getDayChart(), 'accessibilityAction', { nativeEvent: { actionName } });
const getDelayedPosition = () =>
  new Promise((resolve) => setTimeout(resolve, 1000, { lat: 39, lon: -122 }));

/** Opens the app for Thunderhill East, at a Pacific `time` on May 8, 2027. */
async function renderAt(time, { url = '/', inputs, stored, weather, services, records } = {}) {
  jest.useFakeTimers({ now: Date.parse(`2027-05-08T${time}:00-07:00`) });
  const connection = new FakeConnection();
  connection.server.weather.forecast = buildWeatherResponse(weather);
  const appServices = await renderApp(url, {
    services: { ...connection.services, ...services },
    records,
    values: {
      'advice-inputs': { trackId: 'thunderhill-east', ...inputs },
      forecasts: { forecasts: stored ? [buildForecast(stored)] : [] },
    },
  });
  return { connection, services: appServices };
}

describe('Fetch weather', () => {
  it.each([
    ['09:59', '27'],
    ['10:00', '37'],
    ['16:01', '27'],
  ])("estimates at %s in the track's time zone, not the phone's", async (time, expected) => {
    const locale = { ...buildServices().locale, getTimeZone: () => 'America/New_York' };
    await renderAt(time, { services: { locale } });

    await pressControl('Fetch weather');

    expect(getAirInput()).toHaveDisplayValue('22');
    expect(getTrackInput()).toHaveDisplayValue(expected);
  });

  it('credits the source', async () => {
    const { services } = await renderAt('12:00');
    await pressControl('Fetch weather');

    await pressControl('Weather data by Open-Meteo.com', 'link');

    expect(services.openWebPage).toHaveBeenCalledWith('https://open-meteo.com/');
  });

  it('keeps a measured track temperature until the rider takes the estimate', async () => {
    await renderAt('12:00');
    await typeText('Track temperature', '44');

    await pressControl('Fetch weather');
    expect(getTrackInput()).toHaveDisplayValue('44');

    await pressControl('Use estimate');
    expect(getTrackInput()).toHaveDisplayValue('37');
  });

  it('turns on Wet track in rain, and off when a later forecast is dry', async () => {
    const { connection } = await renderAt('12:00', { weather: { current: { rain: true } } });

    await pressControl('Fetch weather');
    expect(getWetSwitch()).toBeChecked();

    connection.server.weather.forecast = buildWeatherResponse();
    await pressControl('Fetch weather');
    expect(getWetSwitch()).not.toBeChecked();
  });

  it('warns about the asphalt on a cold morning', async () => {
    await renderAt('08:00', { weather: { current: { ambientC: 6 } } });

    await pressControl('Fetch weather');

    expect(screen.getByText(/asphalt can be colder/)).toBeOnTheScreen();
  });

  it('says "Needs connection" and keeps the typed air', async () => {
    const { connection } = await renderAt('12:00', { inputs: { ambientC: 17 } });
    connection.failNextRequest('dropRequest', '/weather');

    await pressControl('Fetch weather');

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(getAirInput()).toHaveDisplayValue('17');
  });

  it('keeps an air temperature that is typed while it waits', async () => {
    const location = { ...buildServices().location, getPosition: getDelayedPosition };
    await renderAt('12:00', { inputs: { trackId: null }, services: { location } });

    await pressControl('Fetch weather');
    await typeText('Air temperature', '18');
    await advanceTime(1000);

    expect(getAirInput()).toHaveDisplayValue('18');
  });

  it('offers Settings when location access is denied', async () => {
    const location = {
      ...buildServices().location,
      requestPermission: () => Promise.resolve(false),
    };
    const { services } = await renderAt('12:00', {
      inputs: { trackId: null },
      services: { location },
    });

    await pressControl('Fetch weather');
    await pressControl('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });
});

describe('the stored forecast', () => {
  it('serves the next morning with no signal, and shows its age', async () => {
    const weather = { getHour: (hour) => ({ ambientC: hour + 10 }) };
    const { connection, services } = await renderAt('21:00', { weather });
    await pressControl('Fetch weather');

    jest.setSystemTime(Date.parse('2027-05-09T08:00:00-07:00'));
    await act(() => connection.setOnline(false));
    await restartApp('/', services);

    expect(getAirInput()).toHaveDisplayValue('18');
    expect(screen.getByText(/Forecast from 11 hr ago/)).toBeOnTheScreen();
  });

  it('follows the clock while the screen stays open', async () => {
    await renderAt('09:59', { stored: {} });

    await advanceTime(60_000);

    expect(getTrackInput()).toHaveDisplayValue('37');
  });

  it('warns of a damp track after the rain has ended', async () => {
    await renderAt('10:30', { stored: { getHour: (hour) => ({ rain: hour < 10 }) } });

    expect(getWetSwitch()).not.toBeChecked();
    expect(screen.getByText(/may still be damp/)).toBeOnTheScreen();
  });

  it("gives a coming day's weather at noon", async () => {
    await renderAt('21:00', {
      stored: { getHour: (hour, dayOffset) => ({ ambientC: hour + dayOffset }) },
    });

    await pressControl(/change day/);
    await pressControl(/Monday, May 10/, 'radio');

    expect(getAirInput()).toHaveDisplayValue('14');
  });

  it("sets yesterday's reading aside, and says so", async () => {
    const inputs = {
      measuredTrackC: 50,
      measuredScope: { trackId: 'thunderhill-east', date: '2027-05-07' },
    };

    await renderAt('08:00', { stored: {}, inputs });

    expect(getTrackInput()).toHaveDisplayValue('27');
    expect(screen.getByText('Not using your 50° reading from Fri, May 7')).toBeOnTheScreen();
  });

  it.each([
    [{ date: '2027-04-30' }, /The last forecast has run out/],
    [{ locationKey: '38.16,-122.46' }, /No forecast for this track yet/],
  ])('is not used when it is for %j', async (stored, expected) => {
    await renderAt('12:00', { stored });

    expect(getAirInput()).toHaveDisplayValue('20');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('Through the day', () => {
  const wetMorning = { getHour: (hour) => ({ rain: hour < 10 }) };

  it('says when the track is wet, and names the set for the day', async () => {
    await renderAt('12:00', { url: '/result', stored: wetMorning });

    expect(screen.getByText('Wet before 10 AM.')).toBeOnTheScreen();
    expect(screen.getByText('Recommended for 8 of 10 hours, marginal for 2')).toBeOnTheScreen();
  });

  it('says when the track is too cold for the fitted tires', async () => {
    const records = { bike: [buildBike({ fittedTireRearId: 'michelin-power-cup-2' })] };
    const stored = { getHour: (hour) => ({ ambientC: hour < 10 ? -8 : 15 }) };

    await renderAt('12:00', { url: '/result', stored, records });

    expect(screen.getByText('Through the day: Too cold before 10 AM.')).toBeOnTheScreen();
  });

  it('gives the advice of the hour that is selected', async () => {
    const inputs = { hasWarmers: true, pace: 'advanced' };
    await renderAt('12:00', { url: '/result', stored: wetMorning, inputs });

    await adjustDayChart('increment');

    expect(screen.getByText('Better at 8 AM')).toBeOnTheScreen();
  });

  it("reads the next hour's weather and verdict to a screen reader", async () => {
    const inputs = { hasWarmers: true, pace: 'advanced' };
    await renderAt('12:00', { url: '/result', stored: wetMorning, inputs });
    await adjustDayChart('increment');

    await adjustDayChart('increment');

    expect(getDayChart()).toHaveAccessibilityValue({ text: /^9 AM.*wet, Not recommended/ });
  });

  it('selects no hour before the first riding hour', async () => {
    await renderAt('12:00', { url: '/result', stored: wetMorning });
    await adjustDayChart('increment');

    await adjustDayChart('decrement');

    expect(getDayChart()).toHaveAccessibilityValue({ text: /^8 AM/ });
  });

  it('fetches a missing forecast from the result', async () => {
    await renderAt('12:00', { url: '/result' });

    await pressControl('Fetch the forecast');

    expect(screen.getByText('Dry and inside the window all day.')).toBeOnTheScreen();
  });
});
