import type {DesignRequestDraft} from './designRequestDraftSlice';
import {designRequestFormSchema} from './designRequestForm';

function parseDraft(fields: Partial<DesignRequestDraft>) {
  return designRequestFormSchema.safeParse({
    roomType: 'Bedroom',
    roomSize: '4 × 5 m',
    style: 'boho',
    budget: '1500',
    notes: '',
    contactTime: 'Evening',
    ...fields,
  });
}

it.each([
  ['1,500', 150000],
  ['GHS 1500', 150000],
  ['GH₵1,500.50', 150050],
  ['100', 10000],
  ['1,000,000', 100000000],
])('converts the budget "%s" to %i pesewas', (budget, expectedPesewas) => {
  expect(parseDraft({budget}).data?.budget_pesewas).toBe(expectedPesewas);
});

it.each([
  [{budget: '99.99'}, 'Minimum GHS 100'],
  [{budget: '1,000,000.01'}, 'Maximum GHS 1,000,000'],
  [{budget: '1.500'}, 'Enter an amount in cedis, like 1,500.'],
  [{budget: ''}, 'Enter an amount in cedis, like 1,500.'],
  [{roomType: ''}, 'Choose a room.'],
  [{roomSize: '  '}, 'Tell us roughly how big the room is.'],
  [{style: ''}, 'Choose a style.'],
])('rejects %j with "%s"', (fields, expectedMessage) => {
  expect(parseDraft(fields).error?.issues).toMatchObject([{message: expectedMessage}]);
});

it.each([
  ['roomSize', 101],
  ['notes', 1001],
])('rejects %s of %i characters', (name, length) => {
  expect(parseDraft({[name]: 'a'.repeat(length)}).error?.issues).toMatchObject([{path: [name]}]);
});

it('counts an emoji in the notes as one character', () => {
  expect(parseDraft({notes: '🪴'.repeat(1000)}).success).toBe(true);
});
