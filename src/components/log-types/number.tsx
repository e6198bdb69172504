import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import { TextField } from '@/components/ui/TextField';
import { getInputContext } from '@/lib/device/locale';
import { formatNumber } from '@/lib/domain/formatting';
import type { NumberConfig } from '@/lib/domain/log-kinds/number';
import { formatDecimalInput, parseDecimal } from '@/lib/domain/numbers';
import { HashIcon } from '@/theme/icons';
import type { InputProps, KindViews, SettingsProps } from './types';

/** The keypads that have both a decimal separator and, on phones, a minus sign. */
const KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'decimal-pad',
} as const);

function NumberSettings({ config, onChange }: SettingsProps<NumberConfig>): ReactElement {
  const { decimalSeparator } = getInputContext();
  const [maxText, setMaxText] = useState(
    config.max === null || Number.isNaN(config.max)
      ? ''
      : formatDecimalInput(config.max, decimalSeparator),
  );

  function changeMaximum(text: string): void {
    setMaxText(text);
    // NaN makes the config's schema report text that is not a number.
    onChange({
      ...config,
      max: text.trim() === '' ? null : (parseDecimal(text, decimalSeparator) ?? NaN),
    });
  }

  return (
    <View className="flex-row gap-3">
      <TextField
        label="Unit"
        placeholder="Optional"
        autoCapitalize="none"
        className="flex-1"
        value={config.unit}
        onChangeText={(unit) => onChange({ ...config, unit })}
      />
      <TextField
        label="Maximum"
        placeholder="Optional"
        keyboardType={KEYBOARD_TYPE}
        className="flex-1"
        value={maxText}
        onChangeText={changeMaximum}
      />
    </View>
  );
}

function NumberInput({
  label,
  config,
  input: text,
  onChange,
}: InputProps<string, NumberConfig>): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <TextBox
        label={label}
        placeholder={config.max === null ? '–' : `Up to ${formatNumber(config.max)}`}
        keyboardType={KEYBOARD_TYPE}
        className="w-48 max-w-72 grow"
        value={text}
        onChangeText={onChange}
      />
      <Text tone="secondary">{config.unit}</Text>
    </View>
  );
}

export const numberViews: KindViews<NumberConfig, number, string> = {
  icon: HashIcon,
  Settings: NumberSettings,
  Input: NumberInput,
};
