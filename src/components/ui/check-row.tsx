import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import { ListRow } from './list-row';

interface CheckRowProps {
  title: string;
  subtitle?: string;
  footnote?: string;
  isChecked: boolean;
  onPress: () => void;
  /** Use "radio" when only one row of a list can be checked. */
  role?: 'checkbox' | 'radio';
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function CheckRow({
  isChecked,
  role = 'checkbox',
  ...rowProps
}: Readonly<CheckRowProps>): ReactNode {
  const colors = useColors();
  const boxStyle = {
    borderRadius: role === 'radio' ? RADII.round : RADII.chip,
    borderColor: isChecked ? colors.text : colors.textMuted,
    backgroundColor: isChecked ? colors.text : colors.surface,
  };
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      accessory={
        <View style={[styles.box, boxStyle]}>
          {isChecked && <Icon name="check" color="surface" size={16} />}
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZES.border,
  },
});
