import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import { TextField } from '@/components/ui/TextField';
import { getInputContext } from '@/lib/device/locale';
import type { CountConfig } from '@/lib/domain/log-kinds/count';
import { parseDecimal } from '@/lib/domain/numbers';
import { MinusIcon, PlusIcon, TallyIcon } from '@/theme/icons';
import type { InputProps, KindViews, SettingsProps } from './types';

function CountSettings({ config, onChange }: SettingsProps<CountConfig>): ReactElement {
  return (
    <TextField
      label="Unit"
      placeholder="Optional, such as laps"
      autoCapitalize="none"
      value={config.unit}
      onChangeText={(unit) => onChange({ unit })}
    />
  );
}

/** Counting down from zero clears the field, because blank and zero are different values. */
function CountInput({
  label,
  config,
  input: text,
  onChange,
}: InputProps<string, CountConfig>): ReactElement {
  const count = Math.floor(parseDecimal(text, getInputContext().decimalSeparator) ?? 0);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <IconButton
        icon={MinusIcon}
        label={`Decrease ${label}`}
        color="primary"
        className="bg-row"
        disabled={text === ''}
        onPress={() => onChange(count > 0 ? String(count - 1) : '')}
      />
      <TextBox
        label={label}
        placeholder="–"
        inputMode="numeric"
        selectTextOnFocus
        className="w-24 max-w-40 grow text-center"
        value={text}
        onChangeText={onChange}
      />
      <IconButton
        icon={PlusIcon}
        label={`Increase ${label}`}
        color="primary"
        className="bg-row"
        onPress={() => onChange(String(count + 1))}
      />
      <Text tone="secondary">{config.unit}</Text>
    </View>
  );
}

export const countViews: KindViews<CountConfig, number, string> = {
  icon: TallyIcon,
  Settings: CountSettings,
  Input: CountInput,
};
