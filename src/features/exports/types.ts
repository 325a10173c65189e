import type { Schemas } from '@/services/api/types';

export type FileFormat = 'markdown' | 'csv' | 'obsidian';
export type ExportFormat = FileFormat | 'notion';

export type NotionStatus = Schemas['NotionStatusResponse'];
export type NotionJob = Schemas['NotionJobResponse'];
export type NotionPage = Schemas['NotionPageResponse'];
