import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { FeaturedHeader } from '@/components/FeaturedHeader';
import { NumberedSteps } from '@/components/NumberedSteps';
import { ScrollBody } from '@/components/ScrollBody';
import { ServiceTokenForm } from '@/components/ServiceTokenForm';
import { hasErrorCode } from '@/services/api/errors';

import { describeNotionError } from '../describeNotionError';
import { OfflineBanner } from './OfflineBanner';
import { useConnectNotion } from '../hooks/useNotion';

const INTEGRATIONS_URL = 'https://www.notion.so/profile/integrations';

export const NotionConnectForm: FC = () => {
    const { t } = useTranslation();
    const connectMutation = useConnectNotion();
    const texts = t('exports.notion.connect', { returnObjects: true });
    const describeError = (error: Error): string =>
        hasErrorCode(error, 'invalid_input')
            ? t('exports.notion.errors.invalid_token')
            : describeNotionError(error);

    return (
        <ScrollBody gap="l">
            <FeaturedHeader icon={NotebookText} title={texts.title} detail={texts.detail} />
            <OfflineBanner />
            <NumberedSteps steps={texts.steps} note={texts.note} />
            <ServiceTokenForm
                tokenPage={{ label: texts.openIntegrations, url: INTEGRATIONS_URL }}
                fieldLabel={texts.tokenLabel}
                submitLabel={texts.submit}
                mutation={connectMutation}
                describeError={describeError}
            />
        </ScrollBody>
    );
};
