import {buildSpaceFormValues, createSpaceFormSchema} from './spaceForm';

const alcove = {id: 'alcove', name: 'Alcove', width_cm: 90.5, depth_cm: null, height_cm: null};
const porch = {...alcove, id: 'porch', name: 'Porch'};

it('converts the form values of a space back to that space', () => {
  expect(createSpaceFormSchema([porch]).parse(buildSpaceFormValues(alcove))).toEqual(alcove);
});

it.each([
  ['name', '  ', 'Give this space a name'],
  ['name', 'x'.repeat(41), 'Use at most 40 characters'],
  ['name', 'porch ', 'You already have a space with this name'],
  ['width_cm', '', 'Enter at least one'],
  ['depth_cm', '1.2 m', 'Enter cm, like 90.5'],
  ['depth_cm', '0', 'Must be 1 to 2000 cm'],
  ['height_cm', '2000.5', 'Must be 1 to 2000 cm'],
])('rejects %s %p with %p', (field, text, message) => {
  const values = {...buildSpaceFormValues(alcove), [field]: text};

  const {error} = createSpaceFormSchema([porch]).safeParse(values);

  expect(error?.issues).toMatchObject([{path: [field], message}]);
});
