export const BILLING_FUNCTIONS = {};
