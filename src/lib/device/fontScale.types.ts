/** The user's text size setting, where 1 is the default size. */
export type UseFontScale = () => number;
