import type { ReactNode } from 'react';

import { BikeDrawing } from '@/components/drawings/bike-drawing';
import { Card } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/check-row';
import { Sheet } from '@/components/ui/modal-screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { type Bike, getBikeFullName, getBikeShortName } from '@/domain/garage/bike';
import { useBikes } from '@/hooks/use-bikes';

interface BikePickerSheetProps {
  selectedBikeId: string | null;
  onSelect: (bike: Bike) => void;
  onClose: () => void;
  /** Further choices below the garage's bikes, such as a button that adds one. */
  children?: ReactNode;
}

export function BikePickerSheet({
  selectedBikeId,
  onSelect,
  onClose,
  children,
}: Readonly<BikePickerSheetProps>): ReactNode {
  const bikes = useBikes();
  return (
    <Sheet title="Choose a bike" onClose={onClose}>
      <ScrollContent>
        {bikes.length > 0 && (
          <Card>
            {bikes.map((bike) => (
              <CheckRow
                key={bike.id}
                role="radio"
                title={getBikeShortName(bike)}
                subtitle={getBikeFullName(bike)}
                leading={<BikeDrawing color={bike.color} width={72} />}
                isChecked={bike.id === selectedBikeId}
                onPress={() => onSelect(bike)}
              />
            ))}
          </Card>
        )}
        {children}
      </ScrollContent>
    </Sheet>
  );
}
