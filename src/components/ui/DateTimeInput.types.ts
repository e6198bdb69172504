import type { ComponentType } from 'react';

interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. It has no time zone. */
  value: string | null;
  onChange(value: string | null): void;
  /** The latest day that can be picked. */
  maxDay?: string;
}

export type DateTimeInputComponent = ComponentType<DateTimeInputProps>;
