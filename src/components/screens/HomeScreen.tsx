import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FixationCard } from '@/components/fixations/FixationCard';
import { NewFixationButton } from '@/components/fixations/NewFixationButton';
import { TemplatePicker } from '@/components/fixations/TemplatePicker';
import { createDeferredComponent } from '@/components/shell/deferredLoading';
import { TreeCard } from '@/components/tree/TreeCard';
import { Grid } from '@/components/ui/Grid';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { routes } from '@/lib/domain/routes';
import { useLayout } from '@/lib/hooks/useLayout';
import { useToday } from '@/lib/hooks/useNow';
import { useSyncError } from '@/lib/hooks/useSyncError';
import type { Fixation } from '@/lib/schemas/fixation';
import { retrySync } from '@/lib/stores/connectionStore';
import { useJournalStore } from '@/lib/stores/journalStore';
import { SearchIcon } from '@/theme/icons';

const HomeBanners = createDeferredComponent('HomeBanners');
const OnThisDayCard = createDeferredComponent('OnThisDayCard');

function FixationGrid({ fixations }: { fixations: Fixation[] }): ReactElement {
  const { gridColumnCount } = useLayout();
  const today = useToday();
  return (
    <Grid columnCount={gridColumnCount}>
      {fixations.map((fixation) => (
        <FixationCard key={fixation.id} fixation={fixation} today={today} />
      ))}
    </Grid>
  );
}

function FixationSections({ fixations }: { fixations: Fixation[] }): ReactElement {
  const archivedFixations = fixations.filter(({ archived }) => archived);
  if (fixations.length === 0) {
    return (
      <Section title="Start your first fixation">
        <Text tone="secondary">
          A fixation is a private collection of moments. Keep it to yourself, or invite the people
          who share it.
        </Text>
        <TemplatePicker onSelect={(templateKey) => router.push(routes.newFixation(templateKey))} />
        <NewFixationButton />
      </Section>
    );
  }
  return (
    <>
      <Section title="Fixations" action={<NewFixationButton />}>
        <FixationGrid fixations={fixations.filter(({ archived }) => !archived)} />
      </Section>
      {archivedFixations.length > 0 && (
        <Section title="Archived">
          <FixationGrid fixations={archivedFixations} />
        </Section>
      )}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const tree = useJournalStore((state) => state.tree);
  const fixations = useJournalStore((state) => state.fixations);
  const syncError = useSyncError();
  const { isDesktop } = useLayout();

  return (
    <Screen
      // A desktop's side rail already shows the app's name.
      title={isDesktop ? 'Home' : 'Heartwood'}
      width="grid"
      actions={
        <IconButton icon={SearchIcon} label="Search" onPress={() => router.push('/search')} />
      }
    >
      <HomeBanners />
      <View className="gap-3 desktop:flex-row">
        {tree && <TreeCard tree={tree} />}
        <OnThisDayCard />
      </View>
      {fixations ? (
        <FixationSections fixations={fixations} />
      ) : (
        <PendingState error={syncError} retry={retrySync} />
      )}
    </Screen>
  );
}
