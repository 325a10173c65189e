import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import ScanText from 'lucide-react-native/icons/scan-text';
import { type FC, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Box } from '@/components/Box';
import { PressableBox } from '@/components/PressableBox';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import type { RecognizedPage, TextRecognizer } from '@/platform/textRecognizer';
import { playHaptic } from '@/services/haptics';

import { ScanFrame } from './ScanFrame';

const SHUTTER_SIZE = 72;

interface CaptureViewProps {
    textRecognizer: TextRecognizer;
    onRecognize: (page: RecognizedPage) => void;
    onError: () => void;
}

export const CaptureView: FC<CaptureViewProps> = ({ textRecognizer, onRecognize, onError }) => {
    const { t } = useTranslation();
    const marginBottom = useBottomPadding();
    const cameraRef = useRef<CameraView>(null);
    const [isCameraReady, setIsCameraReady] = useState(false);
    const capture = useMutation({
        mutationFn: async (camera: CameraView) => {
            const photo = await camera.takePictureAsync({ shutterSound: false });
            return textRecognizer.recognizePage(photo.uri);
        },
        onSuccess: (page) => onRecognize(page),
        onError,
    });
    const handleCapture = (): void => {
        playHaptic('impact');
        if (cameraRef.current) capture.mutate(cameraRef.current);
    };

    return (
        <ScanFrame
            title={t('scan.title')}
            hint={t(capture.isPending ? 'scan.recognizing' : 'scan.captureHint')}
            hintIcon={ScanText}
        >
            <Box
                flex={1}
                marginHorizontal="xl"
                borderRadius="container"
                backgroundColor="surface"
                overflow="hidden"
            >
                <CameraView
                    ref={cameraRef}
                    style={{ flex: 1 }}
                    onCameraReady={() => setIsCameraReady(true)}
                    onMountError={onError}
                />
            </Box>
            <Box
                height={SHUTTER_SIZE}
                marginTop="xl"
                alignItems="center"
                justifyContent="center"
                style={{ marginBottom }}
            >
                {capture.isPending ? (
                    <ActivityIndicator size="large" accessibilityLabel={t('scan.recognizing')} />
                ) : (
                    <PressableBox
                        aria-label={t('scan.capture')}
                        disabled={!isCameraReady}
                        onPress={handleCapture}
                        width={SHUTTER_SIZE}
                        height={SHUTTER_SIZE}
                        padding="xs"
                        borderRadius="round"
                        borderWidth={3}
                        borderColor="onSurface"
                    >
                        <Box flex={1} borderRadius="round" backgroundColor="brand" />
                    </PressableBox>
                )}
            </Box>
        </ScanFrame>
    );
};
