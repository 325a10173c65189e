import { createContext, useContext } from 'react';

import type { AccountServices } from '@/services/accountServices';

export const ServicesContext = createContext<AccountServices | null>(null);

export function useServices(): AccountServices {
    const services = useContext(ServicesContext);
    if (!services) throw new Error('useServices requires a ServicesContext provider');
    return services;
}
