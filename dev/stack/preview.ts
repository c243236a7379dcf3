import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';
import type { StackAddress } from '../addresses';
import { PROJECT_DIRECTORY } from './paths';

const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src');

// The .web files are the libraries' own; this project has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// Some React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Without this transform, Reanimated cannot find a worklet's dependencies and never updates it. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, id) {
    if (!id.startsWith(SOURCE_DIRECTORY) || !/react-native-(reanimated|worklets)/.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: JSON.stringify(result?.map) };
  },
};

/** The Vite configuration that runs the app in a browser against the stack at `address`. */
export function createPreviewConfig(
  directory: string,
  address: StackAddress,
  mode: 'development' | 'production',
): InlineConfig {
  const listener = { host: address.host, port: address.ports.preview, strictPort: true };
  return {
    configFile: false,
    envDir: false,
    mode,
    logLevel: 'error',
    root: path.join(PROJECT_DIRECTORY, 'dev/browser'),
    cacheDir: path.join(directory, 'vite-cache'),
    plugins: [workletsPlugin],
    define: {
      __DEV__: mode === 'development',
      global: 'globalThis',
      __STACK_ADDRESS__: JSON.stringify(address),
    },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: { moduleTypes: MODULE_TYPES, resolve: { extensions: EXTENSIONS } },
    },
    build: {
      outDir: path.join(directory, 'preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: listener,
    preview: listener,
  };
}
