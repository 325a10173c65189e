import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/components/ModalSheet';
import { Text } from '@/components/Text';

import { usePageMessage } from '../hooks/usePageMessage';
import type { ReaderChannel } from '../readerChannel';

/** Shows a tapped footnote without moving the page. */
export const FootnoteSheet: FC<{ channel: ReaderChannel }> = ({ channel }) => {
    const { t } = useTranslation();
    const [{ text, isOpen }, setFootnote] = useState({ text: '', isOpen: false });
    usePageMessage(channel, 'footnote', (message) =>
        setFootnote({ text: message.text, isOpen: true }),
    );
    return (
        <ModalSheet
            isOpen={isOpen}
            title={t('reader.footnote')}
            onClose={() => setFootnote({ text, isOpen: false })}
        >
            <Text variant="quoteSmall" selectable>
                {text}
            </Text>
        </ModalSheet>
    );
};
