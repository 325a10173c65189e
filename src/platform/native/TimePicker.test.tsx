import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AppThemeProvider } from '@/theme/AppThemeProvider';

import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(),
    DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props of the wheels on iOS, or of the dialog that the button opens on Android. */
function openSystemPicker(time: string, onChange = jest.fn()) {
    render(
        <AppThemeProvider scheme="light">
            <TimePicker label="Reminder time" time={time} onChange={onChange} />
        </AppThemeProvider>,
    );
    if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall![0];
    fireEvent.press(screen.getByRole('button'));
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

it('opens the system picker at `time`, whatever the time zone of the device', () => {
    expect(openSystemPicker('08:30')).toMatchObject({
        mode: 'time',
        timeZoneName: 'UTC',
        value: new Date('2000-01-01T08:30:00Z'),
    });
});

it('reports the chosen time in 24-hour form', () => {
    const onChange = jest.fn();
    const { onValueChange } = openSystemPicker('08:30', onChange);
    const date = new Date('2000-01-01T21:05:00Z');

    onValueChange!({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);

    expect(onChange).toHaveBeenCalledWith('21:05');
});
