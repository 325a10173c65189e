import { randomUUID } from 'expo-crypto';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { PanelSkeleton } from '@/components/PanelSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useToday } from '@/hooks/useToday';
import { formatLongDate } from '@/i18n/formatDate';
import { playHaptic } from '@/services/haptics';

import { EmptyFeed } from '../components/EmptyFeed';
import { FeedList } from '../components/FeedList';
import { useQuoteOfTheDay } from '../hooks/useQuoteOfTheDay';

export const FeedScreen: FC = () => {
    const { t } = useTranslation();
    const today = useToday();
    const quoteQuery = useQuoteOfTheDay();
    const [seed, setSeed] = useState(randomUUID);
    const handleShuffle = (): void => {
        playHaptic('impact');
        setSeed(randomUUID());
    };

    return (
        <Screen>
            <LargeTitleBar
                overline={formatLongDate(today)}
                title={t('common.tabs.Feed')}
                trailing={
                    quoteQuery.data && (
                        <IconButton
                            icon={Shuffle}
                            label={t('feed.shuffle')}
                            backgroundColor="surfaceVariant"
                            onPress={handleShuffle}
                        />
                    )
                }
            />
            <QueryView query={quoteQuery} skeleton={<PanelSkeleton heights={[280, 136, 136]} />}>
                {(quote) => (quote ? <FeedList quote={quote} seed={seed} /> : <EmptyFeed />)}
            </QueryView>
        </Screen>
    );
};
