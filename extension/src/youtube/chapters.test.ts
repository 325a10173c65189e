import cases from '@tests/youtubeCases.json';

import { parseChapters } from './chapters';

it.each(cases.chapters)('parses $name', ({ initialData, expected }) => {
    expect(parseChapters(initialData)).toEqual(expected);
});
