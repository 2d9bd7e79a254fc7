declare namespace ReactNavigation {
  interface RootParamList {
    Chats: undefined;
    /** `listingId` goes with the next message. */
    Chat: { id: string; listingId?: string };
    SendRoute: { conversationId: string };
    Call: undefined;
  }
}
