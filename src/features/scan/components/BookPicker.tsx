import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { PressableBox } from '@/components/PressableBox';
import { SectionLabel } from '@/components/SectionLabel';
import { SourceLine } from '@/components/SourceLine';
import { TextField } from '@/components/TextField';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import maxLengths from '@/services/api/maxLengths.json';

import type { BookChoice } from '../bookRepository';
import { useMatchingBooks } from '../hooks/useMatchingBooks';

const MAX_BOOK_COUNT = 5;

interface BookPickerProps {
    onChoose: (book: BookChoice) => void;
    onClose: () => void;
}

/** The content of the sheet that finds an existing book or names a new one. */
export const BookPicker: FC<BookPickerProps> = ({ onChoose, onClose }) => {
    const { t } = useTranslation();
    const runIfEntitled = useEntitlementGuard();
    const [query, setQuery] = useState('');
    const [author, setAuthor] = useState('');
    const title = query.trim();
    const books = useMatchingBooks(title).slice(0, MAX_BOOK_COUNT);

    const handleChoose = (book: BookChoice): void => {
        onClose();
        onChoose(book);
    };
    const handleAdd = (): void => {
        onClose();
        runIfEntitled(() => onChoose({ title, author: author.trim() }));
    };

    return (
        <>
            <TextField
                label={t('scan.bookTitle')}
                icon={Search}
                autoCapitalize="words"
                maxLength={maxLengths.title}
                value={query}
                onChangeText={setQuery}
            />
            {books.map((book) => (
                <PressableBox key={book.id} feedback="fill" onPress={() => handleChoose(book)}>
                    <SourceLine source={book} size="large" />
                </PressableBox>
            ))}
            {title !== '' && (
                <>
                    <SectionLabel>{t('scan.newBook')}</SectionLabel>
                    <TextField
                        label={t('scan.bookAuthor')}
                        autoCapitalize="words"
                        maxLength={maxLengths.title}
                        value={author}
                        onChangeText={setAuthor}
                    />
                    <ActionButton label={t('scan.addBook')} icon={Plus} onPress={handleAdd} />
                </>
            )}
        </>
    );
};
