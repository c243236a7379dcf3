import { rmSync } from 'node:fs';
import express from 'express';
import { getStackUrls } from '../../dev/addresses';
import { createDevEnvironment } from '../../dev/devSettings';
import { startHttpServer } from '../../dev/server/listen';
import { createEmulatorEnvironment, startEmulators } from '../../dev/stack/emulators';
import { buildFunctions, DEV_FUNCTIONS_ENTRY } from '../../dev/stack/functionsBuild';
import { getRuntimeDirectory } from '../../dev/stack/paths';
import { createPreviewConfig } from '../../dev/stack/preview';
import { findFreeAddress } from './freePorts';

/**
 * Starts all three emulators and serves a production build of the browser preview, on free ports.
 * `previewRoot` is a directory with an index.html to build in place of the dev entry.
 */
export async function startTestStack(functionsEntry = DEV_FUNCTIONS_ENTRY, previewRoot) {
  const directory = getRuntimeDirectory(`test-${process.pid}`);
  const address = await findFreeAddress();
  const functionsBuild = await buildFunctions(
    directory,
    functionsEntry,
    createDevEnvironment(getStackUrls(address)),
  );
  await functionsBuild.dispose();

  const { build } = await import('vite');
  const previewConfig = createPreviewConfig(directory, address, 'production');
  const [emulators] = await Promise.all([
    startEmulators(directory, address, { hasFunctions: true }),
    build({ ...previewConfig, root: previewRoot ?? previewConfig.root }),
  ]);
  const preview = await startHttpServer(
    express().use(express.static(previewConfig.build.outDir)),
    address.host,
    address.ports.preview,
  );
  Object.assign(process.env, createEmulatorEnvironment(address), {
    TEST_STACK_ADDRESS: JSON.stringify(address),
  });

  return async function stopTestStack() {
    await Promise.all([preview.stop(), emulators.stop()]);
    rmSync(directory, { recursive: true });
  };
}
