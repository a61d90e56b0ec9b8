import { useId } from 'react';

/** In a browser, gradient ids are shared by the whole page. */
export function useSvgId(): string {
  return useId().replace(/\W/g, '');
}
