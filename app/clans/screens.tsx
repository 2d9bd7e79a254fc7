export const CLANS_SCREENS = <></>;
