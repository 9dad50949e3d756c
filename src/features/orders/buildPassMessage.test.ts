import {buildProduct, SHOWROOM} from '../../../dev/inMemoryApi/catalog';
import {buildOrder, buildOrderLine} from '../../../dev/inMemoryApi/orders';
import {buildPassMessage} from './buildPassMessage';

it('lists the code, the amount, the showroom and the items with their known sizes', () => {
  const candle = buildProduct({
    name: 'Shea Candle',
    width_cm: null,
    depth_cm: null,
    height_cm: null,
  });
  const order = buildOrder({
    status: 'ready_for_collection',
    collect_by: '2027-01-15',
    collector_name: 'Kofi Mensah',
    showroom: {...SHOWROOM, phone: '+233302123456'},
    lines: [buildOrderLine(buildProduct(), 2), buildOrderLine(candle, 1)],
  });

  expect(buildPassMessage(order).split('\n')).toEqual([
    'Dzifa collection pass for order DZ-270108-0001',
    'Collection code: 482915',
    'To pay at collection: GHS 780.00',
    'Collector: Kofi Mensah',
    'Ready for collection. Collect by 15 Jan 2027.',
    '',
    'Dzifa Osu',
    '7 Calabash Lane, Osu, Accra',
    'Mon–Sat 10:00–19:00',
    '+233 30 212 3456',
    '',
    '2 × Rattan Mirror (W 80 × D 4 × H 80 cm)',
    '1 × Shea Candle',
  ]);
});

it('says that a submitted order is not ready', () => {
  expect(buildPassMessage(buildOrder({status: 'submitted'}))).toContain('Not ready yet.');
});

it('says that an overdue order was due', () => {
  const order = buildOrder({
    status: 'ready_for_collection',
    collect_by: '2027-01-15',
    is_overdue: true,
  });

  expect(buildPassMessage(order)).toContain('It was due by 15 Jan 2027');
});

it('keeps i18next syntax in a name as text', () => {
  const order = buildOrder({collector_name: 'A & B {{code}} $t(common.back)'});

  expect(buildPassMessage(order)).toContain('Collector: A & B {{code}} $t(common.back)');
});
