import path from 'node:path';

/** Resolves a path inside the server package. `src/` and the bundled `dist/` have the same depth. */
export function resolveServerPath(...segments: string[]): string {
  return path.join(import.meta.dirname, '..', ...segments);
}
