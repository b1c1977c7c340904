import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 5_500_000;
const BUNDLE_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js/ios');

const bundleName = readdirSync(BUNDLE_DIRECTORY).find((name) => name.endsWith('.hbc'));
assert(bundleName, `No Hermes bytecode in ${BUNDLE_DIRECTORY}`);
const bundlePath = path.join(BUNDLE_DIRECTORY, bundleName);

const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
assert(sources.includes('/src/App.tsx'), 'The source map has no "/src/App.tsx", so its paths cannot be checked');
const devSources = sources.filter((source) => /^\/(dev|node_modules\/@dev-plugins)\//.test(source));
assert.deepEqual(devSources, [], `The production bundle contains dev modules: ${devSources.join(', ')}`);

const { size } = statSync(bundlePath);
assert(size <= MAX_BYTECODE_BYTES, `The bytecode is ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
console.log(`iOS bundle: ${size} bytes of bytecode from ${sources.length} modules, none from dev/`);
