// Does the parts of a phone build that need neither Xcode nor Android's SDK.
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, relative, sep} from 'node:path';
import {fileURLToPath} from 'node:url';

const CLI = 'node_modules/react-native/cli.js';
const CODEGEN =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC = join(
  'node_modules/hermes-compiler/hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

const SHIPPED = [
  'index.js',
  'app.json',
  'src',
  'domain',
  'assets',
  'node_modules',
];

const folder = mkdtempSync(join(tmpdir(), 'gyeol-phone-'));

const run = (program, args, env) =>
  execFileSync(program, args, {
    env: {...process.env, ...env},
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
const node = (args, env) => run(process.execPath, args, env);
const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

function refuseAny(names, complaint) {
  if (names.length > 0) {
    throw new Error([complaint, ...names].join('\n  '));
  }
}

const isNativeLibrary = name =>
  name !== 'react-native' &&
  readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec'));

function checkAutolinking() {
  const {dependencies: linked} = JSON.parse(node([CLI, 'config']));
  const native = Object.keys(readJson('package.json').dependencies).filter(
    isNativeLibrary,
  );
  refuseAny(
    native.filter(
      name => !linked[name]?.platforms.android || !linked[name].platforms.ios,
    ),
    'These libraries are not linked on both platforms:',
  );
  console.log(`${native.length} native libraries link on both platforms`);
}

function checkRelease(platform) {
  const bundle = join(folder, `${platform}.js`);
  node([
    CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
  // The map also names Metro's prelude, which is no file.
  const files = readJson(`${bundle}.map`)
    .sources.filter(existsSync)
    .map(path => relative('.', path));
  if (!files.includes('index.js')) {
    throw new Error('The source map does not name the files of this project.');
  }
  refuseAny(
    files.filter(file => !SHIPPED.includes(file.split(sep)[0])),
    `The ${platform} release holds files that must not ship:`,
  );

  run(HERMESC, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);
  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${files.length} modules make ${megabytes} MB of Hermes bytecode`,
  );
}

function checkCodegen(platform) {
  // Without -f it writes into node_modules, and it never removes its temporary folders.
  node([CODEGEN, '-p', '.', '-t', platform, '-o', folder, '-f'], {
    TMPDIR: folder,
  });
  console.log(`${platform}: the libraries' native interfaces generate`);
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
try {
  checkAutolinking();
  for (const platform of ['android', 'ios']) {
    checkRelease(platform);
    checkCodegen(platform);
  }
} catch (error) {
  console.error([error.stdout, error.message].filter(Boolean).join('\n'));
  process.exitCode = 1;
} finally {
  rmSync(folder, {recursive: true});
}
