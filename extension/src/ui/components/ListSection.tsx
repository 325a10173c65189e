import type { FC, ReactNode } from 'react';

export const ListSection: FC<{ heading: string; children: ReactNode }> = ({
    heading,
    children,
}) => (
    <section className="group" aria-label={heading}>
        <h2 className="overline">{heading}</h2>
        <div className="panel">{children}</div>
    </section>
);
