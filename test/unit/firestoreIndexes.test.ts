import ts from 'typescript';
import { listDeclaredCollections } from '../support/declaredCollections';
import { listQueriedFields, needsCompositeIndex, servesQuery } from '../support/indexRequirements';
import { parseSourceDirectory, readProjectFile } from '../support/sourceFiles';
import { findAppQueries, findServerQueries } from '../support/sourceQueries';

describe('firestore.indexes.json', () => {
  const { indexes, fieldOverrides } = JSON.parse(readProjectFile('firestore.indexes.json'));
  const collections = listDeclaredCollections();
  const queries = [
    ...parseSourceDirectory('src/services/firebase').flatMap(findAppQueries),
    ...parseSourceDirectory('server/src').flatMap(findServerQueries),
  ];

  test('has a composite index for every query that needs one', () => {
    const unservedQueries = queries
      .filter(needsCompositeIndex)
      .filter(query => !indexes.some(index => servesQuery(index, query)));

    expect(unservedQueries).toEqual([]);
  });

  test('has no composite index that no query uses', () => {
    const unusedIndexes = indexes.filter(
      index => !queries.some(query => servesQuery(index, query)),
    );

    expect(unusedIndexes).toEqual([]);
  });

  test.each(fieldOverrides)(
    'exempts $collectionGroup / $fieldPath, which no query uses',
    ({ collectionGroup, fieldPath }) => {
      // The exemption of a map also covers its subfields.
      const isExempt = path => `${path}.`.startsWith(`${fieldPath}.`);
      const affectedQueries = queries
        .filter(({ collectionName }) => [collectionGroup, undefined].includes(collectionName))
        .filter(query => listQueriedFields(query).some(isExempt));

      expect(collections.map(({ name }) => name)).toContain(collectionGroup);
      expect(affectedQueries).toEqual([]);
    },
  );

  test('has a TTL policy on every deleteAt field and on no other', () => {
    const ttlFields = fieldOverrides
      .filter(override => override.ttl)
      .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
    const expectedFields = collections
      .filter(collection => collection.hasDeleteAt)
      .map(({ name }) => `${name}.deleteAt`);

    expect(ttlFields.sort()).toEqual(expectedFields.sort());
  });
});

describe('the index check', () => {
  function parseQuery(chain) {
    const source = `db.collection('items').${chain}.get()`;
    const [query] = findServerQueries(
      ts.createSourceFile('query.ts', source, ts.ScriptTarget.Latest, true),
    );
    return query;
  }

  test.each([
    [false, "where('a', '==', 1).where('b', 'in', values)"],
    [false, "where('a', '==', 1).where('b', '==', 2).count()"],
    [false, "where('a', '>', 1).where('a', '<', 9).orderBy('a', 'desc')"],
    [false, "where('a', '!=', null)"],
    [true, "where('a', '==', 1).where('b', '!=', null)"],
    [true, "where('a', 'in', values).where('b', '>=', 2)"],
    [true, "where('a', '==', 1).orderBy('b')"],
    [true, "where('a', '==', 1).aggregate({ total: AggregateField.sum('b') })"],
  ])('reports needsCompositeIndex=%s for %s', (expected, chain) => {
    expect(needsCompositeIndex(parseQuery(chain))).toBe(expected);
  });

  test.each([
    [true, "where('a', '==', 1).orderBy('b', 'desc')"],
    [true, "where('b', '>', 2).where('a', '==', 1).orderBy('b', 'desc')"],
    [false, "where('a', '==', 1).where('b', '>', 2)"],
    [false, "where('b', '==', 2).orderBy('a', 'desc')"],
    [false, "where('a', '==', 1).where('c', '==', 3).orderBy('b', 'desc')"],
  ])('reports servesQuery=%s for (a, b descending) and %s', (expected, chain) => {
    const index = {
      collectionGroup: 'items',
      queryScope: 'COLLECTION',
      fields: [
        { fieldPath: 'a', order: 'ASCENDING' },
        { fieldPath: 'b', order: 'DESCENDING' },
      ],
    };

    expect(servesQuery(index, parseQuery(chain))).toBe(expected);
  });

  test.each(["where(fieldName, '==', 1)", "where('a', 'array-contains', 1)"])(
    'throws on %s instead of skipping it',
    chain => {
      expect(() => parseQuery(chain)).toThrow('Unsupported query expression at query.ts:1');
    },
  );
});
