/** Two origins of the same development server. */
export interface ServerUrls {
  /** For calls from this computer. */
  localUrl: string;
  /** For pages that a phone's browser opens. */
  publicUrl: string;
}
