import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {codegenConfig} from '../../package.json';
import {findMatches, listFiles, readAllText, readText} from './projectFiles';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/dawnleaf';
const SPEC_NAMES = listFiles(codegenConfig.jsSrcsDir, /\.ts$/).map(
  path => path.match(/Native(\w+)\.ts$/)[1],
);
let outputDirectory;

function runNodeScript(...args) {
  execFileSync(process.execPath, args);
}

/** Returns each match's method name and parameter count, such as `getOffers/2`. */
function listMethods(source, pattern) {
  return findMatches(source, pattern).map(declaration => {
    const [name, parameters] = declaration.split('(');
    return `${name}/${
      parameters.split(',').filter(parameter => parameter.trim()).length
    }`;
  });
}

function listObjectiveCMethods(source) {
  return findMatches(source, /^(- \([^;{]+)/gm).map(declaration =>
    declaration.trim().replace(/\s+/g, ' '),
  );
}

beforeAll(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'dawnleaf-codegen-'));
  const schemaPath = join(outputDirectory, 'schema.json');
  runNodeScript(
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schemaPath,
    codegenConfig.jsSrcsDir,
  );
  for (const platform of ['android', 'ios']) {
    runNodeScript(
      'node_modules/react-native/scripts/generate-specs-cli.js',
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${join(outputDirectory, platform)}`,
      `--libraryName=${codegenConfig.name}`,
      `--libraryType=${codegenConfig.type}`,
    );
  }
});

afterAll(() => rmSync(outputDirectory, {recursive: true}));

describe.each(SPEC_NAMES)('Native%s', specName => {
  it('has every generated method in Kotlin', () => {
    const generatedSource = readAllText(
      outputDirectory,
      new RegExp(`Native${specName}Spec.java$`),
    );
    const moduleSource = readAllText(
      KOTLIN_DIRECTORY,
      new RegExp(`${specName}Module.kt$`),
    );

    expect(listMethods(moduleSource, /override fun (\w+\([^)]*)/g)).toEqual(
      expect.arrayContaining(
        listMethods(generatedSource, /public abstract \w+ (\w+\([^)]*)/g),
      ),
    );
  });

  it('has every generated method in Objective-C++', () => {
    const header = readAllText(join(outputDirectory, 'ios'), /\.h$/);
    const [protocol] = findMatches(
      header,
      new RegExp(`@protocol Native${specName}Spec(.+?)@end`, 'gs'),
    );
    const moduleSource = readText(
      `ios/Dawnleaf/${specName}/${specName}Module.mm`,
    );

    expect(listObjectiveCMethods(moduleSource)).toEqual(
      expect.arrayContaining(listObjectiveCMethods(protocol)),
    );
  });

  it('is registered on Android', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/DawnleafPackage.kt`)).toContain(
      `Native${specName}Spec.NAME to ::${specName}Module`,
    );
  });

  it('is registered on iOS', () => {
    expect(codegenConfig.ios.modulesProvider).toHaveProperty(
      `Dawnleaf${specName}`,
      `${specName}Module`,
    );
  });
});
