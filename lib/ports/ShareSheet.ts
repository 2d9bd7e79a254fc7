export interface ShareSheet {
  share(content: { message: string }): Promise<unknown>;
}
