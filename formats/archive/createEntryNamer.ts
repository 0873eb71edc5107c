import {sanitizeFileName} from '../../domain/files/fileNames';

/** Returns a function that makes file names from users' text. No two of them differ only in case. */
export function createEntryNamer() {
  const usedNames = new Set<string>();
  return function createEntryName(stem: string, extension: string): string {
    const suffix = `.${extension}`;
    const validStem = sanitizeFileName(stem + suffix).slice(0, -suffix.length);
    let name = validStem + suffix;
    for (let number = 2; usedNames.has(name.toLowerCase()); number++) {
      name = `${validStem} ${number}${suffix}`;
    }
    usedNames.add(name.toLowerCase());
    return name;
  };
}
