// Plain JavaScript, because the Node versions that it refuses cannot run TypeScript.

import { readFileSync } from 'node:fs';

const requiredVersion = Number.parseInt(readFileSync('.nvmrc', 'utf8'));

if (Number.parseInt(process.versions.node) < requiredVersion) {
  console.error(`Outlap needs Node ${requiredVersion} or later, but this is ${process.version}.`);
  process.exitCode = 1;
}
