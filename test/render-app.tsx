import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { TIRE_CATALOG } from '@/data/tires';
import type { TireCompound } from '@/domain/tires/tire-catalog';
import { ServicesContext } from '@/hooks/use-services';
import { TireCatalogContext } from '@/hooks/use-tire-catalog';
import type { Services } from '@/services/services';

import { buildServices } from './build-services';
import { getSeedEntries, type Seed } from './seed';

interface RenderAppOptions extends Seed {
  services?: Partial<Services>;
  /** Replaces the bundled tire compounds. */
  compounds?: TireCompound[];
}

/** Starts the real routes at `url`, with fake timers, and returns the services that they use. */
export async function renderApp(url: string, options: RenderAppOptions = {}): Promise<Services> {
  const services = buildServices(options.services);
  await services.storage.setEntries(getSeedEntries(options));
  const tireCatalog = { ...TIRE_CATALOG, compounds: options.compounds ?? TIRE_CATALOG.compounds };
  await renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <TireCatalogContext value={tireCatalog}>{children}</TireCatalogContext>
      </ServicesContext>
    ),
  });
  await advanceTime(0);
  return services;
}

/** Closes the app and starts it again on the same storage. */
export async function restartApp(url: string, services: Services): Promise<void> {
  await screen.unmount();
  await renderApp(url, { services });
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
