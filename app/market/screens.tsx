export const MARKET_SCREENS = <></>;
