import {spawnSync} from 'node:child_process';
import {basename} from 'node:path';
import {parse as parsePlist} from 'plist';
import {LINK_PREFIX, TODAY_URL} from '../../src/services/Links';
import {listBuildPhaseFiles, listFiles, readText} from './projectFiles';

const FONT_PATHS = listFiles('src/assets/fonts', /\.ttf$/);
const ICON_FONT_PATHS = listFiles(
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  /\.ttf$/,
);
const infoPlist = parsePlist(readText('ios/Dawnleaf/Info.plist'));

function applyReleaseConfiguration(apiUrl) {
  return spawnSync('ios/scripts/apply-configuration.sh', {
    encoding: 'utf8',
    env: {
      CONFIGURATION: 'Release',
      DAWNLEAF_API_URL: apiUrl,
      DAWNLEAF_PRIVACY_URL: 'https://example.com/privacy',
      DAWNLEAF_TERMS_URL: 'https://example.com/terms',
    },
  });
}

it('compiles every source file', () => {
  expect(listBuildPhaseFiles('PBXSourcesBuildPhase')).toEqual(
    listFiles('ios/Dawnleaf', /\.(swift|mm?)$/),
  );
});

it('copies every resource', () => {
  const resourcePaths = [
    ...listFiles('ios/Dawnleaf', /\.(storyboard|xcassets|xcprivacy)$/),
    ...FONT_PATHS,
    'src/assets/licenses',
  ];

  expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toEqual(resourcePaths);
});

it.each(listFiles('ios/Dawnleaf', /\.(appiconset|imageset)$/))(
  'lists every image of %s',
  directory => {
    const {images} = JSON.parse(readText(`${directory}/Contents.json`));

    expect(
      images.map(image => `${directory}/${image.filename}`).sort(),
    ).toEqual(listFiles(directory, /\.png$/));
  },
);

it('registers every font', () => {
  const fontNames = [...FONT_PATHS, ...ICON_FONT_PATHS].map(path =>
    basename(path),
  );

  expect(new Set(infoPlist.UIAppFonts)).toEqual(new Set(fontNames));
});

it('registers the link scheme', () => {
  expect(`${infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes[0]}://`).toBe(
    LINK_PREFIX,
  );
});

it('opens the Today URL after a notification tap', () => {
  expect(readText('ios/Dawnleaf/SceneDelegate.swift')).toContain(
    `"${TODAY_URL}"`,
  );
});

it('has no App Transport Security exception', () => {
  expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
});

it('accepts a release build with https URLs', () => {
  expect(applyReleaseConfiguration('https://api.example.com').status).toBe(0);
});

it.each(['', 'https:', 'http://api.example.com'])(
  'fails a release build with the API URL "%s"',
  apiUrl => {
    expect(applyReleaseConfiguration(apiUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('DAWNLEAF_API_URL'),
    });
  },
);
