import { CrashScreen } from '@/components/shell/CrashScreen';

export { SignedInLayout as default } from '@/components/shell/SignedInLayout';
export const unstable_settings = { screenErrorBoundary: CrashScreen };
