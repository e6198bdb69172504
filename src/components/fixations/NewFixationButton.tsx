import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { createDeferredComponent } from '@/components/shell/deferredLoading';
import { Button } from '@/components/ui/Button';
import { findFixationLimitError } from '@/lib/domain/plans';
import { routes } from '@/lib/domain/routes';
import { useFixations } from '@/lib/hooks/useFixations';
import { useJournalStore } from '@/lib/stores/journalStore';
import { PlusIcon } from '@/theme/icons';

const TemplateSheet = createDeferredComponent('TemplateSheet');

export function NewFixationButton(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const user = useJournalStore((state) => state.user);
  const ownedCount = useFixations().filter(({ ownerId }) => ownerId === user?.id).length;

  function startFixation(): void {
    const errorCode = user && findFixationLimitError(user, ownedCount);
    if (errorCode) router.push(`${routes.plans(errorCode)}&resume=new-fixation`);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Button icon={PlusIcon} label="New fixation" onPress={startFixation} />
      {isSheetOpen && <TemplateSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
