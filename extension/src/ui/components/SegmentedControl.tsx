import { type ReactElement, useId } from 'react';

interface SegmentedControlProps<Value> {
    label: string;
    values: readonly Value[];
    selectedValue: Value;
    getLabel: (value: Value) => string;
    onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
    label,
    values,
    selectedValue,
    getLabel,
    onSelect,
}: SegmentedControlProps<Value>): ReactElement {
    const name = useId();
    return (
        <div role="radiogroup" aria-label={label} className="segments">
            {values.map((value) => (
                <label key={value}>
                    <input
                        type="radio"
                        name={name}
                        checked={value === selectedValue}
                        onChange={() => onSelect(value)}
                    />
                    {getLabel(value)}
                </label>
            ))}
        </div>
    );
}
