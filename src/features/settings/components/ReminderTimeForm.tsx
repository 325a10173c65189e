import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/i18n/formatDate';
import { useAdapters } from '@/platform/AdaptersContext';

const PRESET_TIMES = ['08:00', '12:30', '18:00', '21:00'];

interface ReminderTimeFormProps {
    initialTime: string;
    onSave: (time: string) => void;
}

export const ReminderTimeForm: FC<ReminderTimeFormProps> = ({ initialTime, onSave }) => {
    const { t } = useTranslation();
    const { TimePicker } = useAdapters();
    const [time, setTime] = useState(initialTime);
    return (
        <>
            <Text color="onSurfaceVariant">{t('settings.review.timeHint')}</Text>
            <TimePicker label={t('settings.review.timeOfDay')} time={time} onChange={setTime} />
            <Row
                flexWrap="wrap"
                justifyContent="center"
                columnGap="xs"
                rowGap="m"
                paddingBottom="s"
            >
                {PRESET_TIMES.map((presetTime) => (
                    <ChoiceChip
                        key={presetTime}
                        label={formatClockTime(presetTime)}
                        variant={presetTime === time ? 'selected' : 'plain'}
                        onPress={() => setTime(presetTime)}
                    />
                ))}
            </Row>
            <ActionButton label={t('common.save')} onPress={() => onSave(time)} />
        </>
    );
};
