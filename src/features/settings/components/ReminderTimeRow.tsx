import Clock from 'lucide-react-native/icons/clock';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { ModalSheet } from '@/components/ModalSheet';
import { useUpdateUser, useUser } from '@/hooks/useUser';
import { formatClockTime } from '@/i18n/formatDate';

import { ReminderTimeForm } from './ReminderTimeForm';

export const ReminderTimeRow: FC = () => {
    const { t } = useTranslation();
    const user = useUser();
    const updateUser = useUpdateUser();
    const [isOpen, setIsOpen] = useState(false);
    const label = t('settings.review.time');
    const handleSave = (reviewTime: string): void => {
        setIsOpen(false);
        updateUser({ reviewTime });
    };
    return (
        <>
            <ListRow
                icon={Clock}
                label={label}
                value={formatClockTime(user.reviewTime)}
                onPress={() => setIsOpen(true)}
            />
            <ModalSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
                <ReminderTimeForm initialTime={user.reviewTime} onSave={handleSave} />
            </ModalSheet>
        </>
    );
};
