import { useEffect, type ComponentProps, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { PendingState } from '@/components/ui/States';
import { AppError } from '@/lib/domain/errors';

type DeferredModule = typeof import('./deferredComponents');
type DeferredName = keyof DeferredModule;
type DeferredProps<Name extends DeferredName> = ComponentProps<DeferredModule[Name]> & object;

// `React.lazy` would suspend once for each component, and cannot retry a failed download.
const useDeferredStore = create<{ module: DeferredModule | null; error: AppError | null }>(() => ({
  module: null,
  error: null,
}));

export function loadDeferredComponents(): void {
  if (useDeferredStore.getState().module) return;
  useDeferredStore.setState({ error: null });
  import('./deferredComponents').then(
    (module) => useDeferredStore.setState({ module }),
    (cause) => {
      console.warn('Loading deferredComponents failed', cause);
      useDeferredStore.setState({ error: new AppError('unreachable') });
    },
  );
}

/** A component that is outside the start-up bundle. `Fallback` renders until it has loaded. */
export function createDeferredComponent<Name extends DeferredName>(
  name: Name,
  Fallback: ComponentType<DeferredProps<Name>> = () => null,
): ComponentType<DeferredProps<Name>> {
  return function DeferredComponent(props): ReactElement {
    const Component = useDeferredStore(({ module }) => module?.[name]) as
      ComponentType<DeferredProps<Name>> | undefined;
    useEffect(loadDeferredComponents, []);
    return Component ? <Component {...props} /> : <Fallback {...props} />;
  };
}

function ScreenFallback(): ReactElement {
  const error = useDeferredStore((state) => state.error);
  return (
    <View className="flex-1 justify-center bg-page">
      <PendingState error={error} retry={loadDeferredComponents} />
    </View>
  );
}

export function createDeferredScreen<Name extends DeferredName>(
  name: Name,
): ComponentType<DeferredProps<Name>> {
  return createDeferredComponent(name, ScreenFallback);
}
