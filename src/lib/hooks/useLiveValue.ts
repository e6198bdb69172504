import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { LiveSource } from '@/lib/data/liveSources';
import { queryClient } from '@/lib/stores/queryClient';
import { useLoadError } from './useLoadError';

interface LiveValue<Value> {
  /** Undefined until loaded. A value from an earlier visit shows until the listener replaces it. */
  value: Value | undefined;
  error: unknown;
  retry(): void;
}

/** Follows `source` while the component is mounted. Sources with equal keys are the same source. */
export function useLiveValue<Value>(source: LiveSource<Value>): LiveValue<Value> {
  const sourceKey = JSON.stringify(source.key);
  const { data: value } = useQuery<Value>({ queryKey: source.key, queryFn: skipToken });
  const { error, attempt, reportError, retry } = useLoadError(sourceKey, value === undefined);

  const subscribe = useEffectEvent(() =>
    source.subscribe((newValue) => {
      queryClient.setQueryData(source.key, newValue);
      reportError(null);
    }, reportError),
  );
  useEffect(() => subscribe(), [sourceKey, attempt]);

  return { value, error, retry };
}
