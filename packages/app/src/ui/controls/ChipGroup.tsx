import type { LayoutChangeEvent, ScrollViewInstance } from 'react-native';
import type { ChoiceProps, OptionValue } from './options';

import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../theme';
import { Chip } from './Chip';

interface ChipGroupProps<Value extends OptionValue> extends ChoiceProps<Value> {
  /** Omits the padding, for use inside a padded container. */
  isFlush?: boolean;
}

/** Selects one option from a row that scrolls sideways. */
export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  isFlush,
}: ChipGroupProps<Value>) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const visibleWidth = useWindowDimensions().width - 2 * SPACING.lg;

  function scrollIntoView({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.x + layout.width <= visibleWidth) return;
    scrollViewRef.current?.scrollTo({ x: layout.x - visibleWidth / 2, animated: false });
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, !isFlush && styles.padded]}
      >
        {options.map((option) => (
          <View key={option.value} onLayout={option.value === value ? scrollIntoView : undefined}>
            <Chip
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm },
  padded: { paddingHorizontal: SPACING.lg },
});
