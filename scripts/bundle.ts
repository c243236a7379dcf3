// `npm run bundle`: builds what a release ships, and fails if any of it comes from dev/ or test/.
import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const OUTPUT_DIRECTORY = 'build';
const MAX_BUNDLE_BYTES = 6_000_000;
const DEV_SOURCE_PATTERN = /^(dev|test|node_modules\/@notifee)\//;
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const runCommand = promisify(execFile);

function assertNoDevSources(artifactPath: string, sourcePaths: string[]): void {
  const projectPaths = sourcePaths.map(sourcePath => path.relative('.', sourcePath));
  if (!projectPaths.some(projectPath => projectPath.startsWith('domain/'))) {
    throw new Error(
      `${artifactPath} lists no source under domain/, so its source paths cannot be checked`,
    );
  }
  const devPaths = projectPaths.filter(projectPath => DEV_SOURCE_PATTERN.test(projectPath));
  if (devPaths.length > 0) throw new Error(`${artifactPath} contains ${devPaths.join(', ')}`);
}

function printSize(artifactPath: string): void {
  console.log(`${artifactPath}: ${(statSync(artifactPath).size / 1e6).toFixed(2)} MB`);
}

async function bundleApp(platform: 'android' | 'ios'): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  await runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  assertNoDevSources(bundlePath, sourceMap.sources);
  await runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);

  printSize(bundlePath);
  printSize(`${bundlePath}.hbc`);
  if (statSync(bundlePath).size > MAX_BUNDLE_BYTES) {
    throw new Error(`${bundlePath} exceeds ${MAX_BUNDLE_BYTES} bytes`);
  }
}

async function bundleFunctions(): Promise<void> {
  const artifactPath = 'server/build/index.js';
  const metafilePath = path.resolve(OUTPUT_DIRECTORY, 'functions.meta.json');
  await runCommand('npm', [
    'run',
    'build',
    '--workspace=server',
    '--',
    `--metafile=${metafilePath}`,
  ]);
  const { inputs } = JSON.parse(readFileSync(metafilePath, 'utf8')) as { inputs: object };
  assertNoDevSources(
    artifactPath,
    Object.keys(inputs).map(input => path.join('server', input)),
  );
  printSize(artifactPath);
}

async function bundleRelease(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await bundleFunctions();
  await bundleApp('android');
  await bundleApp('ios');
}

void bundleRelease();
