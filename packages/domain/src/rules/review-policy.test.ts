import { describe, expect, it } from 'vitest';
import { INCIDENT_REASONS, REVIEW_REASONS } from '../model/visit';
import { canAcceptVisit, REVIEW_CAUSES } from './review-policy';

describe('review policy', () => {
  it('ranks every reason exactly once', () => {
    expect([...REVIEW_CAUSES].sort()).toEqual([...REVIEW_REASONS, ...INCIDENT_REASONS].sort());
  });

  it('limits what each kind of supervisor may accept', () => {
    const listRefusedReasons = (contractorId, readOnly) =>
      REVIEW_REASONS.filter(
        (reason) =>
          !canAcceptVisit(
            { contractorId, readOnly },
            { kind: 'delivery', reviewReasons: [reason] },
          ),
      );

    expect(listRefusedReasons(null, false)).toEqual([]);
    expect(listRefusedReasons(null, true)).toEqual(REVIEW_REASONS);
    expect(listRefusedReasons('contractor_1', false)).toEqual([
      'mock_location',
      'clock_skew',
      'speed_threshold_exceeded',
      'repeated_scan_location',
      'evidence_missing',
      'assignment_unknown',
      'code_unreadable',
      'required_proof_missing',
      'late_confirmation',
    ]);
  });
});
