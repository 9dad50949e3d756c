import type {Space} from '@/features/spaces/spacesSlice';

import {fillFields, pressButton} from './interactions';
import {renderApp} from './renderApp';

export const HALL_CORNER: Space = {
  id: 'hall-corner',
  name: 'Hall corner',
  width_cm: 90,
  depth_cm: 45,
  height_cm: 200,
};

export async function openSpaceSheet(): Promise<void> {
  await renderApp({tab: 'AccountTab', route: {name: 'Spaces'}});
  await pressButton('Add a space');
}

export async function addSpace(textsByLabel: Record<string, string>): Promise<void> {
  await pressButton('Add a space');
  await fillFields(textsByLabel);
  await pressButton('Save space');
}
