import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';

/** Starts the deferred cards of `highlightIds` beyond the quota. Hidden when there are none. */
export const NewHighlightsButton: FC<{ highlightIds: string[] }> = ({ highlightIds }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (highlightIds.length === 0) return null;
    return (
        <ActionButton
            variant="outlined"
            isCompact
            label={t('review.home.startNew', { count: highlightIds.length })}
            icon={Plus}
            onPress={() => navigation.navigate('ReviewSession', { highlightIds })}
        />
    );
};
