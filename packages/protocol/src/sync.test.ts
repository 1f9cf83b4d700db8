import { syncRequestSchema } from './sync';

function parseChanges(changes) {
  return syncRequestSchema.safeParse({ lastSyncedAt: 0, dataDeletedAt: 0, changes });
}

it('passes an invalid change through for separate validation', () => {
  const changes = [{ key: 'labResult/1', updatedAt: 'yesterday' }];
  expect(parseChanges(changes).data.changes).toEqual(changes);
});

it.each([
  [500, true],
  [501, false],
])('validates a batch of %i changes as %s', (changeCount, isValid) => {
  expect(parseChanges(Array(changeCount).fill({ key: 'labResult/1' })).success).toBe(isValid);
});
