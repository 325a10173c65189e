import Heart from 'lucide-react-native/icons/heart';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import { playHaptic } from '@/services/haptics';

import { IconButton } from './IconButton';

interface FavoriteButtonProps {
    entity: 'item' | 'highlight';
    record: { id: string; isFavorite: boolean };
}

export const FavoriteButton: FC<FavoriteButtonProps> = ({ entity, record: { id, isFavorite } }) => {
    const { t } = useTranslation();
    const updateRecord = useUpdateRecord(entity);
    const handlePress = (): void => {
        playHaptic('selection');
        updateRecord(id, { isFavorite: !isFavorite });
    };

    return (
        <IconButton
            icon={Heart}
            label={t(isFavorite ? 'library.actions.unfavorite' : 'library.actions.favorite')}
            color={isFavorite ? 'accent' : 'onSurface'}
            isFilled={isFavorite}
            onPress={handlePress}
        />
    );
};
