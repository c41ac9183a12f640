import { redactError } from './crash-reporter';

const error = new SyntaxError('Unexpected token in "Crashed in turn 5\n    at Sonoma:12:30"');

it('replaces the message with the operation and the error type', () => {
  expect(redactError('sync.push', error).message).toBe('sync.push: SyntaxError');
});

it('removes a multi-line message from the stack', () => {
  expect(redactError('sync.push', error).stack).not.toMatch(/turn 5|Sonoma/);
});

it('keeps the stack frames', () => {
  expect(redactError('sync.push', error).stack).toContain('crash-reporter.test.ts');
});

it('reports only the type of a thrown value that is not an error', () => {
  expect(redactError('sync.push', 'Private note').message).toBe('sync.push: string');
});
