import type { FC } from 'react';

import { Icon, type LucideIcon } from './Icon';
import { Row } from './Row';
import { SurfacePanel } from './SurfacePanel';
import { Text } from './Text';

interface MetricTileProps {
    value: string;
    label: string;
    detail?: string;
    icon: LucideIcon;
    isAccented?: boolean;
}

/** One figure. Tiles in a row share its width. */
export const MetricTile: FC<MetricTileProps> = ({ value, label, detail, icon, isAccented }) => (
    <SurfacePanel
        accessible
        role="group"
        aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
        flex={1}
        alignSelf="stretch"
        gap="xxs"
    >
        <Row justifyContent="space-between">
            <Text variant="headline" maxFontSizeMultiplier={1.3}>
                {value}
            </Text>
            <Icon
                icon={icon}
                size={18}
                color={isAccented ? 'accent' : 'onSurfaceVariant'}
                isFilled={isAccented}
            />
        </Row>
        <Text variant="labelMedium" maxFontSizeMultiplier={1.6}>
            {label}
        </Text>
        {detail ? (
            <Text variant="labelSmall" color="onSurfaceMuted" maxFontSizeMultiplier={1.6}>
                {detail}
            </Text>
        ) : null}
    </SurfacePanel>
);
