import { REVIEW_REASONS } from '@constancia/domain';
import { expect, it } from 'vitest';
import { createFormatter } from '../../i18n/formatter';
import { I18N_BY_LANGUAGE } from '../../i18n/i18n';
import { explainAcceptance, explainReviewReason } from './reviewExplanations';

const createContext = (language) => ({
  t: I18N_BY_LANGUAGE[language].getFixedT(language, 'review'),
  formatter: createFormatter({ language, timeZone: 'America/Lima', today: '2027-01-07' }),
});

const item = {
  snapshot: { courierName: 'Ana Quispe', zoneName: 'Lince' },
  order: {
    zoneName: 'Surco',
    status: 'pending',
    rescheduledTo: null,
    proofIssue: null,
    requiredProof: ['signature', 'photo'],
  },
  visit: {
    kind: 'delivery',
    reviewState: 'pending',
    outcomeState: 'not_applied',
    reviewReasons: [],
    distanceM: 150.2,
    accuracyM: 3000,
    photoPaths: ['door.jpg'],
    capturedAt: '2027-01-07T15:00:00Z',
    locationCapturedAt: '2027-01-07T15:00:15.200Z',
    integritySignals: [
      { type: 'mock_location' },
      { type: 'clock_skew', skewSeconds: -1260 },
      { type: 'speed_threshold_exceeded', speedKmh: 540, distanceM: 1200, elapsedSeconds: 8 },
      { type: 'repeated_scan_location', scanCount: 9, addressSpreadM: 480 },
    ],
  },
};

it.each([
  ['customer_distance_exceeded', /151 m from the address.*150 m/],
  ['late_location_fix', /16 s after.*15 s/],
  ['outside_zone_polygon', /outside the Lince zone/],
  ['low_accuracy', /off by 3(\.0)? km.*150 m/],
  ['evidence_missing', /3 d after/],
  ['late_confirmation', /30 min after/],
  ['required_proof_missing', /order\. It has no signature\.$/],
  ['clock_skew', /21 min behind.*5 min/],
  ['speed_threshold_exceeded', /1\.2 km and 8 s apart.*540 km\/h/],
  ['repeated_scan_location', /^9 receipts.*480 m/],
])('explains %s with its figures', (reason, expectedText) => {
  expect(explainReviewReason(reason, item, createContext('en'))).toMatch(expectedText);
});

it.each(['en', 'es'])('has a complete sentence for every reason in %s', (language) => {
  for (const reason of REVIEW_REASONS) {
    expect(explainReviewReason(reason, item, createContext(language))).toMatch(/^[^{}]+ [^{}]+\.$/);
  }
});

it("explains an incident's signal and an unknown accuracy", () => {
  const explainReason = (reason, visit) =>
    explainReviewReason(
      reason,
      { ...item, visit: { ...item.visit, ...visit } },
      createContext('en'),
    );
  expect(explainReason('clock_skew', { kind: 'incident' })).toContain('21 min behind');
  expect(explainReason('low_accuracy', { accuracyM: null })).toContain('did not report');
});

it.each([
  [{}, {}, /^Accepting marks the order delivered and credits Ana Quispe/],
  [{ status: 'rejected' }, {}, /marks the order delivered/],
  [{ status: 'cancelled' }, {}, /has cancelled this receipt.*marks the order delivered/],
  [{ status: 'delivered' }, {}, /already closed/],
  [{ status: 'rejected' }, { kind: 'incident', outcome: 'rescheduled' }, /already closed/],
  [
    { status: 'delivered', proofIssue: 'in_review' },
    { reviewReasons: ['mistake_reported'] },
    /count again/,
  ],
  [{}, { outcomeState: 'applied' }, /^undefined$/],
])('says what accepting does with order=%o and visit=%o', (order, visit, expectedText) => {
  const changedItem = {
    ...item,
    order: { ...item.order, ...order },
    visit: { ...item.visit, ...visit },
  };
  expect(String(explainAcceptance(changedItem, createContext('en')))).toMatch(expectedText);
});
