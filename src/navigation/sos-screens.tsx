export const sosScreens = null;
