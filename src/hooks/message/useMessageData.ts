export function useMessageData(): void {}
