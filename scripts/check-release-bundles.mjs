// Builds the Android and iOS release bundles, and fails if one holds dev or test code.
import {mkdirSync, readFileSync} from 'node:fs';
import {relative} from 'node:path';
import {exitWithError, runCommand} from './processes.mjs';

const OUTPUT_DIRECTORY = 'build/bundles';
const FORBIDDEN_SOURCE =
  /^(dev|test|e2e|node_modules\/(react-dom|react-native-web))\//;

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  runCommand(
    `react-native bundle --platform ${platform} --dev false --entry-file index.js ` +
      `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`,
  );
  return bundlePath;
}

function readSourcePaths(bundlePath) {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sourceMap.sections
    .flatMap(({map}) => map.sources)
    .map(source => relative('.', source));
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const platform of ['android', 'ios']) {
  const sourcePaths = readSourcePaths(buildBundle(platform));
  if (!sourcePaths.includes('App.tsx')) {
    exitWithError(`The ${platform} source map does not list App.tsx`);
  }
  const forbiddenPaths = sourcePaths.filter(path =>
    FORBIDDEN_SOURCE.test(path),
  );
  if (forbiddenPaths.length > 0) {
    exitWithError(
      `The ${platform} release bundle holds ${forbiddenPaths.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${sourcePaths.length} modules, all production code`,
  );
}
