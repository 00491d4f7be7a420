import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** "45 of 50 (90%)" */
export const outOf = (count, total) =>
  `${count} of ${total} (${total && Math.round((100 * count) / total)}%)`;

/** Analyses each PDF and DOCX in a folder. Gives those that were `read`, and a `row` that reports on it. */
export async function analyseFolder(folder, analyseFile) {
  const files = readdirSync(folder).filter((name) => /\.(pdf|docx)$/i.test(name));
  const read = [];
  const misses = [];
  for (const file of files) {
    await analyseFile(join(folder, file)).then(
      (result) => read.push({ file, result }),
      (error) => misses.push(`${file}: ${error.message}`),
    );
  }
  return {
    read,
    row: {
      name: 'Files read',
      figure: outOf(read.length, files.length),
      target: 'all',
      met: !misses.length,
      misses,
    },
  };
}
