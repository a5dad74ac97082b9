import { extname } from 'node:path';
import { Mutex } from 'es-toolkit';
import { Tinypool } from 'tinypool';
import { ApiError } from '../../http/api-error.ts';
import { createContentTooLargeError } from './errors.ts';
import type * as workerTasks from './worker-tasks.ts';

const TASK_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 30_000;
const MAX_HEAP_MEGABYTES = 512;

// `.js` in the build. When the server runs from source, its worker needs the same TypeScript loader.
const MODULE_EXTENSION = extname(import.meta.filename);
const LOADER_ARGUMENTS = MODULE_EXTENSION === '.ts' ? ['--import', import.meta.resolve('tsx')] : [];

type WorkerTasks = typeof workerTasks;

/**
 * The file libraries are synchronous and take seconds on a large file. In a child process they neither delay visitors'
 * requests nor end the server by running out of memory. The process starts on demand and exits when idle.
 */
const pool = new Tinypool({
  filename: new URL(`worker-tasks${MODULE_EXTENSION}`, import.meta.url).href,
  runtime: 'child_process',
  execArgv: [...LOADER_ARGUMENTS, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
  serialization: 'advanced',
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: IDLE_TIMEOUT_MS,
});

/** Tasks wait here, because the pool does not resume its own queue after its only worker has exited. */
const poolMutex = new Mutex();

/** An error thrown in the worker arrives as a plain object with the same properties. */
function isSerializedApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'name' in error && error.name === 'ApiError';
}

function isResourceLimitError(error: unknown): boolean {
  return error instanceof Error && (error.name === 'AbortError' || error.message === 'Worker exited unexpectedly');
}

/** Runs the function of worker-tasks.ts that is called name in the worker process. */
export async function runFileTask<Name extends keyof WorkerTasks>(
  name: Name,
  input: Parameters<WorkerTasks[Name]>[0],
): Promise<Awaited<ReturnType<WorkerTasks[Name]>>> {
  await poolMutex.acquire();
  try {
    const result: unknown = await pool.run(input, { name, signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
    return result as Awaited<ReturnType<WorkerTasks[Name]>>;
  } catch (error) {
    if (isSerializedApiError(error)) throw new ApiError(error.status, error.code, error.responseMessage);
    throw isResourceLimitError(error) ? createContentTooLargeError(error) : error;
  } finally {
    poolMutex.release();
  }
}
