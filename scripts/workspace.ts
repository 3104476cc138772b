import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '..');
export const APP_DIRECTORY = join(ROOT_DIRECTORY, 'app');
export const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = join(SERVER_DIRECTORY, '.venv/bin/python');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Exits with one line unless server/.venv holds the packages of requirements-dev.lock. */
export function requireServerPackages(): void {
  const dryRunArguments = ['--dry-run', '--no-index', '--no-deps', '-r', 'requirements-dev.lock'];
  const isInstalled =
    existsSync(PYTHON_PATH) &&
    spawnSync(PYTHON_PATH, ['-m', 'pip', 'install', ...dryRunArguments], { cwd: SERVER_DIRECTORY })
      .status === 0;
  if (!isInstalled) {
    exitWithError(`The server's packages are missing or outdated. Run: ${INSTALL_COMMAND}`);
  }
}

/** Runs `python -m moduleName` in server/ and returns whether it succeeded. */
export function runServerModule(moduleName: string, moduleArguments: string[] = []): boolean {
  const { status } = spawnSync(PYTHON_PATH, ['-m', moduleName, ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  return status === 0;
}
