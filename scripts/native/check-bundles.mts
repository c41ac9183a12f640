import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';

import { runExpo } from './run-expo.mts';

const OUTPUT_DIRECTORY = 'dist/bundles';
const PLATFORMS = ['ios', 'android'];

/** Exports both release bundles, and asserts that they need HTTPS and hold no development code. */
export function checkBundles(): void {
  const exportArgs = ['export', '--output-dir', OUTPUT_DIRECTORY, '--source-maps'];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') exportArgs.push('--no-bytecode');

  const insecureExport = runExpo(exportArgs, { OUTLAP_API_URL: 'http://api.example.com' });
  assert.match(insecureExport.stderr, /requires an https/);

  const releaseExport = runExpo(exportArgs, { OUTLAP_API_URL: 'https://api.example.com' });
  assert.equal(releaseExport.status, 0, releaseExport.stderr);

  for (const platform of PLATFORMS) {
    const [mapFile] = globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.map`);
    assert.ok(mapFile, `The ${platform} export has no source map.`);
    const { sources } = JSON.parse(readFileSync(mapFile, 'utf8')) as { sources: string[] };
    assert.ok(sources.includes('/src/root.tsx'), `The ${platform} source map lacks /src/root.tsx.`);
    assert.deepEqual(
      sources.filter((source) => /^\/(?:dev|test|e2e)\//.test(source)),
      [],
    );

    const sizeMb = statSync(mapFile.replace(/\.map$/, '')).size / 1e6;
    console.log(`The ${platform} bundle is ${sizeMb.toFixed(2)} MB and holds no development code.`);
  }
}
