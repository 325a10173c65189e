import type { FileSharing } from '../fileSharing';

export const fileSharing: FileSharing = {};
