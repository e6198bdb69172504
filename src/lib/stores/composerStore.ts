import { create } from 'zustand';

/** Text that is typed but not sent, by fixation or moment id. It survives leaving the screen. */
export const useComposerStore = create<Record<string, string | undefined>>(() => ({}));
