import type { FC } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';
import { TYPOGRAPHY } from '@/theme/typography';

import type { MethodName } from '../sources';

const MARKUP = { b: <Text variant="labelLarge" lineHeight={TYPOGRAPHY.bodyMedium.lineHeight} /> };

/** The numbered steps of one import method, with a closing note. */
export const Instructions: FC<{ methodName: MethodName }> = ({ methodName }) => {
    const { t } = useTranslation();
    const steps = t(`imports.methods.${methodName}.steps`, { returnObjects: true });
    return (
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
                    <Text
                        selectable
                        flex={1}
                        minWidth={0}
                        paddingTop="xxs"
                        color="onSurfaceVariant"
                    >
                        <Trans defaults={step} components={MARKUP} />
                    </Text>
                </Row>
            ))}
            <Box borderTopWidth={1} borderColor="outlineVariant" paddingTop="m">
                <Text variant="bodySmall" color="onSurfaceMuted">
                    {t(`imports.methods.${methodName}.note`)}
                </Text>
            </Box>
        </SurfacePanel>
    );
};
