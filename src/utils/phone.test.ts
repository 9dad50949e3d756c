import {normalizePhone} from './phone';

it.each(['024 412 3456', '244123456', '233244123456', '00233244123456', '+233 (0)24 412 3456'])(
  'normalises %s',
  text => {
    expect(normalizePhone(text)).toBe('+233244123456');
  },
);

it.each(['', '024412345', '0302123456', '+234244123456'])('rejects "%s"', text => {
  expect(normalizePhone(text)).toBeNull();
});
