import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineBanner } from '@/components/InlineBanner';
import { useIsOnline } from '@/hooks/useIsOnline';

export const OfflineBanner: FC = () => {
    const { t } = useTranslation();
    if (useIsOnline()) return null;
    return <InlineBanner icon={WifiOff} {...t('exports.offline', { returnObjects: true })} />;
};
