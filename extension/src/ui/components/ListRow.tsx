import type { LucideIcon } from 'lucide-react';
import type { FC, ReactNode } from 'react';

export interface ListRowProps {
    icon: LucideIcon;
    title: string;
    detail?: string;
    /** "label" makes the whole row the target of the control in `children`. */
    as?: 'div' | 'label';
    children?: ReactNode;
}

export const ListRow: FC<ListRowProps> = ({
    icon: Icon,
    title,
    detail,
    as: Tag = 'div',
    children,
}) => (
    <Tag className="list-row">
        <span className="icon-tile">
            <Icon size={18} />
        </span>
        <span className="list-row-text">
            {title}
            {detail && <small>{detail}</small>}
        </span>
        {children}
    </Tag>
);
