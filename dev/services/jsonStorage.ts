export function readJson<Value>(key: string): Value | null {
  return JSON.parse(localStorage.getItem(key) ?? 'null');
}

export function writeJson(key: string, value: unknown): void {
  localStorage.setItem(key, JSON.stringify(value));
}
