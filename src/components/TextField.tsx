import { type FC, type ReactNode, useContext, useEffect, useRef } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { useAdapters } from '@/platform/AdaptersContext';
import { type TextVariant, useAppTheme } from '@/theme/theme';
import { TYPOGRAPHY } from '@/theme/typography';

import { Box } from './Box';
import { ErrorShake } from './ErrorShake';
import { FieldError } from './FieldError';
import { Icon, type LucideIcon } from './Icon';
import { Row } from './Row';
import { SheetContext } from './SheetContext';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'selectionColor' | 'cursorColor'> {
    /** What a screen reader announces. It is also the default placeholder. */
    label: string;
    icon?: LucideIcon;
    trailing?: ReactNode;
    hint?: string;
    errorMessage?: string | null;
    textVariant?: TextVariant;
}

export const TextField: FC<TextFieldProps> = ({
    label,
    icon,
    trailing,
    hint,
    errorMessage,
    textVariant = 'bodyLarge',
    autoFocus,
    ...inputProps
}) => {
    const { colors, borderRadii, scheme, spacing } = useAppTheme();
    const { SheetTextInput } = useAdapters();
    const sheetState = useContext(SheetContext);
    const Input = sheetState ? SheetTextInput : NativeTextInput;
    const { fontFamily, fontSize, lineHeight } = TYPOGRAPHY[textVariant];
    const inputStyle = [
        { flex: 1, minWidth: 0, minHeight: 52, fontFamily, fontSize, color: colors.onSurface },
        // Paper draws the focus outline around the whole field.
        { outlineWidth: 0, outlineStyle: 'solid' } as const,
        inputProps.multiline && {
            minHeight: 148,
            maxHeight: 240,
            lineHeight,
            paddingVertical: spacing.m,
        },
    ];

    // Focusing a field while its sheet is still sliding in would scroll the sheet out of position.
    const inputRef = useRef<NativeTextInput>(null);
    const shouldFocus = autoFocus && sheetState !== 'opening';
    useEffect(() => {
        if (shouldFocus) inputRef.current?.focus();
    }, [shouldFocus]);

    return (
        <Box gap="s">
            <ErrorShake isInvalid={Boolean(errorMessage)}>
                <TextInput
                    ref={inputRef}
                    mode="outlined"
                    dense
                    aria-label={label}
                    placeholder={label}
                    placeholderTextColor={colors.onSurfaceMuted}
                    keyboardAppearance={scheme}
                    textAlignVertical={inputProps.multiline ? 'top' : 'center'}
                    error={Boolean(errorMessage)}
                    outlineStyle={{
                        borderRadius: borderRadii.control,
                        backgroundColor: colors.surface,
                    }}
                    {...inputProps}
                    render={(renderProps) => (
                        <Row paddingLeft="l" paddingRight={trailing ? 'xs' : 'l'} gap="s">
                            {icon && <Icon icon={icon} color="onSurfaceMuted" />}
                            <Input {...renderProps} style={inputStyle} />
                            {trailing}
                        </Row>
                    )}
                />
            </ErrorShake>
            {errorMessage ? <FieldError message={errorMessage} /> : null}
            {!errorMessage && hint ? (
                <Text variant="bodySmall" color="onSurfaceMuted" paddingHorizontal="xs">
                    {hint}
                </Text>
            ) : null}
        </Box>
    );
};
