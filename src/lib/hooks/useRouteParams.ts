import { useLocalSearchParams } from 'expo-router';
import { idSchema } from '@/lib/schemas/common';

/** No document has this id, because the app only creates UUIDs and months. */
const MISSING_ID = 'missing';

/** The parameters of the screen's URL. A repeated one resolves to its first value. */
export function useRouteParams(): Record<string, string | undefined> {
  const entries = Object.entries(useLocalSearchParams());
  return Object.fromEntries(
    entries.map(([name, value]) => [name, Array.isArray(value) ? value[0] : value]),
  );
}

/** A parameter that names a document. Firestore throws on a malformed id, so it is replaced. */
export function useRouteId(name: string): string {
  return idSchema.safeParse(useRouteParams()[name]).data ?? MISSING_ID;
}
