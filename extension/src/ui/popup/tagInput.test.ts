import { completeTagName, parseTagNames, suggestTagNames } from './tagInput';

it('parses names without blanks and duplicates', () => {
    expect(parseTagNames(' work,, deep reading , work,')).toEqual(['work', 'deep reading']);
});

it('suggests the names that complete the last entry and are not yet entered', () => {
    expect(suggestTagNames('work, W', ['Work', 'writing', 'essays'])).toEqual(['writing']);
});

it('replaces only the last entry with a suggestion', () => {
    expect(completeTagName('work, wr', 'writing')).toBe('work, writing, ');
});
