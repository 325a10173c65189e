import { useNavigation } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type FC, type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Screen } from '@/components/Screen';
import { addForegroundListener } from '@/services/foreground';

import { ScanStatus } from './ScanStatus';

/** Renders its children once the camera may be used, and explains the permission until then. */
export const CameraPermissionGate: FC<PropsWithChildren> = ({ children }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [permission, requestPermission, refreshPermission] = useCameraPermissions();

    // The user may grant the permission in the system settings and return.
    useEffect(() => addForegroundListener(refreshPermission), [refreshPermission]);

    if (!permission) return <Screen />;
    if (permission.granted) return children;

    const isDenied = permission.status === 'denied';
    const mainAction = isDenied
        ? { label: t('scan.permission.openSettings'), onPress: () => Linking.openSettings() }
        : { label: t('scan.permission.allow'), onPress: requestPermission };
    return (
        <ScanStatus
            icon={isDenied ? CameraOff : Camera}
            title={t(isDenied ? 'scan.permission.deniedTitle' : 'scan.permission.title')}
            message={t('scan.permission.message')}
            actions={[mainAction, { label: t('scan.notNow'), onPress: navigation.goBack }]}
        />
    );
};
