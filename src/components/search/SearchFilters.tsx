import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { OptionList, SheetChip, SheetSelect, type SelectOption } from '@/components/ui/SheetSelect';
import { PendingState } from '@/components/ui/States';
import { fetchAuthorOptions, fetchTagOptions } from '@/lib/data/searchOptions';
import { formatCount } from '@/lib/domain/formatting';
import { STAR_COUNTS } from '@/lib/domain/log-kinds/rating';
import type { SearchCriteria } from '@/lib/domain/search';

const RATING_OPTIONS = [
  { value: null, label: 'Any rating' },
  ...[...STAR_COUNTS].reverse().map((stars) => ({
    value: stars,
    label: formatCount(stars, 'star') + (stars < STAR_COUNTS.length ? ' or more' : ''),
  })),
];

interface FetchedFilterProps {
  label: string;
  anyLabel: string;
  fixationIds: string[];
  fetchOptions(fixationIds: string[]): Promise<SelectOption<string>[]>;
  value: string | null;
  onSelect(option: SelectOption<string | null>): void;
}

function FetchedOptions({
  label,
  anyLabel,
  fixationIds,
  fetchOptions,
  value,
  onSelect,
}: FetchedFilterProps): ReactElement {
  const {
    data: options,
    error,
    refetch,
  } = useQuery({
    queryKey: ['searchOptions', label, fixationIds],
    queryFn: () => fetchOptions(fixationIds),
  });
  if (!options) return <PendingState error={error} retry={refetch} />;
  return (
    <OptionList
      label={label}
      options={[{ value: null, label: anyLabel }, ...options]}
      value={value}
      onSelect={onSelect}
    />
  );
}

/** A filter whose options are read only when its sheet opens. */
function FetchedFilter({
  valueLabel,
  ...props
}: FetchedFilterProps & { valueLabel: string }): ReactElement {
  return (
    <SheetChip
      label={props.label}
      valueLabel={props.value === null ? props.anyLabel : valueLabel}
      renderContent={(closeSheet) => (
        <FetchedOptions
          {...props}
          onSelect={(option) => {
            closeSheet();
            props.onSelect(option);
          }}
        />
      )}
    />
  );
}

interface SearchFiltersProps {
  fixationIds: string[];
  criteria: SearchCriteria;
  onChange(changes: Partial<SearchCriteria>): void;
}

export function SearchFilters({
  fixationIds,
  criteria,
  onChange,
}: SearchFiltersProps): ReactElement {
  // The URL holds only the person's id, so the name is unknown after a reload.
  const [authorName, setAuthorName] = useState('One person');
  return (
    <>
      <FetchedFilter
        label="Tag"
        anyLabel="Any tag"
        fixationIds={fixationIds}
        fetchOptions={fetchTagOptions}
        value={criteria.tag}
        valueLabel={`#${criteria.tag}`}
        onSelect={({ value }) => onChange({ tag: value })}
      />
      <FetchedFilter
        label="Person"
        anyLabel="Anyone"
        fixationIds={fixationIds}
        fetchOptions={fetchAuthorOptions}
        value={criteria.authorId}
        valueLabel={authorName}
        onSelect={({ value, label }) => {
          setAuthorName(label);
          onChange({ authorId: value });
        }}
      />
      <SheetSelect
        label="Rating"
        options={RATING_OPTIONS}
        value={criteria.minimumRating}
        onSelect={({ value }) => onChange({ minimumRating: value })}
      />
    </>
  );
}
