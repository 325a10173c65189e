import type { Schemas } from '@/services/api/types';

export const SEARCH_MODES = ['keyword', 'meaning', 'ask', 'topics'] as const;

export type SearchMode = (typeof SEARCH_MODES)[number];

export type Answer = Schemas['AskResponse'];
export type Citation = Schemas['Citation'];
export type Topic = Schemas['Topic'];
