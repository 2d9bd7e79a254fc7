/** Hands a text file to another app, through the system's share sheet. */
export interface FileShare {
  share(file: {
    readonly name: string;
    readonly type: string;
    readonly text: string;
  }): Promise<void>;
}
