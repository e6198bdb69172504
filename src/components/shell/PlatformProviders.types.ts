import type { ComponentType, PropsWithChildren } from 'react';

/** What a platform needs around the whole app. */
export type PlatformProvidersComponent = ComponentType<PropsWithChildren>;
