import type { ComponentType } from 'react';

/** Asks for the system's permission to show notifications. Renders nothing once it is granted. */
export type NotificationPermissionBannerComponent = ComponentType;
