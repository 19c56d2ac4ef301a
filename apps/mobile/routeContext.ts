/** Metro expands this call into the route modules, relative to this file for any entry point. */
export const routeContext = require.context("./app", true, /\.tsx$/);
