import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { OutlinedGroup } from './sky-shapes';

const WIDTH = 360;
const HEIGHT = 170;

interface GuideFrameProps {
  color: string;
  /** SVG shapes in a 360 × 170 view box. They inherit the outline. */
  children: ReactNode;
}

/** The backdrop of a drawing in the wear guide. The text beside it describes the drawing. */
export function GuideFrame({ color, children }: Readonly<GuideFrameProps>): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={WIDTH} height={HEIGHT} fill={color} />
        <OutlinedGroup>{children}</OutlinedGroup>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: WIDTH / HEIGHT },
});
