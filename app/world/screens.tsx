export const WORLD_SCREENS = <></>;
