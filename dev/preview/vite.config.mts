import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

// Libraries ship their browser implementations as `.web.*` files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.mjs',
  '.js',
  '.mts',
  '.ts',
  '.tsx',
  '.json',
];
const MODULE_TYPES = {'.js': 'jsx'} as const;

const WORKLET_DIRECTORIES = [
  `${PROJECT_DIRECTORY}src/`,
  `${PROJECT_DIRECTORY}node_modules/react-native-gesture-handler/lib/module/components/ReanimatedSwipeable/`,
];

/** Runs the worklets Babel plugin, which Metro runs for the phone, on the files that need it. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      const usesWorklets = /'worklet'|react-native-(reanimated|gesture-handler)/.test(code);
      if (!usesWorklets || !WORKLET_DIRECTORIES.some(directory => id.startsWith(directory))) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        cwd: PROJECT_DIRECTORY,
        configFile: false,
        parserOpts: {plugins: ['typescript', 'jsx']},
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: true,
      });
      return result?.code ? {code: result.code, map: JSON.stringify(result.map)} : null;
    },
  };
}

export default defineConfig(({mode}) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [createWorkletsPlugin()],
  define: {__DEV__: String(mode === 'development'), global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      resolve: {extensions: EXTENSIONS},
      moduleTypes: MODULE_TYPES,
    },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes: MODULE_TYPES},
  },
}));
