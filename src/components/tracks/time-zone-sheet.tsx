import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/check-row';
import { ListContent } from '@/components/ui/list-content';
import { Sheet } from '@/components/ui/modal-screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { TIME_ZONE_COUNTRIES } from '@/data/time-zones';
import { getTimeZoneLabel, searchTimeZones } from '@/domain/tracks/time-zones';

interface TimeZoneSheetProps {
  selectedTimeZone: string;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({
  selectedTimeZone,
  onSelect,
  onClose,
}: Readonly<TimeZoneSheetProps>): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <Sheet isAboveKeyboard title="Time zone" onClose={onClose}>
      <ListContent
        data={searchTimeZones(TIME_ZONE_COUNTRIES, selectedTimeZone, query)}
        keyExtractor={(timeZone) => timeZone}
        renderItem={({ item: timeZone }) => (
          <Card>
            <CheckRow
              role="radio"
              title={getTimeZoneLabel(timeZone)}
              subtitle={TIME_ZONE_COUNTRIES[timeZone]}
              isChecked={timeZone === selectedTimeZone}
              onPress={() => onSelect(timeZone)}
            />
          </Card>
        )}
        ListHeaderComponent={
          <TextField
            label="Search time zones"
            isLabelHidden
            icon="search"
            placeholder="City or country"
            autoCorrect={false}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
        }
        ListEmptyComponent={
          <Text color="textMuted">No time zone matches. Try the country, or its largest city.</Text>
        }
      />
    </Sheet>
  );
}
