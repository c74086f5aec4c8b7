export interface FirebaseConfig {
  options: {projectId: string; apiKey: string; appId: string};
  /** For networks whose proxies buffer Firestore's streaming responses. */
  forceLongPolling: boolean;
  emulators?: {host: string; authPort: number; firestorePort: number; functionsPort: number};
}
