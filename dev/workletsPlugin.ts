import {hash} from 'node:crypto';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {directoryFileStore} from '@choba/server/support/fileStore';
import type {Plugin} from 'vite';

const {version} = createRequire(import.meta.url)('react-native-worklets/package.json');

// Babel takes most of a build's time, and the libraries that need it seldom change.
const cache = directoryFileStore(fileURLToPath(new URL('../.dev/worklets', import.meta.url)));

async function compile(code: string, filename: string, envName: string): Promise<Buffer> {
  const result = await transformAsync(code, {
    filename,
    envName,
    babelrc: false,
    configFile: false,
    parserOpts: {plugins: ['jsx', 'typescript']},
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
  });
  return Buffer.from(result?.code ?? code);
}

/**
 * Reanimated needs its Babel plugin in a browser too. This compiles; it replaces no module.
 * In development, each worklet takes a stack trace whenever it is made.
 */
export const worklets = (mode: string): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {
      id: /^(?!.*node_modules).*\.tsx?$|node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|gesture-handler))\/.*\.js$/,
      code: /['"]worklet['"]|react-native-reanimated/,
    },
    async handler(code, filename) {
      const key = hash('sha1', version + mode + code);
      const compiled = await cache.read(key).catch(async () => {
        const fresh = await compile(code, filename, mode);
        await cache.put(key, fresh);
        return fresh;
      });
      return {code: compiled.toString(), map: null};
    },
  },
});
