import { createLazyComponent } from '../../createLazyComponent';

export type { SheetHandle } from './SheetView';

/** A modal bottom sheet that is open while mounted: `{isOpen && <Sheet … />}`. */
export const Sheet = createLazyComponent('SheetView');
