/** Metro expands this call into a map of every file under `app/`. */
export const routes = require.context('./app');
