export const contactScreens = null;
