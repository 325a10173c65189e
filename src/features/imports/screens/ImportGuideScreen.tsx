import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useRouteParams } from '@/navigation/useRouteParams';

import { ExtensionSetup } from '../components/ExtensionSetup';
import { FileUploadControl } from '../components/FileUploadControl';
import { ImportAppBar } from '../components/ImportAppBar';
import { Instructions } from '../components/Instructions';
import { KindleSyncStatus } from '../components/KindleSyncStatus';
import { OfflineNotice } from '../components/OfflineNotice';
import { StepHeading } from '../components/StepHeading';
import { TokenForm } from '../components/TokenForm';
import { type MethodName, SOURCES } from '../sources';

/** Explains how to get highlights out of one source, and takes its file or token. */
export const ImportGuideScreen: FC = () => {
    const { t } = useTranslation();
    const { source } = useRouteParams<'ImportGuide'>();
    const { icon, color, methods } = SOURCES[source];
    const [selectedName, setSelectedName] = useState<MethodName>();
    const method = methods.find(({ name }) => name === selectedName) ?? methods[0];

    return (
        <Screen>
            <ImportAppBar step={method.kind === 'extension' ? undefined : 2} />
            <ScrollBody gap="l">
                <IconTile icon={icon} size={40} backgroundColor={color} />
                <StepHeading
                    title={t(`imports.sources.${source}.heading`)}
                    detail={t(`imports.sources.${source}.summary`)}
                />
                {methods.length > 1 && (
                    <SegmentedControl
                        label={t('imports.methodLabel')}
                        options={methods.map(({ name }) => ({
                            value: name,
                            label: t(`imports.methods.${name}.label`),
                        }))}
                        value={method.name}
                        onChange={setSelectedName}
                    />
                )}
                <OfflineNotice />
                {method.name === 'kindleSync' && <KindleSyncStatus />}
                <Instructions methodName={method.name} />
                {method.kind === 'file' && <FileUploadControl source={method.source} />}
                {method.kind === 'token' && <TokenForm method={method} />}
                {method.kind === 'extension' && <ExtensionSetup />}
            </ScrollBody>
        </Screen>
    );
};
