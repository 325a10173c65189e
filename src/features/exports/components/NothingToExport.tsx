import { StackActions, useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@/components/FirstSyncGate';
import { StatusView } from '@/components/StatusView';

export const NothingToExport: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openLibrary = (): void =>
        navigation.dispatch(StackActions.popTo('Home', { screen: 'Library' }));
    return (
        <FirstSyncGate>
            <StatusView
                icon={Upload}
                title={t('exports.empty.title')}
                message={t('exports.empty.message')}
                actions={[{ label: t('exports.empty.action'), onPress: openLibrary }]}
            />
        </FirstSyncGate>
    );
};
