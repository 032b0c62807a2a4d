export const secureStore = {};
