import type { Schemas } from '@/services/api/types';

export type ImportJob = Schemas['ImportJobResponse'];
export type ImportSource = ImportJob['source'];
export type ReviewChoice = NonNullable<ImportJob['reviewChoice']>;
