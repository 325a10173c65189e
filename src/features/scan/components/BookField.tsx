import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ModalSheet } from '@/components/ModalSheet';
import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import { SourceLine } from '@/components/SourceLine';
import { SURFACE_PANEL_PROPS } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';

import type { BookChoice } from '../bookRepository';
import { BookPicker } from './BookPicker';

export interface BookFieldProps {
    book: BookChoice | null;
    onBookChange: (book: BookChoice) => void;
}

export const BookField: FC<BookFieldProps> = ({ book, onBookChange }) => {
    const { t } = useTranslation();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const closePicker = (): void => setIsPickerOpen(false);
    return (
        <>
            <PressableBox
                {...SURFACE_PANEL_PROPS}
                backgroundColor="background"
                padding="m"
                flexDirection="row"
                alignItems="center"
                gap="xs"
                onPress={() => setIsPickerOpen(true)}
            >
                <Row flex={1} gap="m" minHeight={53}>
                    {book ? (
                        <SourceLine source={book} size="large" />
                    ) : (
                        <>
                            <IconTile icon={BookOpen} size={40} />
                            <Text variant="labelLarge" flexShrink={1}>
                                {t('scan.chooseBook')}
                            </Text>
                        </>
                    )}
                </Row>
                {book && (
                    <Text
                        variant="labelMedium"
                        color="onSurfaceVariant"
                        maxFontSizeMultiplier={1.2}
                    >
                        {t('scan.changeBook')}
                    </Text>
                )}
                <Icon icon={ChevronRight} size={18} color="onSurfaceMuted" />
            </PressableBox>
            <ModalSheet isOpen={isPickerOpen} title={t('scan.chooseBook')} onClose={closePicker}>
                <BookPicker onChoose={onBookChange} onClose={closePicker} />
            </ModalSheet>
        </>
    );
};
