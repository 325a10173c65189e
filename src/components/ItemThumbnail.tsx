import Unlink from 'lucide-react-native/icons/unlink';
import type { FC } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ItemSummary } from '@/services/database/itemRepository';
import { useAppTheme } from '@/theme/theme';

import { Box } from './Box';
import { Icon } from './Icon';
import { ItemCover } from './ItemCover';

/** The cover of a ready item, or a tile for one that is fetching or has failed. */
export const ItemThumbnail: FC<{ item: ItemSummary }> = ({ item }) => {
    const { colors } = useAppTheme();
    if (item.status === 'ready') return <ItemCover source={item} width={48} />;

    const hasFailed = item.status === 'failed';
    return (
        <Box
            aria-hidden
            width={48}
            height={64}
            borderRadius="extraSmall"
            backgroundColor={hasFailed ? 'errorContainer' : 'surfaceVariant'}
            alignItems="center"
            justifyContent="center"
        >
            {hasFailed ? (
                <Icon icon={Unlink} color="error" />
            ) : (
                <ActivityIndicator color={colors.onSurfaceMuted} />
            )}
        </Box>
    );
};
