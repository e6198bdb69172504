import type { ReactElement } from 'react';
import { OverLimitBanner } from '@/components/plans/OverLimitBanner';
import { PlanCard } from '@/components/plans/PlanCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { describeErrorCode, isErrorCode } from '@/lib/domain/errors';
import { isPlanErrorCode, PLANS } from '@/lib/domain/plans';
import { useAction } from '@/lib/hooks/useAction';
import { useLeaveScreen } from '@/lib/hooks/useLeaveScreen';
import { useLayout } from '@/lib/hooks/useLayout';
import { useRouteParams } from '@/lib/hooks/useRouteParams';
import { useUser } from '@/lib/hooks/useUser';
import { planSchema, type Plan } from '@/lib/schemas/user';
import { getAppConfig } from '@/lib/services/appConfig';
import type { PurchaseOutcome, RestoreOutcome } from '@/lib/services/SubscriptionService';
import { requestConfirmation } from '@/lib/stores/confirmationStore';
import { showToast } from '@/lib/stores/toasts';

const UNCHANGED_MESSAGES = {
  cancelled: 'The purchase was cancelled. Your plan is unchanged.',
  failed: "That didn't go through. Your plan is unchanged.",
  'nothing-to-restore': 'There is no purchase to restore for this account.',
};

function confirmDowngrade(plan: Plan): Promise<boolean> {
  return requestConfirmation({
    title: `Change to ${PLANS[plan].title}?`,
    message:
      "Everything stays readable. If this leaves you over a limit, you can't add anything new until you are back under it.",
    confirmLabel: 'Change plan',
  });
}

export function PlansScreen(): ReactElement {
  const { reason, resume } = useRouteParams();
  const { goBack, replaceWith } = useLeaveScreen();
  const { isDesktop } = useLayout();
  const currentPlan = useUser().plan;
  const { subscriptionService } = getAppConfig();
  const limitCode = isErrorCode(reason) && isPlanErrorCode(reason) ? reason : null;

  function handleOutcome(outcome: PurchaseOutcome | RestoreOutcome): void {
    if (outcome !== 'purchased' && outcome !== 'restored')
      return showToast(UNCHANGED_MESSAGES[outcome], 'error');
    showToast(outcome === 'purchased' ? 'Your plan has changed' : 'Your purchase is restored');
    if (resume === 'new-fixation') replaceWith('/fixations/new');
    else if (limitCode) goBack('/');
  }

  const purchase = useAction(async (plan: Plan) => {
    const isDowngrade = PLANS[plan].limits.storage < PLANS[currentPlan].limits.storage;
    if (!isDowngrade || (await confirmDowngrade(plan)))
      await subscriptionService?.purchase(plan).then(handleOutcome);
  });
  const restore = useAction(async () => subscriptionService?.restore().then(handleOutcome));
  const isDisabled = !subscriptionService || purchase.isPending || restore.isPending;

  return (
    <Screen title="Plans" parentPath="/profile" width="grid">
      <OverLimitBanner hasPlansLink={false} />
      {limitCode && limitCode !== 'over-limit' && (
        <Banner color="orange" message={describeErrorCode(limitCode)} />
      )}
      {!subscriptionService && <Banner message={describeErrorCode('purchases-unavailable')} />}
      <Grid columnCount={isDesktop ? 4 : 2}>
        {planSchema.options.map((plan) => (
          <PlanCard key={plan} plan={plan} isCurrent={plan === currentPlan}>
            <Button
              variant={plan === 'free' ? 'secondary' : 'primary'}
              label="Choose"
              aria-label={`Choose ${PLANS[plan].title}`}
              disabled={isDisabled}
              isLoading={purchase.isPending && purchase.input === plan}
              onPress={() => purchase.run(plan)}
            />
          </PlanCard>
        ))}
      </Grid>
      <Text size="caption" tone="secondary" className="text-center">
        Search, export, highlights and chat come with every plan. The store shows the price before
        you pay.
      </Text>
      <Button
        variant="ghost"
        label="Restore purchases"
        className="self-center"
        disabled={isDisabled}
        isLoading={restore.isPending}
        onPress={restore.run}
      />
    </Screen>
  );
}
