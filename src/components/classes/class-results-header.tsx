import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { BikePickerSheet } from '@/components/garage/bike-picker-sheet';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { type ClassResult, countResults } from '@/domain/classes/class-results';
import { findLimitingMods } from '@/domain/classes/limiting-mods';
import { getMissingFigures } from '@/domain/classes/missing-figures';
import type { BikeDetails } from '@/domain/garage/bike';
import { useClassFinder } from '@/hooks/use-class-finder';
import { formatList } from '@/utils/format-list';

import { BikeSummaryCard } from './bike-summary-card';
import { LimitingModsCard } from './limiting-mods-card';
import { RulesNotice } from './rules-notice';
import { StateFilter } from './state-filter';

interface ClassResultsHeaderProps {
  bike: BikeDetails;
  results: readonly ClassResult[];
}

/** Everything above the organizations: the bike, the state filter and the limiting mods. */
export function ClassResultsHeader({
  bike,
  results,
}: Readonly<ClassResultsHeaderProps>): ReactNode {
  const { bikeId, classes, update } = useClassFinder();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const missingFigures = getMissingFigures(
    bike,
    classes.flatMap(({ displacementLimits }) => displacementLimits),
  );

  function editBike(): void {
    if (bikeId === null) router.push({ pathname: '/ad-hoc-bike', params: { mode: 'edit' } });
    else router.push({ pathname: '/bike-editor', params: { bikeId } });
  }

  return (
    <>
      <BikeSummaryCard
        bike={bike}
        counts={countResults(results)}
        isAdHoc={bikeId === null}
        onChangeBike={() => setIsPickerOpen(true)}
        onEditBike={editBike}
      />
      {missingFigures.length > 0 && (
        <Banner
          tone="warning"
          message={`Some answers depend on the bike’s ${formatList(missingFigures)}.`}
          action={{ label: 'Add what’s missing', onPress: editBike }}
        />
      )}
      <StateFilter />
      <LimitingModsCard limitingMods={findLimitingMods(bike, classes)} />
      <RulesNotice />
      {isPickerOpen && (
        <BikePickerSheet
          selectedBikeId={bikeId}
          onClose={() => setIsPickerOpen(false)}
          onSelect={({ id }) => {
            setIsPickerOpen(false);
            update({ bikeId: id, adHocBike: null });
          }}
        >
          <Button
            label="Check another bike"
            variant="secondary"
            icon="search"
            onPress={() => {
              setIsPickerOpen(false);
              router.push('/ad-hoc-bike');
            }}
          />
        </BikePickerSheet>
      )}
    </>
  );
}
