import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceTokenForm } from '@/components/ServiceTokenForm';
import { describeRequestError } from '@/i18n/describeRequestError';

import { useTokenImport } from '../hooks/useStartImport';
import type { TokenMethod } from '../sources';

export const TokenForm: FC<{ method: TokenMethod }> = ({ method }) => {
    const { t } = useTranslation();
    const tokenImport = useTokenImport(method.source);
    return (
        <ServiceTokenForm
            tokenPage={{
                label: t(`imports.methods.${method.name}.openPage`),
                url: method.tokenPageUrl,
            }}
            fieldLabel={t(`imports.methods.${method.name}.label`)}
            submitLabel={t('imports.connect')}
            mutation={tokenImport}
            describeError={describeRequestError}
        />
    );
};
