import type { Timeframe } from '../../ui';
import type { Catalogue, Indicator } from './catalogue';
import type { Operand } from './operands';

import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Chip,
  Column,
  createThemedStyles,
  EqualColumns,
  Field,
  Icon,
  PressableField,
  Row,
  SelectField,
  SPACING,
  Text,
  Touchable,
} from '../../ui';
import { findIndicator } from './catalogue';
import { areMoreFieldsValid } from './operands';
import { ParameterField } from './ParameterField';

export interface OperandFieldsProps {
  catalogue: Catalogue;
  indicator: Indicator;
  value: Operand;
  onChange: (operand: Operand) => void;
  /** The time frame that the operand has unless it sets its own. */
  timeframe: Timeframe;
  /** A chart draws every line as it is, so it has no use for the output, offset and scale factor. */
  purpose: 'chart' | 'condition';
  /** Absent when `value` is itself a source, which cannot have one of its own. */
  onPickSource?: () => void;
  labelPrefix?: string;
}

/** The form of one operand, generated from its catalogue entry. */
export function OperandFields(props: OperandFieldsProps) {
  const { catalogue, indicator, value, onChange, purpose, labelPrefix = '' } = props;
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(
    Boolean(value.offset || value.source || value.timeframe) || (value.scale_factor ?? 1) !== 1,
  );
  const isMoreVisible = isExpanded || !areMoreFieldsValid(catalogue, value);

  return (
    <Column gap="md">
      {indicator.params.length > 0 && (
        <Row gap="md" align="flex-start" isWrapping>
          {indicator.params.map((parameter) => (
            <View key={parameter.name} style={styles.parameter}>
              <ParameterField
                parameter={parameter}
                labelPrefix={labelPrefix}
                value={value.params?.[parameter.name]}
                onChange={(number) => onChange({ ...value, params: { ...value.params, [parameter.name]: number } })}
              />
            </View>
          ))}
        </Row>
      )}
      {purpose === 'condition' && indicator.outputs.length > 1 && <OutputField {...props} />}
      <Touchable
        aria-label={`${labelPrefix}More`}
        aria-expanded={isMoreVisible}
        feedback="fade"
        onPress={() => setIsExpanded(!isMoreVisible)}
        style={styles.moreButton}
      >
        <Text variant="strong" color="accent">
          More
        </Text>
        <Icon icon={isMoreVisible ? faChevronUp : faChevronDown} color="accent" size={11} />
      </Touchable>
      {isMoreVisible && <MoreFields {...props} />}
    </Column>
  );
}

function OutputField({ indicator, value, onChange, labelPrefix = '' }: OperandFieldsProps) {
  const label = `${labelPrefix}Line`;
  const selectedKey = value.output ?? indicator.outputs[0]?.key;
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} gap="xs" isWrapping>
        {indicator.outputs.map((output) => (
          <Chip
            key={output.key}
            role="radio"
            label={output.label}
            isSelected={output.key === selectedKey}
            onPress={() => onChange({ ...value, output: output.key })}
          />
        ))}
      </Row>
    </Field>
  );
}

function MoreFields(props: OperandFieldsProps) {
  const { catalogue, value, onChange, timeframe, purpose, labelPrefix = '' } = props;
  const timeframes = catalogue.timeframes.find((entry) => entry.timeframe === timeframe)?.operand_timeframes ?? [];
  const ownTimeframe = value.timeframe ?? timeframe;
  return (
    <>
      {purpose === 'condition' && (
        <EqualColumns>
          <ParameterField
            parameter={catalogue.offset}
            labelPrefix={labelPrefix}
            hint="0 is the latest candle"
            value={value.offset}
            onChange={(offset) => onChange({ ...value, offset })}
          />
          <ParameterField
            parameter={catalogue.scale_factor}
            labelPrefix={labelPrefix}
            hint="1.02 is 2% more"
            value={value.scale_factor}
            onChange={(scaleFactor) => onChange({ ...value, scale_factor: scaleFactor })}
          />
        </EqualColumns>
      )}
      <SelectField
        label={`${labelPrefix}Time frame`}
        options={timeframes.map((option) => ({
          value: option,
          label: option === timeframe ? `Same (${option})` : option,
        }))}
        value={ownTimeframe}
        hint={ownTimeframe === timeframe ? undefined : `Uses the last completed ${ownTimeframe} candle.`}
        onChange={(option) => onChange({ ...value, timeframe: option === timeframe ? undefined : option })}
      />
      <SourceFields {...props} />
    </>
  );
}

function SourceFields({ catalogue, indicator, value, onChange, timeframe, onPickSource }: OperandFieldsProps) {
  const styles = useStyles();
  const sourceIndicator = findIndicator(catalogue, value.source?.key ?? indicator.default_source);
  if (!onPickSource || !sourceIndicator) return null;

  return (
    <>
      <PressableField
        label="Calculated on"
        text={sourceIndicator.name}
        onPress={onPickSource}
        onClear={value.source && (() => onChange({ ...value, source: undefined }))}
      />
      {value.source && (
        <View style={styles.source}>
          <OperandFields
            catalogue={catalogue}
            indicator={sourceIndicator}
            value={value.source}
            onChange={(source) => onChange({ ...value, source })}
            timeframe={value.timeframe ?? timeframe}
            purpose="condition"
            labelPrefix={`${sourceIndicator.short_name}: `}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  parameter: { flexGrow: 1, flexBasis: 96 },
  moreButton: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginVertical: -SPACING.xs },
  source: { paddingLeft: SPACING.md, borderLeftWidth: 2, borderLeftColor: colors.divider },
}));
