import {type ChildProcess, spawn} from 'node:child_process';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import type {StandIn} from '../standIn/server';

/** The settings that point a production process at the stand-in services. */
export function standInEnv({settings}: StandIn): Record<string, string> {
  return Object.fromEntries(
    Object.entries(settings).flatMap(([name, {url, clientId, clientSecret}]) => [
      [`${name.toUpperCase()}_URL`, url],
      [`${name.toUpperCase()}_CLIENT_ID`, clientId],
      [`${name.toUpperCase()}_CLIENT_SECRET`, clientSecret],
    ]),
  );
}

/** Runs a production entry point as a process, and resolves once it works. An API picks its `port`. */
export function startServerProcess(
  entry: 'api' | 'worker',
  env: Record<string, string>,
  onLog: (line: string) => void = () => {},
): Promise<{child: ChildProcess; port: number}> {
  const file = fileURLToPath(new URL(`../../server/src/main/${entry}.ts`, import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', file], {
    env: {...process.env, LOG_LEVEL: 'info', HOST: '127.0.0.1', PORT: '0', ...env},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stop = () => child.kill();
  process.on('exit', stop);
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line =>
      line.includes(' started"') ? resolve({child, port: JSON.parse(line).port}) : onLog(line),
    );
    child.on('exit', () => {
      process.off('exit', stop);
      reject(new Error(`The ${entry} process did not start`));
    });
  });
}
