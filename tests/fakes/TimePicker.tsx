import type { FC } from 'react';
import { TextInput } from 'react-native';

import type { TimePickerProps } from '@/platform/timePicker';

export const FakeTimePicker: FC<TimePickerProps> = ({ label, time, onChange }) => (
    <TextInput aria-label={label} value={time} onChangeText={onChange} />
);
