import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberedSteps } from '@/components/NumberedSteps';

import type { MethodName } from '../sources';

export const Instructions: FC<{ methodName: MethodName }> = ({ methodName }) => {
    const { t } = useTranslation();
    return (
        <NumberedSteps
            steps={t(`imports.methods.${methodName}.steps`, { returnObjects: true })}
            note={t(`imports.methods.${methodName}.note`)}
        />
    );
};
