import TextRecognition, { type TextRecognitionResult } from '@react-native-ml-kit/text-recognition';
import { getLocales, type Locale } from 'expo-localization';

import type { RecognizedLine } from '../textRecognizer';
import { textRecognizer } from './textRecognizer';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-image-manipulator', () => {
    const saveAsync = async () => ({ uri: 'file:///resized.jpg', width: 2000, height: 3000 });
    const resize = () => ({ renderAsync: async () => ({ saveAsync }) });
    return { ImageManipulator: { manipulate: () => ({ resize }) } };
});

const PHOTO_URI = 'file:///photo.jpg';
const frame = { left: 10, top: 20, width: 300, height: 40 };

function mockRecognizedBlocks(...blocks: Partial<RecognizedLine>[][]) {
    const result = { blocks: blocks.map((lines) => ({ lines })) } as TextRecognitionResult;
    return jest.spyOn(TextRecognition, 'recognize').mockResolvedValue(result);
}

it('returns the same resized image that it recognizes', async () => {
    const recognize = mockRecognizedBlocks();

    const page = await textRecognizer.recognizePage(PHOTO_URI);

    expect(page).toMatchObject({ imageUri: 'file:///resized.jpg', width: 2000, height: 3000 });
    expect(recognize).toHaveBeenLastCalledWith(page.imageUri, expect.anything());
});

it('returns the lines of all blocks in order', async () => {
    mockRecognizedBlocks([{ text: 'First', frame }], [{ text: 'Second', frame }]);

    const { lines } = await textRecognizer.recognizePage(PHOTO_URI);

    expect(lines).toEqual([
        { text: 'First', frame },
        { text: 'Second', frame },
    ]);
});

it('omits a line that has no frame', async () => {
    mockRecognizedBlocks([{ text: 'First' }]);

    expect((await textRecognizer.recognizePage(PHOTO_URI)).lines).toEqual([]);
});

it.each([
    [['de', 'en'], 'Latin'],
    [['en', 'ja'], 'Japanese'],
    [['zh', 'ko'], 'Chinese'],
])('for the device languages %j uses the %s model', async (languageCodes, expectedScript) => {
    const locales = languageCodes.map((languageCode) => ({ languageCode }));
    jest.mocked(getLocales).mockReturnValueOnce(locales as [Locale, ...Locale[]]);
    const recognize = mockRecognizedBlocks();

    await textRecognizer.recognizePage(PHOTO_URI);

    expect(recognize).toHaveBeenLastCalledWith(expect.anything(), expectedScript);
});
