import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

/**
 * Create replaces New file and pushes Capture in one state change, which the browser's history records as a push only.
 * This makes the browser's Back lead to the created file, as on a phone.
 */
export function useNewFileHistoryFix(): void {
  const pathname = usePathname();
  const previousPathnameRef = useRef(pathname);

  useEffect(() => {
    const fileId = /^\/files\/([^/]+)\/capture$/.exec(previousPathnameRef.current)?.[1];
    previousPathnameRef.current = pathname;
    if (fileId && pathname === '/new-file') router.replace(`/files/${fileId}`);
  }, [pathname]);
}
