const STEM_AND_EXTENSION_PATTERN = /^(.*?)(\.[a-z][a-z0-9]{0,9})?$/is;

/** Returns name, or the first of "name (2)", "name (3)", ... that no sibling has. */
export function createUniqueName(
  name: string,
  siblings: readonly {name: string}[],
): string {
  const usedNames = new Set(siblings.map(item => item.name.toLowerCase()));
  const [, stem, extension = ''] = STEM_AND_EXTENSION_PATTERN.exec(name)!;
  let candidate = name;
  for (let suffix = 2; usedNames.has(candidate.toLowerCase()); suffix++) {
    candidate = `${stem} (${suffix})${extension}`;
  }
  return candidate;
}
