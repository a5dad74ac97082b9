// Checks the iOS and Android exports in dist/ for modules that must not ship, and for their size budgets.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_ANDROID_BYTECODE_BYTES = 6_200_000;
const MAX_FONT_BYTES = 7_000_000;
const ENTRY_SOURCE = '/src/app-root.tsx';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|e2e|bench|server)\/|^\/src\/.*\.test\.|\/node_modules\/(react-dom|react-native-web)\//;

type PlatformExport = { bundle: string; assets: { path: string; ext: string }[] };

function readExportedJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Value;
}

function getExportedBytes(relativePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size;
}

function checkExport(platform: string, { bundle, assets }: PlatformExport, maxBytecodeBytes: number): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  const bytecodeBytes = getExportedBytes(bundle);
  const fontBytes = assets
    .filter(({ ext }) => ext === 'ttf')
    .reduce((sum, font) => sum + getExportedBytes(font.path), 0);
  console.log(
    `${platform}: ${sources.length} modules, ${bytecodeBytes} bytes of bytecode, ${fontBytes} bytes of fonts`,
  );

  assert.ok(
    sources.includes(ENTRY_SOURCE),
    `The ${platform} source map lacks ${ENTRY_SOURCE}; has its path format changed?`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(bytecodeBytes <= maxBytecodeBytes, `The ${platform} bytecode exceeds ${maxBytecodeBytes} bytes`);
  assert.ok(fontBytes <= MAX_FONT_BYTES, `The ${platform} fonts exceed ${MAX_FONT_BYTES} bytes`);
}

const { fileMetadata } = readExportedJson<{ fileMetadata: Record<'ios' | 'android', PlatformExport> }>('metadata.json');
checkExport('ios', fileMetadata.ios, Infinity);
checkExport('android', fileMetadata.android, MAX_ANDROID_BYTECODE_BYTES);
