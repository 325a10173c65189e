import { create } from 'zustand';

import type { User } from '@/services/api/types';

/** Mirrors `User.theme` for the providers above the signed-in tree. */
export const useAppearanceStore = create<{ theme: User['theme'] }>(() => ({ theme: 'system' }));
