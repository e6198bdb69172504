import type { ReactElement } from 'react';
import { FittedHighlightCard } from '@/components/highlights/FittedHighlightCard';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, PendingState } from '@/components/ui/States';
import { TouchableLink } from '@/components/ui/TouchableLink';
import { createHighlightsSource } from '@/lib/data/highlights';
import { routes } from '@/lib/domain/routes';
import { useLayout } from '@/lib/hooks/useLayout';
import { usePagedList } from '@/lib/hooks/usePagedList';
import { useUserId } from '@/lib/hooks/useUserId';
import { SparklesIcon } from '@/theme/icons';

export function HighlightsScreen(): ReactElement {
  const { gridColumnCount } = useLayout();
  const highlights = usePagedList(createHighlightsSource(useUserId()));
  return (
    <Screen title="Highlights" width="grid">
      {!highlights.items && <PendingState {...highlights} />}
      {highlights.items?.length === 0 && (
        <EmptyState
          icon={SparklesIcon}
          title="Your next card comes on the 1st"
          message="Log a moment this month, and its best photos and figures become a card to keep or share."
        />
      )}
      <Grid columnCount={gridColumnCount}>
        {highlights.items?.map((highlight) => (
          <TouchableLink
            key={highlight.id}
            href={routes.highlight(highlight.month)}
            className="rounded-sheet"
          >
            <FittedHighlightCard highlight={highlight} />
          </TouchableLink>
        ))}
      </Grid>
      {highlights.hasMore && (
        <Button variant="secondary" label="Show earlier months" onPress={highlights.loadMore} />
      )}
    </Screen>
  );
}
