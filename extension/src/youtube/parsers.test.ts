/** @jest-environment jsdom */
import { parseChapters, parseCues, parsePageVariable, selectCaptionTrack } from './parsers';

describe('selectCaptionTrack', () => {
    const english = { baseUrl: '/1', languageCode: 'en' };
    const automaticGerman = { baseUrl: '/2', languageCode: 'de', kind: 'asr' };
    const german = { baseUrl: '/3', languageCode: 'de-DE' };
    const captionTracks = [english, automaticGerman, german];

    it('prefers written captions in the spoken language', () => {
        expect(selectCaptionTrack({ playerCaptionsTracklistRenderer: { captionTracks } })).toEqual(
            german,
        );
    });

    it('follows the default audio track of a dubbed video', () => {
        const audioTracks = [{ audioTrackId: 'en-US.4' }];
        expect(
            selectCaptionTrack({ playerCaptionsTracklistRenderer: { captionTracks, audioTracks } }),
        ).toEqual(english);
    });

    it('returns undefined for a video without captions', () => {
        expect(selectCaptionTrack({ videoDetails: {} })).toBeUndefined();
    });
});

describe('parseCues', () => {
    it('removes markup and entities', () => {
        expect(
            parseCues(
                '<transcript><text start="1.5">It&amp;#39;s &lt;i>so&lt;/i></text></transcript>',
            ),
        ).toEqual([{ start: 1.5, text: "It's so" }]);
    });

    it('converts milliseconds to seconds', () => {
        expect(parseCues('<timedtext><p t="2500"><s>One</s><s> two</s></p></timedtext>')).toEqual([
            { start: 2.5, text: 'One two' },
        ]);
    });

    it.each(['', '<transcript><text start="1"> </text></transcript>'])(
        'finds no cue in "%s"',
        (xml) => {
            expect(parseCues(xml)).toEqual([]);
        },
    );
});

describe('parseChapters', () => {
    const title = { simpleText: 'Recall' };

    it('reads the chapters of the player bar', () => {
        expect(parseChapters([{ chapterRenderer: { title, timeRangeStartMillis: 9000 } }])).toEqual(
            [{ start: 9, title: 'Recall' }],
        );
    });

    it('reads a repeated marker once', () => {
        const marker = {
            macroMarkersListItemRenderer: { title, timeDescription: { simpleText: '1:02:03' } },
        };
        expect(parseChapters([marker, marker])).toEqual([{ start: 3723, title: 'Recall' }]);
    });
});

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
