/** @jest-environment jsdom */
import cases from '@tests/youtubeCases.json';

import { parseCues, selectCaptionTrack } from './captions';

describe('selectCaptionTrack', () => {
    it.each(cases.captionTracks)('selects $name', ({ trackList, expectedUrl }) => {
        const track = selectCaptionTrack({ playerCaptionsTracklistRenderer: trackList });
        expect(track?.baseUrl).toBe(expectedUrl);
    });

    it('returns undefined for a video without captions', () => {
        expect(selectCaptionTrack({ videoDetails: {} })).toBeUndefined();
    });
});

describe('parseCues', () => {
    it.each(cases.cues)('parses cues in $name', ({ xml, expected }) => {
        expect(parseCues(xml)).toEqual(expected);
    });

    it.each(['', '<transcript><text start="1"> </text></transcript>'])(
        'finds no cue in "%s"',
        (xml) => {
            expect(parseCues(xml)).toEqual([]);
        },
    );
});
