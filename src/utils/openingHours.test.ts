import {formatOpeningHours} from './openingHours';

it.each([
  ['Mon–Sat 9:00–18:00, Sun 12:00–16:00', 'Mon–Sat 9:00–18:00\nSun 12:00–16:00'],
  ['Weekdays 9am–5 PM; Sat 9am–1pm', 'Weekdays 9am–5 PM\nSat 9am–1pm'],
])('puts each period of "%s" on its own line', (hours, expected) => {
  expect(formatOpeningHours(hours)).toBe(expected);
});

it.each(['Mon, Wed, Fri 9:00–17:00', 'Sat 9:00–12:00, 13:00–16:00', 'By appointment'])(
  'keeps "%s" on one line',
  hours => {
    expect(formatOpeningHours(hours)).toBe(hours);
  },
);
