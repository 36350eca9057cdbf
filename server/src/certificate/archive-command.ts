import { createWriteStream } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import {
  archiveRequestSchema,
  LANGUAGES,
  MAX_ARCHIVE_RECEIPT_COUNT,
  type Language,
} from '@constancia/domain';
import { Option, type Command } from 'commander';
import { runWithDatabase } from '../cli/connection';
import { configSchema, loadEnvironment, parseSettings } from '../config';
import { systemClock } from '../dependencies';
import { decodeUtf8 } from '../http/parse-json';
import { createEvidenceStorage } from '../storage/evidence-storage';
import { createArchive } from './create-archive';

const settingsSchema = configSchema.pick({
  EVIDENCE_URL: true,
  BUSINESS_TIME_ZONE: true,
  COMPANY_NAME: true,
});

async function readReceiptNumbers(inputPath: string): Promise<string[]> {
  const text = decodeUtf8(await readFile(inputPath));
  const lines = text.split(/[\r\n]+/).filter((line) => line.trim());
  const { data } = archiveRequestSchema.shape.receiptNumbers.safeParse(lines);
  if (data) return data;
  throw new Error(
    `Expected 1 to ${MAX_ARCHIVE_RECEIPT_COUNT} lines with one receipt number each: path=${inputPath}, lineCount=${lines.length}`,
  );
}

/** A failure leaves no incomplete file at `outputPath`. */
async function writeCompleteFile(
  content: AsyncIterable<Uint8Array>,
  outputPath: string,
): Promise<void> {
  const partialPath = `${outputPath}.partial`;
  try {
    await pipeline(content, createWriteStream(partialPath, { mode: 0o600 }));
    await rename(partialPath, outputPath);
  } finally {
    await rm(partialPath, { force: true });
  }
}

async function exportCertificates(
  inputPath: string,
  outputPath: string,
  { language }: { language: Language },
): Promise<void> {
  const config = parseSettings(settingsSchema, loadEnvironment());
  const evidenceStorage = createEvidenceStorage(config.EVIDENCE_URL);
  const receiptNumbers = await readReceiptNumbers(inputPath);
  await runWithDatabase(async (database) => {
    const { content, unknownReceiptNumbers } = await createArchive(
      { database, evidenceStorage, config, clock: systemClock },
      { caller: null, receiptNumbers, language },
    );
    await writeCompleteFile(content, outputPath);
    console.log(`Wrote ${outputPath}. Unknown receipt numbers: ${unknownReceiptNumbers.length}`);
    for (const receiptNumber of unknownReceiptNumbers) console.log(receiptNumber);
  });
}

export function addArchiveCommand(program: Command): void {
  program
    .command('export-certificates')
    .description("write the receipts' certificates and original files to a ZIP file")
    .argument(
      '<input>',
      `a UTF-8 file with up to ${MAX_ARCHIVE_RECEIPT_COUNT} receipt numbers, one on each line`,
    )
    .argument('<output>', 'the ZIP file to write')
    .addOption(
      new Option('--language <language>', "the certificates' language")
        .choices(LANGUAGES)
        .default('en'),
    )
    .action(exportCertificates);
}
