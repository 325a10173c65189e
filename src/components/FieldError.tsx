import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type FC, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export const FieldError: FC<{ message: string }> = ({ message }) => {
    useEffect(() => {
        // iOS has no live regions.
        if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    return (
        <Row role="alert" aria-live="polite" gap="s">
            <Icon icon={CircleAlert} size={16} color="error" />
            <Text variant="bodySmall" color="error" flex={1}>
                {message}
            </Text>
        </Row>
    );
};
