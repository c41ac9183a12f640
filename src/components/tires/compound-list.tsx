import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/check-row';
import { ListContent } from '@/components/ui/list-content';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import type { Axle } from '@/domain/tires/axle';
import { searchCompounds } from '@/domain/tires/search-compounds';
import { getCompoundName, TIRE_TYPE_LABELS, type TireCompound } from '@/domain/tires/tire-catalog';
import { useTireCatalog } from '@/hooks/use-tire-catalog';

interface CompoundListProps {
  axle: Axle;
  role: 'radio' | 'checkbox';
  searchLabel: string;
  searchError?: string;
  query: string;
  onChangeQuery: (query: string) => void;
  checkedIds: readonly string[];
  onPress: (compoundId: string) => void;
  footer?: ReactElement | null;
}

function describeCompound({ type, warmersRequired }: TireCompound): string {
  return `${TIRE_TYPE_LABELS[type]} · ${warmersRequired ? 'needs warmers' : 'no warmers needed'}`;
}

/** A search field above the catalog's compounds for `axle`, with one card for each product line. */
export function CompoundList({
  axle,
  role,
  searchLabel,
  searchError,
  query,
  onChangeQuery,
  checkedIds,
  onPress,
  footer,
}: Readonly<CompoundListProps>): ReactNode {
  const { compounds } = useTireCatalog();
  const matches = searchCompounds(compounds, axle, query);
  const productLines = [...new Set(matches.map((compound) => compound.productLine))];
  return (
    <>
      <View style={styles.search}>
        <TextField
          label={searchLabel}
          isLabelHidden
          placeholder={searchLabel}
          icon="search"
          autoCorrect={false}
          value={query}
          onChangeText={onChangeQuery}
          error={searchError}
        />
      </View>
      <ListContent
        data={productLines}
        keyExtractor={(productLine) => productLine}
        renderItem={({ item: productLine }) => (
          <Card>
            {matches
              .filter((compound) => compound.productLine === productLine)
              .map((compound) => (
                <CheckRow
                  key={compound.id}
                  role={role}
                  title={getCompoundName(compound)}
                  subtitle={describeCompound(compound)}
                  isChecked={checkedIds.includes(compound.id)}
                  onPress={() => onPress(compound.id)}
                />
              ))}
          </Card>
        )}
        ListEmptyComponent={<Text color="textMuted">No listed {axle} tire matches.</Text>}
        ListFooterComponent={footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
