import {parse as parsePbxproj} from '@bacons/xcode/json';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

export function readText(path) {
  return readFileSync(path, 'utf8');
}

export function listFiles(directory, pattern) {
  return readdirSync(directory, {recursive: true})
    .map(path => join(directory, path))
    .filter(path => pattern.test(path))
    .sort();
}

export function readAllText(directory, pattern) {
  return listFiles(directory, pattern).map(readText).join('\n');
}

/** Returns the first capture group of each match. */
export function findMatches(text, pattern) {
  const matches = [...text.matchAll(pattern)].map(match => match[1]);
  if (matches.length === 0) {
    throw new Error(`pattern ${pattern} has no match`);
  }
  return matches;
}

/** Returns the paths in an Xcode build phase, relative to the repository. */
export function listBuildPhaseFiles(phaseType) {
  const {objects} = parsePbxproj(
    readText('ios/Dawnleaf.xcodeproj/project.pbxproj'),
  );
  const phase = Object.values(objects).find(({isa}) => isa === phaseType);
  return phase.files
    .map(id => join('ios', objects[objects[id].fileRef].path))
    .sort();
}
