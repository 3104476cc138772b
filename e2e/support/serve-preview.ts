import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { context } from 'esbuild';
import { APP_DIRECTORY } from '../../scripts/workspace';
import { APP_API_HOST, PREVIEW_PORT } from './environment';

const servedir = join(APP_DIRECTORY, 'dev/dist');
const fallback = join(servedir, 'index.html');

if (process.env.E2E_SKIP_EXPORT !== '1' || !existsSync(fallback)) {
  // Uniwind resolves its paths against the working directory, which must therefore be app/.
  const exportArguments = ['export', '--platform', 'web', '--output-dir', 'dist', 'dev'];
  const { status } = spawnSync('npx', ['expo', ...exportArguments], {
    cwd: APP_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: `http://${APP_API_HOST}`,
    },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

void context({}).then((server) =>
  server.serve({ host: '127.0.0.1', port: PREVIEW_PORT, servedir, fallback }),
);
