import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as ts from 'typescript';

import { ROOT } from '@/dev/stack/folders';
import { QUERIES } from '@/domain/queries';
import type { QueryShape } from '@/domain/queryShape';
import deployed from '@/firestore.indexes.json';

import { hasSingleFieldIndex, type IndexFile, isIndexed } from './indexCheck';

const unindexedWith = (file: IndexFile) =>
  Object.entries(QUERIES)
    .filter(([, shape]) => !isIndexed(shape, file))
    .map(([name]) => name);

test('firestore.indexes.json serves every query', () => {
  expect(unindexedWith(deployed)).toEqual([]);
});

// A document may have 40,000 index entries, and each id in an indexed list takes some.
test.each(['access', 'ties', 'hiddenEnds'])(
  'the long lists in %s are not indexed',
  (collectionGroup) => {
    expect(deployed.fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: '*',
      indexes: [],
    });
  },
);

// An index of its own on a rising time caps a collection at 500 writes a second.
test.each([
  ['timelines', ['createdAt']],
  ['posts', ['createdAt', 'editedAt', 'text', 'media', 'track.line']],
  ['comments', ['createdAt', 'changedAt', 'text']],
  ['notifications', ['createdAt', 'detail']],
  ['routes', ['createdAt', 'track.line']],
  ['sharedRoutes', ['track.line']],
  ['errands', ['dueAt', 'task.urls']],
  ['users', ['bio', 'avatar.url']],
])('in %s, %j have no index of their own', (name, fields) => {
  const isSingle = (field: string) => hasSingleFieldIndex(deployed, name, [field, 'ASCENDING']);
  expect(fields.filter(isSingle)).toEqual([]);
});

describe('the check', () => {
  test.each(deployed.indexes)('fails without index %# on $collectionGroup', (removed) => {
    const indexes = deployed.indexes.filter((index) => index !== removed);
    expect(unindexedWith({ ...deployed, indexes })).not.toEqual([]);
  });

  test.each([
    ['beacons', 'geohash', 'beaconsByGeohash'],
    ['privateAreas', 'userId', 'privateAreasOfRider'],
    ['rateLimits', '*', 'expiredRateLimits'],
    ['posts', 'track', 'postsCutFor'],
  ])('fails when %s.%s is exempted', (collectionGroup, fieldPath, name) => {
    const fieldOverrides = [{ collectionGroup, fieldPath, indexes: [] }];
    expect(unindexedWith({ ...deployed, fieldOverrides })).toContain(name);
  });

  test.each<[Partial<QueryShape>, boolean]>([
    [{ where: { userId: '==', status: '==' } }, true],
    [{ where: { distanceKm: '>' } }, true],
    [{ orderBy: { distanceKm: 'desc' } }, true],
    [{ where: { status: '==', userId: '==' }, orderBy: { startedAt: 'desc' } }, true],
    [{ where: { status: '==', userId: '==' }, orderBy: { startedAt: 'asc' } }, false],
    [{ ...QUERIES.rideHistory, orderBy: { startedAt: 'desc', __name__: 'asc' } }, false],
    [{ where: { userId: '==' }, orderBy: { startedAt: 'desc' } }, false],
    [{ where: { userId: '==', distanceKm: '>' } }, false],
    [{ where: { tags: 'array-contains' }, orderBy: { distanceKm: 'asc' } }, false],
    [{ orderBy: { __name__: 'desc' } }, false],
    [{ collection: 'beacons', where: { updatedAt: '<' } }, false],
    [{ collection: 'livePositions', where: { userId: '==' } }, false],
  ])('says that %j is served: %s', (shape, served) => {
    expect(isIndexed({ collection: 'rides', where: {}, orderBy: {}, ...shape }, deployed)).toBe(
      served,
    );
  });
});

describe('queries come from QUERIES alone', () => {
  const CLAUSES = ['where', 'orderBy', 'collectionGroup'];

  function buildsQuery(source: string, fileName = 'source.ts'): boolean {
    function nameUsedBy(node: ts.Node): ts.Node | undefined {
      if (ts.isImportSpecifier(node)) return node.propertyName ?? node.name;
      if (!ts.isCallExpression(node)) return undefined;
      return ts.isPropertyAccessExpression(node.expression)
        ? node.expression.name
        : node.expression;
    }
    function holdsClause(node: ts.Node): boolean {
      const name = nameUsedBy(node);
      if (name && ts.isIdentifier(name) && CLAUSES.includes(name.text)) return true;
      return node.forEachChild(holdsClause) ?? false;
    }
    return holdsClause(ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest));
  }

  test.each([
    ["db.collection('rides').where('flag', '==', null)", true],
    ["query(rides, orderBy('endedAt'))", true],
    ["import { where as filter } from 'firebase/firestore'", true],
    ['// Sorted as by orderBy(), where(ever) needed.', false],
  ])('%s builds one: %s', (source, builds) => {
    expect(buildsQuery(source)).toBe(builds);
  });

  test('no source file but the two builders filters or orders', () => {
    const notSource = ['node_modules', 'dev', 'test', '**/__tests__', '**/dist'];
    const builders = ts.sys
      .readDirectory(ROOT, ['.ts', '.tsx'], notSource, ['**/*'])
      .filter((file) => buildsQuery(readFileSync(file, 'utf8'), file))
      .map((file) => path.relative(ROOT, file));

    expect(builders.sort()).toEqual(['functions/src/core/buildQuery.ts', 'lib/api/buildQuery.ts']);
  });
});
