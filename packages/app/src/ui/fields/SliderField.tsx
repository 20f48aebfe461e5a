import type { FieldProps } from './Field';

import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Stack';
import { MIN_TOUCH_SIZE, useColors } from '../theme';
import { FieldMessage } from './Field';

// The native sliders report single-precision floats, such as 0.699999988 for 0.7.
const SIGNIFICANT_DIGIT_COUNT = 6;

interface SliderFieldProps extends FieldProps {
  value: number | null | undefined;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step: number;
  formatValue?: (value: number) => string;
}

/** A slider for rough changes, between buttons that change the value by one step. */
export function SliderField(props: SliderFieldProps) {
  const { label, error, hint, onChange, min, max, step, formatValue = String } = props;
  const colors = useColors();
  const value = props.value ?? min;

  function setValue(newValue: number) {
    onChange(Math.min(max, Math.max(min, Number(newValue.toPrecision(SIGNIFICANT_DIGIT_COUNT)))));
  }

  return (
    <View>
      <Row justify="space-between">
        <Text variant="caption" color="text">
          {label}
        </Text>
        <Text variant="heading">{formatValue(value)}</Text>
      </Row>
      <Row gap="xs">
        <IconButton
          icon={faMinus}
          label={`Decrease ${label}`}
          isDisabled={value <= min}
          onPress={() => setValue(value - step)}
        />
        <Slider
          accessibilityLabel={label}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={setValue}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.controlBorder}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <IconButton
          icon={faPlus}
          label={`Increase ${label}`}
          isDisabled={value >= max}
          onPress={() => setValue(value + step)}
        />
      </Row>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
