export const MEETUPS_SCREENS = <></>;
