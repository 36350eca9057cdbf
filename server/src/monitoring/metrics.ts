import { desc } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { backups } from '../database/schema/operations';
import type { AppDependencies } from '../dependencies';

export interface Metrics {
  measureRequest: MiddlewareHandler;
  /** Returns the Prometheus text format. */
  formatMetrics(): Promise<string>;
}

export function createMetrics({ pools, pushHub, clock }: AppDependencies): Metrics {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'constancia_http_request_duration_seconds',
    help: 'Time from a request to its response headers',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  const createGauge = (name: string, help: string): Gauge =>
    new Gauge({ name: `constancia_${name}`, help, registers });
  const pushStreams = createGauge('push_streams', 'Open push streams');
  const connections = createGauge('database_connections', 'Open connections of the request pools');
  const waitingQueries = createGauge('database_waiting_queries', 'Queries without a connection');
  const backupAge = createGauge(
    'last_backup_age_seconds',
    'Age of the data in the newest complete backup; +Inf when there is none',
  );
  const damagedEvidence = createGauge(
    'last_backup_damaged_evidence_files',
    'Evidence files that the newest backup found missing or altered',
  );
  const sumPoolCounts = (name: 'totalCount' | 'waitingCount'): number =>
    Object.values(pools).reduce((sum, pool) => sum + pool.$client[name], 0);

  return {
    async measureRequest(context, next) {
      const stopTimer = requestDuration.startTimer();
      await next();
      // The route's pattern keeps ids and unknown paths out of the labels.
      const route = routePath(context);
      stopTimer({ method: context.req.method, route, status: context.res.status });
    },

    async formatMetrics() {
      pushStreams.set(pushHub.countSubscribers());
      connections.set(sumPoolCounts('totalCount'));
      waitingQueries.set(sumPoolCounts('waitingCount'));
      const [backup] = await pools.control
        .select()
        .from(backups)
        .orderBy(desc(backups.id))
        .limit(1);
      const backupTimeMs = backup ? Date.parse(backup.startedAt) : -Infinity;
      backupAge.set((clock.now().getTime() - backupTimeMs) / 1000);
      damagedEvidence.set(backup?.damagedEvidenceCount ?? 0);
      return registry.metrics();
    },
  };
}
