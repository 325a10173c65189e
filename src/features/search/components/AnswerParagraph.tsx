import { type FC, Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableBox } from '@/components/PressableBox';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import type { Answer } from '../types';
import { CITATION_BADGE_SIZE, CitationBadge } from './CitationBadge';

const NO_BREAK_SPACE = '\u00a0';

interface AnswerParagraphProps {
    segments: Answer['segments'];
    onPressCitation: (number: number) => void;
}

export const AnswerParagraph: FC<AnswerParagraphProps> = ({ segments, onPressCitation }) => {
    const { t } = useTranslation();
    return (
        <Text variant="quoteSmall">
            {segments.map(({ text, citationNumbers }, index) => (
                <Fragment key={index}>
                    {index > 0 ? ` ${text}` : text}
                    {citationNumbers.map((number) => (
                        <Fragment key={number}>
                            {NO_BREAK_SPACE}
                            <PressableBox
                                aria-label={t('search.ask.openSource', { number })}
                                hitSlop={(MIN_TOUCH_SIZE - CITATION_BADGE_SIZE) / 2}
                                onPress={() => onPressCitation(number)}
                            >
                                <CitationBadge number={number} />
                            </PressableBox>
                        </Fragment>
                    ))}
                </Fragment>
            ))}
        </Text>
    );
};
