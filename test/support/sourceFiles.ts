import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { PROJECT_DIRECTORY } from '../../dev/stack/paths';

/** Paths in this module are relative to PROJECT_DIRECTORY. */
export function readProjectFile(filePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

export function parseSourceFile(filePath) {
  const setParentNodes = true;
  return ts.createSourceFile(
    filePath,
    readProjectFile(filePath),
    ts.ScriptTarget.Latest,
    setParentNodes,
  );
}

export function parseSourceDirectory(directory) {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true })
    .filter(name => name.endsWith('.ts'))
    .map(name => parseSourceFile(path.join(directory, name)));
}

/** Returns `node` and its descendants that satisfy `predicate`, in source order. */
export function findNodes(node, predicate) {
  const matches = predicate(node) ? [node] : [];
  node.forEachChild(child => {
    matches.push(...findNodes(child, predicate));
  });
  return matches;
}
