import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { FC } from 'react';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export const FieldError: FC<{ message: string }> = ({ message }) => (
    <Row role="alert" aria-live="polite" gap="s">
        <Icon icon={CircleAlert} size={16} color="error" />
        <Text variant="bodySmall" color="error" flex={1}>
            {message}
        </Text>
    </Row>
);
