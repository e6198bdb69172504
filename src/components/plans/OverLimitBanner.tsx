import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { formatBytes } from '@/lib/domain/formatting';
import { PLANS } from '@/lib/domain/plans';
import { useUser } from '@/lib/hooks/useUser';
import type { PlanLimit } from '@/lib/schemas/user';
import { CircleAlertIcon } from '@/theme/icons';
import { SeePlansButton } from './SeePlansButton';

const REMEDIES: Record<PlanLimit, (maximum: number) => string> = {
  fixations: (maximum) => `delete fixations until you own ${maximum}`,
  people: (maximum) => `remove people until each of your fixations has ${maximum}`,
  logTypes: (maximum) => `remove log types until each of your fixations has ${maximum}`,
  storage: (maximum) => `remove photos and videos until you store under ${formatBytes(maximum)}`,
};

/** Names the limits that a downgrade left exceeded, and their remedies. */
export function OverLimitBanner({
  hasPlansLink = true,
}: {
  hasPlansLink?: boolean;
}): ReactElement | null {
  const { plan, exceededLimits } = useUser();
  if (exceededLimits.length === 0) return null;
  const remedies = exceededLimits
    .map((limit) => REMEDIES[limit](PLANS[plan].limits[limit]))
    .join(', and ');
  return (
    <Banner
      icon={CircleAlertIcon}
      color="orange"
      message={`You are over the ${PLANS[plan].title} plan's limits. Everything stays readable, but you can't add anything new. Upgrade, or ${remedies}.`}
    >
      {hasPlansLink && <SeePlansButton reason="over-limit" />}
    </Banner>
  );
}
