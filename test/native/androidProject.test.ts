import {existsSync} from 'node:fs';
import {LINK_PREFIX, TODAY_URL} from '../../src/services/Links';
import {findMatches, listFiles, readAllText, readText} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const manifest = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const kotlinSource = readAllText(MAIN_DIRECTORY, /\.kt$/);

/** Returns names such as `drawable/ic_notification`. */
function listDefinedResources() {
  const fileResources = listFiles(
    MAIN_DIRECTORY,
    /res\/(?!values).+\.\w+$/,
  ).map(path => path.match(/res\/([a-z]+).*\/(\w+)\./));
  const valueResources = readAllText(
    MAIN_DIRECTORY,
    /res\/values.+\.xml$/,
  ).matchAll(/<(color|string|style) name="(\w+)"/g);
  return [...fileResources, ...valueResources].map(
    ([, type, name]) => `${type}/${name}`,
  );
}

function listReferencedResources() {
  return [
    ...findMatches(readAllText(MAIN_DIRECTORY, /\.xml$/), /@([a-z]+\/\w+)/g),
    ...findMatches(kotlinSource, /\bR\.(\w+\.\w+)/g).map(name =>
      name.replace('.', '/'),
    ),
  ];
}

it('defines exactly the resources that it references', () => {
  expect(new Set(listDefinedResources())).toEqual(
    new Set(listReferencedResources()),
  );
});

it.each(findMatches(manifest, /android:name="\.([\w.]+)"/g))(
  'has the source of the manifest class %s',
  className => {
    expect(
      existsSync(
        `${MAIN_DIRECTORY}/java/app/dawnleaf/${className.replaceAll(
          '.',
          '/',
        )}.kt`,
      ),
    ).toBe(true);
  },
);

it('registers the link scheme', () => {
  const [scheme] = findMatches(manifest, /android:scheme="(\w+)"/g);

  expect(`${scheme}://`).toBe(LINK_PREFIX);
});

it('opens the Today URL after a notification tap', () => {
  expect(kotlinSource).toContain(`"${TODAY_URL}"`);
});
