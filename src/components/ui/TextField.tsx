import { countCodePoints, normalizeLine, normalizeText } from '@gingham/contract';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { mergeClasses } from '@/utils/class-names';

import { FieldError } from './FieldError';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'className' | 'maxLength'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept and reported, never cut off. */
  lengthLimit?: number;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  lengthLimit,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { palette } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const normalize = inputProps.multiline ? normalizeText : normalizeLine;

  return (
    <View className="gap-1.5">
      <Text variant="section" aria-hidden>
        {label}
      </Text>
      <View
        className={mergeClasses(
          'flex-row items-center rounded-lg border-[1.5px] border-line bg-card',
          isFocused && 'border-primary',
          error !== undefined && 'border-danger',
        )}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // The field grows with its text, and the screen around it scrolls.
          scrollEnabled={!inputProps.multiline}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={mergeClasses(
            'min-w-0 flex-1 px-4 py-3 font-normal text-[1rem] text-foreground outline-none',
            inputProps.multiline ? 'min-h-28' : 'min-h-[50px]',
          )}
        />
        {trailing}
      </View>
      {(error ?? hint ?? lengthLimit) !== undefined && (
        <View className="flex-row gap-3">
          {error !== undefined && <FieldError message={error} />}
          {error === undefined && hint !== undefined && (
            <Text variant="caption" className="shrink">
              {hint}
            </Text>
          )}
          {lengthLimit !== undefined && (
            <Text variant="caption" className="ml-auto">
              {countCodePoints(normalize(inputProps.value))}/{lengthLimit}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
