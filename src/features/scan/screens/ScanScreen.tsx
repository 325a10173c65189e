import Smartphone from 'lucide-react-native/icons/smartphone';
import TextSearch from 'lucide-react-native/icons/text-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useItem } from '@/hooks/useItem';
import { useRouteParams } from '@/navigation/useRouteParams';
import { useAdapters } from '@/platform/AdaptersContext';
import type { RecognizedPage } from '@/platform/textRecognizer';

import type { BookChoice } from '../bookRepository';
import { CameraPermissionGate } from '../components/CameraPermissionGate';
import { CaptureView } from '../components/CaptureView';
import { LineSelectionView } from '../components/LineSelectionView';
import { ScanStatus } from '../components/ScanStatus';

export const ScanScreen: FC = () => {
    const { t } = useTranslation();
    const { textRecognizer } = useAdapters();
    const { itemId = '' } = useRouteParams<'Scan'>();
    const { data: initialBook = null } = useItem(itemId);
    const [chosenBook, setChosenBook] = useState<BookChoice | null>(null);
    const [result, setResult] = useState<RecognizedPage | 'failed' | null>(null);
    const retakeAction = { label: t('scan.retake'), onPress: () => setResult(null) };

    if (!textRecognizer) {
        return (
            <ScanStatus
                icon={Smartphone}
                title={t('scan.phoneOnly.title')}
                message={t('scan.phoneOnly.message')}
            />
        );
    }
    if (result === null) {
        return (
            <CameraPermissionGate>
                <CaptureView
                    textRecognizer={textRecognizer}
                    onRecognize={setResult}
                    onError={() => setResult('failed')}
                />
            </CameraPermissionGate>
        );
    }
    if (result === 'failed') {
        return (
            <ScanStatus
                icon={TriangleAlert}
                tone="error"
                title={t('scan.failed.title')}
                message={t('scan.failed.message')}
                actions={[retakeAction]}
            />
        );
    }
    if (result.lines.length === 0) {
        return (
            <ScanStatus
                icon={TextSearch}
                title={t('scan.noText.title')}
                message={t('scan.noText.message')}
                actions={[retakeAction]}
            />
        );
    }
    return (
        <LineSelectionView
            page={result}
            book={chosenBook ?? initialBook}
            onBookChange={setChosenBook}
            onFinish={retakeAction.onPress}
        />
    );
};
