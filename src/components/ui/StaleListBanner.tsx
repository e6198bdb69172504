import type { ReactElement } from 'react';
import { describeError, getErrorCode } from '@/lib/domain/errors';
import { CloudOffIcon } from '@/theme/icons';
import { Banner } from './Banner';
import { Button } from './Button';

/** Says that a list with items has stopped updating. Renders nothing without `error`. */
export function StaleListBanner({
  error,
  retry,
}: {
  error: unknown;
  retry(): void;
}): ReactElement | null {
  if (!error) return null;
  if (getErrorCode(error) === 'unreachable') {
    return (
      <Banner
        icon={CloudOffIcon}
        color="secondary"
        message="The rest loads when there is a connection."
      />
    );
  }
  return (
    <Banner color="orange" message={describeError(error)}>
      <Button variant="ghost" label="Try again" onPress={retry} />
    </Banner>
  );
}
