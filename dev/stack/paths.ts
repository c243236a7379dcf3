import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Generated files of one running stack: configuration, builds and logs. */
export function getRuntimeDirectory(stackName: string): string {
  return path.join(PROJECT_DIRECTORY, '.runtime', stackName);
}
