import type { FC } from 'react';
import { Trans } from 'react-i18next';

import { TYPOGRAPHY } from '@/theme/typography';

import { Box } from './Box';
import { Row } from './Row';
import { SurfacePanel } from './SurfacePanel';
import { Text } from './Text';

const MARKUP = { b: <Text variant="labelLarge" lineHeight={TYPOGRAPHY.bodyMedium.lineHeight} /> };

/** Instructions with a closing `note`. Each of `steps` may contain `<b>` tags. */
export const NumberedSteps: FC<{ steps: string[]; note: string }> = ({ steps, note }) => (
    <SurfacePanel gap="l">
        {steps.map((step, index) => (
            <Row key={step} gap="m" alignItems="flex-start">
                <Box
                    width={28}
                    height={28}
                    borderRadius="round"
                    backgroundColor="accentContainer"
                    alignItems="center"
                    justifyContent="center"
                >
                    <Text variant="labelMedium" color="accent" maxFontSizeMultiplier={1.3}>
                        {index + 1}
                    </Text>
                </Box>
                <Text selectable flex={1} minWidth={0} paddingTop="xxs" color="onSurfaceVariant">
                    <Trans defaults={step} components={MARKUP} />
                </Text>
            </Row>
        ))}
        <Box borderTopWidth={1} borderColor="outlineVariant" paddingTop="m">
            <Text variant="bodySmall" color="onSurfaceMuted">
                {note}
            </Text>
        </Box>
    </SurfacePanel>
);
