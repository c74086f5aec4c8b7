export interface UrlOpener {
  /** Rejects when no app can open `url`. */
  open(url: string): Promise<void>;
}
