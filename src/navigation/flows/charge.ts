export const chargeScreens = {};
