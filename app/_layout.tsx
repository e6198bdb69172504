import { CrashScreen } from '@/components/shell/CrashScreen';

export { RootLayout as default } from '@/components/shell/RootLayout';
export const ErrorBoundary = CrashScreen;
