import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { FixationFilter } from '@/components/fixations/FixationFilter';
import { SearchFilters } from '@/components/search/SearchFilters';
import { SearchResults } from '@/components/search/SearchResults';
import { ChipGroup } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { EmptyState } from '@/components/ui/States';
import { TextBox } from '@/components/ui/TextBox';
import { listCandidateFilters, type SearchCriteria } from '@/lib/domain/search';
import { useFixation, useFixations } from '@/lib/hooks/useFixations';
import { useRouteParams } from '@/lib/hooks/useRouteParams';
import { SearchIcon } from '@/theme/icons';

/** Each search costs reads, so it waits for a pause in typing. */
const DEBOUNCE_MS = 300;

type SearchParams = Partial<Record<keyof SearchCriteria | 'fixationId', string>>;

/** The criteria live in the URL, so that a reload and Back both keep them. */
export function SearchScreen(): ReactElement {
  const params: SearchParams = useRouteParams();
  const navigation = useNavigation<{ setParams(params: SearchParams): void }>();
  const [typedText, setTypedText] = useState(params.text ?? '');
  const allFixations = useFixations();
  const selectedFixation = useFixation(params.fixationId);
  const fixations = selectedFixation ? [selectedFixation] : allFixations;
  const criteria: SearchCriteria = {
    text: params.text ?? '',
    tag: params.tag ?? null,
    authorId: params.authorId ?? null,
    minimumRating: Number(params.minimumRating) || null,
  };

  useEffect(() => {
    const timeout = setTimeout(
      () => navigation.setParams({ text: typedText.trim() || undefined }),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timeout);
  }, [navigation, typedText]);

  function changeParams(changes: Record<string, string | number | null>): void {
    navigation.setParams(
      Object.fromEntries(Object.entries(changes).map(([name, value]) => [name, value?.toString()])),
    );
  }

  return (
    <Screen title="Search" parentPath="/" hasOwnScroll>
      <Column className="gap-2 pb-2 pt-1">
        <TextBox
          role="searchbox"
          label="Search"
          placeholder="Words or tags"
          autoFocus={criteria.tag === null}
          autoCapitalize="none"
          enterKeyHint="search"
          value={typedText}
          onChangeText={setTypedText}
        />
        <ChipGroup label="Filters">
          <FixationFilter
            fixationId={selectedFixation?.id ?? null}
            onChange={(fixationId) => changeParams({ fixationId })}
          />
          <SearchFilters
            fixationIds={fixations.map(({ id }) => id)}
            criteria={criteria}
            onChange={changeParams}
          />
        </ChipGroup>
      </Column>
      {listCandidateFilters(criteria).length > 0 ? (
        <SearchResults key={JSON.stringify(params)} fixations={fixations} criteria={criteria} />
      ) : (
        <ScrollArea>
          <EmptyState
            icon={SearchIcon}
            title="Find a moment"
            message="Search notes, tags, checklists and flashcards, however old they are."
          />
        </ScrollArea>
      )}
    </Screen>
  );
}
