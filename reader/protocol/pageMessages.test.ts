import { parsePageMessage } from './pageMessages';

it('parses a link to a web page', () => {
    const message = { type: 'link', url: 'https://example.com/' };
    expect(parsePageMessage(JSON.stringify(message))).toEqual(message);
});

it.each([
    'not JSON',
    '{"type":"unknown"}',
    '{"type":"location"}',
    '{"type":"link","url":"javascript:run()"}',
    '{"type":"link","url":"intent://scan"}',
])('rejects %s', (json) => {
    expect(parsePageMessage(json)).toBeNull();
});
