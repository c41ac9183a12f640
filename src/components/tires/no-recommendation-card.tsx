import type { ReactNode } from 'react';

import { Card, CardSection } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { explainNoRecommendation } from '@/domain/tires/explain-no-recommendation';
import type { RidingConditions } from '@/domain/tires/riding-conditions';
import { useTireCatalog } from '@/hooks/use-tire-catalog';
import { useUnits } from '@/hooks/use-units';

/** Replaces the top card when no set is recommended for `conditions`. */
export function NoRecommendationCard({
  conditions,
}: Readonly<{ conditions: RidingConditions }>): ReactNode {
  const { compounds } = useTireCatalog();
  const { cause, remedies } = explainNoRecommendation(
    conditions,
    compounds,
    useUnits().temperature,
  );
  return (
    <Card band={{ tone: 'warning', label: 'Take care' }}>
      <CardSection>
        <Text role="heading" variant="headline">
          Nothing is recommended
        </Text>
        <Text color="textMuted">{cause}</Text>
      </CardSection>
      {remedies.length > 0 && (
        <CardSection>
          <Text variant="label">What would change that</Text>
          {remedies.map((remedy) => (
            <Text key={remedy} variant="subheading">
              {remedy}
            </Text>
          ))}
        </CardSection>
      )}
    </Card>
  );
}
