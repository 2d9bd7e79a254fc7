export const GARAGE_SCREENS = <></>;
