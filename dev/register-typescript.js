// Lets Node run TypeScript with the decorator metadata that Nest needs: node --import <this file>.
import path from 'node:path';

process.env.SWC_NODE_PROJECT = path.join(import.meta.dirname, '../server/tsconfig.json');
await import('@swc-node/register/esm-register');
