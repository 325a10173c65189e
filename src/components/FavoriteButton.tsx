import Heart from 'lucide-react-native/icons/heart';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import { playHaptic } from '@/services/haptics';

import { IconButton } from './IconButton';

const SURFACE_COLORS = { plain: 'onSurface', selected: 'accent' } as const;
const FEATURED_COLORS = { plain: 'onFeatured', selected: 'brand' } as const;

interface FavoriteButtonProps {
    entity: 'item' | 'highlight';
    record: { id: string; isFavorite: boolean };
    isOnFeatured?: boolean;
}

export const FavoriteButton: FC<FavoriteButtonProps> = ({
    entity,
    record: { id, isFavorite },
    isOnFeatured,
}) => {
    const { t } = useTranslation();
    const updateRecord = useUpdateRecord(entity);
    const colors = isOnFeatured ? FEATURED_COLORS : SURFACE_COLORS;
    const handlePress = (): void => {
        playHaptic('selection');
        updateRecord(id, { isFavorite: !isFavorite });
    };

    return (
        <IconButton
            icon={Heart}
            label={t(isFavorite ? 'library.actions.unfavorite' : 'library.actions.favorite')}
            color={isFavorite ? colors.selected : colors.plain}
            isFilled={isFavorite}
            onPress={handlePress}
        />
    );
};
