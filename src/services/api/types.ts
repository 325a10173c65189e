import type { components } from './schema';

export type Schemas = components['schemas'];

export type User = Schemas['UserResponse'];
export type Item = Schemas['ItemResponse'];
export type Highlight = Schemas['HighlightResponse'];
export type Tag = Schemas['TagResponse'];
/** The schedule of one highlight. Its `id` is the id of that highlight. */
export type ReviewCard = Omit<Schemas['ReviewCardResponse'], 'highlightId'>;
export type ReviewLog = Schemas['ReviewLogResponse'];
export type ReadingSession = Schemas['ReadingSessionResponse'];

export type Grade = ReviewLog['grade'];
export type HighlightColor = Highlight['color'];
