import { MAX_NAME_LENGTH, nameSchema } from '../project';
import { createTombstone, getConflictCopyName, resolveWrite } from './index';
import { createSampleQuote } from '../quote/testing/sampleQuotes';

const [EARLIER, STORED_TIME, LATER] = [9, 10, 11].map((hour) =>
  new Date(Date.UTC(2030, 0, 1, hour)).toISOString(),
);
const context = {
  ownerId: 'owner',
  projectId: 'project',
  now: new Date(LATER),
  createId: () => 'new-id',
};

function createSave(overrides = {}) {
  const content = { schemaVersion: 1, name: 'Incoming', kind: 'build', items: [], settings: {} };
  const revision = { revisionId: 'incoming', version: 2, updatedAt: STORED_TIME, ancestorIds: [] };
  return { type: 'save', request: { ...content, ...revision, createdAt: EARLIER, ...overrides } };
}

function createDeletion(overrides = {}) {
  return { ...createSave(overrides), type: 'delete' };
}

function createStoredRow(overrides = {}) {
  const { row } = resolveWrite(
    undefined,
    createSave({ name: 'Stored', revisionId: 'stored' }),
    context,
  );
  return { ...row, ...overrides };
}

function resolveAgainstStored(write, storedOverrides = {}) {
  return resolveWrite(createStoredRow(storedOverrides), write, context);
}

describe('winner', () => {
  it.each([
    ['a higher version with an earlier time wins', { version: 3, updatedAt: EARLIER }, true],
    ['a lower version with a later time loses', { version: 1, updatedAt: LATER }, false],
    ['an equal version with a later time wins', { updatedAt: LATER }, true],
    ['an equal version with an earlier time loses', { updatedAt: EARLIER }, false],
    ['a tie loses', {}, false],
    ['times compare as instants', { updatedAt: '2030-01-01T11:00:00+02:00' }, false],
  ])('%s', (_title, overrides, expected) => {
    expect(resolveAgainstStored(createSave(overrides)).hasWon).toBe(expected);
  });

  it('a time in the future counts as now', () => {
    const write = createSave({ updatedAt: '2040-01-01T00:00:00Z' });
    expect(resolveAgainstStored(write, { updatedAt: LATER }).hasWon).toBe(false);
  });

  it('a tombstone beats any version', () => {
    expect(
      resolveWrite(createTombstone('project'), createSave({ version: 99 }), context).hasWon,
    ).toBe(false);
  });
});

describe('conflict copy', () => {
  it("is a new project with the loser's content and time", () => {
    expect(resolveAgainstStored(createSave({ updatedAt: EARLIER })).conflictCopy).toMatchObject({
      id: 'new-id',
      name: 'Incoming (conflict copy)',
      version: 1,
      updatedAt: EARLIER,
      sourceProjectId: 'project',
      isConflictCopy: true,
    });
  });

  it.each([
    ['an ancestor of the winner', createSave({ version: 3, ancestorIds: ['stored'] }), {}],
    ['an incoming deletion', createDeletion(), {}],
    ['a stored deletion', createSave({ version: 3 }), { deleted: true }],
    [
      'equal content in another key order',
      createSave({ name: 'Stored', settings: { a: 1, b: 2 } }),
      { settings: { b: 2, a: 1 } },
    ],
  ])('is not made of %s', (_title, write, storedOverrides) => {
    expect(resolveAgainstStored(write, storedOverrides).conflictCopy).toBeNull();
  });

  it.each([
    ['an extra item', { items: [{ id: 'a' }] }, {}],
    [
      'one nested number',
      { items: [{ params: { widthMm: 600 } }] },
      { items: [{ params: { widthMm: 601 } }] },
    ],
    ['a quote', { quote: createSampleQuote() }, {}],
    ['a deleted winner', {}, { deleted: true }],
  ])('is made when the only difference is %s', (_title, overrides, storedOverrides) => {
    const write = createSave({ name: 'Stored', ...overrides });
    expect(resolveAgainstStored(write, storedOverrides).conflictCopy).toMatchObject({
      ...overrides,
      deleted: false,
    });
  });

  it.each(['a'.repeat(MAX_NAME_LENGTH), `a${'🪚'.repeat(59)}`])(
    'has a valid name for long name %#',
    (name) => {
      expect(nameSchema.parse(getConflictCopyName(name))).toMatch(/ \(conflict copy\)$/);
    },
  );
});

describe('winning save', () => {
  it('removes a quote that the request lacks', () => {
    const { row } = resolveAgainstStored(createSave({ version: 3 }), {
      quote: createSampleQuote(),
    });
    expect(row.quote).toBeUndefined();
  });

  it.each([
    [undefined, true],
    [false, false],
  ])('with isConflictCopy %s leaves the flag of a conflict copy %s', (isConflictCopy, expected) => {
    const { row } = resolveAgainstStored(createSave({ version: 3, isConflictCopy }), {
      isConflictCopy: true,
    });
    expect(row.isConflictCopy).toBe(expected);
  });
});
