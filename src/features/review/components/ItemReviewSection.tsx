import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { ToggleSwitch } from '@/components/ToggleSwitch';
import { useLocalQuery } from '@/hooks/useLocalQuery';

import { useSetInReview } from '../hooks/useSetInReview';
import { listItemReviewFlags } from '../repositories/cardRepository';

/** The switch that puts all highlights of an item in or out of review, and its Practice row. */
export const ItemReviewSection: FC<{ itemId: string }> = ({ itemId }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const setInReview = useSetInReview();
    const { data: highlights = [] } = useLocalQuery({
        queryKey: ['review', 'itemFlags', itemId],
        tables: ['highlights'],
        queryFn: (database) => listItemReviewFlags(database, itemId),
    });
    if (highlights.length === 0) return null;

    const includedCount = highlights.filter((highlight) => highlight.inReview).length;
    const handleToggle = (inReview: boolean): void => {
        const changedHighlights = highlights.filter((highlight) => highlight.inReview !== inReview);
        setInReview({ highlightIds: changedHighlights.map(({ id }) => id), inReview });
    };

    return (
        <ListSection>
            <ListRow
                icon={Layers}
                label={t('review.schedule.include')}
                subtitle={t('review.schedule.includedCount', {
                    includedCount,
                    count: highlights.length,
                })}
                trailing={
                    <ToggleSwitch
                        label={t('review.schedule.include')}
                        isOn={includedCount > 0}
                        onChange={handleToggle}
                    />
                }
            />
            <ListRow
                icon={Shuffle}
                label={t('review.practice.startForItem')}
                onPress={() => navigation.navigate('Practice', { itemId })}
            />
        </ListSection>
    );
};
