import type { ComponentProps, FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { TopAppBar } from '@/components/TopAppBar';

/** A state of Scan that shows neither the camera nor a photo. */
export const ScanStatus: FC<ComponentProps<typeof StatusView>> = (props) => {
    const { t } = useTranslation();
    return (
        <Screen>
            <TopAppBar title={t('scan.title')} leadingAction="close" />
            <ScrollBody>
                <StatusView {...props} />
            </ScrollBody>
        </Screen>
    );
};
