/** One global flag without reference counting, so it has a single owner. */
export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}
