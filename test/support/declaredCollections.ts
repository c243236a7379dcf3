import ts from 'typescript';
import { findNodes, parseSourceDirectory, parseSourceFile } from './sourceFiles';

/**
 * Returns the members of the `…Collections` interfaces, which exist only as types.
 * `hasDeleteAt` is known for the document types declared in server/src/database.
 */
export function listDeclaredCollections() {
  const interfaces = [
    parseSourceFile('domain/collections.ts'),
    ...parseSourceDirectory('server/src/database'),
  ].flatMap(file => findNodes(file, ts.isInterfaceDeclaration));
  const expiringTypeNames = interfaces
    .filter(({ members }) => members.some(({ name }) => name.text === 'deleteAt'))
    .map(({ name }) => name.text);

  return interfaces
    .filter(({ name }) => name.text.endsWith('Collections'))
    .flatMap(({ members }) => [...members])
    .map(({ name, type }) => ({
      name: name.text,
      hasDeleteAt: expiringTypeNames.includes(type.getText()),
    }));
}
