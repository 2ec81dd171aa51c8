import {hash} from 'node:crypto';
import {readFileSync, readdirSync} from 'node:fs';

const folder = new URL('.', import.meta.url);

// Changes whenever the sample data's source does.
export const sampleVersion = () =>
  hash(
    'sha256',
    readdirSync(folder, {recursive: true})
      .filter(name => name.endsWith('.js'))
      .sort()
      .map(name => readFileSync(new URL(name, folder), 'utf8'))
      .join(),
  );
