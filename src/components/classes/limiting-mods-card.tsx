import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardSection } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { scaleWithFont } from '@/constants/scale-with-font';
import { describeLimitingMod, formatClassCount } from '@/domain/classes/limiting-mod-text';
import type { LimitingMod } from '@/domain/classes/limiting-mods';
import type { RaceClass } from '@/domain/classes/race-class';
import { MOD_LABELS } from '@/domain/garage/mods';

import { ClassNameList } from './class-name-list';

export function LimitingModsCard({
  limitingMods,
}: Readonly<{ limitingMods: readonly LimitingMod[] }>): ReactNode {
  if (limitingMods.length === 0) return null;
  return (
    <Card band={{ tone: 'warning', label: 'Mods that limit you' }}>
      {limitingMods.map((limitingMod) => (
        <LimitingModRow key={limitingMod.mod} limitingMod={limitingMod} />
      ))}
    </Card>
  );
}

function LimitingModRow({ limitingMod }: Readonly<{ limitingMod: LimitingMod }>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { mod, classes, outOfRangeClasses } = limitingMod;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <CardSection>
        <Row isWrapping justify="space-between">
          <Text variant="subheading" style={styles.title}>
            {MOD_LABELS[mod]}
          </Text>
          <Row>
            {classes.length > 0 && <Text variant="captionBold">−{formatClassCount(classes)}</Text>}
            <Icon name={isExpanded ? 'collapse' : 'expand'} color="textMuted" size={18} />
          </Row>
        </Row>
        {describeLimitingMod(limitingMod).map((line) => (
          <Text key={line} variant="caption" color="textMuted">
            {line}
          </Text>
        ))}
      </CardSection>
      {isExpanded && (
        <>
          <ClassGroup label="Not allowed in" classes={classes} />
          <ClassGroup label="Wrong size for" classes={outOfRangeClasses} />
        </>
      )}
    </Touchable>
  );
}

function ClassGroup({
  label,
  classes,
}: Readonly<{ label: string; classes: readonly RaceClass[] }>): ReactNode {
  if (classes.length === 0) return null;
  return (
    <CardSection>
      <Text variant="label">{label}</Text>
      <ClassNameList classes={classes} />
    </CardSection>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexBasis: scaleWithFont(120) },
});
