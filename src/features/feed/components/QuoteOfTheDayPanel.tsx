import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { FeaturedPanel } from '@/components/FeaturedPanel';
import { FeaturedQuote } from '@/components/FeaturedQuote';
import { PressableBox } from '@/components/PressableBox';
import type { SourcedHighlight } from '@/services/database/highlightRepository';

import { FeedCardFooter } from './FeedCardFooter';

const MAX_LINE_COUNT = 12;

export const QuoteOfTheDayPanel: FC<{ quote: SourcedHighlight }> = ({ quote }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <FeaturedPanel gap="m" paddingRight="s" paddingBottom="l">
            <PressableBox
                paddingRight="m"
                onPress={() => navigation.navigate('HighlightDetail', { highlightId: quote.id })}
            >
                <FeaturedQuote
                    overline={t('feed.quoteOfTheDay')}
                    text={quote.text}
                    maxLineCount={MAX_LINE_COUNT}
                />
            </PressableBox>
            <FeedCardFooter highlight={quote} isOnFeatured />
        </FeaturedPanel>
    );
};
