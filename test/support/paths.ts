import path from 'node:path';

export const PROJECT_ROOT = path.join(import.meta.dirname, '../..');

export function resolveProjectPath(...segments: string[]) {
  return path.join(PROJECT_ROOT, ...segments);
}
