import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { ClassResult } from '@/domain/classes/class-results';
import { getRulebookLabel } from '@/domain/classes/rulebook-basis';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';

import { getEligibilityVerdict } from './eligibility-verdict';

export function ClassRow({ raceClass, status, reason }: Readonly<ClassResult>): ReactNode {
  const reasonLines = reason.replaceAll('. ', '.\n').split(' · ');
  const riderRequirement = status === 'eligible' && raceClass.riderRequirement;
  const details = [...reasonLines, riderRequirement].filter(Boolean).join('\n');
  const isNarrow = useIsNarrowScreen();
  return (
    <ListRow
      title={raceClass.name}
      subtitle={isNarrow ? undefined : details}
      footnote={isNarrow ? details : undefined}
      trailing={
        <Column style={styles.verdict}>
          <Chip {...getEligibilityVerdict(status, raceClass)} />
          <Text variant="tick" color="textMuted">
            {getRulebookLabel(raceClass)}
          </Text>
        </Column>
      }
      onPress={() =>
        router.push({ pathname: '/classes/[classId]', params: { classId: raceClass.id } })
      }
    />
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', gap: 2 },
});
