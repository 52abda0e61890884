export function isNameTaken(name: string, takenNames: string[]): boolean {
  const foldName = (text: string) => text.normalize().toLowerCase();
  return takenNames.some((takenName) => foldName(takenName) === foldName(name));
}

/** Returns the first of `formatName(1)`, `formatName(2)` and so on that is not taken. */
export function findUnusedName(formatName: (number: number) => string, takenNames: string[]): string {
  let number = 1;
  while (isNameTaken(formatName(number), takenNames)) number++;
  return formatName(number);
}
