import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { copyTextWithToast } from '@/components/copyText';
import { TextEditSheet } from '@/components/TextEditSheet';
import { useBackButton } from '@/hooks/useBackButton';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import maxLengths from '@/services/api/maxLengths.json';
import type { HighlightColor } from '@/services/api/types';
import type { MenuTarget } from '@reader/protocol/pageMessages';

import { useCreateHighlights } from '../hooks/useCreateHighlights';
import { usePageMessage } from '../hooks/usePageMessage';
import type { ReaderChannel } from '../readerChannel';
import type { ReaderDocument } from '../readerDocument';
import { MenuPopover } from './MenuPopover';
import { SelectionMenu } from './SelectionMenu';
import { useReaderPreferences } from '../stores/readerPreferences';

/** The menu at a selection or a tapped highlight, and the sheet for its note. */
export const HighlightTools: FC<{ channel: ReaderChannel; document: ReaderDocument }> = ({
    channel,
    document: { item, highlights },
}) => {
    const { t } = useTranslation();
    const [target, setTarget] = useState<MenuTarget | null>(null);
    const [noteHighlightId, setNoteHighlightId] = useState<string>();
    const lastColor = useReaderPreferences(({ highlightColor }) => highlightColor);
    const createHighlights = useCreateHighlights();
    const updateHighlight = useUpdateRecord('highlight');
    const deleteHighlight = useDeleteRecord('highlight');

    const highlight = highlights.find(({ id }) => id === target?.highlightId);
    const selection = { itemId: item.id, passages: target?.passages ?? [], color: lastColor };

    const closeMenu = (): void => {
        setTarget(null);
        channel.sendMessage({ type: 'clearSelection' });
    };
    const handleColorSelect = (color: HighlightColor): void => {
        closeMenu();
        useReaderPreferences.setState({ highlightColor: color });
        if (highlight) updateHighlight(highlight.id, { color });
        else createHighlights({ ...selection, color });
    };
    const handleRemove = (highlightId: string): void => {
        closeMenu();
        deleteHighlight(highlightId, t('reader.menu.removed'));
    };
    const handleNote = (): void => {
        closeMenu();
        if (highlight) setNoteHighlightId(highlight.id);
        else createHighlights(selection, ([highlightId]) => setNoteHighlightId(highlightId));
    };
    const handleCopy = async (): Promise<void> => {
        closeMenu();
        const text = (highlight ? [highlight] : selection.passages)
            .map((passage) => passage.text)
            .join('\n');
        await copyTextWithToast(text);
    };
    usePageMessage(channel, 'menu', (message) => setTarget(message.target));
    useBackButton(target !== null, closeMenu);

    return (
        <>
            <MenuPopover bounds={target?.bounds ?? null}>
                <SelectionMenu
                    selectedColor={highlight?.color ?? lastColor}
                    onColorSelect={handleColorSelect}
                    onRemove={highlight && (() => handleRemove(highlight.id))}
                    onNote={handleNote}
                    onCopy={handleCopy}
                />
            </MenuPopover>
            <TextEditSheet
                isOpen={noteHighlightId !== undefined}
                title={t('reader.menu.note')}
                placeholder={t('reader.menu.notePlaceholder')}
                initialText={highlights.find(({ id }) => id === noteHighlightId)?.note ?? ''}
                maxLength={maxLengths.note}
                onSave={(note) => noteHighlightId && updateHighlight(noteHighlightId, { note })}
                onClose={() => setNoteHighlightId(undefined)}
            />
        </>
    );
};
