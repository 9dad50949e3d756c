import type {ProductListArgs} from '@/services/catalogApi';

import {buildProduct, MIRRORS} from '../../../dev/inMemoryApi/catalog';
import {queryProducts} from './queryProducts';

const furniture = {...MIRRORS, id: 'furniture-id', slug: 'furniture', name: 'Furniture'};
const chair = buildProduct({
  name: 'Bouclé Lounge Chair',
  category_id: furniture.id,
  tags: ['living room', 'rattan'],
  price_pesewas: 485000,
  width_cm: 88,
  created_at: '2027-01-03T10:00:00Z',
});
const bench = buildProduct({
  name: 'Ɔdɔ Weaver’s Two-Seat Bench',
  category_id: furniture.id,
  price_pesewas: 115000,
  tags: ['ʋuɖeŋu'],
  stock_qty: 0,
  width_cm: null,
  created_at: '2027-01-01T10:00:00Z',
});
const mirror = buildProduct({
  name: 'Rattan Mirror',
  price_pesewas: 78000,
  width_cm: 80,
  created_at: '2027-01-02T10:00:00Z',
});
const catalog = {products: [bench, chair, mirror], categories: [MIRRORS, furniture]};

it.each([
  ['a prefix', 'mirr', [mirror]],
  ['words in any order', 'chair lounge', [chair]],
  ['upper case', 'LOUNGE', [chair]],
  ['a missing accent', 'boucle', [chair]],
  ['an added accent', 'chaír', [chair]],
  ['o for ɔ', 'odo', [bench]],
  ['v, d and n for ʋ, ɖ and ŋ', 'vudenu', [bench]],
  ['punctuation', "weaver's two seat!", [bench]],
  ['an -s plural', 'chairs', [chair]],
  ['an -es plural', 'benches', [bench]],
  ['a category name', 'furniture', [bench, chair]],
  ['a tag with a name', 'living chair', [chair]],
])('matches %s: %p', (_case, q, expected) => {
  expect(queryProducts(catalog, {q})).toEqual(expected);
});

it.each(['attan', 'rattan bench', '?!'])('matches nothing for %p', q => {
  expect(queryProducts(catalog, {q})).toEqual([]);
});

it('ranks a name match above a tag match', () => {
  expect(queryProducts(catalog, {q: 'rattan'})).toEqual([mirror, chair]);
});

it.each<[ProductListArgs, object[]]>([
  [{}, [chair, mirror, bench]],
  [{sort: 'price_asc'}, [mirror, bench, chair]],
  [{sort: 'price_desc'}, [chair, bench, mirror]],
  [{q: 'rattan', sort: 'price_desc'}, [chair, mirror]],
  [{category: 'furniture'}, [chair, bench]],
  [{category: 'unknown'}, []],
  [{inStock: true}, [chair, mirror]],
  [{minPricePesewas: 115000}, [chair, bench]],
  [{maxPricePesewas: 115000}, [mirror, bench]],
  [{maxWidthCm: 80}, [mirror]],
])('applies the arguments %j', (args, expected) => {
  expect(queryProducts(catalog, args)).toEqual(expected);
});

it('omits an inactive product', () => {
  expect(queryProducts({...catalog, products: [{...mirror, active: false}]}, {})).toEqual([]);
});
