import { profileQuerySchema, profileSchema, profileUpdateSchema, ROLES } from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import { recordAudit } from '../audit/record-audit';
import { runTransaction } from '../database/client';
import { users } from '../database/schema/organization';
import type { AppDependencies } from '../dependencies';
import {
  allowCallers,
  describeJsonBody,
  describeJsonResponse,
  PROBLEM_RESPONSES,
  type App,
} from '../http/route';
import { readProfile } from './read-profile';

const tags = ['Profile'];
const responses = {
  200: describeJsonResponse(profileSchema, "The user, their zones and the company's settings"),
  ...PROBLEM_RESPONSES,
};

export function registerProfileRoutes(
  app: App,
  { config, database, clock }: AppDependencies,
): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/me',
      tags,
      summary: "Read the caller's profile",
      ...allowCallers([...ROLES]),
      request: { query: profileQuerySchema },
      responses,
    }),
    async ({ req, json, get }) =>
      json(await readProfile(database, config, get('caller').id, req.valid('query')), 200),
  );

  app.openapi(
    createRoute({
      method: 'patch',
      path: '/me',
      tags,
      summary: "Change the caller's language or biometric setting",
      ...allowCallers([...ROLES], { allowsReadOnly: true }),
      request: { body: describeJsonBody(profileUpdateSchema) },
      responses,
    }),
    async (context) => {
      const caller = context.get('caller');
      const changes = context.req.valid('json');
      if (Object.keys(changes).length > 0) {
        await runTransaction(database, async (transaction) => {
          await transaction.update(users).set(changes).where(eq(users.id, caller.id));
          await recordAudit(transaction, caller, {
            action: 'profile.updated',
            entityId: caller.id,
            at: clock.now(),
            details: changes,
          });
        });
      }
      return context.json(await readProfile(database, config, caller.id), 200);
    },
  );
}
