/** Calls `onChange` with each AsyncStorage key that another browser tab writes or removes. */
export type SubscribeToOtherTabs = (onChange: (key: string) => void) => () => void;
