export interface FileStorage {
    deleteDirectory(path: string): Promise<void>;
}
