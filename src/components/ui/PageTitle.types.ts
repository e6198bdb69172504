import type { ComponentType } from 'react';

/** Sets the browser tab's title while its screen is focused. */
export type PageTitleComponent = ComponentType<{ title: string }>;
