interface LockedPackage {
  version?: string;
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}

/** The `packages` field of package-lock.json, by directory. */
export type LockedPackages = Record<string, LockedPackage>;

function listRequiredNames(entry: LockedPackage = {}): string[] {
  const peerNames = Object.keys(entry.peerDependencies ?? {}).filter(
    (name) => !entry.peerDependenciesMeta?.[name]?.optional,
  );
  return [...Object.keys({ ...entry.dependencies, ...entry.optionalDependencies }), ...peerNames];
}

/** Looks in each enclosing node_modules directory, as Node does. */
function resolvePackagePath(packages: LockedPackages, fromPath: string, name: string): string {
  const path = [fromPath, 'node_modules', name].filter(Boolean).join('/');
  if (path in packages || fromPath === '') return path;
  return resolvePackagePath(packages, fromPath.split('/').slice(0, -1).join('/'), name);
}

/** Returns the direct dependencies of `workspaces`, and the part of the lockfile that they need. */
export function selectRuntimePackages(
  lockedPackages: LockedPackages,
  workspaces: string[],
): { dependencies: Record<string, string>; packages: LockedPackages } {
  const dependencies: Record<string, string> = {};
  const packages: LockedPackages = {};

  function addDependenciesOf(parentPath: string): void {
    for (const name of listRequiredNames(lockedPackages[parentPath])) {
      const path = resolvePackagePath(lockedPackages, parentPath, name);
      const entry = lockedPackages[path];
      // A link to another workspace has no version.
      if (!entry?.version) continue;
      if (workspaces.includes(parentPath)) dependencies[name] = entry.version;
      const outputPath = path.slice(path.indexOf('node_modules/'));
      if (packages[outputPath] === entry) continue;
      if (packages[outputPath])
        throw new Error(`Two locked versions resolve to outputPath=${outputPath}`);
      packages[outputPath] = entry;
      addDependenciesOf(path);
    }
  }

  workspaces.forEach(addDependenciesOf);
  return { dependencies, packages };
}
