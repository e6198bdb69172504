import type { NotificationPermissionBannerComponent } from './NotificationPermissionBanner.types';

/** In a browser, the push adapter's `register` asks for the permission. */
export const NotificationPermissionBanner: NotificationPermissionBannerComponent = () => null;
