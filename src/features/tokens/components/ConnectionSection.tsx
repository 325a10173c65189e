import { openBrowserAsync } from 'expo-web-browser';
import BookOpen from 'lucide-react-native/icons/book-open';
import Server from 'lucide-react-native/icons/server';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useConfiguration } from '@/hooks/useConfiguration';
import { useAdapters } from '@/platform/AdaptersContext';

import { AddressRow } from './AddressRow';

/** The addresses at which a token works. */
export const ConnectionSection: FC = () => {
    const { t } = useTranslation();
    const { apiUrl } = useAdapters();
    const mcpUrl = useConfiguration()?.mcpUrl;
    return (
        <ListSection title={t('tokens.connect.title')}>
            <AddressRow icon={Server} label={t('tokens.connect.server')} url={apiUrl} />
            {mcpUrl ? (
                <AddressRow icon={Sparkles} label={t('tokens.connect.mcp')} url={mcpUrl} />
            ) : null}
            <ListRow
                icon={BookOpen}
                label={t('tokens.connect.reference')}
                onPress={() => openBrowserAsync(`${apiUrl}/docs/swagger`)}
            />
        </ListSection>
    );
};
