import { getServiceUrl } from '../../../dev/addresses';

/** The multi-field indexes that every query in `projectId` has needed since the emulator started. */
export async function fetchUsedIndexes(projectId) {
  const response = await fetch(
    `${getServiceUrl('firestore')}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`indexUsage returned status ${response.status}`);
  const { reports = [] } = await response.json();
  return Array.from(reports, ({ index }) => ({
    collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** Sorts the leading fields, because the order of equality filters does not matter. */
export function formatIndex({ collectionGroup, fields }) {
  const labels = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${collectionGroup}: ${[...labels.slice(0, -1).sort(), labels.at(-1)].join(', ')}`;
}

/**
 * Production serves equality filters by merging single-field indexes. The emulator reports such a
 * query like one that sorts by its last field, so the source decides which of the two it was.
 */
function isEqualityOnly({ fields }, scopes) {
  const { fieldPath, order } = fields.at(-1);
  return order !== 'DESCENDING' && !scopes.some((scope) => scope.orderedFields.includes(fieldPath));
}

function isExempt({ fieldOverrides }, collectionName, field) {
  return fieldOverrides.some(
    ({ collectionGroup, fieldPath, indexes }) =>
      collectionGroup === collectionName &&
      indexes.length === 0 &&
      `${field}.`.startsWith(`${fieldPath}.`),
  );
}

export function findMissingIndexes(config, usedIndexes, scopes) {
  const declaredIndexes = config.indexes.map(formatIndex);
  const needsComposite = (index) =>
    !isEqualityOnly(index, scopes) ||
    index.fields.some(({ fieldPath }) => isExempt(config, index.collectionGroup, fieldPath));
  return usedIndexes
    .filter(needsComposite)
    .map(formatIndex)
    .filter((index) => !declaredIndexes.includes(index));
}

function hasCompositeIndex({ indexes }, collectionName, field, queriedFields) {
  return indexes
    .filter(({ collectionGroup }) => collectionGroup === collectionName)
    .map(({ fields }) => fields.map(({ fieldPath }) => fieldPath))
    .some((paths) => paths.includes(field) && paths.every((path) => queriedFields.includes(path)));
}

/** The emulator does not report single-field queries, so this checks exemptions in the source. */
export function findUnindexedFields(config, scopes) {
  return scopes.flatMap(({ collectionNames, fields }) =>
    collectionNames.flatMap((collectionName) =>
      fields
        .filter((field) => isExempt(config, collectionName, field))
        .filter((field) => !hasCompositeIndex(config, collectionName, field, fields))
        .map((field) => `${collectionName}.${field}`),
    ),
  );
}
