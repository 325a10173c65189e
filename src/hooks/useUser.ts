import { useCallback } from 'react';

import type { Schemas, User } from '@/services/api/types';
import { getUser } from '@/services/database/userRepository';

import { useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';
import { useUpdateRecord } from './useUpdateRecord';

export function useUser(): User {
    const { initialUser } = useServices();
    const query = useLocalQuery({ queryKey: ['user'], tables: ['users'], queryFn: getUser });
    return query.data ?? initialUser;
}

export function useUpdateUser(): (fields: Schemas['UserUpdate']) => void {
    const userId = useServices().initialUser.id;
    const updateRecord = useUpdateRecord('user');
    return useCallback((fields) => updateRecord(userId, fields), [updateRecord, userId]);
}
