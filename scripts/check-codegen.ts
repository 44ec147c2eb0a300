// Runs React Native's codegen as Gradle and CocoaPods do, then checks that the Kotlin and
// Objective-C++ modules define each generated method with the generated parameter types.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { upperFirst } from 'es-toolkit';
import { codegenConfig } from '../package.json';

const OUTPUT_DIRECTORY = 'build/codegen';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/rowbeam';

interface NativeModule {
  sourcePath: string;
  expectedSignatures: string[];
  actualSignatures: string[];
}

function runNodeScript(modulePath: string, args: string[]): void {
  execFileSync(process.execPath, [`node_modules/${modulePath}`, ...args], {
    encoding: 'utf8',
  });
}

/** Returns the capture groups of each match, with all whitespace collapsed to single spaces. */
function findMatches(text: string, pattern: RegExp): string[][] {
  return [...text.replace(/\s+/g, ' ').matchAll(pattern)].map(match =>
    match.slice(1),
  );
}

/** Returns the abstract methods with Kotlin's names for their parameter types. */
function listJavaSignatures(source: string): string[] {
  return findMatches(source, /public abstract [^(;{]+ (\w+)\((.*?)\);/g).map(
    ([name, parameters = '']) => {
      const types = findMatches(parameters, /(@Nullable )?(\w+) \w+/g).map(
        ([annotation, type = '']) => upperFirst(type) + (annotation ? '?' : ''),
      );
      return `${name}(${types.join(', ')})`;
    },
  );
}

function listKotlinSignatures(source: string): string[] {
  return findMatches(source, /override fun (\w+)\((.*?)\)/g).map(
    ([name, parameters = '']) =>
      `${name}(${findMatches(parameters, /: (\w+\??)/g).join(', ')})`,
  );
}

function listObjectiveCSignatures(source: string): string[] {
  return findMatches(source, /(- \(.*?) ?[;{]/g).flat();
}

/** Expects NativeBlockStoreSpec to be implemented in blockstore/BlockStoreModule.kt, and so on. */
function generateAndroidModules(): NativeModule[] {
  const { javaPackageName } = codegenConfig.android;
  const schemaPath = `${OUTPUT_DIRECTORY}/android-schema.json`;
  runNodeScript(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    ['--platform=android', schemaPath, codegenConfig.jsSrcsDir],
  );
  runNodeScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${OUTPUT_DIRECTORY}/android`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${javaPackageName}`,
  ]);

  const specDirectory = path.join(
    OUTPUT_DIRECTORY,
    'android/java',
    ...javaPackageName.split('.'),
  );
  return readdirSync(specDirectory).map(fileName => {
    const name = fileName.replace(/^Native|Spec\.java$/g, '');
    const sourcePath = `${KOTLIN_DIRECTORY}/${name.toLowerCase()}/${name}Module.kt`;
    return {
      sourcePath,
      expectedSignatures: listJavaSignatures(
        readFileSync(path.join(specDirectory, fileName), 'utf8'),
      ),
      actualSignatures: listKotlinSignatures(readFileSync(sourcePath, 'utf8')),
    };
  });
}

/** Covers the modules in `modulesProvider`, and expects NativeBilling's class in Billing/. */
function generateIosModules(): NativeModule[] {
  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=ios',
    `--outputPath=${OUTPUT_DIRECTORY}/ios`,
  ]);

  const header = readFileSync(
    `${OUTPUT_DIRECTORY}/ios/build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`,
    'utf8',
  );
  return Object.entries(codegenConfig.ios.modulesProvider).map(
    ([moduleName, className]) => {
      const directory = moduleName.replace(/^Native/, '');
      const sourcePath = `ios/Rowbeam/${directory}/${className}.mm`;
      const [protocol = ''] = findMatches(
        header,
        new RegExp(`@protocol ${moduleName}Spec (.*?)@end`, 'g'),
      ).flat();
      return {
        sourcePath,
        expectedSignatures: listObjectiveCSignatures(protocol),
        actualSignatures: listObjectiveCSignatures(
          readFileSync(sourcePath, 'utf8'),
        ),
      };
    },
  );
}

function checkModule({
  sourcePath,
  expectedSignatures,
  actualSignatures,
}: NativeModule): void {
  if (expectedSignatures.length === 0) {
    throw new Error(`Codegen generated no methods for ${sourcePath}`);
  }
  const missingSignatures = expectedSignatures.filter(
    signature => !actualSignatures.includes(signature),
  );
  if (missingSignatures.length > 0) {
    throw new Error(
      `${sourcePath} does not define:\n${missingSignatures.join('\n')}`,
    );
  }
  console.log(
    `${sourcePath} defines all ${expectedSignatures.length} generated methods.`,
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
[...generateAndroidModules(), ...generateIosModules()].forEach(checkModule);
