import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {fileURLToPath} from 'node:url';

export async function takePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    port: server.address().port,
    release: () => once(server.close(), 'close'),
  };
}

export async function freeDevPorts() {
  const [api, web] = [await takePort(), await takePort()];
  await Promise.all([api.release(), web.release()]);
  return {PORT: api.port, WEB_PORT: web.port};
}

// Runs dev/main.js or dev/reset.js until it is serving, or has ended.
export async function runDevCommand(name, settings) {
  const entry = fileURLToPath(new URL(`../../dev/${name}.js`, import.meta.url));
  const child = spawn(process.execPath, [entry], {
    env: {...process.env, ...settings},
  });
  const run = {output: '', code: null};
  const ended = once(child, 'close').then(([code]) => (run.code = code));
  const serving = new Promise(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', text => {
        run.output += text;
        if (run.output.includes('Gyeol is running')) {
          resolve();
        }
      });
    }
  });
  await Promise.race([ended, serving]);
  run.pressCtrlC = () => child.kill('SIGINT') && ended;
  return run;
}
