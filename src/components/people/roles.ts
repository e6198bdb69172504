import type { GuestRole, Role } from '@/lib/schemas/membership';

export const ROLE_TITLES: Record<Role, string> = {
  owner: 'Owner',
  editor: 'Editor',
  viewer: 'Viewer',
};

export const ROLE_DESCRIPTIONS: Record<GuestRole, string> = {
  editor: 'An editor sees every moment, and can log, react, comment and chat.',
  viewer: 'A viewer sees every moment, and can react, comment and chat, but not log.',
};

export const ROLE_OPTIONS = (['editor', 'viewer'] as const).map((value) => ({
  value,
  label: ROLE_TITLES[value],
}));
