/** Makes the browser ask before the tab closes or reloads, until the returned function is called. */
export type WarnBeforeUnload = () => () => void;
