// Finds Firestore queries in the source. A query is the list of calls that build it,
// such as collection(…), where(…), orderBy(…). A form that is not recognized throws.
import { uniqBy } from 'es-toolkit';
import ts from 'typescript';
import { findNodes } from './sourceFiles';

const EQUALITY_OPERATORS = ['==', 'in'];
const INEQUALITY_OPERATORS = ['<', '<=', '>', '>=', '!=', 'not-in'];
const CONSTRAINT_FUNCTIONS = ['where', 'orderBy', 'limit'];
const INDEXED_METHODS = ['where', 'orderBy', 'aggregate'];

function getLocation(node) {
  const file = node.getSourceFile();
  const { line } = file.getLineAndCharacterOfPosition(node.getStart());
  return `${file.fileName}:${line + 1}`;
}

function throwUnsupported(node) {
  throw new Error(`Unsupported query expression at ${getLocation(node)}: ${node.getText()}`);
}

function getCalleeName({ expression }) {
  return ts.isPropertyAccessExpression(expression) ? expression.name.text : expression.text;
}

function isCallTo(node, names) {
  return ts.isCallExpression(node) && names.includes(getCalleeName(node));
}

function isMethodCall(node) {
  return ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression);
}

/** Returns the declaration of `identifier` in the nearest enclosing node that has one. */
function findDeclaration(identifier) {
  const isMatch = node =>
    (ts.isVariableDeclaration(node) || ts.isFunctionDeclaration(node) || ts.isParameter(node)) &&
    node.name.text === identifier.text;
  for (let scope = identifier.parent; scope; scope = scope.parent) {
    const [declaration] = findNodes(scope, isMatch);
    if (declaration) return declaration;
  }
  return throwUnsupported(identifier);
}

function listReturnedExpressions(declaration) {
  const { body } = declaration.initializer ?? declaration;
  if (!body) return throwUnsupported(declaration);
  return ts.isBlock(body)
    ? findNodes(body, ts.isReturnStatement).map(({ expression }) => expression)
    : [body];
}

/** Returns each list of calls that the web SDK constraints `nodes` can evaluate to. */
function expandConstraints(nodes) {
  if (nodes.length === 0) return [[]];
  const [first, ...rest] = nodes;
  return expandConstraint(first).flatMap(head =>
    expandConstraints(rest).map(tail => [...head, ...tail]),
  );
}

function expandConstraint(node) {
  if (isCallTo(node, CONSTRAINT_FUNCTIONS)) return [[node]];
  if (ts.isSpreadElement(node) || ts.isParenthesizedExpression(node)) {
    return expandConstraint(node.expression);
  }
  if (ts.isArrayLiteralExpression(node)) return expandConstraints(node.elements);
  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse].flatMap(expandConstraint);
  }
  if (ts.isCallExpression(node) && ts.isIdentifier(node.expression)) {
    return listReturnedExpressions(findDeclaration(node.expression)).flatMap(expandConstraint);
  }
  return throwUnsupported(node);
}

/** Returns the calls of the Admin SDK method chain that ends at `node`, following variables. */
function listChainCalls(node) {
  if (isCallTo(node, ['collection'])) return [node];
  if (isMethodCall(node)) return [...listChainCalls(node.expression.expression), node];
  if (!ts.isIdentifier(node)) return throwUnsupported(node);
  const { initializer, type } = findDeclaration(node);
  if (initializer) return listChainCalls(initializer);
  return type?.getText().startsWith('CollectionReference') ? [] : throwUnsupported(node);
}

/** A computed last segment, as in `counts.${side}`, becomes "counts.*". */
function getFieldPath({ arguments: [node] }) {
  if (ts.isStringLiteral(node)) return node.text;
  return ts.isTemplateExpression(node) ? `${node.head.text}*` : throwUnsupported(node);
}

function describeQuery(node, collectionNode, calls) {
  const filterCalls = name => calls.filter(call => isCallTo(call, [name]));
  const listFilteredFields = operators =>
    filterCalls('where')
      .filter(call => operators.includes(call.arguments[1]?.text))
      .map(getFieldPath);
  const equalityFields = listFilteredFields(EQUALITY_OPERATORS);
  const inequalityFields = listFilteredFields(INEQUALITY_OPERATORS);
  if (equalityFields.length + inequalityFields.length < filterCalls('where').length) {
    throwUnsupported(node);
  }

  return {
    location: getLocation(node),
    /** Undefined if the collection is chosen at run time. */
    collectionName:
      collectionNode && ts.isStringLiteral(collectionNode) ? collectionNode.text : undefined,
    equalityFields,
    inequalityFields,
    orderings: filterCalls('orderBy').map(call => ({
      fieldPath: getFieldPath(call),
      order: call.arguments[1]?.text === 'desc' ? 'DESCENDING' : 'ASCENDING',
    })),
    aggregatedFields: filterCalls('aggregate')
      .flatMap(call => findNodes(call.arguments[0], child => isCallTo(child, ['sum', 'average'])))
      .map(getFieldPath),
  };
}

/** Returns the queries that `file` passes to `FirestoreClient.watchQuery`. */
export function findAppQueries(file) {
  return findNodes(file, node => isCallTo(node, ['watchQuery'])).flatMap(node => {
    const [collectionNode, ...constraints] = node.arguments;
    return expandConstraints(constraints).map(calls => describeQuery(node, collectionNode, calls));
  });
}

/** Returns the Admin SDK queries of `file`. */
export function findServerQueries(file) {
  const indexedCalls = findNodes(
    file,
    node => isMethodCall(node) && isCallTo(node, INDEXED_METHODS),
  );
  // The calls of one chain start at the same position, and the outermost is found first.
  return uniqBy(indexedCalls, call => call.getStart()).map(node => {
    const calls = listChainCalls(node);
    const collectionCall = calls.find(call => isCallTo(call, ['collection']));
    return describeQuery(node, collectionCall?.arguments[0], calls);
  });
}
