import { getDistanceMeters } from '../../../../domain/geo/coordinates';
import { normalizeText } from '../../../../domain/search/normalizeText';
import type { ImportRecord } from '../importRecord';
import type { ContentKind, RecordSummary } from '../kinds/contentKind';
import type { StoredRecord } from './storedRecords';

/** About 330 m, which exceeds every match radius, so a match is in the same cell or an adjacent one. */
const CELL_SIZE_DEGREES = 0.003;

/** A key that more records share, such as a constant in an "id" column, identifies none of them. */
const MAX_CANDIDATE_COUNT = 200;

interface Identity extends RecordSummary {
  id: string;
  sourceId: string | null;
}

function getLookupKeys({ label, qualifier, area, sourceId }: Identity, cellOffsets: number[]): string[] {
  const cell = Math.floor((area?.center.lat ?? 0) / CELL_SIZE_DEGREES);
  const labelKeys = cellOffsets.map((offset) =>
    JSON.stringify([normalizeText(label), qualifier, cell + offset]),
  );
  return sourceId === null ? labelKeys : [JSON.stringify(sourceId), ...labelKeys];
}

function getSeparationMeters(left: Identity, right: Identity): number {
  return left.area && right.area ? getDistanceMeters(left.area.center, right.area.center) : 0;
}

/** Counts which of the publisher's id, the label, and the position or date are the same. */
function countAgreements(left: Identity, right: Identity): number {
  return [
    left.sourceId !== null && left.sourceId === right.sourceId,
    normalizeText(left.label) === normalizeText(right.label),
    left.qualifier === right.qualifier && getSeparationMeters(left, right) <= (left.area?.radiusMeters ?? 0),
  ].filter(Boolean).length;
}

/** Indexes each record both as it is now and as it was last imported. An invalid record matches nothing. */
function indexIdentities(
  storedRecords: [string, StoredRecord][],
  kind: ContentKind,
): Map<string, Identity[]> {
  const identitiesByKey = new Map<string, Identity[]>();
  for (const [id, { fields, baseline }] of storedRecords) {
    const versions = baseline.source ? [fields, baseline.source.fields] : [fields];
    for (const summary of versions.flatMap((version) => kind.summarizeIfValid(version) ?? [])) {
      const identity = { ...summary, id, sourceId: baseline.source?.sourceId ?? null };
      for (const key of getLookupKeys(identity, [0])) {
        const identities = identitiesByKey.get(key) ?? [];
        identities.push(identity);
        identitiesByKey.set(key, identities);
      }
    }
  }
  return identitiesByKey;
}

/**
 * Gives each record with an unknown id the id of the stored record that it describes, if any: one that agrees
 * on two of the three criteria of `countAgreements`, and that no other row of the file describes.
 */
export function matchRecords(
  records: ImportRecord[],
  storedRecords: Map<string, StoredRecord>,
  kind: ContentKind,
): ImportRecord[] {
  const matchedIds = new Set(records.map(({ id }) => id));
  const identitiesByKey = indexIdentities(
    [...storedRecords].filter(([id]) => !matchedIds.has(id)),
    kind,
  );

  return records.map((record) => {
    if (record.origin === 'export' || storedRecords.has(record.id) || identitiesByKey.size === 0) {
      return record;
    }
    const identity = { ...kind.validateFields(record.fields), id: record.id, sourceId: record.sourceId };
    const [match] = getLookupKeys(identity, [-1, 0, 1])
      .map((key) => identitiesByKey.get(key) ?? [])
      .filter((candidates) => candidates.length <= MAX_CANDIDATE_COUNT)
      .flat()
      .filter(({ id }) => !matchedIds.has(id))
      .map((candidate) => ({
        id: candidate.id,
        agreementCount: countAgreements(identity, candidate),
        separationMeters: getSeparationMeters(identity, candidate),
      }))
      .filter(({ agreementCount }) => agreementCount >= 2)
      .sort(
        (left, right) =>
          right.agreementCount - left.agreementCount || left.separationMeters - right.separationMeters,
      );
    if (match === undefined) {
      return record;
    }
    matchedIds.add(match.id);
    return { ...record, id: match.id };
  });
}
