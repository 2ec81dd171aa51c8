import {once} from 'node:events';
import {createServer} from 'node:net';
import {Advice} from '../advice.js';

export async function checkPortIsFree(port, settingName) {
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() => {
    throw new Advice(
      `Port ${port} is taken. Stop what uses it, or set ${settingName} to another.`,
    );
  });
  await once(probe.close(), 'close');
}
