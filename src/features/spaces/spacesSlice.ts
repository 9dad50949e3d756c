import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import {persistSlice} from '@/features/persistence/persistSlice';
import {endSession} from '@/features/session/sessionSlice';

export const MAX_SPACE_COUNT = 20;

const spaceSchema = z.object({
  id: z.string(),
  name: z.string(),
  // A null length sets no limit on that axis.
  width_cm: z.nullable(z.number()),
  depth_cm: z.nullable(z.number()),
  height_cm: z.nullable(z.number()),
});

const schema = z.object({spaces: z.array(spaceSchema), currentSpaceId: z.nullable(z.string())});

export type Space = z.infer<typeof spaceSchema>;
type SpacesState = z.infer<typeof schema>;

const initialState: SpacesState = {spaces: [], currentSpaceId: null};

function findSpace(state: SpacesState, spaceId: string | null): Space | undefined {
  return state.spaces.find(space => space.id === spaceId);
}

const spacesSlice = createSlice({
  name: 'spaces',
  initialState,
  reducers: {
    upsertSpace(state, {payload: space}: PayloadAction<Space>) {
      const existingSpace = findSpace(state, space.id);
      if (existingSpace) {
        Object.assign(existingSpace, space);
      } else {
        state.spaces.unshift(space);
      }
      state.currentSpaceId = space.id;
    },
    removeSpace(state, {payload: spaceId}: PayloadAction<string>) {
      state.spaces = state.spaces.filter(space => space.id !== spaceId);
    },
    setCurrentSpaceId(state, {payload: spaceId}: PayloadAction<string>) {
      state.currentSpaceId = spaceId;
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: {
    selectSpaces: state => state.spaces,
    selectSpace: findSpace,
    /** The space that Product detail checks: the last one saved or chosen, or else the first. */
    selectCurrentSpace: state => findSpace(state, state.currentSpaceId) ?? state.spaces[0],
    selectCanAddSpace: state => state.spaces.length < MAX_SPACE_COUNT,
  },
});

export const spacesReducer = persistSlice(spacesSlice, {schema, version: 1});
export const {upsertSpace, removeSpace, setCurrentSpaceId} = spacesSlice.actions;
export const {selectSpaces, selectSpace, selectCurrentSpace, selectCanAddSpace} =
  spacesSlice.selectors;
