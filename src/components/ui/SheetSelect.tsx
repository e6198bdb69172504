import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CheckIcon, ChevronDownIcon } from '@/theme/icons';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface OptionListProps<Value> {
  label: string;
  options: SelectOption<Value>[];
  value: Value;
  onSelect(option: SelectOption<Value>): void;
}

export function OptionList<Value>({
  label,
  options,
  value,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onSelect(option)}
          className="min-h-12 flex-row items-center justify-between gap-3 rounded-input bg-row px-4 py-2"
        >
          <Text tone={option.value === value ? 'purple' : 'primary'} className="shrink">
            {option.label}
          </Text>
          {option.value === value && <Icon icon={CheckIcon} color="purple" />}
        </Touchable>
      ))}
    </View>
  );
}

interface SheetChipProps {
  /** Names the setting, and titles the sheet. */
  label: string;
  valueLabel: string;
  renderContent(closeSheet: () => void): ReactNode;
}

/** A chip that shows a setting's value and opens a sheet to change it. */
export function SheetChip({ label, valueLabel, renderContent }: SheetChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Chip
        label={valueLabel}
        aria-label={`${label}: ${valueLabel}`}
        trailingIcon={ChevronDownIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={closeSheet}>
          {renderContent(closeSheet)}
        </Sheet>
      )}
    </>
  );
}

export function SheetSelect<Value>({ onSelect, ...props }: OptionListProps<Value>): ReactElement {
  return (
    <SheetChip
      label={props.label}
      valueLabel={props.options.find(({ value }) => value === props.value)?.label ?? props.label}
      renderContent={(closeSheet) => (
        <OptionList
          {...props}
          onSelect={(option) => {
            closeSheet();
            onSelect(option);
          }}
        />
      )}
    />
  );
}
