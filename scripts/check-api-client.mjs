// Regenerates the OpenAPI file and the API client, and fails if either one changes.
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {exitWithError, runCommand} from './processes.mjs';

function readGeneratedFiles() {
  const clientPaths = readdirSync('src/api/generated', {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
  return Object.fromEntries(
    ['server/openapi.json', ...clientPaths].map(path => [
      path,
      readFileSync(path, 'utf8'),
    ]),
  );
}

const previousFiles = readGeneratedFiles();
runCommand('npm run --silent generate:api');
const currentFiles = readGeneratedFiles();

const stalePaths = Object.keys({...previousFiles, ...currentFiles}).filter(
  path => previousFiles[path] !== currentFiles[path],
);
if (stalePaths.length > 0) {
  exitWithError(
    `Stale files were regenerated. Commit them: ${stalePaths.join(', ')}`,
  );
}
