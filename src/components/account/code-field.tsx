import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { type ColorName, INVISIBLE_COLOR, RADII, SIZES } from '@/constants/theme';
import { CODE_DIGIT_COUNT } from '@/domain/account/sign-in-input';
import { useColors } from '@/hooks/use-colors';

const LABEL = `${CODE_DIGIT_COUNT}-digit code`;
const DIGIT_INDEXES = Array.from({ length: CODE_DIGIT_COUNT }, (_, index) => index);

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** Shows each digit on a number plate. One input covers them, so autofill and paste fill all. */
export function CodeField({
  code,
  error,
  onChangeText,
  onSubmit,
}: Readonly<CodeFieldProps>): ReactNode {
  const colors = useColors();

  function getBorderColor(index: number): ColorName {
    if (error !== undefined) return 'textDanger';
    return index === code.length ? 'link' : 'border';
  }

  return (
    <Column gap="xs">
      <Text variant="label">{LABEL}</Text>
      <View>
        <Row aria-hidden>
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.plate,
                {
                  borderColor: colors[getBorderColor(index)],
                  backgroundColor: index < code.length ? colors.statusWarning : colors.background,
                },
              ]}
            >
              <Text variant="headline" color="onStatus">
                {code[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={LABEL}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          // The field is the only thing to do on this step.
          autoFocus
          caretHidden
          selectionColor={INVISIBLE_COLOR}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
      {error === undefined && (
        <Text variant="caption" color="textMuted">
          No email? Look in your spam folder.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  plate: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
  },
  input: { color: INVISIBLE_COLOR },
});
