import { describe, expect, it } from 'vitest';
import { createSessionFixture } from '../testing/fixtures';
import { setUpServerSuite } from '../testing/suite-server';
import { listScheduledJobs } from './scheduled-jobs';

const { server, team, queryRows } = setUpServerSuite();

const findJob = (name: string) => listScheduledJobs(server).find((job) => job.name === name);
const runJob = (name: string) => findJob(name).runJob(new AbortController().signal);

describe('listScheduledJobs', () => {
  it("returns a rescheduled order to pending at the company's midnight", async () => {
    await team.createOrder({ status: 'rescheduled', rescheduledTo: '2027-01-08' });

    server.setTime('2027-01-08T04:45:00Z');
    expect(await runJob('return_due_orders_to_pending')).toBe(0);
    server.setTime('2027-01-08T05:00:00Z');
    expect(await runJob('return_due_orders_to_pending')).toBe(1);
  });

  it('deletes expired sessions and keeps a live one', async () => {
    server.setTime('2027-01-10T00:00:00Z');
    await createSessionFixture(server, team.courier.id);

    await runJob('delete_expired_sign_in_state');

    expect(await queryRows('select user_id from sessions')).toEqual([{ user_id: team.courier.id }]);
  });

  it('schedules no backup when backups are disabled', () => {
    expect(findJob('create_backup')).toBeUndefined();
  });
});
