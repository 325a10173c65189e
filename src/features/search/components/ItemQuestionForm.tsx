import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '@/components/ChoiceChip';
import { Row } from '@/components/Row';

import { ItemAnswer, type ItemAnswerProps } from './ItemAnswer';
import { SearchField } from './SearchField';

export const ItemQuestionForm: FC<Omit<ItemAnswerProps, 'question'>> = (answerProps) => {
    const { t } = useTranslation();
    const [text, setText] = useState('');
    const [question, setQuestion] = useState('');
    const handleChange = (value: string): void => {
        setText(value);
        if (!value) setQuestion('');
    };
    const handleSubmit = (value: string): void => {
        setText(value);
        setQuestion(value.trim());
    };
    return (
        <>
            <SearchField
                mode="ask"
                text={text}
                hint={question ? undefined : t('search.ask.sheetHint')}
                onChange={handleChange}
                onSubmit={handleSubmit}
            />
            {question ? (
                <ItemAnswer {...answerProps} question={question} />
            ) : (
                <Row>
                    <ChoiceChip
                        variant="suggested"
                        label={t('search.ask.summaryQuestion')}
                        onPress={() => handleSubmit(t('search.ask.summaryQuestion'))}
                    />
                </Row>
            )}
        </>
    );
};
