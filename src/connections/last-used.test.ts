import { FakeKeyValueStorage } from '../../test/fakes/fake-key-value-storage';
import recordV1 from '../../test/fixtures/records/last-used-v1.json';
import { formatLastUsed } from './format-last-used';
import { readLastUsedTime } from './last-used';

it('opens a version 1 record', async () => {
  const storage = new FakeKeyValueStorage();
  await storage.setItem('connection/one/last-used', JSON.stringify(recordV1));

  expect(await readLastUsedTime(storage, 'one')).toBe(1798966800000);
});

it.each([
  ['2027-01-08T14:05', 'Just now'],
  ['2027-01-08T13:58', '2 min ago'],
  ['2027-01-08T09:30', '4 h ago'],
  ['2027-01-07T23:00', 'Yesterday'],
  ['2027-01-04T12:00', 'Monday'],
  ['2027-01-01T12:00', '1 Jan 2027'],
])('formats %s as %s on Friday at 14:00', (time, expected) => {
  expect(formatLastUsed(Date.parse(time), Date.parse('2027-01-08T14:00'))).toBe(
    expected,
  );
});
