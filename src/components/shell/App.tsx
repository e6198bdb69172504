import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

/** Exported from its own module, so that Fast Refresh can update the route context. */
export function App(): ReactElement {
  return <ExpoRoot context={require.context('../../../app')} />;
}
