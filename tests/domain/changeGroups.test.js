import { TABLE_NAMES } from '../../src/constants/tables';
import { describeChanges, groupChanges } from '../../src/domain/changeGroups';

const buildChange = (fields) => ({
  table: 'cars',
  op: 'update',
  status: 'failed',
  errorCode: 'forbidden',
  recordName: 'Buggy 8',
  payload: { id: 'car' },
  ...fields,
});

const buildLapChange = (id, parentId) => buildChange({ table: 'laps', parentId, payload: { id } });

test('groups laps by session', () => {
  const changes = [
    buildLapChange(1, 'heat'),
    buildLapChange(2, 'final'),
    buildLapChange(3, 'heat'),
  ];

  expect(groupChanges(changes).map((group) => group.changes.length)).toEqual([2, 1]);
});

test.each([{ op: 'delete' }, { errorCode: 'timeout' }, { payload: { id: 'truck' } }])(
  'separates changes that differ in %j',
  (fields) => {
    expect(groupChanges([buildChange(), buildChange(fields)])).toHaveLength(2);
  },
);

test.each([
  ['insert', 1, { title: 'Added a car', subtitle: 'Buggy 8' }],
  ['update', 3, { title: 'Changed a car', subtitle: 'Buggy 8 · 3 changes' }],
  ['delete', 1, { title: 'Deleted a car', subtitle: 'Buggy 8' }],
  ['upload', 2, { title: 'Added a photo to a car', subtitle: 'Buggy 8 · 2 photos' }],
])('describes the operation %s, repeated %i times', (op, changeCount, expectedDescription) => {
  const changes = Array(changeCount).fill(buildChange({ op }));

  expect(describeChanges(changes)).toEqual(expectedDescription);
});

test('counts a lap that changed twice once', () => {
  const changes = [buildLapChange(1, 'final'), buildLapChange(1, 'final')];

  expect(describeChanges(changes, 'Final')).toEqual({ title: 'Changed 1 lap', subtitle: 'Final' });
});

test.each(TABLE_NAMES)('has a noun for the table %s', (table) => {
  expect(describeChanges([buildChange({ table })]).title).not.toContain('undefined');
});
