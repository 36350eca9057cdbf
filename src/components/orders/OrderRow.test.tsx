import { render, screen } from '@testing-library/react-native';
import { createFormatter } from '../../i18n/formatter';
import { FormatterContext } from '../../i18n/useFormatter';
import { createOrderFixture } from '../../services/testing/fixtures';
import { OrderRow } from './OrderRow';

const today = '2027-01-07';
const formatter = createFormatter({ language: 'en', timeZone: 'America/Lima', today });

it.each([
  [{ proofIssue: 'in_review' }, false, ['Pending', 'Today', 'Normal', 'Delivery in review']],
  [{}, false, ['Pending', 'Today', 'Normal']],
  [
    { dueDate: '2027-01-05', priority: 'high', highValue: true },
    false,
    ['Pending', 'Overdue · 5 Jan', 'High', 'High value'],
  ],
  [
    {
      dueDate: '2027-01-05',
      status: 'delivered',
      statusChangedAt: '2027-01-06T15:42:00Z',
      proofIssue: 'rejected',
    },
    true,
    ['Delivered', 'Yesterday 10:42', 'Proof rejected', 'Normal', 'Not sent yet'],
  ],
  [
    { dueDate: '2027-01-04', status: 'rescheduled', rescheduledTo: '2027-01-09' },
    false,
    ['Rescheduled', 'Moved to 9 Jan', 'Normal'],
  ],
])('shows and announces an order with %j and isUnsent=%s', (values, isUnsent, expectedMarks) => {
  render(
    <FormatterContext value={formatter}>
      <OrderRow
        order={createOrderFixture({
          dueDate: today,
          receiptNumber: 'S001-5',
          routeSequence: 19,
          ...values,
        })}
        isUnsent={isUnsent}
        onPress={() => {}}
      />
    </FormatterContext>,
  );
  const expectedTexts = [
    'Ana Muñoz',
    'Av. Larco 345',
    'Miraflores',
    'S001-5',
    '19',
    ...expectedMarks,
  ].sort();
  expect(
    screen
      .getAllByText(/\w/)
      .map(({ props }) => String([props.children].flat().at(-1)).trim())
      .sort(),
  ).toEqual(expectedTexts);
  for (const text of expectedTexts)
    expect(screen.getByRole('button')).toHaveAccessibleName(text, { exact: false });
});
