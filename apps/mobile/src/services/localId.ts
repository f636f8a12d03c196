/** Names one request of this member's, so that sending it again does it once. */
export function newLocalId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
