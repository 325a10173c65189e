import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Wifi from 'lucide-react-native/icons/wifi';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { ToggleSwitch } from '@/components/ToggleSwitch';
import { useUpdateUser, useUser } from '@/hooks/useUser';

import { OptionRow } from './OptionRow';

const DOWNLOAD_COUNTS = [5, 10, 20, 50, 100];

export const OfflineSection: FC = () => {
    const { t } = useTranslation();
    const user = useUser();
    const updateUser = useUpdateUser();
    return (
        <ListSection title={t('settings.offline.title')}>
            <ListRow
                icon={Wifi}
                label={t('settings.offline.autoDownload')}
                trailing={
                    <ToggleSwitch
                        label={t('settings.offline.autoDownload')}
                        isOn={user.isAutoDownloadEnabled}
                        onChange={(isAutoDownloadEnabled) => updateUser({ isAutoDownloadEnabled })}
                    />
                }
            />
            <OptionRow
                icon={CircleArrowDown}
                label={t('settings.offline.count')}
                isDisabled={!user.isAutoDownloadEnabled}
                options={DOWNLOAD_COUNTS.map((count) => ({
                    value: count,
                    title: t('settings.offline.countOption', { count }),
                }))}
                value={user.autoDownloadCount}
                valueLabel={String(user.autoDownloadCount)}
                onChange={(autoDownloadCount) => updateUser({ autoDownloadCount })}
            />
        </ListSection>
    );
};
