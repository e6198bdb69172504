import type { ReactElement } from 'react';
import { OutboxBanner } from '@/components/outbox/OutboxBanner';
import { UpdateBanner } from '@/components/outbox/UpdateBanner';
import { RefusedInviteNotices } from '@/components/people/RefusedInviteNotices';
import { OverLimitBanner } from '@/components/plans/OverLimitBanner';

/** Each banner renders null when it has no message. */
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
