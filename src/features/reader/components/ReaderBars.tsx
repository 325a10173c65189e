import { type FC, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/components/Box';
import { BOTTOM_BAR_HEIGHT } from '@/theme/theme';

import { describeProgress } from '../describeProgress';
import { hasPlayer } from '../documentSource';
import { useSpeech } from '../hooks/useSpeech';
import type { ReaderChannel } from '../readerChannel';
import type { ReaderDocument } from '../readerDocument';
import { TOP_BAR_HEIGHT } from '../readerLayout';
import { ReaderNotice } from './ReaderNotice';
import { type ReaderSheetName, ReaderSheets } from './ReaderSheets';
import { ReaderToolbar } from './ReaderToolbar';
import { ReaderTopBar } from './ReaderTopBar';
import { SlidingBar } from './SlidingBar';
import { SpeechPlayerBar } from './SpeechPlayerBar';
import { useBarVisibility } from '../hooks/useBarVisibility';
import { useLastPageMessage } from '../hooks/usePageMessage';

const PROGRESS_LINE_HEIGHT = 2;

/** The top bar, the toolbar, and the sheets and speech player that the toolbar opens. */
export const ReaderBars: FC<{ channel: ReaderChannel; document: ReaderDocument }> = ({
    channel,
    document,
}) => {
    const { item } = document;
    const [openSheet, setOpenSheet] = useState<ReaderSheetName | null>(null);
    const sectionCount = useLastPageMessage(channel, 'opened')?.sectionCount ?? 1;
    const location = useLastPageMessage(channel, 'location')?.location;
    const speech = useSpeech(channel, item.language);
    const isListening = speech.status !== 'stopped';
    const areBarsVisible = useBarVisibility(channel) || isListening || hasPlayer(item);
    const toolbarHeight = useSafeAreaInsets().bottom + BOTTOM_BAR_HEIGHT + PROGRESS_LINE_HEIGHT;
    const progress = location?.progress ?? item.progress;

    return (
        <>
            <SlidingBar edge="top" height={TOP_BAR_HEIGHT} isVisible={areBarsVisible}>
                <ReaderTopBar
                    itemId={item.id}
                    status={location ? describeProgress(item, location, sectionCount) : ''}
                />
            </SlidingBar>
            <Box position="absolute" left={16} right={16} bottom={toolbarHeight + 10} gap="s">
                <ReaderNotice channel={channel} document={document} />
                {isListening && (
                    <SpeechPlayerBar
                        speech={speech}
                        wordCount={item.wordCount}
                        progress={progress}
                    />
                )}
            </Box>
            <SlidingBar
                edge="bottom"
                height={toolbarHeight}
                isVisible={areBarsVisible && location !== undefined}
            >
                <ReaderToolbar
                    isListening={isListening}
                    onListenPress={isListening ? speech.stopSpeech : speech.playSpeech}
                    onOpenSheet={setOpenSheet}
                />
                <Box
                    width={`${progress * 100}%`}
                    height={PROGRESS_LINE_HEIGHT}
                    backgroundColor="accent"
                />
            </SlidingBar>
            <ReaderSheets
                channel={channel}
                document={document}
                openSheet={openSheet}
                onChange={setOpenSheet}
            />
        </>
    );
};
