import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { ErrorCode } from '@/lib/domain/errors';
import { routes } from '@/lib/domain/routes';

interface SeePlansButtonProps {
  /** The limit that the Plans screen names. */
  reason: ErrorCode;
  variant?: 'primary' | 'ghost';
}

export function SeePlansButton({ reason, variant = 'ghost' }: SeePlansButtonProps): ReactElement {
  return (
    <Button variant={variant} label="See plans" onPress={() => router.push(routes.plans(reason))} />
  );
}
