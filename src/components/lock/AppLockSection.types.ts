import type { ComponentType } from 'react';

/** The app lock's switch on Profile. */
export type AppLockSectionComponent = ComponentType;
