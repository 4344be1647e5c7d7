import { defineConfig } from 'rolldown';

import packageJson from './package.json' with { type: 'json' };

const dependencyNames = Object.keys(packageJson.dependencies);

export default defineConfig({
  input: { main: 'src/main.ts', cli: 'src/cli.ts' },
  platform: 'node',
  tsconfig: 'tsconfig.json',
  // Dependencies stay in node_modules. What the server imports from its devDependencies is inlined:
  // the contract, which is TypeScript source, and the few icons that it uses.
  external: (id) => dependencyNames.some((name) => id === name || id.startsWith(`${name}/`)),
  // The icon set's CommonJS build cannot be tree-shaken.
  resolve: { mainFields: ['module', 'main'] },
  output: { dir: 'dist', cleanDir: true, sourcemap: true },
});
