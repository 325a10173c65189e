import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, FC } from 'react';

interface ButtonProps extends ComponentProps<'button'> {
    variant: 'filled' | 'tonal' | 'text';
    icon?: LucideIcon;
    isLoading?: boolean;
}

export const Button: FC<ButtonProps> = ({
    variant,
    icon: Icon,
    isLoading,
    disabled,
    children,
    ...props
}) => (
    <button
        type="button"
        className={`button ${variant}`}
        disabled={disabled || isLoading}
        aria-busy={isLoading}
        {...props}
    >
        {isLoading ? <LoaderCircle className="spinner" size={18} /> : Icon && <Icon size={18} />}
        {children}
    </button>
);
