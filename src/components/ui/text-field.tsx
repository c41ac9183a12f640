import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A unit, shown after the text. */
  suffix?: string;
}

/** With `returnKeyType="next"`, the return key moves to the next field. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: Readonly<TextFieldProps>): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.link : colors.border;
  const frameColors = {
    backgroundColor: colors.surface,
    borderColor: error === undefined ? restingBorderColor : colors.textDanger,
  };
  return (
    <Column gap="xs">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Row style={[styles.frame, frameColors]}>
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          {...(inputProps.returnKeyType === 'next' && NEXT_FIELD_PROPS)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text variant="captionBold" color="textMuted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </Row>
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const NEXT_FIELD_PROPS: TextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.md, borderRadius: RADII.control, borderWidth: SIZES.border },
  input: { flex: 1, minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs },
  multiline: {
    minHeight: 2 * SIZES.touchTarget,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  suffix: { flexShrink: 0 },
});
