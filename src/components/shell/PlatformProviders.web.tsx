import '@/theme/fonts.css';
import type { PlatformProvidersComponent } from './PlatformProviders.types';

/** Views with gestures mount their own gesture root, which keeps that library out of start-up. */
export const PlatformProviders: PlatformProvidersComponent = ({ children }) => children;
