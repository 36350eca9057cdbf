import { expect, it, onTestFinished } from 'vitest';
import { startServerProcess } from '../../server/src/testing/server-process';
import { setUpServerSuite } from '../../server/src/testing/suite-server';
import { waitUntil } from '../../src/services/testing/waitUntil';

const { server, queryRows } = setUpServerSuite();

const addJob = async () =>
  (await queryRows("select id from graphile_worker.add_job('return_due_orders_to_pending')"))[0].id;

it("survives losing its connection while storing a job's result, and runs later jobs", async () => {
  const apiProcess = await startServerProcess({ DATABASE_URL: server.config.DATABASE_URL });
  onTestFinished(async () => void (await apiProcess.stop('SIGKILL')));
  await waitUntil(
    async () =>
      (await queryRows("select to_regclass('graphile_worker._private_jobs') as name"))[0].name,
  );
  await queryRows(`
    create function terminate_connection() returns trigger language plpgsql as
      'begin perform pg_terminate_backend(pg_backend_pid()), pg_sleep(1); return old; end';
    create trigger terminate_connection before delete on graphile_worker._private_jobs
      for each row execute function terminate_connection()`);

  await addJob();
  await waitUntil(async () => (await apiProcess.readLog()).includes('terminating connection'));
  await queryRows('drop function terminate_connection cascade');

  const jobId = await addJob();
  await waitUntil(async () => {
    expect((await fetch(`${apiProcess.url}/health`)).status).toBe(200);
    return (
      (await queryRows('select from graphile_worker.jobs where id = $1', [jobId])).length === 0
    );
  });
});
