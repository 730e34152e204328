import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

import { panelStyles } from './panel-styles';

type ChipProps = { label: string; onPress: () => void; isSelected?: boolean };

export function Chip({ label, onPress, isSelected }: ChipProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[panelStyles.chip, isSelected && panelStyles.selectedChip]}
    >
      <Text style={panelStyles.text}>{label}</Text>
    </Pressable>
  );
}

type ChoiceProps<Value> = {
  label: string;
  /** Values by their label. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
};

export function Choice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={panelStyles.group}>
      <Text style={panelStyles.text}>{label}</Text>
      <View style={panelStyles.row}>
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <Chip
            key={optionLabel}
            label={optionLabel}
            isSelected={JSON.stringify(optionValue) === JSON.stringify(value)}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </View>
    </View>
  );
}

/** Options labelled by their own value. */
export function createOptions<Value extends string>(
  values: readonly Value[],
): Record<string, Value> {
  return Object.fromEntries(values.map((value) => [value, value]));
}
