import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineBanner } from '@/components/InlineBanner';

export const OfflineNote: FC<{ feature: 'modes' | 'ask' | 'highlight' }> = ({ feature }) => {
    const { t } = useTranslation();
    return (
        <InlineBanner
            icon={CloudOff}
            title={t('search.offline.title')}
            detail={t(`search.offline.${feature}`)}
        />
    );
};
