import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { InlineBanner } from '@/components/InlineBanner';
import { useUser } from '@/hooks/useUser';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { isPushEnabled } from '../reminderPlan';

/** Says why push reminders cannot arrive. It renders nothing when they can, or are turned off. */
export const PushNotice: FC = () => {
    const { t } = useTranslation();
    const user = useUser();
    const { permission, requestPermission } = useNotificationPermission();
    if (!isPushEnabled(user) || !permission || permission === 'granted') return null;

    if (permission === 'unsupported') {
        if (user.reminderDeviceId) return null;
        return (
            <InlineBanner
                tone="accent"
                icon={Smartphone}
                title={t('reminders.notice.noPhoneTitle')}
                detail={t('reminders.notice.noPhoneDetail')}
            />
        );
    }
    const action =
        permission === 'denied'
            ? { label: t('reminders.notice.openSettings'), onPress: () => Linking.openSettings() }
            : { label: t('reminders.notice.allow'), onPress: requestPermission };
    return (
        <InlineBanner
            tone="accent"
            icon={BellOff}
            title={t('reminders.notice.offTitle')}
            detail={t('reminders.notice.offDetail')}
            trailing={<ActionButton isCompact {...action} />}
        />
    );
};
