import type { PageTitleComponent } from './PageTitle.types';

/** Renders nothing: on iOS, expo-router's `Head` would publish private names to Handoff. */
export const PageTitle: PageTitleComponent = () => null;
