import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment.ts';
import { createApiClient, type SendRequest } from './api-client.ts';

export const SERVER_DIRECTORY = new URL('../..', import.meta.url);

export const SOURCE_ARGUMENTS = ['--import', 'tsx', 'src/main.ts'];

export type ServerProcess = {
  url: string;
  processId: number | undefined;
  sendRequest: SendRequest;
  /** Resolves to the exit status, which is null after SIGKILL. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

/** Runs the production entry point in a child process, on a free port. */
export async function startServerProcess(
  environment: Record<string, string>,
  nodeArguments = SOURCE_ARGUMENTS,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...DEVELOPMENT_ENVIRONMENT, PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const firstOutput = String(await Promise.race([once(child.stdout, 'data'), exit]));
  const port = /"port":(\d+)/.exec(firstOutput)?.[1];
  if (!port) throw new Error(`The server did not log its port; received ${firstOutput}`);
  child.stdout.resume();

  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    processId: child.pid,
    sendRequest: createApiClient((path, init) => fetch(url + path, init)),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
