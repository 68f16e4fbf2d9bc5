import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpoExport } from './preview/server';

const OUTPUT_DIRECTORY = 'dist';
const MAX_ANDROID_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|scripts)\/|node_modules\/(sql\.js|tesseract\.js)\//;

function findBytecodePath(platform: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} has no Hermes bytecode`);
  return path.join(directory, fileName);
}

function checkBundle(platform: string): string[] {
  const bytecodePath = findBytecodePath(platform);
  const { size } = statSync(bytecodePath);
  const sourceMap = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const sources = sourceMap.sources.map((source) => source.replace(process.cwd(), ''));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
  // Without this, a change in the map's path format would make the check above pass on anything.
  if (!sources.some((source) => /^\/?App\.tsx$/.test(source))) {
    problems.push(`The ${platform} source map does not list App.tsx relative to the project root`);
  }
  if (platform === 'android' && size > MAX_ANDROID_BYTES) {
    problems.push(`The Android bytecode has ${size} bytes; the limit is ${MAX_ANDROID_BYTES}`);
  }
  return problems;
}

runExpoExport('.', ['--platform', 'ios', '--platform', 'android', '--source-maps']);
const problems = ['ios', 'android'].flatMap(checkBundle);
for (const problem of problems) console.error(problem);
if (problems.length > 0) process.exitCode = 1;
