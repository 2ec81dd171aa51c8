import {mkdir, open, rm, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';

// File storage on this machine's disk. Keys are ours, never a person's text.
export function createDiskFiles(folder) {
  const pathOf = key => path.join(folder, key.slice(0, 2), key);
  return {
    async put(key, bytes) {
      await mkdir(path.dirname(pathOf(key)), {recursive: true, mode: 0o700});
      await writeFile(pathOf(key), bytes, {flush: true});
    },
    sizeOf: async key => (await stat(pathOf(key))).size,
    // `range` is {start, end}, both included.
    open: async (key, range) =>
      (await open(pathOf(key))).createReadStream(range),
    remove: key => rm(pathOf(key), {force: true}),
  };
}
