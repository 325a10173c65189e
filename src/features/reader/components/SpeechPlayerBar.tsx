import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, SHADOWS } from '@/theme/theme';
import { formatRemainingTime } from '@/utils/itemLabels';

import type { SpeechControls } from '../hooks/useSpeech';
import { useReaderPreferences } from '../stores/readerPreferences';

const SPEECH_RATES = [0.75, 1, 1.25, 1.5, 2] as const;
// A system voice at rate 1 speaks about 180 words a minute, which is this share of reading speed.
const SPEECH_TO_READING_SPEED_RATIO = 0.75;

interface SpeechPlayerBarProps {
    speech: SpeechControls;
    wordCount: number;
    progress: number;
}

export const SpeechPlayerBar: FC<SpeechPlayerBarProps> = ({ speech, wordCount, progress }) => {
    const { t } = useTranslation();
    const rate = useReaderPreferences(({ speechRate }) => speechRate);
    const nextRate = SPEECH_RATES.find((candidate) => candidate > rate) ?? SPEECH_RATES[0];
    const isPlaying = speech.status === 'playing';
    const time = formatRemainingTime({
        wordCount: wordCount / (rate * SPEECH_TO_READING_SPEED_RATIO),
        durationSeconds: null,
        progress,
    });

    return (
        <Row
            padding="s"
            borderRadius="round"
            backgroundColor="featuredSurface"
            style={SHADOWS.level3}
        >
            <IconButton
                icon={isPlaying ? Pause : Play}
                label={t(isPlaying ? 'reader.speech.pause' : 'reader.speech.resume')}
                color="onBrand"
                backgroundColor="brand"
                isFilled
                onPress={isPlaying ? speech.pauseSpeech : speech.playSpeech}
            />
            <Box flex={1} paddingHorizontal="m">
                <Text
                    variant="labelMedium"
                    color="onFeatured"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                >
                    {t(isPlaying ? 'reader.speech.playing' : 'reader.speech.paused')}
                </Text>
                {time !== null && (
                    <Text
                        variant="labelSmall"
                        color="onFeaturedMuted"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                    >
                        {t('library.timeLeft', { time })}
                    </Text>
                )}
            </Box>
            <PressableBox
                aria-label={t('reader.speech.changeRate', { rate })}
                onPress={() => useReaderPreferences.setState({ speechRate: nextRate })}
                minHeight={MIN_TOUCH_SIZE}
                justifyContent="center"
            >
                <Box minWidth={56} padding="s" borderRadius="round" backgroundColor="featuredTrack">
                    <Text
                        variant="labelMedium"
                        color="onFeatured"
                        textAlign="center"
                        maxFontSizeMultiplier={1.3}
                    >
                        {t('reader.speech.rate', { rate })}
                    </Text>
                </Box>
            </PressableBox>
            <IconButton
                icon={X}
                label={t('reader.speech.stop')}
                color="onFeatured"
                onPress={speech.stopSpeech}
            />
        </Row>
    );
};
