import type { ReactElement } from 'react';
import { SheetSelect } from '@/components/ui/SheetSelect';
import { useFixations } from '@/lib/hooks/useFixations';

interface FixationFilterProps {
  /** Null means all fixations. */
  fixationId: string | null;
  onChange(fixationId: string | null): void;
}

export function FixationFilter({ fixationId, onChange }: FixationFilterProps): ReactElement {
  const options = [
    { value: null, label: 'All fixations' },
    ...useFixations().map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <SheetSelect<string | null>
      label="Fixation"
      options={options}
      value={fixationId}
      onSelect={({ value }) => onChange(value)}
    />
  );
}
