import { shareAsync } from 'expo-sharing';
import { Platform, Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { highlightSharing } from './highlightSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it('gives the share sheet the file URI of the captured image', async () => {
    const location = Platform.OS === 'ios' ? '/cache/quote.png' : 'file:///cache/quote.png';
    jest.mocked(captureRef).mockResolvedValue(location);

    await highlightSharing.shareImage({} as View);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/quote.png', {
        mimeType: 'image/png',
        UTI: 'public.png',
    });
});

it('gives the share sheet the text as its message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await highlightSharing.shareText('“Simplify, simplify.”');

    expect(share).toHaveBeenCalledWith({ message: '“Simplify, simplify.”' });
});
