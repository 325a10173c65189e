import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Text } from './Text';

export const FetchingLabel: FC = () => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    return (
        <Text variant="bodySmall" color="onSurfaceMuted">
            {t(isOnline ? 'library.row.fetching' : 'library.row.fetchingLater')}
        </Text>
    );
};
