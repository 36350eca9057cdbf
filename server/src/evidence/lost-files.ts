import type { QueryExecutor } from '../database/client';
import { lostEvidenceFiles } from '../database/schema/operations';
import type { ObjectStorage } from '../storage/object-storage';

/** Makes phones send the absent files among `paths` again. An altered file is never replaced. */
export async function markLostFiles(
  { database, evidenceStorage }: { database: QueryExecutor; evidenceStorage: ObjectStorage },
  paths: string[],
): Promise<void> {
  for (const path of paths) {
    const isAbsent = await evidenceStorage.readObject(path).then(
      (content) => content === null,
      () => false,
    );
    if (isAbsent) await database.insert(lostEvidenceFiles).values({ path }).onConflictDoNothing();
  }
}
