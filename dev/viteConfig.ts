import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import type {InlineConfig, ProxyOptions} from 'vite';
import {worklets} from './workletsPlugin';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
/** Some React Native libraries ship JSX in `.js` files. */
const moduleTypes = {'.js': 'jsx'} as const;
/** Loading these changes nothing outside them, so the parts that the app never uses can be left out. */
const moduleSideEffects = [
  {
    test: /node_modules\/(react-native-calendars|recyclerlistview|lodash|@rneui)\//,
    sideEffects: false,
  },
];

/** The app for a browser, where react-native-web renders it. */
export function viteConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    configFile: false,
    root: fileURLToPath(new URL('./web', import.meta.url)),
    cacheDir: fileURLToPath(new URL('../.dev/vite', import.meta.url)),
    mode,
    logLevel: 'warn',
    plugins: [worklets(mode), react()],
    define: {
      __DEV__: mode === 'development',
      global: 'globalThis',
      'process.env.NODE_ENV': JSON.stringify(mode),
    },
    resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
    optimizeDeps: {
      rolldownOptions: {resolve: {extensions}, moduleTypes, plugins: [worklets(mode)]},
    },
    build: {
      minify: mode === 'production',
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        treeshake: {moduleSideEffects},
        checks: {pluginTimings: false},
      },
    },
  };
}

/** Puts the API on the page's own origin, under /api. */
export function apiProxy(target: string): Record<string, ProxyOptions> {
  return {'/api': {target, rewrite: path => path.slice('/api'.length)}};
}
