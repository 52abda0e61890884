import type { MenuAction } from '../types';

/** The menus of @expo/ui have no subtitle, so the description becomes the title's second line. */
export function getMenuActionTitle({ label, description }: MenuAction): string {
  return description ? `${label}\n${description}` : label;
}
