import { StackActions, useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Unplug from 'lucide-react-native/icons/unplug';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';

import { describeFailure } from '../describeJob';
import { SOURCES } from '../sources';
import type { ImportJob, ImportSource } from '../types';

export const JobFailure: FC<{ job: ImportJob }> = ({ job }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const methodKind = job.fileName === null ? 'token' : 'file';
    const openGuide = (source: ImportSource): void => {
        const method = SOURCES[source].methods.find(({ kind }) => kind === methodKind);
        navigation.dispatch(
            StackActions.popTo('ImportGuide', { source, methodName: method?.name }),
        );
    };

    const { detectedSource } = job;
    const retryAction = { label: t('imports.tryAgain'), onPress: () => openGuide(job.source) };
    const switchAction = detectedSource && {
        label: t('imports.switchSource', { source: t(`imports.sources.${detectedSource}.name`) }),
        onPress: () => openGuide(detectedSource),
    };
    return (
        <ScrollBody>
            <StatusView
                {...describeFailure(job)}
                icon={methodKind === 'token' ? Unplug : FileX}
                tone="error"
                actions={switchAction ? [switchAction, retryAction] : [retryAction]}
            />
        </ScrollBody>
    );
};
