import { createFunctions } from './createFunctions';

// Pass the MediaStore and PushService adapters here. See docs/deploying.md.
export const { api, forwardAppleSignIn, triggers, runScheduledJobs } = createFunctions({});
