import type { LucideIcon } from 'lucide-react';
import { type ComponentProps, type FC, useId } from 'react';

import { ErrorText } from './ErrorText';

interface TextFieldProps extends ComponentProps<'input'> {
    label: string;
    icon: LucideIcon;
    error?: string;
    onValueChange: (value: string) => void;
}

export const TextField: FC<TextFieldProps> = ({
    label,
    icon: Icon,
    error,
    onValueChange,
    ...props
}) => {
    const inputId = useId();
    const errorId = useId();
    return (
        <div className="group">
            <label htmlFor={inputId} className="overline">
                {label}
            </label>
            <div className="text-field">
                <Icon size={18} />
                <input
                    id={inputId}
                    autoComplete="off"
                    spellCheck={false}
                    aria-invalid={Boolean(error)}
                    aria-describedby={error && errorId}
                    onChange={(event) => onValueChange(event.target.value)}
                    {...props}
                />
            </div>
            {error && <ErrorText id={errorId} message={error} />}
        </div>
    );
};
