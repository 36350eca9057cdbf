import {
  canAcceptTogether,
  canAcceptVisit,
  hasIntegritySignal,
  isPositionVerifiable,
  REVIEW_REASONS,
} from '@constancia/domain';
import type { Reviewer, ReviewGroup, ReviewItem, Visit } from '@constancia/domain';

/** What the rules for a joint decision need to know about a pending visit. */
export type ReviewCandidate = Pick<Visit, 'id' | 'kind' | 'courierId' | 'reviewReasons'> & {
  /** For a visit that is known only through its group, true when any visit of the group is. */
  isPositionVerifiable: boolean;
};

export type ReviewGroupIdentity = Pick<ReviewGroup, 'kind' | 'cause' | 'courierId' | 'date'>;

export function getReviewGroupKey({ kind, cause, courierId, date }: ReviewGroupIdentity): string {
  return [kind, cause, date, courierId].join('/');
}

export function buildVisitCandidate(visit: Visit): ReviewCandidate {
  return { ...visit, isPositionVerifiable: isPositionVerifiable(visit) };
}

/** A group's cause is its visits' most serious reason, which is the one that the rules test. */
function listGroupCandidates(group: ReviewGroup): ReviewCandidate[] {
  const fields = {
    kind: group.kind,
    courierId: group.courierId,
    reviewReasons: REVIEW_REASONS.filter((reason) => reason === group.cause),
    isPositionVerifiable: group.verifiablePositionCount > 0,
  };
  return group.visitIds.map((id) => ({ ...fields, id }));
}

/** `groups` supply the visits of the pages that `items` lacks. */
export function listCandidates(groups: ReviewGroup[], items: ReviewItem[]): ReviewCandidate[] {
  const candidates = [
    ...groups.flatMap(listGroupCandidates),
    ...items.map(({ visit }) => buildVisitCandidate(visit)),
  ];
  return [...new Map(candidates.map((candidate) => [candidate.id, candidate])).values()];
}

export interface AcceptancePlan {
  accepted: ReviewCandidate[];
  /** Excluded because only an analyst may accept them. */
  analystOnlyCount: number;
  /** Excluded because they have an integrity signal and were selected along with others. */
  separateCount: number;
}

export function planAcceptance(candidates: ReviewCandidate[], reviewer: Reviewer): AcceptancePlan {
  const permitted = candidates.filter((candidate) => canAcceptVisit(reviewer, candidate));
  const accepted = canAcceptTogether(permitted)
    ? permitted
    : permitted.filter((candidate) => !hasIntegritySignal(candidate));
  return {
    accepted,
    analystOnlyCount: candidates.length - permitted.length,
    separateCount: permitted.length - accepted.length,
  };
}

/** Returns the kind that all of `visits` have, or `visit` for a mixture. */
export function getCommonKind(visits: Pick<Visit, 'kind'>[]): Visit['kind'] | 'visit' {
  const [kind, otherKind] = new Set(visits.map((visit) => visit.kind));
  return kind && !otherKind ? kind : 'visit';
}
