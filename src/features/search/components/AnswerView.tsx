import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { copyTextWithToast } from '@/components/copyText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SectionLabel } from '@/components/SectionLabel';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';

import type { Answer, Citation } from '../types';
import { AiLabel } from './AiLabel';
import { AnswerParagraph } from './AnswerParagraph';
import { CitationCard } from './CitationCard';

interface AnswerViewProps {
    answer: Answer;
    isRefreshing: boolean;
    onRefresh: () => void;
    onOpenCitation: (citation: Citation) => void;
}

/** An answer with numbered citations, above the sources that it cites. */
export const AnswerView: FC<AnswerViewProps> = ({
    answer,
    isRefreshing,
    onRefresh,
    onOpenCitation,
}) => {
    const { t } = useTranslation();
    const { mode, segments, citations } = answer;
    const isFromHighlights = citations.every(({ highlightId }) => highlightId !== null);
    // Quotations from different sources do not read as one text.
    const paragraphs = mode === 'extractive' ? segments.map((segment) => [segment]) : [segments];

    const handlePressCitation = (number: number): void => {
        const citation = citations[number - 1];
        if (citation) onOpenCitation(citation);
    };

    return (
        <Box gap="s">
            <SurfacePanel gap="s" paddingBottom="xs" marginBottom="s">
                <AiLabel>
                    {t(isFromHighlights ? 'search.ask.fromHighlights' : 'search.ask.fromReading')}
                </AiLabel>
                {paragraphs.map((paragraph, index) => (
                    <AnswerParagraph
                        key={index}
                        segments={paragraph}
                        onPressCitation={handlePressCitation}
                    />
                ))}
                <Row style={{ marginTop: -4, marginRight: -12 }}>
                    <Text variant="labelSmall" color="onSurfaceMuted" flex={1}>
                        {t(`search.ask.modes.${mode}`)}
                    </Text>
                    <IconButton
                        icon={Copy}
                        iconSize={18}
                        color="onSurfaceVariant"
                        label={t('search.ask.copy')}
                        onPress={() =>
                            copyTextWithToast(formatAnswer(answer), t('search.ask.copied'))
                        }
                    />
                    <IconButton
                        icon={RotateCw}
                        iconSize={18}
                        color="onSurfaceVariant"
                        label={t('search.ask.askAgain')}
                        isDisabled={isRefreshing}
                        onPress={onRefresh}
                    />
                </Row>
            </SurfacePanel>
            <SectionLabel>{`${t('search.sections.sources')} · ${citations.length}`}</SectionLabel>
            {citations.map((citation) => (
                <CitationCard
                    key={citation.number}
                    citation={citation}
                    onPress={() => onOpenCitation(citation)}
                />
            ))}
        </Box>
    );
};

function formatAnswer({ answer, citations }: Answer): string {
    const sourceLines = citations.map(
        ({ number, author, title }) => `[${number}] ${[author, title].filter(Boolean).join(', ')}`,
    );
    return [answer, '', ...sourceLines].join('\n');
}
