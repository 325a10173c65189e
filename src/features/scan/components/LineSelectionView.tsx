import Highlighter from 'lucide-react-native/icons/highlighter';
import ImageIcon from 'lucide-react-native/icons/image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pointer from 'lucide-react-native/icons/pointer';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import type { RecognizedPage } from '@/platform/textRecognizer';

import { useSavePassages } from '../hooks/useSavePassages';
import { buildPassages } from '../passages';
import { BookField, type BookFieldProps } from './BookField';
import { ScanFrame } from './ScanFrame';
import { SelectableLineList } from './SelectableLineList';
import { SelectablePage } from './SelectablePage';

interface LineSelectionViewProps extends BookFieldProps {
    page: RecognizedPage;
    /** Called for Retake, and after saving, so that the next page can be scanned. */
    onFinish: () => void;
}

export const LineSelectionView: FC<LineSelectionViewProps> = ({
    page,
    book,
    onBookChange,
    onFinish,
}) => {
    const { t } = useTranslation();
    const paddingBottom = useBottomPadding();
    const saving = useSavePassages();
    const [selectedIndexes, setSelectedIndexes] = useState(new Set<number>());
    const [isListShown, setIsListShown] = useState(false);
    const SelectableLines = isListShown ? SelectableLineList : SelectablePage;
    const passages = buildPassages(page.lines, selectedIndexes);

    const handleSaved = (savedBook: NonNullable<typeof book>): void => {
        showToast({
            message: t('scan.saved', { count: passages.length, title: savedBook.title }),
            icon: Highlighter,
            isRaised: true,
        });
        onBookChange(savedBook);
        onFinish();
    };

    const panel = (
        <Box
            paddingHorizontal="xl"
            paddingTop="m"
            gap="m"
            backgroundColor="surface"
            borderTopLeftRadius="sheet"
            borderTopRightRadius="sheet"
            style={{ paddingBottom }}
        >
            <Row>
                <Text variant="titleMedium" flex={1} maxFontSizeMultiplier={1.4}>
                    {t('scan.selectedLines', { count: selectedIndexes.size })}
                </Text>
                <ActionButton
                    isCompact
                    variant="text"
                    label={t('scan.clear')}
                    isDisabled={passages.length === 0}
                    onPress={() => setSelectedIndexes(new Set())}
                />
                <IconButton
                    icon={isListShown ? ImageIcon : ListChecks}
                    label={t(isListShown ? 'scan.showPhoto' : 'scan.showList')}
                    backgroundColor="surfaceVariant"
                    onPress={() => setIsListShown(!isListShown)}
                />
            </Row>
            <BookField book={book} onBookChange={onBookChange} />
            <ActionButton
                label={t('scan.save', { count: passages.length })}
                icon={Highlighter}
                isDisabled={!book || passages.length === 0}
                isLoading={saving.isPending}
                onPress={() =>
                    book && saving.mutate({ book, passages }, { onSuccess: handleSaved })
                }
            />
        </Box>
    );

    return (
        <ScanFrame
            title={t('scan.selectTitle')}
            hint={t(isListShown ? 'scan.selectInListHint' : 'scan.selectHint')}
            hintIcon={Pointer}
            panel={panel}
            trailing={
                <ActionButton
                    isCompact
                    variant="tonal"
                    label={t('scan.retake')}
                    onPress={onFinish}
                />
            }
        >
            <SelectableLines
                page={page}
                selectedIndexes={selectedIndexes}
                onChange={setSelectedIndexes}
            />
        </ScanFrame>
    );
};
