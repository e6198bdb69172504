import type { WarnBeforeUnload } from './unloadWarning.types';

/** A phone gives an app no say in being closed. */
export const warnBeforeUnload: WarnBeforeUnload = () => () => undefined;
