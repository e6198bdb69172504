import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { COLLECTION_SCHEMAS } from '@/lib/schemas/collections';

const SOURCE_DIRECTORIES = ['src/lib/data', 'functions/src'];
const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];
/** The server's helpers whose third argument holds equality filters. */
const FILTER_FUNCTIONS = ['buildQuery', 'readDocuments'];
/** These name a collection without querying it. */
const DOCUMENT_FUNCTIONS = ['getReference', 'readDocument', 'readSnapshot', 'fetchDocument'];

function getCalledName(node) {
  return ts.isCallExpression(node) ? (node.expression.name ?? node.expression).text : undefined;
}

function collectQueryParts(node, scope) {
  if (ts.isStringLiteral(node)) {
    const calledName = getCalledName(node.parent);
    const [firstArgument, operator] = node.parent.arguments ?? [];
    if (['where', 'orderBy', 'sum', 'average'].includes(calledName) && node === firstArgument) {
      scope.fields.push(node.text);
      if (!EQUALITY_OPERATORS.includes(operator?.text)) scope.orderedFields.push(node.text);
    } else if (node.text in COLLECTION_SCHEMAS && !DOCUMENT_FUNCTIONS.includes(calledName)) {
      scope.collectionNames.push(node.text);
    }
  }
  if (FILTER_FUNCTIONS.includes(getCalledName(node))) {
    const properties = node.arguments[2]?.properties ?? [];
    scope.fields.push(...properties.flatMap(({ name }) => name?.text ?? []));
  }
  ts.forEachChild(node, (child) => void collectQueryParts(child, scope));
  return scope;
}

function createScope(node) {
  return collectQueryParts(node, { collectionNames: [], fields: [], orderedFields: [] });
}

/**
 * The collections and fields that each top-level declaration queries. `orderedFields` are sorted,
 * summed or compared by range. A declaration that names no collection takes its file's scope.
 */
export function parseQueryScopes(sourceText) {
  const file = ts.createSourceFile('source.ts', sourceText, ts.ScriptTarget.Latest, true);
  return file.statements
    .map(createScope)
    .filter(({ fields }) => fields.length > 0)
    .map((scope) => (scope.collectionNames.length > 0 ? scope : createScope(file)));
}

export function readQueryScopes() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((fileName) => fileName.endsWith('.ts'))
      .flatMap((fileName) =>
        parseQueryScopes(readFileSync(path.join(directory, fileName), 'utf8')),
      ),
  );
}
