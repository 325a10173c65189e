import { parsePageVariable } from './watchPage';

describe('parsePageVariable', () => {
    it('reads an object whose strings contain braces', () => {
        expect(
            parsePageVariable('<script>var data = {"a":"};"};var next = {};</script>', 'data'),
        ).toEqual({ a: '};' });
    });

    it('returns null for an absent variable', () => {
        expect(parsePageVariable('<p>Before you continue</p>', 'data')).toBeNull();
    });
});
