import { hasSignatureInk, listEvidencePaths } from '@constancia/domain';
import type { EvidenceFiles } from '../../platform/storage';
import type { JournalEntry } from '../visits/evidenceJournal';
import type { Draft, DraftScan, ProofDraft } from './draft';

interface EvidencePaths {
  signaturePath: string | null;
  photoPaths: string[];
}

/** A stored file belongs to one delivery: the first keeps the draft's photos, the others get copies. */
export function getEvidencePaths(draft: ProofDraft, scan: DraftScan): EvidencePaths {
  const isSigned =
    draft.handoverMethod === 'in_person' && hasSignatureInk(draft.signature?.strokes ?? []);
  return {
    signaturePath: isSigned ? `${scan.deliveryId}.json` : null,
    photoPaths: draft.photoPaths.map((path, index) =>
      scan === draft.scans[0] ? path : `${scan.deliveryId}-${index}.jpg`,
    ),
  };
}

/** Returns the journal entries of the files that it wrote. Only the first signature's has content. */
export async function writeEvidenceFiles(
  files: EvidenceFiles,
  draft: ProofDraft,
): Promise<JournalEntry[]> {
  const signatureJson = JSON.stringify(draft.signature);
  const firstSignaturePath = getEvidencePaths(draft, draft.scans[0]).signaturePath;
  const entries: JournalEntry[] = [];
  for (const scan of draft.scans) {
    const { signaturePath, photoPaths } = getEvidencePaths(draft, scan);
    if (signaturePath) {
      await files.writeFile(signaturePath, signatureJson);
      entries.push(
        signaturePath === firstSignaturePath
          ? { path: signaturePath, contentBase64: btoa(signatureJson) }
          : { path: signaturePath, sourcePath: firstSignaturePath },
      );
    }
    for (const [index, sourcePath] of draft.photoPaths.entries()) {
      const path = photoPaths[index];
      if (!path || path === sourcePath) continue;
      await files.copyFile(sourcePath, path);
      entries.push({ path, sourcePath });
    }
  }
  return entries;
}

/** Includes the files that a failed confirmation may have written. */
export function listDraftFiles(draft: Draft): string[] {
  if (draft.kind === 'incident') return draft.photoPaths;
  return draft.scans.flatMap((scan) => listEvidencePaths(getEvidencePaths(draft, scan)));
}
