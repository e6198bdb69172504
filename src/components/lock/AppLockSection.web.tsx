import type { AppLockSectionComponent } from './AppLockSection.types';

/** Only phones have the app lock. */
export const AppLockSection: AppLockSectionComponent = () => null;
