import Bell from 'lucide-react-native/icons/bell';
import Layers from 'lucide-react-native/icons/layers';
import Send from 'lucide-react-native/icons/send';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stepper } from '@/components/Stepper';
import { ToggleSwitch } from '@/components/ToggleSwitch';
import { useNotificationPermission } from '@/features/reminders/hooks/useNotificationPermission';
import { useUpdateUser, useUser } from '@/hooks/useUser';
import type { User } from '@/services/api/types';

import { ReminderTimeRow } from './ReminderTimeRow';

const CHANNELS = ['push', 'email', 'both'] as const;
const CARD_COUNT_RANGE = { min: 5, max: 50 };

export const DailyReviewSection: FC = () => {
    const { t } = useTranslation();
    const user = useUser();
    const updateUser = useUpdateUser();
    const { permission, requestPermission } = useNotificationPermission();
    const channelOptions = CHANNELS.map((value) => ({
        value,
        label: t(`settings.review.channels.${value}`),
    }));
    const handleChannelChange = (reviewChannel: User['reviewChannel']): void => {
        updateUser({ reviewChannel });
        if (reviewChannel !== 'email' && permission === 'undetermined') requestPermission();
    };

    return (
        <ListSection title={t('settings.review.title')}>
            <ListRow
                icon={Bell}
                label={t('settings.review.reminder')}
                trailing={
                    <ToggleSwitch
                        label={t('settings.review.reminder')}
                        isOn={user.isReminderEnabled}
                        onChange={(isReminderEnabled) => updateUser({ isReminderEnabled })}
                    />
                }
            />
            {user.isReminderEnabled && <ReminderTimeRow />}
            {user.isReminderEnabled && (
                <ListRow
                    icon={Send}
                    label={t('settings.review.channel')}
                    trailing={
                        <Box width={186}>
                            <SegmentedControl
                                label={t('settings.review.channel')}
                                options={channelOptions}
                                value={user.reviewChannel}
                                onChange={handleChannelChange}
                            />
                        </Box>
                    }
                />
            )}
            <ListRow
                icon={Layers}
                label={t('settings.review.cardCount')}
                trailing={
                    <Stepper
                        {...CARD_COUNT_RANGE}
                        label={t('settings.review.cardCount')}
                        value={user.dailyCardCount}
                        onChange={(dailyCardCount) => updateUser({ dailyCardCount })}
                    />
                }
            />
        </ListSection>
    );
};
