import { act, screen } from '@testing-library/react-native';

import { buildBike, buildSession } from '@test/build-records';
import { buildServices } from '@test/build-services';
import { renderApp, restartApp } from '@test/render-app';
import { pressControl } from '@test/user-actions';

async function restoreRecords({ documents }, records) {
  const text = JSON.stringify({ format: 'outlap-journal', version: 1, records });
  documents.pickJsonFile.mockResolvedValue({ sizeBytes: text.length, readText: async () => text });
  await pressControl(/Restore from a file/);
}

it('keeps the pressure unit after a restart', async () => {
  const services = await renderApp('/settings');

  await pressControl('bar', 'radio');
  await restartApp('/settings', services);

  expect(screen.getByRole('radio', { name: 'bar' })).toBeChecked();
});

it('says so when a preference cannot be stored', async () => {
  const services = await renderApp('/settings');
  jest.spyOn(services.storage, 'setEntries').mockRejectedValue(new Error('Disk is full.'));

  await pressControl('bar', 'radio');

  expect(await screen.findByText('Couldn’t save')).toBeOnTheScreen();
});

it('shares the journal without an account', async () => {
  const bike = buildBike();
  const { documents } = await renderApp('/settings', { records: { bike: [bike] } });

  await pressControl(/Export journal/);

  const [fileName, text] = documents.shareJsonFile.mock.calls[0];
  expect(fileName).toMatch(/^outlap-journal-\d{4}-\d{2}-\d{2}\.json$/);
  expect(JSON.parse(text).records.bike).toEqual([bike]);
});

it('says so when the export cannot be written', async () => {
  const { documents } = await renderApp('/settings');
  documents.shareJsonFile.mockRejectedValue(new Error('Disk is full.'));

  await pressControl(/Export journal/);

  expect(screen.getByText(/Couldn’t export/)).toBeOnTheScreen();
});

it('says what a restore brought, and that a repeat brings nothing', async () => {
  const services = await renderApp('/settings');
  const records = { bike: [buildBike(), buildBike()] };

  await restoreRecords(services, records);
  expect(screen.getByText('Added or updated 2 bikes.')).toBeOnTheScreen();
  await restoreRecords(services, records);

  expect(screen.getByText('Nothing new')).toBeOnTheScreen();
});

it('names the damaged record of a refused file', async () => {
  const services = await renderApp('/settings');

  await restoreRecords(services, { session: [buildSession(), { id: 'damaged' }] });

  expect(screen.getByText(/damaged at session number 2/)).toBeOnTheScreen();
});

it('counts the records that could not be read', async () => {
  await renderApp('/settings', { values: { 'records/bike/damaged': {} } });

  expect(screen.getByText('1 record couldn’t be read')).toBeOnTheScreen();
});

it('reads a permission again when the rider returns from the phone’s settings', async () => {
  const services = buildServices();
  const getPermission = jest.spyOn(services.location, 'getPermission').mockResolvedValue('denied');
  await renderApp('/settings', { services });
  expect(screen.getByText('Denied')).toBeOnTheScreen();

  await pressControl(/Change in phone settings/);
  await act(() => services.appActivity.setState({ isInForeground: false }));
  getPermission.mockResolvedValue('granted');
  await act(() => services.appActivity.setState({ isInForeground: true }));

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Denied')).toBeNull();
});

it('shows the version and links the data’s credits', async () => {
  const services = await renderApp('/settings');

  await pressControl(/About Outlap/);
  await pressControl(/OpenStreetMap contributors/, 'link');

  expect(screen.getByText('Outlap 1.0.0')).toBeOnTheScreen();
  expect(services.openWebPage).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
