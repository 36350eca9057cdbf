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
  courierName: 'Ana Quispe',
  order: { zoneName: 'Lince', status: 'pending' },
  visit: {
    kind: 'delivery',
    reviewState: 'pending',
    outcomeState: 'not_applied',
    distanceM: 150.2,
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

it('says what accepting does only for a conflicting visit', () => {
  const { t } = createContext('en');
  expect(explainAcceptance(item, t)).toContain('marks the order delivered');
  expect(explainAcceptance({ ...item, order: { status: 'delivered' } }, t)).toContain(
    'already closed',
  );
  expect(
    explainAcceptance({ ...item, visit: { ...item.visit, outcomeState: 'applied' } }, t),
  ).toBeUndefined();
});
