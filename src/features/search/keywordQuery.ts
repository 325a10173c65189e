import type { SqlValue } from '@/platform/sqlite';
import type { Tag } from '@/services/api/types';

import { capitalizeWords, formatWordStart } from './entryText';
import type { SearchEntity } from './searchIndexRepository';
import { normalizeSearchText } from './searchText';

export const MAX_MATCH_COUNT = 500;

const IS_IN_RANKED_TEXT = 'instr(text, ?) BETWEEN 1 AND rankedLength';

export interface SqlFragment {
    sql: string;
    values: SqlValue[];
}

/**
 * Selects the ids of the best entries that contain all the normalized `terms`. It reads each entry
 * once, newest first, in stages. When a stage has MAX_MATCH_COUNT matches, only better ones are
 * needed, so the next stage continues with a stricter filter. Only those candidates are scored.
 */
export function buildKeywordQuery(entity: SearchEntity, terms: string[], tags: Tag[]): SqlFragment {
    const filters = buildStageFilters(terms, tags);
    const score = buildScore(terms);
    const stages = filters.map(
        (filter, index) => `stage${index} AS MATERIALIZED (
            SELECT recordRowId, id, rankedLength, ${score.sql} AS score
            FROM ${entity}SearchEntries WHERE ${getStageRange(index)} AND ${filter.sql}
            ORDER BY recordRowId DESC LIMIT ${MAX_MATCH_COUNT})`,
    );
    const candidates = filters.map((_, index) => `SELECT * FROM stage${index}`);
    return {
        sql: `WITH ${stages.join()} SELECT id FROM (${candidates.join(' UNION ALL ')})
              ORDER BY score DESC, rankedLength LIMIT ${MAX_MATCH_COUNT}`,
        values: filters.flatMap((filter) => [...score.values, ...filter.values]),
    };
}

/** The range is empty after a stage that is not full, since that one read all remaining entries. */
function getStageRange(stageIndex: number): string {
    if (stageIndex === 0) return 'true';
    return `recordRowId < (
        SELECT min(recordRowId) FROM stage${stageIndex - 1} HAVING count(*) = ${MAX_MATCH_COUNT})`;
}

function buildStageFilters(terms: string[], tags: Tag[]): SqlFragment[] {
    const phrase = terms.join(' ');
    const requireEveryTerm = (buildFilter: (term: string) => SqlFragment): SqlFragment =>
        joinFragments(
            terms.map((term) => addTagFilter(buildFilter(term), term, tags)),
            ' AND ',
        );
    // Normalization has removed "%" and "_" from the terms.
    const hasSubstrings = requireEveryTerm((term) => ({
        sql: "text LIKE '%' || ? || '%'",
        values: [term],
    }));
    const hasWordStarts = requireEveryTerm((term) => ({
        sql: 'instr(text, ?)',
        values: [formatWordStart(term)],
    }));
    const hasPhraseStart = { sql: IS_IN_RANKED_TEXT, values: [formatWordStart(phrase)] };
    const hasPhrase = { sql: IS_IN_RANKED_TEXT, values: [formatWordStart(`${phrase} `)] };
    const wholeText = capitalizeWords(` ${phrase} \n`);
    const equalsPhrase = {
        sql: 'rankedLength = length(?) AND instr(text, ?)',
        values: [wholeText, wholeText],
    };
    return [hasSubstrings, hasWordStarts, hasPhraseStart, hasPhrase, equalsPhrase];
}

/** Extends `textFilter` to the entries with a tag whose name contains `term`. */
function addTagFilter(textFilter: SqlFragment, term: string, tags: Tag[]): SqlFragment {
    const matchingTags = tags.filter(({ name }) => normalizeSearchText(name).includes(term));
    if (matchingTags.length === 0) return textFilter;
    return {
        sql: `(${textFilter.sql} OR tagIds != '[]' AND EXISTS (
            SELECT 1 FROM json_each(tagIds) WHERE value IN (SELECT value FROM json_each(?))))`,
        values: [...textFilter.values, JSON.stringify(matchingTags.map(({ id }) => id))],
    };
}

/** Each term, and the phrase of all terms, scores 1 as the start of a word and 2 as a whole word. */
function buildScore(terms: string[]): SqlFragment {
    const phrases = [...new Set([...terms, terms.join(' ')])];
    const scores = phrases.map((phrase) => ({
        sql: `iif(${IS_IN_RANKED_TEXT}, iif(${IS_IN_RANKED_TEXT}, 2, 1), 0)`,
        values: [formatWordStart(phrase), formatWordStart(`${phrase} `)],
    }));
    return joinFragments(scores, ' + ');
}

function joinFragments(fragments: SqlFragment[], operator: string): SqlFragment {
    return {
        sql: fragments.map(({ sql }) => sql).join(operator),
        values: fragments.flatMap(({ values }) => values),
    };
}
