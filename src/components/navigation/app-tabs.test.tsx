import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, renderApp } from '@test/render-app';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

describe('tabs', () => {
  it('marks the pressed tab as selected', async () => {
    await renderApp('/');

    await fireEvent.press(screen.getByLabelText('Garage'));

    expect(screen.getByLabelText('Garage')).toBeSelected();
    expect(screen.getByLabelText('Tires')).not.toBeSelected();
  });

  it('returns to the first screen when the selected tab is pressed', async () => {
    await renderApp('/settings/about');

    await fireEvent.press(screen.getByLabelText('Settings'));

    expect(await screen.findByText('About Outlap')).toBeOnTheScreen();
  });

  it('mounts no other tab at start-up', async () => {
    await renderApp('/');

    expect(screen.queryByText('Your garage is empty', INCLUDING_HIDDEN)).toBeNull();
  });

  it('mounts the other tabs out of view after start-up', async () => {
    await renderApp('/');

    await advanceTime(1000);

    expect(screen.getByText('Your garage is empty', INCLUDING_HIDDEN)).toBeOnTheScreen();
    expect(screen.queryByText('Your garage is empty')).toBeNull();
  });

  it('goes back from a preloaded tab to the first one', async () => {
    await renderApp('/');
    await advanceTime(1000);
    await fireEvent.press(screen.getByLabelText('Settings'));

    await act(() => router.back());

    expect(screen.getByLabelText('Tires')).toBeSelected();
  });

  it('adds no history entry for a preloaded tab', async () => {
    await renderApp('/');

    await advanceTime(1000);

    expect(router.canGoBack()).toBe(false);
  });

  it('mounts no other tab while an editor is open', async () => {
    await renderApp('/bike-editor');

    await advanceTime(1000);

    expect(screen.queryByText('Your garage is empty', INCLUDING_HIDDEN)).toBeNull();
  });
});
