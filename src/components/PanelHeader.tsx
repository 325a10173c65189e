import type { FC } from 'react';

import { Row } from './Row';
import { Text } from './Text';

/** The title of a SurfacePanel, with an optional figure opposite it. */
export const PanelHeader: FC<{ title: string; detail?: string }> = ({ title, detail }) => (
    <Row justifyContent="space-between" flexWrap="wrap" columnGap="m">
        <Text variant="titleMedium" role="heading">
            {title}
        </Text>
        {detail ? (
            <Text variant="bodySmall" color="onSurfaceMuted">
                {detail}
            </Text>
        ) : null}
    </Row>
);
