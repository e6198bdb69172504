import type { SubscribeToOtherTabs } from './otherTabs.types';

/** A phone runs one instance of the app. */
export const subscribeToOtherTabs: SubscribeToOtherTabs = () => () => undefined;
