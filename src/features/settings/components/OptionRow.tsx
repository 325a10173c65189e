import { type ReactElement, useState } from 'react';

import { Box } from '@/components/Box';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { ModalSheet } from '@/components/ModalSheet';
import { OptionCard } from '@/components/OptionCard';

interface OptionRowProps<Value> extends Pick<ListRowProps, 'icon' | 'label' | 'isDisabled'> {
    options: { value: Value; title: string; detail?: string }[];
    value: Value;
    valueLabel: string;
    onChange: (value: Value) => void;
}

/** A row that opens a sheet of exclusive options. */
export function OptionRow<Value extends string | number>({
    options,
    value,
    valueLabel,
    onChange,
    ...rowProps
}: OptionRowProps<Value>): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const handleSelect = (selectedValue: Value): void => {
        setIsOpen(false);
        onChange(selectedValue);
    };
    return (
        <>
            <ListRow {...rowProps} value={valueLabel} onPress={() => setIsOpen(true)} />
            <ModalSheet isOpen={isOpen} title={rowProps.label} onClose={() => setIsOpen(false)}>
                <Box role="radiogroup" aria-label={rowProps.label} gap="s">
                    {options.map((option) => (
                        <OptionCard
                            key={option.value}
                            title={option.title}
                            detail={option.detail}
                            isSelected={option.value === value}
                            onSelect={() => handleSelect(option.value)}
                        />
                    ))}
                </Box>
            </ModalSheet>
        </>
    );
}
