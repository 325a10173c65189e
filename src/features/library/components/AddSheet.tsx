import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import ScanText from 'lucide-react-native/icons/scan-text';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { InlineBanner } from '@/components/InlineBanner';
import { LabeledDivider } from '@/components/LabeledDivider';
import { ModalSheet } from '@/components/ModalSheet';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AddOption } from './AddOption';
import { LinkForm } from './LinkForm';

interface AddSheetProps {
    isOpen: boolean;
    onSaveLink: (url: string) => void;
    onChooseFile: () => void;
    onClose: () => void;
}

/** The ways to add to the library. Choosing one closes the sheet. */
export const AddSheet: FC<AddSheetProps> = ({ isOpen, onSaveLink, onChooseFile, onClose }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const isLargeText = useIsLargeText();
    // It outlives the sheet, so that dismissing the sheet loses no typed text.
    const [draftLink, setDraftLink] = useState('');

    const handleChoice = (action: () => void): void => {
        onClose();
        action();
    };
    const handleSubmit = (url: string): void => {
        setDraftLink('');
        handleChoice(() => onSaveLink(url));
    };

    return (
        <ModalSheet isOpen={isOpen} title={t('library.add.title')} onClose={onClose}>
            {!isOnline && (
                <InlineBanner
                    icon={CloudOff}
                    title={t('library.add.offlineTitle')}
                    detail={t('library.add.offlineDetail')}
                />
            )}
            <LinkForm initialText={draftLink} onChange={setDraftLink} onSubmit={handleSubmit} />
            <LabeledDivider label={t('library.add.or')} paddingVertical="xs" />
            <Box flexDirection={isLargeText ? 'column' : 'row'} gap="m">
                <AddOption
                    layout={isLargeText ? 'row' : 'tile'}
                    icon={FileUp}
                    iconBackground="highlightBlue"
                    label={t('library.add.file')}
                    detail={t('library.add.fileDetail')}
                    isDisabled={!isOnline}
                    onPress={() => handleChoice(onChooseFile)}
                />
                <AddOption
                    layout={isLargeText ? 'row' : 'tile'}
                    icon={ScanText}
                    iconBackground="highlightYellow"
                    label={t('library.add.scan')}
                    detail={t('library.add.scanDetail')}
                    onPress={() => handleChoice(() => navigation.navigate('Scan', {}))}
                />
            </Box>
            <AddOption
                layout="row"
                icon={Download}
                label={t('library.add.import')}
                detail={t('library.add.importDetail')}
                onPress={() => handleChoice(() => navigation.navigate('Import'))}
            />
        </ModalSheet>
    );
};
