import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { batchReads } from './batch-reads.ts';

describe('batchReads', () => {
  it('serves three simultaneous callers with one read', async () => {
    const read = vi.fn().mockResolvedValue('value');
    const readInBatch = batchReads(read);

    await Promise.all([readInBatch(), readInBatch(), readInBatch()]);

    expect(read).toHaveBeenCalledOnce();
  });

  it('starts a new read for a caller that arrives during a running one', async () => {
    const read = vi.fn().mockReturnValueOnce(waitForNextTurn('stale')).mockResolvedValueOnce('fresh');
    const readInBatch = batchReads(read);
    const firstResult = readInBatch();
    await Promise.resolve();

    const secondResult = readInBatch();

    expect(await Promise.all([firstResult, secondResult])).toEqual(['stale', 'fresh']);
  });

  it('reads again after a failure', async () => {
    const readInBatch = batchReads(vi.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValueOnce('value'));
    await Promise.allSettled([readInBatch()]);

    const result = await readInBatch();

    expect(result).toBe('value');
  });
});
