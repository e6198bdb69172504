import type { Journal } from './journal';
import { FORMAT_HEADER } from './manifest';
import type { AccountDocuments } from './types';

/** Converts the document's own `…At` fields to ISO 8601. Nested data, such as `values`, stays raw. */
function formatInstants(document: object): object {
  return Object.fromEntries(
    Object.entries(document).map(([key, value]) => [
      key,
      key.endsWith('At') && typeof value === 'number' ? new Date(value).toISOString() : value,
    ]),
  );
}

/** One JSON object with `fields` and `lists`. Each list item is serialized alone, on its own line. */
function* renderJson(fields: object, lists: Record<string, object[]>): Generator<string> {
  const fieldLines = Object.entries({ ...FORMAT_HEADER, ...fields }).map(
    ([key, value]) => `  "${key}": ${JSON.stringify(value)}`,
  );
  yield `{\n${fieldLines.join(',\n')}`;
  for (const [key, items] of Object.entries(lists)) {
    yield `,\n  "${key}": [`;
    for (const [index, item] of items.entries())
      yield `${index === 0 ? '' : ','}\n    ${JSON.stringify(formatInstants(item))}`;
    yield '\n  ]';
  }
  yield '\n}\n';
}

export function renderJournalJson(journal: Journal): Iterable<string> {
  return renderJson(
    { fixation: formatInstants(journal.fixation) },
    {
      people: [...journal.peopleById.values()],
      moments: journal.moments.map((moment) => ({
        ...moment,
        comments: moment.comments.map(formatInstants),
      })),
      messages: journal.messages,
      media: [...journal.mediaById.values()].map(({ id, path, bytes }) => ({ id, path, bytes })),
    },
  );
}

export function renderAccountJson({
  user,
  tree,
  highlights,
  reviews,
}: AccountDocuments): Iterable<string> {
  return renderJson(
    { profile: formatInstants(user), tree: tree && formatInstants(tree) },
    { highlights, reviews },
  );
}
