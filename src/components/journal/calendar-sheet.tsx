import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CardSection } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/modal-screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_HEADER_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const WEEKDAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS_PER_YEAR = 12;

/** Dates are `yyyy-MM-dd`. */
interface CalendarSheetProps {
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export function CalendarSheet({ onClose, ...dayProps }: Readonly<CalendarSheetProps>): ReactNode {
  const { selectedDate, today, onSelect } = dayProps;
  const [month, setMonth] = useState(() => startOfMonth(parseISO(selectedDate)));
  const weekStarts = eachWeekOfInterval({ start: month, end: endOfMonth(month) });
  return (
    <Sheet
      title="Choose a date"
      onClose={onClose}
      action={{ label: 'Today', onPress: () => onSelect(today) }}
    >
      <ScrollContent>
        <View style={styles.calendar}>
          <Card>
            <PeriodStepper
              period="year"
              label={format(month, 'yyyy')}
              onStep={(step) => setMonth(addMonths(month, step * MONTHS_PER_YEAR))}
            />
            <PeriodStepper
              period="month"
              label={format(month, 'MMMM')}
              onStep={(step) => setMonth(addMonths(month, step))}
            />
            <CardSection style={styles.grid}>
              <View aria-hidden style={styles.week}>
                {WEEKDAY_LABELS.map((label) => (
                  <Text key={label} variant="tick" color="textMuted" style={styles.weekday}>
                    {label}
                  </Text>
                ))}
              </View>
              {weekStarts.map((start) => (
                <View key={start.getTime()} style={styles.week}>
                  {eachDayOfInterval({ start, end: endOfWeek(start) }).map((day) => (
                    <View key={day.getDay()} style={styles.cell}>
                      {isSameMonth(day, month) && <DayButton day={day} {...dayProps} />}
                    </View>
                  ))}
                </View>
              ))}
            </CardSection>
          </Card>
        </View>
      </ScrollContent>
    </Sheet>
  );
}

interface PeriodStepperProps {
  period: 'year' | 'month';
  label: string;
  onStep: (step: 1 | -1) => void;
}

function PeriodStepper({ period, label, onStep }: Readonly<PeriodStepperProps>): ReactNode {
  return (
    <Row justify="space-between" style={styles.stepper}>
      <IconButton
        icon="back"
        accessibilityLabel={`Previous ${period}`}
        onPress={() => onStep(-1)}
      />
      <Text aria-live="polite" variant={period === 'month' ? 'headline' : 'subheading'}>
        {label}
      </Text>
      <IconButton icon="forward" accessibilityLabel={`Next ${period}`} onPress={() => onStep(1)} />
    </Row>
  );
}

function DayButton({
  day,
  selectedDate,
  today,
  onSelect,
}: Readonly<Omit<CalendarSheetProps, 'onClose'> & { day: Date }>): ReactNode {
  const colors = useColors();
  const date = format(day, 'yyyy-MM-dd');
  const isSelected = date === selectedDate;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={format(day, 'EEEE, MMMM d, yyyy')}
      onPress={() => onSelect(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          date === today && { borderWidth: SIZES.border, borderColor: colors.link },
          isSelected && { backgroundColor: colors.text, borderColor: colors.text },
        ]}
      >
        <Text
          variant="subheading"
          color={isSelected ? 'surface' : 'text'}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {day.getDate()}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the card extends into the screen margins, to keep full touch targets.
  calendar: {
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAY_LABELS.length * SIZES.touchTarget + 2 * SIZES.border,
  },
  stepper: { padding: SPACING.xs },
  grid: { paddingHorizontal: 0 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center' },
  cell: { flex: 1 },
  target: { padding: 3 },
  day: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
});
