import type { ReactElement } from 'react';
import { MomentEditor } from '@/components/editor/MomentEditor';
import { withFixationAccess } from '@/components/fixations/withFixationAccess';
import { OverLimitBanner } from '@/components/plans/OverLimitBanner';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { describeErrorCode } from '@/lib/domain/errors';
import { canLog, type FixationAccess } from '@/lib/domain/permissions';
import { routes } from '@/lib/domain/routes';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { useUser } from '@/lib/hooks/useUser';
import { openNewMomentEditor } from '@/lib/outbox/openEditor';

function NewMoment(access: FixationAccess): ReactElement {
  const { fixation } = access;
  const outbox = useOutbox();
  const isOverLimit = useUser().exceededLimits.length > 0;
  const screenProps = { title: fixation.name, parentPath: routes.fixation(fixation.id) };

  if (!canLog(access) || isOverLimit) {
    return (
      <Screen {...screenProps}>
        {canLog(access) ? (
          <OverLimitBanner />
        ) : (
          <Banner
            message={describeErrorCode(fixation.archived ? 'archived' : 'viewer-cannot-log')}
          />
        )}
      </Screen>
    );
  }
  return (
    <MomentEditor
      {...screenProps}
      fixation={fixation}
      openSession={() => openNewMomentEditor(outbox, fixation)}
    />
  );
}

export const LogScreen = withFixationAccess(NewMoment);
