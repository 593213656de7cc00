// Makes one platform's release bundle and compiles it for Hermes, as Gradle and Xcode would.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import {assertNoTooling, ROOT} from './shippedFiles';

const SERVER_URL = 'https://choba.example';

function run([command, ...args]: string[]): void {
  const env = {...process.env, CHOBA_SERVER_URL: SERVER_URL};
  execFileSync(command!, args, {cwd: ROOT, env, stdio: 'inherit'});
}

function hermesCompiler(): string[] {
  const folder = dirname(createRequire(import.meta.url).resolve('hermes-compiler'));
  if (process.platform === 'darwin') {
    return [join(folder, 'hermesc/osx-bin/hermesc')];
  }
  // The only Linux build is for x86-64.
  const emulator = process.arch === 'x64' ? [] : ['qemu-x86_64'];
  return [...emulator, join(folder, 'hermesc/linux64-bin/hermesc')];
}

const platform = process.argv[2];
if (platform !== 'ios' && platform !== 'android') {
  console.error('usage: npx tsx dev/release/checkPhoneBundle.ts ios|android');
  process.exit(2);
}

const bundle = join(ROOT, 'dist', platform, 'main.jsbundle');
const sourceMap = `${bundle}.map`;
const bytecode = `${bundle}.hbc`;
mkdirSync(dirname(bundle), {recursive: true});

run([
  ...['npx', 'react-native', 'bundle', '--entry-file', 'index.js', '--platform', platform],
  ...['--dev', 'false', '--minify', 'false', '--max-workers', '2'],
  ...['--bundle-output', bundle, '--sourcemap-output', sourceMap],
]);
const {sources} = JSON.parse(readFileSync(sourceMap, 'utf8'));
const count = assertNoTooling(sources, ['index.js', 'App.tsx', 'core/src/money.ts']);
if (!readFileSync(bundle, 'utf8').includes(SERVER_URL)) {
  throw new Error("The server's address did not reach the bundle");
}
run([...hermesCompiler(), '-O', '-w', '-emit-binary', '-out', bytecode, bundle]);

const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
console.log(`${platform}: ${count} source files and no tooling; ${megabytes} MB of bytecode`);
