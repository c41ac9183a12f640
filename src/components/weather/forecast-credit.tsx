import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Forecast } from '@/domain/weather/forecast';
import { useOpenWebPage } from '@/hooks/use-open-web-page';

/** Links to the weather source and its license, which the license requires beside the data. */
export function ForecastCredit({ forecast }: Readonly<{ forecast: Forecast }>): ReactNode {
  const openWebPage = useOpenWebPage();
  const { text, url, licenseName, licenseUrl } = forecast.attribution;
  const links = [
    { label: text, url },
    { label: licenseName, url: licenseUrl },
  ];
  return (
    <Row isWrapping justify="space-between" style={styles.links}>
      {links.map((link) => (
        <Touchable
          key={link.label}
          role="link"
          onPress={() => openWebPage(link.url)}
          style={styles.link}
        >
          <Text variant="caption" color="link">
            {link.label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0 },
  link: { justifyContent: 'center', maxWidth: '100%' },
});
