import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { routes } from '@/lib/domain/routes';
import { useShare } from '@/lib/hooks/useShare';
import { useUser } from '@/lib/hooks/useUser';
import { buildAppLink } from '@/lib/services/appConfig';
import { CopyIcon, ShareIcon } from '@/theme/icons';

export function ReferralSection(): ReactElement {
  const { referralCode } = useUser();
  const { shareLink, copyText } = useShare();
  return (
    <Section title="Referral code">
      <Card className="flex-row flex-wrap items-center gap-x-2">
        <Text isMedium size="heading" tone="cyan" selectable className="grow">
          {referralCode}
        </Text>
        <Button
          variant="secondary"
          icon={CopyIcon}
          label="Copy"
          onPress={() => copyText(referralCode)}
        />
        <Button
          variant="secondary"
          icon={ShareIcon}
          label="Share"
          onPress={() =>
            shareLink({
              message: 'Try Heartwood, a private journal to keep together:',
              url: buildAppLink(routes.referral(referralCode)),
            })
          }
        />
      </Card>
    </Section>
  );
}
