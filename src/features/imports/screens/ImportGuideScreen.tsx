import { CommonActions, useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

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
import { SourceHeader } from '../components/SourceHeader';
import { TokenForm } from '../components/TokenForm';
import { type MethodName, SOURCES } from '../sources';

/** Explains how to get highlights out of one source, and takes its file or token. */
export const ImportGuideScreen: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { source, methodName } = useRouteParams<'ImportGuide'>();
    const { methods } = SOURCES[source];
    const method = methods.find(({ name }) => name === methodName) ?? methods[0];
    const handleMethodChange = (name: MethodName): void =>
        navigation.dispatch(CommonActions.setParams({ methodName: name }));

    return (
        <Screen>
            <ImportAppBar step={method.kind === 'extension' ? undefined : 2} />
            <ScrollBody gap="l">
                <SourceHeader source={source} />
                {methods.length > 1 && (
                    <SegmentedControl
                        label={t('imports.methodLabel')}
                        options={methods.map(({ name }) => ({
                            value: name,
                            label: t(`imports.methods.${name}.label`),
                        }))}
                        value={method.name}
                        onChange={handleMethodChange}
                    />
                )}
                <OfflineNotice />
                {method.name === 'kindleSync' && <KindleSyncStatus />}
                <Instructions methodName={method.name} />
                {method.kind === 'token' && <TokenForm method={method} />}
            </ScrollBody>
            {method.kind === 'file' && <FileUploadControl source={method.source} />}
            {method.kind === 'extension' && <ExtensionSetup />}
        </Screen>
    );
};
