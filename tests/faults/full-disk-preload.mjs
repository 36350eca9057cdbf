// Loaded into each API process with --import. While the marker file exists, an evidence write
// stores half of its content and then fails, as it does on a disk that has filled up.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { writeFile } = fs.promises;

fs.promises.writeFile = async (path, content, options) => {
  const isDiskFull =
    String(path).startsWith(process.env.EVIDENCE_URL) &&
    fs.existsSync(process.env.FULL_DISK_MARKER_PATH);
  await writeFile(path, isDiskFull ? content.subarray(0, content.length / 2) : content, options);
  if (isDiskFull) {
    fs.appendFileSync(process.env.FULL_DISK_COUNTER_PATH, '.');
    throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
  }
};
syncBuiltinESMExports();
