import { EMPTY_PROGRESS } from '@constancia/domain';
import { render, screen } from '@testing-library/react-native';
import { createSessionFixture } from '../../../store/testing/sessionFixture';
import { CourierCard } from './CourierCard';

const clock = { nowMs: Date.parse('2027-01-07T15:00:00Z'), timeZone: 'UTC' };
const courier = {
  id: 'ana',
  name: 'Ana Quispe',
  active: true,
  zoneIds: [],
  progress: EMPTY_PROGRESS,
  efficiencyPercent: null,
  goalPercent: null,
};

it.each([
  ['2027-01-07T17:40:00Z', /Finishes about 17:40/],
  ['2027-01-08T06:00:00Z', /Will not finish today at this pace/],
])('describes estimatedFinishAt=%s', async (estimatedFinishAt, expectedText) => {
  const { wrapper } = createSessionFixture();
  render(<CourierCard courier={{ ...courier, estimatedFinishAt }} clock={clock} />, { wrapper });
  expect(await screen.findByText(expectedText)).toBeTruthy();
});
