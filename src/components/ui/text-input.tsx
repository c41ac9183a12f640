import type { ComponentRef, ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  Platform,
  StyleSheet,
} from 'react-native';

import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '@/constants/theme';
import { useColors, useColorSchemeName } from '@/hooks/use-colors';

/** Android draws the selection in the exact color, which would hide the text. iOS fades it itself. */
const SELECTION_ALPHA_HEX = Platform.OS === 'android' ? '40' : '';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInputHandle>;
}

/** A themed input with no frame. TextField adds the label, frame and error. */
export function TextInput({
  variant = 'body',
  style,
  ...inputProps
}: Readonly<TextInputProps>): ReactNode {
  const colors = useColors();
  // A line height misplaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <NativeTextInput
      keyboardAppearance={useColorSchemeName()}
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.link + SELECTION_ALPHA_HEX}
      selectionHandleColor={colors.link}
      cursorColor={colors.link}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
