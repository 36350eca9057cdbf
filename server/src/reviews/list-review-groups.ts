import {
  getCoordinates,
  groupByKey,
  hasIntegritySignal,
  isAnalystRequired,
  isPositionVerifiable,
  MAX_GROUP_PHOTO_COUNT,
  MAX_GROUP_POINT_COUNT,
  MAX_GROUPED_VISIT_COUNT,
  REVIEW_CAUSES,
  type ReviewFilter,
  type ReviewGroup,
  type ReviewGroupList,
} from '@constancia/domain';
import { and, eq, sql } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { buildJsonObject } from '../database/expressions';
import { visits } from '../database/schema/visits';
import type { VisitRow } from '../visits/serialize-visit';
import { buildSnapshotText, IS_PENDING_REVIEW, REVIEW_CAUSE } from '../visits/visit-expressions';
import { buildReviewCondition, countVisitsByKind } from './list-reviews';

type GroupedVisit = Pick<ReviewGroup, 'kind' | 'cause' | 'courierId' | 'courierName' | 'date'> &
  Pick<
    VisitRow,
    'id' | 'zoneId' | 'lat' | 'lng' | 'accuracyM' | 'outcomeState' | 'reviewReasons' | 'photoPaths'
  >;

const GROUPED_VISIT_JSON = buildJsonObject<GroupedVisit>({
  kind: visits.kind,
  cause: REVIEW_CAUSE,
  courierId: visits.courierId,
  courierName: buildSnapshotText('courierName'),
  date: visits.businessDate,
  id: visits.id,
  zoneId: visits.zoneId,
  lat: visits.lat,
  lng: visits.lng,
  accuracyM: visits.accuracyM,
  outcomeState: visits.outcomeState,
  reviewReasons: visits.reviewReasons,
  photoPaths: visits.photoPaths,
});

function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  return items.filter((_, index) => (index * maxCount) % items.length < maxCount);
}

function summarizeGroup(members: GroupedVisit[]): ReviewGroup {
  const { kind, cause, courierId, courierName, date } = getFirstRow(members);
  const points = members.flatMap((visit) => getCoordinates(visit) ?? []);
  const photoPaths = members.flatMap((visit) => visit.photoPaths.slice(0, 1));
  return {
    kind,
    cause,
    courierId,
    courierName,
    date,
    visitIds: members.map(({ id }) => id),
    zoneIds: [...new Set(members.map(({ zoneId }) => zoneId))],
    hasIntegritySignal: members.some(hasIntegritySignal),
    analystOnlyCount: members.filter(isAnalystRequired).length,
    verifiablePositionCount: members.filter(isPositionVerifiable).length,
    points: sampleEvenly(points, MAX_GROUP_POINT_COUNT),
    photoPaths: sampleEvenly(photoPaths, MAX_GROUP_PHOTO_COUNT),
  };
}

export async function listReviewGroups(
  executor: QueryExecutor,
  caller: Caller,
  filter: ReviewFilter,
): Promise<ReviewGroupList> {
  const condition = and(
    IS_PENDING_REVIEW,
    buildZoneCondition(visits.zoneId, caller, filter.zone),
    buildReviewCondition(filter),
  );
  const [rows, counts] = await Promise.all([
    executor
      .select({ visit: GROUPED_VISIT_JSON })
      .from(visits)
      .where(and(condition, filter.kind && eq(visits.kind, filter.kind)))
      .orderBy(
        sql`array_position(${sql.param(REVIEW_CAUSES)}::text[], ${REVIEW_CAUSE})`,
        visits.occurredAt,
        visits.id,
      )
      .limit(MAX_GROUPED_VISIT_COUNT),
    countVisitsByKind(executor, condition),
  ]);
  const groups = groupByKey(
    rows.map(({ visit }) => visit),
    ({ kind, cause, courierId, date }) => String([kind, cause, courierId, date]),
  );
  const totalCount = filter.kind ? counts[filter.kind] : counts.delivery + counts.incident;
  return {
    items: [...groups.values()].map(summarizeGroup),
    omittedCount: Math.max(0, totalCount - MAX_GROUPED_VISIT_COUNT),
    counts,
  };
}
