import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const ANIMATION_PACKAGE = /react-native-(reanimated|worklets|gesture-handler)/;
const SCRIPT_EXTENSION = /\.[jt]sx?$/;

function hasWorklets(code: string, path: string): boolean {
  return path.includes('node_modules')
    ? ANIMATION_PACKAGE.test(path) &&
        /worklet|useAnimated|useDerived/i.test(code)
    : ANIMATION_PACKAGE.test(code);
}

/** Runs the Babel plugin of react-native-worklets, as Metro does, on the modules that need it. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {id: SCRIPT_EXTENSION},
      async handler(code, path) {
        if (!hasWorklets(code, path)) {
          return null;
        }
        const result = await transformAsync(code, {
          filename: path,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: path.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
        return result?.code ? {code: result.code, map: result.map} : null;
      },
    },
  };
}
