import type { ComponentType, ReactNode } from 'react';

interface KeyboardLayoutProps {
  /** When false, `children` scroll by themselves and shrink as the keyboard opens. */
  isScrollable: boolean;
  /** Stays in view, above the keyboard. */
  footer: ReactNode;
  /** The safe-area padding under `footer`, which the open keyboard covers. */
  bottomInset: number;
  children: ReactNode;
}

export type KeyboardLayoutComponent = ComponentType<KeyboardLayoutProps>;
