import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineBanner } from '@/components/InlineBanner';
import { useIsOnline } from '@/hooks/useIsOnline';

export const OfflineNotice: FC = () => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    if (isOnline) return null;
    return (
        <InlineBanner
            icon={WifiOff}
            title={t('imports.offline.title')}
            detail={t('imports.offline.detail')}
        />
    );
};
