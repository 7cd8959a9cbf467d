export const MIN_WORDS = 2;
export const MAX_WORDS = 20;
export const MIN_WORD_LENGTH = 2;
export const MAX_WORD_LENGTH = 15;
export const MAX_CLUE_LENGTH = 200;
export const MAX_TITLE_LENGTH = 60;

/** A field keeps over-long text so that it can be trimmed by hand, but only up to here. */
export const MAX_FIELD_LENGTH = 5000;

export const MAX_GRID_SIDE = 25;
export const FREE_PUZZLES = 3;
