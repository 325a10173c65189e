import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { ImageManipulator } from 'expo-image-manipulator';
import { getLocales } from 'expo-localization';

import type { TextRecognizer } from '../textRecognizer';

const IMAGE_WIDTH = 2000;

// Each of these models also reads Latin text.
const SCRIPTS_BY_LANGUAGE: Record<string, TextRecognitionScript> = {
    hi: TextRecognitionScript.DEVANAGARI,
    ja: TextRecognitionScript.JAPANESE,
    ko: TextRecognitionScript.KOREAN,
    zh: TextRecognitionScript.CHINESE,
};

export const textRecognizer: TextRecognizer = {
    async recognizePage(photoUri) {
        // Rendering applies the EXIF rotation, so the frames match the image as it is shown.
        const image = await ImageManipulator.manipulate(photoUri)
            .resize({ width: IMAGE_WIDTH })
            .renderAsync();
        const { uri: imageUri, width, height } = await image.saveAsync();
        const { blocks } = await TextRecognition.recognize(imageUri, selectScript());
        const lines = blocks
            .flatMap((block) => block.lines)
            .flatMap(({ text, frame }) => (frame ? { text, frame } : []));
        return { imageUri, width, height, lines };
    },
};

function selectScript(): TextRecognitionScript {
    const scripts = getLocales().flatMap(
        ({ languageCode }) => SCRIPTS_BY_LANGUAGE[languageCode ?? ''] ?? [],
    );
    return scripts[0] ?? TextRecognitionScript.LATIN;
}
