import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Box } from '@/components/Box';
import { ErrorShake } from '@/components/ErrorShake';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
    code: string;
    isInvalid: boolean;
    onChange: (code: string) => void;
}

/** Six cells under one transparent input, so that paste and autofill enter the whole code. */
export const CodeInput: FC<CodeInputProps> = ({ code, isInvalid, onChange }) => {
    const { t } = useTranslation();
    const emphasisColor = isInvalid ? 'error' : 'primary';
    return (
        <ErrorShake isInvalid={isInvalid}>
            <Row aria-hidden gap="s">
                {Array.from({ length: CODE_LENGTH }, (_, index) => {
                    const isEmphasized = isInvalid || index === code.length;
                    return (
                        <Box
                            key={index}
                            flex={1}
                            height={60}
                            alignItems="center"
                            justifyContent="center"
                            borderRadius="control"
                            backgroundColor="surface"
                            borderWidth={isEmphasized ? 2 : 1}
                            borderColor={isEmphasized ? emphasisColor : 'outline'}
                        >
                            <Text variant="headline" maxFontSizeMultiplier={1.4}>
                                {code[index]}
                            </Text>
                        </Box>
                    );
                })}
            </Row>
            <TextInput
                autoFocus
                caretHidden
                aria-label={t('auth.codeLabel')}
                autoComplete="one-time-code"
                inputMode="numeric"
                value={code}
                onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
                // iOS delivers no touches to a view whose opacity is below 0.01.
                style={[
                    StyleSheet.absoluteFill,
                    { opacity: 0.02, color: 'transparent', fontSize: 16 },
                ]}
            />
        </ErrorShake>
    );
};
