import type { WarnBeforeUnload } from './unloadWarning.types';

export const warnBeforeUnload: WarnBeforeUnload = () => {
  const preventUnload = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
};
