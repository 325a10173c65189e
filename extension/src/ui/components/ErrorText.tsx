import { CircleAlert } from 'lucide-react';
import type { FC } from 'react';

export const ErrorText: FC<{ message: string; id?: string }> = ({ message, id }) => (
    <p id={id} role="alert" className="error-text">
        <CircleAlert size={16} />
        {message}
    </p>
);
