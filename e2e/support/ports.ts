export const API_PORT = 4100;
export const CONSOLE_PORT = API_PORT + 1;
export const PREVIEW_PORT = 4102;
