/** The cases that the server's tests also run, so that a query matches the same text on both. */
import cases from '@tests/searchTextCases.json';

import { normalizeSearchText } from './searchText';

it.each(cases)('normalizes $name', ({ text, expected }) => {
    expect(normalizeSearchText(text).trim()).toBe(expected);
});
