export function trigger(): void {}
