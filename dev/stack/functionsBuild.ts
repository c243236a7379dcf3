import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as esbuild from 'esbuild';
import { PROJECT_DIRECTORY } from './paths';

export const DEV_FUNCTIONS_ENTRY = path.join(PROJECT_DIRECTORY, 'dev/functions/index.ts');

export function writeDotenv(filePath: string, environment: Record<string, string>): void {
  const lines = Object.entries(environment).map(
    ([name, value]) => `${name}=${JSON.stringify(value)}\n`,
  );
  writeFileSync(filePath, lines.join(''));
}

/** Builds `entryPath` into a package in `<directory>/functions`. The caller watches or disposes the result. */
export async function buildFunctions(
  directory: string,
  entryPath: string,
  environment: Record<string, string>,
): Promise<esbuild.BuildContext> {
  const outputDirectory = path.join(directory, 'functions');
  mkdirSync(outputDirectory, { recursive: true });
  copyFileSync(
    path.join(PROJECT_DIRECTORY, 'server/package.json'),
    path.join(outputDirectory, 'package.json'),
  );
  writeDotenv(path.join(outputDirectory, '.env'), environment);

  const build = await esbuild.context({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'build/index.js'),
    bundle: true,
    packages: 'external',
    platform: 'node',
  });
  await build.rebuild();
  return build;
}
