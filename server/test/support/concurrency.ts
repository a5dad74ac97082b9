import { countBy } from 'es-toolkit';
import type { ApiResponse } from './api-client.ts';

export function runConcurrently<Result>(
  taskCount: number,
  task: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: taskCount }, (_, index) => task(index)));
}

export function countByStatus(responses: ApiResponse[]): Record<number, number> {
  return countBy(responses, (response) => response.status);
}
