/** The server that served the page. */
export const serverAddress = (): string => window.location.origin;
