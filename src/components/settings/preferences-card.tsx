import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CardSection } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { scaleWithFont } from '@/constants/scale-with-font';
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
      <CardSection gap="sm">
        <PreferenceRow
          label="Temperature"
          options={TEMPERATURE_OPTIONS}
          value={preferences.temperatureUnit}
          onChange={(temperatureUnit) => updatePreferences({ temperatureUnit })}
        />
        <PreferenceRow
          label="Pressure"
          options={PRESSURE_OPTIONS}
          value={preferences.pressureUnit}
          onChange={(pressureUnit) => updatePreferences({ pressureUnit })}
        />
        <PreferenceRow
          label="Distance"
          options={DISTANCE_OPTIONS}
          value={preferences.distanceUnit}
          onChange={(distanceUnit) => updatePreferences({ distanceUnit })}
        />
      </CardSection>
      <CardSection>
        <PreferenceRow
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={preferences.appearance}
          onChange={(appearance) => updatePreferences({ appearance })}
        />
      </CardSection>
    </Card>
  );
}

function PreferenceRow<Value>(
  props: Readonly<ComponentProps<typeof SegmentedControl<Value>>>,
): ReactNode {
  return (
    <Row isWrapping gap="xs">
      <Text variant="subheading" style={styles.label}>
        {props.label}
      </Text>
      <View style={styles.control}>
        <SegmentedControl isLabelHidden {...props} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexBasis: scaleWithFont(110) },
  control: { flexGrow: 1, minWidth: 170, maxWidth: '100%' },
});
