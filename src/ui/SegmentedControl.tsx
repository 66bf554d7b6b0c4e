import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Pressable } from './Pressable';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';
import { useIsNarrowWindow } from './useIsNarrowWindow';
import { useSegmentScroll } from './useSegmentScroll';

type SegmentedControlProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  /** `displayLabel` may contain a line break; `label` is what screen readers say. */
  options: readonly { value: Value; label: string; displayLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each segment's test id is `<testID>-<value>`. */
  testID: string;
  /** Smaller text and segments as wide as their labels, for five options in a row. */
  isDense?: boolean;
  className?: string;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  testID,
  isDense = false,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const denseVariant = useIsNarrowWindow() ? 'tiny' : 'dense';
  const densePadding = useHasLargeText() ? 'px-2.5' : 'px-1';
  const scrollViewRef = useRef<ScrollView>(null);
  const handleSegmentLayout = useSegmentScroll(
    scrollViewRef,
    options.findIndex(option => option.value === value),
  );
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={twJoin('overflow-hidden rounded-tile bg-track', className)}
    >
      {/* Scrolls only when large text makes the labels wider than the screen. */}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        // On a phone, a scroll view would grow to the height of the row around the control.
        className="grow-0"
        contentContainerClassName="grow"
      >
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              testID={`${testID}-${option.value}`}
              onLayout={event => handleSegmentLayout(index, event)}
              onPress={() => !isSelected && onChange(option.value)}
              className={twJoin(
                'min-w-11 grow items-center justify-center',
                isDense
                  ? ['min-h-12 py-1.5', densePadding]
                  : 'min-h-11 px-3 py-1.5',
              )}
            >
              {isSelected && (
                <View className="absolute inset-[3px] rounded-[19px] bg-inverse" />
              )}
              <Text
                variant={isDense ? denseVariant : 'button'}
                color={isSelected ? 'inverse-foreground' : 'muted'}
                className="text-center"
              >
                {option.displayLabel ?? option.label}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
