/** A file on the server, with what a request for it needs. */
export interface RemoteFile {
  /** An absolute URL. */
  uri: string;
  /** Credentials on phones. A browser sends its cookies instead. */
  headers?: Record<string, string>;
  fileName: string;
  mimeType: string;
}
