import { notificationContentSchema, profileSchema, syncedOrderSchema } from '@constancia/domain';
import { expect, it } from 'vitest';
import { createOrderFixture, createProfileFixture } from '../testing/fixtures';
import { getTolerantSchema } from './tolerantSchema';

it('keeps unknown enum values and values beyond the limits, and drops unknown fields', () => {
  const order = createOrderFixture({
    status: 'on_hold',
    priority: 'urgent',
    requiredProof: ['video'],
    qrValue: 'x'.repeat(5000),
    statusHistory: [
      {
        event: 'paused',
        status: 'on_hold',
        occurredAt: '2027-01-07T15:00:00Z',
        userId: null,
        userName: null,
      },
    ],
  });

  expect(syncedOrderSchema.safeParse(order).success).toBe(false);
  expect(getTolerantSchema(syncedOrderSchema).parse({ ...order, weightG: 4 })).toEqual(order);
});

it('applies the defaults of fields that a stored value lacks', () => {
  const { readOnly, contractorId, minAppVersion, ...storedProfile } = createProfileFixture();

  expect(getTolerantSchema(profileSchema).parse(storedProfile)).toEqual(createProfileFixture());
});

it('accepts an unknown variant, and refuses an incomplete known one', () => {
  const schema = getTolerantSchema(notificationContentSchema);

  expect(schema.parse({ event: 'shift_ended', shiftId: 3 })).toEqual({ event: 'shift_ended' });
  expect(schema.safeParse({ event: 'order_assigned' }).success).toBe(false);
});

it.each([
  '<html>',
  {},
  createOrderFixture({ dueDate: 'soon' }),
  createOrderFixture({ customer: null }),
])('refuses a value of another structure: %#', (value) => {
  expect(getTolerantSchema(syncedOrderSchema).safeParse(value).success).toBe(false);
});
