export function useHealthImport(): void {}
