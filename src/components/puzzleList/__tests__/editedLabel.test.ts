import { editedLabel } from '../editedLabel';

test.each([
  ['2027-01-07T00:01', 'Edited today'],
  ['2027-01-06T23:59', 'Edited yesterday'],
  ['2027-01-04T12:00', 'Edited Jan 4'],
  ['2026-12-18T12:00', 'Edited Dec 18, 2026'],
])('just after midnight on 7 January, local time, %s reads "%s"', (edited, label) => {
  expect(editedLabel(new Date(edited).toISOString(), new Date('2027-01-07T00:05'))).toBe(label);
});
