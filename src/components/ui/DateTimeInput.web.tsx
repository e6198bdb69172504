import { useState } from 'react';
import type { DateTimeInputComponent } from './DateTimeInput.types';

/** The native picker package renders nothing on the web, so this uses the browser's own input. */
export const DateTimeInput: DateTimeInputComponent = ({
  label,
  mode,
  value,
  onChange,
  maxDay = '9999-12-31',
}) => {
  // A half-typed value is reported as empty, and restoring `value` then would erase the typing.
  const [isIncomplete, setIsIncomplete] = useState(false);
  return (
    <input
      type={mode}
      aria-label={label}
      value={isIncomplete ? '' : (value ?? '')}
      max={mode === 'date' ? maxDay : undefined}
      onChange={({ target }) => {
        setIsIncomplete(target.value === '');
        onChange(target.value || null);
      }}
      // The default width leaves no space between a date and the picker's icon.
      style={mode === 'date' ? { width: '10.5em' } : undefined}
      onBlur={() => setIsIncomplete(false)}
      className="box-border min-h-12 max-w-full rounded-input border-0 bg-row px-3 font-regular text-input text-primary web:outline-2 web:-outline-offset-2 web:outline-purple web:focus-within:outline"
    />
  );
};
