import { fireEvent, screen } from '@testing-library/react-native';

import { buildBike, buildCustomTrack } from '@test/build-records';
import { renderApp, restartApp } from '@test/render-app';
import { pressControl, typeText } from '@test/user-actions';

const FAHRENHEIT = { values: { preferences: { temperatureUnit: 'fahrenheit' } } };

const getAirInput = () => screen.getByLabelText('Air temperature');
const getTrackInput = () => screen.getByLabelText('Track temperature');

describe('temperatures', () => {
  it.each(['72', ' 72 '])('reads "%s" as 72 °F', async (text) => {
    await renderApp('/', FAHRENHEIT);

    await typeText('Air temperature', text);

    expect(getTrackInput()).toHaveDisplayValue('81');
  });

  it('reads a decimal comma', async () => {
    await renderApp('/');

    await typeText('Air temperature', '22,5');

    expect(getTrackInput()).toHaveDisplayValue('27.5');
  });

  it('steps by one degree', async () => {
    await renderApp('/', FAHRENHEIT);

    await pressControl('Increase air temperature');

    expect(getAirInput()).toHaveDisplayValue('69');
  });

  it.each([
    ['Air temperature', '123', 'Enter a number from 14 to 122°F.'],
    ['Track temperature', '-5', 'Enter a number from 14 to 158°F.'],
  ])("refuses an out-of-range %s (%s) in the rider's unit", async (label, text, expected) => {
    await renderApp('/', FAHRENHEIT);

    await typeText(label, text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows no error for the first digit of a temperature', async () => {
    await renderApp('/', FAHRENHEIT);

    await typeText('Air temperature', '7');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('gives no advice for an unreadable temperature', async () => {
    await renderApp('/');

    await typeText('Air temperature', 'warm');
    await pressControl('Pick my tires');

    expect(screen.getByText('Enter a number from -10 to 50°C.')).toBeOnTheScreen();
  });

  it('returns to the estimate when the track reading is cleared', async () => {
    await renderApp('/', { values: { 'advice-inputs': { measuredTrackC: 40 } } });

    await typeText('Track temperature', '');
    await fireEvent(getTrackInput(), 'blur');

    expect(getTrackInput()).toHaveDisplayValue('25');
  });
});

it('remembers the inputs after a restart', async () => {
  const services = await renderApp('/');

  await typeText('Track temperature', '41');
  await pressControl('Race', 'radio');
  await pressControl('Wet track', 'switch');
  await restartApp('/', services);

  expect(getTrackInput()).toHaveDisplayValue('41');
  expect(screen.getByRole('radio', { name: 'Race' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Wet track' })).toBeChecked();
});

it('selects a bike that is added after another was chosen', async () => {
  await renderApp('/', { records: { bike: [buildBike()] } });
  await pressControl(/Change/);
  await pressControl(/YZF-R6/, 'radio');

  await pressControl(/Change/);
  await pressControl('Add a bike');
  await typeText('Year', '2019');
  await typeText('Make', 'Suzuki');
  await typeText('Model', 'SV650');
  await pressControl('Save bike');

  expect(screen.getByRole('button', { name: /2019 Suzuki SV650/ })).toBeOnTheScreen();
});

describe('Track Picker', () => {
  it('finds and selects a preset', async () => {
    await renderApp('/');

    await pressControl('Choose a track');
    await typeText('Search tracks', 'laguna');
    await pressControl(/2.24 mi · 11 turns · Counterclockwise/, 'radio');

    expect(screen.getByRole('heading', { name: 'Laguna Seca' })).toBeOnTheScreen();
  });

  it('saves and selects a custom track with its time zone and position', async () => {
    await renderApp('/');
    await pressControl('Choose a track');

    await pressControl('Add a custom track');
    await typeText('Name', ' Barber ');
    await pressControl(/Time zone/);
    await pressControl(/Chicago/, 'radio');
    await pressControl('Use my location');
    await pressControl('Save track');
    await pressControl('Barber, change track');
    await pressControl('Edit or delete Barber');

    expect(screen.getByText('Central (Chicago)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('39.54, -122.33');
  });

  it('asks before it discards an edited track', async () => {
    await renderApp('/');
    await pressControl('Choose a track');
    await pressControl('Add a custom track');

    await typeText('Name', 'Barber');
    await fireEvent.press(screen.getAllByRole('button', { name: 'Cancel' }).at(-1));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the form when the track cannot be stored', async () => {
    const { storage } = await renderApp('/');
    await pressControl('Choose a track');
    await pressControl('Add a custom track');
    jest.spyOn(storage, 'setEntries').mockRejectedValue(new Error('Disk is full.'));

    await typeText('Name', 'Barber');
    await pressControl('Save track');

    expect(screen.getAllByText('Couldn’t save')[0]).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Barber');
  });

  it('falls back to no track when the selected one is deleted', async () => {
    const track = buildCustomTrack();
    await renderApp('/', {
      records: { customTrack: [track] },
      values: { 'advice-inputs': { trackId: track.id } },
    });

    await pressControl('Airfield Circuit, change track');
    await pressControl('Edit or delete Airfield Circuit');
    await pressControl('Delete track');
    await pressControl('Delete');

    expect(screen.queryByText('Airfield Circuit')).toBeNull();
    expect(screen.getByRole('radio', { name: /No track/ })).toBeChecked();
  });
});
