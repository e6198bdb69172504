import type { Membership } from '@/lib/schemas/membership';

/** The longest-standing editor, else the longest-standing viewer, else null. */
export function selectHeir(memberships: Membership[]): Membership | null {
  const bySeniority = [...memberships].sort((first, second) => first.joinedAt - second.joinedAt);
  return (
    bySeniority.find(({ role }) => role === 'editor') ??
    bySeniority.find(({ role }) => role === 'viewer') ??
    null
  );
}
