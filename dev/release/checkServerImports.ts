// Follows every import from the server's production entry points.
import {readFileSync} from 'node:fs';
import {isBuiltin} from 'node:module';
import {join} from 'node:path';
import {build, type Plugin} from 'esbuild';
import {assertNoTooling, ROOT} from './shippedFiles';

const ENTRY_POINTS = ['api', 'worker', 'afterRestore'].map(name => `server/src/main/${name}.ts`);

const {dependencies} = JSON.parse(readFileSync(join(ROOT, 'server/package.json'), 'utf8'));

/** Stops at libraries, and refuses those that a production install would leave out. */
const declaredLibraries: Plugin = {
  name: 'declared-libraries',
  setup({onResolve}) {
    onResolve({filter: /^[^./]/}, ({path, kind}) => {
      if (kind === 'entry-point' || path.startsWith('@choba/')) {
        return null;
      }
      const name = path.split('/', path.startsWith('@') ? 2 : 1).join('/');
      return isBuiltin(path) || name in dependencies
        ? {external: true}
        : {errors: [{text: `${name} is not among the server's dependencies`}]};
    });
  },
};

/** A thread's file is named by `new URL('./file.ts', import.meta.url)`, which counts as an import. */
const threadFiles: Plugin = {
  name: 'thread-files',
  setup({onLoad}) {
    onLoad({filter: /\.ts$/}, ({path}) => {
      const source = readFileSync(path, 'utf8');
      const named = [...source.matchAll(/new URL\(\s*('[^']+\.ts')/g)];
      return {
        loader: 'ts',
        contents: source + named.map(([, file]) => `import(${file});`).join(''),
      };
    });
  },
};

const {metafile} = await build({
  absWorkingDir: ROOT,
  entryPoints: ENTRY_POINTS,
  plugins: [declaredLibraries, threadFiles],
  bundle: true,
  platform: 'node',
  format: 'esm',
  metafile: true,
  outdir: 'dist/server',
  write: false,
});
const count = assertNoTooling(Object.keys(metafile.inputs), [...ENTRY_POINTS, 'core/src/money.ts']);
console.log(`server: ${count} source files and no tooling`);
