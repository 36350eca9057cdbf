// The project's own development and test code, and the packages that only development uses.
const DEVELOPMENT_SOURCE = /^(dev|e2e|bench|tests)\/|(^|\/)testing\/|\.test\.\w+$/;
const DEVELOPMENT_PACKAGE = /(^|\/)node_modules\/(@constancia\/dev|oidc-provider)\//;

function isDevelopmentPath(path: string): boolean {
  return (path.includes('node_modules/') ? DEVELOPMENT_PACKAGE : DEVELOPMENT_SOURCE).test(path);
}

/**
 * Throws when a bundle holds development code. `sourcePaths` are relative to the repository root,
 * with or without a leading slash, and must include `entryPath`, which proves that form.
 */
export function assertProductionSources(
  bundleName: string,
  entryPath: string,
  sourcePaths: string[],
): void {
  const paths = sourcePaths.map((path) => path.replaceAll('\\', '/').replace(/^\//, ''));
  if (!paths.includes(entryPath)) {
    throw new Error(`Cannot check bundle=${bundleName}: its sources lack entryPath=${entryPath}`);
  }
  const developmentPaths = paths.filter(isDevelopmentPath);
  if (developmentPaths.length > 0) {
    throw new Error(`Development code in bundle=${bundleName}: ${developmentPaths.join(', ')}`);
  }
}
