import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { TopAppBar } from '@/components/TopAppBar';

export const ImportAppBar: FC<{ step?: 1 | 2 | 3 }> = ({ step }) => {
    const { t } = useTranslation();
    const stepLabel = step && (
        <Text
            variant="labelSmall"
            color="onSurfaceMuted"
            paddingRight="xs"
            maxFontSizeMultiplier={1.3}
        >
            {t('imports.step', { step })}
        </Text>
    );
    return <TopAppBar title={t('imports.title')} trailing={stepLabel} />;
};
