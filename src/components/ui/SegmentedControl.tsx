import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/utils/class-names';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** Slightly less than an equal share, so that rounding cannot wrap the last segment. */
const MIN_WIDTH_BY_OPTION_COUNT: Record<number, string> = {
  2: 'min-w-[49%]',
  3: 'min-w-[30%]',
  4: 'min-w-[24%]',
};

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** Segments wrap onto further rows when large text or a long translation needs the room. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-lg bg-surface p-0.5"
    >
      {options.map((option) => (
        <Touchable
          key={String(option)}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          containerClassName={mergeClasses(
            'max-w-full grow p-0.5',
            MIN_WIDTH_BY_OPTION_COUNT[options.length],
          )}
          className={mergeClasses(
            'min-h-10 justify-center rounded-md border px-2 py-1',
            option === value ? 'border-line bg-card' : 'border-transparent',
          )}
        >
          <Text
            variant="label"
            className={mergeClasses(
              'text-center',
              option === value ? 'text-primary' : 'text-muted',
            )}
          >
            {getOptionLabel(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
