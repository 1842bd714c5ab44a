export const routeScreens = null;
