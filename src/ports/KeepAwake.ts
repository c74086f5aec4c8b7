/** One global flag without reference counting, so it has one owner at a time. */
export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}
