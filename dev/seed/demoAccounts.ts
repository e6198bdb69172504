export const DEMO_PASSWORD = 'heartwood';

export const DEMO_ACCOUNTS = {
  maya: {
    email: 'maya@example.com',
    displayName: 'Maya',
    description: 'Free plan, in six fixations',
  },
  theo: { email: 'theo@example.com', displayName: 'Theo', description: 'Hobby plan' },
  june: { email: 'june@example.com', displayName: 'Grandma June', description: 'A viewer' },
  sam: { email: 'sam@example.com', displayName: 'Sam', description: 'Has a dry tree' },
};
export type DemoUser = keyof typeof DEMO_ACCOUNTS;
