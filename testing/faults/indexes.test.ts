import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Firestore serves any mix of equality filters from its automatic indexes, but not a range or an order. */
const RANGE_OR_ORDER_PATTERN = /orderBy\(|where\([^,]+, '(<|<=|>|>=|!=|not-in)'/;

/** The index that each such query needs, or null when it filters and orders on one field only. */
const INDEXES_BY_FILE = {
  'functions/src/editor/listReports.ts': null,
  'functions/src/ratings/listReviews.ts':
    'ratings: placeId, status, publishedAt descending, reviewId descending',
  'functions/src/ratings/userData.ts': null,
  'functions/src/search/addressSearch.ts': null,
  'src/services/backend/promotions.ts': 'promotions: active, endsAt',
  'src/services/content/eventSource.ts': 'events: active, endsAt',
  'src/services/content/fetchContent.ts': null,
  'src/services/friends/friendRecords.ts': 'friendships: toUserId, status, createdAt',
  'src/services/walks/walkRecords.ts': 'walks: participantIds, startsAt',
};

function listSourceFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => `${directory}/${fileName}`);
}

function formatIndex({ collectionGroup, fields }) {
  const names = fields.map(({ fieldPath, order }) =>
    order === 'DESCENDING' ? `${fieldPath} descending` : fieldPath,
  );
  return `${collectionGroup}: ${names.join(', ')}`;
}

// The emulator enforces no index, so a new file with such a query fails here until it is listed above.
it('lists every file that has a range or ordered query', () => {
  const filePaths = ['src', 'functions/src', 'scripts']
    .flatMap(listSourceFiles)
    .filter((filePath) =>
      RANGE_OR_ORDER_PATTERN.test(readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8')),
    );

  expect(filePaths.sort()).toEqual(Object.keys(INDEXES_BY_FILE));
});

it('declares exactly the composite indexes that those queries need', () => {
  expect(indexes.map(formatIndex).sort()).toEqual(Object.values(INDEXES_BY_FILE).filter(Boolean).sort());
});

it.each(['deletedUsers', 'importSlices', 'magicLinks', 'photos', 'qrNonces', 'rateLimits', 'walks'])(
  'declares a TTL for %s',
  (collectionGroup) => {
    expect(fieldOverrides).toContainEqual(
      expect.objectContaining({ collectionGroup, fieldPath: 'expiresAt', ttl: true }),
    );
  },
);
