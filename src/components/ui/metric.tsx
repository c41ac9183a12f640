import type { ReactNode } from 'react';

import { Column, Row } from './layout';
import { Text } from './text';

interface MetricProps {
  label?: string;
  value: string;
  unit?: string;
  variant?: 'metricValue' | 'title' | 'headline';
}

/** A large figure with its label above and its unit after it. */
export function Metric({
  label,
  value,
  unit,
  variant = 'headline',
}: Readonly<MetricProps>): ReactNode {
  return (
    <Column accessible>
      {label !== undefined && <Text variant="label">{label}</Text>}
      <Row isWrapping align="baseline" gap="xs" style={{ rowGap: 0 }}>
        <Text variant={variant}>{value}</Text>
        {unit !== undefined && (
          <Text variant="captionBold" color="textMuted">
            {unit}
          </Text>
        )}
      </Row>
    </Column>
  );
}
