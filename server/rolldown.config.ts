import { defineConfig } from 'rolldown';

export default defineConfig({
  input: { main: 'src/main.ts', cli: 'src/cli.ts' },
  platform: 'node',
  tsconfig: 'tsconfig.json',
  // Packages stay in node_modules, except the contract: it is TypeScript source, so it is inlined.
  external: (id, _importer, isResolved) =>
    !isResolved && !id.startsWith('.') && !id.startsWith('@gingham/') && !id.startsWith('@oxc-'),
  output: { dir: 'dist', cleanDir: true, sourcemap: true },
});
