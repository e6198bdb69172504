import type { ReactElement } from 'react';
import { OutboxBanner } from '@/components/outbox/OutboxBanner';
import { UpdateBanner } from '@/components/outbox/UpdateBanner';
import { RefusedInviteNotices } from '@/components/people/RefusedInviteNotices';
import { OverLimitBanner } from '@/components/plans/OverLimitBanner';

/** Each banner hides when it has nothing to say. */
export function HomeBanners(): ReactElement {
  return (
    <>
      <OverLimitBanner />
      <OutboxBanner />
      <RefusedInviteNotices />
      <UpdateBanner />
    </>
  );
}
