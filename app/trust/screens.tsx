export const TRUST_SCREENS = <></>;
