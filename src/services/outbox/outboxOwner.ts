import { profileSchema } from '@constancia/domain';
import type { z } from 'zod';

/** The part of a profile that is needed to upload its outbox with nobody signed in. */
export const outboxOwnerSchema = profileSchema.pick({
  id: true,
  name: true,
  businessTimeZone: true,
});
export type OutboxOwner = z.infer<typeof outboxOwnerSchema>;

export interface OwnerSource {
  getState(): OutboxOwner;
}
