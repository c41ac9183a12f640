import { createTaskQueue } from './create-task-queue';

it('starts a task only after the previous one has finished', async () => {
  const enqueue = createTaskQueue();
  const events = [];

  void enqueue(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('first');
  });
  await enqueue(async () => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

it('runs a task after a failed one', async () => {
  const enqueue = createTaskQueue();
  await expect(enqueue(() => Promise.reject(new Error('Write failed.')))).rejects.toThrow();

  await expect(enqueue(async () => 'done')).resolves.toBe('done');
});
