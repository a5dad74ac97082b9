import { createCoalescedTask, createSerialQueue } from '@/lib/async-tasks';

describe('createSerialQueue', () => {
  it('starts a task only after the previous one has finished', async () => {
    const enqueueTask = createSerialQueue();
    const events: string[] = [];
    const createTask = (name: string) => async () => {
      events.push(`${name} started`);
      await Promise.resolve();
      events.push(`${name} finished`);
    };

    await Promise.all([enqueueTask(createTask('first')), enqueueTask(createTask('second'))]);

    expect(events).toEqual(['first started', 'first finished', 'second started', 'second finished']);
  });

  it('runs the next task after a rejection', async () => {
    const enqueueTask = createSerialQueue();

    const results = await Promise.allSettled([
      enqueueTask(() => Promise.reject(new Error('Task failed'))),
      enqueueTask(() => Promise.resolve()),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});

describe('createCoalescedTask', () => {
  it('runs once more for three calls made during a run', async () => {
    const task = jest.fn(() => Promise.resolve());
    const runTask = createCoalescedTask(task);
    const firstRun = runTask();
    await Promise.resolve();

    await Promise.all([firstRun, runTask(), runTask(), runTask()]);

    expect(task).toHaveBeenCalledTimes(2);
  });
});
