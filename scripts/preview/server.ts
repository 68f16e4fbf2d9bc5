import { execFileSync } from 'node:child_process';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { copyOcrAssets } from '../../dev/copyOcrAssets';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
};

export interface PreviewServer {
  url: string;
  close: () => void;
}

export function runExpoExport(projectDirectory: string, exportArguments: string[]): void {
  const cliPath = require.resolve('expo/bin/cli');
  execFileSync(process.execPath, [cliPath, 'export', ...exportArguments], {
    cwd: path.join(ROOT_DIRECTORY, projectDirectory),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Exports the dev entry and serves it on a free port. A development bundle keeps React's warnings. */
export async function startPreviewServer(): Promise<PreviewServer> {
  console.log('Exporting the browser preview, which takes minutes on a cold cache');
  copyOcrAssets();
  runExpoExport('dev', ['--platform', 'web', '--dev', '--no-minify']);

  const outputDirectory = path.join(ROOT_DIRECTORY, 'dev', 'dist');
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const requestedPath = path.join(outputDirectory, pathname);
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(outputDirectory, 'index.html');
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.setHeader('Content-Type', contentType);
    createReadStream(filePath).pipe(response);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
