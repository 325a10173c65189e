import { openBrowserAsync } from 'expo-web-browser';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfiguration } from '@/hooks/useConfiguration';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { PressableBox } from './PressableBox';
import { Row } from './Row';
import { Text } from './Text';

/** Links to the operator's Terms and Privacy Policy. With neither configured, it renders nothing. */
export const LegalLinks: FC<{ introduction?: string }> = ({ introduction }) => {
    const { t } = useTranslation();
    const configuration = useConfiguration();
    const links = (['terms', 'privacy'] as const).flatMap((name) => {
        const url = configuration?.[`${name}Url`];
        return url ? [{ name, url }] : [];
    });
    if (links.length === 0) return null;

    return (
        <Row justifyContent="center" flexWrap="wrap" columnGap="xs">
            {introduction ? (
                <Text variant="labelSmall" color="onSurfaceMuted" textAlign="center">
                    {introduction}
                </Text>
            ) : null}
            <Row justifyContent="center" flexWrap="wrap" flexShrink={1} columnGap="m">
                {links.map(({ name, url }) => (
                    <PressableBox
                        key={name}
                        role="link"
                        minWidth={MIN_TOUCH_SIZE}
                        minHeight={MIN_TOUCH_SIZE}
                        alignItems="center"
                        justifyContent="center"
                        onPress={() => openBrowserAsync(url)}
                    >
                        <Text
                            variant="labelSmall"
                            color="onSurfaceMuted"
                            textDecorationLine="underline"
                        >
                            {t(`auth.legal.${name}`)}
                        </Text>
                    </PressableBox>
                ))}
            </Row>
        </Row>
    );
};
