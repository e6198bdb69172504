import type { ReactElement, ReactNode } from 'react';
import { ExportActions } from '@/components/export/ExportActions';
import { ExportOverview } from '@/components/export/ExportOverview';
import { ExportProgressCard } from '@/components/export/ExportProgressCard';
import { ExportResult } from '@/components/export/ExportResult';
import { MissingFiles } from '@/components/export/MissingFiles';
import { Cover } from '@/components/fixations/Cover';
import { withFixationAccess } from '@/components/fixations/withFixationAccess';
import { Banner } from '@/components/ui/Banner';
import { Logo } from '@/components/ui/Logo';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/lib/device/navigation';
import { formatCount } from '@/lib/domain/formatting';
import { routes } from '@/lib/domain/routes';
import type { ExportScope } from '@/lib/export/types';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { useExport, type ExportState } from '@/lib/hooks/useExport';
import { useFixations } from '@/lib/hooks/useFixations';
import { useRouteParams } from '@/lib/hooks/useRouteParams';
import { useUserId } from '@/lib/hooks/useUserId';

const LEAVE_CONFIRMATION = {
  title: 'Leave this export?',
  message: "It isn't all saved yet, and would have to start again.",
  confirmLabel: 'Leave',
};

interface ExportFlowProps {
  scope: ExportScope;
  parentPath: string;
  /** A row that names what is exported. */
  children: ReactNode;
}

function isUnfinished(state: ExportState): boolean {
  if (state.status === 'ready')
    return !state.isSaved || state.part.partNumber < state.part.partCount;
  return state.status === 'building' || state.partNumber > 1;
}

function ExportFlow({ scope, parentPath, children }: ExportFlowProps): ReactElement {
  const controls = useExport(scope);
  const { state, buildPart } = controls;
  useDiscardGuard(isUnfinished(state), LEAVE_CONFIRMATION);

  return (
    <Screen
      title="Export"
      parentPath={parentPath}
      width="form"
      footer={<ExportActions controls={controls} onDone={() => navigateBack(parentPath)} />}
    >
      <RowGroup>{children}</RowGroup>
      {state.status === 'idle' && state.partNumber > 1 && (
        <Banner color="orange" message={`Paused before part ${state.partNumber}`} />
      )}
      {state.status === 'building' && (
        <ExportProgressCard partNumber={state.partNumber} progress={state.progress} />
      )}
      {state.status === 'ready' && (
        <>
          <ExportResult part={state.part} scope={scope} />
          <MissingFiles
            files={state.part.missingFiles}
            onRetry={state.part.isRetryable ? () => buildPart(state.part.partNumber) : undefined}
          />
        </>
      )}
      <ExportOverview />
    </Screen>
  );
}

const FixationExport = withFixationAccess(({ fixation: { id, name, templateKey, coverId } }) => (
  <ExportFlow scope={{ kind: 'fixation', id }} parentPath={routes.fixation(id)}>
    <Row
      leading={
        <Cover
          templateKey={templateKey}
          coverId={coverId}
          iconSize={24}
          className="h-14 w-14 rounded-input"
        />
      }
      label={name}
      description="Every member's moments"
    />
  </ExportFlow>
));

function AccountExport(): ReactElement {
  const userId = useUserId();
  const fixationCount = useFixations().length;
  return (
    <ExportFlow scope={{ kind: 'account', id: userId }} parentPath="/profile">
      <Row
        leading={<Logo size={56} />}
        label="Your whole account"
        description={`${formatCount(fixationCount, 'fixation')}, your profile, tree and highlights`}
      />
    </ExportFlow>
  );
}

export function ExportScreen(): ReactElement {
  const { fixationId } = useRouteParams();
  return fixationId ? <FixationExport /> : <AccountExport />;
}
