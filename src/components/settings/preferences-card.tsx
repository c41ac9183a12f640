import type { ReactNode } from 'react';

import { Card, CardSection } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { usePersistedStore } from '@/hooks/use-persisted-store';
import { useStores } from '@/hooks/use-stores';

const TEMPERATURE_OPTIONS = [
  { value: 'fahrenheit', label: '°F' },
  { value: 'celsius', label: '°C' },
] as const;
const PRESSURE_OPTIONS = [
  { value: 'psi', label: 'psi' },
  { value: 'bar', label: 'bar' },
] as const;
const DISTANCE_OPTIONS = [
  { value: 'mi', label: 'mi' },
  { value: 'km', label: 'km' },
] as const;
const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferencesCard(): ReactNode {
  const [preferences, updatePreferences] = usePersistedStore(useStores().preferences);
  return (
    <Card>
      <CardSection gap="md">
        <SegmentedControl
          label="Temperature"
          options={TEMPERATURE_OPTIONS}
          value={preferences.temperatureUnit}
          onChange={(temperatureUnit) => updatePreferences({ temperatureUnit })}
        />
        <SegmentedControl
          label="Pressure"
          options={PRESSURE_OPTIONS}
          value={preferences.pressureUnit}
          onChange={(pressureUnit) => updatePreferences({ pressureUnit })}
        />
        <SegmentedControl
          label="Distance"
          options={DISTANCE_OPTIONS}
          value={preferences.distanceUnit}
          onChange={(distanceUnit) => updatePreferences({ distanceUnit })}
        />
      </CardSection>
      <CardSection>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={preferences.appearance}
          onChange={(appearance) => updatePreferences({ appearance })}
        />
      </CardSection>
    </Card>
  );
}
