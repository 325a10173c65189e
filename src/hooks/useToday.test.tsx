import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useToday } from './useToday';

it('changes on return to the foreground, although no timer ran in the background', () => {
    jest.setSystemTime(new Date(2027, 2, 18, 22));
    const { result } = renderHook(useToday);
    const [, handleStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    jest.setSystemTime(new Date(2027, 2, 19, 7));
    act(() => handleStateChange('active'));

    expect(result.current).toEqual(new Date(2027, 2, 19));
});
