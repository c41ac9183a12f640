import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { scaleWithFont } from '@/constants/scale-with-font';
import { SPACING } from '@/constants/theme';
import type { Forecast } from '@/domain/weather/forecast';
import { useOpenWebPage } from '@/hooks/use-open-web-page';

/** Links to the weather source and its license, which the license requires beside the data. */
export function ForecastCredit({ forecast }: Readonly<{ forecast: Forecast }>): ReactNode {
  const openWebPage = useOpenWebPage();
  const { text, url, licenseName, licenseUrl } = forecast.attribution;
  const links = [
    { label: text, url, style: styles.source },
    { label: licenseName, url: licenseUrl },
  ];
  return (
    <Row isWrapping style={styles.links}>
      {links.map((link) => (
        <Touchable
          key={link.label}
          role="link"
          onPress={() => openWebPage(link.url)}
          style={[styles.link, link.style]}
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
  link: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.xs },
  source: { flexGrow: 1, flexBasis: scaleWithFont(150) },
});
