import type { ReactNode } from 'react';

import { DrawingCanvas } from './drawing-canvas';

const HEIGHT = 170;

interface GuideFrameProps {
  color: string;
  /** SVG shapes in a 360 × 170 view box. They inherit the outline. */
  children: ReactNode;
}

/** The backdrop of a drawing in the wear guide. The text beside it describes the drawing. */
export function GuideFrame({ color, children }: Readonly<GuideFrameProps>): ReactNode {
  return (
    <DrawingCanvas height={HEIGHT} color={color}>
      {children}
    </DrawingCanvas>
  );
}
