import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getDeviceDay } from '@/lib/device/deviceTime';

/** The current time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = 60_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const refreshNow = (): void => setNow(Date.now());
    const interval = setInterval(refreshNow, intervalMs);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}

export function useToday(): string {
  return getDeviceDay(useNow());
}
