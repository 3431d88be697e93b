// Runs the steps of a release build that need no native SDK: Metro, hermesc and codegen. Writes to dist/.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import {
  assertBytecodeSize,
  assertProductionModules,
  MAX_BYTECODE_BYTES,
} from './bundleChecks';

const PLATFORMS = ['android', 'ios'];
// These bundles are checked and never shipped, so the address can be one that never resolves.
const PLACEHOLDER_API_URL = 'https://api.spokewatch.invalid';

const HERMESC_BY_HOST_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const packageDirectory = path.resolve(import.meta.dirname, '..');
const repositoryDirectory = path.resolve(packageDirectory, '../..');
const { resolve: resolveModule } = createRequire(import.meta.url);

/** Runs a command quietly. If it fails, the thrown error contains its output. */
function runCommand(executablePath: string, commandArguments: string[]): void {
  execFileSync(executablePath, commandArguments, {
    cwd: packageDirectory,
    env: { ...process.env, SPOKEWATCH_API_URL: PLACEHOLDER_API_URL },
    encoding: 'utf8',
  });
}

/** Uses the options that Gradle and Xcode use. Returns the paths of the bundled modules. */
function bundleJavaScript(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(process.execPath, [
    resolveModule('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

/** Uses the options that Gradle and Xcode use. Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = resolveModule(
    `hermes-compiler/hermesc/${HERMESC_BY_HOST_PLATFORM[process.platform]}`
  );
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

function runCodegen(platform: string, outputDirectory: string): void {
  runCommand(process.execPath, [
    resolveModule('react-native/scripts/generate-codegen-artifacts.js'),
    `--path=${packageDirectory}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    // Otherwise React Native's own specs are written into node_modules.
    '--forceOutputPath',
  ]);
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(packageDirectory, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const modulePaths = bundleJavaScript(platform, bundlePath);
  assertProductionModules(modulePaths, repositoryDirectory);
  const byteCount = compileBytecode(bundlePath);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${byteCount} of ${MAX_BYTECODE_BYTES} bytes of bytecode`
  );
  assertBytecodeSize(byteCount);
  runCodegen(platform, path.join(outputDirectory, 'codegen'));
}
