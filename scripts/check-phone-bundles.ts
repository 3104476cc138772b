// Reads the source maps of `expo export` and fails if a phone bundle holds development code.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIRECTORY, exitWithError } from './workspace';

const OUTPUT_DIRECTORY = join(APP_DIRECTORY, 'dist');
// Sources are relative to the workspace root.
const ENTRY_SOURCE = '/app/index.ts';
const DEVELOPMENT_SOURCE = /^\/app\/(dev|test|bench)\//;

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8')) as Content;
}

type ExportMetadata = { fileMetadata: Record<'ios' | 'android', { bundle: string }> };
const { fileMetadata } = readJson<ExportMetadata>('metadata.json');

for (const platform of ['ios', 'android'] as const) {
  const { sources } = readJson<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    exitWithError(`The ${platform} source map does not list ${ENTRY_SOURCE}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    exitWithError(
      `The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev, test or bench.`);
}
