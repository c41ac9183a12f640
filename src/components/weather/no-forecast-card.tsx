import type { ReactNode } from 'react';

import { SkyTile } from '@/components/drawings/sky-tile';
import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAdviceWeatherFetch } from '@/hooks/use-advice-weather-fetch';
import type { RidingSelection } from '@/hooks/use-riding-conditions';

import { WeatherFailureBanner } from './weather-failure-banner';

export function NoForecastCard({ selection }: Readonly<{ selection: RidingSelection }>): ReactNode {
  const { isFetching, failure, fetchWeather } = useAdviceWeatherFetch(selection);
  return (
    <Card>
      <CardSection gap="md">
        <Row gap="md">
          <SkyTile sky="clear" />
          <Text variant="caption" color="textMuted">
            {selection.forecastContext
              ? 'The last forecast has run out. Fetch a new one for advice hour by hour.'
              : 'Fetch the forecast to see when the track will be too cold, too hot or wet.'}
          </Text>
        </Row>
        {failure && <WeatherFailureBanner failure={failure} />}
        <Button
          label="Fetch the forecast"
          variant="secondary"
          isBusy={isFetching}
          onPress={() => void fetchWeather()}
        />
      </CardSection>
    </Card>
  );
}
