import type {Unsubscribe} from '../../platform/types';
import type {ScanPage} from './scanPage';

/** Resolves when no page is processing, to the index of a page that has just got a warning, or -1. */
export function waitForNewWarning(
  subscribe: (listener: () => void) => Unsubscribe,
  getPages: () => ScanPage[],
): Promise<number> {
  const unanalysedIds = getPages()
    .filter(page => !page.layout)
    .map(page => page.id);
  return new Promise(resolve => {
    const unsubscribe = subscribe(checkPages);
    function checkPages(): void {
      const pages = getPages();
      if (!pages.some(page => page.isProcessing)) {
        unsubscribe();
        resolve(pages.findIndex(page => unanalysedIds.includes(page.id) && page.layout?.warning));
      }
    }
    checkPages();
  });
}
