/** Only Metro implements `require.context`, so tests of the entry point replace this module. */
export const routeContext = require.context('./app');
