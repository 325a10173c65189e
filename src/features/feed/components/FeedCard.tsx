import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { HighlightCard } from '@/components/HighlightCard';
import type { SourcedHighlight } from '@/services/database/highlightRepository';

import { FeedCardFooter } from './FeedCardFooter';

export const FeedCard = memo<{ highlight: SourcedHighlight }>(function FeedCard({ highlight }) {
    const navigation = useNavigation();
    return (
        <HighlightCard
            highlight={highlight}
            footer={<FeedCardFooter highlight={highlight} />}
            onPress={() => navigation.navigate('HighlightDetail', { highlightId: highlight.id })}
        />
    );
});
