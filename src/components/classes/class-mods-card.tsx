import type { ReactNode } from 'react';

import { Card, CardSection } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { RaceClass } from '@/domain/classes/race-class';
import { type Mod, MOD_LABELS, MODS } from '@/domain/garage/mods';

interface ClassModsCardProps {
  raceClass: RaceClass;
  bikeMods: readonly Mod[];
}

export function ClassModsCard({
  raceClass: { forbiddenMods },
  bikeMods,
}: Readonly<ClassModsCardProps>): ReactNode {
  const groups = [
    { label: 'Not allowed', tone: 'danger', mods: forbiddenMods },
    { label: 'Allowed', tone: 'success', mods: MODS.filter((mod) => !forbiddenMods.includes(mod)) },
  ] as const;
  return (
    <Card>
      {groups
        .filter(({ mods }) => mods.length > 0)
        .map(({ label, tone, mods }) => (
          <CardSection key={label} gap="sm">
            <Text variant="subheading">{label}</Text>
            <Row isWrapping>
              {mods.map((mod) =>
                bikeMods.includes(mod) ? (
                  <Chip key={mod} tone={tone} label={`${MOD_LABELS[mod]} · yours`} />
                ) : (
                  <Chip key={mod} tone="neutral" label={MOD_LABELS[mod]} />
                ),
              )}
            </Row>
          </CardSection>
        ))}
    </Card>
  );
}
