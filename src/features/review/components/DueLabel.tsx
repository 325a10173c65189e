import Layers from 'lucide-react-native/icons/layers';
import type { FC } from 'react';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { Highlight } from '@/services/api/types';

import { useDueStatus } from '../hooks/useDueStatus';

interface DueLabelProps {
    highlight: Pick<Highlight, 'id' | 'inReview'>;
}

export const DueLabel: FC<DueLabelProps> = ({ highlight }) => {
    const dueStatus = useDueStatus(highlight);
    return (
        <Row gap="xs" minHeight={16}>
            {dueStatus && <Icon icon={Layers} size={14} color="onSurfaceMuted" />}
            <Text variant="labelSmall" color="onSurfaceMuted">
                {dueStatus}
            </Text>
        </Row>
    );
};
