import Sparkles from 'lucide-react-native/icons/sparkles';
import type { FC } from 'react';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

export const AiLabel: FC<{ children: string }> = ({ children }) => (
    <Row flexShrink={1} style={{ gap: 6 }}>
        <Icon icon={Sparkles} size={16} color="accent" />
        <Text variant="labelMedium" color="accent" flexShrink={1}>
            {children}
        </Text>
    </Row>
);
