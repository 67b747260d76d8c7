export const STAND_IN_HOST = "127.0.0.1";
export const STAND_IN_PORT = 8090;
export const STAND_IN_URL = `http://${STAND_IN_HOST}:${STAND_IN_PORT}`;
