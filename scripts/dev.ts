// Usage: npm run dev [-- --lan]
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import {
  APP_DIRECTORY,
  exitWithError,
  requireServerPackages,
  runServerModule,
  SERVER_DIRECTORY,
} from './workspace';

const { API_PORT = '8000', METRO_PORT = '8081', PREVIEW_PORT = '8082', LAN_HOST } = process.env;

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  return address ?? exitWithError('--lan found no network address. Connect, or set LAN_HOST.');
}

const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const host = isLan ? (LAN_HOST ?? findLanAddress()) : '127.0.0.1';
const apiUrl = `http://${host}:${API_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

requireServerPackages();
if (!runServerModule('dev.database', ['create'])) process.exit(1);

console.log(`
  Preview         ${previewUrl}
  Sign-in mail    ${apiUrl}/dev
  API             ${apiUrl}
  Metro (phone)   http://${host}:${METRO_PORT}${isLan ? '' : '   (add `-- --lan` to serve a phone on your network)'}

  The preview stays blank for a minute or two while its first bundle is built.
  Ctrl-C stops them all.
`);

const expoEnvironment = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: apiUrl,
};

const { result } = concurrently(
  [
    {
      name: 'api',
      cwd: SERVER_DIRECTORY,
      command: `.venv/bin/python -u -m dev.serve --host ${host} --port ${API_PORT} --preview-url ${previewUrl} --public-url ${apiUrl}`,
    },
    {
      name: 'metro',
      cwd: APP_DIRECTORY,
      command: `expo start --dev-client --port ${METRO_PORT} --host ${isLan ? 'lan' : 'localhost'}`,
      env: { ...expoEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
    {
      name: 'preview',
      cwd: APP_DIRECTORY,
      command: `expo start dev --web --port ${PREVIEW_PORT} --host localhost`,
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['green', 'blue', 'magenta'] },
);
result.catch(() => (process.exitCode = 1));
