import type { SubscribeToOtherTabs } from './otherTabs.types';

export const subscribeToOtherTabs: SubscribeToOtherTabs = (onChange) => {
  const handleStorageEvent = ({ key }: StorageEvent): void => {
    if (key !== null) onChange(key);
  };
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
};
