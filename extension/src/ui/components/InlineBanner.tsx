import type { LucideIcon } from 'lucide-react';
import type { FC, ReactNode } from 'react';

interface InlineBannerProps {
    icon: LucideIcon;
    title: string;
    detail: string;
    isError?: boolean;
    /** Buttons. */
    children?: ReactNode;
}

export const InlineBanner: FC<InlineBannerProps> = ({
    icon: Icon,
    title,
    detail,
    isError,
    children,
}) => (
    <div role="alert" className={isError ? 'banner error' : 'banner'}>
        <Icon size={20} />
        <div>
            <strong>{title}</strong>
            <p>{detail}</p>
            <div className="banner-actions">{children}</div>
        </div>
    </div>
);
