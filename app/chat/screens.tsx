export const CHAT_SCREENS = <></>;
