export const inPersonScreens = {};
