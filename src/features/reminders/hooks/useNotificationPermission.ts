import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/platform/AdaptersContext';
import type { NotificationPermission } from '@/platform/notifications';

interface PermissionControls {
    /** Undefined while it is being read. */
    permission: NotificationPermission | undefined;
    requestPermission: () => void;
    refreshPermission: () => void;
}

export function useNotificationPermission(): PermissionControls {
    const { notifications } = useAdapters();
    const { data: permission, refetch } = useQuery({
        queryKey: ['notificationPermission'],
        queryFn: () => notifications.getPermission(),
    });
    const { mutate } = useMutation({
        mutationFn: () => notifications.requestPermission(),
        onSettled: () => refetch(),
    });
    return { permission, requestPermission: mutate, refreshPermission: refetch };
}
