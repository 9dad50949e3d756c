export const MAX_COLLECTOR_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
