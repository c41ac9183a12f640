import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Row } from '@/components/ui/layout';
import { ScreenFooter } from '@/components/ui/screen';

interface CaptureFooterProps {
  secondary?: ReactNode;
  primary: ReactNode;
  hasFailed?: boolean;
}

export function CaptureFooter({
  secondary,
  primary,
  hasFailed = false,
}: Readonly<CaptureFooterProps>): ReactNode {
  return (
    <ScreenFooter>
      {hasFailed && (
        <Banner
          tone="danger"
          title="Couldn’t save the photo"
          message="Try again. If it keeps happening, free some space on your phone."
        />
      )}
      <Row isWrapping align="stretch">
        {secondary !== undefined && <View style={styles.secondary}>{secondary}</View>}
        <View style={styles.primary}>{primary}</View>
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, flexShrink: 1 },
  primary: { flexGrow: 8, flexShrink: 1 },
});
