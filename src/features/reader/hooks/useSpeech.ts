import * as Speech from 'expo-speech';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { showErrorToast } from '@/components/toast';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useWakeLock } from '@/hooks/useWakeLock';

import type { ReaderChannel } from '../readerChannel';
import { usePageMessage } from './usePageMessage';
import { useReaderPreferences } from '../stores/readerPreferences';

export interface SpeechControls {
    status: 'stopped' | 'playing' | 'paused';
    playSpeech(): void;
    pauseSpeech(): void;
    stopSpeech(): void;
}

/** Speaks the page one sentence at a time. Android cannot pause, so resuming repeats the sentence. */
export function useSpeech(channel: ReaderChannel, language: string | null): SpeechControls {
    const { t } = useTranslation();
    const rate = useReaderPreferences((preferences) => preferences.speechRate);
    const [status, setStatus] = useState<SpeechControls['status']>('stopped');
    const [sentence, setSentence] = useState<string | null>(null);
    const isAudible = useIsScreenFocused() && status === 'playing';
    const needsSentence = status !== 'stopped' && sentence === null;
    // A locked screen suspends the page, which supplies each next sentence.
    useWakeLock(isAudible);

    function stopSpeech(): void {
        setStatus('stopped');
        setSentence(null);
        channel.sendMessage({ type: 'stopSpeech' });
    }

    usePageMessage(channel, 'sentence', ({ text }) => {
        if (text === null) stopSpeech();
        else if (status !== 'stopped') setSentence(text);
    });
    usePageMessage(channel, 'playback', ({ hasJustStarted }) => {
        if (hasJustStarted && status === 'playing') setStatus('paused');
    });

    useEffect(() => {
        if (needsSentence) channel.sendMessage({ type: 'advanceSpeech' });
    }, [channel, needsSentence]);

    useEffect(() => {
        if (!isAudible || sentence === null) return undefined;
        // Browsers report a stopped utterance as done or failed.
        let isSpeaking = true;
        const handleEnd = (onEnd: () => void) => (): void => {
            if (!isSpeaking) return;
            isSpeaking = false;
            onEnd();
        };
        Speech.speak(sentence, {
            rate,
            // On Android, expo-speech ignores a tag with a region, such as "pt-BR".
            language: (Platform.OS === 'android' ? language?.split('-')[0] : language) ?? undefined,
            // With its own audio session, iOS speaks even when the ring switch is set to silent.
            useApplicationAudioSession: false,
            onDone: handleEnd(() => setSentence(null)),
            onError: handleEnd(() => {
                setStatus('paused');
                showErrorToast(t('reader.speech.failed'));
            }),
        });
        return handleEnd(() => void Speech.stop());
    }, [isAudible, sentence, rate, language, t]);

    return {
        status,
        stopSpeech,
        playSpeech: () => setStatus('playing'),
        pauseSpeech: () => setStatus('paused'),
    };
}
