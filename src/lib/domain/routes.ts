/** The paths that appear in links and notifications. They are part of the public interface. */
export const routes = {
  fixation: (fixationId: string): string => `/fixations/${fixationId}`,
  newFixation: (templateKey: string): string => `/fixations/new?template=${templateKey}`,
  chat: (fixationId: string): string => `/fixations/${fixationId}/chat`,
  log: (fixationId: string): string => `/fixations/${fixationId}/log`,
  members: (fixationId: string): string => `/fixations/${fixationId}/members`,
  invites: (fixationId: string): string => `/fixations/${fixationId}/invite`,
  settings: (fixationId: string): string => `/fixations/${fixationId}/settings`,
  designer: (fixationId: string): string => `/fixations/${fixationId}/design`,
  review: (fixationId: string): string => `/fixations/${fixationId}/review`,
  exportFixation: (fixationId: string): string => `/export?fixationId=${fixationId}`,
  moment: (momentId: string): string => `/moments/${momentId}`,
  editMoment: (momentId: string): string => `/moments/${momentId}/edit`,
  draft: (draftId: string): string => `/outbox/${draftId}`,
  invite: (token: string): string => `/invite/${token}`,
  highlight: (month: string): string => `/highlights/${month}`,
  referral: (referralCode: string): string => `/sign-up?referral=${referralCode}`,
  plans: (reason: string): string => `/plans?reason=${reason}`,
  fixationSearch: (fixationId: string): string => `/search?fixationId=${fixationId}`,
  tagSearch: (tag: string, fixationId?: string): string =>
    `/search?tag=${encodeURIComponent(tag)}${fixationId ? `&fixationId=${fixationId}` : ''}`,
};
