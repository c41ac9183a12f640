import { useIsFocused, router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCENE_THEMES } from '@/components/drawings/scene-themes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ScreenFooter } from '@/components/ui/screen';
import { FormContent } from '@/components/ui/scroll-content';
import { ForecastCredit } from '@/components/weather/forecast-credit';
import { LocationDeniedSheet } from '@/components/weather/location-denied-sheet';
import { SPACING } from '@/constants/theme';
import { showNotice } from '@/hooks/notices';
import { useAdviceWeatherFetch } from '@/hooks/use-advice-weather-fetch';
import { useRidingConditions } from '@/hooks/use-riding-conditions';
import { useTemperatureFields } from '@/hooks/use-temperature-fields';

import { BikeRow } from './bike-row';
import { RidingStyleSection } from './riding-style-section';
import { getSceneSky, SceneHeader } from './scene-header';
import { type SelectorSheetName, SelectorSheet } from './selector-sheet';
import { SurfaceSwitches } from './surface-switches';
import { TemperatureSteppers } from './temperature-steppers';
import { WeatherSection } from './weather-section';

export function TireSelectorScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const selection = useRidingConditions();
  const fields = useTemperatureFields(selection);
  const weatherFetch = useAdviceWeatherFetch(selection);
  const [openSheet, setOpenSheet] = useState<SelectorSheetName | null>(null);

  const { skyColor, isDark } = SCENE_THEMES[getSceneSky(selection)];
  const isLocationDenied = weatherFetch.failure === 'locationDenied';
  const isSkyVisible = isFocused && openSheet === null && !isLocationDenied;

  function openResult(): void {
    const isAirValid = fields.air.validate();
    const isTrackValid = fields.track.validate();
    if (!isAirValid || !isTrackValid) {
      showNotice('warning', `Check the ${isAirValid ? 'track' : 'air'} temperature`);
      return;
    }
    Keyboard.dismiss();
    router.push('/result');
  }

  return (
    <View style={styles.screen}>
      {isSkyVisible && <StatusBar style={isDark ? 'light' : 'dark'} />}
      <View style={{ height: insets.top, backgroundColor: skyColor }} />
      <FormContent contentStyle={styles.content}>
        <SceneHeader
          selection={selection}
          onChooseTrack={() => setOpenSheet('track')}
          onChooseDay={() => setOpenSheet('day')}
        />
        <View style={styles.form}>
          <Card>
            <BikeRow bike={selection.bike} onChooseBike={() => setOpenSheet('bike')} />
            <TemperatureSteppers fields={fields} />
            <WeatherSection selection={selection} fields={fields} weatherFetch={weatherFetch} />
            <RidingStyleSection selection={selection} />
            <SurfaceSwitches selection={selection} />
          </Card>
          {selection.forecastContext && (
            <ForecastCredit forecast={selection.forecastContext.forecast} />
          )}
        </View>
      </FormContent>
      <ScreenFooter>
        <Row isWrapping align="stretch">
          <View style={styles.secondaryAction}>
            <Button
              label="Check pressure"
              variant="secondary"
              onPress={() => router.push('/pressure-check')}
            />
          </View>
          <View style={styles.primaryAction}>
            <Button label="Pick my tires" onPress={openResult} />
          </View>
        </Row>
      </ScreenFooter>
      {openSheet && (
        <SelectorSheet name={openSheet} selection={selection} onClose={() => setOpenSheet(null)} />
      )}
      {isLocationDenied && <LocationDeniedSheet onClose={weatherFetch.clearFailure} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: SPACING.xs },
  form: { marginTop: -SPACING.lg, paddingHorizontal: SPACING.lg },
  secondaryAction: { flexGrow: 1 },
  primaryAction: { flexGrow: 8 },
});
